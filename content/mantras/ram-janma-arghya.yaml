title: { hi: "श्री राम जन्म अर्घ्य", en: "Water Offering at Rama's Birth" }
deity: rama
original: |
  दशाननवधार्थाय धर्मसंस्थापनाय च।
  दानवानां विनाशाय दैत्यानां निधनाय च॥
  परित्राणाय साधूनां जातो रामः स्वयं हरिः।
  गृहाणार्घ्यं मया दत्तं भ्रातृभिः सहितोऽनघ॥
meaning:
  hi: "रावण के वध, धर्म की स्थापना, दानवों और दैत्यों के अंत और सज्जनों की रक्षा के लिए स्वयं श्री हरि राम बनकर जन्मे हैं। हे निष्पाप प्रभु, अपने भाइयों के साथ मेरा दिया अर्घ्य स्वीकार कीजिए।"
  en: "To slay ten-headed Ravana, to establish dharma, to end the demon hosts and to protect the good, Hari himself is born as Rama. Sinless one, together with your brothers, accept the water that I offer."
wordBreakdown: |
  दशाननवधार्थाय | रावण के वध के लिए | to slay Ravana
  धर्मसंस्थापनाय | धर्म की स्थापना के लिए | to establish dharma
  च | और | and
  दानवानाम् | दानवों के | of the Danava demons
  विनाशाय | विनाश के लिए | for the downfall
  दैत्यानाम् | दैत्यों के | of the Daitya demons
  निधनाय | अंत के लिए | for the end
  च | और | and
  परित्राणाय | रक्षा के लिए | for the rescue
  साधूनाम् | सज्जनों की | of the good
  जातः | जन्मे | is born
  रामः | राम | as Rama
  स्वयम् | स्वयं | himself
  हरिः | हरि | Hari
  गृहाण | लीजिए | accept
  अर्घ्यम् | अर्घ्य | the water offering
  मया | मेरे द्वारा | by me
  दत्तम् | दिया हुआ | given
  भ्रातृभिः | भाइयों के | with your brothers
  सहितः | साथ | together
  अनघ | हे निष्पाप | O sinless one
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, stotrasamhita-puja-vidhanam]
  match: none
  note:
    hi: "रामनवमी के अर्घ्य के ये पारंपरिक श्लोक इन संस्करणों में नहीं मिले, और इनका पाठ किसी अन्य स्रोत से भी नहीं मिलाया जा सका।"
    en: "These traditional verses for the Ram Navami water offering were not found in these editions, and their wording could not be checked against any other source."
