title: { hi: "गुरु पूजा", en: "Guru Pooja" }
aliases: ["guru purnima puja", "guru poornima", "vyasa puja", "vyas purnima", "paduka puja", "honouring a teacher", "गुरु पूर्णिमा पूजन", "व्यास पूजा"]
category: festival
deity: guru
durationMin: 30
timeOfDay: morning
festivalId: guru-purnima
overview:
  hi: "आषाढ़ की पूर्णिमा पर वेदव्यास जी, गुरु-परंपरा और अपने गुरु के प्रति कृतज्ञता प्रकट की जाती है। यह पूजा घर में गुरु के चित्र या पादुका के सामने होती है। किसी से दीक्षा न ली हो तो व्यास जी, श्री कृष्ण या शिव जी को गुरु मानकर पूजें। यह उत्तर भारतीय घरों की सरल विधि है; आपके गुरु की बताई विधि हो तो उसी को अपनाएँ।"
  en: "On the full moon of Ashadha we thank Vyasa, the sage who arranged the Vedas, the line of teachers after him, and our own guru. This pooja is done at home before the guru's picture or padukas (wooden sandals). If you have no guru, honour Vyasa, Krishna or Shiva as your teacher. It is a simple North Indian household form; any form that your guru has taught comes first."
sankalpPurpose:
  original: "श्रीगुरुप्रीत्यर्थं श्रीवेदव्यासपूजनं श्रीगुरुपूजनं च करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प श्री गुरु की प्रसन्नता के लिए वेदव्यास जी का और अपने गुरु का पूजन करने का है।"
    en: "I resolve to worship the sage Vyasa and my own guru, that the guru may be pleased."
samagri:
  - id: guru-image
    name: { hi: "गुरु का चित्र", en: "Picture of your guru" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "व्यास जी, श्री कृष्ण या शिव जी का चित्र", en: "A picture of Vyasa, Krishna or Shiva" }
  - id: padukas
    name: { hi: "गुरु की पादुका, थाली में", en: "Guru's padukas (sandals), on a plate" }
    quantity: { hi: "1 जोड़ी", en: "1 pair" }
    isEssential: false
    substitute: { hi: "चित्र में गुरु के चरण", en: "The feet in the picture" }
  - id: scripture
    name: { hi: "गीता या कोई धर्मग्रंथ", en: "The Gita or another scripture" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "व्यास जी का चित्र", en: "A picture of Vyasa" }
  - id: white-cloth
    name: { hi: "सफ़ेद कपड़ा", en: "White cloth" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "पीला कपड़ा", en: "Yellow cloth" }
  - ref: chowki
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
    quantity: { hi: "2", en: "2" }
  - ref: towel
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: camphor
  - ref: camphor-holder
  - ref: chandan
  - ref: akshat
  - ref: flowers
  - ref: garland
  - ref: sweets
  - ref: fruit
  - id: guru-gift
    name: { hi: "भेंट का वस्त्र या शॉल", en: "Cloth or shawl, as a gift" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "कलावा", en: "A length of red thread" }
  - ref: coconut
  - ref: coins
    quantity: { hi: "श्रद्धा के अनुसार", en: "As you wish" }
steps:
  - id: prepare-guru-seat
    title: { hi: "गुरु का आसन सजाएँ", en: "Prepare the guru's seat" }
    illustrationId: scripture
    instruction:
      hi: "स्नान करके चौकी पर सफ़ेद कपड़ा बिछाएँ। उस पर गुरु का चित्र और ग्रंथ रखें, और पादुका हों तो थाली में चित्र के आगे रखें। सामग्री की थाली और जल पास रखकर पूर्व या उत्तर की ओर मुँह करके बैठें; हो सके तो आपका आसन चौकी से नीचा रहे।"
      en: "After bathing, spread the white cloth on the low stand. Set your guru's picture and the scripture on it, with the padukas, the guru's sandals, in front on their plate if you have them. Sit on your mat facing east or north, lower than the stand if you can, with the plate of offerings and water beside you."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: worship-vyasa
    title: { hi: "व्यास जी का पूजन करें", en: "Honour Vyasa" }
    illustrationId: scripture
    instruction:
      hi: "आज वेदव्यास जी का जन्मदिन है, और ग्रंथ ही उनका स्वरूप है। दाएँ हाथ में चंदन लगा एक फूल और थोड़े अक्षत लें। मंत्र के बाद उन्हें ग्रंथ पर चढ़ा दें।"
      en: "Today is the birthday of Vyasa, who lives on in the scriptures. Take a flower touched with sandal paste and a few grains of rice in your right hand. After the mantra, lay them on the book."
    mantraId: guru-vyasa-jnana-pradipa
    pauseSec: 8
  - id: honour-lineage
    title: { hi: "गुरु-परंपरा को प्रणाम करें", en: "Honour the line of teachers" }
    illustrationId: flowers
    instruction:
      hi: "यह ज्ञान एक गुरु से दूसरे गुरु तक होता हुआ आप तक आया है। चौकी पर एक फूल अपने गुरु के गुरु के लिए, एक उनके गुरु के लिए और एक व्यास जी तक की पूरी परंपरा के लिए रखें। नाम न मालूम हों तो भाव ही पर्याप्त है।"
      en: "What you have learnt came down from teacher to teacher. Lay one flower on the stand for your guru's guru, one for the guru before, and one for the whole line back to Vyasa. You need not know their names."
    mantraId: guru-vyasa-vandana
    pauseSec: 12
  - id: meditate-on-guru
    title: { hi: "गुरु का ध्यान करें", en: "Meditate on your guru" }
    illustrationId: namaste
    instruction:
      hi: "हाथ जोड़कर गुरु का मुख देखें, फिर आँखें बंद कर लें। भाव करें कि वे सचमुच इस आसन पर बैठे हैं और स्नेह से आपको देख रहे हैं।"
      en: "Join your palms and look at your guru's face, then close your eyes. Feel that your teacher is truly on this seat, looking at you with affection."
    mantraId: guru-dhyana
    pauseSec: 20
  - id: wash-guru-feet
    title: { hi: "चरण पखारें", en: "Wash the guru's feet" }
    illustrationId: water
    instruction:
      hi: "दाएँ हाथ से पादुकाओं पर तीन चम्मच जल डालें, पहले दाईं पर, फिर बाईं पर, और अँगोछे से पोंछ दें। केवल चित्र हो तो जल चरणों को दिखाकर दूसरी, साफ़ कटोरी में छोड़ें। उस जल की एक बूँद अपने सिर से लगाएँ।"
      en: "With your right hand, pour three spoonfuls of water over the sandals, the right one first, and dry them with the towel. With only a picture, hold the water to the feet and pour it into the second, clean bowl. Touch a drop of it to your head."
    mantraId: guru-akhanda-mandala-vandana
    pauseSec: 25
  - id: anoint-guru-feet
    title: { hi: "चरणों में चंदन लगाएँ", en: "Offer sandal paste at the feet" }
    illustrationId: tilak
    instruction:
      hi: "गुरु की पूजा चरणों से आरंभ होती है। दाईं अनामिका से पहले पादुका या चरणों पर, फिर चित्र में माथे पर चंदन लगाएँ।"
      en: "A guru's worship begins at the feet. With your right ring finger, put sandalwood paste first on the padukas or feet, and then on the forehead in the picture."
    mantraId: gandha-offering
    pauseSec: 12
  - ref: offer-akshat
  - id: garland-guru
    title: { hi: "माला पहनाएँ", en: "Offer the garland" }
    illustrationId: flowers
    instruction:
      hi: "माला दोनों हाथों में लेकर गुरु-वंदना साथ-साथ बोलें। फिर उसे चित्र पर इस तरह पहनाएँ कि मुख न ढके। कुछ परिवार जीवित गुरु के चित्र पर माला न डालकर चरणों में रखते हैं।"
      en: "Hold the garland in both hands and say this salutation with me. Then hang it on the picture, leaving the face clear. For a living guru, some families lay it at the feet instead."
    mantraId: guru-vandana-mantra
    pauseSec: 10
  - ref: offer-dhoop
  - ref: offer-deep
    mantraId: guru-ajnana-timira-vandana
  - ref: offer-naivedya
  - ref: offer-fruit
  - id: offer-guru-dakshina
    title: { hi: "गुरु-दक्षिणा अर्पित करें", en: "Offer your gift of thanks" }
    illustrationId: thali
    instruction:
      hi: "तह किए वस्त्र पर नारियल और श्रद्धा के अनुसार धन रखें। उसे दोनों हाथों से, सिर झुकाकर चरणों के पास रखें। बाद में यह भेंट गुरु तक पहुँचा दें, या किसी विद्यार्थी की पढ़ाई में लगा दें।"
      en: "Put the coconut and whatever money you wish on the folded cloth. Bow your head and set it by the feet with both hands. Later, take this gift to your guru, or put it towards a student's education."
    mantraId: dakshina-offering
    pauseSec: 15
  - id: chant-guru-mantra
    title: { hi: "गुरु मंत्र जपें", en: "Chant the guru's mantra" }
    illustrationId: mala
    instruction:
      hi: "गुरु से कोई मंत्र मिला हो तो उसे मन ही मन जपें। नहीं तो मेरे साथ यह मंत्र ग्यारह बार बोलें।"
      en: "If your guru has given you a mantra, repeat it silently now. Otherwise, say this one with me eleven times."
    mantraId: guru-mantra
    repeatCount: 11
    pauseSec: 20
  - id: recall-teaching
    title: { hi: "एक सीख अपनाएँ", en: "Take one teaching to heart" }
    illustrationId: scripture
    instruction:
      hi: "सच्ची दक्षिणा गुरु की बात पर चलना है। उनकी कोई एक सीख याद करें और अगली गुरु पूर्णिमा तक उसे निभाने का निश्चय करें। अब एक मिनट मौन बैठें।"
      en: "The truest gift to a teacher is to live what you were taught. Call one teaching to mind, and resolve to keep it until the next Guru Purnima. We shall now sit in silence for a minute."
    pauseSec: 60
  - ref: camphor-aarti
    title: { hi: "गुरु की आरती करें", en: "Offer the aarti flame to your guru" }
  - ref: pushpanjali
    mantraId: guru-tvameva-prarthana
  - ref: pradakshina
  - ref: kshama-prarthana
  - ref: share-prasad
  - id: thank-elders
    title: { hi: "माता-पिता और शिक्षकों को प्रणाम करें", en: "Thank your parents and teachers" }
    illustrationId: namaste
    instruction:
      hi: "माता-पिता हमारे पहले गुरु हैं। मंत्र के बाद उनके और घर के बड़ों के चरण छुएँ; वे पास न हों तो मन से प्रणाम करें। आज अपने गुरु या किसी शिक्षक से मिलकर, या फ़ोन पर, आभार कहें।"
      en: "Our parents are our first gurus. After the mantra, touch their feet and those of your elders, or bow in your heart if they are not with you. Some time today, visit or ring your guru or an old teacher to say thank you."
    mantraId: guru-matridevo-bhava
provenance:
  note:
    hi: "उपचारों का क्रम गीता प्रेस के नित्यकर्म-पूजाप्रकाश की सामान्य पूजा पर आधारित है। ग्रंथ में व्यास जी का पूजन और गुरु-परंपरा का स्मरण स्तोत्रसंहिता की व्यास पूजा में भी है। पादुका पूजन, भेंट और बड़ों को प्रणाम प्रचलित रीति पर ही आधारित हैं। गुरु की आरती हर परंपरा की अपनी होती है, इसलिए यहाँ कपूर की आरती रखी गई है।"
    en: "The order of offerings is based on the general pooja of Nitya Karma Puja Prakash (Gita Press). Honouring Vyasa in a book and recalling the lineage also appear in StotraSamhita's Vyasa pooja. The sandals, the gift and bowing to elders rest on common practice alone. Each lineage has its own aarti song, so the camphor aarti is given here."
