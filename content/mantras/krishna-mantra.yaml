title: { hi: "कृष्ण मंत्र", en: "Krishna Mantra" }
aliases: ["om kleem krishnaya namah", "om klim krishnay namah", "krishna beej mantra", "कृष्ण बीज मंत्र"]
deity: krishna
jaapEnabled: true
original: |
  ॐ क्लीं कृष्णाय नमः॥
meaning:
  hi: "सबके मन को अपनी ओर खींचने वाले श्रीकृष्ण को प्रणाम।"
  en: "I bow to Krishna, who draws every heart to himself."
wordBreakdown: |
  ॐ | प्रणव | Om
  क्लीं | प्रेम का बीज अक्षर | seed syllable of love
  कृष्णाय | श्रीकृष्ण को | to Krishna
  नमः | प्रणाम | salutation
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
