title: { hi: "आस्तीक मंत्र", en: "Remembering Astika" }
deity: shiva
original: |
  सर्पापसर्प भद्रं ते दूरं गच्छ महाविष।
  जनमेजयस्य यज्ञान्ते आस्तीकवचनं स्मर॥
meaning:
  hi: "हे सर्प, लौट जाओ, तुम्हारा कल्याण हो। हे महाविषधर, दूर चले जाओ। जनमेजय के यज्ञ के अंत में आस्तीक मुनि की कही बात याद करो।"
  en: "Glide away, serpent, and may all be well with you. Go far off, bearer of strong venom. Remember Astika's words at the end of Janamejaya's sacrifice."
wordBreakdown: |
  सर्प | हे सर्प | O serpent
  अपसर्प | लौट जाओ | glide away
  भद्रम् | कल्याण | good
  ते | तुम्हारा | to you
  दूरम् | दूर | far
  गच्छ | जाओ | go
  महाविष | हे महाविषधर | O venomous one
  जनमेजयस्य | जनमेजय के | of Janamejaya
  यज्ञान्ते | यज्ञ के अंत में | at the sacrifice's end
  आस्तीकवचनम् | आस्तीक का वचन | Astika's words
  स्मर | याद करो | remember
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, sanskritdocuments-stotra-mantra]
  match: none
  note:
    hi: "यह श्लोक महाभारत की आस्तीक कथा से जुड़ा है और थोड़े पाठभेद के साथ बोला जाता है। मिलान किए गए संस्करणों में यह नहीं मिला।"
    en: "The verse belongs with the Mahabharata's story of Astika and is recited with small variations. It was not found in the editions searched."
