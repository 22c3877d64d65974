sanskritName: "राजविद्याराजगुह्ययोग"
title: { hi: "सबसे बड़ा रहस्य", en: "The Royal Secret" }
summary:
  hi: "श्रीकृष्ण सबसे गहरा रहस्य खोलते हैं कि वे सारे जगत में व्याप्त हैं, उसे रचते और सँभालते हैं, फिर भी उससे बँधते नहीं। वे अपने भक्तों का भार स्वयं उठाते हैं और प्रेम से दिया पत्ता, फूल, फल या जल भी स्वीकार करते हैं। जन्म या बीता जीवन कैसा भी हो, उनकी शरण सबके लिए खुली है।"
  en: "Krishna reveals the deepest secret: he fills, creates and sustains the world, yet is not bound by it. He looks after his devotees himself, and accepts even a leaf, a flower, a fruit or water given with love. His refuge is open to everyone, whatever their birth or their past."
verses:
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      इदं तु ते गुह्यतमं प्रवक्ष्याम्यनसूयवे।
      ज्ञानं विज्ञानसहितं यज्ज्ञात्वा मोक्ष्यसेऽशुभात्॥
    translations:
      simple:
        hi: "तुम दोष नहीं ढूँढ़ते, इसलिए मैं तुम्हें यह सबसे गहरा ज्ञान उसके अनुभव के साथ बताऊँगा। इसे जानकर तुम हर अमंगल से छूट जाओगे।"
        en: "Because you do not look for faults, I will share with you the deepest knowledge of all, and how it is experienced. When you know it, you will be free from all that is harmful."
      literal:
        hi: "अब असूया से रहित तुमसे मैं विज्ञान सहित यह गुह्यतम ज्ञान कहूँगा, जिसे जानकर तुम अशुभ से मुक्त हो जाओगे।"
        en: "But to you, who do not find fault, I shall declare this most secret knowledge together with realisation, knowing which you will be released from the inauspicious."
    words: |
      इदम् | यह | this
      तु | तो | but
      ते | तुमसे | to you
      गुह्यतमम् | सबसे गोपनीय | most secret
      प्रवक्ष्यामि | कहूँगा | I shall declare
      अनसूयवे | दोष न ढूँढ़ने वाले से | who do not find fault
      ज्ञानम् | ज्ञान | knowledge
      विज्ञानसहितम् | अनुभव सहित | with realisation
      यत् | जिसे | which
      ज्ञात्वा | जानकर | knowing
      मोक्ष्यसे | छूट जाओगे | you will be released
      अशुभात् | अशुभ से | from the inauspicious
  - original: |
      राजविद्या राजगुह्यं पवित्रमिदमुत्तमम्।
      प्रत्यक्षावगमं धर्म्यं सुसुखं कर्तुमव्ययम्॥
    translations:
      simple:
        hi: "यह सबसे बड़ी विद्या और सबसे बड़ा रहस्य है, और इससे बढ़कर पवित्र करने वाला कुछ नहीं। इसका सीधा अनुभव होता है, यह धर्म के अनुकूल है, निभाने में बहुत सरल है और कभी नष्ट नहीं होता।"
        en: "This is the king of all learning and of all secrets, and nothing purifies more. It can be experienced directly, agrees with what is right, is very easy to practise, and lasts for ever."
      literal:
        hi: "यह राजविद्या, राजगुह्य, उत्तम पवित्र, प्रत्यक्ष बोध वाला, धर्मयुक्त, करने में अति सुखद और अव्यय है।"
        en: "This is the royal knowledge, the royal secret, the supreme purifier, directly apprehended, in accord with dharma, very easy to perform, imperishable."
    words: |
      राजविद्या | विद्याओं का राजा | royal knowledge
      राजगुह्यम् | रहस्यों का राजा | royal secret
      पवित्रम् | पवित्र करने वाला | purifier
      इदम् | यह | this
      उत्तमम् | उत्तम | supreme
      प्रत्यक्षावगमम् | सीधे अनुभव में आने वाला | directly apprehended
      धर्म्यम् | धर्म के अनुकूल | in accord with dharma
      सुसुखम् | बहुत सरल | very easy
      कर्तुम् | करने में | to perform
      अव्ययम् | अविनाशी | imperishable
  - original: |
      अश्रद्दधानाः पुरुषा धर्मस्यास्य परन्तप।
      अप्राप्य मां निवर्तन्ते मृत्युसंसारवर्त्मनि॥
    translations:
      simple:
        hi: "अर्जुन, जिन्हें इस धर्म पर श्रद्धा नहीं, वे मुझ तक नहीं पहुँचते और जन्म-मरण की राह पर लौटते रहते हैं।"
        en: "People who have no faith in this teaching do not reach me, Arjuna. They keep returning to the round of birth and death."
      literal:
        hi: "हे परंतप, इस धर्म में श्रद्धा न रखने वाले पुरुष मुझे न पाकर मृत्युमय संसार के मार्ग में लौटते हैं।"
        en: "Persons without faith in this dharma, O scorcher of foes, not attaining me, return on the path of death and samsara."
    words: |
      अश्रद्दधानाः | श्रद्धा न रखने वाले | without faith
      पुरुषाः | लोग | persons
      धर्मस्य | धर्म में | in dharma
      अस्य | इस | this
      परन्तप | हे शत्रुओं को तपाने वाले | O scorcher of foes
      अप्राप्य | न पाकर | not attaining
      माम् | मुझे | me
      निवर्तन्ते | लौटते हैं | return
      मृत्युसंसारवर्त्मनि | मृत्युमय संसार की राह में | on the path of death and rebirth
  - original: |
      मया ततमिदं सर्वं जगदव्यक्तमूर्तिना।
      मत्स्थानि सर्वभूतानि न चाहं तेष्ववस्थितः॥
    translations:
      simple:
        hi: "मैं अपने अदृश्य रूप से इस सारे जगत में समाया हूँ। सब प्राणी मुझमें टिके हैं, पर मैं उनमें नहीं टिका हूँ।"
        en: "In a form that cannot be seen, I fill this whole world. All beings rest in me, but I do not rest in them."
      literal:
        hi: "अव्यक्त रूप वाले मुझसे यह सब जगत व्याप्त है। सब प्राणी मुझमें स्थित हैं, और मैं उनमें अवस्थित नहीं हूँ।"
        en: "By me, whose form is unmanifest, all this world is pervaded. All beings abide in me, and I do not abide in them."
    words: |
      मया | मुझसे | by me
      ततम् | व्याप्त है | is pervaded
      इदम् | यह | this
      सर्वम् | सारा | all
      जगत् | जगत | world
      अव्यक्तमूर्तिना | अप्रकट रूप वाले | of unmanifest form
      मत्स्थानि | मुझमें स्थित | abiding in me
      सर्वभूतानि | सब प्राणी | all beings
      न | नहीं | not
      च | और | and
      अहम् | मैं | I
      तेषु | उनमें | in them
      अवस्थितः | स्थित | abiding
  - original: |
      न च मत्स्थानि भूतानि पश्य मे योगमैश्वरम्।
      भूतभृन्न च भूतस्थो ममात्मा भूतभावनः॥
    translations:
      simple:
        hi: "और फिर भी प्राणी मुझमें नहीं टिके हैं। मेरी यह अद्भुत ईश्वरीय शक्ति देखो! मैं ही उन्हें जन्म देता और सँभालता हूँ, पर उनमें बँधकर नहीं रहता।"
        en: "And yet beings do not rest in me. See the wonder of my divine power! I bring them into being and sustain them without being confined in them."
      literal:
        hi: "और प्राणी मुझमें स्थित नहीं हैं; मेरे ईश्वरीय योग को देखो। मेरी आत्मा प्राणियों को धारण करने वाली और प्राणियों को उत्पन्न करने वाली है, पर प्राणियों में स्थित नहीं।"
        en: "Nor do beings abide in me: behold my sovereign yoga! Bearing beings, yet not abiding in beings, my self causes beings to be."
    words: |
      न | नहीं | not
      च | और | and
      मत्स्थानि | मुझमें स्थित | abiding in me
      भूतानि | प्राणी | beings
      पश्य | देखो | behold
      मे | मेरे | my
      योगम् | योग को | yoga
      ऐश्वरम् | ईश्वरीय | sovereign
      भूतभृत् | प्राणियों को धारण करने वाला | bearing beings
      न | नहीं | not
      च | और | yet
      भूतस्थः | प्राणियों में स्थित | abiding in beings
      मम | मेरा | my
      आत्मा | स्वरूप | self
      भूतभावनः | प्राणियों को उत्पन्न करने वाला | causing beings to be
  - original: |
      यथाकाशस्थितो नित्यं वायुः सर्वत्रगो महान्।
      तथा सर्वाणि भूतानि मत्स्थानीत्युपधारय॥
    translations:
      simple:
        hi: "हर ओर बहने वाली विशाल हवा सदा आकाश में ही रहती है। समझ लो कि सब प्राणी भी इसी तरह मुझमें रहते हैं।"
        en: "The great wind blows everywhere, yet always stays within space. Understand that all beings stay within me in the same way."
      literal:
        hi: "जैसे सर्वत्र जाने वाली महान वायु नित्य आकाश में स्थित है, वैसे सब प्राणी मुझमें स्थित हैं, ऐसा निश्चय करो।"
        en: "As the great wind, going everywhere, abides always in space, so all beings abide in me: be assured of this."
    words: |
      यथा | जैसे | as
      आकाशस्थितः | आकाश में स्थित | abiding in space
      नित्यम् | सदा | always
      वायुः | वायु | the wind
      सर्वत्रगः | सब जगह जाने वाली | going everywhere
      महान् | महान | great
      तथा | वैसे | so
      सर्वाणि | सब | all
      भूतानि | प्राणी | beings
      मत्स्थानि | मुझमें स्थित | abide in me
      इति | ऐसा | thus
      उपधारय | समझ लो | understand
  - original: |
      सर्वभूतानि कौन्तेय प्रकृतिं यान्ति मामिकाम्।
      कल्पक्षये पुनस्तानि कल्पादौ विसृजाम्यहम्॥
    translations:
      simple:
        hi: "अर्जुन, सृष्टि का एक चक्र पूरा होने पर सब प्राणी मेरी प्रकृति में समा जाते हैं। नया चक्र शुरू होने पर मैं उन्हें फिर रच देता हूँ।"
        en: "When a cycle of creation ends, Arjuna, all beings merge into my nature. When the next begins, I bring them forth again."
      literal:
        hi: "हे कौंतेय, कल्प के क्षय पर सब प्राणी मेरी प्रकृति को जाते हैं; कल्प के आदि में मैं उन्हें फिर उत्पन्न करता हूँ।"
        en: "All beings, O son of Kunti, go into my prakriti at the close of a kalpa (an aeon); at the beginning of a kalpa I send them forth again."
    words: |
      सर्वभूतानि | सब प्राणी | all beings
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      प्रकृतिम् | प्रकृति में | into nature
      यान्ति | जाते हैं | go
      मामिकाम् | मेरी | my
      कल्पक्षये | कल्प के अंत में | at the close of an aeon
      पुनः | फिर | again
      तानि | उन्हें | them
      कल्पादौ | कल्प के आरंभ में | at the start of an aeon
      विसृजामि | रचता हूँ | send forth
      अहम् | मैं | I
  - original: |
      प्रकृतिं स्वामवष्टभ्य विसृजामि पुनः पुनः।
      भूतग्राममिमं कृत्स्नमवशं प्रकृतेर्वशात्॥
    translations:
      simple:
        hi: "अपनी प्रकृति को साधन बनाकर मैं इन सारे प्राणियों को बार-बार रचता हूँ। प्रकृति के अधीन होने से इनका अपना कोई वश नहीं चलता।"
        en: "Working through my own nature, I create this whole host of beings time after time. They have no say in it, for nature holds them in its power."
      literal:
        hi: "अपनी प्रकृति को अधीन करके मैं प्रकृति के वश से अवश हुए इस समस्त प्राणिसमूह को पुनः पुनः उत्पन्न करता हूँ।"
        en: "Taking hold of my own prakriti, I send forth again and again this entire multitude of beings, helpless under the sway of prakriti."
    words: |
      प्रकृतिम् | प्रकृति को | nature
      स्वाम् | अपनी | my own
      अवष्टभ्य | अधीन करके | taking hold of
      विसृजामि | रचता हूँ | I send forth
      पुनः पुनः | बार-बार | again and again
      भूतग्रामम् | प्राणियों के समूह को | multitude of beings
      इमम् | इस | this
      कृत्स्नम् | सारे | entire
      अवशम् | विवश | helpless
      प्रकृतेः | प्रकृति के | of nature
      वशात् | वश से | under the sway
  - original: |
      न च मां तानि कर्माणि निबध्नन्ति धनञ्जय।
      उदासीनवदासीनमसक्तं तेषु कर्मसु॥
    translations:
      simple:
        hi: "अर्जुन, ये काम मुझे बाँधते नहीं, क्योंकि मैं इनमें आसक्त नहीं होता और तटस्थ-सा बना रहता हूँ।"
        en: "None of this work binds me, Arjuna, because I am not attached to it and remain like an onlooker."
      literal:
        hi: "और हे धनंजय, उन कर्मों में अनासक्त, उदासीन के समान बैठे हुए मुझको वे कर्म नहीं बाँधते।"
        en: "And, O Dhananjaya, those actions do not bind me, who sit as though indifferent, unattached to those actions."
    words: |
      न | नहीं | not
      च | और | and
      माम् | मुझे | me
      तानि | वे | those
      कर्माणि | कर्म | actions
      निबध्नन्ति | बाँधते | bind
      धनञ्जय | हे धनंजय | O winner of wealth
      उदासीनवत् | तटस्थ की तरह | as though indifferent
      आसीनम् | स्थित | sitting
      असक्तम् | अनासक्त | unattached
      तेषु | उन | to those
      कर्मसु | कर्मों में | actions
  - original: |
      मयाध्यक्षेण प्रकृतिः सूयते सचराचरम्।
      हेतुनानेन कौन्तेय जगद्विपरिवर्तते॥
    translations:
      simple:
        hi: "अर्जुन, मेरी देखरेख में प्रकृति सारी चर-अचर सृष्टि को जन्म देती है। इसी से संसार का चक्र घूमता रहता है।"
        en: "Under my watch, nature gives birth to everything that moves and everything that is still. That, Arjuna, is what keeps the world turning."
      literal:
        hi: "मुझ अध्यक्ष के द्वारा प्रकृति चर और अचर सहित जगत को उत्पन्न करती है; हे कौंतेय, इस हेतु से जगत घूमता रहता है।"
        en: "With me as overseer, prakriti brings forth the moving and the unmoving; by this cause, O son of Kunti, the world revolves."
    words: |
      मया | मुझ | with me
      अध्यक्षेण | अध्यक्ष के द्वारा | as overseer
      प्रकृतिः | प्रकृति | nature
      सूयते | जन्म देती है | brings forth
      सचराचरम् | चर-अचर जगत को | the moving and unmoving
      हेतुना | कारण से | by cause
      अनेन | इस | this
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      जगत् | जगत | the world
      विपरिवर्तते | घूमता रहता है | revolves
  - original: |
      अवजानन्ति मां मूढा मानुषीं तनुमाश्रितम्।
      परं भावमजानन्तो मम भूतमहेश्वरम्॥
    translations:
      simple:
        hi: "मुझे मनुष्य के शरीर में देखकर नासमझ लोग मेरा अनादर करते हैं। वे मेरे परम स्वरूप को नहीं जानते कि मैं सब प्राणियों का महान स्वामी हूँ।"
        en: "Seeing me in a human body, foolish people look down on me. They do not know my higher being as the great Lord of all that lives."
      literal:
        hi: "प्राणियों के महेश्वर रूप मेरे परम भाव को न जानते हुए मूढ़ लोग मुझ मानव-देहधारी की अवज्ञा करते हैं।"
        en: "Not knowing my higher state as the great Lord of beings, the deluded disregard me, who have resorted to a human body."
    words: |
      अवजानन्ति | अनादर करते हैं | disregard
      माम् | मेरा | me
      मूढाः | मूढ़ लोग | the deluded
      मानुषीम् | मनुष्य का | human
      तनुम् | शरीर | body
      आश्रितम् | धारण किए हुए | having taken
      परम् | परम | higher
      भावम् | स्वरूप को | state
      अजानन्तः | न जानते हुए | not knowing
      मम | मेरे | my
      भूतमहेश्वरम् | प्राणियों के महान ईश्वर | great Lord of beings
  - original: |
      मोघाशा मोघकर्माणो मोघज्ञाना विचेतसः।
      राक्षसीमासुरीं चैव प्रकृतिं मोहिनीं श्रिताः॥
    translations:
      simple:
        hi: "ऐसे विवेकहीन लोगों की आशाएँ, काम और ज्ञान, सब बेकार जाते हैं। वे राक्षसों और असुरों का भरमाने वाला स्वभाव अपना लेते हैं।"
        en: "The hopes, the work and the learning of such thoughtless people all come to nothing. They have given themselves to a cruel, demonic nature that keeps them deceived."
      literal:
        hi: "वे व्यर्थ आशा, व्यर्थ कर्म और व्यर्थ ज्ञान वाले, विवेकहीन जन मोहित करने वाली राक्षसी और आसुरी प्रकृति के ही आश्रित हैं।"
        en: "Vain in hope, vain in action, vain in knowledge, without sense, they have resorted to the deluding nature of rakshasas and asuras (fiends and demons)."
    words: |
      मोघाशाः | व्यर्थ आशा वाले | vain in hope
      मोघकर्माणः | व्यर्थ कर्म वाले | vain in action
      मोघज्ञानाः | व्यर्थ ज्ञान वाले | vain in knowledge
      विचेतसः | विवेकहीन | without sense
      राक्षसीम् | राक्षसी | fiendish
      आसुरीम् | आसुरी | demonic
      च | और | and
      एव | ही | indeed
      प्रकृतिम् | स्वभाव को | nature
      मोहिनीम् | मोह में डालने वाले | deluding
      श्रिताः | अपनाए हुए | having resorted to
  - original: |
      महात्मानस्तु मां पार्थ दैवीं प्रकृतिमाश्रिताः।
      भजन्त्यनन्यमनसो ज्ञात्वा भूतादिमव्ययम्॥
    translations:
      simple:
        hi: "पर अर्जुन, दैवी स्वभाव वाले महात्मा जानते हैं कि मैं सब प्राणियों का अविनाशी मूल हूँ, और वे पूरे मन से मुझे भजते हैं।"
        en: "But great souls, Arjuna, whose nature is godly, know me as the undying source of all beings and worship me with their whole heart."
      literal:
        hi: "परंतु हे पार्थ, दैवी प्रकृति के आश्रित महात्मा मुझे प्राणियों का आदि और अव्यय जानकर अनन्य मन से भजते हैं।"
        en: "But the great souls, O Partha, resorting to the divine nature, worship me with mind on no other, knowing me as the imperishable origin of beings."
    words: |
      महात्मानः | महात्मा | great souls
      तु | परंतु | but
      माम् | मुझे | me
      पार्थ | हे पृथापुत्र | O son of Pritha
      दैवीम् | दैवी | divine
      प्रकृतिम् | स्वभाव को | nature
      आश्रिताः | अपनाए हुए | resorting to
      भजन्ति | भजते हैं | worship
      अनन्यमनसः | अनन्य मन वाले | with mind on no other
      ज्ञात्वा | जानकर | knowing
      भूतादिम् | प्राणियों का मूल | the origin of beings
      अव्ययम् | अविनाशी | imperishable
  - original: |
      सततं कीर्तयन्तो मां यतन्तश्च दृढव्रताः।
      नमस्यन्तश्च मां भक्त्या नित्ययुक्ता उपासते॥
    translations:
      simple:
        hi: "वे सदा मेरे गुण गाते हैं, पक्के निश्चय से साधना करते हैं और प्रेम से मुझे प्रणाम करते हैं। इस तरह हर समय मुझसे जुड़े रहकर वे मेरी उपासना करते हैं।"
        en: "They sing of me always, strive with firm resolve, and bow to me with love. In this way they stay close to me and worship me at all times."
      literal:
        hi: "निरंतर मेरा कीर्तन करते हुए और दृढ़व्रत होकर यत्न करते हुए तथा भक्ति से मुझे नमस्कार करते हुए वे नित्ययुक्त होकर उपासना करते हैं।"
        en: "Constantly glorifying me, and striving, firm in their vows, and bowing to me with devotion, ever yoked, they worship."
    words: |
      सततम् | निरंतर | constantly
      कीर्तयन्तः | कीर्तन करते हुए | glorifying
      माम् | मेरा | me
      यतन्तः | यत्न करते हुए | striving
      च | और | and
      दृढव्रताः | दृढ़ व्रत वाले | firm in vows
      नमस्यन्तः | प्रणाम करते हुए | bowing
      च | और | and
      माम् | मुझे | to me
      भक्त्या | भक्ति से | with devotion
      नित्ययुक्ताः | सदा जुड़े हुए | ever yoked
      उपासते | उपासना करते हैं | they worship
  - original: |
      ज्ञानयज्ञेन चाप्यन्ये यजन्तो मामुपासते।
      एकत्वेन पृथक्त्वेन बहुधा विश्वतोमुखम्॥
    translations:
      simple:
        hi: "कुछ लोग ज्ञान को ही यज्ञ बनाकर मेरी उपासना करते हैं। कोई मुझे एक मानकर पूजता है, कोई अलग मानकर, और कोई हर ओर मुख वाले मेरे अनेक रूपों में।"
        en: "Others make knowledge their offering. They worship me as one, or as distinct, or in many forms, facing in every direction."
      literal:
        hi: "और अन्य लोग ज्ञानयज्ञ से भी यजन करते हुए मुझ विश्वतोमुख की एकत्व से, पृथक्त्व से और बहुत प्रकार से उपासना करते हैं।"
        en: "And others too, sacrificing with the yajna of knowledge, worship me in oneness, in separateness, in many ways, as facing everywhere."
    words: |
      ज्ञानयज्ञेन | ज्ञानयज्ञ से | with the sacrifice of knowledge
      च | और | and
      अपि | भी | too
      अन्ये | दूसरे | others
      यजन्तः | पूजते हुए | sacrificing
      माम् | मेरी | me
      उपासते | उपासना करते हैं | worship
      एकत्वेन | एकता के भाव से | in oneness
      पृथक्त्वेन | भेद के भाव से | in separateness
      बहुधा | अनेक प्रकार से | in many ways
      विश्वतोमुखम् | सब ओर मुख वाले की | facing everywhere
  - original: |
      अहं क्रतुरहं यज्ञः स्वधाहमहमौषधम्।
      मन्त्रोऽहमहमेवाज्यमहमग्निरहं हुतम्॥
    translations:
      simple:
        hi: "वैदिक अनुष्ठान और यज्ञ मैं हूँ। पितरों को दिया अन्न और जड़ी-बूटियाँ मैं हूँ। मंत्र, घी, अग्नि और उसमें पड़ने वाली आहुति, सब मैं ही हूँ।"
        en: "I am the ritual and the sacrifice, the food given to the ancestors and the healing herb. The mantra, the ghee, the fire and the offering poured into it are all myself."
      literal:
        hi: "मैं क्रतु हूँ, मैं यज्ञ हूँ, मैं स्वधा हूँ, मैं औषध हूँ; मैं मंत्र हूँ, मैं ही आज्य हूँ, मैं अग्नि हूँ, मैं आहुति हूँ।"
        en: "I am the kratu (Vedic rite), I the yajna, I the svadha (ancestral offering), I the herb; I am the mantra, I alone the ghee, I the fire, I the oblation."
    words: |
      अहम् | मैं | I
      क्रतुः | वैदिक अनुष्ठान | the Vedic rite
      अहम् | मैं | I
      यज्ञः | यज्ञ | the sacrifice
      स्वधा | पितरों का अन्न | the ancestral offering
      अहम् | मैं | I
      अहम् | मैं | I
      औषधम् | औषधि | the herb
      मन्त्रः | मंत्र | the mantra
      अहम् | मैं | I
      अहम् | मैं | I
      एव | ही | alone
      आज्यम् | घी | the ghee
      अहम् | मैं | I
      अग्निः | अग्नि | the fire
      अहम् | मैं | I
      हुतम् | आहुति | the oblation
  - original: |
      पिताहमस्य जगतो माता धाता पितामहः।
      वेद्यं पवित्रमोङ्कार ऋक्साम यजुरेव च॥
    translations:
      simple:
        hi: "इस जगत का पिता, माता, पालनहार और दादा मैं हूँ। जानने योग्य मैं हूँ और पवित्र करने वाला मैं हूँ। ओंकार, ऋग्वेद, सामवेद और यजुर्वेद भी मैं ही हूँ।"
        en: "I am this world’s father and mother, its provider and its grandfather. I am what is worth knowing and what makes pure. I am Om, and the Rig, Sama and Yajur Vedas."
      literal:
        hi: "मैं इस जगत का पिता, माता, धाता, पितामह, वेद्य, पवित्र, ओंकार तथा ऋक्, साम और यजुः भी हूँ।"
        en: "I am the father of this world, the mother, the supporter, the grandsire; that which is to be known, the purifier, the syllable Om, and also the Rik, the Saman and the Yajus."
    words: |
      पिता | पिता | the father
      अहम् | मैं | I
      अस्य | इस | of this
      जगतः | जगत का | world
      माता | माता | the mother
      धाता | धारण करने वाला | the supporter
      पितामहः | दादा | the grandfather
      वेद्यम् | जानने योग्य | what is to be known
      पवित्रम् | पवित्र करने वाला | the purifier
      ओङ्कारः | ओंकार | the syllable Om
      ऋक् | ऋग्वेद | the Rig Veda
      साम | सामवेद | the Sama Veda
      यजुः | यजुर्वेद | the Yajur Veda
      एव | भी | also
      च | और | and
  - original: |
      गतिर्भर्ता प्रभुः साक्षी निवासः शरणं सुहृत्।
      प्रभवः प्रलयः स्थानं निधानं बीजमव्ययम्॥
    translations:
      simple:
        hi: "मैं ही सबकी मंज़िल, पालनहार, स्वामी और साक्षी हूँ। मैं ही घर, शरण और सच्चा मित्र हूँ। सबका आरंभ, अंत, आधार, भंडार और कभी नष्ट न होने वाला बीज मैं हूँ।"
        en: "I am the journey’s end, the provider, the master and the witness. I am home, shelter and true friend. I am where all things begin and end, where they stand and are stored, and their undying seed."
      literal:
        hi: "मैं गति, भर्ता, प्रभु, साक्षी, निवास, शरण, सुहृद्, उत्पत्ति, प्रलय, स्थान, निधान और अव्यय बीज हूँ।"
        en: "I am goal, upholder, lord, witness, dwelling, refuge, friend; origin, dissolution, ground, repository, imperishable seed."
    words: |
      गतिः | लक्ष्य | goal
      भर्ता | पालने वाला | upholder
      प्रभुः | स्वामी | lord
      साक्षी | साक्षी | witness
      निवासः | निवास | dwelling
      शरणम् | शरण | refuge
      सुहृत् | हितैषी मित्र | friend
      प्रभवः | उत्पत्ति | origin
      प्रलयः | प्रलय | dissolution
      स्थानम् | आधार | ground
      निधानम् | भंडार | repository
      बीजम् | बीज | seed
      अव्ययम् | अविनाशी | imperishable
  - original: |
      तपाम्यहमहं वर्षं निगृह्णाम्युत्सृजामि च।
      अमृतं चैव मृत्युश्च सदसच्चाहमर्जुन॥
    translations:
      simple:
        hi: "अर्जुन, धूप बनकर मैं तपता हूँ, और वर्षा को रोकता और बरसाता भी मैं हूँ। अमरता भी मैं हूँ और मृत्यु भी; जो है वह भी मैं, और जो नहीं है वह भी।"
        en: "I give the sun’s warmth, and I hold back the rain or let it fall. I am both deathlessness and death, Arjuna, both what is and what is not."
      literal:
        hi: "मैं तपता हूँ, मैं वर्षा को रोकता और छोड़ता हूँ; हे अर्जुन, अमृत और मृत्यु भी, सत् और असत् मैं हूँ।"
        en: "I give heat; I withhold and release the rain. Immortality and also death, being and non-being am I, O Arjuna."
    words: |
      तपामि | तपता हूँ | give heat
      अहम् | मैं | I
      अहम् | मैं | I
      वर्षम् | वर्षा को | the rain
      निगृह्णामि | रोकता हूँ | withhold
      उत्सृजामि | बरसाता हूँ | release
      च | और | and
      अमृतम् | अमरता | immortality
      च | और | and
      एव | भी | also
      मृत्युः | मृत्यु | death
      च | और | and
      सत् | सत् | being
      असत् | असत् | non-being
      च | और | and
      अहम् | मैं | I
      अर्जुन | हे अर्जुन | O Arjuna
  - original: |
      त्रैविद्या मां सोमपाः पूतपापा
      यज्ञैरिष्ट्वा स्वर्गतिं प्रार्थयन्ते।
      ते पुण्यमासाद्य सुरेन्द्रलोकम्
      अश्नन्ति दिव्यान्दिवि देवभोगान्॥
    translations:
      simple:
        hi: "तीनों वेदों के जानकार यज्ञ का सोमरस पीकर पापों से छूटते हैं और यज्ञों से मुझे पूजकर स्वर्ग माँगते हैं। वे इंद्र के पुण्यलोक में पहुँचकर देवताओं के दिव्य सुख भोगते हैं।"
        en: "Those versed in the three Vedas, who drink the ritual soma juice and are cleansed of sin, worship me with sacrifices and pray for heaven. They reach the holy world of Indra and there enjoy the pleasures of the gods."
      literal:
        hi: "तीन विद्याओं वाले, सोम पीने वाले, निष्पाप हुए लोग यज्ञों से मेरा यजन करके स्वर्गगति की प्रार्थना करते हैं। वे पुण्य सुरेंद्रलोक को पाकर स्वर्ग में दिव्य देवभोगों को भोगते हैं।"
        en: "Knowers of the three Vedas, drinkers of soma, purified of sin, having worshipped me with yajnas, pray for passage to heaven. Reaching the meritorious world of the lord of the gods, they taste in heaven the celestial enjoyments of the gods."
    words: |
      त्रैविद्याः | तीनों वेदों के ज्ञाता | knowers of the three Vedas
      माम् | मुझे | me
      सोमपाः | सोम पीने वाले | drinkers of soma
      पूतपापाः | जिनके पाप धुल गए | purified of sin
      यज्ञैः | यज्ञों से | with sacrifices
      इष्ट्वा | पूजकर | having worshipped
      स्वर्गतिम् | स्वर्ग की प्राप्ति | passage to heaven
      प्रार्थयन्ते | माँगते हैं | pray for
      ते | वे | they
      पुण्यम् | पुण्यमय | meritorious
      आसाद्य | पाकर | reaching
      सुरेन्द्रलोकम् | इंद्र के लोक को | the world of Indra
      अश्नन्ति | भोगते हैं | taste
      दिव्यान् | दिव्य | celestial
      दिवि | स्वर्ग में | in heaven
      देवभोगान् | देवताओं के भोगों को | enjoyments of the gods
  - original: |
      ते तं भुक्त्वा स्वर्गलोकं विशालं
      क्षीणे पुण्ये मर्त्यलोकं विशन्ति।
      एवं त्रयीधर्ममनुप्रपन्ना
      गतागतं कामकामा लभन्ते॥
    translations:
      simple:
        hi: "उस विशाल स्वर्ग का सुख भोगते-भोगते जब पुण्य चुक जाता है, तो वे धरती पर लौट आते हैं। भोगों की चाह से वेदों के कर्मकांड में लगे लोगों को बस यही आना-जाना मिलता है।"
        en: "When they have enjoyed that wide heaven and their merit is used up, they come back to earth. So those who follow the Vedic rites for the sake of pleasure gain only this going and returning."
      literal:
        hi: "वे उस विशाल स्वर्गलोक को भोगकर पुण्य क्षीण होने पर मर्त्यलोक में प्रवेश करते हैं। इस प्रकार तीनों वेदों के धर्म का अनुसरण करने वाले, भोगों के कामी लोग आवागमन पाते हैं।"
        en: "Having enjoyed that vast world of heaven, they enter the world of mortals when their merit is spent. Thus, following the dharma of the three Vedas, desiring desires, they obtain going and coming."
    words: |
      ते | वे | they
      तम् | उस | that
      भुक्त्वा | भोगकर | having enjoyed
      स्वर्गलोकम् | स्वर्गलोक को | world of heaven
      विशालम् | विशाल | vast
      क्षीणे | चुक जाने पर | being spent
      पुण्ये | पुण्य के | their merit
      मर्त्यलोकम् | मृत्युलोक में | the world of mortals
      विशन्ति | प्रवेश करते हैं | enter
      एवम् | इस प्रकार | thus
      त्रयीधर्मम् | तीनों वेदों के धर्म को | the dharma of the three Vedas
      अनुप्रपन्नाः | अपनाए हुए | following
      गतागतम् | आना-जाना | going and coming
      कामकामाः | भोग चाहने वाले | desiring pleasures
      लभन्ते | पाते हैं | obtain
  - original: |
      अनन्याश्चिन्तयन्तो मां ये जनाः पर्युपासते।
      तेषां नित्याभियुक्तानां योगक्षेमं वहाम्यहम्॥
    translations:
      simple:
        hi: "जो लोग केवल मेरा चिंतन करते हुए मेरी उपासना करते हैं और सदा मुझसे जुड़े रहते हैं, उनका भार मैं उठाता हूँ। जो उनके पास नहीं, वह मैं लाता हूँ और जो है, उसकी रक्षा करता हूँ।"
        en: "Some people worship me with no other thought and stay close to me always. I myself bring them what they lack and keep safe what they have."
      literal:
        hi: "जो जन अनन्य होकर मेरा चिंतन करते हुए उपासना करते हैं, उन नित्य मुझमें लगे हुओं का योगक्षेम मैं वहन करता हूँ।"
        en: "Those people who worship me, thinking of me and of no other, for them, ever steadfast, I carry yoga and kshema (gain and safekeeping)."
    words: |
      अनन्याः | अनन्य भाव वाले | having no other
      चिन्तयन्तः | चिंतन करते हुए | thinking of
      माम् | मेरा | me
      ये | जो | who
      जनाः | लोग | people
      पर्युपासते | उपासना करते हैं | worship
      तेषाम् | उन | for them
      नित्याभियुक्तानाम् | सदा जुड़े हुओं का | the ever steadfast
      योगक्षेमम् | प्राप्ति और रक्षा का भार | gain and safekeeping
      वहामि | उठाता हूँ | carry
      अहम् | मैं | I
  - original: |
      येऽप्यन्यदेवता भक्ता यजन्ते श्रद्धयान्विताः।
      तेऽपि मामेव कौन्तेय यजन्त्यविधिपूर्वकम्॥
    translations:
      simple:
        hi: "अर्जुन, जो भक्त श्रद्धा से दूसरे देवताओं को पूजते हैं, वे भी मुझे ही पूजते हैं, भले ही उनकी पूजा ठीक विधि से नहीं होती।"
        en: "Even those who faithfully worship other gods are really worshipping me, Arjuna, though not in the prescribed way."
      literal:
        hi: "हे कौंतेय, जो भी भक्त श्रद्धा से युक्त होकर अन्य देवताओं का यजन करते हैं, वे भी मेरा ही अविधिपूर्वक यजन करते हैं।"
        en: "Even those devotees who, endowed with faith, sacrifice to other deities, they too sacrifice to me alone, O son of Kunti, not according to rule."
    words: |
      ये | जो | who
      अपि | भी | even
      अन्यदेवताः | दूसरे देवताओं को | other deities
      भक्ताः | भक्त | devotees
      यजन्ते | पूजते हैं | worship
      श्रद्धया | श्रद्धा से | with faith
      अन्विताः | युक्त | endowed
      ते | वे | they
      अपि | भी | too
      माम् | मुझे | me
      एव | ही | alone
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      यजन्ति | पूजते हैं | worship
      अविधिपूर्वकम् | विधि के बिना | not according to rule
  - original: |
      अहं हि सर्वयज्ञानां भोक्ता च प्रभुरेव च।
      न तु मामभिजानन्ति तत्त्वेनातश्च्यवन्ति ते॥
    translations:
      simple:
        hi: "सब यज्ञों को ग्रहण करने वाला और उनका स्वामी मैं ही हूँ। पर वे लोग मेरे सच्चे स्वरूप को नहीं पहचानते, इसलिए फिर नीचे आ जाते हैं।"
        en: "It is I who receive every sacrifice, and I am its Lord. But those worshippers do not know me as I am, and so they fall back."
      literal:
        hi: "क्योंकि मैं ही सब यज्ञों का भोक्ता और प्रभु भी हूँ; परंतु वे मुझे तत्त्व से नहीं पहचानते, इसलिए च्युत होते हैं।"
        en: "For I am the enjoyer and indeed the lord of all yajnas; but they do not recognise me in truth, and hence they fall."
    words: |
      अहम् | मैं | I
      हि | क्योंकि | for
      सर्वयज्ञानाम् | सब यज्ञों का | of all sacrifices
      भोक्ता | भोगने वाला | the enjoyer
      च | और | and
      प्रभुः | स्वामी | the lord
      एव | ही | indeed
      च | भी | also
      न | नहीं | not
      तु | परंतु | but
      माम् | मुझे | me
      अभिजानन्ति | पहचानते | recognise
      तत्त्वेन | तत्त्व से | in truth
      अतः | इसलिए | hence
      च्यवन्ति | गिरते हैं | fall
      ते | वे | they
  - original: |
      यान्ति देवव्रता देवान्पितॄन्यान्ति पितृव्रताः।
      भूतानि यान्ति भूतेज्या यान्ति मद्याजिनोऽपि माम्॥
    translations:
      simple:
        hi: "देवताओं को पूजने वाले देवताओं के पास, पितरों को पूजने वाले पितरों के पास और भूतों को पूजने वाले भूतों के पास जाते हैं। मुझे पूजने वाले मेरे पास आते हैं।"
        en: "People go to what they worship: some to the gods, some to the ancestors, some to the spirits. Those who worship me come to me."
      literal:
        hi: "देवव्रती देवों को जाते हैं, पितृव्रती पितरों को जाते हैं, भूतों के पूजक भूतों को जाते हैं, और मेरा यजन करने वाले मुझे ही प्राप्त होते हैं।"
        en: "Those vowed to the gods go to the gods; those vowed to the ancestors go to the ancestors; those who sacrifice to spirits go to the spirits; and those who sacrifice to me go to me."
    words: |
      यान्ति | पाते हैं | go
      देवव्रताः | देवताओं के उपासक | those vowed to the gods
      देवान् | देवताओं को | to the gods
      पितॄन् | पितरों को | to the ancestors
      यान्ति | पाते हैं | go
      पितृव्रताः | पितरों के उपासक | those vowed to the ancestors
      भूतानि | भूतों को | to the spirits
      यान्ति | पाते हैं | go
      भूतेज्याः | भूतों के पूजक | worshippers of spirits
      यान्ति | पाते हैं | go
      मद्याजिनः | मेरे पूजक | my worshippers
      अपि | भी | too
      माम् | मुझे | to me
  - original: |
      पत्रं पुष्पं फलं तोयं यो मे भक्त्या प्रयच्छति।
      तदहं भक्त्युपहृतमश्नामि प्रयतात्मनः॥
    translations:
      simple:
        hi: "कोई प्रेम से मुझे एक पत्ता, फूल, फल या केवल जल ही दे, तो सच्चे मन से लाई उस प्रेम की भेंट को मैं ग्रहण करता हूँ।"
        en: "If someone lovingly gives me a leaf, a flower, a fruit or just water, I accept that gift of love from a pure heart."
      literal:
        hi: "जो मुझे भक्ति से पत्र, पुष्प, फल, जल देता है, उस शुद्ध आत्मा वाले का भक्ति से भेंट किया हुआ वह मैं खाता हूँ।"
        en: "A leaf, a flower, a fruit, water: whoever presents it to me with devotion, that I eat, brought with devotion by one whose self is pure."
    words: |
      पत्रम् | पत्ता | a leaf
      पुष्पम् | फूल | a flower
      फलम् | फल | a fruit
      तोयम् | जल | water
      यः | जो | whoever
      मे | मुझे | to me
      भक्त्या | भक्ति से | with devotion
      प्रयच्छति | देता है | presents
      तत् | वह | that
      अहम् | मैं | I
      भक्त्युपहृतम् | भक्ति से भेंट किया हुआ | brought with devotion
      अश्नामि | खाता हूँ | eat
      प्रयतात्मनः | शुद्ध मन वाले का | of the pure-hearted
  - original: |
      यत्करोषि यदश्नासि यज्जुहोषि ददासि यत्।
      यत्तपस्यसि कौन्तेय तत्कुरुष्व मदर्पणम्॥
    translations:
      simple:
        hi: "अर्जुन, तुम्हारा हर काम, तुम्हारा भोजन, तुम्हारा हवन, दान और तप, यह सब मुझे अर्पित कर दो।"
        en: "Arjuna, let all of it be a gift to me: your work, your food, your offerings in the fire, your charity and your self-discipline."
      literal:
        hi: "हे कौंतेय, तुम जो करते हो, जो खाते हो, जो होमते हो, जो देते हो, जो तप करते हो, वह मुझे अर्पण करो।"
        en: "What you do, what you eat, what you offer in the fire, what you give, what austerity you perform, O son of Kunti, make that an offering to me."
    words: |
      यत् | जो | what
      करोषि | करते हो | you do
      यत् | जो | what
      अश्नासि | खाते हो | you eat
      यत् | जो | what
      जुहोषि | हवन करते हो | you offer in the fire
      ददासि | दान देते हो | you give
      यत् | जो | what
      यत् | जो | what
      तपस्यसि | तप करते हो | austerity you perform
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      तत् | वह | that
      कुरुष्व | करो | make
      मदर्पणम् | मुझे अर्पण | an offering to me
  - original: |
      शुभाशुभफलैरेवं मोक्ष्यसे कर्मबन्धनैः।
      संन्यासयोगयुक्तात्मा विमुक्तो मामुपैष्यसि॥
    translations:
      simple:
        hi: "ऐसा करने से तुम कर्मों के अच्छे और बुरे फलों के बंधन से छूट जाओगे। सब कुछ सौंप देने के इस योग में मन लगाकर तुम मुक्त होगे और मुझे पाओगे।"
        en: "In this way you will be free of the ties of action and its good and bad results. With your heart set on this yoga of letting go, you will be liberated and come to me."
      literal:
        hi: "इस प्रकार तुम शुभ और अशुभ फल वाले कर्मबंधनों से मुक्त होगे; संन्यासयोग से युक्त आत्मा वाले, विमुक्त होकर मुझे प्राप्त होगे।"
        en: "Thus you will be released from the bonds of karma, whose fruits are good and evil; with self yoked by the yoga of sannyasa, liberated, you will come to me."
    words: |
      शुभाशुभफलैः | शुभ-अशुभ फल वाले | with good and evil fruits
      एवम् | इस प्रकार | thus
      मोक्ष्यसे | छूट जाओगे | you will be released
      कर्मबन्धनैः | कर्म के बंधनों से | from the bonds of action
      संन्यासयोगयुक्तात्मा | संन्यासयोग में लगे मन वाले | yoked by the yoga of renunciation
      विमुक्तः | मुक्त होकर | liberated
      माम् | मुझे | to me
      उपैष्यसि | पाओगे | you will come
  - original: |
      समोऽहं सर्वभूतेषु न मे द्वेष्योऽस्ति न प्रियः।
      ये भजन्ति तु मां भक्त्या मयि ते तेषु चाप्यहम्॥
    translations:
      simple:
        hi: "मैं सब प्राणियों के लिए एक जैसा हूँ। न किसी से मेरा बैर है, न मैं किसी का पक्ष लेता हूँ। पर जो प्रेम से मुझे भजते हैं, वे मुझमें बसते हैं और मैं उनमें।"
        en: "I treat all beings alike; I dislike no one and have no favourites. But those who worship me with love live in me, and I live in them."
      literal:
        hi: "मैं सब प्राणियों में सम हूँ; न कोई मेरा द्वेष्य है, न प्रिय। परंतु जो मुझे भक्ति से भजते हैं, वे मुझमें हैं और मैं भी उनमें हूँ।"
        en: "I am the same in all beings; none is hateful to me, none dear. But those who worship me with devotion, they are in me, and I too am in them."
    words: |
      समः | समान | the same
      अहम् | मैं | I
      सर्वभूतेषु | सब प्राणियों में | in all beings
      न | न | not
      मे | मेरा | to me
      द्वेष्यः | अप्रिय | hateful
      अस्ति | है | is
      न | न | nor
      प्रियः | प्रिय | dear
      ये | जो | who
      भजन्ति | भजते हैं | worship
      तु | परंतु | but
      माम् | मुझे | me
      भक्त्या | भक्ति से | with devotion
      मयि | मुझमें | in me
      ते | वे | they
      तेषु | उनमें | in them
      च | और | and
      अपि | भी | too
      अहम् | मैं | I
  - original: |
      अपि चेत्सुदुराचारो भजते मामनन्यभाक्।
      साधुरेव स मन्तव्यः सम्यग्व्यवसितो हि सः॥
    translations:
      simple:
        hi: "बहुत बुरे आचरण वाला मनुष्य भी यदि पूरे मन से केवल मुझे भजने लगे, तो उसे भला ही मानना चाहिए, क्योंकि उसने सही निश्चय कर लिया है।"
        en: "Even someone who has lived very badly should be counted as good if they turn to me with undivided devotion, because they have made the right decision."
      literal:
        hi: "यदि अति दुराचारी भी अनन्य भाव से मुझे भजता है, तो वह साधु ही माना जाना चाहिए; क्योंकि वह सम्यक् निश्चय वाला है।"
        en: "Even if one of very evil conduct worships me, devoted to no other, he is to be thought good indeed; for he is rightly resolved."
    words: |
      अपि | भी | even
      चेत् | यदि | if
      सुदुराचारः | बड़ा दुराचारी | one of very evil conduct
      भजते | भजता है | worships
      माम् | मुझे | me
      अनन्यभाक् | अनन्य भक्त होकर | devoted to no other
      साधुः | सज्जन | good
      एव | ही | indeed
      सः | वह | he
      मन्तव्यः | मानने योग्य | is to be thought
      सम्यक् | सही | rightly
      व्यवसितः | निश्चय वाला | resolved
      हि | क्योंकि | for
      सः | वह | he
  - original: |
      क्षिप्रं भवति धर्मात्मा शश्वच्छान्तिं निगच्छति।
      कौन्तेय प्रतिजानीहि न मे भक्तः प्रणश्यति॥
    translations:
      simple:
        hi: "वह जल्दी ही धर्म की राह पर आ जाता है और सदा की शांति पाता है। अर्जुन, तुम दावे से कह दो कि मेरे भक्त का कभी नाश नहीं होता।"
        en: "Such a person soon becomes good at heart and finds lasting peace. You may give your word on it, Arjuna: no devotee of mine is ever lost."
      literal:
        hi: "वह शीघ्र धर्मात्मा होता है और शाश्वत शांति को जाता है। हे कौंतेय, प्रतिज्ञापूर्वक कहो कि मेरा भक्त नष्ट नहीं होता।"
        en: "Quickly he becomes one whose self is dharma, and goes to everlasting peace. O son of Kunti, affirm it: my devotee does not perish."
    words: |
      क्षिप्रम् | शीघ्र | quickly
      भवति | हो जाता है | becomes
      धर्मात्मा | धर्मात्मा | righteous
      शश्वत् | सदा रहने वाली | everlasting
      शान्तिम् | शांति को | peace
      निगच्छति | पाता है | attains
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      प्रतिजानीहि | प्रतिज्ञा से कहो | affirm
      न | नहीं | not
      मे | मेरा | my
      भक्तः | भक्त | devotee
      प्रणश्यति | नष्ट होता | perishes
  - original: |
      मां हि पार्थ व्यपाश्रित्य येऽपि स्युः पापयोनयः।
      स्त्रियो वैश्यास्तथा शूद्रास्तेऽपि यान्ति परां गतिम्॥
    translations:
      simple:
        hi: "अर्जुन, मेरी शरण लेकर सभी सबसे ऊँचा लक्ष्य पाते हैं, चाहे वे लोग हों जिनका जन्म पाप का फल माना जाता है, चाहे स्त्रियाँ हों, वैश्य हों या शूद्र।"
        en: "All who take refuge in me reach the highest goal, Arjuna, whether they are people whose birth is put down to past sin, or women, or traders, or labourers."
      literal:
        hi: "क्योंकि हे पार्थ, मेरा आश्रय लेकर जो भी पापयोनि हों, स्त्रियाँ, वैश्य तथा शूद्र, वे भी परम गति को जाते हैं।"
        en: "For, taking refuge in me, O Partha, even those who may be of sinful birth, women, vaishyas and likewise shudras, they too go to the supreme goal."
    words: |
      माम् | मेरा | in me
      हि | क्योंकि | for
      पार्थ | हे पृथापुत्र | O son of Pritha
      व्यपाश्रित्य | आश्रय लेकर | taking refuge
      ये | जो | who
      अपि | भी | even
      स्युः | हों | may be
      पापयोनयः | पापयोनि वाले | of sinful birth
      स्त्रियः | स्त्रियाँ | women
      वैश्याः | वैश्य | vaishyas, traders
      तथा | तथा | likewise
      शूद्राः | शूद्र | shudras, labourers
      ते | वे | they
      अपि | भी | too
      यान्ति | पाते हैं | go
      पराम् | परम | to the supreme
      गतिम् | गति को | goal
  - original: |
      किं पुनर्ब्राह्मणाः पुण्या भक्ता राजर्षयस्तथा।
      अनित्यमसुखं लोकमिमं प्राप्य भजस्व माम्॥
    translations:
      simple:
        hi: "फिर पुण्यवान ब्राह्मणों और भक्त राजर्षियों की तो बात ही क्या! तुम इस संसार में आए हो, जो न टिकता है, न सच्चा सुख देता है, इसलिए मुझे भजो।"
        en: "How much more surely, then, do holy brahmins and devoted royal sages reach it! You have come into a world that does not last and cannot satisfy, so worship me."
      literal:
        hi: "फिर पुण्यशील ब्राह्मणों तथा भक्त राजर्षियों का क्या कहना! इस अनित्य, सुखरहित लोक को पाकर मुझे भजो।"
        en: "What then of meritorious brahmins, and likewise devoted royal seers! Having come to this impermanent, joyless world, worship me."
    words: |
      किम् | क्या कहना | what
      पुनः | फिर | then
      ब्राह्मणाः | ब्राह्मण | brahmins
      पुण्याः | पुण्यवान | meritorious
      भक्ताः | भक्त | devoted
      राजर्षयः | राजर्षि | royal seers
      तथा | तथा | likewise
      अनित्यम् | न टिकने वाले | impermanent
      असुखम् | सुखरहित | joyless
      लोकम् | लोक को | world
      इमम् | इस | this
      प्राप्य | पाकर | having come to
      भजस्व | भजो | worship
      माम् | मुझे | me
  - original: |
      मन्मना भव मद्भक्तो मद्याजी मां नमस्कुरु।
      मामेवैष्यसि युक्त्वैवमात्मानं मत्परायणः॥
    translations:
      simple:
        hi: "अपना मन मुझमें लगाओ, मुझसे प्रेम करो, मेरी पूजा करो और मुझे प्रणाम करो। इस तरह स्वयं को मुझसे जोड़कर और मुझे ही अपना लक्ष्य बनाकर तुम मुझे ही पाओगे।"
        en: "Think of me, love me, worship me and bow to me. When you have joined yourself to me like this and made me your goal, it is to me that you will come."
      literal:
        hi: "मुझमें मन वाले, मेरे भक्त, मेरा यजन करने वाले होओ; मुझे नमस्कार करो। इस प्रकार अपने को युक्त करके, मेरे परायण होकर मुझे ही प्राप्त होगे।"
        en: "Be one whose mind is on me, my devotee, my worshipper; make obeisance to me. Having thus yoked the self, with me as your highest aim, you will come to me alone."
    words: |
      मन्मनाः | मुझमें मन वाले | with mind on me
      भव | बनो | be
      मद्भक्तः | मेरे भक्त | my devotee
      मद्याजी | मेरे पूजक | my worshipper
      माम् | मुझे | to me
      नमस्कुरु | प्रणाम करो | bow
      माम् | मुझे | to me
      एव | ही | alone
      एष्यसि | पाओगे | you will come
      युक्त्वा | जोड़कर | having yoked
      एवम् | इस प्रकार | thus
      आत्मानम् | अपने को | yourself
      मत्परायणः | मेरे परायण | with me as highest aim
