title: { hi: "श्री लक्ष्मी चालीसा", en: "Lakshmi Chalisa" }
aliases: ["matu lakshmi kari kripa", "sindhu suta main sumiraun tohi", "laxmi chalisa", "mahalakshmi chalisa", "मातु लक्ष्मी करि कृपा"]
category: chalisa
deity: lakshmi
language: hi
author: { hi: "रामदास", en: "Ramdas" }
introduction:
  hi: "कवि रामदास की इस चालीसा में समुद्र-मंथन से माँ लक्ष्मी के प्रकट होने और हर अवतार में भगवान विष्णु का साथ देने का स्मरण है, और फिर उनसे दया की विनती है। इसका पाठ शुक्रवार, शरद पूर्णिमा, धनतेरस और दीपावली को किया जाता है।"
  en: "In this chalisa (hymn of forty verses) the poet Ramdas recalls how Lakshmi rose from the churned ocean and stays beside Vishnu in each of his births, and then asks for her mercy. It is recited on Fridays and at Sharad Purnima, Dhanteras and Diwali."
provenance:
  editions: [sanskritdocuments-chalisa]
  match: some
  note:
    hi: "मिलान के लिए केवल एक कम भरोसेमंद पाठ उपलब्ध था, जिसमें टंकण और छंद की भूलें हैं। जहाँ वह भिन्न है, जैसे ‘जो चालीसा पढ़ै पढ़ावै’ में, वहाँ प्रचलित पाठ रखा गया है। सोरठा ‘यही मोर अरदास’ उसमें नहीं मिला; उसकी जगह वहाँ ‘सिंधु सुता विष्णुप्रिये’ वाला दोहा है। चालीसवीं चौपाई उसमें है, पर कई परिवार उसे नहीं पढ़ते।"
    en: "Only one copy was available for comparison, and it is of low reliability, with errors of typing and metre. Where it differs, as in ‘Jo chalisa padhai padhavai’, the commonly sung wording is kept. The couplet ‘Yahi mor ardas’ was not found in it; it has ‘Sindhu suta Vishnupriye’ there instead. It does have the fortieth chaupai, which many families leave out."
chapters:
  - verses:
      - label: doha
        original: |
          मातु लक्ष्मी करि कृपा, करो हृदय में वास।
          मनोकामना सिद्ध करि, पुरवहु मेरी आस॥
        transliteration: |
          Matu Lakshmi kari kripa, karo hriday mein vaas
          Manokamna siddh kari, purvahu meri aas
        translations:
          simple:
            hi: "हे माँ लक्ष्मी, कृपा करके मेरे हृदय में निवास कीजिए। मेरी मनोकामना सिद्ध करके मेरी आस पूरी कीजिए।"
            en: "Mother Lakshmi, be gracious and live in my heart. Grant my wish and fulfil my hope."
        words: |
          मातु | हे माँ | O Mother
          लक्ष्मी | लक्ष्मी | Lakshmi
          करि कृपा | कृपा करके | graciously
          करो | कीजिए | make
          हृदय में | हृदय में | in the heart
          वास | निवास | home
          मनोकामना | मन की इच्छा | heart’s wish
          सिद्ध करि | सफल करके | granting
          पुरवहु | पूरी कीजिए | fulfil
          मेरी | मेरी | my
          आस | आशा | hope
      - label: soratha
        original: |
          यही मोर अरदास, हाथ जोड़ विनती करूँ।
          सब विधि करौ सुवास, जय जननि जगदंबिका॥
        transliteration: |
          Yahi mor ardas, hath jod vinti karun
          Sab vidhi karau suvas, jai janani Jagdambika
        translations:
          simple:
            hi: "हाथ जोड़कर मेरी यही प्रार्थना है कि आप हर प्रकार से मेरे यहाँ सुख से बसें। हे जननी जगदंबिका, आपकी जय हो।"
            en: "This is my plea, made with joined hands: dwell happily with me in every way. Victory to you, Mother of the world."
        words: |
          यही | यही | this alone
          मोर | मेरी | my
          अरदास | प्रार्थना | plea
          हाथ जोड़ | हाथ जोड़कर | with joined hands
          विनती करूँ | विनती करता हूँ | I pray
          सब विधि | हर प्रकार से | in every way
          करौ | कीजिए | make
          सुवास | शुभ निवास | a happy dwelling
          जय | जय हो | victory to
          जननि | माता | mother
          जगदंबिका | जगत की माँ | Mother of the world
      - label: chaupai
        original: |
          सिंधु सुता मैं सुमिरौं तोही।
          ज्ञान बुद्धि विद्या दो मोही॥
        transliteration: |
          Sindhu suta main sumiraun tohi
          Gyan buddhi vidya do mohi
        translations:
          simple:
            hi: "हे समुद्र की पुत्री, मैं आपका स्मरण करता हूँ। मुझे ज्ञान, बुद्धि और विद्या दीजिए।"
            en: "Daughter of the ocean, I call you to mind. Give me knowledge, wisdom and learning."
        words: |
          सिंधु | समुद्र की | the ocean’s
          सुता | पुत्री | daughter
          मैं | मैं | I
          सुमिरौं | स्मरण करता हूँ | remember
          तोही | आपको | you
          ज्ञान | ज्ञान | knowledge
          बुद्धि | बुद्धि | wisdom
          विद्या | विद्या | learning
          दो | दीजिए | give
          मोही | मुझे | me
      - label: chaupai
        original: |
          तुम समान नहिं कोई उपकारी।
          सब विधि पुरवहु आस हमारी॥
        transliteration: |
          Tum saman nahin koi upkari
          Sab vidhi purvahu aas hamari
        translations:
          simple:
            hi: "आपके समान उपकार करने वाला कोई नहीं। हर प्रकार से हमारी आशा पूरी कीजिए।"
            en: "No one is as generous as you. Fulfil our hopes in every way."
        words: |
          तुम समान | आपके समान | like you
          नहिं कोई | कोई नहीं | no one
          उपकारी | भला करने वाला | generous
          सब विधि | हर प्रकार से | in every way
          पुरवहु | पूरी कीजिए | fulfil
          आस | आशा | hope
          हमारी | हमारी | our
      - label: chaupai
        original: |
          जय जय जगत जननि जगदंबा।
          सबकी तुम ही हो अवलंबा॥
        transliteration: |
          Jai jai jagat janani Jagdamba
          Sabki tum hi ho avlamba
        translations:
          simple:
            hi: "हे जगत को जन्म देने वाली जगदंबा, आपकी जय हो, जय हो। आप ही सबका सहारा हैं।"
            en: "Victory, victory to the Mother who gave birth to the world. You alone are the support of all."
        words: |
          जय जय | जय हो, जय हो | victory, victory
          जगत | संसार की | the world’s
          जननि | जन्मदात्री | birth-giver
          जगदंबा | जगत की माँ | Mother of the world
          सबकी | सबकी | of all
          तुम ही | आप ही | you alone
          हो | हैं | are
          अवलंबा | सहारा | support
      - label: chaupai
        original: |
          तुम ही हो सब घट घट वासी।
          विनती यही हमारी खासी॥
        transliteration: |
          Tum hi ho sab ghat ghat vasi
          Vinti yahi hamari khasi
        translations:
          simple:
            hi: "आप ही हर हृदय में बसती हैं। आपसे हमारी यही विशेष विनती है।"
            en: "It is you who live in every heart, and to you we make this special prayer."
        words: |
          तुम ही | आप ही | you alone
          हो | हैं | are
          सब | सब | all
          घट घट | हर हृदय में | in every heart
          वासी | बसने वाली | dwelling
          विनती | प्रार्थना | prayer
          यही | यही | this
          हमारी | हमारी | our
          खासी | विशेष | special
      - label: chaupai
        original: |
          जगजननी जय सिंधु कुमारी।
          दीनन की तुम हो हितकारी॥
        transliteration: |
          Jagjanani jai sindhu kumari
          Deenan ki tum ho hitkari
        translations:
          simple:
            hi: "हे जगत की माता, हे सागर की बेटी, आपकी जय हो। आप दीनों का हित करने वाली हैं।"
            en: "Victory to you, Mother of the world and princess of the sea. You work for the good of the poor."
        words: |
          जगजननी | जगत की माता | Mother of the world
          जय | जय हो | victory to
          सिंधु | सागर की | the sea’s
          कुमारी | बेटी | daughter
          दीनन की | दीनों की | of the poor
          तुम हो | आप हैं | you are
          हितकारी | भला करने वाली | benefactor
      - label: chaupai
        original: |
          विनवौं नित्य तुमहिं महारानी।
          कृपा करौ जग जननि भवानी॥
        transliteration: |
          Vinvaun nitya tumahin maharani
          Kripa karau jag janani Bhavani
        translations:
          simple:
            hi: "हे महारानी, मैं नित्य आपसे विनती करता हूँ। हे जगजननी भवानी, कृपा कीजिए।"
            en: "Great queen, I pray to you every day. Be gracious, Bhavani, Mother of the world."
        words: |
          विनवौं | विनती करता हूँ | I pray
          नित्य | रोज़ | daily
          तुमहिं | आपसे | to you
          महारानी | हे महारानी | O great queen
          कृपा करौ | कृपा कीजिए | be gracious
          जग | जगत की | the world’s
          जननि | माता | mother
          भवानी | भवानी | Bhavani
      - label: chaupai
        original: |
          केहि विधि स्तुति करौं तिहारी।
          सुधि लीजै अपराध बिसारी॥
        transliteration: |
          Kehi vidhi stuti karaun tihari
          Sudhi leejai apradh bisari
        translations:
          simple:
            hi: "मैं किस प्रकार आपकी स्तुति करूँ? मेरे अपराध भुलाकर मेरी सुध लीजिए।"
            en: "How shall I praise you? Forget my wrongs and take me into your care."
        words: |
          केहि विधि | किस प्रकार | in what way
          स्तुति | स्तुति | praise
          करौं | करूँ | shall I offer
          तिहारी | आपकी | your
          सुधि लीजै | ख़बर लीजिए | take care of me
          अपराध | अपराध | wrongs
          बिसारी | भुलाकर | forgetting
      - label: chaupai
        original: |
          कृपा दृष्टि चितवो मम ओरी।
          जगजननी विनती सुन मोरी॥
        transliteration: |
          Kripa drishti chitvo mam ori
          Jagjanani vinti sun mori
        translations:
          simple:
            hi: "मेरी ओर कृपा की दृष्टि से देखिए। हे जगजननी, मेरी विनती सुनिए।"
            en: "Turn a kindly glance towards me. Mother of the world, hear my prayer."
        words: |
          कृपा | कृपा की | kindly
          दृष्टि | नज़र से | with a glance
          चितवो | देखिए | look
          मम ओरी | मेरी ओर | towards me
          जगजननी | जगत की माता | Mother of the world
          विनती | प्रार्थना | prayer
          सुन | सुनिए | hear
          मोरी | मेरी | my
      - label: chaupai
        original: |
          ज्ञान बुद्धि जय सुख की दाता।
          संकट हरो हमारी माता॥
        transliteration: |
          Gyan buddhi jai sukh ki data
          Sankat haro hamari mata
        translations:
          simple:
            hi: "आप ज्ञान, बुद्धि, विजय और सुख देने वाली हैं। हे हमारी माता, संकट हर लीजिए।"
            en: "You give knowledge, wisdom, victory and happiness. Our Mother, take away our troubles."
        words: |
          ज्ञान | ज्ञान | knowledge
          बुद्धि | बुद्धि | wisdom
          जय | विजय | victory
          सुख की | सुख की | of happiness
          दाता | देने वाली | giver
          संकट | संकट | troubles
          हरो | हर लीजिए | take away
          हमारी | हमारी | our
          माता | माँ | mother
      - label: chaupai
        original: |
          क्षीरसिंधु जब विष्णु मथायो।
          चौदह रत्न सिंधु में पायो॥
        transliteration: |
          Ksheersindhu jab Vishnu mathayo
          Chaudah ratna sindhu mein payo
        translations:
          simple:
            hi: "जब भगवान विष्णु ने क्षीरसागर का मंथन कराया, तब उसमें से चौदह रत्न मिले।"
            en: "When Vishnu had the ocean of milk churned, fourteen treasures were found in it."
        words: |
          क्षीरसिंधु | क्षीरसागर | ocean of milk
          जब | जब | when
          विष्णु | विष्णु जी ने | Vishnu
          मथायो | मथवाया | had churned
          चौदह | चौदह | fourteen
          रत्न | रत्न | treasures
          सिंधु में | सागर में | in the ocean
          पायो | पाए | found
      - label: chaupai
        original: |
          चौदह रत्न में तुम सुखरासी।
          सेवा कियो प्रभु बनि दासी॥
        transliteration: |
          Chaudah ratna mein tum sukhrasi
          Seva kiyo prabhu bani dasi
        translations:
          simple:
            hi: "उन चौदह रत्नों में आप सुख की राशि थीं। आपने दासी बनकर प्रभु की सेवा की।"
            en: "Among those fourteen treasures were you, the store of all joy, and you chose to serve the Lord as his handmaid."
        words: |
          चौदह | चौदह | fourteen
          रत्न में | रत्नों में | among the treasures
          तुम | आप | you
          सुखरासी | सुख का भंडार | store of joy
          सेवा कियो | सेवा की | served
          प्रभु | प्रभु की | the Lord
          बनि | बनकर | becoming
          दासी | सेविका | handmaid
      - label: chaupai
        original: |
          जब जब जन्म जहाँ प्रभु लीन्हा।
          रूप बदल तहँ सेवा कीन्हा॥
        transliteration: |
          Jab jab janma jahan prabhu leenha
          Roop badal tahan seva keenha
        translations:
          simple:
            hi: "प्रभु ने जब-जब और जहाँ-जहाँ जन्म लिया, आपने रूप बदलकर वहाँ उनकी सेवा की।"
            en: "Whenever and wherever the Lord took birth, you changed your form and served him there."
        words: |
          जब जब | जब भी | whenever
          जन्म | जन्म | birth
          जहाँ | जहाँ | wherever
          प्रभु | प्रभु ने | the Lord
          लीन्हा | लिया | took
          रूप | रूप | form
          बदल | बदलकर | changing
          तहँ | वहाँ | there
          सेवा कीन्हा | सेवा की | served
      - label: chaupai
        original: |
          स्वयं विष्णु जब नर तनु धारा।
          लीन्हेउ अवधपुरी अवतारा॥
        transliteration: |
          Swayam Vishnu jab nar tanu dhara
          Leenheu Avadhpuri avtara
        translations:
          simple:
            hi: "जब स्वयं भगवान विष्णु ने मनुष्य का शरीर धारण किया, तो अयोध्या में श्री राम के रूप में अवतार लिया।"
            en: "When Vishnu himself took a human body, he came down to Ayodhya as Rama."
        words: |
          स्वयं | स्वयं | himself
          विष्णु | विष्णु जी ने | Vishnu
          जब | जब | when
          नर | मनुष्य का | human
          तनु | शरीर | body
          धारा | धारण किया | took
          लीन्हेउ | लिया | took
          अवधपुरी | अयोध्या में | in Ayodhya
          अवतारा | अवतार | incarnation
      - label: chaupai
        original: |
          तब तुम प्रगट जनकपुर माहीं।
          सेवा कियो हृदय पुलकाहीं॥
        transliteration: |
          Tab tum pragat Janakpur maheen
          Seva kiyo hriday pulkaheen
        translations:
          simple:
            hi: "तब आप जनकपुर में सीता बनकर प्रकट हुईं और पुलकित हृदय से उनकी सेवा की।"
            en: "Then you appeared in Janakpur as Sita, and served him with a joyful heart."
        words: |
          तब | तब | then
          तुम | आप | you
          प्रगट | प्रकट हुईं | appeared
          जनकपुर माहीं | जनकपुर में | in Janakpur
          सेवा कियो | सेवा की | served
          हृदय | हृदय से | with a heart
          पुलकाहीं | पुलकित होकर | thrilled
      - label: chaupai
        original: |
          अपनाया तोहि अंतर्यामी।
          विश्व विदित त्रिभुवन के स्वामी॥
        transliteration: |
          Apnaya tohi antaryami
          Vishwa vidit tribhuvan ke swami
        translations:
          simple:
            hi: "सबके मन की जानने वाले प्रभु ने, जो तीनों लोकों के स्वामी के रूप में विश्व-विख्यात हैं, आपको अपनाया।"
            en: "The knower of all hearts, famed everywhere as Lord of the three worlds, made you his own."
        words: |
          अपनाया | अपनाया | made his own
          तोहि | आपको | you
          अंतर्यामी | मन की जानने वाले ने | the knower of hearts
          विश्व | संसार में | in the world
          विदित | प्रसिद्ध | famed
          त्रिभुवन के | तीनों लोकों के | of the three worlds
          स्वामी | स्वामी | Lord
      - label: chaupai
        original: |
          तुम सम प्रबल शक्ति नहिं आनी।
          कहँ लौं महिमा कहौं बखानी॥
        transliteration: |
          Tum sam prabal shakti nahin aani
          Kahan laun mahima kahaun bakhani
        translations:
          simple:
            hi: "आपके समान प्रबल कोई दूसरी शक्ति नहीं। आपकी महिमा का बखान कहाँ तक करूँ?"
            en: "There is no other power as mighty as you. How far can I go in telling your glory?"
        words: |
          तुम सम | आपके समान | like you
          प्रबल | बलवान | mighty
          शक्ति | शक्ति | power
          नहिं | नहीं | no
          आनी | दूसरी | other
          कहँ लौं | कहाँ तक | how far
          महिमा | महिमा | glory
          कहौं | कहूँ | can I tell
          बखानी | विस्तार से | in full
      - label: chaupai
        original: |
          मन क्रम वचन करै सेवकाई।
          मन इच्छित वांछित फल पाई॥
        transliteration: |
          Man kram vachan karai sevkaai
          Man ichchhit vanchhit phal paai
        translations:
          simple:
            hi: "जो मन, कर्म और वचन से आपकी सेवा करता है, वह मनचाहा फल पाता है।"
            en: "Whoever serves you in thought, deed and word gains the reward the heart longs for."
        words: |
          मन | मन | thought
          क्रम | कर्म | deed
          वचन | वचन | word
          करै | करता है | does
          सेवकाई | सेवा | service
          मन इच्छित | मनचाहा | the heart’s chosen
          वांछित | चाहा हुआ | longed-for
          फल | फल | reward
          पाई | पाता है | gains
      - label: chaupai
        original: |
          तजि छल कपट और चतुराई।
          पूजहिं विविध भाँति मन लाई॥
        transliteration: |
          Taji chhal kapat aur chaturaai
          Poojahin vividh bhanti man laai
        translations:
          simple:
            hi: "भक्त छल, कपट और चालाकी छोड़कर, मन लगाकर अनेक प्रकार से आपकी पूजा करें।"
            en: "Let devotees give up trickery, deceit and cunning, and worship you wholeheartedly in many ways."
        words: |
          तजि | छोड़कर | giving up
          छल | छल | trickery
          कपट | कपट | deceit
          और | और | and
          चतुराई | चालाकी | cunning
          पूजहिं | पूजें | let them worship
          विविध भाँति | अनेक प्रकार से | in many ways
          मन लाई | मन लगाकर | wholeheartedly
      - label: chaupai
        original: |
          और हाल मैं कहौं बुझाई।
          जो यह पाठ करै मन लाई॥
        transliteration: |
          Aur haal main kahaun bujhaai
          Jo yah path karai man laai
        translations:
          simple:
            hi: "अब मैं समझाकर उसका हाल कहता हूँ, जो मन लगाकर यह पाठ करता है।"
            en: "Now let me explain how it goes with one who recites this with full attention."
        words: |
          और | और | further
          हाल | हाल | account
          मैं | मैं | I
          कहौं | कहता हूँ | tell
          बुझाई | समझाकर | explaining
          जो | जो | whoever
          यह | यह | this
          पाठ करै | पाठ करता है | recites
          मन लाई | मन लगाकर | attentively
      - label: chaupai
        original: |
          ताको कोई कष्ट न होई।
          मन इच्छित पावै फल सोई॥
        transliteration: |
          Tako koi kasht na hoi
          Man ichchhit pavai phal soi
        translations:
          simple:
            hi: "उसे कोई कष्ट नहीं होता और वह अपने मन का चाहा फल पाता है।"
            en: "No hardship comes to that person, who receives what the heart desires."
        words: |
          ताको | उसे | to that one
          कोई | कोई | any
          कष्ट | कष्ट | hardship
          न होई | नहीं होता | does not come
          मन इच्छित | मनचाहा | the heart’s chosen
          पावै | पाता है | receives
          फल | फल | reward
          सोई | वही | that person
      - label: chaupai
        original: |
          त्राहि त्राहि जय दुःख निवारिणि।
          त्रिविध ताप भव बंधन हारिणि॥
        transliteration: |
          Trahi trahi jai dukh nivarini
          Trividh taap bhav bandhan harini
        translations:
          simple:
            hi: "हे दुख दूर करने वाली, आपकी जय हो; रक्षा कीजिए, रक्षा कीजिए। आप तीनों प्रकार के ताप और संसार के बंधन हरती हैं।"
            en: "Save me, save me! Victory to you who end sorrow, and who remove the three kinds of suffering and the bonds of worldly life."
        words: |
          त्राहि त्राहि | बचाइए, बचाइए | save me, save me
          जय | जय हो | victory to
          दुःख | दुख | sorrow
          निवारिणि | दूर करने वाली | ender
          त्रिविध | तीन प्रकार के | threefold
          ताप | कष्ट | suffering
          भव | संसार के | worldly
          बंधन | बंधन | bonds
          हारिणि | हरने वाली | remover
      - label: chaupai
        original: |
          जो चालीसा पढ़ै पढ़ावै।
          ध्यान लगाकर सुनै सुनावै॥
        transliteration: |
          Jo chalisa padhai padhavai
          Dhyan lagakar sunai sunavai
        translations:
          simple:
            hi: "जो यह चालीसा पढ़ता-पढ़ाता है और ध्यान लगाकर सुनता-सुनाता है, उसका फल आगे कहा गया है।"
            en: "The next verses tell the reward of one who reads or teaches this chalisa, and hears or recites it attentively."
        words: |
          जो | जो | whoever
          चालीसा | चालीसा | the chalisa
          पढ़ै | पढ़ता है | reads
          पढ़ावै | पढ़ाता है | teaches
          ध्यान लगाकर | ध्यान से | attentively
          सुनै | सुनता है | hears
          सुनावै | सुनाता है | recites
      - label: chaupai
        original: |
          ताको कोई न रोग सतावै।
          पुत्र आदि धन संपति पावै॥
        transliteration: |
          Tako koi na rog satavai
          Putra aadi dhan sampati pavai
        translations:
          simple:
            hi: "कवि कहते हैं कि उसे कोई रोग नहीं सताता और वह संतान, धन और संपत्ति पाता है।"
            en: "No illness troubles that person, says the poet, and children, wealth and property come."
        words: |
          ताको | उसे | that one
          कोई न | कोई नहीं | no
          रोग | रोग | illness
          सतावै | सताता | troubles
          पुत्र आदि | पुत्र आदि | children and family
          धन | धन | wealth
          संपति | संपत्ति | property
          पावै | पाता है | gains
      - label: chaupai
        original: |
          पुत्रहीन अरु संपति हीना।
          अंध बधिर कोढ़ी अति दीना॥
        transliteration: |
          Putraheen aru sampati heena
          Andh badhir kodhi ati deena
        translations:
          simple:
            hi: "कोई निःसंतान हो या निर्धन, नेत्रहीन हो, बधिर हो, कुष्ठ रोगी हो या बहुत दुखी, कवि उससे आगे की बात कहते हैं।"
            en: "The poet now speaks to anyone who is childless or penniless, blind, deaf, ill with leprosy or in great need."
        words: |
          पुत्रहीन | निःसंतान | childless
          अरु | और | and
          संपति हीना | निर्धन | penniless
          अंध | नेत्रहीन | blind
          बधिर | जो सुन न सके | deaf
          कोढ़ी | कुष्ठ रोगी | one with leprosy
          अति | बहुत | very
          दीना | दुखी | needy
      - label: chaupai
        original: |
          विप्र बोलाय कै पाठ करावै।
          शंका दिल में कभी न लावै॥
        transliteration: |
          Vipra bolay kai path karavai
          Shanka dil mein kabhi na lavai
        translations:
          simple:
            hi: "वह ब्राह्मण को बुलाकर पाठ कराए और मन में कभी शंका न लाए।"
            en: "Let that person invite a brahmin to recite it, and never let doubt into the heart."
        words: |
          विप्र | ब्राह्मण को | a brahmin
          बोलाय कै | बुलाकर | inviting
          पाठ करावै | पाठ कराए | have it recited
          शंका | संदेह | doubt
          दिल में | मन में | into the heart
          कभी न | कभी नहीं | never
          लावै | लाए | bring
      - label: chaupai
        original: |
          पाठ करावै दिन चालीसा।
          ता पर कृपा करैं गौरीसा॥
        transliteration: |
          Path karavai din chalisa
          Ta par kripa karain Gaureesa
        translations:
          simple:
            hi: "जो चालीस दिन तक पाठ कराता है, उस पर गौरीपति शिव कृपा करते हैं।"
            en: "Shiva, the lord of Gauri, is gracious to one who has it recited for forty days."
        words: |
          पाठ करावै | पाठ कराए | has it recited
          दिन | दिन | days
          चालीसा | चालीस | forty
          ता पर | उस पर | on that one
          कृपा करैं | कृपा करते हैं | bestows grace
          गौरीसा | गौरीपति शिव | Shiva, Gauri’s lord
      - label: chaupai
        original: |
          सुख संपत्ति बहुत सी पावै।
          कमी नहीं काहू की आवै॥
        transliteration: |
          Sukh sampatti bahut si pavai
          Kami nahin kahu ki aavai
        translations:
          simple:
            hi: "वह बहुत-सी सुख-संपत्ति पाता है और उसे किसी वस्तु की कमी नहीं होती।"
            en: "That person finds much happiness and wealth, and lacks for nothing."
        words: |
          सुख | सुख | happiness
          संपत्ति | धन | wealth
          बहुत सी | बहुत-सी | much
          पावै | पाता है | finds
          कमी | कमी | lack
          नहीं | नहीं | no
          काहू की | किसी वस्तु की | of anything
          आवै | आती | comes
      - label: chaupai
        original: |
          बारह मास करै जो पूजा।
          तेहि सम धन्य और नहिं दूजा॥
        transliteration: |
          Barah maas karai jo pooja
          Tehi sam dhanya aur nahin dooja
        translations:
          simple:
            hi: "जो बारहों महीने आपकी पूजा करता है, उसके समान धन्य कोई दूसरा नहीं।"
            en: "No one is as blessed as the person who worships you all twelve months of the year."
        words: |
          बारह | बारह | twelve
          मास | महीने | months
          करै | करता है | performs
          जो | जो | whoever
          पूजा | पूजा | worship
          तेहि सम | उसके समान | like that one
          धन्य | धन्य | blessed
          और | और | other
          नहिं | नहीं | no
          दूजा | दूसरा | second
      - label: chaupai
        original: |
          प्रतिदिन पाठ करै मन माहीं।
          उन सम कोइ जग में कहुँ नाहीं॥
        transliteration: |
          Pratidin path karai man maheen
          Un sam koi jag mein kahun naheen
        translations:
          simple:
            hi: "जो प्रतिदिन मन ही मन यह पाठ करते हैं, उनके समान संसार में कहीं कोई नहीं।"
            en: "Nowhere in the world is there anyone like those who recite this in their hearts each day."
        words: |
          प्रतिदिन | रोज़ | each day
          पाठ करै | पाठ करे | recites
          मन माहीं | मन में | in the heart
          उन सम | उनके समान | like them
          कोइ | कोई | anyone
          जग में | संसार में | in the world
          कहुँ नाहीं | कहीं नहीं | nowhere
      - label: chaupai
        original: |
          बहुविधि क्या मैं करौं बड़ाई।
          लेय परीक्षा ध्यान लगाई॥
        transliteration: |
          Bahuvidhi kya main karaun badaai
          Ley pareeksha dhyan lagaai
        translations:
          simple:
            hi: "मैं तरह-तरह से और क्या बड़ाई करूँ? ध्यान लगाकर स्वयं परख लीजिए।"
            en: "Why should I go on praising it in so many ways? Give it your attention and test it for yourself."
        words: |
          बहुविधि | अनेक प्रकार से | in many ways
          क्या | क्या | why
          मैं | मैं | I
          करौं | करूँ | should offer
          बड़ाई | प्रशंसा | praise
          लेय परीक्षा | परख लें | put it to the test
          ध्यान लगाई | ध्यान लगाकर | attentively
      - label: chaupai
        original: |
          करि विश्वास करै व्रत नेमा।
          होय सिद्ध उपजै उर प्रेमा॥
        transliteration: |
          Kari vishwas karai vrat nema
          Hoy siddh upjai ur prema
        translations:
          simple:
            hi: "जो विश्वास के साथ व्रत और नियम निभाता है, उसका काम सिद्ध होता है और हृदय में प्रेम उपजता है।"
            en: "One who keeps vows and observances with faith succeeds, and love springs up in the heart."
        words: |
          करि विश्वास | विश्वास करके | with faith
          करै | करता है | keeps
          व्रत | व्रत | vows
          नेमा | नियम | observances
          होय सिद्ध | सफल होता है | succeeds
          उपजै | उपजता है | springs up
          उर | हृदय में | in the heart
          प्रेमा | प्रेम | love
      - label: chaupai
        original: |
          जय जय जय लक्ष्मी भवानी।
          सब में व्यापित हो गुण खानी॥
        transliteration: |
          Jai jai jai Lakshmi Bhavani
          Sab mein vyapit ho gun khani
        translations:
          simple:
            hi: "हे लक्ष्मी भवानी, आपकी बार-बार जय हो। आप गुणों की खान हैं और सबमें व्याप्त हैं।"
            en: "Victory, victory, victory to you, Goddess Lakshmi. You are a mine of virtues, present in all things."
        words: |
          जय जय जय | बार-बार जय हो | victory, thrice over
          लक्ष्मी | लक्ष्मी | Lakshmi
          भवानी | देवी | goddess
          सब में | सबमें | in all
          व्यापित हो | व्याप्त हैं | you are present
          गुण | गुणों की | of virtues
          खानी | खान | mine
      - label: chaupai
        original: |
          तुम्हरो तेज प्रबल जग माहीं।
          तुम सम कोउ दयालु कहुँ नाहीं॥
        transliteration: |
          Tumharo tej prabal jag maheen
          Tum sam kou dayalu kahun naheen
        translations:
          simple:
            hi: "संसार में आपका तेज प्रबल है। आपके समान दयालु कहीं कोई नहीं।"
            en: "Your radiance is mighty in the world, and nowhere is there anyone as merciful as you."
        words: |
          तुम्हरो | आपका | your
          तेज | तेज | radiance
          प्रबल | प्रबल | mighty
          जग माहीं | संसार में | in the world
          तुम सम | आपके समान | like you
          कोउ | कोई | anyone
          दयालु | दयालु | merciful
          कहुँ नाहीं | कहीं नहीं | nowhere
      - label: chaupai
        original: |
          मोहि अनाथ की सुधि अब लीजै।
          संकट काटि भक्ति मोहि दीजै॥
        transliteration: |
          Mohi anath ki sudhi ab leejai
          Sankat kati bhakti mohi deejai
        translations:
          simple:
            hi: "अब मुझ अनाथ की सुध लीजिए। मेरे संकट काटकर मुझे अपनी भक्ति दीजिए।"
            en: "Take care of me now, for I have no one. Cut away my troubles and give me devotion."
        words: |
          मोहि | मुझ | me
          अनाथ की | बेसहारा की | the helpless one
          सुधि | ख़बर | care
          अब | अब | now
          लीजै | लीजिए | please take
          संकट | संकट | troubles
          काटि | काटकर | cutting away
          भक्ति | भक्ति | devotion
          मोहि | मुझे | me
          दीजै | दीजिए | please give
      - label: chaupai
        original: |
          भूल चूक करि क्षमा हमारी।
          दर्शन दीजै दशा निहारी॥
        transliteration: |
          Bhool chook kari kshama hamari
          Darshan deejai dasha nihari
        translations:
          simple:
            hi: "हमारी भूल-चूक क्षमा कीजिए और हमारी दशा देखकर दर्शन दीजिए।"
            en: "Forgive our errors and lapses. See the state we are in, and show yourself to us."
        words: |
          भूल चूक | ग़लतियाँ | errors and lapses
          करि क्षमा | क्षमा करके | forgiving
          हमारी | हमारी | our
          दर्शन | दर्शन | sight of you
          दीजै | दीजिए | please give
          दशा | हालत | state
          निहारी | देखकर | seeing
      - label: chaupai
        original: |
          बिन दर्शन व्याकुल अधिकारी।
          तुमहि अछत दुख सहते भारी॥
        transliteration: |
          Bin darshan vyakul adhikari
          Tumahi achhat dukh sahte bhari
        translations:
          simple:
            hi: "आपके दर्शन के बिना हम बहुत व्याकुल हैं। आपके होते हुए भी भारी दुख सह रहे हैं।"
            en: "Without the sight of you we are deeply restless. Though you are there, we bear heavy sorrow."
        words: |
          बिन | बिना | without
          दर्शन | दर्शन | sight of you
          व्याकुल | बेचैन | restless
          अधिकारी | बहुत अधिक | deeply
          तुमहि अछत | आपके होते हुए | though you are there
          दुख | दुख | sorrow
          सहते | सहते हैं | we bear
          भारी | भारी | heavy
      - label: chaupai
        original: |
          नहिं मोहिं ज्ञान बुद्धि है तन में।
          सब जानत हो अपने मन में॥
        transliteration: |
          Nahin mohin gyan buddhi hai tan mein
          Sab janat ho apne man mein
        translations:
          simple:
            hi: "मुझमें न ज्ञान है, न बुद्धि। यह सब आप अपने मन में जानती ही हैं।"
            en: "There is neither knowledge nor wisdom in me, as you well know in your own heart."
        words: |
          नहिं | नहीं | not
          मोहिं | मुझे | to me
          ज्ञान | ज्ञान | knowledge
          बुद्धि | बुद्धि | wisdom
          है | है | is
          तन में | तन में | in this body
          सब | सब | all
          जानत हो | जानती हैं | you know
          अपने | अपने | your own
          मन में | मन में | in the heart
      - label: chaupai
        original: |
          रूप चतुर्भुज करके धारण।
          कष्ट मोर अब करहु निवारण॥
        transliteration: |
          Roop chaturbhuj karke dharan
          Kasht mor ab karahu nivaran
        translations:
          simple:
            hi: "अपना चार भुजाओं वाला रूप धारण करके अब मेरे कष्ट दूर कीजिए।"
            en: "Take on your four-armed form and put an end to my suffering now."
        words: |
          रूप | रूप | form
          चतुर्भुज | चार भुजाओं वाला | four-armed
          करके धारण | धारण करके | taking on
          कष्ट | कष्ट | suffering
          मोर | मेरे | my
          अब | अब | now
          करहु निवारण | दूर कीजिए | remove
      - label: chaupai
        original: |
          केहि प्रकार मैं करौं बड़ाई।
          ज्ञान बुद्धि मोहिं नहिं अधिकाई॥
        transliteration: |
          Kehi prakar main karaun badaai
          Gyan buddhi mohin nahin adhikaai
        translations:
          simple:
            hi: "मैं किस प्रकार आपकी बड़ाई करूँ? मुझमें अधिक ज्ञान और बुद्धि नहीं है।"
            en: "How can I do justice to your greatness, when I have so little knowledge or wisdom?"
        words: |
          केहि प्रकार | किस तरह | how
          मैं | मैं | I
          करौं | करूँ | can offer
          बड़ाई | प्रशंसा | praise
          ज्ञान | ज्ञान | knowledge
          बुद्धि | बुद्धि | wisdom
          मोहिं | मुझमें | in me
          नहिं | नहीं | not
          अधिकाई | अधिक | much
      - label: chaupai
        original: |
          रामदास अब कहै पुकारी।
          करो दूर तुम विपति हमारी॥
        transliteration: |
          Ramdas ab kahai pukari
          Karo door tum vipati hamari
        translations:
          simple:
            hi: "अब रामदास पुकारकर कहता है कि हे माँ, आप हमारी विपत्ति दूर कीजिए।"
            en: "Now Ramdas calls out to you: take our misfortune away."
        words: |
          रामदास | कवि रामदास | Ramdas, the poet
          अब | अब | now
          कहै | कहता है | says
          पुकारी | पुकारकर | calling out
          करो दूर | दूर कीजिए | take away
          तुम | आप | you
          विपति | विपत्ति | misfortune
          हमारी | हमारी | our
      - label: doha
        original: |
          त्राहि त्राहि दुख हारिणी, हरो वेगि सब त्रास।
          जयति जयति जय लक्ष्मी, करो शत्रु को नाश॥
        transliteration: |
          Trahi trahi dukh harini, haro vegi sab traas
          Jayati jayati jai Lakshmi, karo shatru ko naash
        translations:
          simple:
            hi: "हे दुख हरने वाली, रक्षा कीजिए, रक्षा कीजिए; शीघ्र सारे भय हर लीजिए। हे लक्ष्मी, आपकी बार-बार जय हो; शत्रु का नाश कीजिए।"
            en: "Save me, save me, remover of sorrow; quickly take away every fear. Victory upon victory to you, Lakshmi; put an end to the foe."
        words: |
          त्राहि त्राहि | बचाइए, बचाइए | save me, save me
          दुख | दुख | sorrow
          हारिणी | हरने वाली | remover
          हरो | हर लीजिए | take away
          वेगि | शीघ्र | quickly
          सब | सारे | every
          त्रास | भय | fear
          जयति जयति जय | बार-बार जय हो | victory upon victory
          लक्ष्मी | हे लक्ष्मी | O Lakshmi
          करो | कीजिए | bring about
          शत्रु को | शत्रु का | the foe’s
          नाश | नाश | end
      - label: doha
        original: |
          रामदास धरि ध्यान नित, विनय करत कर जोर।
          मातु लक्ष्मी दास पर, करहु दया की कोर॥
        transliteration: |
          Ramdas dhari dhyan nit, vinay karat kar jor
          Matu Lakshmi daas par, karahu daya ki kor
        translations:
          simple:
            hi: "रामदास नित्य आपका ध्यान धरकर, हाथ जोड़कर विनती करता है कि हे माँ लक्ष्मी, इस दास पर दया की दृष्टि कीजिए।"
            en: "Meditating on you daily, Ramdas prays with joined hands: Mother Lakshmi, cast a glance of mercy on your servant."
        words: |
          रामदास | कवि रामदास | Ramdas, the poet
          धरि ध्यान | ध्यान धरकर | meditating
          नित | रोज़ | daily
          विनय करत | विनती करता है | prays
          कर जोर | हाथ जोड़कर | with joined hands
          मातु | हे माँ | O Mother
          लक्ष्मी | लक्ष्मी | Lakshmi
          दास पर | सेवक पर | on your servant
          करहु | कीजिए | cast
          दया की | दया की | of mercy
          कोर | दृष्टि | a glance
