title: { hi: "करवा चौथ पूजा", en: "Karwa Chauth Pooja" }
aliases: ["karva chauth puja", "karwachauth", "karak chaturthi", "chauth mata puja", "moon pooja", "fast for husband", "करवाचौथ", "चौथ माता की पूजा", "चाँद को अर्घ्य"]
category: festival
deity: parvati
durationMin: 50
timeOfDay: evening
festivalId: karwa-chauth
overview:
  hi: "सुहागिनें पति की लंबी आयु की कामना से सूर्योदय से चाँद निकलने तक व्रत रखती हैं; कई घरों में भोर से पहले सास की दी सरगी खाई जाती है। गौरी-पूजन और कथा शाम को, चाँद निकलने से कम से कम एक घंटा पहले आरंभ करें; अर्घ्य चाँद दिखने पर होगा। गर्भवती या दूध पिलाने वाली माताएँ और दुर्बल, रोगी, मधुमेह वाली या नियमित दवा लेने वाली स्त्रियाँ बिना उपवास के पूजा करें। यह उत्तर भारतीय विधि है: थाली फेरना पंजाब की और करवा बदलना उत्तर प्रदेश व राजस्थान की रीति है, जो आपकी हो वही निभाएँ।"
  en: "Married women fast from sunrise to moonrise, praying for their husbands' long life; many first eat sargi, a pre-dawn meal from the mother-in-law. Begin the worship of Gauri and the story in the evening, at least an hour before moonrise; the last steps wait for the moon. If you are pregnant, nursing, frail, diabetic, unwell or on regular medicine, worship without fasting. This is North Indian practice: passing the plates is Punjabi and exchanging karwas belongs to Uttar Pradesh and Rajasthan, so keep whichever is yours."
sankalpPurpose:
  original: "सुखसौभाग्यसुस्थिरश्रीप्राप्तये करकचतुर्थीव्रताङ्गत्वेन सपरिवारगौरीपूजनं चन्द्रार्घ्यदानं च करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प सुख, सौभाग्य और स्थिर समृद्धि की कामना से करवा चौथ के व्रत में शिव-परिवार सहित माँ गौरी का पूजन करने और चंद्रमा को अर्घ्य देने का है।"
    en: "As part of the Karwa Chauth vow, I resolve to worship Gauri with her family and offer water to the moon, seeking happiness, a blessed marriage and lasting prosperity."
samagri:
  - id: karwa-chauth-picture
    name: { hi: "शिव-परिवार वाला करवा चौथ का चित्र", en: "Karwa Chauth picture showing Shiva's family" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "शिव-पार्वती का कोई चित्र", en: "Any picture of Shiva and Parvati" }
  - id: clay-gauri
    name: { hi: "मिट्टी की छोटी गौर", en: "Small clay figure of Gauri" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कलावा लपेटी सुपारी", en: "A betel nut wrapped in red thread" }
  - id: karwa
    name: { hi: "ढक्कन और टोंटी वाले करवे", en: "Karwas (spouted pots) with lids" }
    quantity: { hi: "2", en: "2" }
    isEssential: true
    substitute: { hi: "कटोरी से ढके दो छोटे लोटे", en: "Two small jugs covered with saucers" }
  - id: reeds
    name: { hi: "करवे की सींकें", en: "Reeds for the karwa" }
    quantity: { hi: "4 या 7", en: "4 or 7" }
    isEssential: false
    substitute: { hi: "साफ़ सूखे तिनके", en: "Clean dry grass stalks" }
  - id: wheat
    name: { hi: "गेहूँ के दाने", en: "Wheat grains" }
    quantity: { hi: "आधी कटोरी", en: "Half a cup" }
    isEssential: true
    substitute: { hi: "चावल", en: "Rice" }
  - id: sieve
    name: { hi: "धातु की छलनी", en: "Metal sieve" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: shringar
    name: { hi: "सुहाग की चीज़ें: चुनरी, चूड़ी, बिंदी, मेहंदी", en: "Red scarf, bangles, bindi and henna" }
    quantity: { hi: "1 सेट", en: "1 set" }
    isEssential: true
  - id: pua-puri
    name: { hi: "पुए या मठरी, पूरी और हलवा", en: "Pua fritters or mathri, puris and halwa" }
    quantity: { hi: "10 पुए या मठरी, 8 पूरी और 1 कटोरी हलवा", en: "10 fritters or mathri, 8 puris and a bowl of halwa" }
    isEssential: true
    substitute: { hi: "कोई भी मिठाई और मेवे", en: "Any sweets and dried fruit" }
  - id: bayna-gift
    name: { hi: "सास के लिए वस्त्र या भेंट", en: "Clothes or a gift for your mother-in-law" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
  - id: drinking-water
    name: { hi: "पीने के पानी का गिलास", en: "Glass of drinking water" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: chowki
  - ref: red-cloth
  - ref: asana
  - ref: thali
    quantity: { hi: "2", en: "2" }
  - ref: water-pot
    quantity: { hi: "2, एक करवे भरने के लिए", en: "2, one to fill the karwas" }
  - ref: spoon
  - ref: empty-bowl
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: roli
  - ref: haldi
  - ref: sindoor
  - ref: chandan
  - ref: akshat
  - ref: flowers
  - ref: kalava
  - ref: batasha
  - ref: fruit
  - ref: milk
    quantity: { hi: "2 चम्मच", en: "2 tsp" }
    isEssential: false
  - ref: coins
    quantity: { hi: "2, और बायने के लिए कुछ धन", en: "2, and some money for the gift" }
steps:
  - ref: get-ready
    instruction:
      hi: "शृंगार करके सिर ढकें और सामग्री की थाली के साथ पूर्व की ओर मुँह करके आसन पर बैठें। जल के लोटे बाईं ओर रखें। गर्भवती हों, शिशु को दूध पिलाती हों, कोई रोग हो या चक्कर आ रहा हो, तो चाँद की राह न देखें, अभी कुछ खा-पी लें। पूजा तब भी पूरी होती है।"
      en: "Dress in your festive clothes, cover your head, and sit on your mat facing east with your plate of offerings, the pots of water on your left. If you are pregnant, nursing, have an illness or feel dizzy, do not wait for the moon, but drink and eat something now. You can still do the pooja."
  - id: arrange-altar
    title: { hi: "चौथ माता की चौकी लगाएँ", en: "Set up the altar" }
    illustrationId: thali
    instruction:
      hi: "चौकी पर लाल कपड़ा बिछाकर करवा चौथ का चित्र टिकाएँ। उसके आगे थोड़े अक्षत पर मिट्टी की गौर बैठाएँ। आज माँ पार्वती ही चौथ माता के रूप में पूजी जाती हैं।"
      en: "Spread the red cloth on the low stand and prop up the Karwa Chauth picture. In front of it, seat the clay Gauri on a little rice. She is Parvati, worshipped today as Chauth Mata."
  - id: fill-karwas
    title: { hi: "करवे भरें", en: "Fill the karwas" }
    illustrationId: kalash
    instruction:
      hi: "दोनों करवों में जल भरकर एक-एक सिक्का डालें और गले में कलावा बाँधें। गेहूँ के तेरह दाने कथा के लिए बचाकर बाकी गेहूँ और बताशे ढक्कनों में रखें और टोंटी में सींकें लगाएँ। दोनों करवे चौकी के आगे रखें; एक आपका है और एक गौर माता का।"
      en: "Fill both karwas, the spouted pots, with water, drop a coin in each and tie red thread round their necks. Keep thirteen grains of wheat for the story, heap the rest on the lids with the sugar drops, and stand the reeds in the spouts. Set them before the altar: one is yours, and one is Gauri's."
  - ref: light-lamp
  - ref: achamana
    instruction:
      hi: "बाएँ हाथ से चम्मच भर जल दाईं हथेली में लें। निर्जल व्रत हो तो जल पिएँ नहीं, पहले तीन नामों पर उसे कटोरी में छोड़ती जाएँ; व्रत न हो तो तीन बार पी लें। चौथे नाम पर हाथ धो लें।"
      en: "With your left hand, spoon a little water into your right palm. If you are fasting without water, do not sip it, but let it fall into the bowl at each of the first three names; otherwise sip three times. At the fourth name, rinse your hand."
  - ref: pavitrikarana
  - ref: sankalp
  - id: worship-ganesha
    title: { hi: "गणेश जी को पूजें", en: "Worship Ganesha" }
    illustrationId: tilak
    instruction:
      hi: "चौथ गणेश जी की तिथि है, इसलिए पहली पूजा उनकी है। चित्र में उन्हें दाईं अनामिका से रोली लगाएँ, फिर अक्षत और एक फूल चढ़ाएँ।"
      en: "The fourth day of the moon is Ganesha's own, so he comes first. Find him in the picture and mark him with roli, the red powder, using your right ring finger. Offer him rice and one flower."
    mantraId: vakratunda-mantra
    pauseSec: 12
  - id: invite-gauri
    title: { hi: "माँ गौरी का आवाहन करें", en: "Invite Gauri" }
    illustrationId: flowers
    instruction:
      hi: "हाथ जोड़कर माँ गौरी को बुलाएँ। एक फूल से गौर पर जल का हल्का छींटा दें। फिर दाएँ हाथ से हल्दी, रोली, अक्षत और वही फूल चढ़ाएँ।"
      en: "Join your palms and invite Mother Gauri. With a flower, flick a drop of water onto her clay figure. Then offer turmeric, roli, rice and that flower with your right hand."
    mantraId: gauri-avahana
    pauseSec: 20
  - id: offer-suhag
    title: { hi: "माँ को सुहाग चढ़ाएँ", en: "Offer her a bride's adornments" }
    illustrationId: tilak
    instruction:
      hi: "माँ को चुनरी ओढ़ाएँ और दाईं अनामिका से सिंदूर चढ़ाकर उँगली धो लें। चूड़ी, बिंदी और मेहंदी उनके पास रखें। मंत्र के साथ अपने सुहाग के लिए प्रार्थना करें।"
      en: "Drape the red scarf over Gauri, offer her sindoor, the vermilion, with your right ring finger, and rinse the finger. Lay the bangles, bindi and henna beside her. With the mantra, pray for your marriage."
    mantraId: gauri-karwa-chauth-prarthana
    pauseSec: 30
  - id: worship-shiva-kartikeya
    title: { hi: "शिव जी और कार्तिकेय को पूजें", en: "Worship Shiva and Kartikeya" }
    illustrationId: flowers
    instruction:
      hi: "अब चित्र में शिव जी और उनके पुत्र कार्तिकेय को चंदन लगाएँ और अक्षत व एक-एक फूल चढ़ाएँ। प्रार्थना करें कि आप दोनों का साथ भी शिव-पार्वती जैसा रहे।"
      en: "Now put sandal paste on Shiva and his son Kartikeya in the picture, and offer each some rice and a flower. Pray that the two of you may be as close as Shiva and Parvati."
    mantraId: shiv-parvati-vandana
    pauseSec: 15
  - id: worship-karwas
    title: { hi: "करवों का पूजन करें", en: "Worship the karwas" }
    illustrationId: kalash
    instruction:
      hi: "दाईं अनामिका से दोनों करवों पर रोली का स्वस्तिक बनाएँ। अपने करवे पर तेरह बिंदियाँ भी लगाएँ। फिर दोनों पर अक्षत और फूल चढ़ाएँ।"
      en: "With your right ring finger, draw a swastika, the sign of well-being, in roli on both karwas. Add thirteen dots to your own. Then offer rice and a flower to each."
    mantraId: kalash-avahana
    pauseSec: 35
  - ref: offer-dhoop
  - id: offer-pua-puri
    title: { hi: "पुए-पूरी का भोग लगाएँ", en: "Offer the festive food" }
    illustrationId: prasad
    instruction:
      hi: "पहले दो पुए अलग रख लें, एक चंद्रमा के लिए और एक व्रत खोलने के लिए। बाकी पुए या मठरी, पूरी, हलवा और फल दूसरी थाली में सजाकर माँ के आगे रखें। दाएँ हाथ से चारों ओर जल फेरकर हाथ जोड़ें।"
      en: "First put two fritters aside, one for the moon and one for breaking your fast. Arrange the other fritters or mathri, the puris, halwa and fruit on the second plate, and set it before Gauri. Circle it with water from your right hand and join your palms."
    mantraId: naivedya-offering
    pauseSec: 30
  - id: hear-katha
    title: { hi: "करवा चौथ की कथा सुनें", en: "Hear the story" }
    illustrationId: scripture
    instruction:
      hi: "गेहूँ के तेरह दाने दाईं मुट्ठी में लेकर कथा सुनें और बीच-बीच में हुंकारा भरें। कथा के बाद ये दाने पल्लू में बाँध लें; रात को अर्घ्य में काम आएँगे।"
      en: "Hold thirteen grains of wheat in your right fist as you listen, murmuring now and then to show that you follow. Afterwards, knot the grains into the end of your scarf. You will offer them to the moon."
    textId: karwa-chauth-katha
    pauseSec: 15
  - id: hear-ganesha-story
    title: { hi: "गणेश जी की कहानी सुनें", en: "Hear Ganesha's little story" }
    illustrationId: scripture
    instruction:
      hi: "व्रत की कथा के बाद गणेश जी की कहानी कही जाती है। एक निर्धन, नेत्रहीन बुढ़िया की पूजा से प्रसन्न होकर गणेश जी ने कहा, माई, एक वर माँग ले। वह बोली, मैं अपनी आँखों से पोते को सोने के कटोरे में दूध पीते देखूँ। गणेश जी हँसे कि तूने तो एक में सब माँग लिया, और सब दे दिया; जैसे उस पर कृपा की, वैसे सब पर करें।"
      en: "A short tale of Ganesha always follows. Pleased with a poor, blind old woman, he offered her a single wish. She said, let me see my grandson drinking milk from a golden bowl. Ganesha laughed, for she had asked for sight, family and wealth in one, and he gave it all; may he be as kind to everyone."
    mantraId: ganesh-mantra
    pauseSec: 6
  - id: pass-thalis
    title: { hi: "थाली फेरें", en: "Pass the plates" }
    illustrationId: thali
    instruction:
      hi: "पंजाबी रीति में सुहागिनें घेरे में बैठकर, वीरो कुड़िए करवड़ा गाते हुए, अपनी थालियाँ सात फेरों में एक-दूसरे को बढ़ाती हैं। जलता दीपक थाली से बाहर रखें और अपनी थाली लौटने पर एक फेरा गिनें। अकेली हों तो भोग की थाली माँ के आगे सात बार घुमाएँ। यह आपकी रीति न हो तो आगे बढ़ें।"
      en: "In Punjabi homes, the women sit in a circle and pass their plates round seven times, singing Veero kudiye karvada. Keep burning lamps off the plates, and count one round each time yours comes back. If you are alone, circle the plate of food seven times before Gauri. If this is not your custom, go on."
  - id: exchange-karwas
    title: { hi: "करवा बदलें", en: "Exchange the karwas" }
    illustrationId: kalash
    instruction:
      hi: "अपना करवा दोनों हाथों से दूसरी सुहागिन को दें और उसका लें। कहें: करवा ले, करवा ले, सदा सुहागिन करवा ले। ऐसा सात बार करें। अकेली हों तो इसी तरह गौर माता के करवे से अपना करवा बदलें।"
      en: "With both hands, give your karwa to another married woman and take hers. Say: karwa le, karwa le, sada suhagin karwa le, which means, take the karwa and be ever blessed in marriage. Do this seven times. If you are alone, exchange yours with Gauri's in the same way."
  - ref: sing-aarti
    title: { hi: "माँ गौरी की आरती", en: "Sing Gauri's aarti" }
    textId: parvati-aarti
  - id: receive-suhag
    title: { hi: "माँ से सुहाग लें", en: "Receive Gauri's sindoor" }
    illustrationId: tilak
    instruction:
      hi: "गौर पर चढ़े सिंदूर में से थोड़ा दाईं अनामिका से लें और अपनी माँग में लगाएँ। इसे सुहाग लेना कहते हैं। फिर उँगली धो लें।"
      en: "With your right ring finger, take a little of the sindoor that you offered to Gauri and put it in your parting. In this way she shares her own good fortune with you. Then rinse your finger."
    mantraId: devi-saubhagya-prarthana
    pauseSec: 15
  - ref: kshama-prarthana
    mantraId: kshama-prarthana-devi
  - id: give-bayna
    title: { hi: "सास को बायना दें", en: "Give the bayna" }
    illustrationId: thali
    instruction:
      hi: "भोग की थाली में एक करवा, वस्त्र और कुछ धन रखें; यह बायना है। दाएँ हाथ में जल और अक्षत लेकर उस पर घुमाएँ और कटोरी में छोड़ दें। बायना सास या किसी बड़ी स्त्री को देकर चरण छुएँ। वे दूर हों तो उनके नाम से रख दें और बात करके आशीर्वाद लें।"
      en: "Add one karwa, the clothes and some money to the plate of food; this gift is the bayna. Circle a little water and rice over it with your right hand, and drop them in the bowl. Give it to your mother-in-law or another elder woman and touch her feet. If she is far away, set it aside in her name and call for her blessing."
    mantraId: karwa-daan-mantra
  - id: wait-for-moon
    title: { hi: "चाँद की प्रतीक्षा करें", en: "Wait for the moon" }
    illustrationId: diya
    instruction:
      hi: "दीपक अभी शांत कर दें, और बचे हुए करवे का ढक्कन हटाकर उसके जल में थोड़ा दूध मिलाएँ। थाली में करवा, छलनी, दीपक, माचिस, रोली, अक्षत, अलग रखे पुए और पानी का गिलास सजा लें। चाँद निकलने पर थाली लेकर खुली, सुरक्षित जगह जाएँ, तब आगे बढ़ें। बादल हों तो चंद्रोदय के समय के बाद पूर्व की ओर मुँह करके पूजा कर लें।"
      en: "Put out the lamp for now, then take the lid off the remaining karwa and add a little milk. Set the lamp and the karwa on your plate with the sieve, matches, roli, rice, the food you kept aside and a glass of water. When the moon rises, carry it to a safe, open place and go on. If clouds hide the moon, wait until the time of moonrise has passed and face east."
  - id: worship-moon
    title: { hi: "छलनी से चाँद देखें", en: "See the moon through the sieve" }
    illustrationId: diya
    instruction:
      hi: "थाली टिकाकर दीपक फिर जलाएँ और चुनरी लौ से दूर रखें। चाँद की ओर रोली और अक्षत के छींटे दें और एक पुआ अर्पित करें। अब छलनी उठाकर उसमें से चाँद के दर्शन करें। दीपक छलनी में रखने के बजाय थाली में ही रहने दें।"
      en: "Set the plate down and relight the lamp, keeping your scarf clear. Flick a little roli and rice towards the moon, and offer it one piece of the food. Now raise the sieve and look at the moon through it. Leave the lamp on the plate rather than balancing it in the sieve."
    mantraId: chandra-namaskara
  - id: offer-moon-arghya
    title: { hi: "चंद्रमा को अर्घ्य दें", en: "Offer water to the moon" }
    illustrationId: water
    instruction:
      hi: "पल्लू में बँधे गेहूँ के दाने हाथ में लें और करवा दोनों हाथों से उठाएँ। चाँद को देखते हुए, दानों के साथ जल की पतली धार धरती पर या गमले में छोड़ें। पति की लंबी आयु की प्रार्थना करके, पल्लू दीपक से बचाते हुए, अपनी जगह पर दाईं ओर से एक बार घूमें।"
      en: "Untie the thirteen grains, hold them in your hand, and lift the karwa with both hands. Looking at the moon, pour a thin stream onto the ground or into a plant pot, letting the grains fall with it. Pray for your husband's long life, and turn once to your right on the spot, keeping your clothes clear of the lamp."
    mantraId: chandra-chaturthi-arghya
  - id: see-husband
    title: { hi: "छलनी से पति को देखें", en: "See your husband through the sieve" }
    illustrationId: namaste
    instruction:
      hi: "उसी छलनी से एक बार फिर चाँद को, और तब पति का मुख देखें। उनके माथे पर रोली का तिलक करें; रीति हो तो हाथ भर दूर से उनकी आरती भी उतारें। वे दूर हों तो उनका चित्र देखें या वीडियो कॉल पर दर्शन कर लें।"
      en: "Look once more at the moon through the sieve, and then turn it to your husband's face. Mark his forehead with roli and, if it is your custom, circle the lamp before him at arm's length. If he is away, look at his photograph or see him on a video call."
  - id: break-fast
    title: { hi: "व्रत खोलें", en: "Break your fast" }
    illustrationId: prasad
    instruction:
      hi: "पति के हाथ से, या वे दूर हों तो स्वयं, पहला घूँट जल और मीठे का पहला कौर लें। दीपक शांत करके भीतर आएँ, बड़ों को प्रणाम करें और धीरे-धीरे हल्का भोजन करें। कल सुबह मिट्टी की गौर पर अक्षत छोड़कर उन्हें किसी गमले में विसर्जित कर दें।"
      en: "Take your first sip of water and first sweet bite from your husband's hand, or by yourself if he is away. Put out the lamp, go in and greet your elders, and eat a light meal slowly. Tomorrow morning, bid the clay Gauri farewell with a pinch of rice and return her to the soil of a plant pot."
    mantraId: samarpana-mantra
provenance:
  note:
    hi: "सरगी, गौरी और शिव-परिवार का पूजन, कथा, थाली फेरना, बायना, छलनी और अर्घ्य वेबसाइटों पर छपे कई विवरणों से मिलाए गए हैं। करवा बदलना, तेरह दाने, सुहाग लेना और गणेश जी की कहानी प्रचलित रीति से हैं; गिनती, बोल और क्रम घर-घर में बदलते हैं। गौरी-प्रार्थना और करवा-दान के मंत्र मिलाए गए किसी संस्करण में नहीं मिले।"
    en: "The sargi, the worship of Gauri and Shiva's family, the story, passing the plates, the bayna, the sieve and the arghya were checked against several descriptions published online. Exchanging karwas, the thirteen grains, receiving sindoor and Ganesha's tale rest on common practice; counts, words and order vary between families. The prayer to Gauri and the verse for giving the karwa were found in none of the editions compared."
