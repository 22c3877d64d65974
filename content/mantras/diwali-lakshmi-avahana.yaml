title: { hi: "लक्ष्मी आवाहन (श्रीसूक्त)", en: "Invocation of Lakshmi (Shri Sukta)" }
deity: lakshmi
original: |
  ॐ हिरण्यवर्णां हरिणीं सुवर्णरजतस्रजाम्।
  चन्द्रां हिरण्मयीं लक्ष्मीं जातवेदो म आ वह॥
meaning:
  hi: "हे सर्वज्ञ अग्निदेव, सोने जैसे रंग और पीली आभा वाली, सोने-चाँदी के हार पहने, चंद्रमा-सी उज्ज्वल, स्वर्णमयी लक्ष्मी को मेरे यहाँ ले आइए।"
  en: "All-knowing Agni, bring Lakshmi to me: golden in colour and softly glowing, garlanded with gold and silver, radiant as the moon, made all of gold."
wordBreakdown: |
  ॐ | प्रणव | Om
  हिरण्यवर्णाम् | सोने जैसे रंग वाली | golden in colour
  हरिणीम् | पीली आभा वाली | softly glowing
  सुवर्णरजतस्रजाम् | सोने-चाँदी के हार वाली | garlanded in gold and silver
  चन्द्राम् | चंद्रमा-सी उज्ज्वल | radiant as the moon
  हिरण्मयीम् | स्वर्णमयी | made of gold
  लक्ष्मीम् | लक्ष्मी को | Lakshmi
  जातवेदः | हे सर्वज्ञ अग्नि | O all-knowing Agni
  मे | मेरे लिए | to me
  आ वह | ले आइए | bring here
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
