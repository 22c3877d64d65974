title: { hi: "विष्णु आवाहन मंत्र", en: "Invitation to Vishnu" }
deity: vishnu
original: |
  आगच्छ भगवन् देव स्थाने चात्र स्थिरो भव।
  यावत् पूजां करिष्यामि तावत् त्वं सन्निधौ भव॥
meaning:
  hi: "हे भगवन्, हे देव, पधारिए और इस स्थान पर स्थिर होकर विराजिए। जब तक मेरी पूजा चले, तब तक मेरे पास रहिए।"
  en: "Come, O Lord, O God, and settle in this place. For as long as I worship you, stay close to me."
wordBreakdown: |
  आगच्छ | आइए | come
  भगवन् | हे भगवन् | O Lord
  देव | हे देव | O God
  स्थाने | स्थान पर | in the place
  च | और | and
  अत्र | यहाँ | here
  स्थिरः | स्थिर | settled
  भव | हो जाइए | be
  यावत् | जब तक | as long as
  पूजाम् | पूजा | worship
  करिष्यामि | मैं करूँ | I shall do
  तावत् | तब तक | so long
  त्वम् | आप | you
  सन्निधौ | पास में | near
  भव | रहिए | remain
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
