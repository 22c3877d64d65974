title: { hi: "नाग पंचमी की कथा", en: "Nag Panchami Katha" }
aliases: ["nag panchami ki kahani", "naag panchami vrat katha", "नागपंचमी की कहानी", "नाग भाई की कहानी"]
category: katha
deity: shiva
language: hi
introduction:
  hi: "छोटी बहू और उसके नाग भाई की यह लोककथा नाग पंचमी को दूध और लावा चढ़ाने के बाद सुनी जाती है। कुछ घरों में इसकी जगह किसान की बेटी और नागिन की कहानी कहते हैं। असली साँप दिखे तो उससे दूर ही रहें।"
  en: "This folk katha (sacred story) of a youngest daughter-in-law and her serpent brother is heard on Nag Panchami, after the milk and popped rice are offered. Some homes tell the story of the farmer's daughter and the mother snake instead. If you meet a real snake, keep well away."
provenance:
  note:
    hi: "यह उत्तर भारत की मौखिक परंपरा की कथा का एआई का लिखा पुनर्कथन है। नाग की रक्षा से लेकर बहू के उसके घर पहुँचने तक की घटनाएँ इंटरनेट पर प्रकाशित कथाओं से मिलाई गई हैं, किसी छपी पुस्तक से नहीं। गरम दूध, झाड़ू, हार और पति के संदेह के प्रसंगों का मिलान नहीं हो सका। प्रचलित कथा में नाग बहन के चरित्र पर संदेह करने वाले को मार डालने की धमकी देता है; यहाँ वह केवल चेतावनी देता है। सावन में मायके की याद का वर्णन और संवाद हमारे शब्दों में हैं।"
    en: "This is an AI-written retelling of a story from North Indian oral tradition. The events from the saving of the snake to her arrival at his home were checked against tellings published online, not against a printed book. The hot milk, the broom, the necklace and the husband’s doubt were not checked. In the customary telling the serpent threatens to kill anyone who doubts his sister’s virtue; here he only warns them. The touches about longing for home in Sawan, and the dialogue, are in our own words."
chapters:
  - verses:
      - original: "एक सेठ के सात बेटे थे और सातों का विवाह हो चुका था। सबसे छोटी बहू समझदार और दयालु थी, पर उसका कोई भाई नहीं था। सावन आता तो छहों जेठानियों के भाई उन्हें लिवाने आते, और वह चुपचाप देखती रह जाती।"
        translations:
          simple:
            en: "A merchant had seven sons, all of them married. The youngest wife was wise and kind, but she had no brother. When the month of Sawan came, the brothers of the six elder wives arrived to take them home, and she could only watch."
      - original: "एक दिन सब बहुएँ घर लीपने के लिए मिट्टी खोदने गईं। खोदते-खोदते एक नाग निकल आया। बड़ी बहू ने उसे मारने को खुरपी उठाई तो छोटी ने हाथ पकड़ लिया, “जीजी, इसे मत मारो। इसने हमारा क्या बिगाड़ा है? घर तो हमने इसका खोदा है।”"
        translations:
          simple:
            en: "One day the wives went to dig clay for plastering the house, and their digging turned up a cobra. The eldest raised her trowel to kill it, but the youngest caught her hand. “Sister, don't. What harm has he done us? It is we who have dug up his home.”"
      - original: "नाग एक ओर जा बैठा। छोटी बहू ने उससे कहा, “तुम यहीं रहना, मैं अभी लौटकर आती हूँ।” पर घर पहुँचकर वह काम में ऐसी उलझी कि अपनी बात भूल गई।"
        translations:
          simple:
            en: "The snake drew aside. “Stay here,” she told him. “I shall be back very soon.” But at home she was so caught up in her work that she forgot her promise."
      - original: "अगले दिन याद आया तो दौड़ी गई। नाग वहीं बैठा था। उसने हाथ जोड़कर कहा, “भैया, प्रणाम। मुझसे भूल हो गई।” नाग बोला, “बात तोड़ने पर मैं तुझे डस लेता, पर तूने मुझे भैया कहा है। आज से तू मेरी बहन हुई। जो चाहे माँग ले।” वह बोली, “मेरा कोई भाई नहीं था। तुम मिल गए, अब और क्या माँगूँ?”"
        translations:
          simple:
            en: "Next day she remembered and ran back. The snake was still there. “Greetings, brother,” she said, with joined palms. “I am sorry.” He answered, “I would have bitten you for breaking your word, but you have called me brother. From today you are my sister. Ask for anything.” She said, “I had no brother, and now I have you. What more could I ask?”"
      - original: "कुछ दिन बाद नाग एक युवक का रूप धरकर सेठ के घर आया और बोला, “मेरी बहन को भेज दीजिए।” सब चकित हुए कि इसका तो कोई भाई था ही नहीं। उसने कहा, “मैं दूर के नाते का भाई हूँ, बचपन से बाहर रहा हूँ।” घर वालों ने बहू को विदा कर दिया।"
        translations:
          simple:
            en: "Some days later he came to the merchant's house in the form of a young man and said, “Please let my sister come home with me.” Everyone was surprised, for she had never had a brother. “I am a distant cousin,” he said, “and have been away since childhood.” So they let her go."
      - original: "रास्ते में उसने बताया, “बहन, मैं वही नाग हूँ। डरना मत। जहाँ चलना कठिन हो, मेरी पूँछ पकड़ लेना।” इस तरह वह नागलोक पहुँची, जहाँ मणियों का उजाला था। नाग की माँ ने उसे बेटी की तरह रखा। पहली बार उसने सावन में मायके का लाड़ पाया।"
        translations:
          simple:
            en: "On the way he told her, “Sister, I am that same snake. Do not be afraid. Where the path is hard, hold on to my tail.” So she reached the world of the nagas, which is lit by jewels. His mother took her in as a daughter, and for the first time she knew what it was to be spoilt at home in Sawan."
      - original: "एक दिन नाग की माँ बाहर जाते हुए कह गई, “भाई को दूध ठंडा करके पिला देना।” उसे ध्यान न रहा और उसने गरम दूध ही दे दिया। नाग का मुँह जल गया। माँ बहुत क्रोधित हुई, पर नाग ने कहा, “माँ, बहन से अनजाने में भूल हुई है।” माँ मान गई, और विदा के समय उसे ढेर सारा सोना-चाँदी और वस्त्र दिए।"
        translations:
          simple:
            en: "One day his mother went out, saying, “Cool your brother's milk before you give it to him.” She forgot and gave it to him hot, and it scalded his mouth. His mother was furious, but he said, “Mother, my sister did not mean it.” She relented, and when the visit ended she sent the girl off with heaps of gold, silver and clothes."
      - original: "इतना धन देखकर बड़ी बहू ने ताना मारा, “भाई ऐसा धनवान है तो इसे बुहारने की झाड़ू भी सोने की भेजता।” नाग ने सुना तो सोने की झाड़ू भी लाकर रख दी। बहन को उसने हीरों और मणियों का एक अनोखा हार भी दिया।"
        translations:
          simple:
            en: "Seeing such wealth, the eldest wife sneered, “If your brother is so rich, he might have sent a golden broom to sweep it up with.” The naga heard, and brought a golden broom as well. He also gave his sister a wonderful necklace of diamonds and gems."
      - original: "हार की चर्चा रानी तक पहुँची और उसने राजा से कहकर उसे मँगवा लिया। सेठ डर के मारे मना न कर सका। छोटी बहू ने रोकर भाई को याद किया, “भैया, ऐसा करो कि हार रानी के गले में साँप बन जाए और मेरे पास लौटे तो फिर हार हो जाए।” रानी ने जैसे ही हार पहना, वह साँप बन गया और रानी चीख उठी।"
        translations:
          simple:
            en: "Word of the necklace reached the queen, who had the king send for it, and the merchant dared not refuse. In tears, the young wife called on her brother. “Let it be a snake around the queen's neck, and a necklace again when it comes back to me.” The moment the queen put it on, it turned into a snake, and she screamed."
      - original: "राजा ने छोटी बहू को बुलाकर पूछा, “तूने क्या जादू किया है?” वह बोली, “महाराज, यह मेरे भाई की भेंट है। मेरे गले में हार रहता है, दूसरे के गले में साँप हो जाता है।” उसने उसे पहना तो फिर मणियाँ जगमगा उठीं। राजा ने हार लौटा दिया और ऊपर से बहुत-सी मुहरें दीं।"
        translations:
          simple:
            en: "The king summoned her. “What sorcery is this?” She said, “Majesty, it is my brother's gift. On my neck it is a necklace, and on any other it is a snake.” She put it on, and the gems shone once more. The king let her keep it, and gave her many gold coins besides."
      - original: "अब बड़ी बहू ने उसके पति के कान भरे कि पूछो तो, इतना धन कहाँ से आता है। पति ने संदेह किया तो उसने फिर भाई को पुकारा। नाग उसी क्षण प्रकट होकर बोला, “यह सब मैंने अपनी बहन को दिया है। जो इस पर लांछन लगाएगा, उसे मुझे उत्तर देना होगा।”"
        translations:
          simple:
            en: "Now the eldest wife whispered to the girl's husband that he should ask where all this wealth came from. When he doubted her, she called on her brother again. The naga appeared that instant and said, “I gave all this to my sister. Whoever slanders her will answer to me.”"
      - original: "पति लज्जित हुआ। उसने पत्नी से क्षमा माँगी और नाग देवता का सत्कार किया। कहते हैं तभी से स्त्रियाँ सावन की पंचमी को नाग को भाई मानकर पूजती हैं। हे नाग देवता, जैसे उस बहन का साथ निभाया, वैसे सबका निभाना। बोलो नाग देवता की जय।"
        translations:
          simple:
            en: "Her husband was ashamed. He begged her pardon and received the naga with honour. Ever since, it is said, women have worshipped the serpent as a brother on the fifth day of Sawan. Nag Devata, as you stood by that sister, stand by us all. Glory to Nag Devata."
