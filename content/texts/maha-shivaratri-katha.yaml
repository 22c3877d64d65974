title: { hi: "महाशिवरात्रि व्रत कथा", en: "Maha Shivaratri Katha" }
aliases: ["mahashivratri vrat katha", "shivratri katha", "shivratri ki kahani", "shikari aur hirni ki katha", "gurudruha", "the hunter and the deer", "शिवरात्रि की कथा", "शिकारी की कथा"]
category: katha
deity: shiva
language: hi
introduction:
  hi: "शिकारी गुरुद्रुह और वचन के पक्के हिरनों की यह कथा शिव पुराण की कोटिरुद्र संहिता से आती है। इसे महाशिवरात्रि को शिवलिंग पर जल और बेलपत्र चढ़ाने के बाद या रात के जागरण में सुनते हैं। इसकी मुख्य घटनाएँ इंटरनेट पर प्रकाशित शिव पुराण के पुनर्कथनों से मिलाई गई हैं। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, रोगी, बहुत दुर्बल लोग और जिन्हें मधुमेह हो या नियमित दवा लेनी हो, वे उपवास न रखें; कथा बिना उपवास के भी सुनी जा सकती है।"
  en: "This katha (sacred story) of the hunter Gurudruha and the deer who kept their word comes from the Kotirudra Samhita of the Shiva Purana. It is heard on Maha Shivaratri, Shiva’s great night, after water and bel leaves have been offered, or during the vigil. Its main events were checked against retellings of the Purana published online. Children and anyone who is pregnant, breastfeeding, ill, frail, diabetic or on regular medicine should not fast; the story may be heard without fasting."
provenance:
  note:
    hi: "यह शिव पुराण की कोटिरुद्र संहिता की कथा का एआई का लिखा पुनर्कथन है। भूखा परिवार, बेल के पेड़ पर बीती रात, अनजाने में हुई पूजा, हिरनों का बच्चों सहित लौटना और शिव जी का वरदान इंटरनेट पर प्रकाशित पुराण के पुनर्कथनों से मिलाए गए हैं; संस्कृत मूल से मिलान नहीं हुआ। शपथों के ब्योरे, हिरनों की मुक्ति और व्याधेश्वर नाम का मिलान नहीं हो सका। संवाद हमारे शब्दों में हैं। कुछ कथाओं में शिकारी अगले जन्म में गुह बनता है, और कई घरों की कथा में वह साहूकार का ऋणी चित्रभानु है।"
    en: "This is an AI-written retelling of a story in the Kotirudra Samhita of the Shiva Purana. The hungry family, the night in the bel tree, the unwitting worship, the return of the deer with their young and Shiva’s blessing were checked against online retellings of the Purana, not against the Sanskrit. The details of the oaths, the liberation of the deer and the name Vyadheshvara were not checked. The dialogue is in our own words. In some tellings the hunter becomes Guha in his next life, and in many homes he is Chitrabhanu, a moneylender’s debtor."
chapters:
  - verses:
      - original: "एक बार ऋषियों ने सूत जी से पूछा, “हे सूत जी, शिवरात्रि का उत्तम व्रत पहले किसने किया था? और यदि किसी से यह व्रत अनजाने में हो जाए, तो क्या उसे भी इसका फल मिलता है?” सूत जी बोले, “हे ऋषियो, भोलेनाथ की दया का कोई पार नहीं। इस विषय में एक शिकारी की पुरानी कथा सुनिए।”"
        translations:
          simple:
            en: "The sages once asked Suta, the teller of ancient tales, “Who kept the fast of Shivaratri, the night of Shiva, in days gone by? And if someone keeps it without knowing, does it still bear fruit?” Suta replied, “There is no end to the mercy of Shiva. Listen, and I will tell you an old story about a hunter.”"
      - original: "किसी वन में गुरुद्रुह नाम का एक शिकारी अपने बड़े परिवार के साथ रहता था। वह जितना बलवान था, उतना ही कठोर भी। रोज़ वन के पशुओं को मारता और अवसर मिलने पर राहगीरों को लूट भी लेता। बचपन से आज तक उसने कोई भला काम नहीं किया था। व्रत और पूजा का तो वह नाम भी न जानता था।"
        translations:
          simple:
            en: "In a certain forest a hunter named Gurudruha lived with his large family. He was as hard of heart as he was strong of arm. Every day he killed the creatures of the woods, and when he had the chance he robbed travellers too. From childhood on he had not done one good deed. Of fasting and worship he knew nothing at all."
      - original: "एक दिन घर में खाने को कुछ न बचा। माता-पिता और पत्नी ने कहा, “हम सब भूख से बेहाल हैं, कहीं से कुछ लेकर आओ।” वह धनुष उठाकर निकला और सारा दिन वन में भटकता रहा, पर कोई शिकार हाथ न आया और सूरज डूब गया। उस दिन महाशिवरात्रि थी, जिसका उसे पता न था। सुबह से उसके मुँह में एक दाना भी नहीं गया था, सो अनजाने में ही उसका उपवास हो गया।"
        translations:
          simple:
            en: "One day there was nothing left to eat in the house. His parents and his wife said, “We are all faint with hunger, so go and bring us something.” He took up his bow and roamed the forest all day, but the sun went down and he had caught nothing. Though he did not know it, that day was Maha Shivaratri. Not a morsel had passed his lips since morning, and so, without meaning to, he had kept the fast."
      - original: "उसने सोचा, “बच्चे और बूढ़े माँ-बाप राह देखते होंगे, खाली हाथ घर कैसे जाऊँ? पास ही तालाब है, रात में कोई न कोई पशु वहाँ पानी पीने अवश्य आएगा।” उसने एक पात्र में जल भरा और किनारे खड़े बेल के पेड़ पर चढ़कर बैठ गया। उसी पेड़ के नीचे पत्तों में छिपा एक शिवलिंग था। शिकारी इससे बेखबर, टकटकी लगाए तालाब की ओर देखता रहा।"
        translations:
          simple:
            en: "He thought, “My children and my old parents will be watching for me, so how can I go home with empty hands? There is a pool nearby, and some animal is sure to come and drink in the night.” He filled a pot with water and climbed a bel tree on the bank, the very tree whose leaves are dearest to Shiva. At its foot, hidden in the fallen leaves, stood a Shivling, Shiva’s sacred emblem. Knowing nothing of this, the hunter sat with his eyes fixed on the pool."
      - original: "रात के पहले पहर में एक प्यासी हिरनी वहाँ आई। शिकारी ने झट धनुष पर बाण चढ़ाया। उसके हिलने से पात्र का थोड़ा जल छलका और कुछ बेलपत्र टूटकर नीचे शिवलिंग पर जा गिरे। इस तरह उससे पहले पहर की पूजा हो गई और उसके पाप कटने लगे।"
        translations:
          simple:
            en: "In the first watch of the night a thirsty doe came to the water. The hunter quickly set an arrow to his bow. As he moved, a little water spilled from his pot and a few bel leaves broke loose, and they fell on the Shivling below. So the worship of the first watch was done, and his sins began to fall away."
      - original: "आहट सुनकर हिरनी ने ऊपर देखा और काँपते हुए पूछा, “हे व्याध, तुम क्या करना चाहते हो?” शिकारी बोला, “मेरा परिवार भूखा है, तुझे मारकर उसका पेट भरूँगा।” हिरनी ने कहा, “मेरी देह से किसी की भूख मिटे, तो मैं धन्य हूँ। पर घर पर मेरे छोटे-छोटे बच्चे हैं। उन्हें अपनी बहन और पति को सौंप आऊँ, फिर मैं तुम्हारे पास लौट आऊँगी।”"
        translations:
          simple:
            en: "The doe heard the rustle, looked up and asked, trembling, “Hunter, what do you mean to do?” He said, “My family is starving, and I am going to kill you to feed them.” She answered, “If this body can ease someone’s hunger, I count myself blessed. But I have little ones at home. Let me leave them in the care of my sister and my husband, and I will come back to you.”"
      - original: "शिकारी हँसकर बोला, “संकट में तो सभी झूठ बोलते हैं, मरने के लिए भला कौन लौटता है?” हिरनी ने कहा, “सत्य से ही धरती टिकी है और सत्य से ही समुद्र अपनी मर्यादा में रहता है। मैं न लौटूँ, तो मुझे वही पाप लगे जो विश्वासघाती को, उपकार भूलने वाले को और शिव जी से मुँह मोड़ने वाले को लगता है।” ऐसी शपथ सुनकर शिकारी ने धनुष नीचे कर लिया। हिरनी जल पीकर चली गई और शिकारी का पहला पहर जागते हुए बीता।"
        translations:
          simple:
            en: "The hunter laughed and said, “Anyone will lie in a tight corner, and who ever came back to be killed?” The doe said, “By truth the earth stands firm, and by truth the ocean keeps its bounds. If I do not return, may I bear the sin of one who betrays a trust, forgets a kindness and turns away from Shiva.” At such an oath he lowered his bow. She drank and went her way, and he passed the first watch without sleep."
      - original: "दूसरे पहर में उसी हिरनी की बहन उसे खोजती हुई तालाब पर आई। शिकारी ने फिर बाण खींचा, और फिर जल और बेलपत्र शिवलिंग पर गिरे। यों दूसरे पहर की पूजा भी हो गई। शिकारी का विचार जानकर वह हिरनी बोली, “यह देह तो एक दिन मिटनी ही है, किसी के काम आ जाए तो अच्छा है। बस मुझे इतना समय दो कि अपने बच्चों को उनके पिता के पास छोड़ आऊँ।”"
        translations:
          simple:
            en: "In the second watch the doe’s sister came to the pool looking for her. Again the hunter drew his bow, and again water and bel leaves fell on the Shivling. So the worship of the second watch was done too. When she learnt what he intended, she said, “This body must perish one day, and it is well that it should be of use to someone. Only give me time to leave my fawns with their father.”"
      - original: "शिकारी ने कहा, “एक को छोड़ चुका हूँ, अब तेरी बातों में नहीं आऊँगा।” हिरनी बोली, “जो वचन देकर फिर जाता है, उसके जीवन भर के पुण्य नष्ट हो जाते हैं। मैं भगवान विष्णु की शपथ लेती हूँ, न लौटूँ तो मेरी भी वही गति हो।” शिकारी का मन कुछ नरम पड़ा और उसने उसे भी जाने दिया। दूसरा पहर भी आँखों ही आँखों में कट गया।"
        translations:
          simple:
            en: "The hunter said, “I have let one go already, and I will not be talked round again.” She replied, “Whoever breaks a promise loses the merit of a whole lifetime. I swear by Lord Vishnu, may that be my fate if I do not return.” Something in him softened, and he let her go as well. The second watch went by, and he had not closed his eyes."
      - original: "तीसरे पहर में एक हृष्ट-पुष्ट हिरन दोनों हिरनियों को ढूँढ़ता हुआ वहाँ आया। उसे देखकर शिकारी खिल उठा कि इससे तो सारे घर का पेट भर जाएगा। उसने धनुष सँभाला, तो फिर जल छलका, बेलपत्र झरे और तीसरे पहर की पूजा हो गई। हिरन बोला, “जो समर्थ होकर भी किसी के काम न आए, उसका जीवन व्यर्थ है, इसलिए मुझे मरने का दुख नहीं। पर बच्चों को उनकी माताओं को सौंपकर और सबको धीरज बँधाकर आने दो।”"
        translations:
          simple:
            en: "In the third watch a fine, strong stag came searching for the two does. The hunter’s heart leapt, for here was food enough for the whole household. As he raised his bow, the water spilled and the leaves fell once more, and the worship of the third watch was done. The stag said, “A life is wasted if one can help another and does not, so I am not sorry to die. But let me first leave my children with their mothers and give them all a word of comfort.”"
      - original: "शिकारी बोला, “तुझसे पहले जो आईं, वे भी यही कहकर गईं और अब तक नहीं लौटीं। तू भी चला गया, तो मेरे बच्चे क्या खाएँगे?” हिरन ने कहा, “मैं झूठ नहीं बोलता, यह सारा संसार सत्य पर ही ठहरा है। न लौटूँ, तो मुझे झूठी गवाही देने वाले और धरोहर हड़पने वाले का पाप लगे।” तीन पहर की पूजा से शिकारी का मन बहुत कुछ धुल चुका था। उसने कहा, “जा, पर जल्दी आना।”"
        translations:
          simple:
            en: "The hunter said, “Those who came before you said the same, and they have not come back. If you go too, what will my children eat?” The stag answered, “I do not lie, for the whole world rests on truth. If I fail you, may I bear the sin of one who gives false witness or steals what was left in his care.” Three watches of worship had washed much from the hunter’s heart. He said, “Go, then, but come back soon.”"
      - original: "घर पहुँचकर तीनों ने अपनी-अपनी बात सुनाई, तो पता चला कि तीनों एक ही शिकारी को वचन दे आए हैं। बड़ी हिरनी बोली, “पहले वचन मैंने दिया है, मैं जाती हूँ, तुम दोनों बच्चों के पास रहो।” छोटी ने कहा, “नहीं दीदी, मैं छोटी हूँ, मुझे जाने दो।” हिरन बोला, “माँ के बिना बच्चे कैसे पलेंगे, तुम दोनों रुको, मैं जाता हूँ।” पर अपना वचन तोड़ने को कोई तैयार न हुआ।"
        translations:
          simple:
            en: "At home the three told their stories, and found that they had all given their word to the same hunter. The elder doe said, “I promised first, so I shall go, and you two must stay with the children.” The younger said, “No, sister, I am the younger, so let it be me.” The stag said, “Little ones cannot grow up without their mothers, so you must both stay, and I will go.” But not one of them was willing to break a promise."
      - original: "अंत में उन्होंने बच्चों को दुलारा, उन्हें पड़ोसियों को सौंपा और तीनों साथ चल पड़े। बच्चों ने सोचा, “जो हमारे माता-पिता का होगा, वही हमारा भी हो,” और वे भी पीछे-पीछे हो लिए। रात का चौथा पहर था जब शिकारी ने पूरे झुंड को आते देखा। उसने हर्ष से बाण चढ़ाया, और एक बार फिर जल और बेलपत्र शिवलिंग पर गिरे। चौथे पहर की पूजा पूरी होते ही उसके बचे हुए पाप भी भस्म हो गए।"
        translations:
          simple:
            en: "In the end they nuzzled their fawns, left them with the neighbours and set out together. The fawns thought, “Whatever befalls our parents, let it befall us too,” and trotted after them. It was the fourth watch when the hunter saw the whole family coming. Eagerly he fitted an arrow, and one last time water and bel leaves fell on the Shivling. With the worship of the fourth watch complete, the last of his sins were burnt away."
      - original: "हिरन और दोनों हिरनियाँ पेड़ के नीचे आकर खड़े हो गए। वे बोले, “हे व्याध, हम अपने वचन के अनुसार आ गए हैं। अब देर मत करो, हमारी देह से अपने परिवार की भूख मिटाओ।” शिकारी उन्हें देखता रह गया और उसका हाथ जहाँ का तहाँ रुक गया।"
        translations:
          simple:
            en: "The stag and the two does came and stood beneath the tree. They said, “Hunter, we have come as we promised. Do not delay, but take our bodies and feed your family.” The hunter could only stare at them, and his hand would not move."
      - original: "शिव जी की कृपा से उसके भीतर ज्ञान जाग उठा था। वह सोचने लगा, “ये वन के पशु होकर भी धन्य हैं, जो वचन निभाने और दूसरों का भला करने के लिए प्राण देने चले आए। और मैंने मनुष्य का जन्म पाकर क्या किया, सदा दूसरों को सताकर ही अपना पेट पाला!” उसकी आँखों से आँसू बहने लगे। बाण उतारकर वह बोला, “हे श्रेष्ठ मृगो, तुम धन्य हो, निडर होकर अपने घर जाओ।”"
        translations:
          simple:
            en: "By Shiva’s grace, understanding had woken in him. He thought, “Blessed are these creatures of the forest, who have come to give their lives for a promise and for another’s good. And I, who was born a man, have done nothing but fill my belly by the pain of others!” Tears ran down his face. He took the arrow from his bow and said, “Noble deer, you are blessed indeed, so go home and have no fear.”"
      - original: "उसके इतना कहते ही भगवान शिव प्रसन्न होकर वहीं प्रकट हो गए। उन्होंने स्नेह से उसे छुआ और कहा, “वत्स, आज शिवरात्रि को तूने उपवास किया, रात भर जागा और चारों पहर मुझे जल और बेलपत्र चढ़ाए। अब तेरे हृदय में दया भी जाग गई है, जो चाहे वर माँग ले।” शिकारी उनके चरणों में गिर पड़ा। भरे गले से वह इतना ही कह सका, “प्रभु, आपको पाकर मैंने सब कुछ पा लिया।”"
        translations:
          simple:
            en: "No sooner had he spoken than Lord Shiva appeared before him, well pleased. He touched the hunter tenderly and said, “My child, on this night of mine you have fasted and stayed awake, and in all four watches you have offered me water and bel leaves. Now mercy has woken in your heart as well, so ask for any boon.” The hunter fell at his feet. All he could say was, “Lord, in finding you I have found everything.”"
      - original: "शिव जी ने उसे नया नाम दिया, गुह। फिर बोले, “तू शृंगवेरपुर में जाकर राज कर, तेरा वंश फूले-फलेगा। एक दिन स्वयं भगवान श्रीराम तेरे घर पधारेंगे और तुझे अपना मित्र बनाएँगे। भक्ति में मन लगाए रखना, अंत में तुझे दुर्लभ मोक्ष मिलेगा।” यही वे निषादराज गुह हुए, जिन्होंने वनवास के समय गंगा के तट पर श्रीराम की सेवा की।"
        translations:
          simple:
            en: "Shiva gave him a new name, Guha. He said, “Go and rule in the city of Shringaverapura, and your line shall flourish. One day Lord Rama himself will come to your home and make you his friend. Keep your heart in devotion, and at the last you will win liberation.” This was that same Guha, chief of the river people, who served Rama on the bank of the Ganga in the days of his exile."
      - original: "शिव जी के दर्शन पाकर हिरनों का वह परिवार भी पशु-योनि से छूट गया। वे सब दिव्य देह धारण करके विमान में बैठे और दिव्य लोक को चले गए। कहते हैं कि अर्बुद पर्वत पर वही शिवलिंग व्याधेश्वर के नाम से प्रसिद्ध हुआ।"
        translations:
          simple:
            en: "At the sight of Shiva, the family of deer were released from their animal birth. They took shining forms and rose to heaven in a celestial chariot. It is said that the Shivling, on Mount Arbuda, became famous as Vyadheshvara, the Lord of the Hunter."
      - original: "सूत जी बोले, “हे ऋषियो, अनजाने में हुए व्रत पर जो इतने रीझ गए, वे प्रेम और श्रद्धा से की गई पूजा पर कितने प्रसन्न होंगे!” हे भोलेनाथ, जैसे आपने उस शिकारी पर कृपा की, वैसे ही कथा कहने और सुनने वालों पर करना। हमें उन हिरनों जैसी सच्चाई देना और हमारे मन में सब जीवों के लिए दया जगाना। बोलिए हर हर महादेव!"
        translations:
          simple:
            en: "Suta said, “If Shiva was so delighted by a fast kept unawares, sages, think how he must welcome worship offered with love and faith!” Gentle Lord, as you were gracious to that hunter, so be gracious to all who tell this story and all who hear it. Make us as truthful as those deer, and wake in us mercy for every living thing. Let us all say, Har Har Mahadev, glory to the great God!"
