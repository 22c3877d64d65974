title: { hi: "अन्नपूर्णे सदापूर्णे", en: "Annapurne Sadapurne" }
aliases: ["annapoorne sada poorne", "annapurna shloka", "food prayer", "भोजन मंत्र", "अन्नपूर्णा"]
category: shloka
deity: parvati
isKids: true
occasion: meal
introduction:
  hi: "अन्नपूर्णा माँ पार्वती का वह रूप है जो सारे संसार को भोजन देता है। अन्नपूर्णा स्तोत्र का यह श्लोक पहला कौर लेने से पहले हाथ जोड़कर बोला जाता है।"
  en: "Annapurna is Parvati as the mother who feeds the world. This verse from the Annapurna Stotram is said with joined hands before the first mouthful."
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-devi-stotra-ratnakar]
  match: all
chapters:
  - verses:
      - original: |
          अन्नपूर्णे सदापूर्णे शङ्करप्राणवल्लभे।
          ज्ञानवैराग्यसिद्ध्यर्थं भिक्षां देहि च पार्वति॥
        translations:
          simple:
            hi: "हे अन्नपूर्णा, आप सदा परिपूर्ण हैं और शंकर जी को प्राणों के समान प्रिय हैं। हे पार्वती, मुझे ऐसी भिक्षा दीजिए जिससे ज्ञान और वैराग्य प्राप्त हो।"
            en: "Annapurna, ever full, dear to Shiva as his own life: give me alms, Parvati, so that I may gain wisdom and freedom from craving."
          kids:
            hi: "शिव जी की प्यारी अन्नपूर्णा माँ, आपकी रसोई कभी खाली नहीं होती। मुझे खाना दो, ताकि मैं समझदार बनूँ और लालच न करूँ।"
            en: "Mother Annapurna, Shiva loves you, and your pot is never empty. Please give me food, so I can grow wise and never be greedy."
        words: |
          अन्नपूर्णे | हे अन्नपूर्णा | O Annapurna
          सदा-पूर्णे | सदा परिपूर्ण | ever full
          शङ्कर | शंकर जी की | to Shiva
          प्राण-वल्लभे | प्राणप्रिया | dear as life
          ज्ञान | ज्ञान | wisdom
          वैराग्य | वैराग्य | freedom from craving
          सिद्धि-अर्थम् | पाने के लिए | in order to gain
          भिक्षाम् | भिक्षा | alms
          देहि | दीजिए | give
          च | और | and
          पार्वति | हे पार्वती | O Parvati
