title: { hi: "दीपमालिका पूजन मंत्र", en: "Worship of the Row of Lamps" }
deity: lakshmi
original: |
  त्वं ज्योतिस्त्वं रविश्चन्द्रो विद्युदग्निश्च तारकाः।
  सर्वेषां ज्योतिषां ज्योतिर्दीपावल्यै नमो नमः॥
meaning:
  hi: "आप ही ज्योति हैं; आप ही सूर्य, चंद्रमा, बिजली, अग्नि और तारे हैं। सब ज्योतियों की ज्योति, दीपों की इस पंक्ति को बार-बार प्रणाम।"
  en: "You are light. You are the sun and moon, lightning, fire and the stars. Again and again I bow to this row of lamps, the light of all lights."
wordBreakdown: |
  त्वम् | आप | you
  ज्योतिः | ज्योति | light
  त्वम् | आप | you
  रविः | सूर्य | the sun
  चन्द्रः | चंद्रमा | the moon
  विद्युत् | बिजली | lightning
  अग्निः | अग्नि | fire
  च | और | and
  तारकाः | तारे | the stars
  सर्वेषाम् | सब | of all
  ज्योतिषाम् | ज्योतियों की | lights
  ज्योतिः | ज्योति | the light
  दीपावल्यै | दीपों की पंक्ति को | to the row of lamps
  नमः नमः | बार-बार प्रणाम | salutations again and again
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
