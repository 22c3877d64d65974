title: { hi: "श्री काली जी की आरती", en: "Kali Aarti" }
aliases: ["mangal ki seva sun meri deva", "kali mata ki aarti", "jai kali kalyan kare", "jwala devi aarti", "मंगल की सेवा सुन मेरी देवा"]
category: aarti
deity: durga
language: hi
introduction:
  hi: "यह माँ काली की लोक-आरती है, जिसमें उन्हें ज्वाला कहकर भी पुकारा गया है। इसके पदों में मंगल से सोम तक सातों वारों के नाम पिरोए गए हैं। इसे नवरात्रि, काली पूजा और माता के जागरण में गाते हैं, और हर पद के बाद ‘संतन प्रतिपाली’ वाली पंक्ति दोहराते हैं।"
  en: "This folk aarti (lamp song) calls on Mother Kali, also as Jwala, the goddess of the flame. The names of the seven days, from Tuesday to Monday, are woven into its stanzas. It is sung during Navratri, at Kali Pooja and at night-long vigils, with the line ‘Santan pratipali’ repeated after each stanza."
provenance:
  editions: [gitapress-aarti-sangrah]
  match: all
  note:
    hi: "इस लोक-आरती के शब्द जगह-जगह बदलते हैं। यहाँ गीता प्रेस के अनुसार सातों वारों के नाम रखे गए हैं; कई परिवार ‘बुद्ध’, ‘गुरु के बार’, ‘शुक्र’ और ‘सोम’ की जगह ‘बुद्धि’, ‘बार बार’, ‘संतन’ और ‘सौम्य’ गाते हैं।"
    en: "The words of this folk aarti vary from place to place. The names of all seven days are kept here, as in Gita Press; many families sing ‘buddhi’, ‘baar baar’, ‘santan’ and ‘saumya’ for ‘Buddh’, ‘Guru ke baar’, ‘Shukra’ and ‘Som’."
chapters:
  - verses:
      - label: refrain
        original: |
          मंगल की सेवा सुन मेरी देवा, हाथ जोड़ तेरे द्वार खड़े।
          पान सुपारी ध्वजा नारियल, ले ज्वाला तेरी भेंट धरे॥
          सुन जगदंबे कर न विलंबे, संतन के भंडार भरे।
          संतन प्रतिपाली सदा खुशाली, जय काली कल्याण करे॥
        transliteration: |
          Mangal ki seva sun meri deva, hath jod tere dwar khade
          Paan supari dhwaja nariyal, le Jwala teri bhent dhare
          Sun Jagdambe kar na vilambe, santan ke bhandar bhare
          Santan pratipali sada khushali, jai Kali kalyan kare
        translations:
          simple:
            hi: "हे मेरी देवी, मंगलवार की यह सेवा स्वीकार कीजिए; हम हाथ जोड़े आपके द्वार पर खड़े हैं। हे ज्वाला माँ, पान, सुपारी, ध्वजा और नारियल आपकी भेंट रखे हैं। हे जगदंबा, सुनिए, देर न कीजिए, संतों के भंडार भरिए। संतों को पालने वाली, सदा खुशहाली देने वाली और कल्याण करने वाली काली की जय हो।"
            en: "Hear this Tuesday’s worship, my goddess; we stand at your door with joined hands. Jwala, we lay betel leaf, betel nut, a flag and a coconut before you. Listen, Mother of the world, do not delay: fill the stores of the good. Victory to Kali, who cares for the good, always brings gladness and works for our welfare."
        words: |
          मंगल की | मंगलवार की | Tuesday’s
          सेवा | पूजा | worship
          सुन | सुनिए | hear
          मेरी देवा | मेरी देवी | my goddess
          हाथ जोड़ | हाथ जोड़कर | with joined hands
          तेरे द्वार | आपके द्वार पर | at your door
          खड़े | खड़े हैं | we stand
          पान | पान | betel leaf
          सुपारी | सुपारी | betel nut
          ध्वजा | झंडा | flag
          नारियल | नारियल | coconut
          ले | लेकर | bringing
          ज्वाला | हे ज्वाला माँ | O Jwala
          तेरी भेंट | आपकी भेंट | as your offering
          धरे | रखे हैं | we lay
          सुन | सुनिए | listen
          जगदंबे | जगत की माँ | Mother of the world
          कर न विलंबे | देर न कीजिए | do not delay
          संतन के | संतों के | of the good
          भंडार | भंडार | stores
          भरे | भरिए | fill
          संतन | संतों को | the good
          प्रतिपाली | पालने वाली | caring for
          सदा | हमेशा | always
          खुशाली | खुशहाली | gladness
          जय | जय हो | victory to
          काली | माँ काली | Kali
          कल्याण करे | कल्याण करती हैं | brings welfare
      - original: |
          बुद्ध विधाता तू जग माता, मेरा कारज सिद्ध करे।
          चरण कमल का लिया आसरा, शरण तुम्हारी आन परे।
          जब जब भीर पड़े भक्तन पर, तब तब आय सहाय करे॥
        transliteration: |
          Buddh vidhata tu jag mata, mera karaj siddh kare
          Charan kamal ka liya aasra, sharan tumhari aan pare
          Jab jab bheer pade bhaktan par, tab tab aay sahay kare
        translations:
          simple:
            hi: "हे जगत की माता, बुधवार को आप बुद्धि देती हैं और मेरे काम सिद्ध करती हैं। हमने आपके चरणकमलों का आसरा लिया है और आपकी शरण में आ पड़े हैं। भक्तों पर जब-जब संकट पड़ता है, आप आकर सहायता करती हैं।"
            en: "Mother of the world, on Wednesday you give wisdom and bring my work to success. We rely on your lotus feet and have come into your shelter. Whenever trouble falls on your devotees, you come and help."
        words: |
          बुद्ध | बुद्धि, बुधवार | wisdom, Wednesday
          विधाता | देने वाली | giver
          तू | आप | you
          जग माता | जगत की माँ | Mother of the world
          मेरा | मेरा | my
          कारज | काम | work
          सिद्ध करे | पूरा करती हैं | accomplish
          चरण कमल का | चरणकमलों का | of the lotus feet
          लिया | लिया | took
          आसरा | सहारा | support
          शरण | शरण में | shelter
          तुम्हारी | आपकी | your
          आन परे | आ पड़े | have come into
          जब जब | जब भी | whenever
          भीर | संकट | trouble
          पड़े | पड़ता है | falls
          भक्तन पर | भक्तों पर | on devotees
          तब तब | तब-तब | each time
          आय | आकर | coming
          सहाय करे | सहायता करती हैं | you help
      - original: |
          गुरु के बार सकल जग मोह्यो, तरुणी रूप अनूप धरे।
          माता होकर पुत्र खिलावै, कहीं भार्या भोग करे।
          शुक्र सुखदाई सदा सहाई, संत खड़े जयकार करे॥
        transliteration: |
          Guru ke baar sakal jag mohyo, taruni roop anoop dhare
          Mata hokar putra khilavai, kaheen bharya bhog kare
          Shukra sukhdai sada sahai, sant khade jaikar kare
        translations:
          simple:
            hi: "गुरुवार को आपने अनुपम युवती का रूप धरकर सारे जग को मोह लिया। कहीं आप माता बनकर पुत्र को खिलाती हैं, तो कहीं पत्नी बनकर गृहस्थी का सुख भोगती हैं। शुक्रवार को आप सुख देती हैं और सदा सहायक हैं; संत खड़े आपकी जयकार करते हैं।"
            en: "On Thursday you charmed the whole world in the matchless form of a young woman. In one place you are a mother playing with her child, in another a wife enjoying married life. On Friday you give happiness, ever our helper, and the saints stand and hail you."
        words: |
          गुरु के बार | गुरुवार को | on Thursday
          सकल | सारा | the whole
          जग | संसार | world
          मोह्यो | मोह लिया | charmed
          तरुणी | युवती का | a young woman’s
          रूप | रूप | form
          अनूप | अनुपम | matchless
          धरे | धरकर | taking
          माता होकर | माँ बनकर | as a mother
          पुत्र | पुत्र को | child
          खिलावै | खिलाती हैं | plays with
          कहीं | कहीं | elsewhere
          भार्या | पत्नी | as a wife
          भोग करे | सुख भोगती हैं | enjoys
          शुक्र | शुक्रवार को | on Friday
          सुखदाई | सुख देने वाली | giving happiness
          सदा | हमेशा | ever
          सहाई | सहायक | helper
          संत | संत | saints
          खड़े | खड़े होकर | standing
          जयकार करे | जय बोलते हैं | hail you
      - original: |
          ब्रह्मा विष्णु महेश फल लिए, भेंट देन तेरे द्वार खड़े।
          अटल सिंहासन बैठी माता, सिर सोने का छत्र फिरे।
          वार शनिश्चर कुंकुम बरणी, जब लुंकड़ पर हुकुम करे॥
        transliteration: |
          Brahma Vishnu Mahesh phal liye, bhent den tere dwar khade
          Atal sinhasan baithi mata, sir sone ka chhatra phire
          Vaar Shanishchar kumkum barni, jab Lunkad par hukum kare
        translations:
          simple:
            hi: "ब्रह्मा, विष्णु और महेश फल लिए भेंट देने आपके द्वार पर खड़े हैं। माता अटल सिंहासन पर बैठी हैं और सिर पर सोने का छत्र घूमता है। शनिवार को कुंकुम-सी लाल आभा वाली माँ अपने सेवक लांगुर को आज्ञा देती हैं।"
            en: "Brahma, Vishnu and Shiva stand at your door with fruit to offer. The Mother sits on an unshakeable throne, with a golden parasol turning above her head. On Saturday, red as vermilion, she gives her orders to her attendant Langur."
        words: |
          ब्रह्मा | ब्रह्मा | Brahma
          विष्णु | विष्णु | Vishnu
          महेश | शिव | Shiva
          फल लिए | फल लेकर | holding fruit
          भेंट देन | भेंट देने | to offer
          तेरे द्वार | आपके द्वार पर | at your door
          खड़े | खड़े हैं | stand
          अटल | अडिग | unshakeable
          सिंहासन | सिंहासन पर | on a throne
          बैठी | बैठी हैं | sits
          माता | माता | the Mother
          सिर | सिर पर | overhead
          सोने का | सोने का | golden
          छत्र | छत्र | parasol
          फिरे | घूमता है | turns
          वार शनिश्चर | शनिवार को | on Saturday
          कुंकुम बरणी | कुंकुम के रंग वाली | red as vermilion
          जब | जब | when
          लुंकड़ पर | सेवक लांगुर पर | to the attendant Langur
          हुकुम करे | आज्ञा देती हैं | gives orders
      - original: |
          खड्ग खप्पर त्रिशूल हाथ लिए, रक्तबीज को भस्म करे।
          शुंभ निशुंभ क्षणहि में मारे, महिषासुर को पकड़ दले।
          आदित वारी आदि भवानी, जन अपने का कष्ट हरे॥
        transliteration: |
          Khadg khappar trishool hath liye, Raktabeej ko bhasm kare
          Shumbh Nishumbh kshanahi mein mare, Mahishasur ko pakad dale
          Aadit vari aadi Bhavani, jan apne ka kasht hare
        translations:
          simple:
            hi: "हाथों में तलवार, खप्पर और त्रिशूल लेकर आपने रक्तबीज को भस्म किया। शुंभ-निशुंभ को क्षण में मारा और महिषासुर को पकड़कर कुचल दिया। रविवार को आदि भवानी अपने भक्तों का कष्ट हरती हैं।"
            en: "With sword, skull bowl and trident in hand you turned the demon Raktabija to ash. You slew Shumbha and Nishumbha in a moment, and seized and crushed Mahishasura. On Sunday, Bhavani, first of all, takes away her people’s pain."
        words: |
          खड्ग | तलवार | sword
          खप्पर | कपाल-पात्र | skull bowl
          त्रिशूल | त्रिशूल | trident
          हाथ लिए | हाथ में लेकर | in hand
          रक्तबीज को | रक्तबीज को | Raktabija
          भस्म करे | भस्म किया | turned to ash
          शुंभ | शुंभ | Shumbha
          निशुंभ | निशुंभ | Nishumbha
          क्षणहि में | क्षण भर में | in a moment
          मारे | मारे | slew
          महिषासुर को | महिषासुर को | the buffalo demon
          पकड़ | पकड़कर | seizing
          दले | कुचला | crushed
          आदित वारी | रविवार को | on Sunday
          आदि भवानी | आदि शक्ति | Bhavani, first of all
          जन अपने का | अपने भक्त का | her people’s
          कष्ट | कष्ट | pain
          हरे | हरती हैं | takes away
      - original: |
          कुपित होय कर दानव मारे, चंड मुंड सब चूर करे।
          जब तुम देखो दया रूप हो, पल में संकट दूर टरे।
          सोम स्वभाव धर्यो मेरी माता, जन की अर्ज कबूल करे॥
        transliteration: |
          Kupit hoy kar danav mare, Chand Mund sab choor kare
          Jab tum dekho daya roop ho, pal mein sankat door tare
          Som swabhav dharyo meri mata, jan ki arj kabool kare
        translations:
          simple:
            hi: "क्रोध करके आपने दानवों को मारा और चंड-मुंड को चूर कर दिया। जब आप दया-रूप होकर देखती हैं, तो संकट पल में टल जाते हैं। सोमवार को मेरी माता चंद्रमा-सा शीतल स्वभाव धरकर भक्तों की अरज स्वीकार करती हैं।"
            en: "In anger you slew the demons and ground Chanda and Munda to dust. When you look on us in your merciful form, trouble passes in an instant. On Monday my Mother is gentle as the moon, and grants her people’s pleas."
        words: |
          कुपित होय कर | क्रोधित होकर | growing angry
          दानव | दानव | demons
          मारे | मारे | slew
          चंड | चंड | Chanda
          मुंड | मुंड | Munda
          सब | सब | all
          चूर करे | चूर कर दिए | ground to dust
          जब | जब | when
          तुम | आप | you
          देखो | देखती हैं | look
          दया रूप हो | दया-रूप होकर | in merciful form
          पल में | पल भर में | in an instant
          संकट | संकट | trouble
          दूर टरे | टल जाता है | passes
          सोम | चंद्रमा-सा, सोमवार | moon-like, Monday
          स्वभाव | स्वभाव | nature
          धर्यो | धारण किया | took on
          मेरी माता | मेरी माँ ने | my Mother
          जन की | भक्त की | her people’s
          अर्ज | विनती | plea
          कबूल करे | स्वीकार करती हैं | grants
      - original: |
          सात वार की महिमा बरनी, सब गुण कौन बखान करे।
          सिंह पीठ पर चढ़ी भवानी, अटल भवन में राज्य करे।
          दर्शन पावें मंगल गावें, सिद्ध साधक तेरी भेंट धरे॥
        transliteration: |
          Saat vaar ki mahima barni, sab gun kaun bakhan kare
          Sinh peeth par chadhi Bhavani, atal bhavan mein rajya kare
          Darshan paven mangal gaven, siddh sadhak teri bhent dhare
        translations:
          simple:
            hi: "सातों वारों की महिमा तो कह दी, पर आपके सारे गुण कौन कह सकता है? सिंह की पीठ पर सवार भवानी अपने अटल भवन में राज करती हैं। सिद्ध और साधक दर्शन पाकर मंगल गाते हैं और भेंट चढ़ाते हैं।"
            en: "The glory of the seven days has been told, but who could tell all your virtues? Riding on the lion’s back, Bhavani rules in her everlasting hall. Adepts and seekers see you, sing songs of blessing and lay their gifts before you."
        words: |
          सात वार की | सातों दिनों की | of the seven days
          महिमा | महिमा | glory
          बरनी | कही | is told
          सब गुण | सारे गुण | all virtues
          कौन | कौन | who
          बखान करे | कह सके | could tell
          सिंह | सिंह की | the lion’s
          पीठ पर | पीठ पर | on the back
          चढ़ी | सवार | riding
          भवानी | भवानी | Bhavani
          अटल | अटल | everlasting
          भवन में | भवन में | in the hall
          राज्य करे | राज करती हैं | rules
          दर्शन पावें | दर्शन पाते हैं | they see you
          मंगल गावें | मंगल गाते हैं | sing blessings
          सिद्ध | सिद्ध | adepts
          साधक | साधक | seekers
          तेरी भेंट | आपकी भेंट | your offering
          धरे | रखते हैं | lay
      - original: |
          ब्रह्मा वेद पढ़े तेरे द्वारे, शिव शंकर हरि ध्यान करे।
          इंद्र कृष्ण तेरी करें आरती, चँवर कुबेर डुलाय रहे।
          जय जननी जय मातु भवानी, अचल भवन में राज्य करे॥
        transliteration: |
          Brahma Ved padhe tere dware, Shiv Shankar Hari dhyan kare
          Indra Krishna teri karen aarti, chanvar Kuber dulay rahe
          Jai janani jai matu Bhavani, achal bhavan mein rajya kare
        translations:
          simple:
            hi: "ब्रह्मा जी आपके द्वार पर वेद पढ़ते हैं; शिव और विष्णु आपका ध्यान करते हैं। इंद्र और कृष्ण आरती करते हैं और कुबेर चँवर डुला रहे हैं। अचल भवन में राज करने वाली जननी, माता भवानी की जय हो।"
            en: "Brahma recites the Vedas at your door, while Shiva and Vishnu meditate on you. Indra and Krishna offer your aarti, and Kubera waves the fan. Victory to Mother Bhavani, who gave us birth and reigns in her unchanging home."
        words: |
          ब्रह्मा | ब्रह्मा जी | Brahma
          वेद | वेद | Vedas
          पढ़े | पढ़ते हैं | recites
          तेरे द्वारे | आपके द्वार पर | at your door
          शिव शंकर | शिव जी | Shiva
          हरि | विष्णु जी | Vishnu
          ध्यान करे | ध्यान करते हैं | meditate
          इंद्र | इंद्र | Indra
          कृष्ण | कृष्ण | Krishna
          तेरी | आपकी | your
          करें | करते हैं | offer
          आरती | आरती | aarti
          चँवर | चँवर | whisk fan
          कुबेर | कुबेर | Kubera
          डुलाय रहे | डुला रहे हैं | is waving
          जय | जय हो | victory to
          जननी | जन्मदात्री | birth-giver
          जय | जय हो | victory to
          मातु भवानी | माँ भवानी | Mother Bhavani
          अचल | अचल | unchanging
          भवन में | भवन में | in the home
          राज्य करे | राज करती हैं | reigns
