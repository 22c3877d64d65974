title: { hi: "सावित्री-अर्घ्य मंत्र", en: "Offering of Water to Savitri" }
deity: devi
original: |
  अवैधव्यं च सौभाग्यं देहि त्वं मम सुव्रते।
  पुत्रान् पौत्रांश्च सौख्यं च गृहाणार्घ्यं नमोऽस्तु ते॥
meaning:
  hi: "हे उत्तम व्रत वाली सावित्री, मुझे अखंड सुहाग और सौभाग्य दीजिए, पुत्र-पौत्र और सुख दीजिए। यह अर्घ्य स्वीकार कीजिए, आपको प्रणाम है।"
  en: "Savitri, true to your vow, grant me a lifelong marriage and good fortune, children, grandchildren and happiness. Receive this water. I bow to you."
wordBreakdown: |
  अवैधव्यम् | अखंड सुहाग | freedom from widowhood
  च | और | and
  सौभाग्यम् | सौभाग्य | good fortune
  देहि | दीजिए | grant
  त्वम् | आप | you
  मम | मुझे | to me
  सुव्रते | हे उत्तम व्रत वाली | O true to your vow
  पुत्रान् | पुत्र | children
  पौत्रान् | पौत्र | grandchildren
  च | और | and
  सौख्यम् | सुख | happiness
  च | और | and
  गृहाण | स्वीकार कीजिए | receive
  अर्घ्यम् | अर्घ्य | the offered water
  नमः | प्रणाम | salutation
  अस्तु | हो | be
  ते | आपको | to you
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, stotrasamhita-puja-vidhanam]
  match: none
  note:
    hi: "सावित्री को अर्घ्य देने का यह प्रचलित मंत्र इन संस्करणों में नहीं मिला। इसे वैसे लिखा गया है जैसे यह प्रायः बोला जाता है।"
    en: "This customary verse for offering water to Savitri was not found in these editions. It is given as commonly recited."
