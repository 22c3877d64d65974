title: { hi: "नवरात्रि घटस्थापना", en: "Navratri Ghatasthapana" }
aliases: ["kalash sthapana", "navratri puja", "navratra first day", "ghat sthapana", "durga puja", "chaitra navratri", "shardiya navratri", "khetri", "कलश स्थापना", "जौ बोना", "नवरात्र पूजा"]
category: festival
deity: durga
durationMin: 50
timeOfDay: morning
festivalId: sharad-navratri
overview:
  hi: "चैत्र और शारदीय, दोनों नवरात्रों के पहले दिन सुबह जौ बोकर कलश स्थापित किया जाता है और उसमें नौ दिनों के लिए माँ दुर्गा को बुलाया जाता है। ऐसी जगह चुनें जहाँ कलश पूरे नवरात्र बिना हिले रह सके। कोई नौ दिन व्रत रखता है, कोई पहले और अंतिम दिन; बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, और दुर्बल, रोगी, मधुमेह वाले या नियमित दवा लेने वाले लोग उपवास न करें। यह उत्तर भारतीय घरों की विधि है, जिसे परिवार स्वयं कर सकता है; पूरी सप्तशती के पाठ के लिए प्रायः पंडित जी को बुलाते हैं।"
  en: "On the first morning of either Navratri, in spring or autumn, barley is sown and a kalash (pot of water) is set up, into which Durga is invited for nine days. Choose a place where it can stand unmoved throughout. Some fast all nine days and some the first and last; children and anyone pregnant, nursing, frail, diabetic, unwell or on regular medicine should not fast. A family can do this North Indian household rite alone, though a priest is often called for a full reading of the Durga Saptashati."
sankalpPurpose:
  original: "श्रीदुर्गाप्रीत्यर्थं नवरात्रपर्वणि यवारोपणं कलशस्थापनं श्रीदुर्गापूजनं च करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प माँ दुर्गा की प्रसन्नता के लिए इस नवरात्र में जौ बोने, कलश स्थापित करने और उनका पूजन करने का है।"
    en: "I resolve this Navratri to sow barley, set up the kalash and worship Durga, that she may be pleased."
samagri:
  - id: durga-image
    name: { hi: "माँ दुर्गा की मूर्ति या चित्र", en: "Durga idol or picture" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: chowki
  - ref: red-cloth
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: towel
  - ref: bell
  - ref: diya
    quantity: { hi: "1; अखंड ज्योति रखें तो 2", en: "1, or 2 with a nine-day flame" }
  - ref: ghee
    quantity: { hi: "आधी कटोरी; अखंड ज्योति के लिए लगभग 1 किलो", en: "Half a cup; about 1 kg for a nine-day flame" }
  - ref: wicks
    quantity: { hi: "20, या अखंड ज्योति की लंबी बत्ती", en: "20, or a long wick for a nine-day flame" }
  - ref: matches
  - ref: incense
  - id: clay-dish
    name: { hi: "मिट्टी का चौड़ा पात्र", en: "Wide clay dish" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "गहरी थाली या गमले की तश्तरी", en: "A deep plate or plant saucer" }
  - id: soil
    name: { hi: "साफ़ मिट्टी या बालू", en: "Clean soil or sand" }
    quantity: { hi: "4 कटोरी", en: "4 cups" }
    isEssential: true
    substitute: { hi: "गमले की नई मिट्टी", en: "Fresh potting compost" }
  - id: barley
    name: { hi: "छिलके वाले जौ, रात भर भीगे", en: "Barley seed in the husk, soaked overnight" }
    quantity: { hi: "2 मुट्ठी", en: "2 handfuls" }
    isEssential: true
    substitute: { hi: "साबुत गेहूँ", en: "Whole wheat grains; pearl barley will not sprout" }
  - ref: kalash
  - ref: gangajal
  - ref: supari
    quantity: { hi: "2", en: "2" }
  - ref: coins
  - id: turmeric-root
    name: { hi: "हल्दी की गाँठ", en: "Whole dried turmeric" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "चुटकी भर पिसी हल्दी", en: "A pinch of turmeric powder" }
  - ref: mango-leaves
  - id: kalash-lid
    name: { hi: "कलश पर रखने की कटोरी", en: "Shallow bowl to cover the kalash" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: rice
  - ref: coconut
  - id: chunri
    name: { hi: "लाल चुनरी", en: "Chunri (red scarves)" }
    quantity: { hi: "2", en: "2" }
    isEssential: true
    substitute: { hi: "कोई नया लाल कपड़ा", en: "Any new red cloth" }
  - ref: kalava
  - ref: roli
  - ref: akshat
  - id: shringar
    name: { hi: "शृंगार: चूड़ी, बिंदी, सिंदूर, मेहंदी", en: "Adornments: bangles, bindi, sindoor, henna" }
    quantity: { hi: "1 सेट", en: "1 set" }
    isEssential: false
    substitute: { hi: "लाल चूड़ियाँ या बिंदी", en: "Red bangles or a bindi" }
  - ref: flowers
    quantity: { hi: "15, हो सके तो लाल", en: "15, red if possible" }
  - ref: garland
  - ref: sweets
  - ref: fruit
  - ref: paan
  - ref: clove-cardamom
steps:
  - ref: get-ready
  - id: arrange-altar
    title: { hi: "माता की चौकी लगाएँ", en: "Set up the Mother's altar" }
    illustrationId: thali
    instruction:
      hi: "चौकी पर लाल कपड़ा बिछाकर माँ दुर्गा को विराजमान करें। उनके आगे मिट्टी का चौड़ा पात्र रखें। जगह अभी ठीक कर लें, क्योंकि स्थापना के बाद इसे नवरात्र भर हिलाया नहीं जाता।"
      en: "Spread the red cloth on the low stand and seat Durga on it. Put the wide clay dish in front of her. Settle its position now, because it will not be moved again until Navratri ends."
  - ref: light-lamp
    instruction:
      hi: "दीपक में घी और बत्ती डालकर उसे धातु की तश्तरी पर, अपनी दाईं ओर, चुनरी, पर्दों और बच्चों से दूर रखें और जलाएँ। नौ दिन की अखंड ज्योति तभी रखें जब कोई बड़ा हर समय जागकर उसे देख सके। नहीं तो सुबह-शाम पूजा के समय दीपक जलाना पर्याप्त है।"
      en: "Fill the lamp with ghee and a wick, stand it on its metal saucer to your right, clear of scarves, curtains and children, and light it. Keep it as an akhand jyoti, an unbroken nine-day flame, only if an adult is always awake to watch it. Otherwise it is enough to light it for worship each morning and evening."
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
    instruction:
      hi: "व्रत रखना हो तो उसके दिन अभी तय कर लें; बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, और दुर्बल, रोगी या नियमित दवा लेने वाले लोग उपवास न करें। दाईं हथेली में एक चम्मच जल, थोड़े अक्षत और एक फूल लें। आरंभ के शब्द सुनकर स्क्रीन पर लिखा संकल्प पढ़ें, या अपने शब्दों में कहें। फिर सब कटोरी में छोड़ दें।"
      en: "If you mean to fast, settle the days now; children, and anyone pregnant, nursing, frail, ill or on regular medicine, should not. Hold a spoonful of water, a few grains of rice and a flower in your right palm. After the opening words, read the sankalp, your vow, on the screen, or say it in your own words. Then let everything slip into the bowl."
  - id: spread-soil
    title: { hi: "मिट्टी की वेदी बनाएँ", en: "Spread the soil" }
    illustrationId: kalash
    instruction:
      hi: "दाएँ हाथ से धरती को छूकर प्रणाम करें। फिर पात्र में दो अंगुल मोटी मिट्टी बिछाकर बराबर कर दें। थोड़ी मिट्टी ऊपर डालने के लिए बचा लें।"
      en: "Touch the ground with your right hand and bow to the earth. Then spread soil in the dish, two fingers deep, and level it. Keep a little back to cover the seed."
    mantraId: kalash-bhumi-sparsha
    pauseSec: 30
  - id: sow-barley
    title: { hi: "जौ बोएँ", en: "Sow the barley" }
    illustrationId: kalash
    instruction:
      hi: "बीच में कलश की जगह छोड़कर दाएँ हाथ से चारों ओर जौ बिखेरें। ऊपर मिट्टी की पतली परत डालें और इतना जल छिड़कें कि वह बस नम हो जाए। हाथ धो-पोंछकर आगे बढ़ें।"
      en: "With your right hand, scatter the barley all round, leaving room for the pot in the middle. Cover it thinly with soil and sprinkle just enough water to make it damp. Wash and dry your hands before you go on."
    mantraId: kalash-dhanya-sthapana
  - id: place-kalash
    title: { hi: "कलश रखें", en: "Set down the kalash" }
    illustrationId: kalash
    instruction:
      hi: "जल से भरे कलश पर दाईं अनामिका से रोली का स्वस्तिक बनाएँ और गले में कलावा बाँधें। दोनों हाथों से उसे जौ के बीच में ऐसे जमाएँ कि वह डगमगाए नहीं।"
      en: "With your right ring finger, draw a swastika, the sign of well-being, in red roli powder on the full pot, and tie red thread round its neck. With both hands, settle it firmly in the middle of the barley."
    mantraId: kalash-ajighra-sthapana
    pauseSec: 45
  - id: invite-sacred-waters
    title: { hi: "कलश में तीर्थों को बुलाएँ", en: "Invite the sacred waters" }
    illustrationId: water
    instruction:
      hi: "कलश में गंगाजल मिलाएँ। दाएँ हाथ से एक सुपारी, एक सिक्का, हल्दी की गाँठ और थोड़े अक्षत डालें। फिर हथेली से उसका मुख ढककर देवताओं और पवित्र नदियों का आवाहन सुनें।"
      en: "Add the Ganga water to the pot. With your right hand, drop in one betel nut, one coin, the turmeric root and a few grains of rice. Then cover its mouth with your palm while the mantra invites the gods and the holy rivers."
    mantraId: kalash-avahana
    pauseSec: 20
  - id: place-mango-leaves
    title: { hi: "पत्ते और पूर्णपात्र रखें", en: "Add the leaves and the bowl of rice" }
    illustrationId: kalash
    instruction:
      hi: "आम के पाँच पत्ते कलश के मुख पर ऐसे सजाएँ कि डंठल भीतर और नोक बाहर रहे। उनके ऊपर चावल से पूरी भरी कटोरी रखें। इसे पूर्णपात्र कहते हैं।"
      en: "Arrange five mango leaves round the mouth of the pot, stalks in and tips out. On top of them set the shallow bowl, filled to the brim with rice."
    mantraId: kalash-pallava-sthapana
    pauseSec: 30
  - id: place-coconut
    title: { hi: "नारियल स्थापित करें", en: "Crown it with the coconut" }
    illustrationId: kalash
    instruction:
      hi: "नारियल पर एक चुनरी लपेटकर कलावे से बाँधें। उसे चावल की कटोरी पर ऐसे लिटाएँ कि डंठल वाला सिरा आपकी ओर रहे। आपके घर में नारियल खड़ा रखते हों तो वैसे ही रखें।"
      en: "Wrap one red scarf round the coconut and tie it with red thread. Lay it on the bowl of rice with its stalk end towards you. If your family stands it upright, do that instead."
    mantraId: kalash-shriphala-sthapana
    pauseSec: 45
  - id: worship-kalash
    title: { hi: "कलश को प्रणाम करें", en: "Worship the kalash" }
    illustrationId: namaste
    instruction:
      hi: "घट स्थापित हो गया। दाएँ हाथ से उस पर अक्षत और एक फूल चढ़ाएँ। जल के देवता वरुण का स्मरण करके हाथ जोड़ें।"
      en: "The pot is now established. Offer it a few grains of rice and a flower with your right hand. Join your palms, remembering Varuna, lord of the waters."
    mantraId: kalash-prarthana
    pauseSec: 8
  - id: invite-durga
    title: { hi: "माँ दुर्गा का आवाहन करें", en: "Invite Durga" }
    illustrationId: flowers
    instruction:
      hi: "अंजलि में लाल फूल और अक्षत लें। सिंह पर सवार माँ का ध्यान करके कहें: माँ, नौ दिन हमारे घर में विराजिए। मंत्र के बाद फूल कलश पर चढ़ा दें।"
      en: "Hold a red flower and some rice in your cupped hands. Picture Durga riding her lion and say: Mother, please stay in our home for these nine days. After the mantra, lay them on the pot."
    mantraId: durga-avahana
    pauseSec: 10
  - id: offer-chunri
    title: { hi: "माँ को चुनरी ओढ़ाएँ", en: "Offer the red scarf" }
    illustrationId: thali
    instruction:
      hi: "स्नान के भाव से एक फूल से माँ के आगे जल के छींटे दें। फिर दूसरी चुनरी दोनों हाथों से उनके सिर पर ओढ़ाएँ। उसके छोर दीपक से दूर रहें।"
      en: "As her bath, sprinkle a few drops of water before the Mother with a flower. Then drape the second red scarf over her head with both hands, keeping its ends far from the lamp."
    mantraId: durga-vastra-offering
    pauseSec: 20
  - id: offer-roli
    title: { hi: "रोली का तिलक करें", en: "Offer roli" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका से माँ के माथे पर और नारियल पर रोली लगाएँ। फिर दोनों पर थोड़े अक्षत चढ़ाएँ।"
      en: "With your right ring finger, put roli on Durga's forehead and on the coconut. Then offer a few grains of rice to each."
    mantraId: devi-kumkum-offering
    pauseSec: 12
  - id: offer-shringar
    title: { hi: "शृंगार चढ़ाएँ", en: "Offer her adornments" }
    illustrationId: thali
    instruction:
      hi: "माँ को फूलमाला पहनाएँ; दूब और तुलसी उन्हें नहीं चढ़तीं। चूड़ी, बिंदी, सिंदूर और मेहंदी दोनों हाथों से उनके चरणों के पास रखें। नवरात्र के बाद यह शृंगार किसी सुहागिन को दे दिया जाता है।"
      en: "Put the garland on her; durva grass and tulsi are not offered to Durga. With both hands, lay the bangles, bindi, sindoor and henna by her feet. After Navratri these are given to a married woman."
    mantraId: devi-abhushana-offering
    pauseSec: 20
  - id: remember-nine-forms
    title: { hi: "नवदुर्गा का स्मरण करें", en: "Call on her nine forms" }
    illustrationId: flowers
    instruction:
      hi: "नवरात्र का हर दिन माँ के एक रूप का है। बाईं हथेली में नौ पंखुड़ियाँ लें। मंत्र में जैसे-जैसे नाम आए, दाएँ हाथ से एक-एक पंखुड़ी कलश पर चढ़ाएँ।"
      en: "Each day of Navratri belongs to one form of the Mother. Hold nine petals in your left palm. As the mantra names each form, offer one petal on the pot with your right hand."
    mantraId: durga-navadurga-smarana
    pauseSec: 8
  - id: worship-shailaputri
    title: { hi: "माँ शैलपुत्री को पूजें", en: "Worship Shailaputri" }
    illustrationId: flowers
    instruction:
      hi: "आज का दिन हिमालय की पुत्री, माँ शैलपुत्री का है। वे बैल पर सवार हैं और हाथों में त्रिशूल और कमल लिए हैं। उनका ध्यान करके दाएँ हाथ से एक फूल चढ़ाएँ।"
      en: "Today belongs to Shailaputri, daughter of the Himalaya. She rides a bull and holds a trident and a lotus. Think of her, and offer one flower with your right hand."
    mantraId: durga-shailaputri-dhyana
    pauseSec: 8
  - ref: offer-dhoop
  - ref: offer-naivedya
  - ref: offer-fruit
    mantraId: phala-offering-devi
  - ref: offer-tambula
  - ref: offer-dakshina
  - id: recite-durga-chalisa
    title: { hi: "दुर्गा चालीसा पढ़ें", en: "Recite the Durga Chalisa" }
    illustrationId: scripture
    instruction:
      hi: "अब हाथ जोड़कर माँ की स्तुति और दुर्गा चालीसा पढ़ें। जिन घरों में दुर्गा सप्तशती का पाठ होता है, वह भी इसी समय आरंभ किया जाता है।"
      en: "Now join your palms for a verse of praise and the Durga Chalisa, her forty verses. If your family reads the Durga Saptashati, this is also the moment to begin it."
    mantraId: durga-jayanti-stuti
    textId: durga-chalisa
    pauseSec: 8
  - ref: sing-aarti
    title: { hi: "अंबे माँ की आरती", en: "Sing Mother Ambe's aarti" }
    instruction:
      hi: "आरती के लिए खड़े हों। दाएँ हाथ में तश्तरी समेत दीपक और बाएँ में घंटी लेकर, बाल और कपड़े बचाते हुए दीपक घड़ी की दिशा में घुमाएँ, फिर वापस रख दें। दीपक अखंड ज्योति का हो तो उसे न उठाएँ; दूसरा दीपक लें या हाथ जोड़कर गाएँ।"
      en: "Stand for the aarti, the song offered with light. With the bell in your left hand, circle the lamp clockwise by its saucer, clear of hair and clothes, and put it back at the end. If it is your unbroken flame, do not lift it; use a second lamp, or sing with joined palms."
    textId: ambe-aarti
  - ref: pushpanjali
    mantraId: sarva-mangala-mantra
  - ref: pradakshina
  - ref: kshama-prarthana
    mantraId: kshama-prarthana-devi
  - ref: raksha-sutra
  - id: care-for-nine-days
    title: { hi: "नौ दिन की सेवा", en: "Care for her through the nine days" }
    illustrationId: kalash
    instruction:
      hi: "आज माँ को विदा नहीं करना है। रोज़ सुबह-शाम दीपक, भोग और आरती करें और जौ पर थोड़ा जल छिड़कें। अष्टमी या नवमी को कन्या-पूजन करें। नवरात्र पूरा होने पर अक्षत छोड़कर कलश उठाएँ, उसका जल घर में छिड़कें और नारियल व जवारे प्रसाद में बाँटें; शारदीय नवरात्र हो तो कुछ जवारे दशहरे के लिए रख लें।"
      en: "There is no farewell today. Each morning and evening, offer the lamp, food and aarti, and sprinkle a little water on the barley. On the eighth or ninth day, honour young girls in Kanya Pooja. When Navratri ends, scatter rice on the pot and lift it, sprinkle its water through the home, and share the coconut and the barley shoots; in autumn, keep some shoots for Dussehra."
    mantraId: durga-abhaya-prarthana
    pauseSec: 8
  - ref: share-prasad
provenance:
  note:
    hi: "कलश-स्थापन के मंत्र गीता प्रेस के नित्यकर्म-पूजाप्रकाश से मिलाए गए हैं; विधि घर के लिए छोटी रखी गई है। जौ बोने और कलश सजाने का क्रम एक समाचार वेबसाइट पर छपे विवरण से मिलाया गया है। अखंड ज्योति, नारियल की दिशा और नौ दिन की सेवा प्रचलित रीति से हैं और घर-घर में बदलती हैं।"
    en: "The mantras for setting up the pot were compared with Nitya Karma Puja Prakash (Gita Press); the rite is kept short for the home. The order of sowing and dressing the pot was checked against a description on a news website. The unbroken flame, the direction of the coconut and the daily care rest on common practice and vary between families."
