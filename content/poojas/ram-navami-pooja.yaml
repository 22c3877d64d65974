title: { hi: "राम नवमी पूजा", en: "Ram Navami Pooja" }
aliases: ["ram navami puja", "ramnavmi", "rama navami", "ram janmotsav", "rama's birthday", "ram lalla puja", "रामनवमी", "राम जन्मोत्सव"]
category: festival
deity: rama
durationMin: 45
timeOfDay: midday
festivalId: ram-navami
overview:
  hi: "श्री राम का जन्म चैत्र शुक्ल नवमी की दोपहर को हुआ था, इसलिए यह पूजा मध्याह्न से लगभग पंद्रह मिनट पहले आरंभ करें। जन्म की घड़ी में जयकार और स्तुति होती है, फिर रामलला को नहलाकर, सजाकर पालने में झुलाते हैं। यह उत्तर भारतीय रीति है; कई परिवार आज नवरात्रि का हवन और कन्या पूजन भी करते हैं। कुछ लोग दोपहर तक या पूरे दिन व्रत रखते हैं, पर बच्चे, बुज़ुर्ग, गर्भवती या दूध पिलाने वाली माताएँ, मधुमेह के रोगी, अस्वस्थ और नियमित दवा लेने वाले लोग व्रत न रखें।"
  en: "Rama was born at noon on the ninth bright day of Chaitra, so begin about fifteen minutes before midday. His birth is greeted with bells and a hymn, and then Ram Lalla, the infant Rama, is bathed, dressed and rocked in a cradle. This is North Indian practice; many families also hold the Navratri fire offering and Kanya Pooja today. Some fast until noon or all day, but children, the elderly, and anyone pregnant, breastfeeding, diabetic, unwell or on regular medicine should not."
sankalpPurpose:
  original: "श्रीसीतारामप्रीत्यर्थं श्रीरामजन्मोत्सवे सपरिवारस्य श्रीरामचन्द्रस्य पूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प श्री सीताराम की प्रसन्नता के लिए, राम जन्मोत्सव पर परिवार सहित विराजे श्री रामचंद्र का पूजन करने का है।"
    en: "On the feast of his birth I resolve to worship Shri Rama and his family, that Sita and Rama may be pleased."
samagri:
  - id: ram-darbar-image
    name: { hi: "राम दरबार का चित्र", en: "Picture of Rama with Sita, Lakshmana and Hanuman" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: ram-idol
    name: { hi: "श्री राम की धातु की छोटी मूर्ति", en: "Small metal idol of Rama" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "शालग्राम या छोटा चित्र", en: "A Shaligram stone or a small picture" }
  - id: cradle
    name: { hi: "छोटा पालना", en: "Small cradle" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कपड़ा बिछी टोकरी", en: "A basket lined with cloth" }
  - id: ram-clothes
    name: { hi: "मूर्ति के पीले वस्त्र", en: "Yellow clothes for the idol" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कलावे का टुकड़ा", en: "A length of red thread" }
  - id: covering-cloth
    name: { hi: "ढकने का साफ़ रूमाल", en: "Clean cloth to veil the idol" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
  - id: bath-dish
    name: { hi: "स्नान का गहरा पात्र", en: "Deep dish for the bath" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: chowki
  - ref: yellow-cloth
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
    quantity: { hi: "2", en: "2" }
  - ref: towel
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: chandan
  - ref: roli
  - ref: akshat
  - ref: flowers
    quantity: { hi: "15", en: "15" }
  - ref: garland
  - ref: tulsi
  - ref: kalash
  - ref: rice
  - ref: mango-leaves
  - ref: coconut
  - ref: kalava
  - ref: supari
  - ref: coins
  - ref: paan
  - ref: clove-cardamom
  - ref: panchamrit
  - ref: fruit
  - id: panjiri-kheer
    name: { hi: "पंजीरी या खीर", en: "Panjiri (sweet roasted flour) or kheer" }
    quantity: { hi: "1 कटोरी", en: "1 bowl" }
    isEssential: true
    substitute: { hi: "हलवा या दूध की मिठाई", en: "Halwa or any milk sweet" }
steps:
  - id: prepare-cradle
    title: { hi: "चौकी और पालना सजाएँ", en: "Prepare the stand and cradle" }
    illustrationId: flowers
    instruction:
      hi: "स्नान करके चौकी पर पीला कपड़ा बिछाएँ और राम दरबार का चित्र रखें। पास में पालना सजाएँ, और छोटी मूर्ति को जन्म की घड़ी तक रूमाल से ढक दें। सामग्री और जल पास रखकर, पूर्व या उत्तर की ओर मुँह करके आसन पर बैठें।"
      en: "After bathing, spread the yellow cloth on the low stand and set Rama's picture on it. Put the cradle beside it, and veil the small idol with a cloth until the moment of birth. Sit on your mat facing east or north, with the offerings and water near you."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - ref: kalash-sthapana
  - id: hear-birth-story
    title: { hi: "राम जन्म की कथा सुनें", en: "Hear how Rama was born" }
    illustrationId: scripture
    instruction:
      hi: "अयोध्या के राजा दशरथ के कोई पुत्र न था, और उधर रावण से दुखी धरती और देवता भगवान को पुकार रहे थे। गुरु वसिष्ठ ने शृंगी ऋषि से यज्ञ कराया, तो अग्निदेव खीर लेकर प्रकट हुए और राजा ने वह तीनों रानियों में बाँट दी। चैत्र शुक्ल नवमी की दोपहर को कौसल्या जी की गोद में श्री राम आए। कैकेयी ने भरत को, और सुमित्रा ने लक्ष्मण और शत्रुघ्न को जन्म दिया।"
      en: "King Dasharatha of Ayodhya had no son, while the earth and the gods, oppressed by Ravana, were calling on Vishnu. The king's guru Vasishtha had the sage Shringi hold a fire rite, and the fire god rose with a bowl of kheer for the three queens. At noon on the ninth bright day of Chaitra, Rama was born to Kausalya. Kaikeyi bore Bharata, and Sumitra bore Lakshmana and Shatrughna."
    mantraId: ram-ramabhadraya-vandana
    pauseSec: 5
  - id: honour-kausalya
    title: { hi: "कौसल्या और दशरथ को प्रणाम करें", en: "Honour Rama's parents" }
    illustrationId: flowers
    instruction:
      hi: "बालक से पहले उसके माता-पिता का सम्मान होता है। दाएँ हाथ से पालने के पास एक फूल माता कौसल्या के लिए और एक राजा दशरथ के लिए रखें। मन में अयोध्या और सरयू को भी प्रणाम करें।"
      en: "Before the child, we honour his parents. With your right hand, lay one flower by the cradle for Mother Kausalya and one for King Dasharatha. Bow in your mind to Ayodhya and its river, the Sarayu."
    pauseSec: 12
  - id: await-noon
    title: { hi: "राम नाम के साथ प्रतीक्षा करें", en: "Await noon with Rama's name" }
    illustrationId: mala
    instruction:
      hi: "सब मिलकर ताली के साथ राम नाम गाएँ। घड़ी देखते रहें और मध्याह्न होने तक कीर्तन चलने दें। जन्म का समय हो जाए, तब अगले चरण पर जाएँ।"
      en: "Clap and sing Rama's name together. Keep an eye on the clock, and go on singing until midday. When the time of his birth comes, move to the next step."
    mantraId: ram-mantra
    repeatCount: 11
  - id: announce-birth
    title: { hi: "राम जन्म की जयकार करें", en: "Welcome the newborn Rama" }
    illustrationId: bell
    instruction:
      hi: "रामलला प्रकट हो गए हैं! मूर्ति से रूमाल हटाएँ, घंटी बजाएँ और एक फूल की पंखुड़ियाँ उन पर बरसाएँ। सब मिलकर बोलें, सियावर रामचंद्र की जय!"
      en: "Rama is born! Lift the veil, ring the bell and shower him with the petals of a flower. Call out together, Siyavar Ramchandra ki jai!"
    pauseSec: 20
  - id: sing-birth-hymn
    title: { hi: "भए प्रगट कृपाला गाएँ", en: "Sing the hymn of his birth" }
    illustrationId: scripture
    instruction:
      hi: "अब रामचरितमानस की जन्म-स्तुति गाएँ। इसमें माता कौसल्या भगवान का चतुर्भुज रूप देखकर उनसे बालक बन जाने को कहती हैं। हाथ जोड़कर साथ-साथ गाएँ।"
      en: "Now comes the birth hymn from Tulsidas's Ramcharitmanas. Kausalya sees the Lord in his four-armed form, and begs him to become her baby. Join your palms and sing along."
    textId: bhaye-pragat-kripala
    pauseSec: 8
  - id: offer-birth-arghya
    title: { hi: "जन्म का अर्घ्य दें", en: "Offer the water of welcome" }
    illustrationId: water
    instruction:
      hi: "दाईं हथेली में एक चम्मच जल, एक फूल और एक तुलसी दल लें। मंत्र पूरा होने पर उसे रामलला के सामने दूसरी, साफ़ कटोरी में छोड़ दें। यह अर्घ्य चारों भाइयों के स्वागत में है।"
      en: "Hold a spoonful of water, a flower and a tulsi leaf in your right palm. When the mantra ends, let them run into the second, clean bowl before Rama. This welcomes him and his three brothers."
    mantraId: ram-janma-arghya
    pauseSec: 10
  - id: bathe-in-panchamrit
    title: { hi: "पंचामृत से स्नान कराएँ", en: "Bathe him in panchamrit" }
    illustrationId: water
    instruction:
      hi: "मूर्ति को स्नान के पात्र में रखकर दाएँ हाथ से पाँच चम्मच पंचामृत चढ़ाएँ। चित्र हो तो चम्मच उन्हें दिखाकर पात्र में छोड़ें। बाकी पंचामृत भोग के लिए बचा लें।"
      en: "Seat the idol in the bathing dish and, with your right hand, pour five spoonfuls of panchamrit, the sweet milk mixture, over him. For a picture, show him each spoonful and tip it into the dish. Save the rest for the food offering."
    mantraId: panchamrit-snana-offering
    pauseSec: 25
  - id: rinse-ram
    title: { hi: "शुद्ध जल से स्नान कराएँ", en: "Rinse him with water" }
    illustrationId: water
    instruction:
      hi: "अब लोटे से थोड़ा-थोड़ा जल डालकर मूर्ति से सारा पंचामृत धो दें। फिर अँगोछे से इतने हल्के हाथ पोंछें, जैसे नवजात शिशु को पोंछते हैं। चित्र को केवल पोंछ दें।"
      en: "Now trickle water over the idol until all the milk is washed away. Dry him with the towel as tenderly as a newborn. A picture needs only wiping."
    mantraId: jala-snana-offering
    pauseSec: 25
  - id: dress-ram
    title: { hi: "वस्त्र पहनाकर पालने में बैठाएँ", en: "Dress him for the cradle" }
    illustrationId: thali
    instruction:
      hi: "रामलला को पीले वस्त्र पहनाएँ या ओढ़ा दें। फिर दोनों हाथों से उठाकर पालने में विराजमान करें।"
      en: "Dress or wrap the infant Rama in yellow. Then lift him with both hands and settle him in the cradle."
    mantraId: vastra-offering
  - ref: offer-gandha
  - id: offer-garland-tulsi
    title: { hi: "माला और तुलसी चढ़ाएँ", en: "Offer a garland and tulsi" }
    illustrationId: flowers
    instruction:
      hi: "राम दरबार के चित्र पर माला पहनाएँ और रामलला के चरणों में दो तुलसी दल रखें। मंत्र सुनते हुए उनके नीलकमल जैसे साँवले रूप का ध्यान करें।"
      en: "Hang the garland on the picture, and lay two tulsi leaves at the infant's feet. As you listen, dwell on his form, dark and soft as a blue lotus."
    mantraId: ram-nilambuja-dhyana
    pauseSec: 15
  - id: honour-ram-darbar
    title: { hi: "राम दरबार की पूजा करें", en: "Honour his family" }
    illustrationId: tilak
    instruction:
      hi: "चित्र में माता सीता को दाईं अनामिका से रोली की बिंदी लगाएँ। फिर सीता जी, लक्ष्मण, भरत, शत्रुघ्न और हनुमान जी का नाम लेकर एक-एक फूल चित्र के आगे रखें।"
      en: "With your right ring finger, give Mother Sita a dot of red roli on the picture. Then lay five flowers before it, naming Sita, Lakshmana, Bharata, Shatrughna and Hanuman in turn."
    mantraId: ram-darbar-vandana
    pauseSec: 20
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-panjiri
    title: { hi: "पंजीरी या खीर का भोग लगाएँ", en: "Offer the birthday food" }
    illustrationId: prasad
    instruction:
      hi: "पंजीरी या खीर, फल और बचा हुआ पंचामृत सामने रखें। मीठे भोग और पंचामृत में एक-एक तुलसी दल डालकर चारों ओर थोड़ा जल छिड़कें। आँखें बंद करके भाव करें कि माता कौसल्या लला को खिला रही हैं।"
      en: "Set out the panjiri or kheer, the fruit and the panchamrit you saved. Put one tulsi leaf on the sweet dish and one in the panchamrit, and sprinkle a little water around them. Close your eyes and imagine Kausalya feeding her little son."
    mantraId: vishnu-naivedya
    pauseSec: 30
  - ref: offer-tambula
  - ref: offer-dakshina
  - id: rock-cradle
    title: { hi: "पालना झुलाएँ", en: "Rock the cradle" }
    illustrationId: kids
    instruction:
      hi: "पालना दीपक से दूर रखकर उसे धीरे-धीरे झुलाएँ। घर के सब लोग, बच्चे भी, बारी-बारी से झुलाएँ। मंत्र के बाद कोई सोहर या बधाई-गीत आता हो तो गाएँ।"
      en: "With the cradle well away from the lamp, rock it gently. Let everyone have a turn, the children too. After the mantra, sing a sohar, a song for a new baby, if your family knows one."
    mantraId: ram-rameti-mantra
    repeatCount: 3
  - ref: sing-aarti
    title: { hi: "श्री रामचंद्र जी की आरती", en: "Sing Rama's aarti" }
    textId: ramchandra-aarti
  - ref: pushpanjali
    mantraId: ram-apadam-prarthana
  - ref: pradakshina
    instruction:
      hi: "श्री राम विष्णु जी के अवतार हैं, इसलिए उनकी चार परिक्रमा करें। दीपक से हटकर अपनी जगह पर दाईं ओर से धीरे-धीरे चार बार घूमें, फिर माथा टेकें।"
      en: "Rama is Vishnu come to earth, so he is circled four times. Step away from the lamp, make four slow turns to your right, and bow down to him."
    pauseSec: 25
  - ref: kshama-prarthana
  - ref: share-prasad
    instruction:
      hi: "पूजा श्री राम को समर्पित करके भोग का पंचामृत और प्रसाद सबको बाँटें; दोपहर तक का व्रत इसी से खोलें। पंचामृत में शहद है, इसलिए एक साल से छोटे बच्चे को न दें। स्नान का जल बाहर मिट्टी में डाल दें, और दीपक जलता छोड़कर न जाएँ।"
      en: "Dedicate the pooja to Rama, then share the offered panchamrit and food; a fast kept until noon ends with this. Panchamrit contains honey, so give none to a baby under one. Pour the bath water on to soil outside, and do not leave the lamp burning alone."
provenance:
  note:
    hi: "आरंभ, कलश और उपचारों का क्रम गीता प्रेस की पूजा-पुस्तकों पर आधारित है। दोपहर का जन्मोत्सव, कथा का सार, जन्म-स्तुति, पालना और पंजीरी उत्तर भारत की प्रचलित रीति पर ही आधारित हैं। जन्म के अर्घ्य का मंत्र मिलाए गए संस्करणों में नहीं मिला।"
    en: "The opening, the kalash and the order of offerings are based on the Gita Press manuals. The noon celebration, the story in brief, birth hymn, cradle and panjiri rest on common North Indian practice alone. The mantra for the water of welcome was not found in the editions compared."
