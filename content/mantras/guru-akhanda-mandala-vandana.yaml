title: { hi: "गुरु वंदना (अखण्डमण्डलाकारम्)", en: "The Guru Who Shows the Divine" }
deity: guru
original: |
  अखण्डमण्डलाकारं व्याप्तं येन चराचरम्।
  तत्पदं दर्शितं येन तस्मै श्रीगुरवे नमः॥
meaning:
  hi: "जो परमात्मा इस अखंड ब्रह्मांड में, चर और अचर सबमें व्याप्त है, उसका पद जिन्होंने दिखाया, उन श्री गुरु को प्रणाम।"
  en: "There is One who fills the whole unbroken sphere of the universe, all that moves and all that is still. I bow to the guru who has shown me that One."
wordBreakdown: |
  अखण्डमण्डलाकारम् | अखंड मंडल के आकार वाला | an unbroken sphere in form
  व्याप्तम् | व्याप्त है | is pervaded
  येन | जिससे | by whom
  चराचरम् | चर और अचर जगत | all, moving and still
  तत्पदम् | उसका पद | that state
  दर्शितम् | दिखाया गया | was shown
  येन | जिनके द्वारा | by whom
  तस्मै | उन | to that
  श्रीगुरवे | श्री गुरु को | revered guru
  नमः | प्रणाम | salutation
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
