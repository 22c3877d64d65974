title: { hi: "शांति पाठ", en: "Shanti Path" }
deity: ishvara
original: |
  ॐ द्यौः शान्तिरन्तरिक्षं शान्तिः
  पृथिवी शान्तिरापः शान्तिरोषधयः शान्तिः।
  वनस्पतयः शान्तिर्विश्वे देवाः शान्तिर्ब्रह्म शान्तिः
  सर्वं शान्तिः शान्तिरेव शान्तिः सा मा शान्तिरेधि॥
  ॐ शान्तिः शान्तिः शान्तिः॥
meaning:
  hi: "द्युलोक में शांति हो, अंतरिक्ष में और पृथ्वी पर शांति हो। जल, औषधियाँ और वृक्ष शांति दें। सब देवता और ब्रह्म शांति दें। सब ओर शांति हो, शांति ही शांति हो, और वही शांति मुझे भी मिले।"
  en: "May there be peace in heaven, peace in the sky and peace on earth; peace in the waters, the herbs and the trees; peace in all the gods and in Brahman. May all be peace, peace and only peace, and may that peace come to me. Om, peace, peace, peace."
wordBreakdown: |
  ॐ | प्रणव | Om
  द्यौः | द्युलोक | heaven
  शान्तिः | शांति | peace
  अन्तरिक्षम् | अंतरिक्ष | the sky
  शान्तिः | शांति | peace
  पृथिवी | पृथ्वी | the earth
  शान्तिः | शांति | peace
  आपः | जल | the waters
  शान्तिः | शांति | peace
  ओषधयः | औषधियाँ | the herbs
  शान्तिः | शांति | peace
  वनस्पतयः | वृक्ष | the trees
  शान्तिः | शांति | peace
  विश्वे देवाः | सब देवता | all the gods
  शान्तिः | शांति | peace
  ब्रह्म | ब्रह्म | Brahman, the Absolute
  शान्तिः | शांति | peace
  सर्वम् | सब कुछ | everything
  शान्तिः | शांति | peace
  शान्तिः | शांति | peace
  एव | ही | only
  शान्तिः | शांति | peace
  सा | वह | that
  मा | मुझे | to me
  शान्तिः | शांति | peace
  एधि | प्राप्त हो | may it come
  ॐ | प्रणव | Om
  शान्तिः शान्तिः शान्तिः | शांति, शांति, शांति | peace, peace, peace
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
  note:
    hi: "अंत में तीन बार ‘शान्तिः’ पाठ की प्रचलित रीति से जोड़ा गया है।"
    en: "The closing threefold ‘shantih’ is added as it is customarily recited."
