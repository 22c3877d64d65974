title: { hi: "संकल्प का आरंभ", en: "Opening of the Sankalp" }
deity: vishnu
original: |
  ॐ विष्णुर्विष्णुर्विष्णुः।
meaning:
  hi: "सर्वव्यापी भगवान विष्णु का तीन बार नाम लेकर यह संकल्प आरंभ होता है।"
  en: "Om. Vishnu, Vishnu, Vishnu: the vow begins by naming the all-pervading Lord three times."
wordBreakdown: |
  ॐ | प्रणव | Om
  विष्णुः | सर्वव्यापी विष्णु | Vishnu, the all-pervading
  विष्णुः | विष्णु | Vishnu
  विष्णुः | विष्णु | Vishnu
provenance:
  editions: [gitapress-durga-saptashati]
  match: all
