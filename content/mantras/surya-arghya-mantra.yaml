title: { hi: "सूर्य अर्घ्य मंत्र", en: "Water Offering to Surya" }
deity: surya
original: |
  एहि सूर्य सहस्रांशो तेजोराशे जगत्पते।
  अनुकम्पय मां भक्त्या गृहाणार्घ्यं दिवाकर॥
meaning:
  hi: "हे हज़ार किरणों वाले सूर्यदेव, हे तेज के पुंज, हे जगत के स्वामी, पधारिए। मुझ पर कृपा कीजिए और हे दिवाकर, भक्ति से दिया यह अर्घ्य ग्रहण कीजिए।"
  en: "Come, Surya of a thousand rays, mass of splendour, lord of the world. Be kind to me, maker of the day, and receive this water, offered with devotion."
wordBreakdown: |
  एहि | पधारिए | come
  सूर्य | हे सूर्य | O Surya
  सहस्रांशो | हे हज़ार किरणों वाले | O thousand-rayed
  तेजोराशे | हे तेज के पुंज | O mass of splendour
  जगत्पते | हे जगत के स्वामी | O lord of the world
  अनुकम्पय | कृपा कीजिए | be kind
  माम् | मुझ पर | to me
  भक्त्या | भक्ति से | with devotion
  गृहाण | ग्रहण कीजिए | receive
  अर्घ्यम् | अर्घ्य | the water offering
  दिवाकर | हे दिन करने वाले | O maker of day
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
