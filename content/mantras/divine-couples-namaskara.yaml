title: { hi: "देव-दंपतियों को प्रणाम", en: "Salutation to the Divine Couples" }
deity: ishvara
original: |
  ॐ लक्ष्मीनारायणाभ्यां नमः।
  ॐ उमामहेश्वराभ्यां नमः।
  ॐ वाणीहिरण्यगर्भाभ्यां नमः।
  ॐ शचीपुरन्दराभ्यां नमः।
  ॐ मातापितृचरणकमलेभ्यो नमः॥
meaning:
  hi: "लक्ष्मी-नारायण, उमा-महेश्वर, सरस्वती-ब्रह्मा और शची-इंद्र को प्रणाम। माता-पिता के चरणकमलों को प्रणाम।"
  en: "I bow to Lakshmi and Narayana, Uma and Maheshwara, Saraswati and Brahma, and Shachi and Indra. I bow at the lotus feet of my mother and father."
wordBreakdown: |
  ॐ | प्रणव | Om
  लक्ष्मीनारायणाभ्याम् | लक्ष्मी-नारायण को | to Lakshmi and Narayana
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  उमामहेश्वराभ्याम् | उमा-महेश्वर को | to Uma and Maheshwara
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  वाणीहिरण्यगर्भाभ्याम् | सरस्वती-ब्रह्मा को | to Saraswati and Brahma
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  शचीपुरन्दराभ्याम् | शची-इंद्र को | to Shachi and Indra
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  मातापितृचरणकमलेभ्यः | माता-पिता के चरणकमलों को | to my parents' lotus feet
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
