title: { hi: "वक्रतुण्ड महाकाय", en: "Vakratunda Mahakaya" }
aliases: ["vakratund mahakay suryakoti samaprabha", "ganesh shloka", "ganpati vandana", "वक्रतुंड महाकाय", "गणेश वंदना"]
category: shloka
deity: ganesha
isKids: true
introduction:
  hi: "किसी भी पूजा, यात्रा या नए काम से पहले इस श्लोक से गणेश जी का स्मरण किया जाता है। बच्चों को प्रायः सबसे पहले यही श्लोक सिखाते हैं।"
  en: "Ganesha is remembered with this verse before any pooja, journey or new task. It is often the first shloka (verse) that a child learns."
provenance:
  editions: [stotrasamhita-stotra, gitapress-nitya-karma-puja-prakash]
  match: all
  note:
    hi: "यहाँ घरों में प्रचलित ‘सूर्यकोटि’ पाठ है; गीता प्रेस में ‘कोटिसूर्य’ है। अर्थ दोनों का एक है।"
    en: "This has ‘suryakoti’, as most homes say it; Gita Press reads ‘kotisurya’. The meaning is the same."
chapters:
  - verses:
      - original: |
          वक्रतुण्ड महाकाय सूर्यकोटिसमप्रभ।
          निर्विघ्नं कुरु मे देव सर्वकार्येषु सर्वदा॥
        translations:
          simple:
            hi: "हे घुमावदार सूँड़ और विशाल शरीर वाले, करोड़ों सूर्यों के समान तेजस्वी देव, मेरे सभी काम सदा बिना विघ्न के पूरे कीजिए।"
            en: "Lord with the curved trunk and mighty body, bright as ten million suns: keep all that I do free from obstacles, always."
          kids:
            hi: "गणेश जी, आपकी सूँड़ मुड़ी हुई है, आप बहुत बड़े हैं और ढेर सारे सूरजों जैसे चमकते हैं। मेरे हर काम में हमेशा मेरी मदद करना।"
            en: "Dear Ganesha, you have a curly trunk and a big body, and you shine like lots and lots of suns. Please help me in everything I do."
        words: |
          वक्र-तुण्ड | हे घुमावदार सूँड़ वाले | O one with a curved trunk
          महा-काय | विशाल शरीर वाले | of mighty body
          सूर्य-कोटि | करोड़ सूर्यों के | ten million suns
          सम-प्रभ | समान तेज वाले | equal in brightness
          निर्विघ्नम् | विघ्न से रहित | free from obstacles
          कुरु | कीजिए | make
          मे | मेरे | my
          देव | हे देव | O Lord
          सर्व-कार्येषु | सब कामों में | in all tasks
          सर्वदा | हमेशा | always
