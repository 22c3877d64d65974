title: { hi: "गणेश पूजा", en: "Ganesh Pooja" }
category: festival
deity: ganesha
durationMin: 20
timeOfDay: morning
festivalId: ganesh-chaturthi
overview: { hi: "गणेश जी की पूजा।", en: "Worship of Ganesha." }
sankalpPurpose:
  original: "गणेशपूजनं करिष्ये॥"
  meaning: { hi: "मेरा संकल्प पूजन का है।", en: "I resolve to worship." }
samagri:
  - ref: flowers
    quantity: { hi: "5 लाल", en: "5 red" }
  - id: durva
    name: { hi: "दूर्वा", en: "Durva grass" }
    quantity: { hi: "21 तिनके", en: "21 blades" }
    isEssential: false
    substitute: { hi: "अक्षत", en: "Akshat" }
steps:
  - ref: bow
  - id: sankalp
    type: sankalp
    title: { hi: "संकल्प", en: "Sankalp" }
    illustrationId: water
    instruction: { hi: "हाथ में जल लें।", en: "Take water in your hand." }
    mantraId: ganesh-mantra
    repeatCount: 3
  - id: aarti
    title: { hi: "आरती", en: "Aarti" }
    illustrationId: diya
    instruction: { hi: "आरती गाएँ।", en: "Sing the aarti." }
    textId: ganesh-aarti
provenance:
  note: { hi: "परीक्षण सामग्री।", en: "Test data." }
