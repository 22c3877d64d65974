title: { hi: "त्वमेव माता च पिता त्वमेव", en: "Tvameva Mata" }
aliases: ["twameva mata cha pita twameva", "tvamev mata", "समर्पण प्रार्थना"]
category: shloka
deity: ishvara
isKids: true
introduction:
  hi: "यह समर्पण की प्रार्थना है, जो किसी भी इष्टदेव से की जा सकती है। इसे आरती के बाद और पूजा के अंत में बोलते हैं।"
  en: "A prayer of surrender that can be said to God in any form. It follows the aarti (the waving of the lamp) at the end of a pooja."
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-satyanarayana-katha]
  match: all
chapters:
  - verses:
      - original: |
          त्वमेव माता च पिता त्वमेव
          त्वमेव बन्धुश्च सखा त्वमेव।
          त्वमेव विद्या द्रविणं त्वमेव
          त्वमेव सर्वं मम देवदेव॥
        translations:
          simple:
            hi: "आप ही मेरी माता हैं और आप ही पिता, आप ही बंधु हैं और आप ही मित्र। आप ही विद्या हैं, आप ही धन हैं। हे देवों के देव, आप ही मेरे सब कुछ हैं।"
            en: "You alone are my mother and my father, my kin and my friend. You alone are my learning and my wealth. God of gods, you are everything to me."
          kids:
            hi: "भगवान, आप मेरी माँ हो, मेरे पापा हो और मेरे सबसे अच्छे दोस्त हो। आप ही मुझे सिखाते हो, आप ही मेरा खज़ाना हो। आप मेरे सब कुछ हो!"
            en: "Dear God, you are my mummy, my daddy and my best friend. You help me learn, and you are my treasure. You are my everything!"
        words: |
          त्वम् एव | आप ही | you alone
          माता | माता | mother
          च | और | and
          पिता | पिता | father
          त्वम् एव | आप ही | you alone
          त्वम् एव | आप ही | you alone
          बन्धुः | बंधु | kin
          च | और | and
          सखा | मित्र | friend
          त्वम् एव | आप ही | you alone
          त्वम् एव | आप ही | you alone
          विद्या | विद्या | learning
          द्रविणम् | धन | wealth
          त्वम् एव | आप ही | you alone
          त्वम् एव | आप ही | you alone
          सर्वम् | सब कुछ | everything
          मम | मेरे | my
          देव-देव | हे देवों के देव | O God of gods
