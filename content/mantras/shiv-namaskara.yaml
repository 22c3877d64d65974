title: { hi: "शिव नमस्कार मंत्र", en: "Vedic Salutation to Shiva" }
deity: shiva
original: |
  ॐ नमः शम्भवाय च मयोभवाय च
  नमः शङ्कराय च मयस्कराय च
  नमः शिवाय च शिवतराय च॥
meaning:
  hi: "शांति के स्रोत और सुख के स्रोत को प्रणाम। कल्याण करने वाले और आनंद देने वाले को प्रणाम। मंगलमय और परम मंगलमय शिव को प्रणाम।"
  en: "Salutation to the source of peace and the source of joy. Salutation to the maker of peace and the maker of joy. Salutation to Shiva, the gracious, who is more gracious than all."
wordBreakdown: |
  ॐ | प्रणव | Om
  नमः | प्रणाम | salutation
  शम्भवाय | शांति के स्रोत को | to the source of peace
  च | और | and
  मयोभवाय | सुख के स्रोत को | to the source of joy
  च | और | and
  नमः | प्रणाम | salutation
  शङ्कराय | कल्याण करने वाले को | to the maker of peace
  च | और | and
  मयस्कराय | आनंद देने वाले को | to the maker of joy
  च | और | and
  नमः | प्रणाम | salutation
  शिवाय | मंगलमय को | to the gracious
  च | और | and
  शिवतराय | परम मंगलमय को | to the most gracious
  च | और | and
provenance:
  editions: [stotrasamhita-vedamantra]
  match: all
  note:
    hi: "यह उत्तर भारत में प्रचलित शुक्ल यजुर्वेद का पाठ है। मिलान तैत्तिरीय पाठ से हुआ है, जिसमें ‘शम्भवे’ और ‘मयोभवे’ आता है।"
    en: "This is the Shukla Yajurveda reading used in North India. It was compared with the Taittiriya reading, which has ‘shambhave’ and ‘mayobhave’."
