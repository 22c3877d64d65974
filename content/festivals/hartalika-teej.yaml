name: { hi: "हरतालिका तीज", en: "Hartalika Teej" }
aliases: ["हरितालिका तीज", "तीजा", "haritalika teej", "hartalika vrat", "teeja"]
deity: parvati
isMajor: true
publishedDates: ["2027-09-03", "2028-08-22", "2030-08-31", "2032-09-08", "2034-09-15"]
dateRule: { type: tithi, amantaMonth: 6, tithi: 3, window: sunrise, tieBreak: second }
poojaWindow: pradosha
significance:
  hi: "भाद्रपद शुक्ल तृतीया का यह व्रत माँ पार्वती की तपस्या की याद दिलाता है। पिता उनका विवाह कहीं और करना चाहते थे, तब सखी उन्हें वन में ले गई, जहाँ उन्होंने बालू का शिवलिंग पूजकर शिव जी को पति रूप में पाने का वर पाया। स्त्रियाँ मिट्टी से शिव, पार्वती और गणेश बनाकर पूजती हैं, कथा सुनती हैं और रात में जागरण करती हैं। व्रत अगली सुबह खोला जाता है।"
  en: "This fast on the third day of Bhadrapada’s bright fortnight recalls Parvati’s penance. When her father planned another match, a friend took her away to the forest, where she worshipped a Shivling of sand and won Shiva as her husband. Women shape Shiva, Parvati and Ganesha from clay, worship them, hear the story and keep vigil through the night. The fast ends the next morning."
prepGuide:
  hi: "मूर्तियों के लिए साफ़ मिट्टी या बालू, बेलपत्र, फल और सुहाग की सामग्री ले आएँ।"
  en: "Get clean clay or sand for the images, bel leaves, fruit and the adornments to offer to Parvati."
preparationChecklist:
  - id: gather-clay
    text: { hi: "मूर्तियाँ बनाने के लिए साफ़ मिट्टी या बालू लाएँ", en: "Get clean clay or sand to shape the images" }
  - id: decorate-canopy
    text: { hi: "चौकी पर केले के पत्तों और फूलों का मंडप सजाएँ", en: "Make a canopy of banana leaves and flowers over the altar" }
  - id: gather-offerings
    text: { hi: "चुनरी, चूड़ियाँ, सिंदूर, मेहँदी, बेलपत्र और फल रखें", en: "Gather a scarf, bangles, sindoor, henna, bel leaves and fruit" }
  - id: plan-fast
    text: { hi: "यह व्रत प्रायः निर्जल होता है; बच्चियाँ और गर्भवती, दूध पिलाने वाली, वृद्ध या अस्वस्थ स्त्रियाँ इसे न रखें", en: "The fast is often kept without water; children and anyone pregnant, nursing, frail or unwell should not keep it" }
provenance:
  note:
    hi: "रीति उत्तर प्रदेश, बिहार और मध्य प्रदेश के घरों की है। यहाँ पूजा का समय प्रदोष काल दिया गया है; बहुत से परिवार सुबह पूजा करते हैं।"
    en: "The custom is that of homes in Uttar Pradesh, Bihar and Madhya Pradesh. The time given here is just after sunset; many families worship in the morning."
