title: { hi: "लक्ष्मी जी को कमल अर्पण", en: "Offering of a Lotus to Lakshmi" }
deity: lakshmi
original: |
  पद्मानने पद्मऊरू पद्माक्षि पद्मसम्भवे।
  तन्मे भजसि पद्माक्षि येन सौख्यं लभाम्यहम्॥
meaning:
  hi: "हे कमल से प्रकट हुई देवी, आपका मुख, अंग और नेत्र कमल जैसे हैं। हे कमलनयनी, मुझे वह दीजिए जिससे मुझे सुख मिले।"
  en: "Goddess born of the lotus, your face, your limbs and your eyes are like the lotus. Lotus-eyed one, grant me that by which I may find happiness."
wordBreakdown: |
  पद्मानने | हे कमलमुखी | O lotus-faced one
  पद्मऊरू | कमल-सी जंघाओं वाली | with lotus-like thighs
  पद्माक्षि | हे कमलनयनी | O lotus-eyed one
  पद्मसम्भवे | हे कमल से प्रकट | O lotus-born one
  तत् | वह | that
  मे | मुझे | to me
  भजसि | आप देती हैं | you grant
  पद्माक्षि | हे कमलनयनी | O lotus-eyed one
  येन | जिससे | by which
  सौख्यम् | सुख | happiness
  लभामि | पाऊँ | find
  अहम् | मैं | I
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
