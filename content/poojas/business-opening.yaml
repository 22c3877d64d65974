title: { hi: "दुकान और व्यापार आरंभ पूजा", en: "Business Opening Pooja" }
aliases: ["shop opening", "office puja", "new business", "dukan ka muhurat", "inauguration", "vyapar puja", "दुकान का मुहूर्त", "नए ऑफ़िस की पूजा", "उद्घाटन"]
category: life_event
deity: lakshmi
durationMin: 45
timeOfDay: morning
overview:
  hi: "नई दुकान, दफ़्तर या कारखाने के पहले दिन गणेश जी, लक्ष्मी जी और कुबेर के साथ बही, गल्ले और काम के औज़ारों का पूजन होता है, और फिर पहली बिक्री, यानी बोहनी। यह पूरी विधि आप परिवार और साथियों के साथ स्वयं कर सकते हैं; मुहूर्त और वास्तु-हवन के लिए पंडित जी बुलाए जाते हैं। यह उत्तर भारतीय व्यापारी घरों की रीति है। भवन में लौ की अनुमति न हो तो बिजली का दीया रखें और धूप छोड़ दें।"
  en: "On the first day of a shop, office or workshop, Ganesha, Lakshmi and Kubera are worshipped along with the account book, cash box and tools of the trade, and then the first sale is made. You can do all of this with your family and colleagues; a priest is called for the auspicious hour or a fire rite. This is the custom of North Indian trading families. If the building allows no flame, use an electric lamp and leave out the incense."
sankalpPurpose:
  original: "नूतनव्यापारस्य निर्विघ्नसिद्ध्यर्थं धर्मेणार्थलाभार्थं च गणेशलक्ष्मीकुबेरपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प नए व्यापार के निर्विघ्न चलने और ईमानदारी की कमाई के लिए गणेश जी, लक्ष्मी जी और कुबेर का पूजन करने का है।"
    en: "I resolve to worship Ganesha, Lakshmi and Kubera, praying that this new business may run unhindered and earn honestly."
samagri:
  - id: ganesha-lakshmi-image
    name: { hi: "गणेश-लक्ष्मी की मूर्ति या चित्र", en: "Idols or picture of Ganesha and Lakshmi" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: toran
    name: { hi: "बंदनवार, टाँगने के टेप सहित", en: "Toran (door garland), with tape" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "फूलों की कोई भी लड़ी", en: "Any string of flowers" }
  - ref: chowki
  - ref: red-cloth
  - ref: asana
  - ref: thali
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
    quantity: { hi: "1 बड़ा चम्मच", en: "1 tbsp" }
  - ref: akshat
    quantity: { hi: "4 बड़े चम्मच", en: "4 tbsp" }
  - ref: flowers
    quantity: { hi: "21", en: "21" }
  - ref: durva
  - ref: kalash
  - ref: rice
  - ref: mango-leaves
  - ref: coconut
    quantity: { hi: "2: कलश और द्वार के लिए", en: "2: for the kalash and the door" }
  - ref: kalava
  - ref: supari
    quantity: { hi: "1", en: "1" }
  - ref: coins
    quantity: { hi: "7", en: "7" }
  - id: account-book
    name: { hi: "नई बही और कलम", en: "New account book and pen" }
    quantity: { hi: "1-1", en: "1 each" }
    isEssential: true
    substitute: { hi: "नई कॉपी और कलम", en: "A new notebook and pen" }
  - id: cash-box
    name: { hi: "गल्ला या तिजोरी", en: "Cash box or till" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "भुगतान की मशीन और एक छोटी डिब्बी", en: "Your card reader and a small box" }
  - id: turmeric-coriander
    name: { hi: "हल्दी की गाँठ और साबुत धनिया", en: "Dried turmeric root and coriander seeds" }
    quantity: { hi: "1 गाँठ और 1 चम्मच", en: "1 root and 1 tsp" }
    isEssential: false
    substitute: { hi: "अक्षत", en: "Akshat (unbroken rice)" }
  - id: work-tool
    name: { hi: "तराज़ू, कंप्यूटर या काम का मुख्य औज़ार", en: "Scales, computer or main tool of your trade" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: sweets
    quantity: { hi: "सब साथियों और अतिथियों के लिए", en: "Enough for staff and guests" }
  - ref: fruit
steps:
  - id: honour-entrance
    title: { hi: "द्वार पर शुभ-लाभ लिखें", en: "Bless the entrance" }
    illustrationId: tilak
    instruction:
      hi: "स्नान करके आएँ और मुख्य द्वार पर बंदनवार बाँधें। दाईं अनामिका पर गीली रोली लेकर द्वार के एक ओर शुभ और दूसरी ओर लाभ लिखें। देहली पर अक्षत और एक फूल रखकर प्रणाम करें।"
      en: "Come freshly bathed, and hang the garland over the main door. With wet roli, the red powder, on your right ring finger, write Shubh, goodness, on one side and Labh, gain, on the other. Put rice and a flower on the threshold, and bow."
    mantraId: ganesh-dehali
    repeatCount: 3
  - id: open-doors
    title: { hi: "नारियल फोड़कर द्वार खोलें", en: "Break a coconut and open the door" }
    illustrationId: prasad
    instruction:
      hi: "लोगों से हटकर, उँगलियाँ बचाते हुए एक नारियल बाहर पक्की ज़मीन पर फोड़ें और टुकड़े समेट लें। माता-पिता या किसी आदरणीय के हाथ से ताला खुलवाएँ; फ़ीता काटना हो तो अभी काटें। फिर दायाँ पैर पहले रखकर भीतर आएँ।"
      en: "Away from the guests, and minding your fingers, crack one coconut on hard ground outside and gather the pieces. Ask a parent or someone you respect to unlock the door; if there is a ribbon, cut it now. Then walk in, right foot first."
    mantraId: vakratunda-mantra
  - id: set-up-altar
    title: { hi: "पूजा की चौकी लगाएँ", en: "Set up the altar" }
    illustrationId: thali
    instruction:
      hi: "उत्तर-पूर्व में, माल और कागज़ों से दूर, चौकी पर लाल कपड़ा बिछाकर गणेश जी को, और उनकी दाईं ओर लक्ष्मी जी को बिठाएँ। बही, कलम, गल्ला और औज़ार पास रख लें। थोड़ी हवा आने दें और धुएँ का अलार्म चालू रहने दें। अब साथियों के साथ पूर्व या उत्तर की ओर मुँह करके बैठें।"
      en: "In the north-east, away from stock and papers, cover the low stand with red cloth and seat Ganesha on it, with Lakshmi at his right hand. Keep the account book, pen, cash box and tool close by. Let in some air and leave the smoke alarm on. Now sit with your colleagues, facing east or north."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: svastivachana
  - ref: sankalp
  - id: worship-ganesha
    title: { hi: "गणेश जी का पूजन करें", en: "Worship Ganesha" }
    illustrationId: flowers
    instruction:
      hi: "शुभ और लाभ गणेश जी के ही पुत्र माने जाते हैं। उन्हें रोली का तिलक करके अक्षत, दूर्वा और फूल चढ़ाएँ। अपने प्रतिष्ठान का नाम बोलकर उसे उनकी शरण में सौंप दें।"
      en: "Shubh and Labh are said to be Ganesha's own sons. Mark him with roli, and offer rice, durva grass and a flower. Say the name of your business aloud and put it in his keeping."
    mantraId: ganesh-vighneshvara-prarthana
    pauseSec: 15
  - ref: kalash-sthapana
  - ref: worship-kalash
  - id: honour-planets
    title: { hi: "नवग्रह को प्रणाम करें", en: "Bow to the nine planets" }
    illustrationId: namaste
    instruction:
      hi: "व्यापार में तेज़ी भी आती है और मंदी भी। एक फूल और थोड़े अक्षत नौ ग्रहों के नाम से कलश के पास रखें, और हर हाल में धीरज माँगें।"
      en: "Every trade has busy seasons and slow ones. Lay a flower and some rice by the kalash for the nine planets, and ask for steadiness through both."
    mantraId: navagraha-shanti-mantra
    pauseSec: 8
  - id: worship-lakshmi
    title: { hi: "लक्ष्मी जी का पूजन करें", en: "Worship Lakshmi" }
    illustrationId: flowers
    instruction:
      hi: "अब श्रीसूक्त के मंत्र से लक्ष्मी जी को अपने काम की जगह पर बुलाएँ। दाएँ हाथ से उन्हें रोली और अक्षत लगाएँ। फिर सबसे सुंदर फूल, हो सके तो कमल या गुलाब, चरणों में रखें।"
      en: "Now invite Lakshmi into your place of work with a verse of her Vedic hymn. Give her roli and rice with your right hand. Then lay your finest flower, a lotus or rose if you have one, at her feet."
    mantraId: diwali-lakshmi-avahana
    pauseSec: 15
  - id: worship-cash-box
    title: { hi: "गल्ले में कुबेर का पूजन", en: "Worship Kubera at the cash box" }
    illustrationId: thali
    instruction:
      hi: "कुबेर देवताओं के कोषाध्यक्ष हैं। गल्ले पर रोली से श्री लिखें और उसमें पाँच सिक्के, हल्दी की गाँठ और धनिया रखें। ये सिक्के बरकत के हैं, इन्हें खर्च नहीं करते।"
      en: "Kubera is the treasurer of the gods. Write Shri on the cash box with roli, and put in five coins, the turmeric root and the coriander seeds. These coins are kept as a blessing and never spent."
    mantraId: diwali-kubera-prarthana
    pauseSec: 35
  - id: open-account-book
    title: { hi: "बही और कलम पूजें", en: "Open the account book" }
    illustrationId: scripture
    instruction:
      hi: "कलम पर कलावा बाँधें। बही के पहले पन्ने पर सबसे ऊपर श्री गणेशाय नमः, और उसके नीचे आज की तारीख लिखें। पन्ने पर रोली से स्वस्तिक या ॐ बनाकर अक्षत और फूल चढ़ाएँ; हिसाब कंप्यूटर पर हो तब भी यह एक पन्ना लिख लें।"
      en: "Tie red thread round the pen. At the top of the book's first page write Shri Ganeshaya Namah, with today's date below. Draw a swastika or Om on it in roli, and add rice and a flower; write this one page even if your accounts are on a computer."
    mantraId: diwali-lekhani-pujan
  - id: honour-tools
    title: { hi: "काम के औज़ार पूजें", en: "Honour your tools" }
    illustrationId: tilak
    instruction:
      hi: "जिस मशीन, कंप्यूटर या औज़ार से काम होगा, वह बंद हो। उसके बाहरी भाग पर रोली की छोटी बिंदी लगाकर पास में एक फूल रखें, और शिल्प के देवता विश्वकर्मा जी को प्रणाम करें। बिजली के सामान पर जल या चावल न डालें।"
      en: "Make sure the machine, computer or tool you work with is switched off. Put a small dot of roli on its casing and a flower beside it, and bow to Vishwakarma, lord of crafts. Keep water and rice away from anything electrical."
    mantraId: vishwakarma-mantra
    repeatCount: 3
    pauseSec: 20
  - id: promise-fair-measure
    title: { hi: "सच्ची तौल का वचन दें", en: "Promise fair measure" }
    illustrationId: namaste
    instruction:
      hi: "तराज़ू व्यापारी की सच्चाई की साक्षी है। तराज़ू हो तो उस पर, नहीं तो बही पर दायाँ हाथ रखें। मन में वचन दें कि तौल पूरी, दाम उचित और साथियों का वेतन समय पर होगा।"
      en: "The scales are the witness of a trader's honesty. Rest your right hand on them, or on the account book if you use none. Promise silently to give full measure, charge fairly and pay your people on time."
    mantraId: tula-prarthana
    pauseSec: 10
  - ref: offer-dhoop
  - ref: offer-deep
  - ref: offer-naivedya
  - ref: offer-fruit
  - ref: offer-dakshina
  - ref: sing-aarti
    title: { hi: "गणेश जी की आरती", en: "Sing Ganesha's aarti" }
    textId: ganesh-aarti
  - id: sing-lakshmi-aarti
    title: { hi: "लक्ष्मी जी की आरती", en: "Sing Lakshmi's aarti" }
    illustrationId: diya
    instruction:
      hi: "खड़े रहें, अब लक्ष्मी जी की आरती है। साझेदार और साथी बारी-बारी से दीपक घुमाएँ। उसे तश्तरी से ही पकड़ाएँ, कपड़े लौ से बचाएँ और अंत में उसकी जगह पर रख दें।"
      en: "Stay standing for Lakshmi's aarti. Let partners and staff take turns to circle the lamp. Pass it only by the saucer, keep clothes from the flame, and put it back at the end."
    textId: lakshmi-aarti
    pauseSec: 10
  - ref: receive-aarti
  - ref: pushpanjali
  - ref: kshama-prarthana
  - id: sprinkle-premises
    title: { hi: "कलश का जल छिड़कें", en: "Sprinkle the premises" }
    illustrationId: water
    instruction:
      hi: "कोई बड़ा दीपक के पास रहे। कलश का नारियल उतारकर आम के पत्ते से चारों कोनों और द्वार पर थोड़ा जल छिड़कें, माल और बिजली के सामान को बचाकर।"
      en: "Have someone stay by the lamp. Take the coconut off the kalash and, with a mango leaf, flick a little water at the four corners and the door, clear of stock and wiring."
    mantraId: havan-shanti-path
  - ref: visarjan
    instruction:
      hi: "कलश पर और नवग्रह के स्थान पर चुटकी भर अक्षत छोड़कर उन देवताओं को आदर से विदा करें। गणेश जी, लक्ष्मी जी और कुबेर को विदा नहीं करते; वे अब यहीं विराजेंगे।"
      en: "Drop a pinch of rice on the kalash and on the planets' place, and bid those deities a respectful farewell. Ganesha, Lakshmi and Kubera are given no farewell, for they now stay here."
  - ref: raksha-sutra
  - ref: share-prasad
  - id: make-first-sale
    title: { hi: "बोहनी करें", en: "Make the first sale" }
    illustrationId: namaste
    instruction:
      hi: "अपनी गद्दी या कुर्सी को प्रणाम करके उस पर बैठें। अब पहली बिक्री करें या पहला काम दर्ज करें; पहला ग्राहक घर का कोई बड़ा भी हो सकता है। बोहनी उधार नहीं होती। पहली कमाई माथे से लगाएँ और उसका कुछ भाग दान के लिए निकाल दें।"
      en: "Bow to your seat or desk and take your place. Now make the bohni, the first sale, or enter your first order; an elder of the family may be the customer. It is never made on credit. Touch the first earnings to your forehead, and set a part aside for charity."
provenance:
  note:
    hi: "आरंभ के चरण नित्यकर्म-पूजाप्रकाश (गीता प्रेस) पर आधारित हैं, और देहली, कलम, कुबेर तथा तराज़ू के मंत्र उसी में दिए पूजनों के हैं, जो प्रायः दीपावली पर होते हैं। इन्हें उद्घाटन के लिए इस क्रम में रखना, शुभ-लाभ, नारियल और बोहनी केवल प्रचलित रीति पर आधारित हैं। सच्ची तौल का वचन तराज़ू के मंत्र के भाव से जोड़ा गया है।"
    en: "The opening steps are based on Nitya Karma Puja Prakash (Gita Press), and the mantras for the threshold, pen, Kubera and scales belong to rites in that manual usually done at Diwali. Their order for an opening day, the writing at the door, the coconut and the first sale rest on common practice alone. The promise of fair measure was added from the sense of the mantra for the scales."
