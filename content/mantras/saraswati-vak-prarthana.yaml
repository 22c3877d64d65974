title: { hi: "वाणी की देवी की प्रार्थना", en: "Prayer to the Goddess of Speech" }
deity: saraswati
original: |
  ॐ देवीं वाचमजनयन्त देवास्तां विश्वरूपाः पशवो वदन्ति।
  सा नो मन्द्रेषमूर्जं दुहाना धेनुर्वागस्मानुप सुष्टुतैतु॥
meaning:
  hi: "देवताओं ने वाणी देवी को प्रकट किया; हर रूप के प्राणी उसी को बोलते हैं। आनंद देने वाली वह वाणी गौ की तरह हमें अन्न और बल देती हुई, हमारी स्तुति से प्रसन्न होकर हमारे पास आए।"
  en: "The gods brought forth the goddess Speech, and creatures of every form speak her. May she, the gladdening cow who yields us food and strength, come to us, well praised."
wordBreakdown: |
  ॐ | प्रणव | Om
  देवीम् | देवी | the goddess
  वाचम् | वाणी को | Speech
  अजनयन्त | प्रकट किया | brought forth
  देवाः | देवताओं ने | the gods
  ताम् | उसे | her
  विश्वरूपाः | हर रूप के | of every form
  पशवः | प्राणी | creatures
  वदन्ति | बोलते हैं | speak
  सा | वह | she
  नः | हमें | to us
  मन्द्रा | आनंद देने वाली | gladdening
  इषम् | अन्न | food
  ऊर्जम् | बल | strength
  दुहाना | देती हुई | yielding
  धेनुः | गौ | the cow
  वाक् | वाणी | Speech
  अस्मान् | हमारे | us
  उप | पास | near
  सुष्टुता | भली भाँति स्तुत | well praised
  आ एतु | आए | may she come
provenance:
  editions: [gitapress-samskara-prakash, gitapress-durga-saptashati]
  match: all
