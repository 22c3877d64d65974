title: { hi: "लक्ष्मी जी को आभूषण अर्पण", en: "Offering of Ornaments to Lakshmi" }
deity: lakshmi
original: |
  रत्नकङ्कणवैदूर्यमुक्ताहारादिकानि च।
  सुप्रसन्नेन मनसा दत्तानि स्वीकुरुष्व भोः॥
meaning:
  hi: "हे देवी, रत्नों के कंगन, वैदूर्य मणि और मोतियों के हार जैसे ये आभूषण प्रसन्न मन से अर्पित हैं। इन्हें स्वीकार कीजिए।"
  en: "Jewelled bangles, cat's-eye gems, strings of pearls and other ornaments are given to you with a glad heart. Please accept them, Goddess."
wordBreakdown: |
  रत्नकङ्कण | रत्नों के कंगन | jewelled bangles
  वैदूर्य | वैदूर्य मणि | cat's-eye gems
  मुक्ताहार | मोतियों के हार | strings of pearls
  आदिकानि | आदि | and the like
  च | और | and
  सुप्रसन्नेन | बहुत प्रसन्न | very glad
  मनसा | मन से | with a heart
  दत्तानि | दिए गए | given
  स्वीकुरुष्व | स्वीकार कीजिए | accept
  भोः | हे देवी | O revered one
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
