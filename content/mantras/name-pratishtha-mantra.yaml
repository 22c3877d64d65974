title: { hi: "नाम की प्रतिष्ठा", en: "Establishing the Name" }
deity: ishvara
original: |
  ॐ भूर्भुवः स्वः बालकनामानि सुप्रतिष्ठितानि भवन्तु॥
meaning:
  hi: "पृथ्वी, अंतरिक्ष और स्वर्ग का स्मरण करके प्रार्थना है कि शिशु के ये नाम भली भाँति प्रतिष्ठित हों।"
  en: "Earth, sky and heaven: may the child's names be well and firmly established."
wordBreakdown: |
  ॐ | प्रणव | Om
  भूः | पृथ्वी | earth
  भुवः | अंतरिक्ष | sky
  स्वः | स्वर्ग | heaven
  बालकनामानि | शिशु के नाम | the child's names
  सुप्रतिष्ठितानि | भली भाँति प्रतिष्ठित | well established
  भवन्तु | हों | may they be
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
