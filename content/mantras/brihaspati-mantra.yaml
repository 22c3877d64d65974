title: { hi: "बृहस्पति मंत्र", en: "Brihaspati Mantra" }
deity: navagraha
original: |
  ॐ बृहस्पतये नमः॥
meaning:
  hi: "देवगुरु बृहस्पति को प्रणाम।"
  en: "I bow to Brihaspati, the teacher of the gods."
wordBreakdown: |
  ॐ | प्रणव, परमात्मा का नाम | Om, the sacred syllable
  बृहस्पतये | बृहस्पति को | to Brihaspati
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
