title: { hi: "अन्नपूर्णा प्रार्थना", en: "Prayer to Annapurna" }
deity: parvati
original: |
  अन्नपूर्णे सदापूर्णे शङ्करप्राणवल्लभे।
  ज्ञानवैराग्यसिद्ध्यर्थं भिक्षां देहि च पार्वति॥
meaning:
  hi: "हे सदा भरी-पूरी अन्नपूर्णा, शंकर जी की प्राणप्रिया पार्वती, मुझे ऐसी भिक्षा दीजिए जिससे ज्ञान और वैराग्य सिद्ध हों।"
  en: "Annapurna, ever full, dear as life to Shankara: give me alms, Parvati, so that I may gain wisdom and freedom from craving."
wordBreakdown: |
  अन्नपूर्णे | हे अन्नपूर्णा | O Annapurna
  सदापूर्णे | सदा भरी-पूरी | ever full
  शङ्करप्राणवल्लभे | शंकर की प्राणप्रिया | dear as life to Shankara
  ज्ञान | ज्ञान | wisdom
  वैराग्य | वैराग्य | detachment
  सिद्ध्यर्थम् | पाने के लिए | for gaining
  भिक्षाम् | भिक्षा | alms
  देहि | दीजिए | give
  च | और | and
  पार्वति | हे पार्वती | O Parvati
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
