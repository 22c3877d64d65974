title: { hi: "छठी मैया की कथा", en: "Chhath Katha" }
aliases: ["chhath vrat katha", "chhathi maiya ki katha", "shashthi devi katha", "छठ व्रत कथा", "राजा प्रियव्रत की कथा"]
category: katha
deity: devi
language: hi
introduction:
  hi: "राजा प्रियव्रत और षष्ठी देवी की यह कथा परंपरा से ब्रह्मवैवर्त पुराण की मानी जाती है और छठ में संध्या अर्घ्य के बाद सुनी जाती है। इसमें जन्म के समय शिशु को खोने का प्रसंग है, जिसे देवी फिर जीवन देती हैं। कथा बिना उपवास के भी सुन सकते हैं।"
  en: "This katha (sacred story) of King Priyavrata and the goddess Shashthi is traditionally traced to the Brahmavaivarta Purana, and is heard at Chhath after the evening offering. It tells of a stillborn child whom the goddess restores to life. It may be heard without fasting."
provenance:
  note:
    hi: "यह प्रचलित कथा का एआई का लिखा पुनर्कथन है। यज्ञ, मृत शिशु का जन्म, देवी का आना, बालक का जी उठना और पूजा का वचन इंटरनेट पर प्रकाशित सारांशों तथा ब्रह्मवैवर्त और देवीभागवत पुराण के अंग्रेज़ी अनुवादों के अंशों से मिलाए गए हैं; संस्कृत मूल से मिलान नहीं हुआ। उन कथाओं में राजा शोक में प्राण त्यागने की ठान लेते हैं; यहाँ केवल उनका विलाप है, और बारह वर्ष के गर्भ की बात छोड़ दी गई है। सीता, कर्ण और द्रौपदी के प्रसंग लोक-मान्यता के हैं और उनका मिलान नहीं हुआ। संवाद हमारे शब्दों में हैं।"
    en: "This is an AI-written retelling of the commonly told story. The sacrifice, the stillbirth, the coming of the goddess, the child’s revival and the promise of worship were checked against online summaries and excerpts from English translations of the Brahmavaivarta and Devi Bhagavata Puranas, not against the Sanskrit. In those tellings the grieving king resolves to die; here he only weeps, and the twelve-year pregnancy is left out. The mentions of Sita, Karna and Draupadi are folk tradition and were not checked. The dialogue is in our own words."
chapters:
  - verses:
      - original: "स्वायंभुव मनु के पुत्र राजा प्रियव्रत का मन तपस्या में लगता था। ब्रह्मा जी के कहने पर उन्होंने विवाह किया और धर्म से राज करने लगे। उनकी रानी का नाम मालिनी था। राज्य में सब सुख थे, पर बरसों बीत जाने पर भी उनके कोई संतान नहीं हुई।"
        translations:
          simple:
            en: "King Priyavrata, son of the first Manu, had set his heart on a life of meditation. At Brahma's bidding he married, and he ruled justly. His queen was named Malini. The kingdom lacked nothing, but the years passed and they had no child."
      - original: "राजा ने अपना दुख महर्षि कश्यप से कहा। महर्षि ने संतान के लिए यज्ञ कराया और उसकी खीर रानी को दी। रानी गर्भवती हुईं और सारा राज्य शुभ समाचार की बाट देखने लगा।"
        translations:
          simple:
            en: "The king took his sorrow to the sage Kashyapa, who performed a fire sacrifice for a child and gave the queen its blessed rice pudding. She conceived, and the whole kingdom waited for the good news."
      - original: "समय आने पर रानी ने सोने-सी कांति वाले पुत्र को जन्म दिया, पर उसमें प्राण नहीं थे। रानी शोक से मूर्छित हो गईं। राजा बालक को लेकर श्मशान गए, पर उसे छाती से अलग न कर सके। उनका सारा ज्ञान उस दुख में बह गया और वे वहीं बैठकर रोते रहे।"
        translations:
          simple:
            en: "When her time came she bore a son as bright as gold, but there was no life in him. The queen fainted with grief. The king carried the child to the cremation ground, and could not bring himself to put him down. All his wisdom was swept away, and he sat there weeping."
      - original: "तभी आकाश से स्फटिक जैसा उजला एक विमान उतरा। उसमें श्वेत चंपा के फूल-सी आभा वाली एक देवी बैठी थीं, जिनके मुख पर माँ की ममता थी। राजा ने बालक को उनके आगे रखकर प्रणाम किया और पूछा, “माता, आप कौन हैं?”"
        translations:
          simple:
            en: "Then a chariot, clear and bright as crystal, came down from the sky. In it sat a goddess who glowed like a white champa flower, with a mother's tenderness in her face. The king laid the child before her, bowed and asked, “Mother, who are you?”"
      - original: "देवी बोलीं, “मैं ब्रह्मा की मानस पुत्री और कार्तिकेय की पत्नी देवसेना हूँ। प्रकृति के छठे अंश से प्रकट हुई हूँ, इसलिए लोग मुझे षष्ठी कहते हैं। संसार के सब बच्चे मेरे हैं। मैं उनके पालने के पास रहकर उनकी रक्षा करती हूँ।”"
        translations:
          simple:
            en: "“I am Devasena,” she said, “born of Brahma's mind, and wife of Kartikeya. I arose from the sixth part of Mother Nature, and so people call me Shashthi, the Sixth. All the children of the world are mine. I stay beside their cradles and keep them safe.”"
      - original: "यह कहकर देवी ने बालक को गोद में उठा लिया। उनके छूते ही उसकी साँस चल पड़ी। उसने आँखें खोलीं और मुस्करा दिया। देवी उसे लिए हुए जाने लगीं तो राजा ने भरे गले से उनकी स्तुति की और अपना पुत्र माँगा।"
        translations:
          simple:
            en: "With that she lifted the child into her lap. At her touch he began to breathe. He opened his eyes and smiled. As she turned to leave with him in her arms, the king praised her in a breaking voice and begged for his son."
      - original: "देवी प्रसन्न होकर बोलीं, “राजा, तुम स्वयं मेरी पूजा करो और अपनी प्रजा को भी सिखाओ। यह बालक सुव्रत कहलाएगा और गुणी और विद्वान होगा।” राजा ने वचन दिया। देवी ने बालक उनकी गोद में रखा और आशीर्वाद देकर अपने लोक चली गईं।"
        translations:
          simple:
            en: "The goddess was pleased. “King, worship me yourself, and teach your people to do so. This boy will be called Suvrata, and he will be good and learned.” The king gave his word. She placed the child in his arms, blessed them and returned to her own world."
      - original: "राजा पुत्र को लेकर लौटे तो रानी की जान में जान आई और नगर में मंगल गीत गूँज उठे। राजा ने देवी का पूजन किया और खुले हाथ से दान दिया। तब से शुक्ल पक्ष की षष्ठी को उनकी पूजा होने लगी। वही षष्ठी देवी हमारी छठी मैया हैं, जो कार्तिक में सूर्यदेव के साथ पूजी जाती हैं।"
        translations:
          simple:
            en: "When the king came home with their son, the queen revived and the city rang with songs. He worshipped the goddess and gave freely to all. From then on she was honoured on the sixth day of the waxing moon. That same Shashthi is our Chhathi Maiya, who is worshipped together with Surya in the month of Kartika."
      - original: "लोक में कहते हैं कि वनवास से लौटकर सीता जी ने गंगा के तट पर यही व्रत किया था। अंग देश के राजा कर्ण जल में खड़े होकर सूर्य को अर्घ्य देते थे, और पांडवों का राज छिन जाने पर द्रौपदी ने भी छठ रखी थी।"
        translations:
          simple:
            en: "People say that Sita kept this vow on the bank of the Ganga when she returned from exile. Karna, king of Anga, stood in the water to make his offering to the sun, and Draupadi too kept Chhath when the Pandavas had lost their kingdom."
      - original: "हे छठी मैया, जैसे आपने राजा प्रियव्रत और रानी मालिनी का दुख हरा, वैसे सबका हरना और सबके बच्चों पर अपना आँचल रखना। बोलो छठी मैया की जय। सूर्य भगवान की जय।"
        translations:
          simple:
            en: "Chhathi Maiya, as you lifted the grief of Priyavrata and Malini, lift the grief of all, and shelter everyone's children. Glory to Chhathi Maiya. Glory to Lord Surya."
