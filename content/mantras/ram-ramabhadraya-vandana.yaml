title: { hi: "श्रीराम वंदना", en: "Salutation to Rama" }
deity: rama
original: |
  रामाय रामभद्राय रामचन्द्राय वेधसे।
  रघुनाथाय नाथाय सीतायाः पतये नमः॥
meaning:
  hi: "राम, रामभद्र और रामचंद्र कहलाने वाले, जगत के विधाता, रघुकुल के नाथ, सबके स्वामी सीतापति को प्रणाम।"
  en: "I bow to Rama, gracious Rama, Rama lovely as the moon: the creator, lord of the Raghus, our protector and Sita's husband."
wordBreakdown: |
  रामाय | राम को | to Rama
  रामभद्राय | कल्याणकारी राम को | to gracious Rama
  रामचन्द्राय | रामचंद्र को | to moonlike Rama
  वेधसे | विधाता को | to the creator
  रघुनाथाय | रघुकुल के नाथ को | to the lord of the Raghus
  नाथाय | स्वामी को | to the protector
  सीतायाः | सीता के | of Sita
  पतये | पति को | to the husband
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-hanuman-chalisa]
  match: all
