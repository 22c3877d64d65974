title: { hi: "गीता", en: "Gita" }
category: gita
deity: ganesha
author: { hi: "व्यास", en: "Vyasa" }
introduction: { hi: "दो श्लोक।", en: "Two verses." }
provenance:
  editions: [second-edition]
  match: all
