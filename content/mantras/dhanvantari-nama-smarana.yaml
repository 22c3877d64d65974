title: { hi: "अच्युत, अनंत, गोविंद का स्मरण", en: "Remembering Achyuta, Ananta and Govinda" }
deity: vishnu
original: |
  अच्युतानन्तगोविन्दनामोच्चारणभेषजात्।
  नश्यन्ति सकला रोगाः सत्यं सत्यं वदाम्यहम्॥
meaning:
  hi: "परंपरा इसे धन्वंतरि जी का वचन मानती है: “अच्युत, अनंत और गोविंद, इन नामों के उच्चारण की औषधि से सब रोग मिटते हैं; यह मैं सच-सच कहता हूँ।”"
  en: "Tradition gives these words to Dhanvantari: “By the medicine of saying the names Achyuta, Ananta and Govinda, all ills pass away. Truly, truly I say it.”"
wordBreakdown: |
  अच्युत | अच्युत | Achyuta, the unfailing
  अनन्त | अनंत | Ananta, the endless
  गोविन्द | गोविंद | Govinda
  नामोच्चारण | नाम लेने की | saying the names
  भेषजात् | औषधि से | by the medicine
  नश्यन्ति | मिटते हैं | pass away
  सकलाः | सब | all
  रोगाः | रोग | ills
  सत्यम् | सच | truly
  सत्यम् | सच | truly
  वदामि | कहता हूँ | say
  अहम् | मैं | I
provenance:
  editions: [stotrasamhita-stotra]
  match: all
  note:
    hi: "यह श्रद्धा का वचन है, दवा और इलाज का विकल्प नहीं।"
    en: "This is a saying of faith, and does not take the place of medicine or treatment."
