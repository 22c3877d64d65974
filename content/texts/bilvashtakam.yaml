title: { hi: "बिल्वाष्टकम्", en: "Bilvashtakam" }
aliases: ["tridalam trigunakaram", "bilwashtakam", "bel patra stotra", "त्रिदलं त्रिगुणाकारं", "बेलपत्र स्तोत्र"]
category: stotram
deity: shiva
introduction:
  hi: "यह शिव जी को बेलपत्र चढ़ाने का स्तोत्र है। हर श्लोक के साथ तीन पत्तियों वाला एक बेलपत्र शिवलिंग पर चढ़ाते हैं, विशेषकर सावन के सोमवार और महाशिवरात्रि पर। इसके श्लोक और उनका क्रम अलग-अलग परंपराओं में कुछ भिन्न हैं।"
  en: "A hymn for offering bilva (bel) leaves to Shiva. One three-part leaf is laid on the linga with each verse, especially on the Mondays of Sawan and on Maha Shivaratri. The verses and their order differ somewhat between traditions."
provenance:
  editions: [sanskritdocuments-stotra-mantra, stotrasamhita-stotra]
  match: all
  note:
    hi: "दोनों संस्करणों की तरह यहाँ फलश्रुति से पहले नौ श्लोक हैं; कई घरों में काशी वाला श्लोक नहीं पढ़ते। चौथे और छठे श्लोक में एक-एक शब्द इन संस्करणों से भिन्न है: उनमें ‘चार्पयेत्’ और ‘तनुत’ है।"
    en: "As in both editions, nine verses come before the closing one; many homes leave out the verse on Kashi. Verses 4 and 6 each differ by a word from these editions, which read ‘charpayet’ and ‘tanuta’."
chapters:
  - verses:
      - original: |
          त्रिदलं त्रिगुणाकारं त्रिनेत्रं च त्रियायुधम्।
          त्रिजन्मपापसंहारमेकबिल्वं शिवार्पणम्॥
        translations:
          simple:
            hi: "जिसकी तीन पत्तियाँ तीन गुणों, तीन नेत्रों और त्रिशूल का रूप हैं और जो तीन जन्मों के पाप हरने वाला माना गया है, ऐसा एक बेलपत्र शिव जी को अर्पित है।"
            en: "Its three leaflets stand for nature’s three qualities, for his three eyes and for his threefold weapon, and it is held to end the wrongs of three lives. I offer one bilva leaf to Shiva."
        words: |
          त्रि-दलम् | तीन पत्तियों वाला | with three leaflets
          त्रि-गुण-आकारम् | तीन गुणों का रूप | form of the three qualities
          त्रि-नेत्रम् | तीन नेत्रों का रूप | the three eyes
          च | और | and
          त्रि-आयुधम् | त्रिशूल का रूप | the threefold weapon
          त्रि-जन्म-पाप | तीन जन्मों के पाप | wrongs of three lives
          संहारम् | हरने वाला | ending
          एक-बिल्वम् | एक बेलपत्र | one bilva leaf
          शिव-अर्पणम् | शिव को अर्पित | offered to Shiva
      - original: |
          त्रिशाखैर्बिल्वपत्रैश्च ह्यच्छिद्रैः कोमलैः शुभैः।
          शिवपूजां करिष्यामि ह्येकबिल्वं शिवार्पणम्॥
        translations:
          simple:
            hi: "तीन पत्तियों वाले, बिना छेद के, कोमल और शुभ बेलपत्रों से मुझे शिव जी की पूजा करनी है। यह एक बेलपत्र शिव जी को अर्पित है।"
            en: "I shall worship Shiva with bilva leaves that are three-parted, untorn, tender and good. I offer one bilva leaf to Shiva."
        words: |
          त्रि-शाखैः | तीन पत्तियों वाले | three-parted
          बिल्व-पत्रैः | बेलपत्रों से | with bilva leaves
          च हि | और निश्चय ही | and indeed
          अच्छिद्रैः | बिना छेद के | without holes
          कोमलैः | कोमल | tender
          शुभैः | शुभ | good
          शिव-पूजाम् | शिव की पूजा | Shiva’s worship
          करिष्यामि | मुझे करनी है | I shall perform
          हि | निश्चय ही | indeed
          एक-बिल्वम् | एक बेलपत्र | one bilva leaf
          शिव-अर्पणम् | शिव को अर्पित | offered to Shiva
      - original: |
          अखण्डबिल्वपत्रेण पूजिते नन्दिकेश्वरे।
          शुद्ध्यन्ति सर्वपापेभ्यो ह्येकबिल्वं शिवार्पणम्॥
        translations:
          simple:
            hi: "कहा गया है कि नंदी के स्वामी की पूजा अखंड बेलपत्र से करने पर लोग सब पापों से शुद्ध हो जाते हैं। यह एक बेलपत्र शिव जी को अर्पित है।"
            en: "When Nandi’s lord is worshipped with an unbroken bilva leaf, people are said to be cleansed of all wrongs. I offer one bilva leaf to Shiva."
        words: |
          अखण्ड | बिना टूटे | unbroken
          बिल्व-पत्रेण | बेलपत्र से | with a bilva leaf
          पूजिते | पूजे जाने पर | when worshipped
          नन्दिकेश्वरे | नंदी के स्वामी के | Nandi’s lord
          शुद्ध्यन्ति | शुद्ध होते हैं | they are cleansed
          सर्व-पापेभ्यः | सब पापों से | of all wrongs
          हि | निश्चय ही | indeed
          एक-बिल्वम् | एक बेलपत्र | one bilva leaf
          शिव-अर्पणम् | शिव को अर्पित | offered to Shiva
      - original: |
          शालिग्रामशिलामेकां विप्राणां जातु अर्पयेत्।
          सोमयज्ञमहापुण्यमेकबिल्वं शिवार्पणम्॥
        translations:
          simple:
            hi: "कभी ब्राह्मणों को एक शालिग्राम शिला देने से और सोमयज्ञ करने से जो महापुण्य होता है, वैसे ही पुण्य वाला एक बेलपत्र शिव जी को अर्पित है।"
            en: "Its merit is likened to that of once giving brahmins a shaligram (Vishnu’s sacred stone), or to the great merit of a soma sacrifice. I offer one bilva leaf to Shiva."
        words: |
          शालिग्राम-शिलाम् | शालिग्राम शिला | a shaligram stone
          एकाम् | एक | one
          विप्राणाम् | ब्राह्मणों को | to brahmins
          जातु | कभी | at some time
          अर्पयेत् | दान करे | one may give
          सोम-यज्ञ | सोमयज्ञ का | of a soma sacrifice
          महा-पुण्यम् | महापुण्य | the great merit
          एक-बिल्वम् | एक बेलपत्र | one bilva leaf
          शिव-अर्पणम् | शिव को अर्पित | offered to Shiva
      - original: |
          दन्तिकोटिसहस्राणि वाजपेयशतानि च।
          कोटिकन्यामहादानमेकबिल्वं शिवार्पणम्॥
        translations:
          simple:
            hi: "हज़ारों करोड़ हाथियों के दान, सैकड़ों वाजपेय यज्ञों और करोड़ कन्यादानों के समान माना गया एक बेलपत्र शिव जी को अर्पित है।"
            en: "It is likened to a gift of countless elephants, to hundreds of royal vajapeya sacrifices, and to giving ten million daughters in marriage. I offer one bilva leaf to Shiva."
        words: |
          दन्ति | हाथी | elephants
          कोटि-सहस्राणि | हज़ारों करोड़ | thousands of crores
          वाजपेय-शतानि | सैकड़ों वाजपेय यज्ञ | hundreds of vajapeya rites
          च | और | and
          कोटि-कन्या | करोड़ कन्याओं का | of ten million brides
          महा-दानम् | महादान | the great giving
          एक-बिल्वम् | एक बेलपत्र | one bilva leaf
          शिव-अर्पणम् | शिव को अर्पित | offered to Shiva
      - original: |
          लक्ष्म्याः स्तनत उत्पन्नं महादेवस्य च प्रियम्।
          बिल्ववृक्षं प्रयच्छामि ह्येकबिल्वं शिवार्पणम्॥
        translations:
          simple:
            hi: "लक्ष्मी जी के वक्ष से उत्पन्न और महादेव को प्रिय बेल का वृक्ष मेरी ओर से भेंट है। यह एक बेलपत्र शिव जी को अर्पित है।"
            en: "I present the bilva tree, which sprang from Lakshmi’s breast and is dear to Mahadeva. I offer one bilva leaf to Shiva."
        words: |
          लक्ष्म्याः | लक्ष्मी जी के | Lakshmi’s
          स्तनतः | वक्ष से | from the breast
          उत्पन्नम् | उत्पन्न | sprung
          महादेवस्य | महादेव का | to Mahadeva
          च | और | and
          प्रियम् | प्रिय | dear
          बिल्व-वृक्षम् | बेल का वृक्ष | the bilva tree
          प्रयच्छामि | मेरी भेंट है | I present
          हि | निश्चय ही | indeed
          एक-बिल्वम् | एक बेलपत्र | one bilva leaf
          शिव-अर्पणम् | शिव को अर्पित | offered to Shiva
      - original: |
          दर्शनं बिल्ववृक्षस्य स्पर्शनं पापनाशनम्।
          अघोरपापसंहारमेकबिल्वं शिवार्पणम्॥
        translations:
          simple:
            hi: "बेल के वृक्ष का दर्शन और स्पर्श पाप मिटाने वाला माना गया है। घोर से घोर पाप हरने वाला एक बेलपत्र शिव जी को अर्पित है।"
            en: "To see the bilva tree and to touch it is held to wipe away wrongdoing, even the gravest. I offer one bilva leaf to Shiva."
        words: |
          दर्शनम् | दर्शन | the sight
          बिल्व-वृक्षस्य | बेल के वृक्ष का | of the bilva tree
          स्पर्शनम् | स्पर्श | the touch
          पाप-नाशनम् | पाप मिटाने वाला | wipes away wrongs
          अघोर-पाप | घोर से घोर पाप | the gravest wrongs
          संहारम् | हरने वाला | ending
          एक-बिल्वम् | एक बेलपत्र | one bilva leaf
          शिव-अर्पणम् | शिव को अर्पित | offered to Shiva
      - original: |
          काशीक्षेत्रनिवासं च कालभैरवदर्शनम्।
          प्रयागमाधवं दृष्ट्वा ह्येकबिल्वं शिवार्पणम्॥
        translations:
          simple:
            hi: "काशी में निवास, कालभैरव के दर्शन और प्रयाग में वेणीमाधव के दर्शन जैसा पुण्य देने वाला माना गया एक बेलपत्र शिव जी को अर्पित है।"
            en: "It is likened to living in holy Kashi, visiting Kalabhairava there, and seeing Madhava (Vishnu) at Prayag. I offer one bilva leaf to Shiva."
        words: |
          काशी-क्षेत्र | काशी क्षेत्र में | in holy Kashi
          निवासम् | निवास | living
          च | और | and
          कालभैरव-दर्शनम् | कालभैरव का दर्शन | the sight of Kalabhairava
          प्रयाग-माधवम् | प्रयाग के माधव को | Madhava at Prayag
          दृष्ट्वा | देखकर | having seen
          हि | निश्चय ही | indeed
          एक-बिल्वम् | एक बेलपत्र | one bilva leaf
          शिव-अर्पणम् | शिव को अर्पित | offered to Shiva
      - original: |
          मूलतो ब्रह्मरूपाय मध्यतो विष्णुरूपिणे।
          अग्रतः शिवरूपाय ह्येकबिल्वं शिवार्पणम्॥
        translations:
          simple:
            hi: "जो मूल में ब्रह्मा, मध्य में विष्णु और अग्रभाग में शिव के रूप में हैं, उन शिव जी को एक बेलपत्र अर्पित है।"
            en: "To him who is Brahma at the root, Vishnu in the middle and Shiva at the tip, I offer one bilva leaf."
        words: |
          मूलतः | मूल में | at the root
          ब्रह्म-रूपाय | ब्रह्मा रूप को | to him who is Brahma
          मध्यतः | मध्य में | in the middle
          विष्णु-रूपिणे | विष्णु रूप को | who is Vishnu
          अग्रतः | अग्रभाग में | at the tip
          शिव-रूपाय | शिव रूप को | who is Shiva
          हि | निश्चय ही | indeed
          एक-बिल्वम् | एक बेलपत्र | one bilva leaf
          शिव-अर्पणम् | शिव को अर्पित | offered to Shiva
      - label: phalashruti
        original: |
          बिल्वाष्टकमिदं पुण्यं यः पठेच्छिवसन्निधौ।
          सर्वपापविनिर्मुक्तः शिवलोकमवाप्नुयात्॥
        translations:
          simple:
            hi: "मान्यता है कि जो इस पवित्र बिल्वाष्टक को शिव जी के समीप पढ़ता है, वह सब पापों से छूटकर शिवलोक पाता है।"
            en: "Tradition holds that whoever recites this holy hymn of the bilva in Shiva’s presence is freed from all wrongs and reaches Shiva’s world."
        words: |
          बिल्व-अष्टकम् | बिल्वाष्टक | the bilva hymn
          इदम् | यह | this
          पुण्यम् | पवित्र | holy
          यः | जो | whoever
          पठेत् | पढ़े | recites
          शिव-सन्निधौ | शिव के समीप | in Shiva’s presence
          सर्व-पाप | सब पापों से | from all wrongs
          विनिर्मुक्तः | छूटकर | freed
          शिव-लोकम् | शिवलोक | Shiva’s world
          अवाप्नुयात् | पाता है | would reach
