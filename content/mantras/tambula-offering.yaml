title: { hi: "तांबूल अर्पण मंत्र", en: "Offering of Betel" }
deity: ishvara
original: |
  पूगीफलं महद्दिव्यं नागवल्लीदलैर्युतम्।
  एलादिचूर्णसंयुक्तं ताम्बूलं प्रतिगृह्यताम्॥
meaning:
  hi: "उत्तम सुपारी, पान के पत्तों और इलायची आदि के चूर्ण से बना यह तांबूल स्वीकार कीजिए।"
  en: "Please accept this betel: a fine nut wrapped in betel leaves, with cardamom and other ground spices."
wordBreakdown: |
  पूगीफलम् | सुपारी | betel nut
  महत् | बहुत | very
  दिव्यम् | उत्तम | fine
  नागवल्लीदलैः | पान के पत्तों से | with betel leaves
  युतम् | युक्त | joined
  एलादिचूर्णसंयुक्तम् | इलायची आदि के चूर्ण सहित | with cardamom and spices
  ताम्बूलम् | पान | betel roll
  प्रतिगृह्यताम् | स्वीकार कीजिए | please accept
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
