title: { hi: "भगवान का अवतार-वचन", en: "Krishna's Promise to Be Born" }
deity: krishna
original: |
  यदा यदा हि धर्मस्य ग्लानिर्भवति भारत।
  अभ्युत्थानमधर्मस्य तदात्मानं सृजाम्यहम्॥
  परित्राणाय साधूनां विनाशाय च दुष्कृताम्।
  धर्मसंस्थापनार्थाय सम्भवामि युगे युगे॥
meaning:
  hi: "हे अर्जुन, जब-जब धर्म घटता है और अधर्म सिर उठाता है, तब-तब मैं स्वयं को प्रकट करता हूँ। सज्जनों को बचाने, दुष्टों को मिटाने और धर्म को फिर जमाने के लिए मैं हर युग में जन्म लेता हूँ।"
  en: "Whenever dharma, the right way of living, grows weak and wrong rises up, Arjuna, I bring myself into the world. To save the good, to end those who do evil and to set dharma firm again, I am born in every age."
wordBreakdown: |
  यदा यदा | जब-जब | whenever
  हि | निश्चय ही | indeed
  धर्मस्य | धर्म की | of dharma
  ग्लानिः | हानि | decline
  भवति | होती है | there is
  भारत | हे अर्जुन | O Arjuna
  अभ्युत्थानम् | बढ़ना | rise
  अधर्मस्य | अधर्म का | of wrong
  तदा | तब | then
  आत्मानम् | स्वयं को | myself
  सृजामि | प्रकट करता हूँ | bring forth
  अहम् | मैं | I
  परित्राणाय | रक्षा के लिए | for the rescue
  साधूनाम् | सज्जनों की | of the good
  विनाशाय | नाश के लिए | for the destruction
  च | और | and
  दुष्कृताम् | दुष्टों के | of evildoers
  धर्मसंस्थापनार्थाय | धर्म की स्थापना के लिए | to establish dharma
  सम्भवामि | जन्म लेता हूँ | I am born
  युगे युगे | हर युग में | in every age
provenance:
  editions: [gitapress-bhagavad-gita]
  match: all
