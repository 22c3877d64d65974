title: { hi: "समुद्रवसने देवि", en: "Samudra Vasane Devi" }
aliases: ["samudravasane devi", "bhoomi vandana", "prayer to mother earth", "भूमि वंदना", "धरती माता"]
category: shloka
deity: devi
isKids: true
occasion: waking
introduction:
  hi: "यह धरती माता की वंदना है। सुबह बिस्तर से पैर नीचे रखने से पहले हाथ से धरती को छूकर इसे बोलते हैं।"
  en: "A greeting to Mother Earth. Touch the floor with your hand and say it before you put your feet down in the morning."
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, sanskritdocuments-stotra-mantra]
  match: all
chapters:
  - verses:
      - original: |
          समुद्रवसने देवि पर्वतस्तनमण्डिते।
          विष्णुपत्नि नमस्तुभ्यं पादस्पर्शं क्षमस्व मे॥
        translations:
          simple:
            hi: "हे धरती माता, समुद्र आपके वस्त्र हैं और पर्वत आपके वक्ष की शोभा हैं। हे भगवान विष्णु की पत्नी, आपको प्रणाम है। मेरे पैरों के स्पर्श के लिए मुझे क्षमा कीजिए।"
            en: "Goddess Earth, the oceans are your robe and the mountains grace you as your bosom. Consort of Vishnu, I bow to you. Forgive the touch of my feet."
          kids:
            hi: "धरती माँ, नमस्ते! समुद्र आपकी नीली साड़ी है और पहाड़ आपको सजाते हैं। चलते समय मेरे पैर आपको लगेंगे, मुझे माफ़ कर देना।"
            en: "Good morning, Mother Earth! The sea is your blue dress and the hills make you beautiful. Please forgive me for stepping on you."
        words: |
          समुद्र-वसने | समुद्र रूपी वस्त्र वाली | robed in the oceans
          देवि | हे देवी | O goddess
          पर्वत-स्तन | पर्वत रूपी वक्ष से | with mountains as a bosom
          मण्डिते | सुशोभित | adorned
          विष्णु-पत्नि | हे विष्णु की पत्नी | O consort of Vishnu
          नमः | प्रणाम | salutation
          तुभ्यम् | आपको | to you
          पाद-स्पर्शम् | पैरों के स्पर्श को | the touch of feet
          क्षमस्व | क्षमा कीजिए | forgive
          मे | मेरे | my
