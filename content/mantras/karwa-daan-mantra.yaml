title: { hi: "करवा-दान मंत्र", en: "Giving the Karwa" }
deity: parvati
original: |
  करकं क्षीरसम्पूर्णं तोयपूर्णमथापि वा।
  ददामि रत्नसंयुक्तं चिरं जीवतु मे पतिः॥
meaning:
  hi: "दूध से या जल से भरा यह करवा मैं रत्न के साथ दान करती हूँ। मेरे पति दीर्घायु हों।"
  en: "I give this karwa, filled with milk or else with water, with something precious in it. May my husband live long."
wordBreakdown: |
  करकम् | करवा | the karwa
  क्षीरसम्पूर्णम् | दूध से भरा | filled with milk
  तोयपूर्णम् | जल से भरा | filled with water
  अथ | या फिर | or else
  अपि | भी | even
  वा | अथवा | or
  ददामि | देती हूँ | I give
  रत्नसंयुक्तम् | रत्न के साथ | with a jewel
  चिरम् | लंबे समय तक | long
  जीवतु | जिएँ | may he live
  मे | मेरे | my
  पतिः | पति | husband
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, stotrasamhita-puja-vidhanam]
  match: none
  note:
    hi: "यह मंत्र इन संस्करणों में नहीं मिला और प्रचलित पाठ के अनुसार है। कहीं ‘क्षीरसम्पूर्णा’ भी मिलता है; यहाँ व्याकरण के अनुसार ‘क्षीरसम्पूर्णं’ रखा गया है।"
    en: "This verse was not found in these editions, and is given as commonly recited. Some write ‘kshirasampurna’; the grammatical form ‘kshirasampurnam’ is used here."
