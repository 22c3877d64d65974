title: { hi: "शनि का वैदिक मंत्र", en: "Vedic Mantra for Shani" }
deity: shani
original: |
  ॐ शं नो देवीरभिष्टय आपो भवन्तु पीतये।
  शं योरभि स्रवन्तु नः॥
meaning:
  hi: "दिव्य जल हमारे अभीष्ट के लिए और पीने के लिए कल्याणकारी हो। वह हमारी ओर सुख और शांति बहाए। जल की यह प्रार्थना परंपरा से शनिदेव की पूजा में पढ़ी जाती है।"
  en: "May the divine waters be kind to us, for our help and for our drinking. May they flow to us with peace and well-being. By tradition this prayer to the waters is recited for Shani."
wordBreakdown: |
  ॐ | प्रणव | Om
  शम् | कल्याणकारी | kind
  नः | हमारे लिए | to us
  देवीः | दिव्य | divine
  अभिष्टये | अभीष्ट के लिए | for our help
  आपः | जल | waters
  भवन्तु | हों | may they be
  पीतये | पीने के लिए | for drinking
  शम् | शांति | peace
  योः | कुशल | well-being
  अभि | ओर | towards
  स्रवन्तु | बहें | may they flow
  नः | हमारी | us
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
