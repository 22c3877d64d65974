title: { hi: "गायत्री मंत्र की आहुति", en: "Ahuti with the Gayatri Mantra" }
deity: gayatri
original: |
  ॐ भूर्भुवः स्वः
  तत्सवितुर्वरेण्यं
  भर्गो देवस्य धीमहि।
  धियो यो नः प्रचोदयात् स्वाहा॥
meaning:
  hi: "तीनों लोकों का स्मरण करके हम सविता देव के श्रेष्ठ तेज का ध्यान करते हैं। वे हमारी बुद्धि को सन्मार्ग की प्रेरणा दें, इसी प्रार्थना के साथ यह आहुति अर्पित है।"
  en: "Om: earth, sky and heaven. We meditate on the most excellent light of Savita, the divine sun. May he guide our thoughts. With this prayer the offering is made."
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
  स्वाहा | आहुति अर्पित है | it is offered
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
  note:
    hi: "आहुति के लिए गायत्री मंत्र के अंत में ‘स्वाहा’ जोड़ा गया है।"
    en: "‘Svaha’ is added to the Gayatri mantra to make the offering."
