title: { hi: "सांध्यदीप मंत्र", en: "Salutation to the Evening Lamp" }
deity: ishvara
original: |
  दीपो ज्योतिः परं ब्रह्म दीपो ज्योतिर्जनार्दनः।
  दीपो हरतु मे पापं सान्ध्यदीप नमोऽस्तु ते॥
meaning:
  hi: "दीपक की ज्योति परब्रह्म है, दीपक की ज्योति जनार्दन है। यह दीप मेरे पाप हरे। हे संध्या के दीप, आपको प्रणाम।"
  en: "The lamp's flame is the supreme Brahman; the lamp's flame is Janardana, Lord Vishnu. May the lamp take away my wrongs. Lamp of the evening, I bow to you."
wordBreakdown: |
  दीपः | दीपक | the lamp
  ज्योतिः | ज्योति | flame
  परम् | परम | supreme
  ब्रह्म | ब्रह्म | Brahman
  दीपः | दीपक | the lamp
  ज्योतिः | ज्योति | flame
  जनार्दनः | भगवान विष्णु | Vishnu
  दीपः | दीपक | the lamp
  हरतु | हरे | may it remove
  मे | मेरा | my
  पापम् | पाप | wrong
  सान्ध्यदीप | हे संध्या के दीप | O evening lamp
  नमः | प्रणाम | salutation
  अस्तु | हो | be
  ते | आपको | to you
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
