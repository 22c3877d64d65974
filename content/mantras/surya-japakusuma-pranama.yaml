title: { hi: "सूर्य प्रणाम मंत्र", en: "Salutation to Surya" }
deity: surya
original: |
  जपाकुसुमसङ्काशं काश्यपेयं महाद्युतिम्।
  तमोऽरिं सर्वपापघ्नं प्रणतोऽस्मि दिवाकरम्॥
meaning:
  hi: "गुड़हल के फूल जैसे लाल, कश्यप के पुत्र, महान तेज वाले, अंधकार के शत्रु और सब पापों को हरने वाले दिवाकर को मेरा प्रणाम।"
  en: "I bow to the maker of the day, red as the hibiscus, Kashyapa's brilliant son, the foe of darkness and destroyer of all sin."
wordBreakdown: |
  जपाकुसुमसङ्काशम् | गुड़हल के फूल जैसे | like the hibiscus
  काश्यपेयम् | कश्यप के पुत्र | son of Kashyapa
  महाद्युतिम् | महान तेज वाले | of great brilliance
  तमोऽरिम् | अंधकार के शत्रु | foe of darkness
  सर्वपापघ्नम् | सब पाप हरने वाले | destroyer of all sin
  प्रणतः | झुका हुआ | bowed
  अस्मि | हूँ | I am
  दिवाकरम् | दिवाकर को | to the maker of day
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
