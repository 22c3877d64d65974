title: { hi: "अहोई अष्टमी पूजा", en: "Ahoi Ashtami Pooja" }
aliases: ["ahoi ashtami puja", "ahoi mata vrat", "ahoi aathe", "hoi puja", "fast for children", "अहोई आठें", "होई माता", "स्याहू माता"]
category: festival
deity: parvati
durationMin: 40
timeOfDay: evening
festivalId: ahoi-ashtami
overview:
  hi: "माताएँ अपने बेटे-बेटियों की कुशलता के लिए दिन भर, प्रायः निर्जल, व्रत रखती हैं, सिलाई और खुदाई से बचती हैं, और साँझ को अहोई माता और स्याहू की पूजा करती हैं। सूर्यास्त के आसपास आरंभ करें; व्रत तारों को अर्घ्य देकर खुलता है, और कुछ परिवारों में चाँद को। गर्भवती या दूध पिलाने वाली माताएँ और दुर्बल, रोगी, मधुमेह वाली या नियमित दवा लेने वाली स्त्रियाँ बिना उपवास के पूजा करें। यह उत्तर भारतीय घरों की विधि है; अपने परिवार की रीति को पहले रखें।"
  en: "Mothers fast for the well-being of their sons and daughters, often without water, do no sewing or digging, and at dusk worship Ahoi Mata and Syahu, the porcupine mother of the story. Begin around sunset; the fast ends with water offered to the stars, or in some families to the moon. If you are pregnant, nursing, frail, diabetic, unwell or on regular medicine, worship without fasting. This is North Indian household practice; put your own family's custom first."
sankalpPurpose:
  original: "सन्ततेः आयुरारोग्यसुखवृद्धये अहोईमातृरूपायाः श्रीपार्वत्याः पूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प संतान की आयु, आरोग्य और सुख की कामना से अहोई माता के रूप में माँ पार्वती का पूजन करने का है।"
    en: "I resolve to worship Parvati as Ahoi Mata, seeking long life, health and happiness for my children."
samagri:
  - id: ahoi-picture
    name: { hi: "स्याहू और उसके बच्चों वाला अहोई माता का चित्र", en: "Picture of Ahoi Mata with Syahu and her young" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "कागज़ पर गेरू या लाल रंग से बनाया चित्र", en: "One drawn on paper in red ochre or red pen" }
  - ref: chowki
  - ref: red-cloth
  - ref: asana
  - ref: thali
    quantity: { hi: "2", en: "2" }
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
  - id: karwa
    name: { hi: "जल से भरा करवा, हो सके तो करवा चौथ वाला", en: "Karwa (spouted pot) of water, ideally from Karwa Chauth" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "छोटा लोटा", en: "A small jug" }
  - id: wheat
    name: { hi: "गेहूँ के दाने", en: "Wheat grains" }
    quantity: { hi: "1 कटोरी", en: "1 cup" }
    isEssential: true
    substitute: { hi: "चावल", en: "Rice" }
  - id: syahu-necklace
    name: { hi: "चाँदी की स्याहू और मोती", en: "Silver syahu pendant and beads" }
    quantity: { hi: "1 स्याहू, 2 नए मोती", en: "1 pendant, 2 new beads" }
    isEssential: false
    substitute: { hi: "कलावा, जिसमें हर संतान के नाम की एक गाँठ हो", en: "Red thread with one knot for each child" }
  - ref: kalava
  - ref: roli
  - ref: haldi
  - ref: akshat
  - ref: flowers
    quantity: { hi: "7", en: "7" }
  - id: milk-rice
    name: { hi: "दूध-भात", en: "Cooked rice in milk" }
    quantity: { hi: "1 छोटी कटोरी", en: "1 small bowl" }
    isEssential: false
    substitute: { hi: "खीर", en: "Kheer (rice pudding)" }
  - id: pua-puri
    name: { hi: "पूरी, पुए और हलवा", en: "Puris, pua fritters and halwa" }
    quantity: { hi: "8-8 बायने के, कुछ प्रसाद के, और 1 कटोरी हलवा", en: "8 each to give, a few to share, and a bowl of halwa" }
    isEssential: true
    substitute: { hi: "कोई भी मिठाई", en: "Any sweets" }
  - id: seasonal-produce
    name: { hi: "सिंघाड़े और मूली", en: "Water chestnuts and a radish" }
    quantity: { hi: "7 और 1", en: "7 and 1" }
    isEssential: false
    substitute: { hi: "ऋतु का कोई फल", en: "Any seasonal fruit" }
  - ref: coins
    quantity: { hi: "बायने के लिए, श्रद्धा के अनुसार", en: "For the gift, as you wish" }
  - id: drinking-water
    name: { hi: "पीने के पानी का गिलास", en: "Glass of drinking water" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
steps:
  - id: place-ahoi-picture
    title: { hi: "अहोई माता का चित्र लगाएँ", en: "Put up Ahoi Mata's picture" }
    illustrationId: thali
    instruction:
      hi: "दीवार के सहारे चौकी रखकर लाल कपड़ा बिछाएँ और अहोई माता का चित्र लगाएँ। स्वयं बनाना हो तो लाल रंग से आठ खानों वाली माता की आकृति, पास में स्याहू और उसके सात बच्चे, और ऊपर चाँद-तारे बनाएँ।"
      en: "Set the low stand against a wall, spread the red cloth and put up Ahoi Mata's picture. To draw your own, make her figure in red with a body of eight squares. Add Syahu the porcupine and her seven young beside her, and the moon and stars above."
  - ref: get-ready
    instruction:
      hi: "साफ़ कपड़े पहनकर सामग्री की थाली के साथ चित्र के सामने आसन पर बैठें और बच्चों को भी पास बुला लें। जल का लोटा बाईं ओर रखें। गर्भवती हों, शिशु को दूध पिलाती हों, कोई रोग हो या कमज़ोरी लगे, तो भूखी-प्यासी न रहें; पहले कुछ खा-पी लें।"
      en: "In clean clothes, sit on your mat before the picture with your plate of offerings, and call your children to join you. Keep the pot of water on your left. If you are pregnant, nursing, have an illness or feel weak, do not fast; drink and eat something first."
  - id: set-up-kalash
    title: { hi: "कलश पर करवा रखें", en: "Set the karwa on the kalash" }
    illustrationId: kalash
    instruction:
      hi: "सात दाने कथा के लिए बचाकर बाकी गेहूँ चौकी पर फैलाएँ और उस पर जल से भरा कलश रखें। कलश पर रोली से स्वस्तिक बनाकर कलावा बाँधें। करवा उसके मुख पर जमा दें; डगमगाए तो बगल में रखें।"
      en: "Keep back seven grains for the story, spread the rest of the wheat on the stand, and set the kalash, the full pot of water, on it. Draw a swastika, the sign of well-being, on it in red roli powder and tie on some red thread. Rest the little spouted karwa on top, or beside it if it wobbles."
    mantraId: kalash-avahana
  - ref: light-lamp
  - ref: achamana
    instruction:
      hi: "बाएँ हाथ से एक चम्मच जल दाईं हथेली में लें। पहले तीन नामों पर एक-एक बार पिएँ; निर्जल व्रत हो तो पीने की जगह उसे खाली कटोरी में छोड़ दें। चौथे नाम पर हाथ धो लें।"
      en: "With your left hand, spoon a little water into your right palm. Sip once at each of the first three names; if you are fasting without water, let it fall into the empty bowl instead. At the fourth name, rinse your hand."
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: invite-ahoi-mata
    title: { hi: "अहोई माता का आवाहन करें", en: "Invite Ahoi Mata" }
    illustrationId: flowers
    instruction:
      hi: "अहोई माता माँ पार्वती का वह रूप हैं जो बच्चों को अनहोनी से बचाता माना जाता है। दाएँ हाथ में फूल लेकर उन्हें बुलाएँ और मंत्र के बाद फूल चित्र के आगे रख दें।"
      en: "Ahoi Mata is the form of Parvati who is held to guard children from mishap. Hold a flower in your right hand as you invite her, and lay it before the picture after the mantra."
    mantraId: gauri-avahana
    pauseSec: 10
  - id: offer-tilak
    title: { hi: "माता और स्याहू को तिलक करें", en: "Mark the Mother and Syahu" }
    illustrationId: tilak
    instruction:
      hi: "दाईं अनामिका से अहोई माता को हल्दी और रोली लगाएँ। फिर स्याहू और उसके हर बच्चे को भी एक-एक बिंदी लगाएँ। सब पर अक्षत और बचे हुए फूल चढ़ाएँ।"
      en: "With your right ring finger, put turmeric and roli on Ahoi Mata. Then give a dot to Syahu and to each of her young. Offer a few grains of rice and the remaining flowers to them all."
    mantraId: devi-haridra-offering
    pauseSec: 25
  - id: offer-syahu-necklace
    title: { hi: "स्याहू की माला पूजें", en: "Offer the syahu necklace" }
    illustrationId: mala
    instruction:
      hi: "कलावे में चाँदी की स्याहू और दो नए मोती पिरोएँ; पुरानी माला हो तो उसी में जोड़ें। माला न हो तो कलावे में हर संतान के नाम की एक गाँठ लगा लें। उस पर रोली और अक्षत लगाकर माता को अर्पित करें।"
      en: "String the silver syahu pendant and two new beads on red thread, or add the beads to your old necklace. If you have none, tie one knot in the thread for each child. Touch it with roli and rice, and lay it before the Mother."
    mantraId: devi-abhushana-offering
  - ref: offer-dhoop
  - id: offer-milk-rice
    title: { hi: "दूध-भात और पुए का भोग", en: "Offer milk, rice and fritters" }
    illustrationId: prasad
    instruction:
      hi: "दूध-भात की कटोरी स्याहू की माला के पास रखें। दूसरी थाली में पूरी, पुए, हलवा, सिंघाड़े और मूली माता के आगे रखें। दाएँ हाथ से चारों ओर जल फेरकर हाथ जोड़ें।"
      en: "Put the bowl of milk and rice by the necklace. On the second plate, set the puris, fritters, halwa, water chestnuts and radish before the Mother. Circle them with water from your right hand, and join your palms."
    mantraId: naivedya-offering
    pauseSec: 30
  - id: hear-katha
    title: { hi: "अहोई माता की कथा सुनें", en: "Hear the story" }
    illustrationId: scripture
    instruction:
      hi: "गेहूँ के सात दाने दाएँ हाथ में लें और बच्चों के साथ स्याहू और छोटी बहू की कथा सुनें। अंत में दाने सँभालकर रख लें, वे तारों को चढ़ेंगे।"
      en: "Take the seven grains of wheat in your right hand, and listen with your children to the story of Syahu and the youngest wife. Keep the grains safe afterwards, for they go to the stars."
    textId: ahoi-ashtami-katha
    pauseSec: 15
  - id: hear-ganesha-story
    title: { hi: "गणेश जी की खीर की कहानी", en: "Hear the tale of Ganesha's kheer" }
    illustrationId: scripture
    instruction:
      hi: "व्रत की कथा के साथ गणेश जी की कहानी भी कही जाती है। वे बालक बनकर चुटकी भर चावल और चम्मच भर दूध लिए घर-घर गए कि कोई खीर बना दे, पर एक बुढ़िया को छोड़कर सब हँस दिए। बालक के कहने पर उसने सबसे बड़ा बर्तन चढ़ाया, और इतनी खीर बनी कि सारा गाँव जीम गया। हे गणेश जी, जैसे उसका भंडार भरा, वैसे सबका भरना।"
      en: "A tale of Ganesha goes with the story of every vow. As a small boy, he went from door to door with a pinch of rice and a spoonful of milk, asking to have them made into kheer, and all but one old woman laughed. At his word she put on her largest pot, and it filled with enough pudding for the whole village. Ganesha, as you filled her store, fill everyone's."
    mantraId: ganesh-mantra
    pauseSec: 6
  - id: pray-for-children
    title: { hi: "संतान के लिए प्रार्थना करें", en: "Pray for each child" }
    illustrationId: kids
    instruction:
      hi: "आँचल फैलाकर अपनी हर संतान का नाम लें, चाहे वह पास हो या दूर, और माता से उसकी कुशलता माँगें। अनजाने में किसी जीव या उसके बच्चे को दुख पहुँचा हो, तो उसकी क्षमा भी माँग लें।"
      en: "Hold out the end of your scarf and name each of your children, near or far, asking the Mother to keep them well. Ask forgiveness too for any creature, or its young, that you have hurt without knowing."
    mantraId: devi-matri-stuti
    pauseSec: 25
  - id: wear-syahu-necklace
    title: { hi: "स्याहू की माला पहनें", en: "Put on the necklace" }
    illustrationId: mala
    instruction:
      hi: "माता के आगे से माला दोनों हाथों से उठाकर माथे से लगाएँ और गले में पहन लें। इसे प्रायः दीपावली तक पहनते हैं, फिर गुड़ और जल चढ़ाकर अगले वर्ष के लिए रख देते हैं।"
      en: "Lift the necklace with both hands, touch it to your forehead and put it on. It is usually worn until Diwali, then honoured with jaggery and water and put away for next year."
    mantraId: devi-sharanagata-prarthana
    pauseSec: 15
  - ref: sing-aarti
    title: { hi: "माता की आरती", en: "Sing the Mother's aarti" }
    textId: parvati-aarti
  - ref: kshama-prarthana
    mantraId: kshama-prarthana-devi
  - id: give-bayna
    title: { hi: "बायना दें", en: "Give the bayna" }
    illustrationId: thali
    instruction:
      hi: "प्रसाद अलग करके थाली में आठ पूरी, आठ पुए और कुछ धन रखें, और उस पर दाएँ हाथ से थोड़ा जल घुमाएँ। यह बायना सास या घर की बड़ी स्त्री को देकर आशीर्वाद लें। कोई पास न हो तो इसे मंदिर या किसी ज़रूरतमंद के लिए रख दें।"
      en: "Leave eight puris and eight fritters on the plate, keeping the rest to share. Add some money and circle a little water over it with your right hand. Give this gift, the bayna, to your mother-in-law or an elder woman and take her blessing. If no one is near, keep it for a temple or someone in need."
    mantraId: dakshina-offering
  - id: wait-for-stars
    title: { hi: "तारों की प्रतीक्षा करें", en: "Wait for the stars" }
    illustrationId: kids
    instruction:
      hi: "करवा उतारकर अलग रखें और कलश का जल लोटे में लें; साथ में सातों दाने, अक्षत और एक पुआ ले लें। दीपक के पास कोई बड़ा न रुके तो उसे शांत कर दें। तारे दिखने पर खुली, सुरक्षित जगह जाएँ, तब अगला चरण चलाएँ। बादल हों तो अँधेरा होने पर आकाश की ओर अर्घ्य दे सकते हैं।"
      en: "Set the karwa aside, pour water from the kalash into your water pot, and take the seven grains, some rice and one fritter. Put out the lamp unless an adult is staying with it. When the stars appear, go to a safe, open place and continue. If it is cloudy, wait until dark and face the sky."
  - id: offer-star-arghya
    title: { hi: "तारों को अर्घ्य दें", en: "Offer water to the stars" }
    illustrationId: water
    instruction:
      hi: "तारों की ओर अक्षत और पुआ अर्पित करें। गेहूँ के दाने हाथ में रखकर, दोनों हाथों से लोटे का जल धीरे-धीरे धरती पर या गमले में छोड़ें। प्रार्थना करें कि आपके बच्चे भी इन तारों की तरह सदा चमकें।"
      en: "Offer the rice and the fritter towards the stars. With the wheat in your hand, hold the pot in both hands and pour slowly onto the ground or into a plant pot. Pray that your children may shine as long and as brightly as these stars."
    mantraId: sarva-mangala-mantra
  - id: break-fast
    title: { hi: "बच्चों को आशीर्वाद देकर व्रत खोलें", en: "Bless the children and break your fast" }
    illustrationId: prasad
    instruction:
      hi: "भीतर आकर बच्चों को तिलक करें और प्रसाद दें। फिर उनके हाथ से, या स्वयं, जल पीकर व्रत खोलें। करवे का जल ढककर रख दें; उसे दीपावली पर घर में छिड़का जाता है।"
      en: "Come inside, mark your children's foreheads with roli and give them the offered food. Then break your fast with water, from their hands if they are with you. Cover the karwa and keep its water, to sprinkle through the home at Diwali."
    mantraId: samarpana-mantra
provenance:
  note:
    hi: "चित्र, कलश पर करवा, चाँदी की माला, भोग, कथा और तारों का अर्घ्य वेबसाइटों पर छपे कई विवरणों से मिलाए गए हैं; बायना, गणेश जी की कहानी और गिनतियाँ प्रचलित रीति से हैं। यह लोक-व्रत है, इसलिए मंत्र देवी के सामान्य मंत्रों में से चुने गए हैं। आरती पार्वती जी की है; कई घरों में इसी को अहोई माता का नाम लेकर गाते हैं।"
    en: "The picture, the karwa on the kalash, the silver necklace, the food, the story and the water for the stars were checked against several descriptions published online; the bayna, Ganesha's tale and the counts rest on common practice. As this is a folk vow, its mantras were chosen from general ones for the Goddess. The aarti is Parvati's, which many families sing with Ahoi Mata's name."
