title: { hi: "श्री कृष्ण जन्म अर्घ्य", en: "Water Offering at Krishna's Birth" }
deity: krishna
original: |
  जातः कंसवधार्थाय भूभारोत्तारणाय च।
  पाण्डवानां हितार्थाय धर्मसंस्थापनाय च॥
  कौरवाणां विनाशाय दैत्यानां निधनाय च।
  गृहाणार्घ्यं मया दत्तं देवक्या सहितो हरे॥
meaning:
  hi: "आपने कंस के वध, धरती का भार उतारने, पांडवों के हित, धर्म की स्थापना, कौरवों के विनाश और दैत्यों के अंत के लिए जन्म लिया है। हे हरि, माता देवकी के साथ मेरा दिया अर्घ्य स्वीकार कीजिए।"
  en: "You were born to slay Kamsa, to lift the earth's burden, to help the Pandavas, to establish dharma, and to put an end to the Kauravas and the demons. Hari, together with your mother Devaki, accept the water that I offer."
wordBreakdown: |
  जातः | जन्मे | born
  कंसवधार्थाय | कंस के वध के लिए | to slay Kamsa
  भूभारोत्तारणाय | धरती का भार उतारने | to lift the earth's burden
  च | और | and
  पाण्डवानाम् | पांडवों के | of the Pandavas
  हितार्थाय | हित के लिए | for the good
  धर्मसंस्थापनाय | धर्म की स्थापना के लिए | to establish dharma
  च | और | and
  कौरवाणाम् | कौरवों के | of the Kauravas
  विनाशाय | विनाश के लिए | for the downfall
  दैत्यानाम् | दैत्यों के | of the demons
  निधनाय | अंत के लिए | for the end
  च | और | and
  गृहाण | लीजिए | accept
  अर्घ्यम् | अर्घ्य | the water offering
  मया | मेरे द्वारा | by me
  दत्तम् | दिया हुआ | given
  देवक्या | देवकी के | with Devaki
  सहितः | साथ | together
  हरे | हे हरि | O Hari
provenance:
  editions: [stotrasamhita-puja-vidhanam]
  match: all
  note:
    hi: "मिलाए गए संस्करण में अंतिम शब्द ‘देवकीजनित प्रभो’ हैं; शेष पाठ यही है।"
    en: "The edition ends with the words ‘Devaki-janita prabho’; the rest is the same."
