title: { hi: "स्विष्टकृत् आहुति", en: "Svishtakrit Ahuti" }
deity: agni
original: |
  ॐ अग्नये स्विष्टकृते स्वाहा।
  इदमग्नये स्विष्टकृते न मम॥
meaning:
  hi: "यज्ञ की कमी पूरी करके उसे सफल बनाने वाले अग्निदेव को यह आहुति अर्पित है। यह उन्हीं की है, मेरी नहीं।"
  en: "I offer this to Agni, who makes a sacrifice well made. It is his, not mine."
wordBreakdown: |
  ॐ | प्रणव | Om
  अग्नये | अग्नि को | to Agni
  स्विष्टकृते | यज्ञ सफल करने वाले | who perfects the rite
  स्वाहा | आहुति अर्पित है | it is offered
  इदम् | यह | this
  अग्नये | अग्नि के लिए | for Agni
  स्विष्टकृते | यज्ञ सफल करने वाले | who perfects the rite
  न मम | मेरा नहीं | not mine
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
