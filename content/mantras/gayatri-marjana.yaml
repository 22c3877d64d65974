title: { hi: "मार्जन मंत्र", en: "Sprinkling with the Waters" }
deity: gayatri
original: |
  ॐ आपो हि ष्ठा मयोभुवः।
  ॐ ता न ऊर्जे दधातन।
  ॐ महे रणाय चक्षसे।
  ॐ यो वः शिवतमो रसः।
  ॐ तस्य भाजयतेह नः।
  ॐ उशतीरिव मातरः।
  ॐ तस्मा अरं गमाम वः।
  ॐ यस्य क्षयाय जिन्वथ।
  ॐ आपो जनयथा च नः॥
meaning:
  hi: "हे जल, आप सुख देने वाले हैं; हमें बल दीजिए और महान, रमणीय दर्शन के योग्य बनाइए। स्नेह भरी माताओं की तरह अपना परम कल्याणकारी रस हमें यहीं पिलाइए। जिसके धाम की ओर आप हमें प्रेरित करते हैं, उसी के लिए हम आपके पास आएँ। हे जल, हमें नया जीवन दीजिए।"
  en: "Waters, you are the source of joy; give us strength, and the sight of great delight. Like loving mothers, share with us here your kindest essence. May we come readily to you for him to whose dwelling you speed us. Waters, give us new life."
wordBreakdown: |
  ॐ | प्रणव | Om
  आपः | हे जल | O waters
  हि | निश्चय ही | truly
  स्थ | आप हैं | you are
  मयोभुवः | सुख देने वाले | source of joy
  ॐ | प्रणव | Om
  ताः | ऐसे आप | being so
  नः | हमें | us
  ऊर्जे | बल के लिए | to strength
  दधातन | धारण कीजिए | bring
  ॐ | प्रणव | Om
  महे | महान | great
  रणाय | आनंद के | delight
  चक्षसे | दर्शन के लिए | to see
  ॐ | प्रणव | Om
  यः | जो | which
  वः | आपका | your
  शिवतमः | परम कल्याणकारी | kindest
  रसः | रस | essence
  ॐ | प्रणव | Om
  तस्य | उसका | of that
  भाजयत | भागी बनाइए | give a share
  इह | यहाँ | here
  नः | हमें | to us
  ॐ | प्रणव | Om
  उशतीः | स्नेह भरी | loving
  इव | जैसे | like
  मातरः | माताएँ | mothers
  ॐ | प्रणव | Om
  तस्मै | उसके लिए | for him
  अरम् | तत्परता से | readily
  गमाम | हम आएँ | may we come
  वः | आपके पास | to you
  ॐ | प्रणव | Om
  यस्य | जिसके | whose
  क्षयाय | धाम के लिए | to the dwelling
  जिन्वथ | प्रेरित करते हैं | you speed us
  ॐ | प्रणव | Om
  आपः | हे जल | O waters
  जनयथ | नया जीवन दीजिए | give new life
  च | और | and
  नः | हमें | to us
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
