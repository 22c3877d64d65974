name: { hi: "गुरु पूर्णिमा", en: "Guru Purnima" }
aliases: ["व्यास पूर्णिमा", "आषाढ़ी पूर्णिमा", "vyasa purnima", "vyas purnima", "guru poornima"]
deity: guru
isMajor: true
publishedDates: ["2027-07-18", "2028-07-06", "2030-07-15", "2032-07-22", "2034-07-31"]
dateRule: { type: tithi, amantaMonth: 4, tithi: 15, window: sunrise, tieBreak: first }
poojaWindow: purvahna
significance:
  hi: "आषाढ़ पूर्णिमा महर्षि वेदव्यास की जन्मतिथि मानी जाती है, जिन्होंने वेदों का विभाजन किया और महाभारत रचा। इस दिन शिष्य अपने गुरु का पूजन करके उनसे मिले ज्ञान के लिए आभार जताते हैं। जिनके दीक्षा-गुरु नहीं हैं, वे व्यास जी, अपने इष्टदेव, माता-पिता और शिक्षकों को प्रणाम करते हैं। संन्यासी इसी दिन से चातुर्मास में एक स्थान पर ठहरते हैं।"
  en: "The full moon of Ashadha is kept as the birthday of the sage Vyasa, who arranged the Vedas and composed the Mahabharata. Disciples honour their guru and give thanks for what they have been taught. Those without a guru bow to Vyasa, their chosen deity, their parents and their teachers. Wandering monks settle in one place for the rains from this day."
prepGuide:
  hi: "गुरु जी से मिलने या बात करने का समय तय कर लें, और फूल, फल व दक्षिणा तैयार रखें।"
  en: "Arrange to visit or call your guru or teacher, and keep flowers, fruit and a gift ready."
preparationChecklist:
  - id: arrange-visit
    text: { hi: "गुरु या शिक्षक से मिलने या बात करने का समय लें", en: "Arrange a time to visit or call your guru or teacher" }
  - id: set-up-picture
    text: { hi: "गुरु जी या व्यास जी का चित्र अथवा पादुका साफ़ करें", en: "Clean the picture or sandals of your guru, or a picture of Vyasa" }
  - id: prepare-gift
    text: { hi: "माला, फल, वस्त्र और दक्षिणा रखें", en: "Keep a garland, fruit, cloth and dakshina (a gift of thanks)" }
  - id: choose-practice
    text: { hi: "आने वाले वर्ष के लिए कोई एक पाठ या नियम चुनें", en: "Choose one reading or practice for the coming year" }
provenance:
  note:
    hi: "विवरण उत्तर भारत की सामान्य रीति का है; हर संप्रदाय की अपनी विधि होती है। तारीख़ उस दिन की है जिसके सूर्योदय पर पूर्णिमा हो।"
    en: "The account is of common North Indian custom; each lineage has its own rite. The date is the day with Purnima at sunrise."
