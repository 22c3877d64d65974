title: { hi: "अच्युताष्टकम्", en: "Achyutashtakam" }
aliases: ["achyutam keshavam rama narayanam", "achyutashtak", "achutam keshavam", "अच्युतं केशवं रामनारायणम्"]
category: stotram
deity: vishnu
author: { hi: "आदि शंकराचार्य (परंपरा के अनुसार)", en: "Adi Shankaracharya, by tradition" }
introduction:
  hi: "अच्युत का अर्थ है, जो कभी अपने स्वरूप से नहीं डिगते। इन आठ श्लोकों में विष्णु, राम और कृष्ण के नाम एक ही माला में पिरोए गए हैं। इसे नित्य पूजा में, एकादशी को और जन्माष्टमी पर गाते हैं।"
  en: "Achyuta, ‘the one who never falls’, is a name of Vishnu. These eight verses string the names of Vishnu, Rama and Krishna into a single garland. They are sung in daily worship, on Ekadashi (the eleventh lunar day) and on Janmashtami."
provenance:
  editions: [gitapress-stotra-ratnavali]
  match: all
chapters:
  - verses:
      - original: |
          अच्युतं केशवं रामनारायणं
          कृष्णदामोदरं वासुदेवं हरिम्।
          श्रीधरं माधवं गोपिकावल्लभं
          जानकीनायकं रामचन्द्रं भजे॥
        translations:
          simple:
            hi: "अच्युत, केशव, राम, नारायण, कृष्ण, दामोदर, वासुदेव, हरि, श्रीधर, माधव, गोपियों के प्रिय और जानकी जी के स्वामी रामचंद्र को मैं भजता हूँ।"
            en: "I worship Achyuta, Keshava, Rama, Narayana, Krishna, Damodara, Vasudeva, Hari, Shridhara and Madhava: the beloved of the milkmaids, and Ramachandra, lord of Janaki (Sita)."
        words: |
          अच्युतम् | कभी न डिगने वाले | the unfailing
          केशवम् | केशव | Keshava
          राम-नारायणम् | राम, नारायण | Rama, Narayana
          कृष्ण-दामोदरम् | कृष्ण, दामोदर | Krishna, Damodara
          वासुदेवम् | वसुदेव के पुत्र | Vasudeva’s son
          हरिम् | हरि | Hari
          श्री-धरम् | लक्ष्मी को धारण करने वाले | bearer of Lakshmi
          माधवम् | माधव | Madhava
          गोपिका-वल्लभम् | गोपियों के प्रिय | the milkmaids’ beloved
          जानकी-नायकम् | जानकी के स्वामी | Sita’s lord
          रामचन्द्रम् | रामचंद्र को | Ramachandra
          भजे | भजता हूँ | I worship
      - original: |
          अच्युतं केशवं सत्यभामाधवं
          माधवं श्रीधरं राधिकाराधितम्।
          इन्दिरामन्दिरं चेतसा सुन्दरं
          देवकीनन्दनं नन्दजं सन्दधे॥
        translations:
          simple:
            hi: "अच्युत, केशव, सत्यभामा के पति, माधव, श्रीधर, राधिका के आराध्य, लक्ष्मी के निवास, परम सुंदर देवकीनंदन और नंदलाल को मैं मन में धारण करता हूँ।"
            en: "I hold in my mind Achyuta, Keshava, Satyabhama’s husband, Madhava, Shridhara, whom Radha adores: the home of Lakshmi, the beautiful one, Devaki’s delight and Nanda’s son."
        words: |
          अच्युतम् | अच्युत | the unfailing
          केशवम् | केशव | Keshava
          सत्यभामा-धवम् | सत्यभामा के पति | Satyabhama’s husband
          माधवम् | माधव | Madhava
          श्री-धरम् | श्रीधर | bearer of Lakshmi
          राधिका-आराधितम् | राधिका के आराध्य | adored by Radha
          इन्दिरा-मन्दिरम् | लक्ष्मी के निवास | Lakshmi’s home
          चेतसा | मन से | with my mind
          सुन्दरम् | सुंदर | beautiful
          देवकी-नन्दनम् | देवकीनंदन | Devaki’s delight
          नन्द-जम् | नंदलाल को | Nanda’s son
          सन्दधे | धारण करता हूँ | I hold
      - original: |
          विष्णवे जिष्णवे शङ्खिने चक्रिणे
          रुक्मिणीरागिणे जानकीजानये।
          वल्लवीवल्लभायार्चितायात्मने
          कंसविध्वंसिने वंशिने ते नमः॥
        translations:
          simple:
            hi: "सर्वव्यापी, विजयी, शंख और चक्र धारण करने वाले, रुक्मिणी के प्रेमी, जानकी के पति, गोपियों के प्यारे, सबके पूज्य, सबकी आत्मा, कंस का अंत करने वाले और वंशी बजाने वाले आपको प्रणाम है।"
            en: "I bow to you, all-pervading and victorious, bearer of conch and discus, Rukmini’s lover and Sita’s husband, darling of the milkmaids, the worshipped one, the Self, the destroyer of Kamsa, the flute player."
        words: |
          विष्णवे | सर्वव्यापी | all-pervading
          जिष्णवे | विजयी | victorious
          शङ्खिने | शंखधारी | bearing the conch
          चक्रिणे | चक्रधारी | bearing the discus
          रुक्मिणी-रागिणे | रुक्मिणी के प्रेमी | Rukmini’s lover
          जानकी-जानये | जानकी के पति | Sita’s husband
          वल्लवी-वल्लभाय | गोपियों के प्यारे | the milkmaids’ darling
          अर्चिताय | पूजित | worshipped
          आत्मने | आत्मा | the Self
          कंस-विध्वंसिने | कंस के नाशक | destroyer of Kamsa
          वंशिने | वंशीधर | the flute player
          ते | आपको | to you
          नमः | प्रणाम | salutation
      - original: |
          कृष्ण गोविन्द हे राम नारायण
          श्रीपते वासुदेवाजित श्रीनिधे।
          अच्युतानन्त हे माधवाधोक्षज
          द्वारकानायक द्रौपदीरक्षक॥
        translations:
          simple:
            hi: "हे कृष्ण, हे गोविंद, हे राम, हे नारायण! हे लक्ष्मीपति, वासुदेव, अजेय, शोभा के भंडार! हे अच्युत, अनंत, माधव, इंद्रियों से परे प्रभु! हे द्वारकानाथ, हे द्रौपदी के रक्षक!"
            en: "Krishna, Govinda, Rama, Narayana! Lord of Lakshmi, Vasudeva, unconquered one, treasury of splendour! Unfailing, endless Madhava, beyond the senses! Lord of Dwarka, protector of Draupadi!"
        words: |
          कृष्ण | हे कृष्ण | O Krishna
          गोविन्द | हे गोविंद | O Govinda
          हे राम | हे राम | O Rama
          नारायण | हे नारायण | O Narayana
          श्री-पते | हे लक्ष्मीपति | O lord of Lakshmi
          वासुदेव | हे वासुदेव | O Vasudeva
          अजित | हे अजेय | O unconquered
          श्री-निधे | हे शोभा के भंडार | O treasury of splendour
          अच्युत | हे अच्युत | O unfailing
          अनन्त | हे अनंत | O endless
          हे माधव | हे माधव | O Madhava
          अधोक्षज | इंद्रियों से परे | beyond the senses
          द्वारका-नायक | हे द्वारकानाथ | O lord of Dwarka
          द्रौपदी-रक्षक | हे द्रौपदी के रक्षक | O Draupadi’s protector
      - original: |
          राक्षसक्षोभितः सीतया शोभितो
          दण्डकारण्यभूपुण्यताकारणः।
          लक्ष्मणेनान्वितो वानरैः सेवितो
          ऽगस्त्यसम्पूजितो राघवः पातु माम्॥
        translations:
          simple:
            hi: "जो राक्षसों पर कुपित हुए, सीता जी से शोभित हैं, जिन्होंने दंडक वन की भूमि को पवित्र किया, लक्ष्मण जिनके साथ हैं, वानर जिनकी सेवा करते हैं और अगस्त्य जी ने जिन्हें पूजा, वे राघव मेरी रक्षा करें।"
            en: "Roused by the demons and graced by Sita, he made the ground of the Dandaka forest holy. Lakshmana goes with him, the monkeys serve him and Agastya worships him. May that Rama protect me."
        words: |
          राक्षस-क्षोभितः | राक्षसों पर कुपित | roused by demons
          सीतया | सीता जी से | by Sita
          शोभितः | शोभित | graced
          दण्डक-अरण्य-भू | दंडक वन की भूमि की | the Dandaka forest’s ground
          पुण्यता-कारणः | पवित्रता के कारण | making holy
          लक्ष्मणेन | लक्ष्मण के | by Lakshmana
          अन्वितः | साथ | accompanied
          वानरैः | वानरों से | by the monkeys
          सेवितः | सेवित | served
          अगस्त्य-सम्पूजितः | अगस्त्य से पूजित | worshipped by Agastya
          राघवः | श्रीराम | Rama
          पातु | रक्षा करें | may protect
          माम् | मेरी | me
      - original: |
          धेनुकारिष्टकानिष्टकृद् द्वेषिहा
          केशिहा कंसहृद्वंशिकावादकः।
          पूतनाकोपकः सूरजाखेलनो
          बालगोपालकः पातु मां सर्वदा॥
        translations:
          simple:
            hi: "धेनुक और अरिष्ट असुरों का अंत करने वाले, शत्रुओं, केशी और कंस को मारने वाले, वंशी बजाने वाले, पूतना पर कोप करने वाले और यमुना में खेलने वाले बाल गोपाल सदा मेरी रक्षा करें।"
            en: "He was the undoing of the demons Dhenuka and Arishta, and slew his foes, Keshi and Kamsa. He plays the flute, turned his anger on Putana and sports in the Yamuna. May that young cowherd always protect me."
        words: |
          धेनुक-अरिष्टक | धेनुक और अरिष्ट का | of Dhenuka and Arishta
          अनिष्ट-कृत् | अंत करने वाले | the undoing
          द्वेषि-हा | शत्रुओं के नाशक | slayer of foes
          केशि-हा | केशी के नाशक | slayer of Keshi
          कंस-हृत् | कंस के प्राण हरने वाले | who took Kamsa’s life
          वंशिका-वादकः | वंशी बजाने वाले | flute player
          पूतना-कोपकः | पूतना पर कुपित | angry with Putana
          सूरजा-खेलनः | यमुना में खेलने वाले | playing in the Yamuna
          बाल-गोपालकः | बाल गोपाल | the young cowherd
          पातु | रक्षा करें | may protect
          माम् | मेरी | me
          सर्वदा | सदा | always
      - original: |
          विद्युदुद्योतवत्प्रस्फुरद्वाससं
          प्रावृडम्भोदवत्प्रोल्लसद्विग्रहम्।
          वन्यया मालया शोभितोरःस्थलं
          लोहिताङ्घ्रिद्वयं वारिजाक्षं भजे॥
        translations:
          simple:
            hi: "जिनका पीतांबर बिजली की चमक जैसा दमकता है, शरीर वर्षा के मेघ जैसा सुंदर है, वक्ष वनमाला से शोभित है और दोनों चरण लाल हैं, उन कमलनयन को मैं भजता हूँ।"
            en: "His robe flashes like lightning and his body gleams like a monsoon cloud. A garland of forest flowers graces his chest, and his two feet are rosy. I worship the lotus-eyed one."
        words: |
          विद्युत्-उद्योतवत् | बिजली की चमक जैसे | like a lightning flash
          प्रस्फुरत्-वाससम् | दमकते वस्त्र वाले | whose robe flashes
          प्रावृट्-अम्भोदवत् | वर्षा के मेघ जैसे | like a monsoon cloud
          प्रोल्लसत्-विग्रहम् | सुंदर शरीर वाले | whose body gleams
          वन्यया मालया | वनमाला से | with a forest garland
          शोभित-उरःस्थलम् | शोभित वक्ष वाले | whose chest is graced
          लोहित-अङ्घ्रि-द्वयम् | दो लाल चरणों वाले | with two rosy feet
          वारिज-अक्षम् | कमलनयन को | the lotus-eyed
          भजे | भजता हूँ | I worship
      - original: |
          कुञ्चितैः कुन्तलैर्भ्राजमानाननं
          रत्नमौलिं लसत्कुण्डलं गण्डयोः।
          हारकेयूरकं कङ्कणप्रोज्ज्वलं
          किङ्किणीमञ्जुलं श्यामलं तं भजे॥
        translations:
          simple:
            hi: "जिनका मुख घुँघराले बालों से शोभित है, सिर पर रत्नों का मुकुट और गालों पर झिलमिलाते कुंडल हैं, जो हार, बाजूबंद और कंगनों से जगमगाते हैं और करधनी के घुँघरुओं से मनोहर हैं, उन श्यामसुंदर को मैं भजता हूँ।"
            en: "Curling locks frame his shining face. He wears a jewelled crown, and earrings glint against his cheeks. Bright with necklace, armlets and bangles, charming with his girdle of little bells: I worship that dark Lord."
        words: |
          कुञ्चितैः | घुँघराले | with curling
          कुन्तलैः | बालों से | locks
          भ्राजमान-आननम् | शोभित मुख वाले | whose face shines
          रत्न-मौलिम् | रत्न-मुकुट वाले | jewel-crowned
          लसत्-कुण्डलम् | झिलमिल कुंडल वाले | with glinting earrings
          गण्डयोः | गालों पर | on the cheeks
          हार-केयूरकम् | हार और बाजूबंद पहने | with necklace and armlets
          कङ्कण-प्रोज्ज्वलम् | कंगनों से जगमग | bright with bangles
          किङ्किणी-मञ्जुलम् | घुँघरुओं से मनोहर | charming with little bells
          श्यामलम् | साँवले | dark
          तम् | उनको | him
          भजे | भजता हूँ | I worship
      - label: phalashruti
        original: |
          अच्युतस्याष्टकं यः पठेदिष्टदं
          प्रेमतः प्रत्यहं पूरुषः सस्पृहम्।
          वृत्ततः सुन्दरं कर्तृविश्वम्भरस्
          तस्य वश्यो हरिर्जायते सत्वरम्॥
        translations:
          simple:
            hi: "मान्यता है कि जो मनुष्य सुंदर छंद वाले, मनचाहा फल देने वाले इस अच्युताष्टक को प्रतिदिन प्रेम और लगन से पढ़ता है, विश्व के रचयिता और पालक श्रीहरि शीघ्र उसके वश में हो जाते हैं।"
            en: "Tradition holds that when a person recites these eight verses to Achyuta, lovely in metre and granting wishes, every day with love and longing, Hari, maker and sustainer of the world, is soon won over."
        words: |
          अच्युतस्य | अच्युत का | Achyuta’s
          अष्टकम् | अष्टक | eight verses
          यः | जो | whichever
          पठेत् | पढ़े | recites
          इष्ट-दम् | मनचाहा देने वाला | granting wishes
          प्रेमतः | प्रेम से | with love
          प्रत्यहम् | प्रतिदिन | every day
          पूरुषः | मनुष्य | person
          सस्पृहम् | लगन से | with longing
          वृत्ततः | छंद से | in metre
          सुन्दरम् | सुंदर | lovely
          कर्तृ-विश्वम्भरः | रचयिता और पालक | maker and sustainer
          तस्य | उसके | by that person
          वश्यः | वश में | won over
          हरिः | श्रीहरि | Hari
          जायते | हो जाते हैं | becomes
          सत्वरम् | शीघ्र | soon
