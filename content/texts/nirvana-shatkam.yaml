title: { hi: "निर्वाण षट्कम्", en: "Nirvana Shatkam" }
aliases: ["chidananda rupah shivoham", "mano buddhi ahankar", "atma shatkam", "nirvana shatakam", "शिवोऽहम् शिवोऽहम्", "आत्मषट्कम्"]
category: stotram
deity: shiva
author: { hi: "आदि शंकराचार्य (परंपरा के अनुसार)", en: "Adi Shankaracharya, by tradition" }
introduction:
  hi: "कहते हैं कि गुरु ने बालक शंकर से पूछा, ‘तुम कौन हो?’ और उत्तर में उन्होंने ये छह श्लोक कहे। इनमें शरीर, मन और संबंधों से अपनी पहचान हटाकर आत्मा को शिव रूप जाना गया है। इसे आत्मषट्क भी कहते हैं और ध्यान से पहले पढ़ते हैं।"
  en: "It is said that when his guru asked the boy Shankara ‘Who are you?’, he answered with these six verses. They set aside body, mind and relationships one by one, and know the Self as Shiva. Also called the Atma Shatkam, they are recited before meditation."
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
  note:
    hi: "छठे श्लोक का एक और पाठ भी गाया जाता है, जिसकी तीसरी पंक्ति ‘न चासङ्गतं नैव मुक्तिर्न मेयः’ है।"
    en: "The sixth verse is also sung in another form, whose third line is ‘na chasangatam naiva muktir na meyah’."
chapters:
  - verses:
      - original: |
          मनोबुद्ध्यहङ्कारचित्तानि नाहं
          न च श्रोत्रजिह्वे न च घ्राणनेत्रे।
          न च व्योम भूमिर्न तेजो न वायुः
          चिदानन्दरूपः शिवोऽहं शिवोऽहम्॥
        translations:
          simple:
            hi: "मैं मन, बुद्धि, अहंकार और चित्त नहीं हूँ; न कान और जीभ हूँ, न नाक और आँख। मैं आकाश, धरती, अग्नि और वायु भी नहीं हूँ। मैं चेतना और आनंद का स्वरूप हूँ; मैं शिव हूँ, मैं शिव हूँ।"
            en: "I am not mind, intellect, ego or memory; not the ears or tongue, the nose or eyes. I am not space or earth, fire or air. My nature is awareness and bliss: I am Shiva, I am Shiva."
        words: |
          मनः | मन | mind
          बुद्धि | बुद्धि | intellect
          अहङ्कार | अहंकार | ego
          चित्तानि | चित्त | memory
          न अहम् | मैं नहीं | I am not
          न च | और न | nor
          श्रोत्र-जिह्वे | कान और जीभ | ear and tongue
          न च | और न | nor
          घ्राण-नेत्रे | नाक और आँख | nose and eye
          न च | और न | nor
          व्योम | आकाश | space
          भूमिः | धरती | earth
          न तेजः | न अग्नि | nor fire
          न वायुः | न वायु | nor air
          चित्-आनन्द-रूपः | चेतना और आनंद रूप | awareness and bliss
          शिवः अहम् | मैं शिव हूँ | I am Shiva
          शिवः अहम् | मैं शिव हूँ | I am Shiva
      - original: |
          न च प्राणसंज्ञो न वै पञ्चवायुः
          न वा सप्तधातुर्न वा पञ्चकोशः।
          न वाक्पाणिपादं न चोपस्थपायू
          चिदानन्दरूपः शिवोऽहं शिवोऽहम्॥
        translations:
          simple:
            hi: "जिसे प्राण कहते हैं वह मैं नहीं, न पाँच वायु हूँ, न शरीर की सात धातुएँ और न पाँच कोश। मैं वाणी, हाथ, पैर तथा जनन और उत्सर्जन की इंद्रियाँ भी नहीं हूँ। मैं चेतना और आनंद का स्वरूप हूँ; मैं शिव हूँ, मैं शिव हूँ।"
            en: "I am not what is called the life breath, nor its five currents, nor the body’s seven tissues or five sheaths. I am not speech, hands or feet, nor the organs of generation and excretion. My nature is awareness and bliss: I am Shiva, I am Shiva."
        words: |
          न च | और न | nor
          प्राण-संज्ञः | प्राण नाम वाला | what is called breath
          न वै | न ही | nor indeed
          पञ्च-वायुः | पाँच वायु | the five vital airs
          न वा | और न | nor
          सप्त-धातुः | सात धातुएँ | the seven tissues
          न वा | और न | nor
          पञ्च-कोशः | पाँच कोश | the five sheaths
          न | न | not
          वाक्-पाणि-पादम् | वाणी, हाथ और पैर | speech, hands and feet
          न च | और न | nor
          उपस्थ-पायू | जनन और उत्सर्जन के अंग | organs of birth and waste
          चित्-आनन्द-रूपः | चेतना और आनंद रूप | awareness and bliss
          शिवः अहम् | मैं शिव हूँ | I am Shiva
          शिवः अहम् | मैं शिव हूँ | I am Shiva
      - original: |
          न मे द्वेषरागौ न मे लोभमोहौ
          मदो नैव मे नैव मात्सर्यभावः।
          न धर्मो न चार्थो न कामो न मोक्षः
          चिदानन्दरूपः शिवोऽहं शिवोऽहम्॥
        translations:
          simple:
            hi: "मुझमें न द्वेष है न राग, न लोभ है न मोह, न घमंड है न ईर्ष्या। मेरे लिए धर्म, अर्थ, काम और मोक्ष भी पाने को नहीं हैं। मैं चेतना और आनंद का स्वरूप हूँ; मैं शिव हूँ, मैं शिव हूँ।"
            en: "I have no hatred or attachment, no greed or delusion, no pride and no envy. There is no duty, wealth, pleasure or liberation for me to seek. My nature is awareness and bliss: I am Shiva, I am Shiva."
        words: |
          न मे | मुझमें नहीं | I have no
          द्वेष-रागौ | द्वेष और राग | hatred or attachment
          न मे | मुझमें नहीं | I have no
          लोभ-मोहौ | लोभ और मोह | greed or delusion
          मदः | घमंड | pride
          न एव मे | मुझमें है ही नहीं | is not mine at all
          न एव | न ही | nor
          मात्सर्य-भावः | ईर्ष्या का भाव | the feeling of envy
          न धर्मः | न धर्म | no duty
          न च अर्थः | न अर्थ | and no wealth
          न कामः | न काम | no pleasure
          न मोक्षः | न मोक्ष | no liberation
          चित्-आनन्द-रूपः | चेतना और आनंद रूप | awareness and bliss
          शिवः अहम् | मैं शिव हूँ | I am Shiva
          शिवः अहम् | मैं शिव हूँ | I am Shiva
      - original: |
          न पुण्यं न पापं न सौख्यं न दुःखं
          न मन्त्रो न तीर्थं न वेदा न यज्ञाः।
          अहं भोजनं नैव भोज्यं न भोक्ता
          चिदानन्दरूपः शिवोऽहं शिवोऽहम्॥
        translations:
          simple:
            hi: "मेरे लिए न पुण्य है न पाप, न सुख न दुःख, न मंत्र न तीर्थ, न वेद न यज्ञ। मैं न भोग की क्रिया हूँ, न भोग की वस्तु और न भोगने वाला। मैं चेतना और आनंद का स्वरूप हूँ; मैं शिव हूँ, मैं शिव हूँ।"
            en: "For me there is no merit or sin, no pleasure or pain, no mantra or pilgrimage, no Vedas or sacrifices. I am not the enjoying, the thing enjoyed or the one who enjoys. My nature is awareness and bliss: I am Shiva, I am Shiva."
        words: |
          न पुण्यम् | न पुण्य | no merit
          न पापम् | न पाप | no sin
          न सौख्यम् | न सुख | no pleasure
          न दुःखम् | न दुःख | no pain
          न मन्त्रः | न मंत्र | no mantra
          न तीर्थम् | न तीर्थ | no holy place
          न वेदाः | न वेद | no Vedas
          न यज्ञाः | न यज्ञ | no sacrifices
          अहम् | मैं | I
          भोजनम् | भोग की क्रिया | the enjoying
          न एव | नहीं हूँ | am not
          भोज्यम् | भोग की वस्तु | the thing enjoyed
          न भोक्ता | न भोगने वाला | nor the enjoyer
          चित्-आनन्द-रूपः | चेतना और आनंद रूप | awareness and bliss
          शिवः अहम् | मैं शिव हूँ | I am Shiva
          शिवः अहम् | मैं शिव हूँ | I am Shiva
      - original: |
          न मे मृत्युशङ्का न मे जातिभेदः
          पिता नैव मे नैव माता न जन्म।
          न बन्धुर्न मित्रं गुरुर्नैव शिष्यः
          चिदानन्दरूपः शिवोऽहं शिवोऽहम्॥
        translations:
          simple:
            hi: "मुझे मृत्यु का भय नहीं, मुझमें जाति का भेद नहीं। मेरा न कोई पिता है, न माता, न जन्म; न बंधु, न मित्र, न गुरु और न शिष्य। मैं चेतना और आनंद का स्वरूप हूँ; मैं शिव हूँ, मैं शिव हूँ।"
            en: "I have no fear of death and no distinction of caste. I have no father, no mother and no birth; no kin or friend, no teacher or pupil. My nature is awareness and bliss: I am Shiva, I am Shiva."
        words: |
          न मे | मुझे नहीं | I have no
          मृत्यु-शङ्का | मृत्यु का भय | fear of death
          न मे | मुझमें नहीं | I have no
          जाति-भेदः | जाति का भेद | distinction of caste
          पिता | पिता | father
          न एव मे | मेरा नहीं | I have none
          न एव माता | न ही माता | nor mother
          न जन्म | न जन्म | nor birth
          न बन्धुः | न बंधु | no kin
          न मित्रम् | न मित्र | no friend
          गुरुः | गुरु | teacher
          न एव शिष्यः | न ही शिष्य | nor pupil
          चित्-आनन्द-रूपः | चेतना और आनंद रूप | awareness and bliss
          शिवः अहम् | मैं शिव हूँ | I am Shiva
          शिवः अहम् | मैं शिव हूँ | I am Shiva
      - original: |
          अहं निर्विकल्पो निराकाररूपो
          विभुर्व्याप्य सर्वत्र सर्वेन्द्रियाणाम्।
          सदा मे समत्वं न मुक्तिर्न बन्धः
          चिदानन्दरूपः शिवोऽहं शिवोऽहम्॥
        translations:
          simple:
            hi: "मैं भेद से रहित और निराकार हूँ। सब जगह व्याप्त हूँ और सब इंद्रियों का स्वामी हूँ। मुझमें सदा समता है; न मुक्ति है, न बंधन। मैं चेतना और आनंद का स्वरूप हूँ; मैं शिव हूँ, मैं शिव हूँ।"
            en: "I am undivided and without form. Present everywhere, I am master of all the senses. I am always the same, neither freed nor bound. My nature is awareness and bliss: I am Shiva, I am Shiva."
        words: |
          अहम् | मैं | I
          निर्विकल्पः | भेद से रहित | undivided
          निराकार-रूपः | निराकार | without form
          विभुः | स्वामी | master
          व्याप्य | व्याप्त होकर | pervading
          सर्वत्र | सब जगह | everywhere
          सर्व-इन्द्रियाणाम् | सब इंद्रियों का | of all the senses
          सदा | हमेशा | always
          मे | मुझमें | in me
          समत्वम् | समता | sameness
          न मुक्तिः | न मुक्ति | no release
          न बन्धः | न बंधन | no bondage
          चित्-आनन्द-रूपः | चेतना और आनंद रूप | awareness and bliss
          शिवः अहम् | मैं शिव हूँ | I am Shiva
          शिवः अहम् | मैं शिव हूँ | I am Shiva
