title: { hi: "श्री हनुमान चालीसा", en: "Hanuman Chalisa" }
aliases: ["jai hanuman gyan gun sagar", "shri guru charan saroj raj", "hanuman chaleesa", "bajrangbali chalisa", "जय हनुमान ज्ञान गुन सागर"]
category: chalisa
deity: hanuman
language: hi
author: { hi: "गोस्वामी तुलसीदास", en: "Goswami Tulsidas" }
introduction:
  hi: "अवधी की इन चालीस चौपाइयों में हनुमान जी के बल, बुद्धि और रामभक्ति का गुणगान है। परंपरा इसे गोस्वामी तुलसीदास जी की रचना मानती है। बहुत से घरों में इसका पाठ प्रतिदिन होता है; मंगलवार, शनिवार और हनुमान जयंती को तथा भय या संकट के समय इसे विशेष रूप से पढ़ते हैं।"
  en: "A chalisa is a hymn of forty chaupais (short rhymed verses), framed by dohas (couplets). This one, in the Awadhi language and ascribed by tradition to Goswami Tulsidas, praises Hanuman’s strength, wisdom and love for Rama. Many homes recite it daily, and especially on Tuesdays, Saturdays, Hanuman Jayanti and in times of fear or trouble."
provenance:
  editions: [gitapress-hanuman-chalisa, gitapress-nitya-karma-puja-prakash]
  match: all
  note:
    hi: "वर्तनी अवधी की रखी गई है, जैसे ‘संकर’, ‘बिद्यावान’ और ‘जुग’। कई परिवार इन्हें ‘शंकर’, ‘विद्यावान’ और ‘युग’ बोलते हैं।"
    en: "The spelling is Awadhi, as in ‘Sankar’, ‘bidyavan’ and ‘jug’. Many families say ‘Shankar’, ‘vidyavan’ and ‘yug’."
chapters:
  - verses:
      - label: doha
        original: |
          श्रीगुरु चरन सरोज रज, निज मनु मुकुरु सुधारि।
          बरनउँ रघुबर बिमल जसु, जो दायकु फल चारि॥
        transliteration: |
          Shri Guru charan saroj raj, nij manu mukuru sudhari
          Baranaun Raghubar bimal jasu, jo dayaku phal chari
        translations:
          simple:
            hi: "गुरुदेव के चरणकमलों की धूल से अपने मन का दर्पण साफ़ करके मैं श्री रघुनाथ जी का निर्मल यश गाता हूँ, जो धर्म, अर्थ, काम और मोक्ष, ये चारों फल देता है।"
            en: "I polish the mirror of my mind with the dust of my guru’s lotus feet, and tell of Rama’s spotless glory, which gives life’s four fruits: virtue, wealth, fulfilment and liberation."
        words: |
          श्रीगुरु | पूज्य गुरु के | the revered guru’s
          चरन | चरण | feet
          सरोज | कमल | lotus
          रज | धूल | dust
          निज | अपना | my own
          मनु | मन | mind
          मुकुरु | दर्पण | mirror
          सुधारि | साफ़ करके | having polished
          बरनउँ | वर्णन करता हूँ | I describe
          रघुबर | श्री राम का | of Rama, best of the Raghus
          बिमल | निर्मल | spotless
          जसु | यश | glory
          जो | जो | which
          दायकु | देने वाला | gives
          फल | फल | fruits
          चारि | चार | four
      - label: doha
        original: |
          बुद्धिहीन तनु जानिके, सुमिरौं पवन-कुमार।
          बल बुधि बिद्या देहु मोहिं, हरहु कलेस बिकार॥
        transliteration: |
          Buddhiheen tanu janike, sumiraun Pavan-kumar
          Bal budhi bidya dehu mohin, harahu kales bikar
        translations:
          simple:
            hi: "हे पवनकुमार, अपने को बुद्धिहीन जानकर मैं आपका स्मरण करता हूँ। मुझे बल, बुद्धि और विद्या दीजिए और मेरे क्लेश तथा दोष दूर कीजिए।"
            en: "Knowing how little I understand, I call you to mind, son of the Wind. Give me strength, wisdom and learning, and take away my troubles and my faults."
        words: |
          बुद्धिहीन | बुद्धि से रहित | lacking wisdom
          तनु | शरीर, स्वयं को | body, myself
          जानिके | जानकर | knowing
          सुमिरौं | स्मरण करता हूँ | I remember
          पवन-कुमार | पवन के पुत्र | son of the Wind
          बल | शक्ति | strength
          बुधि | बुद्धि | wisdom
          बिद्या | विद्या | learning
          देहु | दीजिए | give
          मोहिं | मुझे | me
          हरहु | दूर कीजिए | take away
          कलेस | क्लेश | troubles
          बिकार | दोष | faults
      - label: chaupai
        original: |
          जय हनुमान ज्ञान गुन सागर।
          जय कपीस तिहुँ लोक उजागर॥
        transliteration: |
          Jai Hanuman gyan gun sagar
          Jai Kapis tihun lok ujagar
        translations:
          simple:
            hi: "ज्ञान और गुणों के सागर हनुमान जी, आपकी जय हो। हे वानरों के स्वामी, आपकी जय हो; आपकी कीर्ति से तीनों लोक जगमगाते हैं।"
            en: "Victory to you, Hanuman, ocean of wisdom and virtue. Victory to you, lord of the monkeys, whose fame lights up the three worlds."
        words: |
          जय | जय हो | victory to
          हनुमान | हनुमान जी | Hanuman
          ज्ञान | ज्ञान | wisdom
          गुन | गुण | virtue
          सागर | समुद्र | ocean
          जय | जय हो | victory to
          कपीस | वानरों के स्वामी | lord of the monkeys
          तिहुँ | तीनों | all three
          लोक | लोक | worlds
          उजागर | प्रकाशित करने वाले | lighting up
      - label: chaupai
        original: |
          राम दूत अतुलित बल धामा।
          अंजनि-पुत्र पवनसुत नामा॥
        transliteration: |
          Ram doot atulit bal dhama
          Anjani-putra Pavansut nama
        translations:
          simple:
            hi: "आप श्री राम के दूत और अतुल बल के धाम हैं। अंजनीपुत्र और पवनसुत आपके ही नाम हैं।"
            en: "You are Rama’s messenger and the home of matchless strength. You are known as Anjani’s son and the son of the Wind."
        words: |
          राम | श्री राम के | Rama’s
          दूत | दूत | messenger
          अतुलित | अतुलनीय | matchless
          बल | शक्ति | strength
          धामा | धाम | home
          अंजनि-पुत्र | अंजनी के पुत्र | Anjani’s son
          पवनसुत | पवन के पुत्र | son of the Wind
          नामा | नाम | named
      - label: chaupai
        original: |
          महाबीर बिक्रम बजरंगी।
          कुमति निवार सुमति के संगी॥
        transliteration: |
          Mahabeer bikram Bajrangi
          Kumati nivar sumati ke sangi
        translations:
          simple:
            hi: "आप महावीर और पराक्रमी हैं, आपके अंग वज्र जैसे हैं। आप बुरी बुद्धि को दूर करते हैं और अच्छी बुद्धि वालों का साथ देते हैं।"
            en: "Great and valiant hero, with limbs as hard as a thunderbolt, you drive out wrong thinking and keep company with good sense."
        words: |
          महाबीर | महान वीर | great hero
          बिक्रम | पराक्रमी | valiant
          बजरंगी | वज्र जैसे अंगों वाले | with thunderbolt limbs
          कुमति | बुरी बुद्धि | wrong thinking
          निवार | दूर करने वाले | remover of
          सुमति | अच्छी बुद्धि | good sense
          के | के | of
          संगी | साथी | companion
      - label: chaupai
        original: |
          कंचन बरन बिराज सुबेसा।
          कानन कुंडल कुंचित केसा॥
        transliteration: |
          Kanchan baran biraj subesa
          Kanan kundal kunchit kesa
        translations:
          simple:
            hi: "आपका रंग सोने जैसा है और आप सुंदर वेश में शोभा पाते हैं। कानों में कुंडल हैं और केश घुँघराले हैं।"
            en: "Golden in colour and finely dressed, you shine with rings in your ears and curls in your hair."
        words: |
          कंचन | सोना | gold
          बरन | रंग | colour
          बिराज | शोभा पाते हैं | you shine
          सुबेसा | सुंदर वेश में | finely dressed
          कानन | कानों में | in the ears
          कुंडल | कुंडल | earrings
          कुंचित | घुँघराले | curly
          केसा | बाल | hair
      - label: chaupai
        original: |
          हाथ बज्र औ ध्वजा बिराजै।
          काँधे मूँज जनेऊ साजै॥
        transliteration: |
          Hath bajra au dhwaja birajai
          Kandhe moonj janeu sajai
        translations:
          simple:
            hi: "आपके हाथों में वज्र और ध्वजा सुशोभित हैं और कंधे पर मूँज का जनेऊ सजता है।"
            en: "A thunderbolt and a banner gleam in your hands, and a sacred thread of munja grass adorns your shoulder."
        words: |
          हाथ | हाथ में | in hand
          बज्र | वज्र | thunderbolt
          औ | और | and
          ध्वजा | पताका | banner
          बिराजै | सुशोभित है | gleams
          काँधे | कंधे पर | on the shoulder
          मूँज | मूँज घास का | of munja grass
          जनेऊ | यज्ञोपवीत | sacred thread
          साजै | सजता है | adorns
      - label: chaupai
        original: |
          संकर सुवन केसरीनंदन।
          तेज प्रताप महा जग बंदन॥
        transliteration: |
          Sankar suvan Kesarinandan
          Tej pratap maha jag bandan
        translations:
          simple:
            hi: "आप शंकर जी के अंश और केसरी के पुत्र हैं। आपका तेज और प्रताप महान है; सारा संसार आपकी वंदना करता है।"
            en: "Born of Shiva and the joy of your father Kesari, you are great in radiance and might, and the whole world bows to you."
        words: |
          संकर | शंकर जी के | Shiva’s
          सुवन | पुत्र, अंश | son, embodiment
          केसरीनंदन | केसरी के पुत्र | Kesari’s son
          तेज | तेज | radiance
          प्रताप | पराक्रम | might
          महा | महान | great
          जग | संसार | the world
          बंदन | वंदना करता है | reveres
      - label: chaupai
        original: |
          बिद्यावान गुनी अति चातुर।
          राम काज करिबे को आतुर॥
        transliteration: |
          Bidyavan guni ati chatur
          Ram kaj karibe ko aatur
        translations:
          simple:
            hi: "आप विद्वान, गुणवान और बहुत चतुर हैं, और श्री राम का काम करने को सदा उत्सुक रहते हैं।"
            en: "Learned, virtuous and very clever, you are always eager to do Rama’s work."
        words: |
          बिद्यावान | विद्वान | learned
          गुनी | गुणवान | virtuous
          अति | बहुत | very
          चातुर | चतुर | clever
          राम | श्री राम का | Rama’s
          काज | काम | work
          करिबे को | करने को | to do
          आतुर | उत्सुक | eager
      - label: chaupai
        original: |
          प्रभु चरित्र सुनिबे को रसिया।
          राम लखन सीता मन बसिया॥
        transliteration: |
          Prabhu charitra sunibe ko rasiya
          Ram Lakhan Sita man basiya
        translations:
          simple:
            hi: "प्रभु की कथा सुनने में आपको बड़ा रस आता है। श्री राम, लक्ष्मण और सीता जी आपके मन में बसते हैं।"
            en: "You delight in hearing the Lord’s story. Rama, Lakshmana and Sita live in your heart."
        words: |
          प्रभु | प्रभु की | the Lord’s
          चरित्र | कथा | story
          सुनिबे को | सुनने के | in hearing
          रसिया | रसिक | one who delights
          राम | श्री राम | Rama
          लखन | लक्ष्मण | Lakshmana
          सीता | सीता जी | Sita
          मन | मन में | in the heart
          बसिया | बसते हैं | dwell
      - label: chaupai
        original: |
          सूक्ष्म रूप धरि सियहिं दिखावा।
          बिकट रूप धरि लंक जरावा॥
        transliteration: |
          Sookshma roop dhari Siyahin dikhava
          Bikat roop dhari Lank jarava
        translations:
          simple:
            hi: "सीता जी के सामने आप छोटा-सा रूप धरकर आए, और भयंकर रूप धरकर आपने लंका जला दी।"
            en: "You took a tiny form to appear before Sita, and a fearsome one to burn Lanka."
        words: |
          सूक्ष्म | बहुत छोटा | tiny
          रूप | रूप | form
          धरि | धरकर | taking
          सियहिं | सीता जी को | to Sita
          दिखावा | दिखाया | showed
          बिकट | भयंकर | fearsome
          रूप | रूप | form
          धरि | धरकर | taking
          लंक | लंका | Lanka
          जरावा | जलाई | burned
      - label: chaupai
        original: |
          भीम रूप धरि असुर सँहारे।
          रामचंद्र के काज सँवारे॥
        transliteration: |
          Bheem roop dhari asur sanhare
          Ramchandra ke kaj sanvare
        translations:
          simple:
            hi: "विशाल रूप धरकर आपने राक्षसों का संहार किया और श्री रामचंद्र जी के काम पूरे किए।"
            en: "In a mighty form you destroyed the demons and brought Ramachandra’s tasks to success."
        words: |
          भीम | विशाल | mighty
          रूप | रूप | form
          धरि | धरकर | taking
          असुर | राक्षस | demons
          सँहारे | मारे | destroyed
          रामचंद्र के | श्री राम के | Ramachandra’s
          काज | काम | tasks
          सँवारे | पूरे किए | accomplished
      - label: chaupai
        original: |
          लाय सजीवन लखन जियाये।
          श्रीरघुबीर हरषि उर लाये॥
        transliteration: |
          Laay sajeevan Lakhan jiyaye
          Shri Raghubeer harashi ur laye
        translations:
          simple:
            hi: "संजीवनी बूटी लाकर आपने लक्ष्मण जी के प्राण बचाए, तब श्री राम ने हर्षित होकर आपको हृदय से लगा लिया।"
            en: "You brought the life-giving sanjivani herb and revived Lakshmana, and Rama joyfully held you to his heart."
        words: |
          लाय | लाकर | bringing
          सजीवन | संजीवनी बूटी | the life-giving herb
          लखन | लक्ष्मण को | Lakshmana
          जियाये | जिलाया | revived
          श्रीरघुबीर | श्री राम ने | Rama, hero of the Raghus
          हरषि | हर्षित होकर | joyfully
          उर | हृदय से | to his heart
          लाये | लगाया | held
      - label: chaupai
        original: |
          रघुपति कीन्ही बहुत बड़ाई।
          तुम मम प्रिय भरतहि सम भाई॥
        transliteration: |
          Raghupati keenhi bahut badaai
          Tum mam priya Bharatahi sam bhaai
        translations:
          simple:
            hi: "श्री राम ने आपकी बहुत प्रशंसा की और कहा, “तुम मुझे भाई भरत के समान प्रिय हो।”"
            en: "Rama praised you greatly and said, “You are as dear to me as my brother Bharata.”"
        words: |
          रघुपति | श्री राम ने | Rama, lord of the Raghus
          कीन्ही | की | gave
          बहुत | बहुत | much
          बड़ाई | प्रशंसा | praise
          तुम | तुम | you
          मम | मेरे | to me
          प्रिय | प्यारे | dear
          भरतहि | भरत के | to Bharata
          सम | समान | equal
          भाई | भाई | brother
      - label: chaupai
        original: |
          सहस बदन तुम्हरो जस गावैं।
          अस कहि श्रीपति कंठ लगावैं॥
        transliteration: |
          Sahas badan tumharo jas gavain
          As kahi Shripati kanth lagavain
        translations:
          simple:
            hi: "“हज़ार मुखों वाले शेष जी तुम्हारा यश गाते हैं”, ऐसा कहकर लक्ष्मीपति श्री राम आपको गले लगाते हैं।"
            en: "“The serpent Shesha sings your glory with his thousand mouths.” So saying, Rama, the lord of Lakshmi, embraces you."
        words: |
          सहस | हज़ार | a thousand
          बदन | मुख | mouths
          तुम्हरो | तुम्हारा | your
          जस | यश | glory
          गावैं | गाते हैं | sing
          अस | ऐसा | thus
          कहि | कहकर | saying
          श्रीपति | लक्ष्मीपति | Lakshmi’s lord
          कंठ | गले | to his neck
          लगावैं | लगाते हैं | clasps
      - label: chaupai
        original: |
          सनकादिक ब्रह्मादि मुनीसा।
          नारद सारद सहित अहीसा॥
        transliteration: |
          Sanakadik Brahmadi muneesa
          Narad Sarad sahit Aheesa
        translations:
          simple:
            hi: "सनक आदि ऋषि, ब्रह्मा आदि देवता, बड़े-बड़े मुनि, नारद जी, सरस्वती जी और शेषनाग भी आपका गुणगान करते हैं।"
            en: "Sanaka and his brother sages, Brahma and the gods, the great seers, Narada, Saraswati and the king of serpents all praise you."
        words: |
          सनकादिक | सनक आदि ऋषि | Sanaka and his brothers
          ब्रह्मादि | ब्रह्मा आदि | Brahma and the gods
          मुनीसा | श्रेष्ठ मुनि | great seers
          नारद | नारद जी | Narada
          सारद | सरस्वती जी | Saraswati
          सहित | के साथ | along with
          अहीसा | शेषनाग | the king of serpents
      - label: chaupai
        original: |
          जम कुबेर दिगपाल जहाँ ते।
          कबि कोबिद कहि सके कहाँ ते॥
        transliteration: |
          Jam Kuber digpal jahan te
          Kabi kobid kahi sake kahan te
        translations:
          simple:
            hi: "जब यमराज, कुबेर और सभी दिक्पाल भी आपका पूरा यश नहीं कह पाते, तो कवि और विद्वान उसे कैसे कह सकते हैं?"
            en: "When even Yama, Kubera and all the guardians of the directions cannot tell your whole glory, how could poets and scholars?"
        words: |
          जम | यमराज | Yama, god of death
          कुबेर | कुबेर | Kubera, god of wealth
          दिगपाल | दिशाओं के रक्षक | guardians of the directions
          जहाँ ते | जहाँ तक हैं | as many as there are
          कबि | कवि | poets
          कोबिद | विद्वान | scholars
          कहि सके | कह सकें | can tell
          कहाँ ते | कहाँ से, कैसे | how
      - label: chaupai
        original: |
          तुम उपकार सुग्रीवहिं कीन्हा।
          राम मिलाय राज पद दीन्हा॥
        transliteration: |
          Tum upkar Sugreevahin keenha
          Ram milay raj pad deenha
        translations:
          simple:
            hi: "आपने सुग्रीव पर उपकार किया; उन्हें श्री राम से मिलाकर राजपद दिलाया।"
            en: "You did Sugriva a great kindness: you brought him to Rama and so won him the throne."
        words: |
          तुम | आपने | you
          उपकार | भलाई | a kindness
          सुग्रीवहिं | सुग्रीव पर | to Sugriva
          कीन्हा | किया | did
          राम | श्री राम से | with Rama
          मिलाय | मिलाकर | uniting
          राज पद | राजा का पद | kingship
          दीन्हा | दिया | gave
      - label: chaupai
        original: |
          तुम्हरो मंत्र बिभीषन माना।
          लंकेस्वर भए सब जग जाना॥
        transliteration: |
          Tumharo mantra Bibheeshan mana
          Lankeswar bhaye sab jag jana
        translations:
          simple:
            hi: "विभीषण ने आपकी सलाह मानी और लंका के राजा बने, यह सारा संसार जानता है।"
            en: "Vibhishana followed your counsel and became king of Lanka, as all the world knows."
        words: |
          तुम्हरो | आपकी | your
          मंत्र | सलाह | counsel
          बिभीषन | विभीषण ने | Vibhishana
          माना | मानी | accepted
          लंकेस्वर | लंका के राजा | king of Lanka
          भए | हुए | became
          सब | सारा | all
          जग | संसार | the world
          जाना | जानता है | knows
      - label: chaupai
        original: |
          जुग सहस्र जोजन पर भानू।
          लील्यो ताहि मधुर फल जानू॥
        transliteration: |
          Jug sahasra jojan par bhanu
          Leelyo tahi madhur phal janu
        translations:
          simple:
            hi: "हज़ारों योजन दूर स्थित सूर्य को आपने मीठा फल समझकर निगल लिया।"
            en: "The sun stood thousands of yojanas (an ancient measure of distance) away, yet you swallowed it, taking it for a sweet fruit."
        words: |
          जुग | युग, दो | an age, or a pair
          सहस्र | हज़ार | thousand
          जोजन | योजन | yojanas
          पर | की दूरी पर | away
          भानू | सूर्य | the sun
          लील्यो | निगल लिया | swallowed
          ताहि | उसे | it
          मधुर | मीठा | sweet
          फल | फल | fruit
          जानू | समझकर | thinking
      - label: chaupai
        original: |
          प्रभु मुद्रिका मेलि मुख माहीं।
          जलधि लाँघि गये अचरज नाहीं॥
        transliteration: |
          Prabhu mudrika meli mukh maheen
          Jaladhi langhi gaye achraj naheen
        translations:
          simple:
            hi: "प्रभु की अँगूठी मुँह में रखकर आप समुद्र लाँघ गए; आपके लिए इसमें कोई आश्चर्य नहीं।"
            en: "With the Lord’s ring in your mouth you leapt across the ocean; for you, that was no wonder."
        words: |
          प्रभु | प्रभु की | the Lord’s
          मुद्रिका | अँगूठी | ring
          मेलि | रखकर | placing
          मुख | मुँह | mouth
          माहीं | में | in
          जलधि | समुद्र | ocean
          लाँघि गये | लाँघ गए | leapt across
          अचरज | आश्चर्य | wonder
          नाहीं | नहीं | no
      - label: chaupai
        original: |
          दुर्गम काज जगत के जेते।
          सुगम अनुग्रह तुम्हरे तेते॥
        transliteration: |
          Durgam kaj jagat ke jete
          Sugam anugrah tumhare tete
        translations:
          simple:
            hi: "संसार में जितने भी कठिन काम हैं, वे सब आपकी कृपा से सरल हो जाते हैं।"
            en: "Every hard task in the world becomes easy by your grace."
        words: |
          दुर्गम | कठिन | hard
          काज | काम | tasks
          जगत के | संसार के | of the world
          जेते | जितने | as many as
          सुगम | सरल | easy
          अनुग्रह | कृपा से | by grace
          तुम्हरे | आपकी | your
          तेते | वे सब | all those
      - label: chaupai
        original: |
          राम दुआरे तुम रखवारे।
          होत न आज्ञा बिनु पैसारे॥
        transliteration: |
          Ram duare tum rakhvare
          Hot na aagya binu paisare
        translations:
          simple:
            hi: "आप श्री राम के द्वार के रखवाले हैं। आपकी आज्ञा के बिना वहाँ किसी का प्रवेश नहीं होता।"
            en: "You are the guard at Rama’s door, and no one enters without your leave."
        words: |
          राम | श्री राम के | Rama’s
          दुआरे | द्वार पर | at the door
          तुम | आप | you
          रखवारे | रखवाले | guard
          होत न | नहीं होता | there is no
          आज्ञा | अनुमति | permission
          बिनु | बिना | without
          पैसारे | प्रवेश | entry
      - label: chaupai
        original: |
          सब सुख लहै तुम्हारी सरना।
          तुम रच्छक काहू को डर ना॥
        transliteration: |
          Sab sukh lahai tumhari sarna
          Tum rachchhak kahu ko dar na
        translations:
          simple:
            hi: "आपकी शरण में आने वाला सब सुख पाता है। जब आप रक्षक हैं, तो किसी का डर नहीं।"
            en: "In your shelter one finds every happiness. With you as protector, there is no one to fear."
        words: |
          सब | सारे | every
          सुख | सुख | happiness
          लहै | पाता है | finds
          तुम्हारी | आपकी | your
          सरना | शरण में | in shelter
          तुम | आप | you
          रच्छक | रक्षक | protector
          काहू को | किसी का | of anyone
          डर | भय | fear
          ना | नहीं | no
      - label: chaupai
        original: |
          आपन तेज सम्हारो आपै।
          तीनों लोक हाँक तें काँपै॥
        transliteration: |
          Aapan tej samharo aapai
          Teenon lok hank ten kanpai
        translations:
          simple:
            hi: "अपना तेज आप ही सँभाल सकते हैं। आपकी हुंकार से तीनों लोक काँप उठते हैं।"
            en: "You alone can contain your own power. The three worlds tremble at your roar."
        words: |
          आपन | अपना | your own
          तेज | तेज | power
          सम्हारो | सँभालते हैं | you contain
          आपै | आप ही | yourself alone
          तीनों | तीनों | all three
          लोक | लोक | worlds
          हाँक तें | हुंकार से | at your roar
          काँपै | काँपते हैं | tremble
      - label: chaupai
        original: |
          भूत पिसाच निकट नहिं आवै।
          महाबीर जब नाम सुनावै॥
        transliteration: |
          Bhoot pisach nikat nahin aavai
          Mahabeer jab naam sunavai
        translations:
          simple:
            hi: "जब कोई आपका ‘महावीर’ नाम लेता है, तो भूत-पिशाच पास नहीं आते।"
            en: "Ghosts and evil spirits do not come near when your name, Mahavir, is spoken aloud."
        words: |
          भूत | भूत | ghosts
          पिसाच | पिशाच | evil spirits
          निकट | पास | near
          नहिं | नहीं | not
          आवै | आते | come
          महाबीर | महावीर | Mahavir, great hero
          जब | जब | when
          नाम | नाम | name
          सुनावै | सुनाता है | one utters
      - label: chaupai
        original: |
          नासै रोग हरै सब पीरा।
          जपत निरंतर हनुमत बीरा॥
        transliteration: |
          Nasai rog harai sab peera
          Japat nirantar Hanumat beera
        translations:
          simple:
            hi: "कवि कहते हैं कि वीर हनुमान जी का नाम निरंतर जपने से रोग मिटते हैं और सारी पीड़ा दूर होती है।"
            en: "Illness ends and all pain is lifted, says the poet, for one who keeps repeating brave Hanuman’s name."
        words: |
          नासै | मिटता है | ends
          रोग | रोग | illness
          हरै | दूर होती है | is lifted
          सब | सारी | all
          पीरा | पीड़ा | pain
          जपत | जपने से | by repeating
          निरंतर | लगातार | constantly
          हनुमत | हनुमान जी | Hanuman
          बीरा | वीर | brave
      - label: chaupai
        original: |
          संकट तें हनुमान छुड़ावै।
          मन क्रम बचन ध्यान जो लावै॥
        transliteration: |
          Sankat ten Hanuman chhudavai
          Man kram bachan dhyan jo lavai
        translations:
          simple:
            hi: "जो मन, कर्म और वचन से हनुमान जी में ध्यान लगाता है, उसे वे संकट से छुड़ा लेते हैं।"
            en: "Hanuman frees from trouble whoever attends to him in thought, deed and word."
        words: |
          संकट तें | संकट से | from trouble
          हनुमान | हनुमान जी | Hanuman
          छुड़ावै | छुड़ाते हैं | frees
          मन | मन | thought
          क्रम | कर्म | deed
          बचन | वचन | word
          ध्यान | ध्यान | attention
          जो | जो | whoever
          लावै | लगाता है | fixes
      - label: chaupai
        original: |
          सब पर राम तपस्वी राजा।
          तिन के काज सकल तुम साजा॥
        transliteration: |
          Sab par Ram tapasvi raja
          Tin ke kaj sakal tum saja
        translations:
          simple:
            hi: "तपस्वी राजा श्री राम सबसे ऊपर हैं, और उनके सारे काम आपने सँवारे।"
            en: "Rama, the ascetic king, is above all, and it was you who carried out his every task."
        words: |
          सब पर | सबसे ऊपर | above all
          राम | श्री राम | Rama
          तपस्वी | तपस्वी | ascetic
          राजा | राजा | king
          तिन के | उनके | his
          काज | काम | tasks
          सकल | सारे | all
          तुम | आपने | you
          साजा | सँवारे | carried out
      - label: chaupai
        original: |
          और मनोरथ जो कोइ लावै।
          सोइ अमित जीवन फल पावै॥
        transliteration: |
          Aur manorath jo koi lavai
          Soi amit jeevan phal pavai
        translations:
          simple:
            hi: "जो कोई आपके पास और भी कोई कामना लेकर आता है, वह जीवन का असीम फल पाता है।"
            en: "Whoever brings you any other wish receives the boundless fruit of life."
        words: |
          और | अन्य | other
          मनोरथ | कामना | wish
          जो कोइ | जो कोई | whoever
          लावै | लाता है | brings
          सोइ | वही | that one
          अमित | असीम | boundless
          जीवन | जीवन का | of life
          फल | फल | fruit
          पावै | पाता है | receives
      - label: chaupai
        original: |
          चारों जुग परताप तुम्हारा।
          है परसिद्ध जगत उजियारा॥
        transliteration: |
          Charon jug partap tumhara
          Hai parsiddh jagat ujiyara
        translations:
          simple:
            hi: "आपका प्रताप चारों युगों में प्रसिद्ध है और उससे सारे जगत में उजाला है।"
            en: "Your glory is famed through all four ages and fills the world with light."
        words: |
          चारों | चारों | all four
          जुग | युगों में | ages
          परताप | प्रताप | glory
          तुम्हारा | आपका | your
          है | है | is
          परसिद्ध | प्रसिद्ध | famed
          जगत | संसार में | in the world
          उजियारा | उजाला | light
      - label: chaupai
        original: |
          साधु संत के तुम रखवारे।
          असुर निकंदन राम दुलारे॥
        transliteration: |
          Sadhu sant ke tum rakhvare
          Asur nikandan Ram dulare
        translations:
          simple:
            hi: "आप साधु-संतों के रक्षक, असुरों का नाश करने वाले और श्री राम के दुलारे हैं।"
            en: "You are the guardian of the good and the holy, the destroyer of demons and Rama’s beloved."
        words: |
          साधु | सज्जन | the good
          संत के | संतों के | of saints
          तुम | आप | you
          रखवारे | रक्षक | guardian
          असुर | राक्षस | demons
          निकंदन | नाश करने वाले | destroyer
          राम | श्री राम के | Rama’s
          दुलारे | प्यारे | beloved
      - label: chaupai
        original: |
          अष्ट सिद्धि नौ निधि के दाता।
          अस बर दीन जानकी माता॥
        transliteration: |
          Asht siddhi nau nidhi ke data
          As bar deen Janaki mata
        translations:
          simple:
            hi: "माता जानकी ने आपको ऐसा वर दिया है कि आप आठों सिद्धियाँ और नौ निधियाँ दे सकते हैं।"
            en: "You can bestow the eight yogic powers and the nine treasures: such is the boon that Mother Sita gave you."
        words: |
          अष्ट | आठ | eight
          सिद्धि | सिद्धियाँ | yogic powers
          नौ | नौ | nine
          निधि के | निधियों के | of treasures
          दाता | देने वाले | giver
          अस | ऐसा | such
          बर | वरदान | boon
          दीन | दिया | gave
          जानकी | सीता जी | Sita, Janaka’s daughter
          माता | माता ने | mother
      - label: chaupai
        original: |
          राम रसायन तुम्हरे पासा।
          सदा रहो रघुपति के दासा॥
        transliteration: |
          Ram rasayan tumhare pasa
          Sada raho Raghupati ke dasa
        translations:
          simple:
            hi: "आपके पास रामभक्ति का अमृत है। आप सदा श्री रघुनाथ जी के सेवक बने रहते हैं।"
            en: "You hold the elixir of love for Rama, and you remain his servant for ever."
        words: |
          राम | रामभक्ति का | of love for Rama
          रसायन | अमृत-रस | elixir
          तुम्हरे | आपके | your
          पासा | पास | in keeping
          सदा | हमेशा | always
          रहो | रहते हैं | you remain
          रघुपति के | श्री राम के | Rama’s
          दासा | सेवक | servant
      - label: chaupai
        original: |
          तुम्हरे भजन राम को पावै।
          जनम जनम के दुख बिसरावै॥
        transliteration: |
          Tumhare bhajan Ram ko pavai
          Janam janam ke dukh bisravai
        translations:
          simple:
            hi: "आपका भजन करने से भक्त श्री राम को पा लेता है और जन्म-जन्म के दुख भूल जाता है।"
            en: "By singing of you one reaches Rama and forgets the sorrows of many lifetimes."
        words: |
          तुम्हरे | आपके | your
          भजन | भजन से | by worship
          राम को | श्री राम को | Rama
          पावै | पाता है | one reaches
          जनम जनम के | अनेक जन्मों के | of birth after birth
          दुख | दुख | sorrows
          बिसरावै | भूल जाता है | forgets
      - label: chaupai
        original: |
          अंत काल रघुबर पुर जाई।
          जहाँ जन्म हरि-भक्त कहाई॥
        transliteration: |
          Ant kaal Raghubar pur jaai
          Jahan janma Hari-bhakt kahaai
        translations:
          simple:
            hi: "अंत समय में वह श्री राम के धाम जाता है, और जहाँ भी जन्म लेता है, हरिभक्त कहलाता है।"
            en: "At life’s end that devotee goes to Rama’s abode, and wherever born again is known as one who loves Hari."
        words: |
          अंत काल | अंत समय में | at life’s end
          रघुबर | श्री राम के | Rama’s
          पुर | धाम | abode
          जाई | जाता है | goes
          जहाँ | जहाँ | wherever
          जन्म | जन्म हो | born
          हरि-भक्त | हरि का भक्त | Hari’s devotee
          कहाई | कहलाता है | is called
      - label: chaupai
        original: |
          और देवता चित्त न धरई।
          हनुमत सेइ सर्ब सुख करई॥
        transliteration: |
          Aur devta chitt na dharai
          Hanumat sei sarb sukh karai
        translations:
          simple:
            hi: "जो किसी और देवता का ध्यान न भी करे, वह हनुमान जी की सेवा से ही सब सुख पा लेता है।"
            en: "Even one who keeps no other deity in mind finds every happiness by serving Hanuman."
        words: |
          और | दूसरे | other
          देवता | देवता | deities
          चित्त | मन में | in mind
          न | नहीं | not
          धरई | रखता | keeps
          हनुमत | हनुमान जी की | Hanuman
          सेइ | सेवा करके | serving
          सर्ब | सब | every
          सुख | सुख | happiness
          करई | भोगता है | enjoys
      - label: chaupai
        original: |
          संकट कटै मिटै सब पीरा।
          जो सुमिरै हनुमत बलबीरा॥
        transliteration: |
          Sankat katai mitai sab peera
          Jo sumirai Hanumat balbeera
        translations:
          simple:
            hi: "जो बलवान वीर हनुमान जी का स्मरण करता है, उसके संकट कट जाते हैं और सारी पीड़ा मिट जाती है।"
            en: "Troubles are cut away and all pain fades for one who remembers Hanuman, the mighty hero."
        words: |
          संकट | विपत्ति | trouble
          कटै | कटती है | is cut away
          मिटै | मिटती है | fades
          सब | सारी | all
          पीरा | पीड़ा | pain
          जो | जो | whoever
          सुमिरै | स्मरण करता है | remembers
          हनुमत | हनुमान जी | Hanuman
          बलबीरा | बलवान वीर | mighty hero
      - label: chaupai
        original: |
          जै जै जै हनुमान गोसाईं।
          कृपा करहु गुरु देव की नाईं॥
        transliteration: |
          Jai jai jai Hanuman gosaain
          Kripa karahu guru dev ki naain
        translations:
          simple:
            hi: "हे स्वामी हनुमान जी, आपकी जय हो, जय हो, जय हो। गुरुदेव की तरह मुझ पर कृपा कीजिए।"
            en: "Victory, victory, victory to you, Lord Hanuman. Be gracious to me as my own guru would be."
        words: |
          जै जै जै | बार-बार जय हो | victory, thrice over
          हनुमान | हनुमान जी | Hanuman
          गोसाईं | स्वामी | lord
          कृपा | कृपा | grace
          करहु | कीजिए | show
          गुरु देव की | गुरुदेव की | the revered guru’s
          नाईं | तरह | in the manner
      - label: chaupai
        original: |
          जो सत बार पाठ कर कोई।
          छूटहि बंदि महा सुख होई॥
        transliteration: |
          Jo sat baar path kar koi
          Chhootahi bandi maha sukh hoi
        translations:
          simple:
            hi: "जो कोई इसका सौ बार पाठ करता है, वह बंधन से छूट जाता है और उसे परम सुख मिलता है।"
            en: "Whoever recites this a hundred times is released from bondage and knows great joy."
        words: |
          जो | जो | who
          सत | सौ | a hundred
          बार | बार | times
          पाठ कर | पाठ करे | recites
          कोई | कोई | anyone
          छूटहि | छूटता है | is released
          बंदि | बंधन से | from bondage
          महा | बड़ा | great
          सुख | सुख | joy
          होई | होता है | comes
      - label: chaupai
        original: |
          जो यह पढ़ै हनुमान चलीसा।
          होय सिद्धि साखी गौरीसा॥
        transliteration: |
          Jo yah padhai Hanuman chaleesa
          Hoy siddhi sakhi Gaureesa
        translations:
          simple:
            hi: "जो यह हनुमान चालीसा पढ़ता है, उसे सिद्धि मिलती है; गौरीपति शंकर जी इसके साक्षी हैं।"
            en: "Whoever reads this Hanuman Chalisa finds fulfilment; Shiva, the lord of Gauri, is witness to it."
        words: |
          जो | जो | whoever
          यह | यह | this
          पढ़ै | पढ़ता है | reads
          हनुमान | हनुमान जी की | Hanuman’s
          चलीसा | चालीसा | forty verses
          होय | होती है | comes
          सिद्धि | सफलता | fulfilment
          साखी | साक्षी | witness
          गौरीसा | गौरीपति शिव | Shiva, Gauri’s lord
      - label: chaupai
        original: |
          तुलसीदास सदा हरि चेरा।
          कीजै नाथ हृदय महँ डेरा॥
        transliteration: |
          Tulsidas sada Hari chera
          Keejai nath hriday mahan dera
        translations:
          simple:
            hi: "तुलसीदास सदा श्री हरि का सेवक है। हे नाथ, आप उसके हृदय में निवास कीजिए।"
            en: "Tulsidas is for ever Hari’s servant. Lord, make your home in his heart."
        words: |
          तुलसीदास | तुलसीदास | Tulsidas
          सदा | हमेशा | always
          हरि | श्री हरि का | Hari’s
          चेरा | सेवक | servant
          कीजै | कीजिए | please make
          नाथ | हे स्वामी | O lord
          हृदय | हृदय | heart
          महँ | में | in
          डेरा | निवास | home
      - label: doha
        original: |
          पवनतनय संकट हरन, मंगल मूरति रूप।
          राम लखन सीता सहित, हृदय बसहु सुर भूप॥
        transliteration: |
          Pavantanay sankat haran, mangal moorati roop
          Ram Lakhan Sita sahit, hriday basahu sur bhoop
        translations:
          simple:
            hi: "हे पवनपुत्र, आप संकट हरने वाले और मंगल की मूर्ति हैं। हे देवों के स्वामी, श्री राम, लक्ष्मण और सीता जी के साथ मेरे हृदय में बसिए।"
            en: "Son of the Wind, remover of troubles, the very image of blessing: O king among the gods, live in my heart with Rama, Lakshmana and Sita."
        words: |
          पवनतनय | पवनपुत्र | son of the Wind
          संकट | संकट | troubles
          हरन | हरने वाले | remover
          मंगल | कल्याण की | of blessing
          मूरति | मूर्ति | image
          रूप | स्वरूप | form
          राम | श्री राम | Rama
          लखन | लक्ष्मण | Lakshmana
          सीता | सीता जी | Sita
          सहित | के साथ | with
          हृदय | हृदय में | in the heart
          बसहु | बसिए | dwell
          सुर | देवों के | of the gods
          भूप | राजा | king
