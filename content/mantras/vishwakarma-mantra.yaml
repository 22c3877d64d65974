title: { hi: "विश्वकर्मा मंत्र", en: "Vishwakarma Mantra" }
deity: ishvara
original: |
  ॐ विश्वकर्मणे नमः॥
meaning:
  hi: "देवताओं के शिल्पी, सब कारीगरी के स्वामी विश्वकर्मा जी को प्रणाम।"
  en: "I bow to Vishwakarma, builder for the gods and master of every craft."
wordBreakdown: |
  ॐ | प्रणव | Om
  विश्वकर्मणे | विश्वकर्मा को | to Vishwakarma
  नमः | प्रणाम | salutation
provenance:
  editions: [stotrasamhita-puja-vidhanam]
  match: all
