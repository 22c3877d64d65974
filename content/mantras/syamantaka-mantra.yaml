title: { hi: "स्यमंतक मंत्र", en: "The Syamantaka Verse" }
deity: krishna
original: |
  सिंहः प्रसेनमवधीत्सिंहो जाम्बवता हतः।
  सुकुमारक मा रोदीस्तव ह्येष स्यमन्तकः॥
meaning:
  hi: "सिंह ने प्रसेन को मारा और सिंह को जांबवान ने। हे सुकुमार बालक, रो मत, यह स्यमंतक मणि तेरी ही है।"
  en: "A lion killed Prasena, and the lion was killed by Jambavan. Do not cry, little one, for this Syamantaka jewel is yours."
wordBreakdown: |
  सिंहः | सिंह ने | a lion
  प्रसेनम् | प्रसेन को | Prasena
  अवधीत् | मारा | killed
  सिंहः | सिंह | the lion
  जाम्बवता | जांबवान द्वारा | by Jambavan
  हतः | मारा गया | was killed
  सुकुमारक | हे सुकुमार बालक | O little one
  मा | मत | do not
  रोदीः | रो | cry
  तव | तेरी | yours
  हि | ही | indeed
  एषः | यह | this
  स्यमन्तकः | स्यमंतक मणि | Syamantaka jewel
provenance:
  editions: [stotrasamhita-puja-vidhanam, gitapress-ganesha-stotra-ratnakar]
  match: none
  note:
    hi: "यह श्लोक परंपरा में विष्णुपुराण की स्यमंतक कथा का माना जाता है। जिन संस्करणों से मिलान किया गया, उनमें यह नहीं मिला।"
    en: "Tradition places this verse in the Syamantaka story of the Vishnu Purana. It was not found in the editions compared."
