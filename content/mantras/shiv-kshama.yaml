title: { hi: "शिव क्षमा प्रार्थना", en: "Asking Shiva's Forgiveness" }
deity: shiva
original: |
  करचरणकृतं वाक्कायजं कर्मजं वा
  श्रवणनयनजं वा मानसं वापराधम्।
  विहितमविहितं वा सर्वमेतत्क्षमस्व
  जय जय करुणाब्धे श्रीमहादेव शम्भो॥
meaning:
  hi: "हाथ-पैर, वाणी, शरीर, कर्म, कान, आँख या मन से, करने योग्य या न करने योग्य कामों में मुझसे जो भी अपराध हुआ हो, वह सब क्षमा कीजिए। हे करुणा के सागर, महादेव शंभु, आपकी जय हो।"
  en: "Whatever wrong I have done with hand or foot, by speech, body or deed, with ear, eye or mind, in things prescribed or not, forgive it all. Glory to you, ocean of compassion, Mahadeva, Shambhu."
wordBreakdown: |
  करचरणकृतम् | हाथ-पैर से किया | done by hand or foot
  वाक्कायजम् | वाणी और शरीर से हुआ | of speech or body
  कर्मजम् | कर्म से हुआ | of deeds
  वा | या | or
  श्रवणनयनजम् | कान और आँख से हुआ | of ear or eye
  वा | या | or
  मानसम् | मन का | of the mind
  वा | या | or
  अपराधम् | अपराध | wrong
  विहितम् | करने योग्य | prescribed
  अविहितम् | न करने योग्य | not prescribed
  वा | या | or
  सर्वम् | सब | all
  एतत् | यह | this
  क्षमस्व | क्षमा कीजिए | forgive
  जय | जय हो | glory
  जय | जय हो | glory
  करुणाब्धे | हे करुणासागर | O ocean of compassion
  श्रीमहादेव | हे महादेव | O Mahadeva
  शम्भो | हे शंभु | O Shambhu
provenance:
  editions: [gitapress-nitya-karma-puja-prakash]
  match: all
