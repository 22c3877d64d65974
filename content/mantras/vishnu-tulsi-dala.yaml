title: { hi: "तुलसी दल अर्पण मंत्र", en: "Offering of Tulsi Leaves" }
deity: vishnu
original: |
  तुलसीं हेमरूपां च रत्नरूपां च मञ्जरीम्।
  भवमोक्षप्रदां तुभ्यमर्पयामि हरिप्रियाम्॥
meaning:
  hi: "यह तुलसी सोने के समान और इसकी मंजरी रत्न के समान है। संसार से मुक्ति देने वाली यह हरिप्रिया आपको अर्पित है।"
  en: "This tulsi is as gold, and its blossom as a jewel. I offer you Hari's beloved, who grants release from the round of rebirth."
wordBreakdown: |
  तुलसीम् | तुलसी को | tulsi
  हेमरूपाम् | सोने के समान | as gold
  च | और | and
  रत्नरूपाम् | रत्न के समान | as a jewel
  च | और | and
  मञ्जरीम् | मंजरी को | its blossom
  भवमोक्षप्रदाम् | संसार से मुक्ति देने वाली | freeing from rebirth
  तुभ्यम् | आपको | to you
  अर्पयामि | मेरा अर्पण है | I offer
  हरिप्रियाम् | हरि की प्रिया को | Hari's beloved
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
