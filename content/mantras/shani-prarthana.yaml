title: { hi: "शनि प्रार्थना", en: "Prayer to Shani" }
deity: shani
original: |
  सूर्यपुत्रो दीर्घदेहो विशालाक्षः शिवप्रियः।
  मन्दचारः प्रसन्नात्मा पीडां हरतु मे शनिः॥
meaning:
  hi: "सूर्य के पुत्र, लंबी देह और विशाल नेत्रों वाले, शिव जी के प्रिय, धीमी चाल और प्रसन्न मन वाले शनिदेव मेरी पीड़ा हरें।"
  en: "May Shani take away my suffering: the sun's son, tall and wide-eyed, dear to Shiva, slow of step and kind at heart."
wordBreakdown: |
  सूर्यपुत्रः | सूर्य के पुत्र | the sun's son
  दीर्घदेहः | लंबी देह वाले | tall
  विशालाक्षः | विशाल नेत्रों वाले | wide-eyed
  शिवप्रियः | शिव के प्रिय | dear to Shiva
  मन्दचारः | धीमी चाल वाले | slow of step
  प्रसन्नात्मा | प्रसन्न मन वाले | kind at heart
  पीडाम् | पीड़ा | suffering
  हरतु | हरें | may he remove
  मे | मेरी | my
  शनिः | शनिदेव | Shani
provenance:
  editions: [stotrasamhita-stotra]
  match: all
