title: { hi: "तिलक धारण मंत्र", en: "Mantra for Wearing the Tilak" }
deity: ishvara
original: |
  चन्दनस्य महत्पुण्यं पवित्रं पापनाशनम्।
  आपदं हरते नित्यं लक्ष्मीस्तिष्ठति सर्वदा॥
meaning:
  hi: "चंदन लगाने का बड़ा पुण्य कहा गया है। वह पवित्र है, पाप मिटाता है, नित्य विपत्ति हरता है, और उसे धारण करने वाले के पास लक्ष्मी सदा रहती हैं।"
  en: "Great is the merit of sandal paste, says this verse: it is pure, it wipes away sin, it keeps off misfortune, and Lakshmi always stays with its wearer."
wordBreakdown: |
  चन्दनस्य | चंदन का | of sandal paste
  महत् | बड़ा | great
  पुण्यम् | पुण्य | merit
  पवित्रम् | पवित्र | pure
  पापनाशनम् | पाप मिटाने वाला | ending sin
  आपदम् | विपत्ति को | misfortune
  हरते | हरता है | removes
  नित्यम् | नित्य | daily
  लक्ष्मीः | लक्ष्मी | Lakshmi
  तिष्ठति | रहती हैं | stays
  सर्वदा | सदा | always
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, sanskritdocuments-stotra-mantra]
  match: none
  note:
    hi: "यह श्लोक घरों की पूजा में प्रचलित है, पर मिलाए गए संस्करणों में इस रूप में नहीं मिला।"
    en: "This verse is common in household worship, but was not found in this form in the editions compared."
