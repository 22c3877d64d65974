title: { hi: "सूर्यनारायण ध्यान मंत्र", en: "Meditation on Surya Narayana" }
deity: surya
original: |
  ध्येयः सदा सवितृमण्डलमध्यवर्ती
  नारायणः सरसिजासनसन्निविष्टः।
  केयूरवान् मकरकुण्डलवान् किरीटी
  हारी हिरण्मयवपुर्धृतशङ्खचक्रः॥
meaning:
  hi: "सूर्यमंडल के बीच कमल के आसन पर विराजे नारायण का सदा ध्यान करना चाहिए। वे बाजूबंद, मकर के आकार के कुंडल, मुकुट और हार पहने हैं, उनकी देह स्वर्णमयी है और हाथों में शंख और चक्र हैं।"
  en: "Meditate always on Narayana, seated on a lotus at the heart of the sun's orb. He wears armlets, earrings shaped like the makara (a sea creature), a crown and a necklace; his body is golden, and he holds the conch and discus."
wordBreakdown: |
  ध्येयः | ध्यान के योग्य | to be meditated on
  सदा | सदा | always
  सवितृमण्डलमध्यवर्ती | सूर्यमंडल के बीच स्थित | within the sun's orb
  नारायणः | नारायण | Narayana
  सरसिजासनसन्निविष्टः | कमल पर विराजे | seated on a lotus
  केयूरवान् | बाजूबंद पहने | with armlets
  मकरकुण्डलवान् | मकराकार कुंडल पहने | with makara earrings
  किरीटी | मुकुटधारी | crowned
  हारी | हार पहने | with a necklace
  हिरण्मयवपुः | स्वर्णमयी देह वाले | golden-bodied
  धृतशङ्खचक्रः | शंख-चक्र धारण किए | holding conch and discus
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
