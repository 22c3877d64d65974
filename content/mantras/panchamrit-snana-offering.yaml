title: { hi: "पंचामृत स्नान मंत्र", en: "Offering of a Panchamrit Bath" }
deity: ishvara
original: |
  पयो दधि घृतं चैव मधुशर्करयान्वितम्।
  पञ्चामृतं मयानीतं स्नानार्थं प्रतिगृह्यताम्॥
meaning:
  hi: "दूध, दही, घी, शहद और शक्कर से बना यह पंचामृत आपके स्नान के लिए लाया गया है। इसे स्वीकार कीजिए।"
  en: "I have brought the five nectars: milk, yoghurt and ghee, with honey and sugar. Please accept them for your bath."
wordBreakdown: |
  पयः | दूध | milk
  दधि | दही | yoghurt
  घृतम् | घी | ghee
  च | और | and
  एव | भी | also
  मधुशर्करया | शहद और शक्कर से | with honey and sugar
  अन्वितम् | युक्त | blended
  पञ्चामृतम् | पंचामृत | the five nectars
  मया | मेरे द्वारा | by me
  आनीतम् | लाया गया | brought
  स्नानार्थम् | स्नान के लिए | for the bath
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
