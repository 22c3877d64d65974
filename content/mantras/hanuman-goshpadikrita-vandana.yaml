title: { hi: "पवनपुत्र वंदना", en: "Jewel of the Ramayana" }
deity: hanuman
original: |
  गोष्पदीकृतवारीशं मशकीकृतराक्षसम्।
  रामायणमहामालारत्नं वन्देऽनिलात्मजम्॥
meaning:
  hi: "जिन्होंने समुद्र को गाय के खुर जितना और राक्षसों को मच्छर जैसा कर दिया, जो रामायण की महान माला के रत्न हैं, उन पवनपुत्र को प्रणाम।"
  en: "He made the ocean seem a cow's hoofprint and the demons mere gnats. I bow to the son of the wind, the jewel in the great garland of the Ramayana."
wordBreakdown: |
  गोष्पदीकृतवारीशम् | समुद्र को खुर जितना करने वाले | who made the sea a hoofprint
  मशकीकृतराक्षसम् | राक्षसों को मच्छर करने वाले | who made demons gnats
  रामायण | रामायण की | of the Ramayana
  महामालारत्नम् | महान माला के रत्न | jewel in the great garland
  वन्दे | मेरा प्रणाम है | I bow to
  अनिलात्मजम् | पवनपुत्र को | the son of the wind
provenance:
  editions: [gitapress-hanuman-chalisa]
  match: all
