title: { hi: "धरती माता से क्षमा", en: "Asking the Earth's Pardon" }
deity: devi
original: |
  समुद्रवसने देवि पर्वतस्तनमण्डिते।
  विष्णुपत्नि नमस्तुभ्यं पादस्पर्शं क्षमस्व मे॥
meaning:
  hi: "समुद्र जिनका वस्त्र है और पर्वत जिनका वक्ष, हे विष्णुपत्नी भूमि देवी, आपको प्रणाम। मेरे पैरों के स्पर्श को क्षमा कीजिए।"
  en: "Goddess robed in the oceans, with the mountains as your breast, consort of Vishnu, I bow to you. Pardon the touch of my feet."
wordBreakdown: |
  समुद्रवसने | समुद्र के वस्त्र वाली | robed in the oceans
  देवि | हे देवी | O goddess
  पर्वतस्तनमण्डिते | पर्वत रूपी वक्ष से शोभित | with mountains as your breast
  विष्णुपत्नि | हे विष्णुपत्नी | O consort of Vishnu
  नमः | प्रणाम | salutation
  तुभ्यम् | आपको | to you
  पादस्पर्शम् | पैरों का स्पर्श | the touch of feet
  क्षमस्व | क्षमा कीजिए | pardon
  मे | मेरे | my
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
