title: { hi: "दुर्गा आवाहन मंत्र", en: "Invitation to Durga" }
deity: durga
original: |
  आगच्छ त्वं महादेवि स्थाने चात्र स्थिरा भव।
  यावत् पूजां करिष्यामि तावत् त्वं सन्निधौ भव॥
meaning:
  hi: "हे महादेवी, पधारिए और इस स्थान पर विराजिए। जब तक मेरी पूजा चले, तब तक आप पास रहिए।"
  en: "Come, great Goddess, and settle in this place. For as long as I worship you, stay near."
wordBreakdown: |
  आगच्छ | पधारिए | come
  त्वम् | आप | you
  महादेवि | हे महादेवी | O great Goddess
  स्थाने | स्थान पर | in the place
  च | और | and
  अत्र | यहाँ | here
  स्थिरा | स्थिर | settled
  भव | होइए | be
  यावत् | जब तक | as long as
  पूजाम् | पूजा | worship
  करिष्यामि | मैं करूँ | I shall do
  तावत् | तब तक | so long
  त्वम् | आप | you
  सन्निधौ | पास | near
  भव | रहिए | be
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
