title: { hi: "देवकीनंदन वंदना", en: "Salutation to Devaki's Son" }
deity: krishna
original: |
  वसुदेवसुतं देवं कंसचाणूरमर्दनम्।
  देवकीपरमानन्दं कृष्णं वन्दे जगद्गुरुम्॥
meaning:
  hi: "वसुदेव जी के पुत्र, कंस और चाणूर का अंत करने वाले, माता देवकी के परम आनंद और जगत के गुरु भगवान श्री कृष्ण को प्रणाम।"
  en: "I bow to Krishna, teacher of the world: Vasudeva's divine son, who overcame Kamsa and Chanura and is his mother Devaki's greatest joy."
wordBreakdown: |
  वसुदेवसुतम् | वसुदेव के पुत्र | Vasudeva's son
  देवम् | भगवान | divine
  कंसचाणूरमर्दनम् | कंस-चाणूर को मारने वाले | slayer of Kamsa and Chanura
  देवकीपरमानन्दम् | देवकी के परम आनंद | Devaki's greatest joy
  कृष्णम् | कृष्ण को | Krishna
  वन्दे | मेरा प्रणाम है | I bow to
  जगद्गुरुम् | जगत के गुरु | teacher of the world
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
