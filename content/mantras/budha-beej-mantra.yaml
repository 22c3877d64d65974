title: { hi: "बुध बीज मंत्र", en: "Seed Mantra of Budha" }
deity: navagraha
original: |
  ॐ ब्रां ब्रीं ब्रौं सः बुधाय नमः॥
meaning:
  hi: "बीज अक्षरों के साथ बुद्धि और वाणी के ग्रह बुधदेव को प्रणाम।"
  en: "With his seed syllables I bow to Budha, the planet of intellect and speech."
wordBreakdown: |
  ॐ | प्रणव | Om
  ब्रां | बुध का पहला बीज | Budha's first seed syllable
  ब्रीं | दूसरा बीज | second seed syllable
  ब्रौं | तीसरा बीज | third seed syllable
  सः | अंतिम बीज | closing seed syllable
  बुधाय | बुधदेव को | to Budha
  नमः | प्रणाम | salutation
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
