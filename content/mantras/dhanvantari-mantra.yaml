title: { hi: "धन्वंतरि मंत्र", en: "Dhanvantari Mantra" }
deity: vishnu
original: |
  ॐ धन्वन्तरये नमः॥
meaning:
  hi: "देवताओं के वैद्य भगवान धन्वंतरि को प्रणाम।"
  en: "I bow to Dhanvantari, physician of the gods."
wordBreakdown: |
  ॐ | प्रणव | Om
  धन्वन्तरये | धन्वंतरि को | to Dhanvantari
  नमः | प्रणाम | salutation
provenance:
  editions: [stotrasamhita-puja-vidhanam]
  match: all
