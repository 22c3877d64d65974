title: { hi: "हनुमान जयंती पूजा", en: "Hanuman Jayanti Pooja" }
aliases: ["hanuman janmotsav", "hanuman jayanti puja", "hanuman's birthday", "bajrangbali chola", "balaji janmotsav", "हनुमान जन्मोत्सव", "चोला चढ़ाना"]
category: festival
deity: hanuman
durationMin: 45
timeOfDay: morning
festivalId: hanuman-jayanti
overview:
  hi: "उत्तर भारत में चैत्र पूर्णिमा की सुबह हनुमान जी का जन्मोत्सव मनाया जाता है; कुछ परिवार इसे कार्तिक में मनाते हैं। आज उन्हें सिंदूर का चोला, लाल वस्त्र, जनेऊ, ध्वजा, लड्डू और पान का बीड़ा चढ़ता है, और चालीसा का पाठ होता है। पूर्णिमा को तुलसी नहीं तोड़ते, इसलिए दल पहले से रख लें। व्रत इच्छा पर है; बच्चे, बुज़ुर्ग, गर्भवती या दूध पिलाने वाली माताएँ, मधुमेह के रोगी, अस्वस्थ और नियमित दवा लेने वाले लोग इसे न रखें।"
  en: "North India keeps Hanuman's birthday on the morning of the Chaitra full moon, though some families keep it in Kartik. He is given a chola (coat of sindoor), red cloth, a sacred thread, a flag, laddus and sweet betel, and his Chalisa is recited. Tulsi is not picked at full moon, so gather the leaves beforehand. Fasting is optional; children, the elderly, and anyone pregnant, breastfeeding, diabetic, unwell or on regular medicine should not fast."
sankalpPurpose:
  original: "श्रीरामभक्तिप्राप्त्यर्थं श्रीहनुमज्जन्मोत्सवे श्रीहनुमत्पूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प श्री राम की भक्ति पाने के लिए हनुमान जन्मोत्सव पर श्री हनुमान जी का पूजन करने का है।"
    en: "Seeking devotion to Rama, I resolve to worship Shri Hanuman on the feast of his birth."
samagri:
  - id: hanuman-image
    name: { hi: "हनुमान जी की मूर्ति या चित्र", en: "Hanuman idol or picture" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: sita-ram-image
    name: { hi: "सीता-राम का चित्र", en: "Picture of Sita and Rama" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कागज़ पर लिखा राम नाम", en: "Rama's name written on paper" }
  - id: bath-dish
    name: { hi: "स्नान का गहरा पात्र", en: "Deep dish for the bath" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: chowki
  - ref: red-cloth
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: towel
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: chandan
  - ref: akshat
  - ref: panchamrit
  - id: orange-sindoor
    name: { hi: "नारंगी सिंदूर, कटोरी में", en: "Orange sindoor, in a dish" }
    quantity: { hi: "2 चम्मच", en: "2 tsp" }
    isEssential: true
    substitute: { hi: "रोली या कुमकुम", en: "Roli or kumkum" }
  - id: jasmine-oil
    name: { hi: "चमेली का तेल", en: "Jasmine oil" }
    quantity: { hi: "1 चम्मच", en: "1 tsp" }
    isEssential: false
    substitute: { hi: "घी या तिल का तेल", en: "Ghee or sesame oil" }
  - id: cotton-wool
    name: { hi: "रुई", en: "Cotton wool" }
    quantity: { hi: "1 फाहा", en: "1 ball" }
    isEssential: false
  - id: red-scarf
    name: { hi: "छोटा लाल पटका या लंगोट", en: "Small red scarf or loincloth" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कलावा", en: "Red thread" }
  - ref: janeu
  - ref: flowers
    quantity: { hi: "11 लाल या नारंगी", en: "11 red or orange" }
  - id: tulsi-garland
    name: { hi: "तुलसी दल की माला", en: "Garland of tulsi leaves" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "गेंदे की माला या खुले फूल", en: "A marigold garland or loose flowers" }
  - ref: tulsi
    quantity: { hi: "2, पहले से रखे हुए", en: "2, gathered beforehand" }
  - id: flag
    name: { hi: "लाल या केसरिया ध्वजा", en: "Small red or saffron flag" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "डंडी पर बँधा तिकोना लाल कपड़ा", en: "A triangle of red cloth on a stick" }
  - id: laddu
    name: { hi: "बूँदी या बेसन के लड्डू", en: "Boondi or gram flour laddus" }
    quantity: { hi: "5", en: "5" }
    isEssential: true
    substitute: { hi: "चूरमा, या गुड़ और भुने चने", en: "Churma, or jaggery and roasted gram" }
  - ref: fruit
    quantity: { hi: "5 केले", en: "5 bananas" }
  - id: sweet-paan
    name: { hi: "मीठे पान का बीड़ा, बिना चूना-तंबाकू", en: "Sweet paan, without lime or tobacco" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "सौंफ, लौंग और इलायची", en: "Fennel, cloves and cardamom" }
  - ref: coins
steps:
  - id: seat-hanuman-with-rama
    title: { hi: "चौकी सजाएँ", en: "Prepare his seat" }
    illustrationId: thali
    instruction:
      hi: "स्नान करके चौकी पर लाल कपड़ा बिछाएँ। पीछे सीता-राम का चित्र रखें और उनके चरणों के पास हनुमान जी को विराजमान करें। सामग्री और जल पास रखकर, पूर्व या उत्तर की ओर मुँह करके आसन पर बैठें।"
      en: "After your bath, cover the low stand with the red cloth. Put Sita and Rama at the back, and Hanuman near their feet, where he likes best to be. Sit on your mat facing east or north, with the offerings and water within reach."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: worship-sita-rama
    title: { hi: "पहले सीता-राम को पूजें", en: "Worship Sita and Rama first" }
    illustrationId: flowers
    instruction:
      hi: "अपने जन्मदिन पर भी हनुमान जी पहली पूजा अपने प्रभु की ही चाहते हैं। दाईं अनामिका से श्री राम और माता सीता को चंदन लगाएँ, और दोनों को एक-एक फूल चढ़ाएँ।"
      en: "Even on his birthday, Hanuman would have his Lord honoured first. With your right ring finger, mark Rama and Sita with sandal paste, and give each of them a flower."
    mantraId: ram-darbar-vandana
    pauseSec: 8
  - id: hear-birth-story
    title: { hi: "जन्म की कथा सुनें", en: "Hear how he was born" }
    illustrationId: scripture
    instruction:
      hi: "वानरराज केसरी की पत्नी अंजना ने पुत्र के लिए लंबा तप किया। पवनदेव की कृपा से उन्हें शिव जी के अंश वाला बालक मिला, जो उगते सूरज को फल समझकर आकाश में उछल पड़ा। इंद्र के वज्र से उसकी हनु, यानी ठोड़ी, पर चोट लगी, तो दुखी पवनदेव ने हवा रोक दी। तब सब देवताओं ने बालक को वरदान दिए, और वह हनुमान कहलाया।"
      en: "Anjana, wife of the monkey chief Kesari, prayed long for a son. By the wind god's grace she bore a child with Shiva's power in him, who mistook the rising sun for a fruit and leapt for it. Indra's thunderbolt struck his hanu, his jaw, and the grieving wind stopped blowing. Then all the gods gave the child their blessings, and he was named Hanuman."
    pauseSec: 5
  - id: greet-anjanas-son
    title: { hi: "अंजनीलाल की जयकार करें", en: "Hail Anjana's son" }
    illustrationId: bell
    instruction:
      hi: "बाएँ हाथ से घंटी बजाते हुए दाएँ हाथ से एक फूल की पंखुड़ियाँ हनुमान जी पर बरसाएँ। माता अंजना को मन में बधाई दें और बोलें, पवनसुत हनुमान की जय!"
      en: "Ring the bell with your left hand and shower Hanuman with the petals of one flower from your right. Rejoice with Mother Anjana, and call out, Pavansut Hanuman ki jai!"
    mantraId: hanuman-anjananandana-vandana
    pauseSec: 10
  - id: birthday-bath
    title: { hi: "अभिषेक करें", en: "Give the birthday bath" }
    illustrationId: water
    instruction:
      hi: "धातु या पत्थर की मूर्ति को स्नान के पात्र में रखकर तीन चम्मच पंचामृत, फिर साफ़ जल चढ़ाएँ। अँगोछे से पोंछकर वापस चौकी पर बैठाएँ। चित्र, मिट्टी की या पहले से सिंदूर चढ़ी मूर्ति हो तो पंचामृत और जल उन्हें दिखाकर पात्र में छोड़ दें।"
      en: "Stand a metal or stone idol in the bathing dish and pour three spoonfuls of panchamrit, the sweet milk mixture, then clean water. Dry him and return him to his seat. For a picture, a clay idol or one already coated in sindoor, just show him each liquid and pour it into the dish."
    mantraId: panchamrit-snana-offering
  - id: offer-chola
    title: { hi: "सिंदूर का चोला चढ़ाएँ", en: "Offer the coat of sindoor" }
    illustrationId: tilak
    instruction:
      hi: "सिंदूर में चमेली का तेल मिलाकर लेप बनाएँ, और रुई से मूर्ति पर आँखें छोड़कर पतला-सा लगाएँ। चित्र या रंगी हुई मूर्ति हो तो केवल चरणों पर लगाएँ; कुछ घरों में स्त्रियाँ लेप सामने रखकर अर्पित करती हैं। सिंदूर में सीसा हो सकता है, इसलिए बच्चे और गर्भवती स्त्रियाँ इसे न छुएँ। आगे बढ़ने से पहले हाथ साबुन से धो लें।"
      en: "Mix the sindoor and jasmine oil to a paste, and spread it thinly over the idol with cotton wool, leaving the eyes clear. On a picture or painted idol, touch only the feet; in some families, women offer the paste by setting it before him. Sindoor can contain lead, so children and anyone pregnant should not handle it. Wash your hands with soap before going on."
    mantraId: sindoor-offering
  - id: offer-red-scarf
    title: { hi: "लाल वस्त्र चढ़ाएँ", en: "Offer red cloth" }
    illustrationId: thali
    instruction:
      hi: "जन्मदिन पर नया वस्त्र भेंट करें। लाल पटका दोनों हाथों से उनके कंधों पर ओढ़ाएँ, या तह करके चरणों में रख दें।"
      en: "A birthday calls for new clothes. Drape the red scarf over his shoulders with both hands, or fold it and lay it at his feet."
    mantraId: vastra-offering
    pauseSec: 15
  - id: offer-janeu
    title: { hi: "जनेऊ पहनाएँ", en: "Offer the sacred thread" }
    illustrationId: thali
    instruction:
      hi: "चालीसा कहती है कि हनुमान जी के काँधे पर जनेऊ सजता है। जनेऊ उनके बाएँ कंधे के ऊपर से और दाईं भुजा के नीचे से पहनाएँ। चित्र हो तो उसके आगे रख दें।"
      en: "The Chalisa sings of the sacred thread on Hanuman's shoulder. Pass it over his left shoulder and under his right arm, or lay it before his picture."
    mantraId: janeu-offering
    pauseSec: 18
  - id: offer-tulsi-garland
    title: { hi: "तुलसी की माला पहनाएँ", en: "Offer the tulsi garland" }
    illustrationId: flowers
    instruction:
      hi: "श्री राम को प्रिय तुलसी हनुमान जी को भी प्रिय है। दोनों हाथों से उन्हें माला पहनाएँ, फिर थोड़े अक्षत और तीन लाल फूल चरणों में रखें।"
      en: "Because Rama loves tulsi, Hanuman loves it too. Garland him with both hands, then put a little rice and three red flowers at his feet."
    mantraId: hanuman-goshpadikrita-vandana
    pauseSec: 15
  - id: offer-flag
    title: { hi: "ध्वजा चढ़ाएँ", en: "Offer his flag" }
    illustrationId: thali
    instruction:
      hi: "ध्वजा दोनों हाथों में लेकर हनुमान जी के चरणों से छुआएँ। उसे दीपक से दूर, चौकी के पास टिका दें। पूजा के बाद इसे घर के मंदिर या द्वार पर लगा सकते हैं।"
      en: "Hold the flag in both hands and touch it to Hanuman's feet. Prop it beside the stand, well away from the lamp. After the pooja it can fly over your shrine or doorway."
    mantraId: hanuman-gayatri
    pauseSec: 12
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-laddus
    title: { hi: "लड्डू और केले का भोग लगाएँ", en: "Offer laddus and bananas" }
    illustrationId: prasad
    instruction:
      hi: "लड्डू, केले और बचा हुआ पंचामृत सामने रखें, पर सिंदूर से दूर। ऊपर तुलसी दल रखकर चारों ओर एक चम्मच जल छिड़कें। मन में पहले सीता-राम को, फिर हनुमान जी को भोग लगाएँ।"
      en: "Set out the laddus, bananas and remaining panchamrit, away from the sindoor. Put the tulsi leaves on top and sprinkle a spoonful of water around them. In your mind, serve Sita and Rama first and then Hanuman."
    mantraId: naivedya-offering
    pauseSec: 25
  - id: offer-sweet-paan
    title: { hi: "पान का बीड़ा चढ़ाएँ", en: "Offer sweet betel" }
    illustrationId: thali
    instruction:
      hi: "बीड़ा उठाने का अर्थ है किसी काम का भार लेना। दाएँ हाथ से मीठा पान हनुमान जी के आगे रखें, और जो काम कठिन लग रहा हो, वह मन ही मन उनसे कह दें।"
      en: "In olden days, to pick up a folded betel leaf was to take on a task. Set the sweet betel before Hanuman with your right hand, and tell him of something you find hard."
    mantraId: tambula-offering
    pauseSec: 12
  - ref: offer-dakshina
  - id: chant-ram-naam
    title: { hi: "राम नाम सुनाएँ", en: "Sing Rama's name for him" }
    illustrationId: mala
    instruction:
      hi: "हनुमान जी के लिए सबसे बड़ा उपहार राम नाम है। ताली बजाते हुए उन्हें ग्यारह बार यह धुन सुनाएँ।"
      en: "No birthday gift pleases Hanuman more than the name of Rama. Clap in time and sing it for him eleven times."
    mantraId: ram-mantra
    repeatCount: 11
    pauseSec: 5
  - id: recite-chalisa
    title: { hi: "हनुमान चालीसा का पाठ", en: "Recite the Hanuman Chalisa" }
    illustrationId: scripture
    instruction:
      hi: "अब पूरा परिवार एक स्वर में हनुमान चालीसा पढ़े। अभी हम एक पाठ करेंगे। कई घरों में आज सात पाठ या सुंदरकांड भी होता है; वह आप दिन में अपनी पुस्तक से कर सकते हैं।"
      en: "Now let the whole family recite the Hanuman Chalisa with one voice. We shall say it once. Many homes say it seven times today, or read the Sundar Kand, the tale of his leap to Lanka; you can do that later from your own book."
    textId: hanuman-chalisa
    pauseSec: 8
  - id: recite-ashtak
    title: { hi: "संकटमोचन अष्टक का पाठ", en: "Recite the Sankatmochan Ashtak" }
    illustrationId: scripture
    instruction:
      hi: "यह अष्टक उसी बाल-लीला से आरंभ होता है जो आपने अभी सुनी। हाथ जोड़े रखें, और हर पद की अंतिम पंक्ति सब मिलकर गाएँ।"
      en: "This hymn opens with the childhood leap that you have just heard about. Keep your palms joined, and let everyone come in on the last line of each verse."
    textId: hanuman-ashtak
    pauseSec: 8
  - ref: sing-aarti
    title: { hi: "हनुमान लला की आरती", en: "Sing Hanuman's aarti" }
    textId: hanuman-aarti
  - ref: pushpanjali
    mantraId: hanuman-yatra-yatra-vandana
  - ref: pradakshina
    instruction:
      hi: "दीपक से हटकर खड़े हों और हनुमान जी के लिए दाईं ओर से तीन बार घूमें। फिर माथा टेककर उनसे बल, बुद्धि और विद्या माँगें।"
      en: "Stand back from the lamp and turn three times to your right for Hanuman. Then bow down and ask him for strength, good sense and learning."
    pauseSec: 20
  - ref: kshama-prarthana
  - ref: share-prasad
    instruction:
      hi: "पूजा भगवान को समर्पित करें, और हाथ धोकर लड्डू व केले घर में और पड़ोस में बाँटें। शहद वाला पंचामृत एक साल से छोटे बच्चे को न दें। स्नान का जल और सिंदूर लगी कोई चीज़ मुँह में न लें। दीपक के पास कोई बड़ा रहे, नहीं तो उसे शांत कर दें।"
      en: "Dedicate the pooja to God, wash your hands, and share the laddus and bananas with family and neighbours. Give no panchamrit to a baby under one, as it contains honey. Do not taste the bath water or anything touched by sindoor. Put the lamp out unless an adult can stay with it."
provenance:
  note:
    hi: "आरंभ और उपचारों का क्रम गीता प्रेस की पूजा-पुस्तकों पर आधारित है, और वंदना के श्लोक उसकी हनुमानचालीसा पुस्तिका से मिलाए गए हैं। चोला, ध्वजा, बीड़ा और तीन परिक्रमा प्रचलित रीति पर ही आधारित हैं। जन्म की कथा लोक में कही जाने वाली कथा का सार है।"
    en: "The opening and the order of offerings are based on the Gita Press manuals, and the verses of praise were compared with its Hanuman Chalisa booklet. The chola, flag, betel and three circles rest on common practice alone. The birth story sums up the tale as it is popularly told."
