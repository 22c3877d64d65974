title: { hi: "देवी से क्षमा प्रार्थना", en: "Prayer to the Goddess for Forgiveness" }
deity: devi
original: |
  आवाहनं न जानामि न जानामि विसर्जनम्।
  पूजां चैव न जानामि क्षम्यतां परमेश्वरि॥
  मन्त्रहीनं क्रियाहीनं भक्तिहीनं सुरेश्वरि।
  यत्पूजितं मया देवि परिपूर्णं तदस्तु मे॥
meaning:
  hi: "मुझे न आपको बुलाना आता है, न विदा करना, न पूजा करना। हे परमेश्वरी, क्षमा कीजिए। हे देवी, मेरी पूजा में मंत्र, विधि या भक्ति की जो भी कमी रही हो, आपकी कृपा से वह पूजा पूर्ण हो।"
  en: "I do not know how to invite you, how to bid you farewell, or how to worship. Forgive me, supreme Goddess. Though my worship fell short in mantra, ritual and devotion, let it be complete."
wordBreakdown: |
  आवाहनम् | बुलाना | inviting
  न | नहीं | not
  जानामि | मुझे आता | I know
  न | नहीं | not
  जानामि | मुझे आता | I know
  विसर्जनम् | विदा करना | bidding farewell
  पूजाम् | पूजा | worship
  च | और | and
  एव | भी | even
  न | नहीं | not
  जानामि | मुझे आती | I know
  क्षम्यताम् | क्षमा कीजिए | please forgive
  परमेश्वरि | हे परमेश्वरी | O supreme Goddess
  मन्त्रहीनम् | मंत्र के बिना | lacking mantra
  क्रियाहीनम् | विधि के बिना | lacking ritual
  भक्तिहीनम् | भक्ति के बिना | lacking devotion
  सुरेश्वरि | हे देवों की स्वामिनी | O Queen of gods
  यत् | जो | whatever
  पूजितम् | पूजन हुआ | worship was done
  मया | मुझसे | by me
  देवि | हे देवी | O Goddess
  परिपूर्णम् | पूर्ण | complete
  तत् | वह | that
  अस्तु | हो | may it be
  मे | मेरे लिए | for me
provenance:
  editions: [gitapress-durga-saptashati]
  match: all
