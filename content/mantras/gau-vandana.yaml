title: { hi: "गौ वंदना", en: "Salutation to the Cows" }
deity: devi
original: |
  नमो गोभ्यः श्रीमतीभ्यः सौरभेयीभ्य एव च।
  नमो ब्रह्मसुताभ्यश्च पवित्राभ्यो नमो नमः॥
meaning:
  hi: "सुरभि की संतान, शोभामयी गायों को प्रणाम। ब्रह्मा जी की पुत्रियों, पवित्र गौ माताओं को बार-बार प्रणाम।"
  en: "I bow to the blessed cows, the children of Surabhi, the divine cow. Again and again I bow to those pure daughters of Brahma."
wordBreakdown: |
  नमः | प्रणाम | salutation
  गोभ्यः | गायों को | to the cows
  श्रीमतीभ्यः | शोभामयी | blessed
  सौरभेयीभ्यः | सुरभि की संतानों को | to Surabhi's children
  एव च | और भी | and also
  नमः | प्रणाम | salutation
  ब्रह्मसुताभ्यः | ब्रह्मा की पुत्रियों को | to Brahma's daughters
  च | और | and
  पवित्राभ्यः | पवित्र गायों को | to the pure ones
  नमः | प्रणाम | salutation
  नमः | प्रणाम | salutation
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
