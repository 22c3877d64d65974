title: { hi: "शरणागति की प्रार्थना", en: "Prayer of Surrender" }
deity: guru
original: |
  त्वमेव माता च पिता त्वमेव
  त्वमेव बन्धुश्च सखा त्वमेव।
  त्वमेव विद्या द्रविणं त्वमेव
  त्वमेव सर्वं मम देवदेव॥
meaning:
  hi: "आप ही मेरी माता और आप ही पिता हैं, आप ही सगे और आप ही सखा हैं। आप ही विद्या और आप ही धन हैं। हे देवों के देव, मेरा सब कुछ आप ही हैं।"
  en: "You are my mother and my father, my kin and my friend. You are my learning and my wealth. God of gods, you are all that I have."
wordBreakdown: |
  त्वम् एव | आप ही | you alone
  माता | माता | mother
  च | और | and
  पिता | पिता | father
  त्वम् एव | आप ही | you alone
  त्वम् एव | आप ही | you alone
  बन्धुः | सगे | kin
  च | और | and
  सखा | सखा | friend
  त्वम् एव | आप ही | you alone
  त्वम् एव | आप ही | you alone
  विद्या | विद्या | learning
  द्रविणम् | धन | wealth
  त्वम् एव | आप ही | you alone
  त्वम् एव | आप ही | you alone
  सर्वम् | सब कुछ | everything
  मम | मेरा | my
  देवदेव | हे देवों के देव | O God of gods
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
