title: { hi: "गायत्री उपासना", en: "Gayatri Upasana" }
aliases: ["gayatri puja", "gayatri jaap", "gayatri sadhana", "sandhya", "गायत्री जप", "गायत्री पूजा", "गायत्री साधना"]
category: daily
deity: gayatri
durationMin: 40
timeOfDay: sunrise
overview:
  hi: "गायत्री उपासना सद्बुद्धि की प्रार्थना है, जिसका मुख्य अंग भोर में एक माला गायत्री मंत्र का जप है। जप से पहले जल और श्वास से तन-मन की शुद्धि होती है, और अंत में सूर्य को अर्घ्य दिया जाता है। यह घर के लिए सरल विधि है, पूरा वैदिक संध्यावंदन नहीं। कुछ परिवारों में यह जप दीक्षा के बाद ही होता है; गुरु से कोई विधि मिली हो तो उसी पर चलें।"
  en: "Upasana means sitting near, and this one is a prayer for a clear mind, built around one mala of the Gayatri mantra at dawn. Water and breath prepare you for the chanting, and an offering of water to the sun ends it. It is a simple household form, not the full Vedic sandhya rite. Some families chant the Gayatri only after initiation; if a teacher has given you a method, keep to it."
sankalpPurpose:
  original: "श्रीगायत्रीप्रीत्यर्थम् अष्टोत्तरशतसङ्ख्याकं गायत्रीमन्त्रजपं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प माँ गायत्री की प्रसन्नता के लिए उनके मंत्र का एक सौ आठ बार जप करने का है।"
    en: "I resolve to chant the Gayatri mantra one hundred and eight times, that Mother Gayatri may be pleased."
samagri:
  - id: gayatri-image
    name: { hi: "माँ गायत्री का चित्र", en: "Picture of Mother Gayatri" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "दीपक की ज्योति को ही उनका रूप मानें", en: "Let the lamp's flame stand for her" }
  - id: mala
    name: { hi: "तुलसी या रुद्राक्ष की माला", en: "Mala (prayer beads) of tulsi or rudraksha" }
    quantity: { hi: "108 दानों की 1", en: "1, of 108 beads" }
    isEssential: false
    substitute: { hi: "मंत्र सुनते हुए साथ-साथ जपें", en: "Simply chant along with the audio" }
  - id: copper-pot
    name: { hi: "जल से भरा ताँबे का लोटा", en: "Copper pot full of water" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "पीतल या स्टील का लोटा", en: "A brass or steel pot" }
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
    quantity: { hi: "3", en: "3" }
steps:
  - ref: get-ready
    instruction:
      hi: "सूर्योदय से कुछ पहले स्नान करके पूर्व की ओर मुँह किए आसन पर बैठें। सामने माँ गायत्री का चित्र और जल से भरा ताँबे का लोटा रखें। सामग्री की थाली और आचमन का लोटा पास रहे। लगभग आधा घंटा बैठना है, इसलिए चाहें तो कुर्सी ले लें।"
      en: "Bathe a little before sunrise, and sit on your mat facing east. Set Gayatri's picture and the full copper pot in front of you, with your plate of offerings and drinking water close by. You will be sitting for about half an hour, so take a chair if you need one."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - id: purify-seat
    title: { hi: "आसन शुद्ध करें", en: "Bless your seat" }
    illustrationId: water
    instruction:
      hi: "आसन पर जल की कुछ बूँदें छिड़कें। दाएँ हाथ से धरती को छूकर माथे से लगाएँ और धरती माता से स्थिर बैठने का बल माँगें।"
      en: "Sprinkle a few drops of water on your mat. Touch the ground with your right hand, then your forehead, and ask Mother Earth to hold you steady."
    mantraId: prithvi-asana
    pauseSec: 6
  - id: greet-guru
    title: { hi: "गुरु को प्रणाम करें", en: "Bow to your guru" }
    illustrationId: namaste
    instruction:
      hi: "गायत्री को गुरुमंत्र कहते हैं, इसलिए जप से पहले गुरु को याद करते हैं। हाथ जोड़कर उन्हें प्रणाम करें जिनसे आपने यह मंत्र, या कोई भी अच्छी सीख पाई है।"
      en: "The Gayatri is handed down from teacher to pupil, so the guru is remembered first. Join your palms and bow to whoever taught you this mantra, or anything else that is good."
    mantraId: guru-vandana-mantra
    pauseSec: 5
  - ref: sankalp
  - id: sprinkle-marjana
    title: { hi: "मार्जन करें", en: "Sprinkle yourself (marjana)" }
    illustrationId: water
    instruction:
      hi: "बाईं हथेली में एक चम्मच जल लें। इस मंत्र की नौ छोटी पंक्तियाँ हैं। दाईं उँगलियों से पहली सात पर अपने सिर पर, आठवीं पर धरती पर और नौवीं पर फिर सिर पर छींटा दें।"
      en: "Take a spoonful of water in your left palm. This hymn to the waters has nine short lines. With your right fingertips, flick a drop on your head at each of the first seven, on the ground at the eighth, and on your head again at the ninth."
    mantraId: gayatri-marjana
    pauseSec: 6
  - id: practise-pranayama
    title: { hi: "प्राणायाम करें", en: "Steady the breath (pranayama)" }
    illustrationId: namaste
    instruction:
      hi: "दाएँ अँगूठे से दायाँ नथुना बंद करके बाएँ से धीरे-धीरे साँस भरें। पल भर रोकें, फिर अनामिका से बायाँ नथुना बंद करके दाएँ से छोड़ें। अपनी गति से ऐसा तीन बार करें। गर्भावस्था में, या हृदय, रक्तचाप या साँस की तकलीफ़ हो, तो साँस बिल्कुल न रोकें।"
      en: "Close your right nostril with your right thumb and breathe in slowly through the left. Pause a moment, then close the left with your ring finger and breathe out through the right. Do this three times at your own pace. Do not hold your breath at all if you are pregnant or have heart, blood pressure or breathing trouble."
    mantraId: gayatri-pranayama
    pauseSec: 40
  - id: perform-nyasa
    title: { hi: "न्यास करें", en: "Place the mantra on the body (nyasa)" }
    illustrationId: namaste
    instruction:
      hi: "न्यास में मंत्र की हर पंक्ति के साथ दाईं उँगलियों से एक अंग छूते हैं। पहले हृदय, फिर माथा, फिर चोटी का स्थान छुएँ। चौथी पंक्ति पर हाथ आड़े करके दोनों कंधे और पाँचवीं पर बंद पलकें छुएँ। छठी पर दायाँ हाथ सिर के चारों ओर घुमाकर दो उँगलियों से बाईं हथेली पर ताली दें।"
      en: "With each line, touch one part of your body with your right fingertips: first the heart, then the forehead, then the crown. At the fourth line cross your arms to touch both shoulders, and at the fifth touch your closed eyelids. At the sixth, circle your right hand round your head and tap two fingers on your left palm."
    mantraId: gayatri-nyasa
    pauseSec: 15
  - id: meditate-on-gayatri
    title: { hi: "माँ गायत्री का ध्यान करें", en: "Meditate on Gayatri" }
    illustrationId: namaste
    instruction:
      hi: "हाथ गोद में रखकर आँखें बंद करें। भोर की लाली के बीच कमल पर बैठी वेदमाता को मन में देखें। उनके पाँच मुख हैं और मुकुट में चंद्रमा चमक रहा है।"
      en: "Rest your hands in your lap and close your eyes. See the Mother of the Vedas on a lotus in the glow of dawn. She has five faces, and the moon shines in her crown."
    mantraId: gayatri-dhyana
    pauseSec: 15
  - id: invite-gayatri
    title: { hi: "आवाहन करके फूल चढ़ाएँ", en: "Invite her with flowers" }
    illustrationId: flowers
    instruction:
      hi: "दो फूलों पर थोड़ा चंदन लगाएँ और उन्हें अक्षत के साथ अंजलि में लें। माँ से विनती करें कि जप के समय आपके हृदय में विराजें। मंत्र पूरा होने पर फूल उनके सामने रख दें।"
      en: "Dab two flowers with sandal paste, and hold them with a little rice in your cupped hands. Ask the Mother to stay in your heart while you chant. When the mantra ends, lay them before her."
    mantraId: gayatri-avahana
    pauseSec: 12
  - id: take-up-mala
    title: { hi: "माला हाथ में लें", en: "Take up the mala" }
    illustrationId: mala
    instruction:
      hi: "माला को माथे से लगाएँ और दाएँ हाथ की अनामिका पर टिकाएँ। दाने अँगूठे और बीच की उँगली से अपनी ओर खिसकाने हैं; तर्जनी अलग रहे। बड़े दाने, सुमेरु, के पास वाला दाना पकड़ें और हाथ अँगोछे से ढक लें। माला न हो तो हाथ गोद में रखें, गिनती मुझ पर छोड़ दें।"
      en: "Touch the mala, your prayer beads, to your forehead and rest it on your right ring finger. You will draw the beads towards you with your thumb and middle finger, keeping the index finger away. Hold the bead next to the large one, and cover your hand with the towel. If you have no mala, rest your hands in your lap and leave the counting to me."
    mantraId: mala-vandana
    pauseSec: 15
  - id: chant-gayatri
    title: { hi: "एक माला जप करें", en: "Chant one mala" }
    illustrationId: mala
    instruction:
      hi: "अब मेरे साथ एक सौ आठ बार गायत्री मंत्र जपें, हर मंत्र पर एक दाना। स्वर इतना धीमा हो कि केवल आपको सुनाई दे, और मन भटके तो उसे फिर शब्दों पर ले आएँ। सुमेरु आने पर उसे लाँघें नहीं, रुककर कुछ पल मौन बैठें।"
      en: "Now chant the Gayatri with me one hundred and eight times, one bead for each. Speak so softly that only you can hear, and when your mind wanders, bring it back to the words. On reaching the large bead, stop without crossing it and sit in silence for a while."
    mantraId: gayatri-mantra
    repeatCount: 108
    pauseSec: 30
  - id: dedicate-jaap
    title: { hi: "जप समर्पित करें", en: "Dedicate the chanting" }
    illustrationId: water
    instruction:
      hi: "माला थाली में रख दें और दाईं हथेली में एक चम्मच जल लें। भाव करें कि पूरा जप इसी जल में है। मंत्र के बाद उसे माँ को सौंपते हुए कटोरी में छोड़ दें।"
      en: "Lay the mala on the plate and take a spoonful of water in your right palm. Think of all your chanting as held in that water. After the mantra, give it to the Mother by letting it run into the bowl."
    mantraId: jaap-samarpana-devi
    pauseSec: 8
  - ref: kshama-prarthana
    mantraId: kshama-prarthana-devi
  - id: bid-gayatri-farewell
    title: { hi: "माँ को विदा दें", en: "Take leave of Gayatri" }
    illustrationId: namaste
    instruction:
      hi: "जप के लिए बुलाई गई माँ गायत्री को हाथ जोड़कर विदा दें और कल फिर पधारने की विनती करें। उनका चित्र अपनी जगह पर ही रहेगा।"
      en: "With joined palms, take leave of the Mother, who came for your chanting, and ask her to return tomorrow. Her picture stays where it is."
    mantraId: gayatri-visarjan
    pauseSec: 6
  - id: carry-water-outside
    title: { hi: "अर्घ्य के लिए चलें", en: "Take the copper pot to the daylight" }
    illustrationId: kalash
    instruction:
      hi: "दीपक के पास कोई न हो तो उसे शांत कर दें। ताँबे का लोटा और फ़ोन लेकर पूर्व की खिड़की या खुली जगह पर जाएँ, जहाँ कोई गमला या साफ़ मिट्टी हो।"
      en: "Put out the lamp unless someone is staying with it. Carry the copper pot and your phone to an east window or an open spot, where there is a plant pot or clean earth."
  - id: offer-water-to-sun
    title: { hi: "सूर्य को अर्घ्य दें", en: "Offer the water to the sun" }
    illustrationId: water
    instruction:
      hi: "पूर्व की ओर मुँह करके लोटा दोनों हाथों से उठाएँ। मंत्र के साथ उसका जल सूर्यदेव के नाम पर पतली धारा में गमले या मिट्टी में छोड़ें। नज़र नीचे रखें, सूर्य की ओर न देखें।"
      en: "Face east and raise the pot in both hands. As the mantra plays, pour its water for the sun in a thin stream onto the soil. Keep your eyes down, and do not look at the sun."
    mantraId: surya-arghya-mantra
    pauseSec: 15
provenance:
  note:
    hi: "मार्जन, प्राणायाम, न्यास, आवाहन और विसर्जन के मंत्र तथा माला के नियम गीता प्रेस के नित्यकर्म-पूजाप्रकाश की संध्या और जप-विधि से मिलाए गए हैं। यह पूरी संध्या नहीं है। वहाँ अर्घ्य जप से पहले आता है; उसे अंत में देना, गुरु-वंदना और हाथों की क्रियाएँ प्रचलित रीति से हैं।"
    en: "The mantras for sprinkling, breath, nyasa, invitation and farewell, and the rules for the mala, follow the sandhya and jaap sections of Nitya Karma Puja Prakash (Gita Press). This is not the whole sandhya. There the arghya comes before the chanting; giving it last, the bow to the guru and the hand movements rest on common practice."
