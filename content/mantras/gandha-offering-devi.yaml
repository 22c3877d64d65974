title: { hi: "देवी को चंदन अर्पण", en: "Offering of Sandal Paste to the Goddess" }
deity: devi
original: |
  श्रीखण्डं चन्दनं दिव्यं गन्धाढ्यं सुमनोहरम्।
  विलेपनं सुरश्रेष्ठे चन्दनं प्रतिगृह्यताम्॥
meaning:
  hi: "हे देवताओं में श्रेष्ठ देवी, यह दिव्य श्रीखंड चंदन सुगंध से भरा और मनोहर है। इसका लेप स्वीकार कीजिए।"
  en: "O Goddess, highest among the gods, here is fine, heavenly sandalwood, rich in scent and delightful. Please accept this paste."
wordBreakdown: |
  श्रीखण्डम् | उत्तम श्रीखंड | finest sandalwood
  चन्दनम् | चंदन | sandal
  दिव्यम् | दिव्य | heavenly
  गन्धाढ्यम् | सुगंध से भरा | rich in scent
  सुमनोहरम् | बहुत मनोहर | delightful
  विलेपनम् | लेप | paste
  सुरश्रेष्ठे | हे सर्वश्रेष्ठ देवी | O highest Goddess
  चन्दनम् | चंदन | sandal
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
