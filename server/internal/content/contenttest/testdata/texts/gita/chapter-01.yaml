title: { hi: "विषाद", en: "Despair" }
summary: { hi: "पहला अध्याय।", en: "The first chapter." }
sanskritName: "अर्जुनविषादयोग"
verses:
  - speaker: { hi: "धृतराष्ट्र उवाच", en: "Dhritarashtra said" }
    speakerLineIndex: 0
    original: |
      धर्मक्षेत्रे कुरुक्षेत्रे समवेता युयुत्सवः।
      मामकाः पाण्डवाश्चैव किमकुर्वत सञ्जय॥
    translations:
      simple: { hi: "उन्होंने क्या किया?", en: "What did they do?" }
      literal: { hi: "क्या किया, संजय?", en: "What did they, Sanjaya?" }
    words: |
      धर्मक्षेत्रे | धर्मभूमि में | on the field of dharma
