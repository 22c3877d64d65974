name: { hi: "वट सावित्री व्रत", en: "Vat Savitri" }
aliases: ["बड़ अमावस", "बरगदाही", "वट अमावस्या", "vat savitri vrat", "bad amavas", "bargadahi", "vat amavasya"]
deity: devi
illustrationId: thali
isMajor: true
publishedDates: ["2027-06-04"]
dateRule: { type: tithi, amantaMonth: 2, tithi: 30, window: madhyahna, tieBreak: first }
poojaWindow: madhyahna
significance:
  hi: "ज्येष्ठ अमावस्या को सुहागिनें सावित्री की याद में यह व्रत रखती हैं। कथा है कि बरगद के नीचे सत्यवान के प्राण छूटने पर सावित्री यमराज के पीछे चलती रहीं और अपनी बुद्धि व दृढ़ता से पति का जीवन लौटा लाईं। स्त्रियाँ वट वृक्ष को जल देती हैं, उसकी परिक्रमा करते हुए कच्चा सूत लपेटती हैं और कथा सुनकर पति की लंबी आयु की प्रार्थना करती हैं।"
  en: "Married women keep this fast on the new moon of Jyeshtha in memory of Savitri. When her husband Satyavan died beneath a banyan tree, she followed Yama, lord of death, and won back his life by her wisdom and resolve. Women water a banyan, circle it with cotton thread, hear her story and pray for their husbands’ long life."
prepGuide:
  hi: "कच्चा सूत, बाँस का पंखा और फल ले आएँ, और एक रात पहले काले चने भिगो दें।"
  en: "Get cotton thread, a bamboo fan and fruit, and soak black chickpeas the night before."
preparationChecklist:
  - id: find-banyan
    text: { hi: "पास में बरगद का पेड़ देख लें; न मिले तो उसका चित्र रखें", en: "Find a banyan tree nearby, or keep a picture of one" }
  - id: soak-gram
    text: { hi: "एक रात पहले काले चने भिगोएँ", en: "Soak black chickpeas the night before" }
  - id: gather-pooja-items
    text: { hi: "कच्चा सूत, बाँस का पंखा, सिंदूर और मौसमी फल रखें", en: "Gather cotton thread, a bamboo fan, sindoor and seasonal fruit" }
  - id: plan-fast
    text: { hi: "गरमी से बचाव रखें; गर्भवती, दूध पिलाने वाली, वृद्ध या अस्वस्थ हों तो बिना उपवास पूजा करें", en: "Plan for the heat; if pregnant, nursing, frail or unwell, worship without fasting" }
provenance:
  note:
    hi: "उत्तर भारत में यह व्रत अमावस्या को होता है, जबकि महाराष्ट्र और गुजरात में पंद्रह दिन बाद पूर्णिमा को। इसकी गणना का मिलान थोड़ी ही प्रकाशित तारीख़ों से हो सका है।"
    en: "North India keeps this fast at the new moon; Maharashtra and Gujarat keep it at the full moon a fortnight later. Only a few published dates were available to check the calculation."
