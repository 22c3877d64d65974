title: { hi: "सप्तपदी", en: "The Seven Steps" }
deity: vishnu
original: |
  ॐ एकमिषे विष्णुस्त्वा नयतु।
  ॐ द्वे ऊर्जे विष्णुस्त्वा नयतु।
  ॐ त्रीणि रायस्पोषाय विष्णुस्त्वा नयतु।
  ॐ चत्वारि मायोभवाय विष्णुस्त्वा नयतु।
  ॐ पञ्च पशुभ्यो विष्णुस्त्वा नयतु।
  ॐ षड् ऋतुभ्यो विष्णुस्त्वा नयतु।
  ॐ सखे सप्तपदा भव सा मामनुव्रता भव विष्णुस्त्वा नयतु॥
meaning:
  hi: "पहला पग अन्न के लिए, दूसरा बल के लिए, तीसरा धन की वृद्धि के लिए, चौथा सुख के लिए, पाँचवाँ पशुधन के लिए और छठा ऋतुओं के लिए। सातवें पग से तुम मेरे मित्र बनो और मेरे व्रत में साथ दो। हर पग पर विष्णु तुम्हें ले चलें।"
  en: "One step for food, two for strength, three for growing wealth, four for happiness, five for the animals in our care, six for the seasons. With the seventh be my friend, and share my vows. At every step, may Vishnu lead you."
wordBreakdown: |
  ॐ | प्रणव | Om
  एकम् | एक पग | one step
  इषे | अन्न के लिए | for food
  विष्णुः | विष्णु | Vishnu
  त्वा | तुम्हें | you
  नयतु | ले चलें | may lead
  ॐ | प्रणव | Om
  द्वे | दो पग | two steps
  ऊर्जे | बल के लिए | for strength
  विष्णुः त्वा नयतु | विष्णु तुम्हें ले चलें | may Vishnu lead you
  ॐ | प्रणव | Om
  त्रीणि | तीन पग | three steps
  रायस्पोषाय | धन की वृद्धि के लिए | for growing wealth
  विष्णुः त्वा नयतु | विष्णु तुम्हें ले चलें | may Vishnu lead you
  ॐ | प्रणव | Om
  चत्वारि | चार पग | four steps
  मायोभवाय | सुख के लिए | for happiness
  विष्णुः त्वा नयतु | विष्णु तुम्हें ले चलें | may Vishnu lead you
  ॐ | प्रणव | Om
  पञ्च | पाँच पग | five steps
  पशुभ्यः | पशुधन के लिए | for the animals
  विष्णुः त्वा नयतु | विष्णु तुम्हें ले चलें | may Vishnu lead you
  ॐ | प्रणव | Om
  षट् | छह पग | six steps
  ऋतुभ्यः | ऋतुओं के लिए | for the seasons
  विष्णुः त्वा नयतु | विष्णु तुम्हें ले चलें | may Vishnu lead you
  ॐ | प्रणव | Om
  सखे | हे मित्र | O friend
  सप्तपदा | सात पग की साथी | companion of seven steps
  भव | बनो | be
  सा | वह तुम | as such
  माम् | मेरे | my
  अनुव्रता | व्रत की साथी | partner in vows
  भव | बनो | be
  विष्णुः त्वा नयतु | विष्णु तुम्हें ले चलें | may Vishnu lead you
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
  note:
    hi: "संस्कारप्रकाश में ये सातों वाक्य अलग-अलग दिए हैं; हर वाक्य का मिलान अलग से किया गया है। विवाह में इन्हें वर वधू से कहता है।"
    en: "Samskara Prakash gives the seven sentences separately, and each was compared on its own. At a wedding the groom says them to the bride."
