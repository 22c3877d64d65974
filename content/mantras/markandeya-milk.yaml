title: { hi: "तिल-गुड़ का दूध पीने का मंत्र", en: "Mantra for the Birthday Milk" }
deity: ishvara
original: |
  सतिलं गुडसम्मिश्रमञ्जल्यर्धमितं पयः।
  मार्कण्डेयाद्वरं लब्ध्वा पिबाम्यायुर्विवृद्धये॥
meaning:
  hi: "मार्कंडेय जी से वर पाकर, आयु की वृद्धि के लिए तिल और गुड़ मिला यह आधी अंजलि दूध हम ग्रहण करते हैं।"
  en: "Having received Markandeya's blessing, I drink this half handful of milk, mixed with sesame and jaggery, for length of life."
wordBreakdown: |
  सतिलम् | तिल सहित | with sesame
  गुडसम्मिश्रम् | गुड़ मिला | mixed with jaggery
  अञ्जल्यर्धमितम् | आधी अंजलि भर | half a handful
  पयः | दूध | milk
  मार्कण्डेयात् | मार्कंडेय से | from Markandeya
  वरम् | वर | a blessing
  लब्ध्वा | पाकर | having received
  पिबामि | पीता या पीती हूँ | I drink
  आयुर्विवृद्धये | आयु की वृद्धि के लिए | for length of life
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
