title: { hi: "धूप अर्पण मंत्र", en: "Offering of Incense" }
deity: ishvara
original: |
  वनस्पतिरसोद्भूतो गन्धाढ्यो गन्ध उत्तमः।
  आघ्रेयः सर्वदेवानां धूपोऽयं प्रतिगृह्यताम्॥
meaning:
  hi: "वृक्षों के रस से बनी यह धूप उत्तम सुगंध से भरी है और सब देवताओं के सूँघने योग्य है। इसे स्वीकार कीजिए।"
  en: "This incense comes from the sap of trees. Its scent is rich and fine, fit for all the gods to breathe. Please accept it."
wordBreakdown: |
  वनस्पतिरसोद्भूतः | वृक्षों के रस से बनी | born of the sap of trees
  गन्धाढ्यः | सुगंध से भरी | rich in scent
  गन्धः | सुगंध | fragrance
  उत्तमः | उत्तम | finest
  आघ्रेयः | सूँघने योग्य | fit to be smelled
  सर्वदेवानाम् | सब देवताओं के | by all the gods
  धूपः | धूप | incense
  अयम् | यह | this
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
