title: { hi: "गणेश ध्यान", en: "Meditation on Ganesha" }
deity: ganesha
original: |
  गजाननं भूतगणादिसेवितं
  कपित्थजम्बूफलचारुभक्षणम्।
  उमासुतं शोकविनाशकारकं
  नमामि विघ्नेश्वरपादपङ्कजम्॥
meaning:
  hi: "जिनका मुख हाथी का है, भूतगण जिनकी सेवा करते हैं, जो कैथ और जामुन चाव से खाते हैं और शोक मिटाते हैं, उन उमापुत्र विघ्नेश्वर के चरणकमलों में मेरा प्रणाम।"
  en: "He has an elephant's face, Shiva's hosts attend him, and he relishes wood apples and jamun fruit. He is Uma's son, who ends sorrow. I bow at the lotus feet of that Lord of obstacles."
wordBreakdown: |
  गजाननम् | हाथी के मुख वाले | elephant-faced
  भूतगणादिसेवितम् | भूतगण आदि से सेवित | served by Shiva's hosts
  कपित्थजम्बूफल | कैथ और जामुन के फल | wood apple and jamun
  चारुभक्षणम् | चाव से खाने वाले | eating with relish
  उमासुतम् | उमा के पुत्र | Uma's son
  शोकविनाशकारकम् | शोक मिटाने वाले | ender of sorrow
  नमामि | मेरा प्रणाम | I bow
  विघ्नेश्वरपादपङ्कजम् | विघ्नेश्वर के चरणकमल को | to Vighneshvara's lotus feet
provenance:
  editions: [gitapress-ganesha-stotra-ratnakar]
  match: all
