title: { hi: "हनुमान जी से शरण की प्रार्थना", en: "Prayer for Hanuman's Shelter" }
deity: hanuman
original: |
  मनोजवं मारुततुल्यवेगं
  जितेन्द्रियं बुद्धिमतां वरिष्ठम्।
  वातात्मजं वानरयूथमुख्यं
  श्रीरामदूतं शरणं प्रपद्ये॥
meaning:
  hi: "जिनकी गति मन जैसी और वेग पवन जैसा है, जो जितेंद्रिय और बुद्धिमानों में श्रेष्ठ हैं, मैं उन पवनपुत्र, वानर सेना के नायक, श्रीराम के दूत की शरण में हूँ।"
  en: "Quick as thought and swift as the wind, master of his senses and best of the wise, son of the Wind and leader of the monkey army: I take refuge in Shri Rama's messenger."
wordBreakdown: |
  मनोजवम् | मन जैसी गति वाले | quick as thought
  मारुततुल्यवेगम् | पवन जैसे वेग वाले | swift as the wind
  जितेन्द्रियम् | इंद्रियों को जीतने वाले | master of his senses
  बुद्धिमताम् | बुद्धिमानों में | among the wise
  वरिष्ठम् | श्रेष्ठ | best
  वातात्मजम् | पवन के पुत्र | son of the Wind
  वानरयूथमुख्यम् | वानर सेना के नायक | leader of the monkey army
  श्रीरामदूतम् | श्रीराम के दूत की | Shri Rama's messenger
  शरणम् | शरण | refuge
  प्रपद्ये | लेता या लेती हूँ | I take
provenance:
  editions: [gitapress-hanuman-chalisa]
  match: all
