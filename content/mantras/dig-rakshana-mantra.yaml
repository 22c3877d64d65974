title: { hi: "दिशाओं की रक्षा का मंत्र", en: "Guarding the Directions" }
deity: shiva
original: |
  ॐ अपसर्पन्तु ते भूता ये भूता भूतले स्थिताः।
  ये भूता विघ्नकर्तारस्ते नश्यन्तु शिवाज्ञया॥
meaning:
  hi: "इस भूमि पर रहने वाले अदृश्य जीव यहाँ से हट जाएँ। जो विघ्न डालने वाले हैं, वे शिव जी की आज्ञा से लुप्त हो जाएँ।"
  en: "May the unseen beings who stay on this ground move away. May those who cause obstacles vanish at Shiva's command."
wordBreakdown: |
  ॐ | प्रणव | Om
  अपसर्पन्तु | हट जाएँ | may they move away
  ते | वे | those
  भूताः | जीव | beings
  ये | जो | which
  भूताः | जीव | beings
  भूतले | भूमि पर | on the ground
  स्थिताः | रहते हैं | stay
  ये | जो | which
  भूताः | जीव | beings
  विघ्नकर्तारः | विघ्न डालने वाले | cause obstacles
  ते | वे | they
  नश्यन्तु | लुप्त हो जाएँ | may vanish
  शिवाज्ञया | शिव की आज्ञा से | at Shiva's command
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
