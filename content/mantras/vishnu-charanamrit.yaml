title: { hi: "चरणामृत लेने का मंत्र", en: "Receiving Charanamrit" }
deity: vishnu
original: |
  अकालमृत्युहरणं सर्वव्याधिविनाशनम्।
  विष्णुपादोदकं पीत्वा पुनर्जन्म न विद्यते॥
meaning:
  hi: "इस श्लोक में भगवान विष्णु के चरणों के जल की महिमा कही गई है कि वह अकाल मृत्यु और सब व्याधियों को हरता है, और उसे पीने पर फिर जन्म नहीं होता।"
  en: "This verse praises the water that has washed Vishnu's feet, saying that it takes away untimely death and every ailment, and that one who drinks it is not born again."
wordBreakdown: |
  अकालमृत्युहरणम् | अकाल मृत्यु हरने वाला | averting untimely death
  सर्वव्याधिविनाशनम् | सब व्याधियाँ मिटाने वाला | ending every ailment
  विष्णुपादोदकम् | विष्णु के चरणों का जल | water from Vishnu's feet
  पीत्वा | पीकर | having drunk
  पुनर्जन्म | फिर जन्म | rebirth
  न | नहीं | not
  विद्यते | होता | there is
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
