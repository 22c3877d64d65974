title: { hi: "गुरु मंत्र", en: "Guru Mantra" }
aliases: ["om shri gurubhyo namah", "gurudev mantra", "गुरुदेव मंत्र"]
deity: guru
jaapEnabled: true
original: |
  ॐ श्रीगुरुभ्यो नमः॥
meaning:
  hi: "ज्ञान की राह दिखाने वाले सभी पूज्य गुरुजनों को प्रणाम।"
  en: "I bow to all the revered teachers who show the way to knowledge."
wordBreakdown: |
  ॐ | प्रणव | Om
  श्रीगुरुभ्यः | पूज्य गुरुजनों को | to the revered teachers
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
