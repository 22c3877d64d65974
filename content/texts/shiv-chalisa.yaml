title: { hi: "श्री शिव चालीसा", en: "Shiv Chalisa" }
aliases: ["jai girijapati deen dayala", "jai ganesh girija suvan", "shiva chalisa", "shankar chalisa", "bholenath chalisa", "जय गिरिजापति दीन दयाला"]
category: chalisa
deity: shiva
language: hi
author: { hi: "अयोध्यादास", en: "Ayodhyadas" }
introduction:
  hi: "अयोध्यादास जी की इस चालीसा में भगवान शिव के स्वरूप और उनकी कृपा की कथाओं का वर्णन है, और फिर संकट से उबारने की पुकार है। इसका पाठ सोमवार और प्रदोष को, सावन में तथा महाशिवरात्रि पर किया जाता है। इसमें त्रयोदशी के व्रत का उल्लेख है, पर पाठ के लिए व्रत ज़रूरी नहीं; बच्चे, बुज़ुर्ग, रोगी और गर्भवती या दूध पिलाने वाली माताएँ उपवास न करें।"
  en: "This chalisa (hymn of forty verses) by Ayodhyadas describes Shiva’s form, recalls stories of his grace and then calls on him for help. It is recited on Mondays, on Pradosh (the thirteenth lunar evening), through the month of Sawan and at Maha Shivaratri. It mentions a fast, but none is needed to recite it; children, the elderly and anyone who is unwell, pregnant or breastfeeding should not fast."
provenance:
  editions: [sanskritdocuments-chalisa]
  match: some
  note:
    hi: "मिलान के लिए केवल एक कम भरोसेमंद पाठ उपलब्ध था, जिसमें टंकण की भूलें हैं। जहाँ वह भिन्न है, वहाँ प्रचलित पाठ रखा गया है। चालीस चौपाइयों के बाद कवि के नाम की एक चौपाई और है। रचना की तिथि वाला अंतिम दोहा उस पाठ में नहीं मिला। हज़ार कमलों की कथा यहाँ पिछली चौपाई के अनुसार श्री राम की मानी गई है; पुराणों में वह विष्णु जी की है। ‘पावन हारी’ का अर्थ कुछ लोग ‘पवित्र करने वाला’ करते हैं।"
    en: "Only one copy was available for comparison, and it is of low reliability, with typing errors. Where it differs, the commonly sung wording is kept. One more chaupai, with the poet’s name, follows the forty. The last doha, which dates the poem, was not found in that copy. The story of the thousand lotuses is read here as Rama’s, following the verse before it; the Puranas tell it of Vishnu. Some take ‘pavan hari’ to mean ‘purifying’."
chapters:
  - verses:
      - label: doha
        original: |
          जय गणेश गिरिजा सुवन, मंगल मूल सुजान।
          कहत अयोध्यादास तुम, देहु अभय वरदान॥
        transliteration: |
          Jai Ganesh Girija suvan, mangal mool sujan
          Kahat Ayodhyadas tum, dehu abhay vardan
        translations:
          simple:
            hi: "हे पार्वती के पुत्र गणेश जी, आपकी जय हो। आप ज्ञानी और सब मंगलों के मूल हैं। अयोध्यादास विनती करते हैं कि आप निर्भयता का वरदान दीजिए।"
            en: "Victory to you, Ganesha, Parvati’s son, wise source of all blessings. Ayodhyadas asks you for the boon of fearlessness."
        words: |
          जय | जय हो | victory to
          गणेश | गणेश जी | Ganesha
          गिरिजा | पार्वती के | Parvati’s
          सुवन | पुत्र | son
          मंगल | कल्याण के | of blessings
          मूल | मूल | source
          सुजान | ज्ञानी | wise
          कहत | कहते हैं | says
          अयोध्यादास | कवि अयोध्यादास | Ayodhyadas, the poet
          तुम | आप | you
          देहु | दीजिए | give
          अभय | निर्भयता का | of fearlessness
          वरदान | वरदान | boon
      - label: chaupai
        original: |
          जय गिरिजापति दीन दयाला।
          सदा करत संतन प्रतिपाला॥
        transliteration: |
          Jai Girijapati deen dayala
          Sada karat santan pratipala
        translations:
          simple:
            hi: "दीनों पर दया करने वाले पार्वतीपति, आपकी जय हो। आप सदा संतों का पालन करते हैं।"
            en: "Victory to Parvati’s lord, who is merciful to the humble and always looks after the good."
        words: |
          जय | जय हो | victory to
          गिरिजापति | पार्वती के पति | Parvati’s lord
          दीन | दीनों पर | to the humble
          दयाला | दयालु | merciful
          सदा | हमेशा | always
          करत | करते हैं | gives
          संतन | संतों का | to the good
          प्रतिपाला | पालन | care
      - label: chaupai
        original: |
          भाल चंद्रमा सोहत नीके।
          कानन कुंडल नागफनी के॥
        transliteration: |
          Bhaal chandrama sohat neeke
          Kanan kundal nagphani ke
        translations:
          simple:
            hi: "आपके माथे पर चंद्रमा सुंदर लगता है और कानों में नाग के फन जैसे कुंडल हैं।"
            en: "The moon shines beautifully on your brow, and in your ears are rings like a cobra’s hood."
        words: |
          भाल | माथे पर | on the brow
          चंद्रमा | चाँद | moon
          सोहत | शोभा देता है | shines
          नीके | सुंदर | beautifully
          कानन | कानों में | in the ears
          कुंडल | कुंडल | earrings
          नागफनी के | नाग के फन के | of a cobra’s hood
      - label: chaupai
        original: |
          अंग गौर शिर गंग बहाये।
          मुंडमाल तन क्षार लगाये॥
        transliteration: |
          Ang gaur shir Gang bahaye
          Mundmal tan kshar lagaye
        translations:
          simple:
            hi: "आपका शरीर गोरा है और सिर से गंगा बहती है। गले में मुंडमाला है और तन पर भस्म लगी है।"
            en: "Your body is fair and the Ganga flows from your head. You wear a garland of skulls, and ash covers your limbs."
        words: |
          अंग | शरीर | body
          गौर | गोरा | fair
          शिर | सिर से | from the head
          गंग | गंगा | the Ganga
          बहाये | बहाते हैं | you let flow
          मुंडमाल | मुंडों की माला | garland of skulls
          तन | तन पर | on the body
          क्षार | भस्म | ash
          लगाये | लगाए हुए | smeared
      - label: chaupai
        original: |
          वस्त्र खाल बाघंबर सोहे।
          छवि को देखि नाग मन मोहे॥
        transliteration: |
          Vastra khaal baghambar sohe
          Chhavi ko dekhi naag man mohe
        translations:
          simple:
            hi: "बाघ की खाल का वस्त्र आप पर सजता है। यह छवि देखकर नागों का मन मोहित हो जाता है।"
            en: "A tiger’s skin is your fine garment, and the serpents are enchanted by the sight of you."
        words: |
          वस्त्र | वस्त्र | garment
          खाल | खाल | skin
          बाघंबर | बाघ का चर्म | tiger hide
          सोहे | सजता है | looks fine
          छवि को | शोभा को | the beauty
          देखि | देखकर | seeing
          नाग | नागों का | serpents’
          मन | मन | hearts
          मोहे | मोहित होता है | are enchanted
      - label: chaupai
        original: |
          मैना मातु की हवे दुलारी।
          बाम अंग सोहत छवि न्यारी॥
        transliteration: |
          Maina matu ki have dulari
          Baam ang sohat chhavi nyari
        translations:
          simple:
            hi: "माता मैना की दुलारी पार्वती जी आपके बाएँ अंग में विराजती हैं; वह छवि निराली है।"
            en: "Parvati, the darling of her mother Maina, graces your left side in beauty beyond compare."
        words: |
          मैना | मैना | Maina
          मातु की | माता की | mother’s
          हवे | हैं | is
          दुलारी | लाड़ली | darling
          बाम | बाएँ | left
          अंग | अंग में | side
          सोहत | शोभा देती है | graces
          छवि | छवि | beauty
          न्यारी | निराली | unique
      - label: chaupai
        original: |
          कर त्रिशूल सोहत छवि भारी।
          करत सदा शत्रुन क्षयकारी॥
        transliteration: |
          Kar trishool sohat chhavi bhari
          Karat sada shatrun kshaykari
        translations:
          simple:
            hi: "आपके हाथ में त्रिशूल की बड़ी शोभा है, जो सदा शत्रुओं का नाश करता है।"
            en: "The trident in your hand is a magnificent sight, and it always brings enemies to an end."
        words: |
          कर | हाथ में | in hand
          त्रिशूल | त्रिशूल | trident
          सोहत | सजता है | shines
          छवि | शोभा | splendour
          भारी | बड़ी | great
          करत | करता है | brings
          सदा | हमेशा | always
          शत्रुन | शत्रुओं का | to enemies
          क्षयकारी | नाश | destruction
      - label: chaupai
        original: |
          नंदि गणेश सोहैं तहँ कैसे।
          सागर मध्य कमल हैं जैसे॥
        transliteration: |
          Nandi Ganesh sohain tahan kaise
          Sagar madhya kamal hain jaise
        translations:
          simple:
            hi: "आपके पास नंदी और गणेश जी ऐसे शोभा पाते हैं, जैसे सागर के बीच कमल खिले हों।"
            en: "Beside you Nandi and Ganesha look as lovely as lotuses in the middle of the sea."
        words: |
          नंदि | नंदी | Nandi, the bull
          गणेश | गणेश जी | Ganesha
          सोहैं | शोभा पाते हैं | look lovely
          तहँ | वहाँ | there
          कैसे | किस तरह | how
          सागर | सागर के | of the sea
          मध्य | बीच | in the middle
          कमल | कमल | lotuses
          हैं | हैं | are
          जैसे | जैसे | just as
      - label: chaupai
        original: |
          कार्तिक श्याम और गणराऊ।
          या छवि को कहि जात न काऊ॥
        transliteration: |
          Kartik shyam aur ganrau
          Ya chhavi ko kahi jaat na kau
        translations:
          simple:
            hi: "साथ में श्याम कार्तिकेय और गणों के स्वामी हैं। इस छवि का वर्णन किसी से नहीं हो सकता।"
            en: "With you are dark Kartikeya and the chief of your attendants. No one can put this scene into words."
        words: |
          कार्तिक | कार्तिकेय | Kartikeya
          श्याम | साँवले | dark
          और | और | and
          गणराऊ | गणों के स्वामी | chief of the attendants
          या | इस | this
          छवि को | छवि को | scene
          कहि जात न | कहा नहीं जाता | cannot be told
          काऊ | किसी से | by anyone
      - label: chaupai
        original: |
          देवन जबहीं जाय पुकारा।
          तबहीं दुख प्रभु आप निवारा॥
        transliteration: |
          Devan jabheen jaay pukara
          Tabheen dukh prabhu aap nivara
        translations:
          simple:
            hi: "हे प्रभु, देवताओं ने जब भी जाकर आपको पुकारा, आपने उसी समय उनका दुख दूर किया।"
            en: "Whenever the gods came and called to you, Lord, you ended their distress at once."
        words: |
          देवन | देवताओं ने | the gods
          जबहीं | जब भी | whenever
          जाय | जाकर | going
          पुकारा | पुकारा | called
          तबहीं | तभी | at once
          दुख | दुख | distress
          प्रभु | हे प्रभु | O Lord
          आप | आपने | you
          निवारा | दूर किया | removed
      - label: chaupai
        original: |
          किया उपद्रव तारक भारी।
          देवन सब मिलि तुमहिं जुहारी॥
        transliteration: |
          Kiya upadrav Tarak bhari
          Devan sab mili tumahin juhari
        translations:
          simple:
            hi: "जब तारकासुर ने भारी उत्पात मचाया, तब सब देवताओं ने मिलकर आपसे गुहार लगाई।"
            en: "When the demon Taraka caused great havoc, all the gods together appealed to you."
        words: |
          किया | किया | caused
          उपद्रव | उत्पात | havoc
          तारक | तारकासुर ने | the demon Taraka
          भारी | बड़ा | great
          देवन | देवताओं ने | the gods
          सब | सब | all
          मिलि | मिलकर | together
          तुमहिं | आपसे | to you
          जुहारी | विनती की | appealed
      - label: chaupai
        original: |
          तुरत षडानन आप पठायउ।
          लव निमेष महँ मारि गिरायउ॥
        transliteration: |
          Turat Shadanan aap pathayau
          Lav nimesh mahan mari girayau
        translations:
          simple:
            hi: "आपने तुरंत छह मुख वाले कार्तिकेय को भेजा, जिन्होंने पलक झपकते उसे मार गिराया।"
            en: "At once you sent six-faced Kartikeya, who struck him down in the blink of an eye."
        words: |
          तुरत | तुरंत | at once
          षडानन | छह मुख वाले कार्तिकेय | six-faced Kartikeya
          आप | आपने | you
          पठायउ | भेजा | sent
          लव | क्षण | an instant
          निमेष | पलक झपकने | a blink
          महँ | में | in
          मारि | मारकर | striking
          गिरायउ | गिराया | felled
      - label: chaupai
        original: |
          आप जलंधर असुर संहारा।
          सुयश तुम्हार विदित संसारा॥
        transliteration: |
          Aap Jalandhar asur sanhara
          Suyash tumhar vidit sansara
        translations:
          simple:
            hi: "आपने जलंधर असुर का संहार किया। आपका सुयश सारा संसार जानता है।"
            en: "You destroyed the demon Jalandhara. Your fame is known throughout the world."
        words: |
          आप | आपने | you
          जलंधर | जलंधर | Jalandhara
          असुर | राक्षस | demon
          संहारा | मारा | destroyed
          सुयश | सुंदर यश | fame
          तुम्हार | आपका | your
          विदित | प्रसिद्ध | known
          संसारा | संसार में | in the world
      - label: chaupai
        original: |
          त्रिपुरासुर सन युद्ध मचाई।
          सबहिं कृपा कर लीन बचाई॥
        transliteration: |
          Tripurasur san yuddh machaai
          Sabahin kripa kar leen bachaai
        translations:
          simple:
            hi: "त्रिपुरासुर से युद्ध करके आपने कृपापूर्वक सबको बचा लिया।"
            en: "You waged war on the demon Tripura and in your mercy saved everyone."
        words: |
          त्रिपुरासुर | त्रिपुरासुर | the demon Tripura
          सन | से | with
          युद्ध | युद्ध | war
          मचाई | छेड़कर | waging
          सबहिं | सबको | everyone
          कृपा कर | कृपा करके | in mercy
          लीन बचाई | बचा लिया | saved
      - label: chaupai
        original: |
          किया तपहिं भागीरथ भारी।
          पुरब प्रतिज्ञा तासु पुरारी॥
        transliteration: |
          Kiya tapahin Bhageerath bhari
          Purab pratigya tasu Purari
        translations:
          simple:
            hi: "भगीरथ ने कठोर तप किया, और हे त्रिपुरारि, आपने गंगा को लाने की उनकी प्रतिज्ञा पूरी की।"
            en: "Bhagiratha performed great austerity, and you, foe of Tripura, fulfilled his vow to bring the Ganga to earth."
        words: |
          किया | किया | performed
          तपहिं | तप | austerity
          भागीरथ | राजा भगीरथ ने | King Bhagiratha
          भारी | कठोर | great
          पुरब | पूरी की | fulfilled
          प्रतिज्ञा | प्रतिज्ञा | vow
          तासु | उनकी | his
          पुरारी | त्रिपुर के शत्रु | foe of Tripura
      - label: chaupai
        original: |
          दानिन महँ तुम सम कोउ नाहीं।
          सेवक स्तुति करत सदाहीं॥
        transliteration: |
          Danin mahan tum sam kou naheen
          Sevak stuti karat sadaheen
        translations:
          simple:
            hi: "दानियों में आपके समान कोई नहीं। सेवक सदा आपकी स्तुति करते हैं।"
            en: "Among givers there is none like you. Your servants praise you always."
        words: |
          दानिन महँ | दानियों में | among givers
          तुम सम | आपके समान | like you
          कोउ | कोई | anyone
          नाहीं | नहीं | there is not
          सेवक | सेवक | servants
          स्तुति | स्तुति | praise
          करत | करते हैं | offer
          सदाहीं | सदा ही | always
      - label: chaupai
        original: |
          वेद माहिं महिमा तुम गाई।
          अकथ अनादि भेद नहिं पाई॥
        transliteration: |
          Ved mahin mahima tum gaai
          Akath anadi bhed nahin paai
        translations:
          simple:
            hi: "वेदों में आपकी महिमा गाई गई है। आप अकथनीय और अनादि हैं; आपका भेद कोई नहीं पा सका।"
            en: "Your glory is sung in the Vedas. You are beyond words and without beginning, and no one has fathomed your mystery."
        words: |
          वेद माहिं | वेदों में | in the Vedas
          महिमा | महिमा | glory
          तुम | आपकी | your
          गाई | गाई गई | is sung
          अकथ | अकथनीय | beyond words
          अनादि | आदिरहित | without beginning
          भेद | रहस्य | mystery
          नहिं पाई | नहीं पाया | not fathomed
      - label: chaupai
        original: |
          प्रकटी उदधि मंथन में ज्वाला।
          जरत सुरासुर भए विहाला॥
        transliteration: |
          Prakati udadhi manthan mein jwala
          Jarat surasur bhaye vihala
        translations:
          simple:
            hi: "समुद्र-मंथन में विष की ज्वाला निकली, जिससे जलते हुए देवता और असुर बेहाल हो गए।"
            en: "When the ocean was churned a blazing poison arose, and gods and demons alike burned in agony."
        words: |
          प्रकटी | प्रकट हुई | arose
          उदधि | समुद्र | ocean
          मंथन में | मंथन में | in the churning
          ज्वाला | विष की आग | blaze of poison
          जरत | जलते हुए | burning
          सुरासुर | देवता और असुर | gods and demons
          भए | हो गए | became
          विहाला | बेहाल | distraught
      - label: chaupai
        original: |
          कीन्ह दया तहँ करी सहाई।
          नीलकंठ तब नाम कहाई॥
        transliteration: |
          Keenh daya tahan kari sahaai
          Neelkanth tab naam kahaai
        translations:
          simple:
            hi: "तब आपने दया करके विष पिया और उनकी सहायता की। तभी से आप नीलकंठ कहलाए।"
            en: "You took pity and helped them by drinking it, and so came to be called Nilakantha, the blue-throated."
        words: |
          कीन्ह | की | showed
          दया | दया | pity
          तहँ | वहाँ | there
          करी | की | gave
          सहाई | सहायता | help
          नीलकंठ | नीले कंठ वाले | the blue-throated
          तब | तब | then
          नाम | नाम | name
          कहाई | कहलाया | was called
      - label: chaupai
        original: |
          पूजन रामचंद्र जब कीन्हा।
          जीत के लंक विभीषण दीन्हा॥
        transliteration: |
          Poojan Ramchandra jab keenha
          Jeet ke Lank Vibheeshan deenha
        translations:
          simple:
            hi: "श्री रामचंद्र जी ने जब आपका पूजन किया, तब लंका जीतकर विभीषण को दे दी।"
            en: "After Rama had worshipped you, he conquered Lanka and gave it to Vibhishana."
        words: |
          पूजन | पूजा | worship
          रामचंद्र | श्री राम ने | Rama
          जब | जब | when
          कीन्हा | की | performed
          जीत के | जीतकर | conquering
          लंक | लंका | Lanka
          विभीषण | विभीषण को | to Vibhishana
          दीन्हा | दी | gave
      - label: chaupai
        original: |
          सहस कमल में हो रहे धारी।
          कीन्ह परीक्षा तबहिं पुरारी॥
        transliteration: |
          Sahas kamal mein ho rahe dhari
          Keenh pareeksha tabahin Purari
        translations:
          simple:
            hi: "जब श्री राम हज़ार कमल चढ़ाने का संकल्प लिए हुए थे, तभी हे त्रिपुरारि, आपने उनकी परीक्षा ली।"
            en: "Rama had resolved to offer you a thousand lotuses, and just then, foe of Tripura, you put him to the test."
        words: |
          सहस | हज़ार | a thousand
          कमल में | कमलों में | on lotuses
          हो रहे धारी | संकल्प धारे थे | he was resolved
          कीन्ह | ली | made
          परीक्षा | परीक्षा | a test
          तबहिं | तभी | just then
          पुरारी | शिव जी ने | Shiva, foe of Tripura
      - label: chaupai
        original: |
          एक कमल प्रभु राखेउ जोई।
          कमल नयन पूजन चहँ सोई॥
        transliteration: |
          Ek kamal prabhu rakheu joi
          Kamal nayan poojan chahan soi
        translations:
          simple:
            hi: "हे प्रभु, आपने एक कमल छिपा लिया, तो उन्होंने उसकी जगह अपने कमल जैसे नेत्र से पूजा करनी चाही।"
            en: "You hid one lotus, Lord, and in its place he wished to offer his own lotus-like eye."
        words: |
          एक | एक | one
          कमल | कमल | lotus
          प्रभु | प्रभु ने | the Lord
          राखेउ | छिपा रखा | kept back
          जोई | जो | which
          कमल | कमल जैसे | lotus-like
          नयन | नेत्र से | with his eye
          पूजन | पूजा | to worship
          चहँ | चाही | wished
          सोई | उन्होंने | he
      - label: chaupai
        original: |
          कठिन भक्ति देखी प्रभु शंकर।
          भए प्रसन्न दिए इच्छित वर॥
        transliteration: |
          Kathin bhakti dekhi prabhu Shankar
          Bhaye prasann diye ichchhit var
        translations:
          simple:
            hi: "ऐसी कठिन भक्ति देखकर भगवान शंकर प्रसन्न हुए और उन्हें मनचाहा वर दिया।"
            en: "Seeing such unflinching devotion, Lord Shiva was pleased and gave him the boon he wished for."
        words: |
          कठिन | कठिन | unflinching
          भक्ति | भक्ति | devotion
          देखी | देखकर | seeing
          प्रभु | भगवान | Lord
          शंकर | शंकर | Shiva
          भए | हुए | became
          प्रसन्न | प्रसन्न | pleased
          दिए | दिया | gave
          इच्छित | मनचाहा | wished-for
          वर | वरदान | boon
      - label: chaupai
        original: |
          जय जय जय अनंत अविनाशी।
          करत कृपा सब के घटवासी॥
        transliteration: |
          Jai jai jai anant avinashi
          Karat kripa sab ke ghatvasi
        translations:
          simple:
            hi: "हे अनंत और अविनाशी, आपकी बार-बार जय हो। आप सबके हृदय में बसते हैं और सब पर कृपा करते हैं।"
            en: "Victory, victory, victory to the endless, undying one, who lives in every heart and is gracious to all."
        words: |
          जय जय जय | बार-बार जय हो | victory, thrice over
          अनंत | अंतहीन | endless
          अविनाशी | कभी न मिटने वाले | undying
          करत | करते हैं | shows
          कृपा | कृपा | grace
          सब के | सबके | everyone’s
          घटवासी | हृदय में बसने वाले | dweller in the heart
      - label: chaupai
        original: |
          दुष्ट सकल नित मोहि सतावैं।
          भ्रमत रहौं मोहि चैन न आवै॥
        transliteration: |
          Dusht sakal nit mohi satavain
          Bhramat rahaun mohi chain na aavai
        translations:
          simple:
            hi: "सारे दुष्ट मुझे रोज़ सताते हैं। मैं भटकता रहता हूँ और मुझे चैन नहीं मिलता।"
            en: "The wicked trouble me every day. I wander about and find no rest."
        words: |
          दुष्ट | दुष्ट | the wicked
          सकल | सारे | all
          नित | रोज़ | daily
          मोहि | मुझे | me
          सतावैं | सताते हैं | trouble
          भ्रमत रहौं | भटकता रहता हूँ | I keep wandering
          मोहि | मुझे | to me
          चैन | शांति | rest
          न आवै | नहीं आती | does not come
      - label: chaupai
        original: |
          त्राहि त्राहि मैं नाथ पुकारो।
          येहि अवसर मोहि आन उबारो॥
        transliteration: |
          Trahi trahi main nath pukaro
          Yehi avsar mohi aan ubaro
        translations:
          simple:
            hi: "हे नाथ, मैं ‘बचाइए, बचाइए’ पुकार रहा हूँ। इस घड़ी आकर मुझे उबार लीजिए।"
            en: "“Save me, save me!” I cry, Lord. Come at this very moment and rescue me."
        words: |
          त्राहि त्राहि | बचाइए, बचाइए | save me, save me
          मैं | मैं | I
          नाथ | हे नाथ | O Lord
          पुकारो | पुकारता हूँ | cry
          येहि | इसी | this very
          अवसर | समय | moment
          मोहि | मुझे | me
          आन | आकर | come and
          उबारो | उबारिए | rescue
      - label: chaupai
        original: |
          लै त्रिशूल शत्रुन को मारो।
          संकट ते मोहि आन उबारो॥
        transliteration: |
          Lai trishool shatrun ko maro
          Sankat te mohi aan ubaro
        translations:
          simple:
            hi: "त्रिशूल लेकर शत्रुओं का नाश कीजिए और आकर मुझे संकट से निकालिए।"
            en: "Take up your trident and strike down my enemies. Come and lift me out of danger."
        words: |
          लै | लेकर | taking
          त्रिशूल | त्रिशूल | trident
          शत्रुन को | शत्रुओं को | enemies
          मारो | मारिए | strike
          संकट ते | संकट से | from danger
          मोहि | मुझे | me
          आन | आकर | come and
          उबारो | उबारिए | rescue
      - label: chaupai
        original: |
          मात पिता भ्राता सब होई।
          संकट में पूछत नहिं कोई॥
        transliteration: |
          Maat pita bhrata sab hoi
          Sankat mein poochhat nahin koi
        translations:
          simple:
            hi: "माता, पिता, भाई, सब होते हैं, पर संकट में कोई हाल नहीं पूछता।"
            en: "One may have mother, father, brothers and all, yet in a crisis no one asks after us."
        words: |
          मात | माता | mother
          पिता | पिता | father
          भ्राता | भाई | brother
          सब | सब | all
          होई | होते हैं | there are
          संकट में | संकट में | in a crisis
          पूछत | पूछता | asks
          नहिं कोई | कोई नहीं | no one
      - label: chaupai
        original: |
          स्वामी एक है आस तुम्हारी।
          आय हरहु मम संकट भारी॥
        transliteration: |
          Swami ek hai aas tumhari
          Aay harahu mam sankat bhari
        translations:
          simple:
            hi: "हे स्वामी, मुझे एक आपकी ही आस है। आकर मेरा भारी संकट हर लीजिए।"
            en: "Master, you are my only hope. Come and take away my heavy trouble."
        words: |
          स्वामी | हे स्वामी | O master
          एक | एक ही | only
          है | है | is
          आस | आशा | hope
          तुम्हारी | आपकी | in you
          आय | आकर | come and
          हरहु | हर लीजिए | take away
          मम | मेरा | my
          संकट | संकट | trouble
          भारी | भारी | heavy
      - label: chaupai
        original: |
          धन निर्धन को देत सदाहीं।
          जो कोई जाँचे सो फल पाहीं॥
        transliteration: |
          Dhan nirdhan ko det sadaheen
          Jo koi janche so phal paheen
        translations:
          simple:
            hi: "आप सदा निर्धन को धन देते हैं। जो कोई आपसे माँगता है, वह फल पाता है।"
            en: "You always give wealth to the poor, and whoever asks of you receives."
        words: |
          धन | धन | wealth
          निर्धन को | ग़रीब को | to the poor
          देत | देते हैं | give
          सदाहीं | सदा ही | always
          जो कोई | जो भी | whoever
          जाँचे | माँगता है | asks
          सो | वह | that one
          फल | फल | reward
          पाहीं | पाता है | receives
      - label: chaupai
        original: |
          अस्तुति केहि विधि करैं तुम्हारी।
          क्षमहु नाथ अब चूक हमारी॥
        transliteration: |
          Astuti kehi vidhi karain tumhari
          Kshamahu nath ab chook hamari
        translations:
          simple:
            hi: "हम किस प्रकार आपकी स्तुति करें? हे नाथ, अब हमारी भूल क्षमा कीजिए।"
            en: "How can we praise you as we should? Forgive our mistakes now, Lord."
        words: |
          अस्तुति | स्तुति | praise
          केहि विधि | किस प्रकार | in what way
          करैं | करें | may we offer
          तुम्हारी | आपकी | your
          क्षमहु | क्षमा कीजिए | forgive
          नाथ | हे नाथ | O Lord
          अब | अब | now
          चूक | भूल | mistake
          हमारी | हमारी | our
      - label: chaupai
        original: |
          शंकर हो संकट के नाशन।
          मंगल कारण विघ्न विनाशन॥
        transliteration: |
          Shankar ho sankat ke nashan
          Mangal kaaran vighna vinashan
        translations:
          simple:
            hi: "हे शंकर, आप संकटों का नाश करने वाले, मंगल करने वाले और विघ्न मिटाने वाले हैं।"
            en: "Shiva, you are the ender of troubles, the cause of all good and the destroyer of obstacles."
        words: |
          शंकर | हे शंकर | O Shiva
          हो | आप हैं | you are
          संकट के | संकटों के | of troubles
          नाशन | नाशक | ender
          मंगल | कल्याण के | of good
          कारण | कारण | cause
          विघ्न | बाधाओं के | of obstacles
          विनाशन | विनाशक | destroyer
      - label: chaupai
        original: |
          योगी यति मुनि ध्यान लगावैं।
          नारद शारद शीश नवावैं॥
        transliteration: |
          Yogi yati muni dhyan lagavain
          Narad Sharad sheesh navavain
        translations:
          simple:
            hi: "योगी, संन्यासी और मुनि आपका ध्यान लगाते हैं। नारद जी और सरस्वती जी आपको शीश नवाते हैं।"
            en: "Yogis, ascetics and sages meditate on you. Narada and Saraswati bow their heads to you."
        words: |
          योगी | योगी | yogis
          यति | संन्यासी | ascetics
          मुनि | मुनि | sages
          ध्यान लगावैं | ध्यान लगाते हैं | meditate
          नारद | नारद जी | Narada
          शारद | सरस्वती जी | Saraswati
          शीश | सिर | heads
          नवावैं | झुकाते हैं | bow
      - label: chaupai
        original: |
          नमो नमो जय नमः शिवाय।
          सुर ब्रह्मादिक पार न पाय॥
        transliteration: |
          Namo namo jai namah Shivay
          Sur Brahmadik paar na paay
        translations:
          simple:
            hi: "आपको बार-बार प्रणाम, आपकी जय हो, नमः शिवाय। ब्रह्मा आदि देवता भी आपका पार नहीं पाते।"
            en: "I bow and bow again; victory and salutation to Shiva. Even Brahma and the gods cannot find your limit."
        words: |
          नमो नमो | बार-बार प्रणाम | I bow and bow again
          जय | जय हो | victory
          नमः | प्रणाम | salutation
          शिवाय | शिव जी को | to Shiva
          सुर | देवता | gods
          ब्रह्मादिक | ब्रह्मा आदि | Brahma and others
          पार | अंत | limit
          न पाय | नहीं पाते | cannot find
      - label: chaupai
        original: |
          जो यह पाठ करे मन लाई।
          ता पर होत हैं शंभु सहाई॥
        transliteration: |
          Jo yah path kare man laai
          Ta par hot hain Shambhu sahaai
        translations:
          simple:
            hi: "जो मन लगाकर यह पाठ करता है, भगवान शंभु उसकी सहायता करते हैं।"
            en: "Shiva comes to the help of anyone who recites this wholeheartedly."
        words: |
          जो | जो | whoever
          यह | यह | this
          पाठ करे | पाठ करता है | recites
          मन लाई | मन लगाकर | wholeheartedly
          ता पर | उस पर | to that one
          होत हैं | होते हैं | becomes
          शंभु | शिव जी | Shiva
          सहाई | सहायक | helper
      - label: chaupai
        original: |
          ऋनियाँ जो कोई हो अधिकारी।
          पाठ करे सो पावन हारी॥
        transliteration: |
          Riniyan jo koi ho adhikari
          Path kare so pavan hari
        translations:
          simple:
            hi: "जो कोई भारी ऋण में दबा हो, वह भी यह पाठ करके उससे छुटकारा पाता है, ऐसा कवि कहते हैं।"
            en: "Even one who is deep in debt, says the poet, finds release by this recitation."
        words: |
          ऋनियाँ | कर्ज़दार | a debtor
          जो कोई | जो भी | whoever
          हो | हो | may be
          अधिकारी | बहुत अधिक | greatly
          पाठ करे | पाठ करे | recites
          सो | वह | that one
          पावन हारी | छुटकारा पाने वाला | gains release
      - label: chaupai
        original: |
          पुत्र होन कर इच्छा जोई।
          निश्चय शिव प्रसाद तेहि होई॥
        transliteration: |
          Putra hon kar ichchha joi
          Nishchay Shiv prasad tehi hoi
        translations:
          simple:
            hi: "कवि का विश्वास है कि जिसे पुत्र की इच्छा हो, उस पर शिव जी की कृपा अवश्य होती है।"
            en: "The poet trusts that Shiva’s grace will surely come to one who longs for a son."
        words: |
          पुत्र | पुत्र | a son
          होन कर | होने की | of having
          इच्छा | इच्छा | wish
          जोई | जिसे | whoever has
          निश्चय | अवश्य | surely
          शिव | शिव जी की | Shiva’s
          प्रसाद | कृपा | grace
          तेहि | उस पर | to that one
          होई | होती है | comes
      - label: chaupai
        original: |
          पंडित त्रयोदशी को लावे।
          ध्यान पूर्वक होम करावे॥
        transliteration: |
          Pandit trayodashi ko lave
          Dhyan poorvak hom karave
        translations:
          simple:
            hi: "भक्त त्रयोदशी के दिन पंडित को बुलाए और ध्यानपूर्वक हवन कराए।"
            en: "Let the devotee bring a priest on the thirteenth lunar day and have a fire offering made with full attention."
        words: |
          पंडित | पंडित को | a priest
          त्रयोदशी को | तेरस को | on the thirteenth day
          लावे | बुलाए | let one bring
          ध्यान पूर्वक | ध्यान से | attentively
          होम | हवन | fire offering
          करावे | कराए | have performed
      - label: chaupai
        original: |
          त्रयोदशी व्रत करै हमेशा।
          ताके तन नहिं रहै कलेशा॥
        transliteration: |
          Trayodashi vrat karai hamesha
          Take tan nahin rahai kalesha
        translations:
          simple:
            hi: "कहा गया है कि जो सदा त्रयोदशी का व्रत रखता है, उसके तन में क्लेश नहीं रहता।"
            en: "It is said that no distress stays in the body of one who always keeps the fast of the thirteenth day."
        words: |
          त्रयोदशी | तेरस का | the thirteenth day’s
          व्रत | व्रत | fast
          करै | करता है | keeps
          हमेशा | सदा | always
          ताके | उसके | that one’s
          तन | शरीर में | in the body
          नहिं रहै | नहीं रहता | does not stay
          कलेशा | कष्ट | distress
      - label: chaupai
        original: |
          धूप दीप नैवेद्य चढ़ावे।
          शंकर सम्मुख पाठ सुनावे॥
        transliteration: |
          Dhoop deep naivedya chadhave
          Shankar sammukh path sunave
        translations:
          simple:
            hi: "वह धूप, दीप और नैवेद्य चढ़ाए और शंकर जी के सामने यह पाठ सुनाए।"
            en: "Let the devotee offer incense, a lamp and food, and recite these verses before Shiva."
        words: |
          धूप | धूप | incense
          दीप | दीपक | lamp
          नैवेद्य | भोग | food offering
          चढ़ावे | चढ़ाए | let one offer
          शंकर | शंकर जी के | Shiva
          सम्मुख | सामने | before
          पाठ | पाठ | the text
          सुनावे | सुनाए | recite
      - label: chaupai
        original: |
          जन्म जन्म के पाप नसावे।
          अंत धाम शिवपुर में पावे॥
        transliteration: |
          Janma janma ke paap nasave
          Ant dham Shivpur mein pave
        translations:
          simple:
            hi: "ऐसा भक्त जन्म-जन्म के पाप मिटा लेता है और अंत में शिवलोक में स्थान पाता है।"
            en: "Such a devotee wipes out the sins of many lives and finds a home at last in Shiva’s city."
        words: |
          जन्म जन्म के | अनेक जन्मों के | of birth after birth
          पाप | पाप | sins
          नसावे | मिटाता है | wipes out
          अंत | अंत में | at last
          धाम | निवास | a home
          शिवपुर में | शिवलोक में | in Shiva’s city
          पावे | पाता है | finds
      - label: chaupai
        original: |
          कहैं अयोध्यादास आस तुम्हारी।
          जानि सकल दुख हरहु हमारी॥
        transliteration: |
          Kahain Ayodhyadas aas tumhari
          Jani sakal dukh harahu hamari
        translations:
          simple:
            hi: "अयोध्यादास कहते हैं कि हमें आपकी ही आस है। यह जानकर हमारे सारे दुख हर लीजिए।"
            en: "Ayodhyadas says: our hope is in you. Knowing this, take away all our sorrows."
        words: |
          कहैं | कहते हैं | says
          अयोध्यादास | कवि अयोध्यादास | Ayodhyadas
          आस | आशा | hope
          तुम्हारी | आपकी | in you
          जानि | जानकर | knowing
          सकल | सारे | all
          दुख | दुख | sorrows
          हरहु | हर लीजिए | take away
          हमारी | हमारे | our
      - label: doha
        original: |
          नित्त नेम कर प्रातः ही, पाठ करौं चालीस।
          तुम मेरी मनोकामना, पूर्ण करो जगदीश॥
        transliteration: |
          Nitt nem kar pratah hi, path karaun chalees
          Tum meri manokamna, poorn karo Jagdeesh
        translations:
          simple:
            hi: "मैं नित्य नियम से सवेरे इस चालीसा का पाठ करता हूँ। हे जगदीश, आप मेरी मनोकामना पूरी कीजिए।"
            en: "Each morning, as my daily rule, I recite these forty verses. Lord of the world, fulfil my heart’s wish."
        words: |
          नित्त | रोज़ | daily
          नेम कर | नियम से | as a rule
          प्रातः ही | सवेरे ही | early in the morning
          पाठ करौं | पाठ करता हूँ | I recite
          चालीस | चालीसा | the forty verses
          तुम | आप | you
          मेरी | मेरी | my
          मनोकामना | मन की इच्छा | heart’s wish
          पूर्ण करो | पूरी कीजिए | fulfil
          जगदीश | जगत के स्वामी | Lord of the world
      - label: doha
        original: |
          मगसर छठि हेमंत ऋतु, संवत चौसठ जान।
          अस्तुति चालीसा शिवहि, पूर्ण कीन कल्याण॥
        transliteration: |
          Magsar chhathi hemant ritu, samvat chausath jaan
          Astuti chalisa Shivahi, poorn keen kalyan
        translations:
          simple:
            hi: "संवत चौंसठ की हेमंत ऋतु में, मार्गशीर्ष की छठ को, शिव जी की यह चालीसा-स्तुति सबके कल्याण के लिए पूरी हुई।"
            en: "On the sixth day of the month of Margashirsha, in early winter of the year sixty-four, these forty verses in praise of Shiva were completed for the good of all."
        words: |
          मगसर | मार्गशीर्ष मास | month of Margashirsha
          छठि | छठी तिथि | sixth day
          हेमंत | हेमंत | early winter
          ऋतु | ऋतु | season
          संवत | वर्ष | year
          चौसठ | चौंसठ | sixty-four
          जान | जानिए | know
          अस्तुति | स्तुति | praise
          चालीसा | चालीसा | forty verses
          शिवहि | शिव जी की | to Shiva
          पूर्ण कीन | पूरी की | completed
          कल्याण | कल्याण के लिए | for the good
