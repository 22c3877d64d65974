title: { hi: "पल्लव-स्थापन मंत्र", en: "Placing the Leaves on the Kalash" }
deity: ishvara
original: |
  ॐ अश्वत्थे वो निषदनं पर्णे वो वसतिष्कृता।
  गोभाज इत्किलासथ यत्सनवथ पूरुषम्॥
meaning:
  hi: "हे वनस्पतियो, पीपल में तुम्हारा आसन है और पलाश में तुम्हारा घर बना है। जब तुम मनुष्य को सँभालती हो, तब सचमुच गोधन की भागी होती हो।"
  en: "Sacred plants, your seat is in the peepal tree and your home is made in the palash. You truly earn a share of the cattle when you preserve a person."
wordBreakdown: |
  ॐ | प्रणव | Om
  अश्वत्थे | पीपल में | in the peepal
  वः | तुम्हारा | your
  निषदनम् | आसन | seat
  पर्णे | पलाश में | in the palash
  वः | तुम्हारा | your
  वसतिः | घर | home
  कृता | बना है | is made
  गोभाजः | गोधन की भागी | sharing in cattle
  इत् | ही | indeed
  किल | सचमुच | truly
  असथ | होती हो | you are
  यत् | जब | when
  सनवथ | सँभालती हो | you preserve
  पूरुषम् | मनुष्य को | a person
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
