title: { hi: "कलश में देवों और नदियों का आवाहन", en: "Invocation into the Kalash" }
deity: ishvara
original: |
  कलशस्य मुखे विष्णुः कण्ठे रुद्रः समाश्रितः।
  मूले त्वस्य स्थितो ब्रह्मा मध्ये मातृगणाः स्मृताः॥
  गङ्गे च यमुने चैव गोदावरि सरस्वति।
  नर्मदे सिन्धु कावेरि जलेऽस्मिन् सन्निधिं कुरु॥
meaning:
  hi: "कलश के मुख में विष्णु, कंठ में रुद्र, तल में ब्रह्मा और बीच में मातृकाओं का वास माना गया है। हे गंगा, यमुना, गोदावरी, सरस्वती, नर्मदा, सिंधु और कावेरी, इस जल में पधारिए।"
  en: "Vishnu dwells at the mouth of the pot, Rudra at its neck, Brahma at its base and the Mother goddesses in its middle. O Ganga, Yamuna, Godavari, Saraswati, Narmada, Sindhu and Kaveri, be present in this water."
wordBreakdown: |
  कलशस्य | कलश के | of the pot
  मुखे | मुख में | at the mouth
  विष्णुः | विष्णु | Vishnu
  कण्ठे | कंठ में | at the neck
  रुद्रः | रुद्र | Rudra
  समाश्रितः | विराजते हैं | dwells
  मूले | तल में | at the base
  तु | और | and
  अस्य | इसके | of it
  स्थितः | स्थित हैं | is seated
  ब्रह्मा | ब्रह्मा | Brahma
  मध्ये | बीच में | in the middle
  मातृगणाः | मातृकाएँ | the Mothers
  स्मृताः | मानी गई हैं | are held to be
  गङ्गे | हे गंगा | O Ganga
  च | और | and
  यमुने | हे यमुना | O Yamuna
  च | और | and
  एव | भी | also
  गोदावरि | हे गोदावरी | O Godavari
  सरस्वति | हे सरस्वती | O Saraswati
  नर्मदे | हे नर्मदा | O Narmada
  सिन्धु | हे सिंधु | O Sindhu
  कावेरि | हे कावेरी | O Kaveri
  जले | जल में | in water
  अस्मिन् | इस | this
  सन्निधिम् | उपस्थिति | presence
  कुरु | कीजिए | make
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
  note:
    hi: "ये कलश पूजन के दो अलग श्लोक हैं; दोनों का मिलान अलग-अलग किया गया है।"
    en: "These are two separate verses of the kalash worship, and each was compared on its own."
