title: { hi: "वसंत पंचमी सरस्वती पूजा", en: "Saraswati Pooja" }
aliases: ["saraswati puja", "basant panchami puja", "vasant panchami", "sharda puja", "pooja for studies", "बसंत पंचमी", "सरस्वती पूजन"]
category: festival
deity: saraswati
durationMin: 35
timeOfDay: morning
festivalId: vasant-panchami
overview:
  hi: "वसंत पंचमी की सुबह पीले वस्त्र पहनकर विद्या, वाणी और संगीत की देवी सरस्वती की पूजा की जाती है। माँ को पीले फूल, आम का बौर, ऋतु का पहला गुलाल और मीठे पीले चावल चढ़ते हैं, और उनके साथ पुस्तक, कलम और वाद्य भी पूजे जाते हैं। बच्चों को साथ बैठाएँ। यह उत्तर भारतीय घरों की विधि है; बिहार और बंगाल में पुस्तकें प्रायः अगले दिन तक माँ के पास ही रहती हैं।"
  en: "On the morning of Vasant Panchami, families dress in yellow to worship Saraswati, goddess of learning, speech and music. She receives yellow flowers, mango blossom, the season's first gulal (coloured powder) and sweet yellow rice, and books, pens and instruments are honoured with her. Bring the children. This is North Indian household practice; in Bihar and Bengal the books often stay with her until the next day."
sankalpPurpose:
  original: "विद्याबुद्धिप्राप्तये श्रीसरस्वतीप्रीतये च पुस्तकलेखनीसहितायाः श्रीसरस्वत्याः पूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प विद्या, बुद्धि और माँ सरस्वती की प्रसन्नता के लिए पुस्तक और लेखनी सहित उनका पूजन करने का है।"
    en: "I resolve to worship Saraswati, along with book and pen, seeking learning, understanding and her favour."
samagri:
  - id: saraswati-image
    name: { hi: "सरस्वती जी की मूर्ति या चित्र", en: "Saraswati idol or picture" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: chowki
  - ref: yellow-cloth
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
  - ref: kalash
  - ref: rice
  - ref: supari
    quantity: { hi: "1", en: "1" }
  - ref: coins
  - ref: mango-leaves
  - ref: coconut
  - ref: kalava
  - ref: chandan
  - ref: haldi
  - ref: akshat
  - ref: flowers
    quantity: { hi: "15 पीले या सफ़ेद", en: "15 yellow or white" }
  - id: yellow-scarf
    name: { hi: "पीली या सफ़ेद चुनरी", en: "Yellow or white scarf" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कलावे का टुकड़ा", en: "A length of kalava thread" }
  - id: mango-blossom
    name: { hi: "आम का बौर या सरसों के फूल", en: "Mango blossom or mustard flowers" }
    quantity: { hi: "1 टहनी", en: "1 sprig" }
    isEssential: false
    substitute: { hi: "कोई भी पीला फूल", en: "Any yellow flower" }
  - id: gulal
    name: { hi: "गुलाल", en: "Gulal (coloured powder)" }
    quantity: { hi: "1 चम्मच", en: "1 tsp" }
    isEssential: false
    substitute: { hi: "हल्दी", en: "Turmeric" }
  - id: books
    name: { hi: "पुस्तकें", en: "Books" }
    quantity: { hi: "हर व्यक्ति की 1", en: "1 per person" }
    isEssential: true
  - id: pen-paper
    name: { hi: "कलम और कोरा कागज़", en: "Pen and blank paper" }
    quantity: { hi: "हर व्यक्ति के लिए 1", en: "1 per person" }
    isEssential: true
  - id: instrument
    name: { hi: "वाद्य, घुँघरू या तूलिका", en: "Instrument, ankle bells or paintbrush" }
    quantity: { hi: "जो घर में हो", en: "Whatever you use" }
    isEssential: false
  - id: yellow-rice
    name: { hi: "मीठे पीले चावल", en: "Sweet yellow rice" }
    quantity: { hi: "1 कटोरी", en: "1 bowl" }
    isEssential: true
    substitute: { hi: "बूँदी या बेसन के लड्डू", en: "Boondi, or any yellow sweet" }
  - id: ber
    name: { hi: "बेर", en: "Ber (jujube fruit)" }
    quantity: { hi: "5", en: "5" }
    isEssential: false
    substitute: { hi: "केले", en: "Bananas" }
steps:
  - ref: get-ready
    instruction:
      hi: "स्नान करके, हो सके तो पीले कपड़े पहनें और सामग्री थाली में सजा लें। बच्चों से कहें कि अपनी एक-एक पुस्तक और कलम ले आएँ। फिर पूर्व या उत्तर की ओर मुँह करके आसन पर बैठें और जल का लोटा बाईं ओर रखें।"
      en: "Bathe, dress in yellow if you can, and lay out your offerings on the thali, the pooja plate. Ask each child to bring a book and a pen. Then sit on your mat facing east or north, with the pot of water on your left."
  - id: arrange-altar
    title: { hi: "माँ के पास पुस्तकें सजाएँ", en: "Lay your books beside her" }
    illustrationId: scripture
    instruction:
      hi: "चौकी पर पीला कपड़ा बिछाकर माँ सरस्वती को विराजमान करें। उनके एक ओर पुस्तकें और कलम, दूसरी ओर वाद्य रखें। दीपक की जगह कागज़ और कपड़े से दूर रहे।"
      en: "Spread the yellow cloth on the low stand and seat Saraswati on it. Lay the books and pens on one side of her, and any instrument on the other. Leave a place for the lamp well away from paper and cloth."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - ref: kalash-sthapana
  - id: meditate-on-saraswati
    title: { hi: "माँ सरस्वती का ध्यान करें", en: "Meditate on Saraswati" }
    illustrationId: namaste
    instruction:
      hi: "हाथ जोड़कर आँखें बंद करें। मन में देखें: श्वेत कमल पर श्वेत वस्त्रों में बैठी माँ, हाथों में वीणा, पुस्तक और माला, और पास में उनका हंस।"
      en: "Join your palms and close your eyes. See her dressed in white on a white lotus, holding a book, a rosary and her lute, the veena, with her swan close by."
    mantraId: saraswati-dhyana
    pauseSec: 10
  - id: invite-saraswati
    title: { hi: "माँ का आवाहन करें", en: "Invite Saraswati" }
    illustrationId: flowers
    instruction:
      hi: "दाएँ हाथ में एक फूल और अक्षत लें। माँ से विनती करें कि वे इस घर में और आपकी वाणी में आ बसें। मंत्र के बाद फूल और अक्षत चरणों में छोड़ दें।"
      en: "Take a flower and a few grains of rice in your right hand. Ask her to come and live in this home and in your speech. After the mantra, let them fall at her feet."
    mantraId: saraswati-sharada-avahana
    pauseSec: 8
  - id: offer-yellow-scarf
    title: { hi: "पीला वस्त्र चढ़ाएँ", en: "Offer the yellow scarf" }
    illustrationId: thali
    instruction:
      hi: "स्नान के भाव से एक फूल से माँ के आगे जल के हल्के छींटे दें; पुस्तकें न भीगें। फिर दोनों हाथों से उन्हें पीली चुनरी ओढ़ाएँ।"
      en: "As her bath, sprinkle a few drops of water before her with a flower, keeping the books dry. Then drape the yellow scarf around her with both hands."
    mantraId: vastra-offering
    pauseSec: 20
  - ref: offer-gandha
    mantraId: gandha-offering-devi
  - ref: offer-akshat
    mantraId: akshat-offering-devi
  - id: offer-gulal
    title: { hi: "हल्दी और गुलाल चढ़ाएँ", en: "Offer turmeric and gulal" }
    illustrationId: tilak
    instruction:
      hi: "ऋतु का पहला रंग माँ को चढ़ता है। दाएँ हाथ से उनके चरणों पर एक चुटकी हल्दी, फिर एक चुटकी गुलाल चढ़ाएँ।"
      en: "The season's first colour belongs to her. With your right hand, put a pinch of turmeric on her feet, and then a pinch of gulal, the coloured powder."
    mantraId: devi-gulal-offering
    pauseSec: 12
  - id: offer-spring-blossom
    title: { hi: "वसंत के फूल चढ़ाएँ", en: "Offer the flowers of spring" }
    illustrationId: flowers
    instruction:
      hi: "आम का बौर या सरसों के फूल, और तीन पीले फूल दोनों हाथों में लें। वेद का यह मंत्र सुनकर उन्हें माँ के चरणों में रख दें।"
      en: "Take the mango blossom or mustard flowers in both hands, with three yellow flowers. Listen to this verse from the Veda, then lay them at her feet."
    mantraId: saraswati-pavaka-mantra
    pauseSec: 10
  - id: honour-books
    title: { hi: "पुस्तकों का पूजन करें", en: "Honour the books" }
    illustrationId: scripture
    instruction:
      hi: "पुस्तकों में माँ का ही वास है। दाईं अनामिका से हर पुस्तक के आवरण पर चंदन की छोटी बिंदी लगाएँ और अक्षत व फूल रखें। बच्चे अपनी पुस्तक स्वयं पूजें।"
      en: "Saraswati lives in books. With your right ring finger, put a small dot of sandal paste on each cover, then add a few grains of rice and a flower. Let children do this for their own books."
    mantraId: saraswati-pustaka-pujan
    pauseSec: 20
  - id: honour-pen
    title: { hi: "कलम का पूजन करें", en: "Honour the pen" }
    illustrationId: tilak
    instruction:
      hi: "कलम पर कलावे का छोटा टुकड़ा बाँधें और चंदन लगाएँ। प्रार्थना करें कि इससे जो लिखा जाए, वह सच्चा और हितकारी हो।"
      en: "Tie a short piece of red thread round the pen and touch it with sandal paste. Pray that whatever it writes may be true and do good."
    mantraId: diwali-lekhani-pujan
    pauseSec: 25
  - id: honour-instrument
    title: { hi: "वाद्य का पूजन करें", en: "Honour the instrument" }
    illustrationId: flowers
    instruction:
      hi: "अपने वाद्य, घुँघरू या तूलिका पर दाएँ हाथ से एक फूल रखें। चाहें तो मंत्र के बाद माँ को एक स्वर सुनाएँ। घर में वाद्य न हो तो फूल माँ की वीणा को चढ़ा दें।"
      en: "With your right hand, lay a flower on your instrument, ankle bells or paintbrush. After the mantra, you may play or sing a note for her. If you have no instrument, offer the flower to her veena."
    mantraId: saraswati-veena-stuti
    pauseSec: 15
  - ref: offer-dhoop
  - ref: offer-deep
    mantraId: deep-offering-devi
  - id: offer-yellow-rice
    title: { hi: "पीले चावल और बेर का भोग", en: "Offer yellow rice and ber" }
    illustrationId: prasad
    instruction:
      hi: "मीठे पीले चावल और बेर माँ के सामने रखें और दाएँ हाथ से चारों ओर थोड़ा जल फेरें। कई घरों में बच्चे ऋतु का पहला बेर माँ को चढ़ाकर ही खाते हैं।"
      en: "Set the sweet yellow rice and the ber fruit before her, and circle them with a little water from your right hand. In many homes, children eat no ber until she has had the first of the season."
    mantraId: naivedya-offering
    pauseSec: 20
  - ref: offer-dakshina
  - id: write-first-words
    title: { hi: "माँ का नाम लिखें", en: "Write her name" }
    illustrationId: kids
    instruction:
      hi: "पूजी हुई कलम से कोरे कागज़ पर ओम् और माँ सरस्वती का नाम लिखें। छोटे बच्चे का हाथ पकड़कर उससे एक अक्षर लिखवाएँ। कागज़ पुस्तकों पर रख दें।"
      en: "With the pen you have honoured, write Om and Saraswati's name on the blank paper, in any script. Guide a small child's hand to write one letter. Lay the paper on the books."
    mantraId: saraswati-vidya-mantra
  - id: chant-saraswati-mantra
    title: { hi: "सरस्वती मंत्र जपें", en: "Chant Saraswati's mantra" }
    illustrationId: mala
    instruction:
      hi: "इस वर्ष जो सीखना है, उसे मन में लाएँ। फिर हर अक्षर साफ़ बोलते हुए मेरे साथ ग्यारह बार यह मंत्र जपें।"
      en: "Bring to mind what you hope to learn this year. Then say her mantra with me eleven times, making every syllable clear."
    mantraId: saraswati-mantra
    repeatCount: 11
    pauseSec: 6
  - ref: sing-aarti
    title: { hi: "सरस्वती जी की आरती", en: "Sing Saraswati's aarti" }
    textId: saraswati-aarti
  - ref: pushpanjali
    mantraId: saraswati-ashta-tanu-prarthana
  - ref: pradakshina
  - ref: kshama-prarthana
    mantraId: kshama-prarthana-devi
  - ref: visarjan
    instruction:
      hi: "दाएँ हाथ से केवल कलश पर चुटकी भर अक्षत छोड़ें और उसमें बुलाए देवताओं को विदा करें; उसका जल बाद में किसी पौधे में डाल दें। घर की मूर्ति या चित्र में विराजी माँ सरस्वती को विदा नहीं किया जाता, उनसे सदा साथ रहने की विनती करें।"
      en: "With your right hand, scatter a pinch of rice on the kalash alone, to bid farewell to the deities invited into it; later, give its water to a plant. Saraswati, in your household idol or picture, is not sent away, so ask her to stay with you always."
  - id: receive-books
    title: { hi: "पुस्तक माथे से लगाएँ", en: "Receive your book" }
    illustrationId: scripture
    instruction:
      hi: "अपनी पुस्तक दोनों हाथों से उठाकर माथे से लगाएँ और कुछ पंक्तियाँ पढ़ें। आपके यहाँ आज पढ़ाई को विश्राम देने की रीति हो, तो केवल प्रणाम करें और पुस्तक कल सुबह उठाएँ।"
      en: "Lift your book with both hands, touch it to your forehead and read a few lines. If your family rests from study today, simply bow to it and take it back tomorrow morning."
    pauseSec: 40
  - ref: share-prasad
provenance:
  note:
    hi: "आरंभ और उपचारों का क्रम गीता प्रेस के नित्यकर्म-पूजाप्रकाश की सामान्य पूजा-विधि पर आधारित है। पीला भोग, आम का बौर, गुलाल, पुस्तक और वाद्य का पूजन तथा नाम लिखना केवल प्रचलित रीति पर आधारित हैं। इन चरणों के लिए सरस्वती की स्तुतियों के श्लोक अर्थ देखकर चुने गए हैं।"
    en: "The opening and the order of offerings follow the general pooja of Nitya Karma Puja Prakash (Gita Press). The yellow food, mango blossom, gulal, honouring of books and instruments, and writing rest on common practice alone. The verses for those steps were chosen from hymns to Saraswati for their meaning."
