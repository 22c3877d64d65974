title: { hi: "बाल मुकुंद ध्यान", en: "Meditation on the Infant Krishna" }
deity: krishna
original: |
  करारविन्देन पदारविन्दं
  मुखारविन्दे विनिवेशयन्तम्।
  वटस्य पत्रस्य पुटे शयानं
  बालं मुकुन्दं मनसा स्मरामि॥
meaning:
  hi: "जो अपने कमल जैसे हाथ से कमल जैसा चरण पकड़कर कमल जैसे मुख में डाल रहे हैं और बरगद के पत्ते के दोने में लेटे हैं, उन बाल मुकुंद का मेरा मन स्मरण करता है।"
  en: "With his lotus hand he draws his lotus foot into his lotus mouth, as he lies in the hollow of a banyan leaf. That baby Mukunda I hold in my mind."
wordBreakdown: |
  करारविन्देन | कमल जैसे हाथ से | with his lotus hand
  पदारविन्दम् | कमल जैसे चरण को | his lotus foot
  मुखारविन्दे | कमल जैसे मुख में | in his lotus mouth
  विनिवेशयन्तम् | डालते हुए | putting
  वटस्य | बरगद के | of the banyan
  पत्रस्य | पत्ते के | of a leaf
  पुटे | दोने में | in the hollow
  शयानम् | लेटे हुए | lying
  बालम् | बालक | the baby
  मुकुन्दम् | मुकुंद को | Mukunda
  मनसा | मन से | in my mind
  स्मरामि | मुझे स्मरण है | I remember
provenance:
  editions: [stotrasamhita-stotra]
  match: all
