title: { hi: "कर्पूरगौरं करुणावतारम्", en: "Karpura Gauram" }
aliases: ["karpur gauram karunavtaram", "karpoor gauram", "shiv shloka", "कपूर आरती", "कर्पूर गौरम"]
category: shloka
deity: shiva
introduction:
  hi: "शिव और पार्वती की यह वंदना आरती के तुरंत बाद, कपूर की ज्योति दिखाते समय गाई जाती है, चाहे आरती किसी भी देवता की हो।"
  en: "A salutation to Shiva and Parvati. It is sung as the camphor flame is offered just after an aarti (the waving of the lamp), whichever deity the aarti is for."
provenance:
  editions: [gitapress-aarti-sangrah, gitapress-satyanarayana-katha]
  match: all
chapters:
  - verses:
      - original: |
          कर्पूरगौरं करुणावतारं
          संसारसारं भुजगेन्द्रहारम्।
          सदा वसन्तं हृदयारविन्दे
          भवं भवानीसहितं नमामि॥
        translations:
          simple:
            hi: "जो कपूर जैसे गौर हैं, करुणा के अवतार हैं, संसार के सार हैं, नागराज का हार पहनते हैं और सदा हृदय-कमल में बसते हैं, उन शिव जी को माँ भवानी सहित मेरा प्रणाम है।"
            en: "White as camphor, compassion in person, the essence of the world, garlanded with the king of serpents, he lives always in the lotus of the heart. I bow to Shiva, together with Bhavani (Parvati)."
        words: |
          कर्पूर-गौरम् | कपूर जैसे गौर | white as camphor
          करुणा-अवतारम् | करुणा के अवतार | compassion in person
          संसार-सारम् | संसार के सार | essence of the world
          भुजग-इन्द्र-हारम् | नागराज का हार पहने | wearing the serpent king
          सदा | हमेशा | always
          वसन्तम् | बसने वाले | dwelling
          हृदय-अरविन्दे | हृदय-कमल में | in the heart’s lotus
          भवम् | शिव जी को | to Shiva
          भवानी-सहितम् | भवानी सहित | with Bhavani
          नमामि | मेरा प्रणाम है | I bow
