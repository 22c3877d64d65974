title: { hi: "तुलसी कन्यादान मंत्र", en: "Giving Tulsi in Marriage" }
deity: tulsi
original: |
  अनादिमध्यनिधन त्रैलोक्यप्रतिपालक।
  इमां गृहाण तुलसीं विवाहविधिनेश्वर॥
  पार्वतीबीजसम्भूतां वृन्दाभस्मनि संस्थिताम्।
  अनादिमध्यनिधनां वल्लभां ते ददाम्यहम्॥
  पयोघटैश्च सेवाभिः कन्यावद्वर्धितां मया।
  त्वत्प्रियां तुलसीं तुभ्यं ददामि त्वं गृहाण भोः॥
meaning:
  hi: "हे ईश्वर, आपका न आदि है, न मध्य, न अंत; आप तीनों लोकों के पालक हैं। विवाह की विधि से इस तुलसी को स्वीकार कीजिए। पार्वती जी के दिए बीज से जन्मी, वृंदा की भस्म में उगी, आदि, मध्य और अंत से रहित आपकी यह प्रिया आपको अर्पित है। मैंने घड़ों जल और सेवा से इसे बेटी की तरह पाला है। हे प्रभु, आपकी प्यारी तुलसी आपको सौंपी, इसे अपनाइए।"
  en: "Lord without beginning, middle or end, guardian of the three worlds, take this Tulsi by the rite of marriage. She sprang from Parvati's seed and took root in Vrinda's ashes; she too has no beginning, middle or end, and I give her to you as your beloved. With pots of water and daily care I have raised her like a daughter. I give you your dear Tulsi; accept her, Lord."
wordBreakdown: |
  अनादिमध्यनिधन | हे आदि-मध्य-अंत से रहित | O without start, middle, end
  त्रैलोक्यप्रतिपालक | हे तीनों लोकों के पालक | O guardian of three worlds
  इमाम् | इस | this
  गृहाण | स्वीकार कीजिए | accept
  तुलसीम् | तुलसी को | Tulsi
  विवाहविधिना | विवाह की विधि से | by the rite of marriage
  ईश्वर | हे ईश्वर | O Lord
  पार्वतीबीजसम्भूताम् | पार्वती के बीज से जन्मी | sprung from Parvati's seed
  वृन्दाभस्मनि | वृंदा की भस्म में | in Vrinda's ashes
  संस्थिताम् | स्थित | rooted
  अनादिमध्यनिधनाम् | आदि-मध्य-अंत से रहित | without start, middle, end
  वल्लभाम् | प्रिया को | the beloved
  ते | आपको | to you
  ददामि | सौंपूँ | give
  अहम् | मैं | I
  पयोघटैः | जल के घड़ों से | with pots of water
  च | और | and
  सेवाभिः | सेवाओं से | with acts of care
  कन्यावत् | बेटी की तरह | like a daughter
  वर्धिताम् | पाली हुई | raised
  मया | मेरे द्वारा | by me
  त्वत्प्रियाम् | आपकी प्यारी | dear to you
  तुलसीम् | तुलसी को | Tulsi
  तुभ्यम् | आपको | to you
  ददामि | मैं सौंपूँ | I give
  त्वम् | आप | you
  गृहाण | अपनाइए | accept
  भोः | हे प्रभु | O Lord
provenance:
  editions: [stotrasamhita-puja-vidhanam]
  match: all
  note:
    hi: "मिलाए गए संस्करण में ‘वृन्दा’ को दक्षिण की रीति से ‘बृन्दा’ लिखा गया है।"
    en: "The edition spells Vrinda in the southern way, as Brinda."
