title: { hi: "चरणामृत ग्रहण मंत्र", en: "Receiving Charanamrit" }
deity: vishnu
original: |
  अकालमृत्युहरणं सर्वव्याधिविनाशनम्।
  विष्णुपादोदकं पीत्वा पुनर्जन्म न विद्यते॥
meaning:
  hi: "भगवान विष्णु के चरणों का जल अकाल मृत्यु और सब व्याधियों को हरने वाला कहा गया है। मान्यता है कि इसे पीकर फिर जन्म नहीं लेना पड़ता।"
  en: "The water from Vishnu's feet is praised as warding off untimely death and every ill. One who drinks it, the verse says, is not born again."
wordBreakdown: |
  अकालमृत्युहरणम् | अकाल मृत्यु हरने वाला | warding off untimely death
  सर्वव्याधिविनाशनम् | सब व्याधि मिटाने वाला | ending every ill
  विष्णुपादोदकम् | विष्णु के चरणों का जल | water from Vishnu's feet
  पीत्वा | पीकर | having drunk
  पुनर्जन्म | फिर जन्म | rebirth
  न | नहीं | not
  विद्यते | होता | there is
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
