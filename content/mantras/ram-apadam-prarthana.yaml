title: { hi: "श्रीराम वंदना (आपदामपहर्तारम्)", en: "Prayer to Rama (Apadam Apahartaram)" }
deity: rama
original: |
  आपदामपहर्तारं दातारं सर्वसम्पदाम्।
  लोकाभिरामं श्रीरामं भूयो भूयो नमाम्यहम्॥
meaning:
  hi: "विपत्तियाँ हरने वाले, सब संपदा देने वाले और सारे संसार को प्रिय श्रीराम को मेरा बार-बार प्रणाम है।"
  en: "Again and again I bow to Shri Rama, who takes away misfortune, gives every blessing and delights the world."
wordBreakdown: |
  आपदाम् | विपत्तियों के | of misfortunes
  अपहर्तारम् | हरने वाले | remover
  दातारम् | देने वाले | giver
  सर्वसम्पदाम् | सब संपदाओं के | of every blessing
  लोकाभिरामम् | संसार को प्रिय | delight of the world
  श्रीरामम् | श्रीराम को | Shri Rama
  भूयः भूयः | बार-बार | again and again
  नमामि | प्रणाम करता या करती हूँ | bow to
  अहम् | मैं | I
provenance:
  editions: [gitapress-hanuman-chalisa]
  match: all
