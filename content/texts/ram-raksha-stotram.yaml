title: { hi: "श्री रामरक्षा स्तोत्रम्", en: "Ram Raksha Stotram" }
aliases: ["charitam raghunathasya", "ramraksha stotra", "rama raksha", "ram kavach", "चरितं रघुनाथस्य", "राम रक्षा स्तोत्र"]
category: stotram
deity: rama
author: { hi: "बुधकौशिक ऋषि", en: "The sage Budha Kaushika" }
introduction:
  hi: "कहते हैं कि शिव जी ने यह स्तोत्र बुधकौशिक ऋषि को स्वप्न में सुनाया और उन्होंने सवेरे उठकर इसे लिख लिया। इसमें श्रीराम के एक-एक नाम से सिर से पैर तक हर अंग की रक्षा माँगी गई है। इसे सुबह या संध्या को, विशेषकर चैत्र नवरात्रि और राम नवमी पर पढ़ते हैं।"
  en: "Shiva is said to have spoken this hymn to the sage Budha Kaushika in a dream, and the sage wrote it down on waking. It asks for Rama’s raksha (protection) over the whole body, name by name from head to foot. It is recited in the morning or evening, especially during the spring Navratri and on Ram Navami."
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-stotra-ratnavali]
  match: all
  note:
    hi: "पाठ गीता प्रेस के अनुसार है। महाराष्ट्र में प्रचलित पाठ में कुछ शब्द भिन्न हैं।"
    en: "The wording follows Gita Press. The text recited in Maharashtra differs in a few words."
chapters:
  - verses:
      - label: viniyoga
        original: |
          ॐ अस्य श्रीरामरक्षास्तोत्रमन्त्रस्य बुधकौशिक ऋषिः
          श्रीसीतारामचन्द्रो देवता अनुष्टुप् छन्दः
          सीता शक्तिः श्रीमान् हनुमान् कीलकं
          श्रीरामचन्द्रप्रीत्यर्थे रामरक्षास्तोत्रजपे विनियोगः॥
        translations:
          simple:
            hi: "इस रामरक्षा स्तोत्र मंत्र के ऋषि बुधकौशिक हैं, देवता श्री सीता-रामचंद्र हैं, छंद अनुष्टुप् है, शक्ति सीता जी हैं और कीलक श्री हनुमान जी हैं। श्री रामचंद्र जी की प्रसन्नता के लिए इसका जप किया जाता है।"
            en: "The seer of this Ram Raksha hymn is Budha Kaushika, its deity is Ramachandra with Sita, and its metre is anushtup. Sita is its power and Hanuman the pin that holds it fast. It is recited to please Shri Ramachandra."
        words: |
          ॐ | प्रणव | Om
          अस्य | इस | of this
          श्रीरामरक्षा-स्तोत्र-मन्त्रस्य | रामरक्षा स्तोत्र मंत्र के | Ram Raksha hymn
          बुधकौशिकः | बुधकौशिक | Budha Kaushika
          ऋषिः | ऋषि | is the seer
          श्री-सीता-रामचन्द्रः | श्री सीता-रामचंद्र | Rama with Sita
          देवता | देवता | is the deity
          अनुष्टुप् छन्दः | छंद अनुष्टुप् | anushtup is the metre
          सीता शक्तिः | सीता जी शक्ति | Sita is the power
          श्रीमान् हनुमान् | श्री हनुमान जी | glorious Hanuman
          कीलकम् | कीलक | is the pin
          श्रीरामचन्द्र-प्रीति-अर्थे | श्रीराम की प्रसन्नता हेतु | to please Rama
          रामरक्षा-स्तोत्र-जपे | रामरक्षा के जप में | in reciting the hymn
          विनियोगः | प्रयोग है | is its use
      - label: dhyana
        original: |
          ध्यायेदाजानुबाहुं धृतशरधनुषं बद्धपद्मासनस्थं
          पीतं वासो वसानं नवकमलदलस्पर्धिनेत्रं प्रसन्नम्।
          वामाङ्कारूढसीतामुखकमलमिलल्लोचनं नीरदाभं
          नानालङ्कारदीप्तं दधतमुरुजटामण्डलं रामचन्द्रम्॥
        translations:
          simple:
            hi: "उन श्री रामचंद्र का ध्यान करें जिनकी भुजाएँ घुटनों तक हैं, जो धनुष-बाण लिए पद्मासन में बैठे हैं और पीतांबर पहने हैं; जो प्रसन्न हैं और जिनके नए कमलदल जैसे नेत्र बाईं गोद में बैठी सीता जी के मुख-कमल पर टिके हैं; जो मेघ जैसे श्याम, अनेक आभूषणों से दीप्त और विशाल जटाधारी हैं।"
            en: "Meditate on Ramachandra, his arms reaching to his knees, holding bow and arrows, seated in the lotus posture and robed in yellow. He is serene, and his eyes, which rival fresh lotus petals, rest on the lotus face of Sita, seated at his left. Dark as a rain cloud, he shines with many ornaments and wears a great crown of matted hair."
        words: |
          ध्यायेत् | ध्यान करे | one should meditate on
          आजानु-बाहुम् | घुटनों तक भुजा वाले | with arms to the knees
          धृत-शर-धनुषम् | धनुष-बाण लिए | holding bow and arrows
          बद्ध-पद्मासन-स्थम् | पद्मासन में बैठे | in the lotus posture
          पीतम् वासः | पीला वस्त्र | a yellow robe
          वसानम् | पहने | wearing
          नव-कमल-दल | नए कमलदल से | fresh lotus petals
          स्पर्धि-नेत्रम् | होड़ करते नेत्र वाले | with eyes that rival
          प्रसन्नम् | प्रसन्न | serene
          वाम-अङ्क-आरूढ | बाईं गोद में बैठी | seated on his left lap
          सीता-मुख-कमल | सीता के मुख-कमल पर | Sita’s lotus face
          मिलत्-लोचनम् | टिके नेत्र वाले | his eyes meeting
          नीरद-आभम् | मेघ जैसे श्याम | dark as a cloud
          नाना-अलङ्कार-दीप्तम् | अनेक गहनों से दीप्त | bright with ornaments
          दधतम् | धारण किए | wearing
          उरु-जटा-मण्डलम् | विशाल जटाजूट | a great coil of hair
          रामचन्द्रम् | रामचंद्र का | Ramachandra
      - original: |
          चरितं रघुनाथस्य शतकोटिप्रविस्तरम्।
          एकैकमक्षरं पुंसां महापातकनाशनम्॥
        translations:
          simple:
            hi: "श्री रघुनाथ जी का चरित्र सौ करोड़ श्लोकों में फैला है। उसका एक-एक अक्षर मनुष्यों के बड़े-बड़े पापों का नाश करने वाला है।"
            en: "The story of Rama, lord of the Raghus, runs to a thousand million verses, and each single syllable of it undoes people’s gravest wrongs."
        words: |
          चरितम् | चरित्र | the story
          रघुनाथस्य | रघुनाथ जी का | of Rama
          शत-कोटि | सौ करोड़ | a thousand million
          प्रविस्तरम् | विस्तार वाला | in extent
          एक-एकम् | एक-एक | each single
          अक्षरम् | अक्षर | syllable
          पुंसाम् | मनुष्यों के | people’s
          महा-पातक-नाशनम् | महापापों का नाशक | undoes grave wrongs
      - original: |
          ध्यात्वा नीलोत्पलश्यामं रामं राजीवलोचनम्।
          जानकीलक्ष्मणोपेतं जटामुकुटमण्डितम्॥
        translations:
          simple:
            hi: "नीलकमल जैसे साँवले, कमलनयन, जटाओं के मुकुट से सजे श्रीराम का जानकी जी और लक्ष्मण जी सहित ध्यान करे।"
            en: "First meditate on Rama, dark as a blue water lily and lotus-eyed, crowned with matted hair, with Sita and Lakshmana beside him."
        words: |
          ध्यात्वा | ध्यान करके | having meditated on
          नील-उत्पल-श्यामम् | नीलकमल जैसे साँवले | dark as a blue lily
          रामम् | श्रीराम का | Rama
          राजीव-लोचनम् | कमलनयन | lotus-eyed
          जानकी-लक्ष्मण-उपेतम् | जानकी और लक्ष्मण सहित | with Sita and Lakshmana
          जटा-मुकुट | जटाओं के मुकुट से | with a crown of locks
          मण्डितम् | सजे | adorned
      - original: |
          सासितूणधनुर्बाणपाणिं नक्तञ्चरान्तकम्।
          स्वलीलया जगत्त्रातुमाविर्भूतमजं विभुम्॥
        translations:
          simple:
            hi: "वे तलवार, तरकश, धनुष और बाण लिए हैं और राक्षसों का अंत करते हैं। अजन्मा और सर्वव्यापी होकर भी वे जगत की रक्षा के लिए अपनी लीला से प्रकट हुए हैं।"
            en: "He carries sword, quiver, bow and arrows, and puts an end to the demons who roam by night. Unborn and all-pervading, he has appeared, as his own play, to save the world."
        words: |
          स-असि-तूण | तलवार और तरकश सहित | with sword and quiver
          धनुः-बाण-पाणिम् | हाथ में धनुष-बाण लिए | bow and arrow in hand
          नक्तञ्चर-अन्तकम् | राक्षसों के काल | the end of demons
          स्व-लीलया | अपनी लीला से | as his own play
          जगत् | जगत को | the world
          त्रातुम् | बचाने के लिए | to save
          आविर्भूतम् | प्रकट हुए | appeared
          अजम् | अजन्मा | unborn
          विभुम् | सर्वव्यापी | all-pervading
      - original: |
          रामरक्षां पठेत्प्राज्ञः पापघ्नीं सर्वकामदाम्।
          शिरो मे राघवः पातु भालं दशरथात्मजः॥
        translations:
          simple:
            hi: "ऐसा ध्यान करके बुद्धिमान मनुष्य पाप हरने वाली और सब कामनाएँ पूरी करने वाली रामरक्षा पढ़े। राघव मेरे सिर की और दशरथनंदन मेरे ललाट की रक्षा करें।"
            en: "Then let the wise recite the Ram Raksha, which is held to end wrongs and grant every wish. May Raghava guard my head, and Dasharatha’s son my forehead."
        words: |
          राम-रक्षाम् | रामरक्षा | the Ram Raksha
          पठेत् | पढ़े | should recite
          प्राज्ञः | बुद्धिमान | the wise
          पाप-घ्नीम् | पाप हरने वाली | ending wrongs
          सर्व-काम-दाम् | सब कामनाएँ देने वाली | granting every wish
          शिरः | सिर की | head
          मे | मेरे | my
          राघवः | राघव | Raghu’s descendant
          पातु | रक्षा करें | may guard
          भालम् | ललाट की | forehead
          दशरथ-आत्मजः | दशरथ के पुत्र | Dasharatha’s son
      - original: |
          कौसल्येयो दृशौ पातु विश्वामित्रप्रियः श्रुती।
          घ्राणं पातु मखत्राता मुखं सौमित्रिवत्सलः॥
        translations:
          simple:
            hi: "कौसल्यानंदन मेरी आँखों की, विश्वामित्र के प्रिय कानों की, यज्ञ के रक्षक नाक की और लक्ष्मण पर स्नेह रखने वाले मेरे मुख की रक्षा करें।"
            en: "May Kausalya’s son guard my eyes, Vishvamitra’s favourite my ears, the protector of the sacrifice my nose, and he who loves Lakshmana my mouth."
        words: |
          कौसल्येयः | कौसल्या के पुत्र | Kausalya’s son
          दृशौ | आँखों की | eyes
          पातु | रक्षा करें | may guard
          विश्वामित्र-प्रियः | विश्वामित्र के प्रिय | dear to Vishvamitra
          श्रुती | कानों की | ears
          घ्राणम् | नाक की | nose
          पातु | रक्षा करें | may guard
          मख-त्राता | यज्ञ के रक्षक | protector of the sacrifice
          मुखम् | मुख की | mouth
          सौमित्रि-वत्सलः | लक्ष्मण के स्नेही | fond of Lakshmana
      - original: |
          जिह्वां विद्यानिधिः पातु कण्ठं भरतवन्दितः।
          स्कन्धौ दिव्यायुधः पातु भुजौ भग्नेशकार्मुकः॥
        translations:
          simple:
            hi: "विद्या के भंडार मेरी जीभ की, भरत से वंदित कंठ की, दिव्य अस्त्रों वाले कंधों की और शिव का धनुष तोड़ने वाले मेरी भुजाओं की रक्षा करें।"
            en: "May the treasury of learning guard my tongue, he whom Bharata honours my throat, the bearer of divine weapons my shoulders, and the breaker of Shiva’s bow my arms."
        words: |
          जिह्वाम् | जीभ की | tongue
          विद्या-निधिः | विद्या के भंडार | treasury of learning
          पातु | रक्षा करें | may guard
          कण्ठम् | कंठ की | throat
          भरत-वन्दितः | भरत से वंदित | honoured by Bharata
          स्कन्धौ | कंधों की | shoulders
          दिव्य-आयुधः | दिव्य अस्त्रों वाले | with divine weapons
          पातु | रक्षा करें | may guard
          भुजौ | भुजाओं की | arms
          भग्न-ईश-कार्मुकः | शिव-धनुष तोड़ने वाले | breaker of Shiva’s bow
      - original: |
          करौ सीतापतिः पातु हृदयं जामदग्न्यजित्।
          मध्यं पातु खरध्वंसी नाभिं जाम्बवदाश्रयः॥
        translations:
          simple:
            hi: "सीतापति मेरे हाथों की, परशुराम को जीतने वाले हृदय की, खर का नाश करने वाले मध्य भाग की और जांबवान के आश्रय मेरी नाभि की रक्षा करें।"
            en: "May Sita’s husband guard my hands, the conqueror of Parashurama my heart, the destroyer of Khara my middle, and Jambavan’s refuge my navel."
        words: |
          करौ | हाथों की | hands
          सीता-पतिः | सीतापति | Sita’s husband
          पातु | रक्षा करें | may guard
          हृदयम् | हृदय की | heart
          जामदग्न्य-जित् | परशुराम को जीतने वाले | conqueror of Parashurama
          मध्यम् | मध्य भाग की | middle
          पातु | रक्षा करें | may guard
          खर-ध्वंसी | खर के नाशक | destroyer of Khara
          नाभिम् | नाभि की | navel
          जाम्बवत्-आश्रयः | जांबवान के आश्रय | Jambavan’s refuge
      - original: |
          सुग्रीवेशः कटी पातु सक्थिनी हनुमत्प्रभुः।
          ऊरू रघूत्तमः पातु रक्षःकुलविनाशकृत्॥
        translations:
          simple:
            hi: "सुग्रीव के स्वामी मेरी कमर की, हनुमान के प्रभु कूल्हों की और राक्षस कुल का नाश करने वाले रघुश्रेष्ठ मेरी जाँघों की रक्षा करें।"
            en: "May Sugriva’s lord guard my waist, Hanuman’s master my hips, and the best of the Raghus, who destroyed the demon clans, my thighs."
        words: |
          सुग्रीव-ईशः | सुग्रीव के स्वामी | Sugriva’s lord
          कटी | कमर की | waist
          पातु | रक्षा करें | may guard
          सक्थिनी | कूल्हों की | hips
          हनुमत्-प्रभुः | हनुमान के प्रभु | Hanuman’s master
          ऊरू | जाँघों की | thighs
          रघु-उत्तमः | रघुश्रेष्ठ | best of the Raghus
          पातु | रक्षा करें | may guard
          रक्षः-कुल | राक्षस कुल का | the demon clans
          विनाश-कृत् | नाश करने वाले | who destroyed
      - original: |
          जानुनी सेतुकृत्पातु जङ्घे दशमुखान्तकः।
          पादौ विभीषणश्रीदः पातु रामोऽखिलं वपुः॥
        translations:
          simple:
            hi: "सेतु बनाने वाले मेरे घुटनों की, रावण का अंत करने वाले पिंडलियों की, विभीषण को राजलक्ष्मी देने वाले पैरों की और श्रीराम मेरे पूरे शरीर की रक्षा करें।"
            en: "May the builder of the bridge guard my knees, the slayer of Ravana my shins, and he who gave Vibhishana a kingdom my feet. May Rama guard my whole body."
        words: |
          जानुनी | घुटनों की | knees
          सेतु-कृत् | सेतु बनाने वाले | builder of the bridge
          पातु | रक्षा करें | may guard
          जङ्घे | पिंडलियों की | shins
          दशमुख-अन्तकः | रावण के काल | slayer of Ravana
          पादौ | पैरों की | feet
          विभीषण-श्री-दः | विभीषण को राज्य देने वाले | Vibhishana’s benefactor
          पातु | रक्षा करें | may guard
          रामः | श्रीराम | Rama
          अखिलम् | पूरे | the whole
          वपुः | शरीर की | body
      - label: phalashruti
        original: |
          एतां रामबलोपेतां रक्षां यः सुकृती पठेत्।
          स चिरायुः सुखी पुत्री विजयी विनयी भवेत्॥
        translations:
          simple:
            hi: "मान्यता है कि जो पुण्यात्मा श्रीराम के बल से युक्त इस रक्षा को पढ़ता है, वह दीर्घायु, सुखी, संतानवान, विजयी और विनम्र होता है।"
            en: "Tradition holds that the good person who recites this prayer, filled with Rama’s strength, becomes long-lived, happy, blessed with children, victorious and humble."
        words: |
          एताम् | इस | this
          राम-बल-उपेताम् | राम के बल से युक्त | filled with Rama’s strength
          रक्षाम् | रक्षा को | protection
          यः | जो | whichever
          सुकृती | पुण्यात्मा | good person
          पठेत् | पढ़े | recites
          सः | वह | that one
          चिर-आयुः | दीर्घायु | long-lived
          सुखी | सुखी | happy
          पुत्री | संतानवान | blessed with children
          विजयी | विजयी | victorious
          विनयी | विनम्र | humble
          भवेत् | होता है | would become
      - label: phalashruti
        original: |
          पातालभूतलव्योमचारिणश्छद्मचारिणः।
          न द्रष्टुमपि शक्तास्ते रक्षितं रामनामभिः॥
        translations:
          simple:
            hi: "कहा गया है कि पाताल, धरती और आकाश में विचरने वाले तथा वेश बदलकर घूमने वाले जीव राम के नामों से रक्षित मनुष्य को देख भी नहीं सकते।"
            en: "Beings that roam the underworld, the earth or the sky, or go about in disguise, are said to be unable even to look at one guarded by Rama’s names."
        words: |
          पाताल-भूतल-व्योम | पाताल, धरती, आकाश में | underworld, earth and sky
          चारिणः | विचरने वाले | those who roam
          छद्म-चारिणः | वेश बदलकर घूमने वाले | those in disguise
          न | नहीं | not
          द्रष्टुम् अपि | देखने में भी | even to look at
          शक्ताः | समर्थ | able
          ते | वे | they
          रक्षितम् | रक्षित को | one guarded
          राम-नामभिः | राम के नामों से | by Rama’s names
      - label: phalashruti
        original: |
          रामेति रामभद्रेति रामचन्द्रेति वा स्मरन्।
          नरो न लिप्यते पापैर्भुक्तिं मुक्तिं च विन्दति॥
        translations:
          simple:
            hi: "स्तोत्र कहता है कि ‘राम’, ‘रामभद्र’ या ‘रामचंद्र’ का स्मरण करने वाला मनुष्य पापों में लिप्त नहीं होता और भोग तथा मोक्ष दोनों पाता है।"
            en: "One who remembers him as ‘Rama’, ‘Ramabhadra’ or ‘Ramachandra’, says the hymn, is not stained by wrongs, and finds both worldly joy and liberation."
        words: |
          राम इति | ‘राम’ | as ‘Rama’
          रामभद्र इति | ‘रामभद्र’ | as ‘Ramabhadra’
          रामचन्द्र इति | ‘रामचंद्र’ | as ‘Ramachandra’
          वा | या | or
          स्मरन् | स्मरण करता हुआ | remembering
          नरः | मनुष्य | a person
          न लिप्यते | लिप्त नहीं होता | is not stained
          पापैः | पापों से | by wrongs
          भुक्तिम् | भोग | worldly joy
          मुक्तिम् च | और मोक्ष | and liberation
          विन्दति | पाता है | finds
      - label: phalashruti
        original: |
          जगज्जैत्रैकमन्त्रेण रामनाम्नाभिरक्षितम्।
          यः कण्ठे धारयेत्तस्य करस्थाः सर्वसिद्धयः॥
        translations:
          simple:
            hi: "जगत को जीतने वाले एकमात्र मंत्र, राम नाम से रक्षित इस स्तोत्र को जो कंठ में धारण करता है, सब सिद्धियाँ उसके हाथ में मानी गई हैं।"
            en: "This hymn is guarded by Rama’s name, the one mantra that wins the whole world. Every attainment is said to lie in the hand of one who holds it in the throat, knowing it by heart."
        words: |
          जगत्-जैत्र | जगत को जीतने वाले | world-winning
          एक-मन्त्रेण | एकमात्र मंत्र | by the one mantra
          राम-नाम्ना | राम नाम से | Rama’s name
          अभिरक्षितम् | रक्षित इसे | this, guarded
          यः | जो | whoever
          कण्ठे | कंठ में | in the throat
          धारयेत् | धारण करे | holds
          तस्य | उसके | that one’s
          कर-स्थाः | हाथ में | in the hand
          सर्व-सिद्धयः | सब सिद्धियाँ | all attainments
      - label: phalashruti
        original: |
          वज्रपञ्जरनामेदं यो रामकवचं स्मरेत्।
          अव्याहताज्ञः सर्वत्र लभते जयमङ्गलम्॥
        translations:
          simple:
            hi: "मान्यता है कि जो वज्रपंजर नाम के इस रामकवच का स्मरण करता है, उसकी बात कहीं नहीं टलती और उसे सब जगह विजय और मंगल मिलता है।"
            en: "Tradition holds that whoever remembers this armour of Rama, called the Diamond Cage, is heeded everywhere and meets with victory and good fortune."
        words: |
          वज्र-पञ्जर-नाम | वज्रपंजर नाम का | called the Diamond Cage
          इदम् | यह | this
          यः | जो | whoever
          राम-कवचम् | रामकवच | Rama’s armour
          स्मरेत् | स्मरण करे | remembers
          अव्याहत-आज्ञः | जिसकी बात न टले | whose word is heeded
          सर्वत्र | सब जगह | everywhere
          लभते | पाता है | gains
          जय-मङ्गलम् | विजय और मंगल | victory and good fortune
      - original: |
          आदिष्टवान् यथा स्वप्ने रामरक्षामिमां हरः।
          तथा लिखितवान् प्रातः प्रबुद्धो बुधकौशिकः॥
        translations:
          simple:
            hi: "शिव जी ने स्वप्न में यह रामरक्षा जैसी बताई, बुधकौशिक ऋषि ने सवेरे जागकर वैसी ही लिख दी।"
            en: "Just as Shiva taught this Ram Raksha in a dream, so Budha Kaushika wrote it down on waking in the morning."
        words: |
          आदिष्टवान् | बताई | taught
          यथा | जैसी | just as
          स्वप्ने | स्वप्न में | in a dream
          राम-रक्षाम् | रामरक्षा | Ram Raksha
          इमाम् | यह | this
          हरः | शिव जी ने | Shiva
          तथा | वैसी ही | so
          लिखितवान् | लिखी | wrote
          प्रातः | सवेरे | in the morning
          प्रबुद्धः | जागकर | on waking
          बुधकौशिकः | बुधकौशिक ने | Budha Kaushika
      - original: |
          आरामः कल्पवृक्षाणां विरामः सकलापदाम्।
          अभिरामस्त्रिलोकानां रामः श्रीमान् स नः प्रभुः॥
        translations:
          simple:
            hi: "जो कल्पवृक्षों के उपवन हैं, सब विपत्तियों का अंत हैं और तीनों लोकों में सबसे मनोहर हैं, वे श्रीमान राम हमारे प्रभु हैं।"
            en: "A garden of wish-granting trees, the end of every misfortune, the delight of the three worlds: that glorious Rama is our Lord."
        words: |
          आरामः | उपवन | a garden
          कल्प-वृक्षाणाम् | कल्पवृक्षों के | of wish-granting trees
          विरामः | अंत | the end
          सकल-आपदाम् | सब विपत्तियों का | of all misfortunes
          अभिरामः | मनोहर | the delight
          त्रि-लोकानाम् | तीनों लोकों के | of the three worlds
          रामः | राम | Rama
          श्रीमान् | श्रीमान | glorious
          सः | वे | he
          नः | हमारे | our
          प्रभुः | प्रभु | Lord
      - original: |
          तरुणौ रूपसम्पन्नौ सुकुमारौ महाबलौ।
          पुण्डरीकविशालाक्षौ चीरकृष्णाजिनाम्बरौ॥
        translations:
          simple:
            hi: "वे दोनों तरुण, रूपवान, सुकुमार और महाबली हैं। उनके नेत्र कमल जैसे विशाल हैं और वे वल्कल तथा काला मृगचर्म पहने हैं।"
            en: "The two are young and handsome, tender yet mighty. Their eyes are wide as lotuses, and they wear bark cloth and black deerskin."
        words: |
          तरुणौ | दोनों तरुण | both young
          रूप-सम्पन्नौ | रूपवान | handsome
          सुकुमारौ | सुकुमार | tender
          महा-बलौ | महाबली | mighty
          पुण्डरीक | कमल जैसे | like lotuses
          विशाल-अक्षौ | विशाल नेत्रों वाले | wide-eyed
          चीर | वल्कल | bark cloth
          कृष्ण-अजिन | और काले मृगचर्म के | and black deerskin
          अम्बरौ | वस्त्र वाले | clothed in
      - original: |
          फलमूलाशिनौ दान्तौ तापसौ ब्रह्मचारिणौ।
          पुत्रौ दशरथस्यैतौ भ्रातरौ रामलक्ष्मणौ॥
        translations:
          simple:
            hi: "फल और कंद-मूल खाने वाले, संयमी, तपस्वी और ब्रह्मचारी ये दोनों भाई दशरथ के पुत्र राम और लक्ष्मण हैं।"
            en: "Living on fruit and roots, self-controlled, austere and chaste, these are Dasharatha’s sons, the brothers Rama and Lakshmana."
        words: |
          फल-मूल-अशिनौ | फल-मूल खाने वाले | eating fruit and roots
          दान्तौ | संयमी | self-controlled
          तापसौ | तपस्वी | austere
          ब्रह्मचारिणौ | ब्रह्मचारी | chaste
          पुत्रौ | दो पुत्र | two sons
          दशरथस्य | दशरथ के | of Dasharatha
          एतौ | ये | these
          भ्रातरौ | दोनों भाई | brothers
          राम-लक्ष्मणौ | राम और लक्ष्मण | Rama and Lakshmana
      - original: |
          शरण्यौ सर्वसत्त्वानां श्रेष्ठौ सर्वधनुष्मताम्।
          रक्षःकुलनिहन्तारौ त्रायेतां नो रघूत्तमौ॥
        translations:
          simple:
            hi: "सब प्राणियों को शरण देने वाले, सब धनुर्धरों में श्रेष्ठ और राक्षस कुल का संहार करने वाले वे दोनों रघुश्रेष्ठ हमारी रक्षा करें।"
            en: "The refuge of all creatures, the finest of all archers, destroyers of the demon clans: may those two best of the Raghus protect us."
        words: |
          शरण्यौ | शरण देने वाले | the refuge
          सर्व-सत्त्वानाम् | सब प्राणियों को | of all creatures
          श्रेष्ठौ | श्रेष्ठ | the finest
          सर्व-धनुष्मताम् | सब धनुर्धरों में | of all archers
          रक्षः-कुल | राक्षस कुल के | of the demon clans
          निहन्तारौ | संहारक | destroyers
          त्रायेताम् | रक्षा करें | may they protect
          नः | हमारी | us
          रघु-उत्तमौ | दोनों रघुश्रेष्ठ | the two best Raghus
      - original: |
          आत्तसज्जधनुषाविषुस्पृशावक्षयाशुगनिषङ्गसङ्गिनौ।
          रक्षणाय मम रामलक्ष्मणावग्रतः पथि सदैव गच्छताम्॥
        translations:
          simple:
            hi: "चढ़ा हुआ धनुष लिए, बाण पर हाथ रखे और अक्षय बाणों के तरकश बाँधे राम और लक्ष्मण मेरी रक्षा के लिए मार्ग में सदा मेरे आगे चलें।"
            en: "With bows strung and ready, hands on their arrows and quivers that never empty, may Rama and Lakshmana always walk ahead of me on the road to keep me safe."
        words: |
          आत्त-सज्ज-धनुषौ | चढ़ा धनुष लिए | holding strung bows
          इषु-स्पृशौ | बाण पर हाथ रखे | touching their arrows
          अक्षय-आशुग | अक्षय बाणों के | of endless arrows
          निषङ्ग-सङ्गिनौ | तरकश बाँधे | wearing quivers
          रक्षणाय | रक्षा के लिए | for protection
          मम | मेरी | my
          राम-लक्ष्मणौ | राम और लक्ष्मण | Rama and Lakshmana
          अग्रतः | आगे | ahead
          पथि | मार्ग में | on the road
          सदा एव | सदा ही | always
          गच्छताम् | चलें | may they walk
      - original: |
          सन्नद्धः कवची खड्गी चापबाणधरो युवा।
          गच्छन् मनोरथान्नश्च रामः पातु सलक्ष्मणः॥
        translations:
          simple:
            hi: "सदा तैयार, कवच पहने, तलवार और धनुष-बाण लिए युवा श्रीराम लक्ष्मण जी के साथ चलते हुए हमारी और हमारे मनोरथों की रक्षा करें।"
            en: "Ever ready, in armour, with sword, bow and arrows, may youthful Rama, as he walks with Lakshmana, guard us and our hopes."
        words: |
          सन्नद्धः | तैयार | ready
          कवची | कवच पहने | in armour
          खड्गी | तलवार लिए | with a sword
          चाप-बाण-धरः | धनुष-बाण लिए | bearing bow and arrows
          युवा | युवा | youthful
          गच्छन् | चलते हुए | walking
          मनोरथान् | मनोरथों की | hopes
          नः च | और हमारी | and us
          रामः | श्रीराम | Rama
          पातु | रक्षा करें | may guard
          स-लक्ष्मणः | लक्ष्मण सहित | with Lakshmana
      - original: |
          रामो दाशरथिः शूरो लक्ष्मणानुचरो बली।
          काकुत्स्थः पुरुषः पूर्णः कौसल्येयो रघूत्तमः॥
        translations:
          simple:
            hi: "वे राम हैं, दशरथ के पुत्र, शूरवीर, जिनके पीछे लक्ष्मण चलते हैं, बलवान, ककुत्स्थ के वंशज, पूर्ण पुरुष, कौसल्यानंदन और रघुश्रेष्ठ।"
            en: "He is Rama, son of Dasharatha, the hero whom Lakshmana follows, the strong one, heir of Kakutstha, the Supreme Person, the complete, Kausalya’s son and best of the Raghus."
        words: |
          रामः | राम | Rama
          दाशरथिः | दशरथ के पुत्र | Dasharatha’s son
          शूरः | शूरवीर | the hero
          लक्ष्मण-अनुचरः | लक्ष्मण जिनके अनुचर | followed by Lakshmana
          बली | बलवान | strong
          काकुत्स्थः | ककुत्स्थ के वंशज | Kakutstha’s heir
          पुरुषः | परम पुरुष | the Supreme Person
          पूर्णः | पूर्ण | complete
          कौसल्येयः | कौसल्या के पुत्र | Kausalya’s son
          रघु-उत्तमः | रघुश्रेष्ठ | best of the Raghus
      - original: |
          वेदान्तवेद्यो यज्ञेशः पुराणपुरुषोत्तमः।
          जानकीवल्लभः श्रीमानप्रमेयपराक्रमः॥
        translations:
          simple:
            hi: "वे वेदांत से जाने जाते हैं, यज्ञ के स्वामी और सनातन पुरुषोत्तम हैं, जानकी जी के प्रिय, श्रीमान और असीम पराक्रम वाले हैं।"
            en: "He is known through the Upanishads, the lord of sacrifice, the ancient and highest Person, Sita’s beloved, glorious and measureless in valour."
        words: |
          वेदान्त-वेद्यः | वेदांत से जानने योग्य | known through Vedanta
          यज्ञ-ईशः | यज्ञ के स्वामी | lord of sacrifice
          पुराण | सनातन | ancient
          पुरुष-उत्तमः | पुरुषोत्तम | the highest Person
          जानकी-वल्लभः | जानकी के प्रिय | Sita’s beloved
          श्रीमान् | श्रीमान | glorious
          अप्रमेय-पराक्रमः | असीम पराक्रम वाले | measureless in valour
      - label: phalashruti
        original: |
          इत्येतानि जपन्नित्यं मद्भक्तः श्रद्धयान्वितः।
          अश्वमेधाधिकं पुण्यं सम्प्राप्नोति न संशयः॥
        translations:
          simple:
            hi: "शिव जी कहते हैं कि मेरा जो भक्त श्रद्धा से नित्य इन नामों को जपता है, वह अश्वमेध यज्ञ से भी अधिक पुण्य पाता है, इसमें संदेह नहीं।"
            en: "Shiva says: my devotee who repeats these names daily with faith gains more merit than a royal horse sacrifice brings, without a doubt."
        words: |
          इति | इस प्रकार | thus
          एतानि | इन नामों को | these names
          जपन् | जपता हुआ | repeating
          नित्यम् | नित्य | daily
          मत्-भक्तः | मेरा भक्त | my devotee
          श्रद्धया अन्वितः | श्रद्धा से युक्त | filled with faith
          अश्वमेध-अधिकम् | अश्वमेध से अधिक | beyond a horse sacrifice
          पुण्यम् | पुण्य | merit
          सम्प्राप्नोति | पाता है | gains
          न संशयः | संदेह नहीं | no doubt
      - original: |
          रामं दूर्वादलश्यामं पद्माक्षं पीतवाससम्।
          स्तुवन्ति नामभिर्दिव्यैर्न ते संसारिणो नराः॥
        translations:
          simple:
            hi: "दूब जैसे साँवले, कमलनयन और पीतांबरधारी श्रीराम की जो लोग दिव्य नामों से स्तुति करते हैं, वे संसार के चक्र में नहीं बँधते।"
            en: "Rama is dark as a blade of durva grass, lotus-eyed and robed in yellow. Those who praise him by his divine names are no longer bound to the round of birth and death."
        words: |
          रामम् | श्रीराम की | Rama
          दूर्वा-दल-श्यामम् | दूब जैसे साँवले | dark as durva grass
          पद्म-अक्षम् | कमलनयन | lotus-eyed
          पीत-वाससम् | पीतांबरधारी | robed in yellow
          स्तुवन्ति | स्तुति करते हैं | they who praise
          नामभिः | नामों से | by names
          दिव्यैः | दिव्य | divine
          न | नहीं | not
          ते | वे | those
          संसारिणः | संसार में बँधे | bound to rebirth
          नराः | लोग | people
      - original: |
          रामं लक्ष्मणपूर्वजं रघुवरं सीतापतिं सुन्दरं
          काकुत्स्थं करुणार्णवं गुणनिधिं विप्रप्रियं धार्मिकम्।
          राजेन्द्रं सत्यसन्धं दशरथतनयं श्यामलं शान्तमूर्तिं
          वन्दे लोकाभिरामं रघुकुलतिलकं राघवं रावणारिम्॥
        translations:
          simple:
            hi: "लक्ष्मण के बड़े भाई, रघुवर, सीतापति, सुंदर, ककुत्स्थवंशी, करुणा के सागर, गुणों के भंडार, ब्राह्मणों के प्रिय, धर्मात्मा, राजाओं के राजा, सत्यप्रतिज्ञ, दशरथनंदन, साँवले, शांतमूर्ति, सबके मन को भाने वाले, रघुकुल के तिलक और रावण के शत्रु राघव श्रीराम को मेरा प्रणाम है।"
            en: "I bow to Rama: Lakshmana’s elder brother, best of the Raghus, Sita’s handsome husband, heir of Kakutstha, ocean of compassion, treasury of virtues, dear to brahmins, righteous; king of kings, true to his word, Dasharatha’s son, dark and serene; the world’s delight, the ornament of Raghu’s line, Raghava, the foe of Ravana."
        words: |
          रामम् | श्रीराम को | Rama
          लक्ष्मण-पूर्वजम् | लक्ष्मण के बड़े भाई | Lakshmana’s elder
          रघु-वरम् | रघुश्रेष्ठ | best of the Raghus
          सीता-पतिम् | सीतापति | Sita’s husband
          सुन्दरम् | सुंदर | handsome
          काकुत्स्थम् | ककुत्स्थवंशी | Kakutstha’s heir
          करुणा-अर्णवम् | करुणा के सागर | ocean of compassion
          गुण-निधिम् | गुणों के भंडार | treasury of virtues
          विप्र-प्रियम् | ब्राह्मणों के प्रिय | dear to brahmins
          धार्मिकम् | धर्मात्मा | righteous
          राज-इन्द्रम् | राजाओं के राजा | king of kings
          सत्य-सन्धम् | सत्यप्रतिज्ञ | true to his word
          दशरथ-तनयम् | दशरथ के पुत्र | Dasharatha’s son
          श्यामलम् | साँवले | dark
          शान्त-मूर्तिम् | शांतमूर्ति | serene in form
          वन्दे | मेरा प्रणाम है | I bow to
          लोक-अभिरामम् | सबको भाने वाले | the world’s delight
          रघु-कुल-तिलकम् | रघुकुल के तिलक | ornament of Raghu’s line
          राघवम् | राघव | Raghava
          रावण-अरिम् | रावण के शत्रु | Ravana’s foe
      - original: |
          रामाय रामभद्राय रामचन्द्राय वेधसे।
          रघुनाथाय नाथाय सीतायाः पतये नमः॥
        translations:
          simple:
            hi: "जो राम, रामभद्र और रामचंद्र कहलाते हैं, जो जगत के विधाता, रघुकुल के नाथ और सबके स्वामी हैं, उन सीतापति को प्रणाम है।"
            en: "I bow to Rama, to gracious Ramabhadra, to moonlike Ramachandra, to the creator, to the lord of Raghu’s line, to the master of all, to the husband of Sita."
        words: |
          रामाय | राम को | to Rama
          रामभद्राय | मंगलमय राम को | to gracious Rama
          रामचन्द्राय | रामचंद्र को | to moonlike Rama
          वेधसे | विधाता को | to the creator
          रघु-नाथाय | रघुकुल के नाथ को | to the lord of the Raghus
          नाथाय | स्वामी को | to the master
          सीतायाः | सीता जी के | Sita’s
          पतये | पति को | to the husband
          नमः | प्रणाम | salutation
      - original: |
          श्रीराम राम रघुनन्दन राम राम
          श्रीराम राम भरताग्रज राम राम।
          श्रीराम राम रणकर्कश राम राम
          श्रीराम राम शरणं भव राम राम॥
        translations:
          simple:
            hi: "हे श्रीराम, हे रघुनंदन राम! हे श्रीराम, हे भरत के बड़े भाई राम! हे श्रीराम, हे रण में कठोर राम! हे श्रीराम, आप मेरी शरण बनिए।"
            en: "Shri Rama, joy of the Raghus! Shri Rama, elder brother of Bharata! Shri Rama, unyielding in battle! Shri Rama, Rama, be my refuge."
        words: |
          श्रीराम राम | हे श्रीराम, हे राम | O Shri Rama, Rama
          रघु-नन्दन | हे रघुनंदन | joy of the Raghus
          राम राम | हे राम, हे राम | Rama, Rama
          श्रीराम राम | हे श्रीराम, हे राम | O Shri Rama, Rama
          भरत-अग्रज | भरत के बड़े भाई | Bharata’s elder brother
          राम राम | हे राम, हे राम | Rama, Rama
          श्रीराम राम | हे श्रीराम, हे राम | O Shri Rama, Rama
          रण-कर्कश | रण में कठोर | unyielding in battle
          राम राम | हे राम, हे राम | Rama, Rama
          श्रीराम राम | हे श्रीराम, हे राम | O Shri Rama, Rama
          शरणम् | शरण | refuge
          भव | बनिए | be
          राम राम | हे राम, हे राम | Rama, Rama
      - original: |
          श्रीरामचन्द्रचरणौ मनसा स्मरामि
          श्रीरामचन्द्रचरणौ वचसा गृणामि।
          श्रीरामचन्द्रचरणौ शिरसा नमामि
          श्रीरामचन्द्रचरणौ शरणं प्रपद्ये॥
        translations:
          simple:
            hi: "मैं श्री रामचंद्र के चरणों का मन से स्मरण करता हूँ, वाणी से उनका गुणगान करता हूँ, सिर झुकाकर उन्हें प्रणाम करता हूँ और उन्हीं चरणों की शरण लेता हूँ।"
            en: "With my mind I remember Shri Ramachandra’s feet, with my voice I praise them, with my head I bow to them, and at those feet I take refuge."
        words: |
          श्रीरामचन्द्र-चरणौ | श्रीराम के चरणों को | Shri Rama’s feet
          मनसा | मन से | with the mind
          स्मरामि | याद करता हूँ | I remember
          श्रीरामचन्द्र-चरणौ | श्रीराम के चरणों को | Shri Rama’s feet
          वचसा | वाणी से | with the voice
          गृणामि | गाता हूँ | I praise
          श्रीरामचन्द्र-चरणौ | श्रीराम के चरणों को | Shri Rama’s feet
          शिरसा | सिर से | with the head
          नमामि | प्रणाम करता हूँ | I bow to
          श्रीरामचन्द्र-चरणौ | श्रीराम के चरणों की | Shri Rama’s feet
          शरणम् | शरण | for refuge
          प्रपद्ये | लेता हूँ | I come to
      - original: |
          माता रामो मत्पिता रामचन्द्रः
          स्वामी रामो मत्सखा रामचन्द्रः।
          सर्वस्वं मे रामचन्द्रो दयालुर्
          नान्यं जाने नैव जाने न जाने॥
        translations:
          simple:
            hi: "राम मेरी माता हैं, रामचंद्र मेरे पिता हैं। राम मेरे स्वामी हैं, रामचंद्र मेरे सखा हैं। दयालु रामचंद्र ही मेरे सर्वस्व हैं; उनके सिवा मैं किसी को नहीं जानता, बिलकुल नहीं जानता।"
            en: "Rama is my mother, Ramachandra my father; Rama is my master, Ramachandra my friend. Kind Ramachandra is all I have. I know no other, none at all, none."
        words: |
          माता | माता | mother
          रामः | राम | is Rama
          मत्-पिता | मेरे पिता | my father
          रामचन्द्रः | रामचंद्र | is Ramachandra
          स्वामी | स्वामी | master
          रामः | राम | is Rama
          मत्-सखा | मेरे सखा | my friend
          रामचन्द्रः | रामचंद्र | is Ramachandra
          सर्वस्वम् मे | मेरे सर्वस्व | all I have
          रामचन्द्रः | रामचंद्र | is Ramachandra
          दयालुः | दयालु | the kind
          न अन्यम् जाने | दूसरे को नहीं जानता | I know no other
          न एव जाने | बिलकुल नहीं जानता | I know none at all
          न जाने | नहीं जानता | I know none
      - original: |
          दक्षिणे लक्ष्मणो यस्य वामे च जनकात्मजा।
          पुरतो मारुतिर्यस्य तं वन्दे रघुनन्दनम्॥
        translations:
          simple:
            hi: "जिनके दाहिनी ओर लक्ष्मण जी, बाईं ओर जानकी जी और सामने हनुमान जी हैं, उन रघुनंदन को मेरा प्रणाम है।"
            en: "With Lakshmana on his right, Janaka’s daughter on his left and Hanuman before him: I bow to that joy of the Raghus."
        words: |
          दक्षिणे | दाहिनी ओर | on the right
          लक्ष्मणः | लक्ष्मण | Lakshmana
          यस्य | जिनके | of whom
          वामे च | और बाईं ओर | and on the left
          जनक-आत्मजा | जानकी | Janaka’s daughter
          पुरतः | सामने | in front
          मारुतिः | हनुमान | Hanuman
          यस्य | जिनके | of whom
          तम् | उन | that
          वन्दे | मेरा प्रणाम है | I bow to
          रघु-नन्दनम् | रघुनंदन को | joy of the Raghus
      - original: |
          लोकाभिरामं रणरङ्गधीरं
          राजीवनेत्रं रघुवंशनाथम्।
          कारुण्यरूपं करुणाकरं तं
          श्रीरामचन्द्रं शरणं प्रपद्ये॥
        translations:
          simple:
            hi: "जो सबके मन को भाते हैं, रणभूमि में धीर हैं, कमलनयन और रघुवंश के नाथ हैं, करुणा की मूर्ति और करुणा की खान हैं, उन श्री रामचंद्र की मैं शरण लेता हूँ।"
            en: "The delight of the world, steady on the field of battle, lotus-eyed lord of Raghu’s line, compassion in person and a mine of mercy: I take refuge in Shri Ramachandra."
        words: |
          लोक-अभिरामम् | सबको भाने वाले | the world’s delight
          रण-रङ्ग-धीरम् | रणभूमि में धीर | steady in battle
          राजीव-नेत्रम् | कमलनयन | lotus-eyed
          रघु-वंश-नाथम् | रघुवंश के नाथ | lord of Raghu’s line
          कारुण्य-रूपम् | करुणा की मूर्ति | compassion in person
          करुणा-आकरम् | करुणा की खान | mine of mercy
          तम् | उन | that
          श्रीरामचन्द्रम् | श्री रामचंद्र की | Shri Ramachandra
          शरणम् | शरण | for refuge
          प्रपद्ये | लेता हूँ | I come to
      - original: |
          मनोजवं मारुततुल्यवेगं
          जितेन्द्रियं बुद्धिमतां वरिष्ठम्।
          वातात्मजं वानरयूथमुख्यं
          श्रीरामदूतं शरणं प्रपद्ये॥
        translations:
          simple:
            hi: "जिनकी गति मन जैसी और वेग वायु जैसा है, जिन्होंने इंद्रियों को जीत लिया है और जो बुद्धिमानों में श्रेष्ठ हैं, उन पवनपुत्र, वानर सेना के नायक, श्रीराम के दूत की मैं शरण लेता हूँ।"
            en: "Quick as thought and swift as the wind, master of his senses and first among the wise, son of the Wind and chief of the monkey host: I take refuge in Shri Rama’s messenger."
        words: |
          मनः-जवम् | मन जैसी गति वाले | quick as thought
          मारुत-तुल्य-वेगम् | वायु जैसे वेग वाले | swift as the wind
          जित-इन्द्रियम् | इंद्रियों को जीतने वाले | master of his senses
          बुद्धिमताम् | बुद्धिमानों में | among the wise
          वरिष्ठम् | श्रेष्ठ | the foremost
          वात-आत्मजम् | पवनपुत्र | son of the Wind
          वानर-यूथ-मुख्यम् | वानर दल के नायक | chief of the monkey host
          श्रीराम-दूतम् | श्रीराम के दूत की | Shri Rama’s messenger
          शरणम् | शरण | for refuge
          प्रपद्ये | लेता हूँ | I come to
      - original: |
          कूजन्तं राम रामेति मधुरं मधुराक्षरम्।
          आरुह्य कविताशाखां वन्दे वाल्मीकिकोकिलम्॥
        translations:
          simple:
            hi: "कविता की डाल पर बैठकर मधुर अक्षरों वाला ‘राम-राम’ मीठे स्वर में कूकने वाले वाल्मीकि रूपी कोकिल को मेरा प्रणाम है।"
            en: "I bow to Valmiki, the cuckoo who perches on the branch of poetry and sweetly calls those sweet syllables, ‘Rama, Rama’."
        words: |
          कूजन्तम् | कूकते हुए | calling
          राम राम इति | ‘राम-राम’ | ‘Rama, Rama’
          मधुरम् | मीठे स्वर में | sweetly
          मधुर-अक्षरम् | मधुर अक्षरों वाला | in sweet syllables
          आरुह्य | चढ़कर | perching on
          कविता-शाखाम् | कविता की डाल पर | the branch of poetry
          वन्दे | मेरा प्रणाम है | I bow to
          वाल्मीकि-कोकिलम् | वाल्मीकि रूपी कोकिल को | Valmiki the cuckoo
      - original: |
          आपदामपहर्तारं दातारं सर्वसम्पदाम्।
          लोकाभिरामं श्रीरामं भूयो भूयो नमाम्यहम्॥
        translations:
          simple:
            hi: "विपत्तियाँ हरने वाले, सब संपदाएँ देने वाले और सबके मन को भाने वाले श्रीराम को मेरा बार-बार प्रणाम है।"
            en: "Again and again I bow to Shri Rama, who takes away misfortune, gives every good thing and delights the world."
        words: |
          आपदाम् | विपत्तियों के | of misfortunes
          अपहर्तारम् | हरने वाले | the remover
          दातारम् | देने वाले | the giver
          सर्व-सम्पदाम् | सब संपदाओं के | of all good things
          लोक-अभिरामम् | सबको भाने वाले | the world’s delight
          श्रीरामम् | श्रीराम को | to Shri Rama
          भूयः भूयः | बार-बार | again and again
          नमामि अहम् | मेरा प्रणाम है | I bow
      - original: |
          भर्जनं भवबीजानामर्जनं सुखसम्पदाम्।
          तर्जनं यमदूतानां राम रामेति गर्जनम्॥
        translations:
          simple:
            hi: "‘राम-राम’ का घोष जन्म-मरण के बीजों को भून देता है, सुख-संपदा दिलाता है और यमदूतों को डरा देता है।"
            en: "The thunder of ‘Rama, Rama’ roasts the seeds of rebirth, gathers happiness and plenty, and frightens off the messengers of Death."
        words: |
          भर्जनम् | भून देने वाला | the roasting
          भव-बीजानाम् | जन्म-मरण के बीजों को | of the seeds of rebirth
          अर्जनम् | दिलाने वाला | the gathering
          सुख-सम्पदाम् | सुख-संपदा | of joy and plenty
          तर्जनम् | डराने वाला | the frightening
          यम-दूतानाम् | यमदूतों को | of Death’s messengers
          राम राम इति | ‘राम-राम’ का | ‘Rama, Rama’
          गर्जनम् | घोष | the thunder
      - original: |
          रामो राजमणिः सदा विजयते रामं रमेशं भजे
          रामेणाभिहता निशाचरचमू रामाय तस्मै नमः।
          रामान्नास्ति परायणं परतरं रामस्य दासोऽस्म्यहं
          रामे चित्तलयः सदा भवतु मे भो राम मामुद्धर॥
        translations:
          simple:
            hi: "राजाओं में रत्न श्रीराम की सदा विजय होती है। मैं लक्ष्मीपति राम को भजता हूँ। राम ने राक्षसों की सेना का संहार किया; उन राम को प्रणाम है। राम से बढ़कर कोई आश्रय नहीं। मैं राम का दास हूँ। मेरा चित्त सदा राम में लीन रहे। हे राम, मेरा उद्धार कीजिए।"
            en: "Rama, jewel among kings, is ever victorious. I worship Rama, Lakshmi’s lord. By Rama the demon army was struck down; to that Rama I bow. There is no higher refuge than Rama. I am Rama’s servant. May my mind always rest in Rama. O Rama, lift me up."
        words: |
          रामः | राम | Rama
          राज-मणिः | राजाओं में रत्न | jewel among kings
          सदा विजयते | सदा जीतते हैं | is ever victorious
          रामम् | राम को | Rama
          रमा-ईशम् | लक्ष्मीपति | Lakshmi’s lord
          भजे | भजता हूँ | I worship
          रामेण | राम के द्वारा | by Rama
          अभिहता | मारी गई | was struck down
          निशाचर-चमूः | राक्षसों की सेना | the demon army
          रामाय तस्मै | उन राम को | to that Rama
          नमः | प्रणाम | salutation
          रामात् | राम से | than Rama
          न अस्ति | नहीं है | there is no
          परायणम् | आश्रय | refuge
          परतरम् | बढ़कर | higher
          रामस्य | राम का | Rama’s
          दासः | दास | servant
          अस्मि अहम् | मैं हूँ | I am
          रामे | राम में | in Rama
          चित्त-लयः | चित्त की लीनता | the mind’s resting
          सदा भवतु | सदा हो | may it always be
          मे | मेरे | my
          भो राम | हे राम | O Rama
          माम् उद्धर | मेरा उद्धार कीजिए | lift me up
      - original: |
          राम रामेति रामेति रमे रामे मनोरमे।
          सहस्रनाम तत्तुल्यं रामनाम वरानने॥
        translations:
          simple:
            hi: "शिव जी पार्वती जी से कहते हैं: हे सुमुखी, मैं ‘राम, राम, राम’ कहते हुए मनोहर राम में ही रमा रहता हूँ। राम का एक नाम सहस्रनाम के बराबर है।"
            en: "Shiva tells Parvati: saying ‘Rama, Rama, Rama’, I delight in Rama, who charms the heart. Fair-faced one, Rama’s name is equal to the thousand names of Vishnu."
        words: |
          राम राम इति | ‘राम, राम’ | ‘Rama, Rama’
          राम इति | ‘राम’ कहकर | saying ‘Rama’
          रमे | मैं रमता हूँ | I delight
          रामे | राम में | in Rama
          मनोरमे | मनोहर | who charms the heart
          सहस्र-नाम | सहस्रनाम | the thousand names
          तत्-तुल्यम् | उसके बराबर | equal to that
          राम-नाम | राम का नाम | is Rama’s name
          वर-आनने | हे सुमुखी | O fair-faced one
