name: { hi: "अक्षय तृतीया", en: "Akshaya Tritiya" }
aliases: ["आखा तीज", "akha teej", "akshay tritiya", "akti"]
deity: vishnu
illustrationId: kalash
isMajor: true
publishedDates: ["2027-05-09"]
dateRule:
  type: tithi
  amantaMonth: 2
  tithi: 3
  window: sunrise
  tieBreak: first
  exception: { type: ends_soon_after_sunrise, muhurtaCount: 3 }
poojaWindow: purvahna
significance:
  hi: "अक्षय का अर्थ है जिसका कभी क्षय न हो। मान्यता है कि वैशाख शुक्ल तृतीया को किए गए दान, जप और पूजन का पुण्य कभी घटता नहीं। लोग लक्ष्मी-नारायण की पूजा करते हैं और गरमी में काम आने वाली वस्तुएँ, जैसे जल का घड़ा, सत्तू और पंखा, दान करते हैं। यह भगवान परशुराम की जन्मतिथि भी है और नया काम आरंभ करने के लिए पूरा दिन शुभ माना जाता है।"
  en: "Akshaya means that which never diminishes. Tradition holds that the merit of giving, chanting and worship on the third day of Vaishakha’s bright fortnight never runs out. People worship Lakshmi and Vishnu, and give what eases the summer: a pot of water, sattu (roasted gram flour), a fan. It is also Parashurama’s birthday, and the whole day is held good for a new beginning."
prepGuide:
  hi: "लक्ष्मी-नारायण की पूजा के लिए चंदन, तुलसी और जौ रख लें, और दान के लिए घड़ा व सत्तू ले आएँ।"
  en: "Keep sandal paste, tulsi and barley for worshipping Lakshmi and Vishnu, and get a water pot and sattu to give away."
preparationChecklist:
  - id: gather-pooja-items
    text: { hi: "चंदन, तुलसी, पीले फूल और जौ रखें", en: "Gather sandal paste, tulsi, yellow flowers and barley" }
  - id: prepare-offering
    text: { hi: "भोग के लिए सत्तू, ककड़ी और चने की दाल लाएँ", en: "Buy sattu, cucumber and chana dal for the offering" }
  - id: set-aside-charity
    text: { hi: "दान के लिए मिट्टी का घड़ा, पंखा या मौसमी फल लें", en: "Get a clay water pot, a fan or seasonal fruit to give away" }
  - id: plan-beginning
    text: { hi: "कोई नया काम शुरू करना हो तो तैयारी कर लें; सोना ख़रीदना आवश्यक नहीं है", en: "Prepare anything you mean to begin; buying gold is not required" }
provenance:
  note:
    hi: "रीतियाँ उत्तर भारत की हैं। तृतीया सूर्योदय के थोड़ी देर बाद ही समाप्त हो जाए तो पर्व पिछले दिन रखा गया है; तब पूजा तिथि लगने के बाद करें।"
    en: "The customs are North Indian. If Tritiya ends soon after sunrise the festival is placed on the day before; worship then once the tithi has begun."
