title: { hi: "गणेश जी के बारह नाम", en: "Twelve Names of Ganesha" }
deity: ganesha
original: |
  सुमुखश्चैकदन्तश्च कपिलो गजकर्णकः।
  लम्बोदरश्च विकटो विघ्ननाशो विनायकः॥
  धूम्रकेतुर्गणाध्यक्षो भालचन्द्रो गजाननः।
  द्वादशैतानि नामानि यः पठेच्छृणुयादपि॥
  विद्यारम्भे विवाहे च प्रवेशे निर्गमे तथा।
  सङ्ग्रामे सङ्कटे चैव विघ्नस्तस्य न जायते॥
meaning:
  hi: "सुमुख, एकदंत, कपिल, गजकर्ण, लंबोदर, विकट, विघ्ननाश, विनायक, धूम्रकेतु, गणाध्यक्ष, भालचंद्र और गजानन। जो इन बारह नामों को पढ़ता या सुनता है, उसे विद्या के आरंभ में, विवाह में, प्रवेश और प्रस्थान में, संग्राम और संकट में विघ्न नहीं होता।"
  en: "Sumukha, Ekadanta, Kapila, Gajakarnaka, Lambodara, Vikata, Vighnanasha, Vinayaka, Dhumraketu, Ganadhyaksha, Bhalachandra and Gajanana. Whoever recites or even hears these twelve names meets no obstacle in beginning study, in marriage, on entering or setting out, in battle or in trouble."
wordBreakdown: |
  सुमुखः | सुंदर मुख वाले | the fair-faced
  च | और | and
  एकदन्तः | एक दाँत वाले | the one-tusked
  च | और | and
  कपिलः | कपिल वर्ण वाले | the tawny
  गजकर्णकः | हाथी के कान वाले | the elephant-eared
  लम्बोदरः | बड़े उदर वाले | the great-bellied
  च | और | and
  विकटः | विशाल रूप वाले | the immense
  विघ्ननाशः | विघ्न मिटाने वाले | the ender of obstacles
  विनायकः | विशेष नायक | the great guide
  धूम्रकेतुः | धूम्र ध्वजा वाले | the smoke-bannered
  गणाध्यक्षः | गणों के अध्यक्ष | chief of the ganas
  भालचन्द्रः | माथे पर चंद्र वाले | the moon-browed
  गजाननः | गजमुख | the elephant-faced
  द्वादश | बारह | twelve
  एतानि | इन | these
  नामानि | नामों को | names
  यः | जो | whoever
  पठेत् | पढ़े | recites
  शृणुयात् | सुने | hears
  अपि | भी | even
  विद्यारम्भे | विद्या के आरंभ में | in beginning study
  विवाहे | विवाह में | in marriage
  च | और | and
  प्रवेशे | प्रवेश में | on entering
  निर्गमे | प्रस्थान में | on setting out
  तथा | तथा | likewise
  सङ्ग्रामे | संग्राम में | in battle
  सङ्कटे | संकट में | in trouble
  च | और | and
  एव | भी | indeed
  विघ्नः | विघ्न | obstacle
  तस्य | उसको | for that person
  न | नहीं | not
  जायते | होता | arises
provenance:
  editions: [gitapress-ganesha-stotra-ratnakar]
  match: all
