title: { hi: "श्री गणेश जी की आरती", en: "Ganesh Aarti" }
aliases: ["jai ganesh jai ganesh deva", "jai ganesh deva", "ganpati aarti", "ganesh ji ki aarti", "जय गणेश जय गणेश देवा"]
category: aarti
deity: ganesha
language: hi
isKids: true
introduction:
  hi: "गणेश जी की यह पारंपरिक आरती उत्तर भारत के घरों में प्रायः सब आरतियों से पहले गाई जाती है। इसे बुधवार, गणेश चतुर्थी और दीपावली पर तथा हर शुभ काम के आरंभ में गाते हैं।"
  en: "An aarti is the song sung while a lamp is circled before the deity. In North Indian homes this traditional aarti of Ganesha usually comes before all others. It is sung on Wednesdays, at Ganesh Chaturthi and Diwali, and whenever something new is begun."
provenance:
  editions: [gitapress-ganesha-stotra-ratnakar, sanskritdocuments-chalisa]
  match: some
  note:
    hi: "पदों का क्रम और कुछ शब्द घर-घर में बदलते हैं। ‘सूर श्याम’ वाली पंक्ति केवल संस्कृत डॉक्यूमेंट्स के कम भरोसेमंद पाठ में मिली, जहाँ उसके बाद टेक की पहली पंक्ति आती है। अंतिम पद केवल गीता प्रेस में मिला, जहाँ ‘शंभु-सुत वारी’ और ‘जग बलिहारी’ पाठ है।"
    en: "The order of the stanzas and a few words vary between families. The ‘Soor Shyam’ line was found only in the less reliable Sanskrit Documents copy, which pairs it with the refrain’s first line. The last stanza was found only in Gita Press, which reads ‘Shambhu-sut vari’ and ‘jag balihari’."
chapters:
  - verses:
      - label: refrain
        original: |
          जय गणेश जय गणेश जय गणेश देवा।
          माता जाकी पार्वती पिता महादेवा॥
        transliteration: |
          Jai Ganesh jai Ganesh jai Ganesh deva
          Mata jaki Parvati pita Mahadeva
        translations:
          simple:
            hi: "हे गणेश देव, आपकी बार-बार जय हो। पार्वती जी आपकी माता हैं और महादेव आपके पिता।"
            en: "Victory, again and again, to Lord Ganesha, whose mother is Parvati and whose father is Mahadeva, the great god Shiva."
          kids:
            hi: "गणेश जी की जय! पार्वती जी उनकी माँ हैं और शिव जी उनके पापा।"
            en: "Hooray for Ganesha! Parvati is his mummy and Shiva is his daddy."
        words: |
          जय | जय हो | victory to
          गणेश | गणेश जी | Ganesha
          जय | जय हो | victory to
          गणेश | गणेश जी | Ganesha
          जय | जय हो | victory to
          गणेश | गणेश जी | Ganesha
          देवा | हे देव | O lord
          माता | माँ | mother
          जाकी | जिनकी | whose
          पार्वती | पार्वती जी | Parvati
          पिता | पिता | father
          महादेवा | शिव जी | Shiva
      - original: |
          एकदंत दयावंत चार भुजा धारी।
          माथे सिंदूर सोहे मूसे की सवारी॥
        transliteration: |
          Ekdant dayavant char bhuja dhari
          Mathe sindoor sohe moose ki savari
        translations:
          simple:
            hi: "आप एक दाँत वाले, दयालु और चार भुजाओं वाले हैं। आपके माथे पर सिंदूर शोभा देता है और मूषक आपकी सवारी है।"
            en: "You have one tusk, four arms and a merciful heart. Sindoor (vermilion) glows on your forehead, and you ride upon a mouse."
          kids:
            hi: "गणेश जी का एक दाँत है और चार हाथ हैं। वे सबसे प्यार करते हैं, लाल टीका लगाते हैं और चूहे पर बैठकर घूमते हैं।"
            en: "Kind Ganesha has one tusk and four arms. He has a red mark on his forehead, and he rides on a little mouse!"
        words: |
          एकदंत | एक दाँत वाले | one-tusked
          दयावंत | दयालु | merciful
          चार | चार | four
          भुजा | भुजाएँ | arms
          धारी | धारण करने वाले | having
          माथे | माथे पर | on the forehead
          सिंदूर | सिंदूर | vermilion
          सोहे | शोभा देता है | looks lovely
          मूसे की | चूहे की | of a mouse
          सवारी | सवारी | mount
      - original: |
          पान चढ़े फूल चढ़े और चढ़े मेवा।
          लड्डुअन का भोग लगे संत करें सेवा॥
        transliteration: |
          Paan chadhe phool chadhe aur chadhe meva
          Ladduan ka bhog lage sant karen seva
        translations:
          simple:
            hi: "आपको पान, फूल और मेवा चढ़ाए जाते हैं। लड्डुओं का भोग लगता है और संत आपकी सेवा करते हैं।"
            en: "Betel leaves, flowers and dried fruits are offered to you. Laddus are set before you as your meal, and saints wait upon you."
          kids:
            hi: "हम गणेश जी को पान, फूल और काजू-किशमिश देते हैं। उन्हें लड्डू बहुत पसंद हैं! अच्छे लोग उनकी सेवा करते हैं।"
            en: "We give Ganesha leaves, flowers, nuts and raisins. He loves sweet, round laddus! Good people look after him."
        words: |
          पान | पान | betel leaf
          चढ़े | चढ़ता है | is offered
          फूल | फूल | flowers
          चढ़े | चढ़ते हैं | are offered
          और | और | and
          चढ़े | चढ़ता है | is offered
          मेवा | मेवा | dried fruit
          लड्डुअन का | लड्डुओं का | of laddus
          भोग | नैवेद्य | food offering
          लगे | लगता है | is served
          संत | संत | saints
          करें | करते हैं | do
          सेवा | सेवा | service
      - original: |
          अंधन को आँख देत कोढ़िन को काया।
          बाँझन को पुत्र देत निर्धन को माया॥
        transliteration: |
          Andhan ko aankh det kodhin ko kaya
          Banjhan ko putra det nirdhan ko maya
        translations:
          simple:
            hi: "भक्त गाते हैं कि आप नेत्रहीनों को आँखें, कुष्ठ रोगियों को स्वस्थ शरीर, निःसंतान को पुत्र और निर्धन को धन देते हैं।"
            en: "Devotees sing that you give sight to the blind, a sound body to those with leprosy, a son to the childless and wealth to the poor."
          kids:
            hi: "कोई बीमार हो, उदास हो या ग़रीब हो, गणेश जी सबका ध्यान रखते हैं।"
            en: "Ganesha cares for everyone who is ill, or sad, or does not have enough."
        words: |
          अंधन को | नेत्रहीनों को | to the blind
          आँख | आँखें | sight
          देत | देते हैं | gives
          कोढ़िन को | कुष्ठ रोगियों को | to those with leprosy
          काया | स्वस्थ शरीर | a sound body
          बाँझन को | निःसंतान को | to the childless
          पुत्र | पुत्र | a son
          देत | देते हैं | gives
          निर्धन को | ग़रीब को | to the poor
          माया | धन | wealth
      - original: |
          सूर श्याम शरण आए सफल कीजे सेवा।
          माता जाकी पार्वती पिता महादेवा॥
        transliteration: |
          Soor Shyam sharan aaye saphal keeje seva
          Mata jaki Parvati pita Mahadeva
        translations:
          simple:
            hi: "कवि सूर श्याम आपकी शरण में आए हैं। हे पार्वती और महादेव के पुत्र, यह सेवा सफल कीजिए।"
            en: "The poet Sur Shyam has come to you for shelter. Son of Parvati and Mahadeva, let this service bear fruit."
          kids:
            hi: "पार्वती माँ और शिव जी के प्यारे गणेश जी, हम आपके पास आए हैं। हमारी पूजा से खुश हो जाइए।"
            en: "Dear Ganesha, son of Parvati and Shiva, we have come to you. We hope our prayer makes you happy."
        words: |
          सूर श्याम | कवि का नाम | Sur Shyam, the poet
          शरण | शरण में | for shelter
          आए | आए हैं | has come
          सफल | सफल | fruitful
          कीजे | कीजिए | please make
          सेवा | सेवा | service
          माता | माँ | mother
          जाकी | जिनकी | whose
          पार्वती | पार्वती जी | Parvati
          पिता | पिता | father
          महादेवा | शिव जी | Shiva
      - original: |
          दीनन की लाज रखो शंभु सुतकारी।
          कामना को पूर्ण करो जाऊँ बलिहारी॥
        transliteration: |
          Deenan ki laaj rakho Shambhu sutkari
          Kamna ko poorn karo jaun balihari
        translations:
          simple:
            hi: "हे शंभु के पुत्र, दीन-दुखियों की लाज रखिए। मेरी कामना पूरी कीजिए; मैं आप पर बलिहारी जाऊँ।"
            en: "Son of Shambhu, guard the honour of the humble. Fulfil my heart’s wish; I give myself to you."
          kids:
            hi: "शिव जी के बेटे गणेश जी, जिन्हें मदद चाहिए उनकी मदद कीजिए। हमारी बात भी सुनिए। हम आपसे बहुत प्यार करते हैं।"
            en: "Ganesha, Shiva’s son, please help everyone who needs you, and hear our wishes too. We love you very much."
        words: |
          दीनन की | दीनों की | of the humble
          लाज | मान | honour
          रखो | रखिए | guard
          शंभु | शिव जी के | Shiva’s
          सुतकारी | हे पुत्र | O son
          कामना को | इच्छा को | wish
          पूर्ण करो | पूरी कीजिए | fulfil
          जाऊँ बलिहारी | न्योछावर होऊँ | I give myself to you
