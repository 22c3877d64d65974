title: { hi: "रामभक्त हनुमान वंदना", en: "Wherever Rama Is Praised" }
deity: hanuman
original: |
  यत्र यत्र रघुनाथकीर्तनं
  तत्र तत्र कृतमस्तकाञ्जलिम्।
  बाष्पवारिपरिपूर्णलोचनं
  मारुतिं नमत राक्षसान्तकम्॥
meaning:
  hi: "जहाँ-जहाँ श्री रघुनाथ का कीर्तन होता है, वहाँ-वहाँ हनुमान जी माथे पर हाथ जोड़े, आँखों में प्रेम के आँसू भरे उपस्थित रहते हैं। राक्षसों का अंत करने वाले उन पवनपुत्र को प्रणाम कीजिए।"
  en: "Wherever Rama's praise is sung, there is Hanuman, his palms joined at his forehead and his eyes brimming with tears. Bow to that son of the wind, the destroyer of demons."
wordBreakdown: |
  यत्र यत्र | जहाँ-जहाँ | wherever
  रघुनाथकीर्तनम् | श्री राम का कीर्तन | Rama's praise is sung
  तत्र तत्र | वहाँ-वहाँ | there
  कृतमस्तकाञ्जलिम् | माथे पर हाथ जोड़े | palms joined at his head
  बाष्पवारि | आँसुओं के जल से | with tears
  परिपूर्णलोचनम् | भरी आँखों वाले | his eyes brimming
  मारुतिम् | पवनपुत्र को | the son of the wind
  नमत | प्रणाम कीजिए | bow to
  राक्षसान्तकम् | राक्षसों का अंत करने वाले | destroyer of demons
provenance:
  editions: [stotrasamhita-stotra]
  match: all
