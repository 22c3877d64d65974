name: { hi: "अनंत चतुर्दशी", en: "Anant Chaturdashi" }
aliases: ["अनंत चौदस", "गणेश विसर्जन", "anant chaudas", "ananta chaturdashi", "ganesh visarjan"]
deity: vishnu
publishedDates: ["2027-09-14"]
dateRule: { type: tithi, amantaMonth: 6, tithi: 14, window: sunrise, tieBreak: first }
poojaWindow: purvahna
significance:
  hi: "भाद्रपद शुक्ल चतुर्दशी को शेषनाग पर विराजे भगवान विष्णु के अनंत रूप की पूजा होती है। पूजा के बाद चौदह गाँठों वाला अनंत सूत्र बाँह पर बाँधा जाता है, जिसकी गाँठें चौदह लोकों की प्रतीक मानी जाती हैं। कथा है कि वनवास के दिनों में श्रीकृष्ण ने युधिष्ठिर को यह व्रत बताया था। दस दिन के गणेशोत्सव का विसर्जन भी इसी दिन होता है।"
  en: "The fourteenth day of Bhadrapada’s bright fortnight honours Vishnu as Ananta, the Endless, resting on the serpent Shesha. After the pooja a thread with fourteen knots, one for each of the worlds, is tied on the arm. Krishna is said to have taught this observance to Yudhishthira during the Pandavas’ exile. The ten-day Ganesha festival also ends today with the immersion of his image."
prepGuide:
  hi: "चौदह गाँठों वाला अनंत सूत्र, तुलसी और पीले फूल ले आएँ। घर में गणपति विराजे हों तो विसर्जन की तैयारी कर लें।"
  en: "Get the fourteen-knot Ananta thread, tulsi and yellow flowers. If Ganesha is staying in your home, prepare for his immersion."
preparationChecklist:
  - id: prepare-thread
    text: { hi: "अनंत सूत्र लाएँ या हल्दी से रँगे धागे में चौदह गाँठें लगाएँ", en: "Buy Ananta threads, or tie fourteen knots in thread dyed with turmeric" }
  - id: set-up-altar
    text: { hi: "विष्णु जी का चित्र, कलश, तुलसी और पीले फूल रखें", en: "Set out a picture of Vishnu, a water pot, tulsi and yellow flowers" }
  - id: prepare-offering
    text: { hi: "खीर या पुए के भोग की तैयारी करें", en: "Plan kheer or sweet pua fritters as the offering" }
  - id: prepare-immersion
    text: { hi: "गणेश विसर्जन के लिए साफ़ टब रखें या निर्धारित कुंड पता करें", en: "Keep a clean tub for Ganesha’s immersion, or find an approved tank" }
provenance:
  note:
    hi: "यह उत्तर भारत की घरेलू रीति है। सूर्योदय की चतुर्दशी ली गई है; वह दो दिन मिले तो कुछ पंचांग दूसरा दिन देते हैं।"
    en: "This is North Indian household custom. The day with Chaturdashi at sunrise is taken; when there are two, some almanacs give the second."
