title: { hi: "श्री राम ध्यान मंत्र", en: "Meditation on Rama" }
deity: rama
original: |
  नीलाम्बुजश्यामलकोमलाङ्गं
  सीतासमारोपितवामभागम्।
  पाणौ महासायकचारुचापं
  नमामि रामं रघुवंशनाथम्॥
meaning:
  hi: "जिनके अंग नीले कमल जैसे साँवले और कोमल हैं, जिनकी बाईं ओर सीता जी विराजती हैं और जिनके हाथों में महान बाण और सुंदर धनुष है, उन रघुवंश के नाथ श्री राम को प्रणाम।"
  en: "His limbs are dark and soft as a blue lotus, Sita is seated at his left, and he holds a mighty arrow and a graceful bow. I bow to Rama, lord of Raghu's line."
wordBreakdown: |
  नीलाम्बुज | नीले कमल जैसे | like a blue lotus
  श्यामलकोमलाङ्गम् | साँवले, कोमल अंगों वाले | dark and soft of limb
  सीतासमारोपितवामभागम् | बाईं ओर सीता को बिठाए | with Sita at his left
  पाणौ | हाथ में | in his hand
  महासायकचारुचापम् | महान बाण, सुंदर धनुष लिए | mighty arrow, graceful bow
  नमामि | मेरा प्रणाम है | I bow to
  रामम् | राम को | Rama
  रघुवंशनाथम् | रघुवंश के नाथ | lord of Raghu's line
provenance:
  editions: [gitapress-hanuman-chalisa]
  match: all
