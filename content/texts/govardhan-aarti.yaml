title: { hi: "श्री गोवर्धन महाराज की आरती", en: "Govardhan Aarti" }
aliases: ["shri govardhan maharaj", "tere mathe mukut viraj rahyo", "giriraj aarti", "goverdhan aarti", "गिरिराज जी की आरती"]
category: aarti
deity: krishna
language: hi
introduction:
  hi: "ब्रज का यह लोकगीत गोवर्धन पूजा में आरती के रूप में और गिरिराज जी की परिक्रमा में गाया जाता है। हर पद के बाद ‘तेरे माथे मुकुट विराज रह्यो’ दोहराते हैं।"
  en: "This folk song of Braj is sung as the aarti (lamp song) of Govardhan Pooja, and by pilgrims walking around the hill. The line about his crown is repeated after each stanza."
provenance:
  editions: [gitapress-aarti-sangrah]
  match: none
  note:
    hi: "यह लोकगीत इस संस्करण में नहीं मिला और प्रचलित गायन के अनुसार लिखा गया है। इसके रचयिता और समय ज्ञात नहीं हैं; शब्द और पदों का क्रम गाने वालों के साथ बदलते हैं।"
    en: "This folk song was not found in the edition, and is given as commonly sung. Its author and date are unknown, and its words and the order of its stanzas vary between singers."
chapters:
  - verses:
      - label: refrain
        original: |
          श्री गोवर्धन महाराज, ओ महाराज।
          तेरे माथे मुकुट विराज रह्यो॥
        transliteration: |
          Shri Govardhan Maharaj, o Maharaj
          Tere mathe mukut viraj rahyo
        translations:
          simple:
            hi: "हे श्री गोवर्धन महाराज, आपके माथे पर मुकुट शोभा दे रहा है।"
            en: "Shri Govardhan, great king, how the crown shines upon your brow!"
        words: |
          श्री गोवर्धन | श्री गोवर्धन | Shri Govardhan
          महाराज | महाराज | great king
          ओ महाराज | हे महाराज | O great king
          तेरे | आपके | your
          माथे | माथे पर | on the brow
          मुकुट | मुकुट | crown
          विराज रह्यो | शोभा दे रहा है | is shining
      - original: |
          तोपे पान चढ़े, तोपे फूल चढ़े।
          तोपे चढ़े दूध की धार॥
        transliteration: |
          Tope paan chadhe, tope phool chadhe
          Tope chadhe doodh ki dhaar
        translations:
          simple:
            hi: "आप पर पान चढ़ते हैं, फूल चढ़ते हैं और दूध की धार चढ़ती है।"
            en: "Betel leaves and flowers are laid upon you, and milk is poured over you in a stream."
        words: |
          तोपे | आप पर | upon you
          पान | पान | betel leaves
          चढ़े | चढ़ते हैं | are offered
          तोपे | आप पर | upon you
          फूल | फूल | flowers
          चढ़े | चढ़ते हैं | are offered
          तोपे | आप पर | upon you
          चढ़े | चढ़ती है | is offered
          दूध की | दूध की | of milk
          धार | धारा | a stream
      - original: |
          तेरी सात कोस की परिकम्मा।
          और चकलेश्वर विश्राम॥
        transliteration: |
          Teri saat kos ki parikamma
          Aur Chakaleshwar vishram
        translations:
          simple:
            hi: "आपकी परिक्रमा सात कोस की है, और उसमें चकलेश्वर महादेव पर विश्राम होता है।"
            en: "The path around you is seven kos, about twenty-one kilometres, and pilgrims rest at Shiva’s shrine of Chakaleshwar."
        words: |
          तेरी | आपकी | your
          सात | सात | seven
          कोस की | कोस की | kos long
          परिकम्मा | परिक्रमा | circuit
          और | और | and
          चकलेश्वर | चकलेश्वर महादेव पर | at Chakaleshwar
          विश्राम | विश्राम | a rest
      - original: |
          तेरे गले में कंठा साज रह्यो।
          ठोड़ी पे हीरा लाल॥
        transliteration: |
          Tere gale mein kantha saaj rahyo
          Thodi pe heera laal
        translations:
          simple:
            hi: "आपके गले में कंठा सज रहा है और ठोड़ी पर लाल हीरा दमक रहा है।"
            en: "A necklace graces your throat, and a red gem gleams on your chin."
        words: |
          तेरे | आपके | your
          गले में | गले में | at the throat
          कंठा | बड़े मनकों का हार | necklace
          साज रह्यो | सज रहा है | looks fine
          ठोड़ी पे | ठोड़ी पर | on the chin
          हीरा | हीरा | a gem
          लाल | लाल | red
      - original: |
          तेरे कानन कुंडल चमक रहे।
          तेरी झाँकी बनी विशाल॥
        transliteration: |
          Tere kanan kundal chamak rahe
          Teri jhanki bani vishal
        translations:
          simple:
            hi: "आपके कानों में कुंडल चमक रहे हैं, और आपकी झाँकी बड़ी भव्य सजी है।"
            en: "Rings glitter in your ears, and you are a splendid sight to behold."
        words: |
          तेरे | आपके | your
          कानन | कानों में | in the ears
          कुंडल | कुंडल | earrings
          चमक रहे | चमक रहे हैं | are glittering
          तेरी | आपकी | your
          झाँकी | सजी हुई छवि | adorned form
          बनी | बनी है | is made
          विशाल | भव्य | splendid
      - original: |
          गिरिराज धरण प्रभु तेरी शरण।
          करो भक्त का बेड़ा पार॥
        transliteration: |
          Giriraj dharan Prabhu teri sharan
          Karo bhakt ka beda paar
        translations:
          simple:
            hi: "हे गिरिराज को उठाने वाले प्रभु, हम आपकी शरण में हैं। अपने भक्त की नैया पार लगाइए।"
            en: "Lord who held up the king of hills, we shelter with you. Bring your devotee’s boat safely to the other shore."
        words: |
          गिरिराज | पर्वतों के राजा को | the king of hills
          धरण | उठाने वाले | bearer of
          प्रभु | हे प्रभु | O Lord
          तेरी | आपकी | your
          शरण | शरण | shelter
          करो | कीजिए | bring
          भक्त का | भक्त का | the devotee’s
          बेड़ा | नाव | boat
          पार | पार | across
