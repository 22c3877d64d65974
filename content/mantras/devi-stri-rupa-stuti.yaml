title: { hi: "नारी-रूपा देवी की स्तुति", en: "To the Goddess in Every Woman" }
deity: durga
original: |
  विद्याः समस्तास्तव देवि भेदाः
  स्त्रियः समस्ताः सकला जगत्सु।
  त्वयैकया पूरितमम्बयैतत्
  का ते स्तुतिः स्तव्यपरा परोक्तिः॥
meaning:
  hi: "हे देवी, सारी विद्याएँ और संसार की सारी स्त्रियाँ आपके ही रूप हैं। हे माँ, यह जगत अकेले आपसे ही भरा है। आप स्तुति से परे हैं और स्वयं परा वाणी हैं, फिर आपकी स्तुति क्या हो?"
  en: "Goddess, all kinds of knowledge are forms of you, and so is every woman in the world. You alone, Mother, fill all this. What praise can there be for you, who are beyond praise and are yourself the highest speech?"
wordBreakdown: |
  विद्याः | विद्याएँ | kinds of knowledge
  समस्ताः | सारी | all
  तव | आपके | your
  देवि | हे देवी | O Goddess
  भेदाः | रूप | forms
  स्त्रियः | स्त्रियाँ | women
  समस्ताः | सारी | all
  सकलाः | कलाओं सहित | with their gifts
  जगत्सु | संसार में | in the worlds
  त्वया | आपसे | by you
  एकया | अकेले | alone
  पूरितम् | भरा है | is filled
  अम्बया | माँ से | by the Mother
  एतत् | यह जगत | all this
  का | क्या | what
  ते | आपकी | your
  स्तुतिः | स्तुति | praise
  स्तव्यपरा | स्तुति से परे | beyond praise
  परा | परम | highest
  उक्तिः | वाणी | speech
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
