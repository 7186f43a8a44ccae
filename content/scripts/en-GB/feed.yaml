- slug: lovely-weather
  title: Lovely Weather
  titleTranslations: { zh: 天气真好 }
  level: A1
  tags: [nature, conversation]
  background: beach
  ambience: beach
  cast: [otto]
  lines:
    - speaker: otto
      text: I love the summer in this country.
      translations: { zh: 我喜欢这个国家的夏天。 }
      expression: happy
      prop: sun
    - speaker: otto
      text: Last year it was on a Tuesday.
      translations: { zh: 去年的夏天是在一个星期二。 }
      pauseMs: 500

- slug: the-queue
  title: The Queue
  titleTranslations: { zh: 排队 }
  level: A2
  tags: [travel, conversation]
  background: airport
  ambience: station
  cast: [aya, sam]
  lines:
    - speaker: aya
      text: What are all these people waiting for?
      translations: { zh: 这些人都在等什么？ }
      expression: puzzled
    - speaker: sam
      text: I have no idea, but it's a very good queue.
      translations: { zh: 不知道，不过这队排得真不错。 }
      expression: happy

- slug: kettle-on
  title: Put the Kettle On
  titleTranslations: { zh: 先烧壶水 }
  level: A2
  tags: [food, family]
  background: livingRoom
  ambience: room
  cast: [rosa]
  lines:
    - speaker: rosa
      text: A small problem needs a cup of tea.
      translations: { zh: 小问题，喝一杯茶就好。 }
      prop: tea
    - speaker: rosa
      text: A big problem needs the whole pot.
      translations: { zh: 大问题，就得喝一整壶。 }
      expression: happy

- slug: so-sorry
  title: So Sorry
  titleTranslations: { zh: 真对不起 }
  level: B1
  tags: [conversation, entertainment]
  background: station
  ambience: station
  cast: [kai]
  lines:
    - speaker: kai
      text: I walked into a door and said sorry.
      translations: { zh: 我撞到门上，还说了声对不起。 }
      expression: worried
    - speaker: kai
      text: To be honest, I'm still waiting for a reply.
      translations: { zh: 说实话，我还在等它回话呢。 }
      expression: angry
      pauseMs: 500

- slug: revision-plan
  title: The Revision Plan
  titleTranslations: { zh: 复习计划 }
  level: B1
  tags: [exams, school]
  background: library
  ambience: room
  cast: [noor]
  lines:
    - speaker: noor
      text: I spent all week making a beautiful study plan.
      translations: { zh: 我花了一整周，做了一份漂亮的复习计划。 }
      expression: happy
    - speaker: noor
      text: It says I should have started last month.
      translations: { zh: 计划上说，我上个月就该开始了。 }
      expression: surprised
      prop: clock

- slug: seagull
  title: Lunch for Two
  titleTranslations: { zh: 两位的午餐 }
  level: B2
  membersOnly: true
  tags: [food, nature]
  background: harbour
  ambience: harbour
  cast: [leo]
  lines:
    - speaker: leo
      text: Apparently, the fish and chips here are outstanding.
      translations: { zh: 据说这里的炸鱼薯条特别好吃。 }
      expression: happy
      prop: fish
    - speaker: leo
      text: You would have to ask the seagull that took mine.
      translations: { zh: 这你得去问抢走我那份的海鸥。 }
      expression: sad
      pauseMs: 500
