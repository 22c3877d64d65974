title: { hi: "नाग आवाहन मंत्र", en: "Invitation to the Nagas" }
deity: shiva
original: |
  अनन्ताद्यान् महाकायान् नानामणिविराजितान्।
  आवाहयाम्यहं सर्पान् फणासप्तकमण्डितान्॥
meaning:
  hi: "विशाल देह वाले, अनेक मणियों से जगमगाते और सात फनों से सुशोभित अनंत आदि नागों का आवाहन है।"
  en: "I invite the serpents, with Ananta at their head, vast in body, gleaming with many gems and adorned with seven hoods."
wordBreakdown: |
  अनन्ताद्यान् | अनंत आदि | led by Ananta
  महाकायान् | विशाल देह वाले | vast in body
  नानामणिविराजितान् | अनेक मणियों से शोभित | gleaming with many gems
  आवाहयामि | बुलाता या बुलाती हूँ | invite
  अहम् | मैं | I
  सर्पान् | नागों को | the serpents
  फणासप्तकमण्डितान् | सात फनों से सजे | adorned with seven hoods
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
