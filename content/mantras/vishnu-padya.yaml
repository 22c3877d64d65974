title: { hi: "चरण धोने का मंत्र", en: "Water for the Lord's Feet" }
deity: vishnu
original: |
  गङ्गोदकं निर्मलं च सर्वसौगन्ध्यसंयुतम्।
  पादप्रक्षालनार्थाय दत्तं मे प्रतिगृह्यताम्॥
meaning:
  hi: "सब सुगंधों से युक्त यह निर्मल गंगाजल आपके चरण धोने के लिए अर्पित है। मेरी यह भेंट स्वीकार कीजिए।"
  en: "This clear Ganga water, full of every fragrance, is given to wash your feet. Please accept it from me."
wordBreakdown: |
  गङ्गोदकम् | गंगाजल | Ganga water
  निर्मलम् | निर्मल | clear
  च | और | and
  सर्वसौगन्ध्यसंयुतम् | सब सुगंधों से युक्त | full of every fragrance
  पादप्रक्षालनार्थाय | चरण धोने के लिए | for washing the feet
  दत्तम् | दिया हुआ | given
  मे | मेरा | by me
  प्रतिगृह्यताम् | स्वीकार हो | may it be accepted
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
