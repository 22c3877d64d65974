title: { hi: "नारायण मंत्र", en: "Narayana Mantra" }
aliases: ["om namo narayanaya", "om namo narayan", "ashtakshara mantra", "अष्टाक्षर मंत्र"]
deity: vishnu
jaapEnabled: true
original: |
  ॐ नमो नारायणाय॥
meaning:
  hi: "सब जीवों के आश्रय भगवान नारायण को प्रणाम।"
  en: "I bow to Narayana, the refuge of all living beings."
wordBreakdown: |
  ॐ | प्रणव | Om
  नमः | प्रणाम | salutation
  नारायणाय | सबके आश्रय नारायण को | to Narayana, refuge of all
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
