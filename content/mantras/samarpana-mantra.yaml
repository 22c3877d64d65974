title: { hi: "समर्पण मंत्र", en: "Mantra of Dedication" }
deity: vishnu
original: |
  कायेन वाचा मनसेन्द्रियैर्वा
  बुद्ध्यात्मना वा प्रकृतेः स्वभावात्।
  करोमि यद्यत्सकलं परस्मै
  नारायणायेति समर्पयामि॥
meaning:
  hi: "शरीर, वाणी, मन, इंद्रियों, बुद्धि या आत्मा से, अथवा अपने स्वभाव के वश मुझसे जो कुछ भी होता है, वह सब परम पुरुष नारायण को समर्पित है।"
  en: "Whatever I do with body, speech, mind or senses, with intellect or self, or simply by my nature, I offer it all to Narayana, the Supreme."
wordBreakdown: |
  कायेन | शरीर से | with the body
  वाचा | वाणी से | with speech
  मनसा | मन से | with the mind
  इन्द्रियैः | इंद्रियों से | with the senses
  वा | या | or
  बुद्ध्या | बुद्धि से | with the intellect
  आत्मना | आत्मा से | with the self
  वा | या | or
  प्रकृतेः | प्रकृति के | of nature
  स्वभावात् | स्वभाव से | by the bent
  करोमि | करता या करती हूँ | I do
  यत् यत् | जो-जो | whatever
  सकलम् | सब | all
  परस्मै | परम पुरुष को | to the Supreme
  नारायणाय | नारायण को | to Narayana
  इति | इस भाव से | thus
  समर्पयामि | समर्पित है | I offer
provenance:
  editions: [stotrasamhita-puja-vidhanam]
  match: all
