title: { hi: "सर्प नमस्कार मंत्र", en: "Vedic Salutation to the Serpents" }
deity: shiva
original: |
  ॐ नमोऽस्तु सर्पेभ्यो ये के च पृथिवीमनु।
  ये अन्तरिक्षे ये दिवि तेभ्यः सर्पेभ्यो नमः॥
meaning:
  hi: "पृथ्वी पर जो भी सर्प हैं, उन्हें प्रणाम। जो अंतरिक्ष में हैं और जो द्युलोक में हैं, उन सर्पों को भी प्रणाम।"
  en: "Salutation to the serpents, all that move along the earth. To those in the air and those in heaven, to those serpents too, salutation."
wordBreakdown: |
  ॐ | प्रणव | Om
  नमः | प्रणाम | salutation
  अस्तु | हो | be
  सर्पेभ्यः | सर्पों को | to the serpents
  ये | जो | which
  के | कोई | ever
  च | भी | and
  पृथिवीम् | पृथ्वी | the earth
  अनु | पर | along
  ये | जो | which
  अन्तरिक्षे | अंतरिक्ष में | in the air
  ये | जो | which
  दिवि | द्युलोक में | in heaven
  तेभ्यः | उन | to those
  सर्पेभ्यः | सर्पों को | serpents
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
