title: { hi: "गुरुवार विष्णु और बृहस्पति पूजा", en: "Thursday Vishnu Pooja" }
aliases: ["guruvar vrat", "brihaspativar puja", "veervar vrat", "brihaspati puja", "banana tree puja", "thursday fast", "बृहस्पतिवार व्रत", "केले की पूजा"]
category: weekly
deity: vishnu
durationMin: 45
timeOfDay: morning
weekday: 4
overview:
  hi: "गुरुवार को भगवान विष्णु और देवगुरु बृहस्पति की पूजा पीली वस्तुओं से होती है; केले के पेड़ को सींचकर व्रत की कथा सुनी जाती है। व्रत रखने वाले एक समय बिना नमक का पीला भोजन करते हैं और केला नहीं खाते। व्रत आवश्यक नहीं है; बच्चे, बुज़ुर्ग, गर्भवती या दूध पिलाने वाली माताएँ, मधुमेह के रोगी और अस्वस्थ लोग इसे न रखें। यह उत्तर भारतीय रीति है, जो घर-घर में थोड़ी बदलती है।"
  en: "On Thursday, Vishnu and Brihaspati, the teacher of the gods, are worshipped with yellow offerings; a banana plant is watered and the day's katha (story) is heard. Those who fast eat one saltless meal of yellow food, and no bananas. The fast is optional; children, the elderly, and anyone pregnant, breastfeeding, diabetic or unwell should not keep it. This is North Indian practice, and families differ in the details."
sankalpPurpose:
  original: "श्रीविष्णुप्रीत्यर्थं देवगुरुबृहस्पतिप्रीत्यर्थं च गुरुवारनिमित्तकं तयोः पूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प भगवान विष्णु और देवगुरु बृहस्पति की प्रसन्नता के लिए गुरुवार के निमित्त दोनों का पूजन करने का है।"
    en: "I resolve to offer Thursday's worship, that Vishnu and Brihaspati, teacher of the gods, may be pleased."
samagri:
  - id: vishnu-image
    name: { hi: "विष्णु जी की मूर्ति या चित्र", en: "Vishnu idol or picture" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: banana-plant
    name: { hi: "केले का पेड़ या गमले का पौधा", en: "Banana plant, in the ground or a pot" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "गहरी थाली में केले का पत्ता या एक केला", en: "A banana leaf or a banana, in a deep plate" }
  - ref: chowki
  - ref: yellow-cloth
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
  - ref: haldi
  - ref: akshat
  - ref: flowers
    quantity: { hi: "7 पीले", en: "7 yellow" }
  - ref: tulsi
    quantity: { hi: "3", en: "3" }
  - id: chana-dal
    name: { hi: "भीगी चने की दाल", en: "Soaked chana dal (split gram)" }
    quantity: { hi: "आधी कटोरी", en: "Half a cup" }
    isEssential: true
    substitute: { hi: "भुने चने", en: "Roasted gram" }
  - ref: jaggery
  - id: munakka
    name: { hi: "मुनक्का", en: "Munakka (large raisins)" }
    quantity: { hi: "7", en: "7" }
    isEssential: false
    substitute: { hi: "किशमिश", en: "Any raisins" }
  - id: bananas
    name: { hi: "पके केले", en: "Ripe bananas" }
    quantity: { hi: "2", en: "2" }
    isEssential: false
    substitute: { hi: "कोई पीला फल", en: "Any yellow fruit" }
  - id: plant-water
    name: { hi: "केले के लिए जल का अलग लोटा", en: "A second pot of water, for the plant" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
steps:
  - id: set-yellow-altar
    title: { hi: "पीली चौकी सजाएँ", en: "Set up in yellow" }
    illustrationId: thali
    instruction:
      hi: "स्नान करके हो सके तो पीले कपड़े पहनें। केले के पौधे के पास चौकी पर पीला कपड़ा बिछाकर भगवान विष्णु को विराजमान करें; पौधा न हो तो गहरी थाली में केले का पत्ता या फल रख लें। सामग्री पास रखकर, पूर्व या उत्तर की ओर मुँह करके आसन पर बैठें।"
      en: "Bathe, and wear yellow if you can. Spread the yellow cloth on the low stand beside the banana plant and seat Vishnu on it; if you have no plant, use a banana leaf or fruit in a deep plate. Sit on your mat facing east or north, with the offerings at hand."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: meditate-on-vishnu
    title: { hi: "भगवान विष्णु का ध्यान करें", en: "Meditate on Vishnu" }
    illustrationId: namaste
    instruction:
      hi: "हाथ जोड़कर आँखें बंद करें। पीतांबर पहने भगवान विष्णु को मन में देखें, जिनके चार हाथों में शंख, चक्र, गदा और कमल हैं।"
      en: "Join your palms and close your eyes. See Vishnu in his yellow silk, holding the conch, discus, mace and lotus in his four hands."
    mantraId: vishnu-chaturbhuja-vandana
    pauseSec: 8
  - id: invite-brihaspati
    title: { hi: "बृहस्पति देव को प्रणाम करें", en: "Bow to Brihaspati" }
    illustrationId: flowers
    instruction:
      hi: "केले के पेड़ में देवताओं के गुरु बृहस्पति का वास माना जाता है। दाएँ हाथ में एक पीला फूल लेकर उनसे सद्बुद्धि माँगें। मंत्र के बाद फूल केले की जड़ में रख दें।"
      en: "Brihaspati, the teacher of the gods and lord of the planet Jupiter, is held to dwell in the banana plant. Hold a yellow flower in your right hand and ask him for good judgement. After the mantra, lay it at the foot of the plant."
    mantraId: brihaspati-vandana
    pauseSec: 8
  - id: sprinkle-vishnu
    title: { hi: "भगवान को स्नान कराएँ", en: "Offer Vishnu a bath" }
    illustrationId: water
    instruction:
      hi: "एक पीला फूल जल में डुबोकर भगवान विष्णु के चरणों पर तीन बार छींटे दें। कागज़ का चित्र हो तो छींटे उसके आगे दें। फिर अँगोछे से पोंछ दें।"
      en: "Dip a yellow flower in the water and shake it three times over Vishnu's feet, or just in front of a paper picture. Then dry the drops with the towel."
    mantraId: jala-snana-offering
    pauseSec: 15
  - id: offer-turmeric
    title: { hi: "हल्दी का तिलक करें", en: "Offer a turmeric tilak" }
    illustrationId: tilak
    instruction:
      hi: "थाली के किनारे पर आधी हल्दी में जल की कुछ बूँदें मिलाएँ। दाईं अनामिका से पहले भगवान के माथे पर, फिर केले के तने पर तिलक करें। अंत में अपने माथे पर भी लगा लें।"
      en: "At the edge of your plate, mix half the turmeric with a few drops of water. With your right ring finger, mark Vishnu's forehead first and then the stem of the banana plant. Last, mark your own forehead."
    mantraId: vishnu-gayatri
    pauseSec: 18
  - id: offer-yellow-flowers
    title: { hi: "पीले फूल और तुलसी चढ़ाएँ", en: "Offer yellow flowers and tulsi" }
    illustrationId: flowers
    instruction:
      hi: "दाएँ हाथ में दो पीले फूल और दो तुलसी दल लें। मंत्र के साथ उन्हें भगवान विष्णु के चरणों में रखें।"
      en: "Take two yellow flowers and two tulsi leaves in your right hand. Lay them at Vishnu's feet as the mantra plays."
    mantraId: vishnu-tulsi-dala
    pauseSec: 8
  - id: water-banana-plant
    title: { hi: "केले को जल चढ़ाएँ", en: "Water the banana plant" }
    illustrationId: water
    instruction:
      hi: "दूसरे लोटे के जल में बची हुई हल्दी घोलें। लोटा दोनों हाथों से पकड़कर यह पीला जल धीरे-धीरे केले की जड़ में चढ़ाएँ। थाली में पत्ता या फल रखा हो तो उस पर तीन चम्मच चढ़ाएँ।"
      en: "Stir the remaining turmeric into the second pot of water. Holding it in both hands, pour the golden water slowly at the roots of the banana plant. For a leaf or fruit in a plate, three spoonfuls are enough."
    mantraId: brihaspati-mantra
    repeatCount: 3
    pauseSec: 20
  - id: offer-dal-at-roots
    title: { hi: "जड़ में दाल और मुनक्का चढ़ाएँ", en: "Offer dal and raisins at the roots" }
    illustrationId: thali
    instruction:
      hi: "दाएँ हाथ में चुटकी भर चने की दाल, ज़रा-सा गुड़ और मुनक्के लें। बृहस्पति देव का नाम लेकर उन्हें केले की जड़ में रखें। घर में कुत्ता हो तो पूजा के बाद मुनक्के उठा लें, वे उसके लिए विषैले हैं।"
      en: "Take a pinch of the split gram, a crumb of jaggery and the raisins in your right hand. Say Brihaspati's name and set them at the roots. If you have a dog, clear the raisins away afterwards, as they are poisonous to dogs."
    mantraId: brihaspati-mantra
    pauseSec: 15
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-yellow-food
    title: { hi: "गुड़, दाल और केले का भोग", en: "Offer jaggery, dal and bananas" }
    illustrationId: prasad
    instruction:
      hi: "कथा के लिए थोड़ी दाल अलग रख लें। बाकी दाल, गुड़ और केले भगवान के सामने रखकर ऊपर तुलसी दल रखें। चारों ओर एक चम्मच जल छिड़कें और हाथ जोड़ें।"
      en: "Keep back a little of the split gram for the story. Set the rest before Vishnu with the jaggery and bananas, and put a tulsi leaf on top. Sprinkle a spoonful of water around the food and join your palms."
    mantraId: vishnu-naivedya
    pauseSec: 20
  - id: chant-vasudeva-mantra
    title: { hi: "वासुदेव मंत्र जपें", en: "Chant Vishnu's mantra" }
    illustrationId: mala
    instruction:
      hi: "यह भगवान का बारह अक्षरों वाला मंत्र है। अपने गुरुजनों को मन में प्रणाम करके इसे ग्यारह बार जपें।"
      en: "This is the Lord's mantra of twelve syllables. Bow inwardly to your own teachers, and say it eleven times."
    mantraId: vishnu-mantra
    repeatCount: 11
    pauseSec: 5
  - id: hear-thursday-katha
    title: { hi: "गुरुवार की कथा सुनें", en: "Hear the Thursday story" }
    illustrationId: scripture
    instruction:
      hi: "सब लोग दाएँ हाथ में चने की दाल के कुछ दाने लेकर बैठें। कथा के बीच बातचीत न करें। कथा पूरी होने पर दाने केले की जड़ में चढ़ा दें।"
      en: "Give everyone a few grains of the split gram to hold in the right hand. Listen to the story without talking. When it ends, offer the grains at the foot of the banana plant."
    textId: thursday-vrat-katha
    pauseSec: 15
  - ref: sing-aarti
    title: { hi: "बृहस्पति देव की आरती", en: "Sing Brihaspati's aarti" }
    textId: brihaspati-aarti
  - id: sing-vishnu-aarti
    title: { hi: "जगदीश जी की आरती", en: "Sing Vishnu's aarti" }
    illustrationId: diya
    instruction:
      hi: "खड़े रहें और दीपक फिर तश्तरी से उठाएँ, आस्तीन लौ से दूर रहे। अब उसे भगवान विष्णु के सामने घुमाते हुए उनकी आरती गाएँ। अंत में दीपक सँभालकर रख दें।"
      en: "Stay standing and lift the lamp by its saucer again, with your sleeve clear of the flame. This time circle it before Vishnu as you sing to him. Set it down carefully at the end."
    textId: om-jai-jagdish-hare
    pauseSec: 10
  - ref: receive-aarti
  - ref: pushpanjali
  - ref: pradakshina
    instruction:
      hi: "दीपक से बचते हुए, भगवान और केले के पौधे को दाईं ओर रखकर चार परिक्रमा करें। जगह न हो तो अपनी जगह पर चार बार घूम लें। फिर प्रणाम करके बैठ जाएँ।"
      en: "Keeping clear of the lamp, walk four times around Vishnu and the banana plant, with them on your right. If there is no room, turn four times where you stand. Then bow and sit."
    pauseSec: null
  - ref: kshama-prarthana
  - id: keep-thursday-vow
    title: { hi: "आज के नियम जानें", en: "Keeping the day" }
    illustrationId: prasad
    instruction:
      hi: "व्रत रखा हो तो आज एक समय बिना नमक का पीला भोजन करें, जैसे बेसन की रोटी या हलवा, और पानी पीते रहें। चढ़ाए हुए केले स्वयं न खाएँ, किसी को दे दें। कई घरों में आज सिर और कपड़े भी नहीं धोते। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, दुर्बल बुज़ुर्ग और मधुमेह या किसी और रोग वाले लोग व्रत न रखें। तबीयत ठीक न लगे तो व्रत खोल लें।"
      en: "If you are fasting, take one saltless meal of yellow food today, such as gram flour bread or halwa, and keep drinking water. Give the offered bananas away rather than eating them. Many families also put off washing hair and clothes today. Children, anyone pregnant, nursing or frail, and anyone with diabetes or another illness should not fast. If you feel unwell, end the fast."
    pauseSec: 6
  - ref: share-prasad
    instruction:
      hi: "इस मंत्र से पूजा भगवान को समर्पित करें। गुड़ का प्रसाद सबको बाँटें और स्वयं भी लें; केले दूसरों को दें, और भीगी दाल गाय को खिला दें या पकाकर बाँटें। दीपक को जलता छोड़कर न जाएँ।"
      en: "Dedicate the pooja to God with this mantra. Share the jaggery as prasad, the blessed food, and take some yourself; the bananas are for others, and the soaked gram can be fed to a cow or cooked and shared. Do not leave the lamp burning unattended."
provenance:
  note:
    hi: "आरंभ, उपचारों का क्रम और विष्णु जी की चार परिक्रमा गीता प्रेस के नित्यकर्म-पूजाप्रकाश के अनुसार हैं। पीली वस्तुएँ, हल्दी का जल और केले की पूजा लोक-रीति हैं, जिन्हें अमर भारती और इंडिया न्यूज़ के लेखों के अंशों से मिलाया गया है। व्रत के नियम प्रचलित रीति पर ही आधारित हैं।"
    en: "The opening, the order of offerings and Vishnu's four circles follow Nitya Karma Puja Prakash (Gita Press). The yellow offerings, turmeric water and banana plant are folk custom, compared with excerpts of articles in Amar Bharti and India News. The rules of the fast rest on common practice alone."
