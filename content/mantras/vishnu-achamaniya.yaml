title: { hi: "आचमन का जल देने का मंत्र", en: "Water for the Lord to Sip" }
deity: vishnu
original: |
  कर्पूरेण सुगन्धेन वासितं स्वादु शीतलम्।
  तोयमाचमनीयार्थं गृहाण परमेश्वर॥
meaning:
  hi: "हे परमेश्वर, सुगंधित कपूर से महकता यह मीठा और शीतल जल आचमन के लिए ग्रहण कीजिए।"
  en: "Supreme Lord, take this sweet, cool water, scented with fragrant camphor, to sip."
wordBreakdown: |
  कर्पूरेण | कपूर से | with camphor
  सुगन्धेन | सुगंधित | fragrant
  वासितम् | महकाया हुआ | scented
  स्वादु | मीठा | sweet
  शीतलम् | शीतल | cool
  तोयम् | जल | water
  आचमनीयार्थम् | आचमन के लिए | for sipping
  गृहाण | लीजिए | accept
  परमेश्वर | हे परमेश्वर | O supreme Lord
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
