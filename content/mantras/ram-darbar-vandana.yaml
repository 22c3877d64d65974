title: { hi: "राम दरबार वंदना", en: "Salutation to Rama's Court" }
deity: rama
original: |
  दक्षिणे लक्ष्मणो यस्य वामे च जनकात्मजा।
  पुरतो मारुतिर्यस्य तं वन्दे रघुनन्दनम्॥
meaning:
  hi: "जिनकी दाईं ओर लक्ष्मण जी, बाईं ओर जानकी जी और सामने हनुमान जी हैं, उन रघुनंदन को प्रणाम।"
  en: "I bow to Rama, the joy of Raghu's line, who has Lakshmana at his right, Janaka's daughter Sita at his left and Hanuman before him."
wordBreakdown: |
  दक्षिणे | दाईं ओर | at the right
  लक्ष्मणः | लक्ष्मण | Lakshmana
  यस्य | जिनके | of whom
  वामे | बाईं ओर | at the left
  च | और | and
  जनकात्मजा | जनक की पुत्री | Janaka's daughter
  पुरतः | सामने | in front
  मारुतिः | हनुमान | Hanuman
  यस्य | जिनके | of whom
  तम् | उन | that
  वन्दे | मेरा प्रणाम है | I bow to
  रघुनन्दनम् | रघुनंदन को | joy of Raghu's line
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
