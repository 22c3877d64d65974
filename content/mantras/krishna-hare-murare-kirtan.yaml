title: { hi: "श्री कृष्ण गोविंद हरे मुरारे", en: "Shri Krishna Govinda Hare Murare" }
deity: krishna
original: |
  श्रीकृष्ण गोविन्द हरे मुरारे
  हे नाथ नारायण वासुदेव।
  जिह्वे पिबस्वामृतमेतदेव
  गोविन्द दामोदर माधवेति॥
meaning:
  hi: "हे मेरी जीभ, तू बस यही अमृत पीती रह: श्री कृष्ण, गोविंद, हरि, मुरारि, हे नाथ, नारायण, वासुदेव, गोविंद, दामोदर, माधव।"
  en: "O my tongue, keep drinking this nectar alone: Shri Krishna, Govinda, Hari, Murari, O Master, Narayana, Vasudeva, Govinda, Damodara, Madhava."
wordBreakdown: |
  श्रीकृष्ण | हे श्री कृष्ण | O Shri Krishna
  गोविन्द | हे गोविंद | O Govinda
  हरे | हे हरि | O Hari
  मुरारे | हे मुर दैत्य के शत्रु | O foe of the demon Mura
  हे नाथ | हे स्वामी | O Master
  नारायण | हे नारायण | O Narayana
  वासुदेव | हे वसुदेव के पुत्र | O Vasudeva's son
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
