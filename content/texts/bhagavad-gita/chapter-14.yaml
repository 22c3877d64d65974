sanskritName: "गुणत्रयविभागयोग"
title: { hi: "प्रकृति के तीन गुण", en: "The Three Qualities of Nature" }
summary:
  hi: "प्रकृति के तीन गुण, सत्त्व, रज और तम, आत्मा को शरीर से बाँधे रखते हैं। श्रीकृष्ण समझाते हैं कि हर गुण कैसे बाँधता है, उसके बढ़ने की पहचान क्या है और वह मनुष्य को कहाँ ले जाता है। अर्जुन के पूछने पर वे गुणों से ऊपर उठे मनुष्य के लक्षण बताते हैं और कहते हैं कि अटल भक्ति से इन गुणों को पार किया जा सकता है।"
  en: "Three gunas, or qualities of nature, tie the soul to the body: sattva (clarity), rajas (restlessness) and tamas (dullness). Krishna explains how each one binds, how to tell when it is strong and where it leads. At Arjuna’s request he describes the person who has risen above all three, and says that unwavering devotion carries one past them."
verses:
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      परं भूयः प्रवक्ष्यामि ज्ञानानां ज्ञानमुत्तमम्।
      यज्ज्ञात्वा मुनयः सर्वे परां सिद्धिमितो गताः॥
    translations:
      simple:
        hi: "मैं तुम्हें एक बार फिर वह ज्ञान बताता हूँ जो सब ज्ञानों में ऊँचा है। इसे जानकर सभी मुनि इस संसार से छूटकर परम सिद्धि पा चुके हैं।"
        en: "Once more I will teach you the highest wisdom, the best there is. Through it all the sages have passed from this world to complete perfection."
      literal:
        hi: "ज्ञानों में उत्तम परम ज्ञान को मैं फिर कहूँगा, जिसे जानकर सब मुनि यहाँ से परम सिद्धि को प्राप्त हुए हैं।"
        en: "I shall again declare the supreme knowledge, the highest of all knowledge, having known which all the sages have gone from here to supreme perfection."
    words: |
      परम् | परम | supreme
      भूयः | फिर | again
      प्रवक्ष्यामि | कहूँगा | I shall declare
      ज्ञानानाम् | ज्ञानों में | of all knowledge
      ज्ञानम् | ज्ञान को | the knowledge
      उत्तमम् | उत्तम | highest
      यत् | जिसे | which
      ज्ञात्वा | जानकर | having known
      मुनयः | मुनि | sages
      सर्वे | सब | all
      पराम् | परम | supreme
      सिद्धिम् | सिद्धि को | to perfection
      इतः | यहाँ से | from here
      गताः | पहुँचे | have gone
  - original: |
      इदं ज्ञानमुपाश्रित्य मम साधर्म्यमागताः।
      सर्गेऽपि नोपजायन्ते प्रलये न व्यथन्ति च॥
    translations:
      simple:
        hi: "इस ज्ञान के सहारे जो मेरे जैसे हो गए हैं, वे नई सृष्टि होने पर भी जन्म नहीं लेते और प्रलय आने पर भी दुखी नहीं होते।"
        en: "Those who have lived by this wisdom have become like me. They are not born even when a new creation begins, and are not shaken when it ends."
      literal:
        hi: "इस ज्ञान का आश्रय लेकर मेरे साधर्म्य को प्राप्त हुए जन सृष्टि में भी उत्पन्न नहीं होते और प्रलय में व्यथित नहीं होते।"
        en: "Having resorted to this knowledge and come to a likeness of nature with me, they are not born even at creation, nor are they distressed at dissolution."
    words: |
      इदम् | इस | this
      ज्ञानम् | ज्ञान का | knowledge
      उपाश्रित्य | सहारा लेकर | having resorted to
      मम | मेरे | my
      साधर्म्यम् | समान स्वरूप को | likeness of nature
      आगताः | प्राप्त हुए | having reached
      सर्गे | सृष्टि में | at creation
      अपि | भी | even
      न | नहीं | not
      उपजायन्ते | जन्म लेते | are born
      प्रलये | प्रलय में | at dissolution
      न | नहीं | not
      व्यथन्ति | व्यथित होते | are distressed
      च | और | and
  - original: |
      मम योनिर्महद्ब्रह्म तस्मिन्गर्भं दधाम्यहम्।
      सम्भवः सर्वभूतानां ततो भवति भारत॥
    translations:
      simple:
        hi: "अर्जुन, मेरी विशाल प्रकृति वह कोख है जिसमें मैं जीवन का बीज रखता हूँ। उसी से सब प्राणी जन्म लेते हैं।"
        en: "Vast nature is the womb in which I place the seed of life. From that, Arjuna, all beings are born."
      literal:
        hi: "महत् ब्रह्म मेरी योनि है, उसमें मैं गर्भ स्थापित करता हूँ; हे भारत, उससे सब भूतों की उत्पत्ति होती है।"
        en: "My womb is the great brahman; in it I place the embryo. From that comes the origin of all beings, O Bharata."
    words: |
      मम | मेरी | my
      योनिः | उत्पत्ति का स्थान | womb
      महत् | महान | the great
      ब्रह्म | ब्रह्म, यहाँ मूल प्रकृति | brahman, here nature
      तस्मिन् | उसमें | in it
      गर्भम् | गर्भ को | the embryo
      दधामि | स्थापित करता हूँ | place
      अहम् | मैं | I
      सम्भवः | उत्पत्ति | the origin
      सर्वभूतानाम् | सब प्राणियों की | of all beings
      ततः | उससे | from that
      भवति | होती है | comes
      भारत | हे भरतवंशी | O Bharata
  - original: |
      सर्वयोनिषु कौन्तेय मूर्तयः सम्भवन्ति याः।
      तासां ब्रह्म महद्योनिरहं बीजप्रदः पिता॥
    translations:
      simple:
        hi: "अर्जुन, किसी भी योनि में जितने शरीर जन्म लेते हैं, प्रकृति उन सबकी माता है और बीज देने वाला पिता मैं हूँ।"
        en: "Whatever creatures are born, Arjuna, of whatever kind, nature is their mother and I am the father who gives the seed."
      literal:
        hi: "हे कौंतेय, सब योनियों में जो आकृतियाँ उत्पन्न होती हैं, उनकी योनि महत् ब्रह्म है और मैं बीज देने वाला पिता हूँ।"
        en: "Whatever forms arise in all wombs, O son of Kunti, of them the great brahman is the womb, and I am the seed-giving father."
    words: |
      सर्वयोनिषु | सब योनियों में | in all wombs
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      मूर्तयः | शरीर | forms
      सम्भवन्ति | उत्पन्न होते हैं | arise
      याः | जो | which
      तासाम् | उनकी | of them
      ब्रह्म | ब्रह्म, यहाँ मूल प्रकृति | brahman, here nature
      महत् | महान | the great
      योनिः | जननी | the womb
      अहम् | मैं | I
      बीजप्रदः | बीज देने वाला | seed-giving
      पिता | पिता | father
  - original: |
      सत्त्वं रजस्तम इति गुणाः प्रकृतिसम्भवाः।
      निबध्नन्ति महाबाहो देहे देहिनमव्ययम्॥
    translations:
      simple:
        hi: "अर्जुन, प्रकृति से सत्त्व, रज और तम नाम के तीन गुण उपजते हैं। यही अविनाशी आत्मा को शरीर में बाँधे रखते हैं।"
        en: "Nature has three qualities, Arjuna: sattva (clarity), rajas (restlessness) and tamas (dullness). They tie the undying soul to the body."
      literal:
        hi: "हे महाबाहु, सत्त्व, रज और तम, ये प्रकृति से उत्पन्न गुण अव्यय देही को देह में बाँधते हैं।"
        en: "Sattva, rajas and tamas: these gunas, born of prakriti, bind the imperishable embodied one in the body, O mighty-armed."
    words: |
      सत्त्वम् | सत्त्व | sattva
      रजः | रज | rajas
      तमः | तम | tamas
      इति | ये | these
      गुणाः | गुण | gunas
      प्रकृतिसम्भवाः | प्रकृति से उत्पन्न | born of nature
      निबध्नन्ति | बाँधते हैं | bind
      महाबाहो | हे महाबाहु | O mighty-armed
      देहे | देह में | in the body
      देहिनम् | जीवात्मा को | the embodied one
      अव्ययम् | अविनाशी | imperishable
  - original: |
      तत्र सत्त्वं निर्मलत्वात्प्रकाशकमनामयम्।
      सुखसङ्गेन बध्नाति ज्ञानसङ्गेन चानघ॥
    translations:
      simple:
        hi: "अर्जुन, इनमें सत्त्वगुण निर्मल है, इसलिए उजाला देता है और उसमें विकार नहीं होता। फिर भी वह सुख और ज्ञान से लगाव जगाकर बाँध लेता है।"
        en: "Of the three, sattva is pure, and so it brings light and well-being. Yet it too binds, Arjuna, by making you attached to happiness and to knowledge."
      literal:
        hi: "हे निष्पाप, उनमें सत्त्व निर्मल होने से प्रकाशक और विकाररहित है; वह सुख के संग से और ज्ञान के संग से बाँधता है।"
        en: "Among them sattva, being stainless, is illuminating and free of ill; it binds by attachment to happiness and by attachment to knowledge, O sinless one."
    words: |
      तत्र | उनमें | among them
      सत्त्वम् | सत्त्वगुण | sattva
      निर्मलत्वात् | निर्मल होने से | being stainless
      प्रकाशकम् | प्रकाश देने वाला | illuminating
      अनामयम् | विकाररहित | free of ill
      सुखसङ्गेन | सुख की आसक्ति से | by attachment to happiness
      बध्नाति | बाँधता है | binds
      ज्ञानसङ्गेन | ज्ञान की आसक्ति से | by attachment to knowledge
      च | और | and
      अनघ | हे निष्पाप | O sinless one
  - original: |
      रजो रागात्मकं विद्धि तृष्णासङ्गसमुद्भवम्।
      तन्निबध्नाति कौन्तेय कर्मसङ्गेन देहिनम्॥
    translations:
      simple:
        hi: "अर्जुन, रजोगुण का स्वभाव चाहत है। वह लालसा और लगाव से उपजता है और जीव को कुछ न कुछ करते रहने की धुन में बाँध देता है।"
        en: "Rajas is passion, Arjuna, and it springs from craving and clinging. It binds the soul with the urge to be always doing."
      literal:
        hi: "रज को रागस्वरूप, तृष्णा और संग से उत्पन्न जानो; हे कौंतेय, वह देही को कर्म के संग से बाँधता है।"
        en: "Know rajas to be of the nature of passion, arising from thirst and attachment; it binds the embodied one, O son of Kunti, by attachment to action."
    words: |
      रजः | रजोगुण को | rajas
      रागात्मकम् | रागरूप | of the nature of passion
      विद्धि | जानो | know
      तृष्णासङ्गसमुद्भवम् | तृष्णा और आसक्ति से उत्पन्न | born of thirst and attachment
      तत् | वह | it
      निबध्नाति | बाँधता है | binds
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      कर्मसङ्गेन | कर्म की आसक्ति से | by attachment to action
      देहिनम् | जीवात्मा को | the embodied one
  - original: |
      तमस्त्वज्ञानजं विद्धि मोहनं सर्वदेहिनाम्।
      प्रमादालस्यनिद्राभिस्तन्निबध्नाति भारत॥
    translations:
      simple:
        hi: "अर्जुन, तमोगुण अज्ञान से पैदा होता है और सब जीवों को भरमाता है। वह लापरवाही, आलस और नींद से बाँधता है।"
        en: "Tamas comes from ignorance and clouds the mind of every living being. Its bonds, Arjuna, are carelessness, laziness and sleep."
      literal:
        hi: "परंतु तम को अज्ञान से उत्पन्न और सब देहधारियों को मोहित करने वाला जानो; हे भारत, वह प्रमाद, आलस्य और निद्रा से बाँधता है।"
        en: "But know tamas to be born of ignorance, the deluder of all embodied ones; it binds, O Bharata, by heedlessness, indolence and sleep."
    words: |
      तमः | तमोगुण को | tamas
      तु | परंतु | but
      अज्ञानजम् | अज्ञान से उत्पन्न | born of ignorance
      विद्धि | जानो | know
      मोहनम् | मोहित करने वाला | deluding
      सर्वदेहिनाम् | सब देहधारियों को | all the embodied
      प्रमादालस्यनिद्राभिः | प्रमाद, आलस्य, नींद से | by neglect, sloth and sleep
      तत् | वह | it
      निबध्नाति | बाँधता है | binds
      भारत | हे भरतवंशी | O Bharata
  - original: |
      सत्त्वं सुखे सञ्जयति रजः कर्मणि भारत।
      ज्ञानमावृत्य तु तमः प्रमादे सञ्जयत्युत॥
    translations:
      simple:
        hi: "अर्जुन, सत्त्वगुण मन को सुख में लगाता है और रजोगुण काम-काज में। तमोगुण समझ पर परदा डालकर लापरवाही में लगा देता है।"
        en: "Sattva draws you to happiness, Arjuna, and rajas to activity. Tamas covers up your understanding and draws you into carelessness."
      literal:
        hi: "हे भारत, सत्त्व सुख में आसक्त करता है, रज कर्म में; परंतु तम ज्ञान को आवृत करके प्रमाद में ही आसक्त करता है।"
        en: "Sattva attaches one to happiness, rajas to action, O Bharata; but tamas, having veiled knowledge, attaches one indeed to heedlessness."
    words: |
      सत्त्वम् | सत्त्वगुण | sattva
      सुखे | सुख में | to happiness
      सञ्जयति | लगाता है | attaches
      रजः | रजोगुण | rajas
      कर्मणि | कर्म में | to action
      भारत | हे भरतवंशी | O Bharata
      ज्ञानम् | ज्ञान को | knowledge
      आवृत्य | ढककर | having veiled
      तु | परंतु | but
      तमः | तमोगुण | tamas
      प्रमादे | लापरवाही में | to heedlessness
      सञ्जयति | लगाता है | attaches
      उत | ही | indeed
  - original: |
      रजस्तमश्चाभिभूय सत्त्वं भवति भारत।
      रजः सत्त्वं तमश्चैव तमः सत्त्वं रजस्तथा॥
    translations:
      simple:
        hi: "अर्जुन, कभी सत्त्वगुण बाकी दोनों गुणों को दबाकर बढ़ जाता है। इसी तरह कभी रजोगुण दूसरे दोनों पर हावी होता है और कभी तमोगुण।"
        en: "Sometimes sattva gains the upper hand over the other two, Arjuna. At other times rajas does so, and at other times tamas."
      literal:
        hi: "हे भारत, रज और तम को दबाकर सत्त्व प्रबल होता है; सत्त्व और तम को दबाकर रज, तथा सत्त्व और रज को दबाकर तम।"
        en: "Overpowering rajas and tamas, sattva arises, O Bharata; rajas, overpowering sattva and tamas; likewise tamas, overpowering sattva and rajas."
    words: |
      रजः | रजोगुण को | rajas
      तमः | तमोगुण को | tamas
      च | और | and
      अभिभूय | दबाकर | overpowering
      सत्त्वम् | सत्त्वगुण | sattva
      भवति | बढ़ता है | arises
      भारत | हे भरतवंशी | O Bharata
      रजः | रजोगुण | rajas
      सत्त्वम् | सत्त्वगुण को | over sattva
      तमः | तमोगुण को | over tamas
      च | और | and
      एव | ही | indeed
      तमः | तमोगुण | tamas
      सत्त्वम् | सत्त्वगुण को | over sattva
      रजः | रजोगुण को | over rajas
      तथा | वैसे ही | likewise
  - original: |
      सर्वद्वारेषु देहेऽस्मिन्प्रकाश उपजायते।
      ज्ञानं यदा तदा विद्याद्विवृद्धं सत्त्वमित्युत॥
    translations:
      simple:
        hi: "जब इस शरीर की हर इंद्रिय में सजगता और समझ का उजाला हो, तब जान लेना चाहिए कि सत्त्वगुण बढ़ा हुआ है।"
        en: "When the light of understanding shines through all the senses, which are the doors of the body, you can be sure that sattva is strong."
      literal:
        hi: "जब इस देह में सब द्वारों में ज्ञानरूप प्रकाश उत्पन्न होता है, तब जानना चाहिए कि सत्त्व ही बढ़ा हुआ है।"
        en: "When light, which is knowledge, arises at all the gates in this body, then one should know that sattva has indeed increased."
    words: |
      सर्वद्वारेषु | सब द्वारों में | at all the gates
      देहे | देह में | in the body
      अस्मिन् | इस | this
      प्रकाशः | प्रकाश | light
      उपजायते | उत्पन्न होता है | arises
      ज्ञानम् | ज्ञान | knowledge
      यदा | जब | when
      तदा | तब | then
      विद्यात् | जानना चाहिए | one should know
      विवृद्धम् | बढ़ा हुआ | increased
      सत्त्वम् | सत्त्वगुण | sattva
      इति | ऐसा | thus
      उत | ही | indeed
  - original: |
      लोभः प्रवृत्तिरारम्भः कर्मणामशमः स्पृहा।
      रजस्येतानि जायन्ते विवृद्धे भरतर्षभ॥
    translations:
      simple:
        hi: "अर्जुन, रजोगुण बढ़ता है तो लालच, भाग-दौड़, नए-नए काम छेड़ने की धुन, बेचैनी और लालसा जाग उठती हैं।"
        en: "When rajas is strong, Arjuna, you find greed, constant busyness, one new project after another, restlessness and longing."
      literal:
        hi: "हे भरतश्रेष्ठ, लोभ, प्रवृत्ति, कर्मों का आरंभ, अशांति और स्पृहा, ये रज के बढ़ने पर उत्पन्न होते हैं।"
        en: "Greed, activity, the undertaking of actions, unrest, longing: these are born when rajas has increased, O best of the Bharatas."
    words: |
      लोभः | लोभ | greed
      प्रवृत्तिः | भाग-दौड़ | activity
      आरम्भः | आरंभ | undertaking
      कर्मणाम् | कर्मों का | of actions
      अशमः | अशांति | unrest
      स्पृहा | लालसा | longing
      रजसि | रजोगुण के | when rajas
      एतानि | ये | these
      जायन्ते | उत्पन्न होते हैं | are born
      विवृद्धे | बढ़ने पर | has increased
      भरतर्षभ | हे भरतश्रेष्ठ | O best of the Bharatas
  - original: |
      अप्रकाशोऽप्रवृत्तिश्च प्रमादो मोह एव च।
      तमस्येतानि जायन्ते विवृद्धे कुरुनन्दन॥
    translations:
      simple:
        hi: "अर्जुन, तमोगुण बढ़ता है तो मन में अँधेरा छा जाता है, कुछ करने का जी नहीं करता, और लापरवाही तथा भ्रम घेर लेते हैं।"
        en: "When tamas is strong, Arjuna, the mind goes dark, nothing gets done, and carelessness and confusion set in."
      literal:
        hi: "हे कुरुनंदन, अप्रकाश और अप्रवृत्ति, प्रमाद और मोह भी, ये तम के बढ़ने पर उत्पन्न होते हैं।"
        en: "Absence of light and absence of activity, heedlessness and also delusion: these are born when tamas has increased, O joy of the Kurus."
    words: |
      अप्रकाशः | अँधेरा | darkness
      अप्रवृत्तिः | निष्क्रियता | inactivity
      च | और | and
      प्रमादः | लापरवाही | heedlessness
      मोहः | मोह | delusion
      एव | भी | also
      च | और | and
      तमसि | तमोगुण के | when tamas
      एतानि | ये | these
      जायन्ते | उत्पन्न होते हैं | are born
      विवृद्धे | बढ़ने पर | has increased
      कुरुनन्दन | हे कुरुनंदन | O joy of the Kurus
  - original: |
      यदा सत्त्वे प्रवृद्धे तु प्रलयं याति देहभृत्।
      तदोत्तमविदां लोकानमलान्प्रतिपद्यते॥
    translations:
      simple:
        hi: "जिसकी मृत्यु सत्त्वगुण के बढ़े रहते होती है, वह उन पवित्र लोकों में जाता है जहाँ सबसे ऊँचे तत्त्व को जानने वाले रहते हैं।"
        en: "Someone who dies while sattva is strong goes to the pure worlds of those who know the highest."
      literal:
        hi: "जब देहधारी सत्त्व के बढ़े होने पर मृत्यु को प्राप्त होता है, तब उत्तम को जानने वालों के निर्मल लोकों को पाता है।"
        en: "Now when the bearer of a body goes to dissolution while sattva has increased, then he attains the stainless worlds of the knowers of the highest."
    words: |
      यदा | जब | when
      सत्त्वे | सत्त्वगुण के | while sattva
      प्रवृद्धे | बढ़े होने पर | has increased
      तु | तो | now
      प्रलयम् | मृत्यु को | to death
      याति | प्राप्त होता है | goes
      देहभृत् | देहधारी | the embodied one
      तदा | तब | then
      उत्तमविदाम् | उत्तम को जानने वालों के | of knowers of the highest
      लोकान् | लोकों को | worlds
      अमलान् | निर्मल | stainless
      प्रतिपद्यते | पाता है | attains
  - original: |
      रजसि प्रलयं गत्वा कर्मसङ्गिषु जायते।
      तथा प्रलीनस्तमसि मूढयोनिषु जायते॥
    translations:
      simple:
        hi: "रजोगुण के बढ़े रहते मरने वाला काम-काज में उलझे लोगों के बीच जन्म लेता है। तमोगुण में मरने वाला ऐसी योनियों में जन्म लेता है जिनमें विवेक नहीं होता।"
        en: "Someone who dies in rajas is reborn among people who are wrapped up in activity. Someone who dies in tamas is reborn among creatures that lack understanding."
      literal:
        hi: "रज में मृत्यु को प्राप्त होकर कर्म में आसक्त जनों में जन्म लेता है; तथा तम में मरा हुआ मूढ़ योनियों में जन्म लेता है।"
        en: "Having gone to dissolution in rajas, one is born among those attached to action; likewise, dissolved in tamas, one is born in deluded wombs."
    words: |
      रजसि | रजोगुण में | in rajas
      प्रलयम् | मृत्यु को | to death
      गत्वा | पाकर | having gone
      कर्मसङ्गिषु | कर्म में आसक्त लोगों में | among those attached to action
      जायते | जन्म लेता है | is born
      तथा | तथा | likewise
      प्रलीनः | मरा हुआ | one who dies
      तमसि | तमोगुण में | in tamas
      मूढयोनिषु | मूढ़ योनियों में | in deluded wombs
      जायते | जन्म लेता है | is born
  - original: |
      कर्मणः सुकृतस्याहुः सात्त्विकं निर्मलं फलम्।
      रजसस्तु फलं दुःखमज्ञानं तमसः फलम्॥
    translations:
      simple:
        hi: "कहते हैं कि अच्छे काम का फल सात्त्विक और पवित्र होता है। रजोगुण से किए काम से दुःख मिलता है और तमोगुण से किए काम से अज्ञान।"
        en: "Good deeds, it is said, bring a pure result that is full of sattva. Rajas ends in sorrow, and tamas in ignorance."
      literal:
        hi: "सुकृत कर्म का फल सात्त्विक और निर्मल कहते हैं; परंतु रज का फल दुःख है और तम का फल अज्ञान।"
        en: "Of action well done, they say, the fruit is sattvic and stainless; but the fruit of rajas is pain, and ignorance is the fruit of tamas."
    words: |
      कर्मणः | कर्म का | of action
      सुकृतस्य | अच्छे | well done
      आहुः | कहते हैं | they say
      सात्त्विकम् | सात्त्विक | sattvic
      निर्मलम् | निर्मल | stainless
      फलम् | फल | fruit
      रजसः | रजोगुण का | of rajas
      तु | परंतु | but
      फलम् | फल | fruit
      दुःखम् | दुःख | pain
      अज्ञानम् | अज्ञान | ignorance
      तमसः | तमोगुण का | of tamas
      फलम् | फल | fruit
  - original: |
      सत्त्वात्सञ्जायते ज्ञानं रजसो लोभ एव च।
      प्रमादमोहौ तमसो भवतोऽज्ञानमेव च॥
    translations:
      simple:
        hi: "सत्त्वगुण समझ जगाता है और रजोगुण लालच। तमोगुण लापरवाही, भ्रम और नासमझी लाता है।"
        en: "Sattva gives rise to wisdom, and rajas to greed. Tamas breeds carelessness, confusion and ignorance."
      literal:
        hi: "सत्त्व से ज्ञान उत्पन्न होता है और रज से लोभ ही; तम से प्रमाद और मोह होते हैं तथा अज्ञान भी।"
        en: "From sattva is born knowledge, and from rajas greed indeed; heedlessness and delusion come from tamas, and ignorance also."
    words: |
      सत्त्वात् | सत्त्वगुण से | from sattva
      सञ्जायते | उत्पन्न होता है | is born
      ज्ञानम् | ज्ञान | knowledge
      रजसः | रजोगुण से | from rajas
      लोभः | लोभ | greed
      एव | ही | indeed
      च | और | and
      प्रमादमोहौ | प्रमाद और मोह | heedlessness and delusion
      तमसः | तमोगुण से | from tamas
      भवतः | होते हैं | come
      अज्ञानम् | अज्ञान | ignorance
      एव | भी | also
      च | और | and
  - original: |
      ऊर्ध्वं गच्छन्ति सत्त्वस्था मध्ये तिष्ठन्ति राजसाः।
      जघन्यगुणवृत्तिस्था अधो गच्छन्ति तामसाः॥
    translations:
      simple:
        hi: "सत्त्वगुण में रहने वाले ऊपर उठते हैं और रजोगुणी बीच में रह जाते हैं। तमोगुणी सबसे निचले गुण की आदतों में पड़े रहकर नीचे गिरते हैं।"
        en: "People who live in sattva rise. Those ruled by rajas stay in the middle. Those ruled by tamas, caught in the habits of the lowest quality, sink."
      literal:
        hi: "सत्त्व में स्थित जन ऊपर जाते हैं, राजस मध्य में ठहरते हैं; निकृष्ट गुण की वृत्ति में स्थित तामस नीचे जाते हैं।"
        en: "Upwards go those abiding in sattva; in the middle stay the rajasic; the tamasic, abiding in the ways of the lowest guna, go downwards."
    words: |
      ऊर्ध्वम् | ऊपर | upwards
      गच्छन्ति | जाते हैं | go
      सत्त्वस्थाः | सत्त्व में स्थित | those abiding in sattva
      मध्ये | बीच में | in the middle
      तिष्ठन्ति | रहते हैं | stay
      राजसाः | रजोगुणी | the rajasic
      जघन्यगुणवृत्तिस्थाः | निचले गुण की वृत्ति में स्थित | set in the lowest guna’s ways
      अधः | नीचे | downwards
      गच्छन्ति | जाते हैं | go
      तामसाः | तमोगुणी | the tamasic
  - original: |
      नान्यं गुणेभ्यः कर्तारं यदा द्रष्टानुपश्यति।
      गुणेभ्यश्च परं वेत्ति मद्भावं सोऽधिगच्छति॥
    translations:
      simple:
        hi: "जब मनुष्य साक्षी होकर देख लेता है कि सब कुछ ये गुण ही कर रहे हैं, और उसे भी जान लेता है जो इनसे परे है, तब वह मेरे स्वरूप को पा लेता है।"
        en: "When you look on and see that these qualities alone do everything, and you know what lies beyond them, you come to share my nature."
      literal:
        hi: "जब द्रष्टा गुणों से अन्य किसी कर्ता को नहीं देखता और गुणों से परे को जानता है, तब वह मेरे भाव को प्राप्त होता है।"
        en: "When the seer perceives no doer other than the gunas, and knows what is higher than the gunas, he attains my state of being."
    words: |
      न | नहीं | not
      अन्यम् | अन्य | other
      गुणेभ्यः | गुणों से | than the gunas
      कर्तारम् | कर्ता को | doer
      यदा | जब | when
      द्रष्टा | देखने वाला | the seer
      अनुपश्यति | देखता है | perceives
      गुणेभ्यः | गुणों से | than the gunas
      च | और | and
      परम् | परे को | what is higher
      वेत्ति | जानता है | knows
      मद्भावम् | मेरे स्वरूप को | my state
      सः | वह | he
      अधिगच्छति | पाता है | attains
  - original: |
      गुणानेतानतीत्य त्रीन्देही देहसमुद्भवान्।
      जन्ममृत्युजरादुःखैर्विमुक्तोऽमृतमश्नुते॥
    translations:
      simple:
        hi: "शरीर इन्हीं तीन गुणों से बनता है। इन्हें पार करके जीव जन्म, मृत्यु, बुढ़ापे और दुःख से छूट जाता है और अमर पद पाता है।"
        en: "The body arises from these three qualities. The soul that goes beyond them is freed from birth, death, old age and sorrow, and finds life that does not end."
      literal:
        hi: "देह की उत्पत्ति के कारणरूप इन तीनों गुणों को लाँघकर देही जन्म, मृत्यु, जरा और दुःखों से विमुक्त होकर अमृत को प्राप्त करता है।"
        en: "Having transcended these three gunas, the source of the body, the embodied one, released from birth, death, old age and pain, attains immortality."
    words: |
      गुणान् | गुणों को | gunas
      एतान् | इन | these
      अतीत्य | लाँघकर | having transcended
      त्रीन् | तीनों | three
      देही | जीवात्मा | the embodied one
      देहसमुद्भवान् | देह को उपजाने वाले | the source of the body
      जन्ममृत्युजरादुःखैः | जन्म, मृत्यु, बुढ़ापे, दुःख से | from birth, death, age, pain
      विमुक्तः | छूटकर | released
      अमृतम् | अमरता | immortality
      अश्नुते | पाता है | attains
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      कैर्लिङ्गैस्त्रीन्गुणानेतानतीतो भवति प्रभो।
      किमाचारः कथं चैतांस्त्रीन्गुणानतिवर्तते॥
    translations:
      simple:
        hi: "प्रभु, जो इन तीनों गुणों से ऊपर उठ गया हो, उसकी पहचान क्या है? उसका व्यवहार कैसा होता है? और वह इन गुणों को पार कैसे करता है?"
        en: "Lord, how can we recognise someone who has risen above these three qualities? How does such a person behave, and how does one get past them?"
      literal:
        hi: "हे प्रभो, इन तीन गुणों से अतीत पुरुष किन लक्षणों से युक्त होता है? किस आचरण वाला होता है, और इन तीन गुणों को कैसे लाँघता है?"
        en: "By what marks is he known who has transcended these three gunas, O Lord? What is his conduct, and how does he pass beyond these three gunas?"
    words: |
      कैः | किन | by what
      लिङ्गैः | लक्षणों से | marks
      त्रीन् | तीन | three
      गुणान् | गुणों को | gunas
      एतान् | इन | these
      अतीतः | पार कर चुका | one who has transcended
      भवति | होता है | is
      प्रभो | हे प्रभु | O Lord
      किमाचारः | कैसे आचरण वाला | of what conduct
      कथम् | कैसे | how
      च | और | and
      एतान् | इन | these
      त्रीन् | तीन | three
      गुणान् | गुणों को | gunas
      अतिवर्तते | लाँघता है | passes beyond
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      प्रकाशं च प्रवृत्तिं च मोहमेव च पाण्डव।
      न द्वेष्टि सम्प्रवृत्तानि न निवृत्तानि काङ्क्षति॥
    translations:
      simple:
        hi: "अर्जुन, सत्त्व का उजाला हो, रज की हलचल हो या तम का मोह, ऐसा मनुष्य इनके आने पर चिढ़ता नहीं और इनके चले जाने पर इन्हें चाहता नहीं।"
        en: "Clarity, activity and confusion come and go, Arjuna. Such a person does not resent them when they come or miss them when they go."
      literal:
        hi: "हे पांडव, वह प्रकाश, प्रवृत्ति और मोह से भी, उनके प्रवृत्त होने पर द्वेष नहीं करता और निवृत्त होने पर उनकी आकांक्षा नहीं करता।"
        en: "Light and activity and even delusion, O Pandava, he does not hate when they have arisen, nor long for when they have ceased."
    words: |
      प्रकाशम् | प्रकाश को | light
      च | और | and
      प्रवृत्तिम् | प्रवृत्ति को | activity
      च | और | and
      मोहम् | मोह को | delusion
      एव | भी | even
      च | और | and
      पाण्डव | हे पांडुपुत्र | O Pandava
      न | नहीं | not
      द्वेष्टि | बुरा मानता | hates
      सम्प्रवृत्तानि | आने पर | when arisen
      न | नहीं | nor
      निवृत्तानि | चले जाने पर | when ceased
      काङ्क्षति | चाहता | longs for
  - original: |
      उदासीनवदासीनो गुणैर्यो न विचाल्यते।
      गुणा वर्तन्त इत्येव योऽवतिष्ठति नेङ्गते॥
    translations:
      simple:
        hi: "वह तटस्थ दर्शक की तरह रहता है और गुण उसे हिला नहीं पाते। ‘गुण ही अपना काम कर रहे हैं’, यह समझकर वह अडिग बना रहता है।"
        en: "Such a person sits like an onlooker, unshaken by the qualities, and stays firm and still, knowing that it is only they that are at work."
      literal:
        hi: "जो उदासीन की भाँति बैठा हुआ गुणों से विचलित नहीं किया जाता; जो ‘गुण ही बरत रहे हैं’ ऐसा जानकर स्थित रहता है, डिगता नहीं,"
        en: "He who, seated like one unconcerned, is not moved by the gunas; who, knowing that ‘only the gunas are acting’, stands firm and does not stir,"
    words: |
      उदासीनवत् | तटस्थ की तरह | like one unconcerned
      आसीनः | बैठा हुआ | seated
      गुणैः | गुणों से | by the gunas
      यः | जो | who
      न | नहीं | not
      विचाल्यते | विचलित होता | is moved
      गुणाः | गुण | the gunas
      वर्तन्ते | बरतते हैं | are acting
      इति | ऐसा | thus
      एव | ही | only
      यः | जो | who
      अवतिष्ठति | स्थिर रहता है | stands firm
      न | नहीं | not
      इङ्गते | डिगता | stirs
  - original: |
      समदुःखसुखः स्वस्थः समलोष्टाश्मकाञ्चनः।
      तुल्यप्रियाप्रियो धीरस्तुल्यनिन्दात्मसंस्तुतिः॥
    translations:
      simple:
        hi: "वह अपने आप में टिका रहता है और सुख-दुःख में नहीं बदलता। मिट्टी, पत्थर और सोना उसके लिए बराबर हैं। प्रिय मिले या अप्रिय, बुराई हो या बड़ाई, वह धीरज के साथ एक-सा रहता है।"
        en: "At home in the Self, such a person takes joy and sorrow alike and values earth, stone and gold the same, staying calm through the pleasant and the unpleasant, through blame and praise."
      literal:
        hi: "जो दुःख-सुख में सम, स्वरूप में स्थित, ढेले, पत्थर और स्वर्ण में सम, प्रिय-अप्रिय में तुल्य, धीर और अपनी निंदा-स्तुति में तुल्य है,"
        en: "Equal in pain and pleasure, abiding in the Self, equal towards a clod, a stone and gold, alike to the liked and the disliked, steadfast, alike in blame and praise of himself,"
    words: |
      समदुःखसुखः | दुःख-सुख में समान | equal in pain and pleasure
      स्वस्थः | अपने में स्थित | abiding in the Self
      समलोष्टाश्मकाञ्चनः | ढेले, पत्थर, सोने में समान | equal towards clod, stone, gold
      तुल्यप्रियाप्रियः | प्रिय-अप्रिय में समान | alike to liked and disliked
      धीरः | धीर | steadfast
      तुल्यनिन्दात्मसंस्तुतिः | अपनी निंदा-स्तुति में समान | alike when blamed or praised
  - original: |
      मानापमानयोस्तुल्यस्तुल्यो मित्रारिपक्षयोः।
      सर्वारम्भपरित्यागी गुणातीतः स उच्यते॥
    translations:
      simple:
        hi: "मान और अपमान उसके लिए बराबर हैं, मित्र और शत्रु भी। वह अपने स्वार्थ के लिए कोई काम नहीं छेड़ता। ऐसे मनुष्य को गुणों से ऊपर उठा हुआ कहते हैं।"
        en: "Someone who takes honour and insult alike, is even-handed with friend and enemy, and has given up every self-serving venture is said to have risen above the qualities."
      literal:
        hi: "जो मान-अपमान में तुल्य, मित्र और शत्रु के पक्षों में तुल्य तथा सब आरंभों का परित्यागी है, वह गुणातीत कहा जाता है।"
        en: "Alike in honour and dishonour, alike towards the sides of friend and foe, relinquishing all undertakings: he is said to have transcended the gunas."
    words: |
      मानापमानयोः | मान-अपमान में | in honour and dishonour
      तुल्यः | समान | alike
      तुल्यः | समान | alike
      मित्रारिपक्षयोः | मित्र और शत्रु के पक्ष में | to friend’s and foe’s side
      सर्वारम्भपरित्यागी | सब आरंभों का त्यागी | giving up all undertakings
      गुणातीतः | गुणों से परे | beyond the gunas
      सः | वह | he
      उच्यते | कहा जाता है | is said to be
  - original: |
      मां च योऽव्यभिचारेण भक्तियोगेन सेवते।
      स गुणान्समतीत्यैतान्ब्रह्मभूयाय कल्पते॥
    translations:
      simple:
        hi: "और जो अटल भक्ति से मेरी सेवा करता है, वह इन गुणों को पूरी तरह पार कर लेता है और ब्रह्म को पाने योग्य हो जाता है।"
        en: "And whoever serves me with a love that never strays passes right beyond these qualities and is ready for the state of Brahman, the supreme reality."
      literal:
        hi: "और जो अविचल भक्तियोग से मेरी सेवा करता है, वह इन गुणों को भली प्रकार लाँघकर ब्रह्मभाव के योग्य होता है।"
        en: "And he who serves me with unswerving bhakti yoga, having fully transcended these gunas, is fit for becoming Brahman."
    words: |
      माम् | मुझे | me
      च | और | and
      यः | जो | who
      अव्यभिचारेण | अटल | unswerving
      भक्तियोगेन | भक्तियोग से | with the yoga of devotion
      सेवते | भजता है | serves
      सः | वह | he
      गुणान् | गुणों को | gunas
      समतीत्य | पूरी तरह लाँघकर | fully transcending
      एतान् | इन | these
      ब्रह्मभूयाय | ब्रह्मभाव के लिए | for becoming Brahman
      कल्पते | योग्य होता है | is fit
  - original: |
      ब्रह्मणो हि प्रतिष्ठाहममृतस्याव्ययस्य च।
      शाश्वतस्य च धर्मस्य सुखस्यैकान्तिकस्य च॥
    translations:
      simple:
        hi: "क्योंकि अमर और अविनाशी ब्रह्म का आधार मैं ही हूँ। सदा रहने वाला धर्म और अखंड आनंद भी मुझमें ही टिके हैं।"
        en: "For Brahman, deathless and unchanging, rests in me. So does the eternal law of goodness, and so does the joy that nothing can break."
      literal:
        hi: "क्योंकि अमृत और अव्यय ब्रह्म की, शाश्वत धर्म की और ऐकांतिक सुख की प्रतिष्ठा मैं हूँ।"
        en: "For I am the foundation of Brahman, the immortal and imperishable, and of everlasting dharma, and of absolute happiness."
    words: |
      ब्रह्मणः | ब्रह्म का | of Brahman
      हि | क्योंकि | for
      प्रतिष्ठा | आधार | the foundation
      अहम् | मैं | I
      अमृतस्य | अमर का | of the immortal
      अव्ययस्य | अविनाशी का | of the imperishable
      च | और | and
      शाश्वतस्य | सनातन | everlasting
      च | और | and
      धर्मस्य | धर्म का | of dharma
      सुखस्य | सुख का | of happiness
      ऐकान्तिकस्य | अखंड | absolute
      च | और | and
