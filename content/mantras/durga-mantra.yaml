title: { hi: "दुर्गा मंत्र", en: "Durga Mantra" }
aliases: ["om dum durgayai namah", "om dum durgaye namah", "durga beej mantra", "mata rani mantra"]
deity: durga
jaapEnabled: true
original: |
  ॐ दुं दुर्गायै नमः॥
meaning:
  hi: "कठिनाइयों से पार लगाने वाली माँ दुर्गा को प्रणाम।"
  en: "I bow to Mother Durga, who carries us across hardship."
wordBreakdown: |
  ॐ | प्रणव | Om
  दुं | दुर्गा जी का बीज अक्षर | Durga's seed syllable
  दुर्गायै | माँ दुर्गा को | to Durga
  नमः | प्रणाम | salutation
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
