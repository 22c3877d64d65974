title: { hi: "राम मंत्र", en: "Ram Mantra" }
aliases: ["shri ram jai ram jai jai ram", "sri rama jaya rama", "ram naam jaap", "vijay mantra", "राम नाम जाप"]
deity: rama
jaapEnabled: true
original: |
  श्रीराम जय राम जय जय राम॥
meaning:
  hi: "हे श्रीराम, आपकी जय हो। हे राम, आपकी बार-बार जय हो।"
  en: "O Shri Rama, victory to you. Victory, victory to you, Rama."
wordBreakdown: |
  श्रीराम | हे श्रीराम | O Shri Rama
  जय | जय हो | victory
  राम | हे राम | O Rama
  जय जय | बार-बार जय हो | victory, victory
  राम | हे राम | O Rama
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: none
  note:
    hi: "तेरह अक्षरों का यह मंत्र जप में बहुत प्रचलित है, पर संस्करण में नहीं मिला। वहाँ इससे मिलते शब्द केवल एक दूसरे पद के भीतर आते हैं।"
    en: "This thirteen-syllable mantra is widely chanted, but was not found in the edition. Similar words occur there only inside a different verse."
