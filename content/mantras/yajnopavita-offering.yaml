title: { hi: "जनेऊ अर्पण मंत्र", en: "Offering of the Sacred Thread" }
deity: ishvara
original: |
  नवभिस्तन्तुभिर्युक्तं त्रिगुणं देवतामयम्।
  उपवीतं मया दत्तं गृहाण परमेश्वर॥
meaning:
  hi: "हे परमेश्वर, नौ तंतुओं और तीन लड़ों वाला यह जनेऊ, जिसमें देवताओं का वास है, मैंने अर्पित किया है। इसे स्वीकार कीजिए।"
  en: "Supreme Lord, accept the sacred thread that I offer. It has nine fibres in three strands, and the gods dwell in it."
wordBreakdown: |
  नवभिः | नौ | with nine
  तन्तुभिः | तंतुओं से | fibres
  युक्तम् | युक्त | made
  त्रिगुणम् | तीन लड़ों वाला | three-stranded
  देवतामयम् | देवताओं से युक्त | filled with the gods
  उपवीतम् | जनेऊ | sacred thread
  मया | मेरे द्वारा | by me
  दत्तम् | दिया हुआ | given
  गृहाण | लीजिए | accept
  परमेश्वर | हे परमेश्वर | O supreme Lord
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
