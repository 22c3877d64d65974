title: { hi: "श्री गणेश चालीसा", en: "Ganesh Chalisa" }
aliases: ["jai ganpati sadgun sadan", "jai jai jai ganpati ganraju", "ganpati chalisa", "ganesha chalisa", "जय गणपति सद्गुण सदन"]
category: chalisa
deity: ganesha
language: hi
author: { hi: "रामसुंदर प्रभुदास", en: "Ramsundar Prabhudas" }
introduction:
  hi: "इस चालीसा में गणेश जी के जन्म, शनि की दृष्टि, गजमुख पाने और माता-पिता की परिक्रमा की कथा है। कवि ने अपना नाम रामसुंदर प्रभुदास बताया है। इसका पाठ बुधवार, संकष्टी चतुर्थी और गणेशोत्सव में तथा नया काम आरंभ करने से पहले किया जाता है।"
  en: "This chalisa (hymn of about forty verses) tells of Ganesha’s birth, Shani’s glance, the gift of the elephant’s head and the walk around his parents. The poet gives his name as Ramsundar Prabhudas. It is recited on Wednesdays, on Chaturthi (the fourth lunar day), during the Ganesh festival and before new work is begun."
provenance:
  editions: [sanskritdocuments-chalisa]
  match: all
  note:
    hi: "मिलान के लिए केवल एक कम भरोसेमंद पाठ उपलब्ध था; उसकी टंकण की भूलें नहीं ली गई हैं। नाम चालीसा होने पर भी उसमें अड़तीस चौपाइयाँ और तीन दोहे हैं, जो सब यहाँ दिए गए हैं; इंटरनेट पर देखी गई क्रमांक वाली प्रतियाँ भी अड़तीस पर पूरी होती हैं। पहले दोहे में ‘कविवर’ की जगह ‘करिवर’, यानी श्रेष्ठ हाथी, भी गाया जाता है। अंतिम दोहे का अर्थ अनिश्चित है, और कई लोग ‘संवत’ की जगह ‘संबंध’ पढ़ते हैं।"
    en: "Only one copy was available for comparison, and it is of low reliability; its typing errors have not been followed. Despite the name, it has thirty-eight chaupais and three dohas, all given here; the numbered copies seen online also end at thirty-eight. In the first doha, some sing ‘karivar’ (noble elephant) for ‘kavivar’. The sense of the last doha is uncertain, and many say ‘sambandh’ for ‘samvat’."
chapters:
  - verses:
      - label: doha
        original: |
          जय गणपति सद्गुण सदन, कविवर बदन कृपाल।
          विघ्न हरण मंगल करण, जय जय गिरिजालाल॥
        transliteration: |
          Jai Ganpati sadgun sadan, kavivar badan kripal
          Vighna haran mangal karan, jai jai Girijalal
        translations:
          simple:
            hi: "सद्गुणों के धाम, कवियों में श्रेष्ठ और कृपालु मुख वाले गणपति की जय हो। विघ्न हरने और मंगल करने वाले पार्वती के लाल की जय हो, जय हो।"
            en: "Victory to Ganapati, home of all virtues, best of poets, with a face full of kindness. Victory to Parvati’s darling, who removes obstacles and brings blessings."
        words: |
          जय | जय हो | victory to
          गणपति | गणेश जी | Ganapati
          सद्गुण | अच्छे गुणों के | of virtues
          सदन | घर | home
          कविवर | श्रेष्ठ कवि | best of poets
          बदन | मुख | face
          कृपाल | कृपालु | kind
          विघ्न | बाधाएँ | obstacles
          हरण | हरने वाले | remover
          मंगल | कल्याण | blessings
          करण | करने वाले | bringer
          जय जय | जय हो, जय हो | victory, victory
          गिरिजालाल | पार्वती के लाल | Parvati’s darling
      - label: chaupai
        original: |
          जय जय जय गणपति गणराजू।
          मंगल भरण करण शुभ काजू॥
        transliteration: |
          Jai jai jai Ganpati ganraju
          Mangal bharan karan shubh kaju
        translations:
          simple:
            hi: "गणों के राजा गणपति की बार-बार जय हो। आप जीवन को मंगल से भरते हैं और शुभ काम पूरे करते हैं।"
            en: "Victory, victory, victory to Ganapati, king of Shiva’s hosts. You fill life with blessings and bring good works to pass."
        words: |
          जय जय जय | बार-बार जय हो | victory, thrice over
          गणपति | गणेश जी | Ganapati
          गणराजू | गणों के राजा | king of the hosts
          मंगल | मंगल | blessings
          भरण | भरने वाले | filling with
          करण | करने वाले | accomplishing
          शुभ | शुभ | good
          काजू | काम | works
      - label: chaupai
        original: |
          जय गजबदन सदन सुखदाता।
          विश्व विनायक बुद्धि विधाता॥
        transliteration: |
          Jai gajbadan sadan sukhdata
          Vishwa Vinayak buddhi vidhata
        translations:
          simple:
            hi: "घर-घर को सुख देने वाले गजमुख, आपकी जय हो। आप विश्व के नायक और बुद्धि के विधाता हैं।"
            en: "Victory to the elephant-faced one, who brings happiness to the home. You are the world’s guide and the giver of intelligence."
        words: |
          जय | जय हो | victory to
          गजबदन | हाथी के मुख वाले | elephant-faced
          सदन | घर को | to the home
          सुखदाता | सुख देने वाले | giver of happiness
          विश्व | संसार के | the world’s
          विनायक | नायक | guide
          बुद्धि | बुद्धि के | of intelligence
          विधाता | देने वाले | bestower
      - label: chaupai
        original: |
          वक्र तुंड शुचि शुंड सुहावन।
          तिलक त्रिपुंड भाल मन भावन॥
        transliteration: |
          Vakra tund shuchi shund suhavan
          Tilak tripund bhaal man bhavan
        translations:
          simple:
            hi: "हे वक्रतुंड, आपकी पवित्र, घुमावदार सूँड बड़ी सुहावनी है। माथे पर त्रिपुंड का तिलक मन को भाता है।"
            en: "Your pure, curving trunk is lovely, and the three-lined mark on your brow delights the heart."
        words: |
          वक्र तुंड | मुड़ी सूँड वाले | with a curving trunk
          शुचि | पवित्र | pure
          शुंड | सूँड | trunk
          सुहावन | सुहावनी | lovely
          तिलक | तिलक | mark
          त्रिपुंड | तीन रेखाओं का | three-lined
          भाल | माथे पर | on the brow
          मन भावन | मन को भाने वाला | delighting the heart
      - label: chaupai
        original: |
          राजत मणि मुक्तन उर माला।
          स्वर्ण मुकुट शिर नयन विशाला॥
        transliteration: |
          Rajat mani muktan ur mala
          Swarn mukut shir nayan vishala
        translations:
          simple:
            hi: "आपकी छाती पर मणियों और मोतियों की माला सजी है। सिर पर सोने का मुकुट है और नेत्र बड़े-बड़े हैं।"
            en: "A string of gems and pearls shines on your chest. A golden crown is on your head, and your eyes are wide."
        words: |
          राजत | सजती है | shines
          मणि | मणियों | gems
          मुक्तन | मोतियों की | of pearls
          उर | छाती पर | on the chest
          माला | माला | necklace
          स्वर्ण | सोने का | golden
          मुकुट | मुकुट | crown
          शिर | सिर पर | on the head
          नयन | आँखें | eyes
          विशाला | बड़ी | wide
      - label: chaupai
        original: |
          पुस्तक पाणि कुठार त्रिशूलं।
          मोदक भोग सुगंधित फूलं॥
        transliteration: |
          Pustak pani kuthar trishoolam
          Modak bhog sugandhit phoolam
        translations:
          simple:
            hi: "आपके हाथों में पुस्तक, फरसा और त्रिशूल हैं। आपको मोदक का भोग और सुगंधित फूल चढ़ते हैं।"
            en: "You hold a book, an axe and a trident. Modaks (sweet dumplings) and fragrant flowers are offered to you."
        words: |
          पुस्तक | पुस्तक | book
          पाणि | हाथ में | in hand
          कुठार | फरसा | axe
          त्रिशूलं | त्रिशूल | trident
          मोदक | मोदक | sweet dumplings
          भोग | नैवेद्य | food offering
          सुगंधित | खुशबूदार | fragrant
          फूलं | फूल | flowers
      - label: chaupai
        original: |
          सुंदर पीतांबर तन साजित।
          चरण पादुका मुनि मन राजित॥
        transliteration: |
          Sundar peetambar tan sajit
          Charan paduka muni man rajit
        translations:
          simple:
            hi: "आपके तन पर सुंदर पीला वस्त्र सजा है। आपकी चरण-पादुकाएँ मुनियों के मन में विराजती हैं।"
            en: "A fine yellow robe adorns you, and the sandals on your feet shine in the minds of sages."
        words: |
          सुंदर | सुंदर | fine
          पीतांबर | पीला वस्त्र | yellow robe
          तन | तन पर | on the body
          साजित | सजा है | adorns
          चरण | चरणों की | of the feet
          पादुका | खड़ाऊँ | sandals
          मुनि | मुनियों के | sages’
          मन | मन में | in the minds
          राजित | विराजती हैं | shine
      - label: chaupai
        original: |
          धनि शिव सुवन षडानन भ्राता।
          गौरी ललन विश्व विख्याता॥
        transliteration: |
          Dhani Shiv suvan Shadanan bhrata
          Gauri lalan vishwa vikhyata
        translations:
          simple:
            hi: "हे शिव जी के पुत्र और कार्तिकेय के भाई, आप धन्य हैं। गौरी के लाल के रूप में आप विश्व भर में प्रसिद्ध हैं।"
            en: "Blessed are you, Shiva’s son and Kartikeya’s brother, known throughout the world as Gauri’s darling."
        words: |
          धनि | धन्य | blessed
          शिव | शिव जी के | Shiva’s
          सुवन | पुत्र | son
          षडानन | कार्तिकेय के | Kartikeya’s
          भ्राता | भाई | brother
          गौरी | गौरी के | Gauri’s
          ललन | लाल | darling
          विश्व | संसार में | in the world
          विख्याता | प्रसिद्ध | renowned
      - label: chaupai
        original: |
          ऋद्धि सिद्धि तव चँवर सुधारे।
          मूषक वाहन सोहत द्वारे॥
        transliteration: |
          Riddhi Siddhi tav chanvar sudhare
          Mooshak vahan sohat dware
        translations:
          simple:
            hi: "ऋद्धि और सिद्धि आप पर चँवर डुलाती हैं, और आपका वाहन मूषक द्वार पर शोभा पाता है।"
            en: "Riddhi and Siddhi, goddesses of prosperity and success, fan you, and your mount, the mouse, graces your door."
        words: |
          ऋद्धि | देवी ऋद्धि | Riddhi, prosperity
          सिद्धि | देवी सिद्धि | Siddhi, success
          तव | आपका | your
          चँवर | चँवर | whisk fan
          सुधारे | डुलाती हैं | wave
          मूषक | चूहा | mouse
          वाहन | सवारी | mount
          सोहत | शोभा पाता है | graces
          द्वारे | द्वार पर | the door
      - label: chaupai
        original: |
          कहौं जन्म शुभ कथा तुम्हारी।
          अति शुचि पावन मंगलकारी॥
        transliteration: |
          Kahaun janma shubh katha tumhari
          Ati shuchi pavan mangalkari
        translations:
          simple:
            hi: "अब मैं आपके जन्म की शुभ कथा कहता हूँ, जो बहुत निर्मल, पावन और मंगल करने वाली है।"
            en: "Now I tell the happy story of your birth, which is most pure, holy and full of blessing."
        words: |
          कहौं | कहता हूँ | I tell
          जन्म | जन्म की | of birth
          शुभ | शुभ | happy
          कथा | कथा | story
          तुम्हारी | आपकी | your
          अति | बहुत | most
          शुचि | निर्मल | pure
          पावन | पवित्र | holy
          मंगलकारी | मंगल करने वाली | full of blessing
      - label: chaupai
        original: |
          एक समय गिरिराज कुमारी।
          पुत्र हेतु तप कीन्हो भारी॥
        transliteration: |
          Ek samay Giriraj kumari
          Putra hetu tap keenho bhari
        translations:
          simple:
            hi: "एक समय पर्वतराज की पुत्री पार्वती जी ने पुत्र पाने के लिए कठोर तप किया।"
            en: "Once Parvati, daughter of the mountain king, performed great austerity to obtain a son."
        words: |
          एक समय | एक बार | once
          गिरिराज | पर्वतराज की | the mountain king’s
          कुमारी | पुत्री ने | daughter
          पुत्र | पुत्र | a son
          हेतु | के लिए | for
          तप | तप | austerity
          कीन्हो | किया | performed
          भारी | कठोर | great
      - label: chaupai
        original: |
          भयो यज्ञ जब पूर्ण अनूपा।
          तब पहुँच्यो तुम धरि द्विज रूपा॥
        transliteration: |
          Bhayo yagya jab poorn anoopa
          Tab pahunchyo tum dhari dwij roopa
        translations:
          simple:
            hi: "जब उनका वह अनुपम यज्ञ पूरा हुआ, तब आप ब्राह्मण का रूप धरकर वहाँ पहुँचे।"
            en: "When her matchless rite was complete, you arrived in the form of a brahmin."
        words: |
          भयो | हुआ | was
          यज्ञ | यज्ञ | rite
          जब | जब | when
          पूर्ण | पूरा | complete
          अनूपा | अनुपम | matchless
          तब | तब | then
          पहुँच्यो | पहुँचे | arrived
          तुम | आप | you
          धरि | धरकर | taking
          द्विज | ब्राह्मण का | a brahmin’s
          रूपा | रूप | form
      - label: chaupai
        original: |
          अतिथि जानि कै गौरि सुखारी।
          बहु विधि सेवा करी तुम्हारी॥
        transliteration: |
          Atithi jani kai Gauri sukhari
          Bahu vidhi seva kari tumhari
        translations:
          simple:
            hi: "आपको अतिथि जानकर गौरी जी प्रसन्न हुईं और उन्होंने अनेक प्रकार से आपकी सेवा की।"
            en: "Gauri was glad to receive you as a guest, and served you in many ways."
        words: |
          अतिथि | मेहमान | guest
          जानि कै | जानकर | knowing
          गौरि | गौरी जी | Gauri
          सुखारी | प्रसन्न | glad
          बहु विधि | अनेक प्रकार से | in many ways
          सेवा | सेवा | service
          करी | की | did
          तुम्हारी | आपकी | to you
      - label: chaupai
        original: |
          अति प्रसन्न ह्वै तुम वर दीन्हा।
          मातु पुत्र हित जो तप कीन्हा॥
        transliteration: |
          Ati prasann hvai tum var deenha
          Matu putra hit jo tap keenha
        translations:
          simple:
            hi: "बहुत प्रसन्न होकर आपने वर दिया, “माता, आपने पुत्र के लिए जो तप किया है, वह सफल होगा।”"
            en: "Greatly pleased, you gave her a boon: “Mother, the austerity you performed for a son will bear fruit.”"
        words: |
          अति | बहुत | greatly
          प्रसन्न ह्वै | प्रसन्न होकर | being pleased
          तुम | आपने | you
          वर | वरदान | boon
          दीन्हा | दिया | gave
          मातु | हे माता | O mother
          पुत्र हित | पुत्र के लिए | for a son
          जो | जो | which
          तप | तप | austerity
          कीन्हा | किया | performed
      - label: chaupai
        original: |
          मिलहि पुत्र तुहि बुद्धि विशाला।
          बिना गर्भ धारण यहि काला॥
        transliteration: |
          Milahi putra tuhi buddhi vishala
          Bina garbh dharan yahi kala
        translations:
          simple:
            hi: "“आपको इसी समय, बिना गर्भ धारण किए, विशाल बुद्धि वाला पुत्र मिलेगा।”"
            en: "“This very hour, without carrying him in your womb, you will have a son of vast intelligence.”"
        words: |
          मिलहि | मिलेगा | will come
          पुत्र | पुत्र | a son
          तुहि | आपको | to you
          बुद्धि | बुद्धि | intelligence
          विशाला | विशाल | vast
          बिना | बिना | without
          गर्भ धारण | गर्भ धारण | conceiving
          यहि काला | इसी समय | this very hour
      - label: chaupai
        original: |
          गणनायक गुण ज्ञान निधाना।
          पूजित प्रथम रूप भगवाना॥
        transliteration: |
          Gananayak gun gyan nidhana
          Poojit pratham roop Bhagvana
        translations:
          simple:
            hi: "“वह गणों का नायक, गुण और ज्ञान का भंडार, सबसे पहले पूजा जाने वाला और स्वयं भगवान का रूप होगा।”"
            en: "“He will be leader of the hosts, a treasury of virtue and knowledge, the first to be worshipped, and God’s own form.”"
        words: |
          गणनायक | गणों का नायक | leader of the hosts
          गुण | गुण | virtue
          ज्ञान | ज्ञान | knowledge
          निधाना | भंडार | treasury
          पूजित | पूजा जाने वाला | worshipped
          प्रथम | सबसे पहले | first
          रूप | रूप | form
          भगवाना | भगवान का | of God
      - label: chaupai
        original: |
          अस कहि अंतर्धान रूप ह्वै।
          पलना पर बालक स्वरूप ह्वै॥
        transliteration: |
          As kahi antardhan roop hvai
          Palna par balak swaroop hvai
        translations:
          simple:
            hi: "ऐसा कहकर आपका वह रूप अंतर्धान हो गया और आप पालने में बालक बनकर प्रकट हुए।"
            en: "With these words that form vanished, and you appeared as a baby in the cradle."
        words: |
          अस | ऐसा | thus
          कहि | कहकर | saying
          अंतर्धान | अदृश्य | vanished
          रूप | रूप | form
          ह्वै | होकर | becoming
          पलना पर | पालने में | in the cradle
          बालक | शिशु का | a baby’s
          स्वरूप | रूप | form
          ह्वै | हो गए | became
      - label: chaupai
        original: |
          बनि शिशु रुदन जबहिं तुम ठाना।
          लखि मुख सुख नहिं गौरि समाना॥
        transliteration: |
          Bani shishu rudan jabahin tum thana
          Lakhi mukh sukh nahin Gauri samana
        translations:
          simple:
            hi: "शिशु बनकर जब आपने रोना शुरू किया, तो आपका मुख देखकर गौरी जी फूली न समाईं।"
            en: "When you began to cry as a newborn, Gauri saw your face and could not contain her joy."
        words: |
          बनि | बनकर | becoming
          शिशु | शिशु | a newborn
          रुदन | रोना | crying
          जबहिं | जैसे ही | as soon as
          तुम | आपने | you
          ठाना | शुरू किया | began
          लखि | देखकर | seeing
          मुख | मुख | face
          सुख | सुख | joy
          नहिं | नहीं | not
          गौरि | गौरी जी में | in Gauri
          समाना | समाया | was contained
      - label: chaupai
        original: |
          सकल मगन सुख मंगल गावहिं।
          नभ ते सुरन सुमन वर्षावहिं॥
        transliteration: |
          Sakal magan sukh mangal gavahin
          Nabh te suran suman varshavahin
        translations:
          simple:
            hi: "सब आनंद में मग्न होकर मंगल-गीत गाने लगे और देवता आकाश से फूल बरसाने लगे।"
            en: "Lost in joy, everyone sang songs of blessing, and the gods showered flowers from the sky."
        words: |
          सकल | सब | everyone
          मगन | मग्न | absorbed
          सुख | आनंद में | in joy
          मंगल | मंगल-गीत | songs of blessing
          गावहिं | गाते हैं | sing
          नभ ते | आकाश से | from the sky
          सुरन | देवता | gods
          सुमन | फूल | flowers
          वर्षावहिं | बरसाते हैं | shower
      - label: chaupai
        original: |
          शंभु उमा बहु दान लुटावहिं।
          सुर मुनिजन सुत देखन आवहिं॥
        transliteration: |
          Shambhu Uma bahu daan lutavahin
          Sur munijan sut dekhan aavahin
        translations:
          simple:
            hi: "शिव और पार्वती खुले हाथों दान देने लगे। देवता और मुनि उनके पुत्र को देखने आने लगे।"
            en: "Shiva and Parvati gave gifts freely, while gods and sages came to see their son."
        words: |
          शंभु | शिव जी | Shiva
          उमा | पार्वती जी | Parvati
          बहु | बहुत | many
          दान | दान | gifts
          लुटावहिं | लुटाते हैं | give freely
          सुर | देवता | gods
          मुनिजन | मुनि | sages
          सुत | पुत्र को | the son
          देखन | देखने | to see
          आवहिं | आते हैं | come
      - label: chaupai
        original: |
          लखि अति आनंद मंगल साजा।
          देखन भी आये शनि राजा॥
        transliteration: |
          Lakhi ati anand mangal saja
          Dekhan bhi aaye Shani raja
        translations:
          simple:
            hi: "इतना आनंद और मंगल-उत्सव देखकर शनि महाराज भी बालक को देखने आए।"
            en: "Noticing all the joy and celebration, King Shani too came to see the child."
        words: |
          लखि | देखकर | noticing
          अति | बहुत | great
          आनंद | आनंद | joy
          मंगल | मंगल | festive
          साजा | साज, उत्सव | celebration
          देखन | देखने | to see
          भी | भी | too
          आये | आए | came
          शनि | शनि | Shani, Saturn
          राजा | महाराज | king
      - label: chaupai
        original: |
          निज अवगुण गुनि शनि मन माहीं।
          बालक देखन चाहत नाहीं॥
        transliteration: |
          Nij avgun guni Shani man maheen
          Balak dekhan chahat naheen
        translations:
          simple:
            hi: "पर मन में अपनी दृष्टि का दोष सोचकर शनि देव बालक की ओर देखना नहीं चाहते थे।"
            en: "But remembering the harm his own gaze could do, Shani did not want to look at the baby."
        words: |
          निज | अपना | his own
          अवगुण | दोष | flaw
          गुनि | सोचकर | considering
          शनि | शनि देव | Shani
          मन माहीं | मन में | in his mind
          बालक | बालक को | the baby
          देखन | देखना | to look at
          चाहत नाहीं | नहीं चाहते | does not want
      - label: chaupai
        original: |
          गिरिजा कछु मन भेद बढ़ायो।
          उत्सव मोर न शनि तुहि भायो॥
        transliteration: |
          Girija kachhu man bhed badhayo
          Utsav mor na Shani tuhi bhayo
        translations:
          simple:
            hi: "पार्वती जी के मन में कुछ संदेह हुआ। वे बोलीं, “शनि, क्या तुम्हें मेरा उत्सव अच्छा नहीं लगा?”"
            en: "A doubt grew in Parvati’s mind, and she asked, “Shani, does my celebration not please you?”"
        words: |
          गिरिजा | पार्वती जी ने | Parvati
          कछु | कुछ | some
          मन | मन में | in her mind
          भेद | संदेह | doubt
          बढ़ायो | बढ़ाया | let grow
          उत्सव | उत्सव | celebration
          मोर | मेरा | my
          न | नहीं | not
          शनि | हे शनि | O Shani
          तुहि | तुम्हें | you
          भायो | अच्छा लगा | pleased
      - label: chaupai
        original: |
          कहन लगे शनि मन सकुचाई।
          का करिहौ शिशु मोहि दिखाई॥
        transliteration: |
          Kahan lage Shani man sakuchaai
          Ka karihau shishu mohi dikhaai
        translations:
          simple:
            hi: "शनि देव सकुचाकर कहने लगे, “मुझे बालक दिखाकर आप क्या करेंगी?”"
            en: "Shani answered uneasily, “What will you gain by showing the child to me?”"
        words: |
          कहन लगे | कहने लगे | began to say
          शनि | शनि देव | Shani
          मन | मन में | at heart
          सकुचाई | सकुचाकर | uneasy
          का | क्या | what
          करिहौ | करेंगी | will you do
          शिशु | बालक | the child
          मोहि | मुझे | to me
          दिखाई | दिखाकर | by showing
      - label: chaupai
        original: |
          नहिं विश्वास उमा उर भयऊ।
          शनि सों बालक देखन कह्यऊ॥
        transliteration: |
          Nahin vishwas Uma ur bhayau
          Shani son balak dekhan kahyau
        translations:
          simple:
            hi: "पार्वती जी के मन को विश्वास नहीं हुआ और उन्होंने शनि देव से बालक को देखने को कहा।"
            en: "Parvati’s heart would not believe it, and she told Shani to look at the boy."
        words: |
          नहिं | नहीं | no
          विश्वास | विश्वास | belief
          उमा | पार्वती जी के | Parvati’s
          उर | हृदय में | in the heart
          भयऊ | हुआ | arose
          शनि सों | शनि से | to Shani
          बालक | बालक को | the boy
          देखन | देखने को | to look at
          कह्यऊ | कहा | said
      - label: chaupai
        original: |
          पड़तहिं शनि दृग कोण प्रकाशा।
          बालक शिर उड़ि गयो अकाशा॥
        transliteration: |
          Padtahin Shani drig kon prakasha
          Balak shir udi gayo akasha
        translations:
          simple:
            hi: "शनि देव की आँख के कोने की ज्योति पड़ते ही बालक का सिर आकाश में उड़ गया।"
            en: "The moment a ray from the corner of Shani’s eye fell on him, the boy’s head flew off into the sky."
        words: |
          पड़तहिं | पड़ते ही | as soon as it fell
          शनि | शनि की | Shani’s
          दृग | आँख के | of the eye
          कोण | कोने का | corner’s
          प्रकाशा | प्रकाश | ray
          बालक | बालक का | the boy’s
          शिर | सिर | head
          उड़ि गयो | उड़ गया | flew off
          अकाशा | आकाश में | into the sky
      - label: chaupai
        original: |
          गिरिजा गिरीं विकल ह्वै धरणी।
          सो दुख दशा गयो नहिं वरणी॥
        transliteration: |
          Girija gireen vikal hvai dharni
          So dukh dasha gayo nahin varni
        translations:
          simple:
            hi: "पार्वती जी व्याकुल होकर धरती पर गिर पड़ीं। उनके दुख की वह दशा कही नहीं जा सकती।"
            en: "Parvati fell to the ground in anguish. Her grief was beyond description."
        words: |
          गिरिजा | पार्वती जी | Parvati
          गिरीं | गिर पड़ीं | fell
          विकल ह्वै | व्याकुल होकर | in anguish
          धरणी | धरती पर | to the ground
          सो | वह | that
          दुख | दुख की | of grief
          दशा | दशा | state
          गयो नहिं वरणी | कही नहीं जाती | cannot be described
      - label: chaupai
        original: |
          हाहाकार मच्यो कैलाशा।
          शनि कीन्हों लखि सुत को नाशा॥
        transliteration: |
          Hahakar machyo Kailasha
          Shani keenhon lakhi sut ko nasha
        translations:
          simple:
            hi: "कैलास पर हाहाकार मच गया कि शनि ने देखकर ही पुत्र का नाश कर दिया।"
            en: "A cry of horror went up on Mount Kailasa: with one look Shani had destroyed the child."
        words: |
          हाहाकार | हाहाकार | a cry of horror
          मच्यो | मच गया | went up
          कैलाशा | कैलास पर | on Kailasa
          शनि | शनि ने | Shani
          कीन्हों | किया | caused
          लखि | देखकर | by looking
          सुत को | पुत्र का | the son’s
          नाशा | नाश | destruction
      - label: chaupai
        original: |
          तुरत गरुड़ चढ़ि विष्णु सिधाये।
          काटि चक्र सो गज शिर लाये॥
        transliteration: |
          Turat Garud chadhi Vishnu sidhaye
          Kati chakra so gaj shir laye
        translations:
          simple:
            hi: "भगवान विष्णु तुरंत गरुड़ पर चढ़कर गए और चक्र से हाथी का सिर काटकर ले आए।"
            en: "At once Vishnu set off on his eagle Garuda and brought back an elephant’s head, cut with his discus."
        words: |
          तुरत | तुरंत | at once
          गरुड़ | गरुड़ पर | Garuda
          चढ़ि | चढ़कर | mounting
          विष्णु | विष्णु जी | Vishnu
          सिधाये | गए | set off
          काटि | काटकर | cutting
          चक्र सो | चक्र से | with the discus
          गज | हाथी का | an elephant’s
          शिर | सिर | head
          लाये | लाए | brought
      - label: chaupai
        original: |
          बालक के धड़ ऊपर धार्यो।
          प्राण मंत्र पढ़ि शंकर डार्यो॥
        transliteration: |
          Balak ke dhad oopar dharyo
          Pran mantra padhi Shankar daryo
        translations:
          simple:
            hi: "वह सिर बालक के धड़ पर रखा गया और शंकर जी ने मंत्र पढ़कर उसमें प्राण डाल दिए।"
            en: "It was set upon the boy’s body, and Shiva recited a mantra and put life into him."
        words: |
          बालक के | बालक के | the boy’s
          धड़ | धड़ | body
          ऊपर | पर | upon
          धार्यो | रखा | set
          प्राण | प्राण | life
          मंत्र | मंत्र | mantra
          पढ़ि | पढ़कर | reciting
          शंकर | शंकर जी ने | Shiva
          डार्यो | डाले | put in
      - label: chaupai
        original: |
          नाम गणेश शंभु तब कीन्हे।
          प्रथम पूज्य बुद्धि निधि वर दीन्हे॥
        transliteration: |
          Naam Ganesh Shambhu tab keenhe
          Pratham poojya buddhi nidhi var deenhe
        translations:
          simple:
            hi: "तब शिव जी ने आपका नाम गणेश रखा और वर दिया कि आप सबसे पहले पूजे जाएँगे और बुद्धि के भंडार होंगे।"
            en: "Then Shiva named you Ganesha, and granted that you would be worshipped first and be a treasury of wisdom."
        words: |
          नाम | नाम | name
          गणेश | गणेश | Ganesha
          शंभु | शिव जी ने | Shiva
          तब | तब | then
          कीन्हे | रखा | gave
          प्रथम | सबसे पहले | first
          पूज्य | पूजनीय | to be worshipped
          बुद्धि | बुद्धि के | of wisdom
          निधि | भंडार | treasury
          वर | वरदान | boons
          दीन्हे | दिए | granted
      - label: chaupai
        original: |
          बुद्धि परीक्षा जब शिव कीन्हा।
          पृथ्वी कर प्रदक्षिणा लीन्हा॥
        transliteration: |
          Buddhi pareeksha jab Shiv keenha
          Prithvi kar pradakshina leenha
        translations:
          simple:
            hi: "जब शिव जी ने बुद्धि की परीक्षा ली, तो दोनों पुत्रों से पृथ्वी की परिक्रमा करने को कहा।"
            en: "When Shiva tested his sons’ intelligence, the task he set was to circle the earth."
        words: |
          बुद्धि | बुद्धि की | of intelligence
          परीक्षा | परीक्षा | test
          जब | जब | when
          शिव | शिव जी ने | Shiva
          कीन्हा | ली | made
          पृथ्वी कर | पृथ्वी की | of the earth
          प्रदक्षिणा | परिक्रमा | a circuit
          लीन्हा | करवाई | required
      - label: chaupai
        original: |
          चले षडानन भरमि भुलाई।
          रचे बैठि तुम बुद्धि उपाई॥
        transliteration: |
          Chale Shadanan bharami bhulaai
          Rache baithi tum buddhi upaai
        translations:
          simple:
            hi: "कार्तिकेय जी भ्रम में पड़कर चल दिए, पर आपने बैठे-बैठे बुद्धि से उपाय सोच लिया।"
            en: "Kartikeya, missing the point, set off, while you sat still and thought of a clever way."
        words: |
          चले | चल दिए | set off
          षडानन | कार्तिकेय | Kartikeya
          भरमि | भ्रम में | in confusion
          भुलाई | भूलकर | misled
          रचे | रचा | devised
          बैठि | बैठकर | sitting
          तुम | आपने | you
          बुद्धि | बुद्धि से | cleverly
          उपाई | उपाय | a way
      - label: chaupai
        original: |
          चरण मातु पितु के धर लीन्हें।
          तिनके सात प्रदक्षिण कीन्हें॥
        transliteration: |
          Charan matu pitu ke dhar leenhen
          Tinke saat pradakshin keenhen
        translations:
          simple:
            hi: "आपने माता-पिता के चरण पकड़े और उन्हीं की सात परिक्रमाएँ कर लीं।"
            en: "You clasped the feet of your mother and father and walked around them seven times."
        words: |
          चरण | चरण | feet
          मातु | माता | mother
          पितु के | पिता के | father’s
          धर लीन्हें | पकड़ लिए | clasped
          तिनके | उनकी | of them
          सात | सात | seven
          प्रदक्षिण | परिक्रमाएँ | circuits
          कीन्हें | कीं | made
      - label: chaupai
        original: |
          धनि गणेश कहि शिव हिय हरषे।
          नभ ते सुरन सुमन बहु बरसे॥
        transliteration: |
          Dhani Ganesh kahi Shiv hiy harshe
          Nabh te suran suman bahu barse
        translations:
          simple:
            hi: "“गणेश, तुम धन्य हो”, कहकर शिव जी हृदय से हर्षित हुए, और देवताओं ने आकाश से ढेरों फूल बरसाए।"
            en: "“Well done, Ganesha!” said Shiva, glad at heart, and the gods rained down many flowers from the sky."
        words: |
          धनि | धन्य | blessed
          गणेश | गणेश | Ganesha
          कहि | कहकर | saying
          शिव | शिव जी | Shiva
          हिय | हृदय में | at heart
          हरषे | हर्षित हुए | rejoiced
          नभ ते | आकाश से | from the sky
          सुरन | देवताओं ने | gods
          सुमन | फूल | flowers
          बहु | बहुत | many
          बरसे | बरसाए | rained
      - label: chaupai
        original: |
          तुम्हरी महिमा बुद्धि बड़ाई।
          शेष सहस मुख सके न गाई॥
        transliteration: |
          Tumhari mahima buddhi badaai
          Shesh sahas mukh sake na gaai
        translations:
          simple:
            hi: "आपकी महिमा और बुद्धि की बड़ाई शेषनाग अपने हज़ार मुखों से भी नहीं गा सके।"
            en: "Even the serpent Shesha, with his thousand mouths, could not sing all your glory and wisdom."
        words: |
          तुम्हरी | आपकी | your
          महिमा | महिमा | glory
          बुद्धि | बुद्धि की | of wisdom
          बड़ाई | बड़ाई | greatness
          शेष | शेषनाग | Shesha
          सहस | हज़ार | a thousand
          मुख | मुखों से | with mouths
          सके न गाई | गा न सके | could not sing
      - label: chaupai
        original: |
          मैं मतिहीन मलीन दुखारी।
          करहुँ कौन विधि विनय तुम्हारी॥
        transliteration: |
          Main matiheen maleen dukhari
          Karahun kaun vidhi vinay tumhari
        translations:
          simple:
            hi: "मैं बुद्धिहीन, मलिन और दुखी हूँ। किस प्रकार आपसे विनती करूँ?"
            en: "I am unwise, impure and unhappy. How should I make my prayer to you?"
        words: |
          मैं | मैं | I
          मतिहीन | बुद्धिहीन | unwise
          मलीन | मलिन | impure
          दुखारी | दुखी | unhappy
          करहुँ | करूँ | should I make
          कौन विधि | किस प्रकार | in what way
          विनय | विनती | prayer
          तुम्हारी | आपकी | to you
      - label: chaupai
        original: |
          भजत रामसुंदर प्रभुदासा।
          जग प्रयाग ककरा दुर्वासा॥
        transliteration: |
          Bhajat Ramsundar Prabhudasa
          Jag Prayag Kakra Durvasa
        translations:
          simple:
            hi: "प्रभु का दास रामसुंदर, जगप्रसिद्ध प्रयाग के ककरा गाँव में, जो दुर्वासा ऋषि का स्थान है, आपका भजन करता है।"
            en: "Ramsundar, the Lord’s servant, worships you at Kakra, the seat of the sage Durvasa in world-famed Prayag."
        words: |
          भजत | भजता है | worships
          रामसुंदर | कवि रामसुंदर | Ramsundar, the poet
          प्रभुदासा | प्रभु का दास | the Lord’s servant
          जग | जग में प्रसिद्ध | world-famed
          प्रयाग | प्रयाग के | Prayag
          ककरा | ककरा गाँव | Kakra village
          दुर्वासा | दुर्वासा का स्थान | Durvasa’s seat
      - label: chaupai
        original: |
          अब प्रभु दया दीन पर कीजै।
          अपनी शक्ति भक्ति कछु दीजै॥
        transliteration: |
          Ab prabhu daya deen par keejai
          Apni shakti bhakti kachhu deejai
        translations:
          simple:
            hi: "हे प्रभु, अब इस दीन पर दया कीजिए और अपनी कुछ शक्ति और भक्ति दीजिए।"
            en: "Now, Lord, have mercy on this humble one. Give me a little of your strength, and devotion to you."
        words: |
          अब | अब | now
          प्रभु | हे प्रभु | O Lord
          दया | दया | mercy
          दीन पर | दीन पर | on the humble one
          कीजै | कीजिए | please show
          अपनी | अपनी | your
          शक्ति | शक्ति | strength
          भक्ति | भक्ति | devotion
          कछु | कुछ | a little
          दीजै | दीजिए | please give
      - label: doha
        original: |
          श्री गणेश यह चालीसा, पाठ करै धर ध्यान।
          नित नव मंगल गृह बसै, लहै जगत सन्मान॥
        transliteration: |
          Shri Ganesh yah chalisa, path karai dhar dhyan
          Nit nav mangal grih basai, lahai jagat sanman
        translations:
          simple:
            hi: "जो ध्यान लगाकर श्री गणेश की इस चालीसा का पाठ करता है, उसके घर में नित नया मंगल बसता है और वह संसार में सम्मान पाता है।"
            en: "For one who recites this chalisa of Ganesha attentively, fresh blessings fill the home each day, and the world gives honour."
        words: |
          श्री गणेश | श्री गणेश की | Ganesha’s
          यह | यह | this
          चालीसा | चालीसा | chalisa
          पाठ करै | पाठ करे | recites
          धर ध्यान | ध्यान लगाकर | attentively
          नित | रोज़ | daily
          नव | नया | fresh
          मंगल | मंगल | blessing
          गृह | घर में | in the home
          बसै | बसता है | dwells
          लहै | पाता है | gains
          जगत | संसार में | in the world
          सन्मान | आदर | honour
      - label: doha
        original: |
          संवत अपन सहस्र दश, ऋषि पंचमी दिनेश।
          पूरण चालीसा भयो, मंगल मूर्ति गणेश॥
        transliteration: |
          Samvat apan sahasra dash, Rishi Panchami dinesh
          Pooran chalisa bhayo, mangal moorti Ganesh
        translations:
          simple:
            hi: "कवि संकेत में रचना का संवत बताकर कहते हैं कि ऋषि पंचमी, रविवार को मंगलमूर्ति गणेश जी की यह चालीसा पूरी हुई।"
            en: "Giving the year in a riddle of numbers, the poet says that this chalisa of Ganesha, the image of blessing, was completed on Rishi Panchami, the sages’ feast, a Sunday."
        words: |
          संवत | वर्ष | year
          अपन | अपना | our
          सहस्र | हज़ार | thousand
          दश | दस | ten
          ऋषि पंचमी | ऋषि पंचमी | the sages’ fifth day
          दिनेश | सूर्य, रविवार | the sun, Sunday
          पूरण | पूरी | complete
          चालीसा | चालीसा | chalisa
          भयो | हुई | became
          मंगल | मंगल की | of blessing
          मूर्ति | मूर्ति | image
          गणेश | गणेश जी | Ganesha
