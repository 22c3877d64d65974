- id: flowers
  name: { hi: "फूल", en: "Flowers" }
  quantity: { hi: "कुछ", en: "A few" }
  isEssential: true
