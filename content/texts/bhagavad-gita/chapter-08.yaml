sanskritName: "अक्षरब्रह्मयोग"
title: { hi: "अविनाशी ब्रह्म", en: "The Imperishable Brahman" }
summary:
  hi: "अर्जुन ब्रह्म, अध्यात्म, कर्म और अंत समय के बारे में सात प्रश्न पूछते हैं। श्रीकृष्ण बताते हैं कि मनुष्य अंत में जिसे याद करता है, उसी को पाता है, इसलिए कर्तव्य करते हुए हर समय भगवान का स्मरण करना चाहिए। वे ब्रह्मा के दिन-रात, उनसे परे अपने अविनाशी धाम और देह छोड़ने के बाद के दो मार्गों का वर्णन करते हैं।"
  en: "Arjuna asks seven questions about Brahman (the ultimate reality), the self, action and the hour of death. Krishna answers that we go to whatever we remember at the last, so we should remember him at all times while doing our duty. He describes the days and nights of the creator Brahma, his own undying home beyond them, and the two paths that a soul may take on leaving the body."
verses:
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      किं तद्ब्रह्म किमध्यात्मं किं कर्म पुरुषोत्तम।
      अधिभूतं च किं प्रोक्तमधिदैवं किमुच्यते॥
    translations:
      simple:
        hi: "हे पुरुषोत्तम, आपने जिस ब्रह्म की बात की, वह क्या है? अध्यात्म और कर्म क्या हैं? अधिभूत और अधिदैव का क्या अर्थ है?"
        en: "Krishna, highest of beings, what is the Brahman you spoke of? What is the inner self, and what is action? What is meant by the material realm, and what by the divine realm?"
      literal:
        hi: "हे पुरुषोत्तम, वह ब्रह्म क्या है, अध्यात्म क्या है, कर्म क्या है? और अधिभूत क्या कहा गया है, अधिदैव क्या कहा जाता है?"
        en: "What is that Brahman, what is adhyatma, what is karma, O Purushottama? And what is declared to be adhibhuta, what is called adhidaiva?"
    words: |
      किम् | क्या | what
      तत् | वह | that
      ब्रह्म | ब्रह्म | Brahman
      किम् | क्या | what
      अध्यात्मम् | अध्यात्म | the inner self
      किम् | क्या | what
      कर्म | कर्म | action
      पुरुषोत्तम | हे पुरुषोत्तम | O highest Person
      अधिभूतम् | अधिभूत | the material realm
      च | और | and
      किम् | क्या | what
      प्रोक्तम् | कहा गया है | is declared
      अधिदैवम् | अधिदैव | the divine realm
      किम् | क्या | what
      उच्यते | कहा जाता है | is called
  - original: |
      अधियज्ञः कथं कोऽत्र देहेऽस्मिन्मधुसूदन।
      प्रयाणकाले च कथं ज्ञेयोऽसि नियतात्मभिः॥
    translations:
      simple:
        hi: "हे मधुसूदन, इस शरीर में यज्ञ का स्वामी कौन है और वह इसमें कैसे रहता है? और संयमी लोग अंत समय में आपको कैसे जान पाते हैं?"
        en: "Who presides over sacrifice here in this body, Krishna, and in what way? And how can people of self-control know you in the hour of death?"
      literal:
        hi: "हे मधुसूदन, यहाँ इस देह में अधियज्ञ कौन है और कैसे है? और प्रयाण के समय नियत आत्मा वालों के द्वारा आप कैसे जानने योग्य हैं?"
        en: "Who is adhiyajna here in this body, and how, O Madhusudana? And at the time of departure, how are you to be known by the self-controlled?"
    words: |
      अधियज्ञः | अधियज्ञ | the lord of sacrifice
      कथम् | कैसे | how
      कः | कौन | who
      अत्र | यहाँ | here
      देहे | शरीर में | in the body
      अस्मिन् | इस | this
      मधुसूदन | हे मधुसूदन | O slayer of Madhu
      प्रयाणकाले | अंत समय में | at the time of departure
      च | और | and
      कथम् | कैसे | how
      ज्ञेयः | जानने योग्य | to be known
      असि | आप हैं | are you
      नियतात्मभिः | संयमी लोगों द्वारा | by the self-controlled
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      अक्षरं ब्रह्म परमं स्वभावोऽध्यात्ममुच्यते।
      भूतभावोद्भवकरो विसर्गः कर्मसंज्ञितः॥
    translations:
      simple:
        hi: "जो सबसे ऊँचा और अविनाशी है, वह ब्रह्म है। हर जीव का अपना मूल स्वरूप अध्यात्म कहलाता है। जिस अर्पण या सृजन से प्राणी अस्तित्व में आते हैं, उसका नाम कर्म है।"
        en: "Brahman is the highest reality, which never perishes. Each being’s own essential nature is called the inner self. The outpouring that brings beings into existence is known as action."
      literal:
        hi: "परम अक्षर ब्रह्म है; स्वभाव अध्यात्म कहा जाता है; प्राणियों के भाव का उद्भव करने वाला विसर्ग कर्म नाम वाला है।"
        en: "Brahman is the supreme Imperishable; one’s own being is called adhyatma; the sending forth that gives rise to the existence of beings is named karma."
    words: |
      अक्षरम् | अविनाशी | the Imperishable
      ब्रह्म | ब्रह्म | Brahman
      परमम् | परम | supreme
      स्वभावः | अपना स्वरूप | one’s own being
      अध्यात्मम् | अध्यात्म | the inner self
      उच्यते | कहा जाता है | is called
      भूतभावोद्भवकरः | प्राणियों को उत्पन्न करने वाला | giving rise to beings
      विसर्गः | त्याग, सृजन | the sending forth
      कर्मसंज्ञितः | कर्म कहलाता है | is named karma
  - original: |
      अधिभूतं क्षरो भावः पुरुषश्चाधिदैवतम्।
      अधियज्ञोऽहमेवात्र देहे देहभृतां वर॥
    translations:
      simple:
        hi: "देहधारियों में श्रेष्ठ अर्जुन, जो कुछ नाशवान है, वह अधिभूत है। विराट पुरुष अधिदैव है। और इस शरीर में यज्ञ का स्वामी, अधियज्ञ, मैं ही हूँ।"
        en: "The material realm is all that perishes, and the divine realm is the cosmic Person. The one who presides over sacrifice here in the body is I myself, Arjuna, best of mortals."
      literal:
        hi: "क्षर भाव अधिभूत है और पुरुष अधिदैवत है; हे देहधारियों में श्रेष्ठ, यहाँ देह में मैं ही अधियज्ञ हूँ।"
        en: "Adhibhuta is perishable existence, and the Purusha is adhidaivata; I alone am adhiyajna here in the body, O best of the embodied."
    words: |
      अधिभूतम् | अधिभूत | the material realm
      क्षरः | नाशवान | perishable
      भावः | पदार्थ | existence
      पुरुषः | पुरुष | the cosmic Person
      च | और | and
      अधिदैवतम् | अधिदैव | the divine realm
      अधियज्ञः | अधियज्ञ | the lord of sacrifice
      अहम् | मैं | I
      एव | ही | alone
      अत्र | यहाँ | here
      देहे | शरीर में | in the body
      देहभृताम् | देहधारियों में | of the embodied
      वर | हे श्रेष्ठ | O best
  - original: |
      अन्तकाले च मामेव स्मरन्मुक्त्वा कलेवरम्।
      यः प्रयाति स मद्भावं याति नास्त्यत्र संशयः॥
    translations:
      simple:
        hi: "जो अंत समय में मुझे ही याद करते हुए शरीर छोड़ता है, वह मेरे स्वरूप को पा लेता है। इसमें कोई संदेह नहीं।"
        en: "Whoever leaves the body at the end of life remembering me alone comes to share my being. Of this there is no doubt."
      literal:
        hi: "और अंतकाल में मेरा ही स्मरण करता हुआ जो शरीर छोड़कर प्रयाण करता है, वह मेरे भाव को जाता है; इसमें संशय नहीं है।"
        en: "And he who at the last hour departs, giving up the body while remembering me alone, goes to my state of being; there is no doubt in this."
    words: |
      अन्तकाले | अंत समय में | at the last hour
      च | और | and
      माम् | मुझे | me
      एव | ही | alone
      स्मरन् | याद करता हुआ | remembering
      मुक्त्वा | छोड़कर | giving up
      कलेवरम् | शरीर को | the body
      यः | जो | who
      प्रयाति | जाता है | departs
      सः | वह | he
      मद्भावम् | मेरे स्वरूप को | to my state of being
      याति | पाता है | goes
      न | नहीं | not
      अस्ति | है | there is
      अत्र | इसमें | in this
      संशयः | संदेह | doubt
  - original: |
      यं यं वापि स्मरन्भावं त्यजत्यन्ते कलेवरम्।
      तं तमेवैति कौन्तेय सदा तद्भावभावितः॥
    translations:
      simple:
        hi: "अर्जुन, मनुष्य शरीर छोड़ते समय जिसे भी याद करता है, उसी को पाता है, क्योंकि उसका मन सदा उसी के रंग में रँगा रहा है।"
        en: "Whatever a person is thinking of when they finally leave the body, Arjuna, is what they go to, because that thought has been shaping them all along."
      literal:
        hi: "अथवा हे कौंतेय, जिस-जिस भी भाव का स्मरण करता हुआ मनुष्य अंत में शरीर त्यागता है, सदा उस भाव से भावित वह उस-उस को ही प्राप्त होता है।"
        en: "Or whatever state he is remembering as he abandons the body at the end, to that very state he goes, O son of Kunti, having always been steeped in that state."
    words: |
      यम् यम् | जिस-जिस | whatever
      वा | अथवा | or
      अपि | भी | also
      स्मरन् | याद करता हुआ | remembering
      भावम् | भाव को | state
      त्यजति | छोड़ता है | abandons
      अन्ते | अंत में | at the end
      कलेवरम् | शरीर को | the body
      तम् तम् | उस-उस को | to that
      एव | ही | very one
      एति | पाता है | goes
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      सदा | सदा | always
      तद्भावभावितः | उसी भाव में रँगा | steeped in that state
  - original: |
      तस्मात्सर्वेषु कालेषु मामनुस्मर युध्य च।
      मय्यर्पितमनोबुद्धिर्मामेवैष्यस्यसंशयम्॥
    translations:
      simple:
        hi: "इसलिए हर समय मुझे याद रखो और युद्ध भी करो। मन और बुद्धि मुझे सौंप दोगे, तो निश्चय ही मुझे पाओगे।"
        en: "So keep me in mind at every moment, and fight. With your heart and understanding given to me, you will surely come to me."
      literal:
        hi: "इसलिए सब कालों में मेरा अनुस्मरण करो और युद्ध करो। मुझमें अर्पित मन और बुद्धि वाले तुम निःसंशय मुझे ही प्राप्त होगे।"
        en: "Therefore at all times remember me and fight. With mind and intellect offered to me, you will come to me alone, without doubt."
    words: |
      तस्मात् | इसलिए | therefore
      सर्वेषु | सब | at all
      कालेषु | समयों में | times
      माम् | मुझे | me
      अनुस्मर | याद करते रहो | remember
      युध्य | युद्ध करो | fight
      च | और | and
      मयि | मुझमें | to me
      अर्पितमनोबुद्धिः | मन-बुद्धि अर्पित किए | with mind and intellect offered
      माम् | मुझे | to me
      एव | ही | alone
      एष्यसि | पाओगे | you will come
      असंशयम् | निःसंदेह | without doubt
  - original: |
      अभ्यासयोगयुक्तेन चेतसा नान्यगामिना।
      परमं पुरुषं दिव्यं याति पार्थानुचिन्तयन्॥
    translations:
      simple:
        hi: "अर्जुन, जिसका मन अभ्यास से सध गया है और कहीं और नहीं भटकता, वह दिव्य परम पुरुष का ध्यान करते-करते उन्हीं को पा लेता है।"
        en: "Arjuna, when the mind is trained by practice and strays nowhere else, one who keeps meditating on the supreme, divine Person reaches him."
      literal:
        hi: "हे पार्थ, अभ्यासयोग से युक्त और अन्यत्र न जाने वाले चित्त से अनुचिंतन करता हुआ मनुष्य दिव्य परम पुरुष को जाता है।"
        en: "With thought yoked by the yoga of practice and going nowhere else, meditating continually, one goes to the supreme, divine Purusha, O Partha."
    words: |
      अभ्यासयोगयुक्तेन | अभ्यासयोग से युक्त | yoked by the yoga of practice
      चेतसा | चित्त से | with thought
      नान्यगामिना | और कहीं न जाने वाले | going nowhere else
      परमम् | परम | supreme
      पुरुषम् | पुरुष को | to the Person
      दिव्यम् | दिव्य | divine
      याति | पाता है | goes
      पार्थ | हे पृथापुत्र | O son of Pritha
      अनुचिन्तयन् | निरंतर चिंतन करता हुआ | meditating continually
  - original: |
      कविं पुराणमनुशासितारम्
      अणोरणीयांसमनुस्मरेद्यः।
      सर्वस्य धातारमचिन्त्यरूपम्
      आदित्यवर्णं तमसः परस्तात्॥
    translations:
      simple:
        hi: "साधक उनका स्मरण करे जो सब जानते हैं, सदा से हैं और सब पर शासन करते हैं। वे सूक्ष्म से भी सूक्ष्म हैं और सबको सँभालते हैं। उनका रूप सोच में नहीं आता। वे सूर्य जैसे उज्ज्वल और अंधकार से परे हैं।"
        en: "The seeker should remember him who knows all, who has always been and who rules all. He is finer than the finest particle, yet supports everything. His form cannot be imagined; he shines like the sun, beyond all darkness."
      literal:
        hi: "जो उस सर्वज्ञ, पुरातन, अनुशासन करने वाले, अणु से भी अणु, सबके धाता, अचिंत्य रूप वाले, आदित्य के वर्ण वाले और तम से परे स्थित का अनुस्मरण करे,"
        en: "Whoever would remember the seer, the ancient, the ruler, subtler than the atom, the supporter of all, of unthinkable form, of the colour of the sun, beyond darkness,"
    words: |
      कविम् | सर्वज्ञ | the seer
      पुराणम् | पुरातन | the ancient
      अनुशासितारम् | शासक | the ruler
      अणोः | अणु से | than the atom
      अणीयांसम् | अधिक सूक्ष्म | subtler
      अनुस्मरेत् | स्मरण करे | would remember
      यः | जो | whoever
      सर्वस्य | सबके | of all
      धातारम् | धारण करने वाले | the supporter
      अचिन्त्यरूपम् | अचिंत्य रूप वाले | of unthinkable form
      आदित्यवर्णम् | सूर्य जैसे उज्ज्वल | sun-coloured
      तमसः | अंधकार से | darkness
      परस्तात् | परे | beyond
  - original: |
      प्रयाणकाले मनसाचलेन
      भक्त्या युक्तो योगबलेन चैव।
      भ्रुवोर्मध्ये प्राणमावेश्य सम्यक्
      स तं परं पुरुषमुपैति दिव्यम्॥
    translations:
      simple:
        hi: "ऐसा साधक अंत समय में स्थिर मन, भक्ति और योग के बल से प्राण को भौंहों के बीच अच्छी तरह टिकाकर उन्हीं दिव्य परम पुरुष को पा लेता है।"
        en: "In the hour of death, with a still mind, with devotion and the strength of yoga, such a seeker gathers the life-breath between the eyebrows and reaches that supreme, divine Person."
      literal:
        hi: "वह प्रयाण के समय अचल मन से, भक्ति से और योगबल से भी युक्त होकर, भौंहों के मध्य प्राण को सम्यक् स्थापित करके उस दिव्य परम पुरुष को प्राप्त होता है।"
        en: "At the time of departure, with unmoving mind, joined with devotion and also with the power of yoga, having duly placed the prana (life-breath) between the brows, he reaches that supreme, divine Purusha."
    words: |
      प्रयाणकाले | अंत समय में | at the time of departure
      मनसा | मन से | with mind
      अचलेन | अचल | unmoving
      भक्त्या | भक्ति से | with devotion
      युक्तः | युक्त | joined
      योगबलेन | योग के बल से | with the power of yoga
      च | और | and
      एव | भी | also
      भ्रुवोः | भौंहों के | of the brows
      मध्ये | बीच में | in the middle
      प्राणम् | प्राण को | the life-breath
      आवेश्य | टिकाकर | having placed
      सम्यक् | भली भाँति | duly
      सः | वह | he
      तम् | उस | that
      परम् | परम | supreme
      पुरुषम् | पुरुष को | Person
      उपैति | पाता है | reaches
      दिव्यम् | दिव्य | divine
  - original: |
      यदक्षरं वेदविदो वदन्ति
      विशन्ति यद्यतयो वीतरागाः।
      यदिच्छन्तो ब्रह्मचर्यं चरन्ति
      तत्ते पदं सङ्ग्रहेण प्रवक्ष्ये॥
    translations:
      simple:
        hi: "अब मैं तुम्हें थोड़े शब्दों में वह लक्ष्य बताता हूँ, जिसे वेद के जानकार अविनाशी कहते हैं, जिसमें आसक्ति छोड़ चुके साधक प्रवेश करते हैं और जिसे पाने के लिए लोग ब्रह्मचर्य निभाते हैं।"
        en: "I will tell you briefly of the goal that scholars of the Vedas call the Imperishable. Seekers free of attachment enter it, and for its sake people live a life of chastity."
      literal:
        hi: "जिसे वेदवेत्ता अक्षर कहते हैं, जिसमें वीतराग यति प्रवेश करते हैं, जिसे चाहते हुए ब्रह्मचर्य का आचरण करते हैं, वह पद मैं तुमसे संक्षेप में कहूँगा।"
        en: "That which knowers of the Veda call the Imperishable, which ascetics free of passion enter, desiring which they practise brahmacharya, that state I shall declare to you in brief."
    words: |
      यत् | जिसे | which
      अक्षरम् | अविनाशी | the Imperishable
      वेदविदः | वेद जानने वाले | knowers of the Veda
      वदन्ति | कहते हैं | call
      विशन्ति | प्रवेश करते हैं | enter
      यत् | जिसमें | which
      यतयः | संयमी साधक | ascetics
      वीतरागाः | आसक्ति से रहित | free of passion
      यत् | जिसे | which
      इच्छन्तः | चाहते हुए | desiring
      ब्रह्मचर्यम् | ब्रह्मचर्य का | chastity
      चरन्ति | पालन करते हैं | they practise
      तत् | वह | that
      ते | तुमसे | to you
      पदम् | पद | state
      सङ्ग्रहेण | संक्षेप में | in brief
      प्रवक्ष्ये | कहूँगा | I shall declare
  - original: |
      सर्वद्वाराणि संयम्य मनो हृदि निरुध्य च।
      मूर्ध्न्याधायात्मनः प्राणमास्थितो योगधारणाम्॥
    translations:
      simple:
        hi: "साधक इंद्रियों के सब द्वार बंद करे, मन को हृदय में रोके, अपने प्राण को मस्तक में ले जाए और योग की एकाग्रता में टिक जाए।"
        en: "The seeker closes all the doors of the senses, holds the mind in the heart, draws the life-breath up into the head, and settles into the concentration of yoga."
      literal:
        hi: "सब द्वारों का संयम करके और मन को हृदय में निरुद्ध करके, अपने प्राण को मूर्धा में रखकर, योगधारणा में स्थित हुआ,"
        en: "Having restrained all the gates and confined the mind in the heart, having placed his own prana in the head, established in yogic concentration,"
    words: |
      सर्वद्वाराणि | सब द्वारों को | all the gates
      संयम्य | रोककर | having restrained
      मनः | मन को | the mind
      हृदि | हृदय में | in the heart
      निरुध्य | थामकर | having confined
      च | और | and
      मूर्ध्नि | मस्तक में | in the head
      आधाय | रखकर | having placed
      आत्मनः | अपने | his own
      प्राणम् | प्राण को | life-breath
      आस्थितः | स्थित | established in
      योगधारणाम् | योग की धारणा में | yogic concentration
  - original: |
      ओमित्येकाक्षरं ब्रह्म व्याहरन्मामनुस्मरन्।
      यः प्रयाति त्यजन्देहं स याति परमां गतिम्॥
    translations:
      simple:
        hi: "फिर जो एक अक्षर वाले ब्रह्म, ‘ॐ’ को बोलते हुए और मुझे याद करते हुए शरीर छोड़ता है, वह सबसे ऊँचे लक्ष्य को पाता है।"
        en: "Whoever then leaves the body saying ‘Om’, the one syllable that is Brahman, and remembering me, reaches the highest goal."
      literal:
        hi: "‘ॐ’ इस एकाक्षर ब्रह्म का उच्चारण करता हुआ, मेरा अनुस्मरण करता हुआ जो देह त्यागते हुए प्रयाण करता है, वह परम गति को जाता है।"
        en: "Uttering ‘Om’, the one-syllabled Brahman, remembering me, he who departs, abandoning the body, goes to the supreme goal."
    words: |
      ओम् | ओंकार | Om
      इति | इस | thus
      एकाक्षरम् | एक अक्षर वाले | one-syllabled
      ब्रह्म | ब्रह्म को | Brahman
      व्याहरन् | बोलता हुआ | uttering
      माम् | मुझे | me
      अनुस्मरन् | याद करता हुआ | remembering
      यः | जो | who
      प्रयाति | जाता है | departs
      त्यजन् | छोड़ता हुआ | abandoning
      देहम् | शरीर को | the body
      सः | वह | he
      याति | पाता है | goes
      परमाम् | परम | to the supreme
      गतिम् | गति को | goal
  - original: |
      अनन्यचेताः सततं यो मां स्मरति नित्यशः।
      तस्याहं सुलभः पार्थ नित्ययुक्तस्य योगिनः॥
    translations:
      simple:
        hi: "अर्जुन, जो मन को और कहीं लगाए बिना हर दिन, हर घड़ी मुझे याद करता है, सदा मुझसे जुड़े उस योगी को मैं सहज ही मिल जाता हूँ।"
        en: "Arjuna, I am easy to reach for the yogi who stays joined to me, remembering me day after day with an undivided heart."
      literal:
        hi: "हे पार्थ, जो अनन्य चित्त वाला निरंतर, नित्य मेरा स्मरण करता है, उस नित्ययुक्त योगी के लिए मैं सुलभ हूँ।"
        en: "He who, with thought on no other, remembers me constantly and always, for that ever-yoked yogi I am easy to attain, O Partha."
    words: |
      अनन्यचेताः | अनन्य चित्त वाला | with thought on no other
      सततम् | निरंतर | constantly
      यः | जो | who
      माम् | मुझे | me
      स्मरति | याद करता है | remembers
      नित्यशः | नित्य | always
      तस्य | उस | for that
      अहम् | मैं | I
      सुलभः | सहज मिलने वाला | easy to attain
      पार्थ | हे पृथापुत्र | O son of Pritha
      नित्ययुक्तस्य | सदा जुड़े हुए | ever-yoked
      योगिनः | योगी के लिए | yogi
  - original: |
      मामुपेत्य पुनर्जन्म दुःखालयमशाश्वतम्।
      नाप्नुवन्ति महात्मानः संसिद्धिं परमां गताः॥
    translations:
      simple:
        hi: "मुझे पा लेने वाले महात्मा सबसे ऊँची सिद्धि तक पहुँच जाते हैं। उन्हें फिर वह जन्म नहीं लेना पड़ता जो दुःखों का घर है और टिकता नहीं।"
        en: "Great souls who come to me have reached the highest perfection. They are not born again into this fleeting life, where sorrow makes its home."
      literal:
        hi: "मुझे प्राप्त करके परम संसिद्धि को पहुँचे हुए महात्मा दुःख के आलय, अशाश्वत पुनर्जन्म को नहीं पाते।"
        en: "Having come to me, the great souls, gone to supreme perfection, do not incur rebirth, the impermanent abode of sorrow."
    words: |
      माम् | मुझे | to me
      उपेत्य | पाकर | having come
      पुनर्जन्म | पुनर्जन्म को | rebirth
      दुःखालयम् | दुःखों के घर | the abode of sorrow
      अशाश्वतम् | न टिकने वाले | impermanent
      न | नहीं | not
      आप्नुवन्ति | पाते | incur
      महात्मानः | महात्मा | great souls
      संसिद्धिम् | सिद्धि को | to perfection
      परमाम् | परम | supreme
      गताः | पहुँचे हुए | gone
  - original: |
      आब्रह्मभुवनाल्लोकाः पुनरावर्तिनोऽर्जुन।
      मामुपेत्य तु कौन्तेय पुनर्जन्म न विद्यते॥
    translations:
      simple:
        hi: "अर्जुन, ब्रह्मा के लोक तक जितने भी लोक हैं, उन सबसे लौटना पड़ता है। पर मुझे पा लेने के बाद फिर जन्म नहीं होता।"
        en: "From every world, Arjuna, even that of Brahma the creator, one must come back. But for one who reaches me there is no further birth."
      literal:
        hi: "हे अर्जुन, ब्रह्मा के भुवन तक के लोक पुनरावृत्ति वाले हैं; परंतु हे कौंतेय, मुझे प्राप्त करके पुनर्जन्म नहीं होता।"
        en: "The worlds up to the realm of Brahma are subject to return, O Arjuna; but on reaching me, O son of Kunti, there is no rebirth."
    words: |
      आब्रह्मभुवनात् | ब्रह्मलोक तक | up to the realm of Brahma
      लोकाः | लोक | the worlds
      पुनरावर्तिनः | फिर लौटाने वाले | subject to return
      अर्जुन | हे अर्जुन | O Arjuna
      माम् | मुझे | me
      उपेत्य | पाकर | on reaching
      तु | परंतु | but
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      पुनर्जन्म | पुनर्जन्म | rebirth
      न | नहीं | not
      विद्यते | होता | there is
  - original: |
      सहस्रयुगपर्यन्तमहर्यद्ब्रह्मणो विदुः।
      रात्रिं युगसहस्रान्तां तेऽहोरात्रविदो जनाः॥
    translations:
      simple:
        hi: "ब्रह्मा का एक दिन हज़ार चतुर्युगों का होता है और उनकी रात भी उतनी ही लंबी होती है। जो यह जानते हैं, वही दिन और रात को सचमुच समझते हैं।"
        en: "One day of Brahma lasts a thousand cycles of the ages, and his night lasts a thousand more. Those who know this truly understand day and night."
      literal:
        hi: "जो ब्रह्मा के दिन को सहस्र युगों तक का और रात्रि को सहस्र युगों में अंत होने वाली जानते हैं, वे जन दिन-रात के ज्ञाता हैं।"
        en: "Those who know the day of Brahma, which extends to a thousand yugas, and the night that ends in a thousand yugas, those people are knowers of day and night."
    words: |
      सहस्रयुगपर्यन्तम् | हज़ार युगों तक का | lasting a thousand ages
      अहः | दिन | the day
      यत् | जो | which
      ब्रह्मणः | ब्रह्मा का | of Brahma
      विदुः | जानते हैं | know
      रात्रिम् | रात को | the night
      युगसहस्रान्ताम् | हज़ार युगों में बीतने वाली | ending in a thousand ages
      ते | वे | those
      अहोरात्रविदः | दिन-रात के ज्ञाता | knowers of day and night
      जनाः | लोग | people
  - original: |
      अव्यक्ताद्व्यक्तयः सर्वाः प्रभवन्त्यहरागमे।
      रात्र्यागमे प्रलीयन्ते तत्रैवाव्यक्तसंज्ञके॥
    translations:
      simple:
        hi: "ब्रह्मा का दिन होते ही सारी सृष्टि अप्रकट अवस्था से प्रकट हो जाती है, और उनकी रात आते ही उसी अप्रकट में समा जाती है।"
        en: "When that day dawns, all things come forth from an unseen state. When that night falls, they melt back into the same unseen state."
      literal:
        hi: "दिन के आगमन पर सब व्यक्त पदार्थ अव्यक्त से उत्पन्न होते हैं; रात्रि के आगमन पर उसी अव्यक्त नाम वाले में लीन हो जाते हैं।"
        en: "From the unmanifest all manifest things arise at the coming of day; at the coming of night they dissolve into that very thing called the unmanifest."
    words: |
      अव्यक्तात् | अव्यक्त से | from the unmanifest
      व्यक्तयः | प्रकट वस्तुएँ | manifest things
      सर्वाः | सब | all
      प्रभवन्ति | उत्पन्न होती हैं | arise
      अहरागमे | दिन आने पर | at the coming of day
      रात्र्यागमे | रात आने पर | at the coming of night
      प्रलीयन्ते | लीन हो जाती हैं | dissolve
      तत्र | उसमें | into that
      एव | ही | very thing
      अव्यक्तसंज्ञके | अव्यक्त नाम वाले में | called the unmanifest
  - original: |
      भूतग्रामः स एवायं भूत्वा भूत्वा प्रलीयते।
      रात्र्यागमेऽवशः पार्थ प्रभवत्यहरागमे॥
    translations:
      simple:
        hi: "अर्जुन, वही प्राणी बार-बार जन्म लेते हैं। रात आने पर वे बेबस होकर लीन हो जाते हैं और दिन आने पर फिर प्रकट हो जाते हैं।"
        en: "The same host of beings is born over and over, Arjuna. With no say in the matter, they dissolve when night comes and appear again at daybreak."
      literal:
        hi: "हे पार्थ, वही यह प्राणिसमूह हो-होकर रात्रि के आगमन पर विवश हुआ लीन होता है और दिन के आगमन पर उत्पन्न होता है।"
        en: "This very same multitude of beings, coming to be again and again, dissolves helplessly at the coming of night, O Partha, and arises at the coming of day."
    words: |
      भूतग्रामः | प्राणियों का समूह | the multitude of beings
      सः | वह | that
      एव | ही | same
      अयम् | यह | this
      भूत्वा भूत्वा | बार-बार होकर | coming to be again and again
      प्रलीयते | लीन होता है | dissolves
      रात्र्यागमे | रात आने पर | at the coming of night
      अवशः | विवश | helpless
      पार्थ | हे पृथापुत्र | O son of Pritha
      प्रभवति | उत्पन्न होता है | arises
      अहरागमे | दिन आने पर | at the coming of day
  - original: |
      परस्तस्मात्तु भावोऽन्योऽव्यक्तोऽव्यक्तात्सनातनः।
      यः स सर्वेषु भूतेषु नश्यत्सु न विनश्यति॥
    translations:
      simple:
        hi: "पर उस अप्रकट अवस्था से भी परे एक और अप्रकट सत्ता है, जो सदा रहती है। सब प्राणियों के मिट जाने पर भी वह नहीं मिटती।"
        en: "But beyond that unseen state is another unseen reality, which is eternal. When all beings pass away, it does not pass away."
      literal:
        hi: "परंतु उस अव्यक्त से परे जो अन्य सनातन अव्यक्त भाव है, वह सब प्राणियों के नष्ट होने पर नष्ट नहीं होता।"
        en: "But higher than that unmanifest is another existence, unmanifest and eternal, which does not perish when all beings perish."
    words: |
      परः | परे | higher
      तस्मात् | उस | than that
      तु | परंतु | but
      भावः | सत्ता | existence
      अन्यः | दूसरी | another
      अव्यक्तः | अप्रकट | unmanifest
      अव्यक्तात् | अव्यक्त से | than the unmanifest
      सनातनः | सनातन | eternal
      यः | जो | which
      सः | वह | that
      सर्वेषु | सब | when all
      भूतेषु | प्राणियों के | beings
      नश्यत्सु | नष्ट होने पर | are perishing
      न | नहीं | not
      विनश्यति | नष्ट होती | perishes
  - original: |
      अव्यक्तोऽक्षर इत्युक्तस्तमाहुः परमां गतिम्।
      यं प्राप्य न निवर्तन्ते तद्धाम परमं मम॥
    translations:
      simple:
        hi: "उसी अप्रकट सत्ता को अविनाशी कहा गया है और उसी को सबसे ऊँचा लक्ष्य बताते हैं। वहाँ पहुँचकर कोई लौटता नहीं। वही मेरा परम धाम है।"
        en: "That unseen reality is called the Imperishable, and is spoken of as the highest goal. Those who reach it do not come back. It is my supreme home."
      literal:
        hi: "जो अव्यक्त ‘अक्षर’ ऐसा कहा गया है, उसे परम गति कहते हैं; जिसे पाकर नहीं लौटते, वह मेरा परम धाम है।"
        en: "The unmanifest is spoken of as ‘the Imperishable’; they call it the supreme goal. That on attaining which they do not return is my supreme abode."
    words: |
      अव्यक्तः | अव्यक्त | the unmanifest
      अक्षरः | अविनाशी | the Imperishable
      इति | ऐसा | thus
      उक्तः | कहा गया | is spoken of
      तम् | उसे | it
      आहुः | कहते हैं | they call
      परमाम् | परम | the supreme
      गतिम् | गति | goal
      यम् | जिसे | which
      प्राप्य | पाकर | attaining
      न | नहीं | not
      निवर्तन्ते | लौटते | they return
      तत् | वह | that
      धाम | धाम | abode
      परमम् | परम | supreme
      मम | मेरा | my
  - original: |
      पुरुषः स परः पार्थ भक्त्या लभ्यस्त्वनन्यया।
      यस्यान्तःस्थानि भूतानि येन सर्वमिदं ततम्॥
    translations:
      simple:
        hi: "अर्जुन, सब प्राणी जिनके भीतर बसते हैं और जो इस सारे जगत में समाए हैं, वे परम पुरुष अनन्य भक्ति से मिलते हैं।"
        en: "All beings live within that supreme Person, Arjuna, and he fills this whole world. He is reached by undivided devotion."
      literal:
        hi: "हे पार्थ, जिसके भीतर प्राणी स्थित हैं और जिससे यह सब व्याप्त है, वह परम पुरुष तो अनन्य भक्ति से प्राप्य है।"
        en: "That supreme Purusha, O Partha, within whom beings stand and by whom all this is pervaded, is attainable by devotion directed to no other."
    words: |
      पुरुषः | पुरुष | Person
      सः | वह | that
      परः | परम | supreme
      पार्थ | हे पृथापुत्र | O son of Pritha
      भक्त्या | भक्ति से | by devotion
      लभ्यः | मिलने योग्य | attainable
      तु | तो | indeed
      अनन्यया | अनन्य | undivided
      यस्य | जिसके | of whom
      अन्तःस्थानि | भीतर स्थित | standing within
      भूतानि | प्राणी | beings
      येन | जिससे | by whom
      सर्वम् | सब | all
      इदम् | यह | this
      ततम् | व्याप्त है | is pervaded
  - original: |
      यत्र काले त्वनावृत्तिमावृत्तिं चैव योगिनः।
      प्रयाता यान्ति तं कालं वक्ष्यामि भरतर्षभ॥
    translations:
      simple:
        hi: "अर्जुन, अब मैं बताता हूँ कि किस काल में शरीर छोड़कर गए योगी फिर नहीं लौटते, और किस काल में गए योगी लौट आते हैं।"
        en: "Now, Arjuna, I will tell you at what time yogis depart never to return, and at what time they depart to come back again."
      literal:
        hi: "हे भरतश्रेष्ठ, जिस काल में प्रयाण किए हुए योगी अनावृत्ति को और जिसमें आवृत्ति को जाते हैं, उस काल को मैं कहूँगा।"
        en: "But the time at which yogis, having departed, go to non-return, and also to return, that time I shall declare, O best of the Bharatas."
    words: |
      यत्र | जिस | at which
      काले | काल में | time
      तु | परंतु | but
      अनावृत्तिम् | न लौटने की गति को | to non-return
      आवृत्तिम् | लौटने की गति को | to return
      च | और | and
      एव | भी | also
      योगिनः | योगी | yogis
      प्रयाताः | देह छोड़कर गए | having departed
      यान्ति | पाते हैं | go
      तम् | उस | that
      कालम् | काल को | time
      वक्ष्यामि | कहूँगा | I shall declare
      भरतर्षभ | हे भरतश्रेष्ठ | O best of the Bharatas
  - original: |
      अग्निर्ज्योतिरहः शुक्लः षण्मासा उत्तरायणम्।
      तत्र प्रयाता गच्छन्ति ब्रह्म ब्रह्मविदो जनाः॥
    translations:
      simple:
        hi: "एक मार्ग अग्नि, प्रकाश, दिन, शुक्ल पक्ष और उत्तरायण के छह महीनों का है। ब्रह्म को जानने वाले लोग उससे जाकर ब्रह्म को पाते हैं।"
        en: "One way is that of fire, light, day, the waxing moon and the six months when the sun moves north. Those who know Brahman and depart by it go to Brahman."
      literal:
        hi: "अग्नि, ज्योति, दिन, शुक्ल पक्ष, उत्तरायण के छह मास; उसमें प्रयाण किए हुए ब्रह्मवेत्ता जन ब्रह्म को जाते हैं।"
        en: "Fire, light, day, the bright fortnight, the six months of the northward course: having departed in these, people who know Brahman go to Brahman."
    words: |
      अग्निः | अग्नि | fire
      ज्योतिः | प्रकाश | light
      अहः | दिन | day
      शुक्लः | शुक्ल पक्ष | the bright fortnight
      षण्मासाः | छह महीने | the six months
      उत्तरायणम् | उत्तरायण | the northward course
      तत्र | उसमें | there
      प्रयाताः | देह छोड़कर गए | having departed
      गच्छन्ति | जाते हैं | go
      ब्रह्म | ब्रह्म को | to Brahman
      ब्रह्मविदः | ब्रह्म को जानने वाले | who know Brahman
      जनाः | लोग | people
  - original: |
      धूमो रात्रिस्तथा कृष्णः षण्मासा दक्षिणायनम्।
      तत्र चान्द्रमसं ज्योतिर्योगी प्राप्य निवर्तते॥
    translations:
      simple:
        hi: "दूसरा मार्ग धुएँ, रात, कृष्ण पक्ष और दक्षिणायन के छह महीनों का है। उससे जाने वाला योगी चंद्रमा के प्रकाश तक पहुँचकर लौट आता है।"
        en: "The other way is that of smoke, night, the waning moon and the six months when the sun moves south. The yogi who goes by it reaches the light of the moon and then comes back."
      literal:
        hi: "धूम, रात्रि तथा कृष्ण पक्ष, दक्षिणायन के छह मास; उसमें योगी चंद्रमा की ज्योति को पाकर लौटता है।"
        en: "Smoke, night, and likewise the dark fortnight, the six months of the southward course: there the yogi, having reached the lunar light, returns."
    words: |
      धूमः | धुआँ | smoke
      रात्रिः | रात | night
      तथा | तथा | likewise
      कृष्णः | कृष्ण पक्ष | the dark fortnight
      षण्मासाः | छह महीने | the six months
      दक्षिणायनम् | दक्षिणायन | the southward course
      तत्र | उसमें | there
      चान्द्रमसम् | चंद्रमा की | lunar
      ज्योतिः | ज्योति को | light
      योगी | योगी | the yogi
      प्राप्य | पाकर | having reached
      निवर्तते | लौटता है | returns
  - original: |
      शुक्लकृष्णे गती ह्येते जगतः शाश्वते मते।
      एकया यात्यनावृत्तिमन्ययावर्तते पुनः॥
    translations:
      simple:
        hi: "उजाले और अँधेरे के ये दो मार्ग संसार में सदा से माने गए हैं। एक से जाने वाला लौटता नहीं, दूसरे से जाने वाला फिर लौट आता है।"
        en: "The world is held always to have these two paths, the bright and the dark. By one a person goes and does not return; by the other, they come back."
      literal:
        hi: "क्योंकि जगत की ये शुक्ल और कृष्ण दो गतियाँ शाश्वत मानी गई हैं; एक से मनुष्य अनावृत्ति को जाता है, दूसरी से फिर लौटता है।"
        en: "For these two courses of the world, the bright and the dark, are deemed eternal; by one he goes to non-return, by the other he returns again."
    words: |
      शुक्लकृष्णे | शुक्ल और कृष्ण | bright and dark
      गती | दो गतियाँ | two courses
      हि | क्योंकि | for
      एते | ये | these
      जगतः | जगत की | of the world
      शाश्वते | सनातन | eternal
      मते | मानी गई हैं | are deemed
      एकया | एक से | by one
      याति | पाता है | goes
      अनावृत्तिम् | न लौटने की गति | to non-return
      अन्यया | दूसरी से | by the other
      आवर्तते | लौटता है | returns
      पुनः | फिर | again
  - original: |
      नैते सृती पार्थ जानन्योगी मुह्यति कश्चन।
      तस्मात्सर्वेषु कालेषु योगयुक्तो भवार्जुन॥
    translations:
      simple:
        hi: "इन दोनों मार्गों को जान लेने वाला कोई योगी भ्रम में नहीं पड़ता। इसलिए अर्जुन, तुम हर समय योग में टिके रहो।"
        en: "No yogi who understands these two paths is ever confused. So stay steady in yoga at all times, Arjuna."
      literal:
        hi: "हे पार्थ, इन दो मार्गों को जानता हुआ कोई भी योगी मोहित नहीं होता; इसलिए हे अर्जुन, सब कालों में योगयुक्त होओ।"
        en: "Knowing these two paths, O Partha, no yogi is deluded; therefore at all times be yoked in yoga, O Arjuna."
    words: |
      न | नहीं | not
      एते | इन | these
      सृती | दो मार्गों को | two paths
      पार्थ | हे पृथापुत्र | O son of Pritha
      जानन् | जानता हुआ | knowing
      योगी | योगी | yogi
      मुह्यति | मोहित होता | is deluded
      कश्चन | कोई भी | any
      तस्मात् | इसलिए | therefore
      सर्वेषु | सब | at all
      कालेषु | समयों में | times
      योगयुक्तः | योग से युक्त | yoked in yoga
      भव | रहो | be
      अर्जुन | हे अर्जुन | O Arjuna
  - original: |
      वेदेषु यज्ञेषु तपःसु चैव
      दानेषु यत्पुण्यफलं प्रदिष्टम्।
      अत्येति तत्सर्वमिदं विदित्वा
      योगी परं स्थानमुपैति चाद्यम्॥
    translations:
      simple:
        hi: "वेद पढ़ने, यज्ञ, तप और दान करने से जो पुण्य बताया गया है, यह रहस्य जानकर योगी उस सबसे आगे निकल जाता है और उस परम धाम को पाता है जो सबका आदि है।"
        en: "Scripture promises merit for studying the Vedas, for sacrifice, austerity and charity. The yogi who knows this teaching goes beyond all that, and reaches the first and highest home."
      literal:
        hi: "वेदों में, यज्ञों में, तपों में और दानों में भी जो पुण्यफल बताया गया है, इसे जानकर योगी उस सबको लाँघ जाता है और आद्य परम स्थान को प्राप्त होता है।"
        en: "Whatever fruit of merit is assigned to the Vedas, to yajnas (sacrifices), to austerities and also to gifts, the yogi, having known this, passes beyond all that and reaches the supreme, primal place."
    words: |
      वेदेषु | वेदों में | in the Vedas
      यज्ञेषु | यज्ञों में | in sacrifices
      तपःसु | तपों में | in austerities
      च | और | and
      एव | भी | also
      दानेषु | दानों में | in gifts
      यत् | जो | whatever
      पुण्यफलम् | पुण्य का फल | fruit of merit
      प्रदिष्टम् | बताया गया है | is assigned
      अत्येति | लाँघ जाता है | passes beyond
      तत् | उस | that
      सर्वम् | सबको | all
      इदम् | इसे | this
      विदित्वा | जानकर | having known
      योगी | योगी | the yogi
      परम् | परम | supreme
      स्थानम् | स्थान को | place
      उपैति | पाता है | reaches
      च | और | and
      आद्यम् | आदि | primal
