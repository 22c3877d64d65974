title: { hi: "मनोजवं मारुततुल्यवेगम्", en: "Manojavam Maruta Tulya Vegam" }
aliases: ["manojavam marut tulya vegam", "hanuman shloka", "bajrangbali", "हनुमान वंदना"]
category: shloka
deity: hanuman
introduction:
  hi: "हनुमान जी की शरण लेने का यह श्लोक रामरक्षा स्तोत्र में आता है। इसे मंगलवार और शनिवार को तथा हनुमान चालीसा या सुंदरकांड के पाठ से पहले बोलते हैं।"
  en: "A verse for taking refuge in Hanuman, found in the Ram Raksha Stotram. It is said on Tuesdays and Saturdays, and before the Hanuman Chalisa or the Sundarkand."
provenance:
  editions: [gitapress-hanuman-chalisa, gitapress-nitya-karma-puja-prakash]
  match: all
chapters:
  - verses:
      - original: |
          मनोजवं मारुततुल्यवेगं
          जितेन्द्रियं बुद्धिमतां वरिष्ठम्।
          वातात्मजं वानरयूथमुख्यं
          श्रीरामदूतं शरणं प्रपद्ये॥
        translations:
          simple:
            hi: "जिनकी गति मन जैसी और वेग वायु जैसा है, जिन्होंने इंद्रियों को जीत लिया है और जो बुद्धिमानों में श्रेष्ठ हैं, मैं उन पवनपुत्र, वानर सेना के नायक, श्रीराम के दूत की शरण में हूँ।"
            en: "Quick as thought and swift as the wind, master of his senses and first among the wise, son of the Wind and chief of the monkey host: I take refuge in Shri Rama’s messenger."
        words: |
          मनः-जवम् | मन जैसी गति वाले | quick as thought
          मारुत-तुल्य-वेगम् | वायु जैसे वेग वाले | swift as the wind
          जित-इन्द्रियम् | इंद्रियों को जीतने वाले | master of his senses
          बुद्धिमताम् | बुद्धिमानों में | among the wise
          वरिष्ठम् | श्रेष्ठ | the foremost
          वात-आत्मजम् | पवनपुत्र | son of the Wind
          वानर-यूथ-मुख्यम् | वानर दल के नायक | chief of the monkey host
          श्रीराम-दूतम् | श्रीराम के दूत की | Shri Rama’s messenger
          शरणम् | शरण में | for refuge
          प्रपद्ये | आता हूँ | I come to
