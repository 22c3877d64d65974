title: { hi: "मधु स्नान मंत्र", en: "Bath of Honey" }
deity: ishvara
original: |
  पुष्परेणुसमुत्पन्नं सुस्वादु मधुरं मधु।
  तेजःपुष्टिकरं दिव्यं स्नानार्थं प्रतिगृह्यताम्॥
meaning:
  hi: "फूलों के पराग से बना, स्वादिष्ट, मीठा, तेज और पुष्टि देने वाला यह दिव्य शहद स्नान के लिए स्वीकार कीजिए।"
  en: "Accept for your bath this heavenly honey, born of the pollen of flowers, delicious and sweet, a giver of lustre and strength."
wordBreakdown: |
  पुष्परेणुसमुत्पन्नम् | फूलों के पराग से बना | born of pollen
  सुस्वादु | स्वादिष्ट | delicious
  मधुरम् | मीठा | sweet
  मधु | शहद | honey
  तेजःपुष्टिकरम् | तेज और पुष्टि देने वाला | giving lustre and strength
  दिव्यम् | दिव्य | heavenly
  स्नानार्थम् | स्नान के लिए | for the bath
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
