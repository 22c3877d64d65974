title: { hi: "लक्ष्मी गायत्री", en: "Lakshmi Gayatri" }
aliases: ["om mahalakshmyai cha vidmahe", "laxmi gayatri mantra", "महालक्ष्मी गायत्री"]
deity: lakshmi
jaapEnabled: true
original: |
  ॐ महालक्ष्म्यै च विद्महे विष्णुपत्न्यै च धीमहि।
  तन्नो लक्ष्मीः प्रचोदयात्॥
meaning:
  hi: "हम महालक्ष्मी को जानें और विष्णुप्रिया का ध्यान करें। वे माँ लक्ष्मी हमें प्रेरणा दें।"
  en: "May we know Mahalakshmi and meditate on Vishnu's consort. May Lakshmi inspire us."
wordBreakdown: |
  ॐ | प्रणव | Om
  महालक्ष्म्यै | महालक्ष्मी को | Mahalakshmi
  च | और | and
  विद्महे | हम जानें | may we know
  विष्णुपत्न्यै | विष्णु की पत्नी का | on Vishnu's consort
  च | और | and
  धीमहि | हम ध्यान करें | may we meditate
  तत् | उस ओर | towards that
  नः | हमें | us
  लक्ष्मीः | लक्ष्मी | Lakshmi
  प्रचोदयात् | प्रेरित करें | may she inspire
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
