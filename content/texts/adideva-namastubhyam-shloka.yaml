title: { hi: "आदिदेव नमस्तुभ्यम्", en: "Adideva Namastubhyam" }
aliases: ["aadidev namastubhyam prasid mam bhaskar", "surya shloka", "sun prayer", "सूर्य वंदना"]
category: shloka
deity: surya
introduction:
  hi: "सूर्याष्टक का यह पहला श्लोक सवेरे पूर्व की ओर मुख करके, प्रायः अर्घ्य देने के बाद बोला जाता है। आँखें बंद या नीची रखें; सूर्य को सीधे न देखें।"
  en: "The first verse of the Suryashtakam, a hymn to the sun. It is said facing east in the morning, often after arghya (an offering of water). Keep your eyes closed or lowered; never look at the sun."
provenance:
  editions: [gitapress-stotra-ratnavali, stotrasamhita-stotra]
  match: all
chapters:
  - verses:
      - original: |
          आदिदेव नमस्तुभ्यं प्रसीद मम भास्कर।
          दिवाकर नमस्तुभ्यं प्रभाकर नमोऽस्तु ते॥
        translations:
          simple:
            hi: "हे आदिदेव, आपको प्रणाम है। हे भास्कर, मुझ पर प्रसन्न होइए। हे दिन करने वाले, आपको प्रणाम है। हे प्रकाश देने वाले, आपको प्रणाम है।"
            en: "First of the gods, I bow to you. Be gracious to me, shining one. Maker of the day, I bow to you; giver of light, I bow to you."
        words: |
          आदि-देव | हे आदिदेव | O first of the gods
          नमः तुभ्यम् | आपको प्रणाम | salutation to you
          प्रसीद | प्रसन्न होइए | be gracious
          मम | मुझ पर | to me
          भास्कर | हे भास्कर | O shining one
          दिवाकर | हे दिन करने वाले | O maker of day
          नमः तुभ्यम् | आपको प्रणाम | salutation to you
          प्रभाकर | हे प्रकाश देने वाले | O giver of light
          नमः | प्रणाम | salutation
          अस्तु | हो | be
          ते | आपको | to you
