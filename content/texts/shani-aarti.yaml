title: { hi: "श्री शनि देव की आरती", en: "Shani Aarti" }
aliases: ["jai jai shri shanidev bhaktan hitkari", "shani dev ki aarti", "shanidev aarti", "saturday aarti", "जय जय श्री शनिदेव भक्तन हितकारी"]
category: aarti
deity: shani
language: hi
introduction:
  hi: "यह कर्मों का फल देने वाले सूर्यपुत्र शनि देव की पारंपरिक आरती है। इसे शनिवार की संध्या को तेल का दीपक जलाकर, तथा शनि जयंती और शनि अमावस्या पर गाते हैं।"
  en: "This is the traditional aarti (lamp song) of Shani, the planet Saturn and son of the Sun, who gives each deed its due. It is sung with an oil lamp on Saturday evenings and on Shani Jayanti, his birthday."
provenance:
  editions: [sanskritdocuments-chalisa]
  match: all
  note:
    hi: "मिलान के लिए केवल एक कम भरोसेमंद पाठ उपलब्ध था। सब पद उसमें हैं; उसकी टंकण की भूलों की जगह प्रचलित शब्द रखे गए हैं।"
    en: "Only one copy was available for comparison, and it is of low reliability. It has every stanza; the commonly sung words are given in place of its typing errors."
chapters:
  - verses:
      - label: refrain
        original: |
          जय जय श्री शनिदेव भक्तन हितकारी।
          सूरज के पुत्र प्रभु छाया महतारी॥
        transliteration: |
          Jai jai Shri Shanidev bhaktan hitkari
          Sooraj ke putra prabhu Chhaya mahtari
        translations:
          simple:
            hi: "भक्तों का हित करने वाले श्री शनि देव की जय हो। हे प्रभु, आप सूर्य के पुत्र हैं और छाया आपकी माता हैं।"
            en: "Victory to Lord Shani, who works for his devotees’ good. You are the son of the Sun, Lord, and Chhaya is your mother."
        words: |
          जय जय | जय हो, जय हो | victory, victory
          श्री शनिदेव | श्री शनि देव | Lord Shani
          भक्तन | भक्तों के | devotees’
          हितकारी | हितैषी | benefactor
          सूरज के | सूर्य के | the Sun’s
          पुत्र | पुत्र | son
          प्रभु | हे प्रभु | O Lord
          छाया | देवी छाया | Chhaya
          महतारी | माता | mother
      - original: |
          श्याम अंग वक्र दृष्टि चतुर्भुजा धारी।
          नीलांबर धार नाथ गज की असवारी॥
        transliteration: |
          Shyam ang vakra drishti chaturbhuja dhari
          Neelambar dhaar nath gaj ki asvari
        translations:
          simple:
            hi: "आपका शरीर साँवला, दृष्टि तिरछी और भुजाएँ चार हैं। हे नाथ, आप नीले वस्त्र पहनकर हाथी की सवारी करते हैं।"
            en: "Your body is dark, your glance is sidelong and you have four arms. Dressed in blue, Lord, you ride an elephant."
        words: |
          श्याम | साँवला | dark
          अंग | शरीर | body
          वक्र | तिरछी | sidelong
          दृष्टि | नज़र | glance
          चतुर्भुजा | चार भुजाएँ | four arms
          धारी | धारण करने वाले | having
          नीलांबर | नीला वस्त्र | blue robe
          धार | पहनकर | wearing
          नाथ | हे नाथ | O Lord
          गज की | हाथी की | of an elephant
          असवारी | सवारी | mount
      - original: |
          क्रीट मुकुट शीश राजित दिपत है लिलारी।
          मुक्तन की माला गले शोभित बलिहारी॥
        transliteration: |
          Kreet mukut sheesh rajit dipat hai lilari
          Muktan ki mala gale shobhit balihari
        translations:
          simple:
            hi: "सिर पर किरीट-मुकुट सजा है और ललाट दमक रहा है। गले में मोतियों की माला शोभित है; मैं इस छवि पर बलिहारी हूँ।"
            en: "A crested crown adorns your head and your forehead glows. A string of pearls graces your neck; I give myself to you."
        words: |
          क्रीट | किरीट | crested
          मुकुट | मुकुट | crown
          शीश | सिर पर | on the head
          राजित | सजा है | adorns
          दिपत है | दमकता है | glows
          लिलारी | ललाट | forehead
          मुक्तन की | मोतियों की | of pearls
          माला | माला | necklace
          गले | गले में | at the neck
          शोभित | शोभित | graces
          बलिहारी | न्योछावर हूँ | I give myself
      - original: |
          मोदक मिष्ठान पान चढ़त हैं सुपारी।
          लोहा तिल तेल उड़द महिषी अति प्यारी॥
        transliteration: |
          Modak mishthan paan chadhat hain supari
          Loha til tel udad mahishi ati pyari
        translations:
          simple:
            hi: "आपको मोदक, मिठाई, पान और सुपारी चढ़ते हैं। लोहा, तिल, तेल, उड़द और भैंस आपको बहुत प्रिय हैं।"
            en: "Sweet dumplings, other sweets, betel leaf and betel nut are offered to you. Iron, sesame, oil, black gram and the buffalo are very dear to you."
        words: |
          मोदक | मोदक | sweet dumplings
          मिष्ठान | मिठाई | sweets
          पान | पान | betel leaf
          चढ़त हैं | चढ़ते हैं | are offered
          सुपारी | सुपारी | betel nut
          लोहा | लोहा | iron
          तिल | तिल | sesame
          तेल | तेल | oil
          उड़द | उड़द | black gram
          महिषी | भैंस | buffalo
          अति | बहुत | very
          प्यारी | प्रिय | dear
      - original: |
          देव दनुज ऋषि मुनि सुमिरत नर नारी।
          विश्वनाथ धरत ध्यान शरण हैं तुम्हारी॥
        transliteration: |
          Dev danuj rishi muni sumirat nar nari
          Vishwanath dharat dhyan sharan hain tumhari
        translations:
          simple:
            hi: "देवता, दानव, ऋषि-मुनि और नर-नारी आपका स्मरण करते हैं। विश्वनाथ आपका ध्यान धरते हैं; हम आपकी शरण में हैं।"
            en: "Gods and demons, seers and sages, men and women all remember you. Vishwanath meditates on you, and we are in your shelter."
        words: |
          देव | देवता | gods
          दनुज | दानव | demons
          ऋषि | ऋषि | seers
          मुनि | मुनि | sages
          सुमिरत | स्मरण करते हैं | remember
          नर | पुरुष | men
          नारी | स्त्रियाँ | women
          विश्वनाथ | शिव जी, या कवि का नाम | Shiva, or the poet
          धरत ध्यान | ध्यान धरते हैं | meditates
          शरण हैं | शरण में हैं | are in the shelter
          तुम्हारी | आपकी | your
