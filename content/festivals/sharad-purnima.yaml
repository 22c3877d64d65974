name: { hi: "शरद पूर्णिमा", en: "Sharad Purnima" }
aliases: ["कोजागरी पूर्णिमा", "रास पूर्णिमा", "kojagari purnima", "kojagiri", "raas purnima", "sharad poonam"]
deity: chandra
publishedDates: ["2027-10-14"]
dateRule: { type: tithi, amantaMonth: 7, tithi: 15, window: nishita, tieBreak: larger }
poojaWindow: nishita
significance:
  hi: "मान्यता है कि आश्विन पूर्णिमा की रात चंद्रमा सोलह कलाओं से पूर्ण होता है और उसकी किरणों से अमृत बरसता है। इसी से खीर बनाकर चाँदनी में रखी जाती है और फिर प्रसाद के रूप में बाँटी जाती है। ब्रज में यह श्रीकृष्ण के महारास की रात है। इसे कोजागरी भी कहते हैं, क्योंकि कथा में माँ लक्ष्मी आधी रात को पूछती हैं, ‘कौन जाग रहा है?’"
  en: "Tradition holds that on the full-moon night of Ashvina the moon is at its most complete and its rays carry nectar. Kheer, a rice pudding, is therefore set out in the moonlight and then shared as prasad. In Braj this is the night of Krishna’s great dance with the gopis. It is also called Kojagari, because Lakshmi is said to pass by at midnight asking, ‘Who is awake?’"
prepGuide:
  hi: "खीर के लिए दूध, चावल और मेवे ले आएँ, और ऐसी जगह देख लें जहाँ चाँदनी आती हो।"
  en: "Buy milk, rice and nuts for kheer, and find a spot that the moonlight reaches."
preparationChecklist:
  - id: buy-ingredients
    text: { hi: "खीर के लिए दूध, चावल, चीनी और मेवे लाएँ", en: "Buy milk, rice, sugar and nuts for the kheer" }
  - id: choose-moonlit-spot
    text: { hi: "छत, आँगन या खिड़की पर चाँदनी वाली जगह चुनें", en: "Choose a moonlit place on the roof, in the yard or at a window" }
  - id: protect-kheer
    text: { hi: "खीर ढकने की जाली रखें; दो घंटे के भीतर उसे फ़्रिज में रख दें", en: "Keep a mesh cover for the kheer, and refrigerate it within two hours" }
  - id: gather-pooja-items
    text: { hi: "लक्ष्मी जी और चंद्रमा की पूजा के लिए सफ़ेद फूल और दीपक रखें", en: "Keep white flowers and a lamp for Lakshmi and the Moon" }
provenance:
  note:
    hi: "रीतियाँ उत्तर भारत की हैं। वह रात ली गई है जिसके मध्य में पूर्णिमा हो, इसलिए उस सुबह की तिथि चतुर्दशी भी हो सकती है।"
    en: "The customs are North Indian. The night with Purnima at its middle is taken, so that morning’s tithi may still be Chaturdashi."
