title: { hi: "सूर्य गायत्री", en: "Surya Gayatri" }
deity: surya
original: |
  ॐ आदित्याय विद्महे सहस्रकिरणाय धीमहि।
  तन्नः सूर्यः प्रचोदयात्॥
meaning:
  hi: "हम आदित्य को जानें और हज़ार किरणों वाले का ध्यान करें। वे सूर्यदेव हमें सन्मार्ग की प्रेरणा दें।"
  en: "May we know Aditya, and meditate on him of a thousand rays. May that Surya inspire us."
wordBreakdown: |
  ॐ | प्रणव | Om
  आदित्याय | आदित्य को | Aditya
  विद्महे | हम जानें | may we know
  सहस्रकिरणाय | हज़ार किरणों वाले का | the thousand-rayed
  धीमहि | ध्यान करें | we meditate on
  तत् | उस ओर | towards that
  नः | हमें | us
  सूर्यः | सूर्यदेव | Surya
  प्रचोदयात् | प्रेरणा दें | may he inspire
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
  note:
    hi: "संस्करण में ‘सहस्रकिरणाय’ की जगह उसी अर्थ का ‘सहस्रकराय’ है।"
    en: "The edition has ‘sahasrakaraya’ for ‘sahasrakiranaya’, with the same meaning."
