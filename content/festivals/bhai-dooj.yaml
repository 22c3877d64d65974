name: { hi: "भाई दूज", en: "Bhai Dooj" }
aliases: ["भैया दूज", "यम द्वितीया", "bhaiya dooj", "bhai duj", "yama dwitiya", "bhau beej", "bhai tika"]
deity: ishvara
illustrationId: tilak
isMajor: true
publishedDates: ["2027-10-31", "2028-10-19", "2030-10-28"]
dateRule: { type: tithi, amantaMonth: 8, tithi: 2, window: aparahna, tieBreak: larger }
poojaWindow: aparahna
significance:
  hi: "कथा है कि कार्तिक शुक्ल द्वितीया को यमराज अपनी बहन यमुना के घर आए और उनके सत्कार से प्रसन्न होकर इस दिन को भाई-बहन का पर्व बना दिया। बहनें भाई को तिलक लगाती हैं, नारियल का गोला देती हैं और अपने हाथ से भोजन कराकर उसकी लंबी आयु माँगती हैं। कायस्थ परिवार इस दिन चित्रगुप्त जी और कलम-दवात की पूजा करते हैं। इसी के साथ दीपावली के पाँच दिन पूरे होते हैं।"
  en: "On the second day of Kartika’s bright fortnight, the story goes, Yama visited his sister Yamuna and was so pleased by her welcome that he gave the day to brothers and sisters. A sister marks her brother’s forehead with a tilak, gives him a dry coconut, feeds him and prays for his long life. Kayastha families also worship Chitragupta, the divine scribe, with pen and ink. The day completes the five days of Diwali."
prepGuide:
  hi: "भाई को भोजन का न्योता दे दें, और रोली, अक्षत, नारियल का गोला व मिठाई रख लें।"
  en: "Invite your brother for a meal, and keep roli, rice, a dry coconut and sweets ready."
preparationChecklist:
  - id: arrange-visit
    text: { hi: "भाई-बहन दोपहर बाद मिलने या बात करने का समय तय करें", en: "Fix an afternoon time for brothers and sisters to meet or call" }
  - id: prepare-thali
    text: { hi: "तिलक की थाली में रोली, अक्षत, मौली और दीपक रखें", en: "Set the tilak plate with roli (red powder), rice, red thread and a lamp" }
  - id: buy-coconuts
    text: { hi: "हर भाई के लिए नारियल का गोला और मिठाई लाएँ", en: "Buy a dry coconut and sweets for each brother" }
  - id: plan-meal
    text: { hi: "भाई की पसंद का भोजन तय करें", en: "Plan a meal of his favourite dishes" }
  - id: buy-gift
    text: { hi: "बहन के लिए उपहार लें", en: "Choose a gift for your sister" }
provenance:
  note:
    hi: "यह उत्तर भारत की रीति है। तारीख़ दोपहर बाद की द्वितीया से तय की गई है; बहुत से परिवार तिलक सुबह ही कर लेते हैं।"
    en: "This is the North Indian custom. The date rests on Dwitiya in the afternoon; many families apply the tilak in the morning."
