name: { hi: "गणेश चतुर्थी", en: "Ganesh Chaturthi" }
aliases: ["Vinayaka Chaturthi"]
deity: ganesha
isMajor: true
publishedDates: ["2027-09-04", "2028-08-23"]
dateRule:
  type: tithi
  amantaMonth: 6
  tithi: 4
  window: madhyahna
  tieBreak: larger
  exception: { type: ends_soon_after_sunrise, muhurtaCount: 3 }
poojaWindow: madhyahna
significance: { hi: "गणेश जी का जन्म।", en: "The birth of Ganesha." }
prepGuide: { hi: "मूर्ति लाएँ।", en: "Bring a murti." }
preparationChecklist:
  - id: clean-home
    text: { hi: "घर साफ़ करें", en: "Clean the home" }
provenance:
  note: { hi: "परीक्षण सामग्री।", en: "Test data." }
