title: { hi: "सूर्य के बारह नाम", en: "Twelve Names of Surya" }
deity: surya
original: |
  ॐ मित्राय नमः।
  ॐ रवये नमः।
  ॐ सूर्याय नमः।
  ॐ भानवे नमः।
  ॐ खगाय नमः।
  ॐ पूष्णे नमः।
  ॐ हिरण्यगर्भाय नमः।
  ॐ मरीचये नमः।
  ॐ आदित्याय नमः।
  ॐ सवित्रे नमः।
  ॐ अर्काय नमः।
  ॐ भास्कराय नमः॥
meaning:
  hi: "मित्र, रवि, सूर्य, भानु, खग, पूषा, हिरण्यगर्भ, मरीचि, आदित्य, सविता, अर्क और भास्कर, इन बारह नामों से सूर्यदेव को प्रणाम।"
  en: "I bow to the sun as the friend, the praised one, the rouser, the shining one, the sky traveller, the nourisher, the golden womb, the ray, Aditi's son, the life giver, the adored one and the maker of light."
wordBreakdown: |
  ॐ | प्रणव | Om
  मित्राय | सबके मित्र को | to the friend
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  रवये | स्तुत्य रवि को | to the praised one
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  सूर्याय | प्रेरक सूर्य को | to the rouser
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  भानवे | चमकने वाले को | to the shining one
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  खगाय | आकाश में चलने वाले को | to the sky traveller
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  पूष्णे | पोषण करने वाले को | to the nourisher
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  हिरण्यगर्भाय | स्वर्णिम गर्भ को | to the golden womb
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  मरीचये | किरण रूप को | to the ray
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  आदित्याय | अदिति के पुत्र को | to Aditi's son
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  सवित्रे | जीवन देने वाले को | to the life giver
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  अर्काय | पूजनीय को | to the adored one
  नमः | प्रणाम | salutation
  ॐ | प्रणव | Om
  भास्कराय | प्रकाश करने वाले को | to the maker of light
  नमः | प्रणाम | salutation
provenance:
  editions: [sanskritdocuments-stotra-mantra, gitapress-nitya-karma-puja-prakash]
  match: all
