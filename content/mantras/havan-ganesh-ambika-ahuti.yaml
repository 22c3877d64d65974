title: { hi: "गणेश और अंबिका की आहुति", en: "Ahutis to Ganesha and Ambika" }
deity: ganesha
original: |
  ॐ गं गणपतये स्वाहा।
  ॐ अम्बिकायै स्वाहा॥
meaning:
  hi: "यह आहुति गणपति को अर्पित है, और यह उनकी माता अंबिका को।"
  en: "I offer this to Ganapati, and this to his mother, Ambika."
wordBreakdown: |
  ॐ | प्रणव | Om
  गं | गणेश जी का बीज अक्षर | Ganesha's seed syllable
  गणपतये | गणपति को | to Ganapati
  स्वाहा | आहुति अर्पित है | it is offered
  ॐ | प्रणव | Om
  अम्बिकायै | माँ अंबिका को | to Mother Ambika
  स्वाहा | आहुति अर्पित है | it is offered
provenance:
  editions: [gitapress-satyanarayana-katha]
  match: none
  note:
    hi: "संस्करण में ये दो आहुतियाँ लंबे वैदिक मंत्रों से दी गई हैं। यहाँ घर के हवन के लिए उन्हीं देवताओं के सरल नाम-मंत्र रखे गए हैं।"
    en: "The edition makes these two offerings with longer Vedic verses. The simple name mantras of the same deities are used here for a home havan."
