title: { hi: "लक्ष्मी-नारायण मंत्र", en: "Lakshmi-Narayan Mantra" }
deity: vishnu
original: |
  ॐ लक्ष्मीनारायणाभ्यां नमः॥
meaning:
  hi: "माता लक्ष्मी और भगवान नारायण, दोनों को एक साथ प्रणाम।"
  en: "I bow to Lakshmi and Narayana together."
wordBreakdown: |
  ॐ | प्रणव, परमात्मा का नाम | Om, the sacred syllable
  लक्ष्मीनारायणाभ्याम् | लक्ष्मी और नारायण को | to Lakshmi and Narayana
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
