title: { hi: "वक्रतुण्ड महाकाय मंत्र", en: "Vakratunda Mahakaya Mantra" }
aliases: ["vakratunda mahakaya", "vakratund mahakay", "nirvighnam kuru me deva", "वक्रतुंड महाकाय"]
deity: ganesha
jaapEnabled: true
original: |
  वक्रतुण्ड महाकाय सूर्यकोटिसमप्रभ।
  निर्विघ्नं कुरु मे देव सर्वकार्येषु सर्वदा॥
meaning:
  hi: "हे घुमावदार सूँड़ और विशाल शरीर वाले, करोड़ सूर्यों जैसे तेजस्वी देव, मेरे सब काम सदा बिना विघ्न के पूरे कीजिए।"
  en: "O Lord of the curved trunk and mighty form, bright as ten million suns, keep all that I undertake free of obstacles, always."
wordBreakdown: |
  वक्रतुण्ड | हे घुमावदार सूँड़ वाले | O curved-trunked one
  महाकाय | हे विशाल शरीर वाले | O mighty-bodied one
  सूर्यकोटिसमप्रभ | करोड़ सूर्यों जैसे तेजस्वी | bright as ten million suns
  निर्विघ्नम् | विघ्न-रहित | free of obstacles
  कुरु | कीजिए | make
  मे | मेरे | for me
  देव | हे देव | O Lord
  सर्वकार्येषु | सब कामों में | in all tasks
  सर्वदा | सदा | always
provenance:
  editions: [stotrasamhita-stotra]
  match: all
