title: { hi: "पृथ्वी की प्रार्थना", en: "Prayer to the Earth" }
deity: devi
original: |
  ॐ स्योना पृथिवि नो भवानृक्षरा निवेशनी।
  यच्छा नः शर्म सप्रथाः॥
meaning:
  hi: "हे पृथ्वी, हमारे लिए सुखद, काँटों से रहित और बसने योग्य होइए। हमें अपना विस्तृत आश्रय दीजिए।"
  en: "Earth, be gentle to us, free of thorns, a good place to settle. Grant us your wide shelter."
wordBreakdown: |
  ॐ | प्रणव | Om
  स्योना | सुखद | gentle
  पृथिवि | हे पृथ्वी | O Earth
  नः | हमारे लिए | to us
  भव | होइए | be
  अनृक्षरा | काँटों से रहित | free of thorns
  निवेशनी | बसने योग्य | a place to settle
  यच्छ | दीजिए | grant
  नः | हमें | us
  शर्म | आश्रय | shelter
  सप्रथाः | विस्तृत | wide
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-samskara-prakash]
  match: all
