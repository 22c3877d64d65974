title: { hi: "विष्णु ध्यान मंत्र", en: "Meditation on Vishnu" }
deity: vishnu
original: |
  शान्ताकारं भुजगशयनं पद्मनाभं सुरेशं
  विश्वाधारं गगनसदृशं मेघवर्णं शुभाङ्गम्।
  लक्ष्मीकान्तं कमलनयनं योगिभिर्ध्यानगम्यं
  वन्दे विष्णुं भवभयहरं सर्वलोकैकनाथम्॥
meaning:
  hi: "जिनका स्वरूप शांत है, जो शेषनाग पर सोते हैं, जिनकी नाभि में कमल है और जो देवताओं के स्वामी हैं; जो विश्व के आधार, आकाश जैसे व्यापक, मेघ जैसे साँवले और सुंदर अंगों वाले हैं; जिन्हें योगी ध्यान में पाते हैं, उन कमलनयन लक्ष्मीपति विष्णु को प्रणाम। वे संसार का भय हरने वाले और सब लोकों के एकमात्र नाथ हैं।"
  en: "He is all peace, resting on the serpent with a lotus at his navel, lord of the gods. He upholds the universe, wide as the sky, dark as a cloud and lovely in every limb. I bow to Vishnu, Lakshmi's lotus-eyed beloved, whom yogis reach in meditation, who ends the fear of worldly life and is the one Lord of all worlds."
wordBreakdown: |
  शान्ताकारम् | शांत स्वरूप वाले | of peaceful form
  भुजगशयनम् | शेषनाग पर सोने वाले | resting on the serpent
  पद्मनाभम् | नाभि में कमल वाले | lotus-navelled
  सुरेशम् | देवताओं के स्वामी | lord of the gods
  विश्वाधारम् | विश्व के आधार | support of the universe
  गगनसदृशम् | आकाश जैसे | like the sky
  मेघवर्णम् | मेघ के रंग वाले | cloud-coloured
  शुभाङ्गम् | सुंदर अंगों वाले | of lovely limbs
  लक्ष्मीकान्तम् | लक्ष्मी के प्रिय | Lakshmi's beloved
  कमलनयनम् | कमल जैसे नेत्रों वाले | lotus-eyed
  योगिभिः | योगियों द्वारा | by yogis
  ध्यानगम्यम् | ध्यान से मिलने वाले | reached in meditation
  वन्दे | मेरा प्रणाम है | I bow to
  विष्णुम् | विष्णु को | Vishnu
  भवभयहरम् | संसार का भय हरने वाले | remover of worldly fear
  सर्वलोकैकनाथम् | सब लोकों के एक नाथ | one Lord of all worlds
provenance:
  editions: [gitapress-nityakarma-prayoga]
  match: all
