title: { hi: "भूमि-स्पर्श मंत्र", en: "Touching the Earth" }
deity: devi
original: |
  ॐ भूरसि भूमिरस्यदितिरसि
  विश्वधाया विश्वस्य भुवनस्य धर्त्री।
  पृथिवीं यच्छ पृथिवीं दृंह पृथिवीं मा हिंसीः॥
meaning:
  hi: "आप भू हैं, भूमि हैं, अदिति हैं; सबका पोषण करने वाली और सारे संसार को धारण करने वाली हैं। पृथ्वी को थामे रखिए, पृथ्वी को दृढ़ कीजिए, पृथ्वी को कष्ट न पहुँचाइए।"
  en: "You are the ground, you are the land, you are boundless Aditi, who feeds all and bears the whole world. Hold the earth, make the earth firm, do the earth no harm."
wordBreakdown: |
  ॐ | प्रणव | Om
  भूः | भू | the ground
  असि | आप हैं | you are
  भूमिः | भूमि | the land
  असि | आप हैं | you are
  अदितिः | अदिति | boundless Aditi
  असि | आप हैं | you are
  विश्वधायाः | सबका पोषण करने वाली | feeding all
  विश्वस्य | सारे | of the whole
  भुवनस्य | संसार को | world
  धर्त्री | धारण करने वाली | bearer
  पृथिवीम् | पृथ्वी को | the earth
  यच्छ | थामिए | hold
  पृथिवीम् | पृथ्वी को | the earth
  दृंह | दृढ़ कीजिए | make firm
  पृथिवीम् | पृथ्वी को | the earth
  मा | मत | do not
  हिंसीः | कष्ट दीजिए | harm
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
