title: { hi: "पत्रं पुष्पं फलं तोयम्", en: "A Leaf, a Flower, a Fruit" }
deity: krishna
original: |
  पत्रं पुष्पं फलं तोयं यो मे भक्त्या प्रयच्छति।
  तदहं भक्त्युपहृतमश्नामि प्रयतात्मनः॥
meaning:
  hi: "श्री कृष्ण कहते हैं: जो मुझे प्रेम से एक पत्ता, फूल, फल या जल ही देता है, उस शुद्ध मन वाले की प्रेम भरी भेंट मैं ग्रहण करता हूँ।"
  en: "Krishna says: when someone lovingly gives me a leaf, a flower, a fruit or just water, I enjoy that gift, brought in love by a pure heart."
wordBreakdown: |
  पत्रम् | पत्ता | a leaf
  पुष्पम् | फूल | a flower
  फलम् | फल | a fruit
  तोयम् | जल | water
  यः | जो | whoever
  मे | मुझे | to me
  भक्त्या | भक्ति से | with love
  प्रयच्छति | देता है | gives
  तत् | वह | that
  अहम् | मैं | I
  भक्त्युपहृतम् | भक्ति से लाया हुआ | brought in love
  अश्नामि | ग्रहण करता हूँ | partake of
  प्रयतात्मनः | शुद्ध मन वाले का | from the pure-hearted
provenance:
  editions: [gitapress-bhagavad-gita]
  match: all
