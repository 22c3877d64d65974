title: { hi: "श्री बृहस्पति देव की आरती", en: "Brihaspati Aarti" }
aliases: ["om jai brihaspati deva", "guruvar aarti", "brihaspativar aarti", "thursday aarti", "जय बृहस्पति देवा", "गुरुवार की आरती"]
category: aarti
deity: navagraha
language: hi
introduction:
  hi: "यह आरती गुरुवार के व्रत में कथा के बाद गाई जाती है। इसमें देवगुरु बृहस्पति को स्वयं जगदीश्वर मानकर केले और मेवे का भोग अर्पित किया गया है।"
  en: "This aarti (lamp song) follows the story in Thursday’s worship. It praises Brihaspati, the teacher of the gods, as the Lord of the world himself, and offers him bananas and dried fruit."
provenance:
  editions: [gitapress-aarti-sangrah, sanskritdocuments-chalisa]
  match: none
  note:
    hi: "यह आरती इन संस्करणों में नहीं मिली; इसका दूसरा पद ‘ॐ जय जगदीश हरे’ से मिलता-जुलता है। पाठ प्रचलित गायन के अनुसार है और इंटरनेट की प्रतियों से मिलाया गया है। अंतिम पद में ‘जेठानंद’ कवि की छाप मानी गई है; रचना का समय ज्ञात नहीं।"
    en: "This aarti was not found in these editions, though its second stanza echoes ‘Om Jai Jagdish Hare’. It is given as commonly sung, and was compared with copies online. ‘Jethanand’ in the last stanza is taken as the poet’s signature; its date is unknown."
chapters:
  - verses:
      - label: refrain
        original: |
          जय बृहस्पति देवा, ॐ जय बृहस्पति देवा।
          छिन छिन भोग लगाऊँ, कदली फल मेवा॥
        transliteration: |
          Jai Brihaspati deva, Om jai Brihaspati deva
          Chhin chhin bhog lagaun, kadali phal meva
        translations:
          simple:
            hi: "हे बृहस्पति देव, आपकी जय हो। मेरा मन है कि पल-पल आपको केले और मेवे का भोग लगाऊँ।"
            en: "Victory to you, Lord Brihaspati. Again and again I would set bananas and dried fruit before you."
        words: |
          जय | जय हो | victory to
          बृहस्पति | बृहस्पति | Brihaspati
          देवा | हे देव | O Lord
          ॐ | प्रणव | Om
          जय | जय हो | victory to
          बृहस्पति | बृहस्पति | Brihaspati
          देवा | हे देव | O Lord
          छिन छिन | पल-पल | every moment
          भोग लगाऊँ | भोग अर्पित करूँ | I offer as food
          कदली फल | केला | bananas
          मेवा | मेवा | dried fruit
      - original: |
          तुम पूरण परमात्मा, तुम अंतर्यामी।
          जगतपिता जगदीश्वर, तुम सबके स्वामी॥
        transliteration: |
          Tum pooran Paramatma, tum antaryami
          Jagatpita Jagadishwar, tum sabke swami
        translations:
          simple:
            hi: "आप पूर्ण परमात्मा हैं और सबके मन की जानते हैं। आप जगत के पिता, जगत के ईश्वर और सबके स्वामी हैं।"
            en: "You are the supreme Self, lacking nothing, and you know us from within. You are the world’s father and its ruler, and everyone belongs to you."
        words: |
          तुम | आप | you
          पूरण | पूर्ण | complete
          परमात्मा | परमात्मा | supreme Self
          तुम | आप | you
          अंतर्यामी | मन की जानने वाले | the knower within
          जगतपिता | जगत के पिता | father of the world
          जगदीश्वर | जगत के ईश्वर | ruler of the world
          तुम | आप | you
          सबके | सबके | everyone’s
          स्वामी | स्वामी | master
      - original: |
          चरणामृत निज निर्मल, सब पातक हर्ता।
          सकल मनोरथ दायक, कृपा करो भर्ता॥
        transliteration: |
          Charanamrit nij nirmal, sab patak harta
          Sakal manorath dayak, kripa karo bharta
        translations:
          simple:
            hi: "आपका निर्मल चरणामृत सब पाप हरने वाला है। हे सब मनोरथ पूरे करने वाले पालनहार, कृपा कीजिए।"
            en: "Clear nectar flows from your feet and washes all wrongs away. You grant what the heart longs for; be kind to us, our provider."
        words: |
          चरणामृत | चरणों का जल | nectar of the feet
          निज | आपका | your own
          निर्मल | निर्मल | clear
          सब | सब | all
          पातक | पाप | sins
          हर्ता | हरने वाला | removing
          सकल | सारे | every
          मनोरथ | मनोरथ | heart’s wish
          दायक | देने वाले | granting
          कृपा करो | कृपा कीजिए | be kind
          भर्ता | हे पालनहार | O provider
      - original: |
          तन मन धन अर्पण कर, जो जन शरण पड़े।
          प्रभु प्रकट तब होकर, आकर द्वार खड़े॥
        transliteration: |
          Tan man dhan arpan kar, jo jan sharan pade
          Prabhu prakat tab hokar, aakar dwar khade
        translations:
          simple:
            hi: "जो भक्त तन, मन और धन सौंपकर शरण में आता है, प्रभु प्रकट होकर स्वयं उसके द्वार पर आ खड़े होते हैं।"
            en: "Let a devotee hand over body, heart and goods and seek his shelter, and the Lord himself is there, waiting on the doorstep."
        words: |
          तन | शरीर | body
          मन | मन | heart
          धन | धन | goods
          अर्पण कर | सौंपकर | handing over
          जो | जो | whichever
          जन | भक्त | devotee
          शरण पड़े | शरण में आए | seeks shelter
          प्रभु | प्रभु | the Lord
          प्रकट | प्रकट | visible
          तब | तब | then
          होकर | होकर | becoming
          आकर | आकर | coming
          द्वार | द्वार पर | at the door
          खड़े | खड़े होते हैं | stands
      - original: |
          दीनदयाल दयानिधि, भक्तन हितकारी।
          पाप दोष सब हर्ता, भव बंधन हारी॥
        transliteration: |
          Deendayal dayanidhi, bhaktan hitkari
          Paap dosh sab harta, bhav bandhan hari
        translations:
          simple:
            hi: "आप दीनों पर दयालु, दया के भंडार और भक्तों का भला करने वाले हैं। आप सब पाप और दोष हरते हैं और संसार के बंधन काटते हैं।"
            en: "You are tender to the poor, a treasury of mercy and your devotees’ friend. You remove every sin and fault, and undo the ties of worldly life."
        words: |
          दीनदयाल | दीनों पर दयालु | tender to the poor
          दयानिधि | दया के भंडार | treasury of mercy
          भक्तन | भक्तों के | of devotees
          हितकारी | हितैषी | friend
          पाप | पाप | sins
          दोष | दोष | faults
          सब | सब | all
          हर्ता | हरने वाले | removing
          भव | संसार के | of worldly life
          बंधन | बंधन | ties
          हारी | काटने वाले | undoing
      - original: |
          सकल मनोरथ दायक, सब संशय हारो।
          विषय विकार मिटाओ, संतन सुखकारी॥
        transliteration: |
          Sakal manorath dayak, sab sanshay haro
          Vishay vikar mitao, santan sukhkari
        translations:
          simple:
            hi: "हे सब मनोरथ देने वाले, हमारे सारे संदेह दूर कीजिए। हे संतों को सुख देने वाले, भोगों की लालसा और मन के विकार मिटाइए।"
            en: "Granter of every wish, clear away all our doubts. Joy of the saints, wipe out our cravings and failings."
        words: |
          सकल | सारे | every
          मनोरथ | मनोरथ | wish
          दायक | देने वाले | granting
          सब | सब | all
          संशय | संदेह | doubts
          हारो | दूर कीजिए | clear away
          विषय | भोगों की लालसा | cravings
          विकार | मन के दोष | failings
          मिटाओ | मिटाइए | wipe out
          संतन | संतों को | to the saints
          सुखकारी | सुख देने वाले | giving joy
      - original: |
          जो कोई आरती तेरी, प्रेम सहित गावे।
          जेठानंद आनंदकर, सो निश्चय पावे॥
        transliteration: |
          Jo koi aarti teri, prem sahit gave
          Jethanand anandkar, so nishchay pave
        translations:
          simple:
            hi: "जेठानंद कहते हैं कि जो कोई प्रेम से आपकी आरती गाता है, वह आनंद देने वाले प्रभु को अवश्य पाता है।"
            en: "Whoever sings your aarti with love, says Jethanand, is sure to find the giver of joy."
        words: |
          जो कोई | जो भी | whoever
          आरती | आरती | aarti
          तेरी | आपकी | your
          प्रेम सहित | प्रेम से | with love
          गावे | गाता है | sings
          जेठानंद | कवि का नाम | Jethanand, the poet
          आनंदकर | आनंद देने वाले को | the giver of joy
          सो | वह | that one
          निश्चय | अवश्य | surely
          पावे | पाता है | finds
