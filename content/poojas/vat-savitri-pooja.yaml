title: { hi: "वट सावित्री पूजा", en: "Vat Savitri Pooja" }
aliases: ["vat savitri vrat", "vat savitri puja", "bargad puja", "bad amavasya", "badmavas", "vat purnima", "banyan tree pooja", "बड़मावस", "बरगदाही", "बरगद की पूजा"]
category: festival
deity: devi
durationMin: 45
timeOfDay: midday
festivalId: vat-savitri
overview:
  hi: "ज्येष्ठ की अमावस्या को सुहागिनें सावित्री को याद करके पति की लंबी आयु की कामना से बरगद को सींचती हैं और उस पर सूत लपेटती हैं। पूजा पेड़ के नीचे होती है; बरगद न मिले तो घर में उसके पौधे या चित्र के सामने करें, डाल न तोड़ें। गर्भवती या दूध पिलाने वाली माताएँ और दुर्बल, रोगी, मधुमेह वाली या नियमित दवा लेने वाली स्त्रियाँ उपवास न करें, और तेज़ गर्मी हो तो पूजा सुबह कर लें। यह उत्तर भारतीय विधि है; महाराष्ट्र और गुजरात में यह व्रत पूर्णिमा को होता है।"
  en: "On the new moon of Jyeshtha, married women remember Savitri by watering a banyan and winding thread around it, praying for their husbands' long life. The pooja is done under the tree; if there is none, use a potted banyan or a picture at home rather than breaking a branch. Do not fast if you are pregnant, nursing, frail, diabetic, unwell or on regular medicine, and in great heat worship in the morning. This is North Indian practice; Maharashtra and Gujarat keep the vow on the full moon."
sankalpPurpose:
  original: "दाम्पत्यसौभाग्यायुरारोग्यवृद्धये ब्रह्मसावित्रीप्रीत्यर्थं वटसावित्रीपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प दांपत्य के सौभाग्य, आयु और आरोग्य की कामना से, ब्रह्मा जी और सावित्री की प्रसन्नता के लिए वट सावित्री का पूजन करने का है।"
    en: "I resolve to worship the banyan and Savitri, to please Brahma and Savitri, seeking good fortune, long life and health in our marriage."
samagri:
  - id: banyan
    name: { hi: "बरगद का पेड़", en: "Banyan tree" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "गमले का बरगद, या चौकी पर रखा उसका चित्र", en: "A potted banyan, or a picture of one on a stool" }
  - id: savitri-image
    name: { hi: "सावित्री, सत्यवान और यमराज का चित्र", en: "Picture of Savitri, Satyavan and Yama" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "उनके नाम की तीन सुपारियाँ", en: "Three betel nuts to stand for them" }
  - id: baskets
    name: { hi: "बाँस की टोकरियाँ", en: "Bamboo baskets" }
    quantity: { hi: "2", en: "2" }
    isEssential: false
    substitute: { hi: "दो थालियाँ", en: "Two plates" }
  - id: seven-grains
    name: { hi: "सतनाजा (सात अनाज)", en: "Seven mixed grains" }
    quantity: { hi: "1 कटोरी", en: "1 cup" }
    isEssential: false
    substitute: { hi: "गेहूँ या चावल", en: "Wheat or rice" }
  - id: bamboo-fan
    name: { hi: "बाँस का पंखा", en: "Bamboo hand fan" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "हाथ का कोई भी पंखा", en: "Any hand fan" }
  - id: raw-thread
    name: { hi: "कच्चा सूत", en: "Raw cotton thread" }
    quantity: { hi: "1 बड़ी गिट्टी", en: "1 large reel" }
    isEssential: true
    substitute: { hi: "कलावा या सूती धागा", en: "Kalava, or any cotton thread" }
  - id: soaked-gram
    name: { hi: "रात भर भीगे काले चने", en: "Black chickpeas (kala chana), soaked overnight" }
    quantity: { hi: "1 कटोरी", en: "1 cup" }
    isEssential: true
    substitute: { hi: "भीगे काबुली चने", en: "Ordinary chickpeas, soaked" }
  - id: pua-puri
    name: { hi: "पुए या गुलगुले, और पूरियाँ", en: "Sweet pua fritters and puris" }
    quantity: { hi: "12-12", en: "12 each" }
    isEssential: false
    substitute: { hi: "कोई भी मिठाई", en: "Any sweet" }
  - ref: fruit
    quantity: { hi: "5, जैसे आम, लीची या खरबूज़ा", en: "5, such as mango, lychee or melon" }
  - id: shringar
    name: { hi: "सुहाग की चीज़ें: चूड़ी, बिंदी, मेहंदी, चुनरी", en: "Bangles, bindi, henna and a red scarf" }
    quantity: { hi: "1 सेट", en: "1 set" }
    isEssential: false
  - id: watering-pot
    name: { hi: "सींचने के लिए जल का कलश", en: "Pot of water for the tree" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: roli
  - ref: haldi
  - ref: sindoor
  - ref: akshat
  - ref: flowers
  - ref: coins
    quantity: { hi: "बायने के लिए, श्रद्धा के अनुसार", en: "For the gift, as you wish" }
steps:
  - id: go-to-banyan
    title: { hi: "बरगद के पास जाएँ", en: "Go to the banyan" }
    illustrationId: thali
    instruction:
      hi: "स्नान और शृंगार करके सारी सामग्री और पीने का पानी लेकर बरगद के पास जाएँ। जड़ के पास छाया में जगह साफ़ करके आसन बिछाएँ और पेड़ की ओर मुँह करके बैठें। गर्मी में चक्कर या कमज़ोरी लगे तो तुरंत पानी पी लें।"
      en: "Bathe, dress as for a festival, and take your offerings and some drinking water to the banyan. Clear a shaded spot by its roots, spread your mat and sit facing the tree. If the heat makes you dizzy or weak, drink water at once."
  - id: seat-savitri
    title: { hi: "सावित्री-सत्यवान को विराजमान करें", en: "Seat Savitri and Satyavan" }
    illustrationId: thali
    instruction:
      hi: "एक टोकरी में सतनाजा बिछाकर उस पर सावित्री, सत्यवान और यमराज का चित्र रखें और उसे जड़ के पास टिका दें। दूसरी टोकरी में फल, पुए, पूरियाँ और भीगे चने रखें।"
      en: "Spread the seven grains in one basket, stand the picture of Savitri, Satyavan and Yama on them, and set it by the roots. Put the fruit, fritters, puris and soaked chickpeas in the other basket."
  - ref: light-lamp
    instruction:
      hi: "सूखे पत्ते हटाकर दीपक को तश्तरी पर, तने और परिक्रमा के रास्ते से दूर रखें। पल्लू सँभालकर घी की बत्ती जलाएँ और हाथ जोड़ें। पेड़ पर लिपटा सूत जल्दी आग पकड़ता है, इसलिए लौ उसके पास न ले जाएँ।"
      en: "Clear away dry leaves and stand the lamp on its saucer, away from the trunk and the path around it. Tuck in loose clothing, light the wick in its ghee and join your palms. Thread on the tree catches fire easily, so never bring a flame near it."
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: water-banyan
    title: { hi: "बरगद को सींचें", en: "Water the banyan" }
    illustrationId: water
    instruction:
      hi: "कलश दोनों हाथों में लेकर पतली धार से बरगद की जड़ सींचें। प्रार्थना करें कि आपका परिवार भी इसी की तरह फैले और छाया दे। चित्र की पूजा हो तो जल किसी गमले में डालें।"
      en: "Take the pot in both hands and pour a thin stream onto the banyan's roots. Pray that your family may spread and give shade as it does. If you are using a picture, pour the water into a plant pot."
    mantraId: vat-sinchan-mantra
    pauseSec: 15
  - id: worship-banyan
    title: { hi: "बरगद का पूजन करें", en: "Worship the banyan" }
    illustrationId: tilak
    instruction:
      hi: "बरगद की जड़ में ब्रह्मा, तने में विष्णु और शाखाओं में शिव का वास माना जाता है। दाईं अनामिका से तने पर हल्दी और रोली लगाएँ। फिर ब्रह्मा जी और उनकी शक्ति, देवी सावित्री, के नाम से जड़ पर अक्षत और फूल चढ़ाएँ।"
      en: "Brahma is held to live in the banyan's roots, Vishnu in its trunk and Shiva in its branches. With your right ring finger, mark the trunk with turmeric and roli, the red powder. Then lay rice and flowers on the roots for Brahma and his consort, the goddess after whom Savitri was named."
    mantraId: pushpa-offering
    pauseSec: 25
  - id: offer-savitri-arghya
    title: { hi: "सावित्री को अर्घ्य दें", en: "Offer water to Savitri" }
    illustrationId: water
    instruction:
      hi: "सावित्री और सत्यवान को रोली का तिलक करें। अंजलि में थोड़ा जल, अक्षत और एक फूल लें। मंत्र पूरा होने पर उसे टोकरी के आगे छोड़ दें।"
      en: "Mark Savitri and Satyavan with roli. Take a little water, some rice and a flower in your cupped hands. When the mantra ends, let them fall in front of the basket; this is arghya, the water of honour."
    mantraId: savitri-arghya
    pauseSec: 15
  - id: offer-suhag
    title: { hi: "सुहाग की चीज़ें चढ़ाएँ", en: "Offer sindoor and bangles" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका से सावित्री को सिंदूर चढ़ाएँ। चूड़ी, बिंदी, मेहंदी और चुनरी उनके पास रखें। फिर उँगली धो लें, ताकि सिंदूर भोग में न लगे।"
      en: "With your right ring finger, offer Savitri sindoor, the vermilion of a married woman. Lay the bangles, bindi, henna and scarf beside her. Then rinse your finger, so that none gets into the food."
    mantraId: devi-sindoor-offering
    pauseSec: 25
  - id: honour-yama
    title: { hi: "धर्मराज को प्रणाम करें", en: "Bow to Yama" }
    illustrationId: flowers
    instruction:
      hi: "यमराज ने सावित्री की बुद्धि और निष्ठा से प्रसन्न होकर सत्यवान के प्राण लौटाए थे। दाएँ हाथ से उन्हें अक्षत और एक फूल चढ़ाकर हाथ जोड़ें।"
      en: "Yama, lord of death, was so pleased by Savitri's wisdom and loyalty that he gave back Satyavan's life. Offer him rice and a flower with your right hand, and join your palms."
    mantraId: yama-namaskara
    pauseSec: 8
  - ref: offer-dhoop
  - id: offer-gram-fruit
    title: { hi: "चने, पुए और फल चढ़ाएँ", en: "Offer chickpeas, fritters and fruit" }
    illustrationId: prasad
    instruction:
      hi: "दूसरी टोकरी से थोड़े भीगे चने, दो पुए, दो पूरियाँ और एक फल जड़ के पास रखें। दाएँ हाथ से उनके और टोकरी के चारों ओर जल फेरें। बाकी सब बायने और प्रसाद के लिए रहने दें।"
      en: "From the second basket, set a few soaked chickpeas, two fritters, two puris and one fruit by the roots. Circle them and the basket with water from your right hand. Keep the rest to give and share later."
    mantraId: naivedya-offering
    pauseSec: 25
  - id: fan-savitri
    title: { hi: "पंखा झलें", en: "Fan the tree and the couple" }
    illustrationId: thali
    instruction:
      hi: "जेठ की दोपहर में सत्यवान बरगद के ही नीचे सावित्री की गोद में लेटे थे। उसी सेवा के भाव से बाँस का पंखा दाएँ हाथ में लेकर बरगद और सावित्री-सत्यवान को सात बार हवा करें। हवा दीपक की ओर न जाए।"
      en: "In the summer heat, Satyavan lay under just such a tree with his head in Savitri's lap. With the same care, take the bamboo fan in your right hand and wave it seven times over the tree and the couple. Keep the breeze away from the lamp."
    pauseSec: 20
  - id: wind-thread
    title: { hi: "सूत लपेटते हुए परिक्रमा करें", en: "Circle the tree with thread" }
    illustrationId: mala
    instruction:
      hi: "सूत का सिरा तने पर बाँधें या अटका दें। पेड़ को अपनी दाईं ओर रखकर, सूत ढीला लपेटते हुए सात परिक्रमा करें और हर फेरे पर एक चना जड़ में छोड़ें। आपके यहाँ पाँच, ग्यारह या एक सौ आठ फेरों की रीति हो तो उतने करें। अंत में सूत बाँधकर अपनी जगह लौट आएँ।"
      en: "Fasten the end of the thread to the trunk. Keeping the tree on your right, walk round it seven times, winding loosely and dropping one chickpea at the roots on each round. If your family makes five, eleven or a hundred and eight rounds, do that. Tie off the thread and return to your seat."
    mantraId: pradakshina-mantra
  - id: hear-katha
    title: { hi: "सावित्री की कथा सुनें", en: "Hear Savitri's story" }
    illustrationId: scripture
    instruction:
      hi: "दाईं मुट्ठी में कुछ भीगे चने लेकर छाया में बैठें और सावित्री-सत्यवान की कथा सुनें। कथा पूरी होने पर वे चने जड़ में चढ़ा दें।"
      en: "Sit in the shade with a few soaked chickpeas in your right fist, and hear the story of Savitri and Satyavan. When it ends, lay them at the roots."
    textId: vat-savitri-katha
    pauseSec: 10
  - id: offer-aarti
    title: { hi: "आरती उतारें", en: "Offer the light" }
    illustrationId: diya
    instruction:
      hi: "तश्तरी समेत दीपक दाएँ हाथ में उठाएँ। तने और सूत से दो कदम दूर रहकर उसे सावित्री और बरगद के सामने सात बार घड़ी की दिशा में घुमाएँ। फिर उसकी जगह रख दें।"
      en: "Lift the lamp by its saucer in your right hand. Staying two paces from the trunk and its thread, circle it clockwise seven times before Savitri and the tree. Then put it back in its place."
    mantraId: deep-offering-devi
  - id: receive-suhag
    title: { hi: "सुहाग लें", en: "Receive her blessing" }
    illustrationId: tilak
    instruction:
      hi: "सावित्री को चढ़े सिंदूर में से थोड़ा अपनी माँग में लगाएँ, और साथ की सुहागिनों को भी दें। कई घरों में बरगद का एक गिरा हुआ पत्ता बालों में लगाते हैं, या सूत की माला पहनते हैं। आपकी रीति हो तो वह भी अभी कर लें। फिर प्रसाद छूने से पहले हाथ धो लें।"
      en: "Take a little of the sindoor offered to Savitri for your own parting, and share it with the married women beside you. Many also tuck a fallen banyan leaf in their hair, or wear a loop of the thread. If that is your custom, do it now. Then rinse your hands before touching the food."
    mantraId: devi-saubhagya-prarthana
  - ref: kshama-prarthana
    mantraId: kshama-prarthana-devi
  - id: give-bayna
    title: { hi: "बायना निकालें", en: "Set aside the bayna" }
    illustrationId: thali
    instruction:
      hi: "थाली में थोड़े भीगे चने, पुए, फल, सुहाग की चीज़ें और कुछ धन रखें। दाएँ हाथ में जल लेकर उस पर घुमाएँ और धरती पर छोड़ दें। यह बायना सास या किसी बड़ी स्त्री को चरण छूकर देना है।"
      en: "On the plate, put some soaked chickpeas, fritters and fruit, the bangles and scarf, and a little money. Circle a palmful of water over it with your right hand and let it fall to the ground. This is the bayna, to be given to your mother-in-law or another elder woman as you touch her feet."
    mantraId: dakshina-offering
    pauseSec: 35
  - id: return-home
    title: { hi: "घर लौटकर पति को प्रसाद दें", en: "Take the blessing home" }
    illustrationId: prasad
    instruction:
      hi: "दीपक और अगरबत्ती पूरी तरह शांत करें, फिर जगह साफ़ करके घर लौटें और बायना दे दें। पति को तिलक करें, उसी पंखे से हवा करें और प्रसाद दें। वे दूर हों तो मन में उनके लिए प्रार्थना करें।"
      en: "Put out the lamp and incense completely, tidy the spot, and go home to give the bayna. Mark your husband's forehead, fan him with the same fan and give him some of the offered food. If he is away, pray for him in your heart."
  - id: break-fast
    title: { hi: "व्रत खोलें", en: "Break your fast" }
    illustrationId: water
    instruction:
      hi: "अपनी पूजा भगवान को समर्पित करें। फिर जल पीकर सात भीगे चने अच्छी तरह चबाकर खाएँ और प्रसाद लें। कुछ परिवार व्रत शाम को या अगली सुबह खोलते हैं; अपनी रीति और सेहत के अनुसार करें।"
      en: "Dedicate your worship to God. Then drink some water, eat seven soaked chickpeas, chewing them well, and have the rest of the offered food. Some families end the fast in the evening or the next morning; go by your custom and your health."
    mantraId: samarpana-mantra
provenance:
  note:
    hi: "बरगद सींचना, सूत लपेटना, कथा, बाँस की टोकरी और पंखा, चने और दान हिंदी वेबसाइटों पर छपे विवरणों से मिलाए गए हैं। बाकी क्रम प्रचलित रीति से है; फेरों की संख्या और व्रत खोलने का समय घर-घर में बदलता है। वट-सिंचन और सावित्री-अर्घ्य के मंत्र मिलाए गए किसी संस्करण में नहीं मिले।"
    en: "Watering the tree, the thread, the story, the bamboo basket and fan, the chickpeas and the gift were checked against descriptions on Hindi websites. The rest follows common practice; the number of rounds and the time of ending the fast vary. The verses for watering the banyan and for Savitri's arghya were found in none of the editions compared."
