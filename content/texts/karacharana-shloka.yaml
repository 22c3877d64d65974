title: { hi: "करचरणकृतम्", en: "Karacharana Kritam" }
aliases: ["kara charana kritam", "kar charan kritam", "bedtime prayer", "सोने से पहले का मंत्र", "शिव क्षमा प्रार्थना"]
category: shloka
deity: shiva
isKids: true
occasion: bedtime
introduction:
  hi: "रात को सोने से पहले इस श्लोक से दिन भर की भूलों के लिए शिव जी से क्षमा माँगी जाती है। यह शिवापराधक्षमापन स्तोत्र के अंत में आता है और शिव पूजा के समापन पर भी बोला जाता है।"
  en: "Said before sleep, to ask Shiva’s pardon for the day’s mistakes. It comes at the end of the Shivaparadha Kshamapana Stotram, a hymn asking forgiveness, and also closes a Shiva pooja."
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-stotra-ratnavali]
  match: all
chapters:
  - verses:
      - original: |
          करचरणकृतं वाक्कायजं कर्मजं वा
          श्रवणनयनजं वा मानसं वापराधम्।
          विहितमविहितं वा सर्वमेतत्क्षमस्व
          जय जय करुणाब्धे श्रीमहादेव शम्भो॥
        translations:
          simple:
            hi: "हाथ-पैर से, वाणी या शरीर से, कर्म से, कान या आँख से अथवा मन से मुझसे जो भी अपराध हुआ हो, करने योग्य काम में हुआ हो या न करने योग्य में, वह सब क्षमा कीजिए। हे करुणा के सागर, श्री महादेव शंभु, आपकी जय हो, जय हो।"
            en: "Whatever wrong I have done with hands or feet, by speech, body or deed, with ears, eyes or mind, in things I was meant to do or things I was not, forgive it all. Glory, glory to you, ocean of compassion, Mahadeva, Shambhu."
          kids:
            hi: "प्यारे शिव जी, आज मैंने कुछ गलत किया हो, कहा हो या सोचा हो, तो मुझे माफ़ कर देना। आप बहुत दयालु हैं। आपकी जय हो!"
            en: "Dear Shiva, if I did, said or thought anything unkind today, I am sorry. Please forgive me. You are so very kind!"
        words: |
          कर-चरण-कृतम् | हाथ-पैर से किया | done by hand or foot
          वाक्-काय-जम् | वाणी या शरीर से हुआ | from speech or body
          कर्म-जम् | कर्म से हुआ | from deeds
          वा | या | or
          श्रवण-नयन-जम् | कान या आँख से हुआ | from ears or eyes
          वा | या | or
          मानसम् | मन से हुआ | of the mind
          वा | या | or
          अपराधम् | अपराध | wrong
          विहितम् | करने योग्य | prescribed
          अविहितम् | न करने योग्य | not prescribed
          वा | या | or
          सर्वम् | सब | all
          एतत् | यह | this
          क्षमस्व | क्षमा कीजिए | forgive
          जय जय | जय हो, जय हो | glory, glory
          करुणा-अब्धे | हे करुणा के सागर | O ocean of compassion
          श्री-महादेव | हे श्री महादेव | O great god
          शम्भो | हे शंभु | O Shambhu
