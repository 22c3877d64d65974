title: { hi: "वस्त्र अर्पण मंत्र", en: "Offering of Clothing" }
deity: ishvara
original: |
  शीतवातोष्णसंत्राणं लज्जाया रक्षणं परम्।
  देहालङ्करणं वस्त्रमतः शान्तिं प्रयच्छ मे॥
meaning:
  hi: "यह वस्त्र सर्दी, हवा और गरमी से बचाता है, लाज रखता है और शरीर को सजाता है। इसे स्वीकार करके मुझे शांति दीजिए।"
  en: "This garment shields from cold, wind and heat, guards modesty and adorns the body. Accept it, and grant me peace."
wordBreakdown: |
  शीतवातोष्णसंत्राणम् | सर्दी, हवा, गरमी से बचाव | shield from cold, wind, heat
  लज्जायाः | लाज की | of modesty
  रक्षणम् | रक्षा | protection
  परम् | उत्तम | best
  देहालङ्करणम् | शरीर की शोभा | adornment of the body
  वस्त्रम् | वस्त्र | garment
  अतः | इसलिए | therefore
  शान्तिम् | शांति | peace
  प्रयच्छ | दीजिए | grant
  मे | मुझे | to me
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
