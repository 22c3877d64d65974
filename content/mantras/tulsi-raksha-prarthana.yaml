title: { hi: "तुलसी से रक्षा की प्रार्थना", en: "Prayer for Tulsi's Protection" }
deity: tulsi
original: |
  तुलसी पातु मां नित्यं सर्वापद्भ्योऽपि सर्वदा।
  कीर्तितापि स्मृता वापि पवित्रयति मानवम्॥
meaning:
  hi: "तुलसी माता हर दिन, हर समय सब विपत्तियों से मेरी रक्षा करें। उनका नाम लेने या स्मरण करने से भी मनुष्य पवित्र हो जाता है।"
  en: "May Tulsi guard me from every misfortune, each day and at all times. Even when only named or remembered, she makes a person pure."
wordBreakdown: |
  तुलसी | तुलसी | Tulsi
  पातु | रक्षा करें | may she guard
  माम् | मेरी | me
  नित्यम् | हर दिन | daily
  सर्वापद्भ्यः | सब विपत्तियों से | from all misfortunes
  अपि | भी | also
  सर्वदा | हर समय | at all times
  कीर्तिता | नाम लेने पर | when named
  अपि | भी | even
  स्मृता | स्मरण करने पर | when remembered
  वा अपि | या फिर | or even
  पवित्रयति | पवित्र करती हैं | she purifies
  मानवम् | मनुष्य को | a person
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
