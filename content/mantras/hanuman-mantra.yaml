title: { hi: "हनुमान मंत्र", en: "Hanuman Mantra" }
aliases: ["om ham hanumate namah", "om han hanumate namah", "bajrangbali mantra", "बजरंगबली मंत्र"]
deity: hanuman
jaapEnabled: true
original: |
  ॐ हं हनुमते नमः॥
meaning:
  hi: "बल और भक्ति के धाम हनुमान जी को प्रणाम।"
  en: "I bow to Hanuman, in whom strength and devotion meet."
wordBreakdown: |
  ॐ | प्रणव | Om
  हं | हनुमान जी का बीज अक्षर | Hanuman's seed syllable
  हनुमते | हनुमान जी को | to Hanuman
  नमः | प्रणाम | salutation
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
