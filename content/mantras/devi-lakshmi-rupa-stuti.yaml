title: { hi: "लक्ष्मी-रूपा देवी की स्तुति", en: "To the Goddess as Prosperity" }
deity: lakshmi
original: |
  या देवी सर्वभूतेषु लक्ष्मीरूपेण संस्थिता।
  नमस्तस्यै नमस्तस्यै नमस्तस्यै नमो नमः॥
meaning:
  hi: "जो देवी सब प्राणियों में लक्ष्मी बनकर रहती हैं, उन्हें प्रणाम, उन्हें प्रणाम, उन्हें बार-बार प्रणाम।"
  en: "To the Goddess who lives in all beings as Lakshmi, their prosperity: I bow to her, I bow to her, I bow to her again and again."
wordBreakdown: |
  या | जो | who
  देवी | देवी | the Goddess
  सर्वभूतेषु | सब प्राणियों में | in all beings
  लक्ष्मीरूपेण | लक्ष्मी के रूप में | as prosperity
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
