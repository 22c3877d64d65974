title: { hi: "गायत्री ध्यान मंत्र", en: "Meditation on Gayatri" }
deity: gayatri
original: |
  मुक्ताविद्रुमहेमनीलधवलच्छायैर्मुखैस्त्रीक्षणैः
  युक्तामिन्दुनिबद्धरत्नमुकुटां तत्त्वार्थवर्णात्मिकाम्।
  गायत्रीं वरदाभयाङ्कुशकशाः शुभ्रं कपालं गुणं
  शङ्खं चक्रमथारविन्दयुगलं हस्तैर्वहन्तीं भजे॥
meaning:
  hi: "माँ गायत्री को मेरा वंदन, जिनके तीन-तीन नेत्रों वाले पाँच मुख मोती, मूँगे, सोने, नीलम और श्वेत आभा के हैं। उनके रत्नमुकुट में चंद्रमा जड़ा है और तत्त्व का बोध कराने वाले अक्षर ही उनका स्वरूप हैं। उनके हाथों में वर और अभय की मुद्रा, अंकुश, चाबुक, उजला कपाल, रस्सी, शंख, चक्र और दो कमल हैं।"
  en: "I worship Gayatri, whose five three-eyed faces are the colours of pearl, coral, gold, sapphire and white. The moon is set in her jewelled crown, and she is made of the syllables that tell the truth of things. Her hands give boons and protection, and hold a goad, a whip, a white skull, a cord, a conch, a discus and two lotuses."
wordBreakdown: |
  मुक्ताविद्रुमहेमनीलधवलच्छायैः | मोती, मूँगा, स्वर्ण, नील, श्वेत आभा वाले | pearl, coral, gold, blue and white
  मुखैः | मुखों से | with faces
  त्रीक्षणैः | तीन नेत्रों वाले | three-eyed
  युक्ताम् | युक्त | endowed
  इन्दुनिबद्धरत्नमुकुटाम् | चंद्र जड़े रत्नमुकुट वाली | moon set in her jewelled crown
  तत्त्वार्थवर्णात्मिकाम् | तत्त्वबोधक अक्षरों के रूप वाली | made of syllables of truth
  गायत्रीम् | गायत्री को | Gayatri
  वरदाभयाङ्कुशकशाः | वर, अभय, अंकुश, चाबुक | boon, protection, goad, whip
  शुभ्रम् | उजला | white
  कपालम् | कपाल | skull
  गुणम् | रस्सी | cord
  शङ्खम् | शंख | conch
  चक्रम् | चक्र | discus
  अथ | और | and
  अरविन्दयुगलम् | दो कमल | two lotuses
  हस्तैः | हाथों से | in her hands
  वहन्तीम् | धारण करती हुई | bearing
  भजे | भजता या भजती हूँ | I worship
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
  note:
    hi: "इस श्लोक के कई पाठ चलते हैं। संस्करण में मुकुट और हाथों की वस्तुओं के कुछ शब्द अलग हैं।"
    en: "Several readings of this verse are in use. The edition differs in a few words about the crown and what the hands hold."
