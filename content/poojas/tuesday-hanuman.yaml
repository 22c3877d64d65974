title: { hi: "मंगलवार हनुमान पूजा", en: "Tuesday Hanuman Pooja" }
aliases: ["mangalvar puja", "mangalwar vrat", "hanuman puja", "bajrangbali puja", "tuesday fast", "मंगलवार व्रत", "बजरंगबली की पूजा"]
category: weekly
deity: hanuman
durationMin: 35
timeOfDay: morning
weekday: 2
overview:
  hi: "मंगलवार को सुबह या संध्या के समय भक्त हनुमान जी से साहस और भक्ति माँगते हैं। उत्तर भारत की इस रीति में पहले सीता-राम का स्मरण होता है, फिर सिंदूर और गुड़-चना चढ़ाकर हनुमान चालीसा पढ़ी जाती है; हर परिवार की रीति थोड़ी अलग होती है। तुलसी मंगलवार को नहीं तोड़ी जाती, इसलिए पत्ते पहले से रख लें। कुछ लोग एक समय बिना नमक का भोजन करके व्रत रखते हैं, पर यह आवश्यक नहीं; बच्चे, वृद्ध, गर्भवती या दूध पिलाने वाली माताएँ, और मधुमेह या किसी अन्य रोग वाले लोग व्रत न रखें।"
  en: "On Tuesday, in the morning or at dusk, devotees turn to Hanuman for courage and devotion. In this North Indian form, which varies by family, you remember Sita and Rama, offer sindoor (vermilion), jaggery and roasted gram, and recite the Hanuman Chalisa. Tulsi is not picked on a Tuesday, so set the leaves aside beforehand. Some keep an optional fast with one saltless meal; children, the elderly, and anyone pregnant, breastfeeding, diabetic or unwell should not fast."
sankalpPurpose:
  original: "श्रीसीतारामप्रीत्यर्थं श्रीहनुमत्प्रीत्यर्थं च श्रीहनुमत्पूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प श्री सीता-राम और हनुमान जी की प्रसन्नता के लिए हनुमान जी का पूजन करने का है।"
    en: "I resolve to worship Shri Hanuman, that he and Sita and Rama may be pleased."
samagri:
  - id: hanuman-image
    name: { hi: "हनुमान जी की मूर्ति या चित्र", en: "Hanuman idol or picture" }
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
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: sindoor
    name: { hi: "नारंगी सिंदूर, कटोरी में", en: "Orange sindoor, in a dish" }
  - id: jasmine-oil
    name: { hi: "चमेली का तेल", en: "Jasmine oil" }
    quantity: { hi: "कुछ बूँदें", en: "A few drops" }
    isEssential: false
    substitute: { hi: "घी या तिल का तेल", en: "Ghee or sesame oil" }
  - ref: akshat
  - ref: flowers
    quantity: { hi: "7 लाल या नारंगी", en: "7 red or orange" }
  - ref: jaggery
  - id: roasted-gram
    name: { hi: "भुने चने", en: "Roasted gram (chana)" }
    quantity: { hi: "1 मुट्ठी", en: "1 handful" }
    isEssential: true
    substitute: { hi: "मीठी बूँदी या केला", en: "Sweet boondi or a banana" }
  - ref: tulsi
    quantity: { hi: "2", en: "2" }
    isEssential: false
steps:
  - id: seat-hanuman
    title: { hi: "हनुमान जी को विराजमान करें", en: "Give Hanuman his seat" }
    illustrationId: thali
    instruction:
      hi: "स्नान करके साफ़ कपड़े पहनें, हो सके तो लाल या केसरिया। चौकी पर लाल कपड़ा बिछाकर दोनों हाथों से हनुमान जी की मूर्ति या चित्र रखें; वे घर के मंदिर में विराजे हों तो वहीं रहने दें। सामग्री की थाली और जल पास रखकर, पूर्व या उत्तर की ओर मुँह करके आसन पर बैठें।"
      en: "Bathe and put on clean clothes, red or saffron if you have them. Spread the red cloth on the low stand and set Hanuman on it with both hands; if he already sits in your shrine, leave him there. Sit on your mat facing east or north, with the plate of offerings and the water beside you."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: remember-sita-rama
    title: { hi: "सीता-राम का स्मरण करें", en: "Remember Sita and Rama" }
    illustrationId: namaste
    instruction:
      hi: "कहते हैं, जहाँ राम का नाम लिया जाता है, हनुमान जी वहाँ स्वयं आ जाते हैं। इसलिए पहले हाथ जोड़कर उनके प्रभु श्रीराम और माता सीता को प्रणाम करें।"
      en: "It is said that Hanuman comes of his own accord wherever Rama's name is spoken. So first join your palms and bow to his Lord, Shri Rama, and to Mother Sita."
    mantraId: ram-ramabhadraya-vandana
    pauseSec: 5
  - id: meditate-on-hanuman
    title: { hi: "हनुमान जी का ध्यान करें", en: "Meditate on Hanuman" }
    illustrationId: namaste
    instruction:
      hi: "जुड़े हाथों में एक फूल लेकर आँखें बंद करें। मन में देखें कि सोने के पर्वत जैसे तेजस्वी हनुमान जी श्रीराम के चरणों में बैठे हैं। मंत्र के बाद फूल उनके सामने रख दें।"
      en: "Hold one flower between your palms and close your eyes. Picture Hanuman, bright as a golden mountain, kneeling at Rama's feet. After the mantra, lay the flower before him."
    mantraId: hanuman-atulita-dhyana
    pauseSec: 8
  - id: bathe-hanuman
    title: { hi: "जल अर्पित करें", en: "Offer water for his bath" }
    illustrationId: water
    instruction:
      hi: "दाएँ हाथ से एक चम्मच जल हनुमान जी को दिखाकर कटोरी में छोड़ें, और भाव रखें कि आप उन्हें स्नान करा रहे हैं। ऐसा तीन बार करें। फिर मूर्ति या चित्र को अँगोछे से हल्के हाथ पोंछ दें।"
      en: "With your right hand, hold a spoonful of water up to Hanuman and pour it into the bowl, thinking of it as his bath. Do this three times. Then wipe the idol or picture gently with the towel."
    mantraId: jala-snana-offering
    pauseSec: 18
  - id: offer-sindoor
    title: { hi: "सिंदूर चढ़ाएँ", en: "Offer sindoor" }
    illustrationId: tilak
    instruction:
      hi: "कथा है कि श्रीराम की लंबी आयु के लिए हनुमान जी ने पूरे शरीर पर सिंदूर लगा लिया था। सिंदूर में चमेली के तेल की कुछ बूँदें मिलाकर दाईं अनामिका से उनके चरणों पर लगाएँ। कुछ घरों में स्त्रियाँ सिंदूर लगाने के बजाय सामने रख देती हैं। भोग छूने से पहले कटोरी के ऊपर उँगली धो लें।"
      en: "Hanuman, the story goes, once covered himself in sindoor so that Rama might live long. Mix a few drops of jasmine oil into the orange powder, and touch it to his feet with your right ring finger. In some families, women set it before him instead. Rinse your finger over the bowl before you handle any food."
    mantraId: sindoor-offering
    pauseSec: 35
  - ref: offer-akshat
  - id: offer-red-flowers
    title: { hi: "लाल फूल चढ़ाएँ", en: "Offer red flowers" }
    illustrationId: flowers
    instruction:
      hi: "दाएँ हाथ में गुलाब या गेंदे जैसे तीन लाल या नारंगी फूल लें। हनुमान गायत्री तीन बार बोली जाएगी। हर बार मंत्र पूरा होने पर एक फूल उनके चरणों में रखें।"
      en: "Take three red or orange flowers, such as roses or marigolds, in your right hand. You will hear the Hanuman Gayatri three times. Each time it ends, place one flower at his feet."
    mantraId: hanuman-gayatri
    repeatCount: 3
    pauseSec: 6
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-jaggery-gram
    title: { hi: "गुड़-चने का भोग लगाएँ", en: "Offer jaggery and gram" }
    illustrationId: prasad
    instruction:
      hi: "गुड़ और भुने चने हनुमान जी के सामने रखें और ऊपर तुलसी के दो पत्ते रख दें। मान्यता है कि श्रीराम की प्रिय तुलसी से ही उनका भोजन पूरा होता है। दाएँ हाथ से भोग के चारों ओर थोड़ा जल छिड़ककर हाथ जोड़ें।"
      en: "Set the jaggery and roasted gram before Hanuman, with two tulsi leaves on top. Tradition says that no meal satisfies him without tulsi, which Rama loves. Sprinkle a little water around the food with your right hand, and join your palms."
    mantraId: naivedya-offering
    pauseSec: 20
  - id: chant-hanuman-mantra
    title: { hi: "हनुमान मंत्र जपें", en: "Chant Hanuman's mantra" }
    illustrationId: mala
    instruction:
      hi: "पीठ सीधी करके एक गहरी साँस लें। दृष्टि हनुमान जी के चरणों पर टिकाएँ और स्थिर स्वर में यह मंत्र ग्यारह बार जपें।"
      en: "Straighten your back and take one deep breath. Rest your gaze on Hanuman's feet, and repeat this mantra eleven times in a steady voice."
    mantraId: hanuman-mantra
    repeatCount: 11
    pauseSec: 5
  - id: recite-chalisa
    title: { hi: "हनुमान चालीसा पढ़ें", en: "Recite the Hanuman Chalisa" }
    illustrationId: scripture
    instruction:
      hi: "अब मंगलवार की पूजा का मुख्य पाठ है, तुलसीदास जी की हनुमान चालीसा। आराम से बैठकर हाथ जोड़ें और साथ-साथ पढ़ें। याद न हो तो ध्यान से सुनना भी पर्याप्त है।"
      en: "Now comes the heart of Tuesday's worship, the forty verses that Tulsidas wrote in Hanuman's praise. Sit comfortably with joined palms and recite along. If you do not know them yet, listening closely is enough."
    textId: hanuman-chalisa
    pauseSec: 8
  - id: recite-ashtak
    title: { hi: "संकटमोचन अष्टक पढ़ें", en: "Recite the Sankatmochan Ashtak" }
    illustrationId: scripture
    instruction:
      hi: "ये आठ पद हनुमान जी को याद दिलाते हैं कि उन्होंने किस-किस का संकट हरा है। मन में कोई चिंता हो तो उनसे कह दें। फिर बैठे-बैठे साथ में पाठ करें।"
      en: "These eight verses remind Hanuman of all those he has rescued from trouble. If something is weighing on you, tell him now. Then stay seated and follow along."
    textId: hanuman-ashtak
    pauseSec: 8
  - ref: sing-aarti
    title: { hi: "हनुमान जी की आरती", en: "Sing Hanuman's aarti" }
    textId: hanuman-aarti
  - ref: receive-aarti
  - ref: pushpanjali
    mantraId: hanuman-manojavam-prarthana
  - ref: pradakshina
    instruction:
      hi: "हनुमान जी की तीन परिक्रमा करने की रीति है। दीपक से दूर खड़े होकर, मन में राम-राम कहते हुए अपनी जगह पर दाईं ओर से तीन बार घूमें। फिर माथा टेककर बैठ जाएँ।"
      en: "By custom, Hanuman is circled three times. Stand clear of the lamp and turn to your right on the spot three times, saying Rama's name in your mind. Then bow low and take your seat."
    pauseSec: 20
  - ref: kshama-prarthana
  - id: take-sindoor-tilak
    title: { hi: "चरणों के सिंदूर का तिलक लें", en: "Take a tilak from his feet" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका से हनुमान जी के चरणों का ज़रा-सा सिंदूर लेकर आशीर्वाद के रूप में अपने माथे पर लगाएँ। सिंदूर में सीसा हो सकता है, इसलिए इसे बच्चों और गर्भवती स्त्रियों को न लगाएँ। प्रसाद बाँटने से पहले हाथ अच्छी तरह धो लें।"
      en: "With your right ring finger, take a trace of sindoor from Hanuman's feet and put it on your forehead as his blessing. Some sindoor contains lead, so keep it off children and anyone who is pregnant. Wash your hands well before sharing the food."
  - id: keep-tuesday-fast
    title: { hi: "मंगलवार के नियम जानें", en: "Keeping the day" }
    illustrationId: prasad
    instruction:
      hi: "हनुमान जी के भक्त आज मांस, मदिरा और प्याज़-लहसुन से दूर रहते हैं। व्रत रखा हो तो जल और फल लेते रहें, और शाम को एक बार गेहूँ और गुड़ का, बिना नमक का भोजन करें। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, दुर्बल बुज़ुर्ग और मधुमेह या किसी और रोग वाले लोग व्रत न रखें। कमज़ोरी लगे तो व्रत खोल लें।"
      en: "Hanuman's devotees keep away from meat, alcohol, onion and garlic today. If you are fasting, take water and fruit through the day, and one saltless meal of wheat and jaggery in the evening. Children, anyone pregnant, nursing or frail, and anyone with diabetes or another illness should not fast. End the fast if you feel weak."
    pauseSec: 5
  - ref: share-prasad
    instruction:
      hi: "इस मंत्र से अपनी पूजा भगवान को समर्पित करें। गुड़-चने का प्रसाद सबको बाँटें और स्वयं भी लें; पाँच साल से छोटे बच्चों को चने पीसकर ही दें। दीपक को जलता छोड़कर न जाएँ।"
      en: "Dedicate your pooja to God with this mantra. Share the jaggery and gram as prasad, the blessed food, and take some yourself; crush the gram for children under five. Do not leave the lamp burning unattended."
provenance:
  note:
    hi: "आरंभ, उपचारों और समापन का क्रम गीता प्रेस की पूजा-पुस्तकों पर आधारित है। सिंदूर और चमेली का तेल, गुड़-चना, तीन परिक्रमा और व्रत लोक-रीति हैं; देखे गए अंशों से इनकी पुष्टि नहीं होती।"
    en: "The opening, the order of offerings and the close follow the Gita Press manuals. Sindoor with jasmine oil, jaggery and gram, the three circles and the fast are popular custom, which the sections consulted do not confirm."
