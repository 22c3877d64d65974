title: { hi: "धान्य-स्थापन मंत्र", en: "Laying the Grain" }
deity: ishvara
original: |
  ॐ धान्यमसि धिनुहि देवान्
  प्राणाय त्वोदानाय त्वा व्यानाय त्वा।
  दीर्घामनु प्रसितिमायुषे धां
  देवो वः सविता हिरण्यपाणिः प्रति गृभ्णात्वच्छिद्रेण पाणिना
  चक्षुषे त्वा महीनां पयोऽसि॥
meaning:
  hi: "तुम अन्न हो, देवताओं को तृप्त करो। प्राण, उदान और व्यान, इन तीनों श्वासों के लिए और लंबी आयु के लिए मैं तुम्हें स्थापित करूँ। सुनहरे हाथों वाले सविता देव तुम्हें ऐसे थामें कि एक दाना भी न गिरे। दृष्टि के लिए मैं तुम्हें ग्रहण करूँ; तुम गौओं का दूध हो।"
  en: "You are grain: satisfy the gods. I take you for the outward breath, the upward breath and the breath that fills the body, and lay you down for a long span of life. May golden-handed Savita, the sun, receive you in a hand that lets nothing fall. I take you for sight. You are the milk of the great cows."
wordBreakdown: |
  ॐ | प्रणव | Om
  धान्यम् | अन्न | grain
  असि | तुम हो | you are
  धिनुहि | तृप्त करो | satisfy
  देवान् | देवताओं को | the gods
  प्राणाय | प्राण के लिए | for the outward breath
  त्वा | तुम्हें | you
  उदानाय | उदान के लिए | for the upward breath
  त्वा | तुम्हें | you
  व्यानाय | व्यान के लिए | for the pervading breath
  त्वा | तुम्हें | you
  दीर्घाम् | लंबे | long
  अनु | के अनुसार | along
  प्रसितिम् | विस्तार | a span
  आयुषे | आयु के लिए | for life
  धाम् | स्थापित करूँ | may I lay
  देवः | देव | the god
  वः | तुम्हें | you
  सविता | सविता | Savita
  हिरण्यपाणिः | सुनहरे हाथों वाले | golden-handed
  प्रति गृभ्णातु | ग्रहण करें | may he receive
  अच्छिद्रेण | छिद्ररहित | without a gap
  पाणिना | हाथ से | with a hand
  चक्षुषे | दृष्टि के लिए | for sight
  त्वा | तुम्हें | you
  महीनाम् | गौओं का | of the great cows
  पयः | दूध | milk
  असि | तुम हो | you are
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
