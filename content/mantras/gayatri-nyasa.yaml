title: { hi: "गायत्री षडंगन्यास", en: "Gayatri Nyasa" }
deity: gayatri
original: |
  ॐ हृदयाय नमः।
  ॐ भूः शिरसे स्वाहा।
  ॐ भुवः शिखायै वषट्।
  ॐ स्वः कवचाय हुम्।
  ॐ भूर्भुवः स्वः नेत्राभ्यां वौषट्।
  ॐ भूर्भुवः स्वः अस्त्राय फट्॥
meaning:
  hi: "प्रणव और तीनों व्याहृतियाँ मेरे हृदय, सिर, शिखा और नेत्रों में स्थित हों, और कवच तथा अस्त्र बनकर मेरी रक्षा करें।"
  en: "May Om and the names of the three worlds rest in my heart, head, crown and eyes, and be my armour and my defence."
wordBreakdown: |
  ॐ | प्रणव | Om
  हृदयाय | हृदय को | to the heart
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  भूः | भूलोक | earth
  शिरसे | सिर को | to the head
  स्वाहा | अर्पण का शब्द | word of offering
  ॐ | प्रणव | Om
  भुवः | अंतरिक्ष | sky
  शिखायै | शिखा को | to the crown
  वषट् | आहुति का शब्द | call of oblation
  ॐ | प्रणव | Om
  स्वः | स्वर्ग | heaven
  कवचाय | कवच को | to the armour
  हुम् | रक्षा का बीज | guarding syllable
  ॐ | प्रणव | Om
  भूः | भूलोक | earth
  भुवः | अंतरिक्ष | sky
  स्वः | स्वर्ग | heaven
  नेत्राभ्याम् | नेत्रों को | to the eyes
  वौषट् | आहुति का शब्द | call of oblation
  ॐ | प्रणव | Om
  भूः | भूलोक | earth
  भुवः | अंतरिक्ष | sky
  स्वः | स्वर्ग | heaven
  अस्त्राय | अस्त्र को | to the weapon
  फट् | विघ्न हटाने का बीज | dispelling syllable
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
