sanskritName: "दैवासुरसम्पद्विभागयोग"
title: { hi: "दैवी और आसुरी स्वभाव", en: "The Divine and the Demonic" }
summary:
  hi: "श्रीकृष्ण दो तरह के स्वभाव बताते हैं। निडरता, सत्य और दया जैसे दैवी गुण मुक्ति की ओर ले जाते हैं, जबकि दिखावा, घमंड और कभी न भरने वाली लालसा बाँधते और गिराते हैं। वे काम, क्रोध और लोभ को नरक के तीन द्वार कहते हैं और समझाते हैं कि क्या करना है और क्या नहीं, इसका निर्णय शास्त्र के सहारे करना चाहिए।"
  en: "Krishna describes two kinds of character. Divine qualities such as fearlessness, truthfulness and kindness lead to freedom, while pretence, arrogance and endless craving bind people and drag them down. He names desire, anger and greed as the three gates of hell, and tells Arjuna to let scripture guide him in what to do and what to avoid."
verses:
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      अभयं सत्त्वसंशुद्धिर्ज्ञानयोगव्यवस्थितिः।
      दानं दमश्च यज्ञश्च स्वाध्यायस्तप आर्जवम्॥
    translations:
      simple:
        hi: "दैवी स्वभाव वाला मनुष्य निडर होता है, उसका मन साफ़ होता है और वह ज्ञान तथा योग में टिका रहता है। वह दान देता है, इंद्रियों को वश में रखता है, यज्ञ, शास्त्रों का पाठ और तप करता है तथा सरल रहता है।"
        en: "People of a divine nature are fearless, pure in heart and steady in wisdom and spiritual practice. They give, control their senses, offer worship, study the scriptures, and live disciplined, honest lives."
      literal:
        hi: "अभय, अंतःकरण की शुद्धि, ज्ञान और योग में दृढ़ स्थिति, दान, दम और यज्ञ, स्वाध्याय, तप और सरलता,"
        en: "Fearlessness, purity of being, steadfastness in knowledge and yoga, giving, self-restraint and yajna (sacrifice), sacred study, austerity, uprightness,"
    words: |
      अभयम् | निडरता | fearlessness
      सत्त्वसंशुद्धिः | अंतःकरण की शुद्धि | purity of heart
      ज्ञानयोगव्यवस्थितिः | ज्ञान और योग में दृढ़ता | firmness in knowledge and yoga
      दानम् | दान | giving
      दमः | इंद्रियसंयम | self-restraint
      च | और | and
      यज्ञः | यज्ञ | sacrifice
      च | और | and
      स्वाध्यायः | शास्त्रों का अध्ययन | sacred study
      तपः | तप | austerity
      आर्जवम् | सरलता | uprightness
  - original: |
      अहिंसा सत्यमक्रोधस्त्यागः शान्तिरपैशुनम्।
      दया भूतेष्वलोलुप्त्वं मार्दवं ह्रीरचापलम्॥
    translations:
      simple:
        hi: "वह किसी को सताता नहीं, सच बोलता है और क्रोध नहीं करता। वह त्यागी और शांत होता है, चुगली नहीं करता, प्राणियों पर दया रखता है और ललचाता नहीं। वह कोमल होता है, बुरे काम से लजाता है और चंचल नहीं होता।"
        en: "They harm no one, tell the truth and do not give way to anger. They can let go, are at peace and speak ill of nobody. They are kind to all creatures, free of greed, gentle, modest and steady."
      literal:
        hi: "अहिंसा, सत्य, अक्रोध, त्याग, शांति, चुगली का अभाव, भूतों पर दया, लोलुपता का अभाव, मृदुता, लज्जा और अचपलता,"
        en: "Non-violence, truth, absence of anger, relinquishment, peace, absence of slander, compassion for beings, absence of covetousness, gentleness, modesty, absence of fickleness,"
    words: |
      अहिंसा | अहिंसा | non-violence
      सत्यम् | सत्य | truth
      अक्रोधः | क्रोध न करना | absence of anger
      त्यागः | त्याग | letting go
      शान्तिः | शांति | peace
      अपैशुनम् | चुगली न करना | absence of slander
      दया | दया | compassion
      भूतेषु | प्राणियों पर | for beings
      अलोलुप्त्वम् | न ललचाना | absence of greed
      मार्दवम् | कोमलता | gentleness
      ह्रीः | लज्जा | modesty
      अचापलम् | चंचल न होना | absence of fickleness
  - original: |
      तेजः क्षमा धृतिः शौचमद्रोहो नातिमानिता।
      भवन्ति सम्पदं दैवीमभिजातस्य भारत॥
    translations:
      simple:
        hi: "उसमें तेज, क्षमा, धीरज और पवित्रता होती है। वह किसी का बुरा नहीं चाहता और अपने को बड़ा नहीं मानता। अर्जुन, दैवी स्वभाव लेकर जन्मे मनुष्य की यही पहचान है।"
        en: "They are vigorous, forgiving, resolute and clean, and they have no malice or conceit. These, Arjuna, are the marks of someone born with a divine nature."
      literal:
        hi: "तेज, क्षमा, धृति, शौच, अद्रोह और अतिमान का अभाव; हे भारत, ये दैवी संपदा को लेकर जन्मे हुए के होते हैं।"
        en: "Vigour, forgiveness, fortitude, purity, absence of malice, absence of excessive pride: these belong to one born to the divine endowment, O Bharata."
    words: |
      तेजः | तेज | vigour
      क्षमा | क्षमा | forgiveness
      धृतिः | धैर्य | fortitude
      शौचम् | पवित्रता | purity
      अद्रोहः | बैर न रखना | absence of malice
      नातिमानिता | अति अभिमान न होना | no excess of pride
      भवन्ति | होते हैं | belong
      सम्पदम् | संपदा को | endowment
      दैवीम् | दैवी | divine
      अभिजातस्य | लेकर जन्मे हुए के | to one born to
      भारत | हे भरतवंशी | O Bharata
  - original: |
      दम्भो दर्पोऽभिमानश्च क्रोधः पारुष्यमेव च।
      अज्ञानं चाभिजातस्य पार्थ सम्पदमासुरीम्॥
    translations:
      simple:
        hi: "अर्जुन, आसुरी स्वभाव लेकर जन्मे मनुष्य की पहचान है दिखावा, घमंड, अकड़, गुस्सा, कठोरता और नासमझी।"
        en: "Someone born with a demonic nature, Arjuna, is marked by pretence, arrogance, self-importance, anger, harshness and ignorance."
      literal:
        hi: "हे पार्थ, दंभ, दर्प और अभिमान, क्रोध और कठोरता तथा अज्ञान, ये आसुरी संपदा को लेकर जन्मे हुए के होते हैं।"
        en: "Hypocrisy, arrogance and conceit, anger and also harshness, and ignorance belong to one born to the demonic endowment, O Partha."
    words: |
      दम्भः | दिखावा | hypocrisy
      दर्पः | घमंड | arrogance
      अभिमानः | अभिमान | conceit
      च | और | and
      क्रोधः | क्रोध | anger
      पारुष्यम् | कठोरता | harshness
      एव | भी | also
      च | और | and
      अज्ञानम् | अज्ञान | ignorance
      च | और | and
      अभिजातस्य | लेकर जन्मे हुए के | of one born to
      पार्थ | हे पार्थ | O Partha
      सम्पदम् | संपदा को | endowment
      आसुरीम् | आसुरी | demonic
  - original: |
      दैवी सम्पद्विमोक्षाय निबन्धायासुरी मता।
      मा शुचः सम्पदं दैवीमभिजातोऽसि पाण्डव॥
    translations:
      simple:
        hi: "दैवी गुण मुक्ति दिलाते हैं और आसुरी गुण बाँधते हैं। अर्जुन, तुम चिंता मत करो, तुम दैवी गुण लेकर जन्मे हो।"
        en: "Divine qualities lead to freedom, and demonic ones to bondage. Do not worry, Arjuna. You were born with divine qualities."
      literal:
        hi: "दैवी संपदा मोक्ष के लिए और आसुरी बंधन के लिए मानी गई है। हे पांडव, शोक मत करो, तुम दैवी संपदा को लेकर जन्मे हो।"
        en: "The divine endowment is held to be for liberation, the demonic for bondage. Do not grieve; you are born to the divine endowment, O Pandava."
    words: |
      दैवी | दैवी | divine
      सम्पत् | संपदा | endowment
      विमोक्षाय | मुक्ति के लिए | for liberation
      निबन्धाय | बंधन के लिए | for bondage
      आसुरी | आसुरी | the demonic
      मता | मानी गई है | is held
      मा | मत | do not
      शुचः | शोक करो | grieve
      सम्पदम् | संपदा को | endowment
      दैवीम् | दैवी | divine
      अभिजातः | लेकर जन्मे | born to
      असि | हो | you are
      पाण्डव | हे पांडुपुत्र | O Pandava
  - original: |
      द्वौ भूतसर्गौ लोकेऽस्मिन्दैव आसुर एव च।
      दैवो विस्तरशः प्रोक्त आसुरं पार्थ मे शृणु॥
    translations:
      simple:
        hi: "अर्जुन, इस संसार में दो स्वभाव के प्राणी हैं, दैवी और आसुरी। दैवी स्वभाव मैं खोलकर बता चुका हूँ। अब आसुरी के बारे में सुनो।"
        en: "Beings in this world are of two kinds, divine and demonic. I have told you a good deal about the divine, Arjuna. Now let me tell you about the demonic."
      literal:
        hi: "इस लोक में भूतों की दो सृष्टियाँ हैं, दैव और आसुर। दैव विस्तार से कही गई; हे पार्थ, आसुर को मुझसे सुनो।"
        en: "There are two creations of beings in this world, the divine and the demonic. The divine has been told at length; hear from me, O Partha, of the demonic."
    words: |
      द्वौ | दो | two
      भूतसर्गौ | प्राणियों की सृष्टियाँ | creations of beings
      लोके | लोक में | in the world
      अस्मिन् | इस | this
      दैवः | दैवी | the divine
      आसुरः | आसुरी | the demonic
      एव | ही | indeed
      च | और | and
      दैवः | दैवी | the divine
      विस्तरशः | विस्तार से | at length
      प्रोक्तः | कही गई | has been told
      आसुरम् | आसुरी को | the demonic
      पार्थ | हे पार्थ | O Partha
      मे | मुझसे | from me
      शृणु | सुनो | hear
  - original: |
      प्रवृत्तिं च निवृत्तिं च जना न विदुरासुराः।
      न शौचं नापि चाचारो न सत्यं तेषु विद्यते॥
    translations:
      simple:
        hi: "आसुरी स्वभाव के लोग नहीं जानते कि क्या करना चाहिए और किससे बचना चाहिए। उनमें न पवित्रता होती है, न अच्छा चाल-चलन और न सच्चाई।"
        en: "People of a demonic nature do not know what they should do and what they should avoid. They have no purity, no good conduct and no truthfulness."
      literal:
        hi: "आसुर जन प्रवृत्ति और निवृत्ति को नहीं जानते; उनमें न शौच, न आचार और न सत्य ही विद्यमान है।"
        en: "Demonic people know neither action nor withdrawal from action; neither purity nor even right conduct nor truth is found in them."
    words: |
      प्रवृत्तिम् | करने योग्य को | what to do
      च | और | and
      निवृत्तिम् | छोड़ने योग्य को | what to refrain from
      च | और | and
      जनाः | लोग | people
      न | नहीं | not
      विदुः | जानते | know
      आसुराः | आसुरी | demonic
      न | न | neither
      शौचम् | पवित्रता | purity
      न | न | nor
      अपि | ही | even
      च | और | and
      आचारः | सदाचार | right conduct
      न | न | nor
      सत्यम् | सत्य | truth
      तेषु | उनमें | in them
      विद्यते | होता है | is found
  - original: |
      असत्यमप्रतिष्ठं ते जगदाहुरनीश्वरम्।
      अपरस्परसम्भूतं किमन्यत्कामहैतुकम्॥
    translations:
      simple:
        hi: "वे कहते हैं, ‘इस संसार में न कोई सत्य है, न इसका कोई आधार है, न कोई ईश्वर। यह तो बस नर-नारी के मेल से बना है। वासना के सिवा इसका और क्या कारण होगा?’"
        en: "They say, ‘The world has no truth in it, no moral ground and no God. It comes only from the coupling of male and female. What cause could it have but lust?’"
      literal:
        hi: "वे जगत को असत्य, आधाररहित, ईश्वररहित और परस्पर संयोग से उत्पन्न कहते हैं; काम ही इसका हेतु है, अन्य क्या?"
        en: "They call the world without truth, without foundation, without a Lord, produced by mutual union, caused by desire: what else?"
    words: |
      असत्यम् | सत्यरहित | without truth
      अप्रतिष्ठम् | आधाररहित | without foundation
      ते | वे | they
      जगत् | जगत को | the world
      आहुः | कहते हैं | call
      अनीश्वरम् | ईश्वररहित | without a Lord
      अपरस्परसम्भूतम् | आपसी संयोग से उत्पन्न | born of mutual union
      किम् | क्या | what
      अन्यत् | और | else
      कामहैतुकम् | काम ही जिसका कारण है | caused by desire
  - original: |
      एतां दृष्टिमवष्टभ्य नष्टात्मानोऽल्पबुद्धयः।
      प्रभवन्त्युग्रकर्माणः क्षयाय जगतोऽहिताः॥
    translations:
      simple:
        hi: "इसी सोच को पकड़कर ये छोटी समझ के लोग अपने आप को खो बैठते हैं। वे सबके बैरी बनकर क्रूर काम करते हैं और संसार को विनाश की ओर ले जाते हैं।"
        en: "Clinging to this view, these small-minded people lose themselves. They become enemies of the world, and their cruel deeds work towards its ruin."
      literal:
        hi: "इस दृष्टि का अवलंबन करके नष्टात्मा, अल्पबुद्धि, उग्र कर्म वाले अहितकारी जन जगत के क्षय के लिए उत्पन्न होते हैं।"
        en: "Holding fast to this view, their selves ruined, of little intellect and fierce deeds, they come forth as enemies, for the destruction of the world."
    words: |
      एताम् | इस | this
      दृष्टिम् | दृष्टि को | view
      अवष्टभ्य | पकड़कर | holding fast to
      नष्टात्मानः | अपने को खो चुके | lost souls
      अल्पबुद्धयः | थोड़ी बुद्धि वाले | of little intellect
      प्रभवन्ति | उत्पन्न होते हैं | come forth
      उग्रकर्माणः | क्रूर कर्म वाले | of fierce deeds
      क्षयाय | नाश के लिए | for the destruction
      जगतः | जगत के | of the world
      अहिताः | अहित करने वाले | enemies
  - original: |
      काममाश्रित्य दुष्पूरं दम्भमानमदान्विताः।
      मोहाद्गृहीत्वासद्ग्राहान्प्रवर्तन्तेऽशुचिव्रताः॥
    translations:
      simple:
        hi: "वे कभी न भरने वाली इच्छाओं के पीछे चलते हैं और दिखावे, अभिमान तथा मद में चूर रहते हैं। भ्रम में पड़कर वे गलत धारणाएँ पकड़ लेते हैं और बुरे इरादों से काम करते हैं।"
        en: "They live for cravings that can never be met, and are full of pretence, pride and arrogance. In their confusion they seize on false ideas and act with unclean aims."
      literal:
        hi: "कठिनाई से पूर्ण होने वाली कामना का आश्रय लेकर, दंभ, मान और मद से युक्त, मोह से असत् आग्रहों को ग्रहण करके वे अपवित्र व्रतों वाले प्रवृत्त होते हैं।"
        en: "Resorting to desire that is hard to fill, possessed of hypocrisy, pride and intoxication, having grasped false notions through delusion, they act with impure vows."
    words: |
      कामम् | कामना का | desire
      आश्रित्य | सहारा लेकर | resorting to
      दुष्पूरम् | पूरी न होने वाली | insatiable
      दम्भमानमदान्विताः | दंभ, मान, मद से भरे | full of pretence, pride, arrogance
      मोहात् | मोह से | through delusion
      गृहीत्वा | पकड़कर | having grasped
      असद्ग्राहान् | झूठी धारणाओं को | false notions
      प्रवर्तन्ते | काम करते हैं | they act
      अशुचिव्रताः | अपवित्र संकल्प वाले | of impure vows
  - original: |
      चिन्तामपरिमेयां च प्रलयान्तामुपाश्रिताः।
      कामोपभोगपरमा एतावदिति निश्चिताः॥
    translations:
      simple:
        hi: "वे मरते दम तक अनगिनत चिंताओं से घिरे रहते हैं। भोग भोगना ही उनका सबसे बड़ा लक्ष्य है और उन्हें पक्का विश्वास है कि जीवन में बस यही है।"
        en: "They carry endless worries until the day they die. Pleasure is their highest aim, and they are sure that there is nothing more to life."
      literal:
        hi: "और मृत्यु पर ही समाप्त होने वाली अपरिमित चिंता के आश्रित, कामभोग को परम मानने वाले, ‘इतना ही है’ ऐसा निश्चय किए हुए,"
        en: "And given over to immeasurable anxiety that ends only in death, holding the enjoyment of desires supreme, convinced that ‘this is all’,"
    words: |
      चिन्ताम् | चिंता के | anxiety
      अपरिमेयाम् | अपार | immeasurable
      च | और | and
      प्रलयान्ताम् | मृत्यु तक रहने वाली | ending in death
      उपाश्रिताः | आश्रित | given over to
      कामोपभोगपरमाः | भोग को ही सब कुछ मानने वाले | holding pleasure supreme
      एतावत् | इतना ही | this is all
      इति | ऐसा | thus
      निश्चिताः | निश्चय किए हुए | convinced
  - original: |
      आशापाशशतैर्बद्धाः कामक्रोधपरायणाः।
      ईहन्ते कामभोगार्थमन्यायेनार्थसञ्चयान्॥
    translations:
      simple:
        hi: "वे आशाओं के सैकड़ों फंदों में जकड़े और वासना तथा क्रोध में डूबे रहते हैं। अपने भोगों के लिए वे बेईमानी से धन बटोरने में लगे रहते हैं।"
        en: "Caught in hundreds of snares of hope and ruled by desire and anger, they try to pile up money by unfair means to pay for their pleasures."
      literal:
        hi: "सैकड़ों आशापाशों से बँधे, काम और क्रोध के परायण वे कामभोग के लिए अन्याय से अर्थ के संचय की चेष्टा करते हैं।"
        en: "Bound by hundreds of nooses of hope, devoted to desire and anger, they strive for hoards of wealth by injustice, for the sake of enjoying desires."
    words: |
      आशापाशशतैः | आशा के सैकड़ों फंदों से | by hundreds of hope’s nooses
      बद्धाः | बँधे हुए | bound
      कामक्रोधपरायणाः | काम-क्रोध में डूबे | given to desire and anger
      ईहन्ते | चेष्टा करते हैं | they strive for
      कामभोगार्थम् | भोगों के लिए | to enjoy desires
      अन्यायेन | अन्याय से | by injustice
      अर्थसञ्चयान् | धन के संग्रह की | hoards of wealth
  - original: |
      इदमद्य मया लब्धमिमं प्राप्स्ये मनोरथम्।
      इदमस्तीदमपि मे भविष्यति पुनर्धनम्॥
    translations:
      simple:
        hi: "वे सोचते हैं, ‘आज मैंने यह पा लिया, अब वह इच्छा भी पूरी कर लूँगा। इतना धन तो मेरे पास है ही, आगे इतना और हो जाएगा।’"
        en: "They think, ‘I got this today, and next I shall get that other thing I want. This much money is mine already, and there is more to come.’"
      literal:
        hi: "‘यह आज मेरे द्वारा प्राप्त किया गया, इस मनोरथ को प्राप्त करूँगा; यह है, और यह धन भी फिर मेरा होगा।’"
        en: "‘This has been gained by me today; this wish I shall obtain. This is mine, and this wealth also will be mine hereafter.’"
    words: |
      इदम् | यह | this
      अद्य | आज | today
      मया | मैंने | by me
      लब्धम् | पाया | gained
      इमम् | इस | this
      प्राप्स्ये | पा लूँगा | I shall obtain
      मनोरथम् | मनोरथ को | wish
      इदम् | यह | this
      अस्ति | है | is
      इदम् | यह | this
      अपि | भी | also
      मे | मेरा | mine
      भविष्यति | होगा | will be
      पुनः | फिर | hereafter
      धनम् | धन | wealth
  - original: |
      असौ मया हतः शत्रुर्हनिष्ये चापरानपि।
      ईश्वरोऽहमहं भोगी सिद्धोऽहं बलवान्सुखी॥
    translations:
      simple:
        hi: "‘उस दुश्मन को मैंने मार दिया, बाकी को भी मार डालूँगा। मैं ही मालिक हूँ, सारे भोग मेरे लिए हैं। मैं सफल हूँ, ताकतवर हूँ, सुखी हूँ।’"
        en: "‘I have destroyed that enemy and I shall destroy the rest. I am the master, and everything is mine to enjoy. I am successful, powerful and happy.’"
      literal:
        hi: "‘वह शत्रु मेरे द्वारा मारा गया और दूसरों को भी मारूँगा। मैं ईश्वर हूँ, मैं भोगी हूँ, मैं सिद्ध, बलवान और सुखी हूँ।’"
        en: "‘That enemy has been slain by me, and I shall slay others also. I am the lord, I am the enjoyer, I am accomplished, strong and happy.’"
    words: |
      असौ | वह | that
      मया | मेरे द्वारा | by me
      हतः | मारा गया | slain
      शत्रुः | शत्रु | enemy
      हनिष्ये | मारूँगा | I shall slay
      च | और | and
      अपरान् | दूसरों को | others
      अपि | भी | also
      ईश्वरः | स्वामी | the lord
      अहम् | मैं | I
      अहम् | मैं | I
      भोगी | भोगने वाला | the enjoyer
      सिद्धः | सफल | accomplished
      अहम् | मैं | I
      बलवान् | बलवान | strong
      सुखी | सुखी | happy
  - original: |
      आढ्योऽभिजनवानस्मि कोऽन्योऽस्ति सदृशो मया।
      यक्ष्ये दास्यामि मोदिष्य इत्यज्ञानविमोहिताः॥
    translations:
      simple:
        hi: "‘मैं अमीर हूँ, बड़े घराने का हूँ। मेरी बराबरी कौन करेगा? मैं यज्ञ कराऊँगा, दान दूँगा और मौज करूँगा।’ अज्ञान उन्हें इसी तरह भरमाए रखता है।"
        en: "‘I am rich and come from a great family. Who can compare with me? I shall hold ceremonies, hand out gifts and enjoy myself.’ This is how ignorance fools them."
      literal:
        hi: "‘मैं धनाढ्य और कुलीन हूँ; मेरे सदृश दूसरा कौन है? यज्ञ करूँगा, दान दूँगा, आनंद करूँगा’, इस प्रकार अज्ञान से विमोहित,"
        en: "‘I am wealthy and well born; who else is equal to me? I shall sacrifice, I shall give, I shall rejoice’: thus deluded by ignorance,"
    words: |
      आढ्यः | धनी | wealthy
      अभिजनवान् | ऊँचे कुल वाला | well born
      अस्मि | हूँ | I am
      कः | कौन | who
      अन्यः | दूसरा | else
      अस्ति | है | is
      सदृशः | समान | equal
      मया | मेरे | to me
      यक्ष्ये | यज्ञ करूँगा | I shall sacrifice
      दास्यामि | दान दूँगा | I shall give
      मोदिष्ये | मौज करूँगा | I shall rejoice
      इति | इस प्रकार | thus
      अज्ञानविमोहिताः | अज्ञान से मोहित | deluded by ignorance
  - original: |
      अनेकचित्तविभ्रान्ता मोहजालसमावृताः।
      प्रसक्ताः कामभोगेषु पतन्ति नरकेऽशुचौ॥
    translations:
      simple:
        hi: "उनका मन तरह-तरह के विचारों में भटकता है और मोह के जाल में फँसा रहता है। भोगों से चिपके हुए वे घिनौने नरक में जा गिरते हैं।"
        en: "Their minds run in every direction and are tangled in a net of confusion. Addicted to their pleasures, they fall into a foul hell."
      literal:
        hi: "अनेक विचारों से विभ्रांत, मोहजाल से घिरे हुए और कामभोगों में अत्यंत आसक्त वे अपवित्र नरक में गिरते हैं।"
        en: "Bewildered by many thoughts, enveloped in the net of delusion, strongly attached to the enjoyment of desires, they fall into an impure hell."
    words: |
      अनेकचित्तविभ्रान्ताः | अनेक विचारों में भटके | bewildered by many thoughts
      मोहजालसमावृताः | मोह के जाल से घिरे | wrapped in delusion’s net
      प्रसक्ताः | अत्यंत आसक्त | strongly attached
      कामभोगेषु | विषयभोगों में | to sensual enjoyments
      पतन्ति | गिरते हैं | they fall
      नरके | नरक में | into hell
      अशुचौ | अपवित्र | impure
  - original: |
      आत्मसम्भाविताः स्तब्धा धनमानमदान्विताः।
      यजन्ते नामयज्ञैस्ते दम्भेनाविधिपूर्वकम्॥
    translations:
      simple:
        hi: "वे अपने को ही बड़ा समझते हैं, अकड़े रहते हैं और धन तथा मान के नशे में रहते हैं। यज्ञ करते भी हैं तो नाम भर का, दिखावे के लिए और विधि छोड़कर।"
        en: "They admire themselves, will not bend, and are drunk on money and status. Their worship is worship in name only, done for show and without regard to the rules."
      literal:
        hi: "अपने को ही श्रेष्ठ मानने वाले, अकड़े हुए, धन और मान के मद से युक्त वे नाममात्र के यज्ञों द्वारा दंभ से अविधिपूर्वक यजन करते हैं।"
        en: "Self-honouring, stiff, filled with the intoxication of wealth and honour, they sacrifice with yajnas in name only, out of hypocrisy, not according to rule."
    words: |
      आत्मसम्भाविताः | अपने को बड़ा मानने वाले | self-admiring
      स्तब्धाः | अकड़े हुए | stubborn
      धनमानमदान्विताः | धन-मान के मद से भरे | drunk on wealth and honour
      यजन्ते | यजन करते हैं | sacrifice
      नामयज्ञैः | नाम भर के यज्ञों से | with rites in name only
      ते | वे | they
      दम्भेन | दिखावे से | out of hypocrisy
      अविधिपूर्वकम् | विधि के बिना | not according to rule
  - original: |
      अहङ्कारं बलं दर्पं कामं क्रोधं च संश्रिताः।
      मामात्मपरदेहेषु प्रद्विषन्तोऽभ्यसूयकाः॥
    translations:
      simple:
        hi: "वे अहंकार, ताकत, घमंड, वासना और क्रोध के सहारे जीते हैं और दूसरों में दोष ढूँढ़ते हैं। इस तरह वे मुझसे ही बैर करते हैं, जो उनके और दूसरों के शरीर में बसा हूँ।"
        en: "They live by ego, force, arrogance, lust and anger. Full of spite, they hate me, though I live in their own bodies and in everyone else’s."
      literal:
        hi: "अहंकार, बल, दर्प, काम और क्रोध के आश्रित वे दोषदर्शी अपनी और दूसरों की देहों में मुझसे द्वेष करते हैं।"
        en: "Given over to ego, force, arrogance, desire and anger, these fault-finders hate me in their own and others’ bodies."
    words: |
      अहङ्कारम् | अहंकार | ego
      बलम् | बल | force
      दर्पम् | घमंड | arrogance
      कामम् | कामना | desire
      क्रोधम् | क्रोध के | anger
      च | और | and
      संश्रिताः | आश्रित | given over to
      माम् | मुझसे | me
      आत्मपरदेहेषु | अपनी और दूसरों की देह में | in own and others’ bodies
      प्रद्विषन्तः | द्वेष करते हुए | hating
      अभ्यसूयकाः | दोष ढूँढ़ने वाले | fault-finders
  - original: |
      तानहं द्विषतः क्रूरान्संसारेषु नराधमान्।
      क्षिपाम्यजस्रमशुभानासुरीष्वेव योनिषु॥
    translations:
      simple:
        hi: "बैर रखने वाले, निर्दयी और बुरे काम करने वाले ऐसे गिरे हुए लोगों को मैं जन्म-मरण के चक्र में बार-बार आसुरी योनियों में ही डालता हूँ।"
        en: "These hateful, cruel and wicked people are the lowest of humankind. As birth follows birth, I send them again and again into demonic lives."
      literal:
        hi: "उन द्वेष करने वाले, क्रूर, अशुभ नराधमों को मैं संसार में निरंतर आसुरी योनियों में ही डालता हूँ।"
        en: "Those haters, cruel, inauspicious, the lowest of men, I cast unceasingly, in the rounds of samsara, into demonic wombs alone."
    words: |
      तान् | उन | those
      अहम् | मैं | I
      द्विषतः | द्वेष करने वालों को | haters
      क्रूरान् | क्रूर | cruel
      संसारेषु | संसारचक्र में | in the rounds of rebirth
      नराधमान् | अधम मनुष्यों को | lowest of men
      क्षिपामि | डालता हूँ | cast
      अजस्रम् | बार-बार | unceasingly
      अशुभान् | अशुभ | wicked
      आसुरीषु | आसुरी | demonic
      एव | ही | alone
      योनिषु | योनियों में | into wombs
  - original: |
      आसुरीं योनिमापन्ना मूढा जन्मनि जन्मनि।
      मामप्राप्यैव कौन्तेय ततो यान्त्यधमां गतिम्॥
    translations:
      simple:
        hi: "अर्जुन, ये नासमझ लोग हर जन्म में आसुरी योनि पाते हैं। वे मुझ तक नहीं पहुँचते और पहले से भी नीचे गिरते जाते हैं।"
        en: "Born into such lives time after time, Arjuna, these confused people fail to reach me and sink lower still."
      literal:
        hi: "हे कौंतेय, जन्म-जन्म में आसुरी योनि को प्राप्त वे मूढ़ मुझे न पाकर ही उससे भी अधम गति को जाते हैं।"
        en: "Fallen into a demonic womb, deluded in birth after birth, not attaining me at all, O son of Kunti, they go to a state lower than that."
    words: |
      आसुरीम् | आसुरी | demonic
      योनिम् | योनि को | womb
      आपन्नाः | प्राप्त हुए | fallen into
      मूढाः | मूढ़ | deluded
      जन्मनि | जन्म | in birth
      जन्मनि | जन्म में | after birth
      माम् | मुझे | me
      अप्राप्य | न पाकर | not attaining
      एव | ही | at all
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      ततः | उससे भी | than that
      यान्ति | जाते हैं | they go to
      अधमाम् | नीची | lower
      गतिम् | गति को | state
  - original: |
      त्रिविधं नरकस्येदं द्वारं नाशनमात्मनः।
      कामः क्रोधस्तथा लोभस्तस्मादेतत्त्रयं त्यजेत्॥
    translations:
      simple:
        hi: "काम, क्रोध और लोभ नरक के तीन दरवाज़े हैं। ये मनुष्य को बरबाद कर देते हैं, इसलिए इन तीनों को छोड़ देना चाहिए।"
        en: "Desire, anger and greed are the three gates of hell. They bring a person to ruin, so give up all three."
      literal:
        hi: "आत्मा का नाश करने वाला नरक का यह द्वार तीन प्रकार का है, काम, क्रोध तथा लोभ; इसलिए इन तीनों को त्याग दे।"
        en: "Threefold is this gate of hell, the ruin of the self: desire, anger and greed. Therefore one should abandon these three."
    words: |
      त्रिविधम् | तीन प्रकार का | threefold
      नरकस्य | नरक का | of hell
      इदम् | यह | this
      द्वारम् | द्वार | gate
      नाशनम् | पतन करने वाला | the ruin
      आत्मनः | आत्मा का | of the self
      कामः | काम | desire
      क्रोधः | क्रोध | anger
      तथा | तथा | and
      लोभः | लोभ | greed
      तस्मात् | इसलिए | therefore
      एतत् | इन | these
      त्रयम् | तीनों को | three
      त्यजेत् | छोड़ दे | one should abandon
  - original: |
      एतैर्विमुक्तः कौन्तेय तमोद्वारैस्त्रिभिर्नरः।
      आचरत्यात्मनः श्रेयस्ततो याति परां गतिम्॥
    translations:
      simple:
        hi: "अर्जुन, जो अँधेरे के इन तीन दरवाज़ों से बच निकलता है, वह वही करता है जिसमें उसका सच्चा भला है, और इस तरह सबसे ऊँची गति पाता है।"
        en: "Those who escape these three gates of darkness, Arjuna, do what is truly good for them, and so reach the highest goal."
      literal:
        hi: "हे कौंतेय, तम के इन तीन द्वारों से विमुक्त मनुष्य अपने श्रेय का आचरण करता है, उससे परम गति को जाता है।"
        en: "Released from these three gates of darkness, O son of Kunti, a man practises what is good for the self, and thereby goes to the supreme goal."
    words: |
      एतैः | इन | from these
      विमुक्तः | छूटा हुआ | released
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      तमोद्वारैः | अंधकार के द्वारों से | gates of darkness
      त्रिभिः | तीन | three
      नरः | मनुष्य | a man
      आचरति | आचरण करता है | practises
      आत्मनः | अपने | for the self
      श्रेयः | कल्याण का | what is good
      ततः | उससे | thereby
      याति | पाता है | goes to
      पराम् | परम | supreme
      गतिम् | गति को | goal
  - original: |
      यः शास्त्रविधिमुत्सृज्य वर्तते कामकारतः।
      न स सिद्धिमवाप्नोति न सुखं न परां गतिम्॥
    translations:
      simple:
        hi: "जो शास्त्र की सीख छोड़कर मनमानी करता है, उसे न सफलता मिलती है, न सुख और न सबसे ऊँची गति।"
        en: "Those who throw aside the guidance of scripture and do as they please find neither fulfilment nor happiness, nor do they reach the highest goal."
      literal:
        hi: "जो शास्त्रविधि को त्यागकर कामना की प्रेरणा से बरतता है, वह न सिद्धि को प्राप्त करता है, न सुख को, न परम गति को।"
        en: "He who, casting aside the rule of shastra, acts at the prompting of desire does not attain perfection, nor happiness, nor the supreme goal."
    words: |
      यः | जो | who
      शास्त्रविधिम् | शास्त्र की विधि को | the rule of scripture
      उत्सृज्य | छोड़कर | casting aside
      वर्तते | बरतता है | acts
      कामकारतः | मनमाने ढंग से | as desire prompts
      न | न | not
      सः | वह | he
      सिद्धिम् | सिद्धि | perfection
      अवाप्नोति | पाता है | attains
      न | न | nor
      सुखम् | सुख | happiness
      न | न | nor
      पराम् | परम | supreme
      गतिम् | गति | goal
  - original: |
      तस्माच्छास्त्रं प्रमाणं ते कार्याकार्यव्यवस्थितौ।
      ज्ञात्वा शास्त्रविधानोक्तं कर्म कर्तुमिहार्हसि॥
    translations:
      simple:
        hi: "इसलिए क्या करना है और क्या नहीं, यह शास्त्र के आधार पर तय करो। पहले समझो कि शास्त्र क्या कहता है, फिर संसार में उसी के अनुसार काम करो।"
        en: "So let scripture be your guide in deciding what to do and what not to do. Learn what it teaches, and then do your work in the world accordingly."
      literal:
        hi: "इसलिए कार्य और अकार्य की व्यवस्था में तुम्हारे लिए शास्त्र प्रमाण है; शास्त्र के विधान में कहे गए कर्म को जानकर तुम्हें यहाँ उसे करना चाहिए।"
        en: "Therefore shastra is your authority in determining what is and is not to be done; having known the action declared by the rule of shastra, you ought to perform it here."
    words: |
      तस्मात् | इसलिए | therefore
      शास्त्रम् | शास्त्र | scripture
      प्रमाणम् | प्रमाण | authority
      ते | तुम्हारे लिए | your
      कार्याकार्यव्यवस्थितौ | कर्तव्य-अकर्तव्य के निर्णय में | in settling what to do or avoid
      ज्ञात्वा | जानकर | having known
      शास्त्रविधानोक्तम् | शास्त्र के विधान में कहा | declared by scripture’s rule
      कर्म | कर्म | action
      कर्तुम् | करने के | to perform
      इह | यहाँ | here
      अर्हसि | योग्य हो | you ought
