title: { hi: "मातृदेवो भव", en: "Honour Mother, Father and Teacher" }
deity: guru
original: |
  मातृदेवो भव। पितृदेवो भव।
  आचार्यदेवो भव। अतिथिदेवो भव॥
meaning:
  hi: "माता को देवता मानो। पिता को देवता मानो। आचार्य को देवता मानो। अतिथि को देवता मानो।"
  en: "Honour your mother as divine. Honour your father as divine. Honour your teacher as divine. Honour your guest as divine."
wordBreakdown: |
  मातृदेवः | माता को देव मानने वाले | one who reveres mother
  भव | बनो | be
  पितृदेवः | पिता को देव मानने वाले | one who reveres father
  भव | बनो | be
  आचार्यदेवः | आचार्य को देव मानने वाले | one who reveres the teacher
  भव | बनो | be
  अतिथिदेवः | अतिथि को देव मानने वाले | one who reveres the guest
  भव | बनो | be
provenance:
  editions: [stotrasamhita-vedamantra]
  match: all
