title: { hi: "मोदक अर्पण मंत्र", en: "Offering of Modaks" }
deity: ganesha
original: |
  एकविंशतिसङ्ख्याकान् मोदकान् घृतपाचितान्।
  नैवेद्यं सफलं दद्यान्नमस्ते विघ्ननाशिने॥
meaning:
  hi: "घी में पके इक्कीस मोदक फलों के साथ नैवेद्य में अर्पित किए जाएँ। हे विघ्नों का नाश करने वाले, आपको प्रणाम।"
  en: "Let twenty-one modaks cooked in ghee be given, with fruit, as the food offering. I bow to you, destroyer of obstacles."
wordBreakdown: |
  एकविंशतिसङ्ख्याकान् | गिनती में इक्कीस | twenty-one in number
  मोदकान् | मोदक | modaks
  घृतपाचितान् | घी में पके | cooked in ghee
  नैवेद्यम् | भोग | as food offering
  सफलम् | फलों सहित | with fruit
  दद्यात् | अर्पित करे | one should give
  नमः | प्रणाम | salutation
  ते | आपको | to you
  विघ्ननाशिने | विघ्ननाशक को | destroyer of obstacles
provenance:
  editions: [stotrasamhita-puja-vidhanam]
  match: all
