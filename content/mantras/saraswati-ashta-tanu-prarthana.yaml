title: { hi: "सरस्वती के आठ रूपों की प्रार्थना", en: "Prayer to Saraswati's Eight Forms" }
deity: saraswati
original: |
  लक्ष्मीर्मेधा धरा पुष्टिर्गौरी तुष्टिः प्रभा धृतिः।
  एताभिः पाहि तनुभिरष्टाभिर्मां सरस्वति॥
meaning:
  hi: "हे सरस्वती, लक्ष्मी, मेधा, धरा, पुष्टि, गौरी, तुष्टि, प्रभा और धृति, अपने इन आठ रूपों से मेरी रक्षा कीजिए।"
  en: "Prosperity, intelligence, support, nourishment, purity, contentment, radiance and steadiness: Saraswati, protect me with these eight forms of yours."
wordBreakdown: |
  लक्ष्मीः | लक्ष्मी | prosperity
  मेधा | बुद्धि | intelligence
  धरा | धारण-शक्ति | support
  पुष्टिः | पोषण | nourishment
  गौरी | गौरी | Gauri, the pure
  तुष्टिः | संतोष | contentment
  प्रभा | तेज | radiance
  धृतिः | धैर्य | steadiness
  एताभिः | इन | with these
  पाहि | रक्षा कीजिए | protect
  तनुभिः | रूपों से | forms
  अष्टाभिः | आठ | eight
  माम् | मेरी | me
  सरस्वति | हे सरस्वती | O Saraswati
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
