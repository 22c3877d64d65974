title: { hi: "सर्वे भवन्तु सुखिनः", en: "Sarve Bhavantu Sukhinah" }
aliases: ["om sarve bhavantu sukhina", "shanti mantra", "prayer for everyone", "सर्वे भवंतु सुखिनः", "शांति मंत्र"]
category: shloka
deity: ishvara
isKids: true
introduction:
  hi: "यह सबके कल्याण की प्रार्थना है। पूजा, पाठ या सत्संग के अंत में इसे बोलते हैं, ताकि प्रार्थना केवल अपने लिए न रह जाए।"
  en: "A prayer for the good of all. It closes a pooja, a reading or a gathering, so that no one leaves having prayed only for themselves."
provenance:
  editions: [sanskritdocuments-stotra-mantra, stotrasamhita-stotra]
  match: all
chapters:
  - verses:
      - original: |
          सर्वे भवन्तु सुखिनः सर्वे सन्तु निरामयाः।
          सर्वे भद्राणि पश्यन्तु मा कश्चिद् दुःखभाग्भवेत्॥
        translations:
          simple:
            hi: "सब सुखी हों, सब नीरोग हों। सबको मंगल ही देखने को मिले और किसी के हिस्से में दुःख न आए।"
            en: "May all be happy and all be free from illness. May all see what is good, and may sorrow be no one’s lot."
          kids:
            hi: "सब खुश रहें। कोई बीमार न पड़े। सबके साथ अच्छी-अच्छी बातें हों और कोई भी उदास न हो।"
            en: "May everyone be happy. May no one be ill. May good things come to everyone, and may nobody be sad."
        words: |
          सर्वे | सब | all
          भवन्तु | हों | may be
          सुखिनः | सुखी | happy
          सर्वे | सब | all
          सन्तु | हों | may be
          निरामयाः | नीरोग | free from illness
          सर्वे | सब | all
          भद्राणि | मंगल | good things
          पश्यन्तु | देखें | may see
          मा | न | not
          कश्चित् | कोई | anyone
          दुःख-भाक् | दुःख का भागी | a sharer in sorrow
          भवेत् | हो | may be
