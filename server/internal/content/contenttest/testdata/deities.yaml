- id: ganesha
  name: { hi: "गणेश", en: "Ganesha" }
  emblemId: ganesha
  aliases: ["Ganpati"]
- id: agni
  name: { hi: "अग्नि", en: "Agni" }
  emblemId: om
