title: { hi: "एकादशी व्रत का मंत्र", en: "The Ekadashi Vow" }
deity: vishnu
original: |
  एकादश्यां निराहारः स्थित्वाहमपरेऽहनि।
  भोक्ष्यामि पुण्डरीकाक्ष शरणं मे भवाच्युत॥
meaning:
  hi: "हे कमलनयन, मेरा संकल्प एकादशी को निराहार रहकर अगले दिन भोजन करने का है। हे अच्युत, आप मेरी शरण बनिए।"
  en: "Lotus-eyed Lord, I shall go without food on Ekadashi and eat on the following day. Achyuta, unfailing one, be my refuge."
wordBreakdown: |
  एकादश्याम् | एकादशी को | on Ekadashi
  निराहारः | बिना आहार | without food
  स्थित्वा | रहकर | having stayed
  अहम् | मैं | I
  अपरे | अगले | on the next
  अहनि | दिन | day
  भोक्ष्यामि | भोजन करूँ | shall eat
  पुण्डरीकाक्ष | हे कमलनयन | O lotus-eyed one
  शरणम् | शरण | refuge
  मे | मेरी | my
  भव | बनिए | be
  अच्युत | हे अच्युत | O unfailing one
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, stotrasamhita-puja-vidhanam]
  match: none
  note:
    hi: "एकादशी व्रत का यह पारंपरिक श्लोक इन संस्करणों में नहीं मिला और प्रचलित पाठ के अनुसार दिया गया है। कहीं ‘भोक्ष्यामि’ की जगह ‘भोक्ष्येऽहं’ पढ़ते हैं।"
    en: "This traditional Ekadashi vow was not found in these editions and is given as commonly recited. Some read ‘bhokshye aham’ for ‘bhokshyami’."
