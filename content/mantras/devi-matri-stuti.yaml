title: { hi: "मातृ-रूपा देवी की स्तुति", en: "To the Goddess as Mother" }
deity: devi
original: |
  या देवी सर्वभूतेषु मातृरूपेण संस्थिता।
  नमस्तस्यै नमस्तस्यै नमस्तस्यै नमो नमः॥
meaning:
  hi: "जो देवी सब प्राणियों में माँ बनकर रहती हैं, उन्हें प्रणाम, उन्हें प्रणाम, उन्हें बार-बार प्रणाम।"
  en: "To the Goddess who lives in all beings as the mother: I bow to her, I bow to her, I bow to her again and again."
wordBreakdown: |
  या | जो | who
  देवी | देवी | the Goddess
  सर्वभूतेषु | सब प्राणियों में | in all beings
  मातृरूपेण | माँ के रूप में | as the mother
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
