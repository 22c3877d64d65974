title: { hi: "तुलसी दल लेने का मंत्र", en: "Asking Tulsi for Her Leaves" }
deity: tulsi
original: |
  तुलस्यमृतजन्मासि सदा त्वं केशवप्रिया।
  चिनोमि केशवस्यार्थे वरदा भव शोभने॥
meaning:
  hi: "हे तुलसी, आप अमृत से जन्मी हैं और केशव को सदा प्रिय हैं। ये दल केशव के लिए ही चुने जा रहे हैं। हे शोभामयी, मुझे वर दीजिए।"
  en: "Tulsi, you were born of nectar and are ever dear to Keshava. It is for him that I gather your leaves. Lovely one, give me your blessing."
wordBreakdown: |
  तुलसि | हे तुलसी | O Tulsi
  अमृतजन्मा | अमृत से जन्मी | born of nectar
  असि | हैं | you are
  सदा | सदा | always
  त्वम् | आप | you
  केशवप्रिया | केशव की प्रिया | dear to Keshava
  चिनोमि | मैं चुनूँ | I gather
  केशवस्य | केशव के | Keshava's
  अर्थे | लिए | for the sake
  वरदा | वर देने वाली | a giver of blessings
  भव | होइए | be
  शोभने | हे शोभामयी | O lovely one
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
