title: { hi: "मंगल मंत्र", en: "Mantra of Auspiciousness" }
deity: vishnu
original: |
  मङ्गलं भगवान् विष्णुर्मङ्गलं गरुडध्वजः।
  मङ्गलं पुण्डरीकाक्षो मङ्गलायतनो हरिः॥
meaning:
  hi: "भगवान विष्णु मंगलमय हैं, गरुड़ की ध्वजा वाले मंगलमय हैं, कमल जैसे नेत्रों वाले मंगलमय हैं। श्रीहरि ही सब मंगलों के धाम हैं।"
  en: "Blessed is Lord Vishnu, blessed is he whose banner bears Garuda, blessed is the lotus-eyed. Hari is the home of every blessing."
wordBreakdown: |
  मङ्गलम् | मंगलमय | blessed
  भगवान् | भगवान | Lord
  विष्णुः | विष्णु | Vishnu
  मङ्गलम् | मंगलमय | blessed
  गरुडध्वजः | गरुड़ की ध्वजा वाले | he of the Garuda banner
  मङ्गलम् | मंगलमय | blessed
  पुण्डरीकाक्षः | कमलनयन | the lotus-eyed
  मङ्गलायतनः | मंगल के धाम | the home of blessing
  हरिः | श्रीहरि | Hari
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
