title: { hi: "चारों दिशाओं में रक्षा की प्रार्थना", en: "Prayer for Protection in Every Direction" }
deity: durga
original: |
  शूलेन पाहि नो देवि पाहि खड्गेन चाम्बिके।
  घण्टास्वनेन नः पाहि चापज्यानिःस्वनेन च॥
  प्राच्यां रक्ष प्रतीच्यां च चण्डिके रक्ष दक्षिणे।
  भ्रामणेनात्मशूलस्य उत्तरस्यां तथेश्वरि॥
meaning:
  hi: "हे देवी, अपने शूल से हमारी रक्षा कीजिए; हे अंबिका, खड्ग से, घंटे की ध्वनि से और धनुष की टंकार से रक्षा कीजिए। हे चंडिका, हे ईश्वरी, अपना त्रिशूल घुमाकर पूर्व, पश्चिम, दक्षिण और उत्तर में हमारी रक्षा कीजिए।"
  en: "Goddess, guard us with your spear; Ambika, guard us with your sword, with the sound of your bell and the twang of your bowstring. Chandika, our sovereign, whirl your spear and keep us safe in the east and the west, the south and the north."
wordBreakdown: |
  शूलेन | शूल से | with the spear
  पाहि | रक्षा कीजिए | guard
  नः | हमारी | us
  देवि | हे देवी | O goddess
  पाहि | रक्षा कीजिए | guard
  खड्गेन | खड्ग से | with the sword
  च | और | and
  अम्बिके | हे अंबिका | O Ambika
  घण्टास्वनेन | घंटे की ध्वनि से | with the bell's sound
  नः | हमारी | us
  पाहि | रक्षा कीजिए | guard
  चापज्यानिःस्वनेन | धनुष की टंकार से | with the bowstring's twang
  च | और | and
  प्राच्याम् | पूर्व में | in the east
  रक्ष | रक्षा कीजिए | protect
  प्रतीच्याम् | पश्चिम में | in the west
  च | और | and
  चण्डिके | हे चंडिका | O Chandika
  रक्ष | रक्षा कीजिए | protect
  दक्षिणे | दक्षिण में | in the south
  भ्रामणेन | घुमाकर | by whirling
  आत्मशूलस्य | अपने शूल को | your own spear
  उत्तरस्याम् | उत्तर में | in the north
  तथा | वैसे ही | likewise
  ईश्वरि | हे ईश्वरी | O sovereign
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
