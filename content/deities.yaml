# The app's deity filter keeps this order.
- id: ganesha
  name: { hi: "गणेश", en: "Ganesha" }
  emblemId: ganesha
  aliases: ["Ganesh", "Ganpati", "Vinayak", "Gajanan", "गणपति"]
- id: shiva
  name: { hi: "शिव", en: "Shiva" }
  emblemId: shiva
  aliases: ["Mahadev", "Shankar", "Bholenath", "Rudra", "महादेव"]
- id: vishnu
  name: { hi: "विष्णु", en: "Vishnu" }
  emblemId: vishnu
  aliases: ["Narayan", "Hari", "नारायण"]
- id: krishna
  name: { hi: "कृष्ण", en: "Krishna" }
  emblemId: krishna
  aliases: ["Kanha", "Gopal", "Govind", "कान्हा"]
- id: rama
  name: { hi: "राम", en: "Rama" }
  emblemId: rama
  aliases: ["Ramchandra", "Raghunath", "Sita Ram", "रामचंद्र"]
- id: hanuman
  name: { hi: "हनुमान", en: "Hanuman" }
  emblemId: hanuman
  aliases: ["Bajrangbali", "Maruti", "Anjaneya", "बजरंगबली"]
- id: durga
  name: { hi: "दुर्गा", en: "Durga" }
  emblemId: durga
  aliases: ["Ambe", "Jagdamba", "Mata Rani", "Sherawali", "अंबे"]
- id: lakshmi
  name: { hi: "लक्ष्मी", en: "Lakshmi" }
  emblemId: lakshmi
  aliases: ["Mahalakshmi", "महालक्ष्मी"]
- id: saraswati
  name: { hi: "सरस्वती", en: "Saraswati" }
  emblemId: saraswati
  aliases: ["Sharda", "शारदा"]
- id: parvati
  name: { hi: "पार्वती", en: "Parvati" }
  emblemId: durga
  aliases: ["Gauri", "Uma", "गौरी"]
- id: devi
  name: { hi: "देवी", en: "Devi" }
  emblemId: durga
  aliases: ["Mata", "माता"]
- id: gayatri
  name: { hi: "गायत्री", en: "Gayatri" }
  emblemId: surya
  aliases: ["Vedmata", "वेदमाता"]
- id: surya
  name: { hi: "सूर्य", en: "Surya" }
  emblemId: surya
  aliases: ["Sun", "Suraj", "Aditya", "सूरज"]
- id: chandra
  name: { hi: "चंद्र", en: "Chandra" }
  emblemId: chandra
  aliases: ["Moon", "Chandrama", "चंद्रमा"]
- id: shani
  name: { hi: "शनि", en: "Shani" }
  emblemId: shani
  aliases: ["Shanidev", "Saturn", "शनिदेव"]
- id: navagraha
  name: { hi: "नवग्रह", en: "Navagraha" }
  emblemId: navagraha
  aliases: ["Nine planets"]
- id: tulsi
  name: { hi: "तुलसी", en: "Tulsi" }
  emblemId: tulsi
  aliases: ["Vrinda", "वृंदा"]
- id: guru
  name: { hi: "गुरु", en: "Guru" }
  emblemId: guru
  aliases: ["Gurudev", "गुरुदेव"]
- id: agni
  name: { hi: "अग्नि", en: "Agni" }
  emblemId: om
  aliases: ["Agnidev", "अग्निदेव"]
- id: ishvara
  name: { hi: "ईश्वर", en: "Ishvara" }
  emblemId: om
  aliases: ["Paramatma", "परमात्मा"]
