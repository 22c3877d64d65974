title: { hi: "शुक्रवार लक्ष्मी पूजा", en: "Friday Lakshmi Pooja" }
aliases: ["shukravar lakshmi puja", "friday laxmi puja", "shukrawar vrat", "mahalakshmi puja", "vaibhav lakshmi", "शुक्रवार व्रत", "लक्ष्मी जी की पूजा"]
category: weekly
deity: lakshmi
durationMin: 30
timeOfDay: evening
weekday: 5
overview:
  hi: "शुक्रवार की साँझ को घर बुहारकर माँ लक्ष्मी का स्वागत किया जाता है और उन्हें कमल, इत्र और खीर चढ़ाई जाती है। उपवास आवश्यक नहीं है; बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, और दुर्बल, रोगी या मधुमेह वाले लोग उपवास न करें। वैभव लक्ष्मी का व्रत हो तो आरती से पहले अपनी पुस्तक की कथा पढ़ लें। यह उत्तर भारतीय घरों की विधि है और घर-घर में थोड़ी बदलती है।"
  en: "At dusk on Friday the home is swept and Lakshmi is welcomed with a lotus, perfume and kheer (rice pudding). Fasting is optional, and is not for children or anyone pregnant, nursing, frail, diabetic or unwell. If you keep the Vaibhav Lakshmi vow, read the story from your own booklet before the aarti. This is North Indian household practice, and families differ in the details."
sankalpPurpose:
  original: "श्रीमहालक्ष्मीप्रीत्यर्थं कुटुम्बसुखसमृद्ध्यर्थं च श्रीमहालक्ष्मीपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प माँ महालक्ष्मी की प्रसन्नता और परिवार की सुख-समृद्धि के लिए उनका पूजन करने का है।"
    en: "I resolve to worship Mahalakshmi, that she may be pleased and my family be happy and prosper."
samagri:
  - id: lakshmi-image
    name: { hi: "लक्ष्मी जी की मूर्ति या चित्र", en: "Lakshmi idol or picture" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: chowki
  - ref: red-cloth
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: rice
  - ref: roli
  - ref: akshat
  - ref: itra
  - id: lotus
    name: { hi: "कमल का फूल", en: "Lotus flower" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "लाल या गुलाबी गुलाब", en: "A red or pink rose" }
  - ref: flowers
    quantity: { hi: "5", en: "5" }
  - id: ornament
    name: { hi: "कटोरी में धुला हुआ गहना", en: "A washed ornament in a bowl" }
    quantity: { hi: "1, सोने या चाँदी का", en: "1, gold or silver" }
    isEssential: false
    substitute: { hi: "साफ़ सिक्का", en: "A clean coin" }
  - id: cowries
    name: { hi: "कौड़ियाँ या कमलगट्टे", en: "Cowrie shells or lotus seeds" }
    quantity: { hi: "5", en: "5" }
    isEssential: false
    substitute: { hi: "मखाने या अक्षत", en: "Makhana (fox nuts) or akshat" }
  - id: kheer
    name: { hi: "चावल की खीर", en: "Kheer (rice pudding)" }
    quantity: { hi: "1 कटोरी", en: "1 bowl" }
    isEssential: true
    substitute: { hi: "सफ़ेद बर्फ़ी या मिश्री मिला दूध", en: "White barfi, or sweetened milk" }
  - ref: fruit
steps:
  - id: welcome-at-threshold
    title: { hi: "देहरी सजाएँ", en: "Prepare the threshold" }
    illustrationId: tilak
    instruction:
      hi: "कहते हैं, लक्ष्मी जी साफ़ और उजले घर में आती हैं। स्नान करके साफ़ कपड़े पहनें। मुख्य द्वार की बुहारी हुई देहरी पर थोड़ा जल छिड़कें और दोनों ओर गीली रोली की एक-एक बिंदी लगाएँ। द्वार पर बिजली की बत्ती जलाकर पूजा के स्थान पर आ जाएँ।"
      en: "Lakshmi is said to enter a home that is clean and bright. Bathe and put on clean clothes. Sprinkle a little water on the swept threshold of your front door, and put a dot of wet roli, the red powder, on either side. Switch on the light by the door and come to your place of worship."
  - ref: get-ready
    instruction:
      hi: "सामग्री थाली में सजाकर चौकी के पास रख लें। पूर्व या उत्तर की ओर मुँह करके उसके सामने आसन पर बैठें और जल का लोटा अपनी बाईं ओर रखें। नीचे बैठना कठिन हो तो कुर्सी ले लें।"
      en: "Lay out your offerings on the thali, the pooja plate, beside the low stand. Sit before the stand on your mat, facing east or north, with the pot of water on your left. If sitting on the floor is difficult, take a chair."
  - id: seat-lakshmi
    title: { hi: "लक्ष्मी जी को विराजमान करें", en: "Seat Lakshmi" }
    illustrationId: thali
    instruction:
      hi: "चौकी पर लाल कपड़ा बिछाकर लक्ष्मी जी को विराजमान करें। उनके आगे चावल की छोटी ढेरी बनाएँ और उस पर गहने वाली कटोरी रखें।"
      en: "Spread the red cloth on the low stand and seat Lakshmi on it. Make a small mound of rice in front of her, and rest the bowl with your ornament on top."
    mantraId: diwali-lakshmi-asana
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: meditate-on-lakshmi
    title: { hi: "लक्ष्मी जी का ध्यान करें", en: "Meditate on Lakshmi" }
    illustrationId: namaste
    instruction:
      hi: "हाथ जोड़कर आँखें बंद करें। मन में देखें कि माँ खिले कमल पर बैठी हैं, दो हाथों में कमल हैं और दो हाथों से आशीर्वाद बरस रहा है।"
      en: "Join your palms and close your eyes. See the Mother seated on an open lotus, holding a lotus in two of her hands and pouring out blessings with the other two."
    mantraId: lakshmi-sarasija-dhyana
    pauseSec: 10
  - id: remember-narayana
    title: { hi: "नारायण को प्रणाम करें", en: "Bow to Narayana" }
    illustrationId: flowers
    instruction:
      hi: "लक्ष्मी जी की पूजा नारायण के स्मरण से पूरी होती है। दाएँ हाथ में एक फूल लेकर तीन बार उनका मंत्र बोलें, फिर फूल माँ के पास रख दें।"
      en: "Lakshmi is always honoured together with her husband, Narayana. Hold a flower in your right hand, say his mantra three times, and lay the flower beside her."
    mantraId: narayana-mantra
    repeatCount: 3
    pauseSec: 6
  - id: bathe-lakshmi
    title: { hi: "स्नान कराएँ", en: "Offer a bath" }
    illustrationId: water
    instruction:
      hi: "दाएँ हाथ से एक फूल लोटे के जल में डुबोकर माँ के चरणों पर तीन हल्के छींटे दें। मूर्ति मिट्टी की हो या चित्र कागज़ का, तो छींटे उनके आगे दें।"
      en: "With your right hand, dip a flower in the water pot and shake it lightly over the Mother's feet three times. For a clay idol or a paper picture, sprinkle just in front."
    mantraId: shuddhodaka-snana-offering
    pauseSec: 10
  - id: offer-kumkum
    title: { hi: "रोली का तिलक करें", en: "Offer roli" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका पर गीली रोली लें। पहले माँ के माथे पर बिंदी लगाएँ, फिर उनके दोनों चरणों पर।"
      en: "Take a little moistened roli on your right ring finger. Put a dot on the Mother's forehead, and then one on each of her feet."
    mantraId: diwali-lakshmi-kumkum
    pauseSec: 10
  - ref: offer-akshat
    mantraId: akshat-offering-devi
  - id: offer-itra
    title: { hi: "इत्र चढ़ाएँ", en: "Offer perfume" }
    illustrationId: flowers
    instruction:
      hi: "माँ को सुगंध प्रिय है। दीपक से दूर, एक फूल पर दो बूँद इत्र लगाएँ। उसे दाएँ हाथ से माँ के वस्त्र से छुआकर चरणों में रख दें।"
      en: "The Mother loves fragrance. Away from the lamp, put two drops of perfume oil on a flower. With your right hand, touch it to her robe and lay it at her feet."
    mantraId: lakshmi-gandha-offering
    pauseSec: 12
  - id: offer-lotus
    title: { hi: "कमल चढ़ाएँ", en: "Offer the lotus" }
    illustrationId: flowers
    instruction:
      hi: "कमल या गुलाब दोनों हाथों में लेकर माँ के चरणों में चढ़ाएँ। कौड़ियाँ या कमलगट्टे हों तो उसके पास रख दें। लक्ष्मी जी की तरह ये भी जल से जन्मे हैं।"
      en: "Take the lotus or rose in both hands and lay it at her feet. If you have cowries or lotus seeds, set them beside it. Like Lakshmi herself, they are born of the water."
    mantraId: lakshmi-kamala-offering
    pauseSec: 15
  - id: honour-ornament
    title: { hi: "गहने का पूजन करें", en: "Honour the ornament" }
    illustrationId: tilak
    instruction:
      hi: "कटोरी में रखे गहने या सिक्के पर दाएँ हाथ से रोली, अक्षत और एक फूल चढ़ाएँ। इस सप्ताह घर में जो कुछ आया, उसके लिए माँ को धन्यवाद दें।"
      en: "With your right hand, offer roli, a few grains of rice and a flower to the ornament or coin in the bowl. Thank the Mother for whatever has come into your home this week."
    mantraId: lakshmi-abhushana-offering
    pauseSec: 15
  - ref: offer-dhoop
  - ref: offer-deep
    mantraId: deep-offering-devi
  - id: offer-kheer
    title: { hi: "खीर का भोग लगाएँ", en: "Offer kheer" }
    illustrationId: prasad
    instruction:
      hi: "शुक्रवार को माँ को सफ़ेद भोग लगता है। खीर की कटोरी और फल सामने रखकर दाएँ हाथ से उनके चारों ओर थोड़ा जल फेरें। कुछ पल आँखें बंद रखें, ताकि माँ भोग ग्रहण कर लें।"
      en: "On Friday the Mother is offered something white. Set the kheer and the fruit before her, and circle them with a little water from your right hand. Keep your eyes closed for a few moments while she eats."
    mantraId: naivedya-offering
    pauseSec: 20
  - id: chant-lakshmi-mantra
    title: { hi: "लक्ष्मी मंत्र जपें", en: "Chant Lakshmi's mantra" }
    illustrationId: mala
    instruction:
      hi: "सीधे बैठें और दृष्टि माँ के चरणों पर टिकाएँ। मेरे साथ महालक्ष्मी का मंत्र ग्यारह बार जपें।"
      en: "Sit upright and rest your eyes on the Mother's feet. Say Mahalakshmi's mantra with me eleven times."
    mantraId: lakshmi-mantra
    repeatCount: 11
    pauseSec: 6
  - id: recite-ashtakam
    title: { hi: "महालक्ष्मी अष्टक पढ़ें", en: "Recite the Mahalakshmi Ashtakam" }
    illustrationId: scripture
    instruction:
      hi: "अब वह स्तुति है जो देवराज इंद्र ने महालक्ष्मी के लिए गाई थी। हाथ जोड़कर साथ पढ़ें या सुनें, और हर श्लोक के अंत में सिर झुकाएँ।"
      en: "Now comes the hymn that Indra, king of the gods, sang to Mahalakshmi. Read along or listen with joined palms, bowing your head as each verse ends."
    textId: mahalakshmi-ashtakam
    pauseSec: 8
  - ref: sing-aarti
    title: { hi: "लक्ष्मी जी की आरती", en: "Sing Lakshmi's aarti" }
    textId: lakshmi-aarti
  - ref: receive-aarti
  - ref: pradakshina
  - ref: kshama-prarthana
    mantraId: kshama-prarthana-devi
  - id: share-kheer
    title: { hi: "खीर का प्रसाद बाँटें", en: "Share the kheer" }
    illustrationId: prasad
    instruction:
      hi: "खीर और फल पहले घर की बेटियों को दें, फिर सबको; व्रत रखा हो तो इसी प्रसाद से खोलें। गहना और कौड़ियाँ तिजोरी में रख दें और ढेरी के चावल पक्षियों को डाल दें। दीपक के पास कोई न रुक सके तो उसे शांत कर दें।"
      en: "Give the kheer and fruit first to the daughters of the house and then to everyone, and break your fast with them if you kept one. Put the ornament and cowries away with your valuables, and save the mound of rice for the birds. If no one can stay by the lamp, put it out."
    mantraId: samarpana-mantra
    pauseSec: 15
provenance:
  note:
    hi: "उपचारों का क्रम गीता प्रेस के नित्यकर्म-पूजाप्रकाश की पंचोपचार पूजा पर आधारित है। देहरी सजाना, गहने और कौड़ियों का पूजन तथा खीर का भोग केवल घरों की प्रचलित रीति पर आधारित हैं। यह वैभव लक्ष्मी व्रत की पूरी विधि नहीं है।"
    en: "The offerings follow the five-offering pooja of Nitya Karma Puja Prakash (Gita Press). Marking the threshold, honouring the ornament and cowries, and the kheer rest on common practice alone. This is not the full rite of the Vaibhav Lakshmi vow."
