title: { hi: "पहले अक्षरों का मंगलाचरण", en: "Salutations for the First Letters" }
deity: saraswati
original: |
  श्रीगणेशाय नमः।
  श्रीसरस्वत्यै नमः।
  श्रीकुलदेवतायै नमः।
  श्रीगुरुभ्यो नमः।
  श्रीलक्ष्मीनारायणाभ्यां नमः।
  ॐ नमः सिद्धम्॥
meaning:
  hi: "श्री गणेश, श्री सरस्वती, कुलदेवता, गुरुजनों और लक्ष्मी-नारायण को प्रणाम। सदा से सिद्ध अक्षर को प्रणाम।"
  en: "I bow to Ganesha, to Saraswati, to our family deity, to the teachers, and to Lakshmi and Narayana. I bow to the letters, which are perfect from the beginning."
wordBreakdown: |
  श्रीगणेशाय | श्री गणेश को | to Ganesha
  नमः | प्रणाम | salutation
  श्रीसरस्वत्यै | श्री सरस्वती को | to Saraswati
  नमः | प्रणाम | salutation
  श्रीकुलदेवतायै | कुलदेवता को | to the family deity
  नमः | प्रणाम | salutation
  श्रीगुरुभ्यः | गुरुजनों को | to the teachers
  नमः | प्रणाम | salutation
  श्रीलक्ष्मीनारायणाभ्याम् | लक्ष्मी-नारायण को | to Lakshmi and Narayana
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  नमः | प्रणाम | salutation
  सिद्धम् | सिद्ध अक्षर को | to what is perfect
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
