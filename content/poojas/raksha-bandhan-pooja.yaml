title: { hi: "रक्षाबंधन पूजा", en: "Raksha Bandhan Pooja" }
aliases: ["rakhi", "rakhi puja", "how to tie rakhi", "rakshabandhan", "rakhi ki thali", "राखी", "राखी बाँधने की विधि", "सलूनो"]
category: festival
deity: ishvara
durationMin: 20
timeOfDay: afternoon
festivalId: raksha-bandhan
overview:
  hi: "श्रावण पूर्णिमा को पहली राखी भगवान को चढ़ती है, फिर बहन भाई को तिलक करके राखी बाँधती है और उसकी आरती उतारती है। दोपहर बाद का समय उत्तम माना गया है, पर भद्रा न हो तो बहुत से परिवार सुबह ही राखी बाँधते हैं। निर्देश राखी बाँधने वाली बहन के लिए हैं; राखी बहन, भाभी या किसी भी अपने को बाँधी जा सकती है। यह उत्तर भारतीय घरों की रीति है।"
  en: "On the full moon of Shravana the first rakhi (thread of protection) goes to God; then a sister marks her brother's forehead, ties his rakhi and circles a lamp before him. Afternoon is the preferred time, though many families tie it in the morning if Bhadra, a period held unfit for the rite, is over. The steps speak to the sister, and a rakhi may equally be tied on a sister, a sister-in-law or anyone dear. This is North Indian household custom."
sankalpPurpose:
  original: "भ्रातृभगिनीनाम् आयुरारोग्यस्नेहवृद्ध्यर्थं देवपूजनपूर्वकं रक्षाबन्धनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प भाई-बहनों की आयु, आरोग्य और स्नेह की वृद्धि के लिए देवपूजन करके रक्षाबंधन करने का है।"
    en: "I resolve to worship God and tie the thread of protection, praying for long life, health and love among brothers and sisters."
samagri:
  - id: rakhi
    name: { hi: "राखी", en: "Rakhis" }
    quantity: { hi: "हर भाई के लिए 1, और 1 भगवान के लिए", en: "1 for each brother, and 1 for God" }
    isEssential: true
    substitute: { hi: "कलावा या रेशमी धागा", en: "Red thread or silk thread" }
  - id: lumba
    name: { hi: "भाभी के लिए लुंबा राखी", en: "Lumba (bangle rakhi) for his wife" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "सादी राखी", en: "An ordinary rakhi" }
  - id: deity-image
    name: { hi: "गणेश जी या इष्टदेव की मूर्ति या चित्र", en: "Idol or picture of Ganesha or your own deity" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: roli
  - ref: akshat
  - ref: flowers
    quantity: { hi: "3", en: "3" }
  - ref: asana
    quantity: { hi: "2", en: "2" }
  - id: head-cloth
    name: { hi: "सिर ढकने का रूमाल", en: "Handkerchief to cover his head" }
    quantity: { hi: "हर भाई के लिए 1", en: "1 for each brother" }
    isEssential: false
  - ref: coconut
    quantity: { hi: "हर भाई के लिए 1", en: "1 for each brother" }
    isEssential: false
  - ref: sweets
  - id: gift
    name: { hi: "बहन के लिए उपहार या शगुन", en: "Gift for the sister" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
steps:
  - id: prepare-rakhi-thali
    title: { hi: "राखी की थाली सजाएँ", en: "Prepare the rakhi plate" }
    illustrationId: thali
    instruction:
      hi: "नहा-धोकर थाली में राखियाँ, अक्षत, फूल और मिठाई सजाएँ, और दीपक के लिए एक किनारा खाली रखें। रोली में दो बूँद जल मिला लें। थाली, नारियल और जल का लोटा लेकर भगवान की मूर्ति या चित्र के सामने आसन पर बैठें।"
      en: "After your bath, arrange the rakhis, unbroken rice, flowers and sweets on the plate, leaving one side clear for the lamp. Wet the roli, the red tilak powder, with two drops of water. Sit on your mat before the deity's idol or picture with the plate, the coconut and the water pot."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: bless-rakhis
    title: { hi: "राखियों का पूजन करें", en: "Bless the rakhis" }
    illustrationId: thali
    instruction:
      hi: "सब राखियाँ भगवान के चरणों के पास रखें। दाईं अनामिका से हर राखी पर रोली की बिंदी लगाएँ, फिर अक्षत और एक फूल चढ़ाएँ। प्रार्थना करें कि ये धागे पहनने वालों की रक्षा करें।"
      en: "Lay all the rakhis at the deity's feet. Dot each one with roli, using your right ring finger, then add rice and a flower. Pray that these threads will guard those who wear them."
    mantraId: vishnu-mangala
    pauseSec: 20
  - id: offer-first-rakhi
    title: { hi: "पहली राखी भगवान को", en: "Give God the first rakhi" }
    illustrationId: flowers
    instruction:
      hi: "भगवान को रोली का तिलक करके पहली राखी उनके दाएँ हाथ पर या चरणों में रखें। एक फूल चढ़ाकर मिठाई का एक टुकड़ा भोग में रख दें। आपके यहाँ द्वार पर श्रवण कुमार या सोन पूजने की रीति हो, तो वह भी अभी कर लें।"
      en: "Mark the deity with roli and lay the first rakhi on the right hand or at the feet. Offer a flower and one piece of the sweets. If your family honours Shravan Kumar with a drawing beside the door, this is the time for that too."
    mantraId: naivedya-offering
  - id: seat-brother
    title: { hi: "भाई को बिठाएँ", en: "Seat your brother" }
    illustrationId: namaste
    instruction:
      hi: "भाई को आसन पर पूर्व की ओर मुँह करके बिठाएँ और उसके सिर पर रूमाल रखें। बाकी राखियाँ थाली में लेकर उसके सामने बैठें। भाई दूर हो तो वीडियो पर जुड़ें; वहाँ कोई और आपकी ओर से राखी बाँध दे।"
      en: "Seat your brother on a mat facing east, and cover his head with the handkerchief. Put the other rakhis back on the plate and sit facing him. If he is far away, join by video and let someone there tie it for you."
  - id: apply-tilak
    title: { hi: "तिलक करें", en: "Mark his forehead" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका या अँगूठे से भाई के माथे पर नीचे से ऊपर रोली का तिलक करें। उस पर अक्षत के कुछ दाने चिपकाएँ और कुछ सिर पर छोड़ दें।"
      en: "With your right ring finger or thumb, draw a line of roli upwards on his forehead. Press a few grains of rice on to it, and let a few more fall on his head."
    mantraId: svastivachana-mantra
    pauseSec: 10
  - id: give-coconut
    title: { hi: "हाथ में नारियल दें", en: "Put the coconut in his hand" }
    illustrationId: prasad
    instruction:
      hi: "राखी खाली हाथ पर नहीं बाँधते। भाई के दाएँ हाथ में नारियल रखें। नारियल न हो तो वह थोड़े अक्षत मुट्ठी में ले ले।"
      en: "A rakhi is not tied on an empty hand. Give him the coconut to hold in his right hand. If you have none, he can close his fist over a little rice."
    pauseSec: 10
  - id: tie-rakhi
    title: { hi: "राखी बाँधें", en: "Tie the rakhi" }
    illustrationId: thali
    instruction:
      hi: "अब मंत्र के साथ भाई की दाईं कलाई पर राखी बाँधें। तीन गाँठें लगाएँ, पर राखी इतनी ढीली रहे कि नीचे से एक उँगली निकल सके। भाई बहुत छोटा हो तो बिना मोती की राखी लें और सोने से पहले उतार दें।"
      en: "Now, with the mantra, tie the rakhi on his right wrist. Make three knots, leaving room for a finger underneath. For a baby or toddler, use one without beads and take it off before he sleeps."
    mantraId: raksha-sutra-mantra
  - id: circle-lamp
    title: { hi: "भाई की आरती उतारें", en: "Circle the lamp before him" }
    illustrationId: diya
    instruction:
      hi: "दीपक को तश्तरी समेत थाली के खाली किनारे पर रखें। दुपट्टा और बाल सँभालकर, भाई के चेहरे से एक हाथ दूर, थाली को तीन बार घड़ी की दिशा में घुमाएँ। उसकी लंबी आयु की प्रार्थना करें और थाली सँभालकर नीचे रख दें।"
      en: "Stand the lamp, with its saucer, on the clear side of the plate. With scarf and hair tucked back, circle the plate clockwise three times, an arm's length from his face. Pray for his long life, then set the plate down carefully."
    mantraId: surya-shatayu-prarthana
  - id: feed-sweets
    title: { hi: "मुँह मीठा कराएँ", en: "Feed each other a sweet" }
    illustrationId: prasad
    instruction:
      hi: "उँगली से रोली धो लें और अपने हाथ से भाई को मिठाई खिलाएँ। फिर भाई आपको खिलाए। शिशु को मिठाई न दें, उसे बस दुलार लें।"
      en: "Rinse the roli from your finger and feed your brother a sweet with your own hand. Then let him feed you one. A baby gets a cuddle instead."
    pauseSec: 25
  - id: tie-lumba
    title: { hi: "भाभी और बाकी भाइयों को राखी", en: "Rakhis for the rest of the family" }
    illustrationId: thali
    instruction:
      hi: "और भाई हों तो बड़े से छोटे के क्रम में उन्हें भी इसी तरह राखी बाँधें। कई परिवारों में भाभी को तिलक करके उनकी चूड़ी में लुंबा बाँधते हैं, और भतीजे-भतीजियों को भी राखी बँधती है। सबको बाँध लें, तब आगे बढ़ें।"
      en: "If there are more brothers, do the same for each, eldest first. In many families his wife gets a tilak and a lumba, a hanging rakhi tied to her bangle, and nephews and nieces get rakhis too. Go on when everyone has one."
  - id: exchange-promise
    title: { hi: "वचन और उपहार", en: "The promise and the gift" }
    illustrationId: namaste
    instruction:
      hi: "अब भाई आपको उपहार दे, और आप दोनों सुख-दुख में साथ निभाने का वचन दें। जो छोटा है वह बड़े को प्रणाम करे; कई घरों में भाई ही बहन के पैर छूता है। फिर दोनों घर के बड़ों का आशीर्वाद लें।"
      en: "Now your brother gives his gift, and you each promise to stand by the other in good times and bad. The younger bows to the elder, though in many homes it is always the brother who touches his sister's feet. Then seek your elders' blessing together."
    mantraId: samjnana-prarthana
  - ref: kshama-prarthana
  - ref: share-prasad
provenance:
  note:
    hi: "पहली राखी भगवान को, पूर्व की ओर मुख, सिर पर रूमाल, तिलक, तीन गाँठें, आरती और मिठाई का क्रम हिंदी समाचार वेबसाइटों में छपी विधियों से मिलाया गया है। हाथ में नारियल, लुंबा और श्रवण-पूजन प्रचलित रीति हैं। इस पर्व का अपना मंत्र ‘येन बद्धो बली राजा’ है; बाकी सामान्य मंगल-प्रार्थनाएँ हैं जो यहाँ के लिए चुनी गई हैं।"
    en: "The first rakhi for God, facing east, the covered head, tilak, three knots, lamp and sweets were checked against descriptions on Hindi news websites. Holding the coconut, the lumba and the honouring of Shravan Kumar rest on common practice. The festival's own mantra is the one about King Bali; the others are general prayers chosen for these steps."
