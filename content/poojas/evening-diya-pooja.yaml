title: { hi: "संध्या दीप पूजा", en: "Evening Diya Pooja" }
aliases: ["evening puja", "sandhya aarti", "diya batti", "shaam ki puja", "evening lamp", "दीया-बाती", "शाम की पूजा", "संध्या आरती"]
category: daily
deity: lakshmi
durationMin: 15
timeOfDay: evening
overview:
  hi: "दिन ढलने पर घर के मंदिर में और तुलसी के पास दीया जलाना उत्तर भारतीय घरों की दीया-बाती है। मान्यता है कि इसी बेला में लक्ष्मी जी साफ़ और उजले घर में पधारती हैं। शाम को न मूर्तियों का स्नान होता है, न फूल-पत्ते तोड़े जाते हैं। आरती हर घर में अपनी-अपनी होती है; यहाँ लक्ष्मी जी की दी गई है।"
  en: "As the day fades, North Indian families light a lamp at the shrine and another beside the tulsi plant. Tradition holds that Lakshmi visits a clean, well-lit home at this hour. The idols are not bathed in the evening, and no flowers or leaves are picked. Each family has its favourite aarti; Lakshmi's is given here."
samagri:
  - id: shrine-images
    name: { hi: "घर के मंदिर की मूर्तियाँ या चित्र", en: "Your shrine's idols or pictures" }
    quantity: { hi: "कम से कम 1", en: "At least 1" }
    isEssential: true
  - ref: asana
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: bell
  - ref: diya
    quantity: { hi: "2", en: "2" }
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: sweets
    quantity: { hi: "2 टुकड़े", en: "2 pieces" }
  - id: tulsi-plant
    name: { hi: "तुलसी का पौधा", en: "Tulsi plant" }
    quantity: { hi: "1", en: "1" }
    isEssential: false
    substitute: { hi: "दूसरा दीया मुख्य द्वार के पास रखें", en: "Set the second lamp near the front door" }
steps:
  - id: prepare-for-dusk
    title: { hi: "साँझ की तैयारी करें", en: "Get ready at dusk" }
    illustrationId: thali
    instruction:
      hi: "सूरज ढलते समय हाथ, पैर और मुँह धो लें। घर की बत्तियाँ जला दें और द्वार के आगे से जूते-चप्पल हटा दें। घर के लोगों को बुलाकर, जल और सामग्री के साथ मंदिर के सामने आसन पर बैठें।"
      en: "As the sun goes down, wash your hands, feet and face. Switch on the lights and clear any shoes from the doorway. Call the family, and sit on your mat before the shrine with the water and offerings beside you."
  - ref: achamana
  - ref: light-lamp
  - id: greet-evening-lamp
    title: { hi: "संध्या की ज्योति को प्रणाम करें", en: "Bow to the evening flame" }
    illustrationId: namaste
    instruction:
      hi: "सूर्यदेव विदा ले चुके हैं, अब घर का उजाला इस ज्योति से है। हाथ जोड़कर इसे भगवान का ही रूप मानें और सिर झुकाएँ। बच्चे साथ हों तो वे थोड़ी दूरी से प्रणाम करें।"
      en: "The sun has taken his leave, and this flame now keeps the light for your home. Join your palms and bow to it as a form of God. Children can bow with you from a little further back."
    mantraId: sandhya-deep-mantra
    pauseSec: 10
  - ref: ring-bell
  - ref: offer-dhoop
  - id: welcome-lakshmi
    title: { hi: "लक्ष्मी जी का स्वागत करें", en: "Welcome Lakshmi" }
    illustrationId: namaste
    instruction:
      hi: "मन में भाव करें कि माँ लक्ष्मी आपकी देहरी से भीतर आ रही हैं। हाथ जोड़कर आज मिले अन्न और कमाई के लिए उन्हें धन्यवाद दें। जो अभी घर नहीं लौटे, उनके सकुशल आने की प्रार्थना करें।"
      en: "Picture Mother Lakshmi stepping in over your threshold. With joined palms, thank her for today's food and today's earnings. Pray that anyone who is still out comes home safely."
    mantraId: lakshmi-mahamaye-pranama
    pauseSec: 12
  - ref: offer-naivedya
  - ref: sing-aarti
    title: { hi: "संध्या आरती गाएँ", en: "Sing the evening aarti" }
    textId: lakshmi-aarti
  - ref: receive-aarti
    mantraId: shiv-karpura-gauram
  - id: go-to-tulsi
    title: { hi: "दूसरा दीया तुलसी तक ले जाएँ", en: "Take the second lamp to the tulsi" }
    illustrationId: diya
    instruction:
      hi: "दूसरे दीये में घी और बत्ती डालें, पर अभी जलाएँ नहीं। किसी बड़े को मंदिर के दीपक के पास छोड़कर दीया, माचिस और फ़ोन तुलसी तक ले जाएँ; तुलसी न हो तो मुख्य द्वार तक। अकेले हों तो मंदिर में ही रहें और यह दीया वहीं जलाएँ।"
      en: "Put ghee and a wick in the second lamp, but do not light it yet. Leave an adult with the shrine lamp, and take this one, the matches and your phone to the tulsi, or to the front door if you have no tulsi. If you are alone, stay at the shrine and light it there."
  - id: light-tulsi-lamp
    title: { hi: "तुलसी के पास दीया रखें", en: "Light a lamp by the tulsi" }
    illustrationId: diya
    instruction:
      hi: "दीये को तश्तरी पर, पत्तों, कपड़ों और आने-जाने के रास्ते से दूर रखकर जलाएँ। तुलसी माता को हाथ जोड़ें; शाम को उन्हें न छूते हैं, न जल देते हैं। मंत्र के बाद मंदिर के पास लौट आएँ।"
      en: "Stand the lamp on its saucer, clear of leaves, clothes and anyone's path, and light it. Join your palms to Mother Tulsi, who is neither touched nor watered at dusk. After the mantra, return to the shrine."
    mantraId: tulsi-namaskara
  - id: review-day
    title: { hi: "दिन की भूलों की क्षमा माँगें", en: "Ask pardon for the day" }
    illustrationId: namaste
    instruction:
      hi: "मंदिर के सामने बैठकर आँखें बंद करें और बीते दिन को याद करें। कोई कड़वी बात निकली हो या किसी का मन दुखा हो, तो भगवान के आगे मान लें। इस प्रार्थना के साथ वह बोझ उतार दें।"
      en: "Sit before the shrine, close your eyes and look back over the day. If you spoke sharply or hurt someone, admit it quietly to God. Set that burden down with this prayer."
    mantraId: shiv-kshama
    pauseSec: 20
  - id: greet-elders
    title: { hi: "बड़ों को प्रणाम करें और प्रसाद बाँटें", en: "Greet your elders and share prasad" }
    illustrationId: prasad
    instruction:
      hi: "दीया-बाती के बाद घर के बड़ों के पैर छुएँ और चढ़ाई हुई मिठाई सबको बाँटें। दोनों दीये जब तक जलें, किसी बड़े की नज़र में रहें। सोने या बाहर जाने से पहले उन्हें शांत कर दें, उसके बाद ही मंदिर का पर्दा लगाएँ।"
      en: "Touch the feet of your elders, and share the sweets as prasad, the blessed food. An adult should keep both lamps in sight while they burn. Put them out before you sleep or go out, and only then draw the shrine's curtain for the night."
    pauseSec: 20
provenance:
  note:
    hi: "सांध्यदीप का मंत्र गीता प्रेस के नित्यकर्म-पूजाप्रकाश में है, और साँझ में तुलसी न तोड़ने का नियम भी उसी का है। बाकी क्रम केवल घरों की प्रचलित रीति पर आधारित है।"
    en: "The evening lamp mantra is in Nitya Karma Puja Prakash (Gita Press), as is the rule against picking tulsi at twilight. The rest of the order rests on common household practice alone."
