title: { hi: "श्री सत्यनारायण पूजा", en: "Satyanarayan Pooja" }
aliases: ["satyanarayan puja", "satyanarayana vratam", "satya narayan katha", "purnima puja", "thanksgiving puja", "katha at home", "सत्यनारायण व्रत", "पूर्णिमा की कथा"]
category: life_event
deity: vishnu
durationMin: 90
timeOfDay: evening
overview:
  hi: "सत्य के स्वरूप भगवान विष्णु की यह पूजा पूर्णिमा को, या विवाह, नए घर और संतान जैसे किसी भी शुभ अवसर पर, प्रायः संध्या को की जाती है। गौरी-गणेश, कलश और नवग्रह के बाद भगवान का पूजन होता है, फिर सब मिलकर पाँच अध्यायों की कथा सुनते और प्रसाद लेते हैं। यह उत्तर भारतीय विधि परिवार स्वयं कर सकता है; जिन घरों में हवन की रीति है, वे उसे अलग से या पंडित जी के साथ करें। पूजा करने वाले प्रायः तब तक व्रत रखते हैं, पर बच्चे, बुज़ुर्ग, गर्भवती या दूध पिलाने वाली माताएँ, मधुमेह के रोगी और अस्वस्थ लोग न रखें।"
  en: "Vishnu is worshipped as Satyanarayan, the Lord who is truth, at full moon or in thanks for a wedding, a new home or a child, usually in the evening. After Ganesha, Gauri and the planets are honoured, he is welcomed as a guest, and everyone hears his katha (story) in five chapters and shares the prasad. A family can do all of this North Indian form alone; where a havan (fire offering) is your custom, hold it separately or with a priest. The hosts often fast until the pooja, but children, the elderly, and anyone pregnant, breastfeeding, diabetic or unwell should not."
sankalpPurpose:
  original: "श्रीसत्यनारायणप्रीत्यर्थं गणपत्यादिपूजनपूर्वकं श्रीसत्यनारायणपूजनं कथाश्रवणं च करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प श्री सत्यनारायण की प्रसन्नता के लिए, गणेश जी आदि देवताओं को पूजकर, उनका पूजन करने और कथा सुनने का है।"
    en: "I resolve to honour Ganesha and the other deities, then to worship Shri Satyanarayan and hear his story, that he may be pleased."
samagri:
  - id: satyanarayan-image
    name: { hi: "सत्यनारायण भगवान का चित्र", en: "Picture of Satyanarayan" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "विष्णु जी का कोई चित्र", en: "Any picture of Vishnu" }
  - id: shaligram
    name: { hi: "शालग्राम", en: "Shaligram (Vishnu's sacred stone)" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "विष्णु जी या लड्डू गोपाल की धातु की मूर्ति", en: "A metal idol of Vishnu or Krishna" }
  - id: banana-leaves
    name: { hi: "केले के पत्ते या छोटे खंभे", en: "Banana leaves or young stems" }
    quantity: { hi: "4", en: "4" }
    isEssential: false
    substitute: { hi: "कोई हरी टहनियाँ", en: "Any leafy branches" }
  - id: bath-dish
    name: { hi: "स्नान का गहरा पात्र", en: "Deep dish for the bath" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: chowki
  - ref: yellow-cloth
  - ref: asana
  - ref: thali
  - ref: water-pot
    quantity: { hi: "1 बड़ा", en: "1 large" }
  - ref: spoon
  - ref: empty-bowl
  - ref: towel
  - ref: bell
  - id: conch
    name: { hi: "बजाने का शंख", en: "Conch for blowing" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "घंटी", en: "A bell" }
  - ref: diya
  - ref: ghee
    quantity: { hi: "1 कटोरी, दीपक और प्रसाद के लिए", en: "1 cup, for the lamp and the prasad" }
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: camphor
  - ref: camphor-holder
  - ref: roli
  - ref: chandan
  - ref: akshat
    quantity: { hi: "1 कटोरी", en: "1 cup" }
  - id: white-sesame
    name: { hi: "सफ़ेद तिल", en: "White sesame seeds" }
    quantity: { hi: "1 चम्मच", en: "1 tsp" }
    isEssential: false
    substitute: { hi: "फूल की पंखुड़ियाँ", en: "Flower petals" }
  - ref: flowers
    quantity: { hi: "21, और हर अतिथि के लिए 2", en: "21, and 2 for each guest" }
  - ref: garland
  - ref: durva
  - ref: tulsi
    quantity: { hi: "15, पहले से रखे हुए", en: "15, gathered beforehand" }
  - ref: kalava
  - ref: janeu
  - id: yellow-scarf
    name: { hi: "भगवान का पीला पटका", en: "Yellow scarf for the Lord" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कलावे का टुकड़ा", en: "A length of red thread" }
  - ref: kalash
  - ref: rice
  - ref: mango-leaves
  - ref: coconut
  - ref: paan
  - ref: supari
    quantity: { hi: "4", en: "4" }
    isEssential: true
  - ref: clove-cardamom
  - ref: coins
  - ref: panchamrit
    quantity: { hi: "2 कटोरी", en: "2 cups" }
    isEssential: true
  - id: wheat-flour
    name: { hi: "गेहूँ का आटा", en: "Wholemeal wheat flour" }
    quantity: { hi: "सवा कटोरी", en: "One and a quarter cups" }
    isEssential: true
    substitute: { hi: "सूजी या चावल का आटा", en: "Semolina or rice flour" }
  - ref: sugar
    quantity: { hi: "सवा कटोरी", en: "One and a quarter cups" }
  - ref: milk
    quantity: { hi: "सवा कटोरी", en: "One and a quarter cups" }
  - id: bananas
    name: { hi: "प्रसाद के लिए पके केले", en: "Ripe bananas for the prasad" }
    quantity: { hi: "2", en: "2" }
    isEssential: true
  - ref: fruit
    quantity: { hi: "5", en: "5" }
steps:
  - id: cook-prasad
    title: { hi: "सवाया प्रसाद बनाएँ", en: "Make the prasad" }
    illustrationId: prasad
    instruction:
      hi: "स्नान करके साफ़ कपड़े पहनें और पहले प्रसाद बनाएँ; वह सवाए नाप से बनता है। सवा कटोरी आटा आधी कटोरी घी में धीमी आँच पर सुनहरा भूनें, और ठंडा होने पर चीनी, कटे केले और दूध का छींटा मिला दें। आपके घर पंजीरी की जगह हलवा बनता हो तो आँच पर ही, छींटों से बचते हुए, सारा दूध और चीनी डालकर गाढ़ा कर लें और केले अंत में मिलाएँ। चूल्हा बंद कर दें और प्रसाद चखें नहीं।"
      en: "Bathe, put on clean clothes and begin with this pooja's sweet, which is made in a measure of one and a quarter. Roast the flour in half a cup of ghee over a low heat until golden, let it cool, and mix in the sugar, sliced bananas and a splash of milk. If your family makes it soft, stir in all the milk and sugar while it is on the heat, minding the splashes, until thick, and add the bananas last. Turn off the cooker, and do not taste it."
  - id: build-mandap
    title: { hi: "केले का मंडप सजाएँ", en: "Set up the banana-leaf shrine" }
    illustrationId: flowers
    instruction:
      hi: "चौकी पर पीला कपड़ा बिछाएँ और चारों पायों पर कलावे से केले के पत्ते बाँधें। पीछे भगवान का चित्र और उसके आगे स्नान के पात्र में शालग्राम जी रखें। सामने कलश और अन्य देवताओं के लिए जगह छोड़ें; दीपक पत्तों से दूर रहेगा।"
      en: "Cover the low stand with the yellow cloth and tie a banana leaf upright at each leg with red thread. Put the Lord's picture at the back, and the Shaligram stone or idol before it in the bathing dish. Leave room in front for the other deities, and plan to keep the lamp away from the leaves."
  - ref: get-ready
    instruction:
      hi: "सामग्री थाली में सजाकर प्रसाद और पंचामृत के साथ चौकी के पास रख लें; शंख ज़मीन पर न रखें। पूर्व या उत्तर की ओर मुँह करके आसन पर बैठें और जल का लोटा बाईं ओर रखें। पति-पत्नी साथ पूजा करें तो पत्नी प्रायः पति की दाईं ओर बैठती हैं।"
      en: "Lay out the offerings on the thali, the pooja plate, and keep it by the stand with the prasad and the panchamrit, the sweet milk mixture; do not put the conch on the floor. Sit on your mat facing east or north, with the pot of water on your left. When a couple worship together, the wife usually sits on her husband's right."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: own-tilak
  - ref: svastivachana
  - ref: sankalp
  - id: seat-gauri-ganesha
    title: { hi: "गौरी-गणेश को बैठाएँ", en: "Seat Ganesha and Gauri" }
    illustrationId: thali
    instruction:
      hi: "दो सुपारियों पर कलावा लपेटें; ये गणेश जी और माता गौरी के स्वरूप हैं। चौकी पर आगे अक्षत की दो छोटी ढेरियाँ बनाकर उन्हें बैठाएँ। हाथ जोड़कर दोनों से पधारने की विनती करें।"
      en: "Wind red thread around two betel nuts, which will stand for Ganesha and his mother Gauri. Seat them on two little heaps of rice at the front of the stand. Join your palms and ask them both to be present."
    mantraId: ganesh-gauri-vandana
    pauseSec: 50
  - id: worship-gauri-ganesha
    title: { hi: "गौरी-गणेश का पूजन करें", en: "Worship Ganesha and Gauri" }
    illustrationId: tilak
    instruction:
      hi: "दोनों पर जल का छींटा देकर दाएँ हाथ से रोली, अक्षत और एक-एक फूल चढ़ाएँ, और आगे एक फल रखें। दूर्वा केवल गणेश जी को चढ़ाएँ। तुलसी इन्हें नहीं चढ़ती।"
      en: "Sprinkle them with water, then give each some red roli, rice and a flower with your right hand, and set one fruit before them. The durva grass is for Ganesha alone. Offer no tulsi to either."
    mantraId: vakratunda-mantra
    pauseSec: 30
  - ref: kalash-sthapana
  - ref: worship-kalash
  - id: honour-matrikas
    title: { hi: "सोलह माताओं को पूजें", en: "Honour the sixteen Mothers" }
    illustrationId: flowers
    instruction:
      hi: "हर मंगल कार्य में सोलह मातृकाएँ पूजी जाती हैं, जिनमें आपकी कुलदेवी भी हैं। दाएँ हाथ में रोली लगे अक्षत और एक फूल लें। उनके नाम सुनकर इन्हें गौरी जी के पास चढ़ा दें।"
      en: "Sixteen mother goddesses, your family's own among them, are honoured on every happy occasion. Hold a flower and some rice tinged with roli in your right hand. When you have heard their names, lay these beside Gauri."
    mantraId: matrika-smarana
    pauseSec: 10
  - id: honour-planets
    title: { hi: "नवग्रह को पूजें", en: "Honour the nine planets" }
    illustrationId: thali
    instruction:
      hi: "कलश के पास तीन-तीन की तीन पंक्तियों में अक्षत की नौ छोटी ढेरियाँ रखें। ये नौ ग्रहों के आसन हैं। उन पर ज़रा-सी रोली और पंखुड़ियाँ चढ़ाकर हाथ जोड़ें।"
      en: "Beside the kalash, put nine pinches of rice in three rows of three. These are the seats of the nine planets. Scatter a little roli and a few petals over them, and join your palms."
    mantraId: navagraha-shanti-mantra
    pauseSec: 35
  - id: meditate-on-satyanarayan
    title: { hi: "सत्यनारायण भगवान का ध्यान", en: "Meditate on Satyanarayan" }
    illustrationId: namaste
    instruction:
      hi: "अब मुख्य पूजा आरंभ होती है। हाथ जोड़कर शंख, चक्र, गदा और कमल लिए भगवान का ध्यान करें। मन में उस बात के लिए धन्यवाद दें जिसके निमित्त आज कथा रखी है।"
      en: "Now the main worship begins. Join your palms and picture the Lord with his conch, discus, mace and lotus. Thank him for whatever has brought you to hold this pooja today."
    mantraId: vishnu-chaturbhuja-vandana
    pauseSec: 10
  - id: invite-satyanarayan
    title: { hi: "आवाहन करके आसन दें", en: "Invite him to his seat" }
    illustrationId: flowers
    instruction:
      hi: "दाएँ हाथ में दो फूल लेकर भगवान को अपने घर बुलाएँ। मंत्र के बाद एक फूल स्वागत में चरणों पर रखें और दूसरा आसन के रूप में उनके आगे।"
      en: "Take two flowers in your right hand and invite the Lord into your home. After the mantra, lay one at his feet in welcome, and the other before him as his seat."
    mantraId: vishnu-avahana
    pauseSec: 10
  - id: wash-feet
    title: { hi: "चरण धुलाएँ", en: "Wash his feet" }
    illustrationId: water
    instruction:
      hi: "घर आए अतिथि के पहले चरण धुलाए जाते हैं। दाएँ हाथ से एक चम्मच जल भगवान के चरणों की ओर करके स्नान के पात्र में छोड़ें।"
      en: "A guest's feet are washed on arrival. With your right hand, hold a spoonful of water towards the Lord's feet and pour it into the bathing dish."
    mantraId: vishnu-padya
    pauseSec: 6
  - id: offer-arghya
    title: { hi: "अर्घ्य दें", en: "Offer water for his hands" }
    illustrationId: water
    instruction:
      hi: "दूसरे चम्मच जल में ज़रा-सा चंदन और एक पंखुड़ी डालें। यह अर्घ्य भगवान के हाथों के लिए है; उन्हें दिखाकर पात्र में छोड़ दें।"
      en: "Add a touch of sandal paste and a petal to a second spoonful. This is arghya, water for his hands; show it to him and tip it into the dish."
    mantraId: vishnu-arghya
    pauseSec: 8
  - id: offer-sip
    title: { hi: "आचमन कराएँ", en: "Offer water to sip" }
    illustrationId: water
    instruction:
      hi: "तीसरा चम्मच सादे जल का लें। उसे आचमन के लिए भगवान के मुख की ओर ले जाएँ, फिर पात्र में छोड़ दें।"
      en: "Take a third spoonful, of plain water. Raise it towards his lips for him to sip, then pour it into the dish."
    mantraId: vishnu-achamaniya
    pauseSec: 6
  - id: bathe-in-panchamrit
    title: { hi: "पंचामृत से स्नान कराएँ", en: "Bathe him in panchamrit" }
    illustrationId: water
    instruction:
      hi: "बाएँ हाथ से घंटी बजाते हुए दाएँ हाथ से शालग्राम जी पर पाँच चम्मच पंचामृत चढ़ाएँ। केवल चित्र हो तो उसके आगे पात्र में चढ़ाएँ। बाकी पंचामृत भोग और चरणामृत के लिए रखें।"
      en: "Ringing the bell with your left hand, pour five spoonfuls of panchamrit, the sweet milk mixture, over the Shaligram with your right. With only a picture, pour them into the dish before it. Keep the rest to offer and share later."
    mantraId: panchamrit-snana-offering
    pauseSec: 20
  - id: rinse-shaligram
    title: { hi: "शुद्ध जल से स्नान कराएँ", en: "Bathe him in clean water" }
    illustrationId: water
    instruction:
      hi: "अब साफ़ जल से स्नान कराकर अँगोछे से पोंछें। पात्र चौकी से हटा दें। चित्र के आगे पान का एक पत्ता या कुछ पंखुड़ियाँ बिछाकर शालग्राम जी को उस पर विराजमान करें। केवल चित्र हो तो जल पात्र में छोड़ें, और आगे की सब वस्तुएँ चित्र को ही अर्पित करें।"
      en: "Now rinse him with clean water and dry him with the towel. Move the dish off the stand. Seat him in front of the picture, on one betel leaf or a few petals. With only a picture, pour the water into the dish, and make all further offerings to the picture."
    mantraId: jala-snana-offering
  - id: offer-yellow-scarf
    title: { hi: "पीतांबर चढ़ाएँ", en: "Offer yellow cloth" }
    illustrationId: thali
    instruction:
      hi: "पीला पटका दोनों हाथों में लें। उसे शालग्राम जी के चारों ओर लपेट दें, या चित्र पर ओढ़ा दें।"
      en: "Take the yellow scarf in both hands. Tuck it around the Shaligram, or drape it over the picture."
    mantraId: vastra-offering
    pauseSec: 12
  - id: offer-janeu
    title: { hi: "जनेऊ चढ़ाएँ", en: "Offer the sacred thread" }
    illustrationId: thali
    instruction:
      hi: "जनेऊ खोलकर दाएँ हाथ में लें। मंत्र के साथ उसे पीतांबर के ऊपर अर्पित करें।"
      en: "Unwind the sacred thread and hold it in your right hand. As the mantra plays, lay it over the yellow cloth."
    mantraId: janeu-offering
    pauseSec: 10
  - ref: offer-gandha
    instruction:
      hi: "दाईं अनामिका से शालग्राम जी को और चित्र में भगवान के माथे पर चंदन लगाएँ। ऊपर से चुटकी भर सफ़ेद तिल चढ़ाएँ, क्योंकि शालग्राम जी पर चावल नहीं चढ़ते।"
      en: "With your right ring finger, put sandal paste on the Shaligram and on the Lord's forehead in the picture. Follow it with a pinch of white sesame, since rice is not offered on a Shaligram."
    pauseSec: 15
  - ref: offer-flowers
    title: { hi: "फूल और माला चढ़ाएँ", en: "Offer flowers and a garland" }
    instruction:
      hi: "दोनों हाथों से भगवान के चित्र पर माला पहनाएँ। फिर तीन फूल चरणों में रखें, और बाकी कथा व पुष्पांजलि के लिए रहने दें।"
      en: "Garland the Lord's picture with both hands. Then lay three flowers at his feet, keeping the others for the story and the closing prayers."
    pauseSec: 15
  - id: offer-eleven-tulsi
    title: { hi: "ग्यारह तुलसी दल चढ़ाएँ", en: "Offer eleven tulsi leaves" }
    illustrationId: flowers
    instruction:
      hi: "तुलसी के बिना सत्यनारायण भगवान की पूजा पूरी नहीं होती। उनका नाम-मंत्र ग्यारह बार बोला जाएगा। हर बार दाएँ हाथ से एक दल उनके चरणों में रखें।"
      en: "No worship of Satyanarayan is complete without tulsi. His name will be chanted eleven times. Each time, place one leaf at his feet with your right hand."
    mantraId: satyanarayan-mantra
    repeatCount: 11
    pauseSec: 10
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-prasad
    title: { hi: "सवाया भोग लगाएँ", en: "Offer the prasad" }
    illustrationId: prasad
    instruction:
      hi: "पंजीरी या हलवा और बचा हुआ पंचामृत भगवान के सामने रखकर दोनों में तुलसी दल डालें। दाएँ हाथ से चारों ओर एक चम्मच जल छिड़कें। फिर सब लोग आँखें बंद करके भगवान को भोग लगाने दें।"
      en: "Set the sweet that you made and the remaining panchamrit before the Lord, with tulsi leaves in both. Sprinkle a spoonful of water around them with your right hand. Then let everyone close their eyes while he eats."
    mantraId: vishnu-naivedya
    pauseSec: 35
  - ref: offer-fruit
  - ref: offer-tambula
  - ref: offer-dakshina
  - id: gather-listeners
    title: { hi: "सबको कथा के लिए बैठाएँ", en: "Gather everyone for the story" }
    illustrationId: scripture
    instruction:
      hi: "परिवार और अतिथियों को पास बैठाकर सबके दाएँ हाथ में एक-एक फूल दें। कथा लंबी है, इसलिए दीपक में घी कम हो तो चम्मच से सँभालकर डाल दें। सब बैठ जाएँ, तब आगे बढ़ें।"
      en: "Seat your family and guests close by, and give each a flower to hold in the right hand. The story is long, so if the lamp is low, carefully spoon in more ghee. Go on when everyone is settled."
  - id: hear-katha
    title: { hi: "पाँचों अध्याय सुनें", en: "Hear the five chapters" }
    illustrationId: scripture
    instruction:
      hi: "अब श्री सत्यनारायण की कथा मन लगाकर सुनें। हर अध्याय पूरा होने पर शंख या घंटी बजाएँ और सब मिलकर बोलें, श्री सत्यनारायण भगवान की जय!"
      en: "Now listen with your whole attention to the story of Satyanarayan. At the end of each chapter, sound the conch or bell and say together, Shri Satyanarayan Bhagwan ki jai!"
    textId: satyanarayan-katha
    pauseSec: 10
  - id: close-katha
    title: { hi: "कथा के फूल चढ़ाएँ", en: "Offer the flowers you held" }
    illustrationId: flowers
    instruction:
      hi: "हाथ के फूल बारी-बारी से भगवान के चरणों में रखें, और सच बोलने व अपना वचन निभाने का निश्चय करें। जिन घरों में हवन होता है, वहाँ वह इसी समय, आरती से पहले किया जाता है। हवन न करना हो तो सीधे आरती पर चलें।"
      en: "One by one, lay your flowers at the Lord's feet, resolving to speak the truth and keep your word. Families who hold a havan, the fire offering, do so at this point. Otherwise, go straight on to the aarti."
    mantraId: vishnu-mangala
  - ref: sing-aarti
    title: { hi: "सत्यनारायण जी की आरती", en: "Sing Satyanarayan's aarti" }
    textId: satyanarayan-aarti
  - id: sing-jagdish-aarti
    title: { hi: "जगदीश जी की आरती", en: "Sing Om Jai Jagdish Hare" }
    illustrationId: diya
    instruction:
      hi: "खड़े रहें, अब सब मिलकर ‘ॐ जय जगदीश हरे’ गाएँगे। अतिथि भी बारी-बारी से दीपक घुमा सकते हैं। उसे तश्तरी से ही पकड़ाएँ, कपड़ों और केले के पत्तों से दूर रखें और अंत में उसकी जगह रख दें।"
      en: "Stay standing, and sing ‘Om Jai Jagdish Hare’ all together. Your guests may take turns to circle the lamp. Pass it only by the saucer, keep it clear of clothes and the banana leaves, and put it back at the end."
    textId: om-jai-jagdish-hare
    pauseSec: 10
  - ref: camphor-aarti
  - ref: pushpanjali
    mantraId: vishnu-shantakaram-dhyana
  - ref: pradakshina
    instruction:
      hi: "सब लोग दीपक से हटकर, हाथ जोड़कर खड़े हों। अपनी-अपनी जगह पर दाईं ओर से चार बार घूमें। फिर माथा टेककर भगवान को प्रणाम करें और बैठ जाएँ।"
      en: "Let everyone stand with joined palms, clear of the flames. Each of you turns to the right four times on the spot. Then bow down before the Lord and be seated."
    pauseSec: 30
  - ref: kshama-prarthana
  - ref: visarjan
    instruction:
      hi: "आज बुलाए गए देवताओं को विदा करने के लिए दाएँ हाथ से दोनों सुपारियों, कलश, मातृकाओं और नवग्रह के स्थान पर थोड़े अक्षत छोड़ें। शालग्राम जी और घर के मंदिर के देवताओं का विसर्जन नहीं होता। बाद में कलश का जल घर में छिड़कें और जो बचे, उसे पौधों में डाल दें।"
      en: "To bid farewell to the deities invited for today, drop a little rice from your right hand on the two betel nuts, the kalash and the places of the Mothers and planets. The Shaligram and the deities of your shrine are never sent away. Later, sprinkle the kalash water through your home and give the rest to plants."
  - ref: raksha-sutra
    pauseSec: null
  - id: take-charanamrit
    title: { hi: "चरणामृत लें", en: "Receive the charanamrit" }
    illustrationId: water
    instruction:
      hi: "भोग में रखे पंचामृत का पात्र भगवान के चरणों से छुआएँ; यही चरणामृत के रूप में बँटेगा। बाएँ हाथ के ऊपर दाईं हथेली रखकर एक चम्मच लें और आदर से पिएँ, फिर सबको दें। इसमें शहद है, इसलिए एक साल से छोटे बच्चे को न दें।"
      en: "Touch the bowl of offered panchamrit to the Lord's feet, to share as charanamrit, the nectar of his feet. Take a spoonful in your right palm, with the left beneath it, sip it reverently, and then serve the others. It contains honey, so give none to a baby under one."
    mantraId: charanamrit-mantra
  - ref: share-prasad
    instruction:
      hi: "इस मंत्र से पूरी पूजा भगवान को समर्पित करें। कथा सिखाती है कि प्रसाद लिए बिना कोई न जाए, इसलिए सबको दें और स्वयं भी लेकर व्रत खोलें; जिसे गेहूँ या दूध से परेशानी हो, उसे फल दें। बड़ों के पैर छूकर आशीर्वाद लें। दीपक के पास कोई बड़ा रहे, और सोने से पहले उसे शांत कर दें।"
      en: "With this mantra, dedicate the whole pooja to the Lord. The story teaches that no one should leave without prasad, so serve everyone and end your own fast with it; give fruit to anyone who cannot have wheat or milk. Touch your elders' feet for their blessing. An adult should stay with the lamp, and put it out before bed."
provenance:
  note:
    hi: "क्रम गीता प्रेस की श्रीसत्यनारायण-व्रतकथा के अनुसार है: स्वस्तिवाचन, संकल्प, गौरी-गणेश, कलश, मातृका, नवग्रह, शालग्राम पूजन, कथा और समापन। संध्या का समय, सवाया प्रसाद और चावल की जगह तिल भी उसी से हैं। घर के लिए आरंभ के पूजन छोटे किए गए हैं, पाँच स्नान एक पंचामृत स्नान में हैं, और घृतमातृका, कुछ उपचार व हवन शामिल नहीं हैं। केले का मंडप, ग्यारह तुलसी दल, दूसरी आरती और प्रसाद बनाने का ढंग प्रचलित रीति हैं।"
    en: "The order follows Satyanarayana Vrata Katha (Gita Press): the prayer for well-being, the vow, Ganesha and Gauri, the kalash, the Mothers, the planets, the Shaligram, the story and the close. The evening hour, the prasad's measure and sesame for rice come from it too. For home use the opening rites are shortened, five baths are joined into one, and the seven ghee Mothers, some lesser offerings and the havan are left out. The banana shrine, the eleven leaves, the second aarti and the recipe are common practice."
