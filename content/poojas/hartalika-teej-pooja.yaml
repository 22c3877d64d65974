title: { hi: "हरतालिका तीज पूजा", en: "Hartalika Teej Pooja" }
aliases: ["hartalika teej puja", "haritalika vrat", "teej puja", "teeja", "gauri shankar puja", "हरितालिका तीज", "तीज की पूजा", "तीजा"]
category: festival
deity: parvati
durationMin: 75
timeOfDay: evening
festivalId: hartalika-teej
overview:
  hi: "माँ पार्वती ने वन में बालू का शिवलिंग पूजकर शिव जी को पाया था; उसी की याद में सुहागिनें और विवाह की इच्छा रखने वाली युवतियाँ मिट्टी के शिव, पार्वती और गणेश पूजती हैं। सूर्यास्त के बाद सुहाग की पिटारी चढ़ती है, कथा और जागरण होता है, और अगली सुबह विसर्जन के बाद व्रत खुलता है। यह उत्तर प्रदेश, बिहार और मध्य प्रदेश की रीति है; कई परिवार पूजा सुबह करते हैं। व्रत प्रायः निर्जल होता है, पर बच्चियाँ, गर्भवती या दूध पिलाने वाली माताएँ, और दुर्बल, रोगी, मधुमेह वाली या नियमित दवा लेने वाली स्त्रियाँ इसे न रखें, केवल पूजा करें।"
  en: "Parvati won Shiva by worshipping a Shivling of sand in the forest, and in her memory married women, and those who hope to marry, worship Shiva, Parvati and Ganesha made of clay. After sunset they offer her a bride's adornments, hear the story and keep vigil, ending the fast next morning once the images are immersed. This is the custom of Uttar Pradesh, Bihar and Madhya Pradesh; many families worship in the morning instead. The fast is usually without water, so children, anyone pregnant, nursing, frail or on regular medicine, and anyone with diabetes or another illness should do only the pooja."
sankalpPurpose:
  original: "सौभाग्यवृद्धये उमामहेश्वरप्रीतये च हरितालिकाव्रतनिमित्तं गौरीशङ्करपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प उमा-महेश्वर की प्रसन्नता और सौभाग्य की वृद्धि के लिए हरतालिका व्रत पर गौरी-शंकर का पूजन करने का है।"
    en: "For the Hartalika vow, I resolve to worship Gauri and Shankara, that they may be pleased and good fortune may grow."
samagri:
  - id: clay
    name: { hi: "साफ़ मिट्टी या नदी की बालू", en: "Clean clay or river sand" }
    quantity: { hi: "1 किलो", en: "1 kg" }
    isEssential: true
    substitute: { hi: "बिना पकी प्राकृतिक मिट्टी, या उसकी बनी मूर्तियाँ", en: "Natural pottery clay, or ready-made unfired images" }
  - id: image-tray
    name: { hi: "मूर्तियों के लिए परात", en: "Tray for the images" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: banana-leaves
    name: { hi: "केले के पत्ते", en: "Banana leaves" }
    quantity: { hi: "3", en: "3" }
    isEssential: false
    substitute: { hi: "आम या किसी फलदार पेड़ की टहनियाँ", en: "Leafy twigs of any fruit tree" }
  - id: phulera
    name: { hi: "फुलेरा (फूलों की लड़ियाँ)", en: "Phulera (strings of flowers)" }
    quantity: { hi: "5 लड़ियाँ", en: "5 strings" }
    isEssential: false
    substitute: { hi: "एक फूलमाला", en: "One garland" }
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
    quantity: { hi: "1 कटोरी", en: "1 cup" }
  - ref: wicks
    quantity: { hi: "6", en: "6" }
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
  - ref: chandan
  - ref: roli
  - ref: haldi
  - ref: akshat
  - ref: sindoor
  - ref: janeu
  - ref: flowers
    quantity: { hi: "21", en: "21" }
  - ref: durva
  - ref: bilva
    quantity: { hi: "5", en: "5" }
  - id: shami
    name: { hi: "शमी के पत्ते", en: "Shami leaves" }
    quantity: { hi: "1 टहनी", en: "1 sprig" }
    isEssential: false
    substitute: { hi: "केवल बेलपत्र", en: "Bilva leaves alone" }
  - id: shiva-cloth
    name: { hi: "शिव जी के लिए धोती-अँगोछा", en: "Dhoti and shoulder cloth for Shiva" }
    quantity: { hi: "1 जोड़ा", en: "1 set" }
    isEssential: false
    substitute: { hi: "नया सफ़ेद रूमाल", en: "A new white handkerchief" }
  - id: chunri
    name: { hi: "लाल चुनरी", en: "Red scarf" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: suhag-basket
    name: { hi: "सुहाग की पिटारी: चूड़ी, बिंदी, मेहंदी, महावर, काजल, बिछिया, कंघी, दर्पण", en: "Bridal basket: bangles, bindis, henna, red foot dye, kohl, toe rings, comb, mirror" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "नई चूड़ियाँ और बिंदी", en: "New bangles and bindis" }
  - id: gujiya
    name: { hi: "गुझिया (पिड़किया)", en: "Gujiya (sweet pastries)" }
    quantity: { hi: "7", en: "7" }
    isEssential: true
    substitute: { hi: "ठेकुआ, हलवा या कोई मिठाई", en: "Halwa or any sweet without egg" }
  - ref: fruit
    quantity: { hi: "5", en: "5" }
  - id: cucumber
    name: { hi: "खीरा, सुबह के भोग के लिए", en: "Cucumber, for the morning offering" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कोई फल", en: "Any fruit" }
  - ref: paan
  - ref: clove-cardamom
  - id: immersion-tub
    name: { hi: "विसर्जन के लिए जल भरा टब", en: "Tub of water for the immersion" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "साफ़ बाल्टी", en: "A clean bucket" }
steps:
  - id: shape-images
    title: { hi: "मिट्टी के गौरी-शंकर बनाएँ", en: "Shape the clay images" }
    illustrationId: thali
    instruction:
      hi: "सूर्यास्त से पहले मिट्टी को थोड़े जल से गूँध लें। परात में एक शिवलिंग, उसकी बाईं ओर माँ पार्वती और पास में छोटे गणेश जी बनाएँ। माँ की सखी के लिए भी एक छोटी पिंडी रखें। मूर्ति गढ़ना न आए तो सबकी सादी पिंडियाँ ही बहुत हैं।"
      en: "Before sunset, knead the clay with a little water. On the tray, shape a Shivling, a short rounded pillar, with Parvati on its left and a small Ganesha close by. Add a little mound for the friend who helped her. If you cannot model figures, a plain mound for each is enough."
  - id: build-canopy
    title: { hi: "मंडप और फुलेरा सजाएँ", en: "Make the flower canopy" }
    illustrationId: flowers
    instruction:
      hi: "चौकी पर लाल कपड़ा बिछाएँ और पीछे और दोनों ओर केले के पत्ते कलावे से बाँध दें। ऊपर फूलों की लड़ियों का फुलेरा लटकाएँ और उसके नीचे मूर्तियों की परात रखें। दीपक की जगह इस मंडप से बाहर रखें।"
      en: "Spread the red cloth on the low stand, and tie banana leaves at its back and sides with red thread. Hang the phulera, the strings of flowers, above it and set the tray of images beneath. Leave a place for the lamp outside this canopy."
  - ref: get-ready
    title: { hi: "शृंगार करके बैठें", en: "Dress for the festival and sit" }
    instruction:
      hi: "नहाकर लाल, हरे या पीले वस्त्र पहनें और चाव से शृंगार करें। सूर्यास्त के बाद सामग्री की थाली और जल लेकर मंडप के सामने बैठें, मुँह पूर्व या उत्तर की ओर हो। गर्भवती, दूध पिलाने वाली, रोगी या नियमित दवा लेने वाली स्त्रियाँ और बच्चियाँ उपवास न करें। व्रत में चक्कर या घबराहट हो तो उसी समय जल और कुछ आहार ले लें; पूजा तब भी पूरी होती है।"
      en: "Bathe, dress in red, green or yellow, and put on your bangles and finery. After sunset, sit before the canopy facing east or north, with your offerings and water. Children, and anyone pregnant, nursing, ill or on regular medicine, should not fast. If the fast makes you dizzy or faint, drink and eat something at once; your pooja is still complete."
  - ref: light-lamp
  - ref: achamana
    instruction:
      hi: "बाएँ हाथ से चम्मच पकड़कर दाईं हथेली में जल की कुछ बूँदें लें। पहले तीन नामों पर एक-एक बार आचमन करें; निर्जल व्रत हो तो जल केवल होंठों से छुआएँ। चौथे नाम पर कटोरी के ऊपर हाथ धो लें।"
      en: "With your left hand, spoon a few drops of water into your right palm. Sip once at each of the first three names, or only touch it to your lips if you are fasting without water. At the fourth name, rinse your hand over the bowl."
  - ref: pavitrikarana
  - ref: sankalp
  - ref: kalash-sthapana
  - id: worship-ganesha
    title: { hi: "पहले गणेश जी को पूजें", en: "Honour Ganesha first" }
    illustrationId: flowers
    instruction:
      hi: "माता-पिता से पहले पुत्र की पूजा होती है। मिट्टी के गणेश जी को दाईं अनामिका से चंदन लगाएँ, फिर अक्षत, दूब और एक फूल चढ़ाएँ।"
      en: "The son is worshipped before his parents. Touch sandal paste to the clay Ganesha with your right ring finger, then give him a little rice, the durva grass and one flower."
    mantraId: vakratunda-mantra
    pauseSec: 15
  - id: invite-gauri-shankar
    title: { hi: "गौरी-शंकर का आवाहन करें", en: "Invite Gauri and Shankara" }
    illustrationId: namaste
    instruction:
      hi: "अंजलि में तीन फूल और थोड़े अक्षत लें। वन में तप करती माँ पार्वती का ध्यान करें और उन्हें शिव जी और सखी के साथ पधारने को कहें। मंत्र के बाद तीनों के आगे एक-एक फूल रख दें।"
      en: "Hold three flowers and a little rice in your cupped hands. Think of Parvati at her penance in the forest, and ask her to come with Shiva and her friend. After the mantra, lay one flower before each of the three."
    mantraId: gauri-avahana
    pauseSec: 10
  - id: consecrate-images
    title: { hi: "प्राण-प्रतिष्ठा करें", en: "Ask them to dwell in the clay" }
    illustrationId: namaste
    instruction:
      hi: "दाएँ हाथ में एक फूल लेकर उससे हर मूर्ति को हल्के से छुएँ। भाव करें कि अब इस मिट्टी में स्वयं भगवान विराज रहे हैं। विसर्जन तक परात को यहाँ से न हटाएँ।"
      en: "Take a flower in your right hand and touch each image lightly with it. From now on, think of the deities as living in this clay. Do not move the tray until the farewell tomorrow."
    mantraId: ganesh-prana-pratishtha
    pauseSec: 8
  - id: sprinkle-images
    title: { hi: "छींटों से स्नान कराएँ", en: "Bathe them with a sprinkle" }
    illustrationId: water
    instruction:
      hi: "वही फूल पंचामृत में डुबोकर मूर्तियों पर एक हल्का छींटा दें, फिर उँगलियों से जल का छींटा दें। धारा न चढ़ाएँ, नहीं तो मिट्टी गल जाएगी।"
      en: "Dip the same flower in the panchamrit, the sweetened milk mixture, and shake a few drops over the images, then flick on a little water with your fingers. Do not pour, or the clay will melt."
    mantraId: panchamrit-snana-offering
    pauseSec: 15
  - id: clothe-shiva
    title: { hi: "शिव जी को वस्त्र चढ़ाएँ", en: "Offer clothes to Shiva" }
    illustrationId: thali
    instruction:
      hi: "शिवलिंग पर धीरे से जनेऊ रखें। धोती और अँगोछा दोनों हाथों से उन्हें दिखाकर परात के पास रख दें, ताकि कपड़ों में मिट्टी न लगे।"
      en: "Rest the white sacred thread gently on the Shivling. Hold out the dhoti and shoulder cloth to him in both hands, then lay them beside the tray, where they will stay clean."
    mantraId: vastra-offering
    pauseSec: 15
  - id: offer-bilva-shami
    title: { hi: "चंदन, बेलपत्र और शमी चढ़ाएँ", en: "Offer sandal, bilva and shami" }
    illustrationId: flowers
    instruction:
      hi: "वन में माँ पार्वती ने पत्तों और फूलों से ही पूजा की थी। शिवलिंग को चंदन और अक्षत लगाएँ। फिर पाँचों बेलपत्र चिकना भाग नीचे करके चढ़ाएँ और ऊपर शमी के पत्ते रख दें।"
      en: "In the forest, Parvati had only leaves and flowers to give. Touch sandal paste and rice to the Shivling. Then lay the five bilva leaves on it, smooth side down, with the shami leaves on top."
    mantraId: shiv-bilva
    pauseSec: 25
  - id: offer-sindoor
    title: { hi: "माँ को सिंदूर चढ़ाएँ", en: "Offer sindoor to Parvati" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका से माँ पार्वती और उनकी सखी को हल्दी और रोली लगाएँ, फिर माँ की माँग में सिंदूर भरें। थोड़ा सिंदूर उनके चरणों में भी रखें, कल सुबह इसी से सुहाग लिया जाएगा। फिर कटोरी के ऊपर उँगली धो लें।"
      en: "With your right ring finger, dot Parvati and her friend with turmeric and red roli, then put sindoor, the bridal vermilion, in the parting of Parvati's hair. Leave a little at her feet too, for you will receive it back tomorrow morning. Then rinse your finger over the bowl."
    mantraId: devi-sindoor-offering
    pauseSec: 20
  - id: offer-suhag-basket
    title: { hi: "सुहाग की पिटारी चढ़ाएँ", en: "Offer the bridal basket" }
    illustrationId: thali
    instruction:
      hi: "यह आज की मुख्य भेंट है। माँ को चुनरी ओढ़ाएँ और पिटारी खोलकर चूड़ी, बिंदी, मेहंदी और बाकी वस्तुएँ एक-एक करके उनके आगे रखें। अंत में उन्हें दर्पण दिखाएँ।"
      en: "This is the chief gift of the day. Drape the red scarf around Parvati, then open the basket and set the bangles, bindis, henna and other adornments before her one by one. Last of all, hold up the mirror for her."
    mantraId: devi-abhushana-offering
    pauseSec: 60
  - id: offer-seven-flowers
    title: { hi: "सात नामों से फूल चढ़ाएँ", en: "Offer flowers at her seven names" }
    illustrationId: flowers
    instruction:
      hi: "सात फूल बाएँ हाथ में लें। माँ के हर नाम पर दाएँ हाथ से एक फूल उनके चरणों में रखें।"
      en: "Take seven flowers in your left hand. At each of the Mother's names, lay one at her feet with your right."
    mantraId: parvati-seven-names
    pauseSec: 10
  - ref: offer-dhoop
  - ref: offer-deep
    mantraId: deep-offering-devi
  - id: offer-gujiya
    title: { hi: "गुझिया और फल का भोग लगाएँ", en: "Offer gujiya and fruit" }
    illustrationId: prasad
    instruction:
      hi: "पाँच गुझिया और पाँचों फल गौरी-शंकर के आगे रखकर चारों ओर जल छिड़कें। दो गुझिया और खीरा सुबह के लिए बचा लें। भोग लगाकर उसे ढक दें; व्रत रखने वाली स्त्रियाँ यह प्रसाद कल लेंगी।"
      en: "Set five gujiyas and the five fruits before Gauri and Shankara, and sprinkle water around them. Keep two gujiyas and the cucumber for the morning. Cover the food once it is offered; those who are fasting will have it tomorrow."
    mantraId: naivedya-offering
    pauseSec: 25
  - ref: offer-tambula
  - ref: offer-dakshina
  - id: hear-teej-katha
    title: { hi: "हरतालिका की कथा सुनें", en: "Hear the Hartalika story" }
    illustrationId: scripture
    instruction:
      hi: "इस व्रत में कथा सुनना आवश्यक माना गया है। हाथ में एक फूल और अक्षत लेकर माँ पार्वती के तप की कथा सुनें। पूरी होने पर उन्हें माँ के चरणों में चढ़ा दें।"
      en: "The vow is held incomplete without its story. Hold a flower and a little rice while you hear of Parvati's penance. When it ends, lay them at her feet."
    textId: hartalika-teej-katha
    pauseSec: 8
  - ref: sing-aarti
    title: { hi: "माँ पार्वती की आरती", en: "Sing Parvati's aarti" }
    textId: parvati-aarti
  - id: pray-for-saubhagya
    title: { hi: "सौभाग्य माँगें", en: "Ask her blessing" }
    illustrationId: namaste
    instruction:
      hi: "दीपक से हटकर बैठें और आँचल या दोनों हथेलियाँ माँ के आगे फैलाएँ। विवाहित हों तो पति की लंबी आयु और आपस का प्रेम माँगें। विवाह न हुआ हो तो मन के अनुकूल जीवनसाथी की प्रार्थना करें।"
      en: "Sit back from the lamp, and hold out the end of your sari or your open palms to the Mother. If you are married, pray for your husband's long life and for love between you. If you are not, pray for a partner after your own heart."
    mantraId: devi-saubhagya-prarthana
    pauseSec: 20
  - id: keep-vigil
    title: { hi: "रात्रि जागरण करें", en: "Keep the vigil" }
    illustrationId: diya
    instruction:
      hi: "रात भजन और तीज के गीतों में बिताई जाती है; पहले मंडप से दूर रहकर दीपक घुमाते हुए शिव जी की आरती करें। कई घरों में हर पहर, यानी लगभग तीन घंटे पर, एक फूल चढ़ाकर फिर आरती करते हैं। थकान हो तो दीपक शांत करके विश्राम कर लें। अगला चरण सुबह स्नान के बाद है।"
      en: "The night is spent in hymns and Teej songs, so begin with this aarti to Shiva, circling the lamp well clear of the canopy. Many families offer a flower and repeat the aarti about every three hours. If you are tired, put out the lamp and rest. The next step is in the morning, after your bath."
    textId: shiv-aarti
  - id: offer-morning-food
    title: { hi: "सुबह विदाई का भोग लगाएँ", en: "Make the morning offering" }
    illustrationId: prasad
    instruction:
      hi: "स्नान के बाद दीपक को मंडप और कपड़ों से दूर फिर जलाएँ। गौरी-शंकर को दो फूल चढ़ाएँ और खीरे और बची हुई गुझिया का भोग लगाएँ।"
      en: "After your bath, light the lamp again, clear of the canopy and your clothes. Give Gauri and Shankara two flowers, and offer the cucumber and the remaining gujiyas."
    mantraId: sarva-mangala-mantra
  - id: receive-suhag
    title: { hi: "माँ से सुहाग लें", en: "Receive her sindoor" }
    illustrationId: tilak
    instruction:
      hi: "माँ के चरणों का सिंदूर दाईं अनामिका से लेकर अपनी माँग में लगाएँ; इसे सुहाग लेना कहते हैं। अविवाहित हों तो उनके चरणों का एक फूल माथे से लगा लें। फिर हाथ धो लें।"
      en: "With your right ring finger, take sindoor from Parvati's feet and put it in the parting of your hair; this is receiving suhag, her blessing on your marriage. If you are unmarried, touch a flower from her feet to your forehead. Then rinse your hands."
    mantraId: devi-namaskara
    pauseSec: 25
  - ref: kshama-prarthana
    mantraId: kshama-prarthana-devi
  - id: immerse-images
    title: { hi: "मूर्तियों का विसर्जन करें", en: "Immerse the images" }
    illustrationId: water
    instruction:
      hi: "मूर्तियों और कलश पर अक्षत छोड़कर अगले वर्ष फिर आने की विनती करें। चुनरी, वस्त्र, सुहाग की वस्तुएँ और भोग अलग रख लें। मंत्र के बाद मूर्तियाँ दोनों हाथों से टब के जल में उतारें; छोटे बच्चों को टब के पास अकेला न छोड़ें। घुली हुई मिट्टी और कलश का जल बाद में पौधों में डाल दें।"
      en: "Scatter rice on the images and the kalash, and ask the deities to return next year. Set aside the scarf, clothes, adornments and food. After the mantra, lower the images into the tub of water with both hands, and never leave small children alone near it. Later, give the dissolved clay and the kalash water to your plants."
    mantraId: visarjan-mantra
  - id: give-bayna-and-break-fast
    title: { hi: "बायना देकर व्रत खोलें", en: "Give the gifts and end your fast" }
    illustrationId: prasad
    instruction:
      hi: "सुहाग की वस्तुएँ और कुछ प्रसाद सास को या किसी बड़ी सुहागिन को देकर पैर छुएँ। धोती-अँगोछा और दक्षिणा दान के लिए रख दें। अब बैठकर घूँट-घूँट जल पिएँ और खीरे और गुझिया के प्रसाद से व्रत खोलें। उठने से पहले दीपक शांत कर दें।"
      en: "Give the adornments and some of the blessed food to your mother-in-law or an older married woman, and touch her feet. Keep Shiva's clothes and the coin for charity. Now sit down, sip water slowly, and end your fast with the cucumber and gujiya. Put out the lamp before you leave."
    mantraId: samarpana-mantra
provenance:
  note:
    hi: "मिट्टी की मूर्तियाँ, पहले गणेश-पूजा, सुहाग की वस्तुएँ, धोती-अँगोछा, कथा और सुबह का पारण जागरण और हिन्दुस्तान टाइम्स के विवरणों से मिलाए गए हैं। उपचारों का क्रम नित्यकर्म-पूजाप्रकाश (गीता प्रेस) का है। फुलेरा, सखी की पिंडी, सात नाम और सुहाग लेना केवल प्रचलित रीति से हैं।"
    en: "The clay images, honouring Ganesha first, the adornments, Shiva's clothes, the story and the morning meal were compared with accounts in Jagran and the Hindustan Times. The order of offerings follows Nitya Karma Puja Prakash (Gita Press). The phulera, the friend's mound, the seven names and receiving the sindoor rest on common practice alone."
