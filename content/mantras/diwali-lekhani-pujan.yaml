title: { hi: "लेखनी और बही पूजन मंत्र", en: "Worship of the Pen and Books" }
deity: saraswati
original: |
  लेखनी निर्मिता पूर्वं ब्रह्मणा परमेष्ठिना।
  लोकानां च हितार्थाय तस्मात्तां पूजयाम्यहम्॥
meaning:
  hi: "परमेष्ठी ब्रह्मा ने सृष्टि के आरंभ में लोगों की भलाई के लिए लेखनी बनाई थी। इसीलिए मेरी यह पूजा उसे अर्पित है।"
  en: "Long ago Brahma, the highest, made the pen for the good of all people. That is why I worship it."
wordBreakdown: |
  लेखनी | कलम | the pen
  निर्मिता | बनाई गई | was made
  पूर्वम् | पहले | long ago
  ब्रह्मणा | ब्रह्मा द्वारा | by Brahma
  परमेष्ठिना | सर्वोच्च | the highest
  लोकानाम् | लोगों के | of people
  च | और | and
  हितार्थाय | हित के लिए | for the good
  तस्मात् | इसलिए | therefore
  ताम् | उसे | it
  पूजयामि | पूजता या पूजती हूँ | worship
  अहम् | मैं | I
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
