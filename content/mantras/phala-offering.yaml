title: { hi: "फल अर्पण मंत्र", en: "Offering of Fruit" }
deity: ishvara
original: |
  इदं फलं मया देव स्थापितं पुरतस्तव।
  तेन मे सफलावाप्तिर्भवेज्जन्मनि जन्मनि॥
meaning:
  hi: "हे देव, यह फल मैंने आपके सामने रखा है। इससे जन्म-जन्म में मेरे प्रयत्न सफल हों।"
  en: "Lord, I have set this fruit before you. Through it, may my efforts bear fruit in life after life."
wordBreakdown: |
  इदम् | यह | this
  फलम् | फल | fruit
  मया | मेरे द्वारा | by me
  देव | हे देव | O Lord
  स्थापितम् | रखा गया | placed
  पुरतः | सामने | in front
  तव | आपके | of you
  तेन | उससे | through it
  मे | मुझे | for me
  सफलावाप्तिः | सफलता की प्राप्ति | fruitful attainment
  भवेत् | हो | may there be
  जन्मनि जन्मनि | जन्म-जन्म में | in life after life
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
