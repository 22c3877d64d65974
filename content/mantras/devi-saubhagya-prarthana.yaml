title: { hi: "सौभाग्य की प्रार्थना", en: "Prayer for Good Fortune (Dehi Saubhagyam)" }
deity: devi
original: |
  देहि सौभाग्यमारोग्यं देहि मे परमं सुखम्।
  रूपं देहि जयं देहि यशो देहि द्विषो जहि॥
meaning:
  hi: "हे माँ, मुझे सौभाग्य और आरोग्य दीजिए, परम सुख दीजिए। रूप दीजिए, जय दीजिए, यश दीजिए और मेरे काम-क्रोध जैसे शत्रुओं का नाश कीजिए।"
  en: "Mother, give me good fortune and health, and give me the highest happiness. Give beauty, give victory, give a good name, and destroy my foes, such as greed and anger."
wordBreakdown: |
  देहि | दीजिए | give
  सौभाग्यम् | सौभाग्य | good fortune
  आरोग्यम् | आरोग्य | health
  देहि | दीजिए | give
  मे | मुझे | to me
  परमम् | परम | highest
  सुखम् | सुख | happiness
  रूपम् | रूप | beauty
  देहि | दीजिए | give
  जयम् | जय | victory
  देहि | दीजिए | give
  यशः | यश | good name
  देहि | दीजिए | give
  द्विषः | शत्रुओं को | foes
  जहि | नष्ट कीजिए | destroy
provenance:
  editions: [gitapress-durga-saptashati]
  match: all
