title: { hi: "दीपावली लक्ष्मी पूजा", en: "Diwali Lakshmi Pooja" }
aliases: ["diwali puja", "deepawali pujan", "deepavali", "laxmi puja", "lakshmi ganesh puja", "chopda pujan", "दिवाली पूजा", "लक्ष्मी गणेश पूजन", "बही खाता पूजन"]
category: festival
deity: lakshmi
durationMin: 60
timeOfDay: evening
festivalId: diwali
overview:
  hi: "दीपावली की संध्या को सूर्यास्त के बाद माँ लक्ष्मी का साफ़ और जगमगाते घर में अतिथि की तरह स्वागत किया जाता है। पहले गणेश जी की पूजा होती है, फिर लक्ष्मी जी की, और उसके बाद कलम-बही, कुबेर और दीपों की। यह पूरी पूजा आप बिना पंडित के, अकेले भी कर सकते हैं; मंत्र न आएँ तो सुनना पर्याप्त है, और जो वस्तु न मिले उसे मन से अर्पित कर दें। यह उत्तर भारतीय घरों की विधि है; आपके परिवार की रीति अलग हो तो उसे ही निभाएँ।"
  en: "After sunset on Diwali, Lakshmi, the goddess of plenty, is welcomed into a clean, bright home like an honoured guest. You worship Ganesha first, then Lakshmi, and then your pen and books, Kubera the keeper of wealth, and the lamps themselves. You can do all of it alone, without a priest: listening to the mantras is enough, and anything you cannot find may be offered in your mind. This is North Indian household practice; where your family's custom differs, follow it."
sankalpPurpose:
  original: "दीपावलीपर्वणि श्रीमहालक्ष्मीप्रीत्यर्थं गणेश-सरस्वती-कुबेर-पूजनसहितं श्रीमहालक्ष्मीपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प दीपावली के पर्व पर श्री महालक्ष्मी की प्रसन्नता के लिए गणेश, सरस्वती और कुबेर सहित उनका पूजन करने का है।"
    en: "On this festival of Diwali I resolve to worship Shri Mahalakshmi, with Ganesha, Saraswati and Kubera, that she may be pleased."
samagri:
  - id: lakshmi-ganesha-images
    name: { hi: "लक्ष्मी-गणेश की मूर्तियाँ", en: "Lakshmi and Ganesha idols" }
    quantity: { hi: "1 जोड़ी", en: "1 pair" }
    isEssential: true
    substitute: { hi: "दोनों का चित्र", en: "A picture of both, even one printed at home" }
  - ref: chowki
  - ref: red-cloth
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
    quantity: { hi: "5 बड़े चम्मच", en: "5 tbsp" }
  - id: clay-lamps
    name: { hi: "मिट्टी के दीये", en: "Small clay lamps" }
    quantity: { hi: "11", en: "11" }
    isEssential: true
    substitute: { hi: "कटोरी वाली छोटी मोमबत्तियाँ", en: "Tea lights in holders" }
  - id: lamp-tray
    name: { hi: "दीयों के लिए परात", en: "Metal tray for the lamps" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "धातु की कोई बड़ी थाली", en: "A metal baking tray" }
  - ref: mustard-oil
    quantity: { hi: "1 कटोरी", en: "1 cup" }
    substitute: { hi: "तिल का या खाने का कोई तेल", en: "Sesame oil or any cooking oil" }
  - ref: wicks
    quantity: { hi: "12", en: "12" }
  - ref: matches
  - ref: incense
  - ref: camphor
  - ref: camphor-holder
  - ref: kalash
  - ref: rice
  - ref: mango-leaves
  - ref: coconut
  - ref: kalava
  - ref: roli
  - ref: haldi
  - ref: chandan
    substitute: { hi: "जल में घोला चंदन का चूर्ण या हल्दी", en: "Sandal powder or turmeric, mixed with water" }
  - ref: akshat
    quantity: { hi: "आधी कटोरी", en: "Half a cup" }
  - ref: flowers
    quantity: { hi: "15", en: "15" }
  - ref: garland
  - id: lotus
    name: { hi: "कमल का फूल", en: "Lotus flower" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "लाल या गुलाबी गुलाब", en: "A red or pink rose" }
  - ref: durva
  - id: silver-coin
    name: { hi: "चाँदी का सिक्का", en: "Silver coin" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "अच्छी तरह धुला कोई भी सिक्का", en: "Any coin, well washed" }
  - id: coriander-cowries
    name: { hi: "साबुत धनिया, कमलगट्टे और कौड़ियाँ", en: "Coriander seed, lotus seeds and cowrie shells" }
    quantity: { hi: "1 चम्मच धनिया, बाकी 5-5", en: "1 tsp coriander, 5 each of the others" }
    isEssential: false
    substitute: { hi: "केवल साबुत धनिया", en: "Coriander seed alone" }
  - ref: panchamrit
  - id: chunri
    name: { hi: "छोटी लाल चुनरी", en: "Chunri (small red scarf)" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कलावे का टुकड़ा", en: "A length of red thread" }
  - id: kheel
    name: { hi: "खील", en: "Kheel (puffed paddy)" }
    quantity: { hi: "1 कटोरी", en: "1 cup" }
    isEssential: true
    substitute: { hi: "मुरमुरे या मखाने", en: "Plain puffed rice or makhana" }
  - ref: batasha
  - ref: sweets
  - ref: fruit
    quantity: { hi: "5", en: "5" }
  - ref: paan
  - ref: supari
  - ref: clove-cardamom
  - ref: coins
  - id: account-book
    name: { hi: "बही-खाता और कलम", en: "Account book and pen" }
    quantity: { hi: "1-1", en: "1 each" }
    isEssential: false
    substitute: { hi: "कोई नई कॉपी या डायरी", en: "Any new notebook or diary" }
  - id: cash-box
    name: { hi: "गल्ला या गहनों का डिब्बा", en: "Cash box or jewellery box" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "अपना बटुआ", en: "Your wallet or purse" }
  - id: rangoli-colours
    name: { hi: "रंगोली के रंग", en: "Rangoli colours" }
    quantity: { hi: "1 पैकेट", en: "1 packet" }
    isEssential: false
    substitute: { hi: "आटा और हल्दी, या चॉक", en: "Flour and turmeric, or chalk" }
steps:
  - id: prepare-doorway
    title: { hi: "द्वार सजाएँ", en: "Prepare the doorway" }
    illustrationId: flowers
    instruction:
      hi: "शुभ दीपावली! आज माँ लक्ष्मी आपके घर की अतिथि हैं, और हम एक-एक करके उनका स्वागत-सत्कार करेंगे। स्नान करके साफ़ कपड़े पहनें और घर में बिजली की रोशनी कर दें। फिर मुख्य द्वार के पास छोटी-सी रंगोली और भीतर आते हुए माँ के दो नन्हे चरण बनाएँ; रंगोली में एक सादा फूल भी बहुत है।"
      en: "Happy Diwali! Tonight Mother Lakshmi is your guest, and we will welcome her together, one small step at a time. Bathe, put on clean clothes and switch on the lights of your home. Then draw a small rangoli, a pattern of coloured powder, by your front door; a simple flower, with two little footprints leading in, is plenty."
  - id: seat-lakshmi-ganesha
    title: { hi: "लक्ष्मी-गणेश को विराजमान करें", en: "Seat Lakshmi and Ganesha" }
    illustrationId: thali
    instruction:
      hi: "चौकी ऐसे रखें कि पूजा करते समय आपका मुँह पूर्व या उत्तर की ओर रहे, और उस पर लाल कपड़ा बिछाएँ। थोड़े चावल फैलाकर मूर्तियाँ रखें; लक्ष्मी जी गणेश जी के दाहिने, यानी सामने से देखने पर आपकी बाईं ओर रहें। चित्र हो तो उसे बीच में रखें। बही, कलम और गल्ला चौकी के पास रख लें।"
      en: "Place the low stand so that you will face east or north, and cover it with the red cloth. Spread a little rice and seat the idols on it, with Lakshmi on your left and Ganesha on your right as you look at them. A single picture simply goes in the middle. Put the notebook, pen and cash box beside the stand."
  - id: prepare-lamps
    title: { hi: "दीये तैयार करें", en: "Prepare the small lamps" }
    illustrationId: diya
    instruction:
      hi: "ग्यारह दीये परात में थोड़ी-थोड़ी दूरी पर रखें। हर दीये में आधा तेल भरकर एक बत्ती डालें, जिसका सिरा किनारे पर निकला रहे। परात को कालीन और पर्दों से दूर ऐसी जगह रखें जो गरमी सह सके। इन्हें अभी न जलाएँ, ये पूजा के अंत में जलेंगे।"
      en: "Space the eleven small lamps out on the metal tray. Half fill each with oil and lay in a wick with its tip on the rim; tea lights need nothing added. Stand the tray on a heatproof surface, away from carpet and curtains. Do not light them yet, as their turn comes near the end."
  - ref: get-ready
    instruction:
      hi: "बाकी सामग्री थाली में सजाकर हाथ की पहुँच में रखें, और रोली में कुछ बूँद जल मिला लें। पंचामृत न बना हो तो दूध में एक-एक चम्मच दही, घी, शहद और चीनी मिला लें। एक खिड़की थोड़ी खोल दें और धुएँ का अलार्म चालू रहने दें। अब चौकी के सामने आसन पर बैठें; जल का लोटा, चम्मच और दोनों खाली कटोरियाँ बाईं ओर रखें।"
      en: "Lay out the other items on your pooja plate, within reach, and wet the red roli powder with a few drops of water. If your panchamrit is not ready, stir a spoonful each of yoghurt, ghee, honey and sugar into a cup of milk. Open a window a little, and leave your smoke alarm on. Now sit on your mat before the stand, with the water, the spoon and both empty bowls on your left."
  - ref: light-lamp
    title: { hi: "घी का मुख्य दीपक जलाएँ", en: "Light the main ghee lamp" }
    instruction:
      hi: "मुख्य दीपक में घी और बत्ती डालकर उसे तश्तरी पर, सामने अपनी दाईं ओर रखें। चौकी का कपड़ा, दुपट्टा और बच्चे उससे दूर रहें। अभी केवल यही दीपक जलाएँ और हाथ जोड़ें। यह पूरी पूजा में जलेगा, इसे जलता छोड़कर कहीं न जाएँ।"
      en: "Put ghee and a wick in the main lamp, and stand it on its saucer in front of you, to your right. Keep the red cloth, loose clothes and children clear of it. Light only this one for now, and join your palms. It burns through the whole pooja, so never leave it unattended."
  - ref: achamana
  - ref: pavitrikarana
  - ref: own-tilak
  - ref: svastivachana
  - ref: sankalp
  - id: worship-ganesha
    title: { hi: "गणेश जी को तिलक करें", en: "Honour Ganesha first" }
    illustrationId: tilak
    instruction:
      hi: "सबसे पहले गणेश जी की पूजा होती है, ताकि धन के साथ सद्बुद्धि भी आए। दाईं अनामिका से उनके माथे पर रोली का तिलक लगाएँ। फिर तिलक पर अक्षत के कुछ दाने लगा दें।"
      en: "Ganesha is honoured first, so that wisdom may come along with wealth. With your right ring finger, put a dot of the red roli paste on his forehead. Then press a few grains of rice onto the dot."
    mantraId: vakratunda-mantra
    pauseSec: 12
  - id: offer-durva
    title: { hi: "गणेश जी को दूर्वा चढ़ाएँ", en: "Offer durva to Ganesha" }
    illustrationId: flowers
    instruction:
      hi: "दाएँ हाथ में दूर्वा और एक फूल लेकर गणेश जी को चढ़ाएँ। दूर्वा न मिली हो तो फूल के साथ चुटकी भर अक्षत चढ़ा दें।"
      en: "Take the durva grass and one flower in your right hand, and lay them before Ganesha. If you could not find durva, give a pinch of rice with the flower."
    mantraId: ganesh-durva
    pauseSec: 8
  - id: set-up-kalash
    title: { hi: "कलश स्थापित करें", en: "Set up the kalash" }
    illustrationId: kalash
    instruction:
      hi: "चौकी पर लक्ष्मी जी के पास मुट्ठी भर चावल रखें। जल से भरे कलश के गले में कलावा बाँधकर उसे चावलों पर रखें, और उसमें एक सुपारी और एक साधारण सिक्का डालें। मुख पर आम के पाँच पत्ते सजाकर ऊपर नारियल रख दें। यह भरा कलश भरे-पूरे घर का प्रतीक है।"
      en: "Make a mound of a handful of rice on the stand, next to Lakshmi. Tie red thread round the neck of the kalash, your second pot of water, stand it on the rice, and drop in one betel nut and one ordinary coin. Arrange five leaves around its mouth and rest the coconut on top. This brimming pot stands for a home that lacks nothing."
    mantraId: kalash-avahana
  - id: honour-nine-planets
    title: { hi: "नवग्रह को प्रणाम करें", en: "Honour the nine planets" }
    illustrationId: thali
    instruction:
      hi: "दाएँ हाथ से कलश के आगे अक्षत की नौ छोटी ढेरियाँ बनाएँ, तीन-तीन की तीन पंक्तियों में। ये नौ ग्रहों के आसन हैं। फिर हाथ जोड़कर उनसे घर की शांति माँगें।"
      en: "With your right hand, put nine pinches of rice in front of the kalash, in three rows of three. These are seats for the nine planets. Then join your palms and ask them for peace in your home."
    mantraId: navagraha-shanti-mantra
    pauseSec: 20
  - id: honour-sixteen-mothers
    title: { hi: "सोलह मातृकाओं को प्रणाम करें", en: "Honour the sixteen Mothers" }
    illustrationId: thali
    instruction:
      hi: "नवग्रह के पास अक्षत की सोलह नन्ही ढेरियाँ बनाएँ, चार-चार की चार पंक्तियों में। ये गौरी से लेकर आपकी कुलदेवी तक, सोलह माताओं के आसन हैं। उनके आगे एक फूल रखकर हाथ जोड़ें।"
      en: "Beside the planets, put sixteen tiny pinches of rice, in four rows of four. These are seats for the sixteen Mother goddesses, from Gauri to your own family's goddess. Lay one flower before them and join your palms."
    mantraId: matrika-smarana
    pauseSec: 25
  - id: invite-lakshmi
    title: { hi: "माँ लक्ष्मी का आवाहन करें", en: "Invite Lakshmi" }
    illustrationId: namaste
    instruction:
      hi: "जुड़े हाथों में एक फूल लेकर आँखें बंद करें। ध्यान करें कि सुनहरी आभा वाली माँ लक्ष्मी कमल पर विराजी हैं। मन में कहें, माँ, हमारे घर पधारिए। फूल अभी हाथ में ही रखें।"
      en: "Hold a flower between your joined palms and close your eyes. Picture Lakshmi, golden and smiling, seated on a lotus. Say in your heart, Mother, please come into our home. Keep holding the flower for now."
    mantraId: diwali-lakshmi-avahana
    pauseSec: 8
  - id: offer-seat
    title: { hi: "आसन दें", en: "Offer her a seat" }
    illustrationId: flowers
    instruction:
      hi: "माँ पधार गई हैं, अब उन्हें आसन दें। हाथ के फूल को कमल का सिंहासन मानकर दाएँ हाथ से उनके चरणों के पास रख दें।"
      en: "Your guest has arrived, so offer her a seat. Think of the flower you are holding as a lotus throne, and set it by her feet with your right hand."
    mantraId: diwali-lakshmi-asana
    pauseSec: 6
  - id: wash-feet
    title: { hi: "चरण पखारें", en: "Wash her feet" }
    illustrationId: water
    instruction:
      hi: "चाँदी का सिक्का दूसरी, साफ़ कटोरी में रखकर लक्ष्मी जी के सामने रखें। मिट्टी की मूर्ति और चित्र भीगने नहीं चाहिए, इसलिए जल इसी सिक्के को उनका रूप मानकर चढ़ेगा। दाएँ हाथ से उस पर तीन चम्मच जल डालें: पहला चरण धोने के लिए, दूसरा हाथ धोने के लिए और तीसरा आचमन के लिए।"
      en: "Put the silver coin in the second, clean bowl, and set it before Lakshmi. Clay and paper must stay dry, so the coin receives the water on her behalf. With your right hand, pour three spoonfuls over it: one for her feet, one for her hands, and one for her to sip."
    mantraId: diwali-lakshmi-padya
    pauseSec: 20
  - id: bathe-with-panchamrit
    title: { hi: "पंचामृत से स्नान कराएँ", en: "Bathe the coin in panchamrit" }
    illustrationId: water
    instruction:
      hi: "अब दाएँ हाथ से सिक्के पर धीरे-धीरे पाँच चम्मच पंचामृत डालें। भाव रखें कि आप माँ को स्नान करा रहे हैं। बचा हुआ पंचामृत भोग के लिए रहने दें।"
      en: "Now take the panchamrit, the sweet milk mixture. With your right hand, pour five spoonfuls slowly over the coin, as a bath for the Goddess. Save the rest to offer with the food."
    mantraId: panchamrit-snana-offering
    pauseSec: 15
  - id: bathe-with-water
    title: { hi: "शुद्ध जल से स्नान कराएँ", en: "Rinse the coin with clean water" }
    illustrationId: water
    instruction:
      hi: "सिक्का निकालें और उसी कटोरी के ऊपर लोटे के जल से धो लें। उसे अँगोछे से पोंछकर लक्ष्मी जी के चरणों में रखें। अपने हाथ और चम्मच भी धोकर पोंछ लें।"
      en: "Lift out the coin and rinse it with clean water over the same bowl. Dry it with the towel and lay it at Lakshmi's feet. Rinse and dry the spoon and your fingers too."
    mantraId: shuddhodaka-snana-offering
    pauseSec: 30
  - id: offer-chunri
    title: { hi: "चुनरी ओढ़ाएँ", en: "Offer the red scarf" }
    illustrationId: thali
    instruction:
      hi: "स्नान के बाद माँ को नए वस्त्र दें। दोनों हाथों से लाल चुनरी उनके कंधों पर, या चित्र के ऊपर ओढ़ाएँ। उसका छोर दीपक से दूर रखें। गणेश जी को भी वस्त्र के रूप में कलावे का टुकड़ा चढ़ा दें।"
      en: "After her bath, she is given new clothes. With both hands, drape the small red scarf over her shoulders, or over the top of the picture. Keep its ends well away from the lamp. Give Ganesha a length of red thread as his new clothes."
    mantraId: vastra-offering
    pauseSec: 12
  - id: offer-kumkum
    title: { hi: "चंदन, हल्दी और रोली लगाएँ", en: "Offer sandal, turmeric and roli" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका से लक्ष्मी जी के माथे पर पहले चंदन, फिर हल्दी और फिर रोली की बिंदी लगाएँ। रोली की एक-एक बिंदी चाँदी के सिक्के और कलश पर भी लगा दें।"
      en: "With your right ring finger, dot Lakshmi's forehead with sandal paste, then turmeric, then red roli. Put a dot of roli on the silver coin and on the kalash as well."
    mantraId: diwali-lakshmi-kumkum
    pauseSec: 20
  - ref: offer-akshat
    mantraId: akshat-offering-devi
  - id: offer-lotus
    title: { hi: "कमल चढ़ाएँ", en: "Offer the lotus" }
    illustrationId: flowers
    instruction:
      hi: "माँ को फूलमाला पहनाएँ। अब उनका प्रिय कमल, या उसकी जगह गुलाब, दोनों हाथों में लेकर मंत्र सुनें। फिर उसे माँ के चरणों में चढ़ा दें।"
      en: "Put the garland on Lakshmi. Now hold her own flower, the lotus, or a rose in its place, in both hands while you listen to the mantra. Then lay it at her feet."
    mantraId: lakshmi-kamala-offering
    pauseSec: 8
  - id: offer-coriander-cowries
    title: { hi: "धनिया, कमलगट्टे और कौड़ियाँ चढ़ाएँ", en: "Offer coriander, lotus seeds and cowries" }
    illustrationId: thali
    instruction:
      hi: "साबुत धनिया, कमलगट्टे और कौड़ियाँ बरकत के प्रतीक हैं; इनमें से जो हों, दाएँ हाथ से माँ के चरणों में रखें। धनतेरस पर पूजे सिक्के या घर का कोई गहना हो, तो उसे भी पास रख दें। ये छोटी चीज़ें नन्हे बच्चों की पहुँच से दूर रहें।"
      en: "Coriander, lotus seeds and cowrie shells are tokens of plenty; lay whichever you have at her feet with your right hand. If you kept coins from Dhanteras, or have a family ornament, add that too. Keep these small things out of the reach of little children."
    mantraId: lakshmi-gayatri
    pauseSec: 15
  - id: worship-eight-lakshmis
    title: { hi: "अष्टलक्ष्मी की पूजा करें", en: "Worship her eight forms" }
    illustrationId: thali
    instruction:
      hi: "लक्ष्मी केवल धन नहीं हैं; विद्या और सत्य भी उनके आठ रूपों में हैं। बाईं हथेली में थोड़े अक्षत रख लें। आठों नामों में हर बार नमः सुनकर दाएँ हाथ से कुछ दाने माँ के चरणों में चढ़ाएँ।"
      en: "Lakshmi is more than money; learning and truth are among her eight forms. Keep a little rice in your left palm. You will hear eight names, each ending in namah. At each one, drop a few grains at her feet with your right hand."
    mantraId: diwali-ashta-lakshmi
    pauseSec: 8
  - ref: offer-dhoop
  - ref: offer-deep
    mantraId: deep-offering-devi
  - id: offer-kheel-batasha
    title: { hi: "खील-बताशे का भोग लगाएँ", en: "Offer kheel, batasha and sweets" }
    illustrationId: prasad
    instruction:
      hi: "खील नई फ़सल के धान से बनती है और दीपावली का विशेष भोग है। खील, बताशे, मिठाई और बचा हुआ पंचामृत लक्ष्मी-गणेश के सामने रखें। दाएँ हाथ से भोग के चारों ओर एक चम्मच जल छिड़कें। फिर आँखें बंद करके दोनों से भोग स्वीकार करने की विनती करें।"
      en: "Kheel, puffed rice from the new harvest, is Diwali's special offering. Set it before Lakshmi and Ganesha with the sugar drops, the sweets and the panchamrit you saved. Sprinkle a spoonful of water around the food with your right hand. Then close your eyes and invite them both to eat."
    mantraId: naivedya-offering
    pauseSec: 30
  - ref: offer-fruit
    mantraId: phala-offering-devi
  - ref: offer-tambula
  - ref: offer-dakshina
  - id: worship-pen-and-books
    title: { hi: "कलम और बही की पूजा करें", en: "Bless your pen and books" }
    illustrationId: scripture
    instruction:
      hi: "अब माँ सरस्वती का स्मरण करके अपने काम के साधनों की पूजा करें। बही का पहला पन्ना खोलकर उस पर शुभ और लाभ लिखें। दाईं अनामिका से पन्ने पर रोली का स्वस्तिक बनाएँ और कलम पर बिंदी लगाएँ, फिर दोनों पर अक्षत और एक फूल रख दें।"
      en: "Now remember Saraswati, goddess of learning, and honour the tools of your work. On the first page of the notebook write Shubh and Labh, which mean goodness and gain, in any script. With roli on your right ring finger, draw a swastika, the sign of well-being, on the page, and dot the pen. Lay a few grains of rice and a flower on them."
    mantraId: diwali-lekhani-pujan
  - id: worship-kubera
    title: { hi: "कुबेर की पूजा करें", en: "Honour Kubera" }
    illustrationId: tilak
    instruction:
      hi: "कुबेर देवताओं के कोषाध्यक्ष हैं, और उनकी पूजा वहाँ होती है जहाँ घर का धन रखा जाता है। गल्ले या बटुए पर दाईं अनामिका से रोली लगाएँ। उस पर थोड़े अक्षत और एक फूल रखकर हाथ जोड़ें।"
      en: "Kubera is the treasurer of the gods, and he is honoured wherever you keep your money. With your right ring finger, put a dot of roli on your cash box or wallet. Place a little rice and a flower on it, and join your palms."
    mantraId: diwali-kubera-prarthana
    pauseSec: 15
  - id: light-small-lamps
    title: { hi: "ग्यारह दीये जलाएँ", en: "Light the eleven lamps" }
    illustrationId: diya
    instruction:
      hi: "अब परात के ग्यारह दीये जलाने का समय है। बाल और आस्तीन समेट लें, और सबसे दूर वाले दीये से आरंभ करें, ताकि हाथ किसी लौ के ऊपर से न जाए। तेल भभक उठे तो उसे धातु के बर्तन से ढक दें, पानी कभी न डालें।"
      en: "It is time to light the eleven lamps on the tray. Tie back hair and sleeves, and begin with the farthest lamp, so that you never reach across a flame. If the oil ever flares, cover it with a metal pan; never use water."
  - id: worship-lamps
    title: { hi: "दीपमाला की पूजा करें", en: "Worship the row of lamps" }
    illustrationId: diya
    instruction:
      hi: "दीपों की इसी पंक्ति से इस पर्व का नाम दीपावली है। दाएँ हाथ से थोड़ी खील और एक फूल परात के बाहर, लौ से दूर रखें। हाथ जोड़कर कुछ पल इस उजाले को निहारें।"
      en: "Deepavali means a row of lamps, and here it is before you. With your right hand, lay a little puffed rice and a flower beside the tray, away from the flames. Join your palms and enjoy the light for a moment."
    mantraId: diwali-deepamalika
    pauseSec: 15
  - id: pray-to-lakshmi
    title: { hi: "माँ से प्रार्थना करें", en: "Pray to Lakshmi" }
    illustrationId: namaste
    instruction:
      hi: "हाथ जोड़े हुए माँ लक्ष्मी की ओर देखें। मंत्र के बाद अपने शब्दों में बीते वर्ष के लिए धन्यवाद दें। फिर अपने सब प्रियजनों के लिए, वे पास हों या दूर, जो माँगना हो माँग लें।"
      en: "Keep your palms joined and look at Lakshmi. After the mantra, thank her in your own words for the year that has passed. Then tell her what you hope for, for yourself and for those you love, near and far."
    mantraId: diwali-lakshmi-prarthana
    pauseSec: 25
  - ref: sing-aarti
    title: { hi: "गणेश जी की आरती", en: "Sing Ganesha's aarti" }
    instruction:
      hi: "अब खड़े हो जाएँ; पहली आरती गणेश जी की है। दाएँ हाथ में तश्तरी समेत घी का दीपक और बाएँ हाथ में घंटी लें, और कपड़े परात के दीयों से दूर रखें। साथ गाते और घंटी बजाते हुए दीपक को उनके सामने धीरे-धीरे घड़ी की दिशा में घुमाएँ।"
      en: "Please stand for the aarti, the song offered with light; the first is Ganesha's. Hold the main ghee lamp by its saucer in your right hand and the bell in your left, keeping your clothes clear of the tray of lamps. Ring the bell and move the lamp in slow clockwise circles before him as you sing or listen."
    textId: ganesh-aarti
    pauseSec: 5
  - id: sing-lakshmi-aarti
    title: { hi: "लक्ष्मी जी की आरती", en: "Sing Lakshmi's aarti" }
    illustrationId: diya
    instruction:
      hi: "अब माँ लक्ष्मी की ओर मुड़कर उसी तरह उनकी आरती करें। परिवार साथ हो तो बड़े लोग बारी-बारी से दीपक घुमाएँ। हाथ थक जाए या आरती पूरी हो जाए, तो दीपक सँभालकर उसकी जगह रख दें।"
      en: "Now turn to Lakshmi and circle the lamp for her in the same way. If family are with you, let each adult take a turn. When the song ends, or sooner if your arm tires, put the lamp carefully back in its place."
    textId: lakshmi-aarti
    pauseSec: 10
  - ref: camphor-aarti
    mantraId: camphor-offering-devi
  - ref: pushpanjali
  - ref: pradakshina
    instruction:
      hi: "सब दीयों से दो कदम हटकर खड़े हों, और पल्लू या दुपट्टा समेट लें। हाथ जोड़कर अपनी जगह पर दाईं ओर से एक चक्कर घूमें; यही माँ की परिक्रमा है। फिर प्रणाम करके बैठ जाएँ।"
      en: "Stand two steps back from all the lamps, and gather in any loose clothing. With joined palms, turn once to your right on the spot, as if walking around the Goddess. Then bow to her and sit down."
  - ref: kshama-prarthana
    mantraId: kshama-prarthana-devi
  - ref: visarjan
    title: { hi: "अन्य देवताओं को विदा करें", en: "Bid the other deities farewell" }
    instruction:
      hi: "दीपावली पर लक्ष्मी-गणेश को विदा नहीं किया जाता; उनसे घर में बसने की विनती करें। दाएँ हाथ से चुटकी भर अक्षत केवल कलश, नवग्रह और मातृकाओं की ढेरियों पर छोड़कर बाकी देवताओं को विदा करें। चौकी रात भर ऐसे ही रहने दें। सुबह मूर्तियाँ मंदिर में और चाँदी का सिक्का गल्ले में रखें, और कलश तथा कटोरियों का जल किसी पौधे में डाल दें।"
      en: "On Diwali, Lakshmi and Ganesha are never sent away; ask them to stay. With your right hand, scatter a pinch of rice on just the kalash and the little heaps of the planets and Mothers, to bid the other deities farewell. Leave the stand as it is overnight. In the morning, move the idols to your shrine or a clean shelf, keep the silver coin with your savings, and pour the used water onto a plant."
  - ref: raksha-sutra
  - id: place-lamps
    title: { hi: "घर में दीये सजाएँ", en: "Set the lamps around your home" }
    illustrationId: diya
    instruction:
      hi: "घी का दीपक माँ के पास रहने दें। छोटे दीये गरम होंगे, इसलिए उन्हें परात समेत ले जाएँ और सँभालकर दो मुख्य द्वार पर, एक रसोई में और बाकी जहाँ चाहें रखें। हर दीया पत्थर, टाइल या धातु पर हो, और पर्दों, सूखे पत्तों, बच्चों और पालतू पशुओं से दूर रहे। जहाँ कोई देखने वाला न हो या लौ जलाना मना हो, वहाँ बिजली की रोशनी करें।"
      en: "Leave the ghee lamp with Lakshmi. The small lamps will be hot, so carry them on their tray, and carefully set two at the front door, one in the kitchen and the rest where you like. Stand each on stone, tile or metal, away from curtains, dry leaves, children and pets. Wherever no one can watch a flame, or your building forbids one, use an electric light instead."
  - ref: share-prasad
    instruction:
      hi: "चौकी के पास लौटकर इस अंतिम मंत्र से अपनी पूजा भगवान को समर्पित करें। फिर खील-बताशे, मिठाई और भोग का पंचामृत बाँटें और बड़ों का आशीर्वाद लें; पंचामृत में शहद है, इसलिए एक वर्ष से छोटे शिशु को न दें। सोने या बाहर जाने से पहले सब दीये शांत कर दें। आपको दीपावली की बहुत-बहुत शुभकामनाएँ!"
      en: "Come back to the stand, and dedicate your pooja to God with this last mantra. The food is now prasad, a blessing to eat and share, but give no panchamrit to a baby under one, as it has honey in it. Put out every flame before you sleep or go out. Then seek your elders' blessings, in person or by phone, and have a very happy Diwali!"
    pauseSec: null
provenance:
  note:
    hi: "मंत्रों का मिलान मुख्यतः गीता प्रेस के नित्यकर्म-पूजाप्रकाश से किया गया है और उपचारों का क्रम उसी की सामान्य विधि का है। घर की पूजा के लिए अंग पूजा, अष्टसिद्धि, देहली और दवात का पूजन छोड़ दिया गया है। सिक्के का स्नान, धनिया और कौड़ियाँ, खील-बताशे, ग्यारह दीये और उन्हें रखने के स्थान घरों की प्रचलित रीति हैं।"
    en: "The mantras were compared mainly with Nitya Karma Puja Prakash (Gita Press), and the offerings follow its general order. This household form leaves out the worship of Lakshmi's limbs, the eight powers, the threshold and the inkpot. Bathing a coin, the coriander and cowries, kheel and batasha, and the number and placing of the lamps are household custom."
