title: { hi: "नवग्रह स्तोत्रम्", en: "Navagraha Stotram" }
aliases: ["japa kusuma sankasham", "navgrah stotra", "nine planets prayer", "जपाकुसुमसंकाशं"]
category: stotram
deity: navagraha
author: { hi: "महर्षि वेदव्यास (परंपरा के अनुसार)", en: "Maharshi Vyasa, by tradition" }
introduction:
  hi: "इस स्तोत्र में सूर्य, चंद्र, मंगल, बुध, बृहस्पति, शुक्र, शनि, राहु और केतु को एक-एक श्लोक से प्रणाम किया गया है। इसे सवेरे की पूजा में और गृह प्रवेश या हवन के नवग्रह पूजन में पढ़ते हैं।"
  en: "One verse for each of the navagraha (nine heavenly bodies): the Sun, Moon, Mars, Mercury, Jupiter, Venus, Saturn, Rahu and Ketu. It is recited at morning worship, and when the nine are honoured at a house-warming or fire rite."
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, stotrasamhita-puja-vidhanam]
  match: some
  note:
    hi: "पहले ग्यारह श्लोक गीता प्रेस के पाठ से मिलते हैं। बारहवाँ श्लोक बहुत से घरों में पढ़ा जाता है, पर मिलाए गए किसी संस्करण में नहीं मिला।"
    en: "The first eleven verses agree with Gita Press. The twelfth is recited in many homes but was not found in any edition compared."
chapters:
  - verses:
      - original: |
          जपाकुसुमसङ्काशं काश्यपेयं महाद्युतिम्।
          तमोऽरिं सर्वपापघ्नं प्रणतोऽस्मि दिवाकरम्॥
        translations:
          simple:
            hi: "गुड़हल के फूल जैसे लाल, कश्यप के पुत्र, महातेजस्वी, अंधकार के शत्रु और सब पापों के नाशक सूर्यदेव को मेरा प्रणाम है।"
            en: "I bow to the Sun, red as a hibiscus flower, Kashyapa’s brilliant son, the enemy of darkness and destroyer of all wrongs."
        words: |
          जपा-कुसुम | गुड़हल के फूल | a hibiscus flower
          सङ्काशम् | जैसे | resembling
          काश्यपेयम् | कश्यप के पुत्र | Kashyapa’s son
          महा-द्युतिम् | महातेजस्वी | of great brilliance
          तमः-अरिम् | अंधकार के शत्रु | enemy of darkness
          सर्व-पाप-घ्नम् | सब पापों के नाशक | destroying all wrongs
          प्रणतः अस्मि | मेरा प्रणाम है | I bow
          दिवाकरम् | सूर्य को | to the Sun
      - original: |
          दधिशङ्खतुषाराभं क्षीरोदार्णवसम्भवम्।
          नमामि शशिनं सोमं शम्भोर्मुकुटभूषणम्॥
        translations:
          simple:
            hi: "दही, शंख और हिम जैसी आभा वाले, क्षीरसागर से उत्पन्न और शिव जी के मुकुट के आभूषण चंद्रदेव को मेरा प्रणाम है।"
            en: "I bow to Soma, the Moon, white as curd, conch and snow, who rose from the ocean of milk and adorns Shiva’s crown."
        words: |
          दधि | दही | curd
          शङ्ख | शंख | conch
          तुषार-आभम् | और हिम जैसी आभा वाले | and snow, in hue
          क्षीरोद-अर्णव | क्षीरसागर से | from the ocean of milk
          सम्भवम् | उत्पन्न | born
          नमामि | मेरा प्रणाम है | I bow
          शशिनम् | चंद्रमा | to the Moon
          सोमम् | सोम को | Soma
          शम्भोः | शिव जी के | Shiva’s
          मुकुट-भूषणम् | मुकुट के आभूषण | crown ornament
      - original: |
          धरणीगर्भसम्भूतं विद्युत्कान्तिसमप्रभम्।
          कुमारं शक्तिहस्तं तं मङ्गलं प्रणमाम्यहम्॥
        translations:
          simple:
            hi: "धरती के गर्भ से जन्मे, बिजली जैसी कांति वाले और हाथ में शक्ति धारण करने वाले कुमार मंगल को मेरा प्रणाम है।"
            en: "I bow to Mangala (Mars), the youth born of the Earth’s womb, bright as lightning, with a spear in his hand."
        words: |
          धरणी-गर्भ | धरती के गर्भ से | from Earth’s womb
          सम्भूतम् | जन्मे | born
          विद्युत्-कान्ति | बिजली की चमक के | a lightning flash
          सम-प्रभम् | समान तेज वाले | equal in brightness
          कुमारम् | कुमार | the youth
          शक्ति-हस्तम् | हाथ में भाला लिए | spear in hand
          तम् | उन | that
          मङ्गलम् | मंगल को | Mars
          प्रणमामि अहम् | मेरा प्रणाम है | I bow to
      - original: |
          प्रियङ्गुकलिकाश्यामं रूपेणाप्रतिमं बुधम्।
          सौम्यं सौम्यगुणोपेतं तं बुधं प्रणमाम्यहम्॥
        translations:
          simple:
            hi: "प्रियंगु की कली जैसे साँवले, रूप में अनुपम, बुद्धिमान, चंद्रमा के पुत्र और सौम्य गुणों वाले बुध को मेरा प्रणाम है।"
            en: "I bow to Budha (Mercury), dark as a bud of the priyangu plant, matchless in beauty and wise, the Moon’s son, full of gentle qualities."
        words: |
          प्रियङ्गु-कलिका | प्रियंगु की कली जैसे | as a priyangu bud
          श्यामम् | साँवले | dark
          रूपेण | रूप में | in beauty
          अप्रतिमम् | अनुपम | matchless
          बुधम् | बुद्धिमान | wise
          सौम्यम् | चंद्रमा के पुत्र | the Moon’s son
          सौम्य-गुण-उपेतम् | सौम्य गुणों वाले | of gentle qualities
          तम् | उन | that
          बुधम् | बुध को | Mercury
          प्रणमामि अहम् | मेरा प्रणाम है | I bow to
      - original: |
          देवानां च ऋषीणां च गुरुं काञ्चनसन्निभम्।
          बुद्धिभूतं त्रिलोकेशं तं नमामि बृहस्पतिम्॥
        translations:
          simple:
            hi: "देवताओं और ऋषियों के गुरु, सोने जैसी कांति वाले, बुद्धि के स्वरूप और तीनों लोकों के स्वामी बृहस्पति को मेरा प्रणाम है।"
            en: "I bow to Brihaspati (Jupiter), teacher of gods and sages, bright as gold, wisdom itself and lord of the three worlds."
        words: |
          देवानाम् च | देवताओं के | of the gods
          ऋषीणाम् च | और ऋषियों के | and of the sages
          गुरुम् | गुरु | teacher
          काञ्चन-सन्निभम् | सोने जैसे | like gold
          बुद्धि-भूतम् | बुद्धि के स्वरूप | wisdom itself
          त्रि-लोक-ईशम् | तीनों लोकों के स्वामी | lord of the three worlds
          तम् | उन | that
          नमामि | मेरा प्रणाम है | I bow to
          बृहस्पतिम् | बृहस्पति को | Jupiter
      - original: |
          हिमकुन्दमृणालाभं दैत्यानां परमं गुरुम्।
          सर्वशास्त्रप्रवक्तारं भार्गवं प्रणमाम्यहम्॥
        translations:
          simple:
            hi: "हिम, कुंद के फूल और कमलनाल जैसे उज्ज्वल, दैत्यों के परम गुरु और सब शास्त्रों के वक्ता भृगुपुत्र शुक्र को मेरा प्रणाम है।"
            en: "I bow to Shukra (Venus), Bhrigu’s son, white as snow, jasmine and lotus fibre, the demons’ highest teacher, who expounds every scripture."
        words: |
          हिम | हिम | snow
          कुन्द | कुंद का फूल | jasmine
          मृणाल-आभम् | और कमलनाल जैसे | and lotus fibre, in hue
          दैत्यानाम् | दैत्यों के | of the demons
          परमम् गुरुम् | परम गुरु | highest teacher
          सर्व-शास्त्र | सब शास्त्रों के | of all scriptures
          प्रवक्तारम् | वक्ता | expounder
          भार्गवम् | भृगुपुत्र शुक्र को | Venus, Bhrigu’s son
          प्रणमामि अहम् | मेरा प्रणाम है | I bow to
      - original: |
          नीलाञ्जनसमाभासं रविपुत्रं यमाग्रजम्।
          छायामार्तण्डसम्भूतं तं नमामि शनैश्चरम्॥
        translations:
          simple:
            hi: "नीले अंजन जैसी आभा वाले, सूर्य के पुत्र, यम के बड़े भाई, छाया और सूर्य से उत्पन्न शनिदेव को मेरा प्रणाम है।"
            en: "I bow to slow-moving Shani (Saturn), dark as blue-black kohl, son of the Sun and elder brother of Yama, born to Chhaya and the Sun god."
        words: |
          नील-अञ्जन | नीले अंजन | blue-black kohl
          सम-आभासम् | जैसी आभा वाले | alike in hue
          रवि-पुत्रम् | सूर्य के पुत्र | the Sun’s son
          यम-अग्रजम् | यम के बड़े भाई | Yama’s elder brother
          छाया-मार्तण्ड | छाया और सूर्य से | of Chhaya and the Sun
          सम्भूतम् | उत्पन्न | born
          तम् | उन | that
          नमामि | मेरा प्रणाम है | I bow to
          शनैश्चरम् | धीरे चलने वाले शनि को | slow-moving Saturn
      - original: |
          अर्धकायं महावीर्यं चन्द्रादित्यविमर्दनम्।
          सिंहिकागर्भसम्भूतं तं राहुं प्रणमाम्यहम्॥
        translations:
          simple:
            hi: "आधे शरीर वाले, महाबली, चंद्रमा और सूर्य को ग्रसने वाले, सिंहिका के गर्भ से जन्मे राहु को मेरा प्रणाम है।"
            en: "I bow to Rahu, half-bodied and mighty, who eclipses the moon and sun and was born of Simhika’s womb."
        words: |
          अर्ध-कायम् | आधे शरीर वाले | half-bodied
          महा-वीर्यम् | महाबली | mighty
          चन्द्र-आदित्य | चंद्रमा और सूर्य को | the moon and sun
          विमर्दनम् | ग्रसने वाले | overpowering
          सिंहिका-गर्भ | सिंहिका के गर्भ से | from Simhika’s womb
          सम्भूतम् | जन्मे | born
          तम् | उन | that
          राहुम् | राहु को | Rahu
          प्रणमामि अहम् | मेरा प्रणाम है | I bow to
      - original: |
          पलाशपुष्पसङ्काशं तारकाग्रहमस्तकम्।
          रौद्रं रौद्रात्मकं घोरं तं केतुं प्रणमाम्यहम्॥
        translations:
          simple:
            hi: "पलाश के फूल जैसे रंग वाले, तारों और ग्रहों के शिरोभाग, रौद्र रूप और रौद्र स्वभाव वाले, भयंकर केतु को मेरा प्रणाम है।"
            en: "I bow to Ketu, coloured like the flame-red palash flower, at the head of the stars and planets, fierce in form, fierce in nature and terrible."
        words: |
          पलाश-पुष्प | पलाश के फूल | a palash flower
          सङ्काशम् | जैसे | resembling
          तारका-ग्रह | तारों और ग्रहों के | of stars and planets
          मस्तकम् | शिरोभाग | the head
          रौद्रम् | रौद्र | fierce
          रौद्र-आत्मकम् | रौद्र स्वभाव वाले | fierce in nature
          घोरम् | भयंकर | terrible
          तम् | उन | that
          केतुम् | केतु को | Ketu
          प्रणमामि अहम् | मेरा प्रणाम है | I bow to
      - label: phalashruti
        original: |
          इति व्यासमुखोद्गीतं यः पठेत् सुसमाहितः।
          दिवा वा यदि वा रात्रौ विघ्नशान्तिर्भविष्यति॥
        translations:
          simple:
            hi: "मान्यता है कि व्यास जी के मुख से गाए इस स्तोत्र को जो दिन में या रात में एकाग्र होकर पढ़ता है, उसके विघ्न शांत होते हैं।"
            en: "Tradition holds that obstacles subside for whoever attentively recites this hymn sung by Vyasa, by day or by night."
        words: |
          इति | इस प्रकार | thus
          व्यास-मुख-उद्गीतम् | व्यास के मुख से गाया | sung by Vyasa’s lips
          यः | जो | whoever
          पठेत् | पढ़े | recites
          सुसमाहितः | एकाग्र होकर | attentively
          दिवा वा | दिन में | whether by day
          यदि वा | अथवा | or else
          रात्रौ | रात में | by night
          विघ्न-शान्तिः | विघ्नों की शांति | calming of obstacles
          भविष्यति | होगी | there will be
      - label: phalashruti
        original: |
          नरनारीनृपाणां च भवेद् दुःस्वप्ननाशनम्।
          ऐश्वर्यमतुलं तेषामारोग्यं पुष्टिवर्धनम्॥
        translations:
          simple:
            hi: "कहा गया है कि इससे पुरुषों, स्त्रियों और राजाओं के बुरे सपने दूर होते हैं और उन्हें अतुल ऐश्वर्य, आरोग्य तथा बढ़ता हुआ बल मिलता है।"
            en: "It is said to end the bad dreams of men, women and kings, and to bring them matchless prosperity, health and growing strength."
        words: |
          नर-नारी | पुरुषों, स्त्रियों | men, women
          नृपाणाम् च | और राजाओं के | and kings
          भवेत् | होता है | there would be
          दुःस्वप्न-नाशनम् | बुरे सपनों का नाश | an end to bad dreams
          ऐश्वर्यम् | ऐश्वर्य | prosperity
          अतुलम् | अतुल | matchless
          तेषाम् | उन्हें | for them
          आरोग्यम् | आरोग्य | health
          पुष्टि-वर्धनम् | बल की वृद्धि | growth of strength
      - label: phalashruti
        original: |
          ग्रहनक्षत्रजाः पीडास्तस्कराग्निसमुद्भवाः।
          ताः सर्वाः प्रशमं यान्ति व्यासो ब्रूते न संशयः॥
        translations:
          simple:
            hi: "व्यास जी कहते हैं कि ग्रहों और नक्षत्रों से तथा चोर और आग से होने वाली सब पीड़ाएँ शांत हो जाती हैं, इसमें संदेह नहीं।"
            en: "Vyasa declares that troubles from planets and stars, and those from thieves and fire, all come to rest, without a doubt."
        words: |
          ग्रह-नक्षत्र-जाः | ग्रह-नक्षत्रों से हुई | from planets and stars
          पीडाः | पीड़ाएँ | troubles
          तस्कर-अग्नि | चोर और आग से | from thieves and fire
          समुद्भवाः | उत्पन्न | arising
          ताः सर्वाः | वे सब | all those
          प्रशमम् यान्ति | शांत हो जाती हैं | come to rest
          व्यासः | व्यास जी | Vyasa
          ब्रूते | कहते हैं | declares
          न संशयः | संदेह नहीं | no doubt
