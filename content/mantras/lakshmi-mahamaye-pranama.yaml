title: { hi: "महालक्ष्मी प्रणाम मंत्र", en: "Salutation to Mahalakshmi" }
deity: lakshmi
original: |
  नमस्तेऽस्तु महामाये श्रीपीठे सुरपूजिते।
  शङ्खचक्रगदाहस्ते महालक्ष्मि नमोऽस्तु ते॥
meaning:
  hi: "हे महामाया, श्रीपीठ पर विराजने वाली, देवताओं से पूजित, आपको प्रणाम। हाथों में शंख, चक्र और गदा धारण करने वाली महालक्ष्मी, आपको प्रणाम।"
  en: "I bow to you, Mahamaya, enthroned in splendour and worshipped by the gods. Mahalakshmi, with conch, discus and mace in your hands, I bow to you."
wordBreakdown: |
  नमः | प्रणाम | salutation
  ते | आपको | to you
  अस्तु | हो | be
  महामाये | हे महामाया | O Mahamaya
  श्रीपीठे | श्रीपीठ पर विराजी | enthroned in splendour
  सुरपूजिते | देवों से पूजित | worshipped by the gods
  शङ्खचक्रगदाहस्ते | शंख, चक्र, गदा लिए | holding conch, discus and mace
  महालक्ष्मि | हे महालक्ष्मी | O Mahalakshmi
  नमः | प्रणाम | salutation
  अस्तु | हो | be
  ते | आपको | to you
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
