title: { hi: "सूर्य ध्यान मंत्र", en: "Meditation on Surya" }
deity: surya
original: |
  रक्ताम्बुजासनमशेषगुणैकसिन्धुं
  भानुं समस्तजगतामधिपं भजामि।
  पद्मद्वयाभयवरान् दधतं कराब्जैः
  माणिक्यमौलिमरुणाङ्गरुचिं त्रिनेत्रम्॥
meaning:
  hi: "लाल कमल पर विराजे, सब गुणों के सागर और सारे जगत के स्वामी सूर्यदेव को मेरा वंदन। उनके कर-कमलों में दो कमल तथा अभय और वर की मुद्राएँ हैं, मुकुट में माणिक्य है, देह की कांति अरुण है और नेत्र तीन हैं।"
  en: "I worship the sun, seated on a red lotus, the one ocean of all virtues and ruler of every world. His hands hold two lotuses and give protection and boons. He is crowned with rubies, glows like the dawn and has three eyes."
wordBreakdown: |
  रक्ताम्बुजासनम् | लाल कमल पर बैठे | seated on a red lotus
  अशेषगुणैकसिन्धुम् | सब गुणों के एक सागर | one ocean of all virtues
  भानुम् | सूर्य को | the sun
  समस्तजगताम् | सारे लोकों के | of all worlds
  अधिपम् | स्वामी | ruler
  भजामि | भजता या भजती हूँ | I worship
  पद्मद्वयाभयवरान् | दो कमल, अभय और वर | two lotuses, protection and boons
  दधतम् | धारण किए | bearing
  कराब्जैः | कर-कमलों से | in lotus hands
  माणिक्यमौलिम् | माणिक्य के मुकुट वाले | ruby-crowned
  अरुणाङ्गरुचिम् | अरुण कांति वाले | glowing like dawn
  त्रिनेत्रम् | तीन नेत्रों वाले | three-eyed
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
