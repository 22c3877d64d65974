title: { hi: "गङ्गे च यमुने चैव", en: "Gange Cha Yamune" }
aliases: ["gange cha yamune chaiva", "snan mantra", "bath shloka", "गंगे च यमुने चैव", "स्नान मंत्र"]
category: shloka
deity: devi
isKids: true
occasion: bathing
introduction:
  hi: "स्नान आरंभ करते समय इस श्लोक से सात पवित्र नदियों को अपने जल में बुलाया जाता है। पूजा का जल और कलश तैयार करते समय भी यही बोलते हैं।"
  en: "Said as a bath begins, this verse invites seven holy rivers into the water. It is also said over the water set out for a pooja."
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-samskara-prakash]
  match: all
chapters:
  - verses:
      - original: |
          गङ्गे च यमुने चैव गोदावरि सरस्वति।
          नर्मदे सिन्धु कावेरि जलेऽस्मिन् सन्निधिं कुरु॥
        translations:
          simple:
            hi: "हे गंगा, यमुना, गोदावरी, सरस्वती, नर्मदा, सिंधु और कावेरी, आप सब इस जल में पधारिए।"
            en: "Ganga and Yamuna, Godavari and Saraswati, Narmada, Sindhu and Kaveri: be present in this water."
          kids:
            hi: "गंगा, यमुना, गोदावरी, सरस्वती, नर्मदा, सिंधु और कावेरी! सातों प्यारी नदियो, मेरे नहाने के पानी में आ जाओ।"
            en: "Ganga, Yamuna, Godavari, Saraswati, Narmada, Sindhu and Kaveri! Dear rivers, all seven of you, please come into my bath water."
        words: |
          गङ्गे | हे गंगा | O Ganga
          च | और | and
          यमुने | हे यमुना | O Yamuna
          च एव | और साथ ही | and also
          गोदावरि | हे गोदावरी | O Godavari
          सरस्वति | हे सरस्वती | O Saraswati
          नर्मदे | हे नर्मदा | O Narmada
          सिन्धु | हे सिंधु | O Sindhu
          कावेरि | हे कावेरी | O Kaveri
          जले | जल में | in water
          अस्मिन् | इस | this
          सन्निधिम् | निवास | your presence
          कुरु | कीजिए | bring
