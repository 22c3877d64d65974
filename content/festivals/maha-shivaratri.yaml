name: { hi: "महाशिवरात्रि", en: "Maha Shivaratri" }
aliases: ["शिवरात्रि", "महा शिवरात्रि", "shivratri", "mahashivratri", "shivaratri"]
deity: shiva
isMajor: true
publishedDates: ["2027-03-06", "2028-02-23", "2030-03-02", "2032-03-10", "2034-02-17"]
dateRule: { type: tithi, amantaMonth: 11, tithi: 29, window: nishita, tieBreak: larger }
poojaWindow: nishita
significance:
  hi: "फाल्गुन कृष्ण चतुर्दशी की रात भगवान शिव की सबसे बड़ी रात मानी जाती है। पुराणों के अनुसार इसी रात वे ज्योति के अनंत स्तंभ के रूप में प्रकट हुए थे, और लोक में इसे शिव-पार्वती के विवाह का उत्सव भी माना जाता है। भक्त दिन में व्रत रखते हैं, शिवलिंग पर जल, दूध और बेलपत्र चढ़ाते हैं और रात के चारों पहर जागरण करते हैं। आधी रात का निशीथ काल पूजा का मुख्य समय है।"
  en: "The fourteenth night of Phalguna’s dark fortnight is Shiva’s great night. The Puranas tell that he appeared on it as an endless pillar of light, and it is also celebrated as his wedding to Parvati. Devotees fast by day, bathe the Shivling with water and milk, offer bel leaves, and keep vigil through the four watches of the night. Nishita, the middle of the night, is the chief time of worship."
prepGuide:
  hi: "बेलपत्र, दूध, गंगाजल और सफ़ेद फूल ले आएँ, और व्रत रखना हो तो फलाहार की व्यवस्था कर लें।"
  en: "Get bel leaves, milk, Ganga water and white flowers, and arrange fasting food if you will fast."
preparationChecklist:
  - id: gather-bel-leaves
    text: { hi: "तीन पत्तियों वाले साबुत बेलपत्र और सफ़ेद फूल लाएँ", en: "Find unbroken three-leaf sprigs of bel, and white flowers" }
  - id: prepare-abhishek
    text: { hi: "अभिषेक के लिए दूध, दही, घी, शहद, शक्कर और गंगाजल रखें", en: "Keep milk, curd, ghee, honey, sugar and Ganga water for bathing the Shivling" }
  - id: clean-shivling
    text: { hi: "शिवलिंग, लोटा और अभिषेक की परात साफ़ करें", en: "Clean the Shivling, the water pot and a deep tray" }
  - id: plan-vigil
    text: { hi: "तय करें कि पूजा एक बार करेंगे या चारों पहर", en: "Decide whether you will worship once or in all four watches" }
  - id: plan-fast
    text: { hi: "फलाहार रख लें; बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, वृद्ध और रोगी उपवास न करें", en: "Stock fruit for the fast; children and anyone pregnant, nursing, frail or unwell should not fast" }
provenance:
  note:
    hi: "विवरण उत्तर भारत की गृहस्थ परंपरा के अनुसार है। तारीख़ उस रात की है जिसके मध्य में चतुर्दशी रहती है, इसलिए पूजा का समय रात बारह बजे के बाद भी हो सकता है।"
    en: "The account follows North Indian household tradition. The date is that of the night with Chaturdashi at its middle, so the pooja time can fall after twelve o’clock."
