title: { hi: "श्री लक्ष्मी जी की आरती", en: "Lakshmi Aarti" }
aliases: ["om jai lakshmi mata", "om jai laxmi mata", "laxmi aarti", "mahalakshmi aarti", "diwali aarti", "ॐ जय लक्ष्मी माता"]
category: aarti
deity: lakshmi
language: hi
introduction:
  hi: "यह सुख-समृद्धि की देवी माँ लक्ष्मी की पारंपरिक आरती है। दीपावली और धनतेरस के पूजन के अंत में तथा शुक्रवार की संध्या को पूरा परिवार इसे मिलकर गाता है।"
  en: "This is the traditional aarti (lamp song) of Mother Lakshmi, goddess of well-being and plenty. Families sing it together at the close of the Diwali and Dhanteras poojas, and on Friday evenings."
provenance:
  editions: [gitapress-aarti-sangrah, gitapress-nitya-karma-puja-prakash, sanskritdocuments-chalisa]
  match: all
  note:
    hi: "यहाँ घरों में गाया जाने वाला पाठ है। गीता प्रेस के पाठ में ‘विधाता’ की जगह ‘धाता’, ‘जिस घर में तुम रहतीं’ की जगह ‘जिस घर तुम रहती, तहँ’, ‘वस्त्र न कोई पाता’ की जगह ‘वस्त्र न हो पाता’ और ‘जन’ की जगह ‘नर’ है।"
    en: "This is the wording sung in homes. Gita Press reads ‘Dhata’ for ‘Vidhata’, ‘jis ghar tum rahti, tahan’ for ‘jis ghar mein tum rahtin’, ‘vastra na ho pata’ for ‘vastra na koi pata’, and ‘nar’ for ‘jan’."
chapters:
  - verses:
      - label: refrain
        original: |
          ॐ जय लक्ष्मी माता, मैया जय लक्ष्मी माता।
          तुमको निसिदिन सेवत, हर विष्णु विधाता॥
        transliteration: |
          Om jai Lakshmi mata, maiya jai Lakshmi mata
          Tumko nisidin sevat, Har Vishnu Vidhata
        translations:
          simple:
            hi: "हे लक्ष्मी माता, आपकी जय हो। शिव, विष्णु और ब्रह्मा रात-दिन आपकी सेवा करते हैं।"
            en: "Victory to you, Mother Lakshmi. Shiva, Vishnu and Brahma the creator honour you night and day."
        words: |
          ॐ | प्रणव | Om
          जय | जय हो | victory to
          लक्ष्मी | लक्ष्मी | Lakshmi
          माता | माता | mother
          मैया | हे माँ | dear mother
          जय | जय हो | victory to
          लक्ष्मी | लक्ष्मी | Lakshmi
          माता | माता | mother
          तुमको | आपको | you
          निसिदिन | रात-दिन | night and day
          सेवत | पूजते हैं | serve
          हर | शिव जी | Shiva
          विष्णु | विष्णु जी | Vishnu
          विधाता | ब्रह्मा जी | Brahma
      - original: |
          उमा रमा ब्रह्माणी, तुम ही जग माता।
          सूर्य चंद्रमा ध्यावत, नारद ऋषि गाता॥
        transliteration: |
          Uma Ramaa Brahmani, tum hi jag mata
          Surya chandrama dhyavat, Narad rishi gata
        translations:
          simple:
            hi: "आप ही उमा, रमा और ब्रह्माणी हैं, आप ही जगत की माता हैं। सूर्य और चंद्रमा आपका ध्यान करते हैं और नारद ऋषि आपके गुण गाते हैं।"
            en: "You are Parvati, Lakshmi and Saraswati, the one mother of the world. The sun and moon meditate on you, and the sage Narada sings your praise."
        words: |
          उमा | पार्वती | Parvati
          रमा | लक्ष्मी | Lakshmi
          ब्रह्माणी | ब्रह्मा जी की शक्ति | Brahma’s consort
          तुम ही | आप ही | you alone
          जग | संसार की | the world’s
          माता | माँ | mother
          सूर्य | सूरज | sun
          चंद्रमा | चाँद | moon
          ध्यावत | ध्यान करते हैं | meditate
          नारद | नारद | Narada
          ऋषि | ऋषि | sage
          गाता | गाते हैं | sings
      - original: |
          दुर्गा रूप निरंजनि, सुख संपति दाता।
          जो कोई तुमको ध्यावत, ऋद्धि सिद्धि धन पाता॥
        transliteration: |
          Durga roop niranjani, sukh sampati data
          Jo koi tumko dhyavat, riddhi siddhi dhan pata
        translations:
          simple:
            hi: "आप दुर्गा के रूप में निर्मल हैं और सुख-संपत्ति देती हैं। जो कोई आपका ध्यान करता है, वह समृद्धि, सफलता और धन पाता है।"
            en: "Stainless one, you take the form of Durga and give happiness and plenty. Whoever meditates on you finds prosperity, success and wealth."
        words: |
          दुर्गा | दुर्गा | Durga
          रूप | रूप वाली | in the form of
          निरंजनि | निर्मल | stainless one
          सुख | सुख | happiness
          संपति | संपत्ति | plenty
          दाता | देने वाली | giver
          जो कोई | जो भी | whoever
          तुमको | आपका | on you
          ध्यावत | ध्यान करता है | meditates
          ऋद्धि | समृद्धि | prosperity
          सिद्धि | सफलता | success
          धन | धन | wealth
          पाता | पाता है | finds
      - original: |
          तुम पाताल निवासिनि, तुम ही शुभदाता।
          कर्म प्रभाव प्रकाशिनि, भवनिधि की त्राता॥
        transliteration: |
          Tum patal nivasini, tum hi shubhdata
          Karma prabhav prakashini, bhavnidhi ki trata
        translations:
          simple:
            hi: "आप पाताल में भी बसती हैं और आप ही मंगल करती हैं। आप कर्मों का फल प्रकट करती हैं और संसार-सागर से बचाती हैं।"
            en: "You dwell even in the world below, and all good comes from you. You bring the effects of our deeds to light and rescue us from the ocean of worldly life."
        words: |
          तुम | आप | you
          पाताल | पाताल में | the world below
          निवासिनि | रहने वाली | dwelling in
          तुम ही | आप ही | you alone
          शुभदाता | मंगल देने वाली | giver of good
          कर्म | कर्मों का | of deeds
          प्रभाव | फल | effect
          प्रकाशिनि | प्रकट करने वाली | revealer
          भवनिधि की | संसार-सागर से | from life’s ocean
          त्राता | बचाने वाली | rescuer
      - original: |
          जिस घर में तुम रहतीं, सब सद्गुण आता।
          सब संभव हो जाता, मन नहिं घबराता॥
        transliteration: |
          Jis ghar mein tum rahtin, sab sadgun aata
          Sab sambhav ho jata, man nahin ghabrata
        translations:
          simple:
            hi: "जिस घर में आप रहती हैं, वहाँ सारे सद्गुण आ जाते हैं। सब कुछ संभव हो जाता है और मन नहीं घबराता।"
            en: "Every virtue comes to the home in which you live. All things become possible, and the mind is not anxious."
        words: |
          जिस | जिस | whichever
          घर में | घर में | home
          तुम | आप | you
          रहतीं | रहती हैं | live in
          सब | सारे | every
          सद्गुण | अच्छे गुण | virtue
          आता | आते हैं | comes
          सब | सब कुछ | everything
          संभव | संभव | possible
          हो जाता | हो जाता है | becomes
          मन | मन | mind
          नहिं | नहीं | not
          घबराता | घबराता | is anxious
      - original: |
          तुम बिन यज्ञ न होते, वस्त्र न कोई पाता।
          खान पान का वैभव, सब तुमसे आता॥
        transliteration: |
          Tum bin yagya na hote, vastra na koi pata
          Khan paan ka vaibhav, sab tumse aata
        translations:
          simple:
            hi: "आपके बिना न यज्ञ होते हैं, न किसी को वस्त्र मिलता है। खाने-पीने का सारा वैभव आपसे ही आता है।"
            en: "Without you no yajna (fire offering) could be held and no one would have clothes. All our abundance of food and drink comes from you."
        words: |
          तुम बिन | आपके बिना | without you
          यज्ञ | यज्ञ | fire offerings
          न होते | नहीं होते | do not happen
          वस्त्र | कपड़े | clothes
          न कोई | कोई नहीं | no one
          पाता | पाता | obtains
          खान पान का | खाने-पीने का | of food and drink
          वैभव | ऐश्वर्य | abundance
          सब | सारा | all
          तुमसे | आपसे | from you
          आता | आता है | comes
      - original: |
          शुभ गुण मंदिर सुंदर, क्षीरोदधि जाता।
          रत्न चतुर्दश तुम बिन, कोई नहिं पाता॥
        transliteration: |
          Shubh gun mandir sundar, ksheerodadhi jata
          Ratna chaturdash tum bin, koi nahin pata
        translations:
          simple:
            hi: "आप शुभ गुणों का सुंदर मंदिर हैं और क्षीरसागर से प्रकट हुई हैं। आपके बिना चौदह रत्न किसी को नहीं मिलते।"
            en: "Beautiful temple of all good qualities, you were born from the ocean of milk. Without you no one gains its fourteen treasures."
        words: |
          शुभ | अच्छे | good
          गुण | गुणों का | qualities
          मंदिर | धाम | temple
          सुंदर | सुंदर | beautiful
          क्षीरोदधि | क्षीरसागर से | ocean of milk
          जाता | जन्मी हुई | born from
          रत्न | रत्न | treasures
          चतुर्दश | चौदह | fourteen
          तुम बिन | आपके बिना | without you
          कोई नहिं | कोई नहीं | no one
          पाता | पाता | gains
      - original: |
          महालक्ष्मी जी की आरती, जो कोई जन गाता।
          उर आनंद समाता, पाप उतर जाता॥
        transliteration: |
          Mahalakshmi ji ki aarti, jo koi jan gata
          Ur anand samata, paap utar jata
        translations:
          simple:
            hi: "जो कोई महालक्ष्मी जी की यह आरती गाता है, उसका हृदय आनंद से भर जाता है और पाप का बोझ उतर जाता है।"
            en: "When anyone sings this aarti of Mahalakshmi, joy fills the heart and the weight of sin falls away."
        words: |
          महालक्ष्मी जी की | महालक्ष्मी जी की | Mahalakshmi’s
          आरती | आरती | aarti
          जो कोई | जो भी | whichever
          जन | मनुष्य | person
          गाता | गाता है | sings
          उर | हृदय में | in the heart
          आनंद | आनंद | joy
          समाता | भर जाता है | fills
          पाप | पाप | sin
          उतर जाता | दूर हो जाता है | falls away
