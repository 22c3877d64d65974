title: { hi: "सर्वमङ्गलमाङ्गल्ये", en: "Sarva Mangala Mangalye" }
aliases: ["sarva mangal mangalye shive sarvartha sadhike", "narayani namostute", "durga shloka", "सर्व मंगल मांगल्ये"]
category: shloka
deity: durga
introduction:
  hi: "दुर्गा सप्तशती के ग्यारहवें अध्याय में देवता इस श्लोक से देवी की स्तुति करते हैं। इसे नित्य पूजा में, नवरात्रि में और हर मंगल कार्य के आरंभ में बोला जाता है।"
  en: "The gods praise the Goddess with this verse in the eleventh chapter of the Durga Saptashati. It is said in daily worship, during Navratri and at the start of any happy occasion."
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-durga-saptashati]
  match: all
  note:
    hi: "‘माङ्गल्ये’ पाठ नित्यकर्म-पूजाप्रकाश के अनुसार है; दुर्गा सप्तशती के संस्करण में ‘मङ्गल्ये’ है।"
    en: "The wording follows the Nitya Karma Puja Prakash. The Durga Saptashati edition has a short first vowel in ‘mangalye’."
chapters:
  - verses:
      - original: |
          सर्वमङ्गलमाङ्गल्ये शिवे सर्वार्थसाधिके।
          शरण्ये त्र्यम्बके गौरि नारायणि नमोऽस्तु ते॥
        translations:
          simple:
            hi: "हे नारायणी, आप सब मंगलों का मंगल हैं, कल्याणमयी हैं और सब मनोरथ सिद्ध करने वाली हैं। हे शरण देने वाली, तीन नेत्रों वाली गौरी, आपको प्रणाम है।"
            en: "You are the blessing in all that is blessed, the gracious one who fulfils every aim. Giver of refuge, three-eyed Gauri, Narayani, I bow to you."
        words: |
          सर्व-मङ्गल | सब मंगलों की | of all that is blessed
          माङ्गल्ये | मंगलरूपा | O blessing
          शिवे | कल्याणमयी | O gracious one
          सर्व-अर्थ-साधिके | सब मनोरथ साधने वाली | fulfiller of every aim
          शरण्ये | शरण देने वाली | giver of refuge
          त्र्यम्बके | तीन नेत्रों वाली | three-eyed
          गौरि | हे गौरी | O Gauri
          नारायणि | हे नारायणी | O Narayani
          नमः | प्रणाम | salutation
          अस्तु | हो | be
          ते | आपको | to you
