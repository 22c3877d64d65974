title: { hi: "नवग्रह शांति मंत्र", en: "Navagraha Shanti Mantra" }
aliases: ["brahma murari tripurantakari", "navgrah mantra", "nine planets mantra", "ग्रह शांति मंत्र"]
deity: navagraha
jaapEnabled: true
original: |
  ब्रह्मा मुरारिस्त्रिपुरान्तकारी
  भानुः शशी भूमिसुतो बुधश्च।
  गुरुश्च शुक्रः शनिराहुकेतवः
  सर्वे ग्रहाः शान्तिकरा भवन्तु॥
meaning:
  hi: "ब्रह्मा, विष्णु और शिव, तथा सूर्य, चंद्र, मंगल, बुध, गुरु, शुक्र, शनि, राहु और केतु, ये सब ग्रह हमें शांति दें।"
  en: "May Brahma, Vishnu and Shiva, and all the planets, the Sun, the Moon, Mars, Mercury, Jupiter, Venus, Saturn, Rahu and Ketu, bring us peace."
wordBreakdown: |
  ब्रह्मा | ब्रह्मा | Brahma
  मुरारिः | मुर के शत्रु विष्णु | Vishnu, Mura's foe
  त्रिपुरान्तकारी | त्रिपुर के नाशक शिव | Shiva, Tripura's destroyer
  भानुः | सूर्य | the Sun
  शशी | चंद्रमा | the Moon
  भूमिसुतः | भूमिपुत्र मंगल | Mars, Earth's son
  बुधः | बुध | Mercury
  च | और | and
  गुरुः | बृहस्पति | Jupiter
  च | और | and
  शुक्रः | शुक्र | Venus
  शनिराहुकेतवः | शनि, राहु और केतु | Saturn, Rahu and Ketu
  सर्वे | सब | all
  ग्रहाः | ग्रह | planets
  शान्तिकराः | शांति देने वाले | bringers of peace
  भवन्तु | हों | may they be
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
