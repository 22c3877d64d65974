title: { hi: "असतो मा सद्गमय", en: "Asato Ma Sadgamaya" }
aliases: ["om asatoma sadgamaya", "tamaso ma jyotirgamaya", "pavamana mantra", "shanti mantra", "तमसो मा ज्योतिर्गमय", "शांति मंत्र"]
category: shloka
deity: ishvara
introduction:
  hi: "बृहदारण्यक उपनिषद् की यह प्रार्थना पवमान मंत्र कहलाती है। इसे ध्यान से पहले, प्रार्थना सभा में और पूजा के अंत में शांति मंत्र के रूप में बोलते हैं।"
  en: "This prayer from the Brihadaranyaka Upanishad is called the Pavamana (purifying) mantra. It is said as a prayer for peace before meditation, at assemblies and at the end of worship."
provenance:
  editions: [sanskritdocuments-stotra-mantra, gitapress-nitya-karma-puja-prakash]
  match: all
chapters:
  - verses:
      - original: |
          ॐ असतो मा सद्गमय।
          तमसो मा ज्योतिर्गमय।
          मृत्योर्मा अमृतं गमय॥
          ॐ शान्तिः शान्तिः शान्तिः॥
        translations:
          simple:
            hi: "हे प्रभु, मुझे असत्य से सत्य की ओर, अंधकार से प्रकाश की ओर और मृत्यु से अमरता की ओर ले चलिए। ॐ शांति, शांति, शांति।"
            en: "Lead me out of what is false into what is true, out of darkness into light, out of death into life that does not die. Om, peace, peace, peace."
        words: |
          ॐ | प्रणव | Om
          असतः | असत्य से | from the false
          मा | मुझे | me
          सत् | सत्य की ओर | to the true
          गमय | ले चलिए | lead
          तमसः | अंधकार से | from darkness
          मा | मुझे | me
          ज्योतिः | प्रकाश की ओर | to light
          गमय | ले चलिए | lead
          मृत्योः | मृत्यु से | from death
          मा | मुझे | me
          अमृतम् | अमरता की ओर | to the deathless
          गमय | ले चलिए | lead
          ॐ | प्रणव | Om
          शान्तिः शान्तिः शान्तिः | तीनों तापों की शांति | peace, peace, peace
