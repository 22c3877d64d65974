title: { hi: "आदिदेव सूर्य की प्रार्थना", en: "Prayer to Surya, First of the Gods" }
deity: surya
original: |
  आदिदेव नमस्तुभ्यं प्रसीद मम भास्कर।
  दिवाकर नमस्तुभ्यं प्रभाकर नमोऽस्तु ते॥
meaning:
  hi: "हे आदिदेव, आपको प्रणाम। हे भास्कर, मुझ पर प्रसन्न हों। दिन लाने वाले, आपको प्रणाम; प्रकाश फैलाने वाले, आपको प्रणाम।"
  en: "First of the gods, I bow to you. Shining one, be gracious to me. I bow to you who bring the day, and to you who spread the light."
wordBreakdown: |
  आदिदेव | हे आदिदेव | O first god
  नमः | प्रणाम | salutation
  तुभ्यम् | आपको | to you
  प्रसीद | प्रसन्न हों | be gracious
  मम | मुझ पर | to me
  भास्कर | हे भास्कर | O shining one
  दिवाकर | हे दिन लाने वाले | O maker of day
  नमः | प्रणाम | salutation
  तुभ्यम् | आपको | to you
  प्रभाकर | हे प्रकाश देने वाले | O maker of light
  नमः | प्रणाम | salutation
  अस्तु | हो | be
  ते | आपको | to you
provenance:
  editions: [gitapress-stotra-ratnavali]
  match: all
