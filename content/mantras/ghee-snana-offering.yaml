title: { hi: "घृत स्नान मंत्र", en: "Bath of Ghee" }
deity: ishvara
original: |
  नवनीतसमुत्पन्नं सर्वसंतोषकारकम्।
  घृतं तुभ्यं प्रदास्यामि स्नानार्थं प्रतिगृह्यताम्॥
meaning:
  hi: "मक्खन से बना और सबको तृप्त करने वाला घी आपको अर्पित है। इसे स्नान के लिए स्वीकार कीजिए।"
  en: "I give you ghee, which is made from fresh butter and satisfies everyone. Accept it for your bath."
wordBreakdown: |
  नवनीतसमुत्पन्नम् | मक्खन से बना | made from butter
  सर्वसंतोषकारकम् | सबको तृप्त करने वाला | satisfying to all
  घृतम् | घी | ghee
  तुभ्यम् | आपको | to you
  प्रदास्यामि | अर्पित करूँ | I shall give
  स्नानार्थम् | स्नान के लिए | for the bath
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
