title: { hi: "देवी को हल्दी अर्पण", en: "Offering of Turmeric to the Goddess" }
deity: devi
original: |
  हरिद्रारञ्जिते देवि सुखसौभाग्यदायिनि।
  तस्मात् त्वां पूजयाम्यत्र सुखं शान्तिं प्रयच्छ मे॥
meaning:
  hi: "हे हल्दी से रँगी देवी, आप सुख और सौभाग्य देती हैं, इसीलिए यहाँ मेरी यह पूजा आपको अर्पित है। मुझे सुख और शांति दीजिए।"
  en: "Goddess, golden with turmeric, you give happiness and good fortune, and so I worship you here. Grant me happiness and peace."
wordBreakdown: |
  हरिद्रारञ्जिते | हल्दी से रँगी | coloured with turmeric
  देवि | हे देवी | O Goddess
  सुखसौभाग्यदायिनि | सुख-सौभाग्य देने वाली | giver of joy and fortune
  तस्मात् | इसलिए | therefore
  त्वाम् | आपको | you
  पूजयामि | पूजता या पूजती हूँ | I worship
  अत्र | यहाँ | here
  सुखम् | सुख | happiness
  शान्तिम् | शांति | peace
  प्रयच्छ | दीजिए | grant
  मे | मुझे | to me
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
