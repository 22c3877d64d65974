title: { hi: "व्यास वंदना", en: "Salutation to Vyasa" }
deity: guru
original: |
  व्यासाय विष्णुरूपाय व्यासरूपाय विष्णवे।
  नमो वै ब्रह्मनिधये वासिष्ठाय नमो नमः॥
meaning:
  hi: "विष्णु के रूप व्यास जी को और व्यास के रूप विष्णु को प्रणाम। वसिष्ठ जी के वंशज, वेद-ज्ञान के उस भंडार को बार-बार प्रणाम।"
  en: "I bow to Vyasa, who is Vishnu, and to Vishnu, who is Vyasa. Again and again I bow to that treasury of sacred knowledge, the descendant of Vasishtha."
wordBreakdown: |
  व्यासाय | व्यास जी को | to Vyasa
  विष्णुरूपाय | विष्णु के रूप | a form of Vishnu
  व्यासरूपाय | व्यास के रूप | in Vyasa's form
  विष्णवे | विष्णु को | to Vishnu
  नमः | प्रणाम | salutation
  वै | निश्चय ही | truly
  ब्रह्मनिधये | वेद-ज्ञान के भंडार को | to the treasury of the Veda
  वासिष्ठाय | वसिष्ठ के वंशज को | to Vasishtha's descendant
  नमः | प्रणाम | salutation
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-stotra-ratnavali]
  match: all
