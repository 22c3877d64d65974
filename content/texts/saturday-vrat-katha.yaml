title: { hi: "शनिवार व्रत कथा", en: "Saturday Vrat Katha" }
aliases: ["shanivar vrat katha", "shani dev ki katha", "vikramaditya and shani", "शनिदेव की कथा", "राजा विक्रमादित्य की कथा"]
category: katha
deity: shani
language: hi
introduction:
  hi: "राजा विक्रमादित्य की साढ़ेसाती की यह लोककथा शनिवार की शाम शनिदेव की पूजा में सुनी जाती है। इसमें राजा को मिले कठोर दंड का प्रसंग है, जिससे छोटे बच्चे डर सकते हैं। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, रोगी और दुर्बल लोग उपवास न रखें; कथा बिना उपवास के भी सुन सकते हैं।"
  en: "This folk katha (sacred story) of King Vikramaditya's seven and a half hard years is heard during Shani's pooja on Saturday evening. It includes a cruel punishment that may upset small children. Children and anyone pregnant, nursing, ill or frail should not fast; the story may be heard without fasting."
provenance:
  note:
    hi: "यह उत्तर भारत की प्रचलित कथा का एआई का लिखा पुनर्कथन है। ग्रहों के विवाद से घोड़ों के सौदागर तक की घटनाएँ इंटरनेट पर प्रकाशित व्रत-कथाओं से मिलाई गई हैं। चोरी का आरोप, दंड, राजकुमारी से विवाह और हाथ-पैर लौटना इसी कथा के एक लंबे रूप के अंशों से मिलाए गए हैं, जिसमें नाम अलग हैं और हार को चित्र का हंस निगलता है। खूँटी, ग्वाले और तेली के प्रसंग, वीका, मनभावनी और श्रीकँवरी के नाम तथा कथा के अंत का मिलान नहीं हो सका, और कोई छपी पुस्तक नहीं देखी गई। दंड एक ही वाक्य में कहा गया है और मारपीट का वर्णन छोड़ दिया गया है। संवाद हमारे शब्दों में हैं।"
    en: "This is an AI-written retelling of the story current in North India. The events from the planets’ quarrel to the horse dealer were checked against tellings published online. The charge of theft, the punishment, the marriage to the princess and the restored limbs were checked against excerpts of a longer version, in which the names differ and a painted swan swallows the necklace. The peg, the cowherd, the oil presser, the names Vika, Manbhavani and Shrikanwari, and the ending were not checked, and no printed book was used. The punishment is told in one sentence, and the beating is left out. The dialogue is in our own words."
chapters:
  - verses:
      - original: "एक बार नौ ग्रहों में विवाद छिड़ गया कि हममें सबसे बड़ा कौन है। वे निर्णय के लिए देवराज इंद्र के पास गए। इंद्र किसी को रुष्ट नहीं करना चाहते थे। उन्होंने कहा, “पृथ्वी पर उज्जैन के राजा विक्रमादित्य जैसा न्याय कोई नहीं करता। आप उन्हीं के पास जाइए।”"
        translations:
          simple:
            en: "Once the nine planets fell to arguing over which of them was the greatest. They took the question to Indra, king of the gods, who had no wish to offend any of them. “No one on earth judges as well as King Vikramaditya of Ujjain,” he said. “Go to him.”"
      - original: "राजा भी सोच में पड़ गए कि जिसे छोटा कहूँगा, वही क्रोध करेगा। उन्होंने सोने और चाँदी से लेकर लोहे तक नौ धातुओं के सिंहासन बनवाए और उसी क्रम से रखवा दिए। फिर बोले, “आप सब अपने-अपने आसन पर विराजिए। आसन ही निर्णय कर देंगे।”"
        translations:
          simple:
            en: "The king, too, saw that whoever he called the least would be angry. So he had nine thrones made of nine metals, from gold and silver down to iron, and set them in that order. “Please take your own seats,” he said. “The seats will give the answer.”"
      - original: "लोहा शनिदेव की धातु है और वह सिंहासन सबसे पीछे था। शनिदेव बोले, “राजा, तुमने मुझे सबसे छोटा ठहराया है। चंद्रमा एक राशि पर सवा दो दिन रहता है, सूर्य एक महीना और बृहस्पति कोई तेरह महीने। पर मैं ढाई बरस रहता हूँ और मेरी साढ़ेसाती साढ़े सात बरस चलती है। उसी में श्रीराम को वन जाना पड़ा और रावण की लंका गई। अब तुम सावधान रहना।” राजा ने कहा, “जो भाग्य में होगा, सह लूँगा।”"
        translations:
          simple:
            en: "Iron is Shani's metal, and that throne stood last. “King, you have ranked me lowest,” he said. “The moon stays in a sign for two and a quarter days, the sun for a month and Jupiter for some thirteen months. I stay two and a half years, and my full passage lasts seven and a half. In it Rama went to the forest and Ravana lost Lanka. Now take care.” The king replied, “I shall bear whatever is to come.”"
      - original: "कुछ समय बाद राजा की साढ़ेसाती आई। शनिदेव घोड़ों के सौदागर बनकर उज्जैन पहुँचे। राजा एक सुंदर घोड़े को परखने के लिए उस पर चढ़े ही थे कि वह हवा हो गया, और उन्हें दूर घने वन में गिराकर ओझल हो गया।"
        translations:
          simple:
            en: "In time the king's seven and a half years began. Shani came to Ujjain disguised as a horse dealer. No sooner had the king mounted a fine horse to try it than it bolted, threw him deep in a distant forest and vanished."
      - original: "भूखे-प्यासे भटकते राजा को एक ग्वाले ने पानी पिलाया। राजा ने उसे अपनी अँगूठी दी और रास्ता पूछकर एक नगर में पहुँचे। वहाँ वे एक सेठ की दुकान पर जा बैठे और अपना नाम वीका बताया। उस दिन सेठ की ऐसी बिक्री हुई कि वह उन्हें भाग्यवान मानकर भोजन के लिए घर ले गया।"
        translations:
          simple:
            en: "As he wandered, hungry and parched, a cowherd gave him water. The king gave the man his ring, asked the way and came to a town. There he sat down at a merchant's shop and gave his name as Vika. Trade was so good that day that the merchant thought him lucky and took him home to dine."
      - original: "भोजन करते समय राजा ने अनोखी बात देखी। दीवार की खूँटी पर एक हार टँगा था और खूँटी उसे निगलती जा रही थी। सेठ लौटा तो हार गायब था। कमरे में और कोई था नहीं, इसलिए उसने वीका को चोर कहकर पकड़वा दिया। उस नगर के राजा ने बिना पूरी जाँच के उनके हाथ-पैर कटवा दिए।"
        translations:
          simple:
            en: "While he ate, the king saw a strange thing. A necklace hung from a peg in the wall, and the peg was swallowing it. When the merchant came back it was gone. No one else had been in the room, so he had Vika seized as a thief. Without proper inquiry, the ruler of that town had his hands and feet cut off."
      - original: "एक तेली को उन पर दया आई। वह उन्हें घर ले गया और अपने कोल्हू पर बैठा दिया। जिनकी आज्ञा से सेनाएँ चलती थीं, वे अब आवाज़ देकर बैल हाँकते और दो रोटी पाते। उन्होंने न किसी को कोसा, न धीरज छोड़ा। ऐसे ही बरस पर बरस बीत गए।"
        translations:
          simple:
            en: "An oil presser pitied him, took him home and sat him on the press. The man at whose word armies had marched now urged on a bullock with his voice and earned his bread by it. He cursed no one and did not lose heart. So the years went by."
      - original: "साढ़ेसाती पूरी होने को आई। वर्षा की एक रात वीका मल्हार गाने लगे। वह स्वर महल में राजकुमारी मनभावनी ने सुना और दासी को पता लगाने भेजा। दासी ने लौटकर गाने वाले का सारा हाल बताया। राजकुमारी ने सब सुनकर भी ठान लिया कि विवाह करेगी तो उन्हीं से।"
        translations:
          simple:
            en: "The seven and a half years drew to their close. One rainy night Vika began to sing Malhar, the melody of the rains. Princess Manbhavani heard him from the palace and sent her maid to find the singer. The maid came back and told her everything, and still the princess resolved to marry him and no one else."
      - original: "माता-पिता ने बहुत समझाया, पर उसने अन्न-जल छोड़ दिया। हारकर राजा ने तेली को बुलवाया और बेटी का विवाह वीका से कर दिया।"
        translations:
          simple:
            en: "Her parents reasoned with her at length, but she refused food and water. At last her father gave way, sent for the oil presser and married her to Vika."
      - original: "उसी रात शनिदेव ने सपने में कहा, “राजा, मुझे छोटा ठहराकर देख लिया?” विक्रमादित्य ने क्षमा माँगी और कहा, “प्रभु, मेरी एक ही विनती है। जैसा दुख मुझे मिला, वैसा और किसी को न देना।” इतना सहकर भी दूसरों की चिंता देखकर शनिदेव प्रसन्न हो गए। बोले, “जो मेरा स्मरण करेगा, यह कथा सुनेगा और चींटियों तक को आटा डालेगा, उस पर मेरी कृपा रहेगी।”"
        translations:
          simple:
            en: "That night Shani came in a dream. “Well, king, have you seen what it is to call me the least?” Vikramaditya asked his pardon and said, “Lord, I have only one request. Give no one else such sorrow as I have had.” Shani was moved that after so much he still thought of others. “Whoever remembers me, hears this story and puts out flour even for the ants will have my favour,” he said."
      - original: "सुबह राजा के हाथ-पैर पहले जैसे हो गए थे। चकित राजकुमारी को उन्होंने बताया कि वे उज्जैन के विक्रमादित्य हैं। समाचार सुनकर सेठ दौड़ा आया और पैरों पर गिर पड़ा। राजा ने उसे उठाकर कहा, “तुम्हारा दोष नहीं था, वह मेरा समय था।”"
        translations:
          simple:
            en: "In the morning his hands and feet were whole again. He told the astonished princess that he was Vikramaditya of Ujjain. The merchant came running at the news and fell at his feet. The king raised him up and said, “The fault was not yours. It was my time of trial.”"
      - original: "सेठ ने उन्हें फिर भोजन पर बुलाया। सबके देखते-देखते उसी खूँटी ने हार उगल दिया। सेठ ने बहुत-सी भेंट दी और अपनी बेटी श्रीकँवरी का विवाह भी राजा से कर दिया।"
        translations:
          simple:
            en: "The merchant invited him to dine once more, and before everyone's eyes the same peg gave the necklace back. He brought the king many gifts, and gave him his daughter Shrikanwari in marriage too."
      - original: "राजा दोनों रानियों के साथ उज्जैन लौटे तो घर-घर दीप जले। उन्होंने घोषणा कराई, “मैंने शनिदेव को छोटा कहा था, पर वे ग्रहों में महान हैं।” तब से नगर में शनिवार को उनकी पूजा और कथा होने लगी। हे शनिदेव, जैसे राजा के दिन फेरे, वैसे सबके फेरना। बोलो शनि महाराज की जय।"
        translations:
          simple:
            en: "When the king returned to Ujjain with his two queens, lamps were lit in every house. He had it proclaimed: “I once called Shani the least, but he is great among the planets.” From then on the city worshipped him and heard his story every Saturday. Shani, as you brought back the king's good days, bring them back for all. Glory to Shani Maharaj."
