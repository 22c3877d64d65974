title: { hi: "श्री गंगा जी की आरती", en: "Ganga Aarti" }
aliases: ["jai jai bhagirath nandini", "ganga ji ki aarti", "tulsidas ganga stuti", "जय जय भगीरथनंदिनि"]
category: aarti
deity: devi
language: hi
author: { hi: "गोस्वामी तुलसीदास", en: "Goswami Tulsidas" }
introduction:
  hi: "गोस्वामी तुलसीदास जी की विनय पत्रिका का यह पद गंगा जी की आरती के रूप में गाया जाता है। इसे गंगा दशहरा, गंगा सप्तमी और कार्तिक पूर्णिमा पर तथा गंगा-स्नान या गंगाजल के पूजन के बाद गाते हैं। घाटों पर सुनाई देने वाली ‘ॐ जय गंगे माता’ इससे अलग आरती है।"
  en: "This song from Goswami Tulsidas’s Vinaya Patrika is sung as an aarti (lamp song) of the river goddess Ganga. It suits Ganga Dussehra, Ganga Saptami and Kartik Purnima, and follows a bath in the river or worship of her water. ‘Om Jai Gange Mata’, often heard on her banks, is a different aarti."
provenance:
  editions: [gitapress-aarti-sangrah, gitapress-devi-stotra-ratnakar]
  match: all
chapters:
  - verses:
      - label: refrain
        original: |
          जय जय भगीरथनंदिनि, मुनि चय चकोर चंदिनि,
          नर नाग बिबुध बंदिनि, जय जह्नु बालिका।
          बिस्नु पद सरोजजासि, ईस सीस पर बिभासि,
          त्रिपथगासि, पुन्यरासि, पाप छालिका॥
        transliteration: |
          Jai jai Bhageerathnandini, muni chay chakor chandini
          Nar naag bibudh bandini, jai Jahnu balika
          Bisnu pad sarojjasi, Ees sees par bibhasi
          Tripathgasi, punyarasi, paap chhalika
        translations:
          simple:
            hi: "हे भगीरथ की पुत्री, आपकी जय हो। मुनि-रूपी चकोरों के लिए आप चाँदनी हैं। मनुष्य, नाग और देवता आपकी वंदना करते हैं; हे जह्नु की बेटी, आपकी जय हो। आप विष्णु के चरणकमल से जन्मी हैं, शिव के सिर पर शोभती हैं और तीनों लोकों में बहती हैं। आप पुण्य की राशि हैं और पाप धो देती हैं।"
            en: "Victory to you, Bhagiratha’s daughter. The sages long for you as the chakor bird longs for moonlight. People, serpents and gods bow to you; victory to you, child of the sage Jahnu. Born of Vishnu’s lotus feet, you shine on Shiva’s head and flow through the three worlds, a store of merit that washes sin away."
        words: |
          जय जय | जय हो, जय हो | victory, victory
          भगीरथनंदिनि | भगीरथ की पुत्री | Bhagiratha’s daughter
          मुनि | मुनियों के | of sages
          चय | समूह | host
          चकोर | चकोर पक्षी | moon-loving birds
          चंदिनि | चाँदनी | moonlight
          नर | मनुष्य | people
          नाग | नाग | serpents
          बिबुध | देवता | gods
          बंदिनि | से वंदित | revered by
          जय | जय हो | victory to
          जह्नु | जह्नु ऋषि की | the sage Jahnu’s
          बालिका | बेटी | child
          बिस्नु | विष्णु के | Vishnu’s
          पद | चरण | feet
          सरोजजासि | कमल से जन्मी हैं | you are born of the lotus
          ईस | शिव जी के | Shiva’s
          सीस पर | सिर पर | on the head
          बिभासि | शोभती हैं | you shine
          त्रिपथगासि | तीन मार्गों से बहती हैं | you flow by three paths
          पुन्यरासि | पुण्य की राशि | store of merit
          पाप | पाप | sin
          छालिका | धोने वाली | washing away
      - original: |
          बिमल बिपुल बहसि बारि, सीतल त्रयताप हारि,
          भँवर बर बिभंगतर तरंग मालिका।
          पुरजन पूजोपहार, सोभित ससि धवलधार,
          भंजन भव भार, भक्ति कल्पथालिका॥
        transliteration: |
          Bimal bipul bahasi bari, seetal traytap hari
          Bhanvar bar bibhangtar tarang malika
          Purjan poojopahar, sobhit sasi dhavaldhar
          Bhanjan bhav bhaar, bhakti kalpathalika
        translations:
          simple:
            hi: "आप निर्मल, अथाह और शीतल जल लेकर बहती हैं, जो तीनों ताप हरता है। उसमें सुंदर भँवर और चंचल लहरों की मालाएँ हैं। नगरवासियों की पूजा की भेंटों से आपकी चंद्रमा-सी उजली धारा सजती है। आप संसार का भार मिटाती हैं और भक्ति के कल्पवृक्ष को सींचने वाली क्यारी हैं।"
            en: "You flow with clear, plentiful water whose coolness eases the three kinds of suffering, with lovely whirlpools and garlands of dancing waves. Your moon-white stream is adorned with the townspeople’s offerings. You break the burden of worldly life, and are the bed in which devotion’s wishing tree grows."
        words: |
          बिमल | निर्मल | clear
          बिपुल | बहुत | plentiful
          बहसि | बहाती हैं | you carry
          बारि | जल | water
          सीतल | शीतल | cool
          त्रयताप | तीनों ताप | threefold suffering
          हारि | हरने वाला | easing
          भँवर | भँवर | whirlpools
          बर | सुंदर | lovely
          बिभंगतर | बहुत चंचल | dancing
          तरंग | लहरों की | of waves
          मालिका | माला | garland
          पुरजन | नगरवासियों की | townspeople’s
          पूजोपहार | पूजा की भेंट | offerings
          सोभित | सजी | adorned
          ससि | चंद्रमा-सी | moon-like
          धवलधार | उजली धारा | white stream
          भंजन | मिटाने वाली | breaking
          भव | संसार का | worldly
          भार | बोझ | burden
          भक्ति | भक्ति के | devotion’s
          कल्पथालिका | कल्पवृक्ष की क्यारी | bed for the wishing tree
      - original: |
          निज तटबासी बिहंग, जल थल चर पसु पतंग,
          कीट, जटिल तापस, सब सरिस पालिका।
          तुलसी तव तीर तीर, सुमिरत रघुबंस बीर,
          बिचरत मति देहि, मोह महिष कालिका॥
        transliteration: |
          Nij tatbasi bihang, jal thal char pasu patang
          Keet, jatil tapas, sab saris palika
          Tulsi tav teer teer, sumirat Raghubans beer
          Bicharat mati dehi, moh mahish Kalika
        translations:
          simple:
            hi: "अपने तट पर बसे पक्षी, जल और थल के जीव, पशु, पतंगे, कीड़े और जटाधारी तपस्वी, सबको आप एक समान पालती हैं। मोह-रूपी महिषासुर के लिए आप काली हैं। तुलसीदास को ऐसी बुद्धि दीजिए कि वह श्री राम का स्मरण करता हुआ आपके किनारे-किनारे विचरता रहे।"
            en: "You care equally for all who live on your banks: birds, creatures of water and land, beasts, moths, insects and ascetics with matted hair. You are Kali to the buffalo demon of delusion. Give Tulsidas the good sense to wander along your shores remembering Rama."
        words: |
          निज | अपने | your own
          तटबासी | तट पर बसे | living on the banks
          बिहंग | पक्षी | birds
          जल | जल | water
          थल | थल | land
          चर | के जीव | creatures of
          पसु | पशु | beasts
          पतंग | पतंगे | moths
          कीट | कीड़े | insects
          जटिल | जटाधारी | with matted hair
          तापस | तपस्वी | ascetics
          सब | सबको | all
          सरिस | समान | equally
          पालिका | पालने वाली | nurturer
          तुलसी | तुलसीदास | Tulsidas
          तव | आपके | your
          तीर तीर | किनारे-किनारे | along the shores
          सुमिरत | स्मरण करते | remembering
          रघुबंस बीर | श्री राम को | Rama, the Raghu hero
          बिचरत | विचरता रहे | may wander
          मति | बुद्धि | good sense
          देहि | दीजिए | give
          मोह | मोह | delusion
          महिष | महिषासुर | buffalo demon
          कालिका | काली | Kali
