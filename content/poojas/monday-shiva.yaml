title: { hi: "सोमवार शिव पूजा", en: "Monday Shiva Pooja" }
aliases: ["somvar vrat", "somwar puja", "sawan somvar", "monday fast", "shiv parvati puja", "सोमवार व्रत", "सावन सोमवार"]
category: weekly
deity: shiva
durationMin: 45
timeOfDay: morning
weekday: 1
overview:
  hi: "सोमवार को शिव जी की पूजा माँ पार्वती और पूरे परिवार के साथ होती है, और सावन के सोमवार सबसे बढ़कर माने जाते हैं। उत्तर भारतीय घरों में पंचामृत से अभिषेक करके सफ़ेद वस्तुएँ चढ़ाते हैं और व्रत की कथा सुनते हैं; कई परिवार यह पूजा शाम को करते हैं। व्रत में दिन ढले एक बार भोजन होता है। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, दुर्बल बुज़ुर्ग और मधुमेह या किसी और रोग वाले लोग व्रत न रखें।"
  en: "On Monday Shiva is worshipped with Parvati and their whole family, above all in the monsoon month of Sawan. North Indian homes bathe the Shivling, his rounded emblem, make white offerings and hear the story of the fast; many do this in the evening instead. Those who fast eat once, late in the day. Children, anyone pregnant, nursing or frail, and anyone with diabetes or another illness should not fast."
sankalpPurpose:
  original: "श्रीभवानीशङ्करप्रीत्यर्थं सोमवारनिमित्तकं शिवपार्वतीपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प शिव-पार्वती की प्रसन्नता के लिए सोमवार के निमित्त उनका पूजन करने का है।"
    en: "I resolve to offer this Monday worship to Shiva and Parvati, that they may be pleased."
samagri:
  - id: shivling
    name: { hi: "छोटा शिवलिंग", en: "Small Shivling" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "अभिषेक चित्र के आगे परात में करें", en: "Pour into the tray in front of the picture" }
  - id: shiva-family-image
    name: { hi: "शिव परिवार का चित्र", en: "Picture of Shiva's family" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "पार्वती जी के रूप में एक साबुत सुपारी", en: "A whole betel nut to stand for Parvati" }
  - id: abhishek-tray
    name: { hi: "गहरी परात", en: "Deep tray" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: asana
  - ref: thali
  - ref: water-pot
    quantity: { hi: "1 बड़ा", en: "1 large" }
  - ref: spoon
  - ref: empty-bowl
  - ref: towel
    isEssential: true
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: panchamrit
    quantity: { hi: "आधी कटोरी", en: "Half a cup" }
    isEssential: true
  - ref: janeu
  - ref: chandan
  - ref: akshat
  - ref: bilva
    quantity: { hi: "5, एक दिन पहले तोड़े हुए", en: "5, picked the day before" }
  - ref: flowers
    quantity: { hi: "7 सफ़ेद (केतकी नहीं), 1 लाल", en: "7 white (not ketaki), 1 red" }
  - ref: roli
    quantity: { hi: "1 चुटकी", en: "1 pinch" }
  - ref: sweets
    quantity: { hi: "5 सफ़ेद, जैसे बर्फ़ी या पेड़े", en: "5 white, such as barfi or peda" }
  - ref: fruit
  - id: mala
    name: { hi: "रुद्राक्ष की माला", en: "Rudraksha mala (prayer beads)" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "मंत्र सुनते हुए साथ-साथ जपें", en: "Simply chant along with the audio" }
steps:
  - ref: get-ready
    instruction:
      hi: "स्नान करके सफ़ेद या हल्के रंग के कपड़े पहनें। शिवलिंग को परात में ऐसे रखें कि जलहरी, यानी जल बहने की नाली, उत्तर की ओर हो, और उसके पीछे शिव परिवार का चित्र रखें। सामग्री की थाली और जल का लोटा लेकर पूर्व या उत्तर की ओर मुँह करके आसन पर बैठें।"
      en: "Bathe and dress in white or a pale colour. Stand the Shivling in the tray with its spout to the north, and put the picture of Shiva's family behind it. Sit on your mat facing east or north, with your plate of offerings and pot of water beside you."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: meditate-on-uma-maheshwara
    title: { hi: "शिव-पार्वती का ध्यान करें", en: "Meditate on Shiva and Parvati" }
    illustrationId: namaste
    instruction:
      hi: "आँखें बंद करके शिव जी को अपने परिवार के बीच देखें। बाईं ओर माँ पार्वती हैं, पास में गणेश जी और कार्तिकेय, और सामने नंदी बैठे हैं। हाथ जोड़कर सबको प्रणाम करें।"
      en: "Close your eyes and see Shiva among his family. Parvati is on his left, their sons Ganesha and Kartikeya are close by, and Nandi the bull sits before them. Join your palms and bow to them all."
    mantraId: shiv-karpura-gauram
    pauseSec: 10
  - id: bathe-with-panchamrit
    title: { hi: "पंचामृत से अभिषेक करें", en: "Bathe with panchamrit" }
    illustrationId: water
    instruction:
      hi: "शिवलिंग पर पहले तीन चम्मच जल चढ़ाएँ। फिर दाएँ हाथ से पंचामृत धीरे-धीरे चढ़ाएँ, ताकि वह चारों ओर से बहे।"
      en: "First pour three spoonfuls of water over the Shivling. Then, with your right hand, slowly pour the panchamrit, the mixture of milk, yoghurt, ghee, honey and sugar, so that it runs down every side."
    mantraId: panchamrit-snana-offering
    pauseSec: 20
  - id: rinse-shivling
    title: { hi: "शुद्ध जल चढ़ाएँ", en: "Rinse with clean water" }
    illustrationId: kalash
    instruction:
      hi: "महामृत्युंजय मंत्र के साथ लोटे से पतली धारा चढ़ाकर पंचामृत धो दें; थोड़ा जल भोग के लिए बचा लें। फिर शिवलिंग को अँगोछे से पोंछकर परात से बाहर, चित्र के आगे रखें; जलहरी उत्तर की ओर ही रहे।"
      en: "As the Mahamrityunjaya mantra plays, rinse the Shivling with a thin stream from your pot, saving a little water for later. Then dry it with the towel and stand it outside the tray, in front of the picture, with its spout still to the north."
    mantraId: mahamrityunjaya-mantra
    repeatCount: 3
    pauseSec: 30
  - id: offer-janeu
    title: { hi: "जनेऊ चढ़ाएँ", en: "Offer the sacred thread" }
    illustrationId: thali
    instruction:
      hi: "जनेऊ खोलकर उसका छोटा-सा घेरा बना लें। दोनों हाथों से उसे शिवलिंग को पहना दें।"
      en: "Open out the janeu, the white sacred thread, and coil it into a small loop. With both hands, slip it over the Shivling."
    mantraId: janeu-offering
    pauseSec: 12
  - ref: offer-gandha
    instruction:
      hi: "सोमवार को शिव जी का शृंगार सफ़ेद होता है। दाएँ हाथ से शिवलिंग पर चंदन की तीन आड़ी रेखाएँ खींचें और चुटकी भर सादे अक्षत चढ़ाएँ।"
      en: "On Monday, Shiva is adorned in white. With your right hand, draw three lines of sandal paste from side to side on the Shivling, and offer a pinch of plain rice."
    pauseSec: 15
  - id: offer-bilva
    title: { hi: "पाँच बेलपत्र चढ़ाएँ", en: "Offer five bilva leaves" }
    illustrationId: flowers
    instruction:
      hi: "सोमवार को बेलपत्र तोड़े नहीं जाते, इसलिए पहले से रखे पत्ते लें। पाँचों पर चंदन की बिंदी लगाएँ और चिकना भाग नीचे करके शिवलिंग पर चढ़ाएँ। उनके ऊपर तीन सफ़ेद फूल रख दें।"
      en: "Bilva is not picked on a Monday, so use the leaves you set by. Dot all five with sandal paste and lay them on the Shivling, smooth side down. Rest three white flowers on top."
    mantraId: shiv-bilva
    pauseSec: 20
  - id: worship-parvati
    title: { hi: "माँ पार्वती को पूजें", en: "Honour Parvati" }
    illustrationId: tilak
    instruction:
      hi: "चित्र में माँ पार्वती को दाईं अनामिका से रोली लगाएँ और लाल फूल चढ़ाएँ। रोली केवल माँ के लिए है, शिवलिंग पर न लगाएँ। उनसे घर में प्रेम और मेल बना रहने की प्रार्थना करें।"
      en: "With your right ring finger, mark Parvati's brow in the picture with roli, the red powder, and give her the red flower. The roli is for her alone, not for the Shivling. Pray for love and harmony in your home."
    mantraId: sarva-mangala-mantra
    pauseSec: 15
  - id: honour-family
    title: { hi: "गणेश, कार्तिकेय और नंदी को पूजें", en: "Honour their sons and Nandi" }
    illustrationId: flowers
    instruction:
      hi: "बचे हुए तीन सफ़ेद फूल लें। चित्र के आगे एक गणेश जी के, एक कार्तिकेय जी के और एक नंदी के नाम से चढ़ाएँ। मन की कोई बात हो तो धीरे से नंदी से कह दें; कहते हैं वे उसे शिव जी तक पहुँचा देते हैं।"
      en: "Take the last three white flowers. Lay one before the picture for Ganesha, one for Kartikeya and one for Nandi. If you have a wish, whisper it to Nandi, who is said to carry it to Shiva."
    pauseSec: 15
  - id: bow-to-moon
    title: { hi: "मस्तक के चंद्रमा को प्रणाम करें", en: "Bow to the moon on his brow" }
    illustrationId: namaste
    instruction:
      hi: "सोमवार का नाम सोम, यानी चंद्रमा से है, जिन्हें क्षीण होने पर शिव जी ने अपने मस्तक पर शरण दी। हाथ जोड़कर उन्हें प्रणाम करें और शांत मन माँगें।"
      en: "Monday is named for Soma, the moon, whom Shiva sheltered on his own head when its light was wasting away. Join your palms to him and ask for a quiet mind."
    mantraId: chandra-namaskara
    pauseSec: 5
  - ref: offer-dhoop
  - ref: offer-deep
  - ref: offer-naivedya
  - ref: offer-fruit
  - id: chant-panchakshara
    title: { hi: "एक माला जप करें", en: "Chant one mala" }
    illustrationId: mala
    instruction:
      hi: "रुद्राक्ष की माला दाएँ हाथ में लें और अँगूठे और बीच की उँगली से एक-एक दाना खिसकाएँ; तर्जनी अलग रहे और बड़े दाने को लाँघें नहीं। मेरे साथ एक सौ आठ बार ‘ॐ नमः शिवाय’ जपें। माला न हो तो केवल साथ बोलते रहें।"
      en: "Take the prayer beads in your right hand, and move them one by one with your thumb and middle finger; keep the index finger away, and do not cross the large bead. Chant ‘Om Namah Shivaya’ with me one hundred and eight times. If you have no beads, just keep pace with my voice."
    mantraId: shiv-panchakshara-mantra
    repeatCount: 108
    pauseSec: 10
  - id: hear-monday-katha
    title: { hi: "सोमवार व्रत की कथा सुनें", en: "Hear the Monday story" }
    illustrationId: scripture
    instruction:
      hi: "घर के लोगों को पास बैठा लें और सबको थोड़े अक्षत दे दें। सोमवार व्रत की कथा पूरी सुनें, बीच में न उठें। अंत में अक्षत शिव-पार्वती के आगे चढ़ा दें।"
      en: "Gather the family and give everyone a few grains of rice to hold. Stay seated for the whole story of the Monday fast. At the end, offer the rice to Shiva and Parvati."
    textId: monday-vrat-katha
    pauseSec: 8
  - ref: sing-aarti
    title: { hi: "शिव जी की आरती", en: "Sing Shiva's aarti" }
    textId: shiv-aarti
  - ref: receive-aarti
  - ref: pradakshina
    title: { hi: "आधी परिक्रमा करें", en: "Make a half circle" }
    instruction:
      hi: "दीपक से हटकर खड़े हों और हाथ जोड़ें। शिव जी की परिक्रमा आधे चाँद जैसी होती है। अपनी जगह पर दाईं ओर से आधा घूमें, फिर उसी रास्ते लौटकर प्रणाम करें।"
      en: "Stand clear of the lamp and join your palms. Shiva is circled in the shape of a half moon. Make half a turn to your right on the spot, then come back the way you went and bow."
    pauseSec: 15
  - ref: kshama-prarthana
    mantraId: shiv-kshama
  - id: keep-monday-fast
    title: { hi: "व्रत का नियम जानें", en: "If you are fasting" }
    illustrationId: prasad
    instruction:
      hi: "व्रत रखा हो तो दिन में जल, दूध और फल ले सकते हैं। शाम को शिव जी को प्रणाम करके एक बार बिना प्याज़-लहसुन का सादा भोजन करें। बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, दुर्बल बुज़ुर्ग और मधुमेह या किसी और रोग वाले लोग व्रत न रखें। दवा न छोड़ें, और कमज़ोरी लगे तो पहले ही खा लें।"
      en: "If you are fasting, you may have water, milk and fruit through the day. In the evening, bow to Shiva and eat one simple meal without onion or garlic. Children, anyone pregnant, nursing or frail, and anyone with diabetes or another illness should not fast. Do not skip medicines, and eat sooner if you feel weak."
    pauseSec: 5
  - ref: share-prasad
    instruction:
      hi: "इस मंत्र से पूजा समर्पित करें, फिर सामने रखी मिठाई और फल प्रसाद में बाँटें। परात का अभिषेक-जल माथे से लगाकर बाद में किसी पेड़ की जड़ में डाल दें। दीपक को जलता छोड़कर न जाएँ।"
      en: "Dedicate the pooja with this mantra, then share the sweets and fruit as prasad, the blessed food. Touch the bath water in the tray to your forehead, and later pour it at the root of a tree. Do not leave the lamp burning unattended."
provenance:
  note:
    hi: "उपचारों का क्रम, सोमवार को बेलपत्र न तोड़ना और आधी परिक्रमा गीता प्रेस के नित्यकर्म-पूजाप्रकाश के अनुसार हैं। व्रत का आहार सावन सोमवार के वेब पर प्रकाशित विवरणों से मिलाया गया है। सफ़ेद वस्तुएँ, शिव परिवार की पूजा और चंद्रमा को प्रणाम प्रचलित रीति से हैं। सोलह सोमवार व्रत की कथा और उद्यापन अलग होते हैं।"
    en: "The order of offerings, not picking bilva on Monday and the half circle follow Nitya Karma Puja Prakash (Gita Press). The fasting diet was compared with online accounts of the Sawan Monday fast. The white offerings and the honours to Shiva's family and the moon rest on common practice. The vow of sixteen Mondays has its own story and closing rite."
