name: { hi: "दीपावली", en: "Diwali" }
aliases: ["दिवाली", "दीवाली", "लक्ष्मी पूजन", "deepavali", "deepawali", "divali", "lakshmi puja"]
deity: lakshmi
illustrationId: diya
isMajor: true
publishedDates: ["2027-10-29", "2028-10-17", "2030-10-26", "2032-11-02", "2034-11-10"]
dateRule: { type: tithi, amantaMonth: 7, tithi: 30, window: pradosha, tieBreak: larger }
poojaWindow: pradosha
significance:
  hi: "कार्तिक अमावस्या की अँधेरी रात को दीपों की पंक्तियों से सजाया जाता है। मान्यता है कि चौदह वर्ष के वनवास के बाद श्रीराम के लौटने पर अयोध्यावासियों ने ऐसे ही दीप जलाए थे, और इसी रात माँ लक्ष्मी स्वच्छ और उजले घरों में पधारती हैं। सूर्यास्त के बाद प्रदोष काल में पूरा परिवार लक्ष्मी जी और गणेश जी का पूजन करता है और व्यापारी अपने बही-खाते पूजते हैं। बंगाल में इस रात माँ काली की पूजा होती है।"
  en: "On the new-moon night of Kartika, homes are lined with rows of lamps. Tradition holds that Ayodhya lit such lamps when Rama returned from fourteen years of exile, and that Lakshmi visits clean, bright homes on this night. Families worship Lakshmi and Ganesha together in Pradosh, the hours just after sunset, and traders honour their account books. In Bengal the night belongs to Kali."
prepGuide:
  hi: "घर की सफ़ाई पूरी कर लें और लक्ष्मी-गणेश की मूर्तियाँ, दीये, बाती, तेल और खील-बताशे ले आएँ।"
  en: "Finish cleaning the home, and bring images of Lakshmi and Ganesha, lamps, wicks, oil, puffed rice and sweets."
preparationChecklist:
  - id: clean-home
    text: { hi: "घर, मुख्य द्वार और पूजा का स्थान साफ़ करें", en: "Clean the home, the entrance and the place of worship" }
  - id: bring-images
    text: { hi: "लक्ष्मी-गणेश की मूर्तियाँ और चौकी के लिए लाल कपड़ा लाएँ", en: "Bring images of Lakshmi and Ganesha, and a red cloth for their seat" }
  - id: prepare-lamps
    text: { hi: "मिट्टी के दीये भिगोकर सुखा लें और बाती, तेल व घी रख लें", en: "Soak and dry the clay lamps, and set out wicks, oil and ghee" }
  - id: buy-offerings
    text: { hi: "खील-बताशे, मिठाई, फल और फूल लाएँ", en: "Buy kheel (puffed rice), batasha (sugar drops), sweets, fruit and flowers" }
  - id: decorate-entrance
    text: { hi: "द्वार पर बंदनवार बाँधें और रंगोली बनाएँ", en: "Hang a garland of leaves over the door and draw a rangoli" }
  - id: choose-lamp-positions
    text: { hi: "दीयों के लिए परदों, बच्चों और पालतू पशुओं से दूर जगह चुनें", en: "Choose places for the lamps away from curtains, children and pets" }
provenance:
  note:
    hi: "यह विवरण उत्तर भारत की घरेलू परंपरा पर आधारित है। अमावस्या दो शामों को मिले तो वह शाम ली गई है जिसमें वह अधिक देर रहती है; ऐसे वर्ष में कुछ पंचांग दूसरा दिन देते हैं।"
    en: "This account follows North Indian household practice. When Amavasya touches two evenings, the one that it covers more fully is taken; in such a year some almanacs give the other day."
