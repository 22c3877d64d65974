title: { hi: "शिवरात्रि अर्घ्य मंत्र", en: "Shivaratri Water Offering" }
deity: shiva
original: |
  शिवरात्रिव्रतं देव पूजाजपपरायणः।
  करोमि विधिवद्दत्तं गृहाणार्घ्यं महेश्वर॥
meaning:
  hi: "हे देव, पूजा और जप में मन लगाकर मेरा यह शिवरात्रि का व्रत चल रहा है। हे महेश्वर, विधि से दिया गया यह अर्घ्य ग्रहण कीजिए।"
  en: "Lord, intent on worship and on your name, I keep the vow of Shivaratri. Maheshwara, receive this water, duly offered."
wordBreakdown: |
  शिवरात्रिव्रतम् | शिवरात्रि का व्रत | the Shivaratri vow
  देव | हे देव | O Lord
  पूजाजपपरायणः | पूजा और जप में लीन | intent on worship and chanting
  करोमि | करता या करती हूँ | I keep
  विधिवत् | विधि से | duly
  दत्तम् | दिया गया | given
  गृहाण | ग्रहण कीजिए | receive
  अर्घ्यम् | अर्घ्य | the water offering
  महेश्वर | हे महेश्वर | O great Lord
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, stotrasamhita-puja-vidhanam]
  match: none
  note:
    hi: "यह श्लोक शिवरात्रि की पूजा में प्रचलित है, पर मिलान किए गए संस्करणों में नहीं मिला।"
    en: "This verse is customary in Shivaratri worship, but was not found in the editions searched."
