# Model-written. The first option of each item is the correct one; the server shuffles them.
- id: vocabulary-a1-1
  level: A1
  question: I’m ___. Can I have some water?
  options: [thirsty, tall, late, young]
  explanation: { en: You are thirsty when you need a drink., zh: thirsty 意为“口渴的”。 }
- id: vocabulary-a1-2
  level: A1
  question: My mother’s brother is my ___.
  options: [uncle, aunt, son, grandfather]
  explanation: { en: A parent’s brother is an uncle., zh: 父母的兄弟称为 uncle。 }
- id: vocabulary-a1-3
  level: A1
  question: It’s cold in here. Please ___ the window.
  options: [close, read, wear, drink]
  explanation: { en: You close a window to keep the cold out., zh: close the window 意为“关窗”。 }
- id: vocabulary-a2-1
  level: A2
  question: Can I ___ your pen? I’ll give it back in a minute.
  options: [borrow, lend, spend, earn]
  explanation:
    { en: 'You borrow from someone, and they lend to you.', zh: borrow 是“借入”，lend 是“借出”。 }
- id: vocabulary-a2-2
  level: A2
  question: Hurry up, or we’ll ___ the train.
  options: [miss, lose, fail, drop]
  explanation:
    { en: You miss a train when you arrive too late for it., zh: miss the train 意为“没赶上火车”。 }
- id: vocabulary-a2-3
  level: A2
  question: The bus was so ___ that we had to stand.
  options: [crowded, empty, cheap, early]
  explanation: { en: “Crowded” means full of people., zh: crowded 意为“拥挤的”。 }
- id: vocabulary-b1-1
  level: B1
  question: We’ve run ___ of bread, so I’ll buy some.
  options: [out, off, away, down]
  explanation: { en: To run out of something is to have none left., zh: run out of 意为“用完”。 }
- id: vocabulary-b1-2
  level: B1
  question: I’d love a new laptop, but I can’t ___ one on my salary.
  options: [afford, cost, charge, owe]
  explanation:
    { en: To afford something is to have enough money for it., zh: afford 意为“买得起”。 }
- id: vocabulary-b1-3
  level: B1
  question: Please ___ me to call the dentist tomorrow.
  options: [remind, remember, repeat, review]
  explanation:
    {
      en: You remind someone else so that they remember.,
      zh: remind sb to do 意为“提醒某人做某事”。,
    }
- id: vocabulary-b2-1
  level: B2
  question: It’s easy to take clean water for ___.
  options: [granted, given, allowed, accepted]
  explanation:
    {
      en: To take something for granted is to stop valuing it.,
      zh: take … for granted 意为“认为……理所当然”。,
    }
- id: vocabulary-b2-2
  level: B2
  question: She was ___ to sign at first, but they finally persuaded her.
  options: [reluctant, relevant, reliable, redundant]
  explanation: { en: “Reluctant” means unwilling., zh: reluctant 意为“不情愿的”。 }
- id: vocabulary-b2-3
  level: B2
  question: The campaign aims to ___ awareness of food waste.
  options: [raise, rise, arise, climb]
  explanation:
    {
      en: “Raise awareness” is the usual collocation.,
      zh: raise awareness 是固定搭配，意为“提高意识”。,
    }
- id: vocabulary-c1-1
  level: C1
  question: Far from helping, the new rules only ___ the shortage.
  options: [exacerbated, exasperated, exonerated, extrapolated]
  explanation: { en: To exacerbate a problem is to make it worse., zh: exacerbate 意为“使恶化”。 }
- id: vocabulary-c1-2
  level: C1
  question: The report ___ over the project’s failures in a single sentence.
  options: [glosses, shines, polishes, gleams]
  explanation:
    {
      en: To gloss over something is to avoid discussing it properly.,
      zh: gloss over 意为“轻描淡写、掩饰”。,
    }
- id: vocabulary-c1-3
  level: C1
  question: The link between the two events is ___ at best; there is hardly any evidence.
  options: [tenuous, tenacious, strenuous, copious]
  explanation: { en: A tenuous link is weak and uncertain., zh: tenuous 意为“牵强的、微弱的”。 }
- id: vocabulary-c2-1
  level: C2
  question: The board gave his proposal short ___ and moved on.
  options: [shrift, thrift, drift, rift]
  explanation:
    {
      en: To give something short shrift is to dismiss it quickly.,
      zh: give … short shrift 意为“对……不予理会”。,
    }
- id: vocabulary-c2-2
  level: C2
  question: The guard gave our passes a ___ glance, barely looking up.
  options: [perfunctory, punctilious, perspicacious, pernicious]
  explanation:
    {
      en: 'A perfunctory action is done as a routine, without care.',
      zh: perfunctory 意为“敷衍的”。,
    }
- id: vocabulary-c2-3
  level: C2
  question: Years of hardship had ___ them to discomfort.
  options: [inured, immured, abjured, demurred]
  explanation:
    {
      en: To be inured to something is to be hardened to it.,
      zh: inure sb to 意为“使某人习惯于（不快之事）”。,
    }
