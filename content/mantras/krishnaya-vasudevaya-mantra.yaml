title: { hi: "कृष्णाय वासुदेवाय मंत्र", en: "Krishnaya Vasudevaya Mantra" }
aliases: ["om krishnaya vasudevaya haraye paramatmane", "klesh nashak mantra", "govindaya namo namah", "क्लेश नाशक मंत्र"]
deity: krishna
jaapEnabled: true
original: |
  कृष्णाय वासुदेवाय हरये परमात्मने।
  प्रणतक्लेशनाशाय गोविन्दाय नमो नमः॥
meaning:
  hi: "वसुदेव के पुत्र कृष्ण को, परमात्मा हरि को, शरण में आए लोगों का क्लेश मिटाने वाले गोविंद को बार-बार प्रणाम।"
  en: "Again and again I bow to Krishna, son of Vasudeva, to Hari, the supreme Self, to Govinda, who ends the distress of those who turn to him."
wordBreakdown: |
  कृष्णाय | कृष्ण को | to Krishna
  वासुदेवाय | वसुदेव के पुत्र को | to Vasudeva's son
  हरये | हरि को | to Hari
  परमात्मने | परमात्मा को | to the supreme Self
  प्रणतक्लेशनाशाय | शरणागत का क्लेश मिटाने वाले | who ends devotees' distress
  गोविन्दाय | गोविंद को | to Govinda
  नमः नमः | बार-बार प्रणाम | salutations again and again
provenance:
  editions: [sanskritdocuments-stotra-mantra]
  match: all
