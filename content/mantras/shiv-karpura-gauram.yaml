title: { hi: "कर्पूरगौरं मंत्र", en: "Karpura Gauram Mantra" }
deity: shiva
original: |
  कर्पूरगौरं करुणावतारं
  संसारसारं भुजगेन्द्रहारम्।
  सदा वसन्तं हृदयारविन्दे
  भवं भवानीसहितं नमामि॥
meaning:
  hi: "जो कपूर जैसे गोरे, करुणा के अवतार और संसार के सार हैं, नागराज जिनका हार है और जो सदा हृदय-कमल में बसते हैं, उन शिव को माँ भवानी सहित मेरा प्रणाम।"
  en: "I bow to Shiva together with Bhavani. White as camphor, compassion in person, the essence of the world and garlanded with the serpent king, he lives for ever in the lotus of the heart."
wordBreakdown: |
  कर्पूरगौरम् | कपूर जैसे गोरे | white as camphor
  करुणावतारम् | करुणा के अवतार | compassion in person
  संसारसारम् | संसार के सार | essence of the world
  भुजगेन्द्रहारम् | नागराज का हार पहने | garlanded with the serpent king
  सदा | सदा | always
  वसन्तम् | बसने वाले | dwelling
  हृदयारविन्दे | हृदय-कमल में | in the heart's lotus
  भवम् | शिव को | to Shiva
  भवानीसहितम् | भवानी सहित | with Bhavani
  नमामि | मेरा प्रणाम | I bow
provenance:
  editions: [gitapress-aarti-sangrah]
  match: all
