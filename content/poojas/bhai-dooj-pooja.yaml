title: { hi: "भाई दूज पूजा", en: "Bhai Dooj Pooja" }
aliases: ["bhaiya dooj", "bhai duj tika", "yama dwitiya", "bhai tika", "chitragupta puja", "भैया दूज", "यम द्वितीया", "भाई दूज का टीका"]
category: festival
deity: ishvara
durationMin: 30
timeOfDay: afternoon
festivalId: bhai-dooj
overview:
  hi: "कार्तिक शुक्ल द्वितीया को बहन यमराज, यमुना जी और चित्रगुप्त जी का पूजन करके भाई की लंबी आयु माँगती है। फिर वह भाई को चौक पर बिठाकर टीका करती है, गोला देती है और अपने हाथ से भोजन कराती है। निर्देश बहन के लिए हैं; चचेरे, ममेरे या माने हुए भाई का टीका भी ऐसे ही होता है। यह उत्तर भारतीय रीति है; पूर्वांचल और बिहार में गोधन कूटने जैसी अपनी रीतियाँ भी हैं।"
  en: "Two days after Diwali, a sister worships Yama, lord of death and justice, with his sister Yamuna and his scribe Chitragupta, and prays for her brother's long life. She then seats him, marks his forehead, gives him a dry coconut and serves him a meal. The steps speak to the sister, and serve equally for a cousin or a friend held as a brother. This is North Indian custom; eastern Uttar Pradesh and Bihar add rites of their own."
sankalpPurpose:
  original: "भ्रातुः आयुरारोग्यवृद्ध्यर्थं यमयमुनाचित्रगुप्तपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प भाई की आयु और आरोग्य के लिए यमराज, यमुना जी और चित्रगुप्त जी का पूजन करने का है।"
    en: "I resolve to worship Yama, Yamuna and Chitragupta, praying for my brother's long life and health."
samagri:
  - ref: chowki
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
    quantity: { hi: "2, एक घोल के लिए", en: "2, one for the paste" }
  - ref: towel
  - ref: diya
  - ref: ghee
  - ref: wicks
    quantity: { hi: "5", en: "5" }
  - ref: matches
  - ref: roli
  - ref: akshat
    quantity: { hi: "4 बड़े चम्मच", en: "4 tbsp" }
  - ref: flowers
  - ref: kalava
  - ref: supari
    quantity: { hi: "3, और हर भाई के लिए 1", en: "3, and 1 for each brother" }
  - ref: paan
    quantity: { hi: "हर भाई के लिए 1", en: "1 for each brother" }
  - ref: coins
    quantity: { hi: "हर भाई के लिए 1", en: "1 for each brother" }
  - id: rice-flour
    name: { hi: "चावल का आटा", en: "Rice flour" }
    quantity: { hi: "आधी कटोरी", en: "Half a cup" }
    isEssential: true
    substitute: { hi: "गेहूँ का आटा", en: "Wheat flour" }
  - id: low-seat
    name: { hi: "भाई के लिए पटरा", en: "Low wooden seat for your brother" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "आसन या कुर्सी", en: "A mat or a chair" }
  - id: dry-coconut
    name: { hi: "सूखे नारियल का गोला", en: "Gola (whole dry coconut)" }
    quantity: { hi: "हर भाई के लिए 1", en: "1 for each brother" }
    isEssential: true
    substitute: { hi: "साबुत नारियल या कोई फल", en: "A fresh coconut or any whole fruit" }
  - id: pen
    name: { hi: "कलम", en: "Pen" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
  - ref: sweets
  - id: meal
    name: { hi: "घर का बना भोजन, चावल सहित", en: "Home-cooked meal, with rice" }
    quantity: { hi: "हर भाई के लिए 1 थाली", en: "1 plate for each brother" }
    isEssential: true
  - id: gift
    name: { hi: "बहन के लिए उपहार", en: "Gift for the sister" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
  - id: four-wick-lamp
    name: { hi: "शाम के लिए चौमुखा दीया", en: "Four-wick clay lamp, for the evening" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कोई भी मिट्टी का दीया", en: "Any clay lamp" }
  - ref: mustard-oil
    isEssential: false
steps:
  - id: draw-chowk
    title: { hi: "चौक पूरें", en: "Draw the chowk" }
    illustrationId: thali
    instruction:
      hi: "पूजा की चौकी के पास साफ़ फ़र्श पर चावल के आटे से एक चौकोर बनाएँ और उसके आमने-सामने के कोने मिला दें। इस चौक पर भाई का पटरा ऐसे रखें कि उसका मुँह पूर्व की ओर रहे। एक कटोरी में चम्मच भर आटा और थोड़ा जल मिलाकर घोल बना लें, और रोली भी गीली कर लें।"
      en: "On the clean floor near your pooja stand, draw a square with rice flour and join its opposite corners; this is the chowk. Put your brother's seat on it, so that he will face east. In one bowl, mix a spoonful of the flour with water into a thin paste, and wet the red roli powder too."
  - ref: get-ready
    instruction:
      hi: "स्नान करके थाली सजाएँ और जल का लोटा लेकर चौकी के सामने आसन पर बैठें। कई बहनें टीका होने तक कुछ नहीं खातीं, पर यह ज़रूरी नहीं। बच्चियाँ, बुज़ुर्ग, गर्भवती या दूध पिलाने वाली बहनें भूखी न रहें, और न वे जो अस्वस्थ हों, जिन्हें मधुमेह हो या जो नियमित दवा लेती हों।"
      en: "Bathe, lay out your pooja plate, and sit on your mat before the stand with the pot of water. Many sisters eat nothing until the tilak is done, but this is not required. Children, the elderly, and anyone pregnant, breastfeeding, unwell, diabetic or on regular medicine should not fast."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: worship-yama
    title: { hi: "यमराज का पूजन करें", en: "Worship Yama" }
    illustrationId: namaste
    instruction:
      hi: "चौकी पर अक्षत की तीन छोटी ढेरियाँ बनाकर हर एक पर सुपारी रखें। पहली सुपारी में धर्मराज यम का आवाहन है, जो आज भाई बनकर आते हैं। दाएँ हाथ से उन्हें रोली और एक फूल चढ़ाएँ।"
      en: "Make three small heaps of rice on the stand, with a betel nut on each. Into the first we invite Yama, who comes today simply as a brother. Offer him roli and a flower with your right hand."
    mantraId: yama-avahana
    pauseSec: 30
  - id: worship-yamuna
    title: { hi: "यमुना जी का पूजन करें", en: "Worship Yamuna" }
    illustrationId: water
    instruction:
      hi: "दूसरी सुपारी यमुना जी का स्थान है। उस पर दो बूँद जल, रोली और एक फूल चढ़ाएँ। उनसे माँगें कि आप भाई-बहन का स्नेह भी उन्हीं जैसा बना रहे।"
      en: "The second nut is the seat of Yamuna, the river goddess. Give her two drops of water, roli and a flower. Ask that the love between you and your brother may last as hers has."
    mantraId: yamuna-prarthana
    pauseSec: 12
  - id: worship-chitragupta
    title: { hi: "चित्रगुप्त जी और कलम का पूजन", en: "Worship Chitragupta and the pen" }
    illustrationId: scripture
    instruction:
      hi: "तीसरी सुपारी सबके कर्मों का लेखा रखने वाले चित्रगुप्त जी की है। उसके पास कलम रखें और दोनों पर रोली और फूल चढ़ाएँ। कायस्थ परिवार आज कलम-दवात की अपनी विस्तृत पूजा भी करते हैं।"
      en: "The third nut is for Chitragupta, who keeps the record of everyone's deeds. Lay the pen beside it and offer roli and a flower to both. Kayastha families also hold their own fuller worship of pen and ink today."
    mantraId: chitragupta-avahana
    pauseSec: 12
  - ref: offer-naivedya
  - id: hear-katha
    title: { hi: "यम और यमुना की कथा सुनें", en: "Hear the story of Yama and Yamuna" }
    illustrationId: scripture
    instruction:
      hi: "भाई को भी पास बुला लें। भाई-बहन थोड़े-थोड़े अक्षत हाथ में लेकर सुनें कि यह पर्व कैसे आरंभ हुआ। कथा के अंत में अक्षत चौकी पर छोड़ दें।"
      en: "Call your brother to join you. Each hold a little rice, and hear how this festival began. At the end of the story, leave the rice on the stand."
    textId: bhai-dooj-katha
    pauseSec: 8
  - id: seat-brother
    title: { hi: "भाई को चौक पर बिठाएँ", en: "Seat him on the chowk" }
    illustrationId: namaste
    instruction:
      hi: "भाई को चौक पर रखे पटरे पर बिठाएँ और थाली लेकर उसके सामने बैठें। वह दोनों हथेलियाँ मिलाकर आगे करे। उसके हाथों के नीचे आचमन वाली कटोरी रख दें।"
      en: "Lead your brother to the seat on the chowk, and sit facing him with your plate. Ask him to hold out both palms, side by side. Put the rinsing bowl underneath his hands."
  - id: honour-palms
    title: { hi: "भाई की हथेलियाँ पूजें", en: "Honour his hands" }
    illustrationId: water
    instruction:
      hi: "उसकी हथेलियों पर चावल का घोल और ज़रा-सी रोली लगाकर पान, सुपारी, फूल और सिक्का रखें। ऊपर से धीरे-धीरे थोड़ा जल छोड़ते हुए कहें: गंगा पूजे यमुना को, यमी पूजे यमराज को, सुभद्रा पूजे कृष्ण को; गंगा-यमुना नीर बहे, मेरे भाई की आयु बढ़े। फिर सब वस्तुएँ कटोरी में रखवाकर उसके हाथ धुलाएँ और अँगोछे से पोंछ दें।"
      en: "Dab the rice paste and a little roli on his palms, and lay a betel leaf, a betel nut, a flower and a coin on them. Trickle a little water over them, saying: as Yamuna honoured Yama, and Subhadra honoured Krishna, I honour you; as the Ganga and Yamuna flow on, may my brother's life grow long. Then let him tip everything into the bowl, and rinse and dry his hands."
  - id: apply-tika
    title: { hi: "टीका करें", en: "Apply the tilak" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका से भाई के माथे पर रोली का टीका करें और उस पर अक्षत लगाएँ। मंत्र में आठ चिरंजीवियों के नाम हैं। उन्हें सुनते हुए भाई के लिए लंबी और स्वस्थ आयु माँगें।"
      en: "With your right ring finger, mark his forehead with roli and press rice on to the mark. The mantra names the eight who live through the ages. As you hear them, ask for a long and healthy life for him."
    mantraId: chiranjivi-smarana
    pauseSec: 10
  - ref: raksha-sutra
    instruction:
      hi: "भाई की दाईं कलाई पर कलावा तीन बार लपेटें। गाँठ ढीली रखें, ताकि धागा चुभे नहीं।"
      en: "Wind the kalava, the red thread, three times round his right wrist. Keep the knot loose, so that it does not pinch."
    pauseSec: 20
  - id: give-gola
    title: { hi: "गोला और मिठाई दें", en: "Give the dry coconut and a sweet" }
    illustrationId: prasad
    instruction:
      hi: "सूखे नारियल का गोला दोनों हाथों से भाई को दें, फिर हाथ धोकर उसे मिठाई खिलाएँ। जो भाई आज आ न सका हो, उसके नाम के गोले पर टीका करके रख लें और मिलने पर दे दें।"
      en: "Give him the dry coconut with both hands, then rinse your fingers and feed him a sweet. For a brother who could not come, put the tilak on his coconut and keep it until you meet."
    pauseSec: 25
  - id: circle-lamp
    title: { hi: "आरती उतारें", en: "Circle the lamp for him" }
    illustrationId: diya
    instruction:
      hi: "आँचल और आस्तीन समेटकर दीपक को तश्तरी से उठाएँ। भाई से हाथ भर की दूरी रखकर उसे तीन बार घड़ी की दिशा में घुमाएँ, फिर वापस रख दें। और भाई हों तो हर एक का टीका इसी तरह कर लें।"
      en: "Gather in your sleeves and lift the lamp by its saucer. Keeping it well away from him, move it in three clockwise circles, then put it back. If you have more brothers, honour each of them in the same way now."
    mantraId: markandeya-prarthana
  - ref: kshama-prarthana
  - ref: visarjan
  - ref: share-prasad
  - id: serve-meal
    title: { hi: "भाई को भोजन कराएँ", en: "Serve him a meal" }
    illustrationId: prasad
    instruction:
      hi: "इस दिन की सबसे बड़ी रीति है बहन के हाथ का भोजन। भाई को स्वयं परोसें, और थाली में चावल अवश्य रखें। भोजन के बाद भाई आपको उपहार दे, और आप दोनों में जो छोटा हो, वह बड़े का आशीर्वाद ले।"
      en: "The heart of this day is a meal from a sister's hand. Serve him yourself, and be sure there is rice on the plate. After the meal he gives you his gift, and the younger asks the elder's blessing."
    mantraId: annapurna-prarthana
  - id: light-yama-lamp
    title: { hi: "शाम को यम का दीया", en: "At dusk: a lamp for Yama" }
    illustrationId: diya
    instruction:
      hi: "साँझ को चौमुखे दीये में सरसों का तेल और चार बत्तियाँ डालें। उसे मुख्य द्वार के बाहर दक्षिण की ओर, रास्ते और जलने वाली चीज़ों से हटाकर जलाएँ। जब तक वह जले, उस पर नज़र रखें, और भीतर जाने से पहले शांत कर दें।"
      en: "At dusk, fill the four-wick lamp with mustard oil and put in its wicks. Light it outside the main door, towards the south, clear of the path and of anything that could burn. Watch it while it burns, and put it out before you go in."
    mantraId: yama-namaskara
provenance:
  note:
    hi: "यम, यमुना और चित्रगुप्त का पूजन, चिरंजीवियों का स्मरण, हथेलियों की पूजा, बहन के हाथ का भोजन और चौमुखा दीया समाचार तथा धार्मिक वेबसाइटों के विवरणों से मिलाए गए हैं; किसी छपी पद्धति से नहीं। चौक, गोला और चरणों का क्रम प्रचलित रीति पर आधारित हैं। यम और चित्रगुप्त के मंत्र सामान्य आवाहन-मंत्र हैं। हथेलियों की पूजा हर परिवार में नहीं होती।"
    en: "The worship of Yama, Yamuna and Chitragupta, the long-lived ones, the honouring of the palms, the meal and the four-wick lamp were checked against news and devotional websites, not a printed manual. The chowk, the dry coconut and the order of the steps rest on common practice. The mantras for Yama and Chitragupta are their general invocations. Not every family honours the palms."
