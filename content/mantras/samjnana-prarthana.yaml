title: { hi: "एक मन होने की प्रार्थना", en: "Prayer for Harmony" }
deity: ishvara
original: |
  समानी व आकूतिः समाना हृदयानि वः।
  समानमस्तु वो मनो यथा वः सुसहासति॥
meaning:
  hi: "तुम्हारे संकल्प एक हों, तुम्हारे हृदय एक हों, तुम्हारा मन एक हो, जिससे तुम सब सुख से साथ रहो।"
  en: "May your purpose be one and your hearts be one. May your minds be one, so that you live well together."
wordBreakdown: |
  समानी | एक समान | one and the same
  वः | तुम्हारा | your
  आकूतिः | संकल्प | purpose
  समाना | एक समान | one and the same
  हृदयानि | हृदय | hearts
  वः | तुम्हारे | your
  समानम् | एक समान | one and the same
  अस्तु | हो | may be
  वः | तुम्हारा | your
  मनः | मन | mind
  यथा | जिससे | so that
  वः | तुम्हारा | for you
  सुसह | सुखद साथ | good company
  असति | हो | there may be
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
