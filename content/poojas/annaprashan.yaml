title: { hi: "अन्नप्राशन संस्कार", en: "Annaprashan (First Solid Food)" }
aliases: ["annaprashana", "annaprasan", "first rice", "rice ceremony", "baby first food", "kheer chatai", "खीर चटाई", "पहला अन्न", "मुँह जुठाई"]
category: life_event
deity: parvati
durationMin: 40
timeOfDay: morning
overview:
  hi: "शिशु को पहला अन्न भगवान को भोग लगाकर, बड़ों के आशीर्वाद के साथ खिलाया जाता है। रीति से बेटे के लिए सम और बेटी के लिए विषम महीना चुनते हैं, पर इसे तभी करें जब शिशु लगभग छह महीने का हो और सिर सँभालकर बैठ सके; संदेह हो तो डॉक्टर से पूछ लें। यह उत्तर भारतीय विधि परिवार स्वयं कर सकता है; इससे पहले का हवन पंडित जी कराते हैं। पुरानी विधियों में शहद आता है, पर एक वर्ष से छोटे बच्चे को शहद या पंचामृत कभी न दें।"
  en: "A baby's first grain is offered to God and then fed with the elders' blessing. Custom picks an even month for a boy and an odd one for a girl, but wait until your baby is about six months old and can sit with a steady head; ask your doctor if unsure. A family can do this North Indian form alone; the fire rite that may precede it needs a priest. Older forms of the rite use honey, but never give honey, or panchamrit made with it, to a child under one."
sankalpPurpose:
  original: "शिशोरायुरारोग्यपुष्टिवृद्ध्यर्थं श्रीपरमेश्वरप्रीत्यर्थं च अन्नप्राशनसंस्कारं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प शिशु की आयु, आरोग्य और पोषण तथा परमेश्वर की प्रसन्नता के लिए अन्नप्राशन संस्कार करने का है।"
    en: "I resolve to perform the rite of first feeding, praying that this child may live long, be well and thrive, and that God may be pleased."
samagri:
  - id: deity-image
    name: { hi: "गणेश जी और माँ अन्नपूर्णा का चित्र", en: "Pictures of Ganesha and Annapurna" }
    quantity: { hi: "1-1", en: "1 each" }
    isEssential: true
    substitute: { hi: "शिव-परिवार का चित्र", en: "A picture of Shiva's family" }
  - ref: chowki
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: towel
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: chandan
  - ref: akshat
  - ref: flowers
  - ref: kalash
  - ref: rice
    quantity: { hi: "1 कटोरी, कलश और खीर के लिए", en: "1 cup, for the kalash and the porridge" }
  - ref: mango-leaves
  - ref: coconut
  - ref: kalava
  - ref: supari
    quantity: { hi: "1", en: "1" }
  - ref: coins
    quantity: { hi: "1", en: "1" }
  - id: baby-kheer
    name: { hi: "शिशु की खीर, बिना शहद, चीनी, नमक और मेवे की", en: "Baby's rice porridge, with no honey, sugar, salt or nuts" }
    quantity: { hi: "2 बड़े चम्मच", en: "2 tbsp" }
    isEssential: true
    substitute: { hi: "अच्छी तरह मसली सादी खिचड़ी", en: "Plain rice and mung dal, cooked soft and mashed" }
  - id: feeding-bowl
    name: { hi: "चाँदी की कटोरी और चिकने किनारे का छोटा चम्मच", en: "Silver bowl and small, smooth-edged spoon" }
    quantity: { hi: "1-1", en: "1 each" }
    isEssential: true
    substitute: { hi: "शिशु की कोई साफ़ कटोरी और मुलायम चम्मच", en: "Any clean baby bowl and soft spoon" }
  - id: baby-clothes
    name: { hi: "शिशु के नए कपड़े", en: "New baby clothes" }
    quantity: { hi: "1 जोड़ी", en: "1 set" }
    isEssential: false
  - id: choice-objects
    name: { hi: "पुस्तक, बंद बटुआ, खिलौना औज़ार और झुनझुना", en: "Board book, closed purse, toy tool and rattle" }
    quantity: { hi: "1-1", en: "1 each" }
    isEssential: false
    substitute: { hi: "कोई भी बड़ी, सुरक्षित वस्तुएँ", en: "Any large, baby-safe objects" }
  - ref: sweets
    quantity: { hi: "बड़ों के लिए 11 टुकड़े", en: "11 pieces, for the adults" }
steps:
  - id: prepare-first-food
    title: { hi: "शिशु की खीर बनाएँ", en: "Prepare the first food" }
    illustrationId: prasad
    instruction:
      hi: "पूजा से ठीक पहले, स्नान करके, थोड़े चावल खूब गलाकर पकाएँ और बिल्कुल चिकना मसल लें। शिशु जो दूध रोज़ पीता है, उससे या उबले पानी से इसे पतला करें। शहद, चीनी, नमक और मेवे न डालें। साफ़ कटोरी में ढककर रख लें।"
      en: "Just before the pooja, bathe, then cook a little rice until very soft and mash it completely smooth. Thin it with the baby's usual milk or with boiled water. Add no honey, sugar, salt or nuts. Keep it covered in the clean feeding bowl."
  - ref: get-ready
    instruction:
      hi: "शिशु को नहलाकर नए कपड़े पहनाएँ। चौकी पर भगवान के चित्र और पास में सामग्री रखकर पूर्व की ओर मुँह करके बैठें। बड़ों में से एक पूजा करे और दूसरा शिशु को दीपक, सिक्कों और सुपारी की पहुँच से दूर गोद में रखे।"
      en: "Bathe the baby and put on the new clothes. Set the pictures on the low stand and sit facing east, with the offerings nearby. One adult does the pooja while another holds the baby, out of reach of the lamp, coins and betel nuts."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: svastivachana
  - ref: sankalp
  - id: worship-ganesha
    title: { hi: "गणेश जी का पूजन करें", en: "Worship Ganesha" }
    illustrationId: flowers
    instruction:
      hi: "दाएँ हाथ से गणेश जी को चंदन लगाकर अक्षत और फूल चढ़ाएँ। आज शिशु के जीवन में एक नया आरंभ है; माँगें कि वह सहज हो।"
      en: "Give Ganesha sandal paste, rice and a flower with your right hand. Today is a new beginning in your baby's life, so ask that it be an easy one."
    mantraId: vakratunda-mantra
    pauseSec: 12
  - ref: kalash-sthapana
  - id: honour-family-deity
    title: { hi: "कुलदेवता को न्योता दें", en: "Invite the family deity" }
    illustrationId: namaste
    instruction:
      hi: "एक फूल चौकी पर रखकर कुलदेवता को याद करें। उनसे विनती करें कि शिशु के पहले भोजन के साक्षी बनें।"
      en: "Lay a flower on the stand and think of your family's deity. Invite them to be present at the child's first meal."
    mantraId: kuladevata-namaskara
    pauseSec: 6
  - id: worship-annapurna
    title: { hi: "माँ अन्नपूर्णा का पूजन करें", en: "Worship Annapurna" }
    illustrationId: flowers
    instruction:
      hi: "माँ अन्नपूर्णा पार्वती जी का वह रूप हैं जो सारे जगत को खिलाता है। उन्हें चंदन, अक्षत और फूल चढ़ाएँ। प्रार्थना करें कि इस बच्चे की थाली कभी खाली न रहे।"
      en: "Annapurna is Parvati as the mother who feeds the whole world. Offer her sandal paste, rice and flowers. Pray that this child's plate will never be empty."
    mantraId: annapurna-prarthana
    pauseSec: 12
  - id: pray-for-speech
    title: { hi: "मीठी वाणी की प्रार्थना", en: "Pray for the gift of speech" }
    illustrationId: namaste
    instruction:
      hi: "जिस मुख में आज अन्न जाएगा, उसी से जल्दी ही पहले बोल निकलेंगे। इसलिए इस संस्कार में वाणी की देवी को याद करते हैं। हाथ जोड़कर शिशु के लिए सच्ची और मीठी वाणी माँगें।"
      en: "The mouth that tastes food today will soon speak its first words. That is why this rite remembers the goddess of speech. Join your palms and ask that your child's words be true and kind."
    mantraId: saraswati-vak-prarthana
    pauseSec: 6
  - ref: offer-naivedya
    instruction:
      hi: "शिशु की ढकी कटोरी और बड़ों की मिठाई भगवान के आगे अलग-अलग रखें। उनके चारों ओर थोड़ा जल छिड़ककर भोग लगाएँ। शिशु की खीर में जल, फूल या तुलसी कुछ न पड़े।"
      en: "Set the baby's covered bowl and the adults' sweets separately before the deities. Sprinkle a little water around them and offer both. Let no water, petal or leaf fall into the baby's food."
  - id: bless-food
    title: { hi: "अन्न की प्रार्थना करें", en: "Bless the food" }
    illustrationId: thali
    instruction:
      hi: "जो खिलाएँगे, वे पहले साबुन से हाथ धो लें। कटोरी दोनों हाथों में लेकर अन्न के स्वामी से माँगें कि यह अन्न शिशु को बल दे। फिर एक बूँद अपनी कलाई पर रखकर देख लें कि खीर गरम न हो।"
      en: "Whoever will feed the baby should first wash their hands with soap. Hold the bowl in both hands and ask the lord of food to make it strengthening. Then test a drop on your wrist to be sure it is not hot."
    mantraId: annapati-prarthana
  - id: feed-first-taste
    title: { hi: "पहला ग्रास खिलाएँ", en: "Give the first taste" }
    illustrationId: kids
    instruction:
      hi: "शिशु को गोद में सीधा बिठाएँ। पिता, दादा या मामा, जैसी आपकी रीति हो, चम्मच की नोक भर खीर उसके होंठों से लगाएँ और उसे स्वयं लेने दें। वह मुँह फेरे या रोए तो ज़ोर न करें; होंठों से छू जाना ही पर्याप्त है।"
      en: "Sit the baby upright on a lap. The father, a grandfather or the mother's brother, as your custom is, brings just the tip of a spoonful to the lips and lets the baby take it. If the baby turns away or cries, do not press; a touch on the lips is enough."
  - id: feed-with-elders
    title: { hi: "माँ और बड़े खिलाएँ", en: "Let the mother and elders feed" }
    illustrationId: kids
    instruction:
      hi: "शिशु चाव से ले रहा हो तो माँ और एक-दो बड़े भी ज़रा-ज़रा चटाएँ, हर बार निगलने के बाद। फिर गीले अँगोछे से मुँह पोंछ दें और बची खीर दोबारा न खिलाएँ। चकत्ते या उल्टी हो तो रुककर डॉक्टर से पूछें; सूजन या साँस में कठिनाई हो तो तुरंत आपात सहायता बुलाएँ।"
      en: "If the baby is enjoying it, the mother and one or two elders may each give a tiny taste, waiting for every swallow. Wipe the mouth with the damp towel, and do not save the rest for later. For a rash or vomiting, stop and ask a doctor; for swelling or trouble breathing, call emergency help at once."
  - id: choose-object
    title: { hi: "शिशु को वस्तु चुनने दें", en: "Let the baby choose" }
    illustrationId: kids
    instruction:
      hi: "दीपक से दूर, आसन पर पुस्तक, बंद बटुआ, खिलौना औज़ार और झुनझुना रखकर शिशु को सहारे से सामने बिठाएँ। कहते हैं, वह जिसे पहले छुए उसी ओर उसकी रुचि होगी: विद्या, व्यापार, शिल्प या संगीत। इसे खेल की तरह लें, और कोई नुकीली या निगली जा सकने वाली छोटी वस्तु न रखें।"
      en: "Far from the lamp, lay the book, closed purse, toy tool and rattle on the mat, and support the baby in front of them. Whichever is touched first is said to show a leaning: to learning, trade, craft or music. Enjoy it as a game, and put out nothing sharp or small enough to swallow."
  - id: bless-child
    title: { hi: "सौ वर्ष का आशीर्वाद", en: "Bless the child" }
    illustrationId: namaste
    instruction:
      hi: "अब सब बड़े शिशु की ओर दायाँ हाथ उठाकर आशीर्वाद दें। मंत्र में सौ वर्ष तक देखने, सुनने, बोलने और स्वाभिमान से जीने की प्रार्थना है।"
      en: "Now all the elders raise their right hands towards the baby in blessing. The mantra asks for a hundred years of seeing, hearing, speaking and living with dignity."
    mantraId: surya-shatayu-prarthana
    pauseSec: 15
  - ref: sing-aarti
    title: { hi: "आरती करें", en: "Sing the aarti" }
    textId: om-jai-jagdish-hare
    instruction:
      hi: "शिशु को गोद में लिए हुए आरती न करें, वह लौ की ओर हाथ बढ़ा सकता है। कोई बड़ा उसे लेकर पीछे रहे। दूसरा, कपड़े लौ से बचाकर, तश्तरी समेत दीपक घड़ी की दिशा में घुमाए और सब मिलकर गाएँ; अंत में दीपक वापस रख दें।"
      en: "Never hold the baby and the lamp together, as little hands reach for a flame. One adult stands back with the child. Another, with clothes clear of the flame, circles the lamp clockwise on its saucer while everyone sings, and sets it down at the end."
  - ref: kshama-prarthana
  - ref: visarjan
  - ref: share-prasad
    instruction:
      hi: "संस्कार भगवान को समर्पित करें और मिठाई बड़ों में बाँटें, शिशु को न दें। हो सके तो आज शिशु के नाम से किसी भूखे को भोजन कराएँ। उठने से पहले दीपक शांत करें और फ़र्श से चावल, सिक्के और सुपारी समेट लें।"
      en: "Dedicate the rite to God and share the sweets among the adults, giving none to the baby. If you can, feed someone hungry today in the child's name. Before you get up, put out the lamp and clear rice, coins and betel nuts from the floor."
provenance:
  note:
    hi: "वाणी की देवी का मंत्र और खिलाने के बाद वस्तु चुनने की रीति संस्कारप्रकाश (गीता प्रेस) के अन्नप्राशन से मिलाए गए हैं। वहाँ यह मंत्र हवन में आता है, यहाँ प्रार्थना के रूप में है। अन्नपूर्णा का पूजन, अन्नपति का मंत्र और कौन खिलाए, ये प्रचलित रीति हैं। शिशु की सुरक्षा के लिए शहद, धूप और नुकीली वस्तुएँ छोड़ दी गई हैं।"
    en: "The mantra to the goddess of speech and the choosing of an object after the meal were compared with the first-feeding rite in Samskara Prakash (Gita Press). There the mantra belongs to the fire offering; here it is a prayer. The worship of Annapurna, the prayer to the lord of food and who feeds the child rest on common practice. Honey, incense and sharp objects are left out for the baby's safety."
