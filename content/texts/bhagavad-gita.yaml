title: { hi: "श्रीमद्भगवद्गीता", en: "Bhagavad Gita" }
aliases: ["gita", "geeta", "bhagwat geeta", "bhagavadgita", "shrimad bhagavad gita", "गीता", "भगवद् गीता", "भगवत गीता"]
category: gita
deity: krishna
author: { hi: "महर्षि वेदव्यास", en: "Maharishi Veda Vyasa" }
introduction:
  hi: "कुरुक्षेत्र में युद्ध छिड़ने ही वाला है कि अर्जुन अपने गुरुजनों और संबंधियों को सामने देखकर धनुष रख देते हैं। तब उनके सारथि बने श्रीकृष्ण उन्हें आत्मा, कर्तव्य, ज्ञान और भक्ति का मर्म समझाते हैं। यही संवाद गीता है, जिसे संजय राजा धृतराष्ट्र को सुनाते हैं। यह महाभारत के भीष्मपर्व का अंश है और इसमें 18 अध्याय तथा 700 श्लोक हैं। बहुत से घरों में प्रतिदिन एक अध्याय या कुछ श्लोक पढ़े जाते हैं और गीता जयंती पर पूरा पाठ होता है। यहाँ हर श्लोक के दो अनुवाद हैं। ‘सरल’ पहली बार पढ़ने वालों के लिए है और ‘शब्दशः’ संस्कृत के साथ-साथ चलता है।"
  en: "As battle is about to begin at Kurukshetra, Arjuna sees his teachers and relatives facing him and lays down his bow. Shri Krishna, who is driving his chariot, then teaches him about the self, duty, knowledge and devotion. Their conversation, which Sanjaya relates to the blind king Dhritarashtra, is the Gita. It is part of the Bhishma Parva, the sixth book of the Mahabharata, and has 700 verses in 18 chapters. Many families read a chapter or a few verses each day, and the whole on Gita Jayanti, the day that marks its teaching. Every verse here has two translations: ‘Simple’ is for a first reading, and ‘Literal’ stays close to the Sanskrit."
provenance:
  editions: [gitapress-bhagavad-gita, gretil-bhagavad-gita, stotrasamhita-bhagavad-gita]
  match: all
  note:
    hi: "जहाँ संस्करणों में भेद है, वहाँ गीता प्रेस का पाठ रखा गया है। कुछ पुस्तकों में तेरहवें अध्याय के आरंभ में अर्जुन का एक प्रश्न और मिलता है, जिससे उस अध्याय के श्लोकों की क्रम-संख्या एक आगे हो जाती है। अनेक श्लोकों की व्याख्या अलग-अलग संप्रदाय अलग ढंग से करते हैं; इन अनुवादों में किसी एक का पक्ष न लेने का प्रयास है।"
    en: "Where editions differ, the Gita Press reading is followed. Some books open chapter 13 with an extra question from Arjuna, so their verse numbers in that chapter are one higher. The traditional schools explain many verses differently; these translations aim to take no side."
