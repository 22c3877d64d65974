title: { hi: "बुधवार गणेश पूजा", en: "Wednesday Ganesha Pooja" }
aliases: ["budhvar vrat", "budhwar puja", "wednesday fast", "budh dev puja", "mercury", "बुधवार व्रत", "बुधदेव की पूजा"]
category: weekly
deity: ganesha
durationMin: 40
timeOfDay: morning
weekday: 3
overview:
  hi: "बुधवार गणेश जी का और बुद्धि तथा वाणी के ग्रह बुधदेव का दिन है। इस दिन हरे कपड़े पहनकर दूर्वा और हरी मूँग चढ़ाते हैं, कथा सुनते हैं और मूँग का दान करते हैं। व्रत रखने वाले प्रायः शुक्ल पक्ष के पहले बुधवार से आरंभ करके सात या इक्कीस बुधवार एक समय भोजन करते हैं; पूजा बिना व्रत के भी होती है। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, दुर्बल बुज़ुर्ग और मधुमेह या किसी और रोग वाले लोग व्रत न रखें। यह उत्तर भारतीय घरों की विधि है।"
  en: "Wednesday belongs to Ganesha and to Budha (Mercury), the planet of intellect and speech. People wear green, offer durva grass and green mung beans, hear the day's story and give the beans away. Those who fast usually begin on the first Wednesday of the waxing moon and eat a single meal on each of seven or twenty-one Wednesdays; the pooja is complete without a fast too. Children, anyone pregnant, nursing or frail, and anyone with diabetes or another illness should not fast. This is North Indian household practice."
sankalpPurpose:
  original: "सद्बुद्धिप्राप्त्यर्थं श्रीगणेशबुधप्रीत्यर्थं च श्रीगणेशस्य बुधस्य च पूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प सद्बुद्धि के लिए और श्री गणेश तथा बुधदेव की प्रसन्नता के लिए दोनों का पूजन करने का है।"
    en: "I resolve to worship Shri Ganesha and Budha, for good judgement and that both may be pleased."
samagri:
  - id: ganesha-image
    name: { hi: "गणेश जी की मूर्ति या चित्र", en: "Ganesha idol or picture" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: chowki
  - id: green-cloth
    name: { hi: "हरा कपड़ा", en: "Green cloth" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कोई साफ़ कपड़ा", en: "Any clean cloth" }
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
  - ref: chandan
  - ref: sindoor
  - ref: akshat
  - ref: flowers
    quantity: { hi: "7", en: "7" }
  - ref: durva
    quantity: { hi: "21 तिनके, और 1 जल छिड़कने के लिए", en: "21 shoots, and 1 for sprinkling" }
  - id: shami-leaves
    name: { hi: "शमी के पत्ते", en: "Shami leaves" }
    quantity: { hi: "5", en: "5" }
    isEssential: false
    substitute: { hi: "एक फूल", en: "A flower" }
  - id: green-moong
    name: { hi: "साबुत हरी मूँग", en: "Whole green mung beans" }
    quantity: { hi: "1 कटोरी", en: "1 small bowl" }
    isEssential: true
    substitute: { hi: "छिलके वाली मूँग की दाल", en: "Split mung dal with its green skin" }
  - ref: supari
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: moong-laddu
    name: { hi: "मूँग के लड्डू या हलवा", en: "Mung laddus or halwa" }
    quantity: { hi: "5 लड्डू या 1 कटोरी", en: "5 laddus or 1 cup" }
    isEssential: true
    substitute: { hi: "बेसन के लड्डू या गुड़", en: "Gram-flour laddus or jaggery" }
steps:
  - id: spread-green-cloth
    title: { hi: "हरा आसन बिछाएँ", en: "Spread the green cloth" }
    illustrationId: thali
    instruction:
      hi: "आज का रंग हरा है, इसलिए स्नान करके हो सके तो कुछ हरा पहनें। घर के उत्तर-पूर्व में चौकी पर हरा कपड़ा बिछाकर गणेश जी को बिठाएँ। उनके पास हरी मूँग की कटोरी रखें और मूँग पर एक सुपारी; यही बुधदेव का स्थान है।"
      en: "Today's colour is green, so bathe and wear something green if you can. In the north-east of your home, cover the low stand with green cloth and seat Ganesha on it. Beside him put the bowl of mung beans with a betel nut on top; this will be Budha's seat."
  - ref: get-ready
    instruction:
      hi: "सामग्री थाली में सजाकर चौकी के पास रख लें। पूर्व या उत्तर की ओर मुँह करके उसके सामने आसन पर बैठें और जल का लोटा अपनी बाईं ओर रखें। नीचे बैठना कठिन हो तो कुर्सी ले लें।"
      en: "Lay out your offerings on the thali, the pooja plate, beside the low stand. Sit before the stand on your mat, facing east or north, with the pot of water on your left. If sitting on the floor is difficult, take a chair."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: sankalp
  - id: hear-twelve-names
    title: { hi: "बारह नामों से ध्यान करें", en: "Call him by twelve names" }
    illustrationId: namaste
    instruction:
      hi: "हाथ जोड़कर गणेश जी के बारह नाम सुनें। हर नाम उनके एक रूप की याद दिलाता है। इस सप्ताह जो काम अटका हो, उसे मन में उनके आगे रख दें।"
      en: "Join your palms and listen to Ganesha's twelve names. Each one recalls something about him. If some task has been stuck this week, lay it before him in your mind."
    mantraId: ganesh-twelve-names
    pauseSec: 8
  - id: sprinkle-with-durva
    title: { hi: "दूर्वा से जल छिड़कें", en: "Bathe him with durva" }
    illustrationId: water
    instruction:
      hi: "दूर्वा का एक तिनका दाएँ हाथ से लोटे में डुबोएँ। उससे गणेश जी पर तीन बूँदें छिड़कें, यही आज का स्नान है। कागज़ का चित्र या मिट्टी की मूर्ति हो तो बूँदें उनके आगे गिराएँ।"
      en: "Dip one shoot of durva grass in the water pot with your right hand. Shake three drops from it over Ganesha; that is today's bath. For a paper picture or a clay idol, let the drops fall in front."
    mantraId: jala-snana-offering
    pauseSec: 10
  - ref: offer-gandha
  - id: offer-sindoor
    title: { hi: "सिंदूर चढ़ाएँ", en: "Offer sindoor" }
    illustrationId: tilak
    instruction:
      hi: "बुधवार को गणेश जी को सिंदूर विशेष रूप से चढ़ता है। दाईं अनामिका से एक बिंदी उनके माथे पर और एक चरणों में लगाएँ। फिर कटोरी के ऊपर उँगली धो लें, ताकि सिंदूर भोग में न लगे।"
      en: "Sindoor, the vermilion powder, is a special Wednesday offering. With your right ring finger, put one dot on his forehead and one at his feet. Then rinse the finger over the bowl, to keep sindoor out of the food."
    mantraId: sindoor-offering
    pauseSec: 15
  - ref: offer-akshat
  - ref: offer-flowers
  - id: offer-durva
    title: { hi: "इक्कीस दूर्वा चढ़ाएँ", en: "Offer twenty-one durva shoots" }
    illustrationId: flowers
    instruction:
      hi: "दूर्वा के इक्कीस तिनके गिनकर उनकी नोकें एक ओर कर लें। नोकों पर ज़रा-सा चंदन छुआएँ और दाएँ हाथ से गणेश जी के मस्तक पर चढ़ा दें। ध्यान रहे, इनमें तुलसी का पत्ता न हो।"
      en: "Count out twenty-one shoots of durva, with all the tips pointing one way. Touch the tips to the sandal paste, then lay them on Ganesha's head with your right hand. Make sure no tulsi leaf is among them."
    mantraId: ganesh-durva
    pauseSec: 25
  - id: offer-shami
    title: { hi: "शमी पत्र चढ़ाएँ", en: "Offer shami leaves" }
    illustrationId: flowers
    instruction:
      hi: "शमी के छोटे पत्ते भी गणेश जी को प्रिय हैं। काँटों से बचते हुए पाँच पत्ते दाएँ हाथ से चरणों में रखें। शमी न मिले तो एक फूल चढ़ा दें।"
      en: "Ganesha also loves the small leaves of the shami tree. Minding any thorns, lay five of them at his feet with your right hand. If you have none, offer a flower."
    mantraId: ganesh-gayatri
    pauseSec: 8
  - id: worship-budha
    title: { hi: "बुधदेव का पूजन करें", en: "Worship Budha" }
    illustrationId: thali
    instruction:
      hi: "अब मूँग पर रखी सुपारी में बुधदेव का भाव करें। दाएँ हाथ से उस पर चंदन लगाएँ, फिर अक्षत और एक फूल चढ़ाएँ। उनसे निर्मल बुद्धि और मीठी वाणी माँगें।"
      en: "Now think of Budha as present in the betel nut on the mung beans. With your right hand, give it a dot of sandal paste, a few grains of rice and a flower. Ask him for a clear mind and kind speech."
    mantraId: budha-pranama
    pauseSec: 15
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-moong-laddu
    title: { hi: "मूँग का भोग लगाएँ", en: "Offer the mung sweets" }
    illustrationId: prasad
    instruction:
      hi: "मूँग के लड्डू या हलवा चौकी पर, गणेश जी और बुधदेव के बीच रखें। एक चम्मच जल उसके चारों ओर घुमाकर छोड़ें। हाथ जोड़कर दोनों से भोग पाने की विनती करें।"
      en: "Set the mung laddus or halwa on the stand, between Ganesha and Budha. Trickle a spoonful of water in a ring around the dish. Join your palms and invite them both to eat."
    mantraId: naivedya-offering
    pauseSec: 15
  - id: chant-ganesh-mantra
    title: { hi: "गणेश मंत्र जपें", en: "Chant Ganesha's mantra" }
    illustrationId: mala
    instruction:
      hi: "जप में भी पहला स्थान गणेश जी का है। उनके मस्तक की दूर्वा पर दृष्टि टिकाएँ और मेरे साथ उनका मंत्र ग्यारह बार बोलें।"
      en: "Ganesha comes first in the chanting too. Rest your eyes on the durva you gave him, and say his mantra with me eleven times."
    mantraId: ganesh-mantra
    repeatCount: 11
    pauseSec: 5
  - id: chant-budha-mantra
    title: { hi: "बुध का मंत्र जपें", en: "Chant Budha's mantra" }
    illustrationId: mala
    instruction:
      hi: "पीठ सीधी करके बैठें। बुधदेव का बीज मंत्र मेरे साथ ग्यारह बार बोलें। जल्दी न करें, हर अक्षर साफ़ निकले।"
      en: "Sit with your back straight. Repeat Budha's seed mantra with me eleven times. Do not hurry; let each syllable come out clearly."
    mantraId: budha-beej-mantra
    repeatCount: 11
    pauseSec: 5
  - id: hear-katha
    title: { hi: "बुधवार की कथा सुनें", en: "Hear the Wednesday story" }
    illustrationId: scripture
    instruction:
      hi: "दाएँ हाथ में मूँग के कुछ दाने लेकर बुधवार की कथा सुनें। रीति है कि कथा के बीच में नहीं उठते। कथा पूरी होने पर दाने बुधदेव की कटोरी में छोड़ दें।"
      en: "Hold a few mung beans in your right hand and listen to the Wednesday story. By custom no one gets up in the middle of it. When it ends, drop the beans back into Budha's bowl."
    textId: wednesday-vrat-katha
    pauseSec: 8
  - id: recite-sankatnashan
    title: { hi: "संकटनाशन स्तोत्र पढ़ें", en: "Recite the Sankatnashan hymn" }
    illustrationId: scripture
    instruction:
      hi: "अब नारद जी का कहा संकटनाशन गणेश स्तोत्र है। हाथ जोड़कर साथ पढ़ें, या केवल सुनें।"
      en: "Next is Narada's hymn to Ganesha, the ender of troubles. Read along with joined palms, or simply listen."
    textId: sankatnashan-ganesh-stotram
    pauseSec: 6
  - ref: sing-aarti
    title: { hi: "गणेश जी की आरती", en: "Sing Ganesha's aarti" }
    textId: ganesh-aarti
  - ref: receive-aarti
  - ref: pradakshina
    instruction:
      hi: "दीपक से थोड़ा हटकर हाथ जोड़ें। अपनी जगह पर दाईं ओर से तीन बार घूमें, क्योंकि गणेश जी की तीन परिक्रमा होती हैं। फिर बैठ जाएँ।"
      en: "Stand clear of the lamp with joined palms. Turn to your right on the spot three times, as Ganesha is given three circles. Then sit down."
    pauseSec: 20
  - ref: kshama-prarthana
  - id: set-aside-charity
    title: { hi: "मूँग का दान निकालें", en: "Set the beans aside to give" }
    illustrationId: thali
    instruction:
      hi: "सुपारी पर चुटकी भर अक्षत छोड़कर बुधदेव को विदा करें, फिर उसे उठा लें; गणेश जी घर में ही विराजे रहेंगे। कटोरी की मूँग आज किसी ज़रूरतमंद को या मंदिर में देने के लिए अलग रख दें। कई लोग आज गाय को हरा चारा भी खिलाते हैं।"
      en: "Bid Budha farewell with a pinch of rice on the betel nut, then lift it off; Ganesha stays in your home. Put the mung beans aside to give today to someone in need, a food bank or a temple. Many people also feed green fodder to a cow."
    mantraId: visarjan-mantra
    pauseSec: 15
  - id: keep-fast
    title: { hi: "व्रत का नियम", en: "If you are fasting" }
    illustrationId: prasad
    instruction:
      hi: "व्रत हो तो दिन में जल, दूध और फल लेते रहें, और शाम को एक बार मूँग से बना सादा भोजन करें। बच्चे, वृद्ध, गर्भवती या दूध पिलाने वाली माताएँ, रोगी, और जिन्हें मधुमेह हो या नियमित दवा लेनी हो, वे व्रत न रखें। चक्कर या कमज़ोरी लगे तो तुरंत कुछ खा लें।"
      en: "If you are fasting, take water, milk and fruit through the day, and one simple meal made with mung in the evening. Children, the elderly, and anyone pregnant, breastfeeding, unwell, diabetic or on regular medicine should not fast. If you feel dizzy or weak, eat at once."
    pauseSec: 5
  - ref: share-prasad
provenance:
  note:
    hi: "पूजन का क्रम नित्यकर्म-पूजाप्रकाश (गीता प्रेस) की पंचोपचार पूजा पर आधारित है। बुधदेव का पूजन, मूँग का भोग और दान तथा एक समय का भोजन हिंदी समाचार और धार्मिक वेबसाइटों के विवरणों से मिलाए गए हैं। हरा कपड़ा, शमी और व्रतों की गिनती प्रचलित रीति हैं, और परिवारों में भिन्न होती हैं।"
    en: "The offerings follow the five-offering pooja of Nitya Karma Puja Prakash (Gita Press). The worship of Budha, the mung sweets and gift, and the single meal were checked against Hindi news and devotional websites. The green cloth, the shami leaves and the number of fasts rest on common practice, and differ between families."
