title: { hi: "गोग्रास मंत्र", en: "Offering Food to the Cow" }
deity: devi
original: |
  सुरभिस्त्वं जगन्मातर्देवि विष्णुपदे स्थिता।
  सर्वदेवमयी ग्रासं मया दत्तमिमं ग्रस॥
meaning:
  hi: "हे जगत की माता, हे देवी, आप विष्णु के धाम में रहने वाली सुरभि हैं और आपमें सब देवता बसते हैं। मेरा दिया यह ग्रास ग्रहण कीजिए।"
  en: "Goddess, mother of the world, you are Surabhi, the cow of Vishnu's own realm, and all the gods dwell in you. Eat this morsel that I give."
wordBreakdown: |
  सुरभिः | सुरभि गौ | Surabhi, the divine cow
  त्वम् | आप | you
  जगन्मातः | हे जगत की माता | O mother of the world
  देवि | हे देवी | O goddess
  विष्णुपदे | विष्णु के धाम में | in Vishnu's realm
  स्थिता | रहने वाली | dwelling
  सर्वदेवमयी | सब देवों से युक्त | holding all the gods
  ग्रासम् | ग्रास | morsel
  मया | मेरे द्वारा | by me
  दत्तम् | दिया हुआ | given
  इमम् | यह | this
  ग्रस | खाइए | eat
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
