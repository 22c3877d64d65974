title: { hi: "नामकरण संस्कार", en: "Namkaran (Naming Ceremony)" }
aliases: ["naamkaran", "namakarana", "baby naming", "newborn", "naming ceremony", "बच्चे का नाम रखना", "नामकरण पूजा"]
category: life_event
deity: ishvara
durationMin: 40
timeOfDay: morning
overview:
  hi: "शिशु का नाम प्रायः जन्म के ग्यारहवें या बारहवें दिन रखा जाता है, या बाद में जब माँ और शिशु स्वस्थ हों। नाम चावल पर लिखकर पूजा जाता है, शिशु के कान में कहा जाता है और फिर सबको बताया जाता है। यह उत्तर भारतीय विधि परिवार स्वयं कर सकता है; जन्म-नक्षत्र से नाम का अक्षर निकालना और शुद्धि का हवन पंडित जी कराते हैं। शिशु को शहद, घुट्टी, जल या प्रसाद कुछ न चटाएँ, और उसके पास धूप-अगरबत्ती न जलाएँ।"
  en: "A baby is usually named on the eleventh or twelfth day, or later, once mother and child are well. The name is written in rice and honoured, whispered in the baby's ear, and then told to everyone. A family can do this North Indian form alone; a priest finds the first syllable from the birth star and conducts the purifying fire rite. Give the baby no honey, water or prasad, and burn no incense nearby."
sankalpPurpose:
  original: "शिशोरायुरारोग्याभिवृद्ध्यर्थं श्रीपरमेश्वरप्रीत्यर्थं च नामकरणसंस्कारं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प शिशु की आयु और आरोग्य तथा परमेश्वर की प्रसन्नता के लिए नामकरण संस्कार करने का है।"
    en: "I resolve to perform the naming rite, praying for this child's long life and health, and that God may be pleased."
samagri:
  - id: deity-image
    name: { hi: "गणेश जी और कुलदेवता का चित्र", en: "Picture of Ganesha and your family deity" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "केवल गणेश जी का चित्र", en: "Ganesha's picture alone" }
  - ref: chowki
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: chandan
  - ref: akshat
  - ref: flowers
  - ref: kalash
  - ref: rice
    quantity: { hi: "3 कटोरी", en: "3 cups" }
  - ref: mango-leaves
  - ref: coconut
  - ref: kalava
  - ref: supari
    quantity: { hi: "1", en: "1" }
  - ref: coins
    quantity: { hi: "1", en: "1" }
  - id: name-plate
    name: { hi: "नाम लिखने की चौड़ी थाली", en: "Wide plate for writing the name" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: writing-ring
    name: { hi: "सोने की अँगूठी", en: "Gold ring" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "हल्दी की गाँठ या अपनी उँगली", en: "A turmeric root, or your finger" }
  - ref: paan
    quantity: { hi: "1", en: "1" }
    substitute: { hi: "हथेली की ओट", en: "Your cupped hand" }
  - id: baby-clothes
    name: { hi: "शिशु के नए, धुले, मुलायम कपड़े", en: "Soft new baby clothes, washed" }
    quantity: { hi: "1 जोड़ी", en: "1 set" }
    isEssential: true
  - id: baby-blanket
    name: { hi: "शिशु के लिए साफ़ दरी या चादर", en: "Clean, firm mat for the baby" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
  - ref: sweets
    quantity: { hi: "परिवार और अतिथियों के लिए", en: "Enough for the family and guests" }
steps:
  - id: settle-baby
    title: { hi: "माँ और शिशु को बिठाएँ", en: "Settle mother and baby" }
    illustrationId: kids
    instruction:
      hi: "शिशु को दूध पिलाकर नए कपड़े पहनाएँ, और चौकी पर भगवान का चित्र तथा पास में सामग्री रख लें। माँ शिशु को लेकर आराम से, दीपक की जगह से दूर बैठें। पिता या घर का कोई बड़ा स्नान करके पूर्व की ओर मुँह करके पूजा करे। शिशु रोए तो बीच में रुकने में कोई दोष नहीं।"
      en: "Feed the baby and put on the new clothes, and set the deities' picture on the low stand with the offerings nearby. The mother sits comfortably with the baby, well away from where the lamp will be. The father or an elder, freshly bathed, faces east to do the pooja. If the baby cries, it is perfectly all right to pause."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: svastivachana
  - ref: sankalp
  - id: worship-ganesha
    title: { hi: "गणेश जी और गौरी माता का पूजन", en: "Worship Ganesha and his mother" }
    illustrationId: flowers
    instruction:
      hi: "गणेश जी को दाएँ हाथ से चंदन, अक्षत और फूल चढ़ाएँ। एक फूल उनकी माता गौरी के नाम का भी रखें। घर में आए इस नए जीवन के लिए दोनों को धन्यवाद दें।"
      en: "With your right hand, offer Ganesha sandal paste, rice and a flower. Add one more flower for his mother, Gauri. Thank them both for the new life in your home."
    mantraId: ganesh-gauri-vandana
    pauseSec: 15
  - ref: kalash-sthapana
  - id: honour-family-deity
    title: { hi: "कुलदेवता को प्रणाम करें", en: "Greet the family deity" }
    illustrationId: namaste
    instruction:
      hi: "कुलदेवता के नाम से चौकी पर अक्षत और फूल चढ़ाएँ। मन ही मन उन्हें और अपने पुरखों को बताएँ कि कुल में एक नया सदस्य आया है।"
      en: "Offer rice and a flower on the stand for your family's deity. Tell them, and your ancestors, that someone new has joined the family."
    mantraId: kuladevata-namaskara
    pauseSec: 8
  - id: honour-birth-star
    title: { hi: "ग्रहों और जन्म-नक्षत्र को प्रणाम", en: "Honour the planets and birth star" }
    illustrationId: namaste
    instruction:
      hi: "कलश के पास चुटकी भर अक्षत छोड़ें। नौ ग्रहों से, और जिस नक्षत्र में शिशु जन्मा है उससे, शिशु पर कृपा रखने की प्रार्थना करें।"
      en: "Drop a pinch of rice beside the kalash. Ask the nine planets, and the star under which your baby was born, to look kindly on this child."
    mantraId: navagraha-shanti-mantra
    pauseSec: 6
  - id: write-name
    title: { hi: "चावल पर नाम लिखें", en: "Write the name in rice" }
    illustrationId: scripture
    instruction:
      hi: "चौड़ी थाली में बचे हुए चावल बराबर फैलाएँ। सोने की अँगूठी या उँगली से सबसे ऊपर श्री, और उसके नीचे शिशु का नाम लिखें। कुलदेवता, जन्म के महीने या नक्षत्र से निकले नाम भी रखे हों, तो उन्हें पुकारने के नाम से पहले लिखें।"
      en: "Spread the remaining rice evenly over the wide plate. With the gold ring or your finger, write Shri at the top and the baby's name below it, in any script. If you have also chosen names from the family deity, the birth month or the birth star, write those before the everyday name."
  - id: worship-name
    title: { hi: "नाम का पूजन करें", en: "Honour the name" }
    illustrationId: flowers
    instruction:
      hi: "लिखे हुए नाम के पास चंदन का छींटा दें और फूल की पंखुड़ियाँ रखें, ऐसे कि अक्षर न मिटें। प्रार्थना करें कि यह नाम अच्छे कामों से जाना जाए।"
      en: "Put a touch of sandal paste and some petals beside the written name, without disturbing the letters. Pray that this name will come to be known for good deeds."
    mantraId: name-pratishtha-mantra
    pauseSec: 12
  - id: whisper-name
    title: { hi: "कान में नाम कहें", en: "Whisper the name" }
    illustrationId: kids
    instruction:
      hi: "शिशु के सिर और गर्दन को सहारा दिए रहें। उसके दाएँ कान के पास पान के पत्ते की ओट करके बहुत धीरे से तीन बार उसका नाम कहें। फिर कहें: यह तुम्हारा नाम है, तुम दीर्घायु हो। पहले पिता कहें, फिर माँ; कई घरों में यह मान बुआ का होता है।"
      en: "Keep the baby's head and neck supported. Holding the betel leaf as a screen near the right ear, whisper the name very softly three times. Then say: this is your name; may you live long. The father goes first and then the mother, though in many homes this honour belongs to the father's sister."
  - id: bless-child
    title: { hi: "माता-पिता का आशीर्वाद", en: "The parents' blessing" }
    illustrationId: namaste
    instruction:
      hi: "माता और पिता शिशु के सिर पर बहुत हल्के से हाथ रखें। मंत्र कहता है कि तुम हमारे हृदय से जन्मे हो, सौ वर्ष जियो। यह आशीर्वाद बेटी और बेटे दोनों के लिए है।"
      en: "Both parents rest a hand very lightly on the baby's head. The mantra says: you were born from our heart; live a hundred years. It is a blessing for a daughter and a son alike."
    mantraId: child-blessing-mantra
    pauseSec: 10
  - id: announce-name
    title: { hi: "सबको नाम बताएँ", en: "Announce the name" }
    illustrationId: bell
    instruction:
      hi: "अब सबको शिशु का नाम और उसका अर्थ बताएँ। बड़े चुटकी भर अक्षत हाथ में लें और एक-एक करके नाम लेकर आशीर्वाद दें। वे शिशु को छूने से पहले हाथ धोएँ, उसे चूमें नहीं, और अक्षत उस पर न डालकर नाम की थाली में छोड़ें।"
      en: "Now tell everyone the name and what it means. One by one, the elders take a pinch of rice, say the name and give their blessing. They should wash their hands before touching the baby, give no kisses, and drop their rice on the name plate rather than on the child."
  - id: show-daylight
    title: { hi: "दिन के उजाले में ले जाएँ", en: "Carry the baby to the daylight" }
    illustrationId: namaste
    instruction:
      hi: "पहले इस मंत्र से सूर्य, चंद्रमा और दिशाओं से शिशु की रक्षा माँगें; इसमें बालक शब्द बेटी के लिए भी समझें। फिर कोई दीपक के पास रहे, और आप शिशु को खिड़की या द्वार के पास छाया में ले जाएँ। उसके चेहरे पर सीधी धूप न पड़े, और आप भी सूर्य की ओर न देखें। कुछ पल ठहरकर लौट आएँ।"
      en: "First, with this mantra, ask the sun, the moon and the directions to watch over your child; its word for a boy stands for a daughter too. Then, while someone stays with the lamp, carry the baby to a shaded spot by a window or door. Keep direct sun off the baby's face, and do not look at the sun yourself. Stay a few moments, then come back."
    mantraId: child-raksha-mantra
  - id: entrust-to-earth
    title: { hi: "धरती माता की गोद में दें", en: "Entrust the baby to the Earth" }
    illustrationId: kids
    instruction:
      hi: "इस मंत्र से धरती माता से शिशु की रक्षा माँगें। फिर दीपक से दूर फ़र्श पर साफ़ दरी बिछाएँ। सिर को सहारा देते हुए शिशु को कुछ पल के लिए पीठ के बल लिटाएँ, और अपना हाथ उस पर रखे रहें। उसके बाद उठाकर माँ की गोद में दे दें।"
      en: "With this mantra, ask Mother Earth to keep your child safe. Then spread the clean mat on the floor, far from the lamp. Supporting the head, lay the baby face up on it for a few moments, and keep your hand there. Lift the baby back into the mother's arms."
    mantraId: prithvi-child-raksha
  - ref: offer-naivedya
  - ref: sing-aarti
    title: { hi: "धीमे स्वर में आरती", en: "Sing the aarti softly" }
    textId: om-jai-jagdish-hare
    instruction:
      hi: "जिसकी गोद में शिशु है, वह दूर बैठा रहे। कोई दूसरा बड़ा कपड़े सँभालकर तश्तरी समेत दीपक भगवान के आगे घुमाए और अंत में वापस रख दे। आज घंटी और शंख के बिना, लोरी जैसे स्वर में गाएँ।"
      en: "Whoever holds the baby stays seated well back. Another adult, with clothes clear of the flame, circles the lamp on its saucer before the deities and puts it back at the end. Sing as softly as a lullaby today, with no bell or conch."
  - ref: kshama-prarthana
  - ref: visarjan
  - ref: share-prasad
    instruction:
      hi: "पूजा भगवान को समर्पित करके पहला प्रसाद माँ को दें, फिर सबको। शिशु को कुछ न चटाएँ; शहद एक वर्ष से छोटे बच्चे के लिए खतरनाक है। नाम वाले चावल दान कर दें, और कमरे से जाने से पहले दीपक शांत कर दें।"
      en: "Dedicate the rite to God, and give the first prasad to the mother, then to everyone. Put nothing in the baby's mouth; honey is dangerous under one year of age. Give away the rice from the name plate, and put out the lamp before you leave the room."
provenance:
  note:
    hi: "नाम की प्रतिष्ठा, संतान का आशीर्वाद, और उसके बाद बाहर ले जाने तथा भूमि पर लिटाने के मंत्रों का क्रम संस्कारप्रकाश (गीता प्रेस) से मिलाया गया है; कई परिवार अंतिम दो रीतियाँ कुछ महीने बाद करते हैं। कान में नाम कहना इंटरनेट पर छपे विवरणों से मिलाया गया है, और चावल पर लिखना प्रचलित रीति है। हवन और पंचगव्य छोड़ दिए गए हैं, और सूर्य-दर्शन की जगह छाया में उजाला दिखाया गया है।"
    en: "The order of the mantras for establishing the name, the blessing, the first outing and laying the child on the ground was compared with Samskara Prakash (Gita Press); many families do the last two some months later. Whispering the name was checked against descriptions online, and writing it in rice is common practice. The fire rite and the five products of the cow are left out, and shaded daylight replaces showing the child the sun."
