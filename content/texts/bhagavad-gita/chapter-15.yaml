sanskritName: "पुरुषोत्तमयोग"
title: { hi: "परम पुरुष", en: "The Supreme Person" }
summary:
  hi: "श्रीकृष्ण संसार की तुलना ऐसे पीपल से करते हैं जिसकी जड़ ऊपर और शाखाएँ नीचे हैं, और उसे अनासक्ति से काटकर परम पद खोजने को कहते हैं। हर जीव उन्हीं का अंश है। सूर्य के तेज में, अन्न पचाने वाली अग्नि में और सबके हृदय में वही हैं। नाशवान और अविनाशी दोनों से ऊपर होने के कारण वे पुरुषोत्तम कहलाते हैं।"
  en: "Krishna likens worldly life to a peepal tree with its root above and its branches below, and urges us to cut it with detachment and seek its source. Every soul is a part of him. He is the light of the sun, the fire that digests our food and the presence in every heart. Being above both the perishable and the imperishable, he is called Purushottama, the Supreme Person."
verses:
  - speaker: { hi: "श्रीभगवानुवाच", en: "Shri Krishna said" }
    original: |
      ऊर्ध्वमूलमधःशाखमश्वत्थं प्राहुरव्ययम्।
      छन्दांसि यस्य पर्णानि यस्तं वेद स वेदवित्॥
    translations:
      simple:
        hi: "इस संसार को सदा बना रहने वाला पीपल कहा गया है, जिसकी जड़ ऊपर है और डालियाँ नीचे। वेदों के मंत्र इसके पत्ते हैं। जिसने इस पेड़ को समझ लिया, उसने वेदों को समझ लिया।"
        en: "This world is described as an everlasting peepal tree, with its root above and its branches below. The Vedic hymns are its leaves. To understand this tree is to understand the Vedas."
      literal:
        hi: "ऊपर मूल और नीचे शाखाओं वाले अश्वत्थ को अव्यय कहते हैं, छंद जिसके पत्ते हैं; जो उसे जानता है, वह वेदवेत्ता है।"
        en: "They speak of an imperishable ashvattha tree with root above and branches below, whose leaves are the Vedic hymns; he who knows it is a knower of the Veda."
    words: |
      ऊर्ध्वमूलम् | ऊपर जड़ वाले | with root above
      अधःशाखम् | नीचे शाखाओं वाले | with branches below
      अश्वत्थम् | पीपल को | the peepal tree
      प्राहुः | कहते हैं | they speak of
      अव्ययम् | अविनाशी | imperishable
      छन्दांसि | वेदमंत्र | Vedic hymns
      यस्य | जिसके | whose
      पर्णानि | पत्ते | leaves
      यः | जो | who
      तम् | उसे | it
      वेद | जानता है | knows
      सः | वह | he
      वेदवित् | वेद का ज्ञाता | knower of the Veda
  - original: |
      अधश्चोर्ध्वं प्रसृतास्तस्य शाखा
      गुणप्रवृद्धा विषयप्रवालाः।
      अधश्च मूलान्यनुसन्ततानि
      कर्मानुबन्धीनि मनुष्यलोके॥
    translations:
      simple:
        hi: "तीनों गुणों से पलकर इसकी डालियाँ नीचे और ऊपर फैली हैं। इंद्रियों के भोग इसकी कोंपलें हैं। इसकी दूसरी जड़ें नीचे भी फैली हैं, जो मनुष्यलोक में कर्मों से बाँधती हैं।"
        en: "Fed by the three qualities of nature, its branches spread high and low, and the things we sense are its tender shoots. Other roots reach down into the human world and tie us to action."
      literal:
        hi: "गुणों से बढ़ी हुई, विषयरूपी कोंपलों वाली उसकी शाखाएँ नीचे और ऊपर फैली हैं; और मनुष्यलोक में कर्मों से बाँधने वाली जड़ें नीचे भी व्याप्त हैं।"
        en: "Below and above spread its branches, nourished by the gunas, with sense objects for shoots; and below extend its roots, bound up with karma, in the world of men."
    words: |
      अधः | नीचे | below
      च | और | and
      ऊर्ध्वम् | ऊपर | above
      प्रसृताः | फैली हुई | spread
      तस्य | उसकी | its
      शाखाः | शाखाएँ | branches
      गुणप्रवृद्धाः | गुणों से बढ़ी हुई | nourished by the gunas
      विषयप्रवालाः | विषयरूपी कोंपलों वाली | with sense objects as shoots
      अधः | नीचे | below
      च | भी | and
      मूलानि | जड़ें | roots
      अनुसन्ततानि | फैली हुई | extended
      कर्मानुबन्धीनि | कर्मों से बाँधने वाली | bound up with action
      मनुष्यलोके | मनुष्यलोक में | in the human world
  - original: |
      न रूपमस्येह तथोपलभ्यते
      नान्तो न चादिर्न च सम्प्रतिष्ठा।
      अश्वत्थमेनं सुविरूढमूलम्
      असङ्गशस्त्रेण दृढेन छित्त्वा॥
    translations:
      simple:
        hi: "यहाँ रहते हुए इसका असली रूप दिखाई नहीं देता। न इसके आरंभ का पता चलता है, न अंत का, न आधार का। गहरी जमी जड़ों वाले इस पीपल को अनासक्ति की मज़बूत कुल्हाड़ी से काट देना चाहिए।"
        en: "From here you cannot see its true shape, or where it begins or ends, or what it stands on. This deep-rooted tree must be cut down with the strong axe of detachment."
      literal:
        hi: "यहाँ इसका वैसा रूप उपलब्ध नहीं होता; न अंत, न आदि और न स्थिति। अत्यंत जमी हुई जड़ों वाले इस अश्वत्थ को दृढ़ असंगरूपी शस्त्र से काटकर,"
        en: "Its form is not perceived as such here, nor its end, nor its beginning, nor its foundation. Having cut this ashvattha, with its well-grown roots, by the firm weapon of non-attachment,"
    words: |
      न | नहीं | not
      रूपम् | रूप | form
      अस्य | इसका | its
      इह | यहाँ | here
      तथा | वैसा | as such
      उपलभ्यते | पाया जाता | is perceived
      न | न | nor
      अन्तः | अंत | end
      न | न | nor
      च | और | and
      आदिः | आरंभ | beginning
      न | न | nor
      च | और | and
      सम्प्रतिष्ठा | आधार | foundation
      अश्वत्थम् | पीपल को | peepal tree
      एनम् | इस | this
      सुविरूढमूलम् | गहरी जमी जड़ों वाले | firmly rooted
      असङ्गशस्त्रेण | अनासक्ति के शस्त्र से | by the weapon of detachment
      दृढेन | दृढ़ | firm
      छित्त्वा | काटकर | having cut
  - original: |
      ततः पदं तत्परिमार्गितव्यं
      यस्मिन्गता न निवर्तन्ति भूयः।
      तमेव चाद्यं पुरुषं प्रपद्ये
      यतः प्रवृत्तिः प्रसृता पुराणी॥
    translations:
      simple:
        hi: "फिर उस धाम को खोजना चाहिए जहाँ पहुँचकर कोई लौटता नहीं। मन में यह भाव रहे, ‘मैं उसी आदिपुरुष की शरण में हूँ, जिससे सृष्टि की यह पुरातन धारा बही है।’"
        en: "Then search for that place from which no one who reaches it comes back, with this thought: ‘I take refuge in the first Person, from whom the ancient stream of creation has flowed.’"
      literal:
        hi: "उसके बाद वह पद खोजा जाना चाहिए जिसमें गए हुए फिर नहीं लौटते; ‘और मैं उसी आदि पुरुष की शरण लेता हूँ, जिससे पुरातन प्रवृत्ति फैली है।’"
        en: "Then that state is to be sought, having gone to which they do not return again: ‘And I take refuge in that very primal purusha from whom the ancient activity has streamed forth.’"
    words: |
      ततः | उसके बाद | then
      पदम् | पद | state
      तत् | वह | that
      परिमार्गितव्यम् | खोजना चाहिए | is to be sought
      यस्मिन् | जिसमें | to which
      गताः | गए हुए | those who have gone
      न | नहीं | not
      निवर्तन्ति | लौटते | return
      भूयः | फिर | again
      तम् | उस | that
      एव | ही | very
      च | और | and
      आद्यम् | आदि | primal
      पुरुषम् | पुरुष की | Person
      प्रपद्ये | शरण लेता हूँ | I take refuge in
      यतः | जिससे | from whom
      प्रवृत्तिः | सृष्टि का प्रवाह | activity
      प्रसृता | फैला | has streamed
      पुराणी | पुरातन | ancient
  - original: |
      निर्मानमोहा जितसङ्गदोषा
      अध्यात्मनित्या विनिवृत्तकामाः।
      द्वन्द्वैर्विमुक्ताः सुखदुःखसञ्ज्ञैर्
      गच्छन्त्यमूढाः पदमव्ययं तत्॥
    translations:
      simple:
        hi: "जिनका अभिमान और मोह मिट गया है, जिन्होंने आसक्ति को जीत लिया है, जो सदा आत्मा में लीन रहते हैं, जिनकी कामनाएँ शांत हो गई हैं और जो सुख-दुःख की खींचतान से छूट गए हैं, वे ज्ञानी उस अविनाशी धाम में पहुँचते हैं।"
        en: "That everlasting home is reached by the clear-sighted: those who are free of pride and confusion, have overcome clinging and live always in the Self, whose cravings have ended and who are no longer pulled between pleasure and pain."
      literal:
        hi: "मान और मोह से रहित, संगदोष को जीते हुए, अध्यात्म में नित्य स्थित, कामनाओं से निवृत्त और सुख-दुःख नामक द्वंद्वों से विमुक्त अमूढ़ जन उस अव्यय पद को जाते हैं।"
        en: "Without pride and delusion, the fault of attachment conquered, constant in the Self, desires turned away, released from the dualities named pleasure and pain, the undeluded go to that imperishable state."
    words: |
      निर्मानमोहाः | मान और मोह से रहित | without pride or delusion
      जितसङ्गदोषाः | आसक्ति का दोष जीत चुके | fault of attachment conquered
      अध्यात्मनित्याः | सदा आत्मा में स्थित | constant in the Self
      विनिवृत्तकामाः | कामनाओं से छूटे | with desires ended
      द्वन्द्वैः | द्वंद्वों से | from dualities
      विमुक्ताः | मुक्त | released
      सुखदुःखसञ्ज्ञैः | सुख-दुःख नाम वाले | named pleasure and pain
      गच्छन्ति | जाते हैं | go to
      अमूढाः | मोहरहित ज्ञानी | the undeluded
      पदम् | पद को | state
      अव्ययम् | अविनाशी | imperishable
      तत् | उस | that
  - original: |
      न तद्भासयते सूर्यो न शशाङ्को न पावकः।
      यद्गत्वा न निवर्तन्ते तद्धाम परमं मम॥
    translations:
      simple:
        hi: "वहाँ का उजाला सूर्य, चंद्रमा या अग्नि से नहीं आता। वही मेरा परम धाम है, जहाँ पहुँचकर कोई संसार में नहीं लौटता।"
        en: "Its light does not come from the sun, the moon or fire. It is my highest home, and those who reach it never come back."
      literal:
        hi: "उसे न सूर्य प्रकाशित करता है, न चंद्रमा, न अग्नि; जहाँ जाकर नहीं लौटते, वह मेरा परम धाम है।"
        en: "The sun does not illumine that, nor the moon, nor fire; having gone to which they do not return, that is my supreme abode."
    words: |
      न | न | not
      तत् | उसे | that
      भासयते | प्रकाशित करता है | illumines
      सूर्यः | सूर्य | the sun
      न | न | nor
      शशाङ्कः | चंद्रमा | the moon
      न | न | nor
      पावकः | अग्नि | fire
      यत् | जहाँ | to which
      गत्वा | जाकर | having gone
      न | नहीं | not
      निवर्तन्ते | लौटते | they return
      तत् | वह | that
      धाम | धाम | abode
      परमम् | परम | supreme
      मम | मेरा | my
  - original: |
      ममैवांशो जीवलोके जीवभूतः सनातनः।
      मनःषष्ठानीन्द्रियाणि प्रकृतिस्थानि कर्षति॥
    translations:
      simple:
        hi: "इस संसार में हर जीव मेरा ही सनातन अंश है। वह प्रकृति में रहने वाले मन और पाँचों इंद्रियों को अपनी ओर खींच लेता है।"
        en: "Every soul in this world is an eternal part of me. It gathers round itself the mind and the five senses, which belong to nature."
      literal:
        hi: "जीवलोक में जीवरूप मेरा ही सनातन अंश प्रकृति में स्थित इंद्रियों को, जिनमें मन छठा है, खींचता है।"
        en: "An eternal portion of my very self, being the jiva (soul) in the world of the living, draws to itself the senses, with the mind as the sixth, that abide in prakriti."
    words: |
      मम | मेरा | my
      एव | ही | own
      अंशः | अंश | portion
      जीवलोके | जीवलोक में | in the world of the living
      जीवभूतः | जीवरूप | being the soul
      सनातनः | सनातन | eternal
      मनःषष्ठानि | छठे मन सहित | with mind as the sixth
      इन्द्रियाणि | इंद्रियों को | the senses
      प्रकृतिस्थानि | प्रकृति में स्थित | abiding in nature
      कर्षति | खींचता है | draws
  - original: |
      शरीरं यदवाप्नोति यच्चाप्युत्क्रामतीश्वरः।
      गृहीत्वैतानि संयाति वायुर्गन्धानिवाशयात्॥
    translations:
      simple:
        hi: "जैसे हवा फूलों से सुगंध उठाकर ले जाती है, वैसे ही शरीर का स्वामी जीव एक शरीर छोड़कर दूसरे में जाते समय मन और इंद्रियों को साथ ले जाता है।"
        en: "When the soul, the master of the body, leaves one body and enters another, it carries the mind and senses along, as the breeze carries scent from a flower."
      literal:
        hi: "देह का ईश्वर जब शरीर को प्राप्त करता है और जब उससे निकलता है, तब इन्हें ग्रहण करके जाता है, जैसे वायु गंधों को उनके स्थान से।"
        en: "When the lord of the body obtains a body, and also when he departs from it, he takes these and goes, as the wind takes scents from their seat."
    words: |
      शरीरम् | शरीर को | a body
      यत् | जब | when
      अवाप्नोति | पाता है | obtains
      यत् | जब | when
      च | और | and
      अपि | भी | also
      उत्क्रामति | छोड़ता है | departs
      ईश्वरः | देह का स्वामी | the body’s lord
      गृहीत्वा | लेकर | having taken
      एतानि | इन्हें | these
      संयाति | जाता है | goes
      वायुः | वायु | the wind
      गन्धान् | गंधों को | scents
      इव | जैसे | as
      आशयात् | उनके स्थान से | from their seat
  - original: |
      श्रोत्रं चक्षुः स्पर्शनं च रसनं घ्राणमेव च।
      अधिष्ठाय मनश्चायं विषयानुपसेवते॥
    translations:
      simple:
        hi: "कान, आँख, त्वचा, जीभ, नाक और मन के सहारे ही यह जीव संसार की चीज़ों का रस लेता है।"
        en: "It is through the ears, eyes, skin, tongue, nose and mind that the soul experiences the things of the world."
      literal:
        hi: "श्रोत्र, चक्षु, त्वचा, रसना और घ्राण तथा मन का अधिष्ठाता होकर यह विषयों का सेवन करता है।"
        en: "Presiding over hearing, sight and touch, taste and also smell, and the mind, this one partakes of the sense objects."
    words: |
      श्रोत्रम् | कान | hearing
      चक्षुः | आँख | sight
      स्पर्शनम् | त्वचा | touch
      च | और | and
      रसनम् | जीभ | taste
      घ्राणम् | नाक | smell
      एव | भी | also
      च | और | and
      अधिष्ठाय | अधिष्ठाता होकर | presiding over
      मनः | मन का | the mind
      च | और | and
      अयम् | यह जीव | this one
      विषयान् | विषयों को | sense objects
      उपसेवते | भोगता है | partakes of
  - original: |
      उत्क्रामन्तं स्थितं वापि भुञ्जानं वा गुणान्वितम्।
      विमूढा नानुपश्यन्ति पश्यन्ति ज्ञानचक्षुषः॥
    translations:
      simple:
        hi: "जीव शरीर छोड़ रहा हो, उसमें रह रहा हो या गुणों से जुड़कर भोग भोग रहा हो, मोह में पड़े लोग उसे नहीं पहचानते। उसे वही देखते हैं जिनके पास ज्ञान की आँख है।"
        en: "Whether the soul is leaving the body, living in it or experiencing the world through nature’s qualities, confused people never notice it. Those with the eye of wisdom do."
      literal:
        hi: "निकलते हुए या स्थित, अथवा भोगते हुए, गुणों से युक्त इसको विमूढ़ नहीं देखते; ज्ञानचक्षु वाले देखते हैं।"
        en: "Whether he is departing or staying, or experiencing, accompanied by the gunas, the deluded do not perceive him; those with the eye of knowledge see."
    words: |
      उत्क्रामन्तम् | निकलते हुए को | departing
      स्थितम् | स्थित को | staying
      वा | या | or
      अपि | भी | even
      भुञ्जानम् | भोगते हुए को | experiencing
      वा | या | or
      गुणान्वितम् | गुणों से युक्त को | joined with the gunas
      विमूढाः | अज्ञानी | the deluded
      न | नहीं | not
      अनुपश्यन्ति | देख पाते | perceive
      पश्यन्ति | देखते हैं | see
      ज्ञानचक्षुषः | ज्ञान की आँख वाले | those with wisdom’s eye
  - original: |
      यतन्तो योगिनश्चैनं पश्यन्त्यात्मन्यवस्थितम्।
      यतन्तोऽप्यकृतात्मानो नैनं पश्यन्त्यचेतसः॥
    translations:
      simple:
        hi: "साधना करने वाले योगी उसे अपने भीतर बसा हुआ देख लेते हैं। पर जिनका मन शुद्ध नहीं और जिनमें विवेक नहीं, वे कोशिश करके भी उसे नहीं देख पाते।"
        en: "Yogis who make the effort see it living within them. But those who lack understanding and have not purified their hearts cannot see it, even when they try."
      literal:
        hi: "और यत्न करते हुए योगी इसे अपने में स्थित देखते हैं; अशुद्ध अंतःकरण वाले अविवेकी यत्न करते हुए भी इसे नहीं देखते।"
        en: "And yogis, striving, see him established in the self; those of unrefined self, the undiscerning, though striving, do not see him."
    words: |
      यतन्तः | यत्न करते हुए | striving
      योगिनः | योगी | yogis
      च | और | and
      एनम् | इसे | him
      पश्यन्ति | देखते हैं | see
      आत्मनि | अपने में | in the self
      अवस्थितम् | स्थित | established
      यतन्तः | यत्न करते हुए | striving
      अपि | भी | though
      अकृतात्मानः | अशुद्ध मन वाले | the unrefined
      न | नहीं | not
      एनम् | इसे | him
      पश्यन्ति | देखते | see
      अचेतसः | अविवेकी | the undiscerning
  - original: |
      यदादित्यगतं तेजो जगद्भासयतेऽखिलम्।
      यच्चन्द्रमसि यच्चाग्नौ तत्तेजो विद्धि मामकम्॥
    translations:
      simple:
        hi: "सारे संसार को रोशन करने वाला सूर्य का तेज, चंद्रमा की चाँदनी और अग्नि की चमक, इन सबको मेरा ही प्रकाश समझो।"
        en: "The sunlight that brightens the whole world, the glow of the moon and the blaze of fire: know that all this light is mine."
      literal:
        hi: "जो सूर्य में स्थित तेज संपूर्ण जगत को प्रकाशित करता है, जो चंद्रमा में और जो अग्नि में है, उस तेज को मेरा जानो।"
        en: "The radiance that, residing in the sun, illumines the entire world, that which is in the moon and that which is in fire: know that radiance to be mine."
    words: |
      यत् | जो | which
      आदित्यगतम् | सूर्य में स्थित | residing in the sun
      तेजः | तेज | radiance
      जगत् | जगत को | the world
      भासयते | प्रकाशित करता है | illumines
      अखिलम् | संपूर्ण | entire
      यत् | जो | which
      चन्द्रमसि | चंद्रमा में | in the moon
      यत् | जो | which
      च | और | and
      अग्नौ | अग्नि में | in fire
      तत् | उस | that
      तेजः | तेज को | radiance
      विद्धि | जानो | know
      मामकम् | मेरा | as mine
  - original: |
      गामाविश्य च भूतानि धारयाम्यहमोजसा।
      पुष्णामि चौषधीः सर्वाः सोमो भूत्वा रसात्मकः॥
    translations:
      simple:
        hi: "मैं ही धरती में समाकर अपनी शक्ति से सब प्राणियों को थामे रहता हूँ। मैं ही रस से भरा चंद्रमा बनकर सब पेड़-पौधों को पोसता हूँ।"
        en: "I enter the earth and hold up all creatures with my strength. I become the moon, the giver of sap, and feed every plant."
      literal:
        hi: "और पृथ्वी में प्रवेश करके मैं ओज से भूतों को धारण करता हूँ, तथा रसस्वरूप सोम होकर सब ओषधियों (वनस्पतियों) को पुष्ट करता हूँ।"
        en: "And entering the earth, I uphold beings by my energy; and becoming Soma, the moon whose nature is sap, I nourish all plants."
    words: |
      गाम् | पृथ्वी में | the earth
      आविश्य | प्रवेश करके | entering
      च | और | and
      भूतानि | प्राणियों को | beings
      धारयामि | धारण करता हूँ | uphold
      अहम् | मैं | I
      ओजसा | शक्ति से | by energy
      पुष्णामि | पुष्ट करता हूँ | I nourish
      च | और | and
      ओषधीः | वनस्पतियों को | plants
      सर्वाः | सब | all
      सोमः | चंद्रमा | the moon
      भूत्वा | होकर | becoming
      रसात्मकः | रसमय | full of sap
  - original: |
      अहं वैश्वानरो भूत्वा प्राणिनां देहमाश्रितः।
      प्राणापानसमायुक्तः पचाम्यन्नं चतुर्विधम्॥
    translations:
      simple:
        hi: "मैं ही सब प्राणियों के शरीर में पेट की अग्नि बनकर रहता हूँ और आती-जाती साँस के साथ मिलकर चारों तरह का भोजन पचाता हूँ, चाहे वह चबाया, निगला, चूसा या चाटा जाए।"
        en: "I live in the body of every creature as the fire of digestion. Together with the breath that comes and goes, I digest all four kinds of food: chewed, swallowed, sucked and licked."
      literal:
        hi: "मैं वैश्वानर होकर प्राणियों की देह में स्थित, प्राण और अपान से संयुक्त हुआ चार प्रकार के अन्न को पचाता हूँ।"
        en: "Becoming the fire Vaishvanara, dwelling in the body of living beings, joined with the breaths prana and apana, I digest the fourfold food."
    words: |
      अहम् | मैं | I
      वैश्वानरः | जठराग्नि | the digestive fire
      भूत्वा | होकर | becoming
      प्राणिनाम् | प्राणियों की | of living beings
      देहम् | देह में | the body
      आश्रितः | स्थित | dwelling in
      प्राणापानसमायुक्तः | प्राण-अपान से युक्त | joined with the two breaths
      पचामि | पचाता हूँ | I digest
      अन्नम् | अन्न को | food
      चतुर्विधम् | चार प्रकार के | of four kinds
  - original: |
      सर्वस्य चाहं हृदि सन्निविष्टो
      मत्तः स्मृतिर्ज्ञानमपोहनं च।
      वेदैश्च सर्वैरहमेव वेद्यो
      वेदान्तकृद्वेदविदेव चाहम्॥
    translations:
      simple:
        hi: "मैं सबके हृदय में बैठा हूँ। याद और समझ मुझसे ही मिलती हैं और उनका खो जाना भी मुझसे ही होता है। सब वेद मुझे ही जानने के लिए हैं। वेदांत मैंने ही रचा है और वेदों को जानने वाला भी मैं ही हूँ।"
        en: "I live in everyone’s heart. Memory and understanding come from me, and so does their loss. I am what all the Vedas seek to know. I am the source of Vedanta, their final teaching, and I am the one who truly knows them."
      literal:
        hi: "और मैं सबके हृदय में प्रविष्ट हूँ; मुझसे स्मृति, ज्ञान और अपोहन (उनका हटना) होते हैं। सब वेदों से मैं ही जानने योग्य हूँ, और वेदांत का कर्ता तथा वेदवेत्ता भी मैं ही हूँ।"
        en: "And I am seated in the heart of all; from me are memory, knowledge and their removal. By all the Vedas I alone am to be known; I indeed am the maker of Vedanta and the knower of the Veda."
    words: |
      सर्वस्य | सबके | of all
      च | और | and
      अहम् | मैं | I
      हृदि | हृदय में | in the heart
      सन्निविष्टः | बैठा हुआ | seated
      मत्तः | मुझसे | from me
      स्मृतिः | स्मृति | memory
      ज्ञानम् | ज्ञान | knowledge
      अपोहनम् | हट जाना | removal
      च | और | and
      वेदैः | वेदों से | by the Vedas
      च | और | and
      सर्वैः | सब | all
      अहम् | मैं | I
      एव | ही | alone
      वेद्यः | जानने योग्य | to be known
      वेदान्तकृत् | वेदांत का कर्ता | maker of Vedanta
      वेदवित् | वेद का ज्ञाता | knower of the Veda
      एव | ही | indeed
      च | और | and
      अहम् | मैं | I
  - original: |
      द्वाविमौ पुरुषौ लोके क्षरश्चाक्षर एव च।
      क्षरः सर्वाणि भूतानि कूटस्थोऽक्षर उच्यते॥
    translations:
      simple:
        hi: "संसार में दो तरह की सत्ता है, एक मिटने वाली और दूसरी कभी न मिटने वाली। सब देहधारी प्राणी मिटने वाले हैं। जो कभी नहीं बदलता, उसे अविनाशी कहते हैं।"
        en: "There are two kinds of being in the world, one that perishes and one that does not. All creatures belong to the first. The one that never changes is called the imperishable."
      literal:
        hi: "लोक में ये दो पुरुष हैं, क्षर और अक्षर। सब भूत क्षर हैं; कूटस्थ अक्षर कहा जाता है।"
        en: "There are these two purushas in the world, the perishable and the imperishable. The perishable is all beings; the changeless is called the imperishable."
    words: |
      द्वौ | दो | two
      इमौ | ये | these
      पुरुषौ | पुरुष | purushas
      लोके | संसार में | in the world
      क्षरः | नाशवान | the perishable
      च | और | and
      अक्षरः | अविनाशी | the imperishable
      एव | भी | also
      च | और | and
      क्षरः | नाशवान | the perishable
      सर्वाणि | सब | all
      भूतानि | प्राणी | beings
      कूटस्थः | न बदलने वाला | the changeless
      अक्षरः | अविनाशी | the imperishable
      उच्यते | कहा जाता है | is called
  - original: |
      उत्तमः पुरुषस्त्वन्यः परमात्मेत्युदाहृतः।
      यो लोकत्रयमाविश्य बिभर्त्यव्यय ईश्वरः॥
    translations:
      simple:
        hi: "पर सबसे ऊँचा पुरुष इन दोनों से अलग है, जिसे परमात्मा कहते हैं। वही अविनाशी ईश्वर तीनों लोकों में समाकर उन्हें सँभालता है।"
        en: "But there is another, the highest of all, who is called the supreme Self. He is the undying Lord who fills the three worlds and holds them up."
      literal:
        hi: "परंतु उत्तम पुरुष अन्य है, जो ‘परमात्मा’ कहा गया है; जो अव्यय ईश्वर तीनों लोकों में प्रवेश करके उनका भरण करता है।"
        en: "But the highest purusha is another, called Paramatma, who, as the imperishable Lord, having entered the three worlds, sustains them."
    words: |
      उत्तमः | उत्तम | highest
      पुरुषः | पुरुष | Person
      तु | परंतु | but
      अन्यः | अन्य | another
      परमात्मा | परमात्मा | the supreme Self
      इति | ऐसा | thus
      उदाहृतः | कहा गया | called
      यः | जो | who
      लोकत्रयम् | तीनों लोकों में | the three worlds
      आविश्य | प्रवेश करके | having entered
      बिभर्ति | पालता है | sustains
      अव्ययः | अविनाशी | imperishable
      ईश्वरः | ईश्वर | Lord
  - original: |
      यस्मात्क्षरमतीतोऽहमक्षरादपि चोत्तमः।
      अतोऽस्मि लोके वेदे च प्रथितः पुरुषोत्तमः॥
    translations:
      simple:
        hi: "मैं नाशवान से परे हूँ और अविनाशी से भी ऊँचा हूँ। इसीलिए संसार और वेद, दोनों मुझे पुरुषोत्तम नाम से जानते हैं।"
        en: "I am beyond what perishes, and higher even than what does not. That is why both the world and the Vedas know me as Purushottama, the Supreme Person."
      literal:
        hi: "क्योंकि मैं क्षर से अतीत और अक्षर से भी उत्तम हूँ, इसलिए लोक में और वेद में ‘पुरुषोत्तम’ नाम से प्रसिद्ध हूँ।"
        en: "Since I transcend the perishable and am higher even than the imperishable, therefore in the world and in the Veda I am renowned as Purushottama."
    words: |
      यस्मात् | क्योंकि | since
      क्षरम् | नाशवान से | the perishable
      अतीतः | परे | transcending
      अहम् | मैं | I
      अक्षरात् | अविनाशी से | than the imperishable
      अपि | भी | even
      च | और | and
      उत्तमः | उत्तम | higher
      अतः | इसलिए | therefore
      अस्मि | हूँ | I am
      लोके | लोक में | in the world
      वेदे | वेद में | in the Veda
      च | और | and
      प्रथितः | प्रसिद्ध | renowned
      पुरुषोत्तमः | पुरुषोत्तम | the Supreme Person
  - original: |
      यो मामेवमसम्मूढो जानाति पुरुषोत्तमम्।
      स सर्वविद्भजति मां सर्वभावेन भारत॥
    translations:
      simple:
        hi: "अर्जुन, जो भ्रम छोड़कर मुझे इस तरह पुरुषोत्तम जान लेता है, उसने सब कुछ जान लिया। वह पूरे हृदय से मुझे ही भजता है।"
        en: "Those who see clearly that I am the Supreme Person know all there is to know, Arjuna, and they worship me with their whole heart."
      literal:
        hi: "हे भारत, जो मोहरहित होकर इस प्रकार मुझे पुरुषोत्तम जानता है, वह सर्वज्ञ सर्वभाव से मुझे भजता है।"
        en: "He who, undeluded, thus knows me as Purushottama, he, knowing all, worships me with his whole being, O Bharata."
    words: |
      यः | जो | who
      माम् | मुझे | me
      एवम् | इस प्रकार | thus
      असम्मूढः | मोहरहित | undeluded
      जानाति | जानता है | knows
      पुरुषोत्तमम् | पुरुषोत्तम | as the Supreme Person
      सः | वह | he
      सर्ववित् | सब जानने वाला | knowing all
      भजति | भजता है | worships
      माम् | मुझे | me
      सर्वभावेन | पूरे भाव से | with his whole being
      भारत | हे भरतवंशी | O Bharata
  - original: |
      इति गुह्यतमं शास्त्रमिदमुक्तं मयानघ।
      एतद्बुद्ध्वा बुद्धिमान्स्यात्कृतकृत्यश्च भारत॥
    translations:
      simple:
        hi: "निष्पाप अर्जुन, मैंने तुम्हें यह सबसे गहरे रहस्य की शिक्षा दी है। इसे समझकर मनुष्य ज्ञानी हो जाता है और उसके लिए कुछ करना बाकी नहीं रहता।"
        en: "Blameless Arjuna, I have now given you the most secret of teachings. Whoever understands it becomes wise and has done all that there is to do."
      literal:
        hi: "हे निष्पाप, इस प्रकार यह अत्यंत गोपनीय शास्त्र मेरे द्वारा कहा गया; हे भारत, इसे जानकर मनुष्य बुद्धिमान और कृतकृत्य हो जाता है।"
        en: "Thus this most secret shastra has been spoken by me, O sinless one; having understood this, one would be wise and have done what is to be done, O Bharata."
    words: |
      इति | इस प्रकार | thus
      गुह्यतमम् | सबसे गोपनीय | most secret
      शास्त्रम् | शास्त्र | teaching
      इदम् | यह | this
      उक्तम् | कहा गया | spoken
      मया | मेरे द्वारा | by me
      अनघ | हे निष्पाप | O sinless one
      एतत् | इसे | this
      बुद्ध्वा | जानकर | having understood
      बुद्धिमान् | ज्ञानी | wise
      स्यात् | हो जाता है | one would be
      कृतकृत्यः | कृतार्थ | with all duty done
      च | और | and
      भारत | हे भरतवंशी | O Bharata
