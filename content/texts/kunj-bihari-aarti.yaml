title: { hi: "आरती कुंजबिहारी की", en: "Aarti Kunj Bihari Ki" }
aliases: ["aarti kunjbihari ki", "krishna aarti", "krishna ji ki aarti", "shri giridhar krishna murari ki", "janmashtami aarti", "कृष्ण जी की आरती"]
category: aarti
deity: krishna
language: hi
introduction:
  hi: "ब्रज की इस पारंपरिक आरती में वृंदावन के कुंजों में राधा जी के साथ मुरली बजाते श्री कृष्ण की झाँकी है। इसे जन्माष्टमी और गोवर्धन पूजा पर तथा लड्डू गोपाल की नित्य सेवा में गाते हैं। हर पद के बाद टेक दोहराई जाती है।"
  en: "This traditional aarti (lamp song) pictures Krishna playing his flute with Radha in the groves of Vrindavan. It is sung at Janmashtami and Govardhan Pooja, and in the daily care of Laddu Gopal, the infant Krishna. The refrain returns after each stanza."
provenance:
  editions: [gitapress-aarti-sangrah]
  match: all
chapters:
  - verses:
      - label: refrain
        original: |
          आरती कुंजबिहारी की।
          श्री गिरिधर कृष्ण मुरारी की॥
        transliteration: |
          Aarti Kunjbihari ki
          Shri Giridhar Krishna Murari ki
        translations:
          simple:
            hi: "यह आरती कुंजों में विहार करने वाले, गोवर्धन उठाने वाले, मुर दैत्य के शत्रु श्री कृष्ण की है।"
            en: "This is the aarti of Krishna, who roams the groves, who lifted the mountain and who defeated the demon Mura."
        words: |
          आरती | आरती | aarti
          कुंजबिहारी की | कुंजों में विहरने वाले की | of him who roams the groves
          श्री गिरिधर | पर्वत उठाने वाले | lifter of the mountain
          कृष्ण | कृष्ण | Krishna
          मुरारी की | मुर के शत्रु की | of Mura’s foe
      - original: |
          गले में बैजंती माला, बजावै मुरली मधुर बाला।
          श्रवण में कुंडल झलकाला, नंद के आनंद नंदलाला।
          गगन सम अंग कांति काली, राधिका चमक रही आली।
          लतन में ठाढ़े बनमाली।
          भ्रमर सी अलक, कस्तूरी तिलक, चंद्र सी झलक।
          ललित छवि श्यामा प्यारी की॥
        transliteration: |
          Gale mein baijanti mala, bajavai murli madhur bala
          Shravan mein kundal jhalkala, Nand ke anand Nandlala
          Gagan sam ang kanti kali, Radhika chamak rahi aali
          Latan mein thadhe Banmali
          Bhramar si alak, kasturi tilak, chandra si jhalak
          Lalit chhavi Shyama pyari ki
        translations:
          simple:
            hi: "गले में वैजयंती माला पहने बाल कृष्ण मधुर मुरली बजाते हैं। नंद बाबा के आनंद, उन नंदलाल के कानों में कुंडल झलकते हैं। उनके अंगों की कांति आकाश-सी साँवली है और हे सखी, पास में राधा जी दमक रही हैं। वनमाली लताओं के बीच खड़े हैं; भौंरे-सी लटें, कस्तूरी का तिलक और चाँद-सी झलक है। प्यारी श्यामा के साथ यह छवि बड़ी मनोहर है।"
            en: "With a garland of wild flowers at his neck, the boy plays his sweet flute. Earrings flash in the ears of Nanda’s darling and delight. His body glows dark as the sky, and beside him, my friend, Radha is shining. He stands among the vines with curls as black as bees, a mark of musk and the gleam of the moon. How lovely he looks with his beloved Radha."
        words: |
          गले में | गले में | at the neck
          बैजंती | वैजयंती | of wild flowers
          माला | माला | garland
          बजावै | बजाते हैं | plays
          मुरली | बाँसुरी | flute
          मधुर | मीठी | sweet
          बाला | बालक | the boy
          श्रवण में | कानों में | in the ears
          कुंडल | कुंडल | earrings
          झलकाला | झलकते हैं | flash
          नंद के | नंद बाबा के | Nanda’s
          आनंद | आनंद | delight
          नंदलाला | नंद के लाल | Nanda’s darling
          गगन सम | आकाश जैसी | like the sky
          अंग | अंगों की | the body’s
          कांति | आभा | glow
          काली | साँवली | dark
          राधिका | राधा जी | Radha
          चमक रही | दमक रही हैं | is shining
          आली | हे सखी | O friend
          लतन में | लताओं में | among the vines
          ठाढ़े | खड़े हैं | stands
          बनमाली | वनमाला पहने कृष्ण | forest-garlanded Krishna
          भ्रमर सी | भौंरे जैसी | like black bees
          अलक | लटें | curls
          कस्तूरी | कस्तूरी का | of musk
          तिलक | तिलक | brow mark
          चंद्र सी | चाँद जैसी | moon-like
          झलक | झलक | gleam
          ललित | मनोहर | lovely
          छवि | छवि | sight
          श्यामा प्यारी की | प्यारी राधा की | of beloved Radha
      - original: |
          कनकमय मोर मुकुट बिलसै, देवता दरसन को तरसैं।
          गगन सों सुमन रासि बरसै।
          बजे मुरचंग, मधुर मिरदंग, ग्वालिनी संग।
          अतुल रति गोप कुमारी की॥
        transliteration: |
          Kanakmay mor mukut bilsai, devta darsan ko tarsain
          Gagan son suman rasi barsai
          Baje murchang, madhur mirdang, gwalini sang
          Atul rati gop kumari ki
        translations:
          simple:
            hi: "सोने का मोर-मुकुट शोभा दे रहा है और देवता दर्शन को तरसते हैं। आकाश से ढेरों फूल बरसते हैं। ग्वालिनों के संग मुरचंग और मधुर मृदंग बजते हैं। गोपकुमारी का प्रेम अतुलनीय है।"
            en: "His golden peacock crown gleams, and the gods long for a sight of him. Heaps of flowers rain from the sky. The mouth harp and the sweet drum play among the milkmaids, and the cowherd girl’s love is beyond compare."
        words: |
          कनकमय | सोने का | golden
          मोर मुकुट | मोरपंख का मुकुट | peacock crown
          बिलसै | शोभा देता है | gleams
          देवता | देवता | gods
          दरसन को | दर्शन को | for a sight
          तरसैं | तरसते हैं | long
          गगन सों | आकाश से | from the sky
          सुमन | फूलों की | of flowers
          रासि | राशि | heaps
          बरसै | बरसती है | rain
          बजे | बजते हैं | play
          मुरचंग | मुँह का एक बाजा | mouth harp
          मधुर | मधुर | sweet
          मिरदंग | मृदंग | drum
          ग्वालिनी | ग्वालिनों के | milkmaids
          संग | साथ | with
          अतुल | अतुलनीय | beyond compare
          रति | प्रेम | love
          गोप कुमारी की | गोपकन्या का | of the cowherd girl
      - original: |
          जहाँ ते प्रकट भई गंगा, सकल मल हारिणि श्री गंगा।
          स्मरन ते होत मोह भंगा।
          बसी शिव सीस, जटा के बीच, हरै अघ कीच।
          चरन छवि श्री बनवारी की॥
        transliteration: |
          Jahan te prakat bhayi Ganga, sakal mal harini Shri Ganga
          Smaran te hot moh bhanga
          Basi Shiv sees, jata ke beech, harai agh keech
          Charan chhavi Shri Banwari ki
        translations:
          simple:
            hi: "यह श्री बनवारी के उन चरणों की छवि है, जिनसे सारा मैल हरने वाली गंगा प्रकट हुईं। उनके स्मरण से मोह टूटता है; वे शिव जी के सिर पर जटाओं के बीच बसी हैं और पाप का कीचड़ धो देती हैं।"
            en: "Behold the beauty of Krishna’s feet, from which the Ganga sprang, the holy river that removes every stain. Remembering her breaks delusion; she lives on Shiva’s head among his matted locks and washes away the mud of sin."
        words: |
          जहाँ ते | जहाँ से | from where
          प्रकट भई | प्रकट हुईं | sprang
          गंगा | गंगा | the Ganga
          सकल | सारा | every
          मल | मैल | stain
          हारिणि | हरने वाली | remover of
          श्री गंगा | गंगा जी | holy Ganga
          स्मरन ते | स्मरण से | by remembering
          होत | होता है | is
          मोह | मोह | delusion
          भंगा | भंग | broken
          बसी | बसी हैं | lives
          शिव | शिव जी के | Shiva’s
          सीस | सिर पर | on the head
          जटा के बीच | जटाओं में | among matted locks
          हरै | हरती हैं | removes
          अघ | पाप का | of sin
          कीच | कीचड़ | mud
          चरन | चरणों की | of the feet
          छवि | शोभा | beauty
          श्री बनवारी की | श्री कृष्ण की | of Krishna of the woods
      - original: |
          चमकती उज्ज्वल तट रेनू, बज रही वृंदावन बेनू।
          चहूँ दिसि गोपि ग्वाल धेनू।
          हँसत मृदु मंद, चाँदनी चंद, कटत भव फंद।
          टेर सुन दीन दुखारी की॥
        transliteration: |
          Chamakti ujjwal tat renu, baj rahi Vrindavan benu
          Chahun disi gopi gwal dhenu
          Hansat mridu mand, chandni chand, katat bhav phand
          Ter sun deen dukhari ki
        translations:
          simple:
            hi: "यमुना-तट की उजली रेत चमक रही है और वृंदावन में बाँसुरी बज रही है। चारों ओर गोपियाँ, ग्वाले और गायें हैं। चंद्रमा की चाँदनी-सी उनकी कोमल, मंद हँसी से संसार के फंदे कट जाते हैं। हे प्रभु, इस दीन-दुखी की पुकार सुनिए।"
            en: "The bright sand sparkles on the riverbank, and the flute is playing in Vrindavan. All around are milkmaids, cowherds and cows. His soft, gentle smile is like moonlight, and it cuts the snares of worldly life. Lord, hear the cry of this poor, sorrowing one."
        words: |
          चमकती | चमकती है | sparkles
          उज्ज्वल | उजली | bright
          तट | किनारे की | the bank’s
          रेनू | रेत | sand
          बज रही | बज रही है | is playing
          वृंदावन | वृंदावन में | in Vrindavan
          बेनू | बाँसुरी | flute
          चहूँ दिसि | चारों ओर | all around
          गोपि | गोपियाँ | milkmaids
          ग्वाल | ग्वाले | cowherds
          धेनू | गायें | cows
          हँसत | हँसते हैं | he smiles
          मृदु | कोमल | softly
          मंद | धीमे | gently
          चाँदनी | चाँदनी | light
          चंद | चंद्रमा की | of the moon
          कटत | कटते हैं | are cut
          भव | संसार के | worldly
          फंद | फंदे | snares
          टेर | पुकार | cry
          सुन | सुनिए | hear
          दीन | दीन | poor
          दुखारी की | दुखी की | of the sorrowing one
