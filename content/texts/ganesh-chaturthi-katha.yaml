title: { hi: "गणेश चतुर्थी की कथा", en: "Ganesh Chaturthi Katha" }
aliases: ["ganesh janm katha", "syamantaka mani katha", "ganesha birth story", "ganesha and the moon", "गणेश जन्म की कथा", "स्यमंतक मणि की कथा"]
category: katha
deity: ganesha
language: hi
introduction:
  hi: "भाद्रपद शुक्ल चतुर्थी की पूजा में तीन प्रसंग सुने जाते हैं: गणेश जी का जन्म, चंद्रमा को शाप, और श्रीकृष्ण पर लगा स्यमंतक मणि का झूठा कलंक। परंपरा है कि इस रात भूल से चंद्रमा दिख जाए तो यही कथा सुनी जाती है।"
  en: "Three stories are heard at the Ganesh Chaturthi pooja: Ganesha’s birth, his curse on the moon, and how Krishna was falsely blamed for the loss of the Syamantaka jewel. By tradition, anyone who sees the moon by accident on this night listens to them."
provenance:
  note:
    hi: "यह उन कथाओं का एआई का लिखा पुनर्कथन है जो परंपरा में शिवपुराण, श्रीमद्भागवत और चतुर्थी की व्रत-कथा से आती हैं। गणेश जी का जन्म, चंद्रमा को शाप और स्यमंतक मणि की मुख्य घटनाएँ इंटरनेट पर प्रकाशित पुनर्कथनों से मिलाई गई हैं, इन ग्रंथों के पाठ से नहीं। गणों से युद्ध और धाय के प्रसंग का मिलान नहीं हो सका। गिरने पर गणेश जी का पेट फटने और आगे सत्राजित की हत्या के प्रसंग यहाँ छोड़ दिए गए हैं। जन्म की कथा अलग-अलग पुराणों में अलग है, और जांबवान से युद्ध कहीं इक्कीस दिन का बताया गया है। संवाद हमारे शब्दों में हैं।"
    en: "This is an AI-written retelling of stories that tradition draws from the Shiva Purana, the Bhagavata Purana and the katha of the Chaturthi fast. The main events of Ganesha’s birth, the curse on the Moon and the Syamantaka jewel were checked against retellings published online, not against those texts. The battle with the ganas and the scene with the nurse were not checked. The bursting of Ganesha’s belly when he falls and the later murder of Satrajit are left out. The Puranas differ over Ganesha’s birth, and in some tellings the fight with Jambavan lasts twenty-one days. The dialogue is in our own words."
chapters:
  - verses:
      - original: "एक बार कैलाश पर माता पार्वती स्नान करने जा रही थीं। उन्होंने सोचा, “यहाँ सब गण शिव जी के हैं। कोई तो ऐसा हो जो केवल मेरी आज्ञा माने।” उन्होंने अपने उबटन से एक सुंदर बालक बनाया और उसमें प्राण डाल दिए। उसे गले लगाकर वे बोलीं, “तुम मेरे पुत्र हो। द्वार पर खड़े रहो, और जब तक मैं न कहूँ, किसी को भीतर मत आने देना।”"
        translations:
          simple:
            en: "Once, on Mount Kailash, Mother Parvati was going to bathe. She thought, “All the attendants here are Shiva’s. There should be one who answers only to me.” From the scented paste on her body she shaped a beautiful boy and breathed life into him. Embracing him, she said, “You are my son. Stand at the door, and let no one in until I say so.”"
      - original: "थोड़ी देर में भगवान शिव आए। बालक उन्हें पहचानता न था, सो उसने रास्ता रोक दिया। शिव जी के गणों ने समझाया, धमकाया, फिर युद्ध किया, पर बालक ने अकेले सबको हरा दिया। देवता भी उसे हटा न सके। अंत में शिव जी ने क्रोध में त्रिशूल चलाया और बालक का सिर धड़ से अलग हो गया।"
        translations:
          simple:
            en: "Soon Lord Shiva arrived. The boy did not know him, and barred the way. Shiva’s attendants, the ganas, reasoned with him, threatened him and then fought him, but he defeated them all alone. Even the gods could not move him. At last Shiva, in anger, raised his trident and struck off the boy’s head."
      - original: "यह जानकर पार्वती के शोक और क्रोध से तीनों लोक काँप उठे। देवताओं ने क्षमा माँगी तो वे बोलीं, “मेरा पुत्र जीवित हो और सबके बीच पूजा जाए।” शिव जी ने कहा, “उत्तर दिशा में जाओ, और जो प्राणी पहले मिले उसका सिर ले आओ।” पहले एक हाथी मिला। उसका सिर धड़ पर रखा गया, और बालक ऐसे उठ बैठा जैसे नींद से जागा हो।"
        translations:
          simple:
            en: "When Parvati learned of it, the three worlds shook with her grief and fury. The gods begged her pardon, and she said, “My son must live, and be honoured among you all.” Shiva told them, “Go north, and bring the head of the first creature you meet.” The first they met was an elephant. Its head was set on the boy’s shoulders, and he sat up as though waking from sleep."
      - original: "माता ने उसे हृदय से लगा लिया। शिव जी ने उसके सिर पर हाथ रखकर कहा, “यह मेरा भी पुत्र है। आज से यह मेरे सब गणों का स्वामी, गणेश, होगा। हर शुभ काम में सबसे पहले इसी की पूजा होगी।” देवताओं ने फूल बरसाए। भाद्रपद की चतुर्थी को उन्हीं गणेश जी का जन्मोत्सव मनाया जाता है।"
        translations:
          simple:
            en: "His mother held him to her heart. Shiva laid a hand on his head and said, “He is my son too. From today he is Ganesha, lord of all my ganas, and he shall be worshipped first in every good undertaking.” The gods showered flowers. It is his birthday that we keep on the fourth day in the month of Bhadrapada."
      - original: "एक बार इसी चतुर्थी की रात गणेश जी भरपेट मोदक खाकर अपने मूषक पर लौट रहे थे। रास्ते में साँप देखकर मूषक बिदका और गणेश जी गिर पड़े। आकाश से चंद्रमा यह देख रहा था। उसे अपने रूप का बड़ा घमंड था। वह उनके बड़े पेट और सूँड़ पर ठहाका लगाकर हँसा। गणेश जी बोले, “जिस रूप पर तुझे इतना गर्व है, उसे अब कोई देखना न चाहेगा। जो तुझे देखेगा, उस पर झूठा कलंक लगेगा।”"
        translations:
          simple:
            en: "One year, on the night of this same day, Ganesha was riding home on his mouse after a feast of modaks. The mouse shied at a snake, and Ganesha tumbled off. The Moon was watching from the sky. He was very vain of his looks, and he roared with laughter at the great belly and the trunk. Ganesha said, “No one will want to see the face you are so proud of. Whoever looks at you will be falsely blamed.”"
      - original: "अब सब लोग चंद्रमा से मुँह फेरने लगे और वह लज्जा से छिप गया। देवताओं के समझाने पर उसने गणेश जी का पूजन किया और क्षमा माँगी। दयालु गणेश जी ने कहा, “मेरा शाप अब वर्ष में केवल एक रात, भाद्रपद शुक्ल चतुर्थी को, रहेगा, ताकि सबको याद रहे कि किसी के रूप पर हँसना नहीं चाहिए।”"
        translations:
          simple:
            en: "Now everyone turned away from the Moon, and he hid in shame. On the advice of the gods he worshipped Ganesha and asked forgiveness. Kind-hearted Ganesha said, “My curse shall hold for only one night in the year, the fourth of Bhadrapada’s waxing moon, so that all may remember not to laugh at another’s looks.”"
      - original: "द्वापर युग में एक बार श्रीकृष्ण की दृष्टि उसी रात के चंद्रमा पर पड़ गई। उन दिनों द्वारका में सत्राजित के पास सूर्यदेव की दी हुई स्यमंतक मणि थी, जो रोज़ सोना देती थी। श्रीकृष्ण ने कभी कहा था कि ऐसी मणि प्रजा के हित में राजा उग्रसेन के पास रहनी चाहिए, पर सत्राजित ने मना कर दिया था।"
        translations:
          simple:
            en: "Ages later, Krishna happened to glimpse the moon on that very night. In those days a man of Dwarka named Satrajit owned the Syamantaka, a jewel given by the Sun, which yielded gold every day. Krishna had once suggested that such a jewel should be kept by King Ugrasena for the people’s good, but Satrajit had refused."
      - original: "एक दिन सत्राजित का भाई प्रसेन वह मणि पहनकर शिकार को गया। वन में एक सिंह ने उसे मारकर मणि ले ली। सिंह को रीछों के राजा जांबवान ने मारा और मणि अपनी गुफा में ले जाकर बच्चे को खेलने के लिए दे दी। प्रसेन नहीं लौटा तो सत्राजित कहने लगा, “हो न हो, कृष्ण ने मणि के लिए मेरे भाई को मार डाला।” यह बात कानोंकान सारी द्वारका में फैल गई।"
        translations:
          simple:
            en: "One day Satrajit’s brother Prasena wore the jewel out hunting. In the forest a lion killed him and took it. Jambavan, king of the bears, killed the lion, carried the jewel to his cave and gave it to his child as a toy. When Prasena did not return, Satrajit began to say, “Krishna must have killed my brother for the jewel.” The rumour passed from ear to ear through all Dwarka."
      - original: "सच का पता लगाने श्रीकृष्ण नगर के लोगों के साथ वन में गए। वहाँ प्रसेन का शरीर मिला, आगे मरा हुआ सिंह, और फिर रीछ के पैरों के निशान, जो एक अँधेरी गुफा तक जाते थे। वे अकेले भीतर गए। वहाँ धाय रोते बच्चे को बहला रही थी, “सिंह ने प्रसेन को मारा, सिंह को जांबवान ने। रो मत मेरे लाल, यह स्यमंतक तेरी ही है।”"
        translations:
          simple:
            en: "To find the truth, Krishna went into the forest with some of the townspeople. They found Prasena’s body, then the dead lion, and then the tracks of a bear leading to a dark cave. Krishna went in alone. There a nurse was soothing a crying child: “A lion killed Prasena, and Jambavan killed the lion. Do not cry, my darling, this Syamantaka is yours.”"
      - original: "अनजान पुरुष को देखकर धाय चीख पड़ी और जांबवान दौड़े आए। दोनों में अट्ठाईस दिन युद्ध हुआ। जब जांबवान का बल थकने लगा, तब उन्होंने पहचाना कि ये तो उनके प्रभु श्रीराम ही हैं। वे चरणों में गिर पड़े। उन्होंने मणि लौटा दी और अपनी पुत्री जांबवती का विवाह श्रीकृष्ण से कर दिया।"
        translations:
          simple:
            en: "The nurse screamed at the sight of a stranger, and Jambavan came running. The two fought for twenty-eight days. When his strength began to fail, Jambavan understood that this was none other than his own Lord Rama. He fell at Krishna’s feet, gave up the jewel, and gave him his daughter Jambavati in marriage."
      - original: "द्वारका लौटकर श्रीकृष्ण ने भरी सभा में सारी बात बताई और मणि सत्राजित को सौंप दी। सत्राजित बहुत लज्जित हुआ। उसने क्षमा माँगी और अपनी पुत्री सत्यभामा का विवाह उनसे किया। नारद जी ने बताया कि यह कलंक चतुर्थी का चंद्रमा देखने से लगा था। तब श्रीकृष्ण ने भी सिद्धिविनायक का व्रत और पूजन किया।"
        translations:
          simple:
            en: "Back in Dwarka, Krishna told the whole story before the assembly and handed the jewel to Satrajit. Deeply ashamed, Satrajit asked his pardon and gave him his daughter Satyabhama in marriage. The sage Narada explained that the false blame had come from seeing the Chaturthi moon. Then Krishna too kept the fast and worshipped Ganesha as Siddhivinayaka, the giver of success."
      - original: "तभी से मान्यता है कि जो इस दिन गणेश जी का पूजन करके यह कथा सुनता है, उसे भूल से चंद्रमा देख लेने का दोष नहीं लगता। हे गणपति, जैसे आपने चंद्रमा को क्षमा किया और जैसे श्रीकृष्ण का कलंक मिटा, वैसे ही हम सब पर कृपा रखना। बोलो गणपति बप्पा मोरया! मंगलमूर्ति मोरया!"
        translations:
          simple:
            en: "Since then it has been held that whoever worships Ganesha on this day and hears this story is free of any fault from seeing the moon by accident. Ganapati, as you forgave the Moon, and as Krishna’s name was cleared, be gracious to us all. Ganpati Bappa Morya! Mangal Murti Morya!"
