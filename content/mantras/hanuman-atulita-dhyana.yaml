title: { hi: "हनुमान ध्यान", en: "Meditation on Hanuman" }
deity: hanuman
original: |
  अतुलितबलधामं हेमशैलाभदेहं
  दनुजवनकृशानुं ज्ञानिनामग्रगण्यम्।
  सकलगुणनिधानं वानराणामधीशं
  रघुपतिप्रियभक्तं वातजातं नमामि॥
meaning:
  hi: "जो अतुल बल के धाम हैं, जिनका शरीर सोने के पर्वत-सा दमकता है, जो दैत्यरूपी वन के लिए अग्नि और ज्ञानियों में प्रथम हैं, उन सब गुणों के भंडार, वानरों के स्वामी, श्रीराम के प्रिय भक्त पवनपुत्र को मेरा प्रणाम।"
  en: "I bow to the son of the Wind: home of matchless strength, bright as a mountain of gold, a fire to the forest of demons, first among the wise, treasury of every virtue, chief of the vanaras (the monkey people) and Rama's dear devotee."
wordBreakdown: |
  अतुलितबलधामम् | अतुल बल के धाम | home of matchless strength
  हेमशैलाभदेहम् | स्वर्ण पर्वत-से शरीर वाले | bodied like a golden hill
  दनुजवनकृशानुम् | दैत्य-वन के लिए अग्नि | fire to the demon forest
  ज्ञानिनाम् | ज्ञानियों में | among the wise
  अग्रगण्यम् | प्रथम | foremost
  सकलगुणनिधानम् | सब गुणों के भंडार | treasury of all virtues
  वानराणाम् | वानरों के | of the vanaras
  अधीशम् | स्वामी | chief
  रघुपतिप्रियभक्तम् | श्रीराम के प्रिय भक्त | Rama's dear devotee
  वातजातम् | पवनपुत्र को | the Wind's son
  नमामि | मेरा प्रणाम | I bow to
provenance:
  editions: [gitapress-hanuman-chalisa]
  match: all
