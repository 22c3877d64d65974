title: { hi: "हनुमान गायत्री", en: "Hanuman Gayatri" }
aliases: ["om anjaneyaya vidmahe", "anjaneya gayatri mantra", "vayuputraya dhimahi"]
deity: hanuman
jaapEnabled: true
original: |
  ॐ आञ्जनेयाय विद्महे वायुपुत्राय धीमहि।
  तन्नो हनुमान् प्रचोदयात्॥
meaning:
  hi: "हम अंजना के लाल को जानें और पवनपुत्र का ध्यान करें। वे हनुमान जी हमें प्रेरणा दें।"
  en: "May we know Anjana's son and meditate on the son of the Wind. May Hanuman inspire us."
wordBreakdown: |
  ॐ | प्रणव | Om
  आञ्जनेयाय | अंजना के पुत्र को | Anjana's son
  विद्महे | हम जानें | may we know
  वायुपुत्राय | पवनपुत्र का | on the Wind's son
  धीमहि | हम ध्यान करें | may we meditate
  तत् | उस ओर | towards that
  नः | हमें | us
  हनुमान् | हनुमान जी | Hanuman
  प्रचोदयात् | प्रेरित करें | may he inspire
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
  note:
    hi: "संस्करण में नाम की वर्तनी ‘हनूमान्’ है; दोनों रूप शुद्ध हैं। कई घरों में ‘तन्नो हनुमत्’ भी बोला जाता है।"
    en: "The edition spells the name with a long u; both forms are correct. Many homes also say ‘tanno Hanumat’."
