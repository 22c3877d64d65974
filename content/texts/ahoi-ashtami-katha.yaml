title: { hi: "अहोई अष्टमी व्रत कथा", en: "Ahoi Ashtami Katha" }
aliases: ["ahoi mata ki kahani", "ahoi ashtami vrat katha", "ahoi aathe", "hoi mata katha", "syahu mata", "syau mata ki kahani", "अहोई माता की कहानी", "स्याहू माता की कथा"]
category: katha
deity: parvati
language: hi
introduction:
  hi: "साहूकार की छोटी बहू और स्याहू माता की यह कथा उत्तर भारत की मौखिक परंपरा से आती है। माताएँ इसे कार्तिक कृष्ण अष्टमी की शाम, अहोई माता के चित्र के आगे, तारों को अर्घ्य देने से पहले सुनती हैं। इसकी मुख्य घटनाएँ इंटरनेट पर प्रकाशित प्रचलित कथाओं से मिलाई गई हैं। गर्भवती या दूध पिलाने वाली माताएँ, रोगी, बहुत दुर्बल लोग और जिन्हें मधुमेह हो या नियमित दवा लेनी हो, वे उपवास न रखें; कथा बिना उपवास के भी सुनी जा सकती है।"
  en: "This katha (sacred story) of a merchant’s youngest daughter-in-law and Syahu, the mother porcupine, comes from North Indian oral tradition. Mothers hear it on the evening of Ahoi Ashtami, seated before a picture of the goddess Ahoi Mata, and then offer water to the stars. Its main events were checked against popular tellings published online. Anyone who is pregnant, breastfeeding, ill, frail, diabetic or on regular medicine should not fast; the story may be heard without fasting."
provenance:
  note:
    hi: "यह उत्तर भारत की मौखिक परंपरा की कथा का एआई का लिखा पुनर्कथन है। स्याहू के बच्चे की मृत्यु, छोटी बहू का कोख बँधवाना, सुरही गाय की सेवा, गरुड़ पंखनी के बच्चे की रक्षा और स्याहू का आशीर्वाद धार्मिक और समाचार वेबसाइटों पर छपी कथाओं से मिलाए गए हैं; किसी पुराण या छपी व्रत-पुस्तक से मिलान नहीं हुआ। वचन लेने की बात, स्याहू की सेवा का ब्योरा, सात उद्यापन और अंत में जेठानियों का प्रसंग प्रचलित कथा के अनुसार हैं, पर उनका मिलान नहीं हो सका। संवाद हमारे शब्दों में हैं। कई घरों की कथा में भूल साहूकार की पत्नी से होती है और वही पछताकर व्रत करती है।"
    en: "This is an AI-written retelling of a story from North Indian oral tradition. The cub’s death, the young wife’s taking of the curse, her service to the cow, the rescue of the chick and Syahu’s blessing were checked against tellings on devotional and news websites, not against a Purana or a printed booklet. The giving of promises, the grooming of Syahu, the seven feasts and the closing scene with the elder wives follow the customary telling and were not checked. The dialogue is in our own words. In many homes it is the merchant’s wife who kills the cub, repents and keeps the fast."
chapters:
  - verses:
      - original: "किसी नगर में एक साहूकार रहता था। उसके सात बेटे थे, सात बहुएँ थीं और एक बेटी थी। कार्तिक का महीना लगा, दीवाली पास आई, तो बेटी भी ससुराल से मायके आ गई। त्योहार के लिए घर लीपना-पोतना था। सो कृष्ण पक्ष की अष्टमी के दिन सातों बहुएँ ननद को साथ लेकर जंगल में मिट्टी खोदने गईं।"
        translations:
          simple:
            en: "In a certain town there lived a merchant. He had seven sons, seven daughters-in-law and one daughter. When the month of Kartika came and Diwali drew near, the daughter came home from her husband’s house for the festival. The walls and floors needed a fresh coat of clay. So on the eighth day of the waning moon, the seven wives took her with them and went to dig clay in the forest."
      - original: "जहाँ ननद मिट्टी खोद रही थी, ठीक वहीं धरती के भीतर स्याहू, यानी साही, की माँद थी। उसमें स्याहू माता अपने नन्हे बच्चों के साथ रहती थी। ननद को इसका कुछ पता न था। उसकी खुरपी अनजाने में एक बच्चे को जा लगी और वह वहीं मर गया। ननद के हाथ से खुरपी छूट गई और वह पछताकर रोने लगी, पर अब क्या हो सकता था!"
        translations:
          simple:
            en: "Just where the daughter was digging lay the burrow of Syahu, the mother porcupine. She lived there under the ground with her little ones. The young woman knew nothing of this. Her trowel struck one of the cubs, and it died on the spot. The trowel fell from her hand and she wept with remorse, but what could be done now?"
      - original: "इतने में स्याहू माता आ गई। अपने बच्चे को देखकर वह दुख और क्रोध से काँप उठी और बोली, “तूने मेरी गोद सूनी की है, अब मैं तेरी कोख बाँधूँगी।” ननद ने हाथ जोड़कर कहा, “माता, मैंने जान-बूझकर कुछ नहीं किया, मुझसे अनजाने में भूल हुई है।” पर माँ का कलेजा जल रहा था, उसने एक न सुनी।"
        translations:
          simple:
            en: "Just then Mother Syahu came home. She saw her cub, shook with grief and rage, and said, “You have emptied my lap, and now I will bind your womb, so that no child of yours shall thrive.” The young woman pleaded with joined palms, “Mother, I never meant it, I did not know.” But a mother’s heart was burning, and she would not listen."
      - original: "तब ननद एक-एक भाभी के पास जाकर गिड़गिड़ाई, “भाभी, मेरे बदले तुम अपनी कोख बँधवा लो।” छह भाभियों ने साफ़ मना कर दिया। सबसे छोटी भाभी ने सोचा, “यह इस घर की बेटी है, इसका घर उजड़ा तो सास जी का मन टूट जाएगा।” उसने आगे बढ़कर कहा, “स्याहू माता, इसे छोड़ दो, इसके बदले मेरी कोख बाँध दो।” स्याहू ने वैसा ही किया और सब भारी मन से घर लौट आईं।"
        translations:
          simple:
            en: "The daughter went to each of her brothers’ wives in turn and begged, “Sister, take the curse in my place.” Six of them flatly refused. The youngest thought, “She is the daughter of this house, and if her home is ruined it will break her mother’s heart.” She stepped forward and said, “Let her go, Mother Syahu, and bind my womb instead.” Syahu did so, and they all went home with heavy hearts."
      - original: "समय बीता और छोटी बहू के बेटा हुआ, पर सातवें दिन वह चल बसा। फिर जब-जब उसकी गोद भरती, सातवें दिन सूनी हो जाती। इसी तरह एक-एक करके उसके सात बेटे चले गए। जेठानियों के आँगन में बच्चे खेलते और त्योहार मनते, और वह कोने में बैठी आँसू बहाती रहती।"
        translations:
          simple:
            en: "In time the youngest wife bore a son, but on the seventh day he died. Each time a child was laid in her lap, the seventh day left it empty again. In this way she lost seven sons, one after another. Children played and festivals were kept in the courtyards of the elder wives, while she sat in a corner and wept."
      - original: "आखिर उसने एक पंडित जी को बुलवाया और सारी बात बताकर पूछा, “महाराज, क्या मेरे इस दुख का कोई उपाय नहीं?” पंडित जी ने विचार करके कहा, “बेटी, तू सुरही गाय की सेवा कर। वह स्याहू माता की प्यारी सहेली है और स्याहू उसे बहन मानती है। वह प्रसन्न होकर तुझे स्याहू के पास ले जाए, तो तेरी कोख खुल सकती है।”"
        translations:
          simple:
            en: "At last she sent for a pandit, a learned priest, told him everything and asked, “Is there no remedy for my sorrow?” He considered and said, “Daughter, go and serve Surahi, the sacred cow. She is Mother Syahu’s dearest friend, as close to her as a sister. If she is pleased and takes you to Syahu, the curse may yet be lifted.”"
      - original: "अगले दिन से छोटी बहू मुँह-अँधेरे उठने लगी। वह चुपचाप सुरही गाय के थान पर जाती, गोबर उठाती, झाड़ू लगाती, चारा-पानी रखती और किसी के जागने से पहले लौट आती। बहुत दिन ऐसे ही बीत गए। गऊ माता ने सोचा, “यह कौन है जो बिना कुछ माँगे रोज़ मेरी सेवा कर जाता है? आज तो मैं देखकर रहूँगी।”"
        translations:
          simple:
            en: "From the next day the youngest wife rose while it was still dark. She would slip into the cow’s stall, clear the dung, sweep the floor, set out fodder and water, and be home before anyone woke. Many days went by like this. Mother Cow wondered, “Who is it that looks after me every day and asks for nothing? Today I shall find out.”"
      - original: "उस दिन गऊ माता तड़के ही जाग गई और देखा कि साहूकार की छोटी बहू उसका थान बुहार रही है। वह बोली, “बेटी, मैं तेरी सेवा से प्रसन्न हूँ, बोल, तुझे क्या चाहिए?” बहू ने कहा, “माता, पहले वचन दो।” गऊ माता ने वचन दे दिया। तब बहू बोली, “तुम्हारी सहेली स्याहू माता ने मेरी कोख बाँध रखी है, उसे खुलवा दो।”"
        translations:
          simple:
            en: "That morning the cow woke early and saw the merchant’s youngest daughter-in-law sweeping her stall. She said, “Your service has pleased me, daughter, so tell me what you need.” The young woman said, “First give me your word, Mother.” The cow gave it. Then she said, “Your friend Syahu has bound my womb; please have her set it free.”"
      - original: "स्याहू माता अब सात समुद्र पार रहती थी, सो गऊ माता बहू को लेकर उसी ओर चल पड़ी। राह लंबी थी और धूप कड़ी, इसलिए थककर दोनों एक पेड़ की छाया में बैठ गईं। उस पेड़ पर गरुड़ पंखनी का घोंसला था और उसका बच्चा उसमें अकेला था। तभी बहू ने देखा कि एक साँप बच्चे को डसने के लिए बढ़ रहा है। उसने अपनी जान की परवाह किए बिना साँप को मार गिराया और बच्चे को बचा लिया।"
        translations:
          simple:
            en: "Syahu now lived beyond the seven seas, and Mother Cow set off to lead her there. The road was long and the sun fierce, and the two sat down to rest under a tree. In that tree a she-eagle, descended from Garuda the king of birds, had her nest, and her chick was in it alone. Suddenly the young woman saw a snake gliding up to strike it. With no thought for her own life, she killed the snake and saved the chick."
      - original: "थोड़ी देर में गरुड़ पंखनी लौटी। पेड़ के नीचे लहू देखकर उसने समझा कि इसी स्त्री ने मेरे बच्चे को मारा है, और वह बहू को चोंच मारने लगी। बहू ने कहा, “ठहरो बहन, मैंने तुम्हारे बच्चे को मारा नहीं, बचाया है। देखो, साँप यह मरा पड़ा है और तुम्हारा बच्चा घोंसले में कुशल से है।”"
        translations:
          simple:
            en: "Before long the mother bird flew home. Seeing blood beneath the tree, she thought that this woman had killed her chick, and fell upon her with her beak. The young woman cried, “Wait, sister, I have not harmed your child, I have saved it. Look, here lies the snake, and your little one is safe in the nest.”"
      - original: "बच्चे को चहकता देखकर गरुड़ पंखनी बहुत लज्जित हुई और बोली, “तूने मेरे लाल के प्राण बचाए हैं, माँग, क्या माँगती है?” बहू ने कहा, “सात समुद्र पार स्याहू माता रहती हैं, हमें उनके पास पहुँचा दो।” गरुड़ पंखनी ने दोनों को अपनी पीठ पर बैठाया और विशाल पंख फैला दिए। देखते ही देखते सातों समुद्र पीछे छूट गए और वे स्याहू माता के द्वार पर जा उतरीं।"
        translations:
          simple:
            en: "When she saw her chick chirping, the great bird was ashamed and said, “You have saved my darling’s life, so ask for whatever you wish.” The young woman answered, “Mother Syahu lives beyond the seven seas; please take us to her.” The bird took them both on her back and spread her mighty wings. In no time the seven seas lay behind them, and they came down at Syahu’s door."
      - original: "सुरही गाय को देखते ही स्याहू माता खिल उठी, “आ बहन, बड़े दिनों में आई!” दोनों सहेलियाँ बैठकर सुख-दुख की बातें करने लगीं। बातों-बातों में स्याहू बोली, “बहन, मेरे सिर में जुएँ पड़ गई हैं, दिन-रात चैन नहीं मिलता।” गऊ माता ने बहू को संकेत किया। बहू सलाई लेकर बैठ गई और उसने बड़े धीरज और प्यार से एक-एक जूँ निकाल दी।"
        translations:
          simple:
            en: "Syahu’s face lit up at the sight of the cow, and she cried, “Come in, sister, how long it has been!” The two friends sat and talked over their joys and troubles. By and by Syahu said, “My head is full of lice, sister, and I get no rest by day or night.” Mother Cow gave the young woman a nod. She sat down with a fine stick and, patiently and gently, picked out every one."
      - original: "स्याहू माता को बड़ा चैन मिला। उसने प्रसन्न होकर आशीर्वाद दिया, “तूने मेरी बड़ी सेवा की है, जा, तेरे सात बेटे हों और सात बहुएँ हों।” यह सुनकर बहू की आँखें भर आईं और वह बोली, “माता, मेरा तो एक भी बेटा नहीं बचा, सात कहाँ से होंगे?” स्याहू ने पूछा, “क्यों बेटी, ऐसा क्या हुआ?” बहू ने कहा, “वचन दो, तो बताऊँ।” स्याहू बोली, “वचन दिया, और मैं अपने वचन से कभी नहीं फिरती।”"
        translations:
          simple:
            en: "Syahu felt such relief that she blessed her, saying, “You have served me well; may you have seven sons and seven daughters-in-law.” The young woman’s eyes filled, and she said, “Mother, not one son is left to me, so how shall I have seven?” Syahu asked, “Why, daughter, what has happened?” She answered, “Give me your word, and I will tell you.” Syahu said, “You have my word, and I never go back on it.”"
      - original: "तब बहू ने उसके पाँव पकड़कर कहा, “माता, मेरी कोख तो तुम्हारे ही पास बँधी पड़ी है। तुम्हारे बच्चे का दुख मैं जानती हूँ, अब हमारी वह भूल क्षमा कर दो।” स्याहू कुछ देर उसे देखती रही, फिर बोली, “बेटी, तूने तो मुझे अपनी सेवा से ठग लिया, अब तेरी कोख खोलनी ही पड़ेगी। घर जा, तुझे तेरे सातों बेटे और सात बहुएँ मिलेंगी। वहाँ सात अहोई बनाना, सात कड़ाही करना और सात उद्यापन करना।”"
        translations:
          simple:
            en: "Then she clasped Syahu’s feet and said, “Mother, it is you who hold my womb bound. I know what it is to lose a child as you did; forgive us now for that mistake.” Syahu looked at her a long while and said, “You have outwitted me with your kindness, daughter, and now I must set you free. Go home, and you will find your seven sons, and seven brides with them. Draw seven pictures of Mother Ahoi, cook seven pans of festive food, and give seven feasts of thanksgiving.”"
      - original: "बहू ने स्याहू माता, गऊ माता और गरुड़ पंखनी को प्रणाम किया और घर लौटी। आँगन में पैर रखते ही क्या देखती है कि उसके सातों बेटे सात बहुओं के साथ बैठे हैं! उसने एक-एक को छाती से लगाया। फिर अहोई अष्टमी के दिन उसने दीवार पर सात अहोई बनाईं और उनके पास स्याहू और उसके बच्चों के चित्र बनाए। सात कड़ाही चढ़ाईं और बड़े उछाह से सात उद्यापन किए।"
        translations:
          simple:
            en: "She bowed to Syahu, to Mother Cow and to the great bird, and made her way home. She stepped into her courtyard, and there sat her seven sons with their seven brides! She held each one to her heart. On Ahoi Ashtami she drew seven figures of Mother Ahoi on the wall, with Syahu and her cubs beside them. She set seven pans on the fire and joyfully gave her seven feasts."
      - original: "उधर साँझ को जेठानियाँ आपस में कहने लगीं, “जल्दी पूजा कर लो, नहीं तो छोटी अपने बच्चों को याद करके रोने लगेगी।” पर उस दिन रोने की कोई आवाज़ न आई। उन्होंने अपने बच्चों से कहा, “जाओ, देखकर आओ, आज चाची चुप कैसे है।” बच्चे दौड़ते हुए लौटे और बोले, “चाची के घर तो अहोई माता की पूजा हो रही है और सारा आँगन भरा हुआ है!”"
        translations:
          simple:
            en: "That evening the elder wives said to one another, “Let us finish our worship quickly, before the youngest remembers her babies and begins to cry.” But that day no sound of weeping came. They told their children, “Run and see why your aunt is so quiet.” The children raced back and said, “Aunt is worshipping Mother Ahoi, and her whole courtyard is full of people!”"
      - original: "जेठानियाँ दौड़ी आईं और अचरज से पूछने लगीं, “अरी छोटी, तूने अपनी कोख कैसे खुलवाई?” उसने कहा, “जीजी, मैंने तो बस सेवा की थी, स्याहू माता ने दया करके मेरी गोद भर दी।” फिर उसने सबको अपने पास बैठाया और सबने मिलकर अहोई माता की पूजा की। तारे निकलने पर उन्हें अर्घ्य देकर व्रत खोला गया। कहते हैं, तभी से माताएँ अपनी संतान की कुशलता के लिए यह व्रत करती आई हैं।"
        translations:
          simple:
            en: "The elder wives hurried over and asked in wonder, “Little sister, how did you get the curse lifted?” She said, “All I did was serve, and Mother Syahu took pity on me and filled my lap.” She made room for them beside her, and they all worshipped Mother Ahoi together. When the stars came out, they offered them water and broke their fast. Ever since, it is said, mothers have kept this day for the well-being of their children."
      - original: "हे अहोई माता, हे स्याहू माता, जैसे छोटी बहू की सूनी गोद भरी, वैसे ही सब पर दया करना। हमसे जाने-अनजाने किसी जीव को दुख पहुँचा हो, तो क्षमा करना। कथा कहने वाली, सुनने वाली और हुंकारा भरने वाली, सबके बेटे-बेटियों की रक्षा करना। बोलिए अहोई माता की जय!"
        translations:
          simple:
            en: "Mother Ahoi, Mother Syahu, as you filled the empty lap of the youngest wife, so be merciful to us all. If we have hurt any creature, knowingly or unknowingly, forgive us. Watch over the sons and daughters of the one who tells this story, the one who hears it, and the one who murmurs along. Let us all say, glory to Mother Ahoi!"
