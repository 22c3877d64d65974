title: { hi: "शिव अष्टमूर्ति मंत्र", en: "The Eight Forms of Shiva" }
deity: shiva
original: |
  ॐ शर्वाय क्षितिमूर्तये नमः।
  ॐ भवाय जलमूर्तये नमः।
  ॐ रुद्राय अग्निमूर्तये नमः।
  ॐ उग्राय वायुमूर्तये नमः।
  ॐ भीमाय आकाशमूर्तये नमः।
  ॐ पशुपतये यजमानमूर्तये नमः।
  ॐ महादेवाय सोममूर्तये नमः।
  ॐ ईशानाय सूर्यमूर्तये नमः॥
meaning:
  hi: "पृथ्वी रूप शर्व, जल रूप भव, अग्नि रूप रुद्र, वायु रूप उग्र, आकाश रूप भीम, यजमान रूप पशुपति, चंद्र रूप महादेव और सूर्य रूप ईशान को प्रणाम।"
  en: "I bow to Sharva as earth, Bhava as water, Rudra as fire, Ugra as wind, Bhima as space, Pashupati as the worshipper, Mahadeva as the moon and Ishana as the sun."
wordBreakdown: |
  ॐ | प्रणव | Om
  शर्वाय | शर्व को | to Sharva
  क्षितिमूर्तये | पृथ्वी रूप | as earth
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  भवाय | भव को | to Bhava
  जलमूर्तये | जल रूप | as water
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  रुद्राय | रुद्र को | to Rudra
  अग्निमूर्तये | अग्नि रूप | as fire
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  उग्राय | उग्र को | to Ugra
  वायुमूर्तये | वायु रूप | as wind
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  भीमाय | भीम को | to Bhima
  आकाशमूर्तये | आकाश रूप | as space
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  पशुपतये | पशुपति को | to Pashupati
  यजमानमूर्तये | यजमान रूप | as the worshipper
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  महादेवाय | महादेव को | to Mahadeva
  सोममूर्तये | चंद्र रूप | as the moon
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  ईशानाय | ईशान को | to Ishana
  सूर्यमूर्तये | सूर्य रूप | as the sun
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
