title: { hi: "आदित्य हृदय स्तोत्रम्", en: "Aditya Hridayam" }
aliases: ["tato yuddha parishrantam", "aditya hriday stotra", "aditya hrudayam", "surya stotra", "ततो युद्धपरिश्रान्तं", "सूर्य स्तोत्र"]
category: stotram
deity: surya
author: { hi: "महर्षि वाल्मीकि", en: "Maharshi Valmiki" }
introduction:
  hi: "वाल्मीकि रामायण के युद्धकांड में अगस्त्य मुनि रावण से अंतिम युद्ध के पहले थके हुए श्रीराम को सूर्य का यह स्तोत्र सिखाते हैं। इसे सूर्योदय के समय, विशेषकर रविवार को और किसी कठिन काम से पहले पढ़ते हैं। पाठ के समय सूर्य को सीधे न देखें।"
  en: "‘The heart of the Sun’, from the Yuddha Kanda of Valmiki’s Ramayana. The sage Agastya teaches it to a weary Rama before the last battle with Ravana. It is recited at sunrise, especially on Sundays and before a hard task. Never look at the sun while reciting."
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
  note:
    hi: "विनियोग और सभी इकतीस श्लोक गीता प्रेस के अनुसार हैं। विधिपूर्वक अनुष्ठान में पहले न्यास और गायत्री जप भी होता है, जो यहाँ नहीं दिया गया। दक्षिण भारत के पाठ में कई शब्द भिन्न हैं।"
    en: "The viniyoga (opening dedication) and all thirty-one verses follow Gita Press. A formal observance first adds nyasa (touching the body with mantras) and the Gayatri, which are not given here. The South Indian text differs in a number of words."
chapters:
  - verses:
      - label: viniyoga
        original: |
          ॐ अस्य आदित्यहृदयस्तोत्रस्यागस्त्यऋषिरनुष्टुप्छन्दः
          आदित्यहृदयभूतो भगवान् ब्रह्मा देवता
          निरस्ताशेषविघ्नतया ब्रह्मविद्यासिद्धौ
          सर्वत्र जयसिद्धौ च विनियोगः॥
        translations:
          simple:
            hi: "इस आदित्य हृदय स्तोत्र के ऋषि अगस्त्य हैं, छंद अनुष्टुप् है और देवता सूर्य के हृदय रूप भगवान ब्रह्मा हैं। सब विघ्न दूर होकर ब्रह्मविद्या और सर्वत्र विजय मिले, इस भाव से इसका पाठ किया जाता है।"
            en: "The seer of this Aditya Hridayam is Agastya, its metre is anushtup, and its deity is Lord Brahma as the heart of the Sun. It is recited with the wish that all obstacles fall away, for knowledge of the Supreme and for victory everywhere."
        words: |
          ॐ | प्रणव | Om
          अस्य | इस | of this
          आदित्यहृदय-स्तोत्रस्य | आदित्य हृदय स्तोत्र के | Aditya Hridayam hymn
          अगस्त्य-ऋषिः | ऋषि अगस्त्य | Agastya is the seer
          अनुष्टुप् छन्दः | छंद अनुष्टुप् | anushtup is the metre
          आदित्य-हृदय-भूतः | सूर्य के हृदय रूप | being the Sun’s heart
          भगवान् ब्रह्मा | भगवान ब्रह्मा | Lord Brahma
          देवता | देवता | is the deity
          निरस्त | दूर होकर | cast away
          अशेष-विघ्नतया | सब विघ्नों के | with all obstacles
          ब्रह्म-विद्या-सिद्धौ | ब्रह्मविद्या पाने में | for knowing the Supreme
          सर्वत्र | सब जगह | everywhere
          जय-सिद्धौ | विजय पाने में | for gaining victory
          च | और | and
          विनियोगः | प्रयोग है | is its use
      - original: |
          ततो युद्धपरिश्रान्तं समरे चिन्तया स्थितम्।
          रावणं चाग्रतो दृष्ट्वा युद्धाय समुपस्थितम्॥
        translations:
          simple:
            hi: "तब श्रीराम युद्ध से थककर रणभूमि में चिंतित खड़े थे और रावण फिर लड़ने को सामने आ गया था। अगस्त्य मुनि ने यह देखा।"
            en: "Rama stood on the battlefield, worn out by the fighting and deep in thought, with Ravana before him ready to fight again. The sage Agastya saw this."
        words: |
          ततः | तब | then
          युद्ध-परिश्रान्तम् | युद्ध से थके हुए | worn out by battle
          समरे | रणभूमि में | on the field
          चिन्तया | चिंता में | in anxious thought
          स्थितम् | खड़े | standing
          रावणम् | रावण को | Ravana
          च | और | and
          अग्रतः | सामने | in front
          दृष्ट्वा | देखकर | seeing
          युद्धाय | युद्ध के लिए | for battle
          समुपस्थितम् | तैयार | ready
      - original: |
          दैवतैश्च समागम्य द्रष्टुमभ्यागतो रणम्।
          उपगम्याब्रवीद्राममगस्त्यो भगवांस्तदा॥
        translations:
          simple:
            hi: "भगवान अगस्त्य देवताओं के साथ युद्ध देखने आए थे। वे श्रीराम के पास जाकर बोले।"
            en: "The revered Agastya had come with the gods to watch the battle. He now went up to Rama and spoke."
        words: |
          दैवतैः | देवताओं के साथ | with the gods
          च | और | and
          समागम्य | मिलकर | joining
          द्रष्टुम् | देखने | to see
          अभ्यागतः | आए हुए | having come
          रणम् | युद्ध | the battle
          उपगम्य | पास जाकर | approaching
          अब्रवीत् | बोले | said
          रामम् | श्रीराम से | to Rama
          अगस्त्यः | अगस्त्य | Agastya
          भगवान् | पूज्य | the revered
          तदा | तब | then
      - original: |
          राम राम महाबाहो शृणु गुह्यं सनातनम्।
          येन सर्वानरीन् वत्स समरे विजयिष्यसे॥
        translations:
          simple:
            hi: "हे राम, हे महाबाहु राम, यह सनातन रहस्य सुनो। वत्स, इससे तुम युद्ध में सब शत्रुओं को जीत लोगे।"
            en: "Rama, strong-armed Rama, hear an ancient secret. By it, my child, you will overcome all your enemies in battle."
        words: |
          राम राम | हे राम, हे राम | Rama, Rama
          महा-बाहो | हे महाबाहु | O strong-armed one
          शृणु | सुनो | hear
          गुह्यम् | रहस्य | a secret
          सनातनम् | सनातन | ancient
          येन | जिससे | by which
          सर्वान् | सब | all
          अरीन् | शत्रुओं को | enemies
          वत्स | हे वत्स | my child
          समरे | युद्ध में | in battle
          विजयिष्यसे | जीत लोगे | you will overcome
      - original: |
          आदित्यहृदयं पुण्यं सर्वशत्रुविनाशनम्।
          जयावहं जपं नित्यमक्षयं परमं शिवम्॥
        translations:
          simple:
            hi: "इसका नाम आदित्य हृदय है। यह पवित्र, सब शत्रुओं का नाश करने वाला, विजय दिलाने वाला, नित्य जपने योग्य, अक्षय और परम कल्याणकारी है।"
            en: "It is the Aditya Hridayam: holy, the undoing of every foe, a bringer of victory. It is a prayer for every day, imperishable and supremely good."
        words: |
          आदित्य-हृदयम् | आदित्य हृदय | the heart of the Sun
          पुण्यम् | पवित्र | holy
          सर्व-शत्रु-विनाशनम् | सब शत्रुओं का नाशक | undoing every foe
          जय-आवहम् | विजय दिलाने वाला | bringing victory
          जपम् | जप | a prayer to repeat
          नित्यम् | नित्य | daily
          अक्षयम् | अक्षय | imperishable
          परमम् | परम | supremely
          शिवम् | कल्याणकारी | good
      - original: |
          सर्वमङ्गलमाङ्गल्यं सर्वपापप्रणाशनम्।
          चिन्ताशोकप्रशमनमायुर्वर्धनमुत्तमम्॥
        translations:
          simple:
            hi: "मुनि कहते हैं कि यह उत्तम स्तोत्र सब मंगलों का मंगल है, सब पाप मिटाता है, चिंता और शोक को शांत करता है और आयु बढ़ाता है।"
            en: "It is, says the sage, the blessing of all blessings. It ends all wrongdoing, calms worry and grief, and is the finest means to a long life."
        words: |
          सर्व-मङ्गल-माङ्गल्यम् | सब मंगलों का मंगल | blessing of all blessings
          सर्व-पाप-प्रणाशनम् | सब पापों का नाशक | ending all wrongs
          चिन्ता-शोक | चिंता और शोक को | worry and grief
          प्रशमनम् | शांत करने वाला | calming
          आयुः-वर्धनम् | आयु बढ़ाने वाला | lengthening life
          उत्तमम् | उत्तम | the finest
      - original: |
          रश्मिमन्तं समुद्यन्तं देवासुरनमस्कृतम्।
          पूजयस्व विवस्वन्तं भास्करं भुवनेश्वरम्॥
        translations:
          simple:
            hi: "किरणों से सजे, उदय होते हुए, देवताओं और असुरों से वंदित, प्रकाश फैलाने वाले और संसार के स्वामी सूर्यदेव की पूजा करो।"
            en: "Worship the Sun as he rises, crowned with rays and honoured by gods and demons alike: the brilliant one, maker of light and lord of the world."
        words: |
          रश्मिमन्तम् | किरणों वाले | full of rays
          समुद्यन्तम् | उदय होते | rising
          देव-असुर-नमस्कृतम् | देवों-असुरों से वंदित | honoured by gods and demons
          पूजयस्व | पूजा करो | worship
          विवस्वन्तम् | तेजस्वी सूर्य की | the brilliant one
          भास्करम् | प्रकाश करने वाले | maker of light
          भुवन-ईश्वरम् | संसार के स्वामी | lord of the world
      - original: |
          सर्वदेवात्मको ह्येष तेजस्वी रश्मिभावनः।
          एष देवासुरगणाँल्लोकान् पाति गभस्तिभिः॥
        translations:
          simple:
            hi: "सब देवता इन्हीं के रूप हैं। ये तेजस्वी हैं और किरणों से जगत को जीवन देते हैं। ये ही अपनी किरणों से देवताओं, असुरों और सब लोकों का पालन करते हैं।"
            en: "All the gods are in him. He is full of splendour and gives life by his rays. With his beams he sustains the hosts of gods and demons and all the worlds."
        words: |
          सर्व-देव-आत्मकः | सब देवों के स्वरूप | the self of all gods
          हि | निश्चय ही | indeed
          एषः | ये | he
          तेजस्वी | तेजस्वी | full of splendour
          रश्मि-भावनः | किरणों से जीवन देने वाले | giving life by rays
          एषः | ये | he
          देव-असुर-गणान् | देवों-असुरों के समूहों का | hosts of gods and demons
          लोकान् | लोकों का | the worlds
          पाति | पालन करते हैं | sustains
          गभस्तिभिः | किरणों से | with his beams
      - original: |
          एष ब्रह्मा च विष्णुश्च शिवः स्कन्दः प्रजापतिः।
          महेन्द्रो धनदः कालो यमः सोमो ह्यपां पतिः॥
        translations:
          simple:
            hi: "ये ही ब्रह्मा, विष्णु, शिव, कार्तिकेय और प्रजापति हैं। ये ही इंद्र, कुबेर, काल, यम, चंद्रमा और वरुण हैं।"
            en: "He is Brahma, Vishnu and Shiva, Skanda and the lord of creatures. He is Indra, Kubera the giver of wealth, Time, Yama, the Moon, and Varuna, lord of the waters."
        words: |
          एषः | ये | he is
          ब्रह्मा च | ब्रह्मा और | Brahma and
          विष्णुः च | विष्णु और | Vishnu and
          शिवः | शिव | Shiva
          स्कन्दः | कार्तिकेय | Skanda
          प्रजापतिः | प्रजापति | lord of creatures
          महेन्द्रः | इंद्र | great Indra
          धनदः | कुबेर | Kubera
          कालः | काल | Time
          यमः | यम | Yama
          सोमः | चंद्रमा | the Moon
          हि | ही | indeed
          अपाम् पतिः | जल के स्वामी वरुण | lord of the waters
      - original: |
          पितरो वसवः साध्या अश्विनौ मरुतो मनुः।
          वायुर्वह्निः प्रजाः प्राण ऋतुकर्ता प्रभाकरः॥
        translations:
          simple:
            hi: "पितर, वसु, साध्य, दोनों अश्विनीकुमार, मरुद्गण, मनु, वायु, अग्नि, प्रजा और प्राण भी ये ही हैं। ये ही ऋतुएँ बनाते और प्रकाश देते हैं।"
            en: "He is the ancestors, the Vasu and Sadhya gods, the twin Ashvins, the storm gods and Manu. He is wind and fire, all creatures and their breath, the maker of seasons and the giver of light."
        words: |
          पितरः | पितर | the ancestors
          वसवः | आठ वसु | the Vasus
          साध्याः | साध्य देव | the Sadhyas
          अश्विनौ | दोनों अश्विनीकुमार | the twin Ashvins
          मरुतः | मरुद्गण | the storm gods
          मनुः | मनु | Manu
          वायुः | वायु | wind
          वह्निः | अग्नि | fire
          प्रजाः | प्रजा | creatures
          प्राणः | प्राण | life breath
          ऋतु-कर्ता | ऋतुएँ बनाने वाले | maker of seasons
          प्रभाकरः | प्रकाश देने वाले | giver of light
      - original: |
          आदित्यः सविता सूर्यः खगः पूषा गभस्तिमान्।
          सुवर्णसदृशो भानुर्हिरण्यरेता दिवाकरः॥
        translations:
          simple:
            hi: "ये अदिति के पुत्र, जगत को जन्म देने वाले सूर्य हैं; आकाश में चलने वाले, पोषण करने वाले और किरणों से भरे हैं; सोने जैसे दमकते, प्रकाशमान, सृष्टि के स्वर्णिम बीज और दिन करने वाले हैं।"
            en: "He is Aditi’s son, the begetter, Surya; traveller of the sky, nourisher, rich in rays; gold-like and shining, the golden seed of creation and the maker of day."
        words: |
          आदित्यः | अदिति के पुत्र | Aditi’s son
          सविता | जन्म देने वाले | the begetter
          सूर्यः | सूर्य | Surya
          खगः | आकाश में चलने वाले | sky traveller
          पूषा | पोषण करने वाले | nourisher
          गभस्तिमान् | किरणों वाले | rich in rays
          सुवर्ण-सदृशः | सोने जैसे | like gold
          भानुः | प्रकाशमान | shining
          हिरण्य-रेताः | स्वर्णिम बीज वाले | of golden seed
          दिवाकरः | दिन करने वाले | maker of day
      - original: |
          हरिदश्वः सहस्रार्चिः सप्तसप्तिर्मरीचिमान्।
          तिमिरोन्मथनः शम्भुस्त्वष्टा मार्तण्डकोंऽशुमान्॥
        translations:
          simple:
            hi: "इनके सात हरे घोड़े हैं और हज़ारों लपटें हैं। ये किरणों से शोभित, अंधकार को मिटाने वाले, सुख के स्रोत, जगत को गढ़ने वाले, ब्रह्मांड में जीवन भरने वाले और तेजोमय हैं।"
            en: "He has seven green horses and a thousand flames. Radiant, he scatters the darkness. He is the source of happiness, the shaper, the beaming one who brings the cosmic egg to life."
        words: |
          हरित्-अश्वः | हरे घोड़ों वाले | with green horses
          सहस्र-अर्चिः | हज़ार लपटों वाले | thousand-flamed
          सप्त-सप्तिः | सात घोड़ों वाले | with seven steeds
          मरीचिमान् | किरणों से शोभित | radiant
          तिमिर-उन्मथनः | अंधकार मिटाने वाले | scattering darkness
          शम्भुः | सुख के स्रोत | source of happiness
          त्वष्टा | गढ़ने वाले | the shaper
          मार्तण्डकः | ब्रह्मांड के जीवनदाता | life of the cosmic egg
          अंशुमान् | तेजोमय | beaming
      - original: |
          हिरण्यगर्भः शिशिरस्तपनोऽहस्करो रविः।
          अग्निगर्भोऽदितेः पुत्रः शङ्खः शिशिरनाशनः॥
        translations:
          simple:
            hi: "ये हिरण्यगर्भ हैं, शीतलता भी देते हैं और ताप भी। ये दिन लाने वाले रवि हैं, अपने भीतर अग्नि रखते हैं, अदिति के पुत्र हैं, आनंदस्वरूप हैं और ठंड को दूर करते हैं।"
            en: "He is the golden womb of the world, both cooling and burning, Ravi who brings the day. He holds fire within him, Aditi’s son, the blissful one who drives away the cold."
        words: |
          हिरण्य-गर्भः | स्वर्णिम गर्भ वाले | the golden womb
          शिशिरः | शीतलता देने वाले | cooling
          तपनः | तपाने वाले | burning
          अहस्करः | दिन लाने वाले | bringer of day
          रविः | रवि | Ravi
          अग्नि-गर्भः | भीतर अग्नि वाले | holding fire within
          अदितेः पुत्रः | अदिति के पुत्र | Aditi’s son
          शङ्खः | आनंदस्वरूप | blissful
          शिशिर-नाशनः | ठंड मिटाने वाले | ending the cold
      - original: |
          व्योमनाथस्तमोभेदी ऋग्यजुःसामपारगः।
          घनवृष्टिरपां मित्रो विन्ध्यवीथीप्लवङ्गमः॥
        translations:
          simple:
            hi: "ये आकाश के स्वामी, अंधकार को भेदने वाले और ऋग्वेद, यजुर्वेद तथा सामवेद के पारंगत हैं। ये घनी वर्षा कराते हैं, जल के मित्र हैं और विंध्य के ऊपर के आकाश-मार्ग पर वेग से चलते हैं।"
            en: "Lord of the sky, he splits the darkness and is master of the Rig, Yajur and Sama Vedas. He sends the heavy rain, is the friend of the waters, and leaps along his path above the Vindhya hills."
        words: |
          व्योम-नाथः | आकाश के स्वामी | lord of the sky
          तमः-भेदी | अंधकार भेदने वाले | splitting darkness
          ऋक्-यजुः-साम | तीनों वेदों के | of the three Vedas
          पारगः | पारंगत | master
          घन-वृष्टिः | घनी वर्षा कराने वाले | sender of heavy rain
          अपाम् मित्रः | जल के मित्र | friend of the waters
          विन्ध्य-वीथी | विंध्य के मार्ग पर | on the Vindhya path
          प्लवङ्गमः | वेग से चलने वाले | leaping along
      - original: |
          आतपी मण्डली मृत्युः पिङ्गलः सर्वतापनः।
          कविर्विश्वो महातेजा रक्तः सर्वभवोद्भवः॥
        translations:
          simple:
            hi: "ये धूप देने वाले, मंडलधारी, मृत्युरूप, सुनहरे-भूरे और सबको तपाने वाले हैं। ये सर्वज्ञ, विश्वरूप, महातेजस्वी, लाल वर्ण के और सबकी उत्पत्ति के कारण हैं।"
            en: "He is the giver of sunshine, the great disc, and death too; tawny, he heats all things. He is the seer, the universe itself, vast in splendour, red in hue, the source of all that exists."
        words: |
          आतपी | धूप देने वाले | giver of sunshine
          मण्डली | मंडलधारी | the disc
          मृत्युः | मृत्युरूप | death
          पिङ्गलः | सुनहरे-भूरे | tawny
          सर्व-तापनः | सबको तपाने वाले | heating all
          कविः | सर्वज्ञ | the seer
          विश्वः | विश्वरूप | the universe
          महा-तेजाः | महातेजस्वी | vast in splendour
          रक्तः | लाल वर्ण के | red
          सर्व-भव-उद्भवः | सबकी उत्पत्ति के कारण | source of all being
      - original: |
          नक्षत्रग्रहताराणामधिपो विश्वभावनः।
          तेजसामपि तेजस्वी द्वादशात्मन् नमोऽस्तु ते॥
        translations:
          simple:
            hi: "आप नक्षत्रों, ग्रहों और तारों के स्वामी, विश्व के पालक और तेजस्वियों में भी परम तेजस्वी हैं। हे बारह रूपों वाले सूर्यदेव, आपको प्रणाम है।"
            en: "Ruler of constellations, planets and stars, sustainer of the universe, brightest of all bright things: I bow to you in your twelve forms."
        words: |
          नक्षत्र | नक्षत्रों | constellations
          ग्रह | ग्रहों | planets
          ताराणाम् | और तारों के | and stars
          अधिपः | स्वामी | their ruler
          विश्व-भावनः | विश्व के पालक | sustainer of all
          तेजसाम् अपि | तेजों में भी | even among lights
          तेजस्वी | तेजस्वी | the brightest
          द्वादश-आत्मन् | हे बारह रूपों वाले | O one of twelve forms
          नमः अस्तु | प्रणाम हो | salutation be
          ते | आपको | to you
      - original: |
          नमः पूर्वाय गिरये पश्चिमायाद्रये नमः।
          ज्योतिर्गणानां पतये दिनाधिपतये नमः॥
        translations:
          simple:
            hi: "पूर्व के उदयाचल और पश्चिम के अस्ताचल के रूप में आपको प्रणाम है। सब ज्योतियों के स्वामी और दिन के अधिपति को प्रणाम है।"
            en: "I bow to the eastern mountain where you rise and the western mountain where you set. I bow to the lord of the heavenly lights, the ruler of the day."
        words: |
          नमः | प्रणाम | salutation
          पूर्वाय गिरये | पूर्व के पर्वत को | to the eastern mountain
          पश्चिमाय अद्रये | पश्चिम के पर्वत को | to the western mountain
          नमः | प्रणाम | salutation
          ज्योतिः-गणानाम् | सब ज्योतियों के | of the hosts of lights
          पतये | स्वामी को | to the lord
          दिन-अधिपतये | दिन के अधिपति को | to the ruler of day
          नमः | प्रणाम | salutation
      - original: |
          जयाय जयभद्राय हर्यश्वाय नमो नमः।
          नमो नमः सहस्रांशो आदित्याय नमो नमः॥
        translations:
          simple:
            hi: "जयस्वरूप, विजय और कल्याण देने वाले, हरे घोड़ों वाले आपको बार-बार प्रणाम है। हे हज़ार किरणों वाले, आपको बार-बार प्रणाम है। आदित्य को बार-बार प्रणाम है।"
            en: "Again and again I bow to you who are victory, who give victory and well-being, and who drive green horses. Again and again I bow, thousand-rayed one, son of Aditi."
        words: |
          जयाय | जयस्वरूप को | to victory itself
          जय-भद्राय | विजय और मंगल के दाता को | giver of victory and good
          हरि-अश्वाय | हरे घोड़ों वाले को | to him of green horses
          नमः नमः | बार-बार प्रणाम | I bow again and again
          नमः नमः | बार-बार प्रणाम | I bow again and again
          सहस्र-अंशो | हे हज़ार किरणों वाले | O thousand-rayed one
          आदित्याय | आदित्य को | to Aditi’s son
          नमः नमः | बार-बार प्रणाम | I bow again and again
      - original: |
          नम उग्राय वीराय सारङ्गाय नमो नमः।
          नमः पद्मप्रबोधाय प्रचण्डाय नमोऽस्तु ते॥
        translations:
          simple:
            hi: "उग्र, वीर और शीघ्र चलने वाले सूर्यदेव को बार-बार प्रणाम है। कमलों को खिलाने वाले, प्रचंड तेज वाले आपको प्रणाम है।"
            en: "I bow to the fierce one, the hero, the swift traveller. I bow to you who wake the lotuses, to you in your blazing might."
        words: |
          नमः | प्रणाम | salutation
          उग्राय | उग्र को | to the fierce
          वीराय | वीर को | to the hero
          सारङ्गाय | शीघ्र चलने वाले को | to the swift
          नमः नमः | बार-बार प्रणाम | I bow again and again
          नमः | प्रणाम | salutation
          पद्म-प्रबोधाय | कमल खिलाने वाले को | to the waker of lotuses
          प्रचण्डाय | प्रचंड को | to the blazing
          नमः अस्तु | प्रणाम हो | salutation be
          ते | आपको | to you
      - original: |
          ब्रह्मेशानाच्युतेशाय सूरायादित्यवर्चसे।
          भास्वते सर्वभक्षाय रौद्राय वपुषे नमः॥
        translations:
          simple:
            hi: "आप ब्रह्मा, शिव और विष्णु के भी स्वामी हैं। सूर्यमंडल का तेज आपका ही है। प्रकाश से भरे, सबको अपने में समा लेने वाले आपके रौद्र रूप को प्रणाम है।"
            en: "I bow to the lord of Brahma, Shiva and Vishnu, the Sun whose splendour fills the solar disc, the shining one who consumes all things in his fearsome form."
        words: |
          ब्रह्म-ईशान-अच्युत | ब्रह्मा, शिव, विष्णु के | of Brahma, Shiva, Vishnu
          ईशाय | स्वामी को | to the lord
          सूराय | सूर्य को | to the Sun
          आदित्य-वर्चसे | आदित्य के तेज वाले | of solar splendour
          भास्वते | प्रकाश से भरे | shining
          सर्व-भक्षाय | सबको समा लेने वाले | consuming all
          रौद्राय | रौद्र | fearsome
          वपुषे | रूप को | in form
          नमः | प्रणाम | salutation
      - original: |
          तमोघ्नाय हिमघ्नाय शत्रुघ्नायामितात्मने।
          कृतघ्नघ्नाय देवाय ज्योतिषां पतये नमः॥
        translations:
          simple:
            hi: "अंधकार, ठंड और शत्रुओं का नाश करने वाले, असीम स्वरूप वाले, कृतघ्नों को दंड देने वाले और सब ज्योतियों के स्वामी देव को प्रणाम है।"
            en: "I bow to the god who ends darkness, frost and foes, whose being has no limit, who strikes down the ungrateful and is lord of all lights."
        words: |
          तमः-घ्नाय | अंधकार के नाशक | ender of darkness
          हिम-घ्नाय | ठंड के नाशक | ender of frost
          शत्रु-घ्नाय | शत्रुओं के नाशक | ender of foes
          अमित-आत्मने | असीम स्वरूप वाले | limitless in being
          कृतघ्न-घ्नाय | कृतघ्नों के नाशक | striking the ungrateful
          देवाय | देव को | to the god
          ज्योतिषाम् | ज्योतियों के | of lights
          पतये | स्वामी को | to the lord
          नमः | प्रणाम | salutation
      - original: |
          तप्तचामीकराभाय हरये विश्वकर्मणे।
          नमस्तमोऽभिनिघ्नाय रुचये लोकसाक्षिणे॥
        translations:
          simple:
            hi: "तपे हुए सोने जैसी आभा वाले, अज्ञान हरने वाले, विश्व के रचयिता, अंधकार के नाशक, प्रकाशस्वरूप और जगत के साक्षी को प्रणाम है।"
            en: "I bow to him who glows like molten gold, who takes away ignorance and fashions the universe; the destroyer of darkness, light itself, the witness of the world."
        words: |
          तप्त-चामीकर | तपे सोने जैसी | like molten gold
          आभाय | आभा वाले | glowing
          हरये | अज्ञान हरने वाले | remover of ignorance
          विश्व-कर्मणे | विश्व के रचयिता | maker of the universe
          नमः | प्रणाम | salutation
          तमः-अभिनिघ्नाय | अंधकार के नाशक | destroyer of darkness
          रुचये | प्रकाशस्वरूप | light itself
          लोक-साक्षिणे | जगत के साक्षी को | to the world’s witness
      - original: |
          नाशयत्येष वै भूतं तमेव सृजति प्रभुः।
          पायत्येष तपत्येष वर्षत्येष गभस्तिभिः॥
        translations:
          simple:
            hi: "ये प्रभु ही प्राणियों का संहार करते हैं और फिर उन्हें रचते हैं। ये ही अपनी किरणों से पालन करते, तपाते और वर्षा करते हैं।"
            en: "This Lord brings all that lives to an end, and creates it again. With his rays he sustains, he gives heat and he sends the rain."
        words: |
          नाशयति | संहार करते हैं | brings to an end
          एषः वै | ये ही | he indeed
          भूतम् | प्राणी-जगत का | what lives
          तम् एव | उसी को | that very thing
          सृजति | रचते हैं | creates
          प्रभुः | प्रभु | the Lord
          पायति एषः | ये पालते हैं | he sustains
          तपति एषः | ये तपाते हैं | he gives heat
          वर्षति एषः | ये बरसाते हैं | he sends rain
          गभस्तिभिः | किरणों से | with his rays
      - original: |
          एष सुप्तेषु जागर्ति भूतेषु परिनिष्ठितः।
          एष चैवाग्निहोत्रं च फलं चैवाग्निहोत्रिणाम्॥
        translations:
          simple:
            hi: "ये सब प्राणियों के भीतर रहते हैं और उनके सो जाने पर भी जागते हैं। ये ही अग्निहोत्र हैं और अग्निहोत्र करने वालों को मिलने वाला फल भी।"
            en: "Dwelling within all beings, he stays awake while they sleep. He is the agnihotra (the daily fire offering), and also the reward of those who make it."
        words: |
          एषः | ये | he
          सुप्तेषु | सोए हुए | while they sleep
          जागर्ति | जागते हैं | stays awake
          भूतेषु | प्राणियों में | in beings
          परिनिष्ठितः | स्थित | dwelling
          एषः च एव | और ये ही | and he himself
          अग्निहोत्रम् च | अग्निहोत्र भी | is the fire offering
          फलम् च एव | और फल भी | and also the reward
          अग्निहोत्रिणाम् | अग्निहोत्रियों का | of those who offer it
      - original: |
          देवाश्च क्रतवश्चैव क्रतूनां फलमेव च।
          यानि कृत्यानि लोकेषु सर्वेषु परमप्रभुः॥
        translations:
          simple:
            hi: "देवता, यज्ञ और यज्ञों का फल भी ये ही हैं। सब लोकों में जितने कर्म होते हैं, उनके परम स्वामी ये ही हैं।"
            en: "He is the gods, the sacrifices and the fruit of the sacrifices. Of whatever is done in all the worlds, he is the highest master."
        words: |
          देवाः च | देवता और | the gods and
          क्रतवः च एव | यज्ञ भी | the sacrifices too
          क्रतूनाम् | यज्ञों का | of sacrifices
          फलम् एव च | फल भी | the fruit as well
          यानि | जो | whatever
          कृत्यानि | कर्म | deeds
          लोकेषु | लोकों में | in the worlds
          सर्वेषु | सब | all
          परम-प्रभुः | परम स्वामी | the highest master
      - label: phalashruti
        original: |
          एनमापत्सु कृच्छ्रेषु कान्तारेषु भयेषु च।
          कीर्तयन् पुरुषः कश्चिन्नावसीदति राघव॥
        translations:
          simple:
            hi: "हे राघव, विपत्ति में, कष्ट में, बीहड़ वन में और भय के समय जो भी इनका कीर्तन करता है, वह हताश नहीं होता।"
            en: "Raghava, no one who sings his praise in danger, in hardship, in the wilderness or in fear sinks into despair."
        words: |
          एनम् | इनका | him
          आपत्सु | विपत्तियों में | in dangers
          कृच्छ्रेषु | कष्टों में | in hardships
          कान्तारेषु | बीहड़ वनों में | in the wilderness
          भयेषु च | और भय में | and in fears
          कीर्तयन् | कीर्तन करता हुआ | praising
          पुरुषः | मनुष्य | person
          कश्चित् | कोई भी | any
          न अवसीदति | हताश नहीं होता | does not sink
          राघव | हे राघव | O Rama
      - label: phalashruti
        original: |
          पूजयस्वैनमेकाग्रो देवदेवं जगत्पतिम्।
          एतत्त्रिगुणितं जप्त्वा युद्धेषु विजयिष्यसि॥
        translations:
          simple:
            hi: "एकाग्र होकर देवों के देव, जगत के स्वामी इन सूर्य की पूजा करो। इस स्तोत्र का तीन बार जप करके तुम युद्ध में विजय पाओगे।"
            en: "Worship him with a single mind, the god of gods and lord of the world. Recite this three times and you will win your battles."
        words: |
          पूजयस्व | पूजा करो | worship
          एनम् | इनकी | him
          एकाग्रः | एकाग्र होकर | single-minded
          देव-देवम् | देवों के देव | god of gods
          जगत्-पतिम् | जगत के स्वामी | lord of the world
          एतत् | इसे | this
          त्रि-गुणितम् | तीन बार | three times
          जप्त्वा | जपकर | having recited
          युद्धेषु | युद्धों में | in battles
          विजयिष्यसि | विजय पाओगे | you will win
      - original: |
          अस्मिन् क्षणे महाबाहो रावणं त्वं जहिष्यसि।
          एवमुक्त्वा ततोऽगस्त्यो जगाम स यथागतम्॥
        translations:
          simple:
            hi: "‘हे महाबाहु, तुम इसी क्षण रावण का वध करोगे।’ यह कहकर अगस्त्य जी जैसे आए थे, वैसे ही लौट गए।"
            en: "‘This very moment, strong-armed one, you will slay Ravana.’ With these words Agastya went back the way he had come."
        words: |
          अस्मिन् क्षणे | इसी क्षण | at this moment
          महा-बाहो | हे महाबाहु | O strong-armed one
          रावणम् | रावण को | Ravana
          त्वम् | तुम | you
          जहिष्यसि | मारोगे | will slay
          एवम् उक्त्वा | ऐसा कहकर | having said so
          ततः | फिर | then
          अगस्त्यः | अगस्त्य | Agastya
          जगाम | चले गए | went
          सः | वे | he
          यथा-आगतम् | जैसे आए थे | as he had come
      - original: |
          एतच्छ्रुत्वा महातेजा नष्टशोकोऽभवत्तदा।
          धारयामास सुप्रीतो राघवः प्रयतात्मवान्॥
        translations:
          simple:
            hi: "यह सुनकर महातेजस्वी श्रीराम का शोक दूर हो गया। उन्होंने बहुत प्रसन्न होकर, संयत मन से इस स्तोत्र को धारण किया।"
            en: "When glorious Rama heard this, his sorrow left him. Gladly, and with a collected mind, he took the hymn to heart."
        words: |
          एतत् | यह | this
          श्रुत्वा | सुनकर | hearing
          महा-तेजाः | महातेजस्वी | the glorious one
          नष्ट-शोकः | शोक से मुक्त | free of sorrow
          अभवत् | हो गए | became
          तदा | तब | then
          धारयामास | धारण किया | took it to heart
          सुप्रीतः | बहुत प्रसन्न | very glad
          राघवः | श्रीराम ने | Rama
          प्रयत-आत्मवान् | संयत मन वाले | collected in mind
      - original: |
          आदित्यं प्रेक्ष्य जप्त्वेदं परं हर्षमवाप्तवान्।
          त्रिराचम्य शुचिर्भूत्वा धनुरादाय वीर्यवान्॥
        translations:
          simple:
            hi: "तीन बार आचमन करके, पवित्र होकर पराक्रमी श्रीराम ने सूर्य का दर्शन करते हुए इसका जप किया और परम हर्ष पाया। फिर उन्होंने धनुष उठाया।"
            en: "Valiant Rama sipped water three times to purify himself, beheld the Sun, recited this hymn and was filled with joy. Then he took up his bow."
        words: |
          आदित्यम् | सूर्य को | the Sun
          प्रेक्ष्य | देखकर | beholding
          जप्त्वा | जपकर | reciting
          इदम् | इसे | this
          परम् हर्षम् | परम हर्ष | the highest joy
          अवाप्तवान् | पाया | he gained
          त्रिः | तीन बार | three times
          आचम्य | आचमन करके | sipping water
          शुचिः भूत्वा | पवित्र होकर | becoming pure
          धनुः | धनुष | the bow
          आदाय | लेकर | taking up
          वीर्यवान् | पराक्रमी | the valiant one
      - original: |
          रावणं प्रेक्ष्य हृष्टात्मा जयार्थं समुपागमत्।
          सर्वयत्नेन महता वृतस्तस्य वधेऽभवत्॥
        translations:
          simple:
            hi: "रावण को देखकर वे उत्साह से भरकर विजय के लिए आगे बढ़े और पूरी शक्ति से उसके वध का निश्चय किया।"
            en: "He looked at Ravana and advanced with a glad heart to win, resolved to slay him with all his great strength."
        words: |
          रावणम् | रावण को | Ravana
          प्रेक्ष्य | देखकर | looking at
          हृष्ट-आत्मा | उत्साह से भरे | glad at heart
          जय-अर्थम् | विजय के लिए | for victory
          समुपागमत् | आगे बढ़े | he advanced
          सर्व-यत्नेन | पूरे प्रयत्न से | with every effort
          महता | बड़े | great
          वृतः | दृढ़ निश्चय वाले | resolved
          तस्य वधे | उसके वध में | on slaying him
          अभवत् | हुए | he became
      - original: |
          अथ रविरवदन्निरीक्ष्य रामं
          मुदितमनाः परमं प्रहृष्यमाणः।
          निशिचरपतिसंक्षयं विदित्वा
          सुरगणमध्यगतो वचस्त्वरेति॥
        translations:
          simple:
            hi: "तब देवताओं के बीच खड़े सूर्यदेव ने राक्षसराज का अंत निकट जानकर, प्रसन्न मन और बड़े हर्ष से श्रीराम को देखा और कहा, ‘अब शीघ्रता करो।’"
            en: "Then the Sun, standing among the gods and knowing that the demon king’s end had come, looked on Rama with a glad heart and the greatest delight, and said, ‘Make haste!’"
        words: |
          अथ | तब | then
          रविः | सूर्य | the Sun
          अवदत् | बोले | spoke
          निरीक्ष्य | देखकर | looking on
          रामम् | श्रीराम को | Rama
          मुदित-मनाः | प्रसन्न मन से | glad at heart
          परमम् | अत्यंत | greatly
          प्रहृष्यमाणः | हर्षित होते हुए | rejoicing
          निशिचर-पति | राक्षसराज का | the demon king’s
          संक्षयम् | अंत | end
          विदित्वा | जानकर | knowing
          सुर-गण-मध्य-गतः | देवताओं के बीच स्थित | amid the gods
          वचः | वचन | the word
          त्वर इति | ‘शीघ्रता करो’ | ‘make haste’
