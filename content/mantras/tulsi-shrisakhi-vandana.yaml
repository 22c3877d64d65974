title: { hi: "तुलसी वंदना", en: "Praise of Tulsi" }
deity: tulsi
original: |
  तुलसि श्रीसखि शुभे पापहारिणि पुण्यदे।
  नमस्ते नारदनुते नारायणमनःप्रिये॥
meaning:
  hi: "हे तुलसी, आप लक्ष्मी जी की सखी, मंगलमयी, पाप हरने वाली और पुण्य देने वाली हैं। नारद जी आपकी स्तुति करते हैं और आप नारायण के मन को प्रिय हैं। आपको प्रणाम।"
  en: "Tulsi, blessed friend of Lakshmi, you take away sin and give merit. Narada sings your praise and you are dear to Narayana's heart. I bow to you."
wordBreakdown: |
  तुलसि | हे तुलसी | O Tulsi
  श्रीसखि | हे लक्ष्मी की सखी | O Lakshmi's friend
  शुभे | हे मंगलमयी | O blessed one
  पापहारिणि | हे पाप हरने वाली | O remover of sin
  पुण्यदे | हे पुण्य देने वाली | O giver of merit
  नमः | प्रणाम | salutation
  ते | आपको | to you
  नारदनुते | हे नारद से वंदित | O praised by Narada
  नारायणमनःप्रिये | हे नारायण के मन को प्रिय | O dear to Narayana's heart
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
