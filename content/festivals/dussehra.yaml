name: { hi: "दशहरा", en: "Dussehra" }
aliases: ["विजयादशमी", "विजयदशमी", "vijayadashami", "dasara", "dashahara", "dussera"]
deity: rama
isMajor: true
publishedDates: ["2027-10-09", "2028-09-27", "2030-10-06", "2032-10-14", "2034-10-22"]
dateRule:
  type: tithi
  amantaMonth: 7
  tithi: 10
  window: aparahna
  tieBreak: larger
  exception: { type: nakshatra_on_next_day, nakshatra: 22, muhurtaCount: 3, requiresLateStart: true }
poojaWindow: aparahna
significance:
  hi: "आश्विन शुक्ल दशमी को श्रीराम ने रावण पर और माँ दुर्गा ने महिषासुर पर विजय पाई थी, इसलिए यह विजयादशमी कहलाती है। दोपहर बाद श्रीराम, अपराजिता देवी और शमी वृक्ष की पूजा होती है और लोग अपने औज़ार, पुस्तकें व वाहन पूजते हैं। नवरात्रि में बोए गए जौ के जवारे आशीर्वाद के रूप में बाँटे जाते हैं। शाम को रावण का पुतला जलाकर अधर्म पर धर्म की जीत मनाई जाती है।"
  en: "The tenth day of Ashvina’s bright fortnight is Vijayadashami, the day of victory: Rama’s over Ravana, and Durga’s over Mahishasura. In the afternoon people worship Rama, the goddess Aparajita and the shami tree, and honour their tools, books and vehicles. The barley shoots grown during Navratri are shared as a blessing. At dusk effigies of Ravana are burnt to mark the triumph of right over wrong."
prepGuide:
  hi: "पूजा के लिए औज़ार, पुस्तकें और वाहन साफ़ कर लें, और गेंदे के फूल व शमी के पत्ते ले आएँ।"
  en: "Clean the tools, books and vehicle that you will honour, and get marigolds and shami leaves."
preparationChecklist:
  - id: clean-tools
    text: { hi: "काम के औज़ार, पुस्तकें और वाहन साफ़ करें", en: "Clean your work tools, books and vehicle" }
  - id: gather-flowers
    text: { hi: "गेंदे की मालाएँ और मिल सकें तो शमी के पत्ते लाएँ", en: "Get marigold garlands, and shami leaves if you can find them" }
  - id: keep-barley-shoots
    text: { hi: "नवरात्रि के जवारे पूजा के लिए सँभालकर रखें", en: "Save the barley shoots from Navratri for the pooja" }
  - id: buy-sweets
    text: { hi: "भोग के लिए जलेबी या कोई और मिठाई लें", en: "Buy jalebi or another sweet to offer" }
  - id: plan-evening
    text: { hi: "रावण दहन का समय पता करें और उसे सुरक्षित दूरी से देखें", en: "Find out when the effigy is burnt, and watch from a safe distance" }
provenance:
  note:
    hi: "उत्तर भारत की परंपरा के अनुसार तारीख़ दोपहर बाद की दशमी और श्रवण नक्षत्र से तय की गई है। बंगाल में विजया कभी-कभी अगले दिन होती है।"
    en: "Following North Indian tradition, the date rests on Dashami and the star Shravana in the afternoon. Bengal sometimes keeps it on the next day."
