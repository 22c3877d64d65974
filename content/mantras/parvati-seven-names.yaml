title: { hi: "पार्वती जी के सात नाम", en: "Seven Names of Parvati" }
deity: parvati
original: |
  ॐ उमायै नमः।
  ॐ पार्वत्यै नमः।
  ॐ जगद्धात्र्यै नमः।
  ॐ जगत्प्रतिष्ठायै नमः।
  ॐ शान्तिरूपिण्यै नमः।
  ॐ शिवायै नमः।
  ॐ ब्रह्मरूपिण्यै नमः॥
meaning:
  hi: "उमा को, पार्वती को, जगत को धारण करने वाली को, जगत की आधारशक्ति को, शांतिस्वरूपा को, कल्याणी शिवा को और ब्रह्मस्वरूपा को प्रणाम।"
  en: "I bow to Uma, to Parvati, to her who sustains the world, to her on whom it rests, to her who is peace, to the gracious one, and to her who is Brahman, the absolute."
wordBreakdown: |
  ॐ | प्रणव | Om
  उमायै | उमा को | to Uma
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  पार्वत्यै | पार्वती को | to Parvati
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  जगद्धात्र्यै | जगत को धारण करने वाली को | to the world's sustainer
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  जगत्प्रतिष्ठायै | जगत की आधारशक्ति को | to the world's foundation
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  शान्तिरूपिण्यै | शांतिस्वरूपा को | to her who is peace
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  शिवायै | कल्याणी को | to the gracious one
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  ब्रह्मरूपिण्यै | ब्रह्मस्वरूपा को | to her who is Brahman
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-devi-stotra-ratnakar]
  match: none
  note:
    hi: "ये नाम हरतालिका की पूजा में प्रचलित हैं, पर इस क्रम में मिलान किए गए संस्करणों में नहीं मिले।"
    en: "These names are customary in Hartalika worship, but were not found as a set in the editions searched."
