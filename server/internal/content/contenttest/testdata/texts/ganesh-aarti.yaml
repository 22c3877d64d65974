title: { hi: "गणेश आरती", en: "Ganesh Aarti" }
category: aarti
deity: ganesha
language: hi
isKids: true
occasion: lamp
introduction: { hi: "गणेश जी की आरती।", en: "The aarti of Ganesha." }
provenance:
  match: none
chapters:
  - verses:
      - label: refrain
        original: |
          जय गणेश, जय गणेश देवा।
          माता जाकी पार्वती॥
        transliteration: |
          Jai Ganesh, jai Ganesh deva
          Mata jaki Parvati
        translations:
          simple: { hi: "गणेश जी की जय।", en: "Victory to Ganesha." }
          kids: { hi: "गणेश जी प्यारे हैं।", en: "We love Ganesha." }
        words: |
          जय | जय हो | victory to
