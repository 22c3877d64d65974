title: { hi: "या कुन्देन्दुतुषारहारधवला", en: "Ya Kundendu Tushara Hara Dhavala" }
aliases: ["ya kundendu tushar haar dhavala", "saraswati vandana", "सरस्वती वंदना", "या कुंदेंदु"]
category: shloka
deity: saraswati
occasion: study
introduction:
  hi: "यह प्रसिद्ध सरस्वती वंदना विद्यालय की प्रार्थना में, संगीत के अभ्यास से पहले और वसंत पंचमी की पूजा में गाई जाती है।"
  en: "The well-known Saraswati Vandana (salutation), sung at school assemblies, before music practice and at the pooja on Vasant Panchami."
provenance:
  editions: [gitapress-stotra-ratnavali, gitapress-nitya-karma-puja-prakash]
  match: all
chapters:
  - verses:
      - original: |
          या कुन्देन्दुतुषारहारधवला या शुभ्रवस्त्रावृता
          या वीणावरदण्डमण्डितकरा या श्वेतपद्मासना।
          या ब्रह्माच्युतशङ्करप्रभृतिभिर्देवैः सदा वन्दिता
          सा मां पातु सरस्वती भगवती निःशेषजाड्यापहा॥
        translations:
          simple:
            hi: "जो कुंद के फूल, चंद्रमा, हिम और मोतियों के हार जैसी उज्ज्वल हैं, श्वेत वस्त्र पहनती हैं, जिनके हाथ में उत्तम वीणा शोभा पाती है, जो श्वेत कमल पर विराजती हैं और ब्रह्मा, विष्णु, शंकर आदि देवता सदा जिनकी वंदना करते हैं, बुद्धि की सारी जड़ता हरने वाली वे भगवती सरस्वती मेरी रक्षा करें।"
            en: "She is white as jasmine, the moon, snow and a string of pearls, and is robed in white. A fine veena (lute) graces her hands and a white lotus is her seat. Brahma, Vishnu, Shiva and the other gods always honour her. May that goddess Saraswati, who clears away all dullness of mind, protect me."
        words: |
          या | जो | she who
          कुन्द | कुंद का फूल | jasmine
          इन्दु | चंद्रमा | the moon
          तुषार | हिम | snow
          हार | मोतियों का हार | a string of pearls
          धवला | जैसी उज्ज्वल | white as these
          या | जो | who
          शुभ्र-वस्त्र-आवृता | श्वेत वस्त्र पहने | robed in white
          या | जो | who
          वीणा-वर-दण्ड | वीणा के सुंदर दंड से | by the veena’s fine neck
          मण्डित-करा | सजे हाथों वाली | whose hands are graced
          या | जो | who
          श्वेत-पद्म-आसना | श्वेत कमल पर बैठी | seated on a white lotus
          या | जो | who
          ब्रह्म-अच्युत-शङ्कर | ब्रह्मा, विष्णु, शंकर | Brahma, Vishnu, Shiva
          प्रभृतिभिः | आदि | and other
          देवैः | देवताओं से | by the gods
          सदा | हमेशा | always
          वन्दिता | वंदित | honoured
          सा | वे | she
          माम् | मेरी | me
          पातु | रक्षा करें | may protect
          सरस्वती | सरस्वती | Saraswati
          भगवती | भगवती | the goddess
          निःशेष | सारी | all
          जाड्य-अपहा | जड़ता हरने वाली | remover of dullness
