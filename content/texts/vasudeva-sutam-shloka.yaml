title: { hi: "वसुदेवसुतं देवम्", en: "Vasudeva Sutam Devam" }
aliases: ["vasudev sutam devam", "krishnam vande jagadgurum", "krishna shloka", "कृष्णं वन्दे जगद्गुरुम्", "कृष्ण वंदना"]
category: shloka
deity: krishna
isKids: true
introduction:
  hi: "श्रीकृष्ण की यह वंदना गीता के ध्यान-श्लोकों में आती है। इसे गीता पाठ से पहले, लड्डू गोपाल की सेवा में और जन्माष्टमी पर बोलते हैं।"
  en: "This salutation to Krishna is one of the verses of meditation said before reading the Gita. It is also said in the daily care of Laddu Gopal (the infant Krishna) and on Janmashtami."
provenance:
  editions: [sanskritdocuments-stotra-mantra, stotrasamhita-stotra]
  match: all
chapters:
  - verses:
      - original: |
          वसुदेवसुतं देवं कंसचाणूरमर्दनम्।
          देवकीपरमानन्दं कृष्णं वन्दे जगद्गुरुम्॥
        translations:
          simple:
            hi: "वसुदेव जी के पुत्र, कंस और चाणूर का अंत करने वाले, माता देवकी के परम आनंद और सारे जगत के गुरु भगवान श्रीकृष्ण को मेरा प्रणाम है।"
            en: "I bow to Krishna, the divine son of Vasudeva, who overcame the tyrant Kamsa and the wrestler Chanura. He is Devaki’s greatest joy and the teacher of the world."
          kids:
            hi: "कान्हा अपने पापा वसुदेव और माँ देवकी के दुलारे हैं। उन्होंने सबको सताने वाले कंस और चाणूर को हराया। वे सारी दुनिया को अच्छी बातें सिखाते हैं। कान्हा को नमस्ते!"
            en: "Krishna is Vasudeva’s little boy, and he makes his mummy Devaki so happy. He beat the big bullies Kamsa and Chanura. He teaches the whole world. Namaste, Krishna!"
        words: |
          वसुदेव-सुतम् | वसुदेव के पुत्र | son of Vasudeva
          देवम् | भगवान | the divine one
          कंस-चाणूर | कंस और चाणूर का | Kamsa and Chanura
          मर्दनम् | अंत करने वाले | who overcame
          देवकी | देवकी के | Devaki’s
          परम-आनन्दम् | परम आनंद | greatest joy
          कृष्णम् | श्रीकृष्ण को | to Krishna
          वन्दे | मेरा प्रणाम है | I bow
          जगत्-गुरुम् | जगत के गुरु | teacher of the world
