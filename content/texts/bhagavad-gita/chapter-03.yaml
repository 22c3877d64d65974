sanskritName: "कर्मयोग"
title: { hi: "कर्म का मार्ग", en: "The Path of Action" }
summary:
  hi: "अर्जुन पूछते हैं कि ज्ञान श्रेष्ठ है तो कर्म क्यों करें। श्रीकृष्ण बताते हैं कि कर्म किए बिना कोई नहीं रह सकता, इसलिए अपना कर्तव्य यज्ञ के भाव से, आसक्ति छोड़कर और संसार की भलाई के लिए करना चाहिए। वे कामना को मनुष्य का असली शत्रु बताते हैं और उसे जीतने का उपाय समझाते हैं।"
  en: "Arjuna asks why he must act if knowledge is higher. Krishna replies that no one can avoid action, so we should do our own duty as an offering, without attachment and for the good of the world. He names desire as the real enemy and shows how to overcome it."
verses:
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      ज्यायसी चेत्कर्मणस्ते मता बुद्धिर्जनार्दन।
      तत्किं कर्मणि घोरे मां नियोजयसि केशव॥
    translations:
      simple:
        hi: "हे कृष्ण, जब आप ज्ञान को कर्म से बड़ा मानते हैं, तो मुझे युद्ध जैसे भयंकर काम में क्यों लगा रहे हैं?"
        en: "Krishna, if you believe that wisdom is better than action, why are you urging me to do this dreadful thing?"
      literal:
        hi: "हे जनार्दन, यदि आपको कर्म की अपेक्षा बुद्धि श्रेष्ठ मान्य है, तो हे केशव, मुझे घोर कर्म में क्यों नियुक्त करते हैं?"
        en: "If understanding is held by you to be superior to action, O Janardana, then why do you engage me in terrible action, O Keshava?"
    words: |
      ज्यायसी | श्रेष्ठ | superior
      चेत् | यदि | if
      कर्मणः | कर्म से | to action
      ते | आपको | by you
      मता | मान्य है | is held
      बुद्धिः | बुद्धि, ज्ञान | understanding
      जनार्दन | हे जनार्दन | O Janardana (Krishna)
      तत् | तो | then
      किम् | क्यों | why
      कर्मणि | कर्म में | in action
      घोरे | भयंकर | terrible
      माम् | मुझे | me
      नियोजयसि | लगाते हैं | you engage
      केशव | हे केशव | O Keshava (Krishna)
  - original: |
      व्यामिश्रेणेव वाक्येन बुद्धिं मोहयसीव मे।
      तदेकं वद निश्चित्य येन श्रेयोऽहमाप्नुयाम्॥
    translations:
      simple:
        hi: "आपकी बातें मुझे मिली-जुली-सी लगती हैं और मैं उलझन में पड़ गया हूँ। कोई एक रास्ता तय करके बताइए, जिससे मेरा कल्याण हो।"
        en: "Your words seem to point two ways, and they leave me confused. Please settle on one path, and tell me which will lead to my true good."
      literal:
        hi: "मिले हुए-से वाक्य से आप मेरी बुद्धि को मानो मोहित कर रहे हैं; अतः निश्चय करके वह एक बात कहिए जिससे मैं श्रेय को प्राप्त करूँ।"
        en: "With speech that is as if mixed, you bewilder my understanding, as it were. Having decided, tell that one thing by which I may attain the good."
    words: |
      व्यामिश्रेण | मिले-जुले | mixed
      इव | जैसे | as if
      वाक्येन | वचन से | with speech
      बुद्धिम् | बुद्धि को | understanding
      मोहयसि | मोहित करते हैं | you bewilder
      इव | मानो | as it were
      मे | मेरी | my
      तत् | वह | that
      एकम् | एक बात | one thing
      वद | कहिए | tell
      निश्चित्य | निश्चय करके | having decided
      येन | जिससे | by which
      श्रेयः | कल्याण | the good
      अहम् | मैं | I
      आप्नुयाम् | प्राप्त करूँ | may attain
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      लोकेऽस्मिन्द्विविधा निष्ठा पुरा प्रोक्ता मयानघ।
      ज्ञानयोगेन साङ्ख्यानां कर्मयोगेन योगिनाम्॥
    translations:
      simple:
        hi: "निष्पाप अर्जुन, मैं पहले ही बता चुका हूँ कि इस संसार में साधना के दो मार्ग हैं। चिंतन करने वालों के लिए ज्ञान का मार्ग है और कर्म करने वालों के लिए निष्काम कर्म का।"
        en: "Blameless Arjuna, as I taught before, there are two ways of spiritual life in this world: the path of knowledge for those who contemplate, and the path of selfless work for those who act."
      literal:
        hi: "हे अनघ, इस लोक में दो प्रकार की निष्ठा मेरे द्वारा पहले कही गई है—सांख्यों की ज्ञानयोग से और योगियों की कर्मयोग से।"
        en: "In this world a twofold steadfastness was declared of old by me, O sinless one: by the yoga of knowledge for the Sankhyas, by the yoga of action for the yogis."
    words: |
      लोके | लोक में | in the world
      अस्मिन् | इस | this
      द्विविधा | दो प्रकार की | twofold
      निष्ठा | निष्ठा | steadfast path
      पुरा | पहले | of old
      प्रोक्ता | कही गई | was declared
      मया | मेरे द्वारा | by me
      अनघ | हे निष्पाप | O sinless one
      ज्ञानयोगेन | ज्ञानयोग से | by the yoga of knowledge
      साङ्ख्यानाम् | सांख्य के साधकों की | for followers of Sankhya
      कर्मयोगेन | कर्मयोग से | by the yoga of action
      योगिनाम् | योगियों की | for yogis
  - original: |
      न कर्मणामनारम्भान्नैष्कर्म्यं पुरुषोऽश्नुते।
      न च संन्यसनादेव सिद्धिं समधिगच्छति॥
    translations:
      simple:
        hi: "काम शुरू ही न करने से कोई कर्म के बंधन से नहीं छूट जाता। और केवल सब कुछ छोड़ देने से सिद्धि भी नहीं मिल जाती।"
        en: "No one becomes free from action by refusing to act, and no one becomes perfect just by giving things up."
      literal:
        hi: "कर्मों का आरंभ न करने से पुरुष नैष्कर्म्य को नहीं पाता, और न केवल संन्यास से सिद्धि को प्राप्त होता है।"
        en: "Not by the non-undertaking of actions does a person gain actionlessness, nor by renunciation alone does he attain perfection."
    words: |
      न | नहीं | not
      कर्मणाम् | कर्मों का | of actions
      अनारम्भात् | आरंभ न करने से | by non-undertaking
      नैष्कर्म्यम् | कर्म से मुक्ति | actionlessness
      पुरुषः | मनुष्य | a person
      अश्नुते | पाता | gains
      न | न | nor
      च | और | and
      संन्यसनात् | त्याग से | by renunciation
      एव | केवल | alone
      सिद्धिम् | सिद्धि | perfection
      समधिगच्छति | पाता है | attains
  - original: |
      न हि कश्चित्क्षणमपि जातु तिष्ठत्यकर्मकृत्।
      कार्यते ह्यवशः कर्म सर्वः प्रकृतिजैर्गुणैः॥
    translations:
      simple:
        hi: "कोई भी पल भर के लिए भी बिना कुछ किए नहीं रह सकता। प्रकृति के गुण सबसे कर्म करवा ही लेते हैं, कोई चाहे या न चाहे।"
        en: "Nobody can stay without doing anything, even for a moment. The qualities of nature keep everyone active, whether they wish it or not."
      literal:
        hi: "क्योंकि कोई कभी क्षण भर भी कर्म किए बिना नहीं रहता; प्रकृति से उत्पन्न गुणों द्वारा हर कोई विवश करके कर्म में लगाया जाता है।"
        en: "For no one ever remains, even for an instant, without doing action; everyone is helplessly made to perform action by the gunas born of prakriti."
    words: |
      न | नहीं | not
      हि | क्योंकि | for
      कश्चित् | कोई | anyone
      क्षणम् | क्षण भर | for an instant
      अपि | भी | even
      जातु | कभी | ever
      तिष्ठति | रहता | remains
      अकर्मकृत् | कर्म किए बिना | without acting
      कार्यते | कराया जाता है | is made to do
      हि | निश्चय ही | indeed
      अवशः | विवश | helpless
      कर्म | कर्म | action
      सर्वः | हर कोई | everyone
      प्रकृतिजैः | प्रकृति से उत्पन्न | born of prakriti (nature)
      गुणैः | गुणों द्वारा | by the gunas (qualities)
  - original: |
      कर्मेन्द्रियाणि संयम्य य आस्ते मनसा स्मरन्।
      इन्द्रियार्थान्विमूढात्मा मिथ्याचारः स उच्यते॥
    translations:
      simple:
        hi: "जो बाहर से हाथ-पाँव रोककर बैठ जाता है, पर मन में भोगों को याद करता रहता है, वह भ्रम में है और ढोंगी कहलाता है।"
        en: "Someone who sits outwardly still while the mind keeps dwelling on pleasures is self-deceived, and is called a hypocrite."
      literal:
        hi: "जो विमूढ़ चित्त वाला कर्मेंद्रियों को रोककर मन से इंद्रियों के विषयों का स्मरण करता हुआ बैठता है, वह मिथ्याचारी कहा जाता है।"
        en: "He who, restraining the organs of action, sits remembering with his mind the objects of the senses, deluded in self, is called one of false conduct."
    words: |
      कर्मेन्द्रियाणि | कर्मेंद्रियों को | the organs of action
      संयम्य | रोककर | restraining
      यः | जो | who
      आस्ते | बैठता है | sits
      मनसा | मन से | with the mind
      स्मरन् | याद करता हुआ | remembering
      इन्द्रियार्थान् | इंद्रियों के विषयों को | sense objects
      विमूढात्मा | मूढ़ चित्त वाला | deluded in self
      मिथ्याचारः | ढोंगी | of false conduct
      सः | वह | he
      उच्यते | कहा जाता है | is called
  - original: |
      यस्त्विन्द्रियाणि मनसा नियम्यारभतेऽर्जुन।
      कर्मेन्द्रियैः कर्मयोगमसक्तः स विशिष्यते॥
    translations:
      simple:
        hi: "अर्जुन, उससे कहीं अच्छा वह है जो मन से इंद्रियों को सँभालता है और बिना आसक्ति के हाथ-पाँव से अपना कर्तव्य करता रहता है।"
        en: "Far better, Arjuna, is the person whose mind governs the senses, and who puts the body to selfless work without clinging to anything."
      literal:
        hi: "किंतु हे अर्जुन, जो मन से इंद्रियों को नियमित करके अनासक्त होकर कर्मेंद्रियों द्वारा कर्मयोग का आरंभ करता है, वह विशिष्ट है।"
        en: "But he who, controlling the senses with the mind, O Arjuna, undertakes karma yoga with the organs of action, unattached, he excels."
    words: |
      यः | जो | who
      तु | किंतु | but
      इन्द्रियाणि | इंद्रियों को | the senses
      मनसा | मन से | with the mind
      नियम्य | वश में करके | controlling
      आरभते | आरंभ करता है | undertakes
      अर्जुन | हे अर्जुन | O Arjuna
      कर्मेन्द्रियैः | कर्मेंद्रियों से | with the organs of action
      कर्मयोगम् | कर्मयोग | the yoga of action
      असक्तः | अनासक्त | unattached
      सः | वह | he
      विशिष्यते | श्रेष्ठ है | excels
  - original: |
      नियतं कुरु कर्म त्वं कर्म ज्यायो ह्यकर्मणः।
      शरीरयात्रापि च ते न प्रसिद्ध्येदकर्मणः॥
    translations:
      simple:
        hi: "जो काम तुम्हारा कर्तव्य है, उसे करो। कुछ न करने से कर्म करना अच्छा है। बिना कर्म के तो तुम्हारा शरीर भी नहीं चल सकता।"
        en: "Do the work that is your duty, because working is better than being idle. Without work you could not even keep your body alive."
      literal:
        hi: "तुम नियत कर्म करो, क्योंकि अकर्म से कर्म श्रेष्ठ है; और अकर्म से तुम्हारी शरीरयात्रा भी सिद्ध नहीं होगी।"
        en: "Perform the ordained action, for action is superior to inaction; and even the journey of your body would not be accomplished through inaction."
    words: |
      नियतम् | नियत | ordained
      कुरु | करो | perform
      कर्म | कर्म | action
      त्वम् | तुम | you
      कर्म | कर्म | action
      ज्यायः | श्रेष्ठ | superior
      हि | क्योंकि | for
      अकर्मणः | कर्म न करने से | to inaction
      शरीरयात्रा | शरीर का निर्वाह | the body’s upkeep
      अपि | भी | even
      च | और | and
      ते | तुम्हारा | your
      न | नहीं | not
      प्रसिद्ध्येत् | हो सकेगा | would succeed
      अकर्मणः | कर्म न करने से | through inaction
  - original: |
      यज्ञार्थात्कर्मणोऽन्यत्र लोकोऽयं कर्मबन्धनः।
      तदर्थं कर्म कौन्तेय मुक्तसङ्गः समाचर॥
    translations:
      simple:
        hi: "जो काम यज्ञ, यानी अर्पण के भाव से नहीं किया जाता, वह मनुष्य को बाँधता है। इसलिए अर्जुन, आसक्ति छोड़कर हर काम उसी भाव से करो।"
        en: "Work binds people unless it is done as yajna, a sacred offering. So do your work as an offering, Arjuna, free from attachment."
      literal:
        hi: "यज्ञ के लिए किए गए कर्म को छोड़कर अन्य कर्म से यह लोक बँधता है; हे कौंतेय, आसक्ति से मुक्त होकर उसी के लिए भली भाँति कर्म करो।"
        en: "Apart from action for the sake of yajna, this world is bound by action; for that purpose, O son of Kunti, perform action, freed from attachment."
    words: |
      यज्ञार्थात् | यज्ञ के लिए किए | for the sake of yajna
      कर्मणः | कर्म से | from action
      अन्यत्र | अलग | apart
      लोकः | लोक | world
      अयम् | यह | this
      कर्मबन्धनः | कर्म से बँधता है | bound by action
      तदर्थम् | उसके लिए | for that purpose
      कर्म | कर्म | action
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      मुक्तसङ्गः | आसक्ति से मुक्त | freed from attachment
      समाचर | भली भाँति करो | perform well
  - original: |
      सहयज्ञाः प्रजाः सृष्ट्वा पुरोवाच प्रजापतिः।
      अनेन प्रसविष्यध्वमेष वोऽस्त्विष्टकामधुक्॥
    translations:
      simple:
        hi: "सृष्टि के आरंभ में ब्रह्मा जी ने प्रजा के साथ यज्ञ को भी रचा और कहा, “इससे तुम फलो-फूलो। यह तुम्हारी मनोकामनाएँ पूरी करे।”"
        en: "In the beginning the Creator made people and sacred offering together, and told them, “Flourish by this. May it give you all that you wish for.”"
      literal:
        hi: "पूर्वकाल में यज्ञ सहित प्रजाओं को रचकर प्रजापति ने कहा, “इससे तुम वृद्धि पाओ; यह तुम्हारे लिए इष्ट कामनाओं को देने वाली कामधेनु हो।”"
        en: "Having created beings together with yajna, Prajapati said of old, “By this shall you multiply; let this be your cow that yields the desires you cherish.”"
    words: |
      सहयज्ञाः | यज्ञ सहित | together with yajna
      प्रजाः | प्रजाओं को | beings
      सृष्ट्वा | रचकर | having created
      पुरा | पूर्वकाल में | of old
      उवाच | कहा | said
      प्रजापतिः | प्रजापति ने | Prajapati (the Creator)
      अनेन | इससे | by this
      प्रसविष्यध्वम् | वृद्धि पाओ | shall you multiply
      एषः | यह | this
      वः | तुम्हारे लिए | your
      अस्तु | हो | let it be
      इष्टकामधुक् | मनचाहा देने वाला | yielder of wishes
  - original: |
      देवान्भावयतानेन ते देवा भावयन्तु वः।
      परस्परं भावयन्तः श्रेयः परमवाप्स्यथ॥
    translations:
      simple:
        hi: "यज्ञ से तुम देवताओं का पोषण करो और देवता तुम्हारा पोषण करें। इस तरह एक-दूसरे का ध्यान रखते हुए तुम सबसे बड़ा कल्याण पाओगे।"
        en: "Care for the gods with your offerings, and let the gods care for you. By looking after one another, you will reach the highest good."
      literal:
        hi: "इससे देवों को पुष्ट करो, वे देव तुम्हें पुष्ट करें; परस्पर पुष्ट करते हुए तुम परम श्रेय को प्राप्त करोगे।"
        en: "Foster the gods by this, and may those gods foster you; fostering one another, you will attain the supreme good."
    words: |
      देवान् | देवों को | the gods
      भावयत | पुष्ट करो | foster
      अनेन | इससे | by this
      ते | वे | those
      देवाः | देव | gods
      भावयन्तु | पुष्ट करें | may they foster
      वः | तुम्हें | you
      परस्परम् | एक-दूसरे को | one another
      भावयन्तः | पुष्ट करते हुए | fostering
      श्रेयः | कल्याण | good
      परम् | परम | supreme
      अवाप्स्यथ | पाओगे | you will attain
  - original: |
      इष्टान्भोगान्हि वो देवा दास्यन्ते यज्ञभाविताः।
      तैर्दत्तानप्रदायैभ्यो यो भुङ्क्ते स्तेन एव सः॥
    translations:
      simple:
        hi: "यज्ञ से तृप्त होकर देवता तुम्हें मनचाही वस्तुएँ देंगे। जो उनका दिया हुआ भोगता है और बदले में उन्हें कुछ नहीं देता, वह चोर ही है।"
        en: "Nourished by your offerings, the gods will give you the good things you want. Anyone who enjoys their gifts and gives nothing back is simply a thief."
      literal:
        hi: "यज्ञ से पुष्ट देव तुम्हें निश्चय ही इष्ट भोग देंगे; उनके दिए हुए भोगों को जो उन्हें दिए बिना भोगता है, वह चोर ही है।"
        en: "For the gods, fostered by yajna, will give you desired enjoyments; he who enjoys what is given by them without giving to them is a thief indeed."
    words: |
      इष्टान् | मनचाहे | desired
      भोगान् | भोग | enjoyments
      हि | निश्चय ही | for
      वः | तुम्हें | to you
      देवाः | देव | the gods
      दास्यन्ते | देंगे | will give
      यज्ञभाविताः | यज्ञ से पुष्ट | fostered by yajna
      तैः | उनके द्वारा | by them
      दत्तान् | दिए हुओं को | what is given
      अप्रदाय | दिए बिना | without giving
      एभ्यः | उन्हें | to them
      यः | जो | who
      भुङ्क्ते | भोगता है | enjoys
      स्तेनः | चोर | a thief
      एव | ही | indeed
      सः | वह | he
  - original: |
      यज्ञशिष्टाशिनः सन्तो मुच्यन्ते सर्वकिल्बिषैः।
      भुञ्जते ते त्वघं पापा ये पचन्त्यात्मकारणात्॥
    translations:
      simple:
        hi: "भले लोग पहले अर्पण करते हैं और फिर बचा हुआ खाते हैं; वे सब पापों से छूट जाते हैं। पर जो पापी केवल अपने लिए पकाते हैं, वे पाप ही खाते हैं।"
        en: "Good people offer first and eat what is left, and so are freed from every sin. Wrongdoers who cook only for themselves are feeding on sin."
      literal:
        hi: "यज्ञ से बचे अन्न को खाने वाले सत्पुरुष सब पापों से मुक्त हो जाते हैं; किंतु जो पापी अपने ही लिए पकाते हैं, वे पाप खाते हैं।"
        en: "The good, eating the remains of yajna, are released from all faults; but those sinful ones who cook for their own sake eat sin."
    words: |
      यज्ञशिष्टाशिनः | यज्ञ का शेष खाने वाले | eating yajna’s remains
      सन्तः | सत्पुरुष | the good
      मुच्यन्ते | छूट जाते हैं | are released
      सर्वकिल्बिषैः | सब पापों से | from all faults
      भुञ्जते | खाते हैं | eat
      ते | वे | those
      तु | किंतु | but
      अघम् | पाप | sin
      पापाः | पापी | sinful ones
      ये | जो | who
      पचन्ति | पकाते हैं | cook
      आत्मकारणात् | अपने ही लिए | for their own sake
  - original: |
      अन्नाद्भवन्ति भूतानि पर्जन्यादन्नसम्भवः।
      यज्ञाद्भवति पर्जन्यो यज्ञः कर्मसमुद्भवः॥
    translations:
      simple:
        hi: "सब प्राणी अन्न से बनते हैं और अन्न वर्षा से उपजता है। वर्षा यज्ञ से होती है, और यज्ञ कर्म करने से ही होता है।"
        en: "All creatures depend on food, and food depends on rain. Rain is brought by sacred offering, and there is no offering without work."
      literal:
        hi: "अन्न से प्राणी होते हैं, मेघ से अन्न की उत्पत्ति होती है, यज्ञ से मेघ होता है और यज्ञ कर्म से उत्पन्न है।"
        en: "From food beings come to be; from the rain cloud is the origin of food; from yajna comes the rain cloud; yajna arises from action."
    words: |
      अन्नात् | अन्न से | from food
      भवन्ति | होते हैं | come to be
      भूतानि | प्राणी | beings
      पर्जन्यात् | वर्षा से | from rain
      अन्नसम्भवः | अन्न की उत्पत्ति | the origin of food
      यज्ञात् | यज्ञ से | from yajna
      भवति | होती है | comes
      पर्जन्यः | वर्षा | rain
      यज्ञः | यज्ञ | yajna (offering)
      कर्मसमुद्भवः | कर्म से उत्पन्न | arises from action
  - original: |
      कर्म ब्रह्मोद्भवं विद्धि ब्रह्माक्षरसमुद्भवम्।
      तस्मात्सर्वगतं ब्रह्म नित्यं यज्ञे प्रतिष्ठितम्॥
    translations:
      simple:
        hi: "समझ लो कि कर्म का मूल ब्रह्म है (जिसका अर्थ यहाँ प्रायः वेद लिया जाता है) और वह अविनाशी तत्त्व से प्रकट हुआ है। इसलिए सब जगह रहने वाला ब्रह्म यज्ञ में सदा उपस्थित रहता है।"
        en: "Understand that work has its source in Brahman (often taken here to mean the Veda), which comes from the Imperishable. So Brahman, which reaches everywhere, is always present in an offering."
      literal:
        hi: "कर्म को ब्रह्म से उत्पन्न और ब्रह्म को अक्षर से उत्पन्न जानो; इसलिए सर्वगत ब्रह्म नित्य यज्ञ में प्रतिष्ठित है।"
        en: "Know action as arising from Brahman, and Brahman as arising from the Imperishable; therefore all-pervading Brahman is ever established in yajna."
    words: |
      कर्म | कर्म को | action
      ब्रह्मोद्भवम् | ब्रह्म से उत्पन्न | arising from Brahman
      विद्धि | जानो | know
      ब्रह्म | ब्रह्म को | Brahman
      अक्षरसमुद्भवम् | अविनाशी से उत्पन्न | born of the Imperishable
      तस्मात् | इसलिए | therefore
      सर्वगतम् | सर्वव्यापी | all-pervading
      ब्रह्म | ब्रह्म | Brahman
      नित्यम् | सदा | ever
      यज्ञे | यज्ञ में | in yajna
      प्रतिष्ठितम् | स्थित है | is established
  - original: |
      एवं प्रवर्तितं चक्रं नानुवर्तयतीह यः।
      अघायुरिन्द्रियारामो मोघं पार्थ स जीवति॥
    translations:
      simple:
        hi: "अर्जुन, सृष्टि का चक्र इसी तरह चलता है। जो इसमें अपना भाग नहीं निभाता और इंद्रियों के सुख में ही डूबा रहता है, उसका जीवन पाप से भरा और व्यर्थ है।"
        en: "This is how the wheel of life turns, Arjuna. Whoever does nothing to keep it turning, and cares only for the pleasures of the senses, leads a sinful and wasted life."
      literal:
        hi: "हे पार्थ, जो यहाँ इस प्रकार चलाए गए चक्र का अनुसरण नहीं करता, वह पापमय आयु वाला, इंद्रियों में रमने वाला व्यर्थ जीता है।"
        en: "He who does not here follow the wheel thus set turning, sinful of life, delighting in the senses, lives in vain, O Partha."
    words: |
      एवम् | इस प्रकार | thus
      प्रवर्तितम् | चलाए गए | set turning
      चक्रम् | चक्र का | the wheel
      न | नहीं | not
      अनुवर्तयति | अनुसरण करता | follows
      इह | यहाँ | here
      यः | जो | who
      अघायुः | पापमय जीवन वाला | sinful of life
      इन्द्रियारामः | इंद्रियों में रमने वाला | delighting in the senses
      मोघम् | व्यर्थ | in vain
      पार्थ | हे पार्थ | O Partha (Arjuna)
      सः | वह | he
      जीवति | जीता है | lives
  - original: |
      यस्त्वात्मरतिरेव स्यादात्मतृप्तश्च मानवः।
      आत्मन्येव च सन्तुष्टस्तस्य कार्यं न विद्यते॥
    translations:
      simple:
        hi: "पर जिस मनुष्य को आत्मा में ही आनंद, तृप्ति और संतोष मिल गया है, उसके लिए कुछ करना बाकी नहीं रहता।"
        en: "But a person who finds all joy, fulfilment and contentment in the self has nothing left that must be done."
      literal:
        hi: "किंतु जो मानव आत्मा में ही रमने वाला, आत्मा में तृप्त और आत्मा में ही संतुष्ट हो, उसका कोई कर्तव्य नहीं है।"
        en: "But the man who delights in the self alone, and is satisfied with the self, and is content in the self alone, for him no task exists."
    words: |
      यः | जो | who
      तु | किंतु | but
      आत्मरतिः | आत्मा में रमने वाला | delighting in the self
      एव | ही | alone
      स्यात् | हो | may be
      आत्मतृप्तः | आत्मा में तृप्त | satisfied with the self
      च | और | and
      मानवः | मनुष्य | the man
      आत्मनि | आत्मा में | in the self
      एव | ही | alone
      च | और | and
      सन्तुष्टः | संतुष्ट | content
      तस्य | उसका | for him
      कार्यम् | कर्तव्य | a task
      न | नहीं | not
      विद्यते | है | exists
  - original: |
      नैव तस्य कृतेनार्थो नाकृतेनेह कश्चन।
      न चास्य सर्वभूतेषु कश्चिदर्थव्यपाश्रयः॥
    translations:
      simple:
        hi: "ऐसे मनुष्य को इस संसार में न कुछ करके कुछ पाना है, न कुछ छोड़कर। वह अपने किसी स्वार्थ के लिए किसी प्राणी पर निर्भर नहीं रहता।"
        en: "Such a person has nothing to gain in this world by acting or by not acting, and does not depend on any creature for anything."
      literal:
        hi: "उसका यहाँ कर्म करने से कोई प्रयोजन नहीं है और न करने से भी नहीं; और सब प्राणियों में इसका किसी प्रयोजन के लिए कोई आश्रय नहीं है।"
        en: "For him there is no purpose at all here in what is done, nor any in what is not done; nor has he, among all beings, any dependence for any purpose."
    words: |
      न | नहीं | not
      एव | ही | at all
      तस्य | उसका | for him
      कृतेन | करने से | in what is done
      अर्थः | प्रयोजन | purpose
      न | न | nor
      अकृतेन | न करने से | in what is not done
      इह | यहाँ | here
      कश्चन | कोई | any
      न | नहीं | nor
      च | और | and
      अस्य | इसका | his
      सर्वभूतेषु | सब प्राणियों में | among all beings
      कश्चित् | कोई | any
      अर्थव्यपाश्रयः | स्वार्थ का सहारा | dependence for a purpose
  - original: |
      तस्मादसक्तः सततं कार्यं कर्म समाचर।
      असक्तो ह्याचरन्कर्म परमाप्नोति पूरुषः॥
    translations:
      simple:
        hi: "इसलिए जो करना चाहिए, उसे सदा बिना आसक्ति के करते रहो। इस तरह काम करने वाला मनुष्य परम तत्त्व को पा लेता है।"
        en: "So always do what needs to be done, without clinging to it. A person who works in this way reaches the Supreme."
      literal:
        hi: "इसलिए अनासक्त होकर निरंतर कर्तव्य कर्म का भली भाँति आचरण करो; क्योंकि अनासक्त होकर कर्म करता हुआ पुरुष परम को प्राप्त होता है।"
        en: "Therefore, unattached, constantly perform the action that is to be done; for, performing action unattached, a person attains the highest."
    words: |
      तस्मात् | इसलिए | therefore
      असक्तः | अनासक्त | unattached
      सततम् | निरंतर | constantly
      कार्यम् | करने योग्य | to be done
      कर्म | कर्म | action
      समाचर | भली भाँति करो | perform well
      असक्तः | अनासक्त | unattached
      हि | क्योंकि | for
      आचरन् | करता हुआ | performing
      कर्म | कर्म | action
      परम् | परम को | the highest
      आप्नोति | पाता है | attains
      पूरुषः | मनुष्य | a person
  - original: |
      कर्मणैव हि संसिद्धिमास्थिता जनकादयः।
      लोकसङ्ग्रहमेवापि सम्पश्यन्कर्तुमर्हसि॥
    translations:
      simple:
        hi: "राजा जनक जैसे लोगों ने कर्म करते हुए ही सिद्धि पाई थी। संसार की भलाई को देखते हुए भी तुम्हें कर्म करना चाहिए।"
        en: "King Janaka and others like him became perfect through their work. You too should act, if only for the good of the world."
      literal:
        hi: "क्योंकि जनक आदि कर्म से ही संसिद्धि को प्राप्त हुए; लोकसंग्रह को ही देखते हुए भी तुम्हें कर्म करना उचित है।"
        en: "For by action alone Janaka and others reached full perfection; looking even just to the holding together of the world, you ought to act."
    words: |
      कर्मणा | कर्म से | by action
      एव | ही | alone
      हि | क्योंकि | for
      संसिद्धिम् | पूर्ण सिद्धि को | full perfection
      आस्थिताः | प्राप्त हुए | reached
      जनकादयः | जनक आदि | Janaka and others
      लोकसङ्ग्रहम् | लोक की भलाई को | upholding the world
      एव | ही | just
      अपि | भी | even
      सम्पश्यन् | देखते हुए | looking to
      कर्तुम् | कर्म करना | to act
      अर्हसि | तुम्हें उचित है | you ought
  - original: |
      यद्यदाचरति श्रेष्ठस्तत्तदेवेतरो जनः।
      स यत्प्रमाणं कुरुते लोकस्तदनुवर्तते॥
    translations:
      simple:
        hi: "बड़े लोग जैसा करते हैं, दूसरे भी वैसा ही करने लगते हैं। वे जो आदर्श सामने रखते हैं, संसार उसी पर चलता है।"
        en: "People copy those they look up to. Whatever example a great person sets, the world will follow."
      literal:
        hi: "श्रेष्ठ पुरुष जो-जो आचरण करता है, अन्य जन वही-वही करते हैं; वह जिसे प्रमाण बनाता है, लोक उसका अनुसरण करता है।"
        en: "Whatever the best one practises, that very thing other people do; what he makes the standard, that the world follows."
    words: |
      यत् यत् | जो-जो | whatever
      आचरति | आचरण करता है | practises
      श्रेष्ठः | श्रेष्ठ पुरुष | the best one
      तत् तत् | वह-वह | that same
      एव | ही | very thing
      इतरः | दूसरे | other
      जनः | लोग | people
      सः | वह | he
      यत् | जिसे | what
      प्रमाणम् | आदर्श | the standard
      कुरुते | बनाता है | makes
      लोकः | संसार | the world
      तत् | उसका | that
      अनुवर्तते | अनुसरण करता है | follows
  - original: |
      न मे पार्थास्ति कर्तव्यं त्रिषु लोकेषु किञ्चन।
      नानवाप्तमवाप्तव्यं वर्त एव च कर्मणि॥
    translations:
      simple:
        hi: "अर्जुन, तीनों लोकों में ऐसा कोई काम नहीं जो मुझे करना ही पड़े, और ऐसा कुछ नहीं जो मुझे पाना बाकी हो। फिर भी मैं कर्म करता रहता हूँ।"
        en: "Arjuna, in all three worlds there is nothing I have to do, and nothing I lack or need to gain. Yet I go on working."
      literal:
        hi: "हे पार्थ, तीनों लोकों में मेरा कुछ भी कर्तव्य नहीं है, न कोई प्राप्त करने योग्य वस्तु अप्राप्त है; फिर भी मैं कर्म में ही लगा रहता हूँ।"
        en: "For me, O Partha, there is nothing whatever to be done in the three worlds, nothing unattained to be attained; and still I continue in action."
    words: |
      न | नहीं | not
      मे | मेरा | for me
      पार्थ | हे पार्थ | O Partha
      अस्ति | है | there is
      कर्तव्यम् | कर्तव्य | to be done
      त्रिषु | तीनों | in the three
      लोकेषु | लोकों में | worlds
      किञ्चन | कुछ भी | anything
      न | न | nor
      अनवाप्तम् | अप्राप्त | unattained
      अवाप्तव्यम् | पाने योग्य | to be attained
      वर्ते | लगा रहता हूँ | I continue
      एव | ही | still
      च | फिर भी | and
      कर्मणि | कर्म में | in action
  - original: |
      यदि ह्यहं न वर्तेयं जातु कर्मण्यतन्द्रितः।
      मम वर्त्मानुवर्तन्ते मनुष्याः पार्थ सर्वशः॥
    translations:
      simple:
        hi: "अर्जुन, यदि मैं कभी आलस करके काम छोड़ दूँ, तो लोग भी वही करेंगे, क्योंकि वे हर बात में मेरे पीछे चलते हैं।"
        en: "If I ever stopped working tirelessly, Arjuna, people would do the same, for they follow my lead in everything."
      literal:
        hi: "क्योंकि यदि मैं कभी आलस्यरहित होकर कर्म में न लगूँ, तो हे पार्थ, मनुष्य सब प्रकार से मेरे मार्ग का अनुसरण करते हैं।"
        en: "For if ever I should not continue in action, unwearied, men follow my path in every way, O Partha."
    words: |
      यदि | यदि | if
      हि | क्योंकि | for
      अहम् | मैं | I
      न | न | not
      वर्तेयम् | लगूँ | should continue
      जातु | कभी | ever
      कर्मणि | कर्म में | in action
      अतन्द्रितः | आलस्यरहित | unwearied
      मम | मेरे | my
      वर्त्म | मार्ग का | path
      अनुवर्तन्ते | अनुसरण करते हैं | follow
      मनुष्याः | मनुष्य | men
      पार्थ | हे पार्थ | O Partha
      सर्वशः | सब प्रकार से | in every way
  - original: |
      उत्सीदेयुरिमे लोका न कुर्यां कर्म चेदहम्।
      सङ्करस्य च कर्ता स्यामुपहन्यामिमाः प्रजाः॥
    translations:
      simple:
        hi: "मैं कर्म न करूँ तो ये सारे लोक उजड़ जाएँ। तब अव्यवस्था फैलाने वाला और इन सब प्राणियों का नाश करने वाला मैं ही ठहरूँगा।"
        en: "If I did not work, these worlds would fall apart. I would be the cause of disorder and the ruin of all these creatures."
      literal:
        hi: "यदि मैं कर्म न करूँ तो ये लोक नष्ट हो जाएँ, और मैं संकर का कर्ता होऊँ तथा इन प्रजाओं का हनन करूँ।"
        en: "These worlds would sink into ruin if I did not perform action; and I would be the maker of intermixture, and would destroy these beings."
    words: |
      उत्सीदेयुः | नष्ट हो जाएँ | would be ruined
      इमे | ये | these
      लोकाः | लोक | worlds
      न | न | not
      कुर्याम् | करूँ | should perform
      कर्म | कर्म | action
      चेत् | यदि | if
      अहम् | मैं | I
      सङ्करस्य | संकर, अव्यवस्था का | of mixture, disorder
      च | और | and
      कर्ता | कर्ता | the maker
      स्याम् | होऊँ | I would be
      उपहन्याम् | नष्ट करूँ | I would destroy
      इमाः | इन | these
      प्रजाः | प्रजाओं को | beings
  - original: |
      सक्ताः कर्मण्यविद्वांसो यथा कुर्वन्ति भारत।
      कुर्याद्विद्वांस्तथासक्तश्चिकीर्षुर्लोकसङ्ग्रहम्॥
    translations:
      simple:
        hi: "अर्जुन, अज्ञानी लोग आसक्ति के कारण जिस लगन से काम करते हैं, ज्ञानी को उसी लगन से, पर आसक्ति के बिना, संसार की भलाई के लिए काम करना चाहिए।"
        en: "The unwise work hard because they are attached, Arjuna. The wise should work just as hard without attachment, for the good of the world."
      literal:
        hi: "हे भारत, कर्म में आसक्त अविद्वान जैसे कर्म करते हैं, लोकसंग्रह करने का इच्छुक विद्वान अनासक्त होकर वैसे ही करे।"
        en: "As the unknowing act, attached to action, O Bharata, so should the knower act, unattached, wishing to bring about the holding together of the world."
    words: |
      सक्ताः | आसक्त | attached
      कर्मणि | कर्म में | to action
      अविद्वांसः | अज्ञानी | the unknowing
      यथा | जैसे | as
      कुर्वन्ति | करते हैं | act
      भारत | हे भरतवंशी | O Bharata (Arjuna)
      कुर्यात् | करे | should act
      विद्वान् | ज्ञानी | the knower
      तथा | वैसे ही | so
      असक्तः | अनासक्त | unattached
      चिकीर्षुः | करने का इच्छुक | wishing to achieve
      लोकसङ्ग्रहम् | लोक की भलाई | upholding the world
  - original: |
      न बुद्धिभेदं जनयेदज्ञानां कर्मसङ्गिनाम्।
      जोषयेत्सर्वकर्माणि विद्वान्युक्तः समाचरन्॥
    translations:
      simple:
        hi: "जो लोग अभी नहीं समझते और अपने कामों में आसक्त हैं, ज्ञानी उनके मन में दुविधा न डाले। वह स्वयं समभाव से सब काम अच्छी तरह करे और उन्हें भी उनमें लगाए।"
        en: "The wise should not unsettle people who know less and are attached to their work. They should do every task well, with a steady mind, and so encourage others in theirs."
      literal:
        hi: "विद्वान कर्म में आसक्त अज्ञानियों में बुद्धिभेद उत्पन्न न करे; युक्त होकर भली भाँति आचरण करता हुआ उनसे सब कर्म प्रीतिपूर्वक कराए।"
        en: "The knower should not produce a split in the understanding of the ignorant who are attached to action; performing all actions while yoked, he should make them take pleasure in these."
    words: |
      न | न | not
      बुद्धिभेदम् | बुद्धि में दुविधा | a split in understanding
      जनयेत् | उत्पन्न करे | should produce
      अज्ञानाम् | अज्ञानियों की | of the ignorant
      कर्मसङ्गिनाम् | कर्म में आसक्त | attached to action
      जोषयेत् | रुचि से कराए | should encourage
      सर्वकर्माणि | सब कर्म | all actions
      विद्वान् | ज्ञानी | the knower
      युक्तः | योगयुक्त | yoked, steady
      समाचरन् | भली भाँति करता हुआ | performing well
  - original: |
      प्रकृतेः क्रियमाणानि गुणैः कर्माणि सर्वशः।
      अहङ्कारविमूढात्मा कर्ताहमिति मन्यते॥
    translations:
      simple:
        hi: "सारे काम प्रकृति के गुणों से ही होते हैं। पर अहंकार में भूला हुआ मनुष्य मान बैठता है कि करने वाला मैं हूँ।"
        en: "Everything that is done is done by the qualities of nature. But a person misled by ego thinks, “I am the one doing this.”"
      literal:
        hi: "कर्म सब प्रकार से प्रकृति के गुणों द्वारा किए जाते हैं; अहंकार से विमूढ़ चित्त वाला “मैं कर्ता हूँ” ऐसा मानता है।"
        en: "Actions are in every way being performed by the gunas of prakriti; he whose self is deluded by ego thinks, “I am the doer.”"
    words: |
      प्रकृतेः | प्रकृति के | of prakriti (nature)
      क्रियमाणानि | किए जाते हैं | being performed
      गुणैः | गुणों द्वारा | by the gunas
      कर्माणि | कर्म | actions
      सर्वशः | सब प्रकार से | in every way
      अहङ्कारविमूढात्मा | अहंकार से मोहित | one deluded by ego
      कर्ता | कर्ता | the doer
      अहम् | मैं | I
      इति | ऐसा | thus
      मन्यते | मानता है | thinks
  - original: |
      तत्त्ववित्तु महाबाहो गुणकर्मविभागयोः।
      गुणा गुणेषु वर्तन्त इति मत्वा न सज्जते॥
    translations:
      simple:
        hi: "पर अर्जुन, जो गुणों और कर्मों का भेद ठीक से जानता है, वह समझता है कि प्रकृति के गुण ही आपस में काम कर रहे हैं। इसलिए वह उनमें नहीं फँसता।"
        en: "But someone who really understands nature’s qualities and their workings, Arjuna, sees that they are only acting on one another, and does not get caught up in them."
      literal:
        hi: "किंतु हे महाबाहु, गुणविभाग और कर्मविभाग के तत्त्व को जानने वाला “गुण गुणों में बरतते हैं” ऐसा मानकर आसक्त नहीं होता।"
        en: "But the knower of the truth about the divisions of guna and karma, O mighty-armed one, thinking, “Gunas move among gunas”, is not attached."
    words: |
      तत्त्ववित् | तत्त्व जानने वाला | the knower of truth
      तु | किंतु | but
      महाबाहो | हे महाबाहु | O mighty-armed one
      गुणकर्मविभागयोः | गुण और कर्म के विभाग का | of guna and karma divisions
      गुणाः | गुण | gunas
      गुणेषु | गुणों में | among gunas
      वर्तन्ते | बरतते हैं | move
      इति | ऐसा | thus
      मत्वा | मानकर | thinking
      न | नहीं | not
      सज्जते | आसक्त होता | is attached
  - original: |
      प्रकृतेर्गुणसम्मूढाः सज्जन्ते गुणकर्मसु।
      तानकृत्स्नविदो मन्दान्कृत्स्नविन्न विचालयेत्॥
    translations:
      simple:
        hi: "प्रकृति के गुणों से भ्रमित लोग उन्हीं गुणों के कामों में उलझे रहते हैं। उनकी समझ अभी मंद और अधूरी है, इसलिए पूरी बात जानने वाला उन्हें डाँवाडोल न करे।"
        en: "People who are misled by nature’s qualities cling to what those qualities do. They are slow to learn and see only a part, and one who sees the whole should not throw them off balance."
      literal:
        hi: "प्रकृति के गुणों से सम्मोहित लोग गुणों के कर्मों में आसक्त होते हैं; उन पूर्ण न जानने वाले मंद जनों को पूर्ण जानने वाला विचलित न करे।"
        en: "Those deluded by the gunas of prakriti are attached to the actions of the gunas; the knower of the whole should not unsettle those slow ones who do not know the whole."
    words: |
      प्रकृतेः | प्रकृति के | of prakriti
      गुणसम्मूढाः | गुणों से मोहित | deluded by the gunas
      सज्जन्ते | आसक्त होते हैं | are attached
      गुणकर्मसु | गुणों के कर्मों में | to the gunas’ actions
      तान् | उन | those
      अकृत्स्नविदः | पूरा न जानने वाले | not knowing the whole
      मन्दान् | मंद बुद्धि वालों को | slow ones
      कृत्स्नवित् | पूरा जानने वाला | the knower of the whole
      न | न | not
      विचालयेत् | विचलित करे | should unsettle
  - original: |
      मयि सर्वाणि कर्माणि संन्यस्याध्यात्मचेतसा।
      निराशीर्निर्ममो भूत्वा युध्यस्व विगतज्वरः॥
    translations:
      simple:
        hi: "मन को आत्मा में लगाओ और अपने सारे काम मुझे सौंप दो। फिर फल की आशा, ममता और मन का संताप छोड़कर युद्ध करो।"
        en: "Turn your mind to the self and hand over all that you do to me. Then fight, expecting nothing, calling nothing your own, and free from anguish."
      literal:
        hi: "अध्यात्म में लगे चित्त से सब कर्मों को मुझमें अर्पित करके, आशारहित और ममतारहित होकर, संतापरहित हुए युद्ध करो।"
        en: "Renouncing all actions in me, with mind on the inner self, having become without expectation and without possessiveness, fight, your fever gone."
    words: |
      मयि | मुझमें | in me
      सर्वाणि | सब | all
      कर्माणि | कर्मों को | actions
      संन्यस्य | अर्पित करके | renouncing
      अध्यात्मचेतसा | आत्मा में लगे चित्त से | with mind on the self
      निराशीः | आशारहित | without expectation
      निर्ममः | ममतारहित | without possessiveness
      भूत्वा | होकर | having become
      युध्यस्व | युद्ध करो | fight
      विगतज्वरः | संतापरहित | with fever gone
  - original: |
      ये मे मतमिदं नित्यमनुतिष्ठन्ति मानवाः।
      श्रद्धावन्तोऽनसूयन्तो मुच्यन्ते तेऽपि कर्मभिः॥
    translations:
      simple:
        hi: "जो लोग श्रद्धा रखकर और दोष ढूँढ़े बिना मेरी इस सीख पर सदा चलते हैं, वे भी कर्मों के बंधन से छूट जाते हैं।"
        en: "Those who always live by this teaching of mine, trusting it and not looking for faults in it, are also set free from the bonds of action."
      literal:
        hi: "जो मानव श्रद्धावान और दोषदृष्टि से रहित होकर मेरे इस मत का नित्य अनुष्ठान करते हैं, वे भी कर्मों से मुक्त हो जाते हैं।"
        en: "Those men who constantly practise this doctrine of mine, full of faith, not carping, they too are released from actions."
    words: |
      ये | जो | who
      मे | मेरे | my
      मतम् | मत का | doctrine
      इदम् | इस | this
      नित्यम् | सदा | constantly
      अनुतिष्ठन्ति | पालन करते हैं | practise
      मानवाः | मनुष्य | men
      श्रद्धावन्तः | श्रद्धावान | full of faith
      अनसूयन्तः | दोष न देखते हुए | not carping
      मुच्यन्ते | छूट जाते हैं | are released
      ते | वे | they
      अपि | भी | too
      कर्मभिः | कर्मों से | from actions
  - original: |
      ये त्वेतदभ्यसूयन्तो नानुतिष्ठन्ति मे मतम्।
      सर्वज्ञानविमूढांस्तान्विद्धि नष्टानचेतसः॥
    translations:
      simple:
        hi: "पर जो मेरी इस सीख में दोष निकालते हैं और इस पर नहीं चलते, समझ लो कि वे नासमझ हर तरह के ज्ञान से भटककर अपना नाश कर बैठे हैं।"
        en: "But those who find fault with my teaching and will not follow it lack good sense. You may be sure that they misunderstand all knowledge and are lost."
      literal:
        hi: "किंतु जो इसमें दोष देखते हुए मेरे मत का अनुष्ठान नहीं करते, उन सब ज्ञानों में विमूढ़, विवेकहीन जनों को नष्ट हुआ जानो।"
        en: "But those who, carping at this, do not practise my doctrine, know them as deluded in all knowledge, ruined, mindless."
    words: |
      ये | जो | who
      तु | किंतु | but
      एतत् | इसमें | at this
      अभ्यसूयन्तः | दोष देखते हुए | carping
      न | नहीं | not
      अनुतिष्ठन्ति | पालन करते | practise
      मे | मेरे | my
      मतम् | मत का | doctrine
      सर्वज्ञानविमूढान् | सब ज्ञान में भ्रमित | deluded in all knowledge
      तान् | उन्हें | them
      विद्धि | जानो | know
      नष्टान् | नष्ट हुआ | ruined
      अचेतसः | विवेकहीन | mindless
  - original: |
      सदृशं चेष्टते स्वस्याः प्रकृतेर्ज्ञानवानपि।
      प्रकृतिं यान्ति भूतानि निग्रहः किं करिष्यति॥
    translations:
      simple:
        hi: "ज्ञानी भी अपने स्वभाव के अनुसार ही काम करता है। सभी प्राणी अपने स्वभाव के पीछे चलते हैं; उसे ज़बरदस्ती दबाने से क्या होगा?"
        en: "Even the wise behave according to their own nature. Every creature follows its nature, so what can mere force achieve?"
      literal:
        hi: "ज्ञानवान भी अपनी प्रकृति के सदृश चेष्टा करता है। प्राणी प्रकृति की ओर जाते हैं; निग्रह क्या करेगा?"
        en: "Even one who has knowledge acts in keeping with his own prakriti. Beings go to their prakriti; what will suppression do?"
    words: |
      सदृशम् | अनुसार | in keeping
      चेष्टते | चेष्टा करता है | acts
      स्वस्याः | अपनी | with his own
      प्रकृतेः | प्रकृति के | nature
      ज्ञानवान् | ज्ञानी | one with knowledge
      अपि | भी | even
      प्रकृतिम् | प्रकृति की ओर | to their nature
      यान्ति | जाते हैं | go
      भूतानि | प्राणी | beings
      निग्रहः | दमन | suppression
      किम् | क्या | what
      करिष्यति | करेगा | will do
  - original: |
      इन्द्रियस्येन्द्रियस्यार्थे रागद्वेषौ व्यवस्थितौ।
      तयोर्न वशमागच्छेत्तौ ह्यस्य परिपन्थिनौ॥
    translations:
      simple:
        hi: "हर इंद्रिय को कुछ चीज़ें भाती हैं और कुछ बुरी लगती हैं। मनुष्य इस लगाव और द्वेष के वश में न आए, क्योंकि ये दोनों उसकी राह के लुटेरे हैं।"
        en: "Each of the senses has things it likes and things it dislikes. Do not let liking and disliking rule you. They are robbers waiting on your road."
      literal:
        hi: "प्रत्येक इंद्रिय के विषय में राग और द्वेष स्थित हैं; उन दोनों के वश में न आए, क्योंकि वे दोनों इसके मार्ग के बाधक हैं।"
        en: "In the object of each and every sense, passion and aversion are seated; one should not come under the power of those two, for they are one’s waylayers."
    words: |
      इन्द्रियस्य इन्द्रियस्य | हर इंद्रिय के | of each sense
      अर्थे | विषय में | in the object
      रागद्वेषौ | राग और द्वेष | passion and aversion
      व्यवस्थितौ | स्थित हैं | are seated
      तयोः | उन दोनों के | of those two
      न | न | not
      वशम् | वश में | under the power
      आगच्छेत् | आए | should come
      तौ | वे दोनों | those two
      हि | क्योंकि | for
      अस्य | इसके | his
      परिपन्थिनौ | मार्ग के बाधक | waylayers
  - original: |
      श्रेयान्स्वधर्मो विगुणः परधर्मात्स्वनुष्ठितात्।
      स्वधर्मे निधनं श्रेयः परधर्मो भयावहः॥
    translations:
      simple:
        hi: "अपना कर्तव्य कमियों के साथ निभाना भी दूसरे का कर्तव्य अच्छी तरह निभाने से बेहतर है। अपना कर्तव्य करते हुए मर जाना भी भला है; दूसरे का कर्तव्य अपनाने में भय है।"
        en: "It is better to do your own duty imperfectly than to do someone else’s well. Even dying in your own duty is better, for taking on another’s is dangerous."
      literal:
        hi: "भली भाँति अनुष्ठित परधर्म से गुणरहित स्वधर्म श्रेष्ठ है। स्वधर्म में निधन श्रेयस्कर है; परधर्म भय लाने वाला है।"
        en: "Better is one’s own dharma, lacking merit, than another’s dharma well performed. Death in one’s own dharma is better; another’s dharma brings fear."
    words: |
      श्रेयान् | श्रेष्ठ | better
      स्वधर्मः | अपना धर्म | one’s own dharma
      विगुणः | गुणरहित | lacking merit
      परधर्मात् | दूसरे के धर्म से | than another’s dharma
      स्वनुष्ठितात् | अच्छी तरह निभाए गए | well performed
      स्वधर्मे | अपने धर्म में | in one’s own dharma
      निधनम् | मरना | death
      श्रेयः | कल्याणकारी | better
      परधर्मः | दूसरे का धर्म | another’s dharma
      भयावहः | भय लाने वाला | bringing fear
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      अथ केन प्रयुक्तोऽयं पापं चरति पूरुषः।
      अनिच्छन्नपि वार्ष्णेय बलादिव नियोजितः॥
    translations:
      simple:
        hi: "हे कृष्ण, फिर वह क्या है जो मनुष्य के न चाहने पर भी उससे पाप करवा लेता है, जैसे कोई उसे ज़बरदस्ती धकेल रहा हो?"
        en: "Then what is it, Krishna, that drives people to do wrong even when they do not want to, as though they were being forced?"
      literal:
        hi: "हे वार्ष्णेय, फिर किससे प्रेरित होकर यह पुरुष न चाहता हुआ भी, मानो बल से लगाया गया, पाप का आचरण करता है?"
        en: "Then impelled by what does a person commit sin, even unwilling, O Varshneya, as if set to it by force?"
    words: |
      अथ | फिर | then
      केन | किससे | by what
      प्रयुक्तः | प्रेरित होकर | impelled
      अयम् | यह | this
      पापम् | पाप | sin
      चरति | करता है | commits
      पूरुषः | मनुष्य | person
      अनिच्छन् | न चाहता हुआ | unwilling
      अपि | भी | even
      वार्ष्णेय | हे वृष्णिवंशी | O Varshneya (Krishna)
      बलात् | बलपूर्वक | by force
      इव | मानो | as if
      नियोजितः | लगाया गया | set to it
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      काम एष क्रोध एष रजोगुणसमुद्भवः।
      महाशनो महापाप्मा विद्ध्येनमिह वैरिणम्॥
    translations:
      simple:
        hi: "वह कामना है, और वही क्रोध बन जाती है। वह रजोगुण से पैदा होती है, उसका पेट कभी नहीं भरता और वह बड़े-बड़े पाप कराती है। इस संसार में उसी को अपना शत्रु समझो।"
        en: "It is desire, and it is anger, both born of rajas, the restless quality of nature. It devours everything and does great evil. Recognise it as your enemy in this world."
      literal:
        hi: "यह काम है, यह क्रोध है, जो रजोगुण से उत्पन्न, बहुत खाने वाला और महापापी है; इसे यहाँ वैरी जानो।"
        en: "This is desire, this is anger, arising from the guna of rajas, a great devourer, greatly sinful; know this to be the foe here."
    words: |
      कामः | कामना | desire
      एषः | यह | this
      क्रोधः | क्रोध | anger
      एषः | यह | this
      रजोगुणसमुद्भवः | रजोगुण से उत्पन्न | arising from rajas
      महाशनः | बहुत खाने वाला | a great devourer
      महापाप्मा | महापापी | greatly sinful
      विद्धि | जानो | know
      एनम् | इसे | this
      इह | यहाँ | here
      वैरिणम् | वैरी | the foe
  - original: |
      धूमेनाव्रियते वह्निर्यथादर्शो मलेन च।
      यथोल्बेनावृतो गर्भस्तथा तेनेदमावृतम्॥
    translations:
      simple:
        hi: "धुआँ आग को ढक लेता है, धूल दर्पण को और झिल्ली गर्भ के शिशु को। ठीक वैसे ही कामना ज्ञान को ढक लेती है।"
        en: "Smoke hides a fire, dust dims a mirror, and the womb’s membrane wraps an unborn child. In the same way, desire hides wisdom."
      literal:
        hi: "जैसे धुएँ से अग्नि और मैल से दर्पण ढका जाता है, जैसे जेर से गर्भ ढका रहता है, वैसे उससे यह ढका हुआ है।"
        en: "As fire is covered by smoke, and a mirror by dirt, as an embryo is covered by the caul, so is this covered by that."
    words: |
      धूमेन | धुएँ से | by smoke
      आव्रियते | ढकी जाती है | is covered
      वह्निः | अग्नि | fire
      यथा | जैसे | as
      आदर्शः | दर्पण | a mirror
      मलेन | मैल से | by dirt
      च | और | and
      यथा | जैसे | as
      उल्बेन | झिल्ली से | by the caul
      आवृतः | ढका हुआ | covered
      गर्भः | गर्भ | an embryo
      तथा | वैसे | so
      तेन | उस (काम) से | by that (desire)
      इदम् | यह (ज्ञान) | this (knowledge)
      आवृतम् | ढका है | is covered
  - original: |
      आवृतं ज्ञानमेतेन ज्ञानिनो नित्यवैरिणा।
      कामरूपेण कौन्तेय दुष्पूरेणानलेन च॥
    translations:
      simple:
        hi: "अर्जुन, कामना ऐसी आग है जो कभी तृप्त नहीं होती। यह ज्ञानी की सदा की शत्रु है और इसी ने ज्ञान पर परदा डाल रखा है।"
        en: "Desire is a fire that never has enough, Arjuna. It is the constant enemy of the wise, and it keeps wisdom hidden."
      literal:
        hi: "हे कौंतेय, ज्ञानी के इस नित्य वैरी, कामरूप और कठिनता से भरने वाले अनल से ज्ञान ढका हुआ है।"
        en: "Knowledge is covered by this constant foe of the knower, O son of Kunti, which has the form of desire and is a fire hard to fill."
    words: |
      आवृतम् | ढका हुआ है | is covered
      ज्ञानम् | ज्ञान | knowledge
      एतेन | इस | by this
      ज्ञानिनः | ज्ञानी के | of the knower
      नित्यवैरिणा | नित्य वैरी से | constant foe
      कामरूपेण | कामरूप | in the form of desire
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      दुष्पूरेण | तृप्त न होने वाली | hard to fill
      अनलेन | अग्नि से | a fire
      च | और | and
  - original: |
      इन्द्रियाणि मनो बुद्धिरस्याधिष्ठानमुच्यते।
      एतैर्विमोहयत्येष ज्ञानमावृत्य देहिनम्॥
    translations:
      simple:
        hi: "कहा गया है कि कामना इंद्रियों, मन और बुद्धि में डेरा डालती है। इन्हीं के सहारे वह ज्ञान को ढककर मनुष्य को भटका देती है।"
        en: "Desire is said to make its home in the senses, the mind and the intellect. It uses them to hide wisdom and lead a person astray."
      literal:
        hi: "इंद्रियाँ, मन और बुद्धि इसका अधिष्ठान कहे जाते हैं; इनके द्वारा ज्ञान को ढककर यह देहधारी को मोहित करता है।"
        en: "The senses, the mind and the understanding are called its seat; by these, covering knowledge, it deludes the embodied one."
    words: |
      इन्द्रियाणि | इंद्रियाँ | the senses
      मनः | मन | the mind
      बुद्धिः | बुद्धि | the understanding
      अस्य | इसका | its
      अधिष्ठानम् | निवास-स्थान | seat
      उच्यते | कहा जाता है | is called
      एतैः | इनके द्वारा | by these
      विमोहयति | मोहित करता है | deludes
      एषः | यह | it
      ज्ञानम् | ज्ञान को | knowledge
      आवृत्य | ढककर | covering
      देहिनम् | देहधारी को | the embodied one
  - original: |
      तस्मात्त्वमिन्द्रियाण्यादौ नियम्य भरतर्षभ।
      पाप्मानं प्रजहि ह्येनं ज्ञानविज्ञाननाशनम्॥
    translations:
      simple:
        hi: "इसलिए अर्जुन, पहले अपनी इंद्रियों को वश में करो। फिर इस पापी कामना को मार डालो, जो सीखे हुए ज्ञान को भी नष्ट करती है और उसके अनुभव को भी।"
        en: "So begin by mastering your senses, Arjuna. Then put an end to this evil thing, which destroys both what you have learnt and what you have realised."
      literal:
        hi: "इसलिए हे भरतश्रेष्ठ, तुम पहले इंद्रियों को नियमित करके ज्ञान और विज्ञान का नाश करने वाले इस पापी को अवश्य मार डालो।"
        en: "Therefore, first controlling the senses, O bull of the Bharatas, slay indeed this sinful one, the destroyer of knowledge and realisation."
    words: |
      तस्मात् | इसलिए | therefore
      त्वम् | तुम | you
      इन्द्रियाणि | इंद्रियों को | the senses
      आदौ | पहले | first
      नियम्य | वश में करके | controlling
      भरतर्षभ | हे भरतश्रेष्ठ | O bull of the Bharatas
      पाप्मानम् | पापी को | the sinful one
      प्रजहि | मार डालो | slay
      हि | अवश्य | indeed
      एनम् | इस | this
      ज्ञानविज्ञाननाशनम् | ज्ञान-अनुभव के नाशक | ruining knowledge and insight
  - original: |
      इन्द्रियाणि पराण्याहुरिन्द्रियेभ्यः परं मनः।
      मनसस्तु परा बुद्धिर्यो बुद्धेः परतस्तु सः॥
    translations:
      simple:
        hi: "कहते हैं कि इंद्रियाँ शरीर से ऊपर हैं। इंद्रियों से ऊपर मन है, मन से ऊपर बुद्धि है, और एक वह है जो बुद्धि से भी ऊपर है।"
        en: "The senses are said to rank above the body. The mind is above the senses, and the intellect is above the mind. And there is that which is above even the intellect."
      literal:
        hi: "इंद्रियों को श्रेष्ठ कहते हैं; इंद्रियों से श्रेष्ठ मन है, मन से श्रेष्ठ बुद्धि है, और जो बुद्धि से भी परे है, वही ‘वह’ है।"
        en: "They call the senses higher; higher than the senses is the mind; higher than the mind is the understanding; and what is higher than the understanding is he."
    words: |
      इन्द्रियाणि | इंद्रियों को | the senses
      पराणि | श्रेष्ठ | higher
      आहुः | कहते हैं | they call
      इन्द्रियेभ्यः | इंद्रियों से | than the senses
      परम् | श्रेष्ठ | higher
      मनः | मन | the mind
      मनसः | मन से | than the mind
      तु | और | and
      परा | श्रेष्ठ | higher
      बुद्धिः | बुद्धि | the understanding
      यः | जो | who
      बुद्धेः | बुद्धि से | than the understanding
      परतः | परे | higher
      तु | भी | yet
      सः | वह (प्रचलित अर्थ में आत्मा) | he (usually read as the self)
  - original: |
      एवं बुद्धेः परं बुद्ध्वा संस्तभ्यात्मानमात्मना।
      जहि शत्रुं महाबाहो कामरूपं दुरासदम्॥
    translations:
      simple:
        hi: "अर्जुन, जो बुद्धि से भी ऊपर है उसे पहचानो और अपने आप को स्वयं सँभालो। फिर कामना नाम के इस शत्रु को मार डालो, जिसे जीतना बहुत कठिन है।"
        en: "Know what lies beyond the intellect, Arjuna, and steady yourself by your own strength. Then defeat desire, the enemy that is so hard to overcome."
      literal:
        hi: "हे महाबाहु, इस प्रकार जो बुद्धि से परे है उसे जानकर, आत्मा से आत्मा को स्थिर करके, कामरूप दुर्जय शत्रु को मार डालो।"
        en: "Thus knowing what is higher than the understanding, steadying the self by the self, slay, O mighty-armed one, the enemy in the form of desire, hard to assail."
    words: |
      एवम् | इस प्रकार | thus
      बुद्धेः | बुद्धि से | than the understanding
      परम् | परे वाले को | what is higher
      बुद्ध्वा | जानकर | knowing
      संस्तभ्य | स्थिर करके | steadying
      आत्मानम् | अपने को | the self
      आत्मना | अपने द्वारा | by the self
      जहि | मार डालो | slay
      शत्रुम् | शत्रु को | the enemy
      महाबाहो | हे महाबाहु | O mighty-armed one
      कामरूपम् | कामरूप | in the form of desire
      दुरासदम् | दुर्जय | hard to assail
