title: { hi: "कलश-स्थापन मंत्र", en: "Setting Down the Kalash" }
deity: ishvara
original: |
  ॐ आ जिघ्र कलशं मह्या त्वा विशन्त्विन्दवः।
  पुनरूर्जा नि वर्तस्व सा नः सहस्रं धुक्ष्वोरुधारा पयस्वती
  पुनर्मा विशताद्रयिः॥
meaning:
  hi: "हे महिमामयी गौ, इस कलश को सूँघो; सोम की बूँदें तुममें समाएँ। बल के साथ फिर लौटो और दूध की भरपूर धाराओं से हमें हज़ार गुना दो। समृद्धि फिर मेरे पास आए।"
  en: "Great mother cow, breathe in the scent of this pot, and may the drops of soma, the sacred juice, enter you. Come back with strength and, rich in broad streams of milk, yield us a thousandfold. May plenty come to me again."
wordBreakdown: |
  ॐ | प्रणव | Om
  आ जिघ्र | सूँघो | breathe in
  कलशम् | कलश को | the pot
  महि | हे महिमामयी | O great one
  आ | भीतर | into
  त्वा | तुममें | you
  विशन्तु | समाएँ | may they enter
  इन्दवः | सोम की बूँदें | drops of soma
  पुनः | फिर | again
  ऊर्जा | बल के साथ | with strength
  नि वर्तस्व | लौटो | come back
  सा | वह तुम | you, that one
  नः | हमें | to us
  सहस्रम् | हज़ार गुना | a thousandfold
  धुक्ष्व | दो | yield
  उरुधारा | भरपूर धारा वाली | broad-streamed
  पयस्वती | दूध से भरी | rich in milk
  पुनः | फिर | again
  मा | मुझमें | to me
  विशतात् | आए | may it come
  रयिः | समृद्धि | plenty
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
