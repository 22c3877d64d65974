name: { hi: "मकर संक्रांति", en: "Makar Sankranti" }
aliases: ["खिचड़ी", "उत्तरायण", "sankranti", "sankrant", "khichdi", "uttarayan", "maghi"]
deity: surya
isMajor: true
publishedDates: ["2027-01-15", "2028-01-15", "2030-01-14", "2032-01-15", "2034-01-14"]
dateRule: { type: solar, solarLongitude: 270 }
significance:
  hi: "इस दिन सूर्य देव मकर राशि में प्रवेश करते हैं और परंपरा में यहीं से उत्तरायण का आरंभ माना जाता है। खरमास समाप्त होने से विवाह जैसे मंगल कार्य फिर शुरू हो जाते हैं। लोग सवेरे स्नान करके सूर्य को अर्घ्य देते हैं और तिल, गुड़, खिचड़ी व गरम कपड़ों का दान करते हैं। यही पर्व पंजाब में माघी, गुजरात में उत्तरायण और तमिलनाडु में पोंगल के रूप में मनाया जाता है।"
  en: "The Sun enters Makara (Capricorn) on this day, and tradition counts Uttarayana, its northward course, from here. The month of Kharmas ends, so weddings and other ceremonies resume. People bathe early, offer water to the Sun, and give away sesame, jaggery, khichdi (rice with lentils) and warm clothes. The same turning of the year is Maghi in Punjab, Uttarayan in Gujarat and Pongal in Tamil Nadu."
prepGuide:
  hi: "तिल, गुड़ और खिचड़ी के लिए दाल-चावल ले आएँ, और दान की वस्तुएँ अलग रख लें।"
  en: "Buy sesame, jaggery, and rice and lentils for khichdi, and set aside what you will give away."
preparationChecklist:
  - id: make-sesame-sweets
    text: { hi: "तिल-गुड़ के लड्डू बनाएँ या गजक ले आएँ", en: "Make or buy sesame and jaggery sweets" }
  - id: buy-khichdi-grains
    text: { hi: "खिचड़ी के लिए चावल, उड़द की दाल और घी रख लें", en: "Keep rice, urad dal and ghee for the khichdi" }
  - id: prepare-arghya
    text: { hi: "अर्घ्य के लिए ताँबे का लोटा, रोली और लाल फूल रखें; सूर्य की ओर सीधे न देखें", en: "Set out a copper pot, roli (red powder) and red flowers for the water offering; do not look directly at the sun" }
  - id: set-aside-charity
    text: { hi: "दान के लिए अन्न और कंबल या गरम कपड़े निकालें", en: "Set aside grain and a blanket or warm clothes to give away" }
provenance:
  note:
    hi: "रीतियाँ उत्तर भारत के घरों की हैं। संक्रांति सूर्यास्त के बाद हो तो पर्व अगले दिन रखा गया है; दूसरे प्रदेशों में इसका नियम अलग है।"
    en: "The customs are those of North Indian homes. When the Sun changes sign after sunset the festival is placed on the next day; other regions decide this differently."
