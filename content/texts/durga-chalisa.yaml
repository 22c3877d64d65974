title: { hi: "श्री दुर्गा चालीसा", en: "Durga Chalisa" }
aliases: ["namo namo durge sukh karni", "durga chaleesa", "ambe chalisa", "mata rani chalisa", "नमो नमो दुर्गे सुख करनी"]
category: chalisa
deity: durga
language: hi
author: { hi: "देवीदास", en: "Devidas" }
introduction:
  hi: "इस चालीसा में अन्नपूर्णा, सरस्वती, लक्ष्मी और काली, सबको एक ही माँ दुर्गा का रूप मानकर उनकी स्तुति की गई है। अंत में कवि ने अपना नाम देवीदास दिया है। इसका पाठ नवरात्रि के नौ दिनों में, अष्टमी को तथा मंगलवार और शुक्रवार को किया जाता है।"
  en: "This chalisa (hymn of forty verses) praises Annapurna, Saraswati, Lakshmi and Kali as forms of the one Mother, Durga. The poet names himself at the end as Devidas. It is recited through the nine days of Navratri, on Ashtami (the eighth lunar day), and on Tuesdays and Fridays."
provenance:
  editions: [gitapress-durga-saptashati, sanskritdocuments-chalisa]
  match: all
  note:
    hi: "दोनों संस्करणों में चालीस चौपाइयाँ और कवि के नाम की एक समापन चौपाई है; दोहा किसी में नहीं है। कुछ परिवार अंत में ‘शरणागत रक्षा करे’ वाला दोहा जोड़ते हैं, जो यहाँ नहीं दिया गया। वर्तनी घरों के उच्चारण के अनुसार है। ‘रिपु मूरख मोहि अति डरपावें’ की जगह कुछ परिवार ‘मोह मदादिक सब बिनशावें’ पढ़ते हैं।"
    en: "Both editions have forty chaupais and a closing one with the poet’s name, and neither has a doha (couplet). Some families add one at the end, beginning ‘Sharanagat raksha kare’, which is not given here. The spelling follows household pronunciation. In place of ‘Ripu moorakh mohi ati darpaven’, some families say ‘Moh madadik sab binshaven’."
chapters:
  - verses:
      - label: chaupai
        original: |
          नमो नमो दुर्गे सुख करनी।
          नमो नमो अंबे दुख हरनी॥
        transliteration: |
          Namo namo Durge sukh karni
          Namo namo Ambe dukh harni
        translations:
          simple:
            hi: "सुख देने वाली माँ दुर्गा को बार-बार प्रणाम। दुख हरने वाली माँ अंबा को बार-बार प्रणाम।"
            en: "I bow again and again to you, Durga, who bring happiness. I bow again and again to you, Mother Amba, who take away sorrow."
        words: |
          नमो नमो | बार-बार प्रणाम | I bow and bow again
          दुर्गे | हे दुर्गा | O Durga
          सुख | सुख | happiness
          करनी | करने वाली | bringer
          नमो नमो | बार-बार प्रणाम | I bow and bow again
          अंबे | हे माँ | O Mother
          दुख | दुख | sorrow
          हरनी | हरने वाली | remover
      - label: chaupai
        original: |
          निरंकार है ज्योति तुम्हारी।
          तिहूँ लोक फैली उजियारी॥
        transliteration: |
          Nirankar hai jyoti tumhari
          Tihun lok phaili ujiyari
        translations:
          simple:
            hi: "आपकी ज्योति निराकार है और उसका उजाला तीनों लोकों में फैला है।"
            en: "Your light has no form, and its brightness spreads through all three worlds."
        words: |
          निरंकार | निराकार | formless
          है | है | is
          ज्योति | ज्योति | light
          तुम्हारी | आपकी | your
          तिहूँ | तीनों | all three
          लोक | लोकों में | worlds
          फैली | फैली है | spreads
          उजियारी | रोशनी | brightness
      - label: chaupai
        original: |
          शशि ललाट मुख महा विशाला।
          नेत्र लाल भृकुटि विकराला॥
        transliteration: |
          Shashi lalat mukh maha vishala
          Netra laal bhrikuti vikrala
        translations:
          simple:
            hi: "आपके माथे पर चंद्रमा है और मुख बहुत विशाल है। नेत्र लाल हैं और भौंहें विकराल।"
            en: "The moon is on your forehead and your face is vast. Your eyes are red and your brows are fearsome."
        words: |
          शशि | चंद्रमा | moon
          ललाट | माथे पर | on the forehead
          मुख | मुख | face
          महा | बहुत | very
          विशाला | विशाल | vast
          नेत्र | आँखें | eyes
          लाल | लाल | red
          भृकुटि | भौंहें | brows
          विकराला | भयंकर | fearsome
      - label: chaupai
        original: |
          रूप मातु को अधिक सुहावे।
          दरश करत जन अति सुख पावे॥
        transliteration: |
          Roop matu ko adhik suhave
          Darash karat jan ati sukh pave
        translations:
          simple:
            hi: "माँ का रूप बहुत सुहावना है। उसके दर्शन से भक्तों को बड़ा सुख मिलता है।"
            en: "The Mother’s form is most lovely, and those who see it are filled with joy."
        words: |
          रूप | रूप | form
          मातु को | माँ का | the Mother’s
          अधिक | बहुत | most
          सुहावे | सुहाता है | is lovely
          दरश करत | दर्शन करके | on seeing
          जन | भक्त | devotees
          अति | बहुत | great
          सुख | सुख | joy
          पावे | पाते हैं | find
      - label: chaupai
        original: |
          तुम संसार शक्ति लय कीना।
          पालन हेतु अन्न धन दीना॥
        transliteration: |
          Tum sansar shakti lay keena
          Palan hetu anna dhan deena
        translations:
          simple:
            hi: "संसार की सारी शक्ति आपने अपने में समा रखी है, और उसके पालन के लिए अन्न और धन दिया है।"
            en: "You hold all the world’s power within yourself, and have given food and wealth to sustain it."
        words: |
          तुम | आपने | you
          संसार | संसार की | the world’s
          शक्ति | शक्ति | power
          लय कीना | अपने में समाई | gathered within
          पालन | पालन | sustenance
          हेतु | के लिए | for
          अन्न | अन्न | food
          धन | धन | wealth
          दीना | दिया | gave
      - label: chaupai
        original: |
          अन्नपूर्णा हुई जग पाला।
          तुम ही आदि सुंदरी बाला॥
        transliteration: |
          Annapoorna hui jag pala
          Tum hi aadi Sundari Bala
        translations:
          simple:
            hi: "अन्नपूर्णा बनकर आपने जगत को पाला। आप ही आदि शक्ति बाला सुंदरी हैं।"
            en: "As Annapurna you have fed the world. You are Bala Sundari too, the first goddess, ever young and beautiful."
        words: |
          अन्नपूर्णा | अन्न की देवी | goddess of food
          हुई | बनकर | becoming
          जग | जगत को | the world
          पाला | पाला | nourished
          तुम ही | आप ही | you alone
          आदि | सबसे पहली | the first
          सुंदरी | सुंदरी | beautiful
          बाला | बाला देवी | the young goddess
      - label: chaupai
        original: |
          प्रलयकाल सब नाशन हारी।
          तुम गौरी शिव शंकर प्यारी॥
        transliteration: |
          Pralaykal sab nashan hari
          Tum Gauri Shiv Shankar pyari
        translations:
          simple:
            hi: "प्रलय के समय आप ही सबका संहार करती हैं। आप ही शिव शंकर की प्रिया गौरी हैं।"
            en: "When creation ends, it is you who dissolve all things. You are Gauri, the beloved of Shiva."
        words: |
          प्रलयकाल | प्रलय के समय | at creation’s end
          सब | सबका | of all
          नाशन हारी | नाश करने वाली | destroyer
          तुम | आप | you
          गौरी | गौरी | Gauri
          शिव शंकर | शिव जी की | Shiva’s
          प्यारी | प्रिया | beloved
      - label: chaupai
        original: |
          शिव योगी तुम्हरे गुण गावें।
          ब्रह्मा विष्णु तुम्हें नित ध्यावें॥
        transliteration: |
          Shiv yogi tumhare gun gaven
          Brahma Vishnu tumhen nit dhyaven
        translations:
          simple:
            hi: "योगी शिव आपके गुण गाते हैं। ब्रह्मा और विष्णु नित्य आपका ध्यान करते हैं।"
            en: "Shiva the yogi sings your virtues, and Brahma and Vishnu meditate on you always."
        words: |
          शिव | शिव जी | Shiva
          योगी | योगी | the yogi
          तुम्हरे | आपके | your
          गुण | गुण | virtues
          गावें | गाते हैं | sings
          ब्रह्मा | ब्रह्मा जी | Brahma
          विष्णु | विष्णु जी | Vishnu
          तुम्हें | आपको | on you
          नित | सदा | always
          ध्यावें | ध्याते हैं | meditate
      - label: chaupai
        original: |
          रूप सरस्वती को तुम धारा।
          दे सुबुद्धि ऋषि मुनिन उबारा॥
        transliteration: |
          Roop Saraswati ko tum dhara
          De subuddhi rishi munin ubara
        translations:
          simple:
            hi: "आपने सरस्वती का रूप धारण किया और सद्बुद्धि देकर ऋषि-मुनियों का उद्धार किया।"
            en: "You took the form of Saraswati and uplifted the seers and sages with the gift of wisdom."
        words: |
          रूप | रूप | form
          सरस्वती को | सरस्वती का | of Saraswati
          तुम | आपने | you
          धारा | धारण किया | took
          दे | देकर | giving
          सुबुद्धि | अच्छी बुद्धि | wisdom
          ऋषि | ऋषियों | seers
          मुनिन | मुनियों को | sages
          उबारा | उबारा | uplifted
      - label: chaupai
        original: |
          धरा रूप नरसिंह को अंबा।
          परगट भई फाड़ कर खंबा॥
        transliteration: |
          Dhara roop Narsinh ko Amba
          Pargat bhayi phaad kar khamba
        translations:
          simple:
            hi: "हे अंबा, आपने ही नरसिंह का रूप धरा और खंभा फाड़कर प्रकट हुईं।"
            en: "Mother, it was you who took the form of Narasimha, the man-lion, and burst out of the pillar."
        words: |
          धरा | धारण किया | took
          रूप | रूप | form
          नरसिंह को | नरसिंह का | of the man-lion
          अंबा | हे माँ | O Mother
          परगट भई | प्रकट हुईं | appeared
          फाड़ कर | चीरकर | splitting
          खंबा | खंभा | the pillar
      - label: chaupai
        original: |
          रक्षा करि प्रह्लाद बचायो।
          हिरणाकुश को स्वर्ग पठायो॥
        transliteration: |
          Raksha kari Prahlad bachayo
          Hiranakush ko swarg pathayo
        translations:
          simple:
            hi: "आपने प्रह्लाद की रक्षा करके उसे बचाया और हिरण्यकशिपु का अंत करके उसे स्वर्ग भेज दिया।"
            en: "You protected and saved Prahlada, and slew his father Hiranyakashipu, sending him to heaven."
        words: |
          रक्षा करि | रक्षा करके | protecting
          प्रह्लाद | प्रह्लाद को | Prahlada
          बचायो | बचाया | saved
          हिरणाकुश को | हिरण्यकशिपु को | Hiranyakashipu
          स्वर्ग | स्वर्ग | to heaven
          पठायो | भेजा | sent
      - label: chaupai
        original: |
          लक्ष्मी रूप धरो जग माहीं।
          श्री नारायण अंग समाहीं॥
        transliteration: |
          Lakshmi roop dharo jag maheen
          Shri Narayan ang samaheen
        translations:
          simple:
            hi: "संसार में आपने लक्ष्मी का रूप धरा है और आप श्री नारायण के अंग में समाई हैं।"
            en: "In this world you take the form of Lakshmi, and are one with the body of Narayana."
        words: |
          लक्ष्मी | लक्ष्मी का | Lakshmi’s
          रूप | रूप | form
          धरो | धारण किया | took
          जग माहीं | संसार में | in the world
          श्री नारायण | भगवान विष्णु के | Vishnu’s
          अंग | अंग में | in the body
          समाहीं | समाई हैं | are merged
      - label: chaupai
        original: |
          क्षीरसिंधु में करत विलासा।
          दयासिंधु दीजै मन आसा॥
        transliteration: |
          Ksheersindhu mein karat vilasa
          Dayasindhu deejai man aasa
        translations:
          simple:
            hi: "आप क्षीरसागर में विहार करती हैं। हे दया की सागर, मेरे मन की आशा पूरी कीजिए।"
            en: "You take your delight in the ocean of milk. O ocean of mercy, grant my heart’s hope."
        words: |
          क्षीरसिंधु में | क्षीरसागर में | in the ocean of milk
          करत | करती हैं | you take
          विलासा | विहार | delight
          दयासिंधु | दया की सागर | ocean of mercy
          दीजै | दीजिए | grant
          मन | मन की | the heart’s
          आसा | आशा | hope
      - label: chaupai
        original: |
          हिंगलाज में तुम्हीं भवानी।
          महिमा अमित न जात बखानी॥
        transliteration: |
          Hinglaj mein tumheen Bhavani
          Mahima amit na jaat bakhani
        translations:
          simple:
            hi: "हिंगलाज तीर्थ में आप ही भवानी हैं। आपकी अपार महिमा का वर्णन नहीं हो सकता।"
            en: "At the shrine of Hinglaj you are Bhavani. Your boundless glory cannot be told."
        words: |
          हिंगलाज में | हिंगलाज तीर्थ में | at the Hinglaj shrine
          तुम्हीं | आप ही | you alone
          भवानी | भवानी | Bhavani
          महिमा | महिमा | glory
          अमित | अपार | boundless
          न जात बखानी | कही नहीं जाती | cannot be told
      - label: chaupai
        original: |
          मातंगी धूमावति माता।
          भुवनेश्वरि बगला सुख दाता॥
        transliteration: |
          Matangi Dhoomavati mata
          Bhuvaneshwari Bagla sukh data
        translations:
          simple:
            hi: "आप ही माता मातंगी और धूमावती हैं। आप ही सुख देने वाली भुवनेश्वरी और बगलामुखी हैं।"
            en: "You are the wisdom goddesses: Mother Matangi and Dhumavati, and Bhuvaneshwari and Bagalamukhi, givers of happiness."
        words: |
          मातंगी | देवी मातंगी | Matangi
          धूमावति | देवी धूमावती | Dhumavati
          माता | माता | mother
          भुवनेश्वरि | लोकों की स्वामिनी | queen of the worlds
          बगला | देवी बगलामुखी | Bagalamukhi
          सुख | सुख | happiness
          दाता | देने वाली | giver
      - label: chaupai
        original: |
          श्री भैरव तारा जग तारिणी।
          छिन्न भाल भव दुःख निवारिणी॥
        transliteration: |
          Shri Bhairav Tara jag tarini
          Chhinn bhaal bhav dukh nivarini
        translations:
          simple:
            hi: "आप भैरवी और जगत को तारने वाली तारा हैं। आप ही संसार के दुख दूर करने वाली छिन्नमस्ता हैं।"
            en: "You are Bhairavi, and Tara who carries the world to safety. You are Chhinnamasta, who ends the sorrows of worldly life."
        words: |
          श्री भैरव | देवी भैरवी | Bhairavi
          तारा | देवी तारा | Tara
          जग | जगत को | the world
          तारिणी | तारने वाली | saviour
          छिन्न भाल | देवी छिन्नमस्ता | Chhinnamasta
          भव | संसार के | worldly
          दुःख | दुख | sorrow
          निवारिणी | दूर करने वाली | remover
      - label: chaupai
        original: |
          केहरि वाहन सोह भवानी।
          लांगुर वीर चलत अगवानी॥
        transliteration: |
          Kehari vahan soh Bhavani
          Langur veer chalat agvani
        translations:
          simple:
            hi: "हे भवानी, आप सिंह की सवारी पर शोभा पाती हैं और वीर लांगुर आपके आगे-आगे चलते हैं।"
            en: "Bhavani, you are splendid upon your lion, and your brave attendant Langur, often identified with Hanuman, leads the way."
        words: |
          केहरि | सिंह | lion
          वाहन | सवारी पर | on the mount
          सोह | शोभा पाती हैं | look splendid
          भवानी | हे भवानी | O Bhavani
          लांगुर | लांगुर, हनुमान जी | Langur, Hanuman
          वीर | वीर | brave
          चलत | चलते हैं | walks
          अगवानी | आगे-आगे | in front
      - label: chaupai
        original: |
          कर में खप्पर खड्ग विराजै।
          जाको देख काल डर भाजै॥
        transliteration: |
          Kar mein khappar khadg virajai
          Jako dekh kaal dar bhajai
        translations:
          simple:
            hi: "आपके हाथों में खप्पर और तलवार सुशोभित हैं, जिन्हें देखकर काल भी डरकर भाग जाता है।"
            en: "In your hands are a skull bowl and a sword, at the sight of which Death himself flees in fear."
        words: |
          कर में | हाथ में | in hand
          खप्पर | कपाल-पात्र | skull bowl
          खड्ग | तलवार | sword
          विराजै | सुशोभित है | gleams
          जाको | जिसे | which
          देख | देखकर | seeing
          काल | मृत्यु | Death
          डर | डरकर | in fear
          भाजै | भागता है | flees
      - label: chaupai
        original: |
          सोहै अस्त्र और त्रिशूला।
          जाते उठत शत्रु हिय शूला॥
        transliteration: |
          Sohai astra aur trishoola
          Jate uthat shatru hiy shoola
        translations:
          simple:
            hi: "आप पर अस्त्र और त्रिशूल शोभा देते हैं, जिनसे शत्रुओं के हृदय में शूल उठता है।"
            en: "Your weapons and trident shine, sending a pang through the heart of every foe."
        words: |
          सोहै | शोभा देते हैं | shine
          अस्त्र | हथियार | weapons
          और | और | and
          त्रिशूला | त्रिशूल | trident
          जाते | जिनसे | from which
          उठत | उठती है | arises
          शत्रु | शत्रु के | the foe’s
          हिय | हृदय में | in the heart
          शूला | पीड़ा | a pang
      - label: chaupai
        original: |
          नगरकोट में तुम्हीं विराजत।
          तिहूँ लोक में डंका बाजत॥
        transliteration: |
          Nagarkot mein tumheen virajat
          Tihun lok mein danka bajat
        translations:
          simple:
            hi: "काँगड़ा के नगरकोट में आप ही विराजती हैं। तीनों लोकों में आपका डंका बजता है।"
            en: "It is you who are enthroned at Nagarkot in Kangra. The drum of your fame sounds through the three worlds."
        words: |
          नगरकोट में | नगरकोट में | at Nagarkot
          तुम्हीं | आप ही | you alone
          विराजत | विराजती हैं | are enthroned
          तिहूँ | तीनों | all three
          लोक में | लोकों में | in the worlds
          डंका | नगाड़ा | drum
          बाजत | बजता है | sounds
      - label: chaupai
        original: |
          शुंभ निशुंभ दानव तुम मारे।
          रक्तबीज शंखन संहारे॥
        transliteration: |
          Shumbh Nishumbh danav tum mare
          Raktabeej shankhan sanhare
        translations:
          simple:
            hi: "आपने शुंभ और निशुंभ दानवों को मारा और अनगिनत रक्तबीजों का संहार किया।"
            en: "You slew the demons Shumbha and Nishumbha, and destroyed Raktabija in all his countless forms."
        words: |
          शुंभ | शुंभ | Shumbha
          निशुंभ | निशुंभ | Nishumbha
          दानव | दानव | demons
          तुम | आपने | you
          मारे | मारे | slew
          रक्तबीज | रक्तबीज | Raktabija
          शंखन | अनगिनत | in countless numbers
          संहारे | नष्ट किए | destroyed
      - label: chaupai
        original: |
          महिषासुर नृप अति अभिमानी।
          जेहि अघ भार मही अकुलानी॥
        transliteration: |
          Mahishasur nrip ati abhimani
          Jehi agh bhaar mahi akulani
        translations:
          simple:
            hi: "राजा महिषासुर बड़ा अभिमानी था। उसके पापों के बोझ से धरती व्याकुल हो उठी।"
            en: "King Mahishasura, the buffalo demon, was full of pride, and the earth groaned under the weight of his sins."
        words: |
          महिषासुर | महिषासुर | the buffalo demon
          नृप | राजा | king
          अति | बहुत | very
          अभिमानी | घमंडी | proud
          जेहि | जिसके | whose
          अघ | पाप के | of sin
          भार | बोझ से | by the weight
          मही | धरती | earth
          अकुलानी | व्याकुल हुई | was distressed
      - label: chaupai
        original: |
          रूप कराल कालिका धारा।
          सेन सहित तुम तिहि संहारा॥
        transliteration: |
          Roop karal Kalika dhara
          Sen sahit tum tihi sanhara
        translations:
          simple:
            hi: "तब आपने काली का विकराल रूप धरा और सेना सहित उसका संहार किया।"
            en: "Then you took the terrible form of Kali and destroyed him with his army."
        words: |
          रूप | रूप | form
          कराल | विकराल | terrible
          कालिका | काली का | of Kali
          धारा | धारण किया | took
          सेन | सेना | army
          सहित | के साथ | along with
          तुम | आपने | you
          तिहि | उसे | him
          संहारा | मारा | destroyed
      - label: chaupai
        original: |
          परी गाढ़ संतन पर जब जब।
          भई सहाय मातु तुम तब तब॥
        transliteration: |
          Pari gaadh santan par jab jab
          Bhayi sahay matu tum tab tab
        translations:
          simple:
            hi: "हे माँ, जब-जब संतों पर विपत्ति पड़ी, तब-तब आपने उनकी सहायता की।"
            en: "Whenever hardship has fallen on the good, Mother, you have come to their aid."
        words: |
          परी | पड़ी | fell
          गाढ़ | विपत्ति | hardship
          संतन पर | संतों पर | on the good
          जब जब | जब भी | whenever
          भई | हुईं | became
          सहाय | सहायक | helper
          मातु | हे माँ | O Mother
          तुम | आप | you
          तब तब | तब-तब | each time
      - label: chaupai
        original: |
          अमरपुरी अरु बासव लोका।
          तव महिमा सब रहें अशोका॥
        transliteration: |
          Amarpuri aru Basav loka
          Tav mahima sab rahen ashoka
        translations:
          simple:
            hi: "देवताओं की नगरी और इंद्रलोक में सब आपकी महिमा से ही शोकरहित रहते हैं।"
            en: "In the city of the gods and the realm of Indra, all live free from grief through your greatness."
        words: |
          अमरपुरी | देवों की नगरी | city of the gods
          अरु | और | and
          बासव | इंद्र का | Indra’s
          लोका | लोक | realm
          तव | आपकी | your
          महिमा | महिमा से | by greatness
          सब | सब | all
          रहें | रहते हैं | remain
          अशोका | शोकरहित | free from grief
      - label: chaupai
        original: |
          ज्वाला में है ज्योति तुम्हारी।
          तुम्हें सदा पूजें नर नारी॥
        transliteration: |
          Jwala mein hai jyoti tumhari
          Tumhen sada poojen nar nari
        translations:
          simple:
            hi: "ज्वाला जी में आपकी ही ज्योति जलती है। नर-नारी सदा आपकी पूजा करते हैं।"
            en: "The flame at the shrine of Jwala is your own light. Men and women worship you always."
        words: |
          ज्वाला में | ज्वाला जी में | at the Jwala shrine
          है | है | is
          ज्योति | ज्योति | light
          तुम्हारी | आपकी | your
          तुम्हें | आपको | you
          सदा | हमेशा | always
          पूजें | पूजते हैं | worship
          नर | पुरुष | men
          नारी | स्त्रियाँ | women
      - label: chaupai
        original: |
          प्रेम भक्ति से जो यश गावे।
          दुःख दारिद्र निकट नहिं आवे॥
        transliteration: |
          Prem bhakti se jo yash gave
          Dukh daridra nikat nahin aave
        translations:
          simple:
            hi: "जो प्रेम और भक्ति से आपका यश गाता है, दुख और दरिद्रता उसके पास नहीं आते।"
            en: "Sorrow and want do not come near one who sings your glory with love and devotion."
        words: |
          प्रेम | प्रेम | love
          भक्ति से | भक्ति से | with devotion
          जो | जो | whoever
          यश | यश | glory
          गावे | गाता है | sings
          दुःख | दुख | sorrow
          दारिद्र | ग़रीबी | want
          निकट | पास | near
          नहिं आवे | नहीं आते | do not come
      - label: chaupai
        original: |
          ध्यावे तुम्हें जो नर मन लाई।
          जन्म मरण ताको छुटि जाई॥
        transliteration: |
          Dhyave tumhen jo nar man laai
          Janma maran tako chhuti jaai
        translations:
          simple:
            hi: "जो मनुष्य मन लगाकर आपका ध्यान करता है, वह जन्म-मरण के चक्र से छूट जाता है।"
            en: "Whoever meditates on you wholeheartedly is released from the round of birth and death."
        words: |
          ध्यावे | ध्यान करता है | meditates
          तुम्हें | आपका | on you
          जो | जो | whichever
          नर | मनुष्य | person
          मन लाई | मन लगाकर | wholeheartedly
          जन्म | जन्म | birth
          मरण | मृत्यु | death
          ताको | उसका | for that one
          छुटि जाई | छूट जाता है | falls away
      - label: chaupai
        original: |
          जोगी सुर मुनि कहत पुकारी।
          योग न हो बिन शक्ति तुम्हारी॥
        transliteration: |
          Jogi sur muni kahat pukari
          Yog na ho bin shakti tumhari
        translations:
          simple:
            hi: "योगी, देवता और मुनि पुकारकर कहते हैं कि आपकी शक्ति के बिना योग नहीं सधता।"
            en: "Yogis, gods and sages proclaim that there can be no yoga without your power."
        words: |
          जोगी | योगी | yogis
          सुर | देवता | gods
          मुनि | मुनि | sages
          कहत | कहते हैं | say
          पुकारी | पुकारकर | aloud
          योग | योग | yoga
          न हो | नहीं होता | cannot be
          बिन | बिना | without
          शक्ति | शक्ति | power
          तुम्हारी | आपकी | your
      - label: chaupai
        original: |
          शंकर आचारज तप कीनो।
          काम क्रोध जीति सब लीनो॥
        transliteration: |
          Shankar aacharaj tap keeno
          Kaam krodh jeeti sab leeno
        translations:
          simple:
            hi: "शंकराचार्य जी ने तप किया और काम, क्रोध आदि सबको जीत लिया।"
            en: "The teacher Shankaracharya practised austerity and wholly conquered desire and anger."
        words: |
          शंकर | शंकर | Shankara
          आचारज | आचार्य ने | the teacher
          तप | तपस्या | austerity
          कीनो | की | practised
          काम | कामना | desire
          क्रोध | क्रोध | anger
          जीति | जीत | conquering
          सब | सब | all
          लीनो | लिया | mastered
      - label: chaupai
        original: |
          निशिदिन ध्यान धरो शंकर को।
          काहु काल नहिं सुमिरो तुमको॥
        transliteration: |
          Nishidin dhyan dharo Shankar ko
          Kahu kaal nahin sumiro tumko
        translations:
          simple:
            hi: "वे रात-दिन भगवान शंकर का ध्यान करते रहे, पर कभी आपका स्मरण नहीं किया।"
            en: "Night and day he meditated on Shiva, but at no time did he remember you."
        words: |
          निशिदिन | रात-दिन | night and day
          ध्यान धरो | ध्यान किया | meditated
          शंकर को | शिव जी का | on Shiva
          काहु काल | किसी समय | at any time
          नहिं | नहीं | not
          सुमिरो | स्मरण किया | remembered
          तुमको | आपको | you
      - label: chaupai
        original: |
          शक्ति रूप को मरम न पायो।
          शक्ति गई तब मन पछितायो॥
        transliteration: |
          Shakti roop ko maram na payo
          Shakti gayi tab man pachhitayo
        translations:
          simple:
            hi: "वे आपके शक्ति-रूप का मर्म नहीं समझे। जब उनकी अपनी शक्ति चली गई, तब मन में पछताए।"
            en: "He did not grasp the secret of your form as Shakti, divine power. When his own strength left him, he was sorry at heart."
        words: |
          शक्ति | शक्ति | divine power
          रूप को | रूप का | of the form
          मरम | रहस्य | secret
          न पायो | नहीं पाया | did not grasp
          शक्ति | शक्ति | strength
          गई | चली गई | left
          तब | तब | then
          मन | मन में | at heart
          पछितायो | पछताए | repented
      - label: chaupai
        original: |
          शरणागत हुई कीर्ति बखानी।
          जय जय जय जगदंब भवानी॥
        transliteration: |
          Sharanagat hui keerti bakhani
          Jai jai jai Jagdamb Bhavani
        translations:
          simple:
            hi: "तब आपकी शरण में आकर उन्होंने आपका यश गाया, “हे जगदंबा भवानी, आपकी जय हो, जय हो, जय हो।”"
            en: "Then he took refuge in you and sang your praise: “Victory, victory, victory to Bhavani, Mother of the world!”"
        words: |
          शरणागत हुई | शरण में आकर | taking refuge
          कीर्ति | यश | praise
          बखानी | गाया | told
          जय जय जय | बार-बार जय हो | victory, thrice over
          जगदंब | जगत की माँ | Mother of the world
          भवानी | भवानी | Bhavani
      - label: chaupai
        original: |
          भई प्रसन्न आदि जगदंबा।
          दई शक्ति नहिं कीन विलंबा॥
        transliteration: |
          Bhayi prasann aadi Jagdamba
          Dayi shakti nahin keen vilamba
        translations:
          simple:
            hi: "आदि माता जगदंबा प्रसन्न हुईं और बिना देर किए उन्हें शक्ति लौटा दी।"
            en: "The first Mother of the world was pleased, and gave back his strength without delay."
        words: |
          भई | हुईं | became
          प्रसन्न | प्रसन्न | pleased
          आदि | आदि | the first
          जगदंबा | जगत की माँ | Mother of the world
          दई | दी | gave
          शक्ति | शक्ति | strength
          नहिं कीन | नहीं की | made no
          विलंबा | देर | delay
      - label: chaupai
        original: |
          मोको मातु कष्ट अति घेरो।
          तुम बिन कौन हरै दुख मेरो॥
        transliteration: |
          Moko matu kasht ati ghero
          Tum bin kaun harai dukh mero
        translations:
          simple:
            hi: "हे माँ, मुझे बहुत कष्टों ने घेर रखा है। आपके सिवा मेरा दुख कौन हरेगा?"
            en: "Mother, great troubles surround me. Who but you can take away my sorrow?"
        words: |
          मोको | मुझे | me
          मातु | हे माँ | O Mother
          कष्ट | कष्टों ने | troubles
          अति | बहुत | great
          घेरो | घेरा है | surround
          तुम बिन | आपके बिना | but you
          कौन | कौन | who
          हरै | हरेगा | takes away
          दुख | दुख | sorrow
          मेरो | मेरा | my
      - label: chaupai
        original: |
          आशा तृष्णा निपट सतावें।
          रिपु मूरख मोहि अति डरपावें॥
        transliteration: |
          Aasha trishna nipat sataven
          Ripu moorakh mohi ati darpaven
        translations:
          simple:
            hi: "आशाएँ और तृष्णाएँ मुझे बहुत सताती हैं, और मूर्ख शत्रु मुझे बहुत डराते हैं।"
            en: "Longing and craving torment me without end, and foolish enemies fill me with fear."
        words: |
          आशा | चाह | longing
          तृष्णा | लालसा | craving
          निपट | बहुत ही | utterly
          सतावें | सताती हैं | torment
          रिपु | शत्रु | enemies
          मूरख | मूर्ख | foolish
          मोहि | मुझे | me
          अति | बहुत | greatly
          डरपावें | डराते हैं | frighten
      - label: chaupai
        original: |
          शत्रु नाश कीजै महारानी।
          सुमिरौं इकचित तुम्हें भवानी॥
        transliteration: |
          Shatru naash keejai maharani
          Sumiraun ikchit tumhen Bhavani
        translations:
          simple:
            hi: "हे महारानी, इन शत्रुओं का नाश कीजिए, जिससे हे भवानी, मैं एकचित्त होकर आपका स्मरण करूँ।"
            en: "Great queen, put an end to these enemies, so that I may remember you, Bhavani, with an undivided mind."
        words: |
          शत्रु | शत्रुओं का | of enemies
          नाश | नाश | an end
          कीजै | कीजिए | please make
          महारानी | हे महारानी | O great queen
          सुमिरौं | स्मरण करूँ | I may remember
          इकचित | एकाग्र होकर | single-mindedly
          तुम्हें | आपको | you
          भवानी | हे भवानी | O Bhavani
      - label: chaupai
        original: |
          करो कृपा हे मातु दयाला।
          ऋद्धि सिद्धि दे करहु निहाला॥
        transliteration: |
          Karo kripa he matu dayala
          Riddhi siddhi de karahu nihala
        translations:
          simple:
            hi: "हे दयालु माँ, कृपा कीजिए। समृद्धि और सफलता देकर मुझे निहाल कर दीजिए।"
            en: "Be gracious, merciful Mother. Gladden me with prosperity and success."
        words: |
          करो | कीजिए | show
          कृपा | कृपा | grace
          हे मातु | हे माँ | O Mother
          दयाला | दयालु | merciful
          ऋद्धि | समृद्धि | prosperity
          सिद्धि | सफलता | success
          दे | देकर | giving
          करहु | कीजिए | make me
          निहाला | धन्य | glad
      - label: chaupai
        original: |
          जब लगि जियौं दया फल पाऊँ।
          तुम्हरो यश मैं सदा सुनाऊँ॥
        transliteration: |
          Jab lagi jiyaun daya phal paun
          Tumharo yash main sada sunaun
        translations:
          simple:
            hi: "जब तक जीऊँ, आपकी दया का फल पाऊँ और सदा आपका यश सुनाऊँ।"
            en: "As long as I live, may I receive the fruit of your mercy and always tell of your glory."
        words: |
          जब लगि | जब तक | as long as
          जियौं | जीऊँ | I live
          दया | दया का | of mercy
          फल | फल | fruit
          पाऊँ | पाऊँ | may I receive
          तुम्हरो | आपका | your
          यश | यश | glory
          मैं | मैं | I
          सदा | हमेशा | always
          सुनाऊँ | सुनाऊँ | may tell
      - label: chaupai
        original: |
          दुर्गा चालीसा जो कोई गावै।
          सब सुख भोग परमपद पावै॥
        transliteration: |
          Durga chalisa jo koi gavai
          Sab sukh bhog parampad pavai
        translations:
          simple:
            hi: "जो कोई दुर्गा चालीसा गाता है, वह सब सुख भोगकर परम पद पाता है।"
            en: "Whoever sings the Durga Chalisa enjoys every happiness and then reaches the highest state."
        words: |
          दुर्गा | दुर्गा जी की | Durga’s
          चालीसा | चालीसा | forty verses
          जो कोई | जो भी | whoever
          गावै | गाता है | sings
          सब | सारे | every
          सुख | सुख | happiness
          भोग | भोगकर | enjoying
          परमपद | मोक्ष | the highest state
          पावै | पाता है | reaches
      - label: chaupai
        original: |
          देवीदास शरण निज जानी।
          करहु कृपा जगदंब भवानी॥
        transliteration: |
          Devidas sharan nij jani
          Karahu kripa Jagdamb Bhavani
        translations:
          simple:
            hi: "हे जगदंबा भवानी, देवीदास को अपनी शरण में जानकर उस पर कृपा कीजिए।"
            en: "Bhavani, Mother of the world, know that Devidas is in your shelter, and be gracious to him."
        words: |
          देवीदास | कवि देवीदास को | Devidas, the poet
          शरण | शरण में | in shelter
          निज | अपनी | your own
          जानी | जानकर | knowing
          करहु | कीजिए | show
          कृपा | कृपा | grace
          जगदंब | जगत की माँ | Mother of the world
          भवानी | हे भवानी | O Bhavani
