title: { hi: "चौथ का चंद्र-अर्घ्य मंत्र", en: "Offering of Water to the Moon on Chauth" }
deity: chandra
original: |
  क्षीरोदार्णवसम्भूत सुधारूप निशाकर।
  गृहाणार्घ्यं मया दत्तं रोहिण्या सहितः शशिन्॥
meaning:
  hi: "हे क्षीरसागर से जन्मे, अमृत-स्वरूप, रात को उजाला देने वाले चंद्रदेव, रोहिणी के साथ मेरा दिया यह अर्घ्य स्वीकार कीजिए।"
  en: "Moon, born of the ocean of milk, made of nectar, light of the night: together with your wife Rohini, receive this water that I offer."
wordBreakdown: |
  क्षीरोदार्णव | क्षीरसागर से | ocean of milk
  सम्भूत | जन्मे | born of
  सुधारूप | हे अमृत-स्वरूप | O form of nectar
  निशाकर | हे निशाकर | O maker of night
  गृहाण | स्वीकार कीजिए | receive
  अर्घ्यम् | अर्घ्य | the offered water
  मया | मेरे द्वारा | by me
  दत्तम् | दिया गया | given
  रोहिण्या | रोहिणी के | with Rohini
  सहितः | साथ | together
  शशिन् | हे चंद्रदेव | O moon
provenance:
  editions: [stotrasamhita-puja-vidhanam]
  match: all
  note:
    hi: "इस मंत्र के कई पाठ प्रचलित हैं। यहाँ संकष्टी चतुर्थी की पूजा वाला पाठ है; करवा चौथ उसी तिथि को पड़ती है।"
    en: "Several wordings of this verse are in use. This is the one for Sankashti Chaturthi, the lunar day on which Karwa Chauth falls."
