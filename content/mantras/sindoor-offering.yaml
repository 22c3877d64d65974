title: { hi: "सिंदूर अर्पण मंत्र", en: "Offering of Sindoor" }
deity: ishvara
original: |
  सिन्दूरं शोभनं रक्तं सौभाग्यं सुखवर्धनम्।
  शुभदं कामदं चैव सिन्दूरं प्रतिगृह्यताम्॥
meaning:
  hi: "यह सुंदर लाल सिंदूर सौभाग्य का चिह्न है; यह सुख बढ़ाने वाला, शुभ और कामना पूरी करने वाला कहा गया है। इसे स्वीकार कीजिए।"
  en: "This lovely red sindoor stands for good fortune and growing happiness, for blessings and wishes fulfilled. Please accept it."
wordBreakdown: |
  सिन्दूरम् | सिंदूर | vermilion
  शोभनम् | सुंदर | lovely
  रक्तम् | लाल | red
  सौभाग्यम् | सौभाग्यरूप | good fortune
  सुखवर्धनम् | सुख बढ़ाने वाला | increasing joy
  शुभदम् | शुभ देने वाला | giving blessings
  कामदम् | कामना पूरी करने वाला | granting wishes
  च | और | and
  एव | भी | also
  सिन्दूरम् | सिंदूर | vermilion
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
