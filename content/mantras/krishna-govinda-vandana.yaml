title: { hi: "गोविंद वंदना", en: "Salutation to Govinda" }
deity: krishna
original: |
  नमो ब्रह्मण्यदेवाय गोब्राह्मणहिताय च।
  जगद्धिताय कृष्णाय गोविन्दाय नमो नमः॥
meaning:
  hi: "ब्रह्मज्ञानियों के प्रिय देव को, गायों और ब्राह्मणों का हित करने वाले को प्रणाम। सारे जगत का हित करने वाले श्री कृष्ण गोविंद को बार-बार प्रणाम।"
  en: "I bow to the Lord who is the friend of the devout and who cares for cows and brahmins. Again and again I bow to Krishna, to Govinda, who cares for the whole world."
wordBreakdown: |
  नमः | प्रणाम | salutation
  ब्रह्मण्यदेवाय | ब्रह्मज्ञानियों के प्रिय देव को | to the Lord of the devout
  गोब्राह्मणहिताय | गौ-ब्राह्मण के हितैषी को | to the friend of cows, brahmins
  च | और | and
  जगद्धिताय | जगत के हितैषी को | to the world's benefactor
  कृष्णाय | कृष्ण को | to Krishna
  गोविन्दाय | गोविंद को | to Govinda
  नमः | प्रणाम | salutation
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
