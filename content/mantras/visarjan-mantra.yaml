title: { hi: "विसर्जन मंत्र", en: "Farewell Mantra" }
deity: ishvara
original: |
  यान्तु देवगणाः सर्वे पूजामादाय मामकीम्।
  इष्टकामसमृद्ध्यर्थं पुनरागमनाय च॥
meaning:
  hi: "सब देवता मेरी पूजा स्वीकार करके अपने धाम पधारें, मेरी शुभ कामनाएँ पूरी करें और फिर आएँ।"
  en: "May all the gods take my worship with them as they depart, to fulfil my cherished hopes and to come again."
wordBreakdown: |
  यान्तु | प्रस्थान करें | may they depart
  देवगणाः | देवगण | the gods
  सर्वे | सब | all
  पूजाम् | पूजा | worship
  आदाय | लेकर | having taken
  मामकीम् | मेरी | my
  इष्टकामसमृद्ध्यर्थम् | मनोकामना की पूर्ति के लिए | to fulfil cherished hopes
  पुनरागमनाय | फिर आने के लिए | to come again
  च | और | and
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
