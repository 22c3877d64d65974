name: { hi: "मेष संक्रांति", en: "Mesha Sankranti" }
deity: agni
illustrationId: kalash
publishedDates: []
dateRule: { type: solar, solarLongitude: 0 }
poojaId: simple-havan
significance: { hi: "सौर नववर्ष।", en: "The solar new year." }
prepGuide: { hi: "जल्दी उठें।", en: "Rise early." }
preparationChecklist:
  - id: buy-ghee
    text: { hi: "घी लाएँ", en: "Buy ghee" }
provenance:
  note: { hi: "परीक्षण सामग्री।", en: "Test data." }
