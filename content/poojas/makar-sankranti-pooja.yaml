title: { hi: "मकर संक्रांति पूजा", en: "Makar Sankranti Pooja" }
aliases: ["makar sankranti puja", "sankrant", "khichdi parv", "uttarayan puja", "til daan", "संक्रांति पूजा", "खिचड़ी पर्व", "उत्तरायण", "स्नान-दान"]
category: festival
deity: surya
durationMin: 35
timeOfDay: morning
festivalId: makar-sankranti
overview:
  hi: "सूर्य के मकर राशि में आने का यह पर्व स्नान, अर्घ्य और दान का है, और इन तीनों में तिल रहता है; संक्रांति सूर्यास्त के बाद लगे तो ये प्रायः अगली सुबह किए जाते हैं। सूर्यदेव को तिल-गुड़ और खिचड़ी का भोग लगता है, फिर घर का हर सदस्य दान की वस्तुओं को हाथ लगाता है। स्नान के बाद भोग की खिचड़ी बना लें; उसका समय इसमें नहीं गिना गया है। उत्तर प्रदेश में खिचड़ी, बिहार में दही-चूड़ा और राजस्थान में चौदह वस्तुएँ बाँटने की रीति है; अपने घर की रीति निभाएँ।"
  en: "The sun's entry into Capricorn is kept with a bath, an offering of water and a gift to those in need, with sesame in all three; if it falls after sunset, these are usually done next morning. Surya is offered sesame sweets and khichdi, rice cooked with lentils, and everyone in the home touches what is to be given away. Cook the khichdi after your bath, allowing extra time for it. Uttar Pradesh favours khichdi, Bihar yoghurt with flattened rice, and Rajasthan gifts in sets of fourteen; follow your own family."
sankalpPurpose:
  original: "मकरसङ्क्रान्तिपर्वणि श्रीसूर्यनारायणप्रीत्यर्थं सूर्यपूजनं यथाशक्ति तिलान्नवस्त्रदानं च करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प मकर संक्रांति पर श्री सूर्यनारायण की प्रसन्नता के लिए उनका पूजन और सामर्थ्य के अनुसार तिल, अन्न और वस्त्र का दान करने का है।"
    en: "On Makar Sankranti, I resolve to worship Surya Narayana and to give sesame, grain and clothing as I am able, that he may be pleased."
samagri:
  - id: surya-image
    name: { hi: "सूर्यदेव का चित्र", en: "Picture of Surya" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "तश्तरी पर रोली से बना सूर्य", en: "A sun drawn in roli on a saucer" }
  - id: copper-pot
    name: { hi: "जल से भरा ताँबे का लोटा", en: "Copper pot full of water" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "पीतल या स्टील का लोटा", en: "A brass or steel pot" }
  - id: basin
    name: { hi: "अर्घ्य के लिए चौड़ा बर्तन", en: "Wide basin for the arghya" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कोई गमला", en: "A plant pot" }
  - ref: chowki
  - ref: red-cloth
  - ref: asana
  - ref: thali
    quantity: { hi: "2", en: "2" }
  - ref: water-pot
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
  - ref: akshat
    quantity: { hi: "4 बड़े चम्मच", en: "4 tbsp" }
  - ref: flowers
    quantity: { hi: "7 लाल या नारंगी", en: "7 red or orange" }
  - ref: black-sesame
    quantity: { hi: "आधी कटोरी", en: "Half a cup" }
  - id: til-laddu
    name: { hi: "तिल-गुड़ के लड्डू", en: "Sesame and jaggery laddus" }
    quantity: { hi: "11", en: "11" }
    isEssential: true
    substitute: { hi: "गजक, रेवड़ी या गुड़ में मिले भुने तिल", en: "Sesame brittle, or toasted sesame with jaggery" }
  - id: khichdi
    name: { hi: "उड़द की पकी खिचड़ी, बिना प्याज़-लहसुन", en: "Cooked urad khichdi, without onion or garlic" }
    quantity: { hi: "1 कटोरी", en: "1 bowl" }
    isEssential: true
    substitute: { hi: "दही-चूड़ा और गुड़", en: "Yoghurt with flattened rice and jaggery" }
  - ref: rice
    quantity: { hi: "2 कटोरी, दान के लिए", en: "2 cups, to give away" }
  - id: urad-dal
    name: { hi: "उड़द की दाल", en: "Urad dal (split black gram)" }
    quantity: { hi: "1 कटोरी, दान के लिए", en: "1 cup, to give away" }
    isEssential: true
    substitute: { hi: "कोई भी दाल", en: "Any lentils" }
  - id: salt
    name: { hi: "नमक", en: "Salt" }
    quantity: { hi: "1 छोटी पुड़िया", en: "1 small packet" }
    isEssential: false
  - ref: jaggery
  - ref: coins
  - id: blanket
    name: { hi: "कंबल या गरम कपड़ा", en: "Blanket or warm garment" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
  - id: bayna-gifts
    name: { hi: "बायने के लिए एक जैसी छोटी भेंट, जैसे रूमाल", en: "Small matching gifts, such as handkerchiefs" }
    quantity: { hi: "14, रीति हो तो", en: "14, if it is your custom" }
    isEssential: false
steps:
  - id: bathe-with-sesame
    title: { hi: "तिल के जल से स्नान करें", en: "Bathe with sesame water" }
    illustrationId: water
    instruction:
      hi: "आज का पहला काम स्नान है। नहाने के पानी में चुटकी भर काले तिल और गंगाजल डालें और इस मंत्र से उसमें पवित्र नदियों को बुलाएँ। ठंड में गुनगुना पानी ही लें। नहाकर साफ़ कपड़े पहन लें, फिर आगे बढ़ें।"
      en: "Today begins with a bath. Add a pinch of black sesame and the Ganga water to your bath water, or to a jug if you shower, and let this mantra call the holy rivers into it. Warm water is fine. Continue when you have bathed and dressed."
    mantraId: tirtha-avahana-mantra
  - id: offer-sesame-arghya
    title: { hi: "तिल मिला अर्घ्य दें", en: "Offer sesame water to the sun" }
    illustrationId: kalash
    instruction:
      hi: "ताँबे के लोटे में चुटकी भर तिल, रोली, अक्षत और एक फूल डालें। खुली जगह में चौड़ा बर्तन आगे रखकर सूर्य की दिशा में खड़े हों; नज़र नीची रखें, सूर्य को सीधे न देखें। हर मंत्र पर दोनों हाथों से थोड़ा जल उस बर्तन में छोड़ें, कुल तीन बार। यह जल बाद में किसी पौधे में डाल दें।"
      en: "Put a pinch each of sesame, red roli powder and rice in the copper pot, with one flower. Stand in the open with the basin before you, turned towards the sun, but keep your eyes lowered and never look at it. With both hands, pour some into the basin at each mantra, three times in all. Later, give this water to a plant."
    mantraId: surya-arghya-mantra
    repeatCount: 3
  - id: prepare-lotus-seat
    title: { hi: "अष्टदल पर सूर्यदेव को विराजमान करें", en: "Seat Surya on a lotus of rice" }
    illustrationId: thali
    instruction:
      hi: "भोग की खिचड़ी न बनी हो तो पहले बना लें। चौकी पर लाल कपड़ा बिछाएँ, आधे अक्षत से आठ पंखुड़ियों का कमल बनाएँ और उस पर सूर्यदेव का चित्र रखें। भोग, दान की वस्तुएँ, जल का लोटा और पूजा की थाली पास रख लें। फिर परिवार के साथ पूर्व की ओर मुँह करके बैठें।"
      en: "If the khichdi is not yet cooked, make it now. Spread the red cloth on the low stand, shape an eight-petalled lotus with half the akshat, the unbroken rice, and stand Surya's picture on it. Bring the food, the things you will give away, the water pot and your plate of offerings. Then sit with your family, facing east."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: welcome-uttarayana
    title: { hi: "उत्तरायण के सूर्य का ध्यान करें", en: "Welcome the northward sun" }
    illustrationId: namaste
    instruction:
      hi: "परंपरा में आज से सूर्यदेव की उत्तर की यात्रा गिनी जाती है। आँखें बंद करके उनके सुनहरे नारायण रूप का ध्यान करें। नई फ़सल और बढ़ते दिनों के लिए उन्हें धन्यवाद दें।"
      en: "Tradition counts the sun's northward journey from today. Close your eyes and think of him as golden Narayana. Thank him for the new harvest and the turning of the year."
    mantraId: surya-narayana-dhyana
    pauseSec: 10
  - id: offer-roli
    title: { hi: "रोली-अक्षत लगाएँ", en: "Offer roli and rice" }
    illustrationId: tilak
    instruction:
      hi: "रोली में दो बूँद जल मिलाएँ और दाईं अनामिका से सूर्यदेव को तिलक करके अक्षत लगाएँ। फिर घर के सब लोगों को भी तिलक कर दें।"
      en: "Moisten the roli with two drops of water. With your right ring finger, mark Surya's brow and add a few grains of rice. Then mark the forehead of everyone present."
    mantraId: surya-gayatri
    pauseSec: 25
  - id: offer-petals
    title: { hi: "बारह नामों से फूल चढ़ाएँ", en: "Offer petals at the twelve names" }
    illustrationId: flowers
    instruction:
      hi: "वर्ष में बारह संक्रांतियाँ होती हैं और सूर्यदेव के नाम भी बारह हैं। बचे हुए फूल बाएँ हाथ में लें। हर नाम पर दाएँ हाथ से कुछ पंखुड़ियाँ चावल के कमल पर चढ़ाएँ।"
      en: "The sun enters twelve signs in a year, and he has twelve names. Hold the remaining flowers in your left hand. At each name, drop a few petals on the rice lotus with your right."
    mantraId: surya-twelve-names
    pauseSec: 10
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-til-khichdi
    title: { hi: "तिल-गुड़ और खिचड़ी का भोग लगाएँ", en: "Offer sesame sweets and khichdi" }
    illustrationId: prasad
    instruction:
      hi: "खिचड़ी पर थोड़ा घी डालें और उसे तिल के पाँच लड्डुओं के साथ सूर्यदेव के आगे रखें। दाएँ हाथ से चारों ओर जल छिड़कें। नए अन्न का यह पहला भाग उन्हें अर्पित करें।"
      en: "Put a little ghee on the khichdi and set it before Surya with five sesame laddus. Sprinkle water around them with your right hand. Offer him this first portion of the season's grain."
    mantraId: naivedya-offering
    pauseSec: 30
  - id: arrange-daan
    title: { hi: "दान की थाली सजाएँ", en: "Fill the plate for giving" }
    illustrationId: thali
    instruction:
      hi: "दूसरी थाली में कच्चे चावल और उड़द की दाल रखें; यह दान की खिचड़ी है। साथ में बचे तिल, गुड़, नमक, दो लड्डू और एक सिक्का रखें और कंबल पास रख दें। अब घर का हर सदस्य, बच्चे भी, इन्हें दाएँ हाथ से छू ले।"
      en: "On the second plate put the uncooked rice and urad dal, the makings of someone else's khichdi. Add the remaining sesame, the jaggery, the salt, two laddus and a coin, and lay the blanket beside it. Now let everyone, children too, touch these with the right hand."
  - id: dedicate-daan
    title: { hi: "दान मनसें", en: "Dedicate the gift" }
    illustrationId: water
    instruction:
      hi: "दाईं हथेली में थोड़ा जल और अक्षत लें। हाथ को दान की थाली के चारों ओर एक बार घुमाकर जल कटोरी में छोड़ दें। अब ये वस्तुएँ आपकी नहीं रहीं; इन्हें आज ही किसी ज़रूरतमंद को या मंदिर में आदर से दे आएँ।"
      en: "Take a little water and rice in your right palm. Circle your hand once around the gifts and let the water fall into the bowl. They are no longer yours, so take them today to someone in need, a temple or a food bank."
    mantraId: surya-adideva-pranama
    pauseSec: 12
  - ref: sing-aarti
    title: { hi: "सूर्यदेव की आरती", en: "Sing Surya's aarti" }
    textId: surya-aarti
  - ref: pradakshina
    instruction:
      hi: "सब लोग दीपक से हटकर हाथ जोड़ें। अपनी-अपनी जगह पर दाईं ओर से सात बार घूमकर सूर्यदेव की परिक्रमा करें। जिन्हें घूमने में कठिनाई हो, वे बैठे-बैठे प्रणाम कर लें।"
      en: "Everyone stands clear of the lamp with joined palms. Circle Surya by turning to your right seven times, each on your own spot. Anyone who finds that hard can bow from their seat."
    pauseSec: 30
  - ref: kshama-prarthana
  - id: give-bayna
    title: { hi: "बड़ों को बायना दें", en: "Honour your elders with a gift" }
    illustrationId: namaste
    instruction:
      hi: "बचे हुए चार लड्डू और एक सिक्का सास को या घर के किसी बड़े को देकर पैर छुएँ। कई परिवारों में सुहागिनें आज एक जैसी चौदह वस्तुएँ भी बाँटती हैं। आपके यहाँ यह रीति हो तो उन पर रोली-अक्षत छिड़ककर बाँटने के लिए रख लें।"
      en: "Give the last four laddus and a coin to your mother-in-law or another elder, and touch their feet; this gift is called bayna. In many families married women also hand out fourteen matching gifts today. If yours does, sprinkle them with roli and rice and set them ready."
  - ref: share-prasad
    instruction:
      hi: "मंत्र के साथ पूजा समर्पित करें। भोग की खिचड़ी घर की खिचड़ी में मिला दें और तिल के लड्डू मीठे बोल के साथ सबको बाँटें; जिन्हें तिल से एलर्जी हो, उन्हें केवल खिचड़ी दें। दान देने निकलें तो पहले दीपक शांत कर दें।"
      en: "Dedicate the pooja with this mantra. Stir the offered khichdi into the family's pot, and share the laddus with a kind word for each person; give only khichdi to anyone allergic to sesame. Put out the lamp before you leave to deliver your gift."
provenance:
  note:
    hi: "पूजा का ढाँचा, सूर्य के बारह नाम और सात परिक्रमा गीता प्रेस के नित्यकर्म-पूजाप्रकाश के अनुसार हैं। स्नान, अर्घ्य, खिचड़ी और दान को फ़्री प्रेस जर्नल और लाइफ़बेरीज़ के लेखों से मिलाया गया है। अष्टदल, दान मनसना और बायना केवल प्रचलित रीति से हैं।"
    en: "The frame of the pooja, the twelve names and the seven circles follow Nitya Karma Puja Prakash (Gita Press). The bath, arghya, khichdi and giving were compared with articles in the Free Press Journal and Lifeberrys. The rice lotus, the dedication of the gift and the bayna rest on common practice alone."
