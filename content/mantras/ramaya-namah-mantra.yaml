title: { hi: "श्रीराम नमस्कार मंत्र", en: "Shri Ramaya Namah" }
aliases: ["om shri ramaya namah", "om sri ramay namah", "ओम श्री रामाय नमः"]
deity: rama
jaapEnabled: true
original: |
  ॐ श्रीरामाय नमः॥
meaning:
  hi: "सबके हृदय में रमने वाले श्रीराम को प्रणाम।"
  en: "I bow to Shri Rama, in whom every heart finds joy."
wordBreakdown: |
  ॐ | प्रणव | Om
  श्रीरामाय | श्रीराम को | to Shri Rama
  नमः | प्रणाम | salutation
provenance:
  editions: [stotrasamhita-puja-vidhanam]
  match: all
