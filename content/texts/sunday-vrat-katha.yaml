title: { hi: "रविवार व्रत कथा", en: "Sunday Vrat Katha" }
aliases: ["ravivar vrat katha", "itwar ki kahani", "surya vrat katha", "रविवार की कहानी", "सूर्यदेव की कथा"]
category: katha
deity: surya
language: hi
introduction:
  hi: "बूढ़ी माई और सूर्यदेव की दी हुई गाय की यह लोककथा रविवार को पूजा के बाद, भोजन से पहले सुनी जाती है। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, रोगी और दुर्बल लोग उपवास न रखें; कथा बिना उपवास के भी सुन सकते हैं।"
  en: "This folk katha (sacred story) of an old woman and the cow that Surya gave her is heard on Sunday, after the offerings and before the day's meal. Children and anyone pregnant, nursing, ill or frail should not fast; the story may be heard without fasting."
provenance:
  note:
    hi: "यह उत्तर भारत की प्रचलित कथा का एआई का लिखा पुनर्कथन है। आरंभ से अंत तक इसकी मुख्य घटनाएँ इंटरनेट पर प्रकाशित कथाओं से मिलाई गई हैं, किसी छपी व्रत-पुस्तक से नहीं। संवाद हमारे शब्दों में हैं, और राजा को प्रजा की रक्षा की सीख हमने जोड़ी है।"
    en: "This is an AI-written retelling of the story current in North India. Its main events, from beginning to end, were checked against tellings published online, not against a printed booklet. The dialogue is in our own words, and Surya’s reminder that a king must protect his people is our addition."
chapters:
  - verses:
      - original: "किसी नगर में एक बूढ़ी माई रहती थी। हर रविवार वह मुँह-अँधेरे उठकर नहाती, गाय के गोबर से आँगन लीपती और रसोई बनाती। पहले सूर्यदेव को भोग लगाती, तब कहीं दिन में एक बार स्वयं खाती। उसके पास बहुत कुछ न था, फिर भी उसके घर में न कभी अन्न घटता था, न कोई क्लेश होता था।"
        translations:
          simple:
            en: "In a certain town there lived an old woman. Every Sunday she rose before light, bathed, plastered her courtyard fresh with cow dung and cooked. She offered the food to Surya first, and only then ate her one meal of the day. She did not own much, yet her house never ran short of grain and never heard a quarrel."
      - original: "माई के पास अपनी गाय नहीं थी, इसलिए गोबर वह पड़ोसिन के यहाँ से लाती थी। पड़ोसिन से उसका सुख देखा न गया। उसने सोचा, “गोबर मेरी गाय का, और चैन से रहे यह बुढ़िया!” अगले रविवार उसने गाय घर के भीतर बाँध दी।"
        translations:
          simple:
            en: "Having no cow of her own, she gathered the dung at her neighbour's. The neighbour could not bear to see her so content. “The cow is mine,” she thought, “and it is that old woman who lives in peace!” The next Sunday she tied the cow up indoors."
      - original: "उस दिन माई को गोबर नहीं मिला। आँगन नहीं लिपा तो उसने चूल्हा नहीं जलाया, और चूल्हा नहीं जला तो भोग नहीं लगा। भगवान को खिलाए बिना वह कैसे खाती? सारा दिन यों ही बीत गया और रात को वह भूखी-प्यासी सो गई।"
        translations:
          simple:
            en: "That day there was no dung to be had. With the courtyard unplastered the old woman would not light her stove, and with the stove cold there was nothing to offer. How could she eat when her Lord had not? The day went by, and she lay down hungry and thirsty."
      - original: "सपने में सूर्यदेव आए और पूछा, “माई, आज मेरा भोग क्यों नहीं लगा?” उसने हाथ जोड़कर कहा, “प्रभु, गोबर नहीं मिला। बिना लिपे घर में आपकी रसोई कैसे बनाती?” सूर्यदेव बोले, “तुमने बरसों सच्चे मन से मेरा व्रत निभाया है। मैं तुम्हें ऐसी गाय देता हूँ कि अब किसी के द्वार पर न जाना पड़े।”"
        translations:
          simple:
            en: "Surya came to her in a dream. “Mother,” he asked, “why was there no meal for me today?” She joined her palms. “Lord, I could find no dung. How could I cook for you in a house that was not made clean?” He said, “You have kept my vow faithfully for years. I shall give you such a cow that you need never go to another's door.”"
      - original: "सुबह आँख खुली तो आँगन में एक सुंदर गाय और उसका बछड़ा खड़े थे। माई की आँखें भर आईं। उसने दोनों को द्वार के बाहर बाँधा और प्रेम से चारा-पानी दिया।"
        translations:
          simple:
            en: "When she woke, a beautiful cow stood in the courtyard with its calf. Her eyes filled with tears. She tethered them outside her door and lovingly brought them fodder and water."
      - original: "पड़ोसिन यह देखकर और जल उठी। तभी उसने देखा कि गाय ने सोने का गोबर किया है। वह चुपके से उसे उठा ले गई और उसकी जगह अपनी गाय का गोबर रख गई। अब वह रोज़ तड़के यही करने लगी, और सीधी-सादी माई को कुछ पता न चला।"
        translations:
          simple:
            en: "The neighbour burned with envy. Then she noticed that the cow's dung was gold. She crept over, took it away and left her own cow's dung in its place. She did the same early every morning, and the trusting old woman knew nothing of it."
      - original: "पर सूर्यदेव से क्या छिपता! एक साँझ उन्होंने ज़ोर की आँधी चला दी। माई ने घबराकर गाय और बछड़े को भीतर बाँध लिया। सुबह सोने का गोबर देखकर वह दंग रह गई। उस दिन से गाय रात को भीतर ही बँधने लगी।"
        translations:
          simple:
            en: "But nothing is hidden from the sun. One evening he raised a great dust storm, and the old woman anxiously brought the cow and calf inside. In the morning she was astonished to find the gold. From then on the cow spent every night indoors."
      - original: "पड़ोसिन का दाँव न चला तो वह राजा के पास पहुँची। बोली, “महाराज, मेरे पड़ोस की बुढ़िया के पास सोना देने वाली गाय है। ऐसी गाय तो राजमहल में शोभा देती है, वह उसका क्या करेगी?” राजा को लोभ आ गया और उसने सिपाही भेज दिए।"
        translations:
          simple:
            en: "With her trick spoilt, the neighbour went to the king. “Majesty, the old woman next door has a cow that gives gold. Such a cow belongs in a palace. What use has she for it?” Greed took hold of the king, and he sent his soldiers."
      - original: "माई भोग लगाकर खाने बैठी ही थी कि सिपाही गाय और बछड़े को खोल ले गए। वह बहुत रोई-गिड़गिड़ाई, पर किसी ने न सुनी। उससे एक कौर भी न खाया गया। सारी रात वह सूर्यदेव से अपनी गाय लौटाने की विनती करती रही।"
        translations:
          simple:
            en: "She had just made her offering and sat down to eat when the soldiers untied the cow and calf. She wept and pleaded, but no one listened. She could not swallow a mouthful. All night she begged Surya to bring her cow home."
      - original: "उधर राजा गाय पाकर फूला न समाया। पर सुबह उठा तो सोने का कहीं नाम न था, सारा महल गोबर और दुर्गंध से भरा था। उस रात सूर्यदेव ने सपने में कहा, “राजा, यह गाय मैंने उस माई को उसके रविवार के व्रत से प्रसन्न होकर दी थी। तुम्हारा काम प्रजा की रक्षा करना है, उसका धन छीनना नहीं। अपना भला चाहो तो इसे लौटा दो।”"
        translations:
          simple:
            en: "The king was delighted with his prize. But in the morning there was no sign of gold, and the whole palace was heaped with stinking dung. That night Surya spoke in his dream. “King, I gave that cow to the old woman because her Sunday vow pleased me. You are here to protect your people, not to rob them. For your own good, give it back.”"
      - original: "दिन निकलते ही राजा ने माई को आदर से बुलवाया, उससे क्षमा माँगी और बहुत-से धन के साथ गाय और बछड़ा लौटा दिए। पड़ोसिन को उसकी चोरी और चुगली का उचित दंड मिला। तब जाकर महल की गंदगी दूर हुई।"
        translations:
          simple:
            en: "At daybreak the king sent for the old woman with every courtesy, begged her pardon, and returned the cow and calf with a generous gift. The neighbour was fairly punished for her thieving and tale-bearing. Only then did the palace come clean."
      - original: "राजा ने स्वयं रविवार का व्रत लिया और नगर में भी उसकी घोषणा करा दी। कहते हैं कि उसके बाद वहाँ के लोग नीरोग और सुखी रहने लगे। हे सूर्यनारायण, जैसे आपने उस माई की लाज रखी, वैसे ही यह कथा कहने और सुनने वालों की रखना। बोलो सूर्य भगवान की जय।"
        translations:
          simple:
            en: "The king took up the Sunday vow himself and had it proclaimed through the town, and it is said that the people lived in health and happiness afterwards. Surya Narayana, as you stood by that old woman, stand by all who tell this story and all who hear it. Glory to Lord Surya."
