title: { hi: "वैदिक सरस्वती मंत्र", en: "Vedic Prayer to Saraswati" }
deity: saraswati
original: |
  ॐ पावका नः सरस्वती वाजेभिर्वाजिनीवती।
  यज्ञं वष्टु धियावसुः॥
meaning:
  hi: "पवित्र करने वाली, अन्न और बल से संपन्न, बुद्धि के धन वाली सरस्वती हमारे इस यज्ञ को प्रेम से स्वीकार करें।"
  en: "May Saraswati, who purifies, who is rich in nourishing gifts and whose wealth is thought, take delight in our worship."
wordBreakdown: |
  ॐ | प्रणव | Om
  पावका | पवित्र करने वाली | purifying
  नः | हमारे | our
  सरस्वती | सरस्वती | Saraswati
  वाजेभिः | अन्न और बल से | with nourishing gifts
  वाजिनीवती | संपन्न | rich
  यज्ञम् | यज्ञ को | worship
  वष्टु | चाहें | may she delight in
  धियावसुः | बुद्धि के धन वाली | wealthy in thought
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
