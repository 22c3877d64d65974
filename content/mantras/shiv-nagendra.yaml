title: { hi: "नागेन्द्रहाराय मंत्र", en: "Salutation to Shiva, Wearer of the Serpent" }
deity: shiva
original: |
  नागेन्द्रहाराय त्रिलोचनाय
  भस्माङ्गरागाय महेश्वराय।
  नित्याय शुद्धाय दिगम्बराय
  तस्मै नकाराय नमः शिवाय॥
meaning:
  hi: "नागराज जिनका हार है, जिनके तीन नेत्र हैं और भस्म जिनका अंगराग है, उन नित्य, शुद्ध, दिगंबर महेश्वर को, ‘न’ अक्षर रूप शिव को प्रणाम।"
  en: "He wears the serpent king as a garland, has three eyes and is anointed with ash. To that great Lord, eternal, pure and clothed in the sky, to Shiva as the syllable ‘na’, I bow."
wordBreakdown: |
  नागेन्द्रहाराय | नागराज का हार पहने | garlanded with the serpent king
  त्रिलोचनाय | तीन नेत्रों वाले | three-eyed
  भस्माङ्गरागाय | भस्म रमाए | anointed with ash
  महेश्वराय | महेश्वर को | to the great Lord
  नित्याय | नित्य | eternal
  शुद्धाय | शुद्ध | pure
  दिगम्बराय | दिशाएँ जिनका वस्त्र हैं | clothed in the sky
  तस्मै | उन | to him
  नकाराय | ‘न’ अक्षर रूप | the syllable ‘na’
  नमः | प्रणाम | salutation
  शिवाय | शिव को | to Shiva
provenance:
  editions: [gitapress-hanuman-chalisa]
  match: all
