title: { hi: "संतान को आशीर्वाद", en: "A Parent's Blessing" }
deity: ishvara
original: |
  ॐ अङ्गादङ्गात्सम्भवसि हृदयादधिजायसे।
  आत्मा वै पुत्रनामासि स जीव शरदः शतम्॥
meaning:
  hi: "तुम मेरे अंग-अंग से बने हो, मेरे हृदय से जन्मे हो। संतान के नाम से तुम मेरी ही आत्मा हो। तुम सौ शरद जियो।"
  en: "You have come from my every limb and were born from my heart. You are my own self, called by the name of child. Live for a hundred autumns."
wordBreakdown: |
  ॐ | प्रणव | Om
  अङ्गात् अङ्गात् | अंग-अंग से | from every limb
  सम्भवसि | बने हो | you come
  हृदयात् | हृदय से | from the heart
  अधिजायसे | जन्मे हो | you are born
  आत्मा | आत्मा | my self
  वै | सचमुच | truly
  पुत्रनामा | संतान नाम वाले | by the name of child
  असि | हो | you are
  सः | वह तुम | so may you
  जीव | जियो | live
  शरदः | शरद | autumns
  शतम् | सौ | a hundred
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
  note:
    hi: "मूल में पुत्र शब्द है। यहाँ उसका अर्थ संतान लिया गया है, ताकि आशीर्वाद बेटे और बेटी दोनों के लिए हो।"
    en: "The original says putra, son. It is taken here as child, so that the blessing serves a daughter too."
