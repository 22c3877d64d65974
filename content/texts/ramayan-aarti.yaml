title: { hi: "श्री रामायण जी की आरती", en: "Ramayan Aarti" }
aliases: ["aarti shri ramayan ji ki", "ramayana aarti", "ramcharitmanas aarti", "sundarkand aarti", "आरती श्री रामायण जी की"]
category: aarti
deity: rama
language: hi
introduction:
  hi: "यह आरती स्वयं रामकथा के ग्रंथ की है। इसके अंतिम पद में तुलसीदास जी का नाम आता है। रामचरितमानस या सुंदरकांड का पाठ पूरा होने पर ग्रंथ के सामने दीपक घुमाते हुए इसे गाते हैं।"
  en: "This aarti (lamp song) honours the book of Rama’s story itself, and its last line bears the name of Tulsidas. It is sung, with the lamp circled before the book, when a reading of the Ramcharitmanas or its Sundarkand chapter ends."
provenance:
  editions: [gitapress-aarti-sangrah]
  match: all
chapters:
  - verses:
      - label: refrain
        original: |
          आरति श्री रामायन जी की।
          कीरति कलित ललित सिय पी की॥
        transliteration: |
          Aarati Shri Ramayan ji ki
          Keerati kalit lalit Siya pi ki
        translations:
          simple:
            hi: "यह श्री रामायण जी की आरती है, जो सीतापति श्री राम की सुंदर कीर्ति से सजी है।"
            en: "This is the aarti of the holy Ramayana, adorned with the lovely fame of Sita’s beloved."
        words: |
          आरति | आरती | aarti
          श्री रामायन जी की | रामायण जी की | of the holy Ramayana
          कीरति | कीर्ति | fame
          कलित | सजी हुई | adorned with
          ललित | सुंदर | lovely
          सिय | सीता जी के | Sita’s
          पी की | प्रियतम की | beloved’s
      - original: |
          गावत ब्रह्मादिक मुनि नारद।
          बालमीक बिग्यान बिसारद॥
          सुक सनकादि सेष अरु सारद।
          बरनि पवनसुत कीरति नीकी॥
        transliteration: |
          Gavat Brahmadik muni Narad
          Balmeek bigyan bisarad
          Suk Sanakadi Sesh aru Sarad
          Barani Pavansut keerati neeki
        translations:
          simple:
            hi: "ब्रह्मा आदि देवता, नारद मुनि, परम ज्ञानी वाल्मीकि, शुकदेव, सनक आदि ऋषि, शेष जी और सरस्वती जी इसे गाते हैं। पवनपुत्र ने इसकी सुंदर कीर्ति का वर्णन किया है।"
            en: "Brahma and the gods sing it, as do the sage Narada, Valmiki the master of wisdom, Shuka, Sanaka and his brothers, Shesha and Saraswati. Hanuman has told of its fair fame."
        words: |
          गावत | गाते हैं | sing
          ब्रह्मादिक | ब्रह्मा आदि | Brahma and others
          मुनि | मुनि | sage
          नारद | नारद | Narada
          बालमीक | वाल्मीकि | Valmiki
          बिग्यान | विशेष ज्ञान में | in wisdom
          बिसारद | निपुण | skilled
          सुक | शुकदेव | Shuka
          सनकादि | सनक आदि | Sanaka and his brothers
          सेष | शेषनाग | Shesha
          अरु | और | and
          सारद | सरस्वती | Saraswati
          बरनि | वर्णन की | told
          पवनसुत | हनुमान जी ने | Hanuman
          कीरति | कीर्ति | fame
          नीकी | सुंदर | fair
      - original: |
          गावत बेद पुरान अष्टदस।
          छओ सास्त्र सब ग्रंथन को रस॥
          मुनि जन धन संतन को सरबस।
          सार अंस संमत सबही की॥
        transliteration: |
          Gavat Bed Puran ashtadas
          Chhao sastra sab granthan ko ras
          Muni jan dhan santan ko sarbas
          Saar ans sammat sabahi ki
        translations:
          simple:
            hi: "वेद और अठारह पुराण इसे गाते हैं। यह छहों शास्त्रों और सब ग्रंथों का रस है, मुनियों का धन और संतों का सर्वस्व है। यह सबका सार है और सबको मान्य है।"
            en: "The Vedas and the eighteen Puranas sing it. It is the sweetness of the six philosophies and of all holy books, the wealth of sages and everything to the saints: the essence on which all agree."
        words: |
          गावत | गाते हैं | sing
          बेद | वेद | Vedas
          पुरान | पुराण | Puranas
          अष्टदस | अठारह | eighteen
          छओ | छहों | all six
          सास्त्र | शास्त्र | philosophies
          सब | सब | all
          ग्रंथन को | ग्रंथों का | of books
          रस | रस | sweetness
          मुनि जन | मुनियों का | sages’
          धन | धन | wealth
          संतन को | संतों का | saints’
          सरबस | सर्वस्व | everything
          सार | सार | essential
          अंस | अंश | part
          संमत | मान्य | agreed
          सबही की | सबकी | by all
      - original: |
          गावत संतत संभु भवानी।
          अरु घटसंभव मुनि बिग्यानी॥
          ब्यास आदि कबिबर्ज बखानी।
          कागभुसुंडि गरुड़ के ही की॥
        transliteration: |
          Gavat santat Sambhu Bhavani
          Aru Ghatsambhav muni bigyani
          Byas aadi kabibarj bakhani
          Kagbhusundi Garud ke hi ki
        translations:
          simple:
            hi: "शिव-पार्वती और ज्ञानी अगस्त्य मुनि इसे निरंतर गाते हैं। व्यास आदि श्रेष्ठ कवियों ने इसका बखान किया है। यह काकभुशुंडि और गरुड़ के हृदय की निधि है।"
            en: "Shiva and Parvati sing it without ceasing, and so does the wise sage Agastya. Vyasa and other great poets have praised it, and it lives in the hearts of the crow sage Bhushundi and the eagle Garuda."
        words: |
          गावत | गाते हैं | sing
          संतत | निरंतर | ceaselessly
          संभु | शिव जी | Shiva
          भवानी | पार्वती जी | Parvati
          अरु | और | and
          घटसंभव | घड़े से जन्मे अगस्त्य | pot-born Agastya
          मुनि | मुनि | sage
          बिग्यानी | ज्ञानी | wise
          ब्यास | व्यास | Vyasa
          आदि | आदि | and other
          कबिबर्ज | श्रेष्ठ कवि | great poets
          बखानी | बखान किया | praised
          कागभुसुंडि | काकभुशुंडि | the crow Bhushundi
          गरुड़ के | गरुड़ के | Garuda’s
          ही की | हृदय की | of the heart
      - original: |
          कलिमल हरनि बिषय रस फीकी।
          सुभग सिंगार मुक्ति जुबती की॥
          दलन रोग भव मूरि अमी की।
          तात मात सब बिधि तुलसी की॥
        transliteration: |
          Kalimal harani bishay ras pheeki
          Subhag singar mukti jubti ki
          Dalan rog bhav moori ami ki
          Taat maat sab bidhi Tulsi ki
        translations:
          simple:
            hi: "यह कलियुग के पाप हरती है और भोगों का रस फीका कर देती है। यह मुक्ति-रूपी युवती का सुंदर शृंगार और संसार-रूपी रोग मिटाने वाली अमृत की बूटी है। तुलसीदास के लिए तो यह हर प्रकार से माता-पिता है।"
            en: "It removes the stains of this dark age and makes worldly pleasures lose their taste. It is the fair ornament of the maiden Liberation, and the herb of immortality that ends the sickness of rebirth. To Tulsidas it is father and mother in every way."
        words: |
          कलिमल | कलियुग के पाप | stains of the dark age
          हरनि | हरने वाली | remover of
          बिषय | भोगों का | of pleasures
          रस | स्वाद | taste
          फीकी | फीका करने वाली | making dull
          सुभग | सुंदर | fair
          सिंगार | शृंगार | ornament
          मुक्ति | मुक्ति | Liberation
          जुबती की | युवती का | of the maiden
          दलन | मिटाने वाली | ending
          रोग | रोग | sickness
          भव | संसार का | of rebirth
          मूरि | बूटी | herb
          अमी की | अमृत की | of immortality
          तात | पिता | father
          मात | माता | mother
          सब बिधि | हर प्रकार से | in every way
          तुलसी की | तुलसीदास की | to Tulsidas
