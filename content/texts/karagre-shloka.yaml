title: { hi: "कराग्रे वसते लक्ष्मीः", en: "Karagre Vasate Lakshmi" }
aliases: ["karagre vasate laxmi", "kar darshan", "morning shloka", "करदर्शन", "सुबह उठने का मंत्र"]
category: shloka
deity: lakshmi
isKids: true
occasion: waking
introduction:
  hi: "सुबह आँख खुलते ही, बिस्तर छोड़ने से पहले, दोनों हथेलियाँ देखते हुए यह श्लोक बोला जाता है। इसे करदर्शन कहते हैं। बहुत से घरों में ‘करमूले स्थितो ब्रह्मा’ की जगह ‘करमूले तु गोविन्दः’ बोलते हैं।"
  en: "Said on waking, before leaving the bed, while looking at your open palms. The custom is called kar darshan (seeing the hands). Many families say ‘karamule tu Govindah’ in the second line, naming Vishnu in place of Brahma."
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, sanskritdocuments-stotra-mantra]
  match: all
chapters:
  - verses:
      - original: |
          कराग्रे वसते लक्ष्मीः करमध्ये सरस्वती।
          करमूले स्थितो ब्रह्मा प्रभाते करदर्शनम्॥
        translations:
          simple:
            hi: "हाथ के अगले भाग में लक्ष्मी जी, बीच में सरस्वती जी और मूल में ब्रह्मा जी का वास है। इसलिए सवेरे अपने हाथों का दर्शन करना चाहिए।"
            en: "Lakshmi dwells at the fingertips, Saraswati in the middle of the palm and Brahma at its base. So look upon your hands at daybreak."
          kids:
            hi: "मेरी उँगलियों में लक्ष्मी माँ हैं, हथेली में सरस्वती माँ हैं और कलाई के पास ब्रह्मा जी हैं। चलो, सुबह उठकर सबसे पहले अपने हाथ देखें!"
            en: "Mother Lakshmi is in my fingertips, Mother Saraswati is in my palm, and Brahma is near my wrist. When I wake up, I look at my hands first!"
        words: |
          कर-अग्रे | हाथ के अगले भाग में | at the tip of the hand
          वसते | रहती हैं | dwells
          लक्ष्मीः | लक्ष्मी जी | Lakshmi
          कर-मध्ये | हाथ के बीच में | in the middle of the hand
          सरस्वती | सरस्वती जी | Saraswati
          कर-मूले | हाथ के मूल में | at the base of the hand
          स्थितः | विराजते हैं | is seated
          ब्रह्मा | ब्रह्मा जी | Brahma
          प्रभाते | सवेरे | at daybreak
          कर-दर्शनम् | हाथों का दर्शन | looking at the hands
