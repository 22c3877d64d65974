title: { hi: "घी की चार आहुतियाँ", en: "The Four Ghee Ahutis" }
deity: agni
original: |
  ॐ प्रजापतये स्वाहा।
  इदं प्रजापतये न मम॥
  ॐ इन्द्राय स्वाहा।
  इदमिन्द्राय न मम॥
  ॐ अग्नये स्वाहा।
  इदमग्नये न मम॥
  ॐ सोमाय स्वाहा।
  इदं सोमाय न मम॥
meaning:
  hi: "ये आहुतियाँ क्रम से प्रजापति, इंद्र, अग्नि और सोम को अर्पित हैं। हर आहुति उसी देवता की है, मेरी नहीं।"
  en: "I offer in turn to Prajapati, lord of creatures, to Indra, to Agni and to Soma. Each offering belongs to that god; it is not mine."
wordBreakdown: |
  ॐ | प्रणव | Om
  प्रजापतये | प्रजापति को | to Prajapati
  स्वाहा | आहुति अर्पित है | it is offered
  इदम् | यह | this
  प्रजापतये | प्रजापति के लिए | for Prajapati
  न मम | मेरा नहीं | not mine
  ॐ | प्रणव | Om
  इन्द्राय | इंद्र को | to Indra
  स्वाहा | आहुति अर्पित है | it is offered
  इदम् | यह | this
  इन्द्राय | इंद्र के लिए | for Indra
  न मम | मेरा नहीं | not mine
  ॐ | प्रणव | Om
  अग्नये | अग्नि को | to Agni
  स्वाहा | आहुति अर्पित है | it is offered
  इदम् | यह | this
  अग्नये | अग्नि के लिए | for Agni
  न मम | मेरा नहीं | not mine
  ॐ | प्रणव | Om
  सोमाय | सोम को | to Soma
  स्वाहा | आहुति अर्पित है | it is offered
  इदम् | यह | this
  सोमाय | सोम के लिए | for Soma
  न मम | मेरा नहीं | not mine
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
