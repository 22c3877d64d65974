title: { hi: "सरस्वती विद्या मंत्र", en: "Saraswati Vidya Mantra" }
aliases: ["saraswati mahabhage", "vidyam dehi namostute", "mantra for studies", "पढ़ाई का मंत्र"]
deity: saraswati
jaapEnabled: true
original: |
  सरस्वति महाभागे विद्ये कमललोचने।
  विद्यारूपे विशालाक्षि विद्यां देहि नमोऽस्तु ते॥
meaning:
  hi: "हे महिमामयी सरस्वती, आप स्वयं विद्या हैं। हे कमल जैसे विशाल नेत्रों वाली ज्ञानस्वरूपा, मुझे विद्या दीजिए। आपको प्रणाम है।"
  en: "O glorious Saraswati, you are wisdom itself. O wide-eyed, lotus-eyed one whose very form is learning, give me knowledge. I bow to you."
wordBreakdown: |
  सरस्वति | हे सरस्वती | O Saraswati
  महाभागे | हे महिमामयी | O glorious one
  विद्ये | हे विद्या | O wisdom
  कमललोचने | कमल जैसे नेत्रों वाली | lotus-eyed
  विद्यारूपे | ज्ञानस्वरूपा | whose form is learning
  विशालाक्षि | विशाल नेत्रों वाली | wide-eyed
  विद्याम् | विद्या | knowledge
  देहि | दीजिए | give
  नमः | प्रणाम | salutation
  अस्तु | हो | let there be
  ते | आपको | to you
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
