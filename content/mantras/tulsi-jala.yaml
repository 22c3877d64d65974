title: { hi: "तुलसी को जल देने का मंत्र", en: "Watering Tulsi" }
deity: tulsi
original: |
  महाप्रसादजननी सर्वसौभाग्यवर्धिनी।
  आधिव्याधिहरा नित्यं तुलसि त्वं नमोऽस्तु ते॥
meaning:
  hi: "हे तुलसी, आप महान कृपा की जननी, सब सौभाग्य बढ़ाने वाली और सदा मन व तन की पीड़ा हरने वाली कही जाती हैं। आपको प्रणाम।"
  en: "Tulsi, you are praised as the mother of great grace, who increases all good fortune and ever eases the troubles of mind and body. I bow to you."
wordBreakdown: |
  महाप्रसादजननी | महान कृपा की जननी | mother of great grace
  सर्वसौभाग्यवर्धिनी | सब सौभाग्य बढ़ाने वाली | increasing all good fortune
  आधिव्याधिहरा | मन-तन की पीड़ा हरने वाली | easing mind and body
  नित्यम् | सदा | always
  तुलसि | हे तुलसी | O Tulsi
  त्वम् | आप | you
  नमः | प्रणाम | salutation
  अस्तु | हो | be
  ते | आपको | to you
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, stotrasamhita-puja-vidhanam]
  match: none
  note:
    hi: "घरों में बोला जाने वाला यह श्लोक इन संस्करणों में नहीं मिला। यह प्रचलित पाठ के अनुसार दिया गया है, और इसके शब्दों में थोड़ा अंतर मिलता है।"
    en: "This household verse was not found in these editions. It is given as commonly recited, and its wording varies a little between families."
