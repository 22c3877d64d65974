title: { hi: "तुलसी विवाह पूजा", en: "Tulsi Vivah Pooja" }
aliases: ["tulsi vivah vidhi", "tulsi shaligram vivah", "tulsi wedding", "tulsi marriage", "dev uthani", "devutthan", "तुलसी शालिग्राम विवाह", "देवउठनी"]
category: festival
deity: tulsi
durationMin: 55
timeOfDay: evening
festivalId: tulsi-vivah
overview:
  hi: "चार महीने की नींद से जागे भगवान विष्णु का विवाह संध्या को, गन्ने के मंडप में, घर की तुलसी से कराया जाता है। परिवार कन्या-पक्ष बनकर हल्दी, जयमाला, कन्यादान और फेरों की रस्में करता है; कहीं यह देवउठनी एकादशी को होता है, कहीं द्वादशी से पूर्णिमा तक। यह उत्तर भारतीय घरेलू विधि बिना पंडित के हो सकती है; हवन सहित पूरा विवाह कराना हो तो पंडित जी को बुलाएँ। कन्यादान करने वाले प्रायः तब तक व्रत रखते हैं, पर बच्चे, बुज़ुर्ग, गर्भवती या दूध पिलाने वाली माताएँ, मधुमेह के रोगी, अस्वस्थ और नियमित दवा लेने वाले लोग व्रत न रखें।"
  en: "When Vishnu wakes from his four months' sleep, he is married at dusk to the household's tulsi, under a canopy of sugarcane. You are the bride's family; some hold the wedding on Dev Uthani Ekadashi, others from the next day up to the full moon. This North Indian home form needs no priest, though a full wedding with a fire offering does. Those giving the bride away often fast until then, but children, the elderly, and anyone pregnant, breastfeeding, diabetic, unwell or on regular medicine should not."
sankalpPurpose:
  original: "श्रीविष्णुप्रीत्यर्थं श्रीविष्णुना सह श्रीतुलस्याः विवाहोत्सवं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प भगवान विष्णु की प्रसन्नता के लिए उनके साथ तुलसी जी का विवाहोत्सव करने का है।"
    en: "I resolve to celebrate the wedding of Tulsi with Shri Vishnu, that he may be pleased."
samagri:
  - id: tulsi-plant
    name: { hi: "गमले में तुलसी", en: "Tulsi plant in its pot" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: shaligram
    name: { hi: "शालग्राम", en: "Shaligram (Vishnu's sacred stone)" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "विष्णु जी या श्री कृष्ण की छोटी मूर्ति या चित्र", en: "A small idol or picture of Vishnu or Krishna" }
  - id: sugarcane
    name: { hi: "गन्ने", en: "Sugarcane stalks" }
    quantity: { hi: "4", en: "4" }
    isEssential: false
    substitute: { hi: "फूलों से सजी चार डंडियाँ", en: "Four garden canes, decorated with flowers" }
  - id: geru-flour
    name: { hi: "गेरू और आटा", en: "Red ochre and flour" }
    quantity: { hi: "2-2 बड़े चम्मच", en: "2 tbsp each" }
    isEssential: false
    substitute: { hi: "रोली और रंगोली के रंग", en: "Roli and coloured chalk" }
  - id: chunari
    name: { hi: "हल्की लाल चुनरी", en: "Light red chunri (bridal scarf)" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "कोई नया लाल कपड़ा", en: "Any new red cloth" }
  - id: bridal-gifts
    name: { hi: "चूड़ियाँ, बिंदी, मेहंदी और बिछिया", en: "Bangles, bindi, henna and toe rings" }
    quantity: { hi: "1 सेट", en: "1 set" }
    isEssential: false
    substitute: { hi: "केवल चूड़ियाँ और बिंदी", en: "Just bangles and a bindi" }
  - id: groom-scarf
    name: { hi: "वर का पीला पटका", en: "Yellow scarf for the groom" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "नया पीला रूमाल", en: "A new yellow handkerchief" }
  - id: wedding-curtain
    name: { hi: "अंतरपट का साफ़ कपड़ा", en: "Clean cloth to hold as a curtain" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
  - id: groom-dishes
    name: { hi: "स्नान का पात्र और छोटी थाली", en: "Bathing dish and small plate" }
    quantity: { hi: "1-1", en: "1 each" }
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
    quantity: { hi: "5 बड़े चम्मच", en: "5 tbsp" }
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: chandan
  - ref: roli
  - ref: haldi
  - ref: sindoor
    quantity: { hi: "1 चुटकी", en: "1 pinch" }
  - ref: akshat
  - id: white-sesame
    name: { hi: "सफ़ेद तिल", en: "White sesame seeds" }
    quantity: { hi: "1 चम्मच", en: "1 tsp" }
    isEssential: false
    substitute: { hi: "फूल की पंखुड़ियाँ", en: "Flower petals" }
  - ref: flowers
    quantity: { hi: "21", en: "21" }
  - ref: garland
    quantity: { hi: "2 छोटी", en: "2 small" }
  - ref: janeu
  - ref: kalava
  - ref: kalash
  - ref: rice
  - ref: mango-leaves
  - ref: coconut
  - ref: supari
    quantity: { hi: "1", en: "1" }
  - ref: coins
  - ref: panchamrit
  - ref: sweets
  - id: winter-produce
    name: { hi: "सिंघाड़े, आँवले, बेर और शकरकंद", en: "Water chestnuts, amla, jujubes and sweet potato" }
    quantity: { hi: "थोड़े-थोड़े", en: "A few of each" }
    isEssential: false
    substitute: { hi: "कोई भी मौसमी फल", en: "Any fruit in season" }
steps:
  - id: decorate-tulsi-pot
    title: { hi: "गमला और चौक सजाएँ", en: "Decorate the bride's place" }
    illustrationId: flowers
    instruction:
      hi: "स्नान करके तुलसी का गमला ऐसी जगह रखें जहाँ चारों ओर घूम सकें। उसे पोंछकर गीले गेरू से रँगें और सामने आटे से छोटा-सा चौक पूरें। पास में चौकी रखकर उस पर पीला कपड़ा बिछाएँ।"
      en: "After your bath, stand Tulsi's pot where you can walk all round it. Wipe it, paint it with moistened red ochre, and draw a small pattern in flour before it. Put the low stand beside her and cover it with the yellow cloth."
  - id: build-canopy
    title: { hi: "गन्ने का मंडप बनाएँ", en: "Raise the sugarcane canopy" }
    illustrationId: kalash
    instruction:
      hi: "चारों गन्ने गमले के चारों ओर खड़े करें और ऊपर से मिलाकर कलावे से कसकर बाँध दें। देख लें कि मंडप हिले नहीं। दूल्हे शालग्राम जी को अभी छोटी थाली में, मंडप के बाहर अपने पास रखें।"
      en: "Stand the four canes around the pot, lean their tops together and tie them tightly with red thread. Check that the canopy is steady. For now, keep the groom, the Shaligram stone or idol, on the small plate beside you."
  - ref: get-ready
    instruction:
      hi: "हाथ धोकर उत्सव के कपड़े पहनें और घर के सब लोगों को बुला लें। सामग्री थाली में सजाकर मंडप के सामने आसन पर बैठें, और जल का लोटा अपनी बाईं ओर रखें।"
      en: "Wash your hands, dress as for a wedding and call the household together. Lay out your offerings on the thali, the pooja plate, and sit on your mat before the canopy, with the pot of water on your left."
  - ref: light-lamp
    instruction:
      hi: "दीपक में घी और बत्ती डालकर उसे तश्तरी पर, मंडप के बाहर रखें। गन्ने के पत्ते, चुनरी, बच्चे और फेरों का रास्ता उससे दूर रहें। अब उसे जलाएँ; यह विवाह का साक्षी है, इसे अकेला न छोड़ें।"
      en: "Put ghee and a wick in the lamp and stand it on its saucer outside the canopy. Keep it away from the cane leaves, the scarves, children and the path around the plant. Now light it as the wedding's witness, and do not leave it alone."
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - ref: kalash-sthapana
  - id: wake-vishnu
    title: { hi: "देव उठाएँ", en: "Wake the Lord" }
    illustrationId: bell
    instruction:
      hi: "विवाह से पहले भगवान को चार महीने की नींद से जगाया जाता है। घंटी और ताली बजाते हुए सब मिलकर कहें, उठो देव, बैठो देव! देव पहले उठा चुके हों तो यह दूल्हे को तैयार होने का बुलावा है।"
      en: "Before the wedding, the Lord is roused from his four months' sleep. Ring the bell, clap, and call together, Utho Dev, baitho Dev, which means rise, Lord, and sit up. If you have already woken him, this is the groom's call to get ready."
    mantraId: vishnu-prabodhana
    pauseSec: 10
  - id: hear-vrinda-story
    title: { hi: "वृंदा की कथा सुनें", en: "Hear the story of Vrinda" }
    illustrationId: scripture
    instruction:
      hi: "वृंदा के पतिव्रत के बल से उसके पति, दैत्य जलंधर, को कोई हरा नहीं पाता था। लोकों की रक्षा के लिए भगवान विष्णु ने जलंधर का रूप धरकर उसका व्रत भंग किया, और दैत्य मारा गया। छल जानकर वृंदा ने उन्हें पत्थर हो जाने का शाप दिया और देह त्याग दी; भगवान ने शाप स्वीकार किया और शालग्राम बने। वृंदा की भस्म से तुलसी उगीं, और भगवान ने वचन दिया कि तुम सदा मेरे साथ पूजी जाओगी और तुम्हारे बिना मैं भोग नहीं लूँगा।"
      en: "No one could defeat the demon Jalandhara, so strong was the faithfulness of his wife Vrinda. To save the worlds, Vishnu came to her in her husband's form, her vow was broken, and the demon fell. Learning of the deceit, she cursed Vishnu to turn to stone and gave up her life; he accepted the curse and became the Shaligram. From her ashes grew the tulsi, and he promised that she would always be worshipped with him, and that he would take no food without her."
    pauseSec: 6
  - id: apply-haldi
    title: { hi: "हल्दी चढ़ाएँ", en: "Anoint the couple with turmeric" }
    illustrationId: tilak
    instruction:
      hi: "हल्दी में थोड़ा जल मिलाकर लेप बनाएँ। एक फूल से उसे पहले शालग्राम जी को, फिर तुलसी जी के गमले को और मंडप के गन्नों को लगाएँ। विवाह के गीत आते हों तो साथ में गाएँ।"
      en: "Mix the turmeric to a paste with a little water. Using a flower, dab it on the groom, then on Tulsi's pot and the canes of the canopy. Sing a wedding song if you know one."
    pauseSec: 35
  - id: bathe-groom
    title: { hi: "वर को स्नान कराएँ", en: "Bathe the groom" }
    illustrationId: water
    instruction:
      hi: "शालग्राम जी को स्नान के पात्र में रखकर तीन चम्मच पंचामृत से, फिर साफ़ जल से नहलाएँ। अँगोछे से पोंछकर छोटी थाली में बैठाएँ। चित्र हो तो स्नान उसके आगे पात्र में ही अर्पित करें।"
      en: "Put the groom in the bathing dish and pour three spoonfuls of panchamrit, the sweet milk mixture, then clean water. Dry him and seat him on his plate again. For a picture, pour the bath into the dish in front of it."
    mantraId: panchamrit-snana-offering
  - id: dress-groom
    title: { hi: "वर को सजाएँ", en: "Dress the groom" }
    illustrationId: tilak
    instruction:
      hi: "वर को पीला पटका और जनेऊ पहनाकर दाईं अनामिका से चंदन लगाएँ। शालग्राम जी पर चावल नहीं चढ़ते, इसलिए अक्षत की जगह चुटकी भर सफ़ेद तिल चढ़ाएँ।"
      en: "Give the groom his yellow scarf and sacred thread, and a mark of sandal paste with your right ring finger. Rice is never put on a Shaligram, so offer a pinch of white sesame in its place."
    mantraId: janeu-offering
    pauseSec: 30
  - id: dress-bride
    title: { hi: "तुलसी जी का शृंगार करें", en: "Dress the bride" }
    illustrationId: flowers
    instruction:
      hi: "तुलसी जी को लाल चुनरी इतने हल्के से ओढ़ाएँ कि कोई टहनी न टूटे। गमले पर रोली का तिलक करके अक्षत और बिंदी लगाएँ। चूड़ियाँ, मेहंदी और बिछिया उनकी जड़ के पास सजा दें।"
      en: "Drape the red scarf over Tulsi, so lightly that no twig breaks. Mark her pot with red roli and a few grains of rice, and put the bindi on it. Arrange the bangles, henna and toe rings near her stem."
    mantraId: tulsi-namaskara
  - id: welcome-groom
    title: { hi: "बारात का स्वागत करें", en: "Bring in the groom" }
    illustrationId: bell
    instruction:
      hi: "अब बारात आती है। वर की थाली दोनों हाथों में लेकर मंडप तक लाएँ, और बाकी लोग घंटी और ताली बजाएँ। उन्हें चौकी पर तुलसी जी की ओर मुख करके विराजमान करें।"
      en: "Here comes the wedding procession. Carry the groom's plate to the canopy in both hands, while the others ring the bell and clap. Seat him on the stand, facing Tulsi."
    mantraId: tulsi-vivah-avahana
  - id: hold-curtain
    title: { hi: "अंतरपट और मंगल-पाठ", en: "Hold the wedding curtain" }
    illustrationId: namaste
    instruction:
      hi: "वर और वधू के बीच साफ़ कपड़ा परदे की तरह पकड़ें, दीपक से दूर। बाकी लोग हाथ में पंखुड़ियाँ ले लें। शुभ लग्न का मंत्र पूरा होते ही परदा हटाएँ और दोनों पर पंखुड़ियाँ बरसाएँ।"
      en: "Hold the clean cloth as a curtain between bride and groom, away from the lamp. Give everyone some petals. As soon as the verse of the auspicious hour ends, draw the curtain aside and shower the pair."
    mantraId: vishnu-lagna-smarana
    pauseSec: 20
  - id: exchange-garlands
    title: { hi: "जयमाला कराएँ", en: "Exchange the garlands" }
    illustrationId: flowers
    instruction:
      hi: "एक माला तुलसी जी से छुआकर शालग्राम जी को पहनाएँ। दूसरी शालग्राम जी से छुआकर तुलसी जी को पहनाएँ। पौधा छोटा हो तो माला गमले पर डालें।"
      en: "Touch one garland to Tulsi and put it on the groom. Touch the other to the groom and put it on Tulsi, or around her pot if she is small."
    mantraId: vishnu-mangala
    pauseSec: 25
  - id: give-bride
    title: { hi: "कन्यादान करें", en: "Give the bride away" }
    illustrationId: water
    instruction:
      hi: "आपने तुलसी को बेटी की तरह पाला है, अब उनका कन्यादान करें। दाईं हथेली में एक चम्मच जल, एक फूल और एक सिक्का लें; पति-पत्नी साथ हों तो हाथ के नीचे हाथ लगा लें। मंत्र पूरा होने पर सब शालग्राम जी के आगे उनकी थाली में छोड़ दें।"
      en: "You have raised Tulsi as a daughter, and now you give her in marriage. Hold a spoonful of water, a flower and a coin in your right palm; a couple can do this with one hand under the other. When the mantra ends, let it all fall on the groom's plate, in front of him."
    mantraId: tulsi-kanyadan
    pauseSec: 15
  - id: tie-wedding-knot
    title: { hi: "गठबंधन करें", en: "Tie the wedding knot" }
    illustrationId: thali
    instruction:
      hi: "वर के पीले पटके का एक छोर और तुलसी जी की चुनरी का एक छोर लें। बीच में एक फूल रखकर ढीली गाँठ बाँध दें, जिससे पौधा न खिंचे।"
      en: "Take one end of the groom's yellow scarf and one end of Tulsi's red one. Knot them loosely with a flower inside, so that nothing pulls on the plant."
    mantraId: lakshmi-narayan-mantra
    repeatCount: 3
  - id: take-seven-rounds
    title: { hi: "सात फेरे कराएँ", en: "Make the seven rounds" }
    illustrationId: namaste
    instruction:
      hi: "बँधा हुआ पटका वर से उतारकर तुलसी जी के पास रहने दें, ताकि वह उलझे नहीं। वर की थाली दोनों हाथों में लें और तुलसी जी को दाईं ओर रखते हुए, दीपक से बचकर, सात फेरे लगाएँ। फिर उन्हें ऐसे बैठाएँ कि तुलसी जी उनकी बाईं ओर हों, और पटका फिर ओढ़ा दें।"
      en: "Slip the knotted scarf off the groom and leave it with Tulsi, so that it cannot tangle. Carry his plate in both hands seven times around her, keeping her on your right and staying clear of the lamp. Then seat him with Tulsi at his left, and put his scarf back on."
    mantraId: vishnu-mangala
    repeatCount: 7
  - id: offer-sindoor
    title: { hi: "सिंदूर चढ़ाएँ", en: "Offer the bride's sindoor" }
    illustrationId: tilak
    instruction:
      hi: "एक फूल शालग्राम जी से छुआकर उस पर ज़रा-सा सिंदूर लें। वर की ओर से उसे तुलसी जी की चुनरी पर लगाएँ और फूल वहीं गमले में रख दें। सिंदूर पत्तों और भोग में न लगे।"
      en: "Touch a flower to the groom, and pick up a trace of sindoor, the bride's vermilion, on it. On his behalf, touch it to Tulsi's scarf, then leave the flower in her pot. Keep the powder off her leaves and the food."
    mantraId: devi-sindoor-offering
    pauseSec: 15
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-wedding-feast
    title: { hi: "विवाह का भोग लगाएँ", en: "Serve the wedding feast" }
    illustrationId: prasad
    instruction:
      hi: "मिठाई, बचा हुआ पंचामृत और नई ऋतु के सिंघाड़े, आँवले, बेर और शकरकंद वर-वधू के सामने रखें। चारों ओर एक चम्मच जल छिड़ककर हाथ जोड़ें। आज भोग के लिए पत्ता न तोड़ें, तुलसी जी स्वयं साथ बैठी हैं।"
      en: "Set the sweets, the remaining panchamrit and the new season's produce before the couple. Sprinkle a spoonful of water around the feast and join your palms. Pick no leaf for the food today, for Tulsi herself is at the table."
    mantraId: vishnu-naivedya
    pauseSec: 30
  - ref: sing-aarti
    title: { hi: "तुलसी माता की आरती", en: "Sing Tulsi's aarti" }
    textId: tulsi-aarti
  - id: sing-groom-aarti
    title: { hi: "शालग्राम जी की आरती", en: "Sing the groom's aarti" }
    illustrationId: diya
    instruction:
      hi: "अब दूल्हे की आरती उतारें। मंडप के बाहर ही खड़े रहकर दीपक तश्तरी समेत घुमाएँ, ताकि लौ चुनरी और पत्तों तक न पहुँचे। गाने के बाद उसे उसकी जगह रख दें।"
      en: "Now it is the groom's turn. Stay outside the canopy as you circle the lamp on its saucer, so that the flame cannot reach the scarves or leaves. Return it to its place after the song."
    textId: om-jai-jagdish-hare
    pauseSec: 10
  - ref: pushpanjali
    mantraId: tulsi-shrisakhi-vandana
  - ref: kshama-prarthana
  - ref: visarjan
    instruction:
      hi: "विवाह में पधारे देवताओं को विदा करने के लिए दाएँ हाथ से कलश पर चुटकी भर अक्षत छोड़ें। तुलसी जी और शालग्राम जी का विसर्जन नहीं होता, वे आपके घर में ही रहेंगे।"
      en: "To see off the gods who came as wedding guests, drop a pinch of rice on the kalash with your right hand. Tulsi and her husband are not sent away; they remain in your home."
  - id: give-bridal-gifts
    title: { hi: "सुहाग की भेंट अलग रखें", en: "Set aside the bridal gifts" }
    illustrationId: thali
    instruction:
      hi: "आज रात वर-वधू को साथ रहने दें। कल शालग्राम जी को घर के मंदिर में पधराएँ और चुनरी हटा दें, ताकि पौधे को धूप मिले। सुहाग की वस्तुएँ कुछ मिठाई के साथ किसी सुहागिन को या मंदिर में दे दें।"
      en: "Let the couple stay together tonight. Tomorrow, return the groom to your shrine and lift off the scarf, so that the plant has light. Give the bridal things, with some sweets, to a married woman or a temple."
    pauseSec: 6
  - ref: share-prasad
    instruction:
      hi: "यह उत्सव भगवान को समर्पित करें और एक-दूसरे को विवाह की बधाई देकर प्रसाद बाँटें। एकादशी का व्रत हो तो केवल फल लें; एक साल से छोटे बच्चे को शहद वाला पंचामृत न दें। मंडप के पास दीपक जलता छोड़कर न जाएँ।"
      en: "Dedicate the celebration to God, congratulate one another and share the blessed food. Anyone keeping the Ekadashi fast takes only fruit, and a baby under one must have no panchamrit, as it contains honey. Do not leave the lamp burning by the canopy."
provenance:
  note:
    hi: "गन्ने का मंडप, वर का स्वागत और कन्यादान के श्लोक स्तोत्रसंहिता की तुलसी विवाह विधि में हैं। शृंगार, हल्दी और सात फेरे वेबदुनिया, एबीपी और अन्य लेखों के अंशों से मिलाए गए हैं; रस्मों का क्रम प्रचलित रीति पर ही आधारित है। शालग्राम पर चावल की जगह तिल गीता प्रेस के अनुसार हैं। पूरे मंगलाष्टक की जगह यहाँ मंगल के दो श्लोक हैं। वृंदा की कथा लोक में कही जाने वाली कथा का सार है।"
    en: "The sugarcane canopy, the groom's welcome and the verses for giving the bride are in StotraSamhita's Tulsi wedding. The adornment, turmeric and seven rounds were compared with excerpts from Webdunia, ABP and other articles; their order rests on common practice alone. Sesame in place of rice on a Shaligram follows Gita Press. Two verses of blessing stand in for the eight that a priest would sing. Vrinda's story sums up the tale as it is popularly told."
