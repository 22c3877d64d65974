title: { hi: "पंचदेव नमस्कार", en: "Salutation to the Five Deities" }
deity: ishvara
original: |
  ॐ विष्णुशिवगणेशसूर्यदुर्गाभ्यो नमः॥
meaning:
  hi: "विष्णु, शिव, गणेश, सूर्य और दुर्गा, इन पाँचों देवताओं को प्रणाम।"
  en: "I bow to the five deities of the home: Vishnu, Shiva, Ganesha, Surya and Durga."
wordBreakdown: |
  ॐ | प्रणव | Om
  विष्णु | विष्णु | Vishnu
  शिव | शिव | Shiva
  गणेश | गणेश | Ganesha
  सूर्य | सूर्य | Surya
  दुर्गाभ्यः | और दुर्गा को | and to Durga
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
