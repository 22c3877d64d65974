name: { hi: "होलिका दहन", en: "Holika Dahan" }
aliases: ["छोटी होली", "होलिका पूजन", "chhoti holi", "choti holi", "holika"]
deity: vishnu
illustrationId: havan-kund
isMajor: true
publishedDates: ["2027-03-21", "2030-03-19"]
dateRule:
  type: tithi
  amantaMonth: 12
  tithi: 15
  window: pradosha
  tieBreak: first
  exception: { type: late_bhadra }
poojaWindow: pradosha
significance:
  hi: "फाल्गुन पूर्णिमा की रात भक्त प्रह्लाद की रक्षा की याद में होली जलाई जाती है। कथा है कि होलिका उन्हें गोद में लेकर आग में बैठी, पर भगवान विष्णु की कृपा से प्रह्लाद बच गए और वह स्वयं जल गई। परिवार होली की परिक्रमा करके कच्चा सूत लपेटते हैं और उसकी आँच में नई फ़सल की बालियाँ भूनते हैं। दहन सूर्यास्त के बाद होता है, और उस समय भद्रा हो तो उसके बीतने की प्रतीक्षा की जाती है।"
  en: "On the full-moon night of Phalguna a bonfire recalls how the boy Prahlada was saved. His aunt Holika sat in the flames with him on her lap, but by Vishnu’s grace he was unharmed and she was burnt. Families circle the pyre with cotton thread and roast ears of the new harvest in its heat. The fire is lit after sunset, and waits if Bhadra, a period held unfit for it, is still running."
prepGuide:
  hi: "उपले, कच्चा सूत, नारियल और गेहूँ की बालियाँ रख लें, और पता कर लें कि पास में होली कहाँ और कब जलेगी।"
  en: "Gather cow-dung cakes, cotton thread, a coconut and ears of wheat, and find out where and when your local bonfire is lit."
preparationChecklist:
  - id: confirm-bonfire
    text: { hi: "पास के होलिका दहन का स्थान और भद्रा के बाद का समय पता करें", en: "Ask where the local bonfire is, and its time once Bhadra is over" }
  - id: prepare-thali
    text: { hi: "थाली में रोली, अक्षत, साबुत हल्दी, बताशे और कच्चा सूत रखें", en: "Fill a plate with roli (red powder), rice, whole turmeric, sugar drops and cotton thread" }
  - id: gather-offerings
    text: { hi: "उपलों की माला, नारियल और गेहूँ या जौ की बालियाँ लाएँ", en: "Get a string of cow-dung cakes, a coconut and ears of wheat or barley" }
  - id: plan-fire-safety
    text: { hi: "सूती कपड़े पहनें, पानी पास रखें और बच्चों को आग से दूर रखें", en: "Wear cotton, keep water at hand and keep children well back from the fire" }
provenance:
  note:
    hi: "रीति उत्तर भारत की है। भद्रा आधी रात के बाद तक रहे तो पंचांगों में दहन का दिन और समय अलग-अलग मिलता है; ऐसे वर्ष में अपने मंदिर से पूछ लें।"
    en: "The custom is North Indian. When Bhadra runs past midnight, almanacs differ on the day and hour of the fire; in such a year, ask your temple."
