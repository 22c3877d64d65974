name: { hi: "गोवर्धन पूजा", en: "Govardhan Pooja" }
aliases: ["अन्नकूट", "गोधन पूजा", "annakut", "annakoot", "govardhan puja"]
deity: krishna
isMajor: true
publishedDates: ["2027-10-30", "2028-10-18", "2030-10-27", "2032-11-03", "2034-11-11"]
dateRule:
  type: tithi
  amantaMonth: 8
  tithi: 1
  window: sunrise
  tieBreak: first
  exception: { type: ends_soon_after_sunrise, muhurtaCount: 9 }
significance:
  hi: "कार्तिक शुक्ल प्रतिपदा को उस लीला का स्मरण होता है जब श्रीकृष्ण ने गोवर्धन पर्वत उठाकर ब्रजवासियों और गायों को इंद्र की वर्षा से बचाया था। आँगन में गोबर या मिट्टी से गोवर्धन बनाकर उनकी पूजा और परिक्रमा की जाती है। नई फ़सल के अन्न और तरह-तरह की सब्ज़ियों से अन्नकूट का भोग लगता है। यह गायों और पालन करने वाली धरती के प्रति आभार का दिन है।"
  en: "The first day of Kartika’s bright fortnight recalls how Krishna lifted Govardhan hill to shelter the people and cattle of Braj from Indra’s storm. Families shape the hill from cow dung or clay, worship it and walk around it. They offer annakut, a ‘mountain of food’ made from the new grain and many vegetables. It is a day of thanks to cattle and to the land that feeds us."
prepGuide:
  hi: "गोवर्धन बनाने के लिए गोबर या मिट्टी, और अन्नकूट के लिए मौसमी सब्ज़ियाँ व कढ़ी-चावल का सामान ले आएँ।"
  en: "Get cow dung or clay to shape the hill, and seasonal vegetables, rice and curd for the annakut meal."
preparationChecklist:
  - id: gather-clay
    text: { hi: "गोबर या साफ़ मिट्टी और सजाने के लिए सींकें, रुई व फूल लाएँ", en: "Get cow dung or clean clay, with twigs, cotton and flowers to decorate it" }
  - id: clear-space
    text: { hi: "परिक्रमा करने लायक जगह साफ़ करें", en: "Clear a space large enough to walk around" }
  - id: buy-annakut-food
    text: { hi: "अन्नकूट की सब्ज़ियाँ, बाजरा और कढ़ी-चावल का सामान लें", en: "Buy mixed vegetables, millet, rice and what you need for kadhi" }
  - id: gather-offerings
    text: { hi: "दूध, दही, खील-बताशे और तुलसी रखें", en: "Keep milk, curd, puffed rice, sugar drops and tulsi" }
  - id: plan-cow-care
    text: { hi: "गाय के लिए हरा चारा या गौशाला के लिए दान निकालें", en: "Set aside green fodder for a cow, or a gift for a cow shelter" }
provenance:
  note:
    hi: "रीति ब्रज और उत्तर भारत की है; कहीं पूजा सुबह होती है, कहीं शाम को। अमावस्या अगले दिन तक चले तो दीपावली और इस पर्व के बीच एक दिन ख़ाली रह सकता है।"
    en: "The custom is that of Braj and North India; some worship in the morning and some in the evening. When Amavasya runs into the next day, a free day can fall between Diwali and this festival."
