title: { hi: "शिव पञ्चाक्षर स्तोत्रम्", en: "Shiv Panchakshara Stotram" }
aliases: ["nagendra haraya trilochanaya", "shiva panchakshar stotra", "नागेंद्रहाराय त्रिलोचनाय", "शिव पंचाक्षर स्तोत्र"]
category: stotram
deity: shiva
author: { hi: "आदि शंकराचार्य (परंपरा के अनुसार)", en: "Adi Shankaracharya, by tradition" }
introduction:
  hi: "‘नमः शिवाय’ मंत्र के पाँच अक्षर हैं: न, म, शि, वा और य। इस स्तोत्र का हर श्लोक इनमें से एक अक्षर से आरंभ होता है और उसी अक्षर के रूप में शिव जी को प्रणाम करता है। इसे नित्य शिव पूजा में और जप से पहले पढ़ते हैं।"
  en: "The mantra ‘Namah Shivaya’ has five syllables (panchakshara): na, ma, shi, va and ya. Each verse begins with one of them and bows to Shiva as that syllable. The hymn is recited in daily Shiva worship and before chanting the mantra."
provenance:
  editions: [gitapress-stotra-ratnavali, gitapress-nitya-karma-puja-prakash]
  match: all
chapters:
  - verses:
      - original: |
          नागेन्द्रहाराय त्रिलोचनाय
          भस्माङ्गरागाय महेश्वराय।
          नित्याय शुद्धाय दिगम्बराय
          तस्मै नकाराय नमः शिवाय॥
        translations:
          simple:
            hi: "नागराज जिनका हार हैं, जिनके तीन नेत्र हैं, भस्म जिनका अंगराग है, जो महेश्वर, नित्य, शुद्ध और दिगंबर हैं, उन ‘न’ अक्षर रूप शिव को प्रणाम है।"
            en: "The serpent king is his necklace, he has three eyes, and ash is the ointment on his limbs. He is the great Lord, eternal, pure and robed in the sky. I bow to Shiva as the syllable ‘na’."
        words: |
          नाग-इन्द्र-हाराय | नागराज के हार वाले | wearing the serpent king
          त्रि-लोचनाय | तीन नेत्रों वाले | three-eyed
          भस्म-अङ्गरागाय | भस्म रमाने वाले | anointed with ash
          महेश्वराय | महेश्वर | the great Lord
          नित्याय | नित्य | eternal
          शुद्धाय | शुद्ध | pure
          दिगम्बराय | दिगंबर | robed in the sky
          तस्मै | उन | to him
          न-काराय | ‘न’ अक्षर रूप | the syllable ‘na’
          नमः | प्रणाम | salutation
          शिवाय | शिव को | to Shiva
      - original: |
          मन्दाकिनीसलिलचन्दनचर्चिताय
          नन्दीश्वरप्रमथनाथमहेश्वराय।
          मन्दारपुष्पबहुपुष्पसुपूजिताय
          तस्मै मकाराय नमः शिवाय॥
        translations:
          simple:
            hi: "गंगाजल और चंदन से जिनका लेप होता है, जो नंदी और प्रमथ गणों के स्वामी महेश्वर हैं और मंदार आदि अनेक फूलों से पूजे जाते हैं, उन ‘म’ अक्षर रूप शिव को प्रणाम है।"
            en: "He is anointed with Ganga water and sandal paste. He is the great Lord, master of Nandi and of the attendant spirits, worshipped with mandara blossoms and many other flowers. I bow to Shiva as the syllable ‘ma’."
        words: |
          मन्दाकिनी-सलिल | गंगाजल | Ganga water
          चन्दन-चर्चिताय | और चंदन से लेपित | and sandal anoint him
          नन्दी-ईश्वर | नंदी के स्वामी | lord of Nandi
          प्रमथ-नाथ | प्रमथ गणों के नाथ | master of the attendants
          महेश्वराय | महेश्वर | the great Lord
          मन्दार-पुष्प | मंदार के फूल | mandara blossoms
          बहु-पुष्प | और अनेक फूलों से | and many flowers
          सुपूजिताय | पूजित | well worshipped
          तस्मै | उन | to him
          म-काराय | ‘म’ अक्षर रूप | the syllable ‘ma’
          नमः | प्रणाम | salutation
          शिवाय | शिव को | to Shiva
      - original: |
          शिवाय गौरीवदनाब्जवृन्द
          सूर्याय दक्षाध्वरनाशकाय।
          श्रीनीलकण्ठाय वृषध्वजाय
          तस्मै शिकाराय नमः शिवाय॥
        translations:
          simple:
            hi: "जो कल्याणस्वरूप हैं, गौरी के मुख-कमल को खिलाने वाले सूर्य हैं, दक्ष के यज्ञ का नाश करने वाले हैं, नीलकंठ हैं और जिनकी ध्वजा पर बैल है, उन ‘शि’ अक्षर रूप शिव को प्रणाम है।"
            en: "He is the gracious one, the sun that opens the lotus of Gauri’s face, the destroyer of Daksha’s sacrifice. His throat is blue and his banner bears the bull. I bow to Shiva as the syllable ‘shi’."
        words: |
          शिवाय | कल्याणस्वरूप | the gracious one
          गौरी-वदन | गौरी के मुख रूपी | Gauri’s face
          अब्ज-वृन्द | कमलों के लिए | a cluster of lotuses
          सूर्याय | सूर्य | the sun to it
          दक्ष-अध्वर | दक्ष के यज्ञ के | Daksha’s sacrifice
          नाशकाय | नाशक | its destroyer
          श्री-नीलकण्ठाय | श्री नीलकंठ | the blue-throated
          वृष-ध्वजाय | बैल की ध्वजा वाले | with the bull banner
          तस्मै | उन | to him
          शि-काराय | ‘शि’ अक्षर रूप | the syllable ‘shi’
          नमः | प्रणाम | salutation
          शिवाय | शिव को | to Shiva
      - original: |
          वसिष्ठकुम्भोद्भवगौतमार्य
          मुनीन्द्रदेवार्चितशेखराय।
          चन्द्रार्कवैश्वानरलोचनाय
          तस्मै वकाराय नमः शिवाय॥
        translations:
          simple:
            hi: "वसिष्ठ, अगस्त्य, गौतम जैसे श्रेष्ठ मुनि और देवता जिनके मस्तक की पूजा करते हैं और चंद्रमा, सूर्य तथा अग्नि जिनके नेत्र हैं, उन ‘व’ अक्षर रूप शिव को प्रणाम है।"
            en: "Vasishtha, Agastya, Gautama, the other noble sages and the gods lay their offerings on his head. The moon, the sun and fire are his eyes. I bow to Shiva as the syllable ‘va’."
        words: |
          वसिष्ठ | वसिष्ठ | Vasishtha
          कुम्भ-उद्भव | अगस्त्य | pot-born Agastya
          गौतम | गौतम | Gautama
          आर्य-मुनीन्द्र | श्रेष्ठ मुनियों | noble great sages
          देव-अर्चित | और देवों से पूजित | and gods worship
          शेखराय | मस्तक वाले | his head
          चन्द्र-अर्क | चंद्रमा और सूर्य | moon and sun
          वैश्वानर | और अग्नि | and fire
          लोचनाय | नेत्रों वाले | are his eyes
          तस्मै | उन | to him
          व-काराय | ‘व’ अक्षर रूप | the syllable ‘va’
          नमः | प्रणाम | salutation
          शिवाय | शिव को | to Shiva
      - original: |
          यक्षस्वरूपाय जटाधराय
          पिनाकहस्ताय सनातनाय।
          दिव्याय देवाय दिगम्बराय
          तस्मै यकाराय नमः शिवाय॥
        translations:
          simple:
            hi: "जिन्होंने यक्ष का रूप धरा, जो जटाधारी हैं, हाथ में पिनाक धनुष रखते हैं, जो सनातन, दिव्य और दिगंबर देव हैं, उन ‘य’ अक्षर रूप शिव को प्रणाम है।"
            en: "He took the form of a yaksha (a mysterious spirit). He wears matted hair and holds the bow Pinaka, the everlasting, radiant god robed in the sky. I bow to Shiva as the syllable ‘ya’."
        words: |
          यक्ष-स्वरूपाय | यक्ष रूप वाले | in a yaksha’s form
          जटा-धराय | जटाधारी | with matted hair
          पिनाक-हस्ताय | हाथ में पिनाक लिए | holding the bow Pinaka
          सनातनाय | सनातन | everlasting
          दिव्याय | दिव्य | radiant
          देवाय | देव | the god
          दिगम्बराय | दिगंबर | robed in the sky
          तस्मै | उन | to him
          य-काराय | ‘य’ अक्षर रूप | the syllable ‘ya’
          नमः | प्रणाम | salutation
          शिवाय | शिव को | to Shiva
      - label: phalashruti
        original: |
          पञ्चाक्षरमिदं पुण्यं यः पठेच्छिवसन्निधौ।
          शिवलोकमवाप्नोति शिवेन सह मोदते॥
        translations:
          simple:
            hi: "मान्यता है कि पाँच अक्षरों का यह पवित्र स्तोत्र जो शिव जी के सामने पढ़ता है, वह शिवलोक पहुँचकर उन्हीं के साथ आनंद पाता है।"
            en: "Tradition holds that whoever recites this holy hymn of the five syllables before Shiva reaches his world and shares his joy."
        words: |
          पञ्च-अक्षरम् | पंचाक्षर स्तोत्र | the five-syllable hymn
          इदम् | यह | this
          पुण्यम् | पवित्र | holy
          यः | जो | whoever
          पठेत् | पढ़े | recites
          शिव-सन्निधौ | शिव के समीप | in Shiva’s presence
          शिव-लोकम् | शिवलोक | Shiva’s world
          अवाप्नोति | पाता है | reaches
          शिवेन सह | शिव के साथ | with Shiva
          मोदते | आनंद पाता है | rejoices
