title: { hi: "बेलपत्र अर्पण मंत्र", en: "Offering of Bilva to Shiva" }
deity: shiva
original: |
  त्रिदलं त्रिगुणाकारं त्रिनेत्रं च त्रिधायुधम्।
  त्रिजन्मपापसंहारं बिल्वपत्रं शिवार्पणम्॥
meaning:
  hi: "तीन दलों वाला यह बेलपत्र तीन गुणों, तीन नेत्रों और त्रिशूल का रूप है, और तीन जन्मों के पाप हरने वाला कहा गया है। यह शिव जी को अर्पित है।"
  en: "Its three leaflets are the three qualities of nature, the three eyes and the three-pronged spear. This bilva leaf, said to end the sins of three lives, is offered to Shiva."
wordBreakdown: |
  त्रिदलम् | तीन दलों वाला | three-leafed
  त्रिगुणाकारम् | तीन गुणों का रूप | form of the three qualities
  त्रिनेत्रम् | तीन नेत्रों का रूप | the three eyes
  च | और | and
  त्रिधायुधम् | त्रिशूल का रूप | the threefold weapon
  त्रिजन्मपापसंहारम् | तीन जन्मों के पाप हरने वाला | ending the sins of three lives
  बिल्वपत्रम् | बेलपत्र | bilva leaf
  शिवार्पणम् | शिव को अर्पित | offered to Shiva
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, sanskritdocuments-stotra-mantra]
  match: all
  note:
    hi: "संस्करणों में ‘त्रिधायुधम्’ शब्द का पाठ थोड़ा अलग-अलग है। यहाँ पूजा में प्रचलित पाठ रखा गया है।"
    en: "The editions differ slightly over the word ‘tridhayudham’. The reading commonly used in worship is kept here."
