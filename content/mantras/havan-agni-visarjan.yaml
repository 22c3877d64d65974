title: { hi: "अग्नि विसर्जन मंत्र", en: "Farewell to Agni" }
deity: agni
original: |
  गच्छ गच्छ सुरश्रेष्ठ स्वस्थाने परमेश्वर।
  यत्र ब्रह्मादयो देवास्तत्र गच्छ हुताशन॥
meaning:
  hi: "हे देवों में श्रेष्ठ परमेश्वर, अब अपने स्थान को पधारिए। हे अग्निदेव, जहाँ ब्रह्मा आदि देवता हैं, वहाँ पधारिए।"
  en: "Go now, best of gods, great Lord, to your own home. Go, Agni, receiver of offerings, to where Brahma and the other gods dwell."
wordBreakdown: |
  गच्छ गच्छ | पधारिए, पधारिए | go, go
  सुरश्रेष्ठ | हे देवों में श्रेष्ठ | O best of gods
  स्वस्थाने | अपने स्थान को | to your own home
  परमेश्वर | हे परमेश्वर | O great Lord
  यत्र | जहाँ | where
  ब्रह्मादयः | ब्रह्मा आदि | Brahma and the other
  देवाः | देवता | gods
  तत्र | वहाँ | there
  गच्छ | पधारिए | go
  हुताशन | हे अग्निदेव | O receiver of offerings
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
