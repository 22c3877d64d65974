title: { hi: "संकल्प हवन", en: "Sankalp Havan" }
aliases: ["hawan", "havan at home", "gayatri havan", "homa", "homam", "yagya", "yajna", "fire ceremony", "घर का हवन", "गायत्री हवन", "यज्ञ"]
deity: agni
durationMin: 60
timeOfDay: morning
overview:
  hi: "हवन में अग्नि को साक्षी मानकर संकल्प लिया जाता है, और घी तथा हवन सामग्री की आहुतियाँ अग्निदेव के द्वारा देवताओं तक पहुँचाई जाती हैं। इसकी मुख्य आहुतियाँ गायत्री मंत्र की हैं, और परिवार इसे किसी भी शुभ अवसर पर बिना पंडित के कर सकता है। इसके लिए खुली या अच्छी हवादार जगह चाहिए, और अग्नि पूरी बुझने तक किसी बड़े का पास रहना आवश्यक है। यह उत्तर भारतीय घरों की विधि है; आर्य समाज और अन्य परंपराओं का क्रम अलग है।"
  en: "In a havan you make a sankalp (vow) and give ahutis, offerings of ghee and herbs, to Agni, the fire, who carries them to the gods. The main offerings here are made with the Gayatri mantra, and a family can perform it on any auspicious occasion without a priest. You need a place outdoors or very well ventilated, and an adult must stay until the fire is completely out. This is North Indian household practice; the Arya Samaj and other traditions follow a different order."
sankalpPurpose:
  original: "श्रीपरमेश्वरप्रीत्यर्थं कुटुम्बकल्याणार्थं शुभसङ्कल्पसिद्ध्यर्थं च गायत्रीमन्त्रेण हवनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प परमेश्वर की प्रसन्नता, परिवार के कल्याण और अपने शुभ निश्चय की सिद्धि के लिए गायत्री मंत्र से हवन करने का है।"
    en: "I resolve to perform a havan with the Gayatri mantra, to please the supreme Lord, for my family's well-being and for the fulfilment of my good intention."
samagri:
  - id: havan-kund
    name: { hi: "हवन कुंड", en: "Havan kund (fire vessel)" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "लोहे का गहरा तसला", en: "A small, uncoated iron fire bowl" }
  - id: bricks
    name: { hi: "सूखी ईंटें", en: "Dry bricks for the base" }
    quantity: { hi: "4", en: "4" }
    isEssential: true
    substitute: { hi: "पत्थर की मोटी पटिया", en: "A thick paving slab" }
  - id: sand
    name: { hi: "सूखी रेत", en: "Dry sand" }
    quantity: { hi: "1 बाल्टी", en: "1 bucket" }
    isEssential: true
  - id: metal-lid
    name: { hi: "कुंड से बड़ा धातु का ढक्कन", en: "Metal lid to cover the kund" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "धातु की बड़ी परात", en: "A large metal baking tray" }
  - id: fire-extinguisher
    name: { hi: "तेल की आग का अग्निशामक", en: "Extinguisher for oil fires" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "आग बुझाने वाला कंबल", en: "A fire blanket" }
  - id: tongs
    name: { hi: "लंबा चिमटा", en: "Long metal tongs" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: ladle
    name: { hi: "स्रुवा (घी की करछी)", en: "Sruva (ghee ladle)" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "लंबी डंडी का चम्मच", en: "A long-handled spoon, not plastic" }
  - id: firewood
    name: { hi: "आम की सूखी समिधा", en: "Dry mango-wood sticks" }
    quantity: { hi: "1 किलो", en: "1 kg" }
    isEssential: true
    substitute: { hi: "बिना रंग या रसायन की सूखी पतली लकड़ी", en: "Dry, untreated hardwood kindling" }
  - id: havan-herbs
    name: { hi: "हवन सामग्री", en: "Havan samagri (herb mix)" }
    quantity: { hi: "100 ग्राम; 51 या अधिक आहुतियों के लिए 250 ग्राम", en: "100 g; 250 g for 51 ahutis or more" }
    isEssential: true
    substitute: { hi: "तिल, चावल, जौ और चीनी की दुगुनी मात्रा", en: "Double the sesame, rice, barley and sugar" }
  - ref: black-sesame
    quantity: { hi: "8 बड़े चम्मच", en: "8 tbsp" }
  - ref: rice
    quantity: { hi: "4 बड़े चम्मच", en: "4 tbsp" }
  - id: barley
    name: { hi: "जौ", en: "Barley grains" }
    quantity: { hi: "2 बड़े चम्मच", en: "2 tbsp" }
    isEssential: false
  - ref: sugar
  - ref: ghee
    name: { hi: "पिघला घी, धातु के कटोरे में", en: "Melted ghee, in a metal bowl" }
    quantity: { hi: "200 ग्राम", en: "200 g" }
  - id: dry-coconut
    name: { hi: "सूखे नारियल का छोटा गोला", en: "Small dry coconut (copra)" }
    quantity: { hi: "आधा", en: "Half" }
    isEssential: true
    substitute: { hi: "केवल सुपारी, घी लगाकर", en: "The betel nut alone, smeared with ghee" }
  - ref: supari
    quantity: { hi: "1", en: "1" }
  - ref: clove-cardamom
  - id: kusha
    name: { hi: "कुश", en: "Kusha grass" }
    quantity: { hi: "12 तिनके", en: "12 blades" }
    isEssential: false
    substitute: { hi: "दूब या कोई साफ़ हरी घास", en: "Any clean, long green grass" }
  - ref: camphor
    quantity: { hi: "4 टिकिया", en: "4 tablets" }
    isEssential: true
  - ref: matches
    name: { hi: "लंबी माचिस", en: "Long matches" }
  - id: deity-picture
    name: { hi: "गणेश जी और इष्टदेव का चित्र", en: "Picture of Ganesha and your deity" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "केवल गणेश जी की मूर्ति या चित्र", en: "An idol or picture of Ganesha alone" }
  - ref: chowki
    substitute: { hi: "साफ़ नीची मेज़", en: "A clean low table" }
  - ref: asana
  - ref: thali
    quantity: { hi: "2", en: "2" }
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - id: water-cup
    name: { hi: "थोड़े जल वाला प्याला", en: "Cup with a little water" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: ash-saucer
    name: { hi: "भस्म के लिए धातु की तश्तरी", en: "Metal saucer for the ash" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: bell
  - ref: diya
  - ref: wicks
  - ref: chandan
  - ref: akshat
  - ref: flowers
  - ref: kalava
  - ref: sweets
  - ref: coins
    quantity: { hi: "1", en: "1" }
steps:
  - id: choose-safe-place
    isSafetyCritical: true
    title: { hi: "खुली, सुरक्षित जगह पर कुंड रखें", en: "Set the kund in a safe, airy place" }
    illustrationId: havan-kund
    instruction:
      hi: "हवन खुले में, तेज़ हवा से बचाकर करें; भीतर करना हो तो खिड़की-दरवाज़े पूरे खोल दें। कुंड को समतल ज़मीन पर ईंटों के ऊपर ऐसे रखें कि वह हिले नहीं; कालीन या लकड़ी के फ़र्श पर कभी न रखें। उसके ऊपर और चारों ओर तीन कदम तक पर्दे या सूखे पत्ते जैसी कोई जलने वाली चीज़ न हो। धुएँ का अलार्म कभी बंद न करें, न ढकें; उसके बजने की आशंका हो तो हवन बाहर करें।"
      en: "Hold the havan outdoors, out of the wind, or else with doors and windows wide open. Stand the kund, the fire vessel, firmly on bricks on level ground, never on carpet, a wooden floor or a deck. Clear away curtains, dry leaves and anything else that could catch, overhead and for three paces around. Never switch off or cover a smoke alarm; if it is likely to sound, go outside."
  - id: fire-safety
    isSafetyCritical: true
    title: { hi: "अग्नि सुरक्षा: ढक्कन और रेत पास रखें", en: "Fire safety: keep a lid and sand at hand" }
    illustrationId: havan-kund
    instruction:
      hi: "धातु का ढक्कन, रेत की बाल्टी, और हो तो अग्निशामक, हाथ की पहुँच में रखें। बाल और ढीले कपड़े बाँध लें, और बच्चों, पालतू पशुओं, गर्भवती स्त्रियों तथा साँस के रोगियों को आग और धुएँ से दूर रखें। जलते घी पर पानी कभी न डालें; लपट बढ़े तो ढक्कन या रेत से ढक दें। कोई जल जाए तो उस अंग पर बीस मिनट नल का ठंडा पानी बहाएँ। आग कुंड से बाहर फैले तो सबको लेकर दूर हट जाएँ और दमकल बुलाएँ।"
      en: "Keep the metal lid, the bucket of sand, and an extinguisher if you have one, within reach. Tie back hair and loose clothes, and keep children, pets, and anyone pregnant or with breathing trouble well clear of the fire and smoke. Never put water on burning ghee; if the flames rise, smother them with the lid or sand. Cool any burn to the skin under running water for twenty minutes. If fire spreads beyond the kund, get everyone away and call the emergency services."
  - id: mix-offering
    title: { hi: "हवन सामग्री मिलाएँ", en: "Mix the offering" }
    illustrationId: thali
    instruction:
      hi: "स्नान करके सूती कपड़े पहनें, नायलॉन जैसे कपड़े नहीं। फिर एक थाली में हवन सामग्री, तिल, चावल, जौ और चीनी डालें; अक्षत अलग रहने दें। उसमें एक चम्मच घी डालकर दाएँ हाथ से अच्छी तरह मिला लें। आहुतियाँ इसी मिश्रण से दी जाएँगी।"
      en: "Bathe, and dress in cotton rather than synthetics. Then tip the havan herbs, sesame, rice, barley and sugar onto one metal plate, keeping the akshat, the rice for worship, apart. Add a spoonful of ghee and mix well with your right hand. This is the mixture that you will offer into the fire."
  - ref: get-ready
    instruction:
      hi: "भगवान का चित्र एक ओर चौकी पर, आँच से दूर पर हाथ की पहुँच में रखें। कुंड से एक हाथ दूर, पूर्व की ओर मुँह करके आसन पर बैठें। घी, करछी, चिमटा, मिश्रण और जल का प्याला दाईं ओर रखें; लोटा और बाकी सामग्री की थाली बाईं ओर। फ़ोन ऐसी जगह रखें जहाँ आँच न लगे और आवाज़ सुनाई दे।"
      en: "Stand the picture on the low table to one side, away from the heat but within your reach. Sit on your mat facing east, an arm's length from the kund. Keep the ghee, ladle, tongs, mixture and cup of water on your right, and the water pot and the plate of other items on your left. Put your phone where it stays cool and you can hear it."
  - ref: light-lamp
    instruction:
      hi: "दीपक में दो चम्मच घी और बत्ती डालें। उसे तश्तरी समेत चौकी पर, चित्र से थोड़ा हटाकर रखें; कपूर, लकड़ी, घी का कटोरा और कपड़े उससे दूर रहें। अब बत्ती जलाकर हाथ जोड़ें। यह दीपक पूरे हवन में जलेगा।"
      en: "Put two spoonfuls of ghee and a wick in the lamp. Stand it on its saucer on the low table, a little away from the picture and well clear of the camphor, the wood, the bowl of ghee and your clothes. Now light the wick and join your palms. This lamp burns through the whole havan."
  - ref: achamana
  - ref: pavitrikarana
  - ref: own-tilak
  - ref: remember-ganesha
  - ref: svastivachana
  - ref: sankalp
  - id: worship-deities
    title: { hi: "गणेश जी और इष्टदेव को पूजें", en: "Honour Ganesha and your deity" }
    illustrationId: flowers
    instruction:
      hi: "दाईं अनामिका से चित्र में पहले गणेश जी को, फिर अपने इष्टदेव को चंदन लगाएँ। उनके आगे थोड़े अक्षत और एक फूल रखें। जिस शुभ काम या कामना के लिए यह हवन है, वह मन ही मन उनसे कह दें।"
      en: "With your right ring finger, touch sandal paste to Ganesha in the picture, and then to your family's deity. Lay a little rice and one flower before them. Tell them silently the good intention for which you are holding this havan."
    mantraId: gandha-offering
    pauseSec: 20
  - ref: offer-naivedya
  - id: cleanse-kund
    title: { hi: "कुंड बुहारें और लीपें", en: "Sweep and smooth the kund" }
    illustrationId: havan-kund
    instruction:
      hi: "अब अग्निदेव का स्थान तैयार करें। दाएँ हाथ में कुश लेकर कुंड को भीतर से तीन बार बुहारें। फिर तले में दो मुट्ठी रेत डालकर उसे हथेली से लीपने की तरह समतल कर दें।"
      en: "Now prepare a place for Agni, the god of fire. Take the kusha grass in your right hand and sweep the inside of the kund three times. Then put in two handfuls of sand and smooth it flat with your palm."
    pauseSec: 30
  - id: mark-kund
    title: { hi: "तीन रेखाएँ खींचकर जल छिड़कें", en: "Draw three lines and sprinkle" }
    illustrationId: havan-kund
    instruction:
      hi: "करछी की डंडी से रेत पर अपनी ओर से आगे की ओर तीन रेखाएँ खींचें। दाएँ अँगूठे और अनामिका से हर रेखा की चुटकी भर रेत उठाकर बाहर डाल दें। फिर रेत पर जल की कुछ बूँदें छिड़कें।"
      en: "With the handle of the ladle, draw three lines in the sand, each running away from you. With your right thumb and ring finger, lift a pinch of sand from each line and drop it outside. Then sprinkle the sand with a few drops of water."
    pauseSec: 30
  - id: stack-wood
    isSafetyCritical: true
    title: { hi: "समिधा सजाएँ", en: "Stack the wood" }
    illustrationId: havan-kund
    instruction:
      hi: "कुंड में छह से आठ पतली लकड़ियाँ आड़ी-खड़ी करके चौकोर सजाएँ, ताकि बीच में हवा की जगह रहे। ढेर कुंड के किनारे से नीचा रखें। बीच में कपूर की दो टिकियाँ रखें और लकड़ियों पर एक करछी घी डालें। बाकी लकड़ी और कपूर को कुंड से और बच्चों से दूर रख दें।"
      en: "Lay six to eight thin sticks criss-cross in the kund, in a square with room for air in the middle. Keep the pile below the rim. Put two camphor tablets in the centre and drizzle one ladle of ghee over the wood. Move the spare wood and camphor well away from the kund and from children."
  - id: establish-fire
    isSafetyCritical: true
    title: { hi: "अग्नि स्थापित करें", en: "Light the sacred fire" }
    illustrationId: havan-kund
    instruction:
      hi: "चेहरा पीछे रखते हुए लंबी माचिस से कपूर जलाएँ। मिट्टी का तेल, पेट्रोल या स्पिरिट कभी न डालें, और पंखा न झलें। मंत्र के साथ अग्निदेव का स्वागत करें। लकड़ियाँ अच्छी तरह जलने लगें, तभी आगे बढ़ें।"
      en: "Keeping your face back, light the camphor with a long match. Never use lighter fluid or any other liquid fuel, and do not fan the flame. Welcome Agni as the mantra plays. Go on only when the wood itself is burning steadily."
    mantraId: havan-agni-sthapana
  - id: lay-kusha
    isSafetyCritical: true
    title: { hi: "चारों ओर कुश बिछाएँ", en: "Lay kusha on the four sides" }
    illustrationId: havan-kund
    instruction:
      hi: "कुश को जल से भिगो लें, ताकि वह चिनगारी न पकड़े। कुंड के चारों ओर ज़मीन पर, ईंटों से एक बित्ता दूर, तीन-तीन कुश रखें। पूर्व से आरंभ करके घड़ी की दिशा में बढ़ें। दूसरी ओर घूमकर जाएँ, अग्नि के ऊपर से हाथ न बढ़ाएँ। फिर आसन पर लौट आएँ।"
      en: "Wet the kusha grass, so that a spark cannot light it. Lay three blades on the ground on each side of the kund, a hand's span from the bricks. Begin on the far, eastern side and go clockwise. Walk round to reach it; never lean across the fire. Then return to your mat."
  - id: worship-agni
    title: { hi: "अग्निदेव की पूजा करें", en: "Worship Agni" }
    illustrationId: flowers
    instruction:
      hi: "दाएँ हाथ में चंदन लगा एक फूल और थोड़े अक्षत लें। लौ को देखते हुए उसमें सुनहरे अग्निदेव का ध्यान करें। मंत्र के बाद फूल और अक्षत कुंड के बाहर, सामने ज़मीन पर रख दें।"
      en: "Take a flower touched with sandal paste, and a little rice, in your right hand. Look into the flame and see golden Agni present there. After the mantra, lay them on the ground in front of the kund, not in the fire."
    mantraId: havan-agni-dhyana
    pauseSec: 10
  - id: learn-ghee-ahuti
    title: { hi: "घी की करछी उठाएँ", en: "Take up the ghee ladle" }
    illustrationId: havan-kund
    instruction:
      hi: "अग्नि में दी गई हर भेंट आहुति कहलाती है, और वह स्वाहा शब्द पर छोड़ी जाती है। दाएँ हाथ में करछी लेकर उसमें कुछ ही बूँद घी भरें, कटोरे से सीधे कभी न उँडेलें। स्वाहा के बाद न मम सुनाई देगा, यानी यह मेरा नहीं। तब करछी में बची बूँद जल के प्याले में टपका दें, पर करछी को भीगने न दें।"
      en: "Each gift to the fire is called an ahuti, and it is let go on the word svaha. Take the ladle in your right hand with just a few drops of ghee in it; never pour from the bowl. After svaha you will hear na mama, which means not mine. At those words, let the last drop fall into the cup of water, without wetting the ladle."
    pauseSec: 10
  - id: ghee-ahutis
    type: ahuti
    title: { hi: "घी की चार आहुतियाँ", en: "Four ahutis of ghee" }
    illustrationId: havan-kund
    instruction:
      hi: "पहली चार आहुतियाँ घी की हैं: प्रजापति, इंद्र, अग्नि और सोम के लिए। प्रजापति का मंत्र मन में कहें, बाकी मेरे साथ बोलें। हर स्वाहा पर जलती लकड़ी पर घी छोड़ें, और अगली आहुति के लिए करछी फिर भर लें।"
      en: "The first four ahutis are of ghee, for Prajapati, Indra, Agni and Soma. Say Prajapati's mantra in your mind, and the others aloud with me. At each svaha, tip the ghee onto the burning wood, and take a little more for the next."
    mantraId: havan-ghee-ahuti
    ahutiTarget: 4
    pauseSec: 8
  - id: dedicate-mixture
    title: { hi: "सामग्री देवताओं को समर्पित करें", en: "Dedicate the mixture" }
    illustrationId: thali
    instruction:
      hi: "करछी रख दें और मिश्रण की थाली छूकर कहें, यह सब देवताओं का है, मेरा नहीं। अब दाएँ अँगूठे, मध्यमा और अनामिका से एक चुटकी मिश्रण उठाएँ। आहुति के समय हथेली ऊपर की ओर रखकर उसे अँगूठे से आगे सरकाना है। हाथ लौ के ऊपर नहीं, किनारे की ओर रहे।"
      en: "Put down the ladle, touch the plate of mixture and say, all this belongs to the gods, not to me. Now pick up a pinch with your right thumb, middle finger and ring finger. When it is time to offer, turn your palm up and push the pinch off with your thumb. Keep your hand beside the flames, never above them."
    pauseSec: 12
  - id: ganesha-ahutis
    type: ahuti
    title: { hi: "गणेश और अंबिका को सामग्री की आहुति", en: "Ahutis of mixture to Ganesha and Ambika" }
    illustrationId: havan-kund
    instruction:
      hi: "मिश्रण की पहली आहुति गणेश जी की है और दूसरी उनकी माता अंबिका की। दोनों बार मेरे साथ स्वाहा बोलते हुए एक-एक चुटकी अग्नि में छोड़ें।"
      en: "The first pinch of mixture is for Ganesha, and the second for his mother, Ambika. Each time, say svaha with me and let it fall into the fire."
    mantraId: havan-ganesh-ambika-ahuti
    ahutiTarget: 2
    pauseSec: 6
  - id: navagraha-ahutis
    type: ahuti
    title: { hi: "नवग्रह की आहुतियाँ", en: "Ahutis to the nine planets" }
    illustrationId: havan-kund
    instruction:
      hi: "अब सूर्य से केतु तक नौ ग्रहों को एक-एक आहुति दें। हर नाम के लिए दाएँ हाथ में मिश्रण की नई चुटकी लें और स्वाहा पर छोड़ें। साथ बैठे बड़े लोग भी आहुति दे सकते हैं।"
      en: "Now give one ahuti to each of the nine planets, from the Sun to Ketu. Take a fresh pinch of mixture in your right hand for every name, and release it on svaha. Other adults may offer along with you."
    mantraId: havan-navagraha-ahuti
    ahutiTarget: 9
    pauseSec: 6
  - id: tend-fire
    title: { hi: "अग्नि सँभालें", en: "Tend the fire" }
    illustrationId: havan-kund
    instruction:
      hi: "आहुति जलती अग्नि में ही दी जाती है, केवल धुएँ में नहीं। लौ धीमी हो तो चिमटे से एक-दो लकड़ियाँ रखें और करछी से थोड़ा घी डालें। लपट छोटी ही रखें, और उसके स्थिर होने पर आगे बढ़ें।"
      en: "Ahutis go into a living flame, never into smoke alone. If the fire is low, add one or two sticks with the tongs, and a little ghee with the ladle. Keep the flames small, and go on when they are steady."
  - id: main-ahutis
    type: ahuti
    title: { hi: "गायत्री मंत्र की मुख्य आहुतियाँ", en: "Main ahutis with the Gayatri mantra" }
    illustrationId: havan-kund
    instruction:
      hi: "अब हवन का मुख्य भाग है; अपना संकल्प फिर से याद करें। मेरे साथ गायत्री मंत्र बोलें और हर बार अंत में स्वाहा पर मिश्रण की एक चुटकी अग्नि में छोड़ें। लौ धीमी पड़े तो रुककर चिमटे से लकड़ी रख दें। थोड़ा मिश्रण पूर्णाहुति के लिए बचा लें।"
      en: "This is the heart of the havan, so bring your vow back to mind. Chant the Gayatri mantra with me, and each time it ends in svaha, offer one pinch of mixture. If the flame sinks, pause and add a stick with the tongs. Save a little mixture for the final offering."
    mantraId: havan-gayatri-ahuti
    ahutiTarget: 11
    isAhutiTargetAdjustable: true
    pauseSec: 12
  - id: pray-to-agni
    title: { hi: "अग्निदेव का उत्तर पूजन", en: "Thank Agni with a flower" }
    illustrationId: flowers
    instruction:
      hi: "अग्निदेव ने आपकी आहुतियाँ देवताओं तक पहुँचाई हैं। धन्यवाद में दाएँ हाथ से एक फूल और थोड़े अक्षत कुंड के सामने रखें। फिर हाथ जोड़कर उनसे अच्छे मार्ग पर ले चलने की प्रार्थना करें।"
      en: "Agni has carried your offerings to the gods. In thanks, lay a flower and a little rice in front of the kund with your right hand. Then join your palms and ask him to lead you along the good path."
    mantraId: havan-agni-prarthana
    pauseSec: 8
  - id: svishtakrit-ahuti
    type: ahuti
    title: { hi: "घी की स्विष्टकृत् आहुति", en: "Svishtakrit ahuti of ghee" }
    illustrationId: havan-kund
    instruction:
      hi: "हवन में कुछ कम या अधिक हो गया हो, तो यह आहुति उसे सँवार देती है। दाएँ हाथ में फिर से करछी लेकर थोड़ा घी भरें और स्वाहा पर अग्नि में छोड़ें। बची बूँद जल के प्याले में टपका दें।"
      en: "This ahuti, the svishtakrit, makes good anything that was too little or too much. Take up the ladle again in your right hand, with a little ghee, and offer it on svaha. Let the last drop fall into the cup of water."
    mantraId: havan-svishtakrit-ahuti
    ahutiTarget: 1
    pauseSec: 6
  - id: closing-ahutis
    type: ahuti
    title: { hi: "घी की नौ समापन आहुतियाँ", en: "Nine closing ahutis of ghee" }
    illustrationId: havan-kund
    instruction:
      hi: "अब घी की नौ आहुतियाँ हैं: तीन तीनों लोकों के नाम से, पाँच भूल-चूक की क्षमा के लिए, और अंतिम प्रजापति के लिए, जिसका मंत्र मन में कहते हैं। हर स्वाहा पर कुछ ही बूँदें डालें, ताकि लपट ऊँची न उठे। पहले की तरह न मम पर बची बूँद प्याले में टपकाते रहें।"
      en: "Nine ahutis of ghee follow: three for earth, sky and heaven, five to ask pardon for any slip, and the last for Prajapati, whose mantra you say in your mind. Offer only a few drops at each svaha, so that the flames stay low. As before, let the last drop fall into the cup at na mama."
    mantraId: havan-closing-ahuti
    ahutiTarget: 9
    pauseSec: 8
  - id: prepare-purna-ahuti
    isSafetyCritical: true
    title: { hi: "पूर्णाहुति का नारियल तैयार करें", en: "Prepare the coconut for Purna Ahuti" }
    illustrationId: thali
    instruction:
      hi: "सूखे नारियल के आधे गोले में सुपारी, लौंग, इलायची और थोड़ा मिश्रण भरकर ऊपर एक करछी घी डालें। बाकी मिश्रण एक साथ अग्नि में न डालें, उसे अगले हवन के लिए रख लें। नारियल तेज़ जलता है, इसलिए कुंड छोटा हो या आप घर के भीतर हों, तो उसका छोटा टुकड़ा ही लें। उसे चिमटे से अच्छी तरह पकड़कर देख लें।"
      en: "Fill the dry coconut half with the betel nut, cloves, cardamom and some of the mixture, and add one ladle of ghee. Do not tip the leftover mixture into the fire; keep it for your next havan. Coconut burns strongly, so use only a small piece if your kund is small or you are indoors. Check that you can grip it firmly with the tongs."
  - id: purna-ahuti
    isSafetyCritical: true
    type: ahuti
    title: { hi: "पूर्णाहुति", en: "Purna Ahuti" }
    illustrationId: havan-kund
    instruction:
      hi: "यह पूर्णाहुति है, जिससे हवन पूरा होता है। दाएँ हाथ में चिमटे से नारियल पकड़कर खड़े हों; परिवार के लोग पीछे हाथ जोड़कर खड़े रहें। स्वाहा पर उसे अग्नि के बीच धीरे से रखें, फेंकें नहीं। फिर एक कदम पीछे हट जाएँ, क्योंकि लपट ऊँची उठेगी; उसके नीचे आने पर ही आगे बढ़ें।"
      en: "This is the Purna Ahuti, the offering that completes the havan. Stand with the coconut in the tongs, in your right hand, while your family stand behind you with joined palms. On svaha, lower it gently into the middle of the fire; do not throw it. Then take a step back, as the flames will rise, and go on only when they have settled."
    mantraId: havan-purna-ahuti
    ahutiTarget: 1
  - id: circle-fire
    title: { hi: "अग्नि की परिक्रमा करें", en: "Walk around the fire" }
    illustrationId: namaste
    instruction:
      hi: "कपड़े समेटकर हाथ जोड़ें। कुंड से दो कदम दूर रहते हुए, उसे अपनी दाईं ओर रखकर एक परिक्रमा करें। जगह कम हो तो अपने स्थान पर ही घूम लें, फिर बैठ जाएँ।"
      en: "Gather in your clothes and join your palms. Walk once around the kund, two paces away, keeping the fire on your right. If space is tight, turn on the spot instead, and then sit down."
    mantraId: pradakshina-mantra
  - id: collect-ash
    isSafetyCritical: true
    title: { hi: "भस्म निकालकर ठंडी करें", en: "Take a little ash and let it cool" }
    illustrationId: havan-kund
    instruction:
      hi: "चिमटे की नोक से कुंड के किनारे की ज़रा-सी राख निकालकर धातु की खाली तश्तरी में रखें; उसमें अंगारा न हो। कुंड से दूर ले जाकर उस पर दो बूँद जल डालें। वह पूरी ठंडी हो जाए, तभी आगे बढ़ें।"
      en: "With the tip of the tongs, lift a trace of ash, with no ember in it, from the edge of the kund onto the empty metal saucer. Move it away from the fire and add two drops of water. Go on only when it is completely cool."
  - id: apply-ash
    title: { hi: "भस्म लगाएँ", en: "Wear the sacred ash" }
    illustrationId: tilak
    instruction:
      hi: "ठंडी भस्म दाईं अनामिका पर लें। मंत्र की चार पंक्तियों के साथ उसे क्रम से माथे, गले, दाएँ कंधे और हृदय पर लगाएँ।"
      en: "Take the cool ash on your right ring finger. With the four lines of the mantra, touch it in turn to your forehead, your throat, your right shoulder and your chest."
    mantraId: havan-bhasma-dharana
    pauseSec: 15
  - id: receive-ghee
    title: { hi: "बचे घी की सुगंध लें", en: "Take the scent of the ghee" }
    illustrationId: water
    instruction:
      hi: "प्याले में टपकाई गई घी की बूँदें हवन का प्रसाद हैं। उन्हें दाएँ हाथ की उँगलियों से छूकर सूँघें। फिर कटोरी के ऊपर हाथ धोएँ और लोटे के जल से एक बार आचमन करें।"
      en: "The drops of ghee in the cup are the fire's blessing. Touch them with your right fingertips and breathe in their scent. Then rinse your hand over the bowl, and sip a spoonful of fresh water from your palm."
    pauseSec: 20
  - ref: offer-dakshina
  - ref: sing-aarti
    instruction:
      hi: "कुंड से थोड़ा हटकर आरती के लिए खड़े हों। दाएँ हाथ में तश्तरी समेत दीपक और बाएँ हाथ में घंटी लें। साथ गाते हुए दीपक को पहले भगवान के चित्र के सामने, फिर अग्निदेव की ओर घड़ी की दिशा में घुमाएँ। आरती पूरी होने पर दीपक उसकी जगह रख दें।"
      en: "Stand a little back from the kund for the aarti, the song offered with light. Hold the lamp by its saucer in your right hand and the bell in your left. As you sing, circle the lamp clockwise, first before the picture and then towards the fire. When the song ends, put the lamp back in its place."
    textId: om-jai-jagdish-hare
  - ref: pushpanjali
  - ref: kshama-prarthana
  - ref: visarjan
    title: { hi: "अग्निदेव और देवताओं का विसर्जन", en: "Bid Agni and the gods farewell" }
    instruction:
      hi: "अब अग्निदेव और हवन में पधारे देवताओं को आदर से विदा करें। दाएँ हाथ से चुटकी भर अक्षत कुंड के पास छोड़ें और फिर पधारने की विनती करें। घर के देवता आपके साथ ही रहते हैं। अब अग्नि में और कुछ न डालें, उसे अपने आप शांत होने दें।"
      en: "Now bid a respectful farewell to Agni and to the gods who came to the havan. With your right hand, scatter a pinch of rice beside the kund and ask them to come again. Your household deities stay with you. Add nothing more to the fire, and let it die down by itself."
    mantraId: havan-agni-visarjan
  - ref: raksha-sutra
  - id: shanti-path
    title: { hi: "शांति पाठ", en: "Shanti Path" }
    illustrationId: namaste
    instruction:
      hi: "अंत में हाथ जोड़कर सारे संसार की शांति के लिए प्रार्थना करें, और उसके बाद मिठाई का प्रसाद बाँटें। अग्नि और दीपक पूरी तरह बुझने तक कोई बड़ा पास रहे और हवा आती रहे। सुलगता कुंड बंद कमरे में कभी न रखें। राख अगले दिन, पूरी ठंडी होने पर ही पौधों में डालें।"
      en: "We end with the Shanti Path: join your palms and pray for peace in all the world, and afterwards share the sweets as prasad. An adult must stay, with fresh air flowing, until the fire and the lamp are completely out. Never keep a smouldering kund in a closed room. Give the ash to your plants the next day, once it is quite cold."
    mantraId: havan-shanti-path
    pauseSec: 10
provenance:
  note:
    hi: "क्रम गीता प्रेस की श्रीसत्यनारायण-व्रतकथा के हवन-प्रकरण पर आधारित है, जिसे घर के लिए सरल किया गया है; मुख्य आहुतियों के लिए गायत्री मंत्र लिया गया है। उस पुस्तक में पूर्णाहुति नहीं है। पूर्णाहुति का स्थान, नारियल और मंत्र, मुख्य आहुतियों की संख्या और अंत का शांति पाठ प्रचलित रीति पर आधारित हैं।"
    en: "The order follows the havan section of Satyanarayana Vrata Katha (Gita Press), simplified for the home, with the Gayatri chosen as the main mantra. That manual has no Purna Ahuti. Its position, coconut and mantra, the number of main ahutis, and the closing Shanti Path rest on common custom."
