title: { hi: "शेषनाग की स्थापना", en: "Welcoming Shesha" }
deity: vishnu
original: |
  अनन्तं सर्वनागानामधिपं विश्वरूपिणम्।
  जगतां शान्तिकर्तारं मण्डले स्थापयाम्यहम्॥
meaning:
  hi: "सब नागों के स्वामी, विश्वरूप और जगत को शांति देने वाले भगवान अनंत को हम इस पूजा-मंडल में स्थापित करते हैं।"
  en: "In this place of worship I seat Ananta, lord of all serpents, whose form is the universe and who brings peace to the worlds."
wordBreakdown: |
  अनन्तम् | अनंत, शेषनाग को | Ananta, or Shesha
  सर्वनागानाम् | सब नागों के | of all serpents
  अधिपम् | स्वामी | the lord
  विश्वरूपिणम् | विश्वरूप | whose form is the universe
  जगताम् | लोकों को | to the worlds
  शान्तिकर्तारम् | शांति देने वाले | bringer of peace
  मण्डले | पूजा-मंडल में | in the sacred circle
  स्थापयामि | स्थापित करता या करती हूँ | seat
  अहम् | मैं | I
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
