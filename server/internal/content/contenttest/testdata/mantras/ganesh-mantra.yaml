title: { hi: "गणेश मंत्र", en: "Ganesh Mantra" }
aliases: ["ganpati mantra"]
deity: ganesha
jaapEnabled: true
original: |
  ॐ गं गणपतये नमः॥
meaning:
  hi: "गणपति को प्रणाम।"
  en: "I bow to Ganapati."
wordBreakdown: |
  ॐ | प्रणव | Om
  गं | बीज अक्षर | the seed syllable
  गणपतये | गणपति को | to Ganapati
  नमः | प्रणाम | salutation
provenance:
  editions: [first-edition]
  match: all
