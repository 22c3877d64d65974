title: { hi: "धनतेरस पूजा", en: "Dhanteras Pooja" }
aliases: ["dhanteras puja", "dhantrayodashi", "dhanvantari puja", "kuber puja", "yam deep daan", "yama deepam", "धनत्रयोदशी", "धन्वंतरि पूजा", "यम का दीया"]
category: festival
deity: lakshmi
durationMin: 35
timeOfDay: evening
festivalId: dhanteras
overview:
  hi: "पाँच दिन के दीपोत्सव के पहले दिन, सूर्यास्त के बाद, आरोग्य के देव धन्वंतरि, धन के रक्षक कुबेर और माँ लक्ष्मी की पूजा होती है। आज खरीदा बर्तन या सिक्का, साबुत धनिया और नई झाड़ू भी पूजे जाते हैं; खरीदारी अपनी सामर्थ्य भर ही करें। अंत में द्वार के बाहर दक्षिण की ओर यमराज का दीया रखा जाता है। यह उत्तर भारतीय घरों की विधि है; कुछ परिवार यम का दीया अगली रात जलाते हैं।"
  en: "After sunset on the first of Diwali's five days, families worship Dhanvantari, god of healing, Kubera, guardian of wealth, and Lakshmi. A vessel or coin bought that day is honoured too, with coriander seed and a new broom; buy only what you can afford. Last, a lamp for Yama, lord of death, is set outside the door facing south. This is North Indian household practice; some families light Yama's lamp the following night."
sankalpPurpose:
  original: "सकुटुम्बस्य मम आरोग्यसमृद्ध्यर्थं धन्वन्तरिकुबेरमहालक्ष्मीपूजनं यमप्रीतये दीपदानं च करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प परिवार के आरोग्य और समृद्धि की कामना से धन्वंतरि, कुबेर और महालक्ष्मी का पूजन करने और यमराज की प्रसन्नता के लिए दीपदान करने का है।"
    en: "Seeking my family's health and prosperity, I resolve to worship Dhanvantari, Kubera and Mahalakshmi, and to offer a lamp to please Yama."
samagri:
  - id: lakshmi-ganesha-image
    name: { hi: "लक्ष्मी-गणेश की मूर्ति या चित्र", en: "Idols or picture of Lakshmi and Ganesha" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: dhanvantari-kubera-image
    name: { hi: "धन्वंतरि और कुबेर के चित्र", en: "Pictures of Dhanvantari and Kubera" }
    quantity: { hi: "1-1", en: "1 each" }
    isEssential: true
    substitute: { hi: "अक्षत की ढेरियों पर रखी दो सुपारियाँ", en: "Two betel nuts, each on a little heap of rice" }
  - ref: chowki
  - ref: red-cloth
  - ref: asana
  - ref: thali
    quantity: { hi: "2", en: "2" }
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
    quantity: { hi: "15, और 2 लंबी", en: "15, and 2 long ones" }
  - ref: matches
  - ref: incense
  - ref: roli
  - ref: chandan
  - ref: akshat
  - ref: flowers
  - ref: tulsi
    quantity: { hi: "2, दिन में तोड़े हुए", en: "2, picked by day" }
    isEssential: false
  - id: new-vessel
    name: { hi: "नया बर्तन, सिक्का या गहना", en: "New vessel, coin or ornament" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "घर का माँजा हुआ बर्तन", en: "A well-polished vessel that you already own" }
  - id: coriander
    name: { hi: "साबुत धनिया", en: "Whole coriander seed" }
    quantity: { hi: "2 बड़े चम्मच", en: "2 tbsp" }
    isEssential: true
  - id: broom
    name: { hi: "नई झाड़ू", en: "New broom" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
  - id: kheel
    name: { hi: "खील", en: "Kheel (puffed paddy)" }
    quantity: { hi: "1 कटोरी", en: "1 cup" }
    isEssential: false
    substitute: { hi: "मुरमुरे", en: "Puffed rice" }
  - ref: batasha
  - ref: sweets
  - ref: coins
  - ref: kalava
  - id: clay-lamps
    name: { hi: "मिट्टी के छोटे दीये", en: "Small clay lamps" }
    quantity: { hi: "13", en: "13" }
    isEssential: false
    substitute: { hi: "जितने दीये घर में हों", en: "As many lamps or tea lights as you have" }
  - id: yama-lamp
    name: { hi: "यम का चौमुखा दीया और तश्तरी", en: "Four-wick lamp for Yama, with a saucer" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "गुँधे आटे से बनाया दीया", en: "A lamp shaped from flour dough" }
  - ref: mustard-oil
    quantity: { hi: "1 कटोरी", en: "1 cup" }
  - id: cowrie
    name: { hi: "कौड़ी", en: "Cowrie shell" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "सिक्का", en: "A coin" }
steps:
  - ref: get-ready
  - id: arrange-altar
    title: { hi: "धनतेरस की चौकी सजाएँ", en: "Set up the altar" }
    illustrationId: thali
    instruction:
      hi: "चौकी पर लाल कपड़ा बिछाकर बीच में लक्ष्मी-गणेश को विराजमान करें; सामने से देखने पर लक्ष्मी जी आपकी बाईं ओर रहें। एक ओर धन्वंतरि और दूसरी ओर कुबेर का चित्र, या उनके नाम की सुपारी रखें। नया बर्तन धोकर आगे रखें और झाड़ू चौकी के पास नीचे लिटा दें।"
      en: "Spread the red cloth on the low stand and seat Lakshmi and Ganesha in the middle, with Lakshmi on your left as you face them. Put Dhanvantari on one side and Kubera on the other, as pictures or as betel nuts. Set the new vessel, washed, in front, and lay the broom on the floor nearby."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: sankalp
  - ref: remember-ganesha
    instruction:
      hi: "सबसे पहले गणेश जी को दाईं अनामिका से रोली लगाएँ और अक्षत व एक फूल चढ़ाएँ। प्रार्थना करें कि दीपावली के पाँचों दिन मंगल से बीतें।"
      en: "First mark Ganesha with roli, the red powder, using your right ring finger, and offer him rice and a flower. Ask that all five days of Diwali may pass happily."
    pauseSec: 12
  - id: worship-dhanvantari
    title: { hi: "धन्वंतरि जी को पूजें", en: "Worship Dhanvantari" }
    illustrationId: tilak
    instruction:
      hi: "आज ही समुद्र-मंथन से भगवान धन्वंतरि अमृत का कलश लेकर प्रकट हुए थे। उन्हें दाएँ हाथ से चंदन, एक फूल और तुलसी चढ़ाएँ; तुलसी केवल इन्हीं को चढ़ेगी। फिर मेरे साथ ग्यारह बार उनका मंत्र बोलें।"
      en: "On this day Dhanvantari rose from the churning of the ocean, carrying the pot of nectar. With your right hand, offer him sandal paste, a flower and the tulsi leaves, which are for him alone. Then say his mantra with me eleven times."
    mantraId: dhanvantari-mantra
    repeatCount: 11
    pauseSec: 10
  - id: pray-for-health
    title: { hi: "आरोग्य की प्रार्थना करें", en: "Pray for health" }
    illustrationId: namaste
    instruction:
      hi: "पहला सुख निरोगी काया कहा गया है। हाथ जोड़कर घर के हर व्यक्ति को याद करें, विशेषकर जो अस्वस्थ हैं। उनका इलाज और सेवा करने वालों के लिए भी प्रार्थना करें।"
      en: "Health is called the first of all riches. Join your palms and think of each person in your family, above all anyone who is unwell. Pray too for those who treat and care for them."
    mantraId: dhanvantari-nama-smarana
    pauseSec: 15
  - id: worship-kubera
    title: { hi: "कुबेर जी को पूजें", en: "Worship Kubera" }
    illustrationId: tilak
    instruction:
      hi: "कुबेर देवताओं के कोष के रक्षक हैं। दाईं अनामिका से उन्हें चंदन लगाएँ। तीन बार उनका मंत्र बोलते हुए अक्षत और एक फूल चढ़ाएँ।"
      en: "Kubera keeps the treasury of the gods. Put sandal paste on him with your right ring finger. Say his mantra three times as you offer rice and a flower."
    mantraId: kubera-mantra
    repeatCount: 3
    pauseSec: 12
  - id: offer-coins
    title: { hi: "कुबेर जी के आगे धन रखें", en: "Place your coins before Kubera" }
    illustrationId: thali
    instruction:
      hi: "सिक्कों पर रोली की बिंदी लगाकर दोनों हाथों से कुबेर जी के आगे रखें। प्रार्थना करें कि घर में धन ईमानदारी से आए और अच्छे काम में लगे।"
      en: "Put a dot of roli on the coins and set them before Kubera with both hands. Pray that money may come to your home honestly and be spent well."
    mantraId: diwali-kubera-prarthana
    pauseSec: 12
  - id: worship-lakshmi
    title: { hi: "माँ लक्ष्मी को पूजें", en: "Worship Lakshmi" }
    illustrationId: flowers
    instruction:
      hi: "दाईं अनामिका से माँ लक्ष्मी को रोली लगाएँ और चरणों में अक्षत व तीन फूल चढ़ाएँ। उन्हें दीपावली की रात घर पधारने का न्योता दें।"
      en: "Mark Lakshmi with roli using your right ring finger, and lay rice and three flowers at her feet. Invite her to come to your home on Diwali night."
    mantraId: lakshmi-sarasija-dhyana
    pauseSec: 15
  - id: honour-new-vessel
    title: { hi: "नए बर्तन का पूजन करें", en: "Honour the new vessel" }
    illustrationId: kalash
    instruction:
      hi: "नए बर्तन पर रोली से स्वस्तिक बनाएँ; सिक्का या गहना हो तो बिंदी लगाएँ। बर्तन खाली नहीं रखा जाता, इसलिए उसमें खील और बताशे भरकर ऊपर एक फूल रखें। थोड़ी खील यम के दीये के लिए बचा लें।"
      en: "Draw a swastika, the sign of well-being, in roli on the new vessel, or put a dot on a coin or ornament. A new vessel is never left empty, so fill it with the puffed rice and sugar drops, and lay a flower on top. Keep a little puffed rice back for Yama's lamp."
    mantraId: devi-lakshmi-rupa-stuti
    pauseSec: 30
  - id: offer-coriander
    title: { hi: "साबुत धनिया चढ़ाएँ", en: "Offer coriander seed" }
    illustrationId: prasad
    instruction:
      hi: "धनिया बढ़ती का प्रतीक माना जाता है। उसे दाएँ हाथ से माँ लक्ष्मी के चरणों में चढ़ाएँ। दीपावली के बाद इसके कुछ दाने गमले में बो दें।"
      en: "Coriander seed stands for increase. Pour it at Lakshmi's feet with your right hand. After Diwali, sow a few of the seeds in a pot."
    mantraId: lakshmi-gayatri
    pauseSec: 10
  - id: honour-broom
    title: { hi: "नई झाड़ू पूजें", en: "Honour the new broom" }
    illustrationId: tilak
    instruction:
      hi: "घर को स्वच्छ रखने वाली झाड़ू में भी लक्ष्मी का वास माना जाता है। उसके हत्थे पर कलावा बाँधकर रोली और अक्षत लगाएँ। ध्यान रखें कि उसे पैर न लगे।"
      en: "Lakshmi is held to live even in the broom that keeps a home clean. Tie red thread round its handle and touch it with roli and rice. Take care not to step on it."
    mantraId: lakshmi-mantra
    pauseSec: 25
  - ref: offer-dhoop
  - ref: offer-naivedya
  - id: light-thirteen-lamps
    title: { hi: "तेरह दीये जलाएँ", en: "Light thirteen lamps" }
    illustrationId: diya
    instruction:
      hi: "तेरस के तेरह दीये दूसरी थाली में रखकर उनमें थोड़ा-थोड़ा सरसों का तेल और बत्ती डालें। थाली कपड़े से दूर पक्के फ़र्श पर रहे। सबसे दूर वाले दीये से जलाना आरंभ करें, ताकि बाँह लौ के ऊपर न आए, फिर हाथ जोड़ें।"
      en: "For this thirteenth day, set thirteen small lamps on the second metal plate and give each a little mustard oil and a wick. Keep the plate on a hard floor, away from cloth. Light the farthest first, so that your arm never passes over a flame, and join your palms."
    mantraId: diwali-deepamalika
  - ref: sing-aarti
    title: { hi: "लक्ष्मी जी की आरती", en: "Sing Lakshmi's aarti" }
    textId: lakshmi-aarti
  - ref: kshama-prarthana
    mantraId: kshama-prarthana-devi
  - id: prepare-yama-lamp
    title: { hi: "यम का दीया तैयार करें", en: "Prepare Yama's lamp" }
    illustrationId: diya
    instruction:
      hi: "चौमुखे दीये में दो लंबी बत्तियाँ आड़ी-खड़ी रखें, ताकि चार सिरे बाहर निकलें, और सरसों का तेल व कौड़ी डालें। इसे बिना जलाए, तश्तरी, माचिस, रोली, थोड़ी खील और एक फूल के साथ मुख्य द्वार के बाहर ले जाएँ। भीतर के दीयों के पास कोई बड़ा रहे, नहीं तो उन्हें शांत कर दें।"
      en: "Cross the two long wicks in Yama's lamp so that four ends stick out, and add mustard oil and the cowrie. Carry it unlit outside your front door, with its saucer, the matches, roli, a little puffed rice and a flower. Leave an adult with the lamps indoors, or put them out."
  - id: offer-yama-lamp
    title: { hi: "यमराज को दीपदान करें", en: "Offer the lamp to Yama" }
    illustrationId: diya
    instruction:
      hi: "दीये को तश्तरी पर, रास्ते और पायदान से हटाकर रखें। दक्षिण की ओर मुँह करके चारों बत्तियाँ जलाएँ। इमारत के गलियारे में लौ रखना मना हो, तो इसे घर के भीतर दक्षिण की ओर, पर्दों से दूर जलाएँ।"
      en: "Stand the lamp on its saucer, clear of the doormat and of passing feet. Face south, Yama's direction, and light all four wicks. If your building allows no flame in the corridor, light it indoors on the south side, away from curtains."
    mantraId: yama-deep-daan
  - id: bow-to-yama
    title: { hi: "यमराज को प्रणाम करें", en: "Bow to Yama" }
    illustrationId: namaste
    instruction:
      hi: "दीये के पास, लौ से बचाकर, रोली, खील और फूल रखें और हाथ जोड़ें। परंपरा में यह दीया परिवार को अकाल मृत्यु से बचाने की प्रार्थना है। जब तक यह जले, किसी बड़े की नज़र में रहे। फिर भीतर आकर हाथ धो लें।"
      en: "Lay the roli, puffed rice and flower beside the lamp, clear of the flames, and join your palms. By tradition this lamp is a prayer that no one in the family should die before their time. An adult should keep it in sight while it burns. Then come in and wash your hands."
    mantraId: yama-namaskara
  - id: place-lamps
    title: { hi: "तेरह दीये घर में रखें", en: "Set out the thirteen lamps" }
    illustrationId: diya
    instruction:
      hi: "तेरह दीये थाली समेत ले जाएँ, और सँभालकर द्वार, रसोई, पानी रखने की जगह और तिजोरी के पास रखें। हर दीया पत्थर या धातु पर, कपड़ों और बच्चों से दूर रहे; शांत कर दिए थे तो रखने के बाद फिर जलाएँ। जहाँ कोई देखने वाला न हो, वहाँ का दीया थाली में ही रहने दें।"
      en: "Carry the thirteen lamps on their plate, and carefully set them by the door, the kitchen, your drinking water and the place where you keep money. Stand each on stone or metal, away from cloth and children, and only then relight any that you put out. Where no one can watch a lamp, leave it on the plate instead."
  - ref: share-prasad
    instruction:
      hi: "मिठाई और खील-बताशे का प्रसाद सबको बाँटें। पूजे हुए सिक्के और थोड़ा धनिया तिजोरी में रखें; दीपावली की पूजा में इन्हें फिर निकालें। सोने से पहले देख लें कि भीतर और बाहर का हर दीया शांत हो गया है।"
      en: "Share the sweets, puffed rice and sugar drops as prasad, the blessed food. Put the coins and a little coriander with your valuables, and bring them out again for Diwali. Before you sleep, check that every lamp, indoors and out, is no longer burning."
provenance:
  note:
    hi: "धन्वंतरि, कुबेर और लक्ष्मी का पूजन, नया बर्तन और यम का चौमुखा दीया वेबसाइटों पर छपे कई विवरणों से मिलाए गए हैं। तेरह दीये, धनिया, झाड़ू का पूजन और देवताओं का क्रम प्रचलित रीति से हैं। यम-दीपदान का मंत्र मिलाए गए किसी संस्करण में नहीं मिला।"
    en: "The worship of Dhanvantari, Kubera and Lakshmi, the new vessel and Yama's four-wick lamp were checked against several descriptions published online. The thirteen lamps, the coriander, honouring the broom and the order of the deities rest on common practice. The verse for Yama's lamp was found in none of the editions compared."
