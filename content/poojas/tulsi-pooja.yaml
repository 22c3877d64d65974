title: { hi: "तुलसी पूजा", en: "Tulsi Pooja" }
aliases: ["tulsi puja", "tulasi pooja", "watering tulsi", "holy basil worship", "tulsi ko jal", "तुलसी पूजन", "तुलसी को जल देना"]
category: daily
deity: tulsi
durationMin: 18
timeOfDay: morning
overview:
  hi: "भगवान विष्णु की प्रिया तुलसी माता को सुबह जल देकर उनकी परिक्रमा की जाती है, और संध्या को उनके पास दीपक रखा जाता है। अधिकतर उत्तर भारतीय घरों में रविवार और एकादशी को उन्हें न जल देते हैं, न छूते हैं; उन दिनों सब कुछ गमले के सामने अर्पित करें। आपके घर की रीति अलग हो तो उसे ही निभाएँ।"
  en: "Mother Tulsi, the holy basil who is dear to Vishnu, is watered and circled each morning and given a lamp at dusk. Most North Indian homes neither water nor touch her on Sundays or on Ekadashi, the eleventh lunar day; on those days, offer everything in front of the pot. Where your family's custom differs, follow it."
samagri:
  - id: tulsi-plant
    name: { hi: "तुलसी का पौधा", en: "Tulsi (holy basil) plant" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "तुलसी माता का चित्र; जल कटोरी में चढ़ाएँ", en: "A picture of Tulsi, with the water offered into a bowl" }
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
  - ref: roli
    quantity: { hi: "1 चुटकी", en: "1 pinch" }
  - ref: haldi
    quantity: { hi: "1 चुटकी", en: "1 pinch" }
  - ref: flowers
    quantity: { hi: "3", en: "3" }
  - id: mishri
    name: { hi: "मिश्री", en: "Mishri (rock sugar)" }
    quantity: { hi: "1 चम्मच", en: "1 tsp" }
    isEssential: true
    substitute: { hi: "बताशे, किशमिश या कोई फल", en: "Sugar drops, raisins or a fruit" }
steps:
  - id: clean-around-tulsi
    title: { hi: "तुलसी का स्थान साफ़ करें", en: "Tidy Tulsi's place" }
    illustrationId: thali
    instruction:
      hi: "स्नान करके, सामग्री की थाली और जल का लोटा लेकर तुलसी माता के पास आएँ और चप्पल उतार दें। गमले के आसपास की जगह साफ़ करके सामग्री वहाँ रख दें। अपने आप गिरे साफ़ पत्ते उठाकर रख लें, वे धोकर पूजा में काम आते हैं।"
      en: "After your bath, bring the plate of offerings and the pot of water to Tulsi, and slip off your shoes. Tidy the ground around her and set your things down. Save any clean leaves that have fallen, as they can be rinsed and used in worship."
  - ref: achamana
  - id: greet-tulsi
    title: { hi: "तुलसी माता को प्रणाम करें", en: "Greet Mother Tulsi" }
    illustrationId: namaste
    instruction:
      hi: "तुलसी के सामने हाथ जोड़कर खड़े हों। इस पौधे में स्वयं वृंदा देवी आपके घर में रहती हैं। जैसे सुबह माँ को प्रणाम करते हैं, वैसे ही सिर झुकाएँ।"
      en: "Stand before Tulsi with your palms joined. In this plant the goddess Vrinda herself shares your home. Bow your head to her as you would to your mother in the morning."
    mantraId: tulsi-namaskara
    pauseSec: 6
  - id: water-tulsi
    title: { hi: "जल चढ़ाएँ", en: "Offer water" }
    illustrationId: water
    instruction:
      hi: "आज रविवार या एकादशी हो तो जल न दें, और आगे की हर वस्तु, पौधे को छुए बिना, गमले के सामने ही चढ़ाएँ। बाकी दिन लोटा दोनों हाथों से पकड़कर जड़ में पतली धार से जल चढ़ाएँ। मिट्टी नम हो जाए, इतना ही दें; वह पहले से गीली हो तो एक चम्मच बहुत है।"
      en: "If today is Sunday or Ekadashi, the eleventh lunar day, give no water, and make each offering in front of the pot without touching her. On other days, hold the water pot in both hands and pour a thin stream at her roots. Give just enough to moisten the soil; if it is already wet, a spoonful is plenty."
    mantraId: tulsi-jala
    pauseSec: 12
  - id: offer-roli-haldi
    title: { hi: "रोली और हल्दी लगाएँ", en: "Offer roli and turmeric" }
    illustrationId: tilak
    instruction:
      hi: "तुलसी माता सदा सुहागिन हैं। दाएँ हाथ की अनामिका गीली करके गमले पर सामने एक बिंदी हल्दी की और एक रोली की लगाएँ। कोमल पत्तों पर कुछ न लगाएँ।"
      en: "Tulsi is honoured as Vishnu's eternal bride. Wet your right ring finger and put one dot of turmeric and one of roli, the red powder, on the front of her pot. Keep the powders off her tender leaves."
    mantraId: tulsi-shrisakhi-vandana
    pauseSec: 12
  - id: offer-flowers-at-roots
    title: { hi: "फूल चढ़ाएँ", en: "Offer flowers" }
    illustrationId: flowers
    instruction:
      hi: "दाएँ हाथ में फूल लें और उन्हें तुलसी की जड़ के पास रख दें। यही उनके चरण हैं।"
      en: "Take the flowers in your right hand and lay them near the base of the stem. These are her feet."
    mantraId: pushpa-offering
    pauseSec: 8
  - id: light-tulsi-lamp
    title: { hi: "तुलसी के आगे दीपक जलाएँ", en: "Light Tulsi's lamp" }
    illustrationId: diya
    instruction:
      hi: "दीपक में घी और बत्ती डालें और उसे तश्तरी पर, गमले से एक हाथ दूर रखें, ताकि पत्तों को आँच न लगे। जगह ऐसी हो जहाँ तेज़ हवा, सूखे पत्ते, कपड़े या बच्चे न पहुँचें। अब बत्ती जलाकर हाथ जोड़ें।"
      en: "Put ghee and a wick in the lamp and stand it on its saucer, an arm's length from the plant so that no heat reaches the leaves. Choose a spot clear of wind, dry leaves, clothes and children. Now light it and join your palms."
    mantraId: lamp-lighting
  - ref: offer-dhoop
  - id: offer-mishri
    title: { hi: "मिश्री का भोग लगाएँ", en: "Offer rock sugar" }
    illustrationId: prasad
    instruction:
      hi: "मिश्री थाली में ही तुलसी माता के सामने रखें; मिट्टी में डालने से चींटियाँ आती हैं। दाएँ हाथ से उसके चारों ओर जल की कुछ बूँदें छिड़कें और भोग स्वीकार करने की विनती करें।"
      en: "Set the rock sugar before Tulsi on the plate, since it would draw ants to the soil. Sprinkle a few drops of water around it with your right hand, and ask her to accept it."
    mantraId: naivedya-offering
    pauseSec: 15
  - ref: sing-aarti
    title: { hi: "तुलसी माता की आरती", en: "Sing Tulsi's aarti" }
    textId: tulsi-aarti
  - ref: receive-aarti
  - id: circle-tulsi
    title: { hi: "तुलसी की परिक्रमा करें", en: "Walk around Tulsi" }
    illustrationId: namaste
    instruction:
      hi: "हाथ जोड़कर, तुलसी को अपनी दाईं ओर रखते हुए, उनकी तीन परिक्रमा करें। चलते समय कपड़े दीपक से बचाएँ। गमला दीवार या खिड़की से लगा हो तो अपनी जगह पर ही तीन बार घूम लें।"
      en: "With joined palms, walk around Tulsi three times, keeping her on your right. Mind your clothes as you pass the lamp. If she stands against a wall or window, turn three times on the spot."
    mantraId: pradakshina-mantra
  - id: pray-to-tulsi
    title: { hi: "घर के लिए प्रार्थना करें", en: "Pray for your home" }
    illustrationId: namaste
    instruction:
      hi: "गमले के आगे की धरती दाएँ हाथ से छूकर माथे से लगाएँ। घर के हर सदस्य को याद करें और तुलसी माता से सबकी रक्षा और भगवान की भक्ति माँगें।"
      en: "Touch the ground before her pot with your right hand, then touch your forehead. Think of each person in your home, and ask Tulsi to watch over them and to give them love for God."
    mantraId: tulsi-raksha-prarthana
    pauseSec: 12
  - id: gather-tulsi-leaves
    title: { hi: "भगवान के लिए दल लें", en: "Gather leaves for the Lord" }
    illustrationId: flowers
    instruction:
      hi: "रविवार, मंगलवार, शुक्रवार, एकादशी, द्वादशी, अमावस्या, पूर्णिमा और संक्रांति को, और साँझ से भोर तक, तुलसी नहीं तोड़ते; तब गिरे पत्तों से काम लें। बाकी समय भगवान के लिए दल चाहिए तो इस मंत्र से आज्ञा माँगें। फिर टहनी थामकर, बिना नाखून लगाए, दो-तीन पत्ते लें।"
      en: "Tulsi is not picked on Sunday, Tuesday or Friday, on the eleventh or twelfth lunar day, at new or full moon, on Sankranti, or between dusk and dawn; use fallen leaves then. At other times, if you need leaves for worship, ask her permission with this mantra. Then steady the stem and take two or three, without using your nails."
    mantraId: tulsi-chayana
    pauseSec: 15
  - ref: kshama-prarthana
    mantraId: kshama-prarthana-devi
  - ref: share-prasad
    instruction:
      hi: "पूजा भगवान को समर्पित करके मिश्री का प्रसाद सबको दें। संध्या को तुलसी माता के पास फिर दीपक रखें, पर तब न जल दें, न उन्हें छुएँ। दीपक जलता छोड़कर न जाएँ; पास न रुक सकें तो उसे शांत कर दें।"
      en: "Dedicate your worship to God, and share the rock sugar as prasad, the blessed food. At dusk, bring Tulsi a lamp again, but do not water or touch her then. Never leave the flame alone; if you cannot stay, put it out."
provenance:
  note:
    hi: "अधिकतर मंत्र और तुलसी न तोड़ने के दिन गीता प्रेस के नित्यकर्म-पूजाप्रकाश के अनुसार हैं; उन दिनों में एकादशी घरों की रीति से जोड़ी गई है। पूजा का क्रम, तीन परिक्रमा और रविवार व एकादशी को जल न देना प्रचलित रीति पर ही आधारित हैं।"
    en: "Most of the mantras and the days on which tulsi is not picked follow Nitya Karma Puja Prakash (Gita Press); Ekadashi is added to those days from household custom. The order, the three circles and not watering on Sunday or Ekadashi rest on common practice alone."
