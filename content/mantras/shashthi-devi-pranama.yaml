title: { hi: "षष्ठी देवी प्रणाम मंत्र", en: "Salutation to Shashthi Devi" }
deity: devi
original: |
  नमो देव्यै महादेव्यै सिद्ध्यै शान्त्यै नमो नमः।
  शुभायै देवसेनायै षष्ठीदेव्यै नमो नमः॥
meaning:
  hi: "देवी को, महादेवी को प्रणाम। सिद्धि और शांति रूप माँ को बार-बार प्रणाम। मंगलमयी देवसेना, षष्ठी देवी को बार-बार प्रणाम।"
  en: "I bow to the Goddess, the great Goddess; again and again to her who is fulfilment and peace. To gracious Devasena, the goddess Shashthi, I bow again and again."
wordBreakdown: |
  नमः | प्रणाम | salutation
  देव्यै | देवी को | to the Goddess
  महादेव्यै | महादेवी को | to the great Goddess
  सिद्ध्यै | सिद्धि रूप को | to fulfilment
  शान्त्यै | शांति रूप को | to peace
  नमः | प्रणाम | salutation
  नमः | प्रणाम | salutation
  शुभायै | मंगलमयी को | to the gracious
  देवसेनायै | देवसेना को | to Devasena
  षष्ठीदेव्यै | षष्ठी देवी को | to the goddess Shashthi
  नमः | प्रणाम | salutation
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
