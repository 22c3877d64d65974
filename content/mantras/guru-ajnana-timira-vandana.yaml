title: { hi: "ज्ञानदाता गुरु की वंदना", en: "The Guru Who Opens the Eyes" }
deity: guru
original: |
  अज्ञानतिमिरान्धस्य ज्ञानाञ्जनशलाकया।
  चक्षुरुन्मीलितं येन तस्मै श्रीगुरवे नमः॥
meaning:
  hi: "अज्ञान के अँधेरे से अंधी हुई मेरी आँखें जिन्होंने ज्ञान के अंजन की सलाई से खोल दीं, उन श्री गुरु को प्रणाम।"
  en: "I was blinded by the darkness of ignorance, and my eyes were opened with a touch of the salve of knowledge. I bow to the guru who did this."
wordBreakdown: |
  अज्ञानतिमिरान्धस्य | अज्ञान के अँधेरे से अंधे की | of one blinded by ignorance
  ज्ञानाञ्जनशलाकया | ज्ञान के अंजन की सलाई से | with knowledge's salve stick
  चक्षुः | आँख | the eye
  उन्मीलितम् | खोली गई | was opened
  येन | जिनके द्वारा | by whom
  तस्मै | उन | to that
  श्रीगुरवे | श्री गुरु को | revered guru
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
