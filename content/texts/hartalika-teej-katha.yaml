title: { hi: "हरतालिका तीज व्रत कथा", en: "Hartalika Teej Katha" }
aliases: ["hartalika teej vrat katha", "haritalika katha", "hartalika vrat ki kahani", "teej katha", "teeja ki katha", "gauri shankar katha", "हरितालिका व्रत कथा", "तीज की कहानी"]
category: katha
deity: parvati
language: hi
introduction:
  hi: "इस कथा में शिव जी माँ पार्वती को उन्हीं की तपस्या की याद दिलाते हैं। यह व्रत-परंपरा की कथा है, जिसे कहीं भविष्योत्तर पुराण की और कहीं लिंग या शिव पुराण की बताया जाता है; इसकी मुख्य घटनाएँ इंटरनेट पर प्रकाशित प्रचलित कथाओं से मिलाई गई हैं। इसे भाद्रपद शुक्ल तृतीया को बालू या मिट्टी के शिव-पार्वती पूजकर सुनते हैं। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, रोगी, बहुत दुर्बल लोग और जिन्हें मधुमेह हो या नियमित दवा लेनी हो, वे उपवास न रखें; कथा बिना उपवास के भी सुनी जा सकती है।"
  en: "In this katha (sacred story) Shiva reminds Parvati of the penance by which she won him. Handed down with the fast, it is variously ascribed to the Bhavishyottara, Linga or Shiva Purana; its main events were checked against popular tellings published online. It is heard on the third day of the waxing moon in the month of Bhadrapada, after worshipping images of sand or clay. Children and anyone who is pregnant, breastfeeding, ill, frail, diabetic or on regular medicine should not fast; the story may be heard without fasting."
provenance:
  note:
    hi: "यह व्रत-परंपरा की कथा का एआई का लिखा पुनर्कथन है। इसे कहीं भविष्योत्तर, कहीं लिंग और कहीं शिव पुराण की बताया जाता है; किसी पुराण से मिलान नहीं हुआ। कैलाश का संवाद, तपस्या, नारद जी का लाया प्रस्ताव, सखी के साथ वन जाना, बालू का शिवलिंग और वरदान धार्मिक और समाचार वेबसाइटों पर छपी कथाओं से मिलाए गए हैं। ऋतुओं के तप, पिता से अंतिम संवाद और विधि के कुछ ब्योरों का मिलान नहीं हो सका। संवाद हमारे शब्दों में हैं। कुछ पुस्तकों के अंत में व्रत तोड़ने के दुष्फल भी गिनाए जाते हैं, जो यहाँ नहीं हैं। प्रचलित कथा में पार्वती जी सखी से प्राण त्यागने की बात कहती हैं; यहाँ उसे नरम शब्दों में कहा गया है।"
    en: "This is an AI-written retelling of the story handed down with the fast. It is variously ascribed to the Bhavishyottara, Linga or Shiva Purana, and was not compared with any of them. The conversation on Kailash, the penance, Narada’s proposal, the flight to the forest, the Shivling of sand and the boon were checked against tellings on devotional and news websites. The penances of each season, the last exchange with her father and some details of the rite were not checked. The dialogue is in our own words. Some booklets end with a list of penalties for breaking the fast, which is not included here. In the customary telling Parvati tells her friend that she will give up her life; her words are softened here."
chapters:
  - verses:
      - original: "कैलाश पर्वत पर एक विशाल बरगद के नीचे भगवान शिव माता पार्वती के साथ विराजमान थे। नंदी, भृंगी और वीरभद्र आदि गण अपने-अपने स्थान पर सेवा में खड़े थे। पार्वती जी ने हाथ जोड़कर पूछा, “हे महेश्वर, मेरा बड़ा भाग्य है कि आप मुझे पति रूप में मिले। मैंने ऐसा कौन-सा व्रत, तप या दान किया था जिसका यह फल पाया? आप तो अंतर्यामी हैं, कृपा करके बताइए।”"
        translations:
          simple:
            en: "On Mount Kailash, Lord Shiva was seated with Mother Parvati beneath a great banyan tree. Nandi, Bhringi, Virabhadra and his other attendants stood at their posts around them. Parvati joined her palms and said, “Great Lord, how blessed I am to have you as my husband. What fast, what penance or what gift of mine earned me such a reward? You know every heart, so please tell me.”"
      - original: "शिव जी मुस्कराकर बोले, “हे देवी, वह व्रत बड़ा गोपनीय है, पर तुम्हें बताता हूँ। जैसे तारों में चंद्रमा, ग्रहों में सूर्य, नदियों में गंगा और वेदों में सामवेद श्रेष्ठ है, वैसे ही व्रतों में वह श्रेष्ठ है। वह भाद्रपद के शुक्ल पक्ष की तीज को किया जाता है और उसी के पुण्य से तुमने मेरा आधा आसन पाया है।” पार्वती जी ने कहा, “नाथ, मैंने वह कब और कैसे किया, सब आपके मुख से सुनना चाहती हूँ।” तब शिव जी कथा कहने लगे।"
        translations:
          simple:
            en: "Shiva smiled and said, “That fast is a great secret, goddess, but I will tell it to you. As the moon is among stars, the sun among planets, the Ganga among rivers and the Sama among the Vedas, so is it among fasts. It falls on Teej, the third day of the waxing moon in the month of Bhadrapada, and by it you won your place at my side.” Parvati said, “I long to hear from your own lips when and how I kept it.” And so Shiva began."
      - original: "“हे गौरी, उत्तर दिशा में पर्वतों के राजा हिमाचल का राज्य है, जहाँ चोटियाँ सदा बर्फ़ से ढकी रहती हैं और गंगा की कलकल गूँजती है। उन्हीं हिमाचल और रानी मैना के घर तुम्हारा जन्म हुआ। बचपन से ही तुम्हारा मन मुझमें लगा था। मुझे पाने का निश्चय करके तुमने महल के सुख छोड़ दिए और गंगा के तट पर तप करने लगीं।”"
        translations:
          simple:
            en: "“In the north, Gauri, lies the realm of Himachal, king of the mountains, where the peaks are always white and the voice of the Ganga is never still. There you were born to him and to Queen Maina. From your earliest days your heart was fixed on me. Having resolved to win me, you left the comforts of the palace and began a penance on the bank of the river.”"
      - original: "“तुमने अन्न छोड़ दिया, बरसों सूखे पत्ते चबाकर रहीं और फिर बरसों केवल वायु के सहारे। माघ की ठंड में तुम जल के भीतर खड़ी रहीं और वैशाख की गर्मी में अग्नियों के बीच तपीं। सावन की झड़ी तुमने खुले आकाश के नीचे सही। तुम्हारा यह कष्ट देखकर तुम्हारे पिता बहुत दुखी रहते थे। उन्हें दिन-रात यही चिंता थी कि ऐसी बेटी का हाथ किसे सौंपूँ।”"
        translations:
          simple:
            en: "“You gave up food, and lived for years on dry leaves, and then for years on air alone. In the depth of winter you stood in icy water, and in the heat of summer you sat among fires. Through the rains you stayed beneath the open sky. Your father grieved to see you suffer so. Day and night he wondered to whom he could give such a daughter in marriage.”"
      - original: "“उन्हीं दिनों देवर्षि नारद तुम्हारे पिता के घर पधारे। हिमाचल ने उनके चरण धोए, आसन दिया और पूछा, ‘मुनिवर, मेरे बड़े भाग्य जो आप आए, कहिए, क्या आज्ञा है?’ नारद जी बोले, ‘गिरिराज, मैं भगवान विष्णु की ओर से आया हूँ। आपकी कन्या के तप से प्रसन्न होकर वे उससे विवाह करना चाहते हैं। ऐसी कन्या के लिए उनसे योग्य वर कौन होगा, अब आप अपनी इच्छा बताइए।’”"
        translations:
          simple:
            en: "“In those days the divine sage Narada came to your father’s house. Himachal washed his feet, gave him a seat and asked, ‘What good fortune brings you here, and how may I serve you?’ Narada said, ‘King of the mountains, I come on behalf of Lord Vishnu. Your daughter’s penance has pleased him, and he wishes to marry her. There could be no worthier bridegroom, so tell me your mind.’”"
      - original: "“यह सुनकर तुम्हारे पिता फूले न समाए। वे बोले, ‘स्वयं भगवान विष्णु मेरी बेटी का हाथ माँगें, तो मुझे और क्या चाहिए? मुझे यह संबंध सहर्ष स्वीकार है।’ नारद जी यह समाचार देने विष्णु जी के पास चले गए। इधर पिता ने बड़े उल्लास से तुम्हें बताया, ‘बेटी, मैंने तुम्हारा विवाह भगवान विष्णु से तय कर दिया है।’”"
        translations:
          simple:
            en: "“Your father could hardly contain his joy. He said, ‘If Lord Vishnu himself asks for my daughter, what more could I want? I give my consent with all my heart.’ Narada went off to carry the news to Vishnu. And your father came to you, beaming, and said, ‘My child, I have promised you in marriage to Lord Vishnu.’”"
      - original: "“पिता की बात सुनकर तुम पर मानो पहाड़ टूट पड़ा। उनके सामने तो तुम कुछ न बोलीं, पर अपनी सखी के पास जाकर फूट-फूटकर रोने लगीं। सखी ने तुम्हें गले लगाकर पूछा, ‘ऐसा क्या दुख है, मुझसे तो कहो।’ तुमने कहा, ‘सखी, मैं सच्चे मन से महादेव को अपना पति मान चुकी हूँ और पिताजी ने विष्णु जी को वचन दे दिया है। शिव जी के बिना मेरा जीवन कुछ भी नहीं, अब तू ही बता, मैं क्या करूँ?’”"
        translations:
          simple:
            en: "“His words fell on you like a landslide. You said nothing in front of him, but went to your dearest friend and burst into tears. She put her arms around you and asked, ‘What is this sorrow, will you not tell even me?’ You said, ‘In my heart I have already taken Shiva as my husband, and now my father has given his word to Vishnu. Life is nothing to me without Shiva, so tell me, what am I to do?’”"
      - original: "“तुम्हारी सखी बड़ी समझदार थी। उसने कहा, ‘संकट में धीरज नहीं छोड़ते। चलो, मैं तुम्हें ऐसे घने वन में ले चलती हूँ जिसका तुम्हारे पिता को पता भी न हो। वहाँ निश्चिंत होकर आराधना करना, भोलेनाथ तुम्हारी अवश्य सुनेंगे।’ और वह सबकी आँख बचाकर तुम्हें अपने साथ ले गई।”"
        translations:
          simple:
            en: "“Your friend was a wise one. She said, ‘Trouble is no time to lose courage. Come, I will take you to a forest so deep that your father does not even know of it. There you can worship in peace, and kind-hearted Shiva will surely hear you.’ And when no one was looking, she led you away.”"
      - original: "“घर में तुम्हें न पाकर हिमाचल व्याकुल हो उठे। वे सोचने लगे, ‘मेरी बेटी को कौन ले गया, कोई देवता या कोई दानव? मैं विष्णु जी को वचन दे चुका हूँ, वे बारात लेकर आ गए तो क्या उत्तर दूँगा?’ इसी चिंता में वे मूर्च्छित होकर गिर पड़े। होश आया तो अपने लोगों को लेकर वन-वन तुम्हें खोजने निकले।”"
        translations:
          simple:
            en: "“When Himachal found you gone, he was frantic. He thought, ‘Who has taken my daughter, a god or a demon? I have given Vishnu my word, and what shall I say if he comes with his wedding party?’ In his distress he fell down senseless. When he recovered, he gathered his people and went searching for you from forest to forest.”"
      - original: "“उधर तुम सखी के साथ चलते-चलते उस घोर वन में पहुँचीं, जहाँ सिंह और हाथी घूमते थे। वहाँ एक नदी बहती थी और उसके किनारे एक गुफा थी। तुम उसी गुफा में ठहरकर मेरी आराधना में लीन हो गईं। फिर भाद्रपद के शुक्ल पक्ष की तृतीया आई और उस दिन हस्त नक्षत्र था।”"
        translations:
          simple:
            en: "“Meanwhile you and your friend had walked far into a wild forest where lions and elephants roamed. A river ran there, and on its bank was a cave. In that cave you stayed, wholly absorbed in my worship. Then came the third day of the waxing moon of Bhadrapada, when the moon stood in the constellation Hasta.”"
      - original: "“उस दिन तुमने नदी की बालू से अपने हाथों मेरा शिवलिंग बनाया। वन के फूल, पत्ते और फल चढ़ाकर बड़े प्रेम से उसकी पूजा की। दिन भर तुमने न अन्न लिया, न जल। और सारी रात जागकर तुम मेरी स्तुति के गीत गाती रहीं।”"
        translations:
          simple:
            en: "“That day, with your own hands, you shaped the river sand into a Shivling, my sacred emblem. You worshipped it lovingly with the flowers, leaves and fruit of the forest. All day you took neither food nor water. And all night you stayed awake, singing songs in my praise.”"
      - original: "“हे प्रिये, तुम्हारे उस व्रत से कैलाश पर मेरा आसन डोल उठा। मैं उसी क्षण तुम्हारे सामने आ पहुँचा और बोला, ‘देवी, मैं प्रसन्न हूँ, जो चाहो वर माँग लो।’ तुमने सिर झुकाकर कहा, ‘प्रभु, मैं मन से आपको वर चुकी हूँ। यदि आप सचमुच प्रसन्न हैं, तो मुझे अपनी अर्धांगिनी बना लीजिए।’ मैंने ‘तथास्तु’ कहा और कैलाश लौट आया।”"
        translations:
          simple:
            en: "“That fast of yours, beloved, shook my very seat on Kailash. In an instant I stood before you and said, ‘I am pleased, goddess, so ask for whatever you wish.’ You bowed your head and answered, ‘Lord, my heart has already chosen you. If you are truly pleased, take me as your wife, the other half of yourself.’ I said, ‘So be it,’ and returned to Kailash.”"
      - original: "“सवेरा होने पर तुमने बालू का शिवलिंग और पूजा की सामग्री नदी में विसर्जित की और सखी के साथ व्रत का पारण किया। तभी हिमाचल तुम्हें खोजते हुए वहाँ आ पहुँचे। तुम्हें देखकर उनकी आँखें भर आईं और उन्होंने तुम्हें हृदय से लगा लिया। वे बोले, ‘बेटी, सिंह और बाघों से भरे इस वन में क्यों चली आई, चल, अपने घर चल।’”"
        translations:
          simple:
            en: "“At dawn you gave the Shivling and the offerings to the river, and broke your fast with your friend. Just then Himachal’s search brought him to that very place. His eyes filled at the sight of you, and he held you to his heart. He said, ‘Why ever did you come to this forest of lions and tigers, my child, and will you not come home?’”"
      - original: "“तुमने कहा, ‘पिताजी, मैं अपने को महादेव को सौंप चुकी थी और आपने मेरा विवाह कहीं और तय कर दिया, इसी से मैं यहाँ चली आई। अब उन्होंने भी मुझे स्वीकार कर लिया है। मैं घर तभी चलूँगी जब आप मेरा विवाह उन्हीं से करने का वचन देंगे।’ पिता ने कहा, ‘बेटी, जैसा तू चाहती है, वैसा ही होगा।’ वे तुम्हें घर ले गए और फिर पूरे विधि-विधान से उन्होंने हम दोनों का विवाह किया।”"
        translations:
          simple:
            en: "“You said, ‘Father, I had already given myself to Shiva when you promised me elsewhere, and that is why I came away. Now he has accepted me too. I will come home only if you give your word that I shall marry him.’ Your father answered, ‘It shall be just as you wish, daughter.’ He took you home, and in due course he joined us in marriage with every rite.”"
      - original: "“हे पार्वती, उसी व्रत के प्रभाव से तुम मेरी अर्धांगिनी बनीं। अब यह भी सुन लो कि इसका नाम कैसे पड़ा। सखी को आली कहते हैं, और तुम्हारी आली तुम्हें हरकर वन में ले गई थी। इसी से यह व्रत हरतालिका कहलाया।”"
        translations:
          simple:
            en: "“It was by that fast, Parvati, that you became my other half. Now hear how it came by its name. ‘Harat’ means carried away, and ‘alika’ is a woman’s friend. Because your friend carried you away to the forest, it is called Hartalika.”"
      - original: "कथा सुनकर पार्वती जी ने पूछा, “नाथ, और स्त्रियाँ यह व्रत करना चाहें, तो किस विधि से करें?” शिव जी बोले, “भाद्रपद शुक्ल तीज को केले के खंभों और बंदनवार से सुंदर मंडप सजाएँ। उसमें बालू या मिट्टी से तुम्हारे सहित मेरी प्रतिमा बनाकर स्थापित करें। चंदन, फूल, बेलपत्र, धूप, दीप, नैवेद्य और ऋतु के फलों से हम दोनों को पूजें और तुम्हें सुहाग की सामग्री चढ़ाएँ। फिर यह कथा सुनें और भजन गाते हुए रात में जागरण करें।”"
        translations:
          simple:
            en: "When she had heard this, Parvati asked, “If other women wish to keep this fast, my lord, how should they do it?” Shiva said, “On that same day let them make a canopy of banana stems, hung with garlands of leaves. Beneath it let them set images of you and me, shaped from sand or clay. Let them worship us with sandal paste, flowers, leaves of the bel tree, incense, a lamp, sweets and the fruits of the season, and offer you the adornments of a bride. Then let them hear this story and spend the night in song.”"
      - original: "“सवेरे फिर पूजा करके अपनी शक्ति के अनुसार अन्न, वस्त्र और सुहाग की वस्तुएँ दान करें। इसके बाद प्रतिमा का विसर्जन करके व्रत खोलें। हे देवी, जो स्त्री श्रद्धा से यह व्रत करती और यह कथा सुनती है, वह मुझे बहुत प्रिय है। उसे मैं तुम्हारे जैसे अचल सौभाग्य का आशीर्वाद देता हूँ।”"
        translations:
          simple:
            en: "“In the morning let them worship again, and give away food, clothing and bridal things as their means allow. After that they may commit the images to water and end the fast. A woman who keeps it with faith and hears this story is very dear to me, goddess. I bless her with a marriage as steadfast as yours.”"
      - original: "शिव जी के मुख से अपनी ही कथा सुनकर माता पार्वती आनंद से भर गईं। हे गौरी माँ, जैसे आपकी साधना सफल हुई, वैसे ही कथा कहने और सुनने वालों पर कृपा करना। सबके घरों में आप दोनों जैसा प्रेम बना रहे। बोलिए गौरी-शंकर भगवान की जय!"
        translations:
          simple:
            en: "Mother Parvati was filled with joy to hear her own story from Shiva’s lips. Mother Gauri, as your devotion bore fruit, so be gracious to all who tell this story and all who hear it. May a love like yours and his live in every home. Let us all say, glory to Gauri and Shiva!"
