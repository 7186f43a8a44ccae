- slug: just-a-coffee
  title: Just a Coffee
  titleTranslations: { zh: 就要一杯咖啡 }
  level: A1
  tags: [conversation, food]
  background: cafe
  ambience: cafe
  cast: [leo, noor]
  lines:
    - speaker: noor
      text: Good morning! What can I get you?
      translations: { zh: 早上好！您要点什么？ }
      expression: happy
    - speaker: leo
      text: Just a coffee, please.
      translations: { zh: 就要一杯咖啡，谢谢。 }
      prop: coffee
    - speaker: noor
      text: We have forty different kinds.
      translations: { zh: 我们有四十种咖啡。 }
    - speaker: leo
      text: Then I think I'll have tea.
      translations: { zh: 那我还是喝茶吧。 }
      expression: worried
      prop: tea
      pauseMs: 500
    - speaker: noor
      text: Good idea! We have sixty of those.
      translations: { zh: 好主意！茶有六十种。 }
      expression: happy
    - speaker: leo
      text: Can I have some water, please?
      translations: { zh: 请给我一杯水，好吗？ }
      expression: sad
      prop: water
      pauseMs: 500

- slug: quite-interesting
  title: Quite Interesting
  titleTranslations: { zh: 挺有意思 }
  level: C1
  tags: [work, exams]
  background: office
  ambience: office
  cast: [kai, lin]
  lines:
    - speaker: kai
      text: The director described my proposal as very brave.
      translations: { zh: 总监说我的方案非常大胆。 }
      expression: happy
    - speaker: lin
      text: Oh dear. Did she have any other reservations?
      translations: { zh: 哎呀。她还有别的保留意见吗？ }
      expression: worried
    - speaker: kai
      text: Only a few minor comments, with the greatest respect.
      translations: { zh: 只有几点小意见，还说“恕我直言”。 }
    - speaker: lin
      text: I'm afraid you have underestimated the British understatement.
      translations: { zh: 恐怕你低估了英国人的含蓄。 }
    - speaker: kai
      text: So what would she say if she were genuinely impressed?
      translations: { zh: 那她要是真的很欣赏，会怎么说？ }
      expression: puzzled
    - speaker: lin
      text: Not bad. It has only happened once.
      translations: { zh: “还不错。”这种事只发生过一次。 }
      expression: happy
      pauseMs: 500
