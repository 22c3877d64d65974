title: { hi: "सत्यनारायण मंत्र", en: "Satyanarayan Mantra" }
deity: vishnu
original: |
  ॐ श्रीसत्यनारायणाय नमः॥
meaning:
  hi: "सत्य ही जिनका स्वरूप है, उन श्री सत्यनारायण भगवान को प्रणाम।"
  en: "I bow to Shri Satyanarayan, the Lord whose very nature is truth."
wordBreakdown: |
  ॐ | प्रणव, परमात्मा का नाम | Om, the sacred syllable
  श्रीसत्यनारायणाय | श्री सत्यनारायण को | to Shri Satyanarayan
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-satyanarayana-katha]
  match: all
