name: { hi: "होली", en: "Holi" }
aliases: ["धुलेंडी", "रंगवाली होली", "फगुआ", "dhulandi", "dhulendi", "rangwali holi", "phagwa"]
deity: krishna
isMajor: true
publishedDates: ["2027-03-22", "2028-03-11", "2030-03-20", "2032-03-27", "2034-03-05"]
dateRule:
  type: tithi
  amantaMonth: 12
  tithi: 15
  window: pradosha
  tieBreak: first
  exception: { type: late_bhadra }
  offsetDays: 1
significance:
  hi: "होलिका दहन की अगली सुबह रंगों की होली खेली जाती है। ब्रज में यह राधा-कृष्ण के प्रेम और उनकी फाग-लीला का उत्सव है। पहला गुलाल ठाकुर जी को और फिर बड़ों के चरणों में लगाया जाता है। लोग पुराने मनमुटाव भुलाकर गले मिलते हैं और घर आने वालों को गुझिया खिलाते हैं।"
  en: "The morning after the Holika bonfire is given to colour. In Braj, Krishna’s homeland, it celebrates the love and springtime play of Radha and Krishna. The first gulal (coloured powder) goes to the household deity, and the next to the feet of the elders. People set old quarrels aside, embrace, and serve gujiya, a sweet pastry, to everyone who calls."
prepGuide:
  hi: "त्वचा के लिए सुरक्षित गुलाल ले आएँ, गुझिया बना लें और खेलने के लिए पुराने कपड़े निकाल लें।"
  en: "Buy skin-safe colours, make the gujiya and put out old clothes to play in."
preparationChecklist:
  - id: buy-colours
    text: { hi: "त्वचा के लिए सुरक्षित गुलाल और बच्चों की पिचकारी लाएँ", en: "Buy skin-safe gulal, and water squirters for the children" }
  - id: reserve-gulal
    text: { hi: "ठाकुर जी के लिए थोड़ा गुलाल अलग रखें", en: "Keep a little gulal aside for the household deity" }
  - id: make-sweets
    text: { hi: "गुझिया, मठरी और ठंडाई तैयार करें", en: "Prepare gujiya, savoury mathri and thandai (spiced milk)" }
  - id: protect-skin
    text: { hi: "पुराने कपड़े और बालों व त्वचा पर लगाने का तेल निकालें", en: "Put out old clothes, and oil for hair and skin" }
  - id: remind-children
    text: { hi: "बच्चों को समझाएँ कि रंग पूछकर लगाएँ और आँखों व पशुओं से दूर रखें", en: "Remind children to ask first, and to keep colour away from eyes and animals" }
provenance:
  note:
    hi: "उत्तर भारत की रीति के अनुसार होली होलिका दहन के अगले दिन रखी गई है। सरकारी छुट्टी कभी-कभी इससे एक दिन आगे या पीछे होती है।"
    en: "Following North Indian custom, Holi is placed on the day after Holika Dahan. The public holiday is sometimes a day earlier or later."
