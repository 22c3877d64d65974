title: { hi: "छठ पूजा", en: "Chhath Pooja" }
aliases: ["chhath puja", "chhat puja", "chhathi maiya", "surya shashthi", "nahay khay", "kharna", "sandhya arghya", "usha arghya", "छठी मैया", "डाला छठ", "नहाय-खाय", "खरना"]
category: festival
deity: surya
durationMin: 90
timeOfDay: evening
festivalId: chhath
overview:
  hi: "सूर्यदेव और छठी मैया का यह चार दिन का व्रत बिहार और पूर्वांचल में बिना पंडित के होता है: नहाय-खाय, खरना, डूबते सूर्य को अर्घ्य और उगते सूर्य को अर्घ्य। इसे संध्या अर्घ्य की तिथि से दो दिन पहले आरंभ करें, और जहाँ घर की रीति अलग हो वहाँ बड़ों की मानें; दिया गया समय केवल पूजा का है, पकाने और आने-जाने का नहीं। व्रती लगभग छत्तीस घंटे निर्जल रहते हैं, इसलिए बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, दुर्बल बुज़ुर्ग, नियमित दवा लेने वाले और मधुमेह, हृदय, गुर्दे या किसी और रोग वाले लोग व्रत की जगह सेवा करें और अर्घ्य दें। सूर्य की ओर सीधे कभी न देखें।"
  en: "Bihar and eastern Uttar Pradesh keep this vow to Surya and Chhathi Maiya, guardian of children, over four days and without a priest: Nahay Khay, Kharna, an offering to the setting sun and one to the rising sun. Begin two days before the date of the evening offering, and follow your elders where their custom differs; the time shown covers the worship, not cooking or travel. The vrati, the person keeping the vow, goes about thirty-six hours without water, so children, anyone pregnant, nursing, frail or on regular medicine, and anyone with diabetes, heart, kidney or other illness should help and pour the offering instead. Never look directly at the sun."
sankalpPurpose:
  original: "कुटुम्बकल्याणार्थं श्रीसूर्यषष्ठीदेवीप्रीतये यथाशक्ति सूर्यषष्ठीव्रतम् अर्घ्यदानं च करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प परिवार के कल्याण तथा सूर्यदेव और छठी मैया की प्रसन्नता के लिए सामर्थ्य के अनुसार छठ का व्रत करने और अर्घ्य देने का है।"
    en: "I resolve to keep the Chhath vow as my strength allows and to offer arghya, for my family's good and to please Surya and Chhathi Maiya."
samagri:
  - id: nahay-khay-meal
    name: { hi: "नहाय-खाय के लिए लौकी, चने की दाल और सेंधा नमक", en: "Bottle gourd, chana dal and rock salt, for the first day" }
    quantity: { hi: "1 लौकी, 1 कटोरी दाल, 2 चम्मच नमक", en: "1 gourd, 1 cup dal, 2 tsp salt" }
    isEssential: true
    substitute: { hi: "लौकी की जगह कद्दू", en: "Pumpkin or courgette for the gourd" }
  - ref: rice
    quantity: { hi: "3 कटोरी अरवा", en: "3 cups, not parboiled" }
  - ref: milk
    quantity: { hi: "1 लीटर खीर के लिए, 1 कटोरी अर्घ्य के लिए", en: "1 litre for the kheer, 1 cup for the arghya" }
  - ref: jaggery
    quantity: { hi: "750 ग्राम", en: "750 g" }
  - id: wheat-flour
    name: { hi: "गेहूँ का आटा", en: "Wholewheat flour" }
    quantity: { hi: "1 किलो", en: "1 kg" }
    isEssential: true
  - id: rice-flour
    name: { hi: "कसार के लिए चावल का आटा", en: "Rice flour, for kasar" }
    quantity: { hi: "2 कटोरी", en: "2 cups" }
    isEssential: false
  - id: fennel
    name: { hi: "सौंफ", en: "Fennel seeds" }
    quantity: { hi: "2 चम्मच", en: "2 tsp" }
    isEssential: false
    substitute: { hi: "पिसी इलायची", en: "Ground cardamom" }
  - ref: ghee
    quantity: { hi: "1 किलो", en: "1 kg" }
  - id: banana-leaf
    name: { hi: "केले का पत्ता", en: "Banana leaf" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "साफ़ थाली", en: "A clean plate" }
  - id: soop
    name: { hi: "बाँस का सूप", en: "Soop (bamboo winnowing tray)" }
    quantity: { hi: "2", en: "2" }
    isEssential: true
    substitute: { hi: "पीतल का सूप या नई थाली", en: "A brass soop or a new plate" }
  - id: daura
    name: { hi: "बाँस का दउरा", en: "Daura (large bamboo basket)" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "कोई नई टोकरी", en: "Any new basket" }
  - ref: yellow-cloth
    quantity: { hi: "2", en: "2" }
  - id: sugarcane
    name: { hi: "पत्तों वाले गन्ने", en: "Sugarcanes with leaves" }
    quantity: { hi: "5", en: "5" }
    isEssential: false
    substitute: { hi: "गन्ने के टुकड़े", en: "Pieces of sugarcane" }
  - ref: coconut
    quantity: { hi: "2", en: "2" }
  - id: bananas
    name: { hi: "केले", en: "Bananas" }
    quantity: { hi: "1 घौद या 12", en: "1 stem, or 12" }
    isEssential: true
  - id: chhath-fruit
    name: { hi: "डाभ नींबू, सिंघाड़ा, सुथनी, शकरकंद और मूली", en: "Pomelo, water chestnut, lesser yam, sweet potato and radish" }
    quantity: { hi: "2-2", en: "2 each" }
    isEssential: false
    substitute: { hi: "जो भी साबुत मौसमी फल मिलें", en: "Any whole seasonal fruit" }
  - id: ginger-turmeric
    name: { hi: "पत्तों सहित अदरक और हल्दी", en: "Ginger and turmeric plants" }
    quantity: { hi: "2-2", en: "2 each" }
    isEssential: false
    substitute: { hi: "कच्ची अदरक और हल्दी की गाँठें", en: "Fresh ginger and turmeric roots" }
  - id: soaked-gram
    name: { hi: "रात भर भीगे चने", en: "Black chickpeas, soaked overnight" }
    quantity: { hi: "2 मुट्ठी", en: "2 handfuls" }
    isEssential: false
  - id: arta-pat
    name: { hi: "अरता पात और बद्धी", en: "Arta pat (red cotton discs) and baddhi (thread necklaces)" }
    quantity: { hi: "4 अरता, हर सदस्य की 1 बद्धी", en: "4 discs, 1 thread per person" }
    isEssential: false
    substitute: { hi: "कलावा", en: "Red cotton thread" }
  - ref: paan
  - ref: supari
  - ref: clove-cardamom
  - ref: sindoor
    quantity: { hi: "2 चम्मच, नारंगी, बिना सीसे वाला", en: "2 tsp, orange and lead-free" }
  - ref: akshat
  - ref: flowers
  - ref: diya
  - id: clay-lamps
    name: { hi: "मिट्टी के दीये", en: "Clay lamps" }
    quantity: { hi: "4, कोसी के लिए 12 और", en: "4, and 12 more for the kosi" }
    isEssential: true
  - ref: wicks
    quantity: { hi: "21", en: "21" }
  - ref: matches
  - ref: incense
    quantity: { hi: "4 अगरबत्ती", en: "4 sticks" }
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: gangajal
  - id: arghya-pot
    name: { hi: "अर्घ्य के लिए पीतल का लोटा", en: "Brass pot for the arghya" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "स्टील का लोटा", en: "A steel pot" }
  - id: kosi
    name: { hi: "कोसी का मिट्टी का हाथी और घड़ा", en: "Clay elephant and pot for the kosi" }
    quantity: { hi: "1, रीति हो तो", en: "1, if it is your custom" }
    isEssential: false
    substitute: { hi: "सादा मिट्टी का घड़ा", en: "A plain clay pot" }
  - id: vrati-clothes
    name: { hi: "व्रती के लिए सूती साड़ी या धोती और शॉल", en: "Cotton saris or dhotis and a shawl for the vrati" }
    quantity: { hi: "3 वस्त्र, 1 शॉल", en: "3 changes, 1 shawl" }
    isEssential: true
  - id: water-tub
    name: { hi: "घाट न हो तो खड़े होने लायक टब", en: "Tub to stand in, if there is no safe bank" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "बच्चों का साफ़ छोटा पूल", en: "A clean paddling pool" }
  - id: altar-soil
    name: { hi: "घाट न हो तो वेदी के लिए साफ़ मिट्टी", en: "Clean soil for the altar, if there is no bank" }
    quantity: { hi: "4 कटोरी", en: "4 cups" }
    isEssential: false
    substitute: { hi: "एक धुली हुई ईंट", en: "A washed brick" }
  - id: torch
    name: { hi: "भोर के लिए टॉर्च", en: "Torch, for the walk before dawn" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
steps:
  - id: bathe-on-first-day
    title: { hi: "पहला दिन: शुद्धि और स्नान", en: "Day one: clean and bathe" }
    illustrationId: water
    instruction:
      hi: "आज नहाय-खाय है, इसलिए रसोई और पूजा का कमरा धोएँ और छठ के बर्तन अलग रखें। चार दिन घर में प्याज़, लहसुन और मांस-मदिरा नहीं आएँगे। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, और दुर्बल, रोगी, मधुमेह वाले या नियमित दवा लेने वाले लोग यह व्रत न उठाएँ, सेवा करें। व्रती नहाने के जल में गंगाजल मिलाकर यह मंत्र सुनें, फिर स्नान करें।"
      en: "Today is Nahay Khay, which means bathe and eat, so wash the kitchen and the pooja room, and set apart the vessels for Chhath. For four days there is no onion, garlic, meat or alcohol in the house. Children, and anyone pregnant, nursing, frail, ill, diabetic or on regular medicine, should help but not fast. The vrati, the one keeping the vow, adds Ganga water to the bath water, hears this mantra and bathes."
    mantraId: tirtha-avahana-mantra
  - ref: sankalp
    instruction:
      hi: "स्नान के बाद पूर्व की ओर मुँह करके बैठें और दाईं हथेली में जल, अक्षत और एक फूल लें। आरंभ के शब्द सुनकर स्क्रीन पर लिखा संकल्प पढ़ें, या अपनी बोली में छठी मैया से व्रत पार लगाने को कहें। फिर हाथ की सामग्री कटोरी में छोड़ दें।"
      en: "After the bath, sit facing east with water, a little rice and a flower in your right palm. After the opening words, read the sankalp, your vow, on the screen, or ask Chhathi Maiya in your own words to see you through. Then let everything slip into the bowl."
  - id: eat-kaddu-bhat
    title: { hi: "कद्दू-भात ग्रहण करें", en: "Eat the first day's meal" }
    illustrationId: prasad
    instruction:
      hi: "अरवा चावल का भात, चने की दाल और लौकी की सब्ज़ी घी और सेंधा नमक से बनाएँ; यही कद्दू-भात कहलाता है। सूर्यदेव को याद करके पहले व्रती खाएँ, फिर बाकी परिवार। आज से व्रती ज़मीन पर बिछौना लगाकर सोते हैं। अगला चरण कल है।"
      en: "Cook plain rice, chana dal and bottle gourd with ghee and rock salt. The vrati remembers Surya and eats first, and then the family. From tonight the vrati sleeps on bedding on the floor. The next step is tomorrow."
  - id: cook-kharna
    title: { hi: "दूसरा दिन: खरना का प्रसाद बनाएँ", en: "Day two: cook for Kharna" }
    illustrationId: prasad
    instruction:
      hi: "आज व्रती सूर्योदय से शाम तक, प्रायः निर्जल, उपवास रखते हैं। शाम को नहाकर एक लीटर दूध में एक कटोरी चावल पकाएँ, और आँच से उतारकर थोड़ा ठंडा होने पर एक कटोरी गुड़ मिलाएँ, ताकि दूध न फटे। साथ में घी लगी रोटियाँ बनाएँ, नमक किसी में न पड़े। आम की लकड़ी का चूल्हा खुली जगह में ही जलाएँ; धुला हुआ गैस का चूल्हा भी ठीक है।"
      en: "Today is Kharna, and the vrati fasts from sunrise until evening, usually without water. In the evening, bathe, then simmer a cup of rice in a litre of milk, and stir in a cup of jaggery once it has cooled a little, so that the kheer does not curdle. Make rotis spread with ghee, with no salt in anything. Light the traditional mango wood stove only outdoors; a freshly cleaned cooker is fine too."
  - ref: light-lamp
    instruction:
      hi: "प्रसाद बन जाए तो उसे और जल का लोटा लेकर पूजा के कमरे में बैठें। दीपक में घी और बत्ती डालकर उसे तश्तरी पर, पर्दों, बिछौने और बच्चों से दूर रखें। अब उसे जलाकर हाथ जोड़ें, और जलता छोड़कर कहीं न जाएँ।"
      en: "When the food is ready, take it and the pot of water to the pooja room and sit down. Put ghee and a wick in the lamp and stand it on its saucer, away from curtains, bedding and children. Light it and join your palms, and never leave it unattended."
  - id: offer-kharna
    title: { hi: "खरना का भोग लगाएँ", en: "Offer the Kharna meal" }
    illustrationId: prasad
    instruction:
      hi: "पूजा के कमरे में केले के पत्ते पर रोटी, गुड़ की खीर और दो केले रखें। चारों ओर जल छिड़ककर पास में एक फूल रखें। हाथ जोड़कर सूर्यदेव और छठी मैया को यह भोग अर्पित करें।"
      en: "In the pooja room, lay rotis, the jaggery kheer and two bananas on the banana leaf. Sprinkle water around them and put a flower alongside. Join your palms and offer the meal to Surya and Chhathi Maiya."
    mantraId: naivedya-offering
    pauseSec: 45
  - id: eat-kharna
    title: { hi: "शांति में खरना करें", en: "Eat in silence" }
    illustrationId: prasad
    instruction:
      hi: "अब व्रती एकांत में प्रसाद खाएँ और भरपूर जल पिएँ; इस बीच घर में कोई आवाज़ न करे। फिर प्रसाद सबमें बाँटें और सोने से पहले दीपक शांत कर दें। यहीं से निर्जल व्रत आरंभ होता है। कभी भी चक्कर, उलझन या बहुत कमज़ोरी लगे तो तुरंत जल लेकर व्रत खोलें और डॉक्टर की सहायता लें।"
      en: "The vrati now eats alone and drinks plenty of water, while the house keeps completely quiet. Then share the food with everyone, and put out the lamp before bed. The fast without water begins here. At any sign of dizziness, confusion or great weakness, drink at once, end the fast and get medical help."
  - id: make-thekua
    title: { hi: "तीसरा दिन: ठेकुआ बनाएँ", en: "Day three: make the thekua" }
    illustrationId: prasad
    instruction:
      hi: "सुबह नहाकर चार कटोरी आटे में आधी कटोरी घी और सौंफ मिलाएँ। डेढ़ कटोरी गुड़ थोड़े जल में घोलकर उससे कड़ा आटा गूँधें, और लोइयाँ साँचे या हथेली से दबाकर धीमी आँच पर घी में सुनहरी तल लें। प्रसाद कोई चखे नहीं। गरम कड़ाही पर व्रती को अकेला न छोड़ें और बच्चों को दूर रखें।"
      en: "Thekua is the sweet wheat biscuit of Chhath. After bathing, rub half a cup of ghee and the fennel into four cups of flour, and bind it stiffly with a cup and a half of jaggery dissolved in a little water. Press small pieces flat and fry them slowly in ghee until golden, and let no one taste them. Keep children back, and never leave the vrati alone at the hot pan."
  - id: make-kasar
    title: { hi: "कसार बाँधें", en: "Make the kasar" }
    illustrationId: prasad
    instruction:
      hi: "चावल का आटा धीमी आँच पर हल्का भूनकर गुनगुना होने दें। उसमें आधी कटोरी कुटा गुड़ और इतना घी मिलाएँ कि लड्डू बँध जाएँ। आधे कसार और आधे ठेकुए कल सुबह के लिए ढककर रख दें।"
      en: "Kasar are laddus of rice flour. Toast the flour lightly and let it cool until just warm, then mix in half a cup of crushed jaggery and enough ghee to press it into balls. Cover half the kasar and half the thekua, and keep them for tomorrow morning."
  - id: fill-soop
    title: { hi: "सूप और दउरा सजाएँ", en: "Fill the trays and basket" }
    illustrationId: thali
    instruction:
      hi: "हर धुले सूप में ठेकुआ, कसार, नारियल, केले, बाकी फल, भीगे चने और अदरक-हल्दी सजाएँ। पान, सुपारी, लौंग-इलायची, अक्षत, अरता पात, बद्धी और घी-बत्ती वाला एक बिना जला दीया भी रखें। सूप के बाहरी किनारे पर, प्रसाद से बचाकर, सिंदूर के पाँच टीके लगाएँ। दोनों सूप दउरे में रखकर पीले कपड़े से ढक दें।"
      en: "In each washed soop, the bamboo tray, arrange thekua, kasar, a coconut, bananas, the other fruit, soaked chickpeas, and the ginger and turmeric. Add betel leaf and nut, cloves, cardamom, rice, the red cotton discs, the threads and an unlit clay lamp with ghee and a wick. Put five dots of vermilion on the outer rim, away from the food. Pack both trays in the basket and cover it with a yellow cloth."
  - id: go-to-ghat
    title: { hi: "दउरा लेकर घाट जाएँ", en: "Carry the basket to the water" }
    illustrationId: kalash
    instruction:
      hi: "सूर्यास्त से लगभग एक घंटा पहले, छठ के गीत गाते हुए घाट पहुँचें। घर का कोई सदस्य दउरा सिर पर ले चले; गन्ने, दोनों लोटे, पूजा की बाकी सामग्री और सूखे कपड़े भी साथ लें। उथला और सुरक्षित घाट ही चुनें, या आँगन में टब भर लें। पानी के पास बच्चों का हाथ न छोड़ें।"
      en: "Reach the water about an hour before sunset, singing Chhath songs if you know them. One of the family carries the basket on their head; bring the sugarcanes, both pots, the other pooja things and dry clothes too. Choose only a safe, shallow bank, or fill a tub in your yard. Hold on to children near the water."
  - id: worship-chhathi-maiya
    title: { hi: "घाट पर छठी मैया को पूजें", en: "Honour Chhathi Maiya on the bank" }
    illustrationId: diya
    instruction:
      hi: "किनारे पर मिट्टी की छोटी वेदी बनाकर उसके पास गन्ने खड़े करें और सूप रख दें। वेदी पर छठी मैया के नाम से जल, सिंदूर, अक्षत और फूल चढ़ाएँ। फिर साड़ी, सूप और पत्तों से दूर घी का एक दीया और अगरबत्ती जलाकर बच्चों की कुशल माँगें।"
      en: "Pat a little earth into a small altar on the bank, stand the sugarcanes by it and set down the trays. Offer water, vermilion, rice and flowers on it for Chhathi Maiya. Then light a ghee lamp and incense, clear of saris, trays and leaves, and pray for the children of the family."
    mantraId: shashthi-devi-pranama
  - id: apply-sindoor
    title: { hi: "सिंदूर लगाएँ", en: "Put on the long sindoor" }
    illustrationId: tilak
    instruction:
      hi: "अब सुहागिनें एक-दूसरे को नाक से माँग तक नारंगी सिंदूर लगाएँ; वह बिना सीसे वाला हो और आँखों में न जाए। बाकी बड़े लोग माथे पर छोटा टीका लगा लें। प्रसाद छूने से पहले हाथ धो लें।"
      en: "Married women now draw a line of orange sindoor for one another, from the nose up into the parting of the hair; use a lead-free kind, and keep it from the eyes. Other adults take a small mark on the forehead. Rinse your hands before touching the food again."
  - id: stand-in-water
    title: { hi: "जल में खड़े होकर ध्यान करें", en: "Stand in the water" }
    illustrationId: namaste
    instruction:
      hi: "व्रती किसी का हाथ थामकर जल में उतरें, घुटनों से गहरे नहीं। पश्चिम की ओर मुँह करके हाथ जोड़ें और नज़र झुकाकर सूर्यदेव का ध्यान करें; एक बड़ा हर समय साथ रहे। पानी बहुत ठंडा हो तो किनारे पर ही खड़े रहें। सूर्यास्त में कुछ मिनट रह जाएँ, तब आगे बढ़ें।"
      en: "Holding someone's hand, the vrati steps into the water, no deeper than the knees. Face west with joined palms and lowered eyes, and think of Surya, with another adult beside you throughout. If the water is very cold, stay on the bank. Continue a few minutes before sunset."
    mantraId: surya-dhyana
  - id: offer-evening-arghya
    title: { hi: "डूबते सूर्य को अर्घ्य दें", en: "Offer arghya to the setting sun" }
    illustrationId: water
    instruction:
      hi: "सूप का दीया आँचल और पत्तों से दूर जलाएँ, और व्रती सूप दोनों हाथों से सूर्य की ओर बढ़ाएँ; हवा तेज़ हो तो दीया किनारे पर ही रहे। परिवार के लोग बारी-बारी से पीतल के लोटे से सूप के आगे साफ़ जल की धारा छोड़ें। दूसरे सूप के साथ भी ऐसा ही करें। सबकी नज़र सूप पर रहे, सूर्य या उसकी परछाईं पर नहीं।"
      en: "Light the lamp in the tray, clear of clothing and leaves, or keep it on the bank if it is windy. The vrati holds the tray out towards the sun, while each of the family pours clean water from the brass pot just in front of it; this is the arghya. Do the same with the second tray. Everyone watches the tray, never the sun or its reflection."
    mantraId: surya-arghya-mantra
    repeatCount: 3
  - id: turn-with-soop
    title: { hi: "सूप लेकर परिक्रमा करें", en: "Turn with the tray" }
    illustrationId: namaste
    instruction:
      hi: "जलता दीया किसी को थमा दें और सूप लिए हुए अपनी जगह पर दाईं ओर से धीरे-धीरे पाँच बार घूमें। पैर फिसलते हों या कमज़ोरी हो तो केवल सिर झुका लें। फिर सहारा लेकर बाहर आएँ और तुरंत सूखे कपड़े पहन लें।"
      en: "Hand the burning lamp to a helper, and turn slowly to your right five times on the spot, still holding the tray. If it is slippery or you feel weak, simply bow. Then let someone help you out, and change into dry clothes straight away."
    mantraId: pradakshina-mantra
  - id: hear-chhath-katha
    title: { hi: "छठी मैया की कथा सुनें", en: "Hear Chhathi Maiya's story" }
    illustrationId: scripture
    instruction:
      hi: "शॉल ओढ़कर परिवार के साथ वेदी के पास बैठें और छठी मैया की कथा सुनें। उसके बाद दीये शांत करें और सूप दउरे में ढककर, गन्नों के साथ घर ले आएँ। दउरा साफ़, ऊँची जगह पर रखें; प्रसाद अभी नहीं खाया जाता।"
      en: "Wrap up in the shawl, sit by the altar with your family and hear the story of Chhathi Maiya. Afterwards put out the lamps, cover the trays in the basket and bring it home with the sugarcanes. Keep it somewhere clean and high; nothing in it is eaten yet."
    textId: chhath-katha
  - id: fill-kosi
    title: { hi: "रात में कोसी भरें", en: "Fill the kosi at night" }
    illustrationId: diya
    instruction:
      hi: "मन्नत पूरी होने पर, या घर में विवाह या जन्म के बाद कोसी भरी जाती है; आपके यहाँ न हो तो यह चरण छोड़ दें। खुले आँगन में पाँचों गन्नों के ऊपरी सिरे दूसरे पीले कपड़े से बाँधकर मंडप बनाएँ। बीच में मिट्टी का हाथी और कुछ ठेकुए-फल से भरा घड़ा रखकर, पत्तों और कपड़े से दूर बारह दीये जलाएँ। गीत गाते हुए पास बैठें और सोने से पहले सब दीये शांत कर दें।"
      en: "The kosi gives thanks for a prayer answered, a wedding or a birth; skip this step if your family does not keep it. Outdoors, tie the five sugarcanes together at the top with the second yellow cloth to make a canopy. Beneath it set the clay elephant and the pot, filled with some thekua and fruit, and light twelve lamps around them, clear of leaves and cloth. Sit by them and sing, and put them all out before you sleep."
    mantraId: shashthi-prarthana
  - id: return-before-dawn
    title: { hi: "चौथा दिन: भोर में घाट लौटें", en: "Day four: return before dawn" }
    illustrationId: diya
    instruction:
      hi: "भोर से पहले नहाकर सूपों में अलग रखे ठेकुए और कसार सजाएँ, और दउरा, दूध, दोनों लोटे, पारण का गुड़, सूखे कपड़े और टॉर्च लेकर घाट पहुँचें। वेदी पर कपड़ों से दूर नया दीया और अगरबत्ती जलाएँ। सूर्योदय से कुछ ही पहले व्रती सहारा लेकर उथले जल में उतरें और पूर्व की ओर हाथ जोड़ें। सूर्योदय होने पर आगे बढ़ें।"
      en: "Bathe before dawn, refill the trays with the thekua and kasar you kept back, and carry the basket to the water, with the milk, both pots, a little jaggery, dry clothes and a torch. Light a fresh lamp and incense at the altar, away from clothing. Only shortly before sunrise, help the vrati into the shallows to face east with joined palms. Continue at sunrise."
    mantraId: surya-gayatri
    repeatCount: 3
  - id: offer-morning-arghya
    title: { hi: "उगते सूर्य को अर्घ्य दें", en: "Offer arghya to the rising sun" }
    illustrationId: water
    instruction:
      hi: "व्रती एक-एक करके दोनों सूप पूर्व की ओर उठाएँ। आज परिवार के लोग सूप के आगे पहले थोड़ा दूध, फिर जल चढ़ाएँ। नज़र नीची ही रखें और नदी या तालाब का पानी प्रसाद पर न पड़ने दें। शक्ति हो तो कल की तरह पाँच बार घूम लें।"
      en: "The vrati lifts each tray in turn towards the east. This morning the family pours a little milk in front of it first, and then water. Keep your eyes lowered, and keep river or pond water off the food. If you have the strength, turn five times as you did yesterday."
    mantraId: surya-arghya-mantra
    repeatCount: 3
  - id: salute-surya
    title: { hi: "सूर्यदेव को प्रणाम करें", en: "Bow to Surya" }
    illustrationId: namaste
    instruction:
      hi: "सूप किसी को थमाकर हाथ जोड़ें और सूर्यदेव के बारह नाम सुनें। घर के हर सदस्य का, जो दूर हैं उनका भी, नाम लेकर मंगल माँगें। फिर बाहर आकर सूखे कपड़े और शॉल पहन लें।"
      en: "Hand over the tray, join your palms and hear Surya's twelve names. Ask his blessing on each member of the family by name, including those far away. Then come out and put on dry clothes and the shawl."
    mantraId: surya-twelve-names
  - ref: sing-aarti
    title: { hi: "सूर्यदेव की आरती", en: "Sing Surya's aarti" }
    instruction:
      hi: "सब लोग वेदी के पास आ जाएँ; व्रती बैठे रह सकते हैं। घर का कोई बड़ा वेदी का दीया तश्तरी पर रखकर, कपड़े बचाते हुए, पूर्व की ओर घड़ी की दिशा में घुमाए। नज़र दीये पर रखकर साथ गाएँ और अंत में दीया वापस रख दें।"
      en: "Gather at the altar for the aarti, the song offered with light; the vrati may stay seated. Another adult puts the altar lamp on the saucer and circles it clockwise towards the east, keeping clothes clear. Sing along with your eyes on the lamp, and set it back at the end."
    textId: surya-aarti
    pauseSec: null
  - ref: kshama-prarthana
    instruction:
      hi: "वेदी के आगे माथा झुकाएँ। इन चार दिनों में नियम या शुद्धता में जो भी चूक हुई हो, उसके लिए छठी मैया से क्षमा माँगें। उनसे अगले वर्ष फिर आने की विनती करें।"
      en: "Bow your head before the altar. Ask Chhathi Maiya to forgive any lapse in these four days, and invite her to come again next year."
    mantraId: kshama-prarthana-devi
  - id: break-fast
    title: { hi: "पारण करें", en: "End the fast" }
    illustrationId: water
    instruction:
      hi: "अब व्रती बैठकर ज़रा-सी अदरक और गुड़ के साथ घूँट-घूँट पीने का जल लें। उसके बाद थोड़ा ठेकुआ और फल खाएँ। पूरा भोजन कुछ देर बाद और हल्का ही करें, और दिन भर पानी पीते रहें।"
      en: "The vrati now sits and sips drinking water slowly, with a sliver of ginger and a little jaggery. Follow it with some thekua and fruit. Wait a while before a light meal, and keep drinking through the day."
  - ref: share-prasad
    instruction:
      hi: "सब लोग व्रती के पैर छूकर आशीर्वाद लें, और व्रती उन्हें बद्धी पहनाएँ; छोटे बच्चों के गले में डालने की जगह केवल माथे से छुआ दें। ठेकुआ और धुले फल घाट पर और पड़ोस में, जो भी माँगे उसे बाँटें। लौटने से पहले दीये शांत करें और घाट साफ़ कर दें।"
      en: "Everyone touches the vrati's feet and is given a baddhi, the blessed thread, to wear; for small children, only touch it to the forehead. Share the thekua and washed fruit with neighbours and anyone who asks. Put out the lamps and leave the bank clean before you go."
    pauseSec: null
provenance:
  note:
    hi: "छठ लोक-परंपरा का पर्व है और मंत्रों से अधिक गीतों से होता है; यहाँ दिए संस्कृत मंत्र और आरती अनिवार्य नहीं हैं। चार दिनों का क्रम, कोसी और अदरक से पारण लाइफ़बेरीज़, ग्लोबल डॉन और पोर्ट्रेट न्यूज़ के विवरणों से मिलाए गए हैं, किसी पूजा-पद्धति से नहीं। सूप की सामग्री, पकवानों की विधि, वेदी, पाँच परिक्रमा और दूध का अर्घ्य केवल प्रचलित रीति से हैं।"
    en: "Chhath is a folk tradition, kept more with songs than with mantras; the Sanskrit verses and the aarti here are optional. The four days, the kosi and ending the fast with ginger were compared with accounts from Lifeberrys, Global Dawn and Portrait News, and with no ritual manual. The contents of the trays, the recipes, the altar, the five turns and the milk arghya rest on common practice alone."
