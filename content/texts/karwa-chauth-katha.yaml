title: { hi: "करवा चौथ व्रत कथा", en: "Karwa Chauth Katha" }
aliases: ["karva chauth vrat katha", "karwa chauth ki kahani", "karvachauth katha", "karak chaturthi katha", "veervati", "veeravati ki kahani", "वीरवती की कथा", "करवा चौथ की कहानी"]
category: katha
deity: parvati
language: hi
introduction:
  hi: "सात भाइयों की बहन वीरवती की यह कथा उत्तर भारत की मौखिक परंपरा से आती है। सुहागिनें इसे कार्तिक कृष्ण चतुर्थी की शाम, गौरी-पूजन के बाद और चाँद निकलने से पहले सुनती हैं। इसकी मुख्य घटनाएँ समाचार-पत्रों की वेबसाइटों पर छपी कथाओं से मिलाई गई हैं। गर्भवती या दूध पिलाने वाली माताएँ, रोगी, बहुत दुर्बल लोग और जिन्हें मधुमेह हो या नियमित दवा लेनी हो, वे उपवास न रखें; कथा बिना उपवास के भी सुनी जा सकती है।"
  en: "This katha (sacred story) of Veervati, the sister of seven brothers, comes from North Indian oral tradition. Married women hear it on the evening of Karwa Chauth, after worshipping Gauri and before the moon rises. Its main events were checked against tellings published on newspaper websites. Anyone who is pregnant, breastfeeding, ill, frail, diabetic or on regular medicine should not fast; the story may be heard without fasting."
provenance:
  note:
    hi: "यह उत्तर भारत की मौखिक परंपरा की कथा का एआई का लिखा पुनर्कथन है। झूठा चाँद, तीन अपशकुन, इंद्राणी का आना और साल भर के चौथ-व्रत समाचार-पत्रों की वेबसाइटों पर छपी कथाओं से मिलाए गए हैं; किसी पुराण या छपी व्रत-पुस्तक से मिलान नहीं हुआ। द्रौपदी का प्रसंग, भाभियों की चेतावनी, पूजा का वर्णन और जल छिड़कने की बात प्रचलित कथा के अनुसार हैं, पर उनका मिलान नहीं हो सका। संवाद हमारे शब्दों में हैं। कई घरों में नायिका साहूकार की बेटी या रानी है और वर चौथ माता या माँ पार्वती देती हैं।"
    en: "This is an AI-written retelling of a story from North Indian oral tradition. The false moon, the three omens, Indrani’s visit and the year of monthly fasts were checked against tellings on newspaper websites, not against a Purana or a printed booklet. The frame about Draupadi, the warning from the brothers’ wives, the details of worship and the sprinkling of water follow the customary telling and were not checked. The dialogue is in our own words. In many homes the heroine is a merchant’s daughter or a queen, and it is Chauth Mata or Parvati who blesses her."
chapters:
  - verses:
      - original: "पांडवों के वनवास के दिनों की बात है। अर्जुन तपस्या करने पर्वत पर गए और बहुत दिन तक न लौटे, तो द्रौपदी को चिंता ने घेर लिया। उन्होंने श्रीकृष्ण को याद किया और पूछा, “हे केशव, इस संकट की घड़ी में उनकी कुशलता के लिए मैं क्या करूँ?” श्रीकृष्ण बोले, “सखी, ऐसा ही प्रश्न एक बार माता पार्वती ने शिव जी से किया था। तब उन्होंने करवा चौथ का व्रत बताया था और यह कथा सुनाई थी, सो तुम भी सुनो।”"
        translations:
          simple:
            en: "In the days when the Pandava brothers lived in exile, Arjuna went to the mountains to do penance and was gone so long that his wife Draupadi grew afraid. She called on Krishna and asked, “What can I do for his safety in this time of danger?” Krishna said, “Dear friend, Mother Parvati once asked Shiva much the same thing. He told her of the fast of Karwa Chauth, and he told her this story, which you shall now hear too.”"
      - original: "इंद्रप्रस्थ नगर में वेदशर्मा नाम के एक विद्वान ब्राह्मण रहते थे। उनके सात बेटे थे और एक ही बेटी, जिसका नाम वीरवती था। सात भाइयों की अकेली बहन सारे घर की लाड़ली थी। भाई उसे इतना चाहते थे कि पहले उसे खिलाते, तब स्वयं कौर तोड़ते। सयानी होने पर उसका विवाह एक सुशील ब्राह्मण युवक से हुआ और भाइयों ने भरी आँखों से उसे विदा किया।"
        translations:
          simple:
            en: "In the city of Indraprastha lived a learned brahmin named Vedasharma. He had seven sons and just one daughter, whose name was Veervati. As the only sister of seven brothers, she was the darling of the house. They loved her so much that they would not touch their food until she had eaten. When she was grown she married a good young brahmin, and her brothers saw her off with tears in their eyes."
      - original: "विवाह के बाद पहली बार कार्तिक के कृष्ण पक्ष की चौथ आई, तो वीरवती मायके में थी। उसने अपनी सातों भाभियों के साथ पति की लंबी आयु के लिए करवा चौथ का व्रत रखा। दिन भर न अन्न का दाना मुँह में डाला, न जल की बूँद। साँझ को सबने शृंगार किया, करवे भरे और शिव जी, माँ गौरी, गणेश जी तथा कार्तिकेय जी की पूजा की। अब बस चाँद निकलने की देर थी।"
        translations:
          simple:
            en: "When the first Karwa Chauth of her marriage came, on the fourth day of the waning moon in the month of Kartika, Veervati was at her parents’ home. With her seven brothers’ wives she fasted for her husband’s long life, taking neither a grain of food nor a drop of water. At dusk the women dressed in their finest and filled their karwas, the little spouted pots that give the day its name. They worshipped Shiva and Gauri, who is Parvati, with their sons Ganesha and Kartikeya. Now there was only the moon to wait for."
      - original: "रात को सातों भाई भोजन करने बैठे और बहन को पुकारा, “आ बहन, हमारे साथ खा ले।” वीरवती ने धीमे स्वर में कहा, “नहीं भैया, आज मेरा व्रत है। चाँद निकलेगा, उसे अर्घ्य दूँगी, तभी कुछ खाऊँगी।” लाड़ में पली वीरवती ने ऐसी भूख-प्यास कभी सही न थी। उसका मुख कुम्हला गया और चाँद की बाट देखते-देखते वह निढाल होकर गिर पड़ी।"
        translations:
          simple:
            en: "That night the seven brothers sat down to their meal and called, “Come, sister, eat with us.” Veervati answered faintly, “No, brothers, I am fasting today. I will eat only when the moon has risen and I have given it arghya, the offering of water.” She had been tenderly raised and had never known such hunger and thirst. Her face grew pale, and as she watched for the moon she sank to the floor."
      - original: "बहन की यह दशा भाइयों से देखी न गई। वे आपस में कहने लगे, “चाँद तो न जाने कब निकलेगा, हमें ही कुछ करना होगा।” एक भाई दीपक और छलनी लेकर दूर खड़े बरगद पर चढ़ गया। उसने पत्तों की ओट में छलनी के पीछे दीपक ऐसे रखा कि दूर से लगे, मानो चाँद उग रहा हो। बाकी भाइयों ने बहन को उठाकर कहा, “देख बहन, चाँद निकल आया, अब अर्घ्य देकर भोजन कर ले।”"
        translations:
          simple:
            en: "Her brothers could not bear to see her so. They whispered together, “Who knows when the moon will come? We must do something ourselves.” One of them took a lamp and a sieve and climbed a distant banyan tree. He held the lamp behind the sieve among the leaves, so that from far away it glowed like the rising moon. The others roused their sister and said, “Look, the moon is up, so make your offering and eat.”"
      - original: "वीरवती खुश होकर भाभियों से बोली, “चलो भाभी, चाँद निकल आया, तुम भी अर्घ्य दे लो।” भाभियाँ सब जानती थीं, उन्होंने कहा, “ननद रानी, यह तो तुम्हारा चाँद निकला है, हमारा चाँद अभी नहीं निकला।” पर भोली वीरवती उनका संकेत न समझी, क्योंकि भाइयों पर उसे पूरा भरोसा था। उसने उसी उजाले को चाँद मानकर अर्घ्य दे दिया और भोजन करने बैठ गई।"
        translations:
          simple:
            en: "Veervati called happily to her brothers’ wives, “Come, the moon has risen, make your offering too.” They knew what had been done, and said, “That is your moon, little sister; ours has not risen yet.” But she trusted her brothers completely and did not catch the hint. She poured out her offering to that light and sat down to eat."
      - original: "उसने पहला कौर उठाया तो उसमें बाल निकला। दूसरा कौर उठाया तो छींक आ गई। तीसरा कौर मुँह तक पहुँचा भी न था कि ससुराल से बुलावा आ गया, “बहू को इसी घड़ी भेज दो।” वीरवती का कलेजा धक से रह गया। थाली वहीं छोड़कर वह ससुराल को चल पड़ी।"
        translations:
          simple:
            en: "In her first mouthful she found a hair. As she lifted the second, she sneezed. The third had not reached her lips when a messenger came from her husband’s house, saying, “Send the bride home this very hour.” Veervati’s heart turned cold. She left her plate where it lay and set out at once."
      - original: "ससुराल पहुँची तो घर में रोना-पीटना मचा था, क्योंकि उसके पति के प्राण निकल चुके थे। वीरवती पति के पास बैठकर बिलख उठी, “हे गौरी माँ, मैंने तो इन्हीं के लिए व्रत रखा था, मुझसे ऐसी क्या भूल हो गई?” लोग देह को ले जाने लगे तो वह राह रोककर खड़ी हो गई। उसने कहा, “मैं इन्हें कहीं नहीं ले जाने दूँगी। जब तक माँ मेरी पुकार नहीं सुनतीं, मैं यहीं बैठी रहूँगी।”"
        translations:
          simple:
            en: "She arrived to find the house full of weeping, for her husband had died. She sank down beside him and sobbed, “Mother Gauri, it was for him that I fasted, so where did I go wrong?” When people came to carry the body away, she stood in their path. She said, “I will not let you take him anywhere. I shall stay by him until the Mother hears my cry.”"
      - original: "उसी रात देवराज इंद्र की पत्नी इंद्राणी देवकन्याओं के साथ पृथ्वी पर आई थीं। वीरवती का विलाप सुनकर उनका हृदय पिघल गया और वे उसके पास चली आईं। वीरवती ने उनके चरण पकड़ लिए और कहा, “हे देवी, सुहाग के इसी दिन मेरा सुहाग क्यों छिन गया? मुझे कारण बताइए और मेरे पति को लौटा दीजिए।”"
        translations:
          simple:
            en: "That same night Indrani, the queen of the gods, had come down to earth with the maidens of heaven. She heard the young wife’s lament, and her heart melted, and she came to her side. Veervati clasped her feet and said, “Goddess, why has my husband been taken on the very day that I prayed for him? Tell me the reason, and give him back to me.”"
      - original: "इंद्राणी बोलीं, “बेटी, जिसे तूने अर्घ्य दिया, वह चाँद नहीं, तेरे भाइयों का जलाया दीपक था। चंद्रमा के उगने से पहले ही तेरा व्रत खुल गया और अधूरा रह गया। पर तू धीरज मत खो। अब बारह महीने तक हर चौथ का व्रत श्रद्धा से कर, और अगली करवा चौथ पर विधि से पूजन करके सच्चे चंद्रमा को अर्घ्य दे। उस दिन मैं फिर आऊँगी।”"
        translations:
          simple:
            en: "Indrani said, “Daughter, what you honoured was no moon, but a lamp that your brothers had lit. Your fast was broken before moonrise, and so it was left unfinished. But do not lose heart. For twelve months keep the fast of every Chauth, the moon’s fourth day, and when Karwa Chauth returns, worship with every rite and make your offering to the true moon. On that day I will come again.”"
      - original: "वीरवती ने आँसू पोंछे और देवी की बात गाँठ बाँध ली। वह दिन-रात पति की देह की रखवाली करती और हर महीने चौथ आने पर व्रत रखकर गणेश जी और चौथ माता को पूजती। जाड़ा बीता, गर्मी बीती, बरसात भी बीत गई, पर उसका एक भी व्रत न छूटा। उधर भाई भी अपने किए पर पछताते और बहन के लिए प्रार्थना करते रहे।"
        translations:
          simple:
            en: "Veervati dried her tears and took the words of the goddess to heart. Day and night she watched over her husband’s body, and each month she fasted and worshipped Ganesha and Chauth Mata, the Mother who presides over that day. Winter passed, and summer, and the rains, and she did not miss a single fast. Her brothers, bitterly sorry for what they had done, prayed for her all the while."
      - original: "होते-होते कार्तिक की करवा चौथ फिर आ गई। वीरवती ने करवा भरा, दीपक जलाया और पूरे मन से शिव-पार्वती, गणेश जी और कार्तिकेय जी का पूजन किया। उसने बड़ी-बूढ़ियों के पाँव छुए और सुहागिनों को करवा दिया। इस बार वह तब तक बैठी रही जब तक सच्चा चंद्रमा आकाश में न चढ़ आया। तब अर्घ्य देकर उसने हाथ जोड़े, “हे चौथ माता, अनजाने में हुई मेरी भूल क्षमा करो और मेरा सुहाग लौटा दो।”"
        translations:
          simple:
            en: "At last Kartika came round, and with it Karwa Chauth. Veervati filled her karwa, lit her lamp and worshipped Shiva, Parvati, Ganesha and Kartikeya with her whole heart. She touched the feet of the elder women and gave karwas to the married ones. This time she waited until the true moon had climbed into the sky. Then she poured her offering and prayed, “Chauth Mata, forgive the mistake that I made unknowingly, and give me back my husband.”"
      - original: "अपने वचन के अनुसार इंद्राणी प्रकट हुईं और बोलीं, “बेटी, तेरा व्रत पूरा हुआ, सदा सुहागिन रह।” उन्होंने उसके पति पर जल छिड़का, और वह ऐसे उठ बैठा जैसे गहरी नींद से जागा हो। वीरवती की आँखों से आनंद के आँसू बह चले। सातों भाई और भाभियाँ दौड़े आए और दोनों घरों में मंगल गीत गाए गए। इसके बाद पति-पत्नी बहुत वर्षों तक सुख से रहे और वीरवती हर साल करवा चौथ का व्रत करती रही।"
        translations:
          simple:
            en: "True to her word, Indrani appeared and said, “Your fast is complete, daughter; may your husband be always at your side.” She sprinkled water over him, and he sat up as though waking from a deep sleep. Tears of joy ran down Veervati’s face. Her seven brothers and their wives came running, and both houses rang with songs of blessing. The two lived happily for many years, and every year Veervati kept Karwa Chauth."
      - original: "कथा सुनाकर श्रीकृष्ण ने कहा, “द्रौपदी, तुम भी इसी श्रद्धा से यह व्रत करो।” द्रौपदी ने विधिपूर्वक करवा चौथ का व्रत किया। कहते हैं कि उसके बाद अर्जुन कुशल से लौट आए और समय आने पर पांडवों को उनका राज्य भी मिल गया। उसी रीति से सुहागिनें आज तक यह व्रत करती और यह कथा सुनती आई हैं।"
        translations:
          simple:
            en: "When the story was over, Krishna said, “Keep this fast, Draupadi, with the same faith.” She kept it with every rite. It is said that Arjuna then came safely home, and that in time the Pandavas won back their kingdom. In the same way married women have kept the fast and heard this story down to our own day."
      - original: "हे चौथ माता, हे गौरी माँ, जैसा दुख वीरवती ने पहले पाया, वैसा किसी को न मिले। जैसे बाद में उसका सुहाग लौटाया, वैसे ही सबका सुहाग बनाए रखना। कथा कहने वाली पर, सुनने वाली पर और हुंकारा भरने वाली पर अपनी कृपा रखना। बोलिए चौथ माता की जय!"
        translations:
          simple:
            en: "Chauth Mata, Mother Gauri, may no one know the sorrow that Veervati knew at first. As you gave her husband back to her, so watch over every marriage. Be gracious to the one who tells this story, the one who hears it, and the one who murmurs along. Let us all say, glory to Chauth Mata!"
