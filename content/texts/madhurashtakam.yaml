title: { hi: "मधुराष्टकम्", en: "Madhurashtakam" }
aliases: ["adharam madhuram vadanam madhuram", "madhurashtak", "krishna stotra", "अधरं मधुरं"]
category: stotram
deity: krishna
author: { hi: "श्री वल्लभाचार्य", en: "Shri Vallabhacharya" }
introduction:
  hi: "महाप्रभु वल्लभाचार्य के इन आठ श्लोकों में श्रीकृष्ण का रूप, उनकी लीला और उनसे जुड़ी हर वस्तु मधुर कही गई है। इसे लड्डू गोपाल के शृंगार और भोग के समय तथा जन्माष्टमी पर गाते हैं।"
  en: "In these eight verses Vallabhacharya finds everything about Krishna madhura (sweet): his form, his play and all that surrounds him. They are sung while dressing and feeding the infant Krishna’s image, and on Janmashtami."
provenance:
  editions: [gitapress-stotra-ratnavali]
  match: all
chapters:
  - verses:
      - original: |
          अधरं मधुरं वदनं मधुरं
          नयनं मधुरं हसितं मधुरम्।
          हृदयं मधुरं गमनं मधुरं
          मधुराधिपतेरखिलं मधुरम्॥
        translations:
          simple:
            hi: "उनके होंठ मधुर हैं, मुख मधुर है, आँखें मधुर हैं, हँसी मधुर है। हृदय मधुर है, चाल मधुर है। मधुरता के स्वामी का सब कुछ मधुर है।"
            en: "His lips are sweet, and his face, his eyes and his smile. His heart is sweet, and the way he walks. Everything about the Lord of sweetness is sweet."
        words: |
          अधरम् | होंठ | lips
          मधुरम् | मधुर | sweet
          वदनम् | मुख | face
          मधुरम् | मधुर | sweet
          नयनम् | आँखें | eyes
          मधुरम् | मधुर | sweet
          हसितम् | हँसी | smile
          मधुरम् | मधुर | sweet
          हृदयम् | हृदय | heart
          मधुरम् | मधुर | sweet
          गमनम् | चाल | walk
          मधुरम् | मधुर | sweet
          मधुर-अधिपतेः | मधुरता के स्वामी का | of the Lord of sweetness
          अखिलम् | सब कुछ | everything
          मधुरम् | मधुर | sweet
      - original: |
          वचनं मधुरं चरितं मधुरं
          वसनं मधुरं वलितं मधुरम्।
          चलितं मधुरं भ्रमितं मधुरं
          मधुराधिपतेरखिलं मधुरम्॥
        translations:
          simple:
            hi: "उनकी बोली मधुर है, चरित्र मधुर है, वस्त्र मधुर हैं, बाँकी मुद्रा मधुर है। चलना मधुर है, घूमना मधुर है। मधुरता के स्वामी का सब कुछ मधुर है।"
            en: "His words are sweet, and his deeds, his clothes and his curving pose. His moving is sweet, and his wandering. Everything about the Lord of sweetness is sweet."
        words: |
          वचनम् | बोली | words
          मधुरम् | मधुर | sweet
          चरितम् | चरित्र | deeds
          मधुरम् | मधुर | sweet
          वसनम् | वस्त्र | clothes
          मधुरम् | मधुर | sweet
          वलितम् | बाँकी मुद्रा | curving pose
          मधुरम् | मधुर | sweet
          चलितम् | चलना | moving
          मधुरम् | मधुर | sweet
          भ्रमितम् | घूमना | wandering
          मधुरम् | मधुर | sweet
          मधुर-अधिपतेः | मधुरता के स्वामी का | of the Lord of sweetness
          अखिलम् | सब कुछ | everything
          मधुरम् | मधुर | sweet
      - original: |
          वेणुर्मधुरो रेणुर्मधुरः
          पाणिर्मधुरः पादौ मधुरौ।
          नृत्यं मधुरं सख्यं मधुरं
          मधुराधिपतेरखिलं मधुरम्॥
        translations:
          simple:
            hi: "उनकी बाँसुरी मधुर है, चरण-रज मधुर है, हाथ मधुर हैं, चरण मधुर हैं। नृत्य मधुर है, मित्रता मधुर है। मधुरता के स्वामी का सब कुछ मधुर है।"
            en: "His flute is sweet, and the dust he treads, his hands and his feet. His dancing is sweet, and his friendship. Everything about the Lord of sweetness is sweet."
        words: |
          वेणुः | बाँसुरी | flute
          मधुरः | मधुर | sweet
          रेणुः | चरण-रज | dust of his feet
          मधुरः | मधुर | sweet
          पाणिः | हाथ | hand
          मधुरः | मधुर | sweet
          पादौ | दोनों चरण | feet
          मधुरौ | मधुर | sweet
          नृत्यम् | नृत्य | dancing
          मधुरम् | मधुर | sweet
          सख्यम् | मित्रता | friendship
          मधुरम् | मधुर | sweet
          मधुर-अधिपतेः | मधुरता के स्वामी का | of the Lord of sweetness
          अखिलम् | सब कुछ | everything
          मधुरम् | मधुर | sweet
      - original: |
          गीतं मधुरं पीतं मधुरं
          भुक्तं मधुरं सुप्तं मधुरम्।
          रूपं मधुरं तिलकं मधुरं
          मधुराधिपतेरखिलं मधुरम्॥
        translations:
          simple:
            hi: "उनका गाना मधुर है, पीना मधुर है, खाना मधुर है, सोना मधुर है। रूप मधुर है, तिलक मधुर है। मधुरता के स्वामी का सब कुछ मधुर है।"
            en: "His singing is sweet, and his drinking, his eating and his sleeping. His form is sweet, and the mark on his brow. Everything about the Lord of sweetness is sweet."
        words: |
          गीतम् | गाना | singing
          मधुरम् | मधुर | sweet
          पीतम् | पीना | drinking
          मधुरम् | मधुर | sweet
          भुक्तम् | खाना | eating
          मधुरम् | मधुर | sweet
          सुप्तम् | सोना | sleeping
          मधुरम् | मधुर | sweet
          रूपम् | रूप | form
          मधुरम् | मधुर | sweet
          तिलकम् | तिलक | forehead mark
          मधुरम् | मधुर | sweet
          मधुर-अधिपतेः | मधुरता के स्वामी का | of the Lord of sweetness
          अखिलम् | सब कुछ | everything
          मधुरम् | मधुर | sweet
      - original: |
          करणं मधुरं तरणं मधुरं
          हरणं मधुरं रमणं मधुरम्।
          वमितं मधुरं शमितं मधुरं
          मधुराधिपतेरखिलं मधुरम्॥
        translations:
          simple:
            hi: "उनके काम मधुर हैं, तैरना मधुर है, चुराना मधुर है, विहार मधुर है। उनके उद्गार मधुर हैं, शांत रहना मधुर है। मधुरता के स्वामी का सब कुछ मधुर है।"
            en: "His doings are sweet, and his swimming, his stealing and his loving play. His outpourings are sweet, and his stillness. Everything about the Lord of sweetness is sweet."
        words: |
          करणम् | काम | doings
          मधुरम् | मधुर | sweet
          तरणम् | तैरना | swimming
          मधुरम् | मधुर | sweet
          हरणम् | चुराना | stealing
          मधुरम् | मधुर | sweet
          रमणम् | विहार | loving play
          मधुरम् | मधुर | sweet
          वमितम् | उद्गार | outpourings
          मधुरम् | मधुर | sweet
          शमितम् | शांत रहना | stillness
          मधुरम् | मधुर | sweet
          मधुर-अधिपतेः | मधुरता के स्वामी का | of the Lord of sweetness
          अखिलम् | सब कुछ | everything
          मधुरम् | मधुर | sweet
      - original: |
          गुञ्जा मधुरा माला मधुरा
          यमुना मधुरा वीची मधुरा।
          सलिलं मधुरं कमलं मधुरं
          मधुराधिपतेरखिलं मधुरम्॥
        translations:
          simple:
            hi: "उनकी गुंजा की शोभा मधुर है, माला मधुर है, यमुना मधुर है, उसकी लहरें मधुर हैं। जल मधुर है, कमल मधुर है। मधुरता के स्वामी का सब कुछ मधुर है।"
            en: "His red gunja beads are sweet to see, and his garland, the Yamuna and her ripples. Her water is sweet, and her lotuses. Everything about the Lord of sweetness is sweet."
        words: |
          गुञ्जा | गुंजा के मनके | gunja beads
          मधुरा | मधुर | sweet
          माला | माला | garland
          मधुरा | मधुर | sweet
          यमुना | यमुना | the Yamuna
          मधुरा | मधुर | sweet
          वीची | लहर | ripple
          मधुरा | मधुर | sweet
          सलिलम् | जल | water
          मधुरम् | मधुर | sweet
          कमलम् | कमल | lotus
          मधुरम् | मधुर | sweet
          मधुर-अधिपतेः | मधुरता के स्वामी का | of the Lord of sweetness
          अखिलम् | सब कुछ | everything
          मधुरम् | मधुर | sweet
      - original: |
          गोपी मधुरा लीला मधुरा
          युक्तं मधुरं मुक्तं मधुरम्।
          दृष्टं मधुरं शिष्टं मधुरं
          मधुराधिपतेरखिलं मधुरम्॥
        translations:
          simple:
            hi: "उनकी गोपियाँ मधुर हैं, लीला मधुर है, मिलना मधुर है, बिछुड़ना मधुर है। चितवन मधुर है, शिष्टाचार मधुर है। मधुरता के स्वामी का सब कुछ मधुर है।"
            en: "His milkmaids are sweet, and his play, meeting him and parting from him. His glance is sweet, and his courtesy. Everything about the Lord of sweetness is sweet."
        words: |
          गोपी | गोपी | milkmaid
          मधुरा | मधुर | sweet
          लीला | लीला | play
          मधुरा | मधुर | sweet
          युक्तम् | मिलना | meeting
          मधुरम् | मधुर | sweet
          मुक्तम् | बिछुड़ना | parting
          मधुरम् | मधुर | sweet
          दृष्टम् | चितवन | glance
          मधुरम् | मधुर | sweet
          शिष्टम् | शिष्टाचार | courtesy
          मधुरम् | मधुर | sweet
          मधुर-अधिपतेः | मधुरता के स्वामी का | of the Lord of sweetness
          अखिलम् | सब कुछ | everything
          मधुरम् | मधुर | sweet
      - original: |
          गोपा मधुरा गावो मधुरा
          यष्टिर्मधुरा सृष्टिर्मधुरा।
          दलितं मधुरं फलितं मधुरं
          मधुराधिपतेरखिलं मधुरम्॥
        translations:
          simple:
            hi: "उनके ग्वाल मधुर हैं, गायें मधुर हैं, लकुटी मधुर है, सृष्टि मधुर है। उनका दुष्टों को दलना मधुर है, फल देना मधुर है। मधुरता के स्वामी का सब कुछ मधुर है।"
            en: "His cowherds are sweet, and his cows, his staff and his creation. What he breaks is sweet, and what he brings to fruit. Everything about the Lord of sweetness is sweet."
        words: |
          गोपाः | ग्वाल | cowherds
          मधुराः | मधुर | sweet
          गावः | गायें | cows
          मधुराः | मधुर | sweet
          यष्टिः | लकुटी | staff
          मधुरा | मधुर | sweet
          सृष्टिः | सृष्टि | creation
          मधुरा | मधुर | sweet
          दलितम् | दलना | breaking
          मधुरम् | मधुर | sweet
          फलितम् | फल देना | bringing to fruit
          मधुरम् | मधुर | sweet
          मधुर-अधिपतेः | मधुरता के स्वामी का | of the Lord of sweetness
          अखिलम् | सब कुछ | everything
          मधुरम् | मधुर | sweet
