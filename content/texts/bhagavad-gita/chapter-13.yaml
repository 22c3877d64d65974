sanskritName: "क्षेत्रक्षेत्रज्ञविभागयोग"
title: { hi: "शरीर और उसे जानने वाला", en: "The Field and Its Knower" }
summary:
  hi: "श्रीकृष्ण शरीर को क्षेत्र (खेत) और उसे जानने वाले को क्षेत्रज्ञ कहते हैं। वे ज्ञान के लक्षण, जानने योग्य परब्रह्म तथा प्रकृति और पुरुष का भेद समझाते हैं और बताते हैं कि सब प्राणियों में एक ही परमेश्वर को देखना सच्चा देखना है। कुछ संस्करणों में यह अध्याय अर्जुन के एक प्रश्न से आरंभ होता है, इसलिए उनमें हर श्लोक की संख्या एक अधिक मिलती है।"
  en: "Krishna calls the body a field, and the one who is aware of it the knower of the field. He describes the marks of wisdom, the supreme reality that is to be known, and the difference between nature and spirit. To see one Lord in all beings, he says, is truly to see. Some editions open this chapter with a question from Arjuna, so their verse numbers run one higher."
verses:
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      इदं शरीरं कौन्तेय क्षेत्रमित्यभिधीयते।
      एतद्यो वेत्ति तं प्राहुः क्षेत्रज्ञ इति तद्विदः॥
    translations:
      simple:
        hi: "अर्जुन, इस शरीर को क्षेत्र यानी खेत कहते हैं। और जो इस शरीर को जानता है, उसे ज्ञानी लोग क्षेत्रज्ञ यानी खेत को जानने वाला कहते हैं।"
        en: "Arjuna, this body is called the field. The wise call the one who is aware of it the knower of the field."
      literal:
        hi: "हे कौंतेय, यह शरीर ‘क्षेत्र’ इस नाम से कहा जाता है; जो इसे जानता है, उसे इस विषय के ज्ञाता ‘क्षेत्रज्ञ’ कहते हैं।"
        en: "This body, O son of Kunti, is termed kshetra, the field; him who knows it, those who know of this call kshetrajna, the field-knower."
    words: |
      इदम् | यह | this
      शरीरम् | शरीर | body
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      क्षेत्रम् | क्षेत्र, खेत | the field
      इति | ऐसा | thus
      अभिधीयते | कहा जाता है | is termed
      एतत् | इसे | this
      यः | जो | who
      वेत्ति | जानता है | knows
      तम् | उसे | him
      प्राहुः | कहते हैं | they call
      क्षेत्रज्ञः | क्षेत्र का ज्ञाता | the field-knower
      इति | ऐसा | thus
      तद्विदः | इसके जानकार | those who know this
  - original: |
      क्षेत्रज्ञं चापि मां विद्धि सर्वक्षेत्रेषु भारत।
      क्षेत्रक्षेत्रज्ञयोर्ज्ञानं यत्तज्ज्ञानं मतं मम॥
    translations:
      simple:
        hi: "अर्जुन, यह भी जान लो कि सब शरीरों में उन्हें जानने वाला मैं हूँ। शरीर को और उसे जानने वाले को समझ लेना ही मेरी दृष्टि में सच्चा ज्ञान है।"
        en: "Know too, Arjuna, that I am the knower in every field. To understand both the field and its knower is what I call real knowledge."
      literal:
        hi: "और हे भारत, सब क्षेत्रों में क्षेत्रज्ञ भी मुझे जानो। क्षेत्र और क्षेत्रज्ञ का जो ज्ञान है, वह ज्ञान है, ऐसा मेरा मत है।"
        en: "And know me also as the field-knower in all fields, O Bharata. The knowledge of field and field-knower: that is held by me to be knowledge."
    words: |
      क्षेत्रज्ञम् | क्षेत्रज्ञ | the field-knower
      च | और | and
      अपि | भी | also
      माम् | मुझे | me
      विद्धि | जानो | know
      सर्वक्षेत्रेषु | सब क्षेत्रों में | in all fields
      भारत | हे भरतवंशी | O Bharata
      क्षेत्रक्षेत्रज्ञयोः | क्षेत्र और क्षेत्रज्ञ का | of field and knower
      ज्ञानम् | ज्ञान | knowledge
      यत् | जो | which
      तत् | वह | that
      ज्ञानम् | ज्ञान | knowledge
      मतम् | मत है | the view
      मम | मेरा | of mine
  - original: |
      तत्क्षेत्रं यच्च यादृक्च यद्विकारि यतश्च यत्।
      स च यो यत्प्रभावश्च तत्समासेन मे शृणु॥
    translations:
      simple:
        hi: "यह क्षेत्र क्या है, कैसा है, इसमें क्या बदलाव होते हैं और किससे क्या उपजता है; इसे जानने वाला कौन है और उसकी शक्ति क्या है, यह सब मुझसे थोड़े में सुनो।"
        en: "Let me tell you briefly what this field is, what it is like, how it changes and what comes from what; and also who its knower is, and what powers he has."
      literal:
        hi: "वह क्षेत्र जो है और जैसा है, जिन विकारों वाला है और जिससे जो हुआ है, तथा वह क्षेत्रज्ञ जो है और जिस प्रभाव वाला है, वह संक्षेप में मुझसे सुनो।"
        en: "What that field is and of what kind, what modifications it has and which arises from what, and who he is and what his power is: hear that from me in brief."
    words: |
      तत् | वह | that
      क्षेत्रम् | क्षेत्र | field
      यत् | जो है | what it is
      च | और | and
      यादृक् | जैसा है | of what kind
      च | और | and
      यद्विकारि | जिन विकारों वाला | with what changes
      यतः | जिससे | from what
      च | और | and
      यत् | जो | which
      सः | वह | he
      च | और | and
      यः | जो है | who he is
      यत्प्रभावः | जिस प्रभाव वाला | of what power
      च | और | and
      तत् | वह | that
      समासेन | संक्षेप में | in brief
      मे | मुझसे | from me
      शृणु | सुनो | hear
  - original: |
      ऋषिभिर्बहुधा गीतं छन्दोभिर्विविधैः पृथक्।
      ब्रह्मसूत्रपदैश्चैव हेतुमद्भिर्विनिश्चितैः॥
    translations:
      simple:
        hi: "ऋषियों ने इस बात को अनेक तरह से गाया है। वेदों के अलग-अलग मंत्रों में इसका वर्णन है और ब्रह्मसूत्र के वचनों में भी इसे तर्क के साथ पक्के तौर पर समझाया गया है।"
        en: "Sages have sung of this in many ways. It is told in the different hymns of the Vedas, and in the short, well-reasoned and conclusive sayings about Brahman, the supreme reality."
      literal:
        hi: "यह ऋषियों द्वारा बहुत प्रकार से, विविध छंदों द्वारा पृथक्-पृथक्, और युक्तियुक्त तथा सुनिश्चित ब्रह्मसूत्र के पदों द्वारा भी गाया गया है।"
        en: "It has been sung in many ways by the rishis, separately in various Vedic hymns, and also in the words of the sutras on Brahman, reasoned and decisive."
    words: |
      ऋषिभिः | ऋषियों द्वारा | by the sages
      बहुधा | बहुत प्रकार से | in many ways
      गीतम् | गाया गया | sung
      छन्दोभिः | वेदमंत्रों द्वारा | in Vedic hymns
      विविधैः | विविध | various
      पृथक् | अलग-अलग | separately
      ब्रह्मसूत्रपदैः | ब्रह्मसूत्र के पदों द्वारा | in words of the Brahma sutras
      च | और | and
      एव | भी | also
      हेतुमद्भिः | तर्कयुक्त | reasoned
      विनिश्चितैः | सुनिश्चित | decisive
  - original: |
      महाभूतान्यहङ्कारो बुद्धिरव्यक्तमेव च।
      इन्द्रियाणि दशैकं च पञ्च चेन्द्रियगोचराः॥
    translations:
      simple:
        hi: "इस क्षेत्र में पृथ्वी, जल, अग्नि, वायु और आकाश, ‘मैं’ का भाव, बुद्धि और मूल प्रकृति आते हैं। दस इंद्रियाँ, एक मन और इंद्रियों के पाँच विषय भी इसी में हैं।"
        en: "The field is made up of the five great elements, the sense of ‘I’, the intellect and nature in its unseen state; the ten organs of sense and action, and the mind; and the five things that the senses perceive."
      literal:
        hi: "महाभूत, अहंकार, बुद्धि और अव्यक्त भी, दस और एक इंद्रियाँ तथा इंद्रियों के पाँच विषय,"
        en: "The great elements, the ego, the intellect and also the unmanifest, the senses, ten and one, and the five ranges of the senses,"
    words: |
      महाभूतानि | पाँच महाभूत | the great elements
      अहङ्कारः | अहंकार | ego
      बुद्धिः | बुद्धि | intellect
      अव्यक्तम् | मूल प्रकृति | unmanifest nature
      एव | भी | also
      च | और | and
      इन्द्रियाणि | इंद्रियाँ | the senses
      दश | दस | ten
      एकम् | एक (मन) | one (the mind)
      च | और | and
      पञ्च | पाँच | five
      च | और | and
      इन्द्रियगोचराः | इंद्रियों के विषय | objects of the senses
  - original: |
      इच्छा द्वेषः सुखं दुःखं सङ्घातश्चेतना धृतिः।
      एतत्क्षेत्रं समासेन सविकारमुदाहृतम्॥
    translations:
      simple:
        hi: "चाह और बैर, सुख और दुःख, यह देह, इसकी चेतना और धीरज भी इसी में गिने जाते हैं। थोड़े में यही क्षेत्र है और यही उसमें होने वाले बदलाव हैं।"
        en: "It also takes in desire and dislike, pleasure and pain, the physical body, awareness and the power to hold on. That, in short, is the field and the changes it goes through."
      literal:
        hi: "इच्छा, द्वेष, सुख, दुःख, संघात, चेतना और धृति, यह क्षेत्र विकारों सहित संक्षेप में कहा गया।"
        en: "Desire, aversion, pleasure, pain, the bodily aggregate, sentience, steadfastness: this is the field, described in brief with its modifications."
    words: |
      इच्छा | इच्छा | desire
      द्वेषः | द्वेष | aversion
      सुखम् | सुख | pleasure
      दुःखम् | दुःख | pain
      सङ्घातः | देह का पिंड | the bodily whole
      चेतना | चेतना | sentience
      धृतिः | धारण शक्ति | steadfastness
      एतत् | यह | this
      क्षेत्रम् | क्षेत्र | field
      समासेन | संक्षेप में | in brief
      सविकारम् | विकारों सहित | with its changes
      उदाहृतम् | कहा गया | is described
  - original: |
      अमानित्वमदम्भित्वमहिंसा क्षान्तिरार्जवम्।
      आचार्योपासनं शौचं स्थैर्यमात्मविनिग्रहः॥
    translations:
      simple:
        hi: "ज्ञान के लक्षण ये हैं कि मनुष्य अपने को बड़ा न माने, दिखावा न करे, किसी को न सताए, क्षमा करे और सरल रहे। वह गुरु की सेवा करे, पवित्र और स्थिर रहे तथा अपने को वश में रखे।"
        en: "Wisdom means being humble and free of pretence, harming no one, and being patient and honest. It means serving your teacher and being clean, steady and self-controlled."
      literal:
        hi: "अभिमान का अभाव, दंभ का अभाव, अहिंसा, क्षमा, सरलता, आचार्य की उपासना, शुद्धि, स्थिरता और आत्मसंयम,"
        en: "Absence of pride, absence of hypocrisy, non-violence, forbearance, uprightness, attendance on the teacher, purity, steadiness, self-restraint,"
    words: |
      अमानित्वम् | अभिमान का अभाव | absence of pride
      अदम्भित्वम् | दिखावे का अभाव | absence of pretence
      अहिंसा | अहिंसा | non-violence
      क्षान्तिः | क्षमा | forbearance
      आर्जवम् | सरलता | uprightness
      आचार्योपासनम् | गुरु की सेवा | serving the teacher
      शौचम् | पवित्रता | purity
      स्थैर्यम् | स्थिरता | steadiness
      आत्मविनिग्रहः | आत्मसंयम | self-restraint
  - original: |
      इन्द्रियार्थेषु वैराग्यमनहङ्कार एव च।
      जन्ममृत्युजराव्याधिदुःखदोषानुदर्शनम्॥
    translations:
      simple:
        hi: "वह इंद्रियों के भोगों की ओर न खिंचे, अहंकार न करे और बार-बार विचार करे कि जन्म, मृत्यु, बुढ़ापे और रोग में कितना दुःख और दोष है।"
        en: "It means not hankering after the pleasures of the senses, having no self-importance, and keeping in view how much suffering lies in birth, death, old age and illness."
      literal:
        hi: "इंद्रियों के विषयों में वैराग्य और अहंकार का भी अभाव; जन्म, मृत्यु, जरा और व्याधि में दुःख और दोष को बार-बार देखना,"
        en: "Dispassion towards the objects of the senses, and also absence of ego, repeated insight into the pain and flaw of birth, death, old age and disease,"
    words: |
      इन्द्रियार्थेषु | इंद्रियों के विषयों में | towards sense objects
      वैराग्यम् | वैराग्य | dispassion
      अनहङ्कारः | अहंकार का अभाव | absence of ego
      एव | भी | also
      च | और | and
      जन्ममृत्युजराव्याधि | जन्म, मृत्यु, बुढ़ापे, रोग में | in birth, death, age, disease
      दुःखदोषानुदर्शनम् | दुःख और दोष देखते रहना | seeing the pain and flaw
  - original: |
      असक्तिरनभिष्वङ्गः पुत्रदारगृहादिषु।
      नित्यं च समचित्तत्वमिष्टानिष्टोपपत्तिषु॥
    translations:
      simple:
        hi: "वह आसक्ति न रखे, संतान, पत्नी और घर-बार के मोह में न डूबे, और मनचाहा हो या अनचाहा, मन को सदा एक-सा रखे।"
        en: "It means being unattached, not clinging to children, wife, home and the like, and always keeping an even mind whether things go your way or not."
      literal:
        hi: "अनासक्ति; पुत्र, पत्नी, घर आदि में गाढ़ी ममता का अभाव; और इष्ट तथा अनिष्ट की प्राप्ति में नित्य समचित्त रहना,"
        en: "Non-attachment, absence of clinging to son, wife, house and the like, and constant evenness of mind at the coming of the wished and the unwished,"
    words: |
      असक्तिः | अनासक्ति | non-attachment
      अनभिष्वङ्गः | ममता का अभाव | not clinging
      पुत्रदारगृहादिषु | पुत्र, पत्नी, घर आदि में | to son, wife, home and the like
      नित्यम् | सदा | constant
      च | और | and
      समचित्तत्वम् | चित्त की समता | evenness of mind
      इष्टानिष्टोपपत्तिषु | प्रिय-अप्रिय के मिलने पर | in wished and unwished events
  - original: |
      मयि चानन्ययोगेन भक्तिरव्यभिचारिणी।
      विविक्तदेशसेवित्वमरतिर्जनसंसदि॥
    translations:
      simple:
        hi: "वह पूरे मन से मुझमें अटल भक्ति रखे, शांत एकांत स्थान में रहना पसंद करे और भीड़-भाड़ में रस न ले।"
        en: "It means loving me with an undivided heart that never strays, seeking out quiet places and having no taste for crowds."
      literal:
        hi: "और मुझमें अनन्य योग से अविचल भक्ति, एकांत स्थान के सेवन का स्वभाव तथा जनसमुदाय में अरुचि,"
        en: "And unswerving devotion to me through a yoga that has no other object, resorting to secluded places, absence of delight in gatherings of people,"
    words: |
      मयि | मुझमें | to me
      च | और | and
      अनन्ययोगेन | अनन्य योग से | through undivided yoga
      भक्तिः | भक्ति | devotion
      अव्यभिचारिणी | न डिगने वाली | unswerving
      विविक्तदेशसेवित्वम् | एकांत में रहना | resorting to solitude
      अरतिः | अरुचि | lack of delight
      जनसंसदि | लोगों की भीड़ में | in crowds
  - original: |
      अध्यात्मज्ञाननित्यत्वं तत्त्वज्ञानार्थदर्शनम्।
      एतज्ज्ञानमिति प्रोक्तमज्ञानं यदतोऽन्यथा॥
    translations:
      simple:
        hi: "वह आत्मा को जानने में सदा लगा रहे और सत्य के ज्ञान का जो लक्ष्य है, उस पर दृष्टि रखे। यही सब ज्ञान कहलाता है। जो इससे उलटा है, वह अज्ञान है।"
        en: "It means staying with the study of the Self and keeping sight of where knowledge of the truth leads. All this is called wisdom, and whatever goes against it is ignorance."
      literal:
        hi: "अध्यात्मज्ञान में नित्य स्थिति और तत्त्वज्ञान के अर्थ का दर्शन, यह ‘ज्ञान’ कहा गया है; जो इससे अन्यथा है, वह अज्ञान है।"
        en: "Constancy in knowledge of the Self, seeing the aim of the knowledge of truth: this is declared to be knowledge; what is other than this is ignorance."
    words: |
      अध्यात्मज्ञाननित्यत्वम् | आत्मज्ञान में सदा टिकना | constancy in Self-knowledge
      तत्त्वज्ञानार्थदर्शनम् | तत्त्वज्ञान का लक्ष्य देखना | seeing the aim of true knowledge
      एतत् | यह | this
      ज्ञानम् | ज्ञान | knowledge
      इति | ऐसा | thus
      प्रोक्तम् | कहा गया | is declared
      अज्ञानम् | अज्ञान | ignorance
      यत् | जो | what
      अतः | इससे | than this
      अन्यथा | विपरीत | otherwise
  - original: |
      ज्ञेयं यत्तत्प्रवक्ष्यामि यज्ज्ञात्वामृतमश्नुते।
      अनादिमत्परं ब्रह्म न सत्तन्नासदुच्यते॥
    translations:
      simple:
        hi: "अब मैं वह बताता हूँ जो जानने योग्य है और जिसे जानकर मनुष्य अमरता पाता है। वह परब्रह्म है, जिसका कोई आरंभ नहीं। उसे न ‘है’ कहा जा सकता है, न ‘नहीं है’।"
        en: "Now I will tell you what is worth knowing, for to know it is to go beyond death. It is Brahman, the supreme reality, which has no beginning. Neither ‘it is’ nor ‘it is not’ describes it."
      literal:
        hi: "जो ज्ञेय है, उसे कहूँगा, जिसे जानकर मनुष्य अमृत को प्राप्त करता है। वह अनादि परम ब्रह्म न सत् कहा जाता है, न असत्।"
        en: "I shall declare that which is to be known, having known which one attains immortality: the beginningless supreme Brahman. It is called neither being nor non-being."
    words: |
      ज्ञेयम् | जानने योग्य | to be known
      यत् | जो | which
      तत् | उसे | that
      प्रवक्ष्यामि | कहूँगा | I shall declare
      यत् | जिसे | which
      ज्ञात्वा | जानकर | having known
      अमृतम् | अमरता | immortality
      अश्नुते | पाता है | one attains
      अनादिमत् | आदिरहित | beginningless
      परम् | परम | supreme
      ब्रह्म | ब्रह्म | Brahman
      न | न | neither
      सत् | सत् | being
      तत् | वह | it
      न | न | nor
      असत् | असत् | non-being
      उच्यते | कहा जाता है | is called
  - original: |
      सर्वतःपाणिपादं तत्सर्वतोऽक्षिशिरोमुखम्।
      सर्वतःश्रुतिमल्लोके सर्वमावृत्य तिष्ठति॥
    translations:
      simple:
        hi: "उसके हाथ-पैर हर ओर हैं, आँखें, सिर और मुख हर ओर हैं, कान भी हर ओर हैं। संसार में जो कुछ है, वह उस सबको घेरे हुए है।"
        en: "Its hands and feet are everywhere. Everywhere are its eyes, heads and faces, and everywhere its ears. It enfolds all that is in the world."
      literal:
        hi: "वह सब ओर हाथ-पैर वाला, सब ओर नेत्र, सिर और मुख वाला तथा सब ओर कान वाला है; लोक में सबको आवृत करके स्थित है।"
        en: "With hands and feet on all sides, with eyes, heads and mouths on all sides, possessed of hearing on all sides, that stands in the world enveloping all."
    words: |
      सर्वतःपाणिपादम् | सब ओर हाथ-पैर वाला | with hands and feet everywhere
      तत् | वह | that
      सर्वतः | सब ओर | on all sides
      अक्षिशिरोमुखम् | आँख, सिर, मुख वाला | with eyes, heads, mouths
      सर्वतःश्रुतिमत् | सब ओर कान वाला | with ears everywhere
      लोके | संसार में | in the world
      सर्वम् | सबको | all
      आवृत्य | घेरकर | enveloping
      तिष्ठति | स्थित है | stands
  - original: |
      सर्वेन्द्रियगुणाभासं सर्वेन्द्रियविवर्जितम्।
      असक्तं सर्वभृच्चैव निर्गुणं गुणभोक्तृ च॥
    translations:
      simple:
        hi: "उसकी कोई इंद्रिय नहीं, फिर भी सब इंद्रियों के कामों में वही झलकता है। वह किसी से बँधा नहीं, फिर भी सबको पालता है। वह प्रकृति के गुणों से परे है, फिर भी उनका अनुभव करता है।"
        en: "It has no senses, yet it shines through the working of every sense. It clings to nothing, yet supports everything. It is beyond the qualities of nature, yet experiences them."
      literal:
        hi: "वह सब इंद्रियों के गुणों से भासित होने वाला और सब इंद्रियों से रहित है; आसक्तिरहित होकर भी सबका भरण करने वाला, निर्गुण और गुणों का भोक्ता है।"
        en: "Shining with the gunas of all the senses, devoid of all the senses; unattached and yet the bearer of all; without gunas and the enjoyer of the gunas."
    words: |
      सर्वेन्द्रियगुणाभासम् | सब इंद्रियों के गुणों में झलकता | shining in all sense functions
      सर्वेन्द्रियविवर्जितम् | सब इंद्रियों से रहित | devoid of all senses
      असक्तम् | आसक्तिरहित | unattached
      सर्वभृत् | सबका पालक | bearing all
      च | और | and
      एव | फिर भी | yet
      निर्गुणम् | गुणों से परे | without gunas
      गुणभोक्तृ | गुणों का भोक्ता | enjoyer of the gunas
      च | और | and
  - original: |
      बहिरन्तश्च भूतानामचरं चरमेव च।
      सूक्ष्मत्वात्तदविज्ञेयं दूरस्थं चान्तिके च तत्॥
    translations:
      simple:
        hi: "वह सब प्राणियों के बाहर भी है और भीतर भी। जो चलता है और जो नहीं चलता, दोनों वही है। वह इतना सूक्ष्म है कि समझ की पकड़ में नहीं आता। वह दूर भी है और पास भी।"
        en: "It is outside all beings and inside them. It is what moves and what stays still. It is too subtle to be grasped. It is far away, and it is very near."
      literal:
        hi: "वह भूतों के बाहर और भीतर है, अचर और चर भी है; सूक्ष्मता के कारण वह अविज्ञेय है, और वह दूर स्थित भी है तथा समीप भी।"
        en: "Outside and inside beings, unmoving and also moving, because of its subtlety that is unknowable; that stands both far off and near."
    words: |
      बहिः | बाहर | outside
      अन्तः | भीतर | inside
      च | और | and
      भूतानाम् | प्राणियों के | of beings
      अचरम् | अचर | unmoving
      चरम् | चर | moving
      एव | भी | also
      च | और | and
      सूक्ष्मत्वात् | सूक्ष्म होने से | because of subtlety
      तत् | वह | that
      अविज्ञेयम् | जानने में न आने वाला | unknowable
      दूरस्थम् | दूर स्थित | far off
      च | और | and
      अन्तिके | पास | near
      च | भी | also
      तत् | वह | that
  - original: |
      अविभक्तं च भूतेषु विभक्तमिव च स्थितम्।
      भूतभर्तृ च तज्ज्ञेयं ग्रसिष्णु प्रभविष्णु च॥
    translations:
      simple:
        hi: "वह अखंड है, फिर भी प्राणियों में बँटा हुआ-सा लगता है। वही जानने योग्य है। वही सबको पालता है, अपने में समेट लेता है और फिर उत्पन्न करता है।"
        en: "It is undivided, yet seems to be shared out among all beings. This is what is to be known: it sustains them, takes them back into itself and brings them forth again."
      literal:
        hi: "वह अविभक्त है और भूतों में विभक्त-सा स्थित है; वह ज्ञेय भूतों का भर्ता, ग्रसने वाला और उत्पन्न करने वाला है।"
        en: "Undivided, and yet abiding in beings as if divided, that which is to be known is the sustainer of beings, their devourer and their originator."
    words: |
      अविभक्तम् | बिना बँटा | undivided
      च | और | and
      भूतेषु | प्राणियों में | in beings
      विभक्तम् | बँटा हुआ | divided
      इव | जैसा | as if
      च | फिर भी | yet
      स्थितम् | स्थित | abiding
      भूतभर्तृ | प्राणियों का पालक | sustainer of beings
      च | और | and
      तत् | वह | that
      ज्ञेयम् | जानने योग्य | to be known
      ग्रसिष्णु | संहार करने वाला | devouring
      प्रभविष्णु | उत्पन्न करने वाला | bringing forth
      च | और | and
  - original: |
      ज्योतिषामपि तज्ज्योतिस्तमसः परमुच्यते।
      ज्ञानं ज्ञेयं ज्ञानगम्यं हृदि सर्वस्य विष्ठितम्॥
    translations:
      simple:
        hi: "हर प्रकाश को प्रकाश उसी से मिलता है और उसे अंधकार से परे कहा गया है। वही ज्ञान है, वही जानने योग्य है और ज्ञान से उसी तक पहुँचते हैं। वह सबके हृदय में बसा है।"
        en: "It is the light within every light, and is said to be beyond darkness. It is knowledge, what is to be known, and the goal that knowledge reaches. It lives in every heart."
      literal:
        hi: "वह ज्योतियों की भी ज्योति, तम से परे कहा जाता है; वह ज्ञान, ज्ञेय और ज्ञान से प्राप्य है तथा सबके हृदय में विशेष रूप से स्थित है।"
        en: "That, the light even of lights, is said to be beyond darkness: knowledge, the object of knowledge, attainable by knowledge, seated in the heart of all."
    words: |
      ज्योतिषाम् | ज्योतियों की | of lights
      अपि | भी | even
      तत् | वह | that
      ज्योतिः | ज्योति | the light
      तमसः | अंधकार से | darkness
      परम् | परे | beyond
      उच्यते | कहा जाता है | is said to be
      ज्ञानम् | ज्ञान | knowledge
      ज्ञेयम् | जानने योग्य | to be known
      ज्ञानगम्यम् | ज्ञान से मिलने वाला | reached by knowledge
      हृदि | हृदय में | in the heart
      सर्वस्य | सबके | of all
      विष्ठितम् | विराजमान | seated
  - original: |
      इति क्षेत्रं तथा ज्ञानं ज्ञेयं चोक्तं समासतः।
      मद्भक्त एतद्विज्ञाय मद्भावायोपपद्यते॥
    translations:
      simple:
        hi: "इस तरह मैंने थोड़े में बता दिया कि क्षेत्र क्या है, ज्ञान क्या है और जानने योग्य क्या है। इसे समझकर मेरा भक्त मेरे स्वरूप को पाने योग्य हो जाता है।"
        en: "I have now told you briefly about the field, about wisdom and about what is to be known. A devotee of mine who understands this is ready to share my nature."
      literal:
        hi: "इस प्रकार क्षेत्र तथा ज्ञान और ज्ञेय संक्षेप से कहा गया। मेरा भक्त इसे जानकर मेरे भाव के योग्य हो जाता है।"
        en: "Thus the field, likewise knowledge and the object of knowledge, have been told in brief. My devotee, having understood this, becomes fit for my state of being."
    words: |
      इति | इस प्रकार | thus
      क्षेत्रम् | क्षेत्र | the field
      तथा | तथा | likewise
      ज्ञानम् | ज्ञान | knowledge
      ज्ञेयम् | जानने योग्य | what is to be known
      च | और | and
      उक्तम् | कहा गया | told
      समासतः | संक्षेप से | in brief
      मद्भक्तः | मेरा भक्त | my devotee
      एतत् | इसे | this
      विज्ञाय | जानकर | having understood
      मद्भावाय | मेरे स्वरूप के लिए | for my state
      उपपद्यते | योग्य होता है | becomes fit
  - original: |
      प्रकृतिं पुरुषं चैव विद्ध्यनादी उभावपि।
      विकारांश्च गुणांश्चैव विद्धि प्रकृतिसम्भवान्॥
    translations:
      simple:
        hi: "समझ लो कि प्रकृति और पुरुष यानी चेतन आत्मा, दोनों का कोई आरंभ नहीं है। यह भी समझ लो कि सारे बदलाव और सारे गुण प्रकृति से ही उपजते हैं।"
        en: "Understand that neither nature nor spirit has a beginning. Understand too that all changes and all qualities arise from nature."
      literal:
        hi: "प्रकृति और पुरुष, दोनों को ही अनादि जानो; और विकारों तथा गुणों को भी प्रकृति से उत्पन्न जानो।"
        en: "Know prakriti (nature) and purusha (spirit) to be both without beginning; and know the modifications and also the gunas to be born of prakriti."
    words: |
      प्रकृतिम् | प्रकृति को | nature
      पुरुषम् | पुरुष को | spirit
      च | और | and
      एव | ही | indeed
      विद्धि | जानो | know
      अनादी | अनादि | beginningless
      उभौ | दोनों को | both
      अपि | ही | alike
      विकारान् | विकारों को | modifications
      च | और | and
      गुणान् | गुणों को | the gunas
      च | और | and
      एव | भी | also
      विद्धि | जानो | know
      प्रकृतिसम्भवान् | प्रकृति से उत्पन्न | born of nature
  - original: |
      कार्यकरणकर्तृत्वे हेतुः प्रकृतिरुच्यते।
      पुरुषः सुखदुःखानां भोक्तृत्वे हेतुरुच्यते॥
    translations:
      simple:
        hi: "शरीर और इंद्रियों के बनने और काम करने का कारण प्रकृति कही गई है। सुख-दुःख के अनुभव का कारण पुरुष यानी जीव कहा गया है।"
        en: "Nature is said to be what produces the body and senses and sets them working. Spirit is said to be the reason that pleasure and pain are felt."
      literal:
        hi: "कार्य और करण के कर्तृत्व में प्रकृति हेतु कही जाती है; सुख-दुःखों के भोक्तृत्व में पुरुष हेतु कहा जाता है।"
        en: "In the producing of effect and instrument, prakriti is called the cause; in the experiencing of pleasures and pains, purusha is called the cause."
    words: |
      कार्यकरणकर्तृत्वे | देह और इंद्रियों की रचना में | in producing body and senses
      हेतुः | कारण | the cause
      प्रकृतिः | प्रकृति | nature
      उच्यते | कही जाती है | is called
      पुरुषः | पुरुष | spirit
      सुखदुःखानाम् | सुख-दुःखों के | of pleasures and pains
      भोक्तृत्वे | भोगने में | in the experiencing
      हेतुः | कारण | the cause
      उच्यते | कहा जाता है | is called
  - original: |
      पुरुषः प्रकृतिस्थो हि भुङ्क्ते प्रकृतिजान्गुणान्।
      कारणं गुणसङ्गोऽस्य सदसद्योनिजन्मसु॥
    translations:
      simple:
        hi: "प्रकृति में रहकर जीव उससे उपजे गुणों को भोगता है। इन्हीं गुणों से लगाव के कारण उसे अच्छे या बुरे जन्म मिलते हैं।"
        en: "Living within nature, the spirit experiences the qualities that nature brings forth. It is because it clings to them that it is born into better or worse lives."
      literal:
        hi: "क्योंकि प्रकृति में स्थित पुरुष प्रकृति से उत्पन्न गुणों को भोगता है; गुणों का संग इसके सत् और असत् योनियों में जन्मों का कारण है।"
        en: "For purusha, abiding in prakriti, experiences the gunas born of prakriti; attachment to the gunas is the cause of his births in good and bad wombs."
    words: |
      पुरुषः | पुरुष | spirit
      प्रकृतिस्थः | प्रकृति में स्थित | abiding in nature
      हि | क्योंकि | for
      भुङ्क्ते | भोगता है | experiences
      प्रकृतिजान् | प्रकृति से उत्पन्न | born of nature
      गुणान् | गुणों को | the gunas
      कारणम् | कारण | the cause
      गुणसङ्गः | गुणों से लगाव | attachment to the gunas
      अस्य | इसके | his
      सदसद्योनिजन्मसु | अच्छी-बुरी योनियों में जन्म का | of births in good and bad wombs
  - original: |
      उपद्रष्टानुमन्ता च भर्ता भोक्ता महेश्वरः।
      परमात्मेति चाप्युक्तो देहेऽस्मिन्पुरुषः परः॥
    translations:
      simple:
        hi: "इस शरीर में जो परम पुरुष है, वह सब देखने वाला साक्षी है, अनुमति देने वाला, पालने वाला, अनुभव करने वाला और सबका स्वामी है। उसी को परमात्मा भी कहते हैं।"
        en: "The highest spirit in this body is the one who watches, permits, supports and experiences. He is the great Lord, and is also called the supreme Self."
      literal:
        hi: "इस देह में परम पुरुष उपद्रष्टा, अनुमंता, भर्ता, भोक्ता, महेश्वर और ‘परमात्मा’ भी कहा गया है।"
        en: "The supreme purusha in this body is called the witness and the consenter, the supporter, the experiencer, the great Lord, and also Paramatma, the supreme Self."
    words: |
      उपद्रष्टा | साक्षी | the witness
      अनुमन्ता | अनुमति देने वाला | the consenter
      च | और | and
      भर्ता | पालने वाला | the supporter
      भोक्ता | भोगने वाला | the experiencer
      महेश्वरः | महान ईश्वर | the great Lord
      परमात्मा | परमात्मा | the supreme Self
      इति | ऐसा | thus
      च | और | and
      अपि | भी | also
      उक्तः | कहा गया | is called
      देहे | देह में | in the body
      अस्मिन् | इस | this
      पुरुषः | पुरुष | spirit
      परः | परम | supreme
  - original: |
      य एवं वेत्ति पुरुषं प्रकृतिं च गुणैः सह।
      सर्वथा वर्तमानोऽपि न स भूयोऽभिजायते॥
    translations:
      simple:
        hi: "जो आत्मा को और गुणों समेत प्रकृति को इस तरह समझ लेता है, वह जीवन की किसी भी स्थिति में रहे, उसका फिर जन्म नहीं होता।"
        en: "Those who understand spirit, and nature with its qualities, in this way are not born again, whatever their way of life."
      literal:
        hi: "जो इस प्रकार पुरुष को और गुणों सहित प्रकृति को जानता है, वह सब प्रकार से बरतता हुआ भी फिर जन्म नहीं लेता।"
        en: "He who thus knows purusha, and prakriti together with the gunas, though living in any manner, is not born again."
    words: |
      यः | जो | who
      एवम् | इस प्रकार | thus
      वेत्ति | जानता है | knows
      पुरुषम् | पुरुष को | spirit
      प्रकृतिम् | प्रकृति को | nature
      च | और | and
      गुणैः | गुणों के | the gunas
      सह | साथ | together with
      सर्वथा | सब प्रकार से | in any manner
      वर्तमानः | बरतता हुआ | living
      अपि | भी | though
      न | नहीं | not
      सः | वह | he
      भूयः | फिर | again
      अभिजायते | जन्म लेता | is born
  - original: |
      ध्यानेनात्मनि पश्यन्ति केचिदात्मानमात्मना।
      अन्ये साङ्ख्येन योगेन कर्मयोगेन चापरे॥
    translations:
      simple:
        hi: "कुछ लोग ध्यान लगाकर निर्मल मन से अपने भीतर आत्मा का दर्शन करते हैं। कुछ ज्ञान के मार्ग से उसे देखते हैं और कुछ निष्काम कर्म के मार्ग से।"
        en: "Some come to see the Self within by turning their own minds to meditation. Others do so by the path of knowledge, and others by the path of selfless work."
      literal:
        hi: "कुछ लोग ध्यान से आत्मा को आत्मा में आत्मा के द्वारा देखते हैं; अन्य सांख्ययोग से और दूसरे कर्मयोग से।"
        en: "By meditation some see the Self in the self through the self; others by the yoga of sankhya, and others by karma yoga."
    words: |
      ध्यानेन | ध्यान से | by meditation
      आत्मनि | अपने भीतर | in the self
      पश्यन्ति | देखते हैं | see
      केचित् | कुछ लोग | some
      आत्मानम् | आत्मा को | the Self
      आत्मना | अपने द्वारा | through the self
      अन्ये | अन्य | others
      साङ्ख्येन | सांख्य, ज्ञान के | of knowledge
      योगेन | योग से | by the yoga
      कर्मयोगेन | कर्मयोग से | by the yoga of action
      च | और | and
      अपरे | दूसरे | others
  - original: |
      अन्ये त्वेवमजानन्तः श्रुत्वान्येभ्य उपासते।
      तेऽपि चातितरन्त्येव मृत्युं श्रुतिपरायणाः॥
    translations:
      simple:
        hi: "कुछ लोग ये मार्ग नहीं जानते, पर दूसरों से सुनकर उपासना करने लगते हैं। सुनी हुई सीख पर भरोसा रखकर वे भी मृत्यु के पार हो जाते हैं।"
        en: "Still others know none of this, but hear of it from someone else and begin to worship. By holding to what they have heard, they too pass beyond death."
      literal:
        hi: "परंतु अन्य, इस प्रकार न जानते हुए, दूसरों से सुनकर उपासना करते हैं; और श्रवण के परायण वे भी मृत्यु को तर ही जाते हैं।"
        en: "But others, not knowing thus, worship having heard from others; and they too, devoted to what is heard, surely cross beyond death."
    words: |
      अन्ये | दूसरे | others
      तु | परंतु | but
      एवम् | इस प्रकार | thus
      अजानन्तः | न जानते हुए | not knowing
      श्रुत्वा | सुनकर | having heard
      अन्येभ्यः | दूसरों से | from others
      उपासते | उपासना करते हैं | worship
      ते | वे | they
      अपि | भी | too
      च | और | and
      अतितरन्ति | तर जाते हैं | cross beyond
      एव | ही | surely
      मृत्युम् | मृत्यु को | death
      श्रुतिपरायणाः | सुनने में तत्पर | devoted to what is heard
  - original: |
      यावत्सञ्जायते किञ्चित्सत्त्वं स्थावरजङ्गमम्।
      क्षेत्रक्षेत्रज्ञसंयोगात्तद्विद्धि भरतर्षभ॥
    translations:
      simple:
        hi: "अर्जुन, चलने वाला या एक जगह टिका रहने वाला जो भी प्राणी जन्म लेता है, समझ लो कि वह क्षेत्र और उसे जानने वाले के मेल से ही जन्म लेता है।"
        en: "Understand, Arjuna, that everything that is born, whether it moves or stays still, comes from the meeting of the field and its knower."
      literal:
        hi: "हे भरतश्रेष्ठ, जितना भी कोई स्थावर-जंगम प्राणी उत्पन्न होता है, उसे क्षेत्र और क्षेत्रज्ञ के संयोग से हुआ जानो।"
        en: "Whatever being at all is born, stationary or moving, know it to be from the union of field and field-knower, O best of the Bharatas."
    words: |
      यावत् | जितना भी | whatever
      सञ्जायते | उत्पन्न होता है | is born
      किञ्चित् | कोई | any
      सत्त्वम् | प्राणी | being
      स्थावरजङ्गमम् | अचर या चर | still or moving
      क्षेत्रक्षेत्रज्ञसंयोगात् | क्षेत्र-क्षेत्रज्ञ के मेल से | from union of field and knower
      तत् | उसे | that
      विद्धि | जानो | know
      भरतर्षभ | हे भरतश्रेष्ठ | O best of the Bharatas
  - original: |
      समं सर्वेषु भूतेषु तिष्ठन्तं परमेश्वरम्।
      विनश्यत्स्वविनश्यन्तं यः पश्यति स पश्यति॥
    translations:
      simple:
        hi: "परमेश्वर सब प्राणियों में एक समान रहते हैं और उनके मिटने पर भी नहीं मिटते। जो यह देखता है, वही सचमुच देखता है।"
        en: "The supreme Lord lives equally in all beings and does not die when they die. Whoever sees this truly sees."
      literal:
        hi: "जो सब भूतों में समान रूप से स्थित, नष्ट होते हुओं में नष्ट न होते हुए परमेश्वर को देखता है, वह देखता है।"
        en: "He who sees the supreme Lord abiding the same in all beings, not perishing among the perishing: he sees."
    words: |
      समम् | समान रूप से | the same
      सर्वेषु | सब | in all
      भूतेषु | प्राणियों में | beings
      तिष्ठन्तम् | स्थित | abiding
      परमेश्वरम् | परमेश्वर को | the supreme Lord
      विनश्यत्सु | नष्ट होने वालों में | among the perishing
      अविनश्यन्तम् | नष्ट न होने वाले | not perishing
      यः | जो | who
      पश्यति | देखता है | sees
      सः | वही | he
      पश्यति | देखता है | sees
  - original: |
      समं पश्यन्हि सर्वत्र समवस्थितमीश्वरम्।
      न हिनस्त्यात्मनात्मानं ततो याति परां गतिम्॥
    translations:
      simple:
        hi: "जो हर जगह एक ही ईश्वर को समान रूप से बसा देखता है, वह अपने हाथों अपना नाश नहीं करता। इसी से वह सबसे ऊँची गति पाता है।"
        en: "Those who see the same Lord present everywhere do no harm to their own true Self, and so they reach the highest goal."
      literal:
        hi: "क्योंकि सर्वत्र समान रूप से स्थित ईश्वर को सम देखता हुआ वह आत्मा से आत्मा की हिंसा नहीं करता, इससे परम गति को जाता है।"
        en: "For, seeing the same Lord established alike everywhere, he does not injure the Self by the self; thereby he goes to the supreme goal."
    words: |
      समम् | समान | the same
      पश्यन् | देखता हुआ | seeing
      हि | क्योंकि | for
      सर्वत्र | सब जगह | everywhere
      समवस्थितम् | समान रूप से स्थित | established alike
      ईश्वरम् | ईश्वर को | the Lord
      न | नहीं | not
      हिनस्ति | नष्ट करता | injures
      आत्मना | अपने द्वारा | by the self
      आत्मानम् | अपने को | the Self
      ततः | इससे | thereby
      याति | पाता है | goes to
      पराम् | परम | supreme
      गतिम् | गति को | goal
  - original: |
      प्रकृत्यैव च कर्माणि क्रियमाणानि सर्वशः।
      यः पश्यति तथात्मानमकर्तारं स पश्यति॥
    translations:
      simple:
        hi: "सारे काम हर तरह से प्रकृति ही करती है, आत्मा कर्ता नहीं है। जो यह देखता है, उसी का देखना सही है।"
        en: "All actions are carried out by nature alone, and the Self is not the doer. Whoever sees this sees things as they are."
      literal:
        hi: "और जो कर्मों को सब प्रकार से प्रकृति द्वारा ही किए जाते हुए तथा आत्मा को अकर्ता देखता है, वह देखता है।"
        en: "And he who sees actions as being performed in every way by prakriti alone, and likewise the Self as a non-doer: he sees."
    words: |
      प्रकृत्या | प्रकृति द्वारा | by nature
      एव | ही | alone
      च | और | and
      कर्माणि | कर्मों को | actions
      क्रियमाणानि | किए जाते हुए | being performed
      सर्वशः | सब प्रकार से | in every way
      यः | जो | who
      पश्यति | देखता है | sees
      तथा | तथा | likewise
      आत्मानम् | आत्मा को | the Self
      अकर्तारम् | अकर्ता | a non-doer
      सः | वही | he
      पश्यति | देखता है | sees
  - original: |
      यदा भूतपृथग्भावमेकस्थमनुपश्यति।
      तत एव च विस्तारं ब्रह्म सम्पद्यते तदा॥
    translations:
      simple:
        hi: "जब मनुष्य देख लेता है कि भाँति-भाँति के सब प्राणी एक में ही टिके हैं और उसी एक से फैले हैं, तब वह ब्रह्म को पा लेता है।"
        en: "When you see that all the many different beings rest in the One, and spread out from that One alone, you reach Brahman, the supreme reality."
      literal:
        hi: "जब वह भूतों के पृथक् भाव को एक में स्थित और उसी से उनका विस्तार देखता है, तब ब्रह्म को प्राप्त होता है।"
        en: "When he perceives the separate existence of beings as resting in the One, and their expansion as from that alone, then he attains Brahman."
    words: |
      यदा | जब | when
      भूतपृथग्भावम् | प्राणियों की अनेकता को | the diversity of beings
      एकस्थम् | एक में स्थित | resting in the One
      अनुपश्यति | देखता है | he perceives
      ततः | उससे | from that
      एव | ही | alone
      च | और | and
      विस्तारम् | विस्तार | expansion
      ब्रह्म | ब्रह्म को | Brahman
      सम्पद्यते | प्राप्त होता है | he attains
      तदा | तब | then
  - original: |
      अनादित्वान्निर्गुणत्वात्परमात्मायमव्ययः।
      शरीरस्थोऽपि कौन्तेय न करोति न लिप्यते॥
    translations:
      simple:
        hi: "अर्जुन, इस अविनाशी परमात्मा का न कोई आरंभ है, न इसमें प्रकृति के गुण हैं। इसलिए शरीर में रहकर भी यह न कुछ करता है, न किसी कर्म का इस पर असर होता है।"
        en: "This undying supreme Self has no beginning and none of nature’s qualities. So although it lives in the body, Arjuna, it does not act, and nothing stains it."
      literal:
        hi: "हे कौंतेय, अनादि होने से और निर्गुण होने से यह अव्यय परमात्मा शरीर में स्थित होकर भी न करता है, न लिप्त होता है।"
        en: "Being beginningless and being without gunas, this imperishable supreme Self, though abiding in the body, O son of Kunti, neither acts nor is stained."
    words: |
      अनादित्वात् | अनादि होने से | being beginningless
      निर्गुणत्वात् | निर्गुण होने से | being without gunas
      परमात्मा | परमात्मा | the supreme Self
      अयम् | यह | this
      अव्ययः | अविनाशी | imperishable
      शरीरस्थः | शरीर में स्थित | abiding in the body
      अपि | भी | though
      कौन्तेय | हे कुंतीपुत्र | O son of Kunti
      न | न | neither
      करोति | करता है | acts
      न | न | nor
      लिप्यते | लिप्त होता है | is stained
  - original: |
      यथा सर्वगतं सौक्ष्म्यादाकाशं नोपलिप्यते।
      सर्वत्रावस्थितो देहे तथात्मा नोपलिप्यते॥
    translations:
      simple:
        hi: "आकाश हर जगह फैला है, पर इतना सूक्ष्म है कि उस पर कुछ चिपकता नहीं। वैसे ही आत्मा पूरे शरीर में रहकर भी अछूती रहती है।"
        en: "Space is everywhere, yet it is so fine that nothing sticks to it. In the same way the Self is present throughout the body and remains untouched."
      literal:
        hi: "जैसे सर्वव्यापी आकाश सूक्ष्मता के कारण लिप्त नहीं होता, वैसे ही देह में सर्वत्र स्थित आत्मा लिप्त नहीं होती।"
        en: "As all-pervading space, because of its subtlety, is not stained, so the Self, abiding everywhere in the body, is not stained."
    words: |
      यथा | जैसे | as
      सर्वगतम् | सर्वव्यापी | all-pervading
      सौक्ष्म्यात् | सूक्ष्म होने से | because of subtlety
      आकाशम् | आकाश | space
      न | नहीं | not
      उपलिप्यते | लिप्त होता | is stained
      सर्वत्र | सब जगह | everywhere
      अवस्थितः | स्थित | abiding
      देहे | देह में | in the body
      तथा | वैसे ही | so
      आत्मा | आत्मा | the Self
      न | नहीं | not
      उपलिप्यते | लिप्त होता | is stained
  - original: |
      यथा प्रकाशयत्येकः कृत्स्नं लोकमिमं रविः।
      क्षेत्रं क्षेत्री तथा कृत्स्नं प्रकाशयति भारत॥
    translations:
      simple:
        hi: "अर्जुन, जैसे अकेला सूर्य सारे संसार में उजाला कर देता है, वैसे ही आत्मा पूरे शरीर को चेतना के उजाले से भर देती है।"
        en: "A single sun lights up this whole world, Arjuna. Just so, the Self that lives in the field of the body lights up all of it."
      literal:
        hi: "हे भारत, जैसे एक सूर्य इस संपूर्ण लोक को प्रकाशित करता है, वैसे ही क्षेत्री संपूर्ण क्षेत्र को प्रकाशित करता है।"
        en: "As the one sun illumines this entire world, so the owner of the field illumines the entire field, O Bharata."
    words: |
      यथा | जैसे | as
      प्रकाशयति | प्रकाशित करता है | illumines
      एकः | एक | one
      कृत्स्नम् | संपूर्ण | entire
      लोकम् | लोक को | world
      इमम् | इस | this
      रविः | सूर्य | sun
      क्षेत्रम् | क्षेत्र को | the field
      क्षेत्री | क्षेत्र का स्वामी | owner of the field
      तथा | वैसे ही | so
      कृत्स्नम् | संपूर्ण | entire
      प्रकाशयति | प्रकाशित करता है | illumines
      भारत | हे भरतवंशी | O Bharata
  - original: |
      क्षेत्रक्षेत्रज्ञयोरेवमन्तरं ज्ञानचक्षुषा।
      भूतप्रकृतिमोक्षं च ये विदुर्यान्ति ते परम्॥
    translations:
      simple:
        hi: "जो ज्ञान की आँख से शरीर और उसे जानने वाले का यह भेद देख लेते हैं, और यह भी जान लेते हैं कि प्रकृति के बंधन से कैसे छूटा जाता है, वे परमात्मा को पा लेते हैं।"
        en: "Those who see with the eye of wisdom how the field differs from its knower, and how beings are set free from nature’s hold, reach the Supreme."
      literal:
        hi: "जो इस प्रकार क्षेत्र और क्षेत्रज्ञ के अंतर को तथा भूतों की प्रकृति से मोक्ष को ज्ञानचक्षु से जानते हैं, वे परम को प्राप्त होते हैं।"
        en: "Those who thus know, by the eye of knowledge, the distinction between field and field-knower, and liberation from the prakriti of beings: they go to the Supreme."
    words: |
      क्षेत्रक्षेत्रज्ञयोः | क्षेत्र और क्षेत्रज्ञ के | of field and knower
      एवम् | इस प्रकार | thus
      अन्तरम् | भेद को | the distinction
      ज्ञानचक्षुषा | ज्ञान की आँख से | by the eye of knowledge
      भूतप्रकृतिमोक्षम् | प्राणियों की प्रकृति से मुक्ति को | release from the nature of beings
      च | और | and
      ये | जो | who
      विदुः | जानते हैं | know
      यान्ति | प्राप्त होते हैं | go to
      ते | वे | they
      परम् | परम को | the Supreme
