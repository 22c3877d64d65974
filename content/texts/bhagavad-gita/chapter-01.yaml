sanskritName: "अर्जुनविषादयोग"
title: { hi: "अर्जुन का विषाद", en: "Arjuna’s Despair" }
summary:
  hi: "कुरुक्षेत्र में दोनों सेनाएँ आमने-सामने खड़ी हैं और शंख बज उठते हैं। अर्जुन के कहने पर श्रीकृष्ण रथ को बीच में ले जाते हैं। दोनों ओर अपने ही गुरुजनों और संबंधियों को देखकर अर्जुन शोक में डूब जाते हैं और धनुष रखकर बैठ जाते हैं।"
  en: "The two armies face each other at Kurukshetra and the conches sound. At Arjuna’s request, Krishna drives the chariot between them. Seeing his own teachers and relatives on both sides, Arjuna is overcome by grief, lays down his bow and sits down."
verses:
  - speaker: { hi: "धृतराष्ट्र उवाच", en: "Dhritarashtra said" }
    original: |
      धर्मक्षेत्रे कुरुक्षेत्रे समवेता युयुत्सवः।
      मामकाः पाण्डवाश्चैव किमकुर्वत सञ्जय॥
    translations:
      simple:
        hi: "संजय, मेरे और पांडु के पुत्र युद्ध करने के लिए कुरुक्षेत्र की पवित्र भूमि पर इकट्ठे हुए थे। बताओ, वहाँ उन्होंने क्या किया?"
        en: "Sanjaya, my sons and the sons of Pandu came together on the holy plain of Kurukshetra, ready for war. Tell me, what did they do?"
      literal:
        hi: "हे संजय, धर्मक्षेत्र कुरुक्षेत्र में एकत्र हुए, युद्ध के इच्छुक मेरे लोगों ने और पांडवों ने क्या किया?"
        en: "On the field of dharma, the field of the Kurus, assembled and wishing to fight, what did my own and the Pandavas do, O Sanjaya?"
    words: |
      धर्मक्षेत्रे | धर्मभूमि में | on the field of dharma
      कुरुक्षेत्रे | कुरुक्षेत्र में | at Kurukshetra
      समवेताः | एकत्र हुए | assembled
      युयुत्सवः | युद्ध के इच्छुक | wishing to fight
      मामकाः | मेरे पुत्रों ने | my own
      पाण्डवाः | पांडवों ने | the sons of Pandu
      च | और | and
      एव | ही | indeed
      किम् | क्या | what
      अकुर्वत | किया | did they do
      सञ्जय | हे संजय | O Sanjaya
  - speaker: { hi: "सञ्जय उवाच", en: "Sanjaya said" }
    original: |
      दृष्ट्वा तु पाण्डवानीकं व्यूढं दुर्योधनस्तदा।
      आचार्यमुपसङ्गम्य राजा वचनमब्रवीत्॥
    translations:
      simple:
        hi: "राजा दुर्योधन ने देखा कि पांडवों की सेना मोर्चा बाँधे खड़ी है। तब वह अपने गुरु द्रोणाचार्य के पास गया और उनसे बोला।"
        en: "King Duryodhana saw the Pandava army drawn up for battle. He went over to his teacher, Drona, and spoke to him."
      literal:
        hi: "तब व्यूह में खड़ी पांडव-सेना को देखकर राजा दुर्योधन ने आचार्य के समीप जाकर यह वचन कहा।"
        en: "Then, having seen the Pandava host arrayed, Duryodhana the king, approaching the teacher, spoke these words."
    words: |
      दृष्ट्वा | देखकर | having seen
      तु | तो | now
      पाण्डवानीकम् | पांडव-सेना को | the Pandava host
      व्यूढम् | व्यूह में खड़ी | arrayed
      दुर्योधनः | दुर्योधन ने | Duryodhana
      तदा | तब | then
      आचार्यम् | आचार्य के | the teacher
      उपसङ्गम्य | पास जाकर | approaching
      राजा | राजा | the king
      वचनम् | वचन | words
      अब्रवीत् | कहा | spoke
  - original: |
      पश्यैतां पाण्डुपुत्राणामाचार्य महतीं चमूम्।
      व्यूढां द्रुपदपुत्रेण तव शिष्येण धीमता॥
    translations:
      simple:
        hi: "गुरुदेव, देखिए, पांडवों की सेना कितनी बड़ी है! इसका मोर्चा आपके ही बुद्धिमान शिष्य, द्रुपद के बेटे धृष्टद्युम्न ने सजाया है।"
        en: "Teacher, look how large the Pandava army is! It was your own clever pupil, Drupada’s son Dhrishtadyumna, who set it in order."
      literal:
        hi: "हे आचार्य, आपके बुद्धिमान शिष्य द्रुपदपुत्र द्वारा व्यूह में खड़ी की गई पांडुपुत्रों की इस विशाल सेना को देखिए।"
        en: "Behold, O teacher, this great army of the sons of Pandu, arrayed by the son of Drupada, your intelligent disciple."
    words: |
      पश्य | देखिए | behold
      एताम् | इस | this
      पाण्डुपुत्राणाम् | पांडुपुत्रों की | of Pandu’s sons
      आचार्य | हे आचार्य | O teacher
      महतीम् | विशाल | great
      चमूम् | सेना को | army
      व्यूढाम् | व्यूह में खड़ी की गई | arrayed
      द्रुपदपुत्रेण | द्रुपद के पुत्र द्वारा | by Drupada’s son
      तव | आपके | your
      शिष्येण | शिष्य | disciple
      धीमता | बुद्धिमान | intelligent
  - original: |
      अत्र शूरा महेष्वासा भीमार्जुनसमा युधि।
      युयुधानो विराटश्च द्रुपदश्च महारथः॥
    translations:
      simple:
        hi: "इस सेना में ऐसे वीर धनुर्धर हैं जो लड़ने में भीम और अर्जुन की बराबरी करते हैं, जैसे सात्यकि, विराट और महारथी द्रुपद।"
        en: "That army has brave archers who fight as well as Bhima and Arjuna. Among them are Satyaki, Virata and the great warrior Drupada."
      literal:
        hi: "यहाँ बड़े धनुषों वाले, युद्ध में भीम और अर्जुन के समान शूरवीर हैं—युयुधान और विराट तथा महारथी द्रुपद।"
        en: "Here are heroes, great bowmen, equal in battle to Bhima and Arjuna: Yuyudhana and Virata, and Drupada the great chariot-warrior."
    words: |
      अत्र | यहाँ | here
      शूराः | शूरवीर | heroes
      महेष्वासाः | बड़े धनुषों वाले | great bowmen
      भीमार्जुनसमाः | भीम-अर्जुन के समान | equal to Bhima and Arjuna
      युधि | युद्ध में | in battle
      युयुधानः | युयुधान (सात्यकि) | Yuyudhana (Satyaki)
      विराटः | विराट | Virata
      च | और | and
      द्रुपदः | द्रुपद | Drupada
      च | और | and
      महारथः | महारथी | great chariot-warrior
  - original: |
      धृष्टकेतुश्चेकितानः काशिराजश्च वीर्यवान्।
      पुरुजित्कुन्तिभोजश्च शैब्यश्च नरपुङ्गवः॥
    translations:
      simple:
        hi: "उनके साथ धृष्टकेतु, चेकितान और काशी के बलवान राजा हैं। पुरुजित, कुंतिभोज और श्रेष्ठ पुरुष शैब्य भी उन्हीं की ओर हैं।"
        en: "With them stand Dhrishtaketu, Chekitana and the powerful king of Kashi. Purujit, Kuntibhoja and the noble Shaibya are on their side too."
      literal:
        hi: "धृष्टकेतु, चेकितान और पराक्रमी काशिराज, पुरुजित और कुंतिभोज तथा नरश्रेष्ठ शैब्य हैं।"
        en: "Dhrishtaketu, Chekitana and the valiant king of Kashi; Purujit and Kuntibhoja, and Shaibya, a bull among men."
    words: |
      धृष्टकेतुः | धृष्टकेतु | Dhrishtaketu
      चेकितानः | चेकितान | Chekitana
      काशिराजः | काशी के राजा | the king of Kashi
      च | और | and
      वीर्यवान् | पराक्रमी | valiant
      पुरुजित् | पुरुजित | Purujit
      कुन्तिभोजः | कुंतिभोज | Kuntibhoja
      च | और | and
      शैब्यः | शैब्य | Shaibya
      च | और | and
      नरपुङ्गवः | नरश्रेष्ठ | a bull among men
  - original: |
      युधामन्युश्च विक्रान्त उत्तमौजाश्च वीर्यवान्।
      सौभद्रो द्रौपदेयाश्च सर्व एव महारथाः॥
    translations:
      simple:
        hi: "साहसी युधामन्यु, बलवान उत्तमौजा, सुभद्रा का बेटा अभिमन्यु और द्रौपदी के बेटे भी वहाँ हैं। इनमें से हर एक बड़ा योद्धा है।"
        en: "Bold Yudhamanyu is there, and strong Uttamaujas, with Subhadra’s son Abhimanyu and the sons of Draupadi. Every one of them is a great warrior."
      literal:
        hi: "और पराक्रमी युधामन्यु तथा बलवान उत्तमौजा, सुभद्रापुत्र और द्रौपदी के पुत्र—ये सभी महारथी हैं।"
        en: "And Yudhamanyu the bold, and Uttamaujas the valiant, the son of Subhadra and the sons of Draupadi: all indeed great chariot-warriors."
    words: |
      युधामन्युः | युधामन्यु | Yudhamanyu
      च | और | and
      विक्रान्तः | पराक्रमी | bold
      उत्तमौजाः | उत्तमौजा | Uttamaujas
      च | और | and
      वीर्यवान् | बलवान | valiant
      सौभद्रः | सुभद्रा का पुत्र | Subhadra’s son
      द्रौपदेयाः | द्रौपदी के पुत्र | Draupadi’s sons
      च | और | and
      सर्वे | सब | all
      एव | ही | indeed
      महारथाः | महारथी | great chariot-warriors
  - original: |
      अस्माकं तु विशिष्टा ये तान्निबोध द्विजोत्तम।
      नायका मम सैन्यस्य संज्ञार्थं तान्ब्रवीमि ते॥
    translations:
      simple:
        hi: "हे ब्राह्मणश्रेष्ठ, अब हमारी ओर के प्रमुख वीरों को भी जान लीजिए। आपकी जानकारी के लिए मैं अपने सेनानायकों के नाम गिनाता हूँ।"
        en: "Now hear who stands out on our side, best of brahmins. I will name the commanders of my army, so that you have them in mind."
      literal:
        hi: "हे द्विजोत्तम, हमारे भी जो विशिष्ट जन हैं, उन्हें जानिए। मेरी सेना के जो नायक हैं, उन्हें पहचान के लिए आपसे कहता हूँ।"
        en: "But those who are distinguished among us, know them, O best of the twice-born. The leaders of my army I tell to you, for recognition."
    words: |
      अस्माकम् | हमारे | among us
      तु | किंतु | but
      विशिष्टाः | प्रमुख | distinguished
      ये | जो | who
      तान् | उन्हें | them
      निबोध | जानिए | know
      द्विजोत्तम | हे ब्राह्मणश्रेष्ठ | O best of the twice-born
      नायकाः | नायक | leaders
      मम | मेरी | my
      सैन्यस्य | सेना के | of the army
      संज्ञार्थम् | पहचान के लिए | for recognition
      तान् | उन्हें | them
      ब्रवीमि | बताता हूँ | I tell
      ते | आपको | to you
  - original: |
      भवान्भीष्मश्च कर्णश्च कृपश्च समितिञ्जयः।
      अश्वत्थामा विकर्णश्च सौमदत्तिस्तथैव च॥
    translations:
      simple:
        hi: "हमारे साथ स्वयं आप हैं, पितामह भीष्म हैं, कर्ण हैं और युद्ध जीतने वाले कृपाचार्य हैं। अश्वत्थामा, विकर्ण और सोमदत्त के पुत्र भूरिश्रवा भी हैं।"
        en: "We have you, Bhishma, Karna, and Kripa, who wins his battles. We also have Ashvatthama, Vikarna and Somadatta’s son Bhurishrava."
      literal:
        hi: "आप और भीष्म और कर्ण और संग्रामविजयी कृप, अश्वत्थामा और विकर्ण तथा वैसे ही सोमदत्त के पुत्र।"
        en: "Yourself and Bhishma and Karna, and Kripa, victorious in battle; Ashvatthama and Vikarna, and likewise the son of Somadatta."
    words: |
      भवान् | आप | yourself
      भीष्मः | भीष्म | Bhishma
      च | और | and
      कर्णः | कर्ण | Karna
      च | और | and
      कृपः | कृपाचार्य | Kripa
      च | और | and
      समितिञ्जयः | संग्रामविजयी | victorious in battle
      अश्वत्थामा | अश्वत्थामा | Ashvatthama
      विकर्णः | विकर्ण | Vikarna
      च | और | and
      सौमदत्तिः | सोमदत्त के पुत्र | Somadatta’s son
      तथा | वैसे | likewise
      एव | ही | indeed
      च | और | and
  - original: |
      अन्ये च बहवः शूरा मदर्थे त्यक्तजीविताः।
      नानाशस्त्रप्रहरणाः सर्वे युद्धविशारदाः॥
    translations:
      simple:
        hi: "इनके अलावा भी बहुत से वीर मेरे लिए प्राण देने को तैयार हैं। उनके पास तरह-तरह के हथियार हैं और वे सब लड़ने में निपुण हैं।"
        en: "Many other brave men are ready to die for me. They carry weapons of every kind, and all of them know how to fight."
      literal:
        hi: "और अन्य बहुत से शूरवीर हैं, जो मेरे लिए जीवन का मोह त्याग चुके हैं, नाना शस्त्रों से प्रहार करने वाले हैं और सभी युद्ध में कुशल हैं।"
        en: "And many other heroes, their lives given up for my sake, striking with various weapons, all skilled in war."
    words: |
      अन्ये | अन्य | other
      च | और | and
      बहवः | बहुत से | many
      शूराः | शूरवीर | heroes
      मदर्थे | मेरे लिए | for my sake
      त्यक्तजीविताः | जीवन का मोह छोड़े हुए | with lives given up
      नानाशस्त्रप्रहरणाः | अनेक शस्त्र चलाने वाले | wielding various weapons
      सर्वे | सभी | all
      युद्धविशारदाः | युद्ध में कुशल | skilled in war
  - original: |
      अपर्याप्तं तदस्माकं बलं भीष्माभिरक्षितम्।
      पर्याप्तं त्विदमेतेषां बलं भीमाभिरक्षितम्॥
    translations:
      simple:
        hi: "हमारी सेना की रक्षा भीष्म कर रहे हैं और उसकी शक्ति का पार नहीं है। उनकी सेना की रक्षा भीम कर रहा है और उसकी शक्ति सीमित है।"
        en: "Our army has Bhishma to guard it, and its strength is beyond measure. Theirs has Bhima to guard it, and its strength is limited."
      literal:
        hi: "भीष्म द्वारा रक्षित हमारा वह बल अपर्याप्त (अपरिमित, अथवा कम) है, किंतु भीम द्वारा रक्षित इनका यह बल पर्याप्त (परिमित, अथवा यथेष्ट) है।"
        en: "Unbounded (or, insufficient) is that force of ours, guarded by Bhishma; but bounded (or, sufficient) is this force of theirs, guarded by Bhima."
    words: |
      अपर्याप्तम् | अपरिमित, या कम | unbounded, or insufficient
      तत् | वह | that
      अस्माकम् | हमारा | our
      बलम् | सैन्यबल | force
      भीष्माभिरक्षितम् | भीष्म से रक्षित | guarded by Bhishma
      पर्याप्तम् | परिमित, या यथेष्ट | bounded, or sufficient
      तु | किंतु | but
      इदम् | यह | this
      एतेषाम् | इनका | their
      बलम् | सैन्यबल | force
      भीमाभिरक्षितम् | भीम से रक्षित | guarded by Bhima
  - original: |
      अयनेषु च सर्वेषु यथाभागमवस्थिताः।
      भीष्ममेवाभिरक्षन्तु भवन्तः सर्व एव हि॥
    translations:
      simple:
        hi: "इसलिए आप सब अपने-अपने मोर्चे पर डटे रहिए और सबसे बढ़कर पितामह भीष्म की हर ओर से रक्षा कीजिए।"
        en: "So hold your posts on every front, all of you, and above everything keep Bhishma safe."
      literal:
        hi: "और सभी मोर्चों पर अपने-अपने भाग के अनुसार स्थित आप सभी लोग निश्चय ही भीष्म की ही सब ओर से रक्षा करें।"
        en: "And at all the approaches, stationed according to your divisions, let all of you indeed guard Bhishma alone."
    words: |
      अयनेषु | मोर्चों पर | at the approaches
      च | और | and
      सर्वेषु | सभी | all
      यथाभागम् | अपने भाग के अनुसार | by division
      अवस्थिताः | स्थित | stationed
      भीष्मम् | भीष्म की | Bhishma
      एव | ही | alone
      अभिरक्षन्तु | सब ओर से रक्षा करें | should guard
      भवन्तः | आप लोग | you
      सर्वे | सब | all
      एव | ही | indeed
      हि | निश्चय ही | surely
  - original: |
      तस्य सञ्जनयन्हर्षं कुरुवृद्धः पितामहः।
      सिंहनादं विनद्योच्चैः शङ्खं दध्मौ प्रतापवान्॥
    translations:
      simple:
        hi: "तब दुर्योधन का उत्साह बढ़ाने के लिए कुरुवंश के बड़े-बूढ़े, प्रतापी पितामह भीष्म सिंह की तरह गरजे और उन्होंने अपना शंख बजाया।"
        en: "To lift Duryodhana’s spirits, mighty Bhishma, the old grandfather of the Kuru family, roared like a lion and blew his conch."
      literal:
        hi: "उसके मन में हर्ष उत्पन्न करते हुए कुरुओं में वृद्ध, प्रतापी पितामह ने ऊँचे स्वर से सिंहनाद करके शंख बजाया।"
        en: "Producing joy in him, the elder of the Kurus, the majestic grandsire, having loudly sounded a lion’s roar, blew his conch."
    words: |
      तस्य | उसका | his
      सञ्जनयन् | उत्पन्न करते हुए | producing
      हर्षम् | हर्ष | joy
      कुरुवृद्धः | कुरुओं में वृद्ध | the Kuru elder
      पितामहः | पितामह ने | the grandsire
      सिंहनादम् | सिंह की दहाड़ | a lion’s roar
      विनद्य | गरजकर | having sounded
      उच्चैः | ऊँचे स्वर से | loudly
      शङ्खम् | शंख | conch
      दध्मौ | बजाया | blew
      प्रतापवान् | प्रतापी | majestic
  - original: |
      ततः शङ्खाश्च भेर्यश्च पणवानकगोमुखाः।
      सहसैवाभ्यहन्यन्त स शब्दस्तुमुलोऽभवत्॥
    translations:
      simple:
        hi: "फिर तो शंख, नगाड़े, ढोल, मृदंग और नरसिंगे सब एक साथ बज उठे। चारों ओर भारी कोलाहल छा गया।"
        en: "At that, conches, drums of every size and horns all burst out together. The noise was tremendous."
      literal:
        hi: "तत्पश्चात शंख और भेरियाँ तथा पणव, आनक और गोमुख सहसा ही बजाए गए; वह शब्द घोर हुआ।"
        en: "Then conches and kettledrums, tabors, war drums and horns were suddenly sounded; that sound became tumultuous."
    words: |
      ततः | उसके बाद | then
      शङ्खाः | शंख | conches
      च | और | and
      भेर्यः | नगाड़े | kettledrums
      च | और | and
      पणवानकगोमुखाः | ढोल, मृदंग, नरसिंगे | tabors, drums and horns
      सहसा | एकाएक | suddenly
      एव | ही | indeed
      अभ्यहन्यन्त | बजाए गए | were sounded
      सः | वह | that
      शब्दः | शब्द | sound
      तुमुलः | घोर | tumultuous
      अभवत् | हुआ | became
  - original: |
      ततः श्वेतैर्हयैर्युक्ते महति स्यन्दने स्थितौ।
      माधवः पाण्डवश्चैव दिव्यौ शङ्खौ प्रदध्मतुः॥
    translations:
      simple:
        hi: "उधर श्रीकृष्ण और अर्जुन सफ़ेद घोड़ों वाले एक विशाल रथ पर सवार थे। उन दोनों ने भी अपने दिव्य शंख बजाए।"
        en: "Krishna and Arjuna were in a great chariot drawn by white horses. Now they too blew their divine conches."
      literal:
        hi: "तब श्वेत घोड़ों से जुते महान रथ में स्थित माधव और पांडुपुत्र ने भी दिव्य शंख बजाए।"
        en: "Then, standing in a great chariot yoked with white horses, Madhava and the son of Pandu also blew their divine conches."
    words: |
      ततः | तब | then
      श्वेतैः | सफ़ेद | white
      हयैः | घोड़ों से | with horses
      युक्ते | जुते हुए | yoked
      महति | विशाल | great
      स्यन्दने | रथ में | in a chariot
      स्थितौ | स्थित | standing
      माधवः | माधव (कृष्ण) | Madhava (Krishna)
      पाण्डवः | पांडुपुत्र (अर्जुन) | Pandu’s son (Arjuna)
      च | और | and
      एव | भी | also
      दिव्यौ | दिव्य | divine
      शङ्खौ | दो शंख | two conches
      प्रदध्मतुः | बजाए | blew
  - original: |
      पाञ्चजन्यं हृषीकेशो देवदत्तं धनञ्जयः।
      पौण्ड्रं दध्मौ महाशङ्खं भीमकर्मा वृकोदरः॥
    translations:
      simple:
        hi: "श्रीकृष्ण ने पांचजन्य नाम का शंख बजाया और अर्जुन ने देवदत्त। भयंकर पराक्रम वाले भीम ने अपना विशाल शंख पौंड्र फूँका।"
        en: "Krishna sounded the conch called Panchajanya, and Arjuna the one called Devadatta. Bhima, known for his fearsome feats, blew his huge conch, Paundra."
      literal:
        hi: "हृषीकेश ने पांचजन्य, धनंजय ने देवदत्त और भयंकर कर्म वाले वृकोदर ने महाशंख पौंड्र बजाया।"
        en: "Hrishikesha blew Panchajanya; Dhananjaya, Devadatta; Vrikodara of terrible deeds blew the great conch Paundra."
    words: |
      पाञ्चजन्यम् | पांचजन्य | Panchajanya
      हृषीकेशः | हृषीकेश (कृष्ण) ने | Hrishikesha (Krishna)
      देवदत्तम् | देवदत्त | Devadatta
      धनञ्जयः | धनंजय (अर्जुन) ने | Dhananjaya (Arjuna)
      पौण्ड्रम् | पौंड्र | Paundra
      दध्मौ | बजाया | blew
      महाशङ्खम् | महाशंख | the great conch
      भीमकर्मा | भयंकर कर्म वाले | of terrible deeds
      वृकोदरः | वृकोदर (भीम) ने | Vrikodara (Bhima)
  - original: |
      अनन्तविजयं राजा कुन्तीपुत्रो युधिष्ठिरः।
      नकुलः सहदेवश्च सुघोषमणिपुष्पकौ॥
    translations:
      simple:
        hi: "कुंती के पुत्र राजा युधिष्ठिर ने अनंतविजय नाम का शंख बजाया। नकुल ने सुघोष बजाया और सहदेव ने मणिपुष्पक।"
        en: "Kunti’s son King Yudhishthira blew his conch, Anantavijaya. Nakula blew Sughosha, and Sahadeva blew Manipushpaka."
      literal:
        hi: "कुंतीपुत्र राजा युधिष्ठिर ने अनंतविजय तथा नकुल और सहदेव ने सुघोष और मणिपुष्पक बजाए।"
        en: "The king, Yudhishthira, son of Kunti, blew Anantavijaya; Nakula and Sahadeva, Sughosha and Manipushpaka."
    words: |
      अनन्तविजयम् | अनंतविजय | Anantavijaya
      राजा | राजा | the king
      कुन्तीपुत्रः | कुंती के पुत्र | Kunti’s son
      युधिष्ठिरः | युधिष्ठिर ने | Yudhishthira
      नकुलः | नकुल ने | Nakula
      सहदेवः | सहदेव ने | Sahadeva
      च | और | and
      सुघोषमणिपुष्पकौ | सुघोष और मणिपुष्पक | Sughosha and Manipushpaka
  - original: |
      काश्यश्च परमेष्वासः शिखण्डी च महारथः।
      धृष्टद्युम्नो विराटश्च सात्यकिश्चापराजितः॥
    translations:
      simple:
        hi: "श्रेष्ठ धनुर्धर काशीनरेश, महारथी शिखंडी, धृष्टद्युम्न, विराट और कभी न हारने वाले सात्यकि ने भी उनका साथ दिया।"
        en: "The king of Kashi, a master archer, joined in. So did the great warrior Shikhandi, Dhrishtadyumna, Virata and the unbeaten Satyaki."
      literal:
        hi: "और परम धनुर्धर काशिराज तथा महारथी शिखंडी, धृष्टद्युम्न और विराट तथा अपराजित सात्यकि ने भी शंख बजाए।"
        en: "And the king of Kashi, supreme bowman, and Shikhandi the great chariot-warrior, Dhrishtadyumna and Virata, and Satyaki the unconquered blew theirs."
    words: |
      काश्यः | काशिराज | the king of Kashi
      च | और | and
      परमेष्वासः | श्रेष्ठ धनुर्धर | supreme bowman
      शिखण्डी | शिखंडी | Shikhandi
      च | और | and
      महारथः | महारथी | great chariot-warrior
      धृष्टद्युम्नः | धृष्टद्युम्न | Dhrishtadyumna
      विराटः | विराट | Virata
      च | और | and
      सात्यकिः | सात्यकि | Satyaki
      च | और | and
      अपराजितः | अपराजित | unconquered
  - original: |
      द्रुपदो द्रौपदेयाश्च सर्वशः पृथिवीपते।
      सौभद्रश्च महाबाहुः शङ्खान्दध्मुः पृथक्पृथक्॥
    translations:
      simple:
        hi: "हे राजन्! द्रुपद, द्रौपदी के बेटों और बलवान अभिमन्यु ने भी चारों ओर से अपने-अपने शंख बजाए।"
        en: "On every side, my king, more conches sounded: Drupada, the sons of Draupadi and strong Abhimanyu each blew his own."
      literal:
        hi: "हे पृथ्वीपति, द्रुपद और द्रौपदी के पुत्रों तथा महाबाहु सुभद्रापुत्र ने सब ओर से अलग-अलग शंख बजाए।"
        en: "Drupada and the sons of Draupadi, O lord of the earth, and the mighty-armed son of Subhadra, on all sides blew their conches, each separately."
    words: |
      द्रुपदः | द्रुपद | Drupada
      द्रौपदेयाः | द्रौपदी के पुत्र | Draupadi’s sons
      च | और | and
      सर्वशः | सब ओर से | on all sides
      पृथिवीपते | हे राजन् | O lord of the earth
      सौभद्रः | सुभद्रा का पुत्र | Subhadra’s son
      च | और | and
      महाबाहुः | बड़ी भुजाओं वाला | mighty-armed
      शङ्खान् | शंख | conches
      दध्मुः | बजाए | blew
      पृथक् पृथक् | अलग-अलग | each separately
  - original: |
      स घोषो धार्तराष्ट्राणां हृदयानि व्यदारयत्।
      नभश्च पृथिवीं चैव तुमुलो व्यनुनादयन्॥
    translations:
      simple:
        hi: "उस भयंकर ध्वनि से धरती और आकाश गूँज उठे और आपके पुत्रों के हृदय दहल गए।"
        en: "That thunderous sound echoed through earth and sky, and it shook your sons to the heart."
      literal:
        hi: "आकाश और पृथ्वी को भी गुँजाते हुए उस घोर घोष ने धृतराष्ट्र के पुत्रों के हृदय विदीर्ण कर दिए।"
        en: "That tumultuous uproar, making both sky and earth resound, rent the hearts of the sons of Dhritarashtra."
    words: |
      सः | उस | that
      घोषः | घोष ने | uproar
      धार्तराष्ट्राणाम् | धृतराष्ट्र-पुत्रों के | of Dhritarashtra’s sons
      हृदयानि | हृदय | hearts
      व्यदारयत् | चीर दिए | rent
      नभः | आकाश को | sky
      च | और | and
      पृथिवीम् | पृथ्वी को | earth
      च | और | and
      एव | भी | also
      तुमुलः | घोर | tumultuous
      व्यनुनादयन् | गुँजाते हुए | making resound
  - original: |
      अथ व्यवस्थितान्दृष्ट्वा धार्तराष्ट्रान् कपिध्वजः।
      प्रवृत्ते शस्त्रसम्पाते धनुरुद्यम्य पाण्डवः॥
    translations:
      simple:
        hi: "अब शस्त्र चलने ही वाले थे। अर्जुन ने, जिनकी ध्वजा पर हनुमान जी विराजते हैं, कौरवों को मोर्चे पर खड़ा देखा और अपना धनुष उठा लिया।"
        en: "The fighting was about to begin. Arjuna, whose banner bears Hanuman, saw the Kauravas standing in their ranks and lifted his bow."
      literal:
        hi: "इसके बाद धृतराष्ट्र के पुत्रों को व्यवस्थित खड़े देखकर, शस्त्र-प्रहार आरंभ होने के समय, कपिध्वज पांडुपुत्र ने धनुष उठाया।"
        en: "Then, seeing the sons of Dhritarashtra drawn up, as the clash of weapons was beginning, the monkey-bannered son of Pandu raised his bow."
    words: |
      अथ | इसके बाद | then
      व्यवस्थितान् | मोर्चा बाँधे खड़े | drawn up
      दृष्ट्वा | देखकर | seeing
      धार्तराष्ट्रान् | धृतराष्ट्र-पुत्रों को | Dhritarashtra’s sons
      कपिध्वजः | वानर की ध्वजा वाले | monkey-bannered
      प्रवृत्ते | आरंभ होने पर | as it was beginning
      शस्त्रसम्पाते | शस्त्र-प्रहार के | the clash of weapons
      धनुः | धनुष | bow
      उद्यम्य | उठाकर | raising
      पाण्डवः | पांडुपुत्र ने | Pandu’s son
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    speakerLineIndex: 1
    original: |
      हृषीकेशं तदा वाक्यमिदमाह महीपते।
      सेनयोरुभयोर्मध्ये रथं स्थापय मेऽच्युत॥
    translations:
      simple:
        hi: "महाराज, तब अर्जुन श्रीकृष्ण से बोले, “हे कृष्ण, मेरा रथ दोनों सेनाओं के बीच ले जाकर खड़ा कर दीजिए।”"
        en: "It was then, my king, that Arjuna said to Krishna, “Please take my chariot out between the two armies and stop there.”"
      literal:
        hi: "हे महीपति, तब उन्होंने हृषीकेश से यह वाक्य कहा, “हे अच्युत, दोनों सेनाओं के मध्य में मेरा रथ स्थापित कीजिए।”"
        en: "To Hrishikesha he then spoke these words, O lord of the earth: “In the middle of both armies station my chariot, O Achyuta.”"
    words: |
      हृषीकेशम् | हृषीकेश से | to Hrishikesha
      तदा | तब | then
      वाक्यम् | वाक्य | words
      इदम् | यह | these
      आह | कहा | spoke
      महीपते | हे राजन् | O lord of the earth
      सेनयोः | सेनाओं के | of the armies
      उभयोः | दोनों | both
      मध्ये | बीच में | in the middle
      रथम् | रथ को | chariot
      स्थापय | खड़ा कीजिए | station
      मे | मेरे | my
      अच्युत | हे अच्युत (कृष्ण) | O Achyuta (Krishna)
  - original: |
      यावदेतान्निरीक्षेऽहं योद्धुकामानवस्थितान्।
      कैर्मया सह योद्धव्यमस्मिन्रणसमुद्यमे॥
    translations:
      simple:
        hi: "मैं लड़ने के लिए खड़े इन लोगों को अच्छी तरह देख लेना चाहता हूँ, ताकि जान सकूँ कि इस युद्ध में मेरा सामना किन-किन से होगा।"
        en: "I want a good look at these men who stand so eager for war, to see whom I must face in this battle."
      literal:
        hi: "जब तक मैं युद्ध की कामना से खड़े इन लोगों का निरीक्षण कर लूँ कि रण के इस उद्यम में मुझे किनके साथ लड़ना है।"
        en: "So that I may survey these who stand desiring to fight, and see with whom I must fight in this undertaking of war."
    words: |
      यावत् | जब तक | so that
      एतान् | इन्हें | these
      निरीक्षे | भली भाँति देख लूँ | may survey
      अहम् | मैं | I
      योद्धुकामान् | युद्ध चाहने वाले | desiring to fight
      अवस्थितान् | खड़े हुए | standing
      कैः | किनके | whom
      मया | मुझे | by me
      सह | साथ | with
      योद्धव्यम् | लड़ना है | must be fought
      अस्मिन् | इस | in this
      रणसमुद्यमे | युद्ध के उद्यम में | undertaking of war
  - original: |
      योत्स्यमानानवेक्षेऽहं य एतेऽत्र समागताः।
      धार्तराष्ट्रस्य दुर्बुद्धेर्युद्धे प्रियचिकीर्षवः॥
    translations:
      simple:
        hi: "मैं देखूँ तो सही कि खोटी बुद्धि वाले दुर्योधन को प्रसन्न करने के लिए कौन-कौन यहाँ लड़ने आया है।"
        en: "Let me see who has come here to fight in the hope of pleasing the wrong-headed Duryodhana."
      literal:
        hi: "दुर्बुद्धि धृतराष्ट्रपुत्र का युद्ध में प्रिय करने के इच्छुक जो ये लोग यहाँ आए हैं, इन युद्ध करने वालों को मैं देखूँ।"
        en: "I would look on those about to fight, these who have gathered here, wishing to do in battle what is dear to the evil-minded son of Dhritarashtra."
    words: |
      योत्स्यमानान् | लड़ने वालों को | those about to fight
      अवेक्षे | देखूँ | would look on
      अहम् | मैं | I
      ये | जो | who
      एते | ये | these
      अत्र | यहाँ | here
      समागताः | आए हैं | have gathered
      धार्तराष्ट्रस्य | धृतराष्ट्रपुत्र का | of Dhritarashtra’s son
      दुर्बुद्धेः | दुर्बुद्धि | evil-minded
      युद्धे | युद्ध में | in battle
      प्रियचिकीर्षवः | प्रिय करने के इच्छुक | wishing to please
  - speaker: { hi: "सञ्जय उवाच", en: "Sanjaya said" }
    original: |
      एवमुक्तो हृषीकेशो गुडाकेशेन भारत।
      सेनयोरुभयोर्मध्ये स्थापयित्वा रथोत्तमम्॥
    translations:
      simple:
        hi: "महाराज, अर्जुन की यह बात सुनकर श्रीकृष्ण ने वह उत्तम रथ दोनों सेनाओं के बीच ले जाकर रोक दिया।"
        en: "My king, when Arjuna had said this, Krishna drove that splendid chariot out and halted it between the two armies."
      literal:
        hi: "हे भारत, गुडाकेश द्वारा ऐसा कहे जाने पर हृषीकेश ने दोनों सेनाओं के मध्य में उत्तम रथ को स्थापित किया।"
        en: "Thus addressed by Gudakesha, O Bharata, Hrishikesha stationed the best of chariots in the middle of both armies."
    words: |
      एवम् | ऐसा | thus
      उक्तः | कहे जाने पर | addressed
      हृषीकेशः | हृषीकेश ने | Hrishikesha
      गुडाकेशेन | गुडाकेश (अर्जुन) द्वारा | by Gudakesha (Arjuna)
      भारत | हे भरतवंशी | O descendant of Bharata
      सेनयोः | सेनाओं के | of the armies
      उभयोः | दोनों | both
      मध्ये | बीच में | in the middle
      स्थापयित्वा | खड़ा करके | having stationed
      रथोत्तमम् | उत्तम रथ को | the best of chariots
  - original: |
      भीष्मद्रोणप्रमुखतः सर्वेषां च महीक्षिताम्।
      उवाच पार्थ पश्यैतान्समवेतान्कुरूनिति॥
    translations:
      simple:
        hi: "सामने भीष्म, द्रोण और सारे राजा खड़े थे। श्रीकृष्ण बोले, “अर्जुन, यहाँ जुटे हुए इन कुरुवंशियों को देख लो।”"
        en: "There, facing Bhishma, Drona and all the kings, Krishna said, “Arjuna, look at the Kuru family, all gathered here.”"
      literal:
        hi: "भीष्म और द्रोण के तथा सभी राजाओं के सम्मुख उन्होंने कहा, “हे पार्थ, इन एकत्र हुए कुरुओं को देखो।”"
        en: "In front of Bhishma and Drona and of all the rulers of the earth, he said, “O Partha, behold these assembled Kurus.”"
    words: |
      भीष्मद्रोणप्रमुखतः | भीष्म-द्रोण के सामने | before Bhishma and Drona
      सर्वेषाम् | सभी | all
      च | और | and
      महीक्षिताम् | राजाओं के | the rulers of the earth
      उवाच | कहा | said
      पार्थ | हे पार्थ (अर्जुन) | O Partha (Arjuna)
      पश्य | देखो | behold
      एतान् | इन | these
      समवेतान् | एकत्र हुए | assembled
      कुरून् | कुरुवंशियों को | Kurus
      इति | ऐसा | thus
  - original: |
      तत्रापश्यत्स्थितान्पार्थः पितॄनथ पितामहान्।
      आचार्यान्मातुलान्भ्रातॄन्पुत्रान्पौत्रान्सखींस्तथा॥
    translations:
      simple:
        hi: "अर्जुन ने देखा कि वहाँ उनके अपने ताऊ-चाचा, दादा, गुरु, मामा, भाई, बेटे, पोते और मित्र खड़े हैं।"
        en: "Arjuna saw his own people standing there: uncles on his father’s and his mother’s side, grandfathers, teachers, brothers, sons, grandsons and friends."
      literal:
        hi: "वहाँ पार्थ ने खड़े हुए पितृतुल्य जनों को और पितामहों, आचार्यों, मामाओं, भाइयों, पुत्रों, पौत्रों तथा सखाओं को देखा।"
        en: "Partha saw, standing there, fathers and grandfathers, teachers, maternal uncles, brothers, sons, grandsons and companions as well."
    words: |
      तत्र | वहाँ | there
      अपश्यत् | देखा | saw
      स्थितान् | खड़े हुए | standing
      पार्थः | पार्थ ने | Partha
      पितॄन् | ताऊ-चाचाओं को | fathers, uncles
      अथ | और | and
      पितामहान् | पितामहों को | grandfathers
      आचार्यान् | आचार्यों को | teachers
      मातुलान् | मामाओं को | maternal uncles
      भ्रातॄन् | भाइयों को | brothers
      पुत्रान् | पुत्रों को | sons
      पौत्रान् | पौत्रों को | grandsons
      सखीन् | सखाओं को | companions
      तथा | तथा | as well
  - original: |
      श्वशुरान्सुहृदश्चैव सेनयोरुभयोरपि।
      तान्समीक्ष्य स कौन्तेयः सर्वान्बन्धूनवस्थितान्॥
    translations:
      simple:
        hi: "दोनों ही सेनाओं में उन्हें ससुर और हितैषी भी दिखाई दिए। अर्जुन वहाँ खड़े अपने उन सब संबंधियों को देखते रह गए।"
        en: "In both armies he saw fathers-in-law and well-wishers too. Arjuna gazed at all those relatives standing before him."
      literal:
        hi: "दोनों ही सेनाओं में ससुरों और सुहृदों को भी देखा। कुंतीपुत्र ने वहाँ उपस्थित उन सब बंधुओं को भली भाँति निहारा।"
        en: "Fathers-in-law and well-wishers also he saw, in both the armies. He, the son of Kunti, looked closely on all those kinsmen standing there."
    words: |
      श्वशुरान् | ससुरों को | fathers-in-law
      सुहृदः | हितैषियों को | well-wishers
      च | और | and
      एव | भी | also
      सेनयोः | सेनाओं में | in the armies
      उभयोः | दोनों | both
      अपि | ही | even
      तान् | उन | those
      समीक्ष्य | भली भाँति देखकर | looking closely on
      सः | वे | he
      कौन्तेयः | कुंतीपुत्र (अर्जुन) | Kunti’s son (Arjuna)
      सर्वान् | सब | all
      बन्धून् | बंधुओं को | kinsmen
      अवस्थितान् | उपस्थित | standing there
  - speaker: { hi: "अर्जुन उवाच", en: "Arjuna said" }
    speakerLineIndex: 1
    original: |
      कृपया परयाविष्टो विषीदन्निदमब्रवीत्।
      दृष्ट्वेमं स्वजनं कृष्ण युयुत्सुं समुपस्थितम्॥
    translations:
      simple:
        hi: "उनका मन गहरी करुणा से भर आया और वे दुखी होकर बोले, “हे कृष्ण, मैं देख रहा हूँ कि मेरे अपने ही लोग लड़ने के लिए सामने खड़े हैं।”"
        en: "Deep pity came over him, and he said in sorrow, “Krishna, I see my own people standing here, ready to fight.”"
      literal:
        hi: "परम करुणा से आविष्ट होकर विषाद करते हुए उन्होंने यह कहा, “हे कृष्ण, युद्ध की इच्छा से उपस्थित इस स्वजन-समुदाय को देखकर…”"
        en: "Filled with utmost compassion, despairing, he said this: “On seeing these my own people, O Krishna, present and wishing to fight…”"
    words: |
      कृपया | करुणा से | with compassion
      परया | अत्यंत | utmost
      आविष्टः | भरे हुए | filled
      विषीदन् | विषाद करते हुए | despairing
      इदम् | यह | this
      अब्रवीत् | कहा | said
      दृष्ट्वा | देखकर | on seeing
      इमम् | इन | these
      स्वजनम् | स्वजनों को | my own people
      कृष्ण | हे कृष्ण | O Krishna
      युयुत्सुम् | युद्ध के इच्छुक | wishing to fight
      समुपस्थितम् | उपस्थित | present
  - original: |
      सीदन्ति मम गात्राणि मुखं च परिशुष्यति।
      वेपथुश्च शरीरे मे रोमहर्षश्च जायते॥
    translations:
      simple:
        hi: "इन्हें देखकर मेरे हाथ-पाँव ढीले पड़ रहे हैं और मुँह सूख रहा है। मेरा शरीर काँप रहा है और रोंगटे खड़े हो रहे हैं।"
        en: "The sight makes my arms and legs go weak and my mouth go dry. I am shaking all over, and my hair stands on end."
      literal:
        hi: "मेरे अंग शिथिल हो रहे हैं और मुख सूख रहा है तथा मेरे शरीर में कंपन और रोमांच उत्पन्न हो रहा है।"
        en: "My limbs sink and my mouth dries up, and trembling arises in my body, and bristling of the hair."
    words: |
      सीदन्ति | शिथिल हो रहे हैं | sink
      मम | मेरे | my
      गात्राणि | अंग | limbs
      मुखम् | मुख | mouth
      च | और | and
      परिशुष्यति | सूख रहा है | dries up
      वेपथुः | कंपन | trembling
      च | और | and
      शरीरे | शरीर में | in the body
      मे | मेरे | my
      रोमहर्षः | रोमांच | bristling of hair
      च | और | and
      जायते | हो रहा है | arises
  - original: |
      गाण्डीवं स्रंसते हस्तात्त्वक्चैव परिदह्यते।
      न च शक्नोम्यवस्थातुं भ्रमतीव च मे मनः॥
    translations:
      simple:
        hi: "मेरा गांडीव धनुष हाथ से छूटा जा रहा है और त्वचा में जलन हो रही है। मुझसे खड़ा भी नहीं रहा जाता; मन जैसे चकरा रहा है।"
        en: "My bow, Gandiva, is sliding out of my hand, and my skin is on fire. I cannot stay on my feet, and my mind seems to spin."
      literal:
        hi: "हाथ से गांडीव खिसक रहा है और त्वचा भी जल रही है; मैं स्थिर खड़ा नहीं रह सकता और मेरा मन मानो घूम रहा है।"
        en: "Gandiva slips from my hand, and my skin too is burning; I am not able to stand firm, and my mind whirls, as it were."
    words: |
      गाण्डीवम् | गांडीव धनुष | the bow Gandiva
      स्रंसते | खिसक रहा है | slips
      हस्तात् | हाथ से | from the hand
      त्वक् | त्वचा | skin
      च | और | and
      एव | भी | too
      परिदह्यते | जल रही है | is burning
      न | नहीं | not
      च | और | and
      शक्नोमि | समर्थ हूँ | I am able
      अवस्थातुम् | खड़ा रहने में | to stand firm
      भ्रमति | घूम रहा है | whirls
      इव | मानो | as it were
      च | और | and
      मे | मेरा | my
      मनः | मन | mind
  - original: |
      निमित्तानि च पश्यामि विपरीतानि केशव।
      न च श्रेयोऽनुपश्यामि हत्वा स्वजनमाहवे॥
    translations:
      simple:
        hi: "हे कृष्ण, मुझे सारे शकुन उलटे दिखाई दे रहे हैं। युद्ध में अपनों को मारने से कोई भलाई होगी, ऐसा मुझे नहीं लगता।"
        en: "Krishna, the signs I see are all bad. I cannot see any good coming from killing my own family in battle."
      literal:
        hi: "और हे केशव, मैं विपरीत लक्षण देखता हूँ तथा युद्ध में स्वजनों को मारकर कल्याण नहीं देखता।"
        en: "And I see adverse omens, O Keshava, and I foresee no good from slaying my own people in battle."
    words: |
      निमित्तानि | शकुन | omens
      च | और | and
      पश्यामि | देखता हूँ | I see
      विपरीतानि | विपरीत | adverse
      केशव | हे केशव (कृष्ण) | O Keshava (Krishna)
      न | नहीं | not
      च | और | and
      श्रेयः | कल्याण | good
      अनुपश्यामि | देखता हूँ | I foresee
      हत्वा | मारकर | having slain
      स्वजनम् | स्वजनों को | my own people
      आहवे | युद्ध में | in battle
  - original: |
      न काङ्क्षे विजयं कृष्ण न च राज्यं सुखानि च।
      किं नो राज्येन गोविन्द किं भोगैर्जीवितेन वा॥
    translations:
      simple:
        hi: "हे कृष्ण, मुझे न जीत चाहिए, न राज्य, न सुख। गोविंद, ऐसा राज्य और ऐसे भोग पाकर, या जीवित रहकर भी, हम क्या करेंगे?"
        en: "Krishna, I do not want victory, or a kingdom, or comforts. What use would a kingdom be to us, or pleasures, or even life?"
      literal:
        hi: "हे कृष्ण, मैं विजय नहीं चाहता, न राज्य और न सुख। हे गोविंद, हमें राज्य से क्या, भोगों से अथवा जीवन से क्या?"
        en: "I do not desire victory, O Krishna, nor kingdom and pleasures. What is kingdom to us, O Govinda, what are enjoyments or life?"
    words: |
      न | नहीं | not
      काङ्क्षे | चाहता हूँ | I desire
      विजयम् | विजय | victory
      कृष्ण | हे कृष्ण | O Krishna
      न | न | nor
      च | और | and
      राज्यम् | राज्य | kingdom
      सुखानि | सुख | pleasures
      च | और | and
      किम् | क्या | what
      नः | हमें | to us
      राज्येन | राज्य से | with kingdom
      गोविन्द | हे गोविंद | O Govinda (Krishna)
      किम् | क्या | what
      भोगैः | भोगों से | with enjoyments
      जीवितेन | जीवन से | with life
      वा | अथवा | or
  - original: |
      येषामर्थे काङ्क्षितं नो राज्यं भोगाः सुखानि च।
      त इमेऽवस्थिता युद्धे प्राणांस्त्यक्त्वा धनानि च॥
    translations:
      simple:
        hi: "हम जिनके लिए राज्य और सुख-भोग चाहते थे, वे ही तो अपने प्राणों और धन का मोह छोड़कर यहाँ लड़ने को खड़े हैं।"
        en: "The very people for whom we wanted a kingdom and its comforts are standing on this battlefield, prepared to lose their lives and all they own."
      literal:
        hi: "जिनके लिए हमें राज्य, भोग और सुख अभीष्ट हैं, वे ये लोग प्राणों और धन को त्यागकर युद्ध में खड़े हैं।"
        en: "Those for whose sake kingdom, enjoyments and pleasures are desired by us stand here in battle, having given up lives and riches."
    words: |
      येषाम् | जिनके | for whose
      अर्थे | लिए | sake
      काङ्क्षितम् | चाहा गया | desired
      नः | हमारे द्वारा | by us
      राज्यम् | राज्य | kingdom
      भोगाः | भोग | enjoyments
      सुखानि | सुख | pleasures
      च | और | and
      ते | वे | they
      इमे | ये | these
      अवस्थिताः | खड़े हैं | stand
      युद्धे | युद्ध में | in battle
      प्राणान् | प्राणों को | lives
      त्यक्त्वा | त्यागकर | having given up
      धनानि | धन को | riches
      च | और | and
  - original: |
      आचार्याः पितरः पुत्रास्तथैव च पितामहाः।
      मातुलाः श्वशुराः पौत्राः श्यालाः सम्बन्धिनस्तथा॥
    translations:
      simple:
        hi: "इनमें हमारे गुरु हैं, ताऊ-चाचा हैं, बेटे और दादा हैं। मामा, ससुर, पोते, साले और दूसरे नातेदार भी हैं।"
        en: "They are our teachers, our fathers’ brothers, our sons and our grandfathers. They are our mothers’ brothers, our in-laws, our grandsons and other relatives."
      literal:
        hi: "आचार्य, पितृतुल्य जन, पुत्र और वैसे ही पितामह, मामा, ससुर, पौत्र, साले तथा संबंधी।"
        en: "Teachers, fathers, sons and likewise grandfathers; maternal uncles, fathers-in-law, grandsons, brothers-in-law and relations as well."
    words: |
      आचार्याः | आचार्य | teachers
      पितरः | ताऊ-चाचा | fathers, uncles
      पुत्राः | पुत्र | sons
      तथा | वैसे | likewise
      एव | ही | indeed
      च | और | and
      पितामहाः | पितामह | grandfathers
      मातुलाः | मामा | maternal uncles
      श्वशुराः | ससुर | fathers-in-law
      पौत्राः | पोते | grandsons
      श्यालाः | साले | brothers-in-law
      सम्बन्धिनः | संबंधी | relations
      तथा | तथा | as well
  - original: |
      एतान्न हन्तुमिच्छामि घ्नतोऽपि मधुसूदन।
      अपि त्रैलोक्यराज्यस्य हेतोः किं नु महीकृते॥
    translations:
      simple:
        hi: "हे कृष्ण, ये मुझे मार डालें, तब भी मैं इन्हें मारना नहीं चाहता। तीनों लोकों का राज्य मिले तब भी नहीं, फिर इस धरती की तो बात ही क्या!"
        en: "Krishna, even if they kill me, I do not want to kill them. I would not do it to rule all three worlds, let alone this earth."
      literal:
        hi: "हे मधुसूदन, ये प्रहार करें तो भी मैं इन्हें मारना नहीं चाहता, तीनों लोकों के राज्य के हेतु भी नहीं; फिर पृथ्वी के लिए तो क्या!"
        en: "These I do not wish to slay, even though they slay, O Madhusudana, even for the sake of kingship of the three worlds; how then for the earth?"
    words: |
      एतान् | इन्हें | these
      न | नहीं | not
      हन्तुम् | मारना | to slay
      इच्छामि | चाहता हूँ | I wish
      घ्नतः | मारते हुओं को | though they slay
      अपि | भी | even
      मधुसूदन | हे मधुसूदन | O Madhusudana (Krishna)
      अपि | भी | even
      त्रैलोक्यराज्यस्य | तीनों लोकों के राज्य के | of rule of the three worlds
      हेतोः | लिए | for the sake
      किम् | क्या | how
      नु | फिर | then
      महीकृते | पृथ्वी के लिए | for the earth
  - original: |
      निहत्य धार्तराष्ट्रान्नः का प्रीतिः स्याज्जनार्दन।
      पापमेवाश्रयेदस्मान्हत्वैतानाततायिनः॥
    translations:
      simple:
        hi: "हे कृष्ण, कौरवों को मारकर हमें कौन-सी खुशी मिलेगी? ये अत्याचारी हैं, फिर भी इन्हें मारने से हमें पाप ही लगेगा।"
        en: "What happiness could we get from killing the Kauravas, Krishna? They are the aggressors, yet killing them would bring us nothing but sin."
      literal:
        hi: "हे जनार्दन, धृतराष्ट्र के पुत्रों को मारकर हमें क्या प्रसन्नता होगी? इन आततायियों को मारने पर पाप ही हमारा आश्रय लेगा।"
        en: "Having slain the sons of Dhritarashtra, what delight would be ours, O Janardana? Sin alone would settle on us for slaying these aggressors."
    words: |
      निहत्य | मारकर | having slain
      धार्तराष्ट्रान् | धृतराष्ट्र-पुत्रों को | Dhritarashtra’s sons
      नः | हमें | ours
      का | क्या | what
      प्रीतिः | प्रसन्नता | delight
      स्यात् | होगी | would be
      जनार्दन | हे जनार्दन | O Janardana (Krishna)
      पापम् | पाप | sin
      एव | ही | alone
      आश्रयेत् | लगेगा | would settle on
      अस्मान् | हमें | us
      हत्वा | मारकर | having slain
      एतान् | इन | these
      आततायिनः | आततायियों को | aggressors
  - original: |
      तस्मान्नार्हा वयं हन्तुं धार्तराष्ट्रान्स्वबान्धवान्।
      स्वजनं हि कथं हत्वा सुखिनः स्याम माधव॥
    translations:
      simple:
        hi: "इसलिए कौरवों को मारना हमें शोभा नहीं देता; वे हमारे ही भाई हैं। हे कृष्ण, अपने ही परिवार को मारकर हम सुख से कैसे रह पाएँगे?"
        en: "So it is not right for us to kill the Kauravas, who are our own cousins. How could we ever be happy, Krishna, after killing our family?"
      literal:
        hi: "अतः हम अपने बांधव धृतराष्ट्रपुत्रों को मारने के अधिकारी नहीं हैं; क्योंकि हे माधव, स्वजनों को मारकर हम कैसे सुखी होंगे?"
        en: "Therefore we are not entitled to slay the sons of Dhritarashtra, our own kinsmen; for how, having slain our own people, could we be happy, O Madhava?"
    words: |
      तस्मात् | इसलिए | therefore
      न | नहीं | not
      अर्हाः | अधिकारी | entitled
      वयम् | हम | we
      हन्तुम् | मारने के | to slay
      धार्तराष्ट्रान् | धृतराष्ट्र-पुत्रों को | Dhritarashtra’s sons
      स्वबान्धवान् | अपने बांधव | our own kinsmen
      स्वजनम् | स्वजनों को | our own people
      हि | क्योंकि | for
      कथम् | कैसे | how
      हत्वा | मारकर | having slain
      सुखिनः | सुखी | happy
      स्याम | होंगे | could we be
      माधव | हे माधव | O Madhava
  - original: |
      यद्यप्येते न पश्यन्ति लोभोपहतचेतसः।
      कुलक्षयकृतं दोषं मित्रद्रोहे च पातकम्॥
    translations:
      simple:
        hi: "माना कि लोभ ने इनकी समझ हर ली है। इन्हें न कुल का नाश करने में बुराई दिखती है, न मित्रों से द्रोह करने में पाप।"
        en: "True, greed has clouded their minds. They see nothing wrong in destroying a family and no sin in betraying friends."
      literal:
        hi: "यद्यपि लोभ से आहत चित्त वाले ये लोग कुल के क्षय से होने वाले दोष को और मित्रद्रोह में पाप को नहीं देखते।"
        en: "Granted that these, their minds struck down by greed, do not see the wrong caused by the ruin of a family, and the sin in treachery to friends."
    words: |
      यद्यपि | यद्यपि | granted that
      एते | ये | these
      न | नहीं | not
      पश्यन्ति | देखते | see
      लोभोपहतचेतसः | लोभ से बिगड़े चित्त वाले | minds struck by greed
      कुलक्षयकृतम् | कुल-नाश से होने वाले | caused by family ruin
      दोषम् | दोष को | the wrong
      मित्रद्रोहे | मित्रद्रोह में | in betraying friends
      च | और | and
      पातकम् | पाप को | the sin
  - original: |
      कथं न ज्ञेयमस्माभिः पापादस्मान्निवर्तितुम्।
      कुलक्षयकृतं दोषं प्रपश्यद्भिर्जनार्दन॥
    translations:
      simple:
        hi: "पर हे कृष्ण, हम तो साफ़ देख रहे हैं कि कुल का नाश कितना बुरा है। फिर हम इस पाप से पीछे हटने की क्यों न सोचें?"
        en: "But we can see plainly what harm comes of destroying a family, Krishna. Should we not have the sense to step back from this sin?"
      literal:
        hi: "हे जनार्दन, कुल के क्षय से होने वाले दोष को स्पष्ट देखने वाले हम लोगों को इस पाप से हटना क्यों नहीं जानना चाहिए?"
        en: "How should we not know to turn back from this sin, we who clearly see the wrong caused by the ruin of a family, O Janardana?"
    words: |
      कथम् | क्यों | how
      न | नहीं | not
      ज्ञेयम् | जानना चाहिए | should it be known
      अस्माभिः | हमें | by us
      पापात् | पाप से | from sin
      अस्मात् | इस | this
      निवर्तितुम् | हटना | to turn back
      कुलक्षयकृतम् | कुल-नाश से होने वाले | caused by family ruin
      दोषम् | दोष को | the wrong
      प्रपश्यद्भिः | स्पष्ट देखने वाले | who clearly see
      जनार्दन | हे जनार्दन | O Janardana
  - original: |
      कुलक्षये प्रणश्यन्ति कुलधर्माः सनातनाः।
      धर्मे नष्टे कुलं कृत्स्नमधर्मोऽभिभवत्युत॥
    translations:
      simple:
        hi: "कुल उजड़ता है तो पीढ़ियों से चली आ रही उसकी मर्यादाएँ भी मिट जाती हैं। मर्यादाएँ मिटते ही पूरे कुल पर अधर्म छा जाता है।"
        en: "When a family is destroyed, its age-old duties and customs die with it. Once those are gone, wrongdoing takes hold of all who remain."
      literal:
        hi: "कुल का क्षय होने पर सनातन कुलधर्म नष्ट हो जाते हैं, और धर्म के नष्ट होने पर संपूर्ण कुल को अधर्म दबा लेता है।"
        en: "In the ruin of a family, the everlasting dharmas of the family perish; and when dharma has perished, adharma overpowers the whole family."
    words: |
      कुलक्षये | कुल का नाश होने पर | in a family’s ruin
      प्रणश्यन्ति | नष्ट हो जाते हैं | perish
      कुलधर्माः | कुलधर्म | family dharmas
      सनातनाः | सनातन | everlasting
      धर्मे | धर्म के | when dharma
      नष्टे | नष्ट होने पर | has perished
      कुलम् | कुल को | the family
      कृत्स्नम् | संपूर्ण | whole
      अधर्मः | अधर्म | adharma, wrongdoing
      अभिभवति | दबा लेता है | overpowers
      उत | और | and
  - original: |
      अधर्माभिभवात्कृष्ण प्रदुष्यन्ति कुलस्त्रियः।
      स्त्रीषु दुष्टासु वार्ष्णेय जायते वर्णसङ्करः॥
    translations:
      simple:
        hi: "हे कृष्ण, अधर्म बढ़ने पर कुल की स्त्रियाँ मर्यादा से भटक जाती हैं, और ऐसा होने पर समाज के वर्ण आपस में मिल जाते हैं।"
        en: "When wrongdoing takes hold, Krishna, the women of the family are led astray, and then the varnas, the orders of society, become mixed."
      literal:
        hi: "हे कृष्ण, अधर्म के प्रबल होने से कुल की स्त्रियाँ दूषित हो जाती हैं; हे वार्ष्णेय, स्त्रियों के दूषित होने पर वर्णसंकर उत्पन्न होता है।"
        en: "From the prevailing of adharma, O Krishna, the women of the family are corrupted; when the women are corrupted, O Varshneya, mixture of varnas arises."
    words: |
      अधर्माभिभवात् | अधर्म के बढ़ने से | from adharma prevailing
      कृष्ण | हे कृष्ण | O Krishna
      प्रदुष्यन्ति | दूषित हो जाती हैं | are corrupted
      कुलस्त्रियः | कुल की स्त्रियाँ | the family’s women
      स्त्रीषु | स्त्रियों के | when women
      दुष्टासु | दूषित होने पर | are corrupted
      वार्ष्णेय | हे वृष्णिवंशी | O Varshneya (Krishna)
      जायते | उत्पन्न होता है | arises
      वर्णसङ्करः | वर्णों का मिश्रण | mixture of varnas
  - original: |
      सङ्करो नरकायैव कुलघ्नानां कुलस्य च।
      पतन्ति पितरो ह्येषां लुप्तपिण्डोदकक्रियाः॥
    translations:
      simple:
        hi: "यह मिश्रण कुल को भी नरक में ले जाता है और उसका नाश करने वालों को भी। पिंडदान और तर्पण बंद हो जाने से उनके पितरों की भी अधोगति होती है।"
        en: "That mixing leads both the family and its destroyers to hell. Their ancestors fall too, because no one makes the offerings of rice and water for them."
      literal:
        hi: "संकर कुलघातियों को और कुल को नरक में ही ले जाने वाला होता है; क्योंकि पिंड और जल की क्रिया से वंचित इनके पितर गिर जाते हैं।"
        en: "Mixture leads only to hell for the slayers of the family and for the family; for their ancestors fall, deprived of the rites of rice-ball and water."
    words: |
      सङ्करः | वर्णों का मिश्रण | mixture
      नरकाय | नरक के लिए | leads to hell
      एव | ही | only
      कुलघ्नानाम् | कुलघातियों के | for family-slayers
      कुलस्य | कुल के | for the family
      च | और | and
      पतन्ति | गिर जाते हैं | fall
      पितरः | पितर | ancestors
      हि | क्योंकि | for
      एषाम् | इनके | their
      लुप्तपिण्डोदकक्रियाः | पिंड-तर्पण से वंचित | denied rice and water rites
  - original: |
      दोषैरेतैः कुलघ्नानां वर्णसङ्करकारकैः।
      उत्साद्यन्ते जातिधर्माः कुलधर्माश्च शाश्वताः॥
    translations:
      simple:
        hi: "कुल का नाश करने वालों के इन अपराधों से वर्णों की व्यवस्था बिगड़ती है, और समाज तथा परिवार की सदा से चली आई परंपराएँ उखड़ जाती हैं।"
        en: "Those who destroy a family throw the social order into confusion. Through their wrongs, the lasting traditions of both community and family are wiped out."
      literal:
        hi: "कुलघातियों के इन वर्णसंकर उत्पन्न करने वाले दोषों से शाश्वत जातिधर्म और कुलधर्म उच्छिन्न हो जाते हैं।"
        en: "By these wrongs of the slayers of the family, which cause mixture of varnas, the perpetual dharmas of caste and dharmas of family are uprooted."
    words: |
      दोषैः | दोषों से | by wrongs
      एतैः | इन | these
      कुलघ्नानाम् | कुलघातियों के | of family-slayers
      वर्णसङ्करकारकैः | वर्णसंकर करने वाले | causing mixture of varnas
      उत्साद्यन्ते | उखड़ जाते हैं | are uprooted
      जातिधर्माः | जातिधर्म | dharmas of caste
      कुलधर्माः | कुलधर्म | dharmas of family
      च | और | and
      शाश्वताः | शाश्वत | perpetual
  - original: |
      उत्सन्नकुलधर्माणां मनुष्याणां जनार्दन।
      नरकेऽनियतं वासो भवतीत्यनुशुश्रुम॥
    translations:
      simple:
        hi: "हे कृष्ण, हम बड़ों से सुनते आए हैं कि जिनके कुल की मर्यादाएँ मिट जाती हैं, उन्हें न जाने कितने समय तक नरक में रहना पड़ता है।"
        en: "We have always been told, Krishna, that people who lose their family’s sacred traditions must stay in hell for an unknown length of time."
      literal:
        hi: "हे जनार्दन, जिनके कुलधर्म उच्छिन्न हो गए हैं, उन मनुष्यों का नरक में अनिश्चित काल तक वास होता है, ऐसा हमने सुना है।"
        en: "For men whose family dharmas are uprooted, O Janardana, there is dwelling in hell without fixed term: thus have we heard."
    words: |
      उत्सन्नकुलधर्माणाम् | नष्ट कुलधर्म वाले | whose family dharma is lost
      मनुष्याणाम् | मनुष्यों का | for men
      जनार्दन | हे जनार्दन | O Janardana
      नरके | नरक में | in hell
      अनियतम् | अनिश्चित काल तक | without fixed term
      वासः | वास | dwelling
      भवति | होता है | there is
      इति | ऐसा | thus
      अनुशुश्रुम | हम सुनते आए हैं | we have heard
  - original: |
      अहो बत महत्पापं कर्तुं व्यवसिता वयम्।
      यद्राज्यसुखलोभेन हन्तुं स्वजनमुद्यताः॥
    translations:
      simple:
        hi: "हाय, हम कितना बड़ा पाप करने चले हैं! राज्य के सुख के लालच में अपने ही लोगों को मारने पर उतर आए हैं।"
        en: "Oh, what a terrible sin we have set out to commit! We are ready to kill our own people because we crave the comforts of a kingdom."
      literal:
        hi: "अहो, खेद है! हम महान पाप करने का निश्चय कर बैठे हैं, जो राज्यसुख के लोभ से स्वजनों को मारने के लिए उद्यत हैं।"
        en: "Ah, alas! We are resolved to commit a great sin, in that from greed for the pleasure of kingship we are prepared to slay our own people."
    words: |
      अहो | अहो | ah
      बत | खेद है | alas
      महत् | बड़ा | great
      पापम् | पाप | sin
      कर्तुम् | करने का | to commit
      व्यवसिताः | निश्चय किए हुए | resolved
      वयम् | हम | we
      यत् | जो कि | in that
      राज्यसुखलोभेन | राज्यसुख के लोभ से | from greed for royal pleasure
      हन्तुम् | मारने को | to slay
      स्वजनम् | स्वजनों को | our own people
      उद्यताः | तैयार हैं | prepared
  - original: |
      यदि मामप्रतीकारमशस्त्रं शस्त्रपाणयः।
      धार्तराष्ट्रा रणे हन्युस्तन्मे क्षेमतरं भवेत्॥
    translations:
      simple:
        hi: "इससे तो मेरे लिए यही अच्छा होगा कि मैं निहत्था खड़ा रहूँ, कोई विरोध न करूँ और हथियार लिए कौरव मुझे युद्ध में मार डालें।"
        en: "It would be better for me to stand unarmed, offer no resistance, and let the Kauravas cut me down with their weapons."
      literal:
        hi: "यदि प्रतिकार न करने वाले, शस्त्ररहित मुझको हाथ में शस्त्र लिए धृतराष्ट्र के पुत्र रण में मार दें, तो वह मेरे लिए अधिक कल्याणकारी होगा।"
        en: "If the sons of Dhritarashtra, weapons in hand, should slay me in battle, unresisting and weaponless, that would be more for my welfare."
    words: |
      यदि | यदि | if
      माम् | मुझे | me
      अप्रतीकारम् | विरोध न करने वाले | unresisting
      अशस्त्रम् | शस्त्ररहित | weaponless
      शस्त्रपाणयः | हाथ में शस्त्र लिए | weapons in hand
      धार्तराष्ट्राः | धृतराष्ट्र के पुत्र | Dhritarashtra’s sons
      रणे | रण में | in battle
      हन्युः | मार दें | should slay
      तत् | वह | that
      मे | मेरे लिए | for me
      क्षेमतरम् | अधिक कल्याणकारी | better
      भवेत् | होगा | would be
  - speaker: { hi: "सञ्जय उवाच", en: "Sanjaya said" }
    original: |
      एवमुक्त्वार्जुनः सङ्ख्ये रथोपस्थ उपाविशत्।
      विसृज्य सशरं चापं शोकसंविग्नमानसः॥
    translations:
      simple:
        hi: "इतना कहकर अर्जुन ने युद्धभूमि में ही धनुष-बाण रख दिए और शोक से व्याकुल होकर रथ में बैठ गए।"
        en: "With these words, in the middle of the battlefield, Arjuna let go of his bow and arrows and sank down in the chariot, overcome with grief."
      literal:
        hi: "रण में ऐसा कहकर, शोक से उद्विग्न मन वाले अर्जुन बाण सहित धनुष को छोड़कर रथ की बैठक पर बैठ गए।"
        en: "Having spoken thus in the battle, Arjuna sat down on the seat of the chariot, casting aside his bow with its arrow, his mind shaken by grief."
    words: |
      एवम् | ऐसा | thus
      उक्त्वा | कहकर | having spoken
      अर्जुनः | अर्जुन | Arjuna
      सङ्ख्ये | रणभूमि में | in the battle
      रथोपस्थे | रथ की बैठक पर | on the chariot seat
      उपाविशत् | बैठ गए | sat down
      विसृज्य | छोड़कर | casting aside
      सशरम् | बाण सहित | with its arrow
      चापम् | धनुष को | bow
      शोकसंविग्नमानसः | शोक से व्याकुल मन वाले | his mind shaken by grief
