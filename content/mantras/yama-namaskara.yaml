title: { hi: "यमराज को नमस्कार", en: "Salutation to Yama" }
deity: ishvara
original: |
  यमाय धर्मराजाय मृत्यवे चान्तकाय च।
  वैवस्वताय कालाय सर्वभूतक्षयाय च॥
  औदुम्बराय दध्नाय नीलाय परमेष्ठिने।
  वृकोदराय चित्राय चित्रगुप्ताय वै नमः॥
meaning:
  hi: "यम, धर्मराज, मृत्यु, अंतक, वैवस्वत, काल, सर्वभूतक्षय, औदुंबर, दध्न, नील, परमेष्ठी, वृकोदर, चित्र और चित्रगुप्त: इन चौदह नामों वाले यमराज को प्रणाम है।"
  en: "I bow to Yama by his fourteen names: Yama, king of justice, death, the ender, son of the sun, time, he in whom all beings pass away, Audumbara, Dadhna, the dark one, the most high, Vrikodara, Chitra and Chitragupta."
wordBreakdown: |
  यमाय | यम को | to Yama
  धर्मराजाय | धर्मराज को | to the king of justice
  मृत्यवे | मृत्यु को | to death
  च | और | and
  अन्तकाय | अंत करने वाले को | to the ender
  च | और | and
  वैवस्वताय | सूर्यपुत्र को | to the sun's son
  कालाय | काल को | to time
  सर्वभूतक्षयाय | सबका लय करने वाले को | to the end of all beings
  च | और | and
  औदुम्बराय | औदुंबर को | to Audumbara
  दध्नाय | दध्न को | to Dadhna
  नीलाय | नील वर्ण वाले को | to the dark one
  परमेष्ठिने | परमेष्ठी को | to the most high
  वृकोदराय | वृकोदर को | to Vrikodara
  चित्राय | चित्र को | to Chitra
  चित्रगुप्ताय | चित्रगुप्त को | to Chitragupta
  वै | निश्चय ही | indeed
  नमः | प्रणाम | salutation
provenance:
  editions: [stotrasamhita-stotra]
  match: all
