title: { hi: "राम दरबार का ध्यान", en: "Meditation on Rama and His Companions" }
deity: rama
original: |
  दक्षिणे लक्ष्मणो यस्य वामे च जनकात्मजा।
  पुरतो मारुतिर्यस्य तं वन्दे रघुनन्दनम्॥
meaning:
  hi: "जिनके दाईं ओर लक्ष्मण, बाईं ओर जानकी जी और सामने हनुमान जी हैं, उन रघुनंदन को मेरा प्रणाम है।"
  en: "I bow to Rama, joy of the house of Raghu, who has Lakshmana on his right, Sita on his left and Hanuman before him."
wordBreakdown: |
  दक्षिणे | दाईं ओर | on the right
  लक्ष्मणः | लक्ष्मण | Lakshmana
  यस्य | जिनके | whose
  वामे | बाईं ओर | on the left
  च | और | and
  जनकात्मजा | जानकी | Janaka's daughter
  पुरतः | सामने | in front
  मारुतिः | हनुमान | Hanuman
  यस्य | जिनके | whose
  तम् | उन | him
  वन्दे | प्रणाम करता हूँ | I bow to
  रघुनन्दनम् | रघुनंदन को | the joy of the Raghus
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
