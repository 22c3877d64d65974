title: { hi: "नृसिंह गायत्री", en: "Narasimha Gayatri" }
deity: vishnu
original: |
  ॐ वज्रनखाय विद्महे तीक्ष्णदंष्ट्राय धीमहि।
  तन्नो नारसिंहः प्रचोदयात्॥
meaning:
  hi: "हम वज्र जैसे नखों वाले प्रभु को जानें और तीखी दाढ़ों वाले उनके रूप का ध्यान करें। वे भगवान नृसिंह हमें सन्मार्ग की प्रेरणा दें।"
  en: "May we know the one whose claws are like thunderbolts, and meditate on the one with sharp fangs. May Narasimha, the man-lion, inspire us."
wordBreakdown: |
  ॐ | प्रणव | Om
  वज्रनखाय | वज्र जैसे नखों वाले को | the thunderbolt-clawed
  विद्महे | हम जानें | may we know
  तीक्ष्णदंष्ट्राय | तीखी दाढ़ों वाले का | the sharp-fanged
  धीमहि | ध्यान करें | may we meditate on
  तत् | उस ओर | towards that
  नः | हमें | us
  नारसिंहः | नृसिंह | Narasimha
  प्रचोदयात् | प्रेरणा दें | may he inspire
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
