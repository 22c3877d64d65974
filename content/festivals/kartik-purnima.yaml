name: { hi: "कार्तिक पूर्णिमा", en: "Kartik Purnima" }
aliases: ["देव दीपावली", "त्रिपुरारी पूर्णिमा", "गंगा स्नान", "dev deepawali", "dev diwali", "tripurari purnima", "kartika purnima"]
deity: vishnu
illustrationId: diya
publishedDates: ["2027-11-14"]
dateRule: { type: tithi, amantaMonth: 8, tithi: 15, window: sunrise, tieBreak: first }
poojaWindow: pradosha
significance:
  hi: "इस पूर्णिमा पर कार्तिक के महीने भर के स्नान और दीपदान का नियम पूरा होता है। मान्यता है कि इसी दिन भगवान शिव ने त्रिपुरासुर का अंत किया था और देवताओं ने दीप जलाकर उत्सव मनाया था; काशी के घाटों की देव दीपावली उसी की याद है। श्रद्धालु भोर में गंगा या किसी पवित्र नदी में स्नान करके भगवान विष्णु की पूजा और दान करते हैं। शाम को तुलसी के पास, मंदिर में और जल के किनारे दीप रखे जाते हैं।"
  en: "This full moon completes Kartika’s month of dawn baths and lamp offerings. Shiva is said to have destroyed the demon Tripurasura on this day, and the gods to have lit lamps in joy; Dev Deepawali on the ghats of Varanasi recalls it. Devotees bathe at dawn in the Ganga or another holy river, worship Vishnu and give in charity. In the evening lamps are set by the tulsi plant, in temples and at the water’s edge."
prepGuide:
  hi: "भोर के स्नान के लिए गंगाजल और शाम के दीपदान के लिए दीये, बाती व घी रख लें।"
  en: "Keep Ganga water for the dawn bath, and lamps, wicks and ghee for the evening offering."
preparationChecklist:
  - id: plan-bath
    text: { hi: "सुरक्षित घाट पर या घर में गंगाजल मिलाकर स्नान की व्यवस्था करें", en: "Plan a dawn bath at a safe ghat, or at home with a little Ganga water" }
  - id: prepare-lamps
    text: { hi: "मिट्टी के दीये, बाती और घी रखें; उन्हें सूखे पत्तों और कपड़ों से दूर जलाएँ", en: "Keep clay lamps, wicks and ghee; light them away from dry leaves and cloth" }
  - id: gather-pooja-items
    text: { hi: "विष्णु जी की पूजा के लिए तुलसी, फूल और फल लाएँ", en: "Get tulsi, flowers and fruit for worshipping Vishnu" }
  - id: set-aside-charity
    text: { hi: "दान के लिए अन्न या गरम कपड़े निकालें", en: "Set aside grain or warm clothes to give away" }
provenance:
  note:
    hi: "उत्तर भारत की रीति से यह स्नान का दिन है, जब सूर्योदय पर पूर्णिमा हो। काशी की देव दीपावली कभी-कभी इससे पिछली शाम को होती है।"
    en: "By North Indian custom this is the bathing day, with Purnima at sunrise. Varanasi’s Dev Deepawali sometimes falls on the evening before."
