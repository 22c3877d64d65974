title: { hi: "श्री शिव जी की आरती", en: "Shiv Aarti" }
aliases: ["om jai shiv omkara", "jai shiv onkara", "shiva aarti", "shankar ji ki aarti", "mahadev aarti", "ॐ जय शिव ओंकारा"]
category: aarti
deity: shiva
language: hi
author: { hi: "स्वामी शिवानंद", en: "Swami Shivanand" }
introduction:
  hi: "इस आरती में ब्रह्मा, विष्णु और शिव को एक ही ओंकार के तीन रूप मानकर उनके मुख, वाहन और आयुध साथ-साथ गिनाए गए हैं। अंतिम पद में कवि का नाम शिवानंद स्वामी आता है। इसे सोमवार, प्रदोष, सावन और महाशिवरात्रि में तथा अभिषेक के बाद गाते हैं।"
  en: "This aarti (lamp song) sees Brahma, Vishnu and Shiva as three forms of the one Om, naming their faces, mounts and emblems side by side. The last stanza names the poet as Shivanand Swami. It is sung on Mondays, through the month of Sawan, at Maha Shivaratri and after bathing the Shiva linga."
provenance:
  editions: [gitapress-aarti-sangrah, sanskritdocuments-chalisa]
  match: all
  note:
    hi: "इस आरती के कई पाठ प्रचलित हैं। ‘काशी में विश्वनाथ’ वाला पद और ‘चंदन मृगमद’ वाली पंक्ति केवल संस्कृत डॉक्यूमेंट्स के कम भरोसेमंद पाठ में मिले। ‘कर के मध्य’ वाले पद के शब्द दोनों संस्करणों में कुछ अलग हैं। कुछ परिवार इसमें और पद भी जोड़ते हैं।"
    en: "Several versions of this aarti are sung. The stanza ‘Kashi mein Vishwanath’ and the line ‘Chandan mrigmad’ were found only in the less reliable Sanskrit Documents copy. Both editions word the stanza ‘Kar ke madhya’ somewhat differently. Some families add further stanzas."
chapters:
  - verses:
      - label: refrain
        original: |
          ॐ जय शिव ओंकारा, स्वामी जय शिव ओंकारा।
          ब्रह्मा विष्णु सदाशिव, अर्द्धांगी धारा॥
        transliteration: |
          Om jai Shiv Omkara, swami jai Shiv Omkara
          Brahma Vishnu Sadashiv, arddhangi dhara
        translations:
          simple:
            hi: "हे ओंकार-स्वरूप स्वामी शिव, आपकी जय हो। आप ही ब्रह्मा, विष्णु और सदाशिव हैं, और आधे अंग में शक्ति को धारण करते हैं।"
            en: "Victory to you, Lord Shiva, who are the sacred sound Om. You are Brahma, Vishnu and the eternal Shiva, and you bear the Goddess as half of yourself."
        words: |
          ॐ | प्रणव | Om
          जय | जय हो | victory to
          शिव | शिव जी | Shiva
          ओंकारा | ओंकार-स्वरूप | who is Om
          स्वामी | हे स्वामी | O master
          जय | जय हो | victory to
          शिव | शिव जी | Shiva
          ओंकारा | ओंकार-स्वरूप | who is Om
          ब्रह्मा | ब्रह्मा | Brahma
          विष्णु | विष्णु | Vishnu
          सदाशिव | सदाशिव | the eternal Shiva
          अर्द्धांगी | अर्धांगिनी को | the consort, his half
          धारा | धारण किया | bears
      - original: |
          एकानन चतुरानन, पंचानन राजे।
          हंसासन गरुड़ासन, वृषवाहन साजे॥
        transliteration: |
          Ekanan chaturanan, panchanan raje
          Hansasan garudasan, vrishvahan saje
        translations:
          simple:
            hi: "विष्णु रूप में आपका एक मुख, ब्रह्मा रूप में चार और शिव रूप में पाँच मुख हैं। हंस, गरुड़ और बैल आपकी सवारियाँ हैं।"
            en: "You shine with one face as Vishnu, four as Brahma and five as Shiva. The swan, the eagle Garuda and the bull are your mounts."
        words: |
          एकानन | एक मुख वाले | one-faced
          चतुरानन | चार मुख वाले | four-faced
          पंचानन | पाँच मुख वाले | five-faced
          राजे | शोभा पाते हैं | you shine
          हंसासन | हंस पर बैठे | seated on the swan
          गरुड़ासन | गरुड़ पर बैठे | seated on Garuda
          वृषवाहन | बैल पर सवार | riding the bull
          साजे | सजते हैं | you look splendid
      - original: |
          दो भुज चार चतुर्भुज, दशभुज अति सोहे।
          तीनों रूप निरखते, त्रिभुवन जन मोहे॥
        transliteration: |
          Do bhuj char chaturbhuj, dashbhuj ati sohe
          Teenon roop nirakhte, tribhuvan jan mohe
        translations:
          simple:
            hi: "दो, चार और दस भुजाओं वाले आपके रूप बहुत सुंदर हैं। इन तीनों रूपों को देखकर तीनों लोकों के जन मोहित हो जाते हैं।"
            en: "With two arms, with four and with ten, you are most beautiful. Gazing on these three forms, the people of the three worlds are enchanted."
        words: |
          दो भुज | दो भुजाएँ | two arms
          चार | चार | four
          चतुर्भुज | चार भुजाओं वाले | four-armed
          दशभुज | दस भुजाओं वाले | ten-armed
          अति | बहुत | most
          सोहे | सुंदर लगते हैं | look beautiful
          तीनों | तीनों | all three
          रूप | रूप | forms
          निरखते | देखते हुए | gazing on
          त्रिभुवन | तीनों लोकों के | of the three worlds
          जन | लोग | people
          मोहे | मोहित होते हैं | are enchanted
      - original: |
          अक्षमाला वनमाला, मुंडमाला धारी।
          चंदन मृगमद सोहे, भाले शशिधारी॥
        transliteration: |
          Akshamala vanmala, mundmala dhari
          Chandan mrigmad sohe, bhale shashidhari
        translations:
          simple:
            hi: "आप जपमाला, वनमाला और मुंडमाला धारण करते हैं। चंदन और कस्तूरी आप पर सजते हैं और माथे पर चंद्रमा है।"
            en: "You wear prayer beads, a garland of forest flowers and a garland of skulls. Sandalwood and musk adorn you, and you bear the moon on your brow."
        words: |
          अक्षमाला | जपमाला | prayer beads
          वनमाला | वनफूलों की माला | forest garland
          मुंडमाला | मुंडों की माला | garland of skulls
          धारी | धारण करने वाले | wearing
          चंदन | चंदन | sandalwood
          मृगमद | कस्तूरी | musk
          सोहे | सजते हैं | adorn
          भाले | माथे पर | on the brow
          शशिधारी | चंद्रमा धारण किए | bearing the moon
      - original: |
          श्वेतांबर पीतांबर, बाघंबर अंगे।
          सनकादिक गरुड़ादिक, भूतादिक संगे॥
        transliteration: |
          Shwetambar peetambar, baghambar ange
          Sanakadik Garudadik, bhootadik sange
        translations:
          simple:
            hi: "आपके अंगों पर सफ़ेद वस्त्र, पीला वस्त्र और बाघ की खाल है। सनक आदि ऋषि, गरुड़ आदि पार्षद और भूतगण आपके साथ रहते हैं।"
            en: "You are dressed in white, in yellow and in tiger skin. Sanaka and the sages, Garuda and his companions, and the hosts of spirits attend you."
        words: |
          श्वेतांबर | सफ़ेद वस्त्र | white robe
          पीतांबर | पीला वस्त्र | yellow robe
          बाघंबर | बाघ की खाल | tiger skin
          अंगे | शरीर पर | on the body
          सनकादिक | सनक आदि ऋषि | Sanaka and others
          गरुड़ादिक | गरुड़ आदि | Garuda and others
          भूतादिक | भूत आदि गण | spirits and others
          संगे | साथ में | in company
      - original: |
          कर के मध्य कमंडलु, चक्र त्रिशूल धर्ता।
          जगकर्ता जगहर्ता, जग पालनकर्ता॥
        transliteration: |
          Kar ke madhya kamandalu, chakra trishool dharta
          Jagkarta jagharta, jag palankarta
        translations:
          simple:
            hi: "आप हाथों में कमंडल, चक्र और त्रिशूल धारण करते हैं। आप ही जगत को रचते, समेटते और पालते हैं।"
            en: "In your hands you hold the water pot, the discus and the trident. You create the world, withdraw it and sustain it."
        words: |
          कर के मध्य | हाथ में | in the hand
          कमंडलु | कमंडल | water pot
          चक्र | चक्र | discus
          त्रिशूल | त्रिशूल | trident
          धर्ता | धारण करने वाले | holder
          जगकर्ता | जगत के रचयिता | maker of the world
          जगहर्ता | जगत के संहारक | ender of the world
          जग | जगत के | the world’s
          पालनकर्ता | पालक | sustainer
      - original: |
          ब्रह्मा विष्णु सदाशिव, जानत अविवेका।
          प्रणवाक्षर में शोभित, ये तीनों एका॥
        transliteration: |
          Brahma Vishnu Sadashiv, janat aviveka
          Pranavakshar mein shobhit, ye teenon eka
        translations:
          simple:
            hi: "अविवेकी लोग ब्रह्मा, विष्णु और सदाशिव को अलग-अलग जानते हैं। ओंकार में शोभित ये तीनों एक ही हैं।"
            en: "Only the undiscerning take Brahma, Vishnu and Shiva to be separate. Shining within the syllable Om, the three are one."
        words: |
          ब्रह्मा | ब्रह्मा | Brahma
          विष्णु | विष्णु | Vishnu
          सदाशिव | सदाशिव | Shiva
          जानत | अलग जानते हैं | see as separate
          अविवेका | अविवेकी | the undiscerning
          प्रणवाक्षर में | ॐ अक्षर में | in the syllable Om
          शोभित | शोभित | shining
          ये | ये | these
          तीनों | तीनों | three
          एका | एक हैं | are one
      - original: |
          काशी में विश्वनाथ विराजत, नंदी ब्रह्मचारी।
          नित उठि भोग लगावत, महिमा अति भारी॥
        transliteration: |
          Kashi mein Vishwanath virajat, Nandi brahmachari
          Nit uthi bhog lagavat, mahima ati bhari
        translations:
          simple:
            hi: "काशी में आप विश्वनाथ रूप में ब्रह्मचारी नंदी के साथ विराजते हैं। भक्त रोज़ उठकर आपको भोग लगाते हैं; आपकी महिमा बहुत बड़ी है।"
            en: "In Kashi you reign as Vishwanath, Lord of all, with the celibate Nandi. Devotees rise each day to offer you food, and your glory is very great."
        words: |
          काशी में | काशी में | in Kashi
          विश्वनाथ | विश्व के स्वामी | Lord of all
          विराजत | विराजते हैं | reigns
          नंदी | नंदी | Nandi, the bull
          ब्रह्मचारी | ब्रह्मचारी | celibate
          नित | रोज़ | daily
          उठि | उठकर | rising
          भोग लगावत | भोग लगाते हैं | they offer food
          महिमा | महिमा | glory
          अति | बहुत | very
          भारी | बड़ी | great
      - original: |
          त्रिगुण स्वामी की आरती, जो कोई नर गावे।
          कहत शिवानंद स्वामी, मनवांछित फल पावे॥
        transliteration: |
          Trigun swami ki aarti, jo koi nar gave
          Kahat Shivanand swami, manvanchhit phal pave
        translations:
          simple:
            hi: "शिवानंद स्वामी कहते हैं कि जो कोई तीनों गुणों के स्वामी की यह आरती गाता है, वह मनचाहा फल पाता है।"
            en: "Whoever sings this aarti of the Lord of nature’s three qualities, says Shivanand Swami, gains the heart’s desire."
        words: |
          त्रिगुण | तीनों गुणों के | of the three qualities
          स्वामी की | स्वामी की | the Lord’s
          आरती | आरती | aarti
          जो कोई | जो भी | whichever
          नर | मनुष्य | person
          गावे | गाता है | sings
          कहत | कहते हैं | says
          शिवानंद स्वामी | कवि शिवानंद | Shivanand, the poet
          मनवांछित | मनचाहा | heart’s desired
          फल | फल | reward
          पावे | पाता है | gains
