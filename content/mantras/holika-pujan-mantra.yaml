title: { hi: "होलिका-पूजन मंत्र", en: "Prayer at the Holika Pyre" }
deity: devi
original: |
  असृक्पाभयसन्त्रस्तैः कृता त्वं होलि बालिशैः।
  अतस्त्वां पूजयिष्यामि भूते भूतिप्रदा भव॥
meaning:
  hi: "हे होली, रक्त पीने वाली राक्षसी के भय से डरे भोले लोगों ने तुम्हें रचा था। इसीलिए मेरी यह पूजा तुम्हारे लिए है। हे भस्म-रूपा, हमें कल्याण देने वाली बनो।"
  en: "Holi, you were built by simple folk who trembled for fear of a blood-drinking demon. Therefore I shall worship you. You who become sacred ash, be a giver of well-being."
wordBreakdown: |
  असृक्पा | रक्त पीने वाली राक्षसी | blood-drinking demon
  भयसन्त्रस्तैः | भय से डरे हुए | trembling with fear
  कृता | रची गई | were built
  त्वम् | तुम | you
  होलि | हे होली | O Holi
  बालिशैः | भोले लोगों द्वारा | by simple folk
  अतः | इसलिए | therefore
  त्वाम् | तुम्हें | you
  पूजयिष्यामि | पूजूँगा या पूजूँगी | I shall worship
  भूते | हे भस्म-रूपा | O sacred ash
  भूतिप्रदा | कल्याण देने वाली | giver of well-being
  भव | बनो | be
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, stotrasamhita-puja-vidhanam]
  match: none
  note:
    hi: "होलिका-पूजन का यह मंत्र इन संस्करणों में नहीं मिला और प्रचलित पाठ के अनुसार है। कहीं इसका आरंभ ‘अहकूटा भयत्रस्तैः’ से मिलता है।"
    en: "This verse for Holika was not found in these editions, and is given as commonly recited. Some begin it with ‘ahakuta bhayatrastaih’."
