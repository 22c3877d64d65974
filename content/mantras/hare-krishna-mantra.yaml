title: { hi: "हरे कृष्ण महामंत्र", en: "Hare Krishna Mahamantra" }
aliases: ["hare krishna hare rama", "hare ram hare krishna", "maha mantra", "हरे राम हरे कृष्ण"]
deity: krishna
jaapEnabled: true
original: |
  हरे कृष्ण हरे कृष्ण कृष्ण कृष्ण हरे हरे।
  हरे राम हरे राम राम राम हरे हरे॥
meaning:
  hi: "हे दुख हरने वाले हरि, हे मन को खींचने वाले कृष्ण, हे आनंद देने वाले राम! इन सोलह नामों में भगवान को केवल प्रेम से पुकारा गया है। कई भक्त ‘हरे’ को राधा जी की पुकार मानते हैं।"
  en: "O Hari who takes away sorrow, O Krishna who draws the heart, O Rama who gives joy! These sixteen names ask for nothing; they simply call to God in love. Many devotees understand ‘Hare’ as a call to Radha."
wordBreakdown: |
  हरे कृष्ण | हे हरि, हे कृष्ण | O Hari, O Krishna
  हरे कृष्ण | हे हरि, हे कृष्ण | O Hari, O Krishna
  कृष्ण कृष्ण | हे कृष्ण, हे कृष्ण | O Krishna, Krishna
  हरे हरे | हे हरि, हे हरि | O Hari, Hari
  हरे राम | हे हरि, हे राम | O Hari, O Rama
  हरे राम | हे हरि, हे राम | O Hari, O Rama
  राम राम | हे राम, हे राम | O Rama, Rama
  हरे हरे | हे हरि, हे हरि | O Hari, Hari
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
  note:
    hi: "दोनों पंक्तियाँ कलिसंतरण उपनिषद में मिलती हैं, जहाँ ‘हरे राम’ वाली पंक्ति पहले है। यहाँ कीर्तन में प्रचलित क्रम रखा गया है।"
    en: "Both lines are in the Kalisantarana Upanishad, where ‘Hare Rama’ comes first. The order here is the one commonly sung."
