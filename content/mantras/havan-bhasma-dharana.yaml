title: { hi: "भस्म धारण मंत्र", en: "Mantra for Wearing the Ash" }
deity: agni
original: |
  ॐ त्र्यायुषं जमदग्नेः
  कश्यपस्य त्र्यायुषम्।
  यद्देवेषु त्र्यायुषं
  तन्नो अस्तु त्र्यायुषम्॥
meaning:
  hi: "बचपन, यौवन और बुढ़ापे से पूरी जो आयु जमदग्नि और कश्यप ऋषि को मिली, और जो देवताओं में है, वैसी ही भरपूर आयु हमें मिले।"
  en: "The threefold span of childhood, youth and age that the sage Jamadagni had, that Kashyapa had, and that the gods enjoy: may that full life be ours."
wordBreakdown: |
  ॐ | प्रणव | Om
  त्र्यायुषम् | तीनों अवस्थाओं की आयु | threefold life
  जमदग्नेः | जमदग्नि की | of Jamadagni
  कश्यपस्य | कश्यप की | of Kashyapa
  त्र्यायुषम् | तीनों अवस्थाओं की आयु | threefold life
  यत् | जो | which
  देवेषु | देवताओं में | among the gods
  त्र्यायुषम् | तीनों अवस्थाओं की आयु | threefold life
  तत् | वह | that
  नः | हमारी | ours
  अस्तु | हो | may it be
  त्र्यायुषम् | तीनों अवस्थाओं की आयु | threefold life
provenance:
  editions: [gitapress-nityakarma-prayoga]
  match: all
