title: { hi: "घंटी का मंत्र", en: "Mantra for the Bell" }
deity: ishvara
original: |
  आगमार्थं तु देवानां गमनार्थं च रक्षसाम्।
  कुरु घण्टे वरं नादं देवतास्थानसन्निधौ॥
meaning:
  hi: "हे घंटी, देवस्थान के पास मधुर नाद करो, जिससे देवता पधारें और आसुरी शक्तियाँ चली जाएँ।"
  en: "O bell, ring out sweetly beside this shrine, so that the gods may come and harmful spirits may leave."
wordBreakdown: |
  आगमार्थम् | आने के लिए | for the coming
  तु | तो | indeed
  देवानाम् | देवताओं के | of the gods
  गमनार्थम् | जाने के लिए | for the leaving
  च | और | and
  रक्षसाम् | राक्षसों के | of harmful spirits
  कुरु | करो | make
  घण्टे | हे घंटी | O bell
  वरम् | उत्तम | fine
  नादम् | नाद | sound
  देवतास्थानसन्निधौ | देवस्थान के पास | beside the shrine
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
