title: { hi: "गौरी आवाहन मंत्र", en: "Invitation to Gauri" }
deity: parvati
original: |
  हेमाद्रितनयां देवीं वरदां शङ्करप्रियाम्।
  लम्बोदरस्य जननीं गौरीमावाहयाम्यहम्॥
meaning:
  hi: "पर्वतराज की पुत्री, वर देने वाली, शंकर जी की प्रिया और गणेश जी की माता देवी गौरी का आवाहन है।"
  en: "I invite the goddess Gauri, daughter of the golden mountain, giver of boons, beloved of Shankara and mother of Ganesha."
wordBreakdown: |
  हेमाद्रितनयाम् | स्वर्ण पर्वत की पुत्री | the golden mountain's daughter
  देवीम् | देवी | the goddess
  वरदाम् | वर देने वाली | giver of boons
  शङ्करप्रियाम् | शंकर की प्रिया | beloved of Shankara
  लम्बोदरस्य | गणेश जी की | of Ganesha
  जननीम् | माता | mother
  गौरीम् | गौरी को | Gauri
  आवाहयामि | बुलाता या बुलाती हूँ | invite
  अहम् | मैं | I
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
