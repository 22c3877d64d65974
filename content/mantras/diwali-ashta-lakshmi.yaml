title: { hi: "अष्टलक्ष्मी के नाम", en: "The Eight Names of Lakshmi" }
deity: lakshmi
original: |
  ॐ आद्यलक्ष्म्यै नमः।
  ॐ विद्यालक्ष्म्यै नमः।
  ॐ सौभाग्यलक्ष्म्यै नमः।
  ॐ अमृतलक्ष्म्यै नमः।
  ॐ कामलक्ष्म्यै नमः।
  ॐ सत्यलक्ष्म्यै नमः।
  ॐ भोगलक्ष्म्यै नमः।
  ॐ योगलक्ष्म्यै नमः॥
meaning:
  hi: "माँ लक्ष्मी के आदि रूप को, और विद्या, सौभाग्य, अमृत, कामना, सत्य, भोग तथा योग के रूप में विराजने वाली लक्ष्मी को प्रणाम।"
  en: "I bow to Lakshmi in her eight forms: as the first source of all, and as learning, good fortune, immortality, desire, truth, enjoyment and union with God."
wordBreakdown: |
  ॐ | प्रणव | Om
  आद्यलक्ष्म्यै | आदि लक्ष्मी को | to the first Lakshmi
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  विद्यालक्ष्म्यै | विद्या की लक्ष्मी को | to Lakshmi as learning
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  सौभाग्यलक्ष्म्यै | सौभाग्य की लक्ष्मी को | to Lakshmi as good fortune
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  अमृतलक्ष्म्यै | अमरता की लक्ष्मी को | to Lakshmi as immortality
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  कामलक्ष्म्यै | कामना की लक्ष्मी को | to Lakshmi as desire
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  सत्यलक्ष्म्यै | सत्य की लक्ष्मी को | to Lakshmi as truth
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  भोगलक्ष्म्यै | सुख-भोग की लक्ष्मी को | to Lakshmi as enjoyment
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  योगलक्ष्म्यै | योग की लक्ष्मी को | to Lakshmi as union
  नमः | प्रणाम | salutation
provenance:
  editions: [stotrasamhita-puja-vidhanam]
  match: all
