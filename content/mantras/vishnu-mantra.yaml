title: { hi: "विष्णु मंत्र", en: "Vishnu Mantra" }
aliases: ["om namo bhagavate vasudevaya", "om namo bhagwate vasudevay", "dwadashakshar mantra", "द्वादशाक्षर मंत्र"]
deity: vishnu
jaapEnabled: true
original: |
  ॐ नमो भगवते वासुदेवाय॥
meaning:
  hi: "सबमें बसने वाले भगवान वासुदेव को प्रणाम।"
  en: "I bow to Lord Vasudeva, who dwells in all beings."
wordBreakdown: |
  ॐ | प्रणव | Om
  नमः | प्रणाम | salutation
  भगवते | भगवान को | to the Lord
  वासुदेवाय | सबमें बसे वासुदेव को | to Vasudeva, dweller in all
provenance:
  editions: [gitapress-nityakarma-prayoga]
  match: all
