title: { hi: "श्रीफल-स्थापन मंत्र", en: "Placing the Coconut on the Kalash" }
deity: ishvara
original: |
  ॐ याः फलिनीर्या अफला अपुष्पा याश्च पुष्पिणीः।
  बृहस्पतिप्रसूतास्ता नो मुञ्चन्त्वंहसः॥
meaning:
  hi: "जो वनस्पतियाँ फलती हैं और जो नहीं फलतीं, जो बिना फूल की हैं और जो फूलती हैं, वे सब बृहस्पति की प्रेरणा से हमें पाप और संकट से छुड़ाएँ।"
  en: "May the plants that bear fruit and those that do not, those without flowers and those that blossom, sent forth by Brihaspati, free us from sin and distress."
wordBreakdown: |
  ॐ | प्रणव | Om
  याः | जो | those which
  फलिनीः | फल वाली | bear fruit
  याः | जो | those which
  अफलाः | बिना फल की | have no fruit
  अपुष्पाः | बिना फूल की | have no flowers
  याः | जो | those which
  च | और | and
  पुष्पिणीः | फूल वाली | blossom
  बृहस्पतिप्रसूताः | बृहस्पति से प्रेरित | sent by Brihaspati
  ताः | वे | they
  नः | हमें | us
  मुञ्चन्तु | छुड़ाएँ | may they free
  अंहसः | पाप और संकट से | from sin and distress
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
