title: { hi: "दीप प्रज्वलन मंत्र", en: "Mantra for Lighting the Lamp" }
deity: agni
original: |
  शुभं करोति कल्याणमारोग्यं धनसम्पदा।
  शत्रुबुद्धिविनाशाय दीपज्योतिर्नमोऽस्तु ते॥
meaning:
  hi: "दीपक की ज्योति शुभ, कल्याण, आरोग्य और धन-संपदा लाती है। हे ज्योति, मन से वैर का भाव मिटे, इसके लिए आपको प्रणाम है।"
  en: "The lamp's flame brings goodness, well-being, health and plenty. O flame, I bow to you, so that hostile thoughts may end."
wordBreakdown: |
  शुभम् | शुभ | goodness
  करोति | करती है | brings about
  कल्याणम् | कल्याण | well-being
  आरोग्यम् | आरोग्य | health
  धनसम्पदा | धन-संपदा सहित | along with wealth
  शत्रुबुद्धिविनाशाय | वैर-भाव के नाश के लिए | to end hostile thought
  दीपज्योतिः | दीपक की ज्योति | flame of the lamp
  नमः | प्रणाम | salutation
  अस्तु | हो | let there be
  ते | आपको | to you
provenance:
  editions: [sanskritdocuments-stotra-mantra, gitapress-nitya-karma-puja-prakash]
  match: all
  note:
    hi: "यहाँ घरों में प्रचलित पाठ है। गीता प्रेस के पाठ में ‘करोतु’, ‘सुखसम्पदम्’ और ‘विनाशं च’ है।"
    en: "This is the wording common in homes. Gita Press reads ‘karotu’, ‘sukhasampadam’ and ‘vinasham cha’."
