title: { hi: "माँ शारदा का आवाहन", en: "Invitation to Sharada" }
deity: saraswati
original: |
  शारदा शारदाम्भोजवदना वदनाम्बुजे।
  सर्वदा सर्वदास्माकं सन्निधिं सन्निधिं क्रियात्॥
meaning:
  hi: "शरद ऋतु के कमल जैसे मुख वाली, सब कुछ देने वाली माँ शारदा हमारे मुख-कमल में सदा निवास करें और उसे ज्ञान का उत्तम भंडार बनाएँ।"
  en: "May Sharada, whose face is like an autumn lotus and who gives all things, always make her home, a true treasure, in the lotus of our mouths."
wordBreakdown: |
  शारदा | माँ शारदा | Sharada
  शारद | शरद ऋतु के | autumn
  अम्भोजवदना | कमल जैसे मुख वाली | lotus-faced
  वदनाम्बुजे | मुख-कमल में | in the lotus mouth
  सर्वदा | सब कुछ देने वाली | giver of all
  सर्वदा | सदा | always
  अस्माकम् | हमारे | our
  सन्निधिम् | उत्तम निधि | a true treasure
  सन्निधिम् | निवास | her presence
  क्रियात् | करें | may she make
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
