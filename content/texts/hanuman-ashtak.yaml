title: { hi: "संकटमोचन हनुमानाष्टक", en: "Sankatmochan Hanuman Ashtak" }
aliases: ["bal samay ravi bhaksh liyo", "sankat mochan naam tiharo", "hanumanashtak", "bajrangbali ashtak", "बाल समय रवि भक्षि लियो", "हनुमान अष्टक"]
category: stotram
deity: hanuman
language: hi
author: { hi: "गोस्वामी तुलसीदास (परंपरा के अनुसार)", en: "Goswami Tulsidas, by tradition" }
introduction:
  hi: "इन आठ छंदों में भक्त हनुमान जी को याद दिलाता है कि उन्होंने किस-किस के संकट काटे, और फिर अपना संकट हरने की विनती करता है। इसे मंगलवार और शनिवार को, प्रायः हनुमान चालीसा के बाद गाते हैं।"
  en: "In eight stanzas the devotee reminds Hanuman, the Sankatmochan (remover of troubles), of all whom he has rescued, and then asks for the same help. It is sung on Tuesdays and Saturdays, usually after the Hanuman Chalisa."
provenance:
  editions: [gitapress-hanuman-chalisa]
  match: all
  note:
    hi: "पाठ और वर्तनी गीता प्रेस के अनुसार हैं। वहाँ टेक पहले छंद के बाद संक्षेप में है; यहाँ हर छंद में पूरी दी गई है। दूसरे, चौथे और छठे छंद में कथा संकेत में कही गई है और उनके एक से अधिक अर्थ किए जाते हैं।"
    en: "The wording and spelling follow Gita Press. That edition shortens the refrain after the first stanza; here it is given in full each time. Stanzas 2, 4 and 6 only hint at their stories, and are explained in more than one way."
chapters:
  - verses:
      - label: chhand
        original: |
          बाल समय रबि भक्षि लियो तब
          तीनहुँ लोक भयो अँधियारो।
          ताहि सों त्रास भयो जग को
          यह संकट काहु सों जात न टारो।
          देवन आनि करी बिनती तब
          छाँड़ि दियो रबि कष्ट निवारो।
          को नहिं जानत है जग में कपि
          संकटमोचन नाम तिहारो॥
        transliteration: |
          Baal samay rabi bhakshi liyo tab
          Teenahun lok bhayo andhiyaro
          Taahi son traas bhayo jag ko
          Yah sankat kaahu son jaat na taaro
          Devan aani kari binati tab
          Chhaandi diyo rabi kasht nivaaro
          Ko nahin jaanat hai jag mein Kapi
          Sankatmochan naam tihaaro
        translations:
          simple:
            hi: "बचपन में आपने सूर्य को निगल लिया तो तीनों लोकों में अँधेरा छा गया। सारा जगत डर गया और यह संकट किसी से टाला न गया। देवताओं ने आकर विनती की, तब आपने सूर्य को छोड़कर सबका कष्ट दूर किया। हे कपि, जगत में कौन नहीं जानता कि आपका नाम संकटमोचन है!"
            en: "As a child you swallowed the sun, and all three worlds went dark. The world was terrified, and no one could end the trouble. When the gods came and pleaded, you let the sun go and ended their distress. Who in the world does not know, Hanuman, that your name is Remover of Troubles?"
        words: |
          बाल समय | बचपन में | in childhood
          रबि | सूर्य को | the sun
          भक्षि लियो | निगल लिया | you swallowed
          तब | तब | then
          तीनहुँ लोक | तीनों लोकों में | in all three worlds
          भयो | हो गया | there fell
          अँधियारो | अँधेरा | darkness
          ताहि सों | उससे | from that
          त्रास भयो | भय हुआ | terror came
          जग को | जगत को | to the world
          यह संकट | यह संकट | this trouble
          काहु सों | किसी से | by anyone
          जात न टारो | टाला न गया | could not be removed
          देवन | देवताओं ने | the gods
          आनि | आकर | came and
          करी बिनती | विनती की | pleaded
          तब | तब | then
          छाँड़ि दियो | छोड़ दिया | you let go
          रबि | सूर्य को | the sun
          कष्ट निवारो | कष्ट दूर किया | ended the distress
          को | कौन | who
          नहिं जानत है | नहीं जानता | does not know
          जग में | जगत में | in the world
          कपि | हे कपि | O Hanuman
          संकटमोचन | संकट से छुड़ाने वाला | Remover of Troubles
          नाम तिहारो | आपका नाम | is your name
      - label: chhand
        original: |
          बालि की त्रास कपीस बसै गिरि
          जात महाप्रभु पंथ निहारो।
          चौंकि महा मुनि साप दियो तब
          चाहिय कौन बिचार बिचारो।
          कै द्विज रूप लिवाय महाप्रभु
          सो तुम दास के सोक निवारो।
          को नहिं जानत है जग में कपि
          संकटमोचन नाम तिहारो॥
        transliteration: |
          Baali ki traas Kapees basai giri
          Jaat Mahaprabhu panth nihaaro
          Chaunki maha muni saap diyo tab
          Chaahiy kaun bichaar bichaaro
          Kai dwij roop livaay Mahaprabhu
          So tum daas ke sok nivaaro
          Ko nahin jaanat hai jag mein Kapi
          Sankatmochan naam tihaaro
        translations:
          simple:
            hi: "बालि के डर से सुग्रीव उस पर्वत पर रहते थे, जहाँ महामुनि के शाप के कारण बालि नहीं आ सकता था। मार्ग में जाते श्रीराम को देखकर वे चौंके और सोचने लगे कि क्या उपाय करें। तब आप ब्राह्मण का रूप धरकर प्रभु को लिवा लाए और उनके दास का शोक दूर किया। हे कपि, जगत में कौन नहीं जानता कि आपका नाम संकटमोचन है!"
            en: "For fear of Bali, Sugriva lived on a mountain where, by a great sage’s curse, Bali could not come. Seeing Lord Rama on the path, he took fright and wondered what to do. You took a brahmin’s form, brought the Lord to him and ended his servant’s grief. Who in the world does not know, Hanuman, that your name is Remover of Troubles?"
        words: |
          बालि की त्रास | बालि के डर से | for fear of Bali
          कपीस | सुग्रीव | Sugriva
          बसै गिरि | पर्वत पर रहते थे | lived on the mountain
          जात | जाते हुए | passing
          महाप्रभु | श्रीराम को | Lord Rama
          पंथ | मार्ग में | on the path
          निहारो | देखा | he saw
          चौंकि | चौंककर | startled
          महा मुनि | महामुनि ने | a great sage
          साप दियो | शाप दिया था | had laid a curse
          तब | तब | then
          चाहिय कौन | क्या करना चाहिए | what was needed
          बिचार बिचारो | विचार किया | he pondered
          कै | धरकर | taking
          द्विज रूप | ब्राह्मण का रूप | a brahmin’s form
          लिवाय | लिवा लाकर | bringing
          महाप्रभु | प्रभु को | the Lord
          सो तुम | सो आपने | so you
          दास के | दास के | the servant’s
          सोक निवारो | शोक दूर किए | ended the grief
          को | कौन | who
          नहिं जानत है | नहीं जानता | does not know
          जग में | जगत में | in the world
          कपि | हे कपि | O Hanuman
          संकटमोचन | संकट से छुड़ाने वाला | Remover of Troubles
          नाम तिहारो | आपका नाम | is your name
      - label: chhand
        original: |
          अंगद के सँग लेन गये सिय
          खोज कपीस यह बैन उचारो।
          जीवत ना बचिहौ हम सो जु
          बिना सुधि लाए इहाँ पगु धारो।
          हेरि थके तट सिंधु सबै तब
          लाय सिया सुधि प्रान उबारो।
          को नहिं जानत है जग में कपि
          संकटमोचन नाम तिहारो॥
        transliteration: |
          Angad ke sang len gaye Siya
          Khoj Kapees yah bain uchaaro
          Jeevat na bachihau ham so ju
          Bina sudhi laaye ihaan pagu dhaaro
          Heri thake tat sindhu sabai tab
          Laay Siya sudhi praan ubaaro
          Ko nahin jaanat hai jag mein Kapi
          Sankatmochan naam tihaaro
        translations:
          simple:
            hi: "वानर अंगद के साथ सीता जी की खोज में चले तो सुग्रीव ने कहा, ‘बिना समाचार लाए यहाँ पैर रखा तो मुझसे जीवित नहीं बचोगे।’ सब खोजते-खोजते समुद्र के तट पर थक गए, तब आपने सीता जी का समाचार लाकर सबके प्राण बचाए। हे कपि, जगत में कौन नहीं जानता कि आपका नाम संकटमोचन है!"
            en: "When the monkeys set out with Angad to find Sita, Sugriva warned, ‘Set foot here without news, and you will not escape me alive.’ They all reached the seashore worn out with searching; then you brought word of Sita and saved their lives. Who in the world does not know, Hanuman, that your name is Remover of Troubles?"
        words: |
          अंगद के सँग | अंगद के साथ | with Angad
          लेन गये | लेने गए | they went to get
          सिय खोज | सीता जी का पता | a trace of Sita
          कपीस | सुग्रीव ने | Sugriva
          यह बैन | यह वचन | these words
          उचारो | कहा | spoke
          जीवत | जीवित | alive
          ना बचिहौ | नहीं बचोगे | you will not escape
          हम सो | हमसे | from me
          जु | यदि | if
          बिना सुधि लाए | बिना समाचार लाए | without bringing news
          इहाँ | यहाँ | here
          पगु धारो | पैर रखा | you set foot
          हेरि थके | खोजकर थक गए | tired of searching
          तट सिंधु | समुद्र के तट पर | on the seashore
          सबै | सभी | all
          तब | तब | then
          लाय | लाकर | bringing
          सिया सुधि | सीता जी का समाचार | news of Sita
          प्रान उबारो | प्राण बचाए | you saved their lives
          को | कौन | who
          नहिं जानत है | नहीं जानता | does not know
          जग में | जगत में | in the world
          कपि | हे कपि | O Hanuman
          संकटमोचन | संकट से छुड़ाने वाला | Remover of Troubles
          नाम तिहारो | आपका नाम | is your name
      - label: chhand
        original: |
          रावन त्रास दई सिय को सब
          राक्षसि सों कहि सोक निवारो।
          ताहि समय हनुमान महाप्रभु
          जाय महा रजनीचर मारो।
          चाहत सीय असोक सों आगि सु
          दै प्रभु मुद्रिका सोक निवारो।
          को नहिं जानत है जग में कपि
          संकटमोचन नाम तिहारो॥
        transliteration: |
          Raavan traas dayi Siya ko sab
          Raakshasi son kahi sok nivaaro
          Taahi samay Hanuman Mahaprabhu
          Jaay maha rajaneechar maaro
          Chaahat Seeya asok son aagi su
          Dai Prabhu mudrika sok nivaaro
          Ko nahin jaanat hai jag mein Kapi
          Sankatmochan naam tihaaro
        translations:
          simple:
            hi: "रावण ने सीता जी को इतना सताया कि वे सब राक्षसियों से कहने लगीं, ‘मेरा शोक दूर करो।’ हे महाप्रभु हनुमान, उसी समय पहुँचकर आपने बड़े-बड़े राक्षस मारे। सीता जी अशोक वृक्ष से आग माँग रही थीं, तब आपने प्रभु की अँगूठी देकर उनका शोक मिटाया। हे कपि, जगत में कौन नहीं जानता कि आपका नाम संकटमोचन है!"
            en: "Ravana so tormented Sita that she begged all the demon women to end her grief. Just then, great Hanuman, you came and slew mighty demons. As Sita asked the ashoka tree for fire, you gave her the Lord’s ring and ended her sorrow. Who in the world does not know, Hanuman, that your name is Remover of Troubles?"
        words: |
          रावन | रावण ने | Ravana
          त्रास दई | सताया | tormented
          सिय को | सीता जी को | Sita
          सब राक्षसि सों | सब राक्षसियों से | to all the demon women
          कहि | कहा | she said
          सोक निवारो | शोक दूर करो | end my grief
          ताहि समय | उसी समय | just then
          हनुमान महाप्रभु | महाप्रभु हनुमान | great lord Hanuman
          जाय | जाकर | going there
          महा रजनीचर | बड़े राक्षस | mighty demons
          मारो | मारे | slew
          चाहत सीय | सीता जी माँगती थीं | Sita was asking
          असोक सों | अशोक वृक्ष से | the ashoka tree
          आगि | आग | for fire
          सु | तभी | then
          दै | देकर | giving
          प्रभु मुद्रिका | प्रभु की अँगूठी | the Lord’s ring
          सोक निवारो | शोक मिटाया | you ended her grief
          को | कौन | who
          नहिं जानत है | नहीं जानता | does not know
          जग में | जगत में | in the world
          कपि | हे कपि | O Hanuman
          संकटमोचन | संकट से छुड़ाने वाला | Remover of Troubles
          नाम तिहारो | आपका नाम | is your name
      - label: chhand
        original: |
          बान लग्यो उर लछिमन के तब
          प्रान तजे सुत रावन मारो।
          लै गृह बैद्य सुषेन समेत
          तबै गिरि द्रोन सु बीर उपारो।
          आनि सजीवन हाथ दई तब
          लछिमन के तुम प्रान उबारो।
          को नहिं जानत है जग में कपि
          संकटमोचन नाम तिहारो॥
        transliteration: |
          Baan lagyo ur Lachhiman ke tab
          Praan taje sut Raavan maaro
          Lai grih baidya Sushen samet
          Tabai giri Dron su beer upaaro
          Aani sajeevan haath dayi tab
          Lachhiman ke tum praan ubaaro
          Ko nahin jaanat hai jag mein Kapi
          Sankatmochan naam tihaaro
        translations:
          simple:
            hi: "रावण के पुत्र का मारा बाण लक्ष्मण जी की छाती में लगा और उनके प्राण छूटने लगे। हे वीर, आप सुषेण वैद्य को घर समेत उठा लाए, फिर द्रोण पर्वत उखाड़ लाए। संजीवनी लाकर हाथ में दी और लक्ष्मण जी के प्राण बचाए। हे कपि, जगत में कौन नहीं जानता कि आपका नाम संकटमोचन है!"
            en: "An arrow shot by Ravana’s son struck Lakshmana’s chest, and his life was slipping away. Brave one, you fetched the physician Sushena, house and all, then tore up Mount Drona. You put the life-giving herb in his hand and saved Lakshmana. Who in the world does not know, Hanuman, that your name is Remover of Troubles?"
        words: |
          बान लग्यो | बाण लगा | an arrow struck
          उर | छाती में | the chest
          लछिमन के | लक्ष्मण की | of Lakshmana
          तब | तब | then
          प्रान तजे | प्राण छूटने लगे | life was leaving
          सुत रावन | रावण के पुत्र ने | Ravana’s son
          मारो | मारा | shot it
          लै | लाकर | bringing
          गृह | घर | the house
          बैद्य सुषेन | वैद्य सुषेण को | the physician Sushena
          समेत | समेत | together with
          तबै | तभी | then
          गिरि द्रोन | द्रोण पर्वत | Mount Drona
          सु बीर | श्रेष्ठ वीर ने | the great hero
          उपारो | उखाड़ा | tore up
          आनि | लाकर | bringing
          सजीवन | संजीवनी | the life-giving herb
          हाथ दई | हाथ में दी | handed it over
          तब | तब | then
          लछिमन के | लक्ष्मण के | Lakshmana’s
          तुम | आपने | you
          प्रान उबारो | प्राण बचाए | saved the life
          को | कौन | who
          नहिं जानत है | नहीं जानता | does not know
          जग में | जगत में | in the world
          कपि | हे कपि | O Hanuman
          संकटमोचन | संकट से छुड़ाने वाला | Remover of Troubles
          नाम तिहारो | आपका नाम | is your name
      - label: chhand
        original: |
          रावन जुद्ध अजान कियो तब
          नाग कि फाँस सबै सिर डारो।
          श्रीरघुनाथ समेत सबै दल
          मोह भयो यह संकट भारो।
          आनि खगेस तबै हनुमान जु
          बंधन काटि सुत्रास निवारो।
          को नहिं जानत है जग में कपि
          संकटमोचन नाम तिहारो॥
        transliteration: |
          Raavan juddh ajaan kiyo tab
          Naag ki phaans sabai sir daaro
          Shri Raghunath samet sabai dal
          Moh bhayo yah sankat bhaaro
          Aani Khages tabai Hanuman ju
          Bandhan kaati sutraas nivaaro
          Ko nahin jaanat hai jag mein Kapi
          Sankatmochan naam tihaaro
        translations:
          simple:
            hi: "रावण ने छिपकर मायावी युद्ध किया और सब पर नागपाश डाल दिया। श्री रघुनाथ जी सहित सारी सेना अचेत हो गई; यह भारी संकट था। तब हे हनुमान जी, आपने गरुड़ को लाकर बंधन कटवाए और वह बड़ा भय दूर किया। हे कपि, जगत में कौन नहीं जानता कि आपका नाम संकटमोचन है!"
            en: "Ravana fought by unseen means and cast a noose of serpents over everyone. The whole army, even Lord Rama, fell senseless: a grave trouble. Then you, Hanuman, brought Garuda, king of birds, had the bonds cut and ended the terror. Who in the world does not know, Hanuman, that your name is Remover of Troubles?"
        words: |
          रावन | रावण ने | Ravana
          जुद्ध | युद्ध | battle
          अजान | छिपा हुआ, मायावी | by unseen means
          कियो | किया | waged
          तब | तब | then
          नाग कि फाँस | नागपाश | a noose of serpents
          सबै सिर | सबके सिर पर | over every head
          डारो | डाला | cast
          श्रीरघुनाथ समेत | श्रीराम सहित | along with Rama
          सबै दल | सारी सेना को | the whole army
          मोह भयो | मूर्च्छा हुई | fell senseless
          यह संकट | यह संकट | this trouble
          भारो | भारी | was grave
          आनि | लाकर | bringing
          खगेस | गरुड़ को | the king of birds
          तबै | तभी | then
          हनुमान जु | हनुमान जी ने | Hanuman
          बंधन काटि | बंधन काटकर | cutting the bonds
          सुत्रास | बड़ा भय | the great terror
          निवारो | दूर किया | ended
          को | कौन | who
          नहिं जानत है | नहीं जानता | does not know
          जग में | जगत में | in the world
          कपि | हे कपि | O Hanuman
          संकटमोचन | संकट से छुड़ाने वाला | Remover of Troubles
          नाम तिहारो | आपका नाम | is your name
      - label: chhand
        original: |
          बंधु समेत जबै अहिरावन
          लै रघुनाथ पताल सिधारो।
          देबिहिं पूजि भली बिधि सों बलि
          देउ सबै मिलि मंत्र बिचारो।
          जाय सहाय भयो तब ही
          अहिरावन सैन्य समेत सँहारो।
          को नहिं जानत है जग में कपि
          संकटमोचन नाम तिहारो॥
        transliteration: |
          Bandhu samet jabai Ahiraavan
          Lai Raghunath pataal sidhaaro
          Debihin pooji bhali bidhi son bali
          Deu sabai mili mantra bichaaro
          Jaay sahaay bhayo tab hi
          Ahiraavan sainya samet sanhaaro
          Ko nahin jaanat hai jag mein Kapi
          Sankatmochan naam tihaaro
        translations:
          simple:
            hi: "जब अहिरावण श्रीराम को भाई सहित पाताल ले गया और सबने मिलकर तय किया कि देवी की विधिवत पूजा करके इनकी बलि दी जाए, तभी आप जाकर सहायक बने और अहिरावण का सेना समेत संहार किया। हे कपि, जगत में कौन नहीं जानता कि आपका नाम संकटमोचन है!"
            en: "Ahiravana carried Rama and his brother off to the underworld, where all agreed to worship the goddess with due rites and sacrifice them. At that very moment you came to their aid and destroyed Ahiravana with his army. Who in the world does not know, Hanuman, that your name is Remover of Troubles?"
        words: |
          बंधु समेत | भाई सहित | with his brother
          जबै | जब | when
          अहिरावन | अहिरावण | Ahiravana
          लै रघुनाथ | श्रीराम को लेकर | taking Rama
          पताल | पाताल | to the underworld
          सिधारो | गया | went
          देबिहिं पूजि | देवी को पूजकर | worshipping the goddess
          भली बिधि सों | विधिवत | with due rites
          बलि देउ | बलि दी जाए | to sacrifice them
          सबै मिलि | सबने मिलकर | all together
          मंत्र बिचारो | सलाह की | made a plan
          जाय | जाकर | going there
          सहाय भयो | सहायक बने | you gave aid
          तब ही | तभी | just then
          अहिरावन | अहिरावण को | Ahiravana
          सैन्य समेत | सेना समेत | with his army
          सँहारो | मारा | you destroyed
          को | कौन | who
          नहिं जानत है | नहीं जानता | does not know
          जग में | जगत में | in the world
          कपि | हे कपि | O Hanuman
          संकटमोचन | संकट से छुड़ाने वाला | Remover of Troubles
          नाम तिहारो | आपका नाम | is your name
      - label: chhand
        original: |
          काज किये बड़ देवन के तुम
          बीर महाप्रभु देखि बिचारो।
          कौन सो संकट मोर गरीब को
          जो तुमसों नहिं जात है टारो।
          बेगि हरो हनुमान महाप्रभु
          जो कछु संकट होय हमारो।
          को नहिं जानत है जग में कपि
          संकटमोचन नाम तिहारो॥
        transliteration: |
          Kaaj kiye bad devan ke tum
          Beer Mahaprabhu dekhi bichaaro
          Kaun so sankat mor gareeb ko
          Jo tumson nahin jaat hai taaro
          Begi haro Hanuman Mahaprabhu
          Jo kachhu sankat hoy hamaaro
          Ko nahin jaanat hai jag mein Kapi
          Sankatmochan naam tihaaro
        translations:
          simple:
            hi: "हे वीर महाप्रभु, आपने देवताओं के बड़े-बड़े काम किए हैं। सोचकर देखिए, मुझ गरीब का ऐसा कौन-सा संकट है जो आपसे टाला न जाए? हे हनुमान जी, हमारा जो भी संकट हो, उसे शीघ्र हर लीजिए। हे कपि, जगत में कौन नहीं जानता कि आपका नाम संकटमोचन है!"
            en: "Brave lord, you have done great deeds for the gods. Look and consider: what trouble could a poor soul like me have that you cannot remove? Great Hanuman, quickly take away whatever trouble is ours. Who in the world does not know, Hanuman, that your name is Remover of Troubles?"
        words: |
          काज किये | काम किए | did deeds
          बड़ | बड़े | great
          देवन के | देवताओं के | for the gods
          तुम | आपने | you
          बीर महाप्रभु | हे वीर महाप्रभु | O brave lord
          देखि बिचारो | सोचकर देखिए | look and consider
          कौन सो संकट | कौन-सा संकट | what trouble
          मोर गरीब को | मुझ गरीब का | of poor me
          जो | जो | which
          तुमसों | आपसे | by you
          नहिं जात है टारो | टाला नहीं जाता | cannot be removed
          बेगि | शीघ्र | quickly
          हरो | हर लीजिए | take away
          हनुमान महाप्रभु | हे महाप्रभु हनुमान | O great Hanuman
          जो कछु | जो कुछ | whatever
          संकट होय | संकट हो | trouble there is
          हमारो | हमारा | of ours
          को | कौन | who
          नहिं जानत है | नहीं जानता | does not know
          जग में | जगत में | in the world
          कपि | हे कपि | O Hanuman
          संकटमोचन | संकट से छुड़ाने वाला | Remover of Troubles
          नाम तिहारो | आपका नाम | is your name
      - label: doha
        original: |
          लाल देह लाली लसे अरु धरि लाल लँगूर।
          बज्र देह दानव दलन जय जय जय कपि सूर॥
        transliteration: |
          Laal deh laali lase aru dhari laal langoor
          Bajra deh daanav dalan jai jai jai Kapi soor
        translations:
          simple:
            hi: "आपके लाल शरीर पर सिंदूर की लाली शोभा देती है और आपकी पूँछ भी लाल है। वज्र जैसी देह वाले, दानवों का दलन करने वाले शूरवीर कपि, आपकी जय हो, जय हो, जय हो!"
            en: "Your red body glows with vermilion, and your long tail is red too. With a body hard as a thunderbolt you crush the demons. Victory, victory, victory to you, heroic Hanuman!"
        words: |
          लाल देह | लाल शरीर पर | on the red body
          लाली | लाली | redness
          लसे | शोभा देती है | glows
          अरु | और | and
          धरि | धारण किए | bearing
          लाल लँगूर | लाल पूँछ | a red tail
          बज्र देह | वज्र जैसी देह | thunderbolt body
          दानव दलन | दानवों के नाशक | crusher of demons
          जय जय जय | जय हो, जय हो, जय हो | victory, victory, victory
          कपि सूर | शूरवीर कपि | heroic Hanuman
