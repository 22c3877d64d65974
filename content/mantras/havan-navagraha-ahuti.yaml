title: { hi: "नवग्रह की आहुतियाँ", en: "Ahutis to the Nine Planets" }
deity: navagraha
original: |
  ॐ आदित्याय स्वाहा।
  ॐ सोमाय स्वाहा।
  ॐ भौमाय स्वाहा।
  ॐ बुधाय स्वाहा।
  ॐ बृहस्पतये स्वाहा।
  ॐ शुक्राय स्वाहा।
  ॐ शनैश्चराय स्वाहा।
  ॐ राहवे स्वाहा।
  ॐ केतवे स्वाहा॥
meaning:
  hi: "सूर्य, चंद्र, मंगल, बुध, बृहस्पति, शुक्र, शनि, राहु और केतु को एक-एक आहुति अर्पित है।"
  en: "I make one offering each to the Sun, the Moon, Mars, Mercury, Jupiter, Venus, Saturn, Rahu and Ketu."
wordBreakdown: |
  ॐ | प्रणव | Om
  आदित्याय | सूर्य को | to the Sun
  स्वाहा | आहुति अर्पित है | it is offered
  ॐ | प्रणव | Om
  सोमाय | चंद्रमा को | to the Moon
  स्वाहा | आहुति अर्पित है | it is offered
  ॐ | प्रणव | Om
  भौमाय | मंगल को | to Mars
  स्वाहा | आहुति अर्पित है | it is offered
  ॐ | प्रणव | Om
  बुधाय | बुध को | to Mercury
  स्वाहा | आहुति अर्पित है | it is offered
  ॐ | प्रणव | Om
  बृहस्पतये | बृहस्पति को | to Jupiter
  स्वाहा | आहुति अर्पित है | it is offered
  ॐ | प्रणव | Om
  शुक्राय | शुक्र को | to Venus
  स्वाहा | आहुति अर्पित है | it is offered
  ॐ | प्रणव | Om
  शनैश्चराय | शनि को | to Saturn
  स्वाहा | आहुति अर्पित है | it is offered
  ॐ | प्रणव | Om
  राहवे | राहु को | to Rahu
  स्वाहा | आहुति अर्पित है | it is offered
  ॐ | प्रणव | Om
  केतवे | केतु को | to Ketu
  स्वाहा | आहुति अर्पित है | it is offered
provenance:
  editions: [gitapress-satyanarayana-katha]
  match: all
