title: { hi: "ॐ द्यौः शान्तिः", en: "Om Dyauh Shanti" }
aliases: ["shanti path", "shanti paath", "om dyau shanti antariksham shanti", "shanti mantra", "शांति पाठ"]
category: shloka
deity: ishvara
introduction:
  hi: "शुक्ल यजुर्वेद का यह मंत्र शांति पाठ कहलाता है। पूजा और हवन के अंत में सब पर जल छिड़कते हुए इससे पूरी सृष्टि की शांति माँगी जाती है।"
  en: "This mantra of the Shukla Yajurveda is known as the Shanti Path (recitation for peace). It ends a pooja or fire rite, while water is sprinkled on everyone present."
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-samskara-prakash]
  match: all
  note:
    hi: "वैदिक स्वर-चिह्न नहीं दिए गए हैं। अंत का तीन बार ‘शान्तिः’ मूल मंत्र का भाग नहीं है; वह परंपरा से बोला जाता है।"
    en: "Vedic accent marks are not shown. The closing threefold ‘shantih’ is added by custom and is not part of the mantra itself."
chapters:
  - verses:
      - original: |
          ॐ द्यौः शान्तिरन्तरिक्षं शान्तिः
          पृथिवी शान्तिरापः शान्तिरोषधयः शान्तिः।
          वनस्पतयः शान्तिर्विश्वे देवाः शान्तिर्ब्रह्म शान्तिः
          सर्वं शान्तिः शान्तिरेव शान्तिः सा मा शान्तिरेधि॥
          ॐ शान्तिः शान्तिः शान्तिः॥
        translations:
          simple:
            hi: "द्युलोक में शांति हो, अंतरिक्ष में शांति हो, पृथ्वी पर शांति हो। जल, औषधियाँ और वृक्ष शांति देने वाले हों। सब देवता और ब्रह्म शांति दें। सब ओर शांति हो, शांति ही शांति हो, और वही शांति मुझे भी मिले। ॐ शांति, शांति, शांति।"
            en: "May there be peace in the heavens, in the sky and on the earth; peace in the waters, the herbs and the trees; peace in all the gods and in the Supreme. May everything be peace, peace and only peace, and may that peace come to me. Om, peace, peace, peace."
        words: |
          ॐ | प्रणव | Om
          द्यौः | द्युलोक | the heavens
          शान्तिः | शांति | peace
          अन्तरिक्षम् | अंतरिक्ष | the sky between
          शान्तिः | शांति | peace
          पृथिवी | पृथ्वी | the earth
          शान्तिः | शांति | peace
          आपः | जल | the waters
          शान्तिः | शांति | peace
          ओषधयः | औषधियाँ | the herbs
          शान्तिः | शांति | peace
          वनस्पतयः | वृक्ष | the trees
          शान्तिः | शांति | peace
          विश्वे देवाः | सब देवता | all the gods
          शान्तिः | शांति | peace
          ब्रह्म | ब्रह्म | the Supreme
          शान्तिः | शांति | peace
          सर्वम् | सब कुछ | everything
          शान्तिः | शांति | peace
          शान्तिः एव | शांति ही | peace alone
          शान्तिः | शांति | peace
          सा | वह | that
          मा | मुझे | to me
          शान्तिः | शांति | peace
          एधि | प्राप्त हो | may it come
          ॐ | प्रणव | Om
          शान्तिः शान्तिः शान्तिः | तीनों तापों की शांति | peace, peace, peace
