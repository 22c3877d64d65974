title: { hi: "जनेऊ अर्पण मंत्र", en: "Offering of the Sacred Thread" }
deity: ishvara
original: |
  नवभिस्तन्तुभिर्युक्तं त्रिगुणं देवतामयम्।
  उपवीतं मया दत्तं गृहाण परमेश्वर॥
meaning:
  hi: "हे परमेश्वर, नौ धागों और तीन लड़ों वाला यह जनेऊ, जिसमें देवताओं का वास है, मेरी ओर से स्वीकार कीजिए।"
  en: "Supreme Lord, accept from me this sacred thread of nine fibres and three strands, in which the gods dwell."
wordBreakdown: |
  नवभिः | नौ | with nine
  तन्तुभिः | धागों से | fibres
  युक्तम् | युक्त | made
  त्रिगुणम् | तीन लड़ों वाला | of three strands
  देवतामयम् | देवताओं से पूर्ण | filled with the gods
  उपवीतम् | जनेऊ | sacred thread
  मया | मेरे द्वारा | by me
  दत्तम् | दिया हुआ | given
  गृहाण | ग्रहण कीजिए | accept
  परमेश्वर | हे परमेश्वर | O supreme Lord
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
