title: { hi: "स्नान अर्पण मंत्र", en: "Offering of a Bath" }
deity: ishvara
original: |
  मन्दाकिन्यास्तु यद्वारि सर्वपापहरं शुभम्।
  तदिदं कल्पितं देव स्नानार्थं प्रतिगृह्यताम्॥
meaning:
  hi: "हे देव, सब पाप हरने वाला मंदाकिनी का जो शुभ जल है, उसी के भाव से यह जल अर्पित है। इसे स्नान के लिए स्वीकार कीजिए।"
  en: "Lord, let this be the blessed water of the heavenly Ganga, which carries away every sin. Please accept it for your bath."
wordBreakdown: |
  मन्दाकिन्याः | मंदाकिनी गंगा का | of the heavenly Ganga
  तु | तो | indeed
  यत् | जो | which
  वारि | जल | water
  सर्वपापहरम् | सब पाप हरने वाला | removing all sin
  शुभम् | शुभ | blessed
  तत् | वही | that
  इदम् | यह | this
  कल्पितम् | प्रस्तुत है | is made ready
  देव | हे देव | O Lord
  स्नानार्थम् | स्नान के लिए | for the bath
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
