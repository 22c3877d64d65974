title: { hi: "शमी-पूजन मंत्र", en: "Prayer to the Shami Tree" }
deity: devi
original: |
  शमी शमयते पापं शमी शत्रुविनाशिनी।
  अर्जुनस्य धनुर्धात्री रामस्य प्रियदर्शिनी॥
meaning:
  hi: "शमी पाप को शांत करती है, शमी शत्रुओं का नाश करती है। उसने अर्जुन का धनुष सँभाला था और श्रीराम को उसका दर्शन प्रिय लगा था।"
  en: "The shami tree quiets sin, and the shami puts an end to foes. She kept Arjuna's bow safe, and was a welcome sight to Rama."
wordBreakdown: |
  शमी | शमी | the shami
  शमयते | शांत करती है | quiets
  पापम् | पाप को | sin
  शमी | शमी | the shami
  शत्रुविनाशिनी | शत्रुओं का नाश करने वाली | destroyer of foes
  अर्जुनस्य | अर्जुन का | Arjuna's
  धनुर्धात्री | धनुष सँभालने वाली | keeper of the bow
  रामस्य | श्रीराम को | to Rama
  प्रियदर्शिनी | देखने में प्रिय | a welcome sight
provenance:
  editions: [stotrasamhita-stotra]
  match: all
  note:
    hi: "बहुत से घरों में ‘धनुर्धात्री’ की जगह ‘धनुर्धारी’ बोलते हैं।"
    en: "Many families say ‘dhanurdhari’ in place of ‘dhanurdhatri’."
