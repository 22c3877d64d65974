name: { hi: "श्रीकृष्ण जन्माष्टमी", en: "Janmashtami" }
aliases: ["जन्माष्टमी", "गोकुलाष्टमी", "कृष्णाष्टमी", "krishna janmashtami", "gokulashtami", "janmastami"]
deity: krishna
isMajor: true
publishedDates: ["2027-08-25", "2028-08-13", "2030-08-21", "2032-08-28"]
dateRule:
  type: tithi
  amantaMonth: 5
  tithi: 23
  window: nishita
  tieBreak: second
  exception: { type: nakshatra_on_next_day, nakshatra: 4 }
poojaWindow: nishita
significance:
  hi: "भाद्रपद कृष्ण अष्टमी की आधी रात, रोहिणी नक्षत्र में, मथुरा के कारागार में माता देवकी ने श्रीकृष्ण को जन्म दिया था। वसुदेव जी उसी रात उन्हें उफनती यमुना के पार गोकुल पहुँचा आए। भक्त दिन भर व्रत रखते हैं, झाँकियाँ सजाते हैं और भजन गाते हैं। आधी रात को लड्डू गोपाल को पंचामृत से स्नान कराकर झूला झुलाया जाता है और माखन-मिश्री का भोग लगता है।"
  en: "Krishna was born to Devaki in a prison in Mathura at midnight, under the star Rohini, on the eighth day of Bhadrapada’s dark fortnight. That same night his father Vasudeva carried him across the flooded Yamuna to Gokul. Devotees fast through the day, build scenes from his childhood and sing. At midnight the infant Krishna is bathed, rocked in a cradle and offered butter with sugar crystals."
prepGuide:
  hi: "लड्डू गोपाल के नए वस्त्र और झूला तैयार कर लें, और माखन-मिश्री, खीरा व पंचामृत की सामग्री ले आएँ।"
  en: "Get the infant Krishna’s new clothes and cradle ready, and buy butter, sugar crystals, milk, curd and a cucumber."
preparationChecklist:
  - id: prepare-clothes
    text: { hi: "लड्डू गोपाल के वस्त्र, मुकुट, बाँसुरी और मोरपंख रखें", en: "Lay out Krishna’s clothes, crown, flute and peacock feather" }
  - id: decorate-cradle
    text: { hi: "झूला और झाँकी सजाएँ", en: "Decorate the cradle and the birth scene" }
  - id: prepare-panchamrit
    text: { hi: "दूध, दही, घी, शहद, शक्कर, तुलसी और डंठल वाला खीरा लाएँ; एक वर्ष से छोटे शिशु को शहद वाला प्रसाद न दें", en: "Buy milk, curd, ghee, honey, sugar, tulsi and a cucumber with its stalk; give nothing with honey to a baby under one" }
  - id: prepare-offering
    text: { hi: "माखन-मिश्री और धनिये की पंजीरी बनाएँ", en: "Prepare butter with sugar crystals, and sweet coriander panjiri" }
  - id: plan-fast
    text: { hi: "फलाहार रखें; बच्चे, गर्भवती या दूध पिलाने वाली माताएँ, वृद्ध और रोगी उपवास न करें", en: "Keep fruit for the fast; children and anyone pregnant, nursing, frail or unwell should not fast" }
provenance:
  note:
    hi: "गणना उत्तर भारत के गृहस्थों की स्मार्त परंपरा से की गई है। वैष्णव मंदिरों और छुट्टियों की सूची में जन्माष्टमी अक्सर एक दिन बाद होती है।"
    en: "The calculation follows the Smarta tradition of North Indian householders. Vaishnava temples and holiday lists often have Janmashtami a day later."
