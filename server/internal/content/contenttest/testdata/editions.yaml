- id: first-edition
  name: { hi: "पहला संस्करण", en: "First edition" }
- id: second-edition
  name: { hi: "दूसरा संस्करण", en: "Second edition" }
