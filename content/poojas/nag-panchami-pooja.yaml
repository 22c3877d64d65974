title: { hi: "नाग पंचमी पूजा", en: "Nag Panchami Pooja" }
aliases: ["nag panchami puja", "naag devta puja", "naga panchami", "snake worship", "नागपंचमी पूजन", "नाग देवता की पूजा", "दूध-लावा"]
category: festival
deity: shiva
durationMin: 40
timeOfDay: morning
festivalId: nag-panchami
overview:
  hi: "सावन की इस पंचमी पर द्वार के दोनों ओर नाग बनाकर उन्हें दूध, धान का लावा और दूब चढ़ाते हैं, और परिवार, विशेषकर भाइयों की कुशल माँगते हैं। पूजा केवल चित्र या मूर्ति की करें; जीवित साँप के पास न जाएँ, और दूध उसे हानि पहुँचाता है। आज धरती नहीं खोदी जाती, और उत्तर भारत के कई घरों में तवा नहीं चढ़ता, इसलिए भोजन एक दिन पहले बना लेते हैं। चने पिछली रात भिगो दें।"
  en: "On this day in the monsoon month of Sawan, families draw the nagas, the serpent deities, on either side of the door, offer them milk, popped rice and grass, and pray for the household and especially for brothers. Worship only a drawing or an image: never approach a live snake, and remember that milk harms it. No one digs the earth today, and many North Indian homes leave the griddle unused and cook the day before. Soak the gram overnight."
sankalpPurpose:
  original: "नागपञ्चम्यां कुटुम्बक्षेमार्थम् अनन्तादिनागदेवतापूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प नाग पंचमी पर परिवार की कुशल के लिए अनंत आदि नाग देवताओं का पूजन करने का है।"
    en: "On Nag Panchami, I resolve to worship Ananta and the other serpent deities, for the well-being of my family."
samagri:
  - id: nag-image
    name: { hi: "धातु की नाग मूर्ति", en: "Metal image of a naga" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "हल्दी मिले आटे से बना नाग", en: "A serpent shaped from dough with turmeric" }
  - id: shiva-image
    name: { hi: "शिव जी का चित्र या शिवलिंग", en: "Picture of Shiva, or a Shivling" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: bathing-dish
    name: { hi: "गहरी तश्तरी", en: "Deep saucer" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: geru
    name: { hi: "गेरू", en: "Geru (red ochre)" }
    quantity: { hi: "2 चम्मच", en: "2 tsp" }
    isEssential: true
    substitute: { hi: "हल्दी या कोयला", en: "Turmeric or charcoal" }
  - id: paper
    name: { hi: "कागज़ और टेप", en: "Paper and tape" }
    quantity: { hi: "2 पन्ने", en: "2 sheets" }
    isEssential: false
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
  - ref: milk
    quantity: { hi: "1 कटोरी", en: "1 cup" }
  - ref: chandan
  - ref: haldi
  - ref: akshat
  - ref: kalava
    quantity: { hi: "1 टुकड़ा", en: "1 length" }
  - ref: flowers
    quantity: { hi: "13", en: "13" }
  - ref: durva
  - id: lava
    name: { hi: "धान का लावा (खील)", en: "Lava (popped rice)" }
    quantity: { hi: "1 कटोरी", en: "1 cup" }
    isEssential: true
    substitute: { hi: "मुरमुरे", en: "Puffed rice" }
  - id: soaked-gram
    name: { hi: "रात भर भीगे चने या मोठ", en: "Gram (black chickpeas) or moth beans, soaked overnight" }
    quantity: { hi: "आधी कटोरी", en: "Half a cup" }
    isEssential: false
    substitute: { hi: "भीगे साबुत मूँग", en: "Soaked mung beans" }
  - id: kheer
    name: { hi: "खीर या मीठी सेवइयाँ", en: "Kheer (rice pudding) or sweet vermicelli" }
    quantity: { hi: "1 कटोरी", en: "1 bowl" }
    isEssential: true
    substitute: { hi: "दूध की कोई मिठाई", en: "Any milk sweet" }
  - id: leaf-cups
    name: { hi: "दोने", en: "Leaf cups" }
    quantity: { hi: "3", en: "3" }
    isEssential: false
    substitute: { hi: "छोटी कटोरियाँ", en: "Small bowls" }
  - ref: coins
    quantity: { hi: "1", en: "1" }
steps:
  - id: draw-nagas
    title: { hi: "द्वार पर नाग बनाएँ", en: "Draw the nagas by the door" }
    illustrationId: tilak
    instruction:
      hi: "स्नान के बाद गेरू को थोड़े जल में घोल लें। मुख्य द्वार के दोनों ओर उँगली से पाँच-पाँच लहराती रेखाएँ खींचें और हर एक के ऊपर छोटा फन बना दें। दीवार पर न बना सकें तो कागज़ पर बनाकर चिपका दें।"
      en: "After your bath, mix the red ochre with a little water. With a finger, draw five wavy lines on each side of your front door, and give each a small hood at the top. If you cannot mark the wall, draw on paper and tape it up."
  - id: prepare-nag-seat
    title: { hi: "नाग देवता की चौकी लगाएँ", en: "Prepare the naga's seat" }
    illustrationId: thali
    instruction:
      hi: "पूजा की चौकी पर लाल कपड़ा बिछाकर शिव जी का चित्र रखें। उनके आगे गहरी तश्तरी में नाग की मूर्ति रखें। सामग्री की थाली और जल लेकर पूर्व या उत्तर की ओर मुँह करके आसन पर बैठें।"
      en: "At your place of worship, spread the red cloth on the low stand and set Shiva's picture on it. Put the naga image in the deep saucer in front of him. Sit on your mat facing east or north, with your offerings and water at hand."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: worship-shiva
    title: { hi: "पहले शिव जी को पूजें", en: "Honour Shiva first" }
    illustrationId: flowers
    instruction:
      hi: "नागराज वासुकि शिव जी के गले का हार हैं, इसलिए पहली पूजा शिव जी की है। दाईं अनामिका से उन्हें चंदन लगाएँ और एक फूल चढ़ाएँ।"
      en: "Vasuki, king of the serpents, lies around Shiva's neck, so Shiva is honoured first. Mark him with sandal paste, using your right ring finger, and give him one flower."
    mantraId: shiv-nagendra
    pauseSec: 10
  - id: invite-nagas
    title: { hi: "नाग देवताओं का आवाहन करें", en: "Invite the nagas" }
    illustrationId: namaste
    instruction:
      hi: "दाएँ हाथ में थोड़े अक्षत लें और धरती को फन पर थामे शेषनाग का ध्यान करें। मंत्र पूरा होने पर अक्षत मूर्ति पर छोड़ दें।"
      en: "Hold a little rice in your right hand, and think of Shesha, the serpent who bears the earth on his hoods. When the mantra ends, let the grains fall on the image."
    mantraId: nag-avahana
    pauseSec: 8
  - id: bathe-with-milk
    title: { hi: "दूध से स्नान कराएँ", en: "Bathe the naga in milk" }
    illustrationId: water
    instruction:
      hi: "नाग के फन पर दाएँ हाथ से लगभग तीन चम्मच ठंडा दूध धीरे-धीरे चढ़ाएँ। नाग आटे का हो तो केवल छींटा दें। बाकी दूध भोग के लिए रहने दें।"
      en: "With your right hand, slowly pour about three spoonfuls of cool milk over the naga's hood. If yours is made of dough, a sprinkle is enough. Keep the rest of the milk for the food offering."
    mantraId: milk-snana-offering
    pauseSec: 12
  - id: rinse-naga
    title: { hi: "शुद्ध जल चढ़ाएँ", en: "Rinse with water" }
    illustrationId: water
    instruction:
      hi: "अब उसी तरह थोड़ा जल चढ़ाकर दूध धो दें। मूर्ति को अँगोछे से हल्के से पोंछें और तश्तरी से निकालकर शिव जी के पास बैठा दें।"
      en: "Now rinse off the milk with a little water in the same way. Pat the image dry with the towel, and seat it on the cloth beside Shiva."
    mantraId: shuddhodaka-snana-offering
    pauseSec: 20
  - id: offer-haldi-chandan
    title: { hi: "हल्दी-चंदन और कलावा चढ़ाएँ", en: "Offer turmeric, sandal and thread" }
    illustrationId: tilak
    instruction:
      hi: "नागों को चंदन की सुगंध प्रिय मानी जाती है। दाईं अनामिका से फन पर चंदन और हल्दी की बिंदी लगाएँ। फिर वस्त्र के रूप में कलावे का टुकड़ा चढ़ा दें।"
      en: "The nagas are said to love the scent of sandalwood. With your right ring finger, dot the hood with sandal paste and turmeric. Then drape the red thread over the image as clothing."
    mantraId: gandha-offering
    pauseSec: 20
  - id: honour-nine-nagas
    title: { hi: "नौ नागों को फूल चढ़ाएँ", en: "Offer flowers to the nine nagas" }
    illustrationId: flowers
    instruction:
      hi: "इस श्लोक में नौ बड़े नागों के नाम हैं। नौ फूल लें और नाम सुनने के बाद उन्हें एक-एक करके मूर्ति के चारों ओर सजा दें।"
      en: "This verse names the nine great nagas. Take nine flowers, and when you have heard the names, set them one by one in a ring around the image."
    mantraId: nag-nine-names
    pauseSec: 20
  - id: offer-durva
    title: { hi: "दूब चढ़ाएँ", en: "Offer durva grass" }
    illustrationId: flowers
    instruction:
      hi: "आधी दूब दाएँ हाथ में लें और आधी द्वार के लिए बचा लें। यह वैदिक मंत्र धरती और आकाश के सब सर्पों को प्रणाम करता है। इसके साथ दूब नाग देवता के आगे रख दें।"
      en: "Take half the durva grass in your right hand, saving the rest for the doorway. This mantra from the Veda greets every serpent of earth and sky. As it plays, lay the grass before the naga."
    mantraId: nag-namaskara
    pauseSec: 8
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-milk-lava
    title: { hi: "दूध-लावा का भोग लगाएँ", en: "Offer milk and popped rice" }
    illustrationId: prasad
    instruction:
      hi: "तीन दोने लेकर हर एक में थोड़ा दूध और लावा डालें। एक दोना खीर और आधे भीगे चनों के साथ नाग देवता के आगे रखें और चारों ओर जल छिड़कें। बाकी दो दोने द्वार के लिए हैं।"
      en: "Put some milk and popped rice in each of the three cups. Set one before the naga with the kheer and half the soaked gram, and sprinkle water around them. The other two cups are for the doorway."
    mantraId: naivedya-offering
    pauseSec: 45
  - id: hear-nag-katha
    title: { hi: "नाग पंचमी की कथा सुनें", en: "Hear the Nag Panchami story" }
    illustrationId: scripture
    instruction:
      hi: "भीगे चने के कुछ दाने हाथ में लें। अब उस छोटी बहू की कथा सुनें जिसने एक नाग को भाई बनाया। कथा के बाद दाने नाग देवता को चढ़ाएँ और अपने भाई-बहनों की कुशल माँगें।"
      en: "Hold a little of the soaked gram in your hand. Now hear of the young wife who took a serpent as her brother. Afterwards, offer the gram to the naga and pray for your own brothers and sisters."
    textId: nag-panchami-katha
    pauseSec: 8
  - ref: sing-aarti
    title: { hi: "नागों के स्वामी शिव जी की आरती", en: "Sing the aarti of Shiva, lord of the nagas" }
    textId: shiv-aarti
  - id: worship-door-nagas
    title: { hi: "द्वार के नागों को पूजें", en: "Honour the nagas at the door" }
    illustrationId: thali
    instruction:
      hi: "दीपक के पास किसी बड़े को छोड़ें या उसे शांत कर दें, फिर थाली और दोनों दोने लेकर द्वार पर जाएँ। दोनों ओर के नागों को हल्दी लगाएँ और नीचे दूब, एक-एक फूल और दूध-लावा का दोना रखें; दोने शाम से पहले उठा लें। यह मंत्र साँपों से शांति से लौट जाने की विनती है। यह उपचार नहीं है; साँप काटे तो तुरंत अस्पताल जाएँ।"
      en: "Leave an adult with the lamp or put it out, then take your plate and the two cups to the door. Dot the drawings on both sides with turmeric, and below each set some grass, a flower and a cup of milk and popped rice, to be cleared before evening. This mantra asks snakes to go their way in peace. It is no treatment; a snakebite needs a hospital at once."
    mantraId: nag-astika
  - ref: kshama-prarthana
    instruction:
      hi: "चौकी के पास लौटकर हाथ जोड़ें। पूजा की भूल-चूक के लिए क्षमा माँगें, और उन जीवों से भी जिन्हें अनजाने में आपसे कष्ट पहुँचा हो।"
      en: "Come back to the stand and join your palms. Ask forgiveness for any slip in the pooja, and of any creature that you have harmed without knowing."
    pauseSec: null
  - ref: visarjan
    instruction:
      hi: "नाग की मूर्ति पर चुटकी भर अक्षत छोड़कर बुलाए हुए नाग देवताओं को विदा करें। आटे का नाग बाद में किसी पेड़ के नीचे रख दें और धातु की मूर्ति सँभालकर रख लें। शिव जी और घर के मंदिर में रहने वाली मूर्ति को विदा नहीं किया जाता।"
      en: "Scatter a pinch of rice on the image to bid farewell to the nagas you invited. Later, leave a dough serpent under a tree, or put a metal one safely away. Shiva, and any image that lives in your shrine, are not sent away."
  - id: give-bayna
    title: { hi: "बायना निकालें", en: "Give an elder the bayna" }
    illustrationId: namaste
    instruction:
      hi: "बचे हुए भीगे चनों पर सिक्का रखें। यह बायना सास को या घर के किसी बड़े को देकर पैर छुएँ। वे पास न हों तो इसे दान के लिए रख दें।"
      en: "Put the coin with the remaining soaked gram. Give this bayna, a gift of respect, to your mother-in-law or another elder, and touch their feet. If no elder is near, set it aside for charity."
  - ref: share-prasad
    instruction:
      hi: "मंत्र के साथ पूजा समर्पित करें और खीर और बचा हुआ लावा सबको बाँटें। आज खुदाई, जुताई और पेड़ काटने का काम न करें, ताकि धरती में रहने वाले जीव सुरक्षित रहें। दीपक अभी जल रहा हो तो उसे अकेला न छोड़ें।"
      en: "Dedicate the pooja with this mantra, and share the kheer and the rest of the popped rice. Do no digging, ploughing or tree cutting today, so that the creatures of the soil are left in peace. If the lamp is still burning, do not leave it alone."
provenance:
  note:
    hi: "द्वार पर नाग बनाना, दूध, दूब और खीर चढ़ाना तथा धरती न खोदना जागरण, आर्यभट्ट और अन्ना गणपति वेबसाइटों के विवरणों से मिलाए गए हैं। उपचारों का क्रम नित्यकर्म-पूजाप्रकाश (गीता प्रेस) का है। लावा, भीगे चने, बायना और शिव जी की आरती प्रचलित रीति से हैं। नौ नागों का श्लोक और आस्तीक मंत्र किसी संस्करण में नहीं मिले।"
    en: "The drawings by the door, the milk, grass and kheer, and not digging were compared with accounts on the Jagran, Aryabhatt and Anna Ganapati websites. The order of offerings follows Nitya Karma Puja Prakash (Gita Press). The popped rice, soaked gram, bayna and Shiva's aarti rest on common practice. The nine names and the Astika verse were found in none of the editions searched."
