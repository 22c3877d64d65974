name: { hi: "तुलसी विवाह", en: "Tulsi Vivah" }
aliases: ["तुलसी-शालिग्राम विवाह", "tulsi vivaah", "tulasi vivah", "tulsi shaligram vivah"]
deity: tulsi
publishedDates: ["2027-11-11"]
dateRule: { type: tithi, amantaMonth: 8, tithi: 12, window: sunrise, tieBreak: first }
poojaWindow: pradosha
significance:
  hi: "देवउठनी एकादशी पर भगवान विष्णु के जागने के बाद कार्तिक शुक्ल द्वादशी को उनके शालिग्राम रूप से तुलसी जी का विवाह कराया जाता है। कथा के अनुसार पतिव्रता वृंदा ही तुलसी बनीं और भगवान ने उन्हें सदा अपने साथ रखने का वचन दिया। गन्ने के मंडप में तुलसी को दुल्हन की तरह सजाकर गठबंधन और फेरे किए जाते हैं। इसी के साथ विवाहों का मौसम आरंभ होता है।"
  en: "After Vishnu wakes from his four months of sleep, the tulsi plant is married to him, in the form of the Shaligram stone, on the twelfth day of Kartika’s bright fortnight. The story tells that the faithful Vrinda became Tulsi, and that he promised to keep her with him always. The plant is dressed as a bride under a sugarcane canopy, and the couple’s scarves are knotted together. The wedding season opens with this ceremony."
prepGuide:
  hi: "तुलसी का गमला सजा लें, और मंडप के लिए गन्ने, लाल चुनरी व शृंगार की सामग्री ले आएँ।"
  en: "Decorate the tulsi pot, and get sugarcane for the canopy, a red scarf and bridal adornments."
preparationChecklist:
  - id: decorate-pot
    text: { hi: "तुलसी का गमला साफ़ करके गेरू और रंगोली से सजाएँ", en: "Clean the tulsi pot and decorate it with red ochre and a rangoli" }
  - id: build-canopy
    text: { hi: "मंडप के लिए चार गन्ने लाएँ", en: "Get four sugarcane stalks for the canopy" }
  - id: prepare-bride
    text: { hi: "लाल चुनरी, चूड़ियाँ, बिंदी और दो मालाएँ रखें", en: "Keep a red scarf, bangles, a bindi and two garlands" }
  - id: prepare-groom
    text: { hi: "शालिग्राम या श्रीकृष्ण की मूर्ति और पीला वस्त्र रखें", en: "Set out a Shaligram or an image of Krishna, with a yellow cloth" }
  - id: buy-offerings
    text: { hi: "सिंघाड़े, आँवला, बेर और मिठाई लाएँ", en: "Buy water chestnuts, amla, jujube fruit and sweets" }
provenance:
  note:
    hi: "यहाँ द्वादशी ली गई है, पर उत्तर भारत के परिवार एकादशी से पूर्णिमा तक किसी भी दिन विवाह कराते हैं। मिलान के लिए इसकी कम प्रकाशित तारीख़ें मिलीं।"
    en: "The twelfth day is given here, but North Indian families hold the wedding on any day from Ekadashi to the full moon. Few published dates were available for comparison."
