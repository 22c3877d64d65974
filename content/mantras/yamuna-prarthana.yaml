title: { hi: "यमुना जी की प्रार्थना", en: "Prayer to Yamuna" }
deity: devi
original: |
  यमस्वसर्नमस्तेऽस्तु यमुने लोकपूजिते।
  वरदा भव मे नित्यं सूर्यपुत्रि नमोऽस्तु ते॥
meaning:
  hi: "हे यम की बहन, संसार में पूजित यमुना, आपको प्रणाम। हे सूर्यपुत्री, मुझे सदा वर देती रहिए, आपको प्रणाम।"
  en: "Sister of Yama, Yamuna whom the world honours, I bow to you. Be ever gracious to me, daughter of the Sun; I bow to you."
wordBreakdown: |
  यमस्वसः | हे यम की बहन | O sister of Yama
  नमः | प्रणाम | salutation
  ते | आपको | to you
  अस्तु | हो | be
  यमुने | हे यमुना | O Yamuna
  लोकपूजिते | संसार में पूजित | honoured by the world
  वरदा | वर देने वाली | a giver of boons
  भव | होइए | be
  मे | मेरे लिए | to me
  नित्यम् | सदा | always
  सूर्यपुत्रि | हे सूर्यपुत्री | O daughter of the Sun
  नमः | प्रणाम | salutation
  अस्तु | हो | be
  ते | आपको | to you
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-devi-stotra-ratnakar]
  match: none
  note:
    hi: "यह यम द्वितीया की प्रचलित प्रार्थना है। जिन संस्करणों से मिलान किया गया, उनमें यह नहीं मिली।"
    en: "This is the customary prayer for Yama Dwitiya. It was not found in the editions compared."
