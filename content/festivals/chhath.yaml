name: { hi: "छठ पूजा", en: "Chhath Pooja" }
aliases: ["छठ", "सूर्य षष्ठी", "डाला छठ", "छठी मैया", "chhath puja", "chhat", "surya shashthi", "dala chhath"]
deity: surya
isMajor: true
publishedDates: ["2027-11-04", "2028-10-23", "2030-11-01", "2032-11-09", "2034-11-17"]
dateRule: { type: tithi, amantaMonth: 8, tithi: 6, window: sunrise, tieBreak: first }
poojaWindow: sunset
significance:
  hi: "छठ सूर्य देव और छठी मैया की उपासना का चार दिन का पर्व है, जो बिहार, झारखंड, पूर्वी उत्तर प्रदेश और नेपाल की तराई में विशेष श्रद्धा से मनाया जाता है। नहाय-खाय और खरना के बाद व्रती लगभग छत्तीस घंटे का निर्जल व्रत रखते हैं। कार्तिक शुक्ल षष्ठी की शाम जल में खड़े होकर डूबते सूर्य को और अगली सुबह उगते सूर्य को अर्घ्य दिया जाता है। इसमें पुरोहित की आवश्यकता नहीं होती और पूरा परिवार मिलकर शुद्धता से प्रसाद बनाता है।"
  en: "Chhath is a four-day festival of the Sun and of Chhathi Maiya, guardian of children, kept above all in Bihar, Jharkhand, eastern Uttar Pradesh and the plains of Nepal. After two days of preparation, Nahay Khay and Kharna, the devotee fasts without water for about thirty-six hours. Standing in water, they make an offering to the setting Sun on the sixth day of Kartika’s bright fortnight, and to the rising Sun next morning. No priest is needed, and the whole family helps to prepare the offerings."
prepGuide:
  hi: "बाँस का सूप और दउरा, गन्ना, फल और ठेकुए का सामान ले आएँ। नहाय-खाय संध्या अर्घ्य से दो दिन पहले होता है।"
  en: "Get bamboo trays and a basket, sugarcane, fruit and the ingredients for thekua. Nahay Khay is two days before the evening offering."
preparationChecklist:
  - id: clean-kitchen
    text: { hi: "नहाय-खाय से पहले रसोई और प्रसाद के बर्तन साफ़ करें", en: "Clean the kitchen and the vessels for the offerings before Nahay Khay" }
  - id: buy-baskets
    text: { hi: "बाँस का सूप, दउरा और अर्घ्य का लोटा लाएँ", en: "Buy bamboo trays, a basket and a pot for the water offering" }
  - id: buy-ingredients
    text: { hi: "खरना की खीर और ठेकुए के लिए चावल, दूध, आटा, गुड़ और घी लें", en: "Buy rice, milk, flour, jaggery and ghee for the Kharna kheer and thekua biscuits" }
  - id: buy-fruit
    text: { hi: "गन्ना, केले, नारियल और मौसमी फल लाएँ", en: "Get sugarcane, bananas, coconuts and seasonal fruit" }
  - id: choose-ghat
    text: { hi: "उथला, सुरक्षित घाट या घर पर टब चुनें; सूर्य की ओर सीधे न देखें", en: "Choose a safe, shallow bank or a tub at home; do not look directly at the sun" }
  - id: plan-fast
    text: { hi: "बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, वृद्ध और रोगी यह कठिन व्रत न रखें; वे सेवा में हाथ बँटाएँ", en: "Children and anyone pregnant, nursing, frail or unwell should help instead of keeping this hard fast" }
provenance:
  note:
    hi: "विवरण बिहार और पूर्वांचल की लोक-परंपरा का है। दी गई तारीख़ संध्या अर्घ्य की है, जो पर्व का तीसरा दिन है।"
    en: "The account follows the folk tradition of Bihar and eastern Uttar Pradesh. The date given is that of the evening offering, the third of the four days."
