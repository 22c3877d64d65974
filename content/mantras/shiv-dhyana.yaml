title: { hi: "शिव ध्यान मंत्र", en: "Meditation on Shiva" }
deity: shiva
original: |
  ध्यायेन्नित्यं महेशं रजतगिरिनिभं चारुचन्द्रावतंसं
  रत्नाकल्पोज्ज्वलाङ्गं परशुमृगवराभीतिहस्तं प्रसन्नम्।
  पद्मासीनं समन्तात् स्तुतममरगणैर्व्याघ्रकृत्तिं वसानं
  विश्वाद्यं विश्वबीजं निखिलभयहरं पञ्चवक्त्रं त्रिनेत्रम्॥
meaning:
  hi: "महेश्वर का नित्य ध्यान करें, जो चाँदी के पर्वत जैसे उज्ज्वल हैं और सुंदर चंद्रमा जिनका आभूषण है। उनके अंग रत्नों से दमकते हैं और हाथों में फरसा, मृग, वर और अभय की मुद्रा है। वे बाघंबर पहने प्रसन्न मुख से कमल पर बैठे हैं और देवता चारों ओर स्तुति करते हैं। पाँच मुख और तीन नेत्रों वाले वे ही विश्व के आदि और बीज हैं, और सब भय हरते हैं।"
  en: "Meditate always on the great Lord, bright as a silver mountain and crested with the lovely moon. His limbs gleam with jewels; his hands hold an axe and a deer, and give boons and protection. Serene on a lotus and clad in a tiger skin, he is praised by the gods on every side. Five-faced and three-eyed, he is the world's beginning and its seed, and he takes away all fear."
wordBreakdown: |
  ध्यायेत् | ध्यान करे | one should meditate
  नित्यम् | सदा | always
  महेशम् | महेश्वर का | on the great Lord
  रजतगिरिनिभम् | चाँदी के पर्वत जैसे | like a silver mountain
  चारुचन्द्रावतंसम् | सुंदर चंद्र से सजे | crested with the lovely moon
  रत्नाकल्पोज्ज्वलाङ्गम् | रत्नों से दमकते अंगों वाले | limbs bright with jewels
  परशुमृगवराभीतिहस्तम् | हाथों में फरसा, मृग, वर, अभय | with axe, deer, boon and protection in hand
  प्रसन्नम् | प्रसन्न | serene
  पद्मासीनम् | कमल पर बैठे | seated on a lotus
  समन्तात् | चारों ओर से | on every side
  स्तुतम् | स्तुति किए गए | praised
  अमरगणैः | देवताओं द्वारा | by the gods
  व्याघ्रकृत्तिम् | बाघंबर | a tiger skin
  वसानम् | पहने हुए | wearing
  विश्वाद्यम् | विश्व के आदि | the world's beginning
  विश्वबीजम् | विश्व के बीज | the world's seed
  निखिलभयहरम् | सब भय हरने वाले | remover of all fear
  पञ्चवक्त्रम् | पाँच मुख वाले | five-faced
  त्रिनेत्रम् | तीन नेत्र वाले | three-eyed
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
