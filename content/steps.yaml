# "Samagri" lists the items that a rite must include when it references the step.
# "Goddess" is the mantraId override with feminine forms of address.

# Samagri: asana, thali, water-pot
- id: get-ready
  title: { hi: "तैयार होकर बैठें", en: "Get ready and sit" }
  illustrationId: thali
  instruction:
    hi: "स्नान करके साफ़ कपड़े पहनें, और सामग्री थाली में सजाकर पास रख लें। पूजा के स्थान के सामने, पूर्व या उत्तर की ओर मुँह करके आसन पर बैठें और जल का लोटा अपनी बाईं ओर रखें। घर की रीति हो तो सिर ढक लें। नीचे बैठना कठिन हो तो कुर्सी पर बैठ सकते हैं।"
    en: "Bathe, put on clean clothes, and lay out your offerings on the thali, the pooja plate. Sit on your mat before the place of worship, facing east or north, with the pot of water on your left. Cover your head if that is your family's custom. If sitting on the floor is difficult, a chair is fine."

# Samagri: diya, ghee, wicks, matches
- id: light-lamp
  title: { hi: "दीपक जलाएँ", en: "Light the lamp" }
  illustrationId: diya
  instruction:
    hi: "दीपक में घी और बत्ती डालकर उसे तश्तरी पर, सामने अपनी दाईं ओर रखें। पर्दों, ढीले कपड़ों और बच्चों को उससे दूर रखें। अब बत्ती जलाकर हाथ जोड़ें। यह दीपक पूरी पूजा में जलेगा, इसे जलता छोड़कर कहीं न जाएँ।"
    en: "Put ghee and a wick in the lamp, and stand it on its saucer in front of you, to your right. Keep curtains, loose clothes and children clear of it. Now light the wick and join your palms. This lamp burns through the whole pooja, so never leave it unattended."
  mantraId: lamp-lighting

# Samagri: water-pot, spoon, empty-bowl
- id: achamana
  title: { hi: "आचमन करें", en: "Sip water (achamana)" }
  illustrationId: water
  instruction:
    hi: "अब भीतर की शुद्धि के लिए आचमन करें। बाएँ हाथ से चम्मच पकड़कर दाईं हथेली में थोड़ा जल लें। केशव, नारायण और माधव, हर नाम पर नया जल लेकर एक-एक बार पिएँ। चौथे नाम, हृषीकेश, पर खाली कटोरी के ऊपर हाथ धो लें।"
    en: "Now we sip water, to be pure within. With your left hand, spoon a little water into your right palm. Take one fresh sip for each of the first three names: Keshava, Narayana and Madhava. At the fourth name, Hrishikesha, rinse your hand over the empty bowl."
  mantraId: achamana-mantra
  pauseSec: 20

# Samagri: water-pot, spoon
- id: pavitrikarana
  title: { hi: "जल छिड़ककर शुद्धि करें", en: "Purify with water" }
  illustrationId: water
  instruction:
    hi: "बाईं हथेली में एक चम्मच जल लें। मंत्र के साथ दाएँ हाथ की उँगलियों से उसे पहले अपने सिर पर, फिर पूजा की सामग्री पर छिड़कें। दीपक पर छींटे न पड़ें।"
    en: "Take a spoonful of water in your left palm. As the mantra plays, sprinkle it with your right fingertips, first over your head and then over the offerings. Keep the drops away from the lamp."
  mantraId: pavitrikarana-mantra
  pauseSec: 8

# Samagri: chandan
- id: own-tilak
  title: { hi: "अपने माथे पर तिलक लगाएँ", en: "Put on your tilak" }
  illustrationId: tilak
  instruction:
    hi: "दाएँ हाथ की अनामिका, यानी छोटी उँगली के पास वाली उँगली पर थोड़ा चंदन लें। उससे अपनी भौंहों के बीच तिलक लगाएँ। साथ बैठे लोगों को भी तिलक लगा दें।"
    en: "Take a little sandal paste on your right ring finger. Touch it between your eyebrows to make the tilak, the mark of worship. Do the same for anyone sitting with you."
  mantraId: tilak-dharana
  pauseSec: 15

# Samagri: none
- id: remember-ganesha
  title: { hi: "गणेश जी का स्मरण करें", en: "Remember Ganesha" }
  illustrationId: namaste
  instruction:
    hi: "हर शुभ काम गणेश जी के नाम से आरंभ होता है। हाथ जोड़कर आँखें बंद करें। उनसे प्रार्थना करें कि आज की पूजा बिना किसी विघ्न के पूरी हो।"
    en: "Every good work begins with Ganesha. Join your palms and close your eyes. Ask him to let today's worship finish without any obstacle."
  mantraId: vakratunda-mantra
  pauseSec: 5

# Samagri: akshat
- id: svastivachana
  title: { hi: "स्वस्तिवाचन", en: "Pray for well-being" }
  illustrationId: namaste
  instruction:
    hi: "अब स्वस्तिवाचन है, यानी सबके कल्याण की वैदिक प्रार्थना। दाएँ हाथ में चुटकी भर अक्षत लेकर शांत मन से सुनें। मंत्र पूरा होने पर अक्षत सामने पूजा के स्थान पर छोड़ दें।"
    en: "Next is the svastivachana, the Vedic prayer for everyone's well-being. Hold a pinch of akshat, the unbroken rice, in your right hand and listen quietly. When the mantra ends, let the grains fall on the place of worship."
  mantraId: svastivachana-mantra
  pauseSec: 6

# Samagri: water-pot, spoon, akshat, flowers, empty-bowl
- id: sankalp
  type: sankalp
  title: { hi: "संकल्प लें", en: "Make your sankalp" }
  illustrationId: water
  instruction:
    hi: "संकल्प में हम भगवान को बताते हैं कि यह पूजा कौन, कब और किसलिए कर रहा है। दाईं हथेली में एक चम्मच जल, थोड़े अक्षत और एक फूल लें। आरंभ के शब्द सुनकर स्क्रीन पर लिखा संकल्प पढ़ें, या अपने शब्दों में कहें। फिर हाथ का जल, अक्षत और फूल कटोरी में छोड़ दें।"
    en: "The sankalp is your vow: it says who is worshipping, when and why. Hold a spoonful of water, a few grains of rice and a flower in your right palm. After the opening words, read the vow on the screen, or say it in your own words. Then let everything slip from your hand into the bowl."
  mantraId: sankalp-opening
  pauseSec: 60

# Samagri: kalash, rice, supari, coins, mango-leaves, coconut, kalava
- id: kalash-sthapana
  title: { hi: "कलश स्थापित करें", en: "Set up the kalash" }
  illustrationId: kalash
  instruction:
    hi: "जल से भरे कलश के गले में कलावा बाँधें और उसे पूजा के स्थान पर मुट्ठी भर चावल के ऊपर रखें। उसमें एक सुपारी और एक सिक्का डालें। मुख पर आम के पाँच पत्ते सजाकर ऊपर नारियल रख दें। भाव रखें कि सब देवताओं और पवित्र नदियों का इस जल में वास हो रहा है।"
    en: "Tie red thread round the neck of the kalash, the ceremonial pot of water, and stand it on a handful of rice at the place of worship. Drop in one betel nut and one coin. Arrange five mango leaves around its mouth and rest the coconut on them. The mantra invites the gods and the holy rivers into this water."
  mantraId: kalash-avahana
  pauseSec: 60

# Samagri: roli, akshat, flowers. Follows kalash-sthapana.
- id: worship-kalash
  title: { hi: "कलश का पूजन करें", en: "Worship the kalash" }
  illustrationId: kalash
  instruction:
    hi: "दाईं अनामिका पर गीली रोली लेकर कलश पर स्वस्तिक या ॐ बनाएँ और नारियल को तिलक करें। फिर अक्षत और एक फूल चढ़ाकर जल के देवता वरुण को हाथ जोड़ें।"
    en: "With wet roli on your right ring finger, draw Om or a swastika, the Hindu sign of well-being, on the kalash, and put a dot on the coconut. Offer rice and a flower, and join your palms to Varuna, lord of the waters."
  mantraId: kalash-prarthana
  pauseSec: 15

# Samagri: bell
- id: ring-bell
  title: { hi: "घंटी बजाएँ", en: "Ring the bell" }
  illustrationId: bell
  instruction:
    hi: "घंटी का स्वर देवताओं के लिए बुलावा है। बाएँ हाथ में घंटी लें और मंत्र चलने तक धीरे-धीरे बजाते रहें। फिर उसे अपनी बाईं ओर रख दें।"
    en: "The sound of the bell is an invitation to the gods. Take it in your left hand and ring it gently for as long as the mantra plays. Then set it down on your left."
  mantraId: ghanta-mantra
  pauseSec: 5

# Samagri: chandan. Goddess: gandha-offering-devi
- id: offer-gandha
  title: { hi: "चंदन लगाएँ", en: "Offer sandal paste" }
  illustrationId: tilak
  instruction:
    hi: "दाएँ हाथ की अनामिका पर थोड़ा चंदन लें। उसे प्रेम से मूर्ति के माथे पर एक बार लगाएँ। चित्र हो तो उसके काँच पर छोटी-सी बिंदी लगा दें।"
    en: "Take a little sandal paste on your right ring finger. Touch it once, lovingly, to the deity's forehead. If you have a picture, a small dot on the glass is enough."
  mantraId: gandha-offering
  pauseSec: 8

# Samagri: akshat. Goddess: akshat-offering-devi
- id: offer-akshat
  title: { hi: "अक्षत चढ़ाएँ", en: "Offer akshat" }
  illustrationId: thali
  instruction:
    hi: "दाएँ हाथ में चुटकी भर अक्षत लें और देख लें कि दाने टूटे न हों। मंत्र के साथ उन्हें चरणों में चढ़ा दें।"
    en: "Take a pinch of akshat, the unbroken rice, in your right hand. As the mantra plays, let the grains fall gently at the deity's feet."
  mantraId: akshat-offering
  pauseSec: 6

# Samagri: flowers
- id: offer-flowers
  title: { hi: "फूल चढ़ाएँ", en: "Offer flowers" }
  illustrationId: flowers
  instruction:
    hi: "दाएँ हाथ में दो-तीन ताज़े फूल लें, उन्हें सूँघें नहीं। खिला हुआ भाग ऊपर रखते हुए एक-एक करके चरणों में चढ़ाएँ। बाकी फूल आगे के लिए रहने दें।"
    en: "Pick up two or three fresh flowers with your right hand, without smelling them. Lay them one by one at the deity's feet, with the blossoms facing up. Keep the rest for later."
  mantraId: pushpa-offering
  pauseSec: 8

# Samagri: incense, matches
- id: offer-dhoop
  title: { hi: "धूप दिखाएँ", en: "Offer incense" }
  illustrationId: incense
  instruction:
    hi: "माचिस से अगरबत्ती जलाएँ और हल्के से हिलाकर उसकी लौ बुझा दें। दाएँ हाथ से उसे सामने तीन बार घड़ी की दिशा में घुमाएँ, फिर कपड़े और फूलों से दूर स्टैंड में लगा दें। किसी को धुएँ से परेशानी हो तो धूप मन से ही अर्पित करें।"
    en: "Light an incense stick with a match, and wave it gently until only the tip glows. With your right hand, circle it clockwise three times before the deity, then stand it in its holder, away from cloth and flowers. If smoke troubles anyone, offer it in your mind instead."
  mantraId: dhoop-offering

# Samagri: diya. Goddess: deep-offering-devi
- id: offer-deep
  title: { hi: "दीप दिखाएँ", en: "Offer the light" }
  illustrationId: diya
  instruction:
    hi: "जलते दीपक को तश्तरी समेत दाएँ हाथ से उठाएँ, क्योंकि दीपक गरम हो सकता है। आस्तीन बचाते हुए उसे सामने तीन बार घड़ी की दिशा में धीरे-धीरे घुमाएँ। फिर सँभालकर उसकी जगह पर रख दें।"
    en: "Lift the burning lamp by its saucer with your right hand, as the lamp itself may be hot. Keeping your sleeve clear, circle it slowly clockwise three times before the deity. Then set it carefully back in its place."
  mantraId: deep-offering
  pauseSec: 12

# Samagri: sweets, water-pot, spoon
- id: offer-naivedya
  title: { hi: "भोग लगाएँ", en: "Offer food (naivedya)" }
  illustrationId: prasad
  instruction:
    hi: "भोग की मिठाई सामने रखें; वह जूठी या चखी हुई न हो। दाएँ हाथ में एक चम्मच जल लेकर उसके चारों ओर एक बार छिड़कें। फिर हाथ जोड़कर भोग स्वीकार करने की विनती करें और कुछ पल आँखें बंद रखें।"
    en: "Set the sweets, which no one should have tasted, before the deity. With your right hand, sprinkle a spoonful of water once around them. Then join your palms, ask that the food be accepted, and close your eyes for a few moments."
  mantraId: naivedya-offering
  pauseSec: 20

# Samagri: fruit. Goddess: phala-offering-devi
- id: offer-fruit
  title: { hi: "फल चढ़ाएँ", en: "Offer fruit" }
  illustrationId: prasad
  instruction:
    hi: "धुले हुए साबुत फल दोनों हाथों में लें। मंत्र के साथ उन्हें आदर से सामने रख दें।"
    en: "Take the fruit, washed and whole, in both hands. As the mantra plays, set it respectfully before the deity."
  mantraId: phala-offering
  pauseSec: 8

# Samagri: paan, supari, clove-cardamom
- id: offer-tambula
  title: { hi: "पान-सुपारी चढ़ाएँ", en: "Offer betel (tambula)" }
  illustrationId: thali
  instruction:
    hi: "भोजन के बाद अतिथि को पान दिया जाता है। पान के पत्ते पर एक सुपारी, दो लौंग और दो इलायची रखें। उसे दाएँ हाथ से भोग के पास रख दें।"
    en: "An honoured guest is given betel after a meal. Put one betel nut, two cloves and two cardamom pods on a betel leaf. With your right hand, lay it beside the food."
  mantraId: tambula-offering
  pauseSec: 15

# Samagri: coins
- id: offer-dakshina
  title: { hi: "दक्षिणा चढ़ाएँ", en: "Offer dakshina" }
  illustrationId: thali
  instruction:
    hi: "दाएँ हाथ में एक सिक्का, या श्रद्धा के अनुसार कुछ धन लें। उसे दक्षिणा के रूप में चरणों के पास रख दें। पूजा के बाद यह धन मंदिर में या किसी ज़रूरतमंद को दे दें।"
    en: "Dakshina is a gift of thanks. Take a coin, or whatever you wish to give, in your right hand and lay it near the deity's feet. After the pooja, give it to a temple or to someone in need."
  mantraId: dakshina-offering
  pauseSec: 8

# Samagri: diya, bell. The rite supplies textId.
- id: sing-aarti
  title: { hi: "आरती गाएँ", en: "Sing the aarti" }
  illustrationId: diya
  instruction:
    hi: "अब आरती के लिए खड़े हो जाएँ। दाएँ हाथ में तश्तरी समेत दीपक और बाएँ हाथ में घंटी लें, बाल और कपड़े लौ से दूर रहें। साथ-साथ गाते और घंटी बजाते हुए दीपक को धीरे-धीरे घड़ी की दिशा में घुमाएँ। आरती पूरी होने पर दीपक उसकी जगह रख दें।"
    en: "Please stand for the aarti, the song offered with light. Hold the lamp by its saucer in your right hand and the bell in your left, keeping hair and clothes clear of the flame. Sing along and ring the bell as you move the lamp in slow clockwise circles. When the song ends, put the lamp back in its place."
  pauseSec: 10

# Samagri: diya. Follows the last aarti; camphor-aarti already includes this action.
- id: receive-aarti
  title: { hi: "आरती लें", en: "Receive the light" }
  illustrationId: diya
  instruction:
    hi: "दीपक को उसकी जगह पर रखकर सब लोग आरती लें। आस्तीन समेटकर दोनों हथेलियाँ लौ से काफ़ी ऊपर फेरें, फिर आँखों और सिर से लगाएँ। छोटे बच्चों को लौ के पास न लाएँ, अपना हाथ उनके सिर पर फेर दें।"
    en: "With the lamp back in its place, everyone receives its blessing. Holding your sleeves clear, pass both palms well above the flame, then touch them to your eyes and head. Keep small children back, and stroke their heads with your own hand instead."
  pauseSec: 15

# Samagri: camphor, camphor-holder, matches, thali. Goddess: camphor-offering-devi
- id: camphor-aarti
  title: { hi: "कपूर से आरती करें", en: "Offer the camphor flame" }
  illustrationId: diya
  instruction:
    hi: "कपूरदानी में कपूर की एक टिकिया जलाएँ; वह एकदम से जलता है, इसलिए चेहरा और कपड़े दूर रखें। दाएँ हाथ से हत्था पकड़कर उसे घड़ी की दिशा में चरणों के आगे चार, नाभि के आगे दो, मुख के आगे एक और पूरे स्वरूप के आगे सात बार घुमाएँ। फिर उसे थाली के खाली भाग में रखें और लौ से काफ़ी ऊपर हथेलियाँ फेरकर माथे से लगाएँ। कपूर को अपने आप शांत होने दें।"
    en: "Light one camphor tablet in its holder, keeping your face and clothes back, as it catches at once. Holding the handle in your right hand, circle it clockwise four times at the deity's feet, twice at the navel, once at the face and seven times around the whole form. Set it on a clear part of the metal plate, pass your palms well above the flame and touch them to your forehead. Let the camphor burn out by itself."
  mantraId: camphor-offering

# Samagri: flowers
- id: pushpanjali
  title: { hi: "पुष्पांजलि दें", en: "Offer a handful of flowers" }
  illustrationId: flowers
  instruction:
    hi: "दोनों हथेलियाँ मिलाकर अंजलि बनाएँ और उसमें फूल या पंखुड़ियाँ लें। मंत्र चलने तक उन्हें हृदय के पास रखें। मंत्र पूरा होने पर चरणों में अर्पित कर दें।"
    en: "This is pushpanjali, the offering from cupped hands. Take flowers or petals in both palms and hold them near your heart while the mantra plays. When it ends, let them fall at the deity's feet."
  mantraId: pushpanjali-offering
  pauseSec: 8

# Samagri: none
- id: pradakshina
  title: { hi: "प्रदक्षिणा करें", en: "Turn in reverence (pradakshina)" }
  illustrationId: namaste
  instruction:
    hi: "दीपक से थोड़ा हटकर, हाथ जोड़कर खड़े हों। अपनी ही जगह पर दाईं ओर से धीरे-धीरे एक पूरा चक्कर घूमें; घर की पूजा में यही परिक्रमा है। फिर सिर झुकाकर प्रणाम करें और बैठ जाएँ।"
    en: "Stand a little away from the lamp with your palms joined. Turn slowly to your right, one full circle on the spot; at home this takes the place of walking around the deity. Then bow your head and sit down."
  mantraId: pradakshina-mantra
  pauseSec: 12

# Samagri: none. Goddess: kshama-prarthana-devi
- id: kshama-prarthana
  title: { hi: "क्षमा माँगें", en: "Ask forgiveness" }
  illustrationId: namaste
  instruction:
    hi: "हाथ जोड़कर सिर झुकाएँ। पूजा में कोई भूल हुई हो या कुछ छूट गया हो, तो उसके लिए क्षमा माँग लें। मन में चिंता न रखें, पूजा में सबसे बड़ा आपका भाव है।"
    en: "Join your palms and bow your head. Ask forgiveness for any word said wrongly and anything left out. Do not worry over it, for your devotion is what matters most."
  mantraId: kshama-prarthana
  pauseSec: 6

# Samagri: akshat. Only for rites that invoke deities for the occasion.
- id: visarjan
  title: { hi: "देवताओं को विदा करें", en: "Bid farewell (visarjan)" }
  illustrationId: namaste
  instruction:
    hi: "आज की पूजा के लिए बुलाए गए देवताओं को अब आदर से विदा करें। दाएँ हाथ से चुटकी भर अक्षत वहाँ छोड़ें जहाँ उनका आवाहन किया था, और फिर पधारने की विनती करें। घर के मंदिर के देवताओं को विदा नहीं किया जाता, वे आपके साथ ही रहते हैं।"
    en: "Now we bid a respectful farewell to the deities who were invited just for today. With your right hand, scatter a pinch of rice where you welcomed them, and ask them to come again. The deities of your home shrine are never sent away; they stay with you."
  mantraId: visarjan-mantra
  pauseSec: 8

# Samagri: kalava
- id: raksha-sutra
  title: { hi: "कलावा बाँधें", en: "Tie the thread of protection" }
  illustrationId: thali
  instruction:
    hi: "कलावे का एक टुकड़ा कलाई पर तीन बार लपेटकर ढीली गाँठ लगाएँ। प्रायः पुरुष और अविवाहित लड़कियाँ दाईं कलाई पर, और विवाहित स्त्रियाँ बाईं कलाई पर बँधवाती हैं। सब एक-दूसरे को बाँध दें; अकेले हों तो पहले छल्ला बनाकर पहन लें।"
    en: "Wind a length of kalava, the red thread, three times round the wrist and knot it loosely. By custom, men and unmarried girls wear it on the right, and married women on the left. Tie it for one another, or if you are alone, knot a loop first and slip it on."
  mantraId: raksha-sutra-mantra
  pauseSec: 40

# Samagri: the food offered earlier in the rite
- id: share-prasad
  title: { hi: "प्रसाद बाँटें", en: "Share the prasad" }
  illustrationId: prasad
  instruction:
    hi: "इस मंत्र के साथ अपनी पूरी पूजा भगवान को समर्पित करें। चढ़ाया हुआ भोग अब प्रसाद है; उसे दाएँ हाथ से सबको बाँटें और स्वयं भी लें। जब तक दीपक जले, कोई बड़ा उसके पास रहे; जाना हो तो उसे शांत करके जाएँ।"
    en: "With this mantra, dedicate your whole pooja to God. The food you offered is now prasad, a blessing, so share it with your right hand and take some yourself. An adult should stay while the lamp burns; if you must leave, put it out first."
  mantraId: samarpana-mantra
  pauseSec: 15
