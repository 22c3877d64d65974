title: { hi: "गणेश चतुर्थी पूजा", en: "Ganesh Chaturthi Pooja" }
aliases: ["ganpati sthapana", "ganesh sthapana", "vinayaka chaturthi puja", "ganeshotsav", "ganpati bappa", "ganesh visarjan", "गणपति स्थापना", "गणेशोत्सव"]
category: festival
deity: ganesha
durationMin: 55
timeOfDay: midday
festivalId: ganesh-chaturthi
overview:
  hi: "भाद्रपद शुक्ल चतुर्थी की दोपहर को मिट्टी के गणेश जी घर में अतिथि बनकर विराजते हैं। प्रतिमा में उनका आवाहन करके सोलह उपचारों से पूजा होती है, और इक्कीस दूर्वा तथा इक्कीस मोदक चढ़ते हैं; तुलसी नहीं चढ़ती। वे डेढ़, तीन, पाँच, सात या दस दिन रहते हैं, फिर उनका विसर्जन होता है। यह उत्तर भारतीय घरों की सरल विधि है जिसे परिवार स्वयं कर सकता है; विस्तृत वैदिक प्राण-प्रतिष्ठा पंडित जी कराते हैं।"
  en: "At midday on his birthday, a clay Ganesha comes to stay as the family's guest. He is invited into the image and honoured with the sixteen traditional offerings, twenty-one shoots of durva grass and twenty-one modaks (sweet dumplings), but never tulsi. He stays a day and a half, or three, five, seven or ten days, and is then immersed. This is the simple North Indian home rite, which a family can do alone; the full Vedic consecration needs a priest."
sankalpPurpose:
  original: "सर्वविघ्ननिवृत्त्यर्थं श्रीसिद्धिविनायकप्रीत्यर्थं च मृन्मयप्रतिमायां श्रीसिद्धिविनायकपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प विघ्नों के निवारण और श्री सिद्धिविनायक की प्रसन्नता के लिए मिट्टी की प्रतिमा में उनका पूजन करने का है।"
    en: "I resolve to worship Shri Siddhivinayaka in this clay image, that obstacles may be removed and he may be pleased."
samagri:
  - id: clay-ganesha
    name: { hi: "कच्ची मिट्टी के गणेश जी", en: "Ganesha of unfired clay" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "हल्दी या आटे से हाथ से बनाई छोटी प्रतिमा", en: "A small figure shaped by hand from turmeric or dough" }
  - ref: chowki
  - ref: red-cloth
    quantity: { hi: "2: चौकी के लिए और ओढ़ाने के लिए", en: "2: for the stand, and to drape him" }
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
    quantity: { hi: "2", en: "2" }
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: kalash
  - ref: rice
  - ref: mango-leaves
  - ref: coconut
  - ref: kalava
  - ref: supari
  - ref: coins
  - ref: panchamrit
    quantity: { hi: "2 बड़े चम्मच", en: "2 tbsp" }
  - ref: janeu
  - ref: chandan
  - ref: sindoor
  - ref: akshat
  - ref: flowers
    quantity: { hi: "21, हो सके तो लाल", en: "21, red if possible" }
  - ref: garland
  - ref: durva
  - id: modak
    name: { hi: "मोदक", en: "Modaks (sweet dumplings)" }
    quantity: { hi: "21", en: "21" }
    isEssential: true
    substitute: { hi: "लड्डू, या गुड़ और नारियल", en: "Laddus, or jaggery and coconut" }
  - ref: fruit
    quantity: { hi: "5", en: "5" }
  - ref: paan
  - ref: clove-cardamom
  - id: immersion-tub
    name: { hi: "विसर्जन के दिन के लिए साफ़ टब", en: "Clean tub, for the day of immersion" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "साफ़ बाल्टी", en: "A clean bucket" }
steps:
  - id: seat-ganesha
    title: { hi: "गणपति को चौकी पर बिठाएँ", en: "Bring Ganesha to his seat" }
    illustrationId: kalash
    instruction:
      hi: "स्नान करके घर के पूर्व या उत्तर भाग में चौकी लगाएँ, और लाल कपड़ा बिछाकर बीच में मुट्ठी भर चावल फैलाएँ। दूसरे कपड़े से ढकी प्रतिमा को दोनों हाथों में लेकर, गणपति बप्पा मोरया कहते हुए भीतर लाएँ। उन्हें चावल पर बिठाकर कपड़ा हटा दें। जगह सोचकर चुनें, क्योंकि विसर्जन तक प्रतिमा हिलाई नहीं जाती।"
      en: "After your bath, set the low stand on the east or north side of your home, cover it with red cloth and spread a handful of rice in the middle. Carry the image in with both hands, veiled in the second cloth, calling out Ganpati Bappa Morya. Seat him on the rice and lift the veil. Choose the spot with care, as he is not moved again until the farewell."
  - ref: get-ready
    instruction:
      hi: "अब सामग्री थाली में सजाकर गणपति के सामने आसन पर बैठें। जल का लोटा, चम्मच और दोनों खाली कटोरियाँ अपनी बाईं ओर रखें। देख लें कि थाली, भोग या पंचामृत में तुलसी न हो।"
      en: "Now lay out your offerings on the thali, the pooja plate, and sit on your mat before Ganesha. Keep the pot of water, the spoon and both empty bowls on your left. See that there is no tulsi on the plate or in any of the food."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: own-tilak
  - ref: svastivachana
  - ref: sankalp
  - ref: kalash-sthapana
  - id: invite-ganesha
    title: { hi: "गणपति का आवाहन करें", en: "Invite Ganesha" }
    illustrationId: namaste
    instruction:
      hi: "दाएँ हाथ में अक्षत और एक फूल लेकर गणेश जी के रूप का ध्यान करें। उन्हें ऋद्धि और सिद्धि के साथ अपने घर पधारने का न्योता दें। मंत्र पूरा होने पर अक्षत और फूल चरणों में छोड़ दें।"
      en: "Hold some rice and a flower in your right hand and dwell on Ganesha's form. Invite him into your home, together with Riddhi and Siddhi, who are prosperity and success. When the mantra ends, leave the rice and flower at his feet."
    mantraId: ganesh-avahana
    pauseSec: 8
  - id: prana-pratishtha
    title: { hi: "प्राण-प्रतिष्ठा करें", en: "Ask him to live in the image" }
    illustrationId: namaste
    instruction:
      hi: "दाएँ हाथ में एक फूल लेकर उससे प्रतिमा के हृदय को हल्के से छुएँ। मंत्र चलने तक ऐसे ही रहें और भाव करें कि मिट्टी में प्राण आ रहे हैं। अब से ये आपके घर आए साक्षात् गणेश जी हैं।"
      en: "Take a flower in your right hand and rest it lightly against the heart of the image. Keep it there through the mantra, and feel life entering the clay. From now on, this is Ganesha himself, staying in your home."
    mantraId: ganesh-prana-pratishtha
    pauseSec: 10
  - id: welcome-with-water
    title: { hi: "आसन, पाद्य, अर्घ्य और आचमन", en: "Welcome him with water" }
    illustrationId: water
    instruction:
      hi: "आसन के रूप में चुटकी भर अक्षत चरणों के पास रखें। फिर दूसरी, साफ़ कटोरी उनके आगे करके उसमें एक-एक करके तीन चम्मच जल छोड़ें। पहला चरण धोने के लिए है, दूसरा हाथ धोने के लिए और तीसरा आचमन के लिए।"
      en: "Put a pinch of rice by his feet, as the offer of a seat. Then hold the second, clean bowl before him and pour three spoonfuls of water into it, one at a time. The first is to wash his feet, the second his hands, and the third is for him to sip."
    mantraId: ganesh-mantra
    repeatCount: 3
    pauseSec: 15
  - id: offer-panchamrit
    title: { hi: "पंचामृत स्नान", en: "Bathe him with panchamrit" }
    illustrationId: water
    instruction:
      hi: "मिट्टी की प्रतिमा पर कुछ भी उँडेलें नहीं, वह गल जाएगी। एक फूल पंचामृत में डुबोकर केवल एक बूँद चरणों पर छुआ दें।"
      en: "Never pour anything over a clay image, or it will dissolve. Dip a flower in the panchamrit, the mix of milk, yoghurt, ghee, honey and sugar, and touch just one drop to his feet."
    mantraId: panchamrit-snana-offering
    pauseSec: 10
  - id: offer-clean-water
    title: { hi: "शुद्ध जल से स्नान", en: "Follow with clean water" }
    illustrationId: water
    instruction:
      hi: "अब दूसरा फूल साफ़ जल में डुबोएँ। उसे झटककर चरणों पर उसी जगह हल्के से फेर दें।"
      en: "Now dip a second flower in clean water. Shake it off, and brush it lightly over the same spot on his feet."
    mantraId: jala-snana-offering
    pauseSec: 8
  - id: offer-vastra
    title: { hi: "वस्त्र ओढ़ाएँ", en: "Offer clothing" }
    illustrationId: thali
    instruction:
      hi: "जिस लाल कपड़े से ढककर उन्हें लाए थे, उसे तह करके दोनों कंधों पर दुपट्टे की तरह ओढ़ाएँ। प्रतिमा छोटी हो तो कलावे का टुकड़ा ही वस्त्र है। कपड़ा दीपक से दूर रहे।"
      en: "Fold the red cloth that veiled him and drape it over both shoulders like a shawl. For a small image, a piece of red thread serves as clothing. Keep the cloth well away from the lamp."
    mantraId: vastra-offering
    pauseSec: 20
  - id: offer-janeu
    title: { hi: "जनेऊ पहनाएँ", en: "Offer the sacred thread" }
    illustrationId: thali
    instruction:
      hi: "जनेऊ को लपेटकर प्रतिमा के नाप का कर लें। उसे उनके बाएँ कंधे पर ऐसे रखें कि वह पेट पर से होकर उनकी दाईं ओर जाए।"
      en: "Loop the janeu, the sacred thread, until it fits the image. Lay it over his left shoulder so that it crosses his belly to his right side."
    mantraId: janeu-offering
    pauseSec: 20
  - ref: offer-gandha
  - ref: offer-akshat
  - id: offer-garland
    title: { hi: "माला और लाल फूल चढ़ाएँ", en: "Garland him" }
    illustrationId: flowers
    instruction:
      hi: "सूँड़ और दाँत को बचाते हुए दोनों हाथों से माला पहनाएँ। फिर पाँच लाल फूल चरणों में सजा दें। माला भारी हो तो उसे चौकी पर उनके चारों ओर रखें।"
      en: "With both hands, put the garland round his neck, minding the trunk and tusk. Then arrange five red flowers at his feet. If the garland is heavy, lay it around him on the stand."
    mantraId: pushpa-offering
    pauseSec: 15
  - id: offer-durva-pairs
    title: { hi: "दस नामों से दूर्वा चढ़ाएँ", en: "Offer durva with ten names" }
    illustrationId: flowers
    instruction:
      hi: "इक्कीस दूर्वा बाएँ हाथ में रख लें। अब दस नाम आएँगे; हर बार नमः सुनकर दाएँ हाथ से दो तिनके चढ़ाएँ। अंत में बचा एक तिनका सब नामों को याद करके उनके मस्तक पर रखें।"
      en: "Hold the twenty-one shoots of durva grass in your left hand. You will hear ten names; each time you hear namah, offer two shoots with your right hand. Put the one that is left on his head, thinking of all ten names together."
    mantraId: ganesh-durva-names
    pauseSec: 25
  - id: offer-sindoor
    title: { hi: "सिंदूर चढ़ाएँ", en: "Offer sindoor" }
    illustrationId: tilak
    instruction:
      hi: "जन्मदिन पर गणेश जी का शृंगार सिंदूर से पूरा होता है। दाईं अनामिका से सूखा सिंदूर उनके माथे और सूँड़ पर लगाएँ। आगे मोदक छूने हैं, इसलिए हाथ अच्छी तरह धोकर ही आगे बढ़ें।"
      en: "His birthday finery is completed with sindoor, the vermilion powder. Dab it dry on his forehead and trunk with your right ring finger. You will soon touch the modaks, so wash your hand well before going on."
    mantraId: sindoor-offering
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-modaks
    title: { hi: "इक्कीस मोदक का भोग", en: "Offer twenty-one modaks" }
    illustrationId: prasad
    instruction:
      hi: "इक्कीस मोदक गणेश जी के आगे रखें और उनके चारों ओर एक चम्मच जल छिड़कें। एक मोदक दाएँ हाथ से उनकी सूँड़ के पास ले जाएँ, जैसे अपने हाथ से खिला रहे हों। रीति है कि बाद में पाँच उनके पास रहते हैं और बाकी बाँट दिए जाते हैं।"
      en: "Set the twenty-one modaks before Ganesha and sprinkle a spoonful of water around them. Lift one towards his trunk with your right hand, as though feeding him yourself. By custom, five stay with him afterwards and the rest are shared."
    mantraId: ganesh-modak
    pauseSec: 20
  - ref: offer-fruit
  - ref: offer-tambula
  - ref: offer-dakshina
  - id: hear-katha
    title: { hi: "चतुर्थी की कथा सुनें", en: "Hear the Chaturthi story" }
    illustrationId: scripture
    instruction:
      hi: "बच्चों को भी पास बुला लें। अब गणेश जी के जन्म, चंद्रमा के शाप और स्यमंतक मणि की कथा सुनें।"
      en: "Call the children to sit with you. Now hear how Ganesha was born, why he cursed the moon, and what happened to the Syamantaka jewel."
    textId: ganesh-chaturthi-katha
    pauseSec: 6
  - ref: sing-aarti
    title: { hi: "गणपति की आरती", en: "Sing Ganesha's aarti" }
    textId: ganesh-aarti
  - ref: pushpanjali
    mantraId: ganesh-vighneshvara-prarthana
  - ref: pradakshina
    instruction:
      hi: "अब गणपति की तीन परिक्रमा करें। दीपक से हटकर, हाथ जोड़े हुए अपनी जगह पर दाईं ओर से तीन बार घूमें। फिर माथा टेककर बैठ जाएँ।"
      en: "Now give Ganesha his three circles. Away from the lamp, with joined palms, turn to your right on the spot three times. Then bow low and sit down."
    pauseSec: 20
  - ref: kshama-prarthana
  - ref: share-prasad
  - id: avoid-moon
    title: { hi: "आज चंद्रमा न देखें", en: "Leave the moon unseen tonight" }
    illustrationId: namaste
    instruction:
      hi: "परंपरा में आज रात चंद्रमा नहीं देखते, क्योंकि माना जाता है कि उससे झूठा दोष लगता है। भूल से दिख जाए तो घबराएँ नहीं। स्यमंतक की कथा याद करके यह श्लोक बोल लें।"
      en: "By tradition we do not look at the moon tonight, as it is said to bring false blame. If you see it by accident, do not worry. Remember the Syamantaka story and say this verse."
    mantraId: syamantaka-mantra
    pauseSec: 5
  - id: serve-daily
    title: { hi: "रोज़ की सेवा", en: "While he stays" }
    illustrationId: diya
    instruction:
      hi: "आज की पूजा पूरी हुई। जब तक गणपति घर में हैं, सुबह और शाम पुराने फूल हटाकर नई दूर्वा, फूल और भोग चढ़ाएँ और आरती करें। सोने या बाहर जाने से पहले दीपक शांत कर दें। अगले चरण में विदाई का मंत्र है, इसलिए उसे विसर्जन के दिन ही चलाएँ।"
      en: "Today's pooja is complete. While Ganesha stays, clear the old flowers each morning and evening, offer fresh durva, flowers and food, and sing the aarti. Put the lamp out before you sleep or go out. The next step has the mantra of farewell, so play it only on the day he leaves."
  - id: immerse-on-last-day
    title: { hi: "विदाई के दिन विसर्जन", en: "On the last day: immersion" }
    illustrationId: water
    instruction:
      hi: "विदाई के दिन भोग और आरती के बाद, इस मंत्र के साथ प्रतिमा पर अक्षत छोड़कर उसे थोड़ा-सा खिसकाएँ। फिर वस्त्र और माला उतार लें, और अगले बरस जल्दी आने को कहते हुए उन्हें साफ़ जल के टब में धीरे से उतारें; छोटे बच्चों को टब के पास अकेला न छोड़ें। घुली मिट्टी और कलश का जल तुलसी को छोड़कर किसी पौधे में दें। विसर्जन केवल मिट्टी की इस प्रतिमा का होता है, घर के मंदिर के गणेश जी का नहीं।"
      en: "On the day he leaves, after food and aarti, scatter rice on the image with this mantra and shift it slightly. Take off the cloth and garland and, asking him to come early next year, lower him gently into a tub of clean water, and never leave small children alone near it. Give the dissolved clay and the kalash water to any plant but tulsi. Only this clay image is immersed, never the Ganesha of your home shrine."
    mantraId: visarjan-mantra
provenance:
  note:
    hi: "सोलह उपचारों का क्रम गीता प्रेस के व्रत-परिचय और नित्यकर्म-पूजाप्रकाश पर आधारित है। स्थापना, प्राण-प्रतिष्ठा, इक्कीस मोदक, चंद्रदर्शन का निषेध और विसर्जन समाचार तथा पुरोहितों की वेबसाइटों के विवरणों से मिलाए गए हैं। दस नामों से दूर्वा और टब में विसर्जन प्रचलित रीति हैं। प्राण-प्रतिष्ठा संक्षिप्त है; महाराष्ट्र और दक्षिण की इक्कीस पत्तों की पूजा और अथर्वशीर्ष का पाठ इसमें नहीं हैं।"
    en: "The order of the sixteen offerings is based on Vrat Parichay and Nitya Karma Puja Prakash (Gita Press). The installation, consecration, twenty-one modaks, avoidance of the moon and immersion were checked against news and priests' websites. The ten-name durva offering and immersion in a tub rest on common practice. The consecration is a short form; the twenty-one leaves and the Atharvashirsha recitation of Maharashtra and the south are not included."
