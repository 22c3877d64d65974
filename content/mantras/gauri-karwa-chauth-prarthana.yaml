title: { hi: "करवा चौथ की गौरी-प्रार्थना", en: "Karwa Chauth Prayer to Gauri" }
deity: parvati
original: |
  नमः शिवायै शर्वाण्यै सौभाग्यं सन्ततिं शुभाम्।
  प्रयच्छ भक्तियुक्तानां नारीणां हरवल्लभे॥
meaning:
  hi: "कल्याणमयी शिवपत्नी शर्वाणी को प्रणाम। हे शिव जी की प्रिया, भक्ति से भरी स्त्रियों को सौभाग्य और अच्छी संतान दीजिए।"
  en: "I bow to the auspicious Sharvani, wife of Shiva. Beloved of Hara, grant a blessed marriage and good children to the women who are devoted to you."
wordBreakdown: |
  नमः | प्रणाम | salutation
  शिवायै | कल्याणमयी को | to the auspicious one
  शर्वाण्यै | शिवपत्नी को | to Shiva's wife
  सौभाग्यम् | सुहाग | a blessed marriage
  सन्ततिम् | संतान | children
  शुभाम् | अच्छी | good
  प्रयच्छ | दीजिए | grant
  भक्तियुक्तानाम् | भक्ति से भरी | devoted
  नारीणाम् | स्त्रियों को | to women
  हरवल्लभे | हे शिव की प्रिया | O beloved of Hara
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, stotrasamhita-puja-vidhanam]
  match: none
  note:
    hi: "करवा चौथ का यह प्रचलित मंत्र इन संस्करणों में नहीं मिला। इसे वैसे लिखा गया है जैसे यह प्रायः बोला जाता है।"
    en: "This customary verse for Karwa Chauth was not found in these editions. It is given as commonly recited."
