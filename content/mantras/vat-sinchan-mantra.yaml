title: { hi: "वट-सिंचन मंत्र", en: "Watering the Banyan" }
deity: devi
original: |
  वट सिञ्चामि ते मूलं सलिलैरमृतोपमैः।
  यथा शाखाप्रशाखाभिर्वृद्धोऽसि त्वं महीतले।
  तथा पुत्रैश्च पौत्रैश्च सम्पन्नं कुरु मां सदा॥
meaning:
  hi: "हे वटवृक्ष, मैं अमृत जैसे जल से आपकी जड़ सींचती हूँ। जैसे आप धरती पर शाखा-प्रशाखाओं से फैले हैं, वैसे ही मुझे भी सदा पुत्र-पौत्रों से भरा-पूरा रखिए।"
  en: "Banyan, I water your root with water like nectar. As you have spread over the earth in branch upon branch, so keep me always rich in children and grandchildren."
wordBreakdown: |
  वट | हे वटवृक्ष | O banyan
  सिञ्चामि | सींचती हूँ | I water
  ते | आपकी | your
  मूलम् | जड़ | root
  सलिलैः | जल से | with water
  अमृतोपमैः | अमृत जैसे | like nectar
  यथा | जैसे | as
  शाखाप्रशाखाभिः | शाखा-प्रशाखाओं से | in branch upon branch
  वृद्धः | बढ़े हुए | grown
  असि | हैं | are
  त्वम् | आप | you
  महीतले | धरती पर | on the earth
  तथा | वैसे | so
  पुत्रैः | पुत्रों से | with children
  च | और | and
  पौत्रैः | पौत्रों से | with grandchildren
  च | और | and
  सम्पन्नम् | भरा-पूरा | rich
  कुरु | कीजिए | make
  माम् | मुझे | me
  सदा | सदा | always
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, stotrasamhita-puja-vidhanam]
  match: none
  note:
    hi: "वट सावित्री का यह मंत्र इन संस्करणों में नहीं मिला और प्रचलित पाठ के अनुसार है। पहली पंक्ति के आगे के शब्द अलग-अलग मिलते हैं।"
    en: "This verse for Vat Savitri was not found in these editions, and is given as commonly recited. The words after the first line vary."
