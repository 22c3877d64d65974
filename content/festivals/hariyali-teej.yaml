name: { hi: "हरियाली तीज", en: "Hariyali Teej" }
aliases: ["सावन तीज", "श्रावणी तीज", "छोटी तीज", "sawan teej", "shravani teej", "sindhara teej"]
deity: parvati
publishedDates: ["2027-08-04"]
dateRule: { type: tithi, amantaMonth: 5, tithi: 3, window: sunrise, tieBreak: second }
significance:
  hi: "सावन की हरियाली के बीच श्रावण शुक्ल तृतीया को शिव-पार्वती के पुनर्मिलन का उत्सव मनाया जाता है। स्त्रियाँ हरे वस्त्र और चूड़ियाँ पहनती हैं, मेहँदी रचाती हैं और झूला झूलते हुए सावन के गीत गाती हैं। विवाहित बेटियों के लिए मायके से घेवर और शृंगार का सिंधारा आता है। माँ पार्वती को सुहाग की वस्तुएँ चढ़ाकर सुखी दांपत्य की प्रार्थना की जाती है।"
  en: "Amid the green of the monsoon, the third day of Shravana’s bright fortnight celebrates Parvati’s reunion with Shiva. Women wear green clothes and bangles, put on henna, and sing songs of the rains on swings. Parents send a married daughter sindhara, a gift of sweets and adornments. Bangles and sindoor are offered to Parvati with a prayer for a happy marriage."
prepGuide:
  hi: "मेहँदी, हरी चूड़ियाँ, घेवर और माँ पार्वती के लिए शृंगार की सामग्री ले आएँ।"
  en: "Get henna, green bangles, ghevar sweets and the adornments to offer to Parvati."
preparationChecklist:
  - id: send-sindhara
    text: { hi: "बेटी या बहू के लिए सिंधारा तैयार करें", en: "Prepare the sindhara gift for a daughter or daughter-in-law" }
  - id: apply-henna
    text: { hi: "एक दिन पहले मेहँदी लगाएँ और हरे वस्त्र निकालें", en: "Put on henna the day before and lay out green clothes" }
  - id: gather-offerings
    text: { hi: "चुनरी, चूड़ियाँ, सिंदूर, बेलपत्र और घेवर रखें", en: "Gather a scarf, bangles, sindoor, bel leaves and ghevar" }
  - id: plan-fast
    text: { hi: "व्रत की रीति घर में पूछ लें; गर्भवती, दूध पिलाने वाली, वृद्ध या अस्वस्थ हों तो उपवास न करें", en: "Ask how your family keeps the fast; do not fast if pregnant, nursing, frail or unwell" }
provenance:
  note:
    hi: "ये रीतियाँ राजस्थान, हरियाणा और उत्तर प्रदेश की हैं। मिलान के लिए कम प्रकाशित तारीख़ें मिलीं, इसलिए तृतीया दो दिन पड़े तो स्थानीय पंचांग देख लें।"
    en: "These are customs of Rajasthan, Haryana and Uttar Pradesh. Few published dates were available for comparison, so consult a local almanac when Tritiya spans two days."
