title: { hi: "गायत्री आवाहन मंत्र", en: "Invitation to Gayatri" }
deity: gayatri
original: |
  ॐ तेजोऽसि शुक्रमस्यमृतमसि।
  धाम नामासि प्रियं देवानामनाधृष्टं देवयजनमसि॥
meaning:
  hi: "आप तेज हैं, आप निर्मल प्रकाश हैं, आप अमृत हैं। आप देवताओं का प्रिय धाम और नाम हैं, और देवपूजा का वह साधन हैं जिसे कोई दबा नहीं सकता।"
  en: "You are splendour, you are brightness, you are immortality. You are the beloved home and name of the gods, the unassailable means of their worship."
wordBreakdown: |
  ॐ | प्रणव | Om
  तेजः | तेज | splendour
  असि | आप हैं | you are
  शुक्रम् | निर्मल प्रकाश | brightness
  असि | आप हैं | you are
  अमृतम् | अमृत | immortality
  असि | आप हैं | you are
  धाम | धाम | home
  नाम | नाम | name
  असि | आप हैं | you are
  प्रियम् | प्रिय | beloved
  देवानाम् | देवताओं का | of the gods
  अनाधृष्टम् | अजेय | unassailable
  देवयजनम् | देवपूजा का साधन | means of worship
  असि | आप हैं | you are
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
