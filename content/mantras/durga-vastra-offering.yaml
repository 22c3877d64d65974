title: { hi: "माँ दुर्गा को वस्त्र अर्पण", en: "Offering of Clothes to Durga" }
deity: durga
original: |
  पट्टयुग्मं मया दत्तं कञ्चुकेन समन्वितम्।
  परिधेहि कृपां कृत्वा मातर्दुर्गार्तिनाशिनि॥
meaning:
  hi: "हे कठिन पीड़ा मिटाने वाली माँ, मैंने चोली सहित रेशमी वस्त्रों का यह जोड़ा अर्पित किया है। कृपा करके इसे धारण कीजिए।"
  en: "Mother, you end the hardest sorrows. I have given you a pair of silk garments with a bodice. Be kind and wear them."
wordBreakdown: |
  पट्टयुग्मम् | रेशमी वस्त्रों का जोड़ा | a pair of silks
  मया | मैंने | by me
  दत्तम् | दिया है | given
  कञ्चुकेन | चोली के | with a bodice
  समन्वितम् | साथ | together
  परिधेहि | धारण कीजिए | wear
  कृपाम् | कृपा | kindness
  कृत्वा | करके | showing
  मातः | हे माँ | O Mother
  दुर्गार्तिनाशिनि | कठिन पीड़ा मिटाने वाली | ender of hard sorrows
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
