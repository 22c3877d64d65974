title: { hi: "विद्यारंभ संस्कार", en: "Vidyarambh (First Letters)" }
aliases: ["vidyarambham", "akshararambh", "aksharabhyasam", "patti pujan", "first day of school", "starting school", "अक्षरारंभ", "पट्टी पूजन", "पढ़ाई की शुरुआत"]
category: life_event
deity: saraswati
durationMin: 30
timeOfDay: morning
overview:
  hi: "पढ़ाई आरंभ करने से पहले बच्चा गणेश जी, माँ सरस्वती और गुरु को प्रणाम करके अपने पहले अक्षर लिखता है। परंपरा में यह पाँचवें वर्ष में होता है; आजकल विद्यालय जाने से पहले, प्रायः वसंत पंचमी या विजयादशमी को करते हैं। माता-पिता या कोई शिक्षक गुरु बनकर यह उत्तर भारतीय विधि स्वयं करा सकते हैं; हवन कराना हो तो पंडित जी चाहिए।"
  en: "Before starting lessons, a child bows to Ganesha, Saraswati and a teacher, and writes the very first letters. Tradition sets this in the fifth year; today it is done before school begins, often on Vasant Panchami or Dussehra. A parent or teacher can lead this North Indian form alone; only the optional fire rite needs a priest."
sankalpPurpose:
  original: "शिशोर्विद्याबुद्धिवृद्ध्यर्थं गणेशसरस्वतीपूजनपूर्वकं विद्यारम्भसंस्कारं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प बच्चे की विद्या और बुद्धि के लिए गणेश जी और माँ सरस्वती का पूजन करके विद्यारंभ संस्कार करने का है।"
    en: "I resolve to worship Ganesha and Saraswati and begin this child's education, praying for growth in learning and understanding."
samagri:
  - id: deity-image
    name: { hi: "गणेश जी और माँ सरस्वती का चित्र", en: "Pictures of Ganesha and Saraswati" }
    quantity: { hi: "1-1", en: "1 each" }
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
  - ref: chandan
  - ref: akshat
  - ref: flowers
    quantity: { hi: "11 पीले या सफ़ेद", en: "11 yellow or white" }
  - ref: kalava
  - ref: rice
    quantity: { hi: "2 कटोरी", en: "2 cups" }
  - id: writing-plate
    name: { hi: "लिखने के लिए चौड़ी थाली", en: "Wide plate to write in" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: slate
    name: { hi: "नई स्लेट और खड़िया", en: "New slate and chalk" }
    quantity: { hi: "1-1", en: "1 each" }
    isEssential: true
    substitute: { hi: "नई कॉपी और मोटी पेंसिल", en: "A new notebook and a thick pencil" }
  - id: first-book
    name: { hi: "वर्णमाला की पुस्तक", en: "Alphabet book" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "चित्रों वाली कोई पुस्तक", en: "Any picture book" }
  - ref: fruit
    quantity: { hi: "2, गुरु के लिए", en: "2, for the teacher" }
  - ref: sweets
steps:
  - id: seat-child
    title: { hi: "बच्चे के साथ बैठें", en: "Sit with your child" }
    illustrationId: kids
    instruction:
      hi: "आप और बच्चा स्नान कर लें। चौकी पर पीला कपड़ा बिछाकर दोनों चित्र रखें, और उनके आगे स्लेट, खड़िया और पुस्तक। चौड़ी थाली में चावल फैला लें। फिर बच्चे को साथ लेकर पूर्व की ओर मुँह करके बैठें। उसे अपनी बाईं ओर बिठाएँ, क्योंकि दीपक दाईं ओर जलेगा।"
      en: "When you and your child have bathed, cover the low stand with yellow cloth and set both pictures on it, with the slate, chalk and book in front. Spread the rice over the wide plate. Then sit facing east with your child on your left, since the lamp will be on your right."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: own-tilak
  - ref: sankalp
  - id: worship-ganesha
    title: { hi: "बच्चे से गणेश जी का पूजन कराएँ", en: "Help your child worship Ganesha" }
    illustrationId: flowers
    instruction:
      hi: "बच्चे को बताएँ कि गणेश जी ने पूरी महाभारत अपने हाथ से लिखी थी। आप गणेश जी को चंदन लगाएँ। फिर बच्चा अपने हाथ से अक्षत और एक फूल चढ़ाए।"
      en: "Tell your child that Ganesha wrote down the whole Mahabharata by hand. Put sandal paste on Ganesha's forehead yourself. Then let the child offer some rice and a flower."
    mantraId: vakratunda-mantra
    pauseSec: 20
  - id: worship-saraswati
    title: { hi: "माँ सरस्वती का पूजन कराएँ", en: "Worship Saraswati together" }
    illustrationId: flowers
    instruction:
      hi: "बच्चे को चित्र में माँ सरस्वती की वीणा और पुस्तक दिखाएँ। माँ को चंदन लगाएँ, और बच्चे से दो फूल चरणों में रखवाएँ। फिर बच्चे के साथ हाथ जोड़कर वंदना सुनें।"
      en: "Show your child the book and the veena, the lute, in Saraswati's hands. Give the goddess sandal paste, and have the child lay two flowers at her feet. Then both join your palms and listen to her praise."
    mantraId: saraswati-dhyana
    pauseSec: 15
  - id: worship-slate
    title: { hi: "पट्टी और पुस्तक पूजें", en: "Honour the slate and book" }
    illustrationId: scripture
    instruction:
      hi: "स्लेट के चौखटे और पुस्तक पर चंदन की बिंदी लगाएँ, और खड़िया पर कलावा लपेट दें। बच्चा उन पर एक फूल रखे और पुस्तक को माथे से लगाए। उसे समझाएँ कि पुस्तकों को आदर से रखते हैं।"
      en: "Dot the slate's frame and the book with sandal paste, and wind a little red thread round the chalk. The child puts a flower on them and touches the book to the forehead. Explain that we always treat books with respect."
    mantraId: saraswati-pustaka-pujan
    pauseSec: 30
  - id: greet-teacher
    title: { hi: "गुरु को प्रणाम कराएँ", en: "Bow to the teacher" }
    illustrationId: namaste
    instruction:
      hi: "जो आज अक्षर लिखवाएँगे, वही बच्चे के पहले गुरु हैं, चाहे माँ हों, पिता, दादा-दादी या शिक्षक। बच्चा उन्हें एक फूल देकर उनके पैर छुए। गुरु उसे अपनी गोद में या पास बिठा लें।"
      en: "Whoever guides the writing today is the child's first guru, whether parent, grandparent or teacher. The child gives them a flower and touches their feet. The guru then takes the child on their lap or close beside them."
    mantraId: guru-vandana-mantra
  - id: say-first-prayer
    title: { hi: "पहली प्रार्थना बुलवाएँ", en: "Say the learner's prayer" }
    illustrationId: kids
    instruction:
      hi: "अब बच्चा माँ सरस्वती से कहेगा कि आज से मेरी पढ़ाई आरंभ हो रही है। यह श्लोक तीन बार आएगा। पहली बार सुनें, फिर बच्चा जितना बोल सके, साथ बोले।"
      en: "Now the child tells Saraswati: today I begin to learn. The verse will come three times. Listen the first time, then let your child join in with as much as they can."
    mantraId: saraswati-vidyarambha
    repeatCount: 3
    pauseSec: 6
  - id: write-in-rice
    title: { hi: "चावल पर ॐ लिखवाएँ", en: "Trace Om in the rice" }
    illustrationId: scripture
    instruction:
      hi: "चावल की थाली बच्चे के सामने रखें। उसकी तर्जनी हल्के से पकड़कर पहले ॐ, फिर श्री लिखवाएँ। रीति दाएँ हाथ की है, पर बच्चा बायाँ हाथ चलाता हो तो वही ठीक है। ध्यान रखें कि वह चावल मुँह या नाक में न डाले।"
      en: "Put the plate of rice in front of the child. Gently holding their index finger, trace Om and then Shri. The right hand is customary, but a left-handed child may use the left. See that no rice goes into the mouth or nose."
    mantraId: first-letters-mantra
  - id: write-on-slate
    title: { hi: "पट्टी पर पहले अक्षर", en: "Write the first letters" }
    illustrationId: scripture
    instruction:
      hi: "अब बच्चे को खड़िया पकड़ाकर स्लेट पर अ, आ, इ, ई लिखवाएँ। हर अक्षर पर उँगली रखकर तीन बार बोलें और बच्चा दोहराए। चाहें तो उसके नाम का पहला अक्षर भी लिखवाएँ। टेढ़े अक्षरों पर भी खूब शाबाशी दें।"
      en: "Now help the child hold the chalk and write the first four letters of the Hindi alphabet, or of the language they will study. Point to each and say it three times for the child to repeat. Add the first letter of their name if you like. Praise every letter, however wobbly."
  - id: honour-letters
    title: { hi: "लिखे अक्षरों का पूजन", en: "Honour the written letters" }
    illustrationId: flowers
    instruction:
      hi: "इन अक्षरों में अब माँ सरस्वती का वास है। स्लेट को चौकी पर रखें और बच्चे से उस पर अक्षत और फूल चढ़वाएँ। आज इन्हें मिटाएँ नहीं।"
      en: "Saraswati now lives in these letters. Put the slate back on the stand and let the child offer it rice and a flower. Do not rub them out today."
    mantraId: saraswati-pavaka-mantra
    pauseSec: 15
  - ref: offer-deep
  - ref: offer-naivedya
  - ref: sing-aarti
    title: { hi: "माँ सरस्वती की आरती", en: "Sing Saraswati's aarti" }
    textId: saraswati-aarti
    instruction:
      hi: "आरती के लिए खड़े हों और घंटी बजाने का काम बच्चे को दें। दीपक केवल कोई बड़ा ही तश्तरी समेत उठाए और बच्चे तथा कपड़ों से दूर रखकर घड़ी की दिशा में घुमाए। आरती के बाद उसे वापस रख दें।"
      en: "Stand for the aarti, and give your child the job of ringing the bell. Only an adult lifts the lamp by its saucer and circles it clockwise, clear of the child and of clothing. Put it back when the song ends."
  - id: thank-teacher
    title: { hi: "गुरु-दक्षिणा दिलवाएँ", en: "Thank the teacher" }
    illustrationId: prasad
    instruction:
      hi: "बच्चा दोनों हाथों से गुरु को फल भेंट करे और घर के बड़ों को प्रणाम करे। गुरु उसके सिर पर हाथ रखकर आशीर्वाद दें। हो सके तो आज किसी और बच्चे को भी कॉपी और पेंसिल दिलवाएँ।"
      en: "With both hands, the child gives the fruit to the guru, then bows to the elders. The guru lays a hand on the child's head in blessing. If you can, give another child a notebook and pencil today."
  - ref: kshama-prarthana
  - ref: share-prasad
provenance:
  note:
    hi: "देवपूजन, गुरु को प्रणाम, सरस्वती की प्रार्थना, अक्षर लिखना और लिखे अक्षरों का पूजन, यह क्रम संस्कारप्रकाश (गीता प्रेस) के अक्षरारंभ के मंत्रों से मिलाया गया है। उसका हवन और आचार्यों का आवाहन छोड़ दिया गया है, और गुरु तथा सरस्वती के अधिक प्रचलित श्लोक लिए गए हैं। चावल पर लिखना और केवल चार अक्षर लिखवाना घरों की रीति के अनुसार है।"
    en: "The order of worshipping the deities, bowing to the teacher, praying to Saraswati, writing and honouring the letters was compared with the mantras of the first-letters rite in Samskara Prakash (Gita Press). Its fire offering and invocation of the ancient teachers are left out, and better-known verses to the guru and Saraswati are used. Tracing in rice and writing only four letters follow household custom."
