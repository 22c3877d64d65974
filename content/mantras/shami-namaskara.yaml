title: { hi: "शमी को नमस्कार", en: "Salutation to the Shami" }
deity: devi
original: |
  अमङ्गलानां शमनीं दुष्कृतस्य च नाशिनीम्।
  दुःस्वप्नहारिणीं धन्यां प्रपद्येऽहं शमीं शुभाम्॥
meaning:
  hi: "अमंगल को शांत करने वाली, बुरे कर्म का नाश करने वाली और बुरे सपने हरने वाली धन्य, शुभ शमी ही मेरी शरण है।"
  en: "I take refuge in the blessed and auspicious shami, who calms misfortunes, undoes wrongdoing and takes away bad dreams."
wordBreakdown: |
  अमङ्गलानाम् | अमंगलों को | misfortunes
  शमनीम् | शांत करने वाली | who calms
  दुष्कृतस्य | बुरे कर्म का | wrongdoing
  च | और | and
  नाशिनीम् | नाश करने वाली | who undoes
  दुःस्वप्नहारिणीम् | बुरे सपने हरने वाली | who removes bad dreams
  धन्याम् | धन्य | blessed
  प्रपद्ये | शरण लेता या लेती हूँ | take refuge in
  अहम् | मैं | I
  शमीम् | शमी की | the shami
  शुभाम् | शुभ | auspicious
provenance:
  editions: [stotrasamhita-stotra]
  match: all
