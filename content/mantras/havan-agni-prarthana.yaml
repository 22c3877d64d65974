title: { hi: "अग्नि से प्रार्थना", en: "Prayer to Agni" }
deity: agni
original: |
  ॐ अग्ने नय सुपथा राये अस्मान्
  विश्वानि देव वयुनानि विद्वान्।
  युयोध्यस्मज्जुहुराणमेनो
  भूयिष्ठां ते नम उक्तिं विधेम॥
meaning:
  hi: "हे अग्निदेव, आप हमारे सब कर्म जानते हैं। हमें अच्छे मार्ग से समृद्धि की ओर ले चलिए और भटकाने वाले पाप को हमसे दूर कीजिए। हम आपको बार-बार नमस्कार कहते हैं।"
  en: "Agni, you know all our ways. Lead us to plenty by the good path, and keep from us the wrong that leads astray. We offer you our fullest words of homage."
wordBreakdown: |
  ॐ | प्रणव | Om
  अग्ने | हे अग्नि | O Agni
  नय | ले चलिए | lead
  सुपथा | अच्छे मार्ग से | by the good path
  राये | समृद्धि की ओर | to plenty
  अस्मान् | हमें | us
  विश्वानि | सब | all
  देव | हे देव | O god
  वयुनानि | कर्मों को | ways
  विद्वान् | जानने वाले | knowing
  युयोधि | दूर कीजिए | keep away
  अस्मत् | हमसे | from us
  जुहुराणम् | भटकाने वाले | leading astray
  एनः | पाप को | wrong
  भूयिष्ठाम् | बहुत-सी | fullest
  ते | आपको | to you
  नमउक्तिम् | नमस्कार की वाणी | words of homage
  विधेम | हम अर्पित करें | we offer
provenance:
  editions: [stotrasamhita-vedamantra]
  match: all
