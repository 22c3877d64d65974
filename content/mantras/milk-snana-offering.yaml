title: { hi: "दुग्ध स्नान मंत्र", en: "Bath of Milk" }
deity: ishvara
original: |
  कामधेनुसमुत्पन्नं सर्वेषां जीवनं परम्।
  पावनं यज्ञहेतुश्च पयः स्नानार्थमर्पितम्॥
meaning:
  hi: "कामधेनु से उपजा, सबको जीवन देने वाला, पवित्र और यज्ञ का साधन यह दूध आपके स्नान के लिए अर्पित है।"
  en: "This milk is offered for your bath. It comes from Kamadhenu, the wish-granting cow; it is the best nourishment of all, pure, and the means of sacred offerings."
wordBreakdown: |
  कामधेनुसमुत्पन्नम् | कामधेनु से उपजा | born of Kamadhenu
  सर्वेषाम् | सबका | of all
  जीवनम् | जीवन | nourishment
  परम् | श्रेष्ठ | best
  पावनम् | पवित्र | pure
  यज्ञहेतुः | यज्ञ का साधन | means of sacrifice
  च | और | and
  पयः | दूध | milk
  स्नानार्थम् | स्नान के लिए | for the bath
  अर्पितम् | अर्पित है | is offered
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
