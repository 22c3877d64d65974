title: { hi: "जयंती मंगला काली", en: "Jayanti Mangala Kali" }
deity: durga
original: |
  जयन्ती मङ्गला काली भद्रकाली कपालिनी।
  दुर्गा क्षमा शिवा धात्री स्वाहा स्वधा नमोऽस्तु ते॥
meaning:
  hi: "हे माँ, आप ही जयंती, मंगला, काली, भद्रकाली, कपालिनी, दुर्गा, क्षमा, शिवा, धात्री, स्वाहा और स्वधा हैं। आपको प्रणाम है।"
  en: "Mother, you are Jayanti the victorious, Mangala the auspicious, Kali, Bhadrakali and Kapalini; you are Durga, forgiveness, kindness and the support of all; you are Svaha and Svadha, the offerings to gods and ancestors. I bow to you."
wordBreakdown: |
  जयन्ती | विजयशालिनी | the victorious
  मङ्गला | मंगल करने वाली | the auspicious
  काली | काली | Kali
  भद्रकाली | भद्रकाली | gracious Kali
  कपालिनी | कपाल धारण करने वाली | bearer of the skull
  दुर्गा | दुर्गा | Durga
  क्षमा | क्षमा | forgiveness
  शिवा | कल्याणी | the kindly
  धात्री | सबको धारण करने वाली | support of all
  स्वाहा | देवों की आहुति | offering to gods
  स्वधा | पितरों का अर्पण | offering to ancestors
  नमः | प्रणाम | salutation
  अस्तु | हो | be
  ते | आपको | to you
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
