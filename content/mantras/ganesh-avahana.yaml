title: { hi: "गणपति आवाहन मंत्र", en: "Invocation of Ganapati" }
deity: ganesha
original: |
  ॐ गणानां त्वा गणपतिं हवामहे
  प्रियाणां त्वा प्रियपतिं हवामहे
  निधीनां त्वा निधिपतिं हवामहे वसो मम।
  आहमजानि गर्भधमा त्वमजासि गर्भधम्॥
meaning:
  hi: "गणों में गणपति, प्रियजनों में सबसे प्रिय और निधियों के स्वामी, हम आपको बुलाते हैं। हे सबके आश्रय, आप मेरे हो जाइए। आप सृष्टि के बीज को धारण करते और उसे गति देते हैं; मुझे आपका सान्निध्य मिले।"
  en: "We call you, lord of hosts among the hosts, dearest among the dear, keeper of treasures among all treasures. Shelter of all, be mine. May I draw near to you who hold the seed of creation, for it is you who set it in motion."
wordBreakdown: |
  ॐ | प्रणव | Om
  गणानाम् | गणों में | among the hosts
  त्वा | आपको | you
  गणपतिम् | गणपति को | lord of hosts
  हवामहे | हम बुलाते हैं | we call
  प्रियाणाम् | प्रियजनों में | among the dear
  त्वा | आपको | you
  प्रियपतिम् | प्रियों के स्वामी को | lord of the dear
  हवामहे | हम बुलाते हैं | we call
  निधीनाम् | निधियों में | among treasures
  त्वा | आपको | you
  निधिपतिम् | निधियों के स्वामी को | lord of treasures
  हवामहे | हम बुलाते हैं | we call
  वसो | हे सबके आश्रय | O shelter of all
  मम | मेरे हों | be mine
  अहम् | मैं | I
  आ अजानि | निकट पाऊँ | may draw near
  गर्भधम् | बीज धारण करने वाले को | the holder of the seed
  त्वम् | आप | you
  आ अजासि | गति देते हैं | set in motion
  गर्भधम् | बीज धारण करने वाले को | what holds the seed
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
  note:
    hi: "यह यजुर्वेद का मंत्र है। अर्थ गणेश-पूजन के भाव के अनुसार दिया गया है; वैदिक यज्ञ में इसका प्रसंग भिन्न है।"
    en: "This mantra is from the Yajurveda. The meaning is given as it is understood in Ganesha's worship; its setting in the Vedic sacrifice is different."
