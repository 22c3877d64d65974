name: { hi: "चैत्र नवरात्रि", en: "Chaitra Navratri" }
aliases: ["वासंतिक नवरात्र", "नव संवत्सर", "हिंदू नववर्ष", "chaitra navratra", "vasant navratri", "hindu new year", "gudi padwa", "ugadi"]
deity: durga
illustrationId: kalash
isMajor: true
publishedDates: ["2027-04-07"]
dateRule:
  type: tithi
  amantaMonth: 1
  tithi: 1
  window: sunrise
  tieBreak: first
  exception: { type: ends_soon_after_sunrise, muhurtaCount: 1 }
poojaWindow: purvahna
poojaId: navratri-ghatasthapana
significance:
  hi: "चैत्र शुक्ल प्रतिपदा से माँ दुर्गा की उपासना के वसंत वाले नौ दिन आरंभ होते हैं। चैत्र के इसी पक्ष से विक्रम संवत का नया वर्ष भी गिना जाता है। पहले दिन कलश स्थापित करके जौ बोए जाते हैं और फिर हर दिन देवी के एक रूप की पूजा होती है। अष्टमी या नवमी को कन्याओं को भोजन कराया जाता है और राम नवमी के साथ पर्व पूरा होता है।"
  en: "Spring’s nine days of Durga worship open on the first day of Chaitra’s bright fortnight, the fortnight from which the Vikram Samvat year is counted. On the first day a kalash (sacred pot) is set up and barley is sown; each day then honours one form of the Goddess. Young girls are invited to a meal on the eighth or ninth day, and the festival closes with Ram Navami."
prepGuide:
  hi: "घटस्थापना के लिए कलश, नारियल, आम के पत्ते, मिट्टी और जौ ले आएँ, और पूजा का स्थान साफ़ कर लें।"
  en: "Get a pot, a coconut, mango leaves, soil and barley for setting up the kalash, and clean the place of worship."
preparationChecklist:
  - id: prepare-altar
    text: { hi: "ऐसी जगह चौकी लगाएँ जहाँ कलश नौ दिन बिना हिले रह सके", en: "Set the altar where the kalash can stand undisturbed for nine days" }
  - id: gather-kalash-items
    text: { hi: "कलश, नारियल, आम के पत्ते, मौली और लाल चुनरी लाएँ", en: "Get the pot, a coconut, mango leaves, red thread and a red scarf" }
  - id: prepare-barley
    text: { hi: "मिट्टी का चौड़ा पात्र, साफ़ मिट्टी और जौ रखें", en: "Keep a wide clay dish, clean soil and barley seed" }
  - id: prepare-lamp
    text: { hi: "घी और बाती रखें; जलता दीपक कभी अकेला न छोड़ें", en: "Stock ghee and wicks; never leave a burning lamp unattended" }
  - id: plan-fast
    text: { hi: "कुट्टू, फल और सेंधा नमक लाएँ; बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, वृद्ध और रोगी उपवास न करें", en: "Buy buckwheat, fruit and rock salt; children and anyone pregnant, nursing, frail or unwell should not fast" }
provenance:
  note:
    hi: "यह उत्तर भारत की घरेलू परंपरा है और तारीख़ घटस्थापना की है। जिस वर्ष चैत्र में अधिक मास पड़े, उस वर्ष नवरात्रि शुद्ध चैत्र में रखी गई है।"
    en: "This is North Indian household tradition, and the date is that of setting up the kalash. In a year with an extra Chaitra, Navratri is placed in the regular month."
