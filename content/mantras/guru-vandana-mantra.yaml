title: { hi: "गुरु वंदना मंत्र", en: "Guru Vandana Mantra" }
aliases: ["guru brahma guru vishnu", "gurur brahma", "tasmai shri gurave namah", "guru purnima mantra"]
deity: guru
jaapEnabled: true
original: |
  गुरुर्ब्रह्मा गुरुर्विष्णुर्गुरुर्देवो महेश्वरः।
  गुरुः साक्षात् परं ब्रह्म तस्मै श्रीगुरवे नमः॥
meaning:
  hi: "गुरु ही ब्रह्मा हैं, गुरु ही विष्णु हैं और गुरु ही भगवान महेश हैं। गुरु साक्षात परब्रह्म हैं। ऐसे श्रीगुरु को प्रणाम।"
  en: "The guru is Brahma, the guru is Vishnu, the guru is Lord Shiva. The guru is the supreme reality before our eyes. To that guru I bow."
wordBreakdown: |
  गुरुः | गुरु | the guru
  ब्रह्मा | ब्रह्मा हैं | is Brahma
  गुरुः | गुरु | the guru
  विष्णुः | विष्णु हैं | is Vishnu
  गुरुः | गुरु | the guru
  देवः | भगवान | Lord
  महेश्वरः | महेश हैं | is Shiva
  गुरुः | गुरु | the guru
  साक्षात् | प्रत्यक्ष | in person
  परम् | परम | supreme
  ब्रह्म | ब्रह्म | reality
  तस्मै | उन | to that
  श्रीगुरवे | श्रीगुरु को | revered guru
  नमः | प्रणाम | salutation
provenance:
  editions: [stotrasamhita-puja-vidhanam]
  match: all
