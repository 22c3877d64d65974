title: { hi: "प्रदक्षिणा मंत्र", en: "Pradakshina Mantra" }
deity: ishvara
original: |
  यानि कानि च पापानि जन्मान्तरकृतानि च।
  तानि सर्वाणि नश्यन्तु प्रदक्षिणपदे पदे॥
meaning:
  hi: "इस जन्म में या पिछले जन्मों में जो भी पाप हुए हों, वे सब परिक्रमा के एक-एक पग पर नष्ट हो जाएँ।"
  en: "Whatever wrongs I have done, in this life or in others, may they all fall away with each step that I take around you."
wordBreakdown: |
  यानि | जो | which
  कानि | कोई भी | any
  च | और | and
  पापानि | पाप | wrongs
  जन्मान्तरकृतानि | दूसरे जन्मों में किए | done in other lives
  च | भी | also
  तानि | वे | those
  सर्वाणि | सब | all
  नश्यन्तु | नष्ट हों | may they perish
  प्रदक्षिणपदे पदे | परिक्रमा के पग-पग पर | at each step of the circle
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
