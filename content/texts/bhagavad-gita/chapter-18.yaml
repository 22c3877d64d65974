sanskritName: "मोक्षसंन्यासयोग"
title: { hi: "त्याग, शरण और मुक्ति", en: "Letting Go and Finding Freedom" }
summary:
  hi: "अंतिम अध्याय में पूरी गीता का सार है। श्रीकृष्ण समझाते हैं कि सच्चा त्याग कर्तव्य को नहीं, आसक्ति और फल की चाह को छोड़ना है। वे ज्ञान, कर्म, कर्ता, बुद्धि, धैर्य और सुख के तीन-तीन भेद बताते हैं और सिखाते हैं कि अपना काम ही भगवान की पूजा बन सकता है। फिर वे निर्णय अर्जुन पर छोड़ते हुए उन्हें अपनी शरण में बुलाते हैं। अर्जुन का मोह मिट जाता है और संजय आनंद से भरकर यह संवाद पूरा करते हैं।"
  en: "The last chapter gathers up the whole Gita. Krishna explains that true renunciation means giving up attachment and reward while still doing one’s duty. He describes three kinds each of knowledge, action, doer, understanding, resolve and happiness, and shows how one’s own work can become worship. Leaving the choice to Arjuna, he invites him to take refuge in him alone. Arjuna’s confusion ends, and Sanjaya closes the account in wonder and joy."
verses:
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      संन्यासस्य महाबाहो तत्त्वमिच्छामि वेदितुम्।
      त्यागस्य च हृषीकेश पृथक्केशिनिषूदन॥
    translations:
      simple:
        hi: "हे महाबली कृष्ण, मैं ठीक-ठीक समझना चाहता हूँ कि संन्यास क्या है, त्याग क्या है और दोनों में क्या अंतर है।"
        en: "Mighty Krishna, I want to understand what sannyasa (renunciation) really is, what tyaga (letting go) really is, and how the two differ."
      literal:
        hi: "हे महाबाहु, हे हृषीकेश, हे केशिनिषूदन, मैं संन्यास के और त्याग के तत्त्व को पृथक्-पृथक् जानना चाहता हूँ।"
        en: "O mighty-armed, I wish to know the truth of sannyasa, and of tyaga, O Hrishikesha, each separately, O slayer of Keshi."
    words: |
      संन्यासस्य | संन्यास के | of renunciation
      महाबाहो | हे महाबाहु | O mighty-armed
      तत्त्वम् | तत्त्व को | the truth
      इच्छामि | चाहता हूँ | I wish
      वेदितुम् | जानना | to know
      त्यागस्य | त्याग के | of relinquishment
      च | और | and
      हृषीकेश | हे इंद्रियों के स्वामी | O lord of the senses
      पृथक् | अलग-अलग | separately
      केशिनिषूदन | हे केशी के संहारक | O slayer of Keshi
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      काम्यानां कर्मणां न्यासं संन्यासं कवयो विदुः।
      सर्वकर्मफलत्यागं प्राहुस्त्यागं विचक्षणाः॥
    translations:
      simple:
        hi: "किसी कामना से किए जाने वाले कामों को छोड़ देना ज्ञानियों की दृष्टि में संन्यास है। और सब कामों के फल की चाह छोड़ देने को समझदार लोग त्याग कहते हैं।"
        en: "To the sages, renunciation means giving up actions that are driven by desire. Letting go, say the wise, means giving up the rewards of all your actions."
      literal:
        hi: "काम्य कर्मों के न्यास को कविजन संन्यास जानते हैं; सब कर्मों के फल के त्याग को विचक्षण जन त्याग कहते हैं।"
        en: "The laying aside of desire-prompted actions the seers know as sannyasa; the relinquishment of the fruit of all actions the discerning call tyaga."
    words: |
      काम्यानाम् | कामना वाले | prompted by desire
      कर्मणाम् | कर्मों के | of actions
      न्यासम् | छोड़ने को | the laying aside
      संन्यासम् | संन्यास | renunciation
      कवयः | ज्ञानी | the seers
      विदुः | जानते हैं | know as
      सर्वकर्मफलत्यागम् | सब कर्मफलों के त्याग को | giving up all fruit of action
      प्राहुः | कहते हैं | call
      त्यागम् | त्याग | relinquishment
      विचक्षणाः | विवेकी लोग | the discerning
  - original: |
      त्याज्यं दोषवदित्येके कर्म प्राहुर्मनीषिणः।
      यज्ञदानतपःकर्म न त्याज्यमिति चापरे॥
    translations:
      simple:
        hi: "कुछ विचारक कहते हैं कि हर कर्म में दोष है, इसलिए कर्म छोड़ देना चाहिए। दूसरे कहते हैं कि यज्ञ, दान और तप नहीं छोड़ने चाहिए।"
        en: "Some thinkers say that all action is flawed and should be given up. Others say that worship, giving and self-discipline should not be given up."
      literal:
        hi: "कुछ मनीषी कहते हैं कि कर्म दोषयुक्त होने से त्याज्य है; और दूसरे कि यज्ञ, दान और तपरूप कर्म त्याज्य नहीं है।"
        en: "‘Action, being faulty, is to be abandoned’, say some of the wise; and others, ‘The action of yajna (sacrifice), giving and tapas (austerity) is not to be abandoned.’"
    words: |
      त्याज्यम् | छोड़ने योग्य | to be abandoned
      दोषवत् | दोष वाला | faulty
      इति | ऐसा | thus
      एके | कुछ | some
      कर्म | कर्म | action
      प्राहुः | कहते हैं | say
      मनीषिणः | विचारक | thinkers
      यज्ञदानतपःकर्म | यज्ञ, दान, तप का कर्म | act of sacrifice, giving, austerity
      न | नहीं | not
      त्याज्यम् | छोड़ने योग्य | to be abandoned
      इति | ऐसा | thus
      च | और | and
      अपरे | दूसरे | others
  - original: |
      निश्चयं शृणु मे तत्र त्यागे भरतसत्तम।
      त्यागो हि पुरुषव्याघ्र त्रिविधः सम्प्रकीर्तितः॥
    translations:
      simple:
        hi: "वीर अर्जुन, त्याग के बारे में अब मेरा निर्णय सुनो। त्याग तीन तरह का बताया गया है।"
        en: "Now hear my own conclusion about letting go, brave Arjuna. It is said to be of three kinds."
      literal:
        hi: "हे भरतश्रेष्ठ, उस त्याग के विषय में मेरा निश्चय सुनो; क्योंकि हे पुरुषव्याघ्र, त्याग तीन प्रकार का कहा गया है।"
        en: "Hear my decision concerning that tyaga, O best of the Bharatas; for tyaga, O tiger among men, is declared to be threefold."
    words: |
      निश्चयम् | निर्णय | decision
      शृणु | सुनो | hear
      मे | मेरा | my
      तत्र | उस | that
      त्यागे | त्याग के विषय में | about relinquishment
      भरतसत्तम | हे भरतश्रेष्ठ | O best of the Bharatas
      त्यागः | त्याग | relinquishment
      हि | क्योंकि | for
      पुरुषव्याघ्र | हे पुरुषों में बाघ | O tiger among men
      त्रिविधः | तीन प्रकार का | threefold
      सम्प्रकीर्तितः | कहा गया है | is declared
  - original: |
      यज्ञदानतपःकर्म न त्याज्यं कार्यमेव तत्।
      यज्ञो दानं तपश्चैव पावनानि मनीषिणाम्॥
    translations:
      simple:
        hi: "यज्ञ, दान और तप छोड़ने नहीं चाहिए, इन्हें तो करना ही चाहिए। ये तीनों समझदार लोगों के मन को पवित्र करते हैं।"
        en: "Worship, giving and self-discipline should not be given up. They must be done, because all three purify the hearts of the wise."
      literal:
        hi: "यज्ञ, दान और तपरूप कर्म त्याज्य नहीं है, वह करने योग्य ही है; यज्ञ, दान और तप मनीषियों को पावन करने वाले हैं।"
        en: "The action of yajna, giving and tapas is not to be abandoned; it is indeed to be done. Yajna, giving and also tapas are purifiers of the wise."
    words: |
      यज्ञदानतपःकर्म | यज्ञ, दान, तप का कर्म | act of sacrifice, giving, austerity
      न | नहीं | not
      त्याज्यम् | छोड़ने योग्य | to be abandoned
      कार्यम् | करने योग्य | to be done
      एव | ही | indeed
      तत् | वह | that
      यज्ञः | यज्ञ | sacrifice
      दानम् | दान | giving
      तपः | तप | austerity
      च | और | and
      एव | भी | also
      पावनानि | पवित्र करने वाले | purifiers
      मनीषिणाम् | बुद्धिमानों को | of the wise
  - original: |
      एतान्यपि तु कर्माणि सङ्गं त्यक्त्वा फलानि च।
      कर्तव्यानीति मे पार्थ निश्चितं मतमुत्तमम्॥
    translations:
      simple:
        hi: "पर अर्जुन, ये काम भी लगाव और फल की चाह छोड़कर करने चाहिए। यही मेरी पक्की और सबसे उत्तम राय है।"
        en: "But even these should be done without clinging and without wanting a reward. That, Arjuna, is my firm and best advice."
      literal:
        hi: "परंतु हे पार्थ, ये कर्म भी संग और फलों को त्यागकर किए जाने चाहिए, यह मेरा निश्चित उत्तम मत है।"
        en: "But even these actions are to be done having relinquished attachment and fruits: this, O Partha, is my settled and highest view."
    words: |
      एतानि | ये | these
      अपि | भी | even
      तु | परंतु | but
      कर्माणि | कर्म | actions
      सङ्गम् | आसक्ति को | attachment
      त्यक्त्वा | छोड़कर | having given up
      फलानि | फलों को | fruits
      च | और | and
      कर्तव्यानि | करने चाहिए | are to be done
      इति | यह | this
      मे | मेरा | my
      पार्थ | हे पार्थ | O Partha
      निश्चितम् | निश्चित | settled
      मतम् | मत | view
      उत्तमम् | उत्तम | highest
  - original: |
      नियतस्य तु संन्यासः कर्मणो नोपपद्यते।
      मोहात्तस्य परित्यागस्तामसः परिकीर्तितः॥
    translations:
      simple:
        hi: "जो काम अपना कर्तव्य है, उसे छोड़ना ठीक नहीं। नासमझी में उसे छोड़ बैठना तामसी त्याग कहलाता है।"
        en: "It is not right to walk away from your duty. To drop it out of confusion is the kind of letting go that belongs to tamas (dullness)."
      literal:
        hi: "परंतु नियत कर्म का संन्यास उचित नहीं है; मोह से उसका परित्याग तामस कहा गया है।"
        en: "But the renunciation of prescribed action is not fitting; its abandonment through delusion is declared tamasic."
    words: |
      नियतस्य | नियत | prescribed
      तु | परंतु | but
      संन्यासः | त्याग | renunciation
      कर्मणः | कर्म का | of action
      न | नहीं | not
      उपपद्यते | उचित है | is fitting
      मोहात् | मोह से | through delusion
      तस्य | उसका | its
      परित्यागः | छोड़ देना | abandonment
      तामसः | तामसी | tamasic
      परिकीर्तितः | कहा गया है | is declared
  - original: |
      दुःखमित्येव यत्कर्म कायक्लेशभयात्त्यजेत्।
      स कृत्वा राजसं त्यागं नैव त्यागफलं लभेत्॥
    translations:
      simple:
        hi: "जो अपना काम इसलिए छोड़ देता है कि उसमें कष्ट है और शरीर को तकलीफ़ होगी, उसका त्याग राजसी है। ऐसे त्याग से उसे त्याग का कोई लाभ नहीं मिलता।"
        en: "If you give up a task just because it is hard, or for fear of bodily strain, your letting go belongs to rajas (restlessness), and you gain nothing by it."
      literal:
        hi: "जो कर्म को ‘दुःख ही है’ ऐसा मानकर काया के क्लेश के भय से त्याग दे, वह राजस त्याग करके त्याग का फल पाता ही नहीं।"
        en: "Should one abandon an action merely as ‘painful’, from fear of bodily affliction, he, having made a rajasic tyaga, would not at all obtain the fruit of tyaga."
    words: |
      दुःखम् | दुःखरूप | painful
      इति | ऐसा मानकर | thinking thus
      एव | ही | merely
      यत् | जो | whatever
      कर्म | कर्म | action
      कायक्लेशभयात् | शरीर के कष्ट के डर से | from fear of bodily strain
      त्यजेत् | छोड़ दे | one may abandon
      सः | वह | he
      कृत्वा | करके | having made
      राजसम् | राजसी | rajasic
      त्यागम् | त्याग | relinquishment
      न | नहीं | not
      एव | ही | at all
      त्यागफलम् | त्याग का फल | the fruit of giving up
      लभेत् | पाता | would obtain
  - original: |
      कार्यमित्येव यत्कर्म नियतं क्रियतेऽर्जुन।
      सङ्गं त्यक्त्वा फलं चैव स त्यागः सात्त्विको मतः॥
    translations:
      simple:
        hi: "अर्जुन, जब अपना कर्तव्य केवल इसलिए किया जाए कि उसे करना चाहिए, और न उससे लगाव हो न फल की चाह, तो वही सात्त्विक त्याग है।"
        en: "When you do your duty simply because it ought to be done, Arjuna, with no clinging and no wish for reward, your letting go belongs to sattva (clarity)."
      literal:
        hi: "हे अर्जुन, जो नियत कर्म ‘करने योग्य है’ इसी भाव से, संग और फल को भी त्यागकर किया जाता है, वह त्याग सात्त्विक माना गया है।"
        en: "When prescribed action is performed only as ‘to be done’, O Arjuna, having relinquished attachment and also fruit, that tyaga is held to be sattvic."
    words: |
      कार्यम् | करना चाहिए | to be done
      इति | ऐसा मानकर | thinking thus
      एव | ही | only
      यत् | जो | which
      कर्म | कर्म | action
      नियतम् | नियत | prescribed
      क्रियते | किया जाता है | is performed
      अर्जुन | हे अर्जुन | O Arjuna
      सङ्गम् | आसक्ति को | attachment
      त्यक्त्वा | छोड़कर | having given up
      फलम् | फल को | fruit
      च | और | and
      एव | भी | also
      सः | वह | that
      त्यागः | त्याग | relinquishment
      सात्त्विकः | सात्त्विक | sattvic
      मतः | माना गया है | is held
  - original: |
      न द्वेष्ट्यकुशलं कर्म कुशले नानुषज्जते।
      त्यागी सत्त्वसमाविष्टो मेधावी छिन्नसंशयः॥
    translations:
      simple:
        hi: "सच्चा त्यागी सत्त्वगुण से भरा और समझदार होता है, उसके संदेह मिट चुके होते हैं। वह न किसी प्रतिकूल काम से घृणा करता है, न अनुकूल काम से चिपकता है।"
        en: "Those who have truly let go are full of clarity, wise and free of doubt. They do not hate disagreeable work or cling to work that is agreeable."
      literal:
        hi: "सत्त्व से व्याप्त, मेधावी और छिन्न संशय वाला त्यागी अकुशल कर्म से द्वेष नहीं करता और कुशल में आसक्त नहीं होता।"
        en: "The relinquisher, pervaded by sattva, intelligent, his doubts cut away, does not hate unfavourable action, nor is he attached to the favourable."
    words: |
      न | नहीं | not
      द्वेष्टि | द्वेष करता | hates
      अकुशलम् | प्रतिकूल, अशुभ | unfavourable
      कर्म | कर्म से | action
      कुशले | अनुकूल, शुभ में | to the favourable
      न | नहीं | not
      अनुषज्जते | आसक्त होता | is attached
      त्यागी | त्यागी | the relinquisher
      सत्त्वसमाविष्टः | सत्त्व से भरा | pervaded by sattva
      मेधावी | बुद्धिमान | intelligent
      छिन्नसंशयः | संदेहरहित | with doubts cut away
  - original: |
      न हि देहभृता शक्यं त्यक्तुं कर्माण्यशेषतः।
      यस्तु कर्मफलत्यागी स त्यागीत्यभिधीयते॥
    translations:
      simple:
        hi: "शरीर के रहते कोई भी सारे काम नहीं छोड़ सकता। इसलिए त्यागी वही कहलाता है जो कामों के फल की चाह छोड़ देता है।"
        en: "No one who has a body can stop acting altogether. It is the person who gives up the rewards of action who is said to have let go."
      literal:
        hi: "क्योंकि देहधारी द्वारा कर्मों को पूर्ण रूप से त्यागना शक्य नहीं है; परंतु जो कर्मफल का त्यागी है, वह ‘त्यागी’ कहा जाता है।"
        en: "For it is not possible for one who bears a body to abandon actions without remainder; but he who relinquishes the fruit of action is termed a tyagi, a relinquisher."
    words: |
      न | नहीं | not
      हि | क्योंकि | for
      देहभृता | देहधारी द्वारा | by the embodied
      शक्यम् | संभव | possible
      त्यक्तुम् | छोड़ना | to abandon
      कर्माणि | कर्मों को | actions
      अशेषतः | पूरी तरह | entirely
      यः | जो | who
      तु | परंतु | but
      कर्मफलत्यागी | कर्मफल छोड़ने वाला | giving up action’s fruit
      सः | वह | he
      त्यागी | त्यागी | a relinquisher
      इति | ऐसा | thus
      अभिधीयते | कहा जाता है | is termed
  - original: |
      अनिष्टमिष्टं मिश्रं च त्रिविधं कर्मणः फलम्।
      भवत्यत्यागिनां प्रेत्य न तु संन्यासिनां क्वचित्॥
    translations:
      simple:
        hi: "जो फल की चाह नहीं छोड़ते, उन्हें मरने के बाद अपने कर्मों का बुरा, अच्छा या मिला-जुला फल भोगना पड़ता है। जिन्होंने उसे छोड़ दिया, उन्हें कभी नहीं।"
        en: "After death, those who have not let go meet the results of their actions, whether bad, good or mixed. Those who have let go never do."
      literal:
        hi: "अनिष्ट, इष्ट और मिश्र, कर्म का यह तीन प्रकार का फल अत्यागियों को मरने के पश्चात होता है, परंतु संन्यासियों को कहीं नहीं।"
        en: "Undesired, desired and mixed: the threefold fruit of action comes after death to non-relinquishers, but never to renouncers."
    words: |
      अनिष्टम् | बुरा | undesired
      इष्टम् | अच्छा | desired
      मिश्रम् | मिला-जुला | mixed
      च | और | and
      त्रिविधम् | तीन प्रकार का | threefold
      कर्मणः | कर्म का | of action
      फलम् | फल | fruit
      भवति | होता है | comes
      अत्यागिनाम् | त्याग न करने वालों को | to non-relinquishers
      प्रेत्य | मरने के बाद | after death
      न | नहीं | not
      तु | परंतु | but
      संन्यासिनाम् | संन्यासियों को | to renouncers
      क्वचित् | कभी भी | ever
  - original: |
      पञ्चैतानि महाबाहो कारणानि निबोध मे।
      साङ्ख्ये कृतान्ते प्रोक्तानि सिद्धये सर्वकर्मणाम्॥
    translations:
      simple:
        hi: "अर्जुन, सांख्य सिद्धांत बताता है कि कोई भी काम पाँच कारणों के मिलने से पूरा होता है। उन्हें मुझसे समझ लो।"
        en: "The teaching of Sankhya, the path of knowledge, names five things that are needed for any action to be completed. Learn them from me, Arjuna."
      literal:
        hi: "हे महाबाहु, सब कर्मों की सिद्धि के लिए सांख्य सिद्धांत में कहे गए इन पाँच कारणों को मुझसे जानो।"
        en: "Learn from me, O mighty-armed, these five causes, declared in the Sankhya doctrine, for the accomplishment of all actions."
    words: |
      पञ्च | पाँच | five
      एतानि | इन | these
      महाबाहो | हे महाबाहु | O mighty-armed
      कारणानि | कारणों को | causes
      निबोध | समझो | learn
      मे | मुझसे | from me
      साङ्ख्ये | सांख्य | in the Sankhya
      कृतान्ते | सिद्धांत में | doctrine
      प्रोक्तानि | कहे गए | declared
      सिद्धये | पूरा होने के लिए | for the accomplishment
      सर्वकर्मणाम् | सब कर्मों के | of all actions
  - original: |
      अधिष्ठानं तथा कर्ता करणं च पृथग्विधम्।
      विविधाश्च पृथक्चेष्टा दैवं चैवात्र पञ्चमम्॥
    translations:
      simple:
        hi: "पहला है शरीर, दूसरा करने वाला, तीसरा इंद्रियाँ आदि अलग-अलग साधन, चौथा तरह-तरह के प्रयत्न और पाँचवाँ है दैव।"
        en: "They are the body, the one who acts, the various senses and organs, the many kinds of effort and, as the fifth, providence."
      literal:
        hi: "अधिष्ठान तथा कर्ता, भिन्न-भिन्न प्रकार के करण, विविध पृथक् चेष्टाएँ और इनमें पाँचवाँ दैव।"
        en: "The seat of action, likewise the doer, the instruments of different kinds, the various separate movements, and daiva, the divine, as the fifth among them."
    words: |
      अधिष्ठानम् | आधार, शरीर | the seat, the body
      तथा | तथा | likewise
      कर्ता | कर्ता | the doer
      करणम् | साधन | the instrument
      च | और | and
      पृथग्विधम् | अलग-अलग तरह का | of different kinds
      विविधाः | अनेक | various
      च | और | and
      पृथक् | अलग-अलग | separate
      चेष्टाः | चेष्टाएँ | efforts
      दैवम् | दैव | providence
      च | और | and
      एव | ही | indeed
      अत्र | इनमें | here
      पञ्चमम् | पाँचवाँ | the fifth
  - original: |
      शरीरवाङ्मनोभिर्यत्कर्म प्रारभते नरः।
      न्याय्यं वा विपरीतं वा पञ्चैते तस्य हेतवः॥
    translations:
      simple:
        hi: "मनुष्य तन, मन या वचन से जो भी करता है, वह सही हो या गलत, उसके पीछे यही पाँच कारण होते हैं।"
        en: "Whatever a person does in deed, word or thought, be it right or wrong, these five lie behind it."
      literal:
        hi: "मनुष्य शरीर, वाणी और मन से जो न्याययुक्त अथवा विपरीत कर्म आरंभ करता है, ये पाँच उसके हेतु हैं।"
        en: "Whatever action a man undertakes with body, speech and mind, whether just or the contrary, these five are its causes."
    words: |
      शरीरवाङ्मनोभिः | शरीर, वाणी और मन से | with body, speech and mind
      यत् | जो | whatever
      कर्म | कर्म | action
      प्रारभते | आरंभ करता है | undertakes
      नरः | मनुष्य | a man
      न्याय्यम् | उचित | just
      वा | या | whether
      विपरीतम् | अनुचित | the contrary
      वा | या | or
      पञ्च | पाँच | five
      एते | ये | these
      तस्य | उसके | its
      हेतवः | कारण | causes
  - original: |
      तत्रैवं सति कर्तारमात्मानं केवलं तु यः।
      पश्यत्यकृतबुद्धित्वान्न स पश्यति दुर्मतिः॥
    translations:
      simple:
        hi: "फिर भी जो कच्ची समझ के कारण केवल आत्मा को ही करने वाला मान बैठता है, उसकी सोच उलटी है। वह सच्चाई नहीं देखता।"
        en: "So anyone whose untrained mind takes the Self alone to be the doer is mistaken, and does not see things as they are."
      literal:
        hi: "परंतु ऐसा होने पर भी जो अपरिष्कृत बुद्धि के कारण उस विषय में केवल आत्मा को कर्ता देखता है, वह दुर्मति नहीं देखता।"
        en: "But, this being so, he who from an unrefined intellect sees the Self alone as the doer there, he, of perverse mind, does not see."
    words: |
      तत्र | उस विषय में | there
      एवम् | ऐसा | so
      सति | होने पर | this being
      कर्तारम् | कर्ता | as the doer
      आत्मानम् | आत्मा को | the Self
      केवलम् | केवल | alone
      तु | परंतु | but
      यः | जो | who
      पश्यति | देखता है | sees
      अकृतबुद्धित्वात् | कच्ची बुद्धि के कारण | from unrefined intellect
      न | नहीं | not
      सः | वह | he
      पश्यति | देखता | sees
      दुर्मतिः | उलटी बुद्धि वाला | of perverse mind
  - original: |
      यस्य नाहङ्कृतो भावो बुद्धिर्यस्य न लिप्यते।
      हत्वापि स इमाँल्लोकान्न हन्ति न निबध्यते॥
    translations:
      simple:
        hi: "जिसके मन में ‘मैं करता हूँ’ का अहंकार नहीं और जिसकी बुद्धि पर कोई मैल नहीं चढ़ता, वह इन सब लोगों को मारकर भी न मारने वाला बनता है, न उस कर्म से बँधता है।"
        en: "Someone who has no sense of ‘I am doing this’, and whose understanding stays untainted, is not a killer even in killing these people, and is not bound by the act."
      literal:
        hi: "जिसका भाव अहंकारयुक्त नहीं है, जिसकी बुद्धि लिप्त नहीं होती, वह इन लोगों को मारकर भी न मारता है, न बँधता है।"
        en: "He whose disposition is not egoistic, whose intellect is not stained, even having slain these people, does not slay and is not bound."
    words: |
      यस्य | जिसका | whose
      न | नहीं | not
      अहङ्कृतः | अहंकार वाला | egoistic
      भावः | भाव | disposition
      बुद्धिः | बुद्धि | intellect
      यस्य | जिसकी | whose
      न | नहीं | not
      लिप्यते | लिप्त होती | is stained
      हत्वा | मारकर | having slain
      अपि | भी | even
      सः | वह | he
      इमान् | इन | these
      लोकान् | लोगों को | people
      न | न | not
      हन्ति | मारता है | slays
      न | न | nor
      निबध्यते | बँधता है | is bound
  - original: |
      ज्ञानं ज्ञेयं परिज्ञाता त्रिविधा कर्मचोदना।
      करणं कर्म कर्तेति त्रिविधः कर्मसङ्ग्रहः॥
    translations:
      simple:
        hi: "किसी काम की प्रेरणा तीन बातों से मिलती है, ज्ञान, जानी जाने वाली वस्तु और जानने वाला। और काम तीन के मेल से बनता है, साधन, क्रिया और करने वाला।"
        en: "Three things prompt an action: knowledge, the thing known and the one who knows. Three things make it up: the means, the deed and the one who does it."
      literal:
        hi: "ज्ञान, ज्ञेय और परिज्ञाता, यह तीन प्रकार की कर्मप्रेरणा है; करण, कर्म और कर्ता, यह तीन प्रकार का कर्मसंग्रह है।"
        en: "Knowledge, the object of knowledge and the knower are the threefold impulse to action; instrument, act and doer are the threefold composition of action."
    words: |
      ज्ञानम् | ज्ञान | knowledge
      ज्ञेयम् | ज्ञान का विषय | the thing known
      परिज्ञाता | जानने वाला | the knower
      त्रिविधा | तीन प्रकार की | threefold
      कर्मचोदना | कर्म की प्रेरणा | impulse to action
      करणम् | साधन | instrument
      कर्म | क्रिया | act
      कर्ता | कर्ता | doer
      इति | यह | thus
      त्रिविधः | तीन प्रकार का | threefold
      कर्मसङ्ग्रहः | कर्म का संग्रह | composition of action
  - original: |
      ज्ञानं कर्म च कर्ता च त्रिधैव गुणभेदतः।
      प्रोच्यते गुणसङ्ख्याने यथावच्छृणु तान्यपि॥
    translations:
      simple:
        hi: "गुणों का विवेचन करने वाला शास्त्र ज्ञान, कर्म और कर्ता के भी गुणों के अनुसार तीन-तीन भेद बताता है। उन्हें भी ठीक से सुन लो।"
        en: "The teaching on nature’s qualities says that knowledge, action and the doer are each of three kinds, according to the quality that rules them. Listen carefully to these as well."
      literal:
        hi: "गुणों की गणना करने वाले शास्त्र में ज्ञान, कर्म और कर्ता गुणभेद से तीन ही प्रकार के कहे जाते हैं; उन्हें भी यथावत सुनो।"
        en: "Knowledge, action and doer are declared in the enumeration of the gunas to be of just three kinds, by difference of guna; hear of these also, as they are."
    words: |
      ज्ञानम् | ज्ञान | knowledge
      कर्म | कर्म | action
      च | और | and
      कर्ता | कर्ता | doer
      च | और | and
      त्रिधा | तीन प्रकार के | of three kinds
      एव | ही | just
      गुणभेदतः | गुणों के भेद से | by difference of guna
      प्रोच्यते | कहे जाते हैं | are declared
      गुणसङ्ख्याने | गुणों के शास्त्र में | in the account of the gunas
      यथावत् | ठीक-ठीक | as they are
      शृणु | सुनो | hear
      तानि | उन्हें | these
      अपि | भी | also
  - original: |
      सर्वभूतेषु येनैकं भावमव्ययमीक्षते।
      अविभक्तं विभक्तेषु तज्ज्ञानं विद्धि सात्त्विकम्॥
    translations:
      simple:
        hi: "जिस ज्ञान से मनुष्य अलग-अलग सब प्राणियों में एक ही अविनाशी, अखंड सत्ता को देखता है, उसे सात्त्विक समझो।"
        en: "Knowledge belongs to sattva when it lets you see one undying reality in all beings, whole and unbroken though they are many."
      literal:
        hi: "जिससे मनुष्य सब भूतों में एक अव्यय भाव को, विभक्तों में अविभक्त देखता है, उस ज्ञान को सात्त्विक जानो।"
        en: "That by which one sees in all beings one imperishable being, undivided among the divided: know that knowledge to be sattvic."
    words: |
      सर्वभूतेषु | सब प्राणियों में | in all beings
      येन | जिससे | by which
      एकम् | एक | one
      भावम् | सत्ता को | reality
      अव्ययम् | अविनाशी | imperishable
      ईक्षते | देखता है | one sees
      अविभक्तम् | बिना बँटा | undivided
      विभक्तेषु | बँटे हुओं में | among the divided
      तत् | उस | that
      ज्ञानम् | ज्ञान को | knowledge
      विद्धि | जानो | know
      सात्त्विकम् | सात्त्विक | sattvic
  - original: |
      पृथक्त्वेन तु यज्ज्ञानं नानाभावान्पृथग्विधान्।
      वेत्ति सर्वेषु भूतेषु तज्ज्ञानं विद्धि राजसम्॥
    translations:
      simple:
        hi: "पर जिस ज्ञान से सब प्राणियों में केवल भेद दिखाई दें और हर एक दूसरे से अलग ही लगे, उसे राजसी समझो।"
        en: "But knowledge belongs to rajas when it sees only the differences among beings, each of its own kind and cut off from the rest."
      literal:
        hi: "परंतु जो ज्ञान सब भूतों में भिन्न-भिन्न प्रकार के नाना भावों को पृथक् रूप से जानता है, उस ज्ञान को राजस जानो।"
        en: "But the knowledge that knows in all beings manifold entities of different kinds, by their separateness: know that knowledge to be rajasic."
    words: |
      पृथक्त्वेन | अलग-अलग करके | as separate
      तु | परंतु | but
      यत् | जो | which
      ज्ञानम् | ज्ञान | knowledge
      नानाभावान् | अनेक भावों को | manifold entities
      पृथग्विधान् | भिन्न प्रकार के | of different kinds
      वेत्ति | जानता है | knows
      सर्वेषु | सब | in all
      भूतेषु | प्राणियों में | beings
      तत् | उस | that
      ज्ञानम् | ज्ञान को | knowledge
      विद्धि | जानो | know
      राजसम् | राजसी | rajasic
  - original: |
      यत्तु कृत्स्नवदेकस्मिन्कार्ये सक्तमहैतुकम्।
      अतत्त्वार्थवदल्पं च तत्तामसमुदाहृतम्॥
    translations:
      simple:
        hi: "और जो ज्ञान किसी एक ही चीज़ को सब कुछ मानकर उससे चिपक जाए, जिसमें न तर्क हो न सच्चाई और जो संकुचित हो, वह तामसी कहलाता है।"
        en: "And knowledge belongs to tamas when it fastens on one thing as though that were everything. It is unreasoning, narrow and out of touch with the truth."
      literal:
        hi: "परंतु जो एक ही कार्य में संपूर्ण की भाँति आसक्त, हेतुरहित, तत्त्वार्थ से रहित और अल्प है, वह तामस कहा गया है।"
        en: "But that which is attached to a single effect as if it were the whole, without reason, lacking real meaning, and slight: that is declared tamasic."
    words: |
      यत् | जो | which
      तु | परंतु | but
      कृत्स्नवत् | संपूर्ण की तरह | as if the whole
      एकस्मिन् | एक ही | to a single
      कार्ये | कार्य, वस्तु में | effect
      सक्तम् | आसक्त | attached
      अहैतुकम् | तर्कहीन | without reason
      अतत्त्वार्थवत् | सच्चाई से रहित | lacking real meaning
      अल्पम् | तुच्छ | slight
      च | और | and
      तत् | वह | that
      तामसम् | तामसी | tamasic
      उदाहृतम् | कहा गया | is declared
  - original: |
      नियतं सङ्गरहितमरागद्वेषतः कृतम्।
      अफलप्रेप्सुना कर्म यत्तत्सात्त्विकमुच्यते॥
    translations:
      simple:
        hi: "जो काम अपना कर्तव्य हो और लगाव, पसंद-नापसंद तथा फल की चाह के बिना किया जाए, वह सात्त्विक कहलाता है।"
        en: "An action belongs to sattva when it is your duty and you do it without clinging, without like or dislike, and without seeking a reward."
      literal:
        hi: "जो कर्म नियत और संगरहित है तथा फल न चाहने वाले द्वारा राग-द्वेष के बिना किया गया है, वह सात्त्विक कहा जाता है।"
        en: "Action that is prescribed, free of attachment, done without passion or aversion by one not seeking fruit: that is called sattvic."
    words: |
      नियतम् | नियत | prescribed
      सङ्गरहितम् | आसक्तिरहित | free of attachment
      अरागद्वेषतः | राग-द्वेष के बिना | without passion or aversion
      कृतम् | किया गया | done
      अफलप्रेप्सुना | फल न चाहने वाले द्वारा | by one not seeking fruit
      कर्म | कर्म | action
      यत् | जो | which
      तत् | वह | that
      सात्त्विकम् | सात्त्विक | sattvic
      उच्यते | कहा जाता है | is called
  - original: |
      यत्तु कामेप्सुना कर्म साहङ्कारेण वा पुनः।
      क्रियते बहुलायासं तद्राजसमुदाहृतम्॥
    translations:
      simple:
        hi: "पर जो काम अपनी इच्छाएँ पूरी करने के लिए या अहंकार से, बहुत ज़ोर लगाकर किया जाए, वह राजसी कहलाता है।"
        en: "But an action belongs to rajas when it is done with great strain, to satisfy a craving or to feed the ego."
      literal:
        hi: "परंतु जो बहुत आयास वाला कर्म भोग चाहने वाले द्वारा अथवा फिर अहंकारयुक्त पुरुष द्वारा किया जाता है, वह राजस कहा गया है।"
        en: "But action that is performed with much exertion by one seeking desires, or again by one with ego: that is declared rajasic."
    words: |
      यत् | जो | which
      तु | परंतु | but
      कामेप्सुना | भोग चाहने वाले द्वारा | by one seeking desires
      कर्म | कर्म | action
      साहङ्कारेण | अहंकारी द्वारा | by one with ego
      वा | अथवा | or
      पुनः | फिर | again
      क्रियते | किया जाता है | is performed
      बहुलायासम् | बहुत परिश्रम वाला | with much exertion
      तत् | वह | that
      राजसम् | राजसी | rajasic
      उदाहृतम् | कहा गया | is declared
  - original: |
      अनुबन्धं क्षयं हिंसामनवेक्ष्य च पौरुषम्।
      मोहादारभ्यते कर्म यत्तत्तामसमुच्यते॥
    translations:
      simple:
        hi: "नतीजा क्या होगा, कितनी हानि होगी, किसे चोट पहुँचेगी और अपने में कितना सामर्थ्य है, यह सोचे बिना नासमझी में छेड़ा गया काम तामसी कहलाता है।"
        en: "An action belongs to tamas when it is begun in confusion, with no thought for what will follow, what will be lost, who will be hurt or whether you are able to do it."
      literal:
        hi: "जो कर्म परिणाम, क्षय, हिंसा और पौरुष को न देखकर मोह से आरंभ किया जाता है, वह तामस कहा जाता है।"
        en: "Action that is undertaken through delusion, without regard to consequence, loss, injury and one’s own capacity: that is called tamasic."
    words: |
      अनुबन्धम् | परिणाम | consequence
      क्षयम् | हानि | loss
      हिंसाम् | हिंसा | injury
      अनवेक्ष्य | बिना विचारे | without regard to
      च | और | and
      पौरुषम् | सामर्थ्य | capacity
      मोहात् | मोह से | through delusion
      आरभ्यते | आरंभ किया जाता है | is undertaken
      कर्म | कर्म | action
      यत् | जो | which
      तत् | वह | that
      तामसम् | तामसी | tamasic
      उच्यते | कहा जाता है | is called
  - original: |
      मुक्तसङ्गोऽनहंवादी धृत्युत्साहसमन्वितः।
      सिद्ध्यसिद्ध्योर्निर्विकारः कर्ता सात्त्विक उच्यते॥
    translations:
      simple:
        hi: "जो लगाव के बिना काम करता है, ‘मैं-मैं’ नहीं करता, धीरज और उत्साह से भरा है और सफलता-असफलता में एक-सा रहता है, वह सात्त्विक कर्ता है।"
        en: "The doer who belongs to sattva is unattached, never boastful, full of patience and enthusiasm, and unchanged by success or failure."
      literal:
        hi: "संग से मुक्त, अहंकार के वचन न बोलने वाला, धृति और उत्साह से युक्त तथा सिद्धि-असिद्धि में निर्विकार कर्ता सात्त्विक कहा जाता है।"
        en: "A doer freed from attachment, not speaking of ‘I’, endowed with fortitude and zeal, unaltered in success and failure, is called sattvic."
    words: |
      मुक्तसङ्गः | आसक्ति से मुक्त | freed from attachment
      अनहंवादी | मैं-मैं न करने वाला | not speaking of ‘I’
      धृत्युत्साहसमन्वितः | धैर्य और उत्साह से युक्त | having fortitude and zeal
      सिद्ध्यसिद्ध्योः | सफलता-असफलता में | in success and failure
      निर्विकारः | अविचल | unaltered
      कर्ता | कर्ता | doer
      सात्त्विकः | सात्त्विक | sattvic
      उच्यते | कहा जाता है | is called
  - original: |
      रागी कर्मफलप्रेप्सुर्लुब्धो हिंसात्मकोऽशुचिः।
      हर्षशोकान्वितः कर्ता राजसः परिकीर्तितः॥
    translations:
      simple:
        hi: "जो आसक्त है, फल के पीछे भागता है, लालची है, दूसरों को कष्ट देता है, जिसका आचरण शुद्ध नहीं और जो कभी खुशी तो कभी शोक में बह जाता है, वह राजसी कर्ता है।"
        en: "The doer who belongs to rajas is driven by passion, hungry for results, greedy, hurtful and impure, and swings between delight and sorrow."
      literal:
        hi: "रागी, कर्मफल का इच्छुक, लोभी, हिंसक स्वभाव वाला, अशुद्ध और हर्ष-शोक से युक्त कर्ता राजस कहा गया है।"
        en: "A doer who is passionate, seeking the fruit of action, greedy, injurious by nature, impure, attended by joy and grief, is declared rajasic."
    words: |
      रागी | आसक्त | passionate
      कर्मफलप्रेप्सुः | कर्मफल चाहने वाला | seeking action’s fruit
      लुब्धः | लोभी | greedy
      हिंसात्मकः | कष्ट देने वाला | injurious
      अशुचिः | अशुद्ध | impure
      हर्षशोकान्वितः | हर्ष-शोक से युक्त | subject to joy and grief
      कर्ता | कर्ता | doer
      राजसः | राजसी | rajasic
      परिकीर्तितः | कहा गया है | is declared
  - original: |
      अयुक्तः प्राकृतः स्तब्धः शठो नैष्कृतिकोऽलसः।
      विषादी दीर्घसूत्री च कर्ता तामस उच्यते॥
    translations:
      simple:
        hi: "जिसका मन काम में नहीं, जो असभ्य, अड़ियल, धोखेबाज़, दूसरों का काम बिगाड़ने वाला और आलसी है, जो निराश रहता है और काम टालता जाता है, वह तामसी कर्ता है।"
        en: "The doer who belongs to tamas is undisciplined, crude, stubborn, deceitful, spiteful, lazy and gloomy, and keeps putting things off."
      literal:
        hi: "अयुक्त, संस्कारहीन, अकड़ा हुआ, शठ, अपकार करने वाला, आलसी, विषादी और दीर्घसूत्री कर्ता तामस कहा जाता है।"
        en: "A doer who is unsteady, unrefined, obstinate, dishonest, malicious, indolent, despondent and procrastinating is called tamasic."
    words: |
      अयुक्तः | असंयमी | unsteady
      प्राकृतः | संस्कारहीन | unrefined
      स्तब्धः | अड़ियल | obstinate
      शठः | धूर्त | dishonest
      नैष्कृतिकः | दूसरों का बुरा करने वाला | malicious
      अलसः | आलसी | indolent
      विषादी | निराश रहने वाला | despondent
      दीर्घसूत्री | काम टालने वाला | procrastinating
      च | और | and
      कर्ता | कर्ता | doer
      तामसः | तामसी | tamasic
      उच्यते | कहा जाता है | is called
  - original: |
      बुद्धेर्भेदं धृतेश्चैव गुणतस्त्रिविधं शृणु।
      प्रोच्यमानमशेषेण पृथक्त्वेन धनञ्जय॥
    translations:
      simple:
        hi: "अर्जुन, गुणों के अनुसार बुद्धि और धैर्य भी तीन-तीन तरह के होते हैं। मैं उन्हें एक-एक करके पूरा समझाता हूँ, सुनो।"
        en: "Understanding and resolve also come in three kinds, according to the qualities. Listen, Arjuna, and I will describe them fully, one by one."
      literal:
        hi: "हे धनंजय, बुद्धि का और धृति का भी गुणों के अनुसार तीन प्रकार का भेद सुनो, जो पूर्ण रूप से और पृथक्-पृथक् कहा जा रहा है।"
        en: "Hear the threefold division, according to the gunas, of buddhi (intellect) and also of dhriti (steadfastness), as it is told in full and separately, O Dhananjaya."
    words: |
      बुद्धेः | बुद्धि का | of intellect
      भेदम् | भेद | the division
      धृतेः | धारण शक्ति का | of steadfastness
      च | और | and
      एव | भी | also
      गुणतः | गुणों के अनुसार | according to the gunas
      त्रिविधम् | तीन प्रकार का | threefold
      शृणु | सुनो | hear
      प्रोच्यमानम् | कहा जा रहा | being told
      अशेषेण | पूरी तरह | in full
      पृथक्त्वेन | अलग-अलग | separately
      धनञ्जय | हे धनंजय | O Dhananjaya
  - original: |
      प्रवृत्तिं च निवृत्तिं च कार्याकार्ये भयाभये।
      बन्धं मोक्षं च या वेत्ति बुद्धिः सा पार्थ सात्त्विकी॥
    translations:
      simple:
        hi: "अर्जुन, जो बुद्धि जानती है कि कब आगे बढ़ना है और कब हटना, क्या करना है और क्या नहीं, किससे डरना है और किससे नहीं, क्या बाँधता है और क्या मुक्त करता है, वह सात्त्विक है।"
        en: "Understanding belongs to sattva, Arjuna, when it knows when to act and when to step back, what should and should not be done, what to fear and what not to fear, what binds and what sets free."
      literal:
        hi: "हे पार्थ, जो प्रवृत्ति और निवृत्ति को, कार्य-अकार्य को, भय-अभय को तथा बंधन और मोक्ष को जानती है, वह बुद्धि सात्त्विकी है।"
        en: "That which knows activity and withdrawal, what is and is not to be done, fear and fearlessness, bondage and moksha: that buddhi, O Partha, is sattvic."
    words: |
      प्रवृत्तिम् | कर्म में लगना | activity
      च | और | and
      निवृत्तिम् | कर्म से हटना | withdrawal
      च | और | and
      कार्याकार्ये | कर्तव्य-अकर्तव्य | what to do and not do
      भयाभये | भय और अभय | fear and fearlessness
      बन्धम् | बंधन | bondage
      मोक्षम् | मोक्ष | liberation
      च | और | and
      या | जो | which
      वेत्ति | जानती है | knows
      बुद्धिः | बुद्धि | intellect
      सा | वह | that
      पार्थ | हे पार्थ | O Partha
      सात्त्विकी | सात्त्विक | sattvic
  - original: |
      यया धर्ममधर्मं च कार्यं चाकार्यमेव च।
      अयथावत्प्रजानाति बुद्धिः सा पार्थ राजसी॥
    translations:
      simple:
        hi: "अर्जुन, जो बुद्धि धर्म और अधर्म को, करने और न करने योग्य काम को ठीक-ठीक नहीं पहचान पाती, वह राजसी है।"
        en: "Understanding belongs to rajas, Arjuna, when it has a distorted picture of right and wrong, and of what should and should not be done."
      literal:
        hi: "हे पार्थ, जिससे मनुष्य धर्म और अधर्म को तथा कार्य और अकार्य को भी अयथार्थ रूप से जानता है, वह बुद्धि राजसी है।"
        en: "That by which one discerns incorrectly dharma and adharma, and also what is to be done and not to be done: that buddhi, O Partha, is rajasic."
    words: |
      यया | जिससे | by which
      धर्मम् | धर्म को | dharma
      अधर्मम् | अधर्म को | adharma
      च | और | and
      कार्यम् | कर्तव्य को | what is to be done
      च | और | and
      अकार्यम् | अकर्तव्य को | what is not to be done
      एव | भी | also
      च | और | and
      अयथावत् | गलत ढंग से | incorrectly
      प्रजानाति | जानता है | one discerns
      बुद्धिः | बुद्धि | intellect
      सा | वह | that
      पार्थ | हे पार्थ | O Partha
      राजसी | राजसी | rajasic
  - original: |
      अधर्मं धर्ममिति या मन्यते तमसावृता।
      सर्वार्थान्विपरीतांश्च बुद्धिः सा पार्थ तामसी॥
    translations:
      simple:
        hi: "अर्जुन, जो बुद्धि अँधेरे से घिरकर अधर्म को ही धर्म मान लेती है और हर बात को उलटा समझती है, वह तामसी है।"
        en: "Understanding belongs to tamas, Arjuna, when it is so wrapped in darkness that it takes wrong for right and sees everything upside down."
      literal:
        hi: "हे पार्थ, जो तम से आवृत होकर अधर्म को ‘धर्म’ और सब अर्थों को विपरीत मानती है, वह बुद्धि तामसी है।"
        en: "That which, veiled by tamas, thinks adharma to be dharma, and all things to be their opposite: that buddhi, O Partha, is tamasic."
    words: |
      अधर्मम् | अधर्म को | adharma
      धर्मम् | धर्म | dharma
      इति | ऐसा | to be
      या | जो | which
      मन्यते | मानती है | thinks
      तमसा | अंधकार से | by darkness
      आवृता | ढकी हुई | veiled
      सर्वार्थान् | सब बातों को | all things
      विपरीतान् | उलटा | reversed
      च | और | and
      बुद्धिः | बुद्धि | intellect
      सा | वह | that
      पार्थ | हे पार्थ | O Partha
      तामसी | तामसी | tamasic
  - original: |
      धृत्या यया धारयते मनःप्राणेन्द्रियक्रियाः।
      योगेनाव्यभिचारिण्या धृतिः सा पार्थ सात्त्विकी॥
    translations:
      simple:
        hi: "अर्जुन, जिस अटल धैर्य से मनुष्य योग के सहारे अपने मन, प्राण और इंद्रियों को साधे रखता है, वह सात्त्विक है।"
        en: "Resolve belongs to sattva, Arjuna, when it never wavers, and keeps the mind, the breath and the senses steady through spiritual practice."
      literal:
        hi: "हे पार्थ, जिस अविचल धृति से मनुष्य योग द्वारा मन, प्राण और इंद्रियों की क्रियाओं को धारण करता है, वह धृति सात्त्विकी है।"
        en: "The unswerving dhriti by which, through yoga, one holds the activities of mind, life-breath and senses: that dhriti, O Partha, is sattvic."
    words: |
      धृत्या | धैर्य से | by steadfastness
      यया | जिस | which
      धारयते | धारण करता है | one holds
      मनःप्राणेन्द्रियक्रियाः | मन, प्राण, इंद्रियों की क्रियाएँ | acts of mind, breath, senses
      योगेन | योग द्वारा | through yoga
      अव्यभिचारिण्या | न डिगने वाले | unswerving
      धृतिः | धैर्य | steadfastness
      सा | वह | that
      पार्थ | हे पार्थ | O Partha
      सात्त्विकी | सात्त्विक | sattvic
  - original: |
      यया तु धर्मकामार्थान्धृत्या धारयतेऽर्जुन।
      प्रसङ्गेन फलाकाङ्क्षी धृतिः सा पार्थ राजसी॥
    translations:
      simple:
        hi: "पर अर्जुन, जिस धैर्य से मनुष्य फल के लोभ और गहरे लगाव के कारण धर्म, भोग और धन को पकड़े रहता है, वह राजसी है।"
        en: "But resolve belongs to rajas, Arjuna, when it makes a person hold on to duty, pleasure and wealth out of attachment and a hunger for rewards."
      literal:
        hi: "परंतु हे अर्जुन, फल का आकांक्षी जिस धृति से अत्यंत आसक्तिपूर्वक धर्म, काम और अर्थ को धारण करता है, हे पार्थ, वह धृति राजसी है।"
        en: "But the dhriti by which one holds to dharma, pleasure and wealth, O Arjuna, with strong attachment, longing for fruit: that dhriti, O Partha, is rajasic."
    words: |
      यया | जिस | by which
      तु | परंतु | but
      धर्मकामार्थान् | धर्म, काम और अर्थ को | duty, pleasure and wealth
      धृत्या | धैर्य से | steadfastness
      धारयते | धारण करता है | one holds
      अर्जुन | हे अर्जुन | O Arjuna
      प्रसङ्गेन | गहरी आसक्ति से | with strong attachment
      फलाकाङ्क्षी | फल चाहने वाला | longing for fruit
      धृतिः | धैर्य | steadfastness
      सा | वह | that
      पार्थ | हे पार्थ | O Partha
      राजसी | राजसी | rajasic
  - original: |
      यया स्वप्नं भयं शोकं विषादं मदमेव च।
      न विमुञ्चति दुर्मेधा धृतिः सा पार्थ तामसी॥
    translations:
      simple:
        hi: "अर्जुन, जिस हठ से नासमझ मनुष्य नींद, डर, शोक, निराशा और घमंड को पकड़े रहता है और छोड़ता ही नहीं, वह तामसी धैर्य है।"
        en: "Resolve belongs to tamas, Arjuna, when it is the stubbornness with which a foolish person holds on to sleep, fear, grief, gloom and conceit."
      literal:
        hi: "हे पार्थ, जिससे दुर्बुद्धि मनुष्य निद्रा, भय, शोक, विषाद और मद को भी नहीं छोड़ता, वह धृति तामसी है।"
        en: "That by which one of poor understanding does not release sleep, fear, grief, despondency and also intoxication: that dhriti, O Partha, is tamasic."
    words: |
      यया | जिससे | by which
      स्वप्नम् | नींद | sleep
      भयम् | भय | fear
      शोकम् | शोक | grief
      विषादम् | निराशा | despondency
      मदम् | मद को | intoxication, conceit
      एव | भी | also
      च | और | and
      न | नहीं | not
      विमुञ्चति | छोड़ता | releases
      दुर्मेधाः | दुर्बुद्धि मनुष्य | a foolish person
      धृतिः | धैर्य | steadfastness
      सा | वह | that
      पार्थ | हे पार्थ | O Partha
      तामसी | तामसी | tamasic
  - original: |
      सुखं त्विदानीं त्रिविधं शृणु मे भरतर्षभ।
      अभ्यासाद्रमते यत्र दुःखान्तं च निगच्छति॥
    translations:
      simple:
        hi: "अर्जुन, अब मुझसे तीन तरह के सुख के बारे में सुनो। एक सुख वह है जिसमें अभ्यास करते-करते मन रमने लगता है और दुःखों का अंत हो जाता है।"
        en: "Now, Arjuna, let me tell you about the three kinds of happiness. There is one that you come to enjoy through practice, and that brings sorrow to an end."
      literal:
        hi: "हे भरतश्रेष्ठ, अब तीन प्रकार के सुख को भी मुझसे सुनो। जिसमें मनुष्य अभ्यास से रमण करता है और दुःख के अंत को प्राप्त होता है,"
        en: "But now hear from me of the threefold happiness, O best of the Bharatas. That in which one delights through practice and reaches the end of pain,"
    words: |
      सुखम् | सुख को | happiness
      तु | तो | but
      इदानीम् | अब | now
      त्रिविधम् | तीन प्रकार के | threefold
      शृणु | सुनो | hear
      मे | मुझसे | from me
      भरतर्षभ | हे भरतश्रेष्ठ | O best of the Bharatas
      अभ्यासात् | अभ्यास से | through practice
      रमते | रमता है | one delights
      यत्र | जिसमें | in which
      दुःखान्तम् | दुःख के अंत को | the end of pain
      च | और | and
      निगच्छति | पाता है | reaches
  - original: |
      यत्तदग्रे विषमिव परिणामेऽमृतोपमम्।
      तत्सुखं सात्त्विकं प्रोक्तमात्मबुद्धिप्रसादजम्॥
    translations:
      simple:
        hi: "वह शुरू में ज़हर जैसा कड़वा लगता है, पर अंत में अमृत जैसा होता है। आत्मा में लगी बुद्धि की निर्मलता से उपजा यह सुख सात्त्विक कहलाता है।"
        en: "At first it tastes like poison, but in the end it is like nectar. This happiness belongs to sattva, and it comes from a calm, clear understanding of the Self."
      literal:
        hi: "जो आरंभ में विष के समान और परिणाम में अमृत के तुल्य है, आत्मबुद्धि की निर्मलता से उत्पन्न वह सुख सात्त्विक कहा गया है।"
        en: "That which at the start is like poison and in its outcome comparable to nectar: that happiness is declared sattvic, born of the serenity of the understanding of the Self."
    words: |
      यत् | जो | which
      तत् | वह | that
      अग्रे | आरंभ में | at the start
      विषम् | विष | poison
      इव | जैसा | like
      परिणामे | परिणाम में | in the outcome
      अमृतोपमम् | अमृत के समान | like nectar
      तत् | वह | that
      सुखम् | सुख | happiness
      सात्त्विकम् | सात्त्विक | sattvic
      प्रोक्तम् | कहा गया | is declared
      आत्मबुद्धिप्रसादजम् | आत्मबुद्धि की निर्मलता से उपजा | born of serene Self-knowledge
  - original: |
      विषयेन्द्रियसंयोगाद्यत्तदग्रेऽमृतोपमम्।
      परिणामे विषमिव तत्सुखं राजसं स्मृतम्॥
    translations:
      simple:
        hi: "इंद्रियों को उनके भोग मिलने से जो सुख होता है, वह पहले अमृत जैसा लगता है, पर अंत में ज़हर जैसा निकलता है। वह राजसी सुख है।"
        en: "The happiness that comes when the senses get what they want is like nectar at first and like poison in the end. It belongs to rajas."
      literal:
        hi: "जो विषय और इंद्रियों के संयोग से आरंभ में अमृत के तुल्य और परिणाम में विष के समान है, वह सुख राजस माना गया है।"
        en: "That which, from the contact of objects and senses, is at the start comparable to nectar and in its outcome like poison: that happiness is held to be rajasic."
    words: |
      विषयेन्द्रियसंयोगात् | विषय-इंद्रियों के मेल से | from senses meeting objects
      यत् | जो | which
      तत् | वह | that
      अग्रे | आरंभ में | at the start
      अमृतोपमम् | अमृत के समान | like nectar
      परिणामे | परिणाम में | in the outcome
      विषम् | विष | poison
      इव | जैसा | like
      तत् | वह | that
      सुखम् | सुख | happiness
      राजसम् | राजसी | rajasic
      स्मृतम् | माना गया | is held
  - original: |
      यदग्रे चानुबन्धे च सुखं मोहनमात्मनः।
      निद्रालस्यप्रमादोत्थं तत्तामसमुदाहृतम्॥
    translations:
      simple:
        hi: "नींद, आलस और लापरवाही से मिलने वाला सुख शुरू से अंत तक मनुष्य को भुलावे में रखता है। वह तामसी सुख है।"
        en: "The happiness that comes from sleep, laziness and carelessness clouds the mind from beginning to end. It belongs to tamas."
      literal:
        hi: "जो सुख आरंभ में और परिणाम में भी आत्मा को मोहित करने वाला है, निद्रा, आलस्य और प्रमाद से उत्पन्न वह तामस कहा गया है।"
        en: "The happiness that both at the start and in its sequel is deluding to the self, arising from sleep, indolence and heedlessness: that is declared tamasic."
    words: |
      यत् | जो | which
      अग्रे | आरंभ में | at the start
      च | और | both
      अनुबन्धे | परिणाम में | in the sequel
      च | भी | and
      सुखम् | सुख | happiness
      मोहनम् | मोहित करने वाला | deluding
      आत्मनः | आत्मा को | to the self
      निद्रालस्यप्रमादोत्थम् | नींद, आलस्य, प्रमाद से उपजा | born of sleep, sloth, neglect
      तत् | वह | that
      तामसम् | तामसी | tamasic
      उदाहृतम् | कहा गया | is declared
  - original: |
      न तदस्ति पृथिव्यां वा दिवि देवेषु वा पुनः।
      सत्त्वं प्रकृतिजैर्मुक्तं यदेभिः स्यात्त्रिभिर्गुणैः॥
    translations:
      simple:
        hi: "धरती पर ही नहीं, स्वर्ग के देवताओं में भी ऐसा कोई नहीं जो प्रकृति के इन तीन गुणों से अछूता हो।"
        en: "No creature on earth, and none even among the gods in heaven, is free of these three qualities of nature."
      literal:
        hi: "पृथ्वी पर अथवा फिर स्वर्ग में देवों में वह प्राणी नहीं है, जो प्रकृति से उत्पन्न इन तीन गुणों से मुक्त हो।"
        en: "There is no being, either on earth or again in heaven among the devas, that could be free from these three gunas born of prakriti."
    words: |
      न | नहीं | not
      तत् | वह | that
      अस्ति | है | there is
      पृथिव्याम् | पृथ्वी पर | on earth
      वा | या | either
      दिवि | स्वर्ग में | in heaven
      देवेषु | देवों में | among the gods
      वा | या | or
      पुनः | फिर | again
      सत्त्वम् | प्राणी | being
      प्रकृतिजैः | प्रकृति से उत्पन्न | born of nature
      मुक्तम् | मुक्त | free
      यत् | जो | which
      एभिः | इन | from these
      स्यात् | हो | could be
      त्रिभिः | तीन | three
      गुणैः | गुणों से | gunas
  - original: |
      ब्राह्मणक्षत्रियविशां शूद्राणां च परन्तप।
      कर्माणि प्रविभक्तानि स्वभावप्रभवैर्गुणैः॥
    translations:
      simple:
        hi: "अर्जुन, ब्राह्मण, क्षत्रिय, वैश्य और शूद्र के काम उन गुणों के अनुसार बाँटे गए हैं जो उनके स्वभाव से उपजते हैं।"
        en: "Arjuna, the duties of Brahmins (priests and teachers), Kshatriyas (protectors), Vaishyas (farmers and traders) and Shudras (workers) are shared out according to the qualities that spring from their own nature."
      literal:
        hi: "हे परंतप, ब्राह्मणों, क्षत्रियों, वैश्यों और शूद्रों के कर्म स्वभाव से उत्पन्न गुणों द्वारा विभक्त किए गए हैं।"
        en: "Of Brahmins, Kshatriyas and Vaishyas, and of Shudras, O scorcher of foes, the actions are apportioned by the gunas that arise from their own nature."
    words: |
      ब्राह्मणक्षत्रियविशाम् | ब्राह्मण, क्षत्रिय, वैश्यों के | of Brahmins, Kshatriyas, Vaishyas
      शूद्राणाम् | शूद्रों के | of Shudras
      च | और | and
      परन्तप | हे शत्रुओं को तपाने वाले | O scorcher of foes
      कर्माणि | कर्म | actions
      प्रविभक्तानि | बाँटे गए हैं | are apportioned
      स्वभावप्रभवैः | स्वभाव से उत्पन्न | arising from their nature
      गुणैः | गुणों से | by the gunas
  - original: |
      शमो दमस्तपः शौचं क्षान्तिरार्जवमेव च।
      ज्ञानं विज्ञानमास्तिक्यं ब्रह्मकर्म स्वभावजम्॥
    translations:
      simple:
        hi: "मन को शांत और इंद्रियों को वश में रखना, तप, पवित्रता, क्षमा और सरलता, शास्त्र का ज्ञान, उसका अनुभव और आस्था, ये ब्राह्मण के स्वाभाविक कर्म हैं।"
        en: "The natural work of a Brahmin is to be calm, self-controlled, disciplined, pure, forgiving and honest, and to have learning, insight and faith."
      literal:
        hi: "शम, दम, तप, शौच, क्षमा और सरलता भी, ज्ञान, विज्ञान और आस्तिकता, यह ब्राह्मण का स्वभाव से उत्पन्न कर्म है।"
        en: "Tranquillity, self-restraint, tapas, purity, forbearance and also uprightness, knowledge, realisation and belief are the Brahmin’s karma, born of his own nature."
    words: |
      शमः | मन की शांति | tranquillity
      दमः | इंद्रियसंयम | self-restraint
      तपः | तप | austerity
      शौचम् | पवित्रता | purity
      क्षान्तिः | क्षमा | forbearance
      आर्जवम् | सरलता | uprightness
      एव | भी | also
      च | और | and
      ज्ञानम् | ज्ञान | knowledge
      विज्ञानम् | अनुभव | realisation
      आस्तिक्यम् | आस्था | belief
      ब्रह्मकर्म | ब्राह्मण का कर्म | the Brahmin’s work
      स्वभावजम् | स्वाभाविक | born of his nature
  - original: |
      शौर्यं तेजो धृतिर्दाक्ष्यं युद्धे चाप्यपलायनम्।
      दानमीश्वरभावश्च क्षात्रं कर्म स्वभावजम्॥
    translations:
      simple:
        hi: "वीरता, तेज, धीरज, कुशलता, युद्ध में पीठ न दिखाना, दान देना और नेतृत्व करना, ये क्षत्रिय के स्वाभाविक कर्म हैं।"
        en: "The natural work of a Kshatriya is to be brave, spirited, firm and resourceful, never to run from battle, to give generously and to lead."
      literal:
        hi: "शौर्य, तेज, धृति, दक्षता और युद्ध में भी पलायन न करना, दान और स्वामिभाव, यह क्षत्रिय का स्वभाव से उत्पन्न कर्म है।"
        en: "Valour, vigour, fortitude, skill, and also not fleeing in battle, giving and lordliness are the Kshatriya’s karma, born of his own nature."
    words: |
      शौर्यम् | वीरता | valour
      तेजः | तेज | vigour
      धृतिः | धैर्य | fortitude
      दाक्ष्यम् | कुशलता | skill
      युद्धे | युद्ध में | in battle
      च | और | and
      अपि | भी | also
      अपलायनम् | न भागना | not fleeing
      दानम् | दान | giving
      ईश्वरभावः | नेतृत्व का भाव | leadership
      च | और | and
      क्षात्रम् | क्षत्रिय का | the Kshatriya’s
      कर्म | कर्म | work
      स्वभावजम् | स्वाभाविक | born of his nature
  - original: |
      कृषिगौरक्ष्यवाणिज्यं वैश्यकर्म स्वभावजम्।
      परिचर्यात्मकं कर्म शूद्रस्यापि स्वभावजम्॥
    translations:
      simple:
        hi: "खेती, गायों की देखभाल और व्यापार वैश्य के स्वाभाविक कर्म हैं। इसी तरह सेवा के काम शूद्र के स्वाभाविक कर्म हैं।"
        en: "The natural work of a Vaishya is farming, caring for cattle and trade. In the same way, the natural work of a Shudra is service."
      literal:
        hi: "कृषि, गोरक्षा और वाणिज्य वैश्य का स्वभाव से उत्पन्न कर्म है; शूद्र का भी स्वभाव से उत्पन्न कर्म परिचर्यारूप है।"
        en: "Agriculture, cow protection and commerce are the Vaishya’s karma, born of his own nature; karma consisting of service is likewise the Shudra’s, born of his own nature."
    words: |
      कृषिगौरक्ष्यवाणिज्यम् | खेती, गोपालन और व्यापार | farming, cattle care, trade
      वैश्यकर्म | वैश्य का कर्म | the Vaishya’s work
      स्वभावजम् | स्वाभाविक | born of his nature
      परिचर्यात्मकम् | सेवारूप | consisting of service
      कर्म | कर्म | work
      शूद्रस्य | शूद्र का | of the Shudra
      अपि | भी | likewise
      स्वभावजम् | स्वाभाविक | born of his nature
  - original: |
      स्वे स्वे कर्मण्यभिरतः संसिद्धिं लभते नरः।
      स्वकर्मनिरतः सिद्धिं यथा विन्दति तच्छृणु॥
    translations:
      simple:
        hi: "हर मनुष्य अपने-अपने काम में मन से लगकर परम सिद्धि पा सकता है। अपना काम करते हुए वह सिद्धि कैसे मिलती है, यह सुनो।"
        en: "Everyone can reach perfection by being devoted to their own work. Listen, and I will tell you how your own work can take you there."
      literal:
        hi: "अपने-अपने कर्म में अभिरत मनुष्य संसिद्धि को प्राप्त करता है; स्वकर्म में निरत वह जिस प्रकार सिद्धि पाता है, उसे सुनो।"
        en: "Delighting each in his own karma, a man attains full perfection; hear how one engaged in his own karma finds perfection."
    words: |
      स्वे स्वे | अपने-अपने | each in his own
      कर्मणि | कर्म में | work
      अभिरतः | लगा हुआ | delighting
      संसिद्धिम् | परम सिद्धि | full perfection
      लभते | पाता है | attains
      नरः | मनुष्य | a man
      स्वकर्मनिरतः | अपने कर्म में लगा | engaged in his own work
      सिद्धिम् | सिद्धि | perfection
      यथा | जैसे | how
      विन्दति | पाता है | finds
      तत् | वह | that
      शृणु | सुनो | hear
  - original: |
      यतः प्रवृत्तिर्भूतानां येन सर्वमिदं ततम्।
      स्वकर्मणा तमभ्यर्च्य सिद्धिं विन्दति मानवः॥
    translations:
      simple:
        hi: "जिस परमात्मा से सब प्राणी उपजे हैं और जो इस सारे संसार में समाया है, अपने काम को ही उसकी पूजा बनाकर मनुष्य सिद्धि पा लेता है।"
        en: "You reach perfection by making your own work an act of worship to the One from whom all beings come and who fills this whole world."
      literal:
        hi: "जिससे भूतों की प्रवृत्ति है, जिससे यह सब व्याप्त है, उसकी अपने कर्म से अर्चना करके मानव सिद्धि पाता है।"
        en: "From whom is the coming forth of beings, by whom all this is pervaded: having worshipped him with his own karma, a human being finds perfection."
    words: |
      यतः | जिससे | from whom
      प्रवृत्तिः | उत्पत्ति | the coming forth
      भूतानाम् | प्राणियों की | of beings
      येन | जिससे | by whom
      सर्वम् | सब | all
      इदम् | यह | this
      ततम् | व्याप्त है | is pervaded
      स्वकर्मणा | अपने कर्म से | with his own work
      तम् | उसे | him
      अभ्यर्च्य | पूजकर | having worshipped
      सिद्धिम् | सिद्धि | perfection
      विन्दति | पाता है | finds
      मानवः | मनुष्य | a human being
  - original: |
      श्रेयान्स्वधर्मो विगुणः परधर्मात्स्वनुष्ठितात्।
      स्वभावनियतं कर्म कुर्वन्नाप्नोति किल्बिषम्॥
    translations:
      simple:
        hi: "दूसरे का कर्तव्य अच्छी तरह निभाने से अपना कर्तव्य निभाना बेहतर है, चाहे उसमें कमी रह जाए। अपने स्वभाव के अनुसार मिला काम करने से पाप नहीं लगता।"
        en: "It is better to do your own duty imperfectly than someone else’s well. You take on no guilt by doing the work that your own nature sets for you."
      literal:
        hi: "भली प्रकार अनुष्ठित परधर्म से गुणरहित स्वधर्म श्रेष्ठ है; स्वभाव से नियत कर्म करता हुआ मनुष्य पाप को प्राप्त नहीं होता।"
        en: "Better is one’s own dharma, lacking merit, than another’s dharma well performed; doing the action prescribed by one’s own nature, one does not incur sin."
    words: |
      श्रेयान् | श्रेष्ठ | better
      स्वधर्मः | अपना धर्म | one’s own dharma
      विगुणः | कमी वाला | imperfect
      परधर्मात् | दूसरे के धर्म से | than another’s dharma
      स्वनुष्ठितात् | अच्छी तरह निभाए | well performed
      स्वभावनियतम् | स्वभाव से नियत | set by one’s nature
      कर्म | कर्म | action
      कुर्वन् | करता हुआ | doing
      न | नहीं | not
      आप्नोति | पाता | incurs
      किल्बिषम् | पाप | sin
  - original: |
      सहजं कर्म कौन्तेय सदोषमपि न त्यजेत्।
      सर्वारम्भा हि दोषेण धूमेनाग्निरिवावृताः॥
    translations:
      simple:
        hi: "अर्जुन, अपने स्वाभाविक काम में कोई कमी हो, तब भी उसे छोड़ना नहीं चाहिए। जैसे आग के साथ धुआँ रहता है, वैसे हर काम के साथ कोई न कोई दोष रहता ही है।"
        en: "Do not give up the work that is natural to you, Arjuna, even if it has its faults. Every undertaking comes with some fault, just as fire comes with smoke."
      literal:
        hi: "हे कौंतेय, सहज कर्म को दोषयुक्त होने पर भी न त्यागे; क्योंकि सब आरंभ दोष से आवृत हैं, जैसे अग्नि धुएँ से।"
        en: "One should not abandon innate action, O son of Kunti, even though faulty; for all undertakings are enveloped by fault, as fire by smoke."
    words: |
      सहजम् | स्वाभाविक | innate
      कर्म | कर्म को | action
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      सदोषम् | दोष वाला | faulty
      अपि | भी | even though
      न | नहीं | not
      त्यजेत् | छोड़ना चाहिए | one should abandon
      सर्वारम्भाः | सब काम | all undertakings
      हि | क्योंकि | for
      दोषेण | दोष से | by fault
      धूमेन | धुएँ से | by smoke
      अग्निः | आग | fire
      इव | जैसे | as
      आवृताः | ढके हैं | are enveloped
  - original: |
      असक्तबुद्धिः सर्वत्र जितात्मा विगतस्पृहः।
      नैष्कर्म्यसिद्धिं परमां संन्यासेनाधिगच्छति॥
    translations:
      simple:
        hi: "जिसकी बुद्धि कहीं नहीं अटकती, जिसने मन को जीत लिया है और जिसकी लालसा मिट गई है, वह त्याग के द्वारा उस सबसे ऊँची स्थिति को पाता है जहाँ कोई कर्म नहीं बाँधता।"
        en: "Those who cling to nothing, have mastered themselves and have no cravings left come through renunciation to the highest state, where action no longer binds them."
      literal:
        hi: "सर्वत्र अनासक्त बुद्धि वाला, जितात्मा और स्पृहारहित पुरुष संन्यास के द्वारा परम नैष्कर्म्यसिद्धि को प्राप्त होता है।"
        en: "With intellect unattached everywhere, self conquered, longing gone, one attains through sannyasa the supreme perfection of freedom from karma."
    words: |
      असक्तबुद्धिः | अनासक्त बुद्धि वाला | with intellect unattached
      सर्वत्र | सब जगह | everywhere
      जितात्मा | मन को जीत चुका | self-conquered
      विगतस्पृहः | लालसारहित | free of longing
      नैष्कर्म्यसिद्धिम् | कर्मबंधन से मुक्ति की सिद्धि | perfect freedom from karma
      परमाम् | परम | supreme
      संन्यासेन | संन्यास से | through renunciation
      अधिगच्छति | पाता है | attains
  - original: |
      सिद्धिं प्राप्तो यथा ब्रह्म तथाप्नोति निबोध मे।
      समासेनैव कौन्तेय निष्ठा ज्ञानस्य या परा॥
    translations:
      simple:
        hi: "अर्जुन, अब थोड़े में समझ लो कि यह सिद्धि पाकर मनुष्य ब्रह्म तक कैसे पहुँचता है। वही ज्ञान की सबसे ऊँची अवस्था है।"
        en: "Now let me tell you briefly, Arjuna, how someone who has come this far reaches Brahman, the supreme reality. That is the very summit of wisdom."
      literal:
        hi: "हे कौंतेय, सिद्धि को प्राप्त पुरुष जिस प्रकार ब्रह्म को पाता है, जो ज्ञान की परा निष्ठा है, उस प्रकार को संक्षेप में ही मुझसे जानो।"
        en: "How one who has attained perfection thus attains Brahman, which is the supreme culmination of knowledge, learn from me just in brief, O son of Kunti."
    words: |
      सिद्धिम् | सिद्धि को | perfection
      प्राप्तः | पाया हुआ | one who has attained
      यथा | जिस प्रकार | how
      ब्रह्म | ब्रह्म को | Brahman
      तथा | वह प्रकार | thus
      आप्नोति | पाता है | attains
      निबोध | समझो | learn
      मे | मुझसे | from me
      समासेन | संक्षेप में | in brief
      एव | ही | just
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      निष्ठा | अंतिम अवस्था | culmination
      ज्ञानस्य | ज्ञान की | of knowledge
      या | जो | which
      परा | सबसे ऊँची | supreme
  - original: |
      बुद्ध्या विशुद्धया युक्तो धृत्यात्मानं नियम्य च।
      शब्दादीन्विषयांस्त्यक्त्वा रागद्वेषौ व्युदस्य च॥
    translations:
      simple:
        hi: "ऐसे साधक की बुद्धि निर्मल होती है। वह धीरज से अपने को वश में रखता है, शब्द आदि इंद्रियों के भोगों को छोड़ देता है और लगाव तथा बैर को मन से निकाल देता है।"
        en: "Such a seeker has a clear, pure understanding and firm self-control, turns away from sounds and the other lures of the senses, and puts aside likes and dislikes."
      literal:
        hi: "विशुद्ध बुद्धि से युक्त होकर और धृति से अपने को संयत करके, शब्द आदि विषयों को त्यागकर और राग-द्वेष को दूर करके,"
        en: "Endowed with a purified intellect, and having restrained the self with steadfastness, having abandoned sound and the other sense objects, and having cast off passion and aversion,"
    words: |
      बुद्ध्या | बुद्धि से | with intellect
      विशुद्धया | शुद्ध | purified
      युक्तः | युक्त | endowed
      धृत्या | धैर्य से | with steadfastness
      आत्मानम् | अपने को | the self
      नियम्य | वश में करके | having restrained
      च | और | and
      शब्दादीन् | शब्द आदि | sound and the other
      विषयान् | विषयों को | sense objects
      त्यक्त्वा | छोड़कर | having abandoned
      रागद्वेषौ | राग और द्वेष को | passion and aversion
      व्युदस्य | दूर करके | having cast off
      च | और | and
  - original: |
      विविक्तसेवी लघ्वाशी यतवाक्कायमानसः।
      ध्यानयोगपरो नित्यं वैराग्यं समुपाश्रितः॥
    translations:
      simple:
        hi: "वह एकांत में रहता है, हल्का भोजन करता है और तन, मन तथा वाणी पर संयम रखता है। वह सदा ध्यान में लगा रहता है और वैराग्य को अपना सहारा बनाता है।"
        en: "The seeker lives somewhere quiet, eats lightly, keeps speech, body and mind in check, is always devoted to meditation and relies on detachment."
      literal:
        hi: "एकांत का सेवन करने वाला, अल्पाहारी, वाणी, काया और मन को संयत रखने वाला, नित्य ध्यानयोग के परायण और वैराग्य के भली प्रकार आश्रित,"
        en: "Resorting to solitude, eating little, with speech, body and mind controlled, ever intent on the yoga of meditation, having taken full refuge in dispassion,"
    words: |
      विविक्तसेवी | एकांत में रहने वाला | resorting to solitude
      लघ्वाशी | हल्का खाने वाला | eating little
      यतवाक्कायमानसः | वाणी, तन, मन को साधे | speech, body, mind controlled
      ध्यानयोगपरः | ध्यानयोग में तत्पर | intent on meditation
      नित्यम् | सदा | ever
      वैराग्यम् | वैराग्य का | dispassion
      समुपाश्रितः | आश्रय लिए हुए | taking refuge in
  - original: |
      अहङ्कारं बलं दर्पं कामं क्रोधं परिग्रहम्।
      विमुच्य निर्ममः शान्तो ब्रह्मभूयाय कल्पते॥
    translations:
      simple:
        hi: "वह अहंकार, ज़ोर-ज़बरदस्ती, घमंड, वासना, क्रोध और बटोरने की आदत छोड़ देता है। किसी चीज़ को ‘मेरा’ न मानने वाला ऐसा शांत मनुष्य ब्रह्म को पाने योग्य हो जाता है।"
        en: "Leaving behind ego, force, arrogance, desire, anger and the urge to possess, calling nothing ‘mine’ and wholly at peace, the seeker is ready for the state of Brahman."
      literal:
        hi: "अहंकार, बल, दर्प, काम, क्रोध और परिग्रह को छोड़कर, ममतारहित और शांत पुरुष ब्रह्मभाव के योग्य होता है।"
        en: "Having let go of ego, force, arrogance, desire, anger and acquisition, without possessiveness, tranquil, he is fit for becoming Brahman."
    words: |
      अहङ्कारम् | अहंकार | ego
      बलम् | बल | force
      दर्पम् | घमंड | arrogance
      कामम् | कामना | desire
      क्रोधम् | क्रोध | anger
      परिग्रहम् | संग्रह को | acquisition
      विमुच्य | छोड़कर | having let go of
      निर्ममः | ममतारहित | not possessive
      शान्तः | शांत | tranquil
      ब्रह्मभूयाय | ब्रह्मभाव के लिए | for becoming Brahman
      कल्पते | योग्य होता है | is fit
  - original: |
      ब्रह्मभूतः प्रसन्नात्मा न शोचति न काङ्क्षति।
      समः सर्वेषु भूतेषु मद्भक्तिं लभते पराम्॥
    translations:
      simple:
        hi: "ब्रह्म में स्थित होकर उसका मन प्रसन्न रहता है। उसे न किसी बात का शोक होता है, न किसी चीज़ की चाह। वह सब प्राणियों को समान भाव से देखता है और मेरी सबसे ऊँची भक्ति पाता है।"
        en: "In the state of Brahman, serene at heart, such a person neither grieves nor craves, treats all beings alike and comes to the highest love for me."
      literal:
        hi: "ब्रह्मभूत, प्रसन्नात्मा पुरुष न शोक करता है, न आकांक्षा करता है; सब भूतों में सम वह मेरी परा भक्ति को प्राप्त करता है।"
        en: "Having become Brahman, serene in self, he neither grieves nor longs; the same towards all beings, he attains supreme bhakti to me."
    words: |
      ब्रह्मभूतः | ब्रह्मभाव को प्राप्त | having become Brahman
      प्रसन्नात्मा | प्रसन्न मन वाला | serene in self
      न | न | neither
      शोचति | शोक करता है | grieves
      न | न | nor
      काङ्क्षति | चाहता है | longs
      समः | समान | the same
      सर्वेषु | सब | towards all
      भूतेषु | प्राणियों में | beings
      मद्भक्तिम् | मेरी भक्ति | devotion to me
      लभते | पाता है | attains
      पराम् | परम | supreme
  - original: |
      भक्त्या मामभिजानाति यावान्यश्चास्मि तत्त्वतः।
      ततो मां तत्त्वतो ज्ञात्वा विशते तदनन्तरम्॥
    translations:
      simple:
        hi: "उस भक्ति से वह सचमुच जान लेता है कि मैं कौन हूँ और मेरी महिमा कितनी है। मुझे इस तरह जानते ही वह मुझमें प्रवेश पा लेता है।"
        en: "Through that love, the seeker learns who I really am and how great I am, and, on knowing me truly, enters into me at once."
      literal:
        hi: "भक्ति से वह मुझे तत्त्व से जान लेता है कि मैं जितना और जो हूँ; फिर मुझे तत्त्व से जानकर उसके अनंतर प्रवेश करता है।"
        en: "Through bhakti he recognises me, how great and who I am in truth; then, having known me in truth, he enters immediately thereafter."
    words: |
      भक्त्या | भक्ति से | through devotion
      माम् | मुझे | me
      अभिजानाति | जान लेता है | he recognises
      यावान् | जितना | how great
      यः | जो | who
      च | और | and
      अस्मि | हूँ | I am
      तत्त्वतः | यथार्थ रूप से | in truth
      ततः | फिर | then
      माम् | मुझे | me
      तत्त्वतः | यथार्थ रूप से | in truth
      ज्ञात्वा | जानकर | having known
      विशते | प्रवेश करता है | he enters
      तदनन्तरम् | उसी समय | immediately
  - original: |
      सर्वकर्माण्यपि सदा कुर्वाणो मद्व्यपाश्रयः।
      मत्प्रसादादवाप्नोति शाश्वतं पदमव्ययम्॥
    translations:
      simple:
        hi: "जिसने मेरा सहारा ले लिया है, वह सदा सब तरह के काम करते हुए भी मेरी कृपा से उस धाम को पा लेता है जो सनातन है और कभी नहीं मिटता।"
        en: "Those who rely on me may be busy all the time with every kind of work, and still, by my grace, they reach the eternal home that never passes away."
      literal:
        hi: "मेरा आश्रय लेने वाला सदा सब कर्मों को करता हुआ भी मेरे अनुग्रह से शाश्वत अव्यय पद को प्राप्त करता है।"
        en: "Even while always performing all actions, one who has me for refuge attains by my grace the everlasting, imperishable state."
    words: |
      सर्वकर्माणि | सब कर्मों को | all actions
      अपि | भी | even
      सदा | सदा | always
      कुर्वाणः | करता हुआ | performing
      मद्व्यपाश्रयः | मेरे आश्रित | having me for refuge
      मत्प्रसादात् | मेरी कृपा से | by my grace
      अवाप्नोति | पाता है | attains
      शाश्वतम् | सनातन | everlasting
      पदम् | पद को | state
      अव्ययम् | अविनाशी | imperishable
  - original: |
      चेतसा सर्वकर्माणि मयि संन्यस्य मत्परः।
      बुद्धियोगमुपाश्रित्य मच्चित्तः सततं भव॥
    translations:
      simple:
        hi: "अपने सब काम मन से मुझे सौंप दो और मुझे ही अपना लक्ष्य बनाओ। बुद्धि को सम रखते हुए हर समय मुझमें मन लगाए रहो।"
        en: "In your heart, hand over all you do to me, and make me your goal. Rely on a steady, even understanding and keep your thoughts on me always."
      literal:
        hi: "चित्त से सब कर्मों को मुझमें समर्पित करके, मेरे परायण होकर, बुद्धियोग का आश्रय लेकर निरंतर मुझमें चित्त वाले हो जाओ।"
        en: "Having in thought resigned all actions to me, holding me supreme, resorting to buddhi yoga, the yoga of the intellect, be one whose thought is constantly on me."
    words: |
      चेतसा | मन से | in thought
      सर्वकर्माणि | सब कर्मों को | all actions
      मयि | मुझमें | to me
      संन्यस्य | सौंपकर | having resigned
      मत्परः | मेरे परायण | holding me supreme
      बुद्धियोगम् | बुद्धियोग का | the yoga of intellect
      उपाश्रित्य | सहारा लेकर | resorting to
      मच्चित्तः | मुझमें चित्त वाले | with thought on me
      सततम् | निरंतर | constantly
      भव | बनो | be
  - original: |
      मच्चित्तः सर्वदुर्गाणि मत्प्रसादात्तरिष्यसि।
      अथ चेत्त्वमहङ्कारान्न श्रोष्यसि विनङ्क्ष्यसि॥
    translations:
      simple:
        hi: "मुझमें मन लगाओगे तो मेरी कृपा से हर कठिनाई पार कर लोगे। पर यदि अहंकार में मेरी बात नहीं सुनोगे, तो बरबाद हो जाओगे।"
        en: "Keep your mind on me, and my grace will carry you through every difficulty. But if you are too proud to listen, you will be lost."
      literal:
        hi: "मुझमें चित्त वाले होकर तुम मेरे अनुग्रह से सब संकटों को तर जाओगे; और यदि तुम अहंकार से नहीं सुनोगे, तो विनष्ट हो जाओगे।"
        en: "With thought on me, you will cross all hard passages by my grace; but if from ego you will not listen, you will perish."
    words: |
      मच्चित्तः | मुझमें चित्त लगाकर | with thought on me
      सर्वदुर्गाणि | सब संकटों को | all difficulties
      मत्प्रसादात् | मेरी कृपा से | by my grace
      तरिष्यसि | पार करोगे | you will cross
      अथ | और | but
      चेत् | यदि | if
      त्वम् | तुम | you
      अहङ्कारात् | अहंकार से | from ego
      न | नहीं | not
      श्रोष्यसि | सुनोगे | will listen
      विनङ्क्ष्यसि | नष्ट हो जाओगे | you will perish
  - original: |
      यदहङ्कारमाश्रित्य न योत्स्य इति मन्यसे।
      मिथ्यैष व्यवसायस्ते प्रकृतिस्त्वां नियोक्ष्यति॥
    translations:
      simple:
        hi: "तुम अहंकार में आकर सोच रहे हो कि ‘मैं नहीं लड़ूँगा’, पर तुम्हारा यह निश्चय टिकेगा नहीं। तुम्हारा स्वभाव ही तुम्हें युद्ध में लगा देगा।"
        en: "If your ego tells you, ‘I will not fight’, that decision is an empty one. Your own nature will drive you to it."
      literal:
        hi: "जो तुम अहंकार का आश्रय लेकर ‘युद्ध नहीं करूँगा’ ऐसा मानते हो, तुम्हारा यह निश्चय मिथ्या है; प्रकृति तुम्हें उसमें लगा देगी।"
        en: "If, resorting to ego, you think ‘I shall not fight’, false is this resolve of yours; prakriti will compel you."
    words: |
      यत् | जो | if
      अहङ्कारम् | अहंकार का | ego
      आश्रित्य | सहारा लेकर | resorting to
      न | नहीं | not
      योत्स्ये | लड़ूँगा | I shall fight
      इति | ऐसा | thus
      मन्यसे | मानते हो | you think
      मिथ्या | झूठा | false
      एषः | यह | this
      व्यवसायः | निश्चय | resolve
      ते | तुम्हारा | your
      प्रकृतिः | स्वभाव | nature
      त्वाम् | तुम्हें | you
      नियोक्ष्यति | लगा देगा | will compel
  - original: |
      स्वभावजेन कौन्तेय निबद्धः स्वेन कर्मणा।
      कर्तुं नेच्छसि यन्मोहात्करिष्यस्यवशोऽपि तत्॥
    translations:
      simple:
        hi: "अर्जुन, तुम अपने स्वभाव से उपजे कर्म से बँधे हो। मोह के कारण जो काम तुम आज नहीं करना चाहते, वही तुम्हें विवश होकर करना पड़ेगा।"
        en: "You are tied to the work that springs from your own nature, Arjuna. The very thing that you now shrink from in your confusion, you will do in spite of yourself."
      literal:
        hi: "हे कौंतेय, स्वभाव से उत्पन्न अपने कर्म से बँधे हुए तुम जिसे मोह से करना नहीं चाहते, उसे विवश होकर भी करोगे।"
        en: "Bound by your own karma, born of your own nature, O son of Kunti, that which through delusion you do not wish to do you will do, even helplessly."
    words: |
      स्वभावजेन | स्वभाव से उत्पन्न | born of your nature
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      निबद्धः | बँधे हुए | bound
      स्वेन | अपने | by your own
      कर्मणा | कर्म से | karma
      कर्तुम् | करना | to do
      न | नहीं | not
      इच्छसि | चाहते हो | you wish
      यत् | जिसे | what
      मोहात् | मोह से | through delusion
      करिष्यसि | करोगे | you will do
      अवशः | विवश होकर | helplessly
      अपि | भी | even
      तत् | उसे | that
  - original: |
      ईश्वरः सर्वभूतानां हृद्देशेऽर्जुन तिष्ठति।
      भ्रामयन्सर्वभूतानि यन्त्रारूढानि मायया॥
    translations:
      simple:
        hi: "अर्जुन, ईश्वर हर प्राणी के हृदय में रहते हैं। वे अपनी माया से सबको ऐसे घुमाते हैं, मानो सब किसी यंत्र पर बैठे हों।"
        en: "The Lord lives in the heart of every being, Arjuna. By his mysterious power he whirls them all round, as though they were riding on a machine."
      literal:
        hi: "हे अर्जुन, ईश्वर यंत्र पर आरूढ़ सब भूतों को माया से घुमाता हुआ सब भूतों के हृदयदेश में स्थित है।"
        en: "The Lord abides in the region of the heart of all beings, O Arjuna, causing all beings, mounted on a machine, to revolve by maya."
    words: |
      ईश्वरः | ईश्वर | the Lord
      सर्वभूतानाम् | सब प्राणियों के | of all beings
      हृद्देशे | हृदय में | in the heart
      अर्जुन | हे अर्जुन | O Arjuna
      तिष्ठति | रहता है | abides
      भ्रामयन् | घुमाता हुआ | causing to revolve
      सर्वभूतानि | सब प्राणियों को | all beings
      यन्त्रारूढानि | यंत्र पर चढ़े हुए | mounted on a machine
      मायया | माया से | by maya, his power
  - original: |
      तमेव शरणं गच्छ सर्वभावेन भारत।
      तत्प्रसादात्परां शान्तिं स्थानं प्राप्स्यसि शाश्वतम्॥
    translations:
      simple:
        hi: "अर्जुन, पूरे हृदय से उन्हीं की शरण में जाओ। उनकी कृपा से तुम्हें परम शांति और सदा रहने वाला धाम मिलेगा।"
        en: "Turn to him alone for shelter, Arjuna, with all your heart. His grace will bring you the deepest peace and a home that lasts for ever."
      literal:
        hi: "हे भारत, सर्वभाव से उसी की शरण में जाओ; उसके अनुग्रह से परम शांति और शाश्वत स्थान को प्राप्त करोगे।"
        en: "Go to him alone as refuge with your whole being, O Bharata; by his grace you will attain supreme peace and the everlasting abode."
    words: |
      तम् | उसकी | to him
      एव | ही | alone
      शरणम् | शरण में | as refuge
      गच्छ | जाओ | go
      सर्वभावेन | पूरे भाव से | with your whole being
      भारत | हे भरतवंशी | O Bharata
      तत्प्रसादात् | उसकी कृपा से | by his grace
      पराम् | परम | supreme
      शान्तिम् | शांति | peace
      स्थानम् | धाम | abode
      प्राप्स्यसि | पाओगे | you will attain
      शाश्वतम् | सनातन | everlasting
  - original: |
      इति ते ज्ञानमाख्यातं गुह्याद्गुह्यतरं मया।
      विमृश्यैतदशेषेण यथेच्छसि तथा कुरु॥
    translations:
      simple:
        hi: "मैंने तुम्हें वह ज्ञान बता दिया जो हर रहस्य से गहरा है। अब इस पर अच्छी तरह विचार कर लो, फिर जैसा चाहो वैसा करो।"
        en: "I have now given you wisdom deeper than any secret. Think it all through, and then do as you choose."
      literal:
        hi: "इस प्रकार गुह्य से भी अधिक गुह्य ज्ञान मेरे द्वारा तुमसे कहा गया; इसका पूर्ण रूप से विमर्श करके जैसा चाहते हो, वैसा करो।"
        en: "Thus has knowledge more secret than the secret been told to you by me; having reflected on this without remainder, as you wish, so act."
    words: |
      इति | इस प्रकार | thus
      ते | तुम्हें | to you
      ज्ञानम् | ज्ञान | knowledge
      आख्यातम् | बताया गया | has been told
      गुह्यात् | गोपनीय से | than the secret
      गुह्यतरम् | अधिक गोपनीय | more secret
      मया | मेरे द्वारा | by me
      विमृश्य | विचार करके | having reflected on
      एतत् | इस पर | this
      अशेषेण | पूरी तरह | fully
      यथा | जैसा | as
      इच्छसि | चाहते हो | you wish
      तथा | वैसा | so
      कुरु | करो | act
  - original: |
      सर्वगुह्यतमं भूयः शृणु मे परमं वचः।
      इष्टोऽसि मे दृढमिति ततो वक्ष्यामि ते हितम्॥
    translations:
      simple:
        hi: "एक बार फिर मेरी सबसे ऊँची और सबसे गहरी बात सुन लो। तुम मुझे बहुत प्यारे हो, इसलिए तुम्हारे भले की बात कहता हूँ।"
        en: "Listen once more to my highest teaching, the deepest secret of all. I love you dearly, and so I will tell you what is good for you."
      literal:
        hi: "सबसे अधिक गुह्य मेरे परम वचन को फिर सुनो; तुम मुझे दृढ़ रूप से प्रिय हो, इसलिए तुम्हारे हित की बात कहूँगा।"
        en: "Hear again my supreme word, the most secret of all; because you are firmly beloved of me, therefore I shall speak what is for your good."
    words: |
      सर्वगुह्यतमम् | सबसे गोपनीय | most secret of all
      भूयः | फिर | again
      शृणु | सुनो | hear
      मे | मेरा | my
      परमम् | परम | supreme
      वचः | वचन | word
      इष्टः | प्रिय | beloved
      असि | हो | you are
      मे | मुझे | of me
      दृढम् | अत्यंत | firmly
      इति | इस कारण | because
      ततः | इसलिए | therefore
      वक्ष्यामि | कहूँगा | I shall speak
      ते | तुम्हारे | your
      हितम् | हित की बात | good
  - original: |
      मन्मना भव मद्भक्तो मद्याजी मां नमस्कुरु।
      मामेवैष्यसि सत्यं ते प्रतिजाने प्रियोऽसि मे॥
    translations:
      simple:
        hi: "मुझमें मन लगाओ, मेरे भक्त बनो, मेरी पूजा करो और मुझे प्रणाम करो। तुम मुझे ही पाओगे। यह तुमसे मेरा सच्चा वादा है, क्योंकि तुम मुझे प्यारे हो।"
        en: "Think of me, love me, worship me and bow to me, and you will come to me. I give you my word, because you are dear to me."
      literal:
        hi: "मुझमें मन वाले, मेरे भक्त और मेरा यजन करने वाले बनो, मुझे नमस्कार करो; मुझे ही प्राप्त होगे, तुमसे सत्य प्रतिज्ञा करता हूँ, तुम मुझे प्रिय हो।"
        en: "Be one whose mind is on me, my devotee, a sacrificer to me; make obeisance to me. To me alone you will come; truly I promise you, you are dear to me."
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
      सत्यम् | सत्य | truly
      ते | तुमसे | to you
      प्रतिजाने | प्रतिज्ञा करता हूँ | I promise
      प्रियः | प्रिय | dear
      असि | हो | you are
      मे | मुझे | to me
  - original: |
      सर्वधर्मान्परित्यज्य मामेकं शरणं व्रज।
      अहं त्वा सर्वपापेभ्यो मोक्षयिष्यामि मा शुचः॥
    translations:
      simple:
        hi: "सारे धर्म, यानी कर्तव्य, छोड़कर केवल मेरी शरण में आ जाओ। मैं तुम्हें सारे पापों से छुड़ा दूँगा। तुम शोक मत करो।"
        en: "Let go of all dharmas (duties), and come to me alone for shelter. I will free you from every sin. Do not grieve."
      literal:
        hi: "सब धर्मों का परित्याग करके मुझ एक की शरण में आओ; मैं तुम्हें सब पापों से मुक्त कर दूँगा, शोक मत करो।"
        en: "Having relinquished all dharmas, come to me, the one, as refuge; I shall liberate you from all sins; do not sorrow."
    words: |
      सर्वधर्मान् | सब धर्मों को | all dharmas
      परित्यज्य | छोड़कर | having relinquished
      माम् | मुझ | to me
      एकम् | एक की | alone
      शरणम् | शरण में | as refuge
      व्रज | आओ | come
      अहम् | मैं | I
      त्वा | तुम्हें | you
      सर्वपापेभ्यः | सब पापों से | from all sins
      मोक्षयिष्यामि | मुक्त कर दूँगा | shall liberate
      मा | मत | do not
      शुचः | शोक करो | grieve
  - original: |
      इदं ते नातपस्काय नाभक्ताय कदाचन।
      न चाशुश्रूषवे वाच्यं न च मां योऽभ्यसूयति॥
    translations:
      simple:
        hi: "यह बात कभी ऐसे व्यक्ति से मत कहना जिसमें संयम न हो, भक्ति न हो, जो सुनना ही न चाहे या जो मुझमें दोष ढूँढ़ता हो।"
        en: "Never pass this teaching to someone who has no self-discipline or no devotion, who does not want to listen, or who speaks ill of me."
      literal:
        hi: "यह तुम्हारे द्वारा कभी न तपरहित से, न अभक्त से, न सुनने की इच्छा न रखने वाले से कहा जाना चाहिए, और न उससे जो मुझमें दोष देखता है।"
        en: "This is never to be spoken by you to one without tapas, nor to one who is not a devotee, nor to one unwilling to hear, nor to one who finds fault with me."
    words: |
      इदम् | यह | this
      ते | तुम्हारे द्वारा | by you
      न | न | not
      अतपस्काय | तपरहित से | to one without austerity
      न | न | nor
      अभक्ताय | भक्तिरहित से | to one without devotion
      कदाचन | कभी | ever
      न | न | nor
      च | और | and
      अशुश्रूषवे | सुनना न चाहने वाले से | to one unwilling to hear
      वाच्यम् | कहा जाना चाहिए | is to be spoken
      न | न | nor
      च | और | and
      माम् | मुझमें | with me
      यः | जो | who
      अभ्यसूयति | दोष देखता है | finds fault
  - original: |
      य इमं परमं गुह्यं मद्भक्तेष्वभिधास्यति।
      भक्तिं मयि परां कृत्वा मामेवैष्यत्यसंशयः॥
    translations:
      simple:
        hi: "जो मुझसे गहरा प्रेम रखकर यह परम रहस्य मेरे भक्तों को सुनाएगा, वह मुझे ही पाएगा। इसमें कोई संदेह नहीं।"
        en: "Whoever shares this deepest secret with my devotees, out of the highest love for me, will certainly come to me."
      literal:
        hi: "जो इस परम गुह्य को मेरे भक्तों में कहेगा, वह मुझमें परा भक्ति करके मुझे ही प्राप्त होगा, संशय नहीं है।"
        en: "He who will set forth this supreme secret among my devotees, having shown supreme bhakti to me, will come to me alone, without doubt."
    words: |
      यः | जो | who
      इमम् | इस | this
      परमम् | परम | supreme
      गुह्यम् | रहस्य को | secret
      मद्भक्तेषु | मेरे भक्तों में | among my devotees
      अभिधास्यति | कहेगा | will set forth
      भक्तिम् | भक्ति | devotion
      मयि | मुझमें | to me
      पराम् | परम | supreme
      कृत्वा | करके | having shown
      माम् | मुझे | to me
      एव | ही | alone
      एष्यति | पाएगा | will come
      असंशयः | निस्संदेह | without doubt
  - original: |
      न च तस्मान्मनुष्येषु कश्चिन्मे प्रियकृत्तमः।
      भविता न च मे तस्मादन्यः प्रियतरो भुवि॥
    translations:
      simple:
        hi: "मनुष्यों में उससे बढ़कर मेरा प्रिय काम करने वाला कोई नहीं है। और इस धरती पर उससे अधिक प्यारा मुझे कभी कोई होगा भी नहीं।"
        en: "No one does anything that pleases me more, and no one on earth will ever be dearer to me than that person."
      literal:
        hi: "और मनुष्यों में उससे अधिक मेरा प्रिय करने वाला कोई नहीं है; और न पृथ्वी पर उससे अन्य कोई मुझे अधिक प्रिय होगा।"
        en: "And among men there is none who does more of what is dear to me than he; nor will there be another on earth dearer to me than he."
    words: |
      न | नहीं | not
      च | और | and
      तस्मात् | उससे | than he
      मनुष्येषु | मनुष्यों में | among men
      कश्चित् | कोई | anyone
      मे | मेरा | to me
      प्रियकृत्तमः | बढ़कर प्रिय करने वाला | doing more that is dear
      भविता | होगा | will be
      न | नहीं | nor
      च | और | and
      मे | मुझे | to me
      तस्मात् | उससे | than he
      अन्यः | दूसरा | another
      प्रियतरः | अधिक प्रिय | dearer
      भुवि | पृथ्वी पर | on earth
  - original: |
      अध्येष्यते च य इमं धर्म्यं संवादमावयोः।
      ज्ञानयज्ञेन तेनाहमिष्टः स्यामिति मे मतिः॥
    translations:
      simple:
        hi: "और जो हम दोनों की इस धर्म से भरी बातचीत को पढ़ेगा, मैं मानूँगा कि उसने ज्ञान के यज्ञ से मेरी पूजा की है।"
        en: "And if anyone studies this sacred conversation of ours, I will take it that they have worshipped me with an offering of knowledge."
      literal:
        hi: "और जो हम दोनों के इस धर्ममय संवाद का अध्ययन करेगा, उसके द्वारा मैं ज्ञानयज्ञ से पूजित होऊँगा, ऐसी मेरी मति है।"
        en: "And he who will study this dialogue of us two, which accords with dharma, by him I would be worshipped with the yajna of knowledge: such is my view."
    words: |
      अध्येष्यते | पढ़ेगा | will study
      च | और | and
      यः | जो | who
      इमम् | इस | this
      धर्म्यम् | धर्ममय | full of dharma
      संवादम् | संवाद को | dialogue
      आवयोः | हम दोनों के | of us two
      ज्ञानयज्ञेन | ज्ञानयज्ञ से | with the offering of knowledge
      तेन | उसके द्वारा | by him
      अहम् | मैं | I
      इष्टः | पूजित | worshipped
      स्याम् | होऊँगा | would be
      इति | ऐसा | such
      मे | मेरा | my
      मतिः | मत | view
  - original: |
      श्रद्धावाननसूयश्च शृणुयादपि यो नरः।
      सोऽपि मुक्तः शुभाँल्लोकान्प्राप्नुयात्पुण्यकर्मणाम्॥
    translations:
      simple:
        hi: "जो मनुष्य श्रद्धा से, दोष ढूँढ़े बिना इसे केवल सुन भी लेगा, वह भी मुक्त होकर उन शुभ लोकों में जाएगा जहाँ पुण्य करने वाले जाते हैं।"
        en: "Even someone who only listens to it, with faith and without finding fault, will be set free and reach the happy worlds of those who have done good."
      literal:
        hi: "जो मनुष्य श्रद्धावान और दोषदृष्टि से रहित होकर इसे सुने भी, वह भी मुक्त होकर पुण्य कर्म करने वालों के शुभ लोकों को प्राप्त होगा।"
        en: "The man who, having faith and free of fault-finding, should even hear it, he too, released, would attain the auspicious worlds of those of meritorious deeds."
    words: |
      श्रद्धावान् | श्रद्धा वाला | having faith
      अनसूयः | दोष न ढूँढ़ने वाला | not finding fault
      च | और | and
      शृणुयात् | सुने | should hear
      अपि | भी | even
      यः | जो | who
      नरः | मनुष्य | man
      सः | वह | he
      अपि | भी | too
      मुक्तः | मुक्त होकर | released
      शुभान् | शुभ | auspicious
      लोकान् | लोकों को | worlds
      प्राप्नुयात् | पाएगा | would attain
      पुण्यकर्मणाम् | पुण्य करने वालों के | of doers of good
  - original: |
      कच्चिदेतच्छ्रुतं पार्थ त्वयैकाग्रेण चेतसा।
      कच्चिदज्ञानसम्मोहः प्रनष्टस्ते धनञ्जय॥
    translations:
      simple:
        hi: "अर्जुन, क्या तुमने यह सब पूरा मन लगाकर सुना? क्या अज्ञान से उपजा तुम्हारा मोह मिट गया?"
        en: "Have you listened to all this with your full attention, Arjuna? Has the confusion that came from ignorance left you?"
      literal:
        hi: "हे पार्थ, क्या यह तुम्हारे द्वारा एकाग्र चित्त से सुना गया? हे धनंजय, क्या तुम्हारा अज्ञानजनित सम्मोह नष्ट हुआ?"
        en: "Has this been heard by you, O Partha, with one-pointed thought? Has your delusion of ignorance been destroyed, O Dhananjaya?"
    words: |
      कच्चित् | क्या | has
      एतत् | यह | this
      श्रुतम् | सुना गया | been heard
      पार्थ | हे पार्थ | O Partha
      त्वया | तुम्हारे द्वारा | by you
      एकाग्रेण | एकाग्र | one-pointed
      चेतसा | चित्त से | with thought
      कच्चित् | क्या | has
      अज्ञानसम्मोहः | अज्ञान से उपजा मोह | the delusion of ignorance
      प्रनष्टः | नष्ट हुआ | been destroyed
      ते | तुम्हारा | your
      धनञ्जय | हे धनंजय | O Dhananjaya
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      नष्टो मोहः स्मृतिर्लब्धा त्वत्प्रसादान्मयाच्युत।
      स्थितोऽस्मि गतसन्देहः करिष्ये वचनं तव॥
    translations:
      simple:
        hi: "हे कृष्ण, आपकी कृपा से मेरा मोह मिट गया और मेरी सुध लौट आई है। अब मैं स्थिर हूँ, कोई संदेह नहीं रहा। आप जो कहते हैं, मैं वही करूँगा।"
        en: "Krishna, by your grace my confusion is gone and my memory has come back. I stand firm, with no doubts left. I will do as you say."
      literal:
        hi: "हे अच्युत, आपके अनुग्रह से मोह नष्ट हुआ, मेरे द्वारा स्मृति प्राप्त की गई; संदेहरहित होकर स्थित हूँ, आपके वचन का पालन करूँगा।"
        en: "Delusion is destroyed and memory gained by me through your grace, O Achyuta; I stand with doubt gone; I shall carry out your word."
    words: |
      नष्टः | नष्ट हुआ | destroyed
      मोहः | मोह | delusion
      स्मृतिः | स्मृति | memory
      लब्धा | मिल गई | gained
      त्वत्प्रसादात् | आपकी कृपा से | through your grace
      मया | मुझे | by me
      अच्युत | हे अच्युत | O unfailing one
      स्थितः | स्थिर | standing firm
      अस्मि | हूँ | I am
      गतसन्देहः | संदेहरहित | with doubt gone
      करिष्ये | पालन करूँगा | I shall carry out
      वचनम् | वचन का | word
      तव | आपके | your
  - speaker: { hi: "सञ्जय उवाच", en: "Sanjaya said" }
    original: |
      इत्यहं वासुदेवस्य पार्थस्य च महात्मनः।
      संवादमिममश्रौषमद्भुतं रोमहर्षणम्॥
    translations:
      simple:
        hi: "इस तरह मैंने श्रीकृष्ण और महात्मा अर्जुन की यह अद्भुत बातचीत सुनी, जिसे सुनकर रोम-रोम पुलकित हो उठता है।"
        en: "That is the conversation I heard between Shri Krishna and the great-hearted Arjuna. It was so wonderful that my hair stood on end."
      literal:
        hi: "इस प्रकार मैंने वासुदेव के और महात्मा पार्थ के इस अद्भुत, रोमांचकारी संवाद को सुना।"
        en: "Thus I heard this dialogue of Vasudeva and of the great-souled Partha, wondrous and causing the hair to thrill."
    words: |
      इति | इस प्रकार | thus
      अहम् | मैंने | I
      वासुदेवस्य | वासुदेव के | of Vasudeva, Krishna
      पार्थस्य | पार्थ के | of Partha
      च | और | and
      महात्मनः | महात्मा | great-souled
      संवादम् | संवाद को | dialogue
      इमम् | इस | this
      अश्रौषम् | सुना | heard
      अद्भुतम् | अद्भुत | wondrous
      रोमहर्षणम् | रोमांचकारी | thrilling
  - original: |
      व्यासप्रसादाच्छ्रुतवानेतद्गुह्यमहं परम्।
      योगं योगेश्वरात्कृष्णात्साक्षात्कथयतः स्वयम्॥
    translations:
      simple:
        hi: "व्यास जी की कृपा से मैंने योग का यह परम रहस्य सीधे योगेश्वर श्रीकृष्ण के मुख से सुना, जब वे स्वयं इसे कह रहे थे।"
        en: "By the grace of the sage Vyasa, I heard this highest secret of yoga directly from Krishna, the Lord of yoga, as he himself spoke it."
      literal:
        hi: "व्यास के अनुग्रह से मैंने इस परम गुह्य योग को स्वयं कहते हुए योगेश्वर कृष्ण से साक्षात सुना।"
        en: "By the grace of Vyasa I have heard this supreme secret, the yoga, from Krishna, the Lord of yoga, himself telling it directly."
    words: |
      व्यासप्रसादात् | व्यास जी की कृपा से | by Vyasa’s grace
      श्रुतवान् | सुना | have heard
      एतत् | इस | this
      गुह्यम् | गोपनीय | secret
      अहम् | मैंने | I
      परम् | परम | supreme
      योगम् | योग को | yoga
      योगेश्वरात् | योगेश्वर | from the Lord of yoga
      कृष्णात् | कृष्ण से | from Krishna
      साक्षात् | प्रत्यक्ष | directly
      कथयतः | कहते हुए | telling
      स्वयम् | स्वयं | himself
  - original: |
      राजन्संस्मृत्य संस्मृत्य संवादमिममद्भुतम्।
      केशवार्जुनयोः पुण्यं हृष्यामि च मुहुर्मुहुः॥
    translations:
      simple:
        hi: "महाराज, श्रीकृष्ण और अर्जुन की यह अद्भुत और पवित्र बातचीत मुझे रह-रहकर याद आती है, और हर बार मैं आनंद से भर जाता हूँ।"
        en: "My king, this wonderful and holy conversation between Krishna and Arjuna keeps coming back to me, and each time it fills me with joy."
      literal:
        hi: "हे राजन्, केशव और अर्जुन के इस अद्भुत, पुण्य संवाद को स्मरण कर-करके मैं बारंबार हर्षित होता हूँ।"
        en: "O king, remembering and remembering this wondrous, sacred dialogue of Keshava and Arjuna, I rejoice time and again."
    words: |
      राजन् | हे राजा | O king
      संस्मृत्य | याद करके | remembering
      संस्मृत्य | फिर याद करके | and remembering
      संवादम् | संवाद को | dialogue
      इमम् | इस | this
      अद्भुतम् | अद्भुत | wondrous
      केशवार्जुनयोः | केशव और अर्जुन के | of Keshava and Arjuna
      पुण्यम् | पवित्र | sacred
      हृष्यामि | हर्षित होता हूँ | I rejoice
      च | और | and
      मुहुः मुहुः | बार-बार | again and again
  - original: |
      तच्च संस्मृत्य संस्मृत्य रूपमत्यद्भुतं हरेः।
      विस्मयो मे महान्राजन्हृष्यामि च पुनः पुनः॥
    translations:
      simple:
        hi: "और महाराज, जब-जब मुझे श्रीहरि का वह अत्यंत अद्भुत रूप याद आता है, मैं अचरज में डूब जाता हूँ और फिर-फिर आनंदित हो उठता हूँ।"
        en: "And whenever I recall that astonishing form of the Lord, my king, I am lost in wonder, and joy rises in me over and over."
      literal:
        hi: "और हे राजन्, हरि के उस अति अद्भुत रूप को स्मरण कर-करके मुझे महान विस्मय होता है और मैं पुनः पुनः हर्षित होता हूँ।"
        en: "And remembering and remembering that most wondrous form of Hari, great is my amazement, O king, and I rejoice again and again."
    words: |
      तत् | उस | that
      च | और | and
      संस्मृत्य | याद करके | remembering
      संस्मृत्य | फिर याद करके | and remembering
      रूपम् | रूप को | form
      अत्यद्भुतम् | अत्यंत अद्भुत | most wondrous
      हरेः | श्रीहरि के | of Hari
      विस्मयः | आश्चर्य | amazement
      मे | मुझे | my
      महान् | महान | great
      राजन् | हे राजा | O king
      हृष्यामि | हर्षित होता हूँ | I rejoice
      च | और | and
      पुनः | फिर | again
      पुनः | फिर | and again
  - original: |
      यत्र योगेश्वरः कृष्णो यत्र पार्थो धनुर्धरः।
      तत्र श्रीर्विजयो भूतिर्ध्रुवा नीतिर्मतिर्मम॥
    translations:
      simple:
        hi: "जहाँ योगेश्वर श्रीकृष्ण हैं और जहाँ धनुष उठाए अर्जुन हैं, वहीं लक्ष्मी है, वहीं जीत है, वहीं समृद्धि है और वहीं अटल नीति है। यही मेरा विश्वास है।"
        en: "Wherever Krishna, the Lord of yoga, stands with Arjuna the archer, there you will find good fortune, victory, well-being and justice that does not fail. Of this I am sure."
      literal:
        hi: "जहाँ योगेश्वर कृष्ण हैं, जहाँ धनुर्धर पार्थ हैं, वहाँ श्री, विजय, विभूति और ध्रुव नीति है, यह मेरी मति है।"
        en: "Where Krishna is, the Lord of yoga, where Partha is, the bearer of the bow, there are fortune, victory, prosperity and constant right conduct: this is my conviction."
    words: |
      यत्र | जहाँ | where
      योगेश्वरः | योगेश्वर | the Lord of yoga
      कृष्णः | कृष्ण | Krishna
      यत्र | जहाँ | where
      पार्थः | पार्थ | Partha
      धनुर्धरः | धनुर्धारी | the bearer of the bow
      तत्र | वहाँ | there
      श्रीः | लक्ष्मी | fortune
      विजयः | विजय | victory
      भूतिः | समृद्धि | prosperity
      ध्रुवा | अटल | constant
      नीतिः | नीति | right conduct
      मतिः | मत | conviction
      मम | मेरा | my
