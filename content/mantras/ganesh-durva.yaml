title: { hi: "दूर्वा अर्पण मंत्र", en: "Offering of Durva to Ganesha" }
deity: ganesha
original: |
  दूर्वाङ्कुरान् सुहरितानमृतान् मङ्गलप्रदान्।
  आनीतांस्तव पूजार्थं गृहाण गणनायक॥
meaning:
  hi: "हे गणनायक, आपकी पूजा के लिए लाए गए ये हरे-भरे, अमृत जैसे और मंगलकारी दूर्वा के अंकुर ग्रहण कीजिए।"
  en: "Leader of the ganas, receive these shoots of durva grass, fresh green, undying and auspicious, brought for your worship."
wordBreakdown: |
  दूर्वाङ्कुरान् | दूर्वा के अंकुर | shoots of durva
  सुहरितान् | हरे-भरे | fresh green
  अमृतान् | अमृत जैसे | undying
  मङ्गलप्रदान् | मंगल देने वाले | auspicious
  आनीतान् | लाए गए | brought
  तव | आपकी | your
  पूजार्थम् | पूजा के लिए | for worship
  गृहाण | ग्रहण कीजिए | receive
  गणनायक | हे गणों के नायक | O leader of the ganas
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
