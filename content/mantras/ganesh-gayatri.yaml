title: { hi: "गणेश गायत्री", en: "Ganesh Gayatri" }
aliases: ["om ekadantaya vidmahe", "ekdantay vidmahe", "ganpati gayatri mantra"]
deity: ganesha
jaapEnabled: true
original: |
  ॐ एकदन्ताय विद्महे वक्रतुण्डाय धीमहि।
  तन्नो दन्ती प्रचोदयात्॥
meaning:
  hi: "हम एकदंत को जानें और वक्रतुंड का ध्यान करें। वे गजानन हमें सही राह की प्रेरणा दें।"
  en: "May we know the one-tusked Lord and meditate on him of the curved trunk. May the tusked one inspire us."
wordBreakdown: |
  ॐ | प्रणव | Om
  एकदन्ताय | एकदंत को | the one-tusked
  विद्महे | हम जानें | may we know
  वक्रतुण्डाय | वक्रतुंड का | on the curved-trunked
  धीमहि | हम ध्यान करें | may we meditate
  तत् | उस ओर | towards that
  नः | हमें | us
  दन्ती | गजदंत वाले | the tusked one
  प्रचोदयात् | प्रेरित करें | may he inspire
provenance:
  editions: [gitapress-ganesha-stotra-ratnakar]
  match: all
