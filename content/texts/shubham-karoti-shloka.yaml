title: { hi: "शुभं करोति कल्याणम्", en: "Shubham Karoti Kalyanam" }
aliases: ["shubham karoti kalyanam arogyam", "diya mantra", "lamp prayer", "दीप प्रार्थना", "दीया जलाने का मंत्र"]
category: shloka
deity: agni
isKids: true
occasion: lamp
introduction:
  hi: "संध्या का दीपक जल जाने पर परिवार हाथ जोड़कर यह श्लोक बोलता है। दीपक कोई बड़ा ही जलाए और उसे परदों से दूर, स्थिर जगह पर रखे; बच्चे थोड़ी दूर से प्रणाम करें।"
  en: "The family says this with joined hands once the evening lamp is lit. An adult should light the lamp and set it on a steady surface away from curtains; children bow from a little way off."
provenance:
  editions: [sanskritdocuments-stotra-mantra, gitapress-nitya-karma-puja-prakash]
  match: all
  note:
    hi: "यहाँ घरों में प्रचलित पाठ दिया गया है। गीता प्रेस के पाठ में ‘करोतु’, ‘सुखसम्पदम्’ और ‘विनाशं च’ है।"
    en: "This is the wording common in homes. Gita Press reads ‘karotu’, ‘sukhasampadam’ and ‘vinasham cha’."
chapters:
  - verses:
      - original: |
          शुभं करोति कल्याणमारोग्यं धनसम्पदा।
          शत्रुबुद्धिविनाशाय दीपज्योतिर्नमोऽस्तु ते॥
        translations:
          simple:
            hi: "हे दीपक की ज्योति, आप शुभ और कल्याण करने वाली, आरोग्य और धन-संपदा देने वाली हैं। मन से बैर का भाव मिट जाए, इसके लिए आपको प्रणाम है।"
            en: "Light of the lamp, bringer of goodness and well-being, of health and plenty: I bow to you, that thoughts of enmity may come to an end."
          kids:
            hi: "प्यारे दीये, तुम्हें नमस्ते! हमारे घर में सब खुश और स्वस्थ रहें। तुम्हारी रोशनी से मन की लड़ाई वाली बातें भाग जाएँ।"
            en: "Namaste, little lamp! May everyone at home be happy and well. Let your light chase my unkind thoughts away."
        words: |
          शुभम् | शुभ | goodness
          करोति | करती है | brings
          कल्याणम् | कल्याण | well-being
          आरोग्यम् | आरोग्य | health
          धन-सम्पदा | धन-संपदा | wealth and plenty
          शत्रु-बुद्धि | बैर के भाव के | of hostile thought
          विनाशाय | नाश के लिए | for the ending
          दीप-ज्योतिः | दीपक की ज्योति | light of the lamp
          नमः | प्रणाम | salutation
          अस्तु | हो | be
          ते | आपको | to you
