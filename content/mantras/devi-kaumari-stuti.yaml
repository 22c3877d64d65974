title: { hi: "कौमारी देवी की स्तुति", en: "To the Goddess as Kaumari" }
deity: durga
original: |
  मयूरकुक्कुटवृते महाशक्तिधरेऽनघे।
  कौमारीरूपसंस्थाने नारायणि नमोऽस्तु ते॥
meaning:
  hi: "मोरों और मुर्गों से घिरी, शक्ति नाम की बड़ी बरछी धारण करने वाली, निष्पाप, कौमारी रूप में विराजने वाली हे नारायणी, आपको प्रणाम है।"
  en: "Attended by the peacock and the rooster, bearing the great spear, sinless, present in the youthful form of Kaumari: Narayani, I bow to you."
wordBreakdown: |
  मयूर | मोर | peacock
  कुक्कुटवृते | मुर्गों से घिरी | attended by the rooster
  महाशक्तिधरे | बड़ी बरछी धारण करने वाली | bearing the great spear
  अनघे | हे निष्पाप | O sinless one
  कौमारीरूपसंस्थाने | कौमारी रूप में स्थित | in Kaumari's form
  नारायणि | हे नारायणी | O Narayani
  नमः | प्रणाम | salutation
  अस्तु | हो | be
  ते | आपको | to you
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
