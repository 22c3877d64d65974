title: { hi: "रक्षासूत्र मंत्र", en: "Mantra for the Thread of Protection" }
aliases: ["kalava bandhne ka mantra", "mauli bandhne ka mantra", "rakhi bandhne ka mantra", "कलावा बाँधने का मंत्र", "yen baddho bali raja"]
deity: ishvara
original: |
  येन बद्धो बली राजा दानवेन्द्रो महाबलः।
  तेन त्वामनुबध्नामि रक्षे मा चल मा चल॥
meaning:
  hi: "जिस रक्षासूत्र से दानवों के महाबली राजा बलि बाँधे गए थे, वही तुम्हें बाँधा जा रहा है। हे रक्षासूत्र, अडिग रहना, अडिग रहना।"
  en: "I tie on you the thread that bound Bali, the mighty king of the danavas (demons). O thread of protection, hold firm, hold firm."
wordBreakdown: |
  येन | जिससे | by which
  बद्धः | बाँधे गए | was bound
  बली | बलि | Bali
  राजा | राजा | king
  दानवेन्द्रः | दानवों के स्वामी | lord of the danavas
  महाबलः | महाबली | mighty
  तेन | उसी से | with that
  त्वाम् | तुम्हें | you
  अनुबध्नामि | बाँधता या बाँधती हूँ | I bind
  रक्षे | हे रक्षासूत्र | O protecting thread
  मा चल | मत डिगना | do not slip
  मा चल | मत डिगना | do not slip
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
