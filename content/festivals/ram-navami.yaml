name: { hi: "राम नवमी", en: "Ram Navami" }
aliases: ["रामनवमी", "श्रीराम जन्मोत्सव", "ramnavami", "rama navami", "ram naumi"]
deity: rama
isMajor: true
publishedDates: ["2027-04-15", "2028-04-03", "2030-04-12", "2032-04-19", "2034-03-28"]
dateRule: { type: tithi, amantaMonth: 1, tithi: 9, window: madhyahna, tieBreak: second }
poojaWindow: madhyahna
significance:
  hi: "चैत्र शुक्ल नवमी को दोपहर के समय अयोध्या में राजा दशरथ और माता कौसल्या के घर श्रीराम का जन्म हुआ था। भक्त उन्हें मर्यादा पुरुषोत्तम कहते हैं, क्योंकि उन्होंने हर कठिनाई में वचन और धर्म निभाया। घरों और मंदिरों में रामचरितमानस का पाठ होता है और मध्याह्न में रामलला को स्नान कराकर पालने में झुलाया जाता है। इसी दिन चैत्र नवरात्रि पूरी होती है।"
  en: "Rama was born in Ayodhya to King Dasharatha and Queen Kausalya at noon on the ninth day of Chaitra’s bright fortnight. Devotees hold him up as the model of right conduct, for he kept his word through every hardship. The Ramcharitmanas is read in homes and temples, and at midday the infant Rama is bathed and rocked in a cradle. The day also completes Chaitra Navratri."
prepGuide:
  hi: "दोपहर के जन्मोत्सव के लिए राम दरबार सजा लें और तुलसी, पंचामृत व पंजीरी की सामग्री रख लें।"
  en: "Decorate Rama’s shrine for the midday celebration, and keep tulsi leaves, milk, curd and sweets ready."
preparationChecklist:
  - id: decorate-shrine
    text: { hi: "राम दरबार का चित्र या मूर्ति साफ़ करके फूलों से सजाएँ", en: "Clean the picture or image of Rama and decorate it with flowers" }
  - id: prepare-panchamrit
    text: { hi: "पंचामृत के लिए दूध, दही, घी, शहद, शक्कर और तुलसी रखें; एक वर्ष से छोटे शिशु को शहद वाला प्रसाद न दें", en: "Keep milk, curd, ghee, honey, sugar and tulsi for the panchamrit bath; give nothing with honey to a baby under one" }
  - id: prepare-offering
    text: { hi: "पंजीरी या खीर के भोग की तैयारी करें", en: "Plan panjiri (sweet roasted flour) or kheer as the offering" }
  - id: choose-reading
    text: { hi: "बालकांड में राम-जन्म का प्रसंग पाठ के लिए निकाल लें", en: "Mark the account of Rama’s birth in the Bal Kand for reading" }
  - id: keep-midday-free
    text: { hi: "दोपहर का समय परिवार के साथ पूजा के लिए ख़ाली रखें", en: "Keep midday free to worship with the family" }
provenance:
  note:
    hi: "उत्तर भारत की स्मार्त परंपरा में वह दिन लिया जाता है जिसकी दोपहर में नवमी हो। वैष्णव मंदिर कभी-कभी अगले दिन उत्सव मनाते हैं।"
    en: "North Indian Smarta tradition takes the day that has Navami at midday. Vaishnava temples sometimes celebrate on the following day."
