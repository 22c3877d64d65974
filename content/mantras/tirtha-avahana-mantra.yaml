title: { hi: "स्नान के जल में तीर्थों का आवाहन", en: "Inviting the Holy Rivers" }
deity: devi
original: |
  गङ्गे च यमुने चैव गोदावरि सरस्वति।
  नर्मदे सिन्धु कावेरि जलेऽस्मिन् सन्निधिं कुरु॥
meaning:
  hi: "हे गंगा, यमुना, गोदावरी, सरस्वती, नर्मदा, सिंधु और कावेरी, आप सब इस जल में पधारिए।"
  en: "Ganga and Yamuna, Godavari, Saraswati, Narmada, Sindhu and Kaveri, come and be present in this water."
wordBreakdown: |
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
