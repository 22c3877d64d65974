title: { hi: "लिङ्गाष्टकम्", en: "Lingashtakam" }
aliases: ["brahma murari surarchita lingam", "lingashtak", "shivling stotra", "लिंगाष्टकम्", "ब्रह्ममुरारि सुरार्चित लिंगम्"]
category: stotram
deity: shiva
introduction:
  hi: "इन आठ श्लोकों में शिवलिंग की वंदना है और हर श्लोक एक ही प्रणाम पर पूरा होता है। इसे शिवलिंग का अभिषेक करते समय, सोमवार को और महाशिवरात्रि पर गाते हैं।"
  en: "Eight verses to the linga, the rounded form in which Shiva is worshipped, each closing with the same salutation. They are sung during abhishek (bathing the linga), on Mondays and on Maha Shivaratri."
provenance:
  editions: [sanskritdocuments-stotra-mantra, stotrasamhita-stotra]
  match: all
chapters:
  - verses:
      - original: |
          ब्रह्ममुरारिसुरार्चितलिङ्गं
          निर्मलभासितशोभितलिङ्गम्।
          जन्मजदुःखविनाशकलिङ्गं
          तत्प्रणमामि सदाशिवलिङ्गम्॥
        translations:
          simple:
            hi: "ब्रह्मा, विष्णु और देवता जिसकी पूजा करते हैं, जो निर्मल प्रकाश से शोभित है और जन्म से होने वाले दुःखों का नाश करता है, उस सदाशिव लिंग को मेरा प्रणाम है।"
            en: "Brahma, Vishnu and the gods worship it. It shines with a spotless light and ends the sorrows that come with birth. I bow to that linga of the eternal Shiva."
        words: |
          ब्रह्म-मुरारि | ब्रह्मा और विष्णु | Brahma and Vishnu
          सुर-अर्चित | और देवों से पूजित | and gods worship it
          लिङ्गम् | शिवलिंग | the linga
          निर्मल-भासित | निर्मल प्रकाश से | with spotless light
          शोभित-लिङ्गम् | शोभित शिवलिंग | the linga that shines
          जन्मज-दुःख | जन्म के दुःखों का | sorrows born of birth
          विनाशक-लिङ्गम् | नाशक शिवलिंग | the linga that ends
          तत् | उस | that
          प्रणमामि | मेरा प्रणाम है | I bow to
          सदाशिव-लिङ्गम् | सदाशिव लिंग को | eternal Shiva’s linga
      - original: |
          देवमुनिप्रवरार्चितलिङ्गं
          कामदहं करुणाकरलिङ्गम्।
          रावणदर्पविनाशनलिङ्गं
          तत्प्रणमामि सदाशिवलिङ्गम्॥
        translations:
          simple:
            hi: "श्रेष्ठ देवता और मुनि जिसे पूजते हैं, जिसने कामदेव को भस्म किया, जो करुणा की खान है और जिसने रावण का घमंड तोड़ा, उस सदाशिव लिंग को मेरा प्रणाम है।"
            en: "The greatest gods and sages worship it. It burnt up the god of desire, is a mine of compassion, and broke Ravana’s pride. I bow to that linga of the eternal Shiva."
        words: |
          देव-मुनि-प्रवर | श्रेष्ठ देवों और मुनियों से | by great gods and sages
          अर्चित-लिङ्गम् | पूजित शिवलिंग | the linga worshipped
          काम-दहम् | काम को जलाने वाला | burner of desire
          करुणा-आकर-लिङ्गम् | करुणा की खान शिवलिंग | the linga, mine of mercy
          रावण-दर्प | रावण के घमंड का | Ravana’s pride
          विनाशन-लिङ्गम् | नाशक शिवलिंग | the linga that broke
          तत् | उस | that
          प्रणमामि | मेरा प्रणाम है | I bow to
          सदाशिव-लिङ्गम् | सदाशिव लिंग को | eternal Shiva’s linga
      - original: |
          सर्वसुगन्धिसुलेपितलिङ्गं
          बुद्धिविवर्धनकारणलिङ्गम्।
          सिद्धसुरासुरवन्दितलिङ्गं
          तत्प्रणमामि सदाशिवलिङ्गम्॥
        translations:
          simple:
            hi: "जिस पर सब सुगंधित द्रव्यों का लेप है, जो बुद्धि को बढ़ाने वाला है और सिद्ध, देवता तथा असुर जिसकी वंदना करते हैं, उस सदाशिव लिंग को मेरा प्रणाम है।"
            en: "It is anointed with every fragrance and makes understanding grow. Perfected sages, gods and demons all honour it. I bow to that linga of the eternal Shiva."
        words: |
          सर्व-सुगन्धि | सब सुगंधों से | with every fragrance
          सुलेपित-लिङ्गम् | लेप किया शिवलिंग | the linga anointed
          बुद्धि-विवर्धन | बुद्धि बढ़ने का | growth of understanding
          कारण-लिङ्गम् | कारण शिवलिंग | the linga that causes
          सिद्ध-सुर-असुर | सिद्ध, देव और असुरों से | by sages, gods and demons
          वन्दित-लिङ्गम् | वंदित शिवलिंग | the linga honoured
          तत् | उस | that
          प्रणमामि | मेरा प्रणाम है | I bow to
          सदाशिव-लिङ्गम् | सदाशिव लिंग को | eternal Shiva’s linga
      - original: |
          कनकमहामणिभूषितलिङ्गं
          फणिपतिवेष्टितशोभितलिङ्गम्।
          दक्षसुयज्ञविनाशनलिङ्गं
          तत्प्रणमामि सदाशिवलिङ्गम्॥
        translations:
          simple:
            hi: "जो सोने और बहुमूल्य मणियों से सजा है, लिपटे हुए नागराज से शोभित है और जिसने दक्ष के महायज्ञ का विध्वंस किया, उस सदाशिव लिंग को मेरा प्रणाम है।"
            en: "It is adorned with gold and great gems, and beautiful in the coils of the serpent king. It brought down Daksha’s grand sacrifice. I bow to that linga of the eternal Shiva."
        words: |
          कनक-महामणि | सोने और महामणियों से | with gold and great gems
          भूषित-लिङ्गम् | सजा शिवलिंग | the linga adorned
          फणिपति-वेष्टित | नागराज से लिपटा | circled by the serpent king
          शोभित-लिङ्गम् | शोभित शिवलिंग | the beautiful linga
          दक्ष-सुयज्ञ | दक्ष के महायज्ञ का | Daksha’s grand sacrifice
          विनाशन-लिङ्गम् | नाशक शिवलिंग | the linga that destroyed
          तत् | उस | that
          प्रणमामि | मेरा प्रणाम है | I bow to
          सदाशिव-लिङ्गम् | सदाशिव लिंग को | eternal Shiva’s linga
      - original: |
          कुङ्कुमचन्दनलेपितलिङ्गं
          पङ्कजहारसुशोभितलिङ्गम्।
          सञ्चितपापविनाशनलिङ्गं
          तत्प्रणमामि सदाशिवलिङ्गम्॥
        translations:
          simple:
            hi: "जिस पर केसर और चंदन का लेप है, जो कमलों के हार से सुशोभित है और जन्मों के संचित पापों का नाश करता है, उस सदाशिव लिंग को मेरा प्रणाम है।"
            en: "It is smeared with saffron and sandal paste and graced with a garland of lotuses. It wipes out the wrongs heaped up over lifetimes. I bow to that linga of the eternal Shiva."
        words: |
          कुङ्कुम-चन्दन | केसर और चंदन से | with saffron and sandal
          लेपित-लिङ्गम् | लेप किया शिवलिंग | the linga smeared
          पङ्कज-हार | कमलों के हार से | with a lotus garland
          सुशोभित-लिङ्गम् | सुशोभित शिवलिंग | the linga graced
          सञ्चित-पाप | संचित पापों का | heaped-up wrongs
          विनाशन-लिङ्गम् | नाशक शिवलिंग | the linga that wipes out
          तत् | उस | that
          प्रणमामि | मेरा प्रणाम है | I bow to
          सदाशिव-लिङ्गम् | सदाशिव लिंग को | eternal Shiva’s linga
      - original: |
          देवगणार्चितसेवितलिङ्गं
          भावैर्भक्तिभिरेव च लिङ्गम्।
          दिनकरकोटिप्रभाकरलिङ्गं
          तत्प्रणमामि सदाशिवलिङ्गम्॥
        translations:
          simple:
            hi: "देवगण भाव और भक्ति से जिसकी पूजा और सेवा करते हैं और जिसका तेज करोड़ों सूर्यों के समान है, उस सदाशिव लिंग को मेरा प्रणाम है।"
            en: "The hosts of gods worship and serve it with deep feeling and devotion, and it gives the light of ten million suns. I bow to that linga of the eternal Shiva."
        words: |
          देव-गण | देवगणों से | by hosts of gods
          अर्चित | पूजित | worshipped
          सेवित-लिङ्गम् | सेवित शिवलिंग | the linga served
          भावैः | भाव से | with feeling
          भक्तिभिः | भक्ति से | with devotion
          एव च | ही, और | and indeed
          लिङ्गम् | शिवलिंग | the linga
          दिनकर-कोटि | करोड़ सूर्यों का | ten million suns
          प्रभाकर-लिङ्गम् | प्रकाश देने वाला शिवलिंग | the linga giving light
          तत् | उस | that
          प्रणमामि | मेरा प्रणाम है | I bow to
          सदाशिव-लिङ्गम् | सदाशिव लिंग को | eternal Shiva’s linga
      - original: |
          अष्टदलोपरिवेष्टितलिङ्गं
          सर्वसमुद्भवकारणलिङ्गम्।
          अष्टदरिद्रविनाशितलिङ्गं
          तत्प्रणमामि सदाशिवलिङ्गम्॥
        translations:
          simple:
            hi: "जो आठ पंखुड़ियों वाले कमल पर उनसे घिरा हुआ विराजता है, सारी सृष्टि की उत्पत्ति का कारण है और आठों प्रकार की दरिद्रता मिटाता है, उस सदाशिव लिंग को मेरा प्रणाम है।"
            en: "It rests encircled on a lotus of eight petals. It is the cause of all that comes to be, and ends the eight kinds of poverty. I bow to that linga of the eternal Shiva."
        words: |
          अष्ट-दल-उपरि | आठ पंखुड़ियों पर | upon eight petals
          वेष्टित-लिङ्गम् | घिरा हुआ शिवलिंग | the linga encircled
          सर्व-समुद्भव | सबकी उत्पत्ति का | the arising of all
          कारण-लिङ्गम् | कारण शिवलिंग | the linga that causes
          अष्ट-दरिद्र | आठ दरिद्रताओं का | eight kinds of poverty
          विनाशित-लिङ्गम् | नाशक शिवलिंग | the linga that ends
          तत् | उस | that
          प्रणमामि | मेरा प्रणाम है | I bow to
          सदाशिव-लिङ्गम् | सदाशिव लिंग को | eternal Shiva’s linga
      - original: |
          सुरगुरुसुरवरपूजितलिङ्गं
          सुरवनपुष्पसदार्चितलिङ्गम्।
          परात्परं परमात्मकलिङ्गं
          तत्प्रणमामि सदाशिवलिङ्गम्॥
        translations:
          simple:
            hi: "देवगुरु बृहस्पति और श्रेष्ठ देवता जिसे पूजते हैं, जिस पर सदा नंदनवन के फूल चढ़ते हैं और जो परम से भी परे, परमात्मा का स्वरूप है, उस सदाशिव लिंग को मेरा प्रणाम है।"
            en: "The gods’ teacher and the best of the gods worship it, always with flowers from the gardens of heaven. It is higher than the highest, the supreme Self. I bow to that linga of the eternal Shiva."
        words: |
          सुर-गुरु | देवगुरु बृहस्पति | the gods’ teacher
          सुर-वर | और श्रेष्ठ देवों से | and the best of gods
          पूजित-लिङ्गम् | पूजित शिवलिंग | the linga they worship
          सुर-वन-पुष्प | नंदनवन के फूलों से | with heaven’s flowers
          सदा-अर्चित-लिङ्गम् | सदा पूजित शिवलिंग | the linga ever honoured
          परात् परम् | परम से भी परे | higher than the highest
          परमात्मक-लिङ्गम् | परमात्मा रूप शिवलिंग | the linga, supreme Self
          तत् | उस | that
          प्रणमामि | मेरा प्रणाम है | I bow to
          सदाशिव-लिङ्गम् | सदाशिव लिंग को | eternal Shiva’s linga
      - label: phalashruti
        original: |
          लिङ्गाष्टकमिदं पुण्यं यः पठेच्छिवसन्निधौ।
          शिवलोकमवाप्नोति शिवेन सह मोदते॥
        translations:
          simple:
            hi: "मान्यता है कि जो इस पवित्र लिंगाष्टक को शिव जी के समीप पढ़ता है, वह शिवलोक पाता है और शिव जी के साथ आनंद में रहता है।"
            en: "Tradition holds that whoever recites these eight holy verses on the linga in Shiva’s presence reaches his world and rejoices with him."
        words: |
          लिङ्ग-अष्टकम् | लिंगाष्टक | eight verses on the linga
          इदम् | यह | these
          पुण्यम् | पवित्र | holy
          यः | जो | whoever
          पठेत् | पढ़े | recites
          शिव-सन्निधौ | शिव के समीप | in Shiva’s presence
          शिव-लोकम् | शिवलोक | Shiva’s world
          अवाप्नोति | पाता है | reaches
          शिवेन सह | शिव के साथ | with Shiva
          मोदते | आनंद पाता है | rejoices
