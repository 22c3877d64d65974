sanskritName: "विभूतियोग"
title: { hi: "भगवान की विभूतियाँ", en: "The Divine Glories" }
summary:
  hi: "श्रीकृष्ण बताते हैं कि देवता, ऋषि और प्राणियों के सारे भाव उन्हीं से उत्पन्न होते हैं। अर्जुन उन्हें परम ब्रह्म स्वीकार करके पूछते हैं कि किन रूपों में उनका ध्यान करें। उत्तर में श्रीकृष्ण सूर्य, हिमालय, गंगा और ओंकार जैसी अपनी मुख्य विभूतियाँ गिनाते हैं और कहते हैं कि सारा जगत उनके एक अंश पर टिका है।"
  en: "Krishna says that the gods, the sages and every quality of living beings arise from him. Arjuna acknowledges him as the Supreme and asks in what forms to think of him. Krishna names his chief glories, among them the sun, the Himalaya, the Ganga and the syllable Om, and ends by saying that a single part of him holds up the whole world."
verses:
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      भूय एव महाबाहो शृणु मे परमं वचः।
      यत्तेऽहं प्रीयमाणाय वक्ष्यामि हितकाम्यया॥
    translations:
      simple:
        hi: "अर्जुन, एक बार फिर मेरी सबसे ऊँची बात सुनो। तुम इसे सुनकर प्रसन्न होते हो और मैं तुम्हारा भला चाहता हूँ, इसलिए कह रहा हूँ।"
        en: "Listen once more to my highest teaching, Arjuna. You delight in hearing it, and I tell it because I want what is good for you."
      literal:
        hi: "हे महाबाहु, फिर से मेरा परम वचन सुनो, जिसे मैं हित की कामना से तुमसे कहूँगा, जो सुनकर प्रसन्न होते हो।"
        en: "Once again, O mighty-armed one, hear my supreme word, which I shall speak to you, who take delight in it, out of desire for your welfare."
    words: |
      भूयः | फिर | again
      एव | भी | indeed
      महाबाहो | हे महाबाहु | O mighty-armed one
      शृणु | सुनो | hear
      मे | मेरा | my
      परमम् | परम | supreme
      वचः | वचन | word
      यत् | जो | which
      ते | तुमसे | to you
      अहम् | मैं | I
      प्रीयमाणाय | प्रसन्न होने वाले से | who take delight
      वक्ष्यामि | कहूँगा | shall speak
      हितकाम्यया | भले की इच्छा से | wishing your welfare
  - original: |
      न मे विदुः सुरगणाः प्रभवं न महर्षयः।
      अहमादिर्हि देवानां महर्षीणां च सर्वशः॥
    translations:
      simple:
        hi: "मेरा उद्गम न देवता जानते हैं, न बड़े-बड़े ऋषि, क्योंकि उन सबका मूल हर तरह से मैं ही हूँ।"
        en: "Neither the gods nor the great sages know where I come from, because they themselves, in every way, come from me."
      literal:
        hi: "मेरे प्रभव को न सुरगण जानते हैं, न महर्षि; क्योंकि मैं सब प्रकार से देवों का और महर्षियों का आदि हूँ।"
        en: "The hosts of gods do not know my origin, nor do the great seers; for I am in every way the beginning of the gods and of the great seers."
    words: |
      न | न | neither
      मे | मेरे | my
      विदुः | जानते हैं | know
      सुरगणाः | देवताओं के समूह | the hosts of gods
      प्रभवम् | उद्गम को | origin
      न | न | nor
      महर्षयः | महर्षि | the great seers
      अहम् | मैं | I
      आदिः | आदि | the beginning
      हि | क्योंकि | for
      देवानाम् | देवताओं का | of the gods
      महर्षीणाम् | महर्षियों का | of the great seers
      च | और | and
      सर्वशः | सब प्रकार से | in every way
  - original: |
      यो मामजमनादिं च वेत्ति लोकमहेश्वरम्।
      असम्मूढः स मर्त्येषु सर्वपापैः प्रमुच्यते॥
    translations:
      simple:
        hi: "जो जान लेता है कि मेरा न जन्म है, न आरंभ, और मैं सब लोकों का महान स्वामी हूँ, मनुष्यों में उसी का भ्रम मिटा है। वह सब पापों से छूट जाता है।"
        en: "Whoever knows that I have no birth and no beginning, and am the great Lord of the worlds, sees clearly among mortals and is freed from every sin."
      literal:
        hi: "जो मुझे अजन्मा, अनादि और लोकों का महेश्वर जानता है, मर्त्यों में मोहरहित वह सब पापों से मुक्त हो जाता है।"
        en: "He who knows me as unborn and beginningless, the great Lord of the worlds, he, undeluded among mortals, is released from all sins."
    words: |
      यः | जो | who
      माम् | मुझे | me
      अजम् | अजन्मा | unborn
      अनादिम् | अनादि | beginningless
      च | और | and
      वेत्ति | जानता है | knows
      लोकमहेश्वरम् | लोकों का महान ईश्वर | great Lord of the worlds
      असम्मूढः | मोहरहित | undeluded
      सः | वह | he
      मर्त्येषु | मनुष्यों में | among mortals
      सर्वपापैः | सब पापों से | from all sins
      प्रमुच्यते | छूट जाता है | is released
  - original: |
      बुद्धिर्ज्ञानमसम्मोहः क्षमा सत्यं दमः शमः।
      सुखं दुःखं भवोऽभावो भयं चाभयमेव च॥
    translations:
      simple:
        hi: "समझ, ज्ञान, भ्रम से छुटकारा, क्षमा, सच्चाई, इंद्रियों पर संयम और मन की शांति मुझसे आते हैं। सुख और दुःख, होना और मिटना, डर और निडरता भी।"
        en: "From me come understanding, knowledge and clear sight, forgiveness and truthfulness, self-control and calm. So do joy and sorrow, arising and passing away, fear and courage."
      literal:
        hi: "बुद्धि, ज्ञान, असम्मोह, क्षमा, सत्य, दम, शम, सुख, दुःख, भव, अभाव, भय और अभय भी,"
        en: "Intellect, knowledge, non-delusion, forbearance, truth, restraint, calm, pleasure, pain, becoming, non-being, fear and also fearlessness,"
    words: |
      बुद्धिः | बुद्धि | intellect
      ज्ञानम् | ज्ञान | knowledge
      असम्मोहः | मोह का न होना | non-delusion
      क्षमा | क्षमा | forbearance
      सत्यम् | सत्य | truth
      दमः | इंद्रियों का संयम | restraint
      शमः | मन की शांति | calm
      सुखम् | सुख | pleasure
      दुःखम् | दुःख | pain
      भवः | उत्पत्ति | becoming
      अभावः | विनाश | non-being
      भयम् | भय | fear
      च | और | and
      अभयम् | निर्भयता | fearlessness
      एव | भी | also
      च | और | and
  - original: |
      अहिंसा समता तुष्टिस्तपो दानं यशोऽयशः।
      भवन्ति भावा भूतानां मत्त एव पृथग्विधाः॥
    translations:
      simple:
        hi: "अहिंसा, समभाव, संतोष, तप, दान, नाम और बदनामी, प्राणियों की ये तरह-तरह की अवस्थाएँ मुझसे ही आती हैं।"
        en: "Harming no one, an even mind, contentment, self-discipline, generosity, good name and bad: all these different conditions of living beings come from me."
      literal:
        hi: "अहिंसा, समता, तुष्टि, तप, दान, यश, अयश; भूतों के ये पृथक्-पृथक् प्रकार के भाव मुझसे ही होते हैं।"
        en: "Non-injury, sameness, contentment, austerity, giving, fame and infamy: these states of beings, of separate kinds, arise from me alone."
    words: |
      अहिंसा | अहिंसा | non-injury
      समता | समभाव | sameness
      तुष्टिः | संतोष | contentment
      तपः | तप | austerity
      दानम् | दान | giving
      यशः | यश | fame
      अयशः | अपयश | infamy
      भवन्ति | होते हैं | arise
      भावाः | भाव | states
      भूतानाम् | प्राणियों के | of beings
      मत्तः | मुझसे | from me
      एव | ही | alone
      पृथग्विधाः | अलग-अलग प्रकार के | of separate kinds
  - original: |
      महर्षयः सप्त पूर्वे चत्वारो मनवस्तथा।
      मद्भावा मानसा जाता येषां लोक इमाः प्रजाः॥
    translations:
      simple:
        hi: "सात महर्षि, उनसे पहले के चार, और मनु, ये सब मेरे ही भाव वाले हैं और मेरे मन से जन्मे हैं। संसार के सब लोग इन्हीं की संतान हैं।"
        en: "The seven great sages, the four who came before, and the Manus, forefathers of humankind, share my nature and were born of my mind. All the people of the world descend from them."
      literal:
        hi: "सात महर्षि, पूर्व के चार तथा मनु मेरे भाव वाले और मन से उत्पन्न हुए हैं, जिनकी लोक में ये प्रजाएँ हैं।"
        en: "The seven great seers, the ancient four and likewise the Manus, having my nature, were born of mind; theirs are these creatures in the world."
    words: |
      महर्षयः | महर्षि | great seers
      सप्त | सात | seven
      पूर्वे | पहले के | ancient
      चत्वारः | चार | four
      मनवः | मनु | the Manus
      तथा | तथा | likewise
      मद्भावाः | मेरे भाव वाले | having my nature
      मानसाः | मन से | of mind
      जाताः | जन्मे | born
      येषाम् | जिनकी | whose
      लोके | संसार में | in the world
      इमाः | ये | these
      प्रजाः | संतानें | creatures
  - original: |
      एतां विभूतिं योगं च मम यो वेत्ति तत्त्वतः।
      सोऽविकम्पेन योगेन युज्यते नात्र संशयः॥
    translations:
      simple:
        hi: "जो मेरी इस महिमा और शक्ति को सचमुच जान लेता है, वह योग में ऐसा टिक जाता है कि फिर डिगता नहीं। इसमें कोई संदेह नहीं।"
        en: "Whoever truly understands this glory and power of mine becomes settled in a yoga that nothing can shake. There is no doubt of it."
      literal:
        hi: "जो मेरी इस विभूति और योग को तत्त्व से जानता है, वह अविचल योग से युक्त होता है; इसमें संशय नहीं।"
        en: "He who knows in truth this vibhuti (glory) and yoga of mine is yoked with unwavering yoga; in this there is no doubt."
    words: |
      एताम् | इस | this
      विभूतिम् | विभूति को | glory
      योगम् | योगशक्ति को | yoga, power
      च | और | and
      मम | मेरी | my
      यः | जो | who
      वेत्ति | जानता है | knows
      तत्त्वतः | तत्त्व से | in truth
      सः | वह | he
      अविकम्पेन | अटल | unwavering
      योगेन | योग से | with yoga
      युज्यते | जुड़ जाता है | is yoked
      न | नहीं | no
      अत्र | इसमें | in this
      संशयः | संदेह | doubt
  - original: |
      अहं सर्वस्य प्रभवो मत्तः सर्वं प्रवर्तते।
      इति मत्वा भजन्ते मां बुधा भावसमन्विताः॥
    translations:
      simple:
        hi: "सब कुछ मुझसे जन्मा है और मुझसे ही चलता है। यह समझकर ज्ञानी लोग भाव भरे हृदय से मुझे भजते हैं।"
        en: "Everything is born of me, and everything moves because of me. Understanding this, the wise worship me with hearts full of love."
      literal:
        hi: "मैं सबका उद्गम हूँ, मुझसे सब प्रवृत्त होता है; ऐसा मानकर भाव से युक्त बुधजन मुझे भजते हैं।"
        en: "I am the origin of all; from me all proceeds. Thinking thus, the wise, endowed with feeling, worship me."
    words: |
      अहम् | मैं | I
      सर्वस्य | सबका | of all
      प्रभवः | उद्गम | the origin
      मत्तः | मुझसे | from me
      सर्वम् | सब कुछ | all
      प्रवर्तते | चलता है | proceeds
      इति | ऐसा | thus
      मत्वा | मानकर | thinking
      भजन्ते | भजते हैं | worship
      माम् | मुझे | me
      बुधाः | ज्ञानी लोग | the wise
      भावसमन्विताः | भाव से भरे | endowed with feeling
  - original: |
      मच्चित्ता मद्गतप्राणा बोधयन्तः परस्परम्।
      कथयन्तश्च मां नित्यं तुष्यन्ति च रमन्ति च॥
    translations:
      simple:
        hi: "उनका मन मुझमें लगा रहता है और उनके प्राण मुझमें बसते हैं। वे एक-दूसरे को मेरे बारे में समझाते हैं, सदा मेरी चर्चा करते हैं और इसी में संतोष और आनंद पाते हैं।"
        en: "Their thoughts are with me and their lives are given to me. They help one another to understand, talk of me always, and find contentment and joy in doing so."
      literal:
        hi: "मुझमें चित्त वाले, मुझमें गए प्राणों वाले, परस्पर बोध कराते हुए और नित्य मेरा कथन करते हुए वे संतुष्ट होते हैं और रमते हैं।"
        en: "With thought on me, with life-breaths gone to me, awakening one another and speaking of me always, they are content and they rejoice."
    words: |
      मच्चित्ताः | मुझमें चित्त वाले | with thought on me
      मद्गतप्राणाः | मुझे प्राण सौंपे हुए | with lives given to me
      बोधयन्तः | समझाते हुए | awakening
      परस्परम् | एक-दूसरे को | one another
      कथयन्तः | चर्चा करते हुए | speaking of
      च | और | and
      माम् | मेरी | me
      नित्यम् | सदा | always
      तुष्यन्ति | संतुष्ट होते हैं | are content
      च | और | and
      रमन्ति | आनंद पाते हैं | rejoice
      च | भी | also
  - original: |
      तेषां सततयुक्तानां भजतां प्रीतिपूर्वकम्।
      ददामि बुद्धियोगं तं येन मामुपयान्ति ते॥
    translations:
      simple:
        hi: "जो सदा मुझसे जुड़े रहकर प्रेम से मुझे भजते हैं, उन्हें मैं वह समझ देता हूँ जिसके सहारे वे मुझ तक पहुँच जाते हैं।"
        en: "To those who stay close to me and worship me with love, I give the understanding that leads them to me."
      literal:
        hi: "उन निरंतर युक्त, प्रीतिपूर्वक भजने वालों को मैं वह बुद्धियोग देता हूँ, जिससे वे मुझे प्राप्त होते हैं।"
        en: "To them, constantly yoked, worshipping with affection, I give that buddhi-yoga (yoga of understanding) by which they come to me."
    words: |
      तेषाम् | उन | to them
      सततयुक्तानाम् | सदा जुड़े हुओं को | constantly yoked
      भजताम् | भजने वालों को | worshipping
      प्रीतिपूर्वकम् | प्रेम से | with affection
      ददामि | देता हूँ | I give
      बुद्धियोगम् | बुद्धियोग | yoga of understanding
      तम् | वह | that
      येन | जिससे | by which
      माम् | मुझे | to me
      उपयान्ति | पाते हैं | come
      ते | वे | they
  - original: |
      तेषामेवानुकम्पार्थमहमज्ञानजं तमः।
      नाशयाम्यात्मभावस्थो ज्ञानदीपेन भास्वता॥
    translations:
      simple:
        hi: "उन्हीं पर कृपा करने के लिए मैं उनके हृदय में रहकर ज्ञान का जगमगाता दीपक जलाता हूँ और अज्ञान का अँधेरा मिटा देता हूँ।"
        en: "Out of compassion for them I dwell in their hearts, and with the bright lamp of knowledge I drive out the darkness of ignorance."
      literal:
        hi: "उन्हीं पर अनुकंपा के लिए, उनके आत्मभाव में स्थित मैं अज्ञान से उत्पन्न तम को प्रकाशमान ज्ञानदीप से नष्ट करता हूँ।"
        en: "For the sake of compassion for them alone, I, abiding in their own being, destroy the darkness born of ignorance with the shining lamp of knowledge."
    words: |
      तेषाम् | उन पर | for them
      एव | ही | alone
      अनुकम्पार्थम् | कृपा करने के लिए | out of compassion
      अहम् | मैं | I
      अज्ञानजम् | अज्ञान से उपजे | born of ignorance
      तमः | अंधकार को | darkness
      नाशयामि | मिटाता हूँ | destroy
      आत्मभावस्थः | उनके भीतर स्थित | abiding in their being
      ज्ञानदीपेन | ज्ञान के दीपक से | with the lamp of knowledge
      भास्वता | प्रकाशमान | shining
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      परं ब्रह्म परं धाम पवित्रं परमं भवान्।
      पुरुषं शाश्वतं दिव्यमादिदेवमजं विभुम्॥
    translations:
      simple:
        hi: "आप ही परम ब्रह्म हैं, सबसे ऊँचा धाम हैं और सबसे बढ़कर पवित्र हैं। आप सदा रहने वाले दिव्य पुरुष हैं, देवों में प्रथम, जन्म से परे और सब जगह व्याप्त हैं।"
        en: "You are the ultimate reality, the highest home and the purest of the pure. You are the everlasting divine Person, the first of the gods, never born and present everywhere."
      literal:
        hi: "आप परम ब्रह्म, परम धाम, परम पवित्र हैं। शाश्वत, दिव्य पुरुष, आदिदेव, अजन्मा और विभु,"
        en: "You are the supreme Brahman, the supreme abode, the supreme purifier. The eternal, divine Purusha, the primal god, unborn, all-pervading:"
    words: |
      परम् | परम | supreme
      ब्रह्म | ब्रह्म | Brahman
      परम् | परम | supreme
      धाम | धाम | abode
      पवित्रम् | पवित्र | purifier
      परमम् | परम | supreme
      भवान् | आप | you
      पुरुषम् | पुरुष | the Person
      शाश्वतम् | सनातन | eternal
      दिव्यम् | दिव्य | divine
      आदिदेवम् | आदिदेव | the primal god
      अजम् | अजन्मा | unborn
      विभुम् | सर्वव्यापी | all-pervading
  - original: |
      आहुस्त्वामृषयः सर्वे देवर्षिर्नारदस्तथा।
      असितो देवलो व्यासः स्वयं चैव ब्रवीषि मे॥
    translations:
      simple:
        hi: "सब ऋषि आपके बारे में यही कहते हैं। देवर्षि नारद, असित, देवल और व्यास ने भी यही कहा है, और अब आप स्वयं मुझे यही बता रहे हैं।"
        en: "All the sages say this of you. So do the heavenly sage Narada, and Asita, Devala and Vyasa, and now you are telling me so yourself."
      literal:
        hi: "ऐसा आपको सब ऋषि, तथा देवर्षि नारद, असित, देवल और व्यास कहते हैं; और आप स्वयं भी मुझसे कहते हैं।"
        en: "So all the seers call you, and likewise the divine seer Narada, Asita, Devala and Vyasa; and you yourself indeed say it to me."
    words: |
      आहुः | कहते हैं | call
      त्वाम् | आपको | you
      ऋषयः | ऋषि | the seers
      सर्वे | सब | all
      देवर्षिः | देवर्षि | the divine seer
      नारदः | नारद | Narada
      तथा | तथा | likewise
      असितः | असित | Asita
      देवलः | देवल | Devala
      व्यासः | व्यास | Vyasa
      स्वयम् | स्वयं | yourself
      च | और | and
      एव | भी | indeed
      ब्रवीषि | आप कहते हैं | you say
      मे | मुझसे | to me
  - original: |
      सर्वमेतदृतं मन्ये यन्मां वदसि केशव।
      न हि ते भगवन्व्यक्तिं विदुर्देवा न दानवाः॥
    translations:
      simple:
        hi: "हे केशव, आप मुझसे जो कह रहे हैं, मैं उस सबको सच मानता हूँ। भगवन्, आप कैसे प्रकट होते हैं, यह न देवता जानते हैं, न दानव।"
        en: "Krishna, I believe that all you are telling me is true. Neither gods nor demons, Lord, understand how you reveal yourself."
      literal:
        hi: "हे केशव, आप मुझसे जो कहते हैं, इस सबको मैं सत्य मानता हूँ; क्योंकि हे भगवन्, आपके प्राकट्य को न देव जानते हैं, न दानव।"
        en: "All this that you tell me I hold to be true, O Keshava; for neither the gods nor the danavas (demons), O Blessed One, know your manifestation."
    words: |
      सर्वम् | सब | all
      एतत् | यह | this
      ऋतम् | सत्य | true
      मन्ये | मानता हूँ | I hold
      यत् | जो | which
      माम् | मुझसे | me
      वदसि | आप कहते हैं | you tell
      केशव | हे केशव | O Keshava
      न | न | neither
      हि | क्योंकि | for
      ते | आपके | your
      भगवन् | हे भगवन् | O Blessed One
      व्यक्तिम् | प्रकट होने को | manifestation
      विदुः | जानते हैं | know
      देवाः | देवता | the gods
      न | न | nor
      दानवाः | दानव | the demons
  - original: |
      स्वयमेवात्मनात्मानं वेत्थ त्वं पुरुषोत्तम।
      भूतभावन भूतेश देवदेव जगत्पते॥
    translations:
      simple:
        hi: "हे पुरुषोत्तम, आप प्राणियों के रचयिता और स्वामी हैं, देवों के देव और जगत के पालक हैं। अपने को तो बस आप ही जानते हैं, अपनी ही शक्ति से।"
        en: "Highest of beings, maker and master of all that lives, God of gods and ruler of the world: only you, by your own power, know yourself."
      literal:
        hi: "हे पुरुषोत्तम, हे भूतभावन, हे भूतेश, हे देवदेव, हे जगत्पति, आप स्वयं ही आत्मा से आत्मा को जानते हैं।"
        en: "You yourself alone know your Self by your Self, O Purushottama, O source of beings, O Lord of beings, O God of gods, O master of the world."
    words: |
      स्वयम् | स्वयं | yourself
      एव | ही | alone
      आत्मना | अपने से | by your Self
      आत्मानम् | अपने को | your Self
      वेत्थ | जानते हैं | know
      त्वम् | आप | you
      पुरुषोत्तम | हे पुरुषोत्तम | O highest Person
      भूतभावन | हे प्राणियों के रचयिता | O source of beings
      भूतेश | हे प्राणियों के स्वामी | O Lord of beings
      देवदेव | हे देवों के देव | O God of gods
      जगत्पते | हे जगत के स्वामी | O master of the world
  - original: |
      वक्तुमर्हस्यशेषेण दिव्या ह्यात्मविभूतयः।
      याभिर्विभूतिभिर्लोकानिमांस्त्वं व्याप्य तिष्ठसि॥
    translations:
      simple:
        hi: "कृपा करके अपनी महिमा के वे सारे दिव्य रूप मुझे बताइए, जिनसे आप इन लोकों में समाए हुए हैं।"
        en: "Please tell me, leaving nothing out, of your divine glories, through which you are present in all these worlds."
      literal:
        hi: "आप ही अपनी उन दिव्य विभूतियों को पूर्ण रूप से कहने योग्य हैं, जिन विभूतियों से आप इन लोकों को व्याप्त करके स्थित हैं।"
        en: "You ought to tell without remainder your own vibhutis, divine indeed, by which vibhutis you stand pervading these worlds."
    words: |
      वक्तुम् | कहने के | to tell
      अर्हसि | आप योग्य हैं | you ought
      अशेषेण | पूरी तरह | without remainder
      दिव्याः | दिव्य | divine
      हि | ही | indeed
      आत्मविभूतयः | आपकी अपनी विभूतियाँ | your own glories
      याभिः | जिन | by which
      विभूतिभिः | विभूतियों से | glories
      लोकान् | लोकों को | worlds
      इमान् | इन | these
      त्वम् | आप | you
      व्याप्य | व्याप्त करके | pervading
      तिष्ठसि | स्थित हैं | stand
  - original: |
      कथं विद्यामहं योगिंस्त्वां सदा परिचिन्तयन्।
      केषु केषु च भावेषु चिन्त्योऽसि भगवन्मया॥
    translations:
      simple:
        hi: "हे योगेश्वर, सदा आपका चिंतन करते हुए मैं आपको कैसे पहचानूँ? भगवन्, मैं किन-किन रूपों में आपका ध्यान करूँ?"
        en: "Master of yoga, how may I come to know you as I keep you always in mind? In which forms should I think of you, Lord?"
      literal:
        hi: "हे योगी, सदा परिचिंतन करता हुआ मैं आपको कैसे जानूँ? और हे भगवन्, किन-किन भावों में आप मेरे द्वारा चिंतनीय हैं?"
        en: "How may I know you, O Yogi, always contemplating you? And in what various states of being are you to be thought of by me, O Blessed One?"
    words: |
      कथम् | कैसे | how
      विद्याम् | जानूँ | may know
      अहम् | मैं | I
      योगिन् | हे योगी | O Yogi
      त्वाम् | आपको | you
      सदा | सदा | always
      परिचिन्तयन् | चिंतन करता हुआ | contemplating
      केषु केषु | किन-किन | in what various
      च | और | and
      भावेषु | रूपों में | states of being
      चिन्त्यः | चिंतन के योग्य | to be thought of
      असि | आप हैं | are you
      भगवन् | हे भगवन् | O Blessed One
      मया | मेरे द्वारा | by me
  - original: |
      विस्तरेणात्मनो योगं विभूतिं च जनार्दन।
      भूयः कथय तृप्तिर्हि शृण्वतो नास्ति मेऽमृतम्॥
    translations:
      simple:
        hi: "हे जनार्दन, अपनी शक्ति और महिमा एक बार फिर विस्तार से सुनाइए। आपकी अमृत जैसी बातें सुनते हुए मेरा मन नहीं भरता।"
        en: "Tell me again, Krishna, and in full, of your power and your glory. Your words are like nectar, and I can never hear enough."
      literal:
        hi: "हे जनार्दन, अपने योग और विभूति को विस्तार से फिर कहिए; क्योंकि अमृत सुनते हुए मुझे तृप्ति नहीं होती।"
        en: "Tell again at length your own yoga and vibhuti, O Janardana; for there is no satiety for me in hearing this nectar."
    words: |
      विस्तरेण | विस्तार से | at length
      आत्मनः | अपने | your own
      योगम् | योग को | yoga, power
      विभूतिम् | विभूति को | glory
      च | और | and
      जनार्दन | हे जनार्दन | O Janardana
      भूयः | फिर | again
      कथय | कहिए | tell
      तृप्तिः | तृप्ति | satiety
      हि | क्योंकि | for
      शृण्वतः | सुनते हुए | hearing
      न | नहीं | not
      अस्ति | होती | there is
      मे | मुझे | for me
      अमृतम् | अमृत को | nectar
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      हन्त ते कथयिष्यामि दिव्या ह्यात्मविभूतयः।
      प्राधान्यतः कुरुश्रेष्ठ नास्त्यन्तो विस्तरस्य मे॥
    translations:
      simple:
        hi: "अच्छा अर्जुन, मैं तुम्हें अपनी दिव्य विभूतियाँ बताता हूँ, पर केवल मुख्य-मुख्य, क्योंकि मेरे फैलाव का कोई अंत नहीं।"
        en: "Very well, Arjuna, I will tell you of my divine glories, but only the chief ones, for there is no end to all that I am."
      literal:
        hi: "अच्छा, हे कुरुश्रेष्ठ, मैं तुमसे अपनी दिव्य विभूतियाँ प्रधानता से कहूँगा; मेरे विस्तार का अंत नहीं है।"
        en: "Well then, I shall tell you my own vibhutis, divine indeed, according to their prominence, O best of the Kurus; there is no end to my extent."
    words: |
      हन्त | अच्छा | well then
      ते | तुमसे | to you
      कथयिष्यामि | कहूँगा | I shall tell
      दिव्याः | दिव्य | divine
      हि | निश्चय ही | indeed
      आत्मविभूतयः | अपनी विभूतियाँ | my own glories
      प्राधान्यतः | मुख्य रूप से | by prominence
      कुरुश्रेष्ठ | हे कुरुश्रेष्ठ | O best of the Kurus
      न | नहीं | not
      अस्ति | है | there is
      अन्तः | अंत | an end
      विस्तरस्य | विस्तार का | of the extent
      मे | मेरे | my
  - original: |
      अहमात्मा गुडाकेश सर्वभूताशयस्थितः।
      अहमादिश्च मध्यं च भूतानामन्त एव च॥
    translations:
      simple:
        hi: "अर्जुन, हर प्राणी के हृदय में बसी आत्मा मैं हूँ। सब प्राणियों का आरंभ, उनका बीच का जीवन और उनका अंत भी मैं ही हूँ।"
        en: "Arjuna, I am the Self that lives in every heart. I am where all beings begin, I am their life in between, and I am their end."
      literal:
        hi: "हे गुडाकेश, मैं सब भूतों के अंतःकरण में स्थित आत्मा हूँ; मैं ही भूतों का आदि और मध्य और अंत भी हूँ।"
        en: "I am the Self, O Gudakesha, abiding in the inner seat of all beings; I am the beginning and the middle of beings, and indeed their end."
    words: |
      अहम् | मैं | I
      आत्मा | आत्मा | the Self
      गुडाकेश | हे नींद को जीतने वाले | O conqueror of sleep
      सर्वभूताशयस्थितः | सब प्राणियों के हृदय में स्थित | abiding in the heart of all beings
      अहम् | मैं | I
      आदिः | आदि | the beginning
      च | और | and
      मध्यम् | मध्य | the middle
      च | और | and
      भूतानाम् | प्राणियों का | of beings
      अन्तः | अंत | the end
      एव | ही | indeed
      च | भी | also
  - original: |
      आदित्यानामहं विष्णुर्ज्योतिषां रविरंशुमान्।
      मरीचिर्मरुतामस्मि नक्षत्राणामहं शशी॥
    translations:
      simple:
        hi: "अदिति के पुत्रों में मैं विष्णु हूँ और उजाला देने वालों में चमकता सूरज। वायु के देवताओं में मैं मरीचि हूँ और तारों के बीच चंद्रमा।"
        en: "Among the sons of the goddess Aditi I am Vishnu, and among lights the blazing sun. Among the wind gods I am Marichi, and among the stars the moon."
      literal:
        hi: "आदित्यों में मैं विष्णु, ज्योतियों में किरणों वाला रवि हूँ; मरुतों में मरीचि हूँ, नक्षत्रों में मैं शशी हूँ।"
        en: "Of the Adityas I am Vishnu; of lights, the sun with its rays; I am Marichi of the Maruts; of the constellations I am the moon."
    words: |
      आदित्यानाम् | आदित्यों में | of the Adityas
      अहम् | मैं | I
      विष्णुः | विष्णु | Vishnu
      ज्योतिषाम् | ज्योतियों में | of lights
      रविः | सूर्य | the sun
      अंशुमान् | किरणों वाला | radiant
      मरीचिः | मरीचि | Marichi
      मरुताम् | मरुतों में | of the wind gods
      अस्मि | हूँ | I am
      नक्षत्राणाम् | नक्षत्रों में | of the constellations
      अहम् | मैं | I
      शशी | चंद्रमा | the moon
  - original: |
      वेदानां सामवेदोऽस्मि देवानामस्मि वासवः।
      इन्द्रियाणां मनश्चास्मि भूतानामस्मि चेतना॥
    translations:
      simple:
        hi: "वेदों में मैं सामवेद हूँ और देवताओं में इंद्र। इंद्रियों में मैं मन हूँ और प्राणियों में उनकी चेतना।"
        en: "Among the Vedas I am the Sama, the Veda of song, and among the gods Indra, their king. Among the senses I am the mind, and in living beings I am awareness."
      literal:
        hi: "वेदों में सामवेद हूँ, देवों में वासव हूँ, और इंद्रियों में मन हूँ, भूतों की चेतना हूँ।"
        en: "Of the Vedas I am the Sama Veda; of the gods I am Vasava; and of the senses I am the mind; of beings I am the consciousness."
    words: |
      वेदानाम् | वेदों में | of the Vedas
      सामवेदः | सामवेद | the Sama Veda
      अस्मि | हूँ | I am
      देवानाम् | देवताओं में | of the gods
      अस्मि | हूँ | I am
      वासवः | इंद्र | Indra
      इन्द्रियाणाम् | इंद्रियों में | of the senses
      मनः | मन | the mind
      च | और | and
      अस्मि | हूँ | I am
      भूतानाम् | प्राणियों की | of beings
      अस्मि | हूँ | I am
      चेतना | चेतना | consciousness
  - original: |
      रुद्राणां शङ्करश्चास्मि वित्तेशो यक्षरक्षसाम्।
      वसूनां पावकश्चास्मि मेरुः शिखरिणामहम्॥
    translations:
      simple:
        hi: "ग्यारह रुद्रों में मैं शंकर हूँ और यक्षों तथा राक्षसों में धन के स्वामी कुबेर। आठ वसुओं में मैं अग्नि हूँ और ऊँचे पर्वतों में सुमेरु।"
        en: "Among the fierce gods called Rudras I am Shiva, and among nature spirits and demons I am Kubera, lord of wealth. Among the Vasus, gods of the elements, I am fire, and among high mountains I am Meru."
      literal:
        hi: "और रुद्रों में शंकर हूँ, यक्ष-राक्षसों में वित्तेश; और वसुओं में पावक हूँ, शिखर वालों में मैं मेरु हूँ।"
        en: "And of the Rudras I am Shankara; of yakshas and rakshasas, the lord of wealth; and of the Vasus I am fire; of peaked mountains I am Meru."
    words: |
      रुद्राणाम् | रुद्रों में | of the Rudras
      शङ्करः | शंकर | Shankara
      च | और | and
      अस्मि | हूँ | I am
      वित्तेशः | धन के स्वामी कुबेर | Kubera, lord of wealth
      यक्षरक्षसाम् | यक्षों और राक्षसों में | of yakshas and rakshasas
      वसूनाम् | वसुओं में | of the Vasus
      पावकः | अग्नि | fire
      च | और | and
      अस्मि | हूँ | I am
      मेरुः | सुमेरु | Meru
      शिखरिणाम् | शिखर वाले पर्वतों में | of peaked mountains
      अहम् | मैं | I
  - original: |
      पुरोधसां च मुख्यं मां विद्धि पार्थ बृहस्पतिम्।
      सेनानीनामहं स्कन्दः सरसामस्मि सागरः॥
    translations:
      simple:
        hi: "अर्जुन, पुरोहितों में मुझे उनके प्रधान, देवगुरु बृहस्पति समझो। सेनापतियों में मैं कार्तिकेय हूँ और जलाशयों में समुद्र।"
        en: "Among priests, Arjuna, know me as their chief, Brihaspati, priest of the gods. Among generals I am Kartikeya, and among bodies of water I am the ocean."
      literal:
        hi: "और हे पार्थ, पुरोहितों में मुख्य बृहस्पति मुझे जानो। सेनानियों में मैं स्कंद हूँ, सरोवरों में सागर हूँ।"
        en: "And of household priests know me, O Partha, as the chief, Brihaspati. Of leaders of armies I am Skanda; of lakes I am the ocean."
    words: |
      पुरोधसाम् | पुरोहितों में | of priests
      च | और | and
      मुख्यम् | प्रधान | the chief
      माम् | मुझे | me
      विद्धि | जानो | know
      पार्थ | हे पृथापुत्र | O son of Pritha
      बृहस्पतिम् | बृहस्पति | Brihaspati
      सेनानीनाम् | सेनापतियों में | of generals
      अहम् | मैं | I
      स्कन्दः | कार्तिकेय | Skanda
      सरसाम् | जलाशयों में | of bodies of water
      अस्मि | हूँ | I am
      सागरः | समुद्र | the ocean
  - original: |
      महर्षीणां भृगुरहं गिरामस्म्येकमक्षरम्।
      यज्ञानां जपयज्ञोऽस्मि स्थावराणां हिमालयः॥
    translations:
      simple:
        hi: "महर्षियों में मैं भृगु हूँ और शब्दों में एक अक्षर का ओंकार। यज्ञों में मैं जप हूँ और अचल रहने वालों में हिमालय।"
        en: "Among the great sages I am Bhrigu, and among words the single syllable Om. Among offerings I am japa, the quiet repeating of a mantra, and among things that do not move I am the Himalaya."
      literal:
        hi: "महर्षियों में मैं भृगु हूँ, वाणियों में एक अक्षर हूँ; यज्ञों में जपयज्ञ हूँ, स्थावरों में हिमालय।"
        en: "Of the great seers I am Bhrigu; of utterances I am the one syllable; of yajnas I am the yajna of japa; of immovable things, the Himalaya."
    words: |
      महर्षीणाम् | महर्षियों में | of the great seers
      भृगुः | भृगु | Bhrigu
      अहम् | मैं | I
      गिराम् | शब्दों में | of utterances
      अस्मि | हूँ | I am
      एकम् | एक | the one
      अक्षरम् | अक्षर, ओंकार | syllable, Om
      यज्ञानाम् | यज्ञों में | of sacrifices
      जपयज्ञः | जपयज्ञ | the sacrifice of japa
      अस्मि | हूँ | I am
      स्थावराणाम् | अचल वस्तुओं में | of immovable things
      हिमालयः | हिमालय | the Himalaya
  - original: |
      अश्वत्थः सर्ववृक्षाणां देवर्षीणां च नारदः।
      गन्धर्वाणां चित्ररथः सिद्धानां कपिलो मुनिः॥
    translations:
      simple:
        hi: "सब पेड़ों में मैं पीपल हूँ और देवर्षियों में नारद। स्वर्ग के गायक गंधर्वों में मैं चित्ररथ हूँ और सिद्ध पुरुषों में कपिल मुनि।"
        en: "Among all trees I am the peepal, and among heavenly sages Narada. Among the musicians of heaven I am Chitraratha, and among perfected souls the sage Kapila."
      literal:
        hi: "सब वृक्षों में अश्वत्थ और देवर्षियों में नारद; गंधर्वों में चित्ररथ, सिद्धों में कपिल मुनि हूँ।"
        en: "Of all trees, the ashvattha; and of divine seers, Narada; of gandharvas, Chitraratha; of siddhas, the sage Kapila."
    words: |
      अश्वत्थः | पीपल | the peepal
      सर्ववृक्षाणाम् | सब वृक्षों में | of all trees
      देवर्षीणाम् | देवर्षियों में | of divine seers
      च | और | and
      नारदः | नारद | Narada
      गन्धर्वाणाम् | गंधर्वों में | of heavenly musicians
      चित्ररथः | चित्ररथ | Chitraratha
      सिद्धानाम् | सिद्धों में | of the perfected
      कपिलः | कपिल | Kapila
      मुनिः | मुनि | the sage
  - original: |
      उच्चैःश्रवसमश्वानां विद्धि माममृतोद्भवम्।
      ऐरावतं गजेन्द्राणां नराणां च नराधिपम्॥
    translations:
      simple:
        hi: "घोड़ों में मुझे उच्चैःश्रवा समझो, जो समुद्र-मंथन में अमृत के साथ निकला था। श्रेष्ठ हाथियों में मैं ऐरावत हूँ और मनुष्यों में राजा।"
        en: "Among horses know me as Uchchaihshravas, who rose from the ocean with the nectar of immortality. Among great elephants I am Indra’s Airavata, and among people the king."
      literal:
        hi: "अश्वों में अमृत से उत्पन्न उच्चैःश्रवा, गजेंद्रों में ऐरावत और नरों में नराधिप मुझे जानो।"
        en: "Of horses know me as Uchchaihshravas, born of the nectar; of lordly elephants, Airavata; and of men, the ruler of men."
    words: |
      उच्चैःश्रवसम् | उच्चैःश्रवा | Uchchaihshravas
      अश्वानाम् | घोड़ों में | of horses
      विद्धि | जानो | know
      माम् | मुझे | me
      अमृतोद्भवम् | अमृत के साथ उत्पन्न | born of the nectar
      ऐरावतम् | ऐरावत | Airavata
      गजेन्द्राणाम् | श्रेष्ठ हाथियों में | of lordly elephants
      नराणाम् | मनुष्यों में | of men
      च | और | and
      नराधिपम् | राजा | the king
  - original: |
      आयुधानामहं वज्रं धेनूनामस्मि कामधुक्।
      प्रजनश्चास्मि कन्दर्पः सर्पाणामस्मि वासुकिः॥
    translations:
      simple:
        hi: "हथियारों में मैं वज्र हूँ और गायों में कामधेनु। जिससे संतान होती है, वह कामदेव मैं हूँ और साँपों में वासुकि।"
        en: "Among weapons I am the thunderbolt, and among cows Kamadhenu, who grants every wish. I am the god of love, through whom children are born, and among snakes I am their king, Vasuki."
      literal:
        hi: "आयुधों में मैं वज्र हूँ, धेनुओं में कामधेनु हूँ; और प्रजनन करने वाला कंदर्प हूँ, सर्पों में वासुकि हूँ।"
        en: "Of weapons I am the vajra; of cows I am the yielder of desires; and I am Kandarpa, the begetter; of serpents I am Vasuki."
    words: |
      आयुधानाम् | शस्त्रों में | of weapons
      अहम् | मैं | I
      वज्रम् | वज्र | the thunderbolt
      धेनूनाम् | गायों में | of cows
      अस्मि | हूँ | I am
      कामधुक् | कामधेनु | the wish-granting cow
      प्रजनः | संतान उत्पन्न करने वाला | the begetter
      च | और | and
      अस्मि | हूँ | I am
      कन्दर्पः | कामदेव | the god of love
      सर्पाणाम् | सर्पों में | of serpents
      अस्मि | हूँ | I am
      वासुकिः | वासुकि | Vasuki
  - original: |
      अनन्तश्चास्मि नागानां वरुणो यादसामहम्।
      पितॄणामर्यमा चास्मि यमः संयमतामहम्॥
    translations:
      simple:
        hi: "नागों में मैं शेषनाग हूँ और जल में रहने वालों में उनके देवता वरुण। पितरों में मैं अर्यमा हूँ और नियम में रखने वालों में यमराज।"
        en: "Among the divine serpents I am the endless Shesha, and among those who live in water I am their god, Varuna. Among the ancestors I am their chief, Aryaman, and among those who keep order I am Yama, lord of death."
      literal:
        hi: "और नागों में अनंत हूँ, जलचरों में मैं वरुण हूँ; और पितरों में अर्यमा हूँ, संयमन करने वालों में मैं यम हूँ।"
        en: "And of nagas I am Ananta; of water-dwellers I am Varuna; and of the ancestors I am Aryaman; of those who restrain I am Yama."
    words: |
      अनन्तः | शेषनाग | Ananta
      च | और | and
      अस्मि | हूँ | I am
      नागानाम् | नागों में | of divine serpents
      वरुणः | वरुण | Varuna
      यादसाम् | जलचरों में | of water-dwellers
      अहम् | मैं | I
      पितॄणाम् | पितरों में | of the ancestors
      अर्यमा | अर्यमा | Aryaman
      च | और | and
      अस्मि | हूँ | I am
      यमः | यमराज | Yama
      संयमताम् | नियम में रखने वालों में | of those who restrain
      अहम् | मैं | I
  - original: |
      प्रह्लादश्चास्मि दैत्यानां कालः कलयतामहम्।
      मृगाणां च मृगेन्द्रोऽहं वैनतेयश्च पक्षिणाम्॥
    translations:
      simple:
        hi: "दैत्यों में मैं भक्त प्रह्लाद हूँ और गिनती रखने वालों में समय। पशुओं में मैं सिंह हूँ और पक्षियों में गरुड़।"
        en: "Among the demon race I am the devotee Prahlada, and among all that keeps count I am time. Among animals I am the lion, and among birds Garuda."
      literal:
        hi: "और दैत्यों में प्रह्लाद हूँ, गणना करने वालों में मैं काल हूँ; और मृगों में मैं मृगेंद्र तथा पक्षियों में वैनतेय हूँ।"
        en: "And of the daityas I am Prahlada; of reckoners I am time; and of beasts I am the lord of beasts; and of birds, the son of Vinata."
    words: |
      प्रह्लादः | प्रह्लाद | Prahlada
      च | और | and
      अस्मि | हूँ | I am
      दैत्यानाम् | दैत्यों में | of the demon race
      कालः | समय | time
      कलयताम् | गणना करने वालों में | of reckoners
      अहम् | मैं | I
      मृगाणाम् | पशुओं में | of beasts
      च | और | and
      मृगेन्द्रः | सिंह | the lion
      अहम् | मैं | I
      वैनतेयः | विनता के पुत्र गरुड़ | Garuda, son of Vinata
      च | और | and
      पक्षिणाम् | पक्षियों में | of birds
  - original: |
      पवनः पवतामस्मि रामः शस्त्रभृतामहम्।
      झषाणां मकरश्चास्मि स्रोतसामस्मि जाह्नवी॥
    translations:
      simple:
        hi: "शुद्ध करने वालों में मैं हवा हूँ और शस्त्र उठाने वालों में राम। जल के जीवों में मैं मगर हूँ और नदियों में गंगा।"
        en: "Among things that cleanse I am the wind, and among warriors I am Rama. Among the creatures of the water I am the crocodile, and among rivers the Ganga."
      literal:
        hi: "पवित्र करने वालों में पवन हूँ, शस्त्रधारियों में मैं राम हूँ; और मत्स्यों में मकर हूँ, स्रोतों में जाह्नवी हूँ।"
        en: "Of purifiers I am the wind; of bearers of weapons I am Rama; and of fishes I am the makara; of streams I am the daughter of Jahnu."
    words: |
      पवनः | वायु | the wind
      पवताम् | पवित्र करने वालों में | of purifiers
      अस्मि | हूँ | I am
      रामः | राम | Rama
      शस्त्रभृताम् | शस्त्रधारियों में | of bearers of weapons
      अहम् | मैं | I
      झषाणाम् | मछलियों में | of fishes
      मकरः | मगर | the makara, crocodile
      च | और | and
      अस्मि | हूँ | I am
      स्रोतसाम् | नदियों में | of streams
      अस्मि | हूँ | I am
      जाह्नवी | गंगा | the Ganga
  - original: |
      सर्गाणामादिरन्तश्च मध्यं चैवाहमर्जुन।
      अध्यात्मविद्या विद्यानां वादः प्रवदतामहम्॥
    translations:
      simple:
        hi: "अर्जुन, हर सृष्टि का आरंभ, मध्य और अंत मैं हूँ। विद्याओं में मैं आत्मा की विद्या हूँ और चर्चा करने वालों में वह तर्क, जो सत्य की खोज के लिए होता है।"
        en: "Arjuna, I am the start, the middle and the end of everything created. Among kinds of learning I am knowledge of the Self, and in debate I am the reasoning that seeks the truth."
      literal:
        hi: "हे अर्जुन, सर्गों का आदि और अंत और मध्य भी मैं ही हूँ; विद्याओं में अध्यात्मविद्या, वाद करने वालों का वाद मैं हूँ।"
        en: "Of creations I am the beginning and the end and also the middle, O Arjuna; of sciences, the science of the Self; of those who debate I am the reasoning."
    words: |
      सर्गाणाम् | सृष्टियों का | of creations
      आदिः | आदि | the beginning
      अन्तः | अंत | the end
      च | और | and
      मध्यम् | मध्य | the middle
      च | और | and
      एव | ही | also
      अहम् | मैं | I
      अर्जुन | हे अर्जुन | O Arjuna
      अध्यात्मविद्या | आत्मा की विद्या | the science of the Self
      विद्यानाम् | विद्याओं में | of sciences
      वादः | सत्य खोजने वाला तर्क | reasoning
      प्रवदताम् | वाद करने वालों का | of debaters
      अहम् | मैं | I
  - original: |
      अक्षराणामकारोऽस्मि द्वन्द्वः सामासिकस्य च।
      अहमेवाक्षयः कालो धाताहं विश्वतोमुखः॥
    translations:
      simple:
        hi: "अक्षरों में मैं ‘अ’ हूँ और समासों में द्वंद्व, जिसमें दोनों शब्द बराबर होते हैं। कभी न चुकने वाला समय मैं हूँ और हर ओर मुख किए सबका पालनहार भी मैं।"
        en: "Among letters I am A, and among compound words the kind that joins two equals. I am time that never runs out, and the sustainer who faces every way."
      literal:
        hi: "अक्षरों में अकार हूँ और समाससमूह में द्वंद्व; मैं ही अक्षय काल हूँ, मैं विश्वतोमुख धाता हूँ।"
        en: "Of letters I am the letter A, and of compounds the dvandva; I alone am inexhaustible time; I am the ordainer, facing everywhere."
    words: |
      अक्षराणाम् | अक्षरों में | of letters
      अकारः | अकार | the letter A
      अस्मि | हूँ | I am
      द्वन्द्वः | द्वंद्व समास | the pairing compound
      सामासिकस्य | समासों में | of compounds
      च | और | and
      अहम् | मैं | I
      एव | ही | alone
      अक्षयः | अक्षय | inexhaustible
      कालः | काल | time
      धाता | धारण करने वाला | the ordainer
      अहम् | मैं | I
      विश्वतोमुखः | सब ओर मुख वाला | facing everywhere
  - original: |
      मृत्युः सर्वहरश्चाहमुद्भवश्च भविष्यताम्।
      कीर्तिः श्रीर्वाक्च नारीणां स्मृतिर्मेधा धृतिः क्षमा॥
    translations:
      simple:
        hi: "सब कुछ ले जाने वाली मृत्यु मैं हूँ और आगे होने वालों का जन्म भी मैं। स्त्रियों में मैं कीर्ति, समृद्धि, वाणी, स्मरण-शक्ति, समझ, धीरज और क्षमा हूँ।"
        en: "I am death, which takes everything away, and the birth of all that is yet to come. Among women I am fame, fortune and speech, memory, intelligence, steadfastness and forgiveness."
      literal:
        hi: "और मैं सबको हरने वाली मृत्यु तथा भविष्य में होने वालों का उद्भव हूँ; और नारियों में कीर्ति, श्री, वाक्, स्मृति, मेधा, धृति, क्षमा हूँ।"
        en: "And I am all-seizing death, and the arising of those that are to be; and of women, Fame, Fortune, Speech, Memory, Intelligence, Firmness, Forbearance."
    words: |
      मृत्युः | मृत्यु | death
      सर्वहरः | सबको हरने वाली | all-seizing
      च | और | and
      अहम् | मैं | I
      उद्भवः | उत्पत्ति | the arising
      च | और | and
      भविष्यताम् | आगे होने वालों की | of those to be
      कीर्तिः | कीर्ति | fame
      श्रीः | श्री, समृद्धि | fortune
      वाक् | वाणी | speech
      च | और | and
      नारीणाम् | स्त्रियों में | of women
      स्मृतिः | स्मृति | memory
      मेधा | मेधा | intelligence
      धृतिः | धैर्य | firmness
      क्षमा | क्षमा | forbearance
  - original: |
      बृहत्साम तथा साम्नां गायत्री छन्दसामहम्।
      मासानां मार्गशीर्षोऽहमृतूनां कुसुमाकरः॥
    translations:
      simple:
        hi: "सामवेद के गीतों में मैं बृहत्साम हूँ और छंदों में गायत्री। महीनों में मैं अगहन हूँ और ऋतुओं में फूलों से भरा वसंत।"
        en: "Among the chants of the Sama Veda I am the great Brihat chant, and among poetic metres the Gayatri. Among months I am Margashirsha, at the start of winter, and among seasons the flowering spring."
      literal:
        hi: "तथा सामों में बृहत्साम, छंदों में मैं गायत्री हूँ; मासों में मैं मार्गशीर्ष, ऋतुओं में कुसुमाकर हूँ।"
        en: "Likewise of the Saman chants, the Brihat Saman; of metres I am the Gayatri; of months I am Margashirsha; of seasons, the one that abounds in flowers."
    words: |
      बृहत्साम | बृहत्साम | the Brihat chant
      तथा | तथा | likewise
      साम्नाम् | सामगानों में | of Saman chants
      गायत्री | गायत्री | the Gayatri
      छन्दसाम् | छंदों में | of metres
      अहम् | मैं | I
      मासानाम् | महीनों में | of months
      मार्गशीर्षः | अगहन | Margashirsha
      अहम् | मैं | I
      ऋतूनाम् | ऋतुओं में | of seasons
      कुसुमाकरः | वसंत | flowering spring
  - original: |
      द्यूतं छलयतामस्मि तेजस्तेजस्विनामहम्।
      जयोऽस्मि व्यवसायोऽस्मि सत्त्वं सत्त्ववतामहम्॥
    translations:
      simple:
        hi: "छल करने वालों में मैं जुआ हूँ और तेजस्वी लोगों में उनका तेज। जीत मैं हूँ, पक्का इरादा मैं हूँ और भले लोगों की भलाई भी मैं हूँ।"
        en: "Among those who deceive I am the game of dice, and in the brilliant I am their brilliance. I am victory, I am determination, and I am the goodness in good people."
      literal:
        hi: "छलने वालों का द्यूत हूँ, तेजस्वियों का तेज मैं हूँ; जय हूँ, निश्चय हूँ, सत्त्व वालों का सत्त्व मैं हूँ।"
        en: "Of those who cheat I am the gambling; of the splendid I am the splendour; I am victory, I am resolve; of those who have sattva I am the sattva."
    words: |
      द्यूतम् | जुआ | gambling
      छलयताम् | छल करने वालों का | of those who cheat
      अस्मि | हूँ | I am
      तेजः | तेज | the splendour
      तेजस्विनाम् | तेजस्वियों का | of the splendid
      अहम् | मैं | I
      जयः | विजय | victory
      अस्मि | हूँ | I am
      व्यवसायः | निश्चय | resolve
      अस्मि | हूँ | I am
      सत्त्वम् | सत्त्व | the goodness
      सत्त्ववताम् | सात्त्विक लोगों का | of the good
      अहम् | मैं | I
  - original: |
      वृष्णीनां वासुदेवोऽस्मि पाण्डवानां धनञ्जयः।
      मुनीनामप्यहं व्यासः कवीनामुशना कविः॥
    translations:
      simple:
        hi: "वृष्णि वंश में मैं वसुदेव का पुत्र कृष्ण हूँ और पांडवों में तुम, अर्जुन। मुनियों में मैं व्यास हूँ और दूरदर्शी कवियों में शुक्राचार्य।"
        en: "In the Vrishni clan I am Krishna, and among the Pandavas I am you, Arjuna. Among sages I am Vyasa, and among visionary poets Shukracharya."
      literal:
        hi: "वृष्णियों में वासुदेव हूँ, पांडवों में धनंजय; मुनियों में भी मैं व्यास हूँ, कवियों में उशना कवि।"
        en: "Of the Vrishnis I am Vasudeva; of the Pandavas, Dhananjaya; of sages too I am Vyasa; of seer-poets, the poet Ushanas."
    words: |
      वृष्णीनाम् | वृष्णिवंशियों में | of the Vrishnis
      वासुदेवः | वासुदेव कृष्ण | Vasudeva, Krishna
      अस्मि | हूँ | I am
      पाण्डवानाम् | पांडवों में | of the Pandavas
      धनञ्जयः | अर्जुन | Arjuna
      मुनीनाम् | मुनियों में | of sages
      अपि | भी | too
      अहम् | मैं | I
      व्यासः | व्यास | Vyasa
      कवीनाम् | कवियों में | of seer-poets
      उशना | शुक्राचार्य | Ushanas, Shukra
      कविः | कवि | the poet
  - original: |
      दण्डो दमयतामस्मि नीतिरस्मि जिगीषताम्।
      मौनं चैवास्मि गुह्यानां ज्ञानं ज्ञानवतामहम्॥
    translations:
      simple:
        hi: "शासन करने वालों में मैं दंड देने की शक्ति हूँ और जीत चाहने वालों में सही नीति। रहस्यों में मैं मौन हूँ और ज्ञानियों में उनका ज्ञान।"
        en: "In those who govern I am the power to punish, and in those who seek victory I am sound policy. Among secrets I am silence, and in the wise I am their wisdom."
      literal:
        hi: "दमन करने वालों का दंड हूँ, जय चाहने वालों की नीति हूँ; और गुह्यों में मौन ही हूँ, ज्ञानवानों का ज्ञान मैं हूँ।"
        en: "Of those who subdue I am the rod; of those who wish to conquer I am the policy; and of secrets I am indeed silence; of the knowing I am the knowledge."
    words: |
      दण्डः | दंड | the rod
      दमयताम् | दमन करने वालों का | of those who subdue
      अस्मि | हूँ | I am
      नीतिः | नीति | policy
      अस्मि | हूँ | I am
      जिगीषताम् | जीत चाहने वालों की | of those who seek victory
      मौनम् | मौन | silence
      च | और | and
      एव | ही | indeed
      अस्मि | हूँ | I am
      गुह्यानाम् | रहस्यों में | of secrets
      ज्ञानम् | ज्ञान | the knowledge
      ज्ञानवताम् | ज्ञानियों का | of the knowing
      अहम् | मैं | I
  - original: |
      यच्चापि सर्वभूतानां बीजं तदहमर्जुन।
      न तदस्ति विना यत्स्यान्मया भूतं चराचरम्॥
    translations:
      simple:
        hi: "अर्जुन, सब प्राणियों का बीज भी मैं ही हूँ। चलने वाला हो या स्थिर, ऐसा कुछ नहीं जो मेरे बिना रह सके।"
        en: "I am also the seed of every being, Arjuna. Nothing, whether it moves or stays still, could exist without me."
      literal:
        hi: "और हे अर्जुन, सब भूतों का जो भी बीज है, वह मैं हूँ। वह चर या अचर भूत नहीं है, जो मेरे बिना हो।"
        en: "And whatever is the seed of all beings, that am I, O Arjuna. There is no being, moving or unmoving, that could be without me."
    words: |
      यत् | जो | whatever
      च | और | and
      अपि | भी | also
      सर्वभूतानाम् | सब प्राणियों का | of all beings
      बीजम् | बीज | the seed
      तत् | वह | that
      अहम् | मैं | I
      अर्जुन | हे अर्जुन | O Arjuna
      न | नहीं | not
      तत् | वह | that
      अस्ति | है | there is
      विना | बिना | without
      यत् | जो | which
      स्यात् | हो | could be
      मया | मेरे | me
      भूतम् | प्राणी | a being
      चराचरम् | चर या अचर | moving or unmoving
  - original: |
      नान्तोऽस्ति मम दिव्यानां विभूतीनां परन्तप।
      एष तूद्देशतः प्रोक्तो विभूतेर्विस्तरो मया॥
    translations:
      simple:
        hi: "अर्जुन, मेरी दिव्य विभूतियों का कोई अंत नहीं। उनके फैलाव की यह तो मैंने बस एक झलक दी है।"
        en: "My divine glories have no end, Arjuna. What I have told you is only a sample of how far they reach."
      literal:
        hi: "हे परंतप, मेरी दिव्य विभूतियों का अंत नहीं है; विभूति का यह विस्तार तो मेरे द्वारा संकेत रूप में कहा गया है।"
        en: "There is no end to my divine vibhutis, O scorcher of foes; but this extent of my vibhuti has been declared by me by way of indication."
    words: |
      न | नहीं | not
      अन्तः | अंत | an end
      अस्ति | है | there is
      मम | मेरी | of my
      दिव्यानाम् | दिव्य | divine
      विभूतीनाम् | विभूतियों का | glories
      परन्तप | हे शत्रुओं को तपाने वाले | O scorcher of foes
      एषः | यह | this
      तु | तो | but
      उद्देशतः | संकेत रूप में | by way of indication
      प्रोक्तः | कहा गया | declared
      विभूतेः | विभूति का | of glory
      विस्तरः | विस्तार | extent
      मया | मेरे द्वारा | by me
  - original: |
      यद्यद्विभूतिमत्सत्त्वं श्रीमदूर्जितमेव वा।
      तत्तदेवावगच्छ त्वं मम तेजोंऽशसम्भवम्॥
    translations:
      simple:
        hi: "जहाँ भी तुम्हें महिमा, सुंदरता या शक्ति दिखाई दे, समझ लेना कि वह मेरे ही तेज के एक अंश से आई है।"
        en: "Wherever you see anything glorious, beautiful or powerful, understand that it has come from one small part of my brilliance."
      literal:
        hi: "जो-जो सत्ता विभूतियुक्त, श्रीयुक्त अथवा बलयुक्त है, उस-उस को तुम मेरे तेज के अंश से ही उत्पन्न समझो।"
        en: "Whatever being has vibhuti, has beauty or indeed has might, understand each such one to have its origin in a portion of my splendour."
    words: |
      यत् यत् | जो-जो | whatever
      विभूतिमत् | महिमा वाली | glorious
      सत्त्वम् | वस्तु | being
      श्रीमत् | शोभा वाली | beautiful
      ऊर्जितम् | शक्ति वाली | mighty
      एव | भी | indeed
      वा | या | or
      तत् तत् | उस-उस को | each such one
      एव | ही | surely
      अवगच्छ | समझो | understand
      त्वम् | तुम | you
      मम | मेरे | my
      तेजोंऽशसम्भवम् | तेज के अंश से उत्पन्न | born of a portion of splendour
  - original: |
      अथवा बहुनैतेन किं ज्ञातेन तवार्जुन।
      विष्टभ्याहमिदं कृत्स्नमेकांशेन स्थितो जगत्॥
    translations:
      simple:
        hi: "पर अर्जुन, इतना सब जानकर तुम्हें क्या करना है? बस यह जान लो कि मैंने अपने एक ही अंश से इस सारे जगत को थाम रखा है।"
        en: "But what need have you of all this detail, Arjuna? It is enough to know that I hold up this whole world with a single part of myself."
      literal:
        hi: "अथवा हे अर्जुन, इस बहुत जानने से तुम्हें क्या? मैं इस समस्त जगत को एक अंश से धारण करके स्थित हूँ।"
        en: "Or rather, what is it to you to know this much, O Arjuna? I stand supporting this entire world with one portion."
    words: |
      अथवा | अथवा | or rather
      बहुना | बहुत | much
      एतेन | इस | with this
      किम् | क्या | what
      ज्ञातेन | जानने से | being known
      तव | तुम्हें | to you
      अर्जुन | हे अर्जुन | O Arjuna
      विष्टभ्य | थामकर | supporting
      अहम् | मैं | I
      इदम् | इस | this
      कृत्स्नम् | सारे | entire
      एकांशेन | एक अंश से | with one portion
      स्थितः | स्थित हूँ | stand
      जगत् | जगत को | world
