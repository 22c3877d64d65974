title: { hi: "श्री सूर्य देव की आरती", en: "Surya Aarti" }
aliases: ["jai kashyap nandan", "om jai aditi nandan", "surya dev ki aarti", "suraj aarti", "ravivar aarti", "जय कश्यप नंदन"]
category: aarti
deity: surya
language: hi
introduction:
  hi: "इस आरती में कश्यप और अदिति के पुत्र सूर्य देव से बाहर और भीतर, दोनों का अँधेरा मिटाने की प्रार्थना है। इसे सवेरे अर्घ्य के बाद, रविवार को तथा मकर संक्रांति और छठ पर गाते हैं। गाते समय सूर्य की ओर सीधे न देखें।"
  en: "This aarti (lamp song) asks Surya, the Sun, son of Kashyapa and Aditi, to end the darkness both around and within us. It is sung after the morning water offering, on Sundays, and at Makar Sankranti and Chhath. Do not look directly at the sun as you sing."
provenance:
  editions: [gitapress-aarti-sangrah]
  match: all
  note:
    hi: "सातों पद इन्हीं शब्दों में और इसी क्रम से गीता प्रेस के संस्करण में हैं। वहाँ रचयिता का नाम और रचना का समय नहीं दिया गया; संभव है कि यह बीसवीं सदी की रचना हो।"
    en: "Gita Press has all seven stanzas, in these words and in this order. It gives no author or date, and the aarti may be as recent as the twentieth century."
chapters:
  - verses:
      - label: refrain
        original: |
          जय कश्यप नंदन, ॐ जय अदिति नंदन।
          त्रिभुवन तिमिर निकंदन, भक्त हृदय चंदन॥
        transliteration: |
          Jai Kashyap nandan, Om jai Aditi nandan
          Tribhuvan timir nikandan, bhakt hriday chandan
        translations:
          simple:
            hi: "हे कश्यप और अदिति के पुत्र, आपकी जय हो। आप तीनों लोकों का अँधेरा मिटाते हैं और भक्तों के हृदय के लिए चंदन-से शीतल हैं।"
            en: "Victory to the son of Kashyapa and Aditi. You end the darkness of the three worlds and soothe your devotees’ hearts like sandalwood."
        words: |
          जय | जय हो | victory to
          कश्यप | कश्यप ऋषि के | Kashyapa’s
          नंदन | पुत्र | son
          ॐ | प्रणव | Om
          जय | जय हो | victory to
          अदिति | माता अदिति के | Aditi’s
          नंदन | पुत्र | son
          त्रिभुवन | तीनों लोकों का | of the three worlds
          तिमिर | अँधेरा | darkness
          निकंदन | मिटाने वाले | destroyer
          भक्त | भक्तों के | devotees’
          हृदय | हृदय के | to the heart
          चंदन | चंदन | sandalwood
      - original: |
          सप्त अश्व रथ राजित, एक चक्रधारी।
          दुखहारी सुखकारी, मानस मल हारी॥
        transliteration: |
          Sapt ashwa rath rajit, ek chakradhari
          Dukhhari sukhkari, manas mal hari
        translations:
          simple:
            hi: "आप सात घोड़ों और एक पहिए वाले रथ पर विराजते हैं। आप दुख हरते हैं, सुख देते हैं और मन का मैल दूर करते हैं।"
            en: "You shine in a chariot with seven horses and a single wheel. You take away sorrow, bring happiness and cleanse the mind."
        words: |
          सप्त | सात | seven
          अश्व | घोड़ों के | horses
          रथ | रथ पर | in a chariot
          राजित | विराजमान | shining
          एक | एक | one
          चक्रधारी | पहिए वाले | having a wheel
          दुखहारी | दुख हरने वाले | remover of sorrow
          सुखकारी | सुख देने वाले | bringer of happiness
          मानस | मन का | the mind’s
          मल | मैल | stain
          हारी | हरने वाले | remover
      - original: |
          सुर मुनि भूसुर वंदित, विमल विभवशाली।
          अघ दल दलन दिवाकर, दिव्य किरण माली॥
        transliteration: |
          Sur muni bhoosur vandit, vimal vibhavshali
          Agh dal dalan divakar, divya kiran mali
        translations:
          simple:
            hi: "देवता, मुनि और ब्राह्मण आपकी वंदना करते हैं; आप निर्मल और वैभवशाली हैं। हे दिवाकर, आप पापों के समूह का नाश करते हैं और दिव्य किरणों की माला पहनते हैं।"
            en: "Gods, sages and priests revere you, pure and majestic. Maker of the day, you crush the host of sins and wear a garland of heavenly rays."
        words: |
          सुर | देवता | gods
          मुनि | मुनि | sages
          भूसुर | ब्राह्मण | priests
          वंदित | से वंदित | revered by
          विमल | निर्मल | pure
          विभवशाली | वैभव वाले | majestic
          अघ | पापों के | of sins
          दल | समूह के | host
          दलन | नाशक | crusher
          दिवाकर | दिन करने वाले | maker of the day
          दिव्य | दिव्य | heavenly
          किरण | किरणों की | rays
          माली | माला वाले | garlanded with
      - original: |
          सकल सुकर्म प्रसविता, सविता शुभकारी।
          विश्व विलोचन मोचन, भव बंधन भारी॥
        transliteration: |
          Sakal sukarm prasavita, Savita shubhkari
          Vishwa vilochan mochan, bhav bandhan bhari
        translations:
          simple:
            hi: "हे मंगलकारी सविता, आप सब अच्छे कर्मों की प्रेरणा देते हैं। आप विश्व के नेत्र हैं और संसार के भारी बंधन से छुड़ाते हैं।"
            en: "Kindly Savita, the awakener, you inspire every good deed. You are the eye of the world, and free us from the heavy bonds of worldly life."
        words: |
          सकल | सब | every
          सुकर्म | अच्छे कर्मों के | good deed
          प्रसविता | प्रेरक | inspirer of
          सविता | सूर्य | the Sun, the awakener
          शुभकारी | मंगल करने वाले | kindly
          विश्व | विश्व के | the world’s
          विलोचन | नेत्र | eye
          मोचन | छुड़ाने वाले | freeing from
          भव | संसार के | worldly
          बंधन | बंधन | bonds
          भारी | भारी | heavy
      - original: |
          कमल समूह विकासक, नाशक त्रय तापा।
          सेवत सहज हरत अति, मनसिज संतापा॥
        transliteration: |
          Kamal samooh vikasak, nashak tray tapa
          Sevat sahaj harat ati, manasij santapa
        translations:
          simple:
            hi: "आप कमलों को खिलाते हैं और तीनों ताप मिटाते हैं। सेवा करने पर आप मन में उपजा गहरा संताप सहज ही हर लेते हैं।"
            en: "You open the lotuses and end the three kinds of suffering. For those who serve you, you easily lift the deep distress that arises in the mind."
        words: |
          कमल | कमलों के | of lotuses
          समूह | समूह को | clusters
          विकासक | खिलाने वाले | opener
          नाशक | मिटाने वाले | ender
          त्रय | तीनों | three
          तापा | ताप | sufferings
          सेवत | सेवा करने पर | when served
          सहज | सहज ही | easily
          हरत | हरते हैं | you lift
          अति | गहरा | deep
          मनसिज | मन में उपजा | born in the mind
          संतापा | संताप | distress
      - original: |
          नेत्र व्याधि हर सुरवर, भू पीड़ा हारी।
          वृष्टि विमोचन संतत, परहित व्रतधारी॥
        transliteration: |
          Netra vyadhi har survar, bhoo peeda hari
          Vrishti vimochan santat, parhit vratdhari
        translations:
          simple:
            hi: "हे देवश्रेष्ठ, आप नेत्रों के रोग और धरती की पीड़ा हरने वाले कहे गए हैं। आप वर्षा कराते हैं और सदा परोपकार का व्रत निभाते हैं।"
            en: "Best of gods, you are praised as the remover of ailments of the eye and of the earth’s pain. You release the rain, and keep a constant vow to do good to others."
        words: |
          नेत्र | आँखों के | of the eye
          व्याधि | रोग | ailments
          हर | हरने वाले | remover
          सुरवर | देवों में श्रेष्ठ | best of gods
          भू | धरती की | the earth’s
          पीड़ा | पीड़ा | pain
          हारी | हरने वाले | remover
          वृष्टि | वर्षा | rain
          विमोचन | बरसाने वाले | releaser
          संतत | सदा | constantly
          परहित | परोपकार का | others’ good
          व्रतधारी | व्रत रखने वाले | vowed to
      - original: |
          सूर्यदेव करुणाकर, अब करुणा कीजै।
          हर अज्ञान मोह सब, तत्त्वज्ञान दीजै॥
        transliteration: |
          Suryadev karunakar, ab karuna keejai
          Har agyan moh sab, tattvagyan deejai
        translations:
          simple:
            hi: "हे करुणा के भंडार सूर्य देव, अब करुणा कीजिए। सारा अज्ञान और मोह हरकर सत्य का ज्ञान दीजिए।"
            en: "Lord Surya, source of compassion, have mercy on us now. Take away all ignorance and delusion, and give us knowledge of the truth."
        words: |
          सूर्यदेव | हे सूर्य देव | Lord Surya
          करुणाकर | करुणा के भंडार | source of compassion
          अब | अब | now
          करुणा | दया | mercy
          कीजै | कीजिए | please show
          हर | हरकर | taking away
          अज्ञान | अज्ञान | ignorance
          मोह | मोह | delusion
          सब | सारा | all
          तत्त्वज्ञान | सत्य का ज्ञान | knowledge of the truth
          दीजै | दीजिए | please give
