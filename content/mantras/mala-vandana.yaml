title: { hi: "माला वंदना", en: "Prayer to the Mala" }
deity: devi
original: |
  ॐ मां माले महामाये सर्वशक्तिस्वरूपिणि।
  चतुर्वर्गस्त्वयि न्यस्तस्तस्मान्मे सिद्धिदा भव॥
meaning:
  hi: "हे माला, आप महामाया हैं और सब शक्तियों का रूप हैं। धर्म, अर्थ, काम और मोक्ष आपमें रखे हैं, इसलिए मेरा जप सफल कीजिए।"
  en: "O mala (prayer beads), you are Mahamaya, the great Goddess, and the form of every power. The four aims of life rest in you, so bring my chanting to fulfilment."
wordBreakdown: |
  ॐ | प्रणव | Om
  मां | माला का बीज अक्षर | the mala's seed syllable
  माले | हे माला | O mala
  महामाये | हे महामाया | O great power
  सर्वशक्तिस्वरूपिणि | हे सर्वशक्ति-स्वरूपा | form of every energy
  चतुर्वर्गः | चारों पुरुषार्थ | the four aims of life
  त्वयि | आपमें | in you
  न्यस्तः | रखे हैं | are placed
  तस्मात् | इसलिए | therefore
  मे | मुझे | to me
  सिद्धिदा | सिद्धि देने वाली | giver of fulfilment
  भव | होइए | be
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-durga-saptashati]
  match: all
