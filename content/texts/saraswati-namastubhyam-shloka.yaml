title: { hi: "सरस्वति नमस्तुभ्यम्", en: "Saraswati Namastubhyam" }
aliases: ["saraswati namastubhyam varade kamarupini", "vidyarambh shloka", "prayer before study", "पढ़ाई का मंत्र"]
category: shloka
deity: saraswati
isKids: true
occasion: study
introduction:
  hi: "पुस्तक खोलने से पहले विद्या की देवी सरस्वती से यह प्रार्थना की जाती है। बच्चे के विद्यारंभ और वसंत पंचमी पर भी इसे बोलते हैं।"
  en: "A prayer to Saraswati, goddess of learning, said before opening your books. It is also said at a child’s vidyarambh (first lesson) and on Vasant Panchami."
provenance:
  editions: [sanskritdocuments-stotra-mantra, stotrasamhita-stotra]
  match: all
chapters:
  - verses:
      - original: |
          सरस्वति नमस्तुभ्यं वरदे कामरूपिणि।
          विद्यारम्भं करिष्यामि सिद्धिर्भवतु मे सदा॥
        translations:
          simple:
            hi: "वर देने वाली और इच्छा के अनुसार रूप धरने वाली माँ सरस्वती, आपको प्रणाम है। अब मुझे पढ़ाई आरंभ करनी है; इसमें मुझे सदा सफलता मिले।"
            en: "Saraswati, giver of blessings, who take any form you wish, I bow to you. I am about to begin my studies; may I always succeed in them."
          kids:
            hi: "सरस्वती माँ, नमस्ते! अब मेरे पढ़ने का समय है। अच्छी तरह सीखने में हमेशा मेरी मदद करना।"
            en: "Namaste, Mother Saraswati! It is time for me to learn. Please always help me to do it well."
        words: |
          सरस्वति | हे सरस्वती | O Saraswati
          नमः | प्रणाम | salutation
          तुभ्यम् | आपको | to you
          वरदे | वर देने वाली | giver of blessings
          काम-रूपिणि | इच्छा से रूप धरने वाली | taking form at will
          विद्या-आरम्भम् | पढ़ाई का आरंभ | a start to study
          करिष्यामि | मुझे करना है | I shall make
          सिद्धिः | सफलता | success
          भवतु | हो | may there be
          मे | मुझे | for me
          सदा | हमेशा | always
