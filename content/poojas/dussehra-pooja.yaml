title: { hi: "दशहरा पूजा", en: "Dussehra Pooja" }
aliases: ["dussehra puja", "dashara", "vijayadashami puja", "shastra puja", "ayudha puja", "shami puja", "aparajita puja", "विजयादशमी", "शस्त्र पूजा", "शमी पूजन"]
category: festival
deity: rama
durationMin: 35
timeOfDay: afternoon
festivalId: dussehra
overview:
  hi: "विजयादशमी पर श्रीराम और विजय की देवी अपराजिता के साथ शमी, और अपने काम के औज़ार व बही-खाते पूजे जाते हैं। घर में दशहरा माँडा जाता है और बहनें भाइयों के कान पर नवरात्र के जवारे रखती हैं। पूजा का समय दोपहर बाद का है, पर कई परिवार इसे सुबह करते हैं। यह उत्तर भारतीय घरों की विधि है; दशहरा माँडने की रीति आपके यहाँ न हो तो उसके दोनों चरण छोड़ दें।"
  en: "On Vijayadashami, Rama and Aparajita, the goddess of victory, are worshipped along with the shami tree and the tools and books of one's work. A Dussehra figure is laid out at home, and sisters tuck the Navratri barley shoots behind their brothers' ears. The proper time is the afternoon, though many families worship in the morning. This is North Indian household practice; if your family makes no Dussehra figure, skip its two steps."
sankalpPurpose:
  original: "सकुटुम्बस्य मम क्षेमविजयसिद्ध्यर्थं श्रीरामपूजनम् अपराजितापूजनं शमीपूजनम् आयुधपूजनं च करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प परिवार सहित कुशल और विजय की कामना से श्रीराम, देवी अपराजिता, शमी और अपने औज़ारों का पूजन करने का है।"
    en: "I resolve to worship Shri Rama, the goddess Aparajita, the shami tree and my tools, seeking well-being and success for my family."
samagri:
  - id: rama-image
    name: { hi: "राम दरबार का चित्र या मूर्ति", en: "Picture or idol of Rama with Sita, Lakshmana and Hanuman" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: chowki
  - ref: red-cloth
  - ref: asana
  - ref: thali
    quantity: { hi: "3", en: "3" }
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: roli
    quantity: { hi: "2 चम्मच", en: "2 tsp" }
  - ref: chandan
  - ref: akshat
    quantity: { hi: "4 बड़े चम्मच", en: "4 tbsp" }
  - ref: kalava
  - ref: flowers
    quantity: { hi: "15 गेंदे के", en: "15 marigolds" }
  - ref: garland
  - id: flour
    name: { hi: "गेहूँ का आटा", en: "Wheat flour" }
    quantity: { hi: "आधी कटोरी", en: "Half a cup" }
    isEssential: false
  - id: dung-cakes
    name: { hi: "गोबर की छोटी टिकियाँ", en: "Small cow-dung cakes" }
    quantity: { hi: "10", en: "10" }
    isEssential: false
    substitute: { hi: "गुँधे आटे की टिकियाँ", en: "Discs of flour dough" }
  - id: lidded-cups
    name: { hi: "ढक्कन वाली छोटी कटोरियाँ", en: "Small cups with lids" }
    quantity: { hi: "2", en: "2" }
    isEssential: false
  - ref: curd
    quantity: { hi: "2 बड़े चम्मच", en: "2 tbsp" }
    isEssential: false
  - ref: coins
  - id: seasonal-produce
    name: { hi: "मूली, ग्वार की फली या गन्ना", en: "Radish, cluster beans or sugarcane" }
    quantity: { hi: "थोड़ा-सा", en: "A little" }
    isEssential: false
    substitute: { hi: "ऋतु का कोई फल", en: "Any seasonal fruit" }
  - id: barley-shoots
    name: { hi: "नवरात्र के जवारे", en: "Barley shoots from Navratri" }
    quantity: { hi: "1 मुट्ठी", en: "1 handful" }
    isEssential: false
    substitute: { hi: "गेहूँ के जवारे या फूल", en: "Wheatgrass or flowers" }
  - id: shami
    name: { hi: "शमी का पौधा या पत्ते", en: "Shami plant or leaves" }
    quantity: { hi: "1 गमला या 1 मुट्ठी", en: "1 pot or 1 handful" }
    isEssential: false
    substitute: { hi: "कचनार के पत्ते, या शमी का स्मरण करके अक्षत", en: "Bauhinia (apta) leaves, or akshat offered in the shami's name" }
  - id: tools
    name: { hi: "काम के औज़ार", en: "Tools of your work" }
    quantity: { hi: "जो काम में आते हों", en: "Whatever you use" }
    isEssential: true
  - id: books
    name: { hi: "बही या कॉपी, और कलम", en: "Account book or notebook, and a pen" }
    quantity: { hi: "1-1", en: "1 each" }
    isEssential: true
  - id: jalebi
    name: { hi: "जलेबी", en: "Jalebi" }
    quantity: { hi: "250 ग्राम", en: "250 g" }
    isEssential: true
    substitute: { hi: "कोई भी मिठाई या गुड़", en: "Any sweet, or jaggery" }
  - id: gift
    name: { hi: "बहनों के लिए भेंट", en: "Gift for each sister" }
    quantity: { hi: "हर बहन के लिए 1", en: "1 each" }
    isEssential: false
steps:
  - ref: get-ready
  - id: arrange-altar
    title: { hi: "चौकी और औज़ार सजाएँ", en: "Lay out the altar and tools" }
    illustrationId: thali
    instruction:
      hi: "चौकी पर लाल कपड़ा बिछाकर राम दरबार रखें। पास में शमी, साफ़ किए औज़ार और बही-कलम सजाएँ। धार वाली चीज़ें ढकी हुई और बच्चों से दूर रहें, और मशीनों के प्लग निकले हों।"
      en: "Spread the red cloth on the low stand and place Rama's picture on it. Beside it, lay the shami, your cleaned tools, and the book and pen. Keep blades covered and away from children, and machines unplugged."
  - id: draw-dussehra
    title: { hi: "दशहरा माँडें", en: "Lay out the Dussehra figure" }
    illustrationId: thali
    instruction:
      hi: "आपके यहाँ दशहरा माँडते हों, तो एक खाली थाली में या धुले फ़र्श पर आटे से चौकोर चौक बनाएँ। उस पर गोबर या आटे की दस टिकियाँ रखें, जो रावण के दस सिरों की याद दिलाती हैं। आगे दो कटोरियाँ रखें, एक में सिक्के और दूसरी में रोली-चावल। फिर हाथ साबुन से धो लें।"
      en: "If your family makes the Dussehra figure, draw a square with flour on an empty plate or the washed floor. Set the ten small cakes of dung or dough in it, recalling Ravana's ten heads. In front put two cups, one with coins and one with rice and roli, the red powder. Then wash your hands with soap."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: invite-aparajita
    title: { hi: "देवी अपराजिता का आवाहन करें", en: "Invite Aparajita" }
    illustrationId: tilak
    instruction:
      hi: "दूसरी खाली थाली में दाईं अनामिका से चंदन का आठ पंखुड़ियों वाला कमल बनाएँ। उस पर अक्षत की तीन छोटी ढेरियाँ रखें। बीच की ढेरी अपराजिता हैं, यानी कभी न हारने वाली माँ दुर्गा; उनके दाएँ जया और बाएँ विजया हैं।"
      en: "On another empty plate, draw an eight-petalled lotus in sandal paste with your right ring finger. Put three little heaps of rice on it. The middle one is Aparajita, Durga the undefeated, with her companion Jaya on her right and Vijaya on her left."
    mantraId: durga-avahana
    pauseSec: 45
  - id: worship-aparajita
    title: { hi: "तीनों देवियों को पूजें", en: "Worship the three goddesses" }
    illustrationId: flowers
    instruction:
      hi: "बीच से आरंभ करके तीनों ढेरियों पर दाएँ हाथ से रोली और एक-एक फूल चढ़ाएँ। प्रार्थना करें कि हर अच्छे काम और हर यात्रा में देवी आपके साथ रहें।"
      en: "Starting in the middle, offer roli and one flower to each heap with your right hand. Ask the Goddess to go with you in every good undertaking and on every journey."
    mantraId: durga-aparajita-prarthana
    pauseSec: 20
  - id: meditate-on-rama
    title: { hi: "श्रीराम का ध्यान करें", en: "Meditate on Rama" }
    illustrationId: namaste
    instruction:
      hi: "आज ही के दिन श्रीराम ने रावण पर विजय पाई थी। हाथ जोड़कर धनुषधारी राम का ध्यान करें, जिनके साथ सीता जी और लक्ष्मण हैं और चरणों में हनुमान जी।"
      en: "This is the day on which Rama overcame Ravana. Join your palms and picture him with his bow, Sita and Lakshmana beside him and Hanuman at his feet."
    mantraId: ram-darbar-vandana
    pauseSec: 10
  - id: offer-victory-tilak
    title: { hi: "श्रीराम को विजय-तिलक करें", en: "Give Rama the mark of victory" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका से पहले श्रीराम को, फिर सीता जी, लक्ष्मण और हनुमान जी को चंदन लगाएँ। माला पहनाकर चरणों में थोड़े जवारे रखें।"
      en: "With your right ring finger, put sandal paste on Rama first, and then on Sita, Lakshmana and Hanuman. Garland them, and lay a few barley shoots at their feet."
    mantraId: ram-apadam-prarthana
    pauseSec: 25
  - id: worship-dussehra
    title: { hi: "दशहरे का पूजन करें", en: "Make offerings on the figure" }
    illustrationId: thali
    instruction:
      hi: "दशहरा माँडा हो तो दसों टिकियों पर दाएँ हाथ से ज़रा-ज़रा दही, रोली, अक्षत और जवारे ऊपर से छोड़ें। हर टिकिया के साथ क्रोध या अहंकार जैसी एक बुराई छोड़ने का निश्चय करें। मूली, ग्वार की फली या गन्ना पास रखकर दोनों कटोरियाँ ढक दें।"
      en: "If you made the figure, use your right hand to drop a little yoghurt, roli, rice and barley shoot onto each of the ten cakes. With each, resolve to give up one fault, such as anger or pride. Lay the radish, beans or sugarcane alongside, and cover both cups."
    mantraId: ramaya-namah-mantra
    repeatCount: 3
    pauseSec: 40
  - id: worship-tools
    title: { hi: "शस्त्र और औज़ार पूजें", en: "Honour your tools" }
    illustrationId: tilak
    instruction:
      hi: "जिन साधनों से आपकी रोज़ी चलती है, वही आपके शस्त्र हैं। हर औज़ार के हत्थे या ढक्कन पर रोली की बिंदी लगाएँ, कलावा बाँधें और फूल रखें; वाहन हो तो उसकी चाबी भी पूज लें। मन में कहें कि इनसे केवल भले काम हों।"
      en: "The things you earn your living with are your weapons. Put a dot of roli on the handle or cover of each, tie on some red thread and add a flower; if you have a vehicle, include its key. Promise to use them only for good."
    mantraId: durga-ayudha-prarthana
  - id: worship-books
    title: { hi: "बही और कलम पूजें", en: "Honour the book and pen" }
    illustrationId: scripture
    instruction:
      hi: "बही या कॉपी के नए पन्ने पर रोली से स्वस्तिक बनाएँ। नीचे श्रीराम का नाम, आज की तारीख़ और घर के लोगों के नाम लिखें। उसी पन्ने में दो-चार जवारे रख दें।"
      en: "On a fresh page, draw a swastika, the sign of well-being, in roli. Below it write Shri Ram, today's date and the names of your household. Press a few barley shoots inside that page."
    mantraId: saraswati-pustaka-pujan
  - id: worship-shami
    title: { hi: "शमी का पूजन करें", en: "Worship the shami" }
    illustrationId: water
    instruction:
      hi: "अज्ञातवास में पांडवों के शस्त्र शमी ने ही सँभाले थे। उसकी जड़ में या पत्तों पर दाएँ हाथ से एक चम्मच जल दें, फिर रोली और अक्षत चढ़ाएँ। शमी न हो तो उसका स्मरण करके अक्षत चौकी पर छोड़ दें।"
      en: "It was a shami tree that guarded the Pandavas' weapons during their year in hiding. With your right hand, give a spoonful of water to its root or leaves, then roli and rice. If you have none, think of the tree and place the rice on the altar."
    mantraId: shami-prarthana
    pauseSec: 15
  - id: offer-shami-leaves
    title: { hi: "शमी-पत्र चढ़ाएँ", en: "Offer shami leaves" }
    illustrationId: flowers
    instruction:
      hi: "शमी को प्रणाम करके, काँटों से बचते हुए कुछ पत्ते लें। आधे श्रीराम के चरणों में चढ़ाएँ और आधे बड़ों को देने के लिए रख लें। पत्ते न हों तो फूल की पंखुड़ियाँ ले लें।"
      en: "Bow to the shami and take a few leaves, minding the thorns. Lay half at Rama's feet, and keep half to give to your elders. If you have no leaves, use petals."
    mantraId: shami-namaskara
    pauseSec: 20
  - ref: offer-dhoop
  - ref: offer-naivedya
    title: { hi: "जलेबी का भोग लगाएँ", en: "Offer jalebi" }
    instruction:
      hi: "विजय की खुशी में मुँह मीठा कराया जाता है। जलेबी श्रीराम और देवी के सामने रखकर दाएँ हाथ से चारों ओर जल फेरें। हाथ जोड़कर भोग स्वीकार करने की विनती करें।"
      en: "A victory calls for something sweet. Set the jalebi before Rama and the Goddess, and circle it with water from your right hand. Join your palms and ask them to accept it."
  - ref: sing-aarti
    title: { hi: "श्रीराम की आरती", en: "Sing Rama's aarti" }
    textId: ramchandra-aarti
  - ref: pradakshina
    instruction:
      hi: "दीपक और औज़ारों से हटकर, हाथ जोड़कर खड़े हों। श्रीराम का नाम लेते हुए अपनी जगह पर दाईं ओर से चार बार घूमें। फिर प्रणाम करके बैठ जाएँ।"
      en: "Stand clear of the lamp and the tools, with your palms joined. Saying Rama's name, turn to your right four times on the spot. Then bow and sit down."
    pauseSec: 25
  - ref: kshama-prarthana
  - ref: visarjan
    instruction:
      hi: "चंदन के कमल पर रखी तीनों ढेरियों पर दाएँ हाथ से चुटकी भर अक्षत छोड़ें। अपराजिता, जया और विजया को फिर पधारने की विनती के साथ विदा करें। राम दरबार को विदा नहीं किया जाता।"
      en: "With your right hand, scatter a pinch of rice on the three heaps in the sandal lotus. Bid farewell to Aparajita, Jaya and Vijaya, and ask them to come again. Rama and his family are not sent away."
  - id: place-barley-shoots
    title: { hi: "कान पर जवारे रखें", en: "Share the barley shoots and shami" }
    illustrationId: kids
    instruction:
      hi: "बहनें भाइयों को तिलक करके उनके दाएँ कान पर जवारे रखें, और भाई उन्हें भेंट दें। बहन पास न हो तो घर का कोई भी रख दे। फिर शमी के पत्ते, जो आज सोना कहलाते हैं, बड़ों को देकर उनके चरण छुएँ।"
      en: "Sisters now mark their brothers' foreheads and tuck barley shoots behind the right ear, and receive a gift in return. If no sister is present, anyone may do it. Then give your elders the shami leaves, which today are called gold, and touch their feet."
  - ref: share-prasad
    instruction:
      hi: "जलेबी का प्रसाद सबको बाँटें। कटोरी के सिक्के तिजोरी में रखें और टिकियाँ बाद में किसी पेड़ की मिट्टी में डाल दें। आज नीलकंठ पक्षी का दर्शन शुभ माना जाता है। रावण-दहन देखने निकलें तो पहले दीपक शांत कर दें।"
      en: "Share the jalebi as prasad, the blessed food. Keep the coins from the cup with your valuables, and later return the ten cakes to the soil under a tree. It is thought auspicious to see the neelkanth, the blue roller bird, today. Put out the lamp before you leave to watch Ravana's effigy burn."
provenance:
  note:
    hi: "दशहरा माँडना, अपराजिता, शमी, शस्त्र और बही का पूजन हिंदी वेबसाइटों पर छपे विवरणों से मिलाए गए हैं। उन्हें एक क्रम में यहाँ जोड़ा गया है। टिकियों की संख्या और अर्थ तथा जवारे रखना प्रचलित रीति से हैं और घर-घर में बदलते हैं; कुछ लोग केवल जीवित शमी वृक्ष को पूजते हैं। अपराजिता और शस्त्र-पूजन के श्लोक दुर्गा सप्तशती से अर्थ देखकर चुने गए हैं।"
    en: "The Dussehra figure and the worship of Aparajita, the shami, tools and books were checked against descriptions on Hindi websites; joining them in one order is our own arrangement. The number and meaning of the cakes and the barley custom rest on common practice and vary, and some worship only a living shami tree. The verses for Aparajita and the tools were chosen from the Durga Saptashati for their meaning."
