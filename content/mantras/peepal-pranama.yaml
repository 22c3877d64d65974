title: { hi: "पीपल प्रणाम मंत्र", en: "Salutation to the Peepal Tree" }
deity: vishnu
original: |
  मूलतो ब्रह्मरूपाय मध्यतो विष्णुरूपिणे।
  अग्रतः शिवरूपाय वृक्षराजाय ते नमः॥
meaning:
  hi: "जड़ में ब्रह्मा, तने में विष्णु और शिखर में शिव के रूप वाले हे वृक्षराज, आपको प्रणाम।"
  en: "I bow to you, king of trees. You are Brahma at the root, Vishnu in the trunk and Shiva at the crown."
wordBreakdown: |
  मूलतः | जड़ में | at the root
  ब्रह्मरूपाय | ब्रह्मा रूप | in Brahma's form
  मध्यतः | बीच में | in the middle
  विष्णुरूपिणे | विष्णु रूप | in Vishnu's form
  अग्रतः | शिखर में | at the top
  शिवरूपाय | शिव रूप | in Shiva's form
  वृक्षराजाय | वृक्षों के राजा | king of trees
  ते | आपको | to you
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
