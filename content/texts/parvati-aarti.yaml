title: { hi: "श्री पार्वती जी की आरती", en: "Parvati Aarti" }
aliases: ["jai parvati mata", "om jai parvati mata", "gauri aarti", "teej aarti", "parvati mata ki aarti", "जय पार्वती माता"]
category: aarti
deity: parvati
language: hi
introduction:
  hi: "माँ पार्वती की इस लोक-आरती में उनके सती रूप, हिमालय के घर जन्म और शिव जी के प्रति प्रेम का स्मरण है। इसे हरतालिका और हरियाली तीज, गणगौर, मंगला गौरी और करवा चौथ के गौरी-पूजन में गाते हैं।"
  en: "This folk aarti (lamp song) of Mother Parvati recalls her life as Sati, her birth in the house of Himalaya and her love for Shiva. It is sung when she is worshipped as Gauri, at Teej, Gangaur and Karwa Chauth."
provenance:
  editions: [gitapress-aarti-sangrah, gitapress-devi-stotra-ratnakar]
  match: none
  note:
    hi: "यह लोक-आरती इन संस्करणों के उपलब्ध अंशों में नहीं मिली और प्रचलित गायन के अनुसार लिखी गई है। इसके शब्द घर-घर में बदलते हैं, विशेषकर ‘नंदी भृंगी’ और ‘देवन अरज’ वाली पंक्तियों में। आपके परिवार का पाठ अलग हो, तो वही गाएँ।"
    en: "This folk aarti was not found in the available parts of these editions, and is given as commonly sung. Its words vary between families, most of all in the lines ‘Nandi Bhringi’ and ‘Devan araj’. If your family sings it differently, keep to your own words."
chapters:
  - verses:
      - label: refrain
        original: |
          जय पार्वती माता, जय पार्वती माता।
          ब्रह्म सनातन देवी, शुभ फल की दाता॥
        transliteration: |
          Jai Parvati mata, jai Parvati mata
          Brahma sanatan devi, shubh phal ki data
        translations:
          simple:
            hi: "हे पार्वती माता, आपकी जय हो। आप सनातन ब्रह्म-स्वरूपा देवी हैं और शुभ फल देती हैं।"
            en: "Victory to you, Mother Parvati. You are the goddess who is the eternal reality, and the giver of all good results."
        words: |
          जय | जय हो | victory to
          पार्वती | पार्वती | Parvati
          माता | माता | mother
          जय | जय हो | victory to
          पार्वती | पार्वती | Parvati
          माता | माता | mother
          ब्रह्म | परम तत्त्व | supreme reality
          सनातन | सनातन | eternal
          देवी | देवी | goddess
          शुभ | शुभ | good
          फल की | फल की | of results
          दाता | देने वाली | giver
      - original: |
          अरिकुल पद्म विनाशिनि, जय सेवक त्राता।
          जग जीवन जगदंबा, हरिहर गुण गाता॥
        transliteration: |
          Arikul padma vinashini, jai sevak trata
          Jag jeevan Jagdamba, Harihar gun gata
        translations:
          simple:
            hi: "शत्रु-कुल रूपी कमल-वन का नाश करने वाली और सेवकों की रक्षक, आपकी जय हो। हे जगदंबा, आप जग का जीवन हैं; विष्णु और शिव आपके गुण गाते हैं।"
            en: "Victory to you, who wither the enemy host like a bed of lotuses and protect your servants. Mother of the world, you are its very life, and Vishnu and Shiva sing your praise."
        words: |
          अरिकुल | शत्रुओं का कुल | the enemy host
          पद्म | कमल | lotus
          विनाशिनि | नाश करने वाली | destroyer
          जय | जय हो | victory to
          सेवक | सेवकों की | of servants
          त्राता | रक्षक | protector
          जग जीवन | जगत का जीवन | life of the world
          जगदंबा | जगत की माँ | Mother of the world
          हरिहर | विष्णु और शिव | Vishnu and Shiva
          गुण | गुण | praises
          गाता | गाते हैं | sing
      - original: |
          सिंह को वाहन साजे, कुंडल हैं साथा।
          देव वधू जस गावत, नृत्य करत ता था॥
        transliteration: |
          Sinh ko vahan saje, kundal hain satha
          Dev vadhu jas gavat, nritya karat ta tha
        translations:
          simple:
            hi: "आपकी सिंह की सवारी सजी है और कानों में कुंडल हैं। देवांगनाएँ आपका यश गाती हैं और ‘ता-था’ की ताल पर नाचती हैं।"
            en: "Your lion mount is splendid, and so are your earrings. The wives of the gods sing your glory and dance to the beat."
        words: |
          सिंह को | सिंह का | the lion as
          वाहन | वाहन | mount
          साजे | सजा है | is splendid
          कुंडल | कुंडल | earrings
          हैं | हैं | are
          साथा | साथ में | as well
          देव वधू | देवांगनाएँ | wives of the gods
          जस | यश | glory
          गावत | गाती हैं | sing
          नृत्य करत | नाचती हैं | dance
          ता था | नृत्य के बोल | beats of the dance
      - original: |
          सतयुग रूप शील अति सुंदर, नाम सती कहलाता।
          हेमाचल घर जन्मी, सखियन संग राता॥
        transliteration: |
          Satyug roop sheel ati sundar, naam Sati kahlata
          Hemachal ghar janmi, sakhiyan sang rata
        translations:
          simple:
            hi: "सतयुग में आपका रूप और शील बहुत सुंदर था और आप सती कहलाईं। फिर हिमालय के घर जन्म लेकर सखियों के संग रमी रहीं।"
            en: "In the first age, most lovely in form and character, you were known as Sati. Then you were born in the house of Himalaya and delighted in the company of your friends."
        words: |
          सतयुग | सतयुग में | in the first age
          रूप | रूप | form
          शील | स्वभाव | character
          अति | बहुत | most
          सुंदर | सुंदर | lovely
          नाम | नाम | name
          सती | सती | Sati
          कहलाता | कहलाया | was called
          हेमाचल | हिमालय के | Himalaya’s
          घर | घर | house
          जन्मी | जन्मीं | were born
          सखियन संग | सखियों के साथ | with friends
          राता | रमी रहीं | delighted
      - original: |
          शुंभ निशुंभ विदारे, हेमाचल स्थाता।
          सहस्र भुजा तनु धरि के, चक्र लियो हाथा॥
        transliteration: |
          Shumbh Nishumbh vidare, Hemachal sthata
          Sahasra bhuja tanu dhari ke, chakra liyo hatha
        translations:
          simple:
            hi: "हिमालय पर विराजकर आपने शुंभ और निशुंभ का वध किया। हज़ार भुजाओं वाला शरीर धरकर हाथ में चक्र लिया।"
            en: "Dwelling on the Himalaya, you tore apart the demons Shumbha and Nishumbha. You took a body with a thousand arms and held the discus in your hand."
        words: |
          शुंभ | शुंभ | Shumbha
          निशुंभ | निशुंभ | Nishumbha
          विदारे | चीर डाले | tore apart
          हेमाचल | हिमालय पर | on the Himalaya
          स्थाता | विराजने वाली | dwelling
          सहस्र | हज़ार | a thousand
          भुजा | भुजाओं वाला | arms
          तनु | शरीर | body
          धरि के | धरकर | taking
          चक्र | चक्र | discus
          लियो | लिया | held
          हाथा | हाथ में | in hand
      - original: |
          सृष्टि रूप तुही है जननी, शिव संग रंगराता।
          नंदी भृंगी बीन लही, सारा जग मदमाता॥
        transliteration: |
          Srishti roop tuhi hai janani, Shiv sang rangrata
          Nandi Bhringi been lahi, sara jag madmata
        translations:
          simple:
            hi: "हे जननी, यह सृष्टि आपका ही रूप है और आप शिव जी के प्रेम में रँगी हैं। नंदी और भृंगी ने बीन उठाई है और सारा जग आनंद में मतवाला है।"
            en: "Mother, creation is your own form, and you are steeped in love for Shiva. His attendants Nandi and Bhringi take up their instruments, and the whole world is lost in joy."
        words: |
          सृष्टि | सृष्टि | creation
          रूप | रूप | form
          तुही है | आप ही हैं | you alone are
          जननी | हे माता | O Mother
          शिव संग | शिव जी के साथ | with Shiva
          रंगराता | प्रेम में रँगी | steeped in love
          नंदी | नंदी | Nandi
          भृंगी | भृंगी | Bhringi
          बीन | वीणा | a lute
          लही | ली | took up
          सारा | सारा | the whole
          जग | संसार | world
          मदमाता | मतवाला | lost in joy
      - original: |
          देवन अरज करत हम, चित को लाता।
          गावत दे दे ताली, मन में रंगराता॥
        transliteration: |
          Devan araj karat ham, chit ko lata
          Gavat de de tali, man mein rangrata
        translations:
          simple:
            hi: "देवता आपसे विनती करते हैं और हम भी आपमें चित्त लगाते हैं। प्रेम में रँगे मन से हम ताली बजा-बजाकर गाते हैं।"
            en: "The gods make their pleas to you, and we too bring you our attention. We sing and clap our hands, with hearts full of love."
        words: |
          देवन | देवता | gods
          अरज करत | विनती करते हैं | plead
          हम | हम | we
          चित को | मन को | the mind
          लाता | लगाते हैं | bring
          गावत | गाते हैं | sing
          दे दे ताली | ताली बजाकर | clapping
          मन में | मन में | at heart
          रंगराता | प्रेम में रँगे | full of love
      - original: |
          श्री प्रताप आरती मैया की, जो कोई गाता।
          सदा सुखी नित रहता, सुख संपति पाता॥
        transliteration: |
          Shri pratap aarti maiya ki, jo koi gata
          Sada sukhi nit rahta, sukh sampati pata
        translations:
          simple:
            hi: "जो कोई मैया के प्रताप की यह आरती गाता है, वह सदा सुखी रहता है और सुख-संपत्ति पाता है।"
            en: "Whoever sings this aarti of the Mother’s glory stays content day after day, and finds happiness and plenty."
        words: |
          श्री प्रताप | महिमा, या कवि का नाम | glory, or the poet
          आरती | आरती | aarti
          मैया की | माँ की | the Mother’s
          जो कोई | जो भी | whoever
          गाता | गाता है | sings
          सदा | हमेशा | always
          सुखी | सुखी | content
          नित | नित्य | daily
          रहता | रहता है | stays
          सुख | सुख | happiness
          संपति | संपत्ति | plenty
          पाता | पाता है | finds
