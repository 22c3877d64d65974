title: { hi: "गोवर्धन और अन्नकूट पूजा", en: "Govardhan and Annakut Pooja" }
aliases: ["govardhan puja", "goverdhan puja", "annakoot", "giriraj puja", "chhappan bhog", "day after diwali", "गोवर्धन पूजन", "अन्नकूट"]
category: festival
deity: krishna
durationMin: 45
timeOfDay: morning
festivalId: govardhan-pooja
overview:
  hi: "दीपावली के बाद आँगन में गोबर या मिट्टी से गोवर्धन महाराज बनाकर उस दिन को याद करते हैं जब श्री कृष्ण ने पर्वत उठाकर ब्रज को बचाया था। उन्हें दूध, खील-बताशे और अन्नकूट चढ़ाकर पूरा परिवार सात परिक्रमा करता है, और गौ माता को ग्रास दिया जाता है। भोजन पहले से, बिना प्याज़-लहसुन के और बिना चखे बना लें; छप्पन भोग आवश्यक नहीं। यह ब्रज और उत्तर भारत की रीति है, जिसे कुछ परिवार सुबह और कुछ संध्या को निभाते हैं।"
  en: "After Diwali, families shape Govardhan from cow dung or clay, recalling the hill that Krishna lifted to shelter his village. He is offered milk, puffed rice and annakut, a ‘mountain of food’; everyone walks around him seven times, and a cow is fed. Cook beforehand, without onion or garlic and without tasting; a few dishes will do in place of the temples' fifty-six. This is the custom of Braj and North India, kept by some families in the morning and by others at dusk."
sankalpPurpose:
  original: "श्रीकृष्णप्रीत्यर्थं गोवर्धनपूजनं गोपूजनम् अन्नकूटसमर्पणं च करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प श्री कृष्ण की प्रसन्नता के लिए गोवर्धन और गौ माता का पूजन करने और अन्नकूट अर्पित करने का है।"
    en: "I resolve to worship Govardhan and the cow and to offer the mountain of food, that Shri Krishna may be pleased."
samagri:
  - id: krishna-image
    name: { hi: "श्री कृष्ण की मूर्ति या चित्र", en: "Krishna idol or picture" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: cow-dung
    name: { hi: "गाय का ताज़ा गोबर", en: "Fresh cow dung" }
    quantity: { hi: "लगभग 2 किलो", en: "About 2 kg" }
    isEssential: true
    substitute: { hi: "साफ़ गीली मिट्टी या गुँधा आटा", en: "Clean wet clay or flour dough" }
  - id: tray
    name: { hi: "बड़ी परात, आँगन न हो तो", en: "Large tray, if you have no courtyard" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
  - id: twigs-cotton
    name: { hi: "सींकें और रुई", en: "Thin sticks and cotton wool" }
    quantity: { hi: "7 सींकें", en: "7 sticks" }
    isEssential: false
    substitute: { hi: "छोटी हरी टहनियाँ", en: "Small leafy twigs" }
  - id: clay-cup
    name: { hi: "मिट्टी का खाली दीया", en: "Empty clay lamp or cup" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "छोटी कटोरी", en: "A tiny bowl" }
  - id: churn
    name: { hi: "मथानी या काम का कोई औज़ार", en: "Churning stick, or a tool of your work" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
  - ref: chowki
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: roli
  - ref: akshat
  - ref: flowers
    quantity: { hi: "21", en: "21" }
  - ref: tulsi
    quantity: { hi: "7", en: "7" }
  - ref: milk
  - ref: curd
  - ref: honey
  - id: kheel
    name: { hi: "खील", en: "Kheel (puffed paddy)" }
    quantity: { hi: "2 कटोरी", en: "2 cups" }
    isEssential: true
    substitute: { hi: "मुरमुरे", en: "Any plain puffed rice" }
  - ref: batasha
  - id: annakut-vegetables
    name: { hi: "अन्नकूट की मिली-जुली सब्ज़ी", en: "Annakut (mixed vegetable dish)" }
    quantity: { hi: "1 डोंगा", en: "1 serving bowl" }
    isEssential: true
    substitute: { hi: "जो भी मौसमी सब्ज़ियाँ मिलें", en: "Any seasonal vegetables, cooked together" }
  - id: kadhi-rice
    name: { hi: "कढ़ी, और पका हुआ चावल या बाजरा", en: "Kadhi (yoghurt curry), with cooked rice or millet" }
    quantity: { hi: "1-1 डोंगा", en: "1 bowl each" }
    isEssential: true
    substitute: { hi: "खिचड़ी", en: "Khichdi (rice and lentils)" }
  - id: puris
    name: { hi: "पूरियाँ", en: "Puris (fried breads)" }
    quantity: { hi: "8", en: "8" }
    isEssential: false
    substitute: { hi: "रोटियाँ", en: "Rotis" }
  - ref: sweets
  - ref: jaggery
  - id: food-platter
    name: { hi: "भोग का बड़ा थाल", en: "Large platter for the food" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
steps:
  - id: shape-govardhan
    title: { hi: "गोवर्धन महाराज बनाएँ", en: "Shape Govardhan" }
    illustrationId: thali
    instruction:
      hi: "धुले आँगन में या बड़ी परात में गोबर या मिट्टी से लेटे हुए पुरुष की आकृति, या छोटा-सा पर्वत बनाएँ। चारों ओर चलने की जगह छोड़ें। बीच में नाभि की जगह खाली दीया दबा दें, और आसपास छोटी पिंडियों से गायें और ग्वाले बनाएँ।"
      en: "On a washed courtyard floor or a large tray, shape the dung or clay into a man lying on his back, or simply a little hill. Leave room to walk around it. Press the empty clay cup into the middle as his navel, and add small lumps around him for the cows and cowherds."
  - id: decorate-govardhan
    title: { hi: "पर्वत सजाएँ", en: "Decorate the hill" }
    illustrationId: flowers
    instruction:
      hi: "सींकों के सिरों पर रुई लगाकर उन्हें पेड़ों की तरह खड़ा करें, और आधे फूलों से गोवर्धन को सजाएँ। अब हाथ साबुन से अच्छी तरह धो लें।"
      en: "Tip the sticks with cotton wool and stand them in the hill as trees, then decorate it with half the flowers. Now wash your hands well with soap."
  - ref: get-ready
    instruction:
      hi: "अब स्नान करके साफ़ कपड़े पहनें और गोवर्धन के पास चौकी पर श्री कृष्ण को विराजमान करें। पूजा की थाली, जल का लोटा और ढका हुआ भोग गोबर से हटाकर रखें। फिर परिवार के साथ गोवर्धन के सामने आसन पर बैठें।"
      en: "Now bathe, put on clean clothes and seat Krishna on the low stand close to Govardhan. Set your plate of offerings, the pot of water and the covered food clear of the dung. Then sit on your mat before the hill, with your family."
  - ref: light-lamp
    instruction:
      hi: "दीपक में घी और बत्ती डालकर उसे तश्तरी पर गोवर्धन के सामने रखें। वह रुई लगी सींकों, बच्चों और परिक्रमा के रास्ते से दूर रहे। अब उसे जलाकर हाथ जोड़ें, और जलता छोड़कर कहीं न जाएँ।"
      en: "Put ghee and a wick in the lamp and stand it on its saucer before Govardhan. Keep it away from the cotton trees, from children and from the path you will walk. Light it and join your palms, and never leave it unattended."
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: hear-govardhan-story
    title: { hi: "गोवर्धन की कथा सुनें", en: "Hear the story of the hill" }
    illustrationId: scripture
    instruction:
      hi: "ब्रज के लोग हर साल इंद्र की पूजा करते थे, पर बालक कृष्ण ने कहा कि हमारा पालन तो गोवर्धन और गायों से होता है, इन्हें पूजो। रूठे इंद्र ने ऐसी वर्षा की कि ब्रज डूबने लगा। तब कान्हा ने पर्वत को छोटी उँगली पर उठा लिया और सात दिन सबको उसके नीचे आसरा दिया। इंद्र ने क्षमा माँगी, और तभी से यह पूजा होती आई है।"
      en: "Every year the people of Braj worshipped Indra, god of rain, until young Krishna told them to thank the hill and the cows that fed them. In his anger, Indra sent a storm to drown the land. Krishna raised the hill on his little finger, and sheltered everyone beneath it for seven days. Indra begged his pardon, and Govardhan has been worshipped ever since."
    pauseSec: 5
  - id: worship-giridhari
    title: { hi: "गिरिधारी का पूजन करें", en: "Honour Krishna, lifter of the hill" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका से श्री कृष्ण को रोली का तिलक लगाएँ। उनके चरणों में एक फूल और एक तुलसी दल रखें।"
      en: "With your right ring finger, mark Krishna's forehead with roli, the red powder. Lay a flower and a tulsi leaf at his feet."
    mantraId: krishna-govinda-vandana
    pauseSec: 12
  - id: worship-govardhan
    title: { hi: "गोवर्धन महाराज को पूजें", en: "Worship Govardhan" }
    illustrationId: flowers
    instruction:
      hi: "गोवर्धन को श्री कृष्ण का ही रूप माना जाता है। दाएँ हाथ से, ऊपर से ही, उन पर जल के छींटे दें और रोली व अक्षत छिड़कें। फिर दो फूल चढ़ाकर हाथ जोड़ें।"
      en: "Govardhan is held to be Krishna himself. Without touching the figure, sprinkle it with water, then roli and rice, from your right hand. Offer two flowers and join your palms."
    mantraId: govardhan-prarthana
    pauseSec: 20
  - id: pour-milk
    title: { hi: "नाभि में दूध चढ़ाएँ", en: "Pour milk at the navel" }
    illustrationId: water
    instruction:
      hi: "नाभि वाले दीये में एक चम्मच दही, थोड़ा शहद और एक बताशा डालें। ऊपर से दूध की पतली धार चढ़ाएँ, जैसे ब्रज में गिरिराज जी पर चढ़ती है। यह दूध गोबर या मिट्टी से छू जाता है, इसलिए इसे पिएँ नहीं।"
      en: "Put a spoonful of yoghurt, a little honey and one sugar drop into the cup at his navel. Pour in the milk in a thin stream, as pilgrims do at the hill itself. This milk touches the dung or clay, so no one should drink it."
    mantraId: milk-snana-offering
    pauseSec: 25
  - id: offer-kheel
    title: { hi: "खील-बताशे चढ़ाएँ", en: "Offer puffed rice and sugar drops" }
    illustrationId: prasad
    instruction:
      hi: "खील नए धान की भेंट है। दाएँ हाथ से एक मुट्ठी खील और पाँच बताशे गोवर्धन महाराज पर चढ़ाएँ। बाकी खील परिक्रमा के लिए रख लें।"
      en: "Puffed rice is the gift of the new harvest. With your right hand, scatter one handful and five sugar drops over Govardhan. Keep the rest of the puffed rice for your walk around him."
    pauseSec: 15
  - id: honour-cows
    title: { hi: "गौ माता का पूजन करें", en: "Honour the cows" }
    illustrationId: flowers
    instruction:
      hi: "पर्वत के पास बनाई गायों पर रोली, अक्षत और एक फूल चढ़ाएँ। जिन गायों का दूध आपके घर आता है, उन्हें मन से धन्यवाद दें।"
      en: "Offer roli, rice and a flower to the little cows that you made beside the hill. Give thanks for the cows whose milk comes to your home."
    mantraId: gau-vandana
    pauseSec: 12
  - id: honour-tools
    title: { hi: "मथानी और औज़ार पूजें", en: "Honour your tools" }
    illustrationId: tilak
    instruction:
      hi: "आज उन साधनों का भी मान होता है जिनसे घर चलता है। मथानी या अपने काम के औज़ार पर रोली की बिंदी लगाकर उसे चौकी के पास रखें।"
      en: "Today we also honour the things by which a household lives. Put a dot of roli on the churning stick, or on a tool of your work, and lay it by the stand."
    pauseSec: 12
  - ref: offer-dhoop
  - ref: offer-deep
  - id: build-annakut
    title: { hi: "अन्नकूट सजाएँ", en: "Build the mountain of food" }
    illustrationId: prasad
    instruction:
      hi: "हाथ धोकर बड़े थाल के बीच चावल या बाजरे का ढेर पर्वत की तरह लगाएँ। उसके चारों ओर सब्ज़ी, कढ़ी, पूरियाँ और मिठाई सजाएँ। थाल भगवान के सामने ऐसे रखें कि वह गोबर से न छुए।"
      en: "With washed hands, heap the rice or millet like a mountain in the middle of the platter. Arrange the vegetables, kadhi, breads and sweets around it. Set it before the Lord, where it cannot touch the dung."
  - id: offer-annakut
    title: { hi: "अन्नकूट का भोग लगाएँ", en: "Offer the annakut" }
    illustrationId: prasad
    instruction:
      hi: "हर व्यंजन पर तुलसी दल रखें और थाल के चारों ओर एक चम्मच जल छिड़कें। कहते हैं कि गिरिराज जी ब्रजवासियों का सारा भोग खाकर भी कहते रहे, और लाओ। आँखें बंद करके उन्हें उसी चाव से जीमने दें।"
      en: "Put a tulsi leaf on each dish and sprinkle a spoonful of water around the platter. They say that the hill ate all that the villagers brought, and still called for more. Close your eyes and let him enjoy your cooking just as much."
    mantraId: vishnu-naivedya
    pauseSec: 45
  - id: circle-govardhan
    title: { hi: "सात परिक्रमा करें", en: "Walk around him seven times" }
    illustrationId: namaste
    instruction:
      hi: "गोवर्धन को दाईं ओर रखकर पूरा परिवार सात परिक्रमा करे, और हर फेरे में थोड़ी खील चढ़ाए। खुले आँगन में आगे चलने वाला लोटे से जल की पतली धार गिराता है; चिकने फ़र्श पर ऐसा न करें। कपड़े दीपक से बचाएँ और बोलें, गिरिराज महाराज की जय!"
      en: "Keeping Govardhan on your right, walk around him seven times as a family, tossing him a little puffed rice on each round. Outdoors, the leader trickles water from the pot, but do not do this on a smooth floor. Keep clothes clear of the lamp, and call out, Giriraj Maharaj ki jai!"
    mantraId: krishna-govardhan-nath-kirtan
    repeatCount: 7
  - ref: sing-aarti
    title: { hi: "गोवर्धन महाराज की आरती", en: "Sing Govardhan's aarti" }
    textId: govardhan-aarti
  - ref: pushpanjali
  - ref: kshama-prarthana
  - id: set-aside-cow-share
    title: { hi: "गोग्रास निकालें", en: "Set aside the cow's share" }
    illustrationId: prasad
    instruction:
      hi: "सबसे पहले गाय के लिए पूरी का एक टुकड़ा और थोड़ा गुड़ अलग निकालें। पूजा के बाद पालने वाले से पूछकर खिलाएँ; अधिक पका भोजन गाय को नुकसान करता है, हरा चारा सबसे अच्छा है। गाय न मिले तो गौशाला के लिए कुछ दान कर दें।"
      en: "Before anyone eats, set aside a piece of bread and a little jaggery for a cow. Feed her later, with her keeper's leave; much cooked food harms a cow, and green fodder is best. If there is no cow nearby, give something to a cow shelter."
    mantraId: gau-grasa-mantra
    pauseSec: 15
  - ref: share-prasad
  - id: clear-govardhan
    title: { hi: "गोवर्धन को आदर से समेटें", en: "Return the hill to the earth" }
    illustrationId: namaste
    instruction:
      hi: "गोवर्धन को रात तक या अगली सुबह तक रहने दें, पर छोटे बच्चों और पालतू पशुओं से बचाकर। फिर प्रणाम करके समेटें और बगीचे की मिट्टी या खाद में मिला दें। उन्हें लाँघें नहीं और नाली में न बहाएँ।"
      en: "Let Govardhan stay until night or the next morning, out of reach of small children and pets. Then bow, gather him up and return him to garden soil or compost. Do not step over him or wash him down a drain."
provenance:
  note:
    hi: "आरंभ और समापन गीता प्रेस की पूजा-पुस्तकों पर आधारित हैं। गोबर के गोवर्धन, नाभि में दूध, अन्नकूट, औज़ारों का पूजन और परिक्रमा लोक-रीति हैं, जिन्हें इंटरनेट पर प्रकाशित विवरणों के अंशों से मिलाया गया है; उनका क्रम प्रचलित रीति पर ही आधारित है। गोवर्धन की प्रार्थना और आरती मिलाए गए संस्करणों में नहीं मिलीं।"
    en: "The opening and close are based on the Gita Press manuals. The dung figure, milk at the navel, annakut, honouring of tools and circling are folk custom, compared with excerpts of descriptions published online; their order rests on common practice alone. Govardhan's prayer and aarti were not found in the editions compared."
