sanskritName: "सांख्ययोग"
title: { hi: "ज्ञान का मार्ग", en: "The Path of Knowledge" }
summary:
  hi: "अर्जुन शिष्य बनकर श्रीकृष्ण से राह पूछते हैं। श्रीकृष्ण समझाते हैं कि शरीर नष्ट होता है, आत्मा नहीं, और मनुष्य को फल की आसक्ति छोड़कर समभाव से अपना कर्तव्य करना चाहिए। अंत में वे बताते हैं कि स्थिर बुद्धि वाला मनुष्य कैसे जीता है और कैसे शांति पाता है।"
  en: "Arjuna asks Krishna to guide him as a teacher. Krishna explains that the body dies but the self does not, and that we should do our duty with an even mind, without clinging to results. He ends by describing how a person of steady wisdom lives and finds peace."
verses:
  - speaker: { hi: "सञ्जय उवाच", en: "Sanjaya said" }
    original: |
      तं तथा कृपयाविष्टमश्रुपूर्णाकुलेक्षणम्।
      विषीदन्तमिदं वाक्यमुवाच मधुसूदनः॥
    translations:
      simple:
        hi: "अर्जुन करुणा और शोक में डूबे बैठे थे। उनकी व्याकुल आँखों में आँसू भरे थे। तब श्रीकृष्ण ने उनसे यह बात कही।"
        en: "Arjuna sat lost in pity and sorrow, his troubled eyes full of tears. Then Krishna spoke to him."
      literal:
        hi: "उस प्रकार करुणा से आविष्ट, आँसुओं से भरे व्याकुल नेत्रों वाले, विषाद करते हुए उन अर्जुन से मधुसूदन ने यह वाक्य कहा।"
        en: "To him, thus filled with compassion, his eyes tear-filled and troubled, despairing, Madhusudana spoke these words."
    words: |
      तम् | उनसे | to him
      तथा | उस प्रकार | thus
      कृपया | करुणा से | with compassion
      आविष्टम् | भरे हुए | filled
      अश्रुपूर्णाकुलेक्षणम् | आँसू भरे व्याकुल नेत्रों वाले | eyes tearful and troubled
      विषीदन्तम् | विषाद करते हुए | despairing
      इदम् | यह | these
      वाक्यम् | वाक्य | words
      उवाच | कहा | spoke
      मधुसूदनः | मधुसूदन ने | Madhusudana (Krishna)
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      कुतस्त्वा कश्मलमिदं विषमे समुपस्थितम्।
      अनार्यजुष्टमस्वर्ग्यमकीर्तिकरमर्जुन॥
    translations:
      simple:
        hi: "अर्जुन, संकट की इस घड़ी में तुम्हें यह मोह कहाँ से आ गया? श्रेष्ठ लोग ऐसा नहीं करते। इससे स्वर्ग भी नहीं मिलेगा और अपयश अलग होगा।"
        en: "Arjuna, where has this gloom come from, at such a critical hour? It does not suit a noble person. It will not lead to heaven, and it will bring you disgrace."
      literal:
        hi: "हे अर्जुन, विषम समय में तुम्हें यह मोह कहाँ से प्राप्त हुआ, जो अनार्यों द्वारा सेवित, स्वर्ग न देने वाला और अपकीर्ति करने वाला है?"
        en: "From where, O Arjuna, has there come upon you in a crisis this dejection, favoured by the ignoble, not leading to heaven, causing disgrace?"
    words: |
      कुतः | कहाँ से | from where
      त्वा | तुम्हें | upon you
      कश्मलम् | मोह | dejection
      इदम् | यह | this
      विषमे | संकट के समय | in a crisis
      समुपस्थितम् | आ गया | has come
      अनार्यजुष्टम् | अश्रेष्ठ जनों का अपनाया | favoured by the ignoble
      अस्वर्ग्यम् | स्वर्ग न देने वाला | not leading to heaven
      अकीर्तिकरम् | अपयश देने वाला | causing disgrace
      अर्जुन | हे अर्जुन | O Arjuna
  - original: |
      क्लैब्यं मा स्म गमः पार्थ नैतत्त्वय्युपपद्यते।
      क्षुद्रं हृदयदौर्बल्यं त्यक्त्वोत्तिष्ठ परन्तप॥
    translations:
      simple:
        hi: "अर्जुन, कायर मत बनो; यह तुम्हें शोभा नहीं देता। तुम तो शत्रुओं को कँपाने वाले हो। मन की यह तुच्छ कमज़ोरी छोड़ो और खड़े हो जाओ।"
        en: "Do not give in to cowardice, Arjuna. It does not befit someone whose enemies fear him. Shake off this small-hearted weakness and stand up."
      literal:
        hi: "हे पार्थ, पौरुषहीनता को मत प्राप्त हो; यह तुममें उचित नहीं है। हे परंतप, हृदय की क्षुद्र दुर्बलता को त्यागकर उठो।"
        en: "Do not go to unmanliness, O Partha; this is not fitting in you. Abandoning petty weakness of heart, arise, O scorcher of foes."
    words: |
      क्लैब्यम् | कायरता को | to unmanliness
      मा स्म | मत | do not
      गमः | प्राप्त हो | go
      पार्थ | हे पार्थ | O Partha (Arjuna)
      न | नहीं | not
      एतत् | यह | this
      त्वयि | तुममें | in you
      उपपद्यते | उचित है | is fitting
      क्षुद्रम् | तुच्छ | petty
      हृदयदौर्बल्यम् | हृदय की दुर्बलता | weakness of heart
      त्यक्त्वा | त्यागकर | abandoning
      उत्तिष्ठ | उठो | arise
      परन्तप | हे शत्रुओं को तपाने वाले | O scorcher of foes
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      कथं भीष्ममहं सङ्ख्ये द्रोणं च मधुसूदन।
      इषुभिः प्रतियोत्स्यामि पूजार्हावरिसूदन॥
    translations:
      simple:
        hi: "हे कृष्ण, मैं युद्ध में पितामह भीष्म और गुरु द्रोण पर बाण कैसे चलाऊँ? वे दोनों तो मेरे लिए पूजनीय हैं।"
        en: "Krishna, how can I shoot arrows at Bhishma and Drona in battle? They both deserve my reverence."
      literal:
        hi: "हे मधुसूदन, मैं रण में भीष्म और द्रोण के विरुद्ध बाणों से कैसे लड़ूँगा? हे अरिसूदन, वे दोनों पूजा के योग्य हैं।"
        en: "How shall I fight with arrows in battle against Bhishma and Drona, O Madhusudana, the two worthy of worship, O slayer of enemies?"
    words: |
      कथम् | कैसे | how
      भीष्मम् | भीष्म से | Bhishma
      अहम् | मैं | I
      सङ्ख्ये | रण में | in battle
      द्रोणम् | द्रोण से | Drona
      च | और | and
      मधुसूदन | हे मधुसूदन | O Madhusudana
      इषुभिः | बाणों द्वारा | with arrows
      प्रतियोत्स्यामि | लड़ूँगा | shall fight against
      पूजार्हौ | दोनों पूजनीय | both worthy of worship
      अरिसूदन | हे शत्रुनाशक | O slayer of enemies
  - original: |
      गुरूनहत्वा हि महानुभावान्
      श्रेयो भोक्तुं भैक्ष्यमपीह लोके।
      हत्वार्थकामांस्तु गुरूनिहैव
      भुञ्जीय भोगान् रुधिरप्रदिग्धान्॥
    translations:
      simple:
        hi: "इन महान गुरुजनों को मारने से तो अच्छा है कि मैं भीख माँगकर पेट भर लूँ। इन्हें मारकर इस संसार में जो धन और सुख भोगूँगा, वे इनके रक्त से सने होंगे।"
        en: "I would rather live by begging than kill these noble teachers. If I killed them, all the wealth and pleasure I enjoyed in this world would be stained with their blood."
      literal:
        hi: "महानुभाव गुरुओं को न मारकर इस लोक में भिक्षा का अन्न खाना भी निश्चय ही श्रेयस्कर है; गुरुओं को मारकर तो मैं यहीं रुधिर से सने अर्थ और कामरूप भोगों को भोगूँगा।"
        en: "For, not slaying the teachers of great dignity, it is better to eat even alms in this world; but having slain the teachers, I would enjoy in this very world wealth and desires, enjoyments smeared with blood."
    words: |
      गुरून् | गुरुओं को | the teachers
      अहत्वा | न मारकर | not slaying
      हि | निश्चय ही | for
      महानुभावान् | महानुभाव | of great dignity
      श्रेयः | अधिक अच्छा | better
      भोक्तुम् | खाना | to eat
      भैक्ष्यम् | भिक्षा का अन्न | alms
      अपि | भी | even
      इह | इस | here
      लोके | लोक में | in the world
      हत्वा | मारकर | having slain
      अर्थकामान् | अर्थ और कामरूप | wealth and desires
      तु | तो | but
      गुरून् | गुरुओं को | the teachers
      इह | यहाँ | here
      एव | ही | indeed
      भुञ्जीय | भोगूँगा | I would enjoy
      भोगान् | भोगों को | enjoyments
      रुधिरप्रदिग्धान् | रक्त से सने | smeared with blood
  - original: |
      न चैतद्विद्मः कतरन्नो गरीयो
      यद्वा जयेम यदि वा नो जयेयुः।
      यानेव हत्वा न जिजीविषामस्
      तेऽवस्थिताः प्रमुखे धार्तराष्ट्राः॥
    translations:
      simple:
        hi: "हम तो यह भी नहीं जानते कि हमारे लिए क्या अच्छा है, हमारा जीतना या उनका। जिन्हें मारकर हम जीना भी नहीं चाहेंगे, वे ही कौरव सामने खड़े हैं।"
        en: "We do not even know which would be better, to defeat them or to be defeated. The Kauravas stand before us, and if we killed them we would not want to go on living."
      literal:
        hi: "और हम यह नहीं जानते कि हमारे लिए दोनों में क्या श्रेष्ठ है, हम जीतें अथवा वे हमें जीतें। जिन्हें मारकर हम जीना ही नहीं चाहते, वे धृतराष्ट्रपुत्र सम्मुख खड़े हैं।"
        en: "Nor do we know this, which of the two is weightier for us: that we should conquer, or that they should conquer us. The very ones having slain whom we would not wish to live, those sons of Dhritarashtra, stand in front."
    words: |
      न | नहीं | not
      च | और | and
      एतत् | यह | this
      विद्मः | हम जानते | we know
      कतरत् | दोनों में क्या | which of the two
      नः | हमारे लिए | for us
      गरीयः | श्रेष्ठ | weightier
      यत् वा | या तो | whether
      जयेम | हम जीतें | we should conquer
      यदि वा | अथवा | or whether
      नः | हमें | us
      जयेयुः | वे जीतें | they should conquer
      यान् | जिन्हें | whom
      एव | ही | the very ones
      हत्वा | मारकर | having slain
      न | नहीं | not
      जिजीविषामः | हम जीना चाहते | we wish to live
      ते | वे | they
      अवस्थिताः | खड़े हैं | stand
      प्रमुखे | सामने | in front
      धार्तराष्ट्राः | धृतराष्ट्र के पुत्र | Dhritarashtra’s sons
  - original: |
      कार्पण्यदोषोपहतस्वभावः
      पृच्छामि त्वां धर्मसम्मूढचेताः।
      यच्छ्रेयः स्यान्निश्चितं ब्रूहि तन्मे
      शिष्यस्तेऽहं शाधि मां त्वां प्रपन्नम्॥
    translations:
      simple:
        hi: "दीनता ने मेरे स्वभाव को दबा दिया है और मुझे अपना कर्तव्य नहीं सूझ रहा। आपसे पूछता हूँ, साफ़-साफ़ बताइए कि मेरा भला किसमें है। मैं आपका शिष्य हूँ, आपकी शरण में हूँ। मुझे राह दिखाइए।"
        en: "Weakness has overcome me, and I can no longer tell what my duty is. So I ask you: tell me clearly what is best. I am your pupil and have come to you for refuge. Please teach me."
      literal:
        hi: "दीनता के दोष से आहत स्वभाव वाला, धर्म के विषय में मोहित चित्त वाला मैं आपसे पूछता हूँ। जो निश्चित कल्याणकारी हो, वह मुझसे कहिए। मैं आपका शिष्य हूँ; आपकी शरण में आए मुझको शिक्षा दीजिए।"
        en: "My nature stricken by the fault of wretchedness, my mind confused about dharma, I ask you. What would be better, tell me that decisively. I am your disciple; instruct me, who have taken refuge in you."
    words: |
      कार्पण्यदोषोपहतस्वभावः | दीनता-दोष से आहत स्वभाव वाला | nature marred by wretchedness
      पृच्छामि | पूछता हूँ | I ask
      त्वाम् | आपसे | you
      धर्मसम्मूढचेताः | धर्म में भ्रमित चित्त वाला | confused about dharma
      यत् | जो | what
      श्रेयः | कल्याणकारी | better
      स्यात् | हो | would be
      निश्चितम् | निश्चित | decisively
      ब्रूहि | कहिए | tell
      तत् | वह | that
      मे | मुझसे | to me
      शिष्यः | शिष्य | disciple
      ते | आपका | your
      अहम् | मैं | I
      शाधि | शिक्षा दीजिए | instruct
      माम् | मुझे | me
      त्वाम् | आपकी | in you
      प्रपन्नम् | शरण में आए हुए | who have taken refuge
  - original: |
      न हि प्रपश्यामि ममापनुद्याद्
      यच्छोकमुच्छोषणमिन्द्रियाणाम्।
      अवाप्य भूमावसपत्नमृद्धं
      राज्यं सुराणामपि चाधिपत्यम्॥
    translations:
      simple:
        hi: "यह शोक मेरी इंद्रियों को सुखाए दे रहा है और इसे मिटाने का कोई उपाय मुझे नहीं दिखता। धरती का भरा-पूरा, शत्रुहीन राज्य मिल जाए या देवताओं का राज भी, तब भी यह नहीं मिटेगा।"
        en: "This grief is draining my senses, and I can see nothing that would take it away, even if I won a rich kingdom with no rival on earth, or became ruler of the gods."
      literal:
        hi: "क्योंकि भूमि पर शत्रुरहित समृद्ध राज्य और देवताओं का आधिपत्य पाकर भी मैं वह नहीं देखता जो इंद्रियों को सुखाने वाले मेरे शोक को दूर कर सके।"
        en: "For I do not see what could dispel my grief, which dries up the senses, even on obtaining an unrivalled, prosperous kingdom on earth and lordship over the gods."
    words: |
      न | नहीं | not
      हि | क्योंकि | for
      प्रपश्यामि | देखता हूँ | I see
      मम | मेरे | my
      अपनुद्यात् | दूर कर सके | could dispel
      यत् | जो | what
      शोकम् | शोक को | grief
      उच्छोषणम् | सुखाने वाले | which dries up
      इन्द्रियाणाम् | इंद्रियों को | the senses
      अवाप्य | पाकर | on obtaining
      भूमौ | भूमि पर | on earth
      असपत्नम् | शत्रुरहित | unrivalled
      ऋद्धम् | समृद्ध | prosperous
      राज्यम् | राज्य | kingdom
      सुराणाम् | देवताओं का | over the gods
      अपि | भी | even
      च | और | and
      आधिपत्यम् | स्वामित्व | lordship
  - speaker: { hi: "सञ्जय उवाच", en: "Sanjaya said" }
    original: |
      एवमुक्त्वा हृषीकेशं गुडाकेशः परन्तप।
      न योत्स्य इति गोविन्दमुक्त्वा तूष्णीं बभूव ह॥
    translations:
      simple:
        hi: "महाराज, श्रीकृष्ण से इतना कहने के बाद अर्जुन बोले, “मैं युद्ध नहीं करूँगा”, और चुप हो गए।"
        en: "My king, after saying all this to Krishna, Arjuna told him, “I will not fight”, and fell silent."
      literal:
        hi: "हे परंतप, हृषीकेश से ऐसा कहकर गुडाकेश, गोविंद से “नहीं लड़ूँगा” यह कहकर मौन हो गए।"
        en: "Having spoken thus to Hrishikesha, O scorcher of foes, Gudakesha, saying to Govinda, “I shall not fight”, became silent."
    words: |
      एवम् | ऐसा | thus
      उक्त्वा | कहकर | having spoken
      हृषीकेशम् | हृषीकेश से | to Hrishikesha (Krishna)
      गुडाकेशः | गुडाकेश (अर्जुन) | Gudakesha (Arjuna)
      परन्तप | हे शत्रुतापी राजन् | O scorcher of foes
      न | नहीं | not
      योत्स्ये | लड़ूँगा | I shall fight
      इति | ऐसा | thus
      गोविन्दम् | गोविंद से | to Govinda
      उक्त्वा | कहकर | saying
      तूष्णीम् | चुप | silent
      बभूव | हो गए | became
      ह | ही | indeed
  - original: |
      तमुवाच हृषीकेशः प्रहसन्निव भारत।
      सेनयोरुभयोर्मध्ये विषीदन्तमिदं वचः॥
    translations:
      simple:
        hi: "महाराज, अर्जुन दोनों सेनाओं के बीच शोक में डूबे थे। तब श्रीकृष्ण ने मानो मुस्कराते हुए उनसे ये बातें कहीं।"
        en: "My king, as Arjuna sat grieving between the two armies, Krishna seemed to smile, and began to speak to him."
      literal:
        hi: "हे भारत, दोनों सेनाओं के मध्य में विषाद करते हुए उनसे हृषीकेश ने हँसते हुए-से यह वचन कहा।"
        en: "To him, despairing in the middle of both armies, O Bharata, Hrishikesha, as if laughing, spoke this word."
    words: |
      तम् | उनसे | to him
      उवाच | कहा | spoke
      हृषीकेशः | हृषीकेश ने | Hrishikesha
      प्रहसन् | हँसते हुए | laughing
      इव | मानो | as if
      भारत | हे भरतवंशी | O descendant of Bharata
      सेनयोः | सेनाओं के | of the armies
      उभयोः | दोनों | both
      मध्ये | बीच में | in the middle
      विषीदन्तम् | विषाद करते हुए | despairing
      इदम् | यह | this
      वचः | वचन | word
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      अशोच्यानन्वशोचस्त्वं प्रज्ञावादांश्च भाषसे।
      गतासूनगतासूंश्च नानुशोचन्ति पण्डिताः॥
    translations:
      simple:
        hi: "तुम बातें तो ज्ञानियों जैसी करते हो, पर शोक उनके लिए कर रहे हो जिनके लिए शोक करना ही नहीं चाहिए। ज्ञानी न मरे हुओं का शोक करते हैं, न जीवितों का।"
        en: "Your words sound wise, yet you are grieving for people who need no grief. The truly wise mourn neither the dead nor the living."
      literal:
        hi: "तुमने शोक न करने योग्य जनों के लिए शोक किया है और प्रज्ञा के वचन बोलते हो। जिनके प्राण चले गए और जिनके नहीं गए, उनके लिए पंडित शोक नहीं करते।"
        en: "You have grieved for those not to be grieved for, and you speak words of wisdom. For those whose breath has gone and those whose breath has not gone, the learned do not grieve."
    words: |
      अशोच्यान् | शोक के अयोग्य जनों का | those not to be grieved for
      अन्वशोचः | शोक किया है | have grieved for
      त्वम् | तुमने | you
      प्रज्ञावादान् | ज्ञान की बातें | words of wisdom
      च | और | and
      भाषसे | बोलते हो | you speak
      गतासून् | मरे हुओं का | the dead
      अगतासून् | जीवितों का | the living
      च | और | and
      न | नहीं | not
      अनुशोचन्ति | शोक करते | grieve for
      पण्डिताः | ज्ञानी | the learned
  - original: |
      न त्वेवाहं जातु नासं न त्वं नेमे जनाधिपाः।
      न चैव न भविष्यामः सर्वे वयमतः परम्॥
    translations:
      simple:
        hi: "ऐसा कोई समय नहीं था जब मैं, तुम या ये राजा न रहे हों। और आगे भी ऐसा कोई समय नहीं आएगा जब हम सब न रहें।"
        en: "You and I and all these kings have always existed, and no time will ever come when any of us stops existing."
      literal:
        hi: "न तो ऐसा ही है कि मैं कभी नहीं था, न तुम, न ये राजा; और न ऐसा ही है कि इसके आगे हम सब नहीं होंगे।"
        en: "Never indeed was I not, nor you, nor these rulers of men; and never indeed shall we all not be, hereafter."
    words: |
      न | न | not
      तु | तो | but
      एव | ही | indeed
      अहम् | मैं | I
      जातु | कभी | ever
      न | नहीं | not
      आसम् | था | was
      न | न | nor
      त्वम् | तुम | you
      न | न | nor
      इमे | ये | these
      जनाधिपाः | राजा | rulers of men
      न | न | nor
      च | और | and
      एव | ही | indeed
      न | नहीं | not
      भविष्यामः | होंगे | shall be
      सर्वे | सब | all
      वयम् | हम | we
      अतः | इससे | from this
      परम् | आगे | onward
  - original: |
      देहिनोऽस्मिन्यथा देहे कौमारं यौवनं जरा।
      तथा देहान्तरप्राप्तिर्धीरस्तत्र न मुह्यति॥
    translations:
      simple:
        hi: "आत्मा इसी शरीर में बचपन, जवानी और बुढ़ापे से गुज़रती है। वैसे ही वह दूसरा शरीर भी पा लेती है। धीर मनुष्य इससे भ्रम में नहीं पड़ता।"
        en: "In this very body the self passes through childhood, youth and old age. Moving on to another body is a change of the same kind, and it does not bewilder a steady person."
      literal:
        hi: "जैसे देहधारी को इस देह में कौमार, यौवन और जरा प्राप्त होते हैं, वैसे ही अन्य देह की प्राप्ति होती है; उसमें धीर मोहित नहीं होता।"
        en: "As for the embodied one there are childhood, youth and old age in this body, so is the obtaining of another body; the steadfast one is not deluded at that."
    words: |
      देहिनः | देहधारी को | for the embodied one
      अस्मिन् | इस | in this
      यथा | जैसे | as
      देहे | देह में | body
      कौमारम् | बचपन | childhood
      यौवनम् | जवानी | youth
      जरा | बुढ़ापा | old age
      तथा | वैसे ही | so
      देहान्तरप्राप्तिः | दूसरी देह की प्राप्ति | obtaining another body
      धीरः | धीर मनुष्य | the steadfast one
      तत्र | उसमें | at that
      न | नहीं | not
      मुह्यति | मोहित होता | is deluded
  - original: |
      मात्रास्पर्शास्तु कौन्तेय शीतोष्णसुखदुःखदाः।
      आगमापायिनोऽनित्यास्तांस्तितिक्षस्व भारत॥
    translations:
      simple:
        hi: "अर्जुन, इंद्रियाँ जब संसार की वस्तुओं से मिलती हैं, तब सर्दी-गर्मी और सुख-दुःख का अनुभव होता है। ये आते-जाते रहते हैं, टिकते नहीं। इन्हें धैर्य से सहो।"
        en: "Arjuna, we feel cold and heat, pleasure and pain, when our senses meet the world. These feelings come and go, and none of them lasts. Bear them patiently."
      literal:
        hi: "हे कौंतेय, इंद्रियों और विषयों के स्पर्श तो शीत-उष्ण और सुख-दुःख देने वाले, आने-जाने वाले और अनित्य हैं; हे भारत, उन्हें सहन करो।"
        en: "But the contacts of the senses, O son of Kunti, giving cold and heat, pleasure and pain, are coming and departing, impermanent; endure them, O Bharata."
    words: |
      मात्रास्पर्शाः | इंद्रिय-विषय के संयोग | sense contacts
      तु | तो | but
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      शीतोष्णसुखदुःखदाः | सर्दी-गर्मी, सुख-दुःख देने वाले | giving cold, heat, joy, pain
      आगमापायिनः | आने-जाने वाले | coming and departing
      अनित्याः | अनित्य | impermanent
      तान् | उन्हें | them
      तितिक्षस्व | सहन करो | endure
      भारत | हे भरतवंशी | O Bharata (Arjuna)
  - original: |
      यं हि न व्यथयन्त्येते पुरुषं पुरुषर्षभ।
      समदुःखसुखं धीरं सोऽमृतत्वाय कल्पते॥
    translations:
      simple:
        hi: "अर्जुन, जो धीर मनुष्य इन अनुभवों से व्याकुल नहीं होता और सुख-दुःख में एक-सा रहता है, वही अमरता पाने के योग्य बनता है।"
        en: "Someone who is not shaken by these feelings, Arjuna, and stays calm in both joy and sorrow, is ready for immortality."
      literal:
        hi: "क्योंकि हे पुरुषश्रेष्ठ, दुःख-सुख में सम जिस धीर पुरुष को ये व्यथित नहीं करते, वह अमृतत्व के योग्य होता है।"
        en: "For the person whom these do not distress, O bull among men, steadfast, the same in pain and pleasure, he is fit for deathlessness."
    words: |
      यम् | जिस | whom
      हि | क्योंकि | for
      न | नहीं | not
      व्यथयन्ति | व्यथित करते | distress
      एते | ये | these
      पुरुषम् | पुरुष को | the person
      पुरुषर्षभ | हे पुरुषश्रेष्ठ | O bull among men
      समदुःखसुखम् | दुःख-सुख में सम | same in pain and pleasure
      धीरम् | धीर | steadfast
      सः | वह | he
      अमृतत्वाय | अमरता के | for deathlessness
      कल्पते | योग्य होता है | is fit
  - original: |
      नासतो विद्यते भावो नाभावो विद्यते सतः।
      उभयोरपि दृष्टोऽन्तस्त्वनयोस्तत्त्वदर्शिभिः॥
    translations:
      simple:
        hi: "जो वास्तविक नहीं है वह टिकता नहीं, और जो वास्तविक है वह कभी मिटता नहीं। सत्य को देखने वालों ने इन दोनों का यही सार जाना है।"
        en: "What is unreal has no lasting existence, and what is real never stops existing. Those who see the truth have understood this about them both."
      literal:
        hi: "असत् का भाव नहीं है और सत् का अभाव नहीं है; इन दोनों का ही निर्णय तत्त्वदर्शियों द्वारा देखा गया है।"
        en: "Of the unreal there is no being; of the real there is no non-being. The conclusion about both of these has been seen by the seers of truth."
    words: |
      न | नहीं | not
      असतः | असत् का | of the unreal
      विद्यते | है | there is
      भावः | अस्तित्व | being
      न | नहीं | not
      अभावः | अभाव | non-being
      विद्यते | है | there is
      सतः | सत् का | of the real
      उभयोः | दोनों का | of both
      अपि | ही | even
      दृष्टः | देखा गया है | has been seen
      अन्तः | निर्णय | the conclusion
      तु | तो | indeed
      अनयोः | इन | of these two
      तत्त्वदर्शिभिः | तत्त्वदर्शियों द्वारा | by seers of truth
  - original: |
      अविनाशि तु तद्विद्धि येन सर्वमिदं ततम्।
      विनाशमव्ययस्यास्य न कश्चित्कर्तुमर्हति॥
    translations:
      simple:
        hi: "जो इस सबमें समाया हुआ है, समझ लो कि उसका कभी नाश नहीं होता। उस अविनाशी को कोई मिटा नहीं सकता।"
        en: "Understand that what is present throughout all this can never be destroyed. It does not decay, and no one has the power to end it."
      literal:
        hi: "अविनाशी तो उसे जानो जिससे यह सब व्याप्त है। इस अव्यय का विनाश करने में कोई समर्थ नहीं है।"
        en: "But know that to be indestructible by which all this is pervaded. No one is able to bring about the destruction of this imperishable one."
    words: |
      अविनाशि | अविनाशी | indestructible
      तु | तो | but
      तत् | उसे | that
      विद्धि | जानो | know
      येन | जिससे | by which
      सर्वम् | सब | all
      इदम् | यह | this
      ततम् | व्याप्त है | is pervaded
      विनाशम् | विनाश | destruction
      अव्ययस्य | अव्यय का | of the imperishable
      अस्य | इस | this
      न | नहीं | not
      कश्चित् | कोई | anyone
      कर्तुम् | करने में | to bring about
      अर्हति | समर्थ है | is able
  - original: |
      अन्तवन्त इमे देहा नित्यस्योक्ताः शरीरिणः।
      अनाशिनोऽप्रमेयस्य तस्माद्युध्यस्व भारत॥
    translations:
      simple:
        hi: "अंत तो इन शरीरों का होता है। इनमें रहने वाली आत्मा सदा रहती है; न उसका नाश होता है, न उसे मापा जा सकता है। इसलिए अर्जुन, युद्ध करो।"
        en: "It is these bodies that come to an end. The self that lives in them is eternal, and can be neither destroyed nor measured. So fight, Arjuna."
      literal:
        hi: "नित्य, अविनाशी और अप्रमेय शरीरधारी के ये शरीर अंत वाले कहे गए हैं; इसलिए हे भारत, युद्ध करो।"
        en: "These bodies of the eternal, undying, immeasurable embodied one are said to have an end; therefore fight, O Bharata."
    words: |
      अन्तवन्तः | अंत वाले | having an end
      इमे | ये | these
      देहाः | शरीर | bodies
      नित्यस्य | नित्य | of the eternal
      उक्ताः | कहे गए हैं | are said
      शरीरिणः | शरीरधारी के | embodied one
      अनाशिनः | अविनाशी | undying
      अप्रमेयस्य | माप से परे | immeasurable
      तस्मात् | इसलिए | therefore
      युध्यस्व | युद्ध करो | fight
      भारत | हे भरतवंशी | O Bharata
  - original: |
      य एनं वेत्ति हन्तारं यश्चैनं मन्यते हतम्।
      उभौ तौ न विजानीतो नायं हन्ति न हन्यते॥
    translations:
      simple:
        hi: "कोई समझता है कि आत्मा मारती है, और कोई मानता है कि वह मारी जाती है। दोनों ही सच नहीं जानते। आत्मा न किसी को मारती है, न मारी जाती है।"
        en: "One person thinks the self kills, and another thinks it can be killed. Both are mistaken. The self does not kill, and nothing kills it."
      literal:
        hi: "जो इसे मारने वाला जानता है और जो इसे मारा गया मानता है, वे दोनों नहीं जानते; यह न मारता है, न मारा जाता है।"
        en: "He who knows this one as a slayer, and he who thinks this one slain, both of them do not understand; this one does not slay, nor is it slain."
    words: |
      यः | जो | who
      एनम् | इसे | this one
      वेत्ति | जानता है | knows
      हन्तारम् | मारने वाला | as a slayer
      यः | जो | who
      च | और | and
      एनम् | इसे | this one
      मन्यते | मानता है | thinks
      हतम् | मारा गया | slain
      उभौ | दोनों | both
      तौ | वे | they
      न | नहीं | not
      विजानीतः | जानते | understand
      न | न | not
      अयम् | यह | this one
      हन्ति | मारता है | slays
      न | न | nor
      हन्यते | मारा जाता है | is slain
  - original: |
      न जायते म्रियते वा कदाचिन्
      नायं भूत्वा भविता वा न भूयः।
      अजो नित्यः शाश्वतोऽयं पुराणो
      न हन्यते हन्यमाने शरीरे॥
    translations:
      simple:
        hi: "आत्मा न कभी जन्म लेती है, न मरती है। ऐसा नहीं कि वह आज हो और फिर न रहे। वह अजन्मा है, सदा से है और सदा रहेगी। शरीर के मारे जाने पर भी वह नहीं मरती।"
        en: "The self is never born and never dies. It is not something that exists for a while and then is gone. It has no beginning, has always been and always will be. When the body is killed, the self lives on."
      literal:
        hi: "यह कभी न जन्मता है, न मरता है; न यह होकर फिर न होने वाला है। यह अजन्मा, नित्य, शाश्वत और पुरातन है; शरीर के मारे जाने पर नहीं मारा जाता।"
        en: "It is not born, nor does it ever die; nor, having been, will it again not be. Unborn, eternal, everlasting, ancient, this one is not slain when the body is slain."
    words: |
      न | न | not
      जायते | जन्मता है | is born
      म्रियते | मरता है | dies
      वा | या | or
      कदाचित् | कभी | ever
      न | न | nor
      अयम् | यह | this one
      भूत्वा | होकर | having been
      भविता | होने वाला है | will be
      वा | या | or
      न | नहीं | not
      भूयः | फिर | again
      अजः | अजन्मा | unborn
      नित्यः | नित्य | eternal
      शाश्वतः | शाश्वत | everlasting
      अयम् | यह | this one
      पुराणः | पुरातन | ancient
      न | नहीं | not
      हन्यते | मारा जाता | is slain
      हन्यमाने | मारे जाने पर | when it is slain
      शरीरे | शरीर के | the body
  - original: |
      वेदाविनाशिनं नित्यं य एनमजमव्ययम्।
      कथं स पुरुषः पार्थ कं घातयति हन्ति कम्॥
    translations:
      simple:
        hi: "अर्जुन, जिसने जान लिया कि आत्मा सदा रहती है और उसका न जन्म है, न क्षय, न नाश, वह भला किसे मारेगा और किसे मरवाएगा?"
        en: "Arjuna, once a person knows that the self is eternal, beyond birth, decay and destruction, how can that person kill anyone, or have anyone killed?"
      literal:
        hi: "हे पार्थ, जो इसे अविनाशी, नित्य, अजन्मा और अव्यय जानता है, वह पुरुष कैसे किसको मरवाता है, किसको मारता है?"
        en: "He who knows this one as indestructible, eternal, unborn, imperishable: how does that person, O Partha, cause anyone to be slain, and whom does he slay?"
    words: |
      वेद | जानता है | knows
      अविनाशिनम् | अविनाशी | indestructible
      नित्यम् | नित्य | eternal
      यः | जो | who
      एनम् | इसे | this one
      अजम् | अजन्मा | unborn
      अव्ययम् | क्षयरहित | imperishable
      कथम् | कैसे | how
      सः | वह | that
      पुरुषः | पुरुष | person
      पार्थ | हे पार्थ | O Partha
      कम् | किसे | whom
      घातयति | मरवाता है | causes to be slain
      हन्ति | मारता है | slays
      कम् | किसे | whom
  - original: |
      वासांसि जीर्णानि यथा विहाय
      नवानि गृह्णाति नरोऽपराणि।
      तथा शरीराणि विहाय जीर्णा-
      न्यन्यानि संयाति नवानि देही॥
    translations:
      simple:
        hi: "कपड़े पुराने हो जाएँ तो मनुष्य उन्हें उतारकर नए पहन लेता है। इसी तरह आत्मा भी पुराना शरीर छोड़कर नए शरीर में चली जाती है।"
        en: "When our clothes wear out, we take them off and put on new ones. In the same way, the self leaves a worn-out body and moves into a new one."
      literal:
        hi: "जैसे मनुष्य जीर्ण वस्त्रों को त्यागकर दूसरे नए वस्त्र ग्रहण करता है, वैसे ही देहधारी जीर्ण शरीरों को त्यागकर अन्य नए शरीरों को प्राप्त होता है।"
        en: "As a man, having discarded worn garments, takes others that are new, so the embodied one, having discarded worn bodies, goes to others that are new."
    words: |
      वासांसि | वस्त्रों को | garments
      जीर्णानि | पुराने | worn
      यथा | जैसे | as
      विहाय | त्यागकर | having discarded
      नवानि | नए | new
      गृह्णाति | ग्रहण करता है | takes
      नरः | मनुष्य | a man
      अपराणि | दूसरे | others
      तथा | वैसे ही | so
      शरीराणि | शरीरों को | bodies
      विहाय | त्यागकर | having discarded
      जीर्णानि | पुराने | worn
      अन्यानि | दूसरे | others
      संयाति | प्राप्त होता है | goes to
      नवानि | नए | new
      देही | देहधारी | the embodied one
  - original: |
      नैनं छिन्दन्ति शस्त्राणि नैनं दहति पावकः।
      न चैनं क्लेदयन्त्यापो न शोषयति मारुतः॥
    translations:
      simple:
        hi: "आत्मा को न कोई हथियार काट सकता है, न आग जला सकती है। न पानी उसे भिगो सकता है, न हवा सुखा सकती है।"
        en: "No weapon can cut the self and no fire can burn it. Water cannot soak it, and wind cannot dry it out."
      literal:
        hi: "इसे शस्त्र नहीं काटते, इसे अग्नि नहीं जलाती, और इसे जल गीला नहीं करता, वायु नहीं सुखाती।"
        en: "Weapons do not cleave this one, fire does not burn this one, and waters do not wet this one, nor does the wind dry it."
    words: |
      न | नहीं | not
      एनम् | इसे | this one
      छिन्दन्ति | काटते | cleave
      शस्त्राणि | शस्त्र | weapons
      न | नहीं | not
      एनम् | इसे | this one
      दहति | जलाती | burns
      पावकः | अग्नि | fire
      न | नहीं | not
      च | और | and
      एनम् | इसे | this one
      क्लेदयन्ति | गीला करता | wet
      आपः | जल | waters
      न | नहीं | nor
      शोषयति | सुखाती | dries
      मारुतः | वायु | wind
  - original: |
      अच्छेद्योऽयमदाह्योऽयमक्लेद्योऽशोष्य एव च।
      नित्यः सर्वगतः स्थाणुरचलोऽयं सनातनः॥
    translations:
      simple:
        hi: "आत्मा का स्वरूप ही ऐसा है कि वह कटती, जलती, भीगती या सूखती नहीं। वह सदा रहने वाली, सब जगह व्याप्त, स्थिर, अटल और अनादि है।"
        en: "By its very nature the self is beyond cutting, burning, wetting and drying. It lasts for ever and reaches everywhere. It is firm, unmoving and timeless."
      literal:
        hi: "यह अच्छेद्य है, यह अदाह्य, अक्लेद्य और अशोष्य ही है; यह नित्य, सर्वगत, स्थिर, अचल और सनातन है।"
        en: "Uncleavable is this one, unburnable is this one, unwettable and undryable indeed; eternal, all-pervading, fixed, immovable, everlasting is this one."
    words: |
      अच्छेद्यः | न कटने वाला | uncleavable
      अयम् | यह | this one
      अदाह्यः | न जलने वाला | unburnable
      अयम् | यह | this one
      अक्लेद्यः | न भीगने वाला | unwettable
      अशोष्यः | न सूखने वाला | undryable
      एव | ही | indeed
      च | और | and
      नित्यः | नित्य | eternal
      सर्वगतः | सर्वव्यापी | all-pervading
      स्थाणुः | स्थिर | fixed
      अचलः | अचल | immovable
      अयम् | यह | this one
      सनातनः | सनातन | everlasting
  - original: |
      अव्यक्तोऽयमचिन्त्योऽयमविकार्योऽयमुच्यते।
      तस्मादेवं विदित्वैनं नानुशोचितुमर्हसि॥
    translations:
      simple:
        hi: "कहा गया है कि आत्मा न दिखाई देती है, न सोच की पकड़ में आती है और न कभी बदलती है। उसे ऐसा जान लेने पर तुम्हें शोक नहीं करना चाहिए।"
        en: "The self, it is taught, cannot be seen, cannot be grasped by thought and cannot be changed. Once you know this, you have no reason to grieve."
      literal:
        hi: "यह अव्यक्त, यह अचिंत्य और यह अविकारी कहा जाता है; इसलिए इसे ऐसा जानकर तुम्हें शोक करना उचित नहीं।"
        en: "This one is called unmanifest, this one unthinkable, this one unchangeable; therefore, knowing it thus, you ought not to grieve."
    words: |
      अव्यक्तः | अप्रकट | unmanifest
      अयम् | यह | this one
      अचिन्त्यः | चिंतन से परे | unthinkable
      अयम् | यह | this one
      अविकार्यः | विकाररहित | unchangeable
      अयम् | यह | this one
      उच्यते | कहा जाता है | is called
      तस्मात् | इसलिए | therefore
      एवम् | ऐसा | thus
      विदित्वा | जानकर | knowing
      एनम् | इसे | it
      न | नहीं | not
      अनुशोचितुम् | शोक करना | to grieve
      अर्हसि | तुम्हें उचित है | you ought
  - original: |
      अथ चैनं नित्यजातं नित्यं वा मन्यसे मृतम्।
      तथापि त्वं महाबाहो नैवं शोचितुमर्हसि॥
    translations:
      simple:
        hi: "और अर्जुन, यदि तुम यह मानो कि आत्मा बार-बार जन्म लेती और मरती रहती है, तब भी तुम्हारा इस तरह शोक करना ठीक नहीं।"
        en: "And suppose you believe that the self is born and dies over and over. Even then, Arjuna, you should not grieve like this."
      literal:
        hi: "और यदि तुम इसे नित्य जन्मने वाला अथवा नित्य मरने वाला मानते हो, तो भी हे महाबाहु, तुम्हें इस प्रकार शोक करना उचित नहीं।"
        en: "And if you think this one constantly born, or constantly dead, even so, O mighty-armed one, you ought not to grieve thus."
    words: |
      अथ | यदि | if
      च | और | and
      एनम् | इसे | this one
      नित्यजातम् | सदा जन्मने वाला | constantly born
      नित्यम् | सदा | constantly
      वा | अथवा | or
      मन्यसे | मानते हो | you think
      मृतम् | मरने वाला | dead
      तथा | तो | so
      अपि | भी | even
      त्वम् | तुम्हें | you
      महाबाहो | हे महाबाहु | O mighty-armed one
      न | नहीं | not
      एवम् | इस प्रकार | thus
      शोचितुम् | शोक करना | to grieve
      अर्हसि | उचित है | ought
  - original: |
      जातस्य हि ध्रुवो मृत्युर्ध्रुवं जन्म मृतस्य च।
      तस्मादपरिहार्येऽर्थे न त्वं शोचितुमर्हसि॥
    translations:
      simple:
        hi: "जो जन्मा है वह अवश्य मरेगा, और जो मरा है वह अवश्य जन्म लेगा। जिसे टाला ही नहीं जा सकता, उसके लिए तुम्हें शोक नहीं करना चाहिए।"
        en: "Whoever is born is sure to die, and whoever dies is sure to be born. Do not grieve over what no one can prevent."
      literal:
        hi: "क्योंकि जन्मे हुए की मृत्यु निश्चित है और मरे हुए का जन्म निश्चित है; इसलिए अपरिहार्य विषय में तुम्हें शोक करना उचित नहीं।"
        en: "For of the born, death is certain, and certain is the birth of the dead; therefore, in an unavoidable matter, you ought not to grieve."
    words: |
      जातस्य | जन्मे हुए की | of the born
      हि | क्योंकि | for
      ध्रुवः | निश्चित | certain
      मृत्युः | मृत्यु | death
      ध्रुवम् | निश्चित | certain
      जन्म | जन्म | birth
      मृतस्य | मरे हुए का | of the dead
      च | और | and
      तस्मात् | इसलिए | therefore
      अपरिहार्ये | न टलने वाले | unavoidable
      अर्थे | विषय में | in a matter
      न | नहीं | not
      त्वम् | तुम्हें | you
      शोचितुम् | शोक करना | to grieve
      अर्हसि | उचित है | ought
  - original: |
      अव्यक्तादीनि भूतानि व्यक्तमध्यानि भारत।
      अव्यक्तनिधनान्येव तत्र का परिदेवना॥
    translations:
      simple:
        hi: "अर्जुन, प्राणी जन्म से पहले दिखाई नहीं देते और मृत्यु के बाद फिर ओझल हो जाते हैं। वे बस बीच में कुछ समय दिखते हैं। इसमें विलाप कैसा?"
        en: "Living beings are unseen before birth and unseen again after death, Arjuna. They appear only for the time between. What is there to mourn in that?"
      literal:
        hi: "हे भारत, प्राणी आदि में अव्यक्त, मध्य में व्यक्त और निधन पर अव्यक्त ही हैं; उसमें क्या विलाप?"
        en: "Beings are unmanifest in their beginning, manifest in their middle, O Bharata, and unmanifest indeed in their end; what lament is there in that?"
    words: |
      अव्यक्तादीनि | आरंभ में अप्रकट | unmanifest at first
      भूतानि | प्राणी | beings
      व्यक्तमध्यानि | बीच में प्रकट | manifest in the middle
      भारत | हे भरतवंशी | O Bharata
      अव्यक्तनिधनानि | अंत में अप्रकट | unmanifest at the end
      एव | ही | indeed
      तत्र | उसमें | in that
      का | क्या | what
      परिदेवना | विलाप | lament
  - original: |
      आश्चर्यवत्पश्यति कश्चिदेनम्
      आश्चर्यवद्वदति तथैव चान्यः।
      आश्चर्यवच्चैनमन्यः शृणोति
      श्रुत्वाप्येनं वेद न चैव कश्चित्॥
    translations:
      simple:
        hi: "कोई आत्मा को देखकर चकित रह जाता है, कोई अचरज से उसका वर्णन करता है और कोई अचरज से उसके बारे में सुनता है। और कोई तो सुनकर भी उसे नहीं जान पाता।"
        en: "One person glimpses the self and is amazed. Another describes it with amazement, and another listens with amazement. Yet one can hear all about it and still not know it."
      literal:
        hi: "कोई इसे आश्चर्य की भाँति देखता है, और वैसे ही दूसरा आश्चर्य की भाँति कहता है, और अन्य इसे आश्चर्य की भाँति सुनता है; और सुनकर भी इसे कोई जानता ही नहीं।"
        en: "Someone sees this one as a wonder, and likewise another speaks of it as a wonder, and another hears of it as a wonder; and even having heard of it, no one indeed knows it."
    words: |
      आश्चर्यवत् | आश्चर्य की भाँति | as a wonder
      पश्यति | देखता है | sees
      कश्चित् | कोई | someone
      एनम् | इसे | this one
      आश्चर्यवत् | आश्चर्य की भाँति | as a wonder
      वदति | कहता है | speaks
      तथा | वैसे | likewise
      एव | ही | indeed
      च | और | and
      अन्यः | दूसरा | another
      आश्चर्यवत् | आश्चर्य की भाँति | as a wonder
      च | और | and
      एनम् | इसे | of it
      अन्यः | अन्य | another
      शृणोति | सुनता है | hears
      श्रुत्वा | सुनकर | having heard
      अपि | भी | even
      एनम् | इसे | it
      वेद | जानता | knows
      न | नहीं | not
      च | और | and
      एव | ही | indeed
      कश्चित् | कोई | anyone
  - original: |
      देही नित्यमवध्योऽयं देहे सर्वस्य भारत।
      तस्मात्सर्वाणि भूतानि न त्वं शोचितुमर्हसि॥
    translations:
      simple:
        hi: "अर्जुन, हर शरीर में रहने वाली आत्मा को कभी मारा नहीं जा सकता। इसलिए तुम्हें किसी भी प्राणी के लिए शोक नहीं करना चाहिए।"
        en: "The self that lives in each body can never be killed, Arjuna. So there is no creature for whom you need to grieve."
      literal:
        hi: "हे भारत, सबकी देह में यह देहधारी नित्य अवध्य है; इसलिए तुम्हें किसी भी प्राणी के लिए शोक करना उचित नहीं।"
        en: "This embodied one in the body of everyone is ever unslayable, O Bharata; therefore you ought not to grieve for any beings."
    words: |
      देही | देहधारी | the embodied one
      नित्यम् | सदा | ever
      अवध्यः | अवध्य | unslayable
      अयम् | यह | this
      देहे | देह में | in the body
      सर्वस्य | सबकी | of everyone
      भारत | हे भरतवंशी | O Bharata
      तस्मात् | इसलिए | therefore
      सर्वाणि | सभी | all
      भूतानि | प्राणियों के लिए | beings
      न | नहीं | not
      त्वम् | तुम्हें | you
      शोचितुम् | शोक करना | to grieve for
      अर्हसि | उचित है | ought
  - original: |
      स्वधर्ममपि चावेक्ष्य न विकम्पितुमर्हसि।
      धर्म्याद्धि युद्धाच्छ्रेयोऽन्यत्क्षत्रियस्य न विद्यते॥
    translations:
      simple:
        hi: "अपने कर्तव्य को देखो, तब भी तुम्हें डगमगाना नहीं चाहिए। क्षत्रिय के लिए धर्म के पक्ष में लड़ने से बढ़कर कोई भलाई नहीं है।"
        en: "When you think of your own duty, too, you should not waver. For a warrior there is nothing better than to fight in a just cause."
      literal:
        hi: "और स्वधर्म को देखकर भी तुम्हें विचलित होना उचित नहीं; क्योंकि क्षत्रिय के लिए धर्मयुक्त युद्ध से बढ़कर अन्य कल्याण नहीं है।"
        en: "And looking also to your own dharma, you ought not to tremble; for to a kshatriya there exists nothing else better than a battle in accord with dharma."
    words: |
      स्वधर्मम् | अपने धर्म को | your own dharma
      अपि | भी | also
      च | और | and
      अवेक्ष्य | देखकर | looking to
      न | नहीं | not
      विकम्पितुम् | डगमगाना | to tremble
      अर्हसि | तुम्हें उचित है | you ought
      धर्म्यात् | धर्मयुक्त | in accord with dharma
      हि | क्योंकि | for
      युद्धात् | युद्ध से | than a battle
      श्रेयः | बढ़कर कल्याण | better
      अन्यत् | दूसरा | anything else
      क्षत्रियस्य | क्षत्रिय के लिए | for a kshatriya (warrior)
      न | नहीं | not
      विद्यते | है | exists
  - original: |
      यदृच्छया चोपपन्नं स्वर्गद्वारमपावृतम्।
      सुखिनः क्षत्रियाः पार्थ लभन्ते युद्धमीदृशम्॥
    translations:
      simple:
        hi: "अर्जुन, यह युद्ध बिना माँगे तुम्हारे सामने आया है, मानो स्वर्ग का द्वार खुल गया हो। ऐसा अवसर भाग्यवान क्षत्रियों को ही मिलता है।"
        en: "This battle has come to you unasked, Arjuna, like an open door to heaven. Warriors who are given such a chance are fortunate."
      literal:
        hi: "हे पार्थ, अपने आप प्राप्त हुए और खुले हुए स्वर्गद्वाररूप ऐसे युद्ध को सुखी क्षत्रिय पाते हैं।"
        en: "Happy kshatriyas, O Partha, obtain such a battle, arrived of its own accord, a gate of heaven thrown open."
    words: |
      यदृच्छया | अपने आप | of its own accord
      च | और | and
      उपपन्नम् | प्राप्त हुए | arrived
      स्वर्गद्वारम् | स्वर्ग का द्वार | a gate of heaven
      अपावृतम् | खुला हुआ | thrown open
      सुखिनः | भाग्यवान | happy
      क्षत्रियाः | क्षत्रिय | kshatriyas
      पार्थ | हे पार्थ | O Partha
      लभन्ते | पाते हैं | obtain
      युद्धम् | युद्ध को | a battle
      ईदृशम् | ऐसे | such
  - original: |
      अथ चेत्त्वमिमं धर्म्यं सङ्ग्रामं न करिष्यसि।
      ततः स्वधर्मं कीर्तिं च हित्वा पापमवाप्स्यसि॥
    translations:
      simple:
        hi: "यदि तुम धर्म का यह युद्ध नहीं लड़ोगे, तो कर्तव्य से भी चूकोगे, यश भी खोओगे और पाप के भागी बनोगे।"
        en: "If you refuse to fight this just war, you will fail in your duty, lose your good name and bring sin upon yourself."
      literal:
        hi: "अब यदि तुम यह धर्मयुक्त संग्राम नहीं करोगे, तो स्वधर्म और कीर्ति को छोड़कर पाप को प्राप्त होगे।"
        en: "Now if you will not wage this war that accords with dharma, then, having abandoned your own dharma and fame, you will incur sin."
    words: |
      अथ | अब | now
      चेत् | यदि | if
      त्वम् | तुम | you
      इमम् | यह | this
      धर्म्यम् | धर्मयुक्त | according with dharma
      सङ्ग्रामम् | संग्राम | war
      न | नहीं | not
      करिष्यसि | करोगे | will wage
      ततः | तो | then
      स्वधर्मम् | अपने धर्म को | your own dharma
      कीर्तिम् | कीर्ति को | fame
      च | और | and
      हित्वा | छोड़कर | having abandoned
      पापम् | पाप | sin
      अवाप्स्यसि | पाओगे | you will incur
  - original: |
      अकीर्तिं चापि भूतानि कथयिष्यन्ति तेऽव्ययाम्।
      सम्भावितस्य चाकीर्तिर्मरणादतिरिच्यते॥
    translations:
      simple:
        hi: "लोग सदा तुम्हारी बदनामी की चर्चा करेंगे। और जिसने सम्मान पाया हो, उसके लिए बदनामी मृत्यु से भी बुरी होती है।"
        en: "People will talk of your disgrace for ever. To someone who has been honoured, disgrace is worse than dying."
      literal:
        hi: "और प्राणी तुम्हारी कभी न मिटने वाली अपकीर्ति भी कहेंगे; और सम्मानित पुरुष के लिए अपकीर्ति मरण से बढ़कर होती है।"
        en: "And beings will also recount your undying infamy; and for one who is esteemed, infamy exceeds death."
    words: |
      अकीर्तिम् | अपकीर्ति | infamy
      च | और | and
      अपि | भी | also
      भूतानि | लोग | beings
      कथयिष्यन्ति | कहेंगे | will recount
      ते | तुम्हारी | your
      अव्ययाम् | कभी न मिटने वाली | undying
      सम्भावितस्य | सम्मानित के लिए | for one esteemed
      च | और | and
      अकीर्तिः | अपकीर्ति | infamy
      मरणात् | मृत्यु से | than death
      अतिरिच्यते | बढ़कर है | is greater
  - original: |
      भयाद्रणादुपरतं मंस्यन्ते त्वां महारथाः।
      येषां च त्वं बहुमतो भूत्वा यास्यसि लाघवम्॥
    translations:
      simple:
        hi: "बड़े-बड़े योद्धा यही समझेंगे कि तुम डरकर युद्ध से हट गए। जो आज तुम्हारा बहुत आदर करते हैं, उन्हीं की दृष्टि में तुम छोटे हो जाओगे।"
        en: "The great warriors will assume that fear made you leave the battle. Those who now admire you will think little of you."
      literal:
        hi: "महारथी तुम्हें भय के कारण रण से हटा हुआ मानेंगे; और जिनके तुम बहुत माननीय रहे हो, उनके बीच लघुता को प्राप्त होगे।"
        en: "The great chariot-warriors will think you withdrawn from battle out of fear; and having been highly regarded by them, you will come to littleness."
    words: |
      भयात् | भय से | out of fear
      रणात् | रण से | from battle
      उपरतम् | हटा हुआ | withdrawn
      मंस्यन्ते | मानेंगे | will think
      त्वाम् | तुम्हें | you
      महारथाः | महारथी | great chariot-warriors
      येषाम् | जिनके | by whom
      च | और | and
      त्वम् | तुम | you
      बहुमतः | बहुत माननीय | highly regarded
      भूत्वा | होकर | having been
      यास्यसि | प्राप्त होगे | will come to
      लाघवम् | लघुता को | littleness
  - original: |
      अवाच्यवादांश्च बहून्वदिष्यन्ति तवाहिताः।
      निन्दन्तस्तव सामर्थ्यं ततो दुःखतरं नु किम्॥
    translations:
      simple:
        hi: "तुम्हारे शत्रु तुम्हारी शक्ति की हँसी उड़ाएँगे और बहुत-सी ऐसी बातें कहेंगे जो कहने लायक नहीं। इससे बड़ा दुःख और क्या होगा?"
        en: "Your enemies will mock your strength and say many things that should never be said. What could hurt more than that?"
      literal:
        hi: "और तुम्हारे शत्रु तुम्हारे सामर्थ्य की निंदा करते हुए बहुत से न कहने योग्य वचन कहेंगे; उससे अधिक दुखद भला क्या है?"
        en: "And your ill-wishers will speak many unspeakable words, reviling your ability; what indeed is more painful than that?"
    words: |
      अवाच्यवादान् | न कहने योग्य वचन | unspeakable words
      च | और | and
      बहून् | बहुत से | many
      वदिष्यन्ति | कहेंगे | will speak
      तव | तुम्हारे | your
      अहिताः | शत्रु | ill-wishers
      निन्दन्तः | निंदा करते हुए | reviling
      तव | तुम्हारे | your
      सामर्थ्यम् | सामर्थ्य की | ability
      ततः | उससे | than that
      दुःखतरम् | अधिक दुखद | more painful
      नु | भला | indeed
      किम् | क्या | what
  - original: |
      हतो वा प्राप्स्यसि स्वर्गं जित्वा वा भोक्ष्यसे महीम्।
      तस्मादुत्तिष्ठ कौन्तेय युद्धाय कृतनिश्चयः॥
    translations:
      simple:
        hi: "मारे गए तो स्वर्ग पाओगे, और जीत गए तो धरती पर राज करोगे। इसलिए अर्जुन, लड़ने का पक्का मन बनाकर खड़े हो जाओ।"
        en: "If you are killed, heaven is yours. If you win, the earth is yours to enjoy. So make up your mind to fight, Arjuna, and stand up."
      literal:
        hi: "या तो मारे जाकर स्वर्ग प्राप्त करोगे या जीतकर पृथ्वी को भोगोगे; इसलिए हे कौंतेय, युद्ध के लिए निश्चय करके उठो।"
        en: "Either, slain, you will attain heaven, or, having conquered, you will enjoy the earth; therefore arise, O son of Kunti, with resolve made for battle."
    words: |
      हतः | मारे जाकर | slain
      वा | या तो | either
      प्राप्स्यसि | पाओगे | you will attain
      स्वर्गम् | स्वर्ग | heaven
      जित्वा | जीतकर | having conquered
      वा | या | or
      भोक्ष्यसे | भोगोगे | you will enjoy
      महीम् | पृथ्वी को | the earth
      तस्मात् | इसलिए | therefore
      उत्तिष्ठ | उठो | arise
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      युद्धाय | युद्ध के लिए | for battle
      कृतनिश्चयः | निश्चय करके | with resolve made
  - original: |
      सुखदुःखे समे कृत्वा लाभालाभौ जयाजयौ।
      ततो युद्धाय युज्यस्व नैवं पापमवाप्स्यसि॥
    translations:
      simple:
        hi: "सुख हो या दुःख, लाभ हो या हानि, जीत हो या हार, सबको एक-सा मानो और फिर युद्ध में उतरो। ऐसा करोगे तो तुम्हें पाप नहीं लगेगा।"
        en: "Meet joy and sorrow, gain and loss, winning and losing with the same mind, and then go into battle. If you do, no sin will touch you."
      literal:
        hi: "सुख-दुःख, लाभ-अलाभ और जय-पराजय को समान करके फिर युद्ध के लिए जुट जाओ; इस प्रकार पाप को प्राप्त नहीं होगे।"
        en: "Having made pleasure and pain the same, gain and non-gain, victory and defeat, then yoke yourself for battle; thus you will not incur sin."
    words: |
      सुखदुःखे | सुख-दुःख को | pleasure and pain
      समे | समान | the same
      कृत्वा | करके | having made
      लाभालाभौ | लाभ-हानि को | gain and loss
      जयाजयौ | जय-पराजय को | victory and defeat
      ततः | फिर | then
      युद्धाय | युद्ध के लिए | for battle
      युज्यस्व | जुट जाओ | yoke yourself
      न | नहीं | not
      एवम् | इस प्रकार | thus
      पापम् | पाप | sin
      अवाप्स्यसि | पाओगे | you will incur
  - original: |
      एषा तेऽभिहिता साङ्ख्ये बुद्धिर्योगे त्विमां शृणु।
      बुद्ध्या युक्तो यया पार्थ कर्मबन्धं प्रहास्यसि॥
    translations:
      simple:
        hi: "अर्जुन, अब तक मैंने यह बात ज्ञान की दृष्टि से समझाई। अब इसे कर्मयोग की दृष्टि से सुनो। यह समझ अपना लोगे तो कर्मों के बंधन से छूट जाओगे।"
        en: "So far I have explained this by way of Sankhya, the path of knowledge. Now hear it by way of yoga, the path of practice. With this understanding, Arjuna, your actions will no longer bind you."
      literal:
        hi: "यह बुद्धि तुमसे सांख्य के विषय में कही गई; अब इसे योग के विषय में सुनो, जिस बुद्धि से युक्त होकर, हे पार्थ, तुम कर्मबंधन को त्याग दोगे।"
        en: "This understanding has been declared to you in Sankhya; but hear it in yoga. Joined with this understanding, O Partha, you will cast off the bondage of karma."
    words: |
      एषा | यह | this
      ते | तुमसे | to you
      अभिहिता | कही गई | has been declared
      साङ्ख्ये | सांख्य के विषय में | in Sankhya
      बुद्धिः | बुद्धि | understanding
      योगे | योग के विषय में | in yoga
      तु | अब | but
      इमाम् | इसे | it
      शृणु | सुनो | hear
      बुद्ध्या | बुद्धि से | with understanding
      युक्तः | युक्त होकर | joined
      यया | जिस | with which
      पार्थ | हे पार्थ | O Partha
      कर्मबन्धम् | कर्म के बंधन को | the bondage of action
      प्रहास्यसि | त्याग दोगे | you will cast off
  - original: |
      नेहाभिक्रमनाशोऽस्ति प्रत्यवायो न विद्यते।
      स्वल्पमप्यस्य धर्मस्य त्रायते महतो भयात्॥
    translations:
      simple:
        hi: "इस मार्ग पर किया गया कोई प्रयास व्यर्थ नहीं जाता और न उसका उलटा फल होता है। इसका थोड़ा-सा पालन भी बड़े भय से बचा लेता है।"
        en: "On this path nothing you begin is wasted, and nothing turns against you. Even a little of this practice protects you from great fear."
      literal:
        hi: "इसमें आरंभ का नाश नहीं है, विपरीत फल नहीं है; इस धर्म का थोड़ा-सा अंश भी महान भय से रक्षा करता है।"
        en: "Here there is no loss of what is begun, no contrary result exists; even a very little of this dharma rescues from great fear."
    words: |
      न | नहीं | not
      इह | इसमें | here
      अभिक्रमनाशः | आरंभ का नाश | loss of what is begun
      अस्ति | है | there is
      प्रत्यवायः | उलटा फल | contrary result
      न | नहीं | not
      विद्यते | होता | exists
      स्वल्पम् | थोड़ा-सा | a very little
      अपि | भी | even
      अस्य | इस | of this
      धर्मस्य | धर्म का | dharma
      त्रायते | रक्षा करता है | rescues
      महतः | महान | great
      भयात् | भय से | from fear
  - original: |
      व्यवसायात्मिका बुद्धिरेकेह कुरुनन्दन।
      बहुशाखा ह्यनन्ताश्च बुद्धयोऽव्यवसायिनाम्॥
    translations:
      simple:
        hi: "अर्जुन, इस मार्ग पर चलने वाले की बुद्धि एक ही निश्चय पर टिकी रहती है। जिनका निश्चय पक्का नहीं, उनके विचार अनगिनत दिशाओं में बँटे रहते हैं।"
        en: "On this path, Arjuna, the mind is made up and has a single aim. The thoughts of the undecided branch off in endless directions."
      literal:
        hi: "हे कुरुनंदन, इसमें निश्चयात्मक बुद्धि एक होती है; निश्चयहीन लोगों की बुद्धियाँ तो बहुत शाखाओं वाली और अनंत होती हैं।"
        en: "Here the understanding whose nature is resolve is one, O joy of the Kurus; many-branched indeed and endless are the understandings of the irresolute."
    words: |
      व्यवसायात्मिका | निश्चय वाली | resolute in nature
      बुद्धिः | बुद्धि | understanding
      एका | एक | one
      इह | इसमें | here
      कुरुनन्दन | हे कुरुनंदन | O joy of the Kurus
      बहुशाखाः | बहुत शाखाओं वाली | many-branched
      हि | निश्चय ही | indeed
      अनन्ताः | अनंत | endless
      च | और | and
      बुद्धयः | बुद्धियाँ | understandings
      अव्यवसायिनाम् | निश्चयहीनों की | of the irresolute
  - original: |
      यामिमां पुष्पितां वाचं प्रवदन्त्यविपश्चितः।
      वेदवादरताः पार्थ नान्यदस्तीति वादिनः॥
    translations:
      simple:
        hi: "अर्जुन, कम समझ वाले लोग वेदों के फल बताने वाले वचनों में ही रमे रहते हैं। वे लुभावनी बातें करते हैं और कहते हैं कि इससे आगे कुछ है ही नहीं।"
        en: "People of little insight delight in the words of the Vedas that promise rewards, Arjuna. They speak in flowery language and insist that there is nothing more."
      literal:
        hi: "हे पार्थ, वेद के वादों में रत, “अन्य कुछ नहीं है” ऐसा कहने वाले अविवेकी जन इस पुष्पित वाणी को बोलते हैं।"
        en: "This is the flowery speech which the undiscerning proclaim, delighting in the statements of the Veda, O Partha, saying, “There is nothing else.”"
    words: |
      याम् | जिस | which
      इमाम् | इस | this
      पुष्पिताम् | फूलों-सी लुभावनी | flowery
      वाचम् | वाणी को | speech
      प्रवदन्ति | बोलते हैं | proclaim
      अविपश्चितः | अविवेकी | the undiscerning
      वेदवादरताः | वेद के वादों में रत | delighting in Vedic words
      पार्थ | हे पार्थ | O Partha
      न | नहीं | not
      अन्यत् | और कुछ | anything else
      अस्ति | है | there is
      इति | ऐसा | thus
      वादिनः | कहने वाले | saying
  - original: |
      कामात्मानः स्वर्गपरा जन्मकर्मफलप्रदाम्।
      क्रियाविशेषबहुलां भोगैश्वर्यगतिं प्रति॥
    translations:
      simple:
        hi: "उनके मन में कामनाएँ भरी हैं और स्वर्ग ही उनका सबसे बड़ा लक्ष्य है। वे भोग और वैभव पाने के लिए तरह-तरह के अनुष्ठान बताते हैं, जिनका फल फिर से जन्म लेना है।"
        en: "They are full of desires, and heaven is their highest goal. They talk of one elaborate rite after another for gaining pleasure and power, and all of it leads only to another birth."
      literal:
        hi: "कामनामय और स्वर्गपरायण वे लोग भोग और ऐश्वर्य की प्राप्ति के लिए, विशेष क्रियाओं से भरी और जन्मरूप कर्मफल देने वाली वाणी बोलते हैं।"
        en: "Their selves full of desire, intent on heaven, they utter speech that yields birth as the fruit of karma, abounding in particular rites aimed at attaining enjoyment and lordship."
    words: |
      कामात्मानः | कामनाओं से भरे | full of desire
      स्वर्गपराः | स्वर्ग को परम मानने वाले | intent on heaven
      जन्मकर्मफलप्रदाम् | जन्मरूप कर्मफल देने वाली | giving birth as action’s fruit
      क्रियाविशेषबहुलाम् | अनेक क्रियाओं से भरी | full of particular rites
      भोगैश्वर्यगतिम् | भोग-ऐश्वर्य की प्राप्ति | gaining pleasure and power
      प्रति | के लिए | aimed at
  - original: |
      भोगैश्वर्यप्रसक्तानां तयापहृतचेतसाम्।
      व्यवसायात्मिका बुद्धिः समाधौ न विधीयते॥
    translations:
      simple:
        hi: "ऐसी बातें जिनका मन हर लेती हैं और जो भोग-वैभव से चिपके रहते हैं, उनकी बुद्धि एक निश्चय पर टिककर ध्यान में नहीं लग पाती।"
        en: "Those who cling to pleasure and power are carried away by such talk. Their minds cannot settle on one aim and rest in deep meditation."
      literal:
        hi: "भोग और ऐश्वर्य में आसक्त तथा उस वाणी से हरे गए चित्त वालों की निश्चयात्मक बुद्धि समाधि में स्थापित नहीं होती।"
        en: "For those attached to enjoyment and lordship, whose minds are stolen by that speech, resolute understanding is not established in samadhi."
    words: |
      भोगैश्वर्यप्रसक्तानाम् | भोग-ऐश्वर्य में आसक्तों की | of those tied to pleasure, power
      तया | उस वाणी से | by that speech
      अपहृतचेतसाम् | हरे गए चित्त वालों की | whose minds are stolen
      व्यवसायात्मिका | निश्चय वाली | resolute
      बुद्धिः | बुद्धि | understanding
      समाधौ | समाधि में | in samadhi (absorption)
      न | नहीं | not
      विधीयते | टिकती | is established
  - original: |
      त्रैगुण्यविषया वेदा निस्त्रैगुण्यो भवार्जुन।
      निर्द्वन्द्वो नित्यसत्त्वस्थो निर्योगक्षेम आत्मवान्॥
    translations:
      simple:
        hi: "वेद प्रकृति के तीन गुणों से बने संसार की बात करते हैं। अर्जुन, तुम इन गुणों से ऊपर उठो। सुख-दुःख की खींचतान और पाने-बचाने की चिंता छोड़ो, सदा निर्मल भाव में टिको और अपने आप में स्थिर रहो।"
        en: "The Vedas deal with the world of the three gunas, the qualities of nature. Rise above these, Arjuna. Be free from the pull of opposites and from worry about getting and keeping. Stay always in what is pure and true, master of yourself."
      literal:
        hi: "वेद तीन गुणों के विषय वाले हैं; हे अर्जुन, तुम तीनों गुणों से रहित, द्वंद्वरहित, नित्य सत्त्व में स्थित, योगक्षेम से मुक्त और आत्मवान बनो।"
        en: "The Vedas have the three gunas as their domain; be without the three gunas, O Arjuna, free of the pairs of opposites, ever abiding in sattva, free of acquiring and preserving, possessed of the self."
    words: |
      त्रैगुण्यविषयाः | तीन गुणों के विषय वाले | concerned with three gunas
      वेदाः | वेद | the Vedas
      निस्त्रैगुण्यः | तीनों गुणों से परे | without the three gunas
      भव | बनो | be
      अर्जुन | हे अर्जुन | O Arjuna
      निर्द्वन्द्वः | द्वंद्वों से रहित | free of opposites
      नित्यसत्त्वस्थः | नित्य सत्त्व में स्थित | ever in sattva (purity)
      निर्योगक्षेमः | पाने-बचाने से निश्चिंत | free of getting and keeping
      आत्मवान् | आत्मनिष्ठ | possessed of the self
  - original: |
      यावानर्थ उदपाने सर्वतः सम्प्लुतोदके।
      तावान्सर्वेषु वेदेषु ब्राह्मणस्य विजानतः॥
    translations:
      simple:
        hi: "जब चारों ओर जल ही जल हो, तब कुएँ की जितनी ज़रूरत रह जाती है, ब्रह्म को जान लेने वाले के लिए सारे वेदों की उतनी ही ज़रूरत रहती है।"
        en: "Think how much a well is needed when there is water all around. Someone who knows the highest truth has just that much need of all the Vedas."
      literal:
        hi: "सब ओर जल उमड़ा होने पर कुएँ में जितना प्रयोजन होता है, उतना ही जानने वाले ब्राह्मण का सब वेदों में होता है।"
        en: "As much purpose as there is in a well when water floods on every side, so much is there in all the Vedas for a brahmin who knows."
    words: |
      यावान् | जितना | as much
      अर्थः | प्रयोजन | purpose
      उदपाने | कुएँ में | in a well
      सर्वतः | सब ओर | on every side
      सम्प्लुतोदके | जल उमड़ा होने पर | when water floods
      तावान् | उतना | so much
      सर्वेषु | सब | in all
      वेदेषु | वेदों में | the Vedas
      ब्राह्मणस्य | ब्राह्मण का | for a brahmin
      विजानतः | तत्त्व जानने वाले | who knows
  - original: |
      कर्मण्येवाधिकारस्ते मा फलेषु कदाचन।
      मा कर्मफलहेतुर्भूर्मा ते सङ्गोऽस्त्वकर्मणि॥
    translations:
      simple:
        hi: "कर्म करना तुम्हारे अधिकार में है, उसका फल कभी नहीं। इसलिए फल के लालच से काम मत करो, और काम छोड़ बैठने में भी मन मत लगाओ।"
        en: "Your work is yours to do, but its results are never yours to claim. Do not make reward your reason for acting, and do not grow fond of doing nothing."
      literal:
        hi: "तुम्हारा अधिकार कर्म में ही है, फलों में कभी नहीं। तुम कर्मफल के हेतु मत बनो; अकर्म में तुम्हारी आसक्ति न हो।"
        en: "In action alone is your entitlement, never in the fruits. Do not be one whose motive is the fruit of action; let there be no attachment of yours to inaction."
    words: |
      कर्मणि | कर्म में | in action
      एव | ही | alone
      अधिकारः | अधिकार | entitlement
      ते | तुम्हारा | your
      मा | नहीं | not
      फलेषु | फलों में | in the fruits
      कदाचन | कभी | ever
      मा | मत | do not
      कर्मफलहेतुः | कर्मफल के हेतु | moved by action’s fruit
      भूः | बनो | be
      मा | न | not
      ते | तुम्हारी | your
      सङ्गः | आसक्ति | attachment
      अस्तु | हो | let there be
      अकर्मणि | कर्म न करने में | to inaction
  - original: |
      योगस्थः कुरु कर्माणि सङ्गं त्यक्त्वा धनञ्जय।
      सिद्ध्यसिद्ध्योः समो भूत्वा समत्वं योग उच्यते॥
    translations:
      simple:
        hi: "अर्जुन, आसक्ति छोड़ो और योग में टिककर अपने काम करो। सफलता मिले या न मिले, मन को एक-सा रखो। मन की इसी समता का नाम योग है।"
        en: "Do your work with a steady mind and without clinging, Arjuna. Be the same whether you succeed or fail. This evenness of mind is what yoga means."
      literal:
        hi: "हे धनंजय, आसक्ति त्यागकर, सिद्धि और असिद्धि में सम होकर, योग में स्थित हुए कर्म करो; समत्व योग कहा जाता है।"
        en: "Abiding in yoga, perform actions, having abandoned attachment, O Dhananjaya, having become the same in success and failure; sameness is called yoga."
    words: |
      योगस्थः | योग में स्थित | abiding in yoga
      कुरु | करो | perform
      कर्माणि | कर्म | actions
      सङ्गम् | आसक्ति | attachment
      त्यक्त्वा | त्यागकर | having abandoned
      धनञ्जय | हे धनंजय | O Dhananjaya (Arjuna)
      सिद्ध्यसिद्ध्योः | सिद्धि-असिद्धि में | in success and failure
      समः | समान | the same
      भूत्वा | होकर | having become
      समत्वम् | समता | sameness
      योगः | योग | yoga
      उच्यते | कहलाती है | is called
  - original: |
      दूरेण ह्यवरं कर्म बुद्धियोगाद्धनञ्जय।
      बुद्धौ शरणमन्विच्छ कृपणाः फलहेतवः॥
    translations:
      simple:
        hi: "अर्जुन, फल के लिए किया गया काम समबुद्धि से किए गए काम से बहुत नीचा है। तुम इसी समबुद्धि का सहारा लो। फल के पीछे भागने वाले तो दया के पात्र हैं।"
        en: "Work done for reward is far below work done with a wise and even mind, Arjuna. Make that wisdom your shelter. Those who work only for results are to be pitied."
      literal:
        hi: "हे धनंजय, बुद्धियोग से कर्म निश्चय ही अत्यंत निम्न है। बुद्धि में शरण खोजो; फल को हेतु बनाने वाले दीन हैं।"
        en: "For action is lower by far than the yoga of understanding, O Dhananjaya. Seek refuge in understanding; wretched are those whose motive is the fruit."
    words: |
      दूरेण | अत्यंत | by far
      हि | निश्चय ही | for
      अवरम् | निम्न | lower
      कर्म | कर्म | action
      बुद्धियोगात् | बुद्धियोग से | than yoga of understanding
      धनञ्जय | हे धनंजय | O Dhananjaya
      बुद्धौ | बुद्धि में | in understanding
      शरणम् | शरण | refuge
      अन्विच्छ | खोजो | seek
      कृपणाः | दीन | wretched
      फलहेतवः | फल चाहने वाले | those moved by the fruit
  - original: |
      बुद्धियुक्तो जहातीह उभे सुकृतदुष्कृते।
      तस्माद्योगाय युज्यस्व योगः कर्मसु कौशलम्॥
    translations:
      simple:
        hi: "समबुद्धि वाला मनुष्य इसी जीवन में पुण्य और पाप, दोनों के बंधन से छूट जाता है। इसलिए तुम योग में लगो। योग ही कर्म करने की सच्ची कुशलता है।"
        en: "A person with this even mind leaves both merit and sin behind, in this very life. So give yourself to yoga. Yoga is the art of acting well."
      literal:
        hi: "बुद्धि से युक्त पुरुष यहीं सुकृत और दुष्कृत दोनों को त्याग देता है; इसलिए योग के लिए जुट जाओ; योग कर्मों में कौशल है।"
        en: "One joined with understanding casts off here both good deeds and ill deeds; therefore yoke yourself to yoga; yoga is skill in actions."
    words: |
      बुद्धियुक्तः | समबुद्धि से युक्त | joined with understanding
      जहाति | त्याग देता है | casts off
      इह | यहीं | here
      उभे | दोनों | both
      सुकृतदुष्कृते | पुण्य और पाप | good and ill deeds
      तस्मात् | इसलिए | therefore
      योगाय | योग के लिए | to yoga
      युज्यस्व | जुट जाओ | yoke yourself
      योगः | योग | yoga
      कर्मसु | कर्मों में | in actions
      कौशलम् | कुशलता | skill
  - original: |
      कर्मजं बुद्धियुक्ता हि फलं त्यक्त्वा मनीषिणः।
      जन्मबन्धविनिर्मुक्ताः पदं गच्छन्त्यनामयम्॥
    translations:
      simple:
        hi: "समबुद्धि वाले ज्ञानी अपने कर्मों का फल छोड़ देते हैं। वे बार-बार जन्म लेने के बंधन से छूटकर उस पद को पाते हैं जहाँ कोई दुःख नहीं।"
        en: "Wise people with an even mind let go of what their actions earn. They are freed from being born again and again, and reach the state where there is no suffering."
      literal:
        hi: "क्योंकि बुद्धि से युक्त मनीषी कर्म से उत्पन्न फल को त्यागकर, जन्म के बंधन से मुक्त होकर, निरामय पद को जाते हैं।"
        en: "For the wise, joined with understanding, having abandoned the fruit born of action, released from the bondage of birth, go to the state free from ill."
    words: |
      कर्मजम् | कर्म से उत्पन्न | born of action
      बुद्धियुक्ताः | समबुद्धि से युक्त | joined with understanding
      हि | क्योंकि | for
      फलम् | फल को | the fruit
      त्यक्त्वा | त्यागकर | having abandoned
      मनीषिणः | ज्ञानी जन | the wise
      जन्मबन्धविनिर्मुक्ताः | जन्म-बंधन से मुक्त | freed from birth’s bondage
      पदम् | पद को | the state
      गच्छन्ति | जाते हैं | go to
      अनामयम् | दुःखरहित | free from ill
  - original: |
      यदा ते मोहकलिलं बुद्धिर्व्यतितरिष्यति।
      तदा गन्तासि निर्वेदं श्रोतव्यस्य श्रुतस्य च॥
    translations:
      simple:
        hi: "जब तुम्हारी बुद्धि मोह के दलदल से निकल आएगी, तब न सुनी हुई बातें तुम्हें लुभाएँगी और न वे जो अभी सुननी बाकी हैं।"
        en: "When your mind has found its way out of the swamp of confusion, neither what you have heard nor what you have yet to hear will have any hold on you."
      literal:
        hi: "जब तुम्हारी बुद्धि मोहरूपी दलदल को पार कर जाएगी, तब तुम सुनने योग्य और सुने हुए के प्रति वैराग्य को प्राप्त होगे।"
        en: "When your understanding crosses beyond the mire of delusion, then you will come to dispassion towards what is to be heard and what has been heard."
    words: |
      यदा | जब | when
      ते | तुम्हारी | your
      मोहकलिलम् | मोह के दलदल को | the mire of delusion
      बुद्धिः | बुद्धि | understanding
      व्यतितरिष्यति | पार कर जाएगी | will cross beyond
      तदा | तब | then
      गन्तासि | प्राप्त होगे | you will come to
      निर्वेदम् | वैराग्य को | dispassion
      श्रोतव्यस्य | सुनने योग्य के प्रति | for what is to be heard
      श्रुतस्य | सुने हुए के प्रति | for what has been heard
      च | और | and
  - original: |
      श्रुतिविप्रतिपन्ना ते यदा स्थास्यति निश्चला।
      समाधावचला बुद्धिस्तदा योगमवाप्स्यसि॥
    translations:
      simple:
        hi: "तरह-तरह के उपदेश सुनकर तुम्हारी बुद्धि उलझ गई है। जब वह शांत होकर गहरे ध्यान में अटल ठहर जाएगी, तब तुम योग को पा लोगे।"
        en: "The many teachings you have heard pull your mind in different directions. When it grows still and rests unmoving in deep meditation, you will have reached yoga."
      literal:
        hi: "श्रुतियों से विचलित हुई तुम्हारी बुद्धि जब निश्चल होकर समाधि में अचल ठहरेगी, तब तुम योग को प्राप्त करोगे।"
        en: "When your understanding, perplexed by what is heard, stands motionless, immovable in samadhi, then you will attain yoga."
    words: |
      श्रुतिविप्रतिपन्ना | सुनी बातों से विचलित | perplexed by what is heard
      ते | तुम्हारी | your
      यदा | जब | when
      स्थास्यति | ठहरेगी | will stand
      निश्चला | निश्चल | motionless
      समाधौ | समाधि में | in samadhi
      अचला | अचल | immovable
      बुद्धिः | बुद्धि | understanding
      तदा | तब | then
      योगम् | योग को | yoga
      अवाप्स्यसि | पाओगे | you will attain
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      स्थितप्रज्ञस्य का भाषा समाधिस्थस्य केशव।
      स्थितधीः किं प्रभाषेत किमासीत व्रजेत किम्॥
    translations:
      simple:
        hi: "हे कृष्ण, जिसकी बुद्धि स्थिर हो गई है और जो गहरे ध्यान में टिका है, उसकी पहचान क्या है? ऐसा मनुष्य कैसे बोलता है, कैसे बैठता है और कैसे चलता है?"
        en: "Krishna, how can we recognise someone whose wisdom is steady and whose mind is deeply still? How does such a person speak, sit and move about?"
      literal:
        hi: "हे केशव, समाधि में स्थित स्थितप्रज्ञ की क्या परिभाषा है? स्थिर बुद्धि वाला कैसे बोले, कैसे बैठे, कैसे चले?"
        en: "What is the description of one of steady wisdom, abiding in samadhi, O Keshava? How would one of steady thought speak, how sit, how walk?"
    words: |
      स्थितप्रज्ञस्य | स्थिर बुद्धि वाले की | of one of steady wisdom
      का | क्या | what
      भाषा | पहचान | description
      समाधिस्थस्य | समाधि में स्थित | abiding in samadhi
      केशव | हे केशव | O Keshava (Krishna)
      स्थितधीः | स्थिर बुद्धि वाला | one of steady thought
      किम् | कैसे | how
      प्रभाषेत | बोलता है | would speak
      किम् | कैसे | how
      आसीत | बैठता है | would sit
      व्रजेत | चलता है | would walk
      किम् | कैसे | how
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      प्रजहाति यदा कामान्सर्वान्पार्थ मनोगतान्।
      आत्मन्येवात्मना तुष्टः स्थितप्रज्ञस्तदोच्यते॥
    translations:
      simple:
        hi: "अर्जुन, जब मनुष्य मन की सारी कामनाएँ छोड़ देता है और अपने भीतर ही संतोष पा लेता है, तब कहा जाता है कि उसकी बुद्धि स्थिर हो गई।"
        en: "Arjuna, when a person lets go of every craving in the mind and finds contentment wholly within, that person’s wisdom is called steady."
      literal:
        hi: "हे पार्थ, जब वह मन में स्थित सब कामनाओं को त्याग देता है और आत्मा से आत्मा में ही संतुष्ट रहता है, तब स्थितप्रज्ञ कहा जाता है।"
        en: "When one casts off all desires lodged in the mind, O Partha, satisfied in the self alone by the self, then one is called steady in wisdom."
    words: |
      प्रजहाति | त्याग देता है | casts off
      यदा | जब | when
      कामान् | कामनाओं को | desires
      सर्वान् | सब | all
      पार्थ | हे पार्थ | O Partha
      मनोगतान् | मन में बसी | lodged in the mind
      आत्मनि | आत्मा में | in the self
      एव | ही | alone
      आत्मना | आत्मा से | by the self
      तुष्टः | संतुष्ट | satisfied
      स्थितप्रज्ञः | स्थिर बुद्धि वाला | steady in wisdom
      तदा | तब | then
      उच्यते | कहा जाता है | is called
  - original: |
      दुःखेष्वनुद्विग्नमनाः सुखेषु विगतस्पृहः।
      वीतरागभयक्रोधः स्थितधीर्मुनिरुच्यते॥
    translations:
      simple:
        hi: "जो दुःख में घबराता नहीं, सुख के लिए ललचाता नहीं और जिसके मन से आसक्ति, डर और क्रोध जा चुके हैं, वही स्थिर बुद्धि वाला मुनि है।"
        en: "Someone who is not upset by sorrow, does not hunger for pleasure, and has left attachment, fear and anger behind is a sage with a steady mind."
      literal:
        hi: "दुःखों में उद्वेगरहित मन वाला, सुखों में स्पृहारहित, राग, भय और क्रोध से मुक्त मुनि स्थितधी कहा जाता है।"
        en: "With mind unagitated amid pains, with longing gone amid pleasures, with passion, fear and anger departed, he is called a sage of steady thought."
    words: |
      दुःखेषु | दुःखों में | amid pains
      अनुद्विग्नमनाः | न घबराने वाला | with mind unagitated
      सुखेषु | सुखों में | amid pleasures
      विगतस्पृहः | लालसारहित | with longing gone
      वीतरागभयक्रोधः | राग, भय, क्रोध से मुक्त | free of passion, fear, anger
      स्थितधीः | स्थिर बुद्धि वाला | of steady thought
      मुनिः | मुनि | a sage
      उच्यते | कहा जाता है | is called
  - original: |
      यः सर्वत्रानभिस्नेहस्तत्तत्प्राप्य शुभाशुभम्।
      नाभिनन्दति न द्वेष्टि तस्य प्रज्ञा प्रतिष्ठिता॥
    translations:
      simple:
        hi: "जो कहीं भी मोह में नहीं बँधता, जो अच्छा होने पर फूलता नहीं और बुरा होने पर कुढ़ता नहीं, उसकी बुद्धि स्थिर है।"
        en: "A person who clings to nothing, and is neither elated when good things come nor bitter when bad things come, has wisdom that stands firm."
      literal:
        hi: "जो सर्वत्र आसक्तिरहित है और उस-उस शुभ या अशुभ को पाकर न हर्षित होता है, न द्वेष करता है, उसकी प्रज्ञा प्रतिष्ठित है।"
        en: "He who is everywhere without clinging, who on meeting this or that, good or ill, neither rejoices nor hates: his wisdom is established."
    words: |
      यः | जो | who
      सर्वत्र | सब जगह | everywhere
      अनभिस्नेहः | आसक्तिरहित | without clinging
      तत् तत् | उस-उस | this or that
      प्राप्य | पाकर | on meeting
      शुभाशुभम् | शुभ या अशुभ को | good or ill
      न | न | neither
      अभिनन्दति | हर्षित होता है | rejoices
      न | न | nor
      द्वेष्टि | द्वेष करता है | hates
      तस्य | उसकी | his
      प्रज्ञा | बुद्धि | wisdom
      प्रतिष्ठिता | स्थिर है | is established
  - original: |
      यदा संहरते चायं कूर्मोऽङ्गानीव सर्वशः।
      इन्द्रियाणीन्द्रियार्थेभ्यस्तस्य प्रज्ञा प्रतिष्ठिता॥
    translations:
      simple:
        hi: "कछुआ अपने सारे अंग भीतर समेट लेता है। जब मनुष्य उसी तरह लुभावनी वस्तुओं से अपनी इंद्रियों को खींच लेता है, तब उसकी बुद्धि स्थिर होती है।"
        en: "A tortoise pulls all its limbs into its shell. When a person can draw the senses back from what attracts them in the same way, wisdom stands firm."
      literal:
        hi: "और जब यह, जैसे कछुआ अंगों को, वैसे इंद्रियों को इंद्रियों के विषयों से सब ओर से समेट लेता है, तब उसकी प्रज्ञा प्रतिष्ठित है।"
        en: "And when he withdraws the senses from the objects of the senses on every side, as a tortoise its limbs, his wisdom is established."
    words: |
      यदा | जब | when
      संहरते | समेट लेता है | withdraws
      च | और | and
      अयम् | यह | he
      कूर्मः | कछुआ | a tortoise
      अङ्गानि | अंगों को | limbs
      इव | जैसे | as
      सर्वशः | सब ओर से | on every side
      इन्द्रियाणि | इंद्रियों को | the senses
      इन्द्रियार्थेभ्यः | इंद्रियों के विषयों से | from sense objects
      तस्य | उसकी | his
      प्रज्ञा | बुद्धि | wisdom
      प्रतिष्ठिता | स्थिर है | is established
  - original: |
      विषया विनिवर्तन्ते निराहारस्य देहिनः।
      रसवर्जं रसोऽप्यस्य परं दृष्ट्वा निवर्तते॥
    translations:
      simple:
        hi: "भोगों से दूर रहने पर भोग तो छूट जाते हैं, पर उनका चाव मन में बना रहता है। परम तत्त्व का दर्शन हो जाने पर वह चाव भी चला जाता है।"
        en: "When someone abstains from pleasures, the pleasures go but the taste for them stays. Even that taste fades once the Supreme has been seen."
      literal:
        hi: "निराहार देहधारी के विषय निवृत्त हो जाते हैं, रस को छोड़कर; परम को देखकर इसका रस भी निवृत्त हो जाता है।"
        en: "Objects turn away from the embodied one who does not feed on them, except for the relish; even his relish turns away on seeing the Supreme."
    words: |
      विषयाः | विषय | objects
      विनिवर्तन्ते | हट जाते हैं | turn away
      निराहारस्य | भोग न करने वाले | who does not feed
      देहिनः | देहधारी के | of the embodied one
      रसवर्जम् | रस को छोड़कर | except for the relish
      रसः | रस, चाव | relish
      अपि | भी | even
      अस्य | इसका | his
      परम् | परम को | the Supreme
      दृष्ट्वा | देखकर | on seeing
      निवर्तते | हट जाता है | turns away
  - original: |
      यततो ह्यपि कौन्तेय पुरुषस्य विपश्चितः।
      इन्द्रियाणि प्रमाथीनि हरन्ति प्रसभं मनः॥
    translations:
      simple:
        hi: "अर्जुन, इंद्रियाँ इतनी प्रबल हैं कि समझदार मनुष्य के प्रयत्न करते रहने पर भी उसके मन को ज़बरदस्ती खींच ले जाती हैं।"
        en: "The senses are so unruly, Arjuna, that they can drag away the mind even of a wise person who is trying hard."
      literal:
        hi: "क्योंकि हे कौंतेय, मथ डालने वाली इंद्रियाँ यत्न करते हुए विवेकी पुरुष के भी मन को बलपूर्वक हर लेती हैं।"
        en: "For even of a discerning person who strives, O son of Kunti, the churning senses forcibly carry off the mind."
    words: |
      यततः | यत्न करते हुए | who strives
      हि | क्योंकि | for
      अपि | भी | even
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      पुरुषस्य | पुरुष के | of a person
      विपश्चितः | विवेकी | discerning
      इन्द्रियाणि | इंद्रियाँ | the senses
      प्रमाथीनि | मथ डालने वाली | churning
      हरन्ति | हर लेती हैं | carry off
      प्रसभम् | बलपूर्वक | forcibly
      मनः | मन को | the mind
  - original: |
      तानि सर्वाणि संयम्य युक्त आसीत मत्परः।
      वशे हि यस्येन्द्रियाणि तस्य प्रज्ञा प्रतिष्ठिता॥
    translations:
      simple:
        hi: "इसलिए साधक सब इंद्रियों को सँभाले और मुझे ही अपना लक्ष्य मानकर एकाग्र बैठे। जिसकी इंद्रियाँ उसके वश में हैं, उसी की बुद्धि स्थिर रहती है।"
        en: "So hold all the senses in check and sit with a collected mind, making me your highest aim. Wisdom is firm in a person whose senses obey."
      literal:
        hi: "उन सबको संयमित करके, युक्त होकर, मेरे परायण बैठे; क्योंकि जिसकी इंद्रियाँ वश में हैं, उसकी प्रज्ञा प्रतिष्ठित है।"
        en: "Having restrained them all, one should sit yoked, intent on me; for he whose senses are under control, his wisdom is established."
    words: |
      तानि | उन | them
      सर्वाणि | सबको | all
      संयम्य | संयमित करके | having restrained
      युक्तः | एकाग्र होकर | yoked, collected
      आसीत | बैठे | should sit
      मत्परः | मेरे परायण | intent on me
      वशे | वश में | under control
      हि | क्योंकि | for
      यस्य | जिसकी | whose
      इन्द्रियाणि | इंद्रियाँ | senses
      तस्य | उसकी | his
      प्रज्ञा | बुद्धि | wisdom
      प्रतिष्ठिता | स्थिर है | is established
  - original: |
      ध्यायतो विषयान्पुंसः सङ्गस्तेषूपजायते।
      सङ्गात्सञ्जायते कामः कामात्क्रोधोऽभिजायते॥
    translations:
      simple:
        hi: "भोगों के बारे में सोचते रहने से मनुष्य को उनसे लगाव हो जाता है। लगाव से उन्हें पाने की चाह जागती है, और चाह से क्रोध पैदा होता है।"
        en: "When you keep thinking about things that please the senses, you grow attached to them. Attachment turns into craving, and craving gives rise to anger."
      literal:
        hi: "विषयों का ध्यान करते हुए पुरुष की उनमें आसक्ति उत्पन्न होती है; आसक्ति से काम उत्पन्न होता है, काम से क्रोध उत्पन्न होता है।"
        en: "For a man meditating on objects, attachment to them arises; from attachment desire is born; from desire anger is born."
    words: |
      ध्यायतः | चिंतन करते हुए | meditating on
      विषयान् | विषयों का | objects
      पुंसः | पुरुष की | for a man
      सङ्गः | आसक्ति | attachment
      तेषु | उनमें | to them
      उपजायते | उत्पन्न होती है | arises
      सङ्गात् | आसक्ति से | from attachment
      सञ्जायते | उत्पन्न होती है | is born
      कामः | कामना | desire
      कामात् | कामना से | from desire
      क्रोधः | क्रोध | anger
      अभिजायते | उत्पन्न होता है | is born
  - original: |
      क्रोधाद्भवति सम्मोहः सम्मोहात्स्मृतिविभ्रमः।
      स्मृतिभ्रंशाद् बुद्धिनाशो बुद्धिनाशात्प्रणश्यति॥
    translations:
      simple:
        hi: "क्रोध से मन पर परदा पड़ जाता है और मनुष्य सीखी हुई बातें भूल जाता है। फिर भले-बुरे की समझ चली जाती है, और समझ खोते ही उसका पतन हो जाता है।"
        en: "Anger clouds the mind, and a clouded mind forgets what it has learnt. With that, good judgement is lost, and without judgement a person is ruined."
      literal:
        hi: "क्रोध से सम्मोह होता है, सम्मोह से स्मृति का भ्रम, स्मृति के भ्रंश से बुद्धि का नाश, और बुद्धि के नाश से वह नष्ट हो जाता है।"
        en: "From anger comes delusion; from delusion, wandering of memory; from the failing of memory, destruction of understanding; from destruction of understanding, he perishes."
    words: |
      क्रोधात् | क्रोध से | from anger
      भवति | होता है | comes
      सम्मोहः | गहरा मोह | delusion
      सम्मोहात् | मोह से | from delusion
      स्मृतिविभ्रमः | स्मृति का भ्रम | wandering of memory
      स्मृतिभ्रंशात् | स्मृति बिगड़ने से | from failing memory
      बुद्धिनाशः | बुद्धि का नाश | loss of understanding
      बुद्धिनाशात् | बुद्धि के नाश से | from loss of understanding
      प्रणश्यति | नष्ट हो जाता है | he perishes
  - original: |
      रागद्वेषवियुक्तैस्तु विषयानिन्द्रियैश्चरन्।
      आत्मवश्यैर्विधेयात्मा प्रसादमधिगच्छति॥
    translations:
      simple:
        hi: "पर जिसका मन सधा हुआ है और जिसकी इंद्रियाँ लगाव और द्वेष से छूटकर उसके वश में हैं, वह संसार की वस्तुओं के बीच रहकर भी मन की प्रसन्नता पाता है।"
        en: "But a self-controlled person, whose senses are obedient and free from likes and dislikes, can live among the things of the world and still find serenity."
      literal:
        hi: "किंतु राग-द्वेष से रहित, अपने वश की इंद्रियों द्वारा विषयों में विचरता हुआ संयत अंतःकरण वाला पुरुष प्रसाद (निर्मलता) को प्राप्त होता है।"
        en: "But moving among objects with senses parted from passion and aversion and subject to the self, one whose self is governed attains serenity."
    words: |
      रागद्वेषवियुक्तैः | राग-द्वेष से रहित | free of passion and aversion
      तु | किंतु | but
      विषयान् | विषयों में | among objects
      इन्द्रियैः | इंद्रियों द्वारा | with senses
      चरन् | विचरता हुआ | moving
      आत्मवश्यैः | अपने वश की | subject to the self
      विधेयात्मा | सधे मन वाला | one self-governed
      प्रसादम् | मन की प्रसन्नता | serenity
      अधिगच्छति | पाता है | attains
  - original: |
      प्रसादे सर्वदुःखानां हानिरस्योपजायते।
      प्रसन्नचेतसो ह्याशु बुद्धिः पर्यवतिष्ठते॥
    translations:
      simple:
        hi: "मन निर्मल और प्रसन्न हो जाए तो सारे दुःख मिट जाते हैं। ऐसे मनुष्य की बुद्धि जल्दी ही स्थिर हो जाती है।"
        en: "In that serenity all sorrows come to an end, because when the heart is at peace, the mind soon becomes steady."
      literal:
        hi: "प्रसाद (निर्मलता) होने पर इसके सब दुःखों का नाश हो जाता है; क्योंकि प्रसन्न चित्त वाले की बुद्धि शीघ्र भली भाँति स्थिर हो जाती है।"
        en: "In serenity the ending of all pains arises for him; for the understanding of one whose mind is serene quickly stands firm."
    words: |
      प्रसादे | मन निर्मल होने पर | in serenity
      सर्वदुःखानाम् | सब दुःखों का | of all pains
      हानिः | नाश | the ending
      अस्य | इसके | for him
      उपजायते | हो जाता है | arises
      प्रसन्नचेतसः | प्रसन्न चित्त वाले की | of the serene-minded
      हि | क्योंकि | for
      आशु | शीघ्र | quickly
      बुद्धिः | बुद्धि | understanding
      पर्यवतिष्ठते | स्थिर हो जाती है | stands firm
  - original: |
      नास्ति बुद्धिरयुक्तस्य न चायुक्तस्य भावना।
      न चाभावयतः शान्तिरशान्तस्य कुतः सुखम्॥
    translations:
      simple:
        hi: "जिसका मन सधा नहीं, उसमें न सही समझ होती है, न वह ध्यान कर पाता है। ध्यान के बिना शांति नहीं मिलती, और शांति के बिना सुख कहाँ?"
        en: "Without self-discipline there is no clear understanding and no power to reflect. Without reflection there is no peace, and how can anyone be happy without peace?"
      literal:
        hi: "अयुक्त की बुद्धि नहीं होती और न अयुक्त की भावना होती है; और भावना न करने वाले को शांति नहीं; अशांत को सुख कहाँ से?"
        en: "There is no understanding for the unyoked, nor for the unyoked is there contemplation; and for one not contemplating there is no peace; for the unpeaceful, from where is happiness?"
    words: |
      न | नहीं | not
      अस्ति | होती | there is
      बुद्धिः | बुद्धि | understanding
      अयुक्तस्य | असंयमी की | for the unyoked
      न | न | nor
      च | और | and
      अयुक्तस्य | असंयमी की | for the unyoked
      भावना | ध्यान-भावना | contemplation
      न | नहीं | not
      च | और | and
      अभावयतः | ध्यान न करने वाले को | for one not contemplating
      शान्तिः | शांति | peace
      अशान्तस्य | अशांत को | for the unpeaceful
      कुतः | कहाँ से | from where
      सुखम् | सुख | happiness
  - original: |
      इन्द्रियाणां हि चरतां यन्मनोऽनुविधीयते।
      तदस्य हरति प्रज्ञां वायुर्नावमिवाम्भसि॥
    translations:
      simple:
        hi: "मन जब भटकती इंद्रियों के पीछे चल पड़ता है, तो मनुष्य की समझ को वैसे ही बहा ले जाता है जैसे हवा पानी पर तैरती नाव को।"
        en: "When the mind runs after the wandering senses, it sweeps a person’s wisdom away, just as the wind drives a boat off course."
      literal:
        hi: "क्योंकि विचरती हुई इंद्रियों के पीछे जो मन लग जाता है, वह इसकी प्रज्ञा को हर लेता है, जैसे जल में नाव को वायु।"
        en: "For the mind that follows after the roaming senses carries off his wisdom, as the wind a boat on the water."
    words: |
      इन्द्रियाणाम् | इंद्रियों के | of the senses
      हि | क्योंकि | for
      चरताम् | विचरती हुई | roaming
      यत् | जो | which
      मनः | मन | mind
      अनुविधीयते | पीछे लग जाता है | follows after
      तत् | वह | that
      अस्य | इसकी | his
      हरति | हर लेता है | carries off
      प्रज्ञाम् | बुद्धि को | wisdom
      वायुः | वायु | the wind
      नावम् | नाव को | a boat
      इव | जैसे | as
      अम्भसि | जल में | on the water
  - original: |
      तस्माद्यस्य महाबाहो निगृहीतानि सर्वशः।
      इन्द्रियाणीन्द्रियार्थेभ्यस्तस्य प्रज्ञा प्रतिष्ठिता॥
    translations:
      simple:
        hi: "इसलिए अर्जुन, बुद्धि उसी की स्थिर है जिसने अपनी इंद्रियों को भोगों के पीछे दौड़ने से पूरी तरह रोक लिया है।"
        en: "That is why, Arjuna, wisdom is firm in someone who has fully stopped the senses from chasing what attracts them."
      literal:
        hi: "इसलिए हे महाबाहु, जिसकी इंद्रियाँ इंद्रियों के विषयों से सब प्रकार रोकी हुई हैं, उसकी प्रज्ञा प्रतिष्ठित है।"
        en: "Therefore, O mighty-armed one, he whose senses are held back on every side from the objects of the senses, his wisdom is established."
    words: |
      तस्मात् | इसलिए | therefore
      यस्य | जिसकी | whose
      महाबाहो | हे महाबाहु | O mighty-armed one
      निगृहीतानि | रोकी हुई हैं | are held back
      सर्वशः | सब प्रकार | on every side
      इन्द्रियाणि | इंद्रियाँ | senses
      इन्द्रियार्थेभ्यः | इंद्रियों के विषयों से | from sense objects
      तस्य | उसकी | his
      प्रज्ञा | बुद्धि | wisdom
      प्रतिष्ठिता | स्थिर है | is established
  - original: |
      या निशा सर्वभूतानां तस्यां जागर्ति संयमी।
      यस्यां जाग्रति भूतानि सा निशा पश्यतो मुनेः॥
    translations:
      simple:
        hi: "जिस सत्य की ओर से सब लोग सोए रहते हैं, संयमी उसी में जागता है। और जिन बातों में सारा संसार जागता है, वे सत्य को देखने वाले मुनि के लिए रात जैसी हैं।"
        en: "The self-controlled person is awake to what everyone else sleeps through. And what keeps the world awake is like night to the sage who truly sees."
      literal:
        hi: "जो सब प्राणियों की रात्रि है, उसमें संयमी जागता है; जिसमें प्राणी जागते हैं, वह देखने वाले मुनि की रात्रि है।"
        en: "That which is night for all beings, in it the restrained one wakes; that in which beings wake is night for the sage who sees."
    words: |
      या | जो | that which
      निशा | रात | night
      सर्वभूतानाम् | सब प्राणियों की | for all beings
      तस्याम् | उसमें | in it
      जागर्ति | जागता है | wakes
      संयमी | संयमी | the restrained one
      यस्याम् | जिसमें | in which
      जाग्रति | जागते हैं | wake
      भूतानि | प्राणी | beings
      सा | वह | that
      निशा | रात | night
      पश्यतः | देखने वाले | who sees
      मुनेः | मुनि की | for the sage
  - original: |
      आपूर्यमाणमचलप्रतिष्ठं
      समुद्रमापः प्रविशन्ति यद्वत्।
      तद्वत्कामा यं प्रविशन्ति सर्वे
      स शान्तिमाप्नोति न कामकामी॥
    translations:
      simple:
        hi: "नदियाँ चारों ओर से समुद्र में गिरती रहती हैं, फिर भी वह अपनी मर्यादा में अटल रहता है। जिसमें सारी कामनाएँ ऐसे ही बिना हलचल मचाए समा जाती हैं, शांति उसे मिलती है, भोगों के पीछे दौड़ने वाले को नहीं।"
        en: "Rivers keep pouring into the ocean, yet it stays within its shores. Peace comes to the person in whom all desires are absorbed just as quietly, and not to the one who chases them."
      literal:
        hi: "जैसे सब ओर से भरे जाते हुए, अचल प्रतिष्ठा वाले समुद्र में जल प्रवेश करते हैं, वैसे जिसमें सब काम प्रवेश करते हैं, वह शांति पाता है, भोगों की कामना करने वाला नहीं।"
        en: "As waters enter the ocean, which is being filled yet is unmoved in its foundation, so he whom all desires enter attains peace, not the desirer of desires."
    words: |
      आपूर्यमाणम् | सब ओर से भरे जाते हुए | being filled
      अचलप्रतिष्ठम् | अचल स्थिति वाले | unmoved in foundation
      समुद्रम् | समुद्र में | the ocean
      आपः | जल | waters
      प्रविशन्ति | प्रवेश करते हैं | enter
      यद्वत् | जैसे | as
      तद्वत् | वैसे | so
      कामाः | कामनाएँ | desires
      यम् | जिसमें | whom
      प्रविशन्ति | समा जाती हैं | enter
      सर्वे | सब | all
      सः | वह | he
      शान्तिम् | शांति | peace
      आप्नोति | पाता है | attains
      न | नहीं | not
      कामकामी | भोग चाहने वाला | the desirer of desires
  - original: |
      विहाय कामान्यः सर्वान्पुमांश्चरति निःस्पृहः।
      निर्ममो निरहङ्कारः स शान्तिमधिगच्छति॥
    translations:
      simple:
        hi: "जो मनुष्य सारी कामनाएँ छोड़कर बिना किसी लालसा के जीता है और जिसमें ‘मैं’ और ‘मेरा’ का भाव नहीं रहता, उसे शांति मिलती है।"
        en: "Peace belongs to the person who gives up every craving and lives without longing, free from thoughts of ‘I’ and ‘mine’."
      literal:
        hi: "जो पुरुष सब कामनाओं को त्यागकर स्पृहारहित, ममतारहित और अहंकाररहित होकर विचरता है, वह शांति को प्राप्त होता है।"
        en: "The man who, having forsaken all desires, moves about without longing, without possessiveness, without ego, he attains peace."
    words: |
      विहाय | त्यागकर | having forsaken
      कामान् | कामनाओं को | desires
      यः | जो | who
      सर्वान् | सब | all
      पुमान् | पुरुष | the man
      चरति | विचरता है | moves about
      निःस्पृहः | लालसारहित | without longing
      निर्ममः | ममतारहित | without possessiveness
      निरहङ्कारः | अहंकाररहित | without ego
      सः | वह | he
      शान्तिम् | शांति | peace
      अधिगच्छति | पाता है | attains
  - original: |
      एषा ब्राह्मी स्थितिः पार्थ नैनां प्राप्य विमुह्यति।
      स्थित्वास्यामन्तकालेऽपि ब्रह्मनिर्वाणमृच्छति॥
    translations:
      simple:
        hi: "अर्जुन, यही ब्रह्म में टिक जाने की अवस्था है। इसे पा लेने पर मनुष्य फिर मोह में नहीं पड़ता। जीवन की अंतिम घड़ी में भी इसमें टिक जाए, तो वह ब्रह्म की परम शांति पा लेता है।"
        en: "This, Arjuna, is what it means to rest in Brahman, the supreme reality. Whoever reaches it is never confused again. One who rests in it even in life’s last hour finds the perfect peace of Brahman."
      literal:
        hi: "हे पार्थ, यह ब्राह्मी स्थिति है; इसे पाकर वह मोहित नहीं होता। अंतकाल में भी इसमें स्थित होकर ब्रह्मनिर्वाण को प्राप्त होता है।"
        en: "This is the state of Brahman, O Partha; having attained it, one is not deluded. Abiding in it even at the time of the end, one reaches the nirvana of Brahman."
    words: |
      एषा | यह | this
      ब्राह्मी | ब्रह्म की | of Brahman
      स्थितिः | स्थिति | state
      पार्थ | हे पार्थ | O Partha
      न | नहीं | not
      एनाम् | इसे | it
      प्राप्य | पाकर | having attained
      विमुह्यति | मोहित होता | is deluded
      स्थित्वा | स्थित होकर | abiding
      अस्याम् | इसमें | in it
      अन्तकाले | अंतकाल में | at the time of the end
      अपि | भी | even
      ब्रह्मनिर्वाणम् | ब्रह्म की परम शांति | the nirvana of Brahman
      ऋच्छति | पाता है | reaches
