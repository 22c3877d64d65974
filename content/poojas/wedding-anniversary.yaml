title: { hi: "विवाह वर्षगाँठ पूजा", en: "Wedding Anniversary Pooja" }
aliases: ["marriage anniversary", "shaadi ki salgirah", "vivah varshganth", "renew vows", "couple puja", "silver jubilee", "शादी की सालगिरह", "विवाह दिवस"]
category: life_event
deity: vishnu
durationMin: 30
timeOfDay: any
overview:
  hi: "विवाह की वर्षगाँठ पर पति-पत्नी साथ बैठकर लक्ष्मी-नारायण का पूजन करते हैं, शिव-पार्वती को प्रणाम करते हैं और जयमाला, गठबंधन तथा सात पगों से अपने वचन याद करते हैं। यह नया विवाह या शास्त्र का कोई नियत संस्कार नहीं, धन्यवाद की घरेलू पूजा है, जिसे दंपती पूरा स्वयं कर सकते हैं। इसकी रीतियाँ उत्तर भारतीय विवाह की हैं। पच्चीसवीं या पचासवीं वर्षगाँठ पर कई परिवार पंडित जी से हवन भी कराते हैं।"
  en: "On their anniversary a couple worship Lakshmi and Narayana together, bow to Shiva and Parvati, and recall their vows with garlands, the knot and seven steps. It is a household thanksgiving, not a second wedding or a prescribed sacrament, and the two of you can do all of it alone. Its customs are those of a North Indian wedding. For a twenty-fifth or fiftieth anniversary, many families also ask a priest for a fire rite."
sankalpPurpose:
  original: "विवाहदिवसनिमित्तम् आवयोर्दाम्पत्यसुखप्रीतिवृद्ध्यर्थं श्रीलक्ष्मीनारायणपूजनं करिष्ये॥"
  meaning:
    hi: "मेरा संकल्प विवाह-दिवस पर हम दोनों के दांपत्य में सुख और प्रेम की वृद्धि के लिए श्री लक्ष्मी-नारायण का पूजन करने का है।"
    en: "On our anniversary I resolve to worship Lakshmi and Narayana, that happiness and love may grow in our marriage."
samagri:
  - id: lakshmi-narayana-image
    name: { hi: "लक्ष्मी-नारायण की मूर्ति या चित्र", en: "Idol or picture of Lakshmi and Narayana" }
    quantity: { hi: "1", en: "1" }
    isEssential: true
    substitute: { hi: "सीता-राम या राधा-कृष्ण का चित्र", en: "A picture of Sita and Rama, or Radha and Krishna" }
  - ref: chowki
  - ref: yellow-cloth
  - ref: asana
    quantity: { hi: "2", en: "2" }
  - ref: thali
  - ref: water-pot
  - ref: spoon
  - ref: empty-bowl
  - ref: bell
  - ref: diya
  - ref: ghee
  - ref: wicks
  - ref: matches
  - ref: incense
  - ref: chandan
  - ref: roli
  - ref: akshat
  - ref: flowers
  - ref: tulsi
  - ref: garland
    quantity: { hi: "2", en: "2" }
  - ref: sindoor
    quantity: { hi: "1 चुटकी, माँग में लगाने वाला", en: "1 pinch, of a kind made for the skin" }
    isEssential: false
  - id: wedding-scarves
    name: { hi: "गठबंधन के लिए चुनरी और पटका", en: "Scarves for the knot" }
    quantity: { hi: "2", en: "2" }
    isEssential: true
    substitute: { hi: "कोई भी दो साफ़ दुपट्टे", en: "Any two clean stoles" }
  - ref: supari
    quantity: { hi: "1", en: "1" }
  - ref: coins
    quantity: { hi: "1", en: "1" }
  - ref: rice
  - ref: sweets
  - ref: fruit
steps:
  - id: sit-together
    title: { hi: "साथ बैठें", en: "Sit side by side" }
    illustrationId: namaste
    instruction:
      hi: "स्नान के बाद चौकी पर पीला कपड़ा बिछाकर लक्ष्मी-नारायण को विराजमान करें और सामग्री पास रख लें। दोनों पूर्व की ओर मुँह करके बैठें; पूजा में पत्नी प्रायः पति की दाईं ओर बैठती है। जब एक कुछ चढ़ाए, तो दूसरा उसकी दाईं बाँह को छुए रहे।"
      en: "After bathing, seat Lakshmi and Narayana on the low stand, covered in yellow cloth, with the offerings nearby. Sit together facing east; for worship, the wife usually sits on her husband's right. When one of you makes an offering, the other touches their right arm."
  - ref: light-lamp
  - ref: achamana
  - ref: pavitrikarana
  - ref: own-tilak
  - ref: remember-ganesha
  - ref: sankalp
  - id: worship-narayana
    title: { hi: "नारायण का पूजन करें", en: "Worship Narayana" }
    illustrationId: flowers
    instruction:
      hi: "दाईं अनामिका से भगवान नारायण को चंदन लगाएँ। फिर दोनों मिलकर तुलसी दल और दो फूल उनके चरणों में रखें। साथ बिताए वर्षों के लिए धन्यवाद दें।"
      en: "Mark Lord Narayana with sandal paste, using the right ring finger. Then together lay the tulsi leaves and two flowers at his feet. Give thanks for the years you have shared."
    mantraId: vishnu-mangala
    pauseSec: 15
  - id: worship-lakshmi
    title: { hi: "लक्ष्मी जी का पूजन करें", en: "Worship Lakshmi" }
    illustrationId: flowers
    instruction:
      hi: "अब लक्ष्मी जी को रोली, अक्षत और दो फूल चढ़ाएँ। जो घर आप दोनों ने मिलकर बसाया है, उसके लिए संतोष और सुख माँगें।"
      en: "Now offer Lakshmi roli, the red powder, with rice and two flowers. Ask for contentment in the home that the two of you have made."
    mantraId: lakshmi-gayatri
    pauseSec: 15
  - id: remember-shiva-parvati
    title: { hi: "शिव-पार्वती को प्रणाम करें", en: "Bow to Shiva and Parvati" }
    illustrationId: namaste
    instruction:
      hi: "शिव और पार्वती ऐसे जुड़े हैं जैसे शब्द और उसका अर्थ। उनके नाम का एक फूल चौकी पर रखें और वैसा ही साथ माँगें।"
      en: "Shiva and Parvati are joined as a word is to its meaning. Put a flower on the stand for them, and ask for a companionship like theirs."
    mantraId: shiv-parvati-vandana
    pauseSec: 8
  - ref: offer-dhoop
  - ref: offer-deep
  - ref: offer-naivedya
  - ref: offer-fruit
  - ref: sing-aarti
    title: { hi: "साथ मिलकर आरती करें", en: "Sing the aarti together" }
    textId: om-jai-jagdish-hare
  - ref: receive-aarti
  - id: lay-seven-heaps
    title: { hi: "सात ढेरियाँ बनाएँ", en: "Lay out seven heaps of rice" }
    illustrationId: thali
    instruction:
      hi: "आगे आप दोनों सात पग साथ चलेंगे। उसके लिए दीपक से दूर, फ़र्श पर उत्तर की ओर जाती एक पंक्ति में चावल की सात छोटी ढेरियाँ बना लें। उनके बीच एक-एक छोटे कदम की दूरी रहे।"
      en: "In a little while you will take seven steps together. For these, set seven small heaps of rice on the floor, away from the lamp, in a line running north. Leave a short pace between each and the next."
  - id: exchange-garlands
    title: { hi: "जयमाला पहनाएँ", en: "Exchange garlands" }
    illustrationId: flowers
    instruction:
      hi: "दोनों मालाएँ भगवान के चरणों से छुआएँ और दीपक से कुछ कदम हटकर आमने-सामने खड़े हों। पहले पत्नी पति को माला पहनाए, फिर पति पत्नी को। यह विवाह का वही मंत्र है जो दो हृदयों के एक होने की प्रार्थना करता है।"
      en: "Touch both garlands to the deities' feet, then face each other a few paces from the lamp. The wife garlands her husband first, and then he garlands her. This is the wedding mantra that asks for two hearts to be joined."
    mantraId: vivah-samanjana
  - id: tie-knot
    title: { hi: "गठबंधन करें", en: "Tie the knot again" }
    illustrationId: thali
    instruction:
      hi: "एक-एक दुपट्टा कंधे पर लें। एक छोर में सिक्का, सुपारी और थोड़े अक्षत रखकर दोनों छोर बाँध दें; घर की बेटी या बहन हो तो वह बाँधे। लटकता कपड़ा लौ और पैरों से दूर रखें, और पहली ढेरी के पास साथ खड़े हो जाएँ।"
      en: "Each put a scarf over your shoulder. Fold the coin, betel nut and a little rice into one end and knot the two together; a daughter or sister may tie it for you. Keep the hanging cloth away from the flame and your feet, and stand together by the first heap of rice."
    mantraId: samjnana-prarthana
  - id: take-seven-steps
    title: { hi: "सात पग साथ चलें", en: "Take seven steps" }
    illustrationId: namaste
    instruction:
      hi: "हाथ थामकर मंत्र की हर पंक्ति पर, दाएँ पैर से, अगली ढेरी के पास एक पग रखें। ये पग अन्न, बल, धन, सुख, पशुधन, ऋतुओं और मित्रता के हैं। चलना कठिन हो तो बैठे-बैठे सातों ढेरियाँ साथ छू लें।"
      en: "Hand in hand, right foot first, step beside the next heap at each line of the mantra. The steps are for food, strength, wealth, happiness, the creatures in your care, the seasons and friendship. If walking is hard, stay seated and touch each heap together."
    mantraId: vivah-saptapadi
  - id: renew-promise
    title: { hi: "हृदय छूकर वचन दें", en: "Renew your promise" }
    illustrationId: namaste
    instruction:
      hi: "एक-दूसरे के हृदय या कंधे पर दायाँ हाथ रखकर मंत्र सुनें। फिर बारी-बारी से कहें कि बीते वर्ष की किस बात के लिए आप आभारी हैं। कोई मनमुटाव रह गया हो तो क्षमा माँग लें, और नए वर्ष के लिए एक वचन दें।"
      en: "Rest your right hand on each other's heart or shoulder and listen to the mantra. Then take turns to say what you are grateful for from the past year. Ask pardon for any hurt that remains, and make one promise for the year to come."
    mantraId: vivah-hridaya
  - id: apply-sindoor
    title: { hi: "सिंदूर लगाएँ", en: "Apply the sindoor" }
    illustrationId: tilak
    instruction:
      hi: "आपके यहाँ रीति हो तो पति दाईं अनामिका से पत्नी की माँग में ज़रा-सा सिंदूर भरे, और पत्नी पति को रोली का तिलक करे। माँ गौरी से दोनों के लिए मंगल माँगें। फिर कटोरी के ऊपर हाथ धो लें।"
      en: "If it is your custom, the husband puts a little sindoor, the vermilion of marriage, in his wife's parting with his right ring finger, and she marks his forehead with roli. Ask Mother Gauri to bless you both. Then rinse your hands over the bowl."
    mantraId: sarva-mangala-mantra
  - id: seek-blessings
    title: { hi: "जोड़े से आशीर्वाद लें", en: "Seek blessings as a couple" }
    illustrationId: namaste
    instruction:
      hi: "देव-दंपतियों को और दोनों के माता-पिता को साथ प्रणाम करें; बड़े पास हों तो उनके पैर छुएँ। फिर दुपट्टे गाँठ खोले बिना उतारकर सँभाल लें और चौकी के सामने आ बैठें।"
      en: "Bow together to the divine couples and to the parents of you both, touching the feet of any elders present. Then slip off the scarves without undoing the knot, put them somewhere safe, and sit before the stand again."
    mantraId: divine-couples-namaskara
  - ref: kshama-prarthana
  - ref: share-prasad
    instruction:
      hi: "पूजा भगवान को समर्पित करें। पहला प्रसाद एक-दूसरे को खिलाएँ, फिर परिवार में बाँटें। सात ढेरियों के चावल समेटकर पक्षियों को डाल दें, और कहीं जाना हो तो पहले दीपक शांत कर दें।"
      en: "Dedicate the pooja to God. Feed each other the first piece of prasad, then share it with the family. Gather the seven heaps of rice for the birds, and put out the lamp before you go anywhere."
provenance:
  note:
    hi: "वर्षगाँठ की कोई शास्त्रीय विधि हमारे देखे ग्रंथों में नहीं है; यह क्रम सामान्य पंचोपचार पूजा और विवाह की प्रचलित रीतियों से इस ऐप के लिए बनाया गया है। हृदयों के मिलन, सप्तपदी और हृदय-स्पर्श के मंत्र संस्कारप्रकाश (गीता प्रेस) के विवाह-संस्कार से मिलाए गए हैं। वहाँ इन्हें वर कहता है; यहाँ ये दोनों के लिए हैं।"
    en: "The manuals consulted have no anniversary rite; this order was arranged for the app from the ordinary five-offering pooja and common wedding customs. The mantras for the joining of hearts, the seven steps and the touching of the heart were compared with the wedding rite in Samskara Prakash (Gita Press). At a wedding the groom says them; here they are for both partners."
