title: { hi: "रोहिणी सहित चंद्रमा को अर्घ्य", en: "Water Offering to the Moon and Rohini" }
deity: chandra
original: |
  क्षीरोदार्णवसम्भूत अत्रिनेत्रसमुद्भव।
  गृहाणार्घ्यं शशाङ्केदं रोहिण्या सहितो मम॥
meaning:
  hi: "हे क्षीरसागर से प्रकट हुए, अत्रि ऋषि के नेत्र से जन्मे चंद्रदेव, रोहिणी के साथ मेरा यह अर्घ्य स्वीकार कीजिए।"
  en: "O Moon, risen from the ocean of milk and born of the sage Atri's eye, accept this water from me, together with your beloved Rohini."
wordBreakdown: |
  क्षीरोदार्णवसम्भूत | हे क्षीरसागर से प्रकट | O risen from the milk ocean
  अत्रिनेत्रसमुद्भव | हे अत्रि के नेत्र से जन्मे | O born of Atri's eye
  गृहाण | लीजिए | accept
  अर्घ्यम् | अर्घ्य | water offering
  शशाङ्क | हे चंद्रदेव | O Moon
  इदम् | यह | this
  रोहिण्या | रोहिणी के | with Rohini
  सहितः | साथ | together
  मम | मेरा | my
provenance:
  editions: [stotrasamhita-puja-vidhanam]
  match: some
  note:
    hi: "पहली पंक्ति इस संस्करण की जन्माष्टमी पूजा में मिलती है। दूसरी पंक्ति वहाँ अलग है और यहाँ प्रचलित पाठ के अनुसार दी गई है।"
    en: "The first line is in this edition's Janmashtami pooja. Its second line differs, and ours is given as commonly recited."
