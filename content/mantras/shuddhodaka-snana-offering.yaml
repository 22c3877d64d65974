title: { hi: "शुद्ध जल स्नान मंत्र", en: "Bath of Clean Water" }
deity: ishvara
original: |
  गङ्गा च यमुना चैव गोदावरी सरस्वती।
  नर्मदा सिन्धुकावेरी स्नानार्थं प्रतिगृह्यताम्॥
meaning:
  hi: "यह जल गंगा, यमुना, गोदावरी, सरस्वती, नर्मदा, सिंधु और कावेरी का ही रूप है। इसे स्नान के लिए स्वीकार कीजिए।"
  en: "Here are the Ganga and Yamuna, the Godavari, Saraswati, Narmada, Sindhu and Kaveri. Accept their water for your bath."
wordBreakdown: |
  गङ्गा | गंगा | Ganga
  च | और | and
  यमुना | यमुना | Yamuna
  च | और | and
  एव | ही | also
  गोदावरी | गोदावरी | Godavari
  सरस्वती | सरस्वती | Saraswati
  नर्मदा | नर्मदा | Narmada
  सिन्धुकावेरी | सिंधु और कावेरी | Sindhu and Kaveri
  स्नानार्थम् | स्नान के लिए | for the bath
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
