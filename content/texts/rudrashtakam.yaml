title: { hi: "श्री रुद्राष्टकम्", en: "Rudrashtakam" }
aliases: ["namami shamishan nirvan roopam", "namamishamishana", "rudrashtak", "shiv rudrashtakam", "नमामीशमीशान निर्वाणरूपं", "रुद्राष्टक"]
category: stotram
deity: shiva
author: { hi: "गोस्वामी तुलसीदास", en: "Goswami Tulsidas" }
introduction:
  hi: "यह स्तुति रामचरितमानस के उत्तरकांड में आती है। काकभुशुंडि जी को पूर्वजन्म में शिव जी का शाप मिला, तो उनके गुरु ने इन्हीं आठ छंदों से शिष्य के लिए क्षमा माँगी। इसे सोमवार, सावन और महाशिवरात्रि में गाते हैं। तुलसीदास जी की संस्कृत में कुछ रूप लोकभाषा के हैं, जो वैसे ही गाए जाते हैं।"
  en: "From the Uttar Kand of the Ramcharitmanas. When Shiva cursed Kakabhushundi in an earlier life, his guru pleaded for him with these eight verses. They are sung on Mondays, in the month of Sawan and on Maha Shivaratri. Tulsidas’s Sanskrit has a few forms from everyday speech, which are sung as he wrote them."
provenance:
  editions: [gitapress-stotra-ratnavali]
  match: all
chapters:
  - verses:
      - original: |
          नमामीशमीशान निर्वाणरूपं
          विभुं व्यापकं ब्रह्म वेदस्वरूपम्।
          निजं निर्गुणं निर्विकल्पं निरीहं
          चिदाकाशमाकाशवासं भजेऽहम्॥
        translations:
          simple:
            hi: "हे ईशान, मोक्षस्वरूप, समर्थ, सर्वव्यापक, ब्रह्म और वेदस्वरूप आप ईश्वर को मैं प्रणाम करता हूँ। अपने ही स्वरूप में स्थित, गुण, भेद और इच्छा से रहित, चेतना के आकाश और आकाश को ही वस्त्र बनाने वाले आपको मैं भजता हूँ।"
            en: "Ruler of all, I bow to you, the Lord who is liberation itself: almighty, present everywhere, the Supreme, the very Veda. I worship you who rest in your own self, beyond qualities, divisions and desires, the sky of awareness, clothed in the sky."
        words: |
          नमामि | प्रणाम करता हूँ | I bow
          ईशम् | ईश्वर को | to the Lord
          ईशान | हे सबके शासक | O ruler of all
          निर्वाण-रूपम् | मोक्षस्वरूप | liberation itself
          विभुम् | समर्थ | almighty
          व्यापकम् | सर्वव्यापक | all-pervading
          ब्रह्म | ब्रह्म | the Supreme
          वेद-स्वरूपम् | वेदस्वरूप | the very Veda
          निजम् | अपने में स्थित | self-abiding
          निर्गुणम् | गुणों से परे | beyond qualities
          निर्विकल्पम् | भेद से रहित | undivided
          निरीहम् | इच्छा से रहित | without desire
          चित्-आकाशम् | चेतना के आकाश | the sky of awareness
          आकाश-वासम् | आकाश रूपी वस्त्र वाले | clothed in the sky
          भजे | भजता हूँ | worship
          अहम् | मैं | I
      - original: |
          निराकारमोङ्कारमूलं तुरीयं
          गिरा ग्यान गोतीतमीशं गिरीशम्।
          करालं महाकाल कालं कृपालं
          गुणागार संसारपारं नतोऽहम्॥
        translations:
          simple:
            hi: "जो निराकार हैं, ओंकार के मूल हैं, जाग्रत, स्वप्न और सुषुप्ति से परे हैं, जिन तक वाणी, ज्ञान और इंद्रियाँ नहीं पहुँचतीं, जो कैलासपति, विकराल, महाकाल के भी काल, कृपालु, गुणों के धाम और संसार से परे हैं, उन ईश्वर के आगे मैं नतमस्तक हूँ।"
            en: "Formless, the root of Om, beyond waking, dream and sleep, out of reach of speech, knowledge and the senses; Lord of the mountain, fearsome, the end even of great Time, yet merciful; home of all virtues, beyond this world: I bow to him."
        words: |
          निराकारम् | निराकार | formless
          ओङ्कार-मूलम् | ओंकार के मूल | root of Om
          तुरीयम् | तीनों अवस्थाओं से परे | beyond the three states
          गिरा | वाणी | speech
          ग्यान | ज्ञान | knowledge
          गो-अतीतम् | और इंद्रियों से परे | and senses, beyond these
          ईशम् | ईश्वर | the Lord
          गिरि-ईशम् | कैलासपति | lord of the mountain
          करालम् | विकराल | fearsome
          महाकाल-कालम् | महाकाल के भी काल | the end of great Time
          कृपालम् | कृपालु | merciful
          गुण-आगार | गुणों के धाम | home of virtues
          संसार-पारम् | संसार से परे | beyond the world
          नतः | नतमस्तक हूँ | bow down
          अहम् | मैं | I
      - original: |
          तुषाराद्रि संकाश गौरं गभीरं
          मनोभूत कोटि प्रभा श्री शरीरम्।
          स्फुरन्मौलि कल्लोलिनी चारु गङ्गा
          लसद्भालबालेन्दु कण्ठे भुजङ्गा॥
        translations:
          simple:
            hi: "वे हिमालय जैसे गौर और गंभीर हैं। उनके शरीर में करोड़ों कामदेवों की कांति और शोभा है। उनके सिर पर सुंदर गंगा लहराती है, ललाट पर बाल चंद्रमा चमकता है और गले में सर्प हैं।"
            en: "He is fair and profound as the snowy mountain, and his body has the glow and beauty of ten million gods of love. The lovely Ganga ripples on his gleaming head, the young moon shines on his brow, and serpents circle his neck."
        words: |
          तुषार-अद्रि | हिमालय के | the snowy mountain
          संकाश | समान | like
          गौरम् | गौर | fair
          गभीरम् | गंभीर | profound
          मनोभूत | कामदेव | gods of love
          कोटि | करोड़ों | ten million
          प्रभा | कांति | glow
          श्री | शोभा | beauty
          शरीरम् | शरीर वाले | in his body
          स्फुरत्-मौलि | चमकते सिर पर | on his gleaming head
          कल्लोलिनी | लहराती नदी | the rippling river
          चारु | सुंदर | lovely
          गङ्गा | गंगा | Ganga
          लसत् | शोभित | shining
          भाल | ललाट पर | on the brow
          बाल-इन्दु | बाल चंद्रमा | the young moon
          कण्ठे | गले में | on the neck
          भुजङ्गा | सर्प | serpents
      - original: |
          चलत्कुण्डलं भ्रू सुनेत्रं विशालं
          प्रसन्नाननं नीलकण्ठं दयालम्।
          मृगाधीशचर्माम्बरं मुण्डमालं
          प्रियं शङ्करं सर्वनाथं भजामि॥
        translations:
          simple:
            hi: "जिनके कुंडल हिलते हैं, भौंहें और नेत्र सुंदर और विशाल हैं, मुख प्रसन्न है, जो नीलकंठ और दयालु हैं, सिंह का चर्म और मुंडों की माला पहनते हैं, सबके स्वामी उन प्यारे शंकर जी को मैं भजता हूँ।"
            en: "His earrings sway, his brows and eyes are wide and beautiful, and his face is glad. Blue-throated and kind, he wears a lion’s skin and a garland of skulls. I worship beloved Shankara, the master of all."
        words: |
          चलत्-कुण्डलम् | हिलते कुंडल वाले | with swaying earrings
          भ्रू | भौंहें | brows
          सुनेत्रम् | सुंदर नेत्र वाले | with beautiful eyes
          विशालम् | विशाल | wide
          प्रसन्न-आननम् | प्रसन्न मुख वाले | glad of face
          नील-कण्ठम् | नीलकंठ | blue-throated
          दयालम् | दयालु | kind
          मृग-अधीश | सिंह के | the king of beasts
          चर्म-अम्बरम् | चर्म का वस्त्र पहने | robed in its skin
          मुण्ड-मालम् | मुंडमाला वाले | garlanded with skulls
          प्रियम् | प्यारे | beloved
          शङ्करम् | शंकर जी को | Shankara
          सर्व-नाथम् | सबके स्वामी | master of all
          भजामि | भजता हूँ | I worship
      - original: |
          प्रचण्डं प्रकृष्टं प्रगल्भं परेशं
          अखण्डं अजं भानुकोटिप्रकाशम्।
          त्रयः शूल निर्मूलनं शूलपाणिं
          भजेऽहं भवानीपतिं भावगम्यम्॥
        translations:
          simple:
            hi: "जो प्रचंड, श्रेष्ठ, तेजस्वी, परमेश्वर, अखंड और अजन्मा हैं, करोड़ों सूर्यों जैसे प्रकाशमान हैं, तीनों प्रकार के दुःखों को जड़ से मिटाते हैं और हाथ में त्रिशूल रखते हैं, प्रेम से मिलने वाले उन भवानीपति को मैं भजता हूँ।"
            en: "Fierce, excellent and bold, the highest Lord, undivided and unborn, bright as ten million suns, he uproots the three kinds of suffering, trident in hand. I worship Bhavani’s husband, who is reached through love."
        words: |
          प्रचण्डम् | प्रचंड | fierce
          प्रकृष्टम् | श्रेष्ठ | excellent
          प्रगल्भम् | तेजस्वी | bold
          पर-ईशम् | परमेश्वर | the highest Lord
          अखण्डम् | अखंड | undivided
          अजम् | अजन्मा | unborn
          भानु-कोटि-प्रकाशम् | करोड़ सूर्यों जैसे तेजस्वी | bright as ten million suns
          त्रयः शूल | तीनों दुःखों को | the three sufferings
          निर्मूलनम् | जड़ से मिटाने वाले | uprooting
          शूल-पाणिम् | त्रिशूलधारी | trident in hand
          भजे | भजता हूँ | worship
          अहम् | मैं | I
          भवानी-पतिम् | भवानी के पति को | Bhavani’s husband
          भाव-गम्यम् | प्रेम से मिलने वाले | reached through love
      - original: |
          कलातीत कल्याण कल्पान्तकारी
          सदा सज्जनानन्ददाता पुरारी।
          चिदानन्द संदोह मोहापहारी
          प्रसीद प्रसीद प्रभो मन्मथारी॥
        translations:
          simple:
            hi: "आप कलाओं से परे, कल्याणस्वरूप और कल्प का अंत करने वाले हैं; सज्जनों को सदा आनंद देने वाले त्रिपुरारि हैं; चेतना और आनंद की राशि तथा मोह को हरने वाले हैं। हे कामदेव के शत्रु प्रभु, प्रसन्न होइए, प्रसन्न होइए।"
            en: "You are beyond all parts, goodness itself, the one who brings each age to its close. Foe of the three cities, you always give joy to the good. Fullness of awareness and bliss, you take delusion away. Be gracious, be gracious, Lord, conqueror of desire."
        words: |
          कला-अतीत | कलाओं से परे | beyond all parts
          कल्याण | कल्याणस्वरूप | goodness itself
          कल्प-अन्त-कारी | कल्प का अंत करने वाले | ender of the age
          सदा | हमेशा | always
          सज्जन | सज्जनों को | to the good
          आनन्द-दाता | आनंद देने वाले | giver of joy
          पुर-अरी | त्रिपुर के शत्रु | foe of the three cities
          चित्-आनन्द | चेतना और आनंद की | awareness and bliss
          संदोह | राशि | fullness
          मोह-अपहारी | मोह हरने वाले | remover of delusion
          प्रसीद प्रसीद | प्रसन्न होइए, प्रसन्न होइए | be gracious, be gracious
          प्रभो | हे प्रभु | O Lord
          मन्मथ-अरी | कामदेव के शत्रु | foe of desire
      - original: |
          न यावद् उमानाथ पादारविन्दं
          भजन्तीह लोके परे वा नराणाम्।
          न तावत्सुखं शान्ति सन्तापनाशं
          प्रसीद प्रभो सर्वभूताधिवासम्॥
        translations:
          simple:
            hi: "हे उमानाथ, जब तक मनुष्य आपके चरण-कमलों को नहीं भजते, तब तक उन्हें इस लोक या परलोक में न सुख-शांति मिलती है, न उनका संताप मिटता है। सब प्राणियों में बसने वाले प्रभु, प्रसन्न होइए।"
            en: "Lord of Uma, until people worship your lotus feet they find no happiness, no peace and no end to sorrow, in this world or the next. Be gracious, Lord who dwell in every being."
        words: |
          न | नहीं | not
          यावत् | जब तक | as long as
          उमा-नाथ | हे उमापति | O lord of Uma
          पाद-अरविन्दम् | चरण-कमलों को | lotus feet
          भजन्ति | भजते | they worship
          इह लोके | इस लोक में | in this world
          परे वा | या परलोक में | or the next
          नराणाम् | मनुष्यों को | for people
          न | नहीं | there is not
          तावत् | तब तक | so long
          सुखम् | सुख | happiness
          शान्ति | शांति | peace
          सन्ताप-नाशम् | संताप का नाश | an end to sorrow
          प्रसीद | प्रसन्न होइए | be gracious
          प्रभो | हे प्रभु | O Lord
          सर्व-भूत-अधिवासम् | सबमें बसने वाले | dwelling in all beings
      - original: |
          न जानामि योगं जपं नैव पूजां
          नतोऽहं सदा सर्वदा शम्भु तुभ्यम्।
          जरा जन्म दुःखौघ तातप्यमानं
          प्रभो पाहि आपन्नमामीश शम्भो॥
        translations:
          simple:
            hi: "मैं न योग जानता हूँ, न जप और न पूजा। हे शंभु, मैं तो सदा-सर्वदा आपके आगे सिर झुकाता हूँ। हे प्रभु, हे ईश, हे शंभु, बुढ़ापे और जन्म के दुःखों से जलते हुए मुझ दुखी की रक्षा कीजिए।"
            en: "I know no yoga, no chanting and no ritual. I only bow to you, Shambhu, always and at all times. I am scorched by the many sorrows of birth and old age. Lord, Master, Shambhu, protect me in my distress."
        words: |
          न जानामि | नहीं जानता | I do not know
          योगम् | योग | yoga
          जपम् | जप | chanting
          न एव | न ही | nor
          पूजाम् | पूजा | ritual worship
          नतः अहम् | मैं झुका हूँ | I bow
          सदा | सदा | always
          सर्वदा | हर समय | at all times
          शम्भु | हे शंभु | O Shambhu
          तुभ्यम् | आपको | to you
          जरा | बुढ़ापा | old age
          जन्म | जन्म | birth
          दुःख-ओघ | दुःखों के समूह से | by a flood of sorrows
          तातप्यमानम् | जलते हुए | scorched
          प्रभो | हे प्रभु | O Lord
          पाहि | रक्षा कीजिए | protect
          आपन्न | दुखी | distressed
          माम् | मेरी | me
          ईश | हे ईश | O Master
          शम्भो | हे शंभु | O Shambhu
      - label: phalashruti
        original: |
          रुद्राष्टकमिदं प्रोक्तं विप्रेण हरतोषये।
          ये पठन्ति नरा भक्त्या तेषां शम्भुः प्रसीदति॥
        translations:
          simple:
            hi: "रुद्र का यह अष्टक ब्राह्मण ने शिव जी को प्रसन्न करने के लिए कहा था। जो लोग इसे भक्ति से पढ़ते हैं, उन पर शंभु प्रसन्न होते हैं।"
            en: "The brahmin spoke these eight verses to Rudra in order to please him. Shambhu is gracious to those who recite them with devotion."
        words: |
          रुद्र-अष्टकम् | रुद्र का अष्टक | eight verses to Rudra
          इदम् | यह | these
          प्रोक्तम् | कहा गया | were spoken
          विप्रेण | ब्राह्मण द्वारा | by the brahmin
          हर-तोषये | शिव की प्रसन्नता के लिए | to please Shiva
          ये | जो | who
          पठन्ति | पढ़ते हैं | recite
          नराः | लोग | people
          भक्त्या | भक्ति से | with devotion
          तेषाम् | उन पर | to them
          शम्भुः | शंभु | Shambhu
          प्रसीदति | प्रसन्न होते हैं | is gracious
