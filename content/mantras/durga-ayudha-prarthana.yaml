title: { hi: "देवी के आयुधों से रक्षा की प्रार्थना", en: "Prayer for the Protection of Durga's Weapons" }
deity: durga
original: |
  खड्गशूलगदादीनि यानि चास्त्राणि तेऽम्बिके।
  करपल्लवसङ्गीनि तैरस्मान् रक्ष सर्वतः॥
meaning:
  hi: "हे अंबिका, आपके कोमल हाथों में खड्ग, त्रिशूल, गदा आदि जो भी अस्त्र हैं, उनसे सब ओर से हमारी रक्षा कीजिए।"
  en: "Mother Ambika, with the sword, the trident, the mace and every other weapon that rests in your tender hands, protect us on all sides."
wordBreakdown: |
  खड्ग | खड्ग | sword
  शूल | त्रिशूल | trident
  गदादीनि | गदा आदि | mace and others
  यानि | जो | whichever
  च | और | and
  अस्त्राणि | अस्त्र | weapons
  ते | आपके | your
  अम्बिके | हे अंबिका | O Ambika
  करपल्लवसङ्गीनि | कोमल हाथों में स्थित | in your tender hands
  तैः | उनसे | with them
  अस्मान् | हमारी | us
  रक्ष | रक्षा कीजिए | protect
  सर्वतः | सब ओर से | on all sides
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
