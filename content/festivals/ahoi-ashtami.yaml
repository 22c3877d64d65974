name: { hi: "अहोई अष्टमी", en: "Ahoi Ashtami" }
aliases: ["अहोई आठें", "होई", "ahoi aathe", "ahoi mata vrat", "hoi ashtami"]
deity: parvati
isMajor: true
publishedDates: ["2027-10-22"]
dateRule: { type: tithi, amantaMonth: 7, tithi: 23, window: pradosha, tieBreak: larger }
poojaWindow: pradosha
significance:
  hi: "कार्तिक कृष्ण अष्टमी को माताएँ संतान की कुशलता के लिए अहोई माता का व्रत रखती हैं। कथा में एक स्त्री से मिट्टी खोदते समय अनजाने में स्याहू का बच्चा मर जाता है, और सच्चे पछतावे व सेवा से उसकी सूनी गोद फिर भर जाती है। शाम को अहोई माता और स्याहू के बच्चों का चित्र पूजकर कथा सुनी जाती है। तारों को अर्घ्य देकर व्रत खोला जाता है; कुछ घरों में चंद्रमा की प्रतीक्षा होती है।"
  en: "On the eighth day of Kartika’s dark fortnight, mothers fast in honour of Ahoi Mata for their children’s well-being. In her story a woman digging clay kills a porcupine’s cub by accident, and through remorse and service is blessed with children again. In the evening a picture of Ahoi Mata with the cubs is worshipped and the story is told. The fast ends with water offered to the stars; some homes wait for the moon."
prepGuide:
  hi: "अहोई माता का चित्र, जल का कलश और हलवे या पुए की सामग्री ले आएँ।"
  en: "Get a picture of Ahoi Mata, a water pot and the ingredients for halwa or sweet pua."
preparationChecklist:
  - id: prepare-picture
    text: { hi: "अहोई माता का चित्र लाएँ या गेरू से बनाएँ", en: "Get a picture of Ahoi Mata, or draw one in red ochre" }
  - id: gather-pooja-items
    text: { hi: "कलश, करवा, रोली और गेहूँ के दाने रखें", en: "Gather a water pot, a karwa (spouted pot), roli and grains of wheat" }
  - id: prepare-necklace
    text: { hi: "घर में रीति हो तो चाँदी की स्याहू माला निकालें", en: "Bring out the silver syahu necklace if your family has one" }
  - id: prepare-offering
    text: { hi: "हलवा, पूरी या पुए की तैयारी करें", en: "Plan halwa, puri or sweet pua fritters" }
  - id: plan-fast
    text: { hi: "गर्भवती, दूध पिलाने वाली, वृद्ध या अस्वस्थ माताएँ उपवास के बिना पूजा करें", en: "Mothers who are pregnant, nursing, frail or unwell should worship without fasting" }
provenance:
  note:
    hi: "यह उत्तर भारत की लोक-परंपरा है और कथा घर-घर में थोड़ी बदलती है। तारीख़ शाम की अष्टमी से निकाली गई है, जिसका मिलान कम ही प्रकाशित तारीख़ों से हुआ है।"
    en: "This is North Indian folk tradition, and the story varies from home to home. The date rests on Ashtami in the evening, and was compared with only a few published dates."
