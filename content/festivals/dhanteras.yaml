name: { hi: "धनतेरस", en: "Dhanteras" }
aliases: ["धनत्रयोदशी", "धन्वंतरि जयंती", "dhantrayodashi", "dhanvantari jayanti", "dhan teras"]
deity: lakshmi
illustrationId: kalash
isMajor: true
publishedDates: ["2027-10-27", "2028-10-15", "2030-10-24"]
dateRule:
  type: tithi
  amantaMonth: 7
  tithi: 28
  window: pradosha
  tieBreak: larger
  exception: { type: lasts_past_next_sunset, minuteCount: 24 }
poojaWindow: pradosha
significance:
  hi: "कार्तिक कृष्ण त्रयोदशी से दीपावली के पाँच दिन आरंभ होते हैं। मान्यता है कि इसी दिन आयुर्वेद के देवता धन्वंतरि समुद्र-मंथन से अमृत का कलश लेकर प्रकट हुए थे, और इसी से नया बर्तन ख़रीदने की रीति चली। शाम को धन्वंतरि, लक्ष्मी जी और कुबेर की पूजा होती है। परिवार की कुशलता के लिए द्वार के बाहर दक्षिण की ओर यमराज के नाम का दीपक रखा जाता है।"
  en: "The five days of Diwali open on the thirteenth of Kartika’s dark fortnight. Dhanvantari, the divine physician, is said to have risen from the churning of the ocean on this day with a pot of nectar, and so it is the custom to buy a new vessel. In the evening he is worshipped with Lakshmi and Kubera, keeper of wealth. A lamp for Yama is set outside the door, facing south, with a prayer for the family’s safety."
prepGuide:
  hi: "सामर्थ्य के अनुसार नया बर्तन या सिक्का चुन लें, और साबुत धनिया व यम-दीप के लिए दीया और तेल रख लें।"
  en: "Choose a new vessel or coin within your means, and keep coriander seed, and a lamp and oil for Yama."
preparationChecklist:
  - id: clean-entrance
    text: { hi: "मुख्य द्वार और धन रखने की जगह साफ़ करें", en: "Clean the entrance and the place where you keep valuables" }
  - id: plan-purchase
    text: { hi: "तय करें कि कौन-सा बर्तन, सिक्का या झाड़ू लेनी है", en: "Decide on the vessel, coin or broom that you will buy" }
  - id: gather-offerings
    text: { hi: "साबुत धनिया, खील-बताशे और फूल लाएँ", en: "Buy coriander seed, puffed rice, sugar drops and flowers" }
  - id: prepare-yama-lamp
    text: { hi: "चौमुखा दीया और सरसों का तेल रखें; उसके लिए आने-जाने के रास्ते से हटकर जगह चुनें", en: "Keep a four-wick lamp and mustard oil, and choose a place for it clear of passing feet" }
provenance:
  note:
    hi: "विवरण उत्तर भारत की घरेलू रीति का है। वह दिन लिया गया है जब सूर्यास्त के बाद त्रयोदशी हो; ख़रीदारी के अलग मुहूर्त यहाँ नहीं दिए गए हैं।"
    en: "The account is of North Indian household custom. The day with Trayodashi after sunset is taken; separate times for shopping are not given here."
