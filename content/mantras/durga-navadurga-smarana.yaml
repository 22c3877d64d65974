title: { hi: "नवदुर्गा के नाम", en: "The Nine Names of Durga" }
deity: durga
original: |
  प्रथमं शैलपुत्री च द्वितीयं ब्रह्मचारिणी।
  तृतीयं चन्द्रघण्टेति कूष्माण्डेति चतुर्थकम्॥
  पञ्चमं स्कन्दमातेति षष्ठं कात्यायनीति च।
  सप्तमं कालरात्रीति महागौरीति चाष्टमम्॥
  नवमं सिद्धिदात्री च नवदुर्गाः प्रकीर्तिताः।
  उक्तान्येतानि नामानि ब्रह्मणैव महात्मना॥
meaning:
  hi: "पहली शैलपुत्री, दूसरी ब्रह्मचारिणी, तीसरी चंद्रघंटा, चौथी कूष्मांडा, पाँचवीं स्कंदमाता, छठी कात्यायनी, सातवीं कालरात्रि, आठवीं महागौरी और नौवीं सिद्धिदात्री: ये नवदुर्गा कहलाती हैं। ये नाम स्वयं महात्मा ब्रह्मा ने बताए हैं।"
  en: "First is Shailaputri, second Brahmacharini, third Chandraghanta, fourth Kushmanda, fifth Skandamata, sixth Katyayani, seventh Kalaratri, eighth Mahagauri and ninth Siddhidatri. They are known as the nine Durgas, and the great Brahma himself spoke these names."
wordBreakdown: |
  प्रथमम् | पहला | first
  शैलपुत्री | शैलपुत्री | daughter of the mountain
  च | और | and
  द्वितीयम् | दूसरा | second
  ब्रह्मचारिणी | ब्रह्मचारिणी | the ascetic maiden
  तृतीयम् | तीसरा | third
  चन्द्रघण्टा | चंद्रघंटा | she of the moon-bell
  इति | ऐसा | thus
  कूष्माण्डा | कूष्मांडा | Kushmanda
  इति | ऐसा | thus
  चतुर्थकम् | चौथा | fourth
  पञ्चमम् | पाँचवाँ | fifth
  स्कन्दमाता | स्कंद की माता | mother of Skanda
  इति | ऐसा | thus
  षष्ठम् | छठा | sixth
  कात्यायनी | कात्यायनी | Katyayani
  इति | ऐसा | thus
  च | और | and
  सप्तमम् | सातवाँ | seventh
  कालरात्री | कालरात्रि | the night of time
  इति | ऐसा | thus
  महागौरी | महागौरी | the radiant one
  इति | ऐसा | thus
  च | और | and
  अष्टमम् | आठवाँ | eighth
  नवमम् | नौवाँ | ninth
  सिद्धिदात्री | सिद्धि देने वाली | giver of fulfilment
  च | और | and
  नवदुर्गाः | नौ दुर्गाएँ | the nine Durgas
  प्रकीर्तिताः | कही गई हैं | are proclaimed
  उक्तानि | कहे गए | were spoken
  एतानि | ये | these
  नामानि | नाम | names
  ब्रह्मणा | ब्रह्मा द्वारा | by Brahma
  एव | ही | himself
  महात्मना | महात्मा | the great soul
provenance:
  editions: [gitapress-durga-saptashati]
  match: all
