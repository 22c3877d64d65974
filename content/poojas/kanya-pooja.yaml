title: { hi: "कन्या पूजन", en: "Kanya Pooja" }
aliases: ["kanya pujan", "kanjak", "kanjak puja", "ashtami puja", "navami puja", "kumari puja", "kanya bhoj", "कंजक", "कन्या भोज", "अष्टमी पूजन"]
category: festival
deity: durga
durationMin: 60
timeOfDay: morning
festivalId: durga-ashtami
overview:
  hi: "नवरात्र की अष्टमी या नवमी को दो से दस वर्ष की कन्याओं को माँ दुर्गा का रूप मानकर उनके पैर धोए जाते हैं और हलवा, पूरी और काले चने खिलाए जाते हैं। रीति नौ कन्याओं और एक बालक की है, जिसे लांगुरा या बटुक कहते हैं, पर एक कन्या का पूजन भी पूरा माना जाता है। बच्चों को उनके माता-पिता से पूछकर बुलाएँ और भोजन बिना प्याज़-लहसुन के पहले ही बना लें। यह उत्तर भारतीय घरों की विधि है; दिन अपने परिवार की रीति से चुनें।"
  en: "On the eighth or ninth day of Navratri, girls aged two to ten are honoured as Durga herself: their feet are washed and they are fed halwa, puri and black chickpeas. Custom asks for nine girls and one boy, called the langura, but the rite is held complete with even one girl. Invite them through their parents, and cook beforehand, without onion or garlic. This is North Indian household practice; keep whichever day your family keeps."
sankalpPurpose:
  original: "श्रीदुर्गाप्रीत्यर्थं नवरात्रपूजाङ्गत्वेन कुमारीपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प माँ दुर्गा की प्रसन्नता के लिए नवरात्र की पूजा के अंग के रूप में कन्याओं का पूजन करने का है।"
    en: "I resolve to honour young girls as part of the Navratri worship, that Durga may be pleased."
samagri:
  - id: durga-image
    name: { hi: "माँ दुर्गा की मूर्ति या चित्र", en: "Durga idol or picture" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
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
  - ref: roli
  - ref: akshat
    quantity: { hi: "4 बड़े चम्मच", en: "4 tbsp" }
  - ref: kalava
  - ref: flowers
    quantity: { hi: "15", en: "15" }
  - id: guest-mat
    name: { hi: "बच्चों के बैठने की दरी", en: "Rug for the children" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "साफ़ चादर", en: "A clean sheet" }
  - id: basin
    name: { hi: "परात और गुनगुने पानी का जग", en: "Basin and a jug of lukewarm water" }
    quantity: { hi: "1-1", en: "1 each" }
    isEssential: true
  - ref: towel
    quantity: { hi: "2", en: "2" }
    isEssential: true
  - id: halwa
    name: { hi: "सूजी का हलवा", en: "Semolina halwa" }
    quantity: { hi: "लगभग 1 किलो", en: "About 1 kg" }
    isEssential: true
    substitute: { hi: "खीर", en: "Kheer (rice pudding)" }
  - id: puri
    name: { hi: "पूरियाँ", en: "Puris (fried breads)" }
    quantity: { hi: "25", en: "25" }
    isEssential: true
  - id: black-gram
    name: { hi: "सूखे छौंके काले चने", en: "Black chickpeas (kala chana), cooked dry" }
    quantity: { hi: "4 कटोरी", en: "4 cups" }
    isEssential: true
    substitute: { hi: "काबुली चने", en: "Ordinary chickpeas" }
  - id: plates
    name: { hi: "थालियाँ और पानी के गिलास", en: "Plates and cups of water" }
    quantity: { hi: "हर बच्चे के लिए 1, और 1 भोग के लिए", en: "1 per child, and 1 for the offering" }
    isEssential: true
  - ref: coconut
    quantity: { hi: "1", en: "1" }
    isEssential: false
  - id: chunri
    name: { hi: "छोटी लाल चुनरी", en: "Small red scarves" }
    quantity: { hi: "हर कन्या के लिए 1", en: "1 per girl" }
    isEssential: false
    substitute: { hi: "लाल रिबन", en: "Red ribbons" }
  - id: gifts
    name: { hi: "उपहार, जैसे चूड़ियाँ या पेंसिल", en: "Gifts, such as bangles or pencils" }
    quantity: { hi: "हर बच्चे के लिए 1", en: "1 per child" }
    isEssential: false
  - ref: fruit
    quantity: { hi: "हर बच्चे के लिए 1", en: "1 per child" }
  - ref: coins
    quantity: { hi: "हर बच्चे के लिए, श्रद्धा के अनुसार", en: "For each child, as you wish" }
steps:
  - ref: get-ready
    instruction:
      hi: "स्नान करके हलवा, पूरी और चने बना लें, पर चखें नहीं। बच्चों के लिए दरी बिछाकर पास में परात, गुनगुना पानी और अँगोछे रख दें। फिर पूजा की थाली और जल का लोटा लेकर माँ दुर्गा की मूर्ति या चित्र के सामने आसन पर बैठें। आपके यहाँ आज हवन होता हो, तो वह कन्याओं के आने से पहले कर लें।"
      en: "Bathe, and cook the halwa, puris and chickpeas without tasting them. Spread the rug for the children, with the basin, lukewarm water and towels nearby. Then sit on your mat before Durga's idol or picture, with your plate of offerings and pot of water. If your family holds a fire offering today, do that before the girls arrive."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: worship-durga
    title: { hi: "पहले माँ दुर्गा को पूजें", en: "Worship Durga first" }
    illustrationId: flowers
    instruction:
      hi: "माँ अष्टमी को महागौरी और नवमी को सिद्धिदात्री के रूप में पूजी जाती हैं। दाईं अनामिका से उन्हें रोली लगाएँ, फिर अक्षत, दो फूल और नारियल चरणों में रखें।"
      en: "On the eighth day the Mother is worshipped as Mahagauri, and on the ninth as Siddhidatri. Mark her forehead with roli, the red powder, using your right ring finger. Lay rice, two flowers and the coconut at her feet."
    mantraId: sarva-mangala-mantra
    pauseSec: 15
  - id: offer-halwa-puri
    title: { hi: "हलवा, पूरी और चने का भोग", en: "Offer halwa, puri and chickpeas" }
    illustrationId: prasad
    instruction:
      hi: "पहली थाली माँ की है। दो पूरियों पर थोड़ा हलवा और चने रखकर उनके सामने रखें और दाएँ हाथ से चारों ओर जल फेरें। अब रसोई का सारा भोजन प्रसाद है।"
      en: "The first plate is the Mother's. Put a little halwa and a few chickpeas on two puris, set them before her, and circle the plate with water from your right hand. All the food you have cooked is now prasad, her blessing."
    mantraId: naivedya-offering
    pauseSec: 30
  - id: welcome-girls
    title: { hi: "कन्याओं का स्वागत करें", en: "Welcome the girls" }
    illustrationId: kids
    instruction:
      hi: "किसी बड़े को दीपक के पास छोड़कर द्वार पर जाएँ; अकेले हों तो दीपक शांत कर दें। हाथ जोड़कर, जय माता दी कहते हुए बच्चों और उनके माता-पिता को भीतर लाएँ। बच्चों को दीपक से दूर, दरी पर एक पंक्ति में बैठाएँ।"
      en: "Leave an adult by the lamp, or put it out if you are alone, and go to the door. Greet the children and their parents with joined palms, saying Jai Mata Di. Seat the children in a row on the rug, well away from the lamp."
    mantraId: devi-namaskara
  - id: wash-feet
    title: { hi: "कन्याओं के पैर धोएँ", en: "Wash their feet" }
    illustrationId: water
    instruction:
      hi: "बारी-बारी से हर बच्चे के पैर परात में रखवाकर गुनगुने पानी से धोएँ और अँगोछे से पोंछें। कोई झिझके तो ज़ोर न दें, केवल हाथ जोड़ लें। फिर फ़र्श पर गिरा पानी पोंछकर अपने हाथ साबुन से धो लें।"
      en: "One child at a time, pour lukewarm water over their feet in the basin and dry them with the towel. If a child is shy, do not insist; simply join your palms. Then wipe up any spills and wash your hands with soap."
    mantraId: diwali-lakshmi-padya
  - id: apply-tilak
    title: { hi: "तिलक लगाएँ", en: "Give each a tilak" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका से हर कन्या के माथे पर रोली का तिलक करें और आँखें बचाकर दो-चार अक्षत लगाएँ। साथ आए बालक को भी तिलक करें। वह माँ के रक्षक भैरव या हनुमान जी का रूप माना जाता है।"
      en: "With your right ring finger, put a mark of roli on each girl's forehead and press on a few grains of rice, minding her eyes. Do the same for the boy. He stands for Bhairava or Hanuman, the Mother's guardians."
    mantraId: devi-kaumari-stuti
  - id: tie-kalava
    title: { hi: "कलावा बाँधें", en: "Tie the red thread" }
    illustrationId: thali
    instruction:
      hi: "हर बच्चे की दाईं कलाई पर कलावा बाँधें। गाँठ इतनी ढीली रहे कि धागे के नीचे आपकी एक उँगली चली जाए।"
      en: "Tie kalava, the red thread, on each child's right wrist. Leave it loose enough to slip one of your fingers underneath."
    mantraId: raksha-sutra-mantra
  - id: offer-chunri
    title: { hi: "चुनरी ओढ़ाएँ", en: "Drape the red scarves" }
    illustrationId: kids
    instruction:
      hi: "दोनों हाथों से हर कन्या के सिर या कंधों पर लाल चुनरी ओढ़ाएँ, जैसे माँ को ओढ़ाते हैं। उसे गले में न बाँधें।"
      en: "With both hands, lay a red scarf over each girl's head or shoulders, just as you would for the Goddess. Do not tie it round her neck."
    mantraId: durga-vastra-offering
  - id: honour-nine-forms
    title: { hi: "कन्याओं में नवदुर्गा को पूजें", en: "Honour the nine Durgas in them" }
    illustrationId: flowers
    instruction:
      hi: "मंत्र में माँ के नौ नाम आएँगे। हर कन्या के हाथ में एक फूल दें और भाव रखें कि वही रूप आपके सामने बैठा है। कन्याएँ कम हों तो बचे नामों के फूल माँ को चढ़ा दें।"
      en: "The mantra names the Mother's nine forms. Give each girl a flower, seeing one of those forms seated before you. If there are fewer than nine girls, offer the remaining flowers to Durga's image."
    mantraId: durga-navadurga-smarana
  - ref: sing-aarti
    title: { hi: "माँ और कन्याओं की आरती", en: "Sing the aarti" }
    instruction:
      hi: "दीपक शांत किया था तो फिर जला लें। तश्तरी समेत उसे पहले माँ के आगे घुमाएँ, फिर दो कदम दूर से कन्याओं की ओर; लौ चुनरियों के पास न जाए। घंटी किसी बच्चे को बजाने दें। आरती के बाद दीपक बच्चों की पहुँच से दूर रखें।"
      en: "Relight the lamp if you put it out. Holding it by the saucer, circle it before the Mother, and then towards the girls from two paces away, never near their scarves. Let a child ring the bell. Afterwards, set the lamp out of the children's reach."
    textId: ambe-aarti
    pauseSec: null
  - id: serve-meal
    title: { hi: "भोजन कराएँ", en: "Serve the meal" }
    illustrationId: prasad
    instruction:
      hi: "पहले माता-पिता से पूछ लें कि किसी को गेहूँ, दूध, चने या मेवे से एलर्जी तो नहीं। हर थाली में पूरी, हलवा और चने परोसें; छोटे बच्चों के चने मसल दें और साबुत मेवे न दें। वे जितना चाहें उतना खाएँ, बचा हुआ साथ ले जा सकते हैं। सब खा चुकें, तब आगे बढ़ें।"
      en: "First ask the parents about allergies to wheat, milk, chickpeas or nuts. Serve puri, halwa and chickpeas on each plate, mashing the chickpeas and leaving out whole nuts for little ones. Let them eat only what they want and take the rest home. Go on when everyone has finished."
    mantraId: devi-kshudha-stuti
  - id: give-gifts
    title: { hi: "दक्षिणा और उपहार दें", en: "Give the gifts" }
    illustrationId: thali
    instruction:
      hi: "बच्चों के हाथ धुलवाएँ। फिर हर एक को दोनों हाथों से फल, उपहार और दक्षिणा दें, सबको बराबर। बहुत छोटे बच्चों के सिक्के और छोटी चीज़ें उनके माता-पिता को पकड़ाएँ।"
      en: "Help the children wash their hands. Then, with both hands, give each one fruit, a gift and a little money, the same for all. For the very young, hand coins and small things to a parent."
    mantraId: dakshina-offering
  - id: take-blessings
    title: { hi: "चरण छूकर आशीर्वाद लें", en: "Ask their blessing" }
    illustrationId: namaste
    instruction:
      hi: "हर कन्या के हाथ में थोड़े अक्षत दें। उनके चरण छूकर सिर झुकाएँ और कहें कि वे अक्षत आपके सिर पर या आँचल में डाल दें। यही माँ का आशीर्वाद है।"
      en: "Put a few grains of rice in each girl's hand. Touch her feet, bow, and ask her to drop the rice on your head or into your scarf. This is the Mother's own blessing."
    mantraId: devi-stri-rupa-stuti
  - ref: kshama-prarthana
    mantraId: kshama-prarthana-devi
  - id: see-girls-off
    title: { hi: "विदा करके प्रसाद लें", en: "See them off, then eat" }
    illustrationId: kids
    instruction:
      hi: "दीपक के पास कोई न रुके तो उसे शांत कर दें। माँ का जयकारा लगाते हुए बच्चों को द्वार तक पहुँचाएँ और उनके अपने बड़ों को सौंपें। फिर नारियल फोड़कर परिवार के साथ प्रसाद लें। आपका नवरात्र का व्रत आज पूरा होता हो तो इसी से खोलें।"
      en: "Put out the lamp if no one is staying beside it. Walk the children to the door with a cheer for the Mother, and hand each one over to their own adult. Then break the coconut and share the prasad with your family. If your Navratri fast ends today, break it with this food."
    mantraId: samarpana-mantra
provenance:
  note:
    hi: "आरंभ गीता प्रेस के नित्यकर्म-पूजाप्रकाश की सामान्य विधि पर आधारित है। कन्याओं के पूजन का क्रम केवल उत्तर भारतीय घरों की प्रचलित रीति से है। स्तुतियाँ दुर्गा सप्तशती से अर्थ देखकर चुनी गई हैं; पुरोहित हर आयु की कन्या के लिए अलग मंत्र भी पढ़ते हैं।"
    en: "The opening follows the general order of Nitya Karma Puja Prakash (Gita Press). The order of honouring the girls rests on common North Indian practice alone. The verses of praise were chosen from the Durga Saptashati for their meaning; priests also recite a separate mantra for a girl of each age."
