title: { hi: "आरती युगलकिशोर की", en: "Jugal Kishor Aarti" }
aliases: ["aarti yugal kishor ki kije", "aarti jugal kishore ki", "radha krishna aarti", "budhwar aarti", "आरती जुगलकिशोर की कीजै", "राधा कृष्ण आरती"]
category: aarti
deity: krishna
language: hi
author: { hi: "परमानंद", en: "Parmanand" }
introduction:
  hi: "ब्रजभाषा की यह आरती राधा और कृष्ण की किशोर जोड़ी की है। अंतिम पद में कवि का नाम परमानंद आता है। इसे राधा-कृष्ण की संध्या आरती में, जन्माष्टमी और राधाष्टमी पर तथा बुधवार के व्रत में गाते हैं।"
  en: "This aarti (lamp song) in the Braj language is for Jugal Kishor, the youthful couple Radha and Krishna. The last stanza names the poet as Parmanand. It is sung at their evening worship, at Janmashtami and Radhashtami, and on Wednesdays."
provenance:
  editions: [gitapress-aarti-sangrah]
  match: some
  note:
    hi: "यहाँ घरों में गाया जाने वाला पाठ है। ‘फूलन सेज’ और ‘कंचन थार’ वाले पद मिलाए गए संस्करण में नहीं हैं। ‘ओढ़े नील पीत’ की दूसरी पंक्ति वहाँ अलग है, ‘मोर मुकुट’ वाला पद उससे पहले आता है, और कुछ अन्य शब्दों में भी अंतर है।"
    en: "This is the wording sung in homes. The stanzas ‘Phoolan sej’ and ‘Kanchan thar’ are not in the edition compared. It has a different second line in ‘Odhe neel peet’, puts ‘Mor mukut’ before that stanza, and differs in a few other words."
chapters:
  - verses:
      - label: refrain
        original: |
          आरती जुगलकिशोर की कीजै।
          तन मन धन न्योछावर कीजै॥
        transliteration: |
          Aarti Jugalkishor ki keejai
          Tan man dhan nyochhavar keejai
        translations:
          simple:
            hi: "राधा-कृष्ण की किशोर जोड़ी की आरती कीजिए और उन पर तन, मन और धन न्योछावर कीजिए।"
            en: "Offer the aarti to the youthful couple, Radha and Krishna, and give them your body, mind and wealth."
        words: |
          आरती | आरती | aarti
          जुगलकिशोर की | किशोर जोड़ी की | of the youthful couple
          कीजै | कीजिए | offer
          तन | शरीर | body
          मन | मन | mind
          धन | धन | wealth
          न्योछावर कीजै | अर्पित कीजिए | give up to them
      - original: |
          गौर श्याम मुख निरखन लीजै।
          हरि का रूप नयन भरि पीजै॥
        transliteration: |
          Gaur shyam mukh nirkhan leejai
          Hari ka roop nayan bhari peejai
        translations:
          simple:
            hi: "गोरी राधा और साँवले श्याम के मुख निहार लीजिए। हरि का रूप आँखें भरकर पी लीजिए।"
            en: "Gaze on their faces, one fair and one dark. Drink in Hari’s beauty until your eyes are full."
        words: |
          गौर | गोरा | fair
          श्याम | साँवला | dark
          मुख | मुख | faces
          निरखन लीजै | निहार लीजिए | gaze on
          हरि का | श्री कृष्ण का | Hari’s
          रूप | रूप | beauty
          नयन भरि | आँखें भरकर | filling the eyes
          पीजै | पीजिए | drink in
      - original: |
          रवि शशि कोटि बदन की शोभा।
          ताहि निरखि मेरो मन लोभा॥
        transliteration: |
          Ravi shashi koti badan ki shobha
          Tahi nirakhi mero man lobha
        translations:
          simple:
            hi: "उनके मुख की शोभा करोड़ों सूर्य और चंद्रमा जैसी है। उसे देखकर मेरा मन लुभा गया है।"
            en: "Their faces have the splendour of millions of suns and moons. The sight has captured my heart."
        words: |
          रवि | सूर्य | suns
          शशि | चंद्रमा | moons
          कोटि | करोड़ों | millions
          बदन की | मुख की | of the face
          शोभा | शोभा | splendour
          ताहि | उसे | that
          निरखि | देखकर | seeing
          मेरो | मेरा | my
          मन | मन | heart
          लोभा | लुभा गया | is captured
      - original: |
          ओढ़े नील पीत पट सारी।
          कुंजबिहारी गिरिवरधारी॥
        transliteration: |
          Odhe neel peet pat sari
          Kunjbihari Girivardhari
        translations:
          simple:
            hi: "राधा जी नीली साड़ी पहने हैं, और कुंजों में विहरने वाले गिरिधारी पीला पट ओढ़े हैं।"
            en: "Radha wears a blue sari, and he who roams the groves and lifted the mountain wears a yellow shawl."
        words: |
          ओढ़े | ओढ़े हुए | wearing
          नील | नीली | blue
          पीत | पीला | yellow
          पट | दुपट्टा | shawl
          सारी | साड़ी | sari
          कुंजबिहारी | कुंजों में विहरने वाले | roamer of the groves
          गिरिवरधारी | गोवर्धन उठाने वाले | lifter of the mountain
      - original: |
          फूलन सेज फूल की माला।
          रत्न सिंहासन बैठे नंदलाला॥
        transliteration: |
          Phoolan sej phool ki mala
          Ratna sinhasan baithe Nandlala
        translations:
          simple:
            hi: "फूलों की सेज और फूलों की माला सजी है, और नंदलाल रत्नों के सिंहासन पर बैठे हैं।"
            en: "With a couch of flowers and a garland of flowers, Nanda’s darling sits on a jewelled throne."
        words: |
          फूलन | फूलों की | of flowers
          सेज | शय्या | couch
          फूल की | फूलों की | of flowers
          माला | माला | garland
          रत्न | रत्नों के | jewelled
          सिंहासन | सिंहासन पर | on a throne
          बैठे | बैठे हैं | sits
          नंदलाला | नंद के लाल | Nanda’s darling
      - original: |
          मोर मुकुट कर मुरली सोहै।
          नटवर वेष देखि मन मोहै॥
        transliteration: |
          Mor mukut kar murli sohai
          Natvar vesh dekhi man mohai
        translations:
          simple:
            hi: "सिर पर मोर-मुकुट और हाथ में मुरली सजती है। उनका नटवर वेश देखकर मन मोहित हो जाता है।"
            en: "A peacock crown and a flute in hand adorn him. Dressed as the finest of dancers, he enchants the heart."
        words: |
          मोर मुकुट | मोरपंख का मुकुट | peacock crown
          कर | हाथ में | in hand
          मुरली | बाँसुरी | flute
          सोहै | सजती है | adorns
          नटवर | श्रेष्ठ नर्तक का | the finest dancer’s
          वेष | वेश | dress
          देखि | देखकर | seeing
          मन | मन | heart
          मोहै | मोहित होता है | is enchanted
      - original: |
          कंचन थार कपूर की बाती।
          हरि आए निर्मल भई छाती॥
        transliteration: |
          Kanchan thar kapoor ki bati
          Hari aaye nirmal bhayi chhati
        translations:
          simple:
            hi: "सोने के थाल में कपूर की बाती जल रही है। हरि पधारे और हृदय निर्मल हो गया।"
            en: "A camphor flame burns on a golden plate. Hari has come, and the heart is made pure."
        words: |
          कंचन | सोने का | golden
          थार | थाल | plate
          कपूर की | कपूर की | of camphor
          बाती | बत्ती | wick
          हरि | श्री कृष्ण | Hari
          आए | पधारे | has come
          निर्मल | निर्मल | pure
          भई | हुई | became
          छाती | हृदय | heart
      - original: |
          श्री पुरुषोत्तम गिरिवरधारी।
          आरती करत सकल ब्रजनारी॥
        transliteration: |
          Shri Purushottam Girivardhari
          Aarti karat sakal Brajnari
        translations:
          simple:
            hi: "गोवर्धन उठाने वाले श्री पुरुषोत्तम की आरती ब्रज की सारी नारियाँ करती हैं।"
            en: "All the women of Braj offer the aarti to the Supreme One, who held up Mount Govardhan."
        words: |
          श्री पुरुषोत्तम | परम पुरुष | the Supreme One
          गिरिवरधारी | गोवर्धन उठाने वाले | lifter of the mountain
          आरती | आरती | aarti
          करत | करती हैं | offer
          सकल | सारी | all
          ब्रजनारी | ब्रज की स्त्रियाँ | women of Braj
      - original: |
          नंदनंदन वृषभानु किशोरी।
          परमानंद स्वामी अविचल जोरी॥
        transliteration: |
          Nandnandan Vrishbhanu kishori
          Parmanand swami avichal jori
        translations:
          simple:
            hi: "परमानंद के स्वामी नंदलाल और वृषभानु की किशोरी राधा की यह जोड़ी सदा अटल है।"
            en: "Nanda’s son and Vrishabhanu’s young daughter: this pair, whom Parmanand serves, is never parted."
        words: |
          नंदनंदन | नंद के पुत्र | Nanda’s son
          वृषभानु | वृषभानु की | Vrishabhanu’s
          किशोरी | बेटी राधा | daughter, Radha
          परमानंद | कवि परमानंद के | the poet Parmanand’s
          स्वामी | स्वामी | lord
          अविचल | अटल | unchanging
          जोरी | जोड़ी | pair
