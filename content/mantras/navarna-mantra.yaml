title: { hi: "नवार्ण मंत्र", en: "Navarna Mantra" }
aliases: ["om aim hreem kleem chamundaye vichche", "chamunda mantra", "navratri mantra", "चामुंडा मंत्र"]
deity: durga
jaapEnabled: true
original: |
  ॐ ऐं ह्रीं क्लीं चामुण्डायै विच्चे॥
meaning:
  hi: "नौ अक्षरों का यह मंत्र माँ चामुंडा को महासरस्वती, महालक्ष्मी और महाकाली के रूप में पुकारता है। परंपरा में इसका भाव है, ‘हे माँ, अज्ञान की गाँठ खोलकर मुझे मुक्त कीजिए।’"
  en: "These nine syllables call on Mother Chamunda as Mahasaraswati, Mahalakshmi and Mahakali. Tradition reads them as a plea: ‘Mother, untie the knot of ignorance and set me free.’"
wordBreakdown: |
  ॐ | प्रणव | Om
  ऐं | महासरस्वती का बीज | Mahasaraswati's syllable
  ह्रीं | महालक्ष्मी का बीज | Mahalakshmi's syllable
  क्लीं | महाकाली का बीज | Mahakali's syllable
  चामुण्डायै | माँ चामुंडा को | to Chamunda
  विच्चे | मुक्ति की पुकार | a call for release
provenance:
  editions: [gitapress-durga-saptashati]
  match: all
