title: { hi: "अग्नि स्थापना मंत्र", en: "Mantra for Establishing the Fire" }
deity: agni
original: |
  ॐ अग्निं दूतं पुरो दधे हव्यवाहमुप ब्रुवे।
  देवाँ आ सादयादिह॥
meaning:
  hi: "देवताओं के दूत अग्नि को मैंने अपने सामने स्थापित किया है। आहुति पहुँचाने वाले उन अग्निदेव से मेरी विनती है कि वे देवताओं को यहाँ लाकर बिठाएँ।"
  en: "I set Agni before me as messenger, and I call on him who carries the offerings. May he seat the gods here."
wordBreakdown: |
  ॐ | प्रणव | Om
  अग्निम् | अग्नि को | Agni
  दूतम् | दूत को | the messenger
  पुरः | सामने | in front
  दधे | रखता या रखती हूँ | I place
  हव्यवाहम् | आहुति पहुँचाने वाले से | the carrier of offerings
  उप ब्रुवे | मेरी विनती है | I call on
  देवान् | देवताओं को | the gods
  आ सादयात् | लाकर बिठाएँ | may he seat
  इह | यहाँ | here
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
