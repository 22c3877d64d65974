title: { hi: "देवी को अक्षत अर्पण", en: "Offering of Akshat to the Goddess" }
deity: devi
original: |
  अक्षताश्च सुरश्रेष्ठे कुङ्कुमाक्ताः सुशोभिताः।
  मया निवेदिता भक्त्या गृहाण परमेश्वरि॥
meaning:
  hi: "हे सर्वश्रेष्ठ देवी, कुमकुम से रँगे ये सुंदर अक्षत मैंने भक्ति से अर्पित किए हैं। हे परमेश्वरी, इन्हें ग्रहण कीजिए।"
  en: "O highest Goddess, I offer with devotion these unbroken grains, bright with kumkum. Receive them, supreme Mother."
wordBreakdown: |
  अक्षताः | अक्षत | unbroken grains
  च | और | and
  सुरश्रेष्ठे | हे सर्वश्रेष्ठ देवी | O highest Goddess
  कुङ्कुमाक्ताः | कुमकुम से रँगे | tinged with kumkum
  सुशोभिताः | सुंदर | lovely
  मया | मेरे द्वारा | by me
  निवेदिताः | अर्पित | offered
  भक्त्या | भक्ति से | with devotion
  गृहाण | ग्रहण कीजिए | receive
  परमेश्वरि | हे परमेश्वरी | O supreme Goddess
provenance:
  editions: [stotrasamhita-puja-vidhanam]
  match: all
