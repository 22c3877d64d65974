title: { hi: "शिव पंचाक्षर मंत्र", en: "Shiv Panchakshara Mantra" }
aliases: ["om namah shivaya", "om namah shivay", "shiv mantra", "panchakshari mantra", "ओम नमः शिवाय"]
deity: shiva
jaapEnabled: true
original: |
  ॐ नमः शिवाय॥
meaning:
  hi: "कल्याणस्वरूप भगवान शिव को प्रणाम।"
  en: "I bow to Shiva, who is goodness itself."
wordBreakdown: |
  ॐ | प्रणव | Om
  नमः | प्रणाम | salutation
  शिवाय | कल्याणरूप शिव को | to Shiva, the gracious
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
