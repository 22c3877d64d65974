title: { hi: "सरल हवन", en: "Simple Havan" }
deity: agni
durationMin: 30
timeOfDay: any
overview: { hi: "छोटा हवन।", en: "A short havan." }
samagri:
  - ref: flowers
steps:
  - ref: bow
    pauseSec: 10
  - id: offer-ghee
    type: ahuti
    title: { hi: "घी की आहुति", en: "Offer ghee" }
    illustrationId: havan-kund
    instruction: { hi: "घी डालें।", en: "Pour ghee." }
    mantraId: agni-ahuti
    ahutiTarget: 4
provenance:
  note: { hi: "परीक्षण सामग्री।", en: "Test data." }
