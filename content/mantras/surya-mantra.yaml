title: { hi: "सूर्य मंत्र", en: "Surya Mantra" }
aliases: ["om ghrini suryaya namah", "om suryay namah", "sun mantra", "ओम घृणि सूर्याय नमः"]
deity: surya
jaapEnabled: true
original: |
  ॐ घृणिः सूर्याय नमः॥
meaning:
  hi: "तेज से दमकते सूर्यदेव को प्रणाम।"
  en: "I bow to Surya, the sun, who is radiance itself."
wordBreakdown: |
  ॐ | प्रणव | Om
  घृणिः | तेज, किरण | radiance
  सूर्याय | सूर्यदेव को | to Surya
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: none
  note:
    hi: "यह मंत्र जप में प्रचलित है, पर संस्करण में केवल ‘ॐ सूर्याय नमः’ मिला, जो सूर्य के बारह नाम-मंत्रों में से एक है। कई लोग ‘घृणिः’ को ‘घृणि’ बोलते हैं।"
    en: "This mantra is commonly used for jaap, but the edition has only ‘Om Suryaya namah’, one of the twelve salutations to the sun. Many people say ‘ghrini’ for ‘ghrinih’."
