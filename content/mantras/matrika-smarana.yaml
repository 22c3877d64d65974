title: { hi: "षोडश मातृका स्मरण", en: "Remembering the Sixteen Mothers" }
deity: devi
original: |
  गौरी पद्मा शची मेधा सावित्री विजया जया।
  देवसेना स्वधा स्वाहा मातरो लोकमातरः॥
  धृतिः पुष्टिस्तथा तुष्टिरात्मनः कुलदेवता।
  गणेशेनाधिका ह्येता वृद्धौ पूज्याश्च षोडश॥
meaning:
  hi: "गौरी, पद्मा, शची, मेधा, सावित्री, विजया, जया, देवसेना, स्वधा, स्वाहा, माताएँ, लोकमाताएँ, धृति, पुष्टि, तुष्टि और अपनी कुलदेवी, ये सोलह मातृकाएँ मंगल कार्य में गणेश जी के साथ पूजी जाती हैं।"
  en: "Gauri, Padma, Shachi, Medha, Savitri, Vijaya, Jaya, Devasena, Svadha, Svaha, the Mothers, the Mothers of the world, Dhriti, Pushti, Tushti and one's own family goddess: these sixteen, with Ganesha, are to be honoured on a happy occasion."
wordBreakdown: |
  गौरी | गौरी | Gauri
  पद्मा | लक्ष्मी | Padma (Lakshmi)
  शची | इंद्राणी | Shachi, Indra's queen
  मेधा | बुद्धि की देवी | Medha, intelligence
  सावित्री | सावित्री | Savitri
  विजया | विजया | Vijaya
  जया | जया | Jaya
  देवसेना | देवसेना | Devasena
  स्वधा | स्वधा | Svadha
  स्वाहा | स्वाहा | Svaha
  मातरः | माताएँ | the Mothers
  लोकमातरः | लोकमाताएँ | Mothers of the world
  धृतिः | धैर्य की देवी | Dhriti, steadiness
  पुष्टिः | पोषण की देवी | Pushti, nourishment
  तथा | तथा | and
  तुष्टिः | संतोष की देवी | Tushti, contentment
  आत्मनः | अपनी | one's own
  कुलदेवता | कुलदेवी | family goddess
  गणेशेन | गणेश जी से | with Ganesha
  अधिकाः | युक्त | joined
  हि | ही | indeed
  एताः | ये | these
  वृद्धौ | मंगल कार्य में | on a happy occasion
  पूज्याः | पूजने योग्य | to be honoured
  च | और | and
  षोडश | सोलह | sixteen
provenance:
  editions: [gitapress-satyanarayana-katha]
  match: all
