- id: bow
  title: { hi: "प्रणाम", en: "Bow" }
  illustrationId: namaste
  instruction: { hi: "हाथ जोड़ें।", en: "Join your palms." }
  mantraId: ganesh-mantra
  pauseSec: 5
