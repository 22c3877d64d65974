title: { hi: "सरस्वती मंत्र", en: "Saraswati Mantra" }
aliases: ["om aim saraswatyai namah", "saraswati beej mantra", "sharda mantra", "सरस्वती बीज मंत्र"]
deity: saraswati
jaapEnabled: true
original: |
  ॐ ऐं सरस्वत्यै नमः॥
meaning:
  hi: "वाणी और विद्या की देवी माँ सरस्वती को प्रणाम।"
  en: "I bow to Saraswati, goddess of speech and learning."
wordBreakdown: |
  ॐ | प्रणव | Om
  ऐं | वाणी का बीज अक्षर | seed syllable of speech
  सरस्वत्यै | माँ सरस्वती को | to Saraswati
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: none
  note:
    hi: "यह मंत्र जप में प्रचलित है, पर मिलान में इस रूप में नहीं मिला। बीज अक्षर ‘ऐं’ के बिना केवल नाम-मंत्र मिला है।"
    en: "This mantra is commonly used for jaap, but was not found in this form. Only the plain salutation, without the seed syllable ‘aim’, was found."
