title: { hi: "भाई दूज की कथा", en: "Bhai Dooj Katha" }
aliases: ["bhaiya dooj ki kahani", "yama dwitiya katha", "yam yamuna story", "यम द्वितीया की कथा", "भैया दूज की कहानी"]
category: katha
deity: ishvara
language: hi
introduction:
  hi: "यमराज और उनकी बहन यमुना की यह कथा कार्तिक शुक्ल द्वितीया को भाई का टीका करने से पहले सुनी जाती है। इसी से इस दिन का नाम यम द्वितीया पड़ा।"
  en: "This story of Yama and his sister Yamuna is heard on Bhai Dooj, before a sister marks her brother’s forehead. It gives the day its other name, Yama Dwitiya."
provenance:
  note:
    hi: "यह प्रचलित पौराणिक कथा का एआई का लिखा पुनर्कथन है। यमुना का निमंत्रण, भोजन और यमराज का वरदान समाचार और धार्मिक वेबसाइटों के विवरणों से मिलाए गए हैं, किसी पुराण के पाठ से नहीं। संवाद हमारे शब्दों में हैं। कई घरों में इस दिन भाई को संकटों से बचाने वाली बहन की लोककथा भी कही जाती है।"
    en: "This is an AI-written retelling of a well-known Puranic story. Yamuna’s invitation, the meal and Yama’s boon were checked against news and devotional websites, not against the text of a Purana. The dialogue is in our own words. Many homes also tell a folk tale of a sister who saves her brother from a series of dangers."
chapters:
  - verses:
      - original: "सूर्यदेव और उनकी पत्नी संज्ञा की संतानों में एक पुत्र थे यम और एक पुत्री थीं यमुना। बचपन से ही दोनों में बड़ा स्नेह था। बड़े होने पर यम को सब प्राणियों के कर्मों का न्याय करने का भार मिला और वे धर्मराज कहलाए। यमुना नदी बनकर धरती पर उतरीं और लोगों की प्यास बुझाने लगीं। इस तरह भाई-बहन एक-दूसरे से दूर हो गए।"
        translations:
          simple:
            en: "Among the children of the Sun and his wife Sanjna were a son, Yama, and a daughter, Yamuna. They were devoted to each other from childhood. When they grew up, Yama was given the task of judging the deeds of all beings, and was called the king of dharma. Yamuna came down to earth as a river to quench people’s thirst. So brother and sister came to live far apart."
      - original: "यमुना को भाई की बहुत याद आती। वे बार-बार संदेश भेजतीं, “भैया, एक दिन तो मेरे घर आओ और मेरे हाथ का भोजन करो।” पर यमराज का काम ऐसा था कि पल भर की छुट्टी न मिलती। वे हर बार कहला देते, “आऊँगा बहन, ज़रा काम निपट जाए।” ऐसे ही बरसों बीत गए, पर यमुना ने बुलाना नहीं छोड़ा।"
        translations:
          simple:
            en: "Yamuna missed him dearly. Again and again she sent word: “Brother, come to my house for just one day and eat a meal I have cooked.” But Yama’s work left him not a moment free. Each time he replied, “I will come, sister, as soon as the work is done.” Years passed in this way, yet Yamuna never stopped inviting him."
      - original: "एक बार कार्तिक शुक्ल द्वितीया को फिर उनका बुलावा आया। यमराज सोचने लगे, “मुझे तो कोई अपने घर नहीं बुलाता। मेरे नाम से ही लोग काँपते हैं। एक मेरी बहन है जो इतने प्रेम से राह देखती है, और मैं उसी को टालता रहता हूँ।” उन्होंने उसी समय काम रोक दिया। चलते-चलते उन्होंने नरक में दुख भोग रहे जीवों को भी उस दिन छुटकारा दे दिया।"
        translations:
          simple:
            en: "One year her invitation came again, on the second day of Kartika’s waxing moon. Yama thought, “No one asks me to their home. People tremble at my very name. There is only my sister, who watches for me with such love, and she is the one I keep putting off.” He stopped his work there and then. As he left, he even released for that day the souls who were suffering in his realm."
      - original: "भाई को द्वार पर खड़ा देखकर यमुना की आँखें भर आईं। उन्होंने झटपट चौक पूरा, आसन बिछाया और आदर से उन्हें बिठाया। माथे पर रोली और अक्षत का टीका किया, आरती उतारी और तरह-तरह के पकवान बनाकर अपने हाथ से परोसे। दोनों देर तक बचपन की बातें करते रहे। यमराज को ऐसी तृप्ति पहले कभी नहीं मिली थी।"
        translations:
          simple:
            en: "When Yamuna saw her brother at the door, her eyes filled with tears. She quickly drew a pattern on the floor, laid a seat on it and led him there. She marked his forehead with red powder and rice, circled a lamp before him, cooked dish after dish and served him herself. They talked for a long time about their childhood. Yama had never felt so content."
      - original: "विदा के समय उन्होंने बहन को वस्त्र और आभूषण दिए और कहा, “यमुना, आज जो चाहो माँग लो।” यमुना बोलीं, “भैया, बस इतना दो कि तुम हर साल इसी दिन मेरे घर आओ। और जो भाई आज के दिन अपनी बहन के घर जाकर टीका कराए और उसके हाथ का भोजन करे, उसे तुम्हारा भय न सताए।”"
        translations:
          simple:
            en: "As he was leaving he gave her clothes and jewels, and said, “Yamuna, ask today for anything you wish.” She answered, “Only this, brother: come to my house on this day every year. And let any brother who goes to his sister today, receives her tilak and eats from her hand, be untroubled by the fear of you.”"
      - original: "यमराज ने कहा, “ऐसा ही होगा। जो भाई-बहन आज तुम्हारे जल में स्नान करेंगे और एक-दूसरे का मान रखेंगे, उन पर मेरी कृपा रहेगी।” तभी से यह तिथि यम द्वितीया और भाई दूज कहलाती है। हे यमुना मैया, जैसे आपका भाई आपके घर आया, वैसे ही हर बहन का भाई आए, और सब भाई-बहनों में प्रेम बना रहे। बोलो यमुना मैया की जय! धर्मराज की जय!"
        translations:
          simple:
            en: "“So it shall be,” said Yama. “Brothers and sisters who bathe in your waters today and honour one another will have my favour.” Ever since, the day has been called Yama Dwitiya, or Bhai Dooj. Mother Yamuna, as your brother came to your home, may every sister’s brother come to hers, and may love last between them all. Victory to Mother Yamuna! Victory to the king of dharma!"
