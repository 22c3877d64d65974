title: { hi: "शनि प्रणाम मंत्र", en: "Salutation to Shani" }
deity: shani
original: |
  नीलाञ्जनसमाभासं रविपुत्रं यमाग्रजम्।
  छायामार्तण्डसम्भूतं तं नमामि शनैश्चरम्॥
meaning:
  hi: "नीले अंजन जैसी कांति वाले, सूर्य के पुत्र, यम के बड़े भाई, छाया और मार्तंड से जन्मे उन शनिदेव को मेरा प्रणाम।"
  en: "I bow to slow-moving Shani, dark as blue kohl, son of the sun and elder brother of Yama, born of Chhaya and Martanda."
wordBreakdown: |
  नीलाञ्जनसमाभासम् | नीले अंजन जैसे | dark as blue kohl
  रविपुत्रम् | सूर्य के पुत्र | son of the sun
  यमाग्रजम् | यम के बड़े भाई | Yama's elder brother
  छायामार्तण्डसम्भूतम् | छाया और सूर्य से जन्मे | born of Chhaya and the sun
  तम् | उन | to him
  नमामि | मेरा प्रणाम | I bow
  शनैश्चरम् | शनिदेव को | slow-moving Shani
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
