title: { hi: "विघ्नेश्वर प्रार्थना", en: "Prayer to the Lord of Obstacles" }
deity: ganesha
original: |
  विघ्नेश्वराय वरदाय सुरप्रियाय
  लम्बोदराय सकलाय जगद्धिताय।
  नागाननाय श्रुतियज्ञविभूषिताय
  गौरीसुताय गणनाथ नमो नमस्ते॥
meaning:
  hi: "विघ्नों के स्वामी, वर देने वाले, देवताओं के प्यारे, लंबोदर, सब कलाओं से पूर्ण, जगत का हित करने वाले, गजमुख, वेद और यज्ञ से सुशोभित, गौरी के पुत्र, हे गणनाथ, आपको बार-बार प्रणाम।"
  en: "Master of obstacles, giver of boons, dear to the gods, great-bellied, complete in every way, friend of the world, elephant-faced, adorned by the Vedas and their rites, son of Gauri: lord of the ganas, I bow to you again and again."
wordBreakdown: |
  विघ्नेश्वराय | विघ्नों के स्वामी को | to the master of obstacles
  वरदाय | वर देने वाले को | to the giver of boons
  सुरप्रियाय | देवताओं के प्यारे को | to the one dear to the gods
  लम्बोदराय | बड़े उदर वाले को | to the great-bellied one
  सकलाय | सब कलाओं से पूर्ण को | to the complete one
  जगद्धिताय | जगत के हितैषी को | to the world's friend
  नागाननाय | गजमुख को | to the elephant-faced one
  श्रुतियज्ञविभूषिताय | वेद और यज्ञ से सुशोभित को | to him adorned by Veda and rite
  गौरीसुताय | गौरी के पुत्र को | to Gauri's son
  गणनाथ | हे गणों के नाथ | O lord of the ganas
  नमः | प्रणाम | salutation
  नमः | प्रणाम | salutation
  ते | आपको | to you
provenance:
  editions: [gitapress-ganesha-stotra-ratnakar]
  match: all
