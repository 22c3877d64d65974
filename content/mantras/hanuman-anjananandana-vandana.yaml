title: { hi: "अंजनीनंदन वंदना", en: "Salutation to Anjana's Son" }
deity: hanuman
original: |
  अञ्जनानन्दनं वीरं जानकीशोकनाशनम्।
  कपीशमक्षहन्तारं वन्दे लङ्काभयङ्करम्॥
meaning:
  hi: "माता अंजना के वीर पुत्र, जानकी जी का शोक मिटाने वाले, वानरों के स्वामी, अक्षकुमार को मारने वाले और लंका को कँपा देने वाले हनुमान जी को प्रणाम।"
  en: "I bow to Anjana's brave son, who ended Sita's grief: the lord of the monkeys, who slew Ravana's son Aksha and struck fear into Lanka."
wordBreakdown: |
  अञ्जनानन्दनम् | अंजना के पुत्र | Anjana's son
  वीरम् | वीर | brave
  जानकीशोकनाशनम् | जानकी का शोक मिटाने वाले | ender of Sita's grief
  कपीशम् | वानरों के स्वामी | lord of the monkeys
  अक्षहन्तारम् | अक्षकुमार को मारने वाले | slayer of Aksha
  वन्दे | मेरा प्रणाम है | I bow to
  लङ्काभयङ्करम् | लंका को डराने वाले | the terror of Lanka
provenance:
  editions: [gitapress-hanuman-chalisa]
  match: all
