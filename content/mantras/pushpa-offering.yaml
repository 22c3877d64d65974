title: { hi: "पुष्प अर्पण मंत्र", en: "Offering of Flowers" }
deity: ishvara
original: |
  माल्यादीनि सुगन्धीनि मालत्यादीनि भक्तितः।
  मयाहृतानि पुष्पाणि पूजार्थं प्रतिगृह्यताम्॥
meaning:
  hi: "मालाएँ और मालती जैसे सुगंधित फूल मैंने आपकी पूजा के लिए भक्ति से जुटाए हैं। इन्हें स्वीकार कीजिए।"
  en: "With devotion I have brought garlands and fragrant flowers, such as jasmine, for your worship. Please accept them."
wordBreakdown: |
  माल्यादीनि | मालाएँ आदि | garlands and the like
  सुगन्धीनि | सुगंधित | fragrant
  मालत्यादीनि | मालती आदि | jasmine and others
  भक्तितः | भक्ति से | with devotion
  मया | मेरे द्वारा | by me
  आहृतानि | लाए गए | brought
  पुष्पाणि | फूल | flowers
  पूजार्थम् | पूजा के लिए | for worship
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
