title: { hi: "ॐ जय जगदीश हरे", en: "Om Jai Jagdish Hare" }
aliases: ["om jai jagadish hare", "vishnu aarti", "jagdish aarti", "vishnu ji ki aarti", "विष्णु जी की आरती", "ओम जय जगदीश हरे"]
category: aarti
deity: vishnu
language: hi
author: { hi: "पंडित श्रद्धाराम फिल्लौरी", en: "Pandit Shraddha Ram Phillauri" }
isKids: true
introduction:
  hi: "जगत के स्वामी भगवान विष्णु की यह आरती पंजाब के पंडित श्रद्धाराम फिल्लौरी ने सन् 1870 के आसपास रची थी। इसे संध्या के समय, गुरुवार और एकादशी को तथा लगभग हर पूजा, कथा और हवन के अंत में गाया जाता है। गाते समय आधी पंक्तियाँ दोहराई जाती हैं, और दोहराव में ‘दास जनों के संकट’ तथा ‘मैं सेवक तुम स्वामी’ भी गाते हैं।"
  en: "Pandit Shraddha Ram Phillauri of Punjab composed this aarti (lamp song) to Vishnu, Lord of the world, around 1870. It is sung in the evening, on Thursdays and Ekadashi, and at the end of almost any household ceremony. Singers repeat the half-lines, often varying them with ‘Daas janon ke sankat’ and ‘Main sevak tum swami’."
provenance:
  editions: [gitapress-aarti-sangrah]
  match: some
  note:
    hi: "अंतिम पद ‘तन मन धन’ बहुत से घरों में गाया जाता है, पर मिलाए गए संस्करण में नहीं है। बाकी सब पद उसमें हैं; वहाँ ‘स्वामी’ की जगह ‘प्रभु’ और ‘क्षण’ की जगह ‘छिन’ जैसे छोटे अंतर हैं।"
    en: "Many homes sing the last stanza, ‘Tan man dhan’, but it is not in the edition compared. All the others are, with small differences such as ‘Prabhu’ for ‘swami’ and ‘chhin’ for ‘kshan’."
chapters:
  - verses:
      - label: refrain
        original: |
          ॐ जय जगदीश हरे, स्वामी जय जगदीश हरे।
          भक्त जनों के संकट, क्षण में दूर करे॥
        transliteration: |
          Om jai Jagdish Hare, swami jai Jagdish Hare
          Bhakt janon ke sankat, kshan mein door kare
        translations:
          simple:
            hi: "हे जगत के स्वामी श्री हरि, आपकी जय हो। आप भक्तों के संकट पल भर में दूर कर देते हैं।"
            en: "Victory to you, Hari, Lord of the world. You take away your devotees’ troubles in a moment."
          kids:
            hi: "सारी दुनिया के भगवान, आपकी जय हो! जब हम परेशान होते हैं, आप झट से हमारी मदद करते हैं।"
            en: "Hooray for God, who looks after the whole world! When we are in trouble, you are quick to help."
        words: |
          ॐ | प्रणव | Om
          जय | जय हो | victory to
          जगदीश | जगत के स्वामी | Lord of the world
          हरे | हे हरि | O Hari
          स्वामी | हे स्वामी | O master
          जय | जय हो | victory to
          जगदीश | जगत के स्वामी | Lord of the world
          हरे | हे हरि | O Hari
          भक्त जनों के | भक्तों के | of devotees
          संकट | कष्ट | troubles
          क्षण में | पल भर में | in a moment
          दूर करे | दूर करते हैं | removes
      - original: |
          जो ध्यावे फल पावे, दुख बिनसे मन का।
          सुख संपति घर आवे, कष्ट मिटे तन का॥
        transliteration: |
          Jo dhyave phal pave, dukh binse man ka
          Sukh sampati ghar aave, kasht mite tan ka
        translations:
          simple:
            hi: "जो आपका ध्यान करता है, वह उसका फल पाता है और उसके मन का दुख मिट जाता है। घर में सुख-संपत्ति आती है और तन का कष्ट दूर होता है।"
            en: "Whoever meditates on you is rewarded, and the mind’s sorrow ends. Happiness and plenty come to the home, and the body’s suffering fades."
          kids:
            hi: "आपको याद करने से हमारी उदासी भाग जाती है। घर में खुशी आती है और हमें अच्छा लगता है।"
            en: "When we think of you, our sad feelings go away. Our home is happy and we feel good."
        words: |
          जो | जो | whoever
          ध्यावे | ध्यान करता है | meditates
          फल | फल | reward
          पावे | पाता है | gains
          दुख | दुख | sorrow
          बिनसे | मिटता है | ends
          मन का | मन का | of the mind
          सुख | सुख | happiness
          संपति | संपत्ति | plenty
          घर | घर में | home
          आवे | आती है | comes
          कष्ट | पीड़ा | suffering
          मिटे | मिटती है | fades
          तन का | शरीर की | of the body
      - original: |
          मात पिता तुम मेरे, शरण गहूँ किसकी।
          तुम बिन और न दूजा, आस करूँ जिसकी॥
        transliteration: |
          Maat pita tum mere, sharan gahun kiski
          Tum bin aur na dooja, aas karun jiski
        translations:
          simple:
            hi: "आप ही मेरे माता-पिता हैं, मैं और किसकी शरण लूँ? आपके सिवा कोई दूसरा नहीं, जिससे आशा करूँ।"
            en: "You are my mother and my father; whose shelter should I seek? There is no one but you in whom I can place my hope."
          kids:
            hi: "भगवान, आप मम्मी-पापा की तरह मुझसे प्यार करते हैं। मुझे आप पर पूरा भरोसा है।"
            en: "God, you love me like a mummy and a daddy. I can always count on you."
        words: |
          मात | माता | mother
          पिता | पिता | father
          तुम | आप | you
          मेरे | मेरे | my
          शरण | आश्रय | shelter
          गहूँ | लूँ | should I take
          किसकी | किसकी | whose
          तुम बिन | आपके सिवा | besides you
          और | और | other
          न | नहीं | no
          दूजा | दूसरा | second
          आस | आशा | hope
          करूँ | करूँ | I may place
          जिसकी | जिसकी | in whom
      - original: |
          तुम पूरण परमात्मा, तुम अंतर्यामी।
          पारब्रह्म परमेश्वर, तुम सबके स्वामी॥
        transliteration: |
          Tum pooran Paramatma, tum antaryami
          Parbrahma Parameshwar, tum sabke swami
        translations:
          simple:
            hi: "आप पूर्ण परमात्मा हैं और सबके मन की जानते हैं। आप परब्रह्म परमेश्वर हैं, सबके स्वामी हैं।"
            en: "You are the perfect Supreme Self, who knows every heart from within. You are the highest reality, the supreme God and the master of all."
          kids:
            hi: "आप सबसे बड़े हैं और सबके दिल में रहते हैं। आप हमारे मन की हर बात जानते हैं।"
            en: "You are the greatest of all, and you live in everyone’s heart. You know just how we feel."
        words: |
          तुम | आप | you
          पूरण | पूर्ण | perfect
          परमात्मा | परम आत्मा | Supreme Self
          तुम | आप | you
          अंतर्यामी | मन की जानने वाले | knower of hearts
          पारब्रह्म | परब्रह्म | highest reality
          परमेश्वर | परम ईश्वर | supreme God
          तुम | आप | you
          सबके | सबके | of all
          स्वामी | मालिक | master
      - original: |
          तुम करुणा के सागर, तुम पालनकर्ता।
          मैं मूरख खल कामी, कृपा करो भर्ता॥
        transliteration: |
          Tum karuna ke sagar, tum palankarta
          Main moorakh khal kami, kripa karo bharta
        translations:
          simple:
            hi: "आप करुणा के सागर और सबका पालन करने वाले हैं। मैं नासमझ हूँ, दोषों और कामनाओं से भरा हूँ; हे स्वामी, मुझ पर कृपा कीजिए।"
            en: "You are an ocean of compassion and you sustain us all. I am foolish, wayward and full of cravings; be merciful to me, Lord."
          kids:
            hi: "आप बहुत दयालु हैं और सबका ध्यान रखते हैं। मुझसे ग़लती हो जाए, तो मुझे माफ़ कर दीजिए।"
            en: "You are so kind, and you take care of everyone. When I make a mistake, please forgive me."
        words: |
          तुम | आप | you
          करुणा के | दया के | of compassion
          सागर | समुद्र | ocean
          तुम | आप | you
          पालनकर्ता | पालने वाले | sustainer
          मैं | मैं | I
          मूरख | नासमझ | foolish
          खल | दोषों से भरा | wayward
          कामी | कामनाओं से भरा | full of cravings
          कृपा करो | कृपा कीजिए | be merciful
          भर्ता | हे स्वामी | O Lord
      - original: |
          तुम हो एक अगोचर, सबके प्राणपति।
          किस विधि मिलूँ दयामय, तुमको मैं कुमति॥
        transliteration: |
          Tum ho ek agochar, sabke pranpati
          Kis vidhi milun dayamay, tumko main kumati
        translations:
          simple:
            hi: "आप एक हैं, इंद्रियों की पहुँच से परे हैं और सबके प्राणों के स्वामी हैं। हे दयामय, मैं मंदबुद्धि आपसे किस प्रकार मिलूँ?"
            en: "You are the One beyond the senses, the Lord of every life. Merciful one, how can I, with my poor understanding, reach you?"
          kids:
            hi: "आप दिखाई नहीं देते, पर सबके साथ रहते हैं। प्यारे भगवान, बताइए, मैं आपसे कैसे मिलूँ?"
            en: "We cannot see you, but you are with us all. Dear God, please show me how to find you."
        words: |
          तुम हो | आप हैं | you are
          एक | एक | one
          अगोचर | इंद्रियों से परे | beyond the senses
          सबके | सबके | of all
          प्राणपति | प्राणों के स्वामी | Lord of life
          किस विधि | किस प्रकार | in what way
          मिलूँ | मिलूँ | may I meet
          दयामय | हे दयालु | O merciful one
          तुमको | आपसे | you
          मैं | मैं | I
          कुमति | मंदबुद्धि | of poor understanding
      - original: |
          दीनबंधु दुखहर्ता, तुम ठाकुर मेरे।
          अपने हाथ उठाओ, द्वार पड़ा तेरे॥
        transliteration: |
          Deenbandhu dukhharta, tum thakur mere
          Apne hath uthao, dwar pada tere
        translations:
          simple:
            hi: "आप दीनों के बंधु, दुख हरने वाले और मेरे स्वामी हैं। मैं आपके द्वार पर पड़ा हूँ; अपना कृपा का हाथ उठाइए।"
            en: "Friend of the helpless and remover of sorrow, you are my master. Raise your hand in blessing, for I lie at your door."
          kids:
            hi: "जो दुखी है, आप उसके दोस्त हैं। हम आपके पास आए हैं, हमारे सिर पर अपना हाथ रखिए।"
            en: "You are a friend to everyone who is sad. We have come to you, so please lift your hand and bless us."
        words: |
          दीनबंधु | दीनों के मित्र | friend of the helpless
          दुखहर्ता | दुख हरने वाले | remover of sorrow
          तुम | आप | you
          ठाकुर | स्वामी | master
          मेरे | मेरे | my
          अपने | अपने | your
          हाथ | हाथ | hands
          उठाओ | उठाइए | raise
          द्वार | द्वार पर | at the door
          पड़ा | पड़ा हूँ | I lie
          तेरे | आपके | your
      - original: |
          विषय विकार मिटाओ, पाप हरो देवा।
          श्रद्धा भक्ति बढ़ाओ, संतन की सेवा॥
        transliteration: |
          Vishay vikar mitao, paap haro deva
          Shraddha bhakti badhao, santan ki seva
        translations:
          simple:
            hi: "हे देव, मेरी वासनाएँ और मन के दोष मिटाइए, मेरे पाप हर लीजिए। मुझमें श्रद्धा, भक्ति और संतों की सेवा का भाव बढ़ाइए।"
            en: "Wipe away my cravings and faults, Lord, and take away my sins. Let my faith, my devotion and my service of the good grow."
          kids:
            hi: "भगवान, मेरी बुरी आदतें छुड़ा दीजिए। मुझे आपसे प्यार करना और अच्छे लोगों की मदद करना सिखाइए।"
            en: "God, help me to stop my bad habits. Teach me to love you and to help good people."
        words: |
          विषय | भोगों की चाह | cravings
          विकार | दोष | faults
          मिटाओ | मिटाइए | wipe away
          पाप | पाप | sins
          हरो | हर लीजिए | take away
          देवा | हे देव | O Lord
          श्रद्धा | आस्था | faith
          भक्ति | भक्ति | devotion
          बढ़ाओ | बढ़ाइए | increase
          संतन की | संतों की | of the good
          सेवा | सेवा | service
      - original: |
          तन मन धन सब है तेरा, स्वामी सब कुछ है तेरा।
          तेरा तुझको अर्पण, क्या लागे मेरा॥
        transliteration: |
          Tan man dhan sab hai tera, swami sab kuchh hai tera
          Tera tujhko arpan, kya lage mera
        translations:
          simple:
            hi: "हे स्वामी, तन, मन और धन, सब कुछ आपका है। आपकी वस्तु आपको ही अर्पित है; इसमें मेरा क्या लगता है?"
            en: "Body, mind and wealth are yours, Lord; everything is yours. I offer you what is already your own, for what is there that is mine?"
          kids:
            hi: "मेरे पास जो कुछ है, सब आपने ही दिया है। यह सब आपका है। धन्यवाद, भगवान!"
            en: "Everything I have is a present from you. It all belongs to you. Thank you, God!"
        words: |
          तन | शरीर | body
          मन | मन | mind
          धन | धन | wealth
          सब | सब | all
          है | है | is
          तेरा | आपका | yours
          स्वामी | हे स्वामी | O master
          सब कुछ | सब कुछ | everything
          है | है | is
          तेरा | आपका | yours
          तेरा | आपका दिया | what is yours
          तुझको | आपको | to you
          अर्पण | अर्पित | offered
          क्या | क्या | what
          लागे | लगता है | counts as
          मेरा | मेरा | mine
