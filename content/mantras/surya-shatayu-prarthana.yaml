title: { hi: "सौ शरद जीने की प्रार्थना", en: "Prayer for a Hundred Autumns" }
deity: surya
original: |
  ॐ तच्चक्षुर्देवहितं पुरस्ताच्छुक्रमुच्चरत्।
  पश्येम शरदः शतं जीवेम शरदः शतं
  शृणुयाम शरदः शतं प्र ब्रवाम शरदः शतम्
  अदीनाः स्याम शरदः शतं भूयश्च शरदः शतात्॥
meaning:
  hi: "देवताओं द्वारा स्थापित, जगत का वह उज्ज्वल नेत्र पूर्व में उदय हो रहा है। हम सौ शरद देखें, सौ शरद जिएँ, सौ शरद सुनें, सौ शरद बोलें, सौ शरद किसी के आगे दीन न हों, और सौ शरद के बाद भी ऐसे ही रहें।"
  en: "That bright eye, set in place by the gods, rises in the east. May we see for a hundred autumns, live for a hundred autumns, hear for a hundred autumns, speak for a hundred autumns, and be free from want for a hundred autumns, and for longer still."
wordBreakdown: |
  ॐ | प्रणव | Om
  तत् | वह | that
  चक्षुः | नेत्र | eye
  देवहितम् | देवताओं द्वारा स्थापित | set by the gods
  पुरस्तात् | पूर्व में | in the east
  शुक्रम् | उज्ज्वल | bright
  उच्चरत् | उदय होता है | rises
  पश्येम | हम देखें | may we see
  शरदः शतम् | सौ शरद | a hundred autumns
  जीवेम | हम जिएँ | may we live
  शरदः शतम् | सौ शरद | a hundred autumns
  शृणुयाम | हम सुनें | may we hear
  शरदः शतम् | सौ शरद | a hundred autumns
  प्र ब्रवाम | हम बोलें | may we speak
  शरदः शतम् | सौ शरद | a hundred autumns
  अदीनाः | दीनता से रहित | free from want
  स्याम | हम रहें | may we be
  शरदः शतम् | सौ शरद | a hundred autumns
  भूयः | अधिक | longer
  च | और | and
  शरदः शतात् | सौ शरद से | than a hundred autumns
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-samskara-prakash]
  match: all
