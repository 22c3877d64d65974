title: { hi: "ॐ सह नाववतु", en: "Om Saha Navavatu" }
aliases: ["sahana vavatu", "sahna vavtu", "shanti mantra", "शांति मंत्र", "सहनाववतु"]
category: shloka
deity: ishvara
occasion: study
introduction:
  hi: "तैत्तिरीय और कठ उपनिषद् का यह शांति मंत्र गुरु और शिष्य पढ़ाई से पहले साथ बोलते हैं। कई घरों और विद्यालयों में इसे साथ बैठकर भोजन करने से पहले भी बोला जाता है।"
  en: "The shanti mantra (prayer for peace) of the Taittiriya and Katha Upanishads, said together by teacher and pupil before a lesson. Many homes and schools also say it before a shared meal."
provenance:
  editions: [sanskritdocuments-stotra-mantra, stotrasamhita-vedamantra]
  match: all
chapters:
  - verses:
      - original: |
          ॐ सह नाववतु। सह नौ भुनक्तु।
          सह वीर्यं करवावहै।
          तेजस्वि नावधीतमस्तु मा विद्विषावहै॥
          ॐ शान्तिः शान्तिः शान्तिः॥
        translations:
          simple:
            hi: "परमात्मा हम दोनों की साथ-साथ रक्षा करें और साथ-साथ हमारा पालन करें। हम मिलकर पूरी शक्ति से परिश्रम करें। हमारा पढ़ा हुआ तेजस्वी हो और हम आपस में द्वेष न करें। ॐ शांति, शांति, शांति।"
            en: "May God protect us both together, and nourish us both together. May we work together with vigour. May what we study shine in us, and may we never bear each other ill will. Om, peace, peace, peace."
        words: |
          ॐ | प्रणव | Om
          सह | साथ-साथ | together
          नौ | हम दोनों की | us both
          अवतु | रक्षा करें | may he protect
          सह | साथ-साथ | together
          नौ | हम दोनों का | us both
          भुनक्तु | पालन करें | may he nourish
          सह | मिलकर | together
          वीर्यम् | पुरुषार्थ | vigorous effort
          करवावहै | हम करें | may we make
          तेजस्वि | तेजस्वी | bright
          नौ | हम दोनों का | our
          अधीतम् | पढ़ा हुआ | learning
          अस्तु | हो | may it be
          मा | न | not
          विद्विषावहै | हम द्वेष करें | may we hate
          ॐ | प्रणव | Om
          शान्तिः शान्तिः शान्तिः | तीनों तापों की शांति | peace, peace, peace
