title: { hi: "चंद्र नमस्कार मंत्र", en: "Salutation to the Moon" }
deity: chandra
original: |
  दधिशङ्खतुषाराभं क्षीरोदार्णवसम्भवम्।
  नमामि शशिनं सोमं शम्भोर्मुकुटभूषणम्॥
meaning:
  hi: "दही, शंख और हिम जैसे उजले, क्षीरसागर से प्रकट हुए और शिव जी के मुकुट की शोभा चंद्रदेव को मेरा प्रणाम है।"
  en: "I bow to Soma, the moon, bright as curd, conch and snow, born of the ocean of milk, the jewel in Shiva's crown."
wordBreakdown: |
  दधि | दही | curd
  शङ्ख | शंख | conch
  तुषाराभम् | हिम जैसी आभा वाले | bright as snow
  क्षीरोदार्णव | क्षीरसागर से | ocean of milk
  सम्भवम् | प्रकट हुए | born of
  नमामि | मेरा प्रणाम है | I bow to
  शशिनम् | चंद्रमा को | the moon
  सोमम् | सोम को | Soma
  शम्भोः | शिव जी के | Shiva's
  मुकुटभूषणम् | मुकुट के आभूषण | crown jewel
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
