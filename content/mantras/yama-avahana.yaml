title: { hi: "यमराज का आवाहन", en: "Invocation of Yama" }
deity: ishvara
original: |
  धर्मराजं महावीर्यं दक्षिणादिक्पतिं प्रभुम्।
  रक्तेक्षणं महाबाहुं यममावाहयाम्यहम्॥
meaning:
  hi: "महापराक्रमी धर्मराज, दक्षिण दिशा के स्वामी, लाल नेत्रों और विशाल भुजाओं वाले प्रभु यम का हम आवाहन करते हैं।"
  en: "I invite Yama, king of dharma, great in valour, lord and guardian of the south, red-eyed and mighty-armed."
wordBreakdown: |
  धर्मराजम् | धर्मराज को | the king of dharma
  महावीर्यम् | महापराक्रमी | great in valour
  दक्षिणादिक्पतिम् | दक्षिण दिशा के स्वामी | guardian of the south
  प्रभुम् | प्रभु | the lord
  रक्तेक्षणम् | लाल नेत्रों वाले | red-eyed
  महाबाहुम् | विशाल भुजाओं वाले | mighty-armed
  यमम् | यम को | Yama
  आवाहयामि | बुलाता या बुलाती हूँ | invite
  अहम् | मैं | I
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
