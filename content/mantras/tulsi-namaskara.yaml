title: { hi: "तुलसी नमस्कार मंत्र", en: "Salutation to Tulsi" }
deity: tulsi
original: |
  नमस्तुलसि कल्याणि नमो विष्णुप्रिये शुभे।
  नमो मोक्षप्रदे देवि नमः सम्पत्प्रदायिके॥
meaning:
  hi: "हे कल्याणी तुलसी, आपको प्रणाम। हे विष्णु की मंगलमयी प्रिया, आपको प्रणाम। हे मोक्ष देने वाली और संपदा देने वाली देवी, आपको प्रणाम।"
  en: "I bow to you, kindly Tulsi. I bow to you, Vishnu's blessed beloved. I bow to you, goddess, giver of liberation and giver of plenty."
wordBreakdown: |
  नमः | प्रणाम | salutation
  तुलसि | हे तुलसी | O Tulsi
  कल्याणि | हे कल्याणी | O kindly one
  नमः | प्रणाम | salutation
  विष्णुप्रिये | हे विष्णु की प्रिया | O Vishnu's beloved
  शुभे | हे मंगलमयी | O blessed one
  नमः | प्रणाम | salutation
  मोक्षप्रदे | हे मोक्ष देने वाली | O giver of liberation
  देवि | हे देवी | O goddess
  नमः | प्रणाम | salutation
  सम्पत्प्रदायिके | हे संपदा देने वाली | O giver of plenty
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
