title: { hi: "जल का घड़ा दान करने का मंत्र", en: "Gift of the Water Pot" }
deity: vishnu
original: |
  एष धर्मघटो दत्तो ब्रह्मविष्णुशिवात्मकः।
  अस्य प्रदानात् सकला मम सन्तु मनोरथाः॥
meaning:
  hi: "ब्रह्मा, विष्णु और शिव का स्वरूप यह धर्मघट दान में दिया गया। इसके दान से मेरे सब मनोरथ पूरे हों।"
  en: "This pot of charity, in which Brahma, Vishnu and Shiva dwell, is now given. Through this gift, may my heart's wishes be fulfilled."
wordBreakdown: |
  एषः | यह | this
  धर्मघटः | धर्म का घड़ा | pot of charity
  दत्तः | दिया गया | is given
  ब्रह्मविष्णुशिवात्मकः | ब्रह्मा-विष्णु-शिव का स्वरूप | embodying Brahma, Vishnu, Shiva
  अस्य | इसके | its
  प्रदानात् | दान से | through the giving
  सकलाः | पूरे | complete
  मम | मेरे | my
  सन्तु | हों | may they be
  मनोरथाः | मनोरथ | heart's wishes
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, stotrasamhita-puja-vidhanam]
  match: none
  note:
    hi: "घड़े के दान का यह पारंपरिक श्लोक इन संस्करणों में नहीं मिला और प्रचलित पाठ के अनुसार दिया गया है। कहीं ‘सकला’ की जगह ‘सफला’ पढ़ते हैं; पितरों के लिए दान में दूसरी पंक्ति अलग होती है।"
    en: "This traditional verse was not found in these editions and is given as commonly recited. Some read ‘saphala’ for ‘sakala’, and the second line differs when the gift is made for ancestors."
