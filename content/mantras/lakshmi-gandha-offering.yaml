title: { hi: "लक्ष्मी जी को सुगंध अर्पण", en: "Offering of Fragrance to Lakshmi" }
deity: lakshmi
original: |
  गन्धद्वारां दुराधर्षां नित्यपुष्टां करीषिणीम्।
  ईश्वरीं सर्वभूतानां तामिहोपह्वये श्रियम्॥
meaning:
  hi: "सुगंध जिनकी पहचान है, जिन्हें कोई दबा नहीं सकता, जो सदा भरी-पूरी और उपजाऊ धरती-सी हैं, सब प्राणियों की स्वामिनी उन श्री लक्ष्मी का यहाँ आवाहन है।"
  en: "I call here Shri, who is known by her fragrance, whom none can overpower, ever abundant and rich as fertile soil, the queen of all beings."
wordBreakdown: |
  गन्धद्वाराम् | सुगंध से जानी जाने वाली | known by fragrance
  दुराधर्षाम् | अजेय | unassailable
  नित्यपुष्टाम् | सदा भरी-पूरी | ever abundant
  करीषिणीम् | गोमय से संपन्न | rich in manure
  ईश्वरीम् | स्वामिनी | queen
  सर्वभूतानाम् | सब प्राणियों की | of all beings
  ताम् | उन | her
  इह | यहाँ | here
  उपह्वये | बुलाता या बुलाती हूँ | I call
  श्रियम् | लक्ष्मी को | Shri
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
