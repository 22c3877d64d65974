title: { hi: "गुरुर्ब्रह्मा गुरुर्विष्णुः", en: "Guru Brahma Guru Vishnu" }
aliases: ["gurur brahma gurur vishnu", "guru vandana", "teacher prayer", "गुरु वंदना", "गुरु ब्रह्मा गुरु विष्णु"]
category: shloka
deity: guru
isKids: true
occasion: study
introduction:
  hi: "गुरुगीता का यह श्लोक गुरु में ही ब्रह्मा, विष्णु और महेश का दर्शन कराता है। इसे पाठ आरंभ करने से पहले और गुरु पूर्णिमा पर बोला जाता है।"
  en: "This verse of the Guru Gita sees Brahma, Vishnu and Shiva in the guru (teacher). It is said before a lesson and on Guru Purnima."
provenance:
  editions: [stotrasamhita-stotra, stotrasamhita-puja-vidhanam]
  match: all
chapters:
  - verses:
      - original: |
          गुरुर्ब्रह्मा गुरुर्विष्णुर्गुरुर्देवो महेश्वरः।
          गुरुः साक्षात् परं ब्रह्म तस्मै श्रीगुरवे नमः॥
        translations:
          simple:
            hi: "गुरु ब्रह्मा हैं, गुरु विष्णु हैं और गुरु ही भगवान महेश्वर हैं। गुरु साक्षात् परब्रह्म हैं। ऐसे श्री गुरु को प्रणाम है।"
            en: "The guru is Brahma, the guru is Vishnu, the guru is the great Lord Shiva. The guru is the Supreme itself, here before my eyes. To that revered guru I bow."
          kids:
            hi: "मुझे सिखाने वाले गुरु जी ब्रह्मा जी, विष्णु जी और शिव जी जैसे हैं। उनमें भगवान रहते हैं। गुरु जी को मेरा प्रणाम!"
            en: "My teacher is like Brahma, Vishnu and Shiva, all in one. God shines in my teacher. I join my hands and say thank you!"
        words: |
          गुरुः | गुरु | the guru
          ब्रह्मा | ब्रह्मा हैं | is Brahma
          गुरुः | गुरु | the guru
          विष्णुः | विष्णु हैं | is Vishnu
          गुरुः | गुरु | the guru
          देवः | भगवान | the god
          महेश्वरः | महेश्वर शिव | Shiva, the great lord
          गुरुः | गुरु | the guru
          साक्षात् | प्रत्यक्ष | in person
          परम् ब्रह्म | परब्रह्म | the Supreme
          तस्मै | उन | to that
          श्री-गुरवे | श्री गुरु को | revered guru
          नमः | प्रणाम | salutation
