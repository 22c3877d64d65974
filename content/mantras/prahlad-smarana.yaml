title: { hi: "प्रह्लाद आदि भक्तों का स्मरण", en: "Remembering Prahlad and the Great Devotees" }
deity: vishnu
original: |
  प्रह्लादनारदपराशरपुण्डरीक
  व्यासाम्बरीषशुकशौनकभीष्मदाल्भ्यान्।
  रुक्माङ्गदार्जुनवसिष्ठविभीषणादीन्
  पुण्यानिमान् परमभागवतान् नमामि॥
meaning:
  hi: "प्रह्लाद, नारद, पराशर, पुंडरीक, व्यास, अंबरीष, शुकदेव, शौनक, भीष्म, दाल्भ्य, रुक्मांगद, अर्जुन, वसिष्ठ और विभीषण आदि भगवान के इन पवित्र परम भक्तों को मेरा प्रणाम है।"
  en: "I bow to these holy ones, the Lord's greatest devotees: Prahlad, Narada, Parashara, Pundarika, Vyasa, Ambarisha, Shuka, Shaunaka, Bhishma, Dalbhya, Rukmangada, Arjuna, Vasishtha, Vibhishana and all like them."
wordBreakdown: |
  प्रह्लाद | प्रह्लाद | Prahlad
  नारद | नारद | Narada
  पराशर | पराशर | Parashara
  पुण्डरीक | पुंडरीक | Pundarika
  व्यास | व्यास | Vyasa
  अम्बरीष | अंबरीष | Ambarisha
  शुक | शुकदेव | Shuka
  शौनक | शौनक | Shaunaka
  भीष्म | भीष्म | Bhishma
  दाल्भ्यान् | दाल्भ्य को | Dalbhya
  रुक्माङ्गद | रुक्मांगद | Rukmangada
  अर्जुन | अर्जुन | Arjuna
  वसिष्ठ | वसिष्ठ | Vasishtha
  विभीषणादीन् | विभीषण आदि को | Vibhishana and others
  पुण्यान् | पवित्र | holy
  इमान् | इन | these
  परमभागवतान् | परम भक्तों को | greatest devotees
  नमामि | मेरा प्रणाम है | I bow to
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
