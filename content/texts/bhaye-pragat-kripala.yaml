title: { hi: "भए प्रगट कृपाला", en: "Bhaye Pragat Kripala" }
aliases: ["bhay prakat kripala", "ram janm stuti", "ramavatar stuti", "ram navami stuti", "राम जन्म स्तुति", "श्रीरामावतार"]
category: stotram
deity: rama
language: hi
author: { hi: "गोस्वामी तुलसीदास", en: "Goswami Tulsidas" }
introduction:
  hi: "रामचरितमानस के बालकांड के इस छंद में भगवान माता कौसल्या के सामने प्रकट होते हैं और उनके कहने पर शिशु बन जाते हैं। इसे रामनवमी की दोपहर को जन्म की घड़ी में, और अनेक मंदिरों में प्रतिदिन गाया जाता है।"
  en: "In these Awadhi verses from the first book of the Ramcharitmanas, the Lord appears before his mother Kausalya and, at her asking, becomes a baby. They are sung at noon on Ram Navami, the moment of his birth, and daily in many temples."
provenance:
  editions: [gitapress-hanuman-chalisa]
  match: some
  note:
    hi: "चारों छंद इस संस्करण से मिलते हैं। उनके बाद गाया जाने वाला दोहा उसमें नहीं है और प्रचलित पाठ के अनुसार दिया गया है।"
    en: "All four stanzas agree with this edition. The couplet sung after them is not in it, and is given as commonly recited."
chapters:
  - verses:
      - label: chhand
        original: |
          भए प्रगट कृपाला दीनदयाला कौसल्या हितकारी।
          हरषित महतारी मुनि मन हारी अद्भुत रूप बिचारी॥
          लोचन अभिरामा तनु घनस्यामा निज आयुध भुज चारी।
          भूषन बनमाला नयन बिसाला सोभासिंधु खरारी॥
        transliteration: |
          Bhaye pragat kripala deendayala Kausalya hitkari
          Harashit mahtari muni man hari adbhut roop bichari
          Lochan abhirama tanu ghanasyama nij aayudh bhuj chari
          Bhooshan banmala nayan bisala sobhasindhu Kharari
        translations:
          simple:
            hi: "दीनों पर दया करने वाले, कौसल्या का हित चाहने वाले कृपालु प्रभु प्रकट हो गए। मुनियों का मन मोहने वाला वह अद्भुत रूप देखकर माँ आनंद से भर गईं। आँखों को सुख देने वाला बादल-सा साँवला तन, चार भुजाओं में अपने आयुध, गहने, वनमाला और बड़े-बड़े नेत्र: खर के शत्रु प्रभु शोभा के सागर हैं।"
            en: "The gracious Lord appeared, kind to the lowly and a blessing to Kausalya. His mother was filled with joy as she took in that wondrous form, which steals the hearts of sages. Dark as a rain cloud and a delight to see, with his weapons in four hands, with jewels, a forest garland and wide eyes, the foe of the demon Khara was an ocean of beauty."
        words: |
          भए | हुए | became
          प्रगट | प्रकट | manifest
          कृपाला | कृपालु | the gracious one
          दीनदयाला | दीनों पर दयालु | kind to the lowly
          कौसल्या | कौसल्या के | Kausalya’s
          हितकारी | हित करने वाले | benefactor
          हरषित | हर्षित हुईं | was joyful
          महतारी | माता | his mother
          मुनि मन हारी | मुनियों का मन हरने वाला | stealing sages’ hearts
          अद्भुत | अद्भुत | wondrous
          रूप | रूप | form
          बिचारी | विचारकर | reflecting on
          लोचन | नेत्रों को | to the eyes
          अभिरामा | सुख देने वाला | delightful
          तनु | शरीर | body
          घनस्यामा | बादल-सा साँवला | dark as a cloud
          निज | अपने | his own
          आयुध | शस्त्र | weapons
          भुज | भुजाओं में | in arms
          चारी | चार | four
          भूषन | गहने | jewels
          बनमाला | वनमाला | forest garland
          नयन | नेत्र | eyes
          बिसाला | बड़े | wide
          सोभासिंधु | शोभा के सागर | ocean of beauty
          खरारी | खर के शत्रु | foe of Khara
      - label: chhand
        original: |
          कह दुइ कर जोरी अस्तुति तोरी केहि बिधि करौं अनंता।
          माया गुन ग्यानातीत अमाना बेद पुरान भनंता॥
          करुना सुख सागर सब गुन आगर जेहि गावहिं श्रुति संता।
          सो मम हित लागी जन अनुरागी भयउ प्रगट श्रीकंता॥
        transliteration: |
          Kah dui kar jori astuti tori kehi bidhi karaun Ananta
          Maya gun gyanateet amana Bed Puran bhananta
          Karuna sukh sagar sab gun aagar jehi gavahin shruti santa
          So mam hit lagi jan anuragi bhayau pragat Shrikanta
        translations:
          simple:
            hi: "माँ दोनों हाथ जोड़कर बोलीं: हे अनंत, आपकी स्तुति कैसे करूँ? वेद-पुराण आपको माया, गुण और ज्ञान से परे और असीम बताते हैं। वेद और संत जिन्हें करुणा और सुख का सागर, सब गुणों का भंडार कहकर गाते हैं, वही भक्तों के प्रेमी लक्ष्मीपति मेरे लिए प्रकट हुए हैं।"
            en: "With both hands joined she said: Endless one, how can I praise you? The Vedas and Puranas call you measureless, beyond illusion, qualities and knowledge. Scripture and saints sing of you as the sea of mercy and joy and the home of every virtue. That same Lord of Lakshmi, who loves his people, has appeared for my sake."
        words: |
          कह | बोलीं | she said
          दुइ | दोनों | both
          कर | हाथ | hands
          जोरी | जोड़कर | joining
          अस्तुति | स्तुति | praise
          तोरी | आपकी | your
          केहि बिधि | किस प्रकार | in what way
          करौं | करूँ | shall I make
          अनंता | हे अनंत | O endless one
          माया | माया | illusion
          गुन | गुण | qualities
          ग्यानातीत | और ज्ञान से परे | and knowledge, beyond these
          अमाना | असीम | measureless
          बेद | वेद | the Vedas
          पुरान | पुराण | the Puranas
          भनंता | कहते हैं | declare
          करुना | करुणा | of mercy
          सुख | और सुख के | and joy
          सागर | सागर | the sea
          सब गुन | सब गुणों के | of all virtues
          आगर | भंडार | the home
          जेहि | जिन्हें | whom
          गावहिं | गाते हैं | sing
          श्रुति | वेद | scripture
          संता | संत | saints
          सो | वही | he
          मम | मेरे | my
          हित लागी | हित के लिए | for the good
          जन अनुरागी | भक्तों के प्रेमी | loving his people
          भयउ | हुए | has become
          प्रगट | प्रकट | manifest
          श्रीकंता | लक्ष्मीपति | Lakshmi’s lord
      - label: chhand
        original: |
          ब्रह्मांड निकाया निर्मित माया रोम रोम प्रति बेद कहै।
          मम उर सो बासी यह उपहासी सुनत धीर मति थिर न रहै॥
          उपजा जब ग्याना प्रभु मुसुकाना चरित बहुत बिधि कीन्ह चहै।
          कहि कथा सुहाई मातु बुझाई जेहि प्रकार सुत प्रेम लहै॥
        transliteration: |
          Brahmand nikaya nirmit maya rom rom prati Bed kahai
          Mam ur so basi yah upahasi sunat dheer mati thir na rahai
          Upja jab gyana Prabhu musukana charit bahut bidhi keenh chahai
          Kahi katha suhai matu bujhai jehi prakar sut prem lahai
        translations:
          simple:
            hi: "वेद कहते हैं कि आपके रोम-रोम में माया के रचे अनेक ब्रह्मांड हैं। वही आप मेरे गर्भ में रहे, यह हँसी की बात सुनकर धीर जनों की बुद्धि भी डोल जाती है। माँ में यह ज्ञान जागा तो प्रभु मुस्कराए, क्योंकि उन्हें तो अनेक लीलाएँ करनी थीं। उन्होंने सुंदर कथा सुनाकर माँ को समझाया, जिससे उनमें पुत्र का प्रेम जागे।"
            en: "The Vedas say that in each of your hairs lie hosts of universes, made by your power. That you lived within me sounds like a jest, and unsettles even the wise. As this knowledge dawned in her, the Lord smiled, for he had many deeds to do. He told his mother a lovely tale and soothed her, so that she might love him as a son."
        words: |
          ब्रह्मांड | ब्रह्मांडों के | of universes
          निकाया | समूह | hosts
          निर्मित | रचे हुए | made
          माया | माया के | by your power
          रोम रोम प्रति | हर रोम में | in every hair
          बेद | वेद | the Vedas
          कहै | कहते हैं | say
          मम | मेरे | my
          उर | गर्भ में | within the body
          सो | वही | he
          बासी | रहे | dwelt
          यह | यह | this
          उपहासी | हँसी की बात | jest
          सुनत | सुनकर | on hearing
          धीर | धीर जनों की | of the wise
          मति | बुद्धि | the mind
          थिर | स्थिर | steady
          न रहै | नहीं रहती | does not stay
          उपजा | जागा | arose
          जब | जब | when
          ग्याना | ज्ञान | knowledge
          प्रभु | प्रभु | the Lord
          मुसुकाना | मुस्कराए | smiled
          चरित | लीलाएँ | deeds
          बहुत बिधि | अनेक प्रकार की | of many kinds
          कीन्ह चहै | करना चाहते हैं | he wishes to do
          कहि | कहकर | telling
          कथा | कथा | a tale
          सुहाई | सुंदर | lovely
          मातु | माता को | his mother
          बुझाई | समझाया | he persuaded
          जेहि प्रकार | जिससे | so that
          सुत प्रेम | पुत्र का प्रेम | love for a son
          लहै | पाएँ | she might feel
      - label: chhand
        original: |
          माता पुनि बोली सो मति डोली तजहु तात यह रूपा।
          कीजै सिसुलीला अति प्रियसीला यह सुख परम अनूपा॥
          सुनि बचन सुजाना रोदन ठाना होइ बालक सुरभूपा।
          यह चरित जे गावहिं हरिपद पावहिं ते न परहिं भवकूपा॥
        transliteration: |
          Mata puni boli so mati doli tajahu taat yah roopa
          Keejai sisuleela ati priyaseela yah sukh param anoopa
          Suni bachan sujana rodan thana hoi balak surbhoopa
          Yah charit je gavahin Haripad pavahin te na parahin bhavkoopa
        translations:
          simple:
            hi: "माँ का वह भाव बदल गया और वे फिर बोलीं: बेटा, यह रूप छोड़ो और प्यारी बाल-लीला करो, उस सुख की कोई बराबरी नहीं। यह सुनकर सब जानने वाले देवताओं के स्वामी बालक बनकर रोने लगे। कवि कहते हैं कि जो यह चरित गाते हैं, वे हरि का पद पाते हैं और संसार के कुएँ में नहीं गिरते।"
            en: "Her mood changed, and she spoke again: Dear child, put this form away and play the sweet part of a baby, for no joy can equal that. Hearing her, the all-knowing king of the gods became an infant and began to cry. Those who sing this story, says the poet, reach Hari’s feet and do not fall into the well of worldly life."
        words: |
          माता | माता | the mother
          पुनि | फिर | again
          बोली | बोलीं | spoke
          सो मति | वह बुद्धि | that mood
          डोली | बदल गई | shifted
          तजहु | छोड़ो | give up
          तात | हे पुत्र | dear child
          यह | यह | this
          रूपा | रूप | form
          कीजै | कीजिए | perform
          सिसुलीला | बाल-लीला | a baby’s play
          अति | बहुत | most
          प्रियसीला | प्यारी | endearing
          यह | यह | this
          सुख | सुख | joy
          परम | परम | utterly
          अनूपा | अनुपम | matchless
          सुनि | सुनकर | hearing
          बचन | वचन | her words
          सुजाना | सब जानने वाले | the all-knowing
          रोदन ठाना | रोने लगे | began to cry
          होइ | होकर | becoming
          बालक | बालक | a baby
          सुरभूपा | देवों के स्वामी | king of the gods
          यह | यह | this
          चरित | चरित्र | story
          जे | जो | those who
          गावहिं | गाते हैं | sing
          हरिपद | हरि का पद | Hari’s feet
          पावहिं | पाते हैं | reach
          ते | वे | they
          न परहिं | नहीं गिरते | do not fall
          भवकूपा | संसार के कुएँ में | into the world’s well
      - label: doha
        original: |
          बिप्र धेनु सुर संत हित लीन्ह मनुज अवतार।
          निज इच्छा निर्मित तनु माया गुन गो पार॥
        transliteration: |
          Bipra dhenu sur sant hit leenh manuj avatar
          Nij ichchha nirmit tanu maya gun go paar
        translations:
          simple:
            hi: "ब्राह्मणों, गायों, देवताओं और संतों के लिए प्रभु ने मनुष्य का अवतार लिया। वे माया, गुणों और इंद्रियों से परे हैं, और उनका शरीर उनकी अपनी इच्छा से बना है।"
            en: "For the sake of brahmins, cows, gods and saints, he took birth as a man. He is beyond illusion, its qualities and the senses, and his body was formed by his own will."
        words: |
          बिप्र | ब्राह्मण | brahmins
          धेनु | गाय | cows
          सुर | देवता | gods
          संत | संत | saints
          हित | के लिए | for the sake of
          लीन्ह | लिया | he took
          मनुज | मनुष्य का | human
          अवतार | अवतार | birth
          निज | अपनी | his own
          इच्छा | इच्छा से | by will
          निर्मित | बना | formed
          तनु | शरीर | body
          माया | माया | illusion
          गुन | गुण | qualities
          गो | इंद्रियों से | the senses
          पार | परे | beyond
