title: { hi: "राम रामेति मंत्र", en: "Rama Rameti Mantra" }
aliases: ["shri rama rama rameti", "ram rameti rameti", "sahasranama tattulyam"]
deity: rama
jaapEnabled: true
original: |
  राम रामेति रामेति रमे रामे मनोरमे।
  सहस्रनाम तत्तुल्यं रामनाम वरानने॥
meaning:
  hi: "शिव जी पार्वती जी से कहते हैं, ‘हे सुमुखी, मैं राम, राम, राम जपते हुए मनोहर राम में ही रमा रहता हूँ। राम का एक नाम विष्णु के हज़ार नामों के बराबर है।’"
  en: "Shiva tells Parvati, ‘Saying Rama, Rama, Rama, I delight in lovely Rama. O fair-faced one, that single name equals the thousand names of Vishnu.’"
wordBreakdown: |
  राम | राम | Rama
  राम इति | राम, ऐसा कहकर | saying Rama
  राम इति | राम, ऐसा कहकर | saying Rama
  रमे | मैं रमता हूँ | I delight
  रामे | राम में | in Rama
  मनोरमे | मनोहर | the lovely
  सहस्रनाम | हज़ार नाम | the thousand names
  तत्तुल्यम् | उनके बराबर | equal to them
  रामनाम | राम का नाम | Rama's name
  वरानने | हे सुमुखी | O fair-faced one
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
