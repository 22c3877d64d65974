title: { hi: "शनि बीज मंत्र", en: "Shani Beej Mantra" }
aliases: ["om pram preem praum sah shanaishcharaya namah", "saturn mantra", "sade sati mantra", "साढ़ेसाती मंत्र"]
deity: shani
jaapEnabled: true
original: |
  ॐ प्रां प्रीं प्रौं सः शनैश्चराय नमः॥
meaning:
  hi: "शनिदेव को उन बीज अक्षरों के साथ प्रणाम, जो परंपरा में उनका ध्वनि-रूप माने जाते हैं।"
  en: "I bow to Shani with the seed syllables that tradition holds to be his form in sound."
wordBreakdown: |
  ॐ | प्रणव | Om
  प्रां | शनि का पहला बीज | Shani's first syllable
  प्रीं | दूसरा बीज | second seed syllable
  प्रौं | तीसरा बीज | third seed syllable
  सः | अंतिम बीज | closing syllable
  शनैश्चराय | शनिदेव को | to Shani
  नमः | प्रणाम | salutation
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
