title: { hi: "गोविंद को भोग लगाने का मंत्र", en: "Food Offering to Govinda" }
deity: vishnu
original: |
  त्वदीयं वस्तु गोविन्द तुभ्यमेव समर्पये।
  गृहाण सुमुखो भूत्वा प्रसीद परमेश्वर॥
meaning:
  hi: "हे गोविंद, यह वस्तु आपकी ही है और आपको ही समर्पित है। हे परमेश्वर, इसे प्रसन्न मुख से स्वीकार कीजिए और कृपा कीजिए।"
  en: "Govinda, what I offer you is already your own. Accept it with a smile, supreme Lord, and be gracious."
wordBreakdown: |
  त्वदीयम् | आपकी | your own
  वस्तु | वस्तु | thing
  गोविन्द | हे गोविंद | O Govinda
  तुभ्यम् | आपको | to you
  एव | ही | alone
  समर्पये | मेरा समर्पण है | I offer
  गृहाण | लीजिए | accept
  सुमुखः | प्रसन्न मुख वाले | glad of face
  भूत्वा | होकर | being
  प्रसीद | कृपा कीजिए | be gracious
  परमेश्वर | हे परमेश्वर | O supreme Lord
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
