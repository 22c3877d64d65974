title: { hi: "नैवेद्य अर्पण मंत्र", en: "Offering of Food" }
deity: ishvara
original: |
  शर्कराखण्डखाद्यानि दधिक्षीरघृतानि च।
  आहारं भक्ष्यभोज्यं च नैवेद्यं प्रतिगृह्यताम्॥
meaning:
  hi: "शक्कर और खाँड़ की मिठाइयाँ, दही, दूध, घी और भाँति-भाँति के भोजन का यह नैवेद्य स्वीकार कीजिए।"
  en: "Sweets made with sugar, yoghurt, milk and ghee, and dishes of every kind: please accept this offering of food."
wordBreakdown: |
  शर्कराखण्डखाद्यानि | शक्कर-खाँड़ की मिठाइयाँ | sweets made with sugar
  दधिक्षीरघृतानि | दही, दूध और घी | yoghurt, milk and ghee
  च | और | and
  आहारम् | आहार | food
  भक्ष्यभोज्यम् | चबाने और खाने योग्य | crisp and soft dishes
  च | और | and
  नैवेद्यम् | भोग | food offering
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
