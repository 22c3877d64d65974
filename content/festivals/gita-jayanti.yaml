name: { hi: "गीता जयंती", en: "Gita Jayanti" }
aliases: ["मोक्षदा एकादशी", "गीता महोत्सव", "geeta jayanti", "mokshada ekadashi", "gita mahotsav"]
deity: krishna
illustrationId: scripture
publishedDates: ["2027-12-09", "2028-11-27", "2030-12-05"]
dateRule:
  type: tithi
  amantaMonth: 9
  tithi: 11
  window: sunrise
  tieBreak: second
  exception: { type: skipped_dwadashi }
poojaWindow: purvahna
poojaId: ekadashi-pooja
significance:
  hi: "मार्गशीर्ष शुक्ल एकादशी, यानी मोक्षदा एकादशी, वह दिन मानी जाती है जब कुरुक्षेत्र में श्रीकृष्ण ने अर्जुन को गीता सुनाई थी। शोक और दुविधा में पड़े अर्जुन को उन्होंने फल की आसक्ति छोड़कर कर्तव्य करने की राह दिखाई। इस दिन गीता की पोथी का पूजन होता है और पूरे अठारह अध्याय या कोई एक अध्याय पढ़ा जाता है। बहुत से लोग एकादशी का व्रत रखते हैं और गीता की प्रति भेंट करते हैं।"
  en: "Mokshada Ekadashi, the eleventh day of Margashirsha’s bright fortnight, is kept as the day when Krishna spoke the Gita to Arjuna at Kurukshetra. To a man lost in grief and doubt he showed how to do one’s duty without clinging to its fruit. The book itself is worshipped, and all eighteen chapters, or just one, are read. Many keep the Ekadashi fast and give someone a copy of the Gita."
prepGuide:
  hi: "गीता की पोथी के लिए साफ़ आसन तैयार करें और तय कर लें कि कौन-से अध्याय पढ़ेंगे।"
  en: "Prepare a clean stand for the Gita, and decide which chapters you will read."
preparationChecklist:
  - id: prepare-book
    text: { hi: "गीता की पोथी को साफ़ पीले कपड़े पर रखें", en: "Place the Gita on a clean yellow cloth" }
  - id: choose-chapters
    text: { hi: "पाठ के अध्याय चुनें; समय कम हो तो बारहवाँ या पंद्रहवाँ पढ़ें", en: "Choose your chapters; the twelfth and fifteenth are the shortest" }
  - id: pick-tulsi
    text: { hi: "तुलसी एक दिन पहले तोड़ लें, क्योंकि एकादशी को नहीं तोड़ी जाती", en: "Pick tulsi the day before, since it is not picked on Ekadashi" }
  - id: plan-fast
    text: { hi: "बिना अन्न का आहार रखें; बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, वृद्ध और रोगी उपवास न करें", en: "Keep grain-free food; children and anyone pregnant, nursing, frail or unwell should not fast" }
provenance:
  note:
    hi: "तारीख़ उत्तर भारत के गृहस्थों की स्मार्त एकादशी की है। वैष्णव परंपरा में यह कभी-कभी अगले दिन पड़ती है।"
    en: "The date is the Smarta Ekadashi of North Indian householders. In Vaishnava tradition it sometimes falls on the next day."
