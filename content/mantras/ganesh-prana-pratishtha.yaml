title: { hi: "प्राण-प्रतिष्ठा मंत्र", en: "Inviting Life into the Image" }
deity: ganesha
original: |
  अस्यै प्राणाः प्रतिष्ठन्तु अस्यै प्राणाः क्षरन्तु च।
  अस्यै देवत्वमर्चायै मामहेति च कश्चन॥
meaning:
  hi: "इस प्रतिमा में प्राण प्रतिष्ठित हों, इसमें प्राणों का संचार हो। पूजा के लिए इसमें देवत्व आए, और हर कोई इसका आदर करे।"
  en: "May the life-breaths settle in this image, and may they flow through it. May divinity enter it for our worship, and may everyone honour it."
wordBreakdown: |
  अस्यै | इस प्रतिमा के लिए | for this image
  प्राणाः | प्राण | the life-breaths
  प्रतिष्ठन्तु | प्रतिष्ठित हों | may they settle
  अस्यै | इसके लिए | for it
  प्राणाः | प्राण | the life-breaths
  क्षरन्तु | संचार करें | may they flow
  च | और | and
  अस्यै | इसके लिए | for it
  देवत्वम् | देवत्व | divinity
  अर्चायै | पूजा के लिए | for worship
  मामहे | आदर करे | may honour
  इति | इस प्रकार | thus
  च | और | and
  कश्चन | कोई भी | anyone
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
  note:
    hi: "अंतिम चरण का शब्दार्थ स्पष्ट नहीं है; यहाँ उसका भाव दिया गया है।"
    en: "The last quarter of the verse is obscure, so its general sense is given."
