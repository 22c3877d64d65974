title: { hi: "दीप अर्पण मंत्र", en: "Offering of Light" }
deity: ishvara
original: |
  साज्यं च वर्तिसंयुक्तं वह्निना योजितं मया।
  दीपं गृहाण देवेश त्रैलोक्यतिमिरापहम्॥
meaning:
  hi: "घी और बत्ती वाला यह दीपक मैंने जलाया है। हे देवेश, तीनों लोकों का अँधेरा दूर करने वाला यह दीप ग्रहण कीजिए।"
  en: "I have lit this lamp with its ghee and wick. Lord of the gods, receive this light, which drives darkness from the three worlds."
wordBreakdown: |
  साज्यम् | घी सहित | with ghee
  च | और | and
  वर्तिसंयुक्तम् | बत्ती से युक्त | fitted with a wick
  वह्निना | अग्नि से | with fire
  योजितम् | जलाया गया | kindled
  मया | मेरे द्वारा | by me
  दीपम् | दीपक | lamp
  गृहाण | ग्रहण कीजिए | receive
  देवेश | हे देवों के स्वामी | O Lord of gods
  त्रैलोक्य | तीनों लोकों का | of the three worlds
  तिमिरापहम् | अँधेरा हरने वाला | removing the darkness
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
