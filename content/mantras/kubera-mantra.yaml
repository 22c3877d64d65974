title: { hi: "कुबेर मंत्र", en: "Kubera Mantra" }
deity: ishvara
original: |
  ॐ कुबेराय नमः॥
meaning:
  hi: "देवताओं के कोषाध्यक्ष कुबेर को प्रणाम।"
  en: "I bow to Kubera, treasurer of the gods."
wordBreakdown: |
  ॐ | प्रणव | Om
  कुबेराय | कुबेर को | to Kubera
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
