title: { hi: "महाशिवरात्रि पूजा", en: "Maha Shivaratri Pooja" }
aliases: ["shivratri puja", "mahashivratri vrat", "char prahar puja", "shivaratri night", "शिवरात्रि पूजा", "शिवरात्रि व्रत", "चार पहर की पूजा"]
category: festival
deity: shiva
durationMin: 60
timeOfDay: midnight
festivalId: maha-shivaratri
overview:
  hi: "महाशिवरात्रि पर दिन में व्रत रखकर रात में शिवलिंग का दूध, दही, घी, शहद और शक्कर से अभिषेक होता है, बेलपत्र चढ़ते हैं और जागरण किया जाता है। यह उत्तर भारतीय घरों की विधि आधी रात की मुख्य पूजा के लिए है; कुछ परिवार इसे शाम को करते हैं और कुछ रात के चारों पहर। शिवलिंग पर केतकी नहीं चढ़ती, और रीति से हल्दी, सिंदूर और तुलसी भी नहीं। व्रत में जल, दूध और फल ले सकते हैं; बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, दुर्बल बुज़ुर्ग, नियमित दवा लेने वाले और मधुमेह या किसी और रोग वाले लोग व्रत न रखें।"
  en: "On Shiva's great night, devotees who have fasted all day bathe the Shivling, his rounded emblem, in milk, yoghurt, ghee, honey and sugar, offer bilva leaves and keep vigil. This North Indian household form is for the main pooja at midnight; some families do it in the evening, and some in all four watches of the night. Ketaki (screw pine) is never put on the Shivling, nor by custom turmeric, vermilion or tulsi. The fast allows water, milk and fruit, but children, anyone pregnant, nursing, frail or on regular medicine, and anyone with diabetes or another illness should not keep it."
sankalpPurpose:
  original: "महाशिवरात्रौ श्रीसाम्बसदाशिवप्रीत्यर्थं पञ्चामृताभिषेकपूर्वकं शिवपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प महाशिवरात्रि पर माँ पार्वती सहित सदाशिव की प्रसन्नता के लिए पंचामृत से अभिषेक और पूजन करने का है।"
    en: "On Maha Shivaratri, I resolve to bathe Shiva in the five nectars and worship him, that he and Mother Parvati may be pleased."
samagri:
  - id: shivling
    name: { hi: "पत्थर या धातु का शिवलिंग", en: "Stone or metal Shivling" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "अभिषेक चित्र के आगे परात में करें", en: "Pour into the tray in front of the picture" }
  - id: shiva-family-image
    name: { hi: "शिव-पार्वती का चित्र", en: "Picture of Shiva and Parvati" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: abhishek-tray
    name: { hi: "गहरी परात", en: "Deep tray" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: abhishek-pot
    name: { hi: "अभिषेक के लिए जल का बड़ा लोटा", en: "Large pot of water for the bath" }
    quantity: { hi: "1, लगभग 2 लीटर", en: "1, about 2 litres" }
    isEssential: true
  - ref: chowki
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
    quantity: { hi: "2", en: "2" }
  - ref: empty-bowl
  - ref: towel
  - ref: bell
  - ref: gangajal
  - ref: diya
  - ref: ghee
    quantity: { hi: "आधी कटोरी", en: "Half a cup" }
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: camphor
  - ref: camphor-holder
  - ref: milk
  - ref: curd
  - ref: honey
  - ref: sugar
  - ref: janeu
  - ref: kalava
    quantity: { hi: "1 टुकड़ा", en: "1 length" }
  - ref: chandan
  - id: bhasma
    name: { hi: "भस्म (विभूति)", en: "Bhasma (sacred ash)" }
    quantity: { hi: "1 चुटकी", en: "1 pinch" }
    isEssential: false
    substitute: { hi: "केवल चंदन", en: "Sandal paste alone" }
  - ref: akshat
  - ref: bilva
    quantity: { hi: "11, पहले से तोड़े हुए", en: "11, picked beforehand" }
  - ref: flowers
    quantity: { hi: "21 सफ़ेद, केतकी नहीं", en: "21 white, not ketaki (screw pine)" }
  - id: dhatura
    name: { hi: "धतूरा और आक के फूल (विषैले)", en: "Dhatura fruit and aak flowers (poisonous)" }
    quantity: { hi: "1 फल, 5 फूल", en: "1 fruit, 5 flowers" }
    isEssential: false
    substitute: { hi: "एक सफ़ेद फूल", en: "A white flower" }
  - ref: sindoor
    quantity: { hi: "1 चुटकी", en: "1 pinch" }
  - id: chunri
    name: { hi: "छोटी लाल चुनरी", en: "Small red scarf" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कलावे का टुकड़ा", en: "A length of red thread" }
  - id: ber
    name: { hi: "बेर", en: "Ber (jujube fruit)" }
    quantity: { hi: "5", en: "5" }
    isEssential: false
    substitute: { hi: "केला या कोई मौसमी फल", en: "Bananas or any seasonal fruit" }
  - ref: sweets
    quantity: { hi: "5 मावे के पेड़े", en: "5 milk sweets, without grain" }
  - ref: paan
  - ref: supari
  - ref: clove-cardamom
  - ref: coins
steps:
  - ref: get-ready
    instruction:
      hi: "रात की पूजा से पहले फिर से स्नान करें। चौकी पर शिव-पार्वती का चित्र और उसके आगे परात में शिवलिंग रखें, जलहरी उत्तर की ओर हो। अभिषेक के लोटे में गंगाजल मिलाएँ और दूध, दही, घी, शहद और शक्कर इसी क्रम से रख लें। बाकी सामग्री थाली में लेकर उत्तर की ओर मुँह करके बैठें।"
      en: "Bathe again before the night's pooja. Put the picture on the low stand, and the Shivling before it in the tray with its spout to the north. Add the Ganga water to the large pot, and line up the milk, yoghurt, ghee, honey and sugar in that order. Sit facing north, with everything else on your plate."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: meditate-on-shiva
    title: { hi: "महादेव का ध्यान करें", en: "Meditate on Mahadeva" }
    illustrationId: namaste
    instruction:
      hi: "कहते हैं इसी रात शिव जी ज्योति के ऐसे स्तंभ के रूप में प्रकट हुए थे जिसका न आदि मिला, न अंत। आँखें बंद करके वही ज्योति इस शिवलिंग में देखें। हाथ जोड़कर उन्हें माँ पार्वती और नंदी सहित पधारने को कहें।"
      en: "On this night, it is told, Shiva appeared as a pillar of light with no beginning and no end. Close your eyes and see that light in the Shivling before you. Join your palms and invite him, with Parvati and Nandi, his bull."
    mantraId: shiv-dhyana
    pauseSec: 15
  - id: bathe-with-milk
    title: { hi: "दूध से अभिषेक करें", en: "Bathe with milk" }
    illustrationId: water
    instruction:
      hi: "बड़े लोटे से थोड़ा जल चढ़ाकर शिवलिंग को भिगो लें। अब दाएँ हाथ से ठंडे दूध की पतली धारा चढ़ाएँ; बर्तन ताँबे का न हो। उसके बाद फिर थोड़ा जल चढ़ाएँ।"
      en: "Wet the Shivling with a little water from the large pot. Now pour the cool milk over it in a thin stream with your right hand, from any cup that is not copper. Follow it with a little more water."
    mantraId: milk-snana-offering
    pauseSec: 15
  - id: bathe-with-curd
    title: { hi: "दही से अभिषेक करें", en: "Bathe with yoghurt" }
    illustrationId: water
    instruction:
      hi: "दूसरे चम्मच से शिवलिंग पर दही चढ़ाएँ और दाईं उँगलियों से चारों ओर फैला दें। फिर थोड़े जल से धो दें।"
      en: "With the second spoon, put the yoghurt on the Shivling, and spread it all round with your right fingers. Then rinse with a little water."
    mantraId: curd-snana-offering
    pauseSec: 20
  - id: bathe-with-ghee
    title: { hi: "घी से अभिषेक करें", en: "Bathe with ghee" }
    illustrationId: water
    instruction:
      hi: "अब एक चम्मच घी चढ़ाएँ, जो पिघला हो पर गरम न हो। उसे धीरे से मलें और ऊपर से थोड़ा जल चढ़ाएँ।"
      en: "Next offer one spoonful of ghee, melted but not hot. Smooth it on gently and pour a little water after it."
    mantraId: ghee-snana-offering
    pauseSec: 15
  - id: bathe-with-honey
    title: { hi: "शहद से अभिषेक करें", en: "Bathe with honey" }
    illustrationId: water
    instruction:
      hi: "शहद को शिवलिंग के ठीक ऊपर से टपकने दें। जब वह नीचे तक बह आए, तब थोड़ा जल चढ़ाएँ।"
      en: "Let the honey trickle onto the very top of the Shivling. When it has run down to the base, pour a little water."
    mantraId: honey-snana-offering
    pauseSec: 15
  - id: bathe-with-sugar
    title: { hi: "शक्कर से अभिषेक करें", en: "Bathe with sugar" }
    illustrationId: water
    instruction:
      hi: "पाँचवाँ स्नान शक्कर का है। उसे शिवलिंग पर बुरककर बहुत हल्के हाथ से मलें, इससे घी की चिकनाई उतर जाती है।"
      en: "The fifth bath is sugar. Sprinkle it over the Shivling and rub very lightly, which lifts away the ghee."
    mantraId: sugar-snana-offering
    pauseSec: 15
  - id: pour-water-stream
    title: { hi: "महामृत्युंजय से जलधारा चढ़ाएँ", en: "Pour the long stream of water" }
    illustrationId: kalash
    instruction:
      hi: "बड़ा लोटा दोनों हाथों में लें और बचा हुआ जल महीन धारा में चढ़ाते रहें। साथ में ग्यारह बार महामृत्युंजय मंत्र चलेगा। घर के लोग बारी-बारी से लोटा थाम सकते हैं।"
      en: "Take the large pot in both hands and pour the remaining water in the finest stream you can. The Mahamrityunjaya, Shiva's great prayer for freedom from death, plays eleven times. Family members can take turns with the pot."
    mantraId: mahamrityunjaya-mantra
    repeatCount: 11
    pauseSec: 10
  - id: dress-shivling
    title: { hi: "वस्त्र और जनेऊ चढ़ाएँ", en: "Offer clothing and the sacred thread" }
    illustrationId: thali
    instruction:
      hi: "शिवलिंग और अपने हाथ अँगोछे से पोंछ लें। परात एक ओर करके शिवलिंग को चौकी पर रखें, जलहरी उत्तर की ओर ही रहे। वस्त्र के रूप में कलावे का टुकड़ा चढ़ाएँ, फिर जनेऊ पहनाएँ।"
      en: "Dry the Shivling and your hands with the towel. Move the tray aside and set the Shivling on the stand, its spout still to the north. Lay the length of red thread round it as clothing, then loop the white sacred thread over it."
    mantraId: janeu-offering
  - id: apply-bhasma
    title: { hi: "चंदन और भस्म लगाएँ", en: "Apply sandal and sacred ash" }
    illustrationId: tilak
    instruction:
      hi: "दाएँ हाथ की तीन उँगलियों से शिवलिंग पर चंदन का त्रिपुंड, यानी तीन आड़ी रेखाएँ बनाएँ। उन पर भस्म लगाएँ और थोड़े अक्षत चढ़ाएँ। उँगली पर बची भस्म अपने माथे पर लगा लें।"
      en: "With three fingers of your right hand, draw three level lines of sandal paste on the Shivling. Touch the sacred ash onto them and add a little rice. Put the ash left on your finger on your own forehead."
    mantraId: shiv-nagendra
    pauseSec: 20
  - id: offer-bilva
    title: { hi: "बिल्वाष्टक के साथ बेलपत्र चढ़ाएँ", en: "Offer bilva with the Bilvashtakam" }
    illustrationId: flowers
    instruction:
      hi: "आज की रात का सबसे बड़ा चढ़ावा बेलपत्र है। बिल्वाष्टक के हर श्लोक के अंत में एक बेलपत्र, चिकना भाग नीचे करके, शिवलिंग पर रखें। पाठ पूरा होने पर बचे हुए पत्ते भी चढ़ा दें।"
      en: "Bilva leaves are the great offering of this night. At the end of each verse of this hymn, lay one on the Shivling, smooth side down. When the hymn is over, offer any that remain."
    textId: bilvashtakam
    pauseSec: 12
  - id: offer-dhatura
    title: { hi: "धतूरा और आक चढ़ाएँ", en: "Offer dhatura and aak" }
    illustrationId: flowers
    instruction:
      hi: "जिसे कोई नहीं अपनाता, उसे नीलकंठ अपनाते हैं। धतूरा और आक के फूल शिवलिंग के पास रखें, या उनकी जगह एक सफ़ेद फूल चढ़ाएँ। ये दोनों विषैले हैं, इसलिए इन्हें कभी न चखें और आँखों, भोग, बच्चों और पालतू पशुओं से दूर रखें। हाथ अच्छी तरह धोकर ही आगे बढ़ें।"
      en: "Shiva, who swallowed the world's poison, accepts what no one else wants. Lay the dhatura, or thorn apple, and the aak flowers beside the Shivling, or give one white flower instead. Both are poisonous, so never taste them, and keep them from eyes, food, children and pets. Wash your hands well before you continue."
    mantraId: shiv-namaskara
  - id: worship-eight-forms
    title: { hi: "अष्टमूर्ति की पूजा करें", en: "Honour Shiva's eight forms" }
    illustrationId: flowers
    instruction:
      hi: "धरती, जल, अग्नि, वायु, आकाश, चंद्रमा, सूर्य और स्वयं पूजा करने वाला, ये आठों शिव जी के रूप हैं। आठ सफ़ेद फूल लें और हर ‘नमः’ पर एक फूल शिवलिंग के पास रखते जाएँ।"
      en: "Earth, water, fire, wind, space, moon, sun and the worshipper too are all forms of Shiva. Take eight white flowers, and set one down beside the Shivling at each ‘namah’."
    mantraId: shiv-ashtamurti
    pauseSec: 10
  - id: worship-parvati
    title: { hi: "माँ पार्वती को चुनरी चढ़ाएँ", en: "Adorn Parvati" }
    illustrationId: tilak
    instruction:
      hi: "यह शिव-पार्वती के विवाह की रात भी मानी जाती है। चित्र में माँ को दाईं अनामिका से सिंदूर लगाएँ और दीपक से बचाकर चुनरी ओढ़ाएँ। सिंदूर शिवलिंग पर न लगे। फिर कटोरी के ऊपर उँगली धो लें।"
      en: "This is also held to be the night on which Shiva and Parvati were married. With your right ring finger, mark Parvati's brow in the picture with sindoor, the bridal vermilion, and drape the red scarf on it, clear of the lamp. Put no sindoor on the Shivling. Then rinse your finger over the bowl."
    mantraId: devi-sindoor-offering
    pauseSec: 25
  - id: honour-shiva-family
    title: { hi: "गणेश, कार्तिकेय और नंदी को पूजें", en: "Honour Ganesha, Kartikeya and Nandi" }
    illustrationId: flowers
    instruction:
      hi: "शिव जी के साथ उनका परिवार भी पूजा जाता है। दाएँ हाथ से चित्र के आगे एक फूल गणेश जी के और एक कार्तिकेय जी के नाम का रखें। तीसरा फूल नंदी के लिए शिवलिंग के सामने रख दें।"
      en: "Shiva's family is honoured along with him. With your right hand, lay one flower before the picture for Ganesha and one for his brother Kartikeya. Put a third in front of the Shivling, for Nandi."
    mantraId: shiv-parvati-vandana
    pauseSec: 10
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-ber
    title: { hi: "बेर और मिठाई का भोग लगाएँ", en: "Offer ber fruit and sweets" }
    illustrationId: prasad
    instruction:
      hi: "बेर और पेड़े शिव जी के सामने रखें, शिवलिंग पर नहीं, और धतूरे से दूर। उनके चारों ओर एक चम्मच जल छिड़कें और कुछ पल आँखें बंद रखें।"
      en: "Set the ber fruit and milk sweets in front of Shiva, not on the Shivling, and well away from the dhatura. Sprinkle a spoonful of water around them and close your eyes for a few moments."
    mantraId: naivedya-offering
    pauseSec: 20
  - ref: offer-tambula
  - ref: offer-dakshina
  - id: offer-shivaratri-arghya
    title: { hi: "शिवरात्रि का अर्घ्य दें", en: "Give the Shivaratri arghya" }
    illustrationId: water
    instruction:
      hi: "अंजलि में थोड़ा जल, अक्षत और एक फूल लें। इस अर्घ्य के साथ आज का व्रत और पूजन शिव जी को सौंपा जाता है। मंत्र पूरा होने पर इसे अभिषेक की परात में छोड़ दें।"
      en: "Hold a little water, some rice and one flower in your cupped hands. This is the arghya, the water offering that places today's vow in Shiva's keeping. When the mantra ends, let it fall into the bathing tray."
    mantraId: shivaratri-arghya
    pauseSec: 10
  - id: chant-panchakshara
    title: { hi: "ॐ नमः शिवाय जपें", en: "Chant Om Namah Shivaya" }
    illustrationId: mala
    instruction:
      hi: "रात के सन्नाटे में सीधे बैठें और आँखें मूँद लें। मेरे साथ एक सौ आठ बार ‘ॐ नमः शिवाय’ जपें। गिनती की चिंता छोड़ दें, बस स्वर के साथ रहें।"
      en: "Sit upright in the stillness of the night and close your eyes. Chant ‘Om Namah Shivaya’ with me one hundred and eight times. There is no need to count; just stay with the sound."
    mantraId: shiv-panchakshara-mantra
    repeatCount: 108
    pauseSec: 20
  - id: hear-shivaratri-katha
    title: { hi: "शिवरात्रि की कथा सुनें", en: "Hear the Shivaratri story" }
    illustrationId: scripture
    instruction:
      hi: "देख लें कि दीपक में घी है, फिर सब पास आकर बैठें। अब वह कथा सुनें जो बताती है कि इस रात अनजाने में चढ़ा बेलपत्र भी शिव जी ने कैसे स्वीकार किया।"
      en: "Check that the lamp has enough ghee, and draw everyone close. Now hear how, on this night, Shiva accepted even bilva leaves that were offered unknowingly."
    textId: maha-shivaratri-katha
    pauseSec: 8
  - ref: sing-aarti
    title: { hi: "शिव जी की आरती", en: "Sing Shiva's aarti" }
    textId: shiv-aarti
  - ref: camphor-aarti
    instruction:
      hi: "चेहरा और कपड़े दूर रखकर कपूरदानी में एक टिकिया जलाएँ। हत्था दाएँ हाथ से पकड़ें और शिवलिंग के सामने घड़ी की दिशा में सात बार घुमाएँ। फिर उसे थाली के खाली भाग में रखकर अपने आप बुझने दें।"
      en: "Keeping your face and clothes back, light one camphor tablet in its holder. Take the handle in your right hand and circle it clockwise seven times before the Shivling. Then set it on a clear part of the metal plate to burn out."
    mantraId: shiv-karpura-gauram
  - ref: pradakshina
    title: { hi: "आधी परिक्रमा करें", en: "Make a half circle" }
    instruction:
      hi: "हाथ जोड़कर, दीपक से बचते हुए, चौकी के चारों ओर घड़ी की दिशा में चलें। जलहरी के पास पहुँचकर रुक जाएँ और उसे लाँघे बिना लौट आएँ। चौकी दीवार से लगी हो तो अपनी जगह पर ही आधा घूमकर लौटें।"
      en: "With joined palms, and keeping clear of the lamp, walk clockwise round the stand. Stop when you reach the line of the spout, and come back without crossing it. If the stand is against a wall, make a half turn on the spot and back."
    pauseSec: null
  - ref: pushpanjali
    instruction:
      hi: "बचे हुए फूल अंजलि में लेकर हृदय के पास रखें। मंत्र पूरा होने पर उन्हें शिवलिंग पर चढ़ाएँ और बैठ जाएँ।"
      en: "Hold the remaining flowers in your cupped hands, near your heart. When the mantra ends, lay them on the Shivling and sit down."
  - ref: kshama-prarthana
    mantraId: shiv-kshama
  - ref: share-prasad
    instruction:
      hi: "मंत्र के साथ पूजा समर्पित करें। सामने रखे बेर और पेड़े ही प्रसाद में बाँटें; ये व्रत में भी लिए जा सकते हैं। शिवलिंग पर चढ़ी कोई वस्तु न खाएँ, और परात का जल केवल माथे से लगाएँ।"
      en: "Dedicate the pooja with this mantra. Share only the fruit and sweets as prasad, the blessed food; those who are fasting may have them too. Eat nothing that lay on the Shivling, and only touch the liquid in the tray to your forehead."
  - id: keep-vigil
    title: { hi: "रात्रि जागरण करें", en: "Keep the vigil" }
    illustrationId: diya
    instruction:
      hi: "जितना हो सके, भजन और जप में जागें; आरंभ इस लिंगाष्टक से करें। चार पहर की पूजा करने वाले सूर्यास्त से लगभग हर तीन घंटे पर, क्रम से दूध, दही, घी और शहद से अभिषेक करके जल, बेलपत्र और आरती अर्पित करते हैं। उसके लिए ये वस्तुएँ अलग से रख लें। नींद आने लगे तो पहले दीपक शांत कर दें।"
      en: "Stay awake in song and chanting for as long as you comfortably can, beginning with this hymn. Those who keep all four watches worship about every three hours from sunset, bathing the Shivling in milk, then yoghurt, then ghee, then honey, each time with water, bilva and aarti. Keep extra of each if you do so. Put out the lamp as soon as you feel sleepy."
    textId: lingashtakam
  - id: break-fast
    title: { hi: "सुबह व्रत खोलें", en: "End the fast in the morning" }
    illustrationId: prasad
    instruction:
      hi: "सूर्योदय के बाद स्नान करके शिवलिंग पर जल चढ़ाएँ। परात का जल किसी पेड़ की जड़ में डालें और धतूरा-आक लपेटकर बच्चों और पशुओं की पहुँच से दूर हटा दें। फिर हाथ धोकर, किसी ज़रूरतमंद के लिए भोजन निकालें और सादे भोजन से व्रत खोलें।"
      en: "After sunrise, bathe and pour water on the Shivling. Empty the tray at the root of a tree, and wrap and dispose of the dhatura and aak where no child or animal can reach them. Wash your hands, set aside food for someone in need, and end your fast with a simple meal."
    mantraId: shiv-panchakshara-mantra
    repeatCount: 3
provenance:
  note:
    hi: "पाँच स्नानों और उपचारों का क्रम गीता प्रेस के नित्यकर्म-पूजाप्रकाश की शिव-पूजा से है, और अष्टमूर्ति के मंत्र उसी के पार्थिव-पूजन से। चार पहर और अगली सुबह का पारण एनडीटीवी और एएनएम न्यूज़ के लेखों से मिलाए गए हैं। बेर, पार्वती जी की चुनरी, शिव-परिवार के फूल और शिवरात्रि का अर्घ्य प्रचलित रीति से हैं।"
    en: "The order of the five baths and the offerings follows the Shiva pooja of Nitya Karma Puja Prakash (Gita Press), and the eight forms come from its worship of a clay Shivling. The four watches and the next morning's meal were compared with articles from NDTV and ANM News. The ber fruit, Parvati's scarf, the flowers for Shiva's family and the Shivaratri arghya rest on common practice."
