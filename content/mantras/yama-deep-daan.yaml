title: { hi: "यम-दीपदान मंत्र", en: "Offering of the Lamp to Yama" }
deity: ishvara
original: |
  मृत्युना पाशदण्डाभ्यां कालेन श्यामया सह।
  त्रयोदश्यां दीपदानात् सूर्यजः प्रीयतां मम॥
meaning:
  hi: "त्रयोदशी के इस दीपदान से पाश और दंड धारण करने वाले सूर्यपुत्र यमराज, मृत्यु, काल और श्यामा सहित, मुझ पर प्रसन्न हों।"
  en: "Through this gift of a lamp on the thirteenth day, may Yama, son of the sun, with his noose and staff, and with Death, Time and Shyama, be pleased with me."
wordBreakdown: |
  मृत्युना | मृत्यु के | with Death
  पाशदण्डाभ्याम् | पाश और दंड के | with noose and staff
  कालेन | काल के | with Time
  श्यामया | श्यामा के | with Shyama
  सह | साथ | together
  त्रयोदश्याम् | त्रयोदशी को | on the thirteenth day
  दीपदानात् | दीपदान से | by the gift of a lamp
  सूर्यजः | सूर्यपुत्र यम | the sun's son
  प्रीयताम् | प्रसन्न हों | may he be pleased
  मम | मुझ पर | with me
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, stotrasamhita-puja-vidhanam]
  match: none
  note:
    hi: "धनतेरस का यह मंत्र इन संस्करणों में नहीं मिला और प्रचलित पाठ के अनुसार है। इसकी पहली पंक्ति के एक से अधिक पाठ मिलते हैं।"
    en: "This verse for Dhanteras was not found in these editions, and is given as commonly recited. Its first line has more than one wording."
