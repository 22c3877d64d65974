title: { hi: "जन्माष्टमी पूजा", en: "Janmashtami Pooja" }
aliases: ["krishna janmashtami puja", "janmastami", "gokulashtami", "krishna's birthday", "krishna janmotsav", "laddu gopal abhishek", "कृष्ण जन्माष्टमी", "कान्हा का जन्म"]
category: festival
deity: krishna
durationMin: 60
timeOfDay: midnight
festivalId: janmashtami
overview:
  hi: "श्री कृष्ण का जन्म आधी रात को हुआ था, इसलिए यह पूजा उससे लगभग बीस मिनट पहले आरंभ करें। खीरे का डंठल काटकर जन्म कराया जाता है, फिर लड्डू गोपाल का अभिषेक और शृंगार करके माखन-मिश्री का भोग लगाते और झूला झुलाते हैं। यह उत्तर भारतीय रीति है; कोई परिवार व्रत इसी प्रसाद से खोलता है, कोई अगली सुबह। बच्चे, बुज़ुर्ग, गर्भवती या दूध पिलाने वाली माताएँ, मधुमेह के रोगी, अस्वस्थ और नियमित दवा लेने वाले लोग व्रत न रखें।"
  en: "Krishna was born at midnight, so begin about twenty minutes before it. His birth is enacted by cutting the stalk of a cucumber; then the baby is bathed, dressed, fed butter and sugar, and rocked in his swing. This is North Indian practice; some families end the day's fast with this food, others next morning. Children, the elderly, and anyone pregnant, breastfeeding, diabetic, unwell or on regular medicine should not fast."
sankalpPurpose:
  original: "श्रीकृष्णप्रीत्यर्थं श्रीकृष्णजन्माष्टम्यां देवकीसहितस्य श्रीबालकृष्णस्य पूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प जन्माष्टमी पर श्री कृष्ण की प्रसन्नता के लिए माता देवकी सहित बालकृष्ण का पूजन करने का है।"
    en: "On Janmashtami I resolve to worship the infant Krishna with his mother Devaki, that he may be pleased."
samagri:
  - id: gopal-idol
    name: { hi: "लड्डू गोपाल की धातु की मूर्ति", en: "Metal idol of the baby Krishna" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "छोटा चित्र; स्नान उसके आगे पात्र में कराएँ", en: "A small picture, with the baths poured into a dish before it" }
  - id: swing
    name: { hi: "छोटा झूला", en: "Small swing or cradle" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कपड़ा बिछी टोकरी", en: "A basket lined with cloth" }
  - id: gopal-clothes
    name: { hi: "नई पीली पोशाक", en: "New yellow outfit for the idol" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "पीले कपड़े का नया टुकड़ा", en: "A new piece of yellow cloth" }
  - id: gopal-ornaments
    name: { hi: "मुकुट, मोरपंख, माला और बाँसुरी", en: "Crown, peacock feather, necklace and flute" }
    quantity: { hi: "1-1", en: "1 each" }
    isEssential: false
    substitute: { hi: "छोटे फूल", en: "Small flowers" }
  - id: cucumber
    name: { hi: "डंठल वाला खीरा", en: "Cucumber with its stalk" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कोई भी खीरा; उसका सिरा काटें", en: "Any cucumber; cut off its tip" }
  - ref: coins
    quantity: { hi: "2, धुले हुए", en: "2, washed" }
  - id: covering-cloth
    name: { hi: "ढकने का साफ़ रूमाल", en: "Clean cloth to veil the idol" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
  - id: bath-dish
    name: { hi: "स्नान का गहरा पात्र", en: "Deep dish for the bath" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: conch
    name: { hi: "बजाने का शंख", en: "Conch for blowing" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "घंटी या थाली बजाएँ", en: "Ring a bell or beat a metal plate" }
  - ref: chowki
  - ref: yellow-cloth
  - ref: asana
  - ref: thali
  - ref: water-pot
    quantity: { hi: "2", en: "2" }
  - ref: spoon
  - ref: empty-bowl
    quantity: { hi: "2", en: "2" }
  - ref: towel
  - ref: bell
  - ref: diya
  - ref: ghee
    quantity: { hi: "5 बड़े चम्मच", en: "5 tbsp" }
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: chandan
  - ref: akshat
  - ref: flowers
    quantity: { hi: "15", en: "15" }
  - ref: tulsi
    quantity: { hi: "7, दिन में तोड़े हुए", en: "7, picked by day" }
  - ref: milk
    quantity: { hi: "2 कटोरी", en: "2 cups" }
  - ref: curd
    quantity: { hi: "4 बड़े चम्मच", en: "4 tbsp" }
  - ref: honey
    quantity: { hi: "2 चम्मच", en: "2 tsp" }
  - ref: sugar
  - id: serving-bowl
    name: { hi: "पंचामृत का कटोरा", en: "Bowl for the panchamrit" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: makhan-mishri
    name: { hi: "माखन-मिश्री", en: "Unsalted butter with rock sugar" }
    quantity: { hi: "आधी कटोरी", en: "Half a cup" }
    isEssential: true
    substitute: { hi: "मलाई और चीनी", en: "Thick cream with sugar" }
  - id: dhaniya-panjiri
    name: { hi: "धनिये की पंजीरी", en: "Coriander panjiri" }
    quantity: { hi: "1 कटोरी", en: "1 cup" }
    isEssential: false
    substitute: { hi: "पिसा धनिया घी में भूनकर बूरा और मेवे मिला लें", en: "Roast ground coriander in ghee, then add fine sugar and nuts" }
  - ref: fruit
  - ref: paan
  - ref: supari
  - ref: clove-cardamom
steps:
  - id: prepare-birth-scene
    title: { hi: "जन्म की झाँकी सजाएँ", en: "Prepare for the birth" }
    illustrationId: kids
    instruction:
      hi: "स्नान करके चौकी पर पीला कपड़ा बिछाएँ और झूला सजाएँ। स्नान के पात्र में खीरा रखें, लड्डू गोपाल को उससे सटाकर लिटाएँ और रूमाल से ढक दें; खीरा माता देवकी के गर्भ का प्रतीक है। सामग्री और जल पास रखकर, पूर्व या उत्तर की ओर मुँह करके बैठें।"
      en: "After bathing, spread the yellow cloth on the low stand and set up the swing. Lay the idol against the cucumber in the bathing dish and cover both with a cloth; the cucumber stands for his mother Devaki's womb. Sit facing east or north, with the offerings and water near you."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: hear-birth-story
    title: { hi: "जन्म की कथा सुनें", en: "Hear the story of this night" }
    illustrationId: scripture
    instruction:
      hi: "मथुरा के राजा कंस ने सुना कि बहन देवकी की आठवीं संतान उसका अंत करेगी, तो उसने देवकी और वसुदेव को कारागार में डाल दिया। भादों की अँधेरी, बरसती आधी रात में वहीं भगवान प्रकट हुए। बेड़ियाँ खुल गईं, पहरेदार सो गए, और वसुदेव जी बालक को टोकरी में रखकर, उफनती यमुना के पार, गोकुल में नंद-यशोदा के घर पहुँचा आए। अब सुनिए कि भगवान जन्म क्यों लेते हैं।"
      en: "King Kamsa of Mathura heard that the eighth child of his sister Devaki would end him, so he imprisoned her with her husband Vasudeva. There, on a dark and rainy midnight, the Lord was born. The chains fell open, the guards slept, and Vasudeva carried the baby in a basket across the flooded Yamuna to Nanda and Yashoda in Gokul. Now hear, in Krishna's own words, why he comes."
    mantraId: krishna-avatara-vachana
    pauseSec: 6
  - id: await-midnight
    title: { hi: "कीर्तन करते हुए प्रतीक्षा करें", en: "Sing until midnight" }
    illustrationId: mala
    instruction:
      hi: "आधी रात होने तक सब मिलकर ताली के साथ कीर्तन करें। मंत्र पूरा हो जाए तो अपने मनपसंद भजन गाते रहें। जन्म की घड़ी आने पर अगले चरण पर जाएँ।"
      en: "Clap and sing his names together as midnight draws near. When the chant ends, carry on with any songs of his that you love. Move to the next step when the hour of birth arrives."
    mantraId: krishna-hare-murare-kirtan
    repeatCount: 5
  - id: cut-cucumber-stalk
    title: { hi: "नाल छेदन करें", en: "Cut the cord" }
    illustrationId: thali
    instruction:
      hi: "जन्म की घड़ी आ गई है, रूमाल हटाएँ। धुले सिक्के के किनारे से खीरे का डंठल काटकर अलग करें, जैसे नवजात की नाल काटी जाती है। खीरा प्रसाद के लिए थाली में रख लें और गोपाल जी को पात्र में बैठा दें।"
      en: "The moment has come, so lift the cloth. With the edge of a washed coin, cut the stalk from the cucumber, as a newborn's cord is cut. Put the cucumber on your plate to share later, and sit the baby up in the dish."
  - id: announce-birth
    title: { hi: "जन्म की बधाई गाएँ", en: "Rejoice at his birth" }
    illustrationId: bell
    instruction:
      hi: "कान्हा आ गए! शंख और घंटी बजाएँ और उन पर पंखुड़ियाँ बरसाएँ। सब मिलकर गाएँ, नंद के आनंद भयो, जय कन्हैया लाल की! हाथी, घोड़ा, पालकी, जय कन्हैया लाल की!"
      en: "Krishna is here! Blow the conch, ring the bell and shower him with petals. Sing out the joy of Nanda's house together: Nand ke anand bhayo, jai Kanhaiya Lal ki!"
    pauseSec: 25
  - id: offer-birth-arghya
    title: { hi: "जन्म का अर्घ्य दें", en: "Welcome him with water" }
    illustrationId: water
    instruction:
      hi: "दाईं हथेली में एक चम्मच जल, ज़रा-सा चंदन और एक फूल लें। माता देवकी की गोद में लेटे कान्हा का ध्यान करें, और मंत्र के बाद यह अर्घ्य उनके सामने दूसरी, साफ़ कटोरी में छोड़ दें।"
      en: "Cup a spoonful of water, a touch of sandal paste and a flower in your right palm. Think of the baby in Devaki's lap, and after the mantra pour this welcome into the second, clean bowl before him."
    mantraId: krishna-janma-arghya
    pauseSec: 8
  - id: bathe-in-milk
    title: { hi: "दूध से स्नान कराएँ", en: "Bathe him in milk" }
    illustrationId: water
    instruction:
      hi: "अब पाँच अमृतों से अभिषेक होगा; हर चीज़ आधी से अधिक भोग के लिए बचा लें। पहले दाएँ हाथ से गोपाल जी पर चम्मच से दूध चढ़ाएँ। घर के सब लोग एक-एक चम्मच चढ़ा सकते हैं। चित्र हो तो उसे बाहर रखकर हर स्नान उसके आगे पात्र में अर्पित करें।"
      en: "Now he is bathed in five nectars; save more than half of each for the food offering. Begin with the milk, spooning it over him with your right hand. Everyone present may pour a spoonful. If you have a picture, stand it outside the dish and pour every bath into the dish before it."
    mantraId: milk-snana-offering
    pauseSec: 25
  - id: bathe-in-curd
    title: { hi: "दही से स्नान कराएँ", en: "Bathe him in yoghurt" }
    illustrationId: water
    instruction:
      hi: "अब एक चम्मच दही चढ़ाएँ। उँगलियों से उसे उनके नन्हे हाथ-पैरों पर हल्के से मल दें।"
      en: "Next comes a spoonful of yoghurt. Smooth it lightly over his little arms and legs with your fingers."
    mantraId: curd-snana-offering
    pauseSec: 10
  - id: bathe-in-ghee
    title: { hi: "घी से स्नान कराएँ", en: "Bathe him in ghee" }
    illustrationId: water
    instruction:
      hi: "तीसरा स्नान घी का है। अलग रखे घी में से आधा चम्मच चढ़ाएँ; दीपक का गरम घी न लें।"
      en: "The third bath is of ghee. Give him half a spoonful of fresh ghee, never the hot ghee from the lamp."
    mantraId: ghee-snana-offering
    pauseSec: 8
  - id: bathe-in-honey
    title: { hi: "शहद से स्नान कराएँ", en: "Bathe him in honey" }
    illustrationId: water
    instruction:
      hi: "अब उनके सिर पर शहद की कुछ बूँदें टपकाएँ और उन्हें चरणों तक बहने दें।"
      en: "Now let a few drops of honey fall on his head and run down to his feet."
    mantraId: honey-snana-offering
    pauseSec: 8
  - id: bathe-in-sugar
    title: { hi: "शक्कर से स्नान कराएँ", en: "Bathe him in sugar" }
    illustrationId: water
    instruction:
      hi: "पाँचवाँ अमृत शक्कर है। दाएँ हाथ से चुटकी भर उन पर बुरक दें, रगड़ें नहीं।"
      en: "Sugar is the fifth nectar. Sprinkle a pinch over him with your right hand, without rubbing it in."
    mantraId: sugar-snana-offering
    pauseSec: 8
  - id: rinse-gopal
    title: { hi: "शुद्ध जल से नहलाएँ", en: "Rinse and dry him" }
    illustrationId: water
    instruction:
      hi: "दूसरे लोटे से धीरे-धीरे जल डालकर सारी चिकनाई धो दें, और अपनी उँगलियाँ व चम्मच भी धो लें। मूर्ति फिसल सकती है, इसलिए दोनों हाथों से उठाएँ। अँगोछे में लपेटकर अच्छी तरह पोंछें।"
      en: "Pour water slowly from the second pot until he is quite clean, and rinse your fingers and the spoon too. He may be slippery, so lift him with both hands. Wrap him in the towel and dry him well."
    mantraId: jala-snana-offering
  - id: dress-gopal
    title: { hi: "नई पोशाक पहनाएँ", en: "Dress him in new clothes" }
    illustrationId: thali
    instruction:
      hi: "लाला को जन्मदिन की नई पीली पोशाक पहनाएँ। फिर उन्हें झूले में ऐसे बैठाएँ कि झुलाने पर गिरें नहीं।"
      en: "Dress the little one in his new yellow birthday clothes. Then seat him snugly in the swing, so that he will not tip when it moves."
    mantraId: vastra-offering
  - id: adorn-gopal
    title: { hi: "शृंगार करें", en: "Adorn him" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका से उनके माथे पर चंदन का तिलक लगाएँ। फिर माला और मुकुट पहनाएँ, मुकुट में मोरपंख लगाएँ और हाथ के पास बाँसुरी रखें।"
      en: "Mark his forehead with sandal paste, using your right ring finger. Then give him his necklace and crown, tuck in the peacock feather, and rest the flute by his hand."
    mantraId: krishna-shringar
  - id: offer-tulsi
    title: { hi: "तुलसी और फूल चढ़ाएँ", en: "Offer tulsi and flowers" }
    illustrationId: flowers
    instruction:
      hi: "कान्हा को सब गहनों से प्यारी तुलसी है। दाएँ हाथ से तीन तुलसी दल और एक फूल उनके चरणों में रखें।"
      en: "Krishna prizes tulsi above all his jewels. With your right hand, put three leaves and a flower at his feet."
    mantraId: vishnu-tulsi-dala
    pauseSec: 8
  - id: honour-family
    title: { hi: "माता-पिता और दाऊ को पूजें", en: "Honour his family" }
    illustrationId: flowers
    instruction:
      hi: "अब झूले के पास छह फूल रखें। ये देवकी और वसुदेव, यशोदा और नंद बाबा, बड़े भाई बलराम और लक्ष्मी जी के लिए हैं। हर फूल के साथ एक नाम लें।"
      en: "Now lay six flowers by the swing. They are for Devaki and Vasudeva, Yashoda and Nanda, his elder brother Balarama, and Lakshmi. Say one name with each flower."
    mantraId: krishna-vasudeva-sutam-vandana
    pauseSec: 15
  - ref: offer-dhoop
  - ref: offer-deep
  - id: offer-makhan-panjiri
    title: { hi: "माखन-मिश्री और पंजीरी का भोग", en: "Offer butter and panjiri" }
    illustrationId: prasad
    instruction:
      hi: "बचे दूध, दही, शहद और चीनी को ज़रा-से घी के साथ कटोरे में मिलाकर पंचामृत बना लें। उसे माखन-मिश्री, धनिये की पंजीरी और फलों के साथ सामने रखें, और हर एक पर तुलसी दल रखें। चारों ओर थोड़ा जल छिड़ककर आँखें बंद करें और माखनचोर को जी भरकर खाने दें।"
      en: "Stir the remaining milk, yoghurt, honey and sugar together with a drop of ghee to make panchamrit. Set it before him with the butter, the coriander sweet and the fruit, and put a tulsi leaf on each. Sprinkle a little water around them, close your eyes, and let the butter thief eat his fill."
    mantraId: vishnu-naivedya
  - ref: offer-tambula
  - ref: offer-dakshina
  - id: rock-swing
    title: { hi: "झूला झुलाएँ", en: "Rock his swing" }
    illustrationId: kids
    instruction:
      hi: "झूला दीपक से दूर रहे। उसकी डोरी पकड़कर बहुत धीरे झुलाएँ, और बारी-बारी से सबको झुलाने दें। साथ में मधुराष्टक गाएँ, जो कहता है कि कान्हा का सब कुछ मधुर है।"
      en: "See that the swing is well clear of the lamp. Draw its cord very gently, and give everyone a turn. As you rock him, sing the Madhurashtakam, which says that everything about him is sweet."
    textId: madhurashtakam
  - ref: sing-aarti
    title: { hi: "कुंजबिहारी की आरती", en: "Sing Krishna's aarti" }
    textId: kunj-bihari-aarti
  - ref: pushpanjali
    mantraId: krishnaya-vasudevaya-mantra
  - ref: pradakshina
    instruction:
      hi: "दीपक से हटकर अपनी जगह पर दाईं ओर से चार बार धीरे-धीरे घूमें और लाला को प्रणाम करें। व्रत से कमज़ोरी लग रही हो तो बैठे-बैठे ही सिर झुका लें।"
      en: "Away from the lamp, turn slowly to your right four times and bow to the child. If fasting has left you light-headed, simply bow where you sit."
    pauseSec: 25
  - ref: kshama-prarthana
  - id: offer-moon-arghya
    title: { hi: "चंद्रमा को अर्घ्य दें", en: "Offer water to the moon" }
    illustrationId: water
    instruction:
      hi: "श्री कृष्ण चंद्रवंश में जन्मे, इसलिए कई घरों में आज चंद्रमा को भी अर्घ्य देते हैं। वह इसी समय के आसपास पूर्व में उगता है; दिखना आवश्यक नहीं। यहीं पूर्व की ओर मुँह करके लोटे से थोड़ा जल अर्घ्य वाली कटोरी में छोड़ें।"
      en: "Krishna was born in the line of the moon, so many homes greet the moon tonight as well. It rises in the east at about this hour, but you need not see it. Face east where you are, and pour a little water from the pot into the second bowl."
    mantraId: chandra-rohini-arghya
  - ref: share-prasad
    instruction:
      hi: "पूजा श्री कृष्ण को समर्पित करके भोग का पंचामृत, पंजीरी, माखन और खीरा बाँटें; आपकी रीति हो तो व्रत इसी से खोलें। एक साल से छोटे बच्चे को शहद वाला पंचामृत न दें। स्नान का जल माथे से लगाएँ और बाकी सुबह बाहर मिट्टी में डाल दें। सोने से पहले लाला को सुलाएँ और दीपक शांत कर दें।"
      en: "Dedicate the pooja to Krishna and share the offered panchamrit, sweets and cucumber, ending your fast now if that is your custom. A baby under one must have no panchamrit, because of the honey. Touch the bath water to your forehead, and pour the rest on to soil in the morning. Before you sleep, tuck Krishna in and put out the lamp."
provenance:
  note:
    hi: "पाँचों स्नान और उपचारों का क्रम गीता प्रेस की शालग्राम पूजा पर आधारित है। श्री कृष्ण और चंद्रमा के अर्घ्य तथा परिवार का पूजन स्तोत्रसंहिता की जन्माष्टमी पूजा में हैं। खीरा, माखन-मिश्री और पंजीरी लोक-रीति हैं, जिन्हें हिंदी समाचार-लेखों के अंशों से मिलाया गया है; झूला और बधाई प्रचलित रीति पर ही आधारित हैं।"
    en: "The five baths and the order of offerings are based on the Gita Press worship of the Shaligram. The water offerings to Krishna and the moon, and the honouring of his family, are in StotraSamhita's Janmashtami pooja. The cucumber, butter and panjiri are folk custom, compared with excerpts of Hindi news articles; the swing and birth cry rest on common practice alone."
