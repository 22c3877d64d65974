# Seat and vessels
- id: chowki
  name: { hi: "चौकी", en: "Chowki (low stand)" }
  quantity: { hi: "1", en: "1" }
  isEssential: true
  substitute: { hi: "साफ़ नीची मेज़ या घर का मंदिर", en: "A clean low table, or your home shrine" }
- id: red-cloth
  name: { hi: "लाल कपड़ा", en: "Red cloth" }
  quantity: { hi: "1", en: "1" }
  isEssential: true
- id: yellow-cloth
  name: { hi: "पीला कपड़ा", en: "Yellow cloth" }
  quantity: { hi: "1", en: "1" }
  isEssential: true
- id: asana
  name: { hi: "आसन", en: "Mat to sit on" }
  quantity: { hi: "1", en: "1" }
  isEssential: false
  substitute: { hi: "तह किया हुआ साफ़ कंबल", en: "A clean folded blanket" }
- id: thali
  name: { hi: "पूजा की थाली (धातु की)", en: "Thali (metal plate)" }
  quantity: { hi: "1", en: "1" }
  isEssential: true
- id: water-pot
  name: { hi: "पीने के जल का लोटा", en: "Pot of drinking water" }
  quantity: { hi: "1", en: "1" }
  isEssential: true
- id: spoon
  name: { hi: "आचमनी या चम्मच", en: "Small spoon" }
  quantity: { hi: "1", en: "1" }
  isEssential: true
- id: empty-bowl
  name: { hi: "खाली कटोरी", en: "Empty bowl" }
  quantity: { hi: "1", en: "1" }
  isEssential: true
- id: towel
  name: { hi: "साफ़ अँगोछा", en: "Clean small towel" }
  quantity: { hi: "1", en: "1" }
  isEssential: false
- id: bell
  name: { hi: "घंटी", en: "Bell" }
  quantity: { hi: "1", en: "1" }
  isEssential: false
  substitute: { hi: "हल्की ताली", en: "Soft clapping" }
- id: gangajal
  name: { hi: "गंगाजल", en: "Gangajal (Ganga water)" }
  quantity: { hi: "1 चम्मच", en: "1 tsp" }
  isEssential: false
  substitute: { hi: "पीने का साफ़ जल", en: "Clean drinking water" }

# Lamp and incense
- id: diya
  name: { hi: "दीपक और धातु की तश्तरी", en: "Diya (lamp) and metal saucer" }
  quantity: { hi: "1", en: "1" }
  isEssential: true
  substitute: { hi: "दीपक की जगह स्टील की छोटी कटोरी", en: "A small steel bowl as the lamp" }
- id: ghee
  name: { hi: "घी", en: "Ghee" }
  quantity: { hi: "3 बड़े चम्मच", en: "3 tbsp" }
  isEssential: true
- id: mustard-oil
  name: { hi: "सरसों का तेल", en: "Mustard oil" }
  quantity: { hi: "4 बड़े चम्मच", en: "4 tbsp" }
  isEssential: true
  substitute: { hi: "तिल का तेल", en: "Sesame oil" }
- id: wicks
  name: { hi: "रुई की बत्ती", en: "Cotton wicks" }
  quantity: { hi: "2", en: "2" }
  isEssential: true
  substitute: { hi: "शुद्ध रुई को बटकर बनाई बत्ती", en: "Pure cotton wool, rolled by hand" }
- id: matches
  name: { hi: "माचिस", en: "Matches" }
  quantity: { hi: "1 डिब्बी", en: "1 box" }
  isEssential: true
  substitute: { hi: "लंबा लाइटर", en: "A long lighter" }
- id: incense
  name: { hi: "अगरबत्ती और स्टैंड", en: "Incense and holder" }
  quantity: { hi: "2 अगरबत्ती", en: "2 sticks" }
  isEssential: false
- id: camphor
  name: { hi: "कपूर", en: "Camphor" }
  quantity: { hi: "2 टिकिया", en: "2 tablets" }
  isEssential: false
  substitute: { hi: "घी में भीगी बत्ती", en: "A wick soaked in ghee" }
- id: camphor-holder
  name: { hi: "हत्थे वाली कपूरदानी", en: "Camphor holder with handle" }
  quantity: { hi: "1", en: "1" }
  isEssential: false
  substitute: { hi: "थाली में रखा मिट्टी का दीया", en: "A clay lamp set on a metal plate" }

# Tilak
- id: roli
  name: { hi: "रोली", en: "Roli (red tilak powder)" }
  quantity: { hi: "1 चम्मच", en: "1 tsp" }
  isEssential: true
  substitute: { hi: "कुमकुम या हल्दी", en: "Kumkum or turmeric" }
- id: chandan
  name: { hi: "घिसा चंदन", en: "Sandal paste" }
  quantity: { hi: "1 चम्मच", en: "1 tsp" }
  isEssential: true
  substitute: { hi: "जल में घोला चंदन का चूर्ण", en: "Sandal powder mixed with water" }
- id: haldi
  name: { hi: "पिसी हल्दी", en: "Turmeric powder" }
  quantity: { hi: "1 चम्मच", en: "1 tsp" }
  isEssential: true
- id: sindoor
  name: { hi: "सिंदूर", en: "Sindoor (vermilion)" }
  quantity: { hi: "1 चम्मच", en: "1 tsp" }
  isEssential: true
  substitute: { hi: "रोली या कुमकुम", en: "Roli or kumkum" }
- id: akshat
  name: { hi: "अक्षत (साबुत चावल)", en: "Akshat (unbroken rice)" }
  quantity: { hi: "2 बड़े चम्मच", en: "2 tbsp" }
  isEssential: true
- id: itra
  name: { hi: "इत्र", en: "Itra (perfume oil)" }
  quantity: { hi: "2 बूँद", en: "2 drops" }
  isEssential: false
  substitute: { hi: "गुलाब जल", en: "Rose water" }

# Flowers, leaves and threads
- id: flowers
  name: { hi: "ताज़े फूल", en: "Fresh flowers" }
  quantity: { hi: "11", en: "11" }
  isEssential: true
  substitute: { hi: "अक्षत", en: "Akshat (unbroken rice)" }
- id: garland
  name: { hi: "फूलमाला", en: "Flower garland" }
  quantity: { hi: "1", en: "1" }
  isEssential: false
  substitute: { hi: "खुले फूल", en: "Loose flowers" }
- id: durva
  name: { hi: "दूर्वा (दूब)", en: "Durva grass" }
  quantity: { hi: "21 तिनके", en: "21 shoots" }
  isEssential: false
  substitute: { hi: "बगीचे की बिना दवा छिड़की दूब, या अक्षत", en: "Unsprayed Bermuda grass, or akshat" }
- id: tulsi
  name: { hi: "तुलसी दल", en: "Tulsi leaves" }
  quantity: { hi: "5", en: "5" }
  isEssential: true
  substitute: { hi: "तुलसी के सूखे पत्ते", en: "Dried tulsi (holy basil) leaves" }
- id: bilva
  name: { hi: "बेलपत्र", en: "Bilva (bel) leaves" }
  quantity: { hi: "3", en: "3" }
  isEssential: true
  substitute: { hi: "सूखे बेलपत्र या अक्षत", en: "Dried bilva leaves, or akshat" }
- id: kalava
  name: { hi: "कलावा (मौली)", en: "Kalava (red thread)" }
  quantity: { hi: "1 लच्छी", en: "1 roll" }
  isEssential: true
  substitute: { hi: "लाल सूती धागा", en: "Any red cotton thread" }
- id: janeu
  name: { hi: "जनेऊ", en: "Janeu (sacred thread)" }
  quantity: { hi: "1", en: "1" }
  isEssential: false
  substitute: { hi: "सफ़ेद सूती धागे की तीन लड़ें", en: "Three strands of white cotton thread" }

# Kalash
- id: kalash
  name: { hi: "जल से भरा कलश", en: "Kalash (pot) full of water" }
  quantity: { hi: "1", en: "1" }
  isEssential: true
  substitute: { hi: "धातु का कोई साफ़ लोटा", en: "Any clean metal pot with a narrow neck" }
- id: rice
  name: { hi: "कच्चे चावल", en: "Uncooked rice" }
  quantity: { hi: "1 कटोरी", en: "1 cup" }
  isEssential: true
- id: mango-leaves
  name: { hi: "आम के पत्ते", en: "Mango leaves" }
  quantity: { hi: "5", en: "5" }
  isEssential: false
  substitute: { hi: "पान या किसी फलदार पेड़ के पत्ते", en: "Betel leaves, or leaves of a fruit tree" }
- id: coconut
  name: { hi: "जटा वाला नारियल", en: "Coconut with husk" }
  quantity: { hi: "1", en: "1" }
  isEssential: true
  substitute: { hi: "कोई भी साबुत नारियल", en: "Any whole coconut" }

# Food and gifts
- id: paan
  name: { hi: "पान के पत्ते", en: "Paan (betel leaves)" }
  quantity: { hi: "2", en: "2" }
  isEssential: false
  substitute: { hi: "केवल लौंग और इलायची", en: "Cloves and cardamom on their own" }
- id: supari
  name: { hi: "साबुत सुपारी", en: "Supari (whole betel nuts)" }
  quantity: { hi: "2", en: "2" }
  isEssential: false
  substitute: { hi: "साबुत जायफल या बादाम", en: "Whole nutmegs or almonds" }
- id: clove-cardamom
  name: { hi: "लौंग और इलायची", en: "Cloves and cardamom" }
  quantity: { hi: "2-2", en: "2 each" }
  isEssential: false
- id: coins
  name: { hi: "सिक्के", en: "Coins" }
  quantity: { hi: "2", en: "2" }
  isEssential: false
- id: fruit
  name: { hi: "फल", en: "Fruit" }
  quantity: { hi: "2", en: "2" }
  isEssential: false
- id: sweets
  name: { hi: "मिठाई (बिना अंडे की)", en: "Sweets (without egg)" }
  quantity: { hi: "5 टुकड़े", en: "5 pieces" }
  isEssential: true
  substitute: { hi: "गुड़, मिश्री या किशमिश", en: "Jaggery, rock sugar or raisins" }
- id: batasha
  name: { hi: "बताशे", en: "Batasha (sugar drops)" }
  quantity: { hi: "11", en: "11" }
  isEssential: false
  substitute: { hi: "मिश्री या चीनी", en: "Rock sugar or sugar cubes" }
- id: panchamrit
  name: { hi: "पंचामृत", en: "Panchamrit (five nectars)" }
  quantity: { hi: "1 कटोरी", en: "1 cup" }
  isEssential: false
  substitute: { hi: "दूध में थोड़ा दही, घी, शहद और चीनी मिलाकर बनाएँ", en: "Stir a little yoghurt, ghee, honey and sugar into milk" }
- id: milk
  name: { hi: "दूध", en: "Milk" }
  quantity: { hi: "आधी कटोरी", en: "Half a cup" }
  isEssential: true
- id: curd
  name: { hi: "दही", en: "Plain yoghurt" }
  quantity: { hi: "2 बड़े चम्मच", en: "2 tbsp" }
  isEssential: true
- id: honey
  name: { hi: "शहद", en: "Honey" }
  quantity: { hi: "1 चम्मच", en: "1 tsp" }
  isEssential: false
- id: sugar
  name: { hi: "चीनी", en: "Sugar" }
  quantity: { hi: "1 बड़ा चम्मच", en: "1 tbsp" }
  isEssential: true
- id: jaggery
  name: { hi: "गुड़", en: "Jaggery" }
  quantity: { hi: "1 डली", en: "1 lump" }
  isEssential: true
  substitute: { hi: "भूरी शक्कर", en: "Brown sugar" }
- id: black-sesame
  name: { hi: "काले तिल", en: "Black sesame seeds" }
  quantity: { hi: "2 बड़े चम्मच", en: "2 tbsp" }
  isEssential: true
