title: { hi: "षष्ठी देवी की प्रार्थना", en: "Prayer to Shashthi" }
deity: devi
original: |
  जय देवि जगन्मातर्जगदानन्दकारिणि।
  प्रसीद मम कल्याणि महाषष्ठि नमोऽस्तु ते॥
meaning:
  hi: "जगत को आनंद देने वाली जगन्माता देवी, आपकी जय हो। हे कल्याणी, मुझ पर प्रसन्न होइए। हे महाषष्ठी, आपको प्रणाम।"
  en: "Victory to you, goddess, mother of the world and maker of its joy. Be gracious to me, kindly one. Great Shashthi, I bow to you."
wordBreakdown: |
  जय | जय हो | victory
  देवि | हे देवी | O goddess
  जगन्मातः | हे जगन्माता | O mother of the world
  जगदानन्दकारिणि | जगत को आनंद देने वाली | maker of the world's joy
  प्रसीद | प्रसन्न होइए | be gracious
  मम | मुझ पर | to me
  कल्याणि | हे कल्याणी | O kindly one
  महाषष्ठि | हे महाषष्ठी | O great Shashthi
  नमः | प्रणाम | salutation
  अस्तु | हो | be
  ते | आपको | to you
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
