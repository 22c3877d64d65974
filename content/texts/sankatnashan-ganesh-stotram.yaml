title: { hi: "संकटनाशन गणेश स्तोत्रम्", en: "Sankatnashan Ganesh Stotram" }
aliases: ["pranamya shirasa devam", "sankat nashan ganpati stotra", "sankata nashana", "प्रणम्य शिरसा देवं", "गणेश जी के बारह नाम"]
category: stotram
deity: ganesha
author: { hi: "देवर्षि नारद (परंपरा के अनुसार)", en: "The sage Narada, by tradition" }
introduction:
  hi: "परंपरा में नारद पुराण का माना जाने वाला यह स्तोत्र गणेश जी के बारह नाम गिनाता है। इसे बुधवार को, संकष्टी चतुर्थी पर और किसी कठिनाई के समय पढ़ते हैं।"
  en: "‘The hymn that ends trouble’, traditionally ascribed to the Narada Purana, lists twelve names of Ganesha. It is recited on Wednesdays, on Sankashti Chaturthi (his monthly fast) and in times of difficulty."
provenance:
  editions: [gitapress-stotra-ratnavali, gitapress-ganesha-stotra-ratnakar, gitapress-nitya-karma-puja-prakash]
  match: all
  note:
    hi: "पाठ स्तोत्ररत्नावली के अनुसार है। नित्यकर्म-पूजाप्रकाश में तीसरे श्लोक में ‘विघ्नराजेन्द्रं’ और पाँचवें के अंत में ‘परम्’ है।"
    en: "The wording follows the Stotra Ratnavali. The Nitya Karma Puja Prakash has ‘Vighnarajendram’ in verse 3 and ends verse 5 with ‘param’."
chapters:
  - verses:
      - speaker: { hi: "नारद उवाच", en: "Narada said" }
        original: |
          प्रणम्य शिरसा देवं गौरीपुत्रं विनायकम्।
          भक्तावासं स्मरेन्नित्यमायुःकामार्थसिद्धये॥
        translations:
          simple:
            hi: "भक्तों के आश्रय, गौरीपुत्र भगवान विनायक को सिर झुकाकर प्रणाम करे और आयु, मनोरथ तथा धन की सिद्धि के लिए नित्य उनका स्मरण करे।"
            en: "Bow your head to the god Vinayaka, Gauri’s son and the shelter of his devotees, and remember him daily when seeking long life, your heart’s wishes and wealth."
        words: |
          प्रणम्य | प्रणाम करके | having bowed
          शिरसा | सिर से | with the head
          देवम् | भगवान | to the god
          गौरी-पुत्रम् | गौरी के पुत्र | Gauri’s son
          विनायकम् | विनायक को | Vinayaka
          भक्त-आवासम् | भक्तों के आश्रय | shelter of devotees
          स्मरेत् | स्मरण करे | one should remember
          नित्यम् | नित्य | daily
          आयुः-काम-अर्थ | आयु, मनोरथ, धन की | life, wishes and wealth
          सिद्धये | सिद्धि के लिए | to attain
      - original: |
          प्रथमं वक्रतुण्डं च एकदन्तं द्वितीयकम्।
          तृतीयं कृष्णपिङ्गाक्षं गजवक्त्रं चतुर्थकम्॥
        translations:
          simple:
            hi: "पहला नाम वक्रतुंड है, दूसरा एकदंत, तीसरा कृष्णपिंगाक्ष और चौथा गजवक्त्र।"
            en: "The first name is Vakratunda (curved trunk), the second Ekadanta (one tusk), the third Krishnapingaksha (dark brown eyes) and the fourth Gajavaktra (elephant face)."
        words: |
          प्रथमम् | पहला | first
          वक्र-तुण्डम् | घुमावदार सूँड़ वाले | curved of trunk
          च | और | and
          एक-दन्तम् | एक दाँत वाले | one-tusked
          द्वितीयकम् | दूसरा | second
          तृतीयम् | तीसरा | third
          कृष्ण-पिङ्ग-अक्षम् | काली-भूरी आँखों वाले | with dark brown eyes
          गज-वक्त्रम् | हाथी के मुख वाले | elephant-faced
          चतुर्थकम् | चौथा | fourth
      - original: |
          लम्बोदरं पञ्चमं च षष्ठं विकटमेव च।
          सप्तमं विघ्नराजं च धूम्रवर्णं तथाष्टमम्॥
        translations:
          simple:
            hi: "पाँचवाँ नाम लंबोदर है, छठा विकट, सातवाँ विघ्नराज और आठवाँ धूम्रवर्ण।"
            en: "The fifth is Lambodara (large belly), the sixth Vikata (formidable), the seventh Vighnaraja (ruler of obstacles) and the eighth Dhumravarna (smoke-coloured)."
        words: |
          लम्ब-उदरम् | बड़े पेट वाले | large-bellied
          पञ्चमम् च | और पाँचवाँ | and fifth
          षष्ठम् | छठा | sixth
          विकटम् | विकट | formidable
          एव च | और | and also
          सप्तमम् | सातवाँ | seventh
          विघ्न-राजम् च | और विघ्नों के राजा | and ruler of obstacles
          धूम्र-वर्णम् | धुएँ जैसे रंग वाले | smoke-coloured
          तथा | तथा | likewise
          अष्टमम् | आठवाँ | eighth
      - original: |
          नवमं भालचन्द्रं च दशमं तु विनायकम्।
          एकादशं गणपतिं द्वादशं तु गजाननम्॥
        translations:
          simple:
            hi: "नौवाँ नाम भालचंद्र है, दसवाँ विनायक, ग्यारहवाँ गणपति और बारहवाँ गजानन।"
            en: "The ninth is Bhalachandra (moon on the brow), the tenth Vinayaka (the great leader), the eleventh Ganapati (lord of Shiva’s hosts) and the twelfth Gajanana (elephant-headed)."
        words: |
          नवमम् | नौवाँ | ninth
          भाल-चन्द्रम् | माथे पर चंद्रमा वाले | moon on the brow
          च | और | and
          दशमम् तु | और दसवाँ | and tenth
          विनायकम् | विनायक | the great leader
          एकादशम् | ग्यारहवाँ | eleventh
          गण-पतिम् | गणों के स्वामी | lord of the hosts
          द्वादशम् तु | और बारहवाँ | and twelfth
          गज-आननम् | गजानन | elephant-headed
      - label: phalashruti
        original: |
          द्वादशैतानि नामानि त्रिसन्ध्यं यः पठेन्नरः।
          न च विघ्नभयं तस्य सर्वसिद्धिकरं प्रभो॥
        translations:
          simple:
            hi: "हे प्रभु, कहा गया है कि जो मनुष्य सुबह, दोपहर और शाम ये बारह नाम पढ़ता है, उसे विघ्नों का भय नहीं रहता और यह पाठ सब सिद्धियाँ देता है।"
            en: "Whoever recites these twelve names at dawn, noon and dusk is said to have no fear of obstacles; the recitation, Lord, brings every success."
        words: |
          द्वादश | बारह | twelve
          एतानि | ये | these
          नामानि | नाम | names
          त्रि-सन्ध्यम् | तीनों संध्याओं में | at dawn, noon and dusk
          यः | जो | whichever
          पठेत् | पढ़े | recites
          नरः | मनुष्य | person
          न च | नहीं | there is no
          विघ्न-भयम् | विघ्नों का भय | fear of obstacles
          तस्य | उसे | for that one
          सर्व-सिद्धि-करम् | सब सिद्धि देने वाला | bringing every success
          प्रभो | हे प्रभु | O Lord
      - label: phalashruti
        original: |
          विद्यार्थी लभते विद्यां धनार्थी लभते धनम्।
          पुत्रार्थी लभते पुत्रान् मोक्षार्थी लभते गतिम्॥
        translations:
          simple:
            hi: "मान्यता है कि इससे विद्या चाहने वाला विद्या, धन चाहने वाला धन, संतान चाहने वाला संतान और मोक्ष चाहने वाला परम गति पाता है।"
            en: "Tradition holds that the seeker of learning gains learning, the seeker of wealth gains wealth, one who longs for children has children, and the seeker of liberation reaches that goal."
        words: |
          विद्या-अर्थी | विद्या चाहने वाला | seeker of learning
          लभते | पाता है | gains
          विद्याम् | विद्या | learning
          धन-अर्थी | धन चाहने वाला | seeker of wealth
          लभते | पाता है | gains
          धनम् | धन | wealth
          पुत्र-अर्थी | संतान चाहने वाला | one who wants children
          लभते | पाता है | gains
          पुत्रान् | पुत्र, संतान | sons, children
          मोक्ष-अर्थी | मोक्ष चाहने वाला | seeker of liberation
          लभते | पाता है | gains
          गतिम् | परम गति | the goal
      - label: phalashruti
        original: |
          जपेद् गणपतिस्तोत्रं षड्भिर्मासैः फलं लभेत्।
          संवत्सरेण सिद्धिं च लभते नात्र संशयः॥
        translations:
          simple:
            hi: "नारद जी कहते हैं कि इस गणपति स्तोत्र का जप करने वाला छह महीने में फल और एक वर्ष में सिद्धि पाता है, इसमें संदेह नहीं।"
            en: "Narada declares that one who repeats this hymn to Ganapati sees its fruit in six months and fulfilment in a year, without a doubt."
        words: |
          जपेत् | जप करे | should one repeat
          गणपति-स्तोत्रम् | गणपति स्तोत्र | the hymn to Ganapati
          षड्भिः मासैः | छह महीनों में | in six months
          फलम् | फल | fruit
          लभेत् | पाए | one would gain
          संवत्सरेण | एक वर्ष में | in a year
          सिद्धिम् च | और सिद्धि | and fulfilment
          लभते | पाता है | gains
          न अत्र | इसमें नहीं | here is no
          संशयः | संदेह | doubt
      - label: phalashruti
        original: |
          अष्टभ्यो ब्राह्मणेभ्यश्च लिखित्वा यः समर्पयेत्।
          तस्य विद्या भवेत् सर्वा गणेशस्य प्रसादतः॥
        translations:
          simple:
            hi: "कहा गया है कि जो इसे लिखकर आठ ब्राह्मणों को भेंट करता है, उसे गणेश जी की कृपा से सब विद्याएँ प्राप्त होती हैं।"
            en: "Whoever writes it out and presents it to eight brahmins is said to gain all learning by Ganesha’s grace."
        words: |
          अष्टभ्यः | आठ | to eight
          ब्राह्मणेभ्यः | ब्राह्मणों को | brahmins
          च | और | and
          लिखित्वा | लिखकर | having written
          यः | जो | whoever
          समर्पयेत् | भेंट करे | presents
          तस्य | उसे | to that one
          विद्या | विद्या | learning
          भवेत् | प्राप्त हो | would come
          सर्वा | सारी | all
          गणेशस्य | गणेश जी की | Ganesha’s
          प्रसादतः | कृपा से | by grace
