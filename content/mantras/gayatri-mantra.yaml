title: { hi: "गायत्री मंत्र", en: "Gayatri Mantra" }
aliases: ["om bhur bhuva swaha", "om bhur bhuvah svah", "tat savitur varenyam", "savitri mantra", "सावित्री मंत्र"]
deity: gayatri
jaapEnabled: true
original: |
  ॐ भूर्भुवः स्वः
  तत्सवितुर्वरेण्यं
  भर्गो देवस्य धीमहि।
  धियो यो नः प्रचोदयात्॥
meaning:
  hi: "पृथ्वी, अंतरिक्ष और स्वर्ग का स्मरण करके हम सबको जीवन देने वाले सविता देव के श्रेष्ठ तेज का ध्यान करते हैं। वे हमारी बुद्धि को सन्मार्ग की प्रेरणा दें।"
  en: "Om: earth, sky and heaven. We meditate on the most excellent light of Savita, the divine sun who gives life to all. May he guide our thoughts."
wordBreakdown: |
  ॐ | प्रणव | Om
  भूः | पृथ्वी | earth
  भुवः | अंतरिक्ष | sky
  स्वः | स्वर्ग | heaven
  तत् | उस | that
  सवितुः | सविता के | of Savita, the sun
  वरेण्यम् | श्रेष्ठ | most excellent
  भर्गः | तेज का | light
  देवस्य | देव के | of the god
  धीमहि | हम ध्यान करते हैं | we meditate on
  धियः | बुद्धियों को | thoughts
  यः | जो | who
  नः | हमारी | our
  प्रचोदयात् | प्रेरित करें | may he guide
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
