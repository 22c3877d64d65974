title: { hi: "लक्ष्मी प्रार्थना", en: "Prayer to Lakshmi" }
deity: lakshmi
original: |
  नमस्ते सर्वदेवानां वरदासि हरिप्रिये।
  या गतिस्त्वत्प्रपन्नानां सा मे भूयात्त्वदर्चनात्॥
meaning:
  hi: "हे हरिप्रिया, आपको प्रणाम। आप सब देवताओं को भी वर देती हैं। आपकी शरण में आने वालों को जो गति मिलती है, आपकी पूजा से वही मुझे भी मिले।"
  en: "I bow to you, beloved of Hari, who grant blessings even to the gods. Through this worship, may I reach the same good end as those who take refuge in you."
wordBreakdown: |
  नमः | प्रणाम | salutation
  ते | आपको | to you
  सर्वदेवानाम् | सब देवताओं को | for all the gods
  वरदा | वर देने वाली | giver of blessings
  असि | आप हैं | you are
  हरिप्रिये | हे हरि की प्रिया | O beloved of Hari
  या | जो | which
  गतिः | गति | good end
  त्वत्प्रपन्नानाम् | आपके शरणागतों की | of those who seek you
  सा | वही | that
  मे | मेरी | mine
  भूयात् | हो | may it be
  त्वदर्चनात् | आपकी पूजा से | by worshipping you
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
