title: { hi: "चिरंजीवी स्मरण", en: "Remembering the Long-lived Ones" }
deity: ishvara
original: |
  अश्वत्थामा बलिर्व्यासो हनूमांश्च विभीषणः।
  कृपः परशुरामश्च सप्तैते चिरजीविनः॥
  सप्तैतान् संस्मरेन्नित्यं मार्कण्डेयमथाष्टमम्।
  जीवेद्वर्षशतं साग्रमपमृत्युविवर्जितः॥
meaning:
  hi: "अश्वत्थामा, बलि, व्यास, हनुमान, विभीषण, कृपाचार्य और परशुराम, ये सात चिरंजीवी हैं। जो इन सातों का और आठवें मार्कंडेय का नित्य स्मरण करे, वह अकाल मृत्यु से बचकर सौ वर्ष से भी अधिक जिए।"
  en: "Ashwatthama, Bali, Vyasa, Hanuman, Vibhishana, Kripa and Parashurama are the seven who live through the ages. May one who remembers these seven daily, with Markandeya as the eighth, live a hundred years and more, free from untimely death."
wordBreakdown: |
  अश्वत्थामा | अश्वत्थामा | Ashwatthama
  बलिः | राजा बलि | King Bali
  व्यासः | वेदव्यास | Vyasa
  हनूमान् | हनुमान | Hanuman
  च | और | and
  विभीषणः | विभीषण | Vibhishana
  कृपः | कृपाचार्य | Kripa
  परशुरामः | परशुराम | Parashurama
  च | और | and
  सप्त | सात | seven
  एते | ये | these
  चिरजीविनः | चिरंजीवी हैं | are long-lived
  सप्त | सात | seven
  एतान् | इनको | these
  संस्मरेत् | स्मरण करे | one should remember
  नित्यम् | नित्य | daily
  मार्कण्डेयम् | मार्कंडेय को | Markandeya
  अथ | और फिर | and then
  अष्टमम् | आठवें | the eighth
  जीवेत् | जिए | may one live
  वर्षशतम् | सौ वर्ष | a hundred years
  साग्रम् | और अधिक | and more
  अपमृत्युविवर्जितः | अकाल मृत्यु से बचकर | free from untimely death
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
