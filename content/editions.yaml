# Electronic texts of these editions were used for comparison only.
- id: gitapress-aarti-sangrah
  name:
    hi: "आरती-संग्रह (गीता प्रेस)"
    en: "Aarti Sangrah (Gita Press)"
- id: gitapress-bhagavad-gita
  name:
    hi: "श्रीमद्भगवद्गीता (गीता प्रेस)"
    en: "Bhagavad Gita (Gita Press)"
- id: gitapress-devi-stotra-ratnakar
  name:
    hi: "देवीस्तोत्ररत्नाकर (गीता प्रेस)"
    en: "Devi Stotra Ratnakar (Gita Press)"
- id: gitapress-durga-saptashati
  name:
    hi: "श्रीदुर्गासप्तशती (गीता प्रेस)"
    en: "Durga Saptashati (Gita Press)"
- id: gitapress-ganesha-stotra-ratnakar
  name:
    hi: "श्रीगणेशस्तोत्ररत्नाकर (गीता प्रेस)"
    en: "Ganesha Stotra Ratnakar (Gita Press)"
- id: gitapress-hanuman-chalisa
  name:
    hi: "श्रीहनुमानचालीसा (गीता प्रेस)"
    en: "Hanuman Chalisa (Gita Press)"
- id: gitapress-nitya-karma-puja-prakash
  name:
    hi: "नित्यकर्म-पूजाप्रकाश (गीता प्रेस)"
    en: "Nitya Karma Puja Prakash (Gita Press)"
- id: gitapress-nityakarma-prayoga
  name:
    hi: "नित्यकर्म-प्रयोग (गीता प्रेस)"
    en: "Nityakarma Prayoga (Gita Press)"
- id: gitapress-samskara-prakash
  name:
    hi: "संस्कारप्रकाश (गीता प्रेस)"
    en: "Samskara Prakash (Gita Press)"
- id: gitapress-satyanarayana-katha
  name:
    hi: "श्रीसत्यनारायण-व्रतकथा (गीता प्रेस)"
    en: "Satyanarayana Vrata Katha (Gita Press)"
- id: gitapress-stotra-ratnavali
  name:
    hi: "स्तोत्ररत्नावली (गीता प्रेस)"
    en: "Stotra Ratnavali (Gita Press)"
- id: gretil-bhagavad-gita
  name:
    hi: "भगवद्गीता, भांडारकर समीक्षित संस्करण (ग्रेटिल)"
    en: "Bhagavad Gita, BORI critical edition (GRETIL)"
- id: sanskritdocuments-chalisa
  name:
    hi: "चालीसा और आरतियाँ (संस्कृत डॉक्यूमेंट्स)"
    en: "Chalisas and aartis (Sanskrit Documents)"
- id: sanskritdocuments-stotra-mantra
  name:
    hi: "स्तोत्र और मंत्र (संस्कृत डॉक्यूमेंट्स)"
    en: "Stotras and mantras (Sanskrit Documents)"
- id: stotrasamhita-bhagavad-gita
  name:
    hi: "भगवद्गीता (स्तोत्रसंहिता)"
    en: "Bhagavad Gita (StotraSamhita)"
- id: stotrasamhita-puja-vidhanam
  name:
    hi: "पूजाविधानम् (स्तोत्रसंहिता)"
    en: "Puja Vidhanam (StotraSamhita)"
- id: stotrasamhita-stotra
  name:
    hi: "स्तोत्रसंग्रह (स्तोत्रसंहिता)"
    en: "Stotra Sangraha (StotraSamhita)"
- id: stotrasamhita-vedamantra
  name:
    hi: "वेदमंत्र (स्तोत्रसंहिता)"
    en: "Veda Mantras (StotraSamhita)"
