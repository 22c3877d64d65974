title: { hi: "माँ शैलपुत्री का ध्यान", en: "Meditation on Shailaputri" }
deity: durga
original: |
  वन्दे वाञ्छितलाभाय चन्द्रार्धकृतशेखराम्।
  वृषारूढां शूलधरां शैलपुत्रीं यशस्विनीम्॥
meaning:
  hi: "मस्तक पर आधा चंद्रमा सजाए, बैल पर सवार, त्रिशूल धारण करने वाली यशस्विनी माँ शैलपुत्री को मनोकामना की पूर्ति के लिए मेरा प्रणाम है।"
  en: "That my wish may be granted, I bow to glorious Shailaputri, daughter of the mountain, who wears the half moon as her crest, rides a bull and carries a trident."
wordBreakdown: |
  वन्दे | मेरा प्रणाम है | I bow to
  वाञ्छितलाभाय | मनचाहा पाने के लिए | to gain my wish
  चन्द्रार्ध | आधे चंद्र को | the half moon
  कृतशेखराम् | मुकुट बनाने वाली | worn as a crest
  वृषारूढाम् | बैल पर सवार | riding a bull
  शूलधराम् | त्रिशूलधारिणी | carrying a trident
  शैलपुत्रीम् | शैलपुत्री को | Shailaputri
  यशस्विनीम् | यशस्विनी | glorious
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
