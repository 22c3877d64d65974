title: { hi: "श्री अंबे जी की आरती", en: "Ambe Aarti" }
aliases: ["jai ambe gauri", "om jai ambe gauri", "durga aarti", "durga ji ki aarti", "mata ki aarti", "navratri aarti", "जय अम्बे गौरी", "दुर्गा जी की आरती"]
category: aarti
deity: durga
language: hi
author: { hi: "स्वामी शिवानंद", en: "Swami Shivanand" }
introduction:
  hi: "माँ दुर्गा की इस आरती में उनके शृंगार और असुरों पर उनकी विजय का वर्णन है। अंतिम पद में कवि का नाम शिवानंद स्वामी आता है। इसे नवरात्रि में सुबह-शाम, कन्या पूजन में और देवी की हर पूजा के अंत में गाते हैं।"
  en: "This aarti (lamp song) of Mother Durga describes her adornments and her victories over the demons. The last stanza names the poet as Shivanand Swami. It is sung morning and evening during Navratri, and at the end of any pooja of the Goddess."
provenance:
  editions: [gitapress-aarti-sangrah, gitapress-durga-saptashati, gitapress-nitya-karma-puja-prakash, sanskritdocuments-chalisa]
  match: all
chapters:
  - verses:
      - label: refrain
        original: |
          जय अंबे गौरी, मैया जय श्यामा गौरी।
          तुमको निशिदिन ध्यावत, हरि ब्रह्मा शिव री॥
        transliteration: |
          Jai Ambe Gauri, maiya jai Shyama Gauri
          Tumko nishidin dhyavat, Hari Brahma Shiv ri
        translations:
          simple:
            hi: "हे माँ अंबे गौरी, हे श्यामा गौरी, आपकी जय हो। विष्णु, ब्रह्मा और शिव रात-दिन आपका ध्यान करते हैं।"
            en: "Victory to you, Mother Amba, who are both the fair goddess and the dark. Vishnu, Brahma and Shiva meditate on you night and day."
        words: |
          जय | जय हो | victory to
          अंबे | हे माँ | O Mother
          गौरी | गौर वर्ण वाली | the fair one
          मैया | हे मैया | dear mother
          जय | जय हो | victory to
          श्यामा | साँवली | the dark one
          गौरी | गौरी | Gauri
          तुमको | आपको | on you
          निशिदिन | रात-दिन | night and day
          ध्यावत | ध्याते हैं | meditate
          हरि | विष्णु | Vishnu
          ब्रह्मा | ब्रह्मा | Brahma
          शिव | शिव | Shiva
          री | हे माँ | O Mother
      - original: |
          माँग सिंदूर विराजत, टीको मृगमद को।
          उज्ज्वल से दोउ नैना, चंद्रवदन नीको॥
        transliteration: |
          Maang sindoor virajat, teeko mrigmad ko
          Ujjwal se dou naina, chandravadan neeko
        translations:
          simple:
            hi: "आपकी माँग में सिंदूर और माथे पर कस्तूरी का टीका सजा है। दोनों नेत्र उज्ज्वल हैं और मुख चंद्रमा-सा सुंदर है।"
            en: "Vermilion glows in the parting of your hair, and a mark of musk is on your brow. Your two eyes are bright and your face is as lovely as the moon."
        words: |
          माँग | माँग में | in the hair parting
          सिंदूर | सिंदूर | vermilion
          विराजत | सजा है | glows
          टीको | टीका | brow mark
          मृगमद को | कस्तूरी का | of musk
          उज्ज्वल से | चमकते हुए | bright
          दोउ | दोनों | both
          नैना | नेत्र | eyes
          चंद्रवदन | चाँद-सा मुख | moon-like face
          नीको | सुंदर | lovely
      - original: |
          कनक समान कलेवर, रक्तांबर राजै।
          रक्तपुष्प गल माला, कंठन पर साजै॥
        transliteration: |
          Kanak saman kalevar, raktambar rajai
          Raktapushp gal mala, kanthan par sajai
        translations:
          simple:
            hi: "सोने जैसे आपके शरीर पर लाल वस्त्र शोभा देता है। गले में लाल फूलों की माला सजती है।"
            en: "Your body is like gold, splendid in red robes. A garland of red flowers adorns your neck."
        words: |
          कनक | सोने के | gold
          समान | समान | like
          कलेवर | शरीर | body
          रक्तांबर | लाल वस्त्र | red robe
          राजै | शोभा देता है | is splendid
          रक्तपुष्प | लाल फूलों की | of red flowers
          गल माला | गले की माला | garland
          कंठन पर | कंठ पर | on the neck
          साजै | सजती है | adorns
      - original: |
          केहरि वाहन राजत, खड्ग खप्पर धारी।
          सुर नर मुनि जन सेवत, तिनके दुखहारी॥
        transliteration: |
          Kehari vahan rajat, khadg khappar dhari
          Sur nar muni jan sevat, tinke dukhhari
        translations:
          simple:
            hi: "आप तलवार और खप्पर लिए सिंह पर विराजती हैं। देवता, मनुष्य और मुनि आपकी सेवा करते हैं और आप उनके दुख हरती हैं।"
            en: "You ride a lion, holding a sword and a skull bowl. Gods, people and sages serve you, and you take away their sorrows."
        words: |
          केहरि | सिंह | lion
          वाहन | सवारी पर | on the mount
          राजत | विराजती हैं | you shine
          खड्ग | तलवार | sword
          खप्पर | कपाल-पात्र | skull bowl
          धारी | धारण किए | holding
          सुर | देवता | gods
          नर | मनुष्य | people
          मुनि जन | मुनिगण | sages
          सेवत | सेवा करते हैं | serve
          तिनके | उनके | their
          दुखहारी | दुख हरने वाली | remover of sorrow
      - original: |
          कानन कुंडल शोभित, नासाग्रे मोती।
          कोटिक चंद्र दिवाकर, सम राजत ज्योती॥
        transliteration: |
          Kanan kundal shobhit, nasagre moti
          Kotik chandra divakar, sam rajat jyoti
        translations:
          simple:
            hi: "आपके कानों में कुंडल और नाक में मोती शोभित है। आपकी ज्योति करोड़ों चंद्रमा और सूर्य के समान है।"
            en: "Rings adorn your ears and a pearl the tip of your nose. Your light shines like millions of moons and suns."
        words: |
          कानन | कानों में | in the ears
          कुंडल | कुंडल | earrings
          शोभित | सजे हैं | adorn
          नासाग्रे | नाक की नोक पर | at the nose’s tip
          मोती | मोती | pearl
          कोटिक | करोड़ों | millions of
          चंद्र | चंद्रमा | moons
          दिवाकर | सूर्य | suns
          सम | समान | like
          राजत | चमकती है | shines
          ज्योती | ज्योति | light
      - original: |
          शुंभ निशुंभ विदारे, महिषासुर घाती।
          धूम्र विलोचन नैना, निशिदिन मदमाती॥
        transliteration: |
          Shumbh Nishumbh vidare, Mahishasur ghati
          Dhoomra vilochan naina, nishidin madmati
        translations:
          simple:
            hi: "आपने शुंभ और निशुंभ को चीर डाला तथा महिषासुर और धूम्रलोचन का वध किया। आपके नेत्र रात-दिन दिव्य मद से भरे रहते हैं।"
            en: "You tore apart the demons Shumbha and Nishumbha, and slew Mahishasura and Dhumralochana. Night and day your eyes brim with divine rapture."
        words: |
          शुंभ | शुंभ | Shumbha
          निशुंभ | निशुंभ | Nishumbha
          विदारे | चीर डाले | tore apart
          महिषासुर | महिषासुर को | the buffalo demon
          घाती | मारने वाली | slayer of
          धूम्र विलोचन | धूम्रलोचन असुर | the smoky-eyed demon
          नैना | नेत्र | eyes
          निशिदिन | रात-दिन | night and day
          मदमाती | मद से भरी | enraptured
      - original: |
          चंड मुंड संहारे, शोणित बीज हरे।
          मधु कैटभ दोउ मारे, सुर भयहीन करे॥
        transliteration: |
          Chand Mund sanhare, Shonit beej hare
          Madhu Kaitabh dou mare, sur bhayheen kare
        translations:
          simple:
            hi: "आपने चंड-मुंड का संहार किया और रक्तबीज के प्राण हरे। मधु और कैटभ दोनों को मारकर देवताओं को निर्भय किया।"
            en: "You destroyed Chanda and Munda and did away with Raktabija. You slew both Madhu and Kaitabha and freed the gods from fear."
        words: |
          चंड | चंड | Chanda
          मुंड | मुंड | Munda
          संहारे | नष्ट किए | destroyed
          शोणित बीज | रक्तबीज | Raktabija
          हरे | मिटाया | did away with
          मधु | मधु | Madhu
          कैटभ | कैटभ | Kaitabha
          दोउ | दोनों | both
          मारे | मारे | slew
          सुर | देवताओं को | the gods
          भयहीन | निर्भय | fearless
          करे | किया | made
      - original: |
          ब्रह्माणी रुद्राणी, तुम कमला रानी।
          आगम निगम बखानी, तुम शिव पटरानी॥
        transliteration: |
          Brahmani Rudrani, tum Kamla rani
          Aagam nigam bakhani, tum Shiv patrani
        translations:
          simple:
            hi: "आप ही ब्रह्माणी, रुद्राणी और लक्ष्मी रानी हैं। शास्त्र और वेद आपका बखान करते हैं; आप शिव जी की पटरानी हैं।"
            en: "You are the power of Brahma, the power of Rudra and Queen Lakshmi. The scriptures and the Vedas tell of you, Shiva’s own queen."
        words: |
          ब्रह्माणी | ब्रह्मा की शक्ति | Brahma’s power
          रुद्राणी | रुद्र की शक्ति | Rudra’s power
          तुम | आप | you
          कमला | लक्ष्मी | Lakshmi
          रानी | रानी | queen
          आगम | शास्त्र | scriptures
          निगम | वेद | Vedas
          बखानी | बखान करते हैं | tell of
          तुम | आप | you
          शिव | शिव जी की | Shiva’s
          पटरानी | पटरानी | chief queen
      - original: |
          चौंसठ योगिनि गावत, नृत्य करत भैरूँ।
          बाजत ताल मृदंगा, अरु बाजत डमरू॥
        transliteration: |
          Chaunsath yogini gavat, nritya karat Bhairun
          Bajat taal mridanga, aru bajat damru
        translations:
          simple:
            hi: "चौंसठ योगिनियाँ आपके गीत गाती हैं और भैरव नाचते हैं। मंजीरे, मृदंग और डमरू बजते हैं।"
            en: "The sixty-four yoginis, your attendants, sing while Bhairava dances. Cymbals and drums sound, and so does Shiva’s little hand drum."
        words: |
          चौंसठ | चौंसठ | sixty-four
          योगिनि | योगिनियाँ | attendant goddesses
          गावत | गाती हैं | sing
          नृत्य करत | नाचते हैं | dances
          भैरूँ | भैरव | Bhairava
          बाजत | बजते हैं | sound
          ताल | मंजीरे | cymbals
          मृदंगा | मृदंग | barrel drum
          अरु | और | and
          बाजत | बजता है | sounds
          डमरू | डमरू | hand drum
      - original: |
          तुम ही जग की माता, तुम ही हो भरता।
          भक्तन की दुख हरता, सुख संपति करता॥
        transliteration: |
          Tum hi jag ki mata, tum hi ho bharta
          Bhaktan ki dukh harta, sukh sampati karta
        translations:
          simple:
            hi: "आप ही जगत की माता हैं और आप ही उसका भरण-पोषण करती हैं। आप भक्तों के दुख हरती और सुख-संपत्ति देती हैं।"
            en: "You alone are the world’s mother, and you alone sustain it. You remove your devotees’ sorrow and bring them happiness and plenty."
        words: |
          तुम ही | आप ही | you alone
          जग की | जगत की | the world’s
          माता | माँ | mother
          तुम ही हो | आप ही हैं | you alone are
          भरता | पालने वाली | sustainer
          भक्तन की | भक्तों की | devotees’
          दुख हरता | दुख हरने वाली | remover of sorrow
          सुख | सुख | happiness
          संपति | संपत्ति | plenty
          करता | देने वाली | bringer
      - original: |
          भुजा चार अति शोभित, वर मुद्रा धारी।
          मनवांछित फल पावत, सेवत नर नारी॥
        transliteration: |
          Bhuja char ati shobhit, var mudra dhari
          Manvanchhit phal pavat, sevat nar nari
        translations:
          simple:
            hi: "आपकी चार भुजाएँ बहुत सुंदर हैं और हाथ वर देने की मुद्रा में है। आपकी सेवा करने वाले नर-नारी मनचाहा फल पाते हैं।"
            en: "Your four arms are most beautiful, with a hand held out to grant boons. The men and women who serve you gain their hearts’ desire."
        words: |
          भुजा | भुजाएँ | arms
          चार | चार | four
          अति | बहुत | most
          शोभित | सुंदर | beautiful
          वर मुद्रा | वर देने की मुद्रा | boon-giving gesture
          धारी | धारण किए | holding
          मनवांछित | मनचाहा | heart’s desired
          फल | फल | reward
          पावत | पाते हैं | gain
          सेवत | सेवा करते हुए | serving
          नर | पुरुष | men
          नारी | स्त्रियाँ | women
      - original: |
          कंचन थाल विराजत, अगर कपूर बाती।
          श्री मालकेतु में राजत, कोटि रतन ज्योती॥
        transliteration: |
          Kanchan thaal virajat, agar kapoor bati
          Shri Malketu mein rajat, koti ratan jyoti
        translations:
          simple:
            hi: "सोने के थाल में अगर और कपूर की बाती सजी है। श्री मालकेतु धाम में आपकी ज्योति करोड़ों रत्नों-सी जगमगाती है।"
            en: "On a golden plate burns a wick of fragrant agarwood and camphor. At holy Malketu your light shines like millions of jewels."
        words: |
          कंचन | सोने का | golden
          थाल | थाल | plate
          विराजत | सजा है | gleams
          अगर | सुगंधित अगर | agarwood
          कपूर | कपूर | camphor
          बाती | बत्ती | wick
          श्री मालकेतु में | मालकेतु धाम में | at holy Malketu
          राजत | जगमगाती है | shines
          कोटि | करोड़ों | millions of
          रतन | रत्नों की | jewels
          ज्योती | ज्योति | light
      - original: |
          श्री अंबे जी की आरती, जो कोई नर गावै।
          कहत शिवानंद स्वामी, सुख संपति पावै॥
        transliteration: |
          Shri Ambe ji ki aarti, jo koi nar gavai
          Kahat Shivanand swami, sukh sampati pavai
        translations:
          simple:
            hi: "शिवानंद स्वामी कहते हैं कि जो कोई माँ अंबे की यह आरती गाता है, वह सुख और संपत्ति पाता है।"
            en: "Whoever sings this aarti of Mother Amba, says Shivanand Swami, finds happiness and plenty."
        words: |
          श्री अंबे जी की | माँ अंबे की | Mother Amba’s
          आरती | आरती | aarti
          जो कोई | जो भी | whichever
          नर | मनुष्य | person
          गावै | गाता है | sings
          कहत | कहते हैं | says
          शिवानंद स्वामी | कवि शिवानंद | Shivanand, the poet
          सुख | सुख | happiness
          संपति | संपत्ति | plenty
          पावै | पाता है | finds
