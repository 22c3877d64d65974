title: { hi: "तुलसी विवाह में वर का आवाहन", en: "Invitation to Tulsi's Bridegroom" }
deity: vishnu
original: |
  आगच्छ भगवन् देव अर्चयिष्यामि केशव।
  तुभ्यं दास्यामि तुलसीं सर्वकामप्रदो भव॥
meaning:
  hi: "हे भगवन्, हे देव, पधारिए। हे केशव, मुझे आपका पूजन करना है और आपको तुलसी सौंपनी है। आप सब कामनाएँ पूरी कीजिए।"
  en: "Come, O Lord, O God. I shall worship you, Keshava, and give you Tulsi as your bride. Be the granter of all our wishes."
wordBreakdown: |
  आगच्छ | आइए | come
  भगवन् | हे भगवन् | O Lord
  देव | हे देव | O God
  अर्चयिष्यामि | मुझे पूजन करना है | I shall worship
  केशव | हे केशव | O Keshava
  तुभ्यम् | आपको | to you
  दास्यामि | मुझे देनी है | I shall give
  तुलसीम् | तुलसी | Tulsi
  सर्वकामप्रदः | सब कामनाएँ देने वाले | granter of all wishes
  भव | होइए | be
provenance:
  editions: [stotrasamhita-puja-vidhanam]
  match: some
  note:
    hi: "मिलाए गए संस्करण के तुलसी विवाह में यही श्लोक है, पर वहाँ ‘अर्हयिष्यामि’ पाठ है और दूसरी पंक्ति के शब्द अलग हैं। यहाँ प्रचलित पाठ दिया गया है।"
    en: "The edition's Tulsi wedding has this verse, but reads ‘arhayishyami’ and words the second line differently. It is given here as commonly recited."
