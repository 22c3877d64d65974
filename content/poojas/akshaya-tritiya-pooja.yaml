title: { hi: "अक्षय तृतीया पूजा", en: "Akshaya Tritiya Pooja" }
aliases: ["akshay tritiya puja", "akha teej", "akti", "lakshmi narayan puja", "parshuram jayanti", "gold puja", "आखा तीज", "लक्ष्मी नारायण पूजा"]
category: festival
deity: vishnu
durationMin: 35
timeOfDay: morning
festivalId: akshaya-tritiya
overview:
  hi: "मान्यता है कि अक्षय तृतीया के जप और दान का पुण्य कभी घटता नहीं। दोपहर से पहले लक्ष्मी-नारायण को चंदन, जौ और तुलसी चढ़ाकर सत्तू, ककड़ी और चने की दाल का भोग लगाते हैं, फिर जल से भरा घड़ा दान करते हैं। सोना खरीदना आवश्यक नहीं है। यह उत्तर भारतीय घरों की विधि है; आपके परिवार की रीति अलग हो तो उसे ही निभाएँ।"
  en: "Akshaya means undiminishing: tradition holds that the merit of today's prayer and giving never runs out. Before noon, Lakshmi and Narayana are offered sandal paste, barley, tulsi and cooling summer foods, and a pot of water is given away. There is no need to buy gold. This is North Indian household practice; where your family's custom differs, follow it."
sankalpPurpose:
  original: "श्रीलक्ष्मीनारायणप्रीत्यर्थम् अक्षयतृतीयापर्वणि श्रीलक्ष्मीनारायणपूजनं जलकुम्भदानं च करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प अक्षय तृतीया पर श्री लक्ष्मी-नारायण की प्रसन्नता के लिए उनका पूजन और जल के घड़े का दान करने का है।"
    en: "On Akshaya Tritiya I resolve to worship Lakshmi and Narayana and to give away a pot of water, that they may be pleased."
samagri:
  - id: lakshmi-narayan-image
    name: { hi: "लक्ष्मी-नारायण की मूर्ति या चित्र", en: "Lakshmi and Vishnu, as idols or a picture" }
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
  - ref: gangajal
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: chandan
    quantity: { hi: "2 चम्मच", en: "2 tsp" }
  - ref: roli
  - ref: akshat
  - ref: kalava
  - ref: flowers
    quantity: { hi: "15 सफ़ेद या पीले", en: "15 white or yellow" }
  - ref: tulsi
  - id: barley
    name: { hi: "साबुत जौ", en: "Whole barley" }
    quantity: { hi: "1 मुट्ठी", en: "1 handful" }
    isEssential: true
    substitute: { hi: "गेहूँ के दाने", en: "Pearl barley or wheat grains" }
  - id: sattu
    name: { hi: "चीनी मिला सत्तू", en: "Sattu (roasted barley or gram flour) with sugar" }
    quantity: { hi: "2 कटोरी, एक दान के लिए", en: "2 bowls, one to give away" }
    isEssential: true
    substitute: { hi: "भुना आटा और चीनी", en: "Dry-roasted wholemeal flour with sugar" }
  - id: kakdi
    name: { hi: "ककड़ी", en: "Kakdi (long summer cucumber)" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "खीरा", en: "Any cucumber" }
  - id: chana-dal
    name: { hi: "भीगी चने की दाल", en: "Soaked chana dal (split gram)" }
    quantity: { hi: "आधी कटोरी", en: "Half a cup" }
    isEssential: false
    substitute: { hi: "भुने चने", en: "Roasted gram" }
  - id: clay-pot
    name: { hi: "जल से भरा मिट्टी का नया घड़ा, ढक्कन सहित", en: "New clay pot of drinking water, with lid" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "जल से भरा नया जग या बोतल", en: "A new jug or bottle, filled with water" }
  - id: melon
    name: { hi: "छोटा खरबूजा", en: "Small melon" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "आम या कोई मौसमी फल", en: "A mango or any seasonal fruit" }
  - id: hand-fan
    name: { hi: "हाथ का पंखा", en: "Hand fan" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "दान के लिए छाता या अँगोछा", en: "An umbrella or towel to give away" }
  - ref: coins
    quantity: { hi: "3", en: "3" }
  - id: new-purchase
    name: { hi: "आज खरीदी वस्तु, यदि हो", en: "Anything bought for the day" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "घर का कोई गहना या सिक्का", en: "An ornament or coin you already own" }
steps:
  - id: prepare-lakshmi-narayan
    title: { hi: "स्नान करके चौकी सजाएँ", en: "Bathe and set the altar" }
    illustrationId: thali
    instruction:
      hi: "आज तीर्थ-स्नान का दिन है, इसलिए नहाने के पानी में गंगाजल की कुछ बूँदें मिला लें; नहा चुके हों तो सिर पर छिड़क लें। चौकी पर पीला कपड़ा बिछाकर भगवान विष्णु को, और उनके बाएँ, यानी सामने से आपकी दाईं ओर, लक्ष्मी जी को विराजमान करें। घड़ा, जल का लोटा और सामग्री की थाली पास रखकर पूर्व की ओर मुँह करके आसन पर बैठें।"
      en: "This is a day for bathing in holy rivers, so add a few drops of Ganga water to your bath, or sprinkle them on your head. Spread the yellow cloth on the low stand and seat Vishnu on it, with Lakshmi at his left, which is your right as you face them. Sit on your mat facing east, with the clay pot, your own water and the plate of offerings beside you."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: meditate-on-lakshmi-narayan
    title: { hi: "लक्ष्मी-नारायण का ध्यान करें", en: "Meditate on Lakshmi and Narayana" }
    illustrationId: namaste
    instruction:
      hi: "हाथ जोड़कर आँखें बंद करें। मन में शीतल क्षीरसागर देखें, जहाँ भगवान नारायण शेषनाग पर विश्राम कर रहे हैं और लक्ष्मी जी उनके पास बैठी हैं।"
      en: "Join your palms and close your eyes. Picture the cool ocean of milk, where Narayana rests on the great serpent with Lakshmi seated beside him."
    mantraId: vishnu-shantakaram-dhyana
    pauseSec: 8
  - id: offer-cool-bath
    title: { hi: "शीतल जल से स्नान कराएँ", en: "Offer a cool bath" }
    illustrationId: water
    instruction:
      hi: "बचा हुआ गंगाजल एक फूल पर डालें और उससे लक्ष्मी-नारायण पर हल्के छींटे दें। कागज़ का चित्र या मिट्टी की मूर्ति हो तो छींटे केवल उनके आगे दें। फिर अँगोछे से पोंछ दें।"
      en: "Wet a flower with the remaining Ganga water and sprinkle them both lightly. With paper or clay, sprinkle only in front. Then pat them dry with the towel."
    mantraId: jala-snana-offering
    pauseSec: 18
  - id: offer-cooling-sandal
    title: { hi: "चंदन का लेप करें", en: "Cool him with sandal paste" }
    illustrationId: tilak
    instruction:
      hi: "आज से मंदिरों में भगवान को गरमी से राहत देने के लिए चंदन का लेप होता है। दाईं अनामिका से नारायण के माथे, वक्ष और चरणों पर चंदन लगाएँ। चित्र हो तो काँच पर लगाएँ।"
      en: "From today, temples coat the Lord in sandal paste against the summer heat. With your right ring finger, put it on Narayana's forehead, chest and feet, or on the glass of his picture."
    mantraId: gandha-offering
    pauseSec: 15
  - id: honour-lakshmi
    title: { hi: "लक्ष्मी जी को रोली और फूल चढ़ाएँ", en: "Honour Lakshmi" }
    illustrationId: flowers
    instruction:
      hi: "लक्ष्मी जी के माथे पर रोली की बिंदी लगाएँ और चरणों में दो फूल रखें। प्रार्थना करें कि घर में इतना रहे कि बाँटा भी जा सके।"
      en: "Give Lakshmi a dot of red roli on her forehead and two flowers at her feet. Pray that your home may always have enough to share."
    mantraId: lakshmi-gayatri
    pauseSec: 12
  - id: offer-barley
    title: { hi: "जौ चढ़ाएँ", en: "Offer barley" }
    illustrationId: thali
    instruction:
      hi: "आज भगवान को चावल की जगह जौ चढ़ते हैं, जिन्हें सोने के समान माना गया है। मंत्र तीन बार होगा। हर बार दाएँ हाथ से चुटकी भर जौ चरणों में छोड़ें।"
      en: "Today barley, which is held to be as good as gold, takes the place of rice. You will hear the mantra three times. Each time, drop a pinch at their feet with your right hand."
    mantraId: lakshmi-narayan-mantra
    repeatCount: 3
    pauseSec: 8
  - id: offer-tulsi
    title: { hi: "तुलसी और फूल चढ़ाएँ", en: "Offer tulsi and flowers" }
    illustrationId: flowers
    instruction:
      hi: "तीन तुलसी दल और दो फूल दाएँ हाथ में लें। इन्हें नारायण के चरणों में रखें; रीति से तुलसी उन्हीं को चढ़ती है, लक्ष्मी जी को नहीं।"
      en: "Take three tulsi leaves and two flowers in your right hand and lay them at Narayana's feet. By custom, the tulsi goes to him and not to Lakshmi."
    mantraId: vishnu-tulsi-dala
    pauseSec: 8
  - id: remember-parashuram
    title: { hi: "परशुराम जी का स्मरण करें", en: "Remember Parashuram" }
    illustrationId: flowers
    instruction:
      hi: "यही तिथि भगवान विष्णु के छठे अवतार परशुराम जी की जयंती भी है। दाएँ हाथ से एक फूल उनके नाम का चढ़ाएँ।"
      en: "This lunar day is also the birthday of Parashuram, Vishnu's sixth incarnation. With your right hand, offer one flower in his name."
    mantraId: parashuram-gayatri
    pauseSec: 6
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-sattu
    title: { hi: "सत्तू, ककड़ी और दाल का भोग", en: "Offer the summer foods" }
    illustrationId: prasad
    instruction:
      hi: "एक कटोरी सत्तू, ककड़ी और भीगी चने की दाल सामने रखें; ये गरमी में ठंडक देने वाले भोग हैं। ऊपर बचे हुए तुलसी दल रखकर चारों ओर एक चम्मच जल छिड़कें। फिर कुछ पल आँखें बंद रखें।"
      en: "Set out one bowl of sattu, the roasted flour, with the cucumber and soaked gram; these are the cooling foods of summer. Add the remaining tulsi leaves and sprinkle a spoonful of water around them. Then close your eyes for a little while."
    mantraId: vishnu-naivedya
    pauseSec: 25
  - id: bless-new-purchase
    title: { hi: "नई वस्तु भगवान को अर्पित करें", en: "Present what is new" }
    illustrationId: tilak
    instruction:
      hi: "आज कुछ खरीदा हो तो उसे, नहीं तो एक सिक्का, लक्ष्मी जी के आगे रखें। उस पर रोली की बिंदी, थोड़े अक्षत और एक फूल चढ़ाएँ। कोई नया काम आरंभ करना हो तो उसके लिए भी अभी आशीर्वाद माँग लें।"
      en: "Lay whatever you have bought for today, or else a coin, before Lakshmi. Give it a dot of roli, a few grains of rice and a flower. If you are beginning something new, ask her blessing on that too."
    mantraId: lakshmi-mantra
    repeatCount: 3
    pauseSec: 15
  - id: chant-narayana
    title: { hi: "नारायण मंत्र जपें", en: "Chant Narayana's name" }
    illustrationId: mala
    instruction:
      hi: "कहते हैं कि आज का जप अक्षय हो जाता है। सीधे बैठें और बिना जल्दी किए यह मंत्र इक्कीस बार जपें।"
      en: "It is said that a prayer made today is never used up. Sit upright and, without hurrying, repeat this mantra twenty-one times."
    mantraId: narayana-mantra
    repeatCount: 21
    pauseSec: 5
  - id: honour-water-pot
    title: { hi: "घड़े का पूजन करें", en: "Honour the water pot" }
    illustrationId: kalash
    instruction:
      hi: "घड़े के गले में कलावा बाँधें और बाहर रोली व चंदन का तिलक करें। ढक्कन पर खरबूजा रखें। सत्तू की दूसरी कटोरी, पंखा, बचे हुए जौ और एक सिक्का उसके पास रख दें।"
      en: "Tie red thread round the neck of the clay pot, and mark its side with roli and sandal paste. Rest the melon on the lid. Beside it, put the second bowl of sattu, the fan, the remaining barley and a coin."
  - id: dedicate-water-pot
    title: { hi: "घड़े के दान का संकल्प करें", en: "Dedicate the gift" }
    illustrationId: water
    instruction:
      hi: "दाईं हथेली में एक चम्मच जल लें और बाएँ हाथ से घड़े को छुएँ। अपने पितरों को याद करें और सोच लें कि यह दान किसे देना है। मंत्र के बाद जल कटोरी में छोड़ दें; अब ये वस्तुएँ दान की हो गईं।"
      en: "Take a spoonful of water in your right palm and touch the clay pot with your left hand. Remember your ancestors, and think of who will receive this gift. After the mantra, let the water fall into the bowl; these things are now no longer yours."
    mantraId: vishnu-dharmaghata-dana
    pauseSec: 12
  - ref: offer-dakshina
  - ref: sing-aarti
    title: { hi: "जगदीश जी की आरती", en: "Sing Vishnu's aarti" }
    textId: om-jai-jagdish-hare
  - id: sing-lakshmi-aarti
    title: { hi: "लक्ष्मी जी की आरती", en: "Sing Lakshmi's aarti" }
    illustrationId: diya
    instruction:
      hi: "नारायण के बाद अब लक्ष्मी जी की आरती करें। कपड़े लौ से बचाकर दीपक तश्तरी समेत उठाएँ और गाते हुए उनके सामने घुमाएँ। फिर उसे वापस रख दें।"
      en: "After Narayana, we sing to Lakshmi. Keeping your clothes from the flame, take up the lamp by its saucer and circle it before her. Put it back when the song is over."
    textId: lakshmi-aarti
    pauseSec: 10
  - ref: pushpanjali
  - ref: pradakshina
    instruction:
      hi: "दीपक और घड़े से थोड़ा हटकर खड़े हों। लक्ष्मी-नारायण का नाम लेते हुए दाईं ओर से चार बार घूमें, फिर प्रणाम करके बैठ जाएँ।"
      en: "Stand clear of the lamp and the clay pot. Turn four times to your right, saying the names of Lakshmi and Narayana, then bow and sit down."
    pauseSec: 25
  - ref: kshama-prarthana
  - ref: share-prasad
  - id: deliver-gift
    title: { hi: "आज ही दान पहुँचाएँ", en: "Give the gift today" }
    illustrationId: kalash
    instruction:
      hi: "घड़ा और उसके साथ रखी वस्तुएँ आज ही मंदिर में, किसी ब्राह्मण को या किसी ज़रूरतमंद को दोनों हाथों से दें। यह न हो सके तो कहीं अन्न या पीने के पानी के लिए दान कर दें।"
      en: "Before the day ends, take the pot and the things beside it to a temple, a priest or someone in need, and give them with both hands. If that is not possible, give to a food bank or towards drinking water for others."
provenance:
  note:
    hi: "आरंभ और उपचारों का क्रम गीता प्रेस की पूजा-पुस्तकों पर आधारित है। सत्तू, ककड़ी और चने की दाल का भोग तथा घड़े और पंखे का दान इंटरनेट पर प्रकाशित हिंदी पूजा-विधियों के अंशों से मिलाए गए हैं। चंदन का लेप, जौ चढ़ाना और नई वस्तु का पूजन प्रचलित रीति पर ही आधारित हैं। पितरों का तर्पण इसमें शामिल नहीं है।"
    en: "The opening and the order of offerings are based on the Gita Press manuals. The sattu, cucumber and gram, and the gift of a pot and fan, were compared with excerpts of Hindi guides published online. The sandal coating, the barley offering and the blessing of a purchase rest on common practice alone. The water rite for ancestors is not included."
