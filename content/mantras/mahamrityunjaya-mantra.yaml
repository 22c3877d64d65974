title: { hi: "महामृत्युंजय मंत्र", en: "Mahamrityunjaya Mantra" }
aliases: ["om tryambakam yajamahe", "maha mrityunjay jaap", "mrityunjaya mantra", "trayambakam", "मृत्युंजय जाप"]
deity: shiva
jaapEnabled: true
original: |
  ॐ त्र्यम्बकं यजामहे सुगन्धिं पुष्टिवर्धनम्।
  उर्वारुकमिव बन्धनान्मृत्योर्मुक्षीय मामृतात्॥
meaning:
  hi: "हम तीन नेत्रों वाले शिव की पूजा करते हैं, जो सुगंधमय हैं और सबका पोषण बढ़ाते हैं। जैसे पकी ककड़ी डंठल से छूट जाती है, वैसे ही मैं मृत्यु से छूट जाऊँ, अमरता से नहीं।"
  en: "We worship the three-eyed Lord, who is fragrant and makes all things thrive. As a ripe cucumber slips from its stalk, may I be freed from death, but never parted from immortality."
wordBreakdown: |
  ॐ | प्रणव | Om
  त्र्यम्बकम् | तीन नेत्रों वाले को | the three-eyed one
  यजामहे | हम पूजते हैं | we worship
  सुगन्धिम् | सुगंधमय | fragrant
  पुष्टिवर्धनम् | पोषण बढ़ाने वाले | increasing nourishment
  उर्वारुकम् | ककड़ी | a cucumber
  इव | की तरह | like
  बन्धनात् | डंठल के बंधन से | from its stalk
  मृत्योः | मृत्यु से | from death
  मुक्षीय | मैं छूट जाऊँ | may I be freed
  मा | नहीं | not
  अमृतात् | अमरता से | from immortality
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
