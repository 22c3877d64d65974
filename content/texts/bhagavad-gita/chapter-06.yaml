sanskritName: "आत्मसंयमयोग"
title: { hi: "ध्यान का मार्ग", en: "The Path of Meditation" }
summary:
  hi: "श्रीकृष्ण बताते हैं कि फल की चाह छोड़कर कर्तव्य करने वाला ही सच्चा संन्यासी और योगी है। वे ध्यान का स्थान, आसन और विधि समझाते हैं और खाने, सोने तथा काम में संतुलन सिखाते हैं। अर्जुन मन की चंचलता की कठिनाई रखते हैं, तो वे अभ्यास और वैराग्य का उपाय बताते हैं और भरोसा देते हैं कि अधूरी साधना भी व्यर्थ नहीं जाती।"
  en: "Krishna says that the true renouncer and yogi is one who does their duty without craving its reward. He explains where and how to sit in meditation, and teaches balance in food, sleep and work. When Arjuna objects that the mind is too restless, Krishna answers with practice and detachment, and assures him that even unfinished effort is never lost."
verses:
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      अनाश्रितः कर्मफलं कार्यं कर्म करोति यः।
      स संन्यासी च योगी च न निरग्निर्न चाक्रियः॥
    translations:
      simple:
        hi: "जो फल की आस लगाए बिना अपना कर्तव्य करता है, वही संन्यासी है और वही योगी। केवल यज्ञ की अग्नि या कामकाज छोड़ देने से कोई संन्यासी या योगी नहीं हो जाता।"
        en: "Whoever does their duty without counting on a reward is both a renouncer and a yogi. No one becomes either just by giving up the sacred fire or ceasing to work."
      literal:
        hi: "जो कर्मफल पर आश्रित हुए बिना कर्तव्य कर्म करता है, वह संन्यासी भी है और योगी भी; न कि अग्निरहित और न ही क्रियारहित मनुष्य।"
        en: "He who, not depending on the fruit of action, performs the action that ought to be done, he is a sannyasi and a yogi; not one who is without fire, nor one who is without activity."
    words: |
      अनाश्रितः | आश्रय न लेकर | not depending on
      कर्मफलम् | कर्म के फल का | the fruit of action
      कार्यम् | करने योग्य | due to be done
      कर्म | कर्म | action
      करोति | करता है | performs
      यः | जो | who
      सः | वह | he
      संन्यासी | संन्यासी | a renouncer
      च | और | and
      योगी | योगी | a yogi
      च | भी | also
      न | नहीं | not
      निरग्निः | अग्नि छोड़ने वाला | one without the sacred fire
      न | नहीं | not
      च | और | and
      अक्रियः | क्रिया छोड़ने वाला | one without activity
  - original: |
      यं संन्यासमिति प्राहुर्योगं तं विद्धि पाण्डव।
      न ह्यसंन्यस्तसङ्कल्पो योगी भवति कश्चन॥
    translations:
      simple:
        hi: "अर्जुन, लोग जिसे संन्यास कहते हैं, उसी को योग समझो, क्योंकि मन के स्वार्थ भरे इरादे छोड़े बिना कोई योगी नहीं बनता।"
        en: "Arjuna, understand that what people call renunciation is yoga itself, for nobody becomes a yogi without letting go of self-seeking plans."
      literal:
        hi: "हे पांडव, जिसे ‘संन्यास’ कहते हैं, उसे योग जानो; क्योंकि जिसने संकल्प का त्याग नहीं किया, ऐसा कोई भी योगी नहीं होता।"
        en: "That which they call sannyasa, know it to be yoga, O son of Pandu; for no one who has not renounced sankalpa (desire-born intent) becomes a yogi."
    words: |
      यम् | जिसे | that which
      संन्यासम् | संन्यास | renunciation
      इति | ऐसा | thus
      प्राहुः | कहते हैं | they call
      योगम् | योग | yoga
      तम् | उसे | that
      विद्धि | जानो | know
      पाण्डव | हे पांडुपुत्र | O son of Pandu
      न | नहीं | not
      हि | क्योंकि | for
      असंन्यस्तसङ्कल्पः | संकल्प न छोड़ने वाला | one who has not renounced intent
      योगी | योगी | a yogi
      भवति | होता है | becomes
      कश्चन | कोई भी | anyone
  - original: |
      आरुरुक्षोर्मुनेर्योगं कर्म कारणमुच्यते।
      योगारूढस्य तस्यैव शमः कारणमुच्यते॥
    translations:
      simple:
        hi: "जो साधक योग की ऊँचाई पर पहुँचना चाहता है, उसका साधन कर्म है। वहाँ पहुँच जाने पर मन की शांति उसका साधन बन जाती है।"
        en: "For a seeker who wants to climb to yoga, the way is action. Once that same seeker has made the climb, the way is stillness."
      literal:
        hi: "योग पर चढ़ने के इच्छुक मुनि के लिए कर्म कारण कहा जाता है; योग पर आरूढ़ हुए उसी के लिए शम कारण कहा जाता है।"
        en: "For the sage who wishes to ascend to yoga, action is said to be the means; for the same one, having ascended to yoga, calm is said to be the means."
    words: |
      आरुरुक्षोः | चढ़ने के इच्छुक | wishing to ascend
      मुनेः | मुनि के लिए | for the sage
      योगम् | योग पर | to yoga
      कर्म | कर्म | action
      कारणम् | साधन | the means
      उच्यते | कहा जाता है | is said to be
      योगारूढस्य | योग में आरूढ़ हुए | who has ascended to yoga
      तस्य | उसके लिए | for him
      एव | ही | the very same
      शमः | शांति | calm
      कारणम् | साधन | the means
      उच्यते | कहा जाता है | is said to be
  - original: |
      यदा हि नेन्द्रियार्थेषु न कर्मस्वनुषज्जते।
      सर्वसङ्कल्पसंन्यासी योगारूढस्तदोच्यते॥
    translations:
      simple:
        hi: "जब मनुष्य का मन न भोगों में अटकता है, न कामों में, और वह स्वार्थ के सारे इरादे छोड़ देता है, तब कहते हैं कि वह योग तक पहुँच गया।"
        en: "When a person clings neither to pleasures nor to work, and has dropped every self-seeking plan, they are said to have reached the height of yoga."
      literal:
        hi: "जब मनुष्य न इंद्रियों के विषयों में और न कर्मों में आसक्त होता है, तब सब संकल्पों का संन्यास करने वाला वह योगारूढ़ कहलाता है।"
        en: "For when one is attached neither to the objects of the senses nor to actions, then, a renouncer of all sankalpas, one is said to have ascended to yoga."
    words: |
      यदा | जब | when
      हि | निश्चय ही | indeed
      न | न | neither
      इन्द्रियार्थेषु | इंद्रियों के विषयों में | to sense objects
      न | न | nor
      कर्मसु | कर्मों में | to actions
      अनुषज्जते | आसक्त होता है | is attached
      सर्वसङ्कल्पसंन्यासी | सब संकल्पों का त्यागी | renouncer of all intents
      योगारूढः | योग में आरूढ़ | ascended to yoga
      तदा | तब | then
      उच्यते | कहलाता है | is called
  - original: |
      उद्धरेदात्मनात्मानं नात्मानमवसादयेत्।
      आत्मैव ह्यात्मनो बन्धुरात्मैव रिपुरात्मनः॥
    translations:
      simple:
        hi: "मनुष्य अपने प्रयत्न से स्वयं को ऊपर उठाए, स्वयं को गिरने न दे। वह स्वयं ही अपना मित्र है और स्वयं ही अपना शत्रु।"
        en: "Lift yourself up by your own effort, and do not let yourself sink. You are your own friend, and you are your own enemy."
      literal:
        hi: "आत्मा से आत्मा का उद्धार करे, आत्मा को नीचे न गिराए; क्योंकि आत्मा ही आत्मा का बंधु है, आत्मा ही आत्मा का शत्रु है।"
        en: "One should raise the self by the self; one should not cause the self to sink. For the self alone is the friend of the self, the self alone the foe of the self."
    words: |
      उद्धरेत् | ऊपर उठाए | one should raise
      आत्मना | अपने द्वारा | by the self
      आत्मानम् | अपने को | the self
      न | नहीं | not
      आत्मानम् | अपने को | the self
      अवसादयेत् | गिराए | should let sink
      आत्मा | स्वयं | the self
      एव | ही | alone
      हि | क्योंकि | for
      आत्मनः | अपना | of the self
      बन्धुः | मित्र | the friend
      आत्मा | स्वयं | the self
      एव | ही | alone
      रिपुः | शत्रु | the foe
      आत्मनः | अपना | of the self
  - original: |
      बन्धुरात्मात्मनस्तस्य येनात्मैवात्मना जितः।
      अनात्मनस्तु शत्रुत्वे वर्तेतात्मैव शत्रुवत्॥
    translations:
      simple:
        hi: "जिसने स्वयं को जीत लिया, वह अपना मित्र है। जो स्वयं को नहीं जीत पाया, वह अपने ही साथ शत्रु जैसा व्यवहार करता है।"
        en: "If you have mastered yourself, you are a friend to yourself. If you have not, you work against yourself just as an enemy would."
      literal:
        hi: "जिसने आत्मा से ही आत्मा को जीता है, उस आत्मा का बंधु आत्मा है; परंतु जिसने आत्मा को नहीं जीता, उसकी आत्मा ही शत्रु के समान शत्रुता में लगी रहती है।"
        en: "The self is the friend of that self by whom the self has been conquered by the self alone; but for one without self-mastery, the very self would stand in enmity like a foe."
    words: |
      बन्धुः | मित्र | the friend
      आत्मा | आत्मा | the self
      आत्मनः | आत्मा का | of the self
      तस्य | उस | of that
      येन | जिसके द्वारा | by whom
      आत्मा | अपना आप | the self
      एव | ही | alone
      आत्मना | अपने से | by the self
      जितः | जीता गया | is conquered
      अनात्मनः | स्वयं को न जीतने वाले का | for one without self-mastery
      तु | परंतु | but
      शत्रुत्वे | शत्रुता में | in enmity
      वर्तेत | लगा रहता है | would stand
      आत्मा | अपना आप | the self
      एव | ही | itself
      शत्रुवत् | शत्रु की तरह | like a foe
  - original: |
      जितात्मनः प्रशान्तस्य परमात्मा समाहितः।
      शीतोष्णसुखदुःखेषु तथा मानापमानयोः॥
    translations:
      simple:
        hi: "जिसने स्वयं को जीत लिया है और जो शांत है, उसके भीतर परमात्मा का अनुभव स्थिर रहता है, चाहे सर्दी हो या गर्मी, सुख हो या दुःख, मान मिले या अपमान।"
        en: "In one who is self-mastered and at peace, the highest Self is steadily present through cold and heat, joy and sorrow, respect and insult."
      literal:
        hi: "जितात्मा और प्रशांत मनुष्य का परम आत्मा शीत-उष्ण और सुख-दुःख में तथा मान-अपमान में समाहित रहता है।"
        en: "Of one who has conquered the self and is tranquil, the supreme Self is firmly settled in cold and heat, pleasure and pain, and likewise in honour and dishonour."
    words: |
      जितात्मनः | स्वयं को जीतने वाले का | of the self-conquered
      प्रशान्तस्य | पूर्ण शांत का | of the tranquil
      परमात्मा | परम आत्मा | the supreme Self
      समाहितः | भली भाँति स्थित | firmly settled
      शीतोष्णसुखदुःखेषु | सर्दी-गर्मी, सुख-दुःख में | in cold, heat, pleasure and pain
      तथा | तथा | likewise
      मानापमानयोः | मान-अपमान में | in honour and dishonour
  - original: |
      ज्ञानविज्ञानतृप्तात्मा कूटस्थो विजितेन्द्रियः।
      युक्त इत्युच्यते योगी समलोष्टाश्मकाञ्चनः॥
    translations:
      simple:
        hi: "जिसका मन ज्ञान और उसके अनुभव से भरा-पूरा है, जो अडिग है, जिसकी इंद्रियाँ वश में हैं और जिसे मिट्टी, पत्थर और सोना एक जैसे लगते हैं, वही सधा हुआ योगी कहलाता है।"
        en: "A yogi is called accomplished when content with knowledge and its living experience, unshaken, in command of the senses, and able to regard mud, stone and gold alike."
      literal:
        hi: "ज्ञान और विज्ञान से तृप्त आत्मा वाला, कूटस्थ, इंद्रियों को जीत चुका और ढेले, पत्थर तथा सोने में सम रहने वाला योगी ‘युक्त’ कहा जाता है।"
        en: "The yogi whose self is satisfied with knowledge and realisation, who stands unchanging, whose senses are conquered, to whom a clod, a stone and gold are the same, is called ‘yoked’."
    words: |
      ज्ञानविज्ञानतृप्तात्मा | ज्ञान और अनुभव से तृप्त | content with knowledge and realisation
      कूटस्थः | अविचल | unchanging
      विजितेन्द्रियः | इंद्रियों को जीत चुका | with senses conquered
      युक्तः | योगयुक्त | yoked
      इति | ऐसा | thus
      उच्यते | कहा जाता है | is called
      योगी | योगी | the yogi
      समलोष्टाश्मकाञ्चनः | ढेले, पत्थर, सोने में सम | alike to clod, stone and gold
  - original: |
      सुहृन्मित्रार्युदासीनमध्यस्थद्वेष्यबन्धुषु।
      साधुष्वपि च पापेषु समबुद्धिर्विशिष्यते॥
    translations:
      simple:
        hi: "हितैषी हो, मित्र हो या शत्रु; तटस्थ हो या बीच-बचाव करने वाला; अप्रिय हो या सगा; सज्जन हो या पापी, जो सबके प्रति समान भाव रखता है, वह सबसे बढ़कर है।"
        en: "That person stands out who is even-minded towards everyone: well-wishers, friends and enemies, bystanders and peacemakers, those who are disliked and those who are family, good people and wrongdoers."
      literal:
        hi: "सुहृद्, मित्र, शत्रु, उदासीन, मध्यस्थ, द्वेष के पात्र और बंधुओं में, साधुओं में और पापियों में भी सम बुद्धि वाला विशिष्ट होता है।"
        en: "He excels whose understanding is the same towards well-wisher, friend, foe, the indifferent, the mediator, the hateful and the kinsman, towards the good and even the sinful."
    words: |
      सुहृत् | हितैषी | well-wisher
      मित्र | मित्र | friend
      अरि | शत्रु | foe
      उदासीन | तटस्थ | the indifferent
      मध्यस्थ | मध्यस्थ | mediator
      द्वेष्य | द्वेष का पात्र | the hateful
      बन्धुषु | और संबंधियों में | and towards kinsmen
      साधुषु | सज्जनों में | towards the good
      अपि | भी | even
      च | और | and
      पापेषु | पापियों में | towards the sinful
      समबुद्धिः | समान बुद्धि वाला | the even-minded one
      विशिष्यते | श्रेष्ठ है | excels
  - original: |
      योगी युञ्जीत सततमात्मानं रहसि स्थितः।
      एकाकी यतचित्तात्मा निराशीरपरिग्रहः॥
    translations:
      simple:
        hi: "योगी एकांत में अकेला रहकर, मन और शरीर को वश में रखते हुए, चाह और संग्रह छोड़कर नित्य ध्यान का अभ्यास करे।"
        en: "A yogi should keep up the practice of meditation, alone in a quiet place, with mind and body under control, wanting nothing and hoarding nothing."
      literal:
        hi: "योगी एकांत में स्थित, अकेला, चित्त और देह को संयत किए, आशारहित और परिग्रहरहित होकर अपने को निरंतर योग में लगाए।"
        en: "Let the yogi constantly yoke the self, staying in seclusion, alone, with thought and self restrained, without expectation, without possessions."
    words: |
      योगी | योगी | the yogi
      युञ्जीत | योग में लगाए | should yoke
      सततम् | निरंतर | constantly
      आत्मानम् | अपने को | the self
      रहसि | एकांत में | in seclusion
      स्थितः | रहकर | staying
      एकाकी | अकेला | alone
      यतचित्तात्मा | मन-शरीर को वश में किए | with mind and body restrained
      निराशीः | चाह से रहित | without expectation
      अपरिग्रहः | संग्रह से रहित | without possessions
  - original: |
      शुचौ देशे प्रतिष्ठाप्य स्थिरमासनमात्मनः।
      नात्युच्छ्रितं नातिनीचं चैलाजिनकुशोत्तरम्॥
    translations:
      simple:
        hi: "वह किसी स्वच्छ जगह पर अपना ऐसा आसन लगाए जो हिले नहीं और न बहुत ऊँचा हो, न बहुत नीचा। उसमें सबसे नीचे कुश, फिर मृगछाला और ऊपर कपड़ा बिछा हो।"
        en: "In a clean spot the yogi should prepare a firm seat, neither too high nor too low, spreading kusha (a sacred grass), then a deerskin, then a cloth."
      literal:
        hi: "पवित्र स्थान में अपना स्थिर आसन स्थापित करके, जो न अति ऊँचा हो, न अति नीचा, और जिस पर वस्त्र, मृगचर्म तथा कुश बिछे हों,"
        en: "Having set up in a pure place a firm seat for himself, not too raised, not too low, overlaid with cloth, deerskin and kusha grass,"
    words: |
      शुचौ | पवित्र | in a pure
      देशे | स्थान में | place
      प्रतिष्ठाप्य | स्थापित करके | having set up
      स्थिरम् | स्थिर | firm
      आसनम् | आसन | a seat
      आत्मनः | अपना | for himself
      न | न | not
      अत्युच्छ्रितम् | बहुत ऊँचा | too high
      न | न | not
      अतिनीचम् | बहुत नीचा | too low
      चैलाजिनकुशोत्तरम् | वस्त्र, मृगछाला, कुश बिछा | laid with cloth, deerskin and kusha
  - original: |
      तत्रैकाग्रं मनः कृत्वा यतचित्तेन्द्रियक्रियः।
      उपविश्यासने युञ्ज्याद्योगमात्मविशुद्धये॥
    translations:
      simple:
        hi: "उस आसन पर बैठकर वह विचारों और इंद्रियों की हलचल को थामे, मन को एक जगह टिकाए और भीतर की शुद्धि के लिए योग साधे।"
        en: "Sitting on that seat, the yogi should quieten thoughts and senses, bring the mind to a single point, and practise yoga to become pure within."
      literal:
        hi: "वहाँ आसन पर बैठकर, मन को एकाग्र करके, चित्त और इंद्रियों की क्रियाओं को संयत किए हुए आत्मशुद्धि के लिए योग में लगे।"
        en: "There, having made the mind one-pointed, with the workings of thought and senses restrained, seated on the seat, let him practise yoga for the purification of the self."
    words: |
      तत्र | वहाँ | there
      एकाग्रम् | एकाग्र | one-pointed
      मनः | मन को | the mind
      कृत्वा | करके | having made
      यतचित्तेन्द्रियक्रियः | चित्त-इंद्रियों की क्रिया रोके | with thought and senses restrained
      उपविश्य | बैठकर | sitting
      आसने | आसन पर | on the seat
      युञ्ज्यात् | अभ्यास करे | should practise
      योगम् | योग का | yoga
      आत्मविशुद्धये | आत्मशुद्धि के लिए | for self-purification
  - original: |
      समं कायशिरोग्रीवं धारयन्नचलं स्थिरः।
      सम्प्रेक्ष्य नासिकाग्रं स्वं दिशश्चानवलोकयन्॥
    translations:
      simple:
        hi: "वह धड़, सिर और गर्दन को एक सीध में रखकर बिना हिले बैठे। दृष्टि अपनी नाक की नोक पर रखे और इधर-उधर न देखे।"
        en: "The yogi should sit still, with back, head and neck in a straight line, resting the gaze on the tip of the nose and not glancing around."
      literal:
        hi: "काया, सिर और ग्रीवा को सम और अचल धारण करता हुआ, स्थिर होकर, अपनी नासिका के अग्रभाग को देखकर और दिशाओं को न देखता हुआ,"
        en: "Holding trunk, head and neck even and unmoving, steady, gazing at the tip of his own nose and not looking in any direction,"
    words: |
      समम् | सीधा | straight
      कायशिरोग्रीवम् | धड़, सिर और गर्दन को | trunk, head and neck
      धारयन् | रखता हुआ | holding
      अचलम् | अचल | unmoving
      स्थिरः | स्थिर होकर | steady
      सम्प्रेक्ष्य | देखकर | gazing at
      नासिकाग्रम् | नाक की नोक को | the tip of the nose
      स्वम् | अपनी | his own
      दिशः | दिशाओं को | the directions
      च | और | and
      अनवलोकयन् | न देखता हुआ | not looking at
  - original: |
      प्रशान्तात्मा विगतभीर्ब्रह्मचारिव्रते स्थितः।
      मनः संयम्य मच्चित्तो युक्त आसीत मत्परः॥
    translations:
      simple:
        hi: "वह शांत और निडर रहे, ब्रह्मचर्य का पालन करे और मन को सँभालकर मुझमें लगाए। मुझे ही अपना सबसे ऊँचा लक्ष्य मानकर ध्यान में बैठे।"
        en: "Calm, unafraid and true to the vow of chastity, the yogi should gather the mind and sit in meditation, thinking of me and holding me as the highest goal."
      literal:
        hi: "प्रशांत आत्मा वाला, भयमुक्त, ब्रह्मचारी के व्रत में स्थित, मन का संयम करके मुझमें चित्त लगाए, युक्त और मेरे परायण होकर बैठे।"
        en: "With self tranquil, fear gone, established in the vow of a brahmachari (a celibate student), having restrained the mind, with thought on me, let him sit yoked, intent on me."
    words: |
      प्रशान्तात्मा | शांत मन वाला | tranquil in self
      विगतभीः | भय से मुक्त | free of fear
      ब्रह्मचारिव्रते | ब्रह्मचर्य के व्रत में | in the vow of chastity
      स्थितः | स्थित | established
      मनः | मन को | the mind
      संयम्य | वश में करके | having restrained
      मच्चित्तः | मुझमें चित्त लगाए | with thought on me
      युक्तः | योगयुक्त | yoked
      आसीत | बैठे | should sit
      मत्परः | मेरे परायण | intent on me
  - original: |
      युञ्जन्नेवं सदात्मानं योगी नियतमानसः।
      शान्तिं निर्वाणपरमां मत्संस्थामधिगच्छति॥
    translations:
      simple:
        hi: "मन को वश में रखकर सदा इसी तरह अभ्यास करने वाला योगी वह शांति पाता है जो मुझमें बसती है और जिसकी पूर्णता मोक्ष है।"
        en: "Practising like this always, with a disciplined mind, the yogi finds the peace that lives in me and is fulfilled in final freedom."
      literal:
        hi: "इस प्रकार सदा अपने को योग में लगाता हुआ, नियत मन वाला योगी मुझमें स्थित उस शांति को पाता है जिसकी पराकाष्ठा निर्वाण है।"
        en: "Thus ever yoking the self, the yogi of controlled mind attains the peace that culminates in nirvana and abides in me."
    words: |
      युञ्जन् | योग में लगाता हुआ | yoking
      एवम् | इस प्रकार | thus
      सदा | सदा | always
      आत्मानम् | अपने को | the self
      योगी | योगी | the yogi
      नियतमानसः | संयत मन वाला | of controlled mind
      शान्तिम् | शांति को | peace
      निर्वाणपरमाम् | निर्वाण में पूर्ण होने वाली | culminating in nirvana
      मत्संस्थाम् | मुझमें स्थित | abiding in me
      अधिगच्छति | पाता है | attains
  - original: |
      नात्यश्नतस्तु योगोऽस्ति न चैकान्तमनश्नतः।
      न चाति स्वप्नशीलस्य जाग्रतो नैव चार्जुन॥
    translations:
      simple:
        hi: "अर्जुन, योग न बहुत खाने से सधता है, न बिल्कुल भूखे रहने से; न बहुत सोने से और न जागते ही रहने से।"
        en: "Arjuna, yoga does not come from eating too much or from starving yourself, nor from sleeping too long or going without sleep."
      literal:
        hi: "परंतु हे अर्जुन, योग न अति खाने वाले का होता है, न सर्वथा न खाने वाले का, न अति सोने के स्वभाव वाले का और न ही जागते रहने वाले का।"
        en: "But there is no yoga for one who eats to excess, nor for one who does not eat at all, nor for one given to too much sleep, nor indeed for one who stays awake, O Arjuna."
    words: |
      न | नहीं | not
      अति | बहुत | too much
      अश्नतः | खाने वाले का | for one who eats
      तु | परंतु | but
      योगः | योग | yoga
      अस्ति | होता है | there is
      न | न | not
      च | और | and
      एकान्तम् | बिल्कुल | at all
      अनश्नतः | न खाने वाले का | for one who does not eat
      न | न | not
      च | और | and
      अति | बहुत | too much
      स्वप्नशीलस्य | सोने वाले का | for one given to sleep
      जाग्रतः | जागते रहने वाले का | for one who stays awake
      न | न | not
      एव | ही | indeed
      च | और | and
      अर्जुन | हे अर्जुन | O Arjuna
  - original: |
      युक्ताहारविहारस्य युक्तचेष्टस्य कर्मसु।
      युक्तस्वप्नावबोधस्य योगो भवति दुःखहा॥
    translations:
      simple:
        hi: "जिसका खाना-पीना, घूमना-फिरना, कामकाज और सोना-जागना संतुलित है, योग उसके दुःख दूर कर देता है।"
        en: "Yoga puts an end to sorrow for one who is balanced in food and leisure, in work, and in sleeping and waking."
      literal:
        hi: "युक्त आहार-विहार वाले, कर्मों में युक्त चेष्टा वाले और युक्त निद्रा-जागरण वाले का योग दुःख का नाशक होता है।"
        en: "For one measured in food and recreation, measured in effort in actions, measured in sleep and waking, yoga becomes the destroyer of sorrow."
    words: |
      युक्ताहारविहारस्य | संतुलित आहार-विहार वाले का | for one measured in food and leisure
      युक्तचेष्टस्य | संतुलित चेष्टा वाले का | measured in effort
      कर्मसु | कर्मों में | in actions
      युक्तस्वप्नावबोधस्य | संतुलित सोने-जागने वाले का | measured in sleep and waking
      योगः | योग | yoga
      भवति | होता है | becomes
      दुःखहा | दुःख मिटाने वाला | the destroyer of sorrow
  - original: |
      यदा विनियतं चित्तमात्मन्येवावतिष्ठते।
      निःस्पृहः सर्वकामेभ्यो युक्त इत्युच्यते तदा॥
    translations:
      simple:
        hi: "जब सधा हुआ मन केवल आत्मा में ठहर जाता है और किसी भोग की लालसा नहीं रहती, तब मनुष्य योग में स्थित कहलाता है।"
        en: "When the well-trained mind comes to rest in the self alone and no craving is left, a person is said to be established in yoga."
      literal:
        hi: "जब भली भाँति नियत चित्त आत्मा में ही स्थित होता है, तब सब कामनाओं से निःस्पृह मनुष्य ‘युक्त’ कहा जाता है।"
        en: "When thought, well restrained, abides in the self alone, then one who is without longing for any desires is called ‘yoked’."
    words: |
      यदा | जब | when
      विनियतम् | भली भाँति संयत | well restrained
      चित्तम् | चित्त | thought
      आत्मनि | आत्मा में | in the self
      एव | ही | alone
      अवतिष्ठते | ठहरता है | abides
      निःस्पृहः | लालसा से रहित | without longing
      सर्वकामेभ्यः | सब कामनाओं से | for any desires
      युक्तः | योगयुक्त | yoked
      इति | ऐसा | thus
      उच्यते | कहा जाता है | is called
      तदा | तब | then
  - original: |
      यथा दीपो निवातस्थो नेङ्गते सोपमा स्मृता।
      योगिनो यतचित्तस्य युञ्जतो योगमात्मनः॥
    translations:
      simple:
        hi: "जहाँ हवा न चलती हो, वहाँ दीये की लौ नहीं काँपती। आत्मा के ध्यान में लगे योगी का सधा हुआ मन भी ऐसा ही बताया गया है।"
        en: "A lamp sheltered from the wind does not flicker. That is the image given for the steady mind of a yogi meditating on the self."
      literal:
        hi: "जैसे वायुरहित स्थान में रखा दीप नहीं हिलता, वही उपमा आत्मा के योग का अभ्यास करते हुए संयत चित्त वाले योगी की मानी गई है।"
        en: "As a lamp standing in a windless place does not stir: that simile is recalled for the yogi of restrained thought who practises the yoga of the self."
    words: |
      यथा | जैसे | as
      दीपः | दीपक | a lamp
      निवातस्थः | बिना हवा की जगह में रखा | in a windless place
      न | नहीं | not
      इङ्गते | हिलता | flickers
      सा | वह | that
      उपमा | उपमा | simile
      स्मृता | मानी गई है | is recalled
      योगिनः | योगी की | for the yogi
      यतचित्तस्य | संयत चित्त वाले | of restrained thought
      युञ्जतः | अभ्यास करते हुए | practising
      योगम् | योग का | the yoga
      आत्मनः | आत्मा के | of the self
  - original: |
      यत्रोपरमते चित्तं निरुद्धं योगसेवया।
      यत्र चैवात्मनात्मानं पश्यन्नात्मनि तुष्यति॥
    translations:
      simple:
        hi: "उस अवस्था में योग के अभ्यास से थमा हुआ मन शांत हो जाता है। साधक स्वयं आत्मा का दर्शन करता है और उसी में संतुष्ट रहता है।"
        en: "In that state the mind, stilled by the practice of yoga, falls quiet. The seeker sees the self directly and is content in the self."
      literal:
        hi: "जहाँ योग के सेवन से निरुद्ध चित्त उपरत हो जाता है, और जहाँ आत्मा से आत्मा को देखता हुआ मनुष्य आत्मा में ही संतुष्ट होता है;"
        en: "Where thought, checked by the practice of yoga, comes to rest, and where, seeing the self by the self, one is content in the self alone;"
    words: |
      यत्र | जहाँ | where
      उपरमते | शांत हो जाता है | comes to rest
      चित्तम् | चित्त | thought
      निरुद्धम् | रोका हुआ | checked
      योगसेवया | योग के अभ्यास से | by the practice of yoga
      यत्र | जहाँ | where
      च | और | and
      एव | ही | alone
      आत्मना | अपने द्वारा | by the self
      आत्मानम् | आत्मा को | the self
      पश्यन् | देखता हुआ | seeing
      आत्मनि | आत्मा में | in the self
      तुष्यति | संतुष्ट होता है | is content
  - original: |
      सुखमात्यन्तिकं यत्तद्बुद्धिग्राह्यमतीन्द्रियम्।
      वेत्ति यत्र न चैवायं स्थितश्चलति तत्त्वतः॥
    translations:
      simple:
        hi: "वहाँ उसे वह असीम सुख मिलता है जिस तक इंद्रियाँ नहीं पहुँचतीं, पर बुद्धि पहुँच सकती है। उसमें टिक जाने पर वह सत्य से कभी नहीं डिगता।"
        en: "There the seeker knows a boundless joy that the senses cannot reach but the understanding can. Once settled there, they never slip from the truth."
      literal:
        hi: "जहाँ वह उस आत्यंतिक सुख को जानता है जो बुद्धि से ग्राह्य और इंद्रियों से परे है, और जहाँ स्थित हुआ यह तत्त्व से विचलित होता ही नहीं;"
        en: "Where he knows that endless happiness which is grasped by the intellect and is beyond the senses, and, established in which, he does not move at all from reality;"
    words: |
      सुखम् | सुख को | happiness
      आत्यन्तिकम् | असीम | endless
      यत् | जो | which
      तत् | उस | that
      बुद्धिग्राह्यम् | बुद्धि से ग्रहण होने वाला | grasped by the intellect
      अतीन्द्रियम् | इंद्रियों से परे | beyond the senses
      वेत्ति | जानता है | knows
      यत्र | जहाँ | where
      न | नहीं | not
      च | और | and
      एव | ही | at all
      अयम् | यह योगी | he
      स्थितः | स्थित हुआ | established
      चलति | डिगता | moves
      तत्त्वतः | तत्त्व से | from reality
  - original: |
      यं लब्ध्वा चापरं लाभं मन्यते नाधिकं ततः।
      यस्मिन्स्थितो न दुःखेन गुरुणापि विचाल्यते॥
    translations:
      simple:
        hi: "उसे पा लेने पर कोई और लाभ उससे बड़ा नहीं लगता। उसमें टिके हुए मनुष्य को भारी से भारी दुःख भी हिला नहीं पाता।"
        en: "After gaining it, no other gain seems greater. One who rests in it is not shaken even by the heaviest grief."
      literal:
        hi: "और जिसे पाकर वह दूसरे लाभ को उससे अधिक नहीं मानता, जिसमें स्थित होकर भारी दुःख से भी विचलित नहीं किया जाता;"
        en: "And having gained which, he thinks no other gain greater than that; established in which, he is not shaken even by heavy sorrow;"
    words: |
      यम् | जिसे | which
      लब्ध्वा | पाकर | having gained
      च | और | and
      अपरम् | दूसरे | another
      लाभम् | लाभ को | gain
      मन्यते | मानता | thinks
      न | नहीं | not
      अधिकम् | बढ़कर | greater
      ततः | उससे | than that
      यस्मिन् | जिसमें | in which
      स्थितः | स्थित | established
      न | नहीं | not
      दुःखेन | दुःख से | by sorrow
      गुरुणा | भारी | heavy
      अपि | भी | even
      विचाल्यते | डिगाया जाता | is shaken
  - original: |
      तं विद्याद्दुःखसंयोगवियोगं योगसंज्ञितम्।
      स निश्चयेन योक्तव्यो योगोऽनिर्विण्णचेतसा॥
    translations:
      simple:
        hi: "दुःख से नाता टूट जाने की इसी अवस्था का नाम योग है। इसका अभ्यास पक्के निश्चय से और बिना हिम्मत हारे करना चाहिए।"
        en: "Know that this breaking of the bond with sorrow is what is meant by yoga. It should be practised with resolve and without losing heart."
      literal:
        hi: "दुःख के संयोग से उस वियोग को ‘योग’ नाम वाला जाने। वह योग निश्चय के साथ, खिन्न न हुए चित्त से साधने योग्य है।"
        en: "Let him know this parting from union with sorrow by the name of yoga. That yoga is to be practised with determination, with a mind that does not despond."
    words: |
      तम् | उसे | that
      विद्यात् | जाने | one should know
      दुःखसंयोगवियोगम् | दुःख के संयोग से छूटना | parting from union with sorrow
      योगसंज्ञितम् | योग नाम वाला | named yoga
      सः | वह | that
      निश्चयेन | निश्चय से | with determination
      योक्तव्यः | साधना चाहिए | is to be practised
      योगः | योग | yoga
      अनिर्विण्णचेतसा | न उकताए चित्त से | with an undismayed mind
  - original: |
      सङ्कल्पप्रभवान्कामांस्त्यक्त्वा सर्वानशेषतः।
      मनसैवेन्द्रियग्रामं विनियम्य समन्ततः॥
    translations:
      simple:
        hi: "साधक मन की कल्पनाओं से उपजी सारी इच्छाएँ पूरी तरह छोड़ दे और मन के बल से ही सब इंद्रियों को हर ओर से समेट ले।"
        en: "The seeker should give up entirely every desire that springs from the mind’s scheming, and use the mind itself to draw in the senses from every side."
      literal:
        hi: "संकल्प से उत्पन्न सब कामनाओं को निःशेष त्यागकर, मन से ही इंद्रियों के समूह को सब ओर से नियंत्रित करके,"
        en: "Having abandoned without remainder all desires born of sankalpa, having restrained the host of the senses on all sides by the mind alone,"
    words: |
      सङ्कल्पप्रभवान् | संकल्प से उपजी | born of intent
      कामान् | कामनाओं को | desires
      त्यक्त्वा | छोड़कर | having abandoned
      सर्वान् | सब | all
      अशेषतः | पूरी तरह | without remainder
      मनसा | मन से | by the mind
      एव | ही | alone
      इन्द्रियग्रामम् | इंद्रियों के समूह को | the host of senses
      विनियम्य | रोककर | having restrained
      समन्ततः | सब ओर से | on all sides
  - original: |
      शनैः शनैरुपरमेद्बुद्ध्या धृतिगृहीतया।
      आत्मसंस्थं मनः कृत्वा न किञ्चिदपि चिन्तयेत्॥
    translations:
      simple:
        hi: "धीरज भरी बुद्धि के सहारे वह धीरे-धीरे शांत होता जाए। मन को आत्मा में टिकाकर फिर और कुछ न सोचे।"
        en: "Little by little, with patient understanding, the seeker should grow still, settle the mind in the self, and think of nothing else."
      literal:
        hi: "धृति से थामी हुई बुद्धि के द्वारा धीरे-धीरे उपरत हो; मन को आत्मा में स्थित करके कुछ भी चिंतन न करे।"
        en: "Slowly, slowly let him come to rest, by an intellect held with firmness; having made the mind abide in the self, let him not think of anything at all."
    words: |
      शनैः | धीरे | slowly
      शनैः | धीरे | slowly
      उपरमेत् | शांत हो जाए | should come to rest
      बुद्ध्या | बुद्धि से | by the intellect
      धृतिगृहीतया | धैर्य से थामी हुई | held with firmness
      आत्मसंस्थम् | आत्मा में स्थित | abiding in the self
      मनः | मन को | the mind
      कृत्वा | करके | having made
      न | नहीं | not
      किञ्चित् | कुछ | anything
      अपि | भी | at all
      चिन्तयेत् | सोचे | should think of
  - original: |
      यतो यतो निश्चरति मनश्चञ्चलमस्थिरम्।
      ततस्ततो नियम्यैतदात्मन्येव वशं नयेत्॥
    translations:
      simple:
        hi: "यह चंचल, कहीं न टिकने वाला मन जिधर-जिधर भागे, उधर-उधर से इसे लौटाकर आत्मा में ही लगाए।"
        en: "Wherever the restless, unsteady mind runs off to, the seeker should bring it back from there and settle it in the self."
      literal:
        hi: "चंचल और अस्थिर मन जिस-जिस कारण से बाहर निकलता है, उस-उस से इसे रोककर आत्मा के ही वश में लाए।"
        en: "From whatever cause the fickle, unsteady mind wanders out, restraining it from that, let him lead it under control in the self alone."
    words: |
      यतः यतः | जिस-जिस से | from whatever
      निश्चरति | बाहर भटकता है | wanders out
      मनः | मन | the mind
      चञ्चलम् | चंचल | fickle
      अस्थिरम् | अस्थिर | unsteady
      ततः ततः | उस-उस से | from each such thing
      नियम्य | रोककर | restraining
      एतत् | इसे | it
      आत्मनि | आत्मा में | in the self
      एव | ही | alone
      वशम् | वश में | under control
      नयेत् | लाए | should lead
  - original: |
      प्रशान्तमनसं ह्येनं योगिनं सुखमुत्तमम्।
      उपैति शान्तरजसं ब्रह्मभूतमकल्मषम्॥
    translations:
      simple:
        hi: "जिस योगी का मन शांत है, जिसकी बेचैनी मिट गई है, जो निष्पाप है और ब्रह्ममय हो गया है, सबसे ऊँचा सुख स्वयं उसके पास आता है।"
        en: "The highest happiness comes to the yogi whose mind is peaceful and whose passions have cooled, who is free of sin and shares the nature of Brahman, the ultimate reality."
      literal:
        hi: "क्योंकि प्रशांत मन वाले, शांत रजोगुण वाले, ब्रह्मभूत और कल्मषरहित इस योगी के पास उत्तम सुख आता है।"
        en: "For supreme happiness comes to this yogi of tranquil mind, whose rajas (passion) is stilled, who has become Brahman, who is without stain."
    words: |
      प्रशान्तमनसम् | शांत मन वाले | of tranquil mind
      हि | क्योंकि | for
      एनम् | इस | to this
      योगिनम् | योगी को | yogi
      सुखम् | सुख | happiness
      उत्तमम् | उत्तम | supreme
      उपैति | मिलता है | comes
      शान्तरजसम् | शांत रजोगुण वाले | whose passion is stilled
      ब्रह्मभूतम् | ब्रह्ममय हुए | who has become Brahman
      अकल्मषम् | निष्पाप | without stain
  - original: |
      युञ्जन्नेवं सदात्मानं योगी विगतकल्मषः।
      सुखेन ब्रह्मसंस्पर्शमत्यन्तं सुखमश्नुते॥
    translations:
      simple:
        hi: "इस तरह निरंतर अभ्यास करने वाले योगी के पाप धुल जाते हैं, और वह सहज ही ब्रह्म के स्पर्श का अपार आनंद पाता है।"
        en: "By keeping to this practice the yogi is cleansed of sin, and easily finds the limitless joy of touching Brahman."
      literal:
        hi: "इस प्रकार सदा अपने को योग में लगाता हुआ कल्मषरहित योगी सुगमता से ब्रह्म के संस्पर्श रूप अत्यंत सुख को भोगता है।"
        en: "Thus ever yoking the self, the yogi, his stains gone, enjoys with ease the endless happiness that is contact with Brahman."
    words: |
      युञ्जन् | योग में लगाता हुआ | yoking
      एवम् | इस प्रकार | thus
      सदा | सदा | always
      आत्मानम् | अपने को | the self
      योगी | योगी | the yogi
      विगतकल्मषः | पाप से मुक्त | freed of stain
      सुखेन | सहज ही | with ease
      ब्रह्मसंस्पर्शम् | ब्रह्म के स्पर्श रूप | contact with Brahman
      अत्यन्तम् | अपार | endless
      सुखम् | सुख को | happiness
      अश्नुते | भोगता है | enjoys
  - original: |
      सर्वभूतस्थमात्मानं सर्वभूतानि चात्मनि।
      ईक्षते योगयुक्तात्मा सर्वत्र समदर्शनः॥
    translations:
      simple:
        hi: "योग में रमा हुआ मनुष्य सबको एक दृष्टि से देखता है। उसे हर प्राणी में आत्मा और आत्मा में हर प्राणी दिखाई देता है।"
        en: "One who is absorbed in yoga looks on everything equally, and sees the self in every being and every being in the self."
      literal:
        hi: "योग से युक्त आत्मा वाला, सर्वत्र समदर्शी मनुष्य आत्मा को सब प्राणियों में स्थित और सब प्राणियों को आत्मा में देखता है।"
        en: "He whose self is yoked in yoga, seeing the same everywhere, beholds the self dwelling in all beings and all beings in the self."
    words: |
      सर्वभूतस्थम् | सब प्राणियों में स्थित | dwelling in all beings
      आत्मानम् | आत्मा को | the self
      सर्वभूतानि | सब प्राणियों को | all beings
      च | और | and
      आत्मनि | आत्मा में | in the self
      ईक्षते | देखता है | beholds
      योगयुक्तात्मा | योग में लगे मन वाला | one yoked in yoga
      सर्वत्र | सब जगह | everywhere
      समदर्शनः | समान दृष्टि वाला | seeing the same
  - original: |
      यो मां पश्यति सर्वत्र सर्वं च मयि पश्यति।
      तस्याहं न प्रणश्यामि स च मे न प्रणश्यति॥
    translations:
      simple:
        hi: "जो हर जगह मुझे देखता है और सब कुछ मुझमें देखता है, मैं उससे कभी ओझल नहीं होता और वह मुझसे कभी ओझल नहीं होता।"
        en: "Whoever sees me in everything, and everything in me, never loses sight of me, and I never lose sight of them."
      literal:
        hi: "जो मुझे सर्वत्र देखता है और सबको मुझमें देखता है, उसके लिए मैं लुप्त नहीं होता और वह मेरे लिए लुप्त नहीं होता।"
        en: "He who sees me everywhere and sees all in me, for him I do not vanish, and he does not vanish for me."
    words: |
      यः | जो | who
      माम् | मुझे | me
      पश्यति | देखता है | sees
      सर्वत्र | सब जगह | everywhere
      सर्वम् | सब कुछ | all
      च | और | and
      मयि | मुझमें | in me
      पश्यति | देखता है | sees
      तस्य | उसके लिए | for him
      अहम् | मैं | I
      न | नहीं | not
      प्रणश्यामि | ओझल होता | vanish
      सः | वह | he
      च | और | and
      मे | मेरे लिए | for me
      न | नहीं | not
      प्रणश्यति | ओझल होता | vanishes
  - original: |
      सर्वभूतस्थितं यो मां भजत्येकत्वमास्थितः।
      सर्वथा वर्तमानोऽपि स योगी मयि वर्तते॥
    translations:
      simple:
        hi: "जो योगी एकता के भाव में टिककर सब प्राणियों में बसे मुझको भजता है, वह जैसे भी रहे, मुझमें ही रहता है।"
        en: "The yogi who holds to oneness and worships me as present in every being lives in me, whatever their way of life."
      literal:
        hi: "जो एकत्व में स्थित होकर सब प्राणियों में स्थित मुझको भजता है, वह योगी सब प्रकार से व्यवहार करता हुआ भी मुझमें रहता है।"
        en: "He who, established in oneness, worships me dwelling in all beings, that yogi, though living in whatever way, lives in me."
    words: |
      सर्वभूतस्थितम् | सब प्राणियों में स्थित | dwelling in all beings
      यः | जो | who
      माम् | मुझे | me
      भजति | भजता है | worships
      एकत्वम् | एकता में | in oneness
      आस्थितः | टिका हुआ | established
      सर्वथा | हर प्रकार से | in whatever way
      वर्तमानः | रहता हुआ | living
      अपि | भी | though
      सः | वह | that
      योगी | योगी | yogi
      मयि | मुझमें | in me
      वर्तते | रहता है | lives
  - original: |
      आत्मौपम्येन सर्वत्र समं पश्यति योऽर्जुन।
      सुखं वा यदि वा दुःखं स योगी परमो मतः॥
    translations:
      simple:
        hi: "अर्जुन, जो सबके सुख और दुःख को अपने ही सुख-दुःख जैसा समझता है, वह सबसे ऊँचा योगी माना गया है।"
        en: "Arjuna, one who sees the joy and the pain of all others as being just like their own is held to be the finest yogi."
      literal:
        hi: "हे अर्जुन, जो अपनी उपमा से सर्वत्र सम देखता है, चाहे सुख हो या दुःख, वह योगी परम माना गया है।"
        en: "He who, by likeness to himself, sees the same everywhere, O Arjuna, whether it be pleasure or pain, that yogi is deemed supreme."
    words: |
      आत्मौपम्येन | अपने समान मानकर | by likeness to himself
      सर्वत्र | सब जगह | everywhere
      समम् | समान | the same
      पश्यति | देखता है | sees
      यः | जो | who
      अर्जुन | हे अर्जुन | O Arjuna
      सुखम् | सुख | pleasure
      वा | या | either
      यदि वा | अथवा | or else
      दुःखम् | दुःख | pain
      सः | वह | that
      योगी | योगी | yogi
      परमः | सबसे श्रेष्ठ | supreme
      मतः | माना गया है | is deemed
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      योऽयं योगस्त्वया प्रोक्तः साम्येन मधुसूदन।
      एतस्याहं न पश्यामि चञ्चलत्वात्स्थितिं स्थिराम्॥
    translations:
      simple:
        hi: "हे मधुसूदन, आपने समता का जो यह योग बताया, मुझे नहीं लगता कि वह टिक पाएगा, क्योंकि मन बहुत चंचल है।"
        en: "Krishna, you have taught this yoga of even-mindedness, but I cannot see how it can last when the mind is so restless."
      literal:
        hi: "हे मधुसूदन, आपके द्वारा समता के रूप में जो यह योग कहा गया, चंचलता के कारण मैं इसकी स्थिर स्थिति नहीं देखता।"
        en: "This yoga which has been declared by you as sameness, O Madhusudana, I do not see its firm standing, because of restlessness."
    words: |
      यः | जो | which
      अयम् | यह | this
      योगः | योग | yoga
      त्वया | आपके द्वारा | by you
      प्रोक्तः | कहा गया | declared
      साम्येन | समता के रूप में | as sameness
      मधुसूदन | हे मधुसूदन | O slayer of Madhu
      एतस्य | इसकी | its
      अहम् | मैं | I
      न | नहीं | not
      पश्यामि | देखता | see
      चञ्चलत्वात् | चंचलता के कारण | because of restlessness
      स्थितिम् | स्थिति | standing
      स्थिराम् | स्थिर | firm
  - original: |
      चञ्चलं हि मनः कृष्ण प्रमाथि बलवद्दृढम्।
      तस्याहं निग्रहं मन्ये वायोरिव सुदुष्करम्॥
    translations:
      simple:
        hi: "हे कृष्ण, मन चंचल है, उथल-पुथल मचाता है, बलवान है और हठी है। मुझे तो उसे रोकना हवा को रोकने जितना कठिन लगता है।"
        en: "The mind is restless, Krishna. It is stormy, strong and stubborn. Holding it still seems to me as hard as holding the wind."
      literal:
        hi: "क्योंकि हे कृष्ण, मन चंचल, मथ डालने वाला, बलवान और दृढ़ है। मैं उसका निग्रह वायु के निग्रह जैसा अति दुष्कर मानता हूँ।"
        en: "For the mind is fickle, O Krishna, churning, powerful and unyielding. I think its restraint, like that of the wind, very hard to achieve."
    words: |
      चञ्चलम् | चंचल | fickle
      हि | क्योंकि | for
      मनः | मन | the mind
      कृष्ण | हे कृष्ण | O Krishna
      प्रमाथि | मथ डालने वाला | churning
      बलवत् | बलवान | powerful
      दृढम् | हठी | unyielding
      तस्य | उसका | its
      अहम् | मैं | I
      निग्रहम् | रोकना | restraint
      मन्ये | मानता हूँ | think
      वायोः | वायु के | of the wind
      इव | समान | like
      सुदुष्करम् | बहुत कठिन | very hard
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      असंशयं महाबाहो मनो दुर्निग्रहं चलम्।
      अभ्यासेन तु कौन्तेय वैराग्येण च गृह्यते॥
    translations:
      simple:
        hi: "अर्जुन, इसमें संदेह नहीं कि मन चंचल है और मुश्किल से काबू में आता है। फिर भी अभ्यास और वैराग्य से उसे वश में किया जा सकता है।"
        en: "No doubt, Arjuna, the mind is restless and hard to control. Yet it can be mastered through practice and detachment."
      literal:
        hi: "हे महाबाहु, निःसंदेह मन कठिनाई से रुकने वाला और चंचल है; परंतु हे कौंतेय, अभ्यास से और वैराग्य से वह पकड़ में आता है।"
        en: "Without doubt, O mighty-armed one, the mind is hard to restrain and ever moving; but by practice, O son of Kunti, and by dispassion it is held."
    words: |
      असंशयम् | निःसंदेह | without doubt
      महाबाहो | हे महाबाहु | O mighty-armed one
      मनः | मन | the mind
      दुर्निग्रहम् | कठिनाई से रुकने वाला | hard to restrain
      चलम् | चंचल | ever moving
      अभ्यासेन | अभ्यास से | by practice
      तु | परंतु | but
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      वैराग्येण | वैराग्य से | by dispassion
      च | और | and
      गृह्यते | वश में आता है | is held
  - original: |
      असंयतात्मना योगो दुष्प्राप इति मे मतिः।
      वश्यात्मना तु यतता शक्योऽवाप्तुमुपायतः॥
    translations:
      simple:
        hi: "मैं मानता हूँ कि जिसका अपने ऊपर संयम नहीं, उसके लिए योग कठिन है। पर जो संयमी है और लगा रहता है, वह सही उपाय से उसे पा सकता है।"
        en: "In my view, yoga is hard to reach without self-control. But someone who has self-control and keeps trying can reach it by the right means."
      literal:
        hi: "असंयत आत्मा वाले के द्वारा योग कठिनाई से प्राप्य है, ऐसा मेरा मत है; परंतु वश में की हुई आत्मा वाले, यत्न करते हुए मनुष्य के द्वारा वह उपाय से पाया जा सकता है।"
        en: "Yoga is hard to attain for one whose self is unrestrained: such is my view. But by one whose self is subdued, who strives, it can be attained through the proper means."
    words: |
      असंयतात्मना | असंयमी के द्वारा | by one unrestrained
      योगः | योग | yoga
      दुष्प्रापः | पाना कठिन | hard to attain
      इति | ऐसा | such
      मे | मेरा | my
      मतिः | मत | view
      वश्यात्मना | संयमी के द्वारा | by one self-controlled
      तु | परंतु | but
      यतता | यत्न करने वाले | who strives
      शक्यः | संभव है | is possible
      अवाप्तुम् | पाना | to attain
      उपायतः | उपाय से | through the proper means
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      अयतिः श्रद्धयोपेतो योगाच्चलितमानसः।
      अप्राप्य योगसंसिद्धिं कां गतिं कृष्ण गच्छति॥
    translations:
      simple:
        hi: "हे कृष्ण, जिसमें श्रद्धा तो है पर प्रयत्न पूरा नहीं, और जिसका मन योग से भटक जाता है, योग में सफल न होने पर उसका क्या होता है?"
        en: "Krishna, suppose someone has faith but falls short in effort, so that the mind strays and yoga is never completed. What becomes of that person?"
      literal:
        hi: "हे कृष्ण, श्रद्धा से युक्त किंतु यत्न में शिथिल, योग से विचलित मन वाला मनुष्य योग की संसिद्धि को न पाकर किस गति को जाता है?"
        en: "One who does not strive, though endowed with faith, whose mind has strayed from yoga, not attaining perfection in yoga, to what end does he go, O Krishna?"
    words: |
      अयतिः | यत्न में ढीला | one who does not strive
      श्रद्धया | श्रद्धा से | with faith
      उपेतः | युक्त | endowed
      योगात् | योग से | from yoga
      चलितमानसः | भटके मन वाला | whose mind has strayed
      अप्राप्य | न पाकर | not attaining
      योगसंसिद्धिम् | योग की सिद्धि को | perfection in yoga
      काम् | किस | to what
      गतिम् | गति को | end
      कृष्ण | हे कृष्ण | O Krishna
      गच्छति | जाता है | goes
  - original: |
      कच्चिन्नोभयविभ्रष्टश्छिन्नाभ्रमिव नश्यति।
      अप्रतिष्ठो महाबाहो विमूढो ब्रह्मणः पथि॥
    translations:
      simple:
        hi: "हे महाबाहु, कहीं ऐसा तो नहीं कि ब्रह्म की राह में भटका वह बेसहारा मनुष्य न इधर का रहे, न उधर का, और बिखरे बादल की तरह मिट जाए?"
        en: "Lost on the way to Brahman, with nowhere to stand, having missed both worldly and spiritual success, does that person not fade away like a scrap of cloud, mighty Krishna?"
      literal:
        hi: "हे महाबाहु, ब्रह्म के पथ में विमूढ़, आधाररहित और दोनों ओर से भ्रष्ट वह कहीं छिन्न बादल की तरह नष्ट तो नहीं हो जाता?"
        en: "Fallen from both, does he not perish like a torn cloud, without foundation, O mighty-armed one, bewildered on the path of Brahman?"
    words: |
      कच्चित् | कहीं | can it be that
      न | नहीं | not
      उभयविभ्रष्टः | दोनों ओर से गिरा | fallen from both
      छिन्नाभ्रम् | बिखरे बादल | a torn cloud
      इव | की तरह | like
      नश्यति | नष्ट हो जाता | perishes
      अप्रतिष्ठः | बिना आधार का | without foundation
      महाबाहो | हे महाबाहु | O mighty-armed one
      विमूढः | भटका हुआ | bewildered
      ब्रह्मणः | ब्रह्म के | of Brahman
      पथि | मार्ग में | on the path
  - original: |
      एतन्मे संशयं कृष्ण छेत्तुमर्हस्यशेषतः।
      त्वदन्यः संशयस्यास्य छेत्ता न ह्युपपद्यते॥
    translations:
      simple:
        hi: "हे कृष्ण, मेरा यह संदेह पूरी तरह दूर कर दीजिए। आपके सिवा इसे मिटाने वाला कोई नहीं मिल सकता।"
        en: "Please clear away this doubt of mine completely, Krishna. There is no one but you who can do it."
      literal:
        hi: "हे कृष्ण, आपके लिए मेरे इस संशय को निःशेष काट देना उचित है; क्योंकि आपके सिवा इस संशय को काटने वाला संभव नहीं है।"
        en: "This doubt of mine, O Krishna, you ought to cut away without remainder; for no cutter of this doubt other than you is to be found."
    words: |
      एतत् | इस | this
      मे | मेरे | my
      संशयम् | संदेह को | doubt
      कृष्ण | हे कृष्ण | O Krishna
      छेत्तुम् | काटना | to cut
      अर्हसि | आपको उचित है | you ought
      अशेषतः | पूरी तरह | without remainder
      त्वदन्यः | आपके सिवा दूसरा | other than you
      संशयस्य | संदेह का | of doubt
      अस्य | इस | this
      छेत्ता | काटने वाला | a cutter
      न | नहीं | not
      हि | क्योंकि | for
      उपपद्यते | संभव है | is to be found
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      पार्थ नैवेह नामुत्र विनाशस्तस्य विद्यते।
      न हि कल्याणकृत्कश्चिद्दुर्गतिं तात गच्छति॥
    translations:
      simple:
        hi: "अर्जुन, ऐसा मनुष्य न इस लोक में नष्ट होता है, न परलोक में। प्यारे, भलाई करने वाले किसी भी मनुष्य का अंत बुरा नहीं होता।"
        en: "Arjuna, such a person is not ruined in this world or the next. No one who does good, dear friend, comes to a bad end."
      literal:
        hi: "हे पार्थ, न यहाँ और न परलोक में ही उसका विनाश होता है; क्योंकि हे तात, कल्याण करने वाला कोई भी दुर्गति को नहीं जाता।"
        en: "O Partha, neither here nor hereafter is there destruction for him; for no doer of good, dear one, goes to an evil state."
    words: |
      पार्थ | हे पृथापुत्र | O son of Pritha
      न | न | neither
      एव | ही | indeed
      इह | इस लोक में | here
      न | न | nor
      अमुत्र | परलोक में | hereafter
      विनाशः | विनाश | destruction
      तस्य | उसका | for him
      विद्यते | होता है | there is
      न | नहीं | not
      हि | क्योंकि | for
      कल्याणकृत् | भला करने वाला | doer of good
      कश्चित् | कोई भी | any
      दुर्गतिम् | दुर्गति को | to an evil state
      तात | हे प्यारे | dear one
      गच्छति | जाता है | goes
  - original: |
      प्राप्य पुण्यकृतां लोकानुषित्वा शाश्वतीः समाः।
      शुचीनां श्रीमतां गेहे योगभ्रष्टोऽभिजायते॥
    translations:
      simple:
        hi: "जिसका योग अधूरा रह गया, वह पुण्यात्माओं के लोकों में जाता है। वहाँ अनगिनत वर्ष रहकर वह किसी सदाचारी और संपन्न घर में जन्म लेता है।"
        en: "One whose yoga was left unfinished goes to the worlds of the virtuous, lives there for countless years, and is then born into a good and prosperous home."
      literal:
        hi: "पुण्य करने वालों के लोकों को पाकर, वहाँ अनंत वर्षों तक रहकर, योगभ्रष्ट मनुष्य पवित्र और श्रीमान लोगों के घर में जन्म लेता है।"
        en: "Having reached the worlds of the doers of merit, having dwelt there for endless years, one fallen from yoga is born in the house of the pure and prosperous."
    words: |
      प्राप्य | पाकर | having reached
      पुण्यकृताम् | पुण्य करने वालों के | of the doers of merit
      लोकान् | लोकों को | the worlds
      उषित्वा | रहकर | having dwelt
      शाश्वतीः | अनगिनत | endless
      समाः | वर्षों तक | years
      शुचीनाम् | पवित्र लोगों के | of the pure
      श्रीमताम् | संपन्न लोगों के | of the prosperous
      गेहे | घर में | in the house
      योगभ्रष्टः | योग से डिगा हुआ | one fallen from yoga
      अभिजायते | जन्म लेता है | is born
  - original: |
      अथवा योगिनामेव कुले भवति धीमताम्।
      एतद्धि दुर्लभतरं लोके जन्म यदीदृशम्॥
    translations:
      simple:
        hi: "या फिर उसका जन्म ज्ञानी योगियों के ही परिवार में होता है। संसार में ऐसा जन्म मिलना और भी दुर्लभ है।"
        en: "Or that person is born into a family of wise yogis, though a birth like this is rarer still in the world."
      literal:
        hi: "अथवा वह बुद्धिमान योगियों के ही कुल में होता है; ऐसा जो जन्म है, यह लोक में निश्चय ही अधिक दुर्लभ है।"
        en: "Or else he comes to be in a family of wise yogis themselves; a birth such as this is indeed harder to obtain in the world."
    words: |
      अथवा | या फिर | or else
      योगिनाम् | योगियों के | of yogis
      एव | ही | themselves
      कुले | कुल में | in a family
      भवति | जन्म लेता है | comes to be
      धीमताम् | बुद्धिमान | wise
      एतत् | यह | this
      हि | निश्चय ही | indeed
      दुर्लभतरम् | और भी दुर्लभ | harder to obtain
      लोके | संसार में | in the world
      जन्म | जन्म | a birth
      यत् | जो | which
      ईदृशम् | ऐसा | of this kind
  - original: |
      तत्र तं बुद्धिसंयोगं लभते पौर्वदेहिकम्।
      यतते च ततो भूयः संसिद्धौ कुरुनन्दन॥
    translations:
      simple:
        hi: "अर्जुन, वहाँ उसे पिछले जन्म में कमाई हुई समझ फिर मिल जाती है, और वह सिद्धि के लिए पहले से बढ़कर प्रयत्न करता है।"
        en: "There, Arjuna, the understanding gained in the earlier life returns, and that person works towards perfection harder than before."
      literal:
        hi: "हे कुरुनंदन, वहाँ वह पूर्व देह के उस बुद्धि-संयोग को पाता है और संसिद्धि के लिए उससे अधिक यत्न करता है।"
        en: "There he obtains that union with understanding which belonged to his former body, and strives more than before for perfection, O joy of the Kurus."
    words: |
      तत्र | वहाँ | there
      तम् | उस | that
      बुद्धिसंयोगम् | बुद्धि के संयोग को | union with understanding
      लभते | पाता है | obtains
      पौर्वदेहिकम् | पिछले शरीर के | of the former body
      यतते | यत्न करता है | strives
      च | और | and
      ततः | उससे | than that
      भूयः | अधिक | more
      संसिद्धौ | सिद्धि के लिए | for perfection
      कुरुनन्दन | हे कुरुनंदन | O joy of the Kurus
  - original: |
      पूर्वाभ्यासेन तेनैव ह्रियते ह्यवशोऽपि सः।
      जिज्ञासुरपि योगस्य शब्दब्रह्मातिवर्तते॥
    translations:
      simple:
        hi: "पहले का वही अभ्यास उसके न चाहने पर भी उसे योग की ओर खींच लेता है। जो योग को केवल जानना चाहता है, वह भी वेद के कर्मकांड के फलों से आगे निकल जाता है।"
        en: "That earlier practice draws the person on, even in spite of themselves. Even one who only wishes to learn about yoga goes beyond the rewards of Vedic ritual."
      literal:
        hi: "उसी पूर्व अभ्यास से वह विवश होकर भी खींच लिया जाता है; योग का जिज्ञासु भी शब्दब्रह्म को लाँघ जाता है।"
        en: "For by that very former practice he is carried along, even without his will; even one who wishes to know yoga passes beyond the Brahman of words (the Veda)."
    words: |
      पूर्वाभ्यासेन | पहले के अभ्यास से | by former practice
      तेन | उस | by that
      एव | ही | very
      ह्रियते | खींचा जाता है | is carried along
      हि | क्योंकि | for
      अवशः | विवश | without his will
      अपि | भी | even
      सः | वह | he
      जिज्ञासुः | जानने का इच्छुक | one wishing to know
      अपि | भी | even
      योगस्य | योग का | of yoga
      शब्दब्रह्म | शब्दब्रह्म, वेद को | the Brahman of words
      अतिवर्तते | लाँघ जाता है | passes beyond
  - original: |
      प्रयत्नाद्यतमानस्तु योगी संशुद्धकिल्बिषः।
      अनेकजन्मसंसिद्धस्ततो याति परां गतिम्॥
    translations:
      simple:
        hi: "और जो योगी पूरी लगन से जुटा रहता है, उसके पाप धुल जाते हैं। कई जन्मों की साधना से सिद्ध होकर वह सबसे ऊँचे लक्ष्य तक पहुँचता है।"
        en: "And the yogi who perseveres wholeheartedly is washed clean of sin, grows perfect over many lives, and at last reaches the highest goal."
      literal:
        hi: "परंतु लगन से यत्न करता हुआ योगी, पाप धुल जाने पर और अनेक जन्मों में संसिद्ध होकर, तब परम गति को जाता है।"
        en: "But the yogi striving with effort, cleansed of sins, perfected through many births, then goes to the supreme goal."
    words: |
      प्रयत्नात् | लगन से | with effort
      यतमानः | यत्न करता हुआ | striving
      तु | परंतु | but
      योगी | योगी | the yogi
      संशुद्धकिल्बिषः | जिसके पाप धुल गए | cleansed of sins
      अनेकजन्मसंसिद्धः | अनेक जन्मों में सिद्ध | perfected through many births
      ततः | तब | then
      याति | जाता है | goes
      पराम् | परम | to the supreme
      गतिम् | गति को | goal
  - original: |
      तपस्विभ्योऽधिको योगी ज्ञानिभ्योऽपि मतोऽधिकः।
      कर्मिभ्यश्चाधिको योगी तस्माद्योगी भवार्जुन॥
    translations:
      simple:
        hi: "योगी तप करने वालों से बढ़कर है, विद्वानों से भी बढ़कर माना गया है और कर्मकांड करने वालों से भी बढ़कर है। इसलिए अर्जुन, तुम योगी बनो।"
        en: "The yogi ranks above those who practise austerity, above the learned, and above those who perform rituals. So be a yogi, Arjuna."
      literal:
        hi: "योगी तपस्वियों से श्रेष्ठ है, ज्ञानियों से भी श्रेष्ठ माना गया है, और योगी कर्म करने वालों से श्रेष्ठ है; इसलिए हे अर्जुन, योगी होओ।"
        en: "The yogi is greater than ascetics, is deemed greater even than those of knowledge, and the yogi is greater than those of action; therefore become a yogi, O Arjuna."
    words: |
      तपस्विभ्यः | तपस्वियों से | than ascetics
      अधिकः | बढ़कर | greater
      योगी | योगी | the yogi
      ज्ञानिभ्यः | ज्ञानियों से | than those of knowledge
      अपि | भी | even
      मतः | माना गया है | is deemed
      अधिकः | बढ़कर | greater
      कर्मिभ्यः | कर्म करने वालों से | than those of action
      च | और | and
      अधिकः | बढ़कर | greater
      योगी | योगी | the yogi
      तस्मात् | इसलिए | therefore
      योगी | योगी | a yogi
      भव | बनो | become
      अर्जुन | हे अर्जुन | O Arjuna
  - original: |
      योगिनामपि सर्वेषां मद्गतेनान्तरात्मना।
      श्रद्धावान्भजते यो मां स मे युक्ततमो मतः॥
    translations:
      simple:
        hi: "और सब योगियों में भी मैं उसे सबसे श्रेष्ठ मानता हूँ, जो अपना हृदय मुझमें लगाकर श्रद्धा से मुझे भजता है।"
        en: "And of all yogis, the one I count the best is the one who worships me with faith, with their inmost heart given to me."
      literal:
        hi: "सब योगियों में भी जो श्रद्धावान मुझमें लगी हुई अंतरात्मा से मुझे भजता है, वह मेरे मत में सबसे अधिक युक्त है।"
        en: "Even among all yogis, he who, full of faith, worships me with his inner self gone to me, he is deemed by me the most yoked."
    words: |
      योगिनाम् | योगियों में | among yogis
      अपि | भी | even
      सर्वेषाम् | सब | all
      मद्गतेन | मुझमें लगे | gone to me
      अन्तरात्मना | अंतरात्मा से | with the inner self
      श्रद्धावान् | श्रद्धालु | full of faith
      भजते | भजता है | worships
      यः | जो | who
      माम् | मुझे | me
      सः | वह | he
      मे | मेरे द्वारा | by me
      युक्ततमः | सबसे अधिक युक्त | the most yoked
      मतः | माना गया है | is deemed
