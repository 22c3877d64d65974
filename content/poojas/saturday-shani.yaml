title: { hi: "शनिवार शनि पूजा", en: "Saturday Shani Pooja" }
aliases: ["shanivar vrat", "shaniwar puja", "shani dev puja", "saturday fast", "sade sati", "शनिवार व्रत", "शनिदेव की पूजा", "साढ़ेसाती"]
category: weekly
deity: shani
durationMin: 40
timeOfDay: evening
weekday: 6
overview:
  hi: "कर्मों का फल देने वाले शनिदेव की पूजा शनिवार को सूर्यास्त के बाद सरसों के तेल, काले तिल और नीले फूलों से होती है, और दान से पूरी होती है। उत्तर भारत के बहुत-से घरों में उनकी मूर्ति नहीं रखी जाती, इसलिए यहाँ एक सुपारी में उनका आवाहन करके अंत में विदा करते हैं। व्रत रखने वाले पूजा के बाद एक बार उड़द की खिचड़ी खाते हैं। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, दुर्बल बुज़ुर्ग और मधुमेह या किसी और रोग वाले लोग व्रत न रखें।"
  en: "Shani, the planet Saturn, gives each deed its due; he is worshipped after sunset on Saturday with mustard oil, black sesame, blue flowers and a gift to someone in need. Many North Indian families keep no idol of him at home, so here he is invited into a betel nut and bidden farewell at the end. Those who fast eat one meal of rice and black lentils after the pooja. Children, anyone pregnant, nursing or frail, and anyone with diabetes or another illness should not fast."
sankalpPurpose:
  original: "श्रीशनैश्चरप्रीत्यर्थं शनिपूजनं यथाशक्ति दानं च करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प शनिदेव की प्रसन्नता के लिए उनका पूजन और सामर्थ्य के अनुसार दान करने का है।"
    en: "I resolve to worship Shani and to give what I can, that he may be pleased."
samagri:
  - ref: chowki
  - id: black-cloth
    name: { hi: "काला कपड़ा", en: "Black cloth" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "गहरा नीला कपड़ा", en: "Dark blue cloth" }
  - id: iron-bowls
    name: { hi: "लोहे की कटोरी", en: "Small iron bowls" }
    quantity: { hi: "2", en: "2" }
    isEssential: true
    substitute: { hi: "स्टील की कटोरी", en: "Steel bowls" }
  - ref: supari
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: bell
  - ref: diya
    quantity: { hi: "2", en: "2" }
  - ref: mustard-oil
    quantity: { hi: "1 कटोरी", en: "1 cup" }
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: chandan
  - ref: akshat
  - ref: black-sesame
  - id: black-urad
    name: { hi: "साबुत काली उड़द", en: "Whole black urad (black gram)" }
    quantity: { hi: "1 कटोरी", en: "1 cup" }
    isEssential: true
    substitute: { hi: "काले चने", en: "Black chickpeas" }
  - ref: flowers
    quantity: { hi: "5 नीले या बैंगनी", en: "5 blue or purple" }
  - id: gur-chana
    name: { hi: "गुड़ और भुने चने", en: "Jaggery and roasted gram" }
    quantity: { hi: "1 छोटी कटोरी", en: "1 small bowl" }
    isEssential: true
    substitute: { hi: "तिल के लड्डू", en: "Sesame laddus" }
  - ref: coins
    quantity: { hi: "1", en: "1" }
steps:
  - id: prepare-shani-seat
    title: { hi: "शनिदेव का आसन लगाएँ", en: "Prepare Shani's seat" }
    illustrationId: thali
    instruction:
      hi: "सूर्यास्त के बाद नहाकर साफ़ कपड़े पहनें। घर के मंदिर से अलग चौकी पर काला कपड़ा बिछाएँ और लोहे की एक कटोरी में सुपारी डालकर उसे बीच में रख दें। शनिदेव की दिशा पश्चिम है, इसलिए सामग्री की थाली और जल लेकर उसी ओर मुँह करके आसन पर बैठें।"
      en: "After sunset, bathe and put on clean clothes. Away from your home shrine, spread the black cloth on the low stand, and set one iron bowl on it with the betel nut inside. West is Shani's direction, so sit on your mat facing west, with your offerings and water beside you."
  - id: light-oil-lamp
    title: { hi: "सरसों के तेल का दीपक जलाएँ", en: "Light a mustard oil lamp" }
    illustrationId: diya
    instruction:
      hi: "एक दीपक में सरसों का तेल, बत्ती और काले तिल के कुछ दाने डालें। उसे तश्तरी पर, अपनी बाईं ओर, कपड़े और बच्चों से दूर रखकर जलाएँ। बाकी तेल लौ से दूर रखें और दीपक को अकेला न छोड़ें।"
      en: "Put mustard oil, a wick and a few black sesame seeds in one lamp. Stand it on its saucer to your left, away from cloth and children, and light it. Keep the rest of the oil well back from the flame, and never leave the lamp alone."
    mantraId: sandhya-deep-mantra
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: invite-shani
    title: { hi: "शनिदेव का आवाहन करें", en: "Invite Shani" }
    illustrationId: namaste
    instruction:
      hi: "दाएँ हाथ से सुपारी पर थोड़े अक्षत छोड़ें। सूर्य और छाया के पुत्र शनिदेव से इसमें विराजने की विनती करें। रीति है कि उनके आगे नज़र झुकी रहे, इसलिए मन में उनके चरणों का ध्यान करें।"
      en: "With your right hand, drop a little rice on the betel nut, and ask Shani, son of Surya and Chhaya, to be present in it. By custom one does not meet his gaze, so lower your eyes and think of his feet."
    mantraId: shani-nilanjana-pranama
    pauseSec: 10
  - id: pour-oil
    title: { hi: "तेल चढ़ाएँ", en: "Offer mustard oil" }
    illustrationId: water
    instruction:
      hi: "सुपारी पर लगभग एक चम्मच सरसों का तेल धीरे-धीरे चढ़ाएँ। कहते हैं हनुमान जी ने शनिदेव की चोटों पर तेल लगाया था, तभी से उन्हें तेल प्रिय है।"
      en: "Slowly pour about a spoonful of mustard oil over the betel nut. Hanuman once soothed Shani's wounds with oil, the story goes, and Shani has loved this offering ever since."
    mantraId: shani-vedic-mantra
    pauseSec: 12
  - id: offer-sesame-urad
    title: { hi: "काले तिल और उड़द चढ़ाएँ", en: "Offer black sesame and urad" }
    illustrationId: thali
    instruction:
      hi: "दाएँ हाथ में चुटकी भर काले तिल और उड़द के कुछ दाने लें। शनिदेव के दस नाम सुनते हुए उन्हें थोड़ा-थोड़ा सुपारी पर चढ़ाएँ। बाकी तिल और उड़द दान के लिए रहने दें।"
      en: "Take a pinch of black sesame and a few black urad beans in your right hand. Let them fall on the betel nut little by little as you hear Shani's ten names. Keep the rest to give away."
    mantraId: shani-ten-names
    pauseSec: 10
  - id: offer-blue-flowers
    title: { hi: "नीले फूल चढ़ाएँ", en: "Offer blue flowers" }
    illustrationId: flowers
    instruction:
      hi: "तीन नीले फूलों पर अनामिका से थोड़ा चंदन लगाएँ। उन्हें दाएँ हाथ से शनिदेव की कटोरी के आगे रख दें। एक फूल हनुमान जी के लिए बचा लें।"
      en: "Dab three blue flowers with sandal paste, using your ring finger. Lay them before Shani's bowl with your right hand. Save one flower for Hanuman."
    mantraId: pushpa-offering
    pauseSec: 12
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-gur-chana
    title: { hi: "गुड़-चने का भोग लगाएँ", en: "Offer jaggery and gram" }
    illustrationId: prasad
    instruction:
      hi: "शनिदेव सादगी से प्रसन्न होते हैं। गुड़ और भुने चने तेल से बचाकर चौकी पर रखें। उनके चारों ओर थोड़ा जल छिड़कें और हाथ जोड़ लें।"
      en: "Shani is pleased by plain things. Set the jaggery and roasted gram on the stand, clear of the oil. Sprinkle a little water around them and join your palms."
    mantraId: naivedya-offering
    pauseSec: 15
  - id: chant-shani-mantra
    title: { hi: "शनि मंत्र जपें", en: "Chant Shani's mantra" }
    illustrationId: mala
    instruction:
      hi: "शनैश्चर का अर्थ है धीरे चलने वाले। उन्हीं की तरह बिना जल्दी किए, मेरे साथ इक्कीस बार यह मंत्र जपें।"
      en: "His full name, Shanaishchara, means the one who moves slowly. In the same unhurried way, say this mantra with me twenty-one times."
    mantraId: shani-mantra
    repeatCount: 21
    pauseSec: 6
  - id: hear-saturday-katha
    title: { hi: "शनिवार की कथा सुनें", en: "Hear the Saturday story" }
    illustrationId: scripture
    instruction:
      hi: "आराम से बैठकर राजा विक्रमादित्य और शनिदेव की कथा सुनें। यह कठिन दिनों में धीरज रखने की कथा है।"
      en: "Sit comfortably and hear the story of King Vikramaditya and Shani. It tells of keeping faith through hard years."
    textId: saturday-vrat-katha
    pauseSec: 6
  - id: recite-shani-chalisa
    title: { hi: "शनि चालीसा पढ़ें", en: "Recite the Shani Chalisa" }
    illustrationId: scripture
    instruction:
      hi: "अब हाथ जोड़कर शनि चालीसा का पाठ करें। शब्द याद न हों तो सुनते हुए साथ गुनगुनाएँ।"
      en: "Now join your palms for the Shani Chalisa, his forty verses of praise. If you do not know the words, hum along as you listen."
    textId: shani-chalisa
    pauseSec: 6
  - id: remember-hanuman
    title: { hi: "हनुमान जी को याद करें", en: "Remember Hanuman" }
    illustrationId: flowers
    instruction:
      hi: "मान्यता है कि शनिदेव ने हनुमान जी के भक्तों पर कृपा रखने का वचन दिया था। बचा हुआ फूल हनुमान जी के नाम से चौकी पर रखें और प्रणाम करें।"
      en: "Shani is said to have promised kindness to all who love Hanuman. Lay the last flower on the stand in Hanuman's name, and bow to him."
    mantraId: hanuman-manojavam-prarthana
    pauseSec: 6
  - ref: sing-aarti
    title: { hi: "शनिदेव की आरती", en: "Sing Shani's aarti" }
    textId: shani-aarti
  - ref: receive-aarti
  - id: give-chhaya-daan
    title: { hi: "छाया दान करें", en: "See your face in the oil" }
    illustrationId: thali
    instruction:
      hi: "लौ से हटकर बैठें। दूसरे दीपक के लिए थोड़ा तेल बचाकर बाकी लोहे की दूसरी कटोरी में डालें। उसमें अपना चेहरा देखें और सिक्का छोड़ दें; यही छाया दान है। इसे बची उड़द और तिल के साथ दान के लिए अलग रखें, यह तेल घर में काम में नहीं लिया जाता।"
      en: "Sit well away from the flame. Save a little oil for the second lamp, and pour the rest into the other iron bowl. Look at your reflection in it and drop in the coin; this is chhaya daan, the gift of your shadow. Set it aside with the remaining urad and sesame to give to a temple or someone in need. This oil is not used at home."
    mantraId: shani-prarthana
  - ref: kshama-prarthana
  - ref: visarjan
    instruction:
      hi: "सुपारी पर चुटकी भर अक्षत छोड़ें और उसकी कटोरी को ज़रा-सा खिसका दें। हाथ जोड़कर शनिदेव को आदर से विदा करें। सुपारी और उस पर चढ़ा तेल भी दान की वस्तुओं के साथ जाएँगे।"
      en: "Scatter a pinch of rice on the betel nut and shift its bowl a little. Join your palms and bid Shani a respectful farewell. The nut and its oil go with the things you are giving away."
  - ref: share-prasad
    instruction:
      hi: "इस मंत्र से अपनी पूजा भगवान को समर्पित करें। गुड़-चने का प्रसाद सबको बाँटें और स्वयं भी लें; पाँच साल से छोटे बच्चों को चने पीसकर ही दें। दीपक को जलता छोड़कर न जाएँ।"
      en: "Dedicate your pooja to God with this mantra. Share the jaggery and gram as prasad, the blessed food, and take some yourself; crush the gram for children under five. Do not leave the lamp burning unattended."
  - id: go-to-peepal
    title: { hi: "पीपल तक जाएँ", en: "Go to the peepal tree" }
    illustrationId: diya
    instruction:
      hi: "पास में पीपल हो तो घर का दीपक और अगरबत्ती शांत कर दें। दूसरा दीया, तश्तरी, तेल, बत्ती, माचिस और फ़ोन लेकर वहाँ जाएँ। पीपल न हो तो घर पर ही रहें और मन में उसका ध्यान करें।"
      en: "If a peepal, the sacred fig, grows nearby, put out the lamp and incense at home. Go to the tree with the second lamp and its saucer, oil, a wick, matches and your phone. If there is no peepal, stay at home and picture one."
  - id: light-peepal-lamp
    title: { hi: "पीपल के नीचे दीया रखें", en: "Light a lamp under the peepal" }
    illustrationId: diya
    instruction:
      hi: "दीये में तेल और बत्ती डालें, और उसे तने, सूखे पत्तों और कपड़ों से दूर तश्तरी पर जलाएँ। हाथ जोड़कर, पीपल को दाईं ओर रखते हुए सात परिक्रमा करें। घर पर हों तो यह दीया पहले दीपक के पास जलाकर प्रणाम कर लें। जलता दीया छोड़कर न जाएँ।"
      en: "Put oil and a wick in the lamp, and light it on its saucer, away from the trunk, dry leaves and clothes. With joined palms, walk round the tree seven times, keeping it on your right. If you are at home, light this lamp beside the first and bow. Do not leave it burning when you go."
    mantraId: peepal-pranama
provenance:
  note:
    hi: "आरंभ और उपचारों का क्रम गीता प्रेस के नित्यकर्म-पूजाप्रकाश के अनुसार है। तेल, काले तिल, छाया दान और पीपल का दीया लोक-रीति हैं, जिन्हें एबीपी लाइव और हिन्दुस्तान के लेखों के अंशों से मिलाया गया है, किसी पूजा-पद्धति से नहीं। सुपारी में आवाहन, पश्चिम दिशा और जप की संख्या केवल प्रचलित रीति से हैं।"
    en: "The opening and the order of offerings follow Nitya Karma Puja Prakash (Gita Press). The oil, black sesame, chhaya daan and peepal lamp are popular custom, compared with excerpts of articles from ABP Live and Hindustan and with no ritual manual. The betel nut, facing west and the chanting count rest on common practice alone."
