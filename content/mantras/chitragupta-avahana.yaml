title: { hi: "चित्रगुप्त जी का आवाहन", en: "Invocation of Chitragupta" }
deity: ishvara
original: |
  धर्मराजसभासंस्थं कृताकृतविवेकिनम्।
  आवाहये चित्रगुप्तं लेखनीपत्रहस्तकम्॥
meaning:
  hi: "धर्मराज की सभा में विराजने वाले, किए और न किए कर्मों का विवेक करने वाले, हाथ में कलम और पत्र लिए चित्रगुप्त जी का आवाहन है।"
  en: "I invite Chitragupta, who sits in the court of the king of dharma, pen and page in hand, and tells what was done from what was left undone."
wordBreakdown: |
  धर्मराजसभासंस्थम् | धर्मराज की सभा में स्थित | seated in Yama's court
  कृताकृतविवेकिनम् | किए-अनकिए के पारखी | judge of the done and undone
  आवाहये | बुलाता या बुलाती हूँ | I invite
  चित्रगुप्तम् | चित्रगुप्त को | Chitragupta
  लेखनीपत्रहस्तकम् | कलम और पत्र लिए | pen and page in hand
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
