title: { hi: "दो हृदयों के मिलन का मंत्र", en: "Joining of Hearts" }
deity: ishvara
original: |
  ॐ समञ्जन्तु विश्वे देवाः समापो हृदयानि नौ।
  सं मातरिश्वा सं धाता समु देष्ट्री दधातु नौ॥
meaning:
  hi: "सब देवता और जल हम दोनों के हृदयों को एक करें। वायु, विधाता और सन्मार्ग दिखाने वाली देवी हम दोनों को जोड़े रखें।"
  en: "May all the gods and the waters join our two hearts. May the wind, the Creator and the goddess who shows the way hold us together."
wordBreakdown: |
  ॐ | प्रणव | Om
  समञ्जन्तु | एक करें | may they join
  विश्वे | सब | all
  देवाः | देवता | the gods
  सम् | साथ | together
  आपः | जल | the waters
  हृदयानि | हृदयों को | the hearts
  नौ | हम दोनों के | of us two
  सम् | साथ | together
  मातरिश्वा | वायु | the wind
  सम् | साथ | together
  धाता | विधाता | the Creator
  सम् | साथ | together
  उ | और | and
  देष्ट्री | राह दिखाने वाली देवी | she who shows the way
  दधातु | रखे | may hold
  नौ | हम दोनों को | us two
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
