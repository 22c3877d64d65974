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
  match: some
  note:
    hi: "संस्करण में ‘ॐ सूर्याय नमः’ मिलता है। ‘घृणिः’ वाला रूप जप में प्रचलित है; कई लोग इसे ‘घृणि’ बोलते हैं।"
    en: "The edition has ‘Om Suryaya namah’. The form with ‘ghrinih’, often said as ‘ghrini’, is the one commonly used for jaap."
