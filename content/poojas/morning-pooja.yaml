title: { hi: "सुबह की पूजा", en: "Morning Pooja" }
aliases: ["morning puja", "daily puja", "nitya puja", "subah ki puja", "panchdev puja", "नित्य पूजा", "रोज़ की पूजा", "पंचदेव पूजा"]
category: daily
deity: ishvara
durationMin: 25
timeOfDay: morning
overview:
  hi: "यह घर के मंदिर के सभी देवताओं की रोज़ की पूजा है, जो स्नान के बाद और नाश्ते से पहले की जाती है। इसमें पंचदेव, यानी विष्णु, शिव, गणेश, सूर्य और दुर्गा को चंदन, फूल, धूप, दीप और भोग अर्पित होते हैं। पाँचों की मूर्ति होना ज़रूरी नहीं, एक चित्र भी बहुत है। यह उत्तर भारतीय घरों की विधि है; अपने परिवार की रीति इसमें जोड़ लें।"
  en: "The everyday pooja for all the deities of your home shrine, done after bathing and before breakfast. It honours the five deities of the household, Vishnu, Shiva, Ganesha, Surya and Durga, with sandal paste, flowers, incense, light and food. You need not own all five images; one picture is enough. This is North Indian household practice, so add whatever your own family does."
sankalpPurpose:
  original: "श्रीपरमेश्वरप्रीत्यर्थं पञ्चदेवपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प परमेश्वर की प्रसन्नता के लिए पंचदेवों का पूजन करने का है।"
    en: "I resolve to worship the five deities, that the Supreme Lord may be pleased."
samagri:
  - id: shrine-images
    name: { hi: "घर के मंदिर की मूर्तियाँ या चित्र", en: "Your shrine's idols or pictures" }
    quantity: { hi: "कम से कम 1", en: "At least 1" }
    isEssential: true
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - id: bathing-dish
    name: { hi: "स्नान के लिए साफ़ कटोरा", en: "Clean dish for the bath" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: towel
    quantity: { hi: "2", en: "2" }
    isEssential: true
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: chandan
  - ref: akshat
  - ref: flowers
  - ref: tulsi
    quantity: { hi: "2", en: "2" }
    isEssential: false
  - ref: sweets
    quantity: { hi: "2 टुकड़े", en: "2 pieces" }
steps:
  - id: open-shrine
    title: { hi: "मंदिर सँवारें", en: "Open and tidy the shrine" }
    illustrationId: thali
    instruction:
      hi: "स्नान करके साफ़ कपड़े पहनें और मंदिर का पर्दा खोलकर प्रणाम करें। कल के फूल उतारकर किसी गमले में डाल दें और एक अँगोछे से मंदिर पोंछ लें। फिर ताज़ा जल और सामग्री की थाली लेकर, पूर्व या उत्तर की ओर मुँह करके आसन पर बैठें।"
      en: "Bathe, put on clean clothes, then open the shrine and bow. Put yesterday's flowers in a plant pot, and wipe the shelf with one of the towels. Bring fresh water and your plate of offerings, and sit on your mat facing east or north."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: own-tilak
  - id: remember-deities
    title: { hi: "देवताओं और माता-पिता को प्रणाम करें", en: "Bow to the gods and your parents" }
    illustrationId: namaste
    instruction:
      hi: "दिन का पहला प्रणाम गणेश जी को है। उनके बाद माता-पिता, अपने इष्टदेव और कुलदेवता को याद करें। हाथ जोड़े रहें और हर ‘नमः’ पर थोड़ा सिर झुकाएँ।"
      en: "The day's first greeting goes to Ganesha. After him, remember your parents, the form of God dearest to you, and your family's own deity. Keep your palms joined and bow a little at each ‘namah’."
    mantraId: devata-smarana
    pauseSec: 5
  - ref: sankalp
  - ref: ring-bell
  - id: meditate-on-five-deities
    title: { hi: "पंचदेव का ध्यान करें", en: "Call the five deities to mind" }
    illustrationId: namaste
    instruction:
      hi: "आँखें बंद करें और एक-एक करके विष्णु जी, शिव जी, गणेश जी, सूर्यदेव और माँ दुर्गा को मन में देखें। जिनकी मूर्ति आपके मंदिर में नहीं है, आज की पूजा उन तक भी पहुँचेगी।"
      en: "Close your eyes and picture them one by one: Vishnu, Shiva, Ganesha, Surya the sun, and Mother Durga. Today's offerings are for all five, whether or not their images are in your shrine."
    mantraId: panchadeva-namaskara
    pauseSec: 15
  - id: bathe-deities
    title: { hi: "देवताओं को स्नान कराएँ", en: "Bathe the deities" }
    illustrationId: water
    instruction:
      hi: "धातु या पत्थर की छोटी मूर्तियाँ बारी-बारी से कटोरे में रखें और हर एक पर तीन चम्मच जल चढ़ाएँ। दूसरे अँगोछे से पोंछकर उन्हें वापस बैठा दें। चित्र और मिट्टी की मूर्तियाँ केवल पोंछें, और उनके नाम से एक चम्मच जल कटोरे में छोड़ दें।"
      en: "Stand each small metal or stone idol in the dish in turn, and pour three spoonfuls of water over it. Dry it with the second towel and seat it again. Only wipe pictures and clay idols, and pour a spoonful into the dish for them."
    mantraId: shuddhodaka-snana-offering
  - ref: offer-gandha
    instruction:
      hi: "दाएँ हाथ की अनामिका पर चंदन लें। पहले गणेश जी को, फिर बाकी सब देवताओं के माथे पर तिलक लगाएँ। चित्रों के काँच पर छोटी-सी बिंदी लगा दें।"
      en: "Take sandal paste on your right ring finger. Mark Ganesha's forehead first, and then each of the other deities. On a picture, a small dot on the glass is enough."
    pauseSec: 20
  - ref: offer-flowers
    instruction:
      hi: "हर देवता के चरणों में दाएँ हाथ से एक फूल और अक्षत के कुछ दाने चढ़ाएँ। शालग्राम हों तो उन पर चावल न चढ़ाएँ। दो-तीन फूल अंत की पुष्पांजलि के लिए बचा लें।"
      en: "With your right hand, lay one flower and a few grains of akshat, the unbroken rice, at the feet of each deity. If you keep a shaligram, Vishnu's black stone, put no rice on it. Save two or three flowers for the end."
    pauseSec: 20
  - ref: offer-dhoop
  - ref: offer-deep
  - ref: offer-naivedya
  - id: offer-tulsi
    title: { hi: "विष्णु जी को तुलसी चढ़ाएँ", en: "Offer tulsi to Vishnu" }
    illustrationId: flowers
    instruction:
      hi: "विष्णु जी, राम जी या कृष्ण जी के चरणों में तुलसी के दो पत्ते रखें; इसी से उनका भोग पूरा माना जाता है। इनमें से किसी की मूर्ति या चित्र न हो तो पत्ते विष्णु जी के नाम से थाली में रख दें। गणेश जी और माँ दुर्गा को तुलसी न चढ़ाएँ। तुलसी बासी नहीं होती, इसलिए पहले से रखे पत्ते भी चलेंगे।"
      en: "Lay two tulsi leaves at the feet of Vishnu, Rama or Krishna, whose meal is held incomplete without them. If you have no image of these, put the leaves on your plate in Vishnu's name. Give none to Ganesha or Durga. Tulsi never counts as stale, so leaves picked on an earlier day are fine."
    mantraId: vishnu-tulsi-dala
    pauseSec: 8
  - id: chant-gayatri
    title: { hi: "गायत्री मंत्र जपें", en: "Chant the Gayatri" }
    illustrationId: mala
    instruction:
      hi: "कमर सीधी करके बैठें और हाथ गोद में रख लें। मेरे साथ तीन बार गायत्री मंत्र बोलें। प्रार्थना यही है कि आज के हर निर्णय में बुद्धि सही राह पर रहे।"
      en: "Sit tall with your hands in your lap, and say the Gayatri mantra with me three times. It asks for a clear mind in everything you must decide today."
    mantraId: gayatri-mantra
    repeatCount: 3
    pauseSec: 8
  - ref: sing-aarti
    textId: om-jai-jagdish-hare
  - ref: receive-aarti
    mantraId: shiv-karpura-gauram
  - ref: pushpanjali
  - ref: pradakshina
  - ref: kshama-prarthana
  - id: receive-charanamrit
    title: { hi: "चरणामृत लें", en: "Receive the charanamrit" }
    illustrationId: water
    instruction:
      hi: "कटोरे में रखा स्नान का जल अब चरणामृत है। उसकी कुछ बूँदें दाईं हथेली में लेकर पिएँ; उसमें सिंदूर, रंग या पॉलिश घुली हो तो केवल माथे से लगाएँ। बचा हुआ जल बाद में किसी पौधे में डाल दें।"
      en: "The bath water in the dish is now charanamrit, the nectar of God's feet. Sip a few drops from your right palm, but if any vermilion, paint or polish has got into it, only touch it to your forehead. Give the rest to a plant afterwards."
    mantraId: charanamrit-mantra
    pauseSec: 15
  - ref: share-prasad
provenance:
  note:
    hi: "क्रम गीता प्रेस के नित्यकर्म-पूजाप्रकाश की पंचदेव-पूजा और पंचोपचार पर आधारित है और रोज़ के लिए छोटा रखा गया है। मंदिर सँवारना, तीन बार गायत्री और आरती का चुनाव घरों की प्रचलित रीति से हैं।"
    en: "The order is a short everyday form of the five-deity pooja and the five offerings in Nitya Karma Puja Prakash (Gita Press). Tidying the shrine, the three Gayatris and the choice of aarti rest on common household practice."
