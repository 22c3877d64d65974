title: { hi: "गोवर्धन प्रार्थना", en: "Prayer to Govardhan" }
deity: krishna
original: |
  गोवर्धन धराधार गोकुलत्राणकारक।
  विष्णुबाहुकृतोच्छ्राय गवां कोटिप्रदो भव॥
meaning:
  hi: "हे गोवर्धन, आप धरती के आधार और गोकुल के रक्षक हैं। भगवान विष्णु ने आपको अपनी भुजा पर उठाया था। हमें करोड़ों गायों का धन दीजिए।"
  en: "Govardhan, support of the earth and protector of Gokul, lifted high on Vishnu's arm, grant us cows in their millions."
wordBreakdown: |
  गोवर्धन | हे गोवर्धन | O Govardhan
  धराधार | हे धरती के आधार | O support of the earth
  गोकुलत्राणकारक | हे गोकुल के रक्षक | O protector of Gokul
  विष्णुबाहुकृतोच्छ्राय | विष्णु की भुजा से उठाए गए | lifted by Vishnu's arm
  गवाम् | गायों के | of cows
  कोटिप्रदः | करोड़ों देने वाले | giver of millions
  भव | होइए | be
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, stotrasamhita-puja-vidhanam]
  match: none
  note:
    hi: "गोवर्धन पूजा का यह पारंपरिक श्लोक इन संस्करणों में नहीं मिला और प्रचलित पाठ के अनुसार दिया गया है। कहीं ‘कृतोच्छ्राय’ की जगह ‘कृतच्छाय’ पढ़ते हैं।"
    en: "This traditional verse of Govardhan Pooja was not found in these editions and is given as commonly recited. Some read ‘kritachchhaya’ for ‘kritochchhraya’."
