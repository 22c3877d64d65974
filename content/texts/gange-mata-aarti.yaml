title: { hi: "ॐ जय गंगे माता", en: "Om Jai Gange Mata" }
aliases: ["jai gange mata", "ganga mata ki aarti", "ganga maiya aarti", "ganga aarti", "haridwar aarti", "गंगा मैया की आरती", "गंगा आरती"]
category: aarti
deity: devi
language: hi
introduction:
  hi: "गंगा मैया की यह लोक-आरती घरों में और संध्या के समय घाटों पर गाई जाती है। इसमें राजा सगर के पुत्रों के उद्धार का स्मरण है। इसे गंगा दशहरा, गंगा सप्तमी और कार्तिक पूर्णिमा पर तथा गंगाजल के पूजन के बाद गाते हैं।"
  en: "This folk aarti (lamp song) of Mother Ganga is sung in homes and, at dusk, on the steps along her banks. It recalls how she freed the sons of King Sagara. It is sung at Ganga Dussehra, Ganga Saptami and Kartik Purnima, and after worship of her water."
provenance:
  editions: [gitapress-aarti-sangrah, gitapress-devi-stotra-ratnakar]
  match: none
  note:
    hi: "यह लोक-आरती इन संस्करणों के उपलब्ध अंशों में नहीं मिली। पाठ प्रचलित गायन के अनुसार है और इंटरनेट की प्रतियों से मिलाया गया है, जिनमें अंतिम दो पदों के शब्द अलग-अलग हैं। इसके रचयिता और समय ज्ञात नहीं हैं।"
    en: "This folk aarti was not found in the available parts of these editions. It is given as commonly sung, and was compared with copies online, which word the last two stanzas in several ways. Its author and date are unknown."
chapters:
  - verses:
      - label: refrain
        original: |
          ॐ जय गंगे माता, मैया जय गंगे माता।
          जो नर तुमको ध्याता, मनवांछित फल पाता॥
        transliteration: |
          Om jai Gange mata, maiya jai Gange mata
          Jo nar tumko dhyata, manvanchhit phal pata
        translations:
          simple:
            hi: "हे गंगा मैया, आपकी जय हो। जो मनुष्य आपका ध्यान करता है, वह मनचाहा फल पाता है।"
            en: "Victory to you, Mother Ganga. Whoever holds you in mind receives what the heart longs for."
        words: |
          ॐ | प्रणव | Om
          जय | जय हो | victory to
          गंगे | हे गंगा | O Ganga
          माता | माता | mother
          मैया | हे माँ | dear mother
          जय | जय हो | victory to
          गंगे | हे गंगा | O Ganga
          माता | माता | mother
          जो | जो | whichever
          नर | मनुष्य | person
          तुमको | आपका | on you
          ध्याता | ध्यान करता है | meditates
          मनवांछित | मनचाहा | longed-for
          फल | फल | reward
          पाता | पाता है | receives
      - original: |
          चंद्र सी ज्योति तुम्हारी, जल निर्मल आता।
          शरण पड़े जो तेरी, सो नर तर जाता॥
        transliteration: |
          Chandra si jyoti tumhari, jal nirmal aata
          Sharan pade jo teri, so nar tar jata
        translations:
          simple:
            hi: "आपकी आभा चंद्रमा जैसी है और आपका जल निर्मल बहता आता है। जो आपकी शरण में आ जाता है, वह भवसागर से तर जाता है।"
            en: "Your glow is like the moon’s, and your water flows down pure. Whoever seeks your shelter crosses the sea of worldly life."
        words: |
          चंद्र सी | चंद्रमा जैसी | like the moon
          ज्योति | आभा | glow
          तुम्हारी | आपकी | your
          जल | जल | water
          निर्मल | निर्मल | pure
          आता | बहता आता है | flows down
          शरण पड़े | शरण में आए | seeks shelter
          जो | जो | whoever
          तेरी | आपकी | your
          सो नर | वह मनुष्य | that person
          तर जाता | पार हो जाता है | crosses over
      - original: |
          पुत्र सगर के तारे, सब जग को ज्ञाता।
          कृपा दृष्टि तुम्हारी, त्रिभुवन सुख दाता॥
        transliteration: |
          Putra Sagar ke taare, sab jag ko gyata
          Kripa drishti tumhari, tribhuvan sukh data
        translations:
          simple:
            hi: "सारा संसार जानता है कि आपने राजा सगर के पुत्रों का उद्धार किया। आपकी कृपादृष्टि तीनों लोकों को सुख देती है।"
            en: "All the world knows that you set King Sagara’s sons free. Your kindly glance brings happiness to the three worlds."
        words: |
          पुत्र | पुत्र | sons
          सगर के | राजा सगर के | of King Sagara
          तारे | तार दिए | you set free
          सब जग को | सारे संसार को | to all the world
          ज्ञाता | ज्ञात है | it is known
          कृपा | कृपा की | kindly
          दृष्टि | दृष्टि | glance
          तुम्हारी | आपकी | your
          त्रिभुवन | तीनों लोकों को | to the three worlds
          सुख | सुख | happiness
          दाता | देने वाली | giving
      - original: |
          एक ही बार जो तेरी, शरणागति आता।
          यम की त्रास मिटाकर, परम गति पाता॥
        transliteration: |
          Ek hi baar jo teri, sharanagati aata
          Yam ki traas mitakar, param gati pata
        translations:
          simple:
            hi: "जो एक बार भी आपकी शरण में आता है, वह यमराज के भय से छूटकर परम गति पाता है।"
            en: "One who comes to you for refuge even once is rid of the dread of Yama, god of death, and reaches the highest goal."
        words: |
          एक ही बार | एक बार भी | even once
          जो | जो | whoever
          तेरी | आपकी | your
          शरणागति | शरण में | into refuge
          आता | आता है | comes
          यम की | यमराज का | of Yama
          त्रास | भय | dread
          मिटाकर | मिटाकर | ending
          परम | सबसे ऊँची | the highest
          गति | गति | goal
          पाता | पाता है | reaches
      - original: |
          आरती मात तुम्हारी, जो जन नित गाता।
          दास वही सहज में, मुक्ति को पाता॥
        transliteration: |
          Aarti maat tumhari, jo jan nit gata
          Daas vahi sahaj mein, mukti ko pata
        translations:
          simple:
            hi: "हे माँ, जो नित्य आपकी आरती गाता है, आपका वह सेवक सहज ही मुक्ति पा लेता है।"
            en: "Mother, the servant who sings your aarti every day finds liberation with ease."
        words: |
          आरती | आरती | aarti
          मात | हे माँ | O Mother
          तुम्हारी | आपकी | your
          जो जन | जो व्यक्ति | whoever
          नित | रोज़ | daily
          गाता | गाता है | sings
          दास | सेवक | servant
          वही | वही | that very
          सहज में | सहज ही | with ease
          मुक्ति को | मोक्ष को | liberation
          पाता | पाता है | finds
