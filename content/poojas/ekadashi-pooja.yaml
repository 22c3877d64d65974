title: { hi: "एकादशी पूजा", en: "Ekadashi Pooja" }
aliases: ["ekadashi vrat", "ekadasi puja", "gyaras", "ekadashi fast", "nirjala ekadashi", "ekadashi parana", "एकादशी व्रत", "ग्यारस"]
category: festival
deity: vishnu
durationMin: 40
timeOfDay: morning
overview:
  hi: "हर पक्ष की ग्यारहवीं तिथि भगवान विष्णु के व्रत और नाम-जप का दिन है। दशमी की शाम हल्का भोजन करें और तुलसी दल पहले से रख लें; एकादशी को अन्न नहीं खाते, पूजा में भी चावल नहीं लेते, और व्रत अगली सुबह खोलते हैं। बच्चे, बुज़ुर्ग, गर्भवती या दूध पिलाने वाली माताएँ, मधुमेह के रोगी, अस्वस्थ और नियमित दवा लेने वाले लोग बिना व्रत के पूजा करें, और कोई भी अपनी दवा न छोड़े। यह उत्तर भारतीय घरों की रीति है; स्मार्त और वैष्णव परिवारों का व्रत कभी-कभी एक दिन आगे-पीछे पड़ता है।"
  en: "Ekadashi, the eleventh day of each lunar fortnight, is given to fasting and to Vishnu's name. Eat lightly the evening before and gather tulsi ahead; on the day no grain is eaten, no rice is used even in worship, and the fast ends next morning. Children, the elderly, and anyone pregnant, breastfeeding, diabetic, unwell or on regular medicine should worship without fasting, and no one should skip medicine. This is North Indian household practice; Smarta and Vaishnava families sometimes keep it a day apart."
sankalpPurpose:
  original: "श्रीविष्णुप्रीत्यर्थं यथाशक्ति एकादशीव्रतं श्रीविष्णुपूजनं च करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प भगवान विष्णु की प्रसन्नता के लिए अपनी शक्ति के अनुसार एकादशी का व्रत और उनका पूजन करने का है।"
    en: "I resolve to keep Ekadashi as far as I am able and to worship Shri Vishnu, that he may be pleased."
samagri:
  - id: vishnu-image
    name: { hi: "विष्णु जी या श्री कृष्ण की मूर्ति या चित्र", en: "Vishnu or Krishna, as an idol or picture" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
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
  - ref: towel
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: chandan
  - id: white-sesame
    name: { hi: "सफ़ेद तिल", en: "White sesame seeds" }
    quantity: { hi: "1 चम्मच", en: "1 tsp" }
    isEssential: false
    substitute: { hi: "फूल की पंखुड़ियाँ", en: "Flower petals" }
  - ref: flowers
    quantity: { hi: "9 पीले", en: "9 yellow" }
  - ref: tulsi
    quantity: { hi: "5, पहले से रखे हुए", en: "5, gathered beforehand" }
  - ref: panchamrit
  - ref: fruit
    quantity: { hi: "5", en: "5" }
  - id: grain-free-sweet
    name: { hi: "पेड़े या बिना अन्न की मिठाई", en: "Pedas or another grain-free sweet" }
    quantity: { hi: "5", en: "5" }
    isEssential: false
    substitute: { hi: "मिश्री या मेवे", en: "Rock sugar or dried fruit" }
  - id: mala
    name: { hi: "तुलसी की जपमाला", en: "Tulsi mala (prayer beads)" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "बिना माला के, सुनते हुए साथ जपें", en: "Chant along without beads" }
steps:
  - id: prepare-ekadashi-altar
    title: { hi: "भगवान को विराजमान करें", en: "Seat the Lord" }
    illustrationId: thali
    instruction:
      hi: "सुबह स्नान करके चौकी पर पीला कपड़ा बिछाएँ और भगवान को विराजमान करें। आज थाली में चावल की जगह सफ़ेद तिल रखें, और तुलसी के पहले से रखे या गिरे हुए दल ही लें। जल पास रखकर पूर्व या उत्तर की ओर मुँह करके आसन पर बैठें।"
      en: "After your morning bath, cover the low stand with the yellow cloth and seat the Lord on it. Today your plate holds white sesame in place of rice, and only tulsi that was gathered earlier or has fallen. Sit on your mat facing east or north, with the water beside you."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
    instruction:
      hi: "बच्चे, बुज़ुर्ग, गर्भवती या दूध पिलाने वाली माताएँ, और रोगी, मधुमेह वाले या नियमित दवा लेने वाले लोग केवल पूजा करें; बाकी लोग अपनी शक्ति देखकर फलाहार का व्रत लें। दाईं हथेली में एक चम्मच जल, थोड़े तिल और एक फूल लें। आरंभ के शब्द सुनकर स्क्रीन पर लिखा संकल्प पढ़ें, या अपने शब्दों में कहें। फिर सब कटोरी में छोड़ दें।"
      en: "Children, the elderly, and anyone pregnant, breastfeeding, ill, diabetic or on regular medicine should only worship; others may fast on fruit and milk, as strength allows. Hold a spoonful of water, a little sesame and a flower in your right palm. After the opening words, read the vow on the screen, or say it in your own words. Then let everything fall into the bowl."
  - id: ask-for-refuge
    title: { hi: "व्रत निभाने की शक्ति माँगें", en: "Ask for strength to keep the day" }
    illustrationId: namaste
    instruction:
      hi: "जुड़े हाथों में एक फूल लें। यह व्रत रखने वालों की प्रार्थना है; व्रत न रखा हो तो सुनते हुए केवल भगवान की शरण माँगें। मंत्र के बाद फूल चरणों में रख दें।"
      en: "Hold a flower between your joined palms. This is the prayer of those who fast; if you are not fasting, listen and simply ask for his shelter. Afterwards, lay the flower at his feet."
    mantraId: vishnu-ekadashi-vrata
    pauseSec: 8
  - id: meditate-on-vishnu
    title: { hi: "श्री हरि का ध्यान करें", en: "Meditate on Vishnu" }
    illustrationId: namaste
    instruction:
      hi: "उपवास का अर्थ है भगवान के पास रहना। आँखें बंद करें, साँस को शांत होने दें और भाव करें कि आप श्री हरि के चरणों के पास बैठे हैं।"
      en: "The word for a fast, upavasa, means staying near God. Close your eyes, let your breath grow quiet, and feel that you are sitting close by Vishnu's feet."
    mantraId: vishnu-shantakaram-dhyana
    pauseSec: 12
  - id: bathe-in-panchamrit
    title: { hi: "पंचामृत से स्नान कराएँ", en: "Bathe him in panchamrit" }
    illustrationId: water
    instruction:
      hi: "धातु की मूर्ति या शालग्राम को स्नान के पात्र में रखकर दाएँ हाथ से तीन चम्मच पंचामृत चढ़ाएँ। चित्र या मिट्टी की मूर्ति हो तो उनके आगे पात्र में चढ़ाएँ। बाकी पंचामृत भोग के लिए रहने दें।"
      en: "Put a metal idol or Shaligram stone in the bathing dish, and give it three spoonfuls of panchamrit, the sweet milk mixture, with your right hand. For a picture or clay idol, pour them into the dish before it. Leave the rest for the food offering."
    mantraId: panchamrit-snana-offering
    pauseSec: 20
  - id: rinse-vishnu
    title: { hi: "जल से स्नान कराएँ", en: "Follow with clean water" }
    illustrationId: water
    instruction:
      hi: "अब उसी तरह साफ़ जल चढ़ाएँ। भगवान को अँगोछे से पोंछें, उनके वस्त्र हों तो पहनाएँ, और वापस चौकी पर बैठा दें।"
      en: "Now offer clean water in the same way. Dry the Lord with the towel, dress him if he has clothes, and return him to the stand."
    mantraId: jala-snana-offering
  - ref: offer-gandha
  - id: offer-sesame-flowers
    title: { hi: "तिल और पीले फूल चढ़ाएँ", en: "Offer sesame and yellow flowers" }
    illustrationId: flowers
    instruction:
      hi: "दाएँ हाथ में चुटकी भर सफ़ेद तिल और तीन पीले फूल लें। उन्हें भगवान के चरणों में चढ़ाएँ; आज तिल ही अक्षत हैं।"
      en: "Take a pinch of white sesame and three yellow flowers in your right hand. Offer them at his feet, the sesame standing in for the usual rice."
    mantraId: pushpa-offering
    pauseSec: 10
  - id: offer-tulsi
    title: { hi: "तुलसी दल चढ़ाएँ", en: "Offer tulsi" }
    illustrationId: flowers
    instruction:
      hi: "तीन तुलसी दल चंदन से छुआकर एक-एक करके चरणों में रखें। माना जाता है कि आज तुलसी माता का भी व्रत होता है, इसलिए पौधे से न पत्ते लें, न उसे जल दें।"
      en: "Touch three tulsi leaves to the sandal paste and lay them one by one at his feet. Mother Tulsi is said to fast today too, so the plant is neither picked nor watered."
    mantraId: vishnu-tulsi-dala
    pauseSec: 10
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-grain-free-food
    title: { hi: "फलाहार का भोग लगाएँ", en: "Offer food without grain" }
    illustrationId: prasad
    instruction:
      hi: "फल, बिना अन्न की मिठाई और बचा हुआ पंचामृत सामने रखें। बचे हुए तुलसी दल उन पर रखकर चारों ओर एक चम्मच जल छिड़कें। हाथ जोड़कर भोग स्वीकार करने की विनती करें।"
      en: "Set out the fruit, the grain-free sweet and the remaining panchamrit. Add the last tulsi leaves and sprinkle a spoonful of water around the food. Join your palms and ask him to accept it."
    mantraId: vishnu-naivedya
    pauseSec: 25
  - id: hear-ekadashi-story
    title: { hi: "एकादशी की कथा सुनें", en: "Hear how Ekadashi began" }
    illustrationId: scripture
    instruction:
      hi: "मुर दैत्य से लंबा युद्ध करके भगवान विष्णु बदरिकाश्रम की एक गुफा में सो गए। मुर ने सोते प्रभु पर वार करना चाहा, तो उनके शरीर से एक तेजस्वी कन्या प्रकट हुई और उसने दैत्य का अंत कर दिया। भगवान ने उसका नाम एकादशी रखा और वर दिया कि तुम्हारी तिथि मुझे सबसे प्रिय होगी। हर एकादशी की अपनी कथा भी है; पुस्तक हो तो दिन में उसे पढ़ें।"
      en: "Weary from a long war with the demon Mura, Vishnu fell asleep in a cave at Badrinath. As Mura crept up to strike, a shining maiden rose from the Lord's body and destroyed him. Vishnu named her Ekadashi, and promised that her day would be the dearest to him of all. Each Ekadashi also has a story of its own, which you can read later if you have the book."
    pauseSec: 6
  - id: chant-one-mala
    title: { hi: "एक माला जप करें", en: "Chant one mala" }
    illustrationId: mala
    instruction:
      hi: "नाम-जप ही एकादशी का प्राण है; अब एक सौ आठ बार मंत्र जपेंगे। माला दाएँ हाथ की अनामिका पर रखें और हर मंत्र पर अँगूठे व बीच की उँगली से एक मनका सरकाएँ। तर्जनी माला से अलग रहे।"
      en: "The Lord's name is the heart of Ekadashi, so we shall say his mantra a hundred and eight times. Rest the beads on your right ring finger, and move one along with your thumb and middle finger each time. Keep your index finger away from them."
    mantraId: vishnu-mantra
    repeatCount: 108
    pauseSec: 10
  - id: recite-achyutashtakam
    title: { hi: "अच्युताष्टक पढ़ें", en: "Recite the Achyutashtakam" }
    illustrationId: scripture
    instruction:
      hi: "माला रखकर हाथ जोड़ें और भगवान के नामों से गुँथी यह स्तुति साथ पढ़ें। विष्णु सहस्रनाम या गीता के पाठ का नियम हो तो वह दिन में कर लें।"
      en: "Put down the beads, join your palms and follow this hymn, which is woven from his names. If you usually read his thousand names or the Gita today, do so later in the day."
    textId: achyutashtakam
    pauseSec: 6
  - ref: sing-aarti
    title: { hi: "जगदीश जी की आरती", en: "Sing Vishnu's aarti" }
    textId: om-jai-jagdish-hare
  - ref: pushpanjali
    mantraId: vishnu-mangala
  - ref: pradakshina
    instruction:
      hi: "भगवान विष्णु की चार परिक्रमा होती हैं। दीपक से हटकर अपनी जगह पर दाईं ओर से चार बार घूमें। खाली पेट चक्कर आ सकता है, इसलिए धीरे घूमें, फिर बैठ जाएँ।"
      en: "Vishnu is circled four times. Move away from the lamp and turn to your right on the spot. Go slowly, as an empty stomach can make you giddy, and sit down after the fourth turn."
    pauseSec: 25
  - ref: kshama-prarthana
  - ref: share-prasad
    instruction:
      hi: "पूजा श्री हरि को समर्पित करें। भोग का पंचामृत और फल सबको दें; फलाहार करने वाले भी इन्हें ले सकते हैं। पंचामृत में शहद है, इसलिए एक साल से छोटे बच्चे को न दें। स्नान का जल बाद में बाहर मिट्टी में डाल दें, और दीपक जलता छोड़कर न जाएँ।"
      en: "Dedicate the pooja to Vishnu. Share the offered panchamrit and fruit, which those on a fruit fast may take too. Because of the honey, give no panchamrit to a baby under one. Later, pour the bath water on to soil outside, and do not leave the lamp burning unattended."
  - id: keep-ekadashi
    title: { hi: "दिन भर का नियम", en: "Keeping the day" }
    illustrationId: namaste
    instruction:
      hi: "व्रत में चावल, गेहूँ, दालें, प्याज़ और लहसुन छोड़ें; फल, दूध, आलू, कुट्टू और सेंधा नमक ले सकते हैं। पानी पीते रहें, और चक्कर या कमज़ोरी लगे तो व्रत तुरंत खोल लें। क्रोध और निंदा से भी बचें। शाम को फिर दीपक जलाकर, जितनी देर बन सके, भजन करें।"
      en: "While fasting, leave out rice, wheat, pulses, onion and garlic; fruit, milk, potato, buckwheat and rock salt are allowed. Keep drinking water, and end the fast at once if you feel faint or weak. Fast from anger and gossip too. In the evening, light the lamp again and sing to him for as long as you comfortably can."
    pauseSec: 6
  - id: plan-parana
    title: { hi: "कल व्रत कैसे खोलें", en: "Ending the fast tomorrow" }
    illustrationId: prasad
    instruction:
      hi: "व्रत खोलने को पारण कहते हैं। यह कल सूर्योदय के बाद, द्वादशी का पहला चौथाई भाग बीत जाने पर और द्वादशी रहते किया जाता है; द्वादशी सूर्योदय से पहले बीत जाए तो सूर्योदय के बाद कर लें। स्नान और प्रणाम करके किसी के लिए अन्न निकालें। फिर जल पीकर अन्न का हल्का भोजन करें।"
      en: "Ending the fast is called parana. Do it tomorrow after sunrise, once the first quarter of the twelfth lunar day has passed and before that lunar day ends; if it ends before dawn, just wait for sunrise. Bathe, bow to the Lord and set aside some food to give away. Then drink water and eat a light meal with grain."
    pauseSec: 6
provenance:
  note:
    hi: "उपचारों का क्रम, चावल की जगह सफ़ेद तिल, चार परिक्रमा और माला पकड़ने की विधि गीता प्रेस की पूजा-पुस्तकों पर आधारित हैं। दशमी का संयम, पत्ते न तोड़ना और रात का भजन पत्रिका और अन्य हिंदी लेखों के अंशों से मिलाए गए हैं। फलाहार और पारण के नियम प्रचलित रीति पर ही आधारित हैं। कथा उत्पन्ना एकादशी की प्रचलित कथा का सार है।"
    en: "The order of offerings, white sesame for rice, the four circles and the way of holding the mala are based on the Gita Press manuals. Eating lightly the day before, not picking leaves and singing at night were compared with excerpts from Patrika and other Hindi articles. The foods allowed and the rule for ending the fast rest on common practice alone. The story sums up the one commonly told on Utpanna Ekadashi."
