title: { hi: "शिशु की रक्षा की प्रार्थना", en: "Prayer for a Child's Safety" }
deity: ishvara
original: |
  चन्द्रार्कयोर्दिगीशानां दिशां च गगनस्य च।
  निक्षेपार्थमिमं दद्मि ते मे रक्षन्तु बालकम्॥
  अप्रमत्तं प्रमत्तं वा दिवा रात्रावथापि वा।
  रक्षन्तु सततं सर्वे देवाः शक्रपुरोगमाः॥
meaning:
  hi: "चंद्रमा, सूर्य, दिक्पालों, दिशाओं और आकाश को यह शिशु धरोहर के रूप में सौंपा जाता है; वे मेरे बच्चे की रक्षा करें। यह सावधान हो या असावधान, दिन हो या रात, इंद्र आदि सब देवता सदा इसकी रक्षा करें।"
  en: "I give this child in trust to the moon and the sun, the guardians of the directions, the directions and the sky; may they protect my little one. Watchful or unwary, by day or by night, may all the gods, led by Indra, keep this child safe always."
wordBreakdown: |
  चन्द्रार्कयोः | चंद्रमा और सूर्य को | to moon and sun
  दिगीशानाम् | दिक्पालों को | to the directions' guardians
  दिशाम् | दिशाओं को | to the directions
  च | और | and
  गगनस्य | आकाश को | to the sky
  च | और | and
  निक्षेपार्थम् | धरोहर के रूप में | in trust
  इमम् | इसे | this child
  दद्मि | सौंपता या सौंपती हूँ | I give
  ते | वे | they
  मे | मेरे | my
  रक्षन्तु | रक्षा करें | may protect
  बालकम् | बच्चे की | little one
  अप्रमत्तम् | सावधान | watchful
  प्रमत्तम् | असावधान | unwary
  वा | या | or
  दिवा | दिन में | by day
  रात्रौ | रात में | by night
  अथ अपि वा | अथवा | or else
  रक्षन्तु | रक्षा करें | may protect
  सततम् | सदा | always
  सर्वे | सब | all
  देवाः | देवता | the gods
  शक्रपुरोगमाः | इंद्र आदि | led by Indra
provenance:
  editions: [gitapress-samskara-prakash]
  match: all
