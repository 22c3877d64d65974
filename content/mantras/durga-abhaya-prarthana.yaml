title: { hi: "भय से रक्षा की प्रार्थना", en: "Prayer for Freedom from Fear" }
deity: durga
original: |
  सर्वस्वरूपे सर्वेशे सर्वशक्तिसमन्विते।
  भयेभ्यस्त्राहि नो देवि दुर्गे देवि नमोऽस्तु ते॥
meaning:
  hi: "हे देवी, सब रूप आपके हैं, आप सबकी स्वामिनी हैं और सारी शक्ति आप में है। हमें हर भय से बचाइए। हे दुर्गा देवी, आपको प्रणाम है।"
  en: "All forms are yours, you rule over all, and all power is in you. Save us from our fears, Goddess. Goddess Durga, I bow to you."
wordBreakdown: |
  सर्वस्वरूपे | हे सब रूपों वाली | O you of all forms
  सर्वेशे | हे सबकी स्वामिनी | O ruler of all
  सर्वशक्तिसमन्विते | सब शक्तियों से युक्त | having all power
  भयेभ्यः | भयों से | from fears
  त्राहि | बचाइए | save
  नः | हमें | us
  देवि | हे देवी | O Goddess
  दुर्गे | हे दुर्गा | O Durga
  देवि | हे देवी | O Goddess
  नमः | प्रणाम | salutation
  अस्तु | हो | be
  ते | आपको | to you
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
