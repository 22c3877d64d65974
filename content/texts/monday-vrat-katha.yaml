title: { hi: "सोमवार व्रत कथा", en: "Monday Vrat Katha" }
aliases: ["somvar vrat katha", "somwar vrat katha", "sawan somvar katha", "monday fast story", "shiv ji ki kahani", "bholenath ki katha", "सावन सोमवार की कथा", "साहूकार की कथा"]
category: katha
deity: shiva
language: hi
introduction:
  hi: "शिवभक्त साहूकार और उसके अल्पायु पुत्र की यह कथा उत्तर भारत की मौखिक परंपरा से आती है। इसे सोमवार के व्रत में, विशेषकर सावन में, शिव-पार्वती की पूजा के बाद सुनते हैं; सोलह सोमवार और सोम प्रदोष की कथाएँ अलग हैं। इसका पूर्वार्ध इंटरनेट पर प्रकाशित प्रचलित कथाओं से मिलाया गया है। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, रोगी, बहुत दुर्बल लोग और जिन्हें मधुमेह हो या नियमित दवा लेनी हो, वे उपवास न रखें; कथा बिना उपवास के भी सुनी जा सकती है।"
  en: "This katha (sacred story) of a devout merchant and his short-lived son comes from North Indian oral tradition. It is heard after worshipping Shiva and Parvati during the Monday vrat (fast), especially in the month of Shravana; the Sixteen Mondays and Pradosh fasts have stories of their own. Its first half was checked against popular tellings published online. Children and anyone who is pregnant, breastfeeding, ill, frail, diabetic or on regular medicine should not fast; the story may be heard without fasting."
provenance:
  note:
    hi: "यह उत्तर भारत की मौखिक परंपरा की कथा का एआई का लिखा पुनर्कथन है। साहूकार का व्रत, बारह वर्ष की आयु का वर, काशी की यात्रा, दूल्हे का बदला जाना और चुनरी का संदेश धार्मिक वेबसाइटों पर छपी कथाओं से मिलाए गए हैं; किसी पुराण या छपी व्रत-पुस्तक से मिलान नहीं हुआ। काशी में बालक का जी उठना और घर लौटना प्रचलित कथा के अनुसार हैं, पर उनका मिलान नहीं हो सका। संवाद हमारे शब्दों में हैं। बालक की आयु अलग-अलग कथाओं में अलग मिलती है, और कुछ में वर स्वप्न में मिलता है। प्रचलित कथा में माता-पिता बेटे के न लौटने पर प्राण त्यागने का प्रण लेते हैं; यहाँ वे केवल उसकी राह देखते हैं। राजकुमार की आँख के लिए कहा जाने वाला अपमानजनक शब्द भी नहीं रखा गया है।"
    en: "This is an AI-written retelling of a story from North Indian oral tradition. The merchant’s fast, the boon of twelve years, the journey to Kashi, the exchange of bridegrooms and the message on the veil were checked against tellings on devotional websites, not against a Purana or a printed booklet. The boy’s revival in Kashi and his homecoming follow the customary telling and were not checked. The dialogue is in our own words. Tellings differ on the boy’s span of life, and in some the boon comes in a dream. In the customary telling the parents vow to end their lives if he does not return; here they only watch for him. The slighting word for the prince’s blind eye is also dropped."
chapters:
  - verses:
      - original: "किसी नगर में एक बड़ा धनी साहूकार रहता था। उसके घर में किसी वस्तु की कमी न थी, पर संतान न होने से वह सदा उदास रहता था। पुत्र की कामना से वह हर सोमवार को व्रत रखता और शिव-पार्वती का पूजन करता। साँझ होते ही शिवालय में जाकर दीपक जलाता। बरसों बीत गए, पर उसका यह नियम कभी न टूटा।"
        translations:
          simple:
            en: "In a certain city lived a very wealthy merchant. His house lacked for nothing, yet he was always sad, because he had no child. In the hope of a son he fasted every Monday and worshipped Shiva and Parvati. As evening fell he would go to their temple and light a lamp. Years went by, and he never once broke this rule."
      - original: "उसकी भक्ति देखकर एक दिन माता पार्वती ने शिव जी से कहा, “स्वामी, यह साहूकार आपका सच्चा भक्त है, इसकी मनोकामना पूरी कर दीजिए।” शिव जी बोले, “पार्वती, यह संसार कर्म का खेत है। किसान जैसा बीज बोता है, वैसी ही फसल काटता है। इसी तरह हर प्राणी अपने कर्मों का फल पाता है।”"
        translations:
          simple:
            en: "Seeing his devotion, Mother Parvati said to Shiva one day, “My lord, this merchant is your true devotee, so please grant him his wish.” Shiva answered, “Parvati, this world is a field of deeds. A farmer reaps whatever he has sown. In the same way, every creature receives the fruit of its own actions.”"
      - original: "पर माता का मन न माना और वे बोलीं, “नाथ, आप ही अपने भक्तों का दुख न हरेंगे, तो वे किसके द्वार पर जाएँगे?” उनका आग्रह देखकर शिव जी ने कहा, “इसके भाग्य में संतान नहीं है, फिर भी तुम्हारे कहने से मैं इसे पुत्र का वर देता हूँ। पर वह बालक केवल बारह वर्ष जिएगा।”"
        translations:
          simple:
            en: "But the Mother’s heart would not rest, and she said, “If you do not ease your devotees’ sorrow, to whose door shall they go?” Since she pressed him so, Shiva said, “No child is written in his fate, yet for your sake I grant him a son. But the boy will live only twelve years.”"
      - original: "मंदिर में बैठा साहूकार यह सारी बात सुन रहा था। उसने न वरदान का हर्ष मनाया, न छोटी आयु का शोक किया। वह पहले की तरह सोमवार का व्रत और पूजन करता रहा। कुछ समय बाद उसकी पत्नी गर्भवती हुई और दसवें महीने उसने एक सुंदर पुत्र को जन्म दिया। घर में बधाइयाँ गाई गईं और गरीबों को अन्न-वस्त्र बाँटे गए, पर साहूकार ने बारह वर्ष का भेद किसी को न बताया।"
        translations:
          simple:
            en: "The merchant, sitting in the temple, heard every word. He neither rejoiced at the gift nor lamented that it would be so brief. He simply went on with his Monday fast and worship as before. In time his wife conceived, and in the tenth month she bore a beautiful boy. The house rang with songs, and food and clothes were given to the poor, but the merchant told no one the secret of the twelve years."
      - original: "बालक ग्यारह वर्ष का हुआ, तो उस समय की रीति से माँ उसके विवाह की बात करने लगी। साहूकार ने कहा, “अभी नहीं, पहले यह काशी जाकर विद्या पढ़ेगा।” उसने बालक के मामा को बुलाया और बहुत-सा धन देकर कहा, “इसे काशी ले जाओ। राह में जहाँ भी ठहरो, वहाँ यज्ञ करना, ब्राह्मणों को भोजन कराना और दान देते हुए आगे बढ़ना।” माता-पिता के चरण छूकर बालक मामा के साथ चल पड़ा।"
        translations:
          simple:
            en: "When the boy was eleven, his mother began to talk of his marriage, as was the custom in those days. The merchant said, “Not yet, for first he shall go and study in the holy city of Kashi.” He sent for his wife’s brother, gave him a large sum of money and said, “Take him there. Wherever you halt on the way, hold a yajna, an offering into the sacred fire, and feed the brahmins and give alms.” The boy touched his parents’ feet and set out with his uncle."
      - original: "यज्ञ और दान करते हुए मामा-भानजा एक नगर में पहुँचे, जहाँ उस दिन राजा की बेटी का विवाह था। जो राजकुमार बारात लेकर आया था, उसे एक आँख से दिखाई नहीं देता था और उसके पिता ने यह बात कन्या वालों से छिपा रखी थी। उसे डर था कि भेद खुल गया, तो कहीं विवाह ही न रुक जाए। तभी उसकी दृष्टि साहूकार के बेटे पर पड़ी। उसने सोचा, “क्यों न द्वार की रस्म के लिए इसी लड़के को दूल्हा बनाकर भेज दूँ?”"
        translations:
          simple:
            en: "Making their offerings as they went, uncle and nephew came to a city where the king’s daughter was to be married that day. The prince who had come to wed her was blind in one eye, and his father had hidden this from the bride’s family. He was afraid that the wedding would be called off if the secret came out. Just then he caught sight of the merchant’s son. He thought, “Why not send this boy as the bridegroom for the welcome at the gate?”"
      - original: "उसने मामा-भानजे को मना लिया और बालक को दूल्हे के वस्त्र पहनाकर घोड़ी पर बैठा दिया। द्वार की रस्म अच्छी तरह निपट गई, तो वह फिर हाथ जोड़कर बोला, “फेरे भी इसी से करवा दो, मैं तुम्हें बहुत धन दूँगा।” मामा ने हामी भर दी। इस तरह राजकुमारी के फेरे साहूकार के बेटे के साथ पड़ गए।"
        translations:
          simple:
            en: "He talked the two of them round, dressed the boy in wedding clothes and set him on the bridegroom’s mare. When the welcome had gone off well, he pleaded again, “Let him walk round the wedding fire too, and I will reward you richly.” The uncle agreed. And so it was with the merchant’s son that the princess took her marriage vows."
      - original: "पर बालक मन का सच्चा था और यह छल उसे कचोट रहा था। जाने से पहले उसने राजकुमारी की चुनरी के छोर पर लिख दिया, “तुम्हारे फेरे मेरे साथ हुए हैं, पर विदा तुम्हें किसी और के साथ किया जाएगा। उस राजकुमार को एक आँख से दिखाई नहीं देता और यह बात तुमसे छिपाई गई है। मैं साहूकार का बेटा हूँ और पढ़ने के लिए काशी जा रहा हूँ।”"
        translations:
          simple:
            en: "But the boy was honest at heart, and the trick weighed on him. Before leaving, he wrote on the border of the princess’s veil, “You made your vows with me, but you will be sent away with another. That prince is blind in one eye, and it has been kept from you. I am a merchant’s son, and I am going to Kashi to study.”"
      - original: "राजकुमारी ने चुनरी पर लिखी बात पढ़ी, तो बारात के साथ जाने से मना कर दिया। उसने माता-पिता से कहा, “हमारे साथ छल हुआ है, ये मेरे पति नहीं हैं। जिनके साथ मेरे फेरे पड़े हैं, वे काशी पढ़ने गए हैं और मैं यहीं उनकी प्रतीक्षा करूँगी।” सारी बात जानकर राजा ने बेटी को विदा नहीं किया। बारात को खाली हाथ लौटना पड़ा।"
        translations:
          simple:
            en: "When the princess read the words on her veil, she refused to leave with the wedding party. She told her parents, “We have been deceived, and this is not my husband. The one with whom I made my vows has gone to study in Kashi, and I will wait for him here.” On learning the truth, the king kept his daughter at home. The wedding party had to go back without a bride."
      - original: "उधर मामा-भानजा काशी पहुँच गए। बालक मन लगाकर पढ़ने लगा और मामा यज्ञ और दान में लगा रहा। जिस दिन बालक बारह वर्ष का हुआ, उस दिन भी यज्ञ हो रहा था। वह बोला, “मामा जी, आज मेरा जी अच्छा नहीं है।” मामा ने कहा, “बेटा, भीतर जाकर थोड़ा सो ले।” बालक भीतर जाकर लेटा और सोते में ही उसके प्राण निकल गए।"
        translations:
          simple:
            en: "Meanwhile uncle and nephew reached Kashi. The boy gave himself to his studies, and the uncle to offerings and almsgiving. On the day the boy turned twelve, a yajna was under way as usual. He said, “Uncle, I do not feel well today.” His uncle told him, “Go inside, my boy, and sleep a little.” He went in and lay down, and as he slept his life left him."
      - original: "कुछ देर बाद मामा ने भीतर जाकर देखा, तो उसके पैरों तले से धरती खिसक गई। पर उसने सोचा, “अभी रोने लगूँगा, तो यज्ञ अधूरा रह जाएगा।” छाती पर पत्थर रखकर उसने यज्ञ पूरा कराया और ब्राह्मणों को भोजन कराकर विदा किया। उनके जाते ही वह भानजे से लिपटकर दहाड़ें मारकर रोने लगा।"
        translations:
          simple:
            en: "A little later the uncle looked in, and the ground seemed to give way beneath him. But he thought, “If I begin to weep now, the yajna will be left unfinished.” He held back his grief, saw the rite to its end, and fed the brahmins and bade them farewell. The moment they had gone, he threw his arms around his nephew and wept aloud."
      - original: "संयोग से उसी समय शिव जी और माता पार्वती उधर से जा रहे थे। पार्वती जी बोलीं, “स्वामी, यह विलाप मुझसे सुना नहीं जाता, चलिए, इस दुखिया का कष्ट दूर करें।” पास जाकर देखा, तो एक बालक निष्प्राण पड़ा था। शिव जी ने कहा, “पार्वती, यह उसी साहूकार का बेटा है जिसे मैंने बारह वर्ष की आयु दी थी। इसका समय पूरा हो चुका है।”"
        translations:
          simple:
            en: "It happened that Shiva and Parvati were passing that way at that very moment. Parvati said, “My lord, I cannot bear this weeping, so let us go and help the poor soul.” They drew near and saw a boy lying lifeless. Shiva said, “Parvati, this is the merchant’s son, to whom I gave twelve years. His time is complete.”"
      - original: "माता की ममता उमड़ पड़ी और वे बोलीं, “हे महादेव, इसके माता-पिता यह दुख सह न सकेंगे। इसका पिता सब जानते हुए भी बारह बरस से आपका व्रत करता आ रहा है और उसने कभी उलाहना तक नहीं दिया। इस बालक को और आयु दे दीजिए।” उनके बार-बार विनती करने पर भोलेनाथ ने बालक को लंबे जीवन का वर दे दिया। वह आँखें मलता हुआ उठ बैठा और मामा के आँसू खुशी के आँसू बन गए। शिव-पार्वती कैलाश को चले गए।"
        translations:
          simple:
            en: "A mother’s love welled up in her, and she said, “Great Lord, his parents will never survive this grief. His father has known all along, and still he has kept your fast these twelve years without one word of complaint. Give the child more time.” She begged again and again, until kind-hearted Shiva granted the boy a long life. He sat up rubbing his eyes, and his uncle’s tears turned to tears of joy. Shiva and Parvati went on to their home on Mount Kailash."
      - original: "बरसों बाद पढ़ाई पूरी हुई, तो मामा-भानजा पहले की तरह यज्ञ और दान करते हुए घर को चले। राह में वही नगर आया जहाँ विवाह हुआ था, और वहाँ भी उन्होंने यज्ञ किया। राजा ने युवक को पहचान लिया और महल में ले जाकर उसका बड़ा सत्कार किया। राजकुमारी की लंबी प्रतीक्षा पूरी हुई। राजा ने बहुत-सा धन और वस्त्र-आभूषण देकर बेटी को दामाद के साथ विदा किया।"
        translations:
          simple:
            en: "Years later, when his studies were finished, the two started for home, making offerings and giving alms as before. Their road led through the city of the wedding, and there too they held a yajna. The king recognised the young man, brought him to the palace and received him with great honour. The princess’s long wait was over. With gifts of gold, clothes and jewels, the king sent his daughter on her way with her husband."
      - original: "अपने नगर के पास पहुँचकर मामा ने कहा, “मैं आगे जाकर घर में समाचार देता हूँ।” उधर साहूकार और उसकी पत्नी छत पर बैठे काशी की राह ताक रहे थे। उनके प्राण बस इसी आस पर टिके थे कि बेटा कुशल से लौट आए। मामा ने पुकारकर कहा, “नीचे आओ, तुम्हारा बेटा आया है और साथ में बहू भी लाया है!” पहले तो उन्हें विश्वास ही न हुआ, पर मामा ने सौगंध खाई तो दोनों दौड़ते हुए नीचे उतरे।"
        translations:
          simple:
            en: "Near their own city the uncle said, “I will go ahead and take the news to the house.” There the merchant and his wife were sitting on the roof, watching the road from Kashi. Nothing held them to life but the hope that their son might come safely home. The uncle called up, “Come down, your son is here, and he has brought a bride!” At first they could not believe it, but when he swore that it was true, they both came running."
      - original: "माँ ने बेटे और बहू की आरती उतारी और गाजे-बाजे के साथ उन्हें घर में लिया। साहूकार ने शिवालय में जाकर दीपक जलाया और देर तक माथा टेके रहा। उसी रात शिव जी ने उसे स्वप्न में दर्शन देकर कहा, “तेरे सोमवार के व्रत और अटल श्रद्धा से प्रसन्न होकर मैंने तेरे पुत्र को लंबी आयु दी है।” तब से सारा परिवार सोमवार का व्रत करता हुआ सुख से रहने लगा।"
        translations:
          simple:
            en: "The mother circled a lamp before her son and his bride, and they were led into the house with music. The merchant went to the temple, lit his lamp and stayed a long while with his forehead to the ground. That night Shiva came to him in a dream and said, “Your Monday fasts and your unshaken faith have pleased me, and I have given your son a long life.” From then on the whole family kept the Monday fast and lived in happiness."
      - original: "मान्यता है कि जो श्रद्धा से सोमवार का व्रत करता और यह कथा सुनता है, उस पर शिव-पार्वती की कृपा रहती है। हे भोलेनाथ, जैसे आपने साहूकार की सुनी, वैसे ही सबकी सुनना। सुख हो या दुख, हमारा मन आपके चरणों में लगा रहे। बोलिए शंकर भगवान की जय, माता पार्वती की जय!"
        translations:
          simple:
            en: "Tradition holds that the grace of Shiva and Parvati rests on those who keep the Monday fast with faith and hear this story. Gentle Lord, as you heard the merchant’s prayer, so hear the prayers of all. In joy and in sorrow, may our hearts stay at your feet. Let us all say, glory to Lord Shiva, glory to Mother Parvati!"
