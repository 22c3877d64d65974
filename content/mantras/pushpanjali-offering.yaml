title: { hi: "पुष्पांजलि मंत्र", en: "Pushpanjali Mantra" }
deity: ishvara
original: |
  श्रद्धया सिक्तया भक्त्या हार्दप्रेम्णा समर्पितः।
  मन्त्रपुष्पाञ्जलिश्चायं कृपया प्रतिगृह्यताम्॥
meaning:
  hi: "श्रद्धा से भीगी भक्ति और हृदय के प्रेम से यह मंत्र-पुष्पांजलि अर्पित है। कृपा करके इसे स्वीकार कीजिए।"
  en: "This handful of flowers and prayer is offered with heartfelt love, and with devotion steeped in faith. Kindly accept it."
wordBreakdown: |
  श्रद्धया | श्रद्धा से | with faith
  सिक्तया | भीगी हुई | steeped
  भक्त्या | भक्ति से | with devotion
  हार्दप्रेम्णा | हृदय के प्रेम से | with heartfelt love
  समर्पितः | अर्पित | offered
  मन्त्रपुष्पाञ्जलिः | मंत्र सहित फूलों की अंजलि | handful of flowers and prayer
  च | और | and
  अयम् | यह | this
  कृपया | कृपा करके | kindly
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
