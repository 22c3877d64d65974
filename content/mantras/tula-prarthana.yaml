title: { hi: "तराज़ू पूजन मंत्र", en: "Worship of the Scales" }
deity: devi
original: |
  नमस्ते सर्वदेवानां शक्तित्वे सत्यमाश्रिता।
  साक्षीभूता जगद्धात्री निर्मिता विश्वयोनिना॥
meaning:
  hi: "हे तुला, आपको प्रणाम। आप सब देवताओं की शक्ति में स्थित और सत्य पर टिकी हैं। ब्रह्मा ने आपको साक्षी और जगत को सँभालने वाली बनाया है।"
  en: "Salutation to you, the scales, who stand in the power of all the gods and rest upon truth. The Creator made you to be the witness and the support of the world."
wordBreakdown: |
  नमः | प्रणाम | salutation
  ते | आपको | to you
  सर्वदेवानाम् | सब देवताओं की | of all the gods
  शक्तित्वे | शक्ति में | in the power
  सत्यम् | सत्य पर | on truth
  आश्रिता | टिकी हुई | resting
  साक्षीभूता | साक्षी बनी | being the witness
  जगद्धात्री | जगत को सँभालने वाली | support of the world
  निर्मिता | बनाई गई | made
  विश्वयोनिना | ब्रह्मा द्वारा | by the Creator
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
