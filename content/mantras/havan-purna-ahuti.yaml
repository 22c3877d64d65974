title: { hi: "पूर्णाहुति मंत्र", en: "Purna Ahuti Mantra" }
deity: ishvara
original: |
  ॐ पूर्णमदः पूर्णमिदं पूर्णात्पूर्णमुदच्यते।
  पूर्णस्य पूर्णमादाय पूर्णमेवावशिष्यते स्वाहा॥
meaning:
  hi: "वह परमात्मा पूर्ण है और यह जगत भी पूर्ण है। पूर्ण से ही पूर्ण प्रकट होता है, और पूर्ण में से पूर्ण ले लेने पर भी पूर्ण ही बचता है। उसी पूर्ण को यह आहुति अर्पित है।"
  en: "That, the Divine, is whole, and this world is whole. The whole arises from the whole, and when the whole is taken from the whole, the whole still remains. To that wholeness I make this offering."
wordBreakdown: |
  ॐ | प्रणव | Om
  पूर्णम् | पूर्ण | whole
  अदः | वह | that
  पूर्णम् | पूर्ण | whole
  इदम् | यह | this
  पूर्णात् | पूर्ण से | from the whole
  पूर्णम् | पूर्ण | the whole
  उदच्यते | प्रकट होता है | arises
  पूर्णस्य | पूर्ण का | of the whole
  पूर्णम् | पूर्ण | the whole
  आदाय | लेकर | having taken
  पूर्णम् | पूर्ण | the whole
  एव | ही | alone
  अवशिष्यते | बचता है | remains
  स्वाहा | आहुति अर्पित है | it is offered
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
  note:
    hi: "यह उपनिषद का शांति मंत्र है, जिसमें आहुति के लिए ‘स्वाहा’ जोड़ा गया है। पूर्णाहुति में इसका प्रयोग प्रचलित रीति पर आधारित है।"
    en: "This is a peace verse of the Upanishads, with ‘svaha’ added for the offering. Its use for the Purna Ahuti rests on common custom."
