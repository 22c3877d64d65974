title: { hi: "बुधदेव को प्रणाम", en: "Salutation to Budha" }
deity: navagraha
original: |
  प्रियङ्गुकलिकाश्यामं रूपेणाप्रतिमं बुधम्।
  सौम्यं सौम्यगुणोपेतं तं बुधं प्रणमाम्यहम्॥
meaning:
  hi: "जो प्रियंगु की कली जैसे साँवले हैं, रूप में जिनकी कोई उपमा नहीं, जो चंद्रमा के पुत्र और सौम्य गुणों वाले हैं, उन बुधदेव को मेरा प्रणाम।"
  en: "I bow to Budha, the planet Mercury, dark as a priyangu bud and matchless in beauty, the Moon's son, gentle in nature."
wordBreakdown: |
  प्रियङ्गुकलिकाश्यामम् | प्रियंगु की कली जैसे साँवले | dark as a priyangu bud
  रूपेण | रूप में | in beauty
  अप्रतिमम् | अनुपम | matchless
  बुधम् | बुद्धिमान | the wise
  सौम्यम् | चंद्रमा के पुत्र | the Moon's son
  सौम्यगुणोपेतम् | सौम्य गुणों वाले | gentle in nature
  तम् | उन | that
  बुधम् | बुध को | Budha
  प्रणमामि | प्रणाम है | bow to
  अहम् | मैं | I
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
