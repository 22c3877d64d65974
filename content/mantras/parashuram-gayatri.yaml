title: { hi: "परशुराम गायत्री", en: "Parashuram Gayatri" }
deity: vishnu
original: |
  ॐ जामदग्न्याय विद्महे महावीराय धीमहि।
  तन्नः परशुरामः प्रचोदयात्॥
meaning:
  hi: "हम जमदग्नि ऋषि के पुत्र को जानें और उन महावीर का ध्यान करें। वे परशुराम जी हमें सन्मार्ग की प्रेरणा दें।"
  en: "May we know the son of the sage Jamadagni, and meditate on that great hero. May Parashuram inspire us."
wordBreakdown: |
  ॐ | प्रणव, परमात्मा का नाम | Om, the sacred syllable
  जामदग्न्याय | जमदग्नि के पुत्र को | Jamadagni's son
  विद्महे | हम जानें | may we know
  महावीराय | महावीर का | the great hero
  धीमहि | हम ध्यान करें | may we meditate on
  तत् | उस ओर | to that
  नः | हमें | us
  परशुरामः | परशुराम | Parashuram
  प्रचोदयात् | प्रेरित करें | may he inspire
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
