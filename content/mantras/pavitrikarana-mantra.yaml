title: { hi: "पवित्रीकरण मंत्र", en: "Purification Mantra" }
deity: vishnu
original: |
  ॐ अपवित्रः पवित्रो वा सर्वावस्थां गतोऽपि वा।
  यः स्मरेत्पुण्डरीकाक्षं स बाह्याभ्यन्तरः शुचिः॥
meaning:
  hi: "कोई अपवित्र हो या पवित्र, किसी भी दशा में क्यों न हो, कमलनयन भगवान का स्मरण करते ही वह बाहर और भीतर से शुद्ध हो जाता है।"
  en: "Pure or impure, in whatever state they may be, anyone who remembers the lotus-eyed Lord becomes clean outside and within."
wordBreakdown: |
  ॐ | प्रणव | Om
  अपवित्रः | अपवित्र | impure
  पवित्रः | पवित्र | pure
  वा | या | or
  सर्वावस्थाम् | किसी भी दशा में | any state
  गतः | पहुँचा हुआ | having reached
  अपि | भी | even
  वा | या | or
  यः | जो | whoever
  स्मरेत् | स्मरण करे | remembers
  पुण्डरीकाक्षम् | कमलनयन को | the lotus-eyed one
  सः | वह | that person
  बाह्याभ्यन्तरः | बाहर और भीतर | outside and within
  शुचिः | शुद्ध | clean
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
