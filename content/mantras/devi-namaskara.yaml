title: { hi: "देवी नमस्कार (नमो देव्यै)", en: "Salutation to the Goddess (Namo Devyai)" }
deity: devi
original: |
  नमो देव्यै महादेव्यै शिवायै सततं नमः।
  नमः प्रकृत्यै भद्रायै नियताः प्रणताः स्म ताम्॥
meaning:
  hi: "देवी को, महादेवी को प्रणाम। कल्याणमयी माँ को सदा प्रणाम। जो प्रकृति हैं और सबका भला करती हैं, उनके आगे हम एकाग्र मन से झुकते हैं।"
  en: "Salutation to the Goddess, the great Goddess; salutation always to the auspicious one. Salutation to her who is nature itself and all goodness. With steady minds we bow before her."
wordBreakdown: |
  नमः | प्रणाम | salutation
  देव्यै | देवी को | to the Goddess
  महादेव्यै | महादेवी को | to the great Goddess
  शिवायै | कल्याणमयी को | to the auspicious one
  सततम् | सदा | always
  नमः | प्रणाम | salutation
  नमः | प्रणाम | salutation
  प्रकृत्यै | प्रकृति को | to nature
  भद्रायै | भला करने वाली को | to the good one
  नियताः | एकाग्र होकर | with steady minds
  प्रणताः | झुके हुए | bowed
  स्म | हम हैं | we are
  ताम् | उनके आगे | to her
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
