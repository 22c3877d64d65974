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
  match: some
  note:
    hi: "संस्करण में यह नाम-मंत्र बीज अक्षर ‘ऐं’ के बिना मिलता है। यहाँ जप में प्रचलित रूप है।"
    en: "The edition has this salutation without the seed syllable ‘aim’. This is the form commonly used for jaap."
