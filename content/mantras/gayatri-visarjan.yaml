title: { hi: "गायत्री विसर्जन मंत्र", en: "Farewell to Gayatri" }
deity: gayatri
original: |
  उत्तमे शिखरे देवी भूम्यां पर्वतमूर्धनि।
  ब्राह्मणेभ्योऽभ्यनुज्ञाता गच्छ देवि यथासुखम्॥
meaning:
  hi: "हे देवी, पृथ्वी पर पर्वत की चोटी के उत्तम शिखर पर आपका धाम है। अपने उपासक ब्राह्मणों से विदा लेकर आप सुखपूर्वक वहाँ पधारिए।"
  en: "Goddess, your home is the highest peak on the mountain's crown upon this earth. Taking leave of the Brahmins who worship you, go there at your ease."
wordBreakdown: |
  उत्तमे | उत्तम | on the highest
  शिखरे | शिखर पर | peak
  देवी | देवी | the goddess
  भूम्याम् | पृथ्वी पर | on earth
  पर्वतमूर्धनि | पर्वत की चोटी पर | on the mountain's crown
  ब्राह्मणेभ्यः | उपासक ब्राह्मणों से | from the Brahmins
  अभ्यनुज्ञाता | विदा लेकर | given leave
  गच्छ | पधारिए | go
  देवि | हे देवी | O Goddess
  यथासुखम् | सुखपूर्वक | at your ease
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
