title: { hi: "सूर्य अर्घ्य", en: "Surya Arghya" }
aliases: ["surya ko jal", "surya jal", "offering water to the sun", "sun worship", "सूर्य को जल देना", "सूरज को अर्घ्य"]
category: daily
deity: surya
durationMin: 8
timeOfDay: sunrise
overview:
  hi: "अर्घ्य आदर से दिया गया जल है, और उगते सूर्य को इसे देकर दिन आरंभ करना बहुत पुरानी रीति है। सूर्योदय के बाद पहले घंटे में आँगन, बालकनी या पूर्व की खिड़की पर यह कुछ ही मिनट में हो जाता है, बादल हों तब भी। सूर्य की ओर सीधे कभी न देखें, जल की धारा के पार से भी नहीं। उत्तर भारत के कुछ घरों में एक बार अर्घ्य देते हैं, कुछ में तीन बार।"
  en: "Arghya is water offered in welcome, and giving it to the rising sun is an ancient way to begin the day. It takes a few minutes in the first hour after sunrise, in a yard, on a balcony or at an east window, even under cloud. Never look at the sun, not even through the falling water. Some North Indian families pour once, and others three times."
samagri:
  - id: copper-pot
    name: { hi: "जल से भरा ताँबे का लोटा", en: "Copper pot full of water" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "पीतल या स्टील का लोटा", en: "A brass or steel pot" }
  - id: basin
    name: { hi: "जल गिराने के लिए चौड़ा बर्तन", en: "Wide basin to catch the water" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: roli
    quantity: { hi: "2 चुटकी", en: "2 pinches" }
  - ref: akshat
    quantity: { hi: "1 चुटकी", en: "1 pinch" }
  - ref: flowers
    quantity: { hi: "1 लाल", en: "1 red" }
steps:
  - id: face-east
    title: { hi: "पूर्व की ओर खड़े हों", en: "Stand facing east" }
    illustrationId: thali
    instruction:
      hi: "स्नान के बाद दोनों लोटे और सामग्री की थाली लेकर खुली जगह या खिड़की के पास जाएँ, और उन्हें हाथ की पहुँच में रख लें। चप्पल उतारकर पूर्व की ओर मुँह करें। चौड़ा बर्तन सामने, हो सके तो किसी ऊँची जगह पर रखें, ताकि अर्घ्य का जल पैरों पर न पड़े। पूरी पूजा में नज़र नीची रखें, सूर्य की ओर न देखें।"
      en: "After your bath, carry both pots and the plate of offerings to an open spot or a window, and set them down within reach. Slip off your shoes and face east. Put the basin in front of you, raised if you can, so that the offered water will not splash your feet. Keep your gaze lowered throughout, and do not look at the sun."
  - ref: achamana
  - id: prepare-arghya
    title: { hi: "अर्घ्य का जल तैयार करें", en: "Prepare the water" }
    illustrationId: kalash
    instruction:
      hi: "ताँबे के लोटे में चुटकी भर रोली, थोड़े अक्षत और लाल फूल डालें। लोटे का मुँह दाईं हथेली से ढकें और मंत्र के साथ पवित्र नदियों को इस जल में बुलाएँ।"
      en: "Into the copper pot put a pinch of roli, the red powder, a few grains of rice and the red flower. Cover its mouth with your right palm while the mantra invites the holy rivers into the water."
    mantraId: tirtha-avahana-mantra
    pauseSec: 15
  - id: meditate-on-surya
    title: { hi: "सूर्यनारायण का ध्यान करें", en: "Meditate on Surya Narayana" }
    illustrationId: namaste
    instruction:
      hi: "आँखें बंद करके सुबह का उजाला अपने चेहरे पर अनुभव करें। मन में देखें कि सूर्यमंडल के बीच सुनहरे नारायण कमल पर विराजे हैं।"
      en: "Close your eyes and feel the morning on your face. In your mind, see golden Narayana seated on a lotus at the heart of the sun."
    mantraId: surya-narayana-dhyana
    pauseSec: 8
  - id: pour-arghya
    title: { hi: "तीन बार अर्घ्य दें", en: "Pour the arghya three times" }
    illustrationId: water
    instruction:
      hi: "लोटा दोनों हाथों से माथे की ऊँचाई तक उठाएँ और थोड़ा आगे झुकें। मंत्र तीन बार चलेगा; हर बार लगभग एक तिहाई जल पतली धारा में छोड़ें। नज़र नीचे बर्तन पर रहे।"
      en: "Raise the pot in both hands to the height of your forehead, and lean forward a little. The mantra plays three times; each time, pour about a third of the water in a thin stream. Keep your eyes on the basin below."
    mantraId: surya-arghya-mantra
    repeatCount: 3
    pauseSec: 8
  - id: chant-gayatri
    title: { hi: "गायत्री मंत्र बोलें", en: "Say the Gayatri" }
    illustrationId: mala
    instruction:
      hi: "लोटा रख दें और हृदय के आगे हाथ जोड़ें। गायत्री मंत्र इन्हीं सविता देव के तेज की प्रार्थना है। आँखें मूँदकर इसे तीन बार बोलें।"
      en: "Put down the pot and join your palms at your heart. The Gayatri is a prayer to this very light, the sun as Savitr, giver of life. Say it three times with your eyes closed."
    mantraId: gayatri-mantra
    repeatCount: 3
    pauseSec: 5
  - id: salute-twelve-names
    title: { hi: "बारह नामों से नमस्कार करें", en: "Bow at the twelve names" }
    illustrationId: namaste
    instruction:
      hi: "अब सूर्यदेव के बारह नाम आएँगे, जिनमें पहला है मित्र, यानी सबका हितैषी। हर नाम पर जुड़े हाथ माथे से लगाकर सिर झुकाएँ।"
      en: "Now come the sun's twelve names, beginning with Mitra, the friend of all. At each name, raise your joined hands to your forehead and bow."
    mantraId: surya-twelve-names
    pauseSec: 5
  - ref: pradakshina
    instruction:
      hi: "सूर्यदेव की सात परिक्रमा होती हैं। अपनी जगह पर दाईं ओर से धीरे-धीरे सात बार घूमें। फ़र्श गीला हो या चक्कर आता हो तो खड़े-खड़े प्रणाम कर लेना ही बहुत है।"
      en: "Surya is circled seven times. Turn slowly to your right on the spot, seven full turns. If the floor is wet or turning makes you dizzy, simply bow where you stand."
    pauseSec: 30
  - id: receive-arghya-water
    title: { hi: "अर्घ्य का जल माथे से लगाएँ", en: "Touch the water to your brow" }
    illustrationId: tilak
    instruction:
      hi: "बर्तन में गिरे जल को दाईं उँगलियों से छूकर माथे से लगाएँ। फिर गीली अनामिका पर बची हुई रोली लेकर अपना तिलक कर लें।"
      en: "Touch the water in the basin with your right fingertips and bring them to your forehead. Then take the remaining roli on your damp ring finger and mark your brow."
    mantraId: surya-japakusuma-pranama
    pauseSec: 10
  - id: bow-to-surya
    title: { hi: "प्रणाम करके दिन आरंभ करें", en: "Bow and begin your day" }
    illustrationId: namaste
    instruction:
      hi: "सिर झुकाकर नए दिन के लिए धन्यवाद दें और भूल-चूक की क्षमा माँगें। मंत्र के बाद बर्तन का जल किसी पौधे में डाल दें, जहाँ उस पर पैर न पड़ें।"
      en: "Bow your head, give thanks for a new day and ask pardon for any slip. After the mantra, empty the basin at the foot of a plant, where no one will step on the water."
    mantraId: surya-adideva-pranama
    pauseSec: 10
provenance:
  note:
    hi: "ध्यान, अर्घ्य का मंत्र, बारह नमस्कार और सात परिक्रमा गीता प्रेस के नित्यकर्म-पूजाप्रकाश में हैं। इनका यह क्रम, जल में रोली डालना और तीन बार अर्घ्य देना घरों की प्रचलित रीति से है।"
    en: "The meditation, the arghya mantra, the twelve salutations and the seven circles are in Nitya Karma Puja Prakash (Gita Press). Their order here, the roli in the water and pouring three times rest on common household practice."
