title: { hi: "शुक्रवार संतोषी माता पूजा", en: "Friday Santoshi Mata Pooja" }
aliases: ["santoshi mata vrat", "santoshi maa puja", "solah shukravar", "16 fridays fast", "gur chana vrat", "संतोषी माता का व्रत", "सोलह शुक्रवार"]
category: weekly
deity: devi
durationMin: 35
timeOfDay: morning
weekday: 5
overview:
  hi: "संतोष की देवी का यह व्रत प्रायः सोलह शुक्रवार रखा जाता है, और इसमें गुड़-चना हाथ में लेकर कथा सुनते हैं। इस दिन एक बार भोजन होता है और खटाई न खाते हैं, न किसी को देते हैं। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, और दुर्बल, रोगी या मधुमेह वाले लोग बिना उपवास के पूजा करें। यह उत्तर भारत की लोक-रीति है और घर-घर में थोड़ी बदलती है।"
  en: "This vow to the goddess of contentment is usually kept for sixteen Fridays, and her story is heard with jaggery and roasted gram in hand. One meal is eaten that day, and nothing sour is eaten or served. Children and anyone pregnant, nursing, frail, diabetic or unwell should worship without fasting. It is North Indian folk practice, and families differ in the details."
sankalpPurpose:
  original: "श्रीसन्तोषीमातृप्रीत्यर्थं शुक्रवारव्रताङ्गत्वेन पूजनं कथाश्रवणं च करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प संतोषी माता की प्रसन्नता के लिए शुक्रवार के व्रत का पूजन करने और कथा सुनने का है।"
    en: "I resolve to worship Santoshi Mata and hear her story as part of the Friday vow, that she may be pleased."
samagri:
  - id: santoshi-image
    name: { hi: "संतोषी माता का चित्र", en: "Picture of Santoshi Mata" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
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
  - ref: kalash
  - id: kalash-bowl
    name: { hi: "कलश पर रखने की कटोरी", en: "Bowl to sit on the kalash" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: jaggery
    quantity: { hi: "125 ग्राम, छोटे टुकड़ों में", en: "125 g, in small pieces" }
  - id: roasted-gram
    name: { hi: "बिना मसाले के भुने चने", en: "Plain roasted gram (chana)" }
    quantity: { hi: "125 ग्राम", en: "125 g" }
    isEssential: true
    substitute: { hi: "बिना मसाले के भुने काबुली चने", en: "Unseasoned roasted chickpeas" }
  - id: chunri
    name: { hi: "लाल चुनरी", en: "Chunri (red scarf)" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कलावे का टुकड़ा", en: "A length of red thread" }
  - ref: roli
  - ref: akshat
  - ref: flowers
    quantity: { hi: "5", en: "5" }
  - id: bananas
    name: { hi: "पके केले", en: "Ripe bananas" }
    quantity: { hi: "2", en: "2" }
    isEssential: false
steps:
  - id: set-aside-sour-food
    title: { hi: "खटाई अलग रख दें", en: "Put away anything sour" }
    illustrationId: thali
    instruction:
      hi: "इस व्रत का सबसे बड़ा नियम है खटाई से दूर रहना। नींबू, इमली, अचार, अमचूर, टमाटर, दही और खट्टे फल आज न खाएँ, न परोसें। देख लें कि पूजा की सामग्री में ऐसा कुछ न हो।"
      en: "The chief rule of this vow is to keep away from sour things. Today, do not eat or serve lemon, tamarind, pickle, mango powder, tomato, yoghurt or sour fruit. Check that there is nothing sour among your offerings."
  - ref: get-ready
  - id: set-up-kalash
    title: { hi: "कलश पर गुड़-चना रखें", en: "Set jaggery and gram on the kalash" }
    illustrationId: kalash
    instruction:
      hi: "चौकी पर लाल कपड़ा बिछाकर माता का चित्र रखें। उसके आगे जल से भरा कलश रखें। कटोरी में गुड़ और भुने चने भरकर उसे कलश के मुख पर रख दें।"
      en: "Spread the red cloth on the low stand and place the Mother's picture on it. Set the kalash, the full pot of water, in front of her. Fill the bowl with jaggery and roasted gram, and rest it on the mouth of the pot."
    mantraId: kalash-avahana
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: meditate-on-santoshi
    title: { hi: "संतोषी माता का ध्यान करें", en: "Meditate on Santoshi Mata" }
    illustrationId: namaste
    instruction:
      hi: "हाथ जोड़कर माता का शांत, मुस्कुराता मुख मन में देखें। अपने मन की बात उनसे कहें। आज पहला शुक्रवार हो तो यह भी कह दें कि व्रत कितने शुक्रवार रखना है।"
      en: "Join your palms and picture the Mother's calm, smiling face. Tell her what is in your heart. If this is your first Friday, tell her also how many Fridays you mean to keep."
    mantraId: devi-tushti-stuti
    pauseSec: 15
  - id: offer-roli
    title: { hi: "रोली और अक्षत चढ़ाएँ", en: "Offer roli and rice" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका से माता के माथे पर और फिर कलश पर गीली रोली की बिंदी लगाएँ। दोनों बिंदियों पर अक्षत के कुछ दाने चिपका दें।"
      en: "With your right ring finger, put a dot of wet roli, the red powder, on the Mother's forehead and another on the pot. Press a few grains of rice onto each dot."
    mantraId: devi-kumkum-offering
    pauseSec: 15
  - id: offer-chunri
    title: { hi: "चुनरी ओढ़ाएँ", en: "Offer the red scarf" }
    illustrationId: thali
    instruction:
      hi: "लाल चुनरी दोनों हाथों से माता के चित्र पर ऐसे ओढ़ाएँ कि मुख दिखता रहे। उसके छोर दीपक से दूर रहें।"
      en: "With both hands, drape the red scarf over the picture so that her face still shows. Keep its ends well away from the lamp."
    mantraId: vastra-offering
    pauseSec: 12
  - ref: offer-flowers
  - ref: offer-dhoop
  - ref: offer-deep
    mantraId: deep-offering-devi
  - id: offer-jaggery-gram
    title: { hi: "गुड़-चने का भोग लगाएँ", en: "Offer jaggery and gram" }
    illustrationId: prasad
    instruction:
      hi: "माता इसी सादे भोग से संतुष्ट हो जाती हैं। केले कलश के पास रखें और दाएँ हाथ से गुड़-चने की कटोरी के चारों ओर थोड़ा जल फेरें। हाथ जोड़कर भोग स्वीकार करने की विनती करें।"
      en: "This simple food is all that the Mother asks. Put the bananas by the pot, and circle the bowl of jaggery and gram with a little water from your right hand. Join your palms and ask her to accept it."
    mantraId: naivedya-offering
    pauseSec: 15
  - id: hear-katha
    title: { hi: "व्रत की कथा सुनें", en: "Hear the story" }
    illustrationId: scripture
    instruction:
      hi: "कटोरी से थोड़ा गुड़-चना दाईं मुट्ठी में लें और साथ बैठे लोगों को भी दें। कथा पूरी होने तक उसे हाथ में रखें। बीच-बीच में कहते रहें, संतोषी माता की जय।"
      en: "Take a little jaggery and gram from the bowl in your right fist, and give some to each listener. Hold it until the story ends. From time to time say, Santoshi Mata ki jai."
    textId: santoshi-mata-katha
    pauseSec: 8
  - id: set-aside-for-cow
    title: { hi: "गौ माता का भाग निकालें", en: "Set aside the cow's share" }
    illustrationId: prasad
    instruction:
      hi: "हाथ का गुड़-चना थाली के एक किनारे रख दें; यह गाय के लिए है। गाय न मिले तो बाद में चने पक्षियों को डाल दें। अब माता को सिर झुकाकर प्रणाम करें।"
      en: "Put the jaggery and gram from your hand at one side of the plate; this share is for a cow. If there is no cow nearby, give the gram to the birds later. Now bow your head to the Mother."
    mantraId: devi-namaskara
    pauseSec: 15
  - ref: sing-aarti
    title: { hi: "माता की आरती", en: "Sing the Mother's aarti" }
    instruction:
      hi: "यहाँ अंबे माँ की आरती है, जो देवी के हर रूप के लिए गाई जाती है। संतोषी माता की आरती याद हो तो दीपक उठाने से पहले इसे रोक दें और वही गाएँ। खड़े होकर दाएँ हाथ में तश्तरी समेत दीपक और बाएँ में घंटी लें; बाल और कपड़े लौ से दूर रहें। गाते हुए दीपक घड़ी की दिशा में घुमाएँ और अंत में उसकी जगह रख दें।"
      en: "We sing the aarti of Mother Ambe, which serves every form of the Goddess. If you know Santoshi Mata's own aarti, pause me before you lift the lamp, and sing that instead. Stand with the lamp on its saucer in your right hand and the bell in your left, keeping hair and clothes clear of the flame. Circle the lamp clockwise as you sing, and put it back at the end."
    textId: ambe-aarti
  - ref: receive-aarti
  - ref: kshama-prarthana
    mantraId: kshama-prarthana-devi
  - id: share-jaggery-gram
    title: { hi: "गुड़-चने का प्रसाद बाँटें", en: "Share the jaggery and gram" }
    illustrationId: prasad
    instruction:
      hi: "कलश पर रखी कटोरी का गुड़-चना और केले सबको बाँटें और स्वयं भी लें। प्रसाद लेने वालों को बता दें कि आज खटाई नहीं खानी है। पाँच साल से छोटे बच्चों को चने पीसकर ही दें।"
      en: "Share the jaggery and gram from the bowl, with the bananas, and take some yourself. Tell everyone who has this prasad, the blessed food, to eat nothing sour today. Crush the gram for children under five."
    mantraId: samarpana-mantra
    pauseSec: 25
  - id: sprinkle-home
    title: { hi: "कलश का जल घर में छिड़कें", en: "Sprinkle the water through the home" }
    illustrationId: water
    instruction:
      hi: "दीपक के पास किसी बड़े को बैठाएँ, या उसे शांत कर दें। कलश लेकर एक फूल से हर कमरे में थोड़ा जल छिड़कें। बचा जल तुलसी या किसी और पौधे में डाल दें।"
      en: "Leave an adult by the lamp, or put it out. Carry the pot through your home, sprinkling a little water in each room with a flower. Pour what is left on a tulsi or any other plant."
    mantraId: sarva-mangala-mantra
  - id: complete-vow
    title: { hi: "व्रत का नियम और उद्यापन", en: "Keep and complete the vow" }
    illustrationId: namaste
    instruction:
      hi: "व्रत रखा हो तो आज एक बार, बिना खटाई का भोजन करें। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, दुर्बल बुज़ुर्ग और मधुमेह या किसी और रोग वाले लोग व्रत न रखें। अंतिम शुक्रवार को उद्यापन होता है: इसी पूजा के बाद आठ बालकों को खीर, पूरी या खाजा, और चने की सब्ज़ी खिलाते हैं। उन्हें पैसे की जगह केला दें, ताकि वे खटाई न खरीद लें।"
      en: "If you are fasting, have one meal today, with nothing sour in it. Children, anyone pregnant, nursing or frail, and anyone with diabetes or another illness should not fast. On your last Friday comes the udyapan, the closing of the vow: after this same pooja, eight boys are fed rice pudding, puris or khaja pastry, and cooked gram. Give them a banana instead of money, so that they do not buy anything sour."
    pauseSec: 10
provenance:
  note:
    hi: "यह लोक-व्रत है और इसकी कोई शास्त्रीय पद्धति नहीं देखी गई। कलश, कथा, गुड़-चना, जल छिड़कना और खटाई का निषेध वेबसाइटों पर छपे दो विवरणों से मिलाए गए हैं; उद्यापन प्रचलित रीति से है। मंत्र देवी के सामान्य मंत्र हैं। संतोषी माता की लोकप्रिय आरतियाँ आधुनिक मानी जाती हैं, इसलिए यहाँ अंबे जी की आरती है।"
    en: "This is a folk vow, and no ritual manual for it was consulted. The pot, story, jaggery and gram, sprinkling and rule against sour food were checked against two descriptions published online; the closing feast rests on common practice. The mantras are general ones for the Goddess. Santoshi Mata's popular aartis appear to be modern, so Ambe's aarti is given."
