title: { hi: "चतुर्भुज विष्णु वंदना", en: "Salutation to Four-armed Vishnu" }
deity: vishnu
original: |
  सशङ्खचक्रं सकिरीटकुण्डलं
  सपीतवस्त्रं सरसीरुहेक्षणम्।
  सहारवक्षःस्थलकौस्तुभश्रियं
  नमामि विष्णुं शिरसा चतुर्भुजम्॥
meaning:
  hi: "जो शंख और चक्र लिए हैं, मुकुट, कुंडल और पीतांबर पहने हैं, जिनके नेत्र कमल जैसे हैं और जिनके हार से सजे वक्ष पर कौस्तुभ मणि दमकती है, उन चतुर्भुज विष्णु को सिर झुकाकर प्रणाम।"
  en: "He carries the conch and discus and wears a crown, earrings and yellow robes. His eyes are like lotuses, and the Kaustubha jewel shines among the necklaces on his chest. I bow my head to four-armed Vishnu."
wordBreakdown: |
  सशङ्खचक्रम् | शंख और चक्र सहित | with conch and discus
  सकिरीटकुण्डलम् | मुकुट और कुंडल सहित | with crown and earrings
  सपीतवस्त्रम् | पीले वस्त्र पहने | robed in yellow
  सरसीरुहेक्षणम् | कमल जैसे नेत्रों वाले | lotus-eyed
  सहारवक्षःस्थल | हार से सजे वक्ष पर | on his necklaced chest
  कौस्तुभश्रियम् | कौस्तुभ की शोभा वाले | bright with the Kaustubha
  नमामि | मेरा प्रणाम है | I bow to
  विष्णुम् | विष्णु को | Vishnu
  शिरसा | सिर झुकाकर | with my head
  चतुर्भुजम् | चार भुजाओं वाले | four-armed
provenance:
  editions: [gitapress-aarti-sangrah]
  match: all
