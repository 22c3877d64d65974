title: { hi: "अक्षत अर्पण मंत्र", en: "Offering of Akshat" }
deity: ishvara
original: |
  अक्षताश्च सुरश्रेष्ठ कुङ्कुमाक्ताः सुशोभिताः।
  मया निवेदिता भक्त्या गृहाण परमेश्वर॥
meaning:
  hi: "हे देवों में श्रेष्ठ, कुमकुम से रँगे ये सुंदर अक्षत मैंने भक्ति से अर्पित किए हैं। हे परमेश्वर, इन्हें ग्रहण कीजिए।"
  en: "O best of gods, I offer with devotion these unbroken grains, bright with kumkum. Receive them, supreme Lord."
wordBreakdown: |
  अक्षताः | अक्षत | unbroken grains
  च | और | and
  सुरश्रेष्ठ | हे देवों में श्रेष्ठ | O best of gods
  कुङ्कुमाक्ताः | कुमकुम से रँगे | tinged with kumkum
  सुशोभिताः | सुंदर | lovely
  मया | मेरे द्वारा | by me
  निवेदिताः | अर्पित | offered
  भक्त्या | भक्ति से | with devotion
  गृहाण | ग्रहण कीजिए | receive
  परमेश्वर | हे परमेश्वर | O supreme Lord
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
