title: { hi: "देवी को जप समर्पण", en: "Dedicating Jaap to the Goddess" }
deity: devi
original: |
  गुह्यातिगुह्यगोप्त्री त्वं गृहाणास्मत्कृतं जपम्।
  सिद्धिर्भवतु मे देवि त्वत्प्रसादान्महेश्वरि॥
meaning:
  hi: "हे देवी, आप गूढ़ से गूढ़ रहस्य की रक्षा करती हैं। हमारा किया हुआ जप स्वीकार कीजिए। हे महेश्वरी, आपकी कृपा से मेरी साधना सफल हो।"
  en: "Goddess, you guard the most secret of secrets. Receive the chanting we have done. By your grace, great Lady, may it bear fruit for me."
wordBreakdown: |
  गुह्यातिगुह्यगोप्त्री | परम रहस्य की रक्षिका | keeper of deepest secrets
  त्वम् | आप | you
  गृहाण | स्वीकार कीजिए | receive
  अस्मत्कृतम् | हमारा किया | done by us
  जपम् | जप | chanting
  सिद्धिः | सिद्धि | fulfilment
  भवतु | हो | may there be
  मे | मुझे | for me
  देवि | हे देवी | O Goddess
  त्वत्प्रसादात् | आपकी कृपा से | by your grace
  महेश्वरि | हे महेश्वरी | O great Lady
provenance:
  editions: [gitapress-durga-saptashati]
  match: all
