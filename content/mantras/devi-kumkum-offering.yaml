title: { hi: "देवी को कुमकुम अर्पण", en: "Offering of Kumkum to the Goddess" }
deity: devi
original: |
  कुङ्कुमं कामदं दिव्यं कामिनीकामसम्भवम्।
  कुङ्कुमेनार्चिता देवी कुङ्कुमं प्रतिगृह्यताम्॥
meaning:
  hi: "यह दिव्य कुमकुम कामना पूरी करने वाला और स्त्रियों के अनुराग से उपजा है। कुमकुम से पूजी गई देवी यह कुमकुम स्वीकार करें।"
  en: "This divine kumkum grants wishes and springs from a woman's love. May the Goddess, who is worshipped with kumkum, accept it."
wordBreakdown: |
  कुङ्कुमम् | कुमकुम | kumkum
  कामदम् | कामना पूरी करने वाला | granting wishes
  दिव्यम् | दिव्य | divine
  कामिनीकामसम्भवम् | नारी के अनुराग से उपजा | born of a woman's love
  कुङ्कुमेन | कुमकुम से | with kumkum
  अर्चिता | पूजी गई | worshipped
  देवी | देवी | the Goddess
  कुङ्कुमम् | कुमकुम | kumkum
  प्रतिगृह्यताम् | स्वीकार हो | may it be accepted
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
