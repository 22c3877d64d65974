title: { hi: "संतोष-रूपा देवी की स्तुति", en: "To the Goddess as Contentment" }
deity: devi
original: |
  या देवी सर्वभूतेषु तुष्टिरूपेण संस्थिता।
  नमस्तस्यै नमस्तस्यै नमस्तस्यै नमो नमः॥
meaning:
  hi: "जो देवी सब प्राणियों में संतोष बनकर रहती हैं, उन्हें प्रणाम, उन्हें प्रणाम, उन्हें बार-बार प्रणाम।"
  en: "To the Goddess who lives in all beings as contentment: I bow to her, I bow to her, I bow to her again and again."
wordBreakdown: |
  या | जो | who
  देवी | देवी | the Goddess
  सर्वभूतेषु | सब प्राणियों में | in all beings
  तुष्टिरूपेण | संतोष के रूप में | as contentment
  संस्थिता | स्थित हैं | abides
  नमः | प्रणाम | salutation
  तस्यै | उन्हें | to her
  नमः | प्रणाम | salutation
  तस्यै | उन्हें | to her
  नमः | प्रणाम | salutation
  तस्यै | उन्हें | to her
  नमः | प्रणाम | salutation
  नमः | फिर प्रणाम | salutation again
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
