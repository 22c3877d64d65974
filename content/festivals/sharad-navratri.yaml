name: { hi: "शारदीय नवरात्रि", en: "Sharad Navratri" }
aliases: ["नवरात्रि", "नवरात्र", "घटस्थापना", "navratri", "navratra", "shardiya navratri", "navaratri"]
deity: durga
isMajor: true
publishedDates: ["2027-09-30", "2028-09-19", "2030-09-28", "2032-10-05", "2034-10-13"]
dateRule:
  type: tithi
  amantaMonth: 7
  tithi: 1
  window: sunrise
  tieBreak: first
  exception: { type: ends_soon_after_sunrise, muhurtaCount: 1 }
poojaWindow: purvahna
significance:
  hi: "आश्विन शुक्ल प्रतिपदा से वर्ष की सबसे बड़ी नवरात्रि आरंभ होती है। ये नौ रातें महिषासुर से माँ दुर्गा के युद्ध और उनकी विजय का स्मरण हैं, जिनमें शैलपुत्री से सिद्धिदात्री तक नौ रूप पूजे जाते हैं। घरों में कलश बैठाया जाता है, जौ बोए जाते हैं और दुर्गा सप्तशती का पाठ होता है। इन्हीं दिनों उत्तर भारत में रामलीला, गुजरात में गरबा और बंगाल में दुर्गा पूजा की धूम रहती है।"
  en: "The greatest Navratri of the year begins on the first day of Ashvina’s bright fortnight. Its nine nights recall Durga’s battle with the buffalo demon Mahishasura, and honour her nine forms from Shailaputri to Siddhidatri. Households set up a kalash (sacred pot), sow barley and read the Durga Saptashati. These are also the days of Ramlila plays in the north, garba in Gujarat and Durga Pooja in Bengal."
prepGuide:
  hi: "माता की चौकी सजा लें और कलश, नारियल, लाल चुनरी, जौ व नौ दिन के लिए घी-बाती ले आएँ।"
  en: "Set up the Goddess’s altar, and get a pot, a coconut, a red scarf, barley, and ghee and wicks for nine days."
preparationChecklist:
  - id: prepare-altar
    text: { hi: "पूजा का स्थान साफ़ करके माता की चौकी सजाएँ", en: "Clean the place of worship and decorate the Goddess’s altar" }
  - id: gather-kalash-items
    text: { hi: "कलश, नारियल, आम के पत्ते, सुपारी और सिक्का रखें", en: "Gather the pot, a coconut, mango leaves, a betel nut and a coin" }
  - id: prepare-barley
    text: { hi: "जौ, साफ़ मिट्टी और बोने का पात्र लाएँ", en: "Get barley, clean soil and a dish to sow it in" }
  - id: buy-adornments
    text: { hi: "लाल चुनरी और शृंगार की सामग्री लें", en: "Buy a red scarf and adornments for the Goddess" }
  - id: prepare-lamp
    text: { hi: "अखंड ज्योति तभी रखें जब कोई देखभाल को रहे; उसे कपड़ों से दूर रखें", en: "Keep an unbroken lamp only if someone can watch it, and away from all cloth" }
  - id: plan-fast
    text: { hi: "व्रत का आहार लाएँ; बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, वृद्ध और रोगी उपवास न करें", en: "Buy fasting food; children and anyone pregnant, nursing, frail or unwell should not fast" }
provenance:
  note:
    hi: "विवरण उत्तर भारत के घरों की परंपरा का है और तारीख़ पहले दिन की है। तिथि घटने या बढ़ने से नवरात्रि आठ या दस दिन की भी हो सकती है।"
    en: "The account is of North Indian homes, and the date is the first day. A skipped or repeated tithi can make Navratri eight or ten days long."
