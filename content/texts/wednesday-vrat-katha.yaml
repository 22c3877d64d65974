title: { hi: "बुधवार व्रत कथा", en: "Wednesday Vrat Katha" }
aliases: ["budhvar vrat katha", "budhwar ki kahani", "budh dev katha", "wednesday fast story", "बुधवार की कहानी"]
category: katha
deity: navagraha
language: hi
introduction:
  hi: "मधुसूदन और बुधदेव की यह लोककथा बुधवार की पूजा में आरती से पहले सुनी जाती है। इसे सुनने के लिए उपवास आवश्यक नहीं है।"
  en: "This folk story of Madhusudan and Budha, the planet Mercury, is heard in the Wednesday pooja before the aarti. There is no need to fast in order to hear it."
provenance:
  note:
    hi: "यह उत्तर भारत की प्रचलित कथा का एआई का लिखा पुनर्कथन है। नाम, टूटा पहिया, हमशक्ल, आकाशवाणी और क्षमा इंटरनेट पर प्रकाशित कथाओं से मिलाए गए हैं, किसी छपी व्रत-पुस्तक से नहीं। अंत में पहिया जुड़ने की बात का मिलान नहीं हो सका। उन कथाओं में मुख्य दोष बुधवार को यात्रा करना है; यहाँ अधिक बल मधुसूदन के अभिमान पर है। संवाद हमारे शब्दों में हैं; कई कथाओं में पात्रों और नगरों के नाम नहीं आते।"
    en: "This is an AI-written retelling of a story current in North India. The names, the broken wheel, the double, the voice from the sky and the pardon were checked against tellings published online, not against a printed booklet. The mending of the wheel was not checked. In those tellings the chief fault is travelling on a Wednesday; ours puts more weight on Madhusudan’s pride. The dialogue is in our own words; many tellings leave the people and towns unnamed."
chapters:
  - verses:
      - original: "समतापुर नगर में मधुसूदन नाम का एक धनी युवक रहता था। उसका विवाह बलरामपुर की संगीता से हुआ था, जो जितनी सुशील थी उतनी ही समझदार भी। एक बार संगीता मायके गई हुई थी। मधुसूदन उसे लिवाने ससुराल पहुँचा और कुछ दिन वहाँ बड़े आदर से रहा।"
        translations:
          simple:
            en: "In the town of Samatapur lived a wealthy young man named Madhusudan. He was married to Sangita of Balarampur, who was as sensible as she was kind. Once, when she was staying with her parents, he went to bring her home, and spent a few days there as an honoured guest."
      - original: "एक सुबह उसने सास-ससुर से कहा, “अब हमें विदा कीजिए।” वे बोले, “बेटा, आज बुधवार है। हमारे यहाँ बुध के दिन बेटी को विदा नहीं करते। एक दिन और ठहर जाओ।” मधुसूदन हँस पड़ा, “बुध हो या कोई और, मेरा क्या बिगाड़ लेगा? मैं तो आज ही जाऊँगा।” सबने बहुत समझाया, पर उसने हठ न छोड़ा। हारकर उन्होंने भारी मन से दोनों को विदा कर दिया।"
        translations:
          simple:
            en: "One morning he told her parents, “It is time we left.” They said, “Son, today is Wednesday. We do not send a daughter off on Budha’s day. Stay one day more.” Madhusudan laughed. “Budha or anyone else, what can he do to me? I am going today.” Everyone reasoned with him, but he would not give way. At last, with heavy hearts, they saw the couple off."
      - original: "दोनों बैलगाड़ी से चले। अभी दो कोस ही गए थे कि गाड़ी का पहिया टूट गया। अब पैदल चलने के सिवा कोई उपाय न था। धूप चढ़ आई और संगीता का गला प्यास से सूखने लगा। मधुसूदन ने उसे एक पेड़ की छाया में बिठाया और लोटा लेकर पानी खोजने निकल गया।"
        translations:
          simple:
            en: "They set out by bullock cart. They had gone only a few miles when a wheel broke, and there was nothing for it but to walk. The sun climbed, and Sangita’s throat grew dry with thirst. Madhusudan settled her in the shade of a tree and went off with a pot to look for water."
      - original: "पानी लेकर लौटा तो उसके पैर वहीं जम गए। संगीता के पास एक आदमी बैठा था, जिसकी सूरत, कद और कपड़े हूबहू उसी के जैसे थे। मधुसूदन ने गरजकर पूछा, “तू कौन है, और मेरी पत्नी के पास क्यों बैठा है?” वह शांति से बोला, “यह तो मेरी पत्नी है। मैं अभी इसे ससुराल से विदा कराकर ला रहा हूँ। तुम बताओ, तुम कौन हो?”"
        translations:
          simple:
            en: "When he came back with the water, he stopped dead. Beside Sangita sat a man with his very face, his height and his clothes. “Who are you,” Madhusudan shouted, “and why are you sitting with my wife?” The man answered calmly, “She is my wife. I am just bringing her home from her parents. Tell me, who are you?”"
      - original: "बात बढ़ी और दोनों झगड़ने लगे। राह चलते लोग जुट गए और राजा के सिपाही भी आ पहुँचे। उन्होंने संगीता से पूछा, “इनमें तुम्हारा पति कौन है?” वह कभी एक को देखती, कभी दूसरे को। दोनों की बोली तक एक थी, वह क्या कहती! अंत में सिपाहियों ने बाद में आए असली मधुसूदन को ही ठग समझकर पकड़ लिया।"
        translations:
          simple:
            en: "Words grew hot and the two began to quarrel. Passers-by gathered, and the king’s guards arrived. “Which of these is your husband?” they asked Sangita. She looked from one to the other. Even their voices were the same, so what could she say? In the end the guards seized the one who had come later, the real Madhusudan, as the impostor."
      - original: "अब उसका सारा घमंड उतर गया। उसने मन ही मन पुकारा, “हे भगवान, यह कैसी लीला है कि सच्चा ही झूठा ठहर रहा है!” तभी आकाशवाणी हुई, “मधुसूदन, तूने बड़ों की बात नहीं मानी और बुधवार की हँसी उड़ाकर चल पड़ा। यह सब बुधदेव की लीला है।”"
        translations:
          simple:
            en: "All his pride left him. “Lord,” he cried within, “what is this, that the true man is being proved false?” Then a voice came from the sky: “Madhusudan, you would not listen to your elders, and you set out mocking Budha’s day. All this is Budha’s doing.”"
      - original: "मधुसूदन ने हाथ जोड़ दिए, “हे बुधदेव, मुझसे भूल हुई। मैंने अभिमान में कड़वे बोल बोले। मुझे क्षमा कीजिए। अब मैं बड़ों की सीख का मान रखूँगा और हर बुधवार आपका व्रत और पूजन करूँगा।” उसका पछतावा सच्चा था। देखते ही देखते दूसरा आदमी अंतर्धान हो गया, क्योंकि वे स्वयं बुधदेव थे। चकित सिपाहियों ने मधुसूदन को छोड़ दिया।"
        translations:
          simple:
            en: "Madhusudan joined his palms. “Lord Budha, I was wrong. I spoke harshly in my pride. Forgive me. From now on I will respect my elders’ advice, and keep your fast and worship every Wednesday.” His remorse was sincere. Before everyone’s eyes the other man vanished, for he was Budha himself. The astonished guards let Madhusudan go."
      - original: "पति-पत्नी कुछ दूर चले तो रास्ते में अपनी बैलगाड़ी खड़ी मिली, और उसका पहिया भी जुड़ा हुआ था। दोनों कुशल से घर पहुँचे और तब से हर बुधवार श्रद्धा से पूजा करते हुए सुख से रहे। हे बुधदेव, जैसे आपने मधुसूदन की भूल क्षमा की, वैसे ही कथा कहने और सुनने वालों पर कृपा रखना और सबको सद्बुद्धि देना। बोलो बुधदेव की जय! गणेश जी महाराज की जय!"
        translations:
          simple:
            en: "A little way on, husband and wife found their cart standing in the road with its wheel whole again. They reached home safely, worshipped with faith every Wednesday, and lived in contentment. Lord Budha, as you forgave Madhusudan, be gracious to those who tell this story and those who hear it, and give us all good sense. Victory to Budha! Victory to Ganesha!"
