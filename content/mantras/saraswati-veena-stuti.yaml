title: { hi: "वीणाधारिणी की स्तुति", en: "To Saraswati, Bearer of the Veena" }
deity: saraswati
original: |
  वीणाधरे विपुलमङ्गलदानशीले
  भक्तार्तिनाशिनि विरिञ्चिहरीशवन्द्ये।
  कीर्तिप्रदेऽखिलमनोरथदे महार्हे
  विद्याप्रदायिनि सरस्वति नौमि नित्यम्॥
meaning:
  hi: "हे वीणाधारिणी, भरपूर मंगल देने वाली, भक्तों की पीड़ा मिटाने वाली, ब्रह्मा, विष्णु और शिव की वंदनीया! हे यश देने वाली, सब मनोरथ पूरे करने वाली, परम पूज्या, विद्यादायिनी सरस्वती, आपको मेरा नित्य प्रणाम है।"
  en: "Bearer of the veena, generous with blessings, ender of your devotees' pain, honoured by Brahma, Vishnu and Shiva; giver of renown and of every wish, most worthy giver of learning: Saraswati, I praise you always."
wordBreakdown: |
  वीणाधरे | हे वीणाधारिणी | O bearer of the veena
  विपुलमङ्गल | भरपूर मंगल | abundant blessings
  दानशीले | देने वाली | generous with
  भक्तार्तिनाशिनि | भक्तों की पीड़ा मिटाने वाली | ending devotees' pain
  विरिञ्चि | ब्रह्मा | Brahma
  हरि | विष्णु | Vishnu
  ईश | शिव | Shiva
  वन्द्ये | से वंदित | honoured by
  कीर्तिप्रदे | यश देने वाली | giver of renown
  अखिलमनोरथदे | सब मनोरथ देने वाली | giver of every wish
  महार्हे | हे परम पूज्या | O most worthy one
  विद्याप्रदायिनि | विद्या देने वाली | giver of learning
  सरस्वति | हे सरस्वती | O Saraswati
  नौमि | स्तुति करता या करती हूँ | I praise
  नित्यम् | नित्य | always
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
