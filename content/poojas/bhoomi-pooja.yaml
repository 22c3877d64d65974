title: { hi: "भूमि पूजन", en: "Bhoomi Pooja (Ground-breaking)" }
aliases: ["bhumi pujan", "bhoomi pujan", "neev pujan", "shilanyas", "foundation stone", "construction", "new plot", "नींव पूजन", "शिलान्यास"]
category: life_event
deity: devi
durationMin: 50
timeOfDay: morning
overview:
  hi: "निर्माण आरंभ करने से पहले धरती माता से अनुमति और क्षमा माँगी जाती है, वास्तुदेव और शेषनाग का पूजन होता है, और नींव में कलश तथा पहली पाँच ईंटें रखी जाती हैं। यह सरल उत्तर भारतीय विधि परिवार स्वयं कर सकता है। मुहूर्त, महीने के अनुसार खुदाई की दिशा, वास्तु-मंडल और हवन के लिए पंडित जी चाहिए। गड्ढे की जगह ठेकेदार से पहले ही तय कर लें, ताकि नीचे कोई तार या पाइप न हो।"
  en: "Before building begins, Mother Earth is asked for her consent and pardon, the guardian of the site and the serpent Shesha are worshipped, and a small pot and the first five bricks are laid. A family can do this simple North Indian form alone. A priest is needed for the auspicious hour, the digging direction that suits the month, and the full vastu worship with its fire rite. Agree the spot with your builder beforehand, so that no cable or pipe lies beneath."
sankalpPurpose:
  original: "निर्विघ्नभवननिर्माणार्थम् अस्यां भूमौ पृथिवीवास्तुपुरुषशेषनागपूजनं शिलान्यासं च करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प इस भूमि पर निर्विघ्न निर्माण के लिए धरती माता, वास्तुदेव और शेषनाग का पूजन तथा शिलान्यास करने का है।"
    en: "I resolve to worship the Earth, the guardian of the site and Shesha, and to lay the foundation, that building on this land may go unhindered."
samagri:
  - id: ganesha-image
    name: { hi: "गणेश जी की मूर्ति या चित्र", en: "Ganesha idol or picture" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: chowki
  - ref: red-cloth
  - ref: asana
  - ref: thali
  - ref: water-pot
    quantity: { hi: "1 बड़ा", en: "1 large" }
  - ref: spoon
  - ref: empty-bowl
  - ref: bell
  - ref: gangajal
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: roli
    quantity: { hi: "2 चम्मच", en: "2 tsp" }
  - ref: haldi
  - ref: akshat
    quantity: { hi: "आधी कटोरी", en: "Half a cup" }
  - ref: flowers
    quantity: { hi: "21", en: "21" }
  - ref: kalash
  - ref: rice
  - ref: mango-leaves
  - ref: coconut
    quantity: { hi: "2: कलश के लिए और फोड़ने के लिए", en: "2: one for the kalash, one to break" }
  - ref: kalava
  - ref: supari
    quantity: { hi: "3", en: "3" }
    isEssential: true
  - ref: coins
  - id: yellow-mustard
    name: { hi: "पीली सरसों", en: "Yellow mustard seeds" }
    quantity: { hi: "1 चम्मच", en: "1 tsp" }
    isEssential: false
    substitute: { hi: "अक्षत", en: "Akshat (unbroken rice)" }
  - id: foundation-pot
    name: { hi: "नींव के लिए ढक्कन वाली ताँबे की लुटिया", en: "Small lidded copper pot for the foundation" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "ढक्कन वाला मिट्टी का कुल्हड़", en: "A small clay pot with a lid" }
  - id: silver-serpents
    name: { hi: "चाँदी के छोटे नाग-नागिन", en: "Small silver serpents" }
    quantity: { hi: "1 जोड़ा", en: "1 pair" }
    isEssential: false
    substitute: { hi: "आटे से बनाया जोड़ा", en: "A pair shaped from dough" }
  - id: silver-tortoise
    name: { hi: "चाँदी या ताँबे का छोटा कछुआ", en: "Small silver or copper tortoise" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
  - ref: milk
  - ref: curd
  - id: bricks
    name: { hi: "नई साबुत ईंटें", en: "New, unbroken bricks" }
    quantity: { hi: "5", en: "5" }
    isEssential: true
    substitute: { hi: "पाँच चपटे पत्थर", en: "Five flat stones" }
  - id: spade
    name: { hi: "फावड़ा या कुदाल", en: "Spade" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: sweets
    quantity: { hi: "परिवार और सब कारीगरों के लिए", en: "Enough for the family and all the workers" }
  - ref: fruit
steps:
  - id: prepare-site
    title: { hi: "पूजा की जगह तैयार करें", en: "Prepare the site" }
    illustrationId: thali
    instruction:
      hi: "स्नान करके भूखंड पर आएँ और उत्तर-पूर्व के कोने, या पंडित जी की बताई जगह से कंकड़ और सूखी घास हटा दें। वहाँ चौकी पर लाल कपड़ा बिछाकर गणेश जी को बिठाएँ, और दीपक के लिए हवा से ओट कर लें। सामग्री, ईंटें और फावड़ा पास रखकर पूर्व की ओर मुँह करके ऐसे बैठें कि खुदाई की जगह हाथ की पहुँच में हो।"
      en: "Come to the plot after bathing, and clear stones and dry grass from its north-east corner, or the spot your priest has named. Seat Ganesha there on the low stand, covered in red cloth, and find the lamp some shelter from the wind. Sit facing east, with the offerings, bricks, spade and the patch to be dug all within reach."
    mantraId: prithvi-asana
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: svastivachana
  - ref: sankalp
  - id: guard-directions
    title: { hi: "दिशाओं में सरसों छोड़ें", en: "Guard the four directions" }
    illustrationId: thali
    instruction:
      hi: "बाईं हथेली में पीली सरसों लें। दाएँ हाथ से एक-एक चुटकी पूर्व, दक्षिण, पश्चिम और उत्तर की ओर छोड़ें। यह इस जगह के अदृश्य निवासियों से स्थान देने की विनती है।"
      en: "Put the yellow mustard seeds in your left palm. With your right hand, toss a pinch to the east, south, west and north. This asks whatever lives here unseen to make room."
    mantraId: dig-rakshana-mantra
    pauseSec: 15
  - id: worship-ganesha
    title: { hi: "गणेश जी का पूजन करें", en: "Worship Ganesha" }
    illustrationId: flowers
    instruction:
      hi: "गणेश जी को दाएँ हाथ से गीली रोली, अक्षत और फूल चढ़ाएँ। प्रार्थना करें कि नींव से छत तक का काम बिना बाधा के पूरा हो।"
      en: "With your right hand, offer Ganesha wet roli, the red powder, then rice and flowers. Pray that the work goes smoothly from foundation to roof."
    mantraId: ganesh-vighneshvara-prarthana
    pauseSec: 12
  - ref: kalash-sthapana
  - ref: worship-kalash
  - id: honour-planets
    title: { hi: "नवग्रह का स्मरण करें", en: "Remember the nine planets" }
    illustrationId: namaste
    instruction:
      hi: "कलश के पास नौ चुटकी अक्षत रखें, हर ग्रह के लिए एक। हाथ जोड़कर माँगें कि निर्माण के महीनों में समय अनुकूल रहे।"
      en: "Put nine pinches of rice beside the kalash, one for each planet. Join your palms and ask that the months of building be favourable."
    mantraId: navagraha-shanti-mantra
    pauseSec: 20
  - id: sprinkle-ground
    title: { hi: "भूमि को सींचें", en: "Sprinkle the ground" }
    illustrationId: water
    instruction:
      hi: "लोटे के जल में गंगाजल मिलाएँ। जहाँ खुदाई होनी है, उस हाथ भर जगह पर एक फूल से यह जल छिड़कें।"
      en: "Add the Ganga water to the pot of water beside you. Using a flower, sprinkle it over the patch where you will dig, about half a metre across."
    mantraId: apo-hi-shtha-mantra
    pauseSec: 15
  - id: worship-earth
    title: { hi: "धरती माता का पूजन करें", en: "Worship Mother Earth" }
    illustrationId: flowers
    instruction:
      hi: "भीगी मिट्टी पर हल्दी, रोली, अक्षत और फूल चढ़ाएँ, और वस्त्र के रूप में कलावे का टुकड़ा रखें। फिर दोनों हथेलियाँ धरती पर टिकाएँ। माँ से यहाँ निर्माण करने की अनुमति माँगें।"
      en: "On the damp soil offer turmeric, roli, rice and flowers, with a piece of red thread as clothing. Then lay both palms on the ground. Ask the Mother's permission to build here."
    mantraId: kalash-bhumi-sparsha
    pauseSec: 25
  - id: worship-vastu
    title: { hi: "वास्तुदेव का पूजन करें", en: "Worship the guardian of the site" }
    illustrationId: namaste
    instruction:
      hi: "हर भूखंड के एक रक्षक होते हैं, जिन्हें वास्तुपुरुष कहते हैं। उनके नाम की एक सुपारी चौकी पर रखकर रोली, अक्षत और फूल चढ़ाएँ। माँगें कि यहाँ जो बने, वह सबके लिए सुखद हो।"
      en: "Every plot has a guardian, called the Vastu Purusha. Put a betel nut on the stand in his name, and give it roli, rice and a flower. Ask that what rises here be good for all who use it."
    mantraId: vastu-prarthana
    pauseSec: 15
  - id: worship-shesha
    title: { hi: "शेषनाग का कलश तैयार करें", en: "Prepare Shesha's pot" }
    illustrationId: kalash
    instruction:
      hi: "मान्यता है कि शेषनाग पृथ्वी को अपने फन पर थामे हैं। ताँबे की लुटिया में दूध, दही, एक चम्मच घी, सुपारी और सिक्का डालें। नाग-नागिन के जोड़े को रोली लगाकर उसमें रखें; कछुआ हो तो उसे भी। फिर ढक्कन लगाएँ और ऊपर एक फूल चढ़ाएँ।"
      en: "The serpent Shesha is said to hold the earth steady on his hoods. Into the small copper pot put the milk, yoghurt, a spoonful of ghee, a betel nut and a coin. Mark the pair of serpents with roli and lower them in, with the tortoise if you have one. Then close the lid and lay a flower on top."
    mantraId: shesha-avahana
  - id: honour-tools
    title: { hi: "ईंटें और औज़ार पूजें", en: "Honour the bricks and tools" }
    illustrationId: tilak
    instruction:
      hi: "पाँचों ईंटों पर जल छिड़ककर रोली का तिलक करें। फावड़े के हत्थे पर कलावा बाँधें और देवशिल्पी विश्वकर्मा जी को याद करें। मिस्त्री साथ हों तो उनसे पूछकर उन्हें भी तिलक करें।"
      en: "Sprinkle the five bricks with water and mark each with roli. Tie red thread on the handle of the spade, remembering Vishwakarma, builder for the gods. If your mason is present and willing, give them a tilak too."
    mantraId: vishwakarma-mantra
    repeatCount: 3
  - ref: offer-dhoop
  - ref: offer-deep
  - ref: offer-naivedya
  - ref: offer-fruit
  - id: ask-earth-pardon
    title: { hi: "खोदने से पहले क्षमा माँगें", en: "Ask pardon before you dig" }
    illustrationId: namaste
    instruction:
      hi: "खुदाई से धरती को और उसमें रहने वाले छोटे जीवों को कष्ट होगा। दाएँ हाथ से मिट्टी छूकर माथे से लगाएँ और उन सबसे क्षमा माँगें।"
      en: "Digging will disturb the earth and the small creatures that live in it. Touch the soil with your right hand, bring it to your forehead, and ask pardon of them all."
    mantraId: prithvi-kshama
    pauseSec: 8
  - id: break-coconut
    title: { hi: "नारियल फोड़ें", en: "Break a coconut" }
    illustrationId: prasad
    instruction:
      hi: "लोगों और दीपक से हटकर, उँगलियाँ बचाते हुए दूसरा नारियल किसी पत्थर पर फोड़ें। उसका जल पूजी हुई मिट्टी पर छिड़क दें। गिरी धोकर प्रसाद के लिए रख लें।"
      en: "Away from people and the lamp, and minding your fingers, crack the second coconut on a stone. Sprinkle its water over the soil you have worshipped. Rinse the flesh and keep it for the prasad."
  - id: break-ground
    title: { hi: "पहली खुदाई करें", en: "Break the ground" }
    illustrationId: kalash
    instruction:
      hi: "चौकी और दीपक को सँभालकर कुछ कदम दूर, अपनी नज़र में रखें। जूते पहन लें, बच्चों को दूर करें, और केवल वहीं खोदें जहाँ तार या पाइप न होने की जाँच हो चुकी है। पूजी हुई जगह पर पाँच बार फावड़ा चलाएँ। फिर कारीगर की मदद से लगभग एक हाथ गहरा, पाँच ईंटों लायक चौड़ा गड्ढा बना लें। नींव की गहरी खाई में स्वयं न उतरें।"
      en: "Carefully move the stand and lamp a few paces off, where you can still see them. Put on shoes, move children back, and dig only where you know there are no cables or pipes. Turn five spadefuls of the soil you have worshipped. Then, with a worker's help, make a hole about as deep as your forearm and wide enough for five bricks. Never climb into a deep trench."
  - id: lay-pot
    title: { hi: "नींव में कलश रखें", en: "Set the pot in the foundation" }
    illustrationId: kalash
    instruction:
      hi: "गड्ढे के तल पर थोड़े अक्षत बिछाएँ। शेषनाग वाली लुटिया दोनों हाथों से बीच में सीधी रखें और ढक्कन तक मिट्टी भर दें। प्रार्थना करें कि यह नींव सदा स्थिर रहे।"
      en: "Scatter a little rice on the floor of the hole. With both hands, stand Shesha's pot upright in the centre, and pack soil around it up to the lid. Pray that this foundation will always stand firm."
    mantraId: prithvi-prarthana
  - id: lay-bricks
    title: { hi: "पाँच ईंटें रखें", en: "Lay the five bricks" }
    illustrationId: thali
    instruction:
      hi: "इन पाँच शिलाओं के नाम नंदा, भद्रा, जया, रिक्ता और पूर्णा हैं। पूर्व से आरंभ करके चार ईंटें घड़ी की दिशा में लुटिया के चारों ओर रखें, और पाँचवीं बीच में उसके ऊपर। परिवार का हर सदस्य फूल और मुट्ठी भर मिट्टी डाले। फिर हाथ धोकर और जूते उतारकर चौकी के पास लौट आएँ।"
      en: "The five foundation stones are named Nanda, Bhadra, Jaya, Rikta and Purna. Starting in the east, lay four bricks clockwise around the pot, and the fifth over it in the middle. Each member of the family adds a flower and a handful of soil. Then wash your hands, take off your shoes and return to the stand."
    mantraId: kuladevata-namaskara
  - ref: sing-aarti
    title: { hi: "आरती करें", en: "Sing the aarti" }
    textId: om-jai-jagdish-hare
  - ref: receive-aarti
  - ref: kshama-prarthana
  - ref: visarjan
  - ref: raksha-sutra
  - ref: share-prasad
    instruction:
      hi: "पूजा भगवान को समर्पित करके प्रसाद सबसे पहले कारीगरों और मज़दूरों को दें, और श्रद्धा हो तो उन्हें शगुन भी दें। बड़े कलश का जल भूखंड पर छिड़क दें। जाने से पहले दीपक और अगरबत्ती शांत करें, और गड्ढा भरवा या ढकवा दें।"
      en: "Dedicate the pooja to God, and give the prasad first to the builders and labourers, with a small gift if you wish. Sprinkle the water of the large kalash over the plot. Before you leave, put out the lamp and incense, and have the hole filled or covered."
provenance:
  note:
    hi: "उत्तर-पूर्व का कोना, शेषनाग का कलश, चाँदी के नाग, पाँच ईंटें और पहली खुदाई मंदिरों, पुरोहितों और ज्योतिष की वेबसाइटों के विवरणों से मिलाए गए हैं। शिलाओं के नाम, कछुआ, नारियल फोड़ना और चरणों का क्रम प्रचलित रीति पर आधारित हैं; शिलान्यास की किसी छपी पद्धति से मिलान नहीं हुआ। मंत्र पृथ्वी, वास्तुदेव और शेषनाग की सामान्य प्रार्थनाएँ हैं।"
    en: "The north-east corner, Shesha's pot, the silver serpents, the five bricks and the first digging were checked against temple, priests' and astrology websites. The names of the stones, the tortoise, breaking the coconut and the order of the steps rest on common practice; no printed manual of foundation rites was consulted. The mantras are general prayers to the Earth, the guardian of the site and Shesha."
