title: { hi: "शुभ लग्न का मंत्र", en: "Verse of the Auspicious Hour" }
deity: vishnu
original: |
  तदेव लग्नं सुदिनं तदेव
  ताराबलं चन्द्रबलं तदेव।
  विद्याबलं दैवबलं तदेव
  लक्ष्मीपते तेऽङ्घ्रियुगं स्मरामि॥
meaning:
  hi: "हे लक्ष्मीपति, जिस घड़ी मुझे आपके दोनों चरणों का स्मरण हो, वही शुभ लग्न है और वही शुभ दिन। उसी में तारों का, चंद्रमा का, विद्या का और भाग्य का बल है।"
  en: "Lord of Lakshmi, the moment I remember your two feet is itself the auspicious hour and the good day. In it lies the strength of the stars, of the moon, of learning and of fortune."
wordBreakdown: |
  तत् एव | वही | that alone
  लग्नम् | शुभ लग्न | the auspicious hour
  सुदिनम् | शुभ दिन | the good day
  तत् एव | वही | that alone
  ताराबलम् | तारों का बल | strength of the stars
  चन्द्रबलम् | चंद्रमा का बल | strength of the moon
  तत् एव | वही | that alone
  विद्याबलम् | विद्या का बल | strength of learning
  दैवबलम् | भाग्य का बल | strength of fortune
  तत् एव | वही | that alone
  लक्ष्मीपते | हे लक्ष्मीपति | O Lakshmi's lord
  ते | आपके | your
  अङ्घ्रियुगम् | दोनों चरण | two feet
  स्मरामि | मुझे स्मरण हैं | I remember
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
