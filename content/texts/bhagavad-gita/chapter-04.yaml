sanskritName: "ज्ञानकर्मसंन्यासयोग"
title: { hi: "ज्ञान और कर्म", en: "Wisdom in Action" }
summary:
  hi: "श्रीकृष्ण बताते हैं कि यह योग बहुत प्राचीन है और धर्म की रक्षा के लिए वे युग-युग में प्रकट होते हैं। वे समझाते हैं कि ज्ञानी कर्म करते हुए भी क्यों नहीं बँधता, और अनेक प्रकार के यज्ञों का वर्णन करते हैं। इनमें ज्ञान का यज्ञ श्रेष्ठ है, क्योंकि ज्ञान कर्मों के बंधन को जला देता है और संशय को काट देता है।"
  en: "Krishna reveals that this teaching is ancient, and that he appears in every age to protect dharma, the right order of life. He explains how the wise act without being bound, and describes many kinds of offering. The greatest is the offering of knowledge, which burns up the bonds of action and cuts through doubt."
verses:
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      इमं विवस्वते योगं प्रोक्तवानहमव्ययम्।
      विवस्वान्मनवे प्राह मनुरिक्ष्वाकवेऽब्रवीत्॥
    translations:
      simple:
        hi: "कभी न मिटने वाला यह योग मैंने सूर्यदेव को सिखाया था। सूर्यदेव ने इसे मनु को सिखाया और मनु ने राजा इक्ष्वाकु को।"
        en: "I taught this everlasting yoga to Vivasvan, the sun god. He passed it on to Manu, the father of humankind, and Manu to King Ikshvaku."
      literal:
        hi: "मैंने यह अव्यय योग विवस्वान से कहा था; विवस्वान ने मनु से कहा, मनु ने इक्ष्वाकु से कहा।"
        en: "I declared this imperishable yoga to Vivasvan; Vivasvan told it to Manu; Manu spoke it to Ikshvaku."
    words: |
      इमम् | यह | this
      विवस्वते | सूर्य से | to Vivasvan (the sun)
      योगम् | योग | yoga
      प्रोक्तवान् | कहा था | declared
      अहम् | मैंने | I
      अव्ययम् | अविनाशी | imperishable
      विवस्वान् | सूर्य ने | Vivasvan
      मनवे | मनु से | to Manu
      प्राह | कहा | told
      मनुः | मनु ने | Manu
      इक्ष्वाकवे | इक्ष्वाकु से | to Ikshvaku
      अब्रवीत् | कहा | spoke
  - original: |
      एवं परम्पराप्राप्तमिमं राजर्षयो विदुः।
      स कालेनेह महता योगो नष्टः परन्तप॥
    translations:
      simple:
        hi: "इस तरह एक से दूसरे तक पहुँचते हुए यह योग ऋषि जैसे राजाओं को मिला। पर अर्जुन, बहुत समय बीतने पर यह संसार से लुप्त हो गया।"
        en: "Handed down from one to the next, it became known to the sage-kings. But as long ages passed, Arjuna, the world lost it."
      literal:
        hi: "इस प्रकार परंपरा से प्राप्त इसे राजर्षियों ने जाना; हे परंतप, वह योग बहुत काल बीतने से यहाँ नष्ट हो गया।"
        en: "Thus received through succession, the royal seers knew this; through great time that yoga was lost here, O scorcher of foes."
    words: |
      एवम् | इस प्रकार | thus
      परम्पराप्राप्तम् | परंपरा से प्राप्त | received by succession
      इमम् | इसे | this
      राजर्षयः | राजर्षियों ने | royal seers
      विदुः | जाना | knew
      सः | वह | that
      कालेन | काल से | through time
      इह | यहाँ | here
      महता | बहुत | great
      योगः | योग | yoga
      नष्टः | लुप्त हो गया | was lost
      परन्तप | हे शत्रुओं को तपाने वाले | O scorcher of foes
  - original: |
      स एवायं मया तेऽद्य योगः प्रोक्तः पुरातनः।
      भक्तोऽसि मे सखा चेति रहस्यं ह्येतदुत्तमम्॥
    translations:
      simple:
        hi: "वही प्राचीन योग आज मैंने तुम्हें बताया है, क्योंकि तुम मेरे भक्त भी हो और मित्र भी। यह सबसे ऊँचा रहस्य है।"
        en: "Today I have taught you that same ancient yoga, because you are devoted to me and are my friend. It is the greatest of secrets."
      literal:
        hi: "वही यह पुरातन योग आज मेरे द्वारा तुमसे कहा गया है, क्योंकि तुम मेरे भक्त और सखा हो; यह निश्चय ही उत्तम रहस्य है।"
        en: "That very same ancient yoga has today been declared by me to you, since you are my devotee and companion; for this is the highest secret."
    words: |
      सः | वह | that
      एव | ही | very
      अयम् | यह | this
      मया | मेरे द्वारा | by me
      ते | तुमसे | to you
      अद्य | आज | today
      योगः | योग | yoga
      प्रोक्तः | कहा गया | has been declared
      पुरातनः | पुरातन | ancient
      भक्तः | भक्त | devotee
      असि | हो | you are
      मे | मेरे | my
      सखा | सखा | companion
      च | और | and
      इति | इसलिए | since
      रहस्यम् | रहस्य | secret
      हि | निश्चय ही | for
      एतत् | यह | this
      उत्तमम् | उत्तम | highest
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      अपरं भवतो जन्म परं जन्म विवस्वतः।
      कथमेतद्विजानीयां त्वमादौ प्रोक्तवानिति॥
    translations:
      simple:
        hi: "आपका जन्म तो अभी का है और सूर्यदेव का बहुत पहले का। फिर मैं कैसे समझूँ कि आरंभ में आपने ही उन्हें यह योग सिखाया था?"
        en: "You were born recently, and the sun god long ago. How am I to understand that you taught him this in the beginning?"
      literal:
        hi: "आपका जन्म बाद का है, विवस्वान का जन्म पहले का; मैं यह कैसे जानूँ कि आपने आदि में कहा था?"
        en: "Later is your birth, earlier the birth of Vivasvan; how should I comprehend this, that you declared it at the start?"
    words: |
      अपरम् | बाद का | later
      भवतः | आपका | your
      जन्म | जन्म | birth
      परम् | पहले का | earlier
      जन्म | जन्म | birth
      विवस्वतः | सूर्य का | of Vivasvan
      कथम् | कैसे | how
      एतत् | यह | this
      विजानीयाम् | समझूँ | should I comprehend
      त्वम् | आपने | you
      आदौ | आरंभ में | at the start
      प्रोक्तवान् | कहा था | declared
      इति | ऐसा | that
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      बहूनि मे व्यतीतानि जन्मानि तव चार्जुन।
      तान्यहं वेद सर्वाणि न त्वं वेत्थ परन्तप॥
    translations:
      simple:
        hi: "अर्जुन, मैं और तुम कई बार जन्म ले चुके हैं। मुझे वे सारे जन्म याद हैं, पर तुम्हें नहीं।"
        en: "You and I have both been born many times, Arjuna. I remember every one of those births, but you do not."
      literal:
        hi: "हे अर्जुन, मेरे और तुम्हारे बहुत जन्म बीत चुके हैं; उन सबको मैं जानता हूँ, हे परंतप, तुम नहीं जानते।"
        en: "Many births of mine have passed, and of yours, O Arjuna; I know them all; you do not know them, O scorcher of foes."
    words: |
      बहूनि | बहुत | many
      मे | मेरे | of mine
      व्यतीतानि | बीत चुके हैं | have passed
      जन्मानि | जन्म | births
      तव | तुम्हारे | of yours
      च | और | and
      अर्जुन | हे अर्जुन | O Arjuna
      तानि | उन | them
      अहम् | मैं | I
      वेद | जानता हूँ | know
      सर्वाणि | सबको | all
      न | नहीं | not
      त्वम् | तुम | you
      वेत्थ | जानते | know
      परन्तप | हे परंतप | O scorcher of foes
  - original: |
      अजोऽपि सन्नव्ययात्मा भूतानामीश्वरोऽपि सन्।
      प्रकृतिं स्वामधिष्ठाय सम्भवाम्यात्ममायया॥
    translations:
      simple:
        hi: "मेरा न जन्म होता है, न नाश, और मैं सब प्राणियों का स्वामी हूँ। फिर भी अपनी प्रकृति को अपने अधीन रखकर मैं अपनी ही माया से प्रकट होता हूँ।"
        en: "I have no birth and no end, and I am the Lord of all creatures. Even so, remaining master of my own nature, I appear in the world by my own wondrous power."
      literal:
        hi: "अजन्मा और अव्यय स्वरूप होते हुए भी, प्राणियों का ईश्वर होते हुए भी, मैं अपनी प्रकृति का अधिष्ठाता होकर अपनी माया से प्रकट होता हूँ।"
        en: "Though being unborn, of imperishable self, though being the Lord of beings, presiding over my own prakriti, I come into being by my own maya."
    words: |
      अजः | अजन्मा | unborn
      अपि | भी | though
      सन् | होते हुए | being
      अव्ययात्मा | अविनाशी स्वरूप | of imperishable self
      भूतानाम् | प्राणियों का | of beings
      ईश्वरः | ईश्वर | the Lord
      अपि | भी | though
      सन् | होते हुए | being
      प्रकृतिम् | प्रकृति को | prakriti (nature)
      स्वाम् | अपनी | my own
      अधिष्ठाय | अधीन करके | presiding over
      सम्भवामि | प्रकट होता हूँ | I come into being
      आत्ममायया | अपनी माया से | by my own maya (power)
  - original: |
      यदा यदा हि धर्मस्य ग्लानिर्भवति भारत।
      अभ्युत्थानमधर्मस्य तदात्मानं सृजाम्यहम्॥
    translations:
      simple:
        hi: "अर्जुन, जब भी धर्म कमज़ोर पड़ता है और अधर्म सिर उठाता है, तब मैं स्वयं संसार में आता हूँ।"
        en: "Whenever goodness grows weak and wrong gains the upper hand, Arjuna, I come into the world myself."
      literal:
        hi: "हे भारत, जब-जब धर्म की ग्लानि (हानि) और अधर्म का अभ्युत्थान होता है, तब मैं अपने आप को रचता हूँ।"
        en: "For whenever there is a waning of dharma, O Bharata, and a rising up of adharma, then I send forth myself."
    words: |
      यदा यदा | जब-जब | whenever
      हि | निश्चय ही | for
      धर्मस्य | धर्म की | of dharma
      ग्लानिः | हानि | a waning
      भवति | होती है | there is
      भारत | हे भरतवंशी | O Bharata (Arjuna)
      अभ्युत्थानम् | वृद्धि | a rising up
      अधर्मस्य | अधर्म की | of adharma (wrong)
      तदा | तब | then
      आत्मानम् | अपने को | myself
      सृजामि | प्रकट करता हूँ | send forth
      अहम् | मैं | I
  - original: |
      परित्राणाय साधूनां विनाशाय च दुष्कृताम्।
      धर्मसंस्थापनार्थाय सम्भवामि युगे युगे॥
    translations:
      simple:
        hi: "मैं हर युग में आता हूँ, ताकि भले लोगों की रक्षा हो, बुरे काम करने वालों का अंत हो और धर्म फिर से स्थापित हो।"
        en: "I come in every age to protect good people, to put an end to those who do evil, and to set what is right on firm ground again."
      literal:
        hi: "साधुओं के परित्राण के लिए और दुष्कर्मियों के विनाश के लिए, धर्म की संस्थापना के लिए मैं युग-युग में प्रकट होता हूँ।"
        en: "For the deliverance of the good and for the destruction of evildoers, for the purpose of establishing dharma, I come into being in age after age."
    words: |
      परित्राणाय | रक्षा के लिए | for the deliverance
      साधूनाम् | सज्जनों की | of the good
      विनाशाय | विनाश के लिए | for the destruction
      च | और | and
      दुष्कृताम् | दुष्कर्मियों के | of evildoers
      धर्मसंस्थापनार्थाय | धर्म की स्थापना के लिए | to establish dharma
      सम्भवामि | प्रकट होता हूँ | I come into being
      युगे युगे | युग-युग में | in age after age
  - original: |
      जन्म कर्म च मे दिव्यमेवं यो वेत्ति तत्त्वतः।
      त्यक्त्वा देहं पुनर्जन्म नैति मामेति सोऽर्जुन॥
    translations:
      simple:
        hi: "अर्जुन, मेरा जन्म और मेरे काम दिव्य हैं। जो यह बात सचमुच समझ लेता है, वह शरीर छोड़ने के बाद फिर जन्म नहीं लेता; वह मेरे पास आ जाता है।"
        en: "My birth and my deeds are divine, Arjuna. Anyone who truly understands this is not born again after death, but comes to me."
      literal:
        hi: "हे अर्जुन, जो मेरे दिव्य जन्म और कर्म को इस प्रकार तत्त्व से जानता है, वह देह त्यागकर पुनर्जन्म को नहीं जाता, मुझे प्राप्त होता है।"
        en: "He who thus knows in truth my divine birth and action, having left the body, does not go to rebirth; he goes to me, O Arjuna."
    words: |
      जन्म | जन्म | birth
      कर्म | कर्म | action
      च | और | and
      मे | मेरे | my
      दिव्यम् | दिव्य | divine
      एवम् | इस प्रकार | thus
      यः | जो | who
      वेत्ति | जानता है | knows
      तत्त्वतः | तत्त्व से | in truth
      त्यक्त्वा | त्यागकर | having left
      देहम् | देह को | the body
      पुनर्जन्म | पुनर्जन्म को | to rebirth
      न | नहीं | not
      एति | पाता | goes
      माम् | मुझे | to me
      एति | पाता है | goes
      सः | वह | he
      अर्जुन | हे अर्जुन | O Arjuna
  - original: |
      वीतरागभयक्रोधा मन्मया मामुपाश्रिताः।
      बहवो ज्ञानतपसा पूता मद्भावमागताः॥
    translations:
      simple:
        hi: "बहुत से लोग आसक्ति, डर और क्रोध छोड़कर, मुझमें मन लगाकर मेरी शरण में आए हैं। ज्ञान के तप से पवित्र होकर वे मेरे स्वरूप को पा चुके हैं।"
        en: "Many have let go of attachment, fear and anger, filled their hearts with me and taken shelter in me. Made pure by the discipline of wisdom, they have reached my own state."
      literal:
        hi: "राग, भय और क्रोध से रहित, मुझमें तन्मय, मेरे आश्रित बहुत से लोग ज्ञानरूप तप से पवित्र होकर मेरे भाव को प्राप्त हुए हैं।"
        en: "With passion, fear and anger gone, absorbed in me, resorting to me, many, purified by the austerity of knowledge, have come to my being."
    words: |
      वीतरागभयक्रोधाः | राग, भय, क्रोध से रहित | free of passion, fear, anger
      मन्मयाः | मुझमें तन्मय | absorbed in me
      माम् | मेरे | to me
      उपाश्रिताः | आश्रित | resorting
      बहवः | बहुत से | many
      ज्ञानतपसा | ज्ञानरूप तप से | by austerity of knowledge
      पूताः | पवित्र होकर | purified
      मद्भावम् | मेरे भाव को | to my being
      आगताः | प्राप्त हुए | have come
  - original: |
      ये यथा मां प्रपद्यन्ते तांस्तथैव भजाम्यहम्।
      मम वर्त्मानुवर्तन्ते मनुष्याः पार्थ सर्वशः॥
    translations:
      simple:
        hi: "जो जिस भाव से मेरे पास आता है, मैं उसे उसी भाव से अपनाता हूँ। अर्जुन, सब मनुष्य हर तरह से मेरी ही राह पर चल रहे हैं।"
        en: "However people come to me, I welcome them in the same spirit. Whichever way they go, Arjuna, it is my path they are walking."
      literal:
        hi: "जो जैसे मेरी शरण लेते हैं, उन्हें मैं वैसे ही भजता हूँ; हे पार्थ, मनुष्य सब प्रकार से मेरे मार्ग का अनुसरण करते हैं।"
        en: "In whatever way any resort to me, in just that way I favour them; men follow my path in every way, O Partha."
    words: |
      ये | जो | who
      यथा | जैसे | in whatever way
      माम् | मेरी | to me
      प्रपद्यन्ते | शरण लेते हैं | resort
      तान् | उन्हें | them
      तथा | वैसे | in that way
      एव | ही | just
      भजामि | अपनाता हूँ | favour
      अहम् | मैं | I
      मम | मेरे | my
      वर्त्म | मार्ग का | path
      अनुवर्तन्ते | अनुसरण करते हैं | follow
      मनुष्याः | मनुष्य | men
      पार्थ | हे पार्थ | O Partha (Arjuna)
      सर्वशः | सब प्रकार से | in every way
  - original: |
      काङ्क्षन्तः कर्मणां सिद्धिं यजन्त इह देवताः।
      क्षिप्रं हि मानुषे लोके सिद्धिर्भवति कर्मजा॥
    translations:
      simple:
        hi: "अपने कामों में सफलता चाहने वाले लोग देवताओं को पूजते हैं, क्योंकि मनुष्यों के इस संसार में कर्म का फल जल्दी मिल जाता है।"
        en: "People who want their efforts to succeed worship the gods, because in the human world such acts bring quick results."
      literal:
        hi: "कर्मों की सिद्धि चाहते हुए लोग यहाँ देवताओं का यजन करते हैं; क्योंकि मनुष्यलोक में कर्म से उत्पन्न सिद्धि शीघ्र होती है।"
        en: "Desiring the success of actions, they sacrifice here to the deities; for in the world of men, success born of action comes swiftly."
    words: |
      काङ्क्षन्तः | चाहते हुए | desiring
      कर्मणाम् | कर्मों की | of actions
      सिद्धिम् | सफलता | success
      यजन्ते | पूजते हैं | they worship
      इह | यहाँ | here
      देवताः | देवताओं को | the deities
      क्षिप्रम् | शीघ्र | swiftly
      हि | क्योंकि | for
      मानुषे | मनुष्यों के | of men
      लोके | लोक में | in the world
      सिद्धिः | सफलता | success
      भवति | होती है | comes
      कर्मजा | कर्म से उत्पन्न | born of action
  - original: |
      चातुर्वर्ण्यं मया सृष्टं गुणकर्मविभागशः।
      तस्य कर्तारमपि मां विद्ध्यकर्तारमव्ययम्॥
    translations:
      simple:
        hi: "गुणों और कर्मों के भेद के अनुसार मैंने चार वर्ण बनाए हैं। उन्हें बनाने वाला मैं हूँ, फिर भी समझ लो कि मैं अविनाशी हूँ और कर्तापन से परे हूँ।"
        en: "I created the four varnas, the orders of society, according to people’s qualities and work. Although I made them, understand that I never change and am beyond all doing."
      literal:
        hi: "गुण और कर्म के विभाग के अनुसार चातुर्वर्ण्य मेरे द्वारा रचा गया; उसका कर्ता होने पर भी मुझे अकर्ता और अव्यय जानो।"
        en: "The fourfold order of varnas was created by me according to the division of guna and karma; though I am its maker, know me as a non-doer, imperishable."
    words: |
      चातुर्वर्ण्यम् | चार वर्णों का समूह | the four varnas
      मया | मेरे द्वारा | by me
      सृष्टम् | रचा गया | created
      गुणकर्मविभागशः | गुण-कर्म के विभाग से | by division of quality and work
      तस्य | उसका | its
      कर्तारम् | कर्ता | maker
      अपि | होने पर भी | though
      माम् | मुझे | me
      विद्धि | जानो | know
      अकर्तारम् | अकर्ता | a non-doer
      अव्ययम् | अविनाशी | imperishable
  - original: |
      न मां कर्माणि लिम्पन्ति न मे कर्मफले स्पृहा।
      इति मां योऽभिजानाति कर्मभिर्न स बध्यते॥
    translations:
      simple:
        hi: "कर्म मुझ पर कोई छाप नहीं छोड़ते और मुझे उनके फल की चाह भी नहीं है। जो मुझे इस रूप में जान लेता है, उसे भी उसके कर्म नहीं बाँधते।"
        en: "What I do leaves no mark on me, and I have no wish for its rewards. Those who know this about me are not bound by what they do either."
      literal:
        hi: "कर्म मुझे लिप्त नहीं करते, कर्मफल में मेरी स्पृहा नहीं है; जो मुझे ऐसा जानता है, वह कर्मों से नहीं बँधता।"
        en: "Actions do not stain me, nor have I longing for the fruit of action; he who recognises me thus is not bound by actions."
    words: |
      न | नहीं | not
      माम् | मुझे | me
      कर्माणि | कर्म | actions
      लिम्पन्ति | लिप्त करते | stain
      न | नहीं | nor
      मे | मेरी | my
      कर्मफले | कर्मफल में | for action’s fruit
      स्पृहा | चाह | longing
      इति | ऐसा | thus
      माम् | मुझे | me
      यः | जो | who
      अभिजानाति | जानता है | recognises
      कर्मभिः | कर्मों से | by actions
      न | नहीं | not
      सः | वह | he
      बध्यते | बँधता | is bound
  - original: |
      एवं ज्ञात्वा कृतं कर्म पूर्वैरपि मुमुक्षुभिः।
      कुरु कर्मैव तस्मात्त्वं पूर्वैः पूर्वतरं कृतम्॥
    translations:
      simple:
        hi: "पुराने समय में मुक्ति चाहने वालों ने भी यही समझकर कर्म किया था। इसलिए तुम भी कर्म करो, जैसे तुम्हारे पूर्वज सदा से करते आए हैं।"
        en: "Those who sought freedom in earlier times knew this, and they went on working. So you too should do your work, as they did long ago."
      literal:
        hi: "ऐसा जानकर पूर्वकाल के मुमुक्षुओं द्वारा भी कर्म किया गया; इसलिए तुम पूर्वजों द्वारा बहुत पहले से किए गए कर्म को ही करो।"
        en: "Knowing thus, action was performed even by the ancient seekers of liberation; therefore perform action indeed, as performed by the ancients in earlier times."
    words: |
      एवम् | ऐसा | thus
      ज्ञात्वा | जानकर | knowing
      कृतम् | किया गया | was performed
      कर्म | कर्म | action
      पूर्वैः | पहले के | by the ancient
      अपि | भी | even
      मुमुक्षुभिः | मुक्ति चाहने वालों द्वारा | seekers of liberation
      कुरु | करो | perform
      कर्म | कर्म | action
      एव | ही | indeed
      तस्मात् | इसलिए | therefore
      त्वम् | तुम | you
      पूर्वैः | पूर्वजों द्वारा | by the ancients
      पूर्वतरम् | बहुत पहले से | in earlier times
      कृतम् | किया गया | performed
  - original: |
      किं कर्म किमकर्मेति कवयोऽप्यत्र मोहिताः।
      तत्ते कर्म प्रवक्ष्यामि यज्ज्ञात्वा मोक्ष्यसेऽशुभात्॥
    translations:
      simple:
        hi: "कर्म करना किसे कहें और न करना किसे, इसमें बड़े-बड़े विद्वान भी उलझ जाते हैं। मैं तुम्हें कर्म का वह मर्म बताऊँगा जिसे जानकर तुम हर अमंगल से छूट जाओगे।"
        en: "What counts as acting, and what as not acting? Even the wise are puzzled by this. I will explain action to you, and understanding it will free you from evil."
      literal:
        hi: "कर्म क्या है, अकर्म क्या है, इस विषय में मनीषी भी मोहित हैं; मैं तुमसे वह कर्म कहूँगा जिसे जानकर तुम अशुभ से मुक्त हो जाओगे।"
        en: "“What is action, what is inaction?” Even seers are bewildered here. I shall declare to you that action, knowing which you will be released from ill."
    words: |
      किम् | क्या | what
      कर्म | कर्म | action
      किम् | क्या | what
      अकर्म | अकर्म | inaction
      इति | ऐसा | thus
      कवयः | मनीषी | seers
      अपि | भी | even
      अत्र | इस विषय में | here
      मोहिताः | भ्रमित हैं | are bewildered
      तत् | वह | that
      ते | तुमसे | to you
      कर्म | कर्म | action
      प्रवक्ष्यामि | कहूँगा | I shall declare
      यत् | जिसे | which
      ज्ञात्वा | जानकर | knowing
      मोक्ष्यसे | छूट जाओगे | you will be released
      अशुभात् | अशुभ से | from ill
  - original: |
      कर्मणो ह्यपि बोद्धव्यं बोद्धव्यं च विकर्मणः।
      अकर्मणश्च बोद्धव्यं गहना कर्मणो गतिः॥
    translations:
      simple:
        hi: "तीनों बातें समझनी होंगी कि कर्म क्या है, गलत कर्म क्या है और कर्म न करना क्या है। कर्म का रहस्य बहुत गहरा है।"
        en: "You need to understand three things: action, wrong action and not acting. The way action works is hard to fathom."
      literal:
        hi: "क्योंकि कर्म का भी तत्त्व जानना चाहिए, विकर्म का भी जानना चाहिए और अकर्म का भी जानना चाहिए; कर्म की गति गहन है।"
        en: "For one must know about action, and must know about wrong action, and must know about inaction; deep is the course of action."
    words: |
      कर्मणः | कर्म का | about action
      हि | क्योंकि | for
      अपि | भी | also
      बोद्धव्यम् | जानना चाहिए | one must know
      बोद्धव्यम् | जानना चाहिए | one must know
      च | और | and
      विकर्मणः | निषिद्ध कर्म का | about wrong action
      अकर्मणः | अकर्म का | about inaction
      च | और | and
      बोद्धव्यम् | जानना चाहिए | one must know
      गहना | गहन | deep
      कर्मणः | कर्म की | of action
      गतिः | गति | the course
  - original: |
      कर्मण्यकर्म यः पश्येदकर्मणि च कर्म यः।
      स बुद्धिमान्मनुष्येषु स युक्तः कृत्स्नकर्मकृत्॥
    translations:
      simple:
        hi: "जो देख लेता है कि काम करते हुए भी कर्म से अछूता रहा जा सकता है, और खाली बैठने में भी कर्म हो रहा है, वही मनुष्यों में समझदार है। वह योगी है और उसने करने योग्य सब कर लिया।"
        en: "Whoever can see stillness in the midst of work, and work going on in what looks like stillness, is truly wise. That person is a yogi and has done all there is to do."
      literal:
        hi: "जो कर्म में अकर्म देखे और जो अकर्म में कर्म, वह मनुष्यों में बुद्धिमान है; वह युक्त और संपूर्ण कर्म करने वाला है।"
        en: "He who would see inaction in action, and action in inaction, he is the one of understanding among men; he is yoked, a performer of all action."
    words: |
      कर्मणि | कर्म में | in action
      अकर्म | अकर्म | inaction
      यः | जो | who
      पश्येत् | देखे | would see
      अकर्मणि | अकर्म में | in inaction
      च | और | and
      कर्म | कर्म | action
      यः | जो | who
      सः | वह | he
      बुद्धिमान् | बुद्धिमान | has understanding
      मनुष्येषु | मनुष्यों में | among men
      सः | वह | he
      युक्तः | योगी | yoked, a yogi
      कृत्स्नकर्मकृत् | सब कर्म करने वाला | performer of all action
  - original: |
      यस्य सर्वे समारम्भाः कामसङ्कल्पवर्जिताः।
      ज्ञानाग्निदग्धकर्माणं तमाहुः पण्डितं बुधाः॥
    translations:
      simple:
        hi: "जिसका कोई भी काम कामना या स्वार्थ की योजना से शुरू नहीं होता और जिसके कर्म ज्ञान की आग में जल चुके हैं, ज्ञानी उसी को पंडित कहते हैं।"
        en: "When someone begins nothing out of craving or selfish scheming, and the fire of wisdom has burnt away the hold of their actions, the wise call that person learned."
      literal:
        hi: "जिसके सब आरंभ काम और संकल्प से रहित हैं, ज्ञानाग्नि से दग्ध कर्मों वाले उस पुरुष को बुधजन पंडित कहते हैं।"
        en: "He whose undertakings are all devoid of desire and design, whose karma is burnt by the fire of knowledge, him the wise call a pandit."
    words: |
      यस्य | जिसके | whose
      सर्वे | सब | all
      समारम्भाः | आरंभ किए काम | undertakings
      कामसङ्कल्पवर्जिताः | कामना-संकल्प से रहित | without desire and design
      ज्ञानाग्निदग्धकर्माणम् | ज्ञानाग्नि से जले कर्मों वाले | karma burnt in knowledge’s fire
      तम् | उसे | him
      आहुः | कहते हैं | call
      पण्डितम् | पंडित | learned
      बुधाः | ज्ञानी जन | the wise
  - original: |
      त्यक्त्वा कर्मफलासङ्गं नित्यतृप्तो निराश्रयः।
      कर्मण्यभिप्रवृत्तोऽपि नैव किञ्चित्करोति सः॥
    translations:
      simple:
        hi: "जिसने फल का मोह छोड़ दिया है, जो सदा तृप्त है और किसी के सहारे नहीं है, वह काम में पूरी तरह लगा रहकर भी वास्तव में कुछ नहीं करता।"
        en: "Such a person does not cling to results, is always content and leans on nothing. Even when fully busy, that person is really doing nothing at all."
      literal:
        hi: "कर्मफल की आसक्ति त्यागकर, नित्य तृप्त और आश्रयरहित वह कर्म में भली भाँति प्रवृत्त होकर भी कुछ भी नहीं करता।"
        en: "Having abandoned attachment to the fruit of action, ever satisfied, without dependence, even though engaged in action, he does nothing whatever."
    words: |
      त्यक्त्वा | त्यागकर | having abandoned
      कर्मफलासङ्गम् | कर्मफल की आसक्ति | attachment to action’s fruit
      नित्यतृप्तः | सदा तृप्त | ever satisfied
      निराश्रयः | आश्रयरहित | without dependence
      कर्मणि | कर्म में | in action
      अभिप्रवृत्तः | लगा हुआ | engaged
      अपि | भी | even though
      न | नहीं | not
      एव | ही | at all
      किञ्चित् | कुछ | anything
      करोति | करता | does
      सः | वह | he
  - original: |
      निराशीर्यतचित्तात्मा त्यक्तसर्वपरिग्रहः।
      शारीरं केवलं कर्म कुर्वन्नाप्नोति किल्बिषम्॥
    translations:
      simple:
        hi: "जो कोई आशा नहीं रखता, मन और शरीर को वश में रखता है और कुछ बटोरता नहीं, वह केवल शरीर से काम करता है। उसे पाप नहीं लगता।"
        en: "One who expects nothing, keeps mind and body under control and has stopped gathering possessions acts with the body alone, and incurs no sin."
      literal:
        hi: "आशारहित, संयत चित्त और शरीर वाला, सब परिग्रह त्याग चुका पुरुष केवल शारीरिक कर्म करता हुआ पाप को प्राप्त नहीं होता।"
        en: "Without expectation, with mind and self restrained, having abandoned all possession, performing merely bodily action, he incurs no fault."
    words: |
      निराशीः | आशारहित | without expectation
      यतचित्तात्मा | मन-शरीर को साधे हुए | mind and self restrained
      त्यक्तसर्वपरिग्रहः | सब संग्रह छोड़ चुका | all possession given up
      शारीरम् | शरीर का | bodily
      केवलम् | केवल | merely
      कर्म | कर्म | action
      कुर्वन् | करता हुआ | performing
      न | नहीं | not
      आप्नोति | पाता | incurs
      किल्बिषम् | पाप | fault
  - original: |
      यदृच्छालाभसन्तुष्टो द्वन्द्वातीतो विमत्सरः।
      समः सिद्धावसिद्धौ च कृत्वापि न निबध्यते॥
    translations:
      simple:
        hi: "जो मनुष्य सहज मिली वस्तु में संतुष्ट रहता है, सुख-दुःख से ऊपर है, किसी से जलता नहीं और सफलता-असफलता में एक-सा रहता है, वह कर्म करके भी नहीं बँधता।"
        en: "A person who is happy with whatever comes, is above life’s ups and downs, envies no one and takes success and failure alike can act without being bound."
      literal:
        hi: "अपने आप हुए लाभ से संतुष्ट, द्वंद्वों से अतीत, मत्सररहित तथा सिद्धि और असिद्धि में सम पुरुष कर्म करके भी नहीं बँधता।"
        en: "Content with gain that comes of itself, gone beyond the pairs of opposites, without envy, the same in success and failure, even having acted he is not bound."
    words: |
      यदृच्छालाभसन्तुष्टः | सहज प्राप्ति में संतुष्ट | content with what comes
      द्वन्द्वातीतः | द्वंद्वों से परे | beyond opposites
      विमत्सरः | ईर्ष्यारहित | without envy
      समः | समान | the same
      सिद्धौ | सफलता में | in success
      असिद्धौ | असफलता में | in failure
      च | और | and
      कृत्वा | करके | having acted
      अपि | भी | even
      न | नहीं | not
      निबध्यते | बँधता | is bound
  - original: |
      गतसङ्गस्य मुक्तस्य ज्ञानावस्थितचेतसः।
      यज्ञायाचरतः कर्म समग्रं प्रविलीयते॥
    translations:
      simple:
        hi: "जिसकी आसक्ति मिट गई है, जो मुक्त है, जिसका मन ज्ञान में टिका है और जो हर काम यज्ञ के भाव से करता है, उसके सारे कर्म घुलकर मिट जाते हैं।"
        en: "When a person is free and unattached, has a mind settled in wisdom and works as an offering, all that person’s actions melt away without a trace."
      literal:
        hi: "आसक्तिरहित, मुक्त, ज्ञान में स्थित चित्त वाले और यज्ञ के लिए आचरण करने वाले का समग्र कर्म विलीन हो जाता है।"
        en: "Of one whose attachment is gone, who is liberated, whose mind is established in knowledge, who acts for yajna, the karma dissolves entirely."
    words: |
      गतसङ्गस्य | आसक्तिरहित का | of one unattached
      मुक्तस्य | मुक्त का | liberated
      ज्ञानावस्थितचेतसः | ज्ञान में टिके चित्त वाले का | with mind set in knowledge
      यज्ञाय | यज्ञ के लिए | for yajna (offering)
      आचरतः | आचरण करने वाले का | who acts
      कर्म | कर्म | karma
      समग्रम् | सारा | entirely
      प्रविलीयते | विलीन हो जाता है | dissolves
  - original: |
      ब्रह्मार्पणं ब्रह्म हविर्ब्रह्माग्नौ ब्रह्मणा हुतम्।
      ब्रह्मैव तेन गन्तव्यं ब्रह्मकर्मसमाधिना॥
    translations:
      simple:
        hi: "ऐसे यज्ञ में अर्पण भी ब्रह्म है, सामग्री भी ब्रह्म है, अग्नि भी ब्रह्म है और आहुति देने वाला भी ब्रह्म है। जो अपने हर कर्म में इस तरह ब्रह्म में लीन रहता है, वह ब्रह्म को ही पाता है।"
        en: "The act of offering is Brahman, the supreme reality. So is the gift, so is the fire, and so is the one who offers. Whoever is absorbed in Brahman in every act will reach Brahman."
      literal:
        hi: "अर्पण ब्रह्म है, हवि ब्रह्म है, ब्रह्मरूप अग्नि में ब्रह्म द्वारा हवन किया गया है; ब्रह्मरूप कर्म में समाधि वाले उस पुरुष द्वारा ब्रह्म ही प्राप्त करने योग्य है।"
        en: "Brahman is the offering, Brahman the oblation, poured by Brahman into the fire of Brahman; Brahman alone is to be reached by him who has samadhi in action that is Brahman."
    words: |
      ब्रह्म | ब्रह्म | Brahman
      अर्पणम् | अर्पण | the offering
      ब्रह्म | ब्रह्म | Brahman
      हविः | हवन की सामग्री | the oblation
      ब्रह्माग्नौ | ब्रह्मरूप अग्नि में | in the fire of Brahman
      ब्रह्मणा | ब्रह्म द्वारा | by Brahman
      हुतम् | होमा गया | poured
      ब्रह्म | ब्रह्म | Brahman
      एव | ही | alone
      तेन | उसके द्वारा | by him
      गन्तव्यम् | पाने योग्य है | is to be reached
      ब्रह्मकर्मसमाधिना | ब्रह्मरूप कर्म में लीन | absorbed in action as Brahman
  - original: |
      दैवमेवापरे यज्ञं योगिनः पर्युपासते।
      ब्रह्माग्नावपरे यज्ञं यज्ञेनैवोपजुह्वति॥
    translations:
      simple:
        hi: "कुछ योगी देवताओं की पूजा को ही अपना यज्ञ बनाते हैं। कुछ दूसरे ब्रह्म को अग्नि मानकर उसमें यज्ञ के द्वारा यज्ञ को ही अर्पित कर देते हैं।"
        en: "Some yogis make their offering by worshipping the gods. For others Brahman is the fire, and by their act of offering they place the offering itself in that fire."
      literal:
        hi: "अन्य योगी दैव यज्ञ की ही उपासना करते हैं; दूसरे ब्रह्मरूप अग्नि में यज्ञ के द्वारा ही यज्ञ का हवन करते हैं।"
        en: "Some yogis attend to yajna for the gods alone; others offer yajna by yajna itself into the fire of Brahman."
    words: |
      दैवम् | देवताओं के | for the gods
      एव | ही | alone
      अपरे | कुछ | some
      यज्ञम् | यज्ञ की | yajna
      योगिनः | योगी | yogis
      पर्युपासते | उपासना करते हैं | attend to
      ब्रह्माग्नौ | ब्रह्मरूप अग्नि में | in the fire of Brahman
      अपरे | दूसरे | others
      यज्ञम् | यज्ञ को | yajna
      यज्ञेन | यज्ञ से | by yajna
      एव | ही | itself
      उपजुह्वति | होमते हैं | offer
  - original: |
      श्रोत्रादीनीन्द्रियाण्यन्ये संयमाग्निषु जुह्वति।
      शब्दादीन्विषयानन्य इन्द्रियाग्निषु जुह्वति॥
    translations:
      simple:
        hi: "कुछ लोग संयम को अग्नि बनाकर उसमें कान आदि इंद्रियों की आहुति देते हैं। कुछ इंद्रियों को ही अग्नि मानते हैं और जो कुछ सुनते-देखते हैं, उसे आहुति समझते हैं।"
        en: "For some, self-control is the fire, and they offer their hearing and other senses into it. For others, the senses are the fire, and every sound and sight becomes an offering."
      literal:
        hi: "अन्य लोग श्रोत्र आदि इंद्रियों का संयमरूप अग्नियों में हवन करते हैं; दूसरे शब्द आदि विषयों का इंद्रियरूप अग्नियों में हवन करते हैं।"
        en: "Others offer the senses, beginning with hearing, into the fires of restraint; others offer the objects, beginning with sound, into the fires of the senses."
    words: |
      श्रोत्रादीनि | कान आदि | beginning with hearing
      इन्द्रियाणि | इंद्रियों को | the senses
      अन्ये | अन्य लोग | others
      संयमाग्निषु | संयम की अग्नियों में | in fires of restraint
      जुह्वति | होमते हैं | offer
      शब्दादीन् | शब्द आदि | beginning with sound
      विषयान् | विषयों को | objects
      अन्ये | दूसरे | others
      इन्द्रियाग्निषु | इंद्रियों की अग्नियों में | in fires of the senses
      जुह्वति | होमते हैं | offer
  - original: |
      सर्वाणीन्द्रियकर्माणि प्राणकर्माणि चापरे।
      आत्मसंयमयोगाग्नौ जुह्वति ज्ञानदीपिते॥
    translations:
      simple:
        hi: "कुछ साधक ज्ञान से आत्मसंयम की अग्नि जलाते हैं और उसमें अपनी इंद्रियों और प्राणों की सारी हलचल अर्पित कर देते हैं।"
        en: "Some light the fire of self-mastery with wisdom, and give up to it everything that their senses and their life-breath do."
      literal:
        hi: "दूसरे लोग इंद्रियों के सब कर्मों और प्राणों के कर्मों का ज्ञान से प्रदीप्त आत्मसंयमयोगरूप अग्नि में हवन करते हैं।"
        en: "Others offer all the actions of the senses and the actions of prana into the fire of the yoga of self-restraint, kindled by knowledge."
    words: |
      सर्वाणि | सब | all
      इन्द्रियकर्माणि | इंद्रियों के कर्म | actions of the senses
      प्राणकर्माणि | प्राणों के कर्म | actions of prana (breath)
      च | और | and
      अपरे | दूसरे | others
      आत्मसंयमयोगाग्नौ | आत्मसंयम-योग की अग्नि में | in the yoga-fire of self-restraint
      जुह्वति | होमते हैं | offer
      ज्ञानदीपिते | ज्ञान से प्रज्वलित | kindled by knowledge
  - original: |
      द्रव्ययज्ञास्तपोयज्ञा योगयज्ञास्तथापरे।
      स्वाध्यायज्ञानयज्ञाश्च यतयः संशितव्रताः॥
    translations:
      simple:
        hi: "किसी का यज्ञ धन का दान है, किसी का तप और किसी का योगाभ्यास। कठोर व्रत निभाने वाले कुछ साधक शास्त्रों के अध्ययन और ज्ञान को अपना यज्ञ बनाते हैं।"
        en: "Some offer their wealth, some their austerity and some their practice of yoga. Other earnest seekers, who keep strict vows, offer their study of scripture and their knowledge."
      literal:
        hi: "दूसरे द्रव्ययज्ञ वाले, तपोयज्ञ वाले तथा योगयज्ञ वाले हैं, और तीक्ष्ण व्रतों वाले यति स्वाध्याय और ज्ञानरूप यज्ञ वाले हैं।"
        en: "Others likewise have a yajna of substance, a yajna of austerity, a yajna of yoga; and strivers of sharpened vows have a yajna of sacred study and knowledge."
    words: |
      द्रव्ययज्ञाः | द्रव्य से यज्ञ करने वाले | offering wealth
      तपोयज्ञाः | तपरूप यज्ञ वाले | offering austerity
      योगयज्ञाः | योगरूप यज्ञ वाले | offering yoga
      तथा | तथा | likewise
      अपरे | दूसरे | others
      स्वाध्यायज्ञानयज्ञाः | स्वाध्याय-ज्ञान के यज्ञ वाले | offering study and knowledge
      च | और | and
      यतयः | यत्नशील साधक | strivers
      संशितव्रताः | कठोर व्रत वाले | of strict vows
  - original: |
      अपाने जुह्वति प्राणं प्राणेऽपानं तथापरे।
      प्राणापानगती रुद्ध्वा प्राणायामपरायणाः॥
    translations:
      simple:
        hi: "प्राणायाम में लगे साधक बाहर जाती साँस को भीतर आती साँस में और भीतर आती साँस को बाहर जाती साँस में अर्पित करते हैं, और दोनों की गति को रोक लेते हैं।"
        en: "Those devoted to pranayama, the control of breath, offer the out-breath into the in-breath and the in-breath into the out-breath, and hold both still."
      literal:
        hi: "वैसे ही प्राणायाम के परायण दूसरे लोग प्राण और अपान की गति को रोककर अपान में प्राण का और प्राण में अपान का हवन करते हैं।"
        en: "Others likewise offer prana into apana, and apana into prana, having checked the movements of prana and apana, intent on pranayama."
    words: |
      अपाने | अपान में | into apana (in-breath)
      जुह्वति | होमते हैं | offer
      प्राणम् | प्राण को | prana (out-breath)
      प्राणे | प्राण में | into prana
      अपानम् | अपान को | apana
      तथा | वैसे ही | likewise
      अपरे | दूसरे | others
      प्राणापानगती | प्राण-अपान की गति | the flow of both breaths
      रुद्ध्वा | रोककर | having checked
      प्राणायामपरायणाः | प्राणायाम में लगे | intent on breath control
  - original: |
      अपरे नियताहाराः प्राणान्प्राणेषु जुह्वति।
      सर्वेऽप्येते यज्ञविदो यज्ञक्षपितकल्मषाः॥
    translations:
      simple:
        hi: "कुछ लोग नपा-तुला भोजन करते हुए प्राणों को प्राणों में ही अर्पित करते हैं। ये सभी यज्ञ का मर्म जानते हैं और यज्ञ से इनके पाप धुल जाते हैं।"
        en: "Still others limit what they eat, and offer their life-breaths into one another. All these people understand offering, and it wears away their sins."
      literal:
        hi: "नियत आहार वाले दूसरे लोग प्राणों का प्राणों में हवन करते हैं; ये सभी यज्ञ के ज्ञाता हैं, जिनके कल्मष यज्ञ से क्षीण हो गए हैं।"
        en: "Others, regulated in food, offer the pranas into the pranas; all of these are knowers of yajna, their stains destroyed by yajna."
    words: |
      अपरे | दूसरे | others
      नियताहाराः | नियमित आहार वाले | regulated in food
      प्राणान् | प्राणों को | the life-breaths
      प्राणेषु | प्राणों में | into the life-breaths
      जुह्वति | होमते हैं | offer
      सर्वे | सब | all
      अपि | ही | indeed
      एते | ये | these
      यज्ञविदः | यज्ञ के ज्ञाता | knowers of yajna
      यज्ञक्षपितकल्मषाः | यज्ञ से निष्पाप हुए | cleansed by yajna
  - original: |
      यज्ञशिष्टामृतभुजो यान्ति ब्रह्म सनातनम्।
      नायं लोकोऽस्त्ययज्ञस्य कुतोऽन्यः कुरुसत्तम॥
    translations:
      simple:
        hi: "यज्ञ के बाद जो बचता है वह अमृत है, और उसे ग्रहण करने वाले सनातन ब्रह्म को पाते हैं। अर्जुन, जो कोई यज्ञ नहीं करता, उसका यह लोक भी नहीं सुधरता, परलोक की तो बात ही क्या!"
        en: "What is left after an offering is nectar, and those who live on it reach the eternal Brahman. Someone who offers nothing cannot enjoy even this world, Arjuna, let alone the next."
      literal:
        hi: "यज्ञ से बचे अमृत को खाने वाले सनातन ब्रह्म को जाते हैं। हे कुरुश्रेष्ठ, यज्ञहीन का यह लोक नहीं है, दूसरा कहाँ से?"
        en: "Eaters of the nectar that remains from yajna go to the everlasting Brahman. This world is not for one without yajna; how then the other, O best of the Kurus?"
    words: |
      यज्ञशिष्टामृतभुजः | यज्ञ से बचा अमृत खाने वाले | eating nectar left from yajna
      यान्ति | जाते हैं | go
      ब्रह्म | ब्रह्म को | to Brahman
      सनातनम् | सनातन | everlasting
      न | नहीं | not
      अयम् | यह | this
      लोकः | लोक | world
      अस्ति | है | is
      अयज्ञस्य | यज्ञहीन का | for one without yajna
      कुतः | कहाँ से | how then
      अन्यः | दूसरा | the other
      कुरुसत्तम | हे कुरुश्रेष्ठ | O best of the Kurus
  - original: |
      एवं बहुविधा यज्ञा वितता ब्रह्मणो मुखे।
      कर्मजान्विद्धि तान्सर्वानेवं ज्ञात्वा विमोक्ष्यसे॥
    translations:
      simple:
        hi: "वेद में ऐसे बहुत तरह के यज्ञ विस्तार से बताए गए हैं। समझ लो कि वे सब कर्म से ही होते हैं। यह जान लोगे तो मुक्त हो जाओगे।"
        en: "The Veda sets out many such kinds of offering. Understand that every one of them comes from action. Knowing this will set you free."
      literal:
        hi: "इस प्रकार बहुत प्रकार के यज्ञ ब्रह्म के मुख में विस्तृत हैं; उन सबको कर्म से उत्पन्न जानो; ऐसा जानकर मुक्त हो जाओगे।"
        en: "Thus yajnas of many kinds are spread out in the mouth of Brahman. Know them all as born of action; knowing thus, you will be liberated."
    words: |
      एवम् | इस प्रकार | thus
      बहुविधाः | बहुत प्रकार के | of many kinds
      यज्ञाः | यज्ञ | yajnas
      वितताः | फैले हैं | are spread out
      ब्रह्मणः | ब्रह्म (वेद) के | of Brahman (the Veda)
      मुखे | मुख में | in the mouth
      कर्मजान् | कर्म से उत्पन्न | born of action
      विद्धि | जानो | know
      तान् | उन | them
      सर्वान् | सबको | all
      एवम् | ऐसा | thus
      ज्ञात्वा | जानकर | knowing
      विमोक्ष्यसे | मुक्त हो जाओगे | you will be liberated
  - original: |
      श्रेयान्द्रव्यमयाद्यज्ञाज्ज्ञानयज्ञः परन्तप।
      सर्वं कर्माखिलं पार्थ ज्ञाने परिसमाप्यते॥
    translations:
      simple:
        hi: "अर्जुन, वस्तुओं से किए जाने वाले यज्ञ से ज्ञान का यज्ञ बड़ा है, क्योंकि सारे कर्म अंत में ज्ञान में ही पूरे होते हैं।"
        en: "An offering of wisdom is greater than any offering of things, Arjuna, because all work finds its fulfilment in wisdom."
      literal:
        hi: "हे परंतप, द्रव्यमय यज्ञ से ज्ञानयज्ञ श्रेष्ठ है; हे पार्थ, सब कर्म संपूर्ण रूप से ज्ञान में समाप्त होता है।"
        en: "Better than yajna made of substance is the yajna of knowledge, O scorcher of foes; all action, without remainder, O Partha, culminates in knowledge."
    words: |
      श्रेयान् | श्रेष्ठ | better
      द्रव्यमयात् | वस्तुओं वाले | made of substance
      यज्ञात् | यज्ञ से | than yajna
      ज्ञानयज्ञः | ज्ञानयज्ञ | the yajna of knowledge
      परन्तप | हे परंतप | O scorcher of foes
      सर्वम् | सब | all
      कर्म | कर्म | action
      अखिलम् | पूरी तरह | without remainder
      पार्थ | हे पार्थ | O Partha
      ज्ञाने | ज्ञान में | in knowledge
      परिसमाप्यते | पूर्ण होता है | culminates
  - original: |
      तद्विद्धि प्रणिपातेन परिप्रश्नेन सेवया।
      उपदेक्ष्यन्ति ते ज्ञानं ज्ञानिनस्तत्त्वदर्शिनः॥
    translations:
      simple:
        hi: "यह ज्ञान पाने के लिए उन ज्ञानियों के पास जाओ जिन्होंने सत्य को देखा है। उन्हें प्रणाम करो, उनसे प्रश्न पूछो और उनकी सेवा करो। वे तुम्हें ज्ञान सिखाएँगे।"
        en: "To gain this wisdom, go to those who have seen the truth. Bow to them, ask them your questions and serve them, and they will teach you."
      literal:
        hi: "उसे प्रणिपात से, परिप्रश्न से और सेवा से जानो; तत्त्वदर्शी ज्ञानी तुम्हें ज्ञान का उपदेश देंगे।"
        en: "Come to know it by prostration, by thorough questioning, by service; the knowers, seers of truth, will instruct you in knowledge."
    words: |
      तत् | उसे | that
      विद्धि | जानो | know
      प्रणिपातेन | प्रणाम से | by prostration
      परिप्रश्नेन | जिज्ञासा भरे प्रश्न से | by thorough questioning
      सेवया | सेवा से | by service
      उपदेक्ष्यन्ति | उपदेश देंगे | will instruct
      ते | तुम्हें | you
      ज्ञानम् | ज्ञान का | in knowledge
      ज्ञानिनः | ज्ञानी | the knowers
      तत्त्वदर्शिनः | तत्त्व को देखने वाले | seers of truth
  - original: |
      यज्ज्ञात्वा न पुनर्मोहमेवं यास्यसि पाण्डव।
      येन भूतान्यशेषेण द्रक्ष्यस्यात्मन्यथो मयि॥
    translations:
      simple:
        hi: "अर्जुन, वह ज्ञान मिल जाने पर तुम फिर कभी ऐसे मोह में नहीं पड़ोगे। उससे तुम सारे प्राणियों को अपने भीतर और फिर मुझमें देखोगे।"
        en: "Once you have it, Arjuna, you will never be confused like this again. You will see every living being in yourself, and then in me."
      literal:
        hi: "हे पांडव, जिसे जानकर तुम फिर इस प्रकार मोह को प्राप्त नहीं होगे, और जिससे प्राणियों को निःशेष रूप से आत्मा में और फिर मुझमें देखोगे।"
        en: "Knowing which, you will not again go thus into delusion, O son of Pandu, and by which you will see beings without exception in the self, and then in me."
    words: |
      यत् | जिसे | which
      ज्ञात्वा | जानकर | knowing
      न | नहीं | not
      पुनः | फिर | again
      मोहम् | मोह को | into delusion
      एवम् | इस प्रकार | thus
      यास्यसि | प्राप्त होगे | you will go
      पाण्डव | हे पांडुपुत्र | O son of Pandu
      येन | जिससे | by which
      भूतानि | प्राणियों को | beings
      अशेषेण | सब के सब | without exception
      द्रक्ष्यसि | देखोगे | you will see
      आत्मनि | आत्मा में | in the self
      अथो | और फिर | and then
      मयि | मुझमें | in me
  - original: |
      अपि चेदसि पापेभ्यः सर्वेभ्यः पापकृत्तमः।
      सर्वं ज्ञानप्लवेनैव वृजिनं सन्तरिष्यसि॥
    translations:
      simple:
        hi: "तुम सबसे बड़े पापी ही क्यों न हो, ज्ञान की नाव तुम्हें सारे पापों के पार उतार देगी।"
        en: "Even if you were the worst of all sinners, the boat of wisdom would carry you safely across all your wrongs."
      literal:
        hi: "यदि तुम सब पापियों से भी अधिक पाप करने वाले हो, तो भी ज्ञानरूप नौका से ही सारे पाप को तर जाओगे।"
        en: "Even if you are the greatest doer of sin among all sinners, by the raft of knowledge alone you will cross over all wickedness."
    words: |
      अपि | भी | even
      चेत् | यदि | if
      असि | हो | you are
      पापेभ्यः | पापियों से | among sinners
      सर्वेभ्यः | सब | all
      पापकृत्तमः | सबसे बड़े पापी | the greatest sinner
      सर्वम् | सारे | all
      ज्ञानप्लवेन | ज्ञान की नाव से | by the raft of knowledge
      एव | ही | alone
      वृजिनम् | पाप को | wickedness
      सन्तरिष्यसि | तर जाओगे | you will cross over
  - original: |
      यथैधांसि समिद्धोऽग्निर्भस्मसात्कुरुतेऽर्जुन।
      ज्ञानाग्निः सर्वकर्माणि भस्मसात्कुरुते तथा॥
    translations:
      simple:
        hi: "अर्जुन, धधकती आग लकड़ियों को राख कर देती है। उसी तरह ज्ञान की आग सारे कर्मों के बंधन को राख कर देती है।"
        en: "A blazing fire burns wood to ash, Arjuna. In the same way, the fire of wisdom burns up all the bonds of action."
      literal:
        hi: "हे अर्जुन, जैसे प्रज्वलित अग्नि ईंधनों को भस्मसात करती है, वैसे ज्ञानाग्नि सब कर्मों को भस्मसात करती है।"
        en: "As a kindled fire reduces fuel to ashes, O Arjuna, so the fire of knowledge reduces all karmas to ashes."
    words: |
      यथा | जैसे | as
      एधांसि | ईंधन को | fuel
      समिद्धः | प्रज्वलित | kindled
      अग्निः | अग्नि | fire
      भस्मसात् | भस्म | to ashes
      कुरुते | कर देती है | reduces
      अर्जुन | हे अर्जुन | O Arjuna
      ज्ञानाग्निः | ज्ञान की अग्नि | the fire of knowledge
      सर्वकर्माणि | सब कर्मों को | all karmas
      भस्मसात् | भस्म | to ashes
      कुरुते | कर देती है | reduces
      तथा | वैसे | so
  - original: |
      न हि ज्ञानेन सदृशं पवित्रमिह विद्यते।
      तत्स्वयं योगसंसिद्धः कालेनात्मनि विन्दति॥
    translations:
      simple:
        hi: "इस संसार में ज्ञान जैसा पवित्र करने वाला और कुछ नहीं है। जिसकी योग-साधना पक जाती है, वह समय आने पर उसे अपने भीतर ही पा लेता है।"
        en: "Nothing in this world purifies like wisdom. A person who has matured in yoga discovers it within, when the time is right."
      literal:
        hi: "क्योंकि यहाँ ज्ञान के सदृश पवित्र कुछ नहीं है; योग में संसिद्ध पुरुष समय के साथ उसे स्वयं आत्मा में पाता है।"
        en: "For no purifier equal to knowledge exists here; one perfected in yoga himself finds it, with time, in the self."
    words: |
      न | नहीं | not
      हि | क्योंकि | for
      ज्ञानेन | ज्ञान के | to knowledge
      सदृशम् | समान | equal
      पवित्रम् | पवित्र करने वाला | a purifier
      इह | यहाँ | here
      विद्यते | है | exists
      तत् | उसे | that
      स्वयम् | स्वयं | himself
      योगसंसिद्धः | योग में सिद्ध | one perfected in yoga
      कालेन | समय के साथ | with time
      आत्मनि | आत्मा में | in the self
      विन्दति | पाता है | finds
  - original: |
      श्रद्धावाँल्लभते ज्ञानं तत्परः संयतेन्द्रियः।
      ज्ञानं लब्ध्वा परां शान्तिमचिरेणाधिगच्छति॥
    translations:
      simple:
        hi: "ज्ञान उसे मिलता है जिसमें श्रद्धा है, लगन है और जिसकी इंद्रियाँ वश में हैं। ज्ञान मिलते ही उसे परम शांति पाने में देर नहीं लगती।"
        en: "Wisdom comes to a person who has faith, dedication and control of the senses. And once wisdom comes, the deepest peace soon follows."
      literal:
        hi: "श्रद्धावान, तत्पर और संयत इंद्रियों वाला ज्ञान पाता है; ज्ञान पाकर वह बिना विलंब परम शांति को प्राप्त होता है।"
        en: "One who has faith, intent on it, with senses restrained, gains knowledge; having gained knowledge, he attains supreme peace without delay."
    words: |
      श्रद्धावान् | श्रद्धावान | one who has faith
      लभते | पाता है | gains
      ज्ञानम् | ज्ञान | knowledge
      तत्परः | लगन वाला | intent on it
      संयतेन्द्रियः | संयत इंद्रियों वाला | with senses restrained
      ज्ञानम् | ज्ञान | knowledge
      लब्ध्वा | पाकर | having gained
      पराम् | परम | supreme
      शान्तिम् | शांति | peace
      अचिरेण | शीघ्र | without delay
      अधिगच्छति | पाता है | attains
  - original: |
      अज्ञश्चाश्रद्दधानश्च संशयात्मा विनश्यति।
      नायं लोकोऽस्ति न परो न सुखं संशयात्मनः॥
    translations:
      simple:
        hi: "जिसमें न समझ है, न श्रद्धा, और जो संदेह में ही डूबा रहता है, उसका पतन हो जाता है। ऐसे शंकालु का न यह लोक बनता है, न परलोक, और न उसे सुख मिलता है।"
        en: "Someone who has neither knowledge nor faith, and is full of doubt, comes to ruin. The constant doubter loses this world and the next, and finds no happiness."
      literal:
        hi: "अज्ञ, श्रद्धाहीन और संशयात्मा विनष्ट हो जाता है; संशयात्मा के लिए न यह लोक है, न परलोक, न सुख।"
        en: "The ignorant and faithless one, whose self is doubt, perishes; for one whose self is doubt there is not this world, nor the one beyond, nor happiness."
    words: |
      अज्ञः | अज्ञानी | the ignorant
      च | और | and
      अश्रद्दधानः | श्रद्धाहीन | faithless
      च | और | and
      संशयात्मा | संशय से भरा | one full of doubt
      विनश्यति | नष्ट हो जाता है | perishes
      न | न | not
      अयम् | यह | this
      लोकः | लोक | world
      अस्ति | है | there is
      न | न | nor
      परः | परलोक | the one beyond
      न | न | nor
      सुखम् | सुख | happiness
      संशयात्मनः | संशय वाले के लिए | for the doubter
  - original: |
      योगसंन्यस्तकर्माणं ज्ञानसञ्छिन्नसंशयम्।
      आत्मवन्तं न कर्माणि निबध्नन्ति धनञ्जय॥
    translations:
      simple:
        hi: "अर्जुन, जिसने योग से अपने कर्म समर्पित कर दिए हैं, ज्ञान से अपने संदेह काट डाले हैं और जो अपने आप में स्थिर है, उसे कर्म नहीं बाँधते।"
        en: "Arjuna, when a person has let go of actions through yoga, has cleared away doubt through wisdom and is self-possessed, nothing that person does is binding."
      literal:
        hi: "हे धनंजय, योग द्वारा कर्मों का संन्यास कर चुके, ज्ञान से छिन्न संशय वाले आत्मवान पुरुष को कर्म नहीं बाँधते।"
        en: "Actions do not bind one whose actions are renounced through yoga, whose doubt is severed by knowledge, who is possessed of the self, O Dhananjaya."
    words: |
      योगसंन्यस्तकर्माणम् | योग से कर्म त्याग चुके | who renounced acts by yoga
      ज्ञानसञ्छिन्नसंशयम् | ज्ञान से संशय काट चुके | whose doubt knowledge has cut
      आत्मवन्तम् | आत्मनिष्ठ को | possessed of the self
      न | नहीं | not
      कर्माणि | कर्म | actions
      निबध्नन्ति | बाँधते | bind
      धनञ्जय | हे धनंजय | O Dhananjaya (Arjuna)
  - original: |
      तस्मादज्ञानसम्भूतं हृत्स्थं ज्ञानासिनात्मनः।
      छित्त्वैनं संशयं योगमातिष्ठोत्तिष्ठ भारत॥
    translations:
      simple:
        hi: "इसलिए अर्जुन, अज्ञान के कारण तुम्हारे हृदय में जो संदेह बैठा है, उसे ज्ञान की तलवार से काट डालो। योग को अपनाओ और उठकर खड़े हो जाओ।"
        en: "The doubt in your heart comes from not knowing. So cut through it with the sword of wisdom, Arjuna. Hold fast to yoga, and rise."
      literal:
        hi: "इसलिए हे भारत, अज्ञान से उत्पन्न, हृदय में स्थित अपने इस संशय को ज्ञानरूप खड्ग से काटकर योग में स्थित हो जाओ, उठो।"
        en: "Therefore, having severed with the sword of knowledge this doubt of yours, born of ignorance and seated in the heart, resort to yoga; arise, O Bharata."
    words: |
      तस्मात् | इसलिए | therefore
      अज्ञानसम्भूतम् | अज्ञान से उत्पन्न | born of ignorance
      हृत्स्थम् | हृदय में स्थित | seated in the heart
      ज्ञानासिना | ज्ञान की तलवार से | with knowledge’s sword
      आत्मनः | अपने | your own
      छित्त्वा | काटकर | having severed
      एनम् | इस | this
      संशयम् | संशय को | doubt
      योगम् | योग में | to yoga
      आतिष्ठ | स्थित हो जाओ | resort
      उत्तिष्ठ | उठो | arise
      भारत | हे भरतवंशी | O Bharata
