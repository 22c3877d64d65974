title: { hi: "देवताओं का स्मरण", en: "Remembering the Deities" }
deity: ishvara
original: |
  श्रीमन्महागणाधिपतये नमः।
  लक्ष्मीनारायणाभ्यां नमः।
  उमामहेश्वराभ्यां नमः।
  वाणीहिरण्यगर्भाभ्यां नमः।
  शचीपुरन्दराभ्यां नमः।
  मातापितृचरणकमलेभ्यो नमः।
  इष्टदेवताभ्यो नमः।
  कुलदेवताभ्यो नमः।
  ग्रामदेवताभ्यो नमः।
  वास्तुदेवताभ्यो नमः।
  स्थानदेवताभ्यो नमः।
  सर्वेभ्यो देवेभ्यो नमः॥
meaning:
  hi: "महागणपति, लक्ष्मी-नारायण, उमा-महेश्वर, सरस्वती-ब्रह्मा और शची-इंद्र को प्रणाम। माता-पिता के चरण-कमलों को प्रणाम। इष्ट, कुल, गाँव, घर और इस स्थान के देवताओं को, सभी देवताओं को प्रणाम।"
  en: "I bow to great Ganesha, to Lakshmi and Narayana, Uma and Maheshwara, Saraswati and Brahma, Shachi and Indra. I bow at my parents' feet. I bow to my chosen deities, to those of my family, village, house and this place, and to all the gods."
wordBreakdown: |
  श्रीमन्महागणाधिपतये | श्री महागणपति को | to great Ganesha
  नमः | प्रणाम | salutation
  लक्ष्मीनारायणाभ्याम् | लक्ष्मी-नारायण को | to Lakshmi and Narayana
  नमः | प्रणाम | salutation
  उमामहेश्वराभ्याम् | उमा-महेश्वर को | to Uma and Maheshwara
  नमः | प्रणाम | salutation
  वाणीहिरण्यगर्भाभ्याम् | सरस्वती-ब्रह्मा को | to Saraswati and Brahma
  नमः | प्रणाम | salutation
  शचीपुरन्दराभ्याम् | शची-इंद्र को | to Shachi and Indra
  नमः | प्रणाम | salutation
  मातापितृचरणकमलेभ्यः | माता-पिता के चरणों को | to my parents' lotus feet
  नमः | प्रणाम | salutation
  इष्टदेवताभ्यः | इष्ट देवताओं को | to the chosen deities
  नमः | प्रणाम | salutation
  कुलदेवताभ्यः | कुल देवताओं को | to the family deities
  नमः | प्रणाम | salutation
  ग्रामदेवताभ्यः | ग्राम देवताओं को | to the village deities
  नमः | प्रणाम | salutation
  वास्तुदेवताभ्यः | घर के देवताओं को | to the house deities
  नमः | प्रणाम | salutation
  स्थानदेवताभ्यः | स्थान के देवताओं को | to the local deities
  नमः | प्रणाम | salutation
  सर्वेभ्यः | सभी | to all
  देवेभ्यः | देवताओं को | the gods
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
