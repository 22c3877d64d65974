title: { hi: "दूर्वा चढ़ाने के दस नाम", en: "Ten Names for Offering Durva" }
deity: ganesha
original: |
  ॐ गणाधिपाय नमः।
  ॐ उमापुत्राय नमः।
  ॐ अघनाशनाय नमः।
  ॐ विनायकाय नमः।
  ॐ ईशपुत्राय नमः।
  ॐ सर्वसिद्धिप्रदायकाय नमः।
  ॐ एकदन्ताय नमः।
  ॐ इभवक्त्राय नमः।
  ॐ मूषकवाहनाय नमः।
  ॐ कुमारगुरवे नमः॥
meaning:
  hi: "गणों के स्वामी, उमा के पुत्र, पाप का नाश करने वाले, विनायक, शिव के पुत्र, सब सिद्धियाँ देने वाले, एकदंत, गजमुख, मूषक पर सवार और कार्तिकेय के आदरणीय गणेश जी को प्रणाम।"
  en: "I bow to the lord of the ganas, Uma's son, destroyer of sin, Vinayaka, Shiva's son, giver of all success, the one-tusked, the elephant-faced, the rider of the mouse, and the one whom Kartikeya reveres."
wordBreakdown: |
  ॐ | प्रणव | Om
  गणाधिपाय नमः | गणों के स्वामी को प्रणाम | I bow to the lord of the ganas
  ॐ | प्रणव | Om
  उमापुत्राय नमः | उमा के पुत्र को प्रणाम | I bow to Uma's son
  ॐ | प्रणव | Om
  अघनाशनाय नमः | पापनाशक को प्रणाम | I bow to the destroyer of sin
  ॐ | प्रणव | Om
  विनायकाय नमः | विनायक को प्रणाम | I bow to the great guide
  ॐ | प्रणव | Om
  ईशपुत्राय नमः | शिव के पुत्र को प्रणाम | I bow to Shiva's son
  ॐ | प्रणव | Om
  सर्वसिद्धिप्रदायकाय नमः | सिद्धिदाता को प्रणाम | I bow to the giver of all success
  ॐ | प्रणव | Om
  एकदन्ताय नमः | एकदंत को प्रणाम | I bow to the one-tusked
  ॐ | प्रणव | Om
  इभवक्त्राय नमः | गजमुख को प्रणाम | I bow to the elephant-faced
  ॐ | प्रणव | Om
  मूषकवाहनाय नमः | मूषक के सवार को प्रणाम | I bow to the mouse's rider
  ॐ | प्रणव | Om
  कुमारगुरवे नमः | कार्तिकेय के आदरणीय को प्रणाम | I bow to him Kartikeya reveres
provenance:
  editions: [stotrasamhita-puja-vidhanam]
  match: some
  note:
    hi: "ये दसों नाम इस संस्करण की सिद्धिविनायक पूजा के दो श्लोकों में थोड़े अलग क्रम से मिलते हैं। हर नाम के साथ ‘ॐ’ और ‘नमः’ वाला यह रूप प्रचलित रीति के अनुसार है।"
    en: "All ten names appear, in a slightly different order, in two verses of this edition's Siddhivinayaka pooja. Saying each with ‘Om’ and ‘namah’ follows common custom."
