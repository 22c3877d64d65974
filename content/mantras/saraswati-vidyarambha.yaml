title: { hi: "विद्यारंभ मंत्र", en: "Mantra for Beginning to Learn" }
deity: saraswati
original: |
  सरस्वति नमस्तुभ्यं वरदे कामरूपिणि।
  विद्यारम्भं करिष्यामि सिद्धिर्भवतु मे सदा॥
meaning:
  hi: "वर देने वाली और इच्छा के अनुसार रूप धरने वाली माँ सरस्वती, आपको प्रणाम। मेरी पढ़ाई आरंभ हो रही है, मुझे इसमें सदा सफलता मिले।"
  en: "Saraswati, giver of boons, you take any form you wish. I bow to you. I am about to begin learning; may I always succeed in it."
wordBreakdown: |
  सरस्वति | हे सरस्वती | O Saraswati
  नमः | प्रणाम | salutation
  तुभ्यम् | आपको | to you
  वरदे | वर देने वाली | giver of boons
  कामरूपिणि | इच्छानुसार रूप धरने वाली | taking any form at will
  विद्यारम्भम् | विद्या का आरंभ | a start to learning
  करिष्यामि | करूँगा या करूँगी | I shall make
  सिद्धिः | सफलता | success
  भवतु | हो | may there be
  मे | मुझे | for me
  सदा | सदा | always
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
