title: { hi: "गृह प्रवेश पूजा", en: "Griha Pravesh (Housewarming)" }
aliases: ["grih pravesh", "gruha pravesh", "new home", "new house puja", "moving house", "vastu puja", "नए घर की पूजा", "वास्तु पूजा"]
category: life_event
deity: ganesha
durationMin: 90
timeOfDay: morning
overview:
  hi: "नए घर में रहना आरंभ करने से पहले देहली पूजी जाती है, परिवार मंगल कलश लेकर प्रवेश करता है, गणेश जी, वास्तुदेव और लक्ष्मी जी का पूजन होता है और रसोई में पहला दूध उबाला जाता है। इतना परिवार स्वयं कर सकता है, और किराए के घर में प्रायः इतना ही करते हैं। मुहूर्त निकालना और नए बने घर की वास्तु-शांति तथा उसका हवन पंडित जी कराते हैं। यह उत्तर भारतीय घरों की विधि है; बहुत से परिवार इसके बाद सत्यनारायण की कथा भी करते हैं।"
  en: "Before living in a new home, the family honours the threshold, enters with a kalash (ceremonial water pot), worships Ganesha, Lakshmi and the guardian of the dwelling, and boils the first milk. A family can do all this alone, and for a rented home it is usually all that is done. Choosing the auspicious hour, and the vastu shanti fire rite for a newly built house, need a priest. This is North Indian household practice; many families follow it with the Satyanarayan pooja."
sankalpPurpose:
  original: "नूतनेऽस्मिन् गृहे कुटुम्बस्य सुखशान्तिपूर्वकनिवासार्थं गणेशवास्तुपुरुषलक्ष्मीपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प इस नए घर में परिवार के सुख और शांति से रहने के लिए गणेश जी, वास्तुदेव और लक्ष्मी जी का पूजन करने का है।"
    en: "I resolve to worship Ganesha, the guardian of the dwelling and Lakshmi, that my family may live in this new home in happiness and peace."
samagri:
  - id: ganesha-lakshmi-image
    name: { hi: "गणेश-लक्ष्मी की मूर्ति या चित्र", en: "Idols or picture of Ganesha and Lakshmi" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: toran
    name: { hi: "आम के पत्तों और गेंदे की बंदनवार, टाँगने के टेप सहित", en: "Toran (door garland of mango leaves), with tape" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "फूलों की कोई भी लड़ी", en: "Any string of flowers" }
  - ref: chowki
  - ref: red-cloth
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: bell
  - ref: gangajal
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: roli
    quantity: { hi: "1 बड़ा चम्मच", en: "1 tbsp" }
  - ref: haldi
    quantity: { hi: "2 बड़े चम्मच", en: "2 tbsp" }
  - ref: akshat
    quantity: { hi: "आधी कटोरी", en: "Half a cup" }
  - ref: flowers
    quantity: { hi: "21", en: "21" }
  - ref: durva
  - ref: kalash
  - ref: rice
    quantity: { hi: "2 कटोरी", en: "2 cups" }
  - ref: mango-leaves
  - ref: coconut
    quantity: { hi: "2: कलश और देहली के लिए", en: "2: for the kalash and the threshold" }
  - ref: kalava
  - ref: supari
    isEssential: true
  - ref: coins
    quantity: { hi: "3", en: "3" }
  - ref: milk
    quantity: { hi: "1 लीटर", en: "1 litre" }
  - ref: sugar
    quantity: { hi: "4 बड़े चम्मच", en: "4 tbsp" }
  - id: new-pan
    name: { hi: "नया गहरा पतीला, कलछी और भोग की कटोरी", en: "New deep pan, ladle and a small serving bowl" }
    quantity: { hi: "1-1", en: "1 each" }
    isEssential: true
    substitute: { hi: "अच्छी तरह मँजे बर्तन", en: "Well-scrubbed ones that you already own" }
  - id: stove
    name: { hi: "नई रसोई में चालू चूल्हा", en: "A working stove in the new kitchen" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: fruit
steps:
  - id: prepare-home
    title: { hi: "घर तैयार करें", en: "Make the home ready" }
    illustrationId: thali
    instruction:
      hi: "घर साफ़ हो और सब स्नान कर चुके हों। कोई एक सदस्य पहले जाकर उत्तर-पूर्व के कोने में चौकी पर लाल कपड़ा बिछाए, सामग्री वहाँ रखे और मुख्य द्वार पर बंदनवार बाँध दे। फिर सब भगवान का चित्र, कलश, दोनों नारियल, लोटा, घंटी और थाली लेकर द्वार के बाहर आ जाएँ। थाली में गंगाजल, आम के पत्ते, कलावा, एक सुपारी, एक सिक्का, रोली, हल्दी, अक्षत और फूल हों।"
      en: "The home should be clean and everyone bathed. One person goes ahead to cover the low stand with red cloth in the north-east corner, leave the offerings there, and hang the leaf garland over the main door. Then gather outside with the deities, the kalash or ceremonial pot, both coconuts, the water pot, the bell and the plate. On the plate, bring the Ganga water, mango leaves, red thread, one betel nut, one coin, red roli powder, turmeric, rice and flowers."
  - id: prepare-kalash
    title: { hi: "मंगल कलश सजाएँ", en: "Dress the kalash" }
    illustrationId: kalash
    instruction:
      hi: "जल से भरे कलश में गंगाजल, एक सुपारी और एक सिक्का डालें, और उसके गले में कलावा बाँधें। ऊपर आम के पाँच पत्ते और एक नारियल रखें। गीली रोली से कलश पर स्वस्तिक बना दें।"
      en: "Add the Ganga water, a betel nut and a coin to the full pot, and tie red thread round its neck. Top it with five mango leaves and one coconut. With wet roli, draw on it a swastika, the ancient Hindu sign of well-being."
    mantraId: kalash-avahana
  - id: worship-threshold
    title: { hi: "देहली पूजें", en: "Honour the threshold" }
    illustrationId: tilak
    instruction:
      hi: "देहली पर थोड़ा जल छिड़कें। दाईं अनामिका से चौखट के दोनों ओर रोली और हल्दी से स्वस्तिक या ॐ बनाएँ। कई घरों में गृहिणी वहाँ गीली हल्दी से हाथ के थापे भी लगाती हैं। फिर देहली के कोने पर अक्षत और फूल रखकर द्वार के रक्षक गणेश जी को प्रणाम करें।"
      en: "Sprinkle a little water on the threshold. With your right ring finger, draw a swastika or Om in roli and turmeric on each side of the door frame. In many families the woman of the house adds her handprints in wet turmeric. Put rice and a flower at the corner of the step, and bow to Ganesha, who guards the door."
    mantraId: ganesh-dehali
    repeatCount: 3
  - id: break-coconut
    title: { hi: "द्वार पर नारियल फोड़ें", en: "Break a coconut at the door" }
    illustrationId: prasad
    instruction:
      hi: "सबको दो कदम पीछे कर दें। दूसरे नारियल को द्वार के बाहर किसी पक्के पत्थर पर, उँगलियाँ बचाकर फोड़ें; टाइल पर नहीं। उसका थोड़ा जल चौखट पर छिड़कें और टुकड़े रास्ते से हटा दें। फोड़ने की जगह न हो तो उसे साबुत ही द्वार के पास रख दें।"
      en: "Have everyone step back. Crack the second coconut on solid stone outside the door, not on tiles, keeping your fingers clear. Sprinkle a little of its water on the door frame and move the pieces off the path. If there is nowhere to break it, set it whole beside the door."
  - id: enter-home
    title: { hi: "दायाँ पैर रखकर प्रवेश करें", en: "Enter, right foot first" }
    illustrationId: kalash
    instruction:
      hi: "गृहिणी कलश को दोनों हाथों में लें और गृहस्वामी भगवान का चित्र; अकेले हों तो पहले कलश लाएँ। मंत्र के साथ पहले दायाँ पैर भीतर रखें, देहली पर पैर न पड़े। बाकी परिवार घंटी बजाते हुए पीछे-पीछे पूजा की चौकी तक आए।"
      en: "By custom the wife carries the kalash in both hands and the husband carries the deities; if you are alone, bring the kalash first. As the mantra plays, step in with your right foot, over the threshold and not on it. The rest of the family follows you to the pooja stand, ringing the bell."
    mantraId: svastivachana-mantra
  - id: seat-deities
    title: { hi: "भगवान और कलश को विराजमान करें", en: "Seat the deities and the kalash" }
    illustrationId: kalash
    instruction:
      hi: "गणेश-लक्ष्मी को चौकी के बीच में बिठाएँ; लक्ष्मी जी गणेश जी की दाईं ओर रहें। उनके पास मुट्ठी भर चावल पर कलश रख दें। अब सब पूर्व या उत्तर की ओर मुँह करके बैठें, और जल का लोटा बाईं ओर रखें।"
      en: "Seat Ganesha in the middle of the stand, with Lakshmi at his right hand. Set the kalash beside them on a handful of rice. Now everyone sits facing east or north, with the small water pot on your left."
    mantraId: prithvi-asana
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: sankalp
  - id: worship-ganesha
    title: { hi: "गणेश जी का पूजन करें", en: "Worship Ganesha" }
    illustrationId: flowers
    instruction:
      hi: "इस घर की पहली पूजा गणेश जी की है। दाएँ हाथ से उन्हें रोली का तिलक करें, फिर अक्षत, दूर्वा और दो फूल चढ़ाएँ। प्रार्थना करें कि यहाँ आपका बसना निर्विघ्न हो।"
      en: "The first worship in this home goes to Ganesha. With your right hand, mark him with roli, then offer rice, the durva grass and two flowers. Pray that nothing will hinder your settling here."
    mantraId: ganesh-twelve-names
    pauseSec: 10
  - id: honour-planets
    title: { hi: "नवग्रह को प्रणाम करें", en: "Honour the nine planets" }
    illustrationId: thali
    instruction:
      hi: "चौकी के एक ओर अक्षत की नौ छोटी ढेरियाँ, तीन-तीन की तीन पंक्तियों में बनाएँ। ये नौ ग्रहों के आसन हैं। उन पर रोली छिड़ककर एक फूल रखें और घर की शांति माँगें।"
      en: "On one side of the stand, make nine tiny heaps of rice, in three rows of three. These are seats for the nine planets. Sprinkle them with roli, add a flower, and ask for peace in the house."
    mantraId: navagraha-shanti-mantra
    pauseSec: 40
  - id: worship-vastu
    title: { hi: "वास्तुदेव का पूजन करें", en: "Worship the guardian of the dwelling" }
    illustrationId: namaste
    instruction:
      hi: "कलश के आगे थोड़े अक्षत पर एक सुपारी रखें; यह घर के रक्षक वास्तुदेव का स्थान है। उस पर रोली, हल्दी और फूल चढ़ाएँ। फिर दाईं हथेली फ़र्श पर रखकर विनती करें कि वे आपके परिवार को अपना लें।"
      en: "In front of the kalash, set a betel nut on a little rice for Vastu, the guardian of the dwelling. Offer it roli, turmeric and a flower. Then rest your right palm on the floor and ask him to accept your family as his own."
    mantraId: vastu-prarthana
    pauseSec: 20
  - id: worship-lakshmi
    title: { hi: "लक्ष्मी जी का पूजन करें", en: "Worship Lakshmi" }
    illustrationId: flowers
    instruction:
      hi: "लक्ष्मी जी को रोली, अक्षत और फूल चढ़ाकर उनके चरणों में एक सिक्का रखें। उनसे इस घर में सदा रहने की विनती करें। यह सिक्का बाद में घर के मंदिर में रख लें।"
      en: "Offer Lakshmi roli, rice and flowers, and lay a coin at her feet. Ask her to make this house her lasting home. Afterwards, keep this coin in your shrine."
    mantraId: diwali-lakshmi-avahana
    pauseSec: 15
  - id: remember-family-deity
    title: { hi: "कुलदेवता और पितरों को याद करें", en: "Remember your family deity" }
    illustrationId: namaste
    instruction:
      hi: "अपने कुलदेवता या कुलदेवी का नाम लेकर चौकी पर एक फूल रखें। नाम न पता हो तो भी प्रणाम पहुँचता है। उन पुरखों को भी याद करें जिनके परिश्रम से आप यहाँ तक आए।"
      en: "Say the name of your family's deity and lay a flower on the stand. If you do not know the name, your greeting still reaches them. Remember too the forebears whose work brought you this far."
    mantraId: kuladevata-namaskara
    pauseSec: 10
  - ref: offer-dhoop
  - ref: offer-deep
  - id: go-to-kitchen
    title: { hi: "रसोई में चलें", en: "Go to the kitchen" }
    illustrationId: thali
    instruction:
      hi: "घर का कोई बड़ा दीपक के पास रहे; अकेले हों तो दीपक और अगरबत्ती शांत कर दें। पतीला, कलछी, कटोरी, दूध, चावल, चीनी, रोली, अक्षत और फ़ोन लेकर रसोई में जाएँ।"
      en: "Leave an adult with the lamp, or if you are alone, put out the lamp and incense. Take the pan, ladle and serving bowl to the kitchen, with the milk, rice, sugar, roli and your phone."
  - id: honour-stove
    title: { hi: "चूल्हा पूजें", en: "Honour the stove" }
    illustrationId: tilak
    instruction:
      hi: "ठंडे चूल्हे के किनारे पर और नए पतीले पर रोली की बिंदी और अक्षत लगाएँ। हाथ जोड़कर माँ अन्नपूर्णा से माँगें कि इस रसोई से कोई भूखा न लौटे।"
      en: "Dot the edge of the cold stove and the new pan with roli and rice. Join your palms and ask Annapurna, goddess of food, that no one may leave this kitchen hungry."
    mantraId: annapurna-prarthana
    pauseSec: 20
  - id: boil-milk
    title: { hi: "पहला दूध उबालें", en: "Boil the first milk" }
    illustrationId: prasad
    instruction:
      hi: "आँचल और आस्तीन समेटकर नए पतीले में दूध चढ़ाएँ और वहीं खड़े रहें; बच्चे दूर रहें। उफनता दूध भरे-पूरे घर का शगुन है। जैसे ही वह किनारे तक उठकर छलकने को हो, आँच बंद कर दें, क्योंकि गिरा दूध लौ बुझा दे तो गैस निकलती रहती है।"
      en: "With sleeves tucked back and children well away, heat the milk in the new pan, and stay beside it. Milk that rises to overflow is the sign of a home with plenty. Turn off the heat just as it reaches the brim, since spilt milk can put out a flame and leave the gas running."
  - id: cook-kheer
    title: { hi: "खीर बनाएँ", en: "Make kheer" }
    illustrationId: prasad
    instruction:
      hi: "इसी दूध में मुट्ठी भर धुले चावल डालें। धीमी आँच पर चलाते हुए लगभग पच्चीस मिनट पकाएँ, फिर चीनी मिलाकर चूल्हा बंद कर दें। चखे बिना थोड़ी खीर कटोरी में निकालें और पूजा के स्थान पर लौट आएँ। दीपक शांत किया हो तो उसे फिर जला लें।"
      en: "Add a handful of washed rice to the same milk to make kheer, a rice pudding. Stir over a low heat for about twenty-five minutes, then add the sugar and turn off the stove. Without tasting it, ladle some into the serving bowl and return to the pooja stand. If you put the lamp out, light it again."
  - ref: offer-naivedya
    instruction:
      hi: "नई रसोई की पहली खीर और फल भगवान के आगे रखें। उनके चारों ओर एक चम्मच जल छिड़कें और हाथ जोड़कर भोग स्वीकार करने की विनती करें।"
      en: "Set the first kheer from your new kitchen before the deities, along with the fruit. Sprinkle a spoonful of water around it, and ask with joined palms that it be accepted."
  - ref: offer-dakshina
  - ref: sing-aarti
    title: { hi: "नए घर की पहली आरती", en: "The first aarti in your home" }
    textId: ganesh-aarti
  - id: sing-jagdish-aarti
    title: { hi: "जगदीश जी की आरती", en: "Sing Om Jai Jagdish Hare" }
    illustrationId: diya
    instruction:
      hi: "गणेश जी के बाद अब पूरा परिवार जगदीश जी की आरती गाए। घर के बड़े बारी-बारी से दीपक घुमाएँ; उसे तश्तरी से ही पकड़ें और कपड़े लौ से बचाएँ।"
      en: "After Ganesha's aarti, the whole family sings to the Lord of the world. Let the adults take turns to circle the lamp, holding it only by the saucer and keeping clothes from the flame."
    textId: om-jai-jagdish-hare
    pauseSec: 10
  - ref: receive-aarti
  - id: sprinkle-rooms
    title: { hi: "हर कमरे में कलश का जल छिड़कें", en: "Sprinkle every room" }
    illustrationId: water
    instruction:
      hi: "किसी बड़े को दीपक के पास छोड़ें; अकेले हों तो उसे शांत कर दें। नारियल उतारकर कलश उठा लें। आम के पत्ते से हर कमरे के कोनों में थोड़ा जल छिड़कें; शौचालय और बिजली के सामान को छोड़ दें। अंत में परिवार पर छींटे देकर कलश वापस रख दें।"
      en: "Leave an adult with the lamp, or put it out if you are alone. Lift the coconut off the kalash and carry the pot through the home. Use a mango leaf to flick a little water into the corners of each room, avoiding toilets and anything electrical. Finish by sprinkling the family, and put the kalash back."
    mantraId: havan-shanti-path
  - ref: raksha-sutra
  - ref: kshama-prarthana
  - ref: visarjan
    instruction:
      hi: "नवग्रह की ढेरियों पर और कलश पर चुटकी भर अक्षत छोड़कर उन देवताओं को आदर से विदा करें। गणेश जी, लक्ष्मी जी, वास्तुदेव और कुलदेवता को विदा नहीं करते; अब यही उनका भी घर है।"
      en: "Drop a pinch of rice on the planets' nine heaps and on the kalash, and bid those deities a respectful farewell. Ganesha, Lakshmi, the guardian of the dwelling and your family's deity are not sent away, for this is now their home too."
  - ref: share-prasad
  - id: stay-first-night
    title: { hi: "पहली रात घर में रहें", en: "Spend the first night here" }
    illustrationId: namaste
    instruction:
      hi: "बड़ों का आशीर्वाद लें, और अतिथियों तथा नए पड़ोसियों को खीर खिलाएँ। रीति है कि आज रात घर सूना नहीं छोड़ते; सोते समय दीपक की जगह बिजली की बत्ती जलने दें। कल कलश का जल पौधों में डालें और नारियल प्रसाद में बाँट दें।"
      en: "Take your elders' blessing, and share the kheer with guests and new neighbours. By custom the home is not left empty tonight; when you sleep, leave an electric light on in place of the lamp. Tomorrow, give the kalash water to a plant and share the coconut."
provenance:
  note:
    hi: "द्वार पर नारियल, कलश लेकर दाएँ पैर से प्रवेश, उत्तर-पूर्व में पूजा, दूध उबालना, खीर और जल छिड़कना गृह प्रवेश के इंटरनेट पर छपे विवरणों से मिलाए गए हैं। आरंभ के चरण नित्यकर्म-पूजाप्रकाश (गीता प्रेस) पर आधारित हैं। बाकी क्रम प्रचलित रीति का है; वास्तु-शांति की किसी पद्धति से मिलान नहीं हुआ।"
    en: "The coconut at the door, entering right foot first with a kalash, worship in the north-east, the milk, the kheer and the sprinkling were checked against descriptions published online. The opening steps are based on Nitya Karma Puja Prakash (Gita Press). The rest of the order follows common practice; no manual of vastu shanti was consulted."
