title: { hi: "सरस्वती ध्यान", en: "Meditation on Saraswati" }
deity: saraswati
original: |
  या कुन्देन्दुतुषारहारधवला या शुभ्रवस्त्रावृता
  या वीणावरदण्डमण्डितकरा या श्वेतपद्मासना।
  या ब्रह्माच्युतशङ्करप्रभृतिभिर्देवैः सदा वन्दिता
  सा मां पातु सरस्वती भगवती निःशेषजाड्यापहा॥
meaning:
  hi: "कुंद के फूल, चंद्रमा, हिम और मोतियों के हार-सी उजली, श्वेत वस्त्र पहने, हाथ में सुंदर वीणा लिए, श्वेत कमल पर बैठी जिन देवी को ब्रह्मा, विष्णु और शंकर आदि देवता सदा प्रणाम करते हैं, सारी जड़ता हरने वाली वे भगवती सरस्वती मेरी रक्षा करें।"
  en: "White as jasmine, the moon, snow and pearls, robed in white, a fine veena gracing her hands, seated on a white lotus and ever honoured by Brahma, Vishnu, Shiva and the other gods: may blessed Saraswati, who clears away all dullness, protect me."
wordBreakdown: |
  या | जो | who
  कुन्द | कुंद का फूल | jasmine
  इन्दु | चंद्रमा | moon
  तुषार | हिम | snow
  हार | मोतियों का हार | pearl necklace
  धवला | जैसी उजली | white as
  या | जो | who
  शुभ्रवस्त्रावृता | श्वेत वस्त्र पहने | robed in white
  या | जो | who
  वीणावरदण्ड | वीणा के सुंदर दंड से | the veena's fine neck
  मण्डितकरा | सजे हाथों वाली | gracing her hands
  या | जो | who
  श्वेतपद्मासना | श्वेत कमल पर बैठी | on a white lotus
  या | जो | who
  ब्रह्मा | ब्रह्मा | Brahma
  अच्युत | विष्णु | Vishnu
  शङ्कर | शंकर | Shiva
  प्रभृतिभिः | आदि | and the other
  देवैः | देवताओं से | by the gods
  सदा | सदा | ever
  वन्दिता | वंदित | honoured
  सा | वे | she
  माम् | मेरी | me
  पातु | रक्षा करें | may she protect
  सरस्वती | सरस्वती | Saraswati
  भगवती | भगवती | the blessed
  निःशेष | सारी | all
  जाड्यापहा | जड़ता हरने वाली | remover of dullness
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
