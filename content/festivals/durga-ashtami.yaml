name: { hi: "दुर्गा अष्टमी", en: "Durga Ashtami" }
aliases: ["महाष्टमी", "दुर्गाष्टमी", "कंजक", "maha ashtami", "durgashtami", "kanjak", "kanya pujan"]
deity: durga
isMajor: true
publishedDates: ["2027-10-07", "2028-09-26", "2030-10-04", "2032-10-12", "2034-10-20"]
dateRule: { type: tithi, amantaMonth: 7, tithi: 8, window: sunrise, tieBreak: first }
poojaWindow: purvahna
significance:
  hi: "शारदीय नवरात्रि की अष्टमी को माँ दुर्गा के महागौरी रूप की पूजा होती है। बहुत से परिवार छोटी कन्याओं को देवी का स्वरूप मानकर घर बुलाते हैं, उनके पैर धोते हैं और हलवा, पूरी व काले चने खिलाकर उपहार देते हैं। कई घरों में इसी दिन कुलदेवी का पूजन और हवन होता है। अष्टमी और नवमी के मिलन की घड़ी में संधि पूजा की जाती है।"
  en: "The eighth day of Sharad Navratri honours Durga as Mahagauri. Many families invite young girls home as forms of the Goddess, wash their feet, serve them halwa, puri and black chickpeas, and give them presents. Many also worship the family goddess and hold a havan, a fire offering. Sandhi Pooja is performed at the moment when the eighth tithi (lunar day) meets the ninth."
prepGuide:
  hi: "कन्याओं को न्योता दे दें, हलवा-पूरी की सामग्री और उपहार ले आएँ, और एक रात पहले काले चने भिगो दें।"
  en: "Invite the girls, buy small gifts and what you need for halwa and puri, and soak black chickpeas the night before."
preparationChecklist:
  - id: invite-girls
    text: { hi: "माता-पिता से पूछकर कन्याओं को बुलाएँ और खाने का परहेज़ जान लें", en: "Invite the girls through their parents, and ask about food allergies" }
  - id: soak-gram
    text: { hi: "रात को काले चने भिगो दें", en: "Soak the black chickpeas overnight" }
  - id: buy-ingredients
    text: { hi: "हलवा-पूरी के लिए सूजी, आटा, घी और चीनी रखें", en: "Keep semolina, flour, ghee and sugar for the halwa and puri" }
  - id: buy-gifts
    text: { hi: "चुनरी, फल, छोटे उपहार और दक्षिणा रखें", en: "Set aside red scarves, fruit, small gifts and coins" }
  - id: prepare-seating
    text: { hi: "आसन, पैर धोने की परात, रोली और मौली निकालें", en: "Put out mats, a basin for washing feet, roli (red powder) and red thread" }
provenance:
  note:
    hi: "रीति उत्तर भारत की है; कई परिवार कन्या पूजन नवमी को करते हैं। अष्टमी सूर्योदय के तुरंत बाद समाप्त हो तो पंचांगों में एक दिन का अंतर मिलता है।"
    en: "The custom is North Indian; many families honour the girls on the ninth day. When Ashtami ends just after sunrise, almanacs can differ by a day."
