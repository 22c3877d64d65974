title: { hi: "व्यास जी का ज्ञानदीप", en: "Vyasa's Lamp of Knowledge" }
deity: guru
original: |
  नमोऽस्तु ते व्यास विशालबुद्धे
  फुल्लारविन्दायतपत्रनेत्र।
  येन त्वया भारततैलपूर्णः
  प्रज्वालितो ज्ञानमयः प्रदीपः॥
meaning:
  hi: "हे विशाल बुद्धि वाले व्यास जी, आपके नेत्र खिले कमल की बड़ी पंखुड़ियों जैसे हैं। आपने महाभारत के तेल से भरा ज्ञान का दीपक जलाया है। आपको प्रणाम।"
  en: "I bow to you, Vyasa, vast in mind, with eyes like the long petals of an open lotus. You lit the lamp of knowledge and filled it with the oil of the Mahabharata."
wordBreakdown: |
  नमः | प्रणाम | salutation
  अस्तु | हो | be
  ते | आपको | to you
  व्यास | हे व्यास | O Vyasa
  विशालबुद्धे | हे विशाल बुद्धि वाले | O vast in mind
  फुल्लारविन्द | खिले कमल की | of an open lotus
  आयतपत्रनेत्र | बड़ी पंखुड़ी जैसे नेत्र वाले | with eyes like long petals
  येन | जिन | by whom
  त्वया | आपके द्वारा | by you
  भारततैलपूर्णः | महाभारत के तेल से भरा | full of the Mahabharata's oil
  प्रज्वालितः | जलाया गया | was lit
  ज्ञानमयः | ज्ञान का | made of knowledge
  प्रदीपः | दीपक | the lamp
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
