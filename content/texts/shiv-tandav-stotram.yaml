title: { hi: "शिव ताण्डव स्तोत्रम्", en: "Shiv Tandav Stotram" }
aliases: ["jatatavi galajjala", "jata tavi galaj jala", "shiva tandava stotra", "ravan stuti", "शिव तांडव स्तोत्र", "जटाटवीगलज्जल"]
category: stotram
deity: shiva
author: { hi: "रावण (परंपरा के अनुसार)", en: "Ravana, by tradition" }
introduction:
  hi: "परंपरा कहती है कि कैलास के नीचे दबे रावण ने इसी स्तोत्र से शिव जी को प्रसन्न किया था। इसकी लय डमरू की ताल पर चलती है और इसमें शिव जी के तांडव नृत्य का वर्णन है। इसे प्रदोष काल में शिव पूजा के अंत में, सोमवार को और महाशिवरात्रि पर पढ़ते हैं।"
  en: "Tradition says that Ravana, pinned beneath Mount Kailash, won Shiva’s favour with this hymn. It describes the tandava, Shiva’s mighty dance, in a metre that beats like his drum. It is recited at the end of a Shiva pooja at dusk, on Mondays and on Maha Shivaratri."
provenance:
  editions: [gitapress-stotra-ratnavali]
  match: all
  note:
    hi: "यह गीता प्रेस का पंद्रह श्लोकों वाला पाठ है। कुछ गायक तेरहवें श्लोक के बाद दो और श्लोक गाते हैं, जो उस संस्करण में नहीं हैं।"
    en: "This is the Gita Press text of fifteen verses. Some singers add two more after the thirteenth, which that edition does not have."
chapters:
  - verses:
      - original: |
          जटाटवीगलज्जलप्रवाहपावितस्थले
          गलेऽवलम्ब्य लम्बितां भुजङ्गतुङ्गमालिकाम्।
          डमड्डमड्डमड्डमन्निनादवड्डमर्वयं
          चकार चण्डताण्डवं तनोतु नः शिवः शिवम्॥
        translations:
          simple:
            hi: "जटाओं के वन से बहती गंगा की धारा से पवित्र हुए गले में सर्पों की लंबी, विशाल माला लटकाकर, डमरू की डम-डम ध्वनि के साथ जिन्होंने प्रचंड तांडव किया, वे शिव जी हमारा कल्याण करें।"
            en: "On his neck, hallowed by the stream that pours from the forest of his matted hair, he hung a great trailing garland of serpents, and to the dam-dam-dam of his hand drum he danced the fierce tandava. May that Shiva spread his blessing over us."
        words: |
          जटा-अटवी | जटाओं के वन से | from the forest of locks
          गलत् | बहते | pouring
          जल-प्रवाह | जल की धारा से | by the stream of water
          पावित-स्थले | पवित्र हुए | made holy
          गले | गले में | on the neck
          अवलम्ब्य | धारण करके | having hung
          लम्बिताम् | लटकती हुई | trailing
          भुजङ्ग | सर्पों की | of serpents
          तुङ्ग-मालिकाम् | विशाल माला | a great garland
          डमत् डमत् डमत् डमत् | डम-डम, डम-डम | dam, dam, dam, dam
          निनादवत् | नाद करते | resounding
          डमरु | डमरू के साथ | with the hand drum
          अयम् | इन्होंने | he
          चकार | किया | performed
          चण्ड-ताण्डवम् | प्रचंड तांडव | the fierce dance
          तनोतु | बढ़ाएँ | may he spread
          नः | हमारा | for us
          शिवः | शिव जी | Shiva
          शिवम् | कल्याण | blessing
      - original: |
          जटाकटाहसम्भ्रमभ्रमन्निलिम्पनिर्झरी
          विलोलवीचिवल्लरीविराजमानमूर्धनि।
          धगद्धगद्धगज्ज्वलल्ललाटपट्टपावके
          किशोरचन्द्रशेखरे रतिः प्रतिक्षणं मम॥
        translations:
          simple:
            hi: "जटाओं के कड़ाह में वेग से घूमती गंगा की चंचल लहरें लताओं की तरह जिनके सिर पर शोभा पाती हैं, जिनके ललाट पर अग्नि धक-धक जलती है और जो बाल चंद्रमा का मुकुट पहने हैं, उनमें मेरा प्रेम हर क्षण बना रहे।"
            en: "The river of the gods whirls in the cauldron of his hair, and her restless waves wreathe his head like vines. Fire throbs and blazes on his broad forehead, and the young moon is his crest. May I love him at every moment."
        words: |
          जटा-कटाह | जटाओं के कड़ाह में | in the cauldron of locks
          सम्भ्रम-भ्रमत् | वेग से घूमती | whirling swiftly
          निलिम्प-निर्झरी | देवनदी गंगा की | of the gods’ river
          विलोल | चंचल | restless
          वीचि-वल्लरी | लहर रूपी लताओं से | with vine-like waves
          विराजमान-मूर्धनि | शोभित सिर वाले | whose head shines
          धगत् धगत् धगत् | धक-धक करके | throbbing and crackling
          ज्वलत् | जलती | blazing
          ललाट-पट्ट-पावके | ललाट की अग्नि वाले | with fire on his brow
          किशोर-चन्द्र-शेखरे | बाल चंद्र के मुकुट वाले में | in the young-moon-crested
          रतिः | प्रेम | love
          प्रतिक्षणम् | हर क्षण | every moment
          मम | मेरा | my
      - original: |
          धराधरेन्द्रनन्दिनीविलासबन्धुबन्धुर
          स्फुरद्दिगन्तसन्ततिप्रमोदमानमानसे।
          कृपाकटाक्षधोरणीनिरुद्धदुर्धरापदि
          क्वचिद्दिगम्बरे मनो विनोदमेतु वस्तुनि॥
        translations:
          simple:
            hi: "पर्वतराज की पुत्री की लीला के साथी सुंदर आभूषणों से सब दिशाओं को जगमगाता देखकर जिनका मन आनंदित होता है और जिनकी कृपादृष्टि की धारा कठिन से कठिन विपत्ति को रोक देती है, उन अनिर्वचनीय दिगंबर शिव में मेरा मन आनंद पाए।"
            en: "His heart rejoices as every horizon glitters with the lovely ornaments that the mountain king’s daughter wears at play. The stream of his kind glances holds back unbearable misfortune. May my mind find its delight in that wondrous being whose only robe is the sky."
        words: |
          धराधर-इन्द्र | पर्वतराज की | the mountain king’s
          नन्दिनी | पुत्री के | daughter
          विलास-बन्धु | लीला के साथी आभूषण | ornaments of her play
          बन्धुर | सुंदर | lovely
          स्फुरत् | जगमगाती | glittering
          दिगन्त-सन्तति | सब दिशाओं से | at all the horizons
          प्रमोदमान-मानसे | आनंदित मन वाले | whose heart rejoices
          कृपा-कटाक्ष | कृपादृष्टि की | of kind glances
          धोरणी | धारा से | by the stream
          निरुद्ध | रोकने वाले | holding back
          दुर्धर-आपदि | कठिन विपत्ति को | unbearable misfortune
          क्वचित् | किसी अनिर्वचनीय | in that wondrous
          दिगम्बरे | दिगंबर | sky-clad
          मनः | मन | the mind
          विनोदम् | आनंद | delight
          एतु | पाए | may find
          वस्तुनि | तत्त्व में | being
      - original: |
          जटाभुजङ्गपिङ्गलस्फुरत्फणामणिप्रभा
          कदम्बकुङ्कुमद्रवप्रलिप्तदिग्वधूमुखे।
          मदान्धसिन्धुरस्फुरत्त्वगुत्तरीयमेदुरे
          मनो विनोदमद्भुतं बिभर्तु भूतभर्तरि॥
        translations:
          simple:
            hi: "जिनकी जटाओं के सर्पों के फणों की मणियाँ अपनी सुनहरी आभा से मानो दिशा रूपी वधुओं के मुख पर कुंकुम लगा देती हैं और जो मतवाले हाथी के लहराते चर्म का दुपट्टा ओढ़कर शोभित हैं, उन भूतनाथ में मेरा मन अद्भुत आनंद पाए।"
            en: "The jewels on the hoods of the snakes in his hair cast a tawny glow, as if painting with saffron the faces of the directions, who stand like brides. He gleams in a rippling shawl made from the hide of a maddened elephant. May my mind hold a marvellous joy in him, the sustainer of all beings."
        words: |
          जटा-भुजङ्ग | जटाओं के सर्पों की | of the snakes in his locks
          पिङ्गल | सुनहरी | tawny
          स्फुरत् | चमकती | flashing
          फणा-मणि | फणों की मणियों की | of hood jewels
          प्रभा-कदम्ब | आभा के पुंज रूपी | the mass of light
          कुङ्कुम-द्रव | कुंकुम के घोल से | as liquid saffron
          प्रलिप्त | रँगने वाले | painting
          दिक्-वधू-मुखे | दिशा-वधुओं के मुख | the bride-like directions’ faces
          मद-अन्ध | मतवाले | maddened
          सिन्धुर | हाथी के | elephant’s
          स्फुरत्-त्वक् | लहराते चर्म के | rippling hide
          उत्तरीय-मेदुरे | दुपट्टे से शोभित | sleek in a shawl
          मनः | मन | the mind
          विनोदम् | आनंद | joy
          अद्भुतम् | अद्भुत | marvellous
          बिभर्तु | धारण करे | may hold
          भूत-भर्तरि | प्राणियों के पालक में | in the sustainer of beings
      - original: |
          सहस्रलोचनप्रभृत्यशेषलेखशेखर
          प्रसूनधूलिधोरणीविधूसराङ्घ्रिपीठभूः।
          भुजङ्गराजमालया निबद्धजाटजूटकः
          श्रियै चिराय जायतां चकोरबन्धुशेखरः॥
        translations:
          simple:
            hi: "इंद्र आदि सभी देवताओं के मुकुटों के फूलों से झरते पराग से जिनकी चरण-चौकी धूसर रहती है और जिनकी जटाएँ नागराज की माला से बँधी हैं, वे चंद्रशेखर हमें चिरकाल तक समृद्धि दें।"
            en: "His footstool is dusty with pollen falling from the flowers in the crowns of Indra and all the gods as they bow. His hair is tied up with the king of serpents for a garland. May he who wears the moon, friend of the chakora bird, bring us lasting good fortune."
        words: |
          सहस्र-लोचन | हज़ार नेत्रों वाले इंद्र | thousand-eyed Indra
          प्रभृति | आदि | and the rest
          अशेष-लेख | सभी देवताओं के | of all the gods
          शेखर | मुकुटों के | crowns
          प्रसून-धूलि | फूलों के पराग की | flower pollen
          धोरणी | धारा से | by the stream
          विधूसर | धूसर | made dusty
          अङ्घ्रि-पीठ-भूः | चरण-चौकी वाले | whose footstool
          भुजङ्ग-राज-मालया | नागराज की माला से | with the serpent king as garland
          निबद्ध | बँधे | tied
          जाट-जूटकः | जटाजूट वाले | whose piled hair
          श्रियै | समृद्धि के लिए | for good fortune
          चिराय | चिरकाल तक | for long
          जायताम् | हों | may he be
          चकोर-बन्धु-शेखरः | चंद्रमा के मुकुट वाले | the moon-crested
      - original: |
          ललाटचत्वरज्वलद्धनञ्जयस्फुलिङ्गभा
          निपीतपञ्चसायकं नमन्निलिम्पनायकम्।
          सुधामयूखलेखया विराजमानशेखरं
          महाकपालि सम्पदे शिरो जटालमस्तु नः॥
        translations:
          simple:
            hi: "जिसने ललाट की वेदी पर जलती अग्नि की चिनगारियों से कामदेव को भस्म कर दिया, जिसके आगे देवराज झुकते हैं और जिसका मुकुट चंद्रकला से शोभित है, शिव जी का वह विशाल, जटाधारी मस्तक हमें संपदा देने वाला हो।"
            en: "With sparks from the fire on the altar of its brow it consumed Kama, the god of desire with his five arrows. The chief of the gods bows before it, and a sliver of moon lights its crest. May that broad head of Shiva, thick with matted hair, bring us plenty."
        words: |
          ललाट-चत्वर | ललाट की वेदी पर | on the brow’s altar
          ज्वलत् | जलती | blazing
          धनञ्जय | अग्नि की | of fire
          स्फुलिङ्ग-भा | चिनगारियों के तेज से | by the flash of sparks
          निपीत | भस्म करने वाला | which consumed
          पञ्च-सायकम् | पाँच बाणों वाले काम को | five-arrowed Kama
          नमत् | जिसके आगे झुकते हैं | to which bows
          निलिम्प-नायकम् | देवराज इंद्र | the chief of the gods
          सुधा-मयूख-लेखया | चंद्रमा की कला से | with a sliver of moon
          विराजमान-शेखरम् | शोभित मुकुट वाला | whose crest shines
          महा-कपालि | विशाल कपाल वाला | broad of skull
          सम्पदे | संपदा के लिए | for plenty
          शिरः | मस्तक | the head
          जटालम् | जटाधारी | with matted hair
          अस्तु | हो | may it be
          नः | हमारी | our
      - original: |
          करालभालपट्टिकाधगद्धगद्धगज्ज्वलद्
          धनञ्जयाहुतीकृतप्रचण्डपञ्चसायके।
          धराधरेन्द्रनन्दिनीकुचाग्रचित्रपत्रक
          प्रकल्पनैकशिल्पिनि त्रिलोचने रतिर्मम॥
        translations:
          simple:
            hi: "जिन्होंने अपने विकराल ललाट पर धक-धक जलती अग्नि में प्रचंड कामदेव की आहुति दे दी और जो पार्वती जी के वक्ष पर शृंगार की पत्र-रचना करने वाले एकमात्र कलाकार हैं, उन त्रिलोचन में मेरी प्रीति हो।"
            en: "In the fire that throbs on his fearsome brow he made an offering of mighty Kama; yet he is the one artist who paints leaf patterns on the breast of the mountain king’s daughter. May my love rest in that three-eyed Lord."
        words: |
          कराल | विकराल | fearsome
          भाल-पट्टिका | ललाट पर | on the broad brow
          धगत् धगत् धगत् | धक-धक करके | throbbing and crackling
          ज्वलत् | जलती | blazing
          धनञ्जय | अग्नि में | in the fire
          आहुती-कृत | आहुति बनाने वाले | who made an offering of
          प्रचण्ड-पञ्च-सायके | प्रचंड कामदेव को | mighty Kama
          धराधर-इन्द्र-नन्दिनी | पार्वती जी के | the mountain king’s daughter
          कुच-अग्र | वक्ष पर | on the breast
          चित्र-पत्रक | बेल-बूटों की | leaf patterns
          प्रकल्पन | रचना के | in drawing
          एक-शिल्पिनि | एकमात्र कलाकार | the one artist
          त्रि-लोचने | तीन नेत्रों वाले में | in the three-eyed
          रतिः | प्रीति | love
          मम | मेरी | my
      - original: |
          नवीनमेघमण्डलीनिरुद्धदुर्धरस्फुरत्
          कुहूनिशीथिनीतमःप्रबन्धबद्धकन्धरः।
          निलिम्पनिर्झरीधरस्तनोतु कृत्तिसिन्धुरः
          कलानिधानबन्धुरः श्रियं जगद्धुरन्धरः॥
        translations:
          simple:
            hi: "जिनका कंठ नए मेघों से घिरी अमावस की आधी रात के घने अंधकार जैसा श्याम है, जो गंगा को धारण करते हैं, गजचर्म पहनते हैं, चंद्रमा से सुंदर लगते हैं और जगत का भार उठाते हैं, वे हमारी समृद्धि बढ़ाएँ।"
            en: "His throat is wrapped in darkness as deep as a moonless midnight shut in by fresh rain clouds. He carries the Ganga, wears the elephant hide and is lovely with the moon. May he who bears the weight of the world increase our good fortune."
        words: |
          नवीन-मेघ-मण्डली | नए मेघों की घटा से | by banks of fresh cloud
          निरुद्ध | घिरी | shut in
          दुर्धर | घोर | overwhelming
          स्फुरत् | फैलते | spreading
          कुहू-निशीथिनी | अमावस की रात के | of a moonless night
          तमः-प्रबन्ध | घने अंधकार से | in dense darkness
          बद्ध-कन्धरः | लिपटे कंठ वाले | whose throat is wrapped
          निलिम्प-निर्झरी-धरः | गंगाधर | bearer of the Ganga
          तनोतु | बढ़ाएँ | may he increase
          कृत्ति-सिन्धुरः | गजचर्म पहनने वाले | clad in elephant hide
          कला-निधान-बन्धुरः | चंद्रमा से सुंदर | lovely with the moon
          श्रियम् | समृद्धि | good fortune
          जगत्-धुरन्धरः | जगत का भार उठाने वाले | bearer of the world
      - original: |
          प्रफुल्लनीलपङ्कजप्रपञ्चकालिमप्रभा
          वलम्बिकण्ठकन्दलीरुचिप्रबद्धकन्धरम्।
          स्मरच्छिदं पुरच्छिदं भवच्छिदं मखच्छिदं
          गजच्छिदान्धकच्छिदं तमन्तकच्छिदं भजे॥
        translations:
          simple:
            hi: "जिनका कंठ खिले हुए नीलकमलों के समूह जैसी श्याम आभा से घिरा है, जिन्होंने कामदेव, त्रिपुर, संसार के बंधन, दक्ष के यज्ञ, गजासुर, अंधकासुर और स्वयं यमराज का भी अंत किया, उन शिव को मैं भजता हूँ।"
            en: "His neck is ringed with a lustre as dark as a spread of blue lotuses in full bloom. I worship him who cut down Kama, the demons’ three cities, the bonds of rebirth, Daksha’s sacrifice, the elephant demon, the demon Andhaka and Death himself."
        words: |
          प्रफुल्ल | खिले हुए | in full bloom
          नील-पङ्कज | नीलकमलों के | of blue lotuses
          प्रपञ्च | समूह की | a spread
          कालिम-प्रभा | श्याम आभा | dark lustre
          अवलम्बि | धारण करने वाले | bearing
          कण्ठ-कन्दली | कोमल कंठ की | of the stem-like throat
          रुचि | कांति से | by the glow
          प्रबद्ध-कन्धरम् | घिरी गरदन वाले | whose neck is ringed
          स्मर-छिदम् | काम के नाशक | destroyer of Kama
          पुर-छिदम् | त्रिपुर के नाशक | destroyer of the three cities
          भव-छिदम् | भव-बंधन के नाशक | ender of rebirth
          मख-छिदम् | दक्ष-यज्ञ के नाशक | destroyer of the sacrifice
          गज-छिद | गजासुर के नाशक | slayer of the elephant demon
          अन्धक-छिदम् | अंधक के नाशक | slayer of Andhaka
          तम् | उन | him
          अन्तक-छिदम् | यम के भी नाशक को | conqueror of Death
          भजे | भजता हूँ | I worship
      - original: |
          अखर्वसर्वमङ्गलाकलाकदम्बमञ्जरी
          रसप्रवाहमाधुरीविजृम्भणामधुव्रतम्।
          स्मरान्तकं पुरान्तकं भवान्तकं मखान्तकं
          गजान्तकान्धकान्तकं तमन्तकान्तकं भजे॥
        translations:
          simple:
            hi: "जो सर्वमंगला पार्वती की अपार कलाओं रूपी कदंब-मंजरी से बहते रस की बढ़ती मिठास के भौंरे हैं, और जो काम, त्रिपुर, जन्म-मरण, दक्ष-यज्ञ, गजासुर, अंधक तथा काल के भी काल हैं, उन्हें मैं भजता हूँ।"
            en: "The boundless graces of Parvati are a spray of kadamba blossom, and he is the bee that drinks their ever-growing sweetness. I worship him who is the end of Kama, of the three cities, of rebirth, of Daksha’s sacrifice, of the elephant demon and of Andhaka: the death of Death."
        words: |
          अखर्व | अपार | boundless
          सर्वमङ्गला | पार्वती जी की | of all-blessed Parvati
          कला | कलाओं रूपी | graces
          कदम्ब-मञ्जरी | कदंब की मंजरी के | a spray of kadamba
          रस-प्रवाह | बहते रस की | of flowing nectar
          माधुरी | मिठास के | sweetness
          विजृम्भणा | विस्तार के | swelling
          मधुव्रतम् | भौंरे | the bee
          स्मर-अन्तकम् | काम के काल | the end of Kama
          पुर-अन्तकम् | त्रिपुर के काल | the end of the three cities
          भव-अन्तकम् | जन्म-मरण के काल | the end of rebirth
          मख-अन्तकम् | दक्ष-यज्ञ के काल | the end of the sacrifice
          गज-अन्तक | गजासुर के काल | the end of the elephant demon
          अन्धक-अन्तकम् | अंधक के काल | the end of Andhaka
          तम् | उन | him
          अन्तक-अन्तकम् | काल के भी काल को | the death of Death
          भजे | भजता हूँ | I worship
      - original: |
          जयत्वदभ्रविभ्रमभ्रमद्भुजङ्गमश्वसद्
          विनिर्गमत्क्रमस्फुरत्करालभालहव्यवाट्।
          धिमिद्धिमिद्धिमिद्ध्वनन्मृदङ्गतुङ्गमङ्गल
          ध्वनिक्रमप्रवर्तितप्रचण्डताण्डवः शिवः॥
        translations:
          simple:
            hi: "बड़े वेग से घूमते सर्पों की फुफकार से जिनके विकराल ललाट की अग्नि और भड़कती जाती है और जो धिमि-धिमि बजते मृदंग के ऊँचे मंगल घोष की ताल पर प्रचंड तांडव करते हैं, उन शिव जी की जय हो।"
            en: "The hissing of the wildly whirling serpents fans the fire on his fearsome brow higher and higher, and his fierce dance keeps time with the loud, blessed dhimi-dhimi of the mridanga drum. Victory to Shiva!"
        words: |
          जयतु | जय हो | victory to
          अदभ्र-विभ्रम | बड़े वेग से | with great speed
          भ्रमत् | घूमते | whirling
          भुजङ्गम | सर्पों की | serpents
          श्वसत् | फुफकार के | hissing breath
          विनिर्गमत् | निकलने से | coming forth
          क्रम-स्फुरत् | क्रम से भड़कती | flaring ever higher
          कराल-भाल | विकराल ललाट की | of the fearsome brow
          हव्यवाट् | अग्नि वाले | whose fire
          धिमित् धिमित् धिमित् | धिमि-धिमि | dhimi, dhimi, dhimi
          ध्वनत् | बजते | sounding
          मृदङ्ग | मृदंग के | of the drum
          तुङ्ग-मङ्गल | ऊँचे, मंगलमय | loud and blessed
          ध्वनि-क्रम | घोष की ताल पर | to the beat
          प्रवर्तित | चलते | set going
          प्रचण्ड-ताण्डवः | प्रचंड तांडव वाले | whose fierce dance
          शिवः | शिव जी | Shiva
      - original: |
          दृषद्विचित्रतल्पयोर्भुजङ्गमौक्तिकस्रजोर्
          गरिष्ठरत्नलोष्ठयोः सुहृद्विपक्षपक्षयोः।
          तृणारविन्दचक्षुषोः प्रजामहीमहेन्द्रयोः
          समप्रवृत्तिकः कदा सदाशिवं भजाम्यहम्॥
        translations:
          simple:
            hi: "पत्थर और सुंदर सेज में, साँप और मोतियों की माला में, बहुमूल्य रत्न और मिट्टी के ढेले में, मित्र और शत्रु में, तिनके और कमलनयनी में, प्रजा और सम्राट में समान भाव रखते हुए मैं कब सदाशिव को भजूँगा?"
            en: "A rock and a fine bed, a snake and a string of pearls, a priceless gem and a clod of earth, friend and foe, a blade of grass and a lotus-eyed beauty, a subject and an emperor: when shall I look on all these alike and worship the eternal Shiva?"
        words: |
          दृषत् | पत्थर | a rock
          विचित्र-तल्पयोः | और सुंदर सेज में | and a fine bed
          भुजङ्ग | साँप | a snake
          मौक्तिक-स्रजोः | और मोती की माला में | and a string of pearls
          गरिष्ठ-रत्न | बहुमूल्य रत्न | a priceless gem
          लोष्ठयोः | और ढेले में | and a clod
          सुहृत् | मित्र | a friend
          विपक्ष-पक्षयोः | और शत्रु पक्ष में | and the enemy’s side
          तृण | तिनका | a blade of grass
          अरविन्द-चक्षुषोः | और कमलनयनी में | and a lotus-eyed beauty
          प्रजा | प्रजा | a subject
          मही-महेन्द्रयोः | और सम्राट में | and an emperor
          सम-प्रवृत्तिकः | समान भाव वाला | treating alike
          कदा | कब | when
          सदाशिवम् | सदाशिव को | the eternal Shiva
          भजामि | भजूँगा | shall worship
          अहम् | मैं | I
      - original: |
          कदा निलिम्पनिर्झरीनिकुञ्जकोटरे वसन्
          विमुक्तदुर्मतिः सदा शिरःस्थमञ्जलिं वहन्।
          विलोललोललोचनो ललामभाललग्नकः
          शिवेति मन्त्रमुच्चरन् कदा सुखी भवाम्यहम्॥
        translations:
          simple:
            hi: "वह दिन कब आएगा जब गंगा किनारे के किसी कुंज की कंदरा में रहते हुए, बुरे विचार छोड़कर, सदा सिर पर हाथ जोड़े, डबडबाई आँखों से सुंदर ललाट वाले प्रभु में मन लगाकर ‘शिव’ मंत्र जपते हुए मैं सुखी होऊँगा?"
            en: "When shall I live in a hollow among the groves by the Ganga, rid of bad thoughts, my joined hands always raised to my head? When, with brimming eyes, intent on the Lord of the beautiful brow, shall I repeat the mantra ‘Shiva’ and be happy?"
        words: |
          कदा | कब | when
          निलिम्प-निर्झरी | गंगा के | by the Ganga
          निकुञ्ज-कोटरे | कुंज की कंदरा में | in a hollow in the groves
          वसन् | रहते हुए | living
          विमुक्त-दुर्मतिः | बुरे विचार छोड़कर | rid of bad thoughts
          सदा | हमेशा | always
          शिरः-स्थम् | सिर पर | upon the head
          अञ्जलिम् | जुड़े हाथ | joined hands
          वहन् | रखे हुए | holding
          विलोल-लोल-लोचनः | डबडबाई आँखों वाला | with brimming eyes
          ललाम-भाल | सुंदर ललाट वाले में | on him of the lovely brow
          लग्नकः | मन लगाए | intent
          शिव इति | ‘शिव’ यह | ‘Shiva’
          मन्त्रम् | मंत्र | the mantra
          उच्चरन् | बोलते हुए | uttering
          कदा | कब | when
          सुखी | सुखी | happy
          भवामि | होऊँगा | shall be
          अहम् | मैं | I
      - label: phalashruti
        original: |
          इमं हि नित्यमेवमुक्तमुत्तमोत्तमं स्तवं
          पठन्स्मरन्ब्रुवन्नरो विशुद्धिमेति सन्ततम्।
          हरे गुरौ सुभक्तिमाशु याति नान्यथा गतिं
          विमोहनं हि देहिनां सुशङ्करस्य चिन्तनम्॥
        translations:
          simple:
            hi: "स्तोत्र कहता है कि जो इस परम उत्तम स्तुति को नित्य पढ़ता, याद करता और सुनाता है, वह सदा पवित्र रहता है, शीघ्र ही गुरु रूप शिव की सच्ची भक्ति पाता है और भटकता नहीं; क्योंकि शंकर जी का चिंतन प्राणियों का मोह दूर करता है।"
            en: "The hymn says that whoever daily reads, remembers and speaks this finest of praises stays ever pure, soon gains true devotion to Shiva the teacher, and does not go astray; for thinking of Shankara frees living beings from delusion."
        words: |
          इमम् | इस | this
          हि | निश्चय ही | indeed
          नित्यम् | प्रतिदिन | daily
          एवम् उक्तम् | इस प्रकार कहे गए | thus spoken
          उत्तम-उत्तमम् | परम उत्तम | finest
          स्तवम् | स्तोत्र को | hymn
          पठन् | पढ़ता हुआ | reading
          स्मरन् | याद करता हुआ | remembering
          ब्रुवन् | सुनाता हुआ | speaking
          नरः | मनुष्य | a person
          विशुद्धिम् | पवित्रता | purity
          एति | पाता है | attains
          सन्ततम् | सदा | always
          हरे | शिव में | to Shiva
          गुरौ | गुरु रूप | the teacher
          सुभक्तिम् | सच्ची भक्ति | true devotion
          आशु | शीघ्र | soon
          याति | पाता है | reaches
          न | नहीं | not
          अन्यथा गतिम् | उलटी गति | any other course
          विमोहनम् | मोह हटाने वाला | ends delusion
          हि | क्योंकि | for
          देहिनाम् | प्राणियों का | of living beings
          सु-शङ्करस्य | शंकर जी का | of good Shankara
          चिन्तनम् | चिंतन | the thought
      - label: phalashruti
        original: |
          पूजावसानसमये दशवक्त्रगीतं
          यः शम्भुपूजनपरं पठति प्रदोषे।
          तस्य स्थिरां रथगजेन्द्रतुरङ्गयुक्तां
          लक्ष्मीं सदैव सुमुखीं प्रददाति शम्भुः॥
        translations:
          simple:
            hi: "मान्यता है कि जो प्रदोष काल में पूजा के अंत में रावण का गाया हुआ शिव-पूजन का यह स्तोत्र पढ़ता है, उसे शंभु रथ, हाथी और घोड़ों से युक्त, स्थिर और सदा अनुकूल रहने वाली लक्ष्मी देते हैं।"
            en: "Tradition holds that if one recites this song of worship by ten-headed Ravana at dusk, as the pooja ends, Shambhu grants a fortune that is steady and ever kind, rich in chariots, elephants and horses."
        words: |
          पूजा-अवसान-समये | पूजा के अंत में | as the pooja ends
          दश-वक्त्र-गीतम् | रावण का गाया हुआ | sung by ten-headed Ravana
          यः | जो | whoever
          शम्भु-पूजन-परम् | शिव-पूजन का स्तोत्र | given to Shiva’s worship
          पठति | पढ़ता है | recites
          प्रदोषे | प्रदोष काल में | at dusk
          तस्य | उसे | to that person
          स्थिराम् | स्थिर | steady
          रथ | रथ | chariots
          गजेन्द्र | श्रेष्ठ हाथी | great elephants
          तुरङ्ग-युक्ताम् | और घोड़ों से युक्त | and with horses
          लक्ष्मीम् | लक्ष्मी | fortune
          सदा एव | सदा ही | ever
          सुमुखीम् | अनुकूल | kindly
          प्रददाति | देते हैं | grants
          शम्भुः | शंभु | Shambhu
