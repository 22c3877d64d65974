name: { hi: "करवा चौथ", en: "Karwa Chauth" }
aliases: ["करवाचौथ", "करक चतुर्थी", "karva chauth", "karwachauth", "karak chaturthi"]
deity: chandra
isMajor: true
publishedDates: ["2027-10-18", "2028-10-07", "2030-10-15", "2032-10-21", "2034-10-30"]
dateRule: { type: tithi, amantaMonth: 7, tithi: 19, window: moonrise, tieBreak: first }
poojaWindow: moonrise
significance:
  hi: "कार्तिक कृष्ण चतुर्थी को सुहागिनें पति की लंबी आयु की कामना से सूर्योदय से चंद्रोदय तक व्रत रखती हैं। करवा टोंटी वाला मिट्टी का छोटा पात्र है, जिससे इस पर्व का नाम पड़ा। शाम को स्त्रियाँ मिलकर माँ गौरी, शिव जी और गणेश जी की पूजा करती हैं और वीरवती की कथा सुनती हैं। चाँद निकलने पर उसे छलनी से देखकर अर्घ्य दिया जाता है और फिर जल पीकर व्रत खोला जाता है।"
  en: "On the fourth day of Kartika’s dark fortnight, married women fast from sunrise to moonrise, praying for their husbands’ long life. The day is named after the karwa, a small clay pot with a spout. In the evening women gather to worship Gauri, Shiva and Ganesha and to hear the story of Veervati. When the moon rises they view it through a sieve, offer it water, and then break the fast."
prepGuide:
  hi: "करवा, छलनी, मेहँदी और पूजा की थाली तैयार कर लें, और घर में रीति हो तो सरगी का सामान ले आएँ।"
  en: "Get the karwa, sieve, henna and pooja plate ready, and buy food for the pre-dawn sargi if your family keeps it."
preparationChecklist:
  - id: buy-karwa
    text: { hi: "ढक्कन वाला करवा, छलनी और करवा माता का चित्र लाएँ", en: "Buy a karwa with its lid, a sieve and a picture of Karwa Mata" }
  - id: prepare-sargi
    text: { hi: "सूर्योदय से पहले की सरगी के लिए फल, मेवे और फेनी रखें", en: "Keep fruit, nuts and vermicelli for sargi, the meal before sunrise" }
  - id: apply-henna
    text: { hi: "एक दिन पहले मेहँदी लगाएँ और वस्त्र व चूड़ियाँ निकालें", en: "Put on henna the day before, and lay out clothes and bangles" }
  - id: prepare-thali
    text: { hi: "थाली में दीपक, रोली, अक्षत, मिठाई और जल का लोटा सजाएँ", en: "Arrange a lamp, roli (red powder), rice, sweets and a pot of water on a plate" }
  - id: prepare-bayna
    text: { hi: "सास या किसी बड़ी सुहागिन के लिए बायना रखें", en: "Set aside bayna, the gift for your mother-in-law or another elder" }
  - id: plan-fast
    text: { hi: "गर्भवती, दूध पिलाने वाली, वृद्ध या मधुमेह आदि से अस्वस्थ हों तो बिना उपवास पूजा करें", en: "If you are pregnant, nursing, frail, diabetic or otherwise unwell, worship without fasting" }
provenance:
  note:
    hi: "रीति उत्तर भारत की है; सरगी और छलनी हर परिवार में नहीं होतीं। तारीख़ चंद्रोदय के समय की तिथि से तय होती है, इसलिए विदेश में यह भारत से एक दिन अलग हो सकती है।"
    en: "The custom is North Indian; not every family has the sargi or the sieve. The date depends on the tithi at moonrise, so abroad it can differ from India’s by a day."
