title: { hi: "लक्ष्मी ध्यान (सरसिजनिलये)", en: "Meditation on Lakshmi (Sarasija Nilaye)" }
deity: lakshmi
original: |
  सरसिजनिलये सरोजहस्ते
  धवलतमांशुकगन्धमाल्यशोभे।
  भगवति हरिवल्लभे मनोज्ञे
  त्रिभुवनभूतिकरि प्रसीद मह्यम्॥
meaning:
  hi: "हे कमल में रहने वाली, हाथ में कमल लिए, उज्ज्वल वस्त्र, चंदन और माला से सजी भगवती! हे श्रीहरि की मनोहर प्रिया, तीनों लोकों को समृद्ध करने वाली माँ, मुझ पर प्रसन्न होइए।"
  en: "You who live in the lotus and hold a lotus, lovely in the whitest robes, sandal paste and garlands; blessed and beautiful beloved of Hari, who make the three worlds prosper: be gracious to me."
wordBreakdown: |
  सरसिजनिलये | हे कमल में रहने वाली | O dweller in the lotus
  सरोजहस्ते | हाथ में कमल वाली | with lotus in hand
  धवलतम | अत्यंत उज्ज्वल | whitest
  अंशुक | वस्त्र | robes
  गन्ध | चंदन | sandal paste
  माल्यशोभे | माला से सुशोभित | lovely with garlands
  भगवति | हे भगवती | O blessed one
  हरिवल्लभे | हे हरि की प्रिया | O beloved of Hari
  मनोज्ञे | हे मनोहर | O beautiful one
  त्रिभुवन | तीनों लोकों को | the three worlds
  भूतिकरि | समृद्ध करने वाली | who make prosper
  प्रसीद | प्रसन्न होइए | be gracious
  मह्यम् | मुझ पर | to me
provenance:
  editions: [gitapress-devi-stotra-ratnakar]
  match: all
