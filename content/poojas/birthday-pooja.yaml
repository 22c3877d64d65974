title: { hi: "जन्मदिन पूजा", en: "Birthday Pooja" }
aliases: ["janamdin puja", "janmadin", "vardhapan", "birthday blessing", "markandeya puja", "वर्धापन", "जन्मोत्सव", "बर्थडे पूजा"]
category: life_event
deity: ishvara
durationMin: 30
timeOfDay: morning
overview:
  hi: "जन्मदिन की पारंपरिक पूजा को वर्धापन कहते हैं। इसमें कुलदेवता, आठ चिरंजीवियों और षष्ठी देवी से लंबी आयु माँगते हैं, तिल-गुड़ मिला दूध पीते हैं और बड़ों का आशीर्वाद लेते हैं। इसे जन्म की तिथि या तारीख पर स्वयं करें; छोटे बच्चे की ओर से माता-पिता करें। यह उत्तर भारतीय घरों की विधि है और इसमें पंडित जी की आवश्यकता केवल आयुष्य-हवन के लिए होती है।"
  en: "The traditional birthday rite is called vardhapan, the increasing of life. You ask your family deity, the eight long-lived ones and the goddess Shashthi for length of days, sip milk with sesame and jaggery, and take your elders' blessing. Do it yourself on your lunar or calendar birthday; parents do it for a small child. This is North Indian household practice, and a priest is needed only if you add a fire rite."
sankalpPurpose:
  original: "जन्मदिननिमित्तम् आयुरारोग्याभिवृद्ध्यर्थं मार्कण्डेयादिदेवतापूजनं वर्धापनकर्म च करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प इस जन्मदिन पर आयु और आरोग्य के लिए मार्कंडेय आदि देवताओं का पूजन और वर्धापन करने का है।"
    en: "On this birthday I resolve to worship Markandeya and the other deities and keep the birthday rite, praying for long life and health."
samagri:
  - id: deity-image
    name: { hi: "गणेश जी और इष्टदेव का चित्र", en: "Picture of Ganesha and your own deity" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: chowki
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
  - ref: akshat
    quantity: { hi: "आधी कटोरी", en: "Half a cup" }
  - ref: flowers
  - ref: kalava
  - ref: milk
    quantity: { hi: "आधा कप, उबालकर ठंडा किया हुआ", en: "Half a cup, boiled and cooled" }
    substitute: { hi: "पीने का जल", en: "Drinking water" }
  - ref: black-sesame
    quantity: { hi: "1 चम्मच", en: "1 tsp" }
    isEssential: false
  - ref: jaggery
  - ref: sweets
  - ref: fruit
  - id: new-clothes
    name: { hi: "नए कपड़े", en: "New clothes" }
    quantity: { hi: "1 जोड़ी", en: "1 set" }
    isEssential: false
    substitute: { hi: "साफ़ धुले कपड़े", en: "Freshly washed clothes" }
  - id: charity-grain
    name: { hi: "दान के लिए अनाज", en: "Grain to give away" }
    quantity: { hi: "1 किलो", en: "1 kg" }
    isEssential: false
    substitute: { hi: "श्रद्धा के अनुसार धन", en: "Money, as you are able" }
steps:
  - id: take-birthday-bath
    title: { hi: "मंगल स्नान करें", en: "Take the birthday bath" }
    illustrationId: water
    instruction:
      hi: "जिसका जन्मदिन है, वह जल में चुटकी भर तिल डालकर नहाए और नए कपड़े पहने; तिल से एलर्जी हो तो सादा जल लें। फिर चौकी पर भगवान का चित्र और पास में सामग्री रखकर पूर्व की ओर मुँह करके बैठें। छोटा बच्चा किसी बड़े की गोद में, दीपक और धूप से दूर रहे।"
      en: "Whoever has the birthday bathes with a pinch of sesame in the water, unless allergic to it, and puts on new clothes. Then set the deities on the low stand and sit facing east, with the offerings nearby. A small child stays on an adult's lap, away from the lamp and incense."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: sankalp
  - id: worship-ganesha
    title: { hi: "नया वर्ष गणेश जी से आरंभ करें", en: "Begin the year with Ganesha" }
    illustrationId: flowers
    instruction:
      hi: "आज जीवन का नया वर्ष लग रहा है। रोली गीली करके गणेश जी को तिलक करें, और अक्षत तथा फूल चढ़ाएँ। बीते वर्ष की किसी एक अच्छी बात के लिए उन्हें धन्यवाद दें।"
      en: "A new year of life starts today. Wet the roli, the red powder, and mark Ganesha with it, then offer rice and a flower. Thank him for one good thing from the year that has gone."
    mantraId: vakratunda-mantra
    pauseSec: 15
  - id: honour-family-deity
    title: { hi: "कुलदेवता का पूजन करें", en: "Worship your family deity" }
    illustrationId: namaste
    instruction:
      hi: "अब कुलदेवता और इष्टदेव के लिए एक-एक फूल चढ़ाएँ। उन माता-पिता और गुरुजनों को भी मन में प्रणाम करें जिनसे यह जीवन और समझ मिली।"
      en: "Now offer one flower for your family's deity and one for the deity you love best. Bow inwardly also to the parents and teachers who gave you life and understanding."
    mantraId: kuladevata-namaskara
    pauseSec: 10
  - id: honour-planets
    title: { hi: "जन्म-नक्षत्र और ग्रहों का पूजन", en: "Honour your star and the planets" }
    illustrationId: thali
    instruction:
      hi: "चौकी पर अक्षत की एक ढेरी बनाकर उस पर रोली और फूल रखें। यह जन्म-नक्षत्र, सूर्य और बाकी ग्रहों के लिए है। आने वाले बारह महीनों की शांति माँगें।"
      en: "Make one heap of rice on the stand, and put roli and a flower on it. This is for the birth star, the sun and the other planets. Ask for peace through the twelve months ahead."
    mantraId: navagraha-shanti-mantra
    pauseSec: 12
  - id: worship-chiranjivis
    title: { hi: "आठ चिरंजीवियों का पूजन", en: "Worship the eight long-lived ones" }
    illustrationId: thali
    instruction:
      hi: "अक्षत की आठ छोटी ढेरियाँ एक पंक्ति में बनाएँ। ये अश्वत्थामा, बलि, व्यास, हनुमान, विभीषण, कृपाचार्य, परशुराम और मार्कंडेय के आसन हैं। हर ढेरी पर ज़रा-सी रोली और एक पंखुड़ी चढ़ाएँ।"
      en: "Make a row of eight small heaps of rice. They are seats for Ashwatthama, Bali, Vyasa, Hanuman, Vibhishana, Kripa, Parashurama and Markandeya, who are said to live through the ages. Give each a touch of roli and a petal."
    mantraId: chiranjivi-smarana
    pauseSec: 45
  - id: pray-to-markandeya
    title: { hi: "मार्कंडेय जी से आयु माँगें", en: "Pray to Markandeya" }
    illustrationId: namaste
    instruction:
      hi: "मार्कंडेय जी को केवल सोलह वर्ष की आयु मिली थी, पर शिव जी की भक्ति से वे चिरंजीवी हुए। आठवीं ढेरी पर एक पूरा फूल रखें। हाथ जोड़कर स्वस्थ और सार्थक आयु माँगें।"
      en: "Markandeya was granted only sixteen years, yet through his love of Shiva he outlived the ages. Lay a whole flower on the eighth heap. Join your palms and ask for a healthy life, well spent."
    mantraId: markandeya-prarthana
    pauseSec: 8
  - id: worship-shashthi
    title: { hi: "षष्ठी देवी का पूजन करें", en: "Worship Shashthi" }
    illustrationId: flowers
    instruction:
      hi: "षष्ठी माता जन्म से ही बच्चों की रखवाली करती हैं। उनके लिए अक्षत की एक अलग ढेरी बनाएँ और उस पर रोली तथा फूल चढ़ाएँ।"
      en: "Mother Shashthi watches over every child from birth. Make a separate heap of rice for her, and offer roli and a flower on it."
    mantraId: shashthi-prarthana
    pauseSec: 15
  - ref: offer-dhoop
  - ref: offer-deep
  - ref: offer-naivedya
  - ref: offer-fruit
  - id: chant-mrityunjaya
    title: { hi: "महामृत्युंजय मंत्र जपें", en: "Chant the Mahamrityunjaya" }
    illustrationId: mala
    instruction:
      hi: "यह शिव जी का वही मंत्र है जिसे परंपरा मार्कंडेय जी से जोड़ती है। पूरा परिवार जन्मदिन वाले के लिए इसे ग्यारह बार साथ जपे।"
      en: "This is the mantra to Shiva that tradition links with Markandeya. Let the whole family chant it eleven times for the one whose birthday it is."
    mantraId: mahamrityunjaya-mantra
    repeatCount: 11
    pauseSec: 6
  - id: sip-milk
    title: { hi: "तिल-गुड़ का दूध पिएँ", en: "Sip the sesame milk" }
    illustrationId: prasad
    instruction:
      hi: "दूध में चुटकी भर तिल और थोड़ा गुड़ घोलकर मार्कंडेय जी के आगे रखें। मंत्र के बाद जिसका जन्मदिन है, वह धुली दाईं हथेली से इसके तीन छोटे घूँट ले। एक वर्ष तक के शिशु को यह न दें, और दूध या तिल से एलर्जी हो तो केवल जल लें।"
      en: "Stir a pinch of sesame and a little jaggery into the milk, and set it before Markandeya. After the mantra, the birthday person takes three small sips from a clean right palm. Do not give it to a baby under one, and take plain water if allergic to milk or sesame."
    mantraId: markandeya-milk
  - ref: raksha-sutra
  - ref: sing-aarti
    title: { hi: "आरती करें", en: "Sing the aarti" }
    textId: om-jai-jagdish-hare
  - id: receive-blessings
    title: { hi: "तिलक और आशीर्वाद", en: "Tilak and blessings" }
    illustrationId: tilak
    instruction:
      hi: "जिसका जन्मदिन है, उसके माथे पर माँ या घर के कोई बड़े रोली और अक्षत का तिलक करें। फिर दीपक को चेहरे और कपड़ों से एक हाथ दूर रखते हुए तीन बार उसकी आरती उतारें और दीपक वापस रख दें। अब वह बड़ों के पैर छुए, और बड़े सौ वर्ष जीने का आशीर्वाद दें। अकेले हों तो स्वयं तिलक लगाएँ और पूजा के बाद बड़ों से बात कर लें।"
      en: "The mother or another elder marks the birthday person's forehead with roli and rice, then circles the lamp before them three times, an arm's length from face and clothes, and puts it back. The birthday person touches the elders' feet, and the elders wish them a hundred years. If you are alone, put on the tilak yourself and call your elders afterwards."
    mantraId: surya-shatayu-prarthana
  - id: set-aside-charity
    title: { hi: "दान निकालें", en: "Give something away" }
    illustrationId: thali
    instruction:
      hi: "जन्मदिन पर पाने के साथ देने की भी रीति है। दान के अनाज को दाएँ हाथ से छूकर अलग रखें, और आज ही किसी ज़रूरतमंद तक पहुँचा दें। परंपरा में आज बाल और नाखून नहीं काटते, और झगड़े से दूर रहते हैं।"
      en: "A birthday is a day for giving as well as receiving. Touch the grain with your right hand and put it aside, to reach someone in need before the day is out. By tradition, hair and nails are not cut today, and quarrels are avoided."
    pauseSec: 12
  - ref: kshama-prarthana
  - ref: visarjan
  - ref: share-prasad
provenance:
  note:
    hi: "गणेश जी, कुलदेवता, ग्रह, चिरंजीवी, मार्कंडेय, षष्ठी देवी, तिल-गुड़ का दूध और रक्षासूत्र, यह क्रम संस्कारप्रकाश (गीता प्रेस) की वर्धापन-विधि के मंत्रों से मिलाया गया है। वहाँ के अनेक देवताओं का आवाहन यहाँ संक्षेप में है। तिल का स्नान, महामृत्युंजय का जप, आरती, तिलक, दान और दिन के नियम प्रचलित रीति हैं।"
    en: "The order of Ganesha, the family deity, the planets, the long-lived ones, Markandeya, Shashthi, the sesame milk and the thread was compared with the mantras of the birthday rite in Samskara Prakash (Gita Press). Its long list of invoked deities is shortened here. The sesame bath, the Mahamrityunjaya, the aarti, the tilak, the gift and the rules for the day rest on common practice."
