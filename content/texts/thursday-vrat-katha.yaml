title: { hi: "बृहस्पतिवार व्रत कथा", en: "Thursday Vrat Katha" }
aliases: ["brihaspativar vrat katha", "guruvar vrat katha", "guruwar katha", "veervar vrat katha", "brihaspati dev ki kahani", "thursday fast story", "गुरुवार व्रत कथा", "बृहस्पति देव की कहानी"]
category: katha
deity: vishnu
language: hi
introduction:
  hi: "दानी राजा और दान से ऊबी रानी की यह कथा उत्तर भारत की मौखिक परंपरा से आती है, और इसी के भीतर ब्राह्मण की बेटी की कहानी भी है। इसे गुरुवार को भगवान विष्णु, बृहस्पति देव और केले के वृक्ष की पूजा के बाद सुनते हैं। इसकी मुख्य घटनाएँ इंटरनेट पर प्रकाशित प्रचलित कथाओं से मिलाई गई हैं। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, रोगी, बहुत दुर्बल लोग और जिन्हें मधुमेह हो या नियमित दवा लेनी हो, वे उपवास न रखें; कथा बिना उपवास के भी सुनी जा सकती है।"
  en: "This katha (sacred story) of a generous king and a queen who tired of giving comes from North Indian oral tradition, and holds within it the tale of a brahmin’s daughter. It is heard during the Thursday vrat (fast), after worshipping Vishnu, the banana plant and Brihaspati, the teacher of the gods. Its main events were checked against popular tellings published online. Children and anyone who is pregnant, breastfeeding, ill, frail, diabetic or on regular medicine should not fast; the story may be heard without fasting."
provenance:
  note:
    hi: "यह उत्तर भारत की मौखिक परंपरा की कथा का एआई का लिखा पुनर्कथन है। रानी और साधु के संवाद से किसान के प्रसंग तक की घटनाएँ और ब्राह्मण की बेटी की कहानी इंटरनेट पर प्रकाशित प्रचलित कथाओं से मिलाई गई हैं; राजा के परदेश जाने के बाद का भाग केवल एक संक्षिप्त पाठ से मिलाया जा सका। किसी पुराण या छपी व्रत-पुस्तक से मिलान नहीं हुआ। राजा की बहन के घर का प्रसंग और पुत्र-जन्म प्रचलित कथा के अनुसार हैं, पर उनका मिलान नहीं हो सका। संवाद हमारे शब्दों में हैं। कई घरों में कथा रानी के दान-पुण्य पर ही पूरी हो जाती है, और कुछ में राजा की जगह व्यापारी है।"
    en: "This is an AI-written retelling of a story from North Indian oral tradition. The events from the queen’s meeting with the holy man to the episode of the farmer, and the tale of the brahmin’s daughter, were checked against popular tellings published online; for what follows the king’s departure, only one shortened telling was used. It was not compared with a Purana or a printed booklet. The visit to the king’s sister and the birth of his son follow the customary telling and were not checked. The dialogue is in our own words. Many families end the story with the queen’s charity, and some tell it of a merchant instead of a king."
chapters:
  - verses:
      - original: "पुराने समय में एक बड़ा प्रतापी और दानी राजा राज करता था। वह हर बृहस्पतिवार को व्रत और पूजन करता था और उसके द्वार से कोई खाली हाथ नहीं लौटता था। पर उसकी रानी को यह सब तनिक न सुहाता था। वह न स्वयं व्रत करती, न किसी को एक पैसा देती, उलटे राजा को भी टोकती रहती।"
        translations:
          simple:
            en: "Long ago there reigned a mighty and generous king. Every Thursday he fasted and worshipped, and no one ever left his door with empty hands. But his queen had no liking for any of this. She kept no fast, gave not a coin to anyone, and was always telling the king to stop."
      - original: "एक दिन राजा शिकार को गया हुआ था और महल में रानी और उसकी दासी ही थीं। तभी बृहस्पति देव साधु का वेश धरकर आए और भिक्षा माँगी। रानी झुँझलाकर बोली, “महाराज, रोज़ के इस देने-बाँटने से मैं थक गई हूँ। कोई ऐसा उपाय बताइए कि यह धन ही न रहे और मैं चैन से बैठूँ।”"
        translations:
          simple:
            en: "One day the king was away hunting, and only the queen and her maid were in the palace. Brihaspati, the teacher of the gods and the lord of Thursday, came to the door as a wandering holy man and asked for alms. The queen said crossly, “I am worn out with all this giving, day after day. Tell me some way to be rid of this wealth, so that I can sit in peace.”"
      - original: "साधु ने अचरज से कहा, “देवी, धन और संतान से भी भला कोई ऊबता है? धन अधिक है तो भूखों को खिलाओ, प्याऊ लगवाओ, धर्मशालाएँ और पाठशालाएँ बनवाओ और निर्धन घरों की बेटियों के विवाह कराओ। इससे तुम्हारा लोक भी सुधरेगा और परलोक भी।” रानी बोली, “मुझे उपदेश नहीं चाहिए। जिस धन को सँभालने और बाँटने में ही सारा दिन निकल जाए, वह मेरे किस काम का?”"
        translations:
          simple:
            en: "The holy man said in surprise, “Lady, who ever grew tired of wealth or children? If you have too much, feed the hungry, set out water for travellers, build rest houses and schools, and help poor families with their daughters’ weddings. That will serve you well in this world and the next.” The queen said, “I did not ask for a sermon. What use is wealth to me if my whole day goes in guarding it and handing it out?”"
      - original: "साधु बोले, “तुम्हारी यही इच्छा है, तो ऐसा ही सही। बृहस्पतिवार के दिन घर लीपना, पीली मिट्टी से सिर धोना और कपड़े धुलने डालना। उसी दिन राजा से हजामत बनवाने को कहना और भोजन में मांस-मदिरा लेना। सात बृहस्पतिवार ऐसा करोगी, तो कुछ भी न बचेगा।” इतना कहकर वे अंतर्धान हो गए।"
        translations:
          simple:
            en: "The holy man said, “If that is your wish, so be it. On Thursdays, plaster your floors, wash your hair with yellow clay and send the clothes to be laundered. Have the king shaved on that day, and serve meat and wine at your table. Do this for seven Thursdays, and nothing will be left.” With these words he vanished."
      - original: "रानी ने वैसा ही किया, और तीन ही बृहस्पतिवार में सारी संपत्ति जाती रही। जिस घर से सैकड़ों का पेट भरता था, वहाँ दो समय की रोटी के लाले पड़ गए। तब राजा ने कहा, “रानी, यहाँ सब मुझे पहचानते हैं, इसलिए मैं कोई छोटा काम नहीं कर सकता। तुम यहीं रहो, मैं परदेश जाकर कुछ कमाता हूँ।” दूर देश में जाकर वह जंगल से लकड़ियाँ काटने और उन्हें नगर में बेचकर दिन बिताने लगा।"
        translations:
          simple:
            en: "The queen did just as he said, and in only three Thursdays all their fortune was gone. The house that had fed hundreds could not find two meals a day. The king said, “Everyone knows me here, and I cannot take up humble work among them. Stay where you are, and I will go abroad and earn something.” In a distant land he became a woodcutter, and lived by selling firewood in the town."
      - original: "राजा के जाने पर रानी और दासी के दिन और भी कठिन हो गए। एक बार तो सात दिन तक दोनों को अन्न का दाना न मिला। तब रानी ने कहा, “पास के नगर में मेरी बहन रहती है और उसके घर में सब कुछ है। तू जाकर उससे थोड़ा अनाज माँग ला, कुछ दिन तो कटेंगे।”"
        translations:
          simple:
            en: "With the king gone, life grew harder still for the queen and her maid. Once they went seven whole days without a grain of food. Then the queen said, “My sister lives in the next town, and her house has plenty of everything. Go and ask her for a little grain to see us through a few days.”"
      - original: "दासी पहुँची तो उस दिन बृहस्पतिवार था और रानी की बहन कथा सुन रही थी। दासी ने संदेश कहा, फिर दोबारा कहा, पर कोई उत्तर न मिला। वह दुखी होकर लौट आई और रानी को सब बता दिया। रानी ने ठंडी साँस भरकर कहा, “इसमें उसका क्या दोष, बुरे दिनों में कौन किसका होता है!”"
        translations:
          simple:
            en: "It was a Thursday when the maid arrived, and the queen’s sister was listening to the sacred story. The maid gave her message, and gave it again, but received no answer. She went home hurt and told the queen everything. The queen sighed and said, “I cannot blame her, for who stands by anyone when bad days come?”"
      - original: "उधर पूजा पूरी होते ही बहन दौड़ी हुई रानी के घर आई। वह बोली, “बहन, बुरा मत मानना, कथा के बीच न उठते हैं, न बोलते हैं, इसी से मैं चुप रही। अब कहो, दासी को क्यों भेजा था?” रानी की आँखें भर आईं और उसने कहा, “तुमसे क्या परदा, सात दिन से हमारे घर चूल्हा नहीं जला।”"
        translations:
          simple:
            en: "But as soon as her worship was over, the sister came hurrying to the queen’s house. She said, “Do not be hurt, for one does not rise or speak while the story is being told, and that is why I kept silent. Now tell me, why did you send your maid?” The queen’s eyes filled, and she said, “I cannot hide it from you; our hearth has not been lit for seven days.”"
      - original: "बहन ने कहा, “बृहस्पति देव सबकी सुध लेते हैं, एक बार भीतर दिखवा तो लो, कहीं कुछ अनाज रखा हो।” रानी को विश्वास न था, फिर भी उसने दासी को भेजा। जहाँ दासी एक-एक बरतन टटोल चुकी थी, वहीं अनाज से भरा घड़ा रखा मिला! वह चकित होकर बोली, “रानी जी, अन्न न मिलने पर हम यों भी तो भूखे रहते हैं। क्यों न इनसे विधि पूछकर हम भी यह व्रत करें?”"
        translations:
          simple:
            en: "Her sister said, “Lord Brihaspati cares for everyone, so have one more look inside, in case there is some grain.” The queen did not believe it, but she sent the maid. There, where the maid had already searched every vessel, stood a pot full of grain! She cried in wonder, “My queen, we go hungry as it is when there is no food. Why not ask how this fast is kept, and keep it ourselves?”"
      - original: "रानी के पूछने पर बहन ने बताया, “बृहस्पतिवार को केले की जड़ के पास दीपक जलाना और चने की दाल और मुनक्का चढ़ाकर भगवान विष्णु को पूजना। फिर मन लगाकर कथा सुनना। दिन में एक ही बार भोजन करना, और वह पीला हो। इसी से बृहस्पति देव प्रसन्न होते हैं।” विधि समझाकर वह अपने घर लौट गई।"
        translations:
          simple:
            en: "When the queen asked, her sister explained, “On Thursday, light a lamp at the foot of a banana plant and worship Lord Vishnu there with split chickpeas and raisins. Then listen attentively to the story. Eat only once that day, and let the food be yellow. This is what pleases Lord Brihaspati.” Having taught them the rite, she went home."
      - original: "अगले बृहस्पतिवार को रानी और दासी ने व्रत रखा। घुड़साल से थोड़ा चना और गुड़ बीन लाईं और उसी से केले की जड़ में भगवान की पूजा की। पर पीला भोजन कहाँ से आता? तभी बृहस्पति देव एक साधारण मनुष्य के रूप में आए और दासी को पीले भोजन के दो थाल देकर बोले, “एक तुम्हारा है और एक तुम्हारी रानी का।” दोनों ने भगवान को प्रणाम किया और बहुत दिनों बाद भरपेट खाया।"
        translations:
          simple:
            en: "The next Thursday the queen and her maid kept the fast. They gleaned a little gram and jaggery from the old stables, and with that they worshipped at the foot of a banana plant. But where was yellow food to come from? Just then Brihaspati came in the form of an ordinary man, handed the maid two platters of it and said, “One is for you, and one for your queen.” They bowed to the Lord, and for the first time in many days they ate their fill."
      - original: "अब वे हर बृहस्पतिवार को व्रत करने लगीं और घर में धन लौट आया, पर धन के साथ रानी का आलस भी लौट आया। तब दासी ने समझाया, “रानी जी, इसी स्वभाव से आप एक बार सब खो चुकी हैं। इतने कष्ट के बाद भगवान ने फिर दिया है, तो इसे भूखों के भोजन और भले कामों में लगाइए।” इस बार बात रानी के मन में उतर गई। उसने कुएँ, तालाब, बाग और धर्मशालाएँ बनवाईं और चारों ओर उसका यश फैल गया।"
        translations:
          simple:
            en: "From then on they fasted every Thursday, and wealth came back to the house, but with it came the queen’s old idleness. The maid said, “My queen, this is just how you lost everything before. God has given again after so much hardship, so spend it on feeding the hungry and doing good.” This time the words went home. The queen built wells and ponds, gardens and rest houses, and her good name spread far and wide."
      - original: "उधर परदेश में एक दिन राजा जंगल में पेड़ के नीचे बैठा अपने बीते दिन याद करके रो रहा था। बृहस्पति देव साधु के वेश में आए और पूछा, “लकड़हारे, इस सुनसान वन में किस चिंता में बैठे हो?” राजा ने प्रणाम करके अपनी सारी आपबीती सुना दी। साधु बोले, “तुम्हारी रानी ने बृहस्पति देव का अनादर किया था, उसी से ये दिन आए। अब तुम हर बृहस्पतिवार को चने और मुनक्के का प्रसाद रखकर, लोटे में मीठा जल भरकर कथा कहा करो और प्रसाद सबमें बाँटा करो।”"
        translations:
          simple:
            en: "Far away, the king sat one day under a forest tree, weeping for the life he had lost. Brihaspati came to him as a holy man and asked, “Woodcutter, what trouble keeps you sitting in this lonely place?” The king bowed and told him everything. The holy man said, “Your queen slighted Lord Brihaspati, and that is how these days came upon you. Every Thursday, set out chickpeas, raisins and a pot of sweetened water, tell his story, and share the offering with everyone as prasad, blessed food.”"
      - original: "राजा ने कहा, “महाराज, लकड़ी बेचकर तो पेट भी मुश्किल से भरता है, प्रसाद कहाँ से लाऊँगा? और मुझे तो वह कथा भी नहीं आती।” साधु बोले, “बृहस्पतिवार को रोज़ की तरह लकड़ियाँ लेकर जाना, तुम्हें दुगुना दाम मिलेगा। रही कथा, सो मैं सुनाता हूँ।” और साधु यह कहानी सुनाने लगे।"
        translations:
          simple:
            en: "The king said, “My firewood barely feeds me, sir, so how shall I buy an offering? And I do not even know the story.” The holy man replied, “Take your wood to town on Thursday as you always do, and it will fetch twice the price. As for the story, I will tell it to you now.” And this is the tale he told."
      - original: "एक बहुत निर्धन ब्राह्मण था, जिसके कोई संतान न थी। उसकी पत्नी न सवेरे स्नान करती, न किसी देवता को पूजती, और इससे वह बड़ा दुखी रहता था। भगवान की कृपा से उनके घर एक कन्या ने जन्म लिया। वह बचपन से ही भोर में नहाकर भगवान विष्णु का नाम जपती और बृहस्पतिवार को पूजा करती। पाठशाला जाते समय वह मुट्ठी भर जौ राह में बिखेरती जाती। लौटने तक वे सोने के हो जाते और वह उन्हें बीनकर घर ले आती।"
        translations:
          simple:
            en: "There was once a very poor brahmin who had no children. His wife would neither bathe in the morning nor worship any god, and this grieved him deeply. By the Lord’s grace a daughter was born to them. From childhood she bathed at dawn, repeated Vishnu’s name and worshipped every Thursday. On her way to school she would scatter a handful of barley along the path. By the time she came back it had turned to gold, and she gathered it up and brought it home."
      - original: "एक दिन वह उन जौ को सूप में फटक रही थी कि पिता ने कहा, “बेटी, जौ सोने के हैं, तो सूप भी सोने का होता!” अगले बृहस्पतिवार को कन्या ने व्रत रखकर प्रार्थना की, “हे बृहस्पति देव, मेरी पूजा सच्ची हो, तो मुझे सोने का सूप दीजिए।” उस दिन जौ बीनते हुए उसे राह में सचमुच सोने का सूप मिल गया। तब से वह उसी में जौ फटकने लगी।"
        translations:
          simple:
            en: "One day, as she was winnowing the grains, her father said, “Golden barley ought to have a golden winnowing basket, daughter!” The next Thursday she fasted and prayed, “Lord Brihaspati, if my worship has been sincere, give me a basket of gold.” That very day, as she gathered her barley, she found one lying on the path. From then on she did her winnowing in it."
      - original: "कन्या सयानी हुई, तो एक दिन उस नगर के राजकुमार ने उसे सोने के सूप में जौ फटकते देखा। महल लौटकर वह खाना-पीना छोड़कर उदास पड़ रहा। पिता ने कारण पूछा, तो बोला, “मैं उसी से विवाह करना चाहता हूँ जो सोने के सूप में सोने के जौ फटकती है।” ब्राह्मण के घर संदेश भेजा गया। शुभ मुहूर्त में दोनों का विवाह हो गया।"
        translations:
          simple:
            en: "When she had grown up, the prince of that city saw her one day at her winnowing. He went back to the palace and lay pining, and would not eat or drink. When his father asked why, he said, “I wish to marry the one who winnows golden barley in a golden basket.” A proposal was sent to the brahmin’s house. At an auspicious hour the two were married."
      - original: "बेटी के विदा होते ही ब्राह्मण के घर फिर गरीबी आ बैठी। वह बेटी के पास गया और उसने बहुत-सा धन दिया, पर कुछ ही दिनों में वह भी चुक गया। दूसरी बार बेटी ने कहा, “पिताजी, माँ को यहाँ ले आइए।” माँ आई, तो उसने समझाया, “माँ, सवेरे नहा-धोकर भगवान विष्णु की पूजा किया करो, यह दरिद्रता चली जाएगी।” पर माँ ने एक न मानी और उठते ही बच्चों की जूठन खा ली।"
        translations:
          simple:
            en: "No sooner had the daughter left than poverty settled on the brahmin’s house again. He went to her, and she gave him a great deal of money, but it was soon gone. The second time she said, “Father, bring my mother here.” When her mother came, she told her, “Bathe in the morning, Mother, and worship Lord Vishnu, and this poverty will leave you.” But her mother paid no heed, and ate the children’s leftovers as soon as she woke."
      - original: "तब बेटी ने एक रात कोठरी से खाने-पीने का सब सामान हटाया और माँ को उसमें सुलाकर किवाड़ बंद कर दिए। सवेरे उसने स्वयं माँ को स्नान कराया और अपने साथ पूजा में बैठाया। उस दिन से माँ का मन बदल गया और वह हर बृहस्पतिवार को व्रत करने लगी। बृहस्पति देव की कृपा से उनके घर धन भी आया और पुत्र भी, और जीवन भर सुख भोगकर वे स्वर्ग को गए। यह कहानी सुनाकर साधु अंतर्धान हो गए।"
        translations:
          simple:
            en: "So one night the daughter cleared a small room of all food, put her mother to bed there and fastened the door. In the morning she bathed her with her own hands and sat her down to worship beside her. From that day the mother’s heart was changed, and she kept the fast every Thursday. By Brihaspati’s grace the couple were given wealth and a son, and after a happy life they went to heaven. Having told this tale to the king, the holy man vanished."
      - original: "बृहस्पतिवार आया, तो राजा की लकड़ियाँ सचमुच दुगुने दाम में बिकीं। उसने प्रसाद लाकर व्रत किया, कथा कही और उसके कष्ट मिटने लगे। पर अगले ही बृहस्पतिवार को वह व्रत करना भूल गया और बृहस्पति देव रुष्ट हो गए। उस दिन वहाँ के नरेश ने बड़ा यज्ञ किया था। नगर में ढिंढोरा पिटा था कि आज कोई चूल्हा न जलाए, सब महल में आकर भोजन करें।"
        translations:
          simple:
            en: "Thursday came, and the king’s firewood did indeed sell for twice the price. He bought the offering, kept the fast and told the story, and his troubles began to lift. But the very next Thursday he forgot, and Brihaspati was displeased. That day the ruler of the city was holding a great fire offering. A crier had announced that no one was to light a hearth, for all must come and eat at the palace."
      - original: "लकड़हारा बना राजा देर से पहुँचा, इसलिए नरेश ने उसे महल के भीतर बैठाकर भोजन कराया। वहीं खूँटी पर महारानी का हार टँगा था, जो देखते-देखते ओझल हो गया। सबने समझा कि हार इसी लकड़हारे ने चुराया है। उसकी किसी ने न सुनी और सिपाहियों ने उसे कारागार में डाल दिया।"
        translations:
          simple:
            en: "The woodcutter king arrived late, so the ruler took him inside the palace for his meal. On a peg in that room hung the necklace of the ruler’s wife, and all at once it was nowhere to be seen. Everyone supposed that the woodcutter had stolen it. No one would listen to him, and the guards threw him into prison."
      - original: "कारागार में राजा को वन वाले साधु याद आए और वह मन ही मन उन्हें पुकारने लगा। बृहस्पति देव उसी रूप में प्रकट हुए और बोले, “अरे भोले, दिन फिरते ही तू कथा भूल गया, इसी से यह दुख पाया। अब चिंता छोड़, बृहस्पतिवार को कारागार के द्वार पर तुझे चार पैसे पड़े मिलेंगे, उन्हीं से पूजा करना।” ठीक वैसा ही हुआ। राजा ने उन पैसों से प्रसाद मँगवाया, कथा कही और प्रसाद सबमें बाँटा।"
        translations:
          simple:
            en: "In his cell the king remembered the holy man of the forest and called to him in his heart. Brihaspati appeared in that same form and said, “Foolish man, you forgot the story as soon as your luck turned, and so this sorrow came. But do not fret, for on Thursday you will find four coins at the prison door, and with those you must worship.” It happened just so. The king sent for the offering, told the story and shared the prasad with everyone."
      - original: "उसी रात बृहस्पति देव ने वहाँ के नरेश से स्वप्न में कहा, “जिसे तूने बंदी बनाया है, वह निर्दोष है और स्वयं एक राजा है। हार उसी खूँटी पर टँगा है, बंदी को छोड़ दे, नहीं तो तेरा राज्य न रहेगा।” सवेरे देखा, तो हार सचमुच खूँटी पर था। नरेश ने राजा को बुलाकर क्षमा माँगी और सुंदर वस्त्र-आभूषण देकर आदर से विदा किया।"
        translations:
          simple:
            en: "That night Brihaspati told the ruler in a dream, “The man you have imprisoned is innocent, and is himself a king. The necklace is hanging on its peg, so set him free, or your kingdom will not stand.” In the morning, there on the peg was the necklace. The ruler sent for the king, begged his pardon, and saw him off with honour in fine clothes and jewels."
      - original: "अपने नगर के पास पहुँचकर राजा ने नए बाग, कुएँ और धर्मशालाएँ देखीं, तो पूछा, “ये सब किसने बनवाए?” लोगों ने कहा, “हमारी रानी और उनकी दासी ने।” राजा का माथा ठनका कि मेरे पीछे इतना धन कहाँ से आया। दासी उसे द्वार से लिवा ले गई और भीतर पहुँचते ही उसने रानी से यही पूछा। रानी ने हाथ जोड़कर कहा, “स्वामी, यह सब बृहस्पति देव के व्रत का प्रसाद है।” सुनकर राजा का मन भर आया।"
        translations:
          simple:
            en: "Nearing his own city, the king saw new gardens, wells and rest houses, and asked, “Who built all these?” The people said, “Our queen and her maid.” He frowned, wondering where such riches could have come from while he was away. The maid met him at the gate and led him in, and at once he put the question to the queen. She joined her palms and said, “My lord, it is all the gift of Brihaspati’s fast.” At that his heart was full."
      - original: "राजा ने निश्चय किया कि अब वह दिन में तीन बार कथा कहेगा, और उसके दुपट्टे के छोर में सदा चने की दाल बँधी रहने लगी। एक दिन वह घोड़े पर अपनी बहन से मिलने चला, तो राह में कुछ लोग एक अर्थी लिए जाते मिले। राजा ने कहा, “भाइयो, थोड़ा रुककर बृहस्पति देव की कथा सुन लो।” कुछ लोग बिगड़े, “हमारा आदमी चला गया और इसे कथा की सूझी है!” पर कुछ ने कहा, “कहो भाई, हम सुनेंगे।” कथा आधी हुई तो देह हिलने लगी, और पूरी होते ही वह आदमी राम-राम कहता उठ बैठा।"
        translations:
          simple:
            en: "The king resolved to tell the story three times a day, and always kept some split chickpeas knotted in his shawl. One day, riding to visit his sister, he met some people carrying a dead man to the cremation ground. He said, “Brothers, stop a while and hear the story of Lord Brihaspati.” Some snapped, “Our kinsman is dead, and this fellow wants to tell stories!” But others said, “Tell it, and we will listen.” Halfway through, the body stirred, and at the end the man sat up with the name of Rama on his lips."
      - original: "आगे एक किसान खेत में हल चला रहा था और राजा ने उससे भी कथा सुनने को कहा। किसान बोला, “जितनी देर तुम्हारी कथा सुनूँगा, उतने में चार कूँड़ और जोत लूँगा, किसी और को सुनाओ।” राजा के आगे बढ़ते ही उसके बैल गिर पड़े और उसके पेट में तेज़ पीड़ा उठी। किसान की माँ रोटी लेकर आई, तो सब हाल जानकर राजा के पीछे दौड़ी और बोली, “बेटा, तेरी कथा मैं सुनूँगी, हमारे खेत पर चलकर कह।” राजा ने लौटकर कथा कही, तो बैल उठ खड़े हुए और किसान की पीड़ा जाती रही।"
        translations:
          simple:
            en: "Further on a farmer was ploughing, and the king asked him to listen too. The farmer said, “I could plough four more furrows in that time, so tell it to someone else.” As the king rode on, the oxen collapsed and a sharp pain seized the farmer’s stomach. His mother came with his bread, learnt what had happened and ran after the king, calling, “I will hear your story, son, if you will tell it in our field.” He went back and told it, and the oxen stood up and the farmer’s pain was gone."
      - original: "बहन ने भाई का बड़ा सत्कार किया। अगले दिन सवेरे राजा ने पूछा, “बहन, कोई ऐसा है जिसने अभी भोजन न किया हो और मेरी कथा सुन ले?” बहन बोली, “भैया, यहाँ तो लोग पहले खाते हैं, फिर कोई काम करते हैं, तो भी पड़ोस में देख आती हूँ।” ढूँढ़ते-ढूँढ़ते उसे एक कुम्हार का घर मिला, जिसका बेटा बीमार था और तीन दिन से वहाँ किसी ने कुछ न खाया था। राजा ने वहीं जाकर कथा कही। बालक उठकर बैठ गया और सारे नगर में बृहस्पति देव की जय-जयकार होने लगी।"
        translations:
          simple:
            en: "His sister gave him a warm welcome. The next morning he asked her, “Is there anyone who has not yet eaten and could hear my story?” She said, “People here eat first and do everything else afterwards, brother, but I will ask among the neighbours.” At last she found a potter whose son was so ill that no one in the house had eaten for three days. The king went there and told the story. The boy sat up well, and the whole town rang with Brihaspati’s praise."
      - original: "लौटते समय राजा ने बहन से कहा, “तुम भी कुछ दिन के लिए मायके चलो।” बहन ने सास से पूछा, तो वह बोली, “जाना है तो जा, पर बच्चों को मत ले जाना, तेरे भाई के कोई संतान नहीं है।” यह बात राजा के कलेजे में तीर-सी लगी और वह अकेला ही घर लौटकर उदास लेट गया। रानी ने कारण जाना, तो बोली, “स्वामी, जिन बृहस्पति देव ने हमें सब कुछ दिया है, उन्हीं से संतान भी माँगेंगे।” उसी रात देव ने स्वप्न में कहा, “राजा, शोक छोड़, तेरी रानी माँ बनने वाली है।”"
        translations:
          simple:
            en: "When it was time to leave, the king said to his sister, “Come home with me for a few days.” She asked her mother-in-law, who said, “Go if you like, but do not take the children, for your brother has none of his own.” The words pierced him like an arrow, and he rode home alone and lay down in misery. When the queen learnt why, she said, “Brihaspati has given us everything else, and we will ask him for a child too.” That night the god said in a dream, “Put away your grief, king, for your queen is to be a mother.”"
      - original: "समय आने पर रानी ने सुंदर पुत्र को जन्म दिया। राजा ने समझा दिया था कि बहन आए तो उसे कुछ मत कहना, पर ननद बधाई लेकर आई तो रानी से रहा न गया। वह बोली, “भाई लेने गए थे तब तो आईं नहीं, अब कैसे दौड़ी चली आईं!” ननद ने हँसकर कहा, “भाभी, वह बात न चुभती, तो तुम भगवान से माँगतीं कैसे और यह लाल गोद में आता कैसे?” दोनों गले मिलीं और महल में बधाइयाँ बजने लगीं।"
        translations:
          simple:
            en: "In due time the queen bore a beautiful son. The king had asked her to say nothing sharp to his sister, but when the sister came with her gifts, the queen could not resist. She said, “You would not come when your brother went to fetch you, and see how you come running now!” The sister laughed and answered, “If those words had not stung, would you have asked the Lord, and would this darling be in your lap?” The two embraced, and the palace filled with music."
      - original: "राजा और रानी जीवन भर बृहस्पतिवार का व्रत करते और खुले हाथ से दान देते रहे। मान्यता है कि जो सच्चे मन से यह व्रत करता और कथा कहता या सुनता है, उस पर बृहस्पति देव प्रसन्न रहते हैं। रीति है कि कथा सुनकर प्रसाद लिए बिना नहीं उठते। हे प्रभु, जैसे आपने राजा-रानी के दिन फेरे, वैसे ही सबकी सुध लेना। बोलिए बृहस्पति देव की जय, विष्णु भगवान की जय!"
        translations:
          simple:
            en: "All their lives the king and queen kept the Thursday fast and gave with open hands. Tradition holds that Brihaspati is pleased with those who keep it sincerely and tell or hear this story. It is the custom not to leave afterwards without taking the prasad. Lord, as you brought better days to that king and queen, so be mindful of us all. Let us all say, glory to Lord Brihaspati, glory to Lord Vishnu!"
