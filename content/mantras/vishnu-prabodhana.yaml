title: { hi: "भगवान को जगाने का मंत्र", en: "Waking the Lord" }
deity: vishnu
original: |
  उत्तिष्ठोत्तिष्ठ गोविन्द उत्तिष्ठ गरुडध्वज।
  उत्तिष्ठ कमलाकान्त त्रैलोक्यं मङ्गलं कुरु॥
meaning:
  hi: "उठिए, उठिए गोविंद। हे गरुड़ की ध्वजा वाले, उठिए। हे लक्ष्मी के प्रिय, उठिए और तीनों लोकों का मंगल कीजिए।"
  en: "Rise, rise, Govinda. Rise, you whose banner bears the eagle Garuda. Rise, beloved of Lakshmi, and bless the three worlds."
wordBreakdown: |
  उत्तिष्ठ | उठिए | rise
  उत्तिष्ठ | उठिए | rise
  गोविन्द | हे गोविंद | O Govinda
  उत्तिष्ठ | उठिए | rise
  गरुडध्वज | हे गरुड़ की ध्वजा वाले | O Garuda-bannered one
  उत्तिष्ठ | उठिए | rise
  कमलाकान्त | हे लक्ष्मी के प्रिय | O Lakshmi's beloved
  त्रैलोक्यम् | तीनों लोकों को | the three worlds
  मङ्गलम् | मंगलमय | blessed
  कुरु | कीजिए | make
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
