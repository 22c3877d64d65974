title: { hi: "गणेश मंत्र", en: "Ganesh Mantra" }
aliases: ["om gam ganapataye namah", "om gan ganpataye namah", "ganpati mantra", "गणपति मंत्र"]
deity: ganesha
jaapEnabled: true
original: |
  ॐ गं गणपतये नमः॥
meaning:
  hi: "गणों के स्वामी, विघ्नहर्ता गणेश जी को प्रणाम।"
  en: "I bow to Ganapati, lord of Shiva's attendants and remover of obstacles."
wordBreakdown: |
  ॐ | प्रणव | Om
  गं | गणेश जी का बीज अक्षर | Ganesha's seed syllable
  गणपतये | गणपति को | to Ganapati
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-ganesha-stotra-ratnakar]
  match: all
