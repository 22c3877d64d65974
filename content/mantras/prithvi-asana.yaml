title: { hi: "आसन शुद्धि मंत्र", en: "Asking the Earth for a Seat" }
deity: devi
original: |
  ॐ पृथ्वि त्वया धृता लोका देवि त्वं विष्णुना धृता।
  त्वं च धारय मां देवि पवित्रं कुरु चासनम्॥
meaning:
  hi: "हे पृथ्वी देवी, आपने सब लोकों को धारण किया है और आपको विष्णु ने। आप मुझे भी धारण कीजिए और मेरे आसन को पवित्र कीजिए।"
  en: "Goddess Earth, you hold up the worlds, and Vishnu holds you. Hold me too, goddess, and make this seat pure."
wordBreakdown: |
  ॐ | प्रणव | Om
  पृथ्वि | हे पृथ्वी | O Earth
  त्वया | आपके द्वारा | by you
  धृताः | धारण किए गए | are held
  लोकाः | लोक | the worlds
  देवि | हे देवी | O goddess
  त्वम् | आप | you
  विष्णुना | विष्णु द्वारा | by Vishnu
  धृता | धारण की गईं | are held
  त्वम् | आप | you
  च | और | and
  धारय | धारण कीजिए | hold
  माम् | मुझे | me
  देवि | हे देवी | O goddess
  पवित्रम् | पवित्र | pure
  कुरु | कीजिए | make
  च | और | and
  आसनम् | आसन को | the seat
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
