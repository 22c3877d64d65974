title: { hi: "अग्नि ध्यान", en: "Meditation on Agni" }
deity: agni
original: |
  अग्निं प्रज्वलितं वन्दे जातवेदं हुताशनम्।
  सुवर्णवर्णममलं समिद्धं सर्वतोमुखम्॥
meaning:
  hi: "सब कुछ जानने वाले, आहुति ग्रहण करने वाले, सोने जैसे रंग के, निर्मल, प्रदीप्त और सब ओर मुख वाले प्रज्वलित अग्निदेव को मेरा प्रणाम।"
  en: "I honour blazing Agni, who knows all beings and consumes the offerings: golden, spotless, well kindled and facing every way."
wordBreakdown: |
  अग्निम् | अग्नि को | Agni
  प्रज्वलितम् | जलते हुए | blazing
  वन्दे | मेरा प्रणाम | I honour
  जातवेदम् | सब जानने वाले | knower of all beings
  हुताशनम् | आहुति ग्रहण करने वाले | consumer of offerings
  सुवर्णवर्णम् | सोने जैसे रंग वाले | golden
  अमलम् | निर्मल | spotless
  समिद्धम् | प्रदीप्त | well kindled
  सर्वतोमुखम् | सब ओर मुख वाले | facing every way
provenance:
  editions: [gitapress-satyanarayana-katha]
  match: all
