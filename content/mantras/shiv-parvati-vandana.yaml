title: { hi: "शिव-पार्वती वंदना", en: "Salutation to Shiva and Parvati" }
deity: shiva
original: |
  वागर्थाविव सम्पृक्तौ वागर्थप्रतिपत्तये।
  जगतः पितरौ वन्दे पार्वतीपरमेश्वरौ॥
meaning:
  hi: "शब्द और अर्थ की तरह सदा जुड़े हुए, जगत के माता-पिता पार्वती और परमेश्वर को, शब्द और अर्थ की समझ पाने के लिए मेरा प्रणाम है।"
  en: "That I may understand word and meaning, I bow to Parvati and Shiva, the parents of the world, who are joined as closely as a word and its meaning."
wordBreakdown: |
  वागर्थौ | शब्द और अर्थ | word and meaning
  इव | की तरह | like
  सम्पृक्तौ | जुड़े हुए | joined
  वागर्थ | शब्द और अर्थ की | word and meaning
  प्रतिपत्तये | समझ के लिए | to understand
  जगतः | जगत के | of the world
  पितरौ | माता-पिता | the parents
  वन्दे | मेरा प्रणाम है | I bow to
  पार्वतीपरमेश्वरौ | पार्वती और शिव को | Parvati and Shiva
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
