- slug: morning-person
  title: A Morning Person
  titleTranslations: { zh: 早起的人 }
  level: A1
  tags: [conversation, work]
  background: kitchen
  ambience: kitchen
  cast: [mia]
  lines:
    - speaker: mia
      text: I really like the morning.
      translations: { zh: 我真的很喜欢早晨。 }
      expression: happy
      prop: coffee
    - speaker: mia
      text: I just want it to start later.
      translations: { zh: 我只是希望它晚一点开始。 }
      expression: sad

- slug: just-one-thing
  title: Just One Thing
  titleTranslations: { zh: 只买一样 }
  level: A2
  tags: [shopping, food]
  background: market
  ambience: market
  cast: [ben]
  lines:
    - speaker: ben
      text: I came here to buy one thing.
      translations: { zh: 我来这里只为买一样东西。 }
    - speaker: ben
      text: I got flowers, cheese, and a new hat.
      translations: { zh: 我买了花、奶酪，还有一顶新帽子。 }
      expression: happy
      prop: flower
    - speaker: ben
      text: Oh no, I forgot the eggs!
      translations: { zh: 糟了，我忘了买鸡蛋！ }
      expression: surprised
      prop: egg
      pauseMs: 500

- slug: quick-meeting
  title: A Quick Meeting
  titleTranslations: { zh: 开个短会 }
  level: B1
  tags: [work]
  background: office
  ambience: office
  cast: [aya, leo]
  lines:
    - speaker: aya
      text: Why does our team never get anything done?
      translations: { zh: 为什么我们团队总是什么都做不完？ }
      expression: puzzled
    - speaker: leo
      text: Good question. Let's have a meeting about it.
      translations: { zh: 问得好。我们开个会讨论一下吧。 }
      expression: happy

- slug: long-run
  title: A Long Run
  titleTranslations: { zh: 长跑 }
  level: A1
  tags: [nature, conversation]
  background: park
  ambience: park
  cast: [sam]
  lines:
    - speaker: sam
      text: My dog and I run every day.
      translations: { zh: 我和我的狗每天都跑步。 }
      expression: happy
      prop: dog
    - speaker: sam
      text: He takes my shoe, and I run after him.
      translations: { zh: 他叼走我的鞋，我就在后面追。 }
      expression: worried
      pauseMs: 500

- slug: unplugged
  title: Unplugged
  titleTranslations: { zh: 远离手机 }
  level: B1
  tags: [travel, entertainment]
  background: beach
  ambience: beach
  cast: [lin]
  lines:
    - speaker: lin
      text: I've gone a whole hour without my phone.
      translations: { zh: 我已经整整一个小时没碰手机了。 }
      expression: happy
    - speaker: lin
      text: I can't wait to post about it!
      translations: { zh: 我等不及要发条动态说说这事了！ }
      expression: happy
      prop: phone

- slug: overnight-success
  title: Overnight Success
  titleTranslations: { zh: 一夜成名 }
  level: C1
  membersOnly: true
  tags: [entertainment]
  background: stage
  ambience: room
  cast: [rosa]
  lines:
    - speaker: rosa
      text: This award is so unexpected that I'm utterly speechless.
      translations: { zh: 这个奖太出乎意料了，我完全说不出话来。 }
      expression: surprised
    - speaker: rosa
      text: Fortunately, I took the precaution of preparing eleven pages.
      translations: { zh: 幸好，我有备无患，写了十一页讲稿。 }
      expression: happy
      prop: letter
      pauseMs: 500
