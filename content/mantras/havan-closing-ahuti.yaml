title: { hi: "समापन की नौ आहुतियाँ", en: "The Nine Closing Ahutis" }
deity: agni
original: |
  ॐ भूः स्वाहा।
  इदमग्नये न मम॥
  ॐ भुवः स्वाहा।
  इदं वायवे न मम॥
  ॐ स्वः स्वाहा।
  इदं सूर्याय न मम॥
  ॐ अग्नीवरुणाभ्यां स्वाहा।
  इदमग्नीवरुणाभ्यां न मम॥
  ॐ अग्नीवरुणाभ्यां स्वाहा।
  इदमग्नीवरुणाभ्यां न मम॥
  ॐ अग्नये स्वाहा।
  इदमग्नये अयसे न मम॥
  ॐ वरुणाय सवित्रे विष्णवे विश्वेभ्यो देवेभ्यो मरुद्भ्यः स्वर्केभ्यश्च स्वाहा।
  इदं वरुणाय सवित्रे विष्णवे विश्वेभ्यो देवेभ्यो मरुद्भ्यः स्वर्केभ्यश्च न मम॥
  ॐ वरुणायादित्यायादितये स्वाहा।
  इदं वरुणायादित्यायादितये न मम॥
  ॐ प्रजापतये स्वाहा।
  इदं प्रजापतये न मम॥
meaning:
  hi: "पृथ्वी के नाम की आहुति अग्नि को, अंतरिक्ष की वायु को और स्वर्ग की सूर्य को अर्पित है। दो आहुतियाँ अग्नि और वरुण को; एक सर्वत्र गतिशील अग्नि को; एक वरुण, सविता, विष्णु, विश्वेदेवों और तेजस्वी मरुतों को; एक वरुण, आदित्य और अदिति को; और अंतिम प्रजापति को। इनमें से कुछ भी मेरा नहीं।"
  en: "Naming earth I offer to Agni, naming the sky to Vayu, and naming heaven to Surya. I offer twice to Agni and Varuna together; then to ever-moving Agni; to Varuna, Savita, Vishnu, all the gods and the shining Maruts; to Varuna, Aditya and Aditi; and last to Prajapati. None of it is mine."
wordBreakdown: |
  ॐ | प्रणव | Om
  भूः | पृथ्वी | earth
  स्वाहा | आहुति अर्पित है | it is offered
  इदम् | यह | this
  अग्नये | अग्नि के लिए | for Agni
  न मम | मेरा नहीं | not mine
  ॐ | प्रणव | Om
  भुवः | अंतरिक्ष | sky
  स्वाहा | आहुति अर्पित है | it is offered
  इदम् | यह | this
  वायवे | वायु के लिए | for Vayu, the wind
  न मम | मेरा नहीं | not mine
  ॐ | प्रणव | Om
  स्वः | स्वर्ग | heaven
  स्वाहा | आहुति अर्पित है | it is offered
  इदम् | यह | this
  सूर्याय | सूर्य के लिए | for Surya
  न मम | मेरा नहीं | not mine
  ॐ | प्रणव | Om
  अग्नीवरुणाभ्याम् | अग्नि और वरुण को | to Agni and Varuna
  स्वाहा | आहुति अर्पित है | it is offered
  इदम् | यह | this
  अग्नीवरुणाभ्याम् | अग्नि और वरुण के लिए | for Agni and Varuna
  न मम | मेरा नहीं | not mine
  ॐ | प्रणव | Om
  अग्नीवरुणाभ्याम् | अग्नि और वरुण को | to Agni and Varuna
  स्वाहा | आहुति अर्पित है | it is offered
  इदम् | यह | this
  अग्नीवरुणाभ्याम् | अग्नि और वरुण के लिए | for Agni and Varuna
  न मम | मेरा नहीं | not mine
  ॐ | प्रणव | Om
  अग्नये | अग्नि को | to Agni
  स्वाहा | आहुति अर्पित है | it is offered
  इदम् | यह | this
  अग्नये | अग्नि के लिए | for Agni
  अयसे | सर्वत्र गतिशील | the ever-moving
  न मम | मेरा नहीं | not mine
  ॐ | प्रणव | Om
  वरुणाय | वरुण को | to Varuna
  सवित्रे | सविता को | to Savita
  विष्णवे | विष्णु को | to Vishnu
  विश्वेभ्यः देवेभ्यः | विश्वेदेवों को | to all the gods
  मरुद्भ्यः | मरुतों को | to the Maruts
  स्वर्केभ्यः | तेजस्वी | the shining
  च | और | and
  स्वाहा | आहुति अर्पित है | it is offered
  इदम् | यह | this
  वरुणाय | वरुण के लिए | for Varuna
  सवित्रे | सविता के लिए | for Savita
  विष्णवे | विष्णु के लिए | for Vishnu
  विश्वेभ्यः देवेभ्यः | विश्वेदेवों के लिए | for all the gods
  मरुद्भ्यः | मरुतों के लिए | for the Maruts
  स्वर्केभ्यः | तेजस्वी | the shining
  च | और | and
  न मम | मेरा नहीं | not mine
  ॐ | प्रणव | Om
  वरुणाय | वरुण को | to Varuna
  आदित्याय | आदित्य को | to Aditya
  अदितये | अदिति को | to Aditi
  स्वाहा | आहुति अर्पित है | it is offered
  इदम् | यह | this
  वरुणाय | वरुण के लिए | for Varuna
  आदित्याय | आदित्य के लिए | for Aditya
  अदितये | अदिति के लिए | for Aditi
  न मम | मेरा नहीं | not mine
  ॐ | प्रणव | Om
  प्रजापतये | प्रजापति को | to Prajapati
  स्वाहा | आहुति अर्पित है | it is offered
  इदम् | यह | this
  प्रजापतये | प्रजापति के लिए | for Prajapati
  न मम | मेरा नहीं | not mine
provenance:
  editions: [gitapress-satyanarayana-katha]
  match: all
