title: { hi: "कुलदेवता और स्थानदेवता को प्रणाम", en: "Salutation to the Deities of Family and Place" }
deity: ishvara
original: |
  ॐ इष्टदेवताभ्यो नमः।
  ॐ कुलदेवताभ्यो नमः।
  ॐ ग्रामदेवताभ्यो नमः।
  ॐ वास्तुदेवताभ्यो नमः।
  ॐ स्थानदेवताभ्यो नमः।
  ॐ सर्वेभ्यो देवेभ्यो नमः॥
meaning:
  hi: "इष्टदेवताओं, कुलदेवताओं, गाँव के देवताओं, घर के देवताओं, इस स्थान के देवताओं और सभी देवों को प्रणाम।"
  en: "I bow to the deities dearest to us, to those of our family, our village, this dwelling and this place, and to all the gods."
wordBreakdown: |
  ॐ | प्रणव | Om
  इष्टदेवताभ्यः नमः | इष्टदेवताओं को प्रणाम | I bow to our chosen deities
  ॐ | प्रणव | Om
  कुलदेवताभ्यः नमः | कुलदेवताओं को प्रणाम | I bow to the family deities
  ॐ | प्रणव | Om
  ग्रामदेवताभ्यः नमः | ग्रामदेवताओं को प्रणाम | I bow to the village deities
  ॐ | प्रणव | Om
  वास्तुदेवताभ्यः नमः | वास्तुदेवताओं को प्रणाम | I bow to the dwelling's deities
  ॐ | प्रणव | Om
  स्थानदेवताभ्यः नमः | स्थानदेवताओं को प्रणाम | I bow to this place's deities
  ॐ | प्रणव | Om
  सर्वेभ्यः | सभी | all
  देवेभ्यः नमः | देवों को प्रणाम | I bow to the gods
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
