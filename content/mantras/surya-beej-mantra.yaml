title: { hi: "सूर्य बीज मंत्र", en: "Surya Beej Mantra" }
aliases: ["om hram hreem hraum sah suryaya namah", "ravivar mantra", "sunday mantra", "रविवार मंत्र"]
deity: surya
jaapEnabled: true
original: |
  ॐ ह्रां ह्रीं ह्रौं सः सूर्याय नमः॥
meaning:
  hi: "सूर्यदेव को उनके बीज अक्षरों के साथ प्रणाम। बीज अक्षरों का शब्दार्थ नहीं होता; वे देवता का ध्वनि-रूप माने जाते हैं।"
  en: "I bow to Surya with his seed syllables. These have no literal meaning; tradition holds them to be the deity in the form of sound."
wordBreakdown: |
  ॐ | प्रणव | Om
  ह्रां | सूर्य का पहला बीज | Surya's first syllable
  ह्रीं | दूसरा बीज | second seed syllable
  ह्रौं | तीसरा बीज | third seed syllable
  सः | अंतिम बीज | closing syllable
  सूर्याय | सूर्यदेव को | to Surya
  नमः | प्रणाम | salutation
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
