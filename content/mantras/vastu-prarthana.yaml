title: { hi: "वास्तुदेव की प्रार्थना", en: "Prayer to the Guardian of the Dwelling" }
deity: ishvara
original: |
  ॐ वास्तोष्पते प्रति जानीह्यस्मान्
  स्वावेशो अनमीवो भवा नः।
  यत्त्वेमहे प्रति तन्नो जुषस्व
  शं नो भव द्विपदे शं चतुष्पदे॥
meaning:
  hi: "हे घर के स्वामी वास्तुदेव, हमें अपना जानिए। हमारा यहाँ बसना सुखद और रोगरहित हो। हम आपसे जो माँगते हैं उसे स्वीकार कीजिए, और हमारे परिजनों तथा पशुओं का कल्याण कीजिए।"
  en: "Guardian of the dwelling, know us as your own. Give us a good entry and a home free from sickness. Look kindly on what we ask of you, and be a blessing to us, to the two-footed and the four-footed."
wordBreakdown: |
  ॐ | प्रणव | Om
  वास्तोष्पते | हे घर के स्वामी | O guardian of the dwelling
  प्रति जानीहि | अपना जानिए | acknowledge
  अस्मान् | हमें | us
  स्वावेशः | सुखद प्रवेश देने वाले | giving good entry
  अनमीवः | रोगरहित | free from sickness
  भव | होइए | be
  नः | हमारे लिए | for us
  यत् | जो | what
  त्वा | आपसे | of you
  ईमहे | हम माँगते हैं | we ask
  प्रति | उत्तर में | in return
  तत् | वह | that
  नः | हमारे लिए | for us
  जुषस्व | स्वीकार कीजिए | kindly grant
  शम् | कल्याणकारी | a blessing
  नः | हमारे | to our
  भव | होइए | be
  द्विपदे | मनुष्यों के लिए | two-footed ones
  शम् | कल्याणकारी | a blessing
  चतुष्पदे | पशुओं के लिए | to the four-footed
provenance:
  editions: [gitapress-nitya-karma-puja-prakash, gitapress-samskara-prakash]
  match: all
