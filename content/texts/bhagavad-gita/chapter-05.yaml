sanskritName: "कर्मसंन्यासयोग"
title: { hi: "सच्चा संन्यास", en: "True Renunciation" }
summary:
  hi: "अर्जुन पूछते हैं कि कर्म छोड़ना अच्छा है या कर्म करना। श्रीकृष्ण कहते हैं कि दोनों मार्ग एक ही लक्ष्य तक ले जाते हैं, पर निष्काम कर्म अधिक अच्छा है। जो आसक्ति छोड़कर काम करता है, वह जल में कमल के पत्ते की तरह अछूता रहता है, सबको समान दृष्टि से देखता है और अपने भीतर सुख-शांति पाता है।"
  en: "Arjuna asks whether it is better to give up action or to act. Krishna says that both paths reach the same goal, but selfless action is the better one. Whoever works without attachment stays untouched, like a lotus leaf in water, looks on all beings equally and finds joy and peace within."
verses:
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      संन्यासं कर्मणां कृष्ण पुनर्योगं च शंससि।
      यच्छ्रेय एतयोरेकं तन्मे ब्रूहि सुनिश्चितम्॥
    translations:
      simple:
        hi: "हे कृष्ण, आप कभी कर्म छोड़ने की प्रशंसा करते हैं और कभी कर्मयोग की। मुझे पक्के तौर पर बताइए कि इन दोनों में कौन-सा अधिक अच्छा है।"
        en: "Krishna, first you praise giving up action, and then you praise selfless action. Tell me once and for all which of the two is better."
      literal:
        hi: "हे कृष्ण, आप कर्मों के संन्यास की और फिर योग की प्रशंसा करते हैं; इन दोनों में जो एक श्रेयस्कर हो, वह मुझसे सुनिश्चित करके कहिए।"
        en: "You praise the renunciation of actions, O Krishna, and again yoga; the one of these two that is better, tell me that decisively."
    words: |
      संन्यासम् | संन्यास की | renunciation
      कर्मणाम् | कर्मों के | of actions
      कृष्ण | हे कृष्ण | O Krishna
      पुनः | फिर | again
      योगम् | योग की | yoga
      च | और | and
      शंससि | प्रशंसा करते हैं | you praise
      यत् | जो | which
      श्रेयः | अधिक अच्छा | better
      एतयोः | इन दोनों में | of these two
      एकम् | एक | the one
      तत् | वह | that
      मे | मुझसे | me
      ब्रूहि | कहिए | tell
      सुनिश्चितम् | निश्चित करके | decisively
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      संन्यासः कर्मयोगश्च निःश्रेयसकरावुभौ।
      तयोस्तु कर्मसंन्यासात्कर्मयोगो विशिष्यते॥
    translations:
      simple:
        hi: "कर्मों का त्याग और निष्काम कर्म, दोनों से परम कल्याण होता है। फिर भी कर्म छोड़ देने की अपेक्षा निष्काम भाव से कर्म करना अधिक अच्छा है।"
        en: "Giving up action and acting selflessly both lead to the highest good. Of the two, though, acting selflessly is better."
      literal:
        hi: "संन्यास और कर्मयोग दोनों निःश्रेयस करने वाले हैं; किंतु उन दोनों में कर्मसंन्यास से कर्मयोग विशिष्ट है।"
        en: "Renunciation and karma yoga both bring about the supreme good; but of those two, karma yoga excels the renunciation of action."
    words: |
      संन्यासः | संन्यास | renunciation
      कर्मयोगः | कर्मयोग | the yoga of action
      च | और | and
      निःश्रेयसकरौ | परम कल्याण करने वाले | bringing supreme good
      उभौ | दोनों | both
      तयोः | उन दोनों में | of those two
      तु | किंतु | but
      कर्मसंन्यासात् | कर्म के त्याग से | over renouncing action
      कर्मयोगः | कर्मयोग | the yoga of action
      विशिष्यते | श्रेष्ठ है | excels
  - original: |
      ज्ञेयः स नित्यसंन्यासी यो न द्वेष्टि न काङ्क्षति।
      निर्द्वन्द्वो हि महाबाहो सुखं बन्धात्प्रमुच्यते॥
    translations:
      simple:
        hi: "जो न किसी से द्वेष करता है, न कुछ चाहता है, उसे सदा संन्यासी ही समझो। अर्जुन, इस खींचतान से छूटा हुआ मनुष्य सहज ही बंधन से मुक्त हो जाता है।"
        en: "Anyone who neither hates nor craves should be thought of as a renouncer at all times. Pulled neither way, Arjuna, such a person slips easily out of bondage."
      literal:
        hi: "जो न द्वेष करता है, न आकांक्षा करता है, वह नित्य संन्यासी जानने योग्य है; क्योंकि हे महाबाहु, द्वंद्वरहित पुरुष सुखपूर्वक बंधन से मुक्त हो जाता है।"
        en: "He is to be known as a perpetual sannyasi who neither hates nor desires; for one free of the pairs of opposites, O mighty-armed one, is easily released from bondage."
    words: |
      ज्ञेयः | जानने योग्य | is to be known
      सः | वह | he
      नित्यसंन्यासी | सदा संन्यासी | a perpetual renouncer
      यः | जो | who
      न | न | neither
      द्वेष्टि | द्वेष करता है | hates
      न | न | nor
      काङ्क्षति | चाहता है | desires
      निर्द्वन्द्वः | द्वंद्वरहित | free of opposites
      हि | क्योंकि | for
      महाबाहो | हे महाबाहु | O mighty-armed one
      सुखम् | सहज ही | easily
      बन्धात् | बंधन से | from bondage
      प्रमुच्यते | छूट जाता है | is released
  - original: |
      साङ्ख्ययोगौ पृथग्बालाः प्रवदन्ति न पण्डिताः।
      एकमप्यास्थितः सम्यगुभयोर्विन्दते फलम्॥
    translations:
      simple:
        hi: "ज्ञान के मार्ग और कर्म के मार्ग को नासमझ लोग ही अलग बताते हैं, ज्ञानी नहीं। जो किसी एक पर भी ठीक से चलता है, उसे दोनों का फल मिल जाता है।"
        en: "Only the immature say that the path of knowledge and the path of action are separate. The wise do not. Follow either one properly, and you gain the reward of both."
      literal:
        hi: "सांख्य और योग को बालबुद्धि लोग पृथक कहते हैं, पंडित नहीं; एक में भी सम्यक स्थित पुरुष दोनों का फल पाता है।"
        en: "Children, not the learned, declare Sankhya and yoga distinct; one rightly established in even one finds the fruit of both."
    words: |
      साङ्ख्ययोगौ | सांख्य और योग को | Sankhya and yoga
      पृथक् | अलग | distinct
      बालाः | नासमझ | the childish
      प्रवदन्ति | कहते हैं | declare
      न | नहीं | not
      पण्डिताः | ज्ञानी | the learned
      एकम् | एक में | in one
      अपि | भी | even
      आस्थितः | स्थित | established
      सम्यक् | ठीक से | rightly
      उभयोः | दोनों का | of both
      विन्दते | पाता है | finds
      फलम् | फल | the fruit
  - original: |
      यत्साङ्ख्यैः प्राप्यते स्थानं तद्योगैरपि गम्यते।
      एकं साङ्ख्यं च योगं च यः पश्यति स पश्यति॥
    translations:
      simple:
        hi: "ज्ञान के मार्ग पर चलने वाले जहाँ पहुँचते हैं, कर्मयोगी भी वहीं पहुँचते हैं। जो इन दोनों मार्गों को एक देखता है, वही ठीक देखता है।"
        en: "Those who follow knowledge and those who follow selfless action arrive at the same place. To see the two paths as one is to see clearly."
      literal:
        hi: "सांख्यों द्वारा जो स्थान प्राप्त किया जाता है, वहीं योगियों द्वारा भी पहुँचा जाता है; जो सांख्य और योग को एक देखता है, वह देखता है।"
        en: "The place that is attained by the Sankhyas is reached by the yogis also; he who sees Sankhya and yoga as one, he sees."
    words: |
      यत् | जो | which
      साङ्ख्यैः | ज्ञानयोगियों द्वारा | by followers of Sankhya
      प्राप्यते | पाया जाता है | is attained
      स्थानम् | स्थान | place
      तत् | वह | that
      योगैः | कर्मयोगियों द्वारा | by yogis
      अपि | भी | also
      गम्यते | पाया जाता है | is reached
      एकम् | एक | as one
      साङ्ख्यम् | सांख्य को | Sankhya
      च | और | and
      योगम् | योग को | yoga
      च | और | and
      यः | जो | who
      पश्यति | देखता है | sees
      सः | वही | he
      पश्यति | देखता है | sees
  - original: |
      संन्यासस्तु महाबाहो दुःखमाप्तुमयोगतः।
      योगयुक्तो मुनिर्ब्रह्म नचिरेणाधिगच्छति॥
    translations:
      simple:
        hi: "पर अर्जुन, कर्मयोग के बिना सच्चा संन्यास सधना कठिन है। कर्मयोग में लगा मननशील मनुष्य जल्दी ही ब्रह्म को पा लेता है।"
        en: "But true renunciation is hard to achieve without selfless action, Arjuna. A thoughtful person who practises it soon reaches Brahman, the supreme reality."
      literal:
        hi: "किंतु हे महाबाहु, योग के बिना संन्यास प्राप्त करना कठिन है; योग से युक्त मुनि बिना विलंब ब्रह्म को प्राप्त होता है।"
        en: "But renunciation, O mighty-armed one, is painful to attain without yoga; the sage joined to yoga attains Brahman in no long time."
    words: |
      संन्यासः | संन्यास | renunciation
      तु | किंतु | but
      महाबाहो | हे महाबाहु | O mighty-armed one
      दुःखम् | कठिन | painful, hard
      आप्तुम् | पाना | to attain
      अयोगतः | योग के बिना | without yoga
      योगयुक्तः | योग से युक्त | joined to yoga
      मुनिः | मुनि | the sage
      ब्रह्म | ब्रह्म को | Brahman
      नचिरेण | शीघ्र | in no long time
      अधिगच्छति | पाता है | attains
  - original: |
      योगयुक्तो विशुद्धात्मा विजितात्मा जितेन्द्रियः।
      सर्वभूतात्मभूतात्मा कुर्वन्नपि न लिप्यते॥
    translations:
      simple:
        hi: "जिस कर्मयोगी का हृदय शुद्ध है, जिसने मन और इंद्रियों को जीत लिया है और जो सब प्राणियों की आत्मा को अपनी आत्मा मानता है, वह कर्म करके भी उससे अछूता रहता है।"
        en: "A yogi whose heart is pure, who has mastered mind and senses, and who feels the self of every creature as their own, stays untouched even while working."
      literal:
        hi: "योग से युक्त, विशुद्ध अंतःकरण वाला, अपने को जीत चुका, जितेंद्रिय और जिसकी आत्मा सब प्राणियों की आत्मा हो गई है, वह करता हुआ भी लिप्त नहीं होता।"
        en: "Joined to yoga, pure in self, with self conquered and senses subdued, his self become the self of all beings, even while acting he is not stained."
    words: |
      योगयुक्तः | योग से युक्त | joined to yoga
      विशुद्धात्मा | शुद्ध हृदय वाला | pure in self
      विजितात्मा | अपने को जीत चुका | with self conquered
      जितेन्द्रियः | इंद्रियों को जीत चुका | with senses subdued
      सर्वभूतात्मभूतात्मा | सबकी आत्मा से एकात्म | whose self is the self of all
      कुर्वन् | करता हुआ | acting
      अपि | भी | even
      न | नहीं | not
      लिप्यते | लिप्त होता | is stained
  - original: |
      नैव किञ्चित्करोमीति युक्तो मन्येत तत्त्ववित्।
      पश्यञ्शृण्वन्स्पृशञ्जिघ्रन्नश्नन्गच्छन्स्वपञ्श्वसन्॥
    translations:
      simple:
        hi: "सत्य को जानने वाला योगी देखते, सुनते, छूते, सूँघते, खाते, चलते, सोते और साँस लेते समय भी यही माने कि मैं कुछ नहीं कर रहा।"
        en: "A yogi who knows the truth should think, “I am not doing anything”, even while seeing, hearing, touching, smelling, eating, walking, sleeping or breathing."
      literal:
        hi: "तत्त्व को जानने वाला युक्त पुरुष देखता, सुनता, स्पर्श करता, सूँघता, खाता, जाता, सोता और श्वास लेता हुआ “मैं कुछ भी नहीं करता” ऐसा माने।"
        en: "“I do nothing whatever”: so should the yoked one, the knower of truth, think, as he sees, hears, touches, smells, eats, goes, sleeps, breathes."
    words: |
      न | नहीं | not
      एव | ही | at all
      किञ्चित् | कुछ | anything
      करोमि | करता हूँ | I do
      इति | ऐसा | so
      युक्तः | योगी | the yoked one
      मन्येत | माने | should think
      तत्त्ववित् | तत्त्व जानने वाला | the knower of truth
      पश्यन् | देखता हुआ | seeing
      शृण्वन् | सुनता हुआ | hearing
      स्पृशन् | छूता हुआ | touching
      जिघ्रन् | सूँघता हुआ | smelling
      अश्नन् | खाता हुआ | eating
      गच्छन् | चलता हुआ | going
      स्वपन् | सोता हुआ | sleeping
      श्वसन् | साँस लेता हुआ | breathing
  - original: |
      प्रलपन्विसृजन्गृह्णन्नुन्मिषन्निमिषन्नपि।
      इन्द्रियाणीन्द्रियार्थेषु वर्तन्त इति धारयन्॥
    translations:
      simple:
        hi: "बोलते, छोड़ते, पकड़ते, यहाँ तक कि पलकें खोलते और मूँदते समय भी वह यही ध्यान रखता है कि इंद्रियाँ ही अपने-अपने काम में लगी हैं।"
        en: "When speaking, letting go, taking hold or even blinking, the yogi remembers that it is only the senses dealing with their objects."
      literal:
        hi: "बोलता, त्यागता, ग्रहण करता, आँखें खोलता और मूँदता हुआ भी वह “इंद्रियाँ इंद्रियों के विषयों में बरतती हैं” ऐसी धारणा रखता है।"
        en: "Talking, releasing, grasping, even opening and closing the eyes, he holds that the senses move among the objects of the senses."
    words: |
      प्रलपन् | बोलता हुआ | talking
      विसृजन् | त्यागता हुआ | releasing
      गृह्णन् | ग्रहण करता हुआ | grasping
      उन्मिषन् | आँखें खोलता हुआ | opening the eyes
      निमिषन् | आँखें मूँदता हुआ | closing the eyes
      अपि | भी | even
      इन्द्रियाणि | इंद्रियाँ | the senses
      इन्द्रियार्थेषु | अपने विषयों में | among sense objects
      वर्तन्ते | बरतती हैं | move
      इति | ऐसा | thus
      धारयन् | मानता हुआ | holding
  - original: |
      ब्रह्मण्याधाय कर्माणि सङ्गं त्यक्त्वा करोति यः।
      लिप्यते न स पापेन पद्मपत्रमिवाम्भसा॥
    translations:
      simple:
        hi: "जो अपने काम ब्रह्म को सौंपकर और आसक्ति छोड़कर करता है, उस पर पाप नहीं ठहरता, जैसे कमल के पत्ते पर पानी नहीं ठहरता।"
        en: "If you entrust your actions to Brahman and work without attachment, sin cannot cling to you, just as water cannot cling to a lotus leaf."
      literal:
        hi: "जो कर्मों को ब्रह्म में रखकर, आसक्ति त्यागकर करता है, वह पाप से लिप्त नहीं होता, जैसे जल से कमल का पत्ता।"
        en: "He who acts, having placed actions in Brahman, having abandoned attachment, is not stained by sin, as a lotus leaf is not by water."
    words: |
      ब्रह्मणि | ब्रह्म में | in Brahman
      आधाय | अर्पित करके | having placed
      कर्माणि | कर्मों को | actions
      सङ्गम् | आसक्ति | attachment
      त्यक्त्वा | त्यागकर | having abandoned
      करोति | करता है | acts
      यः | जो | who
      लिप्यते | लिप्त होता | is stained
      न | नहीं | not
      सः | वह | he
      पापेन | पाप से | by sin
      पद्मपत्रम् | कमल का पत्ता | a lotus leaf
      इव | जैसे | as
      अम्भसा | जल से | by water
  - original: |
      कायेन मनसा बुद्ध्या केवलैरिन्द्रियैरपि।
      योगिनः कर्म कुर्वन्ति सङ्गं त्यक्त्वात्मशुद्धये॥
    translations:
      simple:
        hi: "योगी अपने हृदय को शुद्ध करने के लिए कर्म करते हैं। वे आसक्ति नहीं रखते, केवल शरीर, मन, बुद्धि और इंद्रियों से काम लेते हैं।"
        en: "Yogis work in order to purify themselves. They put aside attachment and simply use the body, the mind, the intellect and the senses."
      literal:
        hi: "योगी आसक्ति त्यागकर आत्मशुद्धि के लिए काया से, मन से, बुद्धि से और केवल इंद्रियों से भी कर्म करते हैं।"
        en: "With the body, with the mind, with the understanding, even with the senses alone, yogis perform action, having abandoned attachment, for purification of the self."
    words: |
      कायेन | शरीर से | with the body
      मनसा | मन से | with the mind
      बुद्ध्या | बुद्धि से | with the understanding
      केवलैः | केवल | alone
      इन्द्रियैः | इंद्रियों से | with the senses
      अपि | भी | even
      योगिनः | योगी | yogis
      कर्म | कर्म | action
      कुर्वन्ति | करते हैं | perform
      सङ्गम् | आसक्ति | attachment
      त्यक्त्वा | त्यागकर | having abandoned
      आत्मशुद्धये | अपनी शुद्धि के लिए | for self-purification
  - original: |
      युक्तः कर्मफलं त्यक्त्वा शान्तिमाप्नोति नैष्ठिकीम्।
      अयुक्तः कामकारेण फले सक्तो निबध्यते॥
    translations:
      simple:
        hi: "कर्मयोगी फल की चाह छोड़कर टिकने वाली शांति पाता है। जिसका मन सधा नहीं, वह कामना के वश होकर फल से चिपकता है और बँध जाता है।"
        en: "A disciplined person lets go of results and finds lasting peace. An undisciplined person, driven by desire, clings to results and is trapped."
      literal:
        hi: "युक्त पुरुष कर्मफल को त्यागकर नैष्ठिकी शांति पाता है; अयुक्त कामना की प्रेरणा से फल में आसक्त होकर बँधता है।"
        en: "The yoked one, having abandoned the fruit of action, attains abiding peace; the unyoked one, attached to the fruit through the working of desire, is bound."
    words: |
      युक्तः | योगी | the yoked one
      कर्मफलम् | कर्मफल को | the fruit of action
      त्यक्त्वा | त्यागकर | having abandoned
      शान्तिम् | शांति | peace
      आप्नोति | पाता है | attains
      नैष्ठिकीम् | अटल | abiding
      अयुक्तः | योगहीन | the unyoked one
      कामकारेण | कामना की प्रेरणा से | driven by desire
      फले | फल में | to the fruit
      सक्तः | आसक्त | attached
      निबध्यते | बँधता है | is bound
  - original: |
      सर्वकर्माणि मनसा संन्यस्यास्ते सुखं वशी।
      नवद्वारे पुरे देही नैव कुर्वन्न कारयन्॥
    translations:
      simple:
        hi: "यह शरीर नौ द्वारों वाला नगर है। अपने को वश में रखने वाला मनुष्य मन से सारे कर्म छोड़कर इसमें सुख से रहता है। वह न कुछ करता है, न करवाता है।"
        en: "The body is a city with nine gates. One who has self-mastery, and has inwardly let go of all actions, lives there at ease, neither doing anything nor having anything done."
      literal:
        hi: "वशी देहधारी सब कर्मों का मन से संन्यास करके, न करता हुआ और न कराता हुआ, नौ द्वारों वाले पुर में सुखपूर्वक रहता है।"
        en: "Having renounced all actions with the mind, the embodied one, in control, sits happily in the nine-gated city, neither acting at all nor causing to act."
    words: |
      सर्वकर्माणि | सब कर्मों को | all actions
      मनसा | मन से | with the mind
      संन्यस्य | त्यागकर | having renounced
      आस्ते | रहता है | sits
      सुखम् | सुख से | happily
      वशी | संयमी | in control
      नवद्वारे | नौ द्वारों वाले | nine-gated
      पुरे | नगर में | in the city
      देही | देहधारी | the embodied one
      न | न | neither
      एव | ही | at all
      कुर्वन् | करता हुआ | acting
      न | न | nor
      कारयन् | कराता हुआ | causing to act
  - original: |
      न कर्तृत्वं न कर्माणि लोकस्य सृजति प्रभुः।
      न कर्मफलसंयोगं स्वभावस्तु प्रवर्तते॥
    translations:
      simple:
        hi: "भीतर बसे प्रभु न लोगों में ‘मैं करता हूँ’ का भाव बनाते हैं, न उनके कर्म, और न कर्मों का फल से नाता जोड़ते हैं। यह सब स्वभाव से ही चलता है।"
        en: "The lord within does not create people’s sense of being the doer, or their actions, or the link between an action and its result. All this is nature at work."
      literal:
        hi: "प्रभु लोक के न कर्तृत्व को, न कर्मों को, न कर्मफल के संयोग को रचता है; किंतु स्वभाव प्रवृत्त होता है।"
        en: "The lord creates neither doership nor actions for the world, nor the union of action and fruit; rather, inherent nature proceeds."
    words: |
      न | न | neither
      कर्तृत्वम् | कर्तापन को | doership
      न | न | nor
      कर्माणि | कर्मों को | actions
      लोकस्य | लोगों के | for the world
      सृजति | रचता है | creates
      प्रभुः | प्रभु, स्वामी | the lord, the master
      न | न | nor
      कर्मफलसंयोगम् | कर्म-फल के संयोग को | union of action and fruit
      स्वभावः | स्वभाव | inherent nature
      तु | किंतु | rather
      प्रवर्तते | काम करता है | proceeds
  - original: |
      नादत्ते कस्यचित्पापं न चैव सुकृतं विभुः।
      अज्ञानेनावृतं ज्ञानं तेन मुह्यन्ति जन्तवः॥
    translations:
      simple:
        hi: "जो सबमें व्याप्त है, वह न किसी का पाप अपने ऊपर लेता है, न पुण्य। ज्ञान पर अज्ञान का परदा पड़ा है, इसी से जीव भ्रम में रहते हैं।"
        en: "The one who is present everywhere takes on nobody’s sin and nobody’s merit. Creatures are confused because ignorance hides their wisdom."
      literal:
        hi: "विभु न किसी का पाप ग्रहण करता है और न ही सुकृत; अज्ञान से ज्ञान ढका हुआ है, उससे जीव मोहित होते हैं।"
        en: "The all-pervading one does not take anyone’s sin, nor indeed good deed; knowledge is covered by ignorance, and by that, creatures are deluded."
    words: |
      न | न | not
      आदत्ते | लेता है | takes
      कस्यचित् | किसी का | anyone’s
      पापम् | पाप | sin
      न | न | nor
      च | और | and
      एव | ही | indeed
      सुकृतम् | पुण्य | good deed
      विभुः | सर्वव्यापी | the all-pervading one
      अज्ञानेन | अज्ञान से | by ignorance
      आवृतम् | ढका है | is covered
      ज्ञानम् | ज्ञान | knowledge
      तेन | उससे | by that
      मुह्यन्ति | मोहित होते हैं | are deluded
      जन्तवः | जीव | creatures
  - original: |
      ज्ञानेन तु तदज्ञानं येषां नाशितमात्मनः।
      तेषामादित्यवज्ज्ञानं प्रकाशयति तत्परम्॥
    translations:
      simple:
        hi: "पर आत्मा के ज्ञान से जिनका वह अज्ञान मिट गया है, उनका ज्ञान सूर्य की तरह चमककर परम सत्य को दिखा देता है।"
        en: "But when knowledge of the self has ended that ignorance, wisdom shines out like the sun and reveals the Supreme."
      literal:
        hi: "किंतु जिनका वह अज्ञान आत्मा के ज्ञान से नष्ट कर दिया गया है, उनका ज्ञान आदित्य की भाँति उस परम को प्रकाशित करता है।"
        en: "But for those whose ignorance is destroyed by knowledge of the self, their knowledge, like the sun, illumines that Supreme."
    words: |
      ज्ञानेन | ज्ञान से | by knowledge
      तु | किंतु | but
      तत् | वह | that
      अज्ञानम् | अज्ञान | ignorance
      येषाम् | जिनका | whose
      नाशितम् | नष्ट किया गया | is destroyed
      आत्मनः | आत्मा के | of the self
      तेषाम् | उनका | their
      आदित्यवत् | सूर्य की भाँति | like the sun
      ज्ञानम् | ज्ञान | knowledge
      प्रकाशयति | प्रकाशित करता है | illumines
      तत् | उस | that
      परम् | परम को | Supreme
  - original: |
      तद्बुद्धयस्तदात्मानस्तन्निष्ठास्तत्परायणाः।
      गच्छन्त्यपुनरावृत्तिं ज्ञाननिर्धूतकल्मषाः॥
    translations:
      simple:
        hi: "जिनकी बुद्धि और मन उसी परम सत्य में लगे हैं, जो उसी में टिके हैं और उसी को अपना लक्ष्य मानते हैं, उनके पाप ज्ञान से धुल जाते हैं। वे वहाँ पहुँचते हैं जहाँ से लौटना नहीं पड़ता।"
        en: "Some give their thoughts and their whole being to the Supreme, rest in it and make it their only goal. Wisdom washes away their sins, and they do not have to be born again."
      literal:
        hi: "उसी में बुद्धि वाले, उसी में आत्मा वाले, उसी में निष्ठा वाले, उसी के परायण जन ज्ञान से कल्मष धुल जाने पर अपुनरावृत्ति को जाते हैं।"
        en: "With understanding in That, with self in That, grounded in That, having That as their highest aim, they go to non-return, their stains shaken off by knowledge."
    words: |
      तद्बुद्धयः | उसी में बुद्धि वाले | with understanding in That
      तदात्मानः | उसी में मन वाले | with self in That
      तन्निष्ठाः | उसी में निष्ठा वाले | grounded in That
      तत्परायणाः | उसी के परायण | with That as their aim
      गच्छन्ति | जाते हैं | go
      अपुनरावृत्तिम् | फिर न लौटने की गति को | to non-return
      ज्ञाननिर्धूतकल्मषाः | ज्ञान से निष्पाप हुए | cleansed by knowledge
  - original: |
      विद्याविनयसम्पन्ने ब्राह्मणे गवि हस्तिनि।
      शुनि चैव श्वपाके च पण्डिताः समदर्शिनः॥
    translations:
      simple:
        hi: "ज्ञानी सबको एक ही दृष्टि से देखते हैं, चाहे वह विद्वान और विनम्र ब्राह्मण हो, गाय हो, हाथी हो, कुत्ता हो या समाज का ठुकराया हुआ मनुष्य।"
        en: "The wise look with equal regard on a learned and humble brahmin, a cow, an elephant, a dog and a person whom society has cast out."
      literal:
        hi: "विद्या और विनय से संपन्न ब्राह्मण में, गाय में, हाथी में और कुत्ते में तथा श्वपाक में भी पंडित समदर्शी होते हैं।"
        en: "In a brahmin endowed with learning and humility, in a cow, in an elephant, and even in a dog and in an outcaste, the learned see the same."
    words: |
      विद्याविनयसम्पन्ने | विद्या-विनय से युक्त | learned and humble
      ब्राह्मणे | ब्राह्मण में | in a brahmin
      गवि | गाय में | in a cow
      हस्तिनि | हाथी में | in an elephant
      शुनि | कुत्ते में | in a dog
      च | और | and
      एव | भी | even
      श्वपाके | बहिष्कृत मनुष्य में | in an outcaste
      च | और | and
      पण्डिताः | ज्ञानी | the learned
      समदर्शिनः | समान देखने वाले | see the same
  - original: |
      इहैव तैर्जितः सर्गो येषां साम्ये स्थितं मनः।
      निर्दोषं हि समं ब्रह्म तस्माद्ब्रह्मणि ते स्थिताः॥
    translations:
      simple:
        hi: "जिनका मन समता में टिक गया, उन्होंने इसी जीवन में जन्म-मरण के संसार को जीत लिया। ब्रह्म निर्दोष है और सबमें समान है, इसलिए वे ब्रह्म में ही रहते हैं।"
        en: "Those whose minds rest in this equality have overcome the round of birth in this very life. Brahman is flawless and the same in all, and so they live in Brahman."
      literal:
        hi: "जिनका मन साम्य में स्थित है, उनके द्वारा यहीं सर्ग (संसार) जीत लिया गया; क्योंकि ब्रह्म निर्दोष और सम है, इसलिए वे ब्रह्म में स्थित हैं।"
        en: "Even here creation is conquered by those whose mind is established in sameness; for Brahman is faultless and the same; therefore they are established in Brahman."
    words: |
      इह | यहाँ | here
      एव | ही | even
      तैः | उनके द्वारा | by them
      जितः | जीत लिया गया | is conquered
      सर्गः | संसार | creation
      येषाम् | जिनका | whose
      साम्ये | समता में | in sameness
      स्थितम् | स्थित है | is established
      मनः | मन | mind
      निर्दोषम् | निर्दोष | faultless
      हि | क्योंकि | for
      समम् | सम | the same
      ब्रह्म | ब्रह्म | Brahman
      तस्मात् | इसलिए | therefore
      ब्रह्मणि | ब्रह्म में | in Brahman
      ते | वे | they
      स्थिताः | स्थित हैं | are established
  - original: |
      न प्रहृष्येत्प्रियं प्राप्य नोद्विजेत्प्राप्य चाप्रियम्।
      स्थिरबुद्धिरसम्मूढो ब्रह्मविद् ब्रह्मणि स्थितः॥
    translations:
      simple:
        hi: "मनचाहा मिलने पर फूलना नहीं चाहिए और अनचाहा मिलने पर घबराना नहीं चाहिए। ऐसी स्थिर बुद्धि वाला, मोह से छूटा मनुष्य ब्रह्म को जानता है और उसी में रहता है।"
        en: "Do not be carried away when something pleasant happens, or upset when something unpleasant does. A person so steady and clear-minded knows Brahman and rests in it."
      literal:
        hi: "प्रिय को पाकर हर्षित न हो और अप्रिय को पाकर उद्विग्न न हो; स्थिर बुद्धि वाला, मोहरहित ब्रह्मवेत्ता ब्रह्म में स्थित है।"
        en: "One should not exult on obtaining the pleasant, nor shudder on obtaining the unpleasant; firm in understanding, undeluded, the knower of Brahman is established in Brahman."
    words: |
      न | न | not
      प्रहृष्येत् | हर्षित हो | should exult
      प्रियम् | प्रिय को | the pleasant
      प्राप्य | पाकर | on obtaining
      न | न | nor
      उद्विजेत् | घबराए | should shudder
      प्राप्य | पाकर | on obtaining
      च | और | and
      अप्रियम् | अप्रिय को | the unpleasant
      स्थिरबुद्धिः | स्थिर बुद्धि वाला | firm in understanding
      असम्मूढः | मोहरहित | undeluded
      ब्रह्मवित् | ब्रह्म को जानने वाला | the knower of Brahman
      ब्रह्मणि | ब्रह्म में | in Brahman
      स्थितः | स्थित है | is established
  - original: |
      बाह्यस्पर्शेष्वसक्तात्मा विन्दत्यात्मनि यत्सुखम्।
      स ब्रह्मयोगयुक्तात्मा सुखमक्षयमश्नुते॥
    translations:
      simple:
        hi: "जिसका मन बाहर के भोगों में नहीं अटकता, वह अपने भीतर का सुख पा लेता है। ब्रह्म से जुड़कर वह ऐसा आनंद पाता है जो कभी नहीं घटता।"
        en: "A person who does not cling to outside pleasures discovers the joy that lies within. United with Brahman, that person enjoys a happiness that never runs out."
      literal:
        hi: "बाह्य स्पर्शों में अनासक्त चित्त वाला आत्मा में जो सुख है, उसे पाता है; ब्रह्मयोग से युक्त आत्मा वाला वह अक्षय सुख का अनुभव करता है।"
        en: "One whose self is unattached to external contacts finds the happiness that is in the self; he, his self joined in yoga with Brahman, gains undecaying happiness."
    words: |
      बाह्यस्पर्शेषु | बाहरी विषयों में | to external contacts
      असक्तात्मा | अनासक्त मन वाला | one unattached in self
      विन्दति | पाता है | finds
      आत्मनि | आत्मा में | in the self
      यत् | जो | which
      सुखम् | सुख | happiness
      सः | वह | he
      ब्रह्मयोगयुक्तात्मा | ब्रह्म से जुड़ा हुआ | joined in yoga with Brahman
      सुखम् | सुख | happiness
      अक्षयम् | अक्षय | undecaying
      अश्नुते | पाता है | gains
  - original: |
      ये हि संस्पर्शजा भोगा दुःखयोनय एव ते।
      आद्यन्तवन्तः कौन्तेय न तेषु रमते बुधः॥
    translations:
      simple:
        hi: "इंद्रियों से मिलने वाले सुख आगे चलकर दुःख को ही जन्म देते हैं। अर्जुन, वे शुरू होते हैं और खत्म हो जाते हैं, इसलिए समझदार मनुष्य उनमें नहीं रमता।"
        en: "Pleasures that come through the senses lead only to sorrow. They begin and they end, Arjuna, so a wise person does not look for joy in them."
      literal:
        hi: "क्योंकि जो संस्पर्श से उत्पन्न भोग हैं, वे दुःख के ही कारण और आदि-अंत वाले हैं; हे कौंतेय, बुद्धिमान उनमें नहीं रमता।"
        en: "For the enjoyments that are born of contact are only wombs of pain, having beginning and end, O son of Kunti; the wise one does not delight in them."
    words: |
      ये | जो | which
      हि | क्योंकि | for
      संस्पर्शजाः | विषय-संयोग से उत्पन्न | born of contact
      भोगाः | भोग | enjoyments
      दुःखयोनयः | दुःख के कारण | wombs of pain
      एव | ही | only
      ते | वे | they
      आद्यन्तवन्तः | आदि-अंत वाले | having beginning and end
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      न | नहीं | not
      तेषु | उनमें | in them
      रमते | रमता | delights
      बुधः | बुद्धिमान | the wise one
  - original: |
      शक्नोतीहैव यः सोढुं प्राक्शरीरविमोक्षणात्।
      कामक्रोधोद्भवं वेगं स युक्तः स सुखी नरः॥
    translations:
      simple:
        hi: "जो शरीर छूटने से पहले, इसी जीवन में, कामना और क्रोध के आवेग को सह लेना सीख जाता है, वही योगी है और वही सुखी है।"
        en: "Whoever learns in this life, before death comes, to withstand the rush of desire and anger is a yogi and a happy person."
      literal:
        hi: "जो शरीर छूटने से पूर्व यहीं काम और क्रोध से उत्पन्न वेग को सहने में समर्थ है, वह युक्त है, वह सुखी नर है।"
        en: "He who is able even here, before release from the body, to endure the surge arising from desire and anger, he is yoked, he is a happy man."
    words: |
      शक्नोति | समर्थ है | is able
      इह | यहाँ | here
      एव | ही | even
      यः | जो | who
      सोढुम् | सहने में | to endure
      प्राक् | पहले | before
      शरीरविमोक्षणात् | शरीर छूटने से | release from the body
      कामक्रोधोद्भवम् | काम-क्रोध से उत्पन्न | born of desire and anger
      वेगम् | वेग को | the surge
      सः | वह | he
      युक्तः | योगी | yoked, a yogi
      सः | वह | he
      सुखी | सुखी | happy
      नरः | मनुष्य | man
  - original: |
      योऽन्तःसुखोऽन्तरारामस्तथान्तर्ज्योतिरेव यः।
      स योगी ब्रह्मनिर्वाणं ब्रह्मभूतोऽधिगच्छति॥
    translations:
      simple:
        hi: "जिसका सुख भीतर है, जिसका विश्राम भीतर है और जिसका प्रकाश भी भीतर ही है, वह योगी ब्रह्ममय होकर ब्रह्म की परम शांति पाता है।"
        en: "The yogi who finds happiness, rest and light within shares the nature of Brahman and reaches its perfect peace."
      literal:
        hi: "जो अंतर में सुख वाला, अंतर में रमण करने वाला तथा जो अंतर में ही ज्योति वाला है, वह योगी ब्रह्मभूत होकर ब्रह्मनिर्वाण को प्राप्त होता है।"
        en: "He whose happiness is within, whose delight is within, and likewise whose light is within alone, that yogi, become Brahman, attains the nirvana of Brahman."
    words: |
      यः | जो | who
      अन्तःसुखः | भीतर सुख वाला | happy within
      अन्तरारामः | भीतर रमने वाला | delighting within
      तथा | तथा | likewise
      अन्तर्ज्योतिः | भीतर प्रकाश वाला | with light within
      एव | ही | alone
      यः | जो | who
      सः | वह | that
      योगी | योगी | yogi
      ब्रह्मनिर्वाणम् | ब्रह्म की परम शांति | the nirvana of Brahman
      ब्रह्मभूतः | ब्रह्ममय होकर | become Brahman
      अधिगच्छति | पाता है | attains
  - original: |
      लभन्ते ब्रह्मनिर्वाणमृषयः क्षीणकल्मषाः।
      छिन्नद्वैधा यतात्मानः सर्वभूतहिते रताः॥
    translations:
      simple:
        hi: "जिन ऋषियों के पाप मिट गए हैं, दुविधाएँ कट गई हैं, मन वश में है और जो सब प्राणियों की भलाई में लगे रहते हैं, वे ब्रह्म की परम शांति पाते हैं।"
        en: "That perfect peace comes to sages whose sins are gone and whose doubts are ended, who govern themselves and find their joy in the good of all creatures."
      literal:
        hi: "क्षीण कल्मष वाले, छिन्न दुविधा वाले, संयत आत्मा वाले और सब प्राणियों के हित में रत ऋषि ब्रह्मनिर्वाण पाते हैं।"
        en: "The seers gain the nirvana of Brahman, their stains worn away, their doubts severed, their selves restrained, delighting in the welfare of all beings."
    words: |
      लभन्ते | पाते हैं | gain
      ब्रह्मनिर्वाणम् | ब्रह्म की परम शांति | the nirvana of Brahman
      ऋषयः | ऋषि | seers
      क्षीणकल्मषाः | जिनके पाप मिट गए | with stains worn away
      छिन्नद्वैधाः | जिनकी दुविधा कट गई | with doubts severed
      यतात्मानः | संयमी | self-restrained
      सर्वभूतहिते | सब प्राणियों के हित में | in the welfare of all
      रताः | लगे हुए | delighting
  - original: |
      कामक्रोधवियुक्तानां यतीनां यतचेतसाम्।
      अभितो ब्रह्मनिर्वाणं वर्तते विदितात्मनाम्॥
    translations:
      simple:
        hi: "जो साधक कामना और क्रोध से छूट गए हैं, मन को साध चुके हैं और आत्मा को जान गए हैं, उनके लिए हर ओर ब्रह्म की शांति ही शांति है।"
        en: "For seekers who are free from desire and anger, have mastered their minds and know the self, the peace of Brahman is all around."
      literal:
        hi: "काम और क्रोध से वियुक्त, संयत चित्त वाले, आत्मा को जान चुके यतियों के लिए सब ओर ब्रह्मनिर्वाण विद्यमान है।"
        en: "For strivers parted from desire and anger, whose minds are restrained, by whom the self is known, the nirvana of Brahman exists on every side."
    words: |
      कामक्रोधवियुक्तानाम् | काम-क्रोध से रहित | free of desire and anger
      यतीनाम् | साधकों के लिए | for strivers
      यतचेतसाम् | संयत चित्त वाले | with minds restrained
      अभितः | सब ओर | on every side
      ब्रह्मनिर्वाणम् | ब्रह्म की परम शांति | the nirvana of Brahman
      वर्तते | विद्यमान है | exists
      विदितात्मनाम् | आत्मा को जान चुके | who know the self
  - original: |
      स्पर्शान्कृत्वा बहिर्बाह्यांश्चक्षुश्चैवान्तरे भ्रुवोः।
      प्राणापानौ समौ कृत्वा नासाभ्यन्तरचारिणौ॥
    translations:
      simple:
        hi: "ध्यान करने वाला बाहर की बातों को बाहर ही छोड़ देता है, दृष्टि को भौंहों के बीच टिकाता है और नाक से आती-जाती साँस को एक-सा कर लेता है।"
        en: "In meditation the sage leaves the outside world outside, rests the gaze between the eyebrows, and lets the breath flow evenly in and out through the nose."
      literal:
        hi: "वह बाह्य स्पर्शों को बाहर करके और दृष्टि को भौंहों के बीच में ही रखकर, नासिका के भीतर चलने वाले प्राण और अपान को सम करता है।"
        en: "Having put external contacts outside, and the eye just between the brows, he makes equal the prana and apana that move within the nose."
    words: |
      स्पर्शान् | विषयों को | contacts
      कृत्वा | करके | having put
      बहिः | बाहर | outside
      बाह्यान् | बाहरी | external
      चक्षुः | दृष्टि को | the eye
      च | और | and
      एव | ही | just
      अन्तरे | बीच में | between
      भ्रुवोः | भौंहों के | the brows
      प्राणापानौ | प्राण और अपान को | out-breath and in-breath
      समौ | सम | equal
      कृत्वा | करके | having made
      नासाभ्यन्तरचारिणौ | नाक के भीतर चलने वाले | moving within the nose
  - original: |
      यतेन्द्रियमनोबुद्धिर्मुनिर्मोक्षपरायणः।
      विगतेच्छाभयक्रोधो यः सदा मुक्त एव सः॥
    translations:
      simple:
        hi: "जिस मुनि की इंद्रियाँ, मन और बुद्धि वश में हैं, जिसका लक्ष्य मोक्ष है और जिसमें इच्छा, डर और क्रोध नहीं रहे, वह तो सदा मुक्त ही है।"
        en: "With senses, mind and intellect under control, with freedom as the one goal, and with no craving, fear or anger left, such a sage is already free for ever."
      literal:
        hi: "संयत इंद्रिय, मन और बुद्धि वाला, मोक्षपरायण, इच्छा, भय और क्रोध से रहित जो मुनि है, वह सदा मुक्त ही है।"
        en: "The sage whose senses, mind and understanding are restrained, who is intent on moksha, from whom wish, fear and anger have departed, he is ever liberated indeed."
    words: |
      यतेन्द्रियमनोबुद्धिः | इंद्रिय, मन, बुद्धि को साधे | senses, mind, intellect held
      मुनिः | मुनि | the sage
      मोक्षपरायणः | मोक्ष में लगा | intent on liberation
      विगतेच्छाभयक्रोधः | इच्छा, भय, क्रोध से रहित | free of wish, fear, anger
      यः | जो | who
      सदा | सदा | ever
      मुक्तः | मुक्त | liberated
      एव | ही | indeed
      सः | वह | he
  - original: |
      भोक्तारं यज्ञतपसां सर्वलोकमहेश्वरम्।
      सुहृदं सर्वभूतानां ज्ञात्वा मां शान्तिमृच्छति॥
    translations:
      simple:
        hi: "सारे यज्ञ और तप मुझ तक ही पहुँचते हैं। मैं सब लोकों का स्वामी हूँ और हर प्राणी का सच्चा मित्र हूँ। जो मुझे ऐसा जान लेता है, उसे शांति मिल जाती है।"
        en: "I receive every offering and every austerity. I am the great Lord of all the worlds and the friend of every creature. Whoever knows me in this way finds peace."
      literal:
        hi: "मुझे यज्ञों और तपों का भोक्ता, सब लोकों का महेश्वर और सब प्राणियों का सुहृद जानकर वह शांति को प्राप्त होता है।"
        en: "Knowing me as the enjoyer of yajnas and austerities, the great Lord of all worlds, the well-wisher of all beings, he reaches peace."
    words: |
      भोक्तारम् | भोक्ता | the enjoyer
      यज्ञतपसाम् | यज्ञों और तपों का | of offerings and austerities
      सर्वलोकमहेश्वरम् | सब लोकों का महेश्वर | great Lord of all worlds
      सुहृदम् | हितैषी मित्र | the well-wisher
      सर्वभूतानाम् | सब प्राणियों का | of all beings
      ज्ञात्वा | जानकर | knowing
      माम् | मुझे | me
      शान्तिम् | शांति | peace
      ऋच्छति | पाता है | reaches
