title: { hi: "शनि मंत्र", en: "Shani Mantra" }
aliases: ["om sham shanaishcharaya namah", "om shan shanicharay namah", "shani dev mantra", "shanivar mantra", "शनिवार मंत्र"]
deity: shani
jaapEnabled: true
original: |
  ॐ शं शनैश्चराय नमः॥
meaning:
  hi: "धीमी चाल से चलने वाले, कर्मों का फल देने वाले शनिदेव को प्रणाम।"
  en: "I bow to Shani, the slow-moving one, who gives each deed its due."
wordBreakdown: |
  ॐ | प्रणव | Om
  शं | शनिदेव का बीज अक्षर | Shani's seed syllable
  शनैश्चराय | धीरे चलने वाले शनि को | to slow-moving Shani
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: none
  note:
    hi: "यह मंत्र जप में प्रचलित है, पर मिलान में इस रूप में नहीं मिला। बीज अक्षर ‘शं’ के बिना केवल नाम-मंत्र मिला है।"
    en: "This mantra is commonly used for jaap, but was not found in this form. Only the plain salutation, without the seed syllable ‘sham’, was found."
