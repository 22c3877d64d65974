title: { hi: "श्री तुलसी जी की आरती", en: "Tulsi Aarti" }
aliases: ["jai jai tulsi mata", "tulsi mata ki aarti", "tulasi aarti", "tulsi vivah aarti", "vrinda aarti", "जय जय तुलसी माता"]
category: aarti
deity: tulsi
language: hi
introduction:
  hi: "यह भगवान विष्णु की प्रिया तुलसी माता की लोक-आरती है। इसे संध्या को तुलसी के पास दीपक रखकर, कार्तिक मास में प्रतिदिन और तुलसी विवाह पर गाते हैं।"
  en: "This folk aarti (lamp song) honours Mother Tulsi, the holy basil, who is dear to Vishnu. It is sung when the evening lamp is set beside the plant, daily through the month of Kartik, and at Tulsi Vivah, her wedding feast."
provenance:
  editions: [gitapress-aarti-sangrah, gitapress-devi-stotra-ratnakar]
  match: none
  note:
    hi: "यह लोक-आरती इन संस्करणों के उपलब्ध अंशों में नहीं मिली और प्रचलित गायन के अनुसार लिखी गई है। इसके शब्द घर-घर में बदलते हैं। ‘रज से रक्षा’ और ‘बटु पुत्री’ वाले पदों का पाठ और अर्थ अनिश्चित है; इंटरनेट की कई प्रतियों में ‘रज’ की जगह ‘रुज’, यानी रोग, है।"
    en: "This folk aarti was not found in the available parts of these editions, and is given as commonly sung. Its words vary between families. The wording and sense of the stanzas with ‘Raj se raksha’ and ‘Batu putri’ are uncertain; several copies online read ‘ruj’ (illness) for ‘raj’ (soil)."
chapters:
  - verses:
      - label: refrain
        original: |
          जय जय तुलसी माता, मैया जय तुलसी माता।
          सब जग की सुख दाता, सबकी वर माता॥
        transliteration: |
          Jai jai Tulsi mata, maiya jai Tulsi mata
          Sab jag ki sukh data, sabki var mata
        translations:
          simple:
            hi: "हे तुलसी माता, आपकी जय हो। आप सारे जग को सुख देती हैं और सबको वर देने वाली माँ हैं।"
            en: "Victory to you, Mother Tulsi. You give happiness to the whole world and are the mother who blesses everyone."
        words: |
          जय जय | जय हो, जय हो | victory, victory
          तुलसी | तुलसी | Tulsi
          माता | माता | mother
          मैया | हे माँ | dear mother
          जय | जय हो | victory to
          तुलसी | तुलसी | Tulsi
          माता | माता | mother
          सब जग की | सारे संसार की | the whole world’s
          सुख दाता | सुख देने वाली | giver of happiness
          सबकी | सबकी | everyone’s
          वर | वर देने वाली | boon-giving
          माता | माँ | mother
      - original: |
          सब योगों से ऊपर, सब रोगों से ऊपर।
          रज से रक्षा करके, सबकी भव त्राता॥
        transliteration: |
          Sab yogon se oopar, sab rogon se oopar
          Raj se raksha karke, sabki bhav trata
        translations:
          simple:
            hi: "आप सब योगों से बढ़कर हैं और सब रोगों से परे हैं। अपनी पवित्र रज से रक्षा करके आप सबको संसार से तारती हैं।"
            en: "You are higher than every spiritual practice and beyond every illness. Protecting us with your sacred soil, you save all from the round of rebirth."
        words: |
          सब | सब | every
          योगों से | साधनाओं से | than practices
          ऊपर | बढ़कर | higher
          सब | सब | every
          रोगों से | रोगों से | illness
          ऊपर | परे | beyond
          रज से | पवित्र मिट्टी से | with sacred soil
          रक्षा करके | रक्षा करके | protecting
          सबकी | सबकी | of all
          भव | संसार से | from rebirth
          त्राता | तारने वाली | saviour
      - original: |
          बटु पुत्री है श्यामा, सुर बल्ली है ग्राम्या।
          विष्णुप्रिये जो तुमको सेवे, सो नर तर जाता॥
        transliteration: |
          Batu putri hai Shyama, sur balli hai gramya
          Vishnupriye jo tumko seve, so nar tar jata
        translations:
          simple:
            hi: "आप बटुपुत्री, श्यामा, देवताओं की लता और गाँव-गाँव में बसने वाली ग्राम्या कहलाती हैं। हे विष्णुप्रिया, जो आपकी सेवा करता है, वह तर जाता है।"
            en: "You are called Batu-putri, Shyama the dark, the plant of the gods, and Gramya, at home in every village. Beloved of Vishnu, whoever tends you is carried safely through life."
        words: |
          बटु पुत्री | तुलसी का एक नाम | a name of Tulsi
          है | है | is
          श्यामा | साँवली तुलसी | the dark one
          सुर बल्ली | देवताओं की लता | plant of the gods
          है | है | is
          ग्राम्या | गाँवों में बसने वाली | of the villages
          विष्णुप्रिये | हे विष्णु की प्रिया | O Vishnu’s beloved
          जो | जो | whoever
          तुमको | आपको | you
          सेवे | पूजता है | tends
          सो नर | वह मनुष्य | that person
          तर जाता | पार हो जाता है | crosses over
      - original: |
          हरि के शीश विराजत, त्रिभुवन से हो वंदित।
          पतित जनों की तारिणि, तुम हो विख्याता॥
        transliteration: |
          Hari ke sheesh virajat, tribhuvan se ho vandit
          Patit janon ki tarini, tum ho vikhyata
        translations:
          simple:
            hi: "आप श्री हरि के शीश पर विराजती हैं और तीनों लोक आपकी वंदना करते हैं। आप पतितों को तारने वाली के रूप में विख्यात हैं।"
            en: "You rest on Vishnu’s head and are revered by the three worlds. You are famed as the saviour of the fallen."
        words: |
          हरि के | श्री हरि के | Vishnu’s
          शीश | सिर पर | on the head
          विराजत | विराजती हैं | you rest
          त्रिभुवन से | तीनों लोकों से | by the three worlds
          हो वंदित | वंदित हैं | are revered
          पतित | गिरे हुए | fallen
          जनों की | लोगों की | of people
          तारिणि | तारने वाली | saviour
          तुम हो | आप हैं | you are
          विख्याता | प्रसिद्ध | famed
      - original: |
          लेकर जन्म विजन में, आई दिव्य भवन में।
          मानव लोक तुम्हीं से, सुख संपति पाता॥
        transliteration: |
          Lekar janma vijan mein, aai divya bhavan mein
          Manav lok tumheen se, sukh sampati pata
        translations:
          simple:
            hi: "निर्जन वन में जन्म लेकर आप भगवान के दिव्य भवन में आईं। मनुष्य-लोक आपसे ही सुख और संपत्ति पाता है।"
            en: "Born in the wilderness, you came to live in the house of God. It is from you that humankind receives happiness and plenty."
        words: |
          लेकर | लेकर | taking
          जन्म | जन्म | birth
          विजन में | निर्जन वन में | in the wilderness
          आई | आईं | came
          दिव्य | दिव्य | divine
          भवन में | भवन में | into the house
          मानव लोक | मनुष्य-लोक | humankind
          तुम्हीं से | आपसे ही | from you alone
          सुख | सुख | happiness
          संपति | संपत्ति | plenty
          पाता | पाता है | receives
      - original: |
          हरि को तुम अति प्यारी, श्याम वर्ण सुकुमारी।
          प्रेम अजब है उनका, तुमसे कैसा नाता॥
        transliteration: |
          Hari ko tum ati pyari, shyam varn sukumari
          Prem ajab hai unka, tumse kaisa nata
        translations:
          simple:
            hi: "हे साँवले रंग की सुकुमारी, आप श्री हरि को बहुत प्यारी हैं। उनका प्रेम अनोखा है; आपसे उनका कैसा अद्भुत नाता है!"
            en: "Dark and delicate one, you are very dear to Vishnu. How wonderful is his love, and what a bond he has with you!"
        words: |
          हरि को | श्री हरि को | to Vishnu
          तुम | आप | you
          अति | बहुत | very
          प्यारी | प्यारी | dear
          श्याम वर्ण | साँवले रंग की | dark in colour
          सुकुमारी | कोमल | delicate one
          प्रेम | प्रेम | love
          अजब | अनोखा | wonderful
          है | है | is
          उनका | उनका | his
          तुमसे | आपसे | with you
          कैसा | कैसा | what a
          नाता | संबंध | bond
