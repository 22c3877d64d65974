title: { hi: "महालक्ष्मि नमस्तुभ्यम्", en: "Mahalakshmi Namastubhyam" }
aliases: ["mahalaxmi namastubhyam sureshwari", "lakshmi shloka", "laxmi vandana", "लक्ष्मी वंदना"]
category: shloka
deity: lakshmi
introduction:
  hi: "यह माँ लक्ष्मी को प्रणाम करने का सरल श्लोक है। इसे संध्या की पूजा में, शुक्रवार को और दीपावली के लक्ष्मी पूजन में बोलते हैं।"
  en: "A simple salutation to Lakshmi, said at evening worship, on Fridays and at the Lakshmi pooja of Diwali."
provenance:
  editions: [gitapress-aarti-sangrah]
  match: all
chapters:
  - verses:
      - original: |
          महालक्ष्मि नमस्तुभ्यं नमस्तुभ्यं सुरेश्वरि।
          हरिप्रिये नमस्तुभ्यं नमस्तुभ्यं दयानिधे॥
        translations:
          simple:
            hi: "हे महालक्ष्मी, आपको प्रणाम है। हे देवताओं की स्वामिनी, आपको प्रणाम है। हे श्रीहरि की प्रिया, आपको प्रणाम है। हे दया की खान, आपको प्रणाम है।"
            en: "Mahalakshmi, I bow to you. Queen of the gods, I bow to you. Beloved of Hari (Vishnu), I bow to you. Treasure house of kindness, I bow to you."
        words: |
          महालक्ष्मि | हे महालक्ष्मी | O Mahalakshmi
          नमः तुभ्यम् | आपको प्रणाम | salutation to you
          नमः तुभ्यम् | आपको प्रणाम | salutation to you
          सुर-ईश्वरि | हे देवों की स्वामिनी | O queen of the gods
          हरि-प्रिये | हे श्रीहरि की प्रिया | O beloved of Hari
          नमः तुभ्यम् | आपको प्रणाम | salutation to you
          नमः तुभ्यम् | आपको प्रणाम | salutation to you
          दया-निधे | हे दया की खान | O treasure of kindness
