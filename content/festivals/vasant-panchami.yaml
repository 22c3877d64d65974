name: { hi: "वसंत पंचमी", en: "Vasant Panchami" }
aliases: ["बसंत पंचमी", "सरस्वती पूजा", "श्री पंचमी", "basant panchami", "saraswati puja", "shri panchami"]
deity: saraswati
isMajor: true
publishedDates: ["2027-02-11", "2028-01-31", "2030-02-07", "2032-02-15", "2034-01-24"]
dateRule: { type: tithi, amantaMonth: 11, tithi: 5, window: purvahna, tieBreak: first }
poojaWindow: purvahna
significance:
  hi: "माघ शुक्ल पंचमी को विद्या, वाणी और संगीत की देवी माँ सरस्वती के प्रकट होने का दिन माना जाता है। खेतों में सरसों फूलने लगती है और वसंत के स्वागत में लोग पीले वस्त्र पहनते हैं। विद्यार्थी और कलाकार अपनी पुस्तकें, कलम और वाद्य माँ के सामने रखकर पूजते हैं। बहुत से परिवार छोटे बच्चों से पहला अक्षर इसी दिन लिखवाते हैं।"
  en: "The fifth day of Magha’s bright fortnight is honoured as the day when Saraswati, goddess of learning, speech and music, appeared. The mustard fields are in flower, and people wear yellow to welcome spring. Students and artists lay their books, pens and instruments before her. Many families have a small child write the first letter on this day."
prepGuide:
  hi: "पीले फूल और पीले वस्त्र तैयार रखें, और पूजा में रखने के लिए पुस्तकें, कलम व वाद्य चुन लें।"
  en: "Keep yellow flowers and yellow clothes ready, and choose the books, pens and instruments to place in the pooja."
preparationChecklist:
  - id: clean-study
    text: { hi: "पढ़ने की जगह साफ़ करके माँ सरस्वती का चित्र रखें", en: "Clean the study area and set up a picture of Saraswati" }
  - id: gather-yellow-items
    text: { hi: "पीले फूल, हल्दी और पीले वस्त्र रख लें", en: "Gather yellow flowers, turmeric and yellow clothes" }
  - id: choose-books
    text: { hi: "पुस्तकें, कलम और वाद्य पोंछकर एक जगह रखें", en: "Dust the books, pens and instruments and put them together" }
  - id: prepare-offering
    text: { hi: "मीठे पीले चावल या बूँदी के भोग की तैयारी करें", en: "Plan sweet yellow rice or boondi as the offering" }
provenance:
  note:
    hi: "यह उत्तर भारत की प्रचलित रीति है। पूजा उस पहले दिन रखी गई है जब पंचमी दोपहर से पहले मिलती है; कुछ पंचांग सूर्योदय की तिथि लेकर अगला दिन देते हैं।"
    en: "This is the usual North Indian custom. The pooja falls on the first day that has Panchami before noon; some almanacs go by the tithi at sunrise and give the next day."
