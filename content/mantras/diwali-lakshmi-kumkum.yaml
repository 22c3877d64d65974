title: { hi: "लक्ष्मी जी को कुमकुम अर्पण", en: "Offering of Kumkum to Lakshmi" }
deity: lakshmi
original: |
  कुङ्कुमं कामदं दिव्यं कुङ्कुमं कामरूपिणम्।
  अखण्डकामसौभाग्यं कुङ्कुमं प्रतिगृह्यताम्॥
meaning:
  hi: "यह दिव्य कुमकुम कामना पूरी करने वाला, प्रेम का स्वरूप और अखंड प्रेम-सौभाग्य का चिह्न है। इसे स्वीकार कीजिए।"
  en: "Kumkum is heavenly and grants wishes; it is the very form of love, and the sign of unbroken love and good fortune. Please accept this kumkum."
wordBreakdown: |
  कुङ्कुमम् | कुमकुम | kumkum
  कामदम् | कामना पूरी करने वाला | granting wishes
  दिव्यम् | दिव्य | heavenly
  कुङ्कुमम् | कुमकुम | kumkum
  कामरूपिणम् | प्रेम का स्वरूप | the form of love
  अखण्डकामसौभाग्यम् | अखंड प्रेम और सौभाग्य | unbroken love and fortune
  कुङ्कुमम् | कुमकुम | kumkum
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
