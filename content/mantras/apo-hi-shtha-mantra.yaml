title: { hi: "जल से शुद्धि का मंत्र", en: "Prayer to the Waters" }
deity: ishvara
original: |
  ॐ आपो हि ष्ठा मयोभुवस्ता न ऊर्जे दधातन।
  महे रणाय चक्षसे॥
meaning:
  hi: "हे जल, आप सुख देने वाले हैं। हमें बल दीजिए, ताकि हम महान आनंद का दर्शन कर सकें।"
  en: "Waters, you are the source of well-being. Bring us to strength, that we may look upon great joy."
wordBreakdown: |
  ॐ | प्रणव | Om
  आपः | हे जल | O waters
  हि | निश्चय ही | indeed
  स्थ | आप हैं | you are
  मयोभुवः | सुख देने वाले | the source of well-being
  ताः | वे आप | being so
  नः | हमें | us
  ऊर्जे | बल के लिए | to strength
  दधातन | धारण कीजिए | bring
  महे | महान | great
  रणाय | आनंद के | joy
  चक्षसे | दर्शन के लिए | to look upon
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-samskara-prakash]
  match: all
