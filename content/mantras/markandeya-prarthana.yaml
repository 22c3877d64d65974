title: { hi: "मार्कंडेय ऋषि की प्रार्थना", en: "Prayer to Markandeya" }
deity: ishvara
original: |
  मार्कण्डेय महाभाग सप्तकल्पान्तजीवन।
  आयुरारोग्यसिद्ध्यर्थमस्माकं वरदो भव॥
meaning:
  hi: "सात कल्पों के अंत तक जीने वाले महाभाग मार्कंडेय, आयु और आरोग्य के लिए हमें वर दीजिए।"
  en: "Blessed Markandeya, you live to the end of seven ages of the world. Grant us your blessing for long life and health."
wordBreakdown: |
  मार्कण्डेय | हे मार्कंडेय | O Markandeya
  महाभाग | हे महाभाग | greatly blessed
  सप्तकल्पान्तजीवन | सात कल्प तक जीने वाले | living through seven aeons
  आयुरारोग्यसिद्ध्यर्थम् | आयु और आरोग्य के लिए | for long life and health
  अस्माकम् | हमारे लिए | to us
  वरदः | वर देने वाले | a giver of boons
  भव | होइए | be
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
