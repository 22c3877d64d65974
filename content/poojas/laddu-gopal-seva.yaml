title: { hi: "लड्डू गोपाल सेवा", en: "Laddu Gopal Seva" }
aliases: ["ladoo gopal puja", "bal gopal seva", "thakur ji seva", "kanha ji puja", "daily krishna puja", "baby krishna", "बाल गोपाल पूजा", "ठाकुर जी की सेवा"]
category: daily
deity: krishna
durationMin: 25
timeOfDay: morning
overview:
  hi: "लड्डू गोपाल घर में बालक बनकर रहते हैं, इसलिए उनकी पूजा को सेवा कहते हैं। सुबह उन्हें जगाकर नहलाया, सजाया और खिलाया जाता है; दिन में घर के भोजन का भोग लगता है और रात को शयन कराया जाता है। यह उत्तर भारतीय घरों की सरल सेवा है। आपको गुरु या संप्रदाय से कोई विधि मिली हो तो वही निभाएँ।"
  en: "Laddu Gopal, the baby Krishna, lives in a home as its child, so his worship is called seva, loving care. Each morning he is woken, bathed, dressed and fed; he shares the family's meals by day and is put to bed at night. This is the simple form kept in North Indian homes. If your guru or lineage has given you another, follow that."
samagri:
  - id: gopal-idol
    name: { hi: "लड्डू गोपाल की धातु की मूर्ति", en: "Metal idol of Laddu Gopal" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: gopal-bed
    name: { hi: "छोटा सिंहासन, बिछौना और चादर", en: "Small throne, bed and cover" }
    quantity: { hi: "1-1", en: "1 each" }
    isEssential: false
    substitute: { hi: "छोटी गद्दी और नया रूमाल", en: "A small cushion and a new handkerchief" }
  - id: gopal-clothes
    name: { hi: "धुली पोशाक", en: "Clean outfit for the idol" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "पीले कपड़े का साफ़ टुकड़ा", en: "A clean piece of yellow cloth" }
  - id: gopal-ornaments
    name: { hi: "मोरमुकुट, माला और बाँसुरी", en: "Peacock crown, necklace and flute" }
    quantity: { hi: "1-1", en: "1 each" }
    isEssential: false
    substitute: { hi: "छोटे फूल", en: "Small flowers" }
  - id: bath-dish
    name: { hi: "स्नान का गहरा पात्र", en: "Deep dish for the bath" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: bath-water
    name: { hi: "स्नान का जल, सर्दी में गुनगुना", en: "Bath water, lukewarm in winter" }
    quantity: { hi: "1 कटोरी", en: "1 cup" }
    isEssential: true
  - id: mirror
    name: { hi: "छोटा दर्पण", en: "Small mirror" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: towel
    isEssential: true
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: chandan
  - ref: flowers
    quantity: { hi: "3", en: "3" }
  - ref: tulsi
    quantity: { hi: "2", en: "2" }
  - id: makhan-mishri
    name: { hi: "माखन-मिश्री", en: "Unsalted butter with rock sugar" }
    quantity: { hi: "2 चम्मच", en: "2 tsp" }
    isEssential: true
    substitute: { hi: "मीठा दूध, लड्डू या फल", en: "Sweet milk, a laddu or fruit" }
  - id: small-cup
    name: { hi: "छोटा गिलास", en: "Tiny drinking cup" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
steps:
  - ref: get-ready
  - ref: light-lamp
  - ref: achamana
  - id: wake-gopal
    title: { hi: "गोपाल जी को जगाएँ", en: "Wake Gopal" }
    illustrationId: bell
    instruction:
      hi: "बहुत धीरे घंटी या तीन बार हल्की ताली बजाएँ, जैसे सोते बच्चे को जगाते हैं। प्यार से कहें, उठो लाला, सवेरा हो गया। फिर चादर हटाकर उन्हें दोनों हाथों से बैठा दें; आज सेवा का पहला दिन हो तो बस उनके चरण छू लें।"
      en: "Ring the bell very softly, or clap gently three times, as you would to wake a child. Tell him fondly that morning has come. Then fold back his cover and sit him up with both hands; if this is your first day with him, simply touch his feet."
    mantraId: vishnu-prabodhana
    pauseSec: 12
  - id: gaze-at-gopal
    title: { hi: "सुबह के दर्शन करें", en: "Have his morning darshan" }
    illustrationId: namaste
    instruction:
      hi: "हाथ जोड़कर उनका मुख निहारें। मन में देखें कि नन्हे कान्हा बरगद के पत्ते पर लेटे, अपने पैर का अँगूठा मुँह में लिए मुस्करा रहे हैं।"
      en: "Darshan is the blessing of seeing him, so join your palms and look into his face. Picture the baby Krishna lying on a banyan leaf, smiling as he puts his own toe in his mouth."
    mantraId: krishna-bal-mukunda-dhyana
    pauseSec: 8
  - id: undress-gopal
    title: { hi: "स्नान के लिए बैठाएँ", en: "Ready him for his bath" }
    illustrationId: thali
    instruction:
      hi: "कल के फूल हटाएँ और रात की पोशाक सँभालकर उतारें। गोपाल जी को स्नान के पात्र में बैठाएँ। जल को उँगली से छूकर देख लें कि वह बच्चे के नहाने लायक है।"
      en: "Clear away yesterday's flowers and ease off his night clothes. Seat him in the bathing dish. Test the bath water with a finger, to be sure that it would suit a baby."
  - id: bathe-gopal
    title: { hi: "स्नान कराएँ", en: "Bathe him" }
    illustrationId: water
    instruction:
      hi: "स्नान के जल में एक तुलसी दल डालें। बाएँ हाथ से गोपाल जी को सहारा दें और दाएँ हाथ से चम्मच भर-भरकर पहले चरणों पर, फिर पूरे शरीर पर जल डालें। उँगलियों से हल्के-हल्के मल दें।"
      en: "Drop one tulsi leaf into the bath water. Steady Gopal with your left hand and spoon the water over him with your right, first on his feet and then all over. Rub him lightly with your fingertips."
    mantraId: jala-snana-offering
    pauseSec: 25
  - id: dress-gopal
    title: { hi: "पोशाक पहनाएँ", en: "Dry and dress him" }
    illustrationId: thali
    instruction:
      hi: "उन्हें अँगोछे में लेकर अच्छी तरह पोंछें, हाथों और घुटनों के नीचे भी। मौसम के अनुसार धुली पोशाक पहनाएँ, गरमी में हल्की और सर्दी में गरम। फिर सिंहासन पर विराजमान करें।"
      en: "Lift him into the towel and dry him well, under the arms and knees too. Dress him in clean clothes to suit the weather, light in summer and warm in winter. Then seat him on his throne."
    mantraId: vastra-offering
  - ref: offer-gandha
    instruction:
      hi: "दाईं अनामिका से गोपाल जी के माथे पर चंदन का छोटा-सा तिलक लगाएँ। थोड़ा चंदन उनके चरणों में भी लगा दें।"
      en: "With your right ring finger, make a tiny mark of sandal paste on Gopal's forehead. Touch a little to his feet as well."
  - id: adorn-gopal
    title: { hi: "शृंगार करें", en: "Put on his ornaments" }
    illustrationId: flowers
    instruction:
      hi: "अब उनके गले में माला पहनाएँ और सिर पर मोरमुकुट सजाएँ। अंत में बाँसुरी उनके हाथ में या पास में रख दें।"
      en: "Now put the necklace round his neck and the peacock crown on his head. Last of all, put the flute in his hand or by his side."
    mantraId: krishna-shringar
  - id: show-mirror
    title: { hi: "दर्पण दिखाएँ", en: "Show him the mirror" }
    illustrationId: thali
    instruction:
      hi: "दाएँ हाथ से दर्पण उनके मुख के सामने करें। कुछ पल ठहरें, ताकि लाला देख लें कि आज वे कितने सुंदर लग रहे हैं।"
      en: "Hold the mirror before his face with your right hand. Wait a moment, so that he can see how lovely he looks today."
    pauseSec: 10
  - ref: offer-flowers
    instruction:
      hi: "दाएँ हाथ से फूल एक-एक करके उनके चरणों में रखें। गीता में वे कहते हैं कि प्रेम से दिया एक पत्ता या फूल भी उन्हें स्वीकार है।"
      en: "With your right hand, lay the flowers one by one at his feet. He says in the Gita that even a leaf or a flower pleases him, if it is given with love."
    mantraId: krishna-patram-pushpam
  - ref: offer-dhoop
  - ref: offer-deep
  - id: feed-gopal
    title: { hi: "माखन-मिश्री खिलाएँ", en: "Feed him butter and sugar" }
    illustrationId: prasad
    instruction:
      hi: "माखन-मिश्री पर तुलसी दल रखकर उनके सामने परोसें, और छोटे गिलास में पीने का जल रखें। मनुहार करें कि लाला, भोग लगाओ। फिर आँखें बंद करके उन्हें आराम से खाने दें।"
      en: "Put a tulsi leaf on the butter and rock sugar and serve it to him, with drinking water in his little cup. Coax him to eat. Then close your eyes and let him take his time."
    mantraId: vishnu-naivedya
    pauseSec: 45
  - id: give-gopal-water
    title: { hi: "जल पिलाएँ", en: "Give him a drink" }
    illustrationId: water
    instruction:
      hi: "हल्की ताली बजाकर आँखें खोलें। छोटा गिलास उनके होंठों के पास ले जाएँ, फिर अँगोछे के कोने से मुँह पोंछ दें।"
      en: "Clap softly and open your eyes. Raise the little cup to his lips, then dab his mouth with a corner of the towel."
    mantraId: vishnu-achamaniya
    pauseSec: 10
  - id: sing-names
    title: { hi: "नाम सुनाएँ", en: "Sing his names to him" }
    illustrationId: mala
    instruction:
      hi: "गोपाल जी को अपना नाम सुनना बहुत भाता है। हल्की ताली के साथ उन्हें पाँच बार महामंत्र सुनाएँ।"
      en: "Gopal loves to hear his name. Clap along gently and sing him the Hare Krishna mantra five times."
    mantraId: hare-krishna-mantra
    repeatCount: 5
    pauseSec: 5
  - ref: sing-aarti
    title: { hi: "कुंजबिहारी की आरती", en: "Sing Krishna's aarti" }
    textId: kunj-bihari-aarti
  - ref: receive-aarti
  - ref: kshama-prarthana
  - ref: share-prasad
  - id: care-through-day
    title: { hi: "दिन की सेवा और शयन", en: "His meals and bedtime" }
    illustrationId: namaste
    instruction:
      hi: "स्नान का जल माथे से लगाकर किसी पौधे में डाल दें। दोपहर और शाम को बिना प्याज़-लहसुन का शाकाहारी भोजन, या फल और दूध, पहले गोपाल जी को परोसें। रात को मुकुट और बाँसुरी उतारकर, हल्के वस्त्र में बिछौने पर लिटाएँ और चादर ओढ़ा दें।"
      en: "Touch a drop of his bath water to your forehead, and give the rest to a plant. At midday and in the evening, serve him first, with vegetarian food cooked without onion or garlic, or with fruit and milk. At night, take off his crown and flute, lay him on his bed in light clothes, and tuck him in."
    pauseSec: 8
provenance:
  note:
    hi: "जगाने, स्नान, शृंगार, भोग और शयन का यह क्रम घरों की प्रचलित रीति पर ही आधारित है, किसी संप्रदाय की सेवा-पद्धति पर नहीं। स्नान, वस्त्र और भोग के मंत्र गीता प्रेस की शालग्राम पूजा में मिलते हैं।"
    en: "This order of waking, bathing, dressing, feeding and bedtime rests on common household practice alone, not on the manual of any lineage. The mantras for the bath, clothes and food are those of the Gita Press worship of the Shaligram."
