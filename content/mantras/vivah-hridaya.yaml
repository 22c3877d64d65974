title: { hi: "हृदय स्पर्श मंत्र", en: "Touching the Heart" }
deity: ishvara
original: |
  ॐ मम व्रते ते हृदयं दधामि
  मम चित्तमनु चित्तं ते अस्तु।
  मम वाचमेकमना जुषस्व
  प्रजापतिष्ट्वा नियुनक्तु मह्यम्॥
meaning:
  hi: "तुम्हारा हृदय मेरे संकल्प में बसे, तुम्हारा चित्त मेरे चित्त के साथ चले। मेरी बात एक मन से सुनो। प्रजापति तुम्हें मुझसे जोड़े रखें।"
  en: "I take your heart into my vow; may your mind go along with mine. Welcome my words with your whole attention. May Prajapati, lord of all creatures, join you to me."
wordBreakdown: |
  ॐ | प्रणव | Om
  मम | मेरे | my
  व्रते | संकल्प में | into the vow
  ते | तुम्हारा | your
  हृदयम् | हृदय | heart
  दधामि | रखता या रखती हूँ | I take
  मम | मेरे | my
  चित्तम् | चित्त के | mind
  अनु | साथ | along with
  चित्तम् | चित्त | mind
  ते | तुम्हारा | your
  अस्तु | हो | may be
  मम | मेरी | my
  वाचम् | बात | words
  एकमनाः | एक मन से | single-mindedly
  जुषस्व | अपनाओ | welcome
  प्रजापतिः | प्रजापति | Prajapati
  त्वा | तुम्हें | you
  नियुनक्तु | जोड़ें | may join
  मह्यम् | मुझसे | to me
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
