title: { hi: "लक्ष्मी मंत्र", en: "Lakshmi Mantra" }
aliases: ["om shreem mahalakshmyai namah", "om shrim mahalaxmiye namah", "laxmi mantra", "mahalakshmi mantra", "महालक्ष्मी मंत्र"]
deity: lakshmi
jaapEnabled: true
original: |
  ॐ श्रीं महालक्ष्म्यै नमः॥
meaning:
  hi: "शोभा और समृद्धि की देवी माँ महालक्ष्मी को प्रणाम।"
  en: "I bow to Mahalakshmi, goddess of grace and plenty."
wordBreakdown: |
  ॐ | प्रणव | Om
  श्रीं | लक्ष्मी जी का बीज अक्षर | Lakshmi's seed syllable
  महालक्ष्म्यै | महालक्ष्मी को | to Mahalakshmi
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, stotrasamhita-puja-vidhanam]
  match: none
  note:
    hi: "यह मंत्र जप में प्रचलित है, पर मिलान में इस रूप में नहीं मिला। बीज अक्षर ‘श्रीं’ के बिना केवल नाम-मंत्र मिला है।"
    en: "This mantra is commonly used for jaap, but was not found in this form. Only the plain salutation, without the seed syllable ‘shreem’, was found."
