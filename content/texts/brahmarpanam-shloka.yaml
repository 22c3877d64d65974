title: { hi: "ब्रह्मार्पणं ब्रह्म हविः", en: "Brahmarpanam" }
aliases: ["brahmarpanam brahma havir", "bhojan mantra", "prayer before meals", "भोजन से पहले का मंत्र"]
category: shloka
deity: ishvara
occasion: meal
introduction:
  hi: "भगवद्गीता के चौथे अध्याय का यह चौबीसवाँ श्लोक भोजन से पहले बोला जाता है। भाव यह है कि भोजन करना भी यज्ञ है और हर कौर परमात्मा को दी गई आहुति है।"
  en: "Verse 4.24 of the Bhagavad Gita, said before eating. It treats the meal as a yajna (fire offering), and each mouthful as given to Brahman, the one reality behind all things."
provenance:
  editions: [gitapress-bhagavad-gita, gitapress-nityakarma-prayoga]
  match: all
chapters:
  - verses:
      - original: |
          ब्रह्मार्पणं ब्रह्म हविर्ब्रह्माग्नौ ब्रह्मणा हुतम्।
          ब्रह्मैव तेन गन्तव्यं ब्रह्मकर्मसमाधिना॥
        translations:
          simple:
            hi: "जिससे अर्पण किया जाता है वह ब्रह्म है, जो अर्पित होता है वह भी ब्रह्म है, और ब्रह्म ही ब्रह्म रूपी अग्नि में आहुति देता है। जिसका मन इस प्रकार ब्रह्म रूपी कर्म में लीन है, वह ब्रह्म को ही पाता है।"
            en: "The ladle is Brahman and the offering is Brahman, poured by Brahman into the fire that is Brahman. One who is absorbed in action as Brahman reaches Brahman alone."
        words: |
          ब्रह्म | ब्रह्म है | is Brahman
          अर्पणम् | अर्पण का साधन | the means of offering
          ब्रह्म | ब्रह्म है | is Brahman
          हविः | हवन की सामग्री | what is offered
          ब्रह्म-अग्नौ | ब्रह्म रूपी अग्नि में | in the fire of Brahman
          ब्रह्मणा | ब्रह्म के द्वारा | by Brahman
          हुतम् | होमी गई | poured
          ब्रह्म | ब्रह्म | Brahman
          एव | ही | alone
          तेन | उसके द्वारा | by that person
          गन्तव्यम् | पाया जाता है | is to be reached
          ब्रह्म-कर्म | ब्रह्म रूपी कर्म में | in action as Brahman
          समाधिना | लीन रहने वाले से | by one absorbed
