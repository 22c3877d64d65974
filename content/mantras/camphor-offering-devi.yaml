title: { hi: "देवी की कपूर आरती का मंत्र", en: "Offering of the Camphor Flame to the Goddess" }
deity: devi
original: |
  कदलीगर्भसम्भूतं कर्पूरं तु प्रदीपितम्।
  आरार्तिकमहं कुर्वे पश्य मे वरदा भव॥
meaning:
  hi: "कदली के भीतर से उपजा कपूर जलाकर आपकी आरती की जा रही है। हे माँ, मेरी ओर देखिए और मुझे वर दीजिए।"
  en: "I have lit camphor, said to be born in the heart of the plantain, and with it I offer aarti. Look upon me, Mother, and bless me."
wordBreakdown: |
  कदलीगर्भसम्भूतम् | कदली के भीतर उपजा | born within the plantain
  कर्पूरम् | कपूर | camphor
  तु | तो | indeed
  प्रदीपितम् | जलाया हुआ | set alight
  आरार्तिकम् | आरती | aarti
  अहम् | मैं | I
  कुर्वे | करता या करती हूँ | perform
  पश्य | देखिए | look
  मे | मेरे लिए | to me
  वरदा | वर देने वाली | giver of blessings
  भव | होइए | be
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
  note:
    hi: "संस्करण के ‘वरदो’ को यहाँ देवी के लिए स्त्रीलिंग ‘वरदा’ किया गया है।"
    en: "The edition's ‘varado’ is given here in its feminine form, ‘varada’, for the Goddess."
