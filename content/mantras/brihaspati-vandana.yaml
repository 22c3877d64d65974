title: { hi: "बृहस्पति वंदना", en: "Salutation to Brihaspati" }
deity: navagraha
original: |
  देवानां च ऋषीणां च गुरुं काञ्चनसन्निभम्।
  बुद्धिभूतं त्रिलोकेशं तं नमामि बृहस्पतिम्॥
meaning:
  hi: "जो देवताओं और ऋषियों के गुरु हैं, सोने जैसे दमकते हैं, बुद्धि के स्वरूप और तीनों लोकों के स्वामी हैं, उन बृहस्पति देव को प्रणाम।"
  en: "I bow to Brihaspati, teacher of gods and sages, who shines like gold, is wisdom itself and is lord of the three worlds."
wordBreakdown: |
  देवानाम् | देवताओं के | of the gods
  च | और | and
  ऋषीणाम् | ऋषियों के | of the sages
  च | और | and
  गुरुम् | गुरु | teacher
  काञ्चनसन्निभम् | सोने जैसे | shining like gold
  बुद्धिभूतम् | बुद्धि के स्वरूप | wisdom itself
  त्रिलोकेशम् | तीनों लोकों के स्वामी | lord of the three worlds
  तम् | उन | that
  नमामि | मेरा प्रणाम है | I bow to
  बृहस्पतिम् | बृहस्पति को | Brihaspati
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
