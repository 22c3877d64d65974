title: { hi: "महालक्ष्मी अष्टकम्", en: "Mahalakshmi Ashtakam" }
aliases: ["namastestu mahamaye", "mahalaxmi ashtak", "mahalakshmyashtakam", "lakshmi stotra", "नमस्तेऽस्तु महामाये", "महालक्ष्म्यष्टकम्"]
category: stotram
deity: lakshmi
author: { hi: "देवराज इंद्र (परंपरा के अनुसार)", en: "Indra, by tradition" }
introduction:
  hi: "इन आठ श्लोकों से देवराज इंद्र ने महालक्ष्मी की स्तुति की थी। यहाँ वे धन की देवी ही नहीं, जगत की आदिशक्ति हैं। इसे शुक्रवार को, धनतेरस पर और दीपावली के पूजन में पढ़ते हैं।"
  en: "Indra, king of the gods, praises Mahalakshmi in these eight verses as the first power of the universe as well as the goddess of fortune. They are recited on Fridays, on Dhanteras and at the Diwali pooja."
provenance:
  editions: [gitapress-stotra-ratnavali, gitapress-devi-stotra-ratnakar, stotrasamhita-stotra]
  match: all
  note:
    hi: "पाठ गीता प्रेस के अनुसार है। चौथे श्लोक में ‘मन्त्रपूते’ की जगह ‘मन्त्रमूर्ते’ भी प्रचलित है।"
    en: "The wording follows Gita Press. In verse 4 many say ‘mantramurte’ in place of ‘mantrapute’."
chapters:
  - verses:
      - speaker: { hi: "इन्द्र उवाच", en: "Indra said" }
        original: |
          नमस्तेऽस्तु महामाये श्रीपीठे सुरपूजिते।
          शङ्खचक्रगदाहस्ते महालक्ष्मि नमोऽस्तु ते॥
        translations:
          simple:
            hi: "हे महामाया, श्रीपीठ पर विराजने वाली और देवताओं से पूजित देवी, आपको प्रणाम है। हाथों में शंख, चक्र और गदा धारण करने वाली महालक्ष्मी, आपको प्रणाम है।"
            en: "I bow to you, great creative power, enthroned on the seat of fortune and worshipped by the gods. With conch, discus and mace in your hands, Mahalakshmi, I bow to you."
        words: |
          नमः ते अस्तु | आपको प्रणाम हो | salutation be to you
          महा-माये | हे महामाया | O great creative power
          श्री-पीठे | श्रीपीठ पर विराजित | on the seat of fortune
          सुर-पूजिते | देवों से पूजित | worshipped by gods
          शङ्ख-चक्र-गदा | शंख, चक्र और गदा | conch, discus and mace
          हस्ते | हाथों में लिए | in your hands
          महालक्ष्मि | हे महालक्ष्मी | O Mahalakshmi
          नमः अस्तु ते | आपको प्रणाम हो | salutation be to you
      - original: |
          नमस्ते गरुडारूढे कोलासुरभयङ्करि।
          सर्वपापहरे देवि महालक्ष्मि नमोऽस्तु ते॥
        translations:
          simple:
            hi: "गरुड़ पर सवार और कोलासुर को भयभीत करने वाली देवी, आपको प्रणाम है। सब पाप हरने वाली महालक्ष्मी, आपको प्रणाम है।"
            en: "I bow to you who ride the eagle Garuda, the terror of the demon Kola. Goddess who take away all wrongs, Mahalakshmi, I bow to you."
        words: |
          नमः ते | आपको प्रणाम | salutation to you
          गरुड-आरूढे | गरुड़ पर सवार | riding Garuda
          कोल-असुर | कोलासुर को | to the demon Kola
          भयङ्करि | भय देने वाली | a terror
          सर्व-पाप-हरे | सब पाप हरने वाली | taking away all wrongs
          देवि | हे देवी | O goddess
          महालक्ष्मि | हे महालक्ष्मी | O Mahalakshmi
          नमः अस्तु ते | आपको प्रणाम हो | salutation be to you
      - original: |
          सर्वज्ञे सर्ववरदे सर्वदुष्टभयङ्करि।
          सर्वदुःखहरे देवि महालक्ष्मि नमोऽस्तु ते॥
        translations:
          simple:
            hi: "सब कुछ जानने वाली, सब वर देने वाली, सब दुष्टों को भयभीत करने वाली और सब दुःख हरने वाली देवी महालक्ष्मी, आपको प्रणाम है।"
            en: "You know all, grant every blessing, frighten all the wicked and take away every sorrow. Goddess Mahalakshmi, I bow to you."
        words: |
          सर्वज्ञे | सब जानने वाली | all-knowing
          सर्व-वरदे | सब वर देने वाली | giver of every blessing
          सर्व-दुष्ट | सब दुष्टों को | to all the wicked
          भयङ्करि | भय देने वाली | a terror
          सर्व-दुःख-हरे | सब दुःख हरने वाली | taking away all sorrow
          देवि | हे देवी | O goddess
          महालक्ष्मि | हे महालक्ष्मी | O Mahalakshmi
          नमः अस्तु ते | आपको प्रणाम हो | salutation be to you
      - original: |
          सिद्धिबुद्धिप्रदे देवि भुक्तिमुक्तिप्रदायिनि।
          मन्त्रपूते सदा देवि महालक्ष्मि नमोऽस्तु ते॥
        translations:
          simple:
            hi: "सिद्धि और बुद्धि देने वाली, भोग और मोक्ष देने वाली, मंत्रों से सदा पवित्र देवी महालक्ष्मी, आपको प्रणाम है।"
            en: "Goddess who give success and understanding, the joys of this world and freedom from it, ever hallowed by mantras: Mahalakshmi, I bow to you."
        words: |
          सिद्धि-बुद्धि-प्रदे | सिद्धि और बुद्धि देने वाली | giver of success and wisdom
          देवि | हे देवी | O goddess
          भुक्ति-मुक्ति | भोग और मोक्ष | enjoyment and liberation
          प्रदायिनि | देने वाली | bestowing
          मन्त्र-पूते | मंत्रों से पवित्र | hallowed by mantras
          सदा | हमेशा | ever
          देवि | हे देवी | O goddess
          महालक्ष्मि | हे महालक्ष्मी | O Mahalakshmi
          नमः अस्तु ते | आपको प्रणाम हो | salutation be to you
      - original: |
          आद्यन्तरहिते देवि आद्यशक्तिमहेश्वरि।
          योगजे योगसम्भूते महालक्ष्मि नमोऽस्तु ते॥
        translations:
          simple:
            hi: "हे देवी, आपका न आदि है, न अंत। आप आदिशक्ति और महेश्वरी हैं, योग से उत्पन्न और योग से ही प्रकट होती हैं। हे महालक्ष्मी, आपको प्रणाम है।"
            en: "Goddess without beginning or end, first power and great sovereign, born of yoga and revealed through yoga: Mahalakshmi, I bow to you."
        words: |
          आदि-अन्त-रहिते | आदि और अंत से रहित | without beginning or end
          देवि | हे देवी | O goddess
          आद्य-शक्ति | आदिशक्ति | first power
          महेश्वरि | हे महेश्वरी | O great sovereign
          योग-जे | योग से उत्पन्न | born of yoga
          योग-सम्भूते | योग से प्रकट | revealed through yoga
          महालक्ष्मि | हे महालक्ष्मी | O Mahalakshmi
          नमः अस्तु ते | आपको प्रणाम हो | salutation be to you
      - original: |
          स्थूलसूक्ष्ममहारौद्रे महाशक्तिमहोदरे।
          महापापहरे देवि महालक्ष्मि नमोऽस्तु ते॥
        translations:
          simple:
            hi: "आप स्थूल भी हैं, सूक्ष्म भी और महारौद्र भी। आप महाशक्ति हैं और सारा जगत आपके उदर में है। बड़े से बड़े पाप हरने वाली देवी महालक्ष्मी, आपको प्रणाम है।"
            en: "You are the visible, the subtle and the most fearsome, the great power whose vast womb holds all. Goddess who take away the greatest wrongs, Mahalakshmi, I bow to you."
        words: |
          स्थूल | स्थूल | visible
          सूक्ष्म | सूक्ष्म | subtle
          महा-रौद्रे | महारौद्र रूप वाली | most fearsome
          महा-शक्ति | महाशक्ति | great power
          महा-उदरे | विशाल उदर वाली | of vast womb
          महा-पाप-हरे | महापाप हरने वाली | taking away great wrongs
          देवि | हे देवी | O goddess
          महालक्ष्मि | हे महालक्ष्मी | O Mahalakshmi
          नमः अस्तु ते | आपको प्रणाम हो | salutation be to you
      - original: |
          पद्मासनस्थिते देवि परब्रह्मस्वरूपिणि।
          परमेशि जगन्मातर्महालक्ष्मि नमोऽस्तु ते॥
        translations:
          simple:
            hi: "कमल के आसन पर विराजने वाली, परब्रह्मस्वरूपा देवी, हे परमेश्वरी, हे जगत की माता महालक्ष्मी, आपको प्रणाम है।"
            en: "Goddess seated on the lotus, you are the Supreme itself. Highest ruler, mother of the world, Mahalakshmi, I bow to you."
        words: |
          पद्म-आसन-स्थिते | कमल पर विराजित | seated on the lotus
          देवि | हे देवी | O goddess
          पर-ब्रह्म-स्वरूपिणि | परब्रह्मस्वरूपा | the Supreme itself
          परम-ईशि | हे परमेश्वरी | O highest ruler
          जगत्-मातः | हे जगत की माता | O mother of the world
          महालक्ष्मि | हे महालक्ष्मी | O Mahalakshmi
          नमः अस्तु ते | आपको प्रणाम हो | salutation be to you
      - original: |
          श्वेताम्बरधरे देवि नानालङ्कारभूषिते।
          जगत्स्थिते जगन्मातर्महालक्ष्मि नमोऽस्तु ते॥
        translations:
          simple:
            hi: "श्वेत वस्त्र पहनने वाली, अनेक आभूषणों से सजी, सारे जगत में व्याप्त जगन्माता महालक्ष्मी, आपको प्रणाम है।"
            en: "Goddess robed in white and adorned with many jewels, present throughout the world and mother of it, Mahalakshmi, I bow to you."
        words: |
          श्वेत-अम्बर-धरे | श्वेत वस्त्र पहने | robed in white
          देवि | हे देवी | O goddess
          नाना-अलङ्कार | अनेक आभूषणों से | with many jewels
          भूषिते | सजी | adorned
          जगत्-स्थिते | जगत में व्याप्त | present in the world
          जगत्-मातः | हे जगत की माता | O mother of the world
          महालक्ष्मि | हे महालक्ष्मी | O Mahalakshmi
          नमः अस्तु ते | आपको प्रणाम हो | salutation be to you
      - label: phalashruti
        original: |
          महालक्ष्म्यष्टकं स्तोत्रं यः पठेद्भक्तिमान्नरः।
          सर्वसिद्धिमवाप्नोति राज्यं प्राप्नोति सर्वदा॥
        translations:
          simple:
            hi: "मान्यता है कि जो मनुष्य भक्ति से यह महालक्ष्मी अष्टक पढ़ता है, वह सब सिद्धियाँ और सदा राजवैभव पाता है।"
            en: "Tradition holds that one who recites these eight verses to Mahalakshmi with devotion gains every success and lasting royal fortune."
        words: |
          महालक्ष्मी-अष्टकम् | महालक्ष्मी अष्टक | Mahalakshmi’s eight verses
          स्तोत्रम् | स्तोत्र | the hymn
          यः | जो | whichever
          पठेत् | पढ़े | recites
          भक्तिमान् | भक्ति वाला | devoted
          नरः | मनुष्य | person
          सर्व-सिद्धिम् | सब सिद्धियाँ | every success
          अवाप्नोति | पाता है | gains
          राज्यम् | राजवैभव | royal fortune
          प्राप्नोति | पाता है | obtains
          सर्वदा | सदा | always
      - label: phalashruti
        original: |
          एककाले पठेन्नित्यं महापापविनाशनम्।
          द्विकालं यः पठेन्नित्यं धनधान्यसमन्वितः॥
        translations:
          simple:
            hi: "कहा गया है कि प्रतिदिन एक बार के पाठ से बड़े पाप मिटते हैं और जो प्रतिदिन दो बार पढ़ता है, वह धन-धान्य से संपन्न होता है।"
            en: "Recited once a day, it is said to end great wrongs; one who recites it twice a day is said to be blessed with wealth and grain."
        words: |
          एक-काले | एक समय | once
          पठेत् | पढ़े | should one recite
          नित्यम् | प्रतिदिन | daily
          महा-पाप-विनाशनम् | महापापों का नाश | the end of great wrongs
          द्वि-कालम् | दो समय | twice
          यः | जो | whoever
          पठेत् | पढ़े | recites
          नित्यम् | प्रतिदिन | daily
          धन-धान्य | धन और अन्न से | with wealth and grain
          समन्वितः | संपन्न | is endowed
      - label: phalashruti
        original: |
          त्रिकालं यः पठेन्नित्यं महाशत्रुविनाशनम्।
          महालक्ष्मीर्भवेन्नित्यं प्रसन्ना वरदा शुभा॥
        translations:
          simple:
            hi: "स्तोत्र कहता है कि जो प्रतिदिन तीनों समय पाठ करता है, उसके बड़े शत्रु नष्ट होते हैं और वर देने वाली, मंगलमयी महालक्ष्मी उस पर सदा प्रसन्न रहती हैं।"
            en: "For one who recites it three times a day, the hymn says, great foes are overcome, and gracious Mahalakshmi, giver of blessings, is always pleased."
        words: |
          त्रि-कालम् | तीनों समय | three times
          यः | जो | whoever
          पठेत् | पढ़े | recites
          नित्यम् | प्रतिदिन | daily
          महा-शत्रु-विनाशनम् | बड़े शत्रुओं का नाश | the end of great foes
          महालक्ष्मीः | महालक्ष्मी | Mahalakshmi
          भवेत् | होती हैं | would be
          नित्यम् | सदा | always
          प्रसन्ना | प्रसन्न | pleased
          वरदा | वर देने वाली | giver of blessings
          शुभा | मंगलमयी | gracious
