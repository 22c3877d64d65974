title: { hi: "देवी को सिंदूर अर्पण", en: "Offering of Sindoor to the Goddess" }
deity: devi
original: |
  सिन्दूरमरुणाभासं जपाकुसुमसन्निभम्।
  अर्पितं ते मया भक्त्या प्रसीद परमेश्वरि॥
meaning:
  hi: "भोर की लाली और गुड़हल के फूल जैसा यह सिंदूर मैंने भक्ति से आपको चढ़ाया है। हे परमेश्वरी, प्रसन्न होइए।"
  en: "With devotion I have offered you this sindoor, glowing like the dawn and red as a hibiscus. Be gracious, supreme Goddess."
wordBreakdown: |
  सिन्दूरम् | सिंदूर | sindoor
  अरुणाभासम् | भोर-सी लाली वाला | glowing like dawn
  जपाकुसुमसन्निभम् | गुड़हल के फूल जैसा | like a hibiscus
  अर्पितम् | चढ़ाया है | offered
  ते | आपको | to you
  मया | मैंने | by me
  भक्त्या | भक्ति से | with devotion
  प्रसीद | प्रसन्न होइए | be gracious
  परमेश्वरि | हे परमेश्वरी | O supreme Goddess
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
