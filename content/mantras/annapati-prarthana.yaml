title: { hi: "अन्नपति की प्रार्थना", en: "Prayer to the Lord of Food" }
deity: ishvara
original: |
  ॐ अन्नपतेऽन्नस्य नो देह्यनमीवस्य शुष्मिणः।
  प्रप्र दातारं तारिष ऊर्जं नो धेहि द्विपदे चतुष्पदे॥
meaning:
  hi: "हे अन्न के स्वामी, हमें रोगरहित और बल देने वाला अन्न दीजिए। अन्न देने वाले को आगे बढ़ाइए, और हमारे परिजनों तथा पशुओं को शक्ति दीजिए।"
  en: "Lord of food, give us food that is wholesome and strengthening. Carry the giver ever onward, and grant vigour to us, to the two-footed and the four-footed."
wordBreakdown: |
  ॐ | प्रणव | Om
  अन्नपते | हे अन्न के स्वामी | O lord of food
  अन्नस्य | अन्न | of food
  नः | हमें | us
  देहि | दीजिए | give
  अनमीवस्य | रोगरहित | wholesome
  शुष्मिणः | बल देने वाला | strengthening
  प्रप्र | आगे ही आगे | ever onward
  दातारम् | देने वाले को | the giver
  तारिषः | बढ़ाइए | carry
  ऊर्जम् | शक्ति | vigour
  नः | हमारे | to our
  धेहि | दीजिए | grant
  द्विपदे | मनुष्यों को | two-footed ones
  चतुष्पदे | पशुओं को | four-footed ones
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-samskara-prakash]
  match: all
