title: { hi: "श्री रामचंद्र कृपालु भजु मन", en: "Shri Ramchandra Kripalu" }
aliases: ["shri ram chandra kripalu bhajman", "ram stuti", "ram aarti", "ram ji ki aarti", "राम स्तुति", "राम जी की आरती"]
category: aarti
deity: rama
language: hi
author: { hi: "गोस्वामी तुलसीदास", en: "Goswami Tulsidas" }
introduction:
  hi: "गोस्वामी तुलसीदास जी की विनय पत्रिका की यह स्तुति श्री राम की आरती के रूप में गाई जाती है। इसके पाँच पदों के बाद रामचरितमानस का वह छंद और सोरठा गाने की रीति है, जिसमें गौरी जी सीता जी को आशीर्वाद देती हैं। इसे राम नवमी और दशहरे पर तथा रामायण-पाठ के बाद गाते हैं।"
  en: "This hymn from Goswami Tulsidas’s Vinaya Patrika is sung as Rama’s aarti (lamp song). By custom its five stanzas are followed by the lines of the Ramcharitmanas in which the goddess Gauri blesses Sita. It is sung at Ram Navami and Dussehra, and after a reading of the Ramayana."
provenance:
  editions: [gitapress-hanuman-chalisa, gitapress-aarti-sangrah]
  match: all
chapters:
  - verses:
      - label: refrain
        original: |
          श्री रामचंद्र कृपालु भजु मन, हरण भव भय दारुणम्।
          नवकंज लोचन, कंज मुख, कर कंज, पद कंजारुणम्॥
        transliteration: |
          Shri Ramchandra kripalu bhaju man, haran bhav bhay darunam
          Navkanj lochan, kanj mukh, kar kanj, pad kanjarunam
        translations:
          simple:
            hi: "हे मन, कृपालु श्री रामचंद्र जी को भज, जो संसार का दारुण भय हरते हैं। उनके नेत्र नए खिले कमल जैसे हैं; मुख और हाथ कमल जैसे और चरण लाल कमल जैसे हैं।"
            en: "O my mind, worship merciful Rama, who takes away the terrible fear of worldly life. His eyes are like fresh lotuses, his face and hands are lotuses, and his feet are lotuses of red."
        words: |
          श्री रामचंद्र | श्री राम को | Rama
          कृपालु | कृपालु | merciful
          भजु | भज | worship
          मन | हे मन | O mind
          हरण | हरने वाले | remover of
          भव | संसार का | worldly
          भय | भय | fear
          दारुणम् | भयंकर | terrible
          नवकंज | नया कमल | fresh lotus
          लोचन | नेत्र | eyes
          कंज | कमल | lotus
          मुख | मुख | face
          कर | हाथ | hands
          कंज | कमल | lotus
          पद | चरण | feet
          कंजारुणम् | लाल कमल | red lotus
      - original: |
          कंदर्प अगणित अमित छवि, नव नील नीरद सुंदरम्।
          पट पीत मानहु तड़ित रुचि शुचि, नौमि जनक सुतावरम्॥
        transliteration: |
          Kandarp aganit amit chhavi, nav neel neerad sundaram
          Pat peet manahu tadit ruchi shuchi, naumi Janak sutavaram
        translations:
          simple:
            hi: "उनकी अपार छवि अनगिनत कामदेवों से बढ़कर है और वे नए नीले बादल जैसे सुंदर हैं। पीला वस्त्र मानो बिजली की चमक है। उन पावन जानकीपति को मैं प्रणाम करता हूँ।"
            en: "His boundless beauty outshines countless gods of love, and he is as lovely as a fresh blue rain cloud. His yellow robe gleams like lightning. I bow to the pure bridegroom of Janaka’s daughter."
        words: |
          कंदर्प | कामदेव | gods of love
          अगणित | अनगिनत | countless
          अमित | अपार | boundless
          छवि | शोभा | beauty
          नव | नया | fresh
          नील | नीला | blue
          नीरद | बादल | cloud
          सुंदरम् | सुंदर | lovely
          पट | वस्त्र | robe
          पीत | पीला | yellow
          मानहु | मानो | as if
          तड़ित | बिजली की | lightning’s
          रुचि | चमक | gleam
          शुचि | पावन | pure
          नौमि | प्रणाम करता हूँ | I bow to
          जनक | जनक की | Janaka’s
          सुतावरम् | पुत्री के वर को | daughter’s bridegroom
      - original: |
          भजु दीनबंधु दिनेश दानव, दैत्य वंश निकंदनम्।
          रघुनंद आनँदकंद कोशलचंद दशरथ नंदनम्॥
        transliteration: |
          Bhaju deenbandhu dinesh danav, daitya vansh nikandanam
          Raghunand anandkand Koshalchand Dasharath nandanam
        translations:
          simple:
            hi: "दीनों के बंधु, सूर्य-से तेजस्वी और दानव-दैत्यों के वंश का नाश करने वाले प्रभु को भज। वे दशरथनंदन रघुकुल के हर्ष, आनंद के मूल और कोशल के चंद्रमा हैं।"
            en: "Worship the friend of the helpless, bright as the sun, who ends the line of the demons. Dasharatha’s son is the delight of the Raghus, the root of all joy and the moon of the land of Kosala."
        words: |
          भजु | भज | worship
          दीनबंधु | दीनों के मित्र | friend of the helpless
          दिनेश | सूर्य | the sun
          दानव | दानव | demons
          दैत्य | दैत्य | titans
          वंश | कुल के | of the line
          निकंदनम् | नाशक | destroyer
          रघुनंद | रघुकुल के हर्ष | delight of the Raghus
          आनँदकंद | आनंद के मूल | root of joy
          कोशलचंद | कोशल के चंद्रमा | moon of Kosala
          दशरथ | दशरथ के | Dasharatha’s
          नंदनम् | पुत्र | son
      - original: |
          सिर मुकुट कुंडल तिलक चारु, उदारु अंग विभूषणम्।
          आजानु भुज शर चाप धर, संग्राम जित खर दूषणम्॥
        transliteration: |
          Sir mukut kundal tilak charu, udaru ang vibhooshanam
          Aajanu bhuj shar chaap dhar, sangram jit Khar Dooshanam
        translations:
          simple:
            hi: "उनके सिर पर मुकुट, कानों में कुंडल, माथे पर सुंदर तिलक और अंगों पर भव्य आभूषण हैं। घुटनों तक लंबी भुजाओं में धनुष-बाण लिए उन्होंने युद्ध में खर और दूषण को जीता है।"
            en: "He wears a crown, earrings and a lovely brow mark, with splendid ornaments on his limbs. His arms reach to his knees and hold bow and arrow; in battle he conquered the demons Khara and Dushana."
        words: |
          सिर | सिर पर | on the head
          मुकुट | मुकुट | crown
          कुंडल | कुंडल | earrings
          तिलक | तिलक | brow mark
          चारु | सुंदर | lovely
          उदारु | भव्य | splendid
          अंग | अंगों पर | on the limbs
          विभूषणम् | आभूषण | ornaments
          आजानु | घुटनों तक | reaching the knees
          भुज | भुजाएँ | arms
          शर | बाण | arrow
          चाप | धनुष | bow
          धर | धारण किए | holding
          संग्राम | युद्ध में | in battle
          जित | जीतने वाले | conqueror of
          खर | खर | Khara
          दूषणम् | दूषण | Dushana
      - original: |
          इति वदति तुलसीदास शंकर, शेष मुनि मन रंजनम्।
          मम हृदय कंज निवास कुरु, कामादि खल दल गंजनम्॥
        transliteration: |
          Iti vadati Tulsidas Shankar, Shesh muni man ranjanam
          Mam hriday kanj nivas kuru, kamadi khal dal ganjanam
        translations:
          simple:
            hi: "तुलसीदास कहते हैं कि हे शंकर, शेष और मुनियों के मन को आनंद देने वाले, हे काम आदि दुष्टों के दल का नाश करने वाले, मेरे हृदय-कमल में निवास कीजिए।"
            en: "So says Tulsidas: you who delight the hearts of Shiva, Shesha and the sages, and crush desire and all its wicked band, come and live in the lotus of my heart."
        words: |
          इति | ऐसा | thus
          वदति | कहते हैं | says
          तुलसीदास | तुलसीदास | Tulsidas
          शंकर | शिव जी | Shiva
          शेष | शेषनाग | the serpent Shesha
          मुनि | मुनियों के | sages’
          मन | मन को | hearts
          रंजनम् | आनंद देने वाले | delighter of
          मम | मेरे | my
          हृदय | हृदय | heart
          कंज | कमल में | in the lotus
          निवास कुरु | निवास कीजिए | dwell
          कामादि | काम आदि | desire and the rest
          खल | दुष्टों के | wicked
          दल | दल के | band
          गंजनम् | नाशक | crusher of
      - label: chhand
        original: |
          मनु जाहिं राचेउ मिलिहि सो बरु, सहज सुंदर साँवरो।
          करुना निधान सुजान सीलु, सनेहु जानत रावरो॥
        transliteration: |
          Manu jahin racheu milihi so baru, sahaj sundar sanvaro
          Karuna nidhan sujan seelu, sanehu janat ravro
        translations:
          simple:
            hi: "गौरी जी सीता जी से कहती हैं, “जिनमें तुम्हारा मन रम गया है, वही सहज सुंदर साँवले वर तुम्हें मिलेंगे। वे करुणा के भंडार और सर्वज्ञ हैं; तुम्हारा शील और स्नेह जानते हैं।”"
            en: "Gauri tells Sita, “You will have the very bridegroom on whom your heart is set, dark and beautiful by nature. He is wise and full of compassion, and he knows your goodness and your love.”"
        words: |
          मनु | मन | heart
          जाहिं | जिनमें | on whom
          राचेउ | रम गया | is set
          मिलिहि | मिलेगा | will be yours
          सो | वही | that
          बरु | वर | bridegroom
          सहज | स्वभाव से | naturally
          सुंदर | सुंदर | beautiful
          साँवरो | साँवला | dark
          करुना | करुणा के | of compassion
          निधान | भंडार | treasury
          सुजान | सर्वज्ञ | wise
          सीलु | शील | goodness
          सनेहु | स्नेह | love
          जानत | जानते हैं | knows
          रावरो | तुम्हारा | your
      - label: chhand
        original: |
          एहि भाँति गौरि असीस सुनि, सिय सहित हियँ हरषीं अली।
          तुलसी भवानिहि पूजि पुनि पुनि, मुदित मन मंदिर चली॥
        transliteration: |
          Ehi bhanti Gauri asees suni, Siya sahit hiyan harsheen ali
          Tulsi Bhavanihi pooji puni puni, mudit man mandir chali
        translations:
          simple:
            hi: "गौरी जी का ऐसा आशीर्वाद सुनकर सीता जी और उनकी सखियाँ हृदय से हर्षित हुईं। तुलसीदास कहते हैं कि भवानी को बार-बार पूजकर सीता जी प्रसन्न मन से महल को चलीं।"
            en: "Hearing this blessing from Gauri, Sita and her friends rejoiced. Tulsidas says that she worshipped the goddess again and again, and went home with a happy heart."
        words: |
          एहि भाँति | इस प्रकार | in this way
          गौरि | गौरी जी का | Gauri’s
          असीस | आशीर्वाद | blessing
          सुनि | सुनकर | hearing
          सिय सहित | सीता जी समेत | along with Sita
          हियँ | हृदय में | at heart
          हरषीं | हर्षित हुईं | rejoiced
          अली | सखियाँ | her friends
          तुलसी | तुलसीदास | Tulsidas
          भवानिहि | भवानी को | the goddess
          पूजि | पूजकर | worshipping
          पुनि पुनि | बार-बार | again and again
          मुदित | प्रसन्न | happy
          मन | मन से | at heart
          मंदिर | महल को | to the palace
          चली | चलीं | went
      - label: soratha
        original: |
          जानि गौरि अनुकूल, सिय हिय हरषु न जाइ कहि।
          मंजुल मंगल मूल, बाम अंग फरकन लगे॥
        transliteration: |
          Jani Gauri anukool, Siya hiya harashu na jaai kahi
          Manjul mangal mool, baam ang pharkan lage
        translations:
          simple:
            hi: "गौरी जी को अनुकूल जानकर सीता जी को जो हर्ष हुआ, वह कहा नहीं जा सकता। उनके बाएँ अंग फड़कने लगे, जो सुंदर मंगल का शकुन है।"
            en: "Knowing that Gauri favoured her, Sita felt a joy beyond words. Her left side began to tremble, a sweet sign of good things to come."
        words: |
          जानि | जानकर | knowing
          गौरि | गौरी जी को | Gauri
          अनुकूल | प्रसन्न | favourable
          सिय | सीता जी के | Sita’s
          हिय | हृदय का | heart’s
          हरषु | हर्ष | joy
          न जाइ कहि | कहा नहीं जाता | cannot be told
          मंजुल | सुंदर | sweet
          मंगल | मंगल के | of good fortune
          मूल | मूल | source
          बाम | बाएँ | left
          अंग | अंग | limbs
          फरकन लगे | फड़कने लगे | began to tremble
