title: { hi: "देहली विनायक मंत्र", en: "Ganesha of the Threshold" }
deity: ganesha
original: |
  ॐ देहलीविनायकाय नमः॥
meaning:
  hi: "देहली पर विराजने वाले विनायक को प्रणाम।"
  en: "I bow to Vinayaka, who watches over the threshold."
wordBreakdown: |
  ॐ | प्रणव | Om
  देहलीविनायकाय | देहली के विनायक को | to Vinayaka of the threshold
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
