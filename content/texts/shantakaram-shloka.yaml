title: { hi: "शान्ताकारं भुजगशयनम्", en: "Shantakaram Bhujagashayanam" }
aliases: ["shanta karam bhujag shayanam", "vishnu stuti", "vishnu dhyan", "शांताकारं भुजगशयनं", "विष्णु स्तुति"]
category: shloka
deity: vishnu
introduction:
  hi: "यह भगवान विष्णु के ध्यान का श्लोक है। इसे नित्य पूजा में, गुरुवार और एकादशी को तथा सत्यनारायण कथा और विष्णु सहस्रनाम से पहले बोलते हैं।"
  en: "A verse for meditating on Vishnu. It is said in daily worship, on Thursdays and Ekadashi (the eleventh lunar day), and before the Satyanarayan story or Vishnu’s thousand names."
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-satyanarayana-katha]
  match: all
chapters:
  - verses:
      - original: |
          शान्ताकारं भुजगशयनं पद्मनाभं सुरेशं
          विश्वाधारं गगनसदृशं मेघवर्णं शुभाङ्गम्।
          लक्ष्मीकान्तं कमलनयनं योगिभिर्ध्यानगम्यं
          वन्दे विष्णुं भवभयहरं सर्वलोकैकनाथम्॥
        translations:
          simple:
            hi: "जिनका स्वरूप शांत है, जो शेषनाग पर सोते हैं, जिनकी नाभि में कमल है, जो देवताओं के स्वामी और विश्व के आधार हैं, आकाश जैसे व्यापक, मेघ जैसे साँवले और सुंदर अंगों वाले हैं, जो लक्ष्मीपति और कमलनयन हैं और जिन्हें योगी ध्यान में पाते हैं, संसार का भय हरने वाले, सब लोकों के एकमात्र स्वामी उन विष्णु को मेरा प्रणाम है।"
            en: "Serene in form, he rests on the serpent, a lotus rising from his navel. He is lord of the gods and support of the universe, wide as the sky, dark as a cloud and lovely in every limb. He is Lakshmi’s lotus-eyed beloved, whom yogis reach in meditation. I bow to Vishnu, who ends the fear of worldly life, the one master of all worlds."
        words: |
          शान्त-आकारम् | शांत स्वरूप वाले | serene in form
          भुजग-शयनम् | शेषनाग पर सोने वाले | resting on the serpent
          पद्म-नाभम् | नाभि में कमल वाले | lotus-navelled
          सुर-ईशम् | देवताओं के स्वामी | lord of the gods
          विश्व-आधारम् | विश्व के आधार | support of the universe
          गगन-सदृशम् | आकाश जैसे | like the sky
          मेघ-वर्णम् | मेघ जैसे रंग वाले | cloud-coloured
          शुभ-अङ्गम् | सुंदर अंगों वाले | lovely of limb
          लक्ष्मी-कान्तम् | लक्ष्मी के पति | Lakshmi’s beloved
          कमल-नयनम् | कमल जैसे नेत्र वाले | lotus-eyed
          योगिभिः | योगियों द्वारा | by yogis
          ध्यान-गम्यम् | ध्यान से पाने योग्य | reached in meditation
          वन्दे | मेरा प्रणाम है | I bow
          विष्णुम् | विष्णु को | to Vishnu
          भव-भय-हरम् | संसार का भय हरने वाले | ending worldly fear
          सर्व-लोक | सब लोकों के | of all worlds
          एक-नाथम् | एकमात्र स्वामी | the one master
