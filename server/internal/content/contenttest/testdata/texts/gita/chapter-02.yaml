title: { hi: "सांख्य", en: "Knowledge" }
summary: { hi: "दूसरा अध्याय।", en: "The second chapter." }
verses:
  - original: |
      मा ते सङ्गोऽस्त्वकर्मणि॥
    translations:
      simple: { hi: "कर्म मत छोड़ो।", en: "Do not cling to inaction." }
    words: |
      मा | मत | not
