title: { hi: "स्वस्तिवाचन मंत्र", en: "Svastivachana Mantra" }
deity: ishvara
original: |
  ॐ स्वस्ति न इन्द्रो वृद्धश्रवाः
  स्वस्ति नः पूषा विश्ववेदाः।
  स्वस्ति नस्तार्क्ष्यो अरिष्टनेमिः
  स्वस्ति नो बृहस्पतिर्दधातु॥
meaning:
  hi: "महान यश वाले इंद्र हमारा कल्याण करें। सब कुछ जानने वाले पूषा हमारा कल्याण करें। जिनकी गति कोई नहीं रोक सकता, वे गरुड़ हमारा कल्याण करें। बृहस्पति हमारा कल्याण करें।"
  en: "May Indra of great renown grant us well-being. May all-knowing Pushan grant us well-being. May Garuda, whose course nothing can check, grant us well-being. May Brihaspati grant us well-being."
wordBreakdown: |
  ॐ | प्रणव | Om
  स्वस्ति | कल्याण | well-being
  नः | हमें | to us
  इन्द्रः | इंद्र | Indra
  वृद्धश्रवाः | महान यश वाले | of great renown
  स्वस्ति | कल्याण | well-being
  नः | हमें | to us
  पूषा | पोषक देव पूषा | Pushan, the nourisher
  विश्ववेदाः | सब जानने वाले | all-knowing
  स्वस्ति | कल्याण | well-being
  नः | हमें | to us
  तार्क्ष्यः | गरुड़ | Garuda
  अरिष्टनेमिः | अबाध गति वाले | of unchecked course
  स्वस्ति | कल्याण | well-being
  नः | हमें | to us
  बृहस्पतिः | बृहस्पति | Brihaspati
  दधातु | प्रदान करें | may he grant
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
