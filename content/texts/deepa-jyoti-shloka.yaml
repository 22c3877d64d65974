title: { hi: "दीपो ज्योतिः परं ब्रह्म", en: "Deepo Jyotih Param Brahma" }
aliases: ["deepa jyoti parabrahma", "deep jyoti", "sandhya deep mantra", "दीपज्योतिः परब्रह्म", "संध्या दीप"]
category: shloka
deity: vishnu
occasion: lamp
introduction:
  hi: "साँझ के दीपक की लौ में परमात्मा का दर्शन करते हुए यह श्लोक बोला जाता है, प्रायः ‘शुभं करोति’ के साथ। कई घरों में इसका आरंभ ‘दीपज्योतिः परब्रह्म’ से होता है। जलता दीपक अकेला न छोड़ें।"
  en: "This verse sees God in the flame of the evening lamp, and often follows ‘Shubham Karoti’. Many homes begin it ‘Deepajyotih parabrahma’. Never leave a burning lamp unattended."
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, sanskritdocuments-stotra-mantra]
  match: all
  note:
    hi: "पाठ गीता प्रेस के अनुसार है; केवल ‘सांध्यदीप’ की जगह प्रचलित ‘सन्ध्यादीप’ रखा गया है।"
    en: "The wording follows Gita Press, except for the familiar ‘sandhyadipa’, which that edition spells slightly differently."
chapters:
  - verses:
      - original: |
          दीपो ज्योतिः परं ब्रह्म दीपो ज्योतिर्जनार्दनः।
          दीपो हरतु मे पापं सन्ध्यादीप नमोऽस्तु ते॥
        translations:
          simple:
            hi: "दीपक की ज्योति परब्रह्म है, दीपक की ज्योति ही भगवान जनार्दन है। यह दीपक मेरे पाप हर ले। हे संध्या के दीप, आपको प्रणाम है।"
            en: "The lamp’s light is the Supreme; the lamp’s light is Janardana (Vishnu). May the lamp take away my wrongdoing. Lamp of the evening, I bow to you."
        words: |
          दीपः | दीपक | the lamp
          ज्योतिः | ज्योति | the light
          परम् ब्रह्म | परब्रह्म है | is the Supreme
          दीपः | दीपक | the lamp
          ज्योतिः | ज्योति | the light
          जनार्दनः | विष्णु है | is Vishnu
          दीपः | दीपक | the lamp
          हरतु | हर ले | may take away
          मे | मेरा | my
          पापम् | पाप | wrongdoing
          सन्ध्या-दीप | हे संध्या के दीप | O evening lamp
          नमः | प्रणाम | salutation
          अस्तु | हो | be
          ते | आपको | to you
