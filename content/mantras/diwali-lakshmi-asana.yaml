title: { hi: "लक्ष्मी जी को आसन अर्पण", en: "Offering of a Seat to Lakshmi" }
deity: lakshmi
original: |
  तप्तकाञ्चनवर्णाभं मुक्तामणिविराजितम्।
  अमलं कमलं दिव्यमासनं प्रतिगृह्यताम्॥
meaning:
  hi: "तपे सोने-सा दमकता, मोतियों और मणियों से सजा यह निर्मल, दिव्य कमल आसन के रूप में स्वीकार कीजिए।"
  en: "Please accept as your seat a spotless, heavenly lotus, glowing like molten gold and set with pearls and gems."
wordBreakdown: |
  तप्तकाञ्चनवर्णाभम् | तपे सोने-सा दमकता | glowing like molten gold
  मुक्तामणिविराजितम् | मोती-मणियों से सजा | set with pearls and gems
  अमलम् | निर्मल | spotless
  कमलम् | कमल | lotus
  दिव्यम् | दिव्य | heavenly
  आसनम् | आसन | seat
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
