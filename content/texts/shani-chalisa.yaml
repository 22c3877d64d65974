title: { hi: "श्री शनि चालीसा", en: "Shani Chalisa" }
aliases: ["jayati jayati shanidev dayala", "shani dev chalisa", "shanidev chaleesa", "saturday chalisa", "जयति जयति शनिदेव दयाला"]
category: chalisa
deity: shani
language: hi
author: { hi: "रामसुंदर प्रभुदास", en: "Ramsundar Prabhudas" }
introduction:
  hi: "इस चालीसा में सूर्यपुत्र शनि देव का स्वरूप, राजाओं और देवताओं पर उनकी दशा की कथाएँ और उनके वाहनों का वर्णन है। कवि ने अपना नाम रामसुंदर प्रभुदास बताया है। इसका पाठ शनिवार की संध्या, शनि जयंती और शनि अमावस्या को किया जाता है।"
  en: "This chalisa (hymn of forty verses) describes Shani, the planet Saturn and son of the Sun, the trials that kings and gods met during his dasha (period of influence), and the mounts he rides. The poet gives his name as Ramsundar Prabhudas. It is recited on Saturday evenings, on Shani Jayanti and when a new moon falls on a Saturday."
provenance:
  editions: [sanskritdocuments-chalisa]
  match: all
  note:
    hi: "मिलान के लिए केवल एक कम भरोसेमंद पाठ उपलब्ध था; उसकी टंकण की भूलें और अंत में जुड़ा एक अतिरिक्त दोहा नहीं लिए गए हैं। वाहनों की चौपाई में उसके ‘जग दिग्गज’ की जगह ‘हय दिग्गज’ रखा है, क्योंकि आगे घोड़े का फल बताया गया है। अंतिम दोहे में ‘भक्त’ की जगह वहाँ ‘विमल’ है।"
    en: "Only one copy was available for comparison, and it is of low reliability; its typing errors and an extra doha added at its end have not been followed. In the list of mounts it reads ‘jag diggaj’; ‘hay (horse) diggaj’ is given here, since a later verse names the horse. In the closing doha it has ‘Vimal’ for ‘bhakt’."
chapters:
  - verses:
      - label: doha
        original: |
          जय गणेश गिरिजा सुवन, मंगल करण कृपाल।
          दीनन के दुख दूर करि, कीजै नाथ निहाल॥
        transliteration: |
          Jai Ganesh Girija suvan, mangal karan kripal
          Deenan ke dukh door kari, keejai nath nihal
        translations:
          simple:
            hi: "मंगल करने वाले कृपालु पार्वतीपुत्र गणेश जी की जय हो। हे नाथ, दीनों के दुख दूर करके उन्हें निहाल कीजिए।"
            en: "Victory to Ganesha, Parvati’s son, the kind bringer of blessings. Lord, remove the sorrows of the humble and make them glad."
        words: |
          जय | जय हो | victory to
          गणेश | गणेश जी | Ganesha
          गिरिजा | पार्वती के | Parvati’s
          सुवन | पुत्र | son
          मंगल करण | मंगल करने वाले | bringer of blessings
          कृपाल | कृपालु | kind
          दीनन के | दीनों के | of the humble
          दुख | दुख | sorrows
          दूर करि | दूर करके | removing
          कीजै | कीजिए | please make
          नाथ | हे नाथ | O lord
          निहाल | धन्य | glad
      - label: doha
        original: |
          जय जय श्री शनिदेव प्रभु, सुनहु विनय महाराज।
          करहु कृपा हे रवि तनय, राखहु जन की लाज॥
        transliteration: |
          Jai jai Shri Shanidev prabhu, sunahu vinay maharaj
          Karahu kripa he Ravi tanay, rakhahu jan ki laaj
        translations:
          simple:
            hi: "हे प्रभु शनि देव, आपकी जय हो। महाराज, मेरी विनती सुनिए। हे सूर्यपुत्र, कृपा कीजिए और अपने भक्त की लाज रखिए।"
            en: "Victory to you, Lord Shani; great king, hear my prayer. Be gracious, son of the Sun, and guard your devotee’s honour."
        words: |
          जय जय | जय हो, जय हो | victory, victory
          श्री शनिदेव | श्री शनि देव | revered Shani
          प्रभु | प्रभु | lord
          सुनहु | सुनिए | hear
          विनय | विनती | prayer
          महाराज | महाराज | great king
          करहु कृपा | कृपा कीजिए | be gracious
          हे | हे | O
          रवि | सूर्य के | the Sun’s
          तनय | पुत्र | son
          राखहु | रखिए | guard
          जन की | भक्त की | the devotee’s
          लाज | मान | honour
      - label: chaupai
        original: |
          जयति जयति शनिदेव दयाला।
          करत सदा भक्तन प्रतिपाला॥
        transliteration: |
          Jayati jayati Shanidev dayala
          Karat sada bhaktan pratipala
        translations:
          simple:
            hi: "दयालु शनि देव की जय हो, जय हो। आप सदा भक्तों का पालन करते हैं।"
            en: "Victory, victory to merciful Shani, who always looks after his devotees."
        words: |
          जयति जयति | जय हो, जय हो | victory, victory
          शनिदेव | शनि देव | Shani
          दयाला | दयालु | merciful
          करत | करते हैं | gives
          सदा | हमेशा | always
          भक्तन | भक्तों का | to devotees
          प्रतिपाला | पालन | care
      - label: chaupai
        original: |
          चारि भुजा तनु श्याम विराजै।
          माथे रतन मुकुट छवि छाजै॥
        transliteration: |
          Chari bhuja tanu shyam virajai
          Mathe ratan mukut chhavi chhajai
        translations:
          simple:
            hi: "आपकी चार भुजाएँ हैं और साँवला शरीर शोभा पाता है। माथे पर रत्नों का मुकुट सजता है।"
            en: "You have four arms and a dark, shining body, and a jewelled crown adorns your head."
        words: |
          चारि | चार | four
          भुजा | भुजाएँ | arms
          तनु | शरीर | body
          श्याम | साँवला | dark
          विराजै | शोभा पाता है | shines
          माथे | माथे पर | on the head
          रतन | रत्नों का | jewelled
          मुकुट | मुकुट | crown
          छवि | शोभा | beauty
          छाजै | सजती है | adorns
      - label: chaupai
        original: |
          परम विशाल मनोहर भाला।
          टेढ़ी दृष्टि भृकुटि विकराला॥
        transliteration: |
          Param vishal manohar bhala
          Tedhi drishti bhrikuti vikrala
        translations:
          simple:
            hi: "आपका ललाट बहुत विशाल और मनोहर है। दृष्टि तिरछी है और भौंहें विकराल हैं।"
            en: "Your forehead is broad and handsome, your glance is sidelong and your brows are fearsome."
        words: |
          परम | बहुत | very
          विशाल | चौड़ा | broad
          मनोहर | सुंदर | handsome
          भाला | ललाट | forehead
          टेढ़ी | तिरछी | sidelong
          दृष्टि | नज़र | glance
          भृकुटि | भौंहें | brows
          विकराला | भयंकर | fearsome
      - label: chaupai
        original: |
          कुंडल श्रवण चमाचम चमके।
          हिये माल मुक्तन मणि दमके॥
        transliteration: |
          Kundal shravan chamacham chamke
          Hiye maal muktan mani damke
        translations:
          simple:
            hi: "कानों में कुंडल चमचमाते हैं और छाती पर मोतियों और मणियों की माला दमकती है।"
            en: "Rings glitter in your ears, and a string of pearls and gems gleams on your chest."
        words: |
          कुंडल | कुंडल | earrings
          श्रवण | कानों में | in the ears
          चमाचम | चमचम | brightly
          चमके | चमकते हैं | glitter
          हिये | छाती पर | on the chest
          माल | माला | necklace
          मुक्तन | मोतियों की | of pearls
          मणि | मणियों की | of gems
          दमके | दमकती है | gleams
      - label: chaupai
        original: |
          कर में गदा त्रिशूल कुठारा।
          पल बिच करैं अरिहिं संहारा॥
        transliteration: |
          Kar mein gada trishool kuthara
          Pal bich karain arihin sanhara
        translations:
          simple:
            hi: "आपके हाथों में गदा, त्रिशूल और फरसा हैं। आप पल भर में शत्रु का संहार कर देते हैं।"
            en: "You hold a mace, a trident and an axe, and destroy the foe in an instant."
        words: |
          कर में | हाथ में | in hand
          गदा | गदा | mace
          त्रिशूल | त्रिशूल | trident
          कुठारा | फरसा | axe
          पल बिच | पल भर में | in an instant
          करैं | करते हैं | you bring
          अरिहिं | शत्रु का | to the foe
          संहारा | संहार | destruction
      - label: chaupai
        original: |
          पिंगल कृष्णो छाया नंदन।
          यम कोणस्थ रौद्र दुख भंजन॥
        transliteration: |
          Pingal Krishno Chhaya nandan
          Yam Konasth Raudra dukh bhanjan
        translations:
          simple:
            hi: "आप पिंगल, कृष्ण, छायानंदन, यम, कोणस्थ, रौद्र और दुखभंजन कहलाते हैं।"
            en: "You are called Pingala, Krishna, Chhaya’s son, Yama, Konastha, Raudra and Breaker of Sorrow."
        words: |
          पिंगल | भूरे रंग वाले | the tawny one
          कृष्णो | काले रंग वाले | the dark one
          छाया नंदन | छाया के पुत्र | Chhaya’s son
          यम | नियम में रखने वाले | the restrainer
          कोणस्थ | कोण में स्थित | dweller in the angle
          रौद्र | उग्र | the fierce one
          दुख भंजन | दुख मिटाने वाले | breaker of sorrow
      - label: chaupai
        original: |
          सौरी मंद शनी दश नामा।
          भानु पुत्र पूजहिं सब कामा॥
        transliteration: |
          Sauri Mand Shani dash nama
          Bhanu putra poojahin sab kama
        translations:
          simple:
            hi: "सौरि, मंद और शनि मिलाकर आपके दस नाम हैं। हे सूर्यपुत्र, आप सब कामनाएँ पूरी करते हैं।"
            en: "With Sauri, Manda and Shani, these make your ten names. Son of the Sun, you fulfil every wish."
        words: |
          सौरी | सूर्य के पुत्र | born of the Sun
          मंद | धीमे चलने वाले | the slow one
          शनी | शनि | Shani
          दश | दस | ten
          नामा | नाम | names
          भानु | सूर्य के | the Sun’s
          पुत्र | पुत्र | son
          पूजहिं | पूरी करते हैं | fulfils
          सब | सब | every
          कामा | कामनाएँ | wish
      - label: chaupai
        original: |
          जा पर प्रभु प्रसन्न ह्वै जाहीं।
          रंकहुँ राव करैं क्षण माहीं॥
        transliteration: |
          Ja par prabhu prasann hvai jaheen
          Rankahun rav karain kshan maheen
        translations:
          simple:
            hi: "हे प्रभु, आप जिस पर प्रसन्न हो जाते हैं, वह रंक हो तो भी उसे क्षण भर में राजा बना देते हैं।"
            en: "When you are pleased with someone, Lord, you turn even a pauper into a king in a moment."
        words: |
          जा पर | जिस पर | with whom
          प्रभु | प्रभु | the lord
          प्रसन्न | प्रसन्न | pleased
          ह्वै जाहीं | हो जाते हैं | becomes
          रंकहुँ | कंगाल को भी | even a pauper
          राव | राजा | king
          करैं | बना देते हैं | makes
          क्षण माहीं | क्षण भर में | in a moment
      - label: chaupai
        original: |
          पर्वतहू तृण होइ निहारत।
          तृणहू को पर्वत करि डारत॥
        transliteration: |
          Parvatahu trin hoi niharat
          Trinahu ko parvat kari darat
        translations:
          simple:
            hi: "आपके देखते ही पर्वत भी तिनका हो जाता है, और आप तिनके को भी पर्वत बना देते हैं।"
            en: "At your glance a mountain becomes a straw, and you can make a straw into a mountain."
        words: |
          पर्वतहू | पर्वत भी | even a mountain
          तृण | तिनका | straw
          होइ | हो जाता है | becomes
          निहारत | देखते ही | at a glance
          तृणहू को | तिनके को भी | even a straw
          पर्वत | पर्वत | mountain
          करि डारत | बना देते हैं | you make
      - label: chaupai
        original: |
          राज मिलत बन रामहिं दीन्ह्यो।
          कैकेइहुँ की मति हरि लीन्ह्यो॥
        transliteration: |
          Raj milat ban Ramahin deenhyo
          Kaikeihun ki mati hari leenhyo
        translations:
          simple:
            hi: "श्री राम को राज्य मिलने ही वाला था कि आपने उन्हें वनवास दे दिया; कैकेयी की भी बुद्धि हर ली।"
            en: "Just as Rama was to receive the kingdom you gave him the forest, taking away even Queen Kaikeyi’s good sense."
        words: |
          राज | राज्य | kingdom
          मिलत | मिलते समय | on receiving
          बन | वन | forest
          रामहिं | श्री राम को | to Rama
          दीन्ह्यो | दिया | gave
          कैकेइहुँ की | कैकेयी की भी | even Kaikeyi’s
          मति | बुद्धि | good sense
          हरि लीन्ह्यो | हर ली | took away
      - label: chaupai
        original: |
          बनहूँ में मृग कपट दिखाई।
          मातु जानकी गई चुराई॥
        transliteration: |
          Banahun mein mrig kapat dikhaai
          Matu Janaki gayi churaai
        translations:
          simple:
            hi: "वन में भी माया का हिरन दिखाया और माता जानकी का हरण हो गया।"
            en: "In the forest, too, a false deer was shown, and Mother Sita was stolen away."
        words: |
          बनहूँ में | वन में भी | in the forest too
          मृग | हिरन | deer
          कपट | छल का | false
          दिखाई | दिखाकर | showing
          मातु | माता | mother
          जानकी | सीता जी | Sita
          गई चुराई | हर ली गईं | was stolen
      - label: chaupai
        original: |
          लखनहिं शक्ति विकल करि डारा।
          मचिगा दल में हाहाकारा॥
        transliteration: |
          Lakhanahin shakti vikal kari dara
          Machiga dal mein hahakara
        translations:
          simple:
            hi: "शक्ति-बाण ने लक्ष्मण जी को अचेत कर दिया और सेना में हाहाकार मच गया।"
            en: "A magic spear laid Lakshmana low, and a cry of grief went through the army."
        words: |
          लखनहिं | लक्ष्मण को | Lakshmana
          शक्ति | शक्ति-बाण ने | a magic spear
          विकल | व्याकुल | stricken
          करि डारा | कर दिया | made
          मचिगा | मच गया | went up
          दल में | सेना में | in the army
          हाहाकारा | हाहाकार | a cry of grief
      - label: chaupai
        original: |
          रावण की गति मति बौराई।
          रामचंद्र सों बैर बढ़ाई॥
        transliteration: |
          Ravan ki gati mati bauraai
          Ramchandra son bair badhaai
        translations:
          simple:
            hi: "रावण की चाल और बुद्धि बौरा गई और उसने श्री रामचंद्र जी से बैर बढ़ा लिया।"
            en: "Ravana’s conduct and judgement ran wild, and he deepened his feud with Rama."
        words: |
          रावण की | रावण की | Ravana’s
          गति | चाल | conduct
          मति | बुद्धि | judgement
          बौराई | भ्रष्ट हो गई | ran wild
          रामचंद्र सों | श्री राम से | with Rama
          बैर | शत्रुता | feud
          बढ़ाई | बढ़ाई | deepened
      - label: chaupai
        original: |
          दियो कीट करि कंचन लंका।
          बजि बजरंग बीर की डंका॥
        transliteration: |
          Diyo keet kari kanchan Lanka
          Baji Bajrang beer ki danka
        translations:
          simple:
            hi: "आपने सोने की लंका को मिट्टी में मिला दिया और वीर बजरंगबली का डंका बज उठा।"
            en: "You reduced golden Lanka to nothing, and the victory drum of brave Hanuman sounded."
        words: |
          दियो | दिया | rendered
          कीट | तुच्छ | worthless
          करि | कर | making
          कंचन | सोने की | golden
          लंका | लंका | Lanka
          बजि | बजा | sounded
          बजरंग | हनुमान जी | Hanuman
          बीर की | वीर का | the hero’s
          डंका | नगाड़ा | drum
      - label: chaupai
        original: |
          नृप विक्रम पर तुहि पगु धारा।
          चित्र मयूर निगलि गै हारा॥
        transliteration: |
          Nrip Vikram par tuhi pagu dhara
          Chitra mayoor nigali gai hara
        translations:
          simple:
            hi: "जब आपने राजा विक्रमादित्य पर चरण रखा, तो चित्र में बना मोर हार निगल गया।"
            en: "When you set foot in King Vikramaditya’s life, a painted peacock swallowed a necklace."
        words: |
          नृप | राजा | king
          विक्रम पर | विक्रमादित्य पर | upon Vikramaditya
          तुहि | आपने | you
          पगु | पैर | foot
          धारा | रखा | set
          चित्र | चित्र का | painted
          मयूर | मोर | peacock
          निगलि गै | निगल गया | swallowed
          हारा | हार | necklace
      - label: chaupai
        original: |
          हार नौलखा लाग्यो चोरी।
          हाथ पैर डरवायो तोरी॥
        transliteration: |
          Haar naulakha lagyo chori
          Hath pair darvayo tori
        translations:
          simple:
            hi: "राजा पर नौलखा हार की चोरी का दोष लगा और उनके हाथ-पैर तुड़वा दिए गए।"
            en: "The king was accused of stealing that priceless necklace, and his hands and feet were broken."
        words: |
          हार | हार | necklace
          नौलखा | नौ लाख का | worth nine lakhs
          लाग्यो | दोष लगा | was charged
          चोरी | चोरी का | with theft
          हाथ | हाथ | hands
          पैर | पैर | feet
          डरवायो तोरी | तुड़वा दिए | were broken
      - label: chaupai
        original: |
          भारी दशा निकृष्ट दिखायो।
          तेलिहिं घर कोल्हू चलवायो॥
        transliteration: |
          Bhari dasha nikrisht dikhayo
          Telihin ghar kolhu chalvayo
        translations:
          simple:
            hi: "आपने उन्हें बहुत बुरे दिन दिखाए और तेली के घर कोल्हू चलवाया।"
            en: "You showed him the hardest of times and made him drive the press in an oilman’s house."
        words: |
          भारी | बहुत | severe
          दशा | हालत | condition
          निकृष्ट | बुरी | wretched
          दिखायो | दिखाई | showed
          तेलिहिं | तेली के | an oilman’s
          घर | घर | house
          कोल्हू | कोल्हू | oil press
          चलवायो | चलवाया | made him drive
      - label: chaupai
        original: |
          विनय राग दीपक महँ कीन्ह्यो।
          तब प्रसन्न प्रभु ह्वै सुख दीन्ह्यो॥
        transliteration: |
          Vinay raag Deepak mahan keenhyo
          Tab prasann prabhu hvai sukh deenhyo
        translations:
          simple:
            hi: "जब राजा ने दीपक राग में विनती की, तब हे प्रभु, आपने प्रसन्न होकर उन्हें सुख दिया।"
            en: "When he sang his prayer in the melody called Deepak, you were pleased, Lord, and restored his happiness."
        words: |
          विनय | विनती | prayer
          राग | राग | melody
          दीपक महँ | दीपक में | in Deepak
          कीन्ह्यो | की | made
          तब | तब | then
          प्रसन्न | प्रसन्न | pleased
          प्रभु | प्रभु ने | the lord
          ह्वै | होकर | becoming
          सुख | सुख | happiness
          दीन्ह्यो | दिया | gave
      - label: chaupai
        original: |
          हरिश्चंद्र नृप नारि बिकानी।
          आपहुँ भरे डोम घर पानी॥
        transliteration: |
          Harishchandra nrip nari bikani
          Aapahun bhare Dom ghar pani
        translations:
          simple:
            hi: "राजा हरिश्चंद्र की पत्नी बिक गईं और स्वयं राजा ने श्मशान के रखवाले के घर पानी भरा।"
            en: "King Harishchandra’s wife was sold, and he himself carried water for the keeper of the cremation ground."
        words: |
          हरिश्चंद्र | हरिश्चंद्र | Harishchandra
          नृप | राजा की | the king’s
          नारि | पत्नी | wife
          बिकानी | बिक गईं | was sold
          आपहुँ | स्वयं भी | he himself
          भरे | भरा | carried
          डोम | श्मशान के रखवाले के | the cremation keeper’s
          घर | घर | house
          पानी | पानी | water
      - label: chaupai
        original: |
          तैसे नल पर दशा सिरानी।
          भूँजी मीन कूद गई पानी॥
        transliteration: |
          Taise Nal par dasha sirani
          Bhoonji meen kood gayi pani
        translations:
          simple:
            hi: "वैसे ही राजा नल पर आपकी दशा बीती, तो भुनी हुई मछली भी पानी में कूद गई।"
            en: "So too, when your period passed over King Nala, even his roasted fish leapt back into the water."
        words: |
          तैसे | वैसे ही | so too
          नल पर | राजा नल पर | over King Nala
          दशा | दशा | your period
          सिरानी | बीती | passed
          भूँजी | भुनी हुई | roasted
          मीन | मछली | fish
          कूद गई | कूद गई | leapt
          पानी | पानी में | into the water
      - label: chaupai
        original: |
          श्री शंकरहिं गह्यो जब जाई।
          पारवती को सती कराई॥
        transliteration: |
          Shri Shankarahin gahyo jab jaai
          Parvati ko Sati karaai
        translations:
          simple:
            hi: "जब आपने जाकर शंकर जी को घेरा, तो उनकी प्रिया को सती के रूप में देह त्यागनी पड़ी।"
            en: "When you went and took hold of Shiva, his wife, in her life as Sati, gave up her body."
        words: |
          श्री शंकरहिं | शंकर जी को | Shiva
          गह्यो | पकड़ा | took hold of
          जब | जब | when
          जाई | जाकर | going
          पारवती को | पार्वती जी को | Parvati
          सती | सती | Sati
          कराई | कराया | caused to become
      - label: chaupai
        original: |
          तनिक विलोकत ही करि रीसा।
          नभ उड़ि गयो गौरिसुत सीसा॥
        transliteration: |
          Tanik vilokat hi kari reesa
          Nabh udi gayo Gaurisut seesa
        translations:
          simple:
            hi: "आपके रोष से तनिक देखते ही गौरीपुत्र गणेश जी का सिर आकाश में उड़ गया।"
            en: "At your slightest stern glance, the head of Gauri’s son Ganesha flew into the sky."
        words: |
          तनिक | ज़रा-सा | slightly
          विलोकत ही | देखते ही | on looking
          करि रीसा | रोष करके | sternly
          नभ | आकाश में | into the sky
          उड़ि गयो | उड़ गया | flew
          गौरिसुत | गौरीपुत्र का | of Gauri’s son
          सीसा | सिर | head
      - label: chaupai
        original: |
          पांडव पर भै दशा तुम्हारी।
          बची द्रौपदी होति उघारी॥
        transliteration: |
          Pandav par bhai dasha tumhari
          Bachi Draupadi hoti ughari
        translations:
          simple:
            hi: "पांडवों पर आपकी दशा आई, तो द्रौपदी की लाज जाते-जाते बची।"
            en: "When your period came upon the Pandavas, Draupadi was only just saved from being disrobed."
        words: |
          पांडव पर | पांडवों पर | upon the Pandavas
          भै | हुई | came
          दशा | दशा | period
          तुम्हारी | आपकी | your
          बची | बचीं | was saved
          द्रौपदी | द्रौपदी | Draupadi
          होति | होते-होते | from being
          उघारी | वस्त्रहीन | disrobed
      - label: chaupai
        original: |
          कौरव के भी गति मति मार्यो।
          युद्ध महाभारत करि डार्यो॥
        transliteration: |
          Kaurav ke bhi gati mati maryo
          Yuddh Mahabharat kari daryo
        translations:
          simple:
            hi: "आपने कौरवों की भी चाल और बुद्धि बिगाड़ दी और महाभारत का युद्ध करा दिया।"
            en: "You ruined the Kauravas’ conduct and judgement too, and brought about the Mahabharata war."
        words: |
          कौरव के | कौरवों की | the Kauravas’
          भी | भी | too
          गति | चाल | conduct
          मति | बुद्धि | judgement
          मार्यो | मार दी | ruined
          युद्ध | युद्ध | war
          महाभारत | महाभारत का | Mahabharata
          करि डार्यो | करा दिया | brought about
      - label: chaupai
        original: |
          रवि कहँ मुख महँ धरि तत्काला।
          लेकर कूदि पर्यो पाताला॥
        transliteration: |
          Ravi kahan mukh mahan dhari tatkala
          Lekar koodi paryo patala
        translations:
          simple:
            hi: "आप सूर्य को तत्काल मुँह में रखकर पाताल में कूद पड़े।"
            en: "In an instant you put the Sun in your mouth and leapt with him into the world below."
        words: |
          रवि कहँ | सूर्य को | the Sun
          मुख महँ | मुँह में | in the mouth
          धरि | रखकर | putting
          तत्काला | तुरंत | instantly
          लेकर | लेकर | taking
          कूदि पर्यो | कूद पड़े | leapt
          पाताला | पाताल में | into the world below
      - label: chaupai
        original: |
          शेष देव लखि विनती लाई।
          रवि को मुख ते दियो छुड़ाई॥
        transliteration: |
          Shesh dev lakhi vinti laai
          Ravi ko mukh te diyo chhudaai
        translations:
          simple:
            hi: "यह देखकर शेष देव ने विनती की और सूर्य को आपके मुख से छुड़ाया।"
            en: "Seeing this, the divine serpent Shesha pleaded with you and had the Sun released from your mouth."
        words: |
          शेष देव | शेषनाग ने | the divine Shesha
          लखि | देखकर | seeing
          विनती लाई | विनती की | pleaded
          रवि को | सूर्य को | the Sun
          मुख ते | मुँह से | from the mouth
          दियो छुड़ाई | छुड़ा दिया | had released
      - label: chaupai
        original: |
          वाहन प्रभु के सात सुजाना।
          हय दिग्गज गर्दभ मृग स्वाना॥
        transliteration: |
          Vahan prabhu ke saat sujana
          Hay diggaj gardabh mrig swana
        translations:
          simple:
            hi: "ज्ञानी लोग प्रभु के सात वाहन बताते हैं। उनमें घोड़ा, हाथी, गधा, हिरन और कुत्ता हैं।"
            en: "The wise know that the Lord has seven mounts. Among them are the horse, the elephant, the donkey, the deer and the dog."
        words: |
          वाहन | सवारियाँ | mounts
          प्रभु के | प्रभु के | the lord’s
          सात | सात | seven
          सुजाना | ज्ञानी जानते हैं | the wise know
          हय | घोड़ा | horse
          दिग्गज | हाथी | elephant
          गर्दभ | गधा | donkey
          मृग | हिरन | deer
          स्वाना | कुत्ता | dog
      - label: chaupai
        original: |
          जंबुक सिंह आदि नख धारी।
          सो फल ज्योतिष कहत पुकारी॥
        transliteration: |
          Jambuk sinh aadi nakh dhari
          So phal jyotish kahat pukari
        translations:
          simple:
            hi: "सियार और सिंह जैसे नख वाले पशु भी आपके वाहन हैं। ज्योतिष हर वाहन का फल स्पष्ट बताता है।"
            en: "The others are clawed beasts, the jackal and the lion. Astrology declares what each one brings."
        words: |
          जंबुक | सियार | jackal
          सिंह | शेर | lion
          आदि | आदि | and such
          नख धारी | नाखून वाले | clawed
          सो | उनका | their
          फल | फल | effect
          ज्योतिष | ज्योतिष | astrology
          कहत | कहता है | tells
          पुकारी | पुकारकर | aloud
      - label: chaupai
        original: |
          गज वाहन लक्ष्मी गृह आवैं।
          हय ते सुख संपति उपजावैं॥
        transliteration: |
          Gaj vahan Lakshmi grih aavain
          Hay te sukh sampati upjavain
        translations:
          simple:
            hi: "माना जाता है कि आप हाथी पर आएँ तो घर में लक्ष्मी आती हैं, और घोड़े पर आएँ तो सुख-संपत्ति बढ़ती है।"
            en: "It is held that when you ride the elephant Lakshmi enters the home, and on the horse you bring comfort and wealth."
        words: |
          गज | हाथी | elephant
          वाहन | सवारी पर | as mount
          लक्ष्मी | लक्ष्मी | Lakshmi
          गृह | घर में | to the home
          आवैं | आती हैं | comes
          हय ते | घोड़े से | by the horse
          सुख | सुख | comfort
          संपति | संपत्ति | wealth
          उपजावैं | उपजाते हैं | you bring
      - label: chaupai
        original: |
          गर्दभ हानि करै बहु काजा।
          सिंह सिद्धकर राज समाजा॥
        transliteration: |
          Gardabh hani karai bahu kaja
          Sinh siddhkar raj samaja
        translations:
          simple:
            hi: "गधे की सवारी बहुत से कामों में हानि करती है, और सिंह की सवारी राज और समाज में सफलता देती है।"
            en: "The donkey brings loss in many undertakings, while the lion brings success in the state and in society."
        words: |
          गर्दभ | गधा | donkey
          हानि | नुकसान | loss
          करै | करता है | brings
          बहु | बहुत | many
          काजा | कामों में | in undertakings
          सिंह | शेर | lion
          सिद्धकर | सफलता देने वाला | bringing success
          राज | राज में | in the state
          समाजा | समाज में | in society
      - label: chaupai
        original: |
          जंबुक बुद्धि नष्ट कर डारै।
          मृग दे कष्ट प्राण संहारै॥
        transliteration: |
          Jambuk buddhi nasht kar darai
          Mrig de kasht pran sanharai
        translations:
          simple:
            hi: "कहते हैं कि सियार की सवारी बुद्धि नष्ट करती है, और हिरन की सवारी कष्ट देकर प्राण तक हर लेती है।"
            en: "The jackal is said to ruin good sense, and the deer to bring suffering and even to take life."
        words: |
          जंबुक | सियार | jackal
          बुद्धि | बुद्धि | good sense
          नष्ट | नष्ट | ruined
          कर डारै | कर देता है | makes
          मृग | हिरन | deer
          दे | देकर | giving
          कष्ट | कष्ट | suffering
          प्राण | प्राण | life
          संहारै | हरता है | takes
      - label: chaupai
        original: |
          जब आवहिं प्रभु स्वान सवारी।
          चोरी आदि होय डर भारी॥
        transliteration: |
          Jab aavahin prabhu swan savari
          Chori aadi hoy dar bhari
        translations:
          simple:
            hi: "जब प्रभु कुत्ते की सवारी पर आते हैं, तब चोरी आदि का बड़ा डर माना जाता है।"
            en: "When the Lord comes riding the dog, there is thought to be great fear of theft and the like."
        words: |
          जब | जब | when
          आवहिं | आते हैं | comes
          प्रभु | प्रभु | the lord
          स्वान | कुत्ते की | the dog
          सवारी | सवारी पर | riding
          चोरी | चोरी | theft
          आदि | आदि | and the like
          होय | होता है | there is
          डर | डर | fear
          भारी | बड़ा | great
      - label: chaupai
        original: |
          तैसहि चारि चरण यह नामा।
          स्वर्ण लौह चाँदी अरु तामा॥
        transliteration: |
          Taisahi chari charan yah nama
          Swarn lauh chandi aru tama
        translations:
          simple:
            hi: "इसी तरह आपके चार चरण, यानी पाए, कहे गए हैं, जिनके नाम हैं सोना, लोहा, चाँदी और ताँबा।"
            en: "In the same way you are said to arrive on one of four kinds of feet, named gold, iron, silver and copper."
        words: |
          तैसहि | इसी तरह | likewise
          चारि | चार | four
          चरण | पाए | feet
          यह | ये | these
          नामा | नाम | names
          स्वर्ण | सोना | gold
          लौह | लोहा | iron
          चाँदी | चाँदी | silver
          अरु | और | and
          तामा | ताँबा | copper
      - label: chaupai
        original: |
          लौह चरण पर जब प्रभु आवैं।
          धन जन संपति नष्ट करावैं॥
        transliteration: |
          Lauh charan par jab prabhu aavain
          Dhan jan sampati nasht karavain
        translations:
          simple:
            hi: "मान्यता है कि जब प्रभु लोहे के पाए पर आते हैं, तो धन, जन और संपत्ति की हानि कराते हैं।"
            en: "Tradition holds that when the Lord comes on iron feet, he causes the loss of money, people and property."
        words: |
          लौह | लोहे के | iron
          चरण पर | पाए पर | on feet
          जब | जब | when
          प्रभु | प्रभु | the lord
          आवैं | आते हैं | comes
          धन | धन | money
          जन | लोग | people
          संपति | संपत्ति | property
          नष्ट करावैं | नष्ट कराते हैं | causes to be lost
      - label: chaupai
        original: |
          समता ताम्र रजत शुभकारी।
          स्वर्ण सर्व सुख मंगल भारी॥
        transliteration: |
          Samta tamra rajat shubhkari
          Swarn sarv sukh mangal bhari
        translations:
          simple:
            hi: "ताँबे का पाया सम फल देता है और चाँदी का शुभ। सोने का पाया सब सुख और बड़ा मंगल देता है।"
            en: "Copper keeps things even and silver is favourable, while gold brings every happiness and great blessing."
        words: |
          समता | बराबरी | evenness
          ताम्र | ताँबा | copper
          रजत | चाँदी | silver
          शुभकारी | शुभ करने वाला | favourable
          स्वर्ण | सोना | gold
          सर्व | सब | every
          सुख | सुख | happiness
          मंगल | मंगल | blessing
          भारी | बड़ा | great
      - label: chaupai
        original: |
          जो यह शनि चरित्र नित गावै।
          कबहुँ न दशा निकृष्ट सतावै॥
        transliteration: |
          Jo yah Shani charitra nit gavai
          Kabahun na dasha nikrisht satavai
        translations:
          simple:
            hi: "जो शनि देव का यह चरित्र नित्य गाता है, उसे बुरी दशा कभी नहीं सताती।"
            en: "Hard times never torment one who sings this story of Shani every day."
        words: |
          जो | जो | whoever
          यह | यह | this
          शनि | शनि का | Shani’s
          चरित्र | चरित्र | story
          नित | रोज़ | daily
          गावै | गाता है | sings
          कबहुँ न | कभी नहीं | never
          दशा | दशा | period
          निकृष्ट | बुरी | hard
          सतावै | सताती | torments
      - label: chaupai
        original: |
          अद्भुत नाथ दिखावैं लीला।
          करैं शत्रु के नशि बल ढीला॥
        transliteration: |
          Adbhut nath dikhavain leela
          Karain shatru ke nashi bal dheela
        translations:
          simple:
            hi: "स्वामी शनि देव अद्भुत लीला दिखाते हैं। वे शत्रु का बल नष्ट करके उसे ढीला कर देते हैं।"
            en: "The Lord shows wonders: he breaks the enemy’s strength and leaves him weak."
        words: |
          अद्भुत | अनोखी | wondrous
          नाथ | स्वामी | the lord
          दिखावैं | दिखाते हैं | shows
          लीला | लीला | divine play
          करैं | करते हैं | makes
          शत्रु के | शत्रु का | the enemy’s
          नशि | नष्ट करके | breaking
          बल | बल | strength
          ढीला | कमज़ोर | weak
      - label: chaupai
        original: |
          जो पंडित सुयोग्य बुलवाई।
          विधिवत शनि ग्रह शांति कराई॥
        transliteration: |
          Jo pandit suyogya bulvaai
          Vidhivat Shani grah shanti karaai
        translations:
          simple:
            hi: "भक्त योग्य पंडित को बुलवाकर विधिपूर्वक शनि ग्रह की शांति कराए।"
            en: "A devotee may call a capable priest and have the rite that calms the planet Saturn properly performed."
        words: |
          जो | जो | whoever
          पंडित | पंडित | priest
          सुयोग्य | योग्य | capable
          बुलवाई | बुलवाकर | calling
          विधिवत | विधि से | properly
          शनि | शनि | Saturn
          ग्रह | ग्रह की | planet
          शांति | शांति-पूजा | calming rite
          कराई | कराए | has performed
      - label: chaupai
        original: |
          पीपल जल शनि दिवस चढ़ावत।
          दीप दान दै बहु सुख पावत॥
        transliteration: |
          Peepal jal Shani divas chadhavat
          Deep daan dai bahu sukh pavat
        translations:
          simple:
            hi: "जो शनिवार को पीपल पर जल चढ़ाता है और दीपदान करता है, वह बहुत सुख पाता है।"
            en: "One who offers water to a peepal tree on Saturday and sets a lamp there finds much happiness."
        words: |
          पीपल | पीपल पर | to the peepal tree
          जल | जल | water
          शनि दिवस | शनिवार को | on Saturday
          चढ़ावत | चढ़ाता है | offers
          दीप दान | दीपदान | gift of a lamp
          दै | देकर | giving
          बहु | बहुत | much
          सुख | सुख | happiness
          पावत | पाता है | finds
      - label: chaupai
        original: |
          कहत रामसुंदर प्रभुदासा।
          शनि सुमिरत सुख होत प्रकाशा॥
        transliteration: |
          Kahat Ramsundar Prabhudasa
          Shani sumirat sukh hot prakasha
        translations:
          simple:
            hi: "प्रभु के दास रामसुंदर कहते हैं कि शनि देव के स्मरण से सुख का उजाला होता है।"
            en: "Ramsundar, the Lord’s servant, says that happiness dawns when Shani is remembered."
        words: |
          कहत | कहते हैं | says
          रामसुंदर | कवि रामसुंदर | Ramsundar, the poet
          प्रभुदासा | प्रभु के दास | the Lord’s servant
          शनि | शनि देव को | Shani
          सुमिरत | याद करने से | on remembering
          सुख | सुख | happiness
          होत | होता है | becomes
          प्रकाशा | प्रकट | bright
      - label: doha
        original: |
          पाठ शनिश्चर देव को, कीन्हों भक्त तैयार।
          करत पाठ चालीस दिन, हो भवसागर पार॥
        transliteration: |
          Path Shanishchar dev ko, keenhon bhakt taiyar
          Karat path chalees din, ho bhavsagar paar
        translations:
          simple:
            hi: "भक्त ने शनि देव का यह पाठ तैयार किया है। चालीस दिन इसका पाठ करने वाला भवसागर से पार हो जाता है।"
            en: "A devotee has prepared this hymn to Shani. One who recites it for forty days crosses the ocean of worldly life."
        words: |
          पाठ | पाठ | hymn
          शनिश्चर | शनि | Shani, the slow mover
          देव को | देव का | of the god
          कीन्हों | किया | made
          भक्त | भक्त ने | a devotee
          तैयार | तैयार | ready
          करत पाठ | पाठ करने से | by reciting
          चालीस | चालीस | forty
          दिन | दिन | days
          हो | होता है | one gets
          भवसागर | संसार-सागर से | life’s ocean
          पार | पार | across
