title: { hi: "ॐ पूर्णमदः पूर्णमिदम्", en: "Om Purnamadah Purnamidam" }
aliases: ["poornamadah poornamidam", "purnamidam", "shanti mantra", "शांति मंत्र"]
category: shloka
deity: ishvara
introduction:
  hi: "यह ईशावास्य और बृहदारण्यक उपनिषद् का शांति मंत्र है। इसे पाठ के आरंभ और अंत में तथा हवन की पूर्णाहुति पर बोला जाता है।"
  en: "The shanti mantra (prayer for peace) of the Isha and Brihadaranyaka Upanishads. It opens and closes a reading, and is said at the last offering of a havan (fire rite)."
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
chapters:
  - verses:
      - original: |
          ॐ पूर्णमदः पूर्णमिदं पूर्णात् पूर्णमुदच्यते।
          पूर्णस्य पूर्णमादाय पूर्णमेवावशिष्यते॥
          ॐ शान्तिः शान्तिः शान्तिः॥
        translations:
          simple:
            hi: "वह परमात्मा पूर्ण है और यह जगत भी पूर्ण है, क्योंकि पूर्ण से पूर्ण ही प्रकट होता है। पूर्ण में से पूर्ण ले लेने पर भी पूर्ण ही बचा रहता है। ॐ शांति, शांति, शांति।"
            en: "That, the Supreme, is whole, and this world is whole, for what arises from the whole is whole. Take the whole from the whole, and what remains is still whole. Om, peace, peace, peace."
        words: |
          ॐ | प्रणव | Om
          पूर्णम् | पूर्ण है | is whole
          अदः | वह | that
          पूर्णम् | पूर्ण है | is whole
          इदम् | यह | this
          पूर्णात् | पूर्ण से | from the whole
          पूर्णम् | पूर्ण | the whole
          उदच्यते | प्रकट होता है | arises
          पूर्णस्य | पूर्ण का | of the whole
          पूर्णम् | पूर्ण | the whole
          आदाय | लेकर | having taken
          पूर्णम् | पूर्ण | the whole
          एव | ही | still
          अवशिष्यते | बचा रहता है | remains
          ॐ | प्रणव | Om
          शान्तिः शान्तिः शान्तिः | तीनों तापों की शांति | peace, peace, peace
