title: { hi: "रुद्र गायत्री", en: "Rudra Gayatri" }
aliases: ["om tatpurushaya vidmahe", "shiv gayatri mantra", "शिव गायत्री"]
deity: shiva
jaapEnabled: true
original: |
  ॐ तत्पुरुषाय विद्महे महादेवाय धीमहि।
  तन्नो रुद्रः प्रचोदयात्॥
meaning:
  hi: "हम उन परम पुरुष को जानें और महादेव का ध्यान करें। वे रुद्र हमें प्रेरणा दें।"
  en: "May we know that Supreme Being and meditate on Mahadeva, the great God. May Rudra inspire us."
wordBreakdown: |
  ॐ | प्रणव | Om
  तत्पुरुषाय | उन परम पुरुष को | that Supreme Being
  विद्महे | हम जानें | may we know
  महादेवाय | महादेव का | on the great God
  धीमहि | हम ध्यान करें | may we meditate
  तत् | उस ओर | towards that
  नः | हमें | us
  रुद्रः | रुद्र | Rudra
  प्रचोदयात् | प्रेरित करें | may he inspire
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
