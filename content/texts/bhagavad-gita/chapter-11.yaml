sanskritName: "विश्वरूपदर्शनयोग"
title: { hi: "विश्वरूप का दर्शन", en: "The Vision of the Universal Form" }
summary:
  hi: "अर्जुन की प्रार्थना पर श्रीकृष्ण उन्हें दिव्य दृष्टि देकर अपना विश्वरूप दिखाते हैं, जिसमें सारा जगत एक साथ दिखाई देता है। योद्धाओं को काल के मुख में जाते देखकर अर्जुन का आश्चर्य भय में बदल जाता है, और वे स्तुति करके क्षमा माँगते हैं। श्रीकृष्ण फिर अपना सौम्य रूप धारण करते हैं और बताते हैं कि ऐसा दर्शन केवल अनन्य भक्ति से होता है।"
  en: "At Arjuna’s request, Krishna gives him divine sight and shows his universal form, in which the whole world is seen at once. Wonder turns to terror as Arjuna sees the warriors rushing into the mouths of Time, and he offers praise and begs forgiveness. Krishna returns to his gentle form and says that such a vision comes only through undivided devotion."
verses:
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      मदनुग्रहाय परमं गुह्यमध्यात्मसंज्ञितम्।
      यत्त्वयोक्तं वचस्तेन मोहोऽयं विगतो मम॥
    translations:
      simple:
        hi: "आपने मुझ पर कृपा करके आत्मा का जो सबसे गहरा रहस्य समझाया, उससे मेरा यह भ्रम दूर हो गया है।"
        en: "Out of kindness to me you have explained the deepest secret, the truth about the Self. Your words have cleared away my confusion."
      literal:
        hi: "मुझ पर अनुग्रह के लिए आपके द्वारा अध्यात्म नाम वाला जो परम गुह्य वचन कहा गया, उससे मेरा यह मोह चला गया।"
        en: "By that word, the supreme secret named adhyatma, which was spoken by you as a favour to me, this delusion of mine has gone."
    words: |
      मदनुग्रहाय | मुझ पर कृपा के लिए | as a favour to me
      परमम् | परम | supreme
      गुह्यम् | गोपनीय | secret
      अध्यात्मसंज्ञितम् | अध्यात्म नाम वाला | known as the truth of the Self
      यत् | जो | which
      त्वया | आपके द्वारा | by you
      उक्तम् | कहा गया | spoken
      वचः | वचन | word
      तेन | उससे | by that
      मोहः | मोह | delusion
      अयम् | यह | this
      विगतः | दूर हो गया | has gone
      मम | मेरा | my
  - original: |
      भवाप्ययौ हि भूतानां श्रुतौ विस्तरशो मया।
      त्वत्तः कमलपत्राक्ष माहात्म्यमपि चाव्ययम्॥
    translations:
      simple:
        hi: "हे कमलनयन, मैंने आपसे विस्तार से सुना कि प्राणी कैसे जन्म लेते और लीन होते हैं। आपकी कभी न घटने वाली महिमा भी सुनी।"
        en: "Lotus-eyed Lord, I have heard from you in full how beings come and go, and I have heard of your unending greatness."
      literal:
        hi: "क्योंकि हे कमलपत्र जैसे नेत्रों वाले, भूतों की उत्पत्ति और लय मेरे द्वारा आपसे विस्तारपूर्वक सुने गए, और अव्यय माहात्म्य भी।"
        en: "For the arising and passing away of beings have been heard by me at length from you, O you with eyes like lotus petals, and also your imperishable greatness."
    words: |
      भवाप्ययौ | उत्पत्ति और लय | arising and passing away
      हि | क्योंकि | for
      भूतानाम् | प्राणियों के | of beings
      श्रुतौ | सुने गए | have been heard
      विस्तरशः | विस्तार से | at length
      मया | मेरे द्वारा | by me
      त्वत्तः | आपसे | from you
      कमलपत्राक्ष | हे कमलनयन | O lotus-eyed one
      माहात्म्यम् | महिमा | greatness
      अपि | भी | also
      च | और | and
      अव्ययम् | अविनाशी | imperishable
  - original: |
      एवमेतद्यथात्थ त्वमात्मानं परमेश्वर।
      द्रष्टुमिच्छामि ते रूपमैश्वरं पुरुषोत्तम॥
    translations:
      simple:
        hi: "हे परमेश्वर, आपने अपने बारे में जो कहा, वह बिल्कुल सच है। हे पुरुषोत्तम, अब मैं आपका वह ईश्वरीय रूप अपनी आँखों से देखना चाहता हूँ।"
        en: "Supreme Lord, you are just as you say you are. Now, highest of beings, I long to see that divine form for myself."
      literal:
        hi: "हे परमेश्वर, आप अपने को जैसा कहते हैं, यह ऐसा ही है। हे पुरुषोत्तम, मैं आपका ऐश्वर रूप देखना चाहता हूँ।"
        en: "So it is, as you declare yourself, O supreme Lord. I wish to see your sovereign form, O Purushottama."
    words: |
      एवम् | ऐसा ही | so
      एतत् | यह | it is
      यथा | जैसा | as
      आत्थ | कहते हैं | declare
      त्वम् | आप | you
      आत्मानम् | अपने को | yourself
      परमेश्वर | हे परमेश्वर | O supreme Lord
      द्रष्टुम् | देखना | to see
      इच्छामि | चाहता हूँ | I wish
      ते | आपका | your
      रूपम् | रूप | form
      ऐश्वरम् | ईश्वरीय | sovereign
      पुरुषोत्तम | हे पुरुषोत्तम | O highest Person
  - original: |
      मन्यसे यदि तच्छक्यं मया द्रष्टुमिति प्रभो।
      योगेश्वर ततो मे त्वं दर्शयात्मानमव्ययम्॥
    translations:
      simple:
        hi: "हे प्रभु, यदि आपको लगता है कि मैं उसे देख सकूँगा, तो हे योगेश्वर, मुझे अपने उस अविनाशी रूप के दर्शन कराइए।"
        en: "Lord, if you think I am able to look upon it, then please, master of yoga, show me yourself as you eternally are."
      literal:
        hi: "हे प्रभु, यदि आप ऐसा मानते हैं कि वह मेरे द्वारा देखा जा सकता है, तो हे योगेश्वर, आप मुझे अपना अव्यय स्वरूप दिखाइए।"
        en: "If you think that it can be seen by me, O Lord, then, O Lord of yoga, show me your imperishable Self."
    words: |
      मन्यसे | आप मानते हैं | you think
      यदि | यदि | if
      तत् | वह | it
      शक्यम् | संभव | possible
      मया | मेरे द्वारा | by me
      द्रष्टुम् | देखना | to see
      इति | ऐसा | thus
      प्रभो | हे प्रभु | O Lord
      योगेश्वर | हे योगेश्वर | O Lord of yoga
      ततः | तो | then
      मे | मुझे | me
      त्वम् | आप | you
      दर्शय | दिखाइए | show
      आत्मानम् | अपना स्वरूप | your Self
      अव्ययम् | अविनाशी | imperishable
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      पश्य मे पार्थ रूपाणि शतशोऽथ सहस्रशः।
      नानाविधानि दिव्यानि नानावर्णाकृतीनि च॥
    translations:
      simple:
        hi: "अर्जुन, लो, मेरे सैकड़ों-हज़ारों दिव्य रूप देखो। वे तरह-तरह के हैं, उनके रंग और आकार भी अलग-अलग हैं।"
        en: "Look, Arjuna! Here are my divine forms in their hundreds and thousands, of every kind, every colour and every shape."
      literal:
        hi: "हे पार्थ, मेरे नाना प्रकार के, दिव्य और नाना वर्ण तथा आकृति वाले सैकड़ों और सहस्रों रूपों को देखो।"
        en: "Behold, O Partha, my forms by hundreds and by thousands, of various kinds, divine, and of various colours and shapes."
    words: |
      पश्य | देखो | behold
      मे | मेरे | my
      पार्थ | हे पृथापुत्र | O son of Pritha
      रूपाणि | रूपों को | forms
      शतशः | सैकड़ों | by hundreds
      अथ | और | and
      सहस्रशः | हज़ारों | by thousands
      नानाविधानि | अनेक प्रकार के | of various kinds
      दिव्यानि | दिव्य | divine
      नानावर्णाकृतीनि | अनेक रंग और आकार वाले | of various colours and shapes
      च | और | and
  - original: |
      पश्यादित्यान्वसून्रुद्रानश्विनौ मरुतस्तथा।
      बहून्यदृष्टपूर्वाणि पश्याश्चर्याणि भारत॥
    translations:
      simple:
        hi: "अर्जुन, इन देवताओं को देखो, ये आदित्य, वसु, रुद्र, दोनों अश्विनीकुमार और मरुत हैं। ऐसे बहुत-से अचरज भी देखो जो पहले किसी ने नहीं देखे।"
        en: "See the gods of the sun and of the elements, the fierce Rudras, the twin healers and the gods of the wind. See many wonders, Arjuna, that no one has seen before."
      literal:
        hi: "आदित्यों, वसुओं, रुद्रों, दोनों अश्विनों तथा मरुतों को देखो; हे भारत, पहले न देखे गए बहुत-से आश्चर्यों को देखो।"
        en: "Behold the Adityas, the Vasus, the Rudras, the two Ashvins and likewise the Maruts; behold many marvels unseen before, O Bharata."
    words: |
      पश्य | देखो | behold
      आदित्यान् | आदित्यों को | the Adityas
      वसून् | वसुओं को | the Vasus
      रुद्रान् | रुद्रों को | the Rudras
      अश्विनौ | दोनों अश्विनीकुमारों को | the two Ashvins
      मरुतः | मरुतों को | the Maruts
      तथा | तथा | likewise
      बहूनि | बहुत-से | many
      अदृष्टपूर्वाणि | पहले न देखे गए | unseen before
      पश्य | देखो | behold
      आश्चर्याणि | आश्चर्यों को | marvels
      भारत | हे भरतवंशी | O descendant of Bharata
  - original: |
      इहैकस्थं जगत्कृत्स्नं पश्याद्य सचराचरम्।
      मम देहे गुडाकेश यच्चान्यद्द्रष्टुमिच्छसि॥
    translations:
      simple:
        hi: "अर्जुन, आज मेरे इसी शरीर में सारा चर-अचर जगत एक ही जगह देख लो। और भी जो कुछ देखना चाहो, वह भी देख लो।"
        en: "Today, Arjuna, see the whole universe, moving and still, gathered in one place here in my body, along with anything else you wish to see."
      literal:
        hi: "हे गुडाकेश, आज यहाँ मेरी देह में एक स्थान पर स्थित चराचर सहित समस्त जगत को देखो, और जो अन्य देखना चाहते हो उसे भी।"
        en: "Behold today the entire world, with the moving and the unmoving, standing as one here in my body, O Gudakesha, and whatever else you wish to see."
    words: |
      इह | यहाँ | here
      एकस्थम् | एक जगह स्थित | standing as one
      जगत् | जगत को | the world
      कृत्स्नम् | सारे | entire
      पश्य | देखो | behold
      अद्य | आज | today
      सचराचरम् | चर-अचर सहित | with the moving and unmoving
      मम | मेरे | my
      देहे | शरीर में | in the body
      गुडाकेश | हे नींद को जीतने वाले | O conqueror of sleep
      यत् | जो | whatever
      च | और | and
      अन्यत् | और कुछ | else
      द्रष्टुम् | देखना | to see
      इच्छसि | चाहते हो | you wish
  - original: |
      न तु मां शक्यसे द्रष्टुमनेनैव स्वचक्षुषा।
      दिव्यं ददामि ते चक्षुः पश्य मे योगमैश्वरम्॥
    translations:
      simple:
        hi: "पर अपनी इन आँखों से तुम मुझे नहीं देख पाओगे। मैं तुम्हें दिव्य दृष्टि देता हूँ। अब मेरी ईश्वरीय शक्ति देखो।"
        en: "But you cannot see me with your ordinary eyes, so I am giving you divine sight. Now look at my power as Lord."
      literal:
        hi: "परंतु अपने इसी चक्षु से तुम मुझे नहीं देख सकते। मैं तुम्हें दिव्य चक्षु देता हूँ; मेरे ऐश्वर योग को देखो।"
        en: "But you are not able to see me with just this eye of your own. I give you a divine eye: behold my sovereign yoga."
    words: |
      न | नहीं | not
      तु | परंतु | but
      माम् | मुझे | me
      शक्यसे | समर्थ हो | you are able
      द्रष्टुम् | देखने में | to see
      अनेन | इस | with this
      एव | ही | just
      स्वचक्षुषा | अपनी आँख से | eye of your own
      दिव्यम् | दिव्य | divine
      ददामि | देता हूँ | I give
      ते | तुम्हें | you
      चक्षुः | दृष्टि | an eye
      पश्य | देखो | behold
      मे | मेरे | my
      योगम् | योग को | yoga, power
      ऐश्वरम् | ईश्वरीय | sovereign
  - speaker: { hi: "सञ्जय उवाच", en: "Sanjaya said" }
    original: |
      एवमुक्त्वा ततो राजन्महायोगेश्वरो हरिः।
      दर्शयामास पार्थाय परमं रूपमैश्वरम्॥
    translations:
      simple:
        hi: "हे राजा धृतराष्ट्र, यह कहकर योग के महान स्वामी श्रीहरि ने अर्जुन को अपना परम ईश्वरीय रूप दिखाया।"
        en: "With these words, King Dhritarashtra, Krishna, the great master of yoga, revealed to Arjuna his highest form as Lord."
      literal:
        hi: "हे राजन्, ऐसा कहकर तब महायोगेश्वर हरि ने पार्थ को परम ऐश्वर रूप दिखाया।"
        en: "Having spoken thus, O King, Hari, the great Lord of yoga, then showed to Partha his supreme sovereign form."
    words: |
      एवम् | ऐसा | thus
      उक्त्वा | कहकर | having spoken
      ततः | तब | then
      राजन् | हे राजा | O King
      महायोगेश्वरः | योग के महान स्वामी | the great Lord of yoga
      हरिः | हरि ने | Hari
      दर्शयामास | दिखाया | showed
      पार्थाय | अर्जुन को | to Arjuna
      परमम् | परम | supreme
      रूपम् | रूप | form
      ऐश्वरम् | ईश्वरीय | sovereign
  - original: |
      अनेकवक्त्रनयनमनेकाद्भुतदर्शनम्।
      अनेकदिव्याभरणं दिव्यानेकोद्यतायुधम्॥
    translations:
      simple:
        hi: "उस रूप के अनेक मुख और आँखें थीं और उसमें अनेक अद्भुत दृश्य थे। वह बहुत-से दिव्य गहने पहने और बहुत-से दिव्य शस्त्र उठाए हुए था।"
        en: "It had many mouths and eyes, and held many astonishing sights. It wore many heavenly ornaments and raised many heavenly weapons."
      literal:
        hi: "अनेक मुख और नेत्र वाला, अनेक अद्भुत दर्शन वाला, अनेक दिव्य आभरण वाला, उठाए हुए अनेक दिव्य आयुध वाला,"
        en: "Of many mouths and eyes, of many wondrous sights, of many divine ornaments, of many divine uplifted weapons,"
    words: |
      अनेकवक्त्रनयनम् | अनेक मुख और नेत्र वाला | of many mouths and eyes
      अनेकाद्भुतदर्शनम् | अनेक अद्भुत दृश्यों वाला | of many wondrous sights
      अनेकदिव्याभरणम् | अनेक दिव्य गहनों वाला | of many divine ornaments
      दिव्यानेकोद्यतायुधम् | अनेक दिव्य शस्त्र उठाए | of many divine uplifted weapons
  - original: |
      दिव्यमाल्याम्बरधरं दिव्यगन्धानुलेपनम्।
      सर्वाश्चर्यमयं देवमनन्तं विश्वतोमुखम्॥
    translations:
      simple:
        hi: "भगवान दिव्य मालाएँ और वस्त्र पहने थे और उनके शरीर पर दिव्य सुगंध का लेप था। वे हर अचरज से भरे थे, उनका कोई छोर न था और उनके मुख हर ओर थे।"
        en: "The Lord wore heavenly garlands and robes and was anointed with heavenly perfumes. He was full of every wonder, he had no end, and he faced in all directions."
      literal:
        hi: "दिव्य माला और वस्त्र धारण किए, दिव्य गंध के अनुलेप वाला, सब आश्चर्यों से पूर्ण, अनंत और विश्वतोमुख देव।"
        en: "Wearing divine garlands and garments, anointed with divine fragrances, made of all marvels, the God, endless, facing everywhere."
    words: |
      दिव्यमाल्याम्बरधरम् | दिव्य माला और वस्त्र पहने | wearing divine garlands and robes
      दिव्यगन्धानुलेपनम् | दिव्य सुगंध का लेप किए | anointed with divine fragrances
      सर्वाश्चर्यमयम् | सब आश्चर्यों से भरा | made of all marvels
      देवम् | देव | the God
      अनन्तम् | अनंत | endless
      विश्वतोमुखम् | सब ओर मुख वाला | facing everywhere
  - original: |
      दिवि सूर्यसहस्रस्य भवेद्युगपदुत्थिता।
      यदि भाः सदृशी सा स्याद्भासस्तस्य महात्मनः॥
    translations:
      simple:
        hi: "आकाश में एक साथ हज़ार सूरज उग आएँ, तो शायद उनका उजाला उस विराट रूप के तेज जैसा हो।"
        en: "Imagine a thousand suns rising together in the sky. Their light might come close to the radiance of that great being."
      literal:
        hi: "यदि आकाश में सहस्र सूर्यों की प्रभा एक साथ उदित हो, तो वह उस महात्मा की प्रभा के सदृश हो सकती है।"
        en: "If the light of a thousand suns were risen at once in the sky, that might be like the light of that great Self."
    words: |
      दिवि | आकाश में | in the sky
      सूर्यसहस्रस्य | हज़ार सूर्यों की | of a thousand suns
      भवेत् | हो | were
      युगपत् | एक साथ | at once
      उत्थिता | उदित | risen
      यदि | यदि | if
      भाः | प्रभा | the light
      सदृशी | समान | like
      सा | वह | that
      स्यात् | शायद हो | might be
      भासः | प्रभा के | the light
      तस्य | उस | of that
      महात्मनः | महात्मा की | great Self
  - original: |
      तत्रैकस्थं जगत्कृत्स्नं प्रविभक्तमनेकधा।
      अपश्यद्देवदेवस्य शरीरे पाण्डवस्तदा॥
    translations:
      simple:
        hi: "उस समय अर्जुन ने अनगिनत भागों में बँटे सारे संसार को देवों के देव के शरीर में एक ही जगह देखा।"
        en: "In that moment Arjuna saw the whole universe, with all its many parts, gathered into one in the body of the God of gods."
      literal:
        hi: "तब पांडव ने वहाँ देवदेव के शरीर में अनेक प्रकार से विभक्त समस्त जगत को एक स्थान में स्थित देखा।"
        en: "There, in the body of the God of gods, the son of Pandu then saw the entire world, divided in many ways, standing as one."
    words: |
      तत्र | वहाँ | there
      एकस्थम् | एक जगह स्थित | standing as one
      जगत् | जगत को | the world
      कृत्स्नम् | सारे | entire
      प्रविभक्तम् | बँटे हुए | divided
      अनेकधा | अनेक प्रकार से | in many ways
      अपश्यत् | देखा | saw
      देवदेवस्य | देवों के देव के | of the God of gods
      शरीरे | शरीर में | in the body
      पाण्डवः | अर्जुन ने | the son of Pandu
      तदा | तब | then
  - original: |
      ततः स विस्मयाविष्टो हृष्टरोमा धनञ्जयः।
      प्रणम्य शिरसा देवं कृताञ्जलिरभाषत॥
    translations:
      simple:
        hi: "अर्जुन अचरज से भर गए और उनके रोंगटे खड़े हो गए। उन्होंने सिर झुकाकर भगवान को प्रणाम किया और हाथ जोड़कर कहा।"
        en: "Arjuna was overcome with wonder, and his hair stood on end. He bowed his head to the Lord, joined his palms and began to speak."
      literal:
        hi: "तब विस्मय से आविष्ट, पुलकित रोमों वाला वह धनंजय देव को सिर से प्रणाम करके, अंजलि बाँधे बोला।"
        en: "Then he, Dhananjaya, possessed by amazement, his hair bristling, having bowed with his head to the God, spoke with joined palms."
    words: |
      ततः | तब | then
      सः | वह | he
      विस्मयाविष्टः | आश्चर्य से भरा | filled with amazement
      हृष्टरोमा | रोमांचित | with hair on end
      धनञ्जयः | अर्जुन | Arjuna
      प्रणम्य | प्रणाम करके | having bowed
      शिरसा | सिर से | with his head
      देवम् | भगवान को | to the God
      कृताञ्जलिः | हाथ जोड़े | with joined palms
      अभाषत | बोला | spoke
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      पश्यामि देवांस्तव देव देहे
      सर्वांस्तथा भूतविशेषसङ्घान्।
      ब्रह्माणमीशं कमलासनस्थम्
      ऋषींश्च सर्वानुरगांश्च दिव्यान्॥
    translations:
      simple:
        hi: "हे देव, आपके शरीर में मुझे सारे देवता और हर तरह के प्राणियों के समूह दिख रहे हैं। कमल पर बैठे ब्रह्मा, महादेव, सब ऋषि और दिव्य नाग भी दिख रहे हैं।"
        en: "Lord, in your body I see all the gods and crowds of every kind of being. I see Brahma on his lotus seat, and Shiva, and all the sages and the heavenly serpents."
      literal:
        hi: "हे देव, मैं आपकी देह में सब देवों को तथा विशेष-विशेष भूतों के संघों को, कमलासन पर स्थित ब्रह्मा को, ईश को, और सब ऋषियों तथा दिव्य सर्पों को देखता हूँ।"
        en: "I see in your body, O God, all the gods, and likewise hosts of the different kinds of beings; Brahma seated on the lotus seat, Isha (the Lord), and all the seers and the divine serpents."
    words: |
      पश्यामि | देखता हूँ | I see
      देवान् | देवताओं को | the gods
      तव | आपके | your
      देव | हे देव | O God
      देहे | शरीर में | in the body
      सर्वान् | सब | all
      तथा | तथा | likewise
      भूतविशेषसङ्घान् | तरह-तरह के प्राणियों के समूह | hosts of different beings
      ब्रह्माणम् | ब्रह्मा को | Brahma
      ईशम् | ईश, महादेव को | the Lord, Shiva
      कमलासनस्थम् | कमल के आसन पर बैठे | seated on the lotus
      ऋषीन् | ऋषियों को | the seers
      च | और | and
      सर्वान् | सब | all
      उरगान् | सर्पों को | serpents
      च | और | and
      दिव्यान् | दिव्य | divine
  - original: |
      अनेकबाहूदरवक्त्रनेत्रं
      पश्यामि त्वां सर्वतोऽनन्तरूपम्।
      नान्तं न मध्यं न पुनस्तवादिं
      पश्यामि विश्वेश्वर विश्वरूप॥
    translations:
      simple:
        hi: "आपकी अनगिनत भुजाएँ, पेट, मुख और आँखें हैं, और आपका रूप हर ओर फैला है। हे विश्व के स्वामी, हे विश्वरूप, मुझे न आपका अंत दिखता है, न मध्य, न आरंभ।"
        en: "You have countless arms, bellies, mouths and eyes, and your form stretches away on every side. Lord of the universe, whose body is the universe, I can find no end to you, no middle and no beginning."
      literal:
        hi: "मैं आपको अनेक बाहु, उदर, मुख और नेत्र वाला, सब ओर अनंत रूप वाला देखता हूँ। हे विश्वेश्वर, हे विश्वरूप, मैं न आपका अंत, न मध्य और न ही आदि देखता हूँ।"
        en: "I see you with many arms, bellies, mouths and eyes, of endless form on all sides. Neither your end, nor middle, nor again your beginning do I see, O Lord of all, O form of all."
    words: |
      अनेकबाहूदरवक्त्रनेत्रम् | अनेक भुजा, पेट, मुख, नेत्र वाले | of many arms, bellies, mouths, eyes
      पश्यामि | देखता हूँ | I see
      त्वाम् | आपको | you
      सर्वतः | सब ओर | on all sides
      अनन्तरूपम् | अनंत रूप वाले | of endless form
      न | न | neither
      अन्तम् | अंत | end
      न | न | nor
      मध्यम् | मध्य | middle
      न | न | nor
      पुनः | फिर | again
      तव | आपका | your
      आदिम् | आदि | beginning
      पश्यामि | देखता हूँ | I see
      विश्वेश्वर | हे विश्व के स्वामी | O Lord of all
      विश्वरूप | हे विश्वरूप | O form of all
  - original: |
      किरीटिनं गदिनं चक्रिणं च
      तेजोराशिं सर्वतो दीप्तिमन्तम्।
      पश्यामि त्वां दुर्निरीक्ष्यं समन्ताद्
      दीप्तानलार्कद्युतिमप्रमेयम्॥
    translations:
      simple:
        hi: "आप मुकुट पहने, गदा और चक्र लिए, हर ओर दमकते तेज के पुंज दिख रहे हैं। धधकती आग और सूरज जैसी आपकी चमक पर आँख नहीं ठहरती, और आपकी कोई थाह नहीं।"
        en: "I see you with crown, mace and discus, a mass of light shining everywhere. You blaze on all sides like fire and the sun, too bright to look at and too vast to measure."
      literal:
        hi: "मैं आपको किरीट, गदा और चक्र वाला, सब ओर दीप्तिमान तेजोराशि, कठिनाई से देखा जाने वाला, चारों ओर प्रदीप्त अग्नि और सूर्य की द्युति वाला और अप्रमेय देखता हूँ।"
        en: "Crowned, bearing the mace and bearing the discus, a mass of splendour glowing on every side, I see you, hard to gaze upon, all around with the radiance of blazing fire and sun, immeasurable."
    words: |
      किरीटिनम् | मुकुटधारी | crowned
      गदिनम् | गदाधारी | bearing the mace
      चक्रिणम् | चक्रधारी | bearing the discus
      च | और | and
      तेजोराशिम् | तेज के पुंज | a mass of splendour
      सर्वतः | सब ओर | on every side
      दीप्तिमन्तम् | दमकते हुए | glowing
      पश्यामि | देखता हूँ | I see
      त्वाम् | आपको | you
      दुर्निरीक्ष्यम् | देखने में कठिन | hard to gaze upon
      समन्तात् | चारों ओर | all around
      दीप्तानलार्कद्युतिम् | जलती आग और सूर्य-सी चमक वाले | radiant as blazing fire and sun
      अप्रमेयम् | माप से परे | immeasurable
  - original: |
      त्वमक्षरं परमं वेदितव्यं
      त्वमस्य विश्वस्य परं निधानम्।
      त्वमव्ययः शाश्वतधर्मगोप्ता
      सनातनस्त्वं पुरुषो मतो मे॥
    translations:
      simple:
        hi: "आप ही वह परम अविनाशी हैं जिसे जानना चाहिए, और आप ही इस विश्व के अंतिम आधार हैं। आप सदा रहने वाले धर्म के अटल रक्षक हैं। मैं मानता हूँ कि आप ही सनातन पुरुष हैं।"
        en: "You are the undying reality, the highest thing to be known, and the final resting place of this universe. You are the unfailing guardian of the eternal law. I believe you are the everlasting Person."
      literal:
        hi: "आप जानने योग्य परम अक्षर हैं, आप इस विश्व के परम निधान हैं; आप अव्यय, शाश्वत धर्म के रक्षक हैं; आप सनातन पुरुष हैं, ऐसा मेरा मत है।"
        en: "You are the Imperishable, the supreme to be known; you are the supreme repository of this universe; you are the unchanging protector of eternal dharma; you are deemed by me the everlasting Purusha."
    words: |
      त्वम् | आप | you
      अक्षरम् | अविनाशी | the Imperishable
      परमम् | परम | supreme
      वेदितव्यम् | जानने योग्य | to be known
      त्वम् | आप | you
      अस्य | इस | of this
      विश्वस्य | विश्व के | universe
      परम् | परम | supreme
      निधानम् | आश्रय | repository
      त्वम् | आप | you
      अव्ययः | अविकारी | unchanging
      शाश्वतधर्मगोप्ता | शाश्वत धर्म के रक्षक | protector of eternal dharma
      सनातनः | सनातन | everlasting
      त्वम् | आप | you
      पुरुषः | पुरुष | Person
      मतः | माने गए हैं | are deemed
      मे | मेरे द्वारा | by me
  - original: |
      अनादिमध्यान्तमनन्तवीर्यम्
      अनन्तबाहुं शशिसूर्यनेत्रम्।
      पश्यामि त्वां दीप्तहुताशवक्त्रं
      स्वतेजसा विश्वमिदं तपन्तम्॥
    translations:
      simple:
        hi: "मैं देख रहा हूँ कि आपका न आरंभ है, न मध्य, न अंत। आपकी शक्ति और भुजाएँ अनंत हैं। चाँद और सूरज आपकी आँखें हैं, मुख धधकती आग है, और आपके तेज से यह विश्व तप रहा है।"
        en: "I see that you have no beginning, middle or end, and no limit to your strength or your arms. The moon and sun are your eyes, your mouth is a blazing fire, and your brilliance scorches the universe."
      literal:
        hi: "मैं आपको आदि, मध्य और अंत से रहित, अनंत पराक्रम वाला, अनंत बाहु वाला, शशि-सूर्य रूप नेत्रों वाला, प्रदीप्त अग्नि रूप मुख वाला और अपने तेज से इस विश्व को तपाता हुआ देखता हूँ।"
        en: "Without beginning, middle or end, of endless might, of endless arms, with moon and sun for eyes, I see you, with blazing fire for a mouth, heating this universe with your own splendour."
    words: |
      अनादिमध्यान्तम् | आदि, मध्य, अंत से रहित | without beginning, middle or end
      अनन्तवीर्यम् | अनंत शक्ति वाले | of endless might
      अनन्तबाहुम् | अनंत भुजाओं वाले | of endless arms
      शशिसूर्यनेत्रम् | चंद्र-सूर्य रूपी नेत्रों वाले | with moon and sun for eyes
      पश्यामि | देखता हूँ | I see
      त्वाम् | आपको | you
      दीप्तहुताशवक्त्रम् | जलती अग्नि रूपी मुख वाले | with blazing fire for a mouth
      स्वतेजसा | अपने तेज से | with your own splendour
      विश्वम् | विश्व को | universe
      इदम् | इस | this
      तपन्तम् | तपाते हुए | heating
  - original: |
      द्यावापृथिव्योरिदमन्तरं हि
      व्याप्तं त्वयैकेन दिशश्च सर्वाः।
      दृष्ट्वाद्भुतं रूपमुग्रं तवेदं
      लोकत्रयं प्रव्यथितं महात्मन्॥
    translations:
      simple:
        hi: "हे महात्मा, स्वर्ग और धरती के बीच का सारा आकाश और सब दिशाएँ अकेले आपसे भरी हैं। आपका यह अद्भुत और भयानक रूप देखकर तीनों लोक काँप रहे हैं।"
        en: "You alone fill all the space between heaven and earth, and every direction too. Great one, the three worlds tremble at the sight of this wondrous and terrible form."
      literal:
        hi: "द्युलोक और पृथ्वी का यह अंतराल और सब दिशाएँ एक आपसे ही व्याप्त हैं। हे महात्मन्, आपका यह अद्भुत उग्र रूप देखकर तीनों लोक अत्यंत व्यथित हैं।"
        en: "This interval between heaven and earth is indeed pervaded by you alone, and all the directions. Having seen this wondrous, fierce form of yours, the three worlds are shaken, O great Self."
    words: |
      द्यावापृथिव्योः | स्वर्ग और पृथ्वी के | of heaven and earth
      इदम् | यह | this
      अन्तरम् | बीच का आकाश | space between
      हि | ही | indeed
      व्याप्तम् | व्याप्त है | is pervaded
      त्वया | आपसे | by you
      एकेन | अकेले | alone
      दिशः | दिशाएँ | the directions
      च | और | and
      सर्वाः | सब | all
      दृष्ट्वा | देखकर | having seen
      अद्भुतम् | अद्भुत | wondrous
      रूपम् | रूप को | form
      उग्रम् | उग्र | fierce
      तव | आपके | your
      इदम् | इस | this
      लोकत्रयम् | तीनों लोक | the three worlds
      प्रव्यथितम् | बहुत व्याकुल हैं | are shaken
      महात्मन् | हे महात्मा | O great Self
  - original: |
      अमी हि त्वां सुरसङ्घा विशन्ति
      केचिद्भीताः प्राञ्जलयो गृणन्ति।
      स्वस्तीत्युक्त्वा महर्षिसिद्धसङ्घाः
      स्तुवन्ति त्वां स्तुतिभिः पुष्कलाभिः॥
    translations:
      simple:
        hi: "देवताओं के समूह आपमें समाते जा रहे हैं। कुछ डरकर हाथ जोड़े आपके गुण गा रहे हैं। महर्षि और सिद्ध ‘कल्याण हो’ कहकर भरपूर स्तुतियों से आपकी वंदना कर रहे हैं।"
        en: "Crowds of gods are passing into you. Some, in fear, join their palms and call on you. Throngs of great sages and perfected souls cry ‘May all be well!’ and praise you with hymn upon hymn."
      literal:
        hi: "वे सुरों के संघ आपमें ही प्रवेश करते हैं; कुछ भयभीत होकर अंजलि बाँधे गुणगान करते हैं। महर्षियों और सिद्धों के संघ ‘स्वस्ति’ ऐसा कहकर प्रचुर स्तुतियों से आपकी स्तुति करते हैं।"
        en: "Those hosts of gods indeed enter you; some, frightened, extol you with joined palms. Saying ‘Svasti’, hosts of great seers and siddhas praise you with abundant praises."
    words: |
      अमी | वे | those
      हि | ही | indeed
      त्वाम् | आपमें | you
      सुरसङ्घाः | देवताओं के समूह | hosts of gods
      विशन्ति | प्रवेश करते हैं | enter
      केचित् | कुछ | some
      भीताः | डरे हुए | frightened
      प्राञ्जलयः | हाथ जोड़े | with joined palms
      गृणन्ति | गुण गाते हैं | extol
      स्वस्ति | कल्याण हो | may all be well
      इति | ऐसा | thus
      उक्त्वा | कहकर | saying
      महर्षिसिद्धसङ्घाः | महर्षियों और सिद्धों के समूह | hosts of seers and perfected ones
      स्तुवन्ति | स्तुति करते हैं | praise
      त्वाम् | आपकी | you
      स्तुतिभिः | स्तुतियों से | with praises
      पुष्कलाभिः | भरपूर | abundant
  - original: |
      रुद्रादित्या वसवो ये च साध्या
      विश्वेऽश्विनौ मरुतश्चोष्मपाश्च।
      गन्धर्वयक्षासुरसिद्धसङ्घा
      वीक्षन्ते त्वां विस्मिताश्चैव सर्वे॥
    translations:
      simple:
        hi: "सब के सब चकित होकर आपको निहार रहे हैं, चाहे वे रुद्र, आदित्य, वसु, साध्य, विश्वेदेव, अश्विनीकुमार और मरुत जैसे देवता हों, या पितर, गंधर्व, यक्ष, असुर और सिद्ध।"
        en: "Every order of gods is gazing at you in amazement: Rudras, Adityas, Vasus, Sadhyas, Vishvedevas, the twin Ashvins and the Maruts. So are the ancestors, and crowds of heavenly musicians, nature spirits, demons and perfected souls."
      literal:
        hi: "जो रुद्र, आदित्य, वसु और साध्य हैं, विश्वेदेव, दोनों अश्विन, मरुत और ऊष्मपा पितर, तथा गंधर्व, यक्ष, असुर और सिद्धों के संघ हैं, वे सभी विस्मित होकर आपको देखते हैं।"
        en: "The Rudras and Adityas, the Vasus and those who are Sadhyas, the Vishvas, the two Ashvins, the Maruts and the steam-drinking ancestors, the hosts of gandharvas, yakshas, asuras and siddhas gaze at you, all indeed amazed."
    words: |
      रुद्रादित्याः | रुद्र और आदित्य | Rudras and Adityas
      वसवः | वसु | Vasus
      ये | जो | who
      च | और | and
      साध्याः | साध्य देवता | Sadhyas
      विश्वे | विश्वेदेव | Vishvedevas
      अश्विनौ | दोनों अश्विनीकुमार | the two Ashvins
      मरुतः | मरुत | Maruts
      च | और | and
      ऊष्मपाः | पितर | the ancestors
      च | और | and
      गन्धर्वयक्षासुरसिद्धसङ्घाः | गंधर्व, यक्ष, असुर, सिद्धों के समूह | hosts of gandharvas, yakshas, asuras, siddhas
      वीक्षन्ते | देखते हैं | gaze at
      त्वाम् | आपको | you
      विस्मिताः | चकित होकर | amazed
      च | और | and
      एव | ही | indeed
      सर्वे | सब | all
  - original: |
      रूपं महत्ते बहुवक्त्रनेत्रं
      महाबाहो बहुबाहूरुपादम्।
      बहूदरं बहुदंष्ट्राकरालं
      दृष्ट्वा लोकाः प्रव्यथितास्तथाहम्॥
    translations:
      simple:
        hi: "हे महाबाहु, आपके इस विशाल रूप में कितने ही मुख, आँखें, भुजाएँ, जाँघें, पैर, पेट और डरावनी दाढ़ें हैं। इसे देखकर सारे लोक घबरा उठे हैं और मैं भी।"
        en: "Mighty Lord, this vast form has so many mouths and eyes, so many arms, thighs, feet and bellies, so many fearful fangs. The worlds are terrified to see it, and so am I."
      literal:
        hi: "हे महाबाहु, बहुत मुख और नेत्रों वाले, बहुत बाहु, जंघा और पैरों वाले, बहुत उदरों वाले और बहुत दाढ़ों से विकराल आपके महान रूप को देखकर लोक अत्यंत व्यथित हैं, वैसे ही मैं।"
        en: "Having seen your great form, of many mouths and eyes, O mighty-armed one, of many arms, thighs and feet, of many bellies, dreadful with many fangs, the worlds are shaken, and likewise I."
    words: |
      रूपम् | रूप को | form
      महत् | विशाल | great
      ते | आपके | your
      बहुवक्त्रनेत्रम् | बहुत मुख और नेत्रों वाले | of many mouths and eyes
      महाबाहो | हे महाबाहु | O mighty-armed one
      बहुबाहूरुपादम् | बहुत भुजा, जाँघ, पैरों वाले | of many arms, thighs and feet
      बहूदरम् | बहुत पेटों वाले | of many bellies
      बहुदंष्ट्राकरालम् | बहुत दाढ़ों से विकराल | dreadful with many fangs
      दृष्ट्वा | देखकर | having seen
      लोकाः | लोक | the worlds
      प्रव्यथिताः | व्याकुल हैं | are shaken
      तथा | वैसे ही | likewise
      अहम् | मैं | I
  - original: |
      नभःस्पृशं दीप्तमनेकवर्णं
      व्यात्ताननं दीप्तविशालनेत्रम्।
      दृष्ट्वा हि त्वां प्रव्यथितान्तरात्मा
      धृतिं न विन्दामि शमं च विष्णो॥
    translations:
      simple:
        hi: "हे विष्णु, आप आकाश को छू रहे हैं और अनेक रंगों में दहक रहे हैं। आपके मुख खुले हैं और बड़ी-बड़ी आँखें जल रही हैं। यह देखकर मैं भीतर तक काँप गया हूँ; मुझमें न धीरज बचा है, न शांति।"
        en: "Vishnu, you touch the sky and blaze with many colours, your mouths wide open, your huge eyes on fire. The sight shakes me to the core, and I can find neither courage nor calm."
      literal:
        hi: "क्योंकि हे विष्णु, नभ को छूते, प्रदीप्त, अनेक वर्ण वाले, फैले मुख वाले और प्रदीप्त विशाल नेत्रों वाले आपको देखकर अत्यंत व्यथित अंतरात्मा वाला मैं धृति और शम नहीं पाता।"
        en: "For having seen you touching the sky, blazing, many-coloured, with gaping mouths, with blazing wide eyes, my inner self shaken, I find no firmness and no calm, O Vishnu."
    words: |
      नभःस्पृशम् | आकाश को छूते | touching the sky
      दीप्तम् | दहकते | blazing
      अनेकवर्णम् | अनेक रंगों वाले | many-coloured
      व्यात्ताननम् | खुले मुख वाले | with gaping mouths
      दीप्तविशालनेत्रम् | जलते विशाल नेत्रों वाले | with blazing wide eyes
      दृष्ट्वा | देखकर | having seen
      हि | क्योंकि | for
      त्वाम् | आपको | you
      प्रव्यथितान्तरात्मा | भीतर से व्याकुल | shaken within
      धृतिम् | धीरज | firmness
      न | नहीं | not
      विन्दामि | पाता | I find
      शमम् | शांति | calm
      च | और | and
      विष्णो | हे विष्णु | O Vishnu
  - original: |
      दंष्ट्राकरालानि च ते मुखानि
      दृष्ट्वैव कालानलसन्निभानि।
      दिशो न जाने न लभे च शर्म
      प्रसीद देवेश जगन्निवास॥
    translations:
      simple:
        hi: "भयानक दाढ़ों वाले आपके मुख प्रलय की आग जैसे हैं। उन्हें देखते ही मुझे न दिशा सूझती है, न चैन मिलता है। हे देवों के स्वामी, हे जगत के आधार, कृपा कीजिए।"
        en: "Your mouths, with their terrible fangs, are like the fire at the end of the world. One look, and I lose my bearings and find no comfort. Have mercy, Lord of the gods, home of the universe!"
      literal:
        hi: "और दाढ़ों से विकराल, कालाग्नि के समान आपके मुखों को देखकर ही मैं दिशाओं को नहीं जानता और सुख नहीं पाता। हे देवेश, हे जगन्निवास, प्रसन्न होइए।"
        en: "And having merely seen your mouths, dreadful with fangs, resembling the fire of Time, I know not the directions and find no ease. Be gracious, O Lord of gods, O abode of the world."
    words: |
      दंष्ट्राकरालानि | दाढ़ों से विकराल | dreadful with fangs
      च | और | and
      ते | आपके | your
      मुखानि | मुखों को | mouths
      दृष्ट्वा | देखकर | having seen
      एव | ही | merely
      कालानलसन्निभानि | प्रलय की आग जैसे | like the fire of Time
      दिशः | दिशाओं को | the directions
      न | नहीं | not
      जाने | जानता | I know
      न | नहीं | not
      लभे | पाता | I find
      च | और | and
      शर्म | चैन | ease, comfort
      प्रसीद | प्रसन्न होइए | be gracious
      देवेश | हे देवों के स्वामी | O Lord of gods
      जगन्निवास | हे जगत के आधार | O abode of the world
  - original: |
      अमी च त्वां धृतराष्ट्रस्य पुत्राः
      सर्वे सहैवावनिपालसङ्घैः।
      भीष्मो द्रोणः सूतपुत्रस्तथासौ
      सहास्मदीयैरपि योधमुख्यैः॥
    translations:
      simple:
        hi: "धृतराष्ट्र के सारे पुत्र राजाओं के दलों के साथ आपमें समाते जा रहे हैं। भीष्म, द्रोण और कर्ण भी, और उनके साथ हमारी ओर के बड़े-बड़े योद्धा भी।"
        en: "All the sons of Dhritarashtra are passing into you, with crowds of kings. So are Bhishma, Drona and Karna, and with them the leading warriors of our own side."
      literal:
        hi: "और वे धृतराष्ट्र के सब पुत्र भूपालों के संघों के साथ ही, भीष्म, द्रोण तथा वह सूतपुत्र, हमारे भी मुख्य योद्धाओं के साथ आपमें,"
        en: "And into you those sons of Dhritarashtra, all of them, together with the hosts of kings, and Bhishma, Drona and likewise that son of a charioteer, together with our chief warriors too,"
    words: |
      अमी | वे | those
      च | और | and
      त्वाम् | आपमें | into you
      धृतराष्ट्रस्य | धृतराष्ट्र के | of Dhritarashtra
      पुत्राः | पुत्र | sons
      सर्वे | सब | all
      सह | साथ | together with
      एव | ही | indeed
      अवनिपालसङ्घैः | राजाओं के समूहों के | the hosts of kings
      भीष्मः | भीष्म | Bhishma
      द्रोणः | द्रोण | Drona
      सूतपुत्रः | सूतपुत्र कर्ण | Karna, the charioteer’s son
      तथा | तथा | likewise
      असौ | वह | that
      सह | साथ | together with
      अस्मदीयैः | हमारे | our
      अपि | भी | too
      योधमुख्यैः | मुख्य योद्धाओं के | chief warriors
  - original: |
      वक्त्राणि ते त्वरमाणा विशन्ति
      दंष्ट्राकरालानि भयानकानि।
      केचिद्विलग्ना दशनान्तरेषु
      सन्दृश्यन्ते चूर्णितैरुत्तमाङ्गैः॥
    translations:
      simple:
        hi: "वे तेज़ी से आपके विकराल दाढ़ों वाले डरावने मुखों में घुसे जा रहे हैं। कुछ तो दाँतों के बीच फँसे दिख रहे हैं और उनके सिर चूर-चूर हो गए हैं।"
        en: "They are rushing into your terrifying mouths with their dreadful fangs. I can see some caught between your teeth, their heads crushed."
      literal:
        hi: "शीघ्रता करते हुए आपके दाढ़ों से विकराल, भयानक मुखों में प्रवेश करते हैं। कुछ चूर्ण हुए सिरों के साथ दाँतों के अंतरालों में लगे हुए दिखाई देते हैं।"
        en: "Hastening, they enter your mouths, dreadful with fangs, fearsome. Some are seen stuck in the gaps of the teeth, with their heads ground to powder."
    words: |
      वक्त्राणि | मुखों में | mouths
      ते | आपके | your
      त्वरमाणाः | दौड़ते हुए | hastening
      विशन्ति | प्रवेश करते हैं | they enter
      दंष्ट्राकरालानि | दाढ़ों से विकराल | dreadful with fangs
      भयानकानि | भयानक | fearsome
      केचित् | कुछ | some
      विलग्नाः | फँसे हुए | stuck
      दशनान्तरेषु | दाँतों के बीच | between the teeth
      सन्दृश्यन्ते | दिखाई देते हैं | are seen
      चूर्णितैः | चूर हुए | with crushed
      उत्तमाङ्गैः | सिरों के साथ | heads
  - original: |
      यथा नदीनां बहवोऽम्बुवेगाः
      समुद्रमेवाभिमुखा द्रवन्ति।
      तथा तवामी नरलोकवीरा
      विशन्ति वक्त्राण्यभिविज्वलन्ति॥
    translations:
      simple:
        hi: "जैसे नदियों की अनेक धाराएँ समुद्र की ही ओर दौड़ती हैं, वैसे ही धरती के ये वीर आपके धधकते मुखों में समा रहे हैं।"
        en: "Like the many currents of rivers racing to the sea, these heroes of the earth are pouring into your flaming mouths."
      literal:
        hi: "जैसे नदियों के बहुत-से जलवेग समुद्र के ही अभिमुख होकर दौड़ते हैं, वैसे वे नरलोक के वीर आपके सब ओर प्रज्वलित मुखों में प्रवेश करते हैं।"
        en: "As the many rushing waters of rivers run facing the ocean alone, so those heroes of the world of men enter your mouths, which blaze all around."
    words: |
      यथा | जैसे | as
      नदीनाम् | नदियों के | of rivers
      बहवः | बहुत-से | many
      अम्बुवेगाः | जल के प्रवाह | rushing waters
      समुद्रम् | समुद्र की | the ocean
      एव | ही | alone
      अभिमुखाः | ओर मुख किए | facing
      द्रवन्ति | दौड़ते हैं | run
      तथा | वैसे | so
      तव | आपके | your
      अमी | वे | those
      नरलोकवीराः | मनुष्यलोक के वीर | heroes of the world of men
      विशन्ति | प्रवेश करते हैं | enter
      वक्त्राणि | मुखों में | mouths
      अभिविज्वलन्ति | धधकते हुए | blazing all around
  - original: |
      यथा प्रदीप्तं ज्वलनं पतङ्गा
      विशन्ति नाशाय समृद्धवेगाः।
      तथैव नाशाय विशन्ति लोकास्
      तवापि वक्त्राणि समृद्धवेगाः॥
    translations:
      simple:
        hi: "जैसे पतंगे पूरे वेग से जलती आग में गिरकर मिट जाते हैं, वैसे ही ये सब लोग भी मिटने के लिए पूरे वेग से आपके मुखों में जा रहे हैं।"
        en: "As moths fly headlong into a bright flame and die, so all these people are flying headlong into your mouths to their destruction."
      literal:
        hi: "जैसे पतंगे बढ़े हुए वेग से नाश के लिए प्रदीप्त अग्नि में प्रवेश करते हैं, वैसे ही लोग भी बढ़े हुए वेग से नाश के लिए आपके मुखों में प्रवेश करते हैं।"
        en: "As moths enter a blazing fire with full speed, to their destruction, just so do the peoples too enter your mouths with full speed, to their destruction."
    words: |
      यथा | जैसे | as
      प्रदीप्तम् | जलती हुई | blazing
      ज्वलनम् | आग में | fire
      पतङ्गाः | पतंगे | moths
      विशन्ति | प्रवेश करते हैं | enter
      नाशाय | नाश के लिए | to destruction
      समृद्धवेगाः | पूरे वेग से | with full speed
      तथा | वैसे | so
      एव | ही | just
      नाशाय | नाश के लिए | to destruction
      विशन्ति | प्रवेश करते हैं | enter
      लोकाः | लोग | the peoples
      तव | आपके | your
      अपि | भी | too
      वक्त्राणि | मुखों में | mouths
      समृद्धवेगाः | पूरे वेग से | with full speed
  - original: |
      लेलिह्यसे ग्रसमानः समन्ताल्
      लोकान्समग्रान्वदनैर्ज्वलद्भिः।
      तेजोभिरापूर्य जगत्समग्रं
      भासस्तवोग्राः प्रतपन्ति विष्णो॥
    translations:
      simple:
        hi: "हे विष्णु, आप अपने जलते मुखों से हर ओर सब लोकों को निगलते और बार-बार चाटते जा रहे हैं। आपकी प्रचंड किरणें सारे जगत को तेज से भरकर झुलसा रही हैं।"
        en: "With flaming mouths you swallow all the worlds on every side and lick them up. Your fierce rays, Vishnu, flood the whole universe with light and scorch it."
      literal:
        hi: "आप जलते हुए मुखों से समग्र लोकों को ग्रसते हुए सब ओर से बार-बार चाटते हैं। हे विष्णु, आपकी उग्र प्रभाएँ समग्र जगत को तेजों से भरकर तपाती हैं।"
        en: "You lick again and again on all sides, devouring all the worlds with flaming mouths. Filling the whole world with splendours, your fierce rays burn it, O Vishnu."
    words: |
      लेलिह्यसे | बार-बार चाटते हैं | you lick again and again
      ग्रसमानः | निगलते हुए | devouring
      समन्तात् | सब ओर से | on all sides
      लोकान् | लोकों को | the worlds
      समग्रान् | सारे | all
      वदनैः | मुखों से | with mouths
      ज्वलद्भिः | जलते हुए | flaming
      तेजोभिः | तेज से | with splendours
      आपूर्य | भरकर | filling
      जगत् | जगत को | the world
      समग्रम् | सारे | whole
      भासः | किरणें | rays
      तव | आपकी | your
      उग्राः | प्रचंड | fierce
      प्रतपन्ति | तपाती हैं | burn
      विष्णो | हे विष्णु | O Vishnu
  - original: |
      आख्याहि मे को भवानुग्ररूपो
      नमोऽस्तु ते देववर प्रसीद।
      विज्ञातुमिच्छामि भवन्तमाद्यं
      न हि प्रजानामि तव प्रवृत्तिम्॥
    translations:
      simple:
        hi: "मुझे बताइए, इस भयानक रूप में आप कौन हैं? हे देवों में श्रेष्ठ, आपको प्रणाम है, कृपा कीजिए। मैं आप आदिपुरुष को जानना चाहता हूँ, क्योंकि समझ नहीं पा रहा कि आप क्या करने वाले हैं।"
        en: "Tell me who you are in this terrible form. I bow to you, greatest of gods; have mercy. I want to know you, who were before all things, for I do not understand what you mean to do."
      literal:
        hi: "मुझे बताइए, उग्र रूप वाले आप कौन हैं? हे देववर, आपको नमस्कार हो, प्रसन्न होइए। मैं आप आद्य को जानना चाहता हूँ; क्योंकि मैं आपकी प्रवृत्ति को नहीं जानता।"
        en: "Tell me, who are you, of fierce form? Homage be to you, O best of gods; be gracious. I wish to know you, the primal one, for I do not understand your activity."
    words: |
      आख्याहि | बताइए | tell
      मे | मुझे | me
      कः | कौन | who
      भवान् | आप | you
      उग्ररूपः | उग्र रूप वाले | of fierce form
      नमः | प्रणाम | homage
      अस्तु | हो | be
      ते | आपको | to you
      देववर | हे देवश्रेष्ठ | O best of gods
      प्रसीद | प्रसन्न होइए | be gracious
      विज्ञातुम् | जानना | to know
      इच्छामि | चाहता हूँ | I wish
      भवन्तम् | आपको | you
      आद्यम् | आदिपुरुष | the primal one
      न | नहीं | not
      हि | क्योंकि | for
      प्रजानामि | समझता | I understand
      तव | आपकी | your
      प्रवृत्तिम् | चेष्टा को | activity
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      कालोऽस्मि लोकक्षयकृत्प्रवृद्धो
      लोकान्समाहर्तुमिह प्रवृत्तः।
      ऋतेऽपि त्वां न भविष्यन्ति सर्वे
      येऽवस्थिताः प्रत्यनीकेषु योधाः॥
    translations:
      simple:
        hi: "मैं लोकों का नाश करने वाला विराट काल हूँ और यहाँ इन लोगों को समेट लेने में लगा हूँ। तुम न लड़ो, तब भी विरोधी सेनाओं में खड़े इन योद्धाओं में से कोई नहीं बचेगा।"
        en: "I am Time, grown vast, which brings worlds to their end, and I have come here to take these people away. Even without you, none of the warriors drawn up in the opposing ranks will survive."
      literal:
        hi: "मैं लोकों का क्षय करने वाला बढ़ा हुआ काल हूँ, यहाँ लोकों का संहार करने को प्रवृत्त हूँ। जो योद्धा प्रतिपक्षी सेनाओं में अवस्थित हैं, वे सब तुम्हारे बिना भी नहीं रहेंगे।"
        en: "I am Time, the maker of the worlds’ destruction, grown great, engaged here in withdrawing the worlds. Even without you, all the warriors who stand in the opposing armies shall cease to be."
    words: |
      कालः | काल | Time
      अस्मि | हूँ | I am
      लोकक्षयकृत् | लोकों का नाश करने वाला | destroyer of the worlds
      प्रवृद्धः | बढ़ा हुआ | grown great
      लोकान् | लोकों को | the worlds
      समाहर्तुम् | समेटने के लिए | to withdraw
      इह | यहाँ | here
      प्रवृत्तः | लगा हुआ | engaged
      ऋते | बिना | without
      अपि | भी | even
      त्वाम् | तुम्हारे | you
      न | नहीं | not
      भविष्यन्ति | रहेंगे | shall be
      सर्वे | सब | all
      ये | जो | who
      अवस्थिताः | खड़े हैं | stand
      प्रत्यनीकेषु | विरोधी सेनाओं में | in the opposing armies
      योधाः | योद्धा | warriors
  - original: |
      तस्मात्त्वमुत्तिष्ठ यशो लभस्व
      जित्वा शत्रून्भुङ्क्ष्व राज्यं समृद्धम्।
      मयैवैते निहताः पूर्वमेव
      निमित्तमात्रं भव सव्यसाचिन्॥
    translations:
      simple:
        hi: "इसलिए उठो और यश पाओ। शत्रुओं को जीतकर भरे-पूरे राज्य का सुख लो। इन्हें तो मैं पहले ही मार चुका हूँ। अर्जुन, तुम्हें केवल माध्यम बनना है।"
        en: "So stand up and win glory. Defeat your enemies and enjoy a flourishing kingdom. I have already struck them down, Arjuna; you need only be the instrument."
      literal:
        hi: "इसलिए तुम उठो, यश प्राप्त करो, शत्रुओं को जीतकर समृद्ध राज्य भोगो। ये मेरे द्वारा ही पहले ही मारे जा चुके हैं; हे सव्यसाची, निमित्तमात्र होओ।"
        en: "Therefore rise up, gain fame; having conquered the foes, enjoy a prosperous kingdom. By me alone have these been slain already; be merely the occasion, O Savyasachin."
    words: |
      तस्मात् | इसलिए | therefore
      त्वम् | तुम | you
      उत्तिष्ठ | उठो | rise up
      यशः | यश | fame
      लभस्व | पाओ | gain
      जित्वा | जीतकर | having conquered
      शत्रून् | शत्रुओं को | the foes
      भुङ्क्ष्व | भोगो | enjoy
      राज्यम् | राज्य | a kingdom
      समृद्धम् | समृद्ध | prosperous
      मया | मेरे द्वारा | by me
      एव | ही | alone
      एते | ये | these
      निहताः | मारे जा चुके | are slain
      पूर्वम् | पहले | before
      एव | ही | already
      निमित्तमात्रम् | केवल निमित्त | merely the occasion
      भव | बनो | be
      सव्यसाचिन् | हे बाएँ हाथ से भी बाण चलाने वाले | O ambidextrous archer
  - original: |
      द्रोणं च भीष्मं च जयद्रथं च
      कर्णं तथान्यानपि योधवीरान्।
      मया हतांस्त्वं जहि मा व्यथिष्ठा
      युध्यस्व जेतासि रणे सपत्नान्॥
    translations:
      simple:
        hi: "द्रोण, भीष्म, जयद्रथ, कर्ण और दूसरे वीर योद्धा मेरे हाथों मारे जा चुके हैं। तुम उन्हें मारो, घबराओ मत। युद्ध करो, रण में शत्रुओं पर जीत तुम्हारी होगी।"
        en: "Drona, Bhishma, Jayadratha, Karna and the other brave warriors have already been slain by me. Strike them down and do not be troubled. Fight, and you will overcome your rivals in battle."
      literal:
        hi: "मेरे द्वारा मारे हुए द्रोण और भीष्म और जयद्रथ और कर्ण को तथा अन्य वीर योद्धाओं को भी तुम मारो; व्यथित मत होओ। युद्ध करो, तुम रण में शत्रुओं को जीतोगे।"
        en: "Drona and Bhishma and Jayadratha and Karna, and likewise other warrior heroes too, slain by me, you must slay; do not be distressed. Fight: you will conquer your rivals in battle."
    words: |
      द्रोणम् | द्रोण को | Drona
      च | और | and
      भीष्मम् | भीष्म को | Bhishma
      च | और | and
      जयद्रथम् | जयद्रथ को | Jayadratha
      च | और | and
      कर्णम् | कर्ण को | Karna
      तथा | तथा | likewise
      अन्यान् | दूसरे | other
      अपि | भी | too
      योधवीरान् | वीर योद्धाओं को | warrior heroes
      मया | मेरे द्वारा | by me
      हतान् | मारे हुए | slain
      त्वम् | तुम | you
      जहि | मारो | slay
      मा | मत | do not
      व्यथिष्ठाः | घबराओ | be distressed
      युध्यस्व | युद्ध करो | fight
      जेतासि | जीतोगे | you will conquer
      रणे | रण में | in battle
      सपत्नान् | शत्रुओं को | rivals
  - speaker: { hi: "सञ्जय उवाच", en: "Sanjaya said" }
    original: |
      एतच्छ्रुत्वा वचनं केशवस्य
      कृताञ्जलिर्वेपमानः किरीटी।
      नमस्कृत्वा भूय एवाह कृष्णं
      सगद्गदं भीतभीतः प्रणम्य॥
    translations:
      simple:
        hi: "श्रीकृष्ण की यह बात सुनकर अर्जुन ने काँपते हुए हाथ जोड़े और नमस्कार किया। बहुत डरे हुए वे फिर झुके और रुँधे गले से श्रीकृष्ण से बोले।"
        en: "Hearing Krishna’s words, Arjuna joined his palms, trembling, and paid homage. Overcome with fear, he bowed low and spoke to Krishna again in a choking voice."
      literal:
        hi: "केशव का यह वचन सुनकर किरीटी ने अंजलि बाँधे, काँपते हुए नमस्कार करके, अत्यंत भयभीत हो प्रणाम करके फिर से कृष्ण से गद्गद स्वर में कहा।"
        en: "Having heard this word of Keshava, the crowned one, with joined palms, trembling, having paid homage, spoke once again to Krishna, falteringly, greatly afraid, bowing down."
    words: |
      एतत् | यह | this
      श्रुत्वा | सुनकर | having heard
      वचनम् | वचन | word
      केशवस्य | केशव का | of Keshava
      कृताञ्जलिः | हाथ जोड़े | with joined palms
      वेपमानः | काँपते हुए | trembling
      किरीटी | मुकुटधारी अर्जुन | the crowned Arjuna
      नमस्कृत्वा | नमस्कार करके | having paid homage
      भूयः | फिर | again
      एव | भी | once more
      आह | बोले | spoke
      कृष्णम् | कृष्ण से | to Krishna
      सगद्गदम् | रुँधे गले से | falteringly
      भीतभीतः | बहुत डरे हुए | greatly afraid
      प्रणम्य | प्रणाम करके | bowing down
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      स्थाने हृषीकेश तव प्रकीर्त्या
      जगत्प्रहृष्यत्यनुरज्यते च।
      रक्षांसि भीतानि दिशो द्रवन्ति
      सर्वे नमस्यन्ति च सिद्धसङ्घाः॥
    translations:
      simple:
        hi: "हे हृषीकेश, यह ठीक ही है कि आपका गुणगान करके संसार आनंद और प्रेम से भर जाता है, राक्षस डरकर हर ओर भागते हैं और सारे सिद्ध आपको प्रणाम करते हैं।"
        en: "It is only right, Krishna, that the world is filled with joy and love when you are praised, that demons scatter in fear, and that all the perfected souls bow to you."
      literal:
        hi: "हे हृषीकेश, यह उचित है कि आपकी कीर्ति से जगत हर्षित और अनुरक्त होता है; भयभीत राक्षस दिशाओं में भागते हैं और सिद्धों के सब संघ नमस्कार करते हैं।"
        en: "Fittingly, O Hrishikesha, does the world rejoice and grow devoted at your praise; the rakshasas, frightened, run in all directions, and all the hosts of siddhas bow."
    words: |
      स्थाने | उचित ही है | fittingly
      हृषीकेश | हे इंद्रियों के स्वामी | O Lord of the senses
      तव | आपके | your
      प्रकीर्त्या | गुणगान से | at the praise
      जगत् | जगत | the world
      प्रहृष्यति | हर्षित होता है | rejoices
      अनुरज्यते | प्रेम से भरता है | grows devoted
      च | और | and
      रक्षांसि | राक्षस | demons
      भीतानि | डरे हुए | frightened
      दिशः | दिशाओं में | in all directions
      द्रवन्ति | भागते हैं | run
      सर्वे | सब | all
      नमस्यन्ति | प्रणाम करते हैं | bow
      च | और | and
      सिद्धसङ्घाः | सिद्धों के समूह | hosts of the perfected
  - original: |
      कस्माच्च ते न नमेरन्महात्मन्
      गरीयसे ब्रह्मणोऽप्यादिकर्त्रे।
      अनन्त देवेश जगन्निवास
      त्वमक्षरं सदसत्तत्परं यत्॥
    translations:
      simple:
        hi: "हे महात्मा, वे आपको प्रणाम क्यों न करें? आप ब्रह्मा से भी बड़े और सबसे पहले रचयिता हैं। हे अनंत, देवों के स्वामी, जगत के आधार, जो है, जो नहीं है और जो इन दोनों से परे अविनाशी है, वह सब आप हैं।"
        en: "And why would they not bow to you, great one? You are the first creator, greater even than Brahma. Endless Lord of the gods, home of the universe, you are what is, what is not, and the undying reality beyond both."
      literal:
        hi: "और हे महात्मन्, ब्रह्मा से भी गुरुतर, आदिकर्ता आपको वे क्यों न नमें? हे अनंत, हे देवेश, हे जगन्निवास, आप सत्, असत् और जो उनसे परे है, वह अक्षर हैं।"
        en: "And why should they not bow to you, O great Self, the first maker, more venerable even than Brahma? O endless one, Lord of gods, abode of the world, you are the Imperishable, being, non-being, and that which is beyond them."
    words: |
      कस्मात् | क्यों | why
      च | और | and
      ते | आपको | to you
      न | न | not
      नमेरन् | प्रणाम करें | should they bow
      महात्मन् | हे महात्मा | O great Self
      गरीयसे | अधिक बड़े | more venerable
      ब्रह्मणः | ब्रह्मा से | than Brahma
      अपि | भी | even
      आदिकर्त्रे | आदि रचयिता को | the first maker
      अनन्त | हे अनंत | O endless one
      देवेश | हे देवों के स्वामी | O Lord of gods
      जगन्निवास | हे जगत के आधार | O abode of the world
      त्वम् | आप | you
      अक्षरम् | अविनाशी | the Imperishable
      सत् | सत् | being
      असत् | असत् | non-being
      तत्परम् | उनसे परे | beyond them
      यत् | जो | which
  - original: |
      त्वमादिदेवः पुरुषः पुराणस्
      त्वमस्य विश्वस्य परं निधानम्।
      वेत्तासि वेद्यं च परं च धाम
      त्वया ततं विश्वमनन्तरूप॥
    translations:
      simple:
        hi: "आप सबसे पहले देव और सनातन पुरुष हैं, इस विश्व के अंतिम आधार हैं। जानने वाले भी आप, जानने योग्य भी आप और परम धाम भी आप हैं। हे अनंत रूपों वाले, सारा विश्व आपसे भरा है।"
        en: "You are the first of the gods and the most ancient Person, the final resting place of this universe. You are the one who knows, all that can be known, and the highest home. Your forms are endless, and you fill everything."
      literal:
        hi: "आप आदिदेव, पुराण पुरुष हैं; आप इस विश्व के परम निधान हैं। आप वेत्ता और वेद्य और परम धाम हैं; हे अनंतरूप, आपसे विश्व व्याप्त है।"
        en: "You are the primal God, the ancient Purusha; you are the supreme repository of this universe. You are the knower and what is to be known and the supreme abode; by you the universe is pervaded, O you of endless form."
    words: |
      त्वम् | आप | you
      आदिदेवः | आदिदेव | the primal God
      पुरुषः | पुरुष | Person
      पुराणः | पुरातन | ancient
      त्वम् | आप | you
      अस्य | इस | of this
      विश्वस्य | विश्व के | universe
      परम् | परम | supreme
      निधानम् | आश्रय | repository
      वेत्ता | जानने वाले | the knower
      असि | हैं | you are
      वेद्यम् | जानने योग्य | what is to be known
      च | और | and
      परम् | परम | supreme
      च | और | and
      धाम | धाम | abode
      त्वया | आपसे | by you
      ततम् | व्याप्त है | is pervaded
      विश्वम् | विश्व | the universe
      अनन्तरूप | हे अनंत रूप वाले | O you of endless form
  - original: |
      वायुर्यमोऽग्निर्वरुणः शशाङ्कः
      प्रजापतिस्त्वं प्रपितामहश्च।
      नमो नमस्तेऽस्तु सहस्रकृत्वः
      पुनश्च भूयोऽपि नमो नमस्ते॥
    translations:
      simple:
        hi: "वायु, यमराज, अग्नि, वरुण और चंद्रमा आप ही हैं। आप ही प्रजापति हैं और सबके परदादा भी। आपको हज़ार बार प्रणाम, और फिर बार-बार प्रणाम!"
        en: "You are the gods of wind, death, fire and water, and you are the moon. You are the lord of creatures and the great-grandfather of all. I bow to you a thousand times, and then I bow again and again!"
      literal:
        hi: "आप वायु, यम, अग्नि, वरुण, शशांक, प्रजापति और प्रपितामह हैं। आपको सहस्र बार नमस्कार, नमस्कार हो; और पुनः फिर भी आपको नमस्कार, नमस्कार।"
        en: "You are Vayu, Yama, Agni, Varuna, the moon, Prajapati and the great-grandsire. Homage, homage be to you a thousand times, and again, yet once more, homage, homage to you."
    words: |
      वायुः | वायु | the wind god
      यमः | यमराज | the god of death
      अग्निः | अग्नि | the fire god
      वरुणः | वरुण | the god of waters
      शशाङ्कः | चंद्रमा | the moon
      प्रजापतिः | प्रजापति | the lord of creatures
      त्वम् | आप | you
      प्रपितामहः | परदादा | the great-grandfather
      च | और | and
      नमः | प्रणाम | homage
      नमः | प्रणाम | homage
      ते | आपको | to you
      अस्तु | हो | be
      सहस्रकृत्वः | हज़ार बार | a thousand times
      पुनः | फिर | again
      च | और | and
      भूयः | दोबारा | once more
      अपि | भी | yet
      नमः | प्रणाम | homage
      नमः | प्रणाम | homage
      ते | आपको | to you
  - original: |
      नमः पुरस्तादथ पृष्ठतस्ते
      नमोऽस्तु ते सर्वत एव सर्व।
      अनन्तवीर्यामितविक्रमस्त्वं
      सर्वं समाप्नोषि ततोऽसि सर्वः॥
    translations:
      simple:
        hi: "हे सर्वरूप, आपको आगे से, पीछे से और हर ओर से प्रणाम। आपकी शक्ति अनंत है और पराक्रम अपार। आप सबमें समाए हैं, इसलिए सब कुछ आप ही हैं।"
        en: "I bow to you from the front, from behind and from every side, you who are all. Your strength has no end and your might no measure. You reach into everything, and so you are everything."
      literal:
        hi: "आपको सामने से और पीछे से नमस्कार; हे सर्व, आपको सब ओर से ही नमस्कार हो। आप अनंत शक्ति और अमित विक्रम वाले हैं; आप सबको व्याप्त करते हैं, इसलिए सर्व हैं।"
        en: "Homage to you in front and behind; homage be to you on every side, O All. Of endless might and measureless valour, you encompass all; therefore you are all."
    words: |
      नमः | प्रणाम | homage
      पुरस्तात् | आगे से | in front
      अथ | और | and
      पृष्ठतः | पीछे से | behind
      ते | आपको | to you
      नमः | प्रणाम | homage
      अस्तु | हो | be
      ते | आपको | to you
      सर्वतः | सब ओर से | on every side
      एव | ही | indeed
      सर्व | हे सर्वरूप | O All
      अनन्तवीर्यामितविक्रमः | अनंत शक्ति, अपार पराक्रम वाले | of endless might and boundless valour
      त्वम् | आप | you
      सर्वम् | सबको | all
      समाप्नोषि | व्याप्त करते हैं | encompass
      ततः | इसलिए | therefore
      असि | हैं | you are
      सर्वः | सब कुछ | all
  - original: |
      सखेति मत्वा प्रसभं यदुक्तं
      हे कृष्ण हे यादव हे सखेति।
      अजानता महिमानं तवेदं
      मया प्रमादात्प्रणयेन वापि॥
    translations:
      simple:
        hi: "मैं आपकी यह महिमा नहीं जानता था। आपको बस मित्र समझकर, कभी लापरवाही में और कभी प्यार में, मैं ढिठाई से ‘अरे कृष्ण, अरे यादव, अरे सखा’ कहता रहा।"
        en: "I did not know this greatness of yours. Thinking of you just as my friend, out of carelessness or affection, I would boldly call out, ‘Hey Krishna! Hey Yadava! Hey friend!’"
      literal:
        hi: "आपकी इस महिमा को न जानते हुए मेरे द्वारा ‘सखा है’ ऐसा मानकर, प्रमाद से अथवा प्रणय से भी, ‘हे कृष्ण, हे यादव, हे सखा’ ऐसा जो हठपूर्वक कहा गया,"
        en: "Whatever was rashly said by me, thinking ‘a friend’, such as ‘O Krishna, O Yadava, O friend’, not knowing this greatness of yours, from heedlessness or even from affection,"
    words: |
      सखा | मित्र | a friend
      इति | ऐसा | thus
      मत्वा | मानकर | thinking
      प्रसभम् | ढिठाई से | rashly
      यत् | जो | whatever
      उक्तम् | कहा गया | was said
      हे | हे | O
      कृष्ण | कृष्ण | Krishna
      हे | हे | O
      यादव | यादव | Yadava
      हे | हे | O
      सखे | सखा | friend
      इति | इस प्रकार | thus
      अजानता | न जानते हुए | not knowing
      महिमानम् | महिमा को | greatness
      तव | आपकी | your
      इदम् | इस | this
      मया | मेरे द्वारा | by me
      प्रमादात् | लापरवाही से | from heedlessness
      प्रणयेन | प्रेम से | from affection
      वा | या | or
      अपि | भी | even
  - original: |
      यच्चावहासार्थमसत्कृतोऽसि
      विहारशय्यासनभोजनेषु।
      एकोऽथवाप्यच्युत तत्समक्षं
      तत्क्षामये त्वामहमप्रमेयम्॥
    translations:
      simple:
        hi: "और हे अच्युत, खेलते-घूमते, लेटते, बैठते या खाते समय, अकेले में या दूसरों के सामने, हँसी-हँसी में मुझसे आपका जो भी अनादर हुआ, उस सबके लिए मैं आपसे क्षमा माँगता हूँ। आपकी महिमा की कोई थाह नहीं।"
        en: "And there were times when I slighted you in fun, while we were playing, resting, sitting or eating, alone or in front of others. I beg you to forgive it all, Krishna, you who are beyond measure."
      literal:
        hi: "और हे अच्युत, विहार, शय्या, आसन और भोजन में, अकेले में अथवा दूसरों के समक्ष भी, परिहास के लिए आप जो असत्कृत हुए हैं, उसके लिए मैं आप अप्रमेय से क्षमा माँगता हूँ।"
        en: "And in whatever way you were dishonoured for the sake of jest, at play, lying down, sitting or at meals, alone or even before others, O Achyuta, for that I ask pardon of you, the immeasurable."
    words: |
      यत् | जो | in whatever way
      च | और | and
      अवहासार्थम् | हँसी के लिए | in jest
      असत्कृतः | अपमानित | dishonoured
      असि | आप हुए हैं | you were
      विहारशय्यासनभोजनेषु | घूमते, लेटते, बैठते, खाते समय | at play, rest, sitting or meals
      एकः | अकेले | alone
      अथवा | अथवा | or
      अपि | भी | even
      अच्युत | हे अच्युत | O unfailing one
      तत्समक्षम् | दूसरों के सामने | before others
      तत् | उसके लिए | for that
      क्षामये | क्षमा माँगता हूँ | ask pardon
      त्वाम् | आपसे | of you
      अहम् | मैं | I
      अप्रमेयम् | माप से परे | the immeasurable
  - original: |
      पितासि लोकस्य चराचरस्य
      त्वमस्य पूज्यश्च गुरुर्गरीयान्।
      न त्वत्समोऽस्त्यभ्यधिकः कुतोऽन्यो
      लोकत्रयेऽप्यप्रतिमप्रभाव॥
    translations:
      simple:
        hi: "आप इस सारे चर-अचर संसार के पिता हैं, इसके पूजनीय और सबसे बड़े गुरु हैं। आपका प्रभाव बेजोड़ है। तीनों लोकों में कोई आपके बराबर नहीं, तो आपसे बढ़कर कौन होगा?"
        en: "You are the father of all that moves and all that is still, worthy of the world’s worship and its greatest teacher. Your power has no match. No one in the three worlds is your equal, so who could be greater?"
      literal:
        hi: "आप चराचर लोक के पिता हैं, और आप इसके पूज्य तथा गुरुतर गुरु हैं। हे अप्रतिम प्रभाव वाले, तीनों लोकों में भी आपके समान नहीं है, अन्य अधिक कहाँ से होगा?"
        en: "You are the father of the world, moving and unmoving; you are to be worshipped by it, and its most venerable guru. There is none equal to you; how could another be greater, even in the three worlds, O you of matchless power?"
    words: |
      पिता | पिता | the father
      असि | हैं | you are
      लोकस्य | संसार के | of the world
      चराचरस्य | चर-अचर | moving and unmoving
      त्वम् | आप | you
      अस्य | इसके | its
      पूज्यः | पूजनीय | one to be worshipped
      च | और | and
      गुरुः | गुरु | teacher
      गरीयान् | सबसे बड़े | most venerable
      न | नहीं | not
      त्वत्समः | आपके समान | equal to you
      अस्ति | है | there is
      अभ्यधिकः | बढ़कर | greater
      कुतः | कहाँ से | how
      अन्यः | दूसरा | another
      लोकत्रये | तीनों लोकों में | in the three worlds
      अपि | भी | even
      अप्रतिमप्रभाव | हे बेजोड़ प्रभाव वाले | O you of matchless power
  - original: |
      तस्मात्प्रणम्य प्रणिधाय कायं
      प्रसादये त्वामहमीशमीड्यम्।
      पितेव पुत्रस्य सखेव सख्युः
      प्रियः प्रियायार्हसि देव सोढुम्॥
    translations:
      simple:
        hi: "इसलिए हे वंदनीय प्रभु, मैं दंडवत प्रणाम करके आपकी कृपा माँगता हूँ। जैसे पिता पुत्र की, मित्र मित्र की और प्रेमी अपनी प्रिया की भूल सह लेता है, वैसे ही हे देव, मेरी भूलें सह लीजिए।"
        en: "So I bow and lay my body before you, Lord worthy of all praise, and beg for your grace. Bear with me, as a father does with his son, a friend with a friend, a lover with the beloved."
      literal:
        hi: "इसलिए काया को नीचे रखकर, प्रणाम करके मैं स्तुति के योग्य आप ईश को प्रसन्न करता हूँ। हे देव, जैसे पिता पुत्र का, जैसे सखा सखा का, प्रिय प्रिया का, वैसे आप मेरा अपराध सहने योग्य हैं।"
        en: "Therefore, bowing, laying down my body, I seek the grace of you, the Lord to be praised. As a father with a son, as a friend with a friend, a lover with the beloved, you ought, O God, to bear with me."
    words: |
      तस्मात् | इसलिए | therefore
      प्रणम्य | प्रणाम करके | bowing
      प्रणिधाय | नीचे रखकर | laying down
      कायम् | शरीर को | the body
      प्रसादये | कृपा माँगता हूँ | seek the grace of
      त्वाम् | आपसे | you
      अहम् | मैं | I
      ईशम् | ईश्वर | the Lord
      ईड्यम् | स्तुति के योग्य | to be praised
      पिता | पिता | a father
      इव | जैसे | as
      पुत्रस्य | पुत्र का | with a son
      सखा | मित्र | a friend
      इव | जैसे | as
      सख्युः | मित्र का | with a friend
      प्रियः | प्रेमी | a lover
      प्रियायाः | प्रिया का | with the beloved
      अर्हसि | आप योग्य हैं | you ought
      देव | हे देव | O God
      सोढुम् | सहने के | to bear
  - original: |
      अदृष्टपूर्वं हृषितोऽस्मि दृष्ट्वा
      भयेन च प्रव्यथितं मनो मे।
      तदेव मे दर्शय देवरूपं
      प्रसीद देवेश जगन्निवास॥
    translations:
      simple:
        hi: "जो पहले कभी नहीं देखा गया, उसे देखकर मैं आनंदित हूँ, पर मेरा मन डर से काँप भी रहा है। मुझे अपना वही पहले वाला दिव्य रूप दिखाइए। हे देवों के स्वामी, हे जगत के आधार, कृपा कीजिए।"
        en: "I am thrilled to have seen what was never seen before, yet my heart is shaking with fear. Show me again the divine form I know. Have mercy, Lord of the gods, home of the universe."
      literal:
        hi: "पहले न देखे हुए को देखकर मैं हर्षित हूँ, और मेरा मन भय से अत्यंत व्यथित है। मुझे वही देवरूप दिखाइए; हे देवेश, हे जगन्निवास, प्रसन्न होइए।"
        en: "Having seen what was unseen before, I am thrilled, and my mind is shaken with fear. Show me that same divine form; be gracious, O Lord of gods, O abode of the world."
    words: |
      अदृष्टपूर्वम् | पहले न देखे हुए को | what was unseen before
      हृषितः | हर्षित | thrilled
      अस्मि | हूँ | I am
      दृष्ट्वा | देखकर | having seen
      भयेन | भय से | with fear
      च | और | and
      प्रव्यथितम् | व्याकुल है | is shaken
      मनः | मन | mind
      मे | मेरा | my
      तत् | वह | that
      एव | ही | same
      मे | मुझे | me
      दर्शय | दिखाइए | show
      देवरूपम् | देवरूप | divine form
      प्रसीद | प्रसन्न होइए | be gracious
      देवेश | हे देवों के स्वामी | O Lord of gods
      जगन्निवास | हे जगत के आधार | O abode of the world
  - original: |
      किरीटिनं गदिनं चक्रहस्तम्
      इच्छामि त्वां द्रष्टुमहं तथैव।
      तेनैव रूपेण चतुर्भुजेन
      सहस्रबाहो भव विश्वमूर्ते॥
    translations:
      simple:
        hi: "मैं आपको पहले की तरह मुकुट पहने, गदा और चक्र हाथ में लिए देखना चाहता हूँ। हे हज़ार भुजाओं वाले विश्वरूप, अपने उसी चार भुजाओं वाले रूप में आ जाइए।"
        en: "I long to see you as before, with your crown, your mace and the discus in your hand. Thousand-armed Lord, whose body is the universe, take that four-armed form again."
      literal:
        hi: "मैं आपको वैसे ही किरीट वाला, गदा वाला और हाथ में चक्र वाला देखना चाहता हूँ। हे सहस्रबाहु, हे विश्वमूर्ति, उसी चतुर्भुज रूप से युक्त हो जाइए।"
        en: "Crowned, bearing the mace, discus in hand: just so do I wish to see you. Be of that same four-armed form, O thousand-armed one, O embodiment of all."
    words: |
      किरीटिनम् | मुकुटधारी | crowned
      गदिनम् | गदाधारी | bearing the mace
      चक्रहस्तम् | हाथ में चक्र लिए | discus in hand
      इच्छामि | चाहता हूँ | wish
      त्वाम् | आपको | you
      द्रष्टुम् | देखना | to see
      अहम् | मैं | I
      तथा | वैसे | so
      एव | ही | just
      तेन | उस | with that
      एव | ही | same
      रूपेण | रूप से | form
      चतुर्भुजेन | चार भुजाओं वाले | four-armed
      सहस्रबाहो | हे हज़ार भुजाओं वाले | O thousand-armed one
      भव | हो जाइए | be
      विश्वमूर्ते | हे विश्वमूर्ति | O embodiment of all
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      मया प्रसन्नेन तवार्जुनेदं
      रूपं परं दर्शितमात्मयोगात्।
      तेजोमयं विश्वमनन्तमाद्यं
      यन्मे त्वदन्येन न दृष्टपूर्वम्॥
    translations:
      simple:
        hi: "अर्जुन, मैंने प्रसन्न होकर अपनी शक्ति से तुम्हें यह परम रूप दिखाया है। यह तेज से भरा, सारे विश्व में फैला, अनंत और सबका आदि है। तुम्हारे सिवा इसे आज तक किसी ने नहीं देखा।"
        en: "Because I am pleased with you, Arjuna, I have used my own power to show you this highest form. It is made of light, universal, endless and first of all, and no one but you has ever seen it."
      literal:
        hi: "हे अर्जुन, प्रसन्न हुए मेरे द्वारा आत्मयोग से तुम्हें यह तेजोमय, विश्वरूप, अनंत, आद्य परम रूप दिखाया गया, जो मेरा रूप तुमसे अन्य के द्वारा पहले नहीं देखा गया।"
        en: "By me, being gracious, O Arjuna, this supreme form has been shown to you through my own yoga: made of splendour, universal, endless, primal, which form of mine has not been seen before by any other than you."
    words: |
      मया | मेरे द्वारा | by me
      प्रसन्नेन | प्रसन्न होकर | being gracious
      तव | तुम्हें | to you
      अर्जुन | हे अर्जुन | O Arjuna
      इदम् | यह | this
      रूपम् | रूप | form
      परम् | परम | supreme
      दर्शितम् | दिखाया गया | has been shown
      आत्मयोगात् | अपनी योगशक्ति से | through my own yoga
      तेजोमयम् | तेज से भरा | made of splendour
      विश्वम् | विश्वरूप | universal
      अनन्तम् | अनंत | endless
      आद्यम् | सबका आदि | primal
      यत् | जो | which
      मे | मेरा | of mine
      त्वदन्येन | तुम्हारे सिवा किसी से | by any other than you
      न | नहीं | not
      दृष्टपूर्वम् | पहले देखा गया | seen before
  - original: |
      न वेदयज्ञाध्ययनैर्न दानैर्
      न च क्रियाभिर्न तपोभिरुग्रैः।
      एवंरूपः शक्य अहं नृलोके
      द्रष्टुं त्वदन्येन कुरुप्रवीर॥
    translations:
      simple:
        hi: "अर्जुन, मनुष्यों के संसार में तुम्हारे सिवा कोई मुझे इस रूप में नहीं देख सकता, चाहे वह वेद और यज्ञ-विद्या पढ़े, दान दे, अनुष्ठान करे या कठोर तप करे।"
        en: "No one in the human world but you, Arjuna, can see me in this form, whether by studying the Vedas and sacrifices, by charity, by ritual or by harsh austerity."
      literal:
        hi: "हे कुरुप्रवीर, न वेद और यज्ञों के अध्ययन से, न दानों से, न क्रियाओं से और न उग्र तपों से ऐसे रूप वाला मैं नरलोक में तुमसे अन्य के द्वारा देखा जा सकता हूँ।"
        en: "Not by studies of Veda and yajna, not by gifts, nor by rites, nor by fierce austerities can I be seen in such a form in the world of men by any other than you, O foremost hero of the Kurus."
    words: |
      न | न | not
      वेदयज्ञाध्ययनैः | वेद और यज्ञ के अध्ययन से | by study of Veda and sacrifice
      न | न | not
      दानैः | दानों से | by gifts
      न | न | not
      च | और | and
      क्रियाभिः | अनुष्ठानों से | by rites
      न | न | not
      तपोभिः | तपों से | by austerities
      उग्रैः | कठोर | fierce
      एवंरूपः | ऐसे रूप वाला | in such a form
      शक्यः | सकता हूँ | can
      अहम् | मैं | I
      नृलोके | मनुष्यलोक में | in the world of men
      द्रष्टुम् | देखा जाना | be seen
      त्वदन्येन | तुम्हारे सिवा किसी से | by any other than you
      कुरुप्रवीर | हे कुरुओं के श्रेष्ठ वीर | O hero of the Kurus
  - original: |
      मा ते व्यथा मा च विमूढभावो
      दृष्ट्वा रूपं घोरमीदृङ्ममेदम्।
      व्यपेतभीः प्रीतमनाः पुनस्त्वं
      तदेव मे रूपमिदं प्रपश्य॥
    translations:
      simple:
        hi: "मेरा यह भयानक रूप देखकर न घबराओ, न सुध-बुध खोओ। डर छोड़ो और प्रसन्न मन से फिर मेरा वही पहले वाला रूप देखो।"
        en: "Do not be distressed or bewildered at having seen this terrible form of mine. Let go of your fear, be glad at heart, and look once more on the form you know."
      literal:
        hi: "मेरा ऐसा यह घोर रूप देखकर तुम्हें व्यथा न हो और विमूढ़ भाव न हो। भयरहित और प्रसन्न मन वाले तुम फिर मेरे उसी इस रूप को देखो।"
        en: "Let there be no distress for you and no bewildered state, having seen this form of mine, so terrible. With fear gone and mind pleased, behold again this, that same form of mine."
    words: |
      मा | न हो | let there not be
      ते | तुम्हें | for you
      व्यथा | घबराहट | distress
      मा | न हो | let there not be
      च | और | and
      विमूढभावः | मूढ़ता | bewilderment
      दृष्ट्वा | देखकर | having seen
      रूपम् | रूप को | form
      घोरम् | भयानक | terrible
      ईदृक् | ऐसे | such
      मम | मेरे | my
      इदम् | इस | this
      व्यपेतभीः | भय से मुक्त | with fear gone
      प्रीतमनाः | प्रसन्न मन वाले | with mind pleased
      पुनः | फिर | again
      त्वम् | तुम | you
      तत् | उस | that
      एव | ही | same
      मे | मेरे | my
      रूपम् | रूप को | form
      इदम् | इस | this
      प्रपश्य | देखो | behold
  - speaker: { hi: "सञ्जय उवाच", en: "Sanjaya said" }
    original: |
      इत्यर्जुनं वासुदेवस्तथोक्त्वा
      स्वकं रूपं दर्शयामास भूयः।
      आश्वासयामास च भीतमेनं
      भूत्वा पुनः सौम्यवपुर्महात्मा॥
    translations:
      simple:
        hi: "अर्जुन से यह कहकर श्रीकृष्ण ने फिर अपना वही रूप दिखाया। उन महात्मा ने दोबारा सौम्य रूप धारण करके डरे हुए अर्जुन को ढाढ़स बँधाया।"
        en: "After saying this to Arjuna, Krishna showed his own form once more. Gentle in appearance again, the great Lord comforted his frightened friend."
      literal:
        hi: "अर्जुन से इस प्रकार वैसा कहकर वासुदेव ने फिर अपना रूप दिखाया; और महात्मा ने पुनः सौम्य शरीर वाला होकर इस भयभीत को आश्वासन दिया।"
        en: "Having spoken thus to Arjuna, Vasudeva showed his own form again; and the great Self, becoming once more of gentle body, reassured him who was afraid."
    words: |
      इति | इस प्रकार | thus
      अर्जुनम् | अर्जुन से | to Arjuna
      वासुदेवः | वासुदेव ने | Vasudeva
      तथा | वैसा | so
      उक्त्वा | कहकर | having spoken
      स्वकम् | अपना | his own
      रूपम् | रूप | form
      दर्शयामास | दिखाया | showed
      भूयः | फिर | again
      आश्वासयामास | ढाढ़स बँधाया | reassured
      च | और | and
      भीतम् | डरे हुए | frightened
      एनम् | इसको | him
      भूत्वा | होकर | becoming
      पुनः | फिर | once more
      सौम्यवपुः | सौम्य शरीर वाले | of gentle body
      महात्मा | महात्मा | the great Self
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    original: |
      दृष्ट्वेदं मानुषं रूपं तव सौम्यं जनार्दन।
      इदानीमस्मि संवृत्तः सचेताः प्रकृतिं गतः॥
    translations:
      simple:
        hi: "हे जनार्दन, आपका यह शांत मनुष्य रूप देखकर अब मेरा मन ठिकाने आया है और मैं फिर सहज हो गया हूँ।"
        en: "Now that I see your gentle human form, Krishna, my mind has settled and I am myself again."
      literal:
        hi: "हे जनार्दन, आपका यह सौम्य मानुष रूप देखकर अब मैं सचेत हो गया हूँ और अपनी प्रकृति को प्राप्त हुआ हूँ।"
        en: "Having seen this gentle human form of yours, O Janardana, I have now become possessed of my senses and have returned to my own nature."
    words: |
      दृष्ट्वा | देखकर | having seen
      इदम् | यह | this
      मानुषम् | मनुष्य का | human
      रूपम् | रूप | form
      तव | आपका | your
      सौम्यम् | सौम्य | gentle
      जनार्दन | हे जनार्दन | O Janardana
      इदानीम् | अब | now
      अस्मि | हूँ | I have
      संवृत्तः | हो गया | become
      सचेताः | स्थिर चित्त वाला | composed
      प्रकृतिम् | सहज अवस्था को | to my own nature
      गतः | प्राप्त | returned
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      सुदुर्दर्शमिदं रूपं दृष्टवानसि यन्मम।
      देवा अप्यस्य रूपस्य नित्यं दर्शनकाङ्क्षिणः॥
    translations:
      simple:
        hi: "तुमने मेरा जो रूप देखा है, उसके दर्शन बहुत दुर्लभ हैं। देवता भी सदा इसे देखने को तरसते हैं।"
        en: "The form of mine that you have seen is very hard to see. Even the gods are always longing for a sight of it."
      literal:
        hi: "मेरा जो यह रूप तुमने देखा है, वह अति कठिनाई से दिखने वाला है। देव भी नित्य इस रूप के दर्शन के आकांक्षी हैं।"
        en: "Very hard to behold is this form of mine which you have seen. Even the gods are ever desirous of the sight of this form."
    words: |
      सुदुर्दर्शम् | देखने में अति दुर्लभ | very hard to behold
      इदम् | यह | this
      रूपम् | रूप | form
      दृष्टवान् | देख चुके | seen
      असि | हो | you have
      यत् | जो | which
      मम | मेरा | of mine
      देवाः | देवता | the gods
      अपि | भी | even
      अस्य | इस | of this
      रूपस्य | रूप के | form
      नित्यम् | सदा | ever
      दर्शनकाङ्क्षिणः | दर्शन के इच्छुक | desirous of the sight
  - original: |
      नाहं वेदैर्न तपसा न दानेन न चेज्यया।
      शक्य एवंविधो द्रष्टुं दृष्टवानसि मां यथा॥
    translations:
      simple:
        hi: "तुमने मुझे जैसा देखा है, वैसा दर्शन न वेद पढ़ने से मिलता है, न तप से, न दान से और न यज्ञ से।"
        en: "No study of the Vedas, no austerity, no charity and no sacrifice can let anyone see me as you have seen me."
      literal:
        hi: "जैसा तुमने मुझे देखा है, इस प्रकार का मैं न वेदों से, न तप से, न दान से और न यजन से देखा जा सकता हूँ।"
        en: "Not by the Vedas, not by austerity, not by giving, nor by sacrifice can I be seen in such a way as you have seen me."
    words: |
      न | न | not
      अहम् | मैं | I
      वेदैः | वेदों से | by the Vedas
      न | न | not
      तपसा | तप से | by austerity
      न | न | not
      दानेन | दान से | by giving
      न | न | not
      च | और | and
      इज्यया | यज्ञ से | by sacrifice
      शक्यः | सकता हूँ | can
      एवंविधः | इस प्रकार का | in such a way
      द्रष्टुम् | देखा जाना | be seen
      दृष्टवान् | देख चुके | seen
      असि | हो | you have
      माम् | मुझे | me
      यथा | जैसा | as
  - original: |
      भक्त्या त्वनन्यया शक्य अहमेवंविधोऽर्जुन।
      ज्ञातुं द्रष्टुं च तत्त्वेन प्रवेष्टुं च परन्तप॥
    translations:
      simple:
        hi: "पर अर्जुन, अनन्य भक्ति से मुझे इस रूप में सचमुच जाना जा सकता है, देखा जा सकता है और मुझमें प्रवेश भी किया जा सकता है।"
        en: "But through undivided devotion, Arjuna, a person can truly know me like this, see me, and enter into me."
      literal:
        hi: "परंतु हे अर्जुन, हे परंतप, अनन्य भक्ति से इस प्रकार का मैं तत्त्व से जाना और देखा जा सकता हूँ, और मुझमें प्रवेश किया जा सकता है।"
        en: "But by devotion to no other, O Arjuna, I can in such a way be known and seen in truth, and entered, O scorcher of foes."
    words: |
      भक्त्या | भक्ति से | by devotion
      तु | परंतु | but
      अनन्यया | अनन्य | undivided
      शक्यः | सकता हूँ | can
      अहम् | मैं | I
      एवंविधः | इस प्रकार का | in such a way
      अर्जुन | हे अर्जुन | O Arjuna
      ज्ञातुम् | जाना जाना | be known
      द्रष्टुम् | देखा जाना | be seen
      च | और | and
      तत्त्वेन | तत्त्व से | in truth
      प्रवेष्टुम् | प्रवेश किया जाना | be entered
      च | और | and
      परन्तप | हे शत्रुओं को तपाने वाले | O scorcher of foes
  - original: |
      मत्कर्मकृन्मत्परमो मद्भक्तः सङ्गवर्जितः।
      निर्वैरः सर्वभूतेषु यः स मामेति पाण्डव॥
    translations:
      simple:
        hi: "अर्जुन, जो मेरे लिए काम करता है, मुझे ही सबसे ऊँचा लक्ष्य मानता है, मुझसे प्रेम करता है, आसक्ति से दूर है और किसी प्राणी से बैर नहीं रखता, वह मुझे पा लेता है।"
        en: "Whoever works for me, makes me their highest goal, loves me, is free of attachment and bears no creature any ill will, that person comes to me, Arjuna."
      literal:
        hi: "हे पांडव, जो मेरा कर्म करने वाला, मुझे परम मानने वाला, मेरा भक्त, संग से रहित और सब भूतों में निर्वैर है, वह मुझे प्राप्त होता है।"
        en: "He who does my work, who holds me supreme, my devotee, devoid of attachment, without enmity towards all beings, he comes to me, O son of Pandu."
    words: |
      मत्कर्मकृत् | मेरे लिए कर्म करने वाला | doing my work
      मत्परमः | मुझे परम मानने वाला | holding me supreme
      मद्भक्तः | मेरा भक्त | my devotee
      सङ्गवर्जितः | आसक्ति से रहित | devoid of attachment
      निर्वैरः | बैर से रहित | without enmity
      सर्वभूतेषु | सब प्राणियों के प्रति | towards all beings
      यः | जो | who
      सः | वह | he
      माम् | मुझे | to me
      एति | पाता है | comes
      पाण्डव | हे पांडुपुत्र | O son of Pandu
