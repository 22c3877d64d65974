title: { hi: "श्री हनुमान जी की आरती", en: "Hanuman Aarti" }
aliases: ["aarti kije hanuman lala ki", "aarti keejai hanuman lala ki", "bajrangbali aarti", "hanuman ji ki aarti", "आरती कीजै हनुमान लला की"]
category: aarti
deity: hanuman
language: hi
isKids: true
introduction:
  hi: "इस आरती में सीता जी की खोज, लंका-दहन और संजीवनी लाने जैसे हनुमान जी के पराक्रम गाए गए हैं। परंपरा इसे स्वामी रामानंद से जोड़ती है। इसे मंगलवार, शनिवार और हनुमान जयंती को, प्रायः चालीसा या सुंदरकांड के बाद गाते हैं।"
  en: "This aarti (lamp song) recalls Hanuman’s great deeds: finding Sita, burning Lanka and bringing the life-giving herb. Tradition links it with Swami Ramananda. It is sung on Tuesdays, Saturdays and Hanuman Jayanti, often after the Hanuman Chalisa."
provenance:
  editions: [gitapress-hanuman-chalisa, gitapress-aarti-sangrah]
  match: all
  note:
    hi: "कुछ परिवार अंत में ‘लंक विध्वंस’ से शुरू होने वाला एक पद और गाते हैं। वह इन संस्करणों में नहीं है और यहाँ नहीं दिया गया।"
    en: "Some families end with one more couplet, beginning ‘Lank vidhwans’. It is in neither edition and is not given here."
chapters:
  - verses:
      - label: refrain
        original: |
          आरती कीजै हनुमान लला की।
          दुष्टदलन रघुनाथ कला की॥
        transliteration: |
          Aarti keejai Hanuman lala ki
          Dushtdalan Raghunath kala ki
        translations:
          simple:
            hi: "प्यारे हनुमान जी की आरती कीजिए, जो दुष्टों का नाश करने वाले और श्री रघुनाथ जी की शक्ति के अंश हैं।"
            en: "Offer the aarti to beloved Hanuman, who crushes the wicked and carries a part of Rama’s own power."
          kids:
            hi: "आओ, प्यारे हनुमान जी की आरती करें! वे राम जी के साथी हैं और बुरे काम करने वालों को रोकते हैं।"
            en: "Come, let us sing to dear Hanuman! He is Rama’s helper, and he stops anyone who is being cruel."
        words: |
          आरती | आरती | aarti
          कीजै | कीजिए | offer
          हनुमान | हनुमान जी | Hanuman
          लला की | लाड़ले की | of the dear child
          दुष्टदलन | दुष्टों के नाशक | crusher of the wicked
          रघुनाथ | श्री राम की | Rama’s
          कला की | शक्ति के अंश की | of a part of the power
      - original: |
          जाके बल से गिरिवर काँपै।
          रोग दोष जाके निकट न झाँपै॥
        transliteration: |
          Jake bal se girivar kanpai
          Rog dosh jake nikat na jhanpai
        translations:
          simple:
            hi: "उनके बल से बड़े-बड़े पर्वत काँपते हैं, और रोग तथा दोष उनके पास फटकते भी नहीं।"
            en: "Great mountains tremble at his strength, and neither sickness nor evil dares come near him."
          kids:
            hi: "हनुमान जी इतने ताक़तवर हैं कि पहाड़ भी हिल जाते हैं! कोई बुरी चीज़ उनके पास नहीं आती।"
            en: "Hanuman is so strong that even mountains shake! Nothing bad dares to come near him."
        words: |
          जाके | जिनके | whose
          बल से | बल से | at the strength
          गिरिवर | बड़े पर्वत | great mountains
          काँपै | काँपते हैं | tremble
          रोग | रोग | sickness
          दोष | बुराई | evil
          जाके | जिनके | whom
          निकट | पास | near
          न झाँपै | नहीं फटकते | do not venture
      - original: |
          अंजनि पुत्र महा बलदाई।
          संतन के प्रभु सदा सहाई॥
        transliteration: |
          Anjani putra maha baldaai
          Santan ke prabhu sada sahaai
        translations:
          simple:
            hi: "माता अंजनी के पुत्र महान बल देने वाले हैं। वे प्रभु संतों की सदा सहायता करते हैं।"
            en: "Anjani’s son is the giver of great strength, the lord who always helps the good."
          kids:
            hi: "हनुमान जी अंजनी माँ के बेटे हैं। वे हमें ताक़त देते हैं और अच्छे लोगों की हमेशा मदद करते हैं।"
            en: "Hanuman is Mother Anjani’s son. He helps us to be strong, and he always helps good people."
        words: |
          अंजनि | अंजनी के | Anjani’s
          पुत्र | पुत्र | son
          महा | महान | great
          बलदाई | बल देने वाले | giver of strength
          संतन के | संतों के | of the good
          प्रभु | स्वामी | lord
          सदा | हमेशा | always
          सहाई | सहायक | helper
      - original: |
          दे बीरा रघुनाथ पठाये।
          लंका जारि सीय सुधि लाये॥
        transliteration: |
          De beera Raghunath pathaye
          Lanka jari Siya sudhi laye
        translations:
          simple:
            hi: "श्री राम ने बीड़ा देकर, यानी काम सौंपकर, उन्हें भेजा। वे लंका जलाकर सीता जी का समाचार ले आए।"
            en: "Rama entrusted him with the mission and sent him off. He burned Lanka and brought back news of Sita."
          kids:
            hi: "राम जी ने कहा, “सीता जी को ढूँढ़ो।” हनुमान जी लंका गए और उनका पता लगा लाए।"
            en: "Rama said, “Please find Sita.” Hanuman went all the way to Lanka and came back with news of her."
        words: |
          दे | देकर | giving
          बीरा | बीड़ा, काम का भार | betel, token of a mission
          रघुनाथ | श्री राम ने | Rama
          पठाये | भेजा | sent
          लंका | लंका | Lanka
          जारि | जलाकर | burning
          सीय | सीता जी की | of Sita
          सुधि | ख़बर | news
          लाये | लाए | brought
      - original: |
          लंका सो कोट समुद्र सी खाई।
          जात पवनसुत बार न लाई॥
        transliteration: |
          Lanka so kot samudra si khaai
          Jaat Pavansut baar na laai
        translations:
          simple:
            hi: "लंका जैसा क़िला था और समुद्र जैसी खाई, फिर भी पवनपुत्र ने वहाँ पहुँचने में देर नहीं लगाई।"
            en: "Lanka was the fortress and the ocean was its moat, yet the son of the Wind took no time to get there."
          kids:
            hi: "लंका बहुत बड़े समुद्र के पार थी। हनुमान जी ने छलाँग लगाई और झट से पहुँच गए!"
            en: "Lanka was across a big, wide sea. Hanuman took one jump and was there in no time!"
        words: |
          लंका सो | लंका जैसा | like Lanka
          कोट | क़िला | fortress
          समुद्र सी | समुद्र जैसी | like the ocean
          खाई | खाई | moat
          जात | जाने में | in going
          पवनसुत | पवनपुत्र ने | son of the Wind
          बार | देर | delay
          न लाई | नहीं लगाई | made no
      - original: |
          लंका जारि असुर संहारे।
          सियारामजी के काज सँवारे॥
        transliteration: |
          Lanka jari asur sanhare
          Siyaramji ke kaj sanvare
        translations:
          simple:
            hi: "उन्होंने लंका जलाई, राक्षसों का संहार किया और श्री सीताराम जी के काम पूरे किए।"
            en: "He burned Lanka, destroyed the demons and accomplished the work of Sita and Rama."
          kids:
            hi: "हनुमान जी ने लंका में राक्षसों को हराया और सीता जी और राम जी का काम पूरा किया।"
            en: "Hanuman beat the demons in Lanka and finished the job for Sita and Rama."
        words: |
          लंका | लंका | Lanka
          जारि | जलाकर | burning
          असुर | राक्षस | demons
          संहारे | मारे | destroyed
          सियारामजी के | सीता-राम जी के | Sita and Rama’s
          काज | काम | work
          सँवारे | पूरे किए | accomplished
      - original: |
          लक्ष्मण मूर्छित पड़े सकारे।
          आनि सजीवन प्रान उबारे॥
        transliteration: |
          Lakshman moorchhit pade sakare
          Aani sajeevan pran ubare
        translations:
          simple:
            hi: "लक्ष्मण जी मूर्छित पड़े थे। हनुमान जी ने भोर होते-होते संजीवनी लाकर उनके प्राण बचाए।"
            en: "Lakshmana lay unconscious. By daybreak Hanuman had brought the life-giving herb and saved him."
          kids:
            hi: "लक्ष्मण जी को चोट लगी थी। हनुमान जी सुबह होने से पहले दवा वाला पौधा ले आए और वे ठीक हो गए।"
            en: "Lakshmana was hurt. Hanuman fetched a special plant before morning, and Lakshmana got better."
        words: |
          लक्ष्मण | लक्ष्मण जी | Lakshmana
          मूर्छित | अचेत | unconscious
          पड़े | पड़े थे | lay
          सकारे | भोर तक | by daybreak
          आनि | लाकर | bringing
          सजीवन | संजीवनी | the life-giving herb
          प्रान | प्राण | life
          उबारे | बचाए | saved
      - original: |
          पैठि पताल तोरि जम-कारे।
          अहिरावन की भुजा उखारे॥
        transliteration: |
          Paithi patal tori jam-kare
          Ahiravan ki bhuja ukhare
        translations:
          simple:
            hi: "पाताल में घुसकर उन्होंने यम की कारा जैसा बंदीगृह तोड़ा और अहिरावण की भुजाएँ उखाड़ दीं।"
            en: "He entered the world below, broke open its deathly prison and tore off the arms of the demon Ahiravana."
          kids:
            hi: "हनुमान जी धरती के बहुत नीचे गए। वहाँ अहिरावण राक्षस को हराकर वे राम जी और लक्ष्मण जी को छुड़ा लाए।"
            en: "Hanuman went deep under the ground. He beat the demon Ahiravana and set Rama and Lakshmana free."
        words: |
          पैठि | घुसकर | entering
          पताल | पाताल में | the world below
          तोरि | तोड़कर | breaking
          जम-कारे | यम की कारा | death’s prison
          अहिरावन की | अहिरावण की | Ahiravana’s
          भुजा | भुजाएँ | arms
          उखारे | उखाड़ दीं | tore off
      - original: |
          बायें भुजा असुर दल मारे।
          दहिने भुजा संतजन तारे॥
        transliteration: |
          Bayen bhuja asur dal mare
          Dahine bhuja santjan tare
        translations:
          simple:
            hi: "बाईं भुजा से उन्होंने राक्षसों की सेना को मारा और दाहिनी भुजा से संतों का उद्धार किया।"
            en: "With his left arm he struck down the demon army, and with his right he carried the good to safety."
          kids:
            hi: "हनुमान जी एक हाथ से राक्षसों को भगाते हैं और दूसरे हाथ से अच्छे लोगों को बचाते हैं।"
            en: "With one hand Hanuman chases the demons away. With the other he keeps good people safe."
        words: |
          बायें | बाईं | left
          भुजा | भुजा से | arm
          असुर | राक्षसों का | demon
          दल | दल | army
          मारे | मारा | struck down
          दहिने | दाहिनी | right
          भुजा | भुजा से | arm
          संतजन | संतों को | the good
          तारे | तारा | saved
      - original: |
          सुर नर मुनि आरती उतारे।
          जै जै जै हनुमान उचारे॥
        transliteration: |
          Sur nar muni aarti utare
          Jai jai jai Hanuman uchare
        translations:
          simple:
            hi: "देवता, मनुष्य और मुनि उनकी आरती उतारते हैं और ‘जय हनुमान, जय हनुमान’ पुकारते हैं।"
            en: "Gods, people and sages circle the lamp before him and cry, “Victory, victory, victory to Hanuman!”"
          kids:
            hi: "सब मिलकर हनुमान जी की आरती करते हैं और बोलते हैं, “जय, जय, जय हनुमान!”"
            en: "Everyone sings to Hanuman together and cheers, “Jai, jai, jai Hanuman!”"
        words: |
          सुर | देवता | gods
          नर | मनुष्य | people
          मुनि | मुनि | sages
          आरती | आरती | aarti
          उतारे | उतारते हैं | offer
          जै जै जै | बार-बार जय | victory, thrice over
          हनुमान | हनुमान जी की | to Hanuman
          उचारे | बोलते हैं | they cry
      - original: |
          कंचन थार कपूर लौ छाई।
          आरति करत अंजना माई॥
        transliteration: |
          Kanchan thar kapoor lau chhaai
          Aarati karat Anjana maai
        translations:
          simple:
            hi: "सोने के थाल में कपूर की लौ जगमगा रही है और माता अंजना अपने लाल की आरती कर रही हैं।"
            en: "A camphor flame glows on a golden plate as Mother Anjana offers the aarti to her son."
          kids:
            hi: "सोने की थाली में ज्योति चमक रही है। हनुमान जी की माँ प्यार से उनकी आरती कर रही हैं।"
            en: "A little light shines on a golden plate. Hanuman’s own mummy is doing his aarti."
        words: |
          कंचन | सोने का | golden
          थार | थाल | plate
          कपूर | कपूर की | camphor
          लौ | ज्योति | flame
          छाई | फैली है | spreads
          आरति | आरती | aarti
          करत | करती हैं | offers
          अंजना | अंजना | Anjana
          माई | माता | mother
      - original: |
          जो हनुमान जी की आरति गावै।
          बसि बैकुंठ परमपद पावै॥
        transliteration: |
          Jo Hanuman ji ki aarati gavai
          Basi Baikunth parampad pavai
        translations:
          simple:
            hi: "जो हनुमान जी की आरती गाता है, वह वैकुंठ में बसकर परम पद पाता है।"
            en: "Whoever sings Hanuman’s aarti comes to live in Vaikuntha, Vishnu’s heaven, and reaches the highest state."
          kids:
            hi: "जो प्यार से हनुमान जी की आरती गाता है, भगवान हमेशा उसके साथ रहते हैं।"
            en: "When we sing Hanuman’s song with love, we are always close to God."
        words: |
          जो | जो | whoever
          हनुमान जी की | हनुमान जी की | Hanuman’s
          आरति | आरती | aarti
          गावै | गाता है | sings
          बसि | बसकर | dwelling in
          बैकुंठ | वैकुंठ में | Vishnu’s heaven
          परमपद | मोक्ष | the highest state
          पावै | पाता है | reaches
