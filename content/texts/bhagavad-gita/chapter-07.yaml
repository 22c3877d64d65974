sanskritName: "ज्ञानविज्ञानयोग"
title: { hi: "ज्ञान और अनुभव", en: "Knowledge and Realisation" }
summary:
  hi: "श्रीकृष्ण अपनी दो प्रकृतियाँ बताते हैं, एक जड़ और दूसरी चेतन, और कहते हैं कि सारा जगत उनमें वैसे पिरोया है जैसे धागे में मणियाँ। तीन गुणों की माया उन्हें ढके रहती है, पर शरण लेने वाले उसे पार कर जाते हैं। वे चार प्रकार के भक्तों का वर्णन करते हैं और बताते हैं कि हर उपासक की श्रद्धा को वही दृढ़ करते हैं।"
  en: "Krishna describes his two natures, matter and life, and says that the whole world is strung on him like gems on a thread. His maya, the veiling power of nature, hides him, but those who take refuge in him cross it. He names four kinds of devotee, and says that it is he who makes every worshipper’s faith firm."
verses:
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      मय्यासक्तमनाः पार्थ योगं युञ्जन्मदाश्रयः।
      असंशयं समग्रं मां यथा ज्ञास्यसि तच्छृणु॥
    translations:
      simple:
        hi: "अर्जुन, अब सुनो कि मुझमें मन लगाकर और मेरा सहारा लेकर योग का अभ्यास करते हुए तुम मुझे पूरी तरह, बिना किसी संदेह के कैसे जान सकोगे।"
        en: "Now hear, Arjuna, how you will come to know me fully and beyond doubt, by practising yoga with your heart set on me and with me as your shelter."
      literal:
        hi: "हे पार्थ, मुझमें आसक्त मन वाले, मेरे आश्रित होकर योग करते हुए तुम जिस प्रकार मुझे निःसंशय और समग्र जानोगे, वह सुनो।"
        en: "With mind attached to me, O Partha, practising yoga, having me as refuge, how you will know me wholly, without doubt: hear that."
    words: |
      मयि | मुझमें | to me
      आसक्तमनाः | मन लगाए हुए | with mind attached
      पार्थ | हे पृथापुत्र | O son of Pritha
      योगम् | योग | yoga
      युञ्जन् | करते हुए | practising
      मदाश्रयः | मेरे आश्रित | with me as refuge
      असंशयम् | बिना संदेह | without doubt
      समग्रम् | पूर्ण रूप से | wholly
      माम् | मुझे | me
      यथा | जिस प्रकार | how
      ज्ञास्यसि | जानोगे | you will know
      तत् | वह | that
      शृणु | सुनो | hear
  - original: |
      ज्ञानं तेऽहं सविज्ञानमिदं वक्ष्याम्यशेषतः।
      यज्ज्ञात्वा नेह भूयोऽन्यज्ज्ञातव्यमवशिष्यते॥
    translations:
      simple:
        hi: "मैं तुम्हें यह ज्ञान और इसका अनुभव, दोनों पूरी तरह बताऊँगा। इसे जान लेने के बाद इस संसार में जानने को और कुछ नहीं बचता।"
        en: "I will give you the whole of this knowledge, and tell you how it is experienced. Once you have it, nothing in this world is left to learn."
      literal:
        hi: "मैं तुमसे विज्ञान सहित यह ज्ञान निःशेष कहूँगा, जिसे जानकर यहाँ फिर अन्य कुछ ज्ञातव्य शेष नहीं रहता।"
        en: "I shall tell you without remainder this knowledge together with realisation, knowing which nothing else remains here still to be known."
    words: |
      ज्ञानम् | ज्ञान | knowledge
      ते | तुमसे | to you
      अहम् | मैं | I
      सविज्ञानम् | अनुभव सहित | with realisation
      इदम् | यह | this
      वक्ष्यामि | कहूँगा | shall tell
      अशेषतः | पूरी तरह | without remainder
      यत् | जिसे | which
      ज्ञात्वा | जानकर | knowing
      न | नहीं | not
      इह | यहाँ | here
      भूयः | फिर | further
      अन्यत् | और कुछ | anything else
      ज्ञातव्यम् | जानने योग्य | to be known
      अवशिष्यते | बचता है | remains
  - original: |
      मनुष्याणां सहस्रेषु कश्चिद्यतति सिद्धये।
      यततामपि सिद्धानां कश्चिन्मां वेत्ति तत्त्वतः॥
    translations:
      simple:
        hi: "हज़ारों लोगों में कोई एक ही सिद्धि के लिए प्रयत्न करता है। और प्रयत्न करके सिद्ध होने वालों में भी कोई विरला ही मुझे वैसा जानता है जैसा मैं हूँ।"
        en: "Out of thousands of people, perhaps one strives for perfection. Even among those who strive and succeed, hardly one knows me as I really am."
      literal:
        hi: "सहस्रों मनुष्यों में कोई सिद्धि के लिए यत्न करता है; यत्न करने वाले सिद्धों में भी कोई मुझे तत्त्व से जानता है।"
        en: "Among thousands of human beings, someone strives for perfection; even among the perfected who strive, someone knows me in truth."
    words: |
      मनुष्याणाम् | मनुष्यों के | of human beings
      सहस्रेषु | हज़ारों में | among thousands
      कश्चित् | कोई एक | someone
      यतति | यत्न करता है | strives
      सिद्धये | सिद्धि के लिए | for perfection
      यतताम् | यत्न करने वाले | among the striving
      अपि | भी | even
      सिद्धानाम् | सिद्धों में | perfected ones
      कश्चित् | कोई एक | someone
      माम् | मुझे | me
      वेत्ति | जानता है | knows
      तत्त्वतः | तत्त्व से | in truth
  - original: |
      भूमिरापोऽनलो वायुः खं मनो बुद्धिरेव च।
      अहङ्कार इतीयं मे भिन्ना प्रकृतिरष्टधा॥
    translations:
      simple:
        hi: "मेरी इस प्रकृति के आठ भाग हैं—धरती, जल, अग्नि, वायु, आकाश, मन, बुद्धि और अहंकार।"
        en: "This nature of mine has eight parts: earth, water, fire, air, space, mind, intellect and the sense of ‘I’."
      literal:
        hi: "भूमि, जल, अग्नि, वायु, आकाश, मन, बुद्धि और अहंकार, इस प्रकार यह मेरी प्रकृति आठ प्रकार से विभक्त है।"
        en: "Earth, waters, fire, wind, space, mind, and also intellect and ego: thus is this prakriti (nature) of mine divided eightfold."
    words: |
      भूमिः | पृथ्वी | earth
      आपः | जल | waters
      अनलः | अग्नि | fire
      वायुः | वायु | wind
      खम् | आकाश | space
      मनः | मन | mind
      बुद्धिः | बुद्धि | intellect
      एव | भी | also
      च | और | and
      अहङ्कारः | अहंकार | ego
      इति | इस प्रकार | thus
      इयम् | यह | this
      मे | मेरी | my
      भिन्ना | बँटी हुई | divided
      प्रकृतिः | प्रकृति | nature
      अष्टधा | आठ प्रकार से | eightfold
  - original: |
      अपरेयमितस्त्वन्यां प्रकृतिं विद्धि मे पराम्।
      जीवभूतां महाबाहो ययेदं धार्यते जगत्॥
    translations:
      simple:
        hi: "अर्जुन, यह तो मेरी निचली प्रकृति है। इससे अलग मेरी एक ऊँची प्रकृति भी है, उसे समझो। वह जीव के रूप में है और उसी ने इस जगत को थाम रखा है।"
        en: "That is my lower nature, Arjuna. Know that I have another, higher nature: the living soul, which holds up this world."
      literal:
        hi: "हे महाबाहु, यह अपरा है; परंतु इससे अन्य मेरी जीवरूप परा प्रकृति को जानो, जिससे यह जगत धारण किया जाता है।"
        en: "This is the lower; but other than this, know my higher prakriti, which is the living soul, O mighty-armed one, by which this world is upheld."
    words: |
      अपरा | निचली | the lower
      इयम् | यह | this
      इतः | इससे | than this
      तु | परंतु | but
      अन्याम् | दूसरी | other
      प्रकृतिम् | प्रकृति को | nature
      विद्धि | जानो | know
      मे | मेरी | my
      पराम् | ऊँची | higher
      जीवभूताम् | जीवरूप | being the living soul
      महाबाहो | हे महाबाहु | O mighty-armed one
      यया | जिससे | by which
      इदम् | यह | this
      धार्यते | धारण किया जाता है | is upheld
      जगत् | जगत | world
  - original: |
      एतद्योनीनि भूतानि सर्वाणीत्युपधारय।
      अहं कृत्स्नस्य जगतः प्रभवः प्रलयस्तथा॥
    translations:
      simple:
        hi: "यह समझ लो कि सब प्राणी इन्हीं दो प्रकृतियों से जन्म लेते हैं। सारा जगत मुझसे ही निकलता है और मुझमें ही समा जाता है।"
        en: "Understand that every being is born of these two natures. The whole world comes from me, and into me it dissolves."
      literal:
        hi: "सब प्राणी इन्हीं से उत्पत्ति वाले हैं, ऐसा निश्चय करो। मैं समस्त जगत का उद्गम तथा प्रलय हूँ।"
        en: "Be assured that all beings have these as their womb. I am the origin and likewise the dissolution of the entire world."
    words: |
      एतद्योनीनि | इनसे जन्म लेने वाले | having these as their womb
      भूतानि | प्राणी | beings
      सर्वाणि | सब | all
      इति | ऐसा | thus
      उपधारय | समझ लो | understand
      अहम् | मैं | I
      कृत्स्नस्य | सारे | of the entire
      जगतः | जगत का | world
      प्रभवः | उद्गम | the origin
      प्रलयः | प्रलय | the dissolution
      तथा | तथा | likewise
  - original: |
      मत्तः परतरं नान्यत्किञ्चिदस्ति धनञ्जय।
      मयि सर्वमिदं प्रोतं सूत्रे मणिगणा इव॥
    translations:
      simple:
        hi: "अर्जुन, मुझसे बढ़कर और कुछ नहीं है। जैसे माला के मनके धागे में पिरोए रहते हैं, वैसे ही यह सारा संसार मुझमें पिरोया हुआ है।"
        en: "There is nothing higher than I am, Arjuna. All that exists is held on me as the beads of a necklace are held on their thread."
      literal:
        hi: "हे धनंजय, मुझसे परतर अन्य कुछ भी नहीं है। यह सब सूत्र में मणियों के समूह की तरह मुझमें पिरोया हुआ है।"
        en: "Higher than me there is nothing else whatever, O Dhananjaya. On me all this is strung, like clusters of gems on a thread."
    words: |
      मत्तः | मुझसे | than me
      परतरम् | बढ़कर | higher
      न | नहीं | not
      अन्यत् | दूसरा | else
      किञ्चित् | कुछ भी | anything
      अस्ति | है | there is
      धनञ्जय | हे धनंजय | O winner of wealth
      मयि | मुझमें | on me
      सर्वम् | सब | all
      इदम् | यह | this
      प्रोतम् | पिरोया हुआ | is strung
      सूत्रे | धागे में | on a thread
      मणिगणाः | मणियों के समूह | clusters of gems
      इव | की तरह | like
  - original: |
      रसोऽहमप्सु कौन्तेय प्रभास्मि शशिसूर्ययोः।
      प्रणवः सर्ववेदेषु शब्दः खे पौरुषं नृषु॥
    translations:
      simple:
        hi: "अर्जुन, जल का स्वाद मैं हूँ और चाँद-सूरज का उजाला मैं हूँ। सब वेदों का ओंकार, आकाश की ध्वनि और मनुष्यों का पुरुषार्थ भी मैं ही हूँ।"
        en: "Arjuna, I am the taste of water and the light of the moon and sun. I am Om in all the Vedas, sound in space, and the vigour in human beings."
      literal:
        hi: "हे कौंतेय, मैं जलों में रस हूँ, चंद्र और सूर्य में प्रभा हूँ, सब वेदों में प्रणव, आकाश में शब्द और नरों में पौरुष हूँ।"
        en: "I am the savour in the waters, O son of Kunti; I am the radiance in moon and sun, the pranava (Om) in all the Vedas, sound in space, manliness in men."
    words: |
      रसः | रस | the savour
      अहम् | मैं | I
      अप्सु | जल में | in the waters
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      प्रभा | प्रकाश | the radiance
      अस्मि | हूँ | am
      शशिसूर्ययोः | चंद्रमा और सूर्य में | in moon and sun
      प्रणवः | ओंकार | the syllable Om
      सर्ववेदेषु | सब वेदों में | in all the Vedas
      शब्दः | शब्द | sound
      खे | आकाश में | in space
      पौरुषम् | पौरुष | manliness
      नृषु | मनुष्यों में | in men
  - original: |
      पुण्यो गन्धः पृथिव्यां च तेजश्चास्मि विभावसौ।
      जीवनं सर्वभूतेषु तपश्चास्मि तपस्विषु॥
    translations:
      simple:
        hi: "धरती की पावन सुगंध मैं हूँ और आग की चमक मैं हूँ। हर प्राणी का जीवन और तपस्वियों की तपस्या भी मैं ही हूँ।"
        en: "I am the sweet scent of the earth and the glow of fire. I am the life of all that lives, and the self-discipline of those who live austerely."
      literal:
        hi: "और मैं पृथ्वी में पुण्य गंध तथा अग्नि में तेज हूँ; सब प्राणियों में जीवन और तपस्वियों में तप हूँ।"
        en: "And I am the pure fragrance in the earth and the brilliance in fire; I am the life in all beings and the tapas (austerity) in ascetics."
    words: |
      पुण्यः | पवित्र | pure
      गन्धः | गंध | fragrance
      पृथिव्याम् | पृथ्वी में | in the earth
      च | और | and
      तेजः | तेज | brilliance
      च | और | and
      अस्मि | हूँ | I am
      विभावसौ | अग्नि में | in fire
      जीवनम् | जीवन | life
      सर्वभूतेषु | सब प्राणियों में | in all beings
      तपः | तप | austerity
      च | और | and
      अस्मि | हूँ | I am
      तपस्विषु | तपस्वियों में | in ascetics
  - original: |
      बीजं मां सर्वभूतानां विद्धि पार्थ सनातनम्।
      बुद्धिर्बुद्धिमतामस्मि तेजस्तेजस्विनामहम्॥
    translations:
      simple:
        hi: "अर्जुन, मुझे वह बीज समझो जो सदा से है और जिससे सब प्राणी उपजते हैं। समझदारों की समझ और तेजस्वी लोगों का तेज मैं ही हूँ।"
        en: "Arjuna, know me as the everlasting seed from which every being grows. I am the wisdom of the wise and the brilliance of the brilliant."
      literal:
        hi: "हे पार्थ, मुझे सब प्राणियों का सनातन बीज जानो। मैं बुद्धिमानों की बुद्धि हूँ, मैं तेजस्वियों का तेज हूँ।"
        en: "Know me, O Partha, as the eternal seed of all beings. I am the intellect of those who have intellect; I am the splendour of those who have splendour."
    words: |
      बीजम् | बीज | the seed
      माम् | मुझे | me
      सर्वभूतानाम् | सब प्राणियों का | of all beings
      विद्धि | जानो | know
      पार्थ | हे पृथापुत्र | O son of Pritha
      सनातनम् | सनातन | eternal
      बुद्धिः | बुद्धि | the intellect
      बुद्धिमताम् | बुद्धिमानों की | of the intelligent
      अस्मि | हूँ | am
      तेजः | तेज | the splendour
      तेजस्विनाम् | तेजस्वियों का | of the splendid
      अहम् | मैं | I
  - original: |
      बलं बलवतां चाहं कामरागविवर्जितम्।
      धर्माविरुद्धो भूतेषु कामोऽस्मि भरतर्षभ॥
    translations:
      simple:
        hi: "अर्जुन, बलवानों में मैं वह बल हूँ जिसमें न लालसा है, न आसक्ति। और प्राणियों में मैं वह इच्छा हूँ जो धर्म के विरुद्ध नहीं जाती।"
        en: "In the strong, Arjuna, I am the strength that is free of craving and attachment. In all beings I am the desire that does not go against what is right."
      literal:
        hi: "और मैं बलवानों का काम और राग से रहित बल हूँ; हे भरतश्रेष्ठ, प्राणियों में मैं धर्म से अविरुद्ध काम हूँ।"
        en: "And I am the strength of the strong, devoid of desire and passion; in beings I am desire unopposed to dharma, O best of the Bharatas."
    words: |
      बलम् | बल | the strength
      बलवताम् | बलवानों का | of the strong
      च | और | and
      अहम् | मैं | I
      कामरागविवर्जितम् | कामना और आसक्ति से रहित | devoid of desire and passion
      धर्माविरुद्धः | धर्म के अनुकूल | unopposed to dharma
      भूतेषु | प्राणियों में | in beings
      कामः | कामना | desire
      अस्मि | हूँ | I am
      भरतर्षभ | हे भरतश्रेष्ठ | O best of the Bharatas
  - original: |
      ये चैव सात्त्विका भावा राजसास्तामसाश्च ये।
      मत्त एवेति तान्विद्धि न त्वहं तेषु ते मयि॥
    translations:
      simple:
        hi: "सत्त्व, रज और तम, इन तीनों गुणों से जो भी भाव बनते हैं, उन्हें मुझसे ही आया समझो। फिर भी मैं उनमें नहीं हूँ, वे मुझमें हैं।"
        en: "Whatever arises from sattva (clarity), rajas (passion) or tamas (dullness), know that it comes from me. Yet I am not contained in these things; they are contained in me."
      literal:
        hi: "और जो भी सात्त्विक भाव हैं तथा जो राजस और तामस हैं, उन्हें ‘मुझसे ही हैं’ ऐसा जानो; परंतु मैं उनमें नहीं, वे मुझमें हैं।"
        en: "And whatever states are of sattva, and those that are of rajas and of tamas, know them to be from me alone; but I am not in them, they are in me."
    words: |
      ये | जो | whatever
      च | और | and
      एव | भी | indeed
      सात्त्विकाः | सत्त्वगुण वाले | of sattva
      भावाः | भाव | states
      राजसाः | रजोगुण वाले | of rajas
      तामसाः | तमोगुण वाले | of tamas
      च | और | and
      ये | जो | which
      मत्तः | मुझसे | from me
      एव | ही | alone
      इति | ऐसा | thus
      तान् | उन्हें | them
      विद्धि | जानो | know
      न | नहीं | not
      तु | परंतु | but
      अहम् | मैं | I
      तेषु | उनमें | in them
      ते | वे | they
      मयि | मुझमें | in me
  - original: |
      त्रिभिर्गुणमयैर्भावैरेभिः सर्वमिदं जगत्।
      मोहितं नाभिजानाति मामेभ्यः परमव्ययम्॥
    translations:
      simple:
        hi: "सारा संसार इन्हीं तीन गुणों के भावों में भरमाया हुआ है। इसलिए वह मुझे नहीं पहचानता, जो इनसे परे और अविनाशी हूँ।"
        en: "The whole world is under the spell of these three gunas, the qualities of nature. So it fails to recognise me, who am beyond them and never change."
      literal:
        hi: "इन तीन गुणमय भावों से मोहित यह सब जगत इनसे परे मुझ अव्यय को नहीं पहचानता।"
        en: "Deluded by these three states made of the gunas, all this world does not recognise me, who am beyond them and imperishable."
    words: |
      त्रिभिः | तीन | by the three
      गुणमयैः | गुणों से बने | made of the gunas
      भावैः | भावों से | states
      एभिः | इन | by these
      सर्वम् | सारा | all
      इदम् | यह | this
      जगत् | जगत | world
      मोहितम् | मोहित | deluded
      न | नहीं | not
      अभिजानाति | पहचानता | recognises
      माम् | मुझे | me
      एभ्यः | इनसे | than these
      परम् | परे | higher
      अव्ययम् | अविनाशी | imperishable
  - original: |
      दैवी ह्येषा गुणमयी मम माया दुरत्यया।
      मामेव ये प्रपद्यन्ते मायामेतां तरन्ति ते॥
    translations:
      simple:
        hi: "गुणों से बनी मेरी इस दिव्य माया को पार करना बहुत कठिन है। पर जो केवल मेरी शरण लेते हैं, वे इसके पार हो जाते हैं।"
        en: "My divine maya, the veil woven from these qualities, is hard to get past. But those who take refuge in me alone pass beyond it."
      literal:
        hi: "क्योंकि मेरी यह दैवी गुणमयी माया कठिनाई से लाँघी जाती है; जो मेरी ही शरण में आते हैं, वे इस माया को तर जाते हैं।"
        en: "For this divine maya of mine, made of the gunas, is hard to pass; those who take refuge in me alone, they cross over this maya."
    words: |
      दैवी | दिव्य | divine
      हि | क्योंकि | for
      एषा | यह | this
      गुणमयी | गुणों से बनी | made of the gunas
      मम | मेरी | my
      माया | माया | maya
      दुरत्यया | पार करने में कठिन | hard to pass
      माम् | मेरी | in me
      एव | ही | alone
      ये | जो | who
      प्रपद्यन्ते | शरण लेते हैं | take refuge
      मायाम् | माया को | maya
      एताम् | इस | this
      तरन्ति | तर जाते हैं | cross over
      ते | वे | they
  - original: |
      न मां दुष्कृतिनो मूढाः प्रपद्यन्ते नराधमाः।
      माययापहृतज्ञाना आसुरं भावमाश्रिताः॥
    translations:
      simple:
        hi: "बुरे काम करने वाले, नासमझ और गिरे हुए लोग मेरी शरण में नहीं आते। माया उनकी समझ हर लेती है और वे असुरों जैसा स्वभाव अपना लेते हैं।"
        en: "Wrongdoers, foolish and degraded, do not come to me for refuge. Maya has robbed them of understanding, and they have taken to demonic ways."
      literal:
        hi: "दुष्कर्मी, मूढ़, नराधम, जिनका ज्ञान माया ने हर लिया है और जो आसुर भाव के आश्रित हैं, मेरी शरण में नहीं आते।"
        en: "Evildoers, the deluded, the lowest of men, do not take refuge in me, their knowledge carried off by maya, resorting to a demonic nature."
    words: |
      न | नहीं | not
      माम् | मेरी | in me
      दुष्कृतिनः | बुरे कर्म करने वाले | evildoers
      मूढाः | मूढ़ | the deluded
      प्रपद्यन्ते | शरण लेते | take refuge
      नराधमाः | मनुष्यों में अधम | the lowest of men
      मायया | माया से | by maya
      अपहृतज्ञानाः | जिनका ज्ञान हर लिया गया | robbed of knowledge
      आसुरम् | आसुरी | demonic
      भावम् | स्वभाव को | nature
      आश्रिताः | अपनाए हुए | resorting to
  - original: |
      चतुर्विधा भजन्ते मां जनाः सुकृतिनोऽर्जुन।
      आर्तो जिज्ञासुरर्थार्थी ज्ञानी च भरतर्षभ॥
    translations:
      simple:
        hi: "अर्जुन, चार तरह के भले लोग मुझे भजते हैं। एक जो संकट में है, दूसरा जो जानना चाहता है, तीसरा जिसे धन या लाभ चाहिए, और चौथा जो ज्ञानी है।"
        en: "Four kinds of good people worship me, Arjuna: those in trouble, those who want to understand, those who seek some gain, and those who are wise."
      literal:
        hi: "हे अर्जुन, चार प्रकार के सुकृती जन मुझे भजते हैं; हे भरतश्रेष्ठ, वे हैं आर्त, जिज्ञासु, अर्थार्थी और ज्ञानी।"
        en: "Of four kinds are the people of good deeds who worship me, O Arjuna: the afflicted, the seeker of knowledge, the seeker of wealth and the knower, O best of the Bharatas."
    words: |
      चतुर्विधाः | चार प्रकार के | of four kinds
      भजन्ते | भजते हैं | worship
      माम् | मुझे | me
      जनाः | लोग | people
      सुकृतिनः | अच्छे कर्म वाले | of good deeds
      अर्जुन | हे अर्जुन | O Arjuna
      आर्तः | दुखी | the afflicted
      जिज्ञासुः | जानने का इच्छुक | the seeker of knowledge
      अर्थार्थी | धन चाहने वाला | the seeker of wealth
      ज्ञानी | ज्ञानी | the knower
      च | और | and
      भरतर्षभ | हे भरतश्रेष्ठ | O best of the Bharatas
  - original: |
      तेषां ज्ञानी नित्ययुक्त एकभक्तिर्विशिष्यते।
      प्रियो हि ज्ञानिनोऽत्यर्थमहं स च मम प्रियः॥
    translations:
      simple:
        hi: "इनमें ज्ञानी सबसे बढ़कर है, जो सदा मुझसे जुड़ा रहता है और एक मेरी ही भक्ति करता है। मैं उसे बहुत प्यारा हूँ और वह मुझे प्यारा है।"
        en: "The best of these is the wise one, who is always joined to me and devoted to me alone. I am very dear to that person, and that person is dear to me."
      literal:
        hi: "उनमें नित्ययुक्त और एक में भक्ति वाला ज्ञानी विशिष्ट है; क्योंकि मैं ज्ञानी को अत्यधिक प्रिय हूँ और वह मुझे प्रिय है।"
        en: "Of them the knower, ever yoked, of single devotion, excels; for I am exceedingly dear to the knower, and he is dear to me."
    words: |
      तेषाम् | उनमें | of them
      ज्ञानी | ज्ञानी | the knower
      नित्ययुक्तः | सदा जुड़ा हुआ | ever yoked
      एकभक्तिः | एक में भक्ति वाला | of single devotion
      विशिष्यते | श्रेष्ठ है | excels
      प्रियः | प्रिय | dear
      हि | क्योंकि | for
      ज्ञानिनः | ज्ञानी को | to the knower
      अत्यर्थम् | अत्यंत | exceedingly
      अहम् | मैं | I
      सः | वह | he
      च | और | and
      मम | मुझे | to me
      प्रियः | प्रिय | dear
  - original: |
      उदाराः सर्व एवैते ज्ञानी त्वात्मैव मे मतम्।
      आस्थितः स हि युक्तात्मा मामेवानुत्तमां गतिम्॥
    translations:
      simple:
        hi: "ये सभी भक्त श्रेष्ठ हैं, पर ज्ञानी को तो मैं अपनी आत्मा ही मानता हूँ। वह स्थिर मन से मुझे ही सबसे ऊँचा लक्ष्य मानकर मुझमें टिका रहता है।"
        en: "All of them are noble, but I look on the wise one as my very self, for with a steady heart that person rests in me alone as the highest goal."
      literal:
        hi: "ये सब ही उदार हैं, परंतु ज्ञानी तो मेरी आत्मा ही है, यह मेरा मत है; क्योंकि वह युक्तात्मा सर्वोत्तम गति रूप मुझमें ही स्थित है।"
        en: "Noble indeed are all these, but the knower is my very self: this is my view. For he, with self yoked, is established in me alone, the unsurpassed goal."
    words: |
      उदाराः | उदार, श्रेष्ठ | noble
      सर्वे | सब | all
      एव | ही | indeed
      एते | ये | these
      ज्ञानी | ज्ञानी | the knower
      तु | परंतु | but
      आत्मा | आत्मा | self
      एव | ही | very
      मे | मेरा | my
      मतम् | मत | view
      आस्थितः | स्थित है | is established
      सः | वह | he
      हि | क्योंकि | for
      युक्तात्मा | जुड़े हुए मन वाला | with self yoked
      माम् | मुझमें | in me
      एव | ही | alone
      अनुत्तमाम् | सर्वोत्तम | unsurpassed
      गतिम् | गति | goal
  - original: |
      बहूनां जन्मनामन्ते ज्ञानवान्मां प्रपद्यते।
      वासुदेवः सर्वमिति स महात्मा सुदुर्लभः॥
    translations:
      simple:
        hi: "बहुत जन्मों के बाद ज्ञानी यह जानकर मेरी शरण में आता है कि सब कुछ वासुदेव ही हैं। ऐसा महात्मा बहुत कम मिलता है।"
        en: "After many lives, a person of wisdom takes refuge in me, seeing that I, Vasudeva, am everything. Such a great soul is very rare."
      literal:
        hi: "बहुत जन्मों के अंत में ज्ञानवान ‘वासुदेव सब कुछ है’ ऐसा जानकर मेरी शरण में आता है; वह महात्मा अति दुर्लभ है।"
        en: "At the end of many births, the one who has knowledge takes refuge in me, knowing ‘Vasudeva is all’; that great soul is very hard to find."
    words: |
      बहूनाम् | बहुत | of many
      जन्मनाम् | जन्मों के | births
      अन्ते | अंत में | at the end
      ज्ञानवान् | ज्ञानी | one who has knowledge
      माम् | मेरी | in me
      प्रपद्यते | शरण लेता है | takes refuge
      वासुदेवः | वासुदेव | Vasudeva
      सर्वम् | सब कुछ | is all
      इति | ऐसा | thus
      सः | वह | that
      महात्मा | महात्मा | great soul
      सुदुर्लभः | बहुत दुर्लभ | very hard to find
  - original: |
      कामैस्तैस्तैर्हृतज्ञानाः प्रपद्यन्तेऽन्यदेवताः।
      तं तं नियममास्थाय प्रकृत्या नियताः स्वया॥
    translations:
      simple:
        hi: "तरह-तरह की इच्छाएँ जिनकी समझ हर लेती हैं, वे अपने स्वभाव के वश होकर दूसरे देवताओं की शरण लेते हैं और उनके अलग-अलग नियम निभाते हैं।"
        en: "People whose judgement is swept away by one desire or another turn to other gods and follow their various observances, each led by their own nature."
      literal:
        hi: "उन-उन कामनाओं से जिनका ज्ञान हर लिया गया है, वे अपनी प्रकृति से नियंत्रित होकर, उस-उस नियम का आश्रय लेकर अन्य देवताओं की शरण में जाते हैं।"
        en: "Those whose knowledge is carried off by this or that desire take refuge in other deities, adopting this or that rule, constrained by their own prakriti."
    words: |
      कामैः | कामनाओं से | by desires
      तैः तैः | उन-उन | these and those
      हृतज्ञानाः | जिनका ज्ञान हर लिया गया | robbed of knowledge
      प्रपद्यन्ते | शरण लेते हैं | take refuge
      अन्यदेवताः | दूसरे देवताओं की | in other deities
      तम् तम् | उस-उस | this or that
      नियमम् | नियम को | rule
      आस्थाय | अपनाकर | adopting
      प्रकृत्या | स्वभाव से | by nature
      नियताः | बँधे हुए | constrained
      स्वया | अपने | their own
  - original: |
      यो यो यां यां तनुं भक्तः श्रद्धयार्चितुमिच्छति।
      तस्य तस्याचलां श्रद्धां तामेव विदधाम्यहम्॥
    translations:
      simple:
        hi: "कोई भी भक्त जिस किसी रूप को श्रद्धा से पूजना चाहता है, मैं उसकी उसी श्रद्धा को अटल बना देता हूँ।"
        en: "Whatever form a devotee wishes to worship in faith, it is I who make that faith unshakeable."
      literal:
        hi: "जो-जो भक्त जिस-जिस स्वरूप की श्रद्धा से अर्चना करना चाहता है, उस-उस की उसी श्रद्धा को मैं अचल कर देता हूँ।"
        en: "Whichever devotee wishes to worship whichever form with faith, that very faith of each one I make unmoving."
    words: |
      यः यः | जो-जो | whichever
      याम् याम् | जिस-जिस | whichever
      तनुम् | स्वरूप को | form
      भक्तः | भक्त | devotee
      श्रद्धया | श्रद्धा से | with faith
      अर्चितुम् | पूजना | to worship
      इच्छति | चाहता है | wishes
      तस्य तस्य | उस-उस की | of each one
      अचलाम् | अटल | unmoving
      श्रद्धाम् | श्रद्धा को | faith
      ताम् | उस | that
      एव | ही | very
      विदधामि | कर देता हूँ | make
      अहम् | मैं | I
  - original: |
      स तया श्रद्धया युक्तस्तस्याराधनमीहते।
      लभते च ततः कामान्मयैव विहितान्हि तान्॥
    translations:
      simple:
        hi: "उसी श्रद्धा के साथ वह उस देवता की आराधना करता है और उनसे मनचाहे फल पाता है। पर वास्तव में वे फल मेरे ही दिए होते हैं।"
        en: "With that faith the devotee worships that deity and receives what was wished for, though in truth it is I who grant it."
      literal:
        hi: "उस श्रद्धा से युक्त वह उसकी आराधना की चेष्टा करता है और उससे उन कामनाओं को पाता है, जो निश्चय ही मेरे द्वारा ही विहित हैं।"
        en: "Joined with that faith, he seeks to propitiate that form, and from it he obtains those desires, which are indeed ordained by me alone."
    words: |
      सः | वह | he
      तया | उस | with that
      श्रद्धया | श्रद्धा से | faith
      युक्तः | युक्त | joined
      तस्य | उसकी | of that one
      आराधनम् | आराधना | the worship
      ईहते | करता है | seeks
      लभते | पाता है | obtains
      च | और | and
      ततः | उससे | from it
      कामान् | इच्छित फलों को | desires
      मया | मेरे द्वारा | by me
      एव | ही | alone
      विहितान् | नियत किए हुए | ordained
      हि | निश्चय ही | indeed
      तान् | उन | those
  - original: |
      अन्तवत्तु फलं तेषां तद्भवत्यल्पमेधसाम्।
      देवान्देवयजो यान्ति मद्भक्ता यान्ति मामपि॥
    translations:
      simple:
        hi: "पर थोड़ी समझ वाले इन लोगों को मिला फल एक दिन समाप्त हो जाता है। देवताओं को पूजने वाले देवताओं के पास जाते हैं और मेरे भक्त मेरे पास आते हैं।"
        en: "But the reward that these short-sighted people win comes to an end. Those who worship the gods go to the gods, and my devotees come to me."
      literal:
        hi: "परंतु उन अल्प मेधा वालों का वह फल अंत वाला होता है। देवों के पूजक देवों को जाते हैं, मेरे भक्त मुझे ही प्राप्त होते हैं।"
        en: "But that fruit of theirs, who are of small understanding, has an end. Worshippers of the gods go to the gods; my devotees, for their part, go to me."
    words: |
      अन्तवत् | अंत वाला | having an end
      तु | परंतु | but
      फलम् | फल | fruit
      तेषाम् | उन | of those
      तत् | वह | that
      भवति | होता है | is
      अल्पमेधसाम् | थोड़ी समझ वालों का | of small understanding
      देवान् | देवताओं को | to the gods
      देवयजः | देवताओं के पूजक | worshippers of the gods
      यान्ति | पाते हैं | go
      मद्भक्ताः | मेरे भक्त | my devotees
      यान्ति | पाते हैं | go
      माम् | मुझे | to me
      अपि | ही | for their part
  - original: |
      अव्यक्तं व्यक्तिमापन्नं मन्यन्ते मामबुद्धयः।
      परं भावमजानन्तो ममाव्ययमनुत्तमम्॥
    translations:
      simple:
        hi: "नासमझ लोग सोचते हैं कि मैं पहले अप्रकट था और अब प्रकट हो गया हूँ। वे मेरे उस परम स्वरूप को नहीं जानते जो अविनाशी और सबसे ऊँचा है।"
        en: "People without insight think of me as something unseen that has now become visible. They do not know my higher being, which never changes and has nothing above it."
      literal:
        hi: "मेरे अव्यय, सर्वोत्तम परम भाव को न जानते हुए बुद्धिहीन लोग मुझ अव्यक्त को व्यक्त अवस्था में आया हुआ मानते हैं।"
        en: "Those without understanding think me the unmanifest that has come to manifestation, not knowing my higher state, imperishable and unsurpassed."
    words: |
      अव्यक्तम् | अप्रकट | the unmanifest
      व्यक्तिम् | प्रकट रूप को | to manifestation
      आपन्नम् | प्राप्त हुआ | having come
      मन्यन्ते | मानते हैं | think
      माम् | मुझे | me
      अबुद्धयः | नासमझ लोग | those without understanding
      परम् | परम | higher
      भावम् | स्वरूप को | state
      अजानन्तः | न जानते हुए | not knowing
      मम | मेरे | my
      अव्ययम् | अविनाशी | imperishable
      अनुत्तमम् | सर्वोत्तम | unsurpassed
  - original: |
      नाहं प्रकाशः सर्वस्य योगमायासमावृतः।
      मूढोऽयं नाभिजानाति लोको मामजमव्ययम्॥
    translations:
      simple:
        hi: "अपनी योगमाया के परदे में रहने से मैं सबको दिखाई नहीं देता। भ्रम में पड़ा यह संसार नहीं पहचानता कि मेरा न जन्म होता है, न नाश।"
        en: "Hidden behind my own divine power, I am not seen by everyone. This confused world does not recognise that I am never born and never perish."
      literal:
        hi: "योगमाया से ढका हुआ मैं सबके लिए प्रकट नहीं हूँ। यह मूढ़ लोक मुझ अजन्मा और अव्यय को नहीं पहचानता।"
        en: "Veiled by yogamaya, I am not manifest to all. This deluded world does not recognise me, the unborn, the imperishable."
    words: |
      न | नहीं | not
      अहम् | मैं | I
      प्रकाशः | प्रकट | manifest
      सर्वस्य | सबके लिए | to all
      योगमायासमावृतः | योगमाया से ढका | veiled by yogamaya
      मूढः | मूढ़ | deluded
      अयम् | यह | this
      न | नहीं | not
      अभिजानाति | पहचानता | recognises
      लोकः | संसार | world
      माम् | मुझे | me
      अजम् | अजन्मा | unborn
      अव्ययम् | अविनाशी | imperishable
  - original: |
      वेदाहं समतीतानि वर्तमानानि चार्जुन।
      भविष्याणि च भूतानि मां तु वेद न कश्चन॥
    translations:
      simple:
        hi: "अर्जुन, जो प्राणी हो चुके, जो आज हैं और जो आगे होंगे, मैं उन सबको जानता हूँ। पर मुझे कोई नहीं जानता।"
        en: "Arjuna, I know every being that has lived, that lives now and that is yet to live. But no one knows me."
      literal:
        hi: "हे अर्जुन, मैं बीते हुए, वर्तमान और भविष्य के प्राणियों को जानता हूँ; परंतु मुझे कोई भी नहीं जानता।"
        en: "I know the beings that have passed and those that are present, O Arjuna, and those that are to be; but me no one knows."
    words: |
      वेद | जानता हूँ | know
      अहम् | मैं | I
      समतीतानि | बीते हुए | those past
      वर्तमानानि | वर्तमान | those present
      च | और | and
      अर्जुन | हे अर्जुन | O Arjuna
      भविष्याणि | आगे होने वाले | those to be
      च | और | and
      भूतानि | प्राणियों को | beings
      माम् | मुझे | me
      तु | परंतु | but
      वेद | जानता | knows
      न | नहीं | not
      कश्चन | कोई भी | anyone
  - original: |
      इच्छाद्वेषसमुत्थेन द्वन्द्वमोहेन भारत।
      सर्वभूतानि सम्मोहं सर्गे यान्ति परन्तप॥
    translations:
      simple:
        hi: "अर्जुन, चाह और द्वेष से सुख-दुःख जैसे जोड़ों का मोह पैदा होता है। उसी के कारण सब प्राणी जन्म लेते ही भ्रम में पड़ जाते हैं।"
        en: "Liking and disliking, Arjuna, cast the spell of opposites such as pleasure and pain. Because of it, all beings fall into confusion as soon as they are born."
      literal:
        hi: "हे भारत, हे परंतप, इच्छा और द्वेष से उठे द्वंद्वों के मोह से सब प्राणी जन्म के समय सम्मोह को प्राप्त होते हैं।"
        en: "By the delusion of the pairs of opposites, arising from desire and aversion, O Bharata, all beings go into bewilderment at birth, O scorcher of foes."
    words: |
      इच्छाद्वेषसमुत्थेन | इच्छा और द्वेष से उठे | arising from desire and aversion
      द्वन्द्वमोहेन | द्वंद्वों के मोह से | by the delusion of opposites
      भारत | हे भरतवंशी | O descendant of Bharata
      सर्वभूतानि | सब प्राणी | all beings
      सम्मोहम् | भ्रम में | into bewilderment
      सर्गे | जन्म के समय | at birth
      यान्ति | पड़ते हैं | go
      परन्तप | हे शत्रुओं को तपाने वाले | O scorcher of foes
  - original: |
      येषां त्वन्तगतं पापं जनानां पुण्यकर्मणाम्।
      ते द्वन्द्वमोहनिर्मुक्ता भजन्ते मां दृढव्रताः॥
    translations:
      simple:
        hi: "पर अच्छे कर्म करने वाले जिन लोगों के पाप मिट चुके हैं, वे सुख-दुःख के इस मोह से छूटकर पक्के निश्चय से मुझे भजते हैं।"
        en: "But people who do good, and whose sins have come to an end, are freed from that spell of opposites and worship me with firm resolve."
      literal:
        hi: "परंतु जिन पुण्यकर्मा जनों का पाप अंत को पहुँच गया है, वे द्वंद्वों के मोह से मुक्त, दृढ़ व्रत वाले होकर मुझे भजते हैं।"
        en: "But those people of meritorious deeds whose sin has reached its end, they, freed from the delusion of the opposites, worship me, firm in their vows."
    words: |
      येषाम् | जिन | whose
      तु | परंतु | but
      अन्तगतम् | समाप्त हो गया | has ended
      पापम् | पाप | sin
      जनानाम् | लोगों का | of people
      पुण्यकर्मणाम् | पुण्य कर्म वाले | of meritorious deeds
      ते | वे | they
      द्वन्द्वमोहनिर्मुक्ताः | द्वंद्वों के मोह से छूटे | freed from the delusion of opposites
      भजन्ते | भजते हैं | worship
      माम् | मुझे | me
      दृढव्रताः | दृढ़ व्रत वाले | firm in vows
  - original: |
      जरामरणमोक्षाय मामाश्रित्य यतन्ति ये।
      ते ब्रह्म तद्विदुः कृत्स्नमध्यात्मं कर्म चाखिलम्॥
    translations:
      simple:
        hi: "जो बुढ़ापे और मृत्यु से छूटने के लिए मेरा सहारा लेकर प्रयत्न करते हैं, वे ब्रह्म को, आत्मा के पूरे रहस्य को और सारे कर्म को जान लेते हैं।"
        en: "Those who rely on me as they strive for freedom from old age and death come to know Brahman, the ultimate reality, along with the whole truth of the self and of action."
      literal:
        hi: "जो जरा और मरण से मोक्ष के लिए मेरा आश्रय लेकर यत्न करते हैं, वे उस ब्रह्म को, समस्त अध्यात्म को और अखिल कर्म को जानते हैं।"
        en: "Those who strive for release from old age and death, taking refuge in me, know that Brahman, the whole of adhyatma (what concerns the self), and karma in its entirety."
    words: |
      जरामरणमोक्षाय | बुढ़ापे और मृत्यु से छूटने को | for release from age and death
      माम् | मेरा | in me
      आश्रित्य | आश्रय लेकर | taking refuge
      यतन्ति | यत्न करते हैं | strive
      ये | जो | who
      ते | वे | they
      ब्रह्म | ब्रह्म को | Brahman
      तत् | उस | that
      विदुः | जानते हैं | know
      कृत्स्नम् | पूरे | the whole
      अध्यात्मम् | अध्यात्म को | what concerns the self
      कर्म | कर्म को | action
      च | और | and
      अखिलम् | सारे | entire
  - original: |
      साधिभूताधिदैवं मां साधियज्ञं च ये विदुः।
      प्रयाणकालेऽपि च मां ते विदुर्युक्तचेतसः॥
    translations:
      simple:
        hi: "जो मुझे भौतिक जगत, देवताओं और यज्ञ, इन सबमें विद्यमान जानते हैं, उनका मन मुझसे जुड़ा रहता है और वे अंत समय में भी मुझे पहचानते हैं।"
        en: "Those who know me as present in the material world, in the gods and in sacrifice keep their minds joined to me, and know me even in the hour of death."
      literal:
        hi: "जो मुझे अधिभूत और अधिदैव सहित तथा अधियज्ञ सहित जानते हैं, वे युक्त चित्त वाले प्रयाण के समय भी मुझे जानते हैं।"
        en: "Those who know me together with adhibhuta (what concerns beings), adhidaiva (what concerns the gods) and adhiyajna (what concerns sacrifice), they, with minds yoked, know me even at the time of departure."
    words: |
      साधिभूताधिदैवम् | अधिभूत और अधिदैव सहित | with the realms of beings and gods
      माम् | मुझे | me
      साधियज्ञम् | अधियज्ञ सहित | with the realm of sacrifice
      च | और | and
      ये | जो | who
      विदुः | जानते हैं | know
      प्रयाणकाले | अंत समय में | at the time of departure
      अपि | भी | even
      च | और | and
      माम् | मुझे | me
      ते | वे | they
      विदुः | जानते हैं | know
      युक्तचेतसः | जुड़े चित्त वाले | with minds yoked
