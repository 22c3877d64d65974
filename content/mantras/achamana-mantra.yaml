title: { hi: "आचमन मंत्र", en: "Achamana Mantra" }
deity: vishnu
original: |
  ॐ केशवाय नमः।
  ॐ नारायणाय नमः।
  ॐ माधवाय नमः।
  ॐ हृषीकेशाय नमः॥
meaning:
  hi: "केशव को प्रणाम। नारायण को प्रणाम। माधव को प्रणाम। इंद्रियों के स्वामी हृषीकेश को प्रणाम।"
  en: "I bow to Vishnu by four of his names: Keshava, Narayana, Madhava, and Hrishikesha, master of the senses."
wordBreakdown: |
  ॐ | प्रणव | Om
  केशवाय | केशव को | to Keshava
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  नारायणाय | नारायण को | to Narayana
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  माधवाय | माधव को | to Madhava
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  हृषीकेशाय | इंद्रियों के स्वामी को | to the master of the senses
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
