title: { hi: "श्री विंध्येश्वरी जी की आरती", en: "Vindhyeshwari Aarti" }
aliases: ["sun meri devi parvat vasini", "vindhyavasini aarti", "vindheshwari aarti", "jwala ji aarti", "सुन मेरी देवी पर्वतवासिनी"]
category: aarti
deity: durga
language: hi
introduction:
  hi: "पर्वत पर बसने वाली देवी की यह लोक-आरती विंध्याचल की माँ विंध्यवासिनी और काँगड़ा की ज्वाला जी, दोनों के लिए गाई जाती है। इसमें ध्यानू भगत और बादशाह अकबर की लोककथा का स्मरण है। इसे नवरात्रि, माता की चौकी और जागरण में गाते हैं।"
  en: "This folk aarti (lamp song) of the goddess who lives on the mountain is sung both to Vindhyavasini of Vindhyachal and to Jwala of Kangra. It recalls the legend of her devotee Dhyanu and the emperor Akbar. It is sung during Navratri and at vigils for the Mother."
provenance:
  editions: [gitapress-aarti-sangrah, sanskritdocuments-chalisa]
  match: all
  note:
    hi: "गीता प्रेस में यह ज्वाला जी की आरती के नाम से है। लोकगीत होने से इसके कुछ शब्द दोनों संस्करणों में और घर-घर में अलग मिलते हैं।"
    en: "Gita Press gives this as the aarti of Jwala. As it is a folk song, a few words differ between the two editions and from family to family."
chapters:
  - verses:
      - label: refrain
        original: |
          सुन मेरी देवी पर्वतवासिनी।
          कोई तेरा पार न पाया॥
        transliteration: |
          Sun meri devi parvatvasini
          Koi tera paar na paya
        translations:
          simple:
            hi: "हे पर्वत पर बसने वाली मेरी देवी, सुनिए। आपकी महिमा का पार किसी ने नहीं पाया।"
            en: "Hear me, my goddess of the mountain. No one has found the limit of your greatness."
        words: |
          सुन | सुनिए | hear
          मेरी | मेरी | my
          देवी | देवी | goddess
          पर्वतवासिनी | पर्वत पर बसने वाली | mountain dweller
          कोई | किसी ने | anyone
          तेरा | आपका | your
          पार | अंत | limit
          न पाया | नहीं पाया | has not found
      - original: |
          पान सुपारी ध्वजा नारियल।
          ले तेरी भेंट चढ़ाया॥
        transliteration: |
          Paan supari dhwaja nariyal
          Le teri bhent chadhaya
        translations:
          simple:
            hi: "मैंने पान, सुपारी, ध्वजा और नारियल लाकर आपको भेंट चढ़ाए हैं।"
            en: "I have brought betel leaf, betel nut, a flag and a coconut, and offered them to you."
        words: |
          पान | पान | betel leaf
          सुपारी | सुपारी | betel nut
          ध्वजा | झंडा | flag
          नारियल | नारियल | coconut
          ले | लेकर | bringing
          तेरी | आपकी | your
          भेंट | भेंट | gift
          चढ़ाया | चढ़ाई | offered
      - original: |
          सुवा चोली तेरे अंग विराजै।
          केसर तिलक लगाया॥
        transliteration: |
          Suva choli tere ang virajai
          Kesar tilak lagaya
        translations:
          simple:
            hi: "आपके अंग पर सुर्ख़ लाल चोली सजी है और माथे पर केसर का तिलक लगा है।"
            en: "A bright red bodice adorns you, and a mark of saffron is on your brow."
        words: |
          सुवा | सूहा, चटख लाल | bright red
          चोली | चोली | bodice
          तेरे | आपके | your
          अंग | अंग पर | on the body
          विराजै | सजी है | adorns
          केसर | केसर का | saffron
          तिलक | तिलक | brow mark
          लगाया | लगाया | is applied
      - original: |
          नंगे पग अकबर आया।
          सोने का छत्र चढ़ाया॥
        transliteration: |
          Nange pag Akbar aaya
          Sone ka chhatra chadhaya
        translations:
          simple:
            hi: "बादशाह अकबर नंगे पाँव आपके दरबार में आया और उसने सोने का छत्र चढ़ाया।"
            en: "The emperor Akbar came to you barefoot and offered a parasol of gold."
        words: |
          नंगे | नंगे | bare
          पग | पाँव | feet
          अकबर | बादशाह अकबर | the emperor Akbar
          आया | आया | came
          सोने का | सोने का | golden
          छत्र | छत्र | parasol
          चढ़ाया | चढ़ाया | offered
      - original: |
          ऊँचे पर्वत बन्यो देवालय।
          नीचे शहर बसाया॥
        transliteration: |
          Oonche parvat banyo devalay
          Neeche shahar basaya
        translations:
          simple:
            hi: "ऊँचे पर्वत पर आपका मंदिर बना है और नीचे आपने नगर बसाया है।"
            en: "Your temple stands high on the mountain, and below it you have settled a town."
        words: |
          ऊँचे | ऊँचे | high
          पर्वत | पर्वत पर | on the mountain
          बन्यो | बना है | is built
          देवालय | मंदिर | temple
          नीचे | नीचे | below
          शहर | नगर | town
          बसाया | बसाया | settled
      - original: |
          सतयुग त्रेता द्वापर मध्ये।
          कलियुग राज सवाया॥
        transliteration: |
          Satyug Treta Dwapar madhye
          Kaliyug raj savaya
        translations:
          simple:
            hi: "सतयुग, त्रेता और द्वापर में आपका राज रहा, और कलियुग में वह और भी बढ़कर है।"
            en: "You reigned through the three earlier ages, Satya, Treta and Dwapara, and in this Kali age your rule is greater still."
        words: |
          सतयुग | सतयुग | the first age
          त्रेता | त्रेता | the second age
          द्वापर | द्वापर | the third age
          मध्ये | में | during
          कलियुग | कलियुग में | in the present age
          राज | राज | rule
          सवाया | और बढ़कर | greater still
      - original: |
          धूप दीप नैवेद्य आरती।
          मोहन भोग लगाया॥
        transliteration: |
          Dhoop deep naivedya aarti
          Mohan bhog lagaya
        translations:
          simple:
            hi: "धूप, दीप, नैवेद्य और आरती से आपकी पूजा करके हलवे का भोग लगाया है।"
            en: "We have worshipped you with incense, lamp, food and aarti, and served you sweet halwa."
        words: |
          धूप | धूप | incense
          दीप | दीपक | lamp
          नैवेद्य | नैवेद्य | food offering
          आरती | आरती | aarti
          मोहन भोग | हलवा | sweet halwa
          लगाया | अर्पित किया | served
      - original: |
          ध्यानू भगत मैया तेरे गुण गाया।
          मनवांछित फल पाया॥
        transliteration: |
          Dhyanu bhagat maiya tere gun gaya
          Manvanchhit phal paya
        translations:
          simple:
            hi: "हे मैया, ध्यानू भगत ने आपके गुण गाए और मनचाहा फल पाया।"
            en: "Mother, your devotee Dhyanu sang your praises and received his heart’s desire."
        words: |
          ध्यानू | ध्यानू | Dhyanu
          भगत | भक्त ने | the devotee
          मैया | हे माँ | O Mother
          तेरे | आपके | your
          गुण | गुण | praises
          गाया | गाए | sang
          मनवांछित | मनचाहा | heart’s desired
          फल | फल | reward
          पाया | पाया | received
