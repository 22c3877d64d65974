title: { hi: "वाहन पूजा", en: "Vahan Pooja (New Vehicle)" }
aliases: ["car puja", "new car", "bike puja", "scooter puja", "vehicle blessing", "gaadi ki puja", "नई गाड़ी की पूजा", "कार पूजा"]
category: life_event
deity: ganesha
durationMin: 30
timeOfDay: any
overview:
  hi: "कार, स्कूटर या कोई भी वाहन, नया हो या पुराना, घर आने पर गणेश जी, विश्वकर्मा जी और हनुमान जी से सकुशल यात्रा की प्रार्थना की जाती है। यह पूजा मंदिर में पुजारी से भी कराई जाती है, पर परिवार इसे पूरा स्वयं कर सकता है। इसे खुली जगह में करें, बंद गैराज में या ईंधन के पास नहीं। यह उत्तर भारतीय रीति है; नींबू रखना हर परिवार में नहीं होता।"
  en: "When a car, scooter or any other vehicle comes home, new or second-hand, the family prays to Ganesha, Vishwakarma and Hanuman for safe journeys. A temple priest often does this, but a family can do all of it alone. Hold it in the open air, never in a closed garage or near fuel. This is North Indian custom; not every family uses the lemons."
sankalpPurpose:
  original: "यात्रासु क्षेमप्राप्त्यर्थं श्रीगणेशपूजनपूर्वकं वाहनपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प यात्राओं में कुशल-क्षेम के लिए, गणेश जी को पूजकर, इस वाहन का पूजन करने का है।"
    en: "I resolve to worship Shri Ganesha and then honour this vehicle, praying for safe journeys."
samagri:
  - id: vehicle-key
    name: { hi: "धुला हुआ वाहन और उसकी चाबी", en: "The vehicle, washed, and its key" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: ganesha-image
    name: { hi: "गणेश जी की छोटी मूर्ति या चित्र", en: "Small Ganesha idol or picture" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: chowki
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: towel
  - ref: gangajal
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: roli
  - ref: akshat
  - ref: flowers
    quantity: { hi: "5", en: "5" }
  - ref: garland
  - ref: kalava
  - ref: coconut
  - id: lemons
    name: { hi: "नींबू", en: "Lemons or limes" }
    quantity: { hi: "कार के हर पहिये के लिए 1", en: "1 for each wheel of a car" }
    isEssential: false
  - ref: sweets
steps:
  - id: park-vehicle
    title: { hi: "वाहन खड़ा करें", en: "Park the vehicle" }
    illustrationId: thali
    instruction:
      hi: "वाहन को यातायात से दूर, खुली और समतल जगह पर, हो सके तो पूर्व या उत्तर की ओर खड़ा करें। इंजन बंद करें, हैंडब्रेक या स्टैंड लगाएँ, और चार्जर लगा हो तो हटा दें। स्नान के बाद उससे तीन-चार कदम दूर, हवा से ओट में, चौकी पर गणेश जी और सामग्री रखें। यह पूजा खड़े होकर कर सकते हैं; जब आप वाहन के पास हों, तब भी दीपक किसी बड़े की नज़र में रहे।"
      en: "Park on open, level ground away from traffic, facing east or north if you can. Switch off, set the handbrake or stand, and unplug any charger. After bathing, put Ganesha and the offerings on the low stand, three or four paces away and out of the wind. You may stay standing for this pooja; an adult should keep the lamp in sight while you are at the vehicle."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: sankalp
  - id: worship-ganesha
    title: { hi: "गणेश जी और चाबी का पूजन", en: "Lay the key before Ganesha" }
    illustrationId: flowers
    instruction:
      hi: "चाबी गणेश जी के चरणों में रखें। रोली गीली करके पहले गणेश जी को, फिर चाबी के छल्ले को तिलक करें। दोनों पर अक्षत और फूल चढ़ाएँ।"
      en: "Lay the key at Ganesha's feet. Wet the roli, the red powder, and mark first Ganesha and then the key ring. Offer rice and a flower to both."
    mantraId: vakratunda-mantra
    pauseSec: 20
  - id: sprinkle-vehicle
    title: { hi: "वाहन पर जल छिड़कें", en: "Sprinkle the vehicle" }
    illustrationId: water
    instruction:
      hi: "लोटे में गंगाजल मिलाकर उसे बाएँ हाथ में लें। वाहन को अपनी दाईं ओर रखते हुए उसका एक चक्कर लगाएँ और फूल से उस पर जल छिड़कते चलें।"
      en: "Add the Ganga water to the pot and carry it in your left hand. Walk once around the vehicle, keeping it on your right, and flick water over it with a flower as you go."
    mantraId: apo-hi-shtha-mantra
  - id: draw-swastika
    title: { hi: "स्वस्तिक बनाएँ", en: "Draw the sign of well-being" }
    illustrationId: tilak
    instruction:
      hi: "लोटा रखकर रोली, अक्षत, माला और कलावे की थाली वाहन के पास ले आएँ। दाईं अनामिका से वाहन के आगे के ठंडे भाग पर रोली का छोटा स्वस्तिक बनाकर अक्षत लगाएँ। विदेश में जहाँ यह चिह्न गलत समझा जा सकता है, वहाँ ॐ या श्री लिखें। रोली से हल्के रंग पर दाग पड़ सकता है, इसलिए बाद में गीले अँगोछे से पोंछ दें।"
      en: "Put down the pot, and bring the plate to the vehicle with the roli, rice, garland and red thread. With your right ring finger, draw a small swastika, the Hindu sign of well-being, in roli on a cool part of the front, and add rice. Where that sign could be misunderstood, write Om or Shri instead. Roli can stain pale paint, so wipe it off later with the damp towel."
    mantraId: svastivachana-mantra
  - id: honour-wheels
    title: { hi: "पहिये और स्टीयरिंग पूजें", en: "Honour the wheels and steering" }
    illustrationId: tilak
    instruction:
      hi: "हर पहिये पर रोली की एक बिंदी और कुछ अक्षत लगाएँ, फिर स्टीयरिंग या हैंडल पर। सब यंत्रों के देवता विश्वकर्मा जी को, और इसे बनाने वाले हाथों को धन्यवाद दें।"
      en: "Put a dot of roli and a few grains of rice on each wheel, then on the steering wheel or handlebar. Give thanks to Vishwakarma, lord of all machines, and to the hands that built this one."
    mantraId: vishwakarma-mantra
    repeatCount: 5
  - id: garland-vehicle
    title: { hi: "माला पहनाएँ", en: "Garland the vehicle" }
    illustrationId: flowers
    instruction:
      hi: "दोनों हाथों से वाहन के आगे माला सजाएँ, जैसे घर के नए सदस्य का स्वागत हो। बत्तियाँ, नंबर प्लेट और कैमरा न ढकें।"
      en: "Hang the garland on the front with both hands, as you would welcome someone new to the family. Leave the lights, number plate and any camera uncovered."
    mantraId: vishnu-mangala
  - id: tie-thread
    title: { hi: "रक्षासूत्र बाँधें", en: "Tie the protecting thread" }
    illustrationId: thali
    instruction:
      hi: "कलावे का छोटा टुकड़ा शीशे की डंडी पर तीन बार लपेटकर बाँधें। उसके सिरे लटकने न दें। वह ब्रेक, पहिये या देखने में कहीं आड़े न आए।"
      en: "Wind a short piece of red thread three times round the stem of a mirror, and knot it. Leave no loose ends. It must not touch a brake or wheel, or block your view."
    mantraId: raksha-sutra-mantra
  - id: pray-to-hanuman
    title: { hi: "हनुमान जी से प्रार्थना करें", en: "Pray to Hanuman" }
    illustrationId: namaste
    instruction:
      hi: "जो-जो यह वाहन चलाएँगे, वे उसके पास हाथ जोड़कर खड़े हों। हनुमान जी पवन जैसे वेगवान हैं, फिर भी अपने ऊपर पूरा संयम रखते हैं। उनसे सड़क पर वैसा ही संयम माँगें।"
      en: "Everyone who will drive should stand by the vehicle with joined palms. Hanuman is as swift as the wind, yet wholly in command of himself. Ask him for the same self-control on the road."
    mantraId: hanuman-manojavam-prarthana
    pauseSec: 8
  - id: break-coconut
    title: { hi: "नारियल फोड़ें", en: "Break the coconut" }
    illustrationId: prasad
    instruction:
      hi: "नारियल को वाहन के सामने तीन बार घड़ी की दिशा में घुमाएँ। लोगों और वाहन से हटकर, उँगलियाँ बचाते हुए उसे पक्की ज़मीन पर फोड़ें। उसका जल पहियों पर छिड़कें, सारे टुकड़े उठा लें और चौकी के पास लौट आएँ।"
      en: "Circle the coconut clockwise three times in front of the vehicle. Step away from people and paintwork, and crack it on hard ground, minding your fingers. Sprinkle its water on the tyres, pick up every piece, and return to the stand."
    mantraId: ganesh-mantra
    repeatCount: 3
  - ref: offer-dhoop
  - ref: offer-naivedya
  - ref: sing-aarti
    title: { hi: "आरती करें", en: "Sing the aarti" }
    textId: ganesh-aarti
    instruction:
      hi: "दाएँ हाथ में तश्तरी समेत दीपक और बाएँ में घंटी लेकर गणेश जी की आरती करें। फिर वहीं से वाहन की ओर मुड़कर दीपक तीन बार घुमाएँ। लौ को कपड़ों से दूर रखें, और वाहन के भीतर या टंकी और बैटरी के पास कभी न ले जाएँ।"
      en: "With the lamp on its saucer in your right hand and the bell in your left, sing Ganesha's aarti. Then, from where you stand, turn towards the vehicle and circle the lamp three times. Keep the flame clear of your clothes, and never take it inside or near the fuel tank or battery."
  - ref: receive-aarti
  - id: pray-for-journeys
    title: { hi: "हर दिशा में रक्षा माँगें", en: "Pray for every journey" }
    illustrationId: namaste
    instruction:
      hi: "हाथ जोड़कर माँ दुर्गा से चारों दिशाओं में रक्षा माँगें, अपनी भी और राह चलने वालों की भी। साथ ही वचन दें कि सीट बेल्ट या हेलमेट पहनेंगे, और नशे में या फ़ोन देखते हुए कभी नहीं चलाएँगे।"
      en: "Join your palms and ask Mother Durga for protection in all four directions, for you and for everyone who shares the road. Give your own promise too: to wear a seat belt or helmet, and never to drive after drinking or while looking at a phone."
    mantraId: durga-raksha-prarthana
    pauseSec: 8
  - ref: kshama-prarthana
  - ref: share-prasad
  - id: place-lemons
    title: { hi: "पहियों के आगे नींबू रखें", en: "Set out the lemons" }
    illustrationId: thali
    instruction:
      hi: "आपके यहाँ नज़र उतारने की यह रीति हो, तो इंजन बंद रहते हुए कार के हर पहिये के ठीक आगे एक नींबू रखें। उस समय चालक की सीट पर कोई न हो। दोपहिया वाहन फिसल सकता है, इसलिए उसके लिए यह चरण छोड़ दें।"
      en: "If your family keeps this custom against the evil eye, put one lemon just in front of each tyre of the car. The engine must be off and the driver's seat empty. Skip this for a two-wheeler, which could skid."
  - id: take-first-drive
    title: { hi: "पहली सवारी", en: "The first drive" }
    illustrationId: namaste
    instruction:
      hi: "दीपक और अगरबत्ती शांत करके चौकी हटाएँ, ढीली माला उतार लें, और घर के किसी बड़े के हाथ से चाबी लें। देख लें कि सब लोग, विशेषकर बच्चे, वाहन से दूर हैं। गणेश जी की मूर्ति वाहन में रखें तो एयरबैग से दूर, पक्की लगाएँ। बैठने से पहले फ़ोन पर यह पूजा पूरी करके उसे रख दें, फिर गणेश जी का नाम लेकर धीरे से आगे बढ़ें। पहली यात्रा प्रायः मंदिर की होती है; कुचले नींबू बाद में उठा दें।"
      en: "Put out the lamp and incense, move the stand, take off the garland if it is loose, and receive the key from an elder's hand. Check that everyone, above all the children, is well clear. If Ganesha will ride with you, fix him firmly, away from any airbag. Finish this pooja on the phone and put it away before you get in; then say Ganesha's name and move off slowly. The first trip is usually to a temple; clear up the crushed lemons afterwards."
provenance:
  note:
    hi: "स्वस्तिक, नारियल और नींबू की रीतियाँ इंटरनेट पर छपे एक सामान्य विवरण से मिलाई गई हैं। आरंभ के चरण नित्यकर्म-पूजाप्रकाश (गीता प्रेस) पर आधारित हैं। बाकी क्रम केवल प्रचलित रीति का है, और मंत्र सामान्य प्रार्थनाएँ हैं जो इस अवसर के लिए चुनी गई हैं।"
    en: "The swastika, coconut and lemons were checked against one general description published online. The opening steps are based on Nitya Karma Puja Prakash (Gita Press). The rest of the order follows common practice alone, and the mantras are general prayers chosen for the occasion."
