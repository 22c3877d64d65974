title: { hi: "कलश-प्रार्थना", en: "Prayer to the Kalash" }
deity: ishvara
original: |
  देवदानवसंवादे मथ्यमाने महोदधौ।
  उत्पन्नोऽसि तदा कुम्भ विधृतो विष्णुना स्वयम्॥
  त्वत्तोये सर्वतीर्थानि देवाः सर्वे त्वयि स्थिताः।
  त्वयि तिष्ठन्ति भूतानि त्वयि प्राणाः प्रतिष्ठिताः॥
meaning:
  hi: "हे कलश, जब देवों और दानवों ने मिलकर समुद्र मथा, तब आप प्रकट हुए और स्वयं विष्णु ने आपको धारण किया। आपके जल में सब तीर्थ हैं और आप में सब देवता, सब प्राणी और प्राण बसते हैं।"
  en: "Sacred pot, you arose when gods and demons agreed to churn the great ocean, and Vishnu himself held you. In your water are all holy places. In you dwell all the gods, all beings and the breath of life."
wordBreakdown: |
  देवदानवसंवादे | देव-दानवों की सहमति से | as gods and demons agreed
  मथ्यमाने | मथे जाने पर | being churned
  महोदधौ | महासागर के | the great ocean
  उत्पन्नः | प्रकट | arisen
  असि | हुए | you are
  तदा | तब | then
  कुम्भ | हे कलश | O pot
  विधृतः | धारण किए गए | held
  विष्णुना | विष्णु द्वारा | by Vishnu
  स्वयम् | स्वयं | himself
  त्वत्तोये | आपके जल में | in your water
  सर्वतीर्थानि | सब तीर्थ | all holy places
  देवाः | देवता | the gods
  सर्वे | सब | all
  त्वयि | आप में | in you
  स्थिताः | स्थित हैं | dwell
  त्वयि | आप में | in you
  तिष्ठन्ति | रहते हैं | abide
  भूतानि | प्राणी | beings
  त्वयि | आप में | in you
  प्राणाः | प्राण | life's breaths
  प्रतिष्ठिताः | प्रतिष्ठित हैं | are established
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
