title: { hi: "देवी को पाद्य अर्पण", en: "Water for the Goddess's Feet" }
deity: lakshmi
original: |
  गङ्गादितीर्थसम्भूतं गन्धपुष्पादिभिर्युतम्।
  पाद्यं ददाम्यहं देवि गृहाणाशु नमोऽस्तु ते॥
meaning:
  hi: "हे देवी, गंगा आदि तीर्थों का, चंदन और फूलों से सुगंधित यह जल आपके चरण धोने के लिए अर्पित है। इसे शीघ्र ग्रहण कीजिए। आपको प्रणाम है।"
  en: "Goddess, to wash your feet I offer water from the Ganga and other holy places, scented with sandal and flowers. Receive it now. I bow to you."
wordBreakdown: |
  गङ्गादितीर्थसम्भूतम् | गंगा आदि तीर्थों का | from Ganga and holy places
  गन्धपुष्पादिभिः | चंदन, फूल आदि से | with sandal and flowers
  युतम् | युक्त | mixed
  पाद्यम् | चरण धोने का जल | water for the feet
  ददामि | देता या देती हूँ | give
  अहम् | मैं | I
  देवि | हे देवी | O Goddess
  गृहाण | ग्रहण कीजिए | receive
  आशु | शीघ्र | soon
  नमः | प्रणाम | salutation
  अस्तु | हो | let there be
  ते | आपको | to you
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
  note:
    hi: "मिलाए गए पाठ में ‘देव’ है; यहाँ लक्ष्मी जी के लिए स्त्रीलिंग ‘देवि’ रखा गया है।"
    en: "The text compared reads ‘deva’; the feminine ‘devi’ is used here for Lakshmi."
