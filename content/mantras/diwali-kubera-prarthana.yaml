title: { hi: "कुबेर प्रार्थना", en: "Prayer to Kubera" }
deity: lakshmi
original: |
  धनदाय नमस्तुभ्यं निधिपद्माधिपाय च।
  भवन्तु त्वत्प्रसादेन धनधान्यादिसम्पदः॥
meaning:
  hi: "धन देने वाले और पद्म निधि के स्वामी कुबेर, आपको प्रणाम। आपकी कृपा से घर में धन, अन्न आदि संपदा बनी रहे।"
  en: "I bow to you, Kubera, giver of wealth and lord of the Padma treasure. By your grace may there be money, grain and every other kind of plenty."
wordBreakdown: |
  धनदाय | धन देने वाले को | to the giver of wealth
  नमः | प्रणाम | salutation
  तुभ्यम् | आपको | to you
  निधिपद्माधिपाय | पद्म निधि के स्वामी को | lord of the Padma treasure
  च | और | and
  भवन्तु | हों | may there be
  त्वत्प्रसादेन | आपकी कृपा से | by your grace
  धनधान्यादिसम्पदः | धन, अन्न आदि संपदाएँ | money, grain and plenty
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
