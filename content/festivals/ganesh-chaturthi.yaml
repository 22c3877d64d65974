name: { hi: "गणेश चतुर्थी", en: "Ganesh Chaturthi" }
aliases: ["विनायक चतुर्थी", "गणेशोत्सव", "vinayaka chaturthi", "ganeshotsav", "ganpati sthapana"]
deity: ganesha
isMajor: true
publishedDates: ["2027-09-04", "2028-08-23", "2030-09-01", "2032-09-08", "2034-09-16"]
dateRule: { type: tithi, amantaMonth: 6, tithi: 4, window: madhyahna, tieBreak: larger }
poojaWindow: madhyahna
significance:
  hi: "भाद्रपद शुक्ल चतुर्थी विघ्नहर्ता गणेश जी का जन्मोत्सव है। उनका जन्म मध्याह्न में माना जाता है, इसलिए उसी समय मिट्टी की मूर्ति स्थापित करके दूर्वा और मोदक चढ़ाए जाते हैं। गणपति डेढ़, तीन, पाँच, सात या दस दिन घर के अतिथि रहते हैं और फिर उन्हें जल में विदा किया जाता है। परंपरा में इस रात चंद्रमा को नहीं देखा जाता।"
  en: "The fourth day of Bhadrapada’s bright fortnight is the birthday of Ganesha, remover of obstacles. He is held to have been born at midday, so that is when a clay image is installed and offered durva grass and modak dumplings. He stays as the family’s guest for a day and a half, or three, five, seven or ten days, and is then given a farewell in water. By custom, people avoid looking at the moon on this night."
prepGuide:
  hi: "गणेश जी की मिट्टी की मूर्ति, दूर्वा, लाल फूल और मोदक ले आएँ, और स्थापना की चौकी सजा लें।"
  en: "Bring home a clay Ganesha, durva grass, red flowers and modaks, and decorate his seat."
preparationChecklist:
  - id: bring-image
    text: { hi: "प्राकृतिक मिट्टी की मूर्ति लाएँ", en: "Choose an image of natural clay" }
  - id: decorate-seat
    text: { hi: "चौकी पर लाल या पीला कपड़ा बिछाकर सजाएँ", en: "Cover a low table with red or yellow cloth and decorate it" }
  - id: gather-offerings
    text: { hi: "इक्कीस दूर्वा, लाल फूल, सिंदूर और जनेऊ रखें", en: "Gather twenty-one blades of durva, red flowers, sindoor and a sacred thread" }
  - id: make-modaks
    text: { hi: "मोदक या लड्डू बनाएँ", en: "Make modaks or laddus" }
  - id: plan-immersion
    text: { hi: "विसर्जन का दिन और तब तक सुबह-शाम की आरती तय करें", en: "Decide the day of immersion, and who will do the daily aarti until then" }
provenance:
  note:
    hi: "विवरण घरेलू पूजा का है, सार्वजनिक पंडालों का नहीं। तारीख़ वह है जिस दिन दोपहर का अधिक भाग चतुर्थी में पड़ता है।"
    en: "The account is of worship at home, not of the public pavilions. The date is the day on which Chaturthi covers more of the midday."
