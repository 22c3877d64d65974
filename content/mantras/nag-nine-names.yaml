title: { hi: "नौ नागों के नाम", en: "Names of the Nine Nagas" }
deity: shiva
original: |
  अनन्तं वासुकिं शेषं पद्मनाभं च कम्बलम्।
  शङ्खपालं धृतराष्ट्रं तक्षकं कालियं तथा॥
meaning:
  hi: "अनंत, वासुकि, शेष, पद्मनाभ, कंबल, शंखपाल, धृतराष्ट्र, तक्षक और कालिय, इन नौ नाग देवताओं का स्मरण है।"
  en: "I remember the nine serpent deities: Ananta, Vasuki, Shesha, Padmanabha, Kambala, Shankhapala, Dhritarashtra, Takshaka and Kaliya."
wordBreakdown: |
  अनन्तम् | अनंत को | Ananta
  वासुकिम् | वासुकि को | Vasuki
  शेषम् | शेष को | Shesha
  पद्मनाभम् | पद्मनाभ को | Padmanabha
  च | और | and
  कम्बलम् | कंबल नाग को | Kambala
  शङ्खपालम् | शंखपाल को | Shankhapala
  धृतराष्ट्रम् | धृतराष्ट्र नाग को | Dhritarashtra
  तक्षकम् | तक्षक को | Takshaka
  कालियम् | कालिय को | Kaliya
  तथा | तथा | and also
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, sanskritdocuments-stotra-mantra]
  match: none
  note:
    hi: "यह प्रचलित नवनाग स्तोत्र का नामों वाला श्लोक है। मिलान किए गए संस्करणों में यह नहीं मिला।"
    en: "This is the verse of names from the widely recited Navanaga Stotra. It was not found in the editions searched."
