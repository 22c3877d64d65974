title: { hi: "गुरु ध्यान मंत्र", en: "Meditation on the Guru" }
deity: guru
original: |
  ध्यानमूलं गुरोर्मूर्तिः पूजामूलं गुरोः पदम्।
  मन्त्रमूलं गुरोर्वाक्यं मोक्षमूलं गुरोः कृपा॥
meaning:
  hi: "ध्यान का मूल गुरु का स्वरूप है, पूजा का मूल गुरु के चरण हैं, मंत्र का मूल गुरु का वचन है और मोक्ष का मूल गुरु की कृपा है।"
  en: "Meditation is rooted in the guru's form, worship in the guru's feet, mantra in the guru's word, and liberation in the guru's grace."
wordBreakdown: |
  ध्यानमूलम् | ध्यान का मूल | root of meditation
  गुरोः | गुरु का | the guru's
  मूर्तिः | स्वरूप | form
  पूजामूलम् | पूजा का मूल | root of worship
  गुरोः | गुरु के | the guru's
  पदम् | चरण | feet
  मन्त्रमूलम् | मंत्र का मूल | root of mantra
  गुरोः | गुरु का | the guru's
  वाक्यम् | वचन | word
  मोक्षमूलम् | मोक्ष का मूल | root of liberation
  गुरोः | गुरु की | the guru's
  कृपा | कृपा | grace
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
