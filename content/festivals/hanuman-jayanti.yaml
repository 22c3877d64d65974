name: { hi: "हनुमान जयंती", en: "Hanuman Jayanti" }
aliases: ["हनुमान जन्मोत्सव", "hanuman janmotsav", "bajrangbali jayanti"]
deity: hanuman
isMajor: true
publishedDates: ["2027-04-20", "2028-04-09", "2030-04-18", "2032-04-25", "2034-04-03"]
dateRule: { type: tithi, amantaMonth: 1, tithi: 15, window: sunrise, tieBreak: first }
poojaWindow: purvahna
significance:
  hi: "चैत्र पूर्णिमा को माता अंजना के पुत्र हनुमान जी का जन्मोत्सव मनाया जाता है। मान्यता है कि उनका जन्म सूर्योदय के समय हुआ था, इसलिए पूजा सवेरे से आरंभ हो जाती है। भक्त उन्हें सिंदूर, चमेली का तेल और लड्डू चढ़ाते हैं और हनुमान चालीसा या सुंदरकांड का पाठ करते हैं। यह दिन याद दिलाता है कि उनका सारा बल श्रीराम की सेवा के लिए था।"
  en: "The full moon of Chaitra marks the birth of Hanuman, son of Anjana. He is said to have been born at sunrise, so worship begins early. Devotees offer him orange sindoor, jasmine oil and laddus, and recite the Hanuman Chalisa or the Sundar Kand, the story of his leap to Lanka. The day recalls that all his strength was spent in Rama’s service."
prepGuide:
  hi: "नारंगी सिंदूर, चमेली का तेल, लाल फूल और लड्डू ले आएँ, और पाठ के लिए सुबह का समय निकाल लें।"
  en: "Get orange sindoor, jasmine oil, red flowers and laddus, and keep the morning free for recitation."
preparationChecklist:
  - id: buy-sindoor
    text: { hi: "नारंगी सिंदूर और चमेली का तेल लाएँ", en: "Buy orange sindoor and jasmine oil" }
  - id: gather-flowers
    text: { hi: "लाल फूल और तुलसी की माला रखें", en: "Keep red flowers and a tulsi garland" }
  - id: prepare-offering
    text: { hi: "बूँदी के लड्डू, केले या गुड़-चने का भोग रखें", en: "Arrange boondi laddus, bananas, or jaggery with roasted gram" }
  - id: plan-recitation
    text: { hi: "हनुमान चालीसा या सुंदरकांड के पाठ का समय तय करें", en: "Fix a time for the Hanuman Chalisa or the Sundar Kand" }
provenance:
  note:
    hi: "यहाँ उत्तर भारत में प्रचलित चैत्र पूर्णिमा ली गई है। अयोध्या में जन्मोत्सव कार्तिक में भी होता है, और दक्षिण भारत में इसके महीने अलग हैं।"
    en: "The Chaitra full moon, usual in North India, is given here. Ayodhya also celebrates the birth in Kartika, and the southern states keep it in other months."
