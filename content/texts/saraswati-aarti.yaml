title: { hi: "श्री सरस्वती जी की आरती", en: "Saraswati Aarti" }
aliases: ["jai saraswati mata", "om jai saraswati mata", "sharda aarti", "saraswati mata ki aarti", "basant panchami aarti", "जय सरस्वती माता"]
category: aarti
deity: saraswati
language: hi
isKids: true
introduction:
  hi: "यह विद्या, वाणी और संगीत की देवी माँ सरस्वती की पारंपरिक आरती है। इसे वसंत पंचमी और विद्यारंभ पर, तथा पढ़ाई या संगीत का अभ्यास शुरू करते समय गाते हैं।"
  en: "This is the traditional aarti (lamp song) of Mother Saraswati, goddess of learning, speech and music. It is sung at Vasant Panchami, when a child writes the first letters, and at the start of studies or music practice."
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
  note:
    hi: "सातों पद इसी क्रम में गीता प्रेस के संस्करण में हैं, पर यहाँ घरों में गाए जाने वाले शब्द रखे गए हैं। जैसे, वहाँ ‘रावण संहार’ की जगह ‘असुर संहार’, ‘विद्या ज्ञान’ की जगह ‘वेद ज्ञान’ और ‘जग निस्तार करो’ की जगह ‘सब गुण ज्ञान भरो’ है।"
    en: "Gita Press has all seven stanzas in this order, but the words here are those sung in homes. For example, it reads ‘asur sanhar’ for ‘Ravan sanhar’, ‘Ved gyan’ for ‘vidya gyan’, and ‘sab gun gyan bharo’ for ‘jag nistar karo’."
chapters:
  - verses:
      - label: refrain
        original: |
          जय सरस्वती माता, मैया जय सरस्वती माता।
          सद्गुण वैभव शालिनि, त्रिभुवन विख्याता॥
        transliteration: |
          Jai Saraswati mata, maiya jai Saraswati mata
          Sadgun vaibhav shalini, tribhuvan vikhyata
        translations:
          simple:
            hi: "हे सरस्वती माता, आपकी जय हो। आप सद्गुणों के वैभव से संपन्न हैं और तीनों लोकों में विख्यात हैं।"
            en: "Victory to you, Mother Saraswati. You are rich in every virtue and renowned in the three worlds."
          kids:
            hi: "सरस्वती माँ की जय! आप बहुत अच्छी हैं और सारी दुनिया आपको जानती है।"
            en: "Hooray for Mother Saraswati! You are full of goodness, and the whole world knows you."
        words: |
          जय | जय हो | victory to
          सरस्वती | सरस्वती | Saraswati
          माता | माता | mother
          मैया | हे माँ | dear mother
          जय | जय हो | victory to
          सरस्वती | सरस्वती | Saraswati
          माता | माता | mother
          सद्गुण | अच्छे गुण | virtues
          वैभव | ऐश्वर्य | splendour
          शालिनि | से संपन्न | rich in
          त्रिभुवन | तीनों लोकों में | in the three worlds
          विख्याता | प्रसिद्ध | renowned
      - original: |
          चंद्रवदनि पद्मासिनि, द्युति मंगलकारी।
          सोहे शुभ हंस सवारी, अतुल तेजधारी॥
        transliteration: |
          Chandravadani padmasini, dyuti mangalkari
          Sohe shubh hans savari, atul tejdhari
        translations:
          simple:
            hi: "आपका मुख चंद्रमा-सा है, आसन कमल का है और आभा मंगल करने वाली है। हंस की शुभ सवारी आप पर सजती है और आपका तेज अतुल है।"
            en: "Your face is like the moon, your seat is a lotus and your glow brings blessings. You ride a graceful swan, and your radiance has no equal."
          kids:
            hi: "आपका चेहरा चाँद जैसा चमकता है। आप कमल के फूल पर बैठती हैं और सुंदर हंस की सवारी करती हैं।"
            en: "Your face shines like the moon. You sit on a lotus flower and ride on a beautiful swan."
        words: |
          चंद्रवदनि | चाँद-से मुख वाली | moon-faced
          पद्मासिनि | कमल पर बैठी | seated on a lotus
          द्युति | आभा | glow
          मंगलकारी | मंगल करने वाली | bringing blessings
          सोहे | सजती है | looks lovely
          शुभ | शुभ | auspicious
          हंस | हंस की | swan
          सवारी | सवारी | mount
          अतुल | अतुलनीय | matchless
          तेजधारी | तेज वाली | in radiance
      - original: |
          बाएँ कर में वीणा, दाएँ कर माला।
          शीश मुकुट मणि सोहे, गल मोतियन माला॥
        transliteration: |
          Bayen kar mein veena, dayen kar mala
          Sheesh mukut mani sohe, gal motiyan mala
        translations:
          simple:
            hi: "आपके बाएँ हाथ में वीणा और दाएँ हाथ में जपमाला है। सिर पर मणियों का मुकुट और गले में मोतियों की माला सजती है।"
            en: "In your left hand is the veena (a stringed instrument) and in your right, prayer beads. A jewelled crown shines on your head and a string of pearls at your neck."
          kids:
            hi: "आपके एक हाथ में संगीत बजाने वाली वीणा है और दूसरे में माला। आपने चमकीला मुकुट और मोती पहने हैं।"
            en: "You hold a veena to play music in one hand, and beads in the other. You wear a sparkly crown and pearls."
        words: |
          बाएँ | बाएँ | left
          कर में | हाथ में | in the hand
          वीणा | वीणा | veena
          दाएँ | दाहिने | right
          कर | हाथ में | hand
          माला | जपमाला | prayer beads
          शीश | सिर पर | on the head
          मुकुट | मुकुट | crown
          मणि | मणियों का | jewelled
          सोहे | सजता है | shines
          गल | गले में | at the neck
          मोतियन | मोतियों की | of pearls
          माला | माला | necklace
      - original: |
          देवि शरण जो आए, उनका उद्धार किया।
          पैठि मंथरा दासी, रावण संहार किया॥
        transliteration: |
          Devi sharan jo aaye, unka uddhar kiya
          Paithi Manthara dasi, Ravan sanhar kiya
        translations:
          simple:
            hi: "हे देवी, जो आपकी शरण में आए, आपने उनका उद्धार किया। दासी मंथरा की बुद्धि में प्रवेश करके आपने रावण के संहार का मार्ग बनाया।"
            en: "Goddess, you have saved all who came to you for shelter. By entering the mind of the maid Manthara, you set in motion the downfall of Ravana."
          kids:
            hi: "जो आपसे मदद माँगता है, आप उसकी मदद करती हैं। रावण को हराने में भी आपने मदद की थी।"
            en: "You help everyone who asks you. You even helped to stop Ravana, the unkind king."
        words: |
          देवि | हे देवी | O goddess
          शरण | शरण में | for shelter
          जो | जो | who
          आए | आए | came
          उनका | उनका | them
          उद्धार किया | उद्धार किया | you saved
          पैठि | प्रवेश करके | entering
          मंथरा | मंथरा | Manthara
          दासी | दासी में | the maid
          रावण | रावण का | Ravana’s
          संहार किया | नाश कराया | brought the downfall
      - original: |
          विद्या ज्ञान प्रदायिनि, ज्ञान प्रकाश भरो।
          मोह अज्ञान तिमिर का, जग से नाश करो॥
        transliteration: |
          Vidya gyan pradayini, gyan prakash bharo
          Moh agyan timir ka, jag se naash karo
        translations:
          simple:
            hi: "हे विद्या और ज्ञान देने वाली, हममें ज्ञान का प्रकाश भरिए। संसार से मोह और अज्ञान का अँधेरा मिटा दीजिए।"
            en: "Giver of learning and wisdom, fill us with the light of knowledge. Rid the world of the darkness of delusion and ignorance."
          kids:
            hi: "माँ, नई-नई बातें सीखने में हमारी मदद कीजिए। सीखना ऐसा है, जैसे अँधेरे कमरे में बत्ती जल जाए।"
            en: "Mother, please help us to learn new things. Learning is like switching on a light in a dark room."
        words: |
          विद्या | विद्या | learning
          ज्ञान | ज्ञान | wisdom
          प्रदायिनि | देने वाली | giver of
          ज्ञान | ज्ञान का | of knowledge
          प्रकाश | उजाला | light
          भरो | भरिए | fill
          मोह | मोह | delusion
          अज्ञान | अज्ञान | ignorance
          तिमिर का | अँधेरे का | of the darkness
          जग से | संसार से | from the world
          नाश करो | नाश कीजिए | make an end
      - original: |
          धूप दीप फल मेवा, माँ स्वीकार करो।
          ज्ञानचक्षु दे माता, जग निस्तार करो॥
        transliteration: |
          Dhoop deep phal meva, maa sweekar karo
          Gyanchakshu de mata, jag nistar karo
        translations:
          simple:
            hi: "हे माँ, यह धूप, दीप, फल और मेवा स्वीकार कीजिए। ज्ञान की दृष्टि देकर संसार का उद्धार कीजिए।"
            en: "Mother, accept this incense, lamp, fruit and dried fruit. Give us the eye of wisdom and set the world free."
          kids:
            hi: "माँ, हम आपके लिए धूप, दीया, फल और मेवे लाए हैं। हमें सही और ग़लत की पहचान सिखाइए।"
            en: "Mother, we have brought you incense, a lamp, fruit and nuts. Please help us to see what is right."
        words: |
          धूप | धूप | incense
          दीप | दीपक | lamp
          फल | फल | fruit
          मेवा | मेवा | dried fruit
          माँ | हे माँ | O Mother
          स्वीकार करो | स्वीकार कीजिए | accept
          ज्ञानचक्षु | ज्ञान की आँख | eye of wisdom
          दे | देकर | giving
          माता | हे माता | O Mother
          जग | संसार का | the world
          निस्तार करो | उद्धार कीजिए | set free
      - original: |
          माँ सरस्वती की आरती, जो कोई जन गावे।
          हितकारी सुखकारी, ज्ञान भक्ति पावे॥
        transliteration: |
          Maa Saraswati ki aarti, jo koi jan gave
          Hitkari sukhkari, gyan bhakti pave
        translations:
          simple:
            hi: "जो कोई माँ सरस्वती की आरती गाता है, वह हित और सुख देने वाला ज्ञान और भक्ति पाता है।"
            en: "Whoever sings Mother Saraswati’s aarti gains the knowledge and devotion that bring well-being and joy."
          kids:
            hi: "सरस्वती माँ की आरती गाने से हमारा मन सीखने में लगता है और प्यार से भर जाता है।"
            en: "Singing to Mother Saraswati makes us glad to learn and fills our hearts with love."
        words: |
          माँ | माँ | Mother
          सरस्वती की | सरस्वती की | Saraswati’s
          आरती | आरती | aarti
          जो कोई | जो भी | whichever
          जन | व्यक्ति | person
          गावे | गाता है | sings
          हितकारी | भला करने वाला | beneficial
          सुखकारी | सुख देने वाला | joy-giving
          ज्ञान | ज्ञान | knowledge
          भक्ति | भक्ति | devotion
          पावे | पाता है | gains
