title: { hi: "अग्नि आहुति", en: "Agni Ahuti" }
deity: agni
original: |
  ॐ अग्नये स्वाहा।
  इदमग्नये न मम॥
  ॐ सोमाय स्वाहा॥
meaning: { hi: "अग्नि और सोम को अर्पित।", en: "Offered to Agni and Soma." }
wordBreakdown: |
  अग्नये | अग्नि को | to Agni
provenance:
  editions: [first-edition, second-edition]
  match: some
