title: { hi: "दक्षिणा अर्पण मंत्र", en: "Offering of Dakshina" }
deity: ishvara
original: |
  हिरण्यगर्भगर्भस्थं हेमबीजं विभावसोः।
  अनन्तपुण्यफलदमतः शान्तिं प्रयच्छ मे॥
meaning:
  hi: "सोना सृष्टिकर्ता के गर्भ में स्थित अग्नि का बीज है, और उसका दान अनंत पुण्य देने वाला कहा गया है। इस भेंट से मुझे शांति दीजिए।"
  en: "Gold rests in the Creator's womb and is the seed of fire; given away, it yields endless merit. Through this gift, grant me peace."
wordBreakdown: |
  हिरण्यगर्भगर्भस्थम् | ब्रह्मा के गर्भ में स्थित | resting in the Creator's womb
  हेम | सोना | gold
  बीजम् | बीज | seed
  विभावसोः | अग्नि का | of fire
  अनन्तपुण्यफलदम् | अनंत पुण्य देने वाला | yielding endless merit
  अतः | इसलिए | therefore
  शान्तिम् | शांति | peace
  प्रयच्छ | दीजिए | grant
  मे | मुझे | to me
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
