title: { hi: "क्षमा प्रार्थना", en: "Prayer for Forgiveness" }
deity: ishvara
original: |
  आवाहनं न जानामि न जानामि विसर्जनम्।
  पूजां चैव न जानामि क्षमस्व परमेश्वर॥
  मन्त्रहीनं क्रियाहीनं भक्तिहीनं सुरेश्वर।
  यत्पूजितं मया देव परिपूर्णं तदस्तु मे॥
meaning:
  hi: "मुझे न आपको बुलाना आता है, न विदा करना, न पूजा करना। हे परमेश्वर, क्षमा कीजिए। हे देव, मेरी पूजा में मंत्र, विधि या भक्ति की जो भी कमी रही हो, आपकी कृपा से वह पूजा पूर्ण हो।"
  en: "I do not know how to invite you, how to bid you farewell, or how to worship. Forgive me, supreme Lord. Though my worship fell short in mantra, ritual and devotion, let it be complete."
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
  क्षमस्व | क्षमा कीजिए | forgive
  परमेश्वर | हे परमेश्वर | O supreme Lord
  मन्त्रहीनम् | मंत्र के बिना | lacking mantra
  क्रियाहीनम् | विधि के बिना | lacking ritual
  भक्तिहीनम् | भक्ति के बिना | lacking devotion
  सुरेश्वर | हे देवों के स्वामी | O Lord of gods
  यत् | जो | whatever
  पूजितम् | पूजन हुआ | worship was done
  मया | मुझसे | by me
  देव | हे देव | O Lord
  परिपूर्णम् | पूर्ण | complete
  तत् | वह | that
  अस्तु | हो | may it be
  मे | मेरे लिए | for me
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
  note:
    hi: "दोनों श्लोकों का मिलान अलग-अलग किया गया है।"
    en: "Each of the two verses was compared on its own."
