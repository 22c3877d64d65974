title: { hi: "गणेश पञ्चरत्नम्", en: "Ganesh Pancharatnam" }
aliases: ["mudakaratta modakam", "muda karatha modakam", "ganesha pancharatna stotra", "मुदाकरात्तमोदकं", "गणेश पंचरत्न"]
category: stotram
deity: ganesha
author: { hi: "आदि शंकराचार्य (परंपरा के अनुसार)", en: "Adi Shankaracharya, by tradition" }
introduction:
  hi: "गणेश जी की स्तुति के ये पाँच श्लोक पाँच रत्न कहलाते हैं; छठा श्लोक पाठ का फल बताता है। इसे सवेरे की पूजा में और गणेशोत्सव के दिनों में गाते हैं।"
  en: "These five verses in praise of Ganesha are called the five jewels (pancharatna); a sixth tells the fruit of reciting them. They are sung at morning worship and through the days of the Ganesh festival."
provenance:
  editions: [gitapress-ganesha-stotra-ratnakar, stotrasamhita-stotra]
  match: all
  note:
    hi: "पाठ गीता प्रेस के अनुसार है। दक्षिण भारत में पहले श्लोक में ‘रक्षकम्’ और छठे में ‘प्रजल्पति’ गाते हैं।"
    en: "The wording follows Gita Press. South Indian singers have ‘rakshakam’ in verse 1 and ‘prajalpati’ in verse 6."
chapters:
  - verses:
      - original: |
          मुदा करात्तमोदकं सदा विमुक्तिसाधकं
          कलाधरावतंसकं विलासिलोकरञ्जकम्।
          अनायकैकनायकं विनाशितेभदैत्यकं
          नताशुभाशुनाशकं नमामि तं विनायकम्॥
        translations:
          simple:
            hi: "जो आनंद से हाथ में मोदक लिए हैं, सदा मुक्ति दिलाते हैं, चंद्रमा का आभूषण पहनते हैं और लीला में मग्न लोगों को आनंद देते हैं; जो अनाथों के एकमात्र नाथ हैं, जिन्होंने गजासुर का नाश किया और जो झुकने वालों का अशुभ शीघ्र मिटाते हैं, उन विनायक को मेरा प्रणाम है।"
            en: "He joyfully holds a modak (sweet dumpling), always opens the way to freedom, wears the moon and delights those who share his play. The one leader of the leaderless, he destroyed the elephant demon and swiftly ends the ills of those who bow. I bow to that Vinayaka."
        words: |
          मुदा | आनंद से | joyfully
          कर-आत्त-मोदकम् | हाथ में मोदक लिए | holding a modak
          सदा | हमेशा | always
          विमुक्ति-साधकम् | मुक्ति दिलाने वाले | bringing freedom
          कलाधर-अवतंसकम् | चंद्रमा से सजे | wearing the moon
          विलासि-लोक | लीला में मग्न लोगों को | those who share his play
          रञ्जकम् | आनंद देने वाले | delighting
          अनायक | अनाथों के | of the leaderless
          एक-नायकम् | एकमात्र नाथ | the one leader
          विनाशित | नाश करने वाले | who destroyed
          इभ-दैत्यकम् | गजासुर का | the elephant demon
          नत-अशुभ | झुकने वालों का अशुभ | ills of those who bow
          आशु-नाशकम् | शीघ्र मिटाने वाले | swiftly ending
          नमामि | मेरा प्रणाम है | I bow
          तम् | उन | to that
          विनायकम् | विनायक को | Vinayaka
      - original: |
          नतेतरातिभीकरं नवोदितार्कभास्वरं
          नमत्सुरारिनिर्जरं नताधिकापदुद्धरम्।
          सुरेश्वरं निधीश्वरं गजेश्वरं गणेश्वरं
          महेश्वरं तमाश्रये परात्परं निरन्तरम्॥
        translations:
          simple:
            hi: "जो अभिमानियों के लिए बड़े भयंकर हैं, उगते सूर्य जैसे दमकते हैं, जिन्हें दैत्य और देवता दोनों नमन करते हैं और जो भक्तों को भारी विपत्ति से उबारते हैं; देवों, निधियों, गजों और गणों के स्वामी उन परात्पर महेश्वर की मैं निरंतर शरण लेता हूँ।"
            en: "Fearsome to those too proud to bow, bright as the newly risen sun, honoured by demons and gods, he lifts his devotees out of great trouble. Lord of gods, of treasures, of elephants and of Shiva’s hosts, the great Lord, higher than the highest: in him I always take refuge."
        words: |
          नत-इतर | न झुकने वालों को | to those who do not bow
          अति-भीकरम् | बड़े भयंकर | most fearsome
          नव-उदित-अर्क | उगते सूर्य जैसे | as the newly risen sun
          भास्वरम् | दमकते | bright
          नमत् | जिन्हें नमन करते हैं | to whom bow
          सुरारि-निर्जरम् | दैत्य और देवता | demons and gods
          नत | भक्तों को | those who bow
          अधिक-आपत्-उद्धरम् | भारी विपत्ति से उबारने वाले | lifting from great trouble
          सुर-ईश्वरम् | देवों के स्वामी | lord of gods
          निधि-ईश्वरम् | निधियों के स्वामी | lord of treasures
          गज-ईश्वरम् | गजों के स्वामी | lord of elephants
          गण-ईश्वरम् | गणों के स्वामी | lord of the hosts
          महेश्वरम् | महान ईश्वर | the great Lord
          तम् | उनकी | in him
          आश्रये | शरण लेता हूँ | I take refuge
          परात् परम् | परम से भी परे | higher than the highest
          निरन्तरम् | निरंतर | always
      - original: |
          समस्तलोकशङ्करं निरस्तदैत्यकुञ्जरं
          दरेतरोदरं वरं वरेभवक्त्रमक्षरम्।
          कृपाकरं क्षमाकरं मुदाकरं यशस्करं
          मनस्करं नमस्कृतां नमस्करोमि भास्वरम्॥
        translations:
          simple:
            hi: "जो सब लोकों का कल्याण करते हैं, जिन्होंने गजरूप दैत्य को हराया, जिनका उदर विशाल और मुख सुंदर हाथी का है, जो श्रेष्ठ और अविनाशी हैं; कृपा, क्षमा और आनंद की खान, प्रणाम करने वालों को यश और सुमति देने वाले उन तेजस्वी को मेरा नमस्कार है।"
            en: "He does good to all the worlds and cast down the elephant demon. Broad of belly, excellent and imperishable, he has a noble elephant’s face. He is a mine of mercy, forgiveness and joy, and gives good name and good sense to those who bow. I salute the shining one."
        words: |
          समस्त-लोक | सब लोकों का | to all the worlds
          शङ्करम् | कल्याण करने वाले | doing good
          निरस्त | हराने वाले | who cast down
          दैत्य-कुञ्जरम् | गजरूप दैत्य को | the elephant demon
          दर-इतर-उदरम् | विशाल उदर वाले | broad of belly
          वरम् | श्रेष्ठ | excellent
          वर-इभ-वक्त्रम् | सुंदर गजमुख वाले | with a noble elephant face
          अक्षरम् | अविनाशी | imperishable
          कृपा-आकरम् | कृपा की खान | mine of mercy
          क्षमा-आकरम् | क्षमा की खान | mine of forgiveness
          मुदा-आकरम् | आनंद की खान | mine of joy
          यशः-करम् | यश देने वाले | giver of good name
          मनः-करम् | सुमति देने वाले | giver of good sense
          नमस्कृताम् | प्रणाम करने वालों को | to those who bow
          नमस्करोमि | मेरा नमस्कार है | I salute
          भास्वरम् | तेजस्वी को | the shining one
      - original: |
          अकिञ्चनार्तिमार्जनं चिरन्तनोक्तिभाजनं
          पुरारिपूर्वनन्दनं सुरारिगर्वचर्वणम्।
          प्रपञ्चनाशभीषणं धनञ्जयादिभूषणं
          कपोलदानवारणं भजे पुराणवारणम्॥
        translations:
          simple:
            hi: "जो निर्धनों की पीड़ा मिटाते हैं, सनातन वेदवाणी जिनका वर्णन करती है, जो शिव जी के ज्येष्ठ पुत्र हैं और असुरों का गर्व चूर करते हैं; प्रलय के समय भीषण, धनंजय आदि नागों के आभूषण वाले और कपोलों से मद बहाते उन पुरातन गजराज को मैं भजता हूँ।"
            en: "He wipes away the pain of those who have nothing, and the ancient scriptures speak of him. Shiva’s elder son, he grinds down the pride of demons. Terrible when the world dissolves, adorned with Dhananjaya and other serpents, his cheeks streaming like a mighty tusker’s: I worship the ancient elephant Lord."
        words: |
          अकिञ्चन-आर्ति | निर्धनों की पीड़ा | the pain of the poor
          मार्जनम् | मिटाने वाले | wiping away
          चिरन्तन-उक्ति | सनातन वाणी के | of ancient sayings
          भाजनम् | पात्र | the subject
          पुरारि | शिव जी के | Shiva’s
          पूर्व-नन्दनम् | ज्येष्ठ पुत्र | elder son
          सुरारि-गर्व | असुरों का गर्व | the demons’ pride
          चर्वणम् | चूर करने वाले | grinding down
          प्रपञ्च-नाश | प्रलय में | at the world’s end
          भीषणम् | भीषण | terrible
          धनञ्जय-आदि | धनंजय आदि नागों के | Dhananjaya and other snakes
          भूषणम् | आभूषण वाले | adorned with
          कपोल-दान-वारणम् | कपोलों से मद बहाते गज | tusker with streaming cheeks
          भजे | भजता हूँ | I worship
          पुराण-वारणम् | पुरातन गजराज को | the ancient elephant
      - original: |
          नितान्तकान्तदन्तकान्तिमन्तकान्तकात्मजम्
          अचिन्त्यरूपमन्तहीनमन्तरायकृन्तनम्।
          हृदन्तरे निरन्तरं वसन्तमेव योगिनां
          तमेकदन्तमेव तं विचिन्तयामि सन्ततम्॥
        translations:
          simple:
            hi: "जिनके दाँत की कांति अत्यंत मनोहर है, जो मृत्युंजय शिव के पुत्र हैं, जिनका रूप चिंतन से परे है, जो अनंत हैं, विघ्नों को काटते हैं और योगियों के हृदय में निरंतर बसते हैं, उन्हीं एकदंत का मैं सदा चिंतन करता हूँ।"
            en: "The gleam of his tusk is utterly lovely. Son of the conqueror of Death, unthinkable in form and without end, he cuts through obstacles and dwells always in the hearts of yogis. On that one-tusked Lord alone I constantly reflect."
        words: |
          नितान्त-कान्त | अत्यंत मनोहर | utterly lovely
          दन्त-कान्तिम् | दाँत की कांति वाले | the gleam of his tusk
          अन्तक-अन्तक | मृत्युंजय शिव के | of Death’s conqueror
          आत्मजम् | पुत्र | the son
          अचिन्त्य-रूपम् | अचिंत्य रूप वाले | unthinkable in form
          अन्त-हीनम् | अनंत | endless
          अन्तराय-कृन्तनम् | विघ्न काटने वाले | cutting obstacles
          हृत्-अन्तरे | हृदय के भीतर | within the heart
          निरन्तरम् | निरंतर | always
          वसन्तम् एव | बसने वाले ही | truly dwelling
          योगिनाम् | योगियों के | of yogis
          तम् | उन | that
          एक-दन्तम् एव | एकदंत का ही | one-tusked Lord alone
          तम् | उन्हीं का | on him
          विचिन्तयामि | चिंतन करता हूँ | I reflect
          सन्ततम् | सदा | constantly
      - label: phalashruti
        original: |
          महागणेशपञ्चरत्नमादरेण योऽन्वहं
          प्रगायति प्रभातके हृदि स्मरन् गणेश्वरम्।
          अरोगतामदोषतां सुसाहितीं सुपुत्रतां
          समाहितायुरष्टभूतिमभ्युपैति सोऽचिरात्॥
        translations:
          simple:
            hi: "मान्यता है कि जो प्रतिदिन सवेरे हृदय में गणेश जी का स्मरण करते हुए आदर से यह पंचरत्न गाता है, वह शीघ्र ही आरोग्य, निर्दोष जीवन, उत्तम विद्या, अच्छी संतान, पूरी आयु और आठों ऐश्वर्य पाता है।"
            en: "Tradition holds that whoever reverently sings these five jewels each dawn, remembering Ganesha in the heart, soon gains health, freedom from faults, fine learning, good children, a full life and the eight kinds of prosperity."
        words: |
          महा-गणेश-पञ्चरत्नम् | महागणेश पंचरत्न | great Ganesha’s five jewels
          आदरेण | आदर से | reverently
          यः | जो | whoever
          अन्वहम् | प्रतिदिन | each day
          प्रगायति | गाता है | sings
          प्रभातके | सवेरे | at dawn
          हृदि | हृदय में | in the heart
          स्मरन् | स्मरण करते हुए | remembering
          गणेश्वरम् | गणेश जी को | Ganesha
          अरोगताम् | आरोग्य | health
          अदोषताम् | निर्दोषता | freedom from faults
          सुसाहितीम् | उत्तम विद्या | fine learning
          सुपुत्रताम् | अच्छी संतान | good children
          समाहित-आयुः | पूरी आयु | a full life
          अष्ट-भूतिम् | आठ ऐश्वर्य | eightfold prosperity
          अभ्युपैति | पाता है | gains
          सः | वह | that person
          अचिरात् | शीघ्र | soon
