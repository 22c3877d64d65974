title: { hi: "रामाय रामभद्राय", en: "Ramaya Ramabhadraya" }
aliases: ["ramay rambhadray ramchandray vedhase", "ram shloka", "राम वंदना"]
category: shloka
deity: rama
introduction:
  hi: "इस श्लोक में श्रीराम को उनके सात नामों से प्रणाम किया गया है। यह रामरक्षा स्तोत्र में आता है और नित्य पूजा में तथा रामायण पाठ से पहले अलग से भी बोला जाता है।"
  en: "This verse greets Rama by seven of his names. It belongs to the Ram Raksha Stotram, and is also said by itself in daily worship and before reading the Ramayana."
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-stotra-ratnavali]
  match: all
chapters:
  - verses:
      - original: |
          रामाय रामभद्राय रामचन्द्राय वेधसे।
          रघुनाथाय नाथाय सीतायाः पतये नमः॥
        translations:
          simple:
            hi: "जो राम, रामभद्र और रामचंद्र कहलाते हैं, जो जगत के विधाता, रघुकुल के नाथ और सबके स्वामी हैं, उन सीतापति को प्रणाम है।"
            en: "I bow to Rama, to gracious Ramabhadra, to moonlike Ramachandra, to the creator, to the lord of Raghu’s line, to the master of all, to the husband of Sita."
        words: |
          रामाय | राम को | to Rama
          रामभद्राय | मंगलमय राम को | to gracious Rama
          रामचन्द्राय | रामचंद्र को | to moonlike Rama
          वेधसे | विधाता को | to the creator
          रघु-नाथाय | रघुकुल के नाथ को | to the lord of the Raghus
          नाथाय | स्वामी को | to the master
          सीतायाः | सीता जी के | Sita’s
          पतये | पति को | to the husband
          नमः | प्रणाम | salutation
