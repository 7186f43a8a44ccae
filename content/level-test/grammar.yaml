# Model-written. The first option of each item is the correct one; the server shuffles them.
- id: grammar-a1-1
  level: A1
  question: My sister ___ a doctor.
  options: [is, are, am, be]
  explanation: { en: 'Use “is” with he, she or one person.', zh: 主语是第三人称单数时用 is。 }
- id: grammar-a1-2
  level: A1
  question: ___ you like coffee?
  options: [Do, Are, Does, Is]
  explanation:
    {
      en: Present simple questions with “you” start with “do”.,
      zh: 主语是 you 的一般现在时疑问句用 do 开头。,
    }
- id: grammar-a1-3
  level: A1
  question: There are three ___ in the garden.
  options: [children, child, childs, childrens]
  explanation: { en: The plural of “child” is “children”., zh: child 的复数是 children。 }
- id: grammar-a2-1
  level: A2
  question: We ___ to the beach last Sunday.
  options: [went, go, have gone, are going]
  explanation:
    {
      en: A finished time such as “last Sunday” takes the past simple.,
      zh: last Sunday 是过去的时间，要用一般过去时。,
    }
- id: grammar-a2-2
  level: A2
  question: This bag is ___ than that one.
  options: [heavier, heavy, heaviest, the heavier]
  explanation: { en: “Than” follows a comparative adjective., zh: than 前面要用形容词的比较级。 }
- id: grammar-a2-3
  level: A2
  question: How ___ milk do we need?
  options: [much, many, few, any]
  explanation: { en: '“Milk” is uncountable, so it takes “much”.', zh: milk 不可数，要用 much。 }
- id: grammar-b1-1
  level: B1
  question: I ___ in this city since I was ten.
  options: [have lived, live, am living, was living]
  explanation:
    {
      en: Use the present perfect with “since” for something that is still true.,
      zh: since 表示从过去持续到现在，要用现在完成时。,
    }
- id: grammar-b1-2
  level: B1
  question: If I ___ more time, I would learn the piano.
  options: [had, have, will have, am having]
  explanation:
    {
      en: 'An imagined situation takes “if” + past, then “would”.',
      zh: 与现在事实相反的假设：if 从句用过去式，主句用 would。,
    }
- id: grammar-b1-3
  level: B1
  question: The bridge ___ over a hundred years ago.
  options: [was built, built, has been built, was building]
  explanation:
    {
      en: 'The bridge received the action at a finished time: past simple passive.',
      zh: 桥是“被建造”的，且时间在过去，用一般过去时的被动语态。,
    }
- id: grammar-b2-1
  level: B2
  question: If we had left earlier, we ___ yesterday’s flight.
  options: [wouldn’t have missed, won’t have missed, hadn’t missed, didn’t miss]
  explanation:
    {
      en: An imagined past result takes “would have” + past participle.,
      zh: 与过去事实相反的结果用 would have + 过去分词。,
    }
- id: grammar-b2-2
  level: B2
  question: After a year of night shifts, she is used to ___ during the day.
  options: [sleeping, sleep, slept, have slept]
  explanation:
    {
      en: “Be used to” is followed by a noun or an -ing form.,
      zh: be used to（习惯于）后接名词或动名词。,
    }
- id: grammar-b2-3
  level: B2
  question: He ___ have seen us. It was completely dark.
  options: [can’t, needn’t, ought to, had to]
  explanation:
    {
      en: “Can’t have” says that something in the past was impossible.,
      zh: can’t have done 表示过去不可能发生。,
    }
- id: grammar-c1-1
  level: C1
  question: No sooner ___ down than the phone rang.
  options: [had I sat, I had sat, have I sat, I sat]
  explanation:
    {
      en: “No sooner” at the start takes the inverted past perfect.,
      zh: No sooner 位于句首时，用过去完成时并倒装。,
    }
- id: grammar-c1-2
  level: C1
  question: ___ it not been for your help, we would have failed.
  options: [Had, Were, If, Should]
  explanation:
    {
      en: “Had it not been for” is the inverted form of “if it had not been for”.,
      zh: Had it not been for 是 if it had not been for 的倒装形式。,
    }
- id: grammar-c1-3
  level: C1
  question: The painting is thought ___ during the war, eighty years ago.
  options: [to have been stolen, to be stealing, having been stolen, that it was stolen]
  explanation:
    {
      en: A present belief about a past event takes the perfect infinitive.,
      zh: 现在对过去事件的看法，用不定式的完成式。,
    }
- id: grammar-c2-1
  level: C2
  question: Try ___ she might, she could not recall his name.
  options: [as, how, however, that]
  explanation:
    {
      en: “Try as she might” means “however hard she tried”.,
      zh: Try as she might 是让步倒装，意为“无论她怎么努力”。,
    }
- id: grammar-c2-2
  level: C2
  question: He spoke in a whisper, ___ he be overheard.
  options: [lest, unless, albeit, whereas]
  explanation:
    {
      en: “Lest” means “for fear that” and takes the subjunctive.,
      zh: lest 意为“以免”，后接虚拟语气。,
    }
- id: grammar-c2-3
  level: C2
  question: Far ___ it from me to question the judges’ decision.
  options: [be, is, were, being]
  explanation:
    {
      en: “Far be it from me” is a fixed subjunctive that softens a criticism.,
      zh: Far be it from me 是固定的虚拟式，意为“我绝无意……”。,
    }
