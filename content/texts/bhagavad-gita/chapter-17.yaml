sanskritName: "श्रद्धात्रयविभागयोग"
title: { hi: "तीन प्रकार की श्रद्धा", en: "The Three Kinds of Faith" }
summary:
  hi: "अर्जुन उन लोगों के बारे में पूछते हैं जो श्रद्धा से पूजा करते हैं, पर शास्त्र की विधि पर नहीं चलते। श्रीकृष्ण बताते हैं कि श्रद्धा स्वभाव के अनुसार सात्त्विक, राजसी या तामसी होती है, और भोजन, यज्ञ, तप तथा दान के भी यही तीन भेद हैं। अंत में वे ‘ॐ तत् सत्’ का अर्थ समझाते हैं और कहते हैं कि बिना श्रद्धा के किया गया कोई काम फल नहीं देता।"
  en: "Arjuna asks about people who worship with faith but do not follow the rules of scripture. Krishna explains that faith takes its colour from a person’s nature, whether sattva (clarity), rajas (restlessness) or tamas (dullness), and that so do food, worship, self-discipline and giving. He ends with the meaning of the words Om Tat Sat, and says that nothing done without faith bears fruit."
verses:
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      ये शास्त्रविधिमुत्सृज्य यजन्ते श्रद्धयान्विताः।
      तेषां निष्ठा तु का कृष्ण सत्त्वमाहो रजस्तमः॥
    translations:
      simple:
        hi: "हे कृष्ण, कुछ लोग शास्त्र की विधि पर तो नहीं चलते, पर पूजा श्रद्धा से करते हैं। उनकी स्थिति कैसी मानी जाए, सात्त्विक, राजसी या तामसी?"
        en: "Krishna, some people worship with faith but leave aside the rules of scripture. Where do they stand: in sattva (clarity), rajas (restlessness) or tamas (dullness)?"
      literal:
        hi: "हे कृष्ण, जो शास्त्रविधि को छोड़कर श्रद्धा से युक्त हुए यजन करते हैं, उनकी निष्ठा फिर कौन-सी है, सत्त्व अथवा रज या तम?"
        en: "Those who, setting aside the rule of shastra, sacrifice endowed with faith: what then is their standing, O Krishna? Is it sattva, or rajas, or tamas?"
    words: |
      ये | जो | who
      शास्त्रविधिम् | शास्त्र की विधि को | the rule of scripture
      उत्सृज्य | छोड़कर | setting aside
      यजन्ते | पूजते हैं | worship
      श्रद्धया | श्रद्धा से | with faith
      अन्विताः | युक्त | endowed
      तेषाम् | उनकी | their
      निष्ठा | स्थिति | standing
      तु | फिर | then
      का | कौन-सी | what
      कृष्ण | हे कृष्ण | O Krishna
      सत्त्वम् | सत्त्व | sattva
      आहो | अथवा | or
      रजः | रज | rajas
      तमः | तम | tamas
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      त्रिविधा भवति श्रद्धा देहिनां सा स्वभावजा।
      सात्त्विकी राजसी चैव तामसी चेति तां शृणु॥
    translations:
      simple:
        hi: "मनुष्य की श्रद्धा उसके स्वभाव से उपजती है और तीन तरह की होती है, सात्त्विक, राजसी और तामसी। उसके बारे में सुनो।"
        en: "People’s faith grows out of their own nature, and it is of three kinds, shaped by sattva, rajas or tamas. Let me tell you about it."
      literal:
        hi: "देहधारियों की वह स्वभाव से उत्पन्न श्रद्धा तीन प्रकार की होती है, सात्त्विकी, राजसी और तामसी; उसे सुनो।"
        en: "Threefold is the faith of the embodied, born of their own nature: sattvic, rajasic and also tamasic. Hear of it."
    words: |
      त्रिविधा | तीन प्रकार की | threefold
      भवति | होती है | is
      श्रद्धा | श्रद्धा | faith
      देहिनाम् | देहधारियों की | of the embodied
      सा | वह | that
      स्वभावजा | स्वभाव से उत्पन्न | born of their nature
      सात्त्विकी | सात्त्विक | sattvic
      राजसी | राजसी | rajasic
      च | और | and
      एव | भी | also
      तामसी | तामसी | tamasic
      च | और | and
      इति | इस प्रकार | thus
      ताम् | उसे | of it
      शृणु | सुनो | hear
  - original: |
      सत्त्वानुरूपा सर्वस्य श्रद्धा भवति भारत।
      श्रद्धामयोऽयं पुरुषो यो यच्छ्रद्धः स एव सः॥
    translations:
      simple:
        hi: "अर्जुन, जिसका जैसा मन होता है, उसकी वैसी ही श्रद्धा होती है। मनुष्य श्रद्धा से ही बना है। जैसी उसकी श्रद्धा, वैसा ही वह स्वयं।"
        en: "Everyone’s faith matches their inner character, Arjuna. A person is made of faith. Whatever your faith is, that is what you are."
      literal:
        hi: "हे भारत, सबकी श्रद्धा अंतःकरण के अनुरूप होती है। यह पुरुष श्रद्धामय है; जो जिस श्रद्धा वाला है, वह वही है।"
        en: "The faith of each accords with his inner being, O Bharata. This person consists of faith; of whatever faith he is, that indeed is he."
    words: |
      सत्त्वानुरूपा | अंतःकरण के अनुरूप | matching the inner being
      सर्वस्य | सबकी | of each
      श्रद्धा | श्रद्धा | faith
      भवति | होती है | is
      भारत | हे भरतवंशी | O Bharata
      श्रद्धामयः | श्रद्धा से बना | made of faith
      अयम् | यह | this
      पुरुषः | मनुष्य | person
      यः | जो | who
      यच्छ्रद्धः | जैसी श्रद्धा वाला | of whatever faith
      सः | वह | that
      एव | ही | indeed
      सः | वह है | is he
  - original: |
      यजन्ते सात्त्विका देवान्यक्षरक्षांसि राजसाः।
      प्रेतान्भूतगणांश्चान्ये यजन्ते तामसा जनाः॥
    translations:
      simple:
        hi: "सात्त्विक लोग देवताओं की पूजा करते हैं और राजसी लोग यक्षों तथा राक्षसों की। तामसी लोग भूत-प्रेतों को पूजते हैं।"
        en: "People of sattva worship the gods. People of rajas worship nature spirits and demons. People of tamas worship ghosts and the spirits of the dead."
      literal:
        hi: "सात्त्विक जन देवों का यजन करते हैं, राजस यक्षों और राक्षसों का; अन्य तामस जन प्रेतों और भूतगणों का यजन करते हैं।"
        en: "The sattvic sacrifice to the devas, the rajasic to yakshas and rakshasas; the others, tamasic people, sacrifice to the departed and to hosts of ghosts."
    words: |
      यजन्ते | पूजते हैं | worship
      सात्त्विकाः | सात्त्विक लोग | the sattvic
      देवान् | देवों को | the gods
      यक्षरक्षांसि | यक्षों और राक्षसों को | yakshas and rakshasas
      राजसाः | राजसी लोग | the rajasic
      प्रेतान् | प्रेतों को | spirits of the dead
      भूतगणान् | भूतगणों को | hosts of ghosts
      च | और | and
      अन्ये | दूसरे | others
      यजन्ते | पूजते हैं | worship
      तामसाः | तामसी | tamasic
      जनाः | लोग | people
  - original: |
      अशास्त्रविहितं घोरं तप्यन्ते ये तपो जनाः।
      दम्भाहङ्कारसंयुक्ताः कामरागबलान्विताः॥
    translations:
      simple:
        hi: "कुछ लोग ऐसा भयंकर तप करते हैं जो किसी शास्त्र में नहीं बताया गया। वे दिखावे और अहंकार से भरे होते हैं और इच्छा तथा आसक्ति के ज़ोर से चलते हैं।"
        en: "Some people put themselves through terrible penances that no scripture asks for. They are full of show and ego, and driven by the force of desire and passion."
      literal:
        hi: "जो जन दंभ और अहंकार से संयुक्त, काम और राग के बल से युक्त होकर शास्त्र में अविहित घोर तप तपते हैं,"
        en: "Those people who practise fierce austerity not enjoined by shastra, joined to hypocrisy and ego, possessed by the force of desire and passion,"
    words: |
      अशास्त्रविहितम् | शास्त्र में न बताया | not enjoined by scripture
      घोरम् | घोर | fierce
      तप्यन्ते | तपते हैं | practise
      ये | जो | who
      तपः | तप | austerity
      जनाः | लोग | people
      दम्भाहङ्कारसंयुक्ताः | दंभ और अहंकार से भरे | full of hypocrisy and ego
      कामरागबलान्विताः | काम और राग के बल से युक्त | driven by desire and passion
  - original: |
      कर्षयन्तः शरीरस्थं भूतग्राममचेतसः।
      मां चैवान्तःशरीरस्थं तान्विद्ध्यासुरनिश्चयान्॥
    translations:
      simple:
        hi: "ये नासमझ अपने शरीर के तत्त्वों को सुखाते हैं और भीतर बसे मुझको भी कष्ट देते हैं। समझ लो कि उनका संकल्प आसुरी है।"
        en: "Senselessly they torment the elements of their own bodies, and me too, who live within. Know that their purpose is demonic."
      literal:
        hi: "शरीर में स्थित भूतसमुदाय को और शरीर के भीतर स्थित मुझको भी कृश करने वाले उन अविवेकियों को आसुर निश्चय वाले जानो।"
        en: "Undiscerning, wearing down the group of elements abiding in the body, and also me, abiding within the body: know them to be of demonic resolve."
    words: |
      कर्षयन्तः | सताते, सुखाते हुए | wearing down
      शरीरस्थम् | शरीर में स्थित | abiding in the body
      भूतग्रामम् | तत्त्वों के समूह को | the group of elements
      अचेतसः | अविवेकी | undiscerning
      माम् | मुझे | me
      च | और | and
      एव | भी | also
      अन्तःशरीरस्थम् | शरीर के भीतर स्थित | dwelling within the body
      तान् | उन्हें | them
      विद्धि | जानो | know
      आसुरनिश्चयान् | आसुरी निश्चय वाले | of demonic resolve
  - original: |
      आहारस्त्वपि सर्वस्य त्रिविधो भवति प्रियः।
      यज्ञस्तपस्तथा दानं तेषां भेदमिमं शृणु॥
    translations:
      simple:
        hi: "लोगों को भोजन भी तीन तरह का भाता है। इसी तरह यज्ञ, तप और दान भी तीन-तीन तरह के होते हैं। अब इनका अंतर सुनो।"
        en: "The food that people like is also of three kinds, and so are their worship, their self-discipline and their giving. Listen to how they differ."
      literal:
        hi: "आहार भी सबको तीन प्रकार का प्रिय होता है, वैसे ही यज्ञ, तप और दान; उनके इस भेद को सुनो।"
        en: "Now the food also that is dear to each is threefold, as are yajna (sacrifice), tapas (austerity) and dana (giving). Hear this distinction among them."
    words: |
      आहारः | भोजन | food
      तु | तो | now
      अपि | भी | also
      सर्वस्य | सबको | to each
      त्रिविधः | तीन प्रकार का | threefold
      भवति | होता है | is
      प्रियः | प्रिय | dear
      यज्ञः | यज्ञ | sacrifice
      तपः | तप | austerity
      तथा | वैसे ही | likewise
      दानम् | दान | giving
      तेषाम् | उनके | their
      भेदम् | भेद को | distinction
      इमम् | इस | this
      शृणु | सुनो | hear
  - original: |
      आयुःसत्त्वबलारोग्यसुखप्रीतिविवर्धनाः।
      रस्याः स्निग्धाः स्थिरा हृद्या आहाराः सात्त्विकप्रियाः॥
    translations:
      simple:
        hi: "सात्त्विक लोगों को ऐसा भोजन भाता है जो आयु, मन की निर्मलता, बल, सेहत, सुख और प्रसन्नता बढ़ाए, और जो रसीला, चिकनाई वाला, देर तक पोषण देने वाला तथा मन को अच्छा लगने वाला हो।"
        en: "People of sattva like food that adds to life, clarity, strength, health, happiness and contentment: food that is juicy, smooth, sustaining and agreeable."
      literal:
        hi: "आयु, सत्त्व, बल, आरोग्य, सुख और प्रीति को बढ़ाने वाले, रसयुक्त, स्निग्ध, स्थिर और हृदय को प्रिय आहार सात्त्विक जन को प्रिय होते हैं।"
        en: "Foods that increase lifespan, sattva, strength, health, happiness and delight, that are full of flavour, rich in oil, lasting and pleasing to the heart, are dear to the sattvic."
    words: |
      आयुःसत्त्वबलारोग्य | आयु, सत्त्व, बल, आरोग्य | life, clarity, strength, health
      सुखप्रीतिविवर्धनाः | सुख और प्रीति बढ़ाने वाले | increasing also joy and delight
      रस्याः | रसीले | juicy
      स्निग्धाः | चिकनाई वाले | smooth
      स्थिराः | देर तक टिकने वाले | sustaining
      हृद्याः | मन को भाने वाले | agreeable
      आहाराः | भोजन | foods
      सात्त्विकप्रियाः | सात्त्विक को प्रिय | dear to the sattvic
  - original: |
      कट्वम्ललवणात्युष्णतीक्ष्णरूक्षविदाहिनः।
      आहारा राजसस्येष्टा दुःखशोकामयप्रदाः॥
    translations:
      simple:
        hi: "राजसी लोगों को बहुत कड़वा, खट्टा, नमकीन, गरम, तीखा, रूखा और जलन करने वाला भोजन पसंद आता है। ऐसा भोजन तकलीफ़, उदासी और बीमारी लाता है।"
        en: "People of rajas like food that is very bitter, sour, salty, hot, sharp, dry or burning. Such food brings discomfort, low spirits and illness."
      literal:
        hi: "कटु, खट्टे, लवणयुक्त, अति उष्ण, तीक्ष्ण, रूखे और दाहकारक आहार, जो दुःख, शोक और रोग देने वाले हैं, राजस जन को इष्ट होते हैं।"
        en: "Foods that are bitter, sour, salty, very hot, pungent, dry and burning, which give pain, grief and disease, are desired by the rajasic."
    words: |
      कटु | कड़वे | bitter
      अम्ल | खट्टे | sour
      लवण | नमकीन | salty
      अत्युष्ण | बहुत गरम | very hot
      तीक्ष्ण | तीखे | pungent
      रूक्ष | रूखे | dry
      विदाहिनः | जलन करने वाले | burning
      आहाराः | भोजन | foods
      राजसस्य | राजसी को | by the rajasic
      इष्टाः | प्रिय | desired
      दुःखशोकामयप्रदाः | दुःख, शोक, रोग देने वाले | giving pain, grief, disease
  - original: |
      यातयामं गतरसं पूति पर्युषितं च यत्।
      उच्छिष्टमपि चामेध्यं भोजनं तामसप्रियम्॥
    translations:
      simple:
        hi: "तामसी लोगों को देर से रखा हुआ, बेस्वाद, बदबूदार, बासी, जूठा और अशुद्ध भोजन अच्छा लगता है।"
        en: "People of tamas like food that has stood too long, has lost its taste, smells bad or is stale, as well as scraps from others’ plates and what is unclean."
      literal:
        hi: "जो भोजन पहर भर का रखा हुआ, रसरहित, दुर्गंधयुक्त और बासी है, तथा उच्छिष्ट और अपवित्र भी है, वह तामस जन को प्रिय होता है।"
        en: "Food whose time has passed, whose flavour has gone, that is putrid and kept overnight, and also leavings and what is unfit for offering, is dear to the tamasic."
    words: |
      यातयामम् | देर से रखा हुआ | past its time
      गतरसम् | रसहीन | flavourless
      पूति | दुर्गंध वाला | putrid
      पर्युषितम् | बासी | stale
      च | और | and
      यत् | जो | which
      उच्छिष्टम् | जूठा | leavings
      अपि | भी | also
      च | और | and
      अमेध्यम् | अपवित्र | impure
      भोजनम् | भोजन | food
      तामसप्रियम् | तामसी को प्रिय | dear to the tamasic
  - original: |
      अफलाकाङ्क्षिभिर्यज्ञो विधिदृष्टो य इज्यते।
      यष्टव्यमेवेति मनः समाधाय स सात्त्विकः॥
    translations:
      simple:
        hi: "जो यज्ञ शास्त्र की विधि से, बदले में कुछ चाहे बिना और मन में यह ठानकर किया जाए कि इसे करना मेरा कर्तव्य है, वह सात्त्विक है।"
        en: "Worship belongs to sattva when it follows the scriptures and is offered with no wish for reward, in the settled belief that it simply ought to be done."
      literal:
        hi: "जो विधि में देखा गया यज्ञ फल की आकांक्षा न रखने वालों द्वारा ‘यज्ञ करना ही चाहिए’ इस प्रकार मन को समाहित करके किया जाता है, वह सात्त्विक है।"
        en: "The yajna that is offered as seen in the rule, by those not longing for fruit, having fixed the mind on the thought ‘it is simply to be offered’: that is sattvic."
    words: |
      अफलाकाङ्क्षिभिः | फल न चाहने वालों द्वारा | by those not seeking fruit
      यज्ञः | यज्ञ | sacrifice
      विधिदृष्टः | विधि के अनुसार | as the rule shows
      यः | जो | which
      इज्यते | किया जाता है | is offered
      यष्टव्यम् | यज्ञ करना चाहिए | it is to be offered
      एव | ही | simply
      इति | ऐसा | thus
      मनः | मन को | the mind
      समाधाय | स्थिर करके | having fixed
      सः | वह | that
      सात्त्विकः | सात्त्विक | sattvic
  - original: |
      अभिसन्धाय तु फलं दम्भार्थमपि चैव यत्।
      इज्यते भरतश्रेष्ठ तं यज्ञं विद्धि राजसम्॥
    translations:
      simple:
        hi: "पर अर्जुन, जो यज्ञ कुछ पाने के लिए या लोगों को दिखाने के लिए किया जाए, उसे राजसी समझो।"
        en: "But when worship is offered with an eye on the reward, Arjuna, or to make a show, know that it belongs to rajas."
      literal:
        hi: "परंतु हे भरतश्रेष्ठ, जो फल को लक्ष्य करके और दंभ के लिए भी किया जाता है, उस यज्ञ को राजस जानो।"
        en: "But that which is offered aiming at fruit, and also for the sake of display, O best of the Bharatas: know that yajna to be rajasic."
    words: |
      अभिसन्धाय | लक्ष्य करके | aiming at
      तु | परंतु | but
      फलम् | फल को | fruit
      दम्भार्थम् | दिखावे के लिए | for display
      अपि | भी | also
      च | और | and
      एव | ही | indeed
      यत् | जो | which
      इज्यते | किया जाता है | is offered
      भरतश्रेष्ठ | हे भरतश्रेष्ठ | O best of the Bharatas
      तम् | उस | that
      यज्ञम् | यज्ञ को | sacrifice
      विद्धि | जानो | know
      राजसम् | राजसी | rajasic
  - original: |
      विधिहीनमसृष्टान्नं मन्त्रहीनमदक्षिणम्।
      श्रद्धाविरहितं यज्ञं तामसं परिचक्षते॥
    translations:
      simple:
        hi: "जिस यज्ञ में न विधि का पालन हो, न अन्न बाँटा जाए, न मंत्र पढ़े जाएँ, न दक्षिणा दी जाए और न श्रद्धा हो, वह तामसी कहलाता है।"
        en: "Worship is said to belong to tamas when no rule is followed, no food is shared, no mantra is spoken, no gift is made to the priest and there is no faith."
      literal:
        hi: "विधिहीन, अन्नदान से रहित, मंत्रहीन, दक्षिणारहित और श्रद्धा से रहित यज्ञ को तामस कहते हैं।"
        en: "The yajna lacking rule, with no food distributed, lacking mantras, without dakshina (the priest’s gift) and devoid of faith, they call tamasic."
    words: |
      विधिहीनम् | विधि के बिना | lacking rule
      असृष्टान्नम् | अन्नदान के बिना | with no food shared
      मन्त्रहीनम् | मंत्र के बिना | lacking mantras
      अदक्षिणम् | दक्षिणा के बिना | without the priest’s gift
      श्रद्धाविरहितम् | श्रद्धा से रहित | devoid of faith
      यज्ञम् | यज्ञ को | sacrifice
      तामसम् | तामसी | tamasic
      परिचक्षते | कहते हैं | they call
  - original: |
      देवद्विजगुरुप्राज्ञपूजनं शौचमार्जवम्।
      ब्रह्मचर्यमहिंसा च शारीरं तप उच्यते॥
    translations:
      simple:
        hi: "देवताओं, ब्राह्मणों, गुरुजनों और ज्ञानियों का आदर करना, स्वच्छ और सरल रहना, ब्रह्मचर्य रखना और किसी को चोट न पहुँचाना शरीर का तप है।"
        en: "The discipline of the body is to honour the gods, Brahmins, teachers and the wise, to be clean, upright and chaste, and to harm no one."
      literal:
        hi: "देव, द्विज, गुरु और प्राज्ञ का पूजन, शौच, सरलता, ब्रह्मचर्य और अहिंसा, यह शारीरिक तप कहा जाता है।"
        en: "Reverence for the devas, the twice-born, gurus and the wise, purity, uprightness, brahmacharya (continence) and non-violence: this is called tapas of the body."
    words: |
      देवद्विजगुरुप्राज्ञपूजनम् | देव, द्विज, गुरु, ज्ञानी का पूजन | honouring gods, twice-born, gurus, sages
      शौचम् | पवित्रता | purity
      आर्जवम् | सरलता | uprightness
      ब्रह्मचर्यम् | ब्रह्मचर्य | continence
      अहिंसा | अहिंसा | non-violence
      च | और | and
      शारीरम् | शरीर का | of the body
      तपः | तप | austerity
      उच्यते | कहा जाता है | is called
  - original: |
      अनुद्वेगकरं वाक्यं सत्यं प्रियहितं च यत्।
      स्वाध्यायाभ्यसनं चैव वाङ्मयं तप उच्यते॥
    translations:
      simple:
        hi: "ऐसी बात कहना जो किसी का मन न दुखाए, सच्ची हो, मीठी हो और भला करे, तथा नियम से शास्त्रों का पाठ करना वाणी का तप है।"
        en: "The discipline of speech is to use words that cause no distress and are true, kind and helpful, and to recite the scriptures regularly."
      literal:
        hi: "जो वाक्य उद्वेग न करने वाला, सत्य, प्रिय और हितकर है, तथा स्वाध्याय का अभ्यास भी, वह वाङ्मय तप कहा जाता है।"
        en: "Speech that causes no agitation, that is true, pleasant and beneficial, and also the practice of sacred study: this is called tapas of speech."
    words: |
      अनुद्वेगकरम् | न दुखाने वाला | causing no distress
      वाक्यम् | वचन | speech
      सत्यम् | सत्य | true
      प्रियहितम् | प्रिय और हितकर | pleasant and beneficial
      च | और | and
      यत् | जो | which
      स्वाध्यायाभ्यसनम् | स्वाध्याय का अभ्यास | practice of sacred study
      च | और | and
      एव | भी | also
      वाङ्मयम् | वाणी का | of speech
      तपः | तप | austerity
      उच्यते | कहा जाता है | is called
  - original: |
      मनःप्रसादः सौम्यत्वं मौनमात्मविनिग्रहः।
      भावसंशुद्धिरित्येतत्तपो मानसमुच्यते॥
    translations:
      simple:
        hi: "मन को प्रसन्न और कोमल रखना, भीतर से मौन रहना, अपने पर काबू रखना और भावनाओं को शुद्ध रखना मन का तप है।"
        en: "The discipline of the mind is to be serene, gentle, quiet and self-controlled, and to keep your motives pure."
      literal:
        hi: "मन की प्रसन्नता, सौम्यता, मौन, आत्मनिग्रह और भाव की शुद्धि, इस प्रकार यह मानस तप कहा जाता है।"
        en: "Serenity of mind, gentleness, silence, self-restraint, purity of disposition: this is called tapas of the mind."
    words: |
      मनःप्रसादः | मन की प्रसन्नता | serenity of mind
      सौम्यत्वम् | सौम्यता | gentleness
      मौनम् | मौन | silence
      आत्मविनिग्रहः | आत्मसंयम | self-restraint
      भावसंशुद्धिः | भावों की शुद्धि | purity of feeling
      इति | इस प्रकार | thus
      एतत् | यह | this
      तपः | तप | austerity
      मानसम् | मन का | of the mind
      उच्यते | कहा जाता है | is called
  - original: |
      श्रद्धया परया तप्तं तपस्तत्त्रिविधं नरैः।
      अफलाकाङ्क्षिभिर्युक्तैः सात्त्विकं परिचक्षते॥
    translations:
      simple:
        hi: "जब लोग ये तीनों तप गहरी श्रद्धा और एकाग्र मन से करते हैं और बदले में कुछ नहीं चाहते, तब वह तप सात्त्विक कहलाता है।"
        en: "When steady-minded people practise these three disciplines with deep faith and no wish for reward, their discipline is said to belong to sattva."
      literal:
        hi: "फल की आकांक्षा न रखने वाले युक्त मनुष्यों द्वारा परम श्रद्धा से तपे गए उस तीन प्रकार के तप को सात्त्विक कहते हैं।"
        en: "That threefold tapas, practised with supreme faith by people joined in yoga and not longing for fruit, they call sattvic."
    words: |
      श्रद्धया | श्रद्धा से | with faith
      परया | परम | supreme
      तप्तम् | किया गया | practised
      तपः | तप | austerity
      तत् | वह | that
      त्रिविधम् | तीन प्रकार का | threefold
      नरैः | मनुष्यों द्वारा | by people
      अफलाकाङ्क्षिभिः | फल न चाहने वाले | not seeking fruit
      युक्तैः | योगयुक्त | steady in yoga
      सात्त्विकम् | सात्त्विक | sattvic
      परिचक्षते | कहते हैं | they call
  - original: |
      सत्कारमानपूजार्थं तपो दम्भेन चैव यत्।
      क्रियते तदिह प्रोक्तं राजसं चलमध्रुवम्॥
    translations:
      simple:
        hi: "जो तप आदर, सम्मान और अपनी पूजा कराने के लिए दिखावे से किया जाए, वह राजसी कहलाता है। वह डगमगाता रहता है और टिकता नहीं।"
        en: "Discipline that is practised for show, to win respect, honour and admiration, belongs to rajas. It is shaky and does not last."
      literal:
        hi: "जो तप सत्कार, मान और पूजा के लिए तथा दंभ से ही किया जाता है, वह यहाँ राजस, चल और अध्रुव कहा गया है।"
        en: "The tapas that is performed for the sake of respect, honour and reverence, and with hypocrisy, is here declared rajasic, unsteady and impermanent."
    words: |
      सत्कारमानपूजार्थम् | सत्कार, मान, पूजा के लिए | for respect, honour, reverence
      तपः | तप | austerity
      दम्भेन | दिखावे से | with hypocrisy
      च | और | and
      एव | ही | indeed
      यत् | जो | which
      क्रियते | किया जाता है | is performed
      तत् | वह | that
      इह | यहाँ | here
      प्रोक्तम् | कहा गया | is declared
      राजसम् | राजसी | rajasic
      चलम् | अस्थिर | unsteady
      अध्रुवम् | न टिकने वाला | impermanent
  - original: |
      मूढग्राहेणात्मनो यत्पीडया क्रियते तपः।
      परस्योत्सादनार्थं वा तत्तामसमुदाहृतम्॥
    translations:
      simple:
        hi: "जो तप नासमझी की ज़िद में अपने को सताकर, या किसी दूसरे का बुरा करने के लिए किया जाए, वह तामसी कहलाता है।"
        en: "Discipline belongs to tamas when it comes from foolish stubbornness and involves torturing yourself, or when its purpose is to ruin someone else."
      literal:
        hi: "जो तप मूढ़ आग्रह से, अपनी पीड़ा के साथ अथवा दूसरे के विनाश के लिए किया जाता है, वह तामस कहा गया है।"
        en: "The tapas that is performed out of a deluded notion, with torment of oneself, or for the sake of destroying another, is declared tamasic."
    words: |
      मूढग्राहेण | मूर्खता भरे हठ से | from a deluded notion
      आत्मनः | अपनी | of oneself
      यत् | जो | which
      पीडया | पीड़ा के साथ | with torment
      क्रियते | किया जाता है | is performed
      तपः | तप | austerity
      परस्य | दूसरे के | another’s
      उत्सादनार्थम् | विनाश के लिए | for the ruin
      वा | अथवा | or
      तत् | वह | that
      तामसम् | तामसी | tamasic
      उदाहृतम् | कहा गया | is declared
  - original: |
      दातव्यमिति यद्दानं दीयतेऽनुपकारिणे।
      देशे काले च पात्रे च तद्दानं सात्त्विकं स्मृतम्॥
    translations:
      simple:
        hi: "जो दान कर्तव्य समझकर, सही जगह और सही समय पर ऐसे योग्य व्यक्ति को दिया जाए जिससे बदले में कुछ पाना न हो, वह सात्त्विक माना गया है।"
        en: "A gift belongs to sattva when you give because it is right to give, at the right place and time, to a deserving person from whom you expect nothing back."
      literal:
        hi: "‘देना चाहिए’ इस भाव से जो दान प्रत्युपकार न करने वाले को, उचित देश और काल में तथा योग्य पात्र को दिया जाता है, वह दान सात्त्विक माना गया है।"
        en: "The gift that is given with the thought ‘it is to be given’, to one who does no favour in return, in a fit place and time and to a fit recipient: that gift is held to be sattvic."
    words: |
      दातव्यम् | देना चाहिए | it is to be given
      इति | ऐसा मानकर | thinking thus
      यत् | जो | which
      दानम् | दान | gift
      दीयते | दिया जाता है | is given
      अनुपकारिणे | बदला न देने वाले को | to one who makes no return
      देशे | उचित स्थान पर | in a fit place
      काले | उचित समय पर | at a fit time
      च | और | and
      पात्रे | योग्य पात्र को | to a fit recipient
      च | और | and
      तत् | वह | that
      दानम् | दान | gift
      सात्त्विकम् | सात्त्विक | sattvic
      स्मृतम् | माना गया | is held
  - original: |
      यत्तु प्रत्युपकारार्थं फलमुद्दिश्य वा पुनः।
      दीयते च परिक्लिष्टं तद्दानं राजसं स्मृतम्॥
    translations:
      simple:
        hi: "पर जो दान बदले में उपकार या कोई फल पाने की आशा से, और मन मारकर दिया जाए, वह राजसी माना गया है।"
        en: "But a gift belongs to rajas when it is made grudgingly, in the hope of a favour in return or some later reward."
      literal:
        hi: "परंतु जो प्रत्युपकार के लिए अथवा फिर फल को उद्देश्य बनाकर और क्लेशपूर्वक दिया जाता है, वह दान राजस माना गया है।"
        en: "But that which is given for the sake of a return favour, or again with a view to fruit, and reluctantly: that gift is held to be rajasic."
    words: |
      यत् | जो | which
      तु | परंतु | but
      प्रत्युपकारार्थम् | बदले के उपकार के लिए | for a return favour
      फलम् | फल को | fruit
      उद्दिश्य | लक्ष्य करके | with a view to
      वा | अथवा | or
      पुनः | फिर | again
      दीयते | दिया जाता है | is given
      च | और | and
      परिक्लिष्टम् | दुखी मन से | reluctantly
      तत् | वह | that
      दानम् | दान | gift
      राजसम् | राजसी | rajasic
      स्मृतम् | माना गया | is held
  - original: |
      अदेशकाले यद्दानमपात्रेभ्यश्च दीयते।
      असत्कृतमवज्ञातं तत्तामसमुदाहृतम्॥
    translations:
      simple:
        hi: "जो दान गलत जगह, गलत समय पर और अयोग्य लोगों को, बिना आदर के या अपमान करके दिया जाए, वह तामसी कहलाता है।"
        en: "A gift belongs to tamas when it is made at the wrong place and time, to people who do not deserve it, and without respect or with scorn."
      literal:
        hi: "जो दान अनुचित देश-काल में और अपात्रों को, सत्कार के बिना, अवज्ञापूर्वक दिया जाता है, वह तामस कहा गया है।"
        en: "The gift that is given at an unfit place and time and to unfit recipients, without respect, with contempt, is declared tamasic."
    words: |
      अदेशकाले | अनुचित स्थान और समय पर | at an unfit place and time
      यत् | जो | which
      दानम् | दान | gift
      अपात्रेभ्यः | अपात्रों को | to the unworthy
      च | और | and
      दीयते | दिया जाता है | is given
      असत्कृतम् | बिना आदर के | without respect
      अवज्ञातम् | तिरस्कार से | with contempt
      तत् | वह | that
      तामसम् | तामसी | tamasic
      उदाहृतम् | कहा गया | is declared
  - original: |
      ॐ तत्सदिति निर्देशो ब्रह्मणस्त्रिविधः स्मृतः।
      ब्राह्मणास्तेन वेदाश्च यज्ञाश्च विहिताः पुरा॥
    translations:
      simple:
        hi: "ॐ, तत् और सत्, ये परब्रह्म के तीन नाम माने गए हैं। सृष्टि के आरंभ में इन्हीं से ब्राह्मण, वेद और यज्ञ रचे गए।"
        en: "Om, Tat (That) and Sat (the Real) are three names for Brahman, the supreme reality. Through them, in the beginning, the Brahmins, the Vedas and the rites of worship were established."
      literal:
        hi: "‘ॐ तत् सत्’, यह ब्रह्म का तीन प्रकार का निर्देश माना गया है; उससे पूर्वकाल में ब्राह्मण, वेद और यज्ञ रचे गए।"
        en: "‘Om Tat Sat’: this is held to be the threefold designation of Brahman. By it the Brahmins, the Vedas and the yajnas were ordained of old."
    words: |
      ॐ | ओंकार | Om
      तत् | वह | That
      सत् | सत्य स्वरूप | the Real
      इति | ऐसा | thus
      निर्देशः | नाम | designation
      ब्रह्मणः | ब्रह्म का | of Brahman
      त्रिविधः | तीन प्रकार का | threefold
      स्मृतः | माना गया | is held
      ब्राह्मणाः | ब्राह्मण | the Brahmins
      तेन | उससे | by it
      वेदाः | वेद | the Vedas
      च | और | and
      यज्ञाः | यज्ञ | sacrifices
      च | और | and
      विहिताः | रचे गए | were ordained
      पुरा | पूर्वकाल में | of old
  - original: |
      तस्मादोमित्युदाहृत्य यज्ञदानतपःक्रियाः।
      प्रवर्तन्ते विधानोक्ताः सततं ब्रह्मवादिनाम्॥
    translations:
      simple:
        hi: "इसीलिए वेद को मानने और पढ़ने वाले लोग शास्त्र में बताए यज्ञ, दान और तप सदा ‘ॐ’ कहकर ही आरंभ करते हैं।"
        en: "That is why those who follow the Vedas always say ‘Om’ before they begin the worship, giving and discipline that scripture lays down."
      literal:
        hi: "इसलिए ब्रह्मवादियों की विधान में कही गई यज्ञ, दान और तप की क्रियाएँ सदा ‘ॐ’ ऐसा उच्चारण करके प्रवृत्त होती हैं।"
        en: "Therefore, for those who expound Brahman, the acts of yajna, giving and tapas stated in the rule always commence after uttering ‘Om’."
    words: |
      तस्मात् | इसलिए | therefore
      ओम् | ओंकार | Om
      इति | ऐसा | thus
      उदाहृत्य | बोलकर | after uttering
      यज्ञदानतपःक्रियाः | यज्ञ, दान, तप की क्रियाएँ | acts of sacrifice, giving, austerity
      प्रवर्तन्ते | आरंभ होती हैं | commence
      विधानोक्ताः | विधान में कही गई | stated in the rule
      सततम् | सदा | always
      ब्रह्मवादिनाम् | ब्रह्म (वेद) के वक्ताओं की | of expounders of Brahman
  - original: |
      तदित्यनभिसन्धाय फलं यज्ञतपःक्रियाः।
      दानक्रियाश्च विविधाः क्रियन्ते मोक्षकाङ्क्षिभिः॥
    translations:
      simple:
        hi: "मुक्ति चाहने वाले परमात्मा का नाम ‘तत्’, यानी ‘वह’, कहकर फल की चाह के बिना तरह-तरह के यज्ञ, तप और दान करते हैं।"
        en: "Those who long for freedom say ‘Tat’, meaning ‘That’, the Supreme, and carry out their various acts of worship, discipline and giving with no thought of reward."
      literal:
        hi: "‘तत्’ ऐसा कहकर, फल को लक्ष्य न करके, मोक्ष की आकांक्षा वालों द्वारा विविध यज्ञ और तप की क्रियाएँ तथा दान की क्रियाएँ की जाती हैं।"
        en: "With ‘Tat’, without aiming at fruit, the various acts of yajna and tapas and acts of giving are performed by those who long for moksha, liberation."
    words: |
      तत् | तत्, वह | Tat, That
      इति | ऐसा कहकर | saying thus
      अनभिसन्धाय | न चाहकर | not aiming at
      फलम् | फल को | fruit
      यज्ञतपःक्रियाः | यज्ञ और तप की क्रियाएँ | acts of sacrifice and austerity
      दानक्रियाः | दान की क्रियाएँ | acts of giving
      च | और | and
      विविधाः | अनेक प्रकार की | various
      क्रियन्ते | की जाती हैं | are performed
      मोक्षकाङ्क्षिभिः | मोक्ष चाहने वालों द्वारा | by seekers of liberation
  - original: |
      सद्भावे साधुभावे च सदित्येतत्प्रयुज्यते।
      प्रशस्ते कर्मणि तथा सच्छब्दः पार्थ युज्यते॥
    translations:
      simple:
        hi: "अर्जुन, जो सत्य है और जो भला है, उसे ‘सत्’ कहते हैं। किसी अच्छे काम के लिए भी यही शब्द बोला जाता है।"
        en: "The word ‘Sat’ means what is real and what is good. It is also used, Arjuna, for any deed that deserves praise."
      literal:
        hi: "सत्ता के अर्थ में और साधुता के अर्थ में ‘सत्’ यह शब्द प्रयुक्त होता है; तथा हे पार्थ, प्रशस्त कर्म में भी ‘सत्’ शब्द जोड़ा जाता है।"
        en: "In the sense of reality and in the sense of goodness this word ‘Sat’ is employed; likewise, O Partha, the word ‘Sat’ is applied to a praiseworthy action."
    words: |
      सद्भावे | सत्य के अर्थ में | for reality
      साधुभावे | भलाई के अर्थ में | for goodness
      च | और | and
      सत् | सत् | Sat
      इति | ऐसा | thus
      एतत् | यह | this
      प्रयुज्यते | प्रयोग होता है | is employed
      प्रशस्ते | उत्तम | praiseworthy
      कर्मणि | कर्म में | for an action
      तथा | वैसे ही | likewise
      सच्छब्दः | सत् शब्द | the word Sat
      पार्थ | हे पार्थ | O Partha
      युज्यते | जोड़ा जाता है | is applied
  - original: |
      यज्ञे तपसि दाने च स्थितिः सदिति चोच्यते।
      कर्म चैव तदर्थीयं सदित्येवाभिधीयते॥
    translations:
      simple:
        hi: "यज्ञ, तप और दान में निष्ठा से लगे रहना भी ‘सत्’ कहलाता है। इनके लिए या परमात्मा के लिए किया गया हर काम भी ‘सत्’ ही है।"
        en: "To keep faithfully to worship, discipline and giving is also called ‘Sat’. So is any work done for their sake, or for the Supreme."
      literal:
        hi: "और यज्ञ, तप तथा दान में स्थिति ‘सत्’ कही जाती है; और उसके निमित्त किया गया कर्म भी ‘सत्’ ही कहा जाता है।"
        en: "Steadfastness in yajna, tapas and giving is also called ‘Sat’; and action for the sake of that is likewise termed ‘Sat’."
    words: |
      यज्ञे | यज्ञ में | in sacrifice
      तपसि | तप में | in austerity
      दाने | दान में | in giving
      च | और | and
      स्थितिः | निष्ठा | steadfastness
      सत् | सत् | Sat
      इति | ऐसा | thus
      च | भी | also
      उच्यते | कही जाती है | is called
      कर्म | कर्म | action
      च | और | and
      एव | भी | likewise
      तदर्थीयम् | उसके निमित्त | for the sake of that
      सत् | सत् | Sat
      इति | ऐसा | thus
      एव | ही | indeed
      अभिधीयते | कहा जाता है | is termed
  - original: |
      अश्रद्धया हुतं दत्तं तपस्तप्तं कृतं च यत्।
      असदित्युच्यते पार्थ न च तत्प्रेत्य नो इह॥
    translations:
      simple:
        hi: "अर्जुन, हवन हो, दान हो, तप हो या कोई और काम, बिना श्रद्धा के किया जाए तो ‘असत्’ कहलाता है। वह न इस जीवन में काम आता है, न इसके बाद।"
        en: "Any offering, gift, discipline or other deed that lacks faith is called ‘asat’, unreal. It counts for nothing, Arjuna, in this life or the next."
      literal:
        hi: "हे पार्थ, अश्रद्धा से जो होमा गया, दिया गया, तप तपा गया और किया गया, वह ‘असत्’ कहा जाता है; वह न मरने के बाद कुछ है, न यहाँ।"
        en: "Whatever is offered or given, whatever tapas is practised and whatever is done without faith is called ‘asat’, O Partha; it is nothing after death, nor here."
    words: |
      अश्रद्धया | बिना श्रद्धा के | without faith
      हुतम् | होमा हुआ | offered
      दत्तम् | दिया हुआ | given
      तपः | तप | austerity
      तप्तम् | तपा हुआ | practised
      कृतम् | किया हुआ | done
      च | और | and
      यत् | जो | whatever
      असत् | असत् | unreal
      इति | ऐसा | thus
      उच्यते | कहा जाता है | is called
      पार्थ | हे पार्थ | O Partha
      न | न | neither
      च | और | and
      तत् | वह | that
      प्रेत्य | मरने के बाद | after death
      नो | न ही | nor
      इह | यहाँ | here
