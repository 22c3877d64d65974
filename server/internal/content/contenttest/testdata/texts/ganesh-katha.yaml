title: { hi: "गणेश कथा", en: "Ganesh Katha" }
category: katha
deity: ganesha
introduction: { hi: "एक कथा।", en: "A story." }
provenance:
  note: { hi: "परीक्षण सामग्री।", en: "Test data." }
chapters:
  - verses:
      - original: "एक गाँव में 2 भाई रहते थे।"
        translations:
          simple: { en: "Two brothers lived in a village." }
