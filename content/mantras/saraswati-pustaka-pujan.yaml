title: { hi: "पुस्तक-पूजन मंत्र", en: "Honouring the Books" }
deity: saraswati
original: |
  सरस्वत्यै नमो नित्यं भद्रकाल्यै नमो नमः।
  वेदवेदान्तवेदाङ्गविद्यास्थानेभ्य एव च॥
meaning:
  hi: "सरस्वती को नित्य प्रणाम, भद्रकाली को बार-बार प्रणाम। वेद, वेदांत, वेदांग और विद्या के सभी स्थानों को भी प्रणाम।"
  en: "I bow always to Saraswati, and again and again to Bhadrakali. I bow also to the Vedas, the Vedanta, the sciences that serve them, and every seat of learning."
wordBreakdown: |
  सरस्वत्यै | सरस्वती को | to Saraswati
  नमः | प्रणाम | salutation
  नित्यम् | नित्य | always
  भद्रकाल्यै | भद्रकाली को | to Bhadrakali
  नमः | प्रणाम | salutation
  नमः | फिर प्रणाम | salutation again
  वेद | वेद | the Vedas
  वेदान्त | वेदांत | the Vedanta
  वेदाङ्ग | वेदांग | the Vedic sciences
  विद्यास्थानेभ्यः | विद्या के स्थानों को | to the seats of learning
  एव | भी | also
  च | और | and
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
