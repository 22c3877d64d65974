name: { hi: "नाग पंचमी", en: "Nag Panchami" }
aliases: ["नागपंचमी", "naag panchami", "naga panchami"]
deity: shiva
publishedDates: ["2027-08-06"]
dateRule:
  type: tithi
  amantaMonth: 5
  tithi: 5
  window: sunrise
  tieBreak: first
  exception: { type: ends_soon_after_sunrise, muhurtaCount: 3 }
poojaWindow: purvahna
significance:
  hi: "श्रावण शुक्ल पंचमी को अनंत, वासुकि और तक्षक आदि नाग देवताओं की पूजा होती है। कथा है कि इसी तिथि को आस्तीक मुनि ने राजा जनमेजय का सर्प-यज्ञ रुकवाकर नागों की रक्षा की थी। घर के द्वार पर नाग की आकृति बनाकर दूध, खील और दूब चढ़ाई जाती है और परिवार की कुशलता माँगी जाती है। बिलों में रहने वाले जीवों को कष्ट न हो, इसलिए इस दिन भूमि नहीं खोदी जाती।"
  en: "The fifth day of Shravana’s bright fortnight honours the serpent deities, Ananta, Vasuki and Takshaka among them. On this day, the story goes, the sage Astika stopped King Janamejaya’s sacrifice of the snakes. Families draw serpents by the door, offer milk, puffed rice and durva grass, and pray for the household’s safety. No one digs the earth, so that the creatures living in it come to no harm."
prepGuide:
  hi: "नाग देवता का चित्र या मूर्ति, दूध, खील और दूब रख लें। पूजा चित्र या मूर्ति की ही करें, जीवित साँप की नहीं।"
  en: "Keep a picture or image of the serpent deity, milk, puffed rice and durva grass. Worship the image, never a live snake."
preparationChecklist:
  - id: prepare-image
    text: { hi: "नाग देवता का चित्र लाएँ या हल्दी से आकृति बनाएँ", en: "Get a picture of the serpent deity, or draw one in turmeric" }
  - id: gather-offerings
    text: { hi: "दूध, खील, दूब, चंदन और फूल रखें", en: "Gather milk, puffed rice, durva grass, sandal paste and flowers" }
  - id: finish-digging
    text: { hi: "खुदाई और बाग़वानी का काम पहले निपटा लें", en: "Finish any digging or gardening beforehand" }
  - id: protect-snakes
    text: { hi: "घर में बता दें कि जीवित साँप के पास न जाएँ; दूध उसे हानि पहुँचाता है", en: "Tell the family to keep away from live snakes; milk harms them" }
provenance:
  note:
    hi: "यहाँ उत्तर भारत के अधिकांश भाग की तिथि दी गई है। राजस्थान, बिहार और गुजरात के कई परिवार कृष्ण पक्ष की पंचमी मनाते हैं।"
    en: "The date is the one kept in most of North India. Many families in Rajasthan, Bihar and Gujarat keep the fifth day of a dark fortnight instead."
