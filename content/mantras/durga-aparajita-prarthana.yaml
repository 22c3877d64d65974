title: { hi: "जया, विजया और अपराजिता की प्रार्थना", en: "Prayer to Jaya, Vijaya and Aparajita" }
deity: durga
original: |
  जया मे चाग्रतः पातु विजया पातु पृष्ठतः।
  अजिता वामपार्श्वे तु दक्षिणे चापराजिता॥
meaning:
  hi: "जया आगे से मेरी रक्षा करें, विजया पीछे से, अजिता बाईं ओर से और अपराजिता दाईं ओर से।"
  en: "May Jaya guard me in front and Vijaya guard me behind, Ajita on my left and Aparajita, the undefeated, on my right."
wordBreakdown: |
  जया | जया | Jaya
  मे | मेरी | me
  च | और | and
  अग्रतः | आगे से | in front
  पातु | रक्षा करें | may she guard
  विजया | विजया | Vijaya
  पातु | रक्षा करें | may she guard
  पृष्ठतः | पीछे से | behind
  अजिता | अजिता | Ajita
  वामपार्श्वे | बाईं ओर | on the left
  तु | और | and
  दक्षिणे | दाईं ओर | on the right
  च | और | and
  अपराजिता | अपराजिता | Aparajita
provenance:
  editions: [gitapress-durga-saptashati]
  match: all
