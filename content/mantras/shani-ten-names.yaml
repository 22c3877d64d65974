title: { hi: "शनि के दस नाम", en: "Ten Names of Shani" }
deity: shani
original: |
  कोणस्थः पिङ्गलो बभ्रुः कृष्णो रौद्रोऽन्तको यमः।
  सौरिः शनैश्चरो मन्दः पिप्पलादेन संस्तुतः॥
meaning:
  hi: "कोणस्थ, पिंगल, बभ्रु, कृष्ण, रौद्र, अंतक, यम, सौरि, शनैश्चर और मंद, इन नामों से पिप्पलाद ऋषि ने शनिदेव की स्तुति की।"
  en: "Konastha, Pingala, Babhru, Krishna, Raudra, Antaka, Yama, Sauri, Shanaishchara and Manda: by these names the sage Pippalada praised Shani."
wordBreakdown: |
  कोणस्थः | कोण में स्थित | dweller in the angle
  पिङ्गलः | पिंगल वर्ण | tawny
  बभ्रुः | भूरे | brown
  कृष्णः | श्याम | dark
  रौद्रः | उग्र | fierce
  अन्तकः | अंत करने वाले | the ender
  यमः | नियम में रखने वाले | the restrainer
  सौरिः | सूर्य के पुत्र | son of the sun
  शनैश्चरः | धीरे चलने वाले | slow-moving
  मन्दः | मंद | unhurried
  पिप्पलादेन | पिप्पलाद द्वारा | by Pippalada
  संस्तुतः | स्तुति किए गए | praised
provenance:
  editions: [stotrasamhita-stotra]
  match: all
