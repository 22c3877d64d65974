title: { hi: "गौरी-गणेश वंदना", en: "Salutation to Ganesha and Gauri" }
deity: ganesha
original: |
  गजाननं भूतगणादिसेवितं
  कपित्थजम्बूफलचारुभक्षणम्।
  उमासुतं शोकविनाशकारकं
  नमामि विघ्नेश्वरपादपङ्कजम्॥
  नमो देव्यै महादेव्यै शिवायै सततं नमः।
  नमः प्रकृत्यै भद्रायै नियताः प्रणताः स्म ताम्॥
meaning:
  hi: "जिनका मुख हाथी का है, भूतगण जिनकी सेवा करते हैं, जो कैथ और जामुन चाव से खाते हैं और शोक मिटाते हैं, उन उमापुत्र विघ्नेश्वर के चरणकमलों में प्रणाम। देवी को, महादेवी शिवा को सदा प्रणाम। कल्याणमयी प्रकृति को प्रणाम; हम नियम से उनके आगे झुकते हैं।"
  en: "I bow to the lotus feet of the elephant-faced lord of obstacles, Uma's son, who is served by Shiva's hosts, relishes wood apples and jamun fruit, and ends sorrow. Salutation always to the Goddess, the great and gracious Goddess. Salutation to her who is Nature and all goodness; with steady minds we bow to her."
wordBreakdown: |
  गजाननम् | हाथी के मुख वाले | elephant-faced
  भूतगणादिसेवितम् | भूतगण आदि से सेवित | served by Shiva's hosts
  कपित्थजम्बूफल | कैथ और जामुन के फल | wood apple and jamun
  चारुभक्षणम् | चाव से खाने वाले | eating with relish
  उमासुतम् | उमा के पुत्र | Uma's son
  शोकविनाशकारकम् | शोक मिटाने वाले | ender of sorrow
  नमामि | मेरा प्रणाम है | I bow to
  विघ्नेश्वरपादपङ्कजम् | विघ्नेश्वर के चरणकमल को | Vighneshvara's lotus feet
  नमः | प्रणाम | salutation
  देव्यै | देवी को | to the Goddess
  महादेव्यै | महादेवी को | to the great Goddess
  शिवायै | शिवा को | to the gracious one
  सततम् | सदा | always
  नमः | प्रणाम | salutation
  नमः | प्रणाम | salutation
  प्रकृत्यै | प्रकृति को | to Nature
  भद्रायै | कल्याणमयी को | to the good one
  नियताः | नियम से | with steady minds
  प्रणताः | झुके हुए | bowed
  स्म | हम हैं | we are
  ताम् | उनके आगे | to her
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
