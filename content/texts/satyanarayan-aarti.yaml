title: { hi: "श्री सत्यनारायण जी की आरती", en: "Satyanarayan Aarti" }
aliases: ["jai lakshmi ramana", "om jai laxmi ramna", "satyanarayan swami aarti", "satyanarayan ji ki aarti", "जय लक्ष्मी रमणा"]
category: aarti
deity: vishnu
language: hi
introduction:
  hi: "यह सत्य-स्वरूप भगवान विष्णु की पारंपरिक आरती है, जिसमें व्रतकथा के निर्धन ब्राह्मण, लकड़हारे, राजा और व्यापारी का स्मरण है। इसे सत्यनारायण कथा पूरी होने पर, प्रसाद बाँटने से पहले गाते हैं, विशेषकर पूर्णिमा को।"
  en: "This traditional aarti (lamp song) of Satyanarayan, Vishnu as the Lord of truth, recalls the poor brahmin, the woodcutter, the king and the merchant of his story. It is sung when the Satyanarayan Katha ends, before the blessed food is shared, especially on full-moon days."
provenance:
  editions: [gitapress-aarti-sangrah, gitapress-satyanarayana-katha, gitapress-nitya-karma-puja-prakash]
  match: all
chapters:
  - verses:
      - label: refrain
        original: |
          जय लक्ष्मीरमणा, श्री लक्ष्मीरमणा।
          सत्यनारायण स्वामी, जन पातक हरणा॥
        transliteration: |
          Jai Lakshmiramana, Shri Lakshmiramana
          Satyanarayan swami, jan patak harana
        translations:
          simple:
            hi: "हे लक्ष्मी जी के प्रियतम, आपकी जय हो। हे सत्यनारायण स्वामी, आप भक्तों के पाप हरते हैं।"
            en: "Victory to you, beloved of Lakshmi. Lord Satyanarayan, you take away your people’s sins."
        words: |
          जय | जय हो | victory to
          लक्ष्मीरमणा | लक्ष्मी के प्रियतम | Lakshmi’s beloved
          श्री | श्री | revered
          लक्ष्मीरमणा | लक्ष्मी के प्रियतम | Lakshmi’s beloved
          सत्यनारायण | सत्य-स्वरूप नारायण | Narayana, who is truth
          स्वामी | स्वामी | Lord
          जन | भक्तों के | people’s
          पातक | पाप | sins
          हरणा | हरने वाले | remover
      - original: |
          रत्न जटित सिंहासन, अद्भुत छवि राजै।
          नारद करत निराजन, घंटा ध्वनि बाजै॥
        transliteration: |
          Ratna jatit sinhasan, adbhut chhavi rajai
          Narad karat nirajan, ghanta dhwani bajai
        translations:
          simple:
            hi: "रत्नजड़े सिंहासन पर आपकी अद्भुत छवि विराजती है। नारद जी आरती करते हैं और घंटे की ध्वनि गूँजती है।"
            en: "Your wondrous form shines on a throne set with jewels. Narada waves the lamp as the bells ring out."
        words: |
          रत्न | रत्नों से | with jewels
          जटित | जड़ा | set
          सिंहासन | सिंहासन | throne
          अद्भुत | अनोखी | wondrous
          छवि | छवि | form
          राजै | विराजती है | shines
          नारद | नारद जी | Narada
          करत | करते हैं | performs
          निराजन | आरती | waving of the lamp
          घंटा | घंटे की | the bell’s
          ध्वनि | आवाज़ | sound
          बाजै | गूँजती है | rings
      - original: |
          प्रकट भए कलि कारण, द्विज को दरस दियो।
          बूढ़ो ब्राह्मण बनकर, कंचन महल कियो॥
        transliteration: |
          Prakat bhaye Kali kaaran, dwij ko daras diyo
          Boodho brahman bankar, kanchan mahal kiyo
        translations:
          simple:
            hi: "आप कलियुग के लोगों के लिए प्रकट हुए। बूढ़े ब्राह्मण का रूप धरकर आपने निर्धन ब्राह्मण को दर्शन दिया और उसका घर सोने का महल बना दिया।"
            en: "You appeared for the sake of this troubled Kali age. In the guise of an old brahmin you showed yourself to a poor one, and made his home a golden palace."
        words: |
          प्रकट भए | प्रकट हुए | appeared
          कलि | कलियुग के | the Kali age
          कारण | लिए | for the sake of
          द्विज को | ब्राह्मण को | to a brahmin
          दरस दियो | दर्शन दिया | showed yourself
          बूढ़ो | बूढ़ा | old
          ब्राह्मण | ब्राह्मण | brahmin
          बनकर | बनकर | becoming
          कंचन | सोने का | golden
          महल | महल | palace
          कियो | बनाया | made
      - original: |
          दुर्बल भील कठारो, जिन पर कृपा करी।
          चंद्रचूड़ एक राजा, जिनकी विपति हरी॥
        transliteration: |
          Durbal Bheel katharo, jin par kripa kari
          Chandrachood ek raja, jinki vipati hari
        translations:
          simple:
            hi: "आपने दुर्बल भील लकड़हारे पर कृपा की और चंद्रचूड़ नाम के राजा की विपत्ति हर ली।"
            en: "You showed your grace to a frail woodcutter of the Bhil people, and lifted the misfortune of a king named Chandrachuda."
        words: |
          दुर्बल | कमज़ोर | frail
          भील | भील | of the Bhil people
          कठारो | लकड़हारा | woodcutter
          जिन पर | जिन पर | on whom
          कृपा करी | कृपा की | you showed grace
          चंद्रचूड़ | चंद्रचूड़ | Chandrachuda
          एक | एक | a
          राजा | राजा | king
          जिनकी | जिनकी | whose
          विपति | विपत्ति | misfortune
          हरी | हर ली | you lifted
      - original: |
          वैश्य मनोरथ पायो, श्रद्धा तज दीन्हीं।
          सो फल भोग्यो प्रभुजी, फिर अस्तुति कीन्हीं॥
        transliteration: |
          Vaishya manorath payo, shraddha taj deenhi
          So phal bhogyo prabhuji, phir astuti keenhi
        translations:
          simple:
            hi: "व्यापारी की कामना पूरी हुई, तो उसने श्रद्धा छोड़ दी। हे प्रभु, उसने इसका फल भोगा और फिर आपकी स्तुति की।"
            en: "The merchant got his wish and then gave up his faith. He suffered the result, Lord, and turned to praise you again."
        words: |
          वैश्य | व्यापारी ने | the merchant
          मनोरथ | मनचाहा | his wish
          पायो | पाया | got
          श्रद्धा | श्रद्धा | faith
          तज दीन्हीं | छोड़ दी | gave up
          सो | उसका | its
          फल | फल | result
          भोग्यो | भोगा | suffered
          प्रभुजी | हे प्रभु | O Lord
          फिर | फिर | again
          अस्तुति | स्तुति | praise
          कीन्हीं | की | offered
      - original: |
          भाव भक्ति के कारण, छिन छिन रूप धर्यो।
          श्रद्धा धारण कीनी, तिनको काज सर्यो॥
        transliteration: |
          Bhav bhakti ke kaaran, chhin chhin roop dharyo
          Shraddha dharan keeni, tinko kaj saryo
        translations:
          simple:
            hi: "भक्तों के भाव और भक्ति के कारण आपने पल-पल नए रूप धरे। जिन्होंने श्रद्धा रखी, उनका काम बन गया।"
            en: "Moved by love and devotion, you took one form after another. Those who held to their faith saw their work succeed."
        words: |
          भाव | प्रेम | love
          भक्ति के | भक्ति के | of devotion
          कारण | कारण | because
          छिन छिन | पल-पल | moment by moment
          रूप | रूप | forms
          धर्यो | धारण किए | took
          श्रद्धा | श्रद्धा | faith
          धारण कीनी | रखी | held
          तिनको | उनका | their
          काज | काम | work
          सर्यो | बन गया | succeeded
      - original: |
          ग्वाल बाल संग राजा, वन में भक्ति करी।
          मनवांछित फल दीन्हों, दीनदयालु हरी॥
        transliteration: |
          Gwal baal sang raja, van mein bhakti kari
          Manvanchhit phal deenhon, deendayalu Hari
        translations:
          simple:
            hi: "राजा ने वन में ग्वाल-बालों के साथ आपकी भक्ति की, और हे दीनदयालु हरि, आपने उसे मनचाहा फल दिया।"
            en: "The king worshipped you in the forest with the cowherd boys, and you, Hari, merciful to the humble, gave him his heart’s desire."
        words: |
          ग्वाल बाल | ग्वालों के बालक | cowherd boys
          संग | साथ | with
          राजा | राजा ने | the king
          वन में | वन में | in the forest
          भक्ति करी | भक्ति की | worshipped
          मनवांछित | मनचाहा | heart’s desired
          फल | फल | reward
          दीन्हों | दिया | gave
          दीनदयालु | दीनों पर दयालु | merciful to the humble
          हरी | श्री हरि ने | Hari
      - original: |
          चढ़त प्रसाद सवायो, कदली फल मेवा।
          धूप दीप तुलसी से, राजी सत्यदेवा॥
        transliteration: |
          Chadhat prasad savayo, kadli phal meva
          Dhoop deep tulsi se, raji Satyadeva
        translations:
          simple:
            hi: "आपको सवाया प्रसाद, केले और मेवा चढ़ते हैं। सत्यदेव धूप, दीप और तुलसी से ही प्रसन्न हो जाते हैं।"
            en: "Food is offered to you in a measure and a quarter, with bananas and dried fruit. The Lord of truth is content with incense, a lamp and tulsi (holy basil)."
        words: |
          चढ़त | चढ़ता है | is offered
          प्रसाद | प्रसाद | food offering
          सवायो | सवा के माप में | a measure and a quarter
          कदली फल | केला | bananas
          मेवा | मेवा | dried fruit
          धूप | धूप | incense
          दीप | दीपक | lamp
          तुलसी से | तुलसी से | with holy basil
          राजी | प्रसन्न | content
          सत्यदेवा | सत्यदेव | the Lord of truth
      - original: |
          श्री सत्यनारायण जी की आरती, जो कोई नर गावै।
          तन मन सुख संपति, मनवांछित फल पावै॥
        transliteration: |
          Shri Satyanarayan ji ki aarti, jo koi nar gavai
          Tan man sukh sampati, manvanchhit phal pavai
        translations:
          simple:
            hi: "जो कोई श्री सत्यनारायण जी की आरती गाता है, वह तन-मन का सुख, संपत्ति और मनचाहा फल पाता है।"
            en: "Whoever sings this aarti of Satyanarayan finds ease of body and mind, plenty and the heart’s desire."
        words: |
          श्री सत्यनारायण जी की | सत्यनारायण जी की | Satyanarayan’s
          आरती | आरती | aarti
          जो कोई | जो भी | whichever
          नर | मनुष्य | person
          गावै | गाता है | sings
          तन | शरीर | body
          मन | मन | mind
          सुख | सुख | ease
          संपति | संपत्ति | plenty
          मनवांछित | मनचाहा | heart’s desired
          फल | फल | reward
          पावै | पाता है | finds
