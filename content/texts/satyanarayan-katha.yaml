title: { hi: "श्री सत्यनारायण व्रत कथा", en: "Satyanarayan Katha" }
aliases: ["satyanarayan vrat katha", "satyanarayana katha", "satya narayan bhagwan ki katha", "satnarayan katha", "purnima katha", "lilavati kalavati", "सत्यनारायण भगवान की कथा"]
category: katha
deity: vishnu
language: hi
introduction:
  hi: "सत्य-स्वरूप भगवान विष्णु की यह कथा परंपरा से स्कंद पुराण के रेवाखंड की मानी जाती है। इसके पाँचों अध्याय सत्यनारायण पूजा के बाद, आरती और प्रसाद से पहले, परिवार के साथ बैठकर सुने जाते हैं, विशेषकर पूर्णिमा, संक्रांति और घर के शुभ अवसरों पर। यहाँ कथा अपने शब्दों में कही गई है और इसकी घटनाएँ गीता प्रेस के संस्कृत पाठ से मिलाई गई हैं।"
  en: "This katha (sacred story) of Satyanarayan, Vishnu as the Lord of truth, is traditionally ascribed to the Reva Khanda of the Skanda Purana. Families hear its five chapters together after the Satyanarayan pooja, before the closing lamp song and the sharing of blessed food, especially at the full moon, on the day the sun enters a new sign, and on happy occasions. It is retold here in our own words, with its events checked against the Sanskrit text published by Gita Press."
provenance:
  editions: [gitapress-satyanarayana-katha]
  note:
    hi: "परंपरा इस कथा को स्कंद पुराण के रेवाखंड की मानती है। यह एआई का लिखा पुनर्कथन है, श्लोकों का शब्दशः अनुवाद नहीं। घटनाएँ, नाम और उनका क्रम गीता प्रेस की श्रीसत्यनारायण-व्रतकथा के पाँचों संस्कृत अध्यायों से मिलाए गए हैं; पूरे स्कंद पुराण के किसी संस्करण से मिलान नहीं हुआ। छोटे-छोटे वर्णन और अध्यायों के शीर्षक हमारे हैं, और जयकारे घरों की रीति से जोड़े गए हैं। व्रत के फल वही बताए गए हैं जो कथा कहती है। चौथे अध्याय में कलावती का पति के पीछे प्राण त्यागने का निश्चय यहाँ संकेत में ही कहा गया है।"
    en: "Tradition ascribes this story to the Reva Khanda of the Skanda Purana. This is an AI-written retelling, not a verse-by-verse translation. Its events, names and order were checked against the five Sanskrit chapters of the Gita Press Satyanarayana Vrata Katha, but not against an edition of the whole Purana. Small descriptive touches and the chapter titles are ours, and the call of praise after each chapter follows household custom. The rewards of the observance are those that the story itself declares. In the fourth chapter, Kalavati’s resolve to follow her husband in death is told only indirectly."
chapters:
  - title: { hi: "नारद जी का प्रश्न", en: "Narada’s Question" }
    summary:
      hi: "पृथ्वी के प्राणियों का दुख देखकर नारद जी भगवान विष्णु से कोई सरल उपाय पूछते हैं। भगवान उन्हें सत्यनारायण व्रत और उसकी विधि बताते हैं।"
      en: "Moved by the suffering he sees on earth, the sage Narada asks Vishnu for a simple remedy. The Lord tells him of the worship of Satyanarayan and how it is done."
    verses:
      - original: "एक समय की बात है, नैमिषारण्य के पवित्र वन में शौनक आदि अनेक ऋषि इकट्ठे हुए। उनके बीच पुराणों के ज्ञाता सूत जी विराजमान थे। ऋषियों ने हाथ जोड़कर पूछा, “हे महामुने, ऐसा कौन-सा व्रत या तप है जिससे मनुष्य को मनचाहा फल मिलता है? हम वह सब सुनना चाहते हैं, कृपा करके बताइए।”"
        translations:
          simple:
            en: "Long ago, Shaunaka and many other sages gathered in the holy forest of Naimisha. Among them sat Suta, the storyteller who knew all the Puranas, the books of ancient lore. The sages joined their palms and asked, “Great one, by what vow or penance do people attain what their hearts long for? Please tell us, for we wish to hear it all.”"
      - original: "सूत जी बोले, “हे ऋषियो, यही बात एक बार देवर्षि नारद ने लक्ष्मीपति भगवान विष्णु से पूछी थी। भगवान ने उन्हें जो उत्तर दिया, वही मैं आपको सुनाता हूँ। आप सब मन लगाकर सुनिए।”"
        translations:
          simple:
            en: "Suta replied, “The divine sage Narada once put this very question to Lord Vishnu, the husband of Lakshmi. I shall give you the answer just as the Lord gave it to him. Quieten your minds and listen.”"
      - original: "एक बार योगी नारद जी दूसरों की भलाई की इच्छा से अनेक लोकों में घूमते हुए मृत्युलोक में आ पहुँचे। यहाँ उन्होंने देखा कि तरह-तरह की योनियों में जन्मे प्राणी अपने ही कर्मों के कारण भाँति-भाँति के कष्ट भोग रहे हैं। उनका हृदय दया से भर आया और वे सोचने लगे, “ऐसा क्या किया जाए कि इनका दुख सचमुच मिट जाए?” यही विचार करते हुए वे विष्णुलोक को चल दिए।"
        translations:
          simple:
            en: "Narada, who wandered from world to world wishing only to help others, once came down to the world of mortals. There he saw creatures of every kind bearing every kind of trouble, the fruit of their own deeds. His heart filled with pity, and he wondered, “What could truly put an end to their sorrow?” With that question in his mind he set out for the realm of Vishnu."
      - original: "वहाँ उन्हें देवों के देव भगवान नारायण के दर्शन हुए। उनका वर्ण उज्ज्वल था, चारों हाथों में शंख, चक्र, गदा और पद्म थे और गले में वनमाला शोभा पा रही थी। नारद जी स्तुति करने लगे, “हे प्रभु, आपके रूप तक न वाणी पहुँचती है न मन, और आपकी शक्ति का कोई पार नहीं। आपका न आदि है, न मध्य, न अंत; आप निर्गुण होकर भी सब गुणों के आधार हैं। हे सबके मूल कारण, हे भक्तों की पीड़ा हरने वाले, आपको मेरा प्रणाम है।”"
        translations:
          simple:
            en: "There he beheld Narayana, Vishnu himself, shining white, with the conch, discus, mace and lotus in his four hands and a garland of forest flowers on his breast. Narada began to praise him, saying, “Lord, neither speech nor thought can reach your form, and your power has no limit. You have no beginning, middle or end; you are beyond all qualities, and yet the soul of them all. Source of all that is, you who take away the pain of your devotees, I bow to you.”"
      - original: "स्तुति सुनकर भगवान बोले, “हे महाभाग, कैसे आना हुआ? तुम्हारे मन में जो हो, कहो, मैं सब बताऊँगा।” नारद जी ने कहा, “हे नाथ, मृत्युलोक के सब प्राणी अपने पापकर्मों के कारण अनेक दुखों में तप रहे हैं। यदि मुझ पर आपकी कृपा है, तो कोई छोटा-सा उपाय बताइए जिससे उनके कष्ट शांत हो जाएँ।”"
        translations:
          simple:
            en: "The Lord listened and asked, “What brings you here, blessed one? Tell me what is on your mind, and I will answer it all.” Narada said, “Master, all who live on earth are burning in troubles born of their own wrongdoing. If I have your favour, tell me some simple way in which their suffering may be eased.”"
      - original: "भगवान ने कहा, “वत्स, तुमने संसार की भलाई के लिए बहुत अच्छी बात पूछी है। जिसे करके मनुष्य मोह से छूट जाता है, वह उपाय सुनो। एक बड़ा पुण्यदायी व्रत है जो स्वर्ग और पृथ्वी दोनों में दुर्लभ है, और तुम्हारे स्नेह के कारण आज मैं उसे प्रकट करता हूँ। वह सत्यनारायण का व्रत है। जो उसे विधिपूर्वक करता है, वह इस लोक में सुख भोगकर परलोक में मोक्ष पाता है।”"
        translations:
          simple:
            en: "The Lord said, “You have asked well, my child, for you ask for the good of the world. Hear, then, what frees a person from delusion. There is a vrat, a vow of fasting and worship, that is rare in heaven and on earth alike, and out of love for you I reveal it now. It is the vrat of Satyanarayan, the Lord of truth. Whoever keeps it rightly knows happiness in this world and liberation in the next.”"
      - original: "यह सुनकर नारद जी ने पूछा, “प्रभु, इस व्रत का फल क्या है और इसकी विधि क्या है? इसे पहले किसने किया और यह कब करना चाहिए, सब विस्तार से बताइए।” भगवान बोले, “यह व्रत दुख और शोक को शांत करता है, धन-धान्य बढ़ाता है और सौभाग्य, संतान तथा सब जगह विजय देता है। मन में श्रद्धा और भक्ति हो तो इसे किसी भी दिन किया जा सकता है। साँझ के समय धर्म में मन लगाकर, ब्राह्मणों और बंधु-बांधवों के साथ सत्यनारायण की पूजा करनी चाहिए।”"
        translations:
          simple:
            en: "Narada asked, “Lord, what is its fruit, and how is it done? Tell me fully who has kept it before, and when it should be kept.” The Lord answered, “It calms sorrow and grief, increases wealth and grain, and brings good fortune, children and success on every side. Any day will do, if there is faith and love in the heart. As evening falls, worship Satyanarayan in the company of brahmins and your own people, with your mind set on what is right.”"
      - original: "भगवान ने आगे कहा, “भक्ति के साथ उत्तम नैवेद्य तैयार करे, जिसमें केला, घी, दूध और गेहूँ का आटा हो। गेहूँ न मिले तो चावल का आटा ले ले, और मिठास के लिए शक्कर या गुड़ डाले। हर वस्तु सवाया ले और सबको एक साथ मिलाकर भोग लगाए।”"
        translations:
          simple:
            en: "The Lord went on, “Lovingly prepare an offering of bananas, ghee, milk and wheat flour. If there is no wheat, rice flour will serve, and either sugar or jaggery may sweeten it. Take a measure and a quarter of each, mix them together, and set the dish before the Lord.”"
      - original: "“फिर सबके साथ बैठकर कथा सुने, ब्राह्मण को दक्षिणा दे और बंधुजनों सहित ब्राह्मणों को भोजन कराए। भक्ति से प्रसाद ग्रहण करे और नाच-गाकर भगवान का कीर्तन करे। इसके बाद सब लोग सत्यनारायण का स्मरण करते हुए अपने-अपने घर जाएँ। हे नारद, ऐसा करने से मनुष्यों की मनोकामना पूरी होती है, और कलियुग में तो पृथ्वी पर यही सरल उपाय है।” श्री सत्यनारायण व्रत कथा का पहला अध्याय पूरा हुआ। बोलिए श्री सत्यनारायण भगवान की जय!"
        translations:
          simple:
            en: "“Then hear the story together, give the priest his gift, and feed the brahmins along with your family. Eat the prasad, the blessed food, with devotion, and rejoice with song and dance. Afterwards let everyone go home remembering Satyanarayan. In this way, Narada, people’s wishes are fulfilled, and in the Kali age, the age of strife, this is the simple path on earth.” Here ends the first chapter. Let us all say, glory to Lord Satyanarayan!"
  - title: { hi: "निर्धन ब्राह्मण और लकड़हारा", en: "The Poor Brahmin and the Woodcutter" }
    summary:
      hi: "भगवान बूढ़े ब्राह्मण के वेश में काशी के एक निर्धन ब्राह्मण को व्रत बताते हैं। उसके घर पूजा होती देखकर एक प्यासा लकड़हारा भी अपनी दिन भर की कमाई से व्रत करता है।"
      en: "Disguised as an old man, the Lord teaches the worship to a poor brahmin of Kashi. A thirsty woodcutter sees it at the brahmin’s house and spends his own day’s earnings to do the same."
    verses:
      - original: "सूत जी बोले, “हे ऋषियो, अब सुनिए कि पहले यह व्रत किसने किया।” सुंदर काशी नगरी में एक बहुत निर्धन ब्राह्मण रहता था, जो भूख-प्यास से व्याकुल होकर रोज़ दर-दर भटकता था। ब्राह्मणों से स्नेह रखने वाले भगवान से उसका दुख देखा न गया। वे एक बूढ़े ब्राह्मण का रूप धरकर उसके पास आए और आदर से पूछा, “हे विप्र, तुम इतने दुखी होकर प्रतिदिन क्यों भटकते हो? मुझे अपनी सारी बात बताओ।”"
        translations:
          simple:
            en: "Suta said, “Now hear, sages, who kept this vrat in former times.” In the lovely city of Kashi lived a very poor brahmin, who went from door to door each day, faint with hunger and thirst. The Lord, who holds brahmins dear, saw his misery and came to him in the form of an aged brahmin. He asked courteously, “Why do you wander like this day after day, good man, and in such sorrow? I should like to hear it all.”"
      - original: "ब्राह्मण ने कहा, “बाबा, मैं बहुत दरिद्र हूँ और भिक्षा के लिए घूमता हूँ। आप इससे छूटने का कोई उपाय जानते हों तो कृपा करके बताइए।” बूढ़े ब्राह्मण बोले, “सत्यनारायण भगवान विष्णु मनचाहा फल देने वाले हैं। तुम उनका पूजन और उत्तम व्रत करो, जिसे करके मनुष्य सब दुखों से छूट जाता है।” फिर उन्होंने बड़े जतन से व्रत की पूरी विधि समझाई और देखते ही देखते वहीं अंतर्धान हो गए।"
        translations:
          simple:
            en: "The brahmin said, “I have nothing, father, and I walk about begging for alms. If you know any way out of this, be kind and tell me.” The old man answered, “Vishnu as Satyanarayan is the giver of what the heart desires. Worship him and keep his vrat, by which a person is freed from every sorrow.” He carefully explained the whole rite, and then vanished where he stood."
      - original: "“बूढ़े बाबा ने जो व्रत बताया है, वह मैं अवश्य करूँगा,” यही सोचते-सोचते ब्राह्मण को रात भर नींद नहीं आई। सवेरे उठते ही उसने सत्यनारायण व्रत का संकल्प किया और भिक्षा के लिए निकल पड़ा। उस दिन उसे भिक्षा में बहुत-सा धन मिला। उसी से उसने सामग्री जुटाई और अपने बंधु-बांधवों के साथ भगवान का व्रत किया।"
        translations:
          simple:
            en: "That night the brahmin could not sleep for thinking, “I will surely keep the vrat that the old man taught me.” He rose at dawn, made his resolve, and went out for alms as usual. That day the gifts he received were plentiful. With them he bought what was needed, and worshipped Satyanarayan together with his family."
      - original: "व्रत के प्रभाव से उस ब्राह्मण के सब दुख दूर हो गए और उसका घर संपत्ति से भर गया। तब से वह हर महीने यह व्रत करने लगा और अंत में सब पापों से छूटकर उसने दुर्लभ मोक्ष पाया। सूत जी बोले, “पृथ्वी पर जब भी कोई यह व्रत करेगा, उसके दुख इसी तरह मिटेंगे। भगवान नारायण ने नारद जी से जो कहा था, वह मैंने आपको सुना दिया। अब कहिए, और क्या सुनाऊँ?”"
        translations:
          simple:
            en: "By the power of the vrat his troubles left him, and his house was filled with plenty. From then on he kept it every month, and at last, cleansed of all sin, he won the liberation that is so hard to win. Suta said, “Whenever someone on earth keeps this vrat, that person’s sorrows will end in the same way. I have now told you what Narayana told Narada. What more would you like to hear?”"
      - original: "ऋषियों ने कहा, “हे मुने, हमारी श्रद्धा बढ़ती जा रही है। उस ब्राह्मण से सुनकर पृथ्वी पर और किसने यह व्रत किया?” तब सूत जी ने आगे की कथा सुनाई। एक दिन वही ब्राह्मण अपने वैभव के अनुसार, परिवार और संबंधियों के साथ व्रत कर रहा था कि एक लकड़हारा उधर आ निकला। प्यास से उसका गला सूख रहा था, इसलिए लकड़ियों का गट्ठर बाहर रखकर वह ब्राह्मण के घर में चला आया।"
        translations:
          simple:
            en: "The sages said, “Our faith grows as we listen. Who learnt of the vrat from that brahmin, and kept it next?” So Suta went on with the story. One day the brahmin was holding the worship with his family and friends, as generously as his means allowed, when a woodcutter came by. His throat was parched, so he set his bundle down outside and came into the house."
      - original: "पूजा होती देखकर लकड़हारे ने प्रणाम किया और पूछा, “महाराज, आप यह क्या कर रहे हैं और इससे क्या फल मिलता है? मुझे भी समझाकर बताइए।” ब्राह्मण ने कहा, “भाई, यह सब मनोरथ पूरे करने वाला सत्यनारायण भगवान का व्रत है। मेरे घर में जो धन-धान्य तुम देख रहे हो, सब उन्हीं की कृपा है।” व्रत की बात जानकर लकड़हारा बहुत प्रसन्न हुआ। उसने जल पिया, प्रसाद खाया और नगर की ओर चल दिया।"
        translations:
          simple:
            en: "Seeing the worship, he bowed low and asked, “Sir, what is this that you are doing, and what comes of it? Please explain it to me too.” The brahmin said, “Brother, this is the vrat of Satyanarayan, who fulfils every wish. All the wealth and grain you see here came by his grace.” The woodcutter was delighted to learn of it. He drank some water, ate the prasad and set off for the town."
      - original: "सिर पर गट्ठर रखे वह मन ही मन कहता जाता था, “आज लकड़ियाँ बेचकर जो कुछ मिलेगा, उसी से मैं सत्यनारायण भगवान का व्रत करूँगा।” चलते-चलते वह नगर के उस सुंदर मोहल्ले में पहुँचा जहाँ धनी लोग रहते थे। उस दिन उसे अपनी लकड़ियों का दुगुना दाम मिला।"
        translations:
          simple:
            en: "As he walked with the bundle on his head, he told himself, “Whatever this wood fetches today, I will spend on the vrat of Satyanarayan.” His steps took him to the fine quarter of the town where the rich people lived. That day his wood sold for twice its usual price."
      - original: "खुशी-खुशी उसने पके केले, शक्कर, घी, दूध और गेहूँ का आटा, सब सवाया लिया और घर आया। फिर अपने भाई-बंधुओं को बुलाकर उसने विधि से भगवान का व्रत और पूजन किया। उस व्रत के प्रभाव से उसे धन और पुत्र मिले, और इस लोक में सुख भोगकर अंत में वह भगवान के धाम सत्यपुर को गया। श्री सत्यनारायण व्रत कथा का दूसरा अध्याय पूरा हुआ। बोलिए श्री सत्यनारायण भगवान की जय!"
        translations:
          simple:
            en: "With a glad heart he bought ripe bananas, sugar, ghee, milk and wheat flour, a measure and a quarter of each, and carried them home. He called his relatives together and kept the vrat just as he had been taught. Through it he was blessed with wealth and sons, and after a happy life he went to Satyapura, the Lord’s own city of truth. Here ends the second chapter. Let us all say, glory to Lord Satyanarayan!"
  - title: { hi: "साधु वैश्य का भूला हुआ वचन", en: "The Merchant’s Forgotten Promise" }
    summary:
      hi: "साधु नाम का व्यापारी संतान होने पर व्रत करने का वचन देता है, पर उसे टालते-टालते भूल जाता है। परदेश में वह दामाद सहित बंदी बना लिया जाता है, और पत्नी लीलावती व बेटी कलावती की पूजा से दोनों छूटते हैं।"
      en: "A merchant named Sadhu promises the worship if he has a child, then puts it off and forgets it. He and his son-in-law are imprisoned far from home, and are freed when his wife Lilavati and daughter Kalavati turn to the Lord."
    verses:
      - original: "सूत जी बोले, “हे श्रेष्ठ मुनियो, अब आगे की कथा सुनिए।” पुराने समय में उल्कामुख नाम के एक बुद्धिमान राजा थे, जो सदा सच बोलते और अपनी इंद्रियों को वश में रखते थे। वे प्रतिदिन मंदिर जाते और दान देकर ब्राह्मणों को संतुष्ट करते थे। उनकी रानी पतिव्रता थीं और उनका मुख कमल जैसा सुंदर था। एक दिन राजा और रानी भद्रशीला नदी के तट पर सत्यनारायण भगवान का व्रत कर रहे थे।"
        translations:
          simple:
            en: "Suta said, “Listen, best of sages, to what happened next.” There was once a wise king named Ulkamukha, who always spoke the truth and was master of his senses. Every day he went to the temple and gladdened the brahmins with his gifts. His queen was a devoted wife, with a face as lovely as a lotus. One day the two were keeping the vrat of Satyanarayan on the bank of the river Bhadrashila."
      - original: "उसी समय साधु नाम का एक वैश्य व्यापार के लिए बहुत-सा धन लेकर उधर से निकला। नाव किनारे लगाकर वह राजा के पास आया और विनय से बोला, “महाराज, इतनी भक्ति से आप यह क्या कर रहे हैं? मैं भी जानना चाहता हूँ।” राजा ने कहा, “हे साधु, संतान की कामना से मैं अपने परिवार के साथ अतुल तेज वाले भगवान विष्णु का व्रत और पूजन कर रहा हूँ।”"
        translations:
          simple:
            en: "Just then a merchant named Sadhu came sailing past, laden with riches for trade. He moored his boat, went up to the king and asked humbly, “What is it, Your Majesty, that you are doing with such devotion? I should dearly like to know.” The king replied, “Sadhu, my family and I are worshipping Vishnu, whose splendour has no equal, in the hope of having children.”"
      - original: "साधु ने आदर से कहा, “महाराज, मुझे भी इसकी पूरी विधि बताइए, मैं भी यह व्रत करूँगा। मेरे घर में भी कोई संतान नहीं है।” विधि जानकर वह व्यापार से लौटा और आनंद के साथ घर पहुँचा। उसने अपनी पत्नी लीलावती को संतान देने वाले उस व्रत की सारी बात सुनाई। फिर बोला, “जब हमारे संतान होगी, तब मैं यह व्रत करूँगा।”"
        translations:
          simple:
            en: "Sadhu said respectfully, “Teach me the whole rite, Your Majesty, and I will do as you say. I too have no child.” Having learnt it, he turned back from his trading and came home full of joy. He told his wife Lilavati all about the vrat. Then he declared, “When a child is born to us, I will keep it.”"
      - original: "लीलावती धर्म में मन रखने वाली पतिव्रता स्त्री थी। सत्यनारायण भगवान की कृपा से वह गर्भवती हुई और दसवें महीने उसने रत्न जैसी कन्या को जन्म दिया। बच्ची शुक्ल पक्ष के चंद्रमा की तरह दिन-दिन बढ़ने लगी और उसका नाम कलावती रखा गया। एक दिन लीलावती ने मीठे स्वर में पति को याद दिलाया, “स्वामी, आपने जिस व्रत का संकल्प किया था, उसे अब करते क्यों नहीं?” साधु ने कहा, “प्रिये, इसके विवाह के समय कर लूँगा।” पत्नी को यों समझाकर वह नगर को चला गया।"
        translations:
          simple:
            en: "Lilavati was a good and faithful woman, and by the grace of Satyanarayan she conceived, and in the tenth month bore a jewel of a daughter. The child grew day by day like the waxing moon, and they named her Kalavati. One day Lilavati gently reminded her husband, “Why do you not keep the vrat that you promised?” Sadhu answered, “I will do it at her wedding, my dear.” Having soothed her with this, he went off to the town."
      - original: "पिता के घर में पलते-बढ़ते कलावती सयानी हो गई। एक दिन साधु ने उसे सखियों के साथ देखा, तो घरवालों से सलाह करके दूत को बुलाया और कहा, “जाओ, बेटी के लिए कोई श्रेष्ठ वर खोजो।” दूत कांचन नगर गया और वहाँ से एक सुंदर, गुणवान वैश्य-पुत्र को ले आया। उसे देखकर साधु का मन संतुष्ट हो गया और उसने भाई-बंधुओं के बीच विधि-विधान से कन्या का विवाह कर दिया। पर दुर्भाग्य से वह उस समय भी व्रत करना भूल गया, और भगवान उससे रुष्ट हो गए।"
        translations:
          simple:
            en: "The years passed, and Kalavati grew up in her father’s house. Seeing her one day among her friends, Sadhu took counsel and told a messenger, “Go and find a worthy bridegroom for my daughter.” The man travelled to the city of Kanchana and brought back a merchant’s son, handsome and full of good qualities. Well pleased, Sadhu gave her in marriage with every rite, surrounded by his kin. But by ill fortune he forgot the vrat even then, and the Lord was displeased."
      - original: "कुछ समय बाद अपने काम में चतुर साधु दामाद को साथ लेकर व्यापार करने निकला। दोनों समुद्र के पास बसे सुंदर रत्नसारपुर में पहुँचे और राजा चंद्रकेतु के उस नगर में व्यापार करने लगे। सत्यनारायण भगवान ने देखा कि साधु अपनी प्रतिज्ञा से फिर गया है। उन्होंने शाप दिया, “इसे बड़ा कठिन और दारुण दुख भोगना पड़ेगा।”"
        translations:
          simple:
            en: "Some time later Sadhu, who was skilled in his business, set out to trade and took his son-in-law with him. They came to beautiful Ratnasarapura near the sea, the city of King Chandraketu, and began to buy and sell there. Satyanarayan saw that the merchant had gone back on his word. He pronounced a curse, saying, “A hard and bitter sorrow shall come upon him.”"
      - original: "एक दिन एक चोर राजा का धन चुराकर भागा और वहीं आ पहुँचा जहाँ ये दोनों ठहरे थे। सिपाहियों को पीछे आते देखकर वह डर गया और धन वहीं छोड़कर गायब हो गया। सिपाहियों ने राजा का धन व्यापारियों के पास पड़ा देखा, तो ससुर और दामाद दोनों को बाँध लिया। वे खुशी से दौड़ते हुए दरबार में पहुँचे और बोले, “महाराज, हम दो चोर पकड़ लाए हैं, इन्हें देखकर आज्ञा दीजिए।”"
        translations:
          simple:
            en: "One day a thief made off with the king’s treasure and ran to the very spot where the two merchants were lodging. Seeing the guards close behind, he dropped it there in fright and slipped out of sight. The guards found the royal treasure beside the merchants and tied them both up. They hurried to the court in triumph and cried, “We have caught two thieves, Your Majesty; look at them and give your order.”"
      - original: "राजा ने बिना जाँच-विचार किए आज्ञा दे दी, और दोनों को कसकर बाँधकर किले के कारागार में डाल दिया गया। वे बहुत कहते रहे कि हम निर्दोष हैं, पर भगवान की माया से किसी ने उनकी एक न सुनी। उनका अपना कमाया हुआ धन भी राजा चंद्रकेतु ने ले लिया।"
        translations:
          simple:
            en: "The king gave his order without any inquiry, and the two were bound fast and thrown into the prison of the great fort. They pleaded that they were innocent, but through the Lord’s maya, his power of illusion, no one heard a word they said. King Chandraketu seized their own goods as well."
      - original: "उसी शाप से घर पर लीलावती और कलावती पर भी विपत्ति आ पड़ी। घर में जो कुछ धन था, सब चोर ले गए। तन से रोगी और मन से दुखी लीलावती भूख-प्यास की मारी, अन्न की चिंता में घर-घर भटकने लगी। लाड़ से पली कलावती को भी रोज़ इसी तरह भटकना पड़ता था।"
        translations:
          simple:
            en: "Under the same curse, misfortune fell on Lilavati and Kalavati at home. Thieves carried away everything in the house. Sick in body and heavy at heart, hungry and thirsty, Lilavati went from door to door in search of food. Kalavati, who had been raised so tenderly, had to do the same each day."
      - original: "एक दिन भूख से व्याकुल कलावती एक ब्राह्मण के घर पहुँची, जहाँ सत्यनारायण भगवान का व्रत हो रहा था। उसने वहीं बैठकर कथा सुनी, भगवान से प्रार्थना की और प्रसाद पाकर रात को घर लौटी। माँ ने प्यार से पूछा, “बेटी, इतनी रात तक कहाँ रही, तेरे मन में क्या है?” कलावती झट बोली, “माँ, आज मैंने एक ब्राह्मण के घर सत्यनारायण भगवान का व्रत देखा, जो मन की कामना पूरी करने वाला है।”"
        translations:
          simple:
            en: "One day, weak with hunger, Kalavati came to a brahmin’s house where the vrat of Satyanarayan was being kept. She sat down and heard the story, made her prayer, ate the prasad and came home after dark. Her mother asked lovingly, “Where have you been so late, my child, and what is on your mind?” Kalavati answered at once, “Mother, at a brahmin’s house I saw the vrat of Satyanarayan, which grants what the heart asks.”"
      - original: "बेटी की बात सुनते ही लीलावती प्रसन्न होकर व्रत की तैयारी में लग गई। उसने अपने सगे-संबंधियों के साथ सत्यनारायण भगवान का पूजन किया। फिर आँचल फैलाकर विनती की, “हे प्रभु, मेरे पति और दामाद जल्दी घर लौट आएँ। उन दोनों से जो अपराध हुआ है, उसे क्षमा कर दीजिए।”"
        translations:
          simple:
            en: "No sooner had Lilavati heard this than she gladly began to prepare for the vrat. She gathered her relatives and worshipped Satyanarayan with them. Then she prayed, “Lord, let my husband and my son-in-law come home soon. Forgive them both the wrong that they have done.”"
      - original: "इस व्रत से भगवान संतुष्ट हो गए। उन्होंने राजा चंद्रकेतु को स्वप्न में दर्शन देकर कहा, “राजन, सवेरा होते ही उन दोनों बंदी व्यापारियों को छोड़ दो और उनका जो धन तुमने लिया है, सब लौटा दो। ऐसा न किया तो मैं राज्य, धन और पुत्रों सहित तुम्हारा नाश कर दूँगा।” इतना कहकर भगवान अंतर्धान हो गए। सुबह राजा ने सभा में सबको अपना स्वप्न सुनाया और आज्ञा दी, “दोनों व्यापारियों को तुरंत छोड़ दो।”"
        translations:
          simple:
            en: "The Lord was pleased with her worship. He appeared to King Chandraketu in a dream and said, “At daybreak, king, release the two merchants and give back all that you took from them. If you do not, I will bring you to ruin, with your kingdom, your wealth and your sons.” With that he was gone. In the morning the king told his dream to the whole court and commanded, “Set the two merchants free at once.”"
      - original: "सेवक दोनों को कारागार से निकालकर राजा के सामने ले आए। उन्होंने राजा को प्रणाम किया, पर पिछली बातें याद करके डर के मारे उनके मुँह से बोल न निकला। राजा ने आदर से कहा, “भाग्य के फेर से आप लोगों ने बड़ा दुख पाया, पर अब डरने की कोई बात नहीं।” फिर उनकी बेड़ियाँ हटवाईं, हजामत बनवाई और नए वस्त्र-आभूषण देकर मीठे वचनों से उनका सम्मान किया।"
        translations:
          simple:
            en: "The servants brought the two out of prison and led them before the king. They bowed to him, but remembering what had happened before, they were too frightened to speak. The king said kindly, “Fate has brought you great suffering, but there is nothing to fear now.” He had their chains taken away and a barber sent for, and he honoured them with new clothes, ornaments and gracious words."
      - original: "राजा ने उनका जितना धन लिया था, उसका दुगुना लौटाया और कहा, “हे साधु, अब अपने घर जाओ।” दोनों ने प्रणाम करके कहा, “महाराज, आपकी कृपा से अब हम चलते हैं।” और वे अपने घर की ओर चल पड़े। श्री सत्यनारायण व्रत कथा का तीसरा अध्याय पूरा हुआ। बोलिए श्री सत्यनारायण भगवान की जय!"
        translations:
          simple:
            en: "The king gave back twice as much as he had taken and said, “Go home now, Sadhu.” They bowed and answered, “By your kindness, Your Majesty, we shall.” And so the two turned towards home. Here ends the third chapter. Let us all say, glory to Lord Satyanarayan!"
  - title: { hi: "दंडी स्वामी की परीक्षा और छूटा हुआ प्रसाद", en: "The Monk’s Test and the Uneaten Prasad" }
    summary:
      hi: "संन्यासी के वेश में आए भगवान से साधु झूठ बोलता है और उसका धन लता-पत्ते बन जाता है; क्षमा माँगने पर वह लौट आता है। कलावती प्रसाद छोड़कर पति से मिलने दौड़ती है, और प्रसाद ग्रहण करने पर ही उसे देख पाती है।"
      en: "Sadhu lies to the Lord, who comes as a monk, and his cargo turns to leaves until he begs forgiveness. Kalavati runs to meet her husband without eating the prasad, the blessed food, and finds him only after going back for it."
    verses:
      - original: "सूत जी ने आगे सुनाया कि साधु ने मंगलाचार किया, ब्राह्मणों को दान दिया और अपने नगर की यात्रा आरंभ की। वह कुछ ही दूर गया था कि सत्यनारायण भगवान ने उसकी परीक्षा लेनी चाही। वे दंडी संन्यासी का वेश धरकर आए और पूछा, “हे साधु, तुम्हारी नाव में क्या भरा है?”"
        translations:
          simple:
            en: "Suta went on to tell how Sadhu said the prayers for a safe journey, gave gifts to the brahmins and set sail for his own city. He had not gone far when Satyanarayan chose to test him. The Lord came as a wandering monk with a staff in his hand and asked, “What are you carrying in your boat, Sadhu?”"
      - original: "धन के मद में चूर दोनों व्यापारी तिरस्कार से हँस पड़े। साधु बोला, “दंडी महाराज, क्यों पूछते हो, क्या कुछ मुद्राएँ लेने का मन है? मेरी नाव में तो बस लता-पत्ते भरे हैं।” ऐसा रूखा उत्तर सुनकर भगवान ने कहा, “तुम्हारा वचन सत्य हो।” यह कहकर वे वहाँ से चल दिए और कुछ दूर जाकर समुद्र के किनारे बैठ गए।"
        translations:
          simple:
            en: "Giddy with their riches, the two merchants laughed in scorn. Sadhu said, “Why do you ask, monk, are you hoping for a few coins? There is nothing in my boat but creepers and leaves.” To this harsh answer the Lord said only, “May your words be true.” Then he walked a little way off and sat down by the sea."
      - original: "दंडी के जाने के बाद साधु नित्यकर्म से निपटकर लौटा, तो नाव को पानी में ऊपर उठी देखकर चकित रह गया। भीतर झाँका तो सचमुच लता-पत्ते ही भरे थे, और वह मूर्च्छित होकर धरती पर गिर पड़ा। होश आने पर वह गहरी चिंता में डूब गया। तब दामाद ने कहा, “पिताजी, शोक क्यों करते हैं, यह उन्हीं दंडी स्वामी का शाप है। वे सब कुछ करने में समर्थ हैं। चलिए, उन्हीं की शरण में चलें, वहीं हमारी बिगड़ी बनेगी।”"
        translations:
          simple:
            en: "When Sadhu had finished his daily rites, he was astonished to see the boat riding high in the water. He looked inside, found nothing but creepers and leaves, and fell to the ground in a faint. He came round only to sink into despair. His son-in-law said, “Do not grieve, father, for this is the monk’s curse. There is surely nothing that he cannot do. Let us go and seek his protection, and all may yet be well.”"
      - original: "दामाद की बात मानकर साधु दंडी स्वामी के पास गया और भक्ति से उनके चरणों में झुक गया। वह बार-बार प्रणाम करता और रो-रोकर कहता, “मैंने आपके सामने जो झूठ बोला, मेरा वह अपराध क्षमा कीजिए।” उसे बिलखता देखकर भगवान बोले, “रो मत, मेरी बात सुन। अरे नासमझ, तू मेरी पूजा से मुँह मोड़ता रहा, इसी से मेरी आज्ञा से तुझे बार-बार दुख मिला।”"
        translations:
          simple:
            en: "Sadhu took this advice, went to the monk and fell reverently at his feet. Bowing again and again, he sobbed, “Forgive me for the lie that I told you.” Seeing him weep, the Lord said, “Do not cry, but listen to me. You turned your back on my worship, foolish man, and it is by my command that sorrow has found you time after time.”"
      - original: "यह सुनकर साधु भगवान की स्तुति करने लगा, “हे प्रभु, आपकी माया से मोहित ब्रह्मा आदि देवता भी आपके अद्भुत रूप और गुणों को नहीं जानते। फिर उसी माया में भूला हुआ मैं मूर्ख आपको कैसे पहचानता? अब प्रसन्न हो जाइए, मैं अपनी सामर्थ्य भर आपकी पूजा करूँगा। मैं आपकी शरण में हूँ, मेरी रक्षा कीजिए और मेरा धन पहले जैसा कर दीजिए।”"
        translations:
          simple:
            en: "At this Sadhu began to praise him, saying, “Lord, even Brahma and the gods of heaven are so bewildered by your maya that they do not know your wondrous form and nature. How then could a fool like me, lost in that same maya, have known you? Be gracious, and I will worship you with all the means I have. I have come to you for refuge; protect me, and let my goods be as they were.”"
      - original: "भक्ति भरे वचन सुनकर भगवान प्रसन्न हुए और मनचाहा वर देकर वहीं अंतर्धान हो गए। साधु नाव पर चढ़ा तो वह पहले की तरह धन से भरी थी। वह बोल उठा, “सत्यदेव की कृपा से मेरा मनोरथ पूरा हुआ!” उसने अपने साथियों सहित विधि से भगवान की पूजा की और नाव सँभालकर आनंद से अपने देश को चला। नगर दिखाई देने पर उसने दामाद से कहा, “देखो, वह रही मेरी रत्नपुरी!” फिर अपने धन के रखवाले को दूत बनाकर घर भेजा।"
        translations:
          simple:
            en: "Pleased by these heartfelt words, the Lord granted his wish and vanished. Sadhu climbed aboard, found the boat full of riches once more, and cried, “By the grace of the Lord of truth, my prayer is answered!” He performed the worship with his companions, made the boat ready and sailed joyfully for his own land. At last he called to his son-in-law, “Look, there is my Ratnapuri!” And he sent the keeper of his treasure ahead with the news."
      - original: "दूत नगर में पहुँचा और लीलावती को हाथ जोड़कर प्रणाम करके बोला, “सेठ जी दामाद और सब साथियों के साथ बहुत-सा धन लेकर नगर के पास आ गए हैं।” यह सुनकर लीलावती के हर्ष का ठिकाना न रहा। उसने सत्यनारायण भगवान की पूजा पूरी की और बेटी से कहा, “मैं उनके दर्शन को जाती हूँ, तू भी जल्दी आ जा।” कलावती ने भी पूजा तो पूरी कर ली, पर उतावली में प्रसाद लिए बिना ही पति से मिलने दौड़ पड़ी।"
        translations:
          simple:
            en: "The messenger found Lilavati, bowed with joined palms and said, “The master is just outside the city with his son-in-law, all his companions and a great store of wealth.” Her joy knew no bounds. She completed her worship of Satyanarayan and told her daughter, “I am going to meet them, so come quickly after me.” Kalavati finished the worship too, but in her eagerness she ran to her husband and left the prasad uneaten."
      - original: "प्रसाद के इस अनादर से सत्यदेव रुष्ट हो गए और उन्होंने उसके पति को धन से भरी नाव सहित जल में डुबो दिया। कलावती घाट पर पहुँची तो पति कहीं दिखाई न दिया, और वह रोती हुई धरती पर गिर पड़ी। नाव का यह हाल और बेटी का दुख देखकर साधु काँप उठा और बोला, “यह कैसा अचरज हो गया?” सब मल्लाह भी चिंता में पड़ गए।"
        translations:
          simple:
            en: "Displeased at this slight to his prasad, the Lord drew her husband under the water, with the boat and all its riches. Kalavati reached the shore, could not see him anywhere, and fell weeping to the ground. Sadhu trembled at the loss of the boat and his daughter’s grief, and cried, “What strange thing is this?” The boatmen too stood about in dismay."
      - original: "बेटी की दशा देखकर लीलावती व्याकुल हो गई और विलाप करती हुई पति से बोली, “अभी-अभी तो दामाद यहीं थे, नाव समेत कहाँ ओझल हो गए? न जाने किस देवता की अवहेलना हमसे हुई है। सत्यदेव की महिमा को भला कौन जान सकता है!” यह कहकर उसने बेटी को गोद में भर लिया और परिवार वालों के साथ फूट-फूटकर रोने लगी।"
        translations:
          simple:
            en: "Beside herself at the sight of her daughter, Lilavati cried to her husband, “He was here only a moment ago, so how can he have vanished, boat and all? I do not know which god we have neglected. Who can fathom the greatness of the Lord of truth?” She gathered her daughter into her lap and wept, and all the family wept with her."
      - original: "पति के वियोग में कलावती ने उसकी खड़ाऊँ उठा लीं और उसी के पीछे चले जाने की ठान ली। यह देखकर साधु और लीलावती का कलेजा फटने लगा। साधु ने सोचा, “हो न हो, यह सत्यदेव की ही लीला है और मैं उनकी माया में भटक गया हूँ।” उसने सबको बुलाकर कहा, “मैं अपनी पूरी सामर्थ्य से सत्यनारायण भगवान की पूजा करूँगा।” फिर वह धरती पर लेटकर भगवान को बार-बार दंडवत प्रणाम करने लगा।"
        translations:
          simple:
            en: "In her grief Kalavati took up her husband’s wooden sandals and made up her mind to follow where he had gone. The sight nearly broke her parents’ hearts. Sadhu thought, “This must be the doing of the Lord of truth, and I have lost my way in his maya.” He called everyone together and vowed, “I will worship Satyanarayan with all the means I have.” Then he stretched himself on the ground and bowed to the Lord again and again."
      - original: "दीनों के रखवाले, भक्तवत्सल भगवान को दया आ गई। आकाश से वाणी हुई, “हे साधु, तेरी बेटी मेरा प्रसाद छोड़कर पति को देखने चली आई है, इसी से उसका पति दिखाई नहीं देता। वह घर जाकर प्रसाद ग्रहण करे और फिर लौटे, तो उसे उसका पति अवश्य मिलेगा।” यह सुनते ही कलावती दौड़कर घर गई और उसने प्रसाद खाया। लौटकर आई तो उसका पति सामने खड़ा था।"
        translations:
          simple:
            en: "The Lord, who shelters the helpless and loves his devotees, took pity on them. A voice came from the sky, saying, “Sadhu, your daughter left my prasad to come and see her husband, and that is why he is hidden from her. Let her go home, eat it and return, and she will surely find him.” Kalavati ran home at once and ate the prasad. When she came back, there stood her husband before her."
      - original: "कलावती ने पिता से कहा, “पिताजी, अब घर चलिए, देर क्यों करते हैं?” साधु ने प्रसन्न होकर वहीं विधि-विधान से सत्यदेव का पूजन किया और धन तथा बंधु-बांधवों के साथ अपने घर आया। तब से वह हर पूर्णिमा और संक्रांति को भगवान की पूजा करता रहा, और इस लोक में सुख भोगकर अंत में सत्यपुर को गया। श्री सत्यनारायण व्रत कथा का चौथा अध्याय पूरा हुआ। बोलिए श्री सत्यनारायण भगवान की जय!"
        translations:
          simple:
            en: "Kalavati said, “Come home now, father, why do you wait?” Filled with contentment, Sadhu worshipped the Lord of truth there with every rite, and went home with his wealth and his people. Ever afterwards he held the worship at each full moon and each Sankranti, the day when the sun enters a new sign, and after a happy life he went to Satyapura. Here ends the fourth chapter. Let us all say, glory to Lord Satyanarayan!"
  - title: { hi: "राजा तुंगध्वज और ग्वाले", en: "King Tungadhvaja and the Cowherds" }
    summary:
      hi: "राजा तुंगध्वज अभिमान में ग्वालों का दिया प्रसाद छोड़ देते हैं और सब कुछ खोकर उन्हीं के साथ पूजा करने लौटते हैं। अंत में सूत जी व्रत की महिमा और कथा के भक्तों के अगले जन्म बताते हैं।"
      en: "Proud King Tungadhvaja spurns the blessed food offered by cowherds, loses everything, and returns to worship beside them. Suta closes with the praise of the observance and the next lives of those who kept it."
    verses:
      - original: "सूत जी बोले, “हे श्रेष्ठ मुनियो, एक कथा और सुनिए।” तुंगध्वज नाम के एक राजा थे, जो प्रजा के पालन में सदा लगे रहते थे, पर भगवान का प्रसाद ठुकराकर उन्होंने भी दुख पाया। एक दिन वे वन में गए और बहुत-से पशुओं का शिकार करके एक बरगद के नीचे आए। वहाँ ग्वाले अपने भाई-बंधुओं के साथ बड़े संतोष और भक्ति से सत्यनारायण भगवान की पूजा कर रहे थे।"
        translations:
          simple:
            en: "Suta said, “Best of sages, hear one story more.” There was a king named Tungadhvaja who cared well for his people, yet even he came to grief by spurning the Lord’s prasad. One day, after hunting many animals in the forest, he came to the foot of a banyan tree. There some cowherds and their families were worshipping Satyanarayan, contented and full of devotion."
      - original: "राजा ने पूजा देखी, पर अभिमान के मारे न पास गए, न भगवान को सिर झुकाया। भोले ग्वाले फिर भी प्रसाद लेकर आए और आदर से राजा के सामने रख गए। लौटकर उन सबने जी भरकर प्रसाद पाया। राजा ने उस प्रसाद को छुआ तक नहीं और उसे वहीं छोड़कर चल दिए।"
        translations:
          simple:
            en: "The king saw the worship, but in his pride he would neither go near nor bow his head. The cowherds brought him some prasad all the same, and set it respectfully before him. Then they went back and ate their own share to their hearts’ content. The king left his lying there untouched and went on his way."
      - original: "इसके बाद राजा पर भारी विपत्ति आई। उनके सौ पुत्र और सारा धन-धान्य नष्ट हो गया। तब उन्होंने मन में विचार किया, “निश्चय ही यह सब सत्यदेव के रुष्ट होने से हुआ है। अब मैं वहीं जाऊँगा जहाँ उनकी पूजा हो रही थी।” ऐसा निश्चय करके वे ग्वालों के पास लौट चले।"
        translations:
          simple:
            en: "Then a great calamity fell upon him. His hundred sons were lost, and with them all his wealth and grain. He thought it over and said to himself, “Surely it is the Lord of truth who has taken all this from me. I will go back to where he was being worshipped.” With his mind made up, he returned to the cowherds."
      - original: "इस बार राजा अपना अभिमान छोड़कर उन्हीं ग्वालों के बीच बैठे। उनके साथ मिलकर उन्होंने श्रद्धा और भक्ति से विधिपूर्वक सत्यनारायण भगवान की पूजा की। भगवान की कृपा से उनके पुत्र और धन-धान्य उन्हें फिर मिल गए। इस लोक में सुख भोगकर अंत में वे भी सत्यपुर को गए।"
        translations:
          simple:
            en: "This time the king put his pride aside and sat down among them. Side by side with the cowherds he worshipped Satyanarayan with faith, love and every proper rite. By the Lord’s grace his sons and his wealth were his again. After a happy life he too went to Satyapura."
      - original: "सूत जी ने कहा, “जो इस परम दुर्लभ व्रत को करता है और भक्ति से यह पवित्र कथा सुनता है, उसे सत्यदेव की कृपा से धन-धान्य मिलता है। निर्धन धन पाता है, बंदी बंधन से छूटता है और डरे हुए का भय जाता रहता है। मनचाहा फल भोगकर वह अंत में सत्यपुर को जाता है। हे ऋषियो, यही सत्यनारायण का वह व्रत है जिसे करके मनुष्य सब दुखों से छूट जाता है।”"
        translations:
          simple:
            en: "Suta said, “Whoever keeps this rarest of vrats and hears this holy story with devotion receives wealth and grain by the Lord’s grace. The poor find plenty, the captive is set free, and the fearful lose their fear. Having enjoyed what they longed for, they go at last to Satyapura. Such, sages, is the vrat of Satyanarayan, by which a person is freed from every sorrow.”"
      - original: "वे आगे बोले, “कलियुग में सत्य की पूजा विशेष फल देने वाली है। उन्हीं भगवान को कोई काल कहेगा, कोई सत्य, कोई ईश, कोई सत्यनारायण और कोई सत्यदेव। वही सनातन विष्णु अनेक रूप धरकर सबके मनोरथ पूरे करते हैं और कलियुग में सत्यव्रत के रूप में रहेंगे। जो इस कथा को नित्य पढ़ता या सुनता है, सत्यदेव की कृपा से उसके पाप मिट जाते हैं।”"
        translations:
          simple:
            en: "He continued, “In the Kali age the worship of Truth is especially fruitful. Some will call him Time, some Truth and some the Lord; some will say Satyanarayan, and others Satyadeva. He is the one eternal Vishnu, who takes many forms to answer the hopes of all, and in the Kali age he will be present as the vow of truth itself. Those who read or hear this story daily have their sins washed away by his grace.”"
      - original: "“हे मुनीश्वरो, जिन्होंने पहले यह व्रत किया था, अब उनके अगले जन्म भी सुन लीजिए। काशी के वे बुद्धिमान ब्राह्मण शतानंद अगले जन्म में सुदामा हुए और श्रीकृष्ण का ध्यान करके उन्होंने मोक्ष पाया। लकड़ियाँ ढोने वाला भील निषादराज गुह हुआ और श्रीराम की सेवा करके मुक्त हुआ। महाराज उल्कामुख राजा दशरथ हुए और श्रीरंगनाथ की पूजा करके वैकुंठ को गए।”"
        translations:
          simple:
            en: "“Now hear, great sages, what became of those devotees in their next lives. Shatananda, the wise brahmin of Kashi, was born as Sudama, and won liberation by meditating on Krishna. The woodcutter, a man of the Bhil people, became the chieftain Guha, and won liberation by serving Rama. King Ulkamukha became King Dasharatha, who worshipped Vishnu as Ranganatha and went to his heaven, Vaikuntha.”"
      - original: "“साधु वैश्य धर्मात्मा और वचन के पक्के राजा मोरध्वज हुए, जिन्होंने आरे से चीरकर अपना आधा शरीर तक दान कर दिया और मोक्ष पाया। महाराज तुंगध्वज स्वायंभुव मनु हुए और सबको भगवान की भक्ति में लगाकर वैकुंठ को गए। और वे सब ग्वाले ब्रजमंडल के गोप बने, जो राक्षसों का संहार करके गोलोक को गए।”"
        translations:
          simple:
            en: "“Sadhu the merchant became the righteous King Moradhvaja, so true to his word that he gave away half his own body, cut with a saw, and won liberation. King Tungadhvaja became Svayambhuva Manu, the forefather of humankind, who led everyone to love the Lord and then went to Vaikuntha. And the cowherds were born in Krishna’s land of Braj, where they overcame the demons and went at last to Goloka, his eternal home.”"
      - original: "इस प्रकार सूत जी ने नैमिषारण्य में शौनक आदि ऋषियों को यह पवित्र कथा सुनाई। पाँचवें अध्याय के साथ श्री सत्यनारायण व्रत कथा संपूर्ण हुई। बोलिए श्री सत्यनारायण भगवान की जय!"
        translations:
          simple:
            en: "This is the holy story that Suta told to Shaunaka and the sages in the forest of Naimisha. Here ends the fifth chapter, and with it the story of Satyanarayan. Let us all say, glory to Lord Satyanarayan!"
