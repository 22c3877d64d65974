title: { hi: "दधि स्नान मंत्र", en: "Bath of Yoghurt" }
deity: ishvara
original: |
  पयसस्तु समुद्भूतं मधुराम्लं शशिप्रभम्।
  दध्यानीतं मया देव स्नानार्थं प्रतिगृह्यताम्॥
meaning:
  hi: "हे देव, दूध से बना, खट्टा-मीठा और चंद्रमा जैसा उजला यह दही आपके लिए लाया गया है। इसे स्नान के लिए स्वीकार कीजिए।"
  en: "Lord, I have brought yoghurt, made from milk, sweet and sour, and white as the moon. Accept it for your bath."
wordBreakdown: |
  पयसः | दूध से | from milk
  तु | ही | indeed
  समुद्भूतम् | बना हुआ | arisen
  मधुराम्लम् | खट्टा-मीठा | sweet and sour
  शशिप्रभम् | चंद्रमा-सा उजला | moon-white
  दधि | दही | yoghurt
  आनीतम् | लाया गया | brought
  मया | मेरे द्वारा | by me
  देव | हे देव | O Lord
  स्नानार्थम् | स्नान के लिए | for the bath
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
