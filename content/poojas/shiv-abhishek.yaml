title: { hi: "शिव अभिषेक", en: "Shiv Abhishek" }
aliases: ["shiva abhishekam", "jalabhishek", "shivling puja", "shiv puja", "जलाभिषेक", "शिवलिंग पूजा", "शिव जी को जल चढ़ाना"]
category: daily
deity: shiva
durationMin: 25
timeOfDay: morning
overview:
  hi: "अभिषेक का अर्थ है शिवलिंग को जल की धारा से स्नान कराना, और कहते हैं कि भोलेनाथ एक लोटे जल से ही प्रसन्न हो जाते हैं। रोज़ की इस विधि में जल और दूध के बाद चंदन, बेलपत्र और सफ़ेद फूल चढ़ते हैं। धतूरा और आक भी उन्हें प्रिय हैं, पर विषैले होने से यहाँ नहीं रखे गए हैं। शिव जी को केतकी नहीं चढ़ती, और उत्तर भारत के अधिकतर घरों में हल्दी, रोली, तुलसी और शंख का जल भी नहीं। यह पूजा आप स्वयं कर सकते हैं; वैदिक पाठ वाला रुद्राभिषेक पंडित जी से कराया जाता है।"
  en: "Abhishek is the bathing of the Shivling, Shiva's rounded emblem, and he is said to be content with a single pot of water. In this daily form, water and milk are followed by sandal paste, bilva leaves and white flowers. He also loves dhatura and aak (crown flower), which are left out here because they are poisonous. Ketaki (screw pine) is never offered, and most North Indian homes also leave out turmeric, red powder, tulsi and water from a conch. You can do all of it yourself; the longer Vedic Rudrabhishek is led by a priest."
sankalpPurpose:
  original: "श्रीसाम्बसदाशिवप्रीत्यर्थम् अभिषेकपूर्वकं शिवपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प माँ पार्वती सहित सदाशिव की प्रसन्नता के लिए उनका अभिषेक और पूजन करने का है।"
    en: "I resolve to bathe and worship Shiva, that he and Mother Parvati may be pleased."
samagri:
  - id: shivling
    name: { hi: "छोटा शिवलिंग", en: "Small Shivling" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "शिव जी का चित्र; अभिषेक उसके आगे परात में करें", en: "A picture of Shiva; pour into the tray before it" }
  - id: abhishek-tray
    name: { hi: "गहरी परात", en: "Deep tray" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - id: abhishek-pot
    name: { hi: "अभिषेक के लिए जल का लोटा", en: "Pot of water for the bath" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: asana
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: towel
    isEssential: true
  - ref: bell
  - ref: gangajal
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: milk
    quantity: { hi: "2 बड़े चम्मच, स्टील की कटोरी में", en: "2 tbsp, in a steel cup" }
  - ref: chandan
  - ref: akshat
  - ref: bilva
  - ref: flowers
    quantity: { hi: "5 सफ़ेद, केतकी नहीं", en: "5 white, not ketaki (screw pine)" }
  - ref: sweets
    quantity: { hi: "2 टुकड़े", en: "2 pieces" }
steps:
  - ref: get-ready
  - id: place-shivling
    title: { hi: "शिवलिंग को परात में रखें", en: "Set the Shivling in the tray" }
    illustrationId: thali
    instruction:
      hi: "शिवलिंग से कल के फूल-पत्ते उतारें और उसे दोनों हाथों से गहरी परात में रखें। जलहरी, यानी जल बहने की नाली, उत्तर की ओर रहे। अभिषेक वाले लोटे में गंगाजल मिला लें।"
      en: "Take yesterday's leaves and flowers off the Shivling, and lift it into the deep tray with both hands. Turn its spout, where the water runs off, to the north. Stir the Ganga water into the pot kept for the bath."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: remember-ganesha
  - ref: sankalp
  - id: meditate-on-shiva
    title: { hi: "शिव जी का ध्यान करें", en: "Meditate on Shiva" }
    illustrationId: namaste
    instruction:
      hi: "हाथ जोड़कर आँखें बंद करें। मन में कैलास पर बैठे शिव जी को देखें: चाँदी-सी उजली देह, माथे पर चंद्रमा और मुख पर गहरी शांति।"
      en: "Join your palms and close your eyes. See Shiva seated on Mount Kailash, bright as silver, with the moon on his brow and deep peace in his face."
    mantraId: shiv-dhyana
    pauseSec: 10
  - id: pour-first-water
    title: { hi: "जल से स्नान कराएँ", en: "Begin with water" }
    illustrationId: water
    instruction:
      hi: "अभिषेक का लोटा दाएँ हाथ में लें। शिवलिंग पर इतना ही जल चढ़ाएँ कि वह पूरा भीग जाए। बाकी जल आगे की धारा के लिए रहने दें।"
      en: "Take the bathing pot in your right hand. Pour just enough over the Shivling to wet it all over. Keep the rest for the long stream that follows."
    mantraId: jala-snana-offering
    pauseSec: 8
  - id: pour-milk
    title: { hi: "दूध चढ़ाएँ", en: "Pour the milk" }
    illustrationId: water
    instruction:
      hi: "अब ठंडा दूध कटोरी से धीरे-धीरे शिवलिंग के ऊपर चढ़ाएँ। रीति से दूध ताँबे के बर्तन से नहीं चढ़ाते। दाएँ हाथ की उँगलियों से शिवलिंग को हल्के से मल दें।"
      en: "Now pour the cool milk slowly from its cup over the top of the Shivling. By custom, milk is not offered from copper. Rub the Shivling gently with your right fingertips."
    mantraId: milk-snana-offering
    pauseSec: 12
  - id: pour-water-stream
    title: { hi: "जल की धारा चढ़ाएँ", en: "Pour an unbroken stream" }
    illustrationId: kalash
    instruction:
      hi: "लोटा दोनों हाथों से पकड़ें और जल की पतली, बिना टूटी धारा शिवलिंग पर गिरने दें। साथ में ग्यारह बार ‘ॐ नमः शिवाय’ बोलें। धारा इतनी धीमी रखें कि आख़िरी मंत्र तक चले और सारा दूध धुल जाए।"
      en: "Hold the pot in both hands and let a thin, unbroken stream fall on the Shivling. Say ‘Om Namah Shivaya’ with me eleven times. Pour slowly, so that the water lasts to the end and rinses off all the milk."
    mantraId: shiv-panchakshara-mantra
    repeatCount: 11
    pauseSec: 8
  - id: draw-tripundra
    title: { hi: "चंदन का त्रिपुंड लगाएँ", en: "Draw the three sandal lines" }
    illustrationId: tilak
    instruction:
      hi: "शिवलिंग को अँगोछे से पोंछकर उसके स्थान पर रखें, जलहरी उत्तर की ओर ही रहे। दाएँ हाथ की बीच की तीन उँगलियों से चंदन की तीन आड़ी रेखाएँ बनाएँ। ऊपर से थोड़े सफ़ेद अक्षत चढ़ा दें।"
      en: "Dry the Shivling and return it to its place, with the spout still to the north. With the three middle fingers of your right hand, draw three level lines of sandal paste across it. Add a few grains of plain white rice on top."
    mantraId: gandha-offering
    pauseSec: 35
  - id: offer-bilva
    title: { hi: "बेलपत्र चढ़ाएँ", en: "Offer bilva leaves" }
    illustrationId: flowers
    instruction:
      hi: "तीन दलों वाले, बिना कटे-फटे तीन बेलपत्र लें। चिकना भाग नीचे रखते हुए उन्हें एक-एक करके शिवलिंग पर चढ़ाएँ। नए न मिलें तो पहले चढ़े बेलपत्र धोकर फिर चढ़ा सकते हैं।"
      en: "Take three bilva leaves, each with its three leaflets whole. Lay them on the Shivling one at a time, smooth side down. If you have no fresh ones, leaves offered before may be washed and offered again."
    mantraId: shiv-bilva
    pauseSec: 12
  - id: offer-white-flowers
    title: { hi: "सफ़ेद फूल चढ़ाएँ", en: "Offer white flowers" }
    illustrationId: flowers
    instruction:
      hi: "बचे हुए सफ़ेद फूल दाएँ हाथ में लेकर यह वैदिक प्रणाम सुनें। फिर खिला भाग ऊपर रखते हुए उन्हें बेलपत्रों के पास सजा दें।"
      en: "Hold the remaining white flowers in your right hand through this salutation from the Veda. Then arrange them, face up, beside the bilva leaves."
    mantraId: shiv-namaskara
    pauseSec: 8
  - ref: offer-dhoop
  - ref: offer-deep
  - ref: offer-naivedya
  - id: chant-mahamrityunjaya
    title: { hi: "महामृत्युंजय मंत्र जपें", en: "Chant the Mahamrityunjaya" }
    illustrationId: mala
    instruction:
      hi: "अपने परिवार को, और जो कोई अस्वस्थ या चिंता में हो, उसे याद करें। उन सबके मंगल के भाव से मेरे साथ तीन बार महामृत्युंजय मंत्र बोलें।"
      en: "Think of your family, and of anyone who is unwell or anxious. Wishing them well, say the Mahamrityunjaya, Shiva's great prayer for freedom from death, with me three times."
    mantraId: mahamrityunjaya-mantra
    repeatCount: 3
    pauseSec: 8
  - ref: sing-aarti
    title: { hi: "शिव जी की आरती", en: "Sing Shiva's aarti" }
    textId: shiv-aarti
  - ref: receive-aarti
    mantraId: shiv-karpura-gauram
  - id: half-pradakshina
    title: { hi: "आधी परिक्रमा करें", en: "Make a half circle" }
    illustrationId: namaste
    instruction:
      hi: "शिवलिंग की परिक्रमा आधी होती है, क्योंकि जलहरी को लाँघा नहीं जाता। हाथ जोड़कर घड़ी की दिशा में जलहरी तक जाएँ और उसी रास्ते लौट आएँ। जगह न हो तो दीपक से हटकर अपने स्थान पर आधा घूमें और वापस मुड़ जाएँ।"
      en: "A Shivling is circled only halfway, because its spout is never crossed. With joined palms, walk clockwise as far as the spout and return the same way. If there is no room, stand clear of the lamp, make a half turn on the spot and turn back."
    mantraId: pradakshina-mantra
  - ref: kshama-prarthana
    mantraId: shiv-kshama
  - id: receive-abhishek-water
    title: { hi: "अभिषेक का जल माथे से लगाएँ", en: "Receive the bath water" }
    illustrationId: water
    instruction:
      hi: "परात के जल में दाईं उँगलियाँ डुबोकर माथे से लगाएँ। पूजा के बाद यह जल तुलसी को छोड़कर किसी और पौधे में डाल दें, जहाँ किसी का पैर न पड़े।"
      en: "Dip your right fingertips in the tray and touch them to your forehead. After the pooja, pour this water at the foot of any plant other than tulsi, where no one will tread on it."
    pauseSec: 12
  - ref: share-prasad
provenance:
  note:
    hi: "क्रम गीता प्रेस के नित्यकर्म-पूजाप्रकाश की शिव-पूजा का छोटा रूप है। केतकी का निषेध, बेलपत्र के नियम और आधी परिक्रमा उसी के अनुसार हैं। हल्दी, रोली, तुलसी और शंख का जल न चढ़ाना तथा जप की संख्या घरों की रीति है।"
    en: "The order is a short form of the Shiva pooja in Nitya Karma Puja Prakash (Gita Press), which also gives the rule against ketaki, the rules for bilva and the half circle. Leaving out turmeric, red powder, tulsi and conch water is household custom, as are the chanting counts."
