title: { hi: "शरणागत की प्रार्थना", en: "Prayer for the Goddess's Refuge" }
deity: devi
original: |
  शरणागतदीनार्तपरित्राणपरायणे।
  सर्वस्यार्तिहरे देवि नारायणि नमोऽस्तु ते॥
meaning:
  hi: "शरण में आए दीन-दुखियों की रक्षा में लगी रहने वाली और सबकी पीड़ा हरने वाली हे नारायणी देवी, आपको प्रणाम है।"
  en: "You are intent on saving the poor and the troubled who come to you for shelter, and you take away everyone's pain. Goddess Narayani, I bow to you."
wordBreakdown: |
  शरणागत | शरण में आए | come for shelter
  दीन | दीन | the poor
  आर्त | दुखी | the troubled
  परित्राणपरायणे | रक्षा में तत्पर | intent on saving
  सर्वस्य | सबकी | everyone's
  आर्तिहरे | पीड़ा हरने वाली | remover of pain
  देवि | हे देवी | O Goddess
  नारायणि | हे नारायणी | O Narayani
  नमः | प्रणाम | salutation
  अस्तु | हो | be
  ते | आपको | to you
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
