title: { hi: "श्री कृष्ण शृंगार मंत्र", en: "Krishna in His Ornaments" }
deity: krishna
original: |
  कस्तूरीतिलकं ललाटपटले वक्षःस्थले कौस्तुभं
  नासाग्रे वरमौक्तिकं करतले वेणुं करे कङ्कणम्।
  सर्वाङ्गे हरिचन्दनं सुललितं कण्ठे च मुक्तावलिं
  गोपस्त्रीपरिवेष्टितो विजयते गोपालचूडामणिः॥
meaning:
  hi: "माथे पर कस्तूरी का तिलक, वक्ष पर कौस्तुभ मणि, नाक में सुंदर मोती, हथेली में बाँसुरी, कलाई में कंगन, सब अंगों पर मनोहर चंदन और गले में मोतियों की माला धारण किए, गोपियों से घिरे ग्वालों के सिरमौर श्री कृष्ण की जय हो।"
  en: "He wears a mark of musk on his brow, the Kaustubha jewel on his chest and a fine pearl at his nose. A flute is in his hand, a bangle on his wrist, lovely sandal paste on every limb and pearls around his neck. Glory to the crest jewel of the cowherds, with the gopis, the women of Braj, all about him."
wordBreakdown: |
  कस्तूरीतिलकम् | कस्तूरी का तिलक | a mark of musk
  ललाटपटले | माथे पर | on his brow
  वक्षःस्थले | वक्ष पर | on his chest
  कौस्तुभम् | कौस्तुभ मणि | the Kaustubha jewel
  नासाग्रे | नाक की नोक पर | at the tip of his nose
  वरमौक्तिकम् | सुंदर मोती | a fine pearl
  करतले | हथेली में | in his palm
  वेणुम् | बाँसुरी | a flute
  करे | हाथ में | on his wrist
  कङ्कणम् | कंगन | a bangle
  सर्वाङ्गे | सब अंगों पर | on every limb
  हरिचन्दनम् | पीला चंदन | golden sandal paste
  सुललितम् | मनोहर | lovely
  कण्ठे | गले में | at his neck
  च | और | and
  मुक्तावलिम् | मोतियों की माला | a string of pearls
  गोपस्त्रीपरिवेष्टितः | गोपियों से घिरे | surrounded by gopis
  विजयते | जय हो | he is glorious
  गोपालचूडामणिः | ग्वालों के सिरमौर | crest jewel of cowherds
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
  note:
    hi: "मिलाए गए संस्करण में यही श्लोक कुछ अलग शब्दों में है, जैसे ‘ललाटफलके’ और ‘नवमौक्तिकं’। यहाँ उत्तर भारत में प्रचलित पाठ दिया गया है।"
    en: "The edition has this verse with a few different words, such as ‘lalata-phalake’ and ‘nava-mauktikam’. The reading common in North India is given here."
