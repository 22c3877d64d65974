title: { hi: "सर्वमंगल मंत्र", en: "Sarva Mangala Mantra" }
aliases: ["sarva mangala mangalye", "sarv mangal mangalye", "narayani namostute", "सर्व मंगल मांगल्ये"]
deity: durga
jaapEnabled: true
original: |
  सर्वमङ्गलमाङ्गल्ये शिवे सर्वार्थसाधिके।
  शरण्ये त्र्यम्बके गौरि नारायणि नमोऽस्तु ते॥
meaning:
  hi: "हे सब मंगलों में मंगलरूप, कल्याणी, सब प्रयोजन सिद्ध करने वाली, शरण देने वाली, तीन नेत्रों वाली गौरी, हे नारायणी, आपको प्रणाम है।"
  en: "You are the blessing in all that is blessed, the gracious one who fulfils every aim. O refuge of all, three-eyed Gauri, Narayani, I bow to you."
wordBreakdown: |
  सर्वमङ्गलमाङ्गल्ये | हे सब मंगलों में मंगलरूप | O blessing in all blessings
  शिवे | हे कल्याणी | O gracious one
  सर्वार्थसाधिके | सब प्रयोजन साधने वाली | fulfiller of every aim
  शरण्ये | शरण देने वाली | giver of refuge
  त्र्यम्बके | तीन नेत्रों वाली | three-eyed one
  गौरि | हे गौरी | O Gauri
  नारायणि | हे नारायणी | O Narayani
  नमः | प्रणाम | salutation
  अस्तु | हो | let there be
  ते | आपको | to you
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
