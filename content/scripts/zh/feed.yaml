- slug: just-looking
  title: 我就看看
  titleTranslations: { en: Just Looking }
  level: A1
  tags: [shopping]
  background: night
  ambience: market
  cast: [lin]
  lines:
    - speaker: lin
      text: 我今天不买东西。
      translations: { en: I'm not buying anything today. }
    - speaker: lin
      text: 真漂亮！这个多少钱？
      translations: { en: How pretty! How much is this? }
      expression: happy
      prop: gift
      pauseMs: 500
      readings: { 多少: duō shao }

- slug: easy-characters
  title: 汉字不难
  titleTranslations: { en: Characters Are Easy }
  level: A1
  tags: [school, exams]
  background: classroom
  ambience: room
  cast: [ben]
  lines:
    - speaker: ben
      text: 一，二，三，汉字不难！
      translations: { en: "One, two, three. Characters aren't hard!" }
      expression: happy
    - speaker: ben
      text: 老师，四怎么是这样的？
      translations: { en: 'Teacher, why does four look like that?' }
      expression: surprised
      pauseMs: 500

- slug: hot-water
  title: 多喝热水
  titleTranslations: { en: Drink More Hot Water }
  level: A2
  tags: [family, conversation]
  background: teahouse
  ambience: room
  cast: [aya, otto]
  lines:
    - speaker: aya
      text: 爷爷，我的电脑坏了。
      translations: { en: 'Grandpa, my computer is broken.' }
      expression: sad
      prop: computer
    - speaker: otto
      text: 没事，多喝热水就好了。
      translations: { en: Never mind. Drink more hot water and all will be well. }
      expression: happy
      prop: tea

- slug: almost-there
  title: 马上就到
  titleTranslations: { en: Almost There }
  level: A2
  tags: [conversation, work]
  background: livingRoom
  ambience: room
  cast: [kai]
  lines:
    - speaker: kai
      text: 别着急，我马上就到！
      translations: { en: "Don't worry, I'm almost there!" }
      expression: happy
      prop: phone
    - speaker: kai
      text: 妈妈，我的鞋在哪里？
      translations: { en: 'Mum, where are my shoes?' }
      expression: worried
      pauseMs: 500

- slug: nice-weather
  title: 天气很好
  titleTranslations: { en: A Fine Day }
  level: A1
  tags: [nature, travel]
  background: beach
  ambience: beach
  cast: [noor]
  lines:
    - speaker: noor
      text: 今天天气很好，不冷也不热。
      translations: { en: 'The weather is lovely today, neither cold nor hot.' }
      expression: happy
      prop: sun
    - speaker: noor
      text: 工作，我们明天见！
      translations: { en: 'See you tomorrow, work!' }
      expression: happy

- slug: bought-not-read
  title: 买书如山倒
  titleTranslations: { en: So Many Books }
  level: B1
  membersOnly: true
  tags: [school, entertainment]
  background: library
  ambience: room
  cast: [leo]
  lines:
    - speaker: leo
      text: 为了少买书，我想了很多办法。
      translations: { en: I've tried all sorts of ways to buy fewer books. }
      expression: happy
      prop: book
    - speaker: leo
      text: 关于这个问题，我又买了三本。
      translations: { en: I've just bought three more on the subject. }
      expression: worried
      pauseMs: 500
