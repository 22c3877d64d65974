title: { hi: "रविवार सूर्य पूजा", en: "Sunday Surya Pooja" }
aliases: ["ravivar vrat", "ravivar puja", "itwar vrat", "sunday fast", "surya puja", "रविवार व्रत", "इतवार का व्रत"]
category: weekly
deity: surya
durationMin: 35
timeOfDay: sunrise
weekday: 7
overview:
  hi: "रविवार सूर्यदेव का दिन है, जब आरोग्य और तेज की कामना से उन्हें लाल चंदन, लाल फूल, गेहूँ और गुड़ अर्पित किए जाते हैं। उत्तर भारत में व्रत रखने वाले कथा सुनते हैं और सूर्यास्त से पहले एक बार, बिना नमक और तेल का भोजन करते हैं; नियम घर-घर में थोड़े अलग हैं। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, दुर्बल बुज़ुर्ग और मधुमेह या किसी और रोग वाले लोग व्रत के बिना केवल पूजा करें।"
  en: "Sunday belongs to Surya, the sun, who is offered red sandal, red flowers, wheat and jaggery with a prayer for health and vigour. In North India those who fast hear his story and eat one meal before sunset, without salt or oil, though families differ in the details. Children, anyone pregnant, nursing or frail, and anyone with diabetes or another illness should do the pooja without fasting."
sankalpPurpose:
  original: "श्रीसूर्यनारायणप्रीत्यर्थं रविवारनिमित्तकं सूर्यपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प श्री सूर्यनारायण की प्रसन्नता के लिए रविवार के निमित्त उनका पूजन करने का है।"
    en: "I resolve to offer this Sunday worship, that Shri Surya Narayana may be pleased."
samagri:
  - id: surya-image
    name: { hi: "सूर्यदेव का चित्र", en: "Picture of Surya" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "कागज़ पर लाल चंदन से बना सूर्य", en: "A sun drawn on paper in red sandal" }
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
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - id: red-sandal
    name: { hi: "घिसा लाल चंदन", en: "Red sandal paste" }
    quantity: { hi: "1 चम्मच", en: "1 tsp" }
    isEssential: true
    substitute: { hi: "जल में घोली रोली", en: "Roli (red powder) mixed with water" }
  - ref: akshat
  - ref: flowers
    quantity: { hi: "7 लाल, जैसे गुड़हल", en: "7 red, such as hibiscus" }
  - id: wheat
    name: { hi: "साबुत गेहूँ", en: "Whole wheat grains" }
    quantity: { hi: "1 कटोरी", en: "1 cup" }
    isEssential: true
    substitute: { hi: "गेहूँ का आटा", en: "Wheat flour" }
  - ref: jaggery
  - id: sweet-daliya
    name: { hi: "गुड़ का दलिया या आटे का हलवा, बिना नमक", en: "Wheat porridge or halwa with jaggery, unsalted" }
    quantity: { hi: "1 कटोरी", en: "1 bowl" }
    isEssential: true
    substitute: { hi: "गुड़ और केला", en: "Jaggery and a banana" }
  - ref: coins
    quantity: { hi: "1", en: "1" }
steps:
  - id: prepare-arghya
    title: { hi: "अर्घ्य की तैयारी करें", en: "Prepare water for the sun" }
    illustrationId: kalash
    instruction:
      hi: "स्नान करके, हो सके तो लाल वस्त्र पहनें। ताँबे के लोटे में ज़रा-सा लाल चंदन, अक्षत और एक लाल फूल डालें। खुली जगह या खिड़की के पास पूर्व की ओर मुँह करके खड़े हों और चौड़ा बर्तन सामने रख लें। सूर्य की ओर न देखें।"
      en: "Bathe, and wear something red if you can. Put a little red sandal, a few grains of rice and one red flower in the copper pot. Stand facing east in an open spot or at a window, with the basin in front of you. Do not look at the sun."
  - id: offer-sunday-arghya
    title: { hi: "पहले सूर्य को अर्घ्य दें", en: "Begin with water for the sun" }
    illustrationId: water
    instruction:
      hi: "लोटा दोनों हाथों से उठाएँ और मंत्र के साथ जल पतली धारा में बर्तन में छोड़ें। नज़र बर्तन पर रखें, सूर्य पर नहीं। यह जल बाद में तुलसी को छोड़कर किसी और पौधे में डाल दें; रविवार को तुलसी में जल नहीं देते।"
      en: "Raise the pot in both hands, and as the mantra plays, pour a thin stream into the basin; this is the arghya, the water of welcome. Watch the basin, never the sun. Later, give this water to any plant but tulsi, which is not watered on a Sunday."
    mantraId: surya-arghya-mantra
    pauseSec: 15
  - id: seat-surya
    title: { hi: "सूर्यदेव की चौकी सजाएँ", en: "Prepare Surya's seat" }
    illustrationId: thali
    instruction:
      hi: "अब पूजा की जगह आकर चौकी पर लाल कपड़ा बिछाएँ। बीच में गेहूँ की ढेरी बनाकर उसके पास सूर्यदेव का चित्र रखें। सामग्री की थाली और जल का लोटा लेकर पूर्व की ओर मुँह करके आसन पर बैठ जाएँ।"
      en: "Now spread the red cloth over the low stand at your place of worship. Heap the wheat in the middle and stand Surya's picture beside it. Sit on your mat facing east, with your plate of offerings and pot of water at hand."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: meditate-on-surya
    title: { hi: "सूर्यदेव का ध्यान करें", en: "Meditate on Surya" }
    illustrationId: namaste
    instruction:
      hi: "आँखें बंद करके सात घोड़ों के रथ पर आते सूर्यदेव को मन में देखें। वे लाल कमल पर विराजे हैं, हाथों में कमल हैं और मुकुट में माणिक्य। हाथ जोड़कर उनसे पूजा स्वीकार करने की विनती करें।"
      en: "Close your eyes and see Surya arriving in his chariot of seven horses. He sits on a red lotus, with lotuses in his hands and rubies in his crown. Join your palms and ask him to accept your worship."
    mantraId: surya-dhyana
    pauseSec: 10
  - id: sprinkle-surya
    title: { hi: "स्नान का जल अर्पित करें", en: "Offer water for his bath" }
    illustrationId: water
    instruction:
      hi: "एक लाल फूल लोटे के जल में डुबोएँ और सूर्यदेव के चित्र के आगे तीन बार छींटे दें। गेहूँ सूखे रहें, वे बाद में दान में जाएँगे।"
      en: "Dip a red flower in your pot of water and shake it three times in front of Surya's picture. Keep the wheat dry, as it will be given away later."
    mantraId: jala-snana-offering
    pauseSec: 8
  - id: offer-red-sandal
    title: { hi: "लाल चंदन लगाएँ", en: "Offer red sandal" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका से सूर्यदेव को लाल चंदन का तिलक लगाएँ और उस पर अक्षत के कुछ दाने चिपका दें। फिर वही चंदन अपने माथे पर भी लगाएँ।"
      en: "With your right ring finger, mark Surya's brow with red sandal and press a few grains of rice onto it. Then put the same red mark on your own forehead."
    mantraId: gandha-offering
    pauseSec: 15
  - id: offer-hibiscus
    title: { hi: "लाल फूल चढ़ाएँ", en: "Offer red flowers" }
    illustrationId: flowers
    instruction:
      hi: "यह मंत्र उगते सूर्य को गुड़हल के फूल जैसा बताता है। बचे हुए लाल फूल दोनों हाथों में लेकर इसे सुनें, फिर चित्र के आगे चढ़ा दें।"
      en: "This mantra likens the rising sun to a hibiscus. Hold the remaining red flowers in both hands as you listen, then lay them before his picture."
    mantraId: surya-japakusuma-pranama
    pauseSec: 8
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-daliya
    title: { hi: "गेहूँ और गुड़ का भोग लगाएँ", en: "Offer wheat and jaggery" }
    illustrationId: prasad
    instruction:
      hi: "मीठा दलिया या हलवा सूर्यदेव के आगे रखें; आज के भोग में नमक नहीं पड़ता। कटोरी के चारों ओर एक चम्मच जल घुमाएँ। जिनकी धूप से यह अन्न पका, उन्हीं से इसे ग्रहण करने की प्रार्थना करें।"
      en: "Set the sweet porridge or halwa before Surya; today's food has no salt in it. Trickle a spoonful of water around the bowl. His warmth ripened this grain, so ask him to have the first share."
    mantraId: naivedya-offering
    pauseSec: 20
  - id: hear-sunday-katha
    title: { hi: "रविवार की कथा सुनें", en: "Hear the Sunday story" }
    illustrationId: scripture
    instruction:
      hi: "ढेरी से गेहूँ के कुछ दाने दाईं मुट्ठी में लें। अब उस बूढ़ी माई की कथा सुनें जिसने रविवार का नियम कभी नहीं छोड़ा। कथा पूरी होने पर दाने चित्र के आगे चढ़ा दें।"
      en: "Take a few grains of wheat from the heap in your right hand. Now hear of the old woman who never gave up her Sunday vow. When the story ends, lay the grains before the picture."
    textId: sunday-vrat-katha
    pauseSec: 8
  - id: recite-aditya-hridayam
    title: { hi: "आदित्यहृदय का पाठ करें", en: "Recite the Aditya Hridayam" }
    illustrationId: scripture
    instruction:
      hi: "यह स्तोत्र अगस्त्य मुनि ने युद्ध में थके श्रीराम को दिया था। हाथ जोड़कर साथ पढ़ें, या शांत बैठकर सुनें।"
      en: "The sage Agastya taught this hymn to Rama when he stood weary on the battlefield. Read along with joined palms, or sit quietly and listen."
    textId: aditya-hridayam
    pauseSec: 8
  - id: chant-surya-mantra
    title: { hi: "सूर्य मंत्र जपें", en: "Chant Surya's mantra" }
    illustrationId: mala
    instruction:
      hi: "बारह महीनों में सूर्यदेव के बारह रूप माने गए हैं। हर रूप के लिए एक बार, मेरे साथ बारह बार उनका मंत्र जपें।"
      en: "The sun is said to take twelve forms, one for each month. Say his mantra with me twelve times, once for each."
    mantraId: surya-mantra
    repeatCount: 12
    pauseSec: 6
  - ref: sing-aarti
    title: { hi: "सूर्यदेव की आरती", en: "Sing Surya's aarti" }
    textId: surya-aarti
  - ref: receive-aarti
  - ref: pradakshina
    instruction:
      hi: "चौकी और दीपक से दो कदम हटकर हाथ जोड़ें। सूर्यदेव के लिए अपनी जगह पर दाईं ओर से सात बार धीरे-धीरे घूमें। सिर घूमने लगे तो रुक जाएँ और बैठकर प्रणाम करें।"
      en: "Take two steps back from the stand and the lamp, and join your palms. For Surya, turn slowly to your right seven times on the spot. If you feel giddy, stop and bow sitting down."
    pauseSec: 30
  - ref: kshama-prarthana
  - id: set-aside-wheat
    title: { hi: "गेहूँ और गुड़ का दान निकालें", en: "Set aside wheat and jaggery" }
    illustrationId: thali
    instruction:
      hi: "गेहूँ की ढेरी पर गुड़ की डली और सिक्का रखें और दाएँ हाथ से छूकर सूर्यदेव के नाम कर दें। आज दिन में यह किसी ज़रूरतमंद को या मंदिर में दे आएँ।"
      en: "Put the jaggery and the coin on the heap of wheat, and touch them with your right hand to dedicate them to Surya. Later today, give them to someone in need or to a temple."
    pauseSec: 15
  - id: keep-sunday-fast
    title: { hi: "व्रत का नियम जानें", en: "If you are fasting" }
    illustrationId: prasad
    instruction:
      hi: "व्रत रखा हो तो आज एक ही बार, सूर्यास्त से पहले भोजन करें। उसमें गेहूँ की रोटी या दलिया, दूध और गुड़ लें, नमक और तेल नहीं। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, दुर्बल बुज़ुर्ग और मधुमेह या किसी और रोग वाले लोग व्रत न रखें। पानी और अपनी दवाएँ लेते रहें, और तबीयत बिगड़े तो व्रत खोल लें।"
      en: "If you are fasting, eat just once today, before sunset. Have wheat roti or porridge with milk and jaggery, and no salt or oil. Children, anyone pregnant, nursing or frail, and anyone with diabetes or another illness should not fast. Keep taking water and your medicines, and end the fast if you feel unwell."
    pauseSec: 5
  - ref: share-prasad
provenance:
  note:
    hi: "उपचारों का क्रम, सूर्य के फूल और सात परिक्रमा गीता प्रेस के नित्यकर्म-पूजाप्रकाश के अनुसार हैं। लाल चंदन और बिना नमक का भोजन ‘हिंदू ब्लॉग’ के रविवार व्रत के विवरणों से मिलाए गए हैं, जिनमें भोजन का समय एक-सा नहीं है। गेहूँ-गुड़ का दान और पाठ का चुनाव प्रचलित रीति से है।"
    en: "The order of offerings, Surya's flowers and the seven circles follow Nitya Karma Puja Prakash (Gita Press). The red sandal and saltless meal were compared with Hindu Blog's accounts of the Sunday fast, which differ on the hour of the meal. The gift of wheat and jaggery and the choice of readings rest on common practice."
