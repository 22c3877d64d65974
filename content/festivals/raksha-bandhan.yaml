name: { hi: "रक्षाबंधन", en: "Raksha Bandhan" }
aliases: ["राखी", "रक्षा बंधन", "श्रावणी", "rakhi", "rakshabandhan", "rakhi purnima"]
deity: ishvara
illustrationId: thali
isMajor: true
publishedDates: ["2027-08-17", "2028-08-05", "2030-08-13", "2032-08-20", "2034-08-29"]
dateRule:
  type: tithi
  amantaMonth: 5
  tithi: 15
  window: sunrise
  tieBreak: first
  exception: { type: ends_soon_after_sunrise, muhurtaCount: 3 }
poojaWindow: aparahna
significance:
  hi: "श्रावण पूर्णिमा को बहन भाई की कलाई पर राखी बाँधकर उसके मंगल की कामना करती है और भाई हर परिस्थिति में साथ निभाने का वचन देता है। पुराणों में इंद्राणी द्वारा इंद्र को रक्षा-सूत्र बाँधने की कथा है, और राखी के मंत्र में दानवीर राजा बलि का स्मरण होता है। बहुत से घरों में पहली राखी भगवान को चढ़ाई जाती है। भद्रा के समय राखी नहीं बाँधी जाती।"
  en: "On the full moon of Shravana a sister ties a rakhi, a thread of protection, on her brother’s wrist and prays for his well-being, and he promises to stand by her. The Puranas tell how Indrani tied such a thread on Indra, and its mantra recalls the generous King Bali. In many homes the first rakhi is offered to the deity. It is not tied during Bhadra, a period held unfit for the rite."
prepGuide:
  hi: "राखी, रोली, अक्षत और मिठाई ले आएँ, और भाई-बहनों से मिलने या बात करने का समय तय कर लें।"
  en: "Get rakhis, roli, rice and sweets, and fix a time to meet or call your brothers and sisters."
preparationChecklist:
  - id: buy-rakhis
    text: { hi: "राखियाँ ख़रीदें और दूर रहने वालों को समय से भेजें", en: "Buy the rakhis, and post early to those far away" }
  - id: prepare-thali
    text: { hi: "थाली में रोली, अक्षत, दीपक और मिठाई सजाएँ", en: "Arrange roli (red powder), rice, a lamp and sweets on a plate" }
  - id: buy-gifts
    text: { hi: "बहनों के लिए उपहार लें", en: "Choose gifts for your sisters" }
  - id: check-bhadra
    text: { hi: "राखी बाँधने का समय भद्रा के बाद का रखें और सबको बता दें", en: "Agree on a time to tie the rakhi after Bhadra has ended" }
provenance:
  note:
    hi: "रीति उत्तर भारत की है। पूर्णिमा सूर्योदय के थोड़ी देर बाद समाप्त हो तो पर्व पिछले दिन रखा गया है; भद्रा से समय बदलता है, तारीख़ नहीं।"
    en: "The custom is North Indian. If Purnima ends soon after sunrise the festival is placed on the day before; Bhadra changes the hour but not the date."
