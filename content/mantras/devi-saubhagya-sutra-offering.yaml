title: { hi: "सौभाग्य-सूत्र अर्पण", en: "Offering of the Thread of Good Fortune" }
deity: devi
original: |
  सौभाग्यसूत्रं वरदे सुवर्णमणिसंयुतम्।
  कण्ठे बध्नामि देवेशि सौभाग्यं देहि मे सदा॥
meaning:
  hi: "हे वर देने वाली देवेश्वरी, सोने और मणियों से सजा यह सौभाग्य का सूत्र आपके कंठ में अर्पित है। मुझे सदा सौभाग्य दीजिए।"
  en: "Giver of boons, queen of the gods, I tie at your throat this thread of good fortune, strung with gold and beads. Grant me good fortune always."
wordBreakdown: |
  सौभाग्यसूत्रम् | सौभाग्य का सूत्र | thread of good fortune
  वरदे | हे वर देने वाली | O giver of boons
  सुवर्णमणिसंयुतम् | सोने और मणियों वाला | with gold and beads
  कण्ठे | कंठ में | at the throat
  बध्नामि | बाँधता या बाँधती हूँ | I tie
  देवेशि | हे देवेश्वरी | O queen of the gods
  सौभाग्यम् | सौभाग्य | good fortune
  देहि | दीजिए | give
  मे | मुझे | to me
  सदा | सदा | always
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
