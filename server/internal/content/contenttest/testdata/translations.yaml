- id: simple
  name: { hi: "सरल", en: "Simple" }
- id: literal
  name: { hi: "शब्दशः", en: "Literal" }
- id: kids
  name: { hi: "बच्चों के लिए", en: "For kids" }
