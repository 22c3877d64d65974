sanskritName: "भक्तियोग"
title: { hi: "भक्ति का मार्ग", en: "The Path of Devotion" }
summary:
  hi: "अर्जुन पूछते हैं कि भगवान के सगुण रूप को भजने वाले श्रेष्ठ हैं या निराकार के उपासक। श्रीकृष्ण श्रद्धा से अपने में मन लगाने वालों को उत्तम योगी कहते हैं और बताते हैं कि निराकार के उपासक भी उन्हीं को पाते हैं, पर वह मार्ग अधिक कठिन है। फिर वे हर साधक के सामर्थ्य के अनुसार उपाय और अपने प्रिय भक्त के लक्षण बताते हैं।"
  en: "Arjuna asks whether it is better to worship God as a person or as the formless. Krishna ranks highest those who give him their minds with faith, and says that seekers of the formless reach him too, by a harder road. He then offers a practice for every level of ability and describes the devotee who is dear to him."
verses:
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      एवं सततयुक्ता ये भक्तास्त्वां पर्युपासते।
      ये चाप्यक्षरमव्यक्तं तेषां के योगवित्तमाः॥
    translations:
      simple:
        hi: "कुछ भक्त इस तरह सदा आपमें मन लगाकर आपको भजते हैं और कुछ अविनाशी निराकार की उपासना करते हैं। इन दोनों में योग को अधिक अच्छी तरह कौन समझते हैं?"
        en: "Some devotees worship you in this way, with their minds always on you. Others worship the formless that never perishes. Which of them understand the spiritual path best?"
      literal:
        hi: "इस प्रकार निरंतर युक्त जो भक्त आपकी उपासना करते हैं, और वे भी जो अव्यक्त अक्षर की करते हैं, उनमें सबसे उत्तम योगवेत्ता कौन हैं?"
        en: "The devotees who, thus constantly joined in yoga, worship you, and those also who worship the imperishable, the unmanifest: of these, who are the best knowers of yoga?"
    words: |
      एवम् | इस प्रकार | thus
      सततयुक्ताः | निरंतर लगे हुए | constantly joined
      ये | जो | who
      भक्ताः | भक्त | devotees
      त्वाम् | आपको | you
      पर्युपासते | भजते हैं | worship
      ये | जो | who
      च | और | and
      अपि | भी | also
      अक्षरम् | अविनाशी को | the imperishable
      अव्यक्तम् | अव्यक्त को | the unmanifest
      तेषाम् | उनमें | of them
      के | कौन | who
      योगवित्तमाः | योग के उत्तम ज्ञाता | best knowers of yoga
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      मय्यावेश्य मनो ये मां नित्ययुक्ता उपासते।
      श्रद्धया परयोपेतास्ते मे युक्ततमा मताः॥
    translations:
      simple:
        hi: "जो अपना मन मुझमें लगा देते हैं और गहरी श्रद्धा से सदा मेरे भजन में लगे रहते हैं, उन्हें मैं सबसे उत्तम योगी मानता हूँ।"
        en: "I count as the finest yogis those who set their minds on me and worship me steadily, with the deepest faith."
      literal:
        hi: "जो मुझमें मन को प्रविष्ट करके, नित्य युक्त और परम श्रद्धा से संपन्न होकर मेरी उपासना करते हैं, वे मेरे मत में सबसे अधिक युक्त हैं।"
        en: "Those who, having fixed the mind in me, worship me ever joined in yoga, endowed with supreme faith: they are held by me to be the most fully joined."
    words: |
      मयि | मुझमें | in me
      आवेश्य | लगाकर | having fixed
      मनः | मन को | the mind
      ये | जो | who
      माम् | मुझे | me
      नित्ययुक्ताः | सदा जुड़े हुए | ever joined
      उपासते | भजते हैं | worship
      श्रद्धया | श्रद्धा से | with faith
      परया | परम | supreme
      उपेताः | संपन्न | endowed
      ते | वे | they
      मे | मेरे द्वारा | by me
      युक्ततमाः | सबसे उत्तम योगी | best in yoga
      मताः | माने गए हैं | are considered
  - original: |
      ये त्वक्षरमनिर्देश्यमव्यक्तं पर्युपासते।
      सर्वत्रगमचिन्त्यं च कूटस्थमचलं ध्रुवम्॥
    translations:
      simple:
        hi: "दूसरे साधक उस अविनाशी की उपासना करते हैं जो न शब्दों में आता है, न दिखाई देता है और न सोच में समाता है। वह सब जगह है, सदा एक-सा, अचल और नित्य है।"
        en: "Other seekers worship the imperishable, which words cannot describe, the senses cannot find and thought cannot grasp. It is everywhere, unchanging, unmoving and everlasting."
      literal:
        hi: "परंतु जो अक्षर, अनिर्देश्य, अव्यक्त, सर्वव्यापी, अचिंत्य, कूटस्थ, अचल और ध्रुव की उपासना करते हैं,"
        en: "But those who worship the imperishable, the indefinable, the unmanifest, the all-pervading and unthinkable, the changeless, the immovable, the constant,"
    words: |
      ये | जो | who
      तु | परंतु | but
      अक्षरम् | अविनाशी | the imperishable
      अनिर्देश्यम् | वर्णन से परे | indefinable
      अव्यक्तम् | अप्रकट | unmanifest
      पर्युपासते | उपासना करते हैं | worship
      सर्वत्रगम् | सर्वव्यापी | all-pervading
      अचिन्त्यम् | सोच से परे | unthinkable
      च | और | and
      कूटस्थम् | सदा एक-सा | changeless
      अचलम् | अचल | immovable
      ध्रुवम् | नित्य | constant
  - original: |
      सन्नियम्येन्द्रियग्रामं सर्वत्र समबुद्धयः।
      ते प्राप्नुवन्ति मामेव सर्वभूतहिते रताः॥
    translations:
      simple:
        hi: "वे अपनी सब इंद्रियों को वश में रखते हैं, सबको समान भाव से देखते हैं और सब प्राणियों की भलाई में लगे रहते हैं। वे भी मुझे ही पाते हैं।"
        en: "They keep all their senses in check, meet everything with an even mind and find joy in the good of every creature. They too come to me."
      literal:
        hi: "इंद्रियों के समूह को भली प्रकार संयत करके, सर्वत्र समबुद्धि वाले और सब भूतों के हित में रत वे मुझे ही प्राप्त होते हैं।"
        en: "Having fully restrained the host of senses, even-minded everywhere, delighting in the welfare of all beings, they attain me indeed."
    words: |
      सन्नियम्य | वश में करके | having restrained
      इन्द्रियग्रामम् | इंद्रियों के समूह को | the host of senses
      सर्वत्र | सब जगह | everywhere
      समबुद्धयः | समान बुद्धि वाले | even-minded
      ते | वे | they
      प्राप्नुवन्ति | पाते हैं | attain
      माम् | मुझे | me
      एव | ही | indeed
      सर्वभूतहिते | सब प्राणियों के हित में | in the good of all beings
      रताः | लगे हुए | delighting
  - original: |
      क्लेशोऽधिकतरस्तेषामव्यक्तासक्तचेतसाम्।
      अव्यक्ता हि गतिर्दुःखं देहवद्भिरवाप्यते॥
    translations:
      simple:
        hi: "पर निराकार में मन लगाने वालों को कष्ट अधिक होता है, क्योंकि देहधारी के लिए निराकार तक पहुँचना कठिन है।"
        en: "But those who set their hearts on the formless have the harder struggle, because a goal without form is difficult to reach for anyone who lives in a body."
      literal:
        hi: "अव्यक्त में आसक्त चित्त वाले उन लोगों का क्लेश अधिक है, क्योंकि अव्यक्त गति देहधारियों द्वारा दुःखपूर्वक प्राप्त की जाती है।"
        en: "Greater is the toil of those whose thought is attached to the unmanifest, for the unmanifest goal is attained with difficulty by the embodied."
    words: |
      क्लेशः | कष्ट | toil
      अधिकतरः | अधिक | greater
      तेषाम् | उनका | of those
      अव्यक्तासक्तचेतसाम् | अव्यक्त में लगे चित्त वालों का | whose minds cling to the unmanifest
      अव्यक्ता | अव्यक्त | unmanifest
      हि | क्योंकि | for
      गतिः | गति | goal
      दुःखम् | कठिनाई से | with difficulty
      देहवद्भिः | देहधारियों द्वारा | by the embodied
      अवाप्यते | पाई जाती है | is attained
  - original: |
      ये तु सर्वाणि कर्माणि मयि संन्यस्य मत्पराः।
      अनन्येनैव योगेन मां ध्यायन्त उपासते॥
    translations:
      simple:
        hi: "दूसरी ओर वे भक्त हैं जो अपने सारे काम मुझे सौंप देते हैं, मुझे ही सबसे बढ़कर मानते हैं और पूरे मन से मेरा ही ध्यान करते हुए मुझे भजते हैं।"
        en: "Then there are those who hand over all they do to me and hold me above everything. They worship by meditating on me with an undivided heart."
      literal:
        hi: "परंतु जो सब कर्मों को मुझमें समर्पित करके, मेरे परायण होकर, अनन्य योग से ही मेरा ध्यान करते हुए उपासना करते हैं,"
        en: "But those who, having resigned all actions to me, holding me supreme, worship meditating on me with a yoga that has no other object,"
    words: |
      ये | जो | who
      तु | परंतु | but
      सर्वाणि | सब | all
      कर्माणि | कर्मों को | actions
      मयि | मुझमें | to me
      संन्यस्य | सौंपकर | having resigned
      मत्पराः | मेरे परायण | holding me supreme
      अनन्येन | अनन्य | undivided
      एव | ही | only
      योगेन | योग से | with yoga
      माम् | मेरा | on me
      ध्यायन्तः | ध्यान करते हुए | meditating
      उपासते | उपासना करते हैं | worship
  - original: |
      तेषामहं समुद्धर्ता मृत्युसंसारसागरात्।
      भवामि नचिरात्पार्थ मय्यावेशितचेतसाम्॥
    translations:
      simple:
        hi: "अर्जुन, जिनका मन इस तरह मुझमें लगा है, उन्हें मैं शीघ्र ही जन्म-मरण के सागर से उबार लेता हूँ।"
        en: "Their minds rest in me, Arjuna, and before long I myself lift them out of the ocean of birth and death."
      literal:
        hi: "हे पार्थ, मुझमें प्रविष्ट चित्त वाले उन भक्तों का मैं बिना देर किए मृत्युरूप संसार-सागर से उद्धार करने वाला होता हूँ।"
        en: "For those whose thought is fixed in me, O Partha, I become without delay the deliverer from the ocean of death and samsara, the round of rebirth."
    words: |
      तेषाम् | उनका | for them
      अहम् | मैं | I
      समुद्धर्ता | उद्धार करने वाला | the deliverer
      मृत्युसंसारसागरात् | मृत्युरूप संसार-सागर से | from the sea of death and rebirth
      भवामि | होता हूँ | become
      नचिरात् | शीघ्र | without delay
      पार्थ | हे पार्थ | O Partha
      मयि | मुझमें | in me
      आवेशितचेतसाम् | चित्त लगाने वालों का | whose thought is fixed
  - original: |
      मय्येव मन आधत्स्व मयि बुद्धिं निवेशय।
      निवसिष्यसि मय्येव अत ऊर्ध्वं न संशयः॥
    translations:
      simple:
        hi: "अपना मन और अपनी बुद्धि मुझमें ही लगा दो। फिर तुम मुझमें ही रहोगे, इसमें कोई संदेह नहीं।"
        en: "Keep your mind on me alone and let your understanding settle in me. From then on you will live in me. Have no doubt of it."
      literal:
        hi: "मुझमें ही मन को स्थापित करो, मुझमें बुद्धि को प्रविष्ट करो; इसके उपरांत तुम मुझमें ही निवास करोगे, संशय नहीं है।"
        en: "Place the mind in me alone, make the intellect enter into me; in me alone you will dwell hereafter, there is no doubt."
    words: |
      मयि | मुझमें | in me
      एव | ही | alone
      मनः | मन को | the mind
      आधत्स्व | स्थापित करो | place
      मयि | मुझमें | in me
      बुद्धिम् | बुद्धि को | the intellect
      निवेशय | लगाओ | settle
      निवसिष्यसि | निवास करोगे | you will dwell
      मयि | मुझमें | in me
      एव | ही | alone
      अतः | इसके | from this
      ऊर्ध्वम् | बाद | onwards
      न | नहीं | no
      संशयः | संदेह | doubt
  - original: |
      अथ चित्तं समाधातुं न शक्नोषि मयि स्थिरम्।
      अभ्यासयोगेन ततो मामिच्छाप्तुं धनञ्जय॥
    translations:
      simple:
        hi: "अर्जुन, यदि तुम मन को मुझमें टिकाकर नहीं रख पाते, तो बार-बार अभ्यास करके मुझे पाने की चाह रखो।"
        en: "If you cannot hold your mind steady on me, Arjuna, then try to reach me by practising again and again."
      literal:
        hi: "हे धनंजय, यदि चित्त को मुझमें स्थिर रूप से समाहित करने में समर्थ नहीं हो, तो अभ्यासयोग से मुझे प्राप्त करने की इच्छा करो।"
        en: "Now if you are not able to concentrate your thought firmly in me, then seek to attain me by the yoga of practice, O Dhananjaya."
    words: |
      अथ | यदि | now if
      चित्तम् | चित्त को | thought
      समाधातुम् | एकाग्र करने में | to concentrate
      न | नहीं | not
      शक्नोषि | समर्थ हो | you are able
      मयि | मुझमें | in me
      स्थिरम् | स्थिरता से | firmly
      अभ्यासयोगेन | अभ्यासयोग से | by the yoga of practice
      ततः | तो | then
      माम् | मुझे | me
      इच्छ | इच्छा करो | seek
      आप्तुम् | पाने की | to attain
      धनञ्जय | हे धनंजय | O Dhananjaya
  - original: |
      अभ्यासेऽप्यसमर्थोऽसि मत्कर्मपरमो भव।
      मदर्थमपि कर्माणि कुर्वन्सिद्धिमवाप्स्यसि॥
    translations:
      simple:
        hi: "यदि अभ्यास भी न हो सके, तो मेरे लिए काम करने में लग जाओ। मेरे लिए काम करते हुए भी तुम लक्ष्य तक पहुँच जाओगे।"
        en: "If even practice is beyond you, give yourself to working for me. Simply by doing things for my sake you will reach the goal."
      literal:
        hi: "यदि अभ्यास में भी असमर्थ हो, तो मेरे कर्म के परायण हो जाओ; मेरे निमित्त कर्मों को करते हुए भी सिद्धि प्राप्त करोगे।"
        en: "If you are incapable even of practice, be one for whom my work is supreme; even performing actions for my sake, you will attain perfection."
    words: |
      अभ्यासे | अभ्यास में | in practice
      अपि | भी | even
      असमर्थः | असमर्थ | incapable
      असि | हो | you are
      मत्कर्मपरमः | मेरे कर्म में तत्पर | intent on my work
      भव | बनो | be
      मदर्थम् | मेरे लिए | for my sake
      अपि | भी | even
      कर्माणि | कर्मों को | actions
      कुर्वन् | करते हुए | performing
      सिद्धिम् | सिद्धि | perfection
      अवाप्स्यसि | पाओगे | you will attain
  - original: |
      अथैतदप्यशक्तोऽसि कर्तुं मद्योगमाश्रितः।
      सर्वकर्मफलत्यागं ततः कुरु यतात्मवान्॥
    translations:
      simple:
        hi: "यदि यह भी न कर सको, तो मेरा सहारा लो, अपने मन को वश में रखो और अपने सब कामों के फल की चाह छोड़ दो।"
        en: "If you cannot manage even that, then lean on me, practise self-control and let go of the results of everything you do."
      literal:
        hi: "यदि यह भी करने में अशक्त हो, तो मेरे योग के आश्रित और संयत मन वाले होकर सब कर्मों के फल का त्याग करो।"
        en: "Now if you are unable to do even this, then, resorting to my yoga, self-controlled, practise the relinquishment of the fruit of all actions."
    words: |
      अथ | यदि | now if
      एतत् | यह | this
      अपि | भी | even
      अशक्तः | असमर्थ | unable
      असि | हो | you are
      कर्तुम् | करने में | to do
      मद्योगम् | मेरे योग के | my yoga
      आश्रितः | आश्रित होकर | resorting to
      सर्वकर्मफलत्यागम् | सब कर्मों के फल का त्याग | giving up all fruit of action
      ततः | तो | then
      कुरु | करो | practise
      यतात्मवान् | संयत मन वाले | self-controlled
  - original: |
      श्रेयो हि ज्ञानमभ्यासाज्ज्ञानाद्ध्यानं विशिष्यते।
      ध्यानात्कर्मफलत्यागस्त्यागाच्छान्तिरनन्तरम्॥
    translations:
      simple:
        hi: "कोरे अभ्यास से समझ अच्छी है और समझ से ध्यान। ध्यान से भी बढ़कर है अपने काम के फल की चाह छोड़ देना, क्योंकि उसे छोड़ते ही शांति मिल जाती है।"
        en: "Understanding is better than practice alone, and meditation is better than understanding. Better still is letting go of the results of your work, for peace follows at once."
      literal:
        hi: "निश्चय ही अभ्यास से ज्ञान श्रेष्ठ है, ज्ञान से ध्यान विशिष्ट है, ध्यान से कर्मफल का त्याग; त्याग से तत्काल शांति होती है।"
        en: "Better indeed is knowledge than practice; meditation excels knowledge; above meditation is relinquishment of the fruit of action; from relinquishment, immediately, peace."
    words: |
      श्रेयः | श्रेष्ठ | better
      हि | निश्चय ही | indeed
      ज्ञानम् | ज्ञान | knowledge
      अभ्यासात् | अभ्यास से | than practice
      ज्ञानात् | ज्ञान से | than knowledge
      ध्यानम् | ध्यान | meditation
      विशिष्यते | बढ़कर है | is higher
      ध्यानात् | ध्यान से | than meditation
      कर्मफलत्यागः | कर्मफल का त्याग | giving up the fruit of action
      त्यागात् | त्याग से | from giving up
      शान्तिः | शांति | peace
      अनन्तरम् | तुरंत | immediately
  - original: |
      अद्वेष्टा सर्वभूतानां मैत्रः करुण एव च।
      निर्ममो निरहङ्कारः समदुःखसुखः क्षमी॥
    translations:
      simple:
        hi: "मेरा प्रिय भक्त किसी प्राणी से बैर नहीं रखता। वह सबका मित्र और दयालु होता है। उसमें ‘मैं’ और ‘मेरा’ का भाव नहीं होता, वह सुख-दुःख में एक-सा रहता है और क्षमा करना जानता है।"
        en: "The devotee I love hates no creature and is friendly and kind. Such a person is free of ‘I’ and ‘mine’, stays the same in joy and sorrow, and forgives."
      literal:
        hi: "जो सब भूतों से द्वेष न करने वाला, मैत्रीपूर्ण और करुणावान है, ममतारहित, अहंकाररहित, दुःख-सुख में सम और क्षमाशील है,"
        en: "One without hatred for any being, friendly and also compassionate, without possessiveness, without ego, equal in pain and pleasure, forgiving,"
    words: |
      अद्वेष्टा | द्वेष न करने वाला | without hatred
      सर्वभूतानाम् | सब प्राणियों से | for all beings
      मैत्रः | मित्र भाव वाला | friendly
      करुणः | दयालु | compassionate
      एव | ही | indeed
      च | और | and
      निर्ममः | ममतारहित | not possessive
      निरहङ्कारः | अहंकाररहित | without ego
      समदुःखसुखः | दुःख-सुख में समान | equal in pain and pleasure
      क्षमी | क्षमाशील | forgiving
  - original: |
      सन्तुष्टः सततं योगी यतात्मा दृढनिश्चयः।
      मय्यर्पितमनोबुद्धिर्यो मद्भक्तः स मे प्रियः॥
    translations:
      simple:
        hi: "जो सदा संतोष से रहता है, साधना में लगा है, अपने को वश में रखता है, निश्चय का पक्का है और मन-बुद्धि मुझे सौंप चुका है, ऐसा भक्त मुझे प्यारा है।"
        en: "I love the devotee who is always content, steady in practice, self-controlled and firm of purpose, and who has given me both heart and mind."
      literal:
        hi: "जो योगी निरंतर संतुष्ट, संयतात्मा, दृढ़ निश्चय वाला और मुझमें अर्पित मन-बुद्धि वाला है, वह मेरा भक्त मुझे प्रिय है।"
        en: "The yogi ever contented, self-restrained, of firm resolve, with mind and intellect offered to me, who is my devotee: he is dear to me."
    words: |
      सन्तुष्टः | संतुष्ट | contented
      सततम् | सदा | ever
      योगी | योगी | the yogi
      यतात्मा | संयमी | self-restrained
      दृढनिश्चयः | दृढ़ निश्चय वाला | of firm resolve
      मयि | मुझमें | to me
      अर्पितमनोबुद्धिः | मन-बुद्धि अर्पित किए | mind and intellect offered
      यः | जो | who
      मद्भक्तः | मेरा भक्त | my devotee
      सः | वह | he
      मे | मुझे | to me
      प्रियः | प्रिय | dear
  - original: |
      यस्मान्नोद्विजते लोको लोकान्नोद्विजते च यः।
      हर्षामर्षभयोद्वेगैर्मुक्तो यः स च मे प्रियः॥
    translations:
      simple:
        hi: "जिससे किसी को परेशानी नहीं होती और जो स्वयं किसी से परेशान नहीं होता, जो खुशी में फूलता नहीं और कुढ़न, डर तथा घबराहट से दूर है, वह भी मुझे प्यारा है।"
        en: "I love the one who upsets nobody and is upset by nobody, and who is not swept away by excitement, resentment, fear or worry."
      literal:
        hi: "जिससे लोक उद्विग्न नहीं होता और जो लोक से उद्विग्न नहीं होता, तथा जो हर्ष, अमर्ष, भय और उद्वेग से मुक्त है, वह मुझे प्रिय है।"
        en: "He by whom the world is not agitated and who is not agitated by the world, who is freed from elation, resentment, fear and agitation: he too is dear to me."
    words: |
      यस्मात् | जिससे | by whom
      न | नहीं | not
      उद्विजते | व्याकुल होता | is agitated
      लोकः | संसार | the world
      लोकात् | संसार से | by the world
      न | नहीं | not
      उद्विजते | व्याकुल होता | is agitated
      च | और | and
      यः | जो | who
      हर्षामर्षभयोद्वेगैः | हर्ष, कुढ़न, भय, उद्वेग से | from elation, resentment, fear, agitation
      मुक्तः | मुक्त | freed
      यः | जो | who
      सः | वह | he
      च | भी | too
      मे | मुझे | to me
      प्रियः | प्रिय | dear
  - original: |
      अनपेक्षः शुचिर्दक्ष उदासीनो गतव्यथः।
      सर्वारम्भपरित्यागी यो मद्भक्तः स मे प्रियः॥
    translations:
      simple:
        hi: "जो किसी से कुछ नहीं चाहता, पवित्र और कुशल है, पक्षपात नहीं करता, चिंता से मुक्त है और अपने स्वार्थ के लिए कोई काम नहीं छेड़ता, ऐसा भक्त मुझे प्यारा है।"
        en: "I love the devotee who expects nothing, who is pure, capable, impartial and untroubled, and who has given up every self-serving venture."
      literal:
        hi: "जो अपेक्षारहित, शुद्ध, दक्ष, उदासीन, व्यथारहित और सब आरंभों का परित्यागी है, वह मेरा भक्त मुझे प्रिय है।"
        en: "Without expectation, pure, skilful, standing apart, his distress gone, relinquishing all undertakings: he who is such a devotee of mine is dear to me."
    words: |
      अनपेक्षः | अपेक्षारहित | without expectation
      शुचिः | पवित्र | pure
      दक्षः | कुशल | skilful
      उदासीनः | तटस्थ | impartial
      गतव्यथः | व्यथारहित | free of distress
      सर्वारम्भपरित्यागी | सब आरंभों का त्यागी | giving up all undertakings
      यः | जो | who
      मद्भक्तः | मेरा भक्त | my devotee
      सः | वह | he
      मे | मुझे | to me
      प्रियः | प्रिय | dear
  - original: |
      यो न हृष्यति न द्वेष्टि न शोचति न काङ्क्षति।
      शुभाशुभपरित्यागी भक्तिमान्यः स मे प्रियः॥
    translations:
      simple:
        hi: "जो न खुशी में फूलता है, न बैर करता है, न शोक करता है और न लालसा रखता है, जिसने अच्छे-बुरे दोनों फलों की चिंता छोड़ दी है और जो भक्ति से भरा है, वह मुझे प्यारा है।"
        en: "I love the one who is not carried away by delight or hatred, grief or longing, who has let go of good and bad fortune alike and is full of devotion."
      literal:
        hi: "जो न हर्षित होता है, न द्वेष करता है, न शोक करता है, न आकांक्षा करता है, जो शुभ और अशुभ का परित्यागी तथा भक्तिमान है, वह मुझे प्रिय है।"
        en: "He who does not exult, does not hate, does not grieve, does not crave, who relinquishes the auspicious and the inauspicious and has bhakti, devotion: he is dear to me."
    words: |
      यः | जो | who
      न | न | not
      हृष्यति | हर्षित होता है | exults
      न | न | not
      द्वेष्टि | द्वेष करता है | hates
      न | न | not
      शोचति | शोक करता है | grieves
      न | न | not
      काङ्क्षति | चाहता है | craves
      शुभाशुभपरित्यागी | शुभ-अशुभ का त्यागी | giving up good and ill
      भक्तिमान् | भक्ति वाला | full of devotion
      यः | जो | who
      सः | वह | he
      मे | मुझे | to me
      प्रियः | प्रिय | dear
  - original: |
      समः शत्रौ च मित्रे च तथा मानापमानयोः।
      शीतोष्णसुखदुःखेषु समः सङ्गविवर्जितः॥
    translations:
      simple:
        hi: "शत्रु हो या मित्र, मान मिले या अपमान, ऐसा भक्त एक-सा रहता है। सर्दी-गर्मी और सुख-दुःख उसे डिगाते नहीं, और उसका मन कहीं अटकता नहीं।"
        en: "Such a devotee treats enemy and friend alike and takes honour and insult alike, stays steady through cold and heat, pleasure and pain, and clings to nothing."
      literal:
        hi: "जो शत्रु और मित्र में तथा मान और अपमान में सम है, शीत-उष्ण और सुख-दुःख में सम है तथा आसक्ति से रहित है,"
        en: "The same towards foe and friend, and likewise in honour and dishonour, the same in cold and heat, pleasure and pain, devoid of attachment,"
    words: |
      समः | समान | the same
      शत्रौ | शत्रु में | towards a foe
      च | और | and
      मित्रे | मित्र में | towards a friend
      च | और | and
      तथा | वैसे ही | likewise
      मानापमानयोः | मान-अपमान में | in honour and dishonour
      शीतोष्णसुखदुःखेषु | सर्दी-गर्मी, सुख-दुःख में | in cold, heat, pleasure, pain
      समः | समान | the same
      सङ्गविवर्जितः | आसक्तिरहित | free of attachment
  - original: |
      तुल्यनिन्दास्तुतिर्मौनी सन्तुष्टो येन केनचित्।
      अनिकेतः स्थिरमतिर्भक्तिमान्मे प्रियो नरः॥
    translations:
      simple:
        hi: "जिसके लिए बुराई और बड़ाई बराबर हैं, जो वाणी पर संयम रखता है, जो मिल जाए उसी में संतोष करता है, घर-ठिकाने का मोह नहीं रखता और जिसकी बुद्धि टिकी हुई है, ऐसा भक्त मुझे प्यारा है।"
        en: "I love the person who takes blame and praise alike, is quiet, is content with whatever comes, is tied to no place, and is steady of mind and full of devotion."
      literal:
        hi: "निंदा और स्तुति को तुल्य मानने वाला, मौनी, जिस किसी भी वस्तु से संतुष्ट, निकेतरहित, स्थिर मति वाला भक्तिमान मनुष्य मुझे प्रिय है।"
        en: "Holding blame and praise equal, silent, contented with anything whatever, without a dwelling, steady in thought, possessed of devotion: that man is dear to me."
    words: |
      तुल्यनिन्दास्तुतिः | निंदा-स्तुति में समान | equal in blame and praise
      मौनी | मौन, मननशील | silent
      सन्तुष्टः | संतुष्ट | contented
      येन | जिस | with whatever
      केनचित् | किसी से भी | it may be
      अनिकेतः | बिना स्थायी घर वाला | without a fixed home
      स्थिरमतिः | स्थिर बुद्धि वाला | steady in thought
      भक्तिमान् | भक्ति वाला | full of devotion
      मे | मुझे | to me
      प्रियः | प्रिय | dear
      नरः | मनुष्य | the man
  - original: |
      ये तु धर्म्यामृतमिदं यथोक्तं पर्युपासते।
      श्रद्दधाना मत्परमा भक्तास्तेऽतीव मे प्रियाः॥
    translations:
      simple:
        hi: "और जो भक्त श्रद्धा रखकर, मुझे ही सबसे बढ़कर मानकर, धर्म की इस अमृत जैसी सीख को मेरे कहे अनुसार जीवन में उतारते हैं, वे तो मुझे बहुत ही प्यारे हैं।"
        en: "And I love beyond measure those devotees who have faith, make me their highest goal and live by this nectar-like teaching of dharma (right living), just as I have given it."
      literal:
        hi: "परंतु जो श्रद्धा रखते हुए, मेरे परायण होकर, इस यथोक्त धर्ममय अमृत का सेवन करते हैं, वे भक्त मुझे अत्यंत प्रिय हैं।"
        en: "But those who attend upon this nectar of dharma as it has been spoken, having faith, holding me supreme: those devotees are exceedingly dear to me."
    words: |
      ये | जो | who
      तु | परंतु | but
      धर्म्यामृतम् | धर्ममय अमृत को | nectar of dharma
      इदम् | इस | this
      यथोक्तम् | जैसा कहा गया | as spoken
      पर्युपासते | सेवन करते हैं | follow
      श्रद्दधानाः | श्रद्धा रखते हुए | having faith
      मत्परमाः | मेरे परायण | holding me supreme
      भक्ताः | भक्त | devotees
      ते | वे | those
      अतीव | अत्यंत | exceedingly
      मे | मुझे | to me
      प्रियाः | प्रिय | dear
