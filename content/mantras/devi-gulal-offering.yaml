title: { hi: "देवी को अबीर-गुलाल अर्पण", en: "Offering of Gulal to the Goddess" }
deity: devi
original: |
  अबीरं च गुलालं च हरिद्रादिसमन्वितम्।
  नानापरिमलद्रव्यं गृहाण परमेश्वरि॥
meaning:
  hi: "हे परमेश्वरी, हल्दी आदि के साथ यह अबीर, गुलाल और भाँति-भाँति के सुगंधित द्रव्य स्वीकार कीजिए।"
  en: "Supreme Goddess, receive abir and gulal, the coloured powders, with turmeric and fragrant things of many kinds."
wordBreakdown: |
  अबीरम् | अबीर | abir powder
  च | और | and
  गुलालम् | गुलाल | gulal powder
  च | और | and
  हरिद्रादिसमन्वितम् | हल्दी आदि सहित | with turmeric and more
  नाना | भाँति-भाँति के | many kinds of
  परिमलद्रव्यम् | सुगंधित द्रव्य | fragrant things
  गृहाण | स्वीकार कीजिए | receive
  परमेश्वरि | हे परमेश्वरी | O supreme Goddess
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
