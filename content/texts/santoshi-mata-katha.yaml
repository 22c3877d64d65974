title: { hi: "संतोषी माता व्रत कथा", en: "Santoshi Mata Katha" }
aliases: ["santoshi mata vrat katha", "shukravar vrat katha", "friday vrat katha", "santoshi maa ki kahani", "शुक्रवार व्रत कथा", "संतोषी माँ की कहानी"]
category: katha
deity: devi
language: hi
introduction:
  hi: "सातवें बेटे और उसकी धैर्यवान पत्नी की यह लोककथा शुक्रवार के व्रत में गुड़-चना हाथ में लेकर सुनी जाती है। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, और दुर्बल, रोगी या मधुमेह वाले लोग उपवास न करें; कथा बिना उपवास के भी सुनी जा सकती है।"
  en: "This katha (sacred story) of a seventh son and his patient wife is heard during the Friday vow, with jaggery and roasted gram in hand. Children and anyone pregnant, nursing, frail, diabetic or unwell should not fast; the story may be heard without fasting."
provenance:
  note:
    hi: "यह अज्ञात रचयिता की लोककथा का एआई का लिखा पुनर्कथन है। कथा बीसवीं सदी में मौखिक रूप से और व्रत की पुस्तिकाओं से फैली; यह किसी पुराण की नहीं है। किसी छपे पाठ से इसका मिलान नहीं हुआ है।"
    en: "This is an AI-written retelling of an anonymous folk tale, which spread by word of mouth and in vow booklets during the twentieth century and belongs to no Purana. It has not been compared with a printed text."
chapters:
  - verses:
      - original: "एक नगर में एक बुढ़िया रहती थी। उसके सात बेटे थे। छह कमाते थे और सबसे छोटा कुछ नहीं करता था। बुढ़िया छहों को प्रेम से भोजन कराती, और उनकी थालियों में जो बचता, उसे समेटकर छोटे को परोस देती। छोटा बेटा भोला था। एक दिन वह अपनी पत्नी से बोला, “देखो, माँ मुझे कितना चाहती है।” पत्नी ने धीरे से कहा, “वे तो आपको सबकी जूठन खिलाती हैं।” उसने कहा, “जब तक अपनी आँखों से न देख लूँ, मैं नहीं मानूँगा।”"
        translations:
          simple:
            en: "In a certain town lived an old woman with seven sons. Six of them earned a living, and the youngest did nothing. She fed the six lovingly, then gathered what was left on their plates and served it to the youngest. He was a simple soul. One day he said to his wife, “See how fond my mother is of me.” His wife said softly, “She feeds you everyone's leavings.” He answered, “I will not believe it until I see it with my own eyes.”"
      - original: "कुछ दिन बाद त्योहार आया और घर में चूरमे के लड्डू बने। वह सिर दुखने का बहाना करके, पतली चादर ओढ़े रसोई में लेट गया और सब देखता रहा। माँ ने छहों भाइयों को अच्छे आसनों पर बैठाकर आग्रह से खिलाया। वे उठ गए, तो उनकी थालियों के टुकड़े जोड़कर एक लड्डू बाँधा और छोटे को पुकारा। उसका मन टूट गया। वह बोला, “माँ, मुझे भूख नहीं। मैं परदेस जा रहा हूँ।” माँ ने कहा, “कल जाता हो तो आज ही चला जा।”"
        translations:
          simple:
            en: "Soon a festival came, and sweet laddus were made. Pretending to have a headache, he lay down in the kitchen under a thin sheet and watched. His mother seated his six brothers on fine mats and pressed them to eat. When they had gone, she squeezed the scraps from their plates into one laddu and called him. His heart broke. “I am not hungry, Mother,” he said. “I am going away to another land.” She replied, “If you mean to go tomorrow, you may as well go today.”"
      - original: "उसकी पत्नी गोशाला में उपले थाप रही थी। उसने वहाँ जाकर कहा, “मैं कमाने जा रहा हूँ। तुम धीरज से रहना।” पत्नी बोली, “मेरी चिंता न कीजिए, बस अपनी कोई निशानी दे जाइए।” उसने अपनी अँगूठी उतारकर दे दी और बदले में उसकी निशानी माँगी। बेचारी के पास था ही क्या! उसने गोबर से सना अपना हाथ पति की पीठ पर छाप दिया, और वह चल पड़ा।"
        translations:
          simple:
            en: "His wife was in the cowshed, patting dung into cakes for fuel. He went to her and said, “I am leaving to earn a living. Be brave while I am gone.” She said, “Do not worry about me. Only leave me something to remember you by.” He gave her his ring, and asked for a token in return. But what did she have to give? She pressed her dung-covered hand on his back, and with that mark he set out."
      - original: "चलते-चलते वह दूर के एक नगर में पहुँचा और एक सेठ से काम माँगा। सेठ ने कहा, “रह जाओ, वेतन काम देखकर तय होगा।” वह सुबह से रात तक मन लगाकर काम करता। थोड़े ही दिनों में लेन-देन और बही-खाता सब सीख गया। उसकी ईमानदारी देखकर सेठ ने उसे मुनाफ़े में साझी बना लिया। बारह बरस में वह स्वयं नामी सेठ हो गया, और पुराना मालिक सारा कारोबार उसी पर छोड़ गया।"
        translations:
          simple:
            en: "At last he reached a distant city and asked a merchant for work. “Stay,” said the merchant, “and I will fix your pay when I have seen what you can do.” He worked with all his heart from morning to night, and soon learnt the buying, the selling and the books. Seeing his honesty, the merchant gave him a share of the profits. In twelve years he was a well-known merchant himself, and his old master left the whole business in his hands."
      - original: "इधर उसकी पत्नी पर दुख का पहाड़ टूट पड़ा। सास और जेठानियाँ घर का सारा काम उससे करातीं, फिर लकड़ी लाने जंगल भेज देतीं। खाने को भूसी की रोटी मिलती और पीने को नारियल के टूटे खोल में पानी। एक दिन जंगल जाते हुए उसने कुछ स्त्रियों को कथा कहते देखा। वह रुक गई और पूछा, “बहनो, यह किसका व्रत है, और कैसे किया जाता है?”"
        translations:
          simple:
            en: "Meanwhile his wife's life had become very hard. Her mother-in-law and the elder wives made her do all the housework, and then sent her to the forest for firewood. She was given bread made of husks, and water in a broken coconut shell. One day, on her way to the forest, she saw some women telling a sacred story. She stopped and asked, “Sisters, whose vow is this, and how is it kept?”"
      - original: "एक स्त्री ने बताया, “यह संतोषी माता का व्रत है। जितना बन पड़े, उतने का सवाया गुड़ और चना लेना। हर शुक्रवार को व्रत रखकर कथा कहना-सुनना, और नियम न तोड़ना। सुनने वाला कोई न मिले, तो घी का दीपक जलाकर और जल का पात्र सामने रखकर कथा कह लेना। मन की बात पूरी हो जाए, तब उद्यापन करना और आठ बालकों को खीर, खाजा और चने का साग खिलाना। बस ध्यान रहे, उस दिन न खटाई खाना, न किसी को देना।”"
        translations:
          simple:
            en: "One of them told her, “It is the vow of Santoshi Mata. Buy jaggery and roasted gram, a measure and a quarter of whatever you can afford. Fast every Friday, tell or hear her story, and never miss a week. If there is no one to listen, light a ghee lamp, set a pot of water before you and tell it to them. When your wish is granted, close the vow by feeding eight boys rice pudding, khaja pastry and cooked gram. Only take care on that day to eat nothing sour, and to give none to anyone.”"
      - original: "बहू ने उस दिन की लकड़ियाँ बेचकर गुड़-चना खरीदा। आगे रास्ते में संतोषी माता का मंदिर मिला। वह माता के चरणों में गिर पड़ी और बोली, “माँ, मैं न विधि जानती हूँ, न नियम। बहुत दुखी हूँ और तुम्हारी शरण आई हूँ।” माता को दया आ गई। एक शुक्रवार बीता, दूसरे को पति की चिट्ठी आई और तीसरे को उसका भेजा धन। जेठानियाँ ताने देने लगीं, “अब तो इसकी बड़ी पूछ होगी।” उसने सरलता से कहा, “चिट्ठी आए या धन, हम सबके लिए अच्छा ही है।”"
        translations:
          simple:
            en: "She sold that day's firewood and bought jaggery and gram. Further along the road she found a temple of Santoshi Mata. Falling at the Mother's feet, she said, “I know no rites and no rules, Mother. I am very unhappy, and I have come to you for shelter.” The Mother took pity on her. One Friday passed; on the second came a letter from her husband, and on the third came money. The elder wives sneered, “How important she will be now.” She said simply, “A letter or money is good news for us all.”"
      - original: "फिर वह मंदिर जाकर रो पड़ी, “माँ, मैंने धन कब माँगा था? मुझे तो अपने पति के दर्शन चाहिए।” माता ने कहा, “जा बेटी, वह आएगा।” पर वह तो काम में घर को भूला बैठा था। माता ने उसे सपने में दर्शन देकर पूछा, “बेटा, तेरा कोई घर-बार है या नहीं? तेरी पत्नी बड़ा कष्ट पा रही है।” वह बोला, “माँ, इतना लेन-देन फैला है, कैसे जाऊँ?” माता बोलीं, “सवेरे नहाकर मेरा नाम लेना, घी का दीपक जलाना और दुकान पर बैठ जाना।”"
        translations:
          simple:
            en: "Then she went to the temple and wept. “When did I ask for money, Mother? I only want to see my husband.” The Mother said, “Go, daughter. He will come.” But he was so lost in his work that he had all but forgotten home. The Mother appeared in his dream and asked, “Son, have you no family? Your wife is suffering greatly.” He said, “With so many accounts open, Mother, how can I leave?” She told him, “Bathe in the morning, say my name, light a ghee lamp and take your seat in the shop.”"
      - original: "सुबह मित्रों ने सपने की हँसी उड़ाई, पर एक बूढ़े ने कहा, “देवी ने जो कहा है, उसे करके देखने में तेरा क्या जाता है?” उसने वैसा ही किया। देखते-देखते देनदार अपना उधार चुकाने आ गए, लेनदार हिसाब कर गए और गोदाम का सारा माल नकद बिक गया। साँझ तक सब काम निपट गया। उसने माता को प्रणाम किया, घर के लिए कपड़े और गहने खरीदे और अपने गाँव की राह ली।"
        translations:
          simple:
            en: "In the morning his friends laughed at the dream, but an old man said, “What will it cost you to do as the Goddess says?” So he did. Before his eyes, those who owed him came to pay, those he owed came to settle, and all the goods in his store were sold for cash. By evening everything was done. He bowed to the Mother, bought clothes and jewellery for his family, and took the road home."
      - original: "उधर बहू लकड़ियाँ लेकर लौटते हुए मंदिर में सुस्ता रही थी। दूर धूल उड़ती देखकर उसने पूछा, “माँ, यह धूल कैसी है?” माता बोलीं, “तेरा पति आ रहा है। लकड़ियों के तीन गट्ठर बना। एक नदी किनारे रख, एक मेरे मंदिर में, और तीसरा सिर पर ले जा। लकड़ी देखकर वह यहाँ रुकेगा, भोजन बनाएगा, फिर घर जाएगा। तब तू आँगन में गट्ठर डालकर ऊँचे स्वर में अपनी रोज़ की रोटी और पानी माँगना।”"
        translations:
          simple:
            en: "His wife was resting at the temple on her way back with the wood. Seeing dust rise in the distance, she asked, “What is that dust, Mother?” The Mother said, “Your husband is coming. Make three bundles of your wood. Leave one by the river and one at my temple, and carry the third on your head. When he sees the wood he will stop to cook a meal, and then go home. After that, throw down your bundle in the courtyard and call out loudly for your usual bread and water.”"
      - original: "सब वैसा ही हुआ। पति के घर पहुँचने पर बहू ने आँगन में गट्ठर पटका और पुकारा, “सासू जी, लकड़ियाँ लो, भूसी की रोटी दो, नारियल के खोल में पानी दो! आज कौन मेहमान आया है?” सास घबराकर बोली, “ऐसा क्यों कहती है, बहू? तेरा पति आया है। आ, मीठा भात खा और गहने पहन।” आवाज़ सुनकर पति बाहर आया। दुबली-पतली स्त्री के हाथ में अपनी अँगूठी देखकर वह सब समझ गया। उसने माँ से दूसरे घर की चाबी माँगी, और दोनों वहाँ सुख से रहने लगे।"
        translations:
          simple:
            en: "So it happened. When he had reached the house, she dropped her bundle in the courtyard and called, “Mother-in-law, take your firewood! Give me my bread of husks, and my water in the coconut shell! Who is our guest today?” Flustered, the old woman said, “Why do you talk like that? Your husband has come. Eat some sweet rice and put on your jewels.” Hearing her voice, he came out. He saw his own ring on that thin hand, and understood everything. He asked his mother for the key of their other house, and there the two lived happily."
      - original: "शुक्रवार आया तो बहू ने उद्यापन की तैयारी की और जेठानी के लड़कों को न्योता दिया। जेठानी ने उन्हें सिखा दिया, “खाते समय खटाई माँगना, ताकि इसका उद्यापन बिगड़ जाए।” लड़कों ने भरपेट खीर खाई, फिर खटाई के लिए मचलने लगे। बहू ने कहा, “यह माता का प्रसाद है, आज खटाई नहीं मिलेगी।” तब उन्होंने पैसे माँगे। भोली बहू ने दे दिए, और लड़कों ने उन्हीं पैसों से इमली खरीदकर खा ली।"
        translations:
          simple:
            en: "When Friday came, she prepared the closing feast and invited her sister-in-law's boys. Their mother coached them: “Ask for something sour while you eat, so that her vow is spoilt.” The boys ate their fill of rice pudding and then clamoured for something sour. “This is the Mother's food,” she said. “There will be nothing sour today.” So they asked for money. Suspecting nothing, she gave it, and with those very coins they bought tamarind and ate it."
      - original: "व्रत का नियम टूट गया और माता रुष्ट हुईं। राजा के सिपाही आकर उसके पति को ले गए। बहू रोती हुई मंदिर पहुँची, “माँ, हँसाकर अब क्यों रुलाती हो?” माता ने कहा, “बेटी, तेरे दिए पैसों से खटाई खाई गई है।” वह बोली, “माँ, मुझसे अनजाने में भूल हुई। क्षमा करो, मैं फिर उद्यापन करूँगी।” माता बोलीं, “अब भूल न करना। जा, तेरा पति रास्ते में मिलेगा।” सचमुच वह राह में आता मिला और बोला, “राजा ने मेरी कमाई का कर माँगा था, वही भरने गया था।”"
        translations:
          simple:
            en: "The rule of the vow was broken, and the Mother was displeased. The king's men came and took her husband away. She ran weeping to the temple. “You made me laugh, Mother. Why make me cry now?” The Mother said, “Daughter, sour food was bought with the money you gave.” She pleaded, “I did it without knowing. Forgive me, and I will hold the feast again.” The Mother said, “Do not slip this time. Go, and you will meet him on the road.” And there he was, walking home. “The king wanted the tax on my earnings,” he said. “I only went to pay it.”"
      - original: "अगले शुक्रवार उसने फिर उद्यापन किया। जेठानी के लड़के इस बार बैठते ही खटाई माँगने लगे। बहू ने साफ़ कह दिया, “खटाई किसी को नहीं मिलेगी।” उसने ब्राह्मणों के बालकों को बुलाकर भोजन कराया और पैसों की जगह हर एक को एक-एक फल दिया। संतोषी माता प्रसन्न हुईं। उनकी कृपा से समय आने पर उसके घर चाँद-सा बेटा हुआ, और वह उसे लेकर रोज़ मंदिर जाने लगी।"
        translations:
          simple:
            en: "The next Friday she held the feast again. This time her nephews demanded something sour as soon as they sat down. She told them plainly, “No one will have anything sour.” She invited some Brahmin boys and fed them instead, and in place of money gave each a piece of fruit. Santoshi Mata was pleased. By her grace, a son as lovely as the moon was born in due time, and every day his mother carried him to the temple."
      - original: "एक दिन माता ने सोचा, “यह रोज़ मेरे यहाँ आती है, आज मैं इसके घर चलूँ।” उन्होंने डरावना रूप बनाया: मुँह गुड़-चने से सना हुआ और उस पर मक्खियाँ भिनभिनाती हुईं। देहरी पर पैर रखते ही सास चिल्लाई, “देखो, कोई डायन आ रही है, इसे भगाओ!” बच्चे डरकर किवाड़ बंद करने लगे। पर बहू ने झरोखे से देखते ही पहचान लिया। “आज मेरी माता मेरे घर आई हैं!” कहकर उसने दूध पीते बच्चे को गोद से उतारा और दौड़ पड़ी।"
        translations:
          simple:
            en: "One day the Mother thought, “She comes to my house every day. Today I shall go to hers.” She took a frightening form, her face smeared with jaggery and gram and buzzing with flies. As she stepped on the threshold, the mother-in-law screamed, “A witch is coming! Drive her away!” The children ran to shut the doors. But the young wife, looking from the window, knew her at once. “My Mother has come to my home today!” she cried, and setting down the baby she was nursing, she ran to meet her."
      - original: "सास बिगड़ी, “किसे देखकर ऐसी बावली हुई कि बच्चे को छोड़ दिया?” तभी माता के प्रताप से आँगन में चारों ओर बालक ही बालक दिखने लगे। बहू बोली, “माँ जी, जिनका मैं व्रत करती हूँ, ये वही संतोषी माता हैं।” सबने माता के चरण पकड़ लिए और कहा, “माँ, हमने आपको नहीं पहचाना। हमने इसे सताया और आपका व्रत बिगाड़ा। हमारा अपराध क्षमा करो।” माता ने सबको क्षमा किया, और उस घर में संतोष बस गया।"
        translations:
          simple:
            en: "Her mother-in-law scolded, “Who has made you so wild that you leave your child?” Just then, by the Mother's power, the courtyard seemed full of children on every side. The young wife said, “This is Santoshi Mata, whose vow I keep.” They all fell at the Mother's feet and said, “We did not know you. We ill-treated this girl and spoilt your vow. Forgive us.” The Mother forgave them all, and contentment came to live in that house."
      - original: "हे संतोषी माता, जैसे आपने उस बहू की सुध ली, वैसे ही सबकी लेना। कथा कहने वाले, सुनने वाले और हुंकारा भरने वाले, सबके मन में संतोष और घर में मेल रखना। बोलो संतोषी माता की जय!"
        translations:
          simple:
            en: "Santoshi Mata, as you cared for that young wife, so care for us all. Give contented hearts and peaceful homes to the one who tells this story, the one who hears it, and the one who murmurs along. Let us all say, glory to Santoshi Mata!"
