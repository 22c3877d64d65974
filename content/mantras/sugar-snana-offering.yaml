title: { hi: "शर्करा स्नान मंत्र", en: "Bath of Sugar" }
deity: ishvara
original: |
  इक्षुसारसमुद्भूतां शर्करां पुष्टिदां शुभाम्।
  मलापहारिकां दिव्यां स्नानार्थं प्रतिगृह्यताम्॥
meaning:
  hi: "गन्ने के रस से बनी, पुष्टि देने वाली, शुभ और मैल हरने वाली यह दिव्य शक्कर स्नान के लिए स्वीकार कीजिए।"
  en: "Accept for your bath this fine sugar, drawn from the juice of the cane, nourishing, auspicious and cleansing."
wordBreakdown: |
  इक्षुसारसमुद्भूताम् | गन्ने के रस से बनी | drawn from cane juice
  शर्कराम् | शक्कर | sugar
  पुष्टिदाम् | पुष्टि देने वाली | nourishing
  शुभाम् | शुभ | auspicious
  मलापहारिकाम् | मैल हरने वाली | cleansing
  दिव्याम् | दिव्य | heavenly
  स्नानार्थम् | स्नान के लिए | for the bath
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
