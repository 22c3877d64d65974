title: { hi: "देवी को शृंगार अर्पण", en: "Offering of Ornaments to the Goddess" }
deity: devi
original: |
  हारकङ्कणकेयूरमेखलाकुण्डलादिभिः।
  रत्नाढ्यं हीरकोपेतं भूषणं प्रतिगृह्यताम्॥
meaning:
  hi: "हे देवी, हार, कंगन, बाजूबंद, करधनी और कुंडल सहित, रत्नों और हीरों से जड़ा यह शृंगार स्वीकार कीजिए।"
  en: "Goddess, accept this adornment, rich with gems and set with diamonds, with its necklace, bangles, armlets, girdle and earrings."
wordBreakdown: |
  हार | हार | necklace
  कङ्कण | कंगन | bangles
  केयूर | बाजूबंद | armlets
  मेखला | करधनी | girdle
  कुण्डलादिभिः | कुंडल आदि सहित | with earrings and more
  रत्नाढ्यम् | रत्नों से भरा | rich with gems
  हीरकोपेतम् | हीरों से जड़ा | set with diamonds
  भूषणम् | आभूषण | adornment
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
