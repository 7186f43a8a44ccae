- slug: just-a-coffee
  title: Just a Coffee
  titleTranslations: { zh: 就要一杯咖啡 }
  level: A1
  tags: [conversation, food]
  background: cafe
  ambience: cafe
  cast: [ben, mia]
  lines:
    - speaker: mia
      text: Good morning! What can I get you?
      translations: { zh: 早上好！您要点什么？ }
      expression: happy
    - speaker: ben
      text: Just a coffee, please.
      translations: { zh: 就要一杯咖啡，谢谢。 }
    - speaker: mia
      text: We have forty different kinds.
      translations: { zh: 我们有四十种咖啡。 }
    - speaker: ben
      text: Then I think I'll have tea.
      translations: { zh: 那我还是喝茶吧。 }
      expression: worried
      pauseMs: 500
