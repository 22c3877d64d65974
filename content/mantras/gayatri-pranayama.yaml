title: { hi: "प्राणायाम मंत्र", en: "Pranayama Mantra" }
deity: gayatri
original: |
  ॐ भूः ॐ भुवः ॐ स्वः ॐ महः ॐ जनः ॐ तपः ॐ सत्यम्।
  ॐ तत्सवितुर्वरेण्यं भर्गो देवस्य धीमहि।
  धियो यो नः प्रचोदयात्।
  ॐ आपो ज्योती रसोऽमृतं ब्रह्म भूर्भुवः स्वरोम्॥
meaning:
  hi: "भूः, भुवः, स्वः, महः, जनः, तपः और सत्य, सातों लोक ॐ ही हैं। हम सविता देव के वरण करने योग्य तेज का ध्यान करते हैं; वे हमारी बुद्धि को प्रेरित करें। वही जल, ज्योति, रस, अमृत और ब्रह्म है, वही तीनों लोक है।"
  en: "All seven worlds, from the earth to the realm of truth, are Om. We meditate on the most excellent light of the divine Savita; may he inspire our minds. Om is water, light, essence, immortality and Brahman; it is earth, sky and heaven."
wordBreakdown: |
  ॐ | प्रणव | Om
  भूः | भूलोक | earth
  ॐ | प्रणव | Om
  भुवः | अंतरिक्ष | sky
  ॐ | प्रणव | Om
  स्वः | स्वर्ग | heaven
  ॐ | प्रणव | Om
  महः | महर्लोक | realm of greatness
  ॐ | प्रणव | Om
  जनः | जनलोक | realm of creation
  ॐ | प्रणव | Om
  तपः | तपोलोक | realm of austerity
  ॐ | प्रणव | Om
  सत्यम् | सत्यलोक | realm of truth
  ॐ | प्रणव | Om
  तत् | उस | that
  सवितुः | सविता के | of Savita
  वरेण्यम् | वरण करने योग्य | most excellent
  भर्गः | तेज का | light
  देवस्य | देव के | of the god
  धीमहि | हम ध्यान करें | we meditate on
  धियः | बुद्धियों को | minds
  यः | जो | who
  नः | हमारी | our
  प्रचोदयात् | प्रेरित करें | may inspire
  ॐ | प्रणव | Om
  आपः | जल | water
  ज्योतिः | ज्योति | light
  रसः | रस | essence
  अमृतम् | अमृत | immortality
  ब्रह्म | ब्रह्म | Brahman
  भूः | भूलोक | earth
  भुवः | अंतरिक्ष | sky
  स्वः | स्वर्ग | heaven
  ओम् | प्रणव | Om
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
