title: { hi: "श्री जानकीनाथ जी की आरती", en: "Janakinath Aarti" }
aliases: ["jai janaki natha", "om jai jankinatha", "jai shri raghunatha", "sita ram aarti", "ram darbar aarti", "जय जानकीनाथा"]
category: aarti
deity: rama
language: hi
author: { hi: "मनीराम", en: "Maniram" }
introduction:
  hi: "इस आरती में भाइयों, हनुमान जी और माता कौशल्या के साथ विराजे सीतापति श्री राम की झाँकी है। अंतिम पद में कवि का नाम मनीराम आता है। इसे राम दरबार की नित्य पूजा में तथा राम नवमी, दशहरा और विवाह पंचमी पर गाते हैं।"
  en: "This aarti (lamp song) pictures Rama, the husband of Janaki (Sita), with his brothers, Hanuman and his mother Kausalya. The last stanza names the poet as Maniram. It is sung in daily worship of Rama, and at Ram Navami, Dussehra and the feast of his wedding."
provenance:
  editions: [gitapress-aarti-sangrah]
  match: all
chapters:
  - verses:
      - label: refrain
        original: |
          जय जानकिनाथा, जय श्री रघुनाथा।
          दोउ कर जोरें बिनवौं, प्रभु सुनिये बाता॥
        transliteration: |
          Jai Janakinatha, jai Shri Raghunatha
          Dou kar joren binvaun, prabhu suniye bata
        translations:
          simple:
            hi: "हे जानकी के नाथ, हे श्री रघुनाथ, आपकी जय हो। मैं दोनों हाथ जोड़कर विनती करता हूँ; प्रभु, मेरी बात सुनिए।"
            en: "Victory to Sita’s lord, victory to the lord of the Raghus. I pray with both hands joined; Lord, hear what I have to say."
        words: |
          जय | जय हो | victory to
          जानकिनाथा | सीता जी के पति | Sita’s lord
          जय | जय हो | victory to
          श्री रघुनाथा | रघुकुल के स्वामी | lord of the Raghus
          दोउ | दोनों | both
          कर | हाथ | hands
          जोरें | जोड़कर | joining
          बिनवौं | विनती करता हूँ | I pray
          प्रभु | हे प्रभु | O Lord
          सुनिये | सुनिए | hear
          बाता | बात | my words
      - original: |
          तुम रघुनाथ हमारे, प्रान पिता माता।
          तुम ही सज्जन संगी, भक्ति मुक्ति दाता॥
        transliteration: |
          Tum Raghunath hamare, pran pita mata
          Tum hi sajjan sangi, bhakti mukti data
        translations:
          simple:
            hi: "हे रघुनाथ, आप हमारे प्राण, पिता और माता हैं। आप ही सच्चे साथी हैं और भक्ति तथा मुक्ति देने वाले हैं।"
            en: "Rama, you are our life, our father and our mother. You alone are our true companion, the giver of devotion and liberation."
        words: |
          तुम | आप | you
          रघुनाथ | हे श्री राम | O Rama
          हमारे | हमारे | our
          प्रान | प्राण | life
          पिता | पिता | father
          माता | माता | mother
          तुम ही | आप ही | you alone
          सज्जन | सच्चे | good and true
          संगी | साथी | companion
          भक्ति | भक्ति | devotion
          मुक्ति | मोक्ष | liberation
          दाता | देने वाले | giver
      - original: |
          लख चौरासी काटो, मेटो यम त्रासा।
          निसिदिन प्रभु मोहि राखिये, अपने ही पासा॥
        transliteration: |
          Lakh chaurasi kato, meto Yam trasa
          Nisidin prabhu mohi rakhiye, apne hi pasa
        translations:
          simple:
            hi: "चौरासी लाख योनियों का चक्र काट दीजिए और यम का भय मिटाइए। हे प्रभु, मुझे रात-दिन अपने ही पास रखिए।"
            en: "Cut short the round of eighty-four lakh births and end my dread of death. Night and day, Lord, keep me close to you."
        words: |
          लख | लाख | lakh, a hundred thousand
          चौरासी | चौरासी योनियाँ | eighty-four
          काटो | काटिए | cut short
          मेटो | मिटाइए | end
          यम | यमराज का | of the god of death
          त्रासा | भय | dread
          निसिदिन | रात-दिन | night and day
          प्रभु | हे प्रभु | O Lord
          मोहि | मुझे | me
          राखिये | रखिए | keep
          अपने ही | अपने ही | to yourself
          पासा | पास | close
      - original: |
          राम भरत लछिमन, सँग शत्रुहन भैया।
          जगमग ज्योति विराजै, शोभा अति लहिया॥
        transliteration: |
          Ram Bharat Lachhiman, sang Shatruhan bhaiya
          Jagmag jyoti virajai, shobha ati lahiya
        translations:
          simple:
            hi: "श्री राम के साथ भरत, लक्ष्मण और भाई शत्रुघ्न विराजे हैं। ज्योति जगमगा रही है और बड़ी शोभा हो रही है।"
            en: "Rama sits with Bharata, Lakshmana and their brother Shatrughna. The lamp sparkles, and the scene is full of beauty."
        words: |
          राम | श्री राम | Rama
          भरत | भरत | Bharata
          लछिमन | लक्ष्मण | Lakshmana
          सँग | साथ | with
          शत्रुहन | शत्रुघ्न | Shatrughna
          भैया | भाई | brother
          जगमग | जगमगाती | sparkling
          ज्योति | ज्योति | light
          विराजै | सजती है | shines
          शोभा | शोभा | beauty
          अति | बहुत | great
          लहिया | पाई है | has gained
      - original: |
          हनुमत नाद बजावत, नेवर झमकाता।
          स्वर्णथाल कर आरती, कौशल्या माता॥
        transliteration: |
          Hanumat naad bajavat, nevar jhamkata
          Swarnthal kar aarti, Kaushalya mata
        translations:
          simple:
            hi: "हनुमान जी बाजा बजाते और नूपुर झनकाते हैं। माता कौशल्या हाथ में सोने का थाल लिए आरती करती हैं।"
            en: "Hanuman makes music and jingles his anklets, while Mother Kausalya offers the aarti with a golden plate in her hands."
        words: |
          हनुमत | हनुमान जी | Hanuman
          नाद | संगीत | music
          बजावत | बजाते हैं | plays
          नेवर | नूपुर | anklets
          झमकाता | झनकाते हैं | jingles
          स्वर्णथाल | सोने का थाल | golden plate
          कर | हाथ में | in hand
          आरती | आरती | aarti
          कौशल्या | कौशल्या | Kausalya
          माता | माता | mother
      - original: |
          सुभग मुकुट सिर, धनु सर कर शोभा भारी।
          मनीराम दर्शन करि, पल पल बलिहारी॥
        transliteration: |
          Subhag mukut sir, dhanu sar kar shobha bhari
          Maniram darshan kari, pal pal balihari
        translations:
          simple:
            hi: "सिर पर सुंदर मुकुट और हाथों में धनुष-बाण की बड़ी शोभा है। यह दर्शन करके मनीराम पल-पल बलिहारी जाते हैं।"
            en: "With a fine crown on his head and bow and arrow in his hands, he is glorious. Seeing him, Maniram offers himself up at every moment."
        words: |
          सुभग | सुंदर | fine
          मुकुट | मुकुट | crown
          सिर | सिर पर | on the head
          धनु | धनुष | bow
          सर | बाण | arrow
          कर | हाथ में | in hand
          शोभा | शोभा | splendour
          भारी | बड़ी | great
          मनीराम | कवि मनीराम | Maniram, the poet
          दर्शन करि | दर्शन करके | on seeing
          पल पल | हर पल | every moment
          बलिहारी | न्योछावर | offers himself
