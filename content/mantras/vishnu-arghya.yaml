title: { hi: "विष्णु अर्घ्य मंत्र", en: "Water of Welcome for Vishnu" }
deity: vishnu
original: |
  गन्धपुष्पाक्षतैर्युक्तमर्घ्यं सम्पादितं मया।
  गृहाणार्घ्यं मया दत्तं प्रसन्नो वरदो भव॥
meaning:
  hi: "मैंने चंदन, फूल और अक्षत मिलाकर यह अर्घ्य तैयार किया है। मेरा दिया अर्घ्य लीजिए और प्रसन्न होकर वर दीजिए।"
  en: "I have prepared this water of welcome with sandal, flowers and unbroken grain. Accept what I offer, be pleased and grant your blessing."
wordBreakdown: |
  गन्धपुष्पाक्षतैः | चंदन, फूल, अक्षत से | with sandal, flowers, grain
  युक्तम् | युक्त | mixed
  अर्घ्यम् | अर्घ्य | water of welcome
  सम्पादितम् | तैयार किया | prepared
  मया | मैंने | by me
  गृहाण | लीजिए | accept
  अर्घ्यम् | अर्घ्य | the offering
  मया | मेरे द्वारा | by me
  दत्तम् | दिया हुआ | given
  प्रसन्नः | प्रसन्न | pleased
  वरदः | वर देने वाले | a giver of blessings
  भव | होइए | be
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
