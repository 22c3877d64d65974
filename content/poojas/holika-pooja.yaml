title: { hi: "होलिका पूजन", en: "Holika Pooja" }
aliases: ["holika dahan puja", "holi puja", "holi pujan", "chhoti holi", "holi bonfire", "होलिका दहन", "होली की पूजा", "छोटी होली"]
category: festival
deity: vishnu
durationMin: 35
timeOfDay: evening
festivalId: holika-dahan
overview:
  hi: "फाल्गुन पूर्णिमा को भक्त प्रह्लाद की रक्षा की याद में मोहल्ले की होली पूजी और जलाई जाती है। जल, सूत और गुलरियाँ आग लगने से पहले चढ़ती हैं; कई परिवार यह भाग दिन में कर लेते हैं। दहन सूर्यास्त के बाद, भद्रा बीतने पर होता है, और उसमें नई फ़सल की बालियाँ भूनी जाती हैं। यह उत्तर भारतीय विधि है और जगह-जगह बदलती है; पास में होली न जलती हो तो, जहाँ अनुमति हो, खुले में धातु के कुंड में कुछ उपले जलाएँ, घर के भीतर या बालकनी में कभी नहीं।"
  en: "On the full moon of Phalguna, the neighbourhood pyre is worshipped and burnt in memory of the saving of the boy Prahlad. Water, thread and cow-dung garlands are offered before it is lit, and many families do this part by day. It is lit after sunset, once the inauspicious period called Bhadra is over, and the new grain is roasted in it. This North Indian practice varies by place; with no bonfire nearby, burn a few dung cakes in a metal fire bowl outdoors where that is allowed, never indoors or on a balcony."
sankalpPurpose:
  original: "सकुटुम्बस्य मम क्षेमाय श्रीनृसिंहप्रीतये च प्रह्लादस्मरणपूर्वकं होलिकापूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प परिवार की कुशलता और भगवान नृसिंह की प्रसन्नता के लिए, प्रह्लाद का स्मरण करके होलिका का पूजन करने का है।"
    en: "Remembering Prahlad, I resolve to worship at the Holika pyre, for my family's well-being and to please Lord Narasimha."
samagri:
  - id: pyre
    name: { hi: "मोहल्ले की होली", en: "Community Holika pyre" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "खुले में धातु के कुंड में 5 उपले और थोड़ा कपूर", en: "5 dung cakes or dry sticks and a little camphor, in a metal fire bowl outdoors" }
  - ref: asana
  - ref: thali
  - ref: water-pot
    quantity: { hi: "1 बड़ा", en: "1 large" }
  - ref: spoon
  - ref: empty-bowl
  - ref: roli
  - ref: akshat
  - ref: flowers
  - id: raw-thread
    name: { hi: "कच्चा सूत", en: "Raw cotton thread" }
    quantity: { hi: "1 गिट्टी", en: "1 reel" }
    isEssential: true
    substitute: { hi: "कलावा या सूती धागा", en: "Kalava, or any cotton thread" }
  - id: dung-garlands
    name: { hi: "गुलरी (बड़कुले) की मालाएँ", en: "Strings of small cow-dung cakes (gulari)" }
    quantity: { hi: "5", en: "5" }
    isEssential: false
    substitute: { hi: "5 छोटे उपले या सूखी टहनियाँ", en: "5 small dung cakes or dry twigs" }
  - id: turmeric-root
    name: { hi: "हल्दी की गाँठ", en: "Whole dried turmeric" }
    quantity: { hi: "2", en: "2" }
    isEssential: false
    substitute: { hi: "पिसी हल्दी", en: "Turmeric powder" }
  - id: moong
    name: { hi: "साबुत मूँग", en: "Whole mung beans" }
    quantity: { hi: "1 मुट्ठी", en: "1 handful" }
    isEssential: false
  - ref: batasha
  - ref: coconut
  - id: gulal
    name: { hi: "गुलाल", en: "Gulal (coloured powder)" }
    quantity: { hi: "2 बड़े चम्मच", en: "2 tbsp" }
    isEssential: true
    substitute: { hi: "हल्दी", en: "Turmeric" }
  - id: gujiya
    name: { hi: "गुझिया या पुए", en: "Gujiya pastries or pua fritters" }
    quantity: { hi: "7", en: "7" }
    isEssential: false
    substitute: { hi: "कोई भी मिठाई या गुड़", en: "Any sweet, or jaggery" }
  - id: grain-ears
    name: { hi: "गेहूँ या जौ की बालियाँ, लंबे गन्ने या डंडे पर बँधी", en: "Ears of wheat or barley, tied to a long cane or stick" }
    quantity: { hi: "7", en: "7" }
    isEssential: true
    substitute: { hi: "आहुति के लिए मुट्ठी भर गेहूँ या जौ", en: "A handful of wheat or barley grains to offer" }
  - ref: matches
    quantity: { hi: "1 डिब्बी, अपनी होली जलानी हो तो", en: "1 box, if lighting your own fire" }
    isEssential: false
  - ref: camphor
    quantity: { hi: "2 टिकिया, अपनी होली जलानी हो तो", en: "2 tablets, if lighting your own fire" }
  - id: water-bucket
    name: { hi: "पानी से भरी बाल्टी", en: "Bucket of water" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
steps:
  - id: go-to-pyre
    title: { hi: "होली के पास जाएँ", en: "Go to the pyre" }
    illustrationId: thali
    instruction:
      hi: "सूती कपड़े और जूते पहनकर, थाली और जल का लोटा लेकर होली जलने से पहले वहाँ पहुँचें। देख लें कि पानी की बाल्टी पास है। पूजा के लिए जूते उतारकर, होली के सामने पूर्व या उत्तर की ओर मुँह करके आसन पर बैठें।"
      en: "Wear cotton clothes and shoes, and take your plate of offerings and pot of water to the pyre before it is lit. See that a bucket of water is at hand. Slip off your shoes for the worship, and sit on your mat before the pyre, facing east or north."
  - ref: achamana
  - ref: remember-ganesha
  - ref: sankalp
  - id: worship-narasimha
    title: { hi: "भगवान नृसिंह को पूजें", en: "Worship Narasimha" }
    illustrationId: flowers
    instruction:
      hi: "प्रह्लाद के लिए भगवान विष्णु खंभे से नृसिंह बनकर प्रकट हुए थे। दाएँ हाथ में रोली, अक्षत और एक फूल लेकर उनका ध्यान करें। मंत्र के बाद इन्हें होली के आगे धरती पर रख दें।"
      en: "For Prahlad's sake, Vishnu burst from a pillar as Narasimha, half man and half lion. Think of him as you hold a flower, rice and roli, the red powder, in your right hand. After the mantra, lay them on the ground before the pyre."
    mantraId: narasimha-gayatri
    pauseSec: 8
  - id: remember-prahlad
    title: { hi: "भक्त प्रह्लाद को याद करें", en: "Remember Prahlad" }
    illustrationId: namaste
    instruction:
      hi: "राजा हिरण्यकशिपु अपने बेटे प्रह्लाद की हरि-भक्ति न छुड़ा सका, तो उसकी बहन होलिका, न जलने के वरदान के भरोसे, बालक को गोद में लेकर आग में बैठ गई। वह स्वयं जल गई, पर हरि का नाम जपते प्रह्लाद बच गए। होली के बीच गड़ा डंडा प्रह्लाद का प्रतीक है; उसकी ओर एक फूल चढ़ाएँ। डंडा न हो तो फूल उनके नाम से होली के आगे रख दें।"
      en: "When King Hiranyakashipu could not stop his son Prahlad from loving Vishnu, his sister Holika, trusting a boon against fire, sat in the flames with the boy on her lap. She was burnt, but he, repeating Vishnu's name, was saved. The pole in the middle of the pyre stands for Prahlad; offer a flower towards it. If there is no pole, lay the flower in front, in his name."
    mantraId: prahlad-smarana
    pauseSec: 8
  - id: worship-holika
    title: { hi: "होली का पूजन करें", en: "Worship at the pyre" }
    illustrationId: tilak
    instruction:
      hi: "दाएँ हाथ से होली के निचले भाग पर जल के कुछ छींटे दें। फिर वहीं रोली, अक्षत और फूल चढ़ाकर हाथ जोड़ें।"
      en: "With your right hand, sprinkle a few drops of water at the foot of the pyre. Offer roli, rice and flowers in the same place, and join your palms."
    mantraId: holika-pujan-mantra
    pauseSec: 15
  - id: offer-turmeric-gulal
    title: { hi: "हल्दी, मूँग और गुलाल चढ़ाएँ", en: "Offer turmeric, mung and gulal" }
    illustrationId: thali
    instruction:
      hi: "अब हल्दी की गाँठें, साबुत मूँग और एक चुटकी गुलाल दाएँ हाथ से होली पर चढ़ाएँ। बाकी गुलाल अंत के लिए बचा लें। गुलाल जलती आग में कभी न फेंकें।"
      en: "Now place the whole turmeric, the mung beans and a pinch of gulal, the coloured powder, on the pyre with your right hand. Save the rest of the colour for the end. Never throw powder into a burning fire."
    pauseSec: 20
  - id: offer-dung-garland
    title: { hi: "गुलरी की माला चढ़ाएँ", en: "Offer the cow-dung garland" }
    illustrationId: mala
    instruction:
      hi: "गुलरी की चार मालाएँ घर के लिए अलग रखें: पितरों, हनुमान जी, शीतला माता और परिवार के नाम की। पाँचवीं माला दोनों हाथों से होली पर चढ़ाएँ और बच्चों की कुशलता माँगें। फिर हाथ अच्छी तरह धो लें।"
      en: "Set four strings of dung cakes aside to take home, in the names of the ancestors, Hanuman, Mother Sheetala and your family. Lay the fifth on the pyre with both hands, praying for the children's well-being. Then wash your hands well."
  - id: offer-gujiya-coconut
    title: { hi: "गुझिया और नारियल चढ़ाएँ", en: "Offer sweets and the coconut" }
    illustrationId: prasad
    instruction:
      hi: "दो गुझिया और कुछ बताशे होली पर रखें; बाकी प्रसाद के लिए ढक दें। नारियल को पहले पत्थर पर चटका लें, क्योंकि साबुत नारियल आग में फट सकता है। फिर उसे दोनों हाथों से चढ़ाएँ।"
      en: "Put two gujiyas and a few sugar drops on the pyre, and cover the rest to share later. Crack the coconut on a stone first, as a whole one can burst in the fire. Then offer it with both hands."
    mantraId: naivedya-offering
  - id: wind-thread
    title: { hi: "सूत लपेटते हुए परिक्रमा करें", en: "Wind the thread around the pyre" }
    illustrationId: mala
    instruction:
      hi: "यह केवल आग लगने से पहले करना है। सूत का सिरा किसी लकड़ी में अटकाएँ और होली को दाईं ओर रखकर, सूत लपेटते हुए तीन या सात परिक्रमा करें। अंत में सूत तोड़कर वहीं छोड़ दें।"
      en: "Do this only while the pyre is unlit. Hook the end of the thread on a stick and, keeping the pyre on your right, walk round it three or seven times, winding as you go. Break off the thread and leave it there."
    mantraId: pradakshina-mantra
  - id: offer-water
    title: { hi: "जल चढ़ाएँ", en: "Pour the water" }
    illustrationId: water
    instruction:
      hi: "लोटा दोनों हाथों में लेकर आधा जल होली के पास धरती पर धीरे-धीरे छोड़ें। प्रह्लाद की तरह भगवान का नाम लेते रहें। आधा जल दहन के बाद के लिए रख लें।"
      en: "Holding the pot in both hands, slowly pour half the water on the ground beside the pyre. Keep saying the Lord's name, as Prahlad did. Save the other half for after it is lit."
    mantraId: vishnu-mantra
    repeatCount: 3
  - id: wait-for-lighting
    title: { hi: "होली जलने की प्रतीक्षा करें", en: "Wait for the lighting" }
    illustrationId: havan-kund
    instruction:
      hi: "जूते पहनकर आसन और थाली उठा लें, और बच्चों का हाथ पकड़कर दूर, धुएँ से बचकर खड़े हों। शुभ समय पर आयोजक होली जलाएँगे; प्रह्लाद का डंडा निकालना भी उन्हीं पर छोड़ दें। अपनी छोटी होली हो तो कोई बड़ा कपूर और माचिस से जलाए, पेट्रोल या मिट्टी के तेल से कभी नहीं। आग जल जाए, तब आगे बढ़ें।"
      en: "Put your shoes on, pick up your mat and plate, and stand well back out of the smoke, holding children by the hand. The organisers will light the pyre at the proper time; leave it to them to pull out Prahlad's pole. For your own small fire, an adult should use camphor and a match, never petrol or paraffin. Go on once it is burning."
  - id: pray-to-fire
    title: { hi: "अग्नि को प्रणाम करें", en: "Bow to the fire" }
    illustrationId: havan-kund
    instruction:
      hi: "दूर से ही हाथ जोड़कर बोलें, भक्त प्रह्लाद की जय। बीते वर्ष का कोई बैर या बुरी आदत याद करें और मन ही मन उसे इस आग को सौंप दें।"
      en: "From where you stand, join your palms and call out, Bhakt Prahlad ki jai. Think of one grudge or bad habit from the past year, and in your mind give it to this fire."
    mantraId: havan-agni-prarthana
  - id: circle-fire
    title: { hi: "जलती होली की परिक्रमा करें", en: "Walk around the fire" }
    illustrationId: water
    instruction:
      hi: "इतनी दूर रहें कि आँच न लगे, और दुपट्टा या पल्लू समेट लें। आग को दाईं ओर रखकर तीन परिक्रमा करें और बचा जल थोड़ा-थोड़ा धरती पर छोड़ते चलें। भीड़ या तेज़ हवा हो, या साँस की तकलीफ़ हो, तो दूर से प्रणाम ही पर्याप्त है।"
      en: "Stay far enough back that the heat is comfortable, and gather in loose clothing. Keeping the fire on your right, walk round it three times, trickling the remaining water on the ground. If it is crowded or windy, or smoke troubles your breathing, a bow from a distance is enough."
    mantraId: narayana-mantra
    repeatCount: 3
  - id: roast-grain
    title: { hi: "नई बालियाँ भूनें", en: "Roast the new grain" }
    illustrationId: havan-kund
    instruction:
      hi: "नई फ़सल का पहला अन्न अग्नि का है। लपटें बैठ जाने पर कोई बड़ा, लंबे डंडे में बँधी बालियाँ किनारे के अंगारों पर सेंके। कुछ दाने अग्नि को दें और बाकी ठंडे होने दें। केवल खुले दाने हों तो चुटकी भर आग के किनारे चढ़ा दें।"
      en: "The first grain of the harvest belongs to the fire. Once the flames have sunk, an adult holds the ears on their long stick over the embers at the edge. Give a few grains to the fire and let the rest cool. If you have only loose grain, offer a pinch at the fire's edge."
    mantraId: annapurna-prarthana
  - ref: kshama-prarthana
  - id: share-grain-gulal
    title: { hi: "प्रसाद बाँटें और गुलाल लगाएँ", en: "Share the grain and the colour" }
    illustrationId: prasad
    instruction:
      hi: "भुने दाने, गुझिया और बताशे परिवार और पड़ोसियों में बाँटें। बड़ों के चरणों पर गुलाल रखकर आशीर्वाद लें, और बाकी सबको पूछकर गुलाल का टीका लगाएँ। सबको होली की शुभकामना दें।"
      en: "Share the roasted grain and sweets with family and neighbours. Put a little colour on your elders' feet and take their blessing, and mark the foreheads of others who would like it. Wish everyone a happy Holi."
    mantraId: samarpana-mantra
  - id: collect-ash
    title: { hi: "होली की भस्म लें", en: "Take the ash next morning" }
    illustrationId: tilak
    instruction:
      hi: "अपनी जलाई आग को छोड़ने से पहले पानी से पूरी तरह बुझाएँ, और जलते अंगारे घर न ले जाएँ। कल सुबह किनारे से चम्मच भर राख लें; भीतर वह तब भी गरम हो सकती है। पूरी ठंडी होने पर उसका छोटा-सा टीका माथे पर लगाएँ।"
      en: "If the fire is your own, drench it before you leave, and never carry live embers home. Tomorrow morning, take a little ash from the edge with a spoon, as it may still be hot underneath. When it is quite cold, put a small mark of it on your forehead."
provenance:
  note:
    hi: "सामग्री, गुलरी की चार मालाएँ, सूत की परिक्रमा, जल और बालियाँ चढ़ाना वेबसाइटों पर छपे कई विवरणों से मिलाए गए हैं। नृसिंह-पूजन और भस्म प्रचलित रीति से हैं। होलिका-पूजन का मंत्र मिलाए गए किसी संस्करण में नहीं मिला; प्रह्लाद, अग्नि और अन्न के श्लोक अर्थ देखकर चुने गए हैं।"
    en: "The offerings, the four dung garlands, the thread, the water and the ears of grain were checked against several descriptions published online. The worship of Narasimha and the ash rest on common practice. The verse to Holika was found in none of the editions compared; those for Prahlad, the fire and the grain were chosen for their meaning."
