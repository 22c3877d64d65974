title: { hi: "गणेश पूजा", en: "Ganesh Pooja" }
aliases: ["ganesh puja", "ganpati puja", "daily ganesha worship", "गणपति पूजन", "गणेश जी की पूजा"]
category: daily
deity: ganesha
durationMin: 20
timeOfDay: morning
overview:
  hi: "घर के मंदिर में विराजे गणेश जी की यह पूजा रोज़ सुबह, या कोई नया काम आरंभ करने से पहले की जाती है। इसमें उन्हें उनकी प्रिय वस्तुएँ चढ़ती हैं: सिंदूर, लाल फूल, दूर्वा और लड्डू। गणेश जी को तुलसी नहीं चढ़ाई जाती। यह उत्तर भारतीय घरों की विधि है; आपके परिवार की रीति अलग हो तो उसे ही निभाएँ।"
  en: "A morning pooja for the Ganesha of your home shrine, also done before beginning anything new. He is offered the things he loves: sindoor (vermilion), a red flower, durva grass and laddus. Tulsi is never offered to him. This is North Indian household practice; where your family's custom differs, follow it."
sankalpPurpose:
  original: "श्रीगणेशप्रीत्यर्थं श्रीगणेशपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प श्री गणेश की प्रसन्नता के लिए उनका पूजन करने का है।"
    en: "I resolve to worship Shri Ganesha, that he may be pleased."
samagri:
  - id: ganesha-image
    name: { hi: "गणेश जी की मूर्ति या चित्र", en: "Ganesha idol or picture" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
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
  - ref: sindoor
    quantity: { hi: "1 चुटकी", en: "1 pinch" }
  - ref: akshat
  - ref: flowers
    quantity: { hi: "3 लाल", en: "3 red" }
  - ref: durva
  - id: laddu
    name: { hi: "लड्डू या मोदक", en: "Laddus or modaks" }
    quantity: { hi: "2", en: "2" }
    isEssential: true
    substitute: { hi: "गुड़ या केला", en: "Jaggery or a banana" }
steps:
  - ref: get-ready
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: sankalp
  - ref: ring-bell
  - id: meditate-on-ganesha
    title: { hi: "गणेश जी का ध्यान करें", en: "Meditate on Ganesha" }
    illustrationId: namaste
    instruction:
      hi: "हाथ जोड़कर गणेश जी को चरणों से मुख तक निहारें। अब आँखें बंद करके वही रूप मन में देखें: बड़े कान, मुड़ी हुई सूँड़ और आशीर्वाद देता हाथ।"
      en: "Join your palms and look at Ganesha, from his feet up to his face. Now close your eyes and see him within: the wide ears, the curved trunk, the hand raised in blessing."
    mantraId: ganesh-gajananam-dhyana
    pauseSec: 10
  - id: bathe-ganesha
    title: { hi: "स्नान कराएँ", en: "Offer a bath" }
    illustrationId: water
    instruction:
      hi: "दाएँ हाथ से एक फूल लोटे के जल में डुबोकर गणेश जी पर तीन बार हल्के छींटे दें। फिर अँगोछे से धीरे से पोंछ दें। मूर्ति मिट्टी की हो या चित्र कागज़ का, तो छींटे उनके सामने ही दें।"
      en: "With your right hand, dip a flower in the pot of water and sprinkle Ganesha lightly three times. Then pat him dry with the towel. If your idol is clay or your picture is paper, sprinkle just in front of it instead."
    mantraId: jala-snana-offering
    pauseSec: 15
  - ref: offer-gandha
  - ref: offer-akshat
  - id: offer-red-flower
    title: { hi: "लाल फूल चढ़ाएँ", en: "Offer a red flower" }
    illustrationId: flowers
    instruction:
      hi: "गणेश जी को लाल फूल, विशेषकर गुड़हल, बहुत भाता है। दाएँ हाथ में एक लाल फूल लेकर गणेश गायत्री सुनें। फिर खिला भाग ऊपर रखते हुए उसे उनके चरणों में चढ़ा दें।"
      en: "Ganesha is fond of red flowers, above all the hibiscus. Hold one in your right hand while you listen to his Gayatri mantra. Then lay it at his feet, face up."
    mantraId: ganesh-gayatri
    pauseSec: 6
  - id: offer-durva
    title: { hi: "दूर्वा चढ़ाएँ", en: "Offer durva grass" }
    illustrationId: flowers
    instruction:
      hi: "दूर्वा गणेश जी को सबसे प्रिय है। तीन या पाँच पत्तियों वाले इक्कीस धुले तिनकों का गुच्छा दाएँ हाथ में लें और उनके मस्तक पर रखें। चित्र हो तो उसके आगे रख दें; दूर्वा न मिले तो अक्षत चढ़ाएँ।"
      en: "Nothing is dearer to Ganesha than humble durva grass. Gather twenty-one washed shoots, each with three or five blades, in your right hand and rest the bunch on his head, or in front of his picture. If you have no durva, offer a pinch of rice."
    mantraId: ganesh-durva
    pauseSec: 12
  - id: offer-sindoor
    title: { hi: "सिंदूर लगाएँ", en: "Offer sindoor" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका पर ज़रा-सा सिंदूर लें। उसे गणेश जी के माथे पर, सूँड़ के ठीक ऊपर लगाएँ। फिर कटोरी के ऊपर उँगली धो लें, ताकि सिंदूर भोग में न लगे।"
      en: "Take a touch of sindoor, the vermilion powder, on your right ring finger. Mark Ganesha's forehead, just above the trunk. Then rinse your finger over the bowl, so that none gets into the food."
    mantraId: sindoor-offering
    pauseSec: 15
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-laddu
    title: { hi: "लड्डू का भोग लगाएँ", en: "Offer laddus" }
    illustrationId: prasad
    instruction:
      hi: "दो लड्डू या मोदक गणेश जी के सामने रखें। दाएँ हाथ से उनके चारों ओर एक चम्मच जल छिड़कें। अब आँखें बंद करके भाव करें कि वे सूँड़ बढ़ाकर बड़े चाव से भोग पा रहे हैं।"
      en: "Put two laddus or modaks, his favourite sweets, in front of Ganesha. Sprinkle a spoonful of water around them with your right hand. Now close your eyes and picture him reaching out his trunk to enjoy them."
    mantraId: naivedya-offering
    pauseSec: 20
  - id: chant-ganesh-mantra
    title: { hi: "गणेश मंत्र जपें", en: "Chant Ganesha's mantra" }
    illustrationId: mala
    instruction:
      hi: "आज जो काम आपके सामने है, उसे मन ही मन गणेश जी को सौंप दें। हाथ गोद में रखकर सीधे बैठें और मेरे साथ उनका मंत्र ग्यारह बार जपें।"
      en: "Think of the work that lies ahead of you today, and place it in Ganesha's care. Sit upright with your hands in your lap, and say his mantra with me eleven times."
    mantraId: ganesh-mantra
    repeatCount: 11
    pauseSec: 6
  - ref: sing-aarti
    title: { hi: "गणेश जी की आरती", en: "Sing Ganesha's aarti" }
    textId: ganesh-aarti
  - ref: receive-aarti
  - ref: pradakshina
    instruction:
      hi: "गणेश जी की तीन परिक्रमा की जाती हैं। दीपक से हटकर हाथ जोड़ें और अपनी जगह पर दाईं ओर से धीरे-धीरे तीन बार घूमें। फिर प्रणाम करके बैठ जाएँ।"
      en: "Ganesha is circled three times. Step back from the lamp, join your palms, and turn slowly to your right on the spot, three full turns. Then bow to him and sit down."
    pauseSec: 20
  - ref: kshama-prarthana
  - ref: share-prasad
provenance:
  note:
    hi: "क्रम गीता प्रेस के नित्यकर्म-पूजाप्रकाश की पंचोपचार पूजा पर आधारित है, जिसमें स्नान, अक्षत, दूर्वा और सिंदूर जोड़े गए हैं। तुलसी का निषेध और तीन परिक्रमा भी उसी के अनुसार हैं। ग्यारह बार जप घरों की प्रचलित रीति है।"
    en: "The order follows the five-offering pooja of Nitya Karma Puja Prakash (Gita Press), with a bath, akshat, durva and sindoor added. The rule against tulsi and the three circles come from the same manual. Chanting eleven times is household custom."
