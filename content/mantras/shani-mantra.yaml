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
  match: some
  note:
    hi: "संस्करण में यह नाम-मंत्र बीज अक्षर ‘शं’ के बिना मिलता है। यहाँ जप में प्रचलित रूप है।"
    en: "The edition has this salutation without the seed syllable ‘sham’. This is the form commonly used for jaap."
