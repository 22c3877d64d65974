title: { hi: "गोवर्धननाथ नाम-कीर्तन", en: "Names of the Lord of Govardhan" }
deity: krishna
original: |
  श्रीकृष्ण राधावर गोकुलेश
  गोपाल गोवर्धननाथ विष्णो।
  जिह्वे पिबस्वामृतमेतदेव
  गोविन्द दामोदर माधवेति॥
meaning:
  hi: "हे मेरी जीभ, तू इन्हीं नामों का अमृत पी: श्री कृष्ण, राधावर, गोकुलेश, गोपाल, गोवर्धननाथ, विष्णु, गोविंद, दामोदर, माधव।"
  en: "O my tongue, drink only this nectar: Shri Krishna, Radha's beloved, Lord of Gokul, Gopal, Lord of Govardhan, Vishnu, Govinda, Damodara, Madhava."
wordBreakdown: |
  श्रीकृष्ण | हे श्री कृष्ण | O Shri Krishna
  राधावर | हे राधा के प्रियतम | O Radha's beloved
  गोकुलेश | हे गोकुल के स्वामी | O Lord of Gokul
  गोपाल | हे गोपाल | O cowherd
  गोवर्धननाथ | हे गोवर्धन के नाथ | O Lord of Govardhan
  विष्णो | हे विष्णु | O Vishnu
  जिह्वे | हे जीभ | O tongue
  पिबस्व | पी | drink
  अमृतम् | अमृत | nectar
  एतत् एव | यही | only this
  गोविन्द | हे गोविंद | O Govinda
  दामोदर | हे दामोदर | O Damodara
  माधव | हे माधव | O Madhava
  इति | इस प्रकार | thus
provenance:
  editions: [gitapress-stotra-ratnavali]
  match: all
