title: { hi: "धरती माता से शिशु की रक्षा की प्रार्थना", en: "Entrusting a Child to the Earth" }
deity: devi
original: |
  रक्षैनं वसुधे देवि सदा सर्वगते शुभे।
  आयुष्प्रमाणं निखिलं निक्षिपस्व हरिप्रिये॥
meaning:
  hi: "हे सर्वव्यापिनी, मंगलमयी वसुधा देवी, इस शिशु की सदा रक्षा कीजिए। हे हरिप्रिया, इसे पूरी आयु दीजिए।"
  en: "Goddess Earth, gracious and present everywhere, protect this child always. Beloved of Hari, grant the full measure of life."
wordBreakdown: |
  रक्ष | रक्षा कीजिए | protect
  एनम् | इसकी | this child
  वसुधे | हे वसुधा | O Earth
  देवि | हे देवी | O goddess
  सदा | सदा | always
  सर्वगते | हे सर्वव्यापिनी | present everywhere
  शुभे | हे मंगलमयी | gracious one
  आयुष्प्रमाणम् | आयु का परिमाण | the measure of life
  निखिलम् | पूरा | full
  निक्षिपस्व | दीजिए | grant
  हरिप्रिये | हे हरिप्रिया | O beloved of Hari
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
