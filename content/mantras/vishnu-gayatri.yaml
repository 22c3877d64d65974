title: { hi: "विष्णु गायत्री", en: "Vishnu Gayatri" }
aliases: ["om narayanaya vidmahe", "narayan gayatri mantra", "नारायण गायत्री"]
deity: vishnu
jaapEnabled: true
original: |
  ॐ नारायणाय विद्महे वासुदेवाय धीमहि।
  तन्नो विष्णुः प्रचोदयात्॥
meaning:
  hi: "हम नारायण को जानें और वासुदेव का ध्यान करें। वे सर्वव्यापी विष्णु हमें प्रेरणा दें।"
  en: "May we know Narayana and meditate on Vasudeva. May all-pervading Vishnu inspire us."
wordBreakdown: |
  ॐ | प्रणव | Om
  नारायणाय | नारायण को | Narayana
  विद्महे | हम जानें | may we know
  वासुदेवाय | वासुदेव का | on Vasudeva
  धीमहि | हम ध्यान करें | may we meditate
  तत् | उस ओर | towards that
  नः | हमें | us
  विष्णुः | विष्णु | Vishnu
  प्रचोदयात् | प्रेरित करें | may he inspire
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
